groups:
  - script:
      - woman: Dr. Fraser, that's the third patient this week who hasn't shown up. This one was supposed to have a tooth filled.
      - man: Aren't we calling people the day before?
      - woman: I am, but hardly anyone picks up. At the clinic where I worked before, we had software that sent text messages automatically, and patients just replied yes or no.
      - man: It sounds helpful, but we've just spent so much on the new X-ray machine.
      - woman: I know, but that filling would have brought in two hundred dollars.
      - man: Fair enough. Find out what two or three companies charge, and I'll decide on Friday.
    questions:
      - id: p3-07-01
        prompt: Where do the speakers work?
        options: [At a software company, At a pharmacy, At a call center, At a dental office]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [This one was supposed to have a tooth filled]
        explanation:
          en: >-
            A patient was to "have a tooth filled", which happens at a dentist's, not a pharmacy. Software is something they may buy, and calling is just one of her duties.
          vi: >-
            Bệnh nhân có hẹn "have a tooth filled" (trám răng), nên đây là phòng khám nha khoa chứ không phải hiệu thuốc. Phần mềm là thứ họ đang cân nhắc mua, còn gọi điện chỉ là một phần việc của cô ấy.
      - id: p3-07-02
        prompt: Why does the woman say, "that filling would have brought in two hundred dollars"?
        options: [To propose a fee for absent patients, To argue that a purchase is worthwhile, To complain that a treatment is underpriced, To correct a figure in a report]
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence: [we've just spent so much on the new X-ray machine, that filling would have brought in two hundred dollars]
        explanation:
          en: >-
            He hesitates to spend money on the software, so she points out how much they lose on one missed appointment: the software would pay for itself. She does not suggest charging absent patients or raising the price of a filling, and no report is discussed.
          vi: >-
            Bác sĩ ngại chi tiền mua phần mềm, nên cô nêu số tiền phòng khám mất chỉ vì một bệnh nhân bỏ hẹn, ý nói phần mềm đáng mua (worthwhile). Cô không đề xuất thu phí người bỏ hẹn, không chê giá trám răng quá thấp, và cũng không có báo cáo nào được nhắc tới.
      - id: p3-07-03
        prompt: What does the man ask the woman to do?
        options: [Contact her former employer, Reschedule Friday's patients, Gather some price quotes, Return a machine]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [Find out what two or three companies charge]
        explanation:
          en: >-
            Finding out "what two or three companies charge" is gathering quotes. Her old clinic is only her example, Friday is when he will decide, and the X-ray machine is staying.
          vi: >-
            "Find out what two or three companies charge" tức là đi xin báo giá (price quotes). Phòng khám cũ chỉ là ví dụ cô đưa ra, thứ Sáu là ngày bác sĩ quyết định, và không ai định trả lại máy X-quang.
  - script:
      - man2: Julia, I've just checked the departures board, and our flight to Dallas has been canceled.
      - woman2: Oh, no. We have to be there to set up our booth for the trade fair tomorrow morning.
      - man2: I've already talked to an agent. She offered us seats to either Houston or Austin, and I took Austin because it's a shorter drive from there. We'll be in Dallas by midnight.
      - woman2: Good work. We'll need a car, then. I'll reserve one on my phone while we walk to the gate.
      - man2: And I'll let the hotel know we'll be late.
    graphic:
      kind: schedule
      title: Departures
      text: |
        | Destination | Gate |
        | Houston | 4 |
        | Dallas | 9 |
        | Phoenix | 15 |
        | Austin | 2 |
    questions:
      - id: p3-07-04
        prompt: Why are the speakers traveling?
        options: [To inspect a hotel, To meet a sales agent, To take part in an exhibition, To open a branch office]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [to set up our booth for the trade fair]
        explanation:
          en: >-
            They have a booth at a "trade fair", a kind of exhibition. The hotel is only where they will stay, the agent works for the airline, and they are setting up a booth, not an office.
          vi: >-
            Họ có gian hàng tại "trade fair" (hội chợ thương mại), tức một dạng triển lãm. Khách sạn chỉ là nơi nghỉ, "agent" là nhân viên hãng bay, và thứ họ dựng là gian hàng chứ không phải chi nhánh.
      - id: p3-07-05
        prompt: Look at the graphic. Which gate will the speakers go to?
        options: [Gate 2, Gate 4, Gate 9, Gate 15]
        answer: A
        skill: graphic
        difficulty: medium
        evidence: [I took Austin because it's a shorter drive from there]
        explanation:
          en: >-
            He "took Austin", which leaves from Gate 2. He turned down Houston (Gate 4), the Dallas flight (Gate 9) is canceled, and Phoenix (Gate 15) is never mentioned.
          vi: >-
            Anh ấy nói "I took Austin" (tôi chọn chuyến đi Austin), ứng với cửa số 2. Chuyến Houston (cửa 4) anh không chọn, chuyến Dallas (cửa 9) đã bị hủy, còn Phoenix (cửa 15) không được nhắc tới.
      - id: p3-07-06
        prompt: What does the woman say she will do?
        options: [Call a hotel, Rent a vehicle, Charge her phone, Change her seat]
        answer: B
        skill: detail
        difficulty: easy
        evidence: ["We'll need a car, then. I'll reserve one on my phone"]
        explanation:
          en: >-
            In "I'll reserve one", "one" is a car. The man will contact the hotel, her phone is just how she will book, and she says nothing about her seat.
          vi: >-
            Trong "I'll reserve one", "one" thay cho "a car", tức cô sẽ đặt thuê xe. Người báo cho khách sạn là anh đồng nghiệp; điện thoại chỉ dùng để đặt xe; cô không nói gì về việc đổi ghế.
  - script:
      - man: Helen, the farm has just delivered forty cases of strawberries. We usually get fourteen.
      - woman2: That's my fault. I placed the order over the phone, and they must have misheard me. I should have put it in writing.
      - man: They'll only stay fresh for about three days. Should I mark them down to half price?
      - woman2: Let's save that for Sunday, if there are any left. For now, build a big display just inside the front doors, where no shopper can miss them. And I'll ask our bakery department whether they can take a few cases for cakes.
    questions:
      - id: p3-07-07
        prompt: What problem does the man report?
        options: [A delivery is late., Some fruit has spoiled., A shipment is too large., A door will not open.]
        answer: C
        skill: gist
        difficulty: medium
        evidence: [the farm has just delivered forty cases of strawberries. We usually get fourteen.]
        explanation:
          en: >-
            "Forty cases" came instead of the usual fourteen, which is too many. The delivery is not called late, the fruit is still fresh, and the doors are only where a display will go.
          vi: >-
            Nông trại giao "forty" (40) thùng thay vì "fourteen" (14), tức là quá nhiều. Hàng không đến trễ, dâu vẫn còn tươi, còn cửa ra vào chỉ là nơi sẽ bày hàng.
      - id: p3-07-08
        prompt: What most likely caused the problem?
        options: [A typing mistake, A computer failure, Unclear handwriting, A misunderstanding on a call]
        answer: D
        skill: detail
        difficulty: easy
        evidence: ['I placed the order over the phone, and they must have misheard me']
        explanation:
          en: >-
            She ordered "over the phone" and was "misheard". "I should have put it in writing" shows that nothing was typed or handwritten, and no computer was involved.
          vi: >-
            Cô đặt hàng qua điện thoại và bị "misheard" (nghe nhầm). "I should have put it in writing" (lẽ ra tôi nên viết ra) cho thấy không có gì được đánh máy hay viết tay; máy tính cũng không liên quan.
      - id: p3-07-09
        prompt: What will the man most likely do next?
        options: [Put some goods in a prominent spot, Attach discount labels to some cases, Carry some fruit to the bakery, Hand out samples to shoppers]
        answer: A
        skill: inference
        difficulty: hard
        evidence: ['For now, build a big display just inside the front doors, where no shopper can miss them']
        explanation:
          en: >-
            A place "where no shopper can miss them" is a prominent spot. The discount is saved for Sunday, the bakery has yet to be asked, and nobody suggests samples.
          vi: >-
            Chỗ "where no shopper can miss them" (khách nào cũng nhìn thấy) chính là "a prominent spot". Việc giảm giá để đến Chủ nhật; quầy bánh thì còn phải hỏi đã; và không ai đề xuất mời ăn thử.
