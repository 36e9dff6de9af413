groups:
  - script:
      - woman: Attention, passengers waiting for the ten fifteen train to Union City. A tree came down across the tracks during last night's storm, and crews are still clearing it. Buses will take you as far as Trenton, where a train will be waiting to complete your trip. The buses will leave from the front of the station in twenty minutes, and your current tickets will be accepted. Unfortunately, there's no room on board for bicycles. If you're traveling with one, please come to the service desk, and we'll move your reservation to this afternoon, when we expect the line to reopen.
    questions:
      - id: ft1-p4-01
        prompt: What has caused a problem?
        options:
          - A shortage of crews
          - A broken ticket machine
          - A fallen tree
          - A flooded station
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - A tree came down across the tracks
        explanation:
          en: >-
            "A tree came down across the tracks." Crews are at work, not in short supply. The storm is not said to have flooded anything, and tickets are mentioned only because they remain valid.
          vi: >-
            "A tree came down across the tracks" nghĩa là cây đổ chắn đường ray. Công nhân đang dọn chứ không thiếu người. Bài không nói bão gây ngập, còn vé chỉ được nhắc đến vì vẫn dùng được.
      - id: ft1-p4-02
        prompt: What is suggested about passengers who leave for Union City this morning?
        options:
          - They will have to buy new tickets.
          - They will go the whole way by bus.
          - They will change vehicles along the way.
          - They will arrive twenty minutes late.
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - Buses will take you as far as Trenton, where a train will be waiting to complete your trip.
        explanation:
          en: >-
            The buses go only "as far as Trenton", where passengers switch to a train, so the whole trip is not by bus. Current tickets are accepted. Twenty minutes is the wait before the buses leave, not the delay on arrival.
          vi: >-
            Xe buýt chỉ chạy "as far as Trenton" (đến Trenton), rồi khách chuyển sang tàu, nên không phải đi buýt suốt chặng. Vé cũ vẫn dùng được. Hai mươi phút là thời gian chờ xe xuất phát, không phải mức trễ khi đến nơi.
      - id: ft1-p4-03
        prompt: Who is asked to go to the service desk?
        options: [Cyclists, Bus drivers, Passengers without reservations, Residents of Trenton]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - there's no room on board for bicycles. If you're traveling with one, please come to the service desk
        explanation:
          en: >-
            In "If you're traveling with one", "one" is a bicycle. These passengers already have reservations, which will be moved. Drivers get no instructions, and Trenton is only the transfer point.
          vi: >-
            Trong "If you're traveling with one", "one" thay cho xe đạp. Những khách này đã đặt chỗ và sẽ được đổi sang buổi chiều. Thông báo không dặn gì tài xế, còn Trenton chỉ là điểm chuyển xe.
  - script:
      - man: Hi, Ms. Torres. It's Raymond at Vantage Printing. We were about to start on your two thousand catalogs when I noticed something. The cover says that your spring sale ends on April thirtieth, but the coupon inside says April thirteenth. I know you've already approved the design, and I could just go ahead. But this is a lot of paper. If you let me know which date is right by noon, I can fix it myself and still deliver on Friday. After that, the press is booked for another job until Monday. I'll be in the workshop, so please try my cell phone.
    questions:
      - id: ft1-p4-04
        prompt: Why is the speaker calling?
        options:
          - To announce a spring sale
          - To point out an inconsistency
          - To apologize for a late delivery
          - To recommend a cover design
        answer: B
        skill: gist
        difficulty: medium
        evidence:
          - The cover says that your spring sale ends on April thirtieth, but the coupon inside says April thirteenth.
        explanation:
          en: >-
            The cover and the coupon give different dates, which is an inconsistency. The sale is the listener's own. Delivery can still be on time, and the design has already been approved.
          vi: >-
            Bìa ghi ngày 30 mà phiếu giảm giá ghi ngày 13, tức thông tin không khớp ("inconsistency"). Đợt giảm giá là của người nghe. Hàng vẫn có thể giao đúng hạn, còn thiết kế thì đã duyệt xong.
      - id: ft1-p4-05
        prompt: What does the speaker imply when he says, "this is a lot of paper"?
        options:
          - An order will be heavy to ship.
          - A catalog has too many pages.
          - A mistake would be expensive.
          - His supplies are running low.
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence:
          - your two thousand catalogs
          - I could just go ahead. But this is a lot of paper.
        explanation:
          en: >-
            He is explaining why he will not "just go ahead": two thousand catalogs with a wrong date would be a costly waste. He is not discussing shipping weight or the page count, and he was ready to print, so he has enough paper.
          vi: >-
            Anh ấy giải thích vì sao không "just go ahead" (cứ thế in): 2.000 cuốn sai ngày thì rất tốn kém. Anh không bàn về cân nặng khi giao hay số trang, và đã sắp in tức là không thiếu giấy.
      - id: ft1-p4-06
        prompt: What will most likely happen if the listener replies this evening?
        options:
          - She will pay a correction fee.
          - Her order will be finished late.
          - Her coupon will have expired.
          - Another shop will do the job.
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - by noon, I can fix it myself and still deliver on Friday. After that, the press is booked for another job until Monday.
        explanation:
          en: >-
            Friday delivery depends on an answer "by noon"; after that the press is busy "until Monday". "Another job" is another customer's order, not another shop. No fee is mentioned, and the coupon is for a future sale.
          vi: >-
            Muốn nhận hàng thứ Sáu thì phải trả lời "by noon"; sau đó máy in bận đến thứ Hai nên đơn sẽ trễ. "Another job" là đơn của khách khác, không phải tiệm khác. Bài không nhắc phí sửa, còn phiếu giảm giá dành cho đợt bán sắp tới.
  - script:
      - woman2: Do your children outgrow their sports gear every season? Then come to Upfield Sports, the family store for everything from skates to soccer shoes. This month, we're introducing our trade-in program. Bring us any children's equipment that's still in good condition, no matter where you bought it, and we'll give you credit toward the next size. Everything we collect is cleaned and given to school teams right here in town. Want to know what your items are worth before you make the trip? Just upload a photo to our website, and we'll reply within the hour.
    questions:
      - id: ft1-p4-07
        prompt: Who is the advertisement mainly intended for?
        options: [Professional athletes, Store owners, Photographers, Parents]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - Do your children outgrow their sports gear every season?
        explanation:
          en: >-
            It opens with "Do your children outgrow their sports gear", so it speaks to parents. The gear is for children, not professionals. The store is the advertiser, and a photo is only a way to have an item valued.
          vi: >-
            Quảng cáo mở đầu bằng "Do your children outgrow..." (con bạn lớn nhanh, đồ không còn vừa?), tức nói với phụ huynh. Đồ dành cho trẻ em, không phải vận động viên chuyên nghiệp. Cửa hàng là bên quảng cáo, còn ảnh chỉ để định giá.
      - id: ft1-p4-08
        prompt: What does the store do with the items it collects?
        options:
          - It resells them online.
          - It donates them.
          - It rents them to teams.
          - It returns them to the makers.
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - Everything we collect is cleaned and given to school teams
        explanation:
          en: >-
            The items are "given to school teams", that is, donated, not rented. The website is for valuing items, not reselling them, and manufacturers are not mentioned.
          vi: >-
            Đồ thu về được "given to school teams", tức đem tặng chứ không cho thuê. Trang web dùng để định giá, không phải để bán lại, và bài không nhắc đến nhà sản xuất.
      - id: ft1-p4-09
        prompt: Why would listeners visit a Web site?
        options:
          - To get an estimate
          - To enter a photo contest
          - To apply for a credit card
          - To check a size chart
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Want to know what your items are worth before you make the trip? Just upload a photo to our website
        explanation:
          en: >-
            Learning "what your items are worth" is getting an estimate. The photo is not for a contest, "credit" is money to spend in the store, and no size chart is mentioned.
          vi: >-
            Biết "what your items are worth" (đồ của mình đáng bao nhiêu) tức là nhận giá ước tính. Ảnh không phải để dự thi, "credit" là tiền trừ vào lần mua sau chứ không phải thẻ tín dụng, và không có bảng cỡ nào.
  - script:
      - man2: Good morning, and welcome to the Tidewater Museum. I'm Alan, and for the next hour I'll be showing you how people here built ships and sailed them around the world. We usually begin on the first floor and work our way up. Today, though, a large school group has just gone in there, so we'll start with the collection of old sea charts and come back down later. You're welcome to take pictures, but please turn off your flash, because strong light fades the ink. And hold on to your ticket. It's good for a free ride on the harbor ferry until six this evening.
    graphic:
      kind: list
      title: Museum Directory
      text: |
        | Floor | Exhibit |
        | 1 | Shipbuilding |
        | 2 | Life on Board |
        | 3 | Maps and Navigation |
        | 4 | Harbor Photographs |
    questions:
      - id: ft1-p4-10
        prompt: Why has the speaker changed his usual route?
        options:
          - Some students are visiting.
          - A ship is being repaired.
          - Some lights are not working.
          - The museum is closing early.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - a large school group has just gone in there
        explanation:
          en: >-
            "A large school group" has just entered the floor where he usually begins. Ships are the subject of the tour, and no repair is mentioned. Light comes up only in the warning about flash, and six o'clock is when the ferry offer ends, not an early closing time.
          vi: >-
            "A large school group" (một đoàn học sinh đông) vừa vào đúng tầng anh ấy thường dẫn khách đến đầu tiên. Tàu thuyền là chủ đề thuyết minh, bài không nói chuyện sửa tàu. "Light" chỉ xuất hiện trong lời nhắc tắt đèn flash, còn sáu giờ là lúc hết hạn đi phà miễn phí chứ không phải bảo tàng đóng cửa sớm.
      - id: ft1-p4-11
        prompt: Look at the graphic. Which floor will the listeners visit first?
        options: [Floor 1, Floor 2, Floor 3, Floor 4]
        answer: C
        skill: graphic
        difficulty: medium
        evidence:
          - we'll start with the collection of old sea charts
        explanation:
          en: >-
            "Sea charts" are maps, which are on Floor 3. Floor 1 is the usual start but is crowded today. Life on Board, on Floor 2, is not mentioned, and the pictures he speaks of are the visitors' own, not those on Floor 4.
          vi: >-
            "Sea charts" (hải đồ) thuộc khu Maps and Navigation ở tầng 3. Tầng 1 là điểm bắt đầu mọi khi nhưng hôm nay đông. Tầng 2 không được nhắc đến, còn "pictures" là ảnh khách tự chụp chứ không phải khu ảnh tầng 4.
      - id: ft1-p4-12
        prompt: Why should the listeners keep their tickets?
        options:
          - To return the next day
          - To get a free picture
          - To attend an evening lecture
          - To take a boat trip
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - It's good for a free ride on the harbor ferry
        explanation:
          en: >-
            The ticket gives "a free ride on the harbor ferry". It is the ride that is free, not a picture. The offer ends this evening, and neither a lecture nor a second visit is mentioned.
          vi: >-
            Giữ vé thì được "a free ride on the harbor ferry" (đi phà miễn phí). Thứ miễn phí là chuyến phà chứ không phải ảnh. Buổi tối là lúc ưu đãi hết hạn; bài không nói đến buổi thuyết trình hay vào lại hôm sau.
  - script:
      - woman: One last thing before our first patients arrive. As you know, we've been asking people to rate their visits. Our dentists got excellent marks, and so did the new waiting room. The one thing people keep bringing up is that they have to miss work to see us. So, starting in March, we'll stay open until eight on Tuesdays and Thursdays. Now, I can see some worried faces. Nobody's week is getting longer. If you work one of those evenings, you'll simply come in at noon that day. I've put a sheet in the break room, so please write down by Friday which evening suits you better.
    questions:
      - id: ft1-p4-13
        prompt: What have patients complained about?
        options:
          - Inconvenient appointment times
          - Long delays in the waiting room
          - The quality of some dental work
          - An increase in the clinic's rates
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - they have to miss work to see us
        explanation:
          en: >-
            Having "to miss work to see us" means that the available times are inconvenient. The dentists and the waiting room got excellent marks. "Rate" in the talk means to give a score and has nothing to do with prices.
          vi: >-
            Bệnh nhân "have to miss work" (phải nghỉ làm) mới đi khám được, tức giờ hẹn bất tiện. Nha sĩ và phòng chờ đều được chấm điểm cao. "Rate" trong bài là đánh giá, không phải mức phí.
      - id: ft1-p4-14
        prompt: What does the speaker imply when she says, "I can see some worried faces"?
        options:
          - Some patients are nervous about their treatment.
          - Some employees think they will have to work more.
          - Some dentists are unhappy with their ratings.
          - Some employees are afraid of losing their jobs.
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence:
          - we'll stay open until eight on Tuesdays and Thursdays
          - Nobody's week is getting longer.
        explanation:
          en: >-
            She has just announced evening hours and goes on to promise that "Nobody's week is getting longer", so she knows that the staff fear more work. The patients have not arrived yet. The dentists "got excellent marks", and nothing suggests that jobs will be cut.
          vi: >-
            Cô ấy vừa báo sẽ mở cửa buổi tối rồi trấn an "Nobody's week is getting longer", tức biết nhân viên sợ phải làm thêm giờ. Bệnh nhân lúc này chưa đến. Các nha sĩ được chấm điểm rất cao ("excellent marks"), và bài không nói gì đến cắt giảm nhân sự.
      - id: ft1-p4-15
        prompt: What are the listeners asked to do by Friday?
        options:
          - Tidy the break room
          - Contact some patients
          - Hand in their time sheets
          - Indicate a scheduling preference
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - please write down by Friday which evening suits you better
        explanation:
          en: >-
            Writing down "which evening suits you better" indicates a preference. The sheet is a sign-up list, not a time sheet, and the break room is just where it is. Nobody is told to contact patients.
          vi: >-
            Ghi "which evening suits you better" (tối nào tiện hơn) tức là nêu nguyện vọng. "Sheet" là tờ đăng ký chứ không phải bảng chấm công, và phòng nghỉ chỉ là nơi để tờ đó. Không ai được giao gọi bệnh nhân.
  - script:
      - man: In local news, the city planning board voted last night to turn the old Tyler shoe factory into housing. The building has stood empty for fifteen years, and an earlier proposal to knock it down for a shopping mall met strong opposition. Under the new plan, the brick exterior and its famous clock tower will be kept, while the inside will become ninety apartments. Work should begin in the fall. Before then, the developer hopes to hear from anyone who once had a job at the factory, as their stories and photographs will be part of a display in the lobby. Now, here's Vicky with the weather.
    questions:
      - id: ft1-p4-16
        prompt: What is the report mainly about?
        options:
          - The opening of a shopping mall
          - An election for a city board
          - A new use for an industrial building
          - The growth of a shoe company
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - turn the old Tyler shoe factory into housing
        explanation:
          en: >-
            The city will "turn the old Tyler shoe factory into housing". The mall was an earlier proposal that met opposition. The board voted on a plan and was not being elected, and the factory has long been empty.
          vi: >-
            Thành phố sẽ biến nhà máy giày cũ thành nhà ở ("into housing"), tức đổi công năng tòa nhà. Trung tâm mua sắm là đề xuất cũ bị phản đối. Hội đồng biểu quyết dự án chứ không có bầu cử, còn nhà máy đã bỏ trống từ lâu.
      - id: ft1-p4-17
        prompt: What does the speaker say about a clock tower?
        options:
          - It will be knocked down.
          - It will be preserved.
          - It is fifteen years old.
          - It will be moved in the fall.
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - its famous clock tower will be kept
        explanation:
          en: >-
            The tower "will be kept", or preserved. Knocking the building down was the earlier plan. Fifteen years is how long it has been empty, and fall is when work begins; nothing is being moved.
          vi: >-
            Tháp đồng hồ "will be kept", tức được giữ lại ("preserved"). Phá dỡ là phương án cũ. Mười lăm năm là thời gian bỏ trống, còn mùa thu là lúc khởi công chứ không có chuyện dời tháp.
      - id: ft1-p4-18
        prompt: Who does the developer want to hear from?
        options:
          - Future tenants
          - Former employees
          - Professional photographers
          - Construction workers
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - anyone who once had a job at the factory
        explanation:
          en: >-
            People who "once had a job at the factory" are former employees. The photographs are their own, not a professional's. The report makes no appeal to tenants or builders.
          vi: >-
            Người "once had a job at the factory" (từng làm ở nhà máy) là nhân viên cũ. Ảnh cần tìm là ảnh của họ, không phải của thợ chuyên nghiệp. Bản tin không kêu gọi người thuê nhà hay thợ xây.
  - script:
      - woman2: Good morning, everyone, and welcome to the second day of our conference for independent bakery owners. I have one change to announce. Mr. Underhill's flight was delayed, so he won't be here in time for his morning session. Ms. Tanaka has kindly agreed to trade places with him, and everything else stays the same. Also, the hotel has asked me to remind you that checkout is at noon. If you're leaving today, the front desk will be happy to store your bags until the last session ends. Now, please help yourselves to coffee, and we'll get started in five minutes.
    graphic:
      kind: schedule
      title: Day 2 Sessions
      text: |
        | Time | Topic | Speaker |
        | 9:00 A.M. | Setting Prices | Ms. Varga |
        | 10:30 A.M. | Hiring Staff | Mr. Underhill |
        | 1:00 P.M. | Choosing Suppliers | Mr. Tesfaye |
        | 2:30 P.M. | Selling Online | Ms. Tanaka |
    questions:
      - id: ft1-p4-19
        prompt: Who is the conference for?
        options:
          - People who manage hotels
          - People who import coffee
          - People who work for airlines
          - People who run bakeries
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - our conference for independent bakery owners
        explanation:
          en: >-
            It is for "independent bakery owners". The hotel is the venue, coffee is the refreshment, and a flight is mentioned only because a speaker is late.
          vi: >-
            Hội nghị dành cho "independent bakery owners" (chủ tiệm bánh độc lập). Khách sạn là nơi tổ chức, cà phê là đồ uống mời khách, còn chuyến bay chỉ là lý do một diễn giả đến muộn.
      - id: ft1-p4-20
        prompt: Look at the graphic. Which topic will be covered at 10:30 A.M.?
        options: [Setting Prices, Hiring Staff, Choosing Suppliers, Selling Online]
        answer: D
        skill: graphic
        difficulty: medium
        evidence:
          - Ms. Tanaka has kindly agreed to trade places with him
        explanation:
          en: >-
            Ms. Tanaka will "trade places" with Mr. Underhill, so her topic, Selling Online, moves to 10:30 and Hiring Staff moves to 2:30. Setting Prices and Choosing Suppliers keep their times.
          vi: >-
            Cô Tanaka "trade places" (đổi chỗ) với ông Underhill, nên Selling Online chuyển lên 10:30, còn Hiring Staff lùi xuống 2:30. Setting Prices và Choosing Suppliers giữ nguyên giờ.
      - id: ft1-p4-21
        prompt: According to the speaker, what can listeners do at the front desk?
        options:
          - Change their flights
          - Pick up a gift bag
          - Drop off their luggage
          - Sign up for a session
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - the front desk will be happy to store your bags
        explanation:
          en: >-
            The desk will "store your bags", so listeners can leave luggage there. These are their own bags, not gifts. The only flight is Mr. Underhill's, and no sign-up is mentioned.
          vi: >-
            Lễ tân sẽ "store your bags", tức nhận giữ hành lý. Đó là túi của khách chứ không phải túi quà. Chuyến bay duy nhất được nhắc là của ông Underhill, và không có việc đăng ký phiên họp.
  - script:
      - man2: Hi, Tara, it's Trevor. I'm calling about tomorrow's demonstration of our scheduling software at Upland Hospital. I've just learned that their finance director will be joining us, and she's the one who signs the contract. I went through your slides, and the technical section is very thorough. But she only has fifteen minutes. What she'll want to know is how much the hospital would save on overtime, so let's open with that. I have some figures from a clinic that started using our system last year. I'll check that they don't mind us sharing them, and then I'll send them over.
    questions:
      - id: ft1-p4-22
        prompt: What has the speaker just learned?
        options:
          - A hospital has signed a contract.
          - A decision maker will attend a meeting.
          - A demonstration has been moved to tomorrow.
          - A finance director has resigned.
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - their finance director will be joining us, and she's the one who signs the contract
        explanation:
          en: >-
            The director "who signs the contract" will be joining them, so a decision maker is attending, not resigning. The contract is not signed yet, and he does not say that the date has changed.
          vi: >-
            Giám đốc tài chính, "the one who signs the contract" (người ký hợp đồng), sẽ đến dự, tức người có quyền quyết định sẽ có mặt chứ không phải từ chức. Hợp đồng chưa ký, và anh ấy không nói buổi giới thiệu bị đổi ngày.
      - id: ft1-p4-23
        prompt: Why does the speaker say, "she only has fifteen minutes"?
        options:
          - To urge the listener to arrive on time
          - To suggest finding a different day to meet
          - To recommend giving less technical detail
          - To explain why a director works overtime
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence:
          - the technical section is very thorough. But she only has fifteen minutes.
        explanation:
          en: >-
            The line follows "the technical section is very thorough. But", a polite way of saying that the section is too long, and he asks to focus on savings. He does not mention arriving late or another day. The overtime is the hospital's cost, not the director's own.
          vi: >-
            Câu này đi ngay sau "the technical section is very thorough. But...", một cách chê khéo rằng phần kỹ thuật quá dài; anh ấy muốn tập trung vào khoản tiết kiệm. Anh không nhắc chuyện đến đúng giờ hay đổi ngày. Tiền làm thêm giờ là chi phí của bệnh viện, không phải việc của riêng bà giám đốc.
      - id: ft1-p4-24
        prompt: What will the speaker do next?
        options:
          - Send the listener some slides
          - Seek a customer's permission
          - Check some figures for errors
          - Install a system at a clinic
        answer: B
        skill: detail
        difficulty: hard
        evidence:
          - I'll check that they don't mind us sharing them, and then I'll send them over.
        explanation:
          en: >-
            He will first check that the clinic does not "mind us sharing" its figures, which is asking permission, not looking for errors. What he sends afterward is figures, not slides. The clinic has had the system since last year.
          vi: >-
            Trước hết anh ấy hỏi xem phòng khám có "mind us sharing" (ngại bị chia sẻ số liệu) không, tức xin phép khách hàng chứ không phải dò lỗi. Thứ gửi sau đó là số liệu, không phải bài trình chiếu. Phòng khám đã dùng hệ thống từ năm ngoái.
  - script:
      - woman: Thanks for coming to this morning's class at Thornton Garden Center. Today you'll learn how to grow vegetables on a balcony or in any other small space. Most beginners blame a poor crop on the way they watered it. Usually, though, they've squeezed ten plants into a box meant for four. The boxes on your table already have holes in the bottom, and by eleven o'clock, each of you will have planted one with lettuce and tomatoes to take home. We'll be handling a lot of soil, so before we begin, please come up and take an apron and a pair of gloves from this basket.
    questions:
      - id: ft1-p4-25
        prompt: What is the topic of the class?
        options:
          - Protecting vegetables from insects
          - Choosing flowers for a sunny balcony
          - Caring for plants in hanging baskets
          - Growing food where room is limited
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - how to grow vegetables on a balcony or in any other small space
        explanation:
          en: >-
            The class is about growing vegetables in a "small space". Insects are never mentioned. The balcony is a place for vegetables, not flowers, and the basket only holds aprons and gloves.
          vi: >-
            Lớp dạy trồng rau ở "small space" (chỗ chật hẹp). Bài không nhắc đến sâu bọ. Ban công là nơi trồng rau chứ không phải trồng hoa, còn chiếc giỏ chỉ dùng đựng tạp dề và găng tay.
      - id: ft1-p4-26
        prompt: According to the speaker, what mistake do beginners often make?
        options:
          - They let the soil dry out.
          - They give their plants too much water.
          - They plant too early in the year.
          - They put plants too close together.
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - Usually, though, they've squeezed ten plants into a box meant for four.
        explanation:
          en: >-
            Ten plants "squeezed" into "a box meant for four" are too close together. Watering, whether too little or too much, is what beginners wrongly blame. She says nothing about the planting season.
          vi: >-
            "Squeezed ten plants into a box meant for four" (nhồi mười cây vào chậu chỉ đủ cho bốn cây) tức là trồng quá dày. Để đất khô hay tưới quá nhiều chỉ là nguyên nhân mà người mới trồng lầm tưởng. Cô ấy không nói gì về mùa trồng.
      - id: ft1-p4-27
        prompt: What will the listeners do next?
        options:
          - Collect some protective clothing
          - Make holes in some boxes
          - Taste several kinds of tomatoes
          - Carry bags of soil to their tables
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - before we begin, please come up and take an apron and a pair of gloves
        explanation:
          en: >-
            "An apron and a pair of gloves" are protective clothing, to be taken "before we begin". The boxes already have holes, the tomatoes are for planting, and nobody is asked to carry soil.
          vi: >-
            "An apron and a pair of gloves" (tạp dề và găng tay) là đồ bảo hộ, cần lấy trước khi bắt đầu. Chậu đã có sẵn lỗ, cà chua để trồng chứ không để nếm, và không ai được nhờ khiêng đất.
  - script:
      - man: Our final award tonight goes to Nadia Vance. Nadia joined Timberline Furniture as a delivery driver, and today she runs our entire cutting department. Two years ago, she got tired of seeing short pieces of oak and maple thrown away at the end of every shift. On her own time, she turned some of them into serving trays and brought them to a sales meeting. Those trays now outsell everything we make except our dining chairs. Nadia has asked that her prize money go to the woodworking program at her old high school. Please join me in welcoming her to the stage.
    questions:
      - id: ft1-p4-28
        prompt: Where is the speech most likely being given?
        options:
          - At an awards ceremony
          - At a sales meeting
          - At a high school graduation
          - At a store opening
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - Our final award tonight goes to Nadia Vance.
        explanation:
          en: >-
            "Our final award tonight" places the speech at an awards ceremony. The sales meeting was in the past, the high school will receive her prize money, and no store is opening.
          vi: >-
            "Our final award tonight" (giải cuối cùng tối nay) cho thấy đây là lễ trao giải. Cuộc họp bán hàng là chuyện trước kia, trường trung học là nơi nhận tiền thưởng, và không có cửa hàng nào khai trương.
      - id: ft1-p4-29
        prompt: What did Ms. Vance accomplish?
        options:
          - She designed a popular dining chair.
          - She shortened some delivery routes.
          - She reorganized the factory's shifts.
          - She found a use for leftover material.
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - short pieces of oak and maple thrown away
          - she turned some of them into serving trays
        explanation:
          en: >-
            She turned wood that was being "thrown away" into trays. She is not said to have designed the chairs. Driving was only her first job, and the end of a shift was when the wood was discarded.
          vi: >-
            Cô ấy biến gỗ vụn vốn bị "thrown away" (vứt đi) thành khay, tức tận dụng phế liệu. Bài không nói cô thiết kế ghế. Lái xe giao hàng chỉ là việc đầu tiên của cô, còn cuối ca là lúc gỗ bị bỏ đi.
      - id: ft1-p4-30
        prompt: What is indicated about the serving trays?
        options:
          - They rank second in the company's sales.
          - They sell better than any other product.
          - They are made by high school students.
          - They are given away with sets of dining chairs.
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - Those trays now outsell everything we make except our dining chairs.
        explanation:
          en: >-
            They "outsell everything" except the chairs, so they are second, not first. They are sold, not given away with chairs. The school receives the prize money and does not make them.
          vi: >-
            Khay "outsell everything... except our dining chairs" (bán chạy hơn mọi thứ, trừ ghế ăn), tức đứng thứ hai chứ không phải thứ nhất. Khay được bán chứ không tặng kèm ghế. Trường học chỉ nhận tiền thưởng, không làm khay.
