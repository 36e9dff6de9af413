groups:
  - script:
      - man2: Welcome to Lynx Valley State Park. Can I help you choose a trail?
      - woman2: Yes, please. I'm taking pictures of birds for a nature magazine, and I've heard that the Marsh Trail is the best place.
      - man2: Usually it is, but it's been under water since last week's rain. You'd see plenty of birds on either the Meadow Trail or the Ridge Trail, though.
      - woman2: This camera bag is pretty heavy, so I'll take the shorter of the two.
      - man2: Good idea. Just be back at your car by seven. That's when we lock the gate to the parking lot.
    graphic:
      kind: list
      title: Lynx Valley State Park Trails
      text: |
        | Trail | Length |
        | Creek Trail | 2 km |
        | Marsh Trail | 3 km |
        | Meadow Trail | 7 km |
        | Ridge Trail | 4 km |
    questions:
      - id: p3-20-01
        prompt: Why has the woman come to the park?
        options: [To photograph wildlife, To test the water, To interview a ranger, To go camping]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [I'm taking pictures of birds for a nature magazine]
        explanation:
          en: >-
            "Taking pictures of birds" is photographing wildlife. The magazine wants pictures rather than an interview, water is mentioned only as flooding, and her bag holds a camera, not camping gear.
          vi: >-
            "Taking pictures of birds" (chụp ảnh chim) được diễn đạt lại thành "photograph wildlife". Tạp chí cần ảnh chứ không cần bài phỏng vấn; nước chỉ được nhắc vì đường ngập; còn túi của cô đựng máy ảnh, không phải đồ cắm trại.
      - id: p3-20-02
        prompt: Look at the graphic. Which trail will the woman take?
        options: [The Creek Trail, The Marsh Trail, The Meadow Trail, The Ridge Trail]
        answer: D
        skill: graphic
        difficulty: hard
        evidence: [either the Meadow Trail or the Ridge Trail, I'll take the shorter of the two]
        explanation:
          en: >-
            "The shorter of the two" compares the Meadow Trail (7 km) with the Ridge Trail (4 km). The Creek Trail is the shortest of all but is not one of the two, and the Marsh Trail is flooded.
          vi: >-
            "The shorter of the two" là đường ngắn hơn giữa Meadow (7 km) và Ridge (4 km), tức Ridge. Creek ngắn nhất bảng nhưng không nằm trong hai đường được gợi ý, còn Marsh đang ngập.
      - id: p3-20-03
        prompt: What does the man advise the woman to do?
        options: [Leave a bag in her car, Lock a gate behind her, Return by a certain time, Park in a different lot]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [Just be back at your car by seven]
        explanation:
          en: >-
            She should "be back" by seven. The park's staff lock the gate, and he asks her neither to leave her bag nor to move her car.
          vi: >-
            Cô cần "be back" (quay lại) trước bảy giờ. Cổng do nhân viên công viên khóa; anh không bảo cô để túi lại hay đỗ xe chỗ khác.
  - script:
      - woman: Lance, Kirk, the principal of the school next to our building site just phoned. The students have final exams next week, and she's worried about the noise.
      - man: That's when we're supposed to break up the old parking lot. It's the loudest part of the whole job.
      - man2: What time are the exams over each day?
      - woman: At noon.
      - man2: Then we could paint the stairways in the mornings and save the drilling for after lunch.
      - man: That works, but I only booked the drilling equipment through Wednesday. At half days, we'll need it all week.
      - woman: I'll approve the extra cost. Give the rental company a call, Lance.
    questions:
      - id: p3-20-04
        prompt: What is a school principal concerned about?
        options: [A lack of parking, Construction noise, The smell of paint, Unsafe stairways]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [the school next to our building site, she's worried about the noise]
        explanation:
          en: >-
            She is "worried about the noise" from the building site. The parking lot, the painting and the stairways are the crew's tasks, not her concerns.
          vi: >-
            Bà hiệu trưởng "worried about the noise" (lo tiếng ồn) từ công trường. Bãi đỗ xe, việc sơn và cầu thang là các hạng mục của đội thi công, không phải điều bà lo.
      - id: p3-20-05
        prompt: What solution is proposed?
        options: [Stopping all work for a week, Moving the exams to the afternoon, Doing quieter tasks early in the day, Taking shorter lunch breaks]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [we could paint the stairways in the mornings and save the drilling for after lunch]
        explanation:
          en: >-
            They would paint "in the mornings", during the exams, and drill afterward. Work goes on all week, it is the drilling rather than the exams that moves, and lunch only marks the time.
          vi: >-
            Họ sẽ sơn (việc ít ồn) "in the mornings", lúc học sinh thi, rồi chiều mới khoan. Công việc vẫn diễn ra cả tuần; thứ dời sang chiều là việc khoan chứ không phải giờ thi; còn bữa trưa chỉ là mốc thời gian.
      - id: p3-20-06
        prompt: Why will Lance make a phone call?
        options: [To extend a rental period, To dispute an extra charge, To cancel a booking, To reply to the principal]
        answer: A
        skill: inference
        difficulty: medium
        evidence: ["I only booked the drilling equipment through Wednesday. At half days, we'll need it all week.", 'Give the rental company a call, Lance']
        explanation:
          en: >-
            The equipment is booked only through Wednesday, and they will "need it all week", so the booking must be longer, not canceled. The extra cost is approved rather than disputed, and he is calling the rental company, not the school.
          vi: >-
            Máy khoan mới thuê đến hết thứ Tư mà họ "need it all week" (cần cả tuần), nên phải gia hạn chứ không hủy. Khoản phát sinh đã được duyệt, không ai khiếu nại; và anh gọi cho bên cho thuê chứ không gọi cho trường.
  - script:
      - woman2: Lamar, the computer says that we have sixty office chairs in the warehouse, but I can only find forty-eight. A customer wants fifty by tomorrow.
      - man: Did you look in aisle nine?
      - woman2: Twice. I'm starting to think that I should report them stolen.
      - man: Hold on. The showroom was redecorated last week.
      - woman2: You think they took some without scanning them out?
      - man: It wouldn't be the first time. But if they've been on display, we can't sell them as new.
      - woman2: Then I'll ship what we have today and ask the customer if the last two can follow next week.
    questions:
      - id: p3-20-07
        prompt: What problem does the woman have?
        options: [Her computer will not start., An aisle is blocked., A customer has not paid., Some furniture is missing.]
        answer: D
        skill: gist
        difficulty: easy
        evidence: ['we have sixty office chairs in the warehouse, but I can only find forty-eight']
        explanation:
          en: >-
            Of sixty chairs, she "can only find forty-eight". The computer is working, she has been into the aisle twice, and payment is not discussed.
          vi: >-
            Sổ kho ghi sáu mươi chiếc ghế mà cô "can only find forty-eight" (chỉ tìm thấy bốn mươi tám). Máy tính vẫn chạy, lối đi cô đã vào xem hai lần, còn chuyện thanh toán không được nhắc tới.
      - id: p3-20-08
        prompt: What does the man imply when he says, "The showroom was redecorated last week"?
        options: [A customer should be invited to visit., Coworkers may have moved some stock., Some decorators should be reported., He has been too busy to do a count.]
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence: [I should report them stolen, 'You think they took some without scanning them out?', if they've been on display]
        explanation:
          en: >-
            He says "Hold on" to stop her from reporting anyone, and she understands that the showroom staff "took some without scanning them out" to put on display. He is not proposing a customer visit or making an excuse for himself.
          vi: >-
            Anh nói "Hold on" để cô khoan trình báo ai, và cô hiểu ngay là nhân viên phòng trưng bày có thể đã "took some without scanning them out" (lấy ghế mà không quét xuất kho). Anh không đề nghị mời khách tới xem, cũng không viện cớ mình bận.
      - id: p3-20-09
        prompt: What does the woman say she will do today?
        options: [Send part of an order, Sell some display models, Search the warehouse again, Offer a customer a refund]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [I'll ship what we have today and ask the customer if the last two can follow next week]
        explanation:
          en: >-
            She will "ship what we have", forty-eight of the fifty chairs. Display chairs cannot be sold as new, she plans no further search, and the customer is asked to wait rather than offered money back.
          vi: >-
            Cô sẽ "ship what we have" (giao số hàng đang có), tức bốn mươi tám trên năm mươi chiếc. Ghế trưng bày không thể bán như hàng mới; cô không định tìm thêm; và khách được đề nghị chờ chứ không phải nhận hoàn tiền.
