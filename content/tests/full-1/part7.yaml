groups:
  - passages:
      - kind: notice
        title: To Our Customers
        text: |
          Starting Monday, April 7, Tolliver's Bakery will have two lines during the morning rush. If you have ordered and paid through our Web site, go directly to the new window on Vine Street, where your bag will be waiting. All other customers should continue to use the main counter.

          The window will be open on weekdays from 6:30 to 9:30 A.M. At all other times, online orders can be collected inside. We hope this change gets everyone to work a little sooner.
    questions:
      - id: ft1-p7-01
        prompt: What is the purpose of the notice?
        options:
          - To announce a move to Vine Street
          - To advertise a breakfast menu
          - To introduce longer business hours
          - To explain a new pickup procedure
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - If you have ordered and paid through our Web site, go directly to the new window
        explanation:
          en: >-
            It tells online customers to collect orders at "the new window". Only the window is on Vine Street; the bakery is not moving. The hours given are the window's, not longer opening hours, and no menu appears.
          vi: >-
            Thông báo hướng dẫn khách đặt qua mạng nhận bánh ở "the new window" (ô cửa mới). Chỉ ô cửa nằm phía phố Vine chứ tiệm không chuyển đi. Khung giờ nêu ra là của ô cửa, không phải kéo dài giờ bán, và không có thực đơn nào.
      - id: ft1-p7-02
        prompt: What should customers do to get an online order on a Saturday?
        options:
          - Use the new window
          - Go into the shop
          - Arrive before 9:30 A.M.
          - Telephone in advance
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - The window will be open on weekdays
          - At all other times, online orders can be collected inside.
        explanation:
          en: >-
            The window opens only "on weekdays", so on Saturday orders are "collected inside". The 9:30 limit applies to the window alone, and the notice never asks anyone to call.
          vi: >-
            Ô cửa chỉ mở "on weekdays" (thứ Hai đến thứ Sáu), nên thứ Bảy khách phải vào trong tiệm nhận. Mốc 9:30 chỉ áp dụng cho ô cửa, và thông báo không yêu cầu gọi điện trước.
  - passages:
      - kind: chat
        messages:
          - { from: Priya Thakur, time: 8:41 A.M., text: 'Marco, are you still at the hotel''s loading dock? The organizers in Salon B say they have 60 people coming, not 45.' }
          - { from: Marco Ugarte, time: 8:42 A.M., text: 'Just leaving. There are spare chairs in the basement. When do they start?' }
          - { from: Priya Thakur, time: 8:43 A.M., text: 'At 9:00. And the service elevator is being inspected until 10:00.' }
          - { from: Marco Ugarte, time: 8:44 A.M., text: 'Salon C isn''t booked until this evening.' }
          - { from: Priya Thakur, time: 8:45 A.M., text: 'And it''s right next door. Perfect. We can put them back after lunch. I''ll meet you there.' }
    questions:
      - id: ft1-p7-03
        prompt: What problem does Ms. Thakur report?
        options:
          - A delivery is blocking the loading dock.
          - An organizer has not arrived.
          - An inspection has been canceled.
          - A room does not have enough seats.
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - they have 60 people coming, not 45
          - There are spare chairs in the basement.
        explanation:
          en: >-
            Salon B expects "60 people", not 45, and Mr. Ugarte at once thinks of spare chairs. The dock is only where he is. The organizers have spoken to her, and the elevator inspection is under way.
          vi: >-
            Salon B sẽ có "60 people" thay vì 45, và anh Ugarte nghĩ ngay đến ghế dự phòng, tức là phòng thiếu ghế. Khu bốc dỡ chỉ là nơi anh đang đứng. Ban tổ chức đã báo tin cho cô, còn thang máy đang được kiểm tra chứ không bị hủy lịch.
      - id: ft1-p7-04
        prompt: At 8:44 A.M., what does Mr. Ugarte most likely mean when he writes, "Salon C isn't booked until this evening"?
        options:
          - A group should change rooms.
          - An event could start later.
          - A booking was entered incorrectly.
          - Some furniture can be borrowed.
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence:
          - the service elevator is being inspected until 10:00
          - We can put them back after lunch.
        explanation:
          en: >-
            Without the elevator, the basement chairs are out of reach, so he points to a nearer supply. "We can put them back" shows that chairs are moving, not the group. Nobody proposes a later start or questions a booking.
          vi: >-
            Không có thang máy thì khó lấy ghế dưới hầm, nên anh ấy gợi ý mượn ghế ở Salon C. Câu "We can put them back" (trả lại chỗ cũ) cho thấy thứ được chuyển là ghế chứ không phải đoàn khách. Không ai đề nghị lùi giờ hay nói lịch đặt bị sai.
  - passages:
      - kind: form
        title: 'Velocity Sports: Service Ticket 4471'
        fields:
          Customer: Hannah Ulrich
          Received: June 3
          Ready by: June 6, 4:00 P.M.
        text: |
          | Item | Service | Charge |
          | Tennis racket | Replace strings | $28.00 |
          | Tennis racket | Replace grip | $0.00 |

          Technician's notes: The grip that we fitted on May 20 is already peeling, so it is covered by our 30-day guarantee. Customer has a tournament on June 7 and cannot come in herself before then. Her brother, Felix Ulrich, will collect the racket and pay the balance.
    questions:
      - id: ft1-p7-05
        prompt: Why is there no charge for one service?
        options:
          - The customer supplied her own materials.
          - A tournament sponsor is paying for it.
          - Some recent work did not last.
          - It comes free with new strings.
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - The grip that we fitted on May 20 is already peeling, so it is covered by our 30-day guarantee.
        explanation:
          en: >-
            The grip fitted two weeks earlier "is already peeling" and falls under the guarantee. That, not the purchase of strings, makes it free. The ticket mentions no sponsor and no materials from the customer.
          vi: >-
            Lớp quấn cán mới thay hai tuần trước "is already peeling" (đã bong) nên được bảo hành. Miễn phí là vì thế, không phải quà kèm khi thay dây. Phiếu không nhắc đến nhà tài trợ hay việc khách tự mang vật liệu.
      - id: ft1-p7-06
        prompt: What is indicated about Ms. Ulrich?
        options:
          - She has already paid her bill.
          - She bought a new racket on June 3.
          - Her brother works at the shop.
          - A relative will pick up her item.
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - Her brother, Felix Ulrich, will collect the racket and pay the balance.
        explanation:
          en: >-
            "Her brother" will collect the racket; he is not said to work there. He will also pay, so the bill is still open. June 3 is when she left the racket for service, not when she bought it.
          vi: >-
            "Her brother" (anh hoặc em trai) sẽ đến lấy vợt, chứ không phải nhân viên tiệm. Người này cũng sẽ trả tiền, tức hóa đơn chưa thanh toán. Ngày 3 tháng Sáu là ngày gửi sửa, không phải ngày mua vợt.
  - passages:
      - kind: instructions
        title: Before You Assemble Your Tivoli Wardrobe
        text: |
          Lay all the panels on a carpet or on the flattened carton so that they are not scratched. Compare the contents with the parts list on page 2. If anything is missing, do not go back to the store, as retailers do not carry individual parts. Request it at tivolihome.example, and we will mail it within two days.

          Build the wardrobe in the room where it will stand. Once assembled, it will not fit through a standard doorway. Two adults are needed to raise it upright.
    questions:
      - id: ft1-p7-07
        prompt: What should customers do if a part is missing?
        options:
          - Return to the place of purchase
          - Contact the manufacturer online
          - Mail back the carton
          - Call the number shown on page 2
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - Request it at tivolihome.example
        explanation:
          en: >-
            They should "Request it" on the maker's Web site and are told not to go back to the store. It is the company that mails something. Page 2 has a parts list, not a phone number.
          vi: >-
            Khách cần "Request it" trên trang web của hãng và được dặn đừng quay lại cửa hàng. Bên gửi bưu điện là hãng chứ không phải khách. Trang 2 là danh sách linh kiện, không phải số điện thoại.
      - id: ft1-p7-08
        prompt: What is suggested about the wardrobe?
        options:
          - It must stand on a carpeted floor.
          - It is hard to move between rooms.
          - It takes two days to put together.
          - It is delivered fully assembled.
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - Once assembled, it will not fit through a standard doorway.
        explanation:
          en: >-
            It "will not fit through a standard doorway", so it cannot easily change rooms. The carpet only protects loose panels, which also shows that it does not come assembled. Two days is the time for mailing a part.
          vi: >-
            Lắp xong, tủ "will not fit through a standard doorway" (không lọt cửa thường), nên khó chuyển phòng. Thảm chỉ để lót các tấm ván rời, điều cũng cho thấy tủ không được lắp sẵn. Hai ngày là thời gian gửi linh kiện.
  - passages:
      - kind: advertisement
        title: Press Operator Wanted
        text: |
          Tri-County Print Works, a family business that produces labels and cartons for food companies, is adding an evening shift and needs an experienced press operator. Hours are 3:00 to 11:00 P.M., Monday through Friday, after two weeks of daytime training.

          You will set up jobs, check color against approved samples, and carry out routine maintenance. Applicants must have at least two years of experience in commercial printing and be able to lift 20 kilograms. A forklift license is an advantage, but we will pay for the right candidate to obtain one.

          We offer health insurance, three weeks of paid vacation, and a yearly share of company profits. Apply at tricountyprint.example by January 24. Finalists will be asked to run a short job on one of our presses.
    questions:
      - id: ft1-p7-09
        prompt: What is suggested about Tri-County Print Works?
        options:
          - It has recently changed owners.
          - It sells its own line of food products.
          - It is extending its operating hours.
          - It is replacing its presses.
        answer: C
        skill: inference
        difficulty: medium
        evidence:
          - is adding an evening shift
        explanation:
          en: >-
            "Adding an evening shift" means operating for more hours. It prints packaging for food companies and does not sell food. Nothing suggests new owners or new presses.
          vi: >-
            "Adding an evening shift" (mở thêm ca tối) tức là kéo dài giờ hoạt động. Xưởng in bao bì cho hãng thực phẩm chứ không bán thực phẩm. Không có chi tiết nào về đổi chủ hay thay máy in.
      - id: ft1-p7-10
        prompt: What is NOT mentioned as a duty of the position?
        options:
          - Preparing print jobs
          - Inspecting color quality
          - Looking after machinery
          - Training other operators
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - You will set up jobs, check color against approved samples, and carry out routine maintenance.
        explanation:
          en: >-
            The new operator receives training but does not give it. The other duties are listed: "set up jobs" is preparing them, "check color" is inspecting it, and "routine maintenance" is looking after machinery.
          vi: >-
            Người được tuyển sẽ được đào tạo chứ không đào tạo ai. Ba việc kia đều có: "set up jobs" là chuẩn bị lệnh in, "check color" là kiểm tra màu, "routine maintenance" là bảo dưỡng máy.
      - id: ft1-p7-11
        prompt: What will some applicants have to do before being hired?
        options:
          - Obtain a forklift license
          - Submit samples of past work
          - Work days for two weeks
          - Demonstrate their skills
        answer: D
        skill: detail
        difficulty: hard
        evidence:
          - Finalists will be asked to run a short job on one of our presses.
        explanation:
          en: >-
            Finalists will "run a short job", a practical demonstration. The license is only "an advantage". The samples are used for checking color on the job, and the two weeks of daytime training come after hiring.
          vi: >-
            Ứng viên vòng cuối phải "run a short job" (chạy thử một lệnh in), tức thể hiện tay nghề. Bằng lái xe nâng chỉ là lợi thế. "Samples" là mẫu so màu khi làm việc, còn hai tuần học ca ngày diễn ra sau khi trúng tuyển.
  - passages:
      - kind: review
        title: Vandermeer Museum of Toys
        fields:
          Reviewer: Diego Urrutia
          Rating: 4 out of 5
        text: |
          I went to the Vandermeer only because rain had spoiled our plans for the beach, and I expected to be out in an hour. We stayed until closing. Unlike most museums, this one keeps very little behind glass. Copies of nearly all the antique toys are set out to be handled, and my daughters had to be talked into leaving the model railroad room.

          Admission is steep at $22 a person, although the ticket is good for a second visit within seven days. Had we not been flying home the next morning, we would certainly have taken advantage of that. My one real complaint is the café, which had run out of everything but cookies by one o'clock. Bring sandwiches.
    questions:
      - id: ft1-p7-12
        prompt: According to the review, what is unusual about the museum?
        options:
          - Visitors may touch many of the items.
          - It is located on a beach.
          - It stays open late in the evening.
          - Its toys are made of glass.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - Copies of nearly all the antique toys are set out to be handled
        explanation:
          en: >-
            "Unlike most museums", it sets toys out "to be handled". Glass is what other museums keep things behind. The beach was the family's first plan, and the closing time is not said to be late.
          vi: >-
            Khác với đa số bảo tàng, ở đây đồ chơi được bày ra "to be handled" (cho khách cầm chơi). "Glass" là tủ kính chứ không phải chất liệu. Bãi biển là kế hoạch ban đầu của gia đình, và bài không nói bảo tàng mở muộn.
      - id: ft1-p7-13
        prompt: The word "steep" in paragraph 2 is closest in meaning to
        options: [expensive, sloping, sudden, strict]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence:
          - Admission is steep at $22 a person
        explanation:
          en: >-
            Said of a $22 admission price, "steep" means "expensive". It means "sloping" for a hill and "sudden" for a rise or fall. "Strict" describes rules, not prices.
          vi: >-
            Nói về giá vé $22, "steep" nghĩa là đắt. Nghĩa "sloping" (dốc) dùng cho đồi núi, "sudden" (đột ngột) dùng cho mức tăng giảm. "Strict" (nghiêm ngặt) tả quy định chứ không tả giá.
      - id: ft1-p7-14
        prompt: What is suggested about Mr. Urrutia?
        options:
          - He planned the visit well ahead.
          - He ate a sandwich at the café.
          - He postponed his flight home.
          - He used his ticket only once.
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - Had we not been flying home the next morning, we would certainly have taken advantage of that.
        explanation:
          en: >-
            "Had we not been flying home" shows that he did fly and so missed the free second visit. He went only because of rain, not by plan. The café had nothing but cookies, which is why he advises bringing sandwiches.
          vi: >-
            "Had we not been flying home..." là điều kiện không có thật: vì phải bay về nên ông ấy không dùng lượt vào thứ hai, và chuyến bay không hề hoãn. Ông đến chỉ vì trời mưa chứ không định trước. Quán chỉ còn bánh quy nên ông mới khuyên tự mang bánh mì kẹp.
  - passages:
      - kind: memo
        fields:
          To: All Vectorline Software employees
          From: Nils Thorsen, Operations
          Date: February 2
          Subject: Wednesdays
        text: |
          In last fall's staff survey, many of you said that frequent meetings leave little time for concentrated work. [1] In response, the mobile applications team spent November and December keeping its Wednesdays entirely free of meetings. The team completed 18 percent more tasks than in the previous two months. [2]

          Starting February 11, the same rule will apply throughout the company. Please move any recurring Wednesday meetings to another day by the end of this week. [3] Calls with customers are the only exception, since we cannot expect clients to arrange their calendars around ours. [4] We will review the policy in June.
    questions:
      - id: ft1-p7-15
        prompt: What is the main purpose of the memo?
        options:
          - To ask employees to complete a survey
          - To congratulate a team on releasing an application
          - To announce that a trial practice will be expanded
          - To introduce a four-day workweek
        answer: C
        skill: gist
        difficulty: medium
        evidence:
          - Starting February 11, the same rule will apply throughout the company.
        explanation:
          en: >-
            A rule tried by one team "will apply throughout the company". The survey was last fall, and no application release is mentioned. Wednesdays will be free of meetings, not free of work.
          vi: >-
            Quy định mà một nhóm đã thử nay "will apply throughout the company" (áp dụng toàn công ty). Khảo sát đã làm từ mùa thu, và không có ứng dụng nào vừa ra mắt. Thứ Tư chỉ không họp chứ vẫn đi làm.
      - id: ft1-p7-16
        prompt: What are employees asked to do this week?
        options:
          - Reschedule some regular meetings
          - Call their customers
          - Count their completed tasks
          - Comment on a policy
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - Please move any recurring Wednesday meetings to another day by the end of this week.
        explanation:
          en: >-
            To "move" meetings "to another day" is to reschedule them. Customer calls are an exception to the rule, not an assignment. Tasks were counted in the trial, and the policy will be reviewed in June.
          vi: >-
            "Move... to another day" là xếp lại lịch họp. Gọi cho khách là ngoại lệ của quy định chứ không phải việc được giao. Số đầu việc đã được đếm trong đợt thử, còn chính sách thì tháng Sáu mới xem xét lại.
      - id: ft1-p7-17
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Its members also reported feeling less tired at the end of the week."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: medium
        evidence:
          - The team completed 18 percent more tasks than in the previous two months.
        explanation:
          en: >-
            "Its members" needs the team, and "also" needs a first result: "18 percent more tasks". After the survey sentence, no team has been named. After the request to move meetings or the exception for customers, the memo is no longer reporting results.
          vi: >-
            "Its members" cần có "the team" phía trước, và "also" cần một kết quả đã nêu: "18 percent more tasks". Sau câu về khảo sát thì chưa có nhóm nào. Sau lời dặn dời lịch hay ngoại lệ cho khách hàng thì bài đã hết phần kể kết quả.
  - passages:
      - kind: chat
        messages:
          - { from: Renee Valdez, time: 1:05 P.M., text: 'The grower just called. The 40 maple trees for the Tamura Office Park job are coming today at 3:00 instead of Thursday.' }
          - { from: Kofi Tetteh, time: 1:07 P.M., text: 'Today? The back lot is full of holiday wreaths and firewood. There''s nowhere to put them.' }
          - { from: Ingrid Ulven, time: 1:08 P.M., text: 'Why unload them here at all? My crew is planting them on Friday, and we''d just have to load them up again.' }
          - { from: Renee Valdez, time: 1:10 P.M., text: 'Good point. But I''d need the property manager''s permission to leave them at the site, and someone would have to water them until then.' }
          - { from: Ingrid Ulven, time: 1:11 P.M., text: 'I drive past it every morning.' }
          - { from: Renee Valdez, time: 1:19 P.M., text: 'OK, he says we can use the area behind Building 2. I''ll give the driver the new address.' }
          - { from: Kofi Tetteh, time: 1:20 P.M., text: 'I''ll take the forklift over on the trailer. Someone will need to watch the register for me.' }
          - { from: Renee Valdez, time: 1:21 P.M., text: 'Leave that to me.' }
    questions:
      - id: ft1-p7-18
        prompt: Where do the writers most likely work?
        options:
          - At a garden center
          - At a trucking company
          - At a property management firm
          - At a furniture factory
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - The back lot is full of holiday wreaths and firewood.
          - My crew is planting them on Friday
        explanation:
          en: >-
            They buy trees from a grower, stock wreaths and do planting, so they work at a garden center. The driver and the property manager work for others, and the maples are for planting, not for furniture.
          vi: >-
            Họ nhập cây từ nhà vườn, bán vòng lá trang trí và nhận trồng cây, nên đây là cửa hàng cây cảnh. Tài xế và người quản lý tòa nhà là người bên ngoài, còn cây phong để trồng chứ không để đóng đồ gỗ.
      - id: ft1-p7-19
        prompt: What problem is being discussed?
        options:
          - A shipment is arriving early.
          - Some trees are in poor health.
          - A client has reduced an order.
          - A forklift has broken down.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - are coming today at 3:00 instead of Thursday
        explanation:
          en: >-
            The trees are coming "today at 3:00 instead of Thursday", and there is no room for them. Their health and their number are not in question, and the forklift is ready for use.
          vi: >-
            Cây được giao "today at 3:00 instead of Thursday", tức sớm hơn dự kiến, mà bãi không còn chỗ. Không ai nói cây bị bệnh hay khách giảm đơn, và xe nâng vẫn dùng được.
      - id: ft1-p7-20
        prompt: At 1:11 P.M., what does Ms. Ulven most likely mean when she writes, "I drive past it every morning"?
        options:
          - She can give the driver directions.
          - She has already met the property manager.
          - She is willing to look after the trees.
          - She can take Mr. Tetteh to work.
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence:
          - someone would have to water them until then
        explanation:
          en: >-
            She is responding to "someone would have to water them": the site is on her way, so she can do it. Ms. Valdez deals with the driver and the property manager, and nobody has asked for a ride.
          vi: >-
            Cô ấy đáp lại ý "someone would have to water them": sáng nào cũng đi ngang nên cô nhận tưới cây. Việc liên lạc với tài xế và người quản lý do cô Valdez lo, và không ai xin đi nhờ xe.
      - id: ft1-p7-21
        prompt: What will Ms. Valdez most likely be doing at 3:00 P.M.?
        options:
          - Unloading a truck behind Building 2
          - Handling customers' payments
          - Clearing space in the back lot
          - Supervising a planting crew
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - Someone will need to watch the register for me.
          - Leave that to me.
        explanation:
          en: >-
            With "Leave that to me", she agrees to "watch the register" while Mr. Tetteh unloads the 3:00 delivery at Building 2. The back lot no longer needs clearing, and the planting is Ms. Ulven's job on Friday.
          vi: >-
            Với câu "Leave that to me", cô ấy nhận "watch the register" (trông quầy thu ngân) trong lúc anh Tetteh đi dỡ chuyến hàng 3 giờ ở tòa số 2. Bãi sau không cần dọn nữa, còn trồng cây là việc của cô Ulven vào thứ Sáu.
  - passages:
      - kind: article
        title: Parking Rule May Be on Its Way Out
        text: |
          VALE HARBOR (October 9) — For fifty years, anyone opening a business in downtown Vale Harbor has had to provide one parking space for every 30 square meters of floor area. On Tuesday, the city's planning department recommended dropping the requirement. [1]

          According to chief planner Beatriz Teixeira, the rule is the main reason that eleven storefronts on Union Avenue remain vacant. Most were built before cars were common and have no land to spare. [2] "People come to us with wonderful ideas for those buildings, and we have to turn them away," she said.

          Some residents fear that shoppers will end up parking on nearby residential streets. [3] A count carried out by the department in July, however, found that the city's two public garages were never more than 60 percent full, even at the height of the tourist season.

          The city council will vote on November 4. [4] Among those watching closely will be Owen Tran, who has sold bread from a market stall for three years. He has agreed to lease a former shoe store on Union Avenue, provided that the measure passes.
    questions:
      - id: ft1-p7-22
        prompt: What is the article mainly about?
        options:
          - A plan to build a third public garage
          - A decline in summer tourism
          - A proposal to remove a regulation
          - A history of a downtown street
        answer: C
        skill: gist
        difficulty: medium
        evidence:
          - the city's planning department recommended dropping the requirement
        explanation:
          en: >-
            Planners have "recommended dropping the requirement" for parking spaces. The existing garages have room, and no new one is planned. Tourism is not said to be falling, and the age of the buildings is only background.
          vi: >-
            Phòng quy hoạch "recommended dropping the requirement" (đề nghị bỏ quy định) về chỗ đỗ xe. Hai nhà xe hiện có vẫn dư chỗ và không có kế hoạch xây thêm. Bài không nói du lịch giảm, còn tuổi của các tòa nhà chỉ là thông tin nền.
      - id: ft1-p7-23
        prompt: Why does the writer mention a count made in July?
        options:
          - To suggest that a concern may be unfounded
          - To show that the garages are losing money
          - To explain why several stores have closed
          - To confirm that residential streets are crowded
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - Some residents fear that shoppers will end up parking on nearby residential streets.
          - were never more than 60 percent full
        explanation:
          en: >-
            The count follows the residents' fear with "however": garages "never more than 60 percent full" can take more shoppers. It did not measure streets or income. The empty stores are blamed on the rule, not on the garages.
          vi: >-
            Số liệu được nêu sau nỗi lo của cư dân, kèm "however": nhà xe chưa bao giờ đầy quá 60% nên nỗi lo có thể thiếu cơ sở ("unfounded"). Đợt đếm không khảo sát đường phố hay doanh thu. Mặt bằng bỏ trống là do quy định, không phải do nhà xe.
      - id: ft1-p7-24
        prompt: What is suggested about Mr. Tran?
        options:
          - He used to own a shoe store on Union Avenue.
          - He will take part in the November 4 vote.
          - He has signed a three-year lease.
          - His plans depend on the council's decision.
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - He has agreed to lease a former shoe store on Union Avenue, provided that the measure passes.
        explanation:
          en: >-
            He will take the store "provided that the measure passes". He is watching the vote, not casting one. The shoe store is the building's former use, and three years is how long he has had a stall.
          vi: >-
            Ông ấy chỉ thuê mặt bằng "provided that the measure passes" (với điều kiện đề xuất được thông qua). Ông theo dõi chứ không tham gia biểu quyết. Tiệm giày là công năng cũ của căn nhà, còn ba năm là thời gian ông bán ở chợ.
      - id: ft1-p7-25
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "The only way for their owners to comply would be to buy and demolish a neighboring property."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: hard
        evidence:
          - Most were built before cars were common and have no land to spare.
        explanation:
          en: >-
            "Their owners" are the owners of the storefronts, and having "no land to spare" explains why a neighbor would have to be demolished. After the recommendation, no buildings have been named. After the residents' fear or the date of the vote, there is nothing whose owners must comply.
          vi: >-
            "Their owners" là chủ các mặt bằng, và ý "no land to spare" (không còn đất trống) giải thích vì sao phải phá nhà bên cạnh mới đáp ứng được quy định. Sau câu về đề xuất thì chưa có tòa nhà nào được nhắc. Sau nỗi lo của cư dân hay ngày biểu quyết, "their owners" không chỉ ai cả.
  - passages:
      - kind: letter
        title: Tennyson & Vo, Certified Accountants
        text: |
          November 12

          Dear Mr. Valenti,

          Thank you for trusting us with the accounts of Valenti Cycle and Ski for another year. Because you opened a second store in April, your bank now requires audited financial statements as a condition of your loan. This means that, for the first time, a member of our staff must be present when you count your inventory.

          We propose Sunday, January 4, when both stores are closed. My colleague Farah Usmani will observe the count at the original store while I attend the one at the new location. We will not count everything ourselves, but we will check a selection of items against your totals.

          Beforehand, please set apart any goods that are on the premises but do not belong to the business, such as bicycles left by customers for repair. Including these is the most common error we see.

          Please let me know by November 26 whether the date suits you. The fee quoted in September covers this work.

          Sincerely,
          Linh Vo
    questions:
      - id: ft1-p7-26
        prompt: Why did Ms. Vo write the letter?
        options:
          - To approve an application for a business loan
          - To report an error in some financial statements
          - To offer her services to a new client
          - To make arrangements for a required procedure
        answer: D
        skill: gist
        difficulty: medium
        evidence:
          - a member of our staff must be present when you count your inventory
          - We propose Sunday, January 4
        explanation:
          en: >-
            She proposes a date for an inventory count at which her staff "must be present". The loan is the bank's matter. The error is one to avoid, not one she has found, and "another year" shows that he is an existing client.
          vi: >-
            Bà ấy hẹn ngày cho buổi kiểm kê mà bên kiểm toán "must be present" (bắt buộc có mặt). Khoản vay là việc của ngân hàng. Lỗi được nhắc là lỗi cần tránh chứ chưa xảy ra, và "another year" cho thấy đây là khách cũ.
      - id: ft1-p7-27
        prompt: What is indicated about Valenti Cycle and Ski?
        options:
          - It is open every day.
          - It expanded this year.
          - It has changed banks.
          - It no longer does repairs.
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - you opened a second store in April
        explanation:
          en: >-
            It "opened a second store in April", so it expanded. Both stores are closed on the Sunday proposed. Customers still leave bicycles for repair, and no change of bank is mentioned.
          vi: >-
            Cửa hàng "opened a second store in April", tức đã mở rộng trong năm. Cả hai tiệm đều đóng vào Chủ nhật được đề xuất. Khách vẫn gửi xe để sửa, và thư không nói đến đổi ngân hàng.
      - id: ft1-p7-28
        prompt: What is suggested about Ms. Vo and Ms. Usmani?
        options:
          - They will work at separate sites on the same day.
          - They will personally count every item in stock.
          - They attended Mr. Valenti's inventory count last year.
          - They will charge extra for working on a Sunday.
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - Farah Usmani will observe the count at the original store while I attend the one at the new location
        explanation:
          en: >-
            One will be at "the original store" while the other is at "the new location". They will check only a selection of items. This is "the first time" that they attend, and the quoted fee already covers the work.
          vi: >-
            Một người ở "the original store", người kia cùng lúc ở "the new location". Họ chỉ kiểm tra một số mặt hàng chứ không đếm hết. Đây là "the first time" họ dự kiểm kê, và mức phí đã báo bao gồm cả việc này.
      - id: ft1-p7-29
        prompt: What is Mr. Valenti asked to do before January 4?
        options:
          - Separate out other people's property
          - Finish all outstanding bicycle repairs
          - Move his goods to one location
          - Send his totals to the bank
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - please set apart any goods that are on the premises but do not belong to the business
        explanation:
          en: >-
            He should "set apart" goods that "do not belong to the business". Customers' bicycles are an example, but he need not finish repairing them. Stock is counted at both stores, and the totals are checked by the accountants, not sent to the bank.
          vi: >-
            Ông ấy cần "set apart" (để riêng) những thứ không thuộc cửa hàng. Xe của khách là ví dụ, nhưng không cần sửa xong. Hàng được đếm ở cả hai tiệm chứ không dồn về một nơi, và số tổng do kiểm toán đối chiếu chứ không gửi ngân hàng.
  - passages:
      - kind: web-page
        title: 'Transvale Rail: Compensation for Delays'
        text: |
          If your train reaches your destination late, you may claim back part of the fare for that trip.

          | Length of delay | Compensation |
          | 15–29 minutes | 25% of fare |
          | 30–59 minutes | 50% of fare |
          | 60–119 minutes | 75% of fare |
          | 120 minutes or more | 100% of fare |

          Send claims to claims@transvale.example within 28 days of travel, with an image of your ticket. Compensation is normally issued as a voucher for future travel. Members of our Traveler Plus program may choose to have it paid to a credit card instead. We do not cover other expenses, such as meals, taxis, or hotel rooms, unless the delay causes you to miss the last connecting train of the day.
      - kind: email
        fields:
          From: Mei Tsang
          To: claims@transvale.example
          Date: March 19
          Subject: Claim for March 16
        text: |
          To whom it may concern:

          On March 16, I took the 7:10 P.M. train from Upminster Falls to Thorne Junction on my way home from a trade fair. We were held outside Vickery for half an hour because of a signal fault, then lost more time behind a freight train, and finally arrived 70 minutes late. By then, the final train of the night to my village had left, so I completed the trip by taxi. Images of my ticket and the driver's receipt are attached.

          Please pay the compensation to the credit card listed in my Traveler Plus account.

          I would like to add that the conductor, Mr. Varghese, handled the situation admirably. He walked through the train several times to keep us informed and even looked up taxi companies for me.

          Mei Tsang
    questions:
      - id: ft1-p7-30
        prompt: According to the Web page, what must be included with a claim?
        options:
          - A credit card number
          - A note from a conductor
          - An unused travel voucher
          - A picture of a ticket
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - with an image of your ticket
        explanation:
          en: >-
            Claims are sent "with an image of your ticket". A credit card is only a payment choice for members, a voucher is what claimants receive, and no note from a conductor is required.
          vi: >-
            Yêu cầu bồi thường phải kèm "an image of your ticket" (ảnh chụp vé). Thẻ tín dụng chỉ là một cách nhận tiền của hội viên, phiếu đi tàu là thứ khách được nhận, và không cần giấy của nhân viên soát vé.
      - id: ft1-p7-31
        prompt: Why was Ms. Tsang traveling on March 16?
        options:
          - She was visiting a friend in Vickery.
          - She was returning from a business event.
          - She was accompanying a freight shipment.
          - She was moving to a new village.
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - on my way home from a trade fair
        explanation:
          en: >-
            She was on her way "home from a trade fair". Vickery is where the train was held, the freight train only slowed hers down, and the village is where she already lives.
          vi: >-
            Cô ấy đang "on my way home from a trade fair" (từ hội chợ thương mại về nhà). Vickery là nơi tàu bị giữ lại, tàu hàng chỉ làm tàu cô chậm thêm, còn ngôi làng là nơi cô đang sống.
      - id: ft1-p7-32
        prompt: How much of her fare will Ms. Tsang most likely get back?
        options: [25 percent, 50 percent, 75 percent, 100 percent]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - finally arrived 70 minutes late
          - 60–119 minutes
        explanation:
          en: >-
            She arrived "70 minutes late", which earns 75 percent. The half hour outside Vickery, which would earn 50 percent, was only part of the delay. The 25 percent rate is for under half an hour, and 100 percent needs two hours.
          vi: >-
            Tàu đến trễ "70 minutes", thuộc mức 60–119 phút nên được hoàn 75%. Nửa giờ dừng ở Vickery (mức 50%) mới là một phần thời gian trễ. Mức 25% dành cho trễ dưới nửa giờ, còn 100% phải từ hai giờ.
      - id: ft1-p7-33
        prompt: What is most likely true about Ms. Tsang?
        options:
          - She qualifies to have an additional cost repaid.
          - She will have to accept a travel voucher.
          - She submitted her claim after the deadline.
          - She will be refunded for a night at a hotel.
        answer: A
        skill: cross-text
        difficulty: hard
        evidence:
          - unless the delay causes you to miss the last connecting train of the day
          - the final train of the night to my village had left, so I completed the trip by taxi
        explanation:
          en: >-
            Other expenses are covered when a passenger misses "the last connecting train", as she did, so her taxi fare qualifies. She used no hotel. As a Traveler Plus member she need not take a voucher, and she wrote after only three of the 28 days.
          vi: >-
            Hãng chỉ trả chi phí khác khi khách lỡ "the last connecting train", đúng trường hợp của cô ấy, nên tiền taxi được hoàn. Cô không ở khách sạn. Là hội viên Traveler Plus, cô không buộc phải nhận phiếu, và cô gửi thư sau ba ngày, còn xa hạn 28 ngày.
      - id: ft1-p7-34
        prompt: Why does Ms. Tsang mention Mr. Varghese?
        options:
          - To identify her taxi driver
          - To dispute what he told her
          - To ask for his contact details
          - To praise his service
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - the conductor, Mr. Varghese, handled the situation admirably
        explanation:
          en: >-
            Saying that he "handled the situation admirably" is praise. He was the conductor and only looked up taxi companies. She neither questions his information nor asks how to reach him.
          vi: >-
            "Handled the situation admirably" (xử lý tình huống rất đáng khen) là lời khen. Ông ấy là nhân viên trên tàu, chỉ tìm giúp hãng taxi chứ không lái taxi. Cô không phản bác thông tin của ông và cũng không xin cách liên lạc.
  - passages:
      - kind: email
        fields:
          From: Adele Toussaint
          To: Ravi Venkat
          Date: May 5
          Subject: Benches for the new wing
        text: |
          Dear Mr. Venkat,

          I admired your benches in the lobby of the Tremont Hotel, and the manager there gave me your name. The Underhay Art Museum needs eight for its new wing, which opens on August 1.

          They will stand in the middle of the galleries, and visitors must be able to sit facing either direction, so we do not want backrests. Each should seat at least three adults. Our conservation staff also ask that we avoid fabric, which can harbor insects that damage artwork.

          Could you tell me which of your models would be suitable and how soon they could be delivered? Our board meets next week to approve purchases for the wing, so I would be grateful for a current price list as well.

          Adele Toussaint
          Facilities Manager
      - kind: list
        title: 'Venkat Woodcraft: Benches'
        text: |
          | Model | Description | Seats | Price |
          | Tern | Solid ash, no back | 2 | $540 |
          | Teal | Solid oak, curved back | 4 | $890 |
          | Thrush | Solid oak, no back | 4 | $760 |
          | Vireo | Walnut with wool cushion, no back | 3 | $820 |

          Every piece is built to order from timber grown within 100 kilometers of our workshop. Allow four weeks for orders of up to five pieces and seven weeks for larger orders. A deposit of one third is due before work begins, and the balance is due on delivery.

          Wood samples are mailed free on request. A brass plate bearing the name of a donor or business can be attached to any bench for $35.
    questions:
      - id: ft1-p7-35
        prompt: How did Ms. Toussaint learn about Mr. Venkat's work?
        options:
          - She saw it at a hotel.
          - She received a sample by mail.
          - A museum donor recommended it.
          - It was shown in an art gallery.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - I admired your benches in the lobby of the Tremont Hotel
        explanation:
          en: >-
            She admired his benches "in the lobby of the Tremont Hotel". Samples and donors appear only in the price list, and the galleries are where the new benches will go.
          vi: >-
            Bà ấy thấy ghế "in the lobby of the Tremont Hotel" (ở sảnh khách sạn). Mẫu gỗ và nhà tài trợ chỉ có trong bảng giá, còn phòng tranh là nơi sẽ đặt ghế mới.
      - id: ft1-p7-36
        prompt: Why does Ms. Toussaint want to avoid a certain material?
        options:
          - It is uncomfortable to sit on.
          - It would not match the new galleries.
          - It wears out too quickly.
          - It could put the collection at risk.
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - avoid fabric, which can harbor insects that damage artwork
        explanation:
          en: >-
            Fabric "can harbor insects that damage artwork", a risk to the collection. She says nothing about its comfort, its appearance or how long it lasts.
          vi: >-
            Vải "can harbor insects that damage artwork" (có thể là nơi trú của côn trùng làm hại tác phẩm), tức gây rủi ro cho bộ sưu tập. Bà ấy không nói gì về độ êm, màu sắc hay độ bền.
      - id: ft1-p7-37
        prompt: Which model best meets the museum's needs?
        options: [Tern, Teal, Thrush, Vireo]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - we do not want backrests. Each should seat at least three adults.
          - Solid oak, no back
        explanation:
          en: >-
            The museum wants no backrest, no fabric and at least three seats, and only the Thrush has all three. The Tern seats two, the Teal has a back, and the Vireo has a wool cushion.
          vi: >-
            Bảo tàng cần ghế không tựa, không vải và ngồi được ít nhất ba người; chỉ Thrush đạt cả ba. Tern chỉ có hai chỗ, Teal có lưng tựa, còn Vireo có đệm len.
      - id: ft1-p7-38
        prompt: What will Mr. Venkat most likely tell Ms. Toussaint?
        options:
          - Her benches can be ready in four weeks.
          - She must pay in full before work begins.
          - She should place her order by about mid-June.
          - Her benches can be shipped from stock.
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - needs eight for its new wing, which opens on August 1
          - seven weeks for larger orders
        explanation:
          en: >-
            Eight benches take "seven weeks", and seven weeks before August 1 is mid-June. Four weeks applies to five pieces or fewer. Only a third is paid in advance, and everything is "built to order", not kept in stock.
          vi: >-
            Tám chiếc là đơn lớn, cần "seven weeks"; tính lùi từ ngày 1 tháng Tám là khoảng giữa tháng Sáu. Bốn tuần chỉ áp dụng cho đơn tối đa năm chiếc. Khách chỉ cọc một phần ba, và ghế đều "built to order" (đóng theo đơn), không có sẵn.
      - id: ft1-p7-39
        prompt: What is indicated about Venkat Woodcraft?
        options:
          - It uses wood from its own region.
          - It charges a fee for samples.
          - It delivers only within 100 kilometers.
          - It puts its name on every bench.
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - timber grown within 100 kilometers of our workshop
        explanation:
          en: >-
            Its timber is "grown within 100 kilometers"; that distance is not a delivery limit. Samples are free, and the optional plate carries the name of a donor or business that the customer chooses.
          vi: >-
            Gỗ được "grown within 100 kilometers" quanh xưởng, tức gỗ trong vùng; đó không phải giới hạn giao hàng. Mẫu gỗ gửi miễn phí, còn biển đồng là tùy chọn và ghi tên do khách yêu cầu.
  - passages:
      - kind: web-page
        title: 'The Vantry Hotel: Day Meeting Packages'
        text: |
          Located directly above Central Station, the Vantry is the easiest place in the city to bring a team together.

          | Package | Includes | Per person |
          | Basic | Room, projector, coffee | $40 |
          | Standard | Basic package plus buffet lunch | $60 |
          | Connected | Standard package plus video link and technician | $75 |
          | Complete | Connected package plus evening reception | $105 |

          Groups of up to 30 meet in the Library, on the second floor. Larger groups use the Terrace Room, on the top floor. Final numbers are due five days before the event.
      - kind: email
        fields:
          From: Jonas Ulmer
          To: events@vantryhotel.example
          Date: September 2
          Subject: Booking for October 10
        text: |
          Hello,

          I would like to hold Tessellate Software's annual planning day at your hotel on October 10. There will be 26 of us, and we will need lunch. Our engineers in Singapore must be able to take part remotely, and after last year's difficulties at another venue, I want someone on hand to manage the connection. We will finish by 4:30, as most people have trains to catch.

          Our sales team may also attend if its trade show ends in time. I will let you know.

          Jonas Ulmer
      - kind: review
        title: A productive day
        fields:
          Reviewer: Jonas Ulmer
          Posted: October 13
        text: |
          Our company met at the Vantry last week, and I have already reserved a date for next year. The Terrace Room was bright and quiet, and our overseas colleagues said that they could follow every word. When our morning session ran forty minutes over, the events coordinator, Carla Trujillo, had the kitchen hold lunch without our even asking.

          My only suggestion is to put up better signs. Several of us came up from the platforms and wandered through the shopping arcade for ten minutes before finding the hotel's elevator.
    questions:
      - id: ft1-p7-40
        prompt: What does the Web page emphasize about the hotel?
        options:
          - Its recently renovated rooms
          - Its convenient location
          - Its award-winning kitchen
          - Its low overnight rates
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - Located directly above Central Station, the Vantry is the easiest place in the city to bring a team together.
        explanation:
          en: >-
            Being "directly above Central Station" makes it easy to reach. The page mentions no renovation or award, and its prices are for day meetings, not overnight stays.
          vi: >-
            Khách sạn nằm "directly above Central Station" (ngay trên ga trung tâm), tức vị trí thuận tiện. Trang web không nhắc đến sửa sang hay giải thưởng, và giá nêu ra là giá họp trong ngày chứ không phải giá nghỉ đêm.
      - id: ft1-p7-41
        prompt: How much did Tessellate Software most likely pay per person?
        options: [$40, $60, $75, $105]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - I want someone on hand to manage the connection. We will finish by 4:30
          - Standard package plus video link and technician
        explanation:
          en: >-
            Lunch, a remote link and someone to manage it make up the Connected package, at $75. The $40 and $60 packages have no technician. The $105 package adds an evening reception, but the group planned to finish by 4:30.
          vi: >-
            Cần bữa trưa, kết nối từ xa và người phụ trách kỹ thuật, tức gói Connected giá $75. Gói $40 và $60 không có kỹ thuật viên. Gói $105 thêm tiệc tối, trong khi đoàn kết thúc lúc 4:30.
      - id: ft1-p7-42
        prompt: What is suggested about the planning day?
        options:
          - It was moved to a different date.
          - Attendance was higher than first stated.
          - It took place on the hotel's second floor.
          - The Singapore engineers came in person.
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - Larger groups use the Terrace Room
          - There will be 26 of us
          - The Terrace Room was bright and quiet
        explanation:
          en: >-
            Mr. Ulmer booked for 26, but the group met in the Terrace Room, which is for more than 30, so more people came. That room is on the top floor, not the second. The overseas colleagues followed remotely, and nothing points to a new date.
          vi: >-
            Ông Ulmer báo 26 người, nhưng đoàn lại họp ở Terrace Room, phòng dành cho trên 30 người, nên số người dự đã tăng. Phòng này ở tầng trên cùng chứ không phải tầng hai. Đồng nghiệp nước ngoài theo dõi từ xa, và không có dấu hiệu đổi ngày.
      - id: ft1-p7-43
        prompt: In the review, the word "hold" in paragraph 1 is closest in meaning to
        options: [host, delay, carry, contain]
        answer: B
        skill: vocabulary
        difficulty: hard
        evidence:
          - had the kitchen hold lunch without our even asking
        explanation:
          en: >-
            The session ran forty minutes over, so the kitchen kept lunch back: "delay". "Host" is the meaning in "hold a meeting", as in the e-mail. "Carry" is for something in the hands, and "contain" is for what fits inside something.
          vi: >-
            Phiên họp kéo dài thêm 40 phút nên nhà bếp "hold lunch", tức lùi giờ dọn bữa. "Host" (tổ chức) là nghĩa trong "hold a meeting" như ở e-mail. "Carry" là cầm, mang; "contain" là chứa.
      - id: ft1-p7-44
        prompt: What criticism does Mr. Ulmer make?
        options:
          - The elevator was too slow.
          - The sound quality was poor.
          - The entrance was difficult to find.
          - The shopping arcade was noisy.
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - wandered through the shopping arcade for ten minutes before finding the hotel's elevator
        explanation:
          en: >-
            People "wandered" for ten minutes looking for the elevator, so he wants better signs. The time was spent finding it, not waiting for it. Colleagues could "follow every word", and he reports no noise.
          vi: >-
            Nhiều người "wandered" (đi lòng vòng) mười phút mới thấy thang máy lên khách sạn, nên ông ấy đề nghị thêm biển chỉ dẫn. Đó là thời gian tìm chứ không phải chờ thang. Âm thanh rõ từng lời, và ông không than ồn.
  - passages:
      - kind: notice
        title: 'City of Tarrow: Storefront Improvement Grants'
        text: |
          The Planning Office will repay half the cost of exterior improvements to independent shops in the Old Town district, up to a maximum grant of $3,000. Painting, signs, awnings, and outdoor lighting are eligible. Interior work is not.

          Applications must include a contractor's estimate and reach us by March 31. Work may not begin until it has been approved. Most applications are decided within two weeks. Those involving buildings more than 100 years old also go to the Heritage Committee, which takes an additional month.
      - kind: invoice
        title: 'Upright Contracting: Estimate'
        fields:
          Customer: Sofia Vitale, Vitale's Bakery, 18 Tanyard Lane
          Date: March 10
        text: |
          | Work | Cost |
          | Repaint front of building | $1,900 |
          | Supply and install awning | $1,300 |
          | Replace floor tiles in dining area | $2,200 |
          | Hand-paint sign above entrance | $800 |
          | Total | $6,200 |

          Prices include materials and are valid for 90 days. All work can be done after 3:00 P.M. so that the business need not close.
      - kind: article
        title: Old Town Gets a Fresh Face
        text: |
          TARROW (July 8) — Fourteen shops have now been improved with help from the city's storefront grants. The latest is Vitale's Bakery, whose dark green front was completed last week.

          "We had to wait for the Heritage Committee, but it was worth it," said owner Sofia Vitale. "One of its members found an early photograph of the shop, and we copied the lettering for our sign." She added that the awning has allowed her to put four tables on the sidewalk, and that she has hired another server as a result.

          The city plans to offer the grants in the Riverside district next year.
    questions:
      - id: ft1-p7-45
        prompt: According to the notice, what must applicants do?
        options:
          - Hire a contractor chosen by the city
          - Spend at least $3,000 on improvements
          - Wait for approval before starting work
          - Complete their projects by the end of March
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - Work may not begin until it has been approved.
        explanation:
          en: >-
            "Work may not begin until it has been approved." The city asks for an estimate but does not choose the contractor. $3,000 is the largest grant, not a minimum to spend, and March 31 is the deadline for applying.
          vi: >-
            Thông báo ghi "Work may not begin until it has been approved" (được duyệt mới thi công). Thành phố cần bản báo giá chứ không chỉ định nhà thầu. $3,000 là mức hỗ trợ tối đa, còn 31 tháng Ba là hạn nộp hồ sơ.
      - id: ft1-p7-46
        prompt: Which amount on the estimate could NOT be counted toward a grant?
        options: [$800, '$1,300', '$1,900', '$2,200']
        answer: D
        skill: cross-text
        difficulty: medium
        evidence:
          - Interior work is not.
          - Replace floor tiles in dining area
        explanation:
          en: >-
            The $2,200 floor in the dining area is interior work, which is not eligible. The $800 sign, the $1,300 awning and the $1,900 painting are all on the city's list.
          vi: >-
            Khoản $2,200 là lát sàn khu ăn uống, thuộc "interior work" (hạng mục bên trong) nên không được hỗ trợ. Biển hiệu $800, mái hiên $1,300 và sơn mặt tiền $1,900 đều nằm trong danh mục.
      - id: ft1-p7-47
        prompt: What does Upright Contracting offer to do?
        options:
          - Guarantee its repairs for 90 days
          - Submit an application on the customer's behalf
          - Finish each day's work by 3:00 P.M.
          - Schedule work so that the bakery can stay open
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - All work can be done after 3:00 P.M. so that the business need not close.
        explanation:
          en: >-
            It can work at hours when "the business need not close". That is after 3:00, not before. The 90 days apply to its prices, not to a guarantee, and it does not offer to apply for the grant.
          vi: >-
            Nhà thầu nhận làm vào giờ mà "the business need not close" (tiệm không phải đóng cửa), tức sau 3 giờ chiều chứ không phải trước đó. 90 ngày là hiệu lực báo giá, không phải bảo hành, và họ không nhận nộp hồ sơ hộ.
      - id: ft1-p7-48
        prompt: What is suggested about Vitale's Bakery?
        options:
          - It is located in the Riverside district.
          - It occupies a building that is over a century old.
          - Its application was decided within two weeks.
          - Its owner is a member of the Heritage Committee.
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - Those involving buildings more than 100 years old also go to the Heritage Committee
          - We had to wait for the Heritage Committee
        explanation:
          en: >-
            Its application went to the Heritage Committee, which reviews "buildings more than 100 years old" and adds a month to the usual two weeks. Ms. Vitale waited for the committee and is not said to be on it. Riverside gets grants only next year.
          vi: >-
            Hồ sơ của tiệm phải qua Ủy ban Di sản, nơi xét các tòa nhà "more than 100 years old", và vì thế mất thêm một tháng chứ không xong trong hai tuần. Bà Vitale chờ ủy ban chứ không phải thành viên. Khu Riverside thì năm sau mới có hỗ trợ.
      - id: ft1-p7-49
        prompt: According to the article, why did Ms. Vitale hire a new employee?
        options:
          - She has added outdoor seating.
          - She is opening a second shop.
          - She needs photographs taken.
          - She has extended her hours.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - put four tables on the sidewalk, and that she has hired another server as a result
        explanation:
          en: >-
            She hired a server as a result of putting "four tables on the sidewalk". The photograph was an old one found by the committee. No second shop or longer hours are mentioned.
          vi: >-
            Bà ấy thuê thêm người phục vụ vì đã kê "four tables on the sidewalk" (bốn bàn ngoài vỉa hè). Bức ảnh là ảnh cũ do ủy ban tìm được. Bài không nói đến tiệm thứ hai hay kéo dài giờ bán.
  - passages:
      - kind: advertisement
        title: Team Shirts from Varsity Print and Sport
        text: |
          Outfit your club or company in lightweight running shirts printed with your own design.

          | Quantity | Price per shirt |
          | 10–24 | $18 |
          | 25–49 | $16 |
          | 50–99 | $14 |
          | 100 or more | $12 |

          Prices include printing on the front. Printing on the back is $2 more per shirt. There is a $40 setup fee for each new design, which is waived when you reorder a design that we have on file. Orders are ready in ten business days. Not sure about sizes? Borrow a sample set for up to three days.
      - kind: email
        fields:
          From: Noor Tahir
          To: Varsity Print and Sport
          Date: April 2
          Subject: Shirts for charity run
        text: |
          Hello,

          Employees of Truebridge Accounting will again be running in the Harbor Charity Race on May 3. We would like 45 shirts, 20 medium and 25 large, with our logo on the front only, exactly as you printed it for us last spring. Navy blue is our first choice. If that is not possible, any dark color will do except red, which our main competitor's team wears.

          I will be away from April 14 to 25, so please contact my assistant, Ben Ulloa, if the shirts are ready during that time.

          Noor Tahir
      - kind: email
        fields:
          From: Varsity Print and Sport
          To: Noor Tahir
          Date: April 3
          Subject: 'RE: Shirts for charity run'
        text: |
          Dear Ms. Tahir,

          Thank you for your order. Our supplier is out of navy until June, but we have your sizes in white, dark red, forest green, and pale yellow. I have reserved the one that fits your instructions, and the shirts will be ready on April 17.

          May I make a suggestion? If you add five shirts, your total will actually be lower than it is now. Let me know by tomorrow if you would like to do so.

          Greg Vasko
    questions:
      - id: ft1-p7-50
        prompt: According to the advertisement, what can customers borrow?
        options:
          - Printing equipment
          - A file of popular designs
          - Shirts in various sizes
          - Running shoes
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - Not sure about sizes? Borrow a sample set for up to three days.
        explanation:
          en: >-
            Customers unsure "about sizes" can borrow a sample set of shirts. Designs are kept on file for reorders, not lent out. Neither equipment nor shoes are offered.
          vi: >-
            Khách chưa chắc về cỡ có thể mượn "a sample set", tức bộ áo mẫu đủ cỡ. Mẫu thiết kế được lưu để đặt lại chứ không cho mượn. Quảng cáo không nhắc đến cho mượn máy in hay giày.
      - id: ft1-p7-51
        prompt: What is suggested about Truebridge Accounting's order?
        options:
          - It will not include a setup fee.
          - It will carry a charge for back printing.
          - It will not be ready before the race.
          - It will feature a redesigned logo.
        answer: A
        skill: cross-text
        difficulty: medium
        evidence:
          - waived when you reorder a design that we have on file
          - exactly as you printed it for us last spring
        explanation:
          en: >-
            The logo is "exactly as you printed it" last spring, not redesigned, and the setup fee is "waived" for reorders. Printing is on the front only, and April 17 is well before the May 3 race.
          vi: >-
            Logo giữ "exactly as you printed it" năm ngoái, không thiết kế lại, mà đặt lại mẫu cũ thì phí lên khuôn được miễn ("waived"). Áo chỉ in mặt trước, và ngày 17 tháng Tư còn cách xa giải chạy 3 tháng Năm.
      - id: ft1-p7-52
        prompt: What color will the shirts most likely be?
        options: [Navy blue, Dark red, Forest green, Pale yellow]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - any dark color will do except red
          - we have your sizes in white, dark red, forest green, and pale yellow
        explanation:
          en: >-
            Navy is unavailable, and she accepts "any dark color" except red. That rules out dark red and pale yellow and leaves forest green.
          vi: >-
            Màu xanh navy đã hết, và cô ấy nhận "any dark color" trừ màu đỏ. Vậy loại đỏ sẫm và vàng nhạt, chỉ còn "forest green" (xanh lá đậm).
      - id: ft1-p7-53
        prompt: If Ms. Tahir follows Mr. Vasko's suggestion, how much will she pay per shirt?
        options: [$12, $14, $16, $18]
        answer: B
        skill: cross-text
        difficulty: medium
        evidence:
          - We would like 45 shirts
          - If you add five shirts, your total will actually be lower
          - 50–99
        explanation:
          en: >-
            Five more than 45 makes 50 shirts, which cost $14 each. $16 is her price without the change. $18 is for fewer than 25 shirts, and $12 requires 100.
          vi: >-
            45 áo thêm 5 là 50, rơi vào mức $14 một chiếc. $16 là giá nếu giữ nguyên đơn. $18 dành cho đơn dưới 25 áo, còn $12 phải từ 100 áo.
      - id: ft1-p7-54
        prompt: What will Mr. Vasko most likely do when the order is finished?
        options:
          - Telephone Ms. Tahir at her office
          - Get in touch with Mr. Ulloa
          - Take the shirts to the race
          - Hold the shirts until June
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - I will be away from April 14 to 25, so please contact my assistant, Ben Ulloa
          - the shirts will be ready on April 17
        explanation:
          en: >-
            April 17 falls while Ms. Tahir is away, so he should contact her assistant, Mr. Ulloa, not her. Nobody asks for delivery to the race, and June is when navy shirts return to stock.
          vi: >-
            Áo xong ngày 17 tháng Tư, đúng lúc cô Tahir đi vắng (14–25), nên ông ấy sẽ báo cho trợ lý Ulloa chứ không gọi cô. Không ai nhờ mang áo đến giải chạy, còn tháng Sáu là lúc có lại màu navy.
