title: { en: Unreal Conditions, vi: Câu điều kiện không có thật (loại 2 và 3) }
theory:
  - id: unreal-conditionals-t1
    prompt: What does "If I had a car, I would drive to work" tell us?
    options: [I have a car now., I used to have a car., I drive to work every day., I do not have a car.]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Had" with "would" imagines the opposite of the present, so the speaker has no car and does not drive to work. The past form marks an unreal idea; it does not say that the speaker once owned one.
      vi: >-
        "Had" đi với "would" giả định điều trái với hiện tại: người nói không có xe, nên cũng không lái xe đi làm. Dạng quá khứ ở đây chỉ sự không có thật, không có nghĩa là trước kia từng có xe.
  - id: unreal-conditionals-t2
    prompt: Which form of "be" completes the advice "If I ... you, I would wait"?
    options: [am, be, will be, were]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        Nobody can be another person, so the condition is unreal and takes "were". "Am" and "will be" treat it as a real possibility, and the base form "be" cannot follow "I" here.
      vi: >-
        Tôi không thể là bạn, nên đây là điều kiện không có thật và dùng "were". "Am" và "will be" coi đó là việc có thể xảy ra, còn nguyên mẫu "be" không đứng sau "I" ở đây.
  - id: unreal-conditionals-t3
    prompt: Which form does an "if" clause use to imagine a different past?
    options: [had + past participle, have + past participle, would + base form, would have + past participle]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        An unreal past condition takes "had" and a past participle: "if we had known". "Have" with a participle states a real condition, and both "would" and "would have" belong in the main clause.
      vi: >-
        Điều kiện trái với quá khứ dùng "had" cộng quá khứ phân từ: "if we had known". "Have" cộng phân từ nêu điều kiện có thật, còn "would" và "would have" thuộc về mệnh đề chính.
  - id: unreal-conditionals-t4
    prompt: Which sentence expresses regret about the past?
    options: [I wish I knew., I wish you would ask., I wish I had asked., I wish to ask a question.]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Wish" with the past perfect looks back: "I wish I had asked" means I did not ask. "I wish I knew" is about the present, "I wish you would ask" wants a future change, and "wish to ask" simply means "want to ask".
      vi: >-
        "Wish" đi với quá khứ hoàn thành diễn tả sự tiếc nuối: "I wish I had asked" là giá mà tôi đã hỏi. "I wish I knew" nói về hiện tại, "I wish you would ask" mong điều sắp tới, còn "wish to ask" chỉ có nghĩa là muốn hỏi.
  - id: unreal-conditionals-t5
    prompt: What times does "If we had bought the land, we would be rich" refer to?
    options: ["Present condition, past result", "Past condition, present result", "Past condition, past result", "Future condition, future result"]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Had bought" is an unreal past condition, and "would be" is its present result. A past result would be "would have been", and a present or future condition would use "bought".
      vi: >-
        "Had bought" là điều kiện trái với quá khứ, còn "would be" là kết quả ở hiện tại: đây là câu điều kiện hỗn hợp. Kết quả ở quá khứ phải là "would have been", còn điều kiện ở hiện tại hay tương lai sẽ dùng "bought".
practice:
  - id: unreal-conditionals-p01
    prompt: If our shop ____ a larger kitchen, we would offer hot meals as well as sandwiches.
    options: [has, will have, had, having]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "We would offer" shows an imagined present, so the condition takes the past form "had". "Has" would go with "will offer", "will have" does not belong in the condition, and "having" is not a full verb.
      vi: >-
        "We would offer" cho thấy đây là giả định ở hiện tại, nên mệnh đề "if" dùng quá khứ "had". "Has" phải đi với "will offer", "will have" không đứng trong mệnh đề điều kiện, còn "having" không làm động từ chính được.
  - id: unreal-conditionals-p02
    prompt: If Mr. Sandoval had checked the address, the package would have ____ the customer on time.
    options: [reached, reach, reaching, reaches]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Would have" is followed by a past participle, so "reached" completes the unreal past result. "Reach" is the base form, "reaching" is the -ing form, and "reaches" is the present tense.
      vi: >-
        Sau "would have" là quá khứ phân từ, nên "reached" hoàn chỉnh câu điều kiện loại 3. "Reach" là nguyên mẫu, "reaching" là dạng -ing, còn "reaches" là thì hiện tại.
  - id: unreal-conditionals-p03
    prompt: More people ____ the ferry to work if the tickets were a little cheaper.
    options: [will take, have taken, are taking, would take]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "If the tickets were" imagines lower prices, so the result is "would take". "Will take" goes with the real condition "if the tickets are", and "have taken" and "are taking" state facts.
      vi: >-
        "If the tickets were" giả định giá vé rẻ hơn thực tế, nên kết quả là "would take". "Will take" đi với điều kiện có thật "if the tickets are", còn "have taken" và "are taking" kể việc có thật.
  - id: unreal-conditionals-p04
    prompt: The caterers would have prepared vegetarian dishes last night if someone ____ them in advance.
    options: [has told, tells, had told, would tell]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Would have prepared ... last night" is an unreal past result, so the condition is "had told". "Has told" and "tells" state real conditions, and "would tell" cannot refer to that missed chance.
      vi: >-
        "Would have prepared ... last night" là kết quả trái với quá khứ, nên điều kiện là "had told". "Has told" và "tells" dùng cho điều kiện có thật, còn "would tell" không nói được về cơ hội đã lỡ.
  - id: unreal-conditionals-p05
    prompt: If the backup generator had started during last month's storm, the laboratory ____ its frozen samples.
    options: [would not have lost, will not lose, had not lost, would not have been lost]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Had started during last month's storm" needs the unreal past result "would not have lost". The passive "would not have been lost" cannot take the object "its frozen samples". "Will not lose" is future, and "had not lost" is the form for a condition.
      vi: >-
        "Had started during last month's storm" cần kết quả loại 3: "would not have lost" (đã không mất). Dạng bị động "would not have been lost" không nhận tân ngữ "its frozen samples". "Will not lose" là tương lai, còn "had not lost" là dạng của mệnh đề "if".
  - id: unreal-conditionals-p06
    prompt: Now that airfares have doubled, Ms. Kowalczyk wishes she ____ her ticket back in January.
    options: [has booked, books, will book, had booked]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        She regrets not acting "back in January", and a wish about the past takes "had booked". "Has booked", "books" and "will book" describe real events and cannot follow "wishes" in this sense.
      vi: >-
        Cô ấy tiếc vì đã không đặt vé từ tháng Một; điều ước về quá khứ dùng "had booked". "Has booked", "books" và "will book" chưa lùi thì nên không đứng sau "wishes" với nghĩa ước.
  - id: unreal-conditionals-p07
    prompt: ____ a generous gift from a former student, the college could not have built its new library.
    options: [Unless, Without, If not, Otherwise]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Without" plus a noun replaces an unreal condition: if there had been no gift. "Unless" needs a clause, "If not" would need "for" before the noun, and the adverb "Otherwise" takes no object.
      vi: >-
        "Without" cộng danh từ thay cho cả mệnh đề điều kiện: nếu không có khoản tài trợ ấy. "Unless" cần một mệnh đề, "If not" phải có thêm "for" trước danh từ, còn trạng từ "Otherwise" không đi với danh từ.
  - id: unreal-conditionals-p08
    prompt: If the firm had replaced its servers last year, it ____ so many technical problems right now.
    options: [would not be facing, would not have been faced, will not face, had not faced]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The condition is past, but "right now" makes the result present: "would not be facing". "Would not have been faced" is past and passive, so it cannot take "problems" as an object. "Will not face" needs a real condition, and "had not faced" cannot be a result.
      vi: >-
        Điều kiện ở quá khứ nhưng "right now" cho biết kết quả ở hiện tại, nên dùng "would not be facing". "Would not have been faced" vừa là quá khứ vừa là bị động, không nhận tân ngữ "problems". "Will not face" cần điều kiện có thật, còn "had not faced" không dùng cho vế kết quả.
  - id: unreal-conditionals-p09
    prompt: If the landlord ____ to raise the rent again, we would have to look for smaller premises.
    options: [would, were, will, should]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "If ... were to" plus a verb imagines an unlikely future event and matches "we would have to". The modals "would", "will" and "should" cannot be followed by "to raise".
      vi: >-
        "If ... were to" cộng động từ giả định một việc khó xảy ra trong tương lai, khớp với "we would have to". "Would", "will" và "should" là động từ khuyết thiếu nên không đi với "to raise".
  - id: unreal-conditionals-p10
    prompt: A proofreader spotted the wrong date just in time; ____, five thousand invitations would have been printed incorrectly.
    options: [therefore, likewise, otherwise, nevertheless]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Would have been printed" needs an unreal condition, and "otherwise" supplies it: if the proofreader had not spotted the date. "Therefore" introduces a real result, "likewise" a similar fact, and "nevertheless" a contrast; none supplies a condition.
      vi: >-
        "Would have been printed" cần một điều kiện không có thật, và "otherwise" (nếu không thì) chính là điều kiện đó. "Therefore" (vì vậy) nêu kết quả có thật, "likewise" (tương tự) thêm ý giống nhau, còn "nevertheless" (tuy vậy) chỉ sự tương phản.
