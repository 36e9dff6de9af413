groups:
  - script:
      - woman2: Hi, my car makes a grinding sound whenever I turn left. Could someone take a look?
      - man: Of course. Carlos, you had one like this last week, didn't you?
      - man2: Yes, Jim, it was a worn wheel bearing. If it's the same thing, it's only an hour's work. But we don't keep that part here, so we couldn't finish until tomorrow.
      - woman2: Oh, no. I'm a nurse, and I visit patients in their homes all afternoon. I can't manage without a car.
      - man: Don't worry, you can borrow one of ours. Just bring it back with a full tank.
    questions:
      - id: p3-06-01
        prompt: What is wrong with the woman's car?
        options: [It has a flat tire., It is making a noise., Its left signal is broken., Its tank is leaking.]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [my car makes a grinding sound whenever I turn left]
        explanation:
          en: >-
            "A grinding sound" is a noise. It happens on left turns, but the signal is not at fault; no tire is flat; and the tank belongs to the borrowed car.
          vi: >-
            "A grinding sound" (tiếng rít, tiếng nghiến) tức là xe phát ra tiếng lạ. Tiếng này xuất hiện khi rẽ trái chứ đèn xi-nhan không hỏng; lốp không xẹp; còn bình xăng được nhắc tới là của xe cho mượn.
      - id: p3-06-02
        prompt: According to Carlos, why might a repair take until tomorrow?
        options: [An item is not in stock., The work takes many hours., A mechanic is away., Other cars are waiting.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ["we don't keep that part here, so we couldn't finish until tomorrow"]
        explanation:
          en: >-
            "We don't keep that part here" means it is not in stock. The work itself takes only an hour, and he mentions no absent mechanic or line of cars.
          vi: >-
            "We don't keep that part here" nghĩa là xưởng không có sẵn phụ tùng (not in stock). Việc sửa chỉ mất một tiếng; anh không nói thợ vắng mặt hay còn nhiều xe đang chờ.
      - id: p3-06-03
        prompt: What is the woman asked to do?
        options: [Cancel her visits, Pay in full today, Refuel a vehicle, Come back in an hour]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [Just bring it back with a full tank]
        explanation:
          en: >-
            Returning the borrowed car "with a full tank" means refueling it; "full" is not about payment. The loan lets her keep her visits, and an hour is the repair time.
          vi: >-
            Trả xe mượn "with a full tank" nghĩa là phải đổ đầy xăng (refuel); "full" không nói về thanh toán. Có xe mượn nên cô không cần hủy lịch thăm bệnh nhân, còn một tiếng là thời gian sửa.
  - script:
      - man: Grace, a few of us are trying the new Thai place at noon to welcome Kevin to the team. Can you join us?
      - woman: The budget report is due at one.
      - man: Oh, didn't you see Ms. Freeman's message? She's been called to the head office, so she won't need it until Monday.
      - woman: Really? I turned off my e-mail this morning so that I could concentrate. In that case, count me in.
      - man: Great. I booked a table for six, so I'll call and ask them to add a chair. We're meeting in the lobby at ten to twelve.
    questions:
      - id: p3-06-04
        prompt: What is the purpose of a lunch?
        options: [To discuss a budget, To greet a new colleague, To entertain a client, To celebrate a promotion]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [to welcome Kevin to the team]
        explanation:
          en: >-
            They are going "to welcome Kevin to the team", so he is a new colleague, not a client. The budget is the woman's own task, and no promotion is mentioned.
          vi: >-
            Mọi người đi ăn "to welcome Kevin to the team", nên Kevin là đồng nghiệp mới chứ không phải khách hàng. Báo cáo ngân sách là việc riêng của người phụ nữ, và không ai được thăng chức.
      - id: p3-06-05
        prompt: Why does the woman say, "The budget report is due at one"?
        options: [To ask for assistance, To remind the man of his task, To object to the cost of a meal, To decline an invitation]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence: ['Can you join us?', 'In that case, count me in']
        explanation:
          en: >-
            It is her answer to "Can you join us?": she is too busy, and accepts only once the deadline moves. The report is hers, not his. She neither asks for help nor comments on prices.
          vi: >-
            Đây là câu đáp cho "Can you join us?": cô từ chối khéo vì bận, và chỉ nhận lời khi biết hạn nộp đã lùi. Báo cáo là việc của cô chứ không phải của anh. Cô không nhờ giúp và cũng không chê bữa ăn đắt.
      - id: p3-06-06
        prompt: Why was the woman unaware of a change?
        options: [She was visiting the head office., Her e-mail was out of order., She was left off a mailing list., She was avoiding distractions.]
        answer: D
        skill: inference
        difficulty: hard
        evidence: [I turned off my e-mail this morning so that I could concentrate]
        explanation:
          en: >-
            She turned her e-mail off "so that I could concentrate", that is, to avoid distractions. It was her choice, not a fault or a missing name on a list. Ms. Freeman is the one called to the head office.
          vi: >-
            Cô tắt e-mail "so that I could concentrate" (để tập trung), tức là tránh bị phân tâm. Cô chủ động tắt chứ không phải e-mail hỏng hay bị sót tên trong danh sách gửi. Người lên trụ sở chính là bà Freeman.
  - script:
      - man2: Dr. Gupta, the glass sculptures for our spring exhibition have arrived from the museum in Venice. Shall we start unpacking?
      - woman2: Not yet. Under the loan agreement, the crates can't be opened unless someone from their side is watching, and she doesn't land until Thursday.
      - man2: That leaves just one day to set everything up before the members' preview.
      - woman2: I know. But we do have the measurements of every piece. If you make cardboard boxes of the same sizes, we can put them on the stands and get the lighting right in advance.
      - man2: Good thinking. I'll ask the volunteers to help me.
    questions:
      - id: p3-06-07
        prompt: What are the speakers preparing for?
        options: [An art show, A trip to Venice, A glassmaking class, A charity auction]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [the glass sculptures for our spring exhibition]
        explanation:
          en: >-
            An "exhibition" of sculptures is an art show. The pieces came from Venice, but nobody is going there. They are on loan, so they cannot be auctioned, and no class is planned.
          vi: >-
            "Exhibition" (triển lãm) tượng thủy tinh chính là "an art show". Tượng được gửi từ Venice chứ không ai đi Venice. Đây là đồ mượn nên không thể đem đấu giá, và cũng không có lớp học nào.
      - id: p3-06-08
        prompt: Why must some work be delayed?
        options: [An agreement is still unsigned., Some crates are still in transit., A lender's representative is absent., Some measurements have gone missing.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: ["the crates can't be opened unless someone from their side is watching, and she doesn't land until Thursday"]
        explanation:
          en: >-
            "Someone from their side" is a person from the lending museum, who arrives only on Thursday. The agreement is already in force, the crates have arrived, and they have every measurement.
          vi: >-
            "Someone from their side" là đại diện của bảo tàng cho mượn, và thứ Năm người này mới tới. Thỏa thuận đã có hiệu lực, các thùng hàng đã đến nơi, còn số đo thì họ có đầy đủ.
      - id: p3-06-09
        prompt: What will some cardboard boxes be used for?
        options: [Protecting fragile pieces, Standing in for artworks, Storing spare lights, Packing gifts for members]
        answer: B
        skill: inference
        difficulty: hard
        evidence: ['If you make cardboard boxes of the same sizes, we can put them on the stands and get the lighting right in advance']
        explanation:
          en: >-
            Boxes "of the same sizes" will take the sculptures' places on the stands while the lighting is set. Nothing goes inside them, whether sculptures, lights or gifts.
          vi: >-
            Những chiếc hộp "of the same sizes" (cùng kích thước) sẽ được đặt lên bục thay cho tượng để chỉnh đèn; "stand in for" nghĩa là thế chỗ tạm. Hộp không dùng để đựng gì cả, dù là tượng, đèn hay quà.
