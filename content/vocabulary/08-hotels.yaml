title: { en: Hotels, vi: Khách sạn }
words:
  - word: accommodation
    pos: noun
    ipa: əˌkɑːməˈdeɪʃən
    meaning: { en: any place to stay or live, vi: 'chỗ ở, nơi lưu trú' }
    picture: [hotel, bed, house]
    usage:
      en: Spell it with two c's and two m's. Americans often use the plural "accommodations", while in British English it is uncountable.
      vi: Từ này có hai chữ c và hai chữ m. Người Mỹ thường dùng số nhiều "accommodations", còn trong tiếng Anh Anh nó không đếm được.
    example: The price of the tour includes meals and accommodation.
    translation: Giá tour đã bao gồm các bữa ăn và chỗ ở.
    family:
      - form: accommodate
        pos: verb
        meaning: đủ chỗ cho; đáp ứng
        example: This room can accommodate four adults.
        translation: Phòng này đủ chỗ cho bốn người lớn.
      - form: accommodating
        pos: adjective
        meaning: sẵn lòng giúp, chiều khách
        example: The staff were very accommodating when our plans changed.
        translation: Nhân viên rất sẵn lòng hỗ trợ khi kế hoạch của chúng tôi thay đổi.
    gap:
      sentence: Overnight ____ is hard to find during the festival, as every hotel is full.
      distractors: [accumulation, appreciation, association]
  - word: suite
    pos: noun
    ipa: swiːt
    meaning: { en: a set of connected rooms in a hotel, vi: phòng hạng sang gồm nhiều gian }
    picture: [bed, couch-and-lamp, crown]
    usage:
      en: It sounds like "sweet", not "suit". In an address, "Suite 300" is an office inside a larger building.
      vi: Đọc giống "sweet", không đọc như "suit" (bộ vest). Trong địa chỉ, "Suite 300" là số văn phòng trong một tòa nhà.
    example: Our largest suite has two bedrooms and a kitchen.
    translation: Phòng hạng sang lớn nhất của chúng tôi có hai phòng ngủ và một gian bếp.
    family:
      - form: executive suite
        pos: noun
        meaning: phòng hạng sang cho doanh nhân
        example: The executive suite has its own meeting area.
        translation: Phòng hạng sang cho doanh nhân có khu họp riêng.
      - form: en suite
        pos: adjective
        say: { en: aa1 n }
        meaning: khép kín, liền với phòng ngủ
        example: Every bedroom has an en suite bathroom.
        translation: Phòng ngủ nào cũng có phòng tắm khép kín.
    gap:
      sentence: The singer stayed in a three-room ____ on the top floor of the hotel.
      distractors: [suit, suitcase, sheet]
  - word: lobby
    pos: noun
    ipa: ˈlɑːbi
    meaning: { en: the hall just inside a building's entrance, vi: sảnh }
    picture: [couch-and-lamp, potted-plant, door]
    usage:
      en: You meet someone "in the lobby" but "at the front desk". Offices and theaters have lobbies too, so the word alone does not prove that the speakers are in a hotel.
      vi: Nói "in the lobby" nhưng "at the front desk". Tòa văn phòng và nhà hát cũng có "lobby", nên nghe thấy từ này chưa chắc bối cảnh đã là khách sạn.
    example: The tour guide will meet us in the lobby.
    translation: Hướng dẫn viên sẽ gặp chúng ta ở sảnh.
    family:
      - form: main lobby
        pos: noun
        meaning: sảnh chính
        example: There is a gift shop in the main lobby.
        translation: Ở sảnh chính có một cửa hàng quà tặng.
      - form: lobby level
        pos: noun
        meaning: tầng sảnh
        example: Take the elevator down to the lobby level.
        translation: Hãy đi thang máy xuống tầng sảnh.
    gap:
      sentence: Guests can wait for their taxis on the sofas in the hotel ____.
      distractors: [hobby, locker, logo]
  - word: amenity
    pos: noun
    ipa: əˈmenəti
    meaning: { en: an extra feature that makes a stay more comfortable, vi: 'tiện nghi, tiện ích' }
    picture: [person-swimming, wireless, lotion-bottle]
    usage:
      en: It is usually plural. When a question asks about "amenities", look for things like a pool, a gym or free Wi-Fi.
      vi: Thường dùng ở số nhiều. Khi câu hỏi nhắc đến "amenities", hãy tìm trong bài những thứ như hồ bơi, phòng tập hay Wi-Fi miễn phí.
    example: The rooftop pool is our most popular amenity.
    translation: Hồ bơi trên sân thượng là tiện ích được ưa chuộng nhất của chúng tôi.
    family:
      - form: amenity kit
        pos: noun
        meaning: bộ đồ dùng cá nhân cho khách
        example: The amenity kit contains a toothbrush and a comb.
        translation: Bộ đồ dùng cá nhân gồm bàn chải đánh răng và lược.
      - form: local amenities
        pos: noun
        meaning: các tiện ích quanh khu vực
        example: This map shows banks, parks and other local amenities.
        translation: Bản đồ này chỉ ngân hàng, công viên và các tiện ích khác quanh khu vực.
    gap:
      sentence: Free Wi-Fi is the ____ that hotel guests value most, ahead of a gym or a pool.
      distractors: [penalty, apology, majority]
  - word: receptionist
    pos: noun
    ipa: rɪˈsepʃənɪst
    meaning: { en: a worker who greets arrivals and takes calls at the front desk, vi: nhân viên lễ tân }
    picture: [woman-office-worker, bellhop-bell, telephone]
    usage:
      en: The person is a "receptionist" and the place is "reception" or "the front desk". Do not say "She is a reception".
      vi: Tiếng Việt dùng "lễ tân" cho cả người lẫn quầy, nhưng tiếng Anh gọi người là "receptionist", quầy là "reception" hoặc "the front desk".
    example: The receptionist handed me my room key.
    translation: Nhân viên lễ tân đưa cho tôi chìa khóa phòng.
    family:
      - form: reception
        pos: noun
        meaning: quầy lễ tân; tiệc chiêu đãi
        example: Please leave your key at reception.
        translation: Vui lòng gửi chìa khóa ở quầy lễ tân.
      - form: reception area
        pos: noun
        meaning: khu vực tiếp khách
        example: Tea is available in the reception area.
        translation: Có sẵn trà ở khu vực tiếp khách.
    gap:
      sentence: The ____ at the hotel's front desk smiled as she handed back my passport.
      distractors: [reception, reservation, registration]
  - word: housekeeping
    pos: noun
    ipa: ˈhaʊskiːpɪŋ
    meaning: { en: the hotel department that cleans the rooms, vi: bộ phận buồng phòng }
    picture: [broom, bed, soap]
    usage:
      en: As the name of a department it takes no article, as in "call housekeeping". "Room service" is different; it brings food to your room.
      vi: Khi là tên bộ phận thì không có mạo từ, như "call housekeeping". Đừng nhầm với "room service", là dịch vụ mang đồ ăn lên phòng chứ không phải dọn phòng.
    example: Call housekeeping if you need more towels.
    translation: Hãy gọi bộ phận buồng phòng nếu quý khách cần thêm khăn.
    family:
      - form: housekeeper
        pos: noun
        meaning: nhân viên dọn phòng
        example: A housekeeper is making the bed.
        translation: Một nhân viên dọn phòng đang dọn giường.
      - form: housekeeping cart
        pos: noun
        meaning: xe đẩy dọn phòng
        example: A housekeeping cart has been left in the hallway.
        translation: Một chiếc xe đẩy dọn phòng được để ở hành lang.
    gap:
      sentence: Someone from ____ will come up to change your sheets and clean the bathroom.
      distractors: [bookkeeping, advertising, landscaping]
  - word: occupancy
    pos: noun
    ipa: ˈɑːkjəpənsi
    meaning: { en: how full a hotel or building is, vi: mức lấp đầy phòng }
    picture: [person-in-bed, hotel, bar-chart]
    usage:
      en: Hotels report their "occupancy rate". A price "based on double occupancy" assumes that two people share the room.
      vi: Cụm "occupancy rate" là công suất phòng của khách sạn. Giá "based on double occupancy" là giá tính cho hai người ở chung một phòng.
    example: Hotel occupancy is highest in July and August.
    translation: Mức lấp đầy phòng khách sạn cao nhất vào tháng Bảy và tháng Tám.
    family:
      - form: occupy
        pos: verb
        meaning: chiếm, sử dụng (chỗ)
        example: Our group will occupy the entire fifth floor.
        translation: Đoàn chúng tôi sẽ ở trọn tầng năm.
      - form: occupant
        pos: noun
        meaning: người ở
        example: The previous occupant left a jacket in the closet.
        translation: Người ở trước đã để quên một chiếc áo khoác trong tủ.
      - form: unoccupied
        pos: adjective
        meaning: trống, không có người
        example: The chairs by the pool are unoccupied.
        translation: Những chiếc ghế cạnh hồ bơi không có ai ngồi.
    gap:
      sentence: With only five of its hundred rooms empty, the hotel has reached 95 percent ____.
      distractors: [accuracy, urgency, vacancy]
  - word: spacious
    pos: adjective
    ipa: ˈspeɪʃəs
    meaning: { en: large and easy to move around in, vi: rộng rãi }
    picture: [left-right-arrow, couch-and-lamp, window]
    usage:
      en: Use it for rooms, homes and the inside of cars. "Wide" measures only from side to side, as in "a wide street".
      vi: Dùng cho phòng, nhà và khoang xe. "Phòng rộng" nên nói là "a spacious room"; "wide" chỉ nói về bề ngang, như "a wide street".
    example: Our room was bright, clean and spacious.
    translation: Phòng của chúng tôi sáng sủa, sạch sẽ và rộng rãi.
    family:
      - form: space
        pos: noun
        meaning: chỗ trống, không gian
        example: There is enough space for an extra bed.
        translation: Có đủ chỗ để kê thêm một chiếc giường.
      - form: spaciousness
        pos: noun
        meaning: sự rộng rãi
        example: Large mirrors create a feeling of spaciousness.
        translation: Những tấm gương lớn tạo cảm giác rộng rãi.
    gap:
      sentence: The room is ____ enough to hold three beds, a sofa and a desk.
      distractors: [cautious, previous, delicious]
  - word: overlook
    pos: verb
    ipa: ˌoʊvərˈlʊk
    say: { overlook: ow2 v er0 l uh1 k }
    meaning: { en: to have a view of something from above, vi: 'nhìn ra, trông xuống' }
    picture: [window, eyes, beach-with-umbrella]
    usage:
      en: The subject is a room or balcony, and no preposition follows. When a person "overlooks" a mistake, it means that they fail to notice it.
      vi: Chủ ngữ là căn phòng hay ban công, và phía sau không có giới từ. Khi chủ ngữ là người, "overlook a mistake" lại có nghĩa là bỏ sót lỗi.
    example: The rooms on this side overlook the harbor.
    translation: Các phòng ở phía này nhìn ra bến cảng.
    family:
      - form: scenic overlook
        pos: noun
        say: { overlook: ow1 v er0 l uh2 k }
        meaning: điểm ngắm cảnh trên cao
        example: A path behind the hotel goes to a scenic overlook.
        translation: Con đường nhỏ sau khách sạn dẫn đến một điểm ngắm cảnh trên cao.
      - form: overlooked
        pos: adjective
        meaning: bị bỏ qua, ít được chú ý
        example: Lighting is an often overlooked part of hotel design.
        translation: Ánh sáng là yếu tố thường bị bỏ qua trong thiết kế khách sạn.
    gap:
      sentence: All our balconies ____ the lake, so every guest has a beautiful view.
      distractors: [overhear, overcome, overtake]
  - word: concierge
    pos: noun
    ipa: ˌkɑːnsiˈerʒ
    meaning: { en: a worker who books tours and tickets for hotel guests, vi: 'nhân viên giúp khách đặt vé, đặt tour' }
    picture: [man-in-tuxedo, admission-tickets, world-map]
    usage:
      en: The word is French and ends in /ʒ/. A speaker who gets show tickets or suggests restaurants for hotel guests is probably a concierge.
      vi: Đây là từ gốc Pháp, âm cuối là /ʒ/. Trong bài nghe, người đặt vé xem biểu diễn hay gợi ý nhà hàng cho khách của khách sạn thường là "concierge".
    example: The concierge found us two tickets for the concert.
    translation: Nhân viên hỗ trợ khách đã tìm được cho chúng tôi hai vé hòa nhạc.
    family:
      - form: concierge desk
        pos: noun
        meaning: quầy hỗ trợ khách
        example: Pick up a city map at the concierge desk.
        translation: Hãy lấy bản đồ thành phố ở quầy hỗ trợ khách.
      - form: concierge service
        pos: noun
        meaning: dịch vụ hỗ trợ khách theo yêu cầu
        example: Our concierge service is available day and night.
        translation: Dịch vụ hỗ trợ khách của chúng tôi hoạt động cả ngày lẫn đêm.
    gap:
      sentence: Ask the hotel's ____, whose job is to book tours and theater seats for guests.
      distractors: [electrician, dishwasher, gardener]
  - word: hospitality
    pos: noun
    ipa: ˌhɑːspəˈtæləti
    meaning: { en: friendly and generous treatment of guests, vi: lòng hiếu khách }
    picture: [hugging-face, teapot, hotel]
    usage:
      en: It is uncountable, as in "Thank you for your hospitality". Someone who "works in hospitality" works in hotels or restaurants, not in a hospital.
      vi: Đây là danh từ không đếm được, như "Thank you for your hospitality". "Work in hospitality" là làm ngành nhà hàng khách sạn, không liên quan đến bệnh viện (hospital).
    example: We thanked the owners for their warm hospitality.
    translation: Chúng tôi cảm ơn chủ nhà vì đã tiếp đón nồng hậu.
    family:
      - form: hospitable
        pos: adjective
        meaning: hiếu khách
        example: The people in this town are very hospitable.
        translation: Người dân thị trấn này rất hiếu khách.
      - form: hospitality industry
        pos: noun
        meaning: ngành nhà hàng khách sạn
        example: She hopes to work in the hospitality industry.
        translation: Cô ấy mong được làm việc trong ngành nhà hàng khách sạn.
    gap:
      sentence: The inn is famous for its ____, and guests say that they are treated like family.
      distractors: [humidity, hostility, electricity]
  - word: check in
    pos: verb
    ipa: ˌtʃek ˈɪn
    meaning: { en: to register when you arrive at a hotel, vi: làm thủ tục nhận phòng }
    picture: [key, bellhop-bell, luggage]
    usage:
      en: You check in "at" a hotel or "for" a flight. The noun has a hyphen, "check-in". Unlike in Vietnamese slang, it does not mean taking photos somewhere.
      vi: Dùng "check in at a hotel" hoặc "check in for a flight". Danh từ có gạch nối là "check-in". Từ này không có nghĩa "chụp ảnh sống ảo" như cách người Việt hay dùng.
    example: Guests may check in any time after two o'clock.
    translation: Khách có thể nhận phòng bất cứ lúc nào sau hai giờ.
    family:
      - form: check-in
        pos: noun
        meaning: thủ tục nhận phòng, thủ tục lên máy bay
        example: Early check-in is available for a small fee.
        translation: Quý khách có thể nhận phòng sớm với một khoản phí nhỏ.
      - form: check out
        pos: verb
        meaning: trả phòng
        example: We need to check out before noon.
        translation: Chúng ta cần trả phòng trước mười hai giờ trưa.
    gap:
      sentence: When you arrive at the hotel, ____ at the front desk to get your room key.
      distractors: [give up, break down, run out]
