groups:
  - script:
      - woman: Rutledge University, student services. How can I help you?
      - man: Hi. I finished my engineering degree there six years ago. I've just been offered a job, and the company wants an official copy of my grades.
      - woman: Congratulations! You can order one on our website. Just sign in with your student number.
      - man: That's the trouble. I tried this morning, but I can't remember it, and I threw away my old card.
      - woman: That happens all the time. If you give me your full name and date of birth, I'll find it for you right now.
      - man: Thanks. It's Russell Quintero, and I was born on May ninth, nineteen ninety-six.
    questions:
      - id: cp6-p3-01
        prompt: What does the man want to do?
        options: [Enroll in an engineering course, Obtain an academic record, Apply for a university job, Have a grade changed]
        answer: B
        skill: gist
        difficulty: medium
        evidence:
          - the company wants an official copy of my grades
        explanation:
          en: >-
            "An official copy of my grades" is an academic record; he does not want any grade changed. He finished his engineering degree six years ago, and the job is with a company, not the university.
          vi: >-
            "An official copy of my grades" là bảng điểm chính thức ("academic record"); anh ấy không xin sửa điểm. Anh đã tốt nghiệp kỹ sư từ sáu năm trước, và công việc mới là ở một công ty chứ không phải ở trường.
      - id: cp6-p3-02
        prompt: What problem does the man have?
        options: [His credit card was refused., A website is not working., His name is misspelled., He has forgotten a number.]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - Just sign in with your student number.
          - I can't remember it
        explanation:
          en: >-
            He "can't remember" his student number. That, and not a fault in the website, is why he could not sign in. The card is his old student card, not a credit card, and nothing is wrong with his name.
          vi: >-
            Anh ấy không nhớ mã số sinh viên ("I can't remember it") nên không đăng nhập được, chứ trang web không lỗi. Chiếc thẻ được nhắc đến là thẻ sinh viên cũ, không phải thẻ tín dụng, và tên anh không bị viết sai.
      - id: cp6-p3-03
        prompt: What will the woman most likely do next?
        options: [Look up some information, Mail a replacement card, Contact the man's employer, Transfer the call]
        answer: A
        skill: inference
        difficulty: easy
        evidence:
          - I'll find it for you right now
        explanation:
          en: >-
            Now that she has his name and date of birth, she will "find" his number. She does this herself, without transferring the call, and she offers neither to send a card nor to contact the company.
          vi: >-
            Có họ tên và ngày sinh rồi, cô ấy sẽ tra mã số ngay ("I'll find it for you right now"). Cô tự làm chứ không chuyển máy, và không hứa gửi thẻ mới hay liên hệ với công ty của anh.
  - script:
      - woman2: Ryan, Roberto, the results are in from the customer trial of our new face cream. Ryan, what did people say?
      - man: They loved how it feels on the skin, and it scored even higher than our lipsticks. But a lot of them said the pump stops working when the bottle's still a quarter full.
      - man2: That's because it's so thick. My lab could make it thinner, but then we'd have to repeat all the safety tests. That's three months.
      - woman2: And the stores are expecting it in six weeks. No, let's leave the formula alone and put it in a jar. Ryan, please get some samples from our packaging supplier.
    questions:
      - id: cp6-p3-04
        prompt: What does the speakers' company make?
        options: [Dairy foods, Water pumps, Beauty products, Laboratory equipment]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - our new face cream
          - our lipsticks
        explanation:
          en: >-
            "Our new face cream" and "our lipsticks" are beauty products. The cream is for the skin, not for eating. The pump is part of its bottle, and the lab is where it was developed.
          vi: >-
            "Face cream" (kem dưỡng da mặt) và "lipsticks" (son môi) đều là mỹ phẩm. Kem ở đây để bôi chứ không phải sản phẩm từ sữa. "Pump" chỉ là vòi nhấn của chai, còn phòng thí nghiệm là nơi pha chế kem.
      - id: cp6-p3-05
        prompt: What did customers complain about?
        options: [They could not get all of a product out., A product felt too thick on the skin., Their bottles arrived only partly filled., They had to repeat a test.]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - the pump stops working when the bottle's still a quarter full
        explanation:
          en: >-
            The pump stops "when the bottle's still a quarter full", so some cream is left inside; the bottles did not arrive that way. Customers loved how the cream feels, and it is the lab that would repeat tests.
          vi: >-
            Vòi ngừng ra kem khi chai "still a quarter full" (vẫn còn một phần tư), tức khách không lấy hết được, chứ không phải chai bị vơi từ đầu. Khách rất thích cảm giác trên da, còn việc kiểm nghiệm lại là của phòng thí nghiệm.
      - id: cp6-p3-06
        prompt: Why does the woman decide against changing a formula?
        options: [A thinner version failed a safety test., A supplier has run out of an ingredient., Stores have asked for jars., A launch would be delayed.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - we'd have to repeat all the safety tests. That's three months.
          - the stores are expecting it in six weeks
        explanation:
          en: >-
            New tests would take "three months", but stores expect the cream "in six weeks". No thinner version has been made or tested. The jar is her own idea, and the supplier provides packaging, not ingredients.
          vi: >-
            Kiểm nghiệm lại mất ba tháng, trong khi sáu tuần nữa đã phải giao cho cửa hàng, nên đổi công thức sẽ làm trễ ngày ra mắt. Bản loãng hơn chưa hề được làm hay thử. Dùng hũ là ý của chính cô ấy, và nhà cung cấp ở đây bán bao bì chứ không bán nguyên liệu.
  - script:
      - man2: Hello, this is the manager of the Riviera Theater. Your crew is coming on Thursday afternoon to shampoo our seats, and I wanted to ask how long they'll take to dry.
      - woman: With that kind of fabric, about twelve hours.
      - man2: Oh. We've sold four hundred tickets for Thursday night.
      - woman: I see. Is there a day when you don't have a performance?
      - man2: Only Monday, and I was told you're fully booked then.
      - woman: During the day, yes. But we could come on Sunday, once your audience has gone home. We normally charge extra after ten, but we should have warned you about this when you booked, so the price won't change.
    questions:
      - id: cp6-p3-07
        prompt: What has the woman's company been hired to do?
        options: [Print some tickets, Clean some seating, Repair a dryer, Make some costumes]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - Your crew is coming on Thursday afternoon to shampoo our seats
        explanation:
          en: >-
            To "shampoo our seats" is to clean the seating. The tickets are the theater's business. The seats have to dry, but no dryer is broken, and the fabric is on the seats, not for costumes.
          vi: >-
            "Shampoo our seats" nghĩa là giặt ghế. Vé là do nhà hát bán, không phải việc của công ty cô ấy. Ghế cần thời gian để khô chứ không có máy sấy nào hỏng, và "fabric" là vải bọc ghế, không phải vải may trang phục.
      - id: cp6-p3-08
        prompt: Why does the man say, "We've sold four hundred tickets for Thursday night"?
        options: [To show that a play is a success, To explain why he cannot offer free tickets, To point out a scheduling problem, To request some extra chairs]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Your crew is coming on Thursday afternoon
          - With that kind of fabric, about twelve hours.
        explanation:
          en: >-
            Seats washed on Thursday afternoon need "twelve hours" and would still be wet for that night's audience, so she looks for another day. He is not boasting about sales, and nobody asks for free tickets or extra chairs.
          vi: >-
            Ghế giặt chiều thứ Năm cần 12 tiếng mới khô, mà tối đó đã có 400 khán giả, nên lịch này không ổn và cô ấy liền tìm ngày khác. Ông ấy không có ý khoe vở diễn ăn khách, và không ai xin vé mời hay xin thêm ghế.
      - id: cp6-p3-09
        prompt: Why will the man not have to pay an additional fee?
        options: [The work will be finished before ten., He has paid for the job in full., He agreed to a daytime visit on Monday., He was not given some information.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - we should have warned you about this when you booked, so the price won't change
        explanation:
          en: >-
            "We should have warned you" admits that nobody told him about the drying time. The crew will come after ten, which is why a fee would normally apply. Monday's daytime is "fully booked", and nothing is said about his having paid.
          vi: >-
            "We should have warned you" (lẽ ra chúng tôi phải báo trước) là thừa nhận đã không cho khách biết thời gian chờ khô, nên công ty miễn phụ phí. Đội sẽ làm sau mười giờ tối chứ không xong trước giờ đó. Ban ngày thứ Hai đã kín lịch, và bài không nói ông ấy đã trả đủ tiền.
  - script:
      - man: Welcome back, Ms. Rowland. Your flight to Queenstown is booked, so we just need to choose a hotel. These four still have rooms.
      - woman2: I stayed by the lake last time, and it was lovely. But that was a vacation. This time I'm speaking at a medical conference, and I'd like to walk there.
      - man: The conference center is right downtown. The hotel by the airport is cheaper, but you'd need a taxi.
      - woman2: Then I'll take the one I can walk from.
      - man: Certainly. Shall I charge the card we have on file?
      - woman2: No, please send the bill to my hospital. They're covering this trip.
    graphic:
      kind: list
      title: Available Hotels
      text: |
        | Hotel | Location | Nightly rate |
        | Runway Inn | Airport | $110 |
        | Ridge Lodge | Ski area | $145 |
        | The Quadrant | Town center | $170 |
        | Reed House | Lakeside | $205 |
    questions:
      - id: cp6-p3-10
        prompt: Why is the woman going to Queenstown?
        options: [To take a vacation, To give a presentation, To receive medical treatment, To inspect some hotels]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - This time I'm speaking at a medical conference
        explanation:
          en: >-
            "Speaking at a medical conference" is giving a presentation, not receiving treatment. The vacation was her last trip, and she needs a hotel only to stay in.
          vi: >-
            "Speaking at a medical conference" là thuyết trình tại hội nghị y khoa, không phải đi chữa bệnh. Kỳ nghỉ là chuyến đi lần trước, và cô ấy chọn khách sạn để ở chứ không phải để khảo sát.
      - id: cp6-p3-11
        prompt: Look at the graphic. How much will the woman's room cost per night?
        options: [$110, $145, $170, $205]
        answer: C
        skill: graphic
        difficulty: hard
        evidence:
          - The conference center is right downtown.
          - I'll take the one I can walk from
        explanation:
          en: >-
            She wants to walk to a conference that is "right downtown", so she takes the town center hotel, at $170. The $110 hotel would need a taxi, and the $205 one is by the lake, where she stayed last time. The $145 ski lodge is never discussed.
          vi: >-
            Cô ấy muốn đi bộ đến hội nghị ở "downtown" (trung tâm), nên chọn khách sạn ở "Town center", giá $170. Nơi $110 gần sân bay phải đi taxi, nơi $205 ven hồ là khu cô ở lần trước, còn nơi $145 ở khu trượt tuyết không được bàn tới.
      - id: cp6-p3-12
        prompt: What does the woman ask the man to do?
        options: [Invoice her employer, Charge her usual card, Arrange a taxi, Change her flight]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - please send the bill to my hospital. They're covering this trip.
        explanation:
          en: >-
            "Send the bill to my hospital" means invoice the place where she works. She says "No" to the card on file. She will walk rather than take a taxi, and her flight stays as booked.
          vi: >-
            "Send the bill to my hospital" là gửi hóa đơn cho bệnh viện nơi cô ấy làm việc. Cô từ chối dùng thẻ đã lưu. Cô sẽ đi bộ nên không cần taxi, và chuyến bay vẫn giữ nguyên.
