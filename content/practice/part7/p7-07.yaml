groups:
  - passages:
      - kind: email
        fields:
          From: Ivybridge Health Club
          To: Marcus Jeffries
          Date: January 24
          Subject: Your request
        text: |
          Dear Mr. Jeffries,

          As you asked, we have put your membership on hold from February 1 to March 31 while you are working abroad. You will not be charged for those months. Your regular payments of $45 will start again automatically on April 1.

          Because we have a waiting list for lockers, we cannot keep yours while you are away. Please take everything out of it by January 31. Hold on to your membership card, as you will need it when you return.

          Member Services
    questions:
      - id: p7-07-01
        prompt: Why was the e-mail sent?
        options: [To request a late payment, To confirm a temporary arrangement, To offer a job in another country, To announce a higher monthly fee]
        answer: B
        skill: gist
        difficulty: medium
        evidence: ['As you asked, we have put your membership on hold from February 1 to March 31']
        explanation:
          en: >-
            The club confirms that his membership is "on hold" for two months, a temporary arrangement. No payment is late, and $45 is his regular fee, not a higher one. Working abroad is his reason for the pause, not an offer from the club.
          vi: >-
            Câu lạc bộ xác nhận thẻ tập được "on hold" (bảo lưu) hai tháng, tức một thỏa thuận tạm thời. Không có khoản nào trễ hạn, và $45 là mức phí thường lệ chứ không tăng. Đi làm ở nước ngoài là lý do ông xin bảo lưu, không phải lời mời làm việc.
      - id: p7-07-02
        prompt: What is Mr. Jeffries asked to do?
        options: [Return a card, Join a waiting list, Empty a locker, Call the club in April]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [Please take everything out of it by January 31]
        explanation:
          en: >-
            To "take everything out of" the locker is to empty it. He should keep his card, and the waiting list is of other people. Payments restart "automatically", so he need not call.
          vi: >-
            "Take everything out of it" là dọn trống (empty) tủ đồ. Ông được dặn giữ thẻ chứ không trả lại, còn danh sách chờ là của người khác. Phí sẽ tự động thu lại nên ông không cần gọi điện.
  - passages:
      - kind: instructions
        title: 'Hyland Engineering Handbook: Attending Conferences'
        text: |
          Employees who have completed one year of service may attend one professional conference a year at company expense, up to a limit of $1,200. The limit rises to $1,800 for those who are giving a presentation.

          1. Obtain your manager's written approval before you register.
          2. Ask the travel desk to book your transportation and hotel. Bookings that you make yourself will not be repaid.
          3. Submit meal and taxi receipts within two weeks of your return.
          4. Within a month, share what you learned in a short talk at a department meeting.

          The service requirement does not apply when attendance is needed to keep a professional license valid.
    questions:
      - id: p7-07-03
        prompt: Who is allowed a larger budget?
        options: [Department managers, Employees going overseas, Staff of the travel desk, Conference speakers]
        answer: D
        skill: detail
        difficulty: easy
        evidence: ['The limit rises to $1,800 for those who are giving a presentation']
        explanation:
          en: >-
            The limit rises for "those who are giving a presentation", that is, speakers. Managers approve trips and the travel desk books them, but neither gets more money. Overseas travel is not mentioned.
          vi: >-
            Hạn mức tăng cho "those who are giving a presentation" (người thuyết trình), tức diễn giả. Quản lý chỉ duyệt và bộ phận công tác chỉ đặt chỗ, họ không được cấp thêm tiền. Văn bản không nhắc đến việc đi nước ngoài.
      - id: p7-07-04
        prompt: What are employees NOT instructed to do?
        options: [Contact a hotel directly, Get permission in writing, Provide proof of expenses, Report back to colleagues]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [Ask the travel desk to book your transportation and hotel]
        explanation:
          en: >-
            The travel desk books the hotel, and employees' own bookings "will not be repaid". The other three are required: "written approval" is permission, "receipts" are proof of expenses, and the "short talk" is a report to colleagues.
          vi: >-
            Khách sạn do bộ phận công tác đặt; nhân viên tự đặt sẽ không được hoàn tiền. Ba việc kia đều bắt buộc: "written approval" là xin phép bằng văn bản, "receipts" là chứng từ chi tiêu, còn "short talk" là báo cáo lại cho đồng nghiệp.
      - id: p7-07-05
        prompt: What is suggested about recently hired employees?
        options: [They may get funding in order to maintain a credential., They must give a presentation to qualify for funding., They have one year in which to obtain a professional license., They must be accompanied to conferences by a manager.]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [Employees who have completed one year of service, The service requirement does not apply when attendance is needed to keep a professional license valid]
        explanation:
          en: >-
            "The service requirement" is the one year of employment, and it is lifted when a conference keeps a license (a credential) valid, so new hires can be funded. Presenting only raises the limit. No deadline for getting a license is set, and managers approve trips without having to go along.
          vi: >-
            "The service requirement" là điều kiện làm đủ một năm; điều kiện này được miễn khi cần dự hội nghị để duy trì giấy phép hành nghề (credential), nên nhân viên mới vẫn có thể được chi trả. Thuyết trình chỉ giúp tăng hạn mức. Không có thời hạn nào để lấy giấy phép, và quản lý chỉ duyệt chứ không phải đi cùng.
  - passages:
      - kind: advertisement
        title: The Clockmaker's Daughter at the Ironwood Theater
        text: |
          Don't miss the first production anywhere of this new comedy by local writer Joan Hathersage! When every clock in a small town stops at the same moment, only one young woman knows why. Suitable for ages ten and up.

          | Date | Time | Special feature |
          | Oct. 9 | 7:30 P.M. | Opening party |
          | Oct. 10 | 7:30 P.M. | Talk with the writer |
          | Oct. 11 | 2:00 P.M. | Backstage tour |
          | Oct. 12 | 2:00 P.M. | Costume display |

          Tickets are $40 for evening shows and $30 for afternoon shows. Groups of 15 or more save $5 per ticket. For group bookings, write to groups@ironwoodtheater.example.
      - kind: email
        fields:
          From: Sofia Janowski
          To: groups@ironwoodtheater.example
          Date: September 16
          Subject: Staff outing
        text: |
          I am organizing an outing to mark Hollander Dental Clinic's tenth year in business and would like 18 tickets for October 10. If you cannot seat us all together that night, we would take either afternoon show, though we would prefer the earlier date.

          One of our dentists uses a wheelchair, so we need a row that can be reached without stairs.

          Sofia Janowski, Office Manager
      - kind: email
        fields:
          From: Andre Isley, Ironwood Theater
          To: Sofia Janowski
          Date: September 17
          Subject: 'RE: Staff outing'
        text: |
          Dear Ms. Janowski,

          Only scattered single seats remain for your first choice. Both of your alternatives had plenty of room, so I followed your preference and reserved 18 places in Row F, which is level with the lobby.

          I can hold them until September 24. If we have not received payment by then, they will go back on sale. Your tickets will be e-mailed as soon as you have paid.

          Andre Isley
    questions:
      - id: p7-07-06
        prompt: What is indicated about The Clockmaker's Daughter?
        options: [It is based on a true story., Its writer plays the main role., It has never been staged before., It will run for two weeks.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [the first production anywhere of this new comedy]
        explanation:
          en: >-
            "The first production anywhere" means that it has never been staged. The writer gives a talk but is not said to act. Only four days are listed, and no true story is mentioned.
          vi: >-
            "The first production anywhere" nghĩa là vở kịch chưa từng được dàn dựng (staged) ở đâu. Tác giả chỉ giao lưu chứ quảng cáo không nói bà đóng vai. Lịch diễn chỉ có bốn ngày, và không có chi tiết nào về chuyện có thật.
      - id: p7-07-07
        prompt: Why is Ms. Janowski planning an outing?
        options: [To welcome a new dentist, To celebrate an anniversary, To thank some patients, To honor a retiring manager]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [to mark Hollander Dental Clinic's tenth year in business]
        explanation:
          en: >-
            Marking the clinic's "tenth year in business" is celebrating an anniversary. A dentist is mentioned only because of seating needs. The outing is for staff, not patients, and nobody is retiring.
          vi: >-
            Buổi đi chơi đánh dấu "tenth year in business" (mười năm hoạt động), tức là mừng lễ kỷ niệm. Vị nha sĩ chỉ được nhắc vì cần chỗ ngồi phù hợp. Buổi này dành cho nhân viên chứ không phải bệnh nhân, và không có ai nghỉ hưu.
      - id: p7-07-08
        prompt: What will Ms. Janowski's group most likely be able to do?
        options: [Attend an opening party, Hear the writer speak, View a display of costumes, Go behind the scenes]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence: ['we would take either afternoon show, though we would prefer the earlier date', I followed your preference, Backstage tour]
        explanation:
          en: >-
            The group cannot sit together on October 10, the night of the writer's talk, so Mr. Isley booked the earlier afternoon show: October 11, with its backstage tour. The costume display is on the later afternoon, and she never asked for the night of the opening party.
          vi: >-
            Tối 10/10, buổi giao lưu với tác giả, không còn ghế liền nhau nên ông Isley đặt suất chiều sớm hơn là 11/10, có "backstage tour" (tham quan hậu trường, tức "behind the scenes"). Trưng bày trang phục thuộc suất chiều hôm sau, còn đêm có tiệc khai mạc thì bà không hề yêu cầu.
      - id: p7-07-09
        prompt: How much will Ms. Janowski most likely pay for each ticket?
        options: [$25, $30, $35, $40]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: [$30 for afternoon shows. Groups of 15 or more save $5 per ticket, Only scattered single seats remain for your first choice, reserved 18 places in Row F]
        explanation:
          en: >-
            She has been given an afternoon show at $30, and a group of 18 saves $5 each, making $25. $30 leaves out the discount. $35 is the group price for the evening that she first wanted, and $40 is the full evening price.
          vi: >-
            Đoàn được xếp suất chiều giá $30, lại có 18 người nên mỗi vé giảm $5, còn $25. $30 là chưa trừ ưu đãi. $35 là giá đoàn của suất tối bà muốn lúc đầu, còn $40 là giá gốc suất tối.
      - id: p7-07-10
        prompt: In the second e-mail, the word "hold" in paragraph 2 is closest in meaning to
        options: [carry, keep, contain, organize]
        answer: B
        skill: vocabulary
        difficulty: medium
        evidence: [I can hold them until September 24]
        explanation:
          en: >-
            To "hold" seats is to keep them for someone so that they do not "go back on sale". "Hold" can also mean carry (hold a bag), contain (the hall holds 300) or organize (hold a meeting), but not with reserved seats.
          vi: >-
            "Hold" ghế là giữ chỗ (keep) cho khách, không bán cho người khác. "Hold" còn có nghĩa cầm (carry), chứa (contain) hay tổ chức (organize), nhưng các nghĩa này không hợp với chỗ ngồi đã đặt.
