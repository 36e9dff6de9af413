groups:
  - script:
      - man: Hi. I heard that the library has meeting rooms. I'd like to book one for next Tuesday morning.
      - woman2: Certainly. How many people will there be?
      - man: Just two at a time. I run a small business from home, and I'm talking to several people who've applied to be my assistant.
      - woman2: Then our small room upstairs should suit you. It's free with a library card. May I see yours?
      - man: Here it is. I haven't been in for a while.
      - woman2: Ah, it expired in January. I can renew it right now, but I'll need to see something with your current address on it.
    questions:
      - id: cp2-p3-01
        prompt: What does the man want to do?
        options: [Borrow a business book, Apply for a library job, Join a reading group, Reserve a room]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - the library has meeting rooms. I'd like to book one
        explanation:
          en: >-
            To "book" a meeting room is to reserve it; he is not borrowing a book. Other people have applied to work for him, and no reading group is mentioned.
          vi: >-
            "Book" ở đây là động từ, nghĩa là đặt phòng họp, không phải mượn sách. Người xin việc là các ứng viên của anh ấy, và bài không nhắc đến nhóm đọc sách.
      - id: cp2-p3-02
        prompt: What will the man do next Tuesday?
        options: [Move to a new home, Interview job candidates, Give a talk to business owners, Train his new assistant]
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - I'm talking to several people who've applied to be my assistant
        explanation:
          en: >-
            Talking to "people who've applied to be my assistant" is interviewing candidates. Nobody has been hired yet, so there is no one to train. He meets one person at a time instead of giving a talk, and home is just where he works.
          vi: >-
            Nói chuyện với "people who've applied to be my assistant" (những người ứng tuyển làm trợ lý) tức là phỏng vấn. Chưa tuyển được ai nên chưa có chuyện đào tạo. Anh ấy gặp từng người chứ không thuyết trình, và nhà chỉ là nơi anh làm việc.
      - id: cp2-p3-03
        prompt: What does the woman say she needs?
        options: [A renewal fee, A list of guests, Proof of address, A recent photograph]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - I'll need to see something with your current address on it
        explanation:
          en: >-
            "Something with your current address on it" is proof of address. She offers to renew the card but names no fee or photograph. She asks how many people will come, not for a list.
          vi: >-
            "Something with your current address on it" là giấy tờ chứng minh địa chỉ. Cô ấy gia hạn thẻ nhưng không đòi phí hay ảnh. Cô chỉ hỏi số người chứ không cần danh sách khách.
  - script:
      - woman: Marcus, are we still moving all twelve shoe stores to the new checkout software on the first of August?
      - man2: That's the plan. The trial at the airport store went very smoothly. Why?
      - woman: Our back to school sale starts that weekend.
      - man2: Oh, I hadn't thought of that. The cashiers will have enough to deal with. The trouble is, our license for the old system runs out at the end of July.
      - woman: Could we extend it by just a month?
      - man2: They normally sell it by the year, but we've been customers for a long time. I'll call them this afternoon and see if they'll make an exception.
    questions:
      - id: cp2-p3-04
        prompt: What does the man say about the airport store?
        options: [It tested a system successfully., It needs to hire more cashiers., It will open on the first of August., It has the highest sales.]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - The trial at the airport store went very smoothly.
        explanation:
          en: >-
            A "trial" that "went very smoothly" is a successful test. The first of August is the date for the software, not an opening. He says nothing about that store's hiring or sales.
          vi: >-
            "The trial ... went very smoothly" nghĩa là đợt chạy thử diễn ra suôn sẻ. Ngày 1 tháng Tám là ngày đổi phần mềm, không phải ngày khai trương. Anh ấy không nói gì về tuyển thu ngân hay doanh số của cửa hàng đó.
      - id: cp2-p3-05
        prompt: Why does the woman say, "Our back to school sale starts that weekend"?
        options: [To explain why she cannot attend a meeting, To predict an increase in profits, To question the timing of a change, To remind the man to order stock]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence:
          - new checkout software on the first of August
          - The cashiers will have enough to deal with.
        explanation:
          en: >-
            She has just asked about the date for the new software, and he agrees that cashiers "will have enough to deal with": a sale is a bad time to switch. No meeting is planned, and they discuss neither profits nor stock.
          vi: >-
            Cô ấy vừa hỏi ngày đổi phần mềm, và anh ấy thừa nhận thu ngân "will have enough to deal with" (đã đủ bận rồi): đổi đúng đợt khuyến mãi là không hợp lúc. Không có cuộc họp nào, và họ không bàn về lợi nhuận hay nhập hàng.
      - id: cp2-p3-06
        prompt: What will the man ask a supplier for?
        options: [A discount for loyal customers, An earlier installation date, A refund on a yearly license, An unusually short contract]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - Could we extend it by just a month?
          - They normally sell it by the year
          - see if they'll make an exception
        explanation:
          en: >-
            The license is normally sold "by the year", so the "exception" he wants is a term of "just a month". Being longtime customers is his argument, not a request for a discount. They want to install later, not earlier, and to extend the license, not get money back.
          vi: >-
            Bản quyền thường bán theo năm ("by the year"), nên "exception" (ngoại lệ) mà anh ấy xin là hợp đồng chỉ một tháng. Việc là khách lâu năm chỉ là lý lẽ thuyết phục, không phải để xin giảm giá. Họ muốn lùi ngày cài đặt chứ không đẩy sớm, và muốn gia hạn chứ không đòi hoàn tiền.
  - script:
      - woman2: Thanks for coming in, Mr. Brooks. I've finished going through your bakery's accounts for the year. Your sales went up, but your profit actually fell.
      - man2: I was afraid of that. Is it the price of butter?
      - woman2: That's what I expected, but your ingredient costs hardly moved. It's your electricity. You're paying almost double what similar bakeries pay.
      - man2: Well, my ovens are twenty years old, and they're on all night. I just can't afford new ones.
      - woman2: You might be able to. The city pays up to half the cost when small businesses buy more efficient equipment. I'll email you the link to the application this afternoon.
    questions:
      - id: cp2-p3-07
        prompt: Who most likely is the woman?
        options: [An electrician, An accountant, A pastry chef, An oven salesperson]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - I've finished going through your bakery's accounts for the year
        explanation:
          en: >-
            She has gone through the bakery's "accounts" and reports on sales and profit, as an accountant does. Electricity and ovens come up only as costs, and the one who bakes is the man.
          vi: >-
            Cô ấy xem "accounts" (sổ sách) của tiệm rồi báo doanh thu, lợi nhuận, nên là kế toán. Điện và lò nướng chỉ được nhắc đến như các khoản chi, còn người làm bánh là ông Brooks.
      - id: cp2-p3-08
        prompt: What most likely caused the bakery's profit to fall?
        options: [The cost of running old equipment, A rise in the price of ingredients, Competition from similar bakeries, Extra pay for overnight workers]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - It's your electricity.
          - my ovens are twenty years old, and they're on all night
        explanation:
          en: >-
            She blames "electricity", and he explains that his twenty-year-old ovens are on all night. Ingredient costs "hardly moved". Similar bakeries are only a comparison for the bill, and "all night" describes the ovens, not workers' pay.
          vi: >-
            Cô ấy chỉ ra nguyên nhân là tiền điện, còn ông ấy giải thích lò đã 20 năm tuổi lại chạy suốt đêm. Chi phí nguyên liệu "hardly moved" (hầu như không đổi). Các tiệm khác chỉ được nêu để so tiền điện, và "all night" nói về lò chứ không phải lương ca đêm.
      - id: cp2-p3-09
        prompt: What will the woman send the man?
        options: [A corrected bill, A way to apply for funding, A list of local suppliers, A catalog of efficient kitchen appliances]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - The city pays up to half the cost
          - I'll email you the link to the application
        explanation:
          en: >-
            She will send "the link to the application" for city money that covers up to half the cost. The electricity bill is high but not wrong, and she offers no catalog or list of suppliers.
          vi: >-
            Cô ấy sẽ gửi "the link to the application", tức đường dẫn để xin khoản hỗ trợ tới một nửa chi phí của thành phố. Hóa đơn điện cao chứ không sai, và cô không hứa gửi catalog hay danh sách nhà cung cấp.
  - script:
      - woman: Hi, I need to send this box to Boston. It's a model of a building that my firm has designed.
      - man: Sure. Our rates are on this sign. When does it have to be there?
      - woman: We're showing it to the client at three tomorrow, so I suppose I need the early morning service.
      - man: You could choose that, but the next one down would still get it there with three hours to spare.
      - woman: That's plenty. I'll take that one, then.
      - man: Great. Now, I can hear something sliding around in there. Let me put in some more padding before we seal it.
    graphic:
      kind: list
      title: Arrowline Couriers
      text: |
        | Delivered by | Price |
        | 8 P.M. today | $95 |
        | 8 A.M. tomorrow | $60 |
        | Noon tomorrow | $42 |
        | 6 P.M. tomorrow | $28 |
    questions:
      - id: cp2-p3-10
        prompt: Where does the woman most likely work?
        options: [At an architecture firm, At a modeling agency, At a sign shop, At a packaging plant]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - It's a model of a building that my firm has designed.
        explanation:
          en: >-
            Her firm "has designed" a building, so it is an architecture firm. The "model" is a small copy, not a fashion model. The sign and the packaging belong to the courier's counter.
          vi: >-
            Công ty cô ấy thiết kế tòa nhà, nên đó là công ty kiến trúc. "Model" ở đây là mô hình, không phải người mẫu. Tấm bảng giá và vật liệu đóng gói là của quầy chuyển phát.
      - id: cp2-p3-11
        prompt: Look at the graphic. How much will the woman pay for delivery?
        options: [$95, $60, $42, $28]
        answer: C
        skill: graphic
        difficulty: hard
        evidence:
          - We're showing it to the client at three tomorrow
          - the next one down would still get it there with three hours to spare
        explanation:
          en: >-
            "Three hours to spare" before a three o'clock meeting means noon delivery, at $42. $60 is the early morning service that she first considers. The $95 same-day service is never discussed, and the $28 one would arrive after the meeting.
          vi: >-
            Buổi gặp khách lúc ba giờ mà hàng đến "with three hours to spare" (dư ba tiếng) tức là giao lúc trưa, giá $42. $60 là gói sáng sớm cô ấy định chọn lúc đầu. Gói $95 giao trong ngày không được bàn tới, còn gói $28 đến sau buổi gặp.
      - id: cp2-p3-12
        prompt: What will the man do next?
        options: [Call the woman's client, Show some slides, Look for a larger box, Add packing material]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - Let me put in some more padding before we seal it.
        explanation:
          en: >-
            "Put in some more padding" means adding packing material to the same box, not finding a larger one. "Sliding" describes the loose model, not slides, and he has no reason to call her client.
          vi: >-
            "Put in some more padding" là chèn thêm vật liệu đệm vào chính chiếc hộp đó, không phải tìm hộp to hơn. "Sliding" tả mô hình bị xê dịch chứ không phải slide trình chiếu, và anh ấy không gọi cho khách của cô.
