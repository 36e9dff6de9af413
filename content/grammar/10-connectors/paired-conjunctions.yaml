title: { en: Simple and Paired Conjunctions, vi: Liên từ đơn và cặp liên từ }
theory:
  - id: paired-conjunctions-t1
    prompt: Which word is the partner of "neither"?
    options: [or, and, but, nor]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The pair is "neither ... nor". "Or" is the partner of "either", "and" of "both", and "but" of "not only".
      vi: >-
        Cặp đúng là "neither ... nor" (không... cũng không). "Or" đi với "either", "and" đi với "both", còn "but" đi với "not only".
  - id: paired-conjunctions-t2
    prompt: Which conjunction introduces a result?
    options: [so, but, or, yet]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "So" introduces a result: "It rained, so we stayed in". "But" and "yet" introduce a contrast, and "or" introduces a choice.
      vi: >-
        "So" (nên) dẫn ra kết quả: "It rained, so we stayed in". "But" và "yet" (nhưng) chỉ sự tương phản, còn "or" (hoặc) nêu lựa chọn.
  - id: paired-conjunctions-t3
    prompt: A sign says "We accept neither checks nor credit cards". What does it mean?
    options: [Only checks are accepted., Checks and cards are both refused., Only cards are accepted., Checks and cards are both accepted.]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Neither ... nor" makes both items negative, so checks and cards "are both refused". "Only checks" and "Only cards" each still allow one of the two, and "both accepted" would be "We accept both checks and credit cards".
      vi: >-
        "Neither ... nor" phủ định cả hai, nên séc lẫn thẻ đều bị từ chối ("both refused"). "Only checks" và "Only cards" nghĩa là vẫn nhận một trong hai, còn "both accepted" (nhận cả hai) là nghĩa của "both ... and".
  - id: paired-conjunctions-t4
    prompt: Which word completes "The course is both practical and ____"?
    options: [enjoyably, enjoyment, enjoyable, enjoy]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The two halves of a pair must have the same form. "Practical" is an adjective, so its partner is "enjoyable". "Enjoyably" is an adverb, "enjoyment" a noun and "enjoy" a verb.
      vi: >-
        Hai vế của cặp liên từ phải cùng loại từ. "Practical" là tính từ nên vế sau cũng là tính từ: "enjoyable" (thú vị). "Enjoyably" là trạng từ, "enjoyment" là danh từ, còn "enjoy" là động từ.
  - id: paired-conjunctions-t5
    prompt: Which sentence has the same kind of phrase after both halves of the pair?
    options: [We not only sell tea but also coffee., We sell not only tea but also deliver coffee., We sell not only tea but also coffee., Not only we sell tea but also coffee.]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Not only tea but also coffee" joins two nouns. "Not only sell tea but also coffee" joins a verb phrase to a noun, "not only tea but also deliver coffee" joins a noun to a verb phrase, and "Not only we sell tea" pairs a clause with a noun.
      vi: >-
        "Not only tea but also coffee" nối hai danh từ nên cân xứng. "Not only sell tea but also coffee" nối cụm động từ với danh từ, "not only tea but also deliver coffee" nối danh từ với cụm động từ, còn "Not only we sell tea" ghép cả mệnh đề với một danh từ.
practice:
  - id: paired-conjunctions-p01
    prompt: The Calloway Center offers both indoor ____ outdoor spaces for weddings and company events.
    options: [and, or, nor, but]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Both" is always completed by "and": "both indoor and outdoor". "Or" goes with "either", "nor" with "neither", and "but" with "not only".
      vi: >-
        "Both" luôn đi cùng "and": "both indoor and outdoor" (cả trong nhà lẫn ngoài trời). "Or" đi với "either", "nor" đi với "neither", còn "but" đi với "not only".
  - id: paired-conjunctions-p02
    prompt: Concert tickets can be collected ____ at the box office or at the information desk.
    options: [neither, both, not only, either]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The "or" later in the sentence calls for "either". "Neither" would need "nor", "both" would need "and", and "not only" would need "but also".
      vi: >-
        Phía sau có "or" nên chọn "either" (hoặc... hoặc). "Neither" cần "nor", "both" cần "and", còn "not only" cần "but also".
  - id: paired-conjunctions-p03
    prompt: Ms. Jovanovic wanted to take the morning flight, ____ all of the seats were already sold.
    options: [or, but, nor, both]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        What she "wanted" contrasts with the seats being "sold", so the link is "but". "Or" offers a choice, "nor" continues a negative statement, and "both" cannot join two clauses.
      vi: >-
        Điều cô ấy muốn ("wanted") trái với thực tế là vé đã bán hết, nên dùng "but". "Or" nêu lựa chọn, "nor" chỉ nối tiếp một ý phủ định, còn "both" không nối được hai mệnh đề.
  - id: paired-conjunctions-p04
    prompt: The new scheduling system has not only reduced overtime but also ____ communication between shifts.
    options: [improving, improvement, improved, to improve]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The verbs after "not only" and "but also" share "has", so "improved" must match "reduced". "Improving" and "to improve" cannot follow "has" in the same way, and "improvement" is a noun.
      vi: >-
        Hai động từ sau "not only" và "but also" dùng chung trợ động từ "has", nên "improved" phải cùng dạng V3 với "reduced". "Improving" và "to improve" không song song với "reduced", còn "improvement" là danh từ.
  - id: paired-conjunctions-p05
    prompt: The printer on the second floor is out of toner, ____ please use the one in the mail room.
    options: [yet, so, nor, either]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The request is the result of the printer being "out of toner", so "so" fits. "Yet" would signal a contrast, "nor" needs a negative clause before it, and "either" needs a following "or".
      vi: >-
        Lời đề nghị là hệ quả của việc máy in hết mực ("out of toner"), nên dùng "so". "Yet" chỉ sự tương phản, "nor" cần một mệnh đề phủ định đứng trước, còn "either" cần "or" theo sau.
  - id: paired-conjunctions-p06
    prompt: The membership fee covers use of the swimming pool ____ all group fitness classes.
    options: [as well as, as well, in addition, also]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        Two noun phrases must be joined, and "as well as" works like "and". "As well" and "also" are adverbs that cannot join them, and "in addition" would need "to".
      vi: >-
        Cần nối hai cụm danh từ, và "as well as" (cũng như) có tác dụng như "and". "As well" và "also" là trạng từ nên không nối được, còn "in addition" thì thiếu "to".
  - id: paired-conjunctions-p07
    prompt: Please return the rental car by noon on Sunday, ____ you will be charged for an extra day.
    options: [so, nor, both, or]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Or" after a request warns of what happens if you do not follow it. "So" would make the charge the result of returning the car on time. "Nor" needs a negative before it, and "both" cannot join clauses.
      vi: >-
        "Or" đứng sau lời yêu cầu mang nghĩa "nếu không thì". "So" lại biến khoản phí thành kết quả của việc trả xe đúng hạn. "Nor" cần ý phủ định đứng trước, còn "both" không nối được hai mệnh đề.
  - id: paired-conjunctions-p08
    prompt: The Verano suitcase is made from a lightweight ____ remarkably strong material developed for aircraft.
    options: [despite, yet, whereas, nor]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Yet" can join two adjectives that contrast: "lightweight yet remarkably strong". "Despite" is a preposition and "whereas" joins full clauses, so neither can link adjectives before a noun. "Nor" would need "neither".
      vi: >-
        "Yet" nối được hai tính từ tương phản: "lightweight yet remarkably strong" (nhẹ mà rất bền). "Despite" là giới từ, "whereas" nối hai mệnh đề, nên cả hai không nối được tính từ đứng trước danh từ. "Nor" thì cần "neither".
  - id: paired-conjunctions-p09
    prompt: The warranty does not cover water damage, ____ does it apply to items bought secondhand.
    options: [or, either, nor, not]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        A second negative statement with reversed word order, "does it apply", is introduced by "nor". "Or" does not reverse the subject and verb, "either" with this meaning goes at the end of a clause, and "not" cannot join clauses.
      vi: >-
        Vế sau nối tiếp ý phủ định và có đảo ngữ "does it apply", nên phải dùng "nor" (và cũng không). "Or" không kéo theo đảo ngữ, "either" với nghĩa "cũng không" phải đứng cuối mệnh đề, còn "not" không nối được hai mệnh đề.
  - id: paired-conjunctions-p10
    prompt: ____ you are furnishing a home office or an entire building, Dunmore Interiors can work within your budget.
    options: [Whether, Either, Both, Not only]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Whether ... or" means that it does not matter which, and it attaches the opening clause to the main one. "Either" also pairs with "or" but cannot make a dependent clause. "Both" needs "and", and "Not only" needs "but also".
      vi: >-
        "Whether ... or" nghĩa là "dù... hay..." và gắn được mệnh đề đầu vào mệnh đề chính. "Either" cũng đi với "or" nhưng không tạo được mệnh đề phụ. "Both" cần "and", còn "Not only" cần "but also".
