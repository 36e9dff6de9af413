groups:
  - script:
      - woman: Hello, Mr. Fernandez. This is Claire Goodwin from Gatewood Engineering. Everyone enjoyed meeting you last week. The senior analyst job has gone to one of our own employees, but please don't be too disappointed. The head of our Boston office sat in on your presentation, and she was struck by how simply you explained such technical material. She's looking for someone to train clients, and she'd like you to consider it. You wouldn't have to move, since nearly all the sessions are held online. I've e-mailed you the job description. Could you let me know by Wednesday whether you're interested?
    questions:
      - id: p4-05-01
        prompt: What is the main purpose of the message?
        options: [To propose a different position, To offer a senior analyst job, To request a presentation, To announce an office move]
        answer: A
        skill: gist
        difficulty: hard
        evidence: [The senior analyst job has gone to one of our own employees, "She's looking for someone to train clients, and she'd like you to consider it"]
        explanation:
          en: >-
            The analyst job "has gone to" someone else, and she invites him to consider training clients instead. His presentation is over and need not be repeated, and no office is moving.
          vi: >-
            Vị trí chuyên viên phân tích "has gone to" (đã thuộc về) người khác, nên cô mời anh cân nhắc công việc đào tạo khách hàng. Bài thuyết trình đã xong và không cần làm lại; cũng không có văn phòng nào chuyển đi.
      - id: p4-05-02
        prompt: What impressed the head of the Boston office?
        options: [The listener's list of clients, The listener's engineering degree, The listener's communication skills, The listener's willingness to travel]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [she was struck by how simply you explained such technical material]
        explanation:
          en: >-
            She was "struck by how simply you explained" things, which is a communication skill. The clients are the company's, and neither a degree nor travel is mentioned.
          vi: >-
            Bà ấy "struck by" (ấn tượng với) cách anh giải thích dễ hiểu, tức kỹ năng truyền đạt. Khách hàng là của công ty chứ không phải của anh; bằng cấp và việc đi công tác không được nhắc tới.
      - id: p4-05-03
        prompt: What is the listener asked to do by Wednesday?
        options: [Visit Boston, Join an online session, Write a job description, Give an answer]
        answer: D
        skill: detail
        difficulty: easy
        evidence: ["Could you let me know by Wednesday whether you're interested?"]
        explanation:
          en: >-
            "Let me know by Wednesday" asks for his answer. He need not go to Boston, the online sessions are part of the job, and the description has already been sent to him.
          vi: >-
            "Let me know by Wednesday" là đề nghị trả lời chậm nhất vào thứ Tư. Anh không phải đến Boston; các buổi trực tuyến thuộc về công việc sau này; còn bản mô tả công việc đã được gửi cho anh.
  - script:
      - man2: And now, your weekend road report. The city marathon takes place this Sunday, with more than eight thousand runners expected. The police had planned to keep all four roads on the course free of cars until two in the afternoon. However, after store owners objected, they've agreed to let traffic back onto the road through the shopping district at eleven. The other three will stay shut as planned. If you're coming to cheer the runners on, remember that city buses won't be charging any fares that day. For a map of the course, visit our station's website.
    graphic:
      kind: list
      title: Sunday Road Closures
      text: |
        | Road | Area |
        | Ferry Road | Waterfront |
        | Grant Avenue | Shopping district |
        | Fountain Street | University |
        | Glen Drive | City park |
    questions:
      - id: p4-05-04
        prompt: Why will some roads be closed?
        options: [For a parade, For a race, For repairs, For a street market]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [The city marathon takes place this Sunday]
        explanation:
          en: >-
            A "marathon" with thousands of runners is a race. No parade or repairs are mentioned, and the store owners are objecting, not holding a market.
          vi: >-
            "Marathon" với hàng nghìn người chạy là một cuộc đua (a race). Bản tin không nói đến diễu hành hay sửa đường; các chủ cửa hàng chỉ lên tiếng phản đối chứ không mở chợ.
      - id: p4-05-05
        prompt: Look at the graphic. Which road will reopen first?
        options: [Ferry Road, Grant Avenue, Fountain Street, Glen Drive]
        answer: B
        skill: graphic
        difficulty: medium
        evidence: [let traffic back onto the road through the shopping district at eleven]
        explanation:
          en: >-
            Traffic returns to "the road through the shopping district", Grant Avenue, at eleven. Ferry Road, Fountain Street and Glen Drive stay shut until two.
          vi: >-
            Xe được đi lại trên "the road through the shopping district" (đường qua khu mua sắm), tức Grant Avenue, từ mười một giờ. Ferry Road, Fountain Street và Glen Drive vẫn cấm đến hai giờ chiều.
      - id: p4-05-06
        prompt: What does the speaker say about city buses?
        options: [They will be free to ride., They will run more often., They will carry only runners., They will start at eleven.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [city buses won't be charging any fares that day]
        explanation:
          en: >-
            Buses that "won't be charging any fares" are free. The tip is for spectators, not just runners; eleven is when a road reopens; and nothing is said about frequency.
          vi: >-
            "Won't be charging any fares" nghĩa là xe buýt không thu tiền vé. Lời nhắc này dành cho người đến cổ vũ chứ không riêng vận động viên; mười một giờ là lúc mở lại đường; bản tin không nói tăng chuyến.
  - script:
      - woman2: Thanks for staying after your shift, everyone. As you know, our supermarket put in six self-checkout machines last month, yet most shoppers are still lining up at your registers. I assumed people just preferred talking to a cashier, but the comment cards tell a different story. They can't figure out how to weigh fruit and vegetables. So starting Monday, one of you will stand by the machines at all times to show them. Now, I've heard that some of you think these machines will mean fewer hours for you. We're opening a second store in June. In fact, if you have friends who need work, send them to me.
    questions:
      - id: p4-05-07
        prompt: Who most likely is the speaker?
        options: [A repair technician, A fruit farmer, A regular shopper, A store manager]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [our supermarket put in six self-checkout machines, one of you will stand by the machines]
        explanation:
          en: >-
            She says "our supermarket" and gives the cashiers their duties, so she is a manager, not a shopper. She is not fixing the machines, and fruit is just something customers weigh.
          vi: >-
            Cô ấy nói "our supermarket" và phân việc cho thu ngân, nên là quản lý chứ không phải khách. Cô không sửa máy, còn trái cây chỉ là thứ khách cần cân.
      - id: p4-05-08
        prompt: Why are few customers using some machines?
        options: [They prefer talking to a cashier., They dislike the long lines there., They find one step confusing., They cannot pay by card.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [They can't figure out how to weigh fruit and vegetables]
        explanation:
          en: >-
            Shoppers "can't figure out" the weighing step. Preferring a cashier was her mistaken guess, the lines are at the registers, and the "cards" carry comments, not payments.
          vi: >-
            Khách "can't figure out" (không biết cách) cân rau quả, tức bị lúng túng ở một bước. Thích trò chuyện với thu ngân chỉ là phỏng đoán sai của cô; hàng dài là ở quầy thu ngân; còn "cards" là phiếu góp ý.
      - id: p4-05-09
        prompt: What does the speaker imply when she says, "We're opening a second store in June"?
        options: [Some machines will be moved., Lines will soon get shorter., She is too busy to change a schedule., There will be enough work for everyone.]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence: [some of you think these machines will mean fewer hours for you, 'if you have friends who need work, send them to me']
        explanation:
          en: >-
            She is answering the fear of "fewer hours": a second store will need so many staff that she is even hiring. The remark is not about moving machines, the length of lines or her own workload.
          vi: >-
            Cô đang đáp lại nỗi lo "fewer hours" (bị giảm giờ làm): có thêm cửa hàng thì không thiếu việc, thậm chí còn phải tuyển thêm. Câu này không nói về việc chuyển máy, chuyện xếp hàng hay việc cô quá bận.
