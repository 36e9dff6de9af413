groups:
  - passages:
      - kind: notice
        title: Woodhaven Public Library
        text: |
          Beginning on February 1, you will no longer need to contact us to renew a loan. Two days before an item is due, our system will automatically extend the loan by three weeks and send you a message with the new date. Each item can be extended twice.

          Please note that an item cannot be renewed if another borrower has requested it. In that case, our message will ask you to bring it back by the original date.
    questions:
      - id: ft2-p7-01
        prompt: What is the purpose of the notice?
        options:
          - To ask for overdue books to be returned
          - To describe a change in a procedure
          - To announce a three-week closure
          - To collect borrowers' contact details
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - Beginning on February 1, you will no longer need to contact us to renew a loan.
        explanation:
          en: >-
            Borrowers will "no longer need to contact us" because renewal is becoming automatic. No books are said to be overdue. Three weeks is the length of an extension, not a closure, and nobody is asked for contact details.
          vi: >-
            Bạn đọc "no longer need to contact us" vì việc gia hạn sẽ diễn ra tự động, tức là quy trình thay đổi. Thông báo không đòi sách quá hạn. Ba tuần là thời gian gia hạn chứ không phải đóng cửa, và thư viện không xin thông tin liên lạc.
      - id: ft2-p7-02
        prompt: According to the notice, why might a loan not be extended?
        options:
          - The borrower owes a fee.
          - The item has been damaged.
          - The borrower has not answered a message.
          - Someone else is waiting for the item.
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - an item cannot be renewed if another borrower has requested it
        explanation:
          en: >-
            There is no renewal "if another borrower has requested it". The library's messages need no answer, and neither fees nor damage are mentioned.
          vi: >-
            Tài liệu không được gia hạn "if another borrower has requested it" (nếu có người khác đã đặt mượn). Bạn đọc không cần trả lời tin nhắn của thư viện, và thông báo không nhắc đến nợ phí hay hư hỏng.
  - passages:
      - kind: chat
        messages:
          - { from: Wade Zielke, time: 10:12 A.M., text: 'Yara, I''m at the nursery. They have only 25 of the 40 white rosebushes we need for Mrs. Winthrop''s garden. They''re offering pink ones for the rest.' }
          - { from: Yara Wahab, time: 10:14 A.M., text: 'She had us repaint her fence because it was cream instead of white.' }
          - { from: Wade Zielke, time: 10:15 A.M., text: 'Point taken. They can get 15 more white ones by Thursday.' }
          - { from: Yara Wahab, time: 10:16 A.M., text: 'Order those, and bring what they have. We''ll do the front beds today and the back on Friday. I''ll let her know.' }
    questions:
      - id: ft2-p7-03
        prompt: At 10:14 A.M., what does Ms. Wahab most likely mean when she writes, "She had us repaint her fence because it was cream instead of white"?
        options:
          - A client is unlikely to accept a substitute.
          - A project is already over its budget.
          - Mr. Zielke should buy some more paint.
          - Pink flowers would look good beside a fence.
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence:
          - They're offering pink ones for the rest.
          - Point taken. They can get 15 more white ones by Thursday.
        explanation:
          en: >-
            She is answering the offer of pink roses: a client so strict about color will not take them. He replies "Point taken" and goes back to white, so she is not praising pink. The fence is already repainted, and the budget is not discussed.
          vi: >-
            Cô ấy đang đáp lại gợi ý lấy hoa màu hồng: một vị khách kỹ tính về màu sắc như vậy sẽ không chịu hàng thay thế. Anh trả lời "Point taken" (hiểu rồi) và quay lại với hoa trắng, nên cô không hề khen màu hồng. Hàng rào đã sơn lại xong, và không ai bàn về ngân sách.
      - id: ft2-p7-04
        prompt: What will Mr. Zielke most likely do today?
        options:
          - Call Mrs. Winthrop
          - Plant the back beds
          - Transport 25 plants
          - Visit a different nursery
        answer: C
        skill: inference
        difficulty: medium
        evidence:
          - They have only 25 of the 40 white rosebushes
          - Order those, and bring what they have.
        explanation:
          en: >-
            He is told to "bring what they have", which is 25 rosebushes. Ms. Wahab will contact the client, the back beds wait until Friday, and the rest will come from the same nursery.
          vi: >-
            Anh ấy được dặn "bring what they have", tức chở 25 bụi hồng đang có về. Người báo cho khách là cô Wahab, các luống phía sau để đến thứ Sáu, và số cây còn thiếu vẫn đặt ở vườn ươm này.
  - passages:
      - kind: form
        title: 'Wingfoot Couriers: Sorry We Missed You'
        fields:
          Recipient: Zelda Wirth, 18 Yale Court
          Date: Tuesday, August 12, 2:40 P.M.
          Attempt: 2 of 2
          Reason not left: Signature required
        text: |
          After a first unsuccessful attempt, we try again on the next business day. After a second, your parcel is taken to our depot at 300 Wharton Road, where it is held for ten days before being returned to the sender. Bring this card and photo identification to collect it.

          Driver's comments: Your neighbor offered to take the box, but the sender accepts only your signature. It weighs 22 kilograms, so I would not come by bus.
    questions:
      - id: ft2-p7-05
        prompt: What must Ms. Wirth do to receive her parcel?
        options:
          - Stay at home on Wednesday
          - Speak to her neighbor
          - Mail a signed card to the sender
          - Go to the courier's facility
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - 2 of 2
          - After a second, your parcel is taken to our depot at 300 Wharton Road
        explanation:
          en: >-
            This was attempt "2 of 2", so the parcel goes to the depot and there will be no delivery on Wednesday. The neighbor was not allowed to take it, and the card must be brought along, not mailed.
          vi: >-
            Đây là lần giao "2 of 2" (lần cuối), nên kiện hàng được đưa về kho và thứ Tư sẽ không giao lại. Người hàng xóm không được nhận thay, còn tấm phiếu thì phải mang theo chứ không gửi bưu điện.
      - id: ft2-p7-06
        prompt: What does the driver suggest about the parcel?
        options:
          - It was damaged on the way.
          - It is difficult to carry.
          - It was wrongly addressed.
          - It was sent ten days ago.
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - It weighs 22 kilograms, so I would not come by bus.
        explanation:
          en: >-
            The driver warns against the bus because the box "weighs 22 kilograms". Nothing is said about damage or a wrong address, and ten days is how long the depot will hold it.
          vi: >-
            Tài xế khuyên đừng đi xe buýt vì thùng hàng "weighs 22 kilograms", tức là nặng, khó mang. Phiếu không nói hàng bị hỏng hay sai địa chỉ, còn mười ngày là thời gian kho giữ hàng.
  - passages:
      - kind: instructions
        title: Before You Use Your Wexler Ice Cream Maker
        text: |
          1. Wash the bowl, lid, and paddle by hand in warm, soapy water. Wipe the motor base with a damp cloth only.
          2. Dry the bowl and place it in your freezer for at least twelve hours. Its double walls contain a cooling liquid that must be completely solid.
          3. Shake the bowl. If you hear anything moving, it is not yet ready.
          4. Fit the bowl onto the base and switch on the motor before pouring in your mixture. Otherwise, the mixture will freeze to the sides at once and stop the paddle from turning.
    questions:
      - id: ft2-p7-07
        prompt: What should users do if the bowl makes a sound when shaken?
        options:
          - Chill it for longer
          - Pour out the liquid
          - Tighten the lid
          - Ask for a replacement
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - Its double walls contain a cooling liquid that must be completely solid.
          - If you hear anything moving, it is not yet ready.
        explanation:
          en: >-
            A sound means that the liquid is not yet "completely solid", so the bowl needs more time in the freezer. The liquid belongs inside the walls and is not poured out. The sound does not come from the lid and is not a fault.
          vi: >-
            Còn nghe tiếng tức là chất làm lạnh chưa "completely solid" (đông hẳn), nên phải để tô trong ngăn đá lâu hơn. Chất lỏng này nằm trong thành tô, không được đổ ra. Tiếng động không do nắp và cũng không phải lỗi cần đổi hàng.
      - id: ft2-p7-08
        prompt: According to the instructions, what should be done before ingredients are added?
        options:
          - The base should be soaked in water.
          - The paddle should be frozen.
          - The machine should be started.
          - The mixture should be warmed.
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - switch on the motor before pouring in your mixture
        explanation:
          en: >-
            Users must "switch on the motor before pouring". The base is only wiped, and it is the bowl, not the paddle, that is frozen. "Warm" describes the washing water.
          vi: >-
            Hướng dẫn ghi "switch on the motor before pouring" (bật máy trước khi đổ hỗn hợp). Đế máy chỉ được lau, và thứ cần làm đông là tô chứ không phải cánh khuấy. "Warm" tả nước rửa.
  - passages:
      - kind: advertisement
        title: Yardarm Optical Comes to You
        text: |
          How many working hours does your company lose when employees travel to eye appointments? Our mobile clinic, a fully equipped examination room on wheels, parks outside your building and sees each person in just twenty minutes.

          Every visit includes:
          • Examinations by a licensed optometrist
          • More than 200 frames to try on, including safety glasses
          • Advice on positioning computer screens to reduce eye strain

          A week later, an optician returns to deliver and fit any glasses that were ordered. All we need from you is two adjoining parking spaces; the vehicle supplies its own power. Our usual $150 travel charge is dropped when twelve or more appointments are booked for the same day. Call 555-0172 to choose a date.
    questions:
      - id: ft2-p7-09
        prompt: For whom is the advertisement mainly intended?
        options:
          - Optometry students
          - Employers
          - Truck drivers
          - Frame manufacturers
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - How many working hours does your company lose when employees travel to eye appointments?
        explanation:
          en: >-
            It speaks of "your company" and its employees' lost hours, so it addresses employers. The optometrist, the vehicle and the frames are parts of the service, not signs that it is for students, drivers or manufacturers.
          vi: >-
            Quảng cáo nói đến "your company" và số giờ làm bị mất của nhân viên, nên đối tượng là chủ doanh nghiệp. Chuyên viên đo mắt, chiếc xe và gọng kính là các phần của dịch vụ, không có nghĩa quảng cáo nhắm đến sinh viên, tài xế hay nhà sản xuất.
      - id: ft2-p7-10
        prompt: What is NOT mentioned as something that Yardarm Optical provides?
        options:
          - Protective eyewear
          - Guidance on workstation setup
          - Delivery of orders
          - Repairs to old glasses
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - including safety glasses
          - Advice on positioning computer screens
          - an optician returns to deliver and fit any glasses that were ordered
        explanation:
          en: >-
            Repairs appear nowhere. "Safety glasses" are protective eyewear, "positioning computer screens" is workstation setup, and an optician "returns to deliver" orders.
          vi: >-
            Quảng cáo không nhắc đến sửa kính cũ. "Safety glasses" là kính bảo hộ, "positioning computer screens" là tư vấn bố trí chỗ làm việc, còn "returns to deliver" là quay lại giao kính đã đặt.
      - id: ft2-p7-11
        prompt: How can customers avoid a fee?
        options:
          - By scheduling enough exams on one date
          - By supplying electricity for the vehicle
          - By providing two parking spaces
          - By booking a week in advance
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Our usual $150 travel charge is dropped when twelve or more appointments are booked for the same day.
        explanation:
          en: >-
            The charge is dropped for "twelve or more appointments" on the same day. The vehicle has its own power, the parking spaces are needed for every visit, and a week is how long the glasses take.
          vi: >-
            Phí đi lại được miễn khi có "twelve or more appointments" trong cùng một ngày. Xe tự có nguồn điện, hai chỗ đỗ xe thì lần nào cũng cần, còn một tuần là thời gian chờ kính.
  - passages:
      - kind: email
        fields:
          From: Wheatland Credit Union
          To: Yosef Zand
          Date: September 3
          Subject: Your savings certificate
        text: |
          Dear Mr. Zand,

          Your two-year savings certificate reaches the end of its term on September 30. You will then have ten days in which to withdraw the money, add to it, or move it to another account without penalty.

          If we do not hear from you by October 10, the full balance will be placed in a new certificate of the same length. It will earn the rate in effect on that day, which may differ from the 3.1 percent that you have been receiving.

          Since you also have a home loan with us, you qualify for a free meeting with one of our financial planners. To arrange one, simply reply to this message.

          Willa Yancey
          Member Services
    questions:
      - id: ft2-p7-12
        prompt: Why was the e-mail sent?
        options:
          - To approve a loan application
          - To warn of a late payment
          - To explain a member's options
          - To confirm a withdrawal
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - You will then have ten days in which to withdraw the money, add to it, or move it to another account without penalty.
        explanation:
          en: >-
            It tells him that he can "withdraw the money, add to it, or move it". He has not withdrawn anything yet. His home loan already exists, and no payment is said to be late.
          vi: >-
            Thư cho biết ông ấy có thể "withdraw the money, add to it, or move it" (rút, gửi thêm hoặc chuyển tiền), tức là nêu các lựa chọn. Ông chưa rút khoản nào. Khoản vay mua nhà đã có từ trước, và thư không nói ông trả chậm.
      - id: ft2-p7-13
        prompt: The word "term" in paragraph 1 is closest in meaning to
        options: [condition, period, expression, relationship]
        answer: B
        skill: vocabulary
        difficulty: medium
        evidence:
          - Your two-year savings certificate reaches the end of its term on September 30.
        explanation:
          en: >-
            A two-year "term" that ends on a date is a period of time. Elsewhere the word can mean a condition in a contract, an expression, or a relationship ("on good terms"), but none of these fits here.
          vi: >-
            "Term" kéo dài hai năm và kết thúc vào một ngày cụ thể là kỳ hạn, tức "period". Ở ngữ cảnh khác, từ này có thể là điều khoản (condition), thuật ngữ (expression) hay quan hệ ("on good terms"), nhưng đều không hợp ở đây.
      - id: ft2-p7-14
        prompt: What will happen if Mr. Zand takes no action?
        options:
          - He will be charged a penalty on October 10.
          - His current interest rate will be guaranteed.
          - His savings will go toward his home loan.
          - His money will be reinvested for two years.
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - Your two-year savings certificate
          - the full balance will be placed in a new certificate of the same length
        explanation:
          en: >-
            The balance goes into a certificate "of the same length", and the present one is for two years. The rate "may differ". No penalty is set for doing nothing, and the home loan only qualifies him for a meeting.
          vi: >-
            Số dư sẽ chuyển sang chứng chỉ mới "of the same length", mà kỳ hạn hiện tại là hai năm. Lãi suất thì "may differ" (có thể khác). Không phản hồi cũng không bị phạt, còn khoản vay mua nhà chỉ giúp ông được tư vấn miễn phí.
  - passages:
      - kind: memo
        fields:
          To: All staff, Yount's Supermarket
          From: Xenia Walsh, Store Manager
          Date: April 22
          Subject: Quiet hour
        text: |
          Several customers have told us that they find the noise and bright lights of the store stressful. [1] In response, we will hold a quiet hour every Tuesday from 9:00 to 10:00 A.M., starting on May 6.

          During that hour, the lights will be dimmed, the music will be off, and the checkout scanners will be silenced. The loudspeakers must not be used except in an emergency. [2] Restocking will also stop, as our metal carts make a great deal of noise. [3] To make up the time, the Tuesday stock team will start and finish an hour earlier than usual.

          Our Wickham branch has had a quiet hour since January, and its sales on that morning have risen by eight percent. [4] If we see a similar result, we will add an evening session in the fall.
    questions:
      - id: ft2-p7-15
        prompt: What led to the change described in the memo?
        options:
          - Comments from shoppers
          - High electricity bills
          - Complaints from neighbors
          - Faulty checkout scanners
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - Several customers have told us that they find the noise and bright lights of the store stressful.
        explanation:
          en: >-
            The quiet hour is a response to what "several customers have told us", not to neighbors. The lights are dimmed for comfort, not to save electricity, and the scanners work but will be silenced.
          vi: >-
            Giờ yên tĩnh được đặt ra vì "several customers have told us", tức ý kiến của khách chứ không phải hàng xóm. Đèn được giảm sáng cho dễ chịu, không phải để tiết kiệm điện, còn máy quét chỉ bị tắt tiếng chứ không hỏng.
      - id: ft2-p7-16
        prompt: What is indicated about some employees?
        options:
          - They will transfer to the Wickham branch.
          - They will be given quieter carts.
          - They will have a different schedule once a week.
          - They will work an additional hour on Tuesdays.
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - the Tuesday stock team will start and finish an hour earlier than usual
        explanation:
          en: >-
            The Tuesday stock team will "start and finish an hour earlier", so the shift moves but is no longer. The carts will be left unused, not replaced, and Wickham is only an example of success.
          vi: >-
            Nhóm xếp hàng lên kệ vào thứ Ba sẽ "start and finish an hour earlier", tức ca làm được đẩy sớm lên chứ không dài thêm. Xe đẩy chỉ tạm ngừng dùng, không được thay mới, còn chi nhánh Wickham chỉ là ví dụ thành công.
      - id: ft2-p7-17
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "If you need to call a supervisor for any other reason, send a text message instead."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: medium
        evidence:
          - The loudspeakers must not be used except in an emergency.
        explanation:
          en: >-
            "Any other reason" contrasts with "an emergency", and a text is sent "instead" of using the loudspeakers. The sentences about customers' stress, restocking and the Wickham branch name no way of calling someone that a text could replace.
          vi: >-
            "Any other reason" đối lại với "an emergency", và nhắn tin là để thay cho việc dùng loa, nên câu này đứng ngay sau quy định về loa. Các câu về sự khó chịu của khách, việc xếp hàng lên kệ và chi nhánh Wickham không nêu cách gọi nào để "instead" thay thế.
  - passages:
      - kind: chat
        messages:
          - { from: Zara Whitcomb, time: 3:02 P.M., text: 'All six performances of The Winter Orchard have now sold out, and the box office has 180 names on the waiting list. Could we add a show on Sunday the 19th?' }
          - { from: Yoshi Wada, time: 3:04 P.M., text: 'The cast is free in the afternoon, but not in the evening. They open in Zanesford on Monday and are taking the 6:30 train.' }
          - { from: Wilson Ybarra, time: 3:05 P.M., text: 'The scenery has to go that night too. My crew needs four hours to take it down, and the truck leaves at 8:00.' }
          - { from: Zara Whitcomb, time: 3:07 P.M., text: 'The play runs two hours. Our usual 3:00 matinee is out, then. What about 1:00?' }
          - { from: Wilson Ybarra, time: 3:08 P.M., text: 'I can live with that.' }
          - { from: Yoshi Wada, time: 3:10 P.M., text: 'Don''t announce anything yet. Our agreement with the playwright covers only six performances here. I''ll call her agent now.' }
          - { from: Zara Whitcomb, time: 3:11 P.M., text: 'OK. Once I hear from you, I''ll give the waiting list a day to buy before the tickets go online.' }
    questions:
      - id: ft2-p7-18
        prompt: What are the writers mainly discussing?
        options:
          - Rescheduling a canceled show
          - Moving a play to a larger theater
          - Building new scenery for a tour
          - Offering an extra performance
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - Could we add a show on Sunday the 19th?
        explanation:
          en: >-
            Ms. Whitcomb asks, "Could we add a show", and the rest of the chat works out how. The six shows are sold out, and none was canceled. Nobody proposes a larger theater, and the scenery is to be taken down, not built.
          vi: >-
            Cô Whitcomb hỏi "Could we add a show" (có thể diễn thêm một suất không), rồi cả nhóm bàn cách thu xếp. Sáu suất đều hết vé chứ không suất nào bị hủy. Không ai đề nghị chuyển sang nhà hát lớn hơn, còn cảnh trí thì sắp được tháo dỡ chứ không dựng mới.
      - id: ft2-p7-19
        prompt: At 3:08 P.M., what does Mr. Ybarra most likely mean when he writes, "I can live with that"?
        options:
          - His crew would have enough time.
          - His home is close to the theater.
          - He is willing to drive the truck.
          - He agrees that the play should be shortened.
        answer: A
        skill: implied-meaning
        difficulty: medium
        evidence:
          - My crew needs four hours to take it down, and the truck leaves at 8:00.
          - What about 1:00?
        explanation:
          en: >-
            The phrase means "that is acceptable": a 1:00 show ends at 3:00, leaving more than the four hours that his crew needs. It has nothing to do with where he lives. Nobody asks him to drive or proposes cutting the play.
          vi: >-
            "I can live with that" nghĩa là chấp nhận được: diễn lúc 1:00 thì 3:00 xong, đội của anh có hơn bốn tiếng để tháo cảnh. Câu này không nói về nơi ở. Cũng không ai nhờ anh lái xe hay đề nghị rút ngắn vở.
      - id: ft2-p7-20
        prompt: Why will Mr. Wada contact an agent?
        options:
          - To book train tickets
          - To find replacement actors
          - To obtain permission
          - To delay an opening in Zanesford
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - Our agreement with the playwright covers only six performances here. I'll call her agent now.
        explanation:
          en: >-
            The agreement "covers only six performances", so a seventh needs the playwright's consent. The agent is hers, not a travel or casting agent. The cast is free that afternoon, and the Zanesford opening is not affected.
          vi: >-
            Hợp đồng "covers only six performances", nên muốn diễn thêm một suất thì phải được tác giả đồng ý. "Agent" là người đại diện của tác giả, không phải đại lý vé hay người tuyển diễn viên. Chiều hôm đó diễn viên vẫn rảnh, và lịch ở Zanesford không bị ảnh hưởng.
      - id: ft2-p7-21
        prompt: What is suggested about the people on the waiting list?
        options:
          - They will receive a discount.
          - They have already been told about a new show.
          - They prefer evening performances.
          - They will have the first chance to buy tickets.
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - I'll give the waiting list a day to buy before the tickets go online
        explanation:
          en: >-
            They get "a day to buy before the tickets go online". Nothing has been announced yet, and neither a discount nor their preferred time is mentioned.
          vi: >-
            Họ có "a day to buy before the tickets go online", tức được ưu tiên mua trước một ngày. Suất mới chưa được công bố, và đoạn chat không nhắc đến giảm giá hay giờ diễn họ thích.
  - passages:
      - kind: article
        title: Appliance Maker Bets on Repairs
        text: |
          WESTON FALLS (June 9)—Most manufacturers would rather sell a customer a new toaster than a four-dollar spring. Zorell Home Products is an exception. For the past three years, every appliance that it has introduced has been designed to be taken apart with an ordinary screwdriver. [1]

          The policy began when Wilma Yost, then the company's chief engineer, examined 500 mixers that customers had thrown away. "Four out of five had just one small broken part," she recalls. "But we had glued the cases shut, so no one could reach it." [2] On becoming president the following year, she ordered the entire range redesigned.

          Not everyone welcomed the move. Several board members predicted that people who could fix their old appliances would stop buying new ones. [3] Revenue has climbed by nearly a third, largely because owners of one Zorell product now tend to choose the brand for the rest of their kitchen.

          The company currently sells some 300 spare parts through its Web site, each with a video showing how to install it. [4] For those who would still rather not do the work themselves, it will open walk-in service counters in five cities this November.
    questions:
      - id: ft2-p7-22
        prompt: What is the article mainly about?
        options:
          - A recall of faulty mixers
          - A company's approach to product design
          - The retirement of a chief engineer
          - The rising cost of spare parts
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - every appliance that it has introduced has been designed to be taken apart with an ordinary screwdriver
        explanation:
          en: >-
            It explains why Zorell's appliances are "designed to be taken apart". The mixers were thrown away, not recalled. The chief engineer became president instead of retiring, and part prices are not said to be rising.
          vi: >-
            Bài báo giải thích vì sao đồ gia dụng Zorell được "designed to be taken apart" (thiết kế để dễ tháo rời). Máy trộn là do khách vứt đi chứ không bị thu hồi. Kỹ sư trưởng lên làm chủ tịch chứ không nghỉ hưu, và bài không nói giá linh kiện tăng.
      - id: ft2-p7-23
        prompt: What is indicated about Ms. Yost?
        options:
          - She was promoted after carrying out a study.
          - She founded Zorell three years ago.
          - She had the full support of the board.
          - She appears in the company's repair videos.
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - Wilma Yost, then the company's chief engineer, examined 500 mixers
          - On becoming president the following year
        explanation:
          en: >-
            She examined the mixers as chief engineer and became president "the following year". Three years is the age of the policy, not of the company. Several board members had doubts, and the article does not say who is in the videos.
          vi: >-
            Bà ấy khảo sát 500 máy trộn khi còn là kỹ sư trưởng, rồi lên chủ tịch "the following year". Ba năm là thời gian áp dụng chính sách, không phải tuổi của công ty. Một số thành viên hội đồng quản trị đã nghi ngại, và bài không nói ai xuất hiện trong video.
      - id: ft2-p7-24
        prompt: What does Zorell plan to do later in the year?
        options:
          - Launch a Web site
          - Move to another city
          - Offer in-person repairs
          - Start selling tools
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - it will open walk-in service counters in five cities this November
        explanation:
          en: >-
            "Walk-in service counters" will do repairs for customers from November. The Web site already exists. The five cities get counters, not the company's offices, and it sells parts, not tools.
          vi: >-
            Từ tháng Mười Một, các "walk-in service counters" sẽ nhận sửa trực tiếp cho khách. Trang web thì đã có sẵn. Năm thành phố là nơi mở quầy chứ công ty không chuyển đi, và họ bán linh kiện chứ không bán dụng cụ.
      - id: ft2-p7-25
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "So far, the figures have not borne this out."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: hard
        evidence:
          - Several board members predicted that people who could fix their old appliances would stop buying new ones.
          - Revenue has climbed by nearly a third
        explanation:
          en: >-
            To "bear out" is to confirm, so "this" must be a prediction: the board members' fear of lost sales, which the rise in revenue then disproves. The design policy, the glued cases and the spare parts are facts, not forecasts that figures could test.
          vi: >-
            "Bear out" là chứng thực, nên "this" phải là một dự đoán: nỗi lo mất doanh số của hội đồng quản trị, và câu sau bác bỏ nó bằng mức tăng doanh thu. Chính sách thiết kế, vỏ máy dán keo và việc bán linh kiện đều là sự thật, không phải dự đoán cần số liệu kiểm chứng.
  - passages:
      - kind: review
        title: Waterline Fitness, Yeoman Street
        fields:
          Reviewer: Xiomara Webb
          Rating: 4 out of 5
        text: |
          I joined Waterline eight months ago for one reason: it is the only gym in town that never closes. My shifts at the hospital often end at midnight, and I had given up on exercising regularly.

          I expected to have to manage on my own at that hour, but there is always a trainer on duty. One of them, Zeke, noticed that I was using the rowing machine incorrectly and spent fifteen minutes correcting my form. The equipment is new, and the changing rooms are spotless. The monthly fee is about average for the area, and there is no annual contract.

          My one reservation concerns the pool. It features prominently in the club's advertisements, right beside the words "Open 24 hours," yet it is locked from 10:00 P.M. to 6:00 A.M. because there is no lifeguard. That is perfectly reasonable, but I should not have had to find it out by arriving with my swimsuit. I raised this with the manager in the spring, and the posters have yet to change. Even so, I have persuaded two coworkers to sign up.
    questions:
      - id: ft2-p7-26
        prompt: Why did Ms. Webb choose Waterline Fitness?
        options:
          - It is next to a hospital.
          - Its fees are unusually low.
          - Her coworkers recommended it.
          - Its hours suit her schedule.
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - it is the only gym in town that never closes. My shifts at the hospital often end at midnight
        explanation:
          en: >-
            It "never closes", and she finishes work at midnight. Its distance from the hospital is not given, the fee is "about average", and it was she who recommended it to her coworkers.
          vi: >-
            Phòng tập "never closes" (mở suốt ngày đêm), hợp với người tan ca lúc nửa đêm như cô ấy. Bài không nói nơi này gần bệnh viện, mức phí chỉ "about average", và chính cô mới là người giới thiệu cho đồng nghiệp.
      - id: ft2-p7-27
        prompt: What does Ms. Webb say about Zeke?
        options:
          - He helped improve her technique.
          - He repaired a rowing machine.
          - He filled out a form for her.
          - He also works as a lifeguard.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - noticed that I was using the rowing machine incorrectly and spent fifteen minutes correcting my form
        explanation:
          en: >-
            "Correcting my form" means correcting the way she moves, not a document. The machine was being used wrongly but was not broken, and he is a trainer, not a lifeguard.
          vi: >-
            "Correcting my form" là chỉnh tư thế tập, không phải điền mẫu đơn. Máy chèo thuyền chỉ bị dùng sai cách chứ không hỏng, và Zeke là huấn luyện viên, không phải nhân viên cứu hộ.
      - id: ft2-p7-28
        prompt: The word "reservation" in paragraph 3 is closest in meaning to
        options: [booking, misgiving, shyness, privilege]
        answer: B
        skill: vocabulary
        difficulty: hard
        evidence:
          - My one reservation concerns the pool.
        explanation:
          en: >-
            Her "one reservation" introduces the only thing that keeps her from full approval, so it is a misgiving. She has made no booking for the pool. Shyness is "reserve", and a privilege is a special right.
          vi: >-
            "My one reservation" mở đầu cho điều duy nhất cô ấy chưa ưng, nên gần nghĩa với "misgiving" (điều băn khoăn). Cô không đặt chỗ (booking) ở bể bơi. "Shyness" là sự rụt rè, còn "privilege" là đặc quyền.
      - id: ft2-p7-29
        prompt: What would Ms. Webb most likely want the manager to do?
        options:
          - Hire an overnight lifeguard
          - Offer an annual contract
          - Revise some promotional materials
          - Reward members who refer coworkers
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - That is perfectly reasonable, but I should not have had to find it out by arriving with my swimsuit.
          - the posters have yet to change
        explanation:
          en: >-
            She complains that "the posters have yet to change". She calls the pool's closing at night "perfectly reasonable", so she is not asking for a lifeguard. Having no annual contract is among the good points, and she seeks no reward for her referrals.
          vi: >-
            Cô ấy phàn nàn rằng "the posters have yet to change" (áp phích vẫn chưa được sửa). Cô coi việc đóng bể bơi ban đêm là "perfectly reasonable", nên không đòi thêm cứu hộ. Không có hợp đồng năm là một điểm cộng, và cô không xin thưởng vì giới thiệu đồng nghiệp.
  - passages:
      - kind: web-page
        title: Sponsor a Program on Radio Wyvale
        text: |
          Radio Wyvale is a nonprofit station that reaches 60,000 listeners each week. We do not broadcast commercials. Instead, each program has a single sponsor, whose twenty-second message is read by the host. Messages may describe a business and give its location, but our license does not allow them to mention prices or special offers.

          | Program | Time | Subject | Weekly cost |
          | Wake Up, Wyvale | Weekdays, 7 A.M. | News and traffic | $400 |
          | Your Money | Wednesdays, 6 P.M. | Personal finance | $150 |
          | Yard and Garden | Saturdays, 9 A.M. | Gardening advice | $180 |
          | Weekend Table | Sundays, 11 A.M. | Food and cooking | $120 |

          The minimum commitment is four weeks. Businesses that sign up for twelve weeks or more also have their logo displayed on our home page. To begin, write to Yvonne Zapata, our sponsorship coordinator.
      - kind: email
        fields:
          From: Wyatt Young
          To: Yvonne Zapata
          Date: February 17
          Subject: Our sponsorship
        text: |
          Dear Ms. Zapata,

          Thank you for your call yesterday. I was sorry to learn that the gardening program is taken for the whole year, as it would have been the natural choice for us. The weekday morning show is beyond our budget, so we will take your other weekend program. After all, people who enjoy cooking may well want to grow their own vegetables.

          We would like to run for eight weeks, starting in March. By May, our crews are usually fully booked until the fall. Here is our proposed message:

          "Young and Daughters has been creating outdoor spaces for thirty years. We design patios, lawns, and kitchen gardens. Book this spring and receive ten percent off. Find us on Windmill Road."

          Please send the contract to my daughter Zinnia, who handles our accounts.

          Wyatt Young
    questions:
      - id: ft2-p7-30
        prompt: What is stated about sponsors' messages?
        options:
          - They are spoken by a program's presenter.
          - They last for one minute.
          - They are recorded by business owners.
          - They are shared among several programs.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - whose twenty-second message is read by the host
        explanation:
          en: >-
            Each message "is read by the host", not recorded by the owner. It lasts twenty seconds, not a minute, and belongs to the one program that the business sponsors.
          vi: >-
            Lời giới thiệu "is read by the host", tức do người dẫn chương trình đọc chứ chủ doanh nghiệp không tự thu. Nó dài hai mươi giây, không phải một phút, và chỉ gắn với chương trình được tài trợ.
      - id: ft2-p7-31
        prompt: What is suggested about Yard and Garden?
        options:
          - It is moving to a weekday.
          - It is hosted by Mr. Young's daughter.
          - It will end this year.
          - It already has a sponsor.
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - the gardening program is taken for the whole year
        explanation:
          en: >-
            "Taken for the whole year" means that another business sponsors it, not that it is ending. No change of day is mentioned, and Mr. Young's daughter handles his firm's accounts.
          vi: >-
            "Taken for the whole year" nghĩa là đã có doanh nghiệp khác tài trợ cả năm, không phải chương trình sắp kết thúc. Không có thông tin đổi ngày phát, còn con gái ông Young làm sổ sách cho công ty gia đình.
      - id: ft2-p7-32
        prompt: How much will Mr. Young's company most likely pay per week?
        options: [$120, $150, $180, $400]
        answer: A
        skill: cross-text
        difficulty: medium
        evidence:
          - we will take your other weekend program
          - Sundays, 11 A.M.
        explanation:
          en: >-
            The "other weekend program", for people who enjoy cooking, is Weekend Table, at $120. The $180 gardening program is taken, the $400 morning show is too expensive, and the $150 program is on Wednesdays.
          vi: >-
            "Your other weekend program", dành cho người thích nấu ăn, là Weekend Table với giá $120. Chương trình làm vườn $180 đã có nhà tài trợ, chương trình buổi sáng $400 quá đắt, còn chương trình $150 phát vào thứ Tư.
      - id: ft2-p7-33
        prompt: Which part of the proposed message will Ms. Zapata most likely ask Mr. Young to remove?
        options:
          - The age of the business
          - The list of services
          - The mention of a discount
          - The location of the company
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - our license does not allow them to mention prices or special offers
          - Book this spring and receive ten percent off.
        explanation:
          en: >-
            "Ten percent off" is a special offer, which the station's license forbids. Messages "may describe a business and give its location", so its age, services and address can stay.
          vi: >-
            "Ten percent off" là khuyến mãi, điều mà giấy phép của đài không cho nhắc đến. Lời giới thiệu được phép mô tả doanh nghiệp và nêu địa chỉ, nên số năm hoạt động, các dịch vụ và tên đường đều giữ được.
      - id: ft2-p7-34
        prompt: What does Mr. Young indicate about his company?
        options:
          - It sells vegetables to restaurants.
          - It is busy during the summer.
          - It will hire more crews in May.
          - It has sponsored programs before.
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - By May, our crews are usually fully booked until the fall.
        explanation:
          en: >-
            Being "fully booked" from May until the fall means a busy summer. He does not say that he will hire anyone. The firm designs kitchen gardens but sells no vegetables, and no earlier sponsorship is mentioned.
          vi: >-
            Từ tháng Năm đến mùa thu các đội thợ thường "fully booked" (kín lịch), tức mùa hè rất bận. Ông ấy không nói sẽ tuyển thêm. Công ty thiết kế vườn rau chứ không bán rau, và thư không nhắc đến lần tài trợ nào trước đây.
  - passages:
      - kind: advertisement
        title: The Wardlow Bootmakers Restoration Service
        text: |
          A good pair of boots deserves a second life. Send us your worn Wardlows, and they will be restored in the workshop where they were made. We regret that we cannot work on other brands.

          | Service | Work included | Price |
          | Refresh | Cleaning, polishing, and new laces | $35 |
          | Heel | Refresh service plus new heels | $60 |
          | Sole | Heel service plus new soles | $110 |
          | Rebuild | Sole service plus a new lining | $160 |

          Choose and pay for a service online, and we will send you a prepaid shipping box. Please allow four weeks. If we find that your boots need less work than you ordered, we will refund the difference. If they need more, we will contact you before starting.
      - kind: letter
        text: |
          October 14

          Dear Mr. Zubair,

          Your boots are enclosed, a week sooner than promised. You ordered our most complete service, but when I opened them up, I found the lining in sound condition and saw no reason to disturb it. I have replaced the soles and heels and given the leather the usual care.

          The number stamped inside shows that this pair was made nineteen years ago, and the initials beside it belong to Walter Yoxall, who trained me. He has since retired, but I sent him a photograph, and he was delighted.

          I did notice some fine cracks near the toes, of the kind caused by direct heat. When the boots get wet, please fill them with newspaper and let them dry slowly, well away from any radiator. Treated that way, they should last another decade.

          Sincerely,
          Yelena Wozniak
          Wardlow Bootmakers
    questions:
      - id: ft2-p7-35
        prompt: What is indicated about the restoration service?
        options:
          - It is paid for after the work is done.
          - It requires a visit to the workshop.
          - It is free for the first four weeks.
          - It is limited to the company's own products.
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - We regret that we cannot work on other brands.
        explanation:
          en: >-
            Wardlow "cannot work on other brands". Customers pay online first and send their boots in a box, so there is no visit. Four weeks is how long the work takes.
          vi: >-
            Wardlow "cannot work on other brands", tức chỉ nhận giày của chính hãng. Khách trả tiền trước qua mạng rồi gửi giày đi, không cần đến xưởng. Bốn tuần là thời gian sửa, không phải thời gian miễn phí.
      - id: ft2-p7-36
        prompt: What will Mr. Zubair most likely receive?
        options:
          - A bill for extra work
          - A refund of $50
          - A refund of $110
          - A credit for a new pair
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - If we find that your boots need less work than you ordered, we will refund the difference.
          - You ordered our most complete service, but when I opened them up, I found the lining in sound condition
        explanation:
          en: >-
            He paid $160 for a Rebuild but, with no new lining, received the $110 Sole service. Wardlow will "refund the difference", $50. $110 is the cost of the work, not the refund. Less work was needed, not more, and no credit is offered.
          vi: >-
            Ông ấy trả $160 cho gói Rebuild, nhưng vì không thay lớp lót nên thực tế chỉ dùng gói Sole giá $110. Hãng sẽ "refund the difference", tức hoàn $50. $110 là tiền công chứ không phải tiền hoàn. Giày cần sửa ít hơn chứ không nhiều hơn, và hãng không tặng phiếu mua giày mới.
      - id: ft2-p7-37
        prompt: In the letter, the word "sound" in paragraph 1 is closest in meaning to
        options: [good, audible, sensible, deep]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence:
          - I found the lining in sound condition and saw no reason to disturb it
        explanation:
          en: >-
            A lining in "sound condition" needs no replacing, so it is in good condition. "Sound" means sensible in "sound advice" and deep in "sound sleep", and "audible" relates to noise.
          vi: >-
            Lớp lót "in sound condition" nên không cần thay, tức là còn tốt ("good"). "Sound" mang nghĩa hợp lý (sensible) trong "sound advice", nghĩa sâu (deep) trong "sound sleep", còn "audible" là nghe thấy được.
      - id: ft2-p7-38
        prompt: About how long did Mr. Zubair most likely wait for his boots?
        options: [One week, Two weeks, Three weeks, Five weeks]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - Please allow four weeks.
          - Your boots are enclosed, a week sooner than promised.
        explanation:
          en: >-
            The advertisement says to "allow four weeks", and the boots came "a week sooner", so he waited about three. One week is the time saved. Two weeks would be two weeks early, and five would be a week late.
          vi: >-
            Quảng cáo hẹn "four weeks", còn thư nói giày xong "a week sooner", vậy ông ấy chờ khoảng ba tuần. Một tuần là khoảng thời gian được rút ngắn. Hai tuần thì thành sớm tới hai tuần, còn năm tuần lại là trễ hẹn.
      - id: ft2-p7-39
        prompt: What does Ms. Wozniak advise Mr. Zubair to do?
        options:
          - Write to a retired bootmaker
          - Avoid wearing the boots in the rain
          - Make a note of a stamped number
          - Keep the boots away from heat
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - let them dry slowly, well away from any radiator
        explanation:
          en: >-
            Heat has cracked the leather, so the boots should dry "well away from any radiator". She expects them to get wet and does not warn against it. She contacted Mr. Yoxall herself, and the number only told her the boots' age.
          vi: >-
            Da bị nứt do nhiệt, nên cô ấy dặn để giày khô "well away from any radiator" (xa lò sưởi). Cô không khuyên tránh đi mưa. Chính cô đã liên lạc với ông Yoxall, còn dãy số chỉ cho biết tuổi đôi giày.
  - passages:
      - kind: schedule
        title: 'Zocalo Coffee Roasters: July Classes'
        text: |
          All classes run from 9:00 A.M. to noon at our roastery and are limited to eight people.

          | Date | Class | Instructor |
          | July 7 | Tasting and Describing Coffee | Wes Yarbrough |
          | July 14 | Espresso Basics | Xochitl Zavala |
          | July 21 | Milk Steaming and Latte Art | Yuna Won |
          | July 28 | Machine Care and Simple Repairs | Zoltan Weiss |

          The fee is $75 per person and includes a bag of beans. Cafés that serve our coffee may send employees at no charge. To register, e-mail our training office.
      - kind: email
        fields:
          From: Winifred Yap
          To: Zocalo training office
          Date: June 24
          Subject: Registration
        text: |
          Hello,

          I own the Yellow Door Café and would like to register my new employee, Wilmer Zuniga, for the class on July 14. If that one is full, please put him in the class a week later. He has never worked in a café before, and I need him to be ready by August, when I will be spending most of my time setting up our second location.

          Also, could you ask your warehouse to add five kilograms of decaf to our usual Thursday delivery?

          Thank you,
          Winifred Yap
      - kind: form
        title: 'Zocalo Coffee Roasters: Class Feedback'
        fields:
          Name: Wilmer Zuniga
          Overall rating: Very good
        text: |
          What did you find most useful?
          This was not the class my manager first asked for, but I am glad I took it. The instructor filmed each of us at work and played the video back slowly, so I could see exactly what I was doing wrong. Customers have already noticed the difference.

          What could we improve?
          There were only two machines for eight students, so I spent a lot of the morning standing in line. The length of the class was fine.
    questions:
      - id: ft2-p7-40
        prompt: What is true of all the July classes?
        options:
          - They are taught by the same person.
          - They take place in the morning.
          - They are held at local cafés.
          - They require previous experience.
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - All classes run from 9:00 A.M. to noon at our roastery
        explanation:
          en: >-
            They all run "from 9:00 A.M. to noon". Each has a different instructor, they are held at the roastery, and no experience is asked for.
          vi: >-
            Mọi lớp đều học "from 9:00 A.M. to noon", tức buổi sáng. Mỗi lớp một người dạy, địa điểm là xưởng rang chứ không phải quán cà phê, và lịch không yêu cầu kinh nghiệm.
      - id: ft2-p7-41
        prompt: What does Ms. Yap indicate about her business?
        options:
          - It is expanding.
          - It will be closed in August.
          - It has a new owner.
          - It no longer serves decaf.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - setting up our second location
        explanation:
          en: >-
            A "second location" means that the business is growing. In August she will be busy elsewhere, but the café stays open. It has a new employee, not a new owner, and she is ordering decaf.
          vi: >-
            "Our second location" (cơ sở thứ hai) cho thấy quán đang mở rộng. Tháng Tám bà ấy bận ở nơi khác nhưng quán vẫn mở. Quán có nhân viên mới chứ không đổi chủ, và bà còn đặt thêm cà phê decaf.
      - id: ft2-p7-42
        prompt: What is suggested about Mr. Zuniga's class?
        options:
          - It was moved to a Thursday.
          - It had several empty places.
          - It was paid for out of his wages.
          - It was provided to him for free.
        answer: D
        skill: cross-text
        difficulty: hard
        evidence:
          - Cafés that serve our coffee may send employees at no charge.
          - add five kilograms of decaf to our usual Thursday delivery
        explanation:
          en: >-
            The "usual Thursday delivery" shows that his café serves Zocalo's coffee, and such cafés send employees "at no charge", so nothing came from his wages. Thursday is only the delivery day, and with eight students the class was full.
          vi: >-
            Chi tiết "our usual Thursday delivery" cho thấy quán dùng cà phê của Zocalo, mà các quán như vậy được cử nhân viên đi học "at no charge", nên anh không bị trừ lương. Thứ Năm chỉ là ngày giao hàng, và lớp có tám người tức là đã kín chỗ.
      - id: ft2-p7-43
        prompt: Who most likely taught Mr. Zuniga?
        options: [Wes Yarbrough, Xochitl Zavala, Yuna Won, Zoltan Weiss]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - for the class on July 14. If that one is full, please put him in the class a week later.
          - This was not the class my manager first asked for
          - Yuna Won
        explanation:
          en: >-
            He did not get the first choice, Xochitl Zavala's class on July 14, so he took the one "a week later", taught by Yuna Won on July 21. Wes Yarbrough taught a week earlier and Zoltan Weiss two weeks later.
          vi: >-
            Anh ấy không vào được lớp ưu tiên của Xochitl Zavala ngày 14 tháng Bảy, nên học lớp "a week later", tức ngày 21 do Yuna Won dạy. Wes Yarbrough dạy trước đó một tuần, còn Zoltan Weiss dạy sau đó hai tuần.
      - id: ft2-p7-44
        prompt: What criticism does Mr. Zuniga make?
        options:
          - The class was too short.
          - There was too little equipment.
          - A video was played too quickly.
          - The line for registration was long.
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - There were only two machines for eight students
        explanation:
          en: >-
            "Only two machines for eight students" is too little equipment. He stood in line for a machine, not to register. He says that the length was fine and that the video was played slowly.
          vi: >-
            "Only two machines for eight students" nghĩa là thiếu máy thực hành. Anh ấy xếp hàng chờ máy chứ không phải chờ đăng ký. Anh thấy thời lượng lớp là vừa, còn video thì được phát chậm.
  - passages:
      - kind: notice
        title: 'Whitecap Ferries: Temporary Change of Vessel'
        text: |
          From November 3 to 21, the Wanderer will be out of service for its five-year inspection. Crossings between Port Yelland and Zell Island will be made by the Wagtail. Departure times from Port Yelland remain 7:00 A.M., 11:00 A.M., and 3:00 P.M., but please note the following:

          • The Wagtail cannot carry vehicles more than seven meters long.
          • It has no cafeteria, although drinks are sold from machines.
          • Deck space is limited, so all vehicles must be booked in advance.

          To make up for the inconvenience, businesses with a freight account will receive 20 percent off vehicle fares during this period.
      - kind: email
        fields:
          From: Zack Whelan
          To: Yolande Wicks
          Date: October 27
          Subject: Deliveries to the island store
        text: |
          Yolande,

          Our regular truck will not be allowed on the replacement ferry, so I have rented two refrigerated vans to supply the Zell Island supermarket. Please book both for Tuesday, November 4.

          Xavi will take the milk and fresh fish, which the store manager wants on the shelves as early as possible, so put him on the first sailing. Wendell will take the fruit and vegetables. Those do not reach our warehouse until 9:00 A.M., so he should go on the one after that. Both will come back the same day. If this works well, we will do the same for the following two weeks.

          Zack Whelan
          Transport Manager, Wellspring Foods
      - kind: invoice
        title: 'Whitecap Ferries: Booking 58812'
        fields:
          Customer: Wellspring Foods
          Travel date: November 4
          Departure: Port Yelland, 11:00 A.M.
        text: |
          | Item | Amount |
          | One van, round trip (driver included) | $150.00 |
          | Vehicle fare reduction, 20 percent | −$30.00 |
          | Onboard power for refrigeration | $10.00 |
          | Total | $130.00 |

          Vehicles must check in 30 minutes before departure. Bookings may be changed without charge until noon on the day before travel.
    questions:
      - id: ft2-p7-45
        prompt: According to the notice, why will a different vessel be used?
        options:
          - Fewer people travel in November.
          - A cafeteria is being enlarged.
          - A port is being repaired.
          - The usual boat is due to be examined.
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - the Wanderer will be out of service for its five-year inspection
        explanation:
          en: >-
            The Wanderer is going for its "five-year inspection". The cafeteria is mentioned only because the replacement has none, and the notice says nothing about passenger numbers or port repairs.
          vi: >-
            Tàu Wanderer phải nghỉ để "five-year inspection" (kiểm định năm năm một lần). Căng tin chỉ được nhắc đến vì tàu thay thế không có, và thông báo không nói gì về lượng khách hay việc sửa cảng.
      - id: ft2-p7-46
        prompt: What is suggested about Wellspring Foods' regular truck?
        options:
          - It is over seven meters long.
          - It has failed an inspection.
          - It has no refrigeration.
          - It was rented from another company.
        answer: A
        skill: cross-text
        difficulty: medium
        evidence:
          - The Wagtail cannot carry vehicles more than seven meters long.
          - Our regular truck will not be allowed on the replacement ferry
        explanation:
          en: >-
            The truck "will not be allowed" on the Wagtail, whose only ban is on vehicles "more than seven meters long". The inspection is the ferry's, the vans are what was rented, and nothing says that the truck lacks refrigeration.
          vi: >-
            Xe tải "will not be allowed" lên tàu Wagtail, mà tàu này chỉ từ chối xe dài hơn bảy mét. Thứ được kiểm định là con phà, thứ được thuê là hai xe van, và không có chi tiết nào nói xe tải thiếu hệ thống làm lạnh.
      - id: ft2-p7-47
        prompt: Why did Mr. Whelan write the e-mail?
        options:
          - To introduce two new drivers
          - To have some reservations made
          - To complain about a late delivery
          - To order more fish for a store
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - Please book both for Tuesday, November 4.
        explanation:
          en: >-
            He asks Ms. Wicks to "book both" vans on the ferry. The drivers and the fish are mentioned only to explain which sailing each van needs, and no delivery has been late.
          vi: >-
            Ông ấy nhờ cô Wicks "book both", tức đặt chỗ trên phà cho cả hai xe. Tài xế và cá tươi chỉ được nhắc để giải thích xe nào đi chuyến nào, và không có chuyến hàng nào bị trễ.
      - id: ft2-p7-48
        prompt: What will the vehicle in booking 58812 most likely carry?
        options: [Dairy products, Seafood, Canned drinks, Fresh produce]
        answer: D
        skill: cross-text
        difficulty: medium
        evidence:
          - Departure times from Port Yelland remain 7:00 A.M., 11:00 A.M., and 3:00 P.M.
          - Wendell will take the fruit and vegetables.
          - Port Yelland, 11:00 A.M.
        explanation:
          en: >-
            The booking is for 11:00 A.M., the second sailing, which Wendell will take with "the fruit and vegetables". The milk and fish go at 7:00 A.M., and drinks are what the ferry's machines sell.
          vi: >-
            Vé này đi chuyến 11:00, tức chuyến thứ hai, là chuyến Wendell chở "the fruit and vegetables" (rau quả, tức "produce"). Sữa và cá đi chuyến 7:00, còn đồ uống là thứ bán ở máy tự động trên phà.
      - id: ft2-p7-49
        prompt: What is most likely true about Wellspring Foods?
        options:
          - It paid a separate fare for its driver.
          - It holds a freight account with the ferry operator.
          - It was charged $10 for changing a booking.
          - It has moved its main warehouse to Zell Island.
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - businesses with a freight account will receive 20 percent off vehicle fares
          - Vehicle fare reduction, 20 percent
        explanation:
          en: >-
            The invoice shows the 20 percent reduction that the notice gives to "businesses with a freight account". The driver is included in the fare, and the $10 is for power. Goods travel from the warehouse to the island, so it is not located there.
          vi: >-
            Hóa đơn có khoản giảm 20 phần trăm, ưu đãi mà thông báo dành cho "businesses with a freight account". Vé xe đã gồm tài xế, còn $10 là tiền điện. Hàng được chở từ kho ra đảo, nên kho không nằm trên đảo.
  - passages:
      - kind: article
        title: Library Roof to Become a Garden
        text: |
          YATESBURY (January 15)—The flat roof of Yatesbury Library is to be turned into an outdoor reading garden. The $90,000 project will be paid for entirely by Weavers Credit Union, which is marking its fiftieth year in the town.

          The design, by Wisteria Landscapes, has four areas: a shaded reading terrace on the north side, an herb garden on the south, a children's story circle on the east, and a wildflower meadow on the west. Because the roof can bear only a limited load, a special lightweight soil will be used.

          Library director Zubin Wadia said that the garden should open on May 10. "We have had no room to grow at street level for years," he said. "Finally, someone thought to look up."
      - kind: email
        fields:
          From: Yesenia Wolfe, Wisteria Landscapes
          To: Zubin Wadia
          Date: April 18
          Subject: Progress report
        text: |
          Dear Mr. Wadia,

          Three of the four areas are now planted. Unfortunately, while preparing the east side, my crew found a cracked drain. A roofer must replace it before we can lay anything on top, which means that this area will not be finished until the end of May.

          You could either open on the planned date with that side fenced off or wait and open the whole garden on June 7. The cost is the same either way. Please let me know which you prefer.

          Yesenia Wolfe
      - kind: web-page
        title: 'Yatesbury Library: Roof Garden Opening'
        text: |
          Join us on Saturday, June 7!

          | Time | Event |
          | 10:00 A.M. | Ribbon cutting by Wanda Xie, president of the project's sponsor |
          | 10:30 A.M. | Guided walk with designer Yesenia Wolfe |
          | 11:30 A.M. | Poetry reading by Yves Zola |

          Admission is free, but only 60 people may be on the roof at one time, so please reserve a place at the front desk. In case of rain, the reading will move to the main hall.
    questions:
      - id: ft2-p7-50
        prompt: According to the article, why will a special material be used?
        options:
          - To limit the weight on a structure
          - To keep the project within its budget
          - To provide shade for readers
          - To help wildflowers grow faster
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Because the roof can bear only a limited load, a special lightweight soil will be used.
        explanation:
          en: >-
            The soil is lightweight because the roof "can bear only a limited load". The article gives the budget and mentions shade and wildflowers, but links none of them to the soil.
          vi: >-
            Phải dùng loại đất nhẹ vì mái "can bear only a limited load" (chỉ chịu được tải trọng có hạn). Bài có nêu kinh phí, bóng mát và hoa dại, nhưng không điều nào là lý do chọn loại đất này.
      - id: ft2-p7-51
        prompt: Which part of the garden was delayed?
        options:
          - The reading terrace
          - The herb garden
          - The story circle
          - The wildflower meadow
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - a children's story circle on the east
          - while preparing the east side, my crew found a cracked drain
        explanation:
          en: >-
            The cracked drain is on "the east side", where the article places the children's story circle. The terrace is on the north, the herbs on the south, and the meadow on the west.
          vi: >-
            Ống thoát nước bị nứt nằm ở "the east side", mà theo bài báo, phía đông là góc kể chuyện cho trẻ em. Hiên đọc sách ở phía bắc, vườn rau thơm ở phía nam, còn bãi hoa dại ở phía tây.
      - id: ft2-p7-52
        prompt: What did Mr. Wadia most likely decide to do?
        options:
          - Fence off one side for the opening
          - Wait until all the work was complete
          - Hire a different landscaping company
          - Hold the ceremony on the original date
        answer: B
        skill: cross-text
        difficulty: medium
        evidence:
          - wait and open the whole garden on June 7
          - Join us on Saturday, June 7!
        explanation:
          en: >-
            The opening is on June 7, the date offered for opening "the whole garden". Fencing off one side went with the original date, May 10. Ms. Wolfe leads the walk, so her company was not replaced.
          vi: >-
            Lễ khai trương diễn ra ngày 7 tháng Sáu, đúng phương án chờ để mở "the whole garden". Rào một phía là phương án đi kèm ngày cũ, 10 tháng Năm. Cô Wolfe vẫn dẫn khách tham quan, nên công ty của cô không bị thay.
      - id: ft2-p7-53
        prompt: Who most likely is Ms. Xie?
        options:
          - The town's mayor
          - The library's new director
          - The owner of a roofing business
          - The head of a financial institution
        answer: D
        skill: cross-text
        difficulty: hard
        evidence:
          - will be paid for entirely by Weavers Credit Union
          - Ribbon cutting by Wanda Xie, president of the project's sponsor
        explanation:
          en: >-
            She is "president of the project's sponsor", and the article says that a credit union is paying for the project. The library's director is Mr. Wadia, the roofer is not named, and no mayor is mentioned.
          vi: >-
            Bà ấy là "president of the project's sponsor", mà theo bài báo, nhà tài trợ là một quỹ tín dụng. Giám đốc thư viện là ông Wadia, thợ sửa mái không được nêu tên, và không văn bản nào nhắc đến thị trưởng.
      - id: ft2-p7-54
        prompt: What are people who wish to attend the opening asked to do?
        options:
          - Sign up in advance
          - Pay at the front desk
          - Bring an umbrella
          - Gather in the main hall
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - please reserve a place at the front desk
        explanation:
          en: >-
            They should "reserve a place". Admission is free, so nothing is paid at the desk. The main hall is only for the reading if it rains, and umbrellas are not mentioned.
          vi: >-
            Người tham dự cần "reserve a place" (đăng ký giữ chỗ trước). Vào cửa miễn phí nên không phải trả tiền ở quầy. Sảnh chính chỉ dùng cho buổi đọc thơ nếu trời mưa, và trang web không dặn mang ô.
