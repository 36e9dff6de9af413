title: { en: Construction, vi: Xây dựng }
words:
  - word: construct
    pos: verb
    ipa: kənˈstrʌkt
    meaning: { en: to build something large, vi: xây dựng }
    picture: [brick, building-construction, office-building]
    usage:
      en: It is a formal word for "build" and is often passive. In Part 1, "is being constructed" and "is under construction" both describe an unfinished building.
      vi: Trang trọng hơn "build" và hay dùng ở thể bị động. Ở Part 1, "is being constructed" và "is under construction" đều tả một công trình đang xây dở.
    example: The city will construct a second bridge across the river.
    translation: Thành phố sẽ xây cây cầu thứ hai bắc qua sông.
    family:
      - form: construction
        pos: noun
        meaning: việc xây dựng, thi công
        example: The new airport terminal is still under construction.
        translation: Nhà ga mới của sân bay vẫn đang được thi công.
      - form: constructive
        pos: adjective
        meaning: mang tính xây dựng
        example: Thank you for your constructive comments on my drawings.
        translation: Cảm ơn anh đã góp ý mang tính xây dựng cho các bản vẽ của tôi.
    gap:
      sentence: It took three years and 9,000 tons of steel to ____ the new stadium.
      distractors: [instruct, conduct, consult]
  - word: renovate
    pos: verb
    ipa: ˈrenəveɪt
    meaning: { en: to make an old building look new again, vi: 'cải tạo, tân trang' }
    picture: [derelict-house, paintbrush, sparkles]
    usage:
      en: You renovate rooms and buildings, but "repair" machines. A notice that says "closed for renovations" is often paraphrased as "being remodeled".
      vi: >-
        "Renovate" dùng cho phòng ốc, nhà cửa; máy móc thì dùng "repair". Thông báo "closed for renovations" thường được đáp án diễn đạt lại thành "being remodeled".
    example: The hotel plans to renovate its lobby during the winter.
    translation: Khách sạn dự định cải tạo sảnh trong mùa đông.
    family:
      - form: renovation
        pos: noun
        meaning: việc cải tạo
        example: The library will stay open throughout the renovation.
        translation: Thư viện vẫn mở cửa trong suốt thời gian cải tạo.
      - form: renovated
        pos: adjective
        meaning: đã được cải tạo
        example: Lunch is now served in the newly renovated cafeteria.
        translation: Bữa trưa hiện được phục vụ tại căng tin mới cải tạo.
    gap:
      sentence: Rather than move, we decided to ____ our old office with new floors, windows, and lighting.
      distractors: [motivate, nominate, hesitate]
  - word: architect
    pos: noun
    ipa: ˈɑːrkɪtekt
    meaning: { en: a person who designs buildings, vi: kiến trúc sư }
    picture: [woman-office-worker, triangular-ruler, classical-building]
    usage:
      en: The "ch" sounds like "k". Keep the person, "an architect", apart from the field or style, "architecture", which is uncountable.
      vi: Chữ "ch" đọc là /k/. Bạn cần phân biệt "an architect" (người) với "architecture" (ngành hoặc lối kiến trúc, không đếm được).
    example: The architect added larger windows to let in more light.
    translation: Kiến trúc sư đã thêm các cửa sổ lớn hơn để lấy thêm ánh sáng.
    family:
      - form: architecture
        pos: noun
        meaning: kiến trúc
        example: This part of town is known for its French architecture.
        translation: Khu phố này nổi tiếng với kiến trúc Pháp.
      - form: architectural
        pos: adjective
        meaning: thuộc về kiến trúc
        example: Three architectural firms sent in designs for the museum.
        translation: Ba công ty kiến trúc đã gửi bản thiết kế cho bảo tàng.
    gap:
      sentence: We hired an ____ to design a house that would suit our narrow piece of land.
      distractors: [accountant, attorney, interpreter]
  - word: blueprint
    pos: noun
    ipa: ˈbluːprɪnt
    meaning: { en: a detailed drawing that shows how to build something, vi: bản vẽ thiết kế }
    scene: word-blueprint
    usage:
      en: Say "the blueprints for" a building; the plural is common. In business news, "a blueprint for growth" is a detailed plan of action.
      vi: Nói "the blueprints for" + công trình, thường ở số nhiều. Trong tin kinh doanh, "a blueprint for growth" là kế hoạch chi tiết để tăng trưởng.
    example: According to the blueprint, the stairs go on the left.
    translation: Theo bản vẽ, cầu thang nằm ở bên trái.
    family:
      - form: original blueprint
        pos: noun
        meaning: bản vẽ gốc
        example: This wall does not appear on the original blueprint.
        translation: Bức tường này không có trong bản vẽ gốc.
      - form: blueprint for success
        pos: phrase
        meaning: kế hoạch dẫn đến thành công
        example: Her book gives small builders a blueprint for success.
        translation: Cuốn sách của bà vạch ra con đường thành công cho các nhà thầu nhỏ.
    gap:
      sentence: The engineer unrolled the ____ to check where the designer had drawn the elevators.
      distractors: [footprint, fingerprint, paycheck]
  - word: permit
    pos: noun
    ipa: ˈpɜːrmɪt
    say: { permit: p er1 m ih0 t }
    meaning: { en: an official paper that allows you to do something, vi: giấy phép }
    picture: [page-facing-up, check-mark-button, construction]
    usage:
      en: Stress the noun on the first syllable and the verb on the second. "A permit" is a document that you can count; "permission" is uncountable.
      vi: Danh từ nhấn âm đầu, động từ nhấn âm sau. "A permit" là tờ giấy phép nên đếm được, còn "permission" (sự cho phép) không đếm được.
    example: You need a building permit to add another floor.
    translation: Bạn cần có giấy phép xây dựng để lên thêm một tầng.
    family:
      - form: permission
        pos: noun
        meaning: sự cho phép
        example: Ask the owner for permission before removing any trees.
        translation: Hãy xin phép chủ nhà trước khi chặt bất kỳ cây nào.
      - form: permit
        pos: verb
        say: { permit: p er0 m ih1 t }
        meaning: cho phép
        example: The town does not permit drilling after six o'clock.
        translation: Thị trấn không cho phép khoan sau sáu giờ.
    gap:
      sentence: Work on the garage cannot legally begin until the city issues a ____.
      distractors: [penalty, profit, pursuit]
  - word: demolish
    pos: verb
    ipa: dɪˈmɑːlɪʃ
    meaning: { en: to knock a building down, vi: phá dỡ }
    picture: [hammer, collision, derelict-house]
    usage:
      en: It is used for buildings and walls that are destroyed on purpose. In conversations you will hear "tear down" or "knock down" instead.
      vi: Dùng khi chủ động phá bỏ nhà cửa, tường, cầu. Trong hội thoại, bạn sẽ hay nghe "tear down" hoặc "knock down" với cùng nghĩa.
    example: Workers will demolish the empty factory early next month.
    translation: Công nhân sẽ phá dỡ nhà máy bỏ trống vào đầu tháng sau.
    family:
      - form: demolition
        pos: noun
        meaning: việc phá dỡ
        example: Demolition of the old theater took only four days.
        translation: Việc phá dỡ nhà hát cũ chỉ mất bốn ngày.
      - form: demolished
        pos: adjective
        meaning: đã bị phá dỡ
        example: Trucks carried away the bricks from the demolished school.
        translation: Xe tải đã chở gạch của ngôi trường bị phá dỡ đi.
    gap:
      sentence: The tower is too unsafe to repair, so the city will ____ it and plant a park in its place.
      distractors: [abolish, polish, dismiss]
  - word: site
    pos: noun
    ipa: saɪt
    meaning: { en: a piece of land where something is built, vi: 'công trường, khu đất xây dựng' }
    picture: [building-construction, round-pushpin, construction]
    usage:
      en: >-
        "On site" means at the place itself, and "off site" means somewhere else. The word sounds exactly like "sight" and "cite".
      vi: >-
        "On site" là ngay tại chỗ, "off site" là ở nơi khác. Từ này phát âm giống hệt "sight" (cảnh tượng) và "cite" (trích dẫn).
    example: Visitors must sign in before entering the construction site.
    translation: Khách phải đăng ký trước khi vào công trường.
    family:
      - form: on-site
        pos: adjective
        meaning: tại chỗ
        example: The apartments will have on-site parking for sixty cars.
        translation: Khu căn hộ sẽ có bãi đỗ tại chỗ cho sáu mươi ô tô.
      - form: site manager
        pos: noun
        meaning: chỉ huy công trường
        example: Report any late deliveries to the site manager.
        translation: Có chuyến hàng nào giao trễ, hãy báo cho chỉ huy công trường.
    gap:
      sentence: A field beside the highway has been chosen as the ____ of the new hospital.
      distractors: [sight, size, sign]
  - word: concrete
    pos: noun
    ipa: ˈkɑːnkriːt
    say: { concrete: k aa1 n k r iy0 t }
    meaning: { en: 'a hard material made of cement, sand, stones, and water', vi: bê tông }
    picture: [bucket, rock, construction-worker]
    usage:
      en: It is uncountable, and workers "mix" or "pour" it. As an adjective it also means definite, as in "concrete evidence".
      vi: Là danh từ không đếm được, đi với "mix" (trộn) và "pour" (đổ). Khi là tính từ, nó còn có nghĩa là cụ thể, như "concrete evidence".
    example: The men are pouring concrete for the new sidewalk.
    translation: Mấy người đàn ông đang đổ bê tông làm vỉa hè mới.
    family:
      - form: concrete
        pos: adjective
        say: { concrete: k aa1 n k r iy0 t }
        meaning: cụ thể, rõ ràng
        example: The owners have no concrete plans for the land yet.
        translation: Các chủ sở hữu chưa có kế hoạch cụ thể nào cho khu đất.
      - form: concrete mixer
        pos: noun
        say: { concrete: k aa1 n k r iy0 t }
        meaning: máy trộn bê tông
        example: A concrete mixer is blocking the main gate.
        translation: Một chiếc máy trộn bê tông đang chắn cổng chính.
    gap:
      sentence: Do not walk on the floor we poured this morning until the ____ has hardened.
      distractors: [lumber, carpet, wallpaper]
  - word: scaffolding
    pos: noun
    ipa: ˈskæfəldɪŋ
    meaning: { en: a frame of poles and boards for builders to stand on, vi: giàn giáo }
    scene: word-scaffolding
    usage:
      en: It is uncountable, so never say "a scaffolding". In Part 1, listen for "Scaffolding has been erected", which means that it has been put up.
      vi: Là danh từ không đếm được, không nói "a scaffolding". Ở Part 1, hãy để ý câu "Scaffolding has been erected" (giàn giáo đã được dựng lên).
    example: Scaffolding covers the entire front of the bank.
    translation: Giàn giáo che kín toàn bộ mặt tiền ngân hàng.
    family:
      - form: scaffold
        pos: noun
        meaning: bộ giàn giáo (đếm được)
        example: This scaffold can hold no more than three people.
        translation: Bộ giàn giáo này chỉ chịu được tối đa ba người.
      - form: scaffolding pole
        pos: noun
        meaning: ống giàn giáo
        example: Two workers are lifting a scaffolding pole off the truck.
        translation: Hai công nhân đang khiêng một ống giàn giáo xuống khỏi xe tải.
    gap:
      sentence: The painters put up ____ so that they could reach the fourth-floor windows safely.
      distractors: [packaging, plumbing, carpeting]
  - word: crew
    pos: noun
    ipa: kruː
    meaning: { en: a team of people who do practical work together, vi: 'đội thợ, tổ công tác' }
    picture: [man-construction-worker, woman-construction-worker, mechanic]
    usage:
      en: A crew is the whole team; one person is "a crew member". The word is also used for the staff of planes, ships, and films.
      vi: >-
        "Crew" là cả đội; muốn nói một người, bạn dùng "a crew member". Từ này cũng chỉ phi hành đoàn, thủy thủ đoàn và đoàn làm phim.
    example: Our crew starts at six to avoid the heat.
    translation: Đội thợ của chúng tôi bắt đầu làm từ sáu giờ để tránh nóng.
    family:
      - form: crew member
        pos: noun
        meaning: thành viên trong đội
        example: Each crew member was given new gloves and boots.
        translation: Mỗi người trong đội đều được phát găng tay và ủng mới.
      - form: road crew
        pos: noun
        meaning: đội làm đường
        example: A road crew is filling holes on Maple Avenue.
        translation: Một đội làm đường đang vá ổ gà trên đại lộ Maple.
    gap:
      sentence: A ____ of eight carpenters finished the roof in just two days.
      distractors: [screw, crane, herd]
  - word: foundation
    pos: noun
    ipa: faʊnˈdeɪʃən
    meaning: { en: the solid base under a building, vi: 'móng nhà, nền móng' }
    picture: [house, down-arrow, brick]
    usage:
      en: Builders "lay" a foundation, and "lay the foundation for" also means to prepare the way. In a name, "Foundation" means an organization that gives money to good causes.
      vi: >-
        "Lay the foundation" là làm móng; thêm "for" thì còn có nghĩa là đặt nền tảng cho việc gì. Trong tên tổ chức, "Foundation" là quỹ tài trợ.
    example: A building this tall needs a very deep foundation.
    translation: Một tòa nhà cao thế này cần có móng rất sâu.
    family:
      - form: found
        pos: verb
        meaning: sáng lập
        example: She left her job to found a roofing company.
        translation: Cô ấy nghỉ việc để lập một công ty làm mái nhà.
      - form: founder
        pos: noun
        meaning: người sáng lập
        example: The founder of our firm began as a carpenter.
        translation: Người sáng lập công ty chúng tôi khởi đầu là thợ mộc.
    gap:
      sentence: The house is slowly sinking because the ____ beneath it was laid on soft ground.
      distractors: [ceiling, chimney, formula]
  - word: pave
    pos: verb
    ipa: peɪv
    meaning: { en: 'to cover the ground with a hard, flat surface', vi: 'lát, trải nhựa' }
    picture: [motorway, brick, construction]
    usage:
      en: You pave a road or path "with" asphalt, stone, or brick. "Pave the way for" means to make something possible later.
      vi: Dùng "pave ... with" + vật liệu (nhựa đường, đá, gạch). Thành ngữ "pave the way for" nghĩa là mở đường cho điều gì.
    example: They are going to pave the parking lot this weekend.
    translation: Cuối tuần này họ sẽ trải nhựa bãi đỗ xe.
    family:
      - form: pavement
        pos: noun
        meaning: mặt đường
        example: Heavy trucks have cracked the pavement near the entrance.
        translation: Xe tải nặng đã làm nứt mặt đường gần lối vào.
      - form: repave
        pos: verb
        meaning: trải lại mặt đường
        example: Expect delays while workers repave the northbound lanes.
        translation: Giao thông có thể chậm trong lúc công nhân trải lại các làn đi hướng bắc.
    gap:
      sentence: The county has promised to ____ the muddy road with asphalt before the rainy season.
      distractors: [pour, park, weave]
