groups:
  - script:
      - woman2: Welcome to the Kessler Foods research lab, and thank you for volunteering. Today you'll be tasting five kinds of yogurt and rating each one on the tablet in your booth. You'll notice that the lights in there are red. There's nothing wrong with them. The samples are slightly different colors, and we want you to judge them on flavor alone. Between samples, please have a bite of a plain cracker and a sip of water. The session takes about half an hour. But before anyone goes in, I need you to fill out this sheet and list any foods that you're allergic to.
    questions:
      - id: p4-12-01
        prompt: Why have the listeners come to the lab?
        options: [To apply for research jobs, To take part in a taste test, To learn how to make yogurt, To be treated for allergies]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [you'll be tasting five kinds of yogurt and rating each one]
        explanation:
          en: >-
            They will be "tasting" and "rating" yogurt, not making it. They are volunteers rather than job applicants, and allergies are only to be listed, not treated.
          vi: >-
            Họ đến để "tasting" (nếm) và "rating" (chấm điểm) sữa chua chứ không học làm. Họ là tình nguyện viên, không phải người xin việc; dị ứng chỉ cần khai ra chứ không được chữa ở đây.
      - id: p4-12-02
        prompt: Why are red lights used?
        options: [To show that a booth is occupied, To keep some samples from spoiling, To signal that a session is ending, To hide differences in appearance]
        answer: D
        skill: inference
        difficulty: hard
        evidence: ['The samples are slightly different colors, and we want you to judge them on flavor alone']
        explanation:
          en: >-
            The samples differ in color, and the lab wants them judged "on flavor alone", so the light must mask the colors. She does not connect it with whether a booth is in use, with freshness or with the session's length.
          vi: >-
            Các mẫu hơi khác màu nhau mà phòng thí nghiệm muốn chấm "on flavor alone" (chỉ dựa vào vị), nên đèn đỏ dùng để che sự khác biệt đó. Cô không nói đèn báo buồng có người, giúp bảo quản mẫu hay báo hết giờ.
      - id: p4-12-03
        prompt: What will the listeners do next?
        options: [Eat a cracker, Enter their booths, Complete a form, Turn on a tablet]
        answer: C
        skill: detail
        difficulty: medium
        evidence: ['before anyone goes in, I need you to fill out this sheet']
        explanation:
          en: >-
            They must "fill out this sheet" before going in. Entering the booths, using the tablets and eating crackers all come later.
          vi: >-
            Trước khi vào, mọi người phải "fill out this sheet" (điền tờ khai). Vào buồng, dùng máy tính bảng và ăn bánh quy đều là việc sau đó.
  - script:
      - man: Let's start with some good news. Koala Luggage has chosen our agency to handle its advertising for another two years. Now, this slide shows how we divided their budget last year. Television took the biggest share, and it did its job. But when we asked buyers where they'd first heard of the brand, the most common answer was airport posters, so the client has agreed to double that amount. The new campaign is for a suitcase that weighs less than two kilos. I've got six of them in my office. Please take one home for the weekend and try it out, because you'll write about it better once you've used it.
    graphic:
      kind: list
      title: Koala Luggage Spending Last Year
      text: |
        | Medium | Amount |
        | Television | $90,000 |
        | Social media | $60,000 |
        | Airport posters | $30,000 |
        | Magazines | $15,000 |
    questions:
      - id: p4-12-04
        prompt: What good news does the speaker share?
        options: [A contract has been renewed., A commercial has won a prize., A new client has been signed., An office will be expanded.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [has chosen our agency to handle its advertising for another two years]
        explanation:
          en: >-
            "For another two years" shows that an existing client is staying, so it is not a new one. No prize is mentioned, and his office is only where the suitcases are.
          vi: >-
            "For another two years" (thêm hai năm nữa) cho thấy khách cũ gia hạn hợp đồng, chứ không phải khách mới. Bài không nhắc giải thưởng nào, còn văn phòng chỉ là nơi để va li.
      - id: p4-12-05
        prompt: Look at the graphic. How much will the client spend on airport posters in the new campaign?
        options: ['$90,000', '$60,000', '$30,000', '$15,000']
        answer: B
        skill: graphic
        difficulty: medium
        evidence: ['the most common answer was airport posters, so the client has agreed to double that amount']
        explanation:
          en: >-
            The client will "double that amount", so last year's $30,000 becomes $60,000. $90,000, the television figure, would be three times as much, and $15,000 would be half.
          vi: >-
            Khách đồng ý "double that amount" (tăng gấp đôi), nên $30,000 của năm ngoái thành $60,000. $90,000 là tiền quảng cáo truyền hình, tức gấp ba; còn $15,000 chỉ bằng một nửa.
      - id: p4-12-06
        prompt: What does the speaker ask the listeners to do over the weekend?
        options: [Interview some buyers, Prepare some slides, Come into the office, Test a product]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [take one home for the weekend and try it out]
        explanation:
          en: >-
            They should take a suitcase home and "try it out", not spend the weekend at the office. Buyers have already been questioned, and the slide is his own.
          vi: >-
            Mọi người được đề nghị mang va li về nhà và "try it out" (dùng thử), không phải lên văn phòng cuối tuần. Người mua đã được khảo sát rồi, còn trang chiếu là của chính người nói.
  - script:
      - woman: In sports business news, the Kenwood Lions will begin the rugby season away from home. Their stadium is getting a new roof, which was supposed to be finished this month, but the work has been held up by a shortage of steel. Until it's done, the team will play at the university. Club president Lois Kerr said today that she hopes every loyal supporter will come along. However, the club has sold twelve thousand season tickets, and the university has seven thousand seats. Ms. Kerr will be here in the studio after the weather report, so if you have a question for her, give us a call.
    questions:
      - id: p4-12-07
        prompt: Why has a project been delayed?
        options: [The weather has been poor., A club has run short of money., A material is hard to obtain., A university has objected.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [the work has been held up by a shortage of steel]
        explanation:
          en: >-
            The work is "held up by a shortage of steel", not of money. The weather is only the next item on the program, and the university is hosting the team rather than objecting.
          vi: >-
            Công trình "held up by a shortage of steel" (chậm vì thiếu thép), không phải thiếu tiền. Thời tiết chỉ là bản tin kế tiếp, còn trường đại học cho mượn sân chứ không phản đối.
      - id: p4-12-08
        prompt: What does the speaker imply when she says, "the university has seven thousand seats"?
        options: [Some fans may be unable to attend., A venue is larger than people think., Ticket sales have been disappointing., A school is admitting more students.]
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence: [she hopes every loyal supporter will come along, 'However, the club has sold twelve thousand season tickets']
        explanation:
          en: >-
            With "twelve thousand season tickets" sold, seven thousand seats cannot hold everyone. So the venue is too small rather than surprisingly large, and sales are strong. The seats are for spectators, not places for students.
          vi: >-
            Đã bán "twelve thousand season tickets" (mười hai nghìn vé cả mùa) mà sân chỉ có bảy nghìn ghế, nên sẽ có người không vào được. Tức là sân quá nhỏ chứ không lớn, và vé bán chạy chứ không ế. "Seats" là ghế khán giả, không phải chỉ tiêu tuyển sinh.
      - id: p4-12-09
        prompt: What are the listeners invited to do?
        options: [Tour a studio, Phone in with questions, Buy season tickets, Vote for a club president]
        answer: B
        skill: detail
        difficulty: easy
        evidence: ['if you have a question for her, give us a call']
        explanation:
          en: >-
            Anyone with a question should "give us a call". It is Ms. Kerr who is coming to the studio, the season tickets are already sold, and there is no election.
          vi: >-
            Ai có câu hỏi thì "give us a call" (gọi về đài). Người đến phòng thu là bà Kerr chứ không phải thính giả; vé cả mùa đã bán rồi; và không có cuộc bầu chọn nào.
