groups:
  - script:
      - man: Morning. I've got eight pallets of frozen fish for your warehouse. Which dock should I back up to?
      - woman2: Eight pallets? We weren't expecting those until tomorrow. Kyle, is there any room in the freezer?
      - man2: Not right now. But the order for Lockwood Markets goes out at ten, and that'll free up a whole row.
      - man: That's only forty minutes from now. The fish will be fine as long as I keep the truck's cooling unit running.
      - woman2: Thanks for understanding. There's coffee in the drivers' lounge.
      - man2: Just put on one of these orange vests before you cross the yard. The forklift operators need to be able to see you.
    questions:
      - id: p3-16-01
        prompt: Why is the woman surprised?
        options: [An order is incomplete., A shipment has come early., A freezer has stopped working., A driver is at the wrong dock.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [We weren't expecting those until tomorrow]
        explanation:
          en: >-
            "We weren't expecting those until tomorrow" shows that the fish is a day early. She repeats "eight pallets" but does not say that any are missing. The freezer is full, not broken, and the driver has not chosen a dock yet.
          vi: >-
            "We weren't expecting those until tomorrow" (tưởng mai hàng mới tới) cho thấy lô hàng đến sớm. Cô nhắc lại "eight pallets" nhưng không nói là thiếu. Kho đông đang đầy chứ không hỏng, và tài xế còn chưa lùi xe vào cửa nào.
      - id: p3-16-02
        prompt: What will happen at ten o'clock?
        options: [A market will open for business., A cooling unit will be shut off., Some free samples will be sent out., Some storage space will become available.]
        answer: D
        skill: detail
        difficulty: hard
        evidence: ["the order for Lockwood Markets goes out at ten, and that'll free up a whole row"]
        explanation:
          en: >-
            An order leaves at ten, which will "free up a whole row" of the freezer. "Free up" has nothing to do with free samples. The market is a customer whose hours are not given, and the driver will keep the cooling unit running.
          vi: >-
            Mười giờ có đơn hàng xuất đi, nhờ đó "free up a whole row" (trống ra cả một dãy) trong kho đông. "Free up" không liên quan đến hàng mẫu miễn phí. Siêu thị chỉ là khách hàng, bài không nêu giờ mở cửa; còn máy lạnh của xe vẫn được để chạy.
      - id: p3-16-03
        prompt: What is the driver told to do?
        options: [Wear safety clothing, Move a forklift, Sign a delivery form, Park across the yard]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [put on one of these orange vests]
        explanation:
          en: >-
            He must "put on one of these orange vests" so that he can be seen. Other people operate the forklifts, he crosses the yard on foot to reach the lounge, and no form is mentioned.
          vi: >-
            Tài xế phải "put on one of these orange vests" (mặc áo bảo hộ màu cam) để người khác dễ thấy. Xe nâng do người khác lái; anh đi bộ qua sân để tới phòng chờ chứ không đỗ xe bên đó; giấy tờ không được nhắc tới.
  - script:
      - woman: Hi, Mr. Lombardi. You made the uniforms for our orchestra a few years ago. Now I need a jacket of my own. I've just been named conductor.
      - man2: Congratulations! Here are the black fabrics I have in stock. Velvet looks wonderful on stage.
      - woman: It does, but it's far too warm under the lights. How about linen?
      - man2: It's cool, but it would be covered in wrinkles by intermission. This silk blend is just as light, and it stays smooth.
      - woman: Then that's the one. Just make sure I can raise my arms easily.
      - man2: I'll allow extra room in the shoulders. Step over to the mirror, and I'll get my measuring tape.
    graphic:
      kind: list
      title: Lombardi Custom Jackets
      text: |
        | Fabric | Price |
        | Linen | $290 |
        | Wool | $340 |
        | Silk blend | $410 |
        | Velvet | $460 |
    questions:
      - id: p3-16-04
        prompt: What field does the woman work in?
        options: [Rail transport, Stage lighting, Music, Textiles]
        answer: C
        skill: inference
        difficulty: medium
        evidence: [You made the uniforms for our orchestra, I've just been named conductor]
        explanation:
          en: >-
            She speaks of "our orchestra", so she is a conductor of music, not on a train. She stands under the stage lights rather than operating them, and fabrics are the man's trade.
          vi: >-
            Cô nói "our orchestra" (dàn nhạc của chúng tôi), nên "conductor" là nhạc trưởng chứ không phải nhân viên soát vé tàu. Cô đứng dưới ánh đèn sân khấu chứ không phụ trách ánh sáng, còn vải vóc là nghề của người đàn ông.
      - id: p3-16-05
        prompt: Look at the graphic. What is the price of the jacket that the woman chooses?
        options: [$290, $340, $410, $460]
        answer: C
        skill: graphic
        difficulty: medium
        evidence: ['This silk blend is just as light, and it stays smooth', Then that's the one]
        explanation:
          en: >-
            She says "that's the one" about the silk blend, which costs $410. Velvet ($460) is too warm, linen ($290) wrinkles, and wool ($340) is not discussed.
          vi: >-
            Cô chốt "that's the one" khi nghe về vải pha lụa (silk blend), giá $410. Nhung ($460) quá nóng, vải lanh ($290) dễ nhăn, còn len ($340) không được bàn tới.
      - id: p3-16-06
        prompt: What will the man do next?
        options: [Iron a uniform, Take some measurements, Order more fabric, Hang up a mirror]
        answer: B
        skill: inference
        difficulty: easy
        evidence: ["Step over to the mirror, and I'll get my measuring tape"]
        explanation:
          en: >-
            He is getting his "measuring tape" to measure her. The mirror is where she should stand, the fabric is in stock, and the uniforms were made years ago.
          vi: >-
            Ông đi lấy "measuring tape" (thước dây), tức là sắp lấy số đo. Gương là chỗ cô cần đứng chứ không phải thứ cần treo; vải có sẵn; còn đồng phục đã may từ mấy năm trước.
  - script:
      - man: Kim, we've run out of catalogs, and it's only the first morning of the trade show. Everyone wants to know about our solar garden lamps.
      - woman: Already? That's a good sign.
      - man: I could ask the office to ship another few boxes. They'd be here by Friday.
      - woman: The show ends on Thursday.
      - man: Right. Then how about that copy shop in the lobby?
      - woman: At four dollars a copy? No, let's scan people's badges and e-mail them the catalog instead. Actually, that's better for us. With paper, we never find out who took one, but this way our sales team can follow up next week.
    questions:
      - id: p3-16-07
        prompt: What problem does the man mention?
        options: [No catalogs are left., Some lamps do not work., Few people are visiting., His badge is missing.]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [we've run out of catalogs]
        explanation:
          en: >-
            "We've run out of catalogs" means that none are left. The lamps are popular, not faulty, so there are plenty of visitors, and the badges mentioned are the visitors'.
          vi: >-
            "Run out of catalogs" nghĩa là đã hết catalog. Đèn đang được quan tâm chứ không hỏng, khách ghé rất đông, còn thẻ đeo được nhắc tới là của khách tham quan.
      - id: p3-16-08
        prompt: Why does the woman say, "The show ends on Thursday"?
        options: [To remind the man to pack, To express relief, To propose a meeting date, To reject a suggestion]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence: [They'd be here by Friday, The show ends on Thursday.]
        explanation:
          en: >-
            Boxes that come "by Friday" would miss the show, so she is turning down his idea, and he offers another. She is not talking about packing or a meeting, and she is pleased with the show rather than glad that it will end.
          vi: >-
            Hàng "by Friday" mới tới thì hội chợ đã tan, nên cô đang bác đề xuất của anh, và anh liền nêu cách khác. Cô không nhắc chuyện dọn đồ hay hẹn họp, và cũng không hề mong hội chợ mau kết thúc.
      - id: p3-16-09
        prompt: According to the woman, what is an advantage of her plan?
        options: [It will shorten lines in the lobby., It will identify potential customers., It will make a catalog easier to update., It will give the sales team a week off.]
        answer: B
        skill: inference
        difficulty: hard
        evidence: ['With paper, we never find out who took one, but this way our sales team can follow up next week']
        explanation:
          en: >-
            With paper they "never find out who took one", but scanning badges tells them who is interested. The sales team will spend next week following up, not resting. The lobby is only where the copy shop is, and she says nothing about updating the catalog.
          vi: >-
            Phát bản giấy thì "never find out who took one" (không biết ai đã lấy), còn quét thẻ thì biết được ai là khách tiềm năng. Tuần sau đội bán hàng sẽ liên hệ lại với khách chứ không được nghỉ. Sảnh chỉ là nơi có tiệm photocopy, và cô không nói đến việc cập nhật catalog.
