groups:
  - passages:
      - kind: chat
        messages:
          - { from: Quentin Ruiz, time: 6:48 P.M., text: 'Rosie, the floor polisher won''t start. I''ve tried three different outlets, and I still have the bank''s whole lobby to do.' }
          - { from: Rosie Rahman, time: 6:50 P.M., text: 'There''s a spare at our depot, but it would take you an hour to drive there and back.' }
          - { from: Quentin Ruiz, time: 6:51 P.M., text: 'Isn''t Rico''s crew at the hotel across the street tonight?' }
          - { from: Rosie Rahman, time: 6:52 P.M., text: 'Why didn''t I think of that? They should be done with theirs by 7:30. I''ll call him.' }
          - { from: Quentin Ruiz, time: 6:53 P.M., text: 'Thanks. I''ll empty the bins in the meantime.' }
    questions:
      - id: cp6-p7-01
        prompt: What problem does Mr. Ruiz report?
        options: [A machine is not working., A lobby has been locked., His van will not start., His crew went to the wrong building.]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - the floor polisher won't start
        explanation:
          en: >-
            It is "the floor polisher", not a van, that "won't start". The lobby is waiting to be polished and is not locked, and the crew at the hotel is Rico's, on a job of its own.
          vi: >-
            Thứ "won't start" (không khởi động được) là máy đánh bóng sàn, không phải xe. Sảnh chưa được làm chứ không bị khóa, còn đội đang ở khách sạn là đội của Rico và họ không đến nhầm chỗ.
      - id: cp6-p7-02
        prompt: At 6:52 P.M., what does Ms. Rahman most likely mean when she writes, "Why didn't I think of that"?
        options: [She forgot to send a crew to a hotel., She agrees that a trip to the depot is best., She likes the idea of borrowing equipment., She should have had some outlets checked.]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Isn't Rico's crew at the hotel across the street tonight?
          - They should be done with theirs by 7:30.
        explanation:
          en: >-
            He hints at using the nearby crew's polisher, and she approves: they will be "done with theirs by 7:30". That avoids the trip to the depot. The crew is already at the hotel, and he has tried the outlets himself.
          vi: >-
            Anh ấy gợi ý mượn máy của đội bên kia đường, và cô khen ý hay ("sao tôi không nghĩ ra nhỉ"), vì 7:30 họ dùng xong. Như vậy khỏi phải về kho. Đội kia đã ở khách sạn rồi, còn ổ điện thì anh đã tự thử.
  - passages:
      - kind: article
        title: Soap Factory to Get a Second Life
        text: |
          RAVENSWOOD (February 3) — The brick factory where Rennick Cosmetics made soap for eighty years is to become a public library. [1] The company gave the building to the city when it moved production to a larger site last spring.

          Eleven firms entered a competition to redesign it. The winner, announced on Monday, is Quon & Reilly, a local practice with just four architects. [2] "The others all proposed knocking down the chimney," said Rashida Rowe, who chaired the judging panel. "People here would never have forgiven us."

          The firm also plans to keep the six huge copper tanks in which the soap was once boiled. [3] A glass roof will bring daylight into the main hall.

          Until now, Quon & Reilly has designed only private houses, and it expects to double its staff to handle the project. [4] Construction begins in September, and the drawings can be seen at City Hall until the end of this month.
    questions:
      - id: cp6-p7-03
        prompt: What is the purpose of the article?
        options: [To advertise a brand of soap, To invite entries to a competition, To announce that a factory is for sale, To describe plans for an old building]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - The brick factory where Rennick Cosmetics made soap for eighty years is to become a public library.
        explanation:
          en: >-
            The article tells how an old factory "is to become a public library". The competition already has a winner, and the building was given away, not put up for sale. Soap is only part of its history.
          vi: >-
            Bài báo kể về kế hoạch biến nhà máy cũ thành "a public library" (thư viện công cộng). Cuộc thi đã có người thắng, và tòa nhà được tặng chứ không rao bán. Xà phòng chỉ là chuyện quá khứ của nhà máy.
      - id: cp6-p7-04
        prompt: What is indicated about Rennick Cosmetics?
        options: [It has gone out of business., It donated a property., It chose the winning design., It opened a library last spring.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - The company gave the building to the city
        explanation:
          en: >-
            It "gave the building to the city", which is a donation. Last spring it moved to a larger site, so it is still in business, and the library has not been built. A judging panel chose the design.
          vi: >-
            "Gave the building to the city" tức là tặng tòa nhà cho thành phố. Mùa xuân trước công ty chuyển đến nơi rộng hơn nên vẫn hoạt động, còn thư viện thì chưa xây. Người chọn thiết kế là ban giám khảo.
      - id: cp6-p7-05
        prompt: What is suggested about Quon & Reilly?
        options: [It was the only local firm to compete., It has worked on other public buildings., Its design leaves the chimney standing., It currently employs eight architects.]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - The others all proposed knocking down the chimney
        explanation:
          en: >-
            "The others all proposed knocking down the chimney", so the winner did not. The firm is local, but we are not told where the others are based. It has designed "only private houses", and it has four architects; doubling its staff is still a plan.
          vi: >-
            "The others all proposed knocking down the chimney" (các hãng khác đều muốn phá ống khói), suy ra hãng thắng cuộc giữ lại nó. Bài không nói các hãng kia ở đâu. Hãng này mới chỉ thiết kế nhà ở tư nhân và hiện có bốn kiến trúc sư; tăng gấp đôi nhân sự mới là dự định.
      - id: cp6-p7-06
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Each will be fitted with a door and turned into a small study room."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: medium
        evidence:
          - the six huge copper tanks in which the soap was once boiled
        explanation:
          en: >-
            "Each" needs several things that could become study rooms: the "six huge copper tanks". The factory is a single building, firms and architects cannot be given doors, and the private houses are not part of the library.
          vi: >-
            "Each" phải chỉ nhiều vật có thể cải tạo thành phòng học nhỏ, tức "six huge copper tanks" (sáu bồn đồng lớn). Nhà máy thì chỉ có một, các hãng và kiến trúc sư không thể lắp cửa, còn nhà ở tư nhân không thuộc thư viện.
  - passages:
      - kind: notice
        title: 'Rothwell University: Conference Travel Grants'
        text: |
          The Graduate Office helps research students with the cost of attending academic conferences. The amount depends on where the conference is held and on the student's role.

          | Location | Role | Grant |
          | Within Canada | Attending only | $200 |
          | Within Canada | Presenting | $450 |
          | Outside Canada | Attending only | $500 |
          | Outside Canada | Presenting | $900 |

          Submit your application at least one month before you travel, together with a note of support from your supervisor. Decisions normally take one week. If you have received a grant from us before, allow three weeks, as your request must also go to the dean.

          Grants may be put toward fares, lodging, and meals, but not the fee to sign up for the conference. Please hand in your receipts within ten days of your return. Application forms are available in Room 114 of Quadra Hall, which is open on weekdays from 9:00 A.M. to 4:00 P.M.
      - kind: form
        title: Travel Grant Application
        fields:
          Name: Reza Quraishi
          Department: Civil Engineering
          Supervisor: Professor Rebecca Rask
          Date submitted: April 2
          Event: World Ports Forum, Rotterdam, the Netherlands, June 10–12
        text: |
          How will this trip benefit your studies?

          I had planned simply to sit in on the sessions, but last week a speaker withdrew, and the organizers asked me to give a talk in her place on my study of harbor walls. I have accepted. Several engineering firms will be recruiting at the event, and since I finish my degree in December, I hope to speak with them as well. The trip that your office funded for me last year, to Halifax, provided much of the data that I will be discussing.
    questions:
      - id: cp6-p7-07
        prompt: According to the notice, what can a grant NOT be used for?
        options: [Train tickets, Registration, Hotel rooms, Food]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - Grants may be put toward fares, lodging, and meals, but not the fee to sign up for the conference.
        explanation:
          en: >-
            The notice excludes "the fee to sign up for the conference", which is registration. Train tickets are "fares", hotel rooms are "lodging", and food is "meals", all of which are allowed.
          vi: >-
            Khoản tài trợ không được dùng cho "the fee to sign up for the conference", tức phí đăng ký ("registration"). Vé tàu ("fares"), phòng khách sạn ("lodging") và tiền ăn ("meals") đều được chấp nhận.
      - id: cp6-p7-08
        prompt: What must be included with an application?
        options: [A supervisor's recommendation, Receipts for travel expenses, A copy of the conference program, A letter from the dean]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - together with a note of support from your supervisor
        explanation:
          en: >-
            "A note of support from your supervisor" is a recommendation. Receipts are handed in after the trip. The dean reviews some requests but writes no letter, and a program is not requested.
          vi: >-
            "A note of support from your supervisor" là thư giới thiệu của người hướng dẫn. Hóa đơn thì nộp sau chuyến đi. Trưởng khoa chỉ xét một số hồ sơ chứ không viết thư, và thông báo không đòi chương trình hội nghị.
      - id: cp6-p7-09
        prompt: What does Mr. Quraishi hope to do at the forum?
        options: [Collect data for a study, Recruit research assistants, Help organize the sessions, Meet possible employers]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - Several engineering firms will be recruiting at the event, and since I finish my degree in December, I hope to speak with them
        explanation:
          en: >-
            He graduates soon and wants to speak with firms that "will be recruiting"; he is not recruiting anyone himself. His data came from an earlier trip, and the organizers asked him only to speak.
          vi: >-
            Anh ấy sắp tốt nghiệp và muốn gặp các công ty đang tuyển người ("recruiting"), chứ không phải anh đi tuyển ai. Dữ liệu đã có từ chuyến đi trước, và ban tổ chức chỉ mời anh thuyết trình.
      - id: cp6-p7-10
        prompt: How much will Mr. Quraishi receive if his application is approved?
        options: [$200, $450, $500, $900]
        answer: D
        skill: cross-text
        difficulty: medium
        evidence:
          - Rotterdam, the Netherlands
          - the organizers asked me to give a talk in her place
          - I have accepted.
        explanation:
          en: >-
            He will "give a talk" in the Netherlands, and presenting outside Canada earns $900. $500 matches his earlier plan only to listen. $200 and $450 are for conferences within Canada.
          vi: >-
            Anh ấy sẽ "give a talk" (thuyết trình) ở Hà Lan, tức ngoài Canada, nên được $900. $500 ứng với dự định ban đầu là chỉ đến nghe. $200 và $450 dành cho hội nghị trong nước Canada.
      - id: cp6-p7-11
        prompt: What is suggested about Mr. Quraishi's application?
        options: [It was submitted too close to the event., It will take longer than usual to process., It replaces one that another student withdrew., It will be decided by Professor Rask.]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - If you have received a grant from us before, allow three weeks
          - The trip that your office funded for me last year
        explanation:
          en: >-
            The office "funded" his trip last year, and past recipients must "allow three weeks" instead of one. April 2 is over two months before the event. The person who withdrew was a speaker, not an applicant, and Professor Rask only provides a note of support.
          vi: >-
            Năm ngoái anh ấy đã được văn phòng tài trợ, mà người từng nhận phải chờ ba tuần thay vì một. Ngày 2 tháng Tư cách sự kiện hơn hai tháng nên không muộn. Người rút lui là một diễn giả chứ không phải người nộp đơn, còn giáo sư Rask chỉ viết thư giới thiệu.
  - passages:
      - kind: schedule
        title: 'Rambler Travel: Four Days in Provence'
        text: |
          | Day | Morning | Afternoon |
          | Monday | Old town walk | Harbor cruise |
          | Tuesday | Olive farm | Cooking class |
          | Wednesday | Lavender fields | Perfume workshop |
          | Thursday | Hilltop castle | Pottery market |

          Groups are limited to fourteen travelers and stay at the same hotel throughout. The price includes breakfasts, entrance fees, and transportation by minibus. Guests who book directly with us, rather than through another agency, are also met at the airport by a private driver.
      - kind: email
        fields:
          From: Romain Quesnel
          To: Provence tour guests
          Date: June 30
          Subject: Next week's tour
        text: |
          Dear guests,

          I look forward to being your guide next week. Please note one change. The boat we use will be undergoing repairs on Monday, so the cruise will trade places with Wednesday afternoon's activity. The rest of the program stands.

          Several of the villages we pass through have steep, uneven streets, so do bring sturdy shoes. We will meet in the hotel lobby at 8:30 each morning and be back in time for dinner.

          Romain Quesnel
      - kind: review
        title: A Trip to Remember
        fields:
          Reviewer: Roxanne Ritter
          Date: July 14
        text: |
          I joined Rambler's Provence tour last week and felt well looked after from the moment I landed, when the company's driver was waiting to take me to the hotel. Romain seemed to know every shopkeeper in the region. The highlight was blending my own fragrance, and I have worn it every day since. I only wish we had not been so rushed at the castle. Forty minutes was barely enough to climb the tower, and I never saw the gardens. Even so, I am already looking at Rambler's other trips.
    questions:
      - id: cp6-p7-12
        prompt: What does Mr. Quesnel advise guests to bring?
        options: [Suitable footwear, A map of the villages, Money for entrance fees, A printed program]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - do bring sturdy shoes
        explanation:
          en: >-
            "Sturdy shoes" are suitable footwear for steep streets. Entrance fees are included in the price, and he mentions the villages and the program without asking for a map or a printout.
          vi: >-
            "Sturdy shoes" (giày chắc chắn) là loại giày phù hợp với đường dốc. Vé vào cửa đã tính trong giá tour. Anh ấy có nhắc các ngôi làng và chương trình nhưng không dặn mang bản đồ hay bản in.
      - id: cp6-p7-13
        prompt: In the e-mail, the word "stands" is closest in meaning to
        options: [rises, tolerates, remains valid, comes to a stop]
        answer: C
        skill: vocabulary
        difficulty: medium
        evidence:
          - The rest of the program stands.
        explanation:
          en: >-
            After "one change", the rest of the program "stands": it remains valid. "Stand" means "rise" for a seated person and "tolerate" in "cannot stand". "Comes to a stop" would mean that the tour ends.
          vi: >-
            Chỉ có một thay đổi, phần còn lại của chương trình "stands", tức vẫn giữ nguyên ("remains valid"). "Rises" (đứng dậy) và "tolerates" (chịu đựng) là các nghĩa khác của "stand", còn "comes to a stop" (dừng lại) trái ý của thư.
      - id: cp6-p7-14
        prompt: On which day did Ms. Ritter most likely do her favorite activity?
        options: [Monday, Tuesday, Wednesday, Thursday]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence:
          - The highlight was blending my own fragrance
          - the cruise will trade places with Wednesday afternoon's activity
          - Perfume workshop
        explanation:
          en: >-
            "Blending my own fragrance" is the perfume workshop. It is printed for Wednesday, but it traded places with the cruise and so took place on Monday. Tuesday had the farm and cooking class, and Thursday the castle and market.
          vi: >-
            "Blending my own fragrance" (tự pha nước hoa) là buổi Perfume workshop. Lịch in ghi thứ Tư, nhưng buổi này đã đổi chỗ với chuyến du thuyền nên diễn ra vào thứ Hai. Thứ Ba là nông trại và lớp nấu ăn, thứ Năm là lâu đài và chợ gốm.
      - id: cp6-p7-15
        prompt: What criticism does Ms. Ritter make?
        options: [A tower was closed to visitors., One visit was too short., Some gardens were poorly kept., Too much time was spent in shops.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - I only wish we had not been so rushed at the castle.
        explanation:
          en: >-
            She felt "rushed at the castle", where she had only forty minutes. She did climb the tower, and she never saw the gardens, so she cannot judge them. Shopkeepers are mentioned in praise of the guide.
          vi: >-
            Bà ấy thấy bị "rushed" (vội vàng) ở lâu đài vì chỉ có 40 phút. Bà vẫn leo được tháp, còn khu vườn thì chưa kịp xem nên không thể chê. Các chủ tiệm được nhắc đến chỉ để khen hướng dẫn viên quen biết rộng.
      - id: cp6-p7-16
        prompt: What is most likely true about Ms. Ritter?
        options: [She has taken several trips with Rambler., She changed hotels during the tour., She was picked up at the airport by her guide., She did not book through another agency.]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence:
          - Guests who book directly with us, rather than through another agency, are also met at the airport by a private driver.
          - the company's driver was waiting to take me to the hotel
        explanation:
          en: >-
            "The company's driver", not the guide, met her when she landed, and that service is for guests who "book directly". Groups stay at one hotel throughout. She is only now looking at Rambler's other trips.
          vi: >-
            Người đón bà ấy ở sân bay là tài xế của công ty chứ không phải hướng dẫn viên, mà dịch vụ này chỉ dành cho khách "book directly" (đặt trực tiếp). Cả đoàn ở một khách sạn suốt chuyến. Các tour khác của Rambler thì bà mới đang tìm hiểu.
