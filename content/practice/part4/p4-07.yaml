groups:
  - script:
      - woman2: Hello, this is the management office with a message for all residents of Foxhill Apartments. The parking garage will be repainted next week, one level each day, and you'll find the schedule by the mailboxes. Please note one change. The painters can't come on Tuesday, so that day's level will be done on Friday instead. The other days stay the same. On the day your level is painted, your car must be out by eight in the morning. The supermarket next door has kindly agreed to let you park there, as long as your resident's card can be seen through the windshield.
    graphic:
      kind: schedule
      title: Garage Schedule
      text: |
        | Day | Level |
        | Monday | 4 |
        | Tuesday | 1 |
        | Wednesday | 3 |
        | Thursday | 2 |
    questions:
      - id: p4-07-01
        prompt: Who is the message for?
        options: [Painters, Mail carriers, Supermarket staff, Building tenants]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [a message for all residents of Foxhill Apartments]
        explanation:
          en: >-
            "Residents" of the apartments are tenants. The painters and the supermarket are talked about, not addressed, and the mailboxes are only where the schedule is posted.
          vi: >-
            "Residents" (cư dân) của khu căn hộ tương đương "tenants". Thợ sơn và siêu thị chỉ được nhắc tới chứ không phải người nghe; hộp thư chỉ là nơi dán lịch.
      - id: p4-07-02
        prompt: Look at the graphic. Which level will be painted last?
        options: [Level 1, Level 2, Level 3, Level 4]
        answer: A
        skill: graphic
        difficulty: hard
        evidence: ["The painters can't come on Tuesday, so that day's level will be done on Friday instead"]
        explanation:
          en: >-
            Tuesday's level, Level 1, moves to Friday, after all the others. Level 2 is last only on the printed schedule, and Levels 4 and 3 stay on Monday and Wednesday.
          vi: >-
            Tầng của ngày thứ Ba, tức tầng 1, được dời sang thứ Sáu ("on Friday instead") nên sơn sau cùng. Tầng 2 chỉ đứng cuối trên lịch cũ; tầng 4 và tầng 3 vẫn sơn vào thứ Hai và thứ Tư.
      - id: p4-07-03
        prompt: What must the listeners do to park next door?
        options: [Make a purchase, Leave by eight o'clock, Display a card, Register at an office]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [as long as your resident's card can be seen through the windshield]
        explanation:
          en: >-
            A card that "can be seen through the windshield" is on display. Eight o'clock is the deadline for leaving the garage, not the supermarket, and no purchase or registration is required.
          vi: >-
            Thẻ cư dân phải "be seen through the windshield" (nhìn thấy được qua kính chắn gió), tức phải đặt thẻ ở chỗ dễ thấy (display). Tám giờ là hạn đưa xe khỏi nhà xe chứ không phải khỏi siêu thị; cư dân không cần mua hàng hay đăng ký.
  - script:
      - man: You've reached stop fourteen on the Farnham Gallery audio tour. The painting in front of you, Harbor at Dawn, hung in a hotel dining room for sixty years, and everyone took it for a student's copy. Then, when it was sent out for cleaning, the signature of Isabel Fontaine herself appeared under the dirt. The hotel's owners could have sold it for a fortune, but they chose to give it to us instead. Notice the tiny red boat on the left, which Fontaine included in all her pictures of the sea. To hear her granddaughter talk about that boat, press the green button.
    questions:
      - id: p4-07-04
        prompt: Where most likely is the listener?
        options: [In an art museum, In a hotel dining room, On a harbor cruise, At an auction]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [the Farnham Gallery audio tour, The painting in front of you]
        explanation:
          en: >-
            A gallery "audio tour" of paintings is heard in an art museum. The dining room is where the picture used to hang, the harbor is its subject, and it was given away, not auctioned.
          vi: >-
            "Gallery audio tour" (thuyết minh tự động của phòng tranh) cho thấy người nghe đang ở bảo tàng mỹ thuật. Phòng ăn khách sạn là nơi treo tranh trước kia, bến cảng là cảnh trong tranh, và tranh được tặng chứ không đem đấu giá.
      - id: p4-07-05
        prompt: What was discovered about a painting?
        options: [It was made by a student., It is an original work., It was harmed by cleaning., It has a false signature.]
        answer: B
        skill: inference
        difficulty: hard
        evidence: [everyone took it for a student's copy, the signature of Isabel Fontaine herself appeared under the dirt]
        explanation:
          en: >-
            People "took it for", or wrongly believed it to be, a student's copy until the signature of "Fontaine herself" showed it to be an original. The signature is treated as real, and the cleaning revealed it rather than doing harm.
          vi: >-
            Mọi người "took it for" (tưởng nhầm là) bản chép của học trò, cho đến khi chữ ký của chính Fontaine lộ ra, chứng tỏ đây là bản gốc. Chữ ký là thật, và việc làm sạch giúp phát hiện ra nó chứ không làm hỏng tranh.
      - id: p4-07-06
        prompt: Why would the listener press a button?
        options: [To skip to the next stop, To order a copy of a picture, To call a staff member, To listen to an artist's relative]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ['To hear her granddaughter talk about that boat, press the green button']
        explanation:
          en: >-
            The button plays the painter's "granddaughter", a relative. It is not said to move the tour on, order a copy or call anyone.
          vi: >-
            Bấm nút để nghe "granddaughter" (cháu gái) của họa sĩ, tức một người thân (relative). Bài không nói nút này dùng để chuyển điểm tham quan, đặt mua bản sao hay gọi nhân viên.
  - script:
      - woman: Hi, Greg, it's Natalie. I'm on the train, but we've been stopped outside the station for twenty minutes because of a signal problem. I'm supposed to show our new packaging designs to the people from Fairley Cosmetics at nine thirty, and I'm not going to make it. They're flying home at noon, so we can't put it off. The slides are in our shared folder. I know you've never spoken in front of a client before, but you drew most of those designs. Oh, and the sample bottles are locked in my cabinet. Ask the receptionist for the spare key.
    questions:
      - id: p4-07-07
        prompt: What is the speaker's problem?
        options: [She has missed a flight., She has lost some slides., Her train is delayed., Her phone signal is weak.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: ["I'm on the train, but we've been stopped outside the station for twenty minutes"]
        explanation:
          en: >-
            Her train has "been stopped" for twenty minutes. The signal is the railroad's, not her phone's; the clients are the ones flying; and the slides are safe in a folder.
          vi: >-
            Tàu của cô đã "been stopped" (phải dừng) hai mươi phút. "Signal" là tín hiệu đường sắt chứ không phải sóng điện thoại; người đi máy bay là khách hàng; còn bài trình chiếu vẫn nằm trong thư mục chung.
      - id: p4-07-08
        prompt: What does the speaker mean when she says, "you drew most of those designs"?
        options: [The listener is to blame for some errors., The listener is qualified to replace her., The listener deserves a higher salary., The listener should share his workload.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence: [I'm not going to make it, I know you've never spoken in front of a client before]
        explanation:
          en: >-
            She is "not going to make it", and though he is new to presenting, he knows the designs well enough to do it for her. She mentions no errors or pay, and she is giving him a task, not lightening his load.
          vi: >-
            Cô "not going to make it" (không đến kịp), và ý cô là dù chưa từng thuyết trình, anh hiểu rõ các mẫu thiết kế nên đủ sức làm thay. Cô không nói đến lỗi sai hay tiền lương, và cô đang giao thêm việc chứ không bảo anh san bớt.
      - id: p4-07-09
        prompt: Why should the listener see the receptionist?
        options: [To postpone a meeting, To get access to some samples, To have a meeting room unlocked, To pick up a folder]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [the sample bottles are locked in my cabinet. Ask the receptionist for the spare key.]
        explanation:
          en: >-
            The "spare key" opens the cabinet that holds the sample bottles, not a room. The meeting cannot be put off, and the shared folder is on the computer.
          vi: >-
            "Spare key" (chìa dự phòng) dùng để mở tủ đựng chai mẫu, không phải mở phòng họp. Cuộc họp không thể hoãn, còn "shared folder" là thư mục trên máy tính.
