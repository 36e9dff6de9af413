groups:
  - script:
      - woman: Good morning, Fairmead Dental. How can I help you?
      - man: Hi, this is Peter Gibson. I have a cleaning on Tuesday at ten, but my company is sending me to a conference in Denver that day. Could I come later in the week?
      - woman: Let me see. We have an opening on Friday at three.
      - man: That's perfect. By the way, I've changed jobs since my last visit, so I have a different insurance plan now.
      - woman: In that case, please have your new card with you on Friday. We'll need to make a copy before you see the dentist.
    questions:
      - id: p3-01-01
        prompt: Why is the man calling?
        options: [To ask about a job opening, To move an appointment, To question a bill, To report a toothache]
        answer: B
        skill: gist
        difficulty: easy
        evidence: ['Could I come later in the week?']
        explanation:
          en: >-
            He has a cleaning on Tuesday and asks to "come later in the week", so he wants to move it. The "opening" is a free time, not a job. He mentions neither a bill nor any pain.
          vi: >-
            Anh ấy có lịch vệ sinh răng vào thứ Ba và xin "come later in the week" (đến vào một ngày sau đó trong tuần), tức là muốn dời lịch. "Opening" ở đây là giờ còn trống, không phải vị trí tuyển dụng. Anh không nhắc đến hóa đơn hay chuyện đau răng.
      - id: p3-01-02
        prompt: What will the man do on Tuesday?
        options: [Start a new job, Have his office cleaned, Visit a relative, Travel for work]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [my company is sending me to a conference in Denver that day]
        explanation:
          en: >-
            His company is "sending me to a conference in Denver", which is a work trip. He has already changed jobs, the cleaning is for his teeth rather than an office, and his "last visit" was to the dentist, not a relative.
          vi: >-
            "Sending me to a conference in Denver" (cử tôi đi dự hội nghị ở Denver) nghĩa là anh đi công tác. Anh đã đổi việc từ trước; "cleaning" là vệ sinh răng chứ không phải dọn văn phòng; còn "last visit" là lần khám trước, không phải thăm họ hàng.
      - id: p3-01-03
        prompt: What does the woman ask the man to bring?
        options: [Proof of insurance, A credit card, A copy of an X-ray, A list of medications]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [I have a different insurance plan now, please have your new card with you]
        explanation:
          en: >-
            She asks for "your new card" just after he mentions a different insurance plan, so it is an insurance card, not a credit card. The copy will be of that card, not of an X-ray, and medications never come up.
          vi: >-
            Cô ấy dặn mang "your new card" ngay sau khi anh nói đã đổi gói bảo hiểm, nên đó là thẻ bảo hiểm (proof of insurance) chứ không phải thẻ tín dụng. Thứ cần sao chụp là tấm thẻ này, không phải phim X-quang; danh sách thuốc không được nhắc tới.
  - script:
      - man2: Laura, are the handouts ready for this afternoon's meeting with Galloway Foods?
      - woman2: Not yet. The copier on our floor keeps leaving black lines across every page. I've called for a technician, and he can be here at four.
      - man2: The clients arrive at two.
      - woman2: Oh, I thought it was five. Well, Accounting has a color machine, but you need a department code to run it, and I don't have one.
      - man2: I worked there until March, and they still owe me a favor. Send me the file, and I'll take care of it. That'll leave you free to arrange the chairs and test the screen.
      - woman2: Thanks. I'll do that.
    questions:
      - id: p3-01-04
        prompt: What problem does the woman mention?
        options: [A file has been lost., A client has complained., A machine is not working well., A floor is being repaired.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [The copier on our floor keeps leaving black lines across every page]
        explanation:
          en: >-
            The copier "keeps leaving black lines", so a machine is faulty. She still has the file, the clients have made no complaint, and "our floor" only says where the copier is.
          vi: >-
            Máy photocopy "keeps leaving black lines" (cứ để lại vệt đen), tức là máy đang trục trặc. Tệp vẫn còn, khách hàng không phàn nàn gì, còn "our floor" chỉ là tầng đặt máy chứ không có việc sửa sàn.
      - id: p3-01-05
        prompt: What does the man imply when he says, "The clients arrive at two"?
        options: [A repair would come too late., A meeting has been shortened., Someone must greet the visitors., There is no need to hurry.]
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence: [he can be here at four, The clients arrive at two.]
        explanation:
          en: >-
            The technician "can be here at four", two hours after the handouts are needed, so the repair will not help. That makes things more urgent, not less. He says nothing about the meeting's length or about greeting anyone.
          vi: >-
            Thợ "can be here at four" (bốn giờ mới tới) trong khi hai giờ đã cần tài liệu, nên ý anh là chờ sửa máy sẽ không kịp. Như vậy là phải gấp hơn chứ không thể thong thả. Anh không nói gì về việc rút ngắn cuộc họp hay cử người đón khách.
      - id: p3-01-06
        prompt: What does the man offer to do?
        options: [Set up a meeting room, Give the woman his old code, Check some accounting figures, Get copies made elsewhere]
        answer: D
        skill: inference
        difficulty: hard
        evidence: [Accounting has a color machine, "Send me the file, and I'll take care of it"]
        explanation:
          en: >-
            "I'll take care of it" refers to printing the handouts on Accounting's machine. Setting up the room is left to the woman. He counts on a favor and offers her no code, and Accounting matters for its machine, not its figures.
          vi: >-
            "I'll take care of it" (để tôi lo) nói về việc in nhờ tài liệu bằng máy của phòng Kế toán. Chuẩn bị phòng họp là phần việc của người phụ nữ. Anh định nhờ đồng nghiệp cũ chứ không đưa mã cho cô, và cũng không kiểm tra số liệu nào.
  - script:
      - woman: Hi, I'm here to pick up my car. It's the blue hatchback, under the name Foster.
      - man2: It's all ready, Ms. Foster. Here's the bill. We changed the oil, put in a new battery, and replaced the brake pads and the wiper blades.
      - woman: Wait, I bought the old battery here only eight months ago. Didn't it come with a two-year guarantee?
      - man2: You're right. I'm sorry, I'll take that charge off.
      - woman: Thanks. I'm driving to my sister's wedding on Saturday, so I'm glad everything's done.
      - man2: If you have ten minutes, we can also run the car through our wash. It won't cost you anything.
    graphic:
      kind: invoice
      title: Garvey Auto Repair
      text: |
        | Item | Charge |
        | Oil change | $45 |
        | Wiper blades | $25 |
        | Battery | $130 |
        | Brake pads | $180 |
    questions:
      - id: p3-01-07
        prompt: Look at the graphic. Which amount will be removed from the bill?
        options: [$45, $25, $130, $180]
        answer: C
        skill: graphic
        difficulty: medium
        evidence: [I bought the old battery here only eight months ago, I'll take that charge off]
        explanation:
          en: >-
            The old battery was still under guarantee, so he will "take that charge off": $130 on the bill. She does not question the oil change ($45), the wiper blades ($25) or the brake pads ($180).
          vi: >-
            Ắc quy cũ còn bảo hành nên anh ấy sẽ "take that charge off" (bỏ khoản đó đi); trên hóa đơn, ắc quy giá $130. Cô không thắc mắc về tiền thay dầu ($45), lưỡi gạt mưa ($25) hay má phanh ($180).
      - id: p3-01-08
        prompt: What does the woman plan to do on Saturday?
        options: [Take a driving test, Attend a family event, Lend her car to her sister, Shop for a new vehicle]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [I'm driving to my sister's wedding on Saturday]
        explanation:
          en: >-
            "My sister's wedding" is a family event. She is driving there herself, not lending the car or taking a test, and she shows no wish to buy another vehicle.
          vi: >-
            "My sister's wedding" (đám cưới của chị hoặc em gái) được diễn đạt lại thành "a family event". Cô tự lái xe đến đó chứ không cho mượn xe hay đi thi bằng lái, và cũng không có ý định mua xe mới.
      - id: p3-01-09
        prompt: What does the man offer the woman?
        options: [A free car wash, A longer guarantee, A ride home, A discount on tires]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [we can also run the car through our wash. It won't cost you anything.]
        explanation:
          en: >-
            He offers a wash that "won't cost you anything". The guarantee is one she already has, and he mentions neither a ride nor tires.
          vi: >-
            Anh ấy mời rửa xe và nói "It won't cost you anything" (không mất tiền). Bảo hành là thứ cô đã có sẵn, không được kéo dài thêm; anh cũng không nhắc đến việc chở cô về hay giảm giá lốp.
