groups:
  - script:
      - man: Excuse me, I just came in on the flight from Lisbon, and my suitcase never appeared. Here's my claim tag.
      - woman: Let me look. It seems it missed your connection in London, sir. It'll be on tonight's flight, and we can deliver it tomorrow afternoon.
      - man: But I'm giving a speech at nine in the morning, and my suit is in there.
      - woman: I'm very sorry. The airline will cover up to two hundred dollars for clothing, as long as you can show us what you paid. Now, could you write the address of your hotel on this form?
    questions:
      - id: p3-04-01
        prompt: What is the man's problem?
        options: [His luggage has not arrived., He has missed his flight., He has lost a claim tag., His hotel is fully booked.]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [my suitcase never appeared]
        explanation:
          en: >-
            "My suitcase never appeared" means his luggage has not come. The suitcase missed the connection, not the man. He hands over his tag, and his hotel is only a delivery address.
          vi: >-
            "My suitcase never appeared" nghĩa là hành lý của anh chưa tới. Chiếc va li bị lỡ chuyến nối chứ không phải anh. Anh vẫn giữ thẻ hành lý, còn khách sạn chỉ là địa chỉ giao đồ.
      - id: p3-04-02
        prompt: What will the man do tomorrow morning?
        options: [Fly to London, Receive a delivery, Interview for a job, Make a presentation]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [I'm giving a speech at nine in the morning]
        explanation:
          en: >-
            "Giving a speech" is making a presentation. The delivery is in the afternoon, he has already passed through London, and the suit is not for an interview.
          vi: >-
            "Giving a speech" (phát biểu) tương đương "make a presentation". Va li được giao vào buổi chiều, London là nơi anh đã quá cảnh, và bộ vest không phải để đi phỏng vấn.
      - id: p3-04-03
        prompt: What does the woman indicate about the airline?
        options: [It will pay for a hotel room., It will refund part of a fare., It will need to see receipts., It will lend the man clothing.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: ['The airline will cover up to two hundred dollars for clothing, as long as you can show us what you paid']
        explanation:
          en: >-
            The airline will "cover" clothing only if he can "show us what you paid", which takes receipts. The money is for clothes that he buys, so nothing is lent and no fare is refunded. His hotel is only a delivery address.
          vi: >-
            Hãng chỉ "cover" (chi trả) tiền quần áo nếu anh "show us what you paid", tức phải có hóa đơn. Khoản này dành cho quần áo anh tự mua, nên hãng không cho mượn đồ và cũng không hoàn tiền vé. Khách sạn chỉ là địa chỉ giao va li.
  - script:
      - man2: Rachel, Sophie, have you seen our latest reviews? People love the food, but several say that lunch took so long they were late getting back to work.
      - woman: I'm not surprised. With thirty dishes on the menu, my cooks can't prepare anything ahead of time.
      - man2: Good point, Rachel. Sophie, what do you see in the dining room?
      - woman2: Nearly everyone orders the same five or six things. Why not offer just those at midday?
      - woman: That would certainly speed things up.
      - man2: Let's try it for a month. I'll go through last quarter's sales this afternoon to see which dishes we should keep.
    questions:
      - id: p3-04-04
        prompt: What have some customers complained about?
        options: [Cold food, A noisy dining room, High prices, Slow service]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [lunch took so long they were late getting back to work]
        explanation:
          en: >-
            "Lunch took so long" is a complaint about slow service. People love the food, and nobody mentions noise or prices.
          vi: >-
            "Lunch took so long" (bữa trưa mất quá nhiều thời gian) là lời chê phục vụ chậm. Khách rất thích món ăn, và không ai than về tiếng ồn hay giá cả.
      - id: p3-04-05
        prompt: What does Sophie suggest?
        options: [Hiring five or six cooks, Limiting the lunch choices, Opening before midday, Taking orders ahead of time]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ['Nearly everyone orders the same five or six things. Why not offer just those at midday?']
        explanation:
          en: >-
            To "offer just those at midday" is to cut the lunch menu down. Five or six counts dishes, not cooks. She does not mention opening earlier, and "ahead of time" was Rachel's phrase about preparing food.
          vi: >-
            "Offer just those at midday" (buổi trưa chỉ bán mấy món đó) tức là thu gọn thực đơn trưa. Năm, sáu là số món chứ không phải số đầu bếp. Cô không đề xuất mở cửa sớm, còn "ahead of time" là lời Rachel nói về việc sơ chế.
      - id: p3-04-06
        prompt: What will the man do this afternoon?
        options: [Examine some figures, Reply to some reviews, Taste a new recipe, Buy some plates]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [I'll go through last quarter's sales this afternoon]
        explanation:
          en: >-
            To "go through last quarter's sales" is to examine figures. He does not plan to answer the reviews, "try it" refers to the idea rather than a recipe, and "dishes" are foods, not plates.
          vi: >-
            "Go through last quarter's sales" là xem lại số liệu bán hàng quý trước. Anh không định trả lời các đánh giá; "try it" là thử cách làm mới chứ không phải nếm món; "dishes" ở đây là món ăn, không phải đĩa.
  - script:
      - woman2: Mark, could you book a room for Thursday's workshop on the new payroll software? Eighteen people have signed up.
      - man: Sure. Does that include the team from our Fresno office? Their manager just told me that all seven of them are driving over.
      - woman2: No, it doesn't. I assumed they'd join by video.
      - man: Okay. Building management charges us by size, so I'll take the smallest room that fits everyone.
      - woman2: Good. And none of those rooms have computers, so I'll send out a note telling people to bring their laptops.
    graphic:
      kind: list
      title: Meeting Rooms
      text: |
        | Room | Seats |
        | Fern | 12 |
        | Garden | 22 |
        | Forest | 30 |
        | Grove | 50 |
    questions:
      - id: p3-04-07
        prompt: What are the speakers arranging?
        options: [An office move, A training session, A trip to Fresno, A video interview]
        answer: B
        skill: gist
        difficulty: medium
        evidence: [Thursday's workshop on the new payroll software]
        explanation:
          en: >-
            A "workshop on the new payroll software" is a training session. The Fresno team is coming to the speakers, no office is moving, and video was only a way to attend.
          vi: >-
            "Workshop on the new payroll software" là buổi tập huấn phần mềm tính lương. Nhóm Fresno tự lái xe đến chứ hai người không đi Fresno; không có việc chuyển văn phòng; còn "video" chỉ là một cách tham dự, không phải phỏng vấn.
      - id: p3-04-08
        prompt: Look at the graphic. Which room will the man reserve?
        options: [Fern, Garden, Forest, Grove]
        answer: C
        skill: graphic
        difficulty: hard
        evidence: [Eighteen people have signed up, all seven of them are driving over, I'll take the smallest room that fits everyone]
        explanation:
          en: >-
            Eighteen plus seven from Fresno makes twenty-five, and "the smallest room that fits everyone" is Forest. Garden would hold only the original group, Fern is smaller still, and Grove is larger than needed.
          vi: >-
            Mười tám người cộng bảy người từ Fresno là hai mươi lăm, nên "the smallest room that fits everyone" (phòng nhỏ nhất mà đủ chỗ) là Forest. Garden chỉ đủ cho số người ban đầu, Fern còn nhỏ hơn, còn Grove lớn quá mức cần.
      - id: p3-04-09
        prompt: What will the woman ask participants to do?
        options: [Take notes, Share rides, Pay a building charge, Come with their own devices]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [telling people to bring their laptops]
        explanation:
          en: >-
            "Bring their laptops" means come with their own devices. The "note" is her message, the room charge falls on the company, and she says nothing about sharing rides.
          vi: >-
            "Bring their laptops" tức là tự mang thiết bị (devices) theo. "Note" là lời nhắn cô sẽ gửi chứ không phải ghi chép; phí phòng do công ty trả; và cô không nói gì về việc đi chung xe.
