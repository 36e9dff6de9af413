groups:
  - script:
      - man: Ms. Lang, I've just walked the stadium field. The stage from Saturday's concert has killed the grass at the north end.
      - woman2: Oh, no. The soccer season opens in twelve days. Can you plant new seed?
      - man: It wouldn't be strong enough to play on for two months. We'll have to buy rolls of grown grass, and that'll be about nine thousand dollars.
      - woman2: Go ahead. Our rental agreement says that the concert promoter pays for any damage. But before you dig anything up, take plenty of pictures. I'll need to attach them to the bill.
    questions:
      - id: p3-18-01
        prompt: What does the man tell the woman about?
        options: [A canceled concert, Damage to a playing field, A delay in building a stage, An injury to a soccer player]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [The stage from Saturday's concert has killed the grass at the north end]
        explanation:
          en: >-
            The stage "has killed the grass" on the field. The concert did take place, so it was not canceled and its stage was built, and no player is hurt.
          vi: >-
            Sân khấu "has killed the grass" (làm chết cỏ), tức mặt sân bị hư hại. Buổi hòa nhạc đã diễn ra nên không có chuyện hủy hay chậm dựng sân khấu; cũng không cầu thủ nào bị thương.
      - id: p3-18-02
        prompt: Why does the woman readily approve a purchase?
        options: [It is cheaper than planting seed., A concert earned more than expected., Another party must cover the cost., A supplier is running a promotion.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [Our rental agreement says that the concert promoter pays for any damage]
        explanation:
          en: >-
            "The concert promoter pays for any damage", so the stadium will get the money back. Seed is ruled out for being slow, not expensive. A "promoter" organizes concerts and has nothing to do with a sales promotion, and the concert's earnings are not mentioned.
          vi: >-
            "The concert promoter pays for any damage": đơn vị tổ chức hòa nhạc phải đền, tức bên khác (another party) chịu chi phí. Gieo hạt bị loại vì lâu chứ không phải vì đắt. "Promoter" không liên quan đến "promotion" (khuyến mãi), còn doanh thu buổi diễn không được nhắc tới.
      - id: p3-18-03
        prompt: What does the woman tell the man to do first?
        options: [Photograph an area, Dig up some grass, Review an agreement, Prepare a bill]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ['before you dig anything up, take plenty of pictures']
        explanation:
          en: >-
            He should "take plenty of pictures" before any digging. She already knows what the agreement says, and she will handle the bill herself.
          vi: >-
            Anh phải "take plenty of pictures" (chụp thật nhiều ảnh) rồi mới được đào cỏ. Nội dung hợp đồng cô đã nắm rõ, và hóa đơn do cô tự lo.
  - script:
      - woman: Thanks for showing me around your goat farm. The cheese is delicious, and I'd love to sell it in all six of my grocery stores.
      - man2: We're glad to hear that. Karina, could we make enough?
      - woman2: Not for six stores, at least not yet. We're buying thirty more goats in the spring, but until then we could supply two.
      - woman: Two is fine for a start. One thing, though. You sell it in these big wheels, and most of my shoppers only want enough for a meal or two.
      - man2: That's no trouble. We can cut and wrap it here.
    questions:
      - id: p3-18-04
        prompt: What product are the speakers discussing?
        options: [Wool, Animal feed, Tractor wheels, Cheese]
        answer: D
        skill: gist
        difficulty: easy
        evidence: ["The cheese is delicious, and I'd love to sell it"]
        explanation:
          en: >-
            The visitor says "the cheese is delicious" and wants to sell it. The "wheels" are round cheeses, not tractor parts, and neither wool nor feed comes up.
          vi: >-
            Vị khách khen "the cheese is delicious" và muốn nhập phô mai về bán. "Wheels" ở đây là những bánh phô mai tròn, không phải bánh máy kéo; len và thức ăn gia súc không được nhắc tới.
      - id: p3-18-05
        prompt: According to Karina, what will happen in the spring?
        options: [Two stores will open., Prices will go up., The farm will get more animals., Farm tours will begin.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [We're buying thirty more goats in the spring]
        explanation:
          en: >-
            They are "buying thirty more goats". The two stores are existing ones that the farm can supply now, today's tour was for one visitor, and prices are not discussed.
          vi: >-
            Karina nói "We're buying thirty more goats" (mua thêm ba mươi con dê). Hai cửa hàng là số nơi họ cung cấp được lúc này chứ không phải sắp khai trương; buổi tham quan hôm nay chỉ dành cho vị khách; giá cả không được bàn tới.
      - id: p3-18-06
        prompt: What does the man agree to do?
        options: [Cut his delivery charge, Provide smaller portions, Prepare meals for shoppers, Supply six stores right away]
        answer: B
        skill: inference
        difficulty: medium
        evidence: [most of my shoppers only want enough for a meal or two, We can cut and wrap it here]
        explanation:
          en: >-
            The wheels are too big for shoppers, so he will "cut and wrap" the cheese in smaller pieces. He is not cutting a charge, "a meal or two" only describes an amount, and the farm can supply just two stores for now.
          vi: >-
            Bánh phô mai quá to với người mua lẻ, nên anh nhận "cut and wrap" (cắt và gói) thành phần nhỏ. Thứ được cắt không phải là phí giao hàng; "a meal or two" chỉ nói về lượng dùng; và hiện trang trại mới đủ hàng cho hai cửa hàng.
  - script:
      - man2: Lorna, the director wants a different typewriter for the newsroom scene. Ours is electric, and the film is set in nineteen twenty-five.
      - woman: Oh, I should have caught that. When do we shoot it?
      - man2: The day after tomorrow. I've tried both of the prop rental companies in town, and neither has anything that old.
      - woman: You know, my uncle collects antique office machines.
      - man2: Really? Do you think he'd mind?
      - woman: Not if it's protected. He'll want something in writing to show that we'd pay if it were dropped or stolen.
      - man2: Our policy covers anything we borrow. I'll print the certificate for you now.
    questions:
      - id: p3-18-07
        prompt: What is wrong with a typewriter?
        options: [It is too modern., It has been dropped., It makes too much noise., It has no power cord.]
        answer: A
        skill: inference
        difficulty: medium
        evidence: ['Ours is electric, and the film is set in nineteen twenty-five', neither has anything that old]
        explanation:
          en: >-
            It is "electric" while the story is set in 1925, and he is looking for an older one. Dropping is only a risk for the borrowed machine, and neither noise nor a cord is mentioned.
          vi: >-
            Máy đánh chữ là loại "electric" (chạy điện) trong khi phim lấy bối cảnh năm 1925, tức quá hiện đại. Chuyện làm rơi chỉ là rủi ro giả định với chiếc máy sắp mượn; tiếng ồn và dây điện không được nhắc tới.
      - id: p3-18-08
        prompt: Why does the woman say, "my uncle collects antique office machines"?
        options: [To explain how she noticed a mistake, To recommend someone for a repair, To question the director's opinion, To propose a source for an item]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence: [neither has anything that old, "Do you think he'd mind?"]
        explanation:
          en: >-
            The rental companies have nothing "that old", so she is hinting that they could borrow from her uncle. She admits that she missed the mistake, so she agrees with the director, and nothing needs repairing.
          vi: >-
            Các hãng cho thuê đạo cụ không có máy nào "that old" (cổ đến thế), nên cô gợi ý mượn của chú mình. Cô thừa nhận đã không phát hiện lỗi, tức là đồng ý với đạo diễn; và không có gì cần sửa chữa.
      - id: p3-18-09
        prompt: What will the man give the woman?
        options: [A shooting schedule, A gift certificate, Proof of insurance, A rental receipt]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [we'd pay if it were dropped or stolen, Our policy covers anything we borrow. I'll print the certificate for you now.]
        explanation:
          en: >-
            A "policy" that "covers" damage and theft is insurance, so the certificate is proof of it, not a gift. Nothing has been rented, and he simply tells her the shooting date.
          vi: >-
            "Policy" ở đây là hợp đồng bảo hiểm, vì nó "covers" (chi trả) khi đồ bị rơi vỡ hay mất cắp. Do đó "certificate" là giấy chứng nhận bảo hiểm chứ không phải phiếu quà tặng. Họ chưa thuê được gì nên không có biên lai, còn ngày quay anh chỉ nói miệng.
