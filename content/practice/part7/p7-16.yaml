groups:
  - passages:
      - kind: form
        title: 'Noonday Solar: Site Visit Report'
        fields:
          Customer: Mendoza's Bakery
          Surveyor: Nolan Matsuda
          Roof: Faces south; replaced two years ago
          Recommended system: 24 panels
        text: |
          The roof is strong enough for the system, and the wiring needs no upgrade. The only concern is an oak in the rear yard, whose branches shade half of the roof after 2:00 P.M. The customer should have them cut back before we set an installation date.

          The job will take two days. Power must be off for about an hour, so the customer asks that we do this part on a Monday, when the ovens are not in use and no customers are in the shop.
    questions:
      - id: p7-16-01
        prompt: What does Mr. Matsuda advise the customer to do?
        options: [Strengthen a roof, Have a tree trimmed, Upgrade some wiring, Order half as many panels]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [whose branches shade half of the roof, The customer should have them cut back]
        explanation:
          en: >-
            Having the oak's branches "cut back" is trimming a tree. The roof is "strong enough", and the wiring "needs no upgrade". "Half" describes the shaded part of the roof, not the number of panels.
          vi: >-
            "Cut back" cành sồi tức là tỉa cây (trim). Mái đã đủ chắc và hệ thống dây điện không cần nâng cấp. "Half" nói về phần mái bị che bóng, không phải số tấm pin.
      - id: p7-16-02
        prompt: What is suggested about Mendoza's Bakery?
        options: [It opened two years ago., It stops baking at 2:00 P.M., It is buying new ovens., It is closed on Mondays.]
        answer: D
        skill: inference
        difficulty: medium
        evidence: ['on a Monday, when the ovens are not in use and no customers are in the shop']
        explanation:
          en: >-
            On Mondays "the ovens are not in use and no customers are in the shop", so it is closed. Two years ago the roof was replaced, and 2:00 P.M. is when the shade begins. Nothing is said about buying ovens.
          vi: >-
            Vào thứ Hai "the ovens are not in use" và tiệm không có khách, suy ra hôm đó tiệm nghỉ. Hai năm trước là lúc thay mái, còn 2 giờ chiều là lúc mái bắt đầu bị che bóng. Báo cáo không nói đến việc mua lò mới.
  - passages:
      - kind: chat
        messages:
          - { from: Mona Nazari, time: 10:12 A.M., text: "I'm hanging the contest finalists in the town hall lobby. The list has twenty photos, but there are only nineteen in the crate. Number 11, the lighthouse, is missing." }
          - { from: Nico Marchand, time: 10:15 A.M., text: "Sorry, I meant to tell you. Its glass was cracked, so I left it with the framer on Newgate Road. It'll be ready at three." }
          - { from: Mona Nazari, time: 10:16 A.M., text: "The judges come at four, and I can't leave the other pictures unattended." }
          - { from: Nico Marchand, time: 10:17 A.M., text: "And I'm with our sponsors all afternoon." }
          - { from: Meredith Nwosu, time: 10:19 A.M., text: "The trophy shop is on Newgate Road too, and I'm due there at 3:15." }
          - { from: Mona Nazari, time: 10:20 A.M., text: "Perfect. I'll leave a gap on the wall." }
    questions:
      - id: p7-16-03
        prompt: What is Ms. Nazari doing?
        options: [Setting up an exhibition, Judging a competition, Photographing a lighthouse, Meeting with some sponsors]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [I'm hanging the contest finalists in the town hall lobby]
        explanation:
          en: >-
            "Hanging the contest finalists" in a lobby is setting up an exhibition. The judges come later, the lighthouse is the subject of one entry, and it is Mr. Marchand who will meet the sponsors.
          vi: >-
            Cô đang "hanging the contest finalists" (treo các ảnh vào chung kết) ở sảnh, tức là chuẩn bị triển lãm. Giám khảo chiều mới đến, ngọn hải đăng là nội dung một bức ảnh dự thi, còn người gặp nhà tài trợ là anh Marchand.
      - id: p7-16-04
        prompt: Why is one photograph not in the crate?
        options: [It was withdrawn by its owner., It was sent to the wrong address., It was taken to be repaired., It was left off a list.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: ['Its glass was cracked, so I left it with the framer']
        explanation:
          en: >-
            "Its glass was cracked", so it is at the framer's being repaired. Mr. Marchand left it there on purpose, so the address was no mistake. It is on the list as number 11 and is still in the contest.
          vi: >-
            "Its glass was cracked" (kính bị nứt) nên bức ảnh đang được sửa ở tiệm khung. Anh Marchand chủ động để nó ở đó chứ không phải gửi nhầm. Ảnh vẫn có trong danh sách với số 11 và vẫn dự thi.
      - id: p7-16-05
        prompt: At 10:19 A.M., why does Ms. Nwosu write, "The trophy shop is on Newgate Road too"?
        options: [To correct some directions, To offer to collect an item, To recommend a different framer, To explain why she cannot help]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence: [I left it with the framer on Newgate Road, I'm due there at 3:15, I'll leave a gap on the wall]
        explanation:
          en: >-
            The others cannot go, and she will be on the framer's street just after the photo is ready, so she is offering to fetch it. The reply "Perfect" shows that she is helping, not refusing. Nobody gave wrong directions, and the trophy shop is her own errand, not another framer.
          vi: >-
            Hai người kia đều bận, còn cô sẽ có mặt ở đúng con phố đó ngay sau khi ảnh sửa xong, tức là cô nhận đi lấy giúp. Câu đáp "Perfect" cho thấy cô đang giúp chứ không từ chối. Không ai chỉ sai đường, và tiệm cúp là nơi cô có việc, không phải một tiệm khung khác.
  - passages:
      - kind: article
        title: Bike Program to Add Four Stations
        text: |
          MIDDLEPORT (March 12) — Middleport Wheels, the city's bike-sharing program, recorded 410,000 trips last year, twice as many as the year before. Director Nasreen Malik credits the electric bicycles introduced last spring. "This is a hilly town," she said. "People want to reach work without needing a shower."

          Four stations will be added this year. The first opens at the university in April, followed by Mercy Hospital in May, the ferry terminal in July, and Northside Stadium in September. The sites were chosen from more than two hundred suggested by residents in an online survey last autumn.

          To help fund the expansion, an annual membership will rise from $85 to $100 on May 1. Members who join through their employers will continue to pay $70, and single rides will remain $3.
      - kind: letter
        title: Letters to the Editor
        text: |
          I was delighted by your March 12 report on Middleport Wheels. I live on Mallow Island, and every morning I step off the boat and face a twenty-minute walk before I can pick up a bike to ride to my office near the university. One of the new stations will finally put an end to that walk.

          Since I signed up through work, the new price will not affect me, though it seems fair. I only hope that some of the money goes toward upkeep. Three times last month, the electric bike I took lost power halfway up College Hill. Ms. Malik should look after the bicycles she has before buying more.

          Murray Nicholls
    questions:
      - id: p7-16-06
        prompt: According to Ms. Malik, why has the program become more popular?
        options: [Its prices have been lowered., It has doubled its stations., Riding now takes less effort., More workplaces provide showers.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [credits the electric bicycles introduced last spring, People want to reach work without needing a shower]
        explanation:
          en: >-
            She "credits the electric bicycles", which get people up hills "without needing a shower", that is, with less effort. She does not say that workplaces have showers. Trips doubled, not stations, and no price has fallen.
          vi: >-
            Bà cho rằng đó là nhờ (credits) xe đạp điện: người đi leo dốc "without needing a shower", tức là không tốn sức đến đổ mồ hôi. Bà không nói nơi làm việc có phòng tắm. Thứ tăng gấp đôi là số chuyến chứ không phải số trạm, và không có mức giá nào giảm.
      - id: p7-16-07
        prompt: What will happen on May 1?
        options: [A yearly fee will go up., Single rides will cost more., A stadium will open., An employer discount will end.]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [an annual membership will rise from $85 to $100 on May 1]
        explanation:
          en: >-
            "An annual membership will rise" means a yearly fee goes up. Single rides "will remain $3", and the employer rate continues. The stadium gets a bike station in September and is not itself opening.
          vi: >-
            "An annual membership will rise" nghĩa là phí thành viên năm sẽ tăng. Vé lượt vẫn $3, và mức ưu đãi qua công ty vẫn giữ nguyên. Sân vận động chỉ có thêm trạm xe vào tháng Chín chứ không phải sắp khánh thành.
      - id: p7-16-08
        prompt: When will the station that Mr. Nicholls is looking forward to open?
        options: [In April, In May, In July, In September]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence: [the ferry terminal in July, I step off the boat and face a twenty-minute walk before I can pick up a bike]
        explanation:
          en: >-
            His walk starts when he steps "off the boat", so he needs the ferry terminal station, which opens in July. The April station is at the university, near where his ride ends, and would not shorten that walk. He mentions neither the hospital (May) nor the stadium (September).
          vi: >-
            Ông phải đi bộ từ lúc "step off the boat" (rời phà), nên trạm ông mong là trạm ở bến phà, mở vào tháng Bảy. Trạm tháng Tư ở trường đại học nằm gần điểm đến, không giúp bỏ được đoạn đi bộ đó. Ông không nhắc tới bệnh viện (tháng Năm) hay sân vận động (tháng Chín).
      - id: p7-16-09
        prompt: How much does Mr. Nicholls most likely pay to use Middleport Wheels?
        options: [$3 a ride, $70 a year, $85 a year, $100 a year]
        answer: B
        skill: cross-text
        difficulty: medium
        evidence: [Members who join through their employers will continue to pay $70, I signed up through work]
        explanation:
          en: >-
            He "signed up through work", and such members pay $70. $85 and $100 are the old and new prices for ordinary members, and $3 is for people who buy single rides.
          vi: >-
            Ông "signed up through work" (đăng ký qua cơ quan), mà diện này trả $70. $85 và $100 là giá cũ và giá mới cho thành viên thường, còn $3 là giá vé lượt.
      - id: p7-16-10
        prompt: What does Mr. Nicholls think the program should do?
        options: [Extend its service to an island, Cancel its price increase, Buy more electric bicycles, Improve its maintenance]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [I only hope that some of the money goes toward upkeep]
        explanation:
          en: >-
            He wants money spent on "upkeep", meaning maintenance, before any more bicycles are bought. He calls the new price fair, and although he lives on an island, he asks for no station there.
          vi: >-
            Ông muốn tiền được dùng cho "upkeep" (bảo dưỡng) trước khi tính chuyện mua thêm xe. Ông thấy giá mới là hợp lý, và tuy sống trên đảo, ông không đề nghị đặt trạm ở đó.
