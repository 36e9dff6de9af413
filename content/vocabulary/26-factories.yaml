title: { en: Factories, vi: Nhà máy }
words:
  - word: manufacture
    pos: verb
    ipa: ˌmænjəˈfæktʃər
    meaning: { en: to make goods in large numbers with machines, vi: 'sản xuất, chế tạo' }
    picture: [factory, gear, running-shoe]
    usage:
      en: Factories manufacture cars, shoes or phones; farms "grow" or "produce" rice. The "manufacturer" is the company, not a worker on the line.
      vi: Chỉ dùng cho hàng làm trong nhà máy như ô tô, giày dép; với nông sản thì dùng "grow" hoặc "produce". "Manufacturer" là hãng sản xuất chứ không phải công nhân.
    example: We manufacture sports shoes for several international brands.
    translation: Chúng tôi sản xuất giày thể thao cho một số thương hiệu quốc tế.
    family:
      - form: manufacturer
        pos: noun
        meaning: nhà sản xuất
        example: Send the broken heater back to the manufacturer.
        translation: Hãy gửi trả chiếc máy sưởi hỏng cho nhà sản xuất.
      - form: manufacturing
        pos: noun
        meaning: ngành sản xuất, chế tạo
        example: Many people in this town work in manufacturing.
        translation: Nhiều người ở thị trấn này làm trong ngành sản xuất.
    gap:
      sentence: The new plant will ____ 5,000 tires a day from locally grown rubber.
      distractors: [harvest, publish, cultivate]
  - word: assemble
    pos: verb
    ipa: əˈsembəl
    meaning: { en: to put parts together to build something, vi: lắp ráp }
    picture: [puzzle-piece, screwdriver, bicycle]
    usage:
      en: It means "put together". With people it means "gather", so in Part 1 "a crowd has assembled" describes people standing in a group.
      vi: >-
        Đồng nghĩa với "put together". Khi nói về người, từ này nghĩa là tập hợp: ở Part 1, "a crowd has assembled" tả một đám đông đang tụ tập.
    example: Two workers can assemble a bicycle in fifteen minutes.
    translation: Hai công nhân có thể lắp ráp một chiếc xe đạp trong mười lăm phút.
    family:
      - form: assembly
        pos: noun
        meaning: việc lắp ráp
        example: This desk comes in pieces and requires some assembly.
        translation: Chiếc bàn này được giao ở dạng tháo rời và cần lắp ráp.
      - form: assembly line
        pos: noun
        meaning: dây chuyền lắp ráp
        example: The assembly line stops for thirty minutes at noon.
        translation: Dây chuyền lắp ráp dừng ba mươi phút vào buổi trưa.
      - form: disassemble
        pos: verb
        meaning: tháo rời
        example: We had to disassemble the machine to move it.
        translation: Chúng tôi phải tháo rời chiếc máy mới chuyển đi được.
    gap:
      sentence: The bookcase comes as twelve separate boards, but you can ____ it with just a screwdriver.
      distractors: [resemble, assume, assign]
  - word: machinery
    pos: noun
    ipa: məˈʃiːnəri
    meaning: { en: large powered equipment as a group, vi: máy móc }
    picture: [gear, tractor, clamp]
    usage:
      en: It is uncountable, like "equipment". Say "the machinery is" and "a piece of machinery", never "machineries". To count, use "machines".
      vi: Đây là danh từ không đếm được, giống "equipment". Nói "the machinery is" và "a piece of machinery", không viết "machineries". Muốn đếm thì dùng "machines".
    example: All the machinery is cleaned and oiled on Saturdays.
    translation: Toàn bộ máy móc được vệ sinh và tra dầu vào thứ Bảy hằng tuần.
    family:
      - form: machine
        pos: noun
        meaning: chiếc máy
        example: This machine fills two hundred bottles every hour.
        translation: Chiếc máy này đóng đầy hai trăm chai mỗi giờ.
      - form: machinist
        pos: noun
        meaning: thợ máy, thợ gia công cơ khí
        example: An experienced machinist cuts each metal part to size.
        translation: Một thợ cơ khí lành nghề cắt từng chi tiết kim loại đúng kích cỡ.
    gap:
      sentence: Cranes, bulldozers and other heavy ____ must be switched off at the end of the day.
      distractors: [scenery, stationery, luggage]
  - word: shift
    pos: noun
    ipa: ʃɪft
    meaning: { en: one of the set periods of work in a day, vi: ca làm việc }
    picture: [factory-worker, sun, crescent-moon]
    usage:
      en: You "work the night shift" or are "on" it. In Part 3, coworkers often ask to "switch shifts" or for someone to "cover my shift".
      vi: Nói "work the night shift" hoặc "be on the night shift". Ở Part 3, đồng nghiệp hay nhờ nhau "switch shifts" (đổi ca) hoặc "cover my shift" (làm thay ca).
    example: My shift starts at six and ends at two.
    translation: Ca của tôi bắt đầu lúc sáu giờ và kết thúc lúc hai giờ.
    family:
      - form: night shift
        pos: noun
        meaning: ca đêm
        example: Workers on the night shift get a free meal.
        translation: Công nhân ca đêm được một bữa ăn miễn phí.
      - form: shift supervisor
        pos: noun
        meaning: trưởng ca
        example: Tell your shift supervisor if you will be late.
        translation: Hãy báo cho trưởng ca nếu bạn đến muộn.
    gap:
      sentence: Paulo usually works the morning ____, from 6:00 A.M. until noon.
      distractors: [shelf, shaft, sheet]
  - word: operate
    pos: verb
    ipa: ˈɑːpəreɪt
    meaning: { en: to control a machine and make it work, vi: 'vận hành, điều khiển' }
    picture: [joystick, woman-factory-worker, control-knobs]
    usage:
      en: >-
        "Operating a machine" is a favorite Part 1 phrase. With no object, it means to run or do business, as in "The ferry operates daily".
      vi: >-
        "Operating a machine" là cụm rất hay gặp ở Part 1. Khi không có tân ngữ, từ này nghĩa là hoạt động, như "The ferry operates daily" (phà chạy hằng ngày).
    example: Only trained staff may operate the cutting machine.
    translation: Chỉ nhân viên đã qua đào tạo mới được vận hành máy cắt.
    family:
      - form: operator
        pos: noun
        meaning: người vận hành
        example: The crane operator waited for a signal from the ground.
        translation: Người lái cần cẩu chờ tín hiệu từ dưới mặt đất.
      - form: operation
        pos: noun
        meaning: sự hoạt động, sự vận hành
        example: The mill has been in operation for forty years.
        translation: Nhà máy này đã hoạt động được bốn mươi năm.
      - form: operational
        pos: adjective
        meaning: sẵn sàng hoạt động
        example: The second line will be fully operational by May.
        translation: Dây chuyền thứ hai sẽ đi vào hoạt động đầy đủ chậm nhất vào tháng Năm.
    gap:
      sentence: 'The new press is easy to ____: one button starts it, and another stops it.'
      distractors: [cooperate, generate, originate]
  - word: output
    pos: noun
    ipa: ˈaʊtpʊt
    meaning: { en: the amount that a factory actually makes, vi: sản lượng }
    picture: [package, factory, outbox-tray]
    usage:
      en: It is usually uncountable and goes with "increase", "double" or "fall". Output is what a factory really makes; "capacity" is the most that it could make.
      vi: Thường không đếm được, hay đi với "increase", "double", "fall". "Output" là lượng hàng thực tế làm ra, còn "capacity" là mức tối đa có thể làm được.
    example: The factory's output rose by ten percent last year.
    translation: Sản lượng của nhà máy tăng mười phần trăm trong năm ngoái.
    family:
      - form: daily output
        pos: noun
        meaning: sản lượng mỗi ngày
        example: The bakery's daily output is about three thousand loaves.
        translation: Sản lượng mỗi ngày của lò bánh là khoảng ba nghìn ổ.
      - form: input
        pos: noun
        meaning: đầu vào; ý kiến đóng góp
        example: We asked the workers for input on the new layout.
        translation: Chúng tôi đã hỏi ý kiến công nhân về cách bố trí mới.
    gap:
      sentence: With a second oven running, our ____ has risen from 400 to 800 cakes a day.
      distractors: [outlook, outline, outing]
  - word: raw material
    pos: noun
    ipa: ˌrɔː məˈtɪriəl
    meaning: { en: a natural substance from which goods are made, vi: nguyên liệu thô }
    picture: [wood, rock, oil-drum]
    usage:
      en: It is often plural, as in "the cost of raw materials". Here "raw" means not yet processed. The things that go into a dish are "ingredients".
      vi: Thường dùng ở số nhiều, như "the cost of raw materials". "Raw" ở đây là chưa qua chế biến. Nguyên liệu nấu ăn thì gọi là "ingredients".
    example: Wood is the main raw material used in making paper.
    translation: Gỗ là nguyên liệu thô chính để làm giấy.
    family:
      - form: material
        pos: noun
        meaning: vật liệu, chất liệu
        example: These bags are made from a waterproof material.
        translation: Những chiếc túi này được làm từ chất liệu chống thấm nước.
      - form: raw
        pos: adjective
        meaning: thô, chưa chế biến
        example: The mill turns raw cotton into fine thread.
        translation: Nhà máy kéo bông thô thành sợi mảnh.
    gap:
      sentence: Sand is the basic ____ from which glass is made.
      distractors: [finished product, spare part, power tool]
  - word: capacity
    pos: noun
    ipa: kəˈpæsəti
    meaning: { en: the most that something can make or hold, vi: 'công suất, sức chứa' }
    picture: [battery, factory, hundred-points]
    usage:
      en: A busy factory runs "at full capacity". For rooms and tanks, say "has a capacity of" and a number. "Filled to capacity" means completely full.
      vi: >-
        "At full capacity" là chạy hết công suất. Với phòng ốc, bồn chứa, dùng "have a capacity of" + con số. "Filled to capacity" nghĩa là chật kín, không còn chỗ.
    example: The plant runs at full capacity before the holidays.
    translation: Nhà máy chạy hết công suất trước kỳ nghỉ lễ.
    family:
      - form: production capacity
        pos: noun
        meaning: năng lực sản xuất
        example: The new building will double our production capacity.
        translation: Nhà xưởng mới sẽ giúp năng lực sản xuất của chúng tôi tăng gấp đôi.
      - form: seating capacity
        pos: noun
        meaning: số chỗ ngồi
        example: The cafeteria has a seating capacity of three hundred.
        translation: Nhà ăn có sức chứa ba trăm chỗ ngồi.
    gap:
      sentence: The tank has a ____ of 900 liters, so it cannot hold the whole delivery.
      distractors: [duration, majority, velocity]
  - word: automate
    pos: verb
    ipa: ˈɔːtəmeɪt
    meaning: { en: to have machines do work that people used to do, vi: tự động hóa }
    picture: [robot, mechanical-arm, gear]
    usage:
      en: You automate a process or task. The exam often uses the participle, as in "automated system" or "automated message", for something that runs without a person.
      vi: Tân ngữ thường là "process" hoặc "task". Đề thi hay dùng dạng phân từ, như "automated system" (hệ thống tự động), "automated message" (lời nhắn tự động).
    example: The company plans to automate its packing process next year.
    translation: Công ty dự định tự động hóa khâu đóng gói vào năm sau.
    family:
      - form: automation
        pos: noun
        meaning: sự tự động hóa
        example: Automation has made the work faster and safer.
        translation: Tự động hóa đã giúp công việc nhanh hơn và an toàn hơn.
      - form: automatic
        pos: adjective
        meaning: tự động
        example: Automatic doors keep dust out of the paint room.
        translation: Cửa tự động ngăn bụi lọt vào phòng sơn.
      - form: automatically
        pos: adverb
        meaning: một cách tự động
        example: The belt stops automatically if a box falls off.
        translation: Băng chuyền tự động dừng nếu có thùng hàng rơi xuống.
    gap:
      sentence: Labels are still put on by hand, but we will ____ this step when the robots arrive.
      distractors: [motivate, nominate, donate]
  - word: component
    pos: noun
    ipa: kəmˈpoʊnənt
    meaning: { en: one of the parts that make up a machine or product, vi: 'linh kiện, bộ phận' }
    picture: [nut-and-bolt, gear, mobile-phone]
    usage:
      en: It is a formal word for "part", and the exam often swaps the two. "A key component of" a plan is an important element of it.
      vi: Đây là từ trang trọng của "part", và đề thi hay dùng hai từ này thay cho nhau. "A key component of" còn có nghĩa là yếu tố then chốt của một kế hoạch.
    example: Every component is tested before it goes into a phone.
    translation: Mọi linh kiện đều được kiểm tra trước khi lắp vào điện thoại.
    family:
      - form: electronic component
        pos: noun
        meaning: linh kiện điện tử
        example: Even a little water can damage an electronic component.
        translation: Chỉ một chút nước cũng có thể làm hỏng linh kiện điện tử.
      - form: key component
        pos: noun
        meaning: yếu tố then chốt, bộ phận chính
        example: Staff training is a key component of our plan.
        translation: Đào tạo nhân viên là yếu tố then chốt trong kế hoạch của chúng tôi.
    gap:
      sentence: The battery is the most expensive ____ in an electric car.
      distractors: [opponent, compliment, commitment]
  - word: facility
    pos: noun
    ipa: fəˈsɪləti
    meaning: { en: a building or site used for a particular activity, vi: 'cơ sở, nhà xưởng' }
    picture: [factory, office-building, round-pushpin]
    usage:
      en: Answer choices use it as a general word for a factory, warehouse, clinic or gym. The plural "facilities" also means the rooms and equipment that a place offers.
      vi: Đáp án hay dùng từ này để gọi chung nhà máy, nhà kho, phòng khám hay phòng tập. Số nhiều "facilities" còn có nghĩa là cơ sở vật chất, tiện ích.
    example: Visitors can tour our new facility on Friday mornings.
    translation: Khách có thể tham quan cơ sở mới của chúng tôi vào các sáng thứ Sáu.
    family:
      - form: production facility
        pos: noun
        meaning: cơ sở sản xuất
        example: Their largest production facility is near the port.
        translation: Cơ sở sản xuất lớn nhất của họ nằm gần cảng.
      - form: facilities manager
        pos: noun
        meaning: người quản lý cơ sở vật chất
        example: Report any broken lights to the facilities manager.
        translation: Hãy báo cho người quản lý cơ sở vật chất nếu có đèn hỏng.
    gap:
      sentence: The company is building a ____ outside Da Nang where 600 people will make solar panels.
      distractors: [formality, quantity, possibility]
  - word: efficient
    pos: adjective
    ipa: ɪˈfɪʃənt
    meaning: { en: working well without wasting time or energy, vi: 'có hiệu suất cao, ít hao phí' }
    picture: [stopwatch, gear, check-mark-button]
    usage:
      en: Something "efficient" wastes little time, money or energy; something "effective" gets the result you want. Part 5 often tests "efficient" against "efficiently".
      vi: >-
        Hai từ cùng hay được dịch là "hiệu quả": "efficient" là ít tốn thời gian, tiền bạc, năng lượng; "effective" là đạt kết quả mong muốn. Part 5 hay hỏi phân biệt "efficient" với "efficiently".
    example: We found a more efficient way to cut the fabric.
    translation: Chúng tôi đã tìm ra cách cắt vải nhanh và ít hao phí hơn.
    family:
      - form: efficiency
        pos: noun
        meaning: hiệu suất
        example: Regular cleaning improves the efficiency of the ovens.
        translation: Vệ sinh thường xuyên giúp nâng cao hiệu suất của các lò nướng.
      - form: efficiently
        pos: adverb
        meaning: một cách hiệu quả, nhanh gọn
        example: People work more efficiently when their tools are nearby.
        translation: Mọi người làm việc hiệu quả hơn khi dụng cụ ở ngay gần tay.
      - form: energy-efficient
        pos: adjective
        meaning: tiết kiệm năng lượng
        example: The factory switched to energy-efficient lighting last spring.
        translation: Nhà máy đã chuyển sang dùng đèn tiết kiệm năng lượng từ mùa xuân vừa rồi.
    gap:
      sentence: The new motor is so ____ that it does the same work with half the electricity.
      distractors: [sufficient, deficient, ancient]
