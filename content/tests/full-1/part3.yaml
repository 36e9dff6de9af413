groups:
  - script:
      - woman: Good morning, Tanner Dental. How can I help you?
      - man: Hi, this is Carlos Vega. I have a cleaning on Thursday at two, but I've just been asked to visit a customer out of town that day.
      - woman: No problem. Doctor Tanner could see you next Monday at eight, if that's not too early.
      - man: That's perfect. I can come on my way to the office.
      - woman: Good. Just so you know, our parking lot is being repaved next week, so you should leave your car in the garage across the street. We'll stamp your ticket, and it won't cost you anything.
    questions:
      - id: ft1-p3-01
        prompt: Why is the man calling?
        options:
          - To question a bill
          - To hire an office cleaning service
          - To change an appointment
          - To ask for directions
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - I have a cleaning on Thursday at two, but I've just been asked to visit a customer out of town that day
        explanation:
          en: >-
            He will be "out of town" on Thursday and accepts Monday instead, so he is changing an appointment. The "cleaning" is for his teeth, not his office. He mentions no bill and does not ask how to get there.
          vi: >-
            Thứ Năm anh ấy phải đi xa ("out of town") nên nhận lịch thứ Hai, tức là gọi để đổi hẹn. "Cleaning" ở đây là vệ sinh răng, không phải dọn văn phòng. Anh không thắc mắc hóa đơn và cũng không hỏi đường.
      - id: ft1-p3-02
        prompt: What does the man say he will do on Monday?
        options:
          - Travel out of town
          - Stop in before work
          - Meet with a customer
          - Take the morning off
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - I can come on my way to the office.
        explanation:
          en: >-
            Coming at eight "on my way to the office" is stopping in before work, so he is not taking the morning off. The trip out of town and the customer visit are on Thursday.
          vi: >-
            Đến lúc tám giờ, "on my way to the office" (trên đường đi làm), tức là ghé trước giờ làm chứ không nghỉ buổi sáng. Việc đi xa và gặp khách hàng là vào thứ Năm.
      - id: ft1-p3-03
        prompt: What does the woman advise the man to do?
        options:
          - Park somewhere other than usual
          - Bring an insurance card
          - Buy a ticket in advance
          - Use public transportation
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - you should leave your car in the garage across the street
        explanation:
          en: >-
            The lot is being repaved, so he should use "the garage across the street". She expects him to drive, not to take public transportation. The ticket is stamped for free, not bought in advance, and insurance is not mentioned.
          vi: >-
            Bãi xe đang được trải nhựa lại nên cô ấy dặn gửi xe ở "the garage across the street". Như vậy anh vẫn lái xe chứ không đi phương tiện công cộng. Vé gửi xe được đóng dấu miễn phí, không phải mua trước, và bài không nhắc đến thẻ bảo hiểm.
  - script:
      - man2: Olivia, the paintings we're borrowing from the museum in Lisbon have been held up at the airport. They won't get here until Wednesday.
      - woman2: That leaves only two days to hang them before the exhibition opens. Should we push back the opening?
      - man2: Four hundred invitations have already gone out.
      - woman2: True. Well, we have the measurements of every frame. My crew could cut pieces of cardboard to the same sizes and use those to set up the hooks and the lighting ahead of time.
      - man2: Good thinking. I'll ask the director to approve some overtime for Wednesday night, just in case.
    questions:
      - id: ft1-p3-04
        prompt: What problem does the man report?
        options:
          - A painting has been damaged.
          - His flight has been canceled.
          - Some lights are not working.
          - A shipment has been delayed.
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - have been held up at the airport
        explanation:
          en: >-
            The paintings are "held up at the airport", which means delayed. None is said to be damaged, and the man is not flying anywhere. The lighting still has to be set up but is not broken.
          vi: >-
            Tranh bị "held up at the airport" (kẹt ở sân bay), tức lô hàng đến trễ. Không bức nào bị hỏng, và anh ấy không có chuyến bay nào. Đèn mới chỉ cần lắp chứ không hỏng.
      - id: ft1-p3-05
        prompt: Why does the man say, "Four hundred invitations have already gone out"?
        options:
          - To praise a team's speed
          - To request a larger room
          - To reject a suggestion
          - To explain a printing cost
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Should we push back the opening?
        explanation:
          en: >-
            He is answering "Should we push back the opening?": with so many people invited, the date cannot change. He is not praising anyone for mailing them quickly, and neither room size nor printing costs come up.
          vi: >-
            Anh ấy đáp lại câu "Should we push back the opening?" (có nên lùi ngày khai mạc không): đã mời 400 người thì không lùi được. Anh không khen ai gửi thiệp nhanh, và hai người không bàn về phòng rộng hơn hay tiền in.
      - id: ft1-p3-06
        prompt: What does the woman propose?
        options:
          - Ordering frames in different sizes
          - Packing artwork in cardboard
          - Preparing a space with substitutes
          - Borrowing a crew from another museum
        answer: C
        skill: detail
        difficulty: hard
        evidence:
          - cut pieces of cardboard to the same sizes and use those to set up the hooks and the lighting ahead of time
        explanation:
          en: >-
            Cardboard cut "to the same sizes" will stand in for the paintings while the hooks and lights are set up. It is not for packing. The frames are mentioned only for their measurements, and it is the paintings, not the crew, that are borrowed.
          vi: >-
            Bìa cứng cắt "to the same sizes" sẽ làm vật thay thế ("substitutes") cho tranh để gắn móc và chỉnh đèn trước, không phải để đóng gói. Khung tranh chỉ được nhắc đến vì số đo, còn thứ đi mượn là tranh chứ không phải thợ.
  - script:
      - woman: Excuse me, I just got off the train from Denver, and I think I left my laptop on the rack above my seat.
      - man2: That train ends its run here, so it's probably in the yard being cleaned. Do you remember which car you were in?
      - woman: No, but it should be on my ticket. Here it is, car five. I'm giving a sales presentation at three, and all my slides are on that computer.
      - man2: Don't worry. I'll radio the cleaning supervisor right now. If she finds it, you'll just need to show some identification and sign for it.
    questions:
      - id: ft1-p3-07
        prompt: Where does the conversation most likely take place?
        options:
          - At a railroad station
          - At a computer store
          - At a car rental agency
          - At a dry cleaner's
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - I just got off the train from Denver
        explanation:
          en: >-
            She "just got off the train", and he says that it ends its run "here", so they are at a station. The computer is lost, not for sale. "Car" means part of the train, and it is the train that is being cleaned.
          vi: >-
            Cô ấy "just got off the train" (vừa xuống tàu), và anh nhân viên nói đây là ga cuối. Máy tính là đồ bỏ quên chứ không phải hàng bán. "Car" là toa tàu, không phải xe cho thuê, và thứ đang được làm sạch là đoàn tàu chứ không phải quần áo.
      - id: ft1-p3-08
        prompt: Why is the woman worried?
        options:
          - She has misplaced her ticket.
          - She may miss a connecting train.
          - She has no identification.
          - She needs some files for an afternoon talk.
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - I'm giving a sales presentation at three, and all my slides are on that computer.
        explanation:
          en: >-
            Her presentation is at three and "all my slides are on that computer". She finds her ticket at once, mentions no further train, and never says that she lacks identification.
          vi: >-
            Ba giờ cô ấy phải thuyết trình mà "all my slides are on that computer" (toàn bộ bài trình chiếu nằm trong máy). Vé thì cô tìm thấy ngay. Cô không nhắc đến chuyến tàu nối nào và cũng không nói thiếu giấy tờ.
      - id: ft1-p3-09
        prompt: What will the man do next?
        options:
          - Search the yard himself
          - Contact a coworker
          - Sign a claim form
          - Make a public announcement
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - I'll radio the cleaning supervisor right now.
        explanation:
          en: >-
            To "radio the cleaning supervisor" is to contact one coworker, not to make a public announcement. The supervisor will do the searching, and the woman is the one who would sign.
          vi: >-
            "Radio the cleaning supervisor" là gọi bộ đàm cho tổ trưởng vệ sinh, tức liên lạc với đồng nghiệp chứ không phát loa. Người đi tìm là tổ trưởng, còn người ký nhận là nữ hành khách.
  - script:
      - woman: Thomas, Vincent, I've been going over the numbers for our invoicing software. Lots of people start the free trial, but very few become paying customers. Any idea why?
      - man: I've interviewed some of them. Most gave up on the first day, because they had to type in all their client details by hand.
      - man2: But we have a tool that copies everything from a spreadsheet. I built it myself.
      - man: Nobody I spoke to had seen it, Vincent. It's at the bottom of the settings menu.
      - woman: Then let's put it on the welcome screen. How long would that take?
      - man2: Not long. I can have a sample ready to show you on Friday.
    questions:
      - id: ft1-p3-10
        prompt: What are the speakers mainly discussing?
        options:
          - How to collect late payments
          - Whom to interview for a position
          - When to end a free trial
          - Why few users buy a product
        answer: D
        skill: gist
        difficulty: medium
        evidence:
          - Lots of people start the free trial, but very few become paying customers. Any idea why?
        explanation:
          en: >-
            The woman asks why "very few become paying customers". Invoicing is what the software does; no payment is late. The interviews were with users, not job applicants, and nobody proposes ending the trial.
          vi: >-
            Người phụ nữ hỏi vì sao "very few become paying customers" (rất ít người chịu mua). Lập hóa đơn là chức năng của phần mềm, không có khoản nào trả chậm. Người được phỏng vấn là người dùng chứ không phải ứng viên, và không ai bàn chuyện ngừng cho dùng thử.
      - id: ft1-p3-11
        prompt: What is suggested about the tool that Vincent built?
        options:
          - It is easy to overlook.
          - It copies details incorrectly.
          - It is only for paying customers.
          - It was removed from a menu.
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - Nobody I spoke to had seen it, Vincent. It's at the bottom of the settings menu.
        explanation:
          en: >-
            "Nobody I spoke to had seen it" because it sits at the bottom of a menu, so it is easy to overlook. It is still in that menu. No copying errors are reported, and its position, not a payment rule, keeps trial users from it.
          vi: >-
            "Nobody I spoke to had seen it" vì công cụ nằm tận cuối mục cài đặt, tức rất dễ bị bỏ sót ("overlook"). Nó vẫn ở đó chứ chưa bị gỡ. Không ai báo lỗi sao chép, và người dùng thử không thấy nó là do vị trí chứ không phải do chưa trả tiền.
      - id: ft1-p3-12
        prompt: What does Vincent say he can do on Friday?
        options:
          - Welcome some new clients
          - Complete a spreadsheet
          - Demonstrate a change
          - Report some sales numbers
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - let's put it on the welcome screen
          - I can have a sample ready to show you on Friday.
        explanation:
          en: >-
            He will have "a sample ready to show" of the changed screen. "Welcome" is that screen's name, not something he will do. The spreadsheet is what users copy from, and it was the woman who reviewed the numbers.
          vi: >-
            Anh ấy sẽ có "a sample ready to show", tức bản mẫu của màn hình sau khi sửa. "Welcome" là tên màn hình chứ không phải việc đón khách. Bảng tính là nguồn dữ liệu của người dùng, còn người xem số liệu là người phụ nữ.
  - script:
      - man: Hi, I'm looking for some plants to put outside the entrance of my restaurant. We're opening next month.
      - woman2: Congratulations! These four on the sign all do well in pots. How much sun does the entrance get?
      - man: Hardly any. There's a tall office building right across the street.
      - woman2: Then two of them would work. Do you want flowers?
      - man: No, just leaves. I don't want to be sweeping up petals every day.
      - woman2: Then this is the one for you. How many would you like?
      - man: Six, please. But I walked here.
      - woman2: That's all right. Write down your address, and our driver will drop them off tomorrow.
    graphic:
      kind: list
      title: Plants for Pots
      text: |
        | Plant | Light | Grown for | Price |
        | Geranium | Sun | Flowers | $12 |
        | Begonia | Shade | Flowers | $15 |
        | Fern | Shade | Leaves | $18 |
        | Blue fescue | Sun | Leaves | $21 |
    questions:
      - id: ft1-p3-13
        prompt: What will the man do next month?
        options:
          - Move to an office building
          - Start a business
          - Take a gardening class
          - Replace a sign
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - outside the entrance of my restaurant. We're opening next month.
        explanation:
          en: >-
            His restaurant is "opening next month", so he is starting a business. The office building is across the street, the sign belongs to the garden center, and no class is mentioned.
          vi: >-
            Nhà hàng của anh ấy "opening next month" (tháng sau khai trương), tức bắt đầu kinh doanh. Tòa văn phòng nằm bên kia đường, tấm bảng là của cửa hàng cây, và không có lớp học nào được nhắc đến.
      - id: ft1-p3-14
        prompt: Look at the graphic. How much will the man pay for each plant?
        options: [$12, $15, $18, $21]
        answer: C
        skill: graphic
        difficulty: hard
        evidence:
          - Hardly any.
          - No, just leaves.
        explanation:
          en: >-
            The entrance gets "hardly any" sun and he wants "just leaves", so he takes the fern at $18. The $15 begonia likes shade but is grown for flowers. The $21 and $12 plants both need sun.
          vi: >-
            Lối vào "hardly any" (hầu như không có) nắng và anh ấy muốn "just leaves" (chỉ cần lá), nên chọn cây dương xỉ $18. Cây $15 ưa bóng nhưng trồng lấy hoa. Hai cây $21 và $12 đều cần nắng.
      - id: ft1-p3-15
        prompt: Why does the woman ask for an address?
        options:
          - To arrange a delivery
          - To mail a catalog
          - To plan a visit by a designer
          - To give walking directions
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - our driver will drop them off tomorrow
        explanation:
          en: >-
            She needs it so that the driver can "drop them off". He walked to the store, which is why he cannot carry the plants, but he needs no directions. No catalog or designer is mentioned.
          vi: >-
            Cô ấy cần địa chỉ để tài xế "drop them off" (chở cây đến). Anh ấy đi bộ nên không mang cây về được, chứ không cần chỉ đường. Bài không nhắc đến danh mục sản phẩm hay nhà thiết kế.
  - script:
      - woman2: Tony, we threw away almost thirty loaves last night. That's the third time this week.
      - man2: I know. It's been quiet after five o'clock ever since the bus stop was moved around the corner. People used to come in while they were waiting.
      - woman2: We could bake less, but I don't like customers seeing empty shelves.
      - man2: My sister's coffee shop uses a phone app that lists whatever's left at half price an hour before closing. People pay online and pick it up.
      - woman2: That might work, as long as the app doesn't keep too much of each sale. Could you find out from her?
    say: { used: y uw1 s t }
    questions:
      - id: ft1-p3-16
        prompt: What problem are the speakers discussing?
        options:
          - An oven is unreliable.
          - Employees are arriving late.
          - Shelves are often empty.
          - Food is going unsold.
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - we threw away almost thirty loaves last night
        explanation:
          en: >-
            They "threw away almost thirty loaves", so bread is not being sold. Empty shelves are what she wants to avoid, not what is happening. Nothing is said about an oven or late employees.
          vi: >-
            Họ "threw away almost thirty loaves" (bỏ đi gần 30 ổ bánh), tức là bánh bị ế. Kệ trống là điều cô ấy muốn tránh chứ chưa xảy ra. Bài không nói gì về lò nướng hay nhân viên đi muộn.
      - id: ft1-p3-17
        prompt: According to the man, what caused the problem?
        options:
          - A change in public transportation
          - A new café around the corner
          - A recent increase in prices
          - An earlier closing time
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - ever since the bus stop was moved around the corner
        explanation:
          en: >-
            Evenings have been quiet "since the bus stop was moved". It is the stop, not a café, that is now around the corner. Prices and closing time come up only in his description of the app.
          vi: >-
            Tiệm vắng khách "since the bus stop was moved" (từ khi trạm xe buýt bị dời). Thứ chuyển ra góc phố là trạm xe chứ không phải quán cà phê. Giá và giờ đóng cửa chỉ xuất hiện khi anh ấy kể về ứng dụng.
      - id: ft1-p3-18
        prompt: What does the woman want the man to find out?
        options:
          - How long a sale will last
          - How large a commission is
          - How many people use an app
          - How long bread can be kept
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - as long as the app doesn't keep too much of each sale
        explanation:
          en: >-
            The part "of each sale" that the app keeps is its commission. "Sale" here is a purchase, not a discount period, and "keep" refers to money, not to storing bread. She does not ask about the number of users.
          vi: >-
            Phần ứng dụng giữ lại từ mỗi đơn ("keep too much of each sale") chính là hoa hồng ("commission"). "Sale" ở đây là đơn bán chứ không phải đợt giảm giá, và "keep" nói về tiền chứ không phải bảo quản bánh. Cô ấy không hỏi số người dùng.
  - script:
      - man: Valerie, do you have a minute? Turner Shipping wants us to audit their branch in Mexico City next month, and I'm putting the team together.
      - woman: Who do you have so far?
      - man: Just Ken and me. The trouble is, all of their financial statements are in Spanish. I may have to hire a translator, and that's not in the budget.
      - woman: You know, I grew up in Madrid.
      - man: I had no idea! Could you get away for two weeks?
      - woman: I think so, if someone can take over my tax clients. Let me talk to my manager after lunch.
    questions:
      - id: ft1-p3-19
        prompt: Where do the speakers most likely work?
        options:
          - At a shipping company
          - At an accounting firm
          - At a translation agency
          - At a travel agency
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - Turner Shipping wants us to audit their branch
          - my tax clients
        explanation:
          en: >-
            They "audit" companies and have "tax clients", so they are accountants. The shipping company is their client, a translator would have to be hired from outside, and they are taking a trip, not selling one.
          vi: >-
            Họ làm kiểm toán ("audit") và có "tax clients" (khách hàng thuế), nên đây là công ty kế toán. Hãng vận tải là khách hàng, người dịch thì phải thuê ngoài, và họ đi công tác chứ không bán chuyến du lịch.
      - id: ft1-p3-20
        prompt: What does the woman imply when she says, "I grew up in Madrid"?
        options:
          - She can recommend a place to stay.
          - She would like to visit her family.
          - She is unfamiliar with Mexico City.
          - She has a skill that the team needs.
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence:
          - all of their financial statements are in Spanish
          - Could you get away for two weeks?
        explanation:
          en: >-
            He has just said that the statements are "in Spanish", so she is telling him that she knows the language, and he invites her along. The job is not in Madrid, so hotels and family there are irrelevant. She is volunteering, not saying that she does not know Mexico City.
          vi: >-
            Anh ấy vừa than báo cáo đều "in Spanish", nên cô ngầm nói mình biết tiếng Tây Ban Nha, và anh liền mời cô tham gia. Chuyến đi không đến Madrid nên không liên quan chỗ ở hay thăm nhà. Cô đang xung phong chứ không phân trần rằng mình lạ Mexico City.
      - id: ft1-p3-21
        prompt: What will the woman do this afternoon?
        options:
          - Have lunch with a client
          - Check with her supervisor
          - Revise a budget
          - Translate a statement
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - Let me talk to my manager after lunch.
        explanation:
          en: >-
            "Talk to my manager after lunch" means checking with her supervisor. Lunch only marks the time and involves no client. The budget is the man's concern, and work on the statements starts next month.
          vi: >-
            "Talk to my manager after lunch" tức là hỏi ý cấp trên vào buổi chiều. Bữa trưa chỉ là mốc thời gian, không có khách nào. Ngân sách là mối lo của người đàn ông, còn các báo cáo thì tháng sau mới làm.
  - script:
      - woman2: Hi, I'm organizing the nursing conference here tomorrow. I've just looked at the room you gave us for the afternoon workshop, the one next to the kitchen. I could hear dishes the whole time.
      - man: I'm sorry about that. Let me check the floor plan. The one by the elevators is taken, but I can offer you either of the other two.
      - woman2: I'd rather not be beside the pool. There are always children there.
      - man: Understood. I'll put you in the remaining one, then.
      - woman2: Thanks. Our programs are already printed, though.
      - man: I'll show the new location on the screens in the lobby, so nobody gets lost.
    graphic:
      kind: list
      title: Meeting Rooms
      text: |
        | Room | Next to |
        | Topaz | Kitchen |
        | Tulip | Business center |
        | Union | Elevators |
        | Vista | Pool |
    questions:
      - id: ft1-p3-22
        prompt: Why is the woman unhappy with a room?
        options: [It is noisy., It is too small., It smells of food., It has not been cleaned.]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - I could hear dishes the whole time.
        explanation:
          en: >-
            "I could hear dishes the whole time" is a complaint about noise. The kitchen is next door, but she mentions no smell. The dishes are heard, not left in the room, and size is not discussed.
          vi: >-
            "I could hear dishes the whole time" (lúc nào cũng nghe tiếng bát đĩa) là than phòng ồn. Phòng cạnh bếp nhưng cô ấy không nói có mùi. Bát đĩa chỉ vọng tiếng sang chứ không bày bừa trong phòng, và cô không chê phòng nhỏ.
      - id: ft1-p3-23
        prompt: Look at the graphic. Where will the workshop be held?
        options: [In the Topaz Room, In the Tulip Room, In the Union Room, In the Vista Room]
        answer: B
        skill: graphic
        difficulty: hard
        evidence:
          - The one by the elevators is taken
          - I'd rather not be beside the pool.
          - I'll put you in the remaining one
        explanation:
          en: >-
            She is leaving Topaz, by the kitchen. Union, by the elevators, "is taken", and she turns down Vista, beside the pool. "The remaining one" is Tulip.
          vi: >-
            Cô ấy muốn rời phòng Topaz cạnh bếp. Phòng Union cạnh thang máy đã có người đặt, còn phòng Vista cạnh hồ bơi thì cô không chịu. "The remaining one" (phòng còn lại) là Tulip.
      - id: ft1-p3-24
        prompt: What does the man say he will do?
        options:
          - Reprint some programs
          - Greet guests in the lobby
          - Speak to the kitchen staff
          - Update some electronic displays
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - I'll show the new location on the screens in the lobby
        explanation:
          en: >-
            Showing the new room "on the screens" is updating displays, which makes reprinting the programs unnecessary. The screens, not the man, will be in the lobby, and he does not offer to speak to the kitchen.
          vi: >-
            Đưa tên phòng mới lên "the screens in the lobby" là cập nhật màn hình, nhờ vậy không phải in lại chương trình. Ở sảnh là các màn hình chứ anh ấy không đứng đón khách, và anh không hứa nhắc nhà bếp.
  - script:
      - man2: Hello, I bought this tent here last month, and one of the poles snapped the first time I put it up.
      - woman: I'm sorry to hear that. Let me ask my manager. Tina, can we exchange this?
      - woman2: Normally, yes, but that model's sold out. The manufacturer can send a new pole, though it would take about ten days.
      - man2: That's a problem. I'm taking my family to the mountains this Saturday.
      - woman2: In that case, take one of our rental tents for the weekend. There won't be any charge.
      - woman: And I'll order the part now. Could I see your receipt? I need the product number.
    questions:
      - id: ft1-p3-25
        prompt: Why has the man come to the store?
        options:
          - To pick up a special order
          - To return some rented gear
          - To compare some new models
          - To report a broken item
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - one of the poles snapped the first time I put it up
        explanation:
          en: >-
            A pole of his tent "snapped", or broke. He bought the tent and did not rent it. The part has not been ordered yet, and he is not shopping for another model.
          vi: >-
            Một thanh chống lều bị "snapped" (gãy), nên anh ấy đến báo hàng hỏng. Lều này anh mua chứ không thuê. Phụ tùng lúc này chưa được đặt, và anh không đến xem mẫu mới.
      - id: ft1-p3-26
        prompt: What does the manager offer the man?
        options:
          - A full refund
          - An exchange for a newer model
          - The use of some equipment at no cost
          - A discount on a trip
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - take one of our rental tents for the weekend. There won't be any charge.
        explanation:
          en: >-
            A rental tent for the weekend without "any charge" is a free loan. An exchange is ruled out because the model is sold out, and no newer one is offered. She mentions no refund, and the trip is his own plan.
          vi: >-
            Cho dùng lều cho thuê cuối tuần mà "won't be any charge" tức là cho mượn miễn phí. Mẫu này hết hàng nên không đổi được, và cô ấy không đề nghị mẫu mới hơn. Cô không nhắc đến hoàn tiền, còn chuyến đi là do anh tự tổ chức.
      - id: ft1-p3-27
        prompt: What is the man asked to provide?
        options:
          - Proof of purchase
          - A telephone number
          - A security deposit
          - The dates of his vacation
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - Could I see your receipt?
        explanation:
          en: >-
            A "receipt" is proof of purchase. The number that she needs is the product's, not his telephone number. No deposit is requested, and he mentions Saturday without being asked.
          vi: >-
            "Receipt" (hóa đơn) chính là bằng chứng mua hàng. Con số cô ấy cần là mã sản phẩm, không phải số điện thoại. Không ai yêu cầu đặt cọc, còn ngày đi chơi là anh ấy tự kể.
  - script:
      - woman: The survey on closing Valley Street to traffic is back. Residents love the idea, but most of the shop owners are against it.
      - man2: Are they afraid of losing customers who drive?
      - woman: That's what I expected, but no. They don't see how their suppliers' trucks would reach them.
      - man2: We could let trucks in before ten in the morning. They did that in Upton, and the merchants there are very happy.
      - woman: It would be more convincing if our shop owners heard that firsthand.
      - man2: I know the head of their business association. I'll see whether she's free to come to our public meeting on the twelfth.
    questions:
      - id: ft1-p3-28
        prompt: What project are the speakers discussing?
        options:
          - Widening a busy street
          - Creating a pedestrian area
          - Building a shopping center
          - Adding parking for residents
        answer: B
        skill: gist
        difficulty: medium
        evidence:
          - closing Valley Street to traffic
        explanation:
          en: >-
            "Closing Valley Street to traffic" would make it an area for people on foot. The street is not being widened, the shops already exist, and residents are mentioned only for their opinion, not for parking.
          vi: >-
            "Closing Valley Street to traffic" (cấm xe) tức là làm phố đi bộ ("pedestrian area"). Đường không được mở rộng, các cửa hàng đã có sẵn, còn cư dân chỉ được hỏi ý kiến chứ không có chuyện thêm chỗ đỗ xe.
      - id: ft1-p3-29
        prompt: What are the shop owners concerned about?
        options:
          - Losing customers who drive
          - Opening earlier in the day
          - Paying higher rents
          - Receiving merchandise
        answer: D
        skill: detail
        difficulty: hard
        evidence:
          - They don't see how their suppliers' trucks would reach them.
        explanation:
          en: >-
            They wonder how "suppliers' trucks would reach them", so the concern is getting goods. Losing customers is the man's guess, which she answers with "but no". The morning hours are for trucks, not for opening, and rent is not mentioned.
          vi: >-
            Họ lo "suppliers' trucks" (xe của nhà cung cấp) không vào được, tức lo việc nhận hàng. Mất khách đi ô tô chỉ là phỏng đoán của người đàn ông và đã bị bác bằng "but no". Khung giờ sáng là dành cho xe tải, còn tiền thuê không được nhắc đến.
      - id: ft1-p3-30
        prompt: What will the man most likely do?
        options:
          - Join a local business association
          - Send a survey to some suppliers
          - Change the date of a public meeting
          - Invite a speaker from another town
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - They did that in Upton
          - I'll see whether she's free to come to our public meeting
        explanation:
          en: >-
            "Their business association" is Upton's, and he will ask its head to come so that owners hear of its experience "firsthand". He is not joining it. The survey is finished, and the meeting stays on the twelfth.
          vi: >-
            "Their business association" là hội doanh nghiệp của Upton; anh ấy sẽ mời chủ tịch hội đến để các chủ tiệm được nghe trực tiếp ("firsthand"). Anh không xin vào hội. Khảo sát đã xong, và cuộc họp vẫn vào ngày 12.
  - script:
      - man: Hi, I'm here to pick up the order for the Vernon Jazz Festival.
      - woman2: Here you are, and here's the invoice. Have a look before you pay.
      - man: The posters came out beautifully. Wait, though. We canceled the tickets, remember? We're only selling electronic ones this year.
      - woman2: You're right, and we never printed them. I forgot to delete that line. I'll take it off right now.
      - man: Thanks. By the way, we still have space for one more sponsor on our website. Thousands of people would see your name.
      - woman2: That's up to the owner. Leave me the details, and I'll pass them on.
    graphic:
      kind: invoice
      title: Triton Printing
      text: |
        | Item | Amount |
        | Posters | $240 |
        | Programs | $310 |
        | Tickets | $95 |
        | Banners | $180 |
    questions:
      - id: ft1-p3-31
        prompt: What kind of event is the man preparing for?
        options:
          - An art auction
          - An electronics fair
          - A series of concerts
          - A sports tournament
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - the order for the Vernon Jazz Festival
        explanation:
          en: >-
            The order is for a "Jazz Festival", which is a series of concerts. "Electronic" describes its tickets, not a fair. The posters are advertising, not art for auction, and no sport is mentioned.
          vi: >-
            Đơn hàng là của "Jazz Festival", tức một chuỗi buổi hòa nhạc. "Electronic" nói về vé điện tử chứ không phải hội chợ điện tử. Áp phích dùng để quảng bá, không phải tranh đấu giá, và bài không nhắc đến thể thao.
      - id: ft1-p3-32
        prompt: Look at the graphic. Which amount will be removed from the invoice?
        options: [$240, $310, $95, $180]
        answer: C
        skill: graphic
        difficulty: easy
        evidence:
          - We canceled the tickets, remember?
          - I'll take it off right now.
        explanation:
          en: >-
            He "canceled the tickets", and that line is $95. The $240 posters were printed and please him. Nobody questions the $310 programs or the $180 banners.
          vi: >-
            Anh ấy đã "canceled the tickets" (hủy in vé), và dòng đó là $95. Áp phích $240 đã in và được khen đẹp. Không ai thắc mắc về tờ chương trình $310 hay băng rôn $180.
      - id: ft1-p3-33
        prompt: What does the woman indicate about the man's proposal?
        options:
          - She lacks the authority to accept it.
          - She thinks that it will cost too much.
          - She has already discussed it with the owner.
          - She would prefer to pass on it this year.
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - That's up to the owner. Leave me the details, and I'll pass them on.
        explanation:
          en: >-
            "That's up to the owner" means that the decision is not hers. To "pass them on" is to forward the details, whereas to "pass on" an offer is to decline it. The owner has not heard of it yet, and she says nothing about cost.
          vi: >-
            "That's up to the owner" nghĩa là chủ tiệm mới có quyền quyết định. "Pass them on" là chuyển thông tin, khác với "pass on it" (từ chối). Chủ tiệm chưa hề biết chuyện này, và cô ấy không nói gì về chi phí.
  - script:
      - woman: How did the customer test of the new desk go, Umar?
      - man: Mixed. Everyone liked the way it looks, but it took them ninety minutes on average to put it together.
      - woman: Ninety? Our advertisements say half an hour.
      - man: I know. The instructions seem clear enough. The trouble is that there are five kinds of screws, and they're almost identical. People kept using the wrong ones and starting over.
      - woman: It's too late to change the design. Production starts in two weeks. What if we packed the screws for each step in a separate, numbered bag?
      - man: That should do it. I'll ask the factory what it would cost.
    questions:
      - id: ft1-p3-34
        prompt: What does the speakers' company make?
        options: [Hand tools, Travel bags, Advertisements, Furniture]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - the customer test of the new desk
          - Production starts in two weeks.
        explanation:
          en: >-
            They are about to produce a "new desk", so they make furniture. The bags are packaging for screws, the advertisements promote the desk, and no tools are being made.
          vi: >-
            Họ sắp sản xuất "the new desk" (mẫu bàn mới), nên đây là hãng nội thất. Túi chỉ để đựng ốc vít, quảng cáo là để bán bàn, và công ty không làm dụng cụ cầm tay.
      - id: ft1-p3-35
        prompt: What does the woman mean when she says, "Our advertisements say half an hour"?
        options:
          - A commercial needs to be shortened.
          - A product is falling short of a promise.
          - Some customers arrived at the wrong time.
          - A test was stopped too early.
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - it took them ninety minutes on average to put it together
        explanation:
          en: >-
            Assembly took "ninety minutes", three times what the company advertises, so the desk does not live up to the claim. Half an hour is the promised assembly time, not the length of a commercial or a time to arrive. The test ran long instead of ending early.
          vi: >-
            Khách mất "ninety minutes" để lắp, gấp ba lần con số quảng cáo, tức sản phẩm không được như lời hứa ("falling short of"). Nửa giờ là thời gian lắp ráp, không phải độ dài quảng cáo hay giờ hẹn khách. Buổi thử kéo dài chứ không bị dừng sớm.
      - id: ft1-p3-36
        prompt: What does the woman suggest?
        options:
          - Reducing the number of screws in a design
          - Rewriting each step of the instructions
          - Sorting parts by when they are needed
          - Postponing production for two weeks
        answer: C
        skill: detail
        difficulty: hard
        evidence:
          - What if we packed the screws for each step in a separate, numbered bag?
        explanation:
          en: >-
            A numbered bag "for each step" sorts the screws in the order of use. She says that it is "too late to change the design", and the instructions are "clear enough". Two weeks is when production starts, not a delay.
          vi: >-
            Mỗi bước một túi đánh số ("for each step") tức là chia ốc theo thứ tự cần dùng. Cô ấy nói đã quá muộn để đổi thiết kế, còn bản hướng dẫn thì "clear enough" (đủ rõ). Hai tuần nữa là lúc bắt đầu sản xuất, không phải thời gian hoãn.
  - script:
      - man2: Welcome to the science museum, Uma. Since it's your first day, you'll be with me at the information desk.
      - woman2: Great. I was told I'd be leading school groups, too.
      - man2: Eventually, yes. But all our guides have to follow an experienced colleague on five tours before they take one out alone. You were a teacher, weren't you?
      - woman2: Yes, I taught chemistry for twelve years.
      - man2: Then you'll have no trouble with the children. Now, the doors open in twenty minutes, and you can't get into the staff areas without a badge. Let's go down to the security office and have your picture taken.
    questions:
      - id: ft1-p3-37
        prompt: Who most likely is the woman?
        options:
          - A newly hired staff member
          - A visiting teacher
          - A security officer
          - A newspaper photographer
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - Since it's your first day, you'll be with me at the information desk.
        explanation:
          en: >-
            It is her "first day" working at the museum. She was a teacher in the past and is not visiting with a class. She goes to the security office to be photographed, so she is neither an officer nor a photographer.
          vi: >-
            Đây là "first day" (ngày làm việc đầu tiên) của cô ấy ở bảo tàng. Giáo viên là nghề cũ, cô không dẫn lớp đến tham quan. Cô xuống phòng an ninh để được chụp ảnh, nên không phải bảo vệ hay thợ ảnh.
      - id: ft1-p3-38
        prompt: According to the man, what are all guides required to do?
        options:
          - Pass a chemistry exam
          - Visit five local schools
          - Observe several tours
          - Memorize a tour script
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - follow an experienced colleague on five tours before they take one out alone
        explanation:
          en: >-
            Guides must "follow an experienced colleague on five tours", that is, observe them. Five counts tours, not schools. Chemistry is what she taught, and he says nothing about a script.
          vi: >-
            Hướng dẫn viên phải "follow an experienced colleague on five tours", tức đi theo quan sát năm lượt. Số năm là số lượt tham quan, không phải số trường. Hóa học là môn cô từng dạy, và anh ấy không nói gì đến việc học thuộc lời thuyết minh.
      - id: ft1-p3-39
        prompt: What will the speakers most likely do next?
        options:
          - Get an identification card
          - Unlock the main doors
          - Meet a group of schoolchildren
          - Look at a picture exhibit
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - you can't get into the staff areas without a badge. Let's go down to the security office and have your picture taken.
        explanation:
          en: >-
            She needs "a badge", and the picture is for that card, not part of an exhibit. The doors do not open for twenty minutes, and she will work with children only later.
          vi: >-
            Cô ấy cần "a badge" (thẻ nhân viên), và chụp ảnh là để làm thẻ chứ không phải xem triển lãm. Hai mươi phút nữa mới mở cửa, còn việc dẫn học sinh thì sau này mới làm.
