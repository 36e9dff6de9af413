groups:
  - script:
      - woman: Thanks for coming in, Mr. Ford. I'm Diane, head of customer support, and this is Monica, who runs our evening team.
      - woman2: Nice to meet you. You've been with your current company for five years. Why do you want to leave?
      - man: I enjoy it, but there are only four of us, and my supervisor is the owner. There's simply no position for me to move up to.
      - woman2: Well, Diane and I both started here answering phones.
      - man: That's just what I was hoping to hear.
      - woman: Now, we'd like to see how you write. Here's a complaint from a customer. Please take ten minutes to prepare a reply.
    questions:
      - id: p3-09-01
        prompt: What is taking place?
        options: [A sales presentation, A performance review, A job interview, A farewell party]
        answer: C
        skill: gist
        difficulty: easy
        evidence: ["You've been with your current company for five years. Why do you want to leave?"]
        explanation:
          en: >-
            "Why do you want to leave?" and a writing test belong to a job interview. He works for another company, so this is no review or farewell, and he is selling nothing.
          vi: >-
            Câu hỏi "Why do you want to leave?" (sao anh muốn nghỉ chỗ cũ) và bài kiểm tra viết cho thấy đây là buổi phỏng vấn. Anh đang làm ở công ty khác nên không phải buổi đánh giá hay tiệc chia tay; anh cũng không chào bán gì.
      - id: p3-09-02
        prompt: What does Monica imply when she says, "Diane and I both started here answering phones"?
        options: [The man is overqualified for a role., The company used to be much smaller., The man will need telephone training., The company promotes its own staff.]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence: [There's simply no position for me to move up to, That's just what I was hoping to hear]
        explanation:
          en: >-
            He wants room to "move up", and two managers who began on the phones show that it is possible here; that is why he is pleased. She is not judging his qualifications or need for training, and the small company is his, not theirs.
          vi: >-
            Anh muốn có cơ hội "move up" (thăng tiến), và việc hai quản lý đều đi lên từ vị trí trực điện thoại cho thấy ở đây có cơ hội đó; vì thế anh mới mừng. Cô không nhận xét anh thừa năng lực hay cần đào tạo, còn công ty nhỏ là nơi anh đang làm.
      - id: p3-09-03
        prompt: What will the man do next?
        options: [Telephone a customer, Complete a writing task, Meet the evening team, File a complaint]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [we'd like to see how you write, Please take ten minutes to prepare a reply]
        explanation:
          en: >-
            They want to "see how you write", so the reply is written, not a call. He is answering a complaint rather than making one, and the evening team comes up only in Monica's introduction.
          vi: >-
            Họ muốn "see how you write" (xem khả năng viết), nên anh sẽ viết thư trả lời chứ không gọi điện. Anh phản hồi khiếu nại chứ không gửi khiếu nại; nhóm ca tối chỉ được nhắc khi giới thiệu Monica.
  - script:
      - man2: Good afternoon, Gardenia Grill.
      - woman2: Hello, I'd like a table for eight this Friday at seven. I'm taking some clients out.
      - man2: The main dining room is full at that time, but I can seat you on the terrace.
      - woman2: Hmm. The forecast says it's going to be quite chilly.
      - man2: We put glass walls and heaters out there last year, so you'll be very comfortable. It's quieter than inside, too.
      - woman2: All right, we'll take it. One of my guests doesn't eat meat or fish. Is that a problem?
      - man2: Not at all. The suitable dishes are marked with a green leaf on our menu.
    questions:
      - id: p3-09-04
        prompt: Why is the woman calling?
        options: [To make a reservation, To order a delivery, To cancel a dinner, To ask for directions]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [I'd like a table for eight this Friday at seven]
        explanation:
          en: >-
            "I'd like a table for eight" is a reservation. She is arranging a dinner, not canceling one, and asks for neither delivery nor directions.
          vi: >-
            "I'd like a table for eight" là câu đặt bàn cho tám người. Cô đang sắp xếp bữa tối chứ không hủy, và cũng không gọi giao đồ ăn hay hỏi đường.
      - id: p3-09-05
        prompt: What is the woman concerned about?
        options: [The noise level, The spiciness of the food, The temperature, The size of a table]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [The forecast says it's going to be quite chilly]
        explanation:
          en: >-
            "Chilly" means cold; it only sounds like the hot pepper "chili". It is the man who brings up quietness, and she raises no doubt about the table's size.
          vi: >-
            "Chilly" nghĩa là se lạnh, chỉ đồng âm với "chili" (ớt) chứ không nói về món cay. Chuyện yên tĩnh là do người đàn ông nêu ra, và cô không lo về cỡ bàn.
      - id: p3-09-06
        prompt: What does the man indicate about the menu?
        options: [It has vegetarian options., It features local produce., It is mostly seafood., It was redesigned last year.]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [One of my guests doesn't eat meat or fish, The suitable dishes are marked with a green leaf]
        explanation:
          en: >-
            It has dishes suitable for someone who "doesn't eat meat or fish", that is, a vegetarian. The green leaf marks those dishes, not local produce. Fish is only what her guest avoids, and it was the terrace that changed last year.
          vi: >-
            Thực đơn có món dành cho người "doesn't eat meat or fish", tức món chay. Hình chiếc lá đánh dấu các món đó chứ không phải nông sản địa phương. Cá chỉ là thứ vị khách không ăn, còn nơi được sửa sang năm ngoái là sân hiên (terrace), không phải thực đơn.
  - script:
      - man: So that's the whole apartment, Ms. Gill. What do you think?
      - woman: I love how much sun it gets. I illustrate children's books at home, so that matters more to me than space. But fourteen hundred a month is a bit more than I'd planned.
      - man: The owner won't go any lower on a one-year lease. For two years, though, she'd take off a hundred a month.
      - woman: I'd rather not be tied down that long. Is heating extra?
      - man: No, it's included.
      - woman: Oh, I'd assumed it wasn't. Then it's within my budget after all. Where do I sign?
    questions:
      - id: p3-09-07
        prompt: What does the woman like most about the apartment?
        options: [Its large rooms, Its natural light, Its bookshelves, Its quiet location]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [I love how much sun it gets]
        explanation:
          en: >-
            "How much sun it gets" is natural light, which she values more than space. Books are her work, not shelves in the apartment, and she does not mention the location.
          vi: >-
            "How much sun it gets" nói về ánh sáng tự nhiên, điều cô coi trọng hơn diện tích. Sách là công việc của cô chứ không phải kệ sách trong nhà, và cô không nhắc đến vị trí.
      - id: p3-09-08
        prompt: What is the woman's profession?
        options: [Artist, Librarian, Childcare worker, Property manager]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [I illustrate children's books at home]
        explanation:
          en: >-
            To "illustrate" books is to draw their pictures, so she is an artist. She neither lends books nor looks after children, and she is renting the property, not managing it.
          vi: >-
            "Illustrate" là vẽ minh họa, nên cô là họa sĩ. Cụm "children's books" dễ khiến ta nghĩ nhầm đến thủ thư hoặc người giữ trẻ; còn cô là người đi thuê chứ không quản lý nhà.
      - id: p3-09-09
        prompt: Why does the woman decide to take the apartment?
        options: [The owner has lowered the rent., She can have a longer lease., A heater will be replaced., She will not have an expected cost.]
        answer: D
        skill: inference
        difficulty: hard
        evidence: ['Is heating extra?', "I'd assumed it wasn't. Then it's within my budget after all."]
        explanation:
          en: >-
            She had assumed that heating was extra; as it is included, the place is "within my budget after all". The lower rent requires a two-year lease, which she refuses. Nobody speaks of replacing a heater.
          vi: >-
            Cô tưởng phải trả riêng tiền sưởi; hóa ra đã bao gồm nên căn hộ "within my budget after all" (rốt cuộc vẫn vừa túi tiền). Muốn giảm giá phải ký hai năm, mà cô không muốn bị "tied down" (ràng buộc). Không ai nói đến việc thay máy sưởi.
