groups:
  - script:
      - woman2: Hello, Mr. Fletcher. It's Emma Green in apartment twelve. Water is dripping from the pipe under my kitchen sink.
      - man2: I'm sorry about that. I can send our plumber tomorrow at ten. Will you be home?
      - woman2: No, I'll be at work, but he can let himself in. I'll shut my cat in the bedroom.
      - man2: Fine. While I have you, your lease ends in August. Have you thought about signing for another year?
      - woman2: I love it here, but I've applied for a position in Seattle.
      - man2: I see. Well, I can wait until the end of the month for your answer.
    questions:
      - id: p3-05-01
        prompt: Why is the woman calling?
        options: [To ask about keeping a pet, To request a spare key, To report a leak, To discuss a water bill]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [Water is dripping from the pipe under my kitchen sink]
        explanation:
          en: >-
            Water "dripping from the pipe" is a leak, not a matter of a bill. She mentions her cat only in passing and asks for no key.
          vi: >-
            Nước "dripping from the pipe" (nhỏ giọt từ đường ống) là bị rò rỉ (a leak), không liên quan đến hóa đơn. Con mèo chỉ được nhắc thoáng qua, và cô không xin chìa khóa.
      - id: p3-05-02
        prompt: What does the woman give permission for?
        options: [Showing her apartment to renters, Entering her home while she is out, Calling her at her workplace, Removing a kitchen cabinet]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ["I'll be at work, but he can let himself in"]
        explanation:
          en: >-
            "He can let himself in" allows the plumber to enter while she is at work. No renters are visiting, and neither calls at work nor a cabinet is discussed.
          vi: >-
            "He can let himself in" nghĩa là thợ cứ tự mở cửa vào khi cô đi làm. Không có ai đến xem thuê nhà; hai người cũng không bàn chuyện gọi đến chỗ làm hay tháo tủ bếp.
      - id: p3-05-03
        prompt: What does the woman imply when she says, "I've applied for a position in Seattle"?
        options: [She needs a letter of reference., She wants to end her lease early., She is going away on business., She cannot make a commitment yet.]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence: ['Have you thought about signing for another year?', I can wait until the end of the month for your answer]
        explanation:
          en: >-
            She has only applied, so she does not know whether she can stay another year, and he offers to wait for her answer. The question is about renewing, not leaving before August. She asks for no reference, and Seattle would be a move rather than a business trip.
          vi: >-
            Cô mới chỉ nộp đơn nên chưa biết có ở thêm một năm được không; vì vậy ông ấy nói sẽ đợi câu trả lời. Chuyện đang bàn là gia hạn, không phải trả nhà trước tháng Tám. Cô không xin thư giới thiệu, và đi Seattle là chuyển hẳn chứ không phải công tác.
  - script:
      - man: Hi, I'd like to open a savings account. I'm putting money aside for a house.
      - woman: Wonderful. Here are our four plans. The longer you agree to leave your money with us, the more interest you earn. The two-year plan is our most popular.
      - man: That's too long for me. I expect to buy in about fifteen months, and I can't have the money locked up when I do. What's the best rate I can get?
      - woman: That would be this one here.
      - man: I'll take it.
      - woman: Great. To get started, may I see your passport or driver's license?
    graphic:
      kind: list
      title: Greyford Bank Savings Plans
      text: |
        | Plan | Term | Interest |
        | Aspen | 12 months | 3.0% |
        | Birch | 24 months | 4.0% |
        | Cedar | 6 months | 2.5% |
        | Maple | 18 months | 3.5% |
    questions:
      - id: p3-05-04
        prompt: Why is the man saving money?
        options: [To buy a home, To travel abroad, To get a car, To start a business]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [I'm putting money aside for a house]
        explanation:
          en: >-
            He is "putting money aside for a house". The passport and driver's license are for identification, not signs of a trip or a car, and he mentions no business.
          vi: >-
            Anh ấy "putting money aside for a house" (để dành tiền mua nhà). Hộ chiếu và bằng lái chỉ là giấy tờ tùy thân, không liên quan đến du lịch hay mua xe; anh cũng không nói chuyện kinh doanh.
      - id: p3-05-05
        prompt: Look at the graphic. Which plan does the man choose?
        options: [Aspen, Birch, Cedar, Maple]
        answer: A
        skill: graphic
        difficulty: hard
        evidence: ["I expect to buy in about fifteen months, and I can't have the money locked up when I do", "What's the best rate I can get?"]
        explanation:
          en: >-
            He wants the best rate on a plan that ends within fifteen months: Aspen, 12 months at 3.0%. Maple and Birch would leave his money "locked up" too long, and Cedar ends in time but pays less.
          vi: >-
            Anh cần gói có lãi cao nhất mà đáo hạn trong vòng mười lăm tháng, tức gói Aspen (12 tháng, lãi 3.0%). Gói Maple và Birch khiến tiền bị "locked up" (không rút được) quá lâu, còn gói Cedar đáo hạn kịp nhưng lãi thấp hơn.
      - id: p3-05-06
        prompt: What does the woman ask for?
        options: [A first deposit, Proof of income, A form of identification, A signature on a contract]
        answer: C
        skill: detail
        difficulty: easy
        evidence: ["may I see your passport or driver's license?"]
        explanation:
          en: >-
            A "passport or driver's license" is identification. A bank might also want a deposit, proof of income or a signature, but she asks for none of them.
          vi: >-
            "Passport or driver's license" (hộ chiếu hoặc bằng lái) là giấy tờ tùy thân. Tiền gửi ban đầu, chứng minh thu nhập hay chữ ký đều quen thuộc ở ngân hàng, nhưng cô không yêu cầu những thứ đó.
  - script:
      - woman: Ben, our advertisement for a night receptionist has been up for three weeks, and only two people have applied.
      - man2: I don't think it's the pay. We offer more than any other hotel in town. But the last bus out here is at nine, and the shift starts at eleven.
      - woman: Our airport shuttle runs all night, though. It could easily stop downtown for staff.
      - man2: That's a good idea. Shall I add that to the advertisement?
      - woman: Hold off until I've spoken to the drivers. They're all in the break room now, so I'll go and catch them.
    questions:
      - id: p3-05-07
        prompt: What problem are the speakers discussing?
        options: [A receptionist is often late., An advertisement has an error., Few guests have booked rooms., A job has attracted little interest.]
        answer: D
        skill: gist
        difficulty: medium
        evidence: [only two people have applied]
        explanation:
          en: >-
            "Only two people have applied" in three weeks, so interest is low. The receptionist has not been hired yet, the advertisement is not said to be wrong, and bookings are not discussed.
          vi: >-
            Sau ba tuần mà "only two people have applied" (chỉ hai người nộp đơn), tức ít người quan tâm. Lễ tân còn chưa tuyển được nên không có chuyện đi muộn; tin tuyển dụng không sai; lượng khách đặt phòng không được bàn tới.
      - id: p3-05-08
        prompt: What does the man think is the cause of the problem?
        options: [Low wages, A lack of transportation, The length of a shift, Competition from other hotels]
        answer: B
        skill: inference
        difficulty: medium
        evidence: ['the last bus out here is at nine, and the shift starts at eleven']
        explanation:
          en: >-
            The "last bus" comes two hours before the shift, so getting to work is hard. He rules out pay, since they offer more than the other hotels, and he says when the shift starts, not how long it is.
          vi: >-
            "The last bus" (chuyến xe buýt cuối) chạy trước ca làm tới hai tiếng nên đi lại rất bất tiện. Anh loại trừ lý do lương và cạnh tranh vì ở đây trả cao hơn các khách sạn khác; anh chỉ nói giờ bắt đầu ca chứ không nói ca dài.
      - id: p3-05-09
        prompt: What will the woman do next?
        options: [Consult some employees, Revise an advertisement, Catch a bus downtown, Take her lunch break]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [Hold off until I've spoken to the drivers, I'll go and catch them]
        explanation:
          en: >-
            She will "go and catch" the drivers to speak to them; she is not catching a bus. "Hold off" postpones the change to the advertisement, and the break room is simply where the drivers are.
          vi: >-
            "Go and catch them" là tranh thủ đi gặp các tài xế để hỏi ý kiến, không phải bắt xe buýt. "Hold off" (khoan đã) cho thấy chưa sửa tin tuyển dụng; phòng nghỉ chỉ là nơi các tài xế đang ngồi.
