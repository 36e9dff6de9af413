groups:
  - passages:
      - kind: chat
        messages:
          - { from: Leo Barros, time: 2:12 P.M., text: 'Mina, I''m at Crowley Accounting with the envelope, but the office is locked. A note says they are at a staff lunch until 3:00.' }
          - { from: Mina Ahn, time: 2:13 P.M., text: 'That one needs a signature, so don''t leave it in the mailbox. Can you wait?' }
          - { from: Leo Barros, time: 2:14 P.M., text: 'I have six more stops before 4:00.' }
          - { from: Mina Ahn, time: 2:16 P.M., text: 'Understood. Keep going, and try them again on your way back. I''ll let the sender know.' }
          - { from: Leo Barros, time: 2:17 P.M., text: Will do. }
    questions:
      - id: cp1-p7-01
        prompt: What problem does Mr. Barros have?
        options: [He was given the wrong address., Nobody is there to accept an item., He has lost the key to a mailbox., An envelope has been damaged.]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - the office is locked
          - they are at a staff lunch until 3:00
        explanation:
          en: >-
            "The office is locked" and the staff are at lunch, so nobody can take the envelope. He is at the right address, and the envelope is not damaged. The mailbox is ruled out because a signature is needed, not because of a key.
          vi: >-
            Văn phòng khóa cửa ("the office is locked") vì nhân viên đi ăn trưa, nên không có ai nhận thư. Anh ấy đến đúng địa chỉ và phong bì không bị hỏng. Không được bỏ vào hộp thư là vì cần chữ ký, không phải vì mất chìa khóa.
      - id: cp1-p7-02
        prompt: At 2:14 P.M., what does Mr. Barros most likely mean when he writes, "I have six more stops before 4:00"?
        options: [He expects to finish work early., He can take on another delivery., He needs directions for his route., He cannot stay where he is.]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Can you wait?
          - Understood. Keep going
        explanation:
          en: >-
            He is answering "Can you wait?", and Ms. Ahn takes it as a no: "Keep going". Six stops show that he is busy, not that he will finish early or wants more work. He asks for no directions.
          vi: >-
            Anh ấy đang đáp câu "Can you wait?", và cô Ahn hiểu là không chờ được nên bảo "Keep going" (cứ đi tiếp). Còn sáu điểm giao nghĩa là đang bận, không phải sắp xong sớm hay muốn nhận thêm đơn. Anh ấy cũng không hỏi đường.
  - passages:
      - kind: article
        title: Optician Takes to the Road
        text: |
          BELMORE (August 6) — For residents of the villages north of Belmore, an eye exam has long meant a ninety-minute bus ride. [1] That will change next month, when Clearfield Opticians begins sending a fully equipped van to five of those communities.

          Owner Rosa Anand had the idea while reviewing her appointment book. [2] "Nearly all of our missed appointments were for people from the north," she said. "When I called them, they all blamed the bus."

          The van will spend one day a week in each village. Patients will be able to have their vision tested and choose from about 150 frames on board. [3] Finished glasses will be brought out on the van's following visit.

          Exams will cost the same as at the shop, thanks to a county grant that covers fuel for the first two years. [4] Appointments can be made at clearfield.example.
    questions:
      - id: cp1-p7-03
        prompt: What is the article mainly about?
        options: [A new mobile service, A change to a bus route, The sale of a local shop, A new line of frames]
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - Clearfield Opticians begins sending a fully equipped van to five of those communities
        explanation:
          en: >-
            The optician will send "a fully equipped van" to villages, which is a mobile service. The bus is the problem being solved, and its route is not changing. The shop is not being sold, and the frames are a detail, not a new line.
          vi: >-
            Tiệm kính sẽ đưa "a fully equipped van" (xe có đủ thiết bị) về các làng, tức một dịch vụ lưu động. Xe buýt chỉ là trở ngại được nhắc đến, tuyến xe không đổi. Cửa hàng không bị bán, còn gọng kính chỉ là chi tiết phụ.
      - id: cp1-p7-04
        prompt: How did Ms. Anand learn the cause of a problem?
        options: [By riding a bus herself, By reading a county report, By speaking with patients, By visiting five villages]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - When I called them, they all blamed the bus.
        explanation:
          en: >-
            She "called" the people who had missed appointments, and "they all blamed the bus". The article does not say that she rode it or went to the villages. The county provided a grant, not a report.
          vi: >-
            Bà ấy gọi điện cho những người lỡ hẹn và "they all blamed the bus" (ai cũng bảo là tại xe buýt). Bài không nói bà tự đi xe buýt hay đến các làng. Chính quyền hạt cấp tiền tài trợ chứ không đưa ra báo cáo.
      - id: cp1-p7-05
        prompt: What is suggested about patients who order glasses in the van?
        options: [They will pay a small fuel charge., They will receive them a week later., They must have them fitted at the shop., They can apply for a county grant.]
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - The van will spend one day a week in each village.
          - Finished glasses will be brought out on the van's following visit.
        explanation:
          en: >-
            Glasses come on the "following visit", and the van visits "one day a week", so the wait is a week. No trip to the shop is required. The grant goes to the business and covers the fuel, so patients neither apply for it nor pay a fuel charge.
          vi: >-
            Kính được giao vào "following visit" (chuyến kế tiếp), mà xe ghé mỗi làng mỗi tuần một lần, nên khách nhận kính sau một tuần. Họ không phải đến cửa hàng. Khoản tài trợ là cấp cho tiệm để trả tiền xăng, nên khách không xin tài trợ và cũng không chịu phí xăng.
      - id: cp1-p7-06
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "That is roughly a third of the selection displayed at the shop."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: medium
        evidence:
          - choose from about 150 frames on board
        explanation:
          en: >-
            "A third of the selection" must follow a quantity of goods: "about 150 frames". After the bus ride, the appointment book or the fuel grant, "That" would refer to nothing that a shop displays.
          vi: >-
            "A third of the selection" (một phần ba số mẫu) phải đứng sau một số lượng hàng hóa, tức "about 150 frames". Nếu đặt sau câu về chuyến xe buýt, sổ hẹn hay khoản tài trợ tiền xăng thì "That" không chỉ thứ gì được trưng bày cả.
  - passages:
      - kind: web-page
        title: 'Bayline Ferries: Port Avery to Cormorant Island'
        text: |
          Fall schedule, October 1 to November 30

          | Departs | Arrives | Boat |
          | 7:00 A.M. | 8:15 A.M. | Heron |
          | 8:30 A.M. | 9:10 A.M. | Swift |
          | 10:00 A.M. | 11:15 A.M. | Heron |
          | 1:00 P.M. | 1:40 P.M. | Swift |

          The Heron carries cars, vans, and trucks and has a café on its upper deck. The Swift is for foot passengers and cyclists only.

          Passenger tickets are $12 each way and may be bought on board. Vehicle spaces must be reserved online. Drivers should check in thirty minutes before departure. Reservations can be changed free of charge up to 48 hours before sailing; later changes cost $15.

          Sailings are occasionally canceled because of high winds. When this happens, customers with reservations are notified by text message and offered a place on the next available boat.
      - kind: email
        fields:
          From: Greta Bauer
          To: Sam Acosta
          Date: October 13
          Subject: Tomorrow's island delivery
        text: |
          Sam,

          The Cormorant Island Library called this morning. The painters there have finished ahead of schedule, so the director would like us to start putting in the bookcases at 9:30 A.M. tomorrow rather than at noon. I agreed and have just switched the truck's ferry reservation accordingly. The library is only five minutes from the dock.

          Please load the truck before you go home tonight, and take extra blankets to protect the glass doors, as the crossing can be rough at this time of year. Jonas will meet you at the terminal to help with the job. Your return trip is unchanged.

          Keep your meal receipts, and I will pay you back on Friday.

          Greta Bauer
          Bauer Cabinetry
    questions:
      - id: cp1-p7-07
        prompt: According to the Web page, what should drivers do?
        options: [Arrive half an hour early, Stay on the upper deck, Reserve a space by phone, Show a license when boarding]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - Drivers should check in thirty minutes before departure.
        explanation:
          en: >-
            "Thirty minutes before departure" is half an hour early. Spaces are reserved online, not by phone. The upper deck is just where the café is, and no license is mentioned.
          vi: >-
            "Thirty minutes before departure" tức là đến sớm nửa tiếng. Chỗ cho xe phải đặt trên mạng chứ không qua điện thoại. Boong trên chỉ là nơi có quán cà phê, và bài không nhắc đến bằng lái.
      - id: cp1-p7-08
        prompt: Why has the time of a job been changed?
        options: [Rough weather is expected., A director will be away at noon., A truck needs to be repaired., Other work was completed early.]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - The painters there have finished ahead of schedule
        explanation:
          en: >-
            The painters "finished ahead of schedule", so the bookcases can go in sooner. A rough crossing is the reason for the blankets. Noon was simply the old start time, and nothing is wrong with the truck.
          vi: >-
            Thợ sơn xong "ahead of schedule" (sớm hơn dự kiến) nên có thể lắp tủ sách sớm hơn. Biển động là lý do mang thêm chăn, không phải lý do đổi giờ. Buổi trưa chỉ là giờ hẹn cũ, và xe tải không hỏng.
      - id: cp1-p7-09
        prompt: When will Mr. Acosta most likely leave Port Avery?
        options: ['At 7:00 A.M.', 'At 8:30 A.M.', 'At 10:00 A.M.', 'At 1:00 P.M.']
        answer: A
        skill: cross-text
        difficulty: hard
        evidence:
          - start putting in the bookcases at 9:30 A.M. tomorrow
          - The Swift is for foot passengers and cyclists only.
        explanation:
          en: >-
            He must arrive with a truck by 9:30, and only the Heron carries trucks, so he leaves at 7:00 A.M. The 8:30 boat arrives in time but is the Swift, "for foot passengers and cyclists only". The 10:00 and 1:00 boats are too late.
          vi: >-
            Anh ấy phải đưa xe tải đến trước 9:30, mà chỉ tàu Heron chở xe tải, nên phải đi chuyến 7:00. Chuyến 8:30 đến kịp nhưng là tàu Swift, chỉ nhận khách đi bộ và xe đạp. Hai chuyến 10:00 và 1:00 thì quá muộn.
      - id: cp1-p7-10
        prompt: What is Mr. Acosta asked to bring?
        options: [Cans of paint, A packed meal, Replacement doors, Protective coverings]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - take extra blankets to protect the glass doors
        explanation:
          en: >-
            The "extra blankets" are coverings that protect the doors; no replacement doors are needed. The painting was done by others, and he is told to keep meal receipts, not to pack food.
          vi: >-
            "Extra blankets" (chăn mang thêm) là đồ phủ để bảo vệ cửa kính, chứ không cần cửa thay thế. Việc sơn do người khác làm xong rồi, và anh ấy được dặn giữ hóa đơn ăn uống chứ không phải mang cơm theo.
      - id: cp1-p7-11
        prompt: What is most likely true about Bauer Cabinetry?
        options: [It is based on Cormorant Island., It was charged a fee by Bayline Ferries., It built the furniture for the Heron's café., It canceled a return reservation.]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - up to 48 hours before sailing; later changes cost $15
          - have just switched the truck's ferry reservation
        explanation:
          en: >-
            Ms. Bauer has "just switched" a reservation for tomorrow, and changes within 48 hours "cost $15". The company travels to the island, so it is not based there. The return trip is "unchanged", and nothing links the firm to the café.
          vi: >-
            Bà Bauer vừa đổi chỗ đặt cho chuyến ngày mai, tức trong vòng 48 giờ, mà trang web ghi "later changes cost $15", nên xưởng bị tính phí. Xưởng phải đi phà ra đảo nên không đóng ở đảo. Chuyến về vẫn giữ nguyên, và không có gì cho thấy xưởng đóng đồ cho quán cà phê.
  - passages:
      - kind: advertisement
        title: Advertise in Commercial Baker
        text: |
          Every month, 18,000 bakery owners turn to Commercial Baker before deciding what to buy. Each issue brings them equipment reviews, ingredient price reports, and advice from successful shops. Put your products in front of them.

          | Size | Price per issue |
          | Quarter page | $300 |
          | Half page | $550 |
          | Full page | $950 |
          | Back cover | $1,400 |

          Book three or more issues in a row, and our art department will design your advertisement at no charge. Materials are due on the tenth of the month before publication. Write to Colin Ames at ads@commercialbaker.example.
      - kind: email
        fields:
          From: Yuki Chiba
          To: Colin Ames
          Date: January 19
          Subject: Advertising space
        text: |
          Dear Mr. Ames,

          My company, Brisk Equipment, is about to launch a dough mixer made for kitchens with very little floor space. We have never advertised in print, but several of our customers have spoken highly of your magazine.

          We would like the back cover of your March, April, and May issues. If it is taken for any of those months, please give us the largest inside space for that issue instead.

          Yuki Chiba
      - kind: email
        fields:
          From: Colin Ames
          To: Yuki Chiba
          Date: January 20
          Subject: 'RE: Advertising space'
        text: |
          Dear Ms. Chiba,

          Thank you for your order. The back cover is yours for March and May. A flour supplier secured it for April some time ago, so I have followed your instructions for that month. You will still get excellent exposure, as 3,000 extra copies of that issue will be handed out at the Baking Industry Expo in Chicago.

          Could you send me a few photographs of the mixer by February 10?

          Colin Ames
    questions:
      - id: cp1-p7-12
        prompt: Who are the main readers of Commercial Baker?
        options: [Home cooks, Graphic designers, Business owners, Cooking students]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - 18,000 bakery owners turn to Commercial Baker
        explanation:
          en: >-
            The readers are "bakery owners", who own businesses. Designers work in the magazine's art department. Home cooks and students are not mentioned.
          vi: >-
            Độc giả là "bakery owners" (chủ tiệm bánh), tức chủ doanh nghiệp. Người thiết kế là nhân viên của tạp chí. Bài không nhắc đến người nấu ăn tại nhà hay học viên.
      - id: cp1-p7-13
        prompt: What is indicated about Brisk Equipment's new product?
        options: [It has been praised by customers., It is inexpensive., It runs quietly., It is compact.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - a dough mixer made for kitchens with very little floor space
        explanation:
          en: >-
            A mixer for kitchens "with very little floor space" is compact. The customers praised the magazine, not the mixer, which has not been launched. Its price and noise are not mentioned.
          vi: >-
            Máy trộn dành cho bếp "with very little floor space" (rất chật) thì phải nhỏ gọn ("compact"). Khách hàng khen tờ tạp chí chứ không phải chiếc máy chưa ra mắt. Thư không nói về giá hay độ ồn.
      - id: cp1-p7-14
        prompt: How much will Brisk Equipment pay for its advertisement in the April issue?
        options: [$300, $550, $950, '$1,400']
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - please give us the largest inside space for that issue instead
          - A flour supplier secured it for April some time ago
        explanation:
          en: >-
            The April back cover is taken, so Ms. Chiba gets "the largest inside space": a full page, at $950. $1,400 is what she pays in March and May. $300 and $550 buy smaller spaces.
          vi: >-
            Bìa sau số tháng Tư đã có người đặt, nên theo lời dặn, cô Chiba nhận "the largest inside space", tức nguyên trang giá $950. $1,400 là giá cô trả cho tháng Ba và tháng Năm. $300 và $550 là các khổ nhỏ hơn.
      - id: cp1-p7-15
        prompt: What is suggested about Brisk Equipment?
        options: [It qualifies for free design services., It has advertised in print before., It missed a deadline., It will have a booth in Chicago.]
        answer: A
        skill: cross-text
        difficulty: medium
        evidence:
          - Book three or more issues in a row, and our art department will design your advertisement at no charge.
          - your March, April, and May issues
        explanation:
          en: >-
            March, April and May are three issues "in a row", which earns design "at no charge". The firm has "never advertised in print", and the February 10 deadline is still ahead. Only copies of the magazine are said to be going to Chicago.
          vi: >-
            Tháng Ba, Tư, Năm là ba số liên tiếp ("in a row") nên công ty được thiết kế miễn phí. Họ chưa từng quảng cáo trên báo in, và hạn 10 tháng Hai vẫn chưa tới. Thư chỉ nói tạp chí được phát ở Chicago, không nói công ty có gian hàng.
      - id: cp1-p7-16
        prompt: In the second e-mail, the word "secured" is closest in meaning to
        options: [protected, obtained, fastened, locked]
        answer: B
        skill: vocabulary
        difficulty: medium
        evidence:
          - A flour supplier secured it for April some time ago
        explanation:
          en: >-
            The supplier "secured" the back cover by booking it first, so it "obtained" the space. "Protected", "fastened" and "locked" are meanings of "secure" for buildings and objects, not for advertising space.
          vi: >-
            Nhà cung cấp bột đã "secured" bìa sau, tức giành được ("obtained") vị trí đó nhờ đặt trước. "Protected" (bảo vệ), "fastened" (buộc chặt) và "locked" (khóa) là các nghĩa khác của "secure", dùng cho nhà cửa, đồ vật.
