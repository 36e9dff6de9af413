title: { en: 'Conjunction or Preposition?', vi: 'Liên từ hay giới từ?' }
theory:
  - id: conjunction-or-preposition-t1
    prompt: Which words can follow "because of"?
    options: [it rained heavily, the rain was heavy, was raining, the heavy rain]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Because of" is a preposition, so it takes a noun phrase: "the heavy rain". "It rained heavily" and "the rain was heavy" are clauses and follow "because". "Was raining" is a verb with no subject.
      vi: >-
        "Because of" là giới từ nên đi với cụm danh từ: "the heavy rain". "It rained heavily" và "the rain was heavy" là mệnh đề, phải đi với "because". "Was raining" là động từ không có chủ ngữ.
  - id: conjunction-or-preposition-t2
    prompt: Which word is followed by a subject and a verb?
    options: [although, despite, during, in spite of]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Although" is a conjunction and introduces a clause: "although it was late". "Despite", "in spite of" and "during" are prepositions and take a noun phrase.
      vi: >-
        "Although" là liên từ nên theo sau là mệnh đề có chủ ngữ và động từ: "although it was late". "Despite", "in spite of" và "during" là giới từ, đi với cụm danh từ.
  - id: conjunction-or-preposition-t3
    prompt: Which preposition has the same time meaning as the conjunction "while"?
    options: [during, due to, until, except for]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "While we were meeting" and "during the meeting" both place something inside a period. "Due to" gives a reason, "until" gives an end point, and "except for" leaves something out.
      vi: >-
        "While we were meeting" và "during the meeting" đều nghĩa là "trong lúc họp". "Due to" (do) nêu lý do, "until" (cho đến) nêu điểm kết thúc, còn "except for" nghĩa là "ngoại trừ".
  - id: conjunction-or-preposition-t4
    prompt: Which word can be both a conjunction and a preposition?
    options: [unless, despite, whereas, before]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        We can say both "before lunch" and "before we eat". "Unless" and "whereas" are conjunctions only, and "despite" is only a preposition.
      vi: >-
        Ta nói được cả "before lunch" (với danh từ) lẫn "before we eat" (với mệnh đề). "Unless" và "whereas" chỉ là liên từ, còn "despite" chỉ là giới từ.
  - id: conjunction-or-preposition-t5
    prompt: Which opening correctly completes "____, we bought it"?
    options: [Despite it was old, Despite the fact that it was old, Despite of the fact that it was old, In spite that it was old]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "The fact" gives "despite" the noun that it needs, and a "that" clause can then follow. "Despite it was old" puts a clause straight after a preposition. "Despite of" has an extra "of", while "In spite that" lacks "of the fact".
      vi: >-
        "The fact" là danh từ mà "despite" cần, sau đó mới nối được mệnh đề "that". "Despite it was old" đặt mệnh đề ngay sau giới từ. "Despite of" thừa "of", còn "In spite that" lại thiếu "of the fact".
practice:
  - id: conjunction-or-preposition-p01
    prompt: The outdoor concert was moved to the town hall ____ the strong winds.
    options: [because, even though, because of, while]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "The strong winds" is a noun phrase that gives a reason, so it takes the preposition "because of". "Because", "even though" and "while" are conjunctions and need a subject and a verb.
      vi: >-
        "The strong winds" (gió mạnh) là cụm danh từ nêu lý do, nên dùng giới từ "because of". "Because", "even though" và "while" là liên từ, cần có chủ ngữ và động từ theo sau.
  - id: conjunction-or-preposition-p02
    prompt: ____ the restaurant opened only a month ago, it is already fully booked most evenings.
    options: [Despite, In spite of, Due to, Although]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "The restaurant opened" is a clause, so it needs the conjunction "Although". "Despite" and "In spite of" have the right meaning but take a noun, and "Due to" is a preposition of reason.
      vi: >-
        "The restaurant opened" là mệnh đề nên cần liên từ "Although" (mặc dù). "Despite" và "In spite of" đúng nghĩa nhưng đi với danh từ, còn "Due to" là giới từ chỉ lý do.
  - id: conjunction-or-preposition-p03
    prompt: Audience members are asked not to take photographs ____ the dance performance this evening.
    options: [while, during, when, as soon as]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "The dance performance" is a noun phrase with no verb, so the preposition "during" is right. "While" has the same meaning but needs a clause, as do "when" and "as soon as".
      vi: >-
        "The dance performance" là cụm danh từ, không có động từ, nên dùng giới từ "during". "While" cùng nghĩa "trong lúc" nhưng cần mệnh đề; "when" và "as soon as" cũng vậy.
  - id: conjunction-or-preposition-p04
    prompt: ____ a sharp rise in fuel costs, Norvale Airlines has managed to keep its fares unchanged.
    options: [Even though, Owing to, Despite, Whereas]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "A sharp rise in fuel costs" is a noun phrase, and unchanged fares are surprising after it, so "Despite" fits. "Owing to" takes a noun too, but higher costs do not keep fares down. "Even though" and "Whereas" need a clause.
      vi: >-
        "A sharp rise in fuel costs" là cụm danh từ, và nhiên liệu tăng giá mà vé không tăng là ý tương phản, nên chọn "Despite". "Owing to" (do) cũng đi với danh từ nhưng sai nghĩa. "Even though" và "Whereas" cần mệnh đề.
  - id: conjunction-or-preposition-p05
    prompt: The store cannot give refunds ____ the customer presents the original receipt at the counter.
    options: [without, unless, except for, in case of]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "The customer presents" is a clause, so it needs the conjunction "unless", meaning "if not". "Without" and "except for" are close in meaning but are prepositions, and so is "in case of".
      vi: >-
        "The customer presents" là mệnh đề nên cần liên từ "unless" (trừ khi). "Without" và "except for" gần nghĩa nhưng là giới từ; "in case of" (trong trường hợp) cũng là giới từ.
  - id: conjunction-or-preposition-p06
    prompt: Please label every box clearly ____ the movers can put it in the correct office.
    options: [so that, in order to, because of, as if]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        A clause of purpose, "the movers can put it", takes "so that". "In order to" also shows purpose but needs a base verb. "Because of" needs a noun, and "as if" makes an imaginary comparison.
      vi: >-
        "The movers can put it" là mệnh đề chỉ mục đích nên dùng "so that" (để). "In order to" cũng chỉ mục đích nhưng đi với động từ nguyên mẫu. "Because of" cần danh từ, còn "as if" nghĩa là "như thể".
  - id: conjunction-or-preposition-p07
    prompt: ____ a power failure, the hospital's backup generators will start automatically within ten seconds.
    options: [In the event that, Provided that, In the event of, As long as]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "A power failure" is only a noun phrase, so it takes the preposition "In the event of". "In the event that", "Provided that" and "As long as" also state conditions, but each needs a subject and a verb.
      vi: >-
        "A power failure" (sự cố mất điện) chỉ là cụm danh từ nên dùng giới từ "In the event of" (trong trường hợp). "In the event that", "Provided that" và "As long as" cũng nêu điều kiện nhưng phải đi với mệnh đề.
  - id: conjunction-or-preposition-p08
    prompt: ____ the large number of applications received this year, the selection process will take longer than usual.
    options: [Because, Given, Now that, In spite of]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Received" only describes "applications", so there is no clause, and the preposition "Given" (considering) is right. "Because" and "Now that" need a full verb. "In spite of" takes a noun, but many applications are the reason for the delay, not a contrast to it.
      vi: >-
        "Received" chỉ bổ nghĩa cho "applications" (hồ sơ nhận được) chứ không phải động từ chính, nên cần giới từ "Given" (xét đến, do). "Because" và "Now that" cần mệnh đề. "In spite of" đi với danh từ nhưng sai nghĩa, vì nhiều hồ sơ là lý do khiến việc xét kéo dài.
  - id: conjunction-or-preposition-p09
    prompt: Tenants may repaint their apartments ____ the building owners approve the choice of color beforehand.
    options: [depending on, regarding, provided, according to]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "The building owners approve" is a clause, and "provided" is a conjunction meaning "if", even without "that". "Depending on" suggests a condition but is a preposition, like "regarding" and "according to".
      vi: >-
        "The building owners approve" là mệnh đề, và "provided" là liên từ nghĩa là "miễn là", kể cả khi lược "that". "Depending on" (tùy vào) nghe hợp nghĩa nhưng là giới từ, giống "regarding" (về) và "according to" (theo).
  - id: conjunction-or-preposition-p10
    prompt: ____ the talks held in Geneva last week, the two manufacturers signed a five-year supply agreement.
    options: [Once, As soon as, Afterward, Following]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Held in Geneva" means "that were held" and only describes "the talks", so this noun phrase needs the preposition "Following" (after). "Once" and "As soon as" need a clause, and "Afterward" is an adverb that takes no object.
      vi: >-
        "Held in Geneva" là dạng rút gọn của "that were held", chỉ bổ nghĩa cho "the talks" (cuộc đàm phán). Cả cụm là danh từ nên cần giới từ "Following" (sau). "Once" và "As soon as" cần mệnh đề, còn "Afterward" là trạng từ, không có tân ngữ.
