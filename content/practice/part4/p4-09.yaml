groups:
  - script:
      - man: Good evening, soccer fans. While the teams take their halftime break, we have some news. Tonight's crowd is forty-one thousand, two hundred, and there have never been so many people in Lattimer Stadium. Thank you! Of course, that means the roads will be very slow after the final whistle. So why not stay a while? The players will be signing shirts at the south gate, and the food stands will remain open for an extra hour. If you came by subway, however, please don't hang around. Because of overnight track work, the last train tonight leaves at ten fifteen instead of midnight.
    questions:
      - id: p4-09-01
        prompt: Where is the announcement being made?
        options: [At a subway station, At a food festival, At a clothing store, At a sporting event]
        answer: D
        skill: gist
        difficulty: easy
        evidence: ['Good evening, soccer fans. While the teams take their halftime break']
        explanation:
          en: >-
            He greets "soccer fans" at halftime. The subway is a way home, and the food stands and shirts are only reasons to stay after the match.
          vi: >-
            Người nói chào "soccer fans" trong giờ nghỉ giữa hiệp, nên đây là một trận đấu thể thao. Tàu điện ngầm chỉ là phương tiện ra về; quầy đồ ăn và việc ký áo là lý do để nán lại sau trận.
      - id: p4-09-02
        prompt: Why does the speaker thank the listeners?
        options: [They have waited patiently., They have set an attendance record., They have raised money for a team., They have left their cars at home.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [there have never been so many people in Lattimer Stadium]
        explanation:
          en: >-
            "There have never been so many people" describes a record crowd. The figure counts people, not money. There has been no delay to wait through, and the slow roads suggest that many did drive.
          vi: >-
            "There have never been so many people" (chưa bao giờ đông đến thế) nghĩa là lập kỷ lục về lượng khán giả. Con số trong bài là số người chứ không phải tiền quyên góp. Khán giả không phải chờ đợi gì, và đường sẽ tắc chứng tỏ nhiều người vẫn đi ô tô.
      - id: p4-09-03
        prompt: What are subway riders advised to do?
        options: [Exit by the south gate, Stay for an extra hour, Depart promptly, Take a replacement bus]
        answer: C
        skill: detail
        difficulty: hard
        evidence: ["If you came by subway, however, please don't hang around"]
        explanation:
          en: >-
            "Don't hang around" means to leave without delay, because the last train is early. The invitation to stay is for those going by road, the south gate is for autographs, and no bus is mentioned.
          vi: >-
            "Don't hang around" nghĩa là đừng nán lại, vì chuyến tàu cuối chạy sớm. Lời mời ở thêm dành cho người đi đường bộ; cổng phía nam là nơi cầu thủ ký tặng; xe buýt không được nhắc tới.
  - script:
      - woman2: Hello, and welcome to Late Bloomers, the podcast about people who started a whole new profession after fifty. My guest today is Lorenzo King, who spent twenty-eight years as a tax lawyer before he began building wooden boats. He now has a waiting list two years long. Lots of interviewers have asked him about his designs, but I want to know something else. How did he pay the bills before he had any customers? We'll find out in a moment. First, though, we're planning next season. If you know someone whose story belongs on this show, tell us about them through the form on our Web site.
    questions:
      - id: p4-09-04
        prompt: What is the podcast usually about?
        options: [Career changes, Tax law, Flower gardening, Travel by boat]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [the podcast about people who started a whole new profession after fifty]
        explanation:
          en: >-
            It is about people who "started a whole new profession". Tax law and boats belong only to today's guest, and "Late Bloomers" means people who succeed late in life, not flowers.
          vi: >-
            Chương trình nói về những người "started a whole new profession" (chuyển hẳn sang nghề mới). Luật thuế và thuyền chỉ là chuyện của khách mời hôm nay; "Late Bloomers" chỉ người thành công muộn, không liên quan đến trồng hoa.
      - id: p4-09-05
        prompt: What will the speaker ask Mr. King about?
        options: [Where he gets his design ideas, Why his waiting list is so long, How he sends bills to his customers, How he supported himself at first]
        answer: D
        skill: detail
        difficulty: hard
        evidence: ['How did he pay the bills before he had any customers?']
        explanation:
          en: >-
            To "pay the bills" is to cover one's living costs, not to bill customers. His designs are what other interviewers ask about, and the waiting list is only a sign of his success.
          vi: >-
            "Pay the bills" là trang trải cuộc sống (support himself) khi chưa có khách, không phải gửi hóa đơn cho khách. Thiết kế là điều những người phỏng vấn khác hay hỏi, còn danh sách chờ chỉ cho thấy ông thành công.
      - id: p4-09-06
        prompt: What are the listeners invited to do on a Web site?
        options: [Download past seasons, Suggest future guests, Join a waiting list, Enter a story contest]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ['If you know someone whose story belongs on this show, tell us about them']
        explanation:
          en: >-
            Naming "someone whose story belongs on this show" is suggesting a guest, and there is no contest. The season mentioned is the next one, and the waiting list is for boats.
          vi: >-
            Giới thiệu "someone whose story belongs on this show" tức là đề cử khách mời, không có cuộc thi nào. Mùa được nhắc tới là mùa sau chứ không phải các mùa cũ, còn danh sách chờ là của người đặt thuyền.
  - script:
      - man2: Hello, Ms. Kaplan. This is Louis from Lapel Tailoring, calling about the winter coat you left with us. I've replaced the lining, and it looks as good as new. I'm afraid I've had no luck with the missing button, though. The company that made it went out of business years ago. I have one that's the same size and almost the same color, and I could sew that on for nothing. But it is the top button. A full new set would be eighteen dollars, and I think you'd be happier with that. I'll text you photos of three styles, and you can let me know.
    questions:
      - id: p4-09-07
        prompt: What is the speaker calling about?
        options: [A winter sale, A lost coat, A clothing repair, An unpaid bill]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [calling about the winter coat you left with us. I've replaced the lining]
        explanation:
          en: >-
            He has "replaced the lining" of her coat and still has a button to fix. It is the button that is lost, not the coat. "Winter" describes the coat rather than a sale, and the eighteen dollars is a quote, not a debt.
          vi: >-
            Anh đã "replaced the lining" (thay lớp lót) và còn phải xử lý chiếc cúc, tức là gọi về việc sửa áo. Thứ bị mất là cúc chứ không phải áo. "Winter" nói về chiếc áo, không phải đợt giảm giá; mười tám đô là báo giá chứ không phải tiền nợ.
      - id: p4-09-08
        prompt: What does the speaker imply when he says, "But it is the top button"?
        options: [A difference would be noticeable., A button is of the highest quality., A task will take extra time., A button is rarely fastened.]
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence: [the same size and almost the same color, "A full new set would be eighteen dollars, and I think you'd be happier with that"]
        explanation:
          en: >-
            His spare is only "almost the same color", and at the top of the coat people would see that, so he recommends a full set. "Top" is a position, not a grade. Time is not discussed, and if the button hardly mattered he would not urge her to replace them all.
          vi: >-
            Chiếc cúc anh có chỉ "almost the same color" (gần giống màu), mà nằm trên cùng thì ai cũng thấy, nên anh khuyên thay cả bộ. "Top" là vị trí chứ không phải chất lượng hàng đầu. Anh không nói đến thời gian; và nếu cúc đó ít dùng tới thì anh đã chẳng khuyên thay hết.
      - id: p4-09-09
        prompt: What does the speaker say he will do?
        options: [Contact a manufacturer, Send some images, Refund a payment, Dye some fabric]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [I'll text you photos of three styles]
        explanation:
          en: >-
            To "text you photos" is to send images. The manufacturer is out of business, "for nothing" means free rather than a refund, and color comes up only for the button.
          vi: >-
            "Text you photos" là gửi ảnh qua tin nhắn. Hãng làm cúc đã đóng cửa nên không thể liên hệ; "for nothing" là miễn phí chứ không phải hoàn tiền; màu sắc chỉ nói về chiếc cúc, không có việc nhuộm vải.
