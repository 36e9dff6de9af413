groups:
  - script:
      - man: Good evening, and welcome to the Kent County Small Business Awards. This dinner began ten years ago with thirty people in the back of a restaurant, and look at us now! In the past, a panel of judges picked our winners. This year, for the first time, we left it to local residents, and nine thousand of them took part. We'll open the envelopes after the meal. Speaking of which, you each chose a main dish when you registered, and you were handed a colored card at the door. If you ordered the mushroom pasta, please hold your card up now. It's coming out first, and the servers need to find you.
    graphic:
      kind: list
      title: Main Dishes
      text: |
        | Dish | Card |
        | Roast beef | Red |
        | Grilled trout | Blue |
        | Mushroom pasta | Yellow |
        | Lemon chicken | White |
    questions:
      - id: p4-14-01
        prompt: What event is taking place?
        options: [An awards banquet, A restaurant opening, A cooking class, A retirement party]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [welcome to the Kent County Small Business Awards. This dinner began ten years ago]
        explanation:
          en: >-
            It is the dinner for the "Small Business Awards". A restaurant is only where it began, the guests are served rather than taught to cook, and nobody is retiring.
          vi: >-
            Đây là bữa tiệc của lễ trao giải "Small Business Awards". Nhà hàng chỉ là nơi tổ chức lần đầu; khách được phục vụ món ăn chứ không học nấu; và không ai nghỉ hưu.
      - id: p4-14-02
        prompt: What change does the speaker mention?
        options: [The event has moved to a restaurant., Only local ingredients are being used., The meal will be served at the end., The public has been given a say.]
        answer: D
        skill: detail
        difficulty: hard
        evidence: ['In the past, a panel of judges picked our winners. This year, for the first time, we left it to local residents']
        explanation:
          en: >-
            In "we left it to local residents", "it" is picking the winners, so the public has had a say. "Local" describes the voters, not the ingredients. A restaurant is where the dinner began ten years ago, and the meal comes before the results, not at the end.
          vi: >-
            Trong "we left it to local residents" (giao cho người dân địa phương), "it" là việc chọn người thắng giải, tức công chúng được tham gia quyết định ("given a say"). "Local" nói về người bình chọn, không phải nguyên liệu nấu ăn. Nhà hàng là nơi tổ chức mười năm trước, còn bữa ăn diễn ra trước phần công bố kết quả chứ không phải cuối buổi.
      - id: p4-14-03
        prompt: Look at the graphic. Which cards should be held up now?
        options: [The red cards, The blue cards, The yellow cards, The white cards]
        answer: C
        skill: graphic
        difficulty: easy
        evidence: ['If you ordered the mushroom pasta, please hold your card up now']
        explanation:
          en: >-
            He calls on those who "ordered the mushroom pasta", whose cards are yellow. Red is for beef, blue for trout and white for chicken, which come out later.
          vi: >-
            Anh mời những ai "ordered the mushroom pasta" (đã chọn mì Ý nấm) giơ thẻ, theo bảng là thẻ vàng. Thẻ đỏ (bò), xanh (cá) và trắng (gà) là các món ra sau.
  - script:
      - woman2: That's all for this episode of Loose Change, the podcast that helps you spend less and save more. Before I go, I have an announcement. Our two hundredth episode is coming up in March, and instead of making it in my spare bedroom, I'll be doing it on stage at the Lyric Theater, with you in the audience. Tickets go on sale Friday. Now, a few people have asked whether an evening out is going to be expensive. Come on, you know what this show is about. And if you can't make it, don't worry. The episode will be in your podcast app the next morning, as usual.
    questions:
      - id: p4-14-04
        prompt: What is the subject of the podcast?
        options: [Home decorating, Personal finance, Theater reviews, Mobile technology]
        answer: B
        skill: gist
        difficulty: medium
        evidence: [the podcast that helps you spend less and save more]
        explanation:
          en: >-
            Learning to "spend less and save more" is personal finance. The bedroom and the theater are places where the show is made, and the app is only where people hear it.
          vi: >-
            "Spend less and save more" (tiêu ít đi, tiết kiệm nhiều hơn) là chủ đề tài chính cá nhân. Phòng ngủ và nhà hát chỉ là nơi thu âm, còn ứng dụng là nơi nghe chương trình.
      - id: p4-14-05
        prompt: What will be special about an episode in March?
        options: [It will have a different host., It will be released a day early., It will be the last in the series., It will be recorded before a crowd.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ["I'll be doing it on stage at the Lyric Theater, with you in the audience"]
        explanation:
          en: >-
            She will make it on stage "with you in the audience", so she is still the host. It will come out "as usual", and it is the two hundredth episode, not the last.
          vi: >-
            Cô sẽ thu trên sân khấu "with you in the audience" (có thính giả ngồi xem), nên người dẫn vẫn là cô. Tập này phát hành "as usual" (như thường lệ), và là tập thứ hai trăm chứ không phải tập cuối.
      - id: p4-14-06
        prompt: What does the speaker imply when she says, "you know what this show is about"?
        options: [Admission will be affordable., A topic needs no introduction., Listeners should avoid going out., A question is unrelated to the show.]
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence: [helps you spend less and save more, a few people have asked whether an evening out is going to be expensive]
        explanation:
          en: >-
            People ask whether the evening will be "expensive", and a show about spending less would hardly charge a lot. She is answering the question, not dismissing it or introducing a topic, and she wants listeners to come.
          vi: >-
            Có người hỏi buổi đó có "expensive" (đắt) không; một chương trình dạy tiết kiệm thì đương nhiên vé sẽ rẻ. Cô đang trả lời chứ không gạt câu hỏi đi hay mở đầu chủ đề mới, và cô mong thính giả đến dự chứ không khuyên ở nhà.
  - script:
      - man2: Does your staff look as professional as your service? At Kipling Tailors, we've been making uniforms for hotels, restaurants, and airlines for over forty years. You won't lose a single working hour sending people to our shop, because our tailors come to you and measure everyone on site. And we keep those measurements on file, so when a jacket wears out, one phone call is all it takes to get another. Order twenty uniforms or more before the end of August, and we'll stitch each employee's name on the pocket, a service that normally costs six dollars apiece, for free. Kipling Tailors. We suit your business.
    questions:
      - id: p4-14-07
        prompt: What does the business specialize in?
        options: [Staff training, Hotel furniture, Work clothing, Airline meals]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [we've been making uniforms]
        explanation:
          en: >-
            "Uniforms" are work clothing. Hotels and airlines are its customers, but not for furniture or meals, and it dresses staff rather than training them.
          vi: >-
            "Uniforms" (đồng phục) là trang phục đi làm. Khách sạn và hãng bay là khách hàng, nhưng không mua nội thất hay suất ăn ở đây; tiệm may đồ cho nhân viên chứ không đào tạo họ.
      - id: p4-14-08
        prompt: According to the speaker, why is it easy to get a replacement?
        options: [The shop has long opening hours., Customers' sizes are saved., Spare jackets are kept on site., Every item is under warranty.]
        answer: B
        skill: detail
        difficulty: hard
        evidence: ['we keep those measurements on file, so when a jacket wears out, one phone call is all it takes']
        explanation:
          en: >-
            They "keep those measurements on file". It is the measuring that happens "on site", and no spare jackets are stored there. The "working hour" is the customer's, not the shop's, and no warranty is mentioned.
          vi: >-
            Tiệm "keep those measurements on file" (lưu số đo trong hồ sơ). Việc diễn ra "on site" (tại chỗ khách) là lấy số đo, không phải trữ áo dự phòng. "Working hour" là giờ làm của khách chứ không phải giờ mở cửa; bảo hành không được nhắc tới.
      - id: p4-14-09
        prompt: What is offered with large orders until the end of August?
        options: [An additional pocket, Twenty percent off, Free personalization, Six-dollar shipping]
        answer: C
        skill: detail
        difficulty: medium
        evidence: ["we'll stitch each employee's name on the pocket, a service that normally costs six dollars apiece, for free"]
        explanation:
          en: >-
            Stitching "each employee's name" for free is personalization. The pocket is only where the name goes, twenty is the number of uniforms, and six dollars is the stitching's usual price, not a shipping charge.
          vi: >-
            Thêu "each employee's name" (tên từng nhân viên) miễn phí chính là "personalization". Túi áo chỉ là chỗ thêu tên; hai mươi là số bộ tối thiểu; còn sáu đô là giá thêu thông thường chứ không phải phí giao hàng.
