title: { en: Shipping, vi: Vận chuyển hàng }
words:
  - word: shipment
    pos: noun
    ipa: ˈʃɪpmənt
    meaning: { en: one batch of goods sent at the same time, vi: 'lô hàng, đợt hàng gửi đi' }
    picture: [ship, package, clipboard]
    usage:
      en: You can count shipments, but "shipping", the service or its cost, is uncountable. A shipment may travel by truck or plane as well as by sea.
      vi: Từ "shipment" (lô hàng) đếm được, còn "shipping" (việc vận chuyển, phí vận chuyển) thì không. Hàng đi bằng xe tải hay máy bay cũng gọi là "shipment".
    example: A shipment of winter coats arrived this morning.
    translation: Một lô áo khoác mùa đông đã về sáng nay.
    family:
      - form: ship
        pos: verb
        meaning: gửi, vận chuyển
        example: We ship to more than thirty countries.
        translation: Chúng tôi gửi hàng đến hơn ba mươi quốc gia.
      - form: shipping
        pos: noun
        meaning: việc vận chuyển; phí vận chuyển
        example: Shipping is free on large orders.
        translation: Đơn hàng lớn được miễn phí vận chuyển.
    gap:
      sentence: The next ____ of tiles will leave the factory by truck on Monday.
      distractors: [shortage, statement, treatment]
  - word: deliver
    pos: verb
    ipa: dɪˈlɪvər
    meaning: { en: to bring goods to someone's address, vi: giao hàng }
    picture: [delivery-truck, house-with-garden, package]
    usage:
      en: You deliver goods "to" a person or place. In "deliver a speech", it means to give the speech.
      vi: Dùng "deliver something to" + người hoặc nơi nhận. Trong cụm "deliver a speech", từ này có nghĩa là phát biểu.
    example: We will deliver the desks to your office on Friday.
    translation: Chúng tôi sẽ giao bàn đến văn phòng của anh vào thứ Sáu.
    family:
      - form: delivery
        pos: noun
        meaning: việc giao hàng
        example: Please allow five days for delivery.
        translation: Vui lòng chờ năm ngày để hàng được giao.
      - form: cash on delivery
        pos: phrase
        meaning: trả tiền khi nhận hàng
        example: Many online shoppers prefer cash on delivery.
        translation: Nhiều người mua hàng trực tuyến thích trả tiền khi nhận hàng.
    gap:
      sentence: Our driver will ____ the sofa to your home between noon and three.
      distractors: [develop, decide, depend]
  - word: package
    pos: noun
    ipa: ˈpækɪdʒ
    meaning: { en: a single wrapped item sent by mail, vi: bưu kiện }
    picture: [package, postbox]
    usage:
      en: The ending is /ɪdʒ/, not like "age". British speakers say "parcel". It can also be a set of things offered together, as in "a benefits package".
      vi: Âm cuối là /ɪdʒ/, không đọc như từ "age". Người Anh gọi là "parcel". Từ này còn có nghĩa là gói dịch vụ, quyền lợi, như "a benefits package".
    example: There is a package for you at the front desk.
    translation: Có một bưu kiện gửi cho anh ở quầy lễ tân.
    family:
      - form: packaging
        pos: noun
        meaning: bao bì
        example: Return the item in its original packaging.
        translation: Hãy trả lại hàng trong bao bì ban đầu.
      - form: pack
        pos: verb
        meaning: đóng gói
        example: We pack every order by hand.
        translation: Chúng tôi đóng gói từng đơn hàng bằng tay.
      - form: unpack
        pos: verb
        meaning: mở thùng, dỡ đồ ra
        example: Please unpack these boxes before lunch.
        translation: Vui lòng dỡ đồ trong các thùng này ra trước bữa trưa.
    gap:
      sentence: The postal clerk weighed my ____ and said that it would cost $9 to send.
      distractors: [passage, percentage, pavement]
  - word: fragile
    pos: adjective
    ipa: ˈfrædʒəl
    meaning: { en: easily broken, vi: dễ vỡ }
    picture: [wine-glass, warning, package]
    usage:
      en: Americans say /ˈfrædʒəl/, while British and Australian speakers say /ˈfrædʒaɪl/. Options often paraphrase glass or dishes as "fragile items".
      vi: Người Mỹ đọc /ˈfrædʒəl/, người Anh và Úc đọc /ˈfrædʒaɪl/. Đáp án hay gọi chung đồ thủy tinh, bát đĩa là "fragile items".
    example: Wrap fragile items in several layers of paper.
    translation: Hãy bọc đồ dễ vỡ bằng nhiều lớp giấy.
    family:
      - form: fragility
        pos: noun
        meaning: tính dễ vỡ
        example: Because of its fragility, the vase travels in a wooden box.
        translation: Vì dễ vỡ nên chiếc bình được vận chuyển trong hộp gỗ.
      - form: fragile goods
        pos: noun
        meaning: hàng dễ vỡ
        example: Never put heavy boxes on top of fragile goods.
        translation: Tuyệt đối không đặt thùng nặng lên trên hàng dễ vỡ.
    gap:
      sentence: These glass bowls are very ____ and will crack if the box is dropped.
      distractors: [durable, flexible, fertile]
  - word: courier
    pos: noun
    ipa: ˈkʊriər
    meaning: { en: a person or firm paid to carry letters and parcels, vi: người hoặc hãng chuyển phát }
    picture: [motor-scooter, package, billed-cap]
    usage:
      en: You send something "by courier". The person that Vietnamese speakers call a "shipper" is a "courier" or "delivery driver"; in English, a shipper is usually a business that sends goods.
      vi: Gửi chuyển phát là "send by courier". Người mà ta quen gọi là "shipper" thì tiếng Anh là "courier" hoặc "delivery driver"; "shipper" thường chỉ bên gửi hàng.
    example: A courier will pick up the signed papers at noon.
    translation: Nhân viên chuyển phát sẽ đến lấy giấy tờ đã ký lúc mười hai giờ trưa.
    family:
      - form: courier service
        pos: noun
        meaning: dịch vụ chuyển phát nhanh
        example: This courier service promises delivery on the same day.
        translation: Dịch vụ chuyển phát nhanh này cam kết giao trong ngày.
      - form: bicycle courier
        pos: noun
        meaning: người chuyển phát bằng xe đạp
        example: A bicycle courier is often faster than a van downtown.
        translation: Trong khu trung tâm, người chuyển phát bằng xe đạp thường nhanh hơn xe tải nhỏ.
    gap:
      sentence: The passport must arrive today, so send it by ____ instead of regular mail.
      distractors: [cashier, corridor, curator]
  - word: track
    pos: verb
    ipa: træk
    meaning: { en: to follow where something is as it moves, vi: theo dõi hành trình }
    picture: [magnifying-glass-tilted-right, round-pushpin, delivery-truck]
    usage:
      en: You can track an order, expenses or progress. For "theo dõi đơn hàng", say "track an order"; "follow an order" means to obey it.
      vi: Dùng được cho đơn hàng, chi phí và tiến độ. "Theo dõi đơn hàng" là "track an order"; còn "follow an order" lại là tuân lệnh.
    example: You can track your order on our website.
    translation: Quý khách có thể theo dõi đơn hàng trên trang web của chúng tôi.
    family:
      - form: tracking number
        pos: noun
        meaning: mã vận đơn
        example: We will send you a tracking number tonight.
        translation: Tối nay chúng tôi sẽ gửi mã vận đơn cho quý khách.
      - form: keep track of
        pos: phrase
        meaning: theo dõi, nắm rõ
        example: This list helps us keep track of returns.
        translation: Danh sách này giúp chúng tôi theo dõi hàng trả lại.
    gap:
      sentence: Use this code to ____ your parcel and see where it is at any time.
      distractors: [trick, train, treat]
  - word: freight
    pos: noun
    ipa: freɪt
    meaning: { en: 'heavy cargo in general, as carried by train, ship or plane', vi: hàng hóa vận tải nói chung }
    picture: [locomotive, articulated-lorry, ship]
    usage:
      en: It rhymes with "eight" and is uncountable. It often comes before another noun, as in "freight train" or "freight charges". Do not mishear it as "flight".
      vi: Đọc cùng vần với "eight" và không đếm được. Hay đứng trước danh từ khác, như "freight train" (tàu chở hàng), "freight charges" (cước vận tải). Đừng nghe nhầm thành "flight".
    example: This railroad carries freight from the port to the capital.
    translation: Tuyến đường sắt này chở hàng hóa từ cảng về thủ đô.
    family:
      - form: air freight
        pos: noun
        meaning: vận tải hàng không
        example: Fresh flowers are usually sent by air freight.
        translation: Hoa tươi thường được gửi bằng đường hàng không.
      - form: freight elevator
        pos: noun
        meaning: thang máy chở hàng
        example: Take the furniture up in the freight elevator.
        translation: Hãy chuyển đồ nội thất lên bằng thang máy chở hàng.
    gap:
      sentence: These trains carry no passengers, only ____ such as steel and grain.
      distractors: [fright, flight, height]
  - word: postage
    pos: noun
    ipa: ˈpoʊstɪdʒ
    meaning: { en: the money paid to mail something, vi: cước bưu điện }
    picture: [envelope, coin, post-office]
    usage:
      en: It is uncountable and means the cost, not the mail itself. "Postage paid" on an envelope means that you need no stamp.
      vi: Đây là danh từ không đếm được, chỉ tiền cước chứ không phải thư từ. Phong bì ghi "postage paid" nghĩa là đã trả cước, không cần dán tem.
    example: The price of the book includes postage.
    translation: Giá cuốn sách đã bao gồm cước bưu điện.
    family:
      - form: postal
        pos: adjective
        meaning: thuộc bưu điện
        example: Do not forget to write the postal code.
        translation: Đừng quên ghi mã bưu chính.
      - form: postage stamp
        pos: noun
        meaning: tem thư
        example: Put a postage stamp in the top corner.
        translation: Hãy dán tem thư vào góc trên.
    gap:
      sentence: The heavier the letter is, the more ____ you have to pay to mail it.
      distractors: [posture, luggage, garbage]
  - word: expedite
    pos: verb
    ipa: ˈekspədaɪt
    meaning: { en: to make something happen faster, vi: 'đẩy nhanh, xử lý gấp' }
    picture: [rocket, package, dashing-away]
    usage:
      en: It is a formal word for "speed up" and needs an object, such as an "order" or a "process". A speaker may say "rush the order" instead.
      vi: Đây là cách nói trang trọng của "speed up" và cần tân ngữ, như "order" hay "process". Trong bài nghe, người nói có thể dùng "rush the order" với cùng nghĩa.
    example: For an extra fee, we can expedite your order.
    translation: Nếu quý khách trả thêm phí, chúng tôi có thể xử lý gấp đơn hàng.
    family:
      - form: expedited
        pos: adjective
        meaning: hỏa tốc, được xử lý nhanh
        example: Expedited shipping takes only one day.
        translation: Giao hàng hỏa tốc chỉ mất một ngày.
      - form: expeditiously
        pos: adverb
        meaning: một cách khẩn trương
        example: Claims for lost items are handled expeditiously.
        translation: Các khiếu nại về hàng thất lạc được xử lý khẩn trương.
    gap:
      sentence: We need the parts sooner than planned, so could you ____ the delivery?
      distractors: [postpone, exaggerate, exhibit]
  - word: carton
    pos: noun
    ipa: ˈkɑːrtən
    meaning: { en: a container made of cardboard, vi: 'thùng các-tông, hộp giấy' }
    picture: [package, beverage-box]
    usage:
      en: A carton is the container, as in "a carton of milk". The material is "cardboard", so say "a cardboard box", not "a carton box".
      vi: Từ "carton" chỉ cái hộp, cái thùng, như "a carton of milk". Chất liệu bìa các-tông là "cardboard", nên nói "a cardboard box" thay vì "a carton box".
    example: Each carton holds twelve bottles of olive oil.
    translation: Mỗi thùng đựng mười hai chai dầu ô liu.
    family:
      - form: shipping carton
        pos: noun
        meaning: thùng giấy đóng hàng
        example: Seal the shipping carton with strong tape.
        translation: Hãy dán kín thùng hàng bằng băng keo loại chắc.
      - form: milk carton
        pos: noun
        meaning: hộp giấy đựng sữa
        example: The date is printed on top of the milk carton.
        translation: Hạn dùng được in trên nắp hộp sữa.
    gap:
      sentence: Pack the books in a strong ____ and tape it shut.
      distractors: [cartoon, caption, cushion]
  - word: label
    pos: noun
    ipa: ˈleɪbəl
    meaning: { en: a sticker or tag that gives information, vi: nhãn dán }
    picture: [label, package, pen]
    usage:
      en: Information is "on the label", and the word rhymes with "table". It is also a verb, as in "All boxes must be clearly labeled".
      vi: Thông tin trên nhãn là "on the label"; từ này đọc cùng vần với "table". Nó cũng là động từ, như "All boxes must be clearly labeled" (phải được dán nhãn rõ ràng).
    example: The address on the label is out of date.
    translation: Địa chỉ trên nhãn là địa chỉ cũ.
    family:
      - form: shipping label
        pos: noun
        meaning: nhãn vận chuyển
        example: Print the shipping label and tape it to the box.
        translation: Hãy in nhãn vận chuyển rồi dán lên thùng.
      - form: mislabeled
        pos: adjective
        meaning: bị dán sai nhãn
        example: The mislabeled box went to the wrong store.
        translation: Thùng hàng bị dán sai nhãn đã được chuyển đến nhầm cửa hàng.
    gap:
      sentence: Stick a ____ with the customer's name and address on each box.
      distractors: [level, ladder, lever]
  - word: in transit
    pos: phrase
    ipa: ɪn ˈtrænzɪt
    meaning: { en: on the way from one place to another, vi: đang trên đường vận chuyển }
    picture: [delivery-truck, motorway, hourglass-not-done]
    usage:
      en: It takes no article. Goods "in transit" have left but not yet arrived, and may be "lost" or "damaged in transit".
      vi: Cụm này không có mạo từ. Hàng "in transit" là đã gửi đi nhưng chưa tới nơi. Hay gặp trong "lost in transit" và "damaged in transit" (hư hỏng khi vận chuyển).
    example: Two of the plates were damaged in transit.
    translation: Hai chiếc đĩa đã bị hư hỏng trên đường vận chuyển.
    family:
      - form: transit time
        pos: noun
        meaning: thời gian vận chuyển
        example: The transit time by sea is about three weeks.
        translation: Thời gian vận chuyển bằng đường biển là khoảng ba tuần.
      - form: public transit
        pos: noun
        meaning: giao thông công cộng
        example: Our pickup center is easy to reach by public transit.
        translation: Có thể dễ dàng đến điểm nhận hàng của chúng tôi bằng phương tiện công cộng.
    gap:
      sentence: Your order has left our warehouse and is now ____, so it should reach you tomorrow.
      distractors: [in person, on purpose, in debt]
