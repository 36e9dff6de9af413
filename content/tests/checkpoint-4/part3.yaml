groups:
  - script:
      - man2: Pembroke Music School. How can I help you?
      - woman: Hi. My son has a cello lesson on Tuesdays at four, but he's just joined the swimming team. Could he come on another day?
      - man2: His teacher is free on Thursdays at five.
      - woman: That's perfect. Also, she says he's grown too tall for his cello. Do I need to buy a bigger one?
      - man2: Not necessarily. We have a list of families who want to trade instruments for a different size. I can email it to you, if you like.
      - woman: Yes, please. That could save us a lot of money.
    questions:
      - id: cp4-p3-01
        prompt: What is the main reason for the woman's call?
        options: [To join a sports team, To ask for a new teacher, To pay a bill, To reschedule a lesson]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - My son has a cello lesson on Tuesdays at four
          - Could he come on another day?
        explanation:
          en: >-
            She asks whether her son can "come on another day" for his lesson. He has already joined the swimming team, and he keeps the same teacher. No bill is mentioned.
          vi: >-
            Cô ấy hỏi con mình có thể "come on another day" (học vào ngày khác) không, tức là xin đổi lịch. Cậu bé đã vào đội bơi rồi và vẫn học giáo viên cũ. Bài không nhắc đến hóa đơn nào.
      - id: cp4-p3-02
        prompt: What problem with an instrument does the woman mention?
        options: [It has been damaged., It is now too small., It is heavy to carry., It was left at the school.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - he's grown too tall for his cello
        explanation:
          en: >-
            Her son has "grown too tall for his cello", so it is too small for him. She does not say that it is damaged or heavy, or that it was left anywhere.
          vi: >-
            Cậu bé đã "grown too tall for his cello" (cao quá so với cây đàn), tức đàn giờ quá nhỏ. Cô ấy không nói đàn bị hỏng, nặng hay bị bỏ quên ở trường.
      - id: cp4-p3-03
        prompt: What does the man offer to do?
        options: [Send some information, Lower a fee, Order a new cello, Telephone another family]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - We have a list of families who want to trade instruments
          - I can email it to you
        explanation:
          en: >-
            He offers to "email" her a list of families, not to telephone them. The list is a way to avoid ordering a new cello, and the saving comes from a trade, not from a lower fee.
          vi: >-
            Anh ấy đề nghị gửi danh sách các gia đình qua e-mail ("I can email it to you") chứ không gọi điện cho họ. Danh sách này giúp cô khỏi phải mua đàn mới, và khoản tiết kiệm là nhờ đổi đàn, không phải nhờ giảm học phí.
  - script:
      - woman2: Oliver, Pavel, the resort's fully booked for the holiday weekend. Are the slopes ready?
      - man: They are. We had a foot of snow last night, so every ski trail will be open.
      - woman2: Wonderful. And the rental shop, Pavel?
      - man2: We have plenty of equipment. The trouble is that everyone comes for it at eight in the morning. Last year, some guests stood in line for an hour.
      - man: Most of them check in on Friday evening and have nothing to do. Why not fit their boots then?
      - man2: I'd be glad to, but my team goes home at five.
      - woman2: Ask who's willing to stay. I'll find the money for it.
    questions:
      - id: cp4-p3-04
        prompt: Where do the speakers work?
        options: [At a shoe store, At a weather station, At a ski resort, At a car rental agency]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - the resort's fully booked for the holiday weekend
          - every ski trail will be open
        explanation:
          en: >-
            "The resort", its slopes and "every ski trail" show that this is a ski resort. The boots and other rentals are ski equipment, not shoes for sale or cars. The snow matters only because it lets the trails open.
          vi: >-
            "The resort", các sườn dốc và "every ski trail" (mọi đường trượt) cho thấy đây là khu nghỉ dưỡng trượt tuyết. Giày và đồ cho thuê là dụng cụ trượt tuyết, không phải giày để bán hay ô tô. Tuyết rơi được nhắc đến chỉ vì nhờ đó mà mở được đường trượt.
      - id: cp4-p3-05
        prompt: What is Pavel concerned about?
        options: [A shortage of equipment, Long waits for customers, Roads being blocked by snow, Canceled bookings]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - some guests stood in line for an hour
        explanation:
          en: >-
            Everyone comes at once, and last year guests "stood in line for an hour". He has "plenty of equipment". The snow is good news, and the resort is fully booked.
          vi: >-
            Khách dồn đến cùng lúc, và năm ngoái có người "stood in line for an hour" (xếp hàng cả tiếng). Dụng cụ thì có dư ("plenty of equipment"). Tuyết rơi là tin vui, và khu nghỉ đã kín phòng chứ không ai hủy.
      - id: cp4-p3-06
        prompt: What does the woman agree to do?
        options: [Buy additional boots, Give guests their money back, Arrange evening entertainment, Pay for extra working hours]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - my team goes home at five
          - Ask who's willing to stay. I'll find the money for it.
        explanation:
          en: >-
            The team normally "goes home at five", and she will "find the money" for those who stay later: overtime pay. The money is not for refunds or for more boots. The evening will be used for fittings, not entertainment.
          vi: >-
            Nhân viên thường về lúc năm giờ, và bà ấy hứa "find the money" (lo kinh phí) cho ai chịu ở lại, tức là trả tiền làm thêm giờ. Khoản này không phải để hoàn tiền cho khách hay mua thêm giày. Buổi tối là để thử giày chứ không có chương trình giải trí.
  - script:
      - woman: Pascal, Orvana Medical wants its hundred-page equipment manual in Italian by the twentieth. Can you take it on?
      - man: Not alone. I could split it with a freelancer, but then we might each use different words for the same parts. That's exactly why they left their last agency.
      - woman: What about Ornella? She's available all month.
      - man: I've only seen her travel brochures. Can she handle something this technical?
      - woman: She was a nurse for twelve years.
      - man: Really? I had no idea. Then let's ask her. Before either of us starts, I'll put together a list of the key terms and how we'll translate them.
    questions:
      - id: cp4-p3-07
        prompt: According to the man, why did a client stop using another agency?
        options: [Its wording was inconsistent., It lost some parts of a manual., It missed a monthly deadline., It had no Italian translators.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - we might each use different words for the same parts. That's exactly why they left their last agency.
        explanation:
          en: >-
            Using "different words for the same parts" is inconsistent wording, and "that's exactly why they left". The parts belong to the equipment, and none was lost. The deadline and the Italian language concern the new job, not the old agency.
          vi: >-
            "Different words for the same parts" (cùng một bộ phận mà dịch mỗi chỗ một kiểu) là dùng từ thiếu nhất quán, và anh ấy nói đó chính là lý do khách bỏ công ty cũ. "Parts" là bộ phận của thiết bị, không có phần tài liệu nào bị mất. Hạn chót và tiếng Ý là yêu cầu của dự án mới.
      - id: cp4-p3-08
        prompt: Why does the woman say, "She was a nurse for twelve years"?
        options: [To explain why a colleague is busy, To suggest getting medical advice, To offer reassurance, To correct a brochure]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Can she handle something this technical?
          - Then let's ask her.
        explanation:
          en: >-
            He doubts that Ornella can "handle something this technical", and her nursing career assures him that she can. She is "available all month", not busy. Nobody is ill, and the brochures are only her earlier work.
          vi: >-
            Anh ấy lo Ornella không kham nổi tài liệu chuyên ngành ("something this technical"), nên cô ấy nêu kinh nghiệm làm y tá để trấn an. Ornella rảnh cả tháng chứ không bận. Không ai cần tư vấn sức khỏe, còn tờ quảng cáo du lịch chỉ là bản dịch trước đây của Ornella.
      - id: cp4-p3-09
        prompt: What does the man say he will do?
        options: [Negotiate the terms of a contract, Make travel arrangements, Put together some equipment, Prepare a vocabulary guide]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - I'll put together a list of the key terms and how we'll translate them
        explanation:
          en: >-
            "A list of the key terms" with their translations is a vocabulary guide. These "terms" are words, not the conditions of a contract. He will put together a list, not equipment, and nobody is traveling.
          vi: >-
            "A list of the key terms" kèm cách dịch chính là bảng thuật ngữ. "Terms" ở đây là thuật ngữ chứ không phải điều khoản hợp đồng. "Put together" là soạn danh sách, không phải lắp thiết bị, và không ai sắp đi đâu cả.
  - script:
      - man2: Excuse me, I'm looking for something to protect the wooden tables at my café. I'd like to get them done before we reopen next week.
      - woman2: We carry four kinds of varnish. They're on this chart. Will the tables be indoors?
      - man2: They used to be, but we're moving them out to the patio.
      - woman2: Then you'll want one of these two. The gloss is our best seller.
      - man2: I'd rather not have anything shiny. It shows every fingerprint. I'll take a can of the other one.
      - woman2: Sure. Just check the forecast before you start. It needs two full days without rain to harden.
    graphic:
      kind: list
      title: Oberlin Hardware Wood Varnish
      text: |
        | Type | Price per can |
        | Indoor matte | $18 |
        | Indoor gloss | $21 |
        | Outdoor matte | $27 |
        | Outdoor gloss | $32 |
    questions:
      - id: cp4-p3-10
        prompt: What does the man say will happen next week?
        options: [A business will open again., Some tables will be delivered., A patio will be built., A sale will end.]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - before we reopen next week
        explanation:
          en: >-
            He says of his café, "we reopen next week". He already has the tables, and he does not say that the patio has to be built. No sale is mentioned.
          vi: >-
            Anh ấy nói "we reopen next week", tức tuần sau quán cà phê mở cửa lại. Bàn thì quán đã có sẵn, và anh không nói phải xây sân hiên. Bài không nhắc đến đợt giảm giá nào.
      - id: cp4-p3-11
        prompt: Look at the graphic. How much will the man pay for a can of varnish?
        options: [$18, $21, $27, $32]
        answer: C
        skill: graphic
        difficulty: hard
        evidence:
          - we're moving them out to the patio
          - I'd rather not have anything shiny.
        explanation:
          en: >-
            The tables are going "out to the patio", and he wants nothing "shiny", so he takes the outdoor matte, at $27. $32 is the gloss that he turns down. $18 and $21 are for indoors, where the tables used to be.
          vi: >-
            Bàn sẽ được kê ra sân ("out to the patio") và anh ấy không thích bóng ("shiny"), nên chọn vecni mờ dùng ngoài trời, giá $27. $32 là loại bóng mà anh từ chối. $18 và $21 là loại dùng trong nhà, nơi kê bàn trước đây.
      - id: cp4-p3-12
        prompt: What does the woman advise the man to do?
        options: [Apply two coats, Work in dry weather, Wipe off fingerprints, Pay by check]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - check the forecast before you start. It needs two full days without rain
        explanation:
          en: >-
            The varnish needs "two full days without rain", so he should pick dry weather. "Two" counts days, not coats, and "check" refers to the forecast, not payment. It is the man who mentions fingerprints.
          vi: >-
            Vecni cần "two full days without rain" (trọn hai ngày không mưa), nên phải làm lúc trời khô ráo. "Two" là số ngày chứ không phải số lớp sơn, còn "check" là xem dự báo thời tiết, không phải tấm séc. Dấu vân tay là do anh ấy nhắc đến.
