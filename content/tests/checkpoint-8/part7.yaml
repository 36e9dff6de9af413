groups:
  - passages:
      - kind: form
        title: 'Skyline Taxi: Lost Property Report'
        fields:
          Name: Sunil Sethi
          Date of trip: October 7, about 6:15 P.M.
          Route: Stanton Station to 40 Sycamore Road
        text: |
          Description: I left a gray coat on the back seat. There is a pair of glasses in one pocket. I did not notice the number of the taxi, but I paid by credit card, so perhaps you can trace it that way.

          Preferred method of return: I was in town only for a conference and have already flown home, so I cannot come to your office. Please mail the item to me. I will gladly cover the postage.
    questions:
      - id: cp8-p7-01
        prompt: Why did Mr. Sethi fill out the form?
        options: [To question a credit card charge, To book a ride to a station, To recover a piece of clothing, To praise a driver]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - I left a gray coat on the back seat.
        explanation:
          en: >-
            He "left a gray coat" in a taxi and wants it back. The card payment is only a way to find the taxi. The station is where his trip began, and he says nothing about the driver.
          vi: >-
            Ông ấy "left a gray coat" (để quên áo khoác xám) trên taxi và muốn nhận lại. Việc trả bằng thẻ chỉ là manh mối để tìm xe. Nhà ga là nơi ông lên xe, và ông không nhận xét gì về tài xế.
      - id: cp8-p7-02
        prompt: What does Mr. Sethi offer to do?
        options: [Pay for shipping, Visit an office, Provide a taxi's number, Change his flight]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - I will gladly cover the postage.
        explanation:
          en: >-
            To "cover the postage" is to pay for shipping. He cannot come to the office, did not notice the taxi's number, and has already flown home.
          vi: >-
            "Cover the postage" là chịu cước gửi. Ông ấy không thể đến văn phòng, không để ý số xe, và cũng đã bay về nhà rồi.
  - passages:
      - kind: chat
        messages:
          - { from: Sasha Silva, time: 3:05 P.M., text: 'The online store has offered to put Starfall Farm on its front page if we release it on November 4. They need an answer today.' }
          - { from: Soren Stahl, time: 3:07 P.M., text: "That's two weeks ahead of our plan. The single-player story is finished, but team play still crashes with more than four people." }
          - { from: Suki Shimada, time: 3:10 P.M., text: 'What if we release the story on the 4th and add team play as a free update on the 18th?' }
          - { from: Soren Stahl, time: 3:11 P.M., text: "My programmers could manage that. But all your ads promise team play from day one. Buyers will feel cheated." }
          - { from: Suki Shimada, time: 3:12 P.M., text: "They don't start running until Monday." }
          - { from: Soren Stahl, time: 3:13 P.M., text: 'Oh! In that case, I have no objection.' }
          - { from: Sasha Silva, time: 3:15 P.M., text: "Good. Suki, let me see the new wording by Friday. I'll tell the store yes." }
    questions:
      - id: cp8-p7-03
        prompt: What is indicated about Starfall Farm?
        options: [It will be given away for free., Its story is being rewritten., Its release has been postponed., One of its features is unreliable.]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - team play still crashes with more than four people
        explanation:
          en: >-
            "Team play still crashes", so that feature is unreliable. Only the update will be free. The story is finished, and the release is moving earlier, not later.
          vi: >-
            "Team play still crashes" (chế độ chơi nhóm vẫn bị sập), tức có một tính năng chưa ổn định. Chỉ bản cập nhật mới miễn phí. Phần cốt truyện đã xong, và ngày phát hành được đẩy sớm chứ không bị hoãn.
      - id: cp8-p7-04
        prompt: At 3:12 P.M., what does Ms. Shimada most likely mean when she writes, "They don't start running until Monday"?
        options: [The programmers have a few more days to work., There is still time to revise some advertising., The store can wait until next week for an answer., A campaign will begin too late to attract buyers.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence:
          - all your ads promise team play from day one
          - let me see the new wording by Friday
        explanation:
          en: >-
            "They" are the ads, which nobody has seen yet, so she can give them "new wording". She is reassuring Mr. Stahl, not complaining that they start late. The programmers' deadline is not at issue, and the store needs an answer today.
          vi: >-
            "They" là các mẩu quảng cáo; vì chưa chạy nên cô ấy vẫn kịp sửa lời ("new wording"). Cô đang trấn an anh Stahl chứ không than chiến dịch bắt đầu muộn. Câu này không nói về hạn của lập trình viên, và cửa hàng cần câu trả lời ngay hôm nay.
      - id: cp8-p7-05
        prompt: What will Ms. Silva most likely do next?
        options: [Accept an offer, Test an update, Design a front page, Apologize to buyers]
        answer: A
        skill: inference
        difficulty: easy
        evidence:
          - The online store has offered to put Starfall Farm on its front page
          - I'll tell the store yes.
        explanation:
          en: >-
            "I'll tell the store yes" means accepting its offer. The front page belongs to the store, the update is the programmers' job, and there are no buyers to apologize to yet.
          vi: >-
            "I'll tell the store yes" nghĩa là cô ấy sẽ nhận lời đề nghị của cửa hàng. Trang chủ là của cửa hàng, bản cập nhật do nhóm lập trình lo, và game chưa bán nên chưa có người mua nào để xin lỗi.
  - passages:
      - kind: review
        title: Sundial Tile Works
        fields:
          Reviewer: Shannon Scully
          Rating: 4 out of 5
        text: |
          When a dozen tiles in the lobby of our hundred-year-old theater cracked, three suppliers told me that the pattern was no longer made and that I would have to redo the entire floor. Sundial asked me to mail them one of the broken pieces instead. The copies they produced are so good that I can no longer point out which ones are new.

          I am holding back one star only because I heard nothing for six weeks after paying, and two of my messages went unanswered. The order did arrive on the promised date, and at the price quoted.
    questions:
      - id: cp8-p7-06
        prompt: What did Sundial Tile Works do for Ms. Scully?
        options: [It replaced an entire floor., It glued broken pieces together., It recommended three suppliers., It reproduced an old design.]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - the pattern was no longer made
          - The copies they produced are so good
        explanation:
          en: >-
            Sundial made "copies" of a pattern that was "no longer made". Redoing the floor was the advice of three other suppliers. The broken piece served as a model and was not repaired.
          vi: >-
            Sundial làm "copies" (bản sao) của mẫu gạch đã ngừng sản xuất. Lát lại cả sàn là lời khuyên của ba nhà cung cấp khác, và họ không phải do Sundial giới thiệu. Mảnh gạch vỡ chỉ dùng làm mẫu chứ không được dán lại.
      - id: cp8-p7-07
        prompt: What does Ms. Scully criticize?
        options: [A missed delivery date, A lack of communication, An unexpected price increase, A difference in color]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - I heard nothing for six weeks after paying, and two of my messages went unanswered
        explanation:
          en: >-
            She "heard nothing for six weeks" and got no replies. The order came on the promised date and at the quoted price, and she cannot tell the new tiles from the old.
          vi: >-
            Bà ấy "heard nothing for six weeks" (sáu tuần không có tin gì) và nhắn cũng không ai trả lời, tức là chê khâu liên lạc. Hàng đến đúng hẹn, đúng giá đã báo, và gạch mới giống đến mức không phân biệt được.
  - passages:
      - kind: article
        title: Solar Panels Take to the Water
        text: |
          SOUTHMERE (June 3)—Southmere Water has finished installing 4,000 solar panels on rafts at Swan Reservoir. [1] They are expected to meet about a third of the electricity needs of the nearby treatment plant, whose pumps are the utility's largest single expense.

          The utility had intended to put the panels in a neighboring field but could not agree on a price with the owner. [2] Because the water keeps them cool, floating panels generate more power than those on land. They also shade the surface, so less water is lost in hot weather.

          The rafts are anchored at the reservoir's eastern end. Early drawings showed them in the center, but that was before the Swan Sailing Club pointed out that its races are held there. [3]

          Customers should not expect their bills to fall, said managing director Sunita Shah. [4] She is confident, however, that the savings will allow rates to stay where they are for at least three years.
    questions:
      - id: cp8-p7-08
        prompt: What is the purpose of the article?
        options: [To warn of a water shortage, To advertise a field for sale, To report on an energy project, To introduce a new managing director]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - Southmere Water has finished installing 4,000 solar panels on rafts at Swan Reservoir.
        explanation:
          en: >-
            The article reports that the utility "has finished installing 4,000 solar panels". It mentions saving water but no shortage. The field was only a possible site, and Ms. Shah is quoted, not introduced as new.
          vi: >-
            Bài báo đưa tin công ty cấp nước "has finished installing 4,000 solar panels" (đã lắp xong 4.000 tấm pin mặt trời). Bài có nói đến việc giảm hao hụt nước nhưng không cảnh báo thiếu nước. Cánh đồng chỉ là địa điểm từng được cân nhắc, còn bà Shah chỉ được dẫn lời.
      - id: cp8-p7-09
        prompt: The word "meet" in paragraph 1 is closest in meaning to
        options: [satisfy, encounter, join, greet]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence:
          - meet about a third of the electricity needs
        explanation:
          en: >-
            To "meet" needs is to satisfy them. "Encounter" and "greet" are what "meet" means with people or problems, and "join" is what it means with roads or rivers.
          vi: >-
            "Meet ... needs" là đáp ứng nhu cầu, nên gần nghĩa với "satisfy". "Encounter" (gặp phải), "greet" (đón chào) và "join" (giao nhau, nhập vào) là những nghĩa khác của "meet", không đi với nhu cầu điện.
      - id: cp8-p7-10
        prompt: What is suggested about Southmere Water?
        options: [It will lower its rates within three years., It bought land next to the reservoir., It no longer needs to purchase electricity., It altered a plan to suit a sports group.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - Early drawings showed them in the center, but that was before the Swan Sailing Club pointed out that its races are held there.
        explanation:
          en: >-
            The rafts were drawn "in the center" until the sailing club spoke up, and are now at the eastern end. Rates will "stay where they are", not fall. No price was agreed for the field, and the panels cover only about a third of one plant's needs.
          vi: >-
            Bản vẽ ban đầu đặt bè "in the center", nhưng sau khi câu lạc bộ thuyền buồm lên tiếng thì bè được neo ở đầu phía đông, tức công ty đã sửa kế hoạch vì họ. Giá nước giữ nguyên chứ không giảm. Hai bên không thống nhất được giá đất, và pin chỉ đáp ứng khoảng một phần ba nhu cầu điện của nhà máy.
      - id: cp8-p7-11
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "The failure of those talks turned out to be fortunate."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: medium
        evidence:
          - could not agree on a price with the owner
          - floating panels generate more power than those on land
        explanation:
          en: >-
            "Those talks" are the ones in which the utility "could not agree on a price", and the advantages of floating panels then show why this was fortunate. The opening sentence and the one about bills mention no talks, and the exchange with the sailing club did not fail.
          vi: >-
            "Those talks" là cuộc thương lượng mà hai bên "could not agree on a price", và các ưu điểm của pin nổi ngay sau đó giải thích vì sao thất bại lại hóa may. Câu mở bài và câu về hóa đơn không nhắc cuộc thương lượng nào, còn việc trao đổi với câu lạc bộ thuyền buồm thì không thất bại.
  - passages:
      - kind: web-page
        title: 'Sterling Staffing: Four-Week Assignments Starting June 2'
        text: |
          All positions are Monday to Friday, and training is provided.

          | Position | Employer | Hours | Hourly pay |
          | Sales assistant | Art supply store | 9 A.M.–2 P.M. | $18 |
          | Order clerk | Tea importer | 8 A.M.–1 P.M. | $20 |
          | Loader | Moving company | 7 A.M.–noon | $22 |
          | Dispatcher | Taxi company | 4 P.M.–9 P.M. | $23 |

          Anyone who has completed an earlier assignment with us earns $1 an hour more than the rate shown.

          Time sheets that reach us by Monday are paid on Friday of the same week. Those that come in later are paid on the Friday of the week after.
      - kind: email
        fields:
          From: Sofia Serrano
          To: Stuart Sim, Sterling Staffing
          Date: May 20
          Subject: June assignments
        text: |
          Dear Mr. Sim,

          I enjoyed the job you found me last winter and was sorry when the contract ended. I would now like to be considered for one of your June openings. My accounting classes begin at three o'clock every afternoon and run into the evening. Also, I would rather not serve shoppers this time, and I am not able to do any heavy lifting.

          Please note that I have changed banks. The details of my new account are attached.

          Sofia Serrano
      - kind: form
        title: Sterling Staffing Time Sheet
        fields:
          Employee: Sofia Serrano
          Week worked: June 2–6
          Total hours: '25'
          Received by agency: Tuesday, June 10
        text: |
          Supervisor's comments: Ms. Serrano learned our computer system in a single morning and has already caught two mistakes that would have been expensive for us. If she is available, we would like to keep her through the end of August. I apologize for not signing this sheet sooner; I was away at a trade fair.

          Signed: Sebastian Stroud
    questions:
      - id: cp8-p7-12
        prompt: What did Ms. Serrano send with her e-mail?
        options: [A class schedule, A letter of reference, Banking information, A signed time sheet]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - I have changed banks. The details of my new account are attached.
        explanation:
          en: >-
            She attached "the details of my new account" at a bank. She mentions her classes but sends no schedule. No reference is mentioned, and the time sheet came weeks later.
          vi: >-
            Cô ấy đính kèm "the details of my new account", tức thông tin tài khoản ngân hàng mới. Cô có nhắc giờ học nhưng không gửi thời khóa biểu. Không có thư giới thiệu nào, còn bảng chấm công thì mấy tuần sau mới có.
      - id: cp8-p7-13
        prompt: Where does Mr. Stroud most likely work?
        options: [At an art supply store, At a tea importer, At a moving company, At a taxi company]
        answer: B
        skill: cross-text
        difficulty: medium
        evidence:
          - My accounting classes begin at three o'clock every afternoon
          - I would rather not serve shoppers this time, and I am not able to do any heavy lifting
          - Order clerk
        explanation:
          en: >-
            He supervises Ms. Serrano, and only the order clerk's job at the tea importer suits her. Her classes rule out the taxi company's hours, she would "rather not serve shoppers" at the store, and she cannot do a loader's "heavy lifting".
          vi: >-
            Ông Stroud là người giám sát cô Serrano, mà chỉ việc xử lý đơn hàng ở công ty nhập khẩu trà là hợp với cô. Ca của hãng taxi trùng giờ học, cô "would rather not serve shoppers" (không muốn bán hàng) nên loại cửa hàng họa phẩm, và không khuân vác nặng được nên loại công ty chuyển nhà.
      - id: cp8-p7-14
        prompt: How much does Ms. Serrano most likely earn per hour?
        options: [$19, $20, $21, $23]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - Anyone who has completed an earlier assignment with us earns $1 an hour more than the rate shown.
          - I enjoyed the job you found me last winter and was sorry when the contract ended
        explanation:
          en: >-
            The order clerk's rate is $20, but she completed a job for the agency "last winter", so she earns "$1 an hour more": $21. $19 is what she would get as a sales assistant, and $23 as a loader.
          vi: >-
            Lương niêm yết của nhân viên xử lý đơn là $20, nhưng cô ấy đã làm trọn một công việc cho công ty "last winter" nên được thêm $1, thành $21. $19 là mức cô nhận nếu làm bán hàng, còn $23 là nếu làm bốc xếp.
      - id: cp8-p7-15
        prompt: When will Ms. Serrano most likely be paid for her first week?
        options: [On June 6, On June 10, On June 13, On June 20]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence:
          - Those that come in later are paid on the Friday of the week after.
          - Tuesday, June 10
        explanation:
          en: >-
            Her sheet arrived on "Tuesday, June 10", a day too late for payment on Friday, June 13, so she must wait until "the Friday of the week after", June 20. June 6 was only the last day of the week that she worked.
          vi: >-
            Bảng chấm công đến vào "Tuesday, June 10", trễ hạn thứ Hai một ngày, nên cô ấy không được trả vào thứ Sáu ngày 13 mà phải chờ thứ Sáu tuần sau đó, ngày 20 tháng Sáu. Ngày 6 chỉ là ngày cuối của tuần làm việc đầu tiên.
      - id: cp8-p7-16
        prompt: What does Mr. Stroud want to do?
        options: [Extend an assignment, Replace a computer system, Correct two mistakes on a time sheet, Send Ms. Serrano to a trade fair]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - we would like to keep her through the end of August
        explanation:
          en: >-
            To "keep her through the end of August" is to extend a four-week assignment. She learned the computer system, which is not being replaced. The mistakes were ones that she caught at work, and it was he who went to the trade fair.
          vi: >-
            "Keep her through the end of August" (giữ cô ấy đến hết tháng Tám) tức là kéo dài công việc vốn chỉ bốn tuần. Hệ thống máy tính là thứ cô đã học chứ không bị thay. Hai lỗi là do cô phát hiện trong công việc, và người đi hội chợ là ông Stroud.
