groups:
  - passages:
      - kind: web-page
        title: 'Norvane Air: If Your Bag Is Delayed'
        text: |
          Please report a missing bag at our service desk before you leave the airport. You will be given a reference number with which to follow the search online. Most bags are found within 24 hours, and we deliver them to your home or hotel free of charge.

          While you wait, we will repay you for necessary clothing and toiletries, up to $100 in total for Economy passengers and $250 for Business passengers. Electronic goods are not covered. This allowance does not apply if your bag is delayed on your flight home.

          Claims must be submitted within 21 days of the flight, with a receipt for every item. We aim to reply within ten business days. You may keep anything that you have bought, even after your bag has been returned to you.
      - kind: form
        title: 'Norvane Air: Expense Claim'
        fields:
          Passenger: Matilda Nkemelu
          Flight: NV 318 to Milan, Business class
          Date of flight: February 4
          Submitted: February 12
        text: |
          | Item (receipt attached) | Cost |
          | Blouse and trousers | $140 |
          | Toothbrush and shampoo | $15 |
          | Laptop charger | $45 |

          Comments: I had to give a sales presentation the morning after I landed and had only the jeans I had traveled in. Your agent at the airport could not have been kinder. However, the tracking page still said "Searching" two days after my suitcase had been brought to my hotel. If the receptionist had not happened to mention it, I would not have known that it was there. Please send the payment to my bank account rather than issuing a travel voucher.
    questions:
      - id: p7-18-01
        prompt: How long after a flight do passengers have to claim their expenses?
        options: [One month, Three weeks, Ten business days, Twenty-four hours]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [Claims must be submitted within 21 days of the flight]
        explanation:
          en: >-
            Claims are due "within 21 days of the flight", which is three weeks, so one month would be too late. Ten business days is how soon the airline aims to reply, and 24 hours is the time in which most bags are found.
          vi: >-
            Hành khách phải gửi yêu cầu hoàn tiền "within 21 days of the flight" (trong vòng 21 ngày sau chuyến bay), tức ba tuần; để đến một tháng là quá hạn. Mười ngày làm việc là thời gian hãng dự kiến trả lời, còn 24 giờ là thời gian thường tìm thấy hành lý.
      - id: p7-18-02
        prompt: On the Web page, the word "follow" in paragraph 1 is closest in meaning to
        options: [obey, imitate, come after, monitor]
        answer: D
        skill: vocabulary
        difficulty: medium
        evidence: [a reference number with which to follow the search online]
        explanation:
          en: >-
            To "follow the search online" is to monitor its progress. "Obey" fits following rules, "imitate" fits following an example, and "come after" describes order in time.
          vi: >-
            "Follow the search online" là theo dõi (monitor) tiến trình tìm kiếm. "Obey" là tuân theo quy định, "imitate" là làm theo ai đó, còn "come after" là diễn ra sau; các nghĩa này không hợp ngữ cảnh.
      - id: p7-18-03
        prompt: Why did Ms. Nkemelu travel to Milan?
        options: [To conduct some business, To return home, To shop for clothes, To visit a friend]
        answer: A
        skill: inference
        difficulty: easy
        evidence: [I had to give a sales presentation the morning after I landed]
        explanation:
          en: >-
            She had "to give a sales presentation", so the trip was for work. She stayed in a hotel, not at home. She bought clothes only because her bag was late, and she mentions no friend.
          vi: >-
            Cô phải "give a sales presentation" (thuyết trình bán hàng), nên đây là chuyến công tác. Cô ở khách sạn chứ không phải về nhà. Cô mua quần áo chỉ vì hành lý đến trễ, và không nhắc đến người bạn nào.
      - id: p7-18-04
        prompt: How much will Ms. Nkemelu most likely receive?
        options: [$100, $140, $155, $200]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence: [we will repay you for necessary clothing and toiletries, Electronic goods are not covered, 'NV 318 to Milan, Business class']
        explanation:
          en: >-
            Her clothing ($140) and toiletries ($15) are covered, making $155. $200 would include the charger, but "electronic goods are not covered". $140 leaves out the toiletries, and $100 is the Economy limit, while she flew Business.
          vi: >-
            Quần áo ($140) và đồ vệ sinh cá nhân ($15) đều được hoàn, tổng là $155. $200 là tính cả bộ sạc, nhưng "electronic goods are not covered". $140 bỏ sót đồ vệ sinh, còn $100 là mức trần của hạng phổ thông trong khi cô bay hạng thương gia.
      - id: p7-18-05
        prompt: What does Ms. Nkemelu complain about?
        options: [An agent was impolite to her., Some online information was out of date., Her suitcase was taken to the wrong hotel., A travel voucher could not be used.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ['the tracking page still said "Searching" two days after my suitcase had been brought to my hotel']
        explanation:
          en: >-
            The tracking page "still said" that the search was on after her bag had been delivered. The agent "could not have been kinder", which is praise. The bag reached the right hotel, and she only asks not to be given a voucher.
          vi: >-
            Va li đã được giao mà trang theo dõi vẫn hiện "Searching", tức là thông tin không được cập nhật. "Could not have been kinder" là lời khen nhân viên hết sức tử tế. Va li đến đúng khách sạn, và cô chỉ đề nghị đừng hoàn tiền bằng phiếu mua vé (travel voucher).
  - passages:
      - kind: web-page
        title: Private Events at the Nautilus Aquarium
        text: |
          Our galleries can be rented from 6:30 P.M., once daytime visitors have left.

          | Space | Seated dinner | Standing reception | Fee |
          | Jellyfish Room | 30 guests | 50 guests | $900 |
          | Mangrove Walk | 60 guests | 100 guests | $1,500 |
          | Reef Hall | 110 guests | 180 guests | $2,400 |
          | Ocean Dome | 200 guests | 320 guests | $3,800 |

          For the well-being of our animals, balloons, candles, and amplified bands are not permitted. Flowers and banners are welcome, and a microphone is provided for speeches.
      - kind: email
        fields:
          From: Mitchell Navarro, Norling Logistics
          To: Nautilus Aquarium Events
          Date: September 4
          Subject: October 17
        text: |
          Our firm turns twenty-five this autumn, and we would like to celebrate with you on Friday, October 17. We plan a sit-down meal for 90 people and would like the smallest space that can hold us. We intend to hang a company banner and put roses and candles on each table, and our founder will say a few words. If that date is taken, the evening before would also work.

          Mitchell Navarro
      - kind: email
        fields:
          From: Nanami Mori, Nautilus Aquarium Events
          To: Mitchell Navarro
          Date: September 5
          Subject: 'RE: October 17'
        text: |
          Dear Mr. Navarro,

          A wedding party has the whole building on your preferred date, so I have reserved your second choice. As it is a quieter night for us, I can include a feeding show by one of our divers at no charge.

          One part of your plan is against our rules, but I can show you a good substitute. Could you come by next week to see it and to sample our chef's menus?

          Nanami Mori
    questions:
      - id: p7-18-06
        prompt: What kind of event is Mr. Navarro organizing?
        options: [A wedding reception, A retirement party, A product launch, A company anniversary]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [Our firm turns twenty-five this autumn]
        explanation:
          en: >-
            "Our firm turns twenty-five" describes an anniversary. The wedding is another customer's booking. The founder will speak but is not said to be retiring, and no product is mentioned.
          vi: >-
            "Our firm turns twenty-five" nghĩa là công ty tròn 25 năm, tức lễ kỷ niệm thành lập. Tiệc cưới là của khách khác. Người sáng lập chỉ phát biểu chứ không nghỉ hưu, và e-mail không nhắc đến sản phẩm nào.
      - id: p7-18-07
        prompt: Which space will Norling Logistics most likely use?
        options: [The Jellyfish Room, The Mangrove Walk, The Reef Hall, The Ocean Dome]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence: [a sit-down meal for 90 people and would like the smallest space that can hold us, 110 guests]
        explanation:
          en: >-
            For "a sit-down meal for 90", the smallest space is the Reef Hall, which seats 110. The Mangrove Walk holds 100 only if they stand. The Jellyfish Room is too small, and the Ocean Dome is larger than needed.
          vi: >-
            Với "a sit-down meal for 90" (tiệc ngồi 90 người), nơi nhỏ nhất đủ chỗ là Reef Hall, 110 ghế. Mangrove Walk chỉ chứa được 100 người nếu là tiệc đứng. Jellyfish Room quá nhỏ, còn Ocean Dome lớn hơn mức cần.
      - id: p7-18-08
        prompt: For what will Ms. Mori suggest a substitute?
        options: [A table decoration, A company banner, A musical performance, A dish on the menu]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: ['balloons, candles, and amplified bands are not permitted', put roses and candles on each table, One part of your plan is against our rules]
        explanation:
          en: >-
            He wants "candles on each table", and candles "are not permitted". Banners are welcome. Amplified bands are also banned, but he has not planned any music, and the menu has not been chosen yet.
          vi: >-
            Ông định đặt "candles on each table" (nến trên mỗi bàn), mà nến thì bị cấm. Băng rôn được phép treo. Ban nhạc dùng loa cũng bị cấm nhưng ông không hề định thuê, còn thực đơn thì chưa chọn.
      - id: p7-18-09
        prompt: What is suggested about Norling Logistics' event?
        options: [It will begin in the afternoon., It will be held on a Thursday., It will share the building with a wedding., It will cost more because of a diving show.]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence: ['Friday, October 17', the evening before would also work, I have reserved your second choice]
        explanation:
          en: >-
            His "second choice" was "the evening before" Friday, so the event is on Thursday, a day ahead of the wedding. Rentals start at 6:30 P.M., not in the afternoon, and the diver's show is free.
          vi: >-
            "Second choice" của ông là "the evening before", tức tối trước ngày thứ Sáu, nên tiệc diễn ra vào thứ Năm và không trùng với đám cưới. Thủy cung chỉ cho thuê từ 6:30 tối, còn màn thợ lặn cho cá ăn là miễn phí.
      - id: p7-18-10
        prompt: What does Ms. Mori invite Mr. Navarro to do?
        options: [Meet a diver, Feed some animals, Taste some food, Review a contract]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [to sample our chef's menus]
        explanation:
          en: >-
            To "sample our chef's menus" is to taste the food. The diver will feed the animals at the event itself, and Mr. Navarro is not asked to meet or help that person. No contract is mentioned.
          vi: >-
            "Sample our chef's menus" là nếm thử các món. Thợ lặn sẽ cho cá ăn trong buổi tiệc; ông Navarro không được mời đến gặp hay cùng làm việc đó. E-mail cũng không nhắc đến hợp đồng.
