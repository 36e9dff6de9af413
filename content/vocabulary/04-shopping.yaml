title: { en: Shopping, vi: Mua sắm }
words:
  - word: purchase
    pos: verb
    ipa: ˈpɜːrtʃəs
    meaning: { en: to buy something, vi: mua }
    picture: [credit-card, shopping-bags]
    usage:
      en: It is more formal than "buy" and is also a noun, as in "make a purchase". The ending is a weak /tʃəs/ and does not sound like "chase".
      vi: Trang trọng hơn "buy" và cũng là danh từ, như "make a purchase" (mua hàng). Âm cuối đọc nhẹ là /tʃəs/, không đọc như từ "chase".
    example: You can purchase gift cards at any of our stores.
    translation: Quý khách có thể mua thẻ quà tặng tại bất kỳ cửa hàng nào của chúng tôi.
    family:
      - form: purchaser
        pos: noun
        meaning: người mua
        example: The warranty covers only the original purchaser.
        translation: Chế độ bảo hành chỉ áp dụng cho người mua ban đầu.
      - form: proof of purchase
        pos: noun
        meaning: chứng từ mua hàng
        example: We cannot accept returns without proof of purchase.
        translation: Chúng tôi không nhận hàng trả lại nếu không có chứng từ mua hàng.
    gap:
      sentence: Customers who ____ two shirts will get a third one free.
      distractors: [persuade, perform, postpone]
  - word: receipt
    pos: noun
    ipa: rɪˈsiːt
    meaning: { en: a paper showing that you have paid, vi: biên lai }
    picture: [receipt, check-mark, shopping-bags]
    usage:
      en: The p is silent. A receipt comes after you pay, while a "bill" or "invoice" asks you to pay. Do not confuse it with "recipe".
      vi: Chữ p không phát âm. "Receipt" được đưa sau khi đã trả tiền, còn "bill" hay "invoice" là giấy yêu cầu thanh toán. Đừng nhầm với "recipe" (công thức nấu ăn).
    example: Keep your receipt in case you need to return the jacket.
    translation: Hãy giữ biên lai phòng khi bạn cần trả lại chiếc áo khoác.
    family:
      - form: receive
        pos: verb
        meaning: nhận
        example: Members receive a small gift on their birthday.
        translation: Hội viên được nhận một món quà nhỏ vào ngày sinh nhật.
      - form: upon receipt
        pos: phrase
        meaning: ngay khi nhận được
        example: Please check the goods upon receipt.
        translation: Vui lòng kiểm tra hàng ngay khi nhận được.
    gap:
      sentence: According to the ____, you paid for these shoes in cash on May 3.
      distractors: [recipe, recess, recovery]
  - word: discount
    pos: noun
    ipa: ˈdɪskaʊnt
    say: { discount: d ih1 s k aw0 n t }
    meaning: { en: an amount taken off the usual price, vi: 'mức giảm giá, chiết khấu' }
    picture: [label, down-arrow, heavy-dollar-sign]
    usage:
      en: You get a discount "on" a product or buy it "at a discount". Say "a 20% discount" or "20% off", not "sale off 20%".
      vi: Dùng "a discount on" + món hàng, hoặc "buy at a discount". Hãy nói "a 20% discount" hay "20% off"; cụm "sale off 20%" hay thấy ở Việt Nam không phải tiếng Anh chuẩn.
    example: Students get a ten percent discount on all books.
    translation: Sinh viên được giảm mười phần trăm cho tất cả các loại sách.
    family:
      - form: discounted
        pos: adjective
        meaning: được giảm giá
        example: Discounted items are at the back of the store.
        translation: Hàng giảm giá nằm ở cuối cửa hàng.
      - form: discount store
        pos: noun
        say: { discount: d ih1 s k aw0 n t }
        meaning: cửa hàng giá rẻ
        example: A discount store has opened near the station.
        translation: Một cửa hàng giá rẻ vừa mở gần nhà ga.
    gap:
      sentence: Employees pay less because they receive a 15 percent ____ on everything in the store.
      distractors: [district, display, distance]
  - word: refund
    pos: noun
    ipa: ˈriːfʌnd
    say: { refund: r iy1 f ah2 n d }
    meaning: { en: money given back to a customer, vi: tiền hoàn lại }
    picture: [dollar-banknote, right-arrow-curving-left, palm-up-hand]
    usage:
      en: Customers "request" a refund and stores "issue" one; it may be "full" or "partial". The noun is stressed on the first syllable, the verb usually on the second.
      vi: Khách hàng "request a refund", cửa hàng "issue a refund"; hoàn toàn bộ là "full refund". Danh từ nhấn âm đầu, còn động từ thường nhấn âm thứ hai.
    example: The store gave me a full refund for the broken lamp.
    translation: Cửa hàng đã hoàn lại toàn bộ tiền chiếc đèn bị hỏng cho tôi.
    family:
      - form: refundable
        pos: adjective
        meaning: có thể hoàn tiền
        example: The deposit is fully refundable.
        translation: Tiền đặt cọc có thể được hoàn lại toàn bộ.
      - form: nonrefundable
        pos: adjective
        meaning: không được hoàn tiền
        example: Gift cards are nonrefundable.
        translation: Thẻ quà tặng không được hoàn tiền.
    gap:
      sentence: Return the item within thirty days for a full ____ of the price you paid.
      distractors: [refill, refusal, reform]
  - word: cashier
    pos: noun
    ipa: kæˈʃɪr
    meaning: { en: a worker who takes payments in a store, vi: nhân viên thu ngân }
    scene: word-cashier
    usage:
      en: Stress the second syllable. The cashier is the person, the "cash register" is the machine, and the "checkout" is the place.
      vi: Trọng âm rơi vào âm tiết thứ hai. "Cashier" là người thu ngân, "cash register" là máy tính tiền, còn "checkout" là quầy thanh toán.
    example: The cashier is handing a bag to a customer.
    translation: Nhân viên thu ngân đang đưa túi cho khách.
    family:
      - form: cash
        pos: noun
        meaning: tiền mặt
        example: Will you pay in cash or by card?
        translation: Anh trả bằng tiền mặt hay bằng thẻ?
      - form: cash register
        pos: noun
        meaning: máy tính tiền
        example: There is a long line at the cash register.
        translation: Có một hàng dài đang chờ ở máy tính tiền.
    gap:
      sentence: The ____ scanned my groceries and gave me my change.
      distractors: [plumber, pilot, carpenter]
  - word: aisle
    pos: noun
    ipa: aɪl
    meaning: { en: a passage between rows of shelves or seats, vi: lối đi giữa các dãy kệ hoặc ghế }
    scene: word-aisle
    usage:
      en: The s is silent, so it sounds like "I'll". With a number it takes no article, as in "in aisle six".
      vi: Chữ s không phát âm nên từ này nghe giống "I'll". Khi đi với số thì không dùng mạo từ, như "in aisle six" (ở dãy số sáu).
    example: You will find cooking oil in aisle seven.
    translation: Dầu ăn nằm ở dãy số bảy.
    family:
      - form: aisle seat
        pos: noun
        meaning: ghế cạnh lối đi
        example: I prefer an aisle seat on long flights.
        translation: Tôi thích ngồi ghế cạnh lối đi trên các chuyến bay dài.
      - form: checkout aisle
        pos: noun
        meaning: lối vào quầy thanh toán
        example: Candy is displayed in every checkout aisle.
        translation: Kẹo được bày ở mọi lối vào quầy thanh toán.
    gap:
      sentence: Walk down this ____ and you will see the cereal on the shelves to your left.
      distractors: [item, oven, amount]
  - word: exchange
    pos: verb
    ipa: ɪksˈtʃeɪndʒ
    meaning: { en: to give one thing back and get another, vi: đổi lấy món khác }
    picture: [t-shirt, counterclockwise-arrows-button, womans-clothes]
    usage:
      en: You exchange one thing "for" another, and exchange ideas "with" a person. If you want your money back instead, you "return" the item.
      vi: Dùng "exchange A for B" (đổi A lấy B) và "exchange ideas with someone" (trao đổi ý kiến với ai). Nếu trả hàng để lấy lại tiền thì dùng "return".
    example: I would like to exchange this sweater for a larger one.
    translation: Tôi muốn đổi chiếc áo len này lấy chiếc rộng hơn.
    family:
      - form: exchange rate
        pos: noun
        meaning: tỷ giá hối đoái
        example: The exchange rate makes shopping here cheap for tourists.
        translation: Nhờ tỷ giá, du khách mua sắm ở đây khá rẻ.
      - form: in exchange for
        pos: phrase
        meaning: để đổi lấy
        example: Shoppers get a free drink in exchange for their opinions.
        translation: Khách mua hàng góp ý sẽ được đổi lại một đồ uống miễn phí.
    gap:
      sentence: If the boots do not fit, you can ____ them for another size.
      distractors: [explain, exceed, excuse]
  - word: affordable
    pos: adjective
    ipa: əˈfɔːrdəbəl
    meaning: { en: not too expensive for most people, vi: vừa túi tiền }
    picture: [purse, coin, smiling-face-with-smiling-eyes]
    usage:
      en: Advertisements say "at affordable prices" because "cheap" can suggest poor quality. A common paraphrase is "reasonably priced".
      vi: Quảng cáo hay dùng "at affordable prices" vì "cheap" dễ gợi ý hàng kém chất lượng. Đề thi thường diễn đạt lại bằng "reasonably priced".
    example: This shop sells good furniture at affordable prices.
    translation: Cửa hàng này bán đồ nội thất tốt với giá vừa túi tiền.
    family:
      - form: afford
        pos: verb
        meaning: có đủ tiền để mua
        example: We cannot afford a new car this year.
        translation: Năm nay chúng tôi không đủ tiền mua xe mới.
      - form: affordably
        pos: adverb
        meaning: với giá phải chăng
        example: All our watches are affordably priced.
        translation: Mọi mẫu đồng hồ của chúng tôi đều có giá phải chăng.
    gap:
      sentence: At only $90, this phone is ____ even for students with little money.
      distractors: [avoidable, accountable, edible]
  - word: browse
    pos: verb
    ipa: braʊz
    meaning: { en: to look at goods without a clear plan, vi: 'xem lướt, dạo xem hàng' }
    picture: [eyes, dress, handbag]
    usage:
      en: You can browse in a store, "browse through" a magazine or "browse a website". "I'm just browsing" politely tells a clerk that you need no help.
      vi: Có thể nói "browse through a magazine" hoặc "browse a website". Khi nhân viên bán hàng hỏi, câu "I'm just browsing" nghĩa là "Tôi chỉ xem thôi".
    example: Feel free to browse while I wrap your gift.
    translation: Chị cứ thoải mái xem hàng trong lúc tôi gói quà.
    family:
      - form: browser
        pos: noun
        meaning: trình duyệt web
        example: Our online store works in any browser.
        translation: Cửa hàng trực tuyến của chúng tôi chạy được trên mọi trình duyệt.
      - form: browsing history
        pos: noun
        meaning: lịch sử duyệt web
        example: The site suggests products based on your browsing history.
        translation: Trang web gợi ý sản phẩm dựa trên lịch sử duyệt web của bạn.
    gap:
      sentence: Many people come in just to ____ through the magazines without buying any.
      distractors: [borrow, bother, boast]
  - word: coupon
    pos: noun
    ipa: ˈkuːpɑːn
    meaning: { en: a ticket that you show to get a special offer, vi: phiếu ưu đãi }
    picture: [ticket, scissors, shopping-cart]
    usage:
      en: You "use" or "redeem" a coupon. In Part 7, check its small print for "valid until" and "expires", where the answer often lies.
      vi: Dùng phiếu là "use" hoặc "redeem a coupon". Trong Part 7, hãy đọc kỹ dòng chữ nhỏ có "valid until" (có giá trị đến) hay "expires" (hết hạn) vì đáp án hay nằm ở đó.
    example: Bring this coupon to get a free cup of coffee.
    translation: Hãy mang phiếu này đến để nhận một tách cà phê miễn phí.
    family:
      - form: coupon code
        pos: noun
        meaning: mã ưu đãi
        example: Enter the coupon code before you pay.
        translation: Hãy nhập mã ưu đãi trước khi thanh toán.
      - form: coupon book
        pos: noun
        meaning: tập phiếu ưu đãi
        example: New members receive a coupon book in the mail.
        translation: Hội viên mới sẽ nhận được một tập phiếu ưu đãi qua bưu điện.
    gap:
      sentence: Cut this ____ out of the newspaper and hand it to the clerk to save $5.
      distractors: [counter, cart, curtain]
  - word: merchandise
    pos: noun
    ipa: ˈmɜːrtʃəndaɪz
    meaning: { en: all the goods that a store sells, vi: hàng hóa }
    picture: [t-shirt, running-shoe, handbag]
    usage:
      en: It is uncountable and takes a singular verb. Part 1 often uses it for any goods in a store, as in "Some merchandise is on display".
      vi: Đây là danh từ không đếm được, không thêm -s và đi với động từ số ít. Part 1 hay dùng từ này để gọi chung hàng trong tiệm, như "Some merchandise is on display".
    example: New merchandise arrives at the store every Thursday.
    translation: Hàng mới về cửa hàng vào thứ Năm hằng tuần.
    family:
      - form: merchant
        pos: noun
        meaning: người buôn bán, chủ tiệm
        example: Every merchant on this street accepts credit cards.
        translation: Mọi chủ tiệm trên phố này đều nhận thẻ tín dụng.
      - form: merchandising
        pos: noun
        meaning: việc trưng bày và quảng bá hàng hóa
        example: Good merchandising draws people into a store.
        translation: Trưng bày hàng khéo sẽ thu hút khách vào cửa hàng.
    gap:
      sentence: All ____ in the store, from toys to televisions, is on sale this week.
      distractors: [employment, mileage, management]
  - word: bargain
    pos: noun
    ipa: ˈbɑːrɡən
    meaning: { en: an item that is worth much more than it costs, vi: món hời }
    picture: [star-struck, label, coin]
    usage:
      en: Say "a real bargain" or "at bargain prices". As a verb, "bargain with a seller" means to argue for a lower price.
      vi: Hay gặp trong "a real bargain" (quá hời) và "at bargain prices". Khi là động từ, "bargain with a seller" nghĩa là mặc cả với người bán.
    example: At twenty dollars, this leather bag is a real bargain.
    translation: Với giá hai mươi đô la, chiếc túi da này đúng là một món hời.
    family:
      - form: bargain hunter
        pos: noun
        meaning: người săn hàng giá rẻ
        example: Every bargain hunter in town knows this market.
        translation: Dân săn hàng giá rẻ trong thị trấn ai cũng biết khu chợ này.
      - form: bargaining
        pos: noun
        meaning: việc mặc cả, thương lượng
        example: After some bargaining, the seller lowered the price.
        translation: Sau một hồi mặc cả, người bán đã hạ giá.
    gap:
      sentence: I paid only half the usual price for this desk, so it was a great ____.
      distractors: [barrier, border, burden]
