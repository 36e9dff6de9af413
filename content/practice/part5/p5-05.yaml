questions:
  - id: p5-05-01
    prompt: The chairs in the new training room are light, strong, and very ____.
    options: [comfort, comfortably, comforts, comfortable]
    answer: D
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: 'The list "light, strong, and very ..." needs a third adjective, "comfortable". "Comfort" and "comforts" are nouns or verbs, and "comfortably" is an adverb.'
      vi: 'Chuỗi "light, strong, and very ..." cần tính từ thứ ba là "comfortable" (thoải mái). "Comfort", "comforts" là danh từ hoặc động từ, còn "comfortably" là trạng từ.'
  - id: p5-05-02
    prompt: When the visitors from Dayton Plastics arrive, please take ____ directly to the boardroom.
    options: [they, them, their, themselves]
    answer: B
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: 'The visitors are the object of "take", so the pronoun is "them". "They" is a subject, "their" needs a noun, and "themselves" would need the visitors to be the subject too.'
      vi: 'Các vị khách là tân ngữ của "take" nên dùng "them". "They" làm chủ ngữ, "their" cần danh từ theo sau, còn "themselves" chỉ dùng khi chính họ là chủ ngữ của "take".'
  - id: p5-05-03
    prompt: Please ____ the building manager of any change to your telephone number or e-mail address.
    options: [announce, mention, notify, report]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'Only "notify" fits the pattern "verb + person + of something". With "announce", "mention" and "report", the news is the object and the person follows "to".'
      vi: 'Chỉ "notify" có cấu trúc "notify someone of something" (báo cho ai về việc gì). "Announce", "mention" và "report" lấy thông tin làm tân ngữ, còn người nghe đứng sau "to".'
  - id: p5-05-04
    prompt: Dunhaven Toys redesigned its labels last spring in order to comply ____ a new law on product warnings.
    options: [with, to, by, for]
    answer: A
    skill: dependent-prepositions
    difficulty: medium
    explanation:
      en: '"Comply" always takes "with". "To" belongs with "adhere" and "by" with "abide", which have a similar meaning; "for" does not introduce a rule to obey.'
      vi: '"Comply with" là tuân thủ. "To" đi với "adhere" và "by" đi với "abide" (cùng nghĩa tuân thủ), còn "for" không dùng để nêu quy định phải theo.'
  - id: p5-05-05
    prompt: Online orders of $50 or more are shipped ____ of charge to any address in the country.
    options: [empty, open, free, clear]
    answer: C
    skill: vocabulary
    difficulty: easy
    explanation:
      en: '"Free of charge" is the fixed phrase for "at no cost". "Empty", "open" and "clear" do not form this phrase.'
      vi: '"Free of charge" là cụm cố định, nghĩa là miễn phí. "Empty" (rỗng), "open" (mở) và "clear" (rõ, thoáng) không tạo thành cụm này.'
  - id: p5-05-06
    prompt: By the time she retires next June, Dr. Eklund ____ the research division for two decades.
    options: [has directed, had directed, is directing, will have directed]
    answer: D
    skill: future-forms
    difficulty: medium
    explanation:
      en: 'The two decades will be complete at a future point, "next June", so the verb is "will have directed". "Has directed" counts up to now, "had directed" up to a past time, and "is directing" cannot total the years.'
      vi: 'Đến mốc tương lai "next June" mới tròn hai mươi năm nên dùng tương lai hoàn thành "will have directed". "Has directed" tính đến hiện tại, "had directed" tính đến mốc quá khứ, còn "is directing" không cộng dồn thời gian.'
  - id: p5-05-07
    prompt: After ____ results in the first quarter, Durant Apparel replaced its advertising agency.
    options: [disappointed, disappointing, disappoint, disappointingly]
    answer: B
    skill: participle-adjectives
    difficulty: medium
    explanation:
      en: 'The results cause the feeling, so they are "disappointing". "Disappointed" describes the people who feel it. The verb "disappoint" and the adverb "disappointingly" cannot describe a noun.'
      vi: 'Kết quả gây thất vọng nên dùng "disappointing". "Disappointed" tả người cảm thấy thất vọng. Động từ "disappoint" và trạng từ "disappointingly" không bổ nghĩa cho danh từ.'
  - id: p5-05-08
    prompt: Refunds on opened merchandise are not guaranteed and are given solely at the ____ of the store manager.
    options: [discretion, distinction, disposal, perception]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: '"At the discretion of" means that the manager decides each case. "At the disposal of" means available for someone to use, and "distinction" and "perception" form no such phrase.'
      vi: '"At the discretion of" nghĩa là tùy ai đó quyết định. "At the disposal of" là sẵn cho ai sử dụng, còn "distinction" (sự khác biệt) và "perception" (nhận thức) không tạo thành cụm này.'
  - id: p5-05-09
    prompt: The corner office will be assigned to ____ is chosen to head the merged sales department.
    options: [anyone, whom, whoever, those]
    answer: C
    skill: that-and-wh-clauses
    difficulty: hard
    explanation:
      en: 'The whole clause is the object of "to", and "whoever" is the subject of "is chosen". "Whom" cannot be a subject. "Anyone" would need "who" after it, and "those" would need "who are".'
      vi: 'Cả mệnh đề làm tân ngữ của "to", trong đó "whoever" (bất cứ ai) là chủ ngữ của "is chosen". "Whom" không làm chủ ngữ. "Anyone" cần thêm "who", còn "those" cần "who are".'
  - id: p5-05-10
    prompt: Mr. Dietrich has been a regular ____ to the magazine's travel section for over a decade.
    options: [contribution, contribute, contributed, contributor]
    answer: D
    skill: noun-slots
    difficulty: medium
    explanation:
      en: 'Mr. Dietrich is a person, so the noun is "contributor". A "contribution" is the piece that he writes, and "contribute" and "contributed" are verb forms.'
      vi: 'Ông Dietrich là người nên cần danh từ chỉ người "contributor" (cộng tác viên). "Contribution" là bài viết hay sự đóng góp, còn "contribute" và "contributed" là động từ.'
