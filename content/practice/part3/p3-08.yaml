groups:
  - script:
      - woman: Hi, I need a banner printed. My bookstore turns ten next month, and we're having a party.
      - man: Congratulations. Here's our price list. Paper is the cheapest, and a lot of stores like the look of cloth.
      - woman: It'll hang outside for several weeks.
      - man: Then it has to be vinyl or mesh. Mesh costs more, and it's only worth it in very windy places.
      - woman: We're on a very sheltered street, so there's no need for that. I've brought our logo. It's the one from our website.
      - man: That will look blurry when it's enlarged. Could you ask your designer for the original file?
    graphic:
      kind: list
      title: Foxglove Printing Banners
      text: |
        | Material | Price |
        | Paper | $30 |
        | Cloth | $55 |
        | Vinyl | $70 |
        | Mesh | $95 |
    questions:
      - id: p3-08-01
        prompt: What is the woman planning to celebrate?
        options: [A business anniversary, A child's birthday, The publication of a book, A store's grand opening]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [My bookstore turns ten next month]
        explanation:
          en: >-
            "My bookstore turns ten" describes the store's tenth anniversary, not a child's birthday. A ten-year-old store is not just opening, and no new book is mentioned.
          vi: >-
            "My bookstore turns ten" nghĩa là hiệu sách tròn mười năm, không phải sinh nhật một đứa trẻ. Cửa hàng đã hoạt động lâu nên không phải khai trương, và không có cuốn sách nào ra mắt.
      - id: p3-08-02
        prompt: Look at the graphic. How much will the woman most likely pay?
        options: [$30, $55, $70, $95]
        answer: C
        skill: graphic
        difficulty: hard
        evidence: [Then it has to be vinyl or mesh, it's only worth it in very windy places, "We're on a very sheltered street, so there's no need for that"]
        explanation:
          en: >-
            Hanging outside rules out paper ($30) and cloth ($55). Her street is "sheltered" from the wind, so she does not need mesh ($95). That leaves vinyl, at $70.
          vi: >-
            Băng rôn treo ngoài trời nên loại giấy ($30) và vải ($55). Con phố "sheltered" (khuất gió) nên cô không cần loại lưới ($95). Còn lại là bạt vinyl giá $70.
      - id: p3-08-03
        prompt: Why does the man ask for a different file?
        options: [A logo is out of date., A Web site is unavailable., A design has too many colors., An image would not print clearly.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [That will look blurry when it's enlarged]
        explanation:
          en: >-
            The logo "will look blurry", or unclear, at banner size. He does not say that it is old or too colorful, and the site is only where she got it.
          vi: >-
            Logo "will look blurry" (sẽ bị mờ) khi phóng to, tức in ra không nét. Anh không chê logo cũ hay nhiều màu, còn trang web chỉ là nơi cô lấy ảnh.
  - script:
      - man2: Hi, I'm Sam Fuller. I started in the marketing department this morning, and my badge won't open the door on the fifth floor.
      - woman2: Welcome, Sam. Let me check. Ah, I see. Someone entered your first day as the twelfth instead of the second, so the badge isn't active yet.
      - man2: Can you fix it now? I have a team meeting in ten minutes.
      - woman2: I've just corrected it, but the system only updates overnight. Take this visitor's pass for today, and drop it off here at the security desk when you go home.
    questions:
      - id: p3-08-04
        prompt: Who is the man?
        options: [A security guard, A new employee, A job applicant, A visiting client]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [I started in the marketing department this morning]
        explanation:
          en: >-
            He "started in the marketing department this morning", so he has already been hired. The woman is the one in security, and the visitor's pass is only a stopgap.
          vi: >-
            Anh ấy "started in the marketing department this morning" (mới vào làm sáng nay), nên là nhân viên mới chứ không còn là ứng viên. Người trực an ninh là người phụ nữ, còn thẻ khách chỉ để dùng tạm.
      - id: p3-08-05
        prompt: Why does the man's badge not work?
        options: [It has been damaged., It is for another floor., His name was misspelled., A date was typed incorrectly.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [Someone entered your first day as the twelfth instead of the second]
        explanation:
          en: >-
            His first day was entered as "the twelfth instead of the second". Those numbers are dates, not floors, and nothing is wrong with his name or the badge itself.
          vi: >-
            Ngày đi làm đầu tiên bị nhập thành "the twelfth instead of the second" (ngày 12 thay vì ngày 2). Hai số này là ngày chứ không phải tầng; tên anh không sai và thẻ cũng không hỏng.
      - id: p3-08-06
        prompt: What should the man do at the end of the day?
        options: [Return a pass, Update a system, Lock a door, Attend a meeting]
        answer: A
        skill: detail
        difficulty: easy
        evidence: ["Take this visitor's pass for today, and drop it off here at the security desk when you go home"]
        explanation:
          en: >-
            To "drop it off" when he goes home is to return the pass. The system updates by itself, his meeting is in ten minutes, and he is not asked to lock anything.
          vi: >-
            "Drop it off" lúc ra về tức là trả lại thẻ khách. Hệ thống tự cập nhật qua đêm, cuộc họp diễn ra sau mười phút nữa, và không ai nhờ anh khóa cửa.
  - script:
      - woman: Front desk, this is Anna speaking.
      - man2: Hello, this is Mr. Graham in room three ten. There's a band playing right below me, and I can't get to sleep.
      - woman: I'm sorry, sir. There's a wedding in the ballroom until midnight. I could move you to a suite on the top floor.
      - man2: Thanks, but I'm leaving for the airport at five, and by the time I'd packed everything, the party would be over.
      - woman: I understand. Then I'll have them turn the music down. And as our restaurant won't be open that early, I'll have a boxed breakfast waiting for you when you check out.
    questions:
      - id: p3-08-07
        prompt: Why is the man calling?
        options: [To order a taxi, To book a ballroom, To request a wake-up call, To complain about noise]
        answer: D
        skill: gist
        difficulty: easy
        evidence: ["There's a band playing right below me, and I can't get to sleep"]
        explanation:
          en: >-
            A band is playing and he "can't get to sleep", so he is complaining about noise. He leaves early but asks for no taxi or wake-up call, and the ballroom is where the music comes from.
          vi: >-
            Ban nhạc chơi ngay bên dưới khiến ông "can't get to sleep" (không ngủ được), nên ông gọi để phàn nàn về tiếng ồn. Ông đi sớm nhưng không nhờ gọi taxi hay báo thức; phòng tiệc chỉ là nơi phát ra tiếng nhạc.
      - id: p3-08-08
        prompt: Why does the man turn down an offer?
        options: [He has already packed his bags., A move would take too long to help., He would rather stay on a low floor., A suite would be beyond his budget.]
        answer: B
        skill: inference
        difficulty: hard
        evidence: ["by the time I'd packed everything, the party would be over"]
        explanation:
          en: >-
            "By the time I'd packed everything, the party would be over" means the noise would end before he had moved. The packing is imagined, not done. He mentions neither height nor price.
          vi: >-
            "By the time I'd packed everything, the party would be over" nghĩa là dọn xong đồ thì tiệc cũng tan, đổi phòng chẳng ích gì. Đây là câu giả định, ông chưa hề dọn đồ. Ông không nói gì về tầng cao hay giá phòng.
      - id: p3-08-09
        prompt: What will the man receive in the morning?
        options: [A partial refund, A restaurant coupon, A meal to take with him, A box for his belongings]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [I'll have a boxed breakfast waiting for you when you check out]
        explanation:
          en: >-
            "A boxed breakfast" is a meal to take away; the box is not for his things. The restaurant will be closed, and she offers no coupon or money back.
          vi: >-
            "A boxed breakfast" là suất ăn sáng đóng hộp mang đi, không phải thùng đựng đồ. Giờ đó nhà hàng chưa mở, và cô không hứa tặng phiếu hay hoàn tiền.
