title: { en: Sightseeing, vi: Tham quan }
words:
  - word: tour
    pos: noun
    ipa: tʊr
    meaning: { en: a visit in which you are shown around a place, vi: chuyến tham quan một vòng có người dẫn }
    picture: [bus, cityscape, camera]
    usage:
      en: Visitors "take" or "go on" a tour of a place, and the host "gives" it. On the exam, tours of factories are as common as tours of cities.
      vi: Khách thì "take/go on a tour of", còn người dẫn thì "give a tour". Trong đề thi, "tour" không chỉ là đi du lịch mà còn là tham quan nhà máy, văn phòng.
    example: The next tour of the palace begins at noon.
    translation: Lượt tham quan cung điện tiếp theo bắt đầu lúc mười hai giờ trưa.
    family:
      - form: tourist
        pos: noun
        meaning: khách du lịch
        example: A tourist asked me the way to the night market.
        translation: Một du khách đã hỏi tôi đường đến chợ đêm.
      - form: tourism
        pos: noun
        meaning: ngành du lịch
        example: Most families on the island depend on tourism.
        translation: Phần lớn các gia đình trên đảo sống nhờ du lịch.
    gap:
      sentence: The owner gave us a ____ of the tea farm, walking us through every field.
      distractors: [travel, journey, voyage]
  - word: landmark
    pos: noun
    ipa: ˈlændmɑːrk
    meaning: { en: a well-known building or place that is easy to recognize, vi: 'địa danh nổi bật, công trình biểu tượng' }
    picture: [tokyo-tower, round-pushpin, cityscape]
    usage:
      en: A landmark helps you know where you are, and can be natural or built. Before a noun, it means very important, as in "a landmark agreement".
      vi: >-
        "Landmark" là nơi dễ nhận ra, giúp bạn định hướng, có thể là tự nhiên hoặc nhân tạo. Đứng trước danh từ, nó có nghĩa là mang tính bước ngoặt, như "a landmark agreement".
    example: The Dragon Bridge is the city's most famous landmark.
    translation: Cầu Rồng là công trình biểu tượng nổi tiếng nhất của thành phố.
    family:
      - form: national landmark
        pos: noun
        meaning: di tích, thắng cảnh cấp quốc gia
        example: The lighthouse was named a national landmark last year.
        translation: Năm ngoái ngọn hải đăng đã được công nhận là di tích quốc gia.
      - form: landmark decision
        pos: noun
        meaning: quyết định mang tính bước ngoặt
        example: In a landmark decision, the town banned cars from its center.
        translation: Trong một quyết định mang tính bước ngoặt, thị trấn đã cấm ô tô vào trung tâm.
    gap:
      sentence: The clock tower can be seen from every street, so it is a useful ____ if you get lost.
      distractors: [landlord, bookmark, landfill]
  - word: souvenir
    pos: noun
    ipa: ˌsuːvəˈnɪr
    meaning: { en: something you keep to remember a place, vi: quà lưu niệm }
    picture: [nesting-dolls, shopping-bags, spiral-shell]
    usage:
      en: Say "a souvenir of" a trip or "from" a place, with the stress on the last syllable. A souvenir is an object; a "memory" is in your mind.
      vi: Nói "a souvenir of" + chuyến đi hoặc "from" + nơi chốn; trọng âm rơi vào âm cuối. "Souvenir" là đồ vật, còn kỷ niệm trong tâm trí là "memory".
    example: I bought this silk fan as a souvenir of my trip.
    translation: Tôi mua chiếc quạt lụa này làm kỷ niệm cho chuyến đi.
    family:
      - form: souvenir shop
        pos: noun
        meaning: cửa hàng lưu niệm
        example: Postcards are sold in the souvenir shop downstairs.
        translation: Bưu thiếp có bán ở cửa hàng lưu niệm tầng dưới.
      - form: souvenir photo
        pos: noun
        meaning: ảnh lưu niệm
        example: Pick up your souvenir photo on the way out.
        translation: Quý khách vui lòng nhận ảnh lưu niệm ở lối ra.
    gap:
      sentence: Ms. Ito brings home a small ____, such as a magnet or key chain, from every country she visits.
      distractors: [scenery, luggage, destination]
  - word: scenic
    pos: adjective
    ipa: ˈsiːnɪk
    meaning: { en: offering beautiful views of nature, vi: có cảnh thiên nhiên đẹp }
    picture: [national-park, mountain-railway, eyes]
    usage:
      en: It often comes before "route", "drive", or "view". The first "c" is silent. The noun "scenery" is uncountable, so never say "sceneries".
      vi: Thường đứng trước "route", "drive", "view". Chữ "c" đầu là âm câm. Danh từ "scenery" không đếm được, nên bạn đừng viết "sceneries".
    example: The train follows a scenic route along the coast.
    translation: Đoàn tàu chạy theo một tuyến đường ven biển có cảnh rất đẹp.
    family:
      - form: scenery
        pos: noun
        meaning: phong cảnh
        example: We stopped twice to admire the mountain scenery.
        translation: Chúng tôi dừng hai lần để ngắm cảnh núi non.
      - form: scene
        pos: noun
        meaning: khung cảnh, cảnh tượng
        example: This postcard shows a busy scene at the harbor.
        translation: Tấm bưu thiếp này in cảnh nhộn nhịp ở bến cảng.
    gap:
      sentence: The highway is faster, but the lake road is more ____, with views of waterfalls and forests.
      distractors: [scientific, scarce, sincere]
  - word: guide
    pos: noun
    ipa: ɡaɪd
    meaning: { en: a person who shows visitors around, vi: hướng dẫn viên }
    picture: [person-tipping-hand, triangular-flag, world-map]
    usage:
      en: It can be a person or a book, as in "a guide to Rome". In Part 4, "follow me" and "on your left" suggest that the speaker is a tour guide.
      vi: Có thể chỉ người hoặc sách hướng dẫn ("a guide to Rome"). Ở Part 4, nghe thấy "follow me" hay "on your left" thì người nói rất có thể là hướng dẫn viên.
    example: Our guide told us funny stories about the old king.
    translation: Hướng dẫn viên kể cho chúng tôi những chuyện vui về vị vua xưa.
    family:
      - form: guided
        pos: adjective
        meaning: có người hướng dẫn
        example: A guided walk leaves from the fountain every hour.
        translation: Mỗi giờ có một chuyến đi bộ có hướng dẫn viên khởi hành từ đài phun nước.
      - form: guidebook
        pos: noun
        meaning: sách hướng dẫn du lịch
        example: My guidebook recommends visiting the temple at sunrise.
        translation: Sách du lịch của tôi khuyên nên thăm ngôi đền lúc bình minh.
      - form: guidance
        pos: noun
        meaning: sự chỉ dẫn
        example: Ask a park ranger for guidance before you hike.
        translation: Hãy nhờ kiểm lâm chỉ dẫn trước khi bạn đi bộ đường rừng.
    gap:
      sentence: Please stay with your ____, who will take you through the caves and answer your questions.
      distractors: [guideline, guidance, gadget]
  - word: excursion
    pos: noun
    ipa: ɪkˈskɜːrʒən
    meaning: { en: 'a short trip made for pleasure, often in a group', vi: 'chuyến đi chơi ngắn, chuyến dã ngoại' }
    picture: [minibus, backpack, mountain]
    usage:
      en: Say "go on an excursion to" a place. It usually lasts a day or less, and the exam paraphrases it as "outing" or "day trip".
      vi: Nói "go on an excursion to" + nơi đến. Chuyến đi thường chỉ trong ngày; đề thi hay thay bằng "outing" hoặc "day trip".
    example: The resort offers a daily excursion to a nearby island.
    translation: Khu nghỉ dưỡng có chuyến đi chơi hằng ngày ra một hòn đảo gần đó.
    family:
      - form: shore excursion
        pos: noun
        meaning: chuyến tham quan trên bờ cho khách đi tàu
        example: Passengers can book a shore excursion at each port.
        translation: Hành khách có thể đặt chuyến tham quan trên bờ tại mỗi cảng.
      - form: excursion boat
        pos: noun
        meaning: tàu chở khách tham quan
        example: An excursion boat is tied up at the dock.
        translation: Một chiếc tàu tham quan đang neo ở bến.
    gap:
      sentence: On Saturday, guests may go on an ____ to the waterfall and be back by dinner.
      distractors: [exception, excerpt, expansion]
  - word: historic
    pos: adjective
    ipa: hɪˈstɔːrɪk
    meaning: { en: famous or important because of its past, vi: có giá trị lịch sử }
    picture: [castle, scroll, hourglass-done]
    usage:
      en: >-
        "Historic" means important in history, as in "a historic building". "Historical" usually means only connected with the past, as in "a historical novel".
      vi: >-
        "Historic" là có tầm quan trọng trong lịch sử ("a historic building"). "Historical" thường chỉ có nghĩa là liên quan đến quá khứ ("a historical novel").
    example: Many houses in the historic district are now small hotels.
    translation: Nhiều ngôi nhà trong khu phố cổ nay là khách sạn nhỏ.
    family:
      - form: historical
        pos: adjective
        meaning: thuộc về lịch sử
        example: The museum has a large collection of historical maps.
        translation: Bảo tàng có một bộ sưu tập lớn các bản đồ lịch sử.
      - form: historian
        pos: noun
        meaning: nhà sử học
        example: A local historian will explain how the fort was built.
        translation: Một nhà sử học địa phương sẽ giải thích pháo đài được xây như thế nào.
    gap:
      sentence: The nation's first president was elected in this ____ hall more than two centuries ago.
      distractors: [upcoming, allergic, periodic]
  - word: explore
    pos: verb
    ipa: ɪkˈsplɔːr
    meaning: { en: to go around a place to learn about it, vi: khám phá }
    picture: [compass, hiking-boot, flashlight]
    usage:
      en: It takes a direct object, so say "explore the city". You "discover" something that you did not know was there. In business, "explore options" means to consider them.
      vi: Đi thẳng với tân ngữ, như "explore the city". Đừng nhầm với "discover" (phát hiện ra điều chưa biết). Trong công việc, "explore options" là xem xét các phương án.
    example: You will have two hours to explore the old town.
    translation: Quý khách sẽ có hai tiếng để khám phá phố cổ.
    family:
      - form: exploration
        pos: noun
        meaning: sự khám phá, thám hiểm
        example: Exploration of the cave began only twenty years ago.
        translation: Việc thám hiểm hang động mới bắt đầu cách đây hai mươi năm.
      - form: explorer
        pos: noun
        meaning: nhà thám hiểm
        example: The bay is named after a Portuguese explorer.
        translation: Vịnh này được đặt theo tên một nhà thám hiểm Bồ Đào Nha.
    gap:
      sentence: Rent a bicycle and ____ the island's hidden beaches at your own pace.
      distractors: [export, expire, express]
  - word: admission
    pos: noun
    ipa: ədˈmɪʃən
    meaning: { en: 'the right to enter a place, or the price of entering', vi: 'quyền vào cửa, phí vào cửa' }
    picture: [admission-tickets, door, coin]
    usage:
      en: Say "admission to" a place. It is uncountable in this sense. "Free admission" is often paraphrased as "enter at no cost".
      vi: Nói "admission to" + địa điểm; với nghĩa này từ không đếm được. "Free admission" hay được diễn đạt lại là "enter at no cost" (vào cửa miễn phí).
    example: Admission to the castle is free for children under six.
    translation: Trẻ dưới sáu tuổi được vào lâu đài miễn phí.
    family:
      - form: admit
        pos: verb
        meaning: cho vào; thừa nhận
        example: We do not admit visitors after five o'clock.
        translation: Chúng tôi không nhận khách vào sau năm giờ.
      - form: admission fee
        pos: noun
        meaning: phí vào cửa
        example: The admission fee includes a map of the gardens.
        translation: Phí vào cửa đã bao gồm một tấm bản đồ khu vườn.
    gap:
      sentence: Show this pass at the gate to receive free ____ to the zoo.
      distractors: [admiration, addition, omission]
  - word: cruise
    pos: noun
    ipa: kruːz
    meaning: { en: a pleasure trip on a ship or boat, vi: chuyến du ngoạn bằng tàu thủy }
    picture: [passenger-ship, sunset, tropical-drink]
    usage:
      en: You "take" or "go on" a cruise. It is the trip, not the vessel, which is a "cruise ship". It sounds the same as "crews".
      vi: Dùng "take/go on a cruise". "Cruise" là chuyến đi, còn con tàu là "cruise ship". Từ này đọc giống hệt "crews" (các đội).
    example: We took an overnight cruise around the bay.
    translation: Chúng tôi đã đi du thuyền qua đêm quanh vịnh.
    family:
      - form: cruise ship
        pos: noun
        meaning: tàu du lịch
        example: A huge cruise ship arrived in port this morning.
        translation: Sáng nay một con tàu du lịch khổng lồ đã cập cảng.
      - form: cruise line
        pos: noun
        meaning: hãng tàu du lịch
        example: The cruise line is adding two routes in Asia.
        translation: Hãng tàu du lịch sắp mở thêm hai tuyến ở châu Á.
    gap:
      sentence: Dinner is served on the upper deck of the boat during our two-hour river ____.
      distractors: [hike, bank, cargo]
  - word: monument
    pos: noun
    ipa: ˈmɑːnjəmənt
    meaning: { en: a structure built to honor a person or an event, vi: 'tượng đài, đài kỷ niệm' }
    picture: [statue-of-liberty, bouquet, military-medal]
    usage:
      en: Say "a monument to" the person or event that it honors. It "stands" in a place, and formal texts say that it "was erected".
      vi: Dùng "a monument to" + người hoặc sự kiện được tưởng nhớ. Các động từ hay đi kèm là "stand" (tọa lạc) và "be erected" (được dựng lên).
    example: A monument to the poet stands in the main square.
    translation: Tượng đài nhà thơ tọa lạc ở quảng trường chính.
    family:
      - form: monumental
        pos: adjective
        meaning: đồ sộ, to lớn
        example: Moving the temple stone by stone was a monumental task.
        translation: Di dời ngôi đền từng viên đá một là công việc vô cùng to lớn.
      - form: ancient monument
        pos: noun
        meaning: di tích cổ
        example: Climbing on the ancient monument is strictly forbidden.
        translation: Nghiêm cấm leo trèo lên di tích cổ.
    gap:
      sentence: The town built a tall stone ____ in memory of the sailors lost at sea.
      distractors: [movement, moment, measurement]
  - word: picturesque
    pos: adjective
    ipa: ˌpɪktʃəˈresk
    say: { picturesque: p ih2 k ch er0 eh1 s k }
    meaning: { en: 'charming in an old-fashioned way, like a painting', vi: 'đẹp như tranh, nên thơ' }
    picture: [house-with-garden, framed-picture, tulip]
    usage:
      en: It describes villages, streets, and harbors rather than people. Stress the last syllable, which rhymes with "desk".
      vi: Dùng để tả làng quê, con phố, bến cảng chứ không dùng để khen người. Trọng âm rơi vào âm cuối, vần với "desk"; chữ "ue" không đọc.
    example: We had lunch in a picturesque fishing village.
    translation: Chúng tôi ăn trưa ở một làng chài đẹp như tranh.
    family:
      - form: picturesquely
        pos: adverb
        say: { picturesquely: p ih2 k ch er0 eh1 s k l iy0 }
        meaning: một cách nên thơ
        example: The inn is picturesquely located beside an old mill.
        translation: Nhà trọ nằm ở một vị trí nên thơ cạnh cối xay cũ.
      - form: picture-perfect
        pos: adjective
        meaning: đẹp hoàn hảo
        example: It was a picture-perfect day for a boat ride.
        translation: Hôm đó là một ngày tuyệt đẹp để đi thuyền.
    gap:
      sentence: With its stone cottages and flower-covered bridges, the town is so ____ that artists come just to paint it.
      distractors: [punctual, picky, persuasive]
