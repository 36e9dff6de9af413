groups:
  - script:
      - man2: Good morning, and thanks for giving up your Saturday to help here at Kingfisher Park. Our goal is to get three hundred young trees into the ground along the river. They'll give us some welcome shade one day, but that's not why we're doing it. Every time the river floods, it carries away a little more of the bank, and the roots will hold that soil in place. Now, twice as many of you came as we expected, which is wonderful, but it means there aren't enough shovels to go around. So please find a partner. One of you can dig while the other fetches the trees.
    questions:
      - id: p4-13-01
        prompt: What will the listeners do today?
        options: [Clean up a river, Build a shelter, Collect firewood, Plant some trees]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [get three hundred young trees into the ground]
        explanation:
          en: >-
            To get trees "into the ground" is to plant them, not to gather wood. The river is only where they will work, and the shade will come from the trees, not a shelter.
          vi: >-
            Đưa cây non "into the ground" tức là trồng cây, không phải nhặt củi. Bờ sông chỉ là nơi làm việc chứ họ không dọn sông; bóng mát là nhờ cây chứ không phải dựng mái che.
      - id: p4-13-02
        prompt: What is the main purpose of the project?
        options: [To provide shade for visitors, To prevent erosion, To attract more wildlife, To earn a grant from a bank]
        answer: B
        skill: detail
        difficulty: hard
        evidence: ['it carries away a little more of the bank, and the roots will hold that soil in place']
        explanation:
          en: >-
            Roots that "hold that soil in place" stop the river from wearing the land away, which is erosion. He says that shade is "not why we're doing it". The "bank" is the river's edge, and wildlife is not mentioned.
          vi: >-
            Rễ cây "hold that soil in place" (giữ đất) để bờ sông khỏi xói lở (erosion). Về bóng mát, anh nói rõ "that's not why we're doing it". "Bank" ở đây là bờ sông chứ không phải ngân hàng; động vật hoang dã không được nhắc tới.
      - id: p4-13-03
        prompt: Why are the listeners asked to work in pairs?
        options: [There is a shortage of tools., Some of them lack experience., The ground is slippery., The loads are heavy.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [there aren't enough shovels to go around. So please find a partner.]
        explanation:
          en: >-
            There "aren't enough shovels to go around", so people must share. He says nothing about experience, slippery ground or the weight of the trees.
          vi: >-
            "There aren't enough shovels to go around" nghĩa là không đủ xẻng cho mọi người, nên phải dùng chung. Anh không nói gì về kinh nghiệm, đất trơn hay cây nặng.
  - script:
      - woman: Attention, exhibitors. The Lakeport Pet Products Trade Show has now ended, and you may begin taking down your booths. Please bring your vehicles to the loading area at the time shown in your exhibitor guide. There's one exception. The freight elevator that serves the balcony is being repaired, so exhibitors on that level should come one hour later than listed. If you have unopened pet food that you'd rather not ship home, leave it by the information desk, and we'll take it to an animal shelter. Finally, booth prices are going up next year, but anyone who reserves a space before leaving today will pay the current rate.
    graphic:
      kind: schedule
      title: Exhibitor Loading Times
      text: |
        | Area | Time |
        | Lobby | 4:00 P.M. |
        | Balcony | 5:00 P.M. |
        | East Hall | 6:00 P.M. |
        | West Hall | 7:00 P.M. |
    questions:
      - id: p4-13-04
        prompt: Who is the announcement for?
        options: [Elevator technicians, Animal shelter volunteers, Vendors at a trade fair, Shoppers at a pet store]
        answer: C
        skill: gist
        difficulty: easy
        evidence: ['Attention, exhibitors. The Lakeport Pet Products Trade Show has now ended']
        explanation:
          en: >-
            She addresses "exhibitors" who have booths at a trade show, not shoppers in a store. The elevator repair and the shelter are only things that she tells them about.
          vi: >-
            Thông báo gửi tới "exhibitors" (các đơn vị có gian hàng) ở hội chợ, không phải khách mua trong cửa hàng. Việc sửa thang máy và trạm cứu hộ động vật chỉ là thông tin được nhắc đến.
      - id: p4-13-05
        prompt: Look at the graphic. When should people with balcony booths go to the loading area?
        options: ['At 4:00 P.M.', 'At 5:00 P.M.', 'At 6:00 P.M.', 'At 7:00 P.M.']
        answer: C
        skill: graphic
        difficulty: medium
        evidence: ['The freight elevator that serves the balcony is being repaired, so exhibitors on that level should come one hour later than listed']
        explanation:
          en: >-
            The balcony is listed at 5:00, and "one hour later than listed" makes it 6:00. 4:00 would be an hour earlier, and 7:00 two hours later.
          vi: >-
            Bảng ghi khu balcony là 5:00, nhưng phải đến "one hour later than listed" (muộn hơn một tiếng), tức 6:00. 4:00 là sớm một tiếng, còn 7:00 là muộn tới hai tiếng.
      - id: p4-13-06
        prompt: How can the listeners save money?
        options: [By booking early, By sharing a vehicle, By choosing a smaller space, By shipping goods in bulk]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [anyone who reserves a space before leaving today will pay the current rate]
        explanation:
          en: >-
            Those who reserve "before leaving today" avoid next year's higher price. The size of the space is not discussed, and vehicles and shipping come up without any saving attached.
          vi: >-
            Ai đặt gian "before leaving today" (ngay hôm nay) sẽ không phải chịu giá mới của năm sau. Diện tích gian không được bàn tới; xe và việc gửi hàng có được nhắc nhưng không gắn với ưu đãi nào.
  - script:
      - woman2: Hi, Mr. Lawson. This is Kirsten at Longacre Farm. I'm calling about the harvesting machine that you took back to your shop last week. Your assistant left a message saying that the new belt is coming from overseas, and that you'll have everything fixed by the twentieth. I appreciate the update, but my grapes will be ripe on the twelfth. I noticed a used harvester for sale in your yard. I'm in no position to buy it, but I'd gladly pay by the day. I'll be out in the fields this afternoon, where there's no signal, so please call the farm office and talk to my brother.
    questions:
      - id: p4-13-07
        prompt: What kind of business is the speaker most likely calling?
        options: [A fruit market, A clothing importer, A telephone company, An equipment repair shop]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [the harvesting machine that you took back to your shop, you'll have everything fixed]
        explanation:
          en: >-
            The listener has her "harvesting machine" and is getting it "fixed". The belt from overseas is a machine part, not clothing. She is not selling her grapes, and the lack of a signal only explains whom to call.
          vi: >-
            Người nghe đang giữ "harvesting machine" (máy thu hoạch) của cô để sửa. "Belt" nhập từ nước ngoài là dây curoa chứ không phải thắt lưng. Cô không chào bán nho, còn chuyện mất sóng chỉ để giải thích nên gọi cho ai.
      - id: p4-13-08
        prompt: What does the speaker mean when she says, "my grapes will be ripe on the twelfth"?
        options: [She will soon be able to pay a bill., She cannot accept a long wait., She can deliver an order early., She needs to hire more pickers.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence: [you'll have everything fixed by the twentieth, but my grapes will be ripe on the twelfth]
        explanation:
          en: >-
            The machine will be fixed "by the twentieth", eight days after she needs it. She mentions no bill or order, and her solution is another machine, not more pickers.
          vi: >-
            Máy "by the twentieth" (ngày hai mươi) mới sửa xong mà ngày mười hai nho đã chín, nên cô không thể chờ lâu thế. Cô không nhắc hóa đơn hay đơn hàng nào, và cách cô tính là dùng máy khác chứ không thuê thêm người hái.
      - id: p4-13-09
        prompt: What does the speaker propose?
        options: [Buying a used model in installments, Paying extra for faster shipping, Putting her harvester up for sale, Renting a substitute machine]
        answer: D
        skill: inference
        difficulty: hard
        evidence: ["I'm in no position to buy it, but I'd gladly pay by the day"]
        explanation:
          en: >-
            To "pay by the day" for the used harvester is to rent it. She is "in no position to buy", so these are not installments. The harvester for sale is the listener's, and she does not ask to speed up the belt's shipping.
          vi: >-
            "Pay by the day" (trả tiền theo ngày) cho chiếc máy cũ tức là thuê. Cô "in no position to buy" (không có khả năng mua) nên đó không phải mua trả góp. Chiếc máy đang rao bán là của người nghe, và cô không đề nghị chuyển phụ tùng nhanh hơn.
