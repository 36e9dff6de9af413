groups:
  - script:
      - man: Hello, I'd like to send a bouquet to a coworker. She's just been made head of our department.
      - woman2: How nice! We have some beautiful lilies today, or I could do sunflowers.
      - man: Lilies have a strong smell, don't they? She shares a small office, and I don't want to bother the others. Let's go with the sunflowers.
      - woman2: Good choice. That's forty-five dollars, including the vase, and we can deliver them this afternoon.
      - man: Perfect. Here's my business card. The address is the same.
      - woman2: Thanks. While I wrap these, please pick one of our note cards and put down a few words for her.
    questions:
      - id: cp3-p3-01
        prompt: Where does the woman most likely work?
        options: [At a flower shop, At a post office, At a printing company, At a perfume counter]
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - I'd like to send a bouquet
          - We have some beautiful lilies today
        explanation:
          en: >-
            The man orders "a bouquet", and she offers lilies and sunflowers, so she sells flowers. Her shop makes deliveries but is not a post office. The cards are not being printed, and the smell comes from lilies, not perfume.
          vi: >-
            Người đàn ông đặt "a bouquet" (bó hoa) và cô ấy giới thiệu hoa ly, hoa hướng dương, nên đây là tiệm hoa. Tiệm có giao hàng nhưng không phải bưu điện. Không ai in thiệp hay danh thiếp, còn mùi hương là của hoa ly chứ không phải nước hoa.
      - id: cp3-p3-02
        prompt: What does the man say about his coworker?
        options: [She has started her own business., She has asked for a larger office., She has received a promotion., She will be away this afternoon.]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - She's just been made head of our department.
        explanation:
          en: >-
            Being "made head of our department" is a promotion. Her office is small, but he does not say that she wants another. "Business" is heard only in "business card", and this afternoon is when the flowers will arrive.
          vi: >-
            "Made head of our department" (được bổ nhiệm làm trưởng phòng) tức là được thăng chức. Phòng cô ấy nhỏ nhưng không ai nói cô xin đổi. Từ "business" chỉ có trong "business card" (danh thiếp), còn chiều nay là lúc giao hoa.
      - id: cp3-p3-03
        prompt: What does the woman ask the man to do?
        options: [Choose a vase, Write a message, Spell an address, Wrap a package]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - pick one of our note cards and put down a few words for her
        explanation:
          en: >-
            To "put down a few words" on a note card is to write a message. He picks a card, not a vase. The address is on his business card, and the woman does the wrapping.
          vi: >-
            "Put down a few words" lên thiệp nghĩa là viết vài lời nhắn. Thứ anh ấy cần chọn là thiệp chứ không phải bình hoa. Địa chỉ đã có trên danh thiếp, còn việc gói hoa do cô ấy làm.
  - script:
      - man2: Olivia, Priscilla, how did the children like our new board game yesterday?
      - woman: They loved the little wooden animals. But a round took almost an hour, and most of them wandered off before anyone won.
      - man2: Hmm. Priscilla, you designed it. Can anything be done?
      - woman2: I could take twenty squares off the board. That would cut the playing time in half, and I can redraw it by Wednesday.
      - woman: But isn't the factory due to start printing the boards tomorrow?
      - man2: It is, and I don't want five thousand that we can't sell. I'd better get them on the phone right now.
    questions:
      - id: cp3-p3-04
        prompt: What product are the speakers discussing?
        options: [A picture book, A wooden chair, A mobile phone, A children's game]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - how did the children like our new board game yesterday?
        explanation:
          en: >-
            The man asks how the children liked "our new board game". The wooden things are its animal pieces, not chairs. The factory prints boards, not books, and the phone is only for a call.
          vi: >-
            Người đàn ông hỏi bọn trẻ có thích "our new board game" (bộ trò chơi mới) không. Đồ gỗ ở đây là các quân hình thú, không phải ghế. Nhà máy in bàn cờ chứ không in sách, còn điện thoại chỉ là để gọi.
      - id: cp3-p3-05
        prompt: What does Priscilla offer to do?
        options: [Revise a design, Invite more children, Add twenty animals, Work an extra hour]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - I could take twenty squares off the board.
          - I can redraw it by Wednesday
        explanation:
          en: >-
            She offers to remove squares and "redraw" the board, which is revising its design. Twenty is the number of squares to remove, not animals to add. An hour is how long a round took, and nobody suggests inviting more children.
          vi: >-
            Cô ấy đề nghị bớt ô và "redraw" (vẽ lại) bàn cờ, tức là sửa thiết kế. Hai mươi là số ô bị bỏ chứ không phải số con thú thêm vào. Một tiếng là thời gian của một ván, và không ai đề xuất mời thêm trẻ.
      - id: cp3-p3-06
        prompt: Why will the man most likely make a phone call?
        options: [To increase the size of an order, To complain about print quality, To put production on hold, To ask why sales have been slow]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - isn't the factory due to start printing the boards tomorrow?
          - I don't want five thousand that we can't sell
        explanation:
          en: >-
            Printing starts tomorrow with the old design, and he does not want "five thousand that we can't sell", so he will tell the factory to wait, not to make more. Nothing has been printed or put on sale yet, so print quality and slow sales cannot be the reason.
          vi: >-
            Ngày mai nhà máy sẽ in theo mẫu cũ, mà ông ấy không muốn ôm "five thousand that we can't sell" (5.000 chiếc không bán được), nên gọi để tạm hoãn sản xuất ("on hold") chứ không phải đặt thêm. Hàng chưa in, cũng chưa bán, nên không thể có chuyện chất lượng in kém hay bán chậm.
  - script:
      - woman: Owen, I've been going over last month's figures. Patients are waiting just as long to check in as they did before the hospital put in the self-service machines.
      - man: I'm not surprised. Nearly everyone still lines up at the admissions desk.
      - woman: Are the screens too confusing? We could ask the vendor to simplify them.
      - man: Well, the machines are behind the elevators.
      - woman: That's true. You'd never know they were there. But it was the only wall with enough power outlets.
      - man: The electricians are rewiring the pharmacy this week. They could add some by the main doors while they're here.
      - woman: Find out what they'd charge, and I'll take it to the budget committee.
    questions:
      - id: cp3-p3-07
        prompt: What problem does the woman mention?
        options: [Some figures were entered incorrectly., Waiting times have not improved., An elevator is out of service., A desk is short of staff.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - Patients are waiting just as long to check in as they did before
        explanation:
          en: >-
            Patients wait "just as long" as before, so nothing has improved. She learned this from the figures and does not question them. The elevators are not broken, and nobody mentions staffing at the desk.
          vi: >-
            Bệnh nhân vẫn chờ "just as long" (lâu y như trước), tức thời gian chờ chưa được cải thiện. Cô ấy biết điều đó nhờ số liệu chứ không nói số liệu sai. Thang máy không hỏng, và không ai nói quầy thiếu người.
      - id: cp3-p3-08
        prompt: Why does the man say, "the machines are behind the elevators"?
        options: [To give directions for a vendor's visit, To confirm that an installation is complete, To warn that an exit is blocked, To suggest a different cause of a problem]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence:
          - Are the screens too confusing?
          - You'd never know they were there.
        explanation:
          en: >-
            She suspects confusing screens, and he points to the location instead; she agrees that "you'd never know they were there". Both already know that the machines are installed. No vendor's visit is planned, and no exit is mentioned.
          vi: >-
            Cô ấy đoán do màn hình khó dùng, còn anh ấy ngầm chỉ ra nguyên nhân khác là máy đặt ở chỗ khuất; cô đồng ý: "You'd never know they were there". Cả hai đều đã biết máy lắp xong. Chưa có lịch nhà cung cấp đến, và bài không nhắc đến lối thoát nào.
      - id: cp3-p3-09
        prompt: What does the woman ask the man to do?
        options: [Get a cost estimate, Attend a committee meeting, Charge some equipment, Speak to a pharmacist]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Find out what they'd charge
        explanation:
          en: >-
            "Find out what they'd charge" asks for the electricians' price; it is not about charging equipment. She will go to the committee herself, and the pharmacy is only where the electricians are working.
          vi: >-
            "Find out what they'd charge" là hỏi xem thợ điện lấy bao nhiêu tiền, tức xin báo giá; "charge" ở đây không phải là sạc điện. Cô ấy sẽ tự trình ban ngân sách, còn nhà thuốc chỉ là nơi thợ đang làm.
  - script:
      - woman2: Hi, I need a bus ticket to Port Orrin for tomorrow morning. I have a job interview there at one o'clock.
      - man2: We have four departures. Most people take the express, which gets in at twelve forty.
      - woman2: That's too tight for me. I want to be there before noon, but I'd rather not leave any earlier than I have to.
      - man2: Then this is the one for you. It's twenty-eight dollars. Are you coming back the same day?
      - woman2: Yes, but I don't know what time I'll finish.
      - man2: Then I'd suggest an open return. It's only three dollars extra, and it's good on any bus.
    graphic:
      kind: schedule
      title: Buses to Port Orrin
      text: |
        | Bus | Departs | Arrives |
        | 210 | 7:00 A.M. | 9:20 A.M. |
        | 214 | 9:10 A.M. | 11:30 A.M. |
        | 218 | 9:55 A.M. | 12:15 P.M. |
        | 222 | 11:00 A.M. | 12:40 P.M. |
    questions:
      - id: cp3-p3-10
        prompt: Why is the woman traveling to Port Orrin?
        options: [To visit a relative, To have lunch with a client, To interview for a position, To take a tour of the harbor]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - I have a job interview there at one o'clock.
        explanation:
          en: >-
            She says, "I have a job interview there". She wants to arrive before noon but mentions no lunch, and she says nothing about a relative or a tour.
          vi: >-
            Cô ấy nói "I have a job interview there", tức là đi phỏng vấn xin việc. Cô muốn đến trước trưa nhưng không nhắc đến bữa trưa với khách, cũng không nói gì về thăm họ hàng hay tham quan.
      - id: cp3-p3-11
        prompt: Look at the graphic. Which bus will the woman most likely take?
        options: [Bus 210, Bus 214, Bus 218, Bus 222]
        answer: B
        skill: graphic
        difficulty: hard
        evidence:
          - I want to be there before noon, but I'd rather not leave any earlier than I have to.
        explanation:
          en: >-
            She wants the latest bus that arrives "before noon": Bus 214, at 11:30. Bus 210 leaves earlier than she has to. Bus 218 arrives after noon, and Bus 222 is the express that she finds "too tight".
          vi: >-
            Cô ấy cần chuyến muộn nhất mà vẫn đến "before noon" (trước 12 giờ): đó là xe 214, đến lúc 11:30. Xe 210 đi sớm hơn mức cần thiết. Xe 218 đến sau 12 giờ, còn xe 222 là chuyến tốc hành mà cô chê sát giờ quá ("too tight").
      - id: cp3-p3-12
        prompt: What does the man recommend?
        options: [Staying overnight, Reserving an extra seat, Coming to the station early, Buying a flexible ticket]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - I'd suggest an open return
          - it's good on any bus
        explanation:
          en: >-
            An "open return" that is "good on any bus" is a flexible ticket. She is coming back the same day, not staying overnight. "Extra" describes the price, not a seat, and he gives no advice on when to come to the station.
          vi: >-
            "Open return" là vé khứ hồi không cố định giờ về, đi chuyến nào cũng được ("good on any bus"), tức loại vé linh hoạt. Cô ấy về trong ngày chứ không ở qua đêm. "Extra" nói về tiền trả thêm, không phải ghế, và anh ấy không dặn ra bến sớm.
