title: { en: Air Travel, vi: Đi máy bay }
words:
  - word: depart
    pos: verb
    ipa: dɪˈpɑːrt
    meaning: { en: to leave at the start of a trip, vi: khởi hành }
    picture: [airplane-departure, waving-hand]
    usage:
      en: A flight departs "from" the place where it starts and "for" the place where it is going. Listen for the preposition.
      vi: Dùng "depart from" + nơi đi và "depart for" + nơi đến. Hãy nghe kỹ giới từ, vì "depart for Hanoi" là bay đi Hà Nội chứ không phải rời Hà Nội.
    example: The flight to Singapore will depart from gate nine.
    translation: Chuyến bay đi Singapore sẽ khởi hành từ cửa số chín.
    family:
      - form: departure
        pos: noun
        meaning: sự khởi hành
        example: Please arrive two hours before departure.
        translation: Vui lòng có mặt hai tiếng trước giờ khởi hành.
      - form: departure lounge
        pos: noun
        meaning: phòng chờ khởi hành
        example: We had coffee in the departure lounge.
        translation: Chúng tôi uống cà phê trong phòng chờ khởi hành.
    gap:
      sentence: Our plane will ____ from Hanoi at noon and land in Seoul four hours later.
      distractors: [differ, recover, benefit]
  - word: passenger
    pos: noun
    ipa: ˈpæsəndʒər
    meaning: { en: 'a person who rides in a plane, train or car', vi: hành khách }
    picture: [person, seat, airplane]
    usage:
      en: Planes and trains have "passengers", hotels have "guests" and stores have "customers". The word tells you where an announcement is being made.
      vi: Tiếng Việt đều gọi là "khách", nhưng trên tàu xe là "passenger", ở khách sạn là "guest", ở cửa hàng là "customer". Nghe được từ này là đoán được nơi phát thông báo.
    example: Each passenger may bring one small bag onto the plane.
    translation: Mỗi hành khách được mang một túi nhỏ lên máy bay.
    family:
      - form: passenger list
        pos: noun
        meaning: danh sách hành khách
        example: The agent found my name on the passenger list.
        translation: Nhân viên đã tìm thấy tên tôi trong danh sách hành khách.
      - form: passenger seat
        pos: noun
        meaning: ghế hành khách, ghế cạnh tài xế
        example: I left my passport on the passenger seat of the taxi.
        translation: Tôi để quên hộ chiếu trên ghế cạnh tài xế taxi.
    gap:
      sentence: The ____ in seat 14C asked the flight attendant for a blanket.
      distractors: [passage, passport, pedestrian]
  - word: luggage
    pos: noun
    ipa: ˈlʌɡɪdʒ
    meaning: { en: the bags that you travel with, vi: hành lý }
    picture: [luggage, backpack]
    usage:
      en: Like "baggage", it is uncountable. Say "two pieces of luggage" or "two suitcases", never "two luggages".
      vi: Giống "baggage", từ này không đếm được. Hãy nói "two pieces of luggage" hoặc "two suitcases", không nói "two luggages".
    example: Keep your luggage with you at all times.
    translation: Hãy luôn giữ hành lý bên mình.
    family:
      - form: carry-on luggage
        pos: noun
        meaning: hành lý xách tay
        example: Carry-on luggage must fit under the seat.
        translation: Hành lý xách tay phải để vừa dưới ghế.
      - form: luggage cart
        pos: noun
        meaning: xe đẩy hành lý
        example: A man is pushing a luggage cart.
        translation: Một người đàn ông đang đẩy xe hành lý.
    gap:
      sentence: I had to pay an extra fee at the airport because my ____ was too heavy.
      distractors: [language, mileage, shortage]
  - word: board
    pos: verb
    ipa: bɔːrd
    meaning: { en: 'to get on a plane, train or ship', vi: 'lên (máy bay, tàu, xe)' }
    picture: [person-walking-facing-right, airplane, ticket]
    usage:
      en: Say "board the plane", with no preposition. In Part 1, "boarding" fits people who are stepping on, not people already seated.
      vi: Nói "board the plane", không có giới từ. Trong Part 1, "boarding" chỉ đúng khi người trong ảnh đang bước lên, không phải đã ngồi yên trên đó.
    example: Families with young children may board the plane first.
    translation: Các gia đình có trẻ nhỏ được lên máy bay trước.
    family:
      - form: boarding pass
        pos: noun
        meaning: thẻ lên máy bay
        example: Please have your boarding pass ready.
        translation: Vui lòng chuẩn bị sẵn thẻ lên máy bay.
      - form: aboard
        pos: adverb
        meaning: ở trên, lên trên (máy bay, tàu)
        example: We will leave as soon as everyone is aboard.
        translation: Chúng ta sẽ khởi hành ngay khi mọi người đã lên máy bay.
    gap:
      sentence: Please wait at the gate until it is your turn to ____ the aircraft and find your seat.
      distractors: [border, borrow, boost]
  - word: delay
    pos: noun
    ipa: dɪˈleɪ
    meaning: { en: a situation in which something happens later than planned, vi: sự chậm trễ }
    picture: [hourglass-not-done, airplane, cloud-with-lightning-and-rain]
    usage:
      en: Say "a two-hour delay", with no s on "hour". As a verb it is usually passive, so say "My flight was delayed", not "My flight delayed".
      vi: Nói "a two-hour delay", "hour" không thêm -s. Khi là động từ, từ này thường ở dạng bị động; hãy nói "My flight was delayed", không nói "My flight delayed".
    example: Thick fog caused a long delay at the airport.
    translation: Sương mù dày đặc đã gây chậm trễ kéo dài ở sân bay.
    family:
      - form: delayed
        pos: adjective
        meaning: bị trễ, bị chậm
        example: Travelers on the delayed flight were given free meals.
        translation: Hành khách trên chuyến bay bị trễ được phát suất ăn miễn phí.
      - form: without delay
        pos: phrase
        meaning: ngay, không chậm trễ
        example: Please go to your gate without delay.
        translation: Vui lòng đến cửa ra máy bay ngay.
    gap:
      sentence: After a three-hour ____ caused by snow, the plane finally took off.
      distractors: [display, degree, demand]
  - word: destination
    pos: noun
    ipa: ˌdestəˈneɪʃən
    meaning: { en: the place that you are going to, vi: điểm đến }
    picture: [round-pushpin, desert-island, airplane-arrival]
    usage:
      en: You "reach" or "arrive at" a destination, never "reach to" it. A "popular destination" is a place that many people visit.
      vi: Dùng "reach" hoặc "arrive at a destination", không nói "reach to". "A popular destination" là điểm đến được nhiều người ưa chuộng.
    example: We will reach our destination in about forty minutes.
    translation: Khoảng bốn mươi phút nữa chúng ta sẽ tới điểm đến.
    family:
      - form: tourist destination
        pos: noun
        meaning: điểm du lịch
        example: The island has become a major tourist destination.
        translation: Hòn đảo đã trở thành một điểm du lịch lớn.
      - form: destined for
        pos: phrase
        meaning: được gửi đến, có nơi đến là
        example: These bags are destined for London.
        translation: Những chiếc túi này sẽ được chuyển đến London.
    gap:
      sentence: You will change planes in Doha, but your bags will go straight to your final ____.
      distractors: [definition, decoration, description]
  - word: itinerary
    pos: noun
    ipa: aɪˈtɪnəreri
    meaning: { en: a detailed plan of a trip, vi: lịch trình chuyến đi }
    picture: [world-map, spiral-notepad, airplane]
    usage:
      en: An itinerary is for a trip, and an "agenda" is for a meeting. In Part 7, check whether a later message changes the itinerary.
      vi: Chuyến đi thì có "itinerary", còn cuộc họp thì có "agenda". Trong Part 7, hãy xem có thư nào gửi sau làm thay đổi lịch trình hay không.
    example: Your itinerary includes two nights in Tokyo.
    translation: Lịch trình của anh có hai đêm ở Tokyo.
    family:
      - form: flight itinerary
        pos: noun
        meaning: lịch trình bay
        example: Print your flight itinerary for the visa office.
        translation: Hãy in lịch trình bay để nộp cho phòng thị thực.
      - form: revised itinerary
        pos: noun
        meaning: lịch trình đã điều chỉnh
        example: The revised itinerary adds a factory tour.
        translation: Lịch trình đã điều chỉnh có thêm buổi tham quan nhà máy.
    gap:
      sentence: The travel agent sent me an ____ showing where I will be on each day of the trip.
      distractors: [ingredient, incentive, instrument]
  - word: customs
    pos: noun
    ipa: ˈkʌstəmz
    meaning: { en: the officials who check goods entering a country, vi: hải quan }
    picture: [customs, police-officer, luggage]
    usage:
      en: You "go through customs" or "clear customs", with no article. Keep the final s, because a "custom" is a tradition.
      vi: Làm thủ tục hải quan là "go through customs" hoặc "clear customs", không có mạo từ. Đừng bỏ chữ s cuối, vì "custom" là phong tục.
    example: It took us half an hour to get through customs.
    translation: Chúng tôi mất nửa tiếng để qua hải quan.
    family:
      - form: customs officer
        pos: noun
        meaning: nhân viên hải quan
        example: A customs officer asked me to open my suitcase.
        translation: Một nhân viên hải quan yêu cầu tôi mở va li.
      - form: customs declaration
        pos: noun
        meaning: tờ khai hải quan
        example: Fill out the customs declaration before we land.
        translation: Hãy điền tờ khai hải quan trước khi máy bay hạ cánh.
    gap:
      sentence: Travelers bringing food into the country must declare it at ____.
      distractors: [costumes, customers, cushions]
  - word: layover
    pos: noun
    ipa: ˈleɪoʊvər
    meaning: { en: a planned stop between two flights, vi: chặng dừng chờ nối chuyến }
    picture: [airplane-arrival, hot-beverage, airplane-departure]
    usage:
      en: You "have a layover in" a city and then take a "connecting flight". A flight with no stop is "nonstop".
      vi: Dùng "have a layover in" + thành phố; chuyến bay tiếp theo là "connecting flight". Chuyến bay thẳng không dừng là "nonstop flight".
    example: We have a short layover in Bangkok.
    translation: Chúng tôi có một chặng dừng ngắn ở Bangkok để nối chuyến.
    family:
      - form: overnight layover
        pos: noun
        meaning: chặng dừng qua đêm
        example: I booked a hotel for my overnight layover.
        translation: Tôi đã đặt khách sạn cho chặng dừng qua đêm.
      - form: lay over
        pos: verb
        meaning: dừng lại giữa hành trình
        example: The crew will lay over in Chicago tonight.
        translation: Tối nay phi hành đoàn sẽ dừng nghỉ ở Chicago.
    gap:
      sentence: Between my two flights I have a five-hour ____ in Taipei.
      distractors: [layout, leftover, runway]
  - word: fasten
    pos: verb
    ipa: ˈfæsən
    meaning: { en: to join two ends so that they hold firmly, vi: 'thắt, cài chặt' }
    picture: [seat, link, locked]
    usage:
      en: The t is silent, and the word has nothing to do with speed. You "fasten a seat belt" or fasten one thing "to" another.
      vi: Chữ t không phát âm, và từ này không có nghĩa "làm nhanh lên". Dùng "fasten a seat belt" (thắt dây an toàn) hoặc "fasten A to B" (gắn chặt A vào B).
    example: Please fasten your seat belt for landing.
    translation: Vui lòng thắt dây an toàn để chuẩn bị hạ cánh.
    family:
      - form: unfasten
        pos: verb
        meaning: tháo, cởi
        example: Do not unfasten your belt until the plane stops.
        translation: Đừng tháo dây an toàn cho đến khi máy bay dừng hẳn.
      - form: fastener
        pos: noun
        meaning: khóa cài, chốt
        example: The fastener on my bag is broken.
        translation: Khóa cài trên túi của tôi bị hỏng.
    gap:
      sentence: To ____ your seat belt, push the metal end into the buckle until it clicks.
      distractors: [hasten, soften, frighten]
  - word: domestic
    pos: adjective
    ipa: dəˈmestɪk
    meaning: { en: within one country, vi: 'nội địa, trong nước' }
    picture: [small-airplane, house, round-pushpin]
    usage:
      en: It is the opposite of "international" or "foreign", as in "domestic flights". It can also refer to the home, as in "domestic appliances".
      vi: Trái nghĩa với "international" hoặc "foreign", như "domestic flights". Từ này còn có nghĩa thuộc về gia đình, như "domestic appliances" (đồ gia dụng).
    example: All domestic flights leave from the north building.
    translation: Tất cả các chuyến bay nội địa đều khởi hành từ tòa nhà phía bắc.
    family:
      - form: domestically
        pos: adverb
        meaning: ở trong nước
        example: More people are traveling domestically this year.
        translation: Năm nay có nhiều người đi du lịch trong nước hơn.
      - form: domestic market
        pos: noun
        meaning: thị trường nội địa
        example: Three airlines compete in the domestic market.
        translation: Ba hãng hàng không cạnh tranh ở thị trường nội địa.
    gap:
      sentence: The airline offers only ____ flights, so it cannot take you abroad.
      distractors: [foreign, dramatic, overseas]
  - word: terminal
    pos: noun
    ipa: ˈtɜːrmənəl
    meaning: { en: an airport building used by travelers, vi: nhà ga sân bay }
    picture: [office-building, airplane, baggage-claim]
    usage:
      en: A terminal is the whole building, and a "gate" is one door to a plane. With a number or letter it takes no article, as in "at Terminal 2".
      vi: Cả nhà ga là "terminal", còn "gate" là một cửa ra máy bay. Khi đi với số hoặc chữ cái thì không dùng mạo từ, như "at Terminal 2".
    example: A free bus takes travelers to the international terminal.
    translation: Có xe buýt miễn phí đưa hành khách đến nhà ga quốc tế.
    family:
      - form: bus terminal
        pos: noun
        meaning: bến xe buýt, bến xe khách
        example: The bus terminal is across from the airport.
        translation: Bến xe nằm đối diện sân bay.
      - form: cargo terminal
        pos: noun
        meaning: nhà ga hàng hóa
        example: Trucks are waiting outside the cargo terminal.
        translation: Xe tải đang chờ bên ngoài nhà ga hàng hóa.
    gap:
      sentence: The airport's new ____ has twenty gates and a large food court.
      distractors: [timetable, uniform, ticket]
