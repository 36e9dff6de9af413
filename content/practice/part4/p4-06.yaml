groups:
  - script:
      - man: May I have your attention, please. A silver laptop computer was left at the security checkpoint in Terminal Two at about nine this morning. If you came through at that time, please look in your bag before boarding your flight. The computer is now at the information desk, across from gate eleven. Since there's no name on it, you'll be asked to unlock it in front of a member of our staff. Anything not collected by the end of the day is sent to our downtown storage center, where a fee is charged for its return. Thank you.
    questions:
      - id: p4-06-01
        prompt: What is the announcement about?
        options: [A gate change, A security delay, A lost item, A new terminal]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [A silver laptop computer was left at the security checkpoint]
        explanation:
          en: >-
            A laptop "was left" behind, so it is a lost item. The gate, the security checkpoint and the terminal are only places; nothing about them is changed, delayed or new.
          vi: >-
            Một chiếc máy tính "was left" (bị bỏ quên), nên đây là thông báo về đồ thất lạc. Cửa ra máy bay, khu an ninh và nhà ga chỉ là địa điểm; không có chuyện đổi cửa, chậm trễ hay nhà ga mới.
      - id: p4-06-02
        prompt: What will someone most likely have to do at the information desk?
        options: [Show a boarding pass, Enter a password, Open a bag for inspection, Pay a storage fee]
        answer: B
        skill: inference
        difficulty: hard
        evidence: [you'll be asked to unlock it in front of a member of our staff]
        explanation:
          en: >-
            The owner must "unlock it", and "it" is the computer, so a password is needed. Passengers check their own bags, no boarding pass is requested, and the fee applies only downtown.
          vi: >-
            Chủ máy phải "unlock it" (mở khóa máy tính) trước mặt nhân viên, tức nhập mật khẩu. Túi xách là do hành khách tự kiểm tra; không ai đòi thẻ lên máy bay; còn phí chỉ thu khi đồ đã chuyển về kho.
      - id: p4-06-03
        prompt: What happens to belongings that are not claimed the same day?
        options: [They are moved to another site., They are sold at a store., They are mailed to their owners., They are handed to the police.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [Anything not collected by the end of the day is sent to our downtown storage center]
        explanation:
          en: >-
            They go to "our downtown storage center", another site. "Storage" is not a store that sells them, and neither mail nor the police is mentioned.
          vi: >-
            Đồ được chuyển đến "downtown storage center" (kho ở trung tâm thành phố), tức một địa điểm khác. "Storage" là kho chứ không phải cửa hàng (store); thông báo không nhắc đến gửi bưu điện hay cảnh sát.
  - script:
      - woman: Good evening, and welcome to Fieldgate Bank's free seminar for people who have just started a business. Tonight's topic is getting your customers to pay on time. Our speaker, Henry Gallagher, isn't a banker. He ran a catering company for twenty years, and nearly lost it because of unpaid invoices, a story he tells in his new book. We had planned to take questions from the floor, but there are over two hundred of you here. So you'll find a card on your seat. Write your question on it, and Henry will answer the most common ones after the break.
    questions:
      - id: p4-06-04
        prompt: What is the topic of the seminar?
        options: [Applying for a bank loan, Attracting new customers, Managing time at work, Collecting money owed]
        answer: D
        skill: gist
        difficulty: medium
        evidence: [Tonight's topic is getting your customers to pay on time]
        explanation:
          en: >-
            "Getting your customers to pay on time" is collecting what they owe. It is not about finding customers or managing time, and although a bank is the host, loans never come up.
          vi: >-
            "Getting your customers to pay on time" (làm sao để khách trả tiền đúng hạn) tức là thu hồi công nợ. Chủ đề không phải tìm khách mới hay quản lý thời gian; ngân hàng chỉ đứng ra tổ chức chứ không nói về vay vốn.
      - id: p4-06-05
        prompt: Who is Henry Gallagher?
        options: [A bank executive, A tax lawyer, An author, A radio host]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [a story he tells in his new book]
        explanation:
          en: >-
            "His new book" makes him an author. The speaker says that he "isn't a banker", and nothing connects him with law or radio.
          vi: >-
            "His new book" (cuốn sách mới của ông) cho biết ông là tác giả. Người dẫn nói rõ ông "isn't a banker", và không có chi tiết nào về nghề luật hay phát thanh.
      - id: p4-06-06
        prompt: Why does the speaker say, "there are over two hundred of you here"?
        options: [To apologize for a lack of seats, To explain a change in procedure, To praise an advertising campaign, To warn that books may run out]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence: [We had planned to take questions from the floor, Write your question on it]
        explanation:
          en: >-
            They "had planned" to take spoken questions, and the crowd's size is why cards will be used instead. She mentions no shortage of seats or books, and no advertising.
          vi: >-
            Ban tổ chức "had planned" (vốn định) cho khán giả hỏi trực tiếp, nhưng vì quá đông nên đổi sang viết phiếu. Cô không nói thiếu ghế hay thiếu sách, cũng không nhắc đến quảng cáo.
  - script:
      - man2: Hi, Ms. Fox, it's Ray at Gilbert's Garage. We've put the new tires on your van, as you asked. While it was up on the lift, though, I noticed that the exhaust pipe is badly rusted. It's safe to drive for now, but it won't get through the yearly inspection, and your sticker says that's due next month. I can replace it for two hundred dollars, but I'd have to keep the van through tomorrow. I know you need it for your flower deliveries, so you might prefer to bring it back on a Monday, when your shop isn't open. Give me a call.
    questions:
      - id: p4-06-07
        prompt: What work has been completed?
        options: [A pipe has been replaced., Some tires have been installed., A lift has been repaired., A van has been painted.]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [We've put the new tires on your van]
        explanation:
          en: >-
            "We've put the new tires on" reports finished work. Replacing the pipe is only proposed, the lift just held the van, and there was no painting.
          vi: >-
            "We've put the new tires on" nghĩa là đã lắp xong lốp mới. Thay ống xả mới chỉ là đề xuất; cầu nâng chỉ dùng để nâng xe; và xe không được sơn lại.
      - id: p4-06-08
        prompt: What does the speaker warn the listener about?
        options: [Her van is dangerous to drive., Her sticker has already expired., A price will go up next month., Her vehicle will fail a test.]
        answer: D
        skill: detail
        difficulty: hard
        evidence: [it won't get through the yearly inspection]
        explanation:
          en: >-
            "It won't get through the yearly inspection" means it will fail that test. He calls the van safe for now. Next month is when the inspection is due, so the sticker is still valid, and no price rise is mentioned.
          vi: >-
            "It won't get through the yearly inspection" nghĩa là xe sẽ trượt đăng kiểm. Anh nói hiện xe vẫn chạy an toàn. Tháng sau mới đến hạn nên tem chưa hết hiệu lực, và không có chuyện tăng giá.
      - id: p4-06-09
        prompt: Why does the speaker suggest a Monday?
        options: [The listener's business is closed then., The garage is less busy then., A part will be delivered then., An inspector will be available then.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ["bring it back on a Monday, when your shop isn't open"]
        explanation:
          en: >-
            Monday is "when your shop isn't open", so she can spare the van. The deliveries are her flowers, not parts, and he says nothing of the garage's or an inspector's schedule.
          vi: >-
            Thứ Hai là ngày "your shop isn't open" (tiệm của cô nghỉ) nên cô không cần xe. "Deliveries" là giao hoa chứ không phải giao phụ tùng; anh không nói gì về lịch của xưởng hay của người đăng kiểm.
