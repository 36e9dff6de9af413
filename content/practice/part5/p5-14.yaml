questions:
  - id: p5-14-01
    prompt: We have moved to a larger office, but ____ telephone number has not changed.
    options: [we, us, our, ours]
    answer: C
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: '"Telephone number" needs the possessive "our" before it. "We" is a subject, "us" is an object, and "ours" is never followed by a noun.'
      vi: 'Trước "telephone number" cần tính từ sở hữu "our". "We" là chủ ngữ, "us" là tân ngữ, còn "ours" không có danh từ theo sau.'
  - id: p5-14-02
    prompt: To ____ money on electricity, please switch off your computer before you go home.
    options: [save, lend, count, owe]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'Switching off a computer helps to "save money on" electricity. It does not help anyone "lend", "count" or "owe" money.'
      vi: 'Tắt máy tính giúp "save money" (tiết kiệm tiền) điện. "Lend" (cho vay), "count" (đếm) và "owe" (nợ) không phải mục đích của việc tắt máy.'
  - id: p5-14-03
    prompt: It is ____ to keep a copy of your passport with you when traveling abroad.
    options: [importance, importantly, import, important]
    answer: D
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: 'The pattern "It is + adjective + to do" needs "important". "Importance" is a noun, "importantly" an adverb, and "import" a noun or verb about trade.'
      vi: 'Cấu trúc "It is + tính từ + to V" cần "important". "Importance" là danh từ, "importantly" là trạng từ, còn "import" nghĩa là nhập khẩu.'
  - id: p5-14-04
    prompt: Free wireless Internet access is available ____ the terminal, from the check-in desks to the gates.
    options: [among, throughout, between, onto]
    answer: B
    skill: place-prepositions
    difficulty: medium
    explanation:
      en: '"Throughout the terminal" means in every part of it. "Among" and "between" need more than one thing, and "onto" shows movement to a surface.'
      vi: '"Throughout the terminal" là ở khắp nhà ga. "Among" và "between" cần từ hai đối tượng trở lên, còn "onto" chỉ chuyển động lên một bề mặt.'
  - id: p5-14-05
    prompt: The directors have not yet decided ____ to renew the lease or look for a new location.
    options: [whether, if, that, what]
    answer: A
    skill: that-and-wh-clauses
    difficulty: medium
    explanation:
      en: '"Whether to ... or" presents a choice that is still open. "If" and "that" cannot come before a to-infinitive, and "what" cannot be used because "renew" already has an object.'
      vi: '"Whether to ... or" nêu hai khả năng còn đang cân nhắc. "If" và "that" không đứng trước "to V", còn "what" không dùng được vì "renew" đã có tân ngữ.'
  - id: p5-14-06
    prompt: So far this year, the Dunlap Foundation ____ grants to eighteen community health clinics.
    options: [awarding, was awarded, will award, has awarded]
    answer: D
    skill: present-perfect
    difficulty: medium
    explanation:
      en: '"So far this year" counts up to now, so the verb is "has awarded". "Will award" looks ahead, "was awarded" makes the foundation the receiver, and "awarding" is not a main verb.'
      vi: '"So far this year" (từ đầu năm đến nay) đi với hiện tại hoàn thành "has awarded". "Will award" là tương lai, "was awarded" biến quỹ thành bên nhận, còn "awarding" không làm động từ chính.'
  - id: p5-14-07
    prompt: We apologize for any ____ that the closure of the north parking lot may cause.
    options: [inability, inconvenience, inaccuracy, independence]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'A closed parking lot causes "inconvenience", or trouble. "Inability" needs "to do" something, an "inaccuracy" is an error, and "independence" is freedom.'
      vi: 'Đóng bãi xe gây ra "inconvenience" (sự bất tiện). "Inability" (sự không thể) cần "to V" theo sau, "inaccuracy" là sai sót, còn "independence" là sự độc lập.'
  - id: p5-14-08
    prompt: ____ how little time the team had to prepare, the product demonstration went remarkably well.
    options: [Whereas, Even though, Given, Provided]
    answer: C
    skill: conjunction-or-preposition
    difficulty: hard
    explanation:
      en: '"How little time the team had" works as a noun, so it follows the preposition "Given" (considering). "Whereas", "Even though" and "Provided" are conjunctions that need an ordinary clause, not one opening with "how".'
      vi: '"How little time the team had" là mệnh đề danh từ nên đứng sau giới từ "Given" (xét đến). "Whereas", "Even though" và "Provided" là liên từ, cần mệnh đề thường chứ không phải mệnh đề mở đầu bằng "how".'
  - id: p5-14-09
    prompt: Medical devices must meet ____ safety standards, and even a tiny flaw can lead to rejection.
    options: [stringent, strenuous, lenient, stagnant]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'Standards that allow no "tiny flaw" are "stringent", or very strict. "Lenient" is the opposite, "strenuous" describes tiring effort, and "stagnant" means not developing.'
      vi: 'Tiêu chuẩn không chấp nhận cả lỗi nhỏ là "stringent" (nghiêm ngặt). "Lenient" (dễ dãi) trái nghĩa, "strenuous" tả việc tốn sức, còn "stagnant" là trì trệ.'
  - id: p5-14-10
    prompt: The board praised the ____ with which Ms. Eriksen's team investigated the customer complaints.
    options: [thorough, thoroughly, most thorough, thoroughness]
    answer: D
    skill: noun-slots
    difficulty: hard
    explanation:
      en: '"With which" must refer back to a noun: the team investigated with "thoroughness". "Thorough" and "most thorough" are adjectives with no noun to describe, and the adverb "thoroughly" cannot be the object of "praised".'
      vi: '"With which" phải thay cho một danh từ đứng trước: "thoroughness" (sự kỹ lưỡng). "Thorough" và "most thorough" là tính từ mà không có danh từ đi kèm, còn trạng từ "thoroughly" không làm tân ngữ của "praised".'
