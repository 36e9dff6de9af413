groups:
  - script:
      - woman2: Starling Taxis. How can I help you?
      - man: Hi, this is Simon Sung. I've booked a car to the convention center for tomorrow morning, but my plans have changed a little. Two colleagues are joining me, and we're bringing a display stand that's about two meters long.
      - woman2: Three passengers would be fine in a regular car, but that stand won't go in. I can send a van for ten dollars more.
      - man: Let's do that. Will it still come at seven?
      - woman2: Yes, but the van's too tall for your hotel's covered entrance, so please look for it across the street, outside the pharmacy.
    questions:
      - id: cp8-p3-01
        prompt: Why is the man calling?
        options: [To report a lost item, To register for a convention, To update a reservation, To complain about a fare]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - I've booked a car to the convention center for tomorrow morning, but my plans have changed a little.
        explanation:
          en: >-
            He has "booked a car", but his "plans have changed", so he is updating the booking. The convention center is only his destination. He has lost nothing, and he accepts the higher fare.
          vi: >-
            Anh ấy đã đặt xe nhưng "my plans have changed" (kế hoạch thay đổi), nên gọi để sửa thông tin đặt xe. Trung tâm hội nghị chỉ là điểm đến. Anh không mất đồ, và cũng đồng ý trả thêm chứ không phàn nàn.
      - id: cp8-p3-02
        prompt: Why does the woman suggest a van?
        options: [Some equipment is too big for a car., There are too many passengers for a car., No cars are available at seven., It would be ten dollars cheaper.]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Three passengers would be fine in a regular car, but that stand won't go in.
        explanation:
          en: >-
            The two-meter display stand "won't go in" a regular car. Three passengers "would be fine", and he already had a car for seven. The van costs ten dollars more, not less.
          vi: >-
            Giá trưng bày dài hai mét "won't go in" (không cho vừa) xe thường. Ba hành khách thì vẫn ngồi đủ, và anh ấy vốn đã đặt được xe lúc bảy giờ. Xe van đắt hơn 10 đô chứ không rẻ hơn.
      - id: cp8-p3-03
        prompt: Where will the man be picked up?
        options: [At a hotel entrance, At a convention center, Inside a parking garage, In front of a drugstore]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - please look for it across the street, outside the pharmacy
        explanation:
          en: >-
            "Outside the pharmacy" means in front of a drugstore. The van is too tall for the hotel entrance, the convention center is where he is going, and no garage is mentioned.
          vi: >-
            "Outside the pharmacy" tức là trước hiệu thuốc ("drugstore"). Xe quá cao nên không vào được sảnh đón của khách sạn, trung tâm hội nghị là nơi đến, còn nhà để xe không được nhắc tới.
  - script:
      - man2: Thanks for seeing me. I run the warehouse at Seaton Toys, and I need fifteen packers just for November and December.
      - woman: We can certainly help. Did you use an agency last year?
      - man2: Yes, and the people were good, but half of them quit within two weeks. Our evening shift ends at eleven, and the last bus goes by at ten thirty.
      - woman: Selma, didn't one of your clients have the same trouble?
      - woman2: Yes. They tried raising the pay, and it made no difference. In the end, they simply started and finished an hour earlier, and everyone stayed.
      - man2: I'd need our director's approval for that, but I'll bring it up with her tomorrow.
    questions:
      - id: cp8-p3-04
        prompt: What does the man want to do?
        options: [Rent a warehouse, Hire seasonal workers, Advertise some new toys, Order packing materials]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - I need fifteen packers just for November and December
        explanation:
          en: >-
            "Packers just for November and December" are seasonal workers, not packing materials. He already runs a warehouse, and toys come up only in his company's name.
          vi: >-
            "Packers just for November and December" là công nhân đóng gói làm thời vụ, không phải vật liệu đóng gói. Ông ấy đã có kho rồi, còn đồ chơi chỉ xuất hiện trong tên công ty.
      - id: cp8-p3-05
        prompt: Why most likely did some people quit last year?
        options: [They were offered better pay elsewhere., Their shifts were shortened., They had trouble getting home., Their training lasted only two weeks.]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - Our evening shift ends at eleven, and the last bus goes by at ten thirty.
        explanation:
          en: >-
            The shift ends half an hour after "the last bus", which left workers without a ride home. Higher pay was another company's failed solution. Two weeks is how long they stayed, not a training period, and no shifts were shortened.
          vi: >-
            Ca tối tan lúc 11 giờ mà "the last bus" (chuyến buýt cuối) chạy lúc 10 rưỡi, nên công nhân không có xe về. Tăng lương là cách một công ty khác đã thử mà không hiệu quả. Hai tuần là thời gian họ trụ lại chứ không phải thời gian đào tạo, và không ca nào bị rút ngắn.
      - id: cp8-p3-06
        prompt: What will the man discuss with a director?
        options: [Changing a schedule, Raising hourly wages, Providing a company bus, Meeting one of Selma's clients]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - they simply started and finished an hour earlier, and everyone stayed
          - I'd need our director's approval for that
        explanation:
          en: >-
            "That" is the solution that worked: starting and finishing "an hour earlier". Raising pay "made no difference". Nobody proposes a company bus, and Selma's client is only an example.
          vi: >-
            "That" chỉ giải pháp đã có hiệu quả: vào ca và tan ca "an hour earlier" (sớm hơn một tiếng). Tăng lương thì "made no difference". Không ai đề xuất xe đưa đón, và khách hàng của Selma chỉ được nêu làm ví dụ.
  - script:
      - woman: Samir, how's the water meter replacement going in Sunnyside? We're supposed to finish by the end of June.
      - man: We've done about a third. The new meters only take twenty minutes to install, but most of them go in basements, and when we knock, everyone's at work.
      - woman: Should we mail out a letter asking people to make an appointment?
      - man: We've sent three already.
      - woman: Fair enough. What do you suggest?
      - man: Let my crew go out on Saturdays. It would mean overtime pay, but we're spending more than that now on driving back to the same houses again and again.
      - woman: If you can show me that in figures, I'll sign off on it.
    questions:
      - id: cp8-p3-07
        prompt: What problem does the man describe?
        options: [Some meters take too long to install., Some basements have flooded., A third of his crew is away., His crew cannot get into homes.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - most of them go in basements, and when we knock, everyone's at work
        explanation:
          en: >-
            The meters go indoors, but "when we knock, everyone's at work", so nobody lets the crew in. Installing takes "only" twenty minutes. No flooding is mentioned, and a third is the share of the job that is done.
          vi: >-
            Đồng hồ lắp trong tầng hầm, nhưng "when we knock, everyone's at work" (gõ cửa thì ai cũng đi làm), nên thợ không vào nhà được. Việc lắp chỉ mất 20 phút. Không có tầng hầm nào bị ngập, và một phần ba là khối lượng đã làm xong.
      - id: cp8-p3-08
        prompt: What does the man mean when he says, "We've sent three already"?
        options: [He has no more workers to spare., He doubts that an idea will work., A task was finished ahead of time., Some letters were mailed by mistake.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Should we mail out a letter asking people to make an appointment?
          - Fair enough. What do you suggest?
        explanation:
          en: >-
            Three letters have not helped, so he sees no point in a fourth, and she asks "What do you suggest?" instead. "Three" counts letters, not workers. They were sent on purpose, and he is not reporting early progress.
          vi: >-
            Đã gửi ba lá thư mà không ăn thua, nên ý anh ấy là gửi nữa cũng vô ích; vì vậy cô mới hỏi "What do you suggest?". "Three" là số thư chứ không phải số thợ. Thư không bị gửi nhầm, và anh cũng không báo việc xong sớm.
      - id: cp8-p3-09
        prompt: What does the woman want to see before she gives her approval?
        options: [Evidence that a plan will save money, A list of volunteers for Saturday shifts, A map of the crew's driving routes, The number of appointments made]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - It would mean overtime pay, but we're spending more than that now
          - If you can show me that in figures, I'll sign off on it.
        explanation:
          en: >-
            "Show me that in figures" refers to his claim that overtime would cost less than repeat visits. The figures are costs, not a count of appointments. Saturdays and driving are part of his argument, but she asks for no list or map.
          vi: >-
            "Show me that in figures" (chứng minh bằng số liệu) nói về nhận định của anh ấy rằng trả tiền tăng ca còn rẻ hơn đi lại nhiều lần. Số liệu ở đây là chi phí chứ không phải số lịch hẹn. Cô không đòi danh sách người làm thứ Bảy hay bản đồ tuyến đường.
  - script:
      - woman2: Hello. I'm opening a restaurant next month, and I'd like eighty handmade plates. These square ones in your catalog caught my eye.
      - man2: They're popular for homes, but in a busy kitchen, the corners tend to get chipped. I'd stay away from them.
      - woman2: That's good to know. I'll take your advice. As for size, anything over twenty-five centimeters won't fit in our plate warmer.
      - man2: Then that leaves just one style. We can also stamp your logo into the clay at no extra charge.
      - woman2: Wonderful. My designer's finishing it today, so I'll email it to you first thing tomorrow.
    graphic:
      kind: list
      title: Sandpoint Ceramics Plates
      text: |
        | Style | Shape | Width |
        | Sierra | Square | 23 cm |
        | Solstice | Round | 28 cm |
        | Savanna | Round | 24 cm |
        | Slate | Square | 27 cm |
    questions:
      - id: cp8-p3-10
        prompt: What does the man say about the square plates?
        options: [They are not made by hand., They are popular with chefs., They are difficult to stack., They are easily damaged.]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - in a busy kitchen, the corners tend to get chipped
        explanation:
          en: >-
            Corners that "tend to get chipped" are easily damaged. The plates are popular "for homes", not with chefs. He says nothing about stacking them or about how they are made.
          vi: >-
            "The corners tend to get chipped" nghĩa là các góc đĩa dễ bị mẻ. Loại này được các gia đình ưa chuộng chứ không phải đầu bếp. Ông ấy không nói đĩa khó xếp chồng hay không làm thủ công.
      - id: cp8-p3-11
        prompt: Look at the graphic. Which style will the woman most likely order?
        options: [Sierra, Solstice, Savanna, Slate]
        answer: C
        skill: graphic
        difficulty: hard
        evidence:
          - I'd stay away from them.
          - I'll take your advice. As for size, anything over twenty-five centimeters won't fit in our plate warmer.
        explanation:
          en: >-
            She takes his advice to "stay away from" square plates, which rules out Sierra and Slate. Solstice is "over twenty-five centimeters", so only the round, 24-centimeter Savanna is left.
          vi: >-
            Cô ấy nghe lời khuyên "stay away from" (tránh) đĩa vuông, nên loại Sierra và Slate. Solstice rộng hơn 25 cm, không vừa tủ hâm đĩa, vậy chỉ còn Savanna: đĩa tròn 24 cm.
      - id: cp8-p3-12
        prompt: What does the woman say she will do tomorrow?
        options: [Open a restaurant, Send some artwork, Pay an extra charge, Hire a designer]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - We can also stamp your logo into the clay
          - I'll email it to you first thing tomorrow
        explanation:
          en: >-
            In "I'll email it", "it" is her logo, a piece of artwork. The restaurant opens next month, the stamp is free, and she already has a designer.
          vi: >-
            Trong "I'll email it", "it" là logo của nhà hàng, tức một bản thiết kế ("artwork"). Tháng sau nhà hàng mới khai trương, việc dập logo không mất phí, và cô ấy đã có người thiết kế rồi.
