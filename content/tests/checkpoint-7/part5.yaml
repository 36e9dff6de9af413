questions:
  - id: cp7-p5-01
    prompt: Sable Cabs asks passengers to rate the ____ of their driver after every ride.
    options: [polite, politely, politeness, politest]
    answer: C
    skill: noun-slots
    difficulty: easy
    explanation:
      en: >-
        Between "the" and "of", the object of "rate" must be a noun: "politeness". "Polite" is an adjective and "politely" an adverb. "The politest of" would need a group after it, not one driver.
      vi: >-
        Giữa "the" và "of" cần một danh từ làm tân ngữ của "rate": "politeness" (sự lịch sự). "Polite" là tính từ, "politely" là trạng từ. "The politest of" phải đi với một nhóm người, trong khi "driver" ở số ít.
  - id: cp7-p5-02
    prompt: Stonewell Water devotes nearly a third of its annual budget to ____ its older pumping stations.
    options: [modernizing, modernize, modernized, modernization]
    answer: A
    skill: gerunds
    difficulty: medium
    explanation:
      en: >-
        In "devote something to", "to" is a preposition, so it takes the gerund "modernizing", not the base verb "modernize". The noun "modernization" would need "of" before "its older pumping stations", and the past form "modernized" cannot follow "to" here.
      vi: >-
        Trong "devote something to" (dành cái gì cho), "to" là giới từ nên theo sau là V-ing "modernizing", không phải nguyên mẫu "modernize". Danh từ "modernization" phải có "of" mới nối được với "its older pumping stations", còn dạng quá khứ "modernized" không đứng sau "to" ở đây.
  - id: cp7-p5-03
    prompt: Please ____ each plate in paper before placing it in the moving box.
    options: [pour, stir, bend, wrap]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        To "wrap" a plate "in paper" is to cover it for protection. "Pour" and "stir" are done to liquids, and nobody would "bend" a plate to pack it.
      vi: >-
        "Wrap ... in paper" là bọc bằng giấy để đĩa khỏi vỡ. "Pour" (rót) và "stir" (khuấy) dùng cho chất lỏng, còn "bend" (bẻ cong) không phải việc làm với đĩa khi đóng thùng.
  - id: cp7-p5-04
    prompt: Because every bowl is glazed by hand, slight ____ in color are to be expected.
    options: [selections, variations, alternatives, exchanges]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        Handwork causes small differences, or "slight variations in color". "Selections" and "alternatives" are things to choose from and cannot be "slight". "Exchanges" are acts of trading one thing for another.
      vi: >-
        Tráng men thủ công thì màu sẽ hơi khác nhau: "slight variations in color". "Selections" (sự lựa chọn) và "alternatives" (phương án thay thế) không đi với "slight". "Exchanges" là sự trao đổi, không hợp nghĩa.
  - id: cp7-p5-05
    prompt: So popular ____ that Skylark Studios had to add servers within hours of its release.
    options: [the game proved, proving the game, did the game prove, the game has proved]
    answer: C
    skill: inversion
    difficulty: hard
    explanation:
      en: >-
        When "So" and an adjective open a sentence, an auxiliary goes before the subject: "So popular did the game prove that...". "The game proved" and "the game has proved" keep the ordinary order, and "proving the game" leaves the clause without a main verb.
      vi: >-
        Khi "So + tính từ" đứng đầu câu, phải đảo trợ động từ lên trước chủ ngữ: "So popular did the game prove that..." (game được ưa chuộng đến mức...). "The game proved" và "the game has proved" không đảo ngữ, còn "proving the game" khiến mệnh đề thiếu động từ chính.
  - id: cp7-p5-06
    prompt: The ship carrying our order of green tea ____ Shanghai two days ago.
    options: [leaves, left, will leave, leaving]
    answer: B
    skill: past-tenses
    difficulty: easy
    explanation:
      en: >-
        "Two days ago" calls for the simple past "left". "Leaves" is present, "will leave" is future, and "leaving" cannot be the main verb by itself.
      vi: >-
        "Two days ago" là dấu hiệu của quá khứ đơn, nên chọn "left". "Leaves" ở hiện tại, "will leave" ở tương lai, còn "leaving" không tự làm động từ chính được.
  - id: cp7-p5-07
    prompt: Although the movers had to work in heavy rain, very ____ of the furniture got wet.
    options: [little, few, less, many]
    answer: A
    skill: quantifiers
    difficulty: medium
    explanation:
      en: >-
        "Furniture" is uncountable, so a small amount is "very little". "Few" and "many" need a plural noun, and the comparative "less" cannot follow "very".
      vi: >-
        "Furniture" là danh từ không đếm được, nên "rất ít" là "very little". "Few" và "many" đi với danh từ số nhiều, còn dạng so sánh "less" không đứng sau "very".
  - id: cp7-p5-08
    prompt: A clause in the contract ____ the agency of any responsibility for damage caused by temporary workers.
    options: [denies, revokes, prevents, absolves]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "absolve someone of" responsibility is to free them from it. The others do not take this pattern: one "denies" responsibility, "revokes" a license, and "prevents" someone from doing something.
      vi: >-
        "Absolve someone of responsibility" nghĩa là miễn trách nhiệm cho ai. Các từ còn lại không dùng với cấu trúc này: "deny responsibility" (chối bỏ trách nhiệm), "revoke a license" (thu hồi giấy phép), "prevent someone from doing" (ngăn ai làm gì).
  - id: cp7-p5-09
    prompt: A recruiter from Sequoia Personnel will explain ____ is expected of new staff on their first day.
    options: [that, what, how, whether]
    answer: B
    skill: that-and-wh-clauses
    difficulty: medium
    explanation:
      en: >-
        "Is expected" has no subject, and only "what" can both open the clause and be its subject. "That", "how" and "whether" must be followed by a clause that has a subject of its own.
      vi: >-
        "Is expected" đang thiếu chủ ngữ, và chỉ "what" vừa mở đầu mệnh đề danh từ vừa làm chủ ngữ được. Sau "that", "how" và "whether" phải là một mệnh đề đã có đủ chủ ngữ.
  - id: cp7-p5-10
    prompt: ____ carefully a canvas is stored, it may loosen over time as the humidity changes.
    options: [However, Although, Whatever, Regardless]
    answer: A
    skill: conjunction-or-preposition
    difficulty: hard
    explanation:
      en: >-
        "However" before an adverb means "no matter how". "Although" would need the order "a canvas is stored carefully". "Whatever" cannot modify an adverb, and "Regardless" would need "of how".
      vi: >-
        "However + trạng từ + mệnh đề" nghĩa là "dù ... đến đâu". "Although" phải đi với trật tự thường "a canvas is stored carefully". "Whatever" không bổ nghĩa cho trạng từ, còn "Regardless" thiếu "of how".
