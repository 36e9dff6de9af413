groups:
  - passages:
      - kind: notice
        title: Give Your Old Shoes a Second Life
        text: |
          Throughout April, all three Ashby Footwear stores are collecting used shoes. Any brand is welcome. Pairs in good condition will go to a charity that outfits people for job interviews, and the rest will be ground up to make playground surfaces.

          Simply tie each pair together and hand it to a cashier. We cannot take ski boots or skates.

          As a thank-you, you will receive a $10 coupon (one per customer, regardless of the number of pairs). Coupons are valid from May 1 to June 30 on in-store purchases of $50 or more.
    questions:
      - id: cp2-p7-01
        prompt: What is the purpose of the notice?
        options: [To advertise a job opening, To introduce a new brand, To ask for donations, To announce a store closing]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - all three Ashby Footwear stores are collecting used shoes
        explanation:
          en: >-
            The stores are "collecting used shoes" for charity and recycling, so the notice asks for donations. The job interviews are those of the people the charity helps. No new brand or closing is announced.
          vi: >-
            Các cửa hàng đang "collecting used shoes" (thu gom giày cũ) để làm từ thiện và tái chế, nên thông báo nhằm kêu gọi quyên góp. Phỏng vấn xin việc là chuyện của người được giúp, không phải tin tuyển dụng. Không có nhãn hiệu mới hay cửa hàng nào đóng cửa.
      - id: cp2-p7-02
        prompt: What will happen to shoes that are badly worn?
        options: [They will be turned into another product., They will be returned to their owners., They will be repaired and sold., They will be given to children.]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - the rest will be ground up to make playground surfaces
        explanation:
          en: >-
            "The rest", meaning pairs not in good condition, will be "ground up to make playground surfaces". Children may play on those surfaces but do not get the shoes. Nothing is returned, repaired or sold.
          vi: >-
            "The rest", tức những đôi không còn tốt, sẽ được "ground up" (nghiền nhỏ) để làm mặt sân chơi, nghĩa là thành sản phẩm khác. Có nhắc sân chơi nhưng giày không được tặng cho trẻ em. Giày cũng không được trả lại hay sửa để bán.
      - id: cp2-p7-03
        prompt: What is indicated about the coupons?
        options: [One is given for each pair of shoes., They are accepted for online orders., They apply only to items under $50., They cannot be used when first received.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - Throughout April
          - Coupons are valid from May 1 to June 30
        explanation:
          en: >-
            Coupons are handed out in April but are valid only "from May 1", so they cannot be used at once. There is "one per customer", not per pair. They are for "in-store" purchases, and of "$50 or more", not less.
          vi: >-
            Phiếu được phát trong tháng Tư nhưng "valid from May 1" (từ 1 tháng Năm mới có hiệu lực), nên lúc nhận chưa dùng được. Mỗi khách một phiếu chứ không phải mỗi đôi một phiếu. Phiếu chỉ dùng tại cửa hàng, cho đơn từ $50 trở lên.
  - passages:
      - kind: chat
        messages:
          - { from: Priya Batra, time: 8:41 A.M., text: 'Is anyone else locked out of the new time-tracking program? I need to enter my hours for the Colby audit so the client can be billed today.' }
          - { from: Owen Clarke, time: 8:43 A.M., text: 'It works for me. Did you click the activation link that IT sent last Monday?' }
          - { from: Priya Batra, time: 8:44 A.M., text: 'I was on vacation all last week. I tried it just now and got an error.' }
          - { from: Theo Adler, time: 8:46 A.M., text: 'Those links expire after 72 hours. I can issue you a new one, but not until I finish setting up the conference room, around 11:00.' }
          - { from: Priya Batra, time: 8:47 A.M., text: 'Invoices go out at 10:00.' }
          - { from: Owen Clarke, time: 8:49 A.M., text: 'Send me your numbers, Priya. Team leaders can enter time for anyone in their group.' }
          - { from: Priya Batra, time: 8:50 A.M., text: 'Thanks! On their way.' }
    questions:
      - id: cp2-p7-04
        prompt: Why is Ms. Batra unable to use a program?
        options: [She typed the wrong password., She did not activate it in time., Her computer is being replaced., Her client's file has been closed.]
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - I was on vacation all last week.
          - Those links expire after 72 hours.
        explanation:
          en: >-
            The activation link came while she was on vacation, and such links "expire after 72 hours". Nobody mentions a password or a new computer, and the client is still to be billed.
          vi: >-
            Đường dẫn kích hoạt được gửi lúc cô ấy đang nghỉ phép, mà nó "expire after 72 hours" (hết hạn sau 72 giờ), nên cô không kịp kích hoạt. Không ai nhắc đến mật khẩu hay thay máy tính, và hồ sơ khách vẫn đang chờ xuất hóa đơn.
      - id: cp2-p7-05
        prompt: At 8:47 A.M., what does Ms. Batra most likely mean when she writes, "Invoices go out at 10:00"?
        options: [She is too busy to set up a room., The help offered would come too late., A client has been given the wrong time., She has already finished her billing.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence:
          - I can issue you a new one, but not until I finish setting up the conference room, around 11:00.
        explanation:
          en: >-
            A new link would come "around 11:00", an hour after the invoices leave. She was not asked to set up the room, and no client was told a time. Her hours are not entered yet, so the billing is not finished.
          vi: >-
            Khoảng 11:00 mới có đường dẫn mới, trong khi 10:00 hóa đơn đã gửi đi, nên ý cô là như vậy không kịp. Không ai nhờ cô chuẩn bị phòng họp, cũng không có khách nào bị báo sai giờ. Cô chưa nhập giờ làm nên việc tính phí chưa xong.
      - id: cp2-p7-06
        prompt: What is suggested about Mr. Clarke?
        options: [He supervises Ms. Batra., He works in the IT department., He was away last week., He designed the new program.]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - Send me your numbers, Priya. Team leaders can enter time for anyone in their group.
        explanation:
          en: >-
            He can enter her hours because "team leaders" may do so for "anyone in their group", so he leads her team. He speaks of IT as another department and only uses the program. It was Ms. Batra who was away.
          vi: >-
            Anh ấy nhập giờ hộ được vì "team leaders" có quyền nhập cho người trong nhóm mình, suy ra anh là trưởng nhóm của cô Batra. Anh nhắc đến IT như một bộ phận khác và chỉ là người dùng phần mềm. Người nghỉ tuần trước là cô Batra.
  - passages:
      - kind: invoice
        title: Cedar Bank Garden Center
        fields:
          Customer: Hugo Arnaud, Bistro Arnaud
          Order: '5182'
          Delivered: May 6
        text: |
          | Item | Qty. | Each | Total |
          | Olive tree | 2 | $90 | $180 |
          | Lavender | 10 | $8 | $80 |
          | Climbing rose | 4 | $35 | $140 |
          | Clay planter | 6 | $45 | $270 |

          Total paid: $670

          Our guarantee: Trees are guaranteed for one year from delivery, and all other plants for 30 days. If a plant fails within that time, send us a photograph and we will replace it free of charge. Pots and planters that arrive damaged will be refunded. Delivery is free on orders over $500.

          Thank you for your business. A care sheet for each type of plant is enclosed. For advice on watering, feeding, or pruning, visit our help counter, which is open seven days a week, or write to service@cedarbank.example.
      - kind: email
        fields:
          From: Hugo Arnaud
          To: service@cedarbank.example
          Date: July 15
          Subject: Order 5182
        text: |
          Hello,

          The plants you supplied have transformed our terrace, and most of our diners now ask to be seated outside. Your driver was also kind enough to carry everything through the kitchen for us.

          Unfortunately, although we have followed your care sheet to the letter, one of the olive trees and two of the roses began losing their leaves last week and now appear to be dead. Photographs are attached. Please let me know what you can do.

          I would also like two more planters to match the ones we have. We are hosting a wedding dinner on July 26, so everything would need to be here before then. Mornings are best, as we start serving lunch at 11:30.

          Hugo Arnaud
    questions:
      - id: cp2-p7-07
        prompt: What is suggested about order 5182?
        options: [It was picked up by the customer., It has been only partly paid for., It contained a damaged planter., It was delivered at no charge.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - 'Total paid: $670'
          - Delivery is free on orders over $500.
        explanation:
          en: >-
            The order came to $670, and "delivery is free on orders over $500". The whole amount was paid, and a driver brought the goods. Damaged planters appear only in the guarantee's general terms.
          vi: >-
            Đơn hàng trị giá $670, mà "delivery is free on orders over $500", nên được giao miễn phí. Khách đã trả đủ và hàng do tài xế chở đến. Chậu bị hỏng chỉ xuất hiện trong điều khoản bảo hành chung.
      - id: cp2-p7-08
        prompt: What kind of business does Mr. Arnaud most likely run?
        options: [A flower shop, A photography studio, A restaurant, A delivery service]
        answer: C
        skill: inference
        difficulty: easy
        evidence:
          - most of our diners now ask to be seated outside
          - we start serving lunch at 11:30
        explanation:
          en: >-
            "Our diners" and "serving lunch" show that he runs a restaurant. He buys plants and does not sell them. The photographs are proof of a problem, and the driver works for the garden center.
          vi: >-
            "Our diners" (thực khách) và "serving lunch" cho thấy ông ấy mở nhà hàng. Ông mua cây chứ không bán hoa. Ảnh chụp chỉ để làm bằng chứng, còn tài xế là người của vườn cây.
      - id: cp2-p7-09
        prompt: In the e-mail, the phrase "to the letter" is closest in meaning to
        options: [exactly, in writing, at first, by mail]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence:
          - although we have followed your care sheet to the letter
        explanation:
          en: >-
            To follow instructions "to the letter" is to follow them exactly; he is saying that the loss is not his fault. "In writing" and "by mail" take "letter" literally, and "at first" would suggest that he later stopped.
          vi: >-
            "Follow ... to the letter" là làm đúng từng li từng tí; ý ông ấy là cây chết không phải do lỗi của mình. "In writing" và "by mail" hiểu "letter" theo nghĩa đen, còn "at first" (lúc đầu) lại hàm ý về sau ông không làm theo nữa.
      - id: cp2-p7-10
        prompt: What will Cedar Bank Garden Center most likely provide under its guarantee?
        options: [Two roses only, One tree and two roses, One tree only, Two planters]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - Trees are guaranteed for one year from delivery, and all other plants for 30 days.
          - one of the olive trees and two of the roses began losing their leaves last week
        explanation:
          en: >-
            The plants arrived on May 6 and failed in July. The tree is covered "for one year", but the roses' 30 days are over, which rules out both answers with roses. The two planters are a new purchase.
          vi: >-
            Cây được giao ngày 6 tháng Năm và đến tháng Bảy mới chết. Cây ô liu được bảo hành một năm, còn hoa hồng đã quá hạn 30 ngày, nên loại cả hai phương án có hoa hồng. Hai chiếc chậu là hàng mua thêm.
      - id: cp2-p7-11
        prompt: What will happen on July 26?
        options: [A terrace will be rebuilt., A special meal will be held., A lunch menu will change., A kitchen will be inspected.]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - We are hosting a wedding dinner on July 26
        explanation:
          en: >-
            The "wedding dinner" on July 26 is a special meal. The terrace, lunch and the kitchen are all mentioned, but no rebuilding, new menu or inspection is.
          vi: >-
            "Wedding dinner" (tiệc cưới) ngày 26 tháng Bảy là một bữa tiệc đặc biệt. Thư có nhắc sân hiên, bữa trưa và nhà bếp, nhưng không nói đến xây lại, đổi thực đơn hay kiểm tra.
  - passages:
      - kind: web-page
        title: 'Brayton City Library: Small Business Evenings'
        text: |
          Thinking of working for yourself? Learn from local professionals at our October talks. All are free and begin at 6:30 P.M. in Room 2. Seats are limited, so please sign up at the information desk.

          | Date | Topic | Speaker |
          | Oct. 2 | Writing a business plan | Alan Boyd |
          | Oct. 9 | Keeping tax records | Lena Cruz |
          | Oct. 16 | Selling online | Ravi Arora |
          | Oct. 23 | Hiring staff | Joy Chen |

          Anyone who attends all four talks earns a private one-hour consultation with the speaker of his or her choice.
      - kind: notice
        title: Changes to Small Business Evenings
        fields:
          Posted: October 5
        text: |
          Because Ms. Cruz must travel for work, she and Ms. Chen have agreed to exchange dates. Mr. Arora's date is not affected.

          In addition, since several people had to stand at the first talk, the remaining three will take place in the auditorium on the ground floor. Starting times are the same, and there is no need to sign up again.
      - kind: review
        fields:
          Reviewer: Marta Bielski
          Date: October 30
        text: |
          I plan to open a bakery next spring, and the library's series was just what I needed. The talk on October 9 was the highlight for me. I had expected the subject to be dull, but the speaker's stories kept the whole room laughing. Yesterday I had my private consultation with Mr. Boyd, who showed me that I had badly underestimated my rent.

          My one complaint is that the library's parking lot closes at 8:00 P.M., so some of us had to slip out during the questions to move our cars.
    questions:
      - id: cp2-p7-12
        prompt: According to the Web page, how can people register for the talks?
        options: [By calling a speaker, By paying a fee online, By mailing a business plan, By going to a service desk]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - please sign up at the information desk
        explanation:
          en: >-
            People "sign up at the information desk". The talks are free, so there is no fee. A business plan is only a topic, and nobody is told to call a speaker.
          vi: >-
            Trang web ghi "sign up at the information desk" (đăng ký tại quầy thông tin). Các buổi đều miễn phí nên không phải trả tiền. Kế hoạch kinh doanh chỉ là một chủ đề, và không ai phải gọi cho diễn giả.
      - id: cp2-p7-13
        prompt: What is suggested about Mr. Boyd's talk?
        options: [It drew more people than Room 2 could seat., It was moved to the ground floor., It started later than planned., It was postponed because of a trip.]
        answer: A
        skill: cross-text
        difficulty: medium
        evidence:
          - begin at 6:30 P.M. in Room 2
          - several people had to stand at the first talk
        explanation:
          en: >-
            Mr. Boyd gave the first talk, in Room 2, where "several people had to stand". Only the remaining three moved to the ground floor. The trip was Ms. Cruz's, and no late start is mentioned.
          vi: >-
            Theo lịch, ông Boyd nói buổi đầu tiên ở Phòng 2, và thông báo cho biết buổi đó "several people had to stand" (vài người phải đứng). Chỉ ba buổi sau mới chuyển xuống tầng trệt. Người đi công tác là bà Cruz, và không có chi tiết nào về bắt đầu muộn.
      - id: cp2-p7-14
        prompt: What was the topic of Ms. Bielski's favorite talk?
        options: [Writing a business plan, Keeping tax records, Selling online, Hiring staff]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence:
          - The talk on October 9 was the highlight for me.
          - she and Ms. Chen have agreed to exchange dates
        explanation:
          en: >-
            Her "highlight" was October 9, the date Ms. Chen took over from Ms. Cruz, so the topic was hiring staff. Tax records moved to October 23. The business plan talk was on October 2, and selling online stayed on October 16.
          vi: >-
            Buổi cô ấy thích nhất ("the highlight") là ngày 9 tháng Mười, ngày mà bà Chen đã đổi với bà Cruz, nên chủ đề là tuyển nhân viên. Buổi về hồ sơ thuế chuyển sang ngày 23. Buổi kế hoạch kinh doanh là ngày 2, còn bán hàng trực tuyến vẫn là ngày 16.
      - id: cp2-p7-15
        prompt: What is most likely true about Ms. Bielski?
        options: [She rents a shop from Mr. Boyd., She heard Mr. Arora speak., She had to sign up a second time., She paid for a consultation.]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - Anyone who attends all four talks earns a private one-hour consultation
          - Yesterday I had my private consultation with Mr. Boyd
        explanation:
          en: >-
            She had the consultation that is earned by attending "all four talks", so she was at Mr. Arora's too and did not pay for it. Mr. Boyd advised her about rent but is not her landlord. The notice says there was "no need to sign up again".
          vi: >-
            Cô ấy được tư vấn riêng, quyền lợi dành cho người dự "all four talks", nên cô đã nghe cả buổi của ông Arora và không phải trả tiền tư vấn. Ông Boyd góp ý về tiền thuê chứ không phải chủ nhà. Thông báo cũng ghi rõ không cần đăng ký lại.
      - id: cp2-p7-16
        prompt: What was Ms. Bielski unhappy about?
        options: [The noise in the room, The length of a speaker's stories, The hours of a parking area, The choice of subjects]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - My one complaint is that the library's parking lot closes at 8:00 P.M.
        explanation:
          en: >-
            Her "one complaint" is that the parking lot "closes at 8:00 P.M." She enjoyed the stories and the laughter, and calls the series "just what I needed", so noise, stories and subjects were not problems.
          vi: >-
            "My one complaint" (điều duy nhất tôi chưa hài lòng) là bãi xe đóng cửa lúc 8 giờ tối. Cô ấy thích các câu chuyện và tiếng cười trong phòng, lại khen chuỗi chủ đề là "just what I needed", nên đó không phải điều cô phàn nàn.
