title: { en: Warehouses, vi: Kho hàng }
words:
  - word: warehouse
    pos: noun
    ipa: ˈwerhaʊs
    meaning: { en: a large building where goods are kept, vi: nhà kho }
    scene: word-warehouse
    usage:
      en: Goods are kept "in" a warehouse and shipped "from" it. If speakers mention boxes, forklifts and a loading dock, they most likely work in one.
      vi: Hàng được cất "in a warehouse" và gửi đi "from a warehouse". Nếu bài nghe nhắc đến thùng hàng, xe nâng và "loading dock", nhiều khả năng người nói đang làm ở nhà kho.
    example: Your order will leave our warehouse tomorrow morning.
    translation: Đơn hàng của quý khách sẽ xuất kho vào sáng mai.
    family:
      - form: warehousing
        pos: noun
        meaning: việc lưu kho, dịch vụ kho bãi
        example: The company offers both warehousing and delivery services.
        translation: Công ty cung cấp cả dịch vụ kho bãi lẫn giao hàng.
      - form: warehouse manager
        pos: noun
        meaning: quản lý kho
        example: The warehouse manager signs for every incoming shipment.
        translation: Quản lý kho ký nhận mọi lô hàng nhập về.
    gap:
      sentence: The sofa is not in our showroom, but we have six in our ____ across town.
      distractors: [hardware, household, walkway]
  - word: inventory
    pos: noun
    ipa: ˈɪnvəntɔːri
    say: { inventory: ih1 n v ah0 n t ao2 r iy0 }
    meaning: { en: all the goods that a business has in stock, vi: hàng tồn kho }
    scene: word-inventory
    usage:
      en: It means the stock itself or a list of it. To "take inventory" or "do inventory" is to count everything. Stress the first syllable.
      vi: Từ này chỉ lượng hàng đang có trong kho hoặc bản kê số hàng đó. "Take inventory" hay "do inventory" là kiểm kê. Trọng âm rơi vào âm tiết đầu.
    example: We are lowering prices to clear our winter inventory.
    translation: Chúng tôi đang hạ giá để xả hàng tồn kho mùa đông.
    family:
      - form: take inventory
        pos: phrase
        meaning: kiểm kê hàng
        example: We take inventory on the last Sunday of each month.
        translation: Chúng tôi kiểm kê hàng vào Chủ nhật cuối cùng của mỗi tháng.
      - form: inventory control
        pos: noun
        meaning: việc quản lý tồn kho
        example: Bar codes have made inventory control much easier.
        translation: Mã vạch đã giúp việc quản lý tồn kho dễ hơn nhiều.
    gap:
      sentence: The bookstore will be closed on Monday while the staff count its entire ____ of 30,000 books.
      distractors: [invention, itinerary, invitation]
  - word: storage
    pos: noun
    ipa: ˈstɔːrɪdʒ
    meaning: { en: the keeping of things until they are needed, vi: 'việc cất giữ, lưu trữ' }
    picture: [card-file-box, package, locked-with-key]
    usage:
      en: It is uncountable. Things that are put away are "in storage". It often stands before another noun, as in "storage room" and "storage space".
      vi: Đây là danh từ không đếm được. Đồ đang cất trong kho là "in storage". Từ này hay đứng trước danh từ khác, như "storage room" (phòng chứa đồ), "storage space" (chỗ để đồ).
    example: The old desks are in storage in the basement.
    translation: Những chiếc bàn cũ đang được cất dưới tầng hầm.
    family:
      - form: store
        pos: verb
        meaning: cất giữ, bảo quản
        example: Store these boxes in a cool, dry place.
        translation: Hãy bảo quản những thùng này ở nơi khô ráo, thoáng mát.
      - form: storeroom
        pos: noun
        meaning: phòng kho
        example: There is more packing tape in the storeroom.
        translation: Trong phòng kho vẫn còn băng dính đóng gói.
    gap:
      sentence: We put our furniture in ____ for six months while we were working abroad.
      distractors: [shortage, postage, mileage]
  - word: load
    pos: verb
    ipa: loʊd
    meaning: { en: to put goods onto a vehicle, vi: 'chất hàng lên (xe, tàu)' }
    scene: word-load
    usage:
      en: You "load boxes onto a truck" or "load a truck with boxes". In Part 1, "boxes are being loaded" is true only if someone is doing it in the picture.
      vi: >-
        Có hai cấu trúc: "load boxes onto a truck" và "load a truck with boxes". Ở Part 1, "boxes are being loaded" chỉ đúng khi trong ảnh có người đang chất hàng.
    example: Please load the heavy boxes onto the truck first.
    translation: Hãy chất những thùng nặng lên xe tải trước.
    family:
      - form: unload
        pos: verb
        meaning: dỡ hàng
        example: It took us two hours to unload the container.
        translation: Chúng tôi mất hai tiếng để dỡ hết hàng khỏi công-ten-nơ.
      - form: loading dock
        pos: noun
        meaning: khu bốc dỡ hàng
        example: All deliveries should go to the rear loading dock.
        translation: Mọi chuyến hàng cần được giao tới khu bốc dỡ phía sau.
    gap:
      sentence: The van is still empty, so help me ____ it with today's orders.
      distractors: [lend, loan, lean]
  - word: stack
    pos: verb
    ipa: stæk
    meaning: { en: to put things neatly one on top of another, vi: xếp chồng }
    scene: word-stack
    usage:
      en: Part 1 often says "boxes are stacked" or "chairs have been stacked". Both describe a neat pile, and nobody needs to be in the picture.
      vi: Part 1 hay có câu "boxes are stacked" hoặc "chairs have been stacked". Cả hai tả đồ vật đã được xếp chồng sẵn, nên trong ảnh không cần có người.
    example: Do not stack these cartons more than four high.
    translation: Không xếp chồng các thùng này cao quá bốn lớp.
    family:
      - form: stack
        pos: noun
        meaning: chồng, xấp
        example: There is a stack of empty trays by the door.
        translation: Có một chồng khay trống ở cạnh cửa.
      - form: stackable
        pos: adjective
        meaning: có thể xếp chồng
        example: These stackable bins save a lot of floor space.
        translation: Loại thùng xếp chồng được này giúp tiết kiệm nhiều diện tích sàn.
    gap:
      sentence: To save space, ____ the chairs one on top of another in the corner.
      distractors: [spread, stir, sweep]
  - word: forklift
    pos: noun
    ipa: ˈfɔːrklɪft
    meaning: { en: a small vehicle that raises and moves heavy goods, vi: xe nâng }
    scene: word-forklift
    usage:
      en: The name comes from the two "forks" that "lift" the goods. You "drive" or "operate" a forklift, and the wooden base that it picks up is a "pallet".
      vi: Từ này ghép từ "fork" (càng nâng giống cái nĩa) và "lift" (nâng). Đi với "drive" hoặc "operate". Tấm gỗ kê hàng mà xe nhấc lên gọi là "pallet".
    example: He used a forklift to move the bricks.
    translation: Anh ấy dùng xe nâng để chuyển gạch.
    family:
      - form: forklift operator
        pos: noun
        meaning: người lái xe nâng
        example: We are hiring a forklift operator for weekend work.
        translation: Chúng tôi đang tuyển một người lái xe nâng làm cuối tuần.
      - form: lift
        pos: verb
        meaning: nâng, nhấc lên
        example: Bend your knees when you lift a heavy box.
        translation: Hãy chùng gối khi nhấc thùng nặng.
    gap:
      sentence: That pallet is too heavy to move by hand, so ask Imran to drive the ____ over here.
      distractors: [ladder, elevator, shelf]
  - word: crate
    pos: noun
    ipa: kreɪt
    meaning: { en: a strong wooden or plastic box for carrying goods, vi: 'thùng gỗ, sọt, két' }
    scene: word-crate
    usage:
      en: A crate is made of wood or hard plastic, while a "carton" is cardboard. Say "a crate of" apples or bottles. It has one syllable, unlike "create".
      vi: >-
        "Crate" làm bằng gỗ hoặc nhựa cứng, còn "carton" làm bằng bìa. Nói "a crate of" + thứ đựng bên trong. Từ này chỉ có một âm tiết, khác với "create".
    example: The engine arrived in a large wooden crate.
    translation: Động cơ được chuyển đến trong một thùng gỗ lớn.
    family:
      - form: shipping crate
        pos: noun
        meaning: thùng vận chuyển
        example: Write the weight on the side of each shipping crate.
        translation: Hãy ghi trọng lượng lên mặt bên của từng thùng vận chuyển.
      - form: crate
        pos: verb
        meaning: đóng vào thùng gỗ
        example: The movers will crate the piano before the trip.
        translation: Đội chuyển nhà sẽ đóng cây đàn vào thùng gỗ trước khi chở đi.
    gap:
      sentence: Workers packed the statue in a ____ and nailed the lid shut.
      distractors: [crane, crater, curb]
  - word: shortage
    pos: noun
    ipa: ˈʃɔːrtɪdʒ
    meaning: { en: a situation in which there is not enough of something, vi: sự thiếu hụt }
    picture: [package, chart-decreasing, worried-face]
    usage:
      en: Say "a shortage of parts" or "a parts shortage". In conversation, people say "we're short on" or "we're running low on" something.
      vi: Nói "a shortage of parts" hoặc "a parts shortage". Trong hội thoại, người ta thường nói "we're short on" hoặc "we're running low on" (sắp hết) với cùng ý.
    example: A shortage of drivers has delayed many deliveries.
    translation: Tình trạng thiếu tài xế đã làm chậm nhiều chuyến giao hàng.
    family:
      - form: short-staffed
        pos: adjective
        meaning: thiếu người làm
        example: We are short-staffed today, so packing will take longer.
        translation: Hôm nay chúng tôi thiếu người nên việc đóng gói sẽ lâu hơn.
      - form: in short supply
        pos: phrase
        meaning: khan hiếm
        example: Large boxes are in short supply this week.
        translation: Tuần này thùng cỡ lớn đang khan hiếm.
    gap:
      sentence: Because of a ____ of steel, the factory could not get enough to finish the order.
      distractors: [shortcut, surplus, variety]
  - word: surplus
    pos: noun
    ipa: ˈsɜːrplʌs
    meaning: { en: an amount that is more than what is needed, vi: lượng dư thừa }
    picture: [sheaf-of-rice, plus, package]
    usage:
      en: >-
        "A surplus of" something is the opposite of "a shortage of" it. The word can also go before a noun, as in "surplus stock", meaning "extra".
      vi: >-
        "A surplus of" trái nghĩa với "a shortage of". Từ này cũng đứng được trước danh từ, như "surplus stock" (hàng dư), và khi đó đồng nghĩa với "extra".
    example: We have a surplus of umbrellas after the dry summer.
    translation: Sau mùa hè ít mưa, chúng tôi còn dư nhiều ô.
    family:
      - form: surplus
        pos: adjective
        meaning: dư, thừa
        example: The store gives its surplus food to a charity.
        translation: Cửa hàng tặng thực phẩm dư cho một tổ chức từ thiện.
      - form: budget surplus
        pos: noun
        meaning: thặng dư ngân sách
        example: The city spent its budget surplus on new buses.
        translation: Thành phố dùng khoản thặng dư ngân sách để mua xe buýt mới.
    gap:
      sentence: We ordered 500 desks but needed only 420, which left a ____ of 80 to sell off.
      distractors: [surface, shortage, surcharge]
  - word: distribute
    pos: verb
    ipa: dɪˈstrɪbjuːt
    meaning: { en: to send or give things out to many places or people, vi: 'phân phối, phân phát' }
    picture: [delivery-truck, shuffle-tracks-button, houses]
    usage:
      en: You distribute goods "to" stores, or papers "to" people. In the second sense, speakers say "hand out" or "pass out". Stress the second syllable.
      vi: Dùng "distribute something to" + nơi hoặc người nhận. Với nghĩa phát tài liệu, văn nói dùng "hand out" hoặc "pass out". Trọng âm rơi vào âm tiết thứ hai.
    example: We distribute frozen food to supermarkets across the country.
    translation: Chúng tôi phân phối thực phẩm đông lạnh cho các siêu thị trên cả nước.
    family:
      - form: distribution
        pos: noun
        meaning: sự phân phối
        example: The new distribution center is next to the highway.
        translation: Trung tâm phân phối mới nằm cạnh đường cao tốc.
      - form: distributor
        pos: noun
        meaning: nhà phân phối
        example: They are looking for a distributor in Thailand.
        translation: Họ đang tìm một nhà phân phối ở Thái Lan.
    gap:
      sentence: Please ____ the weight evenly across the truck so that it does not lean to one side.
      distractors: [contribute, attribute, disturb]
  - word: sort
    pos: verb
    ipa: sɔːrt
    meaning: { en: to put things into groups by type, vi: phân loại }
    picture: [card-index-dividers, red-square, blue-circle]
    usage:
      en: You sort things "by" size or date and "into" groups. To "sort through" papers is to look through them, and to "sort out" a problem is to solve it.
      vi: Dùng "sort by" + tiêu chí (kích cỡ, ngày tháng) và "sort into" + nhóm. "Sort through" là xem lần lượt để tìm hoặc lọc, còn "sort out" là giải quyết.
    example: Workers sort the packages by size and destination.
    translation: Công nhân phân loại các kiện hàng theo kích cỡ và nơi đến.
    family:
      - form: sort out
        pos: verb
        meaning: giải quyết, thu xếp
        example: I will call the driver and sort out the problem.
        translation: Tôi sẽ gọi cho tài xế và giải quyết việc này.
      - form: sorting center
        pos: noun
        meaning: trung tâm phân loại
        example: Your parcel reached our sorting center last night.
        translation: Bưu kiện của bạn đã đến trung tâm phân loại của chúng tôi tối qua.
    gap:
      sentence: 'First, ____ the returned items into three groups: new, used and damaged.'
      distractors: [seal, sign, solve]
  - word: replenish
    pos: verb
    ipa: rɪˈplenɪʃ
    meaning: { en: to fill up a supply again, vi: bổ sung cho đầy lại }
    picture: [pouring-liquid, canned-food, counterclockwise-arrows-button]
    usage:
      en: It is a formal word for "restock" or "refill". Its objects are things that run low, such as stock, supplies, shelves or savings.
      vi: Đây là từ trang trọng của "restock" hoặc "refill". Tân ngữ là những thứ bị vơi dần, như "stock", "supplies", "shelves" hay "savings".
    example: The night staff replenish the shelves before the store opens.
    translation: Nhân viên ca đêm bổ sung hàng lên kệ trước khi cửa hàng mở cửa.
    family:
      - form: replenishment
        pos: noun
        meaning: việc bổ sung hàng
        example: The system tells us which items need replenishment.
        translation: Hệ thống báo cho chúng tôi mặt hàng nào cần được bổ sung.
      - form: replenishment order
        pos: noun
        meaning: đơn đặt hàng bổ sung
        example: Place a replenishment order when only ten cases remain.
        translation: Hãy đặt hàng bổ sung khi chỉ còn mười thùng.
    gap:
      sentence: We are almost out of packing tape and need to ____ our supply before Monday's rush.
      distractors: [diminish, abolish, publish]
