questions:
  - id: p5-12-01
    prompt: As office manager, Ms. Dempsey is responsible ____ ordering supplies and scheduling repairs.
    options: [of, at, for, with]
    answer: C
    skill: dependent-prepositions
    difficulty: easy
    explanation:
      en: 'A person is "responsible for" a duty. "Of", "at" and "with" do not link "responsible" to a task.'
      vi: '"Be responsible for" là chịu trách nhiệm về việc gì. "Of", "at" và "with" không nối "responsible" với một nhiệm vụ.'
  - id: p5-12-02
    prompt: The bakery uses only fresh ____, such as local eggs and butter, in its cakes.
    options: [ingredients, instruments, appliances, documents]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'Eggs and butter are "ingredients". "Instruments" are tools, "appliances" are household machines, and "documents" are papers.'
      vi: 'Trứng và bơ là "ingredients" (nguyên liệu). "Instruments" là dụng cụ, "appliances" là đồ điện gia dụng, còn "documents" là tài liệu.'
  - id: p5-12-03
    prompt: A driver from Eagle Point Limousine ____ you at your hotel at seven tomorrow morning.
    options: [met, has met, meeting, will meet]
    answer: D
    skill: future-forms
    difficulty: easy
    explanation:
      en: '"Tomorrow morning" calls for the future, "will meet". "Met" and "has met" describe what has already happened, and "meeting" cannot be a main verb alone.'
      vi: '"Tomorrow morning" chỉ tương lai nên dùng "will meet". "Met" và "has met" nói việc đã xảy ra, còn "meeting" không tự làm động từ chính.'
  - id: p5-12-04
    prompt: New technicians should familiarize ____ with the laboratory's safety procedures before handling any chemicals.
    options: [they, themselves, their, theirs]
    answer: B
    skill: reflexive-pronouns
    difficulty: medium
    explanation:
      en: 'The technicians are both subject and object, so they "familiarize themselves with" the procedures. "They" is a subject form, "their" needs a noun, and "theirs" refers to a possession.'
      vi: 'Chủ ngữ và tân ngữ cùng là kỹ thuật viên: "familiarize themselves with" (tự làm quen với). "They" là dạng chủ ngữ, "their" cần danh từ, còn "theirs" chỉ vật sở hữu.'
  - id: p5-12-05
    prompt: Delmar Resorts will ____ a survey next month to learn what guests think of its new menus.
    options: [behave, contain, conduct, persuade]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'To "conduct a survey" is to carry it out. "Behave" takes no such object, "contain" means have inside, and you "persuade" a person.'
      vi: '"Conduct a survey" là tiến hành khảo sát. "Behave" (cư xử) không có tân ngữ như vậy, "contain" là chứa, còn "persuade" (thuyết phục) đi với người.'
  - id: p5-12-06
    prompt: Your subscription will renew ____ each January unless you cancel it in writing.
    options: [automatic, automate, automation, automatically]
    answer: D
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: '"Renew" needs no object here, so the adverb "automatically" says how it happens. A subscription cannot renew "automation"; "automatic" is an adjective and "automate" a verb.'
      vi: '"Renew" ở đây không cần tân ngữ nên chọn trạng từ "automatically" (tự động). Danh từ "automation" làm tân ngữ thì vô nghĩa, "automatic" là tính từ, còn "automate" là động từ.'
  - id: p5-12-07
    prompt: The more precisely a client describes a problem, the ____ our engineers can resolve it.
    options: [more readily, most readily, readier, more ready]
    answer: A
    skill: comparatives
    difficulty: hard
    explanation:
      en: '"The more ..., the ..." needs a second comparative, and it modifies "resolve", so it is the adverb "more readily". "Readier" and "more ready" are adjectives, and "most readily" is a superlative.'
      vi: 'Cấu trúc "càng ... càng" cần dạng so sánh hơn, và từ này bổ nghĩa cho "resolve" nên là trạng từ "more readily" (dễ dàng hơn). "Readier", "more ready" là tính từ, còn "most readily" là so sánh nhất.'
  - id: p5-12-08
    prompt: The successful candidate will be offered a salary ____ with his or her qualifications and experience.
    options: [equivalent, commensurate, simultaneous, affiliated]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'Pay "commensurate with" experience is in proportion to it. "Equivalent" takes "to", "simultaneous" means at the same time, and "affiliated with" links organizations.'
      vi: '"Commensurate with" là tương xứng với, rất hay gặp trong tin tuyển dụng. "Equivalent" đi với "to", "simultaneous" là đồng thời, còn "affiliated with" là liên kết với một tổ chức.'
  - id: p5-12-09
    prompt: Passengers are asked to be ____ of others by keeping phone calls short and quiet.
    options: [considerable, considerably, considerate, consideration]
    answer: C
    skill: adjective-slots
    difficulty: medium
    explanation:
      en: '"Be considerate of" means to think of other people''s comfort. The other adjective, "considerable", means large. "Considerably" is an adverb and "consideration" a noun.'
      vi: '"Be considerate of" là biết nghĩ cho người khác. "Considerable" cũng là tính từ nhưng nghĩa là đáng kể. "Considerably" là trạng từ, còn "consideration" là danh từ.'
  - id: p5-12-10
    prompt: Over the next two years, Ekberg Appliances will ____ its gas ovens until only electric models remain.
    options: [opt out, run out, back out, phase out]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'To "phase out" a product is to withdraw it gradually. "Opt out" (choose not to join), "run out" (have none left) and "back out" (break a promise) all need "of" before an object.'
      vi: '"Phase out" là loại bỏ dần một sản phẩm. "Opt out" (chọn không tham gia), "run out" (hết) và "back out" (rút lời) đều cần "of" trước tân ngữ.'
