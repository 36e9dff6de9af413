title: { en: Reduced Clauses, vi: Mệnh đề rút gọn }
theory:
  - id: reduced-clauses-t1
    prompt: What is the reduced form of "people who live nearby"?
    options: [people lived nearby, people who living nearby, people living nearby, people are living nearby]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The verb is active, so drop "who" and use "-ing": "people living nearby". "Who living" keeps the pronoun by mistake, while "people lived nearby" and "people are living nearby" are whole sentences.
      vi: >-
        Động từ mang nghĩa chủ động nên ta bỏ "who" và dùng "-ing": "people living nearby". "Who living" sai vì còn giữ đại từ, còn "people lived nearby" và "people are living nearby" là câu hoàn chỉnh chứ không phải cụm rút gọn.
  - id: reduced-clauses-t2
    prompt: Which verb form gives a reduced clause a passive meaning?
    options: [The present participle, The base form, The past participle, The form with -s]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The past participle is passive: "letters sent today" are letters that were sent. The present participle ("sending") is active, and the base form and the "-s" form cannot start a reduced clause.
      vi: >-
        Quá khứ phân từ (past participle) mang nghĩa bị động: "letters sent today" là thư được gửi hôm nay. Hiện tại phân từ ("sending") mang nghĩa chủ động, còn nguyên mẫu và dạng thêm "-s" không mở đầu mệnh đề rút gọn.
  - id: reduced-clauses-t3
    prompt: In "Tickets purchased online using a gift card include free parking", which word is the main verb?
    options: [include, purchased, using, parking]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The core of the sentence is "Tickets include free parking". "Purchased" is short for "that are purchased", "using" tells how they are bought, and "parking" is a noun.
      vi: >-
        Nòng cốt của câu là "Tickets include free parking", nên động từ chính là "include". "Purchased" rút gọn từ "that are purchased", "using" cho biết mua bằng cách nào, còn "parking" là danh từ.
  - id: reduced-clauses-t4
    prompt: What does "Having locked the safe, Mr. Diaz left" tell us?
    options: [He locked it after he left., He locked it before he left., He left in order to lock it., He had someone else lock it.]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Having" plus a past participle marks the earlier action, so locking came before leaving, not after. A purpose would be "to lock the safe", and having someone else do it would be "having the safe locked".
      vi: >-
        "Having" cộng quá khứ phân từ chỉ hành động xảy ra trước: ông ấy khóa két rồi mới đi, không phải ngược lại. Chỉ mục đích thì dùng "to lock the safe", còn nhờ người khác khóa là "having the safe locked".
  - id: reduced-clauses-t5
    prompt: Which main clause correctly follows "Printed on waterproof paper,"?
    options: [hikers like the map., we sell the map to hikers., rain cannot damage the map., the map lasts for years.]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        An opening participle describes the subject of the main clause, and the thing printed is "the map". The other clauses would say that "hikers", "we" or "rain" were printed on waterproof paper.
      vi: >-
        Cụm phân từ đầu câu mô tả chủ ngữ của mệnh đề chính, mà thứ được in là "the map". Các mệnh đề còn lại hóa ra nói rằng "hikers", "we" hoặc "rain" được in trên giấy chống nước.
practice:
  - id: reduced-clauses-p01
    prompt: Anyone ____ to join the company soccer team should speak to Mr. Baptiste by Friday.
    options: [wishing, wishes, wished, wish]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The main verb is "should speak", so the blank is a reduced form of "who wishes": "wishing". "Wishes" and "wish" would add a second main verb, and "wished" would be passive, though the person does the wishing.
      vi: >-
        Động từ chính là "should speak", nên chỗ trống là dạng rút gọn của "who wishes": "wishing". "Wishes" và "wish" khiến câu có hai động từ chính, còn "wished" mang nghĩa bị động trong khi người đó tự mong muốn.
  - id: reduced-clauses-p02
    prompt: All of the vegetables ____ at the Green Ladle restaurant come from nearby farms.
    options: [serving, served, are served, serve]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The main verb is "come", and vegetables are served by someone, so use the participle "served". "Serving" is active, while "are served" and "serve" would add a second main verb.
      vi: >-
        Động từ chính là "come", và rau được nhà hàng phục vụ, nên dùng phân từ "served". "Serving" mang nghĩa chủ động, còn "are served" và "serve" làm câu thừa một động từ chính.
  - id: reduced-clauses-p03
    prompt: Always switch off the power at the wall when ____ the blades of the meat slicer.
    options: [cleaning, cleaned, cleans, clean]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "When you clean" reduces to "when cleaning", with "the blades" as its object. The passive "cleaned" cannot take that object, and "cleans" and "clean" would need a subject.
      vi: >-
        "When you clean" rút gọn thành "when cleaning", với tân ngữ là "the blades" (lưỡi dao). Dạng bị động "cleaned" không nhận tân ngữ, còn "cleans" và "clean" cần có chủ ngữ.
  - id: reduced-clauses-p04
    prompt: ____ just two blocks from the central station, the Hotel Arvelo is ideal for business travelers.
    options: [Locating, Locate, Located, To locate]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        A hotel "is located" somewhere, so the opening phrase keeps the past participle "Located". "Locating" is active and means finding, "Locate" is a command, and "To locate" states a purpose.
      vi: >-
        Ta nói khách sạn "is located" (tọa lạc) ở đâu đó, nên khi rút gọn còn lại "Located". "Locating" là chủ động, nghĩa là tìm vị trí; "Locate" tạo câu mệnh lệnh; còn "To locate" chỉ mục đích.
  - id: reduced-clauses-p05
    prompt: Within two days, you will receive an e-mail ____ the date and time of your interview.
    options: [confirmed, confirms, will confirm, confirming]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The e-mail does the confirming, and "the date and time" is its object, so "that confirms" reduces to "confirming". The passive "confirmed" takes no object, and "confirms" and "will confirm" need "that" because the main verb is "will receive".
      vi: >-
        E-mail xác nhận ngày giờ, nghĩa chủ động và có tân ngữ, nên "that confirms" rút thành "confirming". Dạng bị động "confirmed" không nhận tân ngữ; "confirms" và "will confirm" phải có "that" vì câu đã có động từ chính "will receive".
  - id: reduced-clauses-p06
    prompt: As ____ in our telephone call this morning, the first payment is due on October 1.
    options: [discussing, discuss, discussion, discussed]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "As discussed" is short for "as was discussed". The active "discussing" would make "the first payment" the speaker, "discuss" has no subject, and "as discussion" would call the payment a discussion.
      vi: >-
        "As discussed" (như đã trao đổi) rút gọn từ "as was discussed". Dạng chủ động "discussing" biến "the first payment" thành người trao đổi, "discuss" thiếu chủ ngữ, còn "as discussion" hóa ra coi khoản thanh toán là một cuộc thảo luận.
  - id: reduced-clauses-p07
    prompt: The airport opened a third runway in March, ____ airlines to schedule more morning flights.
    options: [allowed, allowing, allows, has allowed]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        An "-ing" phrase after a comma gives the result of the whole clause: "allowing airlines to schedule more". "Allowed", "allows" and "has allowed" would be second main verbs with no "and" or "which" to join them.
      vi: >-
        Cụm "-ing" sau dấu phẩy nêu kết quả của cả mệnh đề trước: "allowing airlines to ..." (nhờ đó các hãng có thể ...). "Allowed", "allows" và "has allowed" sẽ thành động từ chính thứ hai mà không có "and" hay "which" để nối.
  - id: reduced-clauses-p08
    prompt: ____ the Nairobi office for eight years, Ms. Wanjiru was the obvious choice for regional director.
    options: [Having been managed, Managed, Having managed, To be managing]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        She ran the office before being chosen, and "the Nairobi office" is an object, so use the active "Having managed". "Having been managed" and "Managed" are passive and cannot take that object, and "To be managing" cannot give a reason.
      vi: >-
        Bà ấy đã quản lý văn phòng trước khi được chọn, và phía sau có tân ngữ "the Nairobi office", nên dùng dạng chủ động "Having managed". "Having been managed" và "Managed" là bị động nên không nhận tân ngữ, còn "To be managing" không nêu được lý do.
  - id: reduced-clauses-p09
    prompt: Unless otherwise ____ by a member of the crew, passengers should remain in their vehicles during the crossing.
    options: [instructed, instructing, instruction, are instructed]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "By a member of the crew" shows a passive, and "unless they are otherwise instructed" reduces to "unless otherwise instructed". "Are instructed" keeps "are" without its subject, "instructing" is active, and the noun "instruction" cannot follow "unless otherwise".
      vi: >-
        "By a member of the crew" báo hiệu bị động; "unless they are otherwise instructed" rút thành "unless otherwise instructed" (trừ khi được hướng dẫn khác). "Are instructed" còn "are" mà mất chủ ngữ, "instructing" là chủ động, còn danh từ "instruction" không đứng sau "unless otherwise".
  - id: reduced-clauses-p10
    prompt: Researchers ____ a grant by the Halvorsen Foundation must publish their findings within three years.
    options: [awarding, awarded, are awarded, have awarded]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "By the Halvorsen Foundation" shows that the researchers receive the grant: "who are awarded a grant" reduces to "awarded". "Award" takes two objects, so "a grant" remains in the passive and does not justify "awarding". "Are awarded" and "have awarded" clash with the main verb "must publish".
      vi: >-
        "By the Halvorsen Foundation" cho thấy nhà nghiên cứu được trao tài trợ: "who are awarded a grant" rút thành "awarded". "Award" có hai tân ngữ nên ở bị động vẫn còn "a grant"; đừng vì thế mà chọn "awarding". "Are awarded" và "have awarded" sai vì câu đã có động từ chính "must publish".
