groups:
  - passages:
      - kind: schedule
        title: 'Marine Discovery Aquarium: New Volunteer Guide Day'
        text: |
          | Time | Activity | Led by |
          | 9:00 A.M. | Welcome and badge photos | Nia Mensah |
          | 9:45 A.M. | Tour of the food kitchen and filter rooms | Marlon Nash |
          | 11:00 A.M. | Answering visitors' questions | Mabel Ning |
          | 1:00 P.M. | Handling animals at the touch pool | Marlon Nash |
          | 2:30 P.M. | Choosing your weekly shift | Nia Mensah |

          Lunch and a uniform shirt are provided. The floors in staff areas are often wet, so please come in shoes with rubber soles.
    questions:
      - id: p7-20-01
        prompt: When will volunteers decide on their working hours?
        options: [At 9:00 A.M., At 11:00 A.M., At 1:00 P.M., At 2:30 P.M.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [Choosing your weekly shift]
        explanation:
          en: >-
            "Choosing your weekly shift", at 2:30, is deciding on working hours. The 9:00 session is the welcome, 11:00 is about visitors' questions, and 1:00 is about handling animals.
          vi: >-
            "Choosing your weekly shift" (chọn ca hằng tuần) lúc 2:30 chính là quyết định giờ làm. 9 giờ là phần chào mừng, 11 giờ học cách trả lời khách, còn 1 giờ học cách cầm giữ sinh vật.
      - id: p7-20-02
        prompt: What are volunteers asked to do?
        options: [Bring their own lunch, Wear nonslip footwear, Purchase a uniform shirt, Stay out of staff areas]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [please come in shoes with rubber soles]
        explanation:
          en: >-
            "Shoes with rubber soles" for wet floors are nonslip footwear. Lunch and a shirt "are provided". Volunteers will enter the staff areas, which is why they need those shoes.
          vi: >-
            "Shoes with rubber soles" (giày đế cao su) để đi trên sàn ướt chính là giày chống trượt. Bữa trưa và áo đồng phục đều được cấp. Tình nguyện viên sẽ vào khu nhân viên, vì thế mới cần loại giày này.
  - passages:
      - kind: memo
        fields:
          To: Branch managers, Mayfair Auto Rental
          From: Noriko Mills, Customer Experience
          Date: January 14
          Subject: Electric cars
        text: |
          Customers who reserve one of our electric cars give us higher ratings than any other group. Those who are handed one unexpectedly, because the gasoline model they booked is unavailable, give us our lowest. Many have never charged a car before and are setting off on long trips.

          Effective immediately, an electric car may be used as a replacement only if the customer agrees. Otherwise, provide a gasoline car from the next class up at the original price.

          In addition, an employee should spend five minutes showing every first-time driver how to plug in. I realize that this will lengthen lines at busy times, so waiting times will not count toward your branch's score this quarter.
    questions:
      - id: p7-20-03
        prompt: According to the memo, which customers are the least satisfied?
        options: [Those who reserve an electric car, Those who wait in long lines, Those given a type of car they did not choose, Those charged extra for taking long trips]
        answer: C
        skill: detail
        difficulty: medium
        evidence: ['Those who are handed one unexpectedly, because the gasoline model they booked is unavailable, give us our lowest']
        explanation:
          en: >-
            The lowest ratings come from people "handed one unexpectedly" after booking a gasoline model. Those who reserve an electric car give the highest. Longer lines are a future effect, and "charged" refers to batteries, not fees.
          vi: >-
            Chấm điểm thấp nhất là những người đặt xe xăng nhưng "handed one unexpectedly" (bất ngờ bị giao xe điện). Người chủ động đặt xe điện lại chấm cao nhất. Xếp hàng lâu là chuyện sắp tới, còn "charged" ở đây là sạc pin chứ không phải tính thêm phí.
      - id: p7-20-04
        prompt: What should staff do if a customer refuses an electric replacement?
        options: [Offer a free upgrade, Refund the original price, Contact another branch, Give a short demonstration]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [provide a gasoline car from the next class up at the original price]
        explanation:
          en: >-
            "The next class up at the original price" is a free upgrade; the price is kept, not refunded. The demonstration is for people who do take an electric car, and other branches are not involved.
          vi: >-
            "The next class up at the original price" là nâng hạng xe miễn phí; khách vẫn trả giá cũ chứ không được hoàn tiền. Phần hướng dẫn cắm sạc dành cho người nhận xe điện, và thông báo không nhắc đến việc liên hệ chi nhánh khác.
      - id: p7-20-05
        prompt: What is suggested about Mayfair Auto Rental's branches?
        options: [They will hire more staff this quarter., They are phasing out gasoline cars., They are normally judged partly on speed., They serve most customers within five minutes.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [waiting times will not count toward your branch's score this quarter]
        explanation:
          en: >-
            Waiting times "will not count" toward the score this quarter, which implies that they usually do. Five minutes is the length of the demonstration. The memo mentions no hiring, and gasoline cars are still being provided.
          vi: >-
            Riêng quý này thời gian chờ "will not count" vào điểm của chi nhánh, suy ra bình thường tốc độ phục vụ có được tính. Năm phút là thời gian hướng dẫn cắm sạc. Thông báo không nói đến tuyển thêm người, và xe xăng vẫn được cho thuê.
  - passages:
      - kind: web-page
        title: Marden County Solar Grants for Small Businesses
        text: |
          The county will pay part of the cost of installing solar panels at any business with fewer than fifty employees. More than ninety shops, farms, and workshops have benefited since the program began. The amount depends on the size of the system and does not have to be repaid.

          | System size | Grant |
          | Under 10 kilowatts | $2,000 |
          | 10 to 19 kilowatts | $4,000 |
          | 20 kilowatts or more | $7,000 |

          Projects that include a storage battery receive a further $1,500.

          To apply, send us an installer's quotation and your electricity bills for the past twelve months. Applicants who rent their premises must also include a letter of consent from the owner. Decisions take about four weeks. Work that begins before approval will not be funded.
      - kind: email
        fields:
          From: Nigel Moreau, Morningside Energy
          To: Mariam Nadeem, Nadeem's Laundry
          Date: March 3
          Subject: Your quotation
        text: |
          Dear Ms. Nadeem,

          Thank you for showing me around on Friday. We had discussed a 22-kilowatt system, but the dryer vents take up more of the roof than I expected, so the attached quotation is for 16 kilowatts. Since you are busiest after dark, I have kept the battery in the plan as you wished.

          I will gladly submit the county grant application for you. I have the bills you gave me, so all I still need is the signed letter from Mr. Moffat that we spoke about.

          You asked whether we could start next week, while you are closed for painting. I do have a crew free then, but I strongly advise waiting until mid-April.

          Nigel Moreau
    questions:
      - id: p7-20-06
        prompt: What must all grant applicants provide?
        options: [A list of their employees, Records of their power use, Proof that work has begun, Quotations from two installers]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [your electricity bills for the past twelve months]
        explanation:
          en: >-
            "Electricity bills" are records of power use. There is a limit on employees, but no list is requested. One quotation is enough, and work must not begin before approval.
          vi: >-
            "Electricity bills" (hóa đơn tiền điện) chính là giấy tờ ghi lượng điện đã dùng. Chương trình giới hạn số nhân viên nhưng không đòi danh sách. Chỉ cần một bản báo giá, và không được thi công trước khi hồ sơ được duyệt.
      - id: p7-20-07
        prompt: Why is the proposed system smaller than the one first discussed?
        options: [The budget has been reduced., The laundry is busiest at night., Some dryers have been removed., There is not enough space.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [the dryer vents take up more of the roof than I expected]
        explanation:
          en: >-
            The vents "take up more of the roof" than expected, leaving too little space. Being busy after dark is the reason for the battery. No dryers have been removed, and a budget is not mentioned.
          vi: >-
            Ống thoát khí của máy sấy "take up more of the roof" (chiếm nhiều diện tích mái) hơn dự tính, nên không đủ chỗ. Đông khách buổi tối là lý do lắp pin lưu trữ. Không có máy sấy nào bị tháo, và e-mail không nhắc đến ngân sách.
      - id: p7-20-08
        prompt: How much will Ms. Nadeem most likely receive if her application is approved?
        options: ['$4,000', '$5,500', '$7,000', '$8,500']
        answer: B
        skill: cross-text
        difficulty: medium
        evidence: [the attached quotation is for 16 kilowatts, I have kept the battery in the plan, 'Projects that include a storage battery receive a further $1,500']
        explanation:
          en: >-
            A 16-kilowatt system earns $4,000, and the battery adds "a further $1,500", making $5,500. $4,000 alone ignores the battery. $7,000 and $8,500 would apply to the 22-kilowatt system that was dropped.
          vi: >-
            Hệ thống 16 kW được $4,000, cộng "a further $1,500" nhờ có pin lưu trữ, thành $5,500. $4,000 là quên tính pin. $7,000 và $8,500 ứng với hệ thống 22 kW đã bị bỏ.
      - id: p7-20-09
        prompt: Who most likely is Mr. Moffat?
        options: [Ms. Nadeem's landlord, A county grant officer, A painting contractor, Mr. Moreau's crew leader]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: [Applicants who rent their premises must also include a letter of consent from the owner, all I still need is the signed letter from Mr. Moffat]
        explanation:
          en: >-
            The only letter that an application needs is "a letter of consent from the owner" of rented premises, so Mr. Moffat is the landlord. County officers receive the application and do not write part of it. Neither the painter nor the crew has to sign anything.
          vi: >-
            Lá thư duy nhất mà hồ sơ cần là "a letter of consent from the owner" (thư đồng ý của chủ mặt bằng), nên ông Moffat là chủ nhà cho thuê. Cán bộ của hạt là bên nhận hồ sơ. Thợ sơn và đội lắp đặt không phải ký giấy tờ gì.
      - id: p7-20-10
        prompt: Why most likely does Mr. Moreau recommend waiting?
        options: [He has no workers available next week., The paint will need time to dry., An early start would rule out the grant., The grants will be larger from April onward.]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence: [Decisions take about four weeks, Work that begins before approval will not be funded, I strongly advise waiting until mid-April]
        explanation:
          en: >-
            A decision takes about four weeks, and work begun before approval "will not be funded". He does have a crew free next week. The painting is only why the laundry will be closed, and no change in the grants is mentioned.
          vi: >-
            Xét duyệt mất khoảng bốn tuần, mà công trình khởi công trước khi được duyệt thì "will not be funded" (không được tài trợ). Tuần sau ông vẫn có đội thợ rảnh. Việc sơn sửa chỉ là lý do tiệm tạm nghỉ, và không có thông tin nào về tăng mức tài trợ.
