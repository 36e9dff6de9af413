groups:
  - passages:
      - kind: invoice
        title: Milepost Van Rental
        fields:
          Customer: Neha Malhotra, Malhotra Antiques
          Due back: July 18, 9:00 A.M.
          Returned: July 18, 11:20 A.M.
        text: |
          | Item | Amount |
          | Cargo van, 2 days | $158 |
          | Furniture blankets, 10 | $15 |
          | Refueling, half a tank | $47 |
          | Late return | $0 |
          | Total | $220 |
          | Deposit paid July 9 | $50 |
          | Balance charged to card | $170 |

          Agent's note: Customer phoned at 8:30 to say that the highway was closed. Usual $25 late fee not applied. No damage to vehicle.

          Rent from us often? Business account holders save 15 percent and receive a single bill each month. Ask at the counter.
    questions:
      - id: p7-13-01
        prompt: How much did Ms. Malhotra pay in advance?
        options: [$25, $50, $170, $220]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [Deposit paid July 9]
        explanation:
          en: >-
            The "deposit paid July 9", before the rental, was $50. $170 is the balance charged afterward, $220 is the total, and $25 is a late fee that she did not have to pay.
          vi: >-
            Khoản trả trước là "deposit" (tiền cọc) $50 ngày 9/7. $170 là phần còn lại trừ vào thẻ sau khi trả xe, $220 là tổng tiền, còn $25 là phí trễ hạn mà bà được miễn.
      - id: p7-13-02
        prompt: What is suggested about Ms. Malhotra?
        options: [She brought the van back a day late., She damaged a piece of furniture., She supplied her own blankets., She did not replace the fuel she used.]
        answer: D
        skill: inference
        difficulty: medium
        evidence: ['Refueling, half a tank']
        explanation:
          en: >-
            She was charged for "Refueling, half a tank", so she did not fill the tank herself. She was about two hours late, not a day. She rented the blankets, and the invoice records no damage.
          vi: >-
            Hóa đơn có mục "Refueling, half a tank" (đổ bù nửa bình), suy ra bà không đổ lại nhiên liệu trước khi trả xe. Bà chỉ trễ hơn hai tiếng chứ không phải một ngày. Chăn bọc đồ là đồ thuê, và hóa đơn không ghi nhận hư hỏng nào.
      - id: p7-13-03
        prompt: What are frequent customers encouraged to do?
        options: [Open an account, Book a month ahead, Phone before returning, Pay at the counter]
        answer: A
        skill: detail
        difficulty: easy
        evidence: ['Rent from us often? Business account holders save 15 percent']
        explanation:
          en: >-
            "Rent from us often?" introduces the benefits of a business account. "Each month" describes the billing, not booking. The counter is where to ask about the account, and the phone call was only this customer's warning of a delay.
          vi: >-
            Câu "Rent from us often?" dẫn vào các ưu đãi của tài khoản doanh nghiệp, tức là mời khách mở tài khoản. "Each month" nói về kỳ xuất hóa đơn chứ không phải đặt xe trước. Quầy là nơi hỏi thông tin, còn cuộc gọi chỉ là việc vị khách này báo trễ.
  - passages:
      - kind: review
        title: Night Noodle Festival, Mariners' Park
        fields:
          Reviewer: Maxine Ndlovu
        text: |
          After last year, when I spent more time standing in line than eating, I swore I would not go back. A visiting cousin talked me into it, and I am glad she did.

          The move from Mint Street to the park has given the forty stalls room to spread out. Better still, you now order on your phone and get a message when your dish is ready, so we sat on the grass listening to the band instead of waiting at counters. Most stalls also sell half portions, which let us try seven dishes between us.

          Drinks remain steep at $9 for a lemonade, and bringing your own is not allowed. Even so, I will not need persuading next year.
    questions:
      - id: p7-13-04
        prompt: What is NOT mentioned as a feature of this year's festival?
        options: [Live music, Smaller servings, Cooking classes, Mobile ordering]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [you now order on your phone, listening to the band, Most stalls also sell half portions]
        explanation:
          en: >-
            The review never mentions cooking classes. "The band" is live music, "half portions" are smaller servings, and "order on your phone" is mobile ordering.
          vi: >-
            Bài đánh giá không hề nhắc đến lớp dạy nấu ăn. "The band" là nhạc sống, "half portions" là suất ăn nhỏ, và "order on your phone" là gọi món bằng điện thoại.
      - id: p7-13-05
        prompt: The word "steep" in paragraph 3 is closest in meaning to
        options: [expensive, sloping, sudden, strong]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence: [Drinks remain steep at $9 for a lemonade]
        explanation:
          en: >-
            Followed by "$9 for a lemonade", "steep" means expensive. "Sloping" describes a steep hill and "sudden" a steep rise or fall. "Strong" would be about the drinks' taste, not their price.
          vi: >-
            Đi với "$9 for a lemonade", "steep" có nghĩa là đắt. "Sloping" (dốc) dùng cho địa hình, "sudden" (đột ngột) dùng cho mức tăng giảm. "Strong" nói về độ đậm của đồ uống chứ không phải giá.
      - id: p7-13-06
        prompt: What is suggested about Ms. Ndlovu?
        options: [She lives on Mint Street., She persuaded a relative to attend., She has decided not to return next year., Her opinion of the event has changed.]
        answer: D
        skill: inference
        difficulty: hard
        evidence: [I swore I would not go back, I will not need persuading next year]
        explanation:
          en: >-
            She once swore not to return but now "will not need persuading", meaning that she will gladly go next year, not stay away. It was her cousin who persuaded her. Mint Street is the festival's old site, not her address.
          vi: >-
            Trước đây cô thề không quay lại, nay lại viết "will not need persuading" (không cần ai thuyết phục), nghĩa là năm sau cô sẽ tự đi chứ không phải ở nhà. Chính người chị em họ thuyết phục cô, không phải ngược lại. Phố Mint là địa điểm cũ của lễ hội, không phải nơi cô sống.
  - passages:
      - kind: memo
        fields:
          To: Mistral Airways cabin crew
          From: Naveen Mathur, In-Flight Services
          Date: May 6
          Subject: Meal selection
        text: |
          Since February, passengers on our Montreal route have been able to choose their main course online before flying. We had expected about a third of them to do so; in fact, nearly three quarters did. Because we no longer had to load spare meals of every kind, the amount of food thrown away fell by 28 percent. On June 1, therefore, the system will be extended to all flights of more than six hours.

          Several of you who worked on the trial told us that the printed list of orders was useless once passengers had changed seats. From June, orders will appear on your tablets instead and will follow each passenger automatically. Serve these meals first, and then offer what remains to those who did not order. If someone who ordered asks for a different dish, you may agree only after everyone else has been served.

          A ten-minute video on the new screen is on the crew portal. Please watch it by May 25, even if you currently fly only short routes, as anyone may be called in from standby.
    questions:
      - id: p7-13-07
        prompt: What is the main purpose of the memo?
        options: [To introduce a new route, To announce that a service will expand, To ask for volunteers for a trial, To collect suggestions for a new menu]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [the system will be extended to all flights of more than six hours]
        explanation:
          en: >-
            Online meal selection "will be extended" to all long flights. The Montreal route already exists, and the trial has already been run. The memo changes how meals are ordered and asks for no menu ideas.
          vi: >-
            Dịch vụ chọn món trực tuyến "will be extended" (sẽ được mở rộng) ra mọi chuyến bay dài. Đường bay Montreal đã có từ trước, và đợt thử nghiệm đã diễn ra rồi. Thông báo chỉ đổi cách đặt món chứ không xin ý kiến về thực đơn.
      - id: p7-13-08
        prompt: What is indicated about the trial?
        options: [It lasted for six months., It cut ticket prices by 28 percent., It was more popular than predicted., It involved a third of the airline's flights.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: ['We had expected about a third of them to do so; in fact, nearly three quarters did']
        explanation:
          en: >-
            The airline expected "about a third" of passengers to take part, but "nearly three quarters did". A third refers to passengers, not flights, and 28 percent is the fall in wasted food. The trial began only in February; six is a number of hours.
          vi: >-
            Hãng dự đoán "about a third" (khoảng một phần ba) hành khách tham gia, nhưng thực tế là gần ba phần tư. Một phần ba là tỉ lệ hành khách chứ không phải chuyến bay, còn 28% là mức giảm thức ăn bị bỏ. Thử nghiệm mới bắt đầu từ tháng Hai; sáu là số giờ bay.
      - id: p7-13-09
        prompt: What change is being made in response to employee feedback?
        options: [Information will be shown electronically., Passengers may no longer change seats., More spare meals will be taken on board., Requests for a different dish will be refused.]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [Several of you who worked on the trial told us that the printed list of orders was useless, orders will appear on your tablets instead]
        explanation:
          en: >-
            Crew members criticized the printed list, so orders "will appear on your tablets". Seat changes are still allowed, since orders follow the passenger. Fewer spare meals are loaded, not more, and a different dish may be given once everyone has been served.
          vi: >-
            Tiếp viên chê danh sách in trên giấy, nên các món đã đặt "will appear on your tablets" (sẽ hiện trên máy tính bảng). Khách vẫn được đổi chỗ vì thông tin tự cập nhật theo. Suất dự phòng giảm đi chứ không tăng, và khách vẫn có thể đổi món sau khi mọi người đã được phục vụ.
      - id: p7-13-10
        prompt: What does Mr. Mathur suggest about crew members on short routes?
        options: [They have not yet been given tablets., They have a later training deadline., They will stop serving meals in June., They could be assigned to a long flight.]
        answer: D
        skill: inference
        difficulty: hard
        evidence: ['even if you currently fly only short routes, as anyone may be called in from standby']
        explanation:
          en: >-
            They must learn a system used only on long flights because "anyone may be called in from standby", so they could be put on one. The May 25 deadline is the same for all. Nothing says that they lack tablets or that meals on short routes will end.
          vi: >-
            Hệ thống chỉ dùng cho chuyến dài, vậy mà họ vẫn phải học vì "anyone may be called in from standby" (ai trực dự bị cũng có thể được gọi), suy ra họ có thể được xếp bay chuyến dài. Hạn 25/5 áp dụng cho tất cả. Bài không nói họ chưa có máy tính bảng hay chuyến ngắn sẽ bỏ suất ăn.
