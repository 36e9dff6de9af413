groups:
  - passages:
      - kind: chat
        messages:
          - { from: Otis Pham, time: 10:05 A.M., text: 'Penny, a builder at the counter wants 40 brass hinges, and there are only 12 on the shelf. Do we have any more?' }
          - { from: Penny Okoro, time: 10:07 A.M., text: 'There should be 100 in this morning''s delivery, but I haven''t unpacked it yet. Could he come back after lunch?' }
          - { from: Otis Pham, time: 10:08 A.M., text: His crew is waiting at the job site. }
          - { from: Penny Okoro, time: 10:09 A.M., text: 'All right, I''ll start opening boxes. Offer him a coffee and give me five minutes.' }
    questions:
      - id: cp4-p7-01
        prompt: Why does Mr. Pham write to Ms. Okoro?
        options: [To report a broken shelf, To invite her to lunch, To ask about an item's stock, To arrange a delivery to a job site]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - there are only 12 on the shelf. Do we have any more?
        explanation:
          en: >-
            He has too few hinges and asks, "Do we have any more?" The shelf is not broken. Lunch is only a time that she suggests, and the delivery is one that the store has received.
          vi: >-
            Trên kệ không đủ bản lề nên anh ấy hỏi "Do we have any more?" (mình còn hàng không?). Kệ không bị hỏng. Bữa trưa chỉ là mốc giờ cô Okoro đề xuất, còn "delivery" là lô hàng cửa hàng vừa nhận chứ không phải giao ra công trình.
      - id: cp4-p7-02
        prompt: At 10:08 A.M., what does Mr. Pham most likely mean when he writes, "His crew is waiting at the job site"?
        options: [A customer needs some goods right away., Some workers can help with the unpacking., A truck has gone to the wrong address., A project was finished early.]
        answer: A
        skill: implied-meaning
        difficulty: medium
        evidence:
          - Could he come back after lunch?
          - All right, I'll start opening boxes.
        explanation:
          en: >-
            He is explaining why the builder cannot "come back after lunch", and Ms. Okoro starts looking at once. The crew is waiting for hinges, so its project is not finished. It is not offering to unpack, and no truck is lost.
          vi: >-
            Anh ấy đang giải thích vì sao khách không thể "come back after lunch": khách cần hàng ngay, nên cô Okoro đi mở thùng luôn. Đội thợ đang chờ bản lề, tức công trình chưa xong. Họ không đến phụ dỡ hàng, và không có xe nào đi nhầm địa chỉ.
  - passages:
      - kind: review
        title: 'Overland Coach, Pittsford to Ocean Falls: 4 out of 5 stars'
        fields:
          Reviewer: Phoebe Orr
        text: |
          I normally take the train to my monthly sales meetings, but track repairs forced me to try the bus last week. I was pleasantly surprised. The seat was roomy, the driver was courteous, and we pulled in ten minutes early. I would give five stars if the Internet connection had not kept dropping while I was trying to work. Still, at half the fare, I see no reason to switch back once the line reopens.
    questions:
      - id: cp4-p7-03
        prompt: What did Ms. Orr dislike about her trip?
        options: [The narrow seat, The unreliable Internet service, The driver's manner, The late arrival]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - the Internet connection had not kept dropping
        explanation:
          en: >-
            She held back one star because the connection "kept dropping". The seat was "roomy", the driver was "courteous", and the bus arrived early.
          vi: >-
            Cô ấy trừ một sao vì mạng "kept dropping" (rớt liên tục). Ghế thì rộng rãi ("roomy"), tài xế lịch sự ("courteous"), và xe đến sớm chứ không muộn.
      - id: cp4-p7-04
        prompt: What is suggested about Ms. Orr?
        options: [She was refunded half of her fare., She works for a railroad company., She missed last week's sales meeting., She plans to keep traveling by bus.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - I see no reason to switch back once the line reopens
        explanation:
          en: >-
            She sees "no reason to switch back" to the train, so she will stay with the bus. "Half the fare" compares two prices and is not a refund. She was only a passenger on the railroad, and she does not say that she missed a meeting.
          vi: >-
            Cô ấy thấy "no reason to switch back" (không có lý do gì để quay lại đi tàu), tức sẽ tiếp tục đi xe buýt. "Half the fare" là vé xe rẻ bằng nửa vé tàu, không phải được hoàn tiền. Cô chỉ là khách đi tàu, và không nói mình lỡ cuộc họp.
  - passages:
      - kind: advertisement
        title: Legal Translator Wanted
        text: |
          Pereira & Oakes, a law firm that advises shipping companies, is hiring its first staff translator. The successful applicant will translate contracts and court papers from Portuguese into English, work that we have until now sent to outside agencies.

          Applicants must have at least three years of professional translation experience. A law degree is an advantage but is not essential, and we will provide training in shipping terms. After six months in our downtown office, the translator may work from home two days a week.

          Send a résumé to careers@pereiraoakes.example by August 15. Please do not include samples of past work, as these may contain other clients' confidential information. Instead, candidates invited to an interview will be given a short text to translate on the spot.
    questions:
      - id: cp4-p7-05
        prompt: What is indicated about the position?
        options: [It lasts only six months., It has been newly created., It is offered through an agency., It involves travel to Portugal.]
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - is hiring its first staff translator
        explanation:
          en: >-
            The firm is hiring "its first staff translator", so the job is new. Agencies did the work before and are not offering the job. Six months is the wait before working from home, and no travel is mentioned.
          vi: >-
            Công ty tuyển "its first staff translator" (biên dịch viên nội bộ đầu tiên), nên đây là vị trí mới. Các công ty dịch thuật là bên làm việc này trước đây chứ không phải bên tuyển. Sáu tháng là thời gian trước khi được làm ở nhà, và bài không nhắc đến đi công tác.
      - id: cp4-p7-06
        prompt: What is required of applicants?
        options: [A degree in law, A knowledge of shipping, An office at home, Previous work as a translator]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - Applicants must have at least three years of professional translation experience.
        explanation:
          en: >-
            Applicants "must have" three years of translation experience. A law degree is "not essential", shipping terms will be taught, and working from home is optional.
          vi: >-
            Ứng viên bắt buộc ("must have") có ba năm kinh nghiệm dịch thuật. Bằng luật chỉ là lợi thế ("not essential"), thuật ngữ vận tải biển sẽ được đào tạo, còn làm ở nhà là tùy chọn.
      - id: cp4-p7-07
        prompt: How will the firm judge candidates' skills?
        options: [By testing them during an interview, By reading samples of their past work, By contacting their former clients, By observing them in court]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - candidates invited to an interview will be given a short text to translate on the spot
        explanation:
          en: >-
            Translating a text "on the spot" is a test at the interview. Applicants are told not to send samples. Other clients are mentioned only as the reason for that, and the court is where some of the firm's papers come from.
          vi: >-
            Dịch một đoạn "on the spot" (ngay tại chỗ) tức là làm bài kiểm tra trong buổi phỏng vấn. Công ty dặn không gửi bản dịch mẫu. Khách hàng cũ chỉ được nhắc đến để giải thích điều đó, còn "court" chỉ có trong "court papers" (giấy tờ tòa án).
  - passages:
      - kind: article
        title: Milk at the Push of a Button
        text: |
          OTTERBROOK (May 20) — Shoppers at Plover Farm no longer need to find someone to serve them. Since March, a vending machine at the farm gate has been filling customers' own bottles with fresh milk around the clock. [1]

          For thirty years, the farm sold everything it produced to a regional processor. "They set the price, and some months it barely covered our feed bill," said owner Piet Oosterman. [2] A liter sold at the gate earns him three times as much.

          Mr. Oosterman had expected most of his customers to be neighbors. [3] In fact, more than half are commuters who pass the farm on their way home from the city. The machine is often empty by 7 P.M.

          Although the processor still takes four-fifths of the farm's milk, that share is set to fall. A second machine will be installed at Otterbrook Station in July. [4] Mr. Oosterman's daughter, who runs the farm's Web site, is also developing a page that will show how much milk is left in each.
    questions:
      - id: cp4-p7-08
        prompt: What is the main topic of the article?
        options: [A rise in the cost of animal feed, The retirement of a farm's owner, A farm's new way of selling, The opening of a bottle factory]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - Since March, a vending machine at the farm gate has been filling customers' own bottles with fresh milk
        explanation:
          en: >-
            The farm now sells milk from "a vending machine" at its gate. Feed is mentioned once, with no rise in its cost. The owner is not retiring, and customers bring their own bottles.
          vi: >-
            Bài viết về việc trang trại bán sữa bằng "a vending machine" (máy bán tự động) đặt ở cổng. Thức ăn cho bò chỉ được nhắc qua, không nói tăng giá. Ông chủ không nghỉ hưu, còn chai là do khách tự mang đến.
      - id: cp4-p7-09
        prompt: What is indicated about Plover Farm?
        options: [It has tripled its milk production., It sells most of its milk to one buyer., It locks its gate at 7 P.M., It takes orders for milk on its Web site.]
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - the processor still takes four-fifths of the farm's milk
        explanation:
          en: >-
            One processor "still takes four-fifths" of the milk, which is most of it. "Three times" describes earnings per liter, not production. The machine works "around the clock" but often runs out by seven. The Web page will show how much is left; no ordering is mentioned.
          vi: >-
            Nhà máy chế biến "still takes four-fifths" (vẫn mua bốn phần năm) lượng sữa, tức phần lớn sữa bán cho một bên. "Three times" là tiền thu được trên mỗi lít, không phải sản lượng. Máy chạy suốt ngày đêm, 7 giờ tối chỉ là lúc thường hết sữa. Trang web sẽ báo lượng sữa còn lại chứ bài không nói đến đặt hàng.
      - id: cp4-p7-10
        prompt: The word "covered" in paragraph 2 is closest in meaning to
        options: [hid, reported, wrapped, paid]
        answer: D
        skill: vocabulary
        difficulty: medium
        evidence:
          - some months it barely covered our feed bill
        explanation:
          en: >-
            Money that "barely covered" a bill only just paid it. "Hid" and "wrapped" are meanings of "cover" for objects, and "reported" is its meaning for news.
          vi: >-
            "Barely covered our feed bill" là chỉ vừa đủ trả tiền thức ăn cho bò, nên "covered" gần nghĩa với "paid". "Hid" (che giấu), "wrapped" (bọc) và "reported" (đưa tin) là các nghĩa khác của "cover".
      - id: cp4-p7-11
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "He doubted that anyone else would make the trip just for milk."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: medium
        evidence:
          - Mr. Oosterman had expected most of his customers to be neighbors.
        explanation:
          en: >-
            "Anyone else" means anyone but the "neighbors", and "In fact" then shows that his doubt was mistaken. In the first paragraph, no man has been named for "He". After the remark on prices or the news of a second machine, there are no customers for "else" to contrast with.
          vi: >-
            "Anyone else" là những ai ngoài "neighbors" (hàng xóm), và "In fact" ở câu sau cho thấy ông ấy đã đoán sai. Ở đoạn đầu chưa có người đàn ông nào để gọi là "He". Sau câu về giá sữa hay về chiếc máy thứ hai thì không có nhóm khách nào để "else" đối chiếu.
  - passages:
      - kind: web-page
        title: 'Pinnacle Mutual: Insurance for Small Shops'
        text: |
          Each plan includes everything in the plans listed above it.

          | Plan | Adds protection against | Per month |
          | Core | Fire and theft | $40 |
          | Storefront | Broken windows and signs | $55 |
          | Merchant | Goods spoiled by equipment failure | $75 |
          | Premier | Income lost while a shop is closed | $95 |

          To make a claim, complete our online form within ten days of the incident and attach photographs. We subtract a deductible of $250 from each approved claim. This falls to $100 once you have been insured with us for five years.
      - kind: form
        title: Pinnacle Mutual Claim Form
        fields:
          Business: Petalworks Florists
          Owner: Opal Prasad
          Date of incident: June 7
          Date submitted: June 9
        text: |
          The motor in our walk-in cooler stopped during the night, and by morning all the roses and peonies inside had wilted. We had to close for two days while it was repaired. Fortunately, another florist was able to take over our wedding orders. Photographs and my supplier's invoice are attached.

          | Loss | Amount claimed |
          | Flowers | $1,300 |
          | Two days of sales | $900 |
      - kind: email
        fields:
          From: Osvaldo Pinto, Pinnacle Mutual
          To: Opal Prasad
          Date: June 13
          Subject: Your claim
        text: |
          Dear Ms. Prasad,

          We have approved the full amount that you claimed for your flowers. After the deductible, $1,200 will reach your account by June 18. Unfortunately, the second item on your form is not included in your current plan. I would be glad to discuss an upgrade, although it would apply only to future incidents.

          You might also consider fitting a sensor that alerts your phone when the cooler begins to warm up. Shops that have one receive five percent off their monthly payments.

          Osvaldo Pinto
    questions:
      - id: cp4-p7-12
        prompt: According to the Web page, what must be sent with a claim?
        options: [Some pictures, A police report, A repair bill, A monthly payment]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - complete our online form within ten days of the incident and attach photographs
        explanation:
          en: >-
            Customers must "attach photographs". The page asks for no police report or repair bill, and the monthly payment is the price of a plan, not part of a claim.
          vi: >-
            Khách phải "attach photographs" (đính kèm ảnh). Trang web không đòi biên bản của cảnh sát hay hóa đơn sửa chữa, còn khoản đóng hằng tháng là phí bảo hiểm, không thuộc hồ sơ bồi thường.
      - id: cp4-p7-13
        prompt: What does Ms. Prasad indicate on the form?
        options: [Her supplier delivered wilted roses., She repaired a motor herself., A wedding was postponed for two days., Another business served some of her customers.]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - another florist was able to take over our wedding orders
        explanation:
          en: >-
            "Another florist" took over her wedding orders. It was the shop that closed for two days; no wedding was postponed. The roses wilted in her own cooler, and she does not say who repaired the motor.
          vi: >-
            "Another florist" (một tiệm hoa khác) đã nhận làm thay các đơn hoa cưới. Hai ngày là thời gian tiệm đóng cửa, không có đám cưới nào bị hoãn. Hoa héo trong kho lạnh của tiệm chứ không phải do nhà cung cấp, và cô không nói mình tự sửa máy.
      - id: cp4-p7-14
        prompt: Which plan does Ms. Prasad most likely have?
        options: [Core, Storefront, Merchant, Premier]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - Goods spoiled by equipment failure
          - We have approved the full amount that you claimed for your flowers.
          - the second item on your form is not included in your current plan
        explanation:
          en: >-
            Her plan pays for flowers "spoiled by equipment failure" but not for "the second item", her lost sales, so it is Merchant. Core and Storefront would not pay for the flowers, and Premier would pay for both.
          vi: >-
            Gói của cô ấy bồi thường hoa hỏng do sự cố thiết bị nhưng không bồi thường "the second item", tức doanh thu bị mất, nên đó là gói Merchant. Core và Storefront không chi trả tiền hoa, còn Premier thì chi trả cả hai khoản.
      - id: cp4-p7-15
        prompt: What is suggested about Ms. Prasad?
        options: [She has been a customer for at least five years., She submitted her form after the deadline., She claimed more than her flowers were worth., She already receives five percent off her payments.]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence:
          - This falls to $100 once you have been insured with us for five years.
          - $1,300
          - After the deductible, $1,200 will reach your account
        explanation:
          en: >-
            She claimed $1,300 and gets $1,200, so her deductible is $100, the amount for those insured "for five years". The flowers were approved in full, so she did not claim too much. She filed in two days, well within ten, and the five percent discount needs a sensor that she does not have yet.
          vi: >-
            Cô ấy yêu cầu $1,300 và nhận $1,200, tức mức khấu trừ là $100, chỉ dành cho khách đã tham gia đủ năm năm. Tiền hoa được duyệt toàn bộ nên cô không khai quá giá trị. Cô nộp đơn sau hai ngày, trong hạn mười ngày, còn mức giảm 5% cần có cảm biến mà cô chưa lắp.
      - id: cp4-p7-16
        prompt: What does Mr. Pinto recommend?
        options: [Replacing a cooler, Installing a warning device, Upgrading a mobile phone, Opening a different bank account]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - consider fitting a sensor that alerts your phone when the cooler begins to warm up
        explanation:
          en: >-
            "A sensor that alerts your phone" is a warning device for the cooler that she already has. The upgrade he mentions is to her plan, not her phone, and her account is only where the money will go.
          vi: >-
            "A sensor that alerts your phone" là thiết bị cảnh báo gắn vào kho lạnh hiện có, không phải thay kho mới. "Upgrade" trong thư là nâng gói bảo hiểm chứ không phải đổi điện thoại, còn tài khoản chỉ là nơi nhận tiền.
