title: { en: Subjects with Quantity Words, vi: Chủ ngữ có từ chỉ số lượng }
theory:
  - id: quantity-subjects-t1
    prompt: Which word goes with a singular noun and a singular verb?
    options: [many, several, both, every]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Every" is singular: "Every room has a desk". "Many", "several" and "both" take plural nouns and plural verbs.
      vi: >-
        "Every" đi với số ít: "Every room has a desk". "Many", "several" và "both" đi với danh từ và động từ số nhiều.
  - id: quantity-subjects-t2
    prompt: Which sentence uses "one of" correctly?
    options: [One of the car is new., One of the cars are new., One of the cars is new., One of the car are new.]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "One of" picks one from a group, so the noun is plural and the verb is singular: "cars is". "The car" is not a group, and "are" does not agree with "one".
      vi: >-
        "One of" là một trong nhiều, nên danh từ ở số nhiều còn động từ số ít: "cars is". "The car" không phải một nhóm, và "are" không hợp với "one".
  - id: quantity-subjects-t3
    prompt: Which subject takes a plural verb?
    options: [A number of guests, The number of guests, Each of the guests, Every guest]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "A number of guests" means several guests, so it is plural. "The number of" is one figure, and "each" and "every" take people one at a time.
      vi: >-
        "A number of guests" (một số khách) là số nhiều. "The number of" (số lượng) chỉ một con số, còn "each" và "every" xét từng người một nên là số ít.
  - id: quantity-subjects-t4
    prompt: A subject begins with "most of". What makes the verb singular or plural?
    options: [The word "most", The noun after "of", The object of the verb, The time phrase]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The noun after "of" decides: "most of the money is", but "most of the coins are". "Most" has no number of its own, and objects and time phrases never control agreement.
      vi: >-
        Danh từ sau "of" quyết định: "most of the money is" nhưng "most of the coins are". Bản thân "most" không phân biệt số ít hay số nhiều, và động từ cũng không chia số theo tân ngữ hay cụm thời gian.
  - id: quantity-subjects-t5
    prompt: Two subjects are joined by "either ... or". Which one does the verb agree with?
    options: [The one right after "either", The longer one, Both of them together, The one nearer the verb]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The nearer subject decides: "Either Tom or his assistants have the key". The subject after "either" is farther away, length does not matter, and only "and" adds two subjects together.
      vi: >-
        Động từ chia theo chủ ngữ gần nó hơn: "Either Tom or his assistants have the key". Chủ ngữ sau "either" ở xa hơn, độ dài không liên quan, và chỉ "and" mới gộp hai chủ ngữ lại.
practice:
  - id: quantity-subjects-p01
    prompt: Every visitor to the construction site ____ to wear a hard hat and safety boots.
    options: [need, needs, needing, are needing]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Every visitor" is singular, so use "needs". "Need" and "are needing" are plural, and "needing" cannot be the main verb.
      vi: >-
        "Every visitor" là số ít nên dùng "needs". "Need" và "are needing" là số nhiều, còn "needing" không làm động từ chính được.
  - id: quantity-subjects-p02
    prompt: Both of the candidates for the accounting position ____ excellent references from former employers.
    options: [has, having, to have, have]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Both" means two and is always plural: "have". "Has" is singular, and "having" and "to have" cannot be the main verb.
      vi: >-
        "Both" (cả hai) luôn là số nhiều nên chọn "have". "Has" là số ít, còn "having" và "to have" không làm động từ chính được.
  - id: quantity-subjects-p03
    prompt: One of the ticket machines at Elmridge Station ____ out of order this morning.
    options: [is, are, were, be]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The subject is "One", so use "is". "Are" and "were" wrongly agree with "machines", and "be" has no tense.
      vi: >-
        Chủ ngữ là "One" (một chiếc) nên dùng "is". "Are" và "were" là chia nhầm theo "machines", còn "be" chưa được chia.
  - id: quantity-subjects-p04
    prompt: The number of customers who pay with their phones ____ sharply over the past two years.
    options: [have risen, are rising, has risen, rise]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "The number of" names one figure, so the verb is the singular "has risen". "Have risen", "are rising" and "rise" are all plural.
      vi: >-
        "The number of" (số lượng) chỉ một con số nên dùng số ít "has risen". "Have risen", "are rising" và "rise" đều là số nhiều.
  - id: quantity-subjects-p05
    prompt: A number of residents ____ about the noise from the roadwork on Linden Street.
    options: [has complained, complains, is complaining, have complained]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "A number of residents" means several residents, so use the plural "have complained". "Has complained", "complains" and "is complaining" wrongly treat "a number" as one thing.
      vi: >-
        "A number of residents" (một số cư dân) là số nhiều nên dùng "have complained". "Has complained", "complains" và "is complaining" sai vì coi "a number" là số ít.
  - id: quantity-subjects-p06
    prompt: Most of the furniture in the guest rooms ____ made by local craftspeople.
    options: [were, was, are, have been]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        After "most of", the verb follows the uncountable "furniture", so use "was". "Were", "are" and "have been" wrongly agree with "rooms".
      vi: >-
        Sau "most of", động từ chia theo "furniture" (đồ nội thất), một danh từ không đếm được, nên dùng "was". "Were", "are" và "have been" là chia nhầm theo "rooms".
  - id: quantity-subjects-p07
    prompt: Neither the store manager nor her assistants ____ aware that the sale had been extended.
    options: [were, was, is, has been]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        With "neither ... nor", the verb agrees with the nearer subject, "assistants": "were". "Was", "is" and "has been" are singular and would suit only "manager".
      vi: >-
        Với "neither ... nor", động từ chia theo chủ ngữ gần hơn là "assistants", nên chọn "were". "Was", "is" và "has been" là số ít, chỉ hợp với "manager".
  - id: quantity-subjects-p08
    prompt: According to the editors, ____ of the research cited in the two articles was funded by private companies.
    options: [many, several, much, each]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Research" is uncountable and the verb is "was", so use "much". "Many" and "several" need a plural noun and verb. "Each" fits "was", but "each of" also needs a plural noun.
      vi: >-
        "Research" không đếm được và động từ là "was", nên dùng "much". "Many" và "several" cần danh từ và động từ số nhiều. "Each" hợp với "was", nhưng sau "each of" cũng phải là danh từ số nhiều.
  - id: quantity-subjects-p09
    prompt: Under the new policy, ____ of the regional offices that handle customer complaints submits a monthly report.
    options: [all, each, every, most]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The main verb is the singular "submits"; "handle" belongs to the "that" clause. So the subject is "each". "All" and "most" of the offices would take "submit", and "every" cannot come right before "of".
      vi: >-
        Động từ chính là "submits" số ít ("handle" thuộc mệnh đề "that"), nên chủ ngữ là "each". "All" và "most" ở đây phải đi với "submit", còn "every" không đứng ngay trước "of".
  - id: quantity-subjects-p10
    prompt: More than one reviewer of the restaurant's new dishes ____ that the portions are too small for the price.
    options: [have remarked, remark, has remarked, are remarking]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "More than one" is plural in meaning, but the verb agrees with the singular noun after it, "reviewer": "has remarked". "Have remarked", "remark" and "are remarking" are all plural.
      vi: >-
        "More than one" tuy mang nghĩa số nhiều nhưng động từ chia theo danh từ số ít đứng sau nó ("reviewer"), nên chọn "has remarked" (đã nhận xét). "Have remarked", "remark" và "are remarking" đều là số nhiều.
