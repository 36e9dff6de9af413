groups:
  - script:
      - woman2: And now for local news here on Radio Oakvale. The city's first electric buses go into service on Monday. All twelve will run on the route between the train station and Prospect Hospital. That isn't the busiest line in town, but it's the only one that operates all night, and people along the way have long complained about being woken by diesel engines. The transit office hopes to replace the rest of its vehicles within five years. Curious to see one? A bus will be parked outside city hall all day this Saturday, and the first two hundred visitors will each receive a pass for a week of free rides.
    questions:
      - id: cp4-p4-01
        prompt: What is the news report mainly about?
        options: [A hospital expansion, A train station closure, New public vehicles, Higher electricity prices]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - The city's first electric buses go into service on Monday.
        explanation:
          en: >-
            The report is about "the city's first electric buses". The hospital and the train station are only the ends of their route, and the price of electricity is not mentioned.
          vi: >-
            Bản tin nói về "the city's first electric buses" (những chiếc xe buýt điện đầu tiên của thành phố). Bệnh viện và nhà ga chỉ là hai đầu tuyến, còn giá điện không được nhắc đến.
      - id: cp4-p4-02
        prompt: Why most likely was a particular route chosen?
        options: [To reduce noise for residents, To serve the most passengers, To shorten trips for night workers, To stay near a charging station]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - people along the way have long complained about being woken by diesel engines
        explanation:
          en: >-
            People on the route are "woken by diesel engines", so quieter buses will help them. It "isn't the busiest line". It runs all night, but nothing is said about faster trips, and the only station mentioned is for trains.
          vi: >-
            Người dân dọc tuyến than phiền bị tiếng máy dầu đánh thức ("woken by diesel engines"), nên xe điện được đưa về đây để giảm ồn. Đây không phải tuyến đông khách nhất. Xe chạy suốt đêm nhưng bài không nói sẽ đi nhanh hơn, và "station" trong bài là ga tàu chứ không phải trạm sạc.
      - id: cp4-p4-03
        prompt: What can some people get on Saturday?
        options: [A tour of city hall, A parking permit for a week, A driving lesson, A complimentary ticket]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - the first two hundred visitors will each receive a pass for a week of free rides
        explanation:
          en: >-
            A "pass for a week of free rides" is a complimentary ticket, not a parking permit. City hall is only where the bus will stand, and visitors can see the bus but are not offered a lesson in driving it.
          vi: >-
            "A pass for a week of free rides" là vé đi xe miễn phí ("complimentary") trong một tuần, không phải thẻ đỗ xe. Tòa thị chính chỉ là nơi trưng bày xe, và khách đến xem chứ không được học lái.
  - script:
      - man: Let's start with our talking teddy bear. As you know, we'd planned to ship it to toy stores in October. Yesterday, though, our largest customer offered to put it on the cover of its holiday catalog, provided that we deliver a month sooner. I've said yes. Now, I realize that this means a hectic summer for everyone here at the factory. But that catalog goes to six million homes. The voice units are already in our warehouse, so the only question is how fast we can sew. I'd like each supervisor to work out how many temporary workers you'll need, and to give me a number by Friday.
    questions:
      - id: cp4-p4-04
        prompt: What does the speaker's company make?
        options: [Catalogs, Toys, Sewing machines, Holiday cards]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - our talking teddy bear
          - we'd planned to ship it to toy stores
        explanation:
          en: >-
            "Our talking teddy bear" will go to toy stores, so the company makes toys. The holiday catalog is a customer's, and no cards are mentioned. The factory sews bears; it does not make sewing machines.
          vi: >-
            "Our talking teddy bear" (gấu bông biết nói) sẽ được giao cho các cửa hàng đồ chơi, nên đây là hãng đồ chơi. Catalog mùa lễ là của khách hàng, và bài không nhắc đến thiệp. Nhà máy may gấu bông chứ không sản xuất máy may.
      - id: cp4-p4-05
        prompt: What does the speaker imply when he says, "that catalog goes to six million homes"?
        options: [Mailing costs will be higher than planned., It is too late to correct an error., An opportunity is worth the extra effort., An address list needs to be updated.]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence:
          - offered to put it on the cover of its holiday catalog
          - I realize that this means a hectic summer for everyone here at the factory
        explanation:
          en: >-
            He admits that the summer will be "hectic", then uses "But" to set the huge audience against that: the publicity justifies the work. The customer sends out the catalog, so mailing costs and addresses are not his concern. No error is mentioned.
          vi: >-
            Ông ấy thừa nhận mùa hè sẽ "hectic" (bận tối mắt), rồi dùng "But" để nêu lượng người xem khổng lồ: cơ hội quảng bá này đáng để vất vả. Catalog do khách hàng gửi đi nên cước phí và danh sách địa chỉ không phải việc của ông. Bài không nhắc đến lỗi nào.
      - id: cp4-p4-06
        prompt: What are supervisors asked to do by Friday?
        options: [Estimate staffing needs, Count the units in a warehouse, Provide their phone numbers, Submit summer vacation dates]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - work out how many temporary workers you'll need
        explanation:
          en: >-
            To "work out how many temporary workers you'll need" is to estimate staffing needs. The "number" is that figure, not a phone number. He asks for no count of the voice units and no vacation dates.
          vi: >-
            "Work out how many temporary workers you'll need" là ước tính số lao động thời vụ cần thêm. "A number" chính là con số đó, không phải số điện thoại. Ông ấy không yêu cầu kiểm đếm linh kiện trong kho hay đăng ký ngày nghỉ hè.
  - script:
      - woman: Thank you for calling the Putnam Road Recycling Center. Our office is closed today for staff training, but the yard is open until six. If you're dropping something off, please note a temporary change. The area where we normally collect glass is being repaved, so for now, bottles and jars should be taken to the area for metal, where you'll find an extra container. Cardboard and plastic go in their usual places. Also, starting next month, we'll be able to pick up old furniture and appliances from your home for a small fee. To reserve a date, leave your name and number after the tone.
    graphic:
      kind: list
      title: Drop-off Guide
      text: |
        | Area | Material |
        | 1 | Cardboard |
        | 2 | Glass |
        | 3 | Plastic |
        | 4 | Metal |
    questions:
      - id: cp4-p4-07
        prompt: Why is an office closed?
        options: [It is after business hours., Employees are attending a course., Its furniture is being replaced., The road outside is being repaved.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - Our office is closed today for staff training
        explanation:
          en: >-
            "Staff training" means that employees are attending a course. Six o'clock is when the yard closes. The repaving is in the glass area, not on the road, and the furniture is what callers may want taken away.
          vi: >-
            Văn phòng đóng cửa vì "staff training", tức nhân viên đi tập huấn. Sáu giờ là giờ bãi thu gom đóng cửa. Chỗ đang lát lại là khu nhận thủy tinh chứ không phải con đường, còn đồ nội thất là đồ cũ của người dân.
      - id: cp4-p4-08
        prompt: Look at the graphic. Where should listeners leave glass today?
        options: [In Area 1, In Area 2, In Area 3, In Area 4]
        answer: D
        skill: graphic
        difficulty: medium
        evidence:
          - bottles and jars should be taken to the area for metal
        explanation:
          en: >-
            For now, glass goes to "the area for metal", which is Area 4. Area 2, its usual place, is being repaved. Areas 1 and 3 still take cardboard and plastic.
          vi: >-
            Tạm thời chai lọ thủy tinh phải mang đến "the area for metal" (khu kim loại), theo bảng là khu 4. Khu 2 vốn nhận thủy tinh nhưng đang được lát lại. Khu 1 và khu 3 vẫn nhận bìa cứng và nhựa như thường.
      - id: cp4-p4-09
        prompt: According to the speaker, why should listeners leave a message?
        options: [To arrange a collection, To request an extra container, To ask about a repair, To dispute a fee]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - we'll be able to pick up old furniture and appliances from your home
          - To reserve a date, leave your name and number after the tone.
        explanation:
          en: >-
            A message reserves a date for the center to "pick up" old items, not to repair them. The extra container is already in the yard, and the fee is simply the price of the new service.
          vi: >-
            Để lại lời nhắn là để hẹn ngày trung tâm đến nhà "pick up" (thu gom) đồ cũ, không phải để sửa đồ. Thùng chứa bổ sung đã đặt sẵn trong bãi, còn khoản phí chỉ là giá của dịch vụ mới, không ai khiếu nại.
