groups:
  - passages:
      - kind: notice
        title: Attention, Jasmine Avenue Residents
        text: |
          On November 12 and 13, city workers will cut back tree branches that have grown too close to power lines. Electric service will not be affected.

          Please do not leave vehicles on the street between 8 A.M. and 4 P.M. on those days. You may use the Hobart Library lot at no charge; just place this notice in your front window. The sidewalks will remain open, and trash will be collected as usual.

          Department of Public Works
    questions:
      - id: p7-06-01
        prompt: What work will be done on Jasmine Avenue?
        options: [Power lines will be replaced., Sidewalks will be repaired., Windows will be washed., Trees will be trimmed.]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [city workers will cut back tree branches]
        explanation:
          en: >-
            To "cut back tree branches" is to trim trees. The power lines are only the reason for the work. The sidewalks stay open with no repairs mentioned, and the window is where drivers put the notice.
          vi: >-
            "Cut back tree branches" chính là "trim" (tỉa cây). Đường dây điện chỉ là lý do phải tỉa. Vỉa hè vẫn mở và không được sửa gì, còn cửa kính xe là chỗ đặt tờ thông báo.
      - id: p7-06-02
        prompt: Why might residents want to keep the notice?
        options: [To borrow library books, To park for free, To get a lower electric bill, To request a trash pickup]
        answer: B
        skill: inference
        difficulty: medium
        evidence: [You may use the Hobart Library lot at no charge; just place this notice in your front window]
        explanation:
          en: >-
            Showing the notice lets drivers use the library's lot "at no charge". It has nothing to do with borrowing books. Electricity and trash collection continue as usual, so there is no discount or special pickup.
          vi: >-
            Đặt tờ thông báo ở kính xe thì được dùng "lot" (bãi đỗ xe) của thư viện "at no charge" (miễn phí). Nó không liên quan đến việc mượn sách. Điện và việc thu gom rác vẫn bình thường nên không có giảm giá hay lượt thu gom riêng.
  - passages:
      - kind: article
        title: Software Firm Heads Downtown
        text: |
          HUXFORD (May 5) — Isobar Metrics, a maker of accounting software, will leave its offices near the airport this summer for the former Jellicoe Department Store on Main Street. [1] The building has stood empty for six years.

          Surprisingly, the growing firm will have less floor space than it does now. [2] "Most of our 140 employees work from home three days a week, so we were paying for rows of unused desks," said company president Alicia Huerta. "What they asked for was a place they could reach without driving." [3] She added that the train station is a two-minute walk from the new site.

          Main Street restaurant owners are looking forward to the move. [4] The company expects to be settled in by August 1.
    questions:
      - id: p7-06-03
        prompt: What is the article mainly about?
        options: [The relocation of a business, The opening of a department store, The release of new software, The expansion of an airport]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [will leave its offices near the airport this summer for the former Jellicoe Department Store]
        explanation:
          en: >-
            The firm "will leave its offices" for a building on Main Street, which is a relocation. The department store closed years ago. Software is simply what the firm makes, and the airport is near its present offices.
          vi: >-
            Công ty sẽ rời văn phòng cũ để đến phố Main, tức là "relocation" (chuyển địa điểm). Cửa hàng bách hóa đã đóng từ lâu. Phần mềm chỉ là sản phẩm của công ty, còn sân bay là nơi gần văn phòng hiện tại.
      - id: p7-06-04
        prompt: What is suggested about the company's current offices?
        options: [They have become too crowded for the staff., They have been rented for six years., They are poorly served by public transit., They are closed three days a week.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [What they asked for was a place they could reach without driving]
        explanation:
          en: >-
            Employees asked for a place "they could reach without driving", which implies that the current offices need a car. "Rows of unused desks" rules out crowding. Six years is how long the new building has been empty, and three days is how often most staff work from home, not a closure.
          vi: >-
            Nhân viên mong một nơi "they could reach without driving" (đến được mà không cần lái xe), suy ra văn phòng hiện tại khó đi bằng phương tiện công cộng. Nhiều dãy bàn bỏ trống nên không thể là chật chội. Sáu năm là thời gian bỏ trống của tòa nhà mà công ty sắp dọn đến, còn ba ngày là số ngày làm ở nhà chứ văn phòng không đóng cửa.
      - id: p7-06-05
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "The reduction, about 30 percent, is deliberate."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: medium
        evidence: [the growing firm will have less floor space than it does now]
        explanation:
          en: >-
            "The reduction" refers to "less floor space", and the quotation that follows explains why it is deliberate. The opening paragraph has mentioned no reduction yet. The remarks about driving and about restaurant owners have moved on to other subjects.
          vi: >-
            "The reduction" (mức cắt giảm) nhắc lại "less floor space", và lời trích ngay sau giải thích vì sao đó là chủ ý (deliberate). Đoạn mở đầu chưa nói đến sự cắt giảm nào. Các câu về việc lái xe và về chủ nhà hàng thì đã sang ý khác.
  - passages:
      - kind: web-page
        title: 'Jutland Kitchen: Warranty Terms'
        text: |
          | Product | Warranty |
          | Kettles | 1 year |
          | Toasters | 2 years |
          | Blenders | 3 years |
          | Stand mixers | 5 years |

          Register your product within 30 days of purchase, and we will add one year to the period shown. The warranty applies to home use only and does not cover glass parts.

          We repair faulty products whenever we can. If the necessary parts are no longer made, we send the closest current model instead.
      - kind: email
        fields:
          From: Carmen Ibanez
          To: service@jutlandkitchen.example
          Date: July 8
          Subject: Swirl 300 blender
        text: |
          I bought my blender three and a half years ago and have used it to make breakfast for my family ever since. Last week it began to stop a few seconds after I switch it on. The glass jar and the blades are in perfect shape, so I suspect the motor.

          As your telephone agent advised, I mailed it to you today. I will be staying at my sister's from July 15 to July 25, so please do not have anything delivered to my home during that time.
      - kind: email
        fields:
          From: Neil Hargrove, Jutland Kitchen
          To: Carmen Ibanez
          Date: July 14
          Subject: 'RE: Swirl 300 blender'
        text: |
          Dear Ms. Ibanez,

          Our technicians have examined your blender, and you were right about the cause. I am happy to confirm that it is still under warranty. We will be sending you a new Swirl 450 at no cost, timed to arrive on July 28.

          Your old jar fits the new model, so we will put it in the same box for you to keep as a spare.

          Neil Hargrove
    questions:
      - id: p7-06-06
        prompt: According to the Web page, what would NOT be covered by the warranty?
        options: [A kettle bought six months ago, A new mixer that was not registered, A toaster used in a restaurant, A blender with a faulty switch]
        answer: C
        skill: inference
        difficulty: medium
        evidence: [The warranty applies to home use only]
        explanation:
          en: >-
            The warranty is for "home use only", which excludes a restaurant's toaster. A six-month-old kettle is within its year. Registering only adds time, so an unregistered mixer is still covered, and a switch is not a glass part.
          vi: >-
            Bảo hành chỉ áp dụng cho "home use" (dùng trong gia đình), nên máy nướng bánh ở nhà hàng bị loại. Ấm mua sáu tháng vẫn trong hạn một năm. Đăng ký chỉ để cộng thêm thời gian nên máy trộn chưa đăng ký vẫn được bảo hành, còn công tắc không phải bộ phận thủy tinh.
      - id: p7-06-07
        prompt: What will Ms. Ibanez do on July 15?
        options: [Mail a package, Move to a new home, Telephone an agent, Visit a relative]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [I will be staying at my sister's from July 15 to July 25]
        explanation:
          en: >-
            From July 15 she will be "staying at my sister's", a visit to a relative. The stay is temporary, not a move. She had spoken to the agent and mailed the blender by July 8.
          vi: >-
            Từ 15/7 bà sẽ "staying at my sister's" (ở nhà chị hoặc em gái), tức là thăm người thân. Bà chỉ ở tạm chứ không chuyển nhà. Việc gọi tổng đài và gửi máy đã xong từ ngày 8/7.
      - id: p7-06-08
        prompt: What is most likely true about Ms. Ibanez?
        options: [She registered her blender soon after buying it., She paid extra for a five-year warranty., She has had her blender repaired before., She was mistaken about which part had failed.]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: ['Register your product within 30 days of purchase, and we will add one year', I bought my blender three and a half years ago, it is still under warranty]
        explanation:
          en: >-
            Blenders have three years of coverage, yet hers is "still under warranty" after three and a half, so she must have earned the extra year by registering. Five years applies to mixers and is not sold as an extra. No earlier repair is mentioned, and she was "right about the cause".
          vi: >-
            Máy xay chỉ được bảo hành ba năm, vậy mà sau ba năm rưỡi vẫn "still under warranty", suy ra bà đã đăng ký sản phẩm để được cộng một năm. Thời hạn năm năm là của máy trộn, không phải gói mua thêm. Không có lần sửa nào trước đó được nhắc đến, và bà đã đoán đúng nguyên nhân.
      - id: p7-06-09
        prompt: What is suggested about the Swirl 300?
        options: [Its glass jar cracks easily., Its motor is out of production., It costs more than the Swirl 450., It was designed for commercial use.]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence: ['If the necessary parts are no longer made, we send the closest current model instead', I suspect the motor, you were right about the cause, We will be sending you a new Swirl 450]
        explanation:
          en: >-
            The motor failed, and the company sends a newer model when "the necessary parts are no longer made", so that motor must be out of production. Her jar is "in perfect shape". No prices are given, and nothing suggests a commercial design.
          vi: >-
            Bộ phận hỏng là mô-tơ, mà hãng đổi sang mẫu mới khi linh kiện "no longer made" (không còn sản xuất), nên mô-tơ của Swirl 300 đã ngừng sản xuất. Cối thủy tinh của bà vẫn nguyên vẹn. Các văn bản không nêu giá, cũng không nói đây là loại máy dành cho hàng quán.
      - id: p7-06-10
        prompt: What will be included with the new blender?
        options: [A bill for shipping, A spare set of blades, A report from the technicians, A part from the old machine]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ['Your old jar fits the new model, so we will put it in the same box']
        explanation:
          en: >-
            Her "old jar", a part of the old machine, will go in the same box. The spare is that jar, not blades. The blender comes "at no cost", so there is no bill, and no report is promised.
          vi: >-
            "Your old jar" (cối xay cũ), một bộ phận của máy cũ, sẽ được gửi cùng hộp. Đồ dự phòng (spare) là chiếc cối này chứ không phải lưỡi dao. Máy được gửi "at no cost" nên không có hóa đơn, và thư không hứa gửi báo cáo.
