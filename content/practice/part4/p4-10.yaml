groups:
  - script:
      - woman: When were the vegetables in your refrigerator picked? Last week? Last month? Join the Kettle Creek Farm harvest club, and every Thursday we'll bring you a box of vegetables that were still in the ground that morning. With other farm clubs, you take whatever you're given, even if nobody in your house likes cabbage. With ours, you go online each Monday and tell us exactly what to put in. Going on vacation? Just let us know, and your box will go to a local food bank. Membership is limited to two hundred households, so visit our Web site and sign up today.
    questions:
      - id: p4-10-01
        prompt: What is being advertised?
        options: [A gardening course, A food delivery service, A line of refrigerators, A vacation on a farm]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [every Thursday we'll bring you a box of vegetables]
        explanation:
          en: >-
            "We'll bring you a box of vegetables" describes a delivery service. Members do not learn to grow anything, and the refrigerator and the vacation are the listener's own, not things for sale.
          vi: >-
            "We'll bring you a box of vegetables" là dịch vụ giao rau tận nhà. Hội viên không học trồng trọt; tủ lạnh và kỳ nghỉ là của người nghe, không phải thứ được chào bán.
      - id: p4-10-02
        prompt: According to the speaker, how does the business differ from its competitors?
        options: [It charges no membership fee., It grows unusual vegetables., It makes two deliveries a week., It lets customers select items.]
        answer: D
        skill: detail
        difficulty: hard
        evidence: ["With other farm clubs, you take whatever you're given", tell us exactly what to put in]
        explanation:
          en: >-
            Elsewhere "you take whatever you're given", but here you say "exactly what to put in". Monday is for choosing and only Thursday for delivery. Neither fees nor unusual vegetables are mentioned.
          vi: >-
            Ở nơi khác thì "you take whatever you're given" (giao gì nhận nấy), còn ở đây khách tự chọn "exactly what to put in". Thứ Hai là ngày chọn rau, chỉ thứ Năm mới giao. Phí hội viên và rau lạ đều không được nhắc tới.
      - id: p4-10-03
        prompt: What can happen when members are away?
        options: [Their orders can be donated., Their money can be returned., Their boxes can be kept cold., Their membership can be extended.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [your box will go to a local food bank]
        explanation:
          en: >-
            The box goes to "a local food bank", a charity that gives food to people in need. It is not stored for the member, and neither a refund nor a longer membership is offered.
          vi: >-
            Hộp rau sẽ được chuyển tới "a local food bank" (tổ chức từ thiện phát thực phẩm), tức là đem tặng. Trang trại không giữ lạnh hộ, không hoàn tiền và cũng không gia hạn thẻ hội viên.
  - script:
      - man: Morning, crew. Before we get going on the hotel, there's a change to this week's plan. The forecast for Wednesday is for very strong gusts, and we can't operate the crane safely in those conditions. So I've asked that day's supplier to come next Monday instead. All the other deliveries stay as they are. Also, the owner of the bakery across the street came to see me. Her customers can't find anywhere to stop, because our pickup trucks are taking all the spaces. From now on, leave them in the gravel lot behind the site office. Okay, let's get to work.
    graphic:
      kind: schedule
      title: Site Deliveries
      text: |
        | Day | Material |
        | Tuesday | Bricks |
        | Wednesday | Roof beams |
        | Thursday | Pipes |
        | Friday | Windows |
    questions:
      - id: p4-10-04
        prompt: Why has a plan been changed?
        options: [A crane needs repairs., A supplier is out of stock., High winds are expected., A hotel owner has objected.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [The forecast for Wednesday is for very strong gusts]
        explanation:
          en: >-
            "Very strong gusts" are high winds. The crane works but would be unsafe, the supplier is moving the date at his request, and the owner who complained runs a bakery.
          vi: >-
            "Very strong gusts" là gió giật mạnh. Cần cẩu không hỏng mà chỉ không an toàn khi có gió; nhà cung cấp dời ngày theo đề nghị của anh; còn người phàn nàn là chủ tiệm bánh chứ không phải chủ khách sạn.
      - id: p4-10-05
        prompt: Look at the graphic. Which materials will arrive next week?
        options: [The bricks, The roof beams, The pipes, The windows]
        answer: B
        skill: graphic
        difficulty: medium
        evidence: [The forecast for Wednesday, I've asked that day's supplier to come next Monday instead]
        explanation:
          en: >-
            "That day's supplier" is Wednesday's, who brings the roof beams. The bricks, pipes and windows "stay as they are".
          vi: >-
            "That day's supplier" là bên giao hàng ngày thứ Tư, theo bảng là dầm mái (roof beams). Gạch, ống và cửa sổ "stay as they are" (giữ nguyên lịch).
      - id: p4-10-06
        prompt: What does the speaker tell the listeners to do?
        options: [Spread some gravel, Pick up a bakery order, Clean the site office, Park in another place]
        answer: D
        skill: detail
        difficulty: easy
        evidence: ['our pickup trucks are taking all the spaces. From now on, leave them in the gravel lot']
        explanation:
          en: >-
            They must leave their trucks "in the gravel lot" rather than on the street. The gravel and the office only identify that lot, and a "pickup" is a kind of truck, not an errand to the bakery.
          vi: >-
            Thợ phải đỗ xe "in the gravel lot" (ở bãi rải sỏi) thay vì ngoài phố. Sỏi và văn phòng công trường chỉ dùng để tả bãi đó; "pickup" là xe bán tải, không phải việc đi lấy bánh.
  - script:
      - woman2: Thank you all. I'm honored to be named Inventor of the Year, and I know dessert is waiting, so I'll be brief. I got the idea for my folding wheelchair when I was a taxi driver, struggling to fit passengers' chairs into the trunk. This morning, a newspaper called it an overnight success. Well, I have sixty-two earlier versions in my garage. So, to the students here tonight, don't give up. As for the prize money, I won't be putting it into my company. It's going to Lakeland Community College, to buy new tools for the workshop where I learned to weld.
    questions:
      - id: p4-10-07
        prompt: What is the purpose of the speech?
        options: [To accept an award, To open a workshop, To welcome new students, To introduce a journalist]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [I'm honored to be named Inventor of the Year]
        explanation:
          en: >-
            She is "honored to be named Inventor of the Year". The workshop already exists, the students are only part of the audience, and she quotes a newspaper without introducing anyone.
          vi: >-
            "Honored to be named Inventor of the Year" cho thấy đây là lời phát biểu nhận giải. Xưởng thực hành đã có từ trước, sinh viên chỉ là một phần khán giả, và bà chỉ dẫn lời một tờ báo chứ không giới thiệu nhà báo nào.
      - id: p4-10-08
        prompt: Why does the speaker say, "I have sixty-two earlier versions in my garage"?
        options: [To complain about a lack of space, To offer some older models for sale, To challenge a description of her work, To show that she can fill orders overnight]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence: [a newspaper called it an overnight success, don't give up]
        explanation:
          en: >-
            An "overnight success" comes quickly, and sixty-two attempts show that hers did not. The phrase has nothing to do with filling orders. Her point is "don't give up", not that the garage is full or that the old versions are for sale.
          vi: >-
            Tờ báo gọi đó là "an overnight success" (thành công sau một đêm), và bà nêu sáu mươi hai bản thử để phản bác. Cụm này không liên quan đến giao hàng qua đêm. Ý bà là "don't give up", không phải than nhà xe chật hay rao bán mẫu cũ.
      - id: p4-10-09
        prompt: What will the speaker do with some money?
        options: [Expand her company, Take a welding course, Buy a larger taxi, Help equip a school]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ["It's going to Lakeland Community College, to buy new tools"]
        explanation:
          en: >-
            It goes to a college "to buy new tools". She says that it will not go into her company, and both learning to weld and driving a taxi are in her past.
          vi: >-
            Tiền thưởng được tặng cho một trường cao đẳng "to buy new tools" (để mua dụng cụ mới). Bà nói rõ sẽ không đưa vào công ty; còn học hàn và lái taxi đều là chuyện trước kia.
