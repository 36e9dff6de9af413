groups:
  - script:
      - woman2: Hi. Which aisle are your electric drills in? I'm putting up some shelves in my kitchen.
      - man: Aisle four, next to the hammers and screws. What's the wall made of?
      - woman2: Brick.
      - man: Then you'll need one of the powerful models. They start at a hundred and forty dollars.
      - woman2: Oh. That's a lot for something that will sit in a closet after Saturday.
      - man: Well, we also rent them out, for fifteen dollars a day. I'd just need to see your driver's license.
      - woman2: That's much better. It's in my other bag, out in the car. I'll be right back.
    questions:
      - id: pl2-p3-01
        prompt: Where most likely are the speakers?
        options: [At a car rental agency, At a hardware store, In a restaurant kitchen, At a brick factory]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - Which aisle are your electric drills in?
          - next to the hammers and screws
        explanation:
          en: >-
            An aisle with "electric drills" and "hammers and screws" belongs in a hardware store. It is a drill, not a car, that is for rent. The kitchen and the brick wall are in the woman's home.
          vi: >-
            Nơi có dãy hàng bán máy khoan, búa và ốc vít ("hammers and screws") là "hardware store", tức cửa hàng dụng cụ. Thứ được cho thuê là máy khoan chứ không phải ô tô. Căn bếp và bức tường gạch là ở nhà người phụ nữ.
      - id: pl2-p3-02
        prompt: Why is the woman reluctant to make a purchase?
        options: [She has no room left in her closet., She doubts that a model is powerful enough., She will not be paid until Saturday., She expects to need an item only once.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - That's a lot for something that will sit in a closet after Saturday.
        explanation:
          en: >-
            A drill that "will sit in a closet after Saturday" is one that she will not use again. She does not say that the closet is full. Saturday is the day of the job, not her payday, and she never questions the drill's power.
          vi: >-
            Chiếc khoan "will sit in a closet after Saturday" (qua thứ Bảy là xếp xó) nghĩa là cô ấy chỉ dùng một lần. Cô không nói tủ đã hết chỗ. Thứ Bảy là ngày lắp kệ chứ không phải ngày nhận lương, và cô không hề nghi ngờ công suất của máy.
      - id: pl2-p3-03
        prompt: What will the woman most likely do next?
        options: [Get some identification, Move her car to another space, Measure a wall, Pay for some shelves]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - I'd just need to see your driver's license.
          - It's in my other bag, out in the car. I'll be right back.
        explanation:
          en: >-
            He needs her "driver's license", a form of identification, and she leaves to get it from her car. She is not moving the car. The wall and the shelves are mentioned, but not measuring or paying for them.
          vi: >-
            Anh ấy cần xem "driver's license" (bằng lái, một loại giấy tờ tùy thân), nên cô ấy ra xe lấy chứ không phải đi dời xe. Bài có nhắc đến bức tường và kệ, nhưng không có việc đo tường hay trả tiền mua kệ.
  - script:
      - woman: Patrick, Mr. Okafor is coming at two to sign his will. Is it ready?
      - man2: Yes, both attorneys have reviewed it. But he has to sign in front of you and two witnesses, and I'm the only one available.
      - woman: What about Olga? She usually does it.
      - man2: She's in court until five. Maybe I should ask him to come tomorrow instead.
      - woman: He's already on the train.
      - man2: Oh, I see. Well, a witness doesn't have to be one of our staff. The accountants upstairs have helped us out before. I'll go and see if one of them can spare ten minutes.
      - woman: Thanks. I'll set up the conference room.
    questions:
      - id: pl2-p3-04
        prompt: What field do the speakers most likely work in?
        options: [Accounting, Transportation, Law, Event planning]
        answer: C
        skill: gist
        difficulty: medium
        evidence:
          - coming at two to sign his will
          - both attorneys have reviewed it
        explanation:
          en: >-
            A "will", "attorneys" and a colleague "in court" all point to a law office. The accountants are neighbors, not "our staff". The train is how the client is traveling, and the conference room is for a signing, not an event.
          vi: >-
            "Will" (di chúc), "attorneys" (luật sư) và một đồng nghiệp đang ở tòa đều cho thấy đây là văn phòng luật. Các kế toán viên làm ở tầng trên, không phải người của họ. Tàu hỏa chỉ là phương tiện khách đang đi, còn phòng họp là để ký giấy tờ chứ không phải tổ chức sự kiện.
      - id: pl2-p3-05
        prompt: What does the woman imply when she says, "He's already on the train"?
        options: [A client will arrive earlier than expected., It is too late to reschedule a visit., A colleague has gone home for the day., There is no need to arrange a ride.]
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - Maybe I should ask him to come tomorrow instead.
        explanation:
          en: >-
            The man suggests asking the client "to come tomorrow instead", and she answers that he is on his way, so the visit cannot be moved. He is still expected at two, not earlier. "He" is the client, not a colleague, and nobody has proposed a ride.
          vi: >-
            Người đàn ông định hẹn khách "come tomorrow instead" (để mai hãy đến), và cô ấy đáp rằng khách đã lên tàu, tức là không kịp dời lịch nữa. Giờ hẹn vẫn là hai giờ chứ không sớm hơn. "He" là khách hàng, không phải đồng nghiệp, và không ai bàn chuyện đưa đón.
      - id: pl2-p3-06
        prompt: What does the man say he will do?
        options: [Review a document again, Prepare a conference room, Meet a coworker at the court, Ask a neighbor for help]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - The accountants upstairs have helped us out before. I'll go and see if one of them can spare ten minutes.
        explanation:
          en: >-
            He will ask one of "the accountants upstairs", the office's neighbors, to be a witness. The document has been reviewed already, and the woman will set up the room. Olga is in court, but he is not going to meet her.
          vi: >-
            Anh ấy sẽ nhờ "the accountants upstairs" (các kế toán viên tầng trên, tức hàng xóm của văn phòng) cử một người làm chứng. Văn bản đã được rà soát xong, còn phòng họp do người phụ nữ chuẩn bị. Olga đang ở tòa nhưng anh ấy không đến gặp.
