groups:
  - passages:
      - kind: email
        fields:
          From: Maxtel Wireless
          To: Norman Mabry
          Date: November 22
          Subject: Your family plan
        text: |
          Dear Mr. Mabry,

          The three phones on your account have now used 90 percent of this month's shared data. Your allowance will renew on December 1.

          If you reach the limit before then, you will not be charged anything more, but Web pages and videos will take longer to load. Calls and texts will not be affected. To stay at full speed, you can buy an extra 5 GB for $8 on our Web site.

          Maxtel Customer Care
    questions:
      - id: p7-15-01
        prompt: Why was the e-mail sent?
        options: [To confirm a purchase, To request a late payment, To advertise a new range of phones, To warn that an allowance is running low]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [have now used 90 percent of this month's shared data]
        explanation:
          en: >-
            The account has "used 90 percent" of its data, so little is left. Buying more is only a suggestion, and no payment is late. The three phones are the ones already on the account.
          vi: >-
            Tài khoản đã "used 90 percent" dung lượng, tức là sắp hết. Mua thêm mới chỉ là gợi ý, và không có khoản nào trả chậm. Ba chiếc điện thoại là máy đang dùng trong gói, không phải hàng quảng cáo.
      - id: p7-15-02
        prompt: What may happen if Mr. Mabry takes no action?
        options: [His bill may rise by $8., His calls may be blocked., His connection may slow down., His plan may end on December 1.]
        answer: C
        skill: inference
        difficulty: medium
        evidence: [Web pages and videos will take longer to load]
        explanation:
          en: >-
            At the limit, pages "will take longer to load", so the connection slows. He pays $8 only if he chooses to buy more. Calls "will not be affected", and December 1 is when the allowance renews.
          vi: >-
            Khi hết dung lượng, trang web "will take longer to load", tức là mạng chậm đi. Ông chỉ mất $8 nếu tự chọn mua thêm. Cuộc gọi không bị ảnh hưởng, còn 1/12 là ngày được cấp dung lượng mới chứ không phải ngày hết gói.
  - passages:
      - kind: article
        title: Book Fair Outgrows Its Home
        text: |
          NORBURY HEIGHTS (June 3) — After twenty-two years in the public library, the town's secondhand book fair will be held this August at the Municipal Ice Rink, which stands unused in summer. [1]

          The change was prompted by an unusual gift. When Morris Neumann retired and closed his Mill Lane bookshop in March, he gave the fair his entire remaining stock. [2] "We normally have about 15,000 books to sell," said organizer Nadine Mercer. "This year we have 40,000."

          All of them must be sorted and priced before opening day, and Ms. Mercer is appealing for help. [3] Anyone who gives six hours or more may shop on the evening before the doors open to the public. As always, the money raised will pay for the library's children's programs. [4]
    questions:
      - id: p7-15-03
        prompt: Why is the fair changing location?
        options: [It has received a very large donation., The library is closed during the summer., Its longtime organizer has retired., The ice rink charges a lower rent.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [The change was prompted by an unusual gift, he gave the fair his entire remaining stock]
        explanation:
          en: >-
            The move was "prompted by an unusual gift", a whole shop's stock of books. It is the rink, not the library, that is unused in summer. The person who retired is a bookseller, and rent is not mentioned.
          vi: >-
            Việc dời địa điểm là do "an unusual gift": toàn bộ sách tồn của một hiệu sách được tặng cho hội. Nơi bỏ không vào mùa hè là sân băng chứ không phải thư viện. Người nghỉ hưu là chủ hiệu sách, và bài không nói đến tiền thuê.
      - id: p7-15-04
        prompt: What is offered to some volunteers?
        options: [Free books for their children, Early access to the sale, An evening of ice skating, Payment by the hour]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [may shop on the evening before the doors open to the public]
        explanation:
          en: >-
            Those who give six hours may shop "before the doors open to the public", which is early access. The evening is for shopping, not skating, and the hours are unpaid. Children benefit through library programs, not free books.
          vi: >-
            Ai giúp từ sáu giờ trở lên được mua sách "before the doors open to the public", tức là vào mua sớm. Buổi tối đó để mua sách chứ không phải trượt băng, và giờ làm không được trả công. Trẻ em được hưởng các chương trình của thư viện chứ không được tặng sách.
      - id: p7-15-05
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "It took four trucks to collect it all."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: hard
        evidence: [he gave the fair his entire remaining stock]
        explanation:
          en: >-
            "It all" needs a singular or uncountable noun that trucks could carry, and that is "his entire remaining stock". The other positions follow the ice rink, the appeal for help, and the money raised, none of which was collected by truck.
          vi: >-
            "It all" phải thay cho một danh từ số ít hoặc không đếm được mà xe tải chở được, đó là "his entire remaining stock" (toàn bộ hàng tồn). Các vị trí khác đứng sau sân băng, lời kêu gọi giúp đỡ và số tiền thu được, đều không phải thứ đã được chở bằng xe tải.
  - passages:
      - kind: advertisement
        title: Office Lunches from Marjoram Catering
        text: |
          | Menu | What you get | Per person |
          | Desk | Sandwich and fruit in individual boxes | $12 |
          | Garden | Cold buffet of salads and breads | $16 |
          | Hearth | Hot buffet with two main dishes | $22 |
          | Boardroom | Three courses served at the table | $34 |

          Everything is made on the morning of your event with produce from farms in our own county. We use real plates and cutlery and collect them the same afternoon. Delivery is $30, or free for groups of 25 or more. Please order at least three business days in advance.
      - kind: form
        title: 'Marjoram Catering: Order Form'
        fields:
          Customer: Milan Nemec, Newbold Engineering
          Occasion: Training for new supervisors
          Number of people: '18'
        text: |
          | Date | Menu | Deliver by |
          | Monday, April 7 | Garden | 12:00 noon |
          | Tuesday, April 8 | Hearth | 12:00 noon |
          | Wednesday, April 9 | Desk | 9:30 A.M. |
          | Thursday, April 10 | Boardroom | 12:30 P.M. |

          Notes: On Wednesday the group will take lunch along on a visit to a construction site. One participant cannot eat nuts. Drivers must sign in at the security gate.
      - kind: review
        title: Marjoram Catering
        fields:
          Posted by: Milan Nemec
          Date: April 14
        text: |
          We tried Marjoram because our company cafeteria is being remodeled, and the food was a great success. Every dish was labeled with its ingredients, which one member of our group particularly appreciated.

          Three of the four deliveries were right on time. The hot buffet came twenty minutes late, but the driver called ahead, so our trainer simply carried on until it arrived. Without being asked, the owner then removed that day's delivery charge from our bill. I have already booked Marjoram for our shareholders' meeting in June.
    questions:
      - id: p7-15-06
        prompt: What does the advertisement say about Marjoram Catering?
        options: [It runs its own farm., It provides paper plates., It uses local ingredients., It cooks meals a day ahead.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [with produce from farms in our own county]
        explanation:
          en: >-
            "Produce from farms in our own county" means local ingredients; "our own" describes the county, not a farm. The plates are real ones, and the food is made on the morning of the event.
          vi: >-
            "Produce from farms in our own county" là nông sản địa phương; "our own" bổ nghĩa cho "county" chứ không có nghĩa công ty sở hữu nông trại. Họ dùng đĩa thật chứ không phải đĩa giấy, và nấu ngay sáng hôm diễn ra sự kiện.
      - id: p7-15-07
        prompt: Why most likely did Mr. Nemec request an earlier delivery on one day?
        options: [The group was going to another location., The security gate was closing at noon., The training was finishing that morning., The food was being served for breakfast.]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [On Wednesday the group will take lunch along on a visit to a construction site]
        explanation:
          en: >-
            The 9:30 delivery was on Wednesday, when the group would "take lunch along" to a construction site. The food was still lunch, not breakfast. The training ran until Thursday, and drivers merely sign in at the gate.
          vi: >-
            Lần giao lúc 9:30 rơi vào thứ Tư, ngày cả nhóm "take lunch along" (mang theo bữa trưa) đi thăm công trường. Đó vẫn là bữa trưa chứ không phải bữa sáng. Khóa học kéo dài đến thứ Năm, còn cổng bảo vệ chỉ là nơi tài xế ký tên.
      - id: p7-15-08
        prompt: Why did Newbold Engineering hire an outside caterer?
        options: [Its shareholders were visiting., Its trainer had recommended one., Its employees had complained about meals., Its dining facility was under renovation.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [because our company cafeteria is being remodeled]
        explanation:
          en: >-
            The "cafeteria is being remodeled", which means the dining facility is under renovation. The shareholders' meeting is not until June. The trainer only continued the class, and no complaints are mentioned.
          vi: >-
            "Cafeteria is being remodeled" nghĩa là nhà ăn đang được cải tạo (under renovation). Đến tháng Sáu mới họp cổ đông. Giảng viên chỉ dạy tiếp trong lúc chờ chứ không giới thiệu ai, và bài không nhắc đến lời phàn nàn nào.
      - id: p7-15-09
        prompt: When did a delivery arrive late?
        options: [On April 7, On April 8, On April 9, On April 10]
        answer: B
        skill: cross-text
        difficulty: medium
        evidence: [The hot buffet came twenty minutes late, Hot buffet with two main dishes, 'Tuesday, April 8']
        explanation:
          en: >-
            "The hot buffet" is the Hearth menu, which was ordered for April 8. The cold buffet on April 7, the boxes on April 9, and the three-course meal on April 10 were on time.
          vi: >-
            "The hot buffet" là thực đơn Hearth, được đặt cho ngày 8/4. Tiệc nguội ngày 7, suất đóng hộp ngày 9 và bữa ba món ngày 10 đều đến đúng giờ.
      - id: p7-15-10
        prompt: How much did Newbold Engineering most likely pay in total for delivery?
        options: [$0, $30, $90, $120]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence: ['Delivery is $30, or free for groups of 25 or more', '18', removed that day's delivery charge from our bill]
        explanation:
          en: >-
            A group of 18 is too small for free delivery, so the total was not $0. Four deliveries at $30 make $120, but the owner removed "that day's delivery charge", leaving $90. $30 is the amount taken off.
          vi: >-
            Nhóm chỉ có 18 người nên không được miễn phí giao hàng, loại $0. Bốn lần giao, mỗi lần $30, là $120; chủ tiệm bỏ "that day's delivery charge" (phí của ngày giao trễ) nên còn $90. $30 là số tiền được trừ.
