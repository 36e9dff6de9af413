questions:
  - id: p5-04-01
    prompt: The new scanner is much ____ than the model that we bought three years ago.
    options: [fast, fastest, faster, as fast]
    answer: C
    skill: comparatives
    difficulty: easy
    explanation:
      en: '"Than" calls for the comparative "faster". "Fast" makes no comparison, "fastest" is a superlative, and "as fast" needs a second "as".'
      vi: 'Có "than" thì dùng so sánh hơn "faster". "Fast" là dạng gốc, "fastest" là so sánh nhất, còn "as fast" phải đi với một "as" nữa.'
  - id: p5-04-02
    prompt: Dexter Electronics plans ____ three more stores in the northern region next year.
    options: [to open, open, opened, opens]
    answer: A
    skill: infinitives
    difficulty: easy
    explanation:
      en: '"Plan" is followed by a to-infinitive: "plans to open". "Open" lacks "to", and "opened" or "opens" would add a second main verb.'
      vi: 'Cấu trúc là "plan to + V" (dự định làm gì) nên chọn "to open". "Open" thiếu "to", còn "opened" và "opens" khiến câu có hai động từ chính.'
  - id: p5-04-03
    prompt: Because the restaurant is very popular, we suggest making a ____ at least a week ahead.
    options: [direction, location, promotion, reservation]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'To "make a reservation" is to book a table. A "direction" is a way to go, a "location" is a place, and a "promotion" is a special offer or a higher job.'
      vi: '"Make a reservation" là đặt bàn trước. "Direction" là phương hướng, "location" là địa điểm, còn "promotion" là khuyến mãi hoặc thăng chức.'
  - id: p5-04-04
    prompt: Any purchase of more than $500 requires written ____ from a department head.
    options: [approve, approval, approved, approvingly]
    answer: B
    skill: noun-slots
    difficulty: medium
    explanation:
      en: '"Written" is an adjective here, and "requires" needs a noun as its object: "approval". "Approve" and "approved" are verb forms, and "approvingly" is an adverb.'
      vi: '"Written" ở đây là tính từ, và "requires" cần tân ngữ là danh từ: "written approval" (phê duyệt bằng văn bản). "Approve", "approved" là các dạng động từ, còn "approvingly" là trạng từ.'
  - id: p5-04-05
    prompt: The east wing of the museum will remain closed ____ the lighting is being upgraded.
    options: [while, during, throughout, meanwhile]
    answer: A
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: '"The lighting is being upgraded" is a clause, so it needs the conjunction "while". "During" and "throughout" take noun phrases, and the adverb "meanwhile" cannot join clauses.'
      vi: '"The lighting is being upgraded" là mệnh đề nên cần liên từ "while". "During" và "throughout" đi với cụm danh từ, còn trạng từ "meanwhile" không nối được hai mệnh đề.'
  - id: p5-04-06
    prompt: Strong overseas sales helped to ____ the losses that Eberly Motors suffered in its home market.
    options: [outdo, overtake, offset, withhold]
    answer: C
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'Gains "offset" losses by balancing them. You "outdo" or "overtake" a rival, and to "withhold" is to refuse to give something.'
      vi: '"Offset the losses" là bù đắp khoản lỗ. "Outdo" (làm tốt hơn) và "overtake" (vượt qua) dùng với đối thủ, còn "withhold" là giữ lại không đưa.'
  - id: p5-04-07
    prompt: ____ participant in the workshop will receive a workbook and a certificate of completion.
    options: [All, Several, Most, Each]
    answer: D
    skill: quantifiers
    difficulty: medium
    explanation:
      en: '"Participant" is singular, so it takes "Each". "All", "Several" and "Most" would need the plural "participants".'
      vi: '"Participant" ở số ít nên đi với "Each" (mỗi). "All", "Several" và "Most" đều cần số nhiều "participants".'
  - id: p5-04-08
    prompt: Not until the shipment reached the warehouse ____ that several cartons were missing.
    options: [the staff discovered, did the staff discover, the staff had discovered, was the staff discovered]
    answer: B
    skill: inversion
    difficulty: hard
    explanation:
      en: 'An opening "Not until" inverts the main clause: "did the staff discover". "The staff discovered" and "the staff had discovered" lack inversion, and the passive "was the staff discovered" means that someone found the staff.'
      vi: '"Not until" đứng đầu câu thì mệnh đề chính phải đảo ngữ: "did the staff discover". "The staff discovered" và "the staff had discovered" không đảo, còn "was the staff discovered" là bị động, thành ra nhân viên bị phát hiện.'
  - id: p5-04-09
    prompt: Ms. Espinoza has worked ____ with the legal team to prepare the licensing agreement.
    options: [closely, closed, closeness, closing]
    answer: A
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: 'The adverb "closely" says how she has worked with the team. "Closed" and "closing" are forms of the verb "close", and "closeness" is a noun.'
      vi: 'Cần trạng từ bổ nghĩa cho "worked": "work closely with" là phối hợp chặt chẽ với. "Closed" và "closing" là các dạng của động từ "close", còn "closeness" là danh từ.'
  - id: p5-04-10
    prompt: The conference schedule is still ____, so speakers should not book their flights until it is confirmed.
    options: [hesitant, tentative, reluctant, attentive]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'A "tentative" schedule may still change. "Hesitant" and "reluctant" describe people who are unsure or unwilling, and "attentive" describes someone who pays attention.'
      vi: 'Lịch "tentative" là lịch dự kiến, còn có thể đổi. "Hesitant" (do dự), "reluctant" (miễn cưỡng) và "attentive" (chăm chú) đều tả người chứ không tả lịch trình.'
