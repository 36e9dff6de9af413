questions:
  - id: p5-99-01
    prompt: Tenants ____ leases expire in June should contact the rental office by the end of this month.
    options: [who, whose, their, which]
    answer: B
    skill: relative-pronouns
    difficulty: medium
    explanation:
      en: >-
        The leases belong to the tenants, and the sentence has two verbs ("expire", "should contact") to join, so it needs the possessive relative "whose". "Their" shows possession but cannot join clauses. "Who" cannot stand before the noun "leases", and "which" does not refer to people.
      vi: >-
        "Leases" (hợp đồng thuê) là của "tenants", và câu có hai động từ ("expire", "should contact") cần được nối, nên phải dùng đại từ quan hệ sở hữu "whose". "Their" chỉ sở hữu nhưng không nối được mệnh đề. "Who" không đứng trước danh từ "leases", còn "which" không dùng cho người.
