groups:
  - passages:
      - kind: chat
        messages:
          - { from: Erik Halonen, time: 7:41 A.M., text: "Mina, I'm on platform 6, and our train leaves in nine minutes. Where are you?" }
          - { from: Mina Jafari, time: 7:42 A.M., text: "Still in a taxi. Traffic is terrible. I'll have to take the 8:50." }
          - { from: Erik Halonen, time: 7:43 A.M., text: "Then you'll miss the start of our presentation. Should I ask the client to push it back?" }
          - { from: Mina Jafari, time: 7:44 A.M., text: "You know the slides as well as I do. I'll be there in time for their questions." }
          - { from: Erik Halonen, time: 7:45 A.M., text: All right. See you there. }
    questions:
      - id: p7-05-01
        prompt: Where is Mr. Halonen?
        options: [In a taxi, At a client's office, At a rail station, In a hotel lobby]
        answer: C
        skill: detail
        difficulty: easy
        evidence: ["I'm on platform 6, and our train leaves in nine minutes"]
        explanation:
          en: >-
            He is "on platform 6" waiting for a train, so he is at a station. Ms. Jafari is the one in a taxi. He has not yet traveled to the client, and no hotel is mentioned.
          vi: >-
            Anh ấy đang chờ tàu ở "platform 6" (sân ga số 6), tức là ở nhà ga. Người ngồi taxi là cô Jafari. Anh chưa đến chỗ khách hàng, và tin nhắn không nhắc đến khách sạn.
      - id: p7-05-02
        prompt: At 7:44 A.M., what does Ms. Jafari most likely mean when she writes, "You know the slides as well as I do"?
        options: [Mr. Halonen should begin without her., Mr. Halonen should revise the slides., She cannot answer the client's questions., She wants the meeting to be postponed.]
        answer: A
        skill: implied-meaning
        difficulty: medium
        evidence: ['Should I ask the client to push it back?', I'll be there in time for their questions]
        explanation:
          en: >-
            She is turning down his offer to "push it back": he knows the material well enough to start alone, so nothing needs postponing. She does not ask for changes to the slides, and she plans to be there for the questions.
          vi: >-
            Cô đang từ chối đề nghị "push it back" (lùi giờ họp): anh Halonen nắm rõ nội dung nên cứ bắt đầu trước, không cần hoãn. Cô không nhờ sửa bài trình chiếu, và vẫn sẽ đến kịp phần hỏi đáp.
  - passages:
      - kind: invoice
        title: Ibis Point Coffee Roasters
        fields:
          Invoice: '7730'
          Date: March 12
          Bill to: Honeycutt Bakery, 18 Mill Lane
        text: |
          | Item | Quantity | Amount |
          | Morning Blend | 10 kg | $190 |
          | Dark Espresso | 5 kg | $110 |
          | Mountain Decaf | 2 kg | $40 |
          | Paper filters | 4 boxes | $24 |
          | Total | — | $364 |

          Note: We have run out of the House Decaf that you requested ($20 per kg), so we have sent Mountain Decaf (normally $26 per kg) at no additional charge.

          Starting in April, our van will come to your neighborhood on Mondays instead of Wednesdays. Delivery remains free for orders over $200.

          Payment is due within 30 days. Customers who pay within 10 days may deduct 2 percent from the total.
    questions:
      - id: p7-05-03
        prompt: What is suggested about Honeycutt Bakery?
        options: [It was charged a fee for delivery., It got a product for less than the usual price., It asked to try a new kind of decaf., It will receive the rest of its order on Monday.]
        answer: B
        skill: inference
        difficulty: hard
        evidence: [we have sent Mountain Decaf (normally $26 per kg) at no additional charge]
        explanation:
          en: >-
            Mountain Decaf is "normally $26 per kg", but the bakery is billed $40 for two kilograms. The roaster chose this substitute; the bakery had asked for House Decaf. Nothing remains to be sent on Monday, and an order over $200 is delivered free.
          vi: >-
            Mountain Decaf bình thường giá $26 một kg, nhưng tiệm bánh chỉ bị tính $40 cho 2 kg. Đây là hàng do xưởng rang tự thay, còn tiệm vốn đặt House Decaf. Không còn món nào phải giao bù vào thứ Hai, và đơn trên $200 được giao miễn phí.
      - id: p7-05-04
        prompt: What will change in April?
        options: [The bakery's address, The minimum order size, The price of filters, The delivery day]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [our van will come to your neighborhood on Mondays instead of Wednesdays]
        explanation:
          en: >-
            The van will come "on Mondays instead of Wednesdays". The $200 level for free delivery "remains", and no change is announced to the address or the price of filters.
          vi: >-
            Xe sẽ giao vào thứ Hai "instead of" (thay vì) thứ Tư, tức là đổi ngày giao. Mức $200 để được giao miễn phí vẫn giữ nguyên, còn địa chỉ và giá giấy lọc không có thông báo thay đổi.
      - id: p7-05-05
        prompt: How can the bakery reduce the amount it owes?
        options: [By returning empty boxes, By collecting the order itself, By settling the bill by March 22, By paying in cash within 30 days]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [Customers who pay within 10 days may deduct 2 percent from the total, March 12]
        explanation:
          en: >-
            Paying "within 10 days" of the March 12 invoice, that is by March 22, takes off 2 percent. Thirty days is just the normal deadline, with no reward for cash. Nothing is offered for returning boxes or collecting the order.
          vi: >-
            Thanh toán (settle the bill) trong 10 ngày kể từ 12/3, tức chậm nhất 22/3, thì được "deduct" (trừ) 2%. Ba mươi ngày chỉ là hạn thông thường, trả tiền mặt cũng không được giảm. Hóa đơn không có ưu đãi cho việc trả hộp hay tự đến lấy hàng.
  - passages:
      - kind: web-page
        title: Careers at Helping Harbor
        text: |
          Helping Harbor collects used furniture and gives it to families setting up a new home. Last year, we delivered more than 6,000 beds, tables, and sofas across the county. Thanks to a generous grant, we are expanding and now have four openings.

          | Position | Location | Hours |
          | Van Driver | Irondale | Full-time |
          | Workshop Leader | Irondale | Part-time |
          | Furniture Repairer | Jamesport | Full-time |
          | Donations Inspector | Jamesport | Part-time |

          Full-time staff work Monday through Friday; part-time staff work three mornings a week. All employees receive paid vacation and two days of safety training.

          To apply, e-mail your résumé to Ruth Hendricks by September 15. Include two letters of reference, unless you have volunteered with us for at least six months. Interviews will take place September 22–26.
      - kind: email
        fields:
          From: Paul Ivanov
          To: Ruth Hendricks
          Date: September 8
          Subject: Application
        text: |
          Dear Ms. Hendricks,

          I was pleased to see your list of openings, and my résumé is attached. I ran my own cabinetmaking shop for twenty years before selling it, and for the past year I have given up my Saturdays to help, unpaid, at your Irondale branch. Seeing how much a simple kitchen table can mean to a family has made me eager to do more.

          I have just moved to Jamesport and no longer own a car, so I am applying for a position here in town. As I teach woodworking at a college every weekday afternoon and intend to continue, only one of the jobs fits my schedule.

          I will be at a family wedding on September 22 but could meet any other morning that week.

          Sincerely,
          Paul Ivanov
    questions:
      - id: p7-05-06
        prompt: What does Helping Harbor do?
        options: [It passes on secondhand household items., It builds new homes for families., It rents vans to people who are moving., It runs college courses.]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [Helping Harbor collects used furniture and gives it to families]
        explanation:
          en: >-
            It "collects used furniture and gives it to families", so it passes on secondhand items. It furnishes homes but does not build them, and it hires a van driver but does not rent out vans. The college is where Mr. Ivanov teaches.
          vi: >-
            Tổ chức này gom "used furniture" (đồ nội thất cũ, tức secondhand) rồi tặng lại các gia đình. Họ không xây nhà, và chỉ tuyển tài xế chứ không cho thuê xe. Trường cao đẳng là nơi ông Ivanov dạy học.
      - id: p7-05-07
        prompt: What does Mr. Ivanov indicate about himself?
        options: [He recently bought a car., He plans to give up teaching., He has taught for twenty years., He used to be the owner of a business.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [I ran my own cabinetmaking shop for twenty years before selling it]
        explanation:
          en: >-
            He "ran my own cabinetmaking shop" and then sold it. The twenty years were spent on that shop, not on teaching. He intends to continue teaching, and he no longer owns a car.
          vi: >-
            Ông từng "ran my own cabinetmaking shop" (làm chủ một xưởng đóng tủ) rồi bán đi. Hai mươi năm là thời gian làm xưởng, không phải dạy học. Ông định tiếp tục dạy, và hiện không còn ô tô.
      - id: p7-05-08
        prompt: For which position is Mr. Ivanov most likely applying?
        options: [Furniture Repairer, Donations Inspector, Workshop Leader, Van Driver]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence: [I have just moved to Jamesport, I teach woodworking at a college every weekday afternoon, part-time staff work three mornings a week]
        explanation:
          en: >-
            He wants to work in Jamesport and is busy every weekday afternoon, which leaves the part-time Donations Inspector job. Furniture Repairer suits his skills but is full-time. Workshop Leader and Van Driver are in Irondale.
          vi: >-
            Ông muốn làm ở Jamesport và bận mọi buổi chiều trong tuần, nên chỉ còn vị trí bán thời gian Donations Inspector. Furniture Repairer hợp tay nghề nhưng là việc toàn thời gian. Workshop Leader và Van Driver đều ở Irondale.
      - id: p7-05-09
        prompt: What is suggested about Mr. Ivanov's application?
        options: [It does not need to include references., It was sent after the closing date., It should have gone to the Irondale branch., It is missing a required document.]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: [unless you have volunteered with us for at least six months, 'for the past year I have given up my Saturdays to help, unpaid, at your Irondale branch']
        explanation:
          en: >-
            Helping "unpaid" for a year makes him a volunteer of more than six months, so he needs no references. His résumé is attached, so nothing is missing. He wrote on September 8, before the deadline, and to Ms. Hendricks as instructed, not to a branch.
          vi: >-
            Ông đã phụ giúp "unpaid" (không lương) suốt một năm, tức là làm tình nguyện hơn sáu tháng, nên được miễn thư giới thiệu. Sơ yếu lý lịch đã đính kèm nên hồ sơ không thiếu gì. Ông gửi ngày 8/9, trước hạn, và gửi đúng cho bà Hendricks chứ không cần gửi về chi nhánh.
      - id: p7-05-10
        prompt: Why does Mr. Ivanov mention a wedding?
        options: [To explain why he moved to a new town, To request furniture for a relative, To say when he cannot be interviewed, To ask for a later starting date]
        answer: C
        skill: inference
        difficulty: medium
        evidence: [I will be at a family wedding on September 22 but could meet any other morning that week, Interviews will take place September 22–26]
        explanation:
          en: >-
            The wedding falls on the first day of interviews, and he offers "any other morning that week". That week is for interviews, not for starting work. He does not connect the wedding with his move or ask for furniture.
          vi: >-
            Đám cưới rơi vào ngày phỏng vấn đầu tiên, nên ông đề nghị gặp vào "any other morning that week" (bất kỳ sáng nào khác trong tuần). Tuần đó là tuần phỏng vấn, chưa phải lúc nhận việc. Ông không nói đám cưới liên quan đến việc chuyển nhà, cũng không xin đồ nội thất.
