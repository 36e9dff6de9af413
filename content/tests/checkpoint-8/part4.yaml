groups:
  - script:
      - woman: Found a new home? Let Sureway get you there. Our crews will carry, load, and deliver everything you own, whether you're going across town or across the country. And with us, you'll never have to hunt for cardboard boxes or throw them away afterward. A week before the big day, we drop off strong plastic crates, and once you've unpacked, we take them back for the next family. No one else in the area does that. Weekends fill up fast, so if you can be flexible, choose a Tuesday or Wednesday, and we'll take fifteen percent off your bill. Call Sureway today.
    questions:
      - id: cp8-p4-01
        prompt: What kind of business is being advertised?
        options: [A real estate agency, A moving company, A recycling center, A plastics manufacturer]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - Our crews will carry, load, and deliver everything you own
        explanation:
          en: >-
            Crews that "carry, load, and deliver everything you own" are movers. The listeners have already found a home, so they need no real estate agency. The firm lends plastic crates; it does not make them or recycle waste.
          vi: >-
            "Carry, load, and deliver everything you own" (khuân, chất lên xe và chở toàn bộ đồ đạc) là việc của công ty chuyển nhà. Người nghe đã tìm được nhà nên không cần môi giới. Công ty chỉ cho mượn thùng nhựa chứ không sản xuất nhựa hay tái chế rác.
      - id: cp8-p4-02
        prompt: According to the speaker, how does the business differ from its competitors?
        options: [It operates across the country., It unpacks for its customers., It is owned by a local family., It lends out reusable containers.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - we drop off strong plastic crates, and once you've unpacked, we take them back for the next family. No one else in the area does that.
        explanation:
          en: >-
            "No one else in the area does that" refers to dropping off crates and taking them back to use again. Long-distance moves are offered but not called unique. Customers do their own unpacking, and "the next family" means the next customer.
          vi: >-
            "No one else in the area does that" nói về việc giao thùng nhựa cho khách rồi thu về dùng tiếp. Công ty có nhận chuyển đi xa nhưng không nói đó là điểm riêng. Khách tự dỡ đồ, còn "the next family" là khách tiếp theo chứ không phải gia đình chủ.
      - id: cp8-p4-03
        prompt: How can the listeners get a discount?
        options: [By picking a midweek date, By booking a week in advance, By supplying their own boxes, By paying their bill today]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - choose a Tuesday or Wednesday, and we'll take fifteen percent off your bill
        explanation:
          en: >-
            The discount is for "a Tuesday or Wednesday", in the middle of the week. A week ahead is when the crates arrive. Customers need no boxes, and "today" is when to call, not to pay.
          vi: >-
            Khách được giảm giá khi chọn "a Tuesday or Wednesday", tức ngày giữa tuần. Trước một tuần là lúc công ty giao thùng. Khách không cần tự lo thùng, và "today" là lời mời gọi điện chứ không phải hạn thanh toán.
  - script:
      - man2: Let's talk about yesterday's test of our new adventure game. Twelve volunteers played it, and only three got out of the first room without help. Now, I've heard some of you say that we just happened to pick beginners. Well, half of them design puzzles for a living. I watched the videos, and the trouble is that the key is the same color as the wall. Someone suggested putting a hint on the screen, but all our text has already come back from the translators, and I don't want to go through that again in nine languages. Instead, I'd like the art team to make the key glow.
    questions:
      - id: cp8-p4-04
        prompt: What happened yesterday?
        options: [A room was repainted., A key went missing., A product was tried out., A video was posted online.]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - yesterday's test of our new adventure game. Twelve volunteers played it
        explanation:
          en: >-
            In "yesterday's test", volunteers tried out a new game. The room and the key exist only inside the game, and the speaker watched the videos but did not say that they were posted.
          vi: >-
            "Yesterday's test" là buổi các tình nguyện viên chơi thử game mới. Căn phòng và chiếc chìa khóa chỉ có trong game, còn các đoạn video là để người nói xem lại chứ không đăng lên mạng.
      - id: cp8-p4-05
        prompt: Why does the speaker say, "half of them design puzzles for a living"?
        options: [To recommend some job candidates, To reject an explanation, To praise the art team, To show why a task was done so quickly]
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - I've heard some of you say that we just happened to pick beginners
        explanation:
          en: >-
            Some colleagues blame the poor result on "beginners", and he answers that many of the players were experts. "Them" means the volunteers, not the art team, and he does not propose hiring them. Most got stuck, so nothing was done quickly.
          vi: >-
            Vài đồng nghiệp cho rằng kết quả kém là vì chọn phải "beginners" (người mới chơi), nên ông ấy bác lại: một nửa trong số đó là dân thiết kế câu đố chuyên nghiệp. "Them" là các tình nguyện viên chứ không phải nhóm mỹ thuật, và ông không định tuyển họ. Đa số bị kẹt nên không có chuyện làm xong nhanh.
      - id: cp8-p4-06
        prompt: Why is the speaker against adding a hint?
        options: [It would make the game too easy., It would cover too much of the screen., It would be the same color as a wall., It would require more translation.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - all our text has already come back from the translators, and I don't want to go through that again in nine languages
        explanation:
          en: >-
            A hint is new text, and he does not want to "go through that again in nine languages". It is the key that matches the wall. He does not worry about screen space or about the game becoming too easy.
          vi: >-
            Thêm gợi ý là thêm chữ, mà ông ấy không muốn "go through that again in nine languages" (lại phải đem dịch ra chín thứ tiếng). Thứ trùng màu tường là chiếc chìa khóa. Ông không lo gợi ý che màn hình hay làm game quá dễ.
  - script:
      - woman2: Welcome to your first day in the purchasing department at Sampan Tea. Before you can buy for us, you need to learn how we judge quality. Whenever a shipment reaches the port, we taste it beside the sample that the grower originally sent, to be sure we got what we paid for. So let's practice. The card in front of you lists today's four teas. Normally, we'd go from the lightest to the darkest, but I've just poured the water on all of them at once, so we'll begin with whichever is ready soonest. And please keep your opinions to yourselves until the end, so you don't influence one another.
    graphic:
      kind: list
      title: Tasting Card
      text: |
        | Tea | Brewing time |
        | White | 5 minutes |
        | Green | 2 minutes |
        | Oolong | 3 minutes |
        | Black | 4 minutes |
    questions:
      - id: cp8-p4-07
        prompt: According to the speaker, why does the company taste each shipment?
        options: [To confirm that it matches a sample, To decide what price to charge, To meet the rules of a port, To write a description for customers]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - we taste it beside the sample that the grower originally sent, to be sure we got what we paid for
        explanation:
          en: >-
            They taste it "beside the sample that the grower originally sent" to check that the two are the same. "What we paid for" is about quality, not setting a price. The port is only where shipments arrive, and no descriptions are mentioned.
          vi: >-
            Họ nếm lô hàng "beside the sample that the grower originally sent", tức đối chiếu với mẫu ban đầu của nhà vườn. "What we paid for" nói về việc nhận đúng hàng chứ không phải định giá bán. Cảng chỉ là nơi hàng về, và bài không nhắc việc viết mô tả sản phẩm.
      - id: cp8-p4-08
        prompt: Look at the graphic. Which tea will the listeners taste first?
        options: [White, Green, Oolong, Black]
        answer: B
        skill: graphic
        difficulty: hard
        evidence:
          - we'll begin with whichever is ready soonest
        explanation:
          en: >-
            All four began brewing together, so the one "ready soonest" is the green tea, at two minutes. White, the lightest, would come first only in the normal order. Oolong and black need three and four minutes.
          vi: >-
            Cả bốn loại được châm nước cùng lúc, nên loại "ready soonest" (ngấm sớm nhất) là trà xanh, chỉ cần hai phút. Trà trắng nhạt màu nhất nhưng chỉ đứng đầu theo thứ tự thường lệ. Ô long cần ba phút, còn trà đen cần bốn phút.
      - id: cp8-p4-09
        prompt: What does the speaker ask the listeners to do?
        options: [Drink water between teas, Work with a partner, Save their comments for later, Hand in their cards at the end]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - please keep your opinions to yourselves until the end
        explanation:
          en: >-
            "Keep your opinions to yourselves until the end" means saving comments for later. They should not influence one another, so they are not working in pairs. The water is for brewing, and she does not ask for the cards back.
          vi: >-
            "Keep your opinions to yourselves until the end" nghĩa là để đến cuối buổi mới nêu nhận xét. Họ không được gây ảnh hưởng lẫn nhau nên không làm theo cặp. Nước là để pha trà, và bà ấy không yêu cầu nộp lại thẻ.
