groups:
  - passages:
      - kind: chat
        messages:
          - { from: Tessa Huang, time: 1:12 P.M., text: "Raj, I'm at the new office. The movers are here with the conference table, but it won't fit in the elevator." }
          - { from: Raj Joshi, time: 1:14 P.M., text: "There's a bigger one for freight at the back. You need a key from the building manager." }
          - { from: Tessa Huang, time: 1:15 P.M., text: "I tried her door. She's at lunch until two, and the movers have to leave by then. They say they can carry it up the stairs for an extra $40." }
          - { from: Raj Joshi, time: 1:17 P.M., text: We can live with that. Bringing them back tomorrow would cost far more. }
          - { from: Tessa Huang, time: 1:18 P.M., text: "OK, I'll tell them." }
    questions:
      - id: p7-02-01
        prompt: What problem does Ms. Huang report?
        options: [She has lost her office key., A piece of furniture is too large., An elevator is out of order., The movers have not arrived.]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [it won't fit in the elevator]
        explanation:
          en: >-
            The conference table "won't fit in the elevator", so it is too large. The elevator is small, not broken. The key is with the building manager, not lost, and the movers "are here".
          vi: >-
            Bàn họp "won't fit in the elevator" (không lọt thang máy), tức là quá to. Thang máy nhỏ chứ không hỏng. Chìa khóa do quản lý tòa nhà giữ chứ không bị mất, và đội chuyển đồ đã đến rồi.
      - id: p7-02-02
        prompt: At 1:17 P.M., what does Mr. Joshi mean when he writes, "We can live with that"?
        options: [The staff can manage without a table., He does not mind waiting until two., The new office is big enough., He accepts an additional charge.]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence: [they can carry it up the stairs for an extra $40, Bringing them back tomorrow would cost far more]
        explanation:
          en: >-
            He is answering the offer of "an extra $40" and notes that a second visit "would cost far more", so he accepts the charge. He wants the table carried up, not given up. Waiting until two would mean losing the movers, and the size of the office is not discussed.
          vi: >-
            "We can live with that" (mức đó chấp nhận được) đáp lại khoản phụ phí $40, vì gọi đội chuyển đồ quay lại còn tốn hơn. Anh ấy muốn đưa bàn lên chứ không định bỏ bàn. Chờ đến hai giờ thì đội chuyển đồ đã đi, còn diện tích văn phòng không được bàn tới.
  - passages:
      - kind: article
        title: Bridge Work to Start in June
        text: |
          IRVING MILLS (April 18) — The city council voted Tuesday to spend $2.4 million on the Heron Street Bridge. The sixty-year-old crossing will get a new road surface, brighter lights, and a wider sidewalk. [1]

          Engineers had first proposed shutting the bridge completely for six weeks. [2] Under the revised plan, one lane will stay open throughout, although the job will now take four months.

          "Summer visitors bring in half of my yearly income, and nearly all of them drive over that bridge," said Paula Jennings, who rents out canoes on the east bank. "Slow traffic is much better than no traffic." [3]

          Work begins on June 2. Because the open lane will be too narrow for large vehicles, trucks and the Number 7 bus will use the Ivy Road Bridge until the project ends. [4] Temporary timetables will be posted on the city's Web site in May.
    questions:
      - id: p7-02-03
        prompt: What is NOT mentioned as an improvement to the bridge?
        options: [An added traffic lane, Better lighting, More room for walkers, Fresh paving]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ['a new road surface, brighter lights, and a wider sidewalk']
        explanation:
          en: >-
            One lane "will stay open" during the work, but no lane is being added. Fresh paving is the "new road surface", better lighting the "brighter lights", and more room for walkers the "wider sidewalk".
          vi: >-
            Bài báo chỉ nói một làn vẫn mở trong lúc thi công, không nói sẽ thêm làn. Ba ý kia đều có: "fresh paving" là mặt đường mới, "better lighting" là đèn sáng hơn, "more room for walkers" là "wider sidewalk" (vỉa hè rộng hơn).
      - id: p7-02-04
        prompt: What is suggested about Ms. Jennings?
        options: [She closes her business for half of the year., She drives across the bridge to get to work., She favors the longer construction schedule., She wants the speed limit to be lowered.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: ['one lane will stay open throughout, although the job will now take four months', Slow traffic is much better than no traffic]
        explanation:
          en: >-
            "Slow traffic is much better than no traffic" shows that she prefers keeping a lane open, the plan that takes four months instead of six weeks. The remark is not about a speed limit. "Half" describes her income, not a closure, and it is her customers who drive over the bridge.
          vi: >-
            "Slow traffic is much better than no traffic" (xe đi chậm còn hơn không có xe) cho thấy bà ủng hộ phương án giữ một làn, tức phương án kéo dài bốn tháng thay vì sáu tuần. Câu này không nói về giới hạn tốc độ. "Half" là một nửa thu nhập chứ không phải đóng cửa nửa năm, và người lái xe qua cầu là khách của bà.
      - id: p7-02-05
        prompt: What will happen on June 2?
        options: [The council will hold a vote., The Ivy Road Bridge will close., A Web site will be launched., A bus route will change.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [Work begins on June 2, the Number 7 bus will use the Ivy Road Bridge]
        explanation:
          en: >-
            When work begins on June 2, "the Number 7 bus will use the Ivy Road Bridge", so its route changes. That bridge therefore stays open. The council voted in April, and the city's Web site already exists.
          vi: >-
            Từ ngày khởi công 2/6, xe buýt số 7 sẽ đi qua cầu Ivy Road, tức là đổi lộ trình (route). Như vậy cầu Ivy Road vẫn mở. Hội đồng đã biểu quyết từ tháng Tư, còn trang web của thành phố đã có sẵn.
      - id: p7-02-06
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "That idea was dropped after local merchants objected."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: medium
        evidence: [Engineers had first proposed shutting the bridge completely for six weeks, Under the revised plan]
        explanation:
          en: >-
            "That idea" is the proposal to shut the bridge completely, and dropping it leads to "the revised plan". The improvements and the bus detour are going ahead, so neither was dropped. Ms. Jennings's remark supports the plan that was adopted.
          vi: >-
            "That idea" là đề xuất đóng cầu hoàn toàn; đề xuất này bị bỏ nên mới có "the revised plan" (kế hoạch đã điều chỉnh) ở câu sau. Các hạng mục nâng cấp và việc đổi tuyến xe buýt vẫn được thực hiện, không hề bị bỏ. Lời bà Jennings thì ủng hộ chính phương án đã được chọn.
  - passages:
      - kind: letter
        title: Harvest Table Food Bank
        text: |
          January 22

          Dear Mr. Ibarra,

          Thank you for your gift of $300 in December, your fifth in as many years. I would like to tell you what supporters like you have made possible.

          Until recently, we had to turn down offers of milk, meat, and cheese from local stores because we had no way to keep them cold on the road. Our winter campaign raised enough to cover the cost of a refrigerated van, which made its first trip last week. We now expect to serve 200 more families each month.

          You can see the van for yourself at our warehouse on Saturday, February 15, when we will be giving tours to donors from 10 A.M. to 1 P.M. There is no need to reserve a place.

          A receipt for your tax records is enclosed.

          Sincerely,
          Grace Holloway, Director
    questions:
      - id: p7-02-07
        prompt: What is one purpose of the letter?
        options: [To ask for a larger gift, To recruit volunteer drivers, To report how donations were used, To correct a tax document]
        answer: C
        skill: gist
        difficulty: medium
        evidence: [I would like to tell you what supporters like you have made possible]
        explanation:
          en: >-
            Ms. Holloway writes to tell "what supporters like you have made possible": the purchase of a van. She gives thanks for a gift without asking for more, and seeks no drivers. The tax receipt is enclosed, not corrected.
          vi: >-
            Bà Holloway viết thư để kể tiền ủng hộ đã giúp làm được gì, cụ thể là mua xe lạnh. Bà cảm ơn chứ không xin thêm, cũng không tuyển tài xế. Biên nhận để khai thuế chỉ được gửi kèm (enclosed), không phải đính chính.
      - id: p7-02-08
        prompt: What is suggested about Harvest Table Food Bank?
        options: [It is now able to accept a wider range of goods., It was founded exactly five years ago., It serves a total of 200 families., It buys dairy products from local stores.]
        answer: A
        skill: inference
        difficulty: hard
        evidence: ['Until recently, we had to turn down offers of milk, meat, and cheese', a refrigerated van]
        explanation:
          en: >-
            It had to refuse cold foods "until recently" and now has a refrigerated van, so it can take more kinds of goods. The stores offer these foods; nothing says they are bought. Five years is how long Mr. Ibarra has given, and "200 more families" is an increase, not the total.
          vi: >-
            Trước đây tổ chức phải "turn down" (từ chối) thực phẩm cần giữ lạnh, nay có xe lạnh nên nhận được nhiều loại hàng hơn. Các cửa hàng ngỏ ý tặng chứ thư không nói đến việc mua. Năm năm là thời gian ông Ibarra đóng góp, còn "200 more families" là số tăng thêm, không phải tổng số.
      - id: p7-02-09
        prompt: The word "cover" in paragraph 2 is closest in meaning to
        options: [hide, pay, protect, report]
        answer: B
        skill: vocabulary
        difficulty: medium
        evidence: [raised enough to cover the cost of a refrigerated van]
        explanation:
          en: >-
            To "cover the cost" is to pay it. "Cover" can also mean hide (cover your face), protect (insurance covers a house) or report (cover a news story), but the money was raised to buy a van.
          vi: >-
            "Cover the cost" là trang trải chi phí, tức "pay". "Cover" còn có nghĩa che giấu (hide), bảo vệ (protect) hay đưa tin (report), nhưng ở đây tiền được quyên góp để mua xe.
      - id: p7-02-10
        prompt: What is Mr. Ibarra invited to do?
        options: [Make a reservation, Give a speech, Deliver some food, Visit a facility]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [You can see the van for yourself at our warehouse]
        explanation:
          en: >-
            He is invited to a tour "at our warehouse", which is a facility. There is "no need to reserve a place", and he is not asked to speak or to deliver food.
          vi: >-
            Ông được mời tham quan "warehouse" (nhà kho), tức một "facility" (cơ sở). Thư nói rõ không cần đặt chỗ, và cũng không nhờ ông phát biểu hay đi giao thực phẩm.
