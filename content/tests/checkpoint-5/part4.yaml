groups:
  - script:
      - woman2: Hello, Mr. Rasmussen. It's Rita from Quayle Holidays. I've booked your flights and hotel for November, but I noticed something while I was entering your details. Your passport runs out in February, and the country you're visiting requires it to be good for six months after you arrive. So you'll need a new one before you go. The regular service takes about five weeks, and your trip is still three months away, so don't let anyone talk you into paying for the express option. When the new passport comes, just call me with the number, and I'll pass it on to the airline.
    questions:
      - id: cp5-p4-01
        prompt: Where does the speaker most likely work?
        options: [At a passport office, At a travel agency, At a hotel, At an airline]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - It's Rita from Quayle Holidays. I've booked your flights and hotel
        explanation:
          en: >-
            She has "booked your flights and hotel", which is a travel agent's job. She deals with the hotel and the airline but works for neither, and she only advises him about his passport.
          vi: >-
            Cô ấy đã đặt cả vé máy bay lẫn khách sạn ("booked your flights and hotel"), đó là việc của đại lý du lịch. Khách sạn và hãng bay chỉ là đối tác, còn về hộ chiếu thì cô chỉ nhắc khách chứ không phải người cấp.
      - id: cp5-p4-02
        prompt: What problem does the speaker mention?
        options: [A flight has been moved to February., A name was entered incorrectly., A payment has not arrived., A document will expire too soon.]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - Your passport runs out in February
          - requires it to be good for six months after you arrive
        explanation:
          en: >-
            His passport "runs out in February", less than six months after the trip. The flights are still in November. She found the problem while entering his details but made no mistake, and no payment is late.
          vi: >-
            Hộ chiếu "runs out" (hết hạn) vào tháng Hai, tức không còn đủ sáu tháng tính từ chuyến đi. Chuyến bay vẫn vào tháng Mười Một. Cô ấy phát hiện ra khi nhập thông tin chứ không nhập sai tên, và không có khoản tiền nào bị chậm.
      - id: cp5-p4-03
        prompt: What does the speaker suggest about the express service?
        options: [It would be a needless expense., It takes about five weeks., It is the safest choice for the listener., It must be requested by phone.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - your trip is still three months away, so don't let anyone talk you into paying for the express option
        explanation:
          en: >-
            "Don't let anyone talk you into paying" means that he should not be persuaded to buy it, as there is enough time. So she is not recommending it as safest. Five weeks is for the regular service, and the phone call is for giving her the new number.
          vi: >-
            "Don't let anyone talk you into paying" là đừng để ai thuyết phục trả thêm tiền: còn tới ba tháng nên làm nhanh chỉ tốn kém vô ích, chứ cô ấy không hề khuyên chọn. Năm tuần là thời gian của dịch vụ thường, còn gọi điện là để báo số hộ chiếu mới.
  - script:
      - man: Before you load the vans, I have some good news. Starting Monday, we'll be cleaning all six floors of the Radcliffe Law Building every night. Now, a word about the desks there. I know many of you like to straighten people's papers into neat piles, and most of our clients appreciate that. Well, these are lawyers, and they need to find everything exactly where they left it. Their last cleaning company stayed for just one month. So please, wipe only the surfaces that are clear. Finally, you'll each need a security badge, so stop by my office after your shift, and I'll take your picture.
    questions:
      - id: cp5-p4-04
        prompt: What news does the speaker announce?
        options: [Some vans have been purchased., A law has been changed., The company has a new client., The office is moving to another floor.]
        answer: C
        skill: gist
        difficulty: medium
        evidence:
          - Starting Monday, we'll be cleaning all six floors of the Radcliffe Law Building
        explanation:
          en: >-
            "Starting Monday, we'll be cleaning" another building means that the firm has a new client. The vans are only being loaded. "Law" is part of the building's name, and the floors are to be cleaned, not moved to.
          vi: >-
            "Starting Monday, we'll be cleaning..." cho biết công ty vừa có khách hàng mới. Xe chỉ đang được chất đồ chứ không phải mới mua. "Law" nằm trong tên tòa nhà, còn sáu tầng là nơi cần dọn chứ công ty không chuyển văn phòng.
      - id: cp5-p4-05
        prompt: Why does the speaker say, "Their last cleaning company stayed for just one month"?
        options: [To explain why a building is so dirty, To stress the need to follow a rule, To point out that a job is seasonal, To praise a competitor's speed]
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - they need to find everything exactly where they left it
          - So please, wipe only the surfaces that are clear.
        explanation:
          en: >-
            He says it between a warning about papers and "So please, wipe only the surfaces that are clear": a firm that moves things loses the job. The short stay was a failure, not a sign of speed or of seasonal work, and he never calls the building dirty.
          vi: >-
            Câu này nằm giữa lời dặn về giấy tờ và yêu cầu "wipe only the surfaces that are clear" (chỉ lau chỗ trống), ngụ ý ai xê dịch đồ sẽ mất hợp đồng, nên phải làm đúng quy định. Công ty trước chỉ trụ được một tháng là vì làm sai, không phải vì làm nhanh hay việc thời vụ. Ông ấy cũng không nói tòa nhà bẩn.
      - id: cp5-p4-06
        prompt: Why should the listeners go to the speaker's office?
        options: [To be photographed, To choose a shift, To sign some papers, To meet a security guard]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - stop by my office after your shift, and I'll take your picture
        explanation:
          en: >-
            "I'll take your picture" means that they will be photographed, for a security badge; no guard is involved. They come after their shift, not to choose one, and the papers are on the lawyers' desks.
          vi: >-
            "I'll take your picture" nghĩa là họ đến để chụp ảnh làm thẻ ra vào, không phải gặp bảo vệ. Họ ghé sau ca làm chứ không phải để chọn ca, còn giấy tờ được nhắc đến là của các luật sư.
  - script:
      - woman: Good morning, and welcome to Redfern University. Today's orientation is for everyone who's joined our offices this month, whether you're in admissions, housing, or finance. You'll find the morning's schedule in your folder. Unfortunately, the person who was going to show you around the campus is out sick, so we'll do that next week and take a coffee break in that slot instead. Everything else stays the same. One more thing. There's a yellow form in your folder asking for your bank details. Please give it to me before lunch. Otherwise, we won't be able to get your first salary to you on time.
    graphic:
      kind: schedule
      title: Orientation Schedule
      text: |
        | Time | Session |
        | 9:00 A.M. | University History |
        | 9:45 A.M. | Computer Systems |
        | 10:30 A.M. | Walking Tour |
        | 11:15 A.M. | Health and Safety |
    questions:
      - id: cp5-p4-07
        prompt: Who are the listeners?
        options: [First-year students, Visiting parents, Bank representatives, New employees]
        answer: D
        skill: gist
        difficulty: medium
        evidence:
          - everyone who's joined our offices this month
          - your first salary
        explanation:
          en: >-
            They have "joined our offices" and will get a "first salary", so they are new employees. Students and parents also attend orientations, but are not paid. The bank is mentioned only for the listeners' own accounts.
          vi: >-
            Người nghe vừa "joined our offices" (vào làm ở các phòng ban) và sắp nhận tháng lương đầu, nên là nhân viên mới. Sinh viên hay phụ huynh thì không nhận lương. Ngân hàng chỉ được nhắc đến khi hỏi số tài khoản của họ.
      - id: cp5-p4-08
        prompt: Look at the graphic. When will the listeners take a break?
        options: ['At 9:00 A.M.', 'At 9:45 A.M.', 'At 10:30 A.M.', 'At 11:15 A.M.']
        answer: C
        skill: graphic
        difficulty: medium
        evidence:
          - the person who was going to show you around the campus is out sick
          - take a coffee break in that slot instead
        explanation:
          en: >-
            The break replaces the session that would "show you around the campus": the Walking Tour, at 10:30 A.M. The 9:00, 9:45 and 11:15 sessions go ahead, since "everything else stays the same".
          vi: >-
            Giờ giải lao thế chỗ cho phần "show you around the campus" (dẫn đi tham quan trường), tức Walking Tour lúc 10:30. Các phần 9:00, 9:45 và 11:15 vẫn diễn ra như lịch.
      - id: cp5-p4-09
        prompt: According to the speaker, why should the listeners return a form promptly?
        options: [To order a meal for lunchtime, To avoid a delay in payment, To apply for campus housing, To open a bank account]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - Otherwise, we won't be able to get your first salary to you on time.
        explanation:
          en: >-
            Without the form, the first salary will not come "on time". It asks about an account that they already have. Lunch is only the deadline, and housing is one of the offices where they work.
          vi: >-
            Không nộp phiếu thì tháng lương đầu sẽ không đến "on time" (đúng hạn). Phiếu hỏi tài khoản sẵn có chứ không phải để mở tài khoản. Bữa trưa chỉ là hạn nộp, còn "housing" là tên một phòng ban.
