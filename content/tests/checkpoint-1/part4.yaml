groups:
  - script:
      - man: Hello, Ms. Bennett. This is Oscar from Cobble Lane Bakery, calling about the cake you ordered for your manager's retirement party on Friday. We're all set to make the lemon cake for forty people. However, the picture you sent us to print on top is very small. When we enlarge it, the faces are too blurry to recognize. If you have the original, could you email it to us by Wednesday? If we don't hear from you by then, we'll decorate the cake with sugar flowers instead and take the printing fee off your bill. Either way, it'll be ready at ten on Friday morning.
    questions:
      - id: cp1-p4-01
        prompt: What event is the listener preparing for?
        options: [A retirement celebration, A wedding reception, A store opening, A photography show]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - your manager's retirement party on Friday
        explanation:
          en: >-
            The cake is for her "manager's retirement party". No wedding or store opening is mentioned, and the picture is for the top of the cake, not for a show.
          vi: >-
            Chiếc bánh dành cho "retirement party" (tiệc nghỉ hưu) của người quản lý. Bài không nhắc đến đám cưới hay khai trương, còn bức ảnh là để in lên bánh chứ không phải để triển lãm.
      - id: cp1-p4-02
        prompt: What problem does the speaker mention?
        options: [A flavor is unavailable., A cake is too small., An image is unclear., A printer is broken.]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - the faces are too blurry to recognize
        explanation:
          en: >-
            "Too blurry to recognize" means that the image is unclear. It is the picture, not the cake, that is small. The bakery is "all set" to make the lemon flavor, and nothing is wrong with its printer.
          vi: >-
            "Too blurry to recognize" nghĩa là ảnh mờ đến mức không nhận ra mặt. "Very small" là nói về bức ảnh chứ không phải chiếc bánh. Tiệm đã sẵn sàng làm vị chanh, và máy in không hỏng.
      - id: cp1-p4-03
        prompt: What will happen if the listener does not reply by Wednesday?
        options: [Her order will be canceled., She will be charged less., Her pickup time will change., She will be sent a bouquet.]
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - take the printing fee off your bill
        explanation:
          en: >-
            Without a reply, the bakery will "take the printing fee off your bill", so she pays less. "Either way" the cake is ready at ten, so it is neither canceled nor rescheduled. The flowers are sugar decorations, not a bouquet.
          vi: >-
            Nếu cô ấy không hồi âm, tiệm sẽ "take the printing fee off your bill" (trừ phí in khỏi hóa đơn), tức cô trả ít hơn. "Either way" (đằng nào cũng vậy) bánh vẫn xong lúc mười giờ, nên đơn không bị hủy hay đổi giờ. Hoa ở đây là hoa đường trang trí, không phải bó hoa.
  - script:
      - woman: One last thing before we all get back to our clients' tax returns. As you know, we're moving to a smaller office in September, and there won't be room for our filing cabinets. So every paper file has to be scanned by the end of August. Now, I can see some worried faces, and I know how full your schedules are. Well, we have four interns starting on Monday. All I need from you is to go through your own cabinets and put a red sticker on any folder that's more than seven years old. Those will be shredded rather than scanned. You'll find the stickers at the front desk.
    questions:
      - id: cp1-p4-04
        prompt: What will the business do in September?
        options: [Raise its fees, Buy new cabinets, Merge with another firm, Change locations]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - we're moving to a smaller office in September
        explanation:
          en: >-
            "Moving to a smaller office" is a change of location. The firm is giving up its cabinets, not buying more, and neither fees nor a merger is mentioned.
          vi: >-
            "Moving to a smaller office" tức là chuyển địa điểm. Công ty sắp bỏ tủ hồ sơ chứ không mua thêm, và bài không nói đến tăng phí hay sáp nhập.
      - id: cp1-p4-05
        prompt: What does the speaker imply when she says, "we have four interns starting on Monday"?
        options: [The office will soon be too crowded., Volunteers are needed to train newcomers., The listeners will be spared a task., A hiring goal was reached early.]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence:
          - every paper file has to be scanned by the end of August
          - I know how full your schedules are
          - All I need from you is to go through your own cabinets
        explanation:
          en: >-
            She answers the "worried faces" of busy staff and continues "All I need from you is...", so the interns will do the scanning. The lack of room concerns cabinets, not people. She asks for no trainers and mentions no hiring goal.
          vi: >-
            Bà ấy đang trấn an những nhân viên bận rộn, rồi nói tiếp "All I need from you is..." (tôi chỉ cần các bạn...), tức việc quét hồ sơ đã có thực tập sinh lo; "be spared a task" là khỏi phải làm một việc. Chuyện thiếu chỗ là nói về tủ, không phải người. Bà không tìm người hướng dẫn và không nhắc đến chỉ tiêu tuyển dụng.
      - id: cp1-p4-06
        prompt: What are the listeners asked to do?
        options: [Mark some older files, Update their schedules, Call longtime clients, Bring folders to the front desk]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - put a red sticker on any folder that's more than seven years old
        explanation:
          en: >-
            Putting "a red sticker" on folders over seven years old is marking older files. The front desk is where the stickers are, not where folders go. Schedules and clients are mentioned, but not in a request.
          vi: >-
            Dán "a red sticker" lên hồ sơ trên bảy năm chính là đánh dấu hồ sơ cũ. Quầy lễ tân là nơi lấy nhãn dán chứ không phải nơi nộp hồ sơ. Bài có nhắc lịch làm việc và khách hàng nhưng không yêu cầu cập nhật hay gọi điện.
  - script:
      - man2: Attention, shoppers, and welcome to Appleton Garden Center. We opened our doors twenty years ago this weekend, and we're celebrating with free talks by our staff. Please note one change to the program you were handed at the entrance. The speaker for our talk on fruit trees is running late, so that talk will trade places with the one on indoor plants. The other talks will go ahead as printed, all in the main greenhouse. And before you leave, write your phone number on your receipt and drop it in the box by the exit. One lucky customer will win a set of garden tools.
    graphic:
      kind: schedule
      title: Program of Talks
      text: |
        | Time | Topic |
        | 10:00 A.M. | Fruit Trees |
        | 11:00 A.M. | Lawn Care |
        | 1:00 P.M. | Roses |
        | 2:00 P.M. | Indoor Plants |
    questions:
      - id: cp1-p4-07
        prompt: What is the business celebrating?
        options: [A new greenhouse, An anniversary, An industry award, A national holiday]
        answer: B
        skill: gist
        difficulty: medium
        evidence:
          - We opened our doors twenty years ago this weekend
        explanation:
          en: >-
            "We opened our doors twenty years ago this weekend" describes an anniversary. The greenhouse is only where the talks are held. The prize is for a customer, not an award for the store, and no holiday is named.
          vi: >-
            "We opened our doors twenty years ago this weekend" cho biết đây là dịp kỷ niệm 20 năm khai trương. Nhà kính chỉ là nơi tổ chức các buổi nói chuyện. Phần thưởng dành cho khách chứ cửa hàng không nhận giải, và bài không nhắc ngày lễ nào.
      - id: cp1-p4-08
        prompt: Look at the graphic. When will the talk on fruit trees begin?
        options: ['At 10:00 A.M.', 'At 11:00 A.M.', 'At 1:00 P.M.', 'At 2:00 P.M.']
        answer: D
        skill: graphic
        difficulty: medium
        evidence:
          - that talk will trade places with the one on indoor plants
        explanation:
          en: >-
            It will "trade places" with the talk on indoor plants, printed at 2:00 P.M. 10:00 A.M. was its original time. The 11:00 A.M. and 1:00 P.M. talks "go ahead as printed".
          vi: >-
            Buổi về cây ăn quả sẽ "trade places" (đổi chỗ) với buổi về cây trong nhà, vốn in lúc 2:00 chiều. 10:00 sáng là giờ cũ. Hai buổi 11:00 và 1:00 vẫn giữ nguyên như chương trình.
      - id: cp1-p4-09
        prompt: What are the listeners invited to do?
        options: [Reserve a seat for a talk, Pick up a revised program, Enter a prize drawing, Try out some garden tools]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - One lucky customer will win a set of garden tools.
        explanation:
          en: >-
            Listeners drop their receipts in a box, and "one lucky customer will win", so it is a prize drawing. The tools are the prize, not something to try out. The program has one change, but no new copy is offered, and nothing is said about reserving seats.
          vi: >-
            "One lucky customer will win" cho thấy bỏ hóa đơn vào thùng là để tham gia bốc thăm trúng thưởng ("prize drawing"). Bộ dụng cụ là phần thưởng, không phải đồ để dùng thử. Chương trình có một thay đổi nhưng cửa hàng không phát bản mới, và bài không nói đến việc giữ chỗ.
