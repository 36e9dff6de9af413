groups:
  - passages:
      - kind: notice
        title: To Visitors of the Narwick Bay Aquarium
        text: |
          Our sea otters are living behind the scenes while we replace the viewing windows of their pool. They will be back on display on March 21. Until then, the 11:00 A.M. otter talk will be replaced by a penguin feeding on Level 2.

          We know that many of you come especially to see the otters. Keep today's ticket and show it at the entrance on any day in April, and you will be admitted for half the usual price.
    questions:
      - id: p7-08-01
        prompt: Why are the otters not on display?
        options: [They are on loan to another aquarium., Work is being done on their exhibit., They are receiving medical care., Penguins are using their pool.]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [while we replace the viewing windows of their pool]
        explanation:
          en: >-
            Replacing "the viewing windows of their pool" is work on the exhibit. The otters are "behind the scenes" in the same aquarium, not on loan, and no illness is mentioned. The penguins take over the time of the talk, not the pool.
          vi: >-
            Thủy cung đang "replace the viewing windows" (thay kính quan sát) của bể, tức là sửa khu trưng bày. Rái cá vẫn ở khu hậu trường chứ không được cho nơi khác mượn, và thông báo không nói chúng bị bệnh. Màn cho chim cánh cụt ăn chỉ thay cho buổi thuyết minh; chúng không dùng bể của rái cá.
      - id: p7-08-02
        prompt: Why should visitors keep their tickets?
        options: [To be admitted to Level 2, To reserve a seat at a talk, To claim a refund at the exit, To pay less on a later visit]
        answer: D
        skill: detail
        difficulty: easy
        evidence: ['show it at the entrance on any day in April, and you will be admitted for half the usual price']
        explanation:
          en: >-
            Showing the ticket in April brings entry "for half the usual price", a saving on a later visit. No money is returned for today, so it is not a refund. The notice does not link the ticket to Level 2 or to seats at a talk.
          vi: >-
            Xuất trình vé cũ vào tháng Tư thì được vào cửa "for half the usual price" (nửa giá), tức là lần sau trả ít hơn. Tiền vé hôm nay không được hoàn lại. Thông báo cũng không nói cần giữ vé để lên tầng 2 hay để đặt chỗ nghe thuyết minh.
  - passages:
      - kind: email
        fields:
          From: Mirela Novak, Millrace Coworking
          To: Nathan Mbeki
          Date: August 12
          Subject: Office 14
        text: |
          Dear Mr. Mbeki,

          In February you asked to be told when one of our private offices became free. Office 14, which seats three and overlooks the courtyard, will be vacant from September 1. The rent is $780 a month, only $80 more than you and your business partner now pay in total for your two desks in the shared hall. Your mailing address and printing allowance would stay the same.

          The current occupants are away at a trade show until Friday, so you are welcome to look inside before then. Just ask for the key at reception. I will need your decision by August 19, after which I must approach the next person on the list.

          Best regards,
          Mirela Novak
    questions:
      - id: p7-08-03
        prompt: What is the purpose of the e-mail?
        options: [To report that a space is available, To announce a general rent increase, To confirm a change of address, To ask for the return of a key]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [will be vacant from September 1]
        explanation:
          en: >-
            Ms. Novak writes because Office 14 "will be vacant". The extra $80 applies only if he takes that office, so it is not a general increase. His address "would stay the same", and he is invited to borrow a key, not return one.
          vi: >-
            Cô Novak viết để báo phòng 14 "will be vacant" (sắp trống). Khoản chênh $80 chỉ phát sinh nếu ông thuê phòng này, không phải đợt tăng giá chung. Địa chỉ nhận thư vẫn giữ nguyên, và ông được mời mượn chìa khóa chứ không bị đòi lại.
      - id: p7-08-04
        prompt: What is suggested about Mr. Mbeki?
        options: [He has three employees., He is attending a trade show., He is already a Millrace customer., He started his business in February.]
        answer: C
        skill: inference
        difficulty: medium
        evidence: [you and your business partner now pay in total for your two desks in the shared hall]
        explanation:
          en: >-
            He and his partner "now pay" for two desks in the shared hall, so he is already a customer. Three is the number of seats in the office. The current occupants are the ones at the trade show, and February is when he made his request.
          vi: >-
            Ông và cộng sự "now pay" (hiện đang trả tiền) cho hai bàn ở khu chung, suy ra ông đã là khách hàng của Millrace. Ba là số chỗ ngồi của phòng, không phải số nhân viên. Người đi hội chợ là khách đang thuê phòng, còn tháng Hai là lúc ông nhờ báo khi có phòng trống.
      - id: p7-08-05
        prompt: The word "approach" in paragraph 2 is closest in meaning to
        options: [resemble, contact, tackle, move toward]
        answer: B
        skill: vocabulary
        difficulty: medium
        evidence: [I must approach the next person on the list]
        explanation:
          en: >-
            To "approach the next person on the list" is to contact that person with the offer. "Move toward" is the physical sense of the word, and "resemble" is its sense in comparisons. "Tackle" fits approaching a problem, not a customer.
          vi: >-
            "Approach the next person on the list" là liên hệ (contact) người kế tiếp để mời thuê. "Move toward" (tiến lại gần) là nghĩa chỉ sự di chuyển, còn "resemble" (gần giống) dùng khi so sánh. "Tackle" (xử lý) dùng với một vấn đề, không dùng với khách hàng.
  - passages:
      - kind: web-page
        title: 'Northgate Car Hire: Rates and Conditions'
        text: |
          | Class | Seats | Large suitcases | Daily rate |
          | Compact | 4 | 1 | $38 |
          | Sedan | 5 | 3 | $49 |
          | Wagon | 5 | 5 | $61 |
          | Minivan | 7 | 6 | $84 |

          All rates include unlimited mileage and roadside assistance. A second driver may be added for $10 a day.

          Vehicles may be returned to any Northgate branch. A $75 fee applies when the return branch is not the pickup branch, except on rentals of five days or longer. Our airport branches never close. Downtown branches are open from 8:00 A.M. to 6:00 P.M. and cannot accept vehicles outside those hours.
      - kind: form
        title: 'Northgate Car Hire: Request a Quote'
        fields:
          Name: Maeve Nakamura
          Pickup: Monday, June 9, Melford Airport
          Return: Monday, June 16, Newhaven Downtown
        text: |
          Tell us about your trip:
          Two colleagues and I will be calling on shoe stores along the coast to present our company's autumn collection. Between our own luggage and the samples, we will have four large suitcases, and I do not want any of them on the seats. Please quote for the least expensive vehicle that will do. I will be the only one behind the wheel.

          Our last appointment is late in the afternoon on June 16, so we expect to bring the car back at about 7:30 P.M. and then walk to the station for the night train. Finally, please make out the bill to Marchetti Footwear. When I rented from you last spring it was in my own name, and it took me two months to get the money back from my employer.
    questions:
      - id: p7-08-06
        prompt: According to the Web page, what is provided at no extra cost?
        options: [A full tank of fuel, A ride from the airport, Permission for a second driver, Help in case of a breakdown]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [All rates include unlimited mileage and roadside assistance]
        explanation:
          en: >-
            The rates include "roadside assistance", which is help when a car breaks down. A second driver costs $10 a day. "Unlimited mileage" concerns distance, not fuel, and the page mentions airport branches but no rides.
          vi: >-
            Giá thuê đã gồm "roadside assistance", tức cứu hộ khi xe hỏng dọc đường (breakdown). Thêm người lái thứ hai phải trả $10 mỗi ngày. "Unlimited mileage" là không giới hạn quãng đường chứ không phải miễn phí xăng, và trang web không nhắc đến xe đón ở sân bay.
      - id: p7-08-07
        prompt: What most likely is Ms. Nakamura's job?
        options: [Sales representative, Shoe store cashier, Luggage designer, Tour leader]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [calling on shoe stores along the coast to present our company's autumn collection]
        explanation:
          en: >-
            "Calling on shoe stores" with samples of a collection is a sales representative's work. She visits the stores and is not a cashier in one. The luggage only carries her things, and she travels with colleagues, not tourists.
          vi: >-
            Mang hàng mẫu đi "calling on shoe stores" (ghé các cửa hàng giày) để chào bộ sưu tập là việc của nhân viên kinh doanh. Cô chỉ đến chào hàng chứ không làm thu ngân ở đó. Va li chỉ để đựng đồ, và người đi cùng là đồng nghiệp chứ không phải khách du lịch.
      - id: p7-08-08
        prompt: What daily rate will Ms. Nakamura most likely be quoted?
        options: [$38, $49, $61, $84]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence: [we will have four large suitcases, the least expensive vehicle that will do, Wagon]
        explanation:
          en: >-
            She needs room for "four large suitcases", and the cheapest class that holds them is the wagon, at $61. The $38 compact and the $49 sedan have enough seats but too little luggage space. The $84 minivan is not the least expensive.
          vi: >-
            Cô cần chỗ cho "four large suitcases", và loại xe rẻ nhất chở đủ là Wagon, giá $61. Xe $38 và $49 đủ ghế nhưng không đủ chỗ để hành lý. Xe $84 chở được nhưng không phải loại rẻ nhất.
      - id: p7-08-09
        prompt: What will Northgate most likely tell Ms. Nakamura?
        options: [She will owe a $75 fee., She must register her colleagues as drivers., She cannot collect a car in the evening., She must change her plan for returning the car.]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence: [Downtown branches are open from 8:00 A.M. to 6:00 P.M. and cannot accept vehicles outside those hours, Newhaven Downtown, bring the car back at about 7:30 P.M.]
        explanation:
          en: >-
            She plans to reach a downtown branch at 7:30 P.M., but those branches "cannot accept vehicles" after 6:00. The $75 fee does not apply, since her rental lasts a week. Her colleagues will not drive, and she collects the car at an airport branch, which never closes.
          vi: >-
            Cô định trả xe ở chi nhánh trung tâm lúc 7:30 tối, nhưng sau 6 giờ nơi này "cannot accept vehicles" (không nhận xe). Phí $75 không áp dụng vì cô thuê cả tuần. Đồng nghiệp của cô không lái xe, còn nơi nhận xe là chi nhánh sân bay, mở cửa suốt ngày đêm.
      - id: p7-08-10
        prompt: What does Ms. Nakamura indicate about her previous rental?
        options: [Her name was misspelled on the bill., She was not reimbursed for it promptly., Northgate was slow to return her deposit., It lasted for two months.]
        answer: B
        skill: detail
        difficulty: hard
        evidence: [it took me two months to get the money back from my employer]
        explanation:
          en: >-
            Waiting two months "to get the money back from my employer" means she was not reimbursed promptly. The delay was her employer's, not Northgate's, and two months was the wait, not the rental. The bill was in her name, but nothing says it was misspelled.
          vi: >-
            Cô phải chờ hai tháng mới "get the money back from my employer", tức là không được công ty hoàn chi phí (reimburse) kịp thời. Bên chậm trễ là công ty cô chứ không phải Northgate, và hai tháng là thời gian chờ, không phải thời gian thuê. Hóa đơn đứng tên cô chứ không ghi sai tên.
