questions:
  - id: p5-01-01
    prompt: Ms. Delgado will share ____ ideas for the spring catalog at tomorrow's staff meeting.
    options: [she, her, hers, herself]
    answer: B
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: 'The noun "ideas" needs the possessive "her" before it. "She" is a subject, "hers" stands without a noun, and "herself" cannot show possession.'
      vi: 'Trước danh từ "ideas" cần tính từ sở hữu "her". "She" làm chủ ngữ, "hers" đứng một mình không kèm danh từ, còn "herself" không chỉ sở hữu.'
  - id: p5-01-02
    prompt: Customers must show a ____ as proof of purchase when returning any item to the store.
    options: [recipe, salary, menu, receipt]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'A "receipt" is "proof of purchase". A "recipe" tells how to cook a dish, a "salary" is pay, and a "menu" lists food.'
      vi: '"Receipt" (biên lai) chính là "proof of purchase" (bằng chứng mua hàng). "Recipe" là công thức nấu ăn, "salary" là lương, còn "menu" là thực đơn.'
  - id: p5-01-03
    prompt: The ____ of the new parking garage on Elm Street will take about eight months.
    options: [construction, construct, constructive, constructed]
    answer: A
    skill: noun-slots
    difficulty: easy
    explanation:
      en: 'Between "The" and "of" goes a noun naming the work: "construction". "Construct" in the sense of building is a verb, "constructed" is its past form, and "constructive" is an adjective.'
      vi: 'Giữa "The" và "of" cần danh từ "construction" (việc xây dựng). "Construct" với nghĩa xây là động từ, "constructed" là dạng quá khứ, còn "constructive" là tính từ.'
  - id: p5-01-04
    prompt: ____ the heavy rain, the outdoor craft market attracted more visitors than it did last year.
    options: [Although, However, Despite, Even]
    answer: C
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: '"The heavy rain" is a noun phrase, so the contrast needs the preposition "Despite". "Although" needs a clause, and the adverbs "However" and "Even" cannot link a noun phrase to the sentence.'
      vi: '"The heavy rain" là cụm danh từ nên cần giới từ "Despite" (mặc dù). "Although" phải đi với mệnh đề, còn "However" và "Even" là trạng từ, không nối được cụm danh từ vào câu.'
  - id: p5-01-05
    prompt: Dunmore Printing hired two temporary workers in order to ____ the deadline for a large order.
    options: [meet, attend, arrive, fill]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'To "meet a deadline" is to finish on time. You "attend" an event and "fill" an order, not a deadline, and "arrive" takes no object.'
      vi: '"Meet the deadline" là cụm cố định, nghĩa là kịp hạn. "Attend" đi với sự kiện, "fill" đi với đơn hàng chứ không đi với thời hạn, còn "arrive" không có tân ngữ.'
  - id: p5-01-06
    prompt: All elevators in the Eastgate Tower are ____ inspected by an independent safety engineer.
    options: [routine, routines, routinely, routing]
    answer: C
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: 'Only an adverb fits inside the passive "are ... inspected": "routinely". "Routine" is a noun or adjective, "routines" a plural noun, and "routing" a form of the verb "route".'
      vi: 'Xen giữa cụm bị động "are ... inspected" phải là trạng từ "routinely" (định kỳ). "Routine" là danh từ hoặc tính từ, "routines" là danh từ số nhiều, còn "routing" là V-ing của "route".'
  - id: p5-01-07
    prompt: To be considered for the scholarship, applications must reach our office ____ noon on March 15.
    options: [until, by, within, during]
    answer: B
    skill: time-prepositions
    difficulty: medium
    explanation:
      en: '"By" sets the deadline for a single action such as "reach". "Until" suits an action that continues, while "within" and "during" need a period, not a point like "noon".'
      vi: '"By" (chậm nhất là) nêu hạn chót cho hành động xảy ra một lần như "reach". "Until" dùng cho hành động kéo dài, còn "within" và "during" cần một khoảng thời gian chứ không phải mốc "noon".'
  - id: p5-01-08
    prompt: Unless otherwise ____ in the contract, all shipping costs are the responsibility of the buyer.
    options: [specifying, specifies, specification, specified]
    answer: D
    skill: reduced-clauses
    difficulty: hard
    explanation:
      en: 'The phrase shortens "unless it is otherwise specified", so it keeps the passive participle. "Specifying" would make the costs do the action, "specifies" needs a subject, and the noun "specification" cannot follow "unless otherwise".'
      vi: '"Unless otherwise specified" (trừ khi có quy định khác) rút gọn từ mệnh đề bị động nên dùng V3. "Specifying" mang nghĩa chủ động, "specifies" cần chủ ngữ, còn danh từ "specification" không đứng sau "unless otherwise".'
  - id: p5-01-09
    prompt: Mr. Ellis ____ the sales figures to the board when the fire alarm suddenly rang.
    options: [explains, has explained, was explaining, will explain]
    answer: C
    skill: past-tenses
    difficulty: medium
    explanation:
      en: 'An action in progress when the alarm "rang" takes the past continuous, "was explaining". "Explains", "has explained" and "will explain" cannot describe that past moment.'
      vi: 'Hành động đang diễn ra thì chuông reo ("rang") dùng quá khứ tiếp diễn "was explaining". "Explains", "has explained" và "will explain" đều không diễn tả được thời điểm quá khứ đó.'
  - id: p5-01-10
    prompt: The offer of employment is ____ on the candidate's passing a background check and a medical exam.
    options: [contingent, subject, pending, liable]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: '"Contingent on" means valid only if a condition is met. "Subject" has that meaning only with "to", "pending" takes its condition without "on", and "liable" goes with "for" or "to".'
      vi: '"Contingent on" nghĩa là tùy thuộc vào một điều kiện. "Subject" chỉ có nghĩa này khi đi với "to", "pending" (trong khi chờ) không kèm "on", còn "liable" đi với "for" hoặc "to".'
