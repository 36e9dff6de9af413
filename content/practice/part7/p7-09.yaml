groups:
  - passages:
      - kind: instructions
        title: 'Mossbank Veterinary Clinic: Home Care'
        fields:
          Patient: Nutmeg (cat, age 6)
          Owner: Manuel Nieves
          Treatment: Teeth cleaning, one tooth removed
        text: |
          Nutmeg may be sleepy this evening, which is normal. Keep her indoors until tomorrow. For one week, serve only canned food, or soak her usual dry food in warm water first. Give one tablet each morning until the pack is empty.

          There is no need to bring her back, since the stitches will dissolve by themselves. However, if she refuses meals for more than a day, call us at 555-0142.
    questions:
      - id: p7-09-01
        prompt: What is Mr. Nieves instructed to do for seven days?
        options: [Give his cat soft meals, Keep his cat inside, Brush his cat's teeth, Dissolve tablets in water]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ['For one week, serve only canned food, or soak her usual dry food in warm water first']
        explanation:
          en: >-
            "For one week" he must serve canned or soaked food, both of which are soft. The cat stays indoors only "until tomorrow". The clinic cleaned her teeth, and it is the stitches that dissolve, not the tablets.
          vi: >-
            "For one week" (trong một tuần), ông chỉ được cho mèo ăn đồ hộp hoặc hạt đã ngâm nước, đều là thức ăn mềm. Mèo chỉ cần ở trong nhà đến ngày mai. Việc làm sạch răng do phòng khám thực hiện, còn thứ tự tiêu (dissolve) là chỉ khâu chứ không phải thuốc.
      - id: p7-09-02
        prompt: Why is a follow-up visit unnecessary?
        options: [No teeth had to be taken out., The cat has finished her medicine., No stitches need to be removed., The clinic will call Mr. Nieves instead.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: ['There is no need to bring her back, since the stitches will dissolve by themselves']
        explanation:
          en: >-
            The stitches "will dissolve by themselves", so nobody has to remove them. One tooth was taken out, and the cat still has tablets to take. The clinic does not promise to call; it is Mr. Nieves who should phone if she stops eating.
          vi: >-
            Chỉ khâu "will dissolve by themselves" (sẽ tự tiêu) nên không cần quay lại cắt chỉ. Mèo đã bị nhổ một chiếc răng và vẫn còn phải uống thuốc. Phòng khám không hẹn gọi lại; chính ông Nieves mới là người cần gọi nếu mèo bỏ ăn.
  - passages:
      - kind: chat
        messages:
          - { from: Noelle Marsh, time: 9:41 A.M., text: "Nesbitt Insurance just called about tonight's retirement dinner. They now expect 95 guests, not 80." }
          - { from: Malik Nasser, time: 9:43 A.M., text: "I have plenty of vegetables and dessert, but I ordered exactly 80 portions of salmon, and the fish supplier has already made today's delivery." }
          - { from: Noelle Marsh, time: 9:44 A.M., text: Could we offer a second main dish? }
          - { from: Malik Nasser, time: 9:46 A.M., text: "There's the chicken for tomorrow's library lunch. I could use that and get more in the morning." }
          - { from: Noelle Marsh, time: 9:47 A.M., text: "Good. Don't start on it until I've run it by the client. Minh, will we need another server?" }
          - { from: Minh Ngo, time: 9:50 A.M., text: "Yes, one more. Magda has been asking for extra hours." }
          - { from: Noelle Marsh, time: 9:51 A.M., text: "Then that's settled. And can you still get all the tables and dishes over there in one trip?" }
          - { from: Minh Ngo, time: 9:53 A.M., text: The van was full at 80. }
          - { from: Noelle Marsh, time: 9:54 A.M., text: "I see. Start loading at two instead of three, then. I'll phone Nesbitt now." }
    questions:
      - id: p7-09-03
        prompt: Why did Ms. Marsh start the discussion?
        options: [A delivery has not arrived., A colleague is retiring., A dinner has been postponed., An event has grown in size.]
        answer: D
        skill: gist
        difficulty: easy
        evidence: ['They now expect 95 guests, not 80']
        explanation:
          en: >-
            The client expects "95 guests, not 80", so the event is larger. The fish has already been delivered. The retirement is at the client's company, and the dinner is still tonight.
          vi: >-
            Khách hàng báo sẽ có "95 guests, not 80", tức là tiệc đông hơn dự kiến. Cá đã được giao rồi. Người nghỉ hưu thuộc công ty khách hàng chứ không phải đồng nghiệp của cô, và bữa tiệc vẫn diễn ra tối nay.
      - id: p7-09-04
        prompt: What does Mr. Nasser propose?
        options: [Serving smaller portions of fish, Using food meant for another job, Calling a different fish supplier, Moving a lunch to a later date]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [There's the chicken for tomorrow's library lunch. I could use that]
        explanation:
          en: >-
            He offers to use "the chicken for tomorrow's library lunch", which is another job. He will buy more in the morning, so that lunch does not move. He mentions portions and the supplier only to explain the shortage.
          vi: >-
            Anh đề xuất lấy "the chicken for tomorrow's library lunch", tức nguyên liệu của một đơn tiệc khác. Sáng mai anh sẽ mua bù nên bữa trưa đó không bị dời. Anh nhắc đến số suất cá và nhà cung cấp chỉ để giải thích vì sao thiếu, không đề nghị chia nhỏ suất hay đổi nơi mua.
      - id: p7-09-05
        prompt: At 9:53 A.M., what does Mr. Ngo most likely mean when he writes, "The van was full at 80"?
        options: [He will have to drive to the site twice., He has finished loading the equipment., He does not need to stop for fuel., He cannot give Magda a ride.]
        answer: A
        skill: implied-meaning
        difficulty: medium
        evidence: [can you still get all the tables and dishes over there in one trip, Start loading at two instead of three]
        explanation:
          en: >-
            Asked whether "one trip" is still enough, he says the equipment for 80 guests already fills the van, so he needs a second trip. Loading does not start until two. "Full" is not about fuel, and nobody has asked him to drive Magda.
          vi: >-
            Được hỏi "one trip" (một chuyến) có còn đủ không, anh đáp rằng đồ cho 80 khách đã chật xe, ngụ ý phải chở hai chuyến. Đến hai giờ mới bắt đầu chất đồ nên chưa thể xong. "Full" ở đây không nói về xăng, và không ai nhờ anh chở Magda.
      - id: p7-09-06
        prompt: Why will Ms. Marsh most likely call Nesbitt Insurance?
        options: [To request a final guest count, To suggest an earlier dinner time, To get approval for a menu change, To ask about borrowing some tables]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [Don't start on it until I've run it by the client, I'll phone Nesbitt now]
        explanation:
          en: >-
            To "run it by the client" is to ask whether the client agrees, and "it" is the added chicken dish. She already has the guest count. Only the loading starts earlier, not the dinner, and the caterers are bringing their own tables.
          vi: >-
            "Run it by the client" nghĩa là hỏi xem khách có đồng ý không, và "it" là món gà thêm vào thực đơn. Số khách thì cô đã biết. Chỉ giờ chất đồ lên xe sớm hơn chứ không phải giờ ăn, còn bàn do bên nấu tiệc tự chở đến.
  - passages:
      - kind: article
        title: Solar Panels Take to the Water
        text: |
          MARLOW FALLS (September 8) — The regional water authority switched on its first solar power plant on Monday. Its 9,000 panels occupy no land at all. They float on the Nettle Creek Reservoir, where they will generate about 60 percent of the electricity used by the treatment works next door. [1]

          The authority had originally intended to build on a neighboring farm but could not agree on a price with the owner. It then turned to Meridale Solar, a firm that had completed similar floating projects overseas but none in this country. [2]

          According to chief engineer Nasrin Moradi, the water keeps the panels cool, which raises their output. [3] "In a dry summer, that could matter even more to us than the electricity does," she said. "Every liter that stays in the reservoir is one we can send to a customer."

          Not everyone welcomed the plan at first. The Nettle Creek Sailing Club feared losing its racecourse, but it dropped its objection once the panels were shifted to the reservoir's shallow northern end. [4] The authority expects the plant to pay for itself within nine years.
    questions:
      - id: p7-09-07
        prompt: What is the article mainly about?
        options: [A rise in water prices, The opening of an energy facility, The sale of a family farm, A plan to enlarge a local reservoir]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [switched on its first solar power plant on Monday]
        explanation:
          en: >-
            The authority "switched on its first solar power plant", an energy facility. The only price mentioned is that of the farm, which was never sold. The reservoir holds the panels and is not being enlarged.
          vi: >-
            Cơ quan cấp nước vừa "switched on its first solar power plant", tức đưa một nhà máy điện vào hoạt động. Bài chỉ nhắc đến giá của trang trại chứ không phải giá nước, và thương vụ đó không thành. Hồ chứa là nơi đặt pin, không có kế hoạch mở rộng.
      - id: p7-09-08
        prompt: What is suggested about Meridale Solar?
        options: [It offered the lowest price of any bidder., It had never put panels on water before., It owns land next to the treatment works., It has done business in more than one country.]
        answer: D
        skill: inference
        difficulty: hard
        evidence: [a firm that had completed similar floating projects overseas but none in this country]
        explanation:
          en: >-
            It had completed projects "overseas" and has now built one here, so it has worked in more than one country. "None in this country" does not mean it had never built on water. The neighboring land and the talks about price involve the farm's owner, and no other bidder is mentioned.
          vi: >-
            Công ty từng làm dự án "overseas" (ở nước ngoài) và nay làm thêm dự án này, nên đã hoạt động ở ít nhất hai nước. "None in this country" chỉ có nghĩa là chưa làm trong nước, không phải chưa từng lắp pin nổi. Khu đất bên cạnh và chuyện giá cả liên quan đến chủ trang trại; bài không nhắc nhà thầu nào khác.
      - id: p7-09-09
        prompt: The word "dropped" in paragraph 4 is closest in meaning to
        options: [withdrew, delivered, lowered, spilled]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence: [it dropped its objection once the panels were shifted]
        explanation:
          en: >-
            The club "dropped its objection" when the panels were moved: it withdrew it. "Lowered" fits prices or voices, "delivered" fits dropping off a package, and "spilled" fits liquids.
          vi: >-
            Khi giàn pin được dời đi, câu lạc bộ "dropped its objection", tức rút lại (withdrew) ý kiến phản đối. "Lowered" là hạ giá hay hạ giọng, "delivered" ứng với "drop off" (giao đồ), còn "spilled" là làm đổ chất lỏng.
      - id: p7-09-10
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "The shade they cast, in turn, slows evaporation."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: hard
        evidence: [the water keeps the panels cool, Every liter that stays in the reservoir]
        explanation:
          en: >-
            "In turn" pairs two benefits: the water cools the panels, and the panels save water. The sentence also supplies the "that" in Ms. Moradi's remark about a dry summer. After the electricity figure, the choice of firm, or the sailing club's objection, it would leave her remark unexplained.
          vi: >-
            "In turn" (đổi lại) nối hai lợi ích qua lại: nước làm mát pin, còn bóng của pin giúp nước ít bay hơi. Đây cũng chính là điều mà "that" nhắc tới trong lời bà Moradi về mùa hè khô hạn. Nếu đặt sau số liệu về điện, việc chọn nhà thầu hay chuyện câu lạc bộ thuyền buồm thì lời của bà sẽ không có gì để nối vào.
