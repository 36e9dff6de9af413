groups:
  - script:
      - man: Hi, this is Kenji, the chef at Lantern Bistro. I'd like to order ten crates of apples from your farm. They're for the pies on our fall menu.
      - woman: Most restaurants ask for Liberty Red, but it turns soft in the oven. For baking, I'd go with Kenley Gold.
      - man: I'll take your advice. Can you bring them on Wednesday, as usual?
      - woman: Of course. Oh, and we're running low on wooden crates. If you still have the empty ones from your summer orders, could you hand them to our driver?
      - man: Sure. They're stacked behind the kitchen.
    graphic:
      kind: list
      title: Larchwood Farm Apples
      text: |
        | Variety | Price per crate |
        | Kenley Gold | $28 |
        | Lakeside Crisp | $31 |
        | Liberty Red | $34 |
        | King's Blush | $39 |
    questions:
      - id: p3-13-01
        prompt: What will the man use the apples for?
        options: [Pressing juice, Making desserts, Decorating tables, Filling gift baskets]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [They're for the pies on our fall menu]
        explanation:
          en: >-
            The apples are "for the pies", which are desserts. He says nothing about juice, table decorations or gifts.
          vi: >-
            Táo dùng "for the pies" (để làm bánh táo), tức món tráng miệng. Anh không nói gì đến ép nước, trang trí bàn hay làm giỏ quà.
      - id: p3-13-02
        prompt: Look at the graphic. How much will the man pay per crate?
        options: [$28, $31, $34, $39]
        answer: A
        skill: graphic
        difficulty: medium
        evidence: ["For baking, I'd go with Kenley Gold", I'll take your advice]
        explanation:
          en: >-
            She recommends Kenley Gold, and he says "I'll take your advice", so he pays $28. Liberty Red, at $34, turns soft in the oven. The varieties at $31 and $39 are never discussed.
          vi: >-
            Cô ấy khuyên dùng Kenley Gold và anh đáp "I'll take your advice" (tôi nghe theo chị), nên giá là $28. Liberty Red giá $34 bị nhũn khi nướng. Hai giống giá $31 và $39 không được nhắc tới.
      - id: p3-13-03
        prompt: What does the woman ask the man to do?
        options: [Pay for his summer orders, Choose another delivery day, Give a driver directions, Return some containers]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ["If you still have the empty ones from your summer orders, could you hand them to our driver?"]
        explanation:
          en: >-
            She wants "the empty ones", her wooden crates, handed back. The driver is to get crates, not directions. She asks for no payment for the summer orders, and she agrees to Wednesday.
          vi: >-
            Cô ấy xin lại "the empty ones", tức các thùng gỗ rỗng (containers). Thứ cần đưa tài xế là thùng chứ không phải lời chỉ đường. Cô không đòi tiền các đơn mùa hè, và đã đồng ý giao vào thứ Tư.
  - script:
      - woman2: I've finished editing our podcast interview with the airline founder, Liam. I've cut everything I can, and it's still ninety minutes long. Her stories are just so good.
      - man2: Well, most people listen to us on the way to work.
      - woman2: I know. So what if we put out half this Monday and the rest the Monday after?
      - man2: That would solve another problem, too. Our next guest has lost his voice, and I had nothing to fill that week.
      - woman2: Great. Then I'll just need a few sentences from you to open the second half. The studio's free now.
      - man2: Let me grab some water, and I'll meet you at the microphone.
    questions:
      - id: p3-13-04
        prompt: What does the man imply when he says, "most people listen to us on the way to work"?
        options: [A show should come out earlier in the day., Listeners are interested in travel., An episode is too long for the audience., A recording needs to be louder.]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence: [it's still ninety minutes long, what if we put out half this Monday and the rest the Monday after]
        explanation:
          en: >-
            He is answering "it's still ninety minutes long": a trip to work is shorter than that, which is why she offers to split it. Neither speaker raises the hour of release or the volume, and the airline is the guest's business, not a point about listeners' interests.
          vi: >-
            Anh đáp lại câu "it's still ninety minutes long": quãng đường đi làm không lâu đến thế, nên tập này quá dài, và vì vậy cô đề nghị chia đôi. Không ai bàn về giờ phát hành hay âm lượng; hãng hàng không là doanh nghiệp của khách mời, không nói lên sở thích của thính giả.
      - id: p3-13-05
        prompt: What does the man say about the next guest?
        options: [He has missed a flight., He is unable to speak., He has lost his notes., He wants a longer interview.]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [Our next guest has lost his voice]
        explanation:
          en: >-
            The guest "has lost his voice", so he cannot speak. He has not lost any notes. The airline and the long interview both belong to the earlier guest.
          vi: >-
            Khách mời "has lost his voice" (bị mất tiếng), tức không nói được, chứ không phải mất ghi chú. Chuyện hàng không và cuộc phỏng vấn dài đều thuộc về vị khách trước.
      - id: p3-13-06
        prompt: What is the man about to do?
        options: [Repair a microphone, Shorten some stories, Meet with a guest, Record an introduction]
        answer: D
        skill: inference
        difficulty: hard
        evidence: [I'll just need a few sentences from you to open the second half, I'll meet you at the microphone]
        explanation:
          en: >-
            A few sentences "to open the second half", spoken at the microphone, are a recorded introduction. The microphone is not broken, the cutting has been done, and the person he will meet is his colleague, not a guest.
          vi: >-
            Cô cần anh nói vài câu "to open the second half" (mở đầu phần hai) và anh hẹn gặp ở chỗ micro, tức là sắp thu lời dẫn. Micro không hỏng, việc cắt gọt đã xong, và người anh gặp là đồng nghiệp chứ không phải khách mời.
  - script:
      - man2: Ms. Lowell, I've been tracking how far our workers walk to collect orders in the warehouse. It's almost eleven miles a shift.
      - woman: That much? No wonder orders go out late. Do we need electric carts?
      - man2: I don't think we need to buy anything. Right now, goods are shelved alphabetically by brand, so some of our best sellers are at the far end of the building. I'd put those right beside the packing stations.
      - woman: That makes sense, but I don't want anything moved until the holiday rush is over. Draw up a floor plan, and we'll try it in January.
    questions:
      - id: p3-13-07
        prompt: What has the man been measuring?
        options: [The distance employees walk, The weight of outgoing orders, The use of electricity, The height of some shelves]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [I've been tracking how far our workers walk]
        explanation:
          en: >-
            He has tracked "how far our workers walk". Orders and shelving come up, but not their weight or height, and "electric" only describes the carts that she asks about.
          vi: >-
            Anh theo dõi "how far our workers walk" (công nhân phải đi bộ bao xa). Bài có nhắc đơn hàng và kệ nhưng không nói đến cân nặng hay chiều cao; "electric" chỉ loại xe mà cô ấy hỏi, không phải lượng điện tiêu thụ.
      - id: p3-13-08
        prompt: What does the man propose?
        options: [Purchasing some carts, Relocating popular items, Sorting goods by brand name, Adding packing stations]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [some of our best sellers are at the far end of the building. I'd put those right beside the packing stations.]
        explanation:
          en: >-
            He would put the "best sellers" beside the packing stations. He sees no need to buy carts, sorting by brand is the current system, and he asks for no more stations.
          vi: >-
            Anh muốn chuyển "best sellers" (hàng bán chạy) về sát khu đóng gói. Anh cho rằng không cần mua xe; xếp theo nhãn hiệu là cách đang làm; và anh không đề nghị thêm bàn đóng gói.
      - id: p3-13-09
        prompt: Why does the woman want to wait?
        options: [She is about to go on vacation., This year's budget has been spent., She wants to avoid a busy period., The company is changing buildings.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [I don't want anything moved until the holiday rush is over]
        explanation:
          en: >-
            The "holiday rush" is the warehouse's busy season, not her own vacation. The budget never comes up, and it is the goods that would move, not the company.
          vi: >-
            "Holiday rush" là đợt cao điểm mùa lễ của kho, không phải kỳ nghỉ của cô ấy. Ngân sách không được nhắc tới, và thứ được di chuyển là hàng hóa chứ không phải công ty chuyển trụ sở.
