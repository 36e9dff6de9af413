questions:
  - id: pl1-p5-01
    prompt: Ms. Abbott asked the courier to leave the package on ____ desk before noon.
    options: [she, hers, her, herself]
    answer: C
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: >-
        The noun "desk" needs the possessive adjective "her" before it. "She" is a subject, "hers" stands alone without a noun, and "herself" is reflexive.
      vi: >-
        Trước danh từ "desk" cần tính từ sở hữu "her". "She" làm chủ ngữ, "hers" đứng một mình không kèm danh từ, còn "herself" là đại từ phản thân.
  - id: pl1-p5-02
    prompt: The Brookfield Library will open its new reading room ____ Monday, April 14.
    options: ['on', at, in, to]
    answer: A
    skill: time-prepositions
    difficulty: easy
    explanation:
      en: >-
        Days and dates take "on". "At" goes with clock times, "in" goes with months or years alone, and "to" marks the end of a range that begins with "from".
      vi: >-
        Thứ và ngày cụ thể đi với "on". "At" dùng cho giờ, "in" dùng khi chỉ có tháng hoặc năm, còn "to" chỉ điểm cuối trong cụm "from ... to".
  - id: pl1-p5-03
    prompt: All dining tables at Corwin Furniture ____ by hand before they leave the workshop.
    options: [polish, are polishing, have polished, are polished]
    answer: D
    skill: active-or-passive
    difficulty: medium
    explanation:
      en: >-
        The tables receive the action, so the verb is passive: "are polished by hand". "Polish", "are polishing" and "have polished" are active, and would mean that the tables do the work.
      vi: >-
        Bàn là vật được đánh bóng nên phải dùng bị động: "are polished by hand". "Polish", "are polishing" và "have polished" đều là chủ động, hóa ra cái bàn tự làm việc đó.
  - id: pl1-p5-04
    prompt: Customers who wish to return a pair of shoes must show the original ____.
    options: [recipe, receipt, salary, menu]
    answer: B
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        A "receipt" proves a purchase, so stores ask for it with a return. A "recipe" tells how to cook something, a "salary" is an employee's pay, and a "menu" lists dishes.
      vi: >-
        Muốn trả hàng thì phải có "receipt" (hóa đơn mua hàng). "Recipe" viết gần giống nhưng là công thức nấu ăn; "salary" (tiền lương) và "menu" (thực đơn) không chứng minh được việc mua hàng.
  - id: pl1-p5-05
    prompt: ____ the strong winds, the morning ferry to Cape Arden arrived on schedule.
    options: [Although, In spite of, However, Even]
    answer: B
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: >-
        "The strong winds" is a noun phrase, so the contrast needs the preposition "In spite of". "Although" needs a clause with a verb. "However" and "Even" are adverbs and cannot link the phrase to the sentence.
      vi: >-
        "The strong winds" là cụm danh từ nên cần giới từ "In spite of" (bất chấp). "Although" cùng nghĩa nhưng phải đi với mệnh đề. "However" và "Even" là trạng từ, không nối được cụm danh từ này với câu.
  - id: pl1-p5-06
    prompt: ____ the auditors require further documents, Mr. Bhatt will provide them within two business days.
    options: [Whether, Had, Unless, Should]
    answer: D
    skill: inversion
    difficulty: hard
    explanation:
      en: >-
        "Should the auditors require" is the formal, inverted form of "If the auditors require". "Had" needs a past participle, and "Whether" needs "or not". "Unless" would mean that he provides the documents only when they are not wanted.
      vi: >-
        "Should the auditors require" là dạng đảo ngữ của "If the auditors require" (nếu kiểm toán viên cần). "Had" phải đi với quá khứ phân từ, "Whether" cần có "or not". "Unless" khiến câu vô lý: họ không cần thì ông ấy mới cung cấp.
  - id: pl1-p5-07
    prompt: To ____ growing demand for its sourdough bread, Amato Bakery has added a night shift.
    options: [meet, fill out, arrive, agree]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "Meet demand" means to supply as much as customers want. "Fill out" is used for forms. "Arrive" takes no object, and one cannot "agree" customer demand.
      vi: >-
        "Meet demand" là cụm cố định, nghĩa là đáp ứng nhu cầu. "Fill out" là điền biểu mẫu. "Arrive" (đến) không có tân ngữ, còn "agree" (đồng ý) không đi với "demand" theo nghĩa nhu cầu.
  - id: pl1-p5-08
    prompt: The updated billing software processes invoices ____ faster than the previous version did.
    options: [consider, considerable, considerably, consideration]
    answer: C
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: >-
        Only an adverb can strengthen the comparative "faster": "considerably faster". The adjective "considerable" needs a noun, "consider" is a verb, and "consideration" is a noun.
      vi: >-
        Để nhấn mạnh dạng so sánh "faster" cần trạng từ: "considerably faster" (nhanh hơn đáng kể). Tính từ "considerable" phải bổ nghĩa cho danh từ, "consider" là động từ, còn "consideration" là danh từ.
  - id: pl1-p5-09
    prompt: The garden center's planned expansion is ____ on approval from the city council.
    options: [imminent, contingent, subsequent, compliant]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        "Contingent on" means "depending on": the expansion can happen only with approval. "Subsequent" takes "to" and "compliant" takes "with". "Imminent" means about to happen and does not introduce a condition.
      vi: >-
        "Contingent on" nghĩa là "tùy thuộc vào": có được duyệt thì mới mở rộng. "Subsequent" (sau đó) đi với "to", "compliant" (tuân thủ) đi với "with". "Imminent" (sắp xảy ra) không dùng để nêu điều kiện.
  - id: pl1-p5-10
    prompt: Students at Avila Language School say that the new textbook is very ____.
    options: [help, helps, helpfully, helpful]
    answer: D
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: >-
        After "is very", an adjective describes the textbook: "helpful". "Help" is a verb or noun, "helps" is a verb, and the adverb "helpfully" cannot describe a noun.
      vi: >-
        Sau "is very" cần tính từ để mô tả cuốn giáo trình: "helpful" (hữu ích). "Help" là động từ hoặc danh từ, "helps" là động từ, còn trạng từ "helpfully" không mô tả danh từ.
  - id: pl1-p5-11
    prompt: The editor of Cargo Monthly has requested that every figure in the report ____ against its source.
    options: [be checked, to be checked, has checked, being checked]
    answer: A
    skill: subjunctive
    difficulty: hard
    explanation:
      en: >-
        After "request that", the verb takes its base form, here the passive "be checked". "To be checked" and "being checked" cannot be the main verb of a "that" clause. "Has checked" is active, but figures do not check anything.
      vi: >-
        Sau "request that", động từ ở dạng nguyên mẫu (thức giả định), ở đây là bị động "be checked". "To be checked" và "being checked" không làm được động từ chính của mệnh đề "that". "Has checked" là chủ động, trong khi số liệu phải được kiểm tra.
