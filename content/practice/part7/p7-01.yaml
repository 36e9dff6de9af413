groups:
  - passages:
      - kind: notice
        text: |
          Welcome! Tonight's performance of The Glass Orchard lasts two hours, including one fifteen-minute break.

          Because the actors use the aisles during the opening scene, anyone arriving after 7:30 P.M. must wait in the lobby until that scene ends. A screen there shows the stage.

          To avoid standing in line during the break, order and pay for your drinks before the play begins. They will be waiting for you on the table beside the coatroom.
    questions:
      - id: p7-01-01
        prompt: Where would the notice most likely be posted?
        options: [At a fruit farm, At a clothing store, At a theater, At a sports stadium]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [the actors use the aisles during the opening scene]
        explanation:
          en: >-
            "Actors", "the opening scene" and "the play" all point to a theater. "Orchard" is only part of the play's title, not a fruit farm. A coatroom is not a clothing store, and there is no game to suggest a stadium.
          vi: >-
            Các từ "actors" (diễn viên), "opening scene" (cảnh mở màn) và "the play" (vở kịch) cho thấy đây là nhà hát. "Orchard" chỉ nằm trong tên vở kịch, không phải trang trại trái cây. "Coatroom" là phòng gửi áo chứ không phải tiệm quần áo, và không có trận đấu nào để nghĩ đến sân vận động.
      - id: p7-01-02
        prompt: According to the notice, how can visitors save time?
        options: [By buying beverages in advance, By leaving coats at their seats, By using a screen to get tickets, By entering through a side aisle]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [order and pay for your drinks before the play begins]
        explanation:
          en: >-
            Visitors avoid the line if they "order and pay for" drinks "before the play begins". The coatroom is mentioned only to locate the drinks. The screen shows the stage and sells no tickets, and it is the actors who use the aisles.
          vi: >-
            Khán giả khỏi phải xếp hàng nếu gọi và trả tiền đồ uống trước giờ diễn; "beverages" chính là "drinks". Phòng gửi áo chỉ được nhắc để chỉ chỗ lấy đồ uống. Màn hình chiếu sân khấu chứ không bán vé, còn lối đi (aisles) là nơi diễn viên sử dụng.
  - passages:
      - kind: advertisement
        title: Production Assistant Wanted
        text: |
          Jackdaw Coffee Roasters has supplied restaurants in Harlow Springs for twelve years. With our beans due to appear on supermarket shelves for the first time this fall, we are adding a second shift and need a production assistant to work weekdays from 2 P.M. to 10 P.M.

          You will weigh and bag coffee, clean the machines, and keep count of packaging supplies. No experience is necessary, as we provide full training, but you must be able to lift 25-kilogram sacks. A driver's license is helpful, though not essential.

          To apply, fill out the form at www.jackdawcoffee.example by August 8. Selected applicants will be paid to work one trial shift. References will be requested only after that stage.
    questions:
      - id: p7-01-03
        prompt: Why is Jackdaw Coffee Roasters hiring?
        options: [It is opening its own restaurant., It is about to enter a new market., A longtime employee is leaving., It will begin operating on weekends.]
        answer: B
        skill: inference
        difficulty: medium
        evidence: [our beans due to appear on supermarket shelves for the first time this fall]
        explanation:
          en: >-
            Selling "on supermarket shelves for the first time" is entering a new market. The company supplies restaurants but is not opening one. "Twelve years" describes the business, not a departing employee, and the new shift is on weekdays, not weekends.
          vi: >-
            Lần đầu đưa hàng lên kệ siêu thị tức là "enter a new market" (bước vào thị trường mới). Công ty cung cấp cho nhà hàng chứ không mở nhà hàng. "Twelve years" nói về công ty, không phải về nhân viên sắp nghỉ, và ca mới làm ngày thường chứ không phải cuối tuần.
      - id: p7-01-04
        prompt: What is a requirement of the position?
        options: [A valid driver's license, Experience with machines, A training certificate, The ability to handle heavy loads]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [you must be able to lift 25-kilogram sacks]
        explanation:
          en: >-
            Applicants "must be able to lift 25-kilogram sacks", which are heavy loads. A license is "not essential" and "no experience is necessary". The company provides the training, so no certificate is needed.
          vi: >-
            Ứng viên phải nhấc được bao 25 kg, tức là "handle heavy loads" (mang vác nặng). Bằng lái thì "not essential" (không bắt buộc), kinh nghiệm cũng không cần. Công ty tự đào tạo nên không đòi chứng chỉ.
      - id: p7-01-05
        prompt: What will some applicants do before providing references?
        options: [Try out the job, Pay an application fee, Visit a supermarket, Order packaging supplies]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [Selected applicants will be paid to work one trial shift. References will be requested only after that stage.]
        explanation:
          en: >-
            References come only after "one trial shift", so applicants first try out the job. They "will be paid" and do not pay a fee. Supermarkets are where the beans will be sold, and packaging supplies are something the assistant counts, not something applicants order.
          vi: >-
            Công ty chỉ hỏi người giới thiệu sau "one trial shift" (một ca làm thử), nên ứng viên sẽ làm thử trước. Họ được trả tiền ("will be paid") chứ không phải nộp phí. Siêu thị là nơi sẽ bán cà phê, còn vật tư đóng gói là thứ nhân viên kiểm đếm, ứng viên không phải đặt mua.
  - passages:
      - kind: web-page
        title: 'Inland Arrow Rail: Delay Compensation'
        text: |
          If you reach your destination late, you may claim back part or all of your fare.

          | Length of delay | Share of fare |
          | 15–29 minutes | 25% |
          | 30–59 minutes | 50% |
          | 60–119 minutes | 75% |
          | 120 minutes or more | 100% |

          Send your claim, with a picture of your ticket, within 28 days of travel. Compensation for tickets bought on our Web site is returned to the card used. For tickets bought at a station, it is issued as a voucher for future travel. No compensation is given for delays caused by track work announced in advance.

          Most claims are answered within ten business days. If you traveled as part of a group, please note that each passenger must make a separate claim.
      - kind: email
        fields:
          From: Naomi Ishikawa
          To: claims@inlandarrow.example
          Date: October 9
          Subject: Trip on October 7
        text: |
          On Tuesday I took your 8:10 A.M. train from Hadley to Jasper Falls, where I was to lead a sales workshop. We left twenty minutes late because of a faulty door and then lost more time behind a freight train. Instead of arriving at 10:30, we pulled in at 11:15. Luckily, my session was not until the afternoon.

          I have attached a picture of my $60 ticket, which I bought with my credit card at the counter in Hadley that morning. Please let me know if you need anything else in order to process my claim. My trip home the next day was on time.

          I would add that the conductor, Mr. Horvat, could not have been more helpful. He walked through the train several times to keep us informed.

          Naomi Ishikawa
    questions:
      - id: p7-01-06
        prompt: According to the Web page, when is compensation NOT available?
        options: [When a ticket was bought online, When a delay is under half an hour, When a claim is sent two weeks after a trip, When a delay is due to publicized repairs]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [No compensation is given for delays caused by track work announced in advance]
        explanation:
          en: >-
            "Track work announced in advance" means publicized repairs, and those delays earn nothing. Online tickets are repaid to the card. Delays of 15 to 29 minutes earn 25%, and two weeks is within the 28-day limit.
          vi: >-
            "Track work announced in advance" (sửa đường ray đã báo trước) chính là "publicized repairs", trường hợp không được bồi thường. Vé mua trên mạng vẫn được hoàn vào thẻ. Trễ 15–29 phút vẫn được 25%, và hai tuần vẫn nằm trong hạn 28 ngày.
      - id: p7-01-07
        prompt: Why did Ms. Ishikawa's train depart late?
        options: [A conductor had not arrived., Some equipment was not working., Some freight was being loaded., Another train was at the platform.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [We left twenty minutes late because of a faulty door]
        explanation:
          en: >-
            The train left late "because of a faulty door", a piece of equipment that was not working. The freight train slowed it only after departure; nothing is said about loading or a blocked platform. The conductor is praised, not blamed.
          vi: >-
            Tàu khởi hành muộn vì "a faulty door" (cửa bị hỏng), tức là thiết bị trục trặc. Tàu hàng chỉ làm chậm sau khi tàu đã chạy; thư không nói đến việc xếp hàng hóa hay có tàu khác ở sân ga. Nhân viên soát vé được khen chứ không gây ra sự cố.
      - id: p7-01-08
        prompt: How much compensation will Ms. Ishikawa most likely receive?
        options: [$60, $45, $30, $15]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence: ['Instead of arriving at 10:30, we pulled in at 11:15', my $60 ticket, 30–59 minutes]
        explanation:
          en: >-
            What counts is the delay at the destination: 10:30 to 11:15 is 45 minutes, which earns 50% of $60, or $30. $15 wrongly uses the twenty-minute late departure. $45 needs a delay of at least an hour, and $60 at least two.
          vi: >-
            Mức bồi thường tính theo giờ đến nơi: từ 10:30 đến 11:15 là trễ 45 phút, được 50% của $60, tức $30. $15 là tính nhầm theo 20 phút khởi hành muộn. Muốn được $45 phải trễ từ một tiếng, còn $60 phải trễ từ hai tiếng.
      - id: p7-01-09
        prompt: How will Ms. Ishikawa most likely be compensated?
        options: [With credit toward a later train trip, With a payment to her credit card, With cash at a ticket counter, With a check sent to her employer]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: ['For tickets bought at a station, it is issued as a voucher for future travel', at the counter in Hadley]
        explanation:
          en: >-
            She bought her ticket "at the counter in Hadley", and station tickets earn "a voucher for future travel". Although she paid by card, only Web purchases are repaid to a card. The railroad offers neither cash nor checks.
          vi: >-
            Bà mua vé tại quầy ở Hadley, mà vé mua ở ga thì được đền bằng "a voucher for future travel" (phiếu dùng cho chuyến sau). Dù bà trả bằng thẻ, chỉ vé mua trên trang web mới được hoàn vào thẻ. Hãng tàu không đền bằng tiền mặt hay séc.
      - id: p7-01-10
        prompt: What does Ms. Ishikawa indicate about Mr. Horvat?
        options: [He was unable to help her., He sold her a ticket., He gave passengers regular updates., He attended her workshop.]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [He walked through the train several times to keep us informed]
        explanation:
          en: >-
            He came by "several times to keep us informed", so he gave updates. "Could not have been more helpful" is high praise and does not mean he was unable to help. Her ticket came from the counter, and nothing links him to the workshop.
          vi: >-
            Ông ấy đi dọc tàu nhiều lần để "keep us informed" (cập nhật tình hình cho hành khách). "Could not have been more helpful" là lời khen "nhiệt tình hết mức", không có nghĩa là không giúp được. Vé được mua ở quầy, và ông ấy không liên quan đến buổi tập huấn.
