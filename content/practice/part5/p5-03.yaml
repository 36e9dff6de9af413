questions:
  - id: p5-03-01
    prompt: Please read the instructions ____ before you begin to put the bookshelf together.
    options: [carefully, careful, care, cared]
    answer: A
    skill: adverb-slots
    difficulty: easy
    explanation:
      en: 'The blank says how to read, so it needs the adverb "carefully". The adjective "careful", the noun "care" and the verb "cared" cannot describe an action.'
      vi: 'Chỗ trống cho biết đọc như thế nào nên cần trạng từ "carefully" (kỹ). Tính từ "careful", danh từ "care" và động từ "cared" không bổ nghĩa được cho "read".'
  - id: p5-03-02
    prompt: The morning flight to Denver was ____ for two hours because of thick fog.
    options: [borrowed, invited, delayed, divided]
    answer: C
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'Fog makes a flight late, or "delayed". A flight is not "borrowed" like a book, "invited" like a guest, or "divided" into parts by weather.'
      vi: 'Sương mù dày khiến chuyến bay bị "delayed" (hoãn). "Borrowed" (mượn), "invited" (mời) và "divided" (chia) đều không hợp với chuyến bay.'
  - id: p5-03-03
    prompt: The employee lounge is located ____ the mail room and the main conference room.
    options: [among, into, through, between]
    answer: D
    skill: place-prepositions
    difficulty: easy
    explanation:
      en: '"Between ... and" places the lounge in the middle of two rooms. "Among" is for a group, and "into" and "through" show movement.'
      vi: '"Between ... and" chỉ vị trí ở giữa hai phòng. "Among" dùng cho một nhóm, còn "into" và "through" chỉ sự di chuyển.'
  - id: p5-03-04
    prompt: Since it opened its second factory five years ago, Dreyer Textiles ____ its output every year.
    options: [increases, has increased, will increase, is increased]
    answer: B
    skill: present-perfect
    difficulty: medium
    explanation:
      en: '"Since it opened ... five years ago" covers the time up to now, which calls for "has increased". "Increases" and "will increase" do not reach back to that point, and the passive "is increased" cannot take the object "its output".'
      vi: '"Since it opened ... five years ago" chỉ quãng thời gian kéo dài đến nay nên dùng "has increased". "Increases" và "will increase" sai thì, còn bị động "is increased" không đi với tân ngữ "its output".'
  - id: p5-03-05
    prompt: Employees who have worked here for at least one year are ____ for tuition assistance.
    options: [capable, possible, eligible, accessible]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: '"Eligible for" means meeting the conditions to receive something. "Capable" takes "of", "possible" describes events rather than people, and "accessible" means easy to reach.'
      vi: '"Eligible for" là đủ điều kiện hưởng, ở đây là hỗ trợ học phí. "Capable" đi với "of", "possible" không dùng cho người, còn "accessible" là dễ tiếp cận.'
  - id: p5-03-06
    prompt: The owners of Elwood Bakery are considering ____ their business hours during the holiday season.
    options: [extend, extending, to extend, extended]
    answer: B
    skill: gerunds
    difficulty: medium
    explanation:
      en: '"Consider" is followed by an -ing form, even when it is itself continuous: "considering extending". It does not take "to extend", the bare "extend" or the past form "extended".'
      vi: 'Sau "consider" (cân nhắc) là V-ing, kể cả khi chính nó đang ở dạng tiếp diễn: "considering extending". Động từ này không đi với "to extend", nguyên mẫu "extend" hay dạng quá khứ "extended".'
  - id: p5-03-07
    prompt: The architects dropped the glass roof from their design because it would have been ____ expensive.
    options: [restrictedly, protectively, scarcely, prohibitively]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: '"Prohibitively expensive" means too costly to go ahead with. "Scarcely" (hardly) would be no reason to drop the roof, and neither "restrictedly" nor "protectively" combines with "expensive".'
      vi: '"Prohibitively expensive" là đắt đến mức không kham nổi. "Scarcely" (hầu như không) thì chẳng có lý do gì để bỏ mái kính, còn "restrictedly" (một cách hạn chế) và "protectively" (một cách che chở) không đi với "expensive".'
  - id: p5-03-08
    prompt: The consultant ____ redesigned our Web site will lead a training session on Thursday.
    options: [who, which, whose, whoever]
    answer: A
    skill: relative-pronouns
    difficulty: medium
    explanation:
      en: '"Who" refers to the consultant and is the subject of "redesigned". "Which" is for things, "whose" needs a noun after it, and "whoever" does not refer back to a noun.'
      vi: '"Who" thay cho "the consultant" và làm chủ ngữ của "redesigned". "Which" dùng cho vật, "whose" cần danh từ theo sau, còn "whoever" không thay cho danh từ đứng trước.'
  - id: p5-03-09
    prompt: As a safety ____, all visitors to the factory floor must wear protective glasses.
    options: [prediction, precaution, preference, permission]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'A "safety precaution" is a step taken to prevent harm. A "prediction" is a forecast, a "preference" is a liking rather than a rule, and "permission" allows instead of requiring.'
      vi: '"Safety precaution" là biện pháp phòng ngừa để bảo đảm an toàn. "Prediction" là dự đoán, "preference" là sở thích, còn "permission" là sự cho phép, đều không hợp với một quy định bắt buộc.'
  - id: p5-03-10
    prompt: The review panel found the evidence submitted in support of the patent claim far from ____.
    options: [conclusively, conclude, conclusions, conclusive]
    answer: D
    skill: adjective-slots
    difficulty: hard
    explanation:
      en: 'The pattern is "find + object + adjective", and "far from" only means "not at all": the evidence was not "conclusive". "Conclusions" wrongly reads "far from" as distance. The adverb "conclusively" and the verb "conclude" cannot describe the evidence.'
      vi: 'Cấu trúc là "find + tân ngữ + tính từ", còn "far from" nghĩa là "không hề": bằng chứng chưa hề "conclusive" (thuyết phục). Chọn "conclusions" là hiểu nhầm "far from" thành khoảng cách. Trạng từ "conclusively" và động từ "conclude" không mô tả được "evidence".'
