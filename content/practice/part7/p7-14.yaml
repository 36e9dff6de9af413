groups:
  - passages:
      - kind: web-page
        title: 'Meadowlark Animal Hospital: Our Veterinarians'
        text: |
          | Veterinarian | Special interest | Days |
          | Dr. Miriam Naidoo | Surgery | Monday to Thursday |
          | Dr. Nestor Medina | Birds and reptiles | Tuesday and Friday |
          | Dr. Mai Nishida | Skin conditions | Wednesday to Saturday |
          | Dr. Noah McBride | Older pets | Monday and Saturday |

          All four also carry out routine checkups and vaccinations. Dr. Naidoo, who founded the hospital eighteen years ago, spends Fridays teaching at Northfield Veterinary College.

          New to Meadowlark? Please ask your previous clinic to forward your pet's records before your first visit. If your pet finds travel stressful, we can come to any address within fifteen kilometers of the hospital for an additional $35.
      - kind: email
        fields:
          From: Marguerite Noel
          To: Meadowlark Animal Hospital
          Date: October 2
          Subject: Appointment for Mango
        text: |
          Hello,

          I moved to the area last month, and the owner of the pet supply store in town spoke highly of you. My parrot, Mango, is due for his yearly examination. He seems perfectly well, but I would like him to be seen by someone who specializes in animals of his kind. I am away on business from Monday to Wednesday every week; any other day would suit me.

          Mango hates the car, and I would gladly have paid for a home visit. Unfortunately, I see from your Web site that I do not qualify, so I will bring him in myself. Is there a quiet room where we could wait, away from any dogs? His former clinic sent you his file yesterday. Please let me know if anything is missing from it.

          Thank you very much,
          Marguerite Noel
    questions:
      - id: p7-14-01
        prompt: What is stated about Dr. Naidoo?
        options: [She is studying for a degree., She no longer gives vaccinations., She started the business., She performs surgery on Fridays.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [who founded the hospital eighteen years ago]
        explanation:
          en: >-
            She "founded the hospital", so she started the business. On Fridays she teaches at the college, and is neither studying nor operating. "All four" veterinarians give vaccinations.
          vi: >-
            Bác sĩ Naidoo "founded the hospital", tức là người sáng lập. Thứ Sáu bà đi dạy ở trường thú y, không phải đi học hay phẫu thuật. Cả bốn bác sĩ đều làm công việc tiêm phòng.
      - id: p7-14-02
        prompt: How did Ms. Noel hear about the hospital?
        options: [From a local shopkeeper, From her former clinic, From a coworker, From a college instructor]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [the owner of the pet supply store in town spoke highly of you]
        explanation:
          en: >-
            "The owner of the pet supply store in town" is a local shopkeeper. Her former clinic only sent the file. She mentions business trips but no coworker, and the college appears only on the Web page.
          vi: >-
            Người giới thiệu là "the owner of the pet supply store in town", một chủ cửa hàng ở địa phương. Phòng khám cũ chỉ gửi hồ sơ. Bà có nói đến việc đi công tác nhưng không nhắc đồng nghiệp nào, còn trường thú y chỉ xuất hiện trên trang web.
      - id: p7-14-03
        prompt: On what day will Mango most likely be examined?
        options: [Tuesday, Wednesday, Thursday, Friday]
        answer: D
        skill: cross-text
        difficulty: medium
        evidence: [Birds and reptiles, Tuesday and Friday, I am away on business from Monday to Wednesday every week]
        explanation:
          en: >-
            Mango is a parrot, and the bird specialist works "Tuesday and Friday". Ms. Noel is away on Tuesday and Wednesday, which leaves Friday. She is free on Thursday, but the specialist is not in.
          vi: >-
            Mango là vẹt, và bác sĩ chuyên về chim làm việc "Tuesday and Friday". Thứ Ba và thứ Tư bà Noel đi công tác, nên chỉ còn thứ Sáu. Thứ Năm bà rảnh nhưng bác sĩ đó không có lịch.
      - id: p7-14-04
        prompt: What is suggested about Ms. Noel?
        options: [She considers a $35 fee too high., She lives over fifteen kilometers from the hospital., She is worried that her pet has become ill., She has not yet had her pet's records transferred.]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence: [we can come to any address within fifteen kilometers of the hospital, I see from your Web site that I do not qualify]
        explanation:
          en: >-
            Her pet dislikes travel, yet she does "not qualify" for a home visit, so she must live outside the fifteen-kilometer limit. She "would gladly have paid" the fee. Mango "seems perfectly well", and his file was sent yesterday.
          vi: >-
            Con vẹt sợ đi xe mà bà vẫn "do not qualify" (không đủ điều kiện) khám tại nhà, suy ra nhà bà nằm ngoài phạm vi 15 km. Bà sẵn lòng trả phí nên không hề chê đắt. Mango vẫn khỏe, và hồ sơ đã được gửi từ hôm qua.
      - id: p7-14-05
        prompt: What does Ms. Noel ask about?
        options: [The cost of an examination, A place to leave her car, A separate waiting area, Pet care during her trips]
        answer: C
        skill: detail
        difficulty: medium
        evidence: ['Is there a quiet room where we could wait, away from any dogs?']
        explanation:
          en: >-
            "A quiet room where we could wait, away from any dogs" is a separate waiting area. She does not ask the price. The car comes up only because Mango hates it, and her trips only limit which days she can come.
          vi: >-
            "A quiet room where we could wait, away from any dogs" chính là một chỗ chờ riêng. Bà không hỏi giá khám. Ô tô được nhắc đến chỉ vì Mango ghét đi xe, còn các chuyến công tác chỉ để cho biết ngày nào bà bận.
  - passages:
      - kind: invoice
        title: Narmada Weaving Mills, Export Division
        fields:
          Buyer: Morland Home Furnishings
          Date: January 8
          Shipping: By sea, arriving March 10
        text: |
          | Code | Fabric | Meters | Amount |
          | C-12 | Plain cotton, white | 2,000 | $5,600 |
          | C-40 | Striped cotton, blue | 800 | $3,040 |
          | L-07 | Linen, natural | 600 | $4,500 |
          | V-22 | Velvet, green | 300 | $3,300 |

          Half of the total is payable now and the remainder on delivery. Quantities may be changed until dyeing begins. Any faults must be reported within ten days of receiving the goods.
      - kind: email
        fields:
          From: Nicola Merritt, Morland Home Furnishings
          To: Manish Nair
          Date: January 20
          Subject: Our order
        text: |
          Dear Mr. Nair,

          One of our clients, the Marlborough Hotel, has brought its reopening forward by three weeks. To finish its curtains in time, our sewing room will need the patterned fabric by February 20. Could that item alone be sent by air? We would of course meet the extra cost.

          Also, our cushions have been selling slowly, so I would like to reduce the velvet to 200 meters if that is still possible.

          Nicola Merritt
      - kind: email
        fields:
          From: Manish Nair, Narmada Weaving Mills
          To: Nicola Merritt
          Date: January 21
          Subject: 'RE: Our order'
        text: |
          Dear Ms. Merritt,

          I am happy to say yes to both requests. The air shipment will reach you on February 12, and the other fabrics will travel as planned. Air freight comes to $920, but since you were so patient when flooding held up your order last August, we will split that amount equally with you.

          A revised invoice is attached. Please sign it and send it back by Friday so that I can reserve space on the flight.

          Manish Nair
    questions:
      - id: p7-14-06
        prompt: Why does Ms. Merritt need part of the order early?
        options: [Her sewing room will be closing., Some curtains were damaged in a flood., Her cushions have sold out., A customer's schedule has changed.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [has brought its reopening forward by three weeks]
        explanation:
          en: >-
            A client "has brought its reopening forward", which is a change of schedule. The sewing room is not closing, and the cushions are "selling slowly". The flood delayed an order last August and damaged no curtains.
          vi: >-
            Một khách hàng "has brought its reopening forward" (dời ngày mở cửa lại lên sớm hơn), tức là đổi lịch. Xưởng may không đóng cửa, còn gối tựa đang bán chậm chứ không hết hàng. Trận lụt chỉ làm trễ một đơn hàng hồi tháng Tám, không làm hỏng rèm.
      - id: p7-14-07
        prompt: In the first e-mail, the word "meet" in paragraph 1 is closest in meaning to
        options: [pay, join, encounter, discuss]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence: [We would of course meet the extra cost]
        explanation:
          en: >-
            To "meet the extra cost" is to pay it; she is offering this in return for the favor. "Join" and "encounter" are senses of "meet" used for roads and people. People may meet to "discuss" something, but the word itself does not mean that.
          vi: >-
            "Meet the extra cost" là chịu, tức trả (pay) khoản phí phát sinh. "Join" (nối vào nhau) và "encounter" (bắt gặp) là nghĩa của "meet" khi nói về đường sá hay con người. Người ta có thể gặp nhau để "discuss", nhưng bản thân "meet" không có nghĩa là thảo luận.
      - id: p7-14-08
        prompt: Which item will arrive on February 12?
        options: [C-12, C-40, L-07, V-22]
        answer: B
        skill: cross-text
        difficulty: medium
        evidence: [our sewing room will need the patterned fabric by February 20, 'Striped cotton, blue', The air shipment will reach you on February 12]
        explanation:
          en: >-
            The air shipment is "the patterned fabric", and the only pattern on the invoice is the striped cotton, C-40. C-12 is plain and L-07 is natural linen. V-22, the velvet, is being reduced but still goes by sea.
          vi: >-
            Hàng đi máy bay là "the patterned fabric" (vải có họa tiết), mà trên hóa đơn chỉ có vải kẻ sọc C-40 là có họa tiết. C-12 là vải trơn, L-07 là vải lanh màu mộc. V-22 (nhung) được giảm số lượng nhưng vẫn đi đường biển.
      - id: p7-14-09
        prompt: What can be concluded about the velvet?
        options: [It is intended for a hotel's curtains., It has already been paid for in full., It will arrive later than first planned., It had not been dyed by January 20.]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence: [Quantities may be changed until dyeing begins, I would like to reduce the velvet to 200 meters, I am happy to say yes to both requests]
        explanation:
          en: >-
            Quantities can change only "until dyeing begins", and Mr. Nair accepts the reduction, so dyeing had not begun. The velvet is for cushions, not curtains. Half of the price is due on delivery, and it "will travel as planned".
          vi: >-
            Chỉ được đổi số lượng "until dyeing begins" (trước khi nhuộm), mà ông Nair đồng ý giảm, suy ra vải nhung chưa được nhuộm. Nhung dùng để may gối tựa chứ không phải rèm. Một nửa tiền hàng đến lúc giao mới trả, và lô này vẫn đi đúng kế hoạch.
      - id: p7-14-10
        prompt: Why does Mr. Nair offer to share an expense?
        options: [To make up for an earlier delay, To correct an error on an invoice, To welcome a first-time buyer, To encourage a larger order]
        answer: A
        skill: inference
        difficulty: hard
        evidence: ['since you were so patient when flooding held up your order last August, we will split that amount equally with you']
        explanation:
          en: >-
            He will split the freight because flooding "held up", or delayed, her order last August. That order shows she is not a first-time buyer. The invoice is revised because of her requests, not an error, and he accepts a smaller order without asking for more.
          vi: >-
            Ông chia đôi cước vì hồi tháng Tám lũ lụt đã "held up" (làm chậm) đơn hàng của bà, tức là để bù đắp cho lần trễ đó. Chi tiết này cũng cho thấy bà không phải khách mua lần đầu. Hóa đơn được sửa theo yêu cầu của bà chứ không do sai sót, và ông không hề đề nghị bà đặt thêm.
