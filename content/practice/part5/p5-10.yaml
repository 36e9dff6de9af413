questions:
  - id: p5-10-01
    prompt: The hiring committee expects to make a final ____ by the end of the week.
    options: [decide, decisive, decided, decision]
    answer: D
    skill: noun-slots
    difficulty: easy
    explanation:
      en: '"A final" must be followed by a noun: "decision". "Decide" and "decided" are verb forms, and "decisive" is an adjective.'
      vi: 'Sau "a final" cần danh từ: "make a decision" là ra quyết định. "Decide" và "decided" là động từ, còn "decisive" là tính từ.'
  - id: p5-10-02
    prompt: The Evergreen Language Center offers classes for both beginners ____ advanced learners throughout the year.
    options: [or, and, also, so]
    answer: B
    skill: paired-conjunctions
    difficulty: easy
    explanation:
      en: '"Both" pairs only with "and". "Or" goes with "either", "also" belongs to "not only ... but also", and "so" introduces a result.'
      vi: '"Both ... and" nghĩa là cả ... lẫn. "Or" đi với "either", "also" nằm trong "not only ... but also", còn "so" chỉ kết quả.'
  - id: p5-10-03
    prompt: Students who show an identification card receive a 10 percent ____ on all books.
    options: [distance, disease, discount, discussion]
    answer: C
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'A "10 percent discount" is a cut in price. "Distance" is how far away something is, a "disease" is an illness, and a "discussion" is a talk.'
      vi: '"A 10 percent discount" là giảm giá 10%. "Distance" là khoảng cách, "disease" là bệnh, còn "discussion" là cuộc thảo luận.'
  - id: p5-10-04
    prompt: Damaged goods must be reported to the seller ____ fourteen days of delivery.
    options: [within, by, since, until]
    answer: A
    skill: time-prepositions
    difficulty: medium
    explanation:
      en: '"Within fourteen days of delivery" means before that period ends. "By", "since" and "until" need a point in time, not a length of time.'
      vi: '"Within fourteen days of delivery" là trong vòng 14 ngày kể từ khi giao hàng. "By", "since" và "until" cần một mốc chứ không phải khoảng thời gian.'
  - id: p5-10-05
    prompt: The ____ appointed director of finance will meet with each team leader this month.
    options: [new, newer, newly, newness]
    answer: C
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: 'The blank modifies the participle "appointed", so it is the adverb "newly". The adjectives "new" and "newer" and the noun "newness" cannot say when the appointment happened.'
      vi: 'Chỗ trống bổ nghĩa cho phân từ "appointed" nên cần trạng từ: "newly appointed" (mới được bổ nhiệm). Tính từ "new", "newer" và danh từ "newness" không bổ nghĩa cho phân từ.'
  - id: p5-10-06
    prompt: The auditors asked Mr. Desai to explain a ____ between the bank statement and the company's own records.
    options: [deficiency, discrepancy, disruption, deduction]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'A "discrepancy between" two records is a difference where they should agree. A "deficiency" is a lack, a "disruption" an interruption, and a "deduction" an amount taken off; none compares two documents.'
      vi: '"Discrepancy between" là sự chênh lệch giữa hai số liệu lẽ ra phải khớp. "Deficiency" (thiếu hụt), "disruption" (gián đoạn) và "deduction" (khấu trừ) không dùng để đối chiếu hai tài liệu.'
  - id: p5-10-07
    prompt: The invoice ____ last Monday, but a computer error kept it from going out.
    options: [must be mailed, should have mailed, will have been mailed, should have been mailed]
    answer: D
    skill: perfect-modals
    difficulty: medium
    explanation:
      en: '"Should have been mailed" describes what was expected but did not happen. "Should have mailed" is active, and "must be mailed" and "will have been mailed" do not fit a past event that failed to occur.'
      vi: '"Should have been mailed" là lẽ ra đã phải được gửi nhưng chưa gửi. "Should have mailed" là chủ động, còn "must be mailed" và "will have been mailed" không diễn tả việc đã không xảy ra trong quá khứ.'
  - id: p5-10-08
    prompt: Ms. Egan comes ____ recommended by her former employer, who praised her attention to detail.
    options: [highly, largely, deeply, hardly]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: '"Highly recommended" is the set phrase for strong praise. "Largely" means mostly, "deeply" goes with feelings, and "hardly" (almost not) contradicts the praise.'
      vi: '"Highly recommended" là được đánh giá rất cao. "Largely" là phần lớn, "deeply" đi với cảm xúc, còn "hardly" (hầu như không) trái với lời khen.'
  - id: p5-10-09
    prompt: Dynacrest Labs interviewed forty applicants, only a handful of ____ had any experience in clinical research.
    options: [them, who, whom, those]
    answer: C
    skill: relative-pronouns
    difficulty: hard
    explanation:
      en: 'Two clauses joined by a comma need a relative pronoun, and after "of" it is "whom". "Who" cannot follow the preposition, and "them" and "those" cannot join clauses.'
      vi: 'Hai mệnh đề chỉ cách nhau dấu phẩy nên cần đại từ quan hệ, và sau "of" phải là "whom". "Who" không đứng sau giới từ, còn "them" và "those" không nối được mệnh đề.'
  - id: p5-10-10
    prompt: Any disputes that ____ from the interpretation of this agreement will be settled by an independent mediator.
    options: [are arisen, arising, have been arisen, arise]
    answer: D
    skill: active-or-passive
    difficulty: hard
    explanation:
      en: '"Arise" takes no object, so it has no passive: disputes simply "arise". That rules out "are arisen" and "have been arisen", and "arising" would fit only without "that".'
      vi: '"Arise" (phát sinh) là nội động từ nên không có bị động; vì vậy "are arisen" và "have been arisen" đều sai. "Arising" chỉ đúng nếu bỏ "that".'
