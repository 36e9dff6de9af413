groups:
  - script:
      - man: Hello, I have a reservation for three nights. The name is Daniel Fisher.
      - woman2: Welcome, Mr. Fisher. I'm afraid you're a little early. Housekeeping is still working on your room, and it won't be ready for another hour.
      - man: That's all right. My flight landed ahead of schedule. I'm meeting a colleague for lunch across the street, but I'd rather not take these suitcases with me.
      - woman2: Of course. I can keep them behind the desk for you. Just hold on to this ticket, and show it when you come back for your key.
    questions:
      - id: p3-02-01
        prompt: Where most likely are the speakers?
        options: [At an airport, At a restaurant, At a hotel, At a luggage store]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [I have a reservation for three nights, Housekeeping is still working on your room]
        explanation:
          en: >-
            "A reservation for three nights" and "your room" point to a hotel. He has already left the airport, lunch is across the street, and the suitcases are his own, not goods in a store.
          vi: >-
            "A reservation for three nights" (đặt phòng ba đêm) và "your room" cho thấy đây là khách sạn. Anh ấy đã rời sân bay, chỗ ăn trưa ở bên kia đường, còn va li là của anh chứ không phải hàng bày bán.
      - id: p3-02-02
        prompt: Why does the man have to wait?
        options: [Some cleaning is unfinished., A colleague is running late., A reservation cannot be found., A key has stopped working.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [Housekeeping is still working on your room]
        explanation:
          en: >-
            "Housekeeping is still working on your room" means it is still being cleaned. His colleague is not said to be late, his reservation causes no trouble, and he has not been given a key yet.
          vi: >-
            "Housekeeping is still working on your room" nghĩa là nhân viên buồng phòng chưa dọn xong. Không ai nói đồng nghiệp của anh đến muộn, việc đặt phòng không có trục trặc, còn chìa khóa thì anh chưa nhận.
      - id: p3-02-03
        prompt: What does the woman offer to do?
        options: [Book a table, Store some bags, Change a ticket, Call a taxi]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [I'd rather not take these suitcases with me, I can keep them behind the desk for you]
        explanation:
          en: >-
            She will keep his suitcases "behind the desk". The ticket is for collecting them and needs no change. She offers no table booking, and he needs no taxi to cross the street.
          vi: >-
            Cô ấy nhận giữ va li "behind the desk" (sau quầy). "Ticket" là phiếu để lấy lại đồ, không phải vé cần đổi. Cô không đề nghị đặt bàn, và anh chỉ sang bên kia đường nên không cần taxi.
  - script:
      - woman: Tom, Victor, you've both met the two finalists for the purchasing job. What do you think, Tom?
      - man: Ms. Garcia impressed me most. Mr. Flynn has been in the field longer, but she's the only one who has dealt with suppliers overseas.
      - woman: Do you agree, Victor?
      - man2: I do. The trouble is that she can't leave her current employer until June, and our packaging contracts have to be renewed in May.
      - man: I could handle those myself, just this once.
      - woman: Then it's settled. I was going to call her today, but the salary she wants is above our range, so I'd better run it by the finance director first.
    questions:
      - id: p3-02-04
        prompt: Why is Ms. Garcia preferred for a job?
        options: [She has had a longer career., She is able to start right away., She was recommended by a supplier., She has international experience.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [she's the only one who has dealt with suppliers overseas]
        explanation:
          en: >-
            Having "dealt with suppliers overseas" is international experience. The longer career is Mr. Flynn's, she cannot start until June, and no supplier is said to have recommended her.
          vi: >-
            "Dealt with suppliers overseas" (từng làm việc với nhà cung cấp nước ngoài) chính là kinh nghiệm quốc tế. Người có thâm niên hơn là ông Flynn; cô Garcia đến tháng Sáu mới đi làm được; và không có nhà cung cấp nào giới thiệu cô.
      - id: p3-02-05
        prompt: What does Tom offer to do?
        options: [Train a new employee, Renew some agreements, Redesign some packaging, Interview another finalist]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [our packaging contracts have to be renewed in May, I could handle those myself]
        explanation:
          en: >-
            In "I could handle those myself", "those" are the contracts to be renewed in May. Packaging is only their subject, not something to redesign. Both finalists have been seen already, and training is not discussed.
          vi: >-
            Trong câu "I could handle those myself", "those" là các hợp đồng cần gia hạn vào tháng Năm (contracts = agreements). Bao bì chỉ là nội dung hợp đồng, không ai thiết kế lại. Cả hai ứng viên đều đã được phỏng vấn, còn việc đào tạo không được bàn tới.
      - id: p3-02-06
        prompt: What will the woman most likely do next?
        options: [Telephone a candidate, Advertise a finance position, Seek approval for a pay level, Ask Ms. Garcia to accept less money]
        answer: C
        skill: inference
        difficulty: hard
        evidence: ["the salary she wants is above our range, so I'd better run it by the finance director first"]
        explanation:
          en: >-
            To "run it by the finance director" is to ask whether the salary is acceptable. "I was going to call her" shows that the call has been put off. She does not speak of asking Ms. Garcia to take less, and the vacancy is in purchasing, not finance.
          vi: >-
            "Run it by the finance director" nghĩa là xin ý kiến giám đốc tài chính về mức lương. "I was going to call her" cho thấy cuộc gọi đã bị hoãn lại. Cô không nói sẽ đề nghị ứng viên nhận lương thấp hơn, và vị trí đang tuyển thuộc bộ phận mua hàng chứ không phải tài chính.
  - script:
      - woman2: Hi, this is Nina from the Golden Fig Cafe. I ordered two hundred menus from you yesterday. Have you started on them?
      - man2: They're next in line for the press. Is something wrong?
      - woman2: We've just decided to stay open until ten on weekends, and the back page still says nine.
      - man2: That's easy to fix, but you'll have to approve a new sample. If I hear back from you by noon, you'll still have them on Wednesday. Otherwise it'll be Friday, since our press is being serviced on Thursday.
      - woman2: I'm at a food show, and I won't be able to look at anything until this evening. That's fine. We don't need them until Saturday.
    questions:
      - id: p3-02-07
        prompt: Where does the man most likely work?
        options: [At a print shop, At a cafe, At a newspaper office, At a convention center]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [I ordered two hundred menus from you yesterday, They're next in line for the press]
        explanation:
          en: >-
            She ordered menus from him, and they are waiting for "the press", so he is a printer. The cafe is her workplace, "press" here is a machine rather than newspapers, and she is the one at a show.
          vi: >-
            Cô ấy đặt anh làm thực đơn và đơn hàng đang chờ lên "the press" (máy in), nên anh làm ở tiệm in. Quán cà phê là nơi cô làm việc; "press" ở đây không phải báo chí; và người đang ở hội chợ là cô chứ không phải anh.
      - id: p3-02-08
        prompt: What does the woman want to change?
        options: [The size of an order, The price of a dish, The number of pages, The business hours listed]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ['stay open until ten on weekends, and the back page still says nine']
        explanation:
          en: >-
            The cafe will "stay open until ten", but the menu says nine, so the hours need correcting. Nine and ten are times, not prices or page counts, and the order remains two hundred.
          vi: >-
            Quán sẽ "stay open until ten" (mở đến mười giờ) mà thực đơn vẫn ghi chín giờ, nên cần sửa giờ mở cửa. Chín và mười là giờ, không phải giá món hay số trang; số lượng đặt vẫn là hai trăm.
      - id: p3-02-09
        prompt: When will the woman most likely receive her order?
        options: [On Wednesday, On Friday, On Saturday, On Sunday]
        answer: B
        skill: inference
        difficulty: hard
        evidence: [If I hear back from you by noon, Otherwise it'll be Friday, I won't be able to look at anything until this evening]
        explanation:
          en: >-
            Wednesday depends on her approval by noon, but she cannot look "until this evening", so "otherwise it'll be Friday" applies. Saturday is when she needs the menus. Sunday comes up only as part of the new weekend hours.
          vi: >-
            Muốn nhận hàng thứ Tư thì phải duyệt mẫu trước buổi trưa, nhưng đến tối cô mới xem được, nên rơi vào trường hợp "otherwise it'll be Friday" (nếu không thì thứ Sáu). Thứ Bảy là ngày quán cần dùng thực đơn, còn Chủ nhật chỉ liên quan đến giờ mở cửa mới vào cuối tuần.
