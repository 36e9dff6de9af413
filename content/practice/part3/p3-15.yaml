groups:
  - script:
      - woman2: Hello, is this the parks department? I teach yoga, and I'd like to hold outdoor classes in Linden Park this summer. Do I need permission?
      - man: It depends. Groups of any size can exercise there without it, but once you collect money from participants, you need a license.
      - woman2: Well, it'll be ten dollars a class. I was hoping to use the lawn by the pond on Saturday mornings.
      - man: That's where the craft market sets up on weekends. Try the lawn behind the rose garden. Hardly anyone walks through there, so you won't be disturbed.
      - woman2: I'll go and see it today. Thanks.
    questions:
      - id: p3-15-01
        prompt: What is the woman's occupation?
        options: [Fitness instructor, Gardener, Park ranger, Craft seller]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [I teach yoga]
        explanation:
          en: >-
            "I teach yoga" makes her a fitness instructor. She is calling the parks department, not working for it, and the garden and the craft market are only places in the park.
          vi: >-
            "I teach yoga" cho biết cô là huấn luyện viên thể dục. Cô gọi đến ban quản lý công viên chứ không làm việc ở đó; vườn hồng và chợ đồ thủ công chỉ là các địa điểm trong công viên.
      - id: p3-15-02
        prompt: Why will the woman need a license?
        options: [Her group will be large., She will set up equipment., She will charge a fee., Her classes fall on weekends.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: ['once you collect money from participants, you need a license', it'll be ten dollars a class]
        explanation:
          en: >-
            A license is needed "once you collect money", and her classes cost ten dollars. Groups "of any size" are allowed, weekends matter only because of the market, and equipment is not mentioned.
          vi: >-
            Phải có giấy phép "once you collect money" (hễ có thu tiền), mà lớp của cô thu mười đô một buổi. Nhóm "of any size" (đông bao nhiêu) cũng được; cuối tuần chỉ liên quan đến phiên chợ; còn dụng cụ không được nhắc tới.
      - id: p3-15-03
        prompt: What does the man say about the area behind the rose garden?
        options: [It overlooks a pond., It is usually quiet., It is hard to walk to., It is used for a market.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ["Hardly anyone walks through there, so you won't be disturbed"]
        explanation:
          en: >-
            "Hardly anyone walks through there" means that it is quiet, not that it is hard to reach. The pond and the market are both at the other lawn.
          vi: >-
            "Hardly anyone walks through there" nghĩa là hầu như không ai qua lại, tức yên tĩnh; đừng nhầm "hardly" (hầu như không) với "hard" (khó). Hồ nước và phiên chợ đều ở bãi cỏ kia.
  - script:
      - man2: Leila, Mr. Kowalski just called about tonight's awards dinner. His train has been delayed, and he won't get here until after eight.
      - woman: But he's handing out the award for Best New Architect.
      - man2: Should we move that one to the end?
      - woman: The programs are already printed, so I'd rather keep to the times. I'll ask Ms. Lindsay to step in. She won it last year.
      - man2: Good choice. I've put the name cards on the tables. What's next?
      - woman: The trophies have just been delivered. Could you compare the engraving on each one with the winners' list? Last time, somebody's name was misspelled.
    graphic:
      kind: schedule
      title: Architecture Awards Dinner
      text: |
        | Time | Award |
        | 7:00 P.M. | Best Home Design |
        | 7:20 P.M. | Best New Architect |
        | 7:40 P.M. | Best Public Building |
        | 8:30 P.M. | Lifetime Achievement |
    questions:
      - id: p3-15-04
        prompt: What problem does the man report?
        options: [Some programs are missing., A dinner is overbooked., Some trophies are damaged., A presenter will arrive late.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: ["His train has been delayed, and he won't get here until after eight", he's handing out the award]
        explanation:
          en: >-
            Mr. Kowalski, who is to hand out an award, "won't get here until after eight". The programs are printed, the trophies have arrived with no damage reported, and nobody says that there are too many guests.
          vi: >-
            Ông Kowalski, người trao giải, "won't get here until after eight" (sau tám giờ mới tới). Tờ chương trình đã in xong, cúp đã giao và không ai nói bị hỏng, cũng không có chuyện nhận quá số khách.
      - id: p3-15-05
        prompt: Look at the graphic. When will Ms. Lindsay most likely go on stage?
        options: ['At 7:00 P.M.', 'At 7:20 P.M.', 'At 7:40 P.M.', 'At 8:30 P.M.']
        answer: B
        skill: graphic
        difficulty: medium
        evidence: [he's handing out the award for Best New Architect, I'd rather keep to the times. I'll ask Ms. Lindsay to step in.]
        explanation:
          en: >-
            She will "step in" for the Best New Architect award, which stays at 7:20. Moving it to the end, at 8:30, is rejected, and 7:00 and 7:40 are for other awards.
          vi: >-
            Bà Lindsay sẽ "step in" (làm thay) phần trao giải Best New Architect, vẫn giữ lúc 7:20. Đề xuất dời xuống cuối (8:30) đã bị bác; 7:00 và 7:40 là giờ của các giải khác.
      - id: p3-15-06
        prompt: What is the man asked to do?
        options: [Check some items for errors, Put name cards on the tables, Notify the winners, Pick up a delivery]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ["Could you compare the engraving on each one with the winners' list?"]
        explanation:
          en: >-
            He is to "compare the engraving" with a list, in case a name is misspelled. He has already put out the name cards, the trophies have been delivered, and the list is for checking, not for contacting winners.
          vi: >-
            Anh được nhờ "compare the engraving" (đối chiếu chữ khắc trên cúp) với danh sách để tìm lỗi sai tên. Thẻ tên anh đã đặt xong, cúp đã được giao tới, còn danh sách dùng để dò chứ không phải để báo cho người đoạt giải.
  - script:
      - woman: Lucas, a chain of toy stores wants five thousand of our wooden trains by the end of October. It would be the biggest order this factory has ever had.
      - man: Cutting and assembling them is no problem. But we only have one paint booth.
      - woman: What if we ran it at night as well?
      - man: That would do it, as long as enough people are willing to work those hours.
      - woman: They might be, if we offer them thirty percent more an hour. Could you ask around today and see who's interested? I don't want to give the buyer an answer until we know.
    questions:
      - id: p3-15-07
        prompt: What does the speakers' company make?
        options: [Railway equipment, House paint, Cutting tools, Children's toys]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [a chain of toy stores wants five thousand of our wooden trains]
        explanation:
          en: >-
            "Wooden trains" sold to "toy stores" are toys, not real railway equipment. Cutting and painting are steps in making them; the firm sells neither tools nor paint.
          vi: >-
            "Wooden trains" bán cho "toy stores" là tàu hỏa đồ chơi bằng gỗ, không phải thiết bị đường sắt. Cắt và sơn chỉ là các công đoạn; công ty không sản xuất dụng cụ cắt hay sơn.
      - id: p3-15-08
        prompt: What does the man mean when he says, "we only have one paint booth"?
        options: [A product comes in just one color., Some equipment has been sold., A deadline may be difficult to meet., No more painters should be hired.]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence: [five thousand of our wooden trains by the end of October, 'What if we ran it at night as well?']
        explanation:
          en: >-
            One booth cannot paint so many trains "by the end of October", so she proposes running it at night. The issue is time, not the choice of colors. Nothing has been sold, and he does not object to more workers.
          vi: >-
            Một buồng sơn thì không thể sơn hết số hàng "by the end of October", nên cô mới đề nghị chạy thêm ca đêm. Vấn đề là thời hạn chứ không phải số màu. Không có thiết bị nào bị bán, và anh không phản đối việc thêm người.
      - id: p3-15-09
        prompt: What does the woman want to know before she replies to a buyer?
        options: [Whether staff will accept a late shift, Whether the buyer will pay a higher price, Whether other stores are interested, Whether enough wood is in stock]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [as long as enough people are willing to work those hours, "Could you ask around today and see who's interested?"]
        explanation:
          en: >-
            "See who's interested" refers to people "willing to work those hours", that is, at night, not to other stores. The extra thirty percent is pay for workers rather than a price for the buyer, and the supply of wood is never questioned.
          vi: >-
            "See who's interested" là hỏi xem công nhân nào "willing to work those hours" (chịu làm ca đêm), không phải hỏi các cửa hàng khác. Ba mươi phần trăm là lương trả thêm chứ không phải giá bán; còn nguồn gỗ không ai lo ngại.
