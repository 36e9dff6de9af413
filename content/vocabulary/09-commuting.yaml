title: { en: Commuting, vi: Đi lại hằng ngày }
words:
  - word: commute
    pos: verb
    ipa: kəˈmjuːt
    meaning: { en: to travel regularly between home and work, vi: đi lại giữa nhà và chỗ làm }
    picture: [motor-scooter, house, office-building]
    usage:
      en: You commute "to" work "by" bus or train. It is also a noun for the trip itself, as in "a long commute".
      vi: Dùng "commute to work by bus/train". Từ này cũng là danh từ chỉ quãng đường đi làm, như "a long commute".
    example: Many of our employees commute to work by train.
    translation: Nhiều nhân viên của chúng tôi đi làm hằng ngày bằng tàu.
    family:
      - form: commuter
        pos: noun
        meaning: người đi làm hằng ngày bằng tàu xe
        example: The average commuter spends an hour a day on the road.
        translation: Trung bình mỗi người đi làm mất một giờ mỗi ngày trên đường.
      - form: telecommute
        pos: verb
        meaning: làm việc từ xa
        example: Staff may telecommute two days a week.
        translation: Nhân viên được làm việc từ xa hai ngày mỗi tuần.
    gap:
      sentence: Mr. Vu lives in the suburbs and has to ____ to the city by bus every day.
      distractors: [compute, commit, compare]
  - word: fare
    pos: noun
    ipa: fer
    meaning: { en: the money paid for a ride, vi: 'tiền vé, cước đi tàu xe' }
    picture: [coin, bus, ticket]
    usage:
      en: You pay a "fare" for transportation, a "fee" for a service and a "fine" for breaking a rule. It sounds the same as "fair".
      vi: Phân biệt "fare" (tiền tàu xe), "fee" (phí dịch vụ) và "fine" (tiền phạt). Từ này đồng âm với "fair" (hội chợ; công bằng).
    example: The bus fare will go up by ten cents in January.
    translation: Giá vé xe buýt sẽ tăng mười xu vào tháng Một.
    family:
      - form: airfare
        pos: noun
        meaning: giá vé máy bay
        example: The company will pay for your airfare.
        translation: Công ty sẽ trả tiền vé máy bay cho bạn.
      - form: fare card
        pos: noun
        meaning: thẻ đi tàu xe
        example: Tap your fare card at the gate.
        translation: Hãy chạm thẻ đi tàu ở cổng soát vé.
    gap:
      sentence: The taxi ____ from the station to our office is about $12.
      distractors: [fair, lane, stand]
  - word: route
    pos: noun
    ipa: ruːt
    meaning: { en: the regular way from one place to another, vi: tuyến đường }
    picture: [world-map, bus, round-pushpin]
    usage:
      en: You "take" a route, and stops lie "on" or "along" it. Americans say both /ruːt/ and /raʊt/, so learn to recognize each.
      vi: Đi theo tuyến nào là "take a route"; các điểm dừng nằm "on" hoặc "along the route". Người Mỹ đọc cả /ruːt/ lẫn /raʊt/, nên bạn cần nghe quen cả hai.
    example: This bus route passes the hospital and the university.
    translation: Tuyến xe buýt này đi qua bệnh viện và trường đại học.
    family:
      - form: reroute
        pos: verb
        meaning: đổi lộ trình
        example: The city will reroute buses during the parade.
        translation: Thành phố sẽ đổi lộ trình xe buýt trong thời gian diễu hành.
      - form: route map
        pos: noun
        meaning: sơ đồ tuyến
        example: A route map is posted at every stop.
        translation: Sơ đồ tuyến được dán ở mọi điểm dừng.
    gap:
      sentence: The shortest ____ to the office goes across the Elm Street bridge.
      distractors: [roof, rate, role]
  - word: platform
    pos: noun
    ipa: ˈplætfɔːrm
    meaning: { en: the area where people wait beside a train track, vi: sân ga }
    picture: [station, person-standing]
    usage:
      en: People wait "on" the platform, and a train leaves "from platform two". In Part 1 it can also be a raised stage for a speaker.
      vi: Nói "wait on the platform" và "leave from platform two". Trong Part 1, "platform" còn có thể là bục cho diễn giả đứng.
    example: The express train leaves from platform four.
    translation: Tàu tốc hành khởi hành từ sân ga số bốn.
    family:
      - form: subway platform
        pos: noun
        meaning: sân ga tàu điện ngầm
        example: The subway platform is crowded every morning.
        translation: Sân ga tàu điện ngầm sáng nào cũng đông.
      - form: online platform
        pos: noun
        meaning: nền tảng trực tuyến
        example: Drivers find people to share rides through an online platform.
        translation: Tài xế tìm người đi chung xe qua một nền tảng trực tuyến.
    gap:
      sentence: Please stand behind the yellow line on the ____ until the train has stopped.
      distractors: [timetable, ceiling, ticket]
  - word: transfer
    pos: verb
    ipa: trænsˈfɜːr
    say: { transfer: t r ae0 n s f er1 }
    meaning: { en: to change to another bus or train, vi: 'đổi tuyến, chuyển tàu xe' }
    picture: [bus, shuffle-tracks-button, metro]
    usage:
      en: You transfer "from" one line "to" another "at" a station. You can also transfer money, a phone call or an employee.
      vi: Dùng "transfer from A to B", còn ga đổi tàu đi với "at". Từ này cũng dùng cho chuyển tiền, chuyển máy điện thoại và thuyên chuyển nhân viên.
    example: You need to transfer to the green line at the next station.
    translation: Bạn cần đổi sang tuyến màu xanh lá ở ga tiếp theo.
    family:
      - form: transferable
        pos: adjective
        meaning: có thể chuyển nhượng
        example: Monthly passes are not transferable.
        translation: Vé tháng không được chuyển nhượng.
      - form: bank transfer
        pos: noun
        say: { transfer: t r ae1 n s f er0 }
        meaning: chuyển khoản ngân hàng
        example: You can pay for parking by bank transfer.
        translation: Bạn có thể trả phí gửi xe bằng chuyển khoản.
    gap:
      sentence: This train does not go to the airport, so you must ____ to another one at Union Square.
      distractors: [translate, transform, transmit]
  - word: congestion
    pos: noun
    ipa: kənˈdʒestʃən
    meaning: { en: the state of being blocked by too much traffic, vi: sự ùn tắc }
    scene: word-congestion
    usage:
      en: It is uncountable, so say "heavy congestion" but "a traffic jam". Cities try to "ease" or "reduce" it.
      vi: Đây là danh từ không đếm được, nên nói "heavy congestion" nhưng "a traffic jam". Giảm ùn tắc là "ease" hoặc "reduce congestion".
    example: The new bridge should reduce congestion downtown.
    translation: Cây cầu mới sẽ giúp giảm ùn tắc ở khu trung tâm.
    family:
      - form: congested
        pos: adjective
        meaning: đông nghẹt, tắc nghẽn
        example: The highway is badly congested this morning.
        translation: Sáng nay đường cao tốc bị tắc nghiêm trọng.
      - form: congestion charge
        pos: noun
        meaning: phí chống ùn tắc
        example: Drivers pay a congestion charge to enter the city center.
        translation: Tài xế phải trả phí chống ùn tắc khi vào trung tâm thành phố.
    gap:
      sentence: Cars are barely moving because of heavy ____ near the tunnel.
      distractors: [digestion, suggestion, permission]
  - word: detour
    pos: noun
    ipa: ˈdiːtʊr
    say: { detour: d iy1 t uh2 r }
    meaning: { en: a longer way taken to avoid a closed road, vi: đường vòng tránh }
    picture: [construction, right-arrow-curving-up, automobile]
    usage:
      en: You "take" or "make" a detour. In traffic reports, the same advice is often given as "take an alternate route".
      vi: Đi đường vòng là "take" hoặc "make a detour". Trong bản tin giao thông, ý này hay được diễn đạt lại là "take an alternate route".
    example: We had to take a detour because of road repairs.
    translation: Chúng tôi phải đi đường vòng vì đường đang sửa.
    family:
      - form: detour sign
        say: { detour: d iy1 t uh2 r }
        pos: noun
        meaning: biển chỉ đường vòng
        example: Turn left when you see the detour sign.
        translation: Hãy rẽ trái khi thấy biển chỉ đường vòng.
      - form: detour around
        say: { detour: d iy1 t uh2 r }
        pos: phrase
        meaning: đi vòng để tránh
        example: Buses will detour around the market on Sunday.
        translation: Chủ nhật xe buýt sẽ đi vòng để tránh khu chợ.
    gap:
      sentence: The bridge is closed, so drivers must take a five-mile ____ through the next town.
      distractors: [detail, defect, deposit]
  - word: pedestrian
    pos: noun
    ipa: pəˈdestriən
    meaning: { en: a person walking along a street, vi: người đi bộ }
    picture: [woman-walking, children-crossing]
    usage:
      en: Part 1 often calls people on a street "pedestrians". A street that is "pedestrian only" is closed to cars.
      vi: Part 1 hay gọi người đi trên phố là "pedestrians". Con phố ghi "pedestrian only" là phố chỉ dành cho người đi bộ.
    example: A pedestrian is waiting to cross the street.
    translation: Một người đi bộ đang chờ sang đường.
    family:
      - form: pedestrian crossing
        pos: noun
        meaning: lối sang đường cho người đi bộ
        example: Cars must slow down at the pedestrian crossing.
        translation: Ô tô phải giảm tốc ở lối sang đường cho người đi bộ.
      - form: pedestrian bridge
        pos: noun
        meaning: cầu đi bộ
        example: A pedestrian bridge connects the station to the mall.
        translation: Một cây cầu đi bộ nối nhà ga với trung tâm thương mại.
    gap:
      sentence: The driver stopped to let a ____ walk across the road.
      distractors: [pavement, pedal, sidewalk]
  - word: intersection
    pos: noun
    ipa: ˌɪntərˈsekʃən
    meaning: { en: a place where streets cross, vi: 'giao lộ, ngã tư' }
    scene: word-intersection
    usage:
      en: Give a location with "at the intersection of A and B". In conversation, people also say "at the corner of".
      vi: Để chỉ vị trí, dùng "at the intersection of A and B". Trong hội thoại, người ta cũng nói "at the corner of".
    example: Turn right at the next intersection.
    translation: Hãy rẽ phải ở giao lộ tiếp theo.
    family:
      - form: intersect
        pos: verb
        meaning: giao nhau
        example: The two highways intersect north of the city.
        translation: Hai đường cao tốc giao nhau ở phía bắc thành phố.
      - form: four-way intersection
        pos: noun
        meaning: ngã tư
        example: The bank is just past a busy four-way intersection.
        translation: Ngân hàng nằm ngay sau một ngã tư đông đúc.
    gap:
      sentence: A traffic light was put up at the ____ where Pine Street crosses Third Avenue.
      distractors: [intermission, introduction, instruction]
  - word: shuttle
    pos: noun
    ipa: ˈʃʌtəl
    meaning: { en: a bus that goes back and forth between two places, vi: xe đưa đón }
    picture: [minibus, left-right-arrow, office-building]
    usage:
      en: A shuttle "runs between" two places or "to and from" one. Answer options often paraphrase a free shuttle as "free transportation".
      vi: Dùng "run between A and B" hoặc "run to and from the airport". Đáp án hay diễn đạt lại "a free shuttle" thành "free transportation".
    example: A shuttle runs between the station and our factory.
    translation: Có xe đưa đón chạy giữa nhà ga và nhà máy của chúng tôi.
    family:
      - form: shuttle bus
        pos: noun
        meaning: xe buýt đưa đón
        example: The last shuttle bus leaves at nine.
        translation: Chuyến xe buýt đưa đón cuối cùng chạy lúc chín giờ.
      - form: shuttle service
        pos: noun
        meaning: dịch vụ đưa đón
        example: The company offers a free shuttle service for employees.
        translation: Công ty có dịch vụ đưa đón miễn phí cho nhân viên.
    gap:
      sentence: Employees can ride the free ____ from the parking lot to the main building.
      distractors: [shelter, shutter, shovel]
  - word: frequent
    pos: adjective
    ipa: ˈfriːkwənt
    say: { frequent: f r iy1 k w ah0 n t }
    meaning: { en: happening often, vi: thường xuyên }
    picture: [repeat-button, bus-stop, stopwatch]
    usage:
      en: The adjective describes nouns, as in "frequent stops", and "frequently" describes verbs. A "frequent flyer" is someone who flies often.
      vi: Tính từ "frequent" bổ nghĩa cho danh từ, như "frequent stops", còn "frequently" bổ nghĩa cho động từ. "Frequent flyer" là khách bay thường xuyên.
    example: Trains are more frequent during rush hour.
    translation: Vào giờ cao điểm, tàu chạy thường xuyên hơn.
    family:
      - form: frequently
        pos: adverb
        meaning: một cách thường xuyên
        example: This bus is frequently late on rainy days.
        translation: Chuyến xe buýt này thường xuyên đến muộn vào ngày mưa.
      - form: frequency
        pos: noun
        meaning: tần suất
        example: The city will increase the frequency of night buses.
        translation: Thành phố sẽ tăng tần suất xe buýt đêm.
    gap:
      sentence: Buses are very ____ on this route, with one arriving every four minutes.
      distractors: [fluent, fragile, rare]
  - word: vehicle
    pos: noun
    ipa: ˈviːəkəl
    meaning: { en: 'any car, truck or other machine that travels on roads', vi: 'xe cộ, phương tiện nói chung' }
    picture: [sport-utility-vehicle, pickup-truck, motorcycle]
    usage:
      en: The h is usually silent and the stress is on the first syllable. Part 1 often says "vehicles" for the cars or trucks in a picture.
      vi: Chữ h thường không phát âm, trọng âm ở âm tiết đầu. Part 1 hay gọi chung ô tô, xe tải trong ảnh là "vehicles".
    example: Do not park your vehicle in front of the gate.
    translation: Không đỗ xe trước cổng.
    family:
      - form: electric vehicle
        pos: noun
        meaning: xe điện
        example: You can charge your electric vehicle in the garage.
        translation: Bạn có thể sạc xe điện trong nhà để xe.
      - form: vehicle registration
        pos: noun
        meaning: giấy đăng ký xe
        example: The officer asked to see my vehicle registration.
        translation: Viên cảnh sát yêu cầu xem giấy đăng ký xe của tôi.
    gap:
      sentence: Any ____ parked in the bus lane will be towed away.
      distractors: [venue, vacancy, village]
