groups:
  - passages:
      - kind: notice
        title: To Customers of O'Dell Hardware
        text: |
          From June 2 through June 6, we will be unable to cut wood to size while a new saw is being installed. The rest of the store will be open as usual, and full-length boards will remain on sale.

          If your project cannot wait, take the boards you buy here to Porter's Woodshop, two doors down. Show your receipt from us, and they will not charge their usual $2 per cut.
    questions:
      - id: cp3-p7-01
        prompt: What is the purpose of the notice?
        options: [To advertise a sale on saws, To announce a pause in a service, To give a store's new hours, To introduce a woodworking class]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - From June 2 through June 6, we will be unable to cut wood to size
        explanation:
          en: >-
            The store will be "unable to cut wood" for five days. The new saw is its own equipment and is not for sale. It is "open as usual", so its hours are the same, and no class is offered.
          vi: >-
            Cửa hàng báo sẽ "unable to cut wood" (không cắt gỗ được) trong năm ngày, tức tạm ngừng một dịch vụ. Máy cưa mới là thiết bị của tiệm chứ không phải hàng bán. Tiệm vẫn mở cửa như thường, và không có lớp học nào.
      - id: cp3-p7-02
        prompt: Why should customers take a receipt to Porter's Woodshop?
        options: [To exchange damaged boards, To collect a special order, To borrow some equipment, To have work done for free]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - Show your receipt from us, and they will not charge their usual $2 per cut.
        explanation:
          en: >-
            With a receipt, Porter's "will not charge" for cutting, so the work is free. Customers bring boards that they have already bought, so there is no order to collect. Nothing is said about damage or about lending equipment.
          vi: >-
            Có hóa đơn thì Porter's "will not charge" (không tính tiền) công cắt gỗ. Khách tự mang ván đã mua sang, nên không có đơn hàng nào để nhận. Thông báo không nhắc đến đổi ván hỏng hay cho mượn thiết bị.
  - passages:
      - kind: chat
        messages:
          - { from: Pilar Osei, time: 8:41 A.M., text: 'Oren, I''m at the courthouse, and the signed lease isn''t in my folder for the Pemberton case. Did I leave it on the copier?' }
          - { from: Oren Pak, time: 8:43 A.M., text: 'Yes, it''s here. Shall I scan it and e-mail it to you?' }
          - { from: Pilar Osei, time: 8:44 A.M., text: The judge asked to see the original. }
          - { from: Oren Pak, time: 8:45 A.M., text: 'Then I''ll get a taxi. I can be there by 9:15.' }
          - { from: Pilar Osei, time: 8:46 A.M., text: 'Thanks. We start at 9:30. I''ll wait by the security desk.' }
    questions:
      - id: cp3-p7-03
        prompt: What is Ms. Osei's problem?
        options: [She left a document behind., She cannot find a taxi., She went to the wrong courthouse., She forgot to sign a lease.]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - the signed lease isn't in my folder
          - Did I leave it on the copier?
        explanation:
          en: >-
            The lease "isn't in my folder", and Mr. Pak finds it on the copier. It is already signed. He is the one who will take a taxi, and nothing suggests that she is at the wrong courthouse.
          vi: >-
            Bản hợp đồng thuê không có trong cặp hồ sơ ("isn't in my folder") vì cô ấy bỏ quên ở máy photocopy. Hợp đồng đã được ký rồi. Người sẽ đi taxi là anh Pak, và không có gì cho thấy cô đến nhầm tòa.
      - id: cp3-p7-04
        prompt: At 8:44 A.M., what does Ms. Osei most likely mean when she writes, "The judge asked to see the original"?
        options: [She has already handed over a document., She needs an earlier version of a lease., She cannot accept Mr. Pak's offer., She expects a hearing to be postponed.]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Shall I scan it and e-mail it to you?
          - Then I'll get a taxi.
        explanation:
          en: >-
            He offers to "scan it and e-mail it", but a copy will not do, so he decides to bring the paper. "Original" contrasts with a scan, not with a later version. The lease is still at the office, so she has not handed it over, and the hearing is still set for 9:30.
          vi: >-
            Anh Pak đề nghị "scan it and e-mail it", nhưng thẩm phán cần bản gốc nên cô ấy ngầm từ chối, và anh quyết định mang bản giấy đến. "Original" ở đây đối lập với bản scan, không phải là phiên bản cũ của hợp đồng. Hợp đồng còn ở văn phòng nên cô chưa thể nộp, và phiên tòa vẫn bắt đầu lúc 9:30 chứ không hoãn.
  - passages:
      - kind: invoice
        title: Parallax Translation Services
        fields:
          Invoice: '5831'
          Date: April 6
          Client: Oxbow Creamery
        text: |
          | Service | Quantity | Amount |
          | Cheese labels, English to French | 800 words | $160 |
          | Distribution contract, French to English | 3,000 words | $750 |
          | Interpreting at video meeting, March 24 | 2 hours | $180 |
          | Express handling (contract only) | 1 | $110 |
          | Total | 4 services | $1,200 |

          Payment is due within 30 days. Please note that we no longer accept checks; pay by card or bank transfer.

          Express handling is charged on any document that we deliver, at the client's request, within 48 hours of receiving it. If you find an error in our work, report it within 14 days and we will correct it free of charge. Revisions needed because you have altered the source text are billed at our regular rates.
    questions:
      - id: cp3-p7-05
        prompt: How much was Oxbow Creamery charged for help during a meeting?
        options: [$110, $160, $180, $750]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - Interpreting at video meeting, March 24
          - $180
        explanation:
          en: >-
            "Interpreting at video meeting" cost $180. $160 is for the labels, $750 is for the contract, and $110 is for express handling.
          vi: >-
            Dòng "Interpreting at video meeting" (phiên dịch cuộc họp trực tuyến) ghi $180. $160 là tiền dịch nhãn, $750 là tiền dịch hợp đồng, còn $110 là phí làm gấp.
      - id: cp3-p7-06
        prompt: What is suggested about the contract?
        options: [It was translated in two days or less., It was originally written in English., It was signed on March 24., It was altered by the client after delivery.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - Express handling (contract only)
          - within 48 hours of receiving it
        explanation:
          en: >-
            The contract had express handling, which is charged for delivery "within 48 hours". It was translated from French, not written in English. March 24 is only the date of a meeting, and the invoice lists no revision.
          vi: >-
            Hợp đồng bị tính phí làm gấp, mà phí này áp dụng cho tài liệu giao "within 48 hours", tức trong vòng hai ngày. Bản gốc viết bằng tiếng Pháp chứ không phải tiếng Anh. Ngày 24 tháng Ba chỉ là ngày họp, và hóa đơn không có khoản nào cho việc sửa đổi.
      - id: cp3-p7-07
        prompt: What is indicated about Parallax Translation Services?
        options: [It requires payment within 14 days., It charges one rate for all documents., It bills clients for every correction., It has changed its payment options.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - we no longer accept checks
        explanation:
          en: >-
            "We no longer accept checks" shows that the ways to pay have changed. Payment is due in 30 days; 14 days is the limit for reporting errors, which are corrected free. The labels cost 20 cents a word and the contract 25, so the rates differ.
          vi: >-
            "We no longer accept checks" (không còn nhận séc) cho thấy hình thức thanh toán đã thay đổi. Hạn trả tiền là 30 ngày; 14 ngày là hạn báo lỗi để được sửa miễn phí. Nhãn giá 20 xu một từ còn hợp đồng 25 xu, nên đơn giá không giống nhau.
  - passages:
      - kind: article
        title: From Fishing Nets to Toy Boats
        text: |
          PELICAN BAY (October 12) — Worn-out fishing nets used to pile up behind the harbor here, because boat owners had to pay to have them hauled away. [1] Today the piles are gone, thanks to an agreement between two local businesses.

          Oakum Recycling collects the nets at no charge, washes them, and melts them into plastic pellets. Puddlejump Toys then molds the pellets into boats and buckets. [2] Since no dye is added, every toy keeps the green or blue of the net it came from.

          Puddlejump's founder, Philippa Oduya, initially worried about that. [3] "Store buyers kept telling me that children only want red and yellow," she said. "Then our first shipment sold out in nine days."

          The toys have drawn so much interest that Pelican Bay's fleet can no longer supply enough material. Oakum is now in talks with two other ports along the coast. [4] If so, Ms. Oduya expects to double production by summer.
    questions:
      - id: cp3-p7-08
        prompt: What is the article mainly about?
        options: [A plan to enlarge a harbor, A partnership that reuses waste, A rise in the price of fishing nets, The opening of a toy store]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - thanks to an agreement between two local businesses
          - Puddlejump Toys then molds the pellets into boats and buckets.
        explanation:
          en: >-
            Under "an agreement between two local businesses", old nets become toys. The harbor is only where the nets piled up. The article gives no price for nets and reports no store opening.
          vi: >-
            Bài kể về "an agreement between two local businesses": hai doanh nghiệp hợp tác biến lưới cũ thành đồ chơi. Bến cảng chỉ là nơi lưới từng chất đống. Bài không nói về giá lưới hay việc khai trương cửa hàng.
      - id: cp3-p7-09
        prompt: What was Ms. Oduya concerned about at first?
        options: [The cost of hauling nets, The safety of a dye, The speed of a shipment, The limited range of colors]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - every toy keeps the green or blue of the net it came from
          - initially worried about that
        explanation:
          en: >-
            In "worried about that", "that" is the fact that every toy is "green or blue", while buyers wanted red and yellow. No dye is used. Hauling was a cost for boat owners, and nine days is how fast the shipment sold.
          vi: >-
            Trong "worried about that", "that" chỉ việc đồ chơi chỉ có màu xanh lá hoặc xanh dương, trong khi các cửa hàng muốn màu đỏ và vàng. Sản phẩm không dùng phẩm màu. Phí chở lưới là chuyện của chủ tàu, còn chín ngày là thời gian bán hết lô đầu.
      - id: cp3-p7-10
        prompt: The word "drawn" in paragraph 4 is closest in meaning to
        options: [attracted, sketched, removed, concluded]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence:
          - The toys have drawn so much interest
        explanation:
          en: >-
            To "draw interest" here is to attract attention. "Sketched" fits drawing a picture, "removed" fits drawing something out of a container, and "concluded" fits drawing a conclusion.
          vi: >-
            "Drawn so much interest" là thu hút rất nhiều sự quan tâm, nên đồng nghĩa với "attracted". "Sketched" (vẽ), "removed" (rút ra) và "concluded" (kết luận) ứng với các nghĩa khác của "draw".
      - id: cp3-p7-11
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Both could begin taking part as early as January."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: D
        skill: sentence-placement
        difficulty: medium
        evidence:
          - Oakum is now in talks with two other ports along the coast.
          - If so, Ms. Oduya expects to double production by summer.
        explanation:
          en: >-
            "Both" means the "two other ports", and "If so" needs the possibility that this sentence raises. The two businesses in the second paragraph are taking part already. After the boat owners or Ms. Oduya's worry, there is no pair for "Both" to refer to.
          vi: >-
            "Both" chỉ "two other ports" (hai cảng khác), và "If so" (nếu vậy) ở câu sau cần đúng khả năng mà câu này nêu ra. Hai doanh nghiệp ở đoạn hai thì đã tham gia rồi. Sau câu về chủ tàu hay nỗi lo của bà Oduya, không có cặp nào để gọi là "Both".
  - passages:
      - kind: web-page
        title: 'Ptarmigan Ridge Ski Resort: Company Outings'
        text: |
          Reward your team with a day in the snow. These packages are available to groups of fifteen or more.

          | Package | Includes | Per person |
          | Basic | Lift pass | $55 |
          | Standard | Lift pass, equipment rental | $80 |
          | Starter | Lift pass, equipment rental, morning lesson | $105 |
          | Complete | Lift pass, equipment rental, morning lesson, lunch | $125 |

          Everyone in a group must take the same package. Groups that visit from Monday to Thursday may use one of our meeting rooms free of charge; on other days, a room costs $200. Our bus will collect groups of thirty or more from any address in Pineville at no extra cost. Smaller groups can hire it for $350.

          To reserve, write to Oksana Petrov at groups@ptarmiganridge.example.
      - kind: email
        fields:
          From: Preston Obi
          To: Oksana Petrov
          Date: January 8
          Subject: Outing for Palisade Insurance
        text: |
          Dear Ms. Petrov,

          Our sales department is still talking about its day with you last winter, so I would like to bring the claims team on Friday, February 6. There will be 34 of us, all leaving from our office in downtown Pineville.

          Hardly any of us have skied before, so we will need both equipment and instruction. We will not need a meal, as our director is treating everyone at a restaurant in the village. We would, however, like a meeting room from 4:00 to 5:00 P.M. to present our yearly awards.

          Finally, could you tell me whether jackets and gloves can be rented, too? Several colleagues would rather not buy them for a single day.

          Preston Obi
    questions:
      - id: cp3-p7-12
        prompt: According to the Web page, what must all groups do?
        options: [Visit on a weekday, Travel on the resort's bus, Choose a single package, Bring at least thirty people]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - Everyone in a group must take the same package.
        explanation:
          en: >-
            Everyone "must take the same package". The minimum size is fifteen; thirty is the number needed for a free ride. The bus is optional, and groups may come on any day.
          vi: >-
            Cả đoàn "must take the same package", tức phải chọn chung một gói. Số người tối thiểu là 15; 30 là mức để được đưa đón miễn phí. Đi xe của khu nghỉ là tùy chọn, và đoàn đến ngày nào cũng được.
      - id: cp3-p7-13
        prompt: Why did Mr. Obi choose Ptarmigan Ridge?
        options: [He learned to ski there., Some coworkers enjoyed a visit there., His director owns a restaurant near it., It won an award last winter.]
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - Our sales department is still talking about its day with you last winter
        explanation:
          en: >-
            The sales department is "still talking about its day" there, which means that it had a good time. He does not say that he has skied there. The director is paying for a meal, not running the restaurant, and the awards are the company's own.
          vi: >-
            Phòng kinh doanh "still talking about its day" (đến giờ vẫn nhắc chuyến đi đó), tức họ rất thích. Ông Obi không nói mình từng học trượt ở đây. Giám đốc mời cả đoàn đi ăn chứ không phải chủ nhà hàng, còn giải thưởng là của nội bộ công ty.
      - id: cp3-p7-14
        prompt: Which package will Mr. Obi's group most likely take?
        options: [Basic, Standard, Starter, Complete]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - we will need both equipment and instruction. We will not need a meal
          - Lift pass, equipment rental, morning lesson
        explanation:
          en: >-
            The group needs "equipment and instruction" but no meal, which matches Starter. Basic and Standard have no lesson, and Complete adds a lunch that they do not want.
          vi: >-
            Đoàn cần "equipment and instruction" (dụng cụ và người hướng dẫn) nhưng không cần bữa ăn, khớp với gói Starter. Basic và Standard không có buổi học, còn Complete thừa bữa trưa.
      - id: cp3-p7-15
        prompt: How much will Palisade Insurance most likely be charged for the meeting room and the bus together?
        options: [Nothing, $200, $350, $550]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - on other days, a room costs $200
          - Our bus will collect groups of thirty or more from any address in Pineville at no extra cost.
          - on Friday, February 6. There will be 34 of us, all leaving from our office in downtown Pineville.
        explanation:
          en: >-
            The visit is on a Friday, so the room "costs $200", while 34 people leaving from Pineville ride "at no extra cost". They would pay nothing only from Monday to Thursday. $350 and $550 both include the bus charge for smaller groups.
          vi: >-
            Đoàn đi thứ Sáu nên phòng họp mất $200, còn xe thì miễn phí ("at no extra cost") vì có 34 người và đón tại Pineville. Chỉ khi đi từ thứ Hai đến thứ Năm mới không mất đồng nào. $350 và $550 đều tính cả tiền xe, vốn chỉ áp dụng cho đoàn dưới 30 người.
      - id: cp3-p7-16
        prompt: What does Mr. Obi ask about?
        options: [The availability of clothing, The length of a lesson, The way to a village, The cost of staying a second day]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - could you tell me whether jackets and gloves can be rented, too?
        explanation:
          en: >-
            He asks whether "jackets and gloves", which are clothing, can be rented. He mentions instruction and the village without asking about them, and the outing lasts "a single day".
          vi: >-
            Ông ấy hỏi có cho thuê "jackets and gloves" (áo khoác và găng tay) không, tức là hỏi về trang phục. Buổi học và ngôi làng chỉ được nhắc qua chứ ông không hỏi, và chuyến đi chỉ gói trong một ngày.
