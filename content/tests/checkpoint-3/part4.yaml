groups:
  - script:
      - woman: Hello, Mr. Pappas. This is Odette from Provident Oak Insurance, calling about the damage that last week's storm did to your garage roof. We've received your photographs, thank you. Normally, we'd send someone out to look at the roof before any work begins. But we skip that step for repairs under two thousand dollars, and your builder's quote is well below that. So you can tell him to start whenever he likes. There's just one thing before we can pay you. The bank account we have on file has been closed. Please log in to our website and enter the details of your new one.
    questions:
      - id: cp3-p4-01
        prompt: Where does the speaker work?
        options: [At a bank, At an insurance company, At a photography studio, At a construction firm]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - This is Odette from Provident Oak Insurance
        explanation:
          en: >-
            She is calling "from Provident Oak Insurance" about storm damage. The bank account, the photographs and the builder are all the listener's.
          vi: >-
            Cô ấy giới thiệu mình gọi từ "Provident Oak Insurance", một công ty bảo hiểm, về thiệt hại do bão. Tài khoản ngân hàng, ảnh chụp và thợ xây đều là của người nghe, không phải nơi cô làm việc.
      - id: cp3-p4-02
        prompt: Why is an inspection unnecessary?
        options: [Some photographs were very clear., A builder is known to the company., Some work has already been finished., The cost of a job is low.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - we skip that step for repairs under two thousand dollars, and your builder's quote is well below that
        explanation:
          en: >-
            "That step" is sending someone to look at the roof, and it is skipped because the quote is "well below" two thousand dollars. She thanks him for the photographs without judging them, and does not say that she knows the builder. The work has not started.
          vi: >-
            "That step" là bước cử người đến xem mái, và bước này được bỏ qua vì báo giá thấp hơn hẳn ("well below") mức 2.000 đô. Cô ấy chỉ báo đã nhận ảnh chứ không khen ảnh rõ, cũng không nói công ty quen người thợ. Việc sửa chữa còn chưa bắt đầu.
      - id: cp3-p4-03
        prompt: What is the listener asked to do?
        options: [Update some information online, Obtain a second quote, Close an old account, Move a vehicle out of a garage]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Please log in to our website and enter the details of your new one.
        explanation:
          en: >-
            He should "log in" and enter his new bank details, which is updating information online. The old account is closed already. One quote is enough, and no vehicle is mentioned.
          vi: >-
            Ông ấy cần "log in" (đăng nhập) rồi nhập tài khoản ngân hàng mới, tức cập nhật thông tin trực tuyến. Tài khoản cũ đã đóng rồi. Công ty không đòi báo giá thứ hai, và bài không nhắc đến xe cộ.
  - script:
      - man2: Morning, drivers. Before you head out with today's milk and cream, I have some news. Starting in April, we'll be offering our home delivery customers glass bottles in place of plastic ones. Now, some of you have asked me whether anyone will really pay twenty cents more for glass. Well, the sign-up page went online on Friday, and we already have a waiting list. For you, the main difference is that you'll be picking up empty bottles at each door, so your routes will take a bit longer. The crates will be heavier, too. That's why everyone has to attend a session on safe lifting next Wednesday.
    questions:
      - id: cp3-p4-04
        prompt: What is the speaker mainly announcing?
        options: [A new flavor of milk, A pay raise for drivers, A change in packaging, A larger delivery area]
        answer: C
        skill: gist
        difficulty: medium
        evidence:
          - glass bottles in place of plastic ones
        explanation:
          en: >-
            "Glass bottles in place of plastic ones" is a change in packaging; the milk itself is the same. The twenty cents is paid by customers and is not a raise. Routes will take longer because of the empty bottles, not a larger area.
          vi: >-
            "Glass bottles in place of plastic ones" (chai thủy tinh thay cho chai nhựa) là thay đổi về bao bì, còn sữa vẫn như cũ. Hai mươi xu là tiền khách trả thêm, không phải tăng lương. Đi giao lâu hơn là vì phải thu vỏ chai chứ không phải vì mở rộng địa bàn.
      - id: cp3-p4-05
        prompt: Why does the speaker say, "we already have a waiting list"?
        options: [To apologize for a delay, To show that some doubts are unfounded, To urge the listeners to sign up quickly, To justify hiring more staff]
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - some of you have asked me whether anyone will really pay twenty cents more for glass
        explanation:
          en: >-
            Drivers doubted "whether anyone will really pay" more, and the waiting list proves that many will. It is customers, not the listeners, who sign up. He offers no apology and says nothing about hiring.
          vi: >-
            Các tài xế nghi ngờ "whether anyone will really pay" (liệu có ai chịu trả thêm), và danh sách chờ chứng tỏ lo ngại đó là vô căn cứ ("unfounded"). Người đăng ký là khách hàng chứ không phải người nghe. Ông ấy không xin lỗi và không nói gì đến tuyển thêm người.
      - id: cp3-p4-06
        prompt: What will the listeners do next Wednesday?
        options: [Wash some empty bottles, Try out new routes, Order stronger crates, Receive safety training]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - everyone has to attend a session on safe lifting next Wednesday
        explanation:
          en: >-
            "A session on safe lifting" is safety training. Drivers will collect bottles from April, not wash them. The routes stay the same, and nobody is ordering crates.
          vi: >-
            "A session on safe lifting" là buổi tập huấn khiêng vác an toàn. Từ tháng Tư tài xế sẽ thu vỏ chai chứ không rửa chai. Tuyến giao hàng không đổi, và không ai đặt mua két mới.
  - script:
      - woman2: Good afternoon, skiers, and thank you for spending the day at Osprey Peak. Because the winds at the top of the mountain are getting stronger, the lift that serves our expert trails will stop running at one o'clock. All other lifts will operate until four, as usual. If that cuts your day short, hold on to today's pass. Show it at the ticket window any time this season, and you'll get thirty percent off your next one. And don't forget, at five o'clock our instructors will be racing one another down the beginners' slope. The best view is from the terrace of the main lodge.
    say: { winds: w ih1 n d z }
    graphic:
      kind: list
      title: Osprey Peak Lifts
      text: |
        | Lift | Trails served |
        | Otter | Beginner |
        | Pioneer | Intermediate |
        | Panorama | Expert |
        | Outpost | Snowboard park |
    questions:
      - id: cp3-p4-07
        prompt: Look at the graphic. Which lift will close early?
        options: [Otter, Pioneer, Panorama, Outpost]
        answer: C
        skill: graphic
        difficulty: medium
        evidence:
          - the lift that serves our expert trails will stop running at one o'clock
        explanation:
          en: >-
            The lift "that serves our expert trails" is Panorama. Otter serves the beginners' slope, which is mentioned only for the race. It runs until four, as do Pioneer and Outpost.
          vi: >-
            Theo bảng, tuyến cáp phục vụ "expert trails" (đường trượt cho người trượt giỏi) là Panorama. Otter phục vụ dốc cho người mới, nơi chỉ được nhắc đến vì có cuộc đua. Tuyến này cùng Pioneer và Outpost vẫn chạy đến bốn giờ.
      - id: cp3-p4-08
        prompt: Why should some listeners keep their passes?
        options: [To save money on a future visit, To get a full refund today, To be admitted to a terrace, To return some rented skis]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - you'll get thirty percent off your next one
        explanation:
          en: >-
            Today's pass earns "thirty percent off your next one", a saving on a later visit rather than a refund. No pass is said to be needed for the terrace, and rentals are not mentioned.
          vi: >-
            Giữ vé hôm nay thì được "thirty percent off your next one" (giảm 30% vé lần sau), chứ không phải được hoàn tiền. Bài không nói lên sân hiên cần vé, cũng không nhắc đến đồ thuê.
      - id: cp3-p4-09
        prompt: What will take place at five o'clock?
        options: [A lesson for beginners, A staff competition, A dinner at the lodge, A sale of season tickets]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - at five o'clock our instructors will be racing one another
        explanation:
          en: >-
            Instructors "racing one another" is a competition among staff. They will use the beginners' slope but will not be teaching. The lodge is only a place to watch from, and no ticket sale is announced.
          vi: >-
            Các huấn luyện viên "racing one another" (đua với nhau), tức là cuộc thi giữa nhân viên. Họ đua trên dốc dành cho người mới chứ không dạy học. Nhà nghỉ chỉ là chỗ đứng xem, và không có đợt bán vé mùa nào.
