groups:
  - script:
      - man: Do you need brochures for a morning meeting, or posters for a weekend sale? Come to Finchley Ink on Second Avenue. Plenty of shops can promise you sharp colors and fair prices, but we're the only one in town whose doors never shut. Bring us your file at midnight, and your order will be ready before breakfast. And if you don't have a design yet, our artists can create one for you. Throughout March, we're giving a hundred free business cards to every customer who tells us they heard this advertisement. Finchley Ink. We make you look good on paper.
    questions:
      - id: p4-04-01
        prompt: What is being advertised?
        options: [An art gallery, A printing service, A breakfast cafe, A meeting space]
        answer: B
        skill: gist
        difficulty: easy
        evidence: ['Do you need brochures for a morning meeting, or posters for a weekend sale?']
        explanation:
          en: >-
            Brochures, posters and business cards come from a printer. Its artists make designs rather than run a gallery, breakfast is only a time, and the meeting is the customer's.
          vi: >-
            "Brochures", "posters" và "business cards" (tờ gấp, áp phích, danh thiếp) là sản phẩm của tiệm in. Họa sĩ ở đây làm thiết kế chứ không mở phòng tranh; bữa sáng chỉ là mốc thời gian; còn cuộc họp là của khách hàng.
      - id: p4-04-02
        prompt: According to the speaker, how does the business differ from its competitors?
        options: [It has the lowest prices., It offers sharper colors., It delivers to the door., It operates around the clock.]
        answer: D
        skill: detail
        difficulty: hard
        evidence: [we're the only one in town whose doors never shut]
        explanation:
          en: >-
            "Whose doors never shut" means it is open around the clock. Sharp colors and fair prices are what "plenty of shops" promise, and "doors" has nothing to do with delivery.
          vi: >-
            "Whose doors never shut" (không bao giờ đóng cửa) tương đương "around the clock" (suốt ngày đêm). Màu sắc nét và giá phải chăng là điều nhiều tiệm khác cũng có; từ "doors" không liên quan đến giao hàng tận nhà.
      - id: p4-04-03
        prompt: How can the listeners get a gift?
        options: [By mentioning a commercial, By ordering a hundred posters, By leaving a business card, By submitting a design]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [every customer who tells us they heard this advertisement]
        explanation:
          en: >-
            The gift goes to anyone who "tells us they heard this advertisement". A hundred business cards are the gift itself, not something to order or leave, and no design is required.
          vi: >-
            Quà dành cho khách "tells us they heard this advertisement", tức chỉ cần nhắc đến quảng cáo (commercial). Một trăm tấm danh thiếp chính là quà, không phải số áp phích cần đặt hay thứ phải để lại; khách cũng không cần nộp thiết kế.
  - script:
      - woman2: Hello, Mr. Griffin. This is Paula from Dr. Farrell's dental office. Your new crown has come back from the lab sooner than we expected, so you don't have to wait until next month to have it fitted. I've sent you a list of this week's openings. I remember that you teach until three every day. Please also keep in mind that the fitting takes a full hour, so the shorter appointments won't do. That leaves just one, and I'll hold it for you until noon tomorrow. Until you come in, please continue to stay away from nuts and sticky candy.
    graphic:
      kind: schedule
      title: Openings This Week
      text: |
        | Day | Time | Length |
        | Tuesday | 4:00 P.M. | 30 min. |
        | Wednesday | 10:00 A.M. | 60 min. |
        | Thursday | 4:30 P.M. | 60 min. |
        | Friday | 1:00 P.M. | 60 min. |
    questions:
      - id: p4-04-04
        prompt: Why is the speaker calling?
        options: [To apologize for a lab's delay, To request a payment, To offer an earlier visit, To introduce a new dentist]
        answer: C
        skill: gist
        difficulty: medium
        evidence: [you don't have to wait until next month to have it fitted]
        explanation:
          en: >-
            He does not "have to wait until next month" and can come this week. The lab was early, not late, and she mentions no payment or new dentist.
          vi: >-
            "You don't have to wait until next month" nghĩa là ông có thể đến ngay tuần này, sớm hơn dự kiến. Phòng lab trả mão răng sớm chứ không trễ; cô không nhắc đến thanh toán hay nha sĩ mới.
      - id: p4-04-05
        prompt: Look at the graphic. Which day's appointment is the speaker holding?
        options: [Tuesday, Wednesday, Thursday, Friday]
        answer: C
        skill: graphic
        difficulty: hard
        evidence: [you teach until three every day, the fitting takes a full hour]
        explanation:
          en: >-
            It must be after three and last "a full hour", which fits only Thursday. Tuesday's opening is too short, and Wednesday's and Friday's fall while he is teaching.
          vi: >-
            Lịch hẹn phải sau ba giờ chiều và dài "a full hour" (trọn một tiếng), nên chỉ có thứ Năm phù hợp. Suất thứ Ba quá ngắn, còn thứ Tư và thứ Sáu trùng giờ ông đi dạy.
      - id: p4-04-06
        prompt: What does the speaker remind the listener to do?
        options: [Avoid certain foods, Arrive an hour early, Take some medicine, Stay home from work]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [stay away from nuts and sticky candy]
        explanation:
          en: >-
            To "stay away from nuts and sticky candy" is to avoid those foods, not to stay home. An hour is the length of the fitting, and no medicine is mentioned.
          vi: >-
            "Stay away from nuts and sticky candy" là kiêng các loại hạt và kẹo dính, không phải nghỉ ở nhà. Một tiếng là thời gian lắp mão răng, và cô không dặn uống thuốc.
  - script:
      - man2: Good morning, and welcome to your first day at the Grandmere Hotel. I'm Martin, and I supervise housekeeping. This week, each of you will be paired with an experienced room attendant, who will show you how we do things. Our standard is thirty minutes a room. If you're nowhere near that by Friday, well, my first room took me two hours. What matters right now is getting every detail right. Before we go upstairs, you'll need your uniforms. They're on the table behind you, sorted by size, so please take one and try it on.
    questions:
      - id: p4-04-07
        prompt: Who are the listeners?
        options: [Hotel guests, Safety inspectors, Clothing designers, Newly hired cleaners]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [welcome to your first day at the Grandmere Hotel, I supervise housekeeping]
        explanation:
          en: >-
            It is their "first day" in housekeeping, so they are new cleaners. Guests and inspectors would not be trained to do rooms, and they will wear the uniforms, not design them.
          vi: >-
            Đây là "first day" của họ ở bộ phận buồng phòng (housekeeping), nên họ là nhân viên dọn phòng mới. Khách và thanh tra không phải học dọn phòng; đồng phục là để họ mặc chứ không phải do họ thiết kế.
      - id: p4-04-08
        prompt: Why does the speaker say, "my first room took me two hours"?
        options: [To reassure the listeners, To explain why he was late, To complain about a guest, To propose a new standard]
        answer: A
        skill: implied-meaning
        difficulty: medium
        evidence: [If you're nowhere near that by Friday, What matters right now is getting every detail right]
        explanation:
          en: >-
            Even the supervisor was slow at first, so beginners who are "nowhere near" the target need not worry. The thirty-minute standard stays. He is recalling his own start, not excusing lateness or blaming a guest.
          vi: >-
            Chính người giám sát lúc đầu cũng rất chậm, nên ai còn "nowhere near" (kém xa) mức chuẩn thì cứ yên tâm. Chuẩn ba mươi phút vẫn giữ nguyên. Ông kể lại hồi mới vào nghề chứ không giải thích việc đến muộn hay trách khách.
      - id: p4-04-09
        prompt: What will the listeners do next?
        options: [Sort some laundry, Put on work clothes, Choose a partner, Move a table upstairs]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [you'll need your uniforms, please take one and try it on]
        explanation:
          en: >-
            They are to take a uniform and "try it on". The uniforms are already sorted, partners will be assigned, and the table stays where it is.
          vi: >-
            Họ sẽ lấy đồng phục và "try it on" (mặc thử); "uniforms" được đổi thành "work clothes". Đồng phục đã xếp sẵn theo cỡ, người kèm cặp do khách sạn phân công, và không ai phải khiêng bàn.
