groups:
  - script:
      - man2: Good afternoon, and welcome aboard the Port of Ramsford visitor bus. I'm Reggie, and I'll be showing you around today. Before I retired, I spent thirty years operating those tall blue cranes, so ask me anything you like about them. We usually get off at the grain terminal, but a ship came in a day early and is being unloaded there, so today we'll just drive past. That'll give us longer at the old lighthouse, where you'll have the best view of the harbor. You're welcome to take pictures everywhere except at the customs checkpoint. I'll tell you when to put your cameras away.
    questions:
      - id: cp6-p4-01
        prompt: What is the speaker's current role?
        options: [Ship's captain, Customs officer, Tour guide, Crane operator]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - I'll be showing you around today
        explanation:
          en: >-
            He is "showing you around" on a visitor bus, so he is a tour guide. He operated cranes before he retired. "Aboard" refers to the bus, not a ship, and customs is only a place on the route.
          vi: >-
            Ông ấy dẫn khách đi tham quan ("showing you around") nên là hướng dẫn viên. Lái cần cẩu là việc trước khi nghỉ hưu. "Aboard" ở đây là lên xe buýt chứ không phải lên tàu, còn trạm hải quan chỉ là một điểm trên đường đi.
      - id: cp6-p4-02
        prompt: What is suggested about the visit to the lighthouse?
        options: [It will be extended., It has been moved to another day., It is not normally on the route., It will be made without leaving the bus.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - today we'll just drive past. That'll give us longer at the old lighthouse
        explanation:
          en: >-
            Skipping one stop will "give us longer" at the lighthouse, so a regular stop is being extended, not added. It is the grain terminal that they will see only from the bus, and it is a ship that came on a different day.
          vi: >-
            Bỏ một điểm dừng sẽ "give us longer" (cho ta thêm thời gian) ở hải đăng, tức điểm dừng vốn có này được kéo dài chứ không phải mới thêm vào. Nơi chỉ ngắm từ trên xe là bến ngũ cốc, còn thứ lệch ngày là con tàu đến sớm.
      - id: cp6-p4-03
        prompt: What will the listeners be told to do at a checkpoint?
        options: [Get off the bus, Show their tickets, Open their bags for inspection, Stop taking photographs]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - take pictures everywhere except at the customs checkpoint. I'll tell you when to put your cameras away.
        explanation:
          en: >-
            Pictures are allowed "except at the customs checkpoint", where cameras must be put away. Getting off is mentioned for the grain terminal, and he says nothing about tickets or bags.
          vi: >-
            Khách được chụp ảnh ở mọi nơi "except at the customs checkpoint" (trừ trạm hải quan), đến đó phải cất máy. Việc xuống xe được nhắc khi nói về bến ngũ cốc, còn vé và túi xách không được đề cập.
  - script:
      - woman: Hi, Mr. Quimby. It's Regina at Roth Design, calling about the plans for your restaurant. I got your message about adding a dining terrace on the roof. It's a lovely idea, and the view would be wonderful. But the building is over a hundred years old. Before I draw anything, I'd like an engineer to check how much weight those beams can take. I know a good one, and she's free on Wednesday morning. Could you let me know if someone can be there to unlock the door? Meanwhile, I've finished the kitchen layout, and I'll send it over tonight.
    questions:
      - id: cp6-p4-04
        prompt: What does the listener want to add to his business?
        options: [A second kitchen, An outdoor eating area, A parking lot for customers, A wider front door]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - adding a dining terrace on the roof
        explanation:
          en: >-
            "A dining terrace on the roof" is an outdoor eating area. The kitchen is already in the plans, the door only needs to be unlocked, and parking is not mentioned.
          vi: >-
            "A dining terrace on the roof" là khu ăn uống ngoài trời trên sân thượng. Nhà bếp đã có trong bản vẽ, cửa thì chỉ cần người mở khóa, và bài không nhắc đến bãi đỗ xe.
      - id: cp6-p4-05
        prompt: What does the speaker imply when she says, "the building is over a hundred years old"?
        options: [Its history will attract diners., Its original plans have been lost., It may not be strong enough., It is protected by city rules.]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence:
          - I'd like an engineer to check how much weight those beams can take
        explanation:
          en: >-
            She goes on to ask "how much weight those beams can take", so she doubts that the old roof can hold a terrace. Old buildings are often protected, but she mentions no rules and no lost plans. The attraction that she names is the view, not the history.
          vi: >-
            Ngay sau đó cô ấy muốn kiểm tra "how much weight those beams can take" (dầm chịu được bao nhiêu tải), tức lo tòa nhà cũ không đủ chắc. Cô không nói đến quy định bảo tồn hay bản vẽ gốc bị mất. Điểm hấp dẫn cô nhắc tới là tầm nhìn, không phải lịch sử.
      - id: cp6-p4-06
        prompt: What does the speaker ask the listener to do?
        options: [Confirm access to a property, Recommend a qualified engineer, Send a drawing tonight, Measure some beams]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Could you let me know if someone can be there to unlock the door?
        explanation:
          en: >-
            Asking whether someone can "unlock the door" is asking him to confirm access. She already knows an engineer, who will be the one to check the beams, and she will send the layout herself.
          vi: >-
            Cô ấy nhờ báo lại xem có ai "unlock the door" (mở cửa) không, tức xác nhận việc vào được tòa nhà. Cô đã quen sẵn một kỹ sư và người đó sẽ kiểm tra dầm. Bản vẽ tối nay là do chính cô gửi.
  - script:
      - man: Next on the agenda is the customer survey on our wireless earphones. This table shows what people would most like us to improve. Now, the top request is already taken care of, because the model coming out in October has a new chip that solves it. So I want this team to concentrate on the one that came second. We've never really looked into it, and our competitors are well ahead of us there. I've bought a pair from each of our three main rivals. Please take turns borrowing them this week, and come to Friday's meeting ready to say what you thought.
    graphic:
      kind: list
      title: What Should We Improve?
      text: |
        | Feature | Share of customers |
        | Sound quality | 18% |
        | Battery life | 41% |
        | Choice of colors | 9% |
        | Comfort | 32% |
    questions:
      - id: cp6-p4-07
        prompt: According to the speaker, what will happen in October?
        options: [A survey will be repeated., A product will be released., A chip factory will open., A team will be reorganized.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - the model coming out in October
        explanation:
          en: >-
            A model "coming out" is a product being released. It has a new chip, but no factory is mentioned. He announces neither another survey nor any change in the team's members.
          vi: >-
            "The model coming out in October" nghĩa là mẫu mới sẽ ra mắt vào tháng Mười. Mẫu này có chip mới nhưng bài không nói đến nhà máy. Ông ấy cũng không thông báo khảo sát lại hay sắp xếp lại nhóm.
      - id: cp6-p4-08
        prompt: Look at the graphic. Which feature will the listeners work on?
        options: [Sound quality, Battery life, Choice of colors, Comfort]
        answer: D
        skill: graphic
        difficulty: medium
        evidence:
          - I want this team to concentrate on the one that came second
        explanation:
          en: >-
            The request that "came second" is comfort, at 32%. Battery life is on the second line but has the most votes, and it is "already taken care of". Sound quality and colors came third and fourth.
          vi: >-
            Hạng mục "came second" (đứng thứ hai về tỉ lệ) là Comfort, 32%. Battery life nằm ở dòng thứ hai nhưng có tỉ lệ cao nhất và đã được xử lý. Chất lượng âm thanh và màu sắc chỉ xếp thứ ba và thứ tư.
      - id: cp6-p4-09
        prompt: What are the listeners asked to do this week?
        options: [Interview some customers, Buy a pair of earphones each, Try other companies' goods, Take turns leading a meeting]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - I've bought a pair from each of our three main rivals. Please take turns borrowing them this week
        explanation:
          en: >-
            They are to borrow earphones made by "our three main rivals" and give an opinion. The speaker has already bought them. The turns are for borrowing, not for leading a meeting, and customers have already been surveyed.
          vi: >-
            Mọi người sẽ mượn dùng thử tai nghe của "three main rivals" (ba đối thủ chính) rồi cho ý kiến. Người nói đã mua sẵn nên không ai phải mua. "Take turns" là thay nhau mượn chứ không phải chủ trì họp, còn khách hàng thì đã được khảo sát rồi.
