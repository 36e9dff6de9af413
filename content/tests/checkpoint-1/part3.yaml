groups:
  - script:
      - woman: Excuse me, do you have these black shoes in a size seven? I'm starting work as a nurse next week, and I'll be on my feet all day.
      - man2: Let me look. I'm sorry, in that size we only have white. They're exactly the same shoe, though.
      - woman: I do like the white ones, but the hospital's dress code says black.
      - man2: In that case, try on the white pair to check the fit. If they're comfortable, I'll have a black pair sent to your home from our warehouse. It takes two days, and there's no charge for shipping.
      - woman: That would be great. Thanks.
    questions:
      - id: cp1-p3-01
        prompt: In what field will the woman be working?
        options: [Retail sales, Health care, Shipping, Fashion design]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - I'm starting work as a nurse next week
        explanation:
          en: >-
            She is "starting work as a nurse", a job in health care. It is the man who works in retail sales. Shipping is only how the shoes will reach her, and the "dress code" is a hospital rule, not a sign of work in fashion design.
          vi: >-
            Cô ấy nói "starting work as a nurse" (sắp đi làm y tá), tức là làm trong ngành y tế. Người làm nghề bán lẻ là anh nhân viên cửa hàng. "Shipping" chỉ là việc gửi giày đến nhà cô, còn "dress code" là quy định trang phục của bệnh viện, không liên quan đến thiết kế thời trang.
      - id: cp1-p3-02
        prompt: Why does the woman not want to buy the white shoes?
        options: [They are the wrong size., They are hard to keep clean., They cost more than the others., They are not allowed at her job.]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - the hospital's dress code says black
        explanation:
          en: >-
            "The hospital's dress code says black", so she may not wear white shoes at work. The white pair is in her size, and neither cleaning nor the price of the shoes is mentioned.
          vi: >-
            "Dress code" (quy định trang phục) của bệnh viện yêu cầu màu đen, nên cô ấy không được đi giày trắng khi làm việc. Đôi trắng có đúng cỡ của cô, và không ai nhắc đến chuyện khó giữ sạch hay giá giày.
      - id: cp1-p3-03
        prompt: What does the man offer the woman?
        options: [A store membership, A second pair at half price, Free delivery, A warehouse tour]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - there's no charge for shipping
        explanation:
          en: >-
            "No charge for shipping" means free delivery. The white pair is only for trying on, not a half-price extra. The warehouse is where the shoes come from, and no membership is mentioned.
          vi: >-
            "No charge for shipping" nghĩa là giao hàng miễn phí. Đôi trắng chỉ để thử chứ không phải đôi thứ hai bán nửa giá. Nhà kho là nơi gửi giày đi, không phải nơi tham quan, và bài không nhắc đến thẻ hội viên.
  - script:
      - woman2: Thanks for coming, Daniel and Peter. Our drivers have had the new delivery app for a week now. Daniel, what are they saying?
      - man: They like the maps. But the app drains their phones. Most of them are out of power by two in the afternoon.
      - woman2: That's serious. Customers sign for their packages on those phones. Peter, can your team fix it?
      - man2: Yes. The app checks its location far too often. We can change that, but the new version won't be ready until the end of the month.
      - woman2: We can't wait that long. I'll order a charger for every van today.
    questions:
      - id: cp1-p3-04
        prompt: What kind of business do the speakers most likely work for?
        options: [A phone manufacturer, A map publisher, A courier company, A driving school]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - Our drivers have had the new delivery app
          - Customers sign for their packages
        explanation:
          en: >-
            "Our drivers", a "delivery app" and customers who "sign for their packages" point to a courier company. Phones and maps are only the drivers' tools, and nobody is learning to drive.
          vi: >-
            "Our drivers", "delivery app" và việc khách ký nhận bưu kiện ("sign for their packages") cho thấy đây là công ty chuyển phát. Điện thoại và bản đồ chỉ là công cụ của tài xế, và không có ai học lái xe.
      - id: cp1-p3-05
        prompt: What problem does Daniel report?
        options: [Batteries are running down quickly., Some maps are out of date., Customers are refusing to sign forms., Afternoon traffic is heavy.]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - the app drains their phones
          - out of power by two in the afternoon
        explanation:
          en: >-
            The app "drains their phones", which are "out of power" by two. The drivers like the maps, and no customer refuses to sign. The afternoon is when the phones die; traffic is not mentioned.
          vi: >-
            Ứng dụng "drains their phones" (làm hao pin), đến hai giờ chiều là máy cạn pin. Tài xế khen bản đồ, và không có khách nào từ chối ký. Buổi chiều là lúc máy hết pin, không liên quan đến kẹt xe.
      - id: cp1-p3-06
        prompt: Why will the woman place an order today?
        options: [Some vans need to be replaced., A discount ends this month., A team is moving to a new location., A software fix will take too long.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - the new version won't be ready until the end of the month
          - We can't wait that long.
        explanation:
          en: >-
            The new version "won't be ready until the end of the month", and she orders chargers because "we can't wait that long". The vans get chargers and are not replaced. No discount is mentioned, and "location" is what the app checks.
          vi: >-
            Cuối tháng mới có bản sửa lỗi, mà cô ấy nói "We can't wait that long" (không chờ lâu thế được) nên đặt mua bộ sạc ngay. Xe được trang bị thêm sạc chứ không bị thay. Bài không nhắc đến giảm giá, còn "location" là vị trí mà ứng dụng dò, không phải nơi làm việc mới.
  - script:
      - man: Helen, the Carlton Inn just called. They love the desks we built for their guest rooms, and now they want thirty matching bedside tables by the first of June.
      - woman: Thirty? Two of our carpenters are away for all of May.
      - man: I know, but they're opening three more hotels next year. I'd hate to see them go to another workshop.
      - woman: Well, they're renovating one floor at a time, aren't they? They can't need everything at once. We could manage ten by June and the rest in July.
      - man: That might work. I'll call their manager and suggest it. Can you check how much walnut we have left?
    questions:
      - id: cp1-p3-07
        prompt: What does the woman imply when she says, "Two of our carpenters are away for all of May"?
        options: [A vacation calendar contains an error., A deadline will be hard to meet., Some work space will be available., Some desks cannot be repaired.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence:
          - they want thirty matching bedside tables by the first of June
        explanation:
          en: >-
            She is reacting to an order for thirty tables "by the first of June": with fewer workers, that date is a problem. She is not correcting a calendar or offering space, and the desks need no repair.
          vi: >-
            Cô ấy nói câu này khi nghe khách cần 30 chiếc bàn "by the first of June": thiếu thợ thì khó kịp hạn. Cô không có ý sửa lịch nghỉ hay báo có chỗ làm trống, và những chiếc bàn làm việc đã giao không cần sửa.
      - id: cp1-p3-08
        prompt: Why is the man eager to satisfy the client?
        options: [It has paid for an order in advance., It complained about an earlier job., It could be a source of future business., It recommended the workshop to others.]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - they're opening three more hotels next year. I'd hate to see them go to another workshop.
        explanation:
          en: >-
            "Three more hotels next year" will need furniture, and he does not want "another workshop" to get that work. The client loved the earlier desks and did not complain. No advance payment or recommendation is mentioned.
          vi: >-
            Năm sau khách mở thêm ba khách sạn, tức sẽ cần thêm nội thất, và anh ấy không muốn mất mối vào tay "another workshop" (xưởng khác). Khách rất thích lô bàn trước chứ không phàn nàn. Bài không nói đến trả tiền trước hay giới thiệu xưởng cho ai.
      - id: cp1-p3-09
        prompt: What does the woman propose?
        options: [Delivering an order in stages, Hiring temporary workers, Using a different kind of wood, Renovating the workshop floor]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - We could manage ten by June and the rest in July.
        explanation:
          en: >-
            "Ten by June and the rest in July" is delivery in stages. She does not suggest hiring anyone. The man asks how much walnut is left, not for another wood, and it is the hotel that is being renovated.
          vi: >-
            "Ten by June and the rest in July" nghĩa là giao hàng thành từng đợt ("in stages"). Cô ấy không đề xuất thuê thêm thợ. Người đàn ông chỉ hỏi còn bao nhiêu gỗ óc chó chứ không ai đổi loại gỗ, và nơi đang sửa sang là khách sạn.
  - script:
      - man2: Hi, I'd like to join one of your Japanese classes. My company's transferring me to Osaka in the fall.
      - woman2: How exciting! Have you studied the language before?
      - man2: For two years in college. I was thinking of the business class.
      - woman2: That one's mostly about writing reports and formal letters. Is that what you'll be doing?
      - man2: Not really. Our paperwork is all in English. I mainly need to be able to chat with my coworkers.
      - woman2: Then take the one that's all speaking practice. There's a seat left. The teacher likes to know each student's level, so please take this short test before you go.
      - man2: Sure, I'll do that.
    graphic:
      kind: schedule
      title: Japanese Evening Classes
      text: |
        | Class | Day |
        | First Steps | Monday |
        | Business | Tuesday |
        | Exam Preparation | Wednesday |
        | Conversation | Thursday |
    questions:
      - id: cp1-p3-10
        prompt: Why does the man want to take a class?
        options: [He is moving for his job., He is planning a vacation., He is applying to a college., He hopes to become a teacher.]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - My company's transferring me to Osaka in the fall.
        explanation:
          en: >-
            "My company's transferring me to Osaka" means that he is moving for work, not for a vacation. College is where he studied before, and the only teacher mentioned is the school's.
          vi: >-
            "My company's transferring me to Osaka" nghĩa là công ty điều anh ấy sang Osaka làm việc, không phải đi nghỉ. Đại học là nơi anh từng học trước đây, còn giáo viên được nhắc đến là người của trung tâm.
      - id: cp1-p3-11
        prompt: Look at the graphic. On which day will the man most likely attend class?
        options: [Monday, Tuesday, Wednesday, Thursday]
        answer: D
        skill: graphic
        difficulty: hard
        evidence:
          - Then take the one that's all speaking practice.
        explanation:
          en: >-
            The class that is "all speaking practice" is Conversation, on Thursday. He drops Tuesday's Business class because it is about writing. Monday's is for beginners, and Wednesday's is for an exam that he never mentions.
          vi: >-
            Lớp "all speaking practice" (toàn luyện nói) là lớp Conversation, học thứ Năm. Anh ấy bỏ ý định học lớp Business thứ Ba vì lớp đó thiên về viết. Lớp thứ Hai dành cho người mới bắt đầu, còn lớp thứ Tư là luyện thi, điều anh không nhắc tới.
      - id: cp1-p3-12
        prompt: What does the woman ask the man to do?
        options: [Write a formal letter, Complete an assessment, Speak with his coworkers, Pay a deposit for a seat]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - please take this short test before you go
        explanation:
          en: >-
            "Take this short test" is to complete an assessment. Formal letters belong to the business class, and chatting with coworkers is his own goal. She says that a seat is left but asks for no deposit.
          vi: >-
            "Take this short test" được diễn đạt lại thành "complete an assessment" (làm bài đánh giá). Viết thư trang trọng là nội dung lớp Business, còn trò chuyện với đồng nghiệp là mục tiêu của chính anh ấy. Cô ấy báo còn một chỗ nhưng không yêu cầu đặt cọc.
