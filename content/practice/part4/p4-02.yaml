groups:
  - script:
      - man2: Good afternoon, shoppers, and thank you for buying your groceries at Fulton's. Have you visited our new bakery counter yet? It's at the back of the store, next to the fruit and vegetables. Today only, when you buy any two loaves of bread, we'll give you a bag of our own coffee at no charge. And here's a reminder for anyone who's short of time. You can now choose your groceries on our website and have them brought out to your car. To learn how it works, just ask your cashier for a brochure when you pay.
    questions:
      - id: p4-02-01
        prompt: Where is the announcement being made?
        options: [In a supermarket, In a coffee shop, At a cooking school, At a car dealership]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [thank you for buying your groceries at Fulton's]
        explanation:
          en: >-
            He thanks shoppers for "buying your groceries" there, so it is a supermarket. Coffee is only a gift, cars are where orders are brought, and no cooking lessons are mentioned.
          vi: >-
            Người nói cảm ơn khách đã "buying your groceries" (mua thực phẩm) tại đây, nên đó là siêu thị. Cà phê chỉ là quà tặng, ô tô là nơi nhận hàng đặt trước, và không có lớp nấu ăn nào.
      - id: p4-02-02
        prompt: How can the listeners receive a free item?
        options: [By ordering on a website, By purchasing baked goods, By bringing their own bags, By spending ten dollars on fruit]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ["when you buy any two loaves of bread, we'll give you a bag of our own coffee at no charge"]
        explanation:
          en: >-
            The coffee is free with "two loaves of bread", which are baked goods. The website belongs to a different service, the "bag" holds the coffee, and the fruit only shows where the counter is.
          vi: >-
            Khách được tặng cà phê khi mua "two loaves of bread" (hai ổ bánh mì), tức "baked goods". Trang web thuộc về một dịch vụ khác, "bag" là gói cà phê, còn quầy trái cây chỉ là mốc chỉ đường.
      - id: p4-02-03
        prompt: Why should the listeners speak to a cashier?
        options: [To join a rewards club, To have a parking ticket stamped, To get details of a pickup service, To ask for directions to a new counter]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [have them brought out to your car, 'To learn how it works, just ask your cashier for a brochure']
        explanation:
          en: >-
            The cashier's brochure explains having groceries "brought out to your car", a pickup service. The speaker gives the directions to the bakery himself, and mentions no club or parking ticket.
          vi: >-
            Tờ giới thiệu ở quầy thu ngân nói về dịch vụ đặt trước rồi được "brought out to your car" (mang hàng ra tận xe), tức "pickup service". Vị trí quầy bánh đã được chỉ ngay trong thông báo; không có chương trình tích điểm hay vé gửi xe nào.
  - script:
      - woman: It's seven fifteen, and here's your morning traffic update. A truck has spilled its load of lumber on the Franklin Bridge, and only one lane is open into the city. Earlier, I suggested taking the Harbor Tunnel instead, but so many of you did that the wait there is now even longer than at the bridge. River Road is still shut for paving, so if you haven't left home yet, your best bet is to leave the car in the garage. The subway is running right on time. Stay with us, because after the break, Mayor Gordon joins us in the studio to answer questions about the new stadium.
    questions:
      - id: p4-02-04
        prompt: What has caused a problem on a bridge?
        options: [Paving work, A flooded lane, A stadium crowd, Fallen cargo]
        answer: D
        skill: detail
        difficulty: hard
        evidence: [A truck has spilled its load of lumber on the Franklin Bridge]
        explanation:
          en: >-
            A truck "spilled its load of lumber", so its cargo of wood fell on the road. "Spilled" does not mean water here, the paving is on River Road, and the stadium is the mayor's topic.
          vi: >-
            Xe tải "spilled its load of lumber" (làm đổ gỗ đang chở), tức hàng hóa rơi xuống đường (fallen cargo). "Spilled" ở đây không liên quan đến ngập nước; việc trải nhựa diễn ra ở River Road; còn sân vận động là chủ đề trò chuyện với thị trưởng.
      - id: p4-02-05
        prompt: What does the speaker now recommend?
        options: [Driving through a tunnel, Taking public transportation, Parking in a city garage, Leaving home later]
        answer: B
        skill: inference
        difficulty: hard
        evidence: [your best bet is to leave the car in the garage. The subway is running right on time.]
        explanation:
          en: >-
            "Leave the car in the garage" plus "the subway is running right on time" amounts to advice to take the subway. The tunnel was her earlier advice, now withdrawn. The garage is the one at home, and she never suggests setting off later.
          vi: >-
            Ghép "leave the car in the garage" (để xe ở nhà) với việc tàu điện ngầm chạy đúng giờ, ta hiểu cô khuyên đi phương tiện công cộng. Đường hầm là lời khuyên lúc trước, nay đã rút lại. "Garage" là ga-ra ở nhà, và cô không khuyên đi muộn hơn.
      - id: p4-02-06
        prompt: What will the listeners hear after the break?
        options: [A weather report, A new song, An interview, Sports scores]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [Mayor Gordon joins us in the studio to answer questions]
        explanation:
          en: >-
            The mayor will "answer questions" in the studio, which is an interview. Its topic is a stadium, not scores, and neither weather nor music is announced.
          vi: >-
            Thị trưởng sẽ đến phòng thu để "answer questions" (trả lời câu hỏi), tức một cuộc phỏng vấn. Chủ đề là sân vận động chứ không phải tỉ số; bản tin thời tiết và bài hát không được giới thiệu.
  - script:
      - man: Okay, everyone, a few things before we open for dinner. Our fish supplier's truck broke down, so there's no salmon tonight. When you take orders, please suggest the roast chicken instead. Also, a party of thirty from Garland Insurance is coming at seven to honor a manager who's ending her career after thirty-five years. They'll be in the upstairs room. I know some of you are worried about looking after a group that size on top of your usual tables. Well, they've all chosen the buffet. Just keep their water glasses full, and the kitchen will do the rest.
    say: { buffet: b ah0 f ey1 }
    questions:
      - id: p4-02-07
        prompt: Who most likely are the listeners?
        options: [Truck drivers, Insurance agents, Food suppliers, Restaurant servers]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [before we open for dinner, When you take orders]
        explanation:
          en: >-
            They "take orders" and look after tables at dinner, so they are servers. The supplier and its truck belong to another business, and the insurance staff are tonight's guests.
          vi: >-
            Người nghe "take orders" (ghi món) và phụ trách bàn trong bữa tối, nên họ là nhân viên phục vụ. Nhà cung cấp và xe tải thuộc công ty khác, còn nhân viên bảo hiểm là khách tối nay.
      - id: p4-02-08
        prompt: What event will take place at seven o'clock?
        options: [A retirement celebration, A company's anniversary dinner, A manager's birthday party, A career fair]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [to honor a manager who's ending her career after thirty-five years]
        explanation:
          en: >-
            A manager who is "ending her career" is retiring. Thirty-five years is the length of her career, not her age or the company's, and "career fair" only repeats a word.
          vi: >-
            "Ending her career" (khép lại sự nghiệp) nghĩa là nghỉ hưu. Ba mươi lăm năm là thời gian làm việc của bà, không phải tuổi của bà hay của công ty; "career fair" (hội chợ việc làm) chỉ lặp lại từ "career".
      - id: p4-02-09
        prompt: What does the speaker mean when he says, "they've all chosen the buffet"?
        options: [The kitchen may run out of food., A group will need little attention., A menu option has become too popular., More tables must be carried upstairs.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence: [some of you are worried about looking after a group that size, Just keep their water glasses full]
        explanation:
          en: >-
            He is calming worried staff: buffet guests serve themselves, so "just keep their water glasses full". He is not warning that food will run out or that the buffet is too popular, and nobody is asked to move tables.
          vi: >-
            Anh ấy đang trấn an nhân viên: khách ăn buffet tự lấy món, nên "just keep their water glasses full" (chỉ cần châm nước) là đủ. Anh không cảnh báo thiếu đồ ăn hay than buffet quá đông khách, và không ai phải khiêng thêm bàn.
