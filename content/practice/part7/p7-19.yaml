groups:
  - passages:
      - kind: notice
        title: 'Nook Workspace: Phone Booths'
        text: |
          Our six soundproof booths are meant for calls, but members tell us they often find them occupied by a jacket and a laptop while the owner is at lunch. Starting Monday, booths must be booked on the tablet beside each door, for no more than 45 minutes at a time. Belongings left in an empty booth will be taken to the front desk.

          For longer calls, please use a meeting room. These are free of charge after 4:00 P.M.
    questions:
      - id: p7-19-01
        prompt: What is the purpose of the notice?
        options: [To introduce a reservation rule, To find the owner of a laptop, To announce new lunch hours, To ask members to speak quietly]
        answer: A
        skill: gist
        difficulty: easy
        evidence: ['Starting Monday, booths must be booked']
        explanation:
          en: >-
            "Starting Monday, booths must be booked" is a new reservation rule. The laptop and lunch only illustrate the problem. The booths are soundproof, and noise is not raised.
          vi: >-
            "Starting Monday, booths must be booked" là quy định mới về việc đặt chỗ. Laptop và bữa trưa chỉ là ví dụ cho tình trạng chiếm chỗ. Các buồng đều cách âm, và thông báo không phàn nàn về tiếng ồn.
      - id: p7-19-02
        prompt: What is suggested about the meeting rooms?
        options: [They have a 45-minute time limit., 'They close at 4:00 P.M. every day.', They are located next to the front desk., They cost money to use in the morning.]
        answer: D
        skill: inference
        difficulty: medium
        evidence: ['These are free of charge after 4:00 P.M.']
        explanation:
          en: >-
            The rooms are "free of charge after 4:00 P.M.", which implies a fee earlier in the day and shows that they stay open past that hour. The 45-minute limit is for the booths. The front desk is mentioned only as the place where belongings are taken.
          vi: >-
            Phòng họp "free of charge after 4:00 P.M." (miễn phí sau 4 giờ chiều), suy ra dùng buổi sáng thì mất phí, và sau 4 giờ phòng vẫn mở. Giới hạn 45 phút là của buồng điện thoại. Quầy lễ tân chỉ được nhắc đến là nơi giữ đồ bỏ lại.
  - passages:
      - kind: letter
        title: Millbrook Farm Veterinary Practice
        fields:
          Date: May 19
        text: |
          Dear Clients,

          After thirty-one years of driving between your barns and fields, I will make my last farm call on June 30.

          I received generous offers for the practice from two national chains, but I have chosen to sell it to Dr. Nerys Maddox, whom many of you met when she filled in for me last winter. She grew up on a dairy farm and has spent nine years treating cattle and sheep. Our office staff and telephone number will not change, and she has promised to leave fees as they are for at least a year. She also plans to offer something I never could: a laboratory on the premises, so that you will have test results in hours rather than days.

          Your animals' records will pass to her automatically unless you tell us otherwise.

          With gratitude,
          Dr. Malcolm Norrie
    questions:
      - id: p7-19-03
        prompt: Why was the letter written?
        options: [To report some test results, To explain an increase in fees, To announce a change of ownership, To schedule a series of farm visits]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [I have chosen to sell it to Dr. Nerys Maddox]
        explanation:
          en: >-
            Dr. Norrie has "chosen to sell" the practice, so it will have a new owner. Fees will stay as they are. Test results come up only as a future benefit, and he is ending his farm visits, not scheduling them.
          vi: >-
            Bác sĩ Norrie đã "chosen to sell" phòng khám, tức là sắp đổi chủ. Phí khám vẫn giữ nguyên. Kết quả xét nghiệm chỉ được nhắc như một lợi ích sau này, và ông sắp thôi đi khám chứ không phải đang xếp lịch.
      - id: p7-19-04
        prompt: What is indicated about Dr. Maddox?
        options: [She manages a national chain., She has worked at the practice before., She owns a dairy farm., She made the highest offer for the practice.]
        answer: B
        skill: inference
        difficulty: hard
        evidence: [when she filled in for me last winter]
        explanation:
          en: >-
            She "filled in for" Dr. Norrie, meaning that she did his job for a time. The chains were rival buyers, and he never says her offer was the highest. She grew up on a dairy farm but is not said to own one.
          vi: >-
            "Filled in for me" nghĩa là bà từng làm thay bác sĩ Norrie một thời gian. Hai chuỗi phòng khám là những bên mua khác, và thư không nói bà trả giá cao nhất. Bà lớn lên ở trang trại bò sữa, nhưng thư không nói bà sở hữu trang trại.
      - id: p7-19-05
        prompt: What improvement can clients expect?
        options: [Faster testing, A larger office staff, A 24-hour telephone line, Online access to records]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [you will have test results in hours rather than days]
        explanation:
          en: >-
            A laboratory on site will give results "in hours rather than days". The staff and the telephone number "will not change". Records will pass to Dr. Maddox, but nothing is said about putting them online.
          vi: >-
            Có phòng xét nghiệm tại chỗ, khách sẽ nhận kết quả "in hours rather than days" (sau vài giờ thay vì vài ngày). Nhân viên và số điện thoại không thay đổi. Hồ sơ được chuyển cho bác sĩ Maddox chứ thư không nói sẽ đưa lên mạng.
  - passages:
      - kind: instructions
        title: 'Mossvale Harvest Food Festival: Vendor Guide'
        text: |
          Stalls are grouped by what they sell. Please bring your vehicle to the gate for your zone.

          | Zone | Products | Gate |
          | Red | Meals cooked on site | North |
          | Green | Fresh fruit and vegetables | East |
          | Yellow | Packaged foods to take home | South |
          | Blue | Drinks | West |

          Every stall comes with a tent and a table. Electricity costs $40 for the weekend. Vehicles must leave the grounds by 9:00 A.M. Visitors will vote for their favorite stall, and the winner pays no stall fee the following year.
      - kind: email
        fields:
          From: Marlene Nguyen
          To: Festival Office
          Date: August 28
          Subject: Nguyen's Pantry stall
        text: |
          Thank you for accepting my application. As this will be my first festival, I would like to check one thing. I will be selling only sealed jars of my chili sauces, but I hope to let people try them on crackers. Do I need a permit for that? Nothing has to be heated or chilled, so please remove the power connection that I requested by mistake.

          Marlene Nguyen
      - kind: article
        title: Record Crowd at Harvest Festival
        text: |
          MOSSVALE (September 22) — Some 18,000 people attended the Harvest Food Festival this weekend, the most in its history, although a storm forced it to close two hours early on Sunday.

          In the visitors' vote, newcomer Nguyen's Pantry narrowly defeated Mack's Barbecue, which had won for the past three years. "Once people had a taste, they bought three or four jars," said the owner, who makes her sauces in the evenings after her shifts as a nurse. She has already confirmed that she will be back next September.
    questions:
      - id: p7-19-06
        prompt: What is provided to all vendors?
        options: [Electricity, All-day parking, Cooking equipment, A shelter]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [Every stall comes with a tent and a table]
        explanation:
          en: >-
            Every stall has "a tent", which is a shelter. Electricity must be ordered for $40, and vehicles must leave by 9:00 A.M. Some vendors cook on site, but no equipment is supplied.
          vi: >-
            Gian nào cũng có "a tent" (lều), tức là mái che (shelter). Điện phải đăng ký và trả $40, còn xe phải rời khu lễ hội trước 9 giờ sáng. Một số gian nấu tại chỗ, nhưng bản hướng dẫn không nói sẽ cấp dụng cụ nấu.
      - id: p7-19-07
        prompt: What does Ms. Nguyen ask about in her e-mail?
        options: [Renting a refrigerator, Giving out samples, Applying after a deadline, Moving to a larger stall]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ['I hope to let people try them on crackers. Do I need a permit for that?']
        explanation:
          en: >-
            To "let people try" her sauces is to give out samples, and she asks whether that needs a permit. Nothing has to be chilled, her application is already accepted, and she does not mention the stall's size.
          vi: >-
            "Let people try" là cho khách ăn thử, và cô hỏi việc đó có cần giấy phép không. Hàng của cô không cần giữ lạnh, đơn đăng ký đã được duyệt, và cô không nói gì về diện tích gian hàng.
      - id: p7-19-08
        prompt: Which gate did Ms. Nguyen most likely use?
        options: [The North Gate, The East Gate, The South Gate, The West Gate]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence: [I will be selling only sealed jars of my chili sauces, Packaged foods to take home]
        explanation:
          en: >-
            "Sealed jars" of sauce are "packaged foods to take home", whose zone uses the South Gate. The North Gate is for cooked meals, the East Gate for fresh produce, and the West Gate for drinks.
          vi: >-
            Tương ớt trong "sealed jars" (lọ đóng kín) thuộc nhóm thực phẩm đóng gói mang về, vào bằng cổng Nam. Cổng Bắc dành cho món nấu tại chỗ, cổng Đông cho rau quả tươi, và cổng Tây cho đồ uống.
      - id: p7-19-09
        prompt: According to the article, what happened on Sunday?
        options: [Bad weather shortened the event., The gates opened two hours early., A barbecue stall won a vote., The festival ran out of tickets.]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [a storm forced it to close two hours early on Sunday]
        explanation:
          en: >-
            "A storm forced it to close two hours early"; it did not open early. Mack's Barbecue won in past years but lost this time. The crowd was a record, but nothing says that tickets ran out.
          vi: >-
            Cơn bão buộc lễ hội "close two hours early", tức là đóng cửa sớm chứ không phải mở sớm. Mack's Barbecue thắng các năm trước nhưng năm nay thua. Lượng khách đạt kỷ lục, song bài không nói là hết vé.
      - id: p7-19-10
        prompt: What is suggested about Ms. Nguyen?
        options: [She has given up her job as a nurse., She paid $40 for a permit., She has competed against Mack's Barbecue for years., She will have a free stall at the next festival.]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence: [the winner pays no stall fee the following year, newcomer Nguyen's Pantry narrowly defeated Mack's Barbecue, she will be back next September]
        explanation:
          en: >-
            She won the visitors' vote and is returning, and the winner "pays no stall fee the following year". She still works shifts as a nurse. $40 is the price of the electricity she canceled, and this was her first festival.
          vi: >-
            Cô thắng cuộc bình chọn và sẽ quay lại, mà người thắng "pays no stall fee the following year" (năm sau được miễn phí gian hàng). Cô vẫn đang làm y tá. $40 là tiền điện mà cô đã hủy, và đây là lần đầu cô dự lễ hội.
