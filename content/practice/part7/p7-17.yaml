groups:
  - passages:
      - kind: advertisement
        title: 'For Sale: Catering Trailer'
        text: |
          Four-meter trailer with grill, two fryers, refrigerator, and sink. Five years old, with new tires fitted in January. It passed its health inspection last month and is ready for the summer festival season.

          It has served us well, but now that we have opened our own restaurant, we no longer have weekends free to take it on the road.

          The price is $14,500. We will tow it anywhere in the state at no charge. Generator not included. To arrange a viewing, text Marek at 555-0168.
    questions:
      - id: p7-17-01
        prompt: Why is the trailer being sold?
        options: [It failed an inspection., Its owners are leaving the state., Its owners are too busy to use it., It is too small for summer festivals.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [we no longer have weekends free to take it on the road]
        explanation:
          en: >-
            With a restaurant to run, the owners "no longer have weekends free". The trailer passed its inspection and is "ready" for festivals. The state is mentioned only as the delivery area.
          vi: >-
            Từ khi mở nhà hàng, chủ xe "no longer have weekends free" (không còn rảnh cuối tuần). Xe đã đạt kiểm tra vệ sinh và sẵn sàng cho mùa lễ hội. "The state" chỉ là phạm vi giao xe, không phải họ sắp chuyển đi.
      - id: p7-17-02
        prompt: What is included in the price?
        options: [Delivery, A generator, A festival permit, A set of spare tires]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [We will tow it anywhere in the state at no charge]
        explanation:
          en: >-
            Towing it to the buyer "at no charge" is free delivery. The generator is "not included". The new tires are already on the trailer, not spares, and no permit is offered.
          vi: >-
            Người bán sẽ kéo xe đến tận nơi "at no charge", tức là giá đã gồm vận chuyển. Máy phát điện không kèm theo. Lốp mới đã lắp vào xe chứ không phải lốp dự phòng, và quảng cáo không nhắc đến giấy phép.
  - passages:
      - kind: chat
        messages:
          - { from: Nell Macready, time: 2:02 P.M., text: "The accountants who signed for Suite 6 are asking to move in on the 24th instead of the 31st. Their current landlord has sold the building. Can we manage that?" }
          - { from: Moses Njoroge, time: 2:05 P.M., text: "The painters finish on the 20th, but the carpet won't be laid until the 27th. The gray they chose is out of stock." }
          - { from: Nell Macready, time: 2:06 P.M., text: Could it be laid after they move in? }
          - { from: Moses Njoroge, time: 2:08 P.M., text: They're bringing thirty filing cabinets. }
          - { from: Nell Macready, time: 2:09 P.M., text: Good point. Any other ideas? }
          - { from: Mika Nomura, time: 2:12 P.M., text: "Suite 2 is empty until the dentist takes it in the autumn. It's smaller, but they could work there for a week and keep the cabinets in the basement." }
          - { from: Nell Macready, time: 2:13 P.M., text: "That might do. They've signed for five years, so I wouldn't charge them for it. Is the Internet still connected there?" }
          - { from: Mika Nomura, time: 2:14 P.M., text: "I'm not sure. I'll take my laptop down and see." }
          - { from: Nell Macready, time: 2:15 P.M., text: Thanks. I'll wait to hear from you before I call them. }
    questions:
      - id: p7-17-03
        prompt: Where do the writers most likely work?
        options: [At an accounting firm, At a property management company, At a carpet and flooring supplier, At a dental clinic]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [The accountants who signed for Suite 6 are asking to move in]
        explanation:
          en: >-
            They prepare suites for tenants who have "signed" for them and decide what to charge, so they manage property. The accountants and the dentist are tenants, and the carpet is something they are waiting for.
          vi: >-
            Họ chuẩn bị văn phòng cho khách đã "signed" (ký hợp đồng thuê) và quyết định chuyện thu tiền, nên họ làm quản lý bất động sản. Nhóm kế toán và nha sĩ là khách thuê, còn thảm là thứ họ đang chờ được giao.
      - id: p7-17-04
        prompt: At 2:08 P.M., what does Mr. Njoroge imply when he writes, "They're bringing thirty filing cabinets"?
        options: [A suite is too small for its tenants., No furniture needs to be ordered., More movers should be hired., A suggestion is not practical.]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence: ['Could it be laid after they move in?', 'Good point. Any other ideas?']
        explanation:
          en: >-
            He is answering the idea of laying carpet "after they move in": with so many cabinets on the floor, it would hardly be possible. "Any other ideas?" confirms that the idea is dropped. He is not discussing the size of Suite 6, furniture orders, or movers.
          vi: >-
            Anh đang đáp lại ý trải thảm "after they move in": có tới ba mươi tủ hồ sơ trên sàn thì gần như không thể trải được. Câu "Any other ideas?" xác nhận ý đó bị gạt đi. Anh không bàn về diện tích phòng 6, việc đặt mua đồ đạc hay thuê người chuyển đồ.
      - id: p7-17-05
        prompt: What is Ms. Macready willing to offer?
        options: [Free use of a temporary space, A choice of another carpet color, A lower rent for five years, A permanent move to Suite 2]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [they could work there for a week, I wouldn't charge them for it]
        explanation:
          en: >-
            She "wouldn't charge them" for a week in Suite 2. The move is not permanent, since a dentist takes that suite in the autumn. Five years is the length of the lease, not of a discount, and nobody proposes another color.
          vi: >-
            Cô "wouldn't charge them" (sẽ không tính tiền) một tuần dùng tạm phòng 2. Đây không phải chuyển hẳn, vì mùa thu nha sĩ sẽ nhận phòng đó. Năm năm là thời hạn hợp đồng chứ không phải thời gian giảm giá, và không ai đề nghị đổi màu thảm.
      - id: p7-17-06
        prompt: What will Ms. Nomura most likely do next?
        options: [Call the new tenants, Clear out the basement, Test a connection, Have her laptop repaired]
        answer: C
        skill: inference
        difficulty: medium
        evidence: ['Is the Internet still connected there?', I'll take my laptop down and see]
        explanation:
          en: >-
            Asked whether the Internet works in Suite 2, she will take her laptop "down and see". The laptop is for the test and is not broken. "Down" means to that suite, not the basement, and Ms. Macready will make the call.
          vi: >-
            Khi được hỏi phòng 2 còn mạng không, cô nói sẽ mang laptop "down and see" (xuống xem thử). Laptop dùng để kiểm tra chứ không bị hỏng. Cô xuống phòng 2 chứ không phải tầng hầm, còn người gọi cho khách là cô Macready.
  - passages:
      - kind: article
        title: A Mill Finds Profit in Its Leftovers
        text: |
          When Nilufar Mirzaeva took over Mirzaev Textiles from her father eight years ago, the company was paying a contractor to haul away six tons of fabric scraps every month. Today it buys scraps from its competitors. [1]

          The material is sorted by color, shredded, and spun into new yarn. Because the fibers are already colored, the resulting cloth, sold under the name Newspun, needs no dye and is made with very little water. [2]

          Success did not come quickly. Early batches tore too easily, and the first overseas buyer returned an entire container. [3] Engineers spent a year adjusting the process before finding that a blend containing 40 percent fresh cotton was as strong as ordinary fabric. That same buyer is now the mill's largest account.

          Newspun makes up a third of the company's exports, even though it costs slightly more than the mill's conventional cloth. [4] "Clothing brands have made promises to their customers about recycling," Ms. Mirzaeva said. "We help them keep those promises." A second production line will start up in November.
    questions:
      - id: p7-17-07
        prompt: What is suggested about Mirzaev Textiles?
        options: [It was founded eight years ago., It has bought one of its competitors., It has stopped making conventional cloth., It needs more scraps than it produces itself.]
        answer: D
        skill: inference
        difficulty: hard
        evidence: [Today it buys scraps from its competitors]
        explanation:
          en: >-
            It now "buys scraps from its competitors", so its own are not enough. It buys their scraps, not the firms. Eight years ago Ms. Mirzaeva took over an existing business, and it still sells conventional cloth.
          vi: >-
            Công ty nay "buys scraps from its competitors" (mua vải vụn của đối thủ), suy ra vải vụn của chính họ không đủ dùng. Họ mua vải vụn chứ không mua lại đối thủ. Tám năm trước là lúc bà Mirzaeva tiếp quản từ cha, và công ty vẫn bán vải thường.
      - id: p7-17-08
        prompt: What is stated about Newspun?
        options: [It is made entirely of recycled fiber., It is produced without being dyed., It is the mill's cheapest fabric., It will go on sale in November.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [needs no dye and is made with very little water]
        explanation:
          en: >-
            The fibers are already colored, so Newspun "needs no dye". It contains 40 percent fresh cotton and "costs slightly more" than the other cloth. It is already exported; November is when a second line starts.
          vi: >-
            Sợi đã có sẵn màu nên Newspun "needs no dye" (không cần nhuộm). Vải có pha 40% bông mới và giá cao hơn vải thường một chút. Sản phẩm đã được xuất khẩu; tháng Mười Một là lúc dây chuyền thứ hai bắt đầu chạy.
      - id: p7-17-09
        prompt: The word "account" in paragraph 3 is closest in meaning to
        options: [client, report, debt, explanation]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence: [That same buyer is now the mill's largest account]
        explanation:
          en: >-
            The "largest account" is a buyer, so the word means client. "Report" and "explanation" fit an account of events. "Debt" fits settling an account, but a buyer cannot be a debt.
          vi: >-
            "Largest account" ở đây chỉ một người mua, nên có nghĩa là khách hàng (client). "Report" và "explanation" ứng với nghĩa lời kể, lời giải thích. "Debt" ứng với nghĩa khoản nợ, nhưng người mua không thể là một khoản nợ.
      - id: p7-17-10
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Few buyers seem to mind the difference."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: D
        skill: sentence-placement
        difficulty: hard
        evidence: [it costs slightly more than the mill's conventional cloth]
        explanation:
          en: >-
            "The difference" is that Newspun "costs slightly more", and the quotation then explains why buyers accept it. Buying scraps and saving water give buyers nothing to mind. After the returned container, the sentence would contradict the text, since that buyer clearly did mind.
          vi: >-
            "The difference" là mức chênh giá ("costs slightly more"), và lời trích ngay sau giải thích vì sao người mua chấp nhận. Việc mua vải vụn hay tiết kiệm nước không có gì để người mua phải bận tâm. Đặt sau chuyện trả lại cả container thì mâu thuẫn, vì khách đó rõ ràng không hài lòng.
