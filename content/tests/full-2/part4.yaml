groups:
  - script:
      - woman2: Good afternoon, Wilder's Market shoppers. Tired of unloading your groceries at the checkout, only to pack them all up again? Starting today, you can pick up a handheld scanner at the entrance, scan each item as you take it off the shelf, and put it straight into your bag. When you're done, just pay at one of the green machines by the exit. To unlock a scanner, all you need is your Wilder's loyalty card. And if you try the system before Sunday, stop by our bakery counter on your way out and show your receipt. We'll give you a loaf of fresh bread, on us.
    questions:
      - id: ft2-p4-01
        prompt: What is being announced?
        options:
          - A home delivery service
          - A change in store hours
          - A new self-service system
          - The opening of a bakery
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - Starting today, you can pick up a handheld scanner at the entrance, scan each item as you take it off the shelf
        explanation:
          en: >-
            "Starting today", customers can scan items as they shop. They still carry their own groceries, so it is not delivery. Hours are not mentioned, and the bakery counter is only where a gift is collected.
          vi: >-
            "Starting today", khách có thể tự quét mã từng món ngay khi lấy hàng, tức là một cách mua sắm mới. Khách vẫn tự mang đồ về nên không phải giao tận nhà. Bài không nói đến giờ mở cửa, còn quầy bánh chỉ là nơi nhận quà.
      - id: ft2-p4-02
        prompt: What do listeners need in order to use a device?
        options:
          - A store card
          - A cash deposit
          - A green bag
          - A recent receipt
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - To unlock a scanner, all you need is your Wilder's loyalty card.
        explanation:
          en: >-
            "All you need" is the store's loyalty card, so there is no deposit. Green is the color of the payment machines, and the receipt is shown afterward at the bakery.
          vi: >-
            Khách chỉ cần "loyalty card" (thẻ khách hàng thân thiết), không phải đặt cọc. Màu xanh là màu của máy thanh toán, còn hóa đơn thì sau đó mới đưa ra ở quầy bánh.
      - id: ft2-p4-03
        prompt: What is available for a limited time?
        options:
          - Double loyalty points
          - Help with packing
          - A discount on scanners
          - A free food item
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - if you try the system before Sunday
          - We'll give you a loaf of fresh bread, on us.
        explanation:
          en: >-
            Those who try the system "before Sunday" get bread "on us", which means free. No points are offered, shoppers pack their own bags, and the scanners are borrowed, not sold.
          vi: >-
            Ai dùng thử "before Sunday" sẽ được tặng bánh mì; "on us" nghĩa là cửa hàng mời. Không có ưu đãi nhân đôi điểm, khách tự xếp đồ vào túi, còn máy quét là để mượn chứ không bán.
  - script:
      - man: Good morning, everyone. This is your captain. We'll be leaving the dock for Port Wyndham in a few minutes. The sea is rather rough today, so instead of crossing the open bay, we'll stay in the shelter of the coast. That'll add about twenty-five minutes to our trip, but you'll be much more comfortable. The outside decks will remain off limits until we arrive. Now, I know that many of you are catching the eleven o'clock bus from the terminal into town, and you may be looking at your watches. Well, that bus is operated by our company. So sit back, and enjoy a hot drink in the lounge.
    questions:
      - id: ft2-p4-04
        prompt: Where are the listeners?
        options: [On an airplane, On a ferry, On a bus, In a hotel lounge]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - This is your captain. We'll be leaving the dock for Port Wyndham in a few minutes.
        explanation:
          en: >-
            "The dock", "the sea" and "decks" show that this captain is on a boat, not an airplane. The bus comes after the crossing, and the lounge is on board, not in a hotel.
          vi: >-
            Các từ "dock" (bến tàu), "sea" và "decks" (boong) cho thấy "captain" ở đây là thuyền trưởng, không phải cơ trưởng. Xe buýt là chặng sau, còn phòng chờ nằm trên phà chứ không phải ở khách sạn.
      - id: ft2-p4-05
        prompt: What has been changed because of the conditions?
        options:
          - The destination
          - The departure time
          - The route
          - The ticket price
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - instead of crossing the open bay, we'll stay in the shelter of the coast
        explanation:
          en: >-
            The boat will follow the coast "instead of crossing the open bay", so its route has changed. It is still going to Port Wyndham. The arrival will be later, but no change in the departure or the price is announced.
          vi: >-
            Phà sẽ men theo bờ "instead of crossing the open bay" (thay vì băng qua vịnh), tức là đổi lộ trình. Điểm đến vẫn là Port Wyndham. Giờ đến sẽ muộn hơn, nhưng giờ khởi hành và giá vé không được thông báo là thay đổi.
      - id: ft2-p4-06
        prompt: What does the speaker imply when he says, "that bus is operated by our company"?
        options:
          - Passengers will not miss a connection.
          - Bus tickets are sold in the lounge.
          - The company has recently expanded.
          - Complaints should be made at the terminal.
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence:
          - you may be looking at your watches
          - So sit back, and enjoy a hot drink in the lounge.
        explanation:
          en: >-
            He speaks to people "looking at your watches" and tells them to "sit back": the company's own bus will wait for the boat. The lounge is mentioned for drinks, not tickets. He is not reporting growth or inviting complaints.
          vi: >-
            Ông ấy nói với những khách đang sốt ruột ("looking at your watches") rồi bảo họ cứ thong thả, ngụ ý xe buýt của cùng công ty sẽ chờ phà. Phòng chờ được nhắc đến vì đồ uống, không phải vé. Ông không khoe công ty mở rộng hay hướng dẫn khiếu nại.
  - script:
      - woman: Hello, Mr. Yilmaz. This is Wendy from Zeller Optical, calling about the prescription sunglasses you ordered on Saturday. The manufacturer has just told us that it's stopped making the frame you chose in brown. We can get the same frame in black or gray by tomorrow. Or, if it has to be brown, there's a very similar style from another maker, but that would take two weeks. I remember you said you're leaving for a sailing vacation in ten days, so you may want to keep that in mind. I've just e-mailed you photos of all three. Have a look, and let me know what you decide.
    questions:
      - id: ft2-p4-07
        prompt: Why is the speaker calling?
        options:
          - To confirm an eye exam
          - To request a payment
          - To say that an order is ready for pickup
          - To report that an item is unavailable
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - it's stopped making the frame you chose in brown
        explanation:
          en: >-
            The manufacturer has "stopped making the frame" in his color, so the order is far from ready. She mentions no exam and asks for no payment.
          vi: >-
            Nhà sản xuất đã "stopped making the frame" màu nâu mà ông ấy chọn, tức là mẫu đó không còn và đơn hàng chưa thể xong. Cô ấy không nhắc đến lịch đo mắt hay đòi thanh toán.
      - id: ft2-p4-08
        prompt: Why does the speaker mention the listener's vacation?
        options:
          - To recommend a stronger pair of lenses
          - To point out a drawback of one option
          - To apologize for interrupting it
          - To ask for a forwarding address
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - that would take two weeks
          - you're leaving for a sailing vacation in ten days
        explanation:
          en: >-
            The other brown frame takes "two weeks", and he leaves "in ten days", so it would come too late. His vacation has not begun, so she is not interrupting it. She says nothing about lenses or about mailing the glasses.
          vi: >-
            Gọng nâu của hãng khác mất "two weeks", mà ông ấy đi nghỉ "in ten days", nên cô nhắc để ông thấy lựa chọn đó sẽ không kịp. Kỳ nghỉ chưa bắt đầu nên không có chuyện làm phiền. Cô không nói gì về tròng kính hay gửi kính đến nơi khác.
      - id: ft2-p4-09
        prompt: What has the speaker sent to the listener?
        options:
          - Some pictures
          - A prescription
          - A refund
          - Some sample frames
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - I've just e-mailed you photos of all three.
        explanation:
          en: >-
            She has e-mailed "photos of all three" frames, not the frames themselves. "Prescription" only describes the sunglasses, and no refund is offered.
          vi: >-
            Cô ấy đã gửi "photos of all three" (ảnh của cả ba gọng) qua e-mail, không phải gọng thật. "Prescription" chỉ cho biết đây là kính râm có độ, và không có khoản hoàn tiền nào.
  - script:
      - man2: You're listening to Radio Westvale. In community news, the public library is about to start lending more than books. From next month, cardholders will be able to borrow drills, ladders, sewing machines, and other household equipment for up to a week. Head librarian Zora Whitfield says she had the idea after moving into a small apartment and finding that she had nowhere to keep such things. The library has no budget for the project, so it's counting on the public to fill the shelves. If there's something in good condition gathering dust in your garage, take it to the main branch this Saturday, where volunteers will check it for safety.
    questions:
      - id: ft2-p4-10
        prompt: What is the report mainly about?
        options:
          - A home repair course
          - An equipment lending program
          - A used book sale
          - An apartment development
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - cardholders will be able to borrow drills, ladders, sewing machines, and other household equipment
        explanation:
          en: >-
            The library will let people "borrow drills, ladders" and other equipment. It is not teaching repairs or selling books, and the apartment is only where the librarian got the idea.
          vi: >-
            Thư viện sẽ cho "borrow drills, ladders" (mượn máy khoan, thang) và các dụng cụ khác. Thư viện không dạy sửa nhà hay bán sách cũ, còn căn hộ chỉ là nơi bà thủ thư nảy ra ý tưởng.
      - id: ft2-p4-11
        prompt: According to the speaker, what inspired Ms. Whitfield?
        options:
          - Requests from cardholders
          - A visit to another branch
          - A cut in her budget
          - A lack of storage space
        answer: D
        skill: detail
        difficulty: hard
        evidence:
          - she had the idea after moving into a small apartment and finding that she had nowhere to keep such things
        explanation:
          en: >-
            She "had nowhere to keep such things" in her small apartment. Cardholders will use the service but are not said to have asked for it. The missing budget explains the appeal for gifts, and the branch is where to bring them.
          vi: >-
            Bà ấy "had nowhere to keep such things" (không có chỗ cất) khi dọn về căn hộ nhỏ. Bạn đọc sẽ dùng dịch vụ nhưng bài không nói họ yêu cầu. Việc không có ngân sách là lý do kêu gọi quyên góp, còn chi nhánh là nơi mang đồ đến.
      - id: ft2-p4-12
        prompt: What are listeners encouraged to do on Saturday?
        options:
          - Apply for a card
          - Build some shelves
          - Donate things they do not use
          - Attend a safety workshop
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - If there's something in good condition gathering dust in your garage, take it to the main branch this Saturday
        explanation:
          en: >-
            Something "gathering dust" is not being used, and listeners should take it to the library. To "fill the shelves" is to supply items, not to build shelves. Volunteers do the safety checks, and nobody is told to apply for a card.
          vi: >-
            Đồ "gathering dust" (nằm phủ bụi) là đồ không dùng đến, và thính giả được kêu gọi mang tặng thư viện. "Fill the shelves" là góp đồ cho đầy kệ, không phải đóng kệ. Việc kiểm tra an toàn do tình nguyện viên làm, và bài không kêu gọi làm thẻ.
  - script:
      - woman2: Before you load your vans, drivers, let's look at last month's late deliveries. You won't be surprised by our worst area, since the bridge there was shut for repairs. It's open again, so that should take care of itself. What worries me is the area with the second-highest number. It's full of new apartment towers, and you're losing time waiting for someone to let you in. So next week, we're installing parcel lockers outside those buildings. You'll open them with your phones, but that only works with the latest version of our app. Please download it before you go home tonight.
    graphic:
      kind: list
      title: Delays Last Month
      text: |
        | Area | Number of delays |
        | Westgate | 18 |
        | Woodside | 47 |
        | Yew Park | 72 |
        | York Hill | 31 |
    questions:
      - id: ft2-p4-13
        prompt: Who most likely are the listeners?
        options:
          - Couriers
          - Bridge engineers
          - Apartment managers
          - App developers
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - Before you load your vans, drivers, let's look at last month's late deliveries.
        explanation:
          en: >-
            Drivers who load vans and make deliveries are couriers. The bridge and the apartments are causes of delay, and the listeners use the app but do not develop it.
          vi: >-
            Người nghe là tài xế chất hàng lên xe ("load your vans") và đi giao, tức nhân viên chuyển phát. Cây cầu và các chung cư là nguyên nhân giao trễ, còn ứng dụng thì họ chỉ dùng chứ không lập trình.
      - id: ft2-p4-14
        prompt: Look at the graphic. Where will lockers be installed?
        options: [In Westgate, In Woodside, In Yew Park, In York Hill]
        answer: B
        skill: graphic
        difficulty: medium
        evidence:
          - What worries me is the area with the second-highest number.
          - we're installing parcel lockers outside those buildings
        explanation:
          en: >-
            The lockers are for the area with "the second-highest number": Woodside, with 47. Yew Park is the worst, but its problem was the bridge. York Hill and Westgate are third and fourth.
          vi: >-
            Tủ nhận hàng sẽ đặt ở khu có "the second-highest number" (số đơn trễ cao thứ hai), tức Woodside với 47 đơn. Yew Park cao nhất nhưng là do sửa cầu. York Hill và Westgate chỉ đứng thứ ba và thứ tư.
      - id: ft2-p4-15
        prompt: What are the listeners asked to do today?
        options:
          - Collect new phones
          - Inspect some repairs
          - Empty their lockers
          - Update some software
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - that only works with the latest version of our app. Please download it before you go home tonight.
        explanation:
          en: >-
            Downloading "the latest version of our app" is updating software. They will use the phones that they already have. The bridge repairs only explain last month's delays, and the lockers will not be installed until next week.
          vi: >-
            Tải "the latest version of our app" tức là cập nhật phần mềm. Họ dùng điện thoại sẵn có chứ không nhận máy mới. Việc sửa cầu chỉ là lý do giao trễ tháng trước, không ai phải đi kiểm tra; còn tủ nhận hàng thì tuần sau mới lắp nên chưa có gì để dọn.
  - script:
      - man: Welcome to your first day at Wolcott Shoes. Over the next year, you'll learn every stage of making a pair by hand, but everyone begins here in the cutting room. Before you cut anything, stretch the leather under this lamp and circle any scratches with chalk. A mark that you can barely see now will be obvious once the shoe is polished. Now, you may have noticed how quickly Yvette is working over there. Please remember, she's been here for thirty years. All I want from you this month is accuracy. You'll each find a box of leftover pieces under your bench, so let's take those out and practice.
    questions:
      - id: ft2-p4-16
        prompt: Who is the talk intended for?
        options:
          - Visiting tourists
          - Leather suppliers
          - New apprentices
          - Safety inspectors
        answer: C
        skill: gist
        difficulty: medium
        evidence:
          - Welcome to your first day at Wolcott Shoes. Over the next year, you'll learn every stage of making a pair by hand
        explanation:
          en: >-
            It is their "first day", and they will spend a year learning the craft, so they are apprentices. Tourists would not stay a year. They inspect leather as part of the job; they do not supply it or check safety.
          vi: >-
            Đây là "first day" của họ, và họ sẽ học nghề suốt một năm, nên họ là thợ học việc. Khách tham quan không ở lại cả năm. Họ kiểm tra da như một phần công việc, chứ không cung cấp da hay thanh tra an toàn.
      - id: ft2-p4-17
        prompt: According to the speaker, what should the listeners always do first?
        options:
          - Check a material for flaws
          - Polish a surface
          - Draw a pattern in chalk
          - Sharpen their cutting tools
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Before you cut anything, stretch the leather under this lamp and circle any scratches with chalk.
        explanation:
          en: >-
            Looking for "any scratches" under a lamp is checking for flaws. The chalk marks the scratches, not a pattern. Polishing comes at the end, and sharpening is not mentioned.
          vi: >-
            Soi da dưới đèn để tìm "any scratches" (vết xước) tức là kiểm tra lỗi của vật liệu. Phấn dùng để khoanh vết xước, không phải vẽ mẫu. Đánh bóng là khâu sau cùng, còn mài dao thì không được nhắc đến.
      - id: ft2-p4-18
        prompt: Why does the speaker say, "she's been here for thirty years"?
        options:
          - To announce a colleague's retirement
          - To suggest who can answer questions
          - To explain why a colleague was promoted
          - To discourage the listeners from rushing
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence:
          - you may have noticed how quickly Yvette is working over there
          - All I want from you this month is accuracy.
        explanation:
          en: >-
            He mentions "how quickly" Yvette works and then asks only for "accuracy": her speed took years, and they should not try to match it. He does not send them to her with questions, and no retirement or promotion is mentioned.
          vi: >-
            Ông ấy nhắc Yvette làm nhanh ("how quickly") rồi nói chỉ cần "accuracy" (sự chính xác), ngụ ý tốc độ đó phải luyện nhiều năm, người mới đừng vội. Ông không bảo họ đến hỏi bà ấy, và không có chuyện nghỉ hưu hay thăng chức.
  - script:
      - woman: Is your lawn costing you a fortune every summer? At Xeric Landscapes, we replace thirsty grass with beautiful native plants that do well on rainfall alone. Most of our customers see their water bills fall by half. And while other landscapers disappear the day the job is done, we come back every season for the first two years and replace any plant that isn't healthy, free of charge. Curious about how your yard could look? Just upload a photo of it to our Web site, and within three days, one of our designers will send you a sketch. Xeric Landscapes. More garden, less water.
    say: { xeric: z ih1 r ih0 k }
    questions:
      - id: ft2-p4-19
        prompt: What does the business specialize in?
        options:
          - Installing sprinkler systems
          - Creating gardens that save water
          - Mowing lawns during the summer
          - Growing plants for offices
        answer: B
        skill: gist
        difficulty: medium
        evidence:
          - we replace thirsty grass with beautiful native plants that do well on rainfall alone
        explanation:
          en: >-
            Its plants "do well on rainfall alone", which cuts water bills and makes sprinklers unnecessary. It removes lawns instead of mowing them, and it works in yards, not offices.
          vi: >-
            Công ty trồng các loài cây "do well on rainfall alone" (chỉ cần nước mưa), nhờ đó tiết kiệm nước và không cần hệ thống tưới. Họ thay bãi cỏ chứ không cắt cỏ, và làm sân vườn chứ không cung cấp cây văn phòng.
      - id: ft2-p4-20
        prompt: According to the speaker, how does the business differ from its competitors?
        options:
          - It charges half as much.
          - It finishes jobs in one day.
          - It provides follow-up visits.
          - It has more experienced designers.
        answer: C
        skill: detail
        difficulty: hard
        evidence:
          - while other landscapers disappear the day the job is done, we come back every season for the first two years
        explanation:
          en: >-
            Others "disappear", but this firm will "come back every season". It is water bills that fall by half, not its prices. "The day the job is done" does not mean one-day jobs, and the designers' experience is not mentioned.
          vi: >-
            Nơi khác làm xong là "disappear", còn công ty này "come back every season" (mùa nào cũng quay lại kiểm tra). Thứ giảm một nửa là tiền nước, không phải giá dịch vụ. "The day the job is done" không có nghĩa là làm xong trong một ngày, và bài không nói về kinh nghiệm của nhà thiết kế.
      - id: ft2-p4-21
        prompt: How can listeners get a design idea?
        options:
          - By visiting a showroom
          - By submitting a picture
          - By mailing in a water bill
          - By calling a designer
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - Just upload a photo of it to our Web site
        explanation:
          en: >-
            They "upload a photo" and receive a sketch. The designer contacts them, so no call is needed. Water bills are mentioned only as a saving, and there is no showroom in the advertisement.
          vi: >-
            Người nghe chỉ cần "upload a photo" (tải ảnh lên) là nhận được bản phác thảo. Nhà thiết kế sẽ tự gửi nên không cần gọi điện. Hóa đơn nước chỉ được nhắc như một khoản tiết kiệm, và quảng cáo không nói đến phòng trưng bày.
  - script:
      - man2: Hi, Ms. Wu. This is Zane at the Yorkfield Playhouse, returning your call about tickets for your company's anniversary outing on June sixth. You asked for forty seats in the front orchestra. We do have forty left there, but they're scattered in ones and twos, and you said that everyone has to sit together. The only section where I can do that is the mezzanine, so I've set aside two rows there. I can hold them until Friday, but after that they'll go back on sale unless we've received a deposit. Oh, and the director is taking questions from the audience after that evening's show, so you may want to book your bus for later.
    graphic:
      kind: list
      title: Yorkfield Playhouse Group Rates
      text: |
        | Section | Price per ticket |
        | Front orchestra | $70 |
        | Rear orchestra | $55 |
        | Mezzanine | $45 |
        | Balcony | $30 |
    questions:
      - id: ft2-p4-22
        prompt: Look at the graphic. What is the price of each seat that the speaker has reserved?
        options: [$70, $55, $45, $30]
        answer: C
        skill: graphic
        difficulty: medium
        evidence:
          - The only section where I can do that is the mezzanine, so I've set aside two rows there.
        explanation:
          en: >-
            He has set aside rows in "the mezzanine", at $45. She asked for the $70 front orchestra, but those seats are scattered. The $55 and $30 sections cannot seat the group together either.
          vi: >-
            Anh ấy đã giữ hai hàng ghế ở "the mezzanine" (tầng lửng), giá $45. Khu $70 là nơi cô ấy muốn, nhưng ghế trống nằm rải rác. Hai khu $55 và $30 cũng không xếp được cả đoàn ngồi cạnh nhau.
      - id: ft2-p4-23
        prompt: What should the listener do by Friday?
        options:
          - Make a partial payment
          - Confirm the size of her group
          - Book a bus
          - Send in questions for a director
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - I can hold them until Friday, but after that they'll go back on sale unless we've received a deposit.
        explanation:
          en: >-
            The seats are released "unless we've received a deposit", which is a partial payment. The bus has no deadline. He already knows that she needs forty seats, and the director will take questions after the show, not in advance.
          vi: >-
            Ghế sẽ được mở bán lại "unless we've received a deposit", nên cô ấy phải đặt cọc, tức trả trước một phần. Việc đặt xe không có hạn chót. Anh ấy đã biết đoàn cần 40 ghế, còn đạo diễn trả lời khán giả sau buổi diễn chứ không nhận câu hỏi gửi trước.
      - id: ft2-p4-24
        prompt: What is suggested about the performance on June 6?
        options:
          - It will start later than usual.
          - It is completely sold out.
          - It marks the theater's anniversary.
          - It will be followed by a discussion.
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - the director is taking questions from the audience after that evening's show
        explanation:
          en: >-
            The director is "taking questions from the audience" afterward. That is why the bus, not the show, should be later. Seats are still available, and the anniversary is that of Ms. Wu's company.
          vi: >-
            Sau buổi diễn, đạo diễn sẽ "taking questions from the audience" (giao lưu, trả lời khán giả). Vì thế xe nên đến muộn hơn, chứ vở không diễn muộn. Vé vẫn còn, và dịp kỷ niệm là của công ty cô Wu.
  - script:
      - woman2: Good evening, and welcome to the annual members' meeting of Yellowpine Credit Union. It's been a strong year, and because you're our owners, you'll each see a share of the profits in your account next week. Now, many of you have asked about the Walnut Street branch. It's true that the board considered shutting it, since most transactions are now done online. But then we received over six hundred letters. So we've signed a new five-year lease, and we'll be turning half of the counter space into private offices for financial advice. Our architect, William Xu, has brought some drawings, and I'll hand him the microphone now.
    say: { xu: sh uw1 }
    questions:
      - id: ft2-p4-25
        prompt: What will the listeners receive next week?
        options:
          - A voting form
          - A payment
          - A letter from the board
          - A new account number
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - you'll each see a share of the profits in your account next week
        explanation:
          en: >-
            "A share of the profits in your account" is a payment into the accounts that they already have. The letters were sent to the credit union, not by its board, and no vote is announced.
          vi: >-
            "A share of the profits in your account" là khoản lợi nhuận được chia vào tài khoản sẵn có của họ. Thư là do mọi người gửi đến quỹ tín dụng chứ không phải ban quản trị gửi đi, và bài không nói đến bỏ phiếu.
      - id: ft2-p4-26
        prompt: What does the speaker imply when she says, "we received over six hundred letters"?
        options:
          - The staff is behind with its mail.
          - An online service has been unreliable.
          - A job opening attracted wide interest.
          - Many people objected to a proposal.
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence:
          - the board considered shutting it
          - So we've signed a new five-year lease
        explanation:
          en: >-
            The board "considered shutting" the branch, and after the letters it signed a new lease, so the letters opposed the closing. Online banking is described as popular, not faulty. She mentions no job opening or delay in answering mail.
          vi: >-
            Ban quản trị từng "considered shutting" chi nhánh, nhưng sau khi nhận thư thì ký tiếp hợp đồng thuê, nên đó là thư phản đối việc đóng cửa. Giao dịch trực tuyến được nói là phổ biến chứ không trục trặc. Bà ấy không nhắc đến tuyển dụng hay chậm trả lời thư.
      - id: ft2-p4-27
        prompt: What will most likely happen next?
        options:
          - Renovation plans will be shown.
          - A lease will be signed.
          - A prize drawing will be held.
          - Members will get financial advice.
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - we'll be turning half of the counter space into private offices
          - Our architect, William Xu, has brought some drawings, and I'll hand him the microphone now.
        explanation:
          en: >-
            The architect is about to speak, with "drawings" of the changes to the branch; these are plans, not a prize drawing. The lease is already signed, and advice will be given in offices that are not yet built.
          vi: >-
            Kiến trúc sư sắp phát biểu cùng các "drawings", tức bản vẽ cải tạo chi nhánh, không phải bốc thăm trúng thưởng. Hợp đồng thuê đã ký rồi, còn việc tư vấn sẽ diễn ra ở các phòng chưa xây.
  - script:
      - man: Thanks for stopping by the Zephyr Appliances booth. I know there's a lot to see in the hall today, so I'll be brief. This is our new countertop dishwasher. Other compact models have to be connected to a faucet, which many landlords won't allow. With ours, you simply pour five liters of water into this tank and press start. It won't be advertised to the public until September, but if you order for your stores before the show ends, we'll pay the shipping. Now, these plates have been sitting here covered in dried egg since breakfast. Let's put them in and see what happens.
    questions:
      - id: ft2-p4-28
        prompt: Who most likely are the listeners?
        options:
          - Apartment landlords
          - Restaurant workers
          - Retail buyers
          - Repair technicians
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - if you order for your stores before the show ends, we'll pay the shipping
        explanation:
          en: >-
            "If you order for your stores" shows that they buy goods for shops. Landlords are mentioned only as people who forbid faucet connections. The dirty plates are for a demonstration, not from a restaurant, and repairs never come up.
          vi: >-
            Câu "if you order for your stores" cho thấy người nghe là người nhập hàng cho các cửa hàng bán lẻ. Chủ nhà chỉ được nhắc đến vì hay cấm nối máy vào vòi nước. Đĩa bẩn là để chạy thử chứ không phải của nhà hàng, và bài không nói gì về sửa chữa.
      - id: ft2-p4-29
        prompt: What does the speaker emphasize about the product?
        options:
          - It is the smallest on the market.
          - It runs on batteries.
          - It has a five-minute cycle.
          - It requires no plumbing.
        answer: D
        skill: detail
        difficulty: hard
        evidence:
          - Other compact models have to be connected to a faucet
          - With ours, you simply pour five liters of water into this tank and press start.
        explanation:
          en: >-
            Other models must be "connected to a faucet", while this one is filled by hand, so it needs no plumbing. It is compact, but is not called the smallest. Five is the number of liters, not minutes, and batteries are not mentioned.
          vi: >-
            Máy khác phải "connected to a faucet" (nối vào vòi), còn máy này chỉ cần đổ nước vào bình, tức là không cần lắp đường ống. Máy nhỏ gọn nhưng không được nói là nhỏ nhất. Năm là số lít nước, không phải số phút, và bài không nhắc đến pin.
      - id: ft2-p4-30
        prompt: What will the speaker do next?
        options:
          - Serve breakfast
          - Give a demonstration
          - Hand out order forms
          - Lead a tour of the hall
        answer: B
        skill: inference
        difficulty: easy
        evidence:
          - Let's put them in and see what happens.
        explanation:
          en: >-
            He will put dirty plates in the machine to "see what happens", which is a demonstration. Breakfast is when the plates got dirty. Orders can be placed until the show ends, and he stays at his booth.
          vi: >-
            Anh ấy sắp cho đĩa bẩn vào máy để "see what happens", tức là chạy thử cho khách xem. Bữa sáng là lúc đĩa bị bẩn. Việc đặt hàng có thể làm đến hết hội chợ, và anh vẫn ở gian hàng chứ không dẫn đi tham quan.
