groups:
  - passages:
      - kind: schedule
        title: 'Hillcroft Gym: Evening Classes in April'
        text: |
          | Day | Class | Time | Instructor |
          | Mon. | Beginners' Yoga | 6:00 | Ana Ito |
          | Tues. | Indoor Cycling | 6:30 | Ben Hurst |
          | Wed. | Boxing Basics | 7:00 | Kim Jeong |
          | Thurs. | Dance Fitness | 6:00 | Ana Ito |

          All classes last 45 minutes and are free for members. Others may attend for $12 a class. Mats and gloves are provided, but please bring your own towel.

          Because equipment is limited, places in Mr. Hurst's class must be booked at the front desk. For all other classes, simply come along.

          Ms. Ito will be away during the week of April 21, and only one of her classes will meet. Ms. Jeong will fill in for her on Monday.
    questions:
      - id: p7-04-01
        prompt: What is indicated about the classes?
        options: [They vary in length., They include the use of a towel., They are held twice a day., They are open to nonmembers.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [Others may attend for $12 a class]
        explanation:
          en: >-
            "Others", meaning people who are not members, "may attend for $12". Every class lasts 45 minutes, only one is listed for each day, and people must bring their own towels.
          vi: >-
            "Others" ở đây là người không phải hội viên (nonmembers), họ được tập với giá $12. Lớp nào cũng dài 45 phút, mỗi ngày trong lịch chỉ có một lớp, và người tập phải tự mang khăn.
      - id: p7-04-02
        prompt: Which class requires a reservation?
        options: [Beginners' Yoga, Indoor Cycling, Boxing Basics, Dance Fitness]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [places in Mr. Hurst's class must be booked at the front desk, Ben Hurst]
        explanation:
          en: >-
            Mr. Hurst's class "must be booked", and the table shows that he teaches Indoor Cycling. For yoga, boxing and dance, people can "simply come along".
          vi: >-
            Lớp của ông Hurst "must be booked" (phải đặt chỗ), và theo bảng thì ông dạy Indoor Cycling. Với các lớp yoga, quyền anh và nhảy thì "simply come along", cứ đến là tập được.
      - id: p7-04-03
        prompt: What will happen during the week of April 21?
        options: [A dance class will be canceled., Ms. Jeong will teach on Thursday., A yoga class will move to Wednesday., Boxing Basics will not meet.]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [only one of her classes will meet, Ms. Jeong will fill in for her on Monday, Dance Fitness]
        explanation:
          en: >-
            "Only one" of Ms. Ito's two classes will meet, the one on Monday, so her Thursday Dance Fitness class is canceled. Ms. Jeong fills in on Monday, not Thursday, so yoga keeps its day. Her own Boxing Basics is not affected.
          vi: >-
            Cô Ito dạy hai lớp, nhưng tuần đó "only one" (chỉ một lớp) vẫn học. Đó là lớp thứ Hai, nên lớp Dance Fitness hôm thứ Năm sẽ nghỉ. Cô Jeong "fill in" (dạy thay) vào thứ Hai chứ không phải thứ Năm, nên lớp yoga không đổi ngày. Lớp Boxing Basics của cô Jeong không bị ảnh hưởng.
  - passages:
      - kind: email
        fields:
          From: Helen Isaacs, Jorvale Logistics
          To: Tomas Herrera
          Date: June 10
          Subject: Your application
        text: |
          Dear Mr. Herrera,

          Thank you for meeting with us last week about the warehouse manager position. We have offered that job to a candidate who already works for the company.

          However, the panel was struck by your command of Spanish and Portuguese, and we would like you to consider a different opening. In August, we will start handling shipments for clients in South America, and we need a coordinator to be their main contact. The salary is the same as for the job you applied for.

          We will hold off on advertising the role until June 17. If you call me before then to accept it, no further interview will be needed.

          Sincerely,
          Helen Isaacs
    questions:
      - id: p7-04-04
        prompt: What is the main purpose of the e-mail?
        options: [To arrange a second interview, To introduce a new client, To propose an alternative job, To announce a salary increase]
        answer: C
        skill: gist
        difficulty: medium
        evidence: [we would like you to consider a different opening]
        explanation:
          en: >-
            "A different opening" is an alternative job. Ms. Isaacs says that "no further interview will be needed". Clients are mentioned only to describe the role, and the salary is "the same".
          vi: >-
            "A different opening" nghĩa là một vị trí tuyển dụng khác. Bà Isaacs nói rõ không cần phỏng vấn thêm. Khách hàng chỉ được nhắc để mô tả công việc, còn mức lương thì "the same", không tăng.
      - id: p7-04-05
        prompt: The word "command" in paragraph 2 is closest in meaning to
        options: [mastery, order, leadership, instruction]
        answer: A
        skill: vocabulary
        difficulty: hard
        evidence: [your command of Spanish and Portuguese]
        explanation:
          en: >-
            A "command of" a language is the ability to use it well, or mastery. Elsewhere a command can be an order or an instruction, and command of a team is leadership, but none of these describes language skill.
          vi: >-
            "Command of" một ngôn ngữ là sự thông thạo, tức "mastery". Ở ngữ cảnh khác, "command" có thể là mệnh lệnh (order, instruction) hay quyền chỉ huy (leadership), nhưng các nghĩa đó không nói về trình độ ngoại ngữ.
      - id: p7-04-06
        prompt: What is suggested about the coordinator position?
        options: [It requires moving to South America., It pays less than managing the warehouse., It was offered to a current employee., It has not yet been made public.]
        answer: D
        skill: inference
        difficulty: medium
        evidence: [We will hold off on advertising the role until June 17]
        explanation:
          en: >-
            To "hold off on advertising" is to delay it, so the job is not public yet. The clients are in South America, but no move is mentioned. The two salaries are equal, and it was the manager's job that went to a current employee.
          vi: >-
            "Hold off on advertising" là tạm chưa đăng tuyển, nên vị trí này chưa được công bố. Khách hàng ở Nam Mỹ nhưng thư không yêu cầu chuyển đến đó. Lương hai vị trí bằng nhau, và vị trí dành cho người trong công ty là quản lý kho.
  - passages:
      - kind: chat
        messages:
          - { from: Dana Hoffman, time: 10:02 A.M., text: "We've had 85 orders for the oak desk lamp since midnight. We usually sell five a day. Did we run an ad?" }
          - { from: Kofi Iddris, time: 10:04 A.M., text: "Not this week. Oh, I see it. The product page says $12.90. It should be $129." }
          - { from: Lucy Jang, time: 10:05 A.M., text: "That would be me. I entered the fall prices last night. I'm so sorry. I'll correct it right now." }
          - { from: Dana Hoffman, time: 10:07 A.M., text: 'It happens. Kofi, have any gone out?' }
          - { from: Kofi Iddris, time: 10:10 A.M., text: "Ten left on the early truck. Another thirty are packed for the noon pickup, and we haven't started on the rest." }
          - { from: Dana Hoffman, time: 10:12 A.M., text: "We'll honor the price for anything that's already on the road. Cancel the others, and give those customers their money back plus a $20 coupon." }
          - { from: Lucy Jang, time: 10:13 A.M., text: The page is fixed. Shall I write to them? }
          - { from: Dana Hoffman, time: 10:14 A.M., text: 'Yes, but let me read it before you send it.' }
    questions:
      - id: p7-04-07
        prompt: Why has a lamp been selling unusually well?
        options: [It appeared in an advertisement., It was listed at the wrong price., It came with a coupon., It was recently redesigned.]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [The product page says $12.90. It should be $129.]
        explanation:
          en: >-
            The page showed $12.90 instead of $129. There was no advertisement this week, and the coupon is offered only afterward as an apology. No one mentions a new design.
          vi: >-
            Trang sản phẩm ghi nhầm $12.90 thay vì $129. Tuần này cửa hàng không chạy quảng cáo, còn phiếu giảm giá về sau mới được tặng để xin lỗi. Không ai nhắc đến mẫu thiết kế mới.
      - id: p7-04-08
        prompt: At 10:05 A.M., what does Ms. Jang mean when she writes, "That would be me"?
        options: [She ordered one of the lamps., She is in charge of advertising., She is responsible for an error., She would like to work the night shift.]
        answer: C
        skill: implied-meaning
        difficulty: medium
        evidence: [I entered the fall prices last night. I'm so sorry.]
        explanation:
          en: >-
            She "entered the fall prices" and apologizes, so she is admitting the mistake. She is replying about the price, not about advertising or buying a lamp. "Last night" is when she made the error, not a shift that she wants.
          vi: >-
            Cô ấy là người nhập giá và đang xin lỗi, nên "That would be me" nghĩa là "lỗi đó là do tôi". Cô đang nói về giá sai, không phải về quảng cáo hay việc mua đèn. "Last night" là lúc cô nhập nhầm, không phải ca cô muốn làm.
      - id: p7-04-09
        prompt: How many orders will most likely be canceled?
        options: ['85', '75', '45', '30']
        answer: B
        skill: inference
        difficulty: hard
        evidence: [We've had 85 orders, Ten left on the early truck, We'll honor the price for anything that's already on the road. Cancel the others]
        explanation:
          en: >-
            Of 85 orders, only the ten on the early truck are "already on the road", so 75 will be canceled. 85 includes those ten. 30 counts only the packed orders, and 45 only the unpacked ones, but neither group has left.
          vi: >-
            Trong 85 đơn, chỉ 10 đơn "already on the road" (đang trên đường giao) được giữ giá, nên 75 đơn bị hủy. 85 là tính cả 10 đơn đó. 30 chỉ là số đơn đã đóng gói, 45 chỉ là số chưa đóng gói, trong khi cả hai nhóm đều chưa rời kho.
      - id: p7-04-10
        prompt: What will Ms. Jang most likely do next?
        options: [Correct a Web page, Load a truck, Call a supplier, Draft a message]
        answer: D
        skill: inference
        difficulty: medium
        evidence: ['Shall I write to them?', 'Yes, but let me read it before you send it.']
        explanation:
          en: >-
            She offers to write to the customers, and Ms. Hoffman wants to read the text first, so she will draft it. The page is already "fixed". Mr. Iddris is the one dealing with trucks, and no supplier is mentioned.
          vi: >-
            Cô đề nghị viết thư cho khách và bà Hoffman muốn đọc trước, nên việc tiếp theo là "draft a message" (soạn thư nháp). Trang web đã sửa xong. Người theo dõi xe hàng là anh Iddris, và không ai nhắc đến nhà cung cấp.
