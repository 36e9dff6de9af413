groups:
  - passages:
      - kind: advertisement
        title: Sorrel Pottery Courtyard Sale
        text: |
          Once a year, we clear our shelves of "seconds": plates, bowls, and vases with a tiny bubble in the glaze or a slightly uneven rim. Every piece is perfectly safe to use, and every piece is half price.

          Join us at 27 Spindle Lane on Saturday, September 14, from 10 A.M. to 4 P.M. Subscribers to our newsletter may come in from 9 A.M.

          Please bring your own box or bag. Sale items cannot be returned, delivered, or ordered online.
    questions:
      - id: cp7-p7-01
        prompt: What is indicated about the items in the sale?
        options: [They were made by students., They have minor flaws., They are for decoration only., They were returned by customers.]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - with a tiny bubble in the glaze or a slightly uneven rim
        explanation:
          en: >-
            "A tiny bubble" and "a slightly uneven rim" are minor flaws. The pieces are "safe to use", so they are not just decorative. Returns come up only as something buyers cannot make, and students are not mentioned.
          vi: >-
            "A tiny bubble" (bọt men nhỏ) và "a slightly uneven rim" (vành hơi lệch) là những lỗi nhẹ. Hàng vẫn "safe to use" nên không phải chỉ để trưng bày. Bài nói mua rồi không được trả chứ không nói đây là hàng bị trả lại, và không nhắc đến học viên.
      - id: cp7-p7-02
        prompt: What can newsletter subscribers do?
        options: [Get an additional discount, Have purchases delivered, Receive a free bag, Start shopping early]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - Subscribers to our newsletter may come in from 9 A.M.
        explanation:
          en: >-
            Subscribers "may come in from 9 A.M.", an hour before everyone else. The half price is the same for all, nothing is delivered, and shoppers must bring their own bags.
          vi: >-
            Người đăng ký nhận bản tin "may come in from 9 A.M.", tức được vào sớm hơn một tiếng. Mức giảm nửa giá áp dụng cho mọi khách, xưởng không giao hàng, và khách phải tự mang túi.
  - passages:
      - kind: chat
        messages:
          - { from: Seth Sokolov, time: 1:12 P.M., text: "Salma, we're at the Sheridan house. Everything's on the truck except a piano. It isn't on my list." }
          - { from: Salma Syed, time: 1:14 P.M., text: 'When I did the estimate, Mr. Sheridan told me it would be gone by moving day.' }
          - { from: Seth Sokolov, time: 1:15 P.M., text: 'His buyer backed out. There are only two of us, and it has to come down a flight of stairs.' }
          - { from: Salma Syed, time: 1:18 P.M., text: "Sergio's crew is just finishing on Spruce Street. Should they stop at the warehouse for the piano cart? That would add an hour." }
          - { from: Seth Sokolov, time: 1:19 P.M., text: 'We did the music school this morning.' }
          - { from: Salma Syed, time: 1:20 P.M., text: "That's lucky! I'll send them straight over, then. Don't start until Mr. Sheridan has signed for the extra $150. The form is on your tablet." }
    questions:
      - id: cp7-p7-03
        prompt: What is suggested about Mr. Sheridan?
        options: [He had expected to sell an instrument., He is moving to a house on Spruce Street., He teaches at a music school., He never received an estimate.]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - Mr. Sheridan told me it would be gone by moving day
          - His buyer backed out.
        explanation:
          en: >-
            He thought that the piano "would be gone", but "his buyer backed out", so he had planned to sell it. Spruce Street and the music school are other jobs, and Ms. Syed did prepare his estimate.
          vi: >-
            Ông ấy tưởng đến ngày chuyển nhà cây đàn đã đi rồi, nhưng "his buyer backed out" (người mua đổi ý), tức ông từng định bán đàn. Phố Spruce và trường nhạc là các đơn khác của công ty, còn báo giá thì cô Syed đã làm cho ông.
      - id: cp7-p7-04
        prompt: At 1:19 P.M., what does Mr. Sokolov most likely mean when he writes, "We did the music school this morning"?
        options: [His crew is too tired to lift a piano., He no longer needs more workers., He already has some equipment., A job can be removed from the schedule.]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence:
          - Should they stop at the warehouse for the piano cart?
          - That's lucky! I'll send them straight over, then.
        explanation:
          en: >-
            He is answering a question about fetching "the piano cart", and Ms. Syed then sends the crew "straight over": he still has a cart from the morning's job. The extra workers are still coming. "That's lucky!" would not answer a complaint about tiredness, and the schedule is not being discussed.
          vi: >-
            Anh ấy đang trả lời câu hỏi có cần ghé kho lấy "the piano cart" (xe đẩy đàn) không, và cô Syed liền cho đội kia "straight over" (đến thẳng luôn): xe đẩy dùng ở trường nhạc vẫn còn trên xe anh. Anh vẫn cần thêm người. Nếu anh than mệt thì cô đã không đáp "That's lucky!", và hai người không bàn chuyện sửa lịch.
      - id: cp7-p7-05
        prompt: What must happen before the piano is moved?
        options: [A staircase must be measured., A charge must be accepted., A truck must be unloaded., A tablet must be returned.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - Don't start until Mr. Sheridan has signed for the extra $150.
        explanation:
          en: >-
            By signing "for the extra $150", the customer accepts a charge. The tablet only holds the form. Nobody asks to measure the stairs or to take anything off the truck.
          vi: >-
            Đội chỉ được bắt đầu khi khách đã ký đồng ý khoản phụ phí ("has signed for the extra $150"). Máy tính bảng chỉ là nơi có mẫu đơn. Không ai yêu cầu đo cầu thang hay dỡ đồ khỏi xe.
  - passages:
      - kind: letter
        title: Saltmarsh Water Authority
        fields:
          Date: June 4
          To: Sabir Suleiman, Suleiman Shoe Repair
        text: |
          Dear Mr. Suleiman,

          Your meter shows that water flowed into your premises during every hour of May, including nights and Sundays, when your shop is closed. We have tested the meter and found it accurate. A pattern like this usually points to a dripping valve or a cracked pipe.

          Plumbing inside a building is the customer's responsibility, so our crews cannot do the work for you. However, if you send us a plumber's receipt within 30 days, we will recalculate the enclosed bill on the basis of your usual monthly use.

          Sincerely,
          Stella Sweeney, Customer Accounts
    questions:
      - id: cp7-p7-06
        prompt: Why was the letter sent to Mr. Suleiman?
        options: [To apologize for a faulty meter, To announce higher water rates, To schedule a visit by a crew, To alert him to a likely leak]
        answer: D
        skill: gist
        difficulty: medium
        evidence:
          - A pattern like this usually points to a dripping valve or a cracked pipe.
        explanation:
          en: >-
            Water that runs while the shop is closed "points to a dripping valve or a cracked pipe", that is, a leak. The meter was found accurate, the utility's crews will not do the work, and rates are not mentioned.
          vi: >-
            Nước vẫn chảy khi tiệm đóng cửa là dấu hiệu của "a dripping valve or a cracked pipe" (van rỉ hoặc ống nứt), nên thư nhằm báo có thể bị rò rỉ. Đồng hồ đã được kiểm tra là chính xác, công ty không cử thợ đến, và thư không nói chuyện tăng giá nước.
      - id: cp7-p7-07
        prompt: How can Mr. Suleiman have his bill adjusted?
        options: [By providing proof of a repair, By paying it within 30 days, By having his meter tested again, By shortening his opening hours]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - if you send us a plumber's receipt within 30 days, we will recalculate the enclosed bill
        explanation:
          en: >-
            "A plumber's receipt" is proof of a repair. The 30 days are for sending that receipt, not for paying. No second meter test is proposed, and his opening hours are mentioned only to show that something is wrong.
          vi: >-
            "A plumber's receipt" (biên nhận của thợ ống nước) là bằng chứng đã sửa chữa. Thời hạn 30 ngày là để gửi biên nhận chứ không phải để trả tiền. Thư không đề nghị kiểm tra lại đồng hồ, và giờ đóng cửa chỉ được nêu để cho thấy điều bất thường.
  - passages:
      - kind: article
        title: Local Studio Back on Track
        text: |
          SELWYN (May 8)—When Sandpiper Interactive released Signal Box three years ago, the studio expected the game to appeal mainly to railway fans. Players direct trains through an increasingly crowded network, working out speeds and arrival times as they go. [1] Sales were modest, and by last summer founder Shreya Sinha had given up the studio's office and was preparing to let her four employees go.

          Then she noticed something odd in the accounts: orders for thirty copies at a time. [2] Suspecting a billing error, she phoned several of the buyers. [3] They had found that students who disliked textbook exercises would happily do the same calculations to keep a train on time.

          The team, now nine strong, has since drawn on their advice to create a classroom edition, due out in August. Unlike the original, whose levels can take more than an hour, it is divided into fifteen-minute tasks. [4] More than 200 schools have already placed orders.
    questions:
      - id: cp7-p7-08
        prompt: What is the article mainly about?
        options: [Why a railway changed its timetable, How a billing error was corrected, How a product found new customers, Why a textbook is being rewritten]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - the studio expected the game to appeal mainly to railway fans
          - More than 200 schools have already placed orders.
        explanation:
          en: >-
            A game meant for "railway fans" is now ordered by "more than 200 schools", a new group of customers. The trains exist only in the game. The billing error was merely suspected, and no textbook is being rewritten.
          vi: >-
            Trò chơi vốn dành cho "railway fans" (người mê tàu hỏa) nay được hơn 200 trường học đặt mua, tức đã có nhóm khách hàng mới. Tàu hỏa chỉ có trong game. Lỗi hóa đơn chỉ là điều bà Sinha nghi ngờ, và không ai viết lại sách giáo khoa.
      - id: cp7-p7-09
        prompt: What is suggested about Sandpiper Interactive?
        options: [It has hired staff since last summer., It was founded by a former teacher., It has stopped selling its original game., It released a classroom edition last August.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - was preparing to let her four employees go
          - The team, now nine strong
        explanation:
          en: >-
            It had "four employees" last summer and is "now nine strong", meaning nine people, so it has hired. The classroom edition is "due out in August" and has not appeared yet. Nothing says that Ms. Sinha taught or that the original has been withdrawn.
          vi: >-
            Hè năm ngoái studio có "four employees", còn nay "nine strong" (gồm chín người), suy ra đã tuyển thêm. Bản cho lớp học "due out in August" (tháng Tám tới mới ra) nên chưa phát hành. Bài không nói bà Sinha từng dạy học hay bản gốc đã ngừng bán.
      - id: cp7-p7-10
        prompt: The phrase "drawn on" in paragraph 3 is closest in meaning to
        options: [illustrated, used, attracted, prolonged]
        answer: B
        skill: vocabulary
        difficulty: medium
        evidence:
          - has since drawn on their advice to create a classroom edition
        explanation:
          en: >-
            To "draw on" advice is to make use of it. "Illustrated" and "attracted" are meanings of "draw" with pictures and crowds, and "prolonged" is the meaning of "drawn out".
          vi: >-
            "Draw on their advice" là vận dụng lời khuyên của họ, nên gần nghĩa với "used". "Illustrated" (vẽ minh họa) và "attracted" (thu hút) là các nghĩa khác của "draw", còn "prolonged" (kéo dài) là nghĩa của "drawn out".
      - id: cp7-p7-11
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Every one of them turned out to be a mathematics teacher."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: medium
        evidence:
          - she phoned several of the buyers
          - They had found that students who disliked textbook exercises
        explanation:
          en: >-
            "Them" is "several of the buyers", and their being teachers explains the "students" in the next sentence. In the first paragraph the discovery has not been made yet. After "thirty copies" or "fifteen-minute tasks", "them" would refer to things, not people.
          vi: >-
            "Them" chính là "several of the buyers", và việc họ là giáo viên giải thích vì sao câu sau nhắc đến "students". Ở đoạn đầu, bà Sinha chưa phát hiện ra điều gì. Nếu đặt sau "thirty copies" hay "fifteen-minute tasks" thì "them" lại chỉ vật chứ không chỉ người.
  - passages:
      - kind: web-page
        title: 'Saffron Road Tea Importers: Spring Wholesale List'
        text: |
          We buy directly from family-run farms, and our buyers visit each one every year before the harvest. Reserve this season's teas now.

          | Tea | Origin | Per kilo | In stock from |
          | Sunrise Black | Sri Lanka | $24 | April 3 |
          | Spring Mist Green | Vietnam | $32 | April 17 |
          | Snow Bud White | China | $58 | May 2 |
          | Stone Gate Oolong | Taiwan | $66 | May 20 |

          An order leaves our warehouse on the day that every tea in it is in stock. If you would rather have each tea sent as soon as it comes in, add $15 per additional shipment.

          Customers ordering from us for the first time receive a set of six tasting cups, which is not otherwise available. Returning customers receive 5 percent off instead.
      - kind: email
        fields:
          From: Sabine Strauss, Sparrow Café
          To: orders@saffronroad.example
          Date: March 24
          Subject: Spring order
        text: |
          Hello,

          Thank you for the samples you gave me at the Springvale Food Show. My staff and I have now tried all four. We would like ten kilos of the Sri Lankan tea and six of the Vietnamese. The oolong was actually everyone's favorite, but most of our customers are students, and I doubt they would pay what we would have to charge for a pot.

          We have enough tea to last until the end of April, so there is no point in our paying for more than one shipment. Please ask the driver to come to the side door, as the front of the café is crowded for most of the day.

          I look forward to getting the tasting cups, too. They will be useful for training new servers.

          Sabine Strauss
    questions:
      - id: cp7-p7-12
        prompt: What is stated about Saffron Road Tea Importers?
        options: [It owns several farms., It runs a chain of cafés., It is managed by a single family., It sends staff to see its growers.]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - our buyers visit each one every year before the harvest
        explanation:
          en: >-
            "Our buyers visit each one every year" means that staff go to see the growers. The company buys from the farms and does not own them, and it is the farms that are family-run. The café belongs to a customer.
          vi: >-
            "Our buyers visit each one every year" nghĩa là hằng năm công ty cử nhân viên thu mua đến từng nông trại. Công ty mua hàng chứ không sở hữu nông trại, và "family-run" là nói về các nông trại đó. Quán cà phê là của khách hàng.
      - id: cp7-p7-13
        prompt: Why is Ms. Strauss not ordering the oolong?
        options: [It would be too costly for her customers., It will not be in stock soon enough for her., Her staff did not care for its taste., She still has some from last season.]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - I doubt they would pay what we would have to charge for a pot
        explanation:
          en: >-
            She doubts that students "would pay what we would have to charge". The oolong was "everyone's favorite", so taste is not the reason. She does not complain about its date, and the tea she has left is her reason for taking one shipment.
          vi: >-
            Bà ấy e rằng khách sinh viên sẽ không chịu trả "what we would have to charge" (mức giá quán buộc phải bán), tức trà này quá đắt với họ. Ô long là loại ai cũng thích nhất nên không phải do vị. Bà không phàn nàn về ngày có hàng, còn lượng trà tồn chỉ là lý do để nhận hàng một lần.
      - id: cp7-p7-14
        prompt: When will Ms. Strauss's order most likely be sent?
        options: [On April 3, On April 17, On May 2, On May 20]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence:
          - An order leaves our warehouse on the day that every tea in it is in stock.
          - ten kilos of the Sri Lankan tea and six of the Vietnamese
          - there is no point in our paying for more than one shipment
        explanation:
          en: >-
            She wants one shipment, which leaves when "every tea in it is in stock". The Sri Lankan tea is ready on April 3, but must wait for the Vietnamese one on April 17. May 2 and May 20 are the dates of teas that she is not buying.
          vi: >-
            Bà ấy chỉ nhận một chuyến, mà đơn chỉ được gửi khi "every tea in it is in stock" (có đủ mọi loại). Trà Sri Lanka có từ ngày 3 tháng Tư nhưng phải chờ trà Việt Nam về ngày 17 tháng Tư. Ngày 2 và 20 tháng Năm là của hai loại bà không mua.
      - id: cp7-p7-15
        prompt: What is most likely true about Sparrow Café?
        options: [It will get 5 percent off its order., It will be charged an extra $15., It has not bought from Saffron Road before., It served its own tea at the Springvale Food Show.]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - Customers ordering from us for the first time receive a set of six tasting cups, which is not otherwise available.
          - I look forward to getting the tasting cups, too.
        explanation:
          en: >-
            She expects "the tasting cups", which go only to those ordering "for the first time". The 5 percent is for returning customers, and the $15 is for a second shipment, which she declines. At the show she received samples; nothing says that she served tea.
          vi: >-
            Bà ấy chờ nhận "the tasting cups", món quà chỉ dành cho khách đặt hàng "for the first time", nên đây là lần đầu quán mua. Mức giảm 5% dành cho khách cũ, còn $15 là phí gửi thêm chuyến mà bà đã từ chối. Ở hội chợ bà nhận mẫu thử chứ bài không nói quán phục vụ trà ở đó.
      - id: cp7-p7-16
        prompt: What does Ms. Strauss request?
        options: [Training for her new servers, A second set of samples, A call from the driver, Delivery to a certain entrance]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - Please ask the driver to come to the side door
        explanation:
          en: >-
            She wants the driver to "come to the side door", a particular entrance, and does not ask for a call. She mentions training only as a use for the cups, and thanks the company for the samples without asking for more.
          vi: >-
            Bà ấy nhờ tài xế "come to the side door" (giao ở cửa hông) chứ không yêu cầu gọi điện. Việc đào tạo nhân viên chỉ được nhắc như công dụng của bộ tách, và bà cảm ơn về hàng mẫu chứ không xin thêm.
