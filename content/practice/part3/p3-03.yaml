groups:
  - script:
      - woman: Excuse me, I'm looking for the olive oil that's on sale this week. I checked next to the pasta, but the shelf is empty.
      - man2: Sorry, we sold the last bottle this morning. A chef recommended it on television on Monday, and people have been asking for it ever since.
      - woman: That's too bad. Will you get more before the sale ends?
      - man2: Probably not. But if you stop at the service desk by the checkout lanes, they'll give you a voucher. It lets you pay this week's price whenever the oil comes back in.
      - woman: Great. I'll go there as soon as I've picked up some milk and eggs.
    questions:
      - id: p3-03-01
        prompt: Who most likely is the man?
        options: [A restaurant chef, A television host, A delivery driver, A supermarket clerk]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [we sold the last bottle this morning, the service desk by the checkout lanes]
        explanation:
          en: >-
            He says "we sold the last bottle" in a place with pasta, milk and checkout lanes, so he works in a supermarket. The chef on television is someone else, he hosts no show, and he is not delivering anything.
          vi: >-
            Anh ấy nói "we sold the last bottle" (chúng tôi đã bán chai cuối cùng) ở nơi có mì, sữa và quầy thu ngân, nên anh là nhân viên siêu thị. Đầu bếp trên truyền hình là người khác; anh không dẫn chương trình và cũng không giao hàng.
      - id: p3-03-02
        prompt: According to the man, why is a product unavailable?
        options: [Its maker has gone out of business., It was damaged during shipping., It was praised on a program., It is sold only in summer.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [A chef recommended it on television on Monday]
        explanation:
          en: >-
            The oil sold out after a chef "recommended it on television", that is, praised it on a program. He expects it to come back, so the maker is still in business, and he mentions no damage or season.
          vi: >-
            Dầu hết hàng sau khi một đầu bếp "recommended it on television", tức là khen nó trên truyền hình. Hàng sẽ về lại nên không có chuyện nhà sản xuất đóng cửa; anh cũng không nói hàng bị hỏng hay chỉ bán theo mùa.
      - id: p3-03-03
        prompt: Why will the woman go to the service desk?
        options: [To secure a discount for later, To have a bottle set aside, To pay for an item in advance, To exchange a voucher for cash]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [It lets you pay this week's price whenever the oil comes back in]
        explanation:
          en: >-
            The voucher lets her "pay this week's price whenever the oil comes back in", so it keeps the discount for a later visit. It holds a price, not a bottle, and she pays nothing now. She will receive the voucher there, not cash it.
          vi: >-
            Phiếu này cho phép cô "pay this week's price" (trả theo giá tuần này) khi hàng về, tức là giữ mức giảm giá cho lần sau. Phiếu chỉ giữ giá chứ không giữ hàng, và cô không phải trả trước. Cô đến để nhận phiếu, không phải đổi phiếu lấy tiền.
  - script:
      - man: Thanks for seeing me, Ms. Grant. I've had my bakery's account at this branch for six years, and now I'd like to borrow some money.
      - woman2: Certainly. Are you opening a second shop?
      - man: Not yet. Several hotels have started ordering our bread, and I can't keep taking it to them in my own car. I need a van.
      - woman2: That should be simple. We'll need your tax returns for the past two years. Most people take a few days to find them, so shall we meet again next week?
      - man: Actually, my accountant's office is just upstairs.
      - woman2: Oh, good. My next client isn't due until eleven.
    questions:
      - id: p3-03-04
        prompt: What is the purpose of the man's visit?
        options: [To open an account, To request a loan, To deliver an order, To pay his taxes]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [I'd like to borrow some money]
        explanation:
          en: >-
            "I'd like to borrow some money" is a request for a loan. He has had his account for six years, his deliveries go to hotels, and the tax returns are only papers the bank needs.
          vi: >-
            "I'd like to borrow some money" nghĩa là anh muốn vay tiền (a loan). Tài khoản đã mở được sáu năm, bánh được giao cho khách sạn, còn tờ khai thuế chỉ là giấy tờ ngân hàng cần xem.
      - id: p3-03-05
        prompt: What does the man say about his business?
        options: [It has opened a second shop., It has moved into a hotel., It has gained new customers., It has sold one of its vans.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [Several hotels have started ordering our bread]
        explanation:
          en: >-
            Hotels that "have started ordering our bread" are new customers, not a new location. He answers "Not yet" about a second shop, and he wants to buy a van rather than having sold one.
          vi: >-
            Các khách sạn "have started ordering our bread" (bắt đầu đặt bánh) là khách hàng mới, không phải địa điểm mới của tiệm. Về cửa hàng thứ hai, anh đáp "Not yet"; còn xe van là thứ anh muốn mua chứ không phải đã bán.
      - id: p3-03-06
        prompt: Why does the man say, "my accountant's office is just upstairs"?
        options: [To propose a place for next week's meeting, To explain why he chose this branch, To recommend a financial professional, To indicate that a delay is unnecessary]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence: ['Most people take a few days to find them, so shall we meet again next week?', My next client isn't due until eleven]
        explanation:
          en: >-
            She suggests waiting a week for the tax returns, and he means that he can fetch them now; her reply about being free until eleven confirms it. So he is avoiding next week's meeting, not choosing a place for it. Nobody has asked why he banks there or wants an accountant recommended.
          vi: >-
            Cô ấy đề nghị tuần sau gặp lại để anh kịp tìm tờ khai thuế, còn ý anh là có thể lên lấy ngay; vì thế cô mới nói mình rảnh đến mười một giờ. Anh muốn khỏi phải chờ đến tuần sau chứ không đề xuất chỗ gặp. Không ai hỏi vì sao anh chọn chi nhánh này hay nhờ giới thiệu kế toán.
  - script:
      - woman2: Hi, one ticket, please. Is there a lower price for teachers?
      - man2: Yes, it's half price if you have your school identification. And all of today's guided tours are included. Here's the schedule.
      - woman2: Here you are. I was hoping to join the tour of the ancient coins.
      - man2: I'm sorry, that one's full. There's still space on the ship models tour and the modern sculpture tour.
      - woman2: I saw the sculptures last time, so I'll take the other one.
      - man2: All right. Before you go in, you'll need to leave that backpack in a locker. They're just past the gift shop.
    graphic:
      kind: schedule
      title: Fenwick Museum Tours
      text: |
        | Tour | Time |
        | Ancient Coins | 11:00 A.M. |
        | Royal Portraits | 12:30 P.M. |
        | Ship Models | 2:00 P.M. |
        | Modern Sculpture | 3:30 P.M. |
    questions:
      - id: p3-03-07
        prompt: What does the woman ask about?
        options: [A discount, A school trip, A teaching job, A closing time]
        answer: A
        skill: detail
        difficulty: easy
        evidence: ['Is there a lower price for teachers?']
        explanation:
          en: >-
            "A lower price for teachers" is a discount. She wants one ticket, so this is no school trip; she is already a teacher; and she never asks when the museum closes.
          vi: >-
            "A lower price for teachers" (giá thấp hơn cho giáo viên) chính là "a discount". Cô chỉ mua một vé nên không phải đưa học sinh đi tham quan; cô không xin việc và cũng không hỏi giờ đóng cửa.
      - id: p3-03-08
        prompt: Look at the graphic. When will the woman's tour begin?
        options: ['At 11:00 A.M.', 'At 12:30 P.M.', 'At 2:00 P.M.', 'At 3:30 P.M.']
        answer: C
        skill: graphic
        difficulty: medium
        evidence: [There's still space on the ship models tour and the modern sculpture tour, "I saw the sculptures last time, so I'll take the other one"]
        explanation:
          en: >-
            Offered ship models or sculpture, she rejects the sculptures (3:30) and takes "the other one", at 2:00. The 11:00 coin tour is full, and the 12:30 portrait tour is never offered.
          vi: >-
            Giữa hai tour còn chỗ, cô bỏ tour điêu khắc (3:30) vì đã xem rồi và chọn "the other one", tức tour mô hình tàu lúc 2:00. Tour tiền cổ lúc 11:00 đã kín, còn tour chân dung lúc 12:30 không được nhắc tới.
      - id: p3-03-09
        prompt: What does the man tell the woman to do?
        options: [Meet a guide in the gift shop, Put away a personal item, Wear a visitor's badge, Go in by the back entrance]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [you'll need to leave that backpack in a locker]
        explanation:
          en: >-
            To "leave that backpack in a locker" is to put away a personal item. The gift shop only marks where the lockers are, no badge is mentioned, and "back entrance" merely echoes "backpack".
          vi: >-
            "Leave that backpack in a locker" (gửi ba lô vào tủ) tức là cất đồ cá nhân. Cửa hàng lưu niệm chỉ là mốc để tìm tủ; không ai nhắc đến thẻ đeo; còn "back entrance" chỉ nghe gần giống "backpack".
