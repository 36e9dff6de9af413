groups:
  - script:
      - woman: The actors are in costume, and the cameras are set. Keith, Logan, can we shoot the courtyard scene?
      - man: Not yet. Someone's cutting down a tree across the road, and my microphones are picking up the saw.
      - man2: I went over and asked. They'll be at it until about four.
      - woman: By then the courtyard will be in shadow, and it won't match what we filmed yesterday.
      - man: We could shoot it now and have the actors redo their lines in the studio later.
      - woman: That never sounds natural. Let's do the basement scene today and come back to this one tomorrow. Logan, tell the cast, please.
      - man2: Right away.
    questions:
      - id: p3-14-01
        prompt: What industry do the speakers most likely work in?
        options: [Landscaping, Fashion design, Filmmaking, Home security]
        answer: C
        skill: gist
        difficulty: easy
        evidence: ['The actors are in costume, and the cameras are set', can we shoot the courtyard scene]
        explanation:
          en: >-
            They have "actors" and are about to "shoot" a scene. The tree is being cut by other people, the costumes are for the cast rather than a fashion line, and the cameras are not for security.
          vi: >-
            Họ có "actors" (diễn viên) và sắp "shoot" (quay) một cảnh, nên là đoàn làm phim. Người cưa cây là người ngoài; trang phục dành cho diễn viên chứ không phải thiết kế thời trang; còn "cameras" là máy quay, không phải camera an ninh.
      - id: p3-14-02
        prompt: Why does the woman not want to wait until four o'clock?
        options: [The light will have changed., The actors will have left., The road will be noisier., The studio will be closed.]
        answer: A
        skill: detail
        difficulty: hard
        evidence: ["By then the courtyard will be in shadow, and it won't match what we filmed yesterday"]
        explanation:
          en: >-
            By four the courtyard "will be in shadow", so the light will differ from yesterday's. The noise ends at four rather than getting worse. Nobody says when the actors leave or when the studio closes.
          vi: >-
            Đến bốn giờ sân "will be in shadow" (sẽ khuất nắng), ánh sáng không còn khớp với cảnh quay hôm qua. Lúc đó tiếng ồn chấm dứt chứ không tăng. Không ai nói mấy giờ diễn viên về hay phòng thu đóng cửa.
      - id: p3-14-03
        prompt: What does the woman decide to do?
        options: [Add the dialogue later, Cut a scene from the script, Replace a member of the cast, Change the order of the work]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [Let's do the basement scene today and come back to this one tomorrow]
        explanation:
          en: >-
            She will do the basement scene first and "come back to this one tomorrow". She rejects redoing the lines later, the scene is postponed rather than cut, and the cast is only to be informed.
          vi: >-
            Cô ấy cho quay cảnh tầng hầm trước rồi "come back to this one tomorrow" (mai quay lại cảnh này), tức đổi thứ tự công việc. Cô bác ý lồng tiếng sau; cảnh chỉ bị hoãn chứ không bị cắt; dàn diễn viên chỉ được thông báo chứ không ai bị thay.
  - script:
      - woman2: Kingsford Stadium group sales. How can I help you?
      - man2: Hi, I need forty tickets for the baseball game on June ninth. My staff just finished a big project, and I'd like to thank them.
      - woman2: How nice! Our field level seats have the best view, and the upper deck is the cheapest.
      - man2: It's an afternoon game, so what matters most is that we're out of the sun.
      - woman2: Then you'll want the terrace. It's the only section with a roof.
      - man2: We'll sit there, then.
      - woman2: Great. We also welcome groups on the scoreboard, so please e-mail me your company's logo by the end of May.
    graphic:
      kind: list
      title: Kingsford Stadium Group Rates
      text: |
        | Section | Price per ticket |
        | Upper deck | $14 |
        | Outfield | $19 |
        | Terrace | $26 |
        | Field level | $42 |
    questions:
      - id: p3-14-04
        prompt: Why is the man organizing an outing?
        options: [To entertain some clients, To reward some employees, To raise money for a project, To welcome a new manager]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ["My staff just finished a big project, and I'd like to thank them"]
        explanation:
          en: >-
            He would "like to thank" his staff. The project is finished and needs no money, the welcome is the stadium's message to groups rather than one for a manager, and no clients are mentioned.
          vi: >-
            Anh muốn "thank" (cảm ơn) nhân viên, tức là thưởng cho họ. Dự án đã xong nên không cần gây quỹ; "welcome" là lời chào của sân vận động dành cho các đoàn, không phải đón quản lý mới; khách hàng không được nhắc tới.
      - id: p3-14-05
        prompt: Look at the graphic. How much will each of the man's tickets cost?
        options: [$14, $19, $26, $42]
        answer: C
        skill: graphic
        difficulty: medium
        evidence: [Then you'll want the terrace, "We'll sit there, then"]
        explanation:
          en: >-
            He agrees to the terrace, "the only section with a roof", at $26. The upper deck ($14) and field level ($42) are mentioned first but have no roof, and neither does the outfield ($19).
          vi: >-
            Anh đồng ý ngồi khu terrace, "the only section with a roof" (khu duy nhất có mái che), giá $26. Upper deck ($14) và field level ($42) được giới thiệu trước nhưng không có mái; outfield ($19) cũng vậy.
      - id: p3-14-06
        prompt: What does the woman ask the man to send?
        options: [A company logo, A deposit, A guest list, A food order]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [please e-mail me your company's logo]
        explanation:
          en: >-
            She says "e-mail me your company's logo" so that it can go on the scoreboard. She asks for no deposit, list of names or food order.
          vi: >-
            Cô ấy dặn "e-mail me your company's logo" để chiếu lên bảng tỉ số. Cô không yêu cầu đặt cọc, gửi danh sách khách hay đặt đồ ăn.
  - script:
      - man: Dr. Kapoor, the results for the river water samples look strange. The iron level is ten times higher than last month's. Should I alert the county?
      - woman2: In which samples?
      - man: All twelve of them. Even the pure water that we run for comparison came out high.
      - woman2: Well, pure water doesn't have any iron in it.
      - man: Oh, of course. And the analyzer was moved when the lab was painted on Monday. I'll check its settings and run everything again.
      - woman2: Good. The county expects our report by noon, so I'll call and ask if we can have until tomorrow.
    questions:
      - id: p3-14-07
        prompt: What are the speakers mainly discussing?
        options: [A trip to collect samples, Some unusual test results, A plan to paint a room, An order of bottled water]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [the results for the river water samples look strange]
        explanation:
          en: >-
            The whole conversation is about results that "look strange". The samples have already been collected, the painting is over, and the pure water is part of the test, not an order.
          vi: >-
            Cả cuộc trò chuyện xoay quanh kết quả xét nghiệm "look strange" (có vẻ bất thường). Mẫu đã lấy xong, phòng cũng đã sơn xong, còn nước tinh khiết là mẫu đối chứng chứ không phải hàng đặt mua.
      - id: p3-14-08
        prompt: Why does the woman say, "pure water doesn't have any iron in it"?
        options: [To confirm that a river is polluted, To explain why a step can be skipped, To recommend a different supplier, To suggest that a measurement is faulty]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence: [Even the pure water that we run for comparison came out high, I'll check its settings and run everything again]
        explanation:
          en: >-
            If water with no iron "came out high", the reading itself must be wrong, and he goes to check the analyzer. That casts doubt on the pollution rather than confirming it. Everything will be repeated, not skipped, and no supplier is discussed.
          vi: >-
            Nước không hề có sắt mà vẫn "came out high" (cho chỉ số cao) thì chính phép đo bị sai, nên anh mới đi kiểm tra máy. Câu này khiến kết luận sông ô nhiễm bị nghi ngờ chứ không xác nhận nó. Họ sẽ làm lại tất cả chứ không bỏ bước nào, và không bàn về nhà cung cấp.
      - id: p3-14-09
        prompt: Why will the woman make a phone call?
        options: [To report a health risk, To schedule a repair, To request an extension, To complain to a painter]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [I'll call and ask if we can have until tomorrow]
        explanation:
          en: >-
            The report is due at noon, and she will ask to "have until tomorrow". Alerting the county to a risk was the man's first idea. He will check the machine himself, and she does not blame the painters.
          vi: >-
            Báo cáo phải nộp trước trưa, và cô sẽ xin "have until tomorrow", tức xin gia hạn (extension). Cảnh báo nguy cơ cho chính quyền là ý ban đầu của người đàn ông. Máy do anh tự kiểm tra, và cô không trách thợ sơn.
