groups:
  - script:
      - woman: Excuse me. I teach a drawing class at the community center, and I need twenty of these sketchbooks. I could only find eight on the shelf.
      - man: I'm afraid that's all we have until Friday. When does your class begin?
      - woman: On Wednesday evening.
      - man: Well, we have plenty of the larger size. They normally cost two dollars more, but I could let you have them for the same price.
      - woman: That's kind of you, but our desks are tiny. The students wouldn't be able to open them.
      - man: Then let me call our Southgate branch. If they have twelve, our driver can bring them over tomorrow.
    questions:
      - id: cp7-p3-01
        prompt: Who is the woman?
        options: [A delivery driver, An art instructor, A book publisher, A furniture designer]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - I teach a drawing class at the community center
        explanation:
          en: >-
            "I teach a drawing class" makes her an art instructor. The driver works for the store. She is buying sketchbooks, not publishing books, and the desks are simply those in her classroom.
          vi: >-
            "I teach a drawing class" cho biết cô ấy là giáo viên dạy vẽ. Tài xế là người của cửa hàng. Cô mua sổ ký họa chứ không xuất bản sách, và chỉ nhắc đến bàn học trong lớp chứ không thiết kế nội thất.
      - id: cp7-p3-02
        prompt: Why does the woman turn down the man's offer?
        options: [The items would cost too much., The items would not arrive until Friday., There are not enough of the items in stock., The items would take up too much space.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - we have plenty of the larger size
          - our desks are tiny. The students wouldn't be able to open them.
        explanation:
          en: >-
            He offers "the larger size", but her "desks are tiny". Cost is no problem, as he would charge the same price. It is the smaller books that are short until Friday; he has "plenty" of the large ones now.
          vi: >-
            Anh ấy mời mua khổ lớn hơn, nhưng "our desks are tiny" (bàn rất nhỏ) nên không đủ chỗ mở sổ. Giá không phải vấn đề vì anh bán bằng giá. Loại thiếu hàng và phải chờ đến thứ Sáu là khổ nhỏ, còn khổ lớn đang có sẵn rất nhiều.
      - id: cp7-p3-03
        prompt: What will the man do next?
        options: [Contact another store, Measure a desk, Sign up for a class, Rearrange some shelves]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - let me call our Southgate branch
        explanation:
          en: >-
            To "call our Southgate branch" is to contact another store. The desks, the class and a shelf all come up, but he does not offer to measure, join or rearrange anything.
          vi: >-
            "Call our Southgate branch" (gọi cho chi nhánh Southgate) tức là liên hệ một cửa hàng khác. Bài có nhắc bàn, lớp học và kệ hàng, nhưng anh ấy không định đo bàn, đăng ký học hay xếp lại kệ.
  - script:
      - woman2: Sanjay, Stefan, you've both tasted the samples from the new grower in Kenya. Should we start importing from them?
      - man: The flavor's excellent. It's as good as the black tea we buy now, and it's ten percent cheaper.
      - man2: I agree, but they won't ship less than a full container. That's about three years of sales for us, and it would go stale long before then.
      - woman2: What if we split a shipment with someone? Silverleaf Trading only sells to hotels, so we're never after the same customers.
      - man: That could work. I know their buyer quite well. I'll see if she's free for lunch this week.
    questions:
      - id: cp7-p3-04
        prompt: What are the speakers mainly discussing?
        options: [When to travel to Kenya, How to advertise a new flavor, Whether to use a new supplier, Where to hold a company lunch]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - the new grower in Kenya. Should we start importing from them?
        explanation:
          en: >-
            "Should we start importing from them?" asks whether to buy from a new grower. Kenya is where the tea comes from, not a travel plan. They praise the flavor without discussing advertising, and the lunch is just a way to meet one buyer.
          vi: >-
            "Should we start importing from them?" đặt vấn đề có nên nhập hàng của nhà cung cấp mới không. Kenya là nơi trồng trà chứ không ai định đi công tác. Họ khen hương vị nhưng không bàn chuyện quảng cáo, còn bữa trưa chỉ là dịp gặp một người phụ trách thu mua.
      - id: cp7-p3-05
        prompt: What problem is mentioned?
        options: [A minimum order is too large., Some samples were stale., A price has risen by ten percent., A container was shipped late.]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - they won't ship less than a full container. That's about three years of sales for us
        explanation:
          en: >-
            The grower "won't ship less than a full container", which is more than they can sell in time. The samples were excellent; going stale is only a future risk. The tea is ten percent cheaper, not more expensive, and no container has been ordered yet.
          vi: >-
            Bên trồng trà "won't ship less than a full container" (ít nhất phải lấy nguyên một container), quá nhiều so với sức bán của công ty. Hàng mẫu rất ngon, chuyện trà mất mùi mới chỉ là nguy cơ. Giá rẻ hơn 10% chứ không tăng, và họ chưa đặt container nào.
      - id: cp7-p3-06
        prompt: What is suggested about the speakers' company?
        options: [It has never sold black tea., It is owned by Silverleaf Trading., It was founded three years ago., It does not supply hotels.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - Silverleaf Trading only sells to hotels, so we're never after the same customers.
        explanation:
          en: >-
            Silverleaf "only sells to hotels" and the two firms are "never after the same customers", so hotels are not among the speakers' clients. Silverleaf is a possible partner, not an owner. They already deal in black tea, and three years is how long a container would last.
          vi: >-
            Silverleaf "only sells to hotels", mà hai bên "never after the same customers" (không bao giờ tranh khách của nhau), suy ra công ty này không bán cho khách sạn. Silverleaf là bên có thể mua chung chứ không phải chủ sở hữu. Họ vẫn đang kinh doanh trà đen, còn ba năm là thời gian để bán hết một container.
  - script:
      - man2: Simone, the trailer for our racing game looks fantastic. Can we post it today?
      - woman: Not yet. Our deal with the band only lets us play that song inside the game itself. Advertising isn't covered.
      - man2: Can't we just ask their manager to add that? I want the trailer out before the game fair next week.
      - woman: He took two months to answer my last message.
      - man2: I see. Well, what about the piece that our own composer wrote for the opening menu?
      - woman: That might do. It's slower, though, so I'd have to cut the scenes differently to match the beat. Give me until Thursday.
    questions:
      - id: cp7-p3-07
        prompt: Why can a trailer not be posted today?
        options: [The advertising budget has run out., A band has not finished a song., An agreement is too limited., The game still has technical faults.]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - Our deal with the band only lets us play that song inside the game itself. Advertising isn't covered.
        explanation:
          en: >-
            The "deal" allows the song only "inside the game itself", so the agreement does not reach far enough. "Advertising isn't covered" is about permission, not a budget. The song already exists, and nobody mentions faults in the game.
          vi: >-
            Thỏa thuận ("deal") chỉ cho dùng bài hát "inside the game itself" (ngay trong game), tức phạm vi quá hẹp. "Advertising isn't covered" nghĩa là hợp đồng không bao gồm quảng cáo, không phải hết ngân sách. Bài hát đã có sẵn, và không ai nói game bị lỗi.
      - id: cp7-p3-08
        prompt: What does the woman imply when she says, "He took two months to answer my last message"?
        options: [A composer should not be hired again., A suggestion is not practical., A client has lost interest in a project., It is too soon to send a reminder.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Can't we just ask their manager to add that? I want the trailer out before the game fair next week.
        explanation:
          en: >-
            The man suggests asking the band's manager but needs permission before "next week", and she warns that the manager is far too slow for that. "He" is that manager, not the composer or a client. Her last message has been answered and no new one sent, so there is nothing to remind him of.
          vi: >-
            Anh ấy gợi ý xin phép người quản lý ban nhạc nhưng lại cần xong trước hội chợ "next week", nên cô nhắc chuyện hai tháng mới được hồi âm để nói rằng cách đó không khả thi. "He" là người quản lý ấy, không phải nhạc sĩ hay khách hàng. Tin nhắn trước đã được trả lời, tin mới thì chưa gửi, nên không có gì để nhắc.
      - id: cp7-p3-09
        prompt: What will the woman most likely do by Thursday?
        options: [Edit a video, Compose some music, Redesign a menu, Register for a fair]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - I'd have to cut the scenes differently to match the beat. Give me until Thursday.
        explanation:
          en: >-
            To "cut the scenes differently" is to edit the trailer. The music has already been written by their composer, and the menu is only where it plays. The fair is the deadline, and registering is not mentioned.
          vi: >-
            "Cut the scenes differently" là cắt dựng lại các cảnh trong đoạn video giới thiệu. Bản nhạc đã được nhạc sĩ của công ty viết xong, còn menu chỉ là nơi phát bản nhạc đó. Hội chợ là mốc thời hạn, không ai nhắc việc đăng ký.
  - script:
      - man: Ms. Sato, all the desks are in. We'd have been done sooner, but only one of the elevators is running. The boxes are next.
      - woman2: Thanks. This chart shows where each color of label goes, but there's one change. The carpet in the conference room is still being laid, so nothing can go in there today.
      - man: Shall we put those boxes in the basement, then?
      - woman2: It's a bit damp down there, and they're full of electronics. Just stack them with the ones for accounting.
      - man: Will do. When we've finished, I'll need you to walk around with me and make sure nothing's been scratched.
    graphic:
      kind: list
      title: Office Move
      text: |
        | Label | Destination |
        | Red | Reception |
        | Blue | Conference room |
        | Yellow | Basement |
        | Green | Accounting office |
    questions:
      - id: cp7-p3-10
        prompt: According to the man, what has slowed down his work?
        options: [Some desks had to be taken apart., Some labels have fallen off., A truck was held up in traffic., An elevator is out of service.]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - We'd have been done sooner, but only one of the elevators is running.
        explanation:
          en: >-
            "Only one of the elevators is running", so another is out of service. He says that the desks are in, not that they were taken apart, and he mentions neither lost labels nor traffic.
          vi: >-
            "Only one of the elevators is running" (chỉ một thang máy hoạt động) nghĩa là có thang đang ngừng chạy. Anh ấy nói bàn đã chuyển vào xong chứ không nói phải tháo rời, và không nhắc đến nhãn bị rơi hay kẹt xe.
      - id: cp7-p3-11
        prompt: Look at the graphic. Which boxes will be put in the same place today?
        options: [Blue and yellow, Blue and green, Red and blue, Yellow and green]
        answer: B
        skill: graphic
        difficulty: hard
        evidence:
          - The carpet in the conference room is still being laid
          - Just stack them with the ones for accounting.
        explanation:
          en: >-
            The conference room boxes, which are blue, will be stacked "with the ones for accounting", which are green. She rejects the damp basement, so the yellow boxes stay on their own. Reception, where the red ones go, is never discussed.
          vi: >-
            Thùng của phòng họp (blue) sẽ được xếp "with the ones for accounting", tức chung với thùng của phòng kế toán (green). Cô ấy không chọn tầng hầm vì ẩm, nên loại cả hai phương án có yellow. Khu lễ tân (red) không được nhắc tới.
      - id: cp7-p3-12
        prompt: What does the man ask the woman to do later?
        options: [Connect some electronics, Choose a carpet, Check for damage, Print a new chart]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - walk around with me and make sure nothing's been scratched
        explanation:
          en: >-
            To "make sure nothing's been scratched" is to check for damage. The electronics are only being stored, the carpet is already being laid, and he does not ask for another chart.
          vi: >-
            "Make sure nothing's been scratched" (xem có gì bị trầy xước không) chính là kiểm tra hư hại. Đồ điện tử chỉ được xếp tạm chứ chưa lắp, thảm thì đang trải rồi, và anh ấy không xin bảng mới.
