groups:
  - passages:
      - kind: chat
        messages:
          - { from: Marisol Nunez, time: 4:05 P.M., text: "Niall, everyone is on board Flight 62 except six passengers connecting from Manila. Their plane has only just landed. Should I close the gate?" }
          - { from: Niall Murray, time: 4:06 P.M., text: Where did it park? }
          - { from: Marisol Nunez, time: 4:07 P.M., text: "At the far end of the terminal. We'd leave about fifteen minutes late." }
          - { from: Niall Murray, time: 4:08 P.M., text: "Well, it's our last flight to Nagoya today. I'll send an electric cart to pick them up." }
          - { from: Marisol Nunez, time: 4:09 P.M., text: "Understood. I'll let the captain know." }
    questions:
      - id: p7-11-01
        prompt: Who most likely is Ms. Nunez?
        options: [An airline gate agent, A connecting passenger, An airplane captain, A cart driver]
        answer: A
        skill: inference
        difficulty: easy
        evidence: ['Should I close the gate?']
        explanation:
          en: >-
            She tracks who has boarded and asks, "Should I close the gate?", so she is a gate agent. She is waiting for the connecting passengers and will inform the captain. The cart is sent by Mr. Murray.
          vi: >-
            Cô theo dõi khách lên máy bay và hỏi "Should I close the gate?", nên là nhân viên cửa ra máy bay. Cô đang chờ khách nối chuyến và sẽ báo cho cơ trưởng, nên không phải là họ. Xe điện thì do ông Murray điều đi.
      - id: p7-11-02
        prompt: At 4:08 P.M., what does Mr. Murray imply when he writes, "it's our last flight to Nagoya today"?
        options: [His shift is almost over., The flight must leave on time., The plane should wait., A route is being discontinued.]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence: [I'll send an electric cart to pick them up]
        explanation:
          en: >-
            The six passengers have no later flight, and he sends a cart "to pick them up", so he wants the plane to wait even though it will not leave on time. "Last" applies only to today's flights, not to the route or his shift.
          vi: >-
            Sáu hành khách không còn chuyến nào muộn hơn, và ông điều xe "to pick them up" (đi đón họ), tức là muốn máy bay chờ dù phải khởi hành trễ. "Last" chỉ là chuyến cuối trong ngày, không nói về việc bỏ đường bay hay hết ca làm.
  - passages:
      - kind: advertisement
        title: Export Documentation Officer
        text: |
          Mekong Loom Textiles ships cotton and linen fabric to clothing makers in nineteen countries. Having recently signed our first customers in South America, we are adding a fourth officer to our export team.

          You will prepare invoices and certificates of origin, book container space, and answer questions from customs brokers. The position is based at our port office, although you will spend your first two weeks at the mill learning about our products.

          Applicants must have two years of experience in shipping or international trade, write clear English, and be willing to work until 9:00 P.M. one day a week to take overseas calls. Spanish is an advantage. A background in textiles is not expected.

          Send your résumé to jobs@mekongloom.example by October 10.
    questions:
      - id: p7-11-03
        prompt: Why is Mekong Loom Textiles hiring?
        options: [An officer has resigned., It has opened a second mill., It has begun making clothing., It has entered a new market.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [Having recently signed our first customers in South America]
        explanation:
          en: >-
            Its "first customers in South America" are a new market. It is adding an officer, not replacing one. Only one mill is mentioned, and it is the customers who make clothing.
          vi: >-
            Công ty vừa có "first customers in South America", tức là bước vào thị trường mới. Họ tuyển thêm người chứ không thay người nghỉ việc. Bài chỉ nhắc một nhà máy, và bên may quần áo là khách hàng của họ.
      - id: p7-11-04
        prompt: What is NOT a requirement of the position?
        options: [Previous work in a related field, Knowledge of Spanish, Good writing skills, Some evening availability]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [Spanish is an advantage]
        explanation:
          en: >-
            Spanish is only "an advantage", so it is not required. Applicants "must" have experience in shipping or trade, write clear English, and work until 9:00 P.M. once a week.
          vi: >-
            Tiếng Tây Ban Nha chỉ là "an advantage" (lợi thế), không bắt buộc. Ba điều còn lại đều đi sau "must": có kinh nghiệm vận tải hoặc thương mại, viết tiếng Anh rõ ràng, và làm đến 9 giờ tối mỗi tuần một buổi.
      - id: p7-11-05
        prompt: What will the successful applicant do first?
        options: [Visit overseas customers, Meet with customs brokers, Train at a factory, Apply for a certificate]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [you will spend your first two weeks at the mill learning about our products]
        explanation:
          en: >-
            The first two weeks are spent "at the mill learning", which is training at a factory. Brokers and certificates belong to the regular duties that come later. Overseas customers telephone; no visits are mentioned.
          vi: >-
            Hai tuần đầu, nhân viên mới sẽ "at the mill learning", tức học việc tại nhà máy. Làm việc với đại lý hải quan và lập giấy chứng nhận là nhiệm vụ về sau. Khách nước ngoài chỉ trao đổi qua điện thoại, không có chuyến thăm nào.
  - passages:
      - kind: web-page
        title: 'Montclair Book Fair, March 6–8: Exhibitor Stands'
        text: |
          | Stand | Description | Price |
          | Shelf | Ten titles in a shared display, staffed by us | $150 |
          | Table | One table in the Upper Gallery | $400 |
          | Booth | Three walls, in the Main Hall | $900 |
          | Corner | Open on two sides, in the Main Hall, with a locked storeroom | $1,300 |

          Publishers that have never exhibited with us receive 20 percent off. All exhibitors are listed in the fair's catalog. Author signings may be held only at Main Hall stands, as lines would block the gallery's narrow aisles.
      - kind: email
        fields:
          From: Naledi Mokoena, Nightjar Press
          To: Montclair Book Fair
          Date: January 15
          Subject: Our booking
        text: |
          We have paid for a table, just as we did for the last two fairs. However, I have now learned that Matthias Nagel, whose cookbook we are publishing in February, will be in town that weekend and is willing to sign copies at our stand. Please move us to the cheapest option that would allow this, and charge the difference to the card you have on file.

          Mr. Nagel would also be happy to take part in your stage program. He arrives late on Friday night and flies home early on Sunday morning.
      - kind: schedule
        title: 'Montclair Book Fair: Stage Program'
        text: |
          | Day | Time | Panel discussion |
          | Friday | 2:00 P.M. | Writing About Food |
          | Friday | 5:00 P.M. | Finding a Literary Agent |
          | Saturday | 11:00 A.M. | From Blog to Book |
          | Sunday | 3:00 P.M. | Designing Covers That Sell |

          Panels are included in the price of admission. Seats cannot be reserved, so please come early. Recordings will be posted on our Web site the week after the fair.
    questions:
      - id: p7-11-06
        prompt: What does every exhibitor receive?
        options: [An entry in a publication, The use of a locked storeroom, A 20 percent discount, An assistant for the stand]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [All exhibitors are listed in the fair's catalog]
        explanation:
          en: >-
            Being "listed in the fair's catalog" is having an entry in a publication. The storeroom comes only with a Corner stand, the discount is for first-time exhibitors, and the fair staffs only the Shelf display.
          vi: >-
            "Listed in the fair's catalog" nghĩa là có một mục (entry) trong ấn phẩm của hội sách. Kho có khóa chỉ đi kèm gian Corner, mức giảm giá chỉ dành cho đơn vị tham gia lần đầu, và ban tổ chức chỉ cử người trông loại Shelf.
      - id: p7-11-07
        prompt: Why did Ms. Mokoena write the e-mail?
        options: [To dispute a card charge, To order some cookbooks, To arrange an author's flights, To change a reservation]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [Please move us to the cheapest option that would allow this]
        explanation:
          en: >-
            She has booked a table and writes "Please move us" to another option, which changes the reservation. She approves a charge and does not dispute one. Her firm publishes the cookbook, and the author's travel is already settled.
          vi: >-
            Bà đã đặt một bàn và nay viết "Please move us" để xin chuyển sang loại khác, tức là đổi đặt chỗ. Bà đồng ý trừ tiền vào thẻ chứ không khiếu nại. Sách nấu ăn do chính công ty bà xuất bản, còn lịch bay của tác giả đã có sẵn.
      - id: p7-11-08
        prompt: How much more will Nightjar Press most likely be charged?
        options: [$320, $500, $720, $900]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence: [Author signings may be held only at Main Hall stands, 'We have paid for a table, just as we did for the last two fairs', charge the difference]
        explanation:
          en: >-
            Signings need a Main Hall stand, and the cheaper one is the $900 Booth. "The difference" from the $400 table is $500, not the full $900. $720 and $320 both assume the 20 percent discount, but Nightjar has exhibited twice before.
          vi: >-
            Muốn ký tặng sách phải có gian ở Main Hall, rẻ nhất là Booth giá $900. "The difference" (phần chênh lệch) so với bàn $400 là $500, không phải trọn $900. $720 và $320 đều tính theo mức giảm 20%, nhưng Nightjar đã tham gia hai lần nên không được giảm.
      - id: p7-11-09
        prompt: In which panel discussion could Mr. Nagel take part?
        options: [From Blog to Book, Finding a Literary Agent, Writing About Food, Designing Covers That Sell]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: [He arrives late on Friday night and flies home early on Sunday morning, From Blog to Book]
        explanation:
          en: >-
            He arrives "late on Friday night" and leaves "early on Sunday morning", so only Saturday's From Blog to Book is possible. Writing About Food suits a cookbook author, but like Finding a Literary Agent it ends before he arrives. The panel on covers starts after he leaves.
          vi: >-
            Ông đến "late on Friday night" và về "early on Sunday morning", nên chỉ dự được buổi thứ Bảy là From Blog to Book. Writing About Food hợp với tác giả sách nấu ăn, nhưng cũng như Finding a Literary Agent, buổi này diễn ra trước khi ông đến. Buổi về thiết kế bìa thì diễn ra khi ông đã về.
      - id: p7-11-10
        prompt: What is indicated about the panel discussions?
        options: [They require a separate ticket., They are held in the Upper Gallery., They will be available online later., They have reserved seats for exhibitors.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [Recordings will be posted on our Web site the week after the fair]
        explanation:
          en: >-
            "Recordings will be posted on our Web site" after the fair. The panels are included in admission, so no separate ticket is needed, and seats "cannot be reserved". The Upper Gallery is mentioned only as the place for tables.
          vi: >-
            "Recordings will be posted on our Web site" nghĩa là sau hội sách có thể xem lại trên mạng. Vé vào cửa đã gồm các buổi tọa đàm nên không cần vé riêng, và không ai được giữ chỗ trước. Upper Gallery chỉ được nhắc đến là nơi đặt bàn trưng bày.
