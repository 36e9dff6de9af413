title: { en: The Environment, vi: Môi trường }
words:
  - word: recycle
    pos: verb
    ipa: riːˈsaɪkəl
    meaning: { en: to turn used things into new materials, vi: tái chế }
    picture: [recycling-symbol, newspaper, canned-food]
    usage:
      en: To "recycle" a bottle is to have it made into something new; to "reuse" it is to use it again as it is. Note "recycled paper" but "a recycling bin".
      vi: '"Recycle" là tái chế thành vật liệu mới, còn "reuse" là dùng lại chính món đồ đó. Lưu ý "recycled paper" (giấy đã được tái chế) nhưng "a recycling bin" (thùng đựng đồ tái chế).'
    example: We recycle all the cardboard from our warehouse.
    translation: Chúng tôi tái chế toàn bộ bìa các-tông trong kho.
    family:
      - form: recycling
        pos: noun
        meaning: việc tái chế
        example: Glass is collected for recycling every other Tuesday.
        translation: Thủy tinh được thu gom để tái chế hai tuần một lần, vào thứ Ba.
      - form: recyclable
        pos: adjective
        meaning: có thể tái chế
        example: Both the cup and its lid are recyclable.
        translation: Cả cốc lẫn nắp đều có thể tái chế.
    gap:
      sentence: When you ____ empty cans, the metal is melted and made into new products.
      distractors: [recite, recruit, rehearse]
  - word: pollution
    pos: noun
    ipa: pəˈluːʃən
    meaning: { en: "the dirtying of air, water or land", vi: sự ô nhiễm }
    picture: [face-with-medical-mask, factory, fog]
    usage:
      en: 'It is uncountable, so use "much" or "less", never "many pollutions". The type comes first: "air pollution", "water pollution", "noise pollution".'
      vi: 'Đây là danh từ không đếm được nên đi với "much", "less"; không nói "many pollutions". Loại ô nhiễm đứng trước, ngược với tiếng Việt: "air pollution", "noise pollution".'
    example: Electric buses have helped reduce air pollution downtown.
    translation: Xe buýt điện đã giúp giảm ô nhiễm không khí ở trung tâm thành phố.
    family:
      - form: pollute
        pos: verb
        meaning: gây ô nhiễm
        example: Chemicals from farms can pollute nearby rivers and lakes.
        translation: Hóa chất từ các nông trại có thể gây ô nhiễm sông hồ gần đó.
      - form: pollutant
        pos: noun
        meaning: chất gây ô nhiễm
        example: Fine dust is the main pollutant in this city.
        translation: Bụi mịn là chất gây ô nhiễm chính ở thành phố này.
    gap:
      sentence: Smoke from old factories is the leading cause of air ____ in the valley.
      distractors: [population, solution, promotion]
  - word: conserve
    pos: verb
    ipa: kənˈsɜːrv
    meaning: { en: to use as little of something as possible, vi: "tiết kiệm (điện, nước)" }
    picture: [potable-water, pinching-hand, light-bulb]
    usage:
      en: Its usual objects are "energy", "water" and "fuel", and it is a formal word for "save". Do not confuse the noun "conservation" with "conversation".
      vi: Thường đi với "energy", "water", "fuel" và trang trọng hơn "save". Đừng đọc nhầm danh từ "conservation" (sự tiết kiệm, bảo tồn) thành "conversation" (cuộc trò chuyện).
    example: Guests can conserve water by taking shorter showers.
    translation: Khách có thể tiết kiệm nước bằng cách tắm nhanh hơn.
    family:
      - form: conservation
        pos: noun
        meaning: sự tiết kiệm; sự bảo tồn
        example: Energy conservation has cut our monthly bills in half.
        translation: Việc tiết kiệm năng lượng đã giúp chúng tôi giảm một nửa hóa đơn hằng tháng.
      - form: conservationist
        pos: noun
        meaning: nhà bảo tồn thiên nhiên
        example: A conservationist will give a talk about sea turtles.
        translation: Một nhà bảo tồn sẽ có buổi nói chuyện về rùa biển.
    gap:
      sentence: To ____ electricity and lower our bills, please turn off your monitor before leaving.
      distractors: [consume, converse, deserve]
  - word: sustainable
    pos: adjective
    ipa: səˈsteɪnəbəl
    meaning: { en: able to continue without harming nature, vi: bền vững }
    picture: [infinity, seedling, globe-showing-asia-australia]
    usage:
      en: It describes methods and materials, as in "sustainable farming", and is often reworded as "environmentally friendly". A product that simply lasts long is "durable".
      vi: Dùng cho phương pháp, vật liệu, như "sustainable farming"; đáp án hay diễn đạt lại thành "environmentally friendly". Đồ vật "bền", lâu hỏng thì phải dùng "durable".
    example: Our furniture is made from bamboo and other sustainable materials.
    translation: Đồ nội thất của chúng tôi làm từ tre và các vật liệu bền vững khác.
    family:
      - form: sustainability
        pos: noun
        meaning: tính bền vững
        example: The company publishes a report on sustainability every spring.
        translation: Mỗi mùa xuân, công ty công bố một báo cáo về phát triển bền vững.
      - form: sustain
        pos: verb
        meaning: duy trì
        example: The island has too little water to sustain more farms.
        translation: Hòn đảo không đủ nước để duy trì thêm nông trại.
      - form: sustainably
        pos: adverb
        meaning: một cách bền vững
        example: All of our coffee beans are grown sustainably.
        translation: Toàn bộ cà phê của chúng tôi được trồng theo hướng bền vững.
    gap:
      sentence: To protect the ocean for future generations, the restaurant buys only fish caught by ____ methods.
      distractors: [suspicious, wasteful, destructive]
  - word: emission
    pos: noun
    ipa: ɪˈmɪʃən
    meaning: { en: gas that is sent out into the air, vi: "khí thải, sự phát thải" }
    picture: [articulated-lorry, dashing-away, cloud]
    usage:
      en: It is usually plural when it means the gases, as in "cut carbon emissions". The singular names the act ("the emission of smoke") or comes before another noun.
      vi: Khi chỉ khí thải, từ này thường ở số nhiều, như "cut carbon emissions". Dạng số ít chỉ việc phát thải ("the emission of smoke") hoặc đứng trước danh từ khác ("emission standards").
    example: All our new trucks meet strict emission standards.
    translation: Tất cả xe tải mới của chúng tôi đều đạt tiêu chuẩn khí thải nghiêm ngặt.
    family:
      - form: emit
        pos: verb
        meaning: thải ra, phát ra
        example: Older engines emit far more smoke than modern ones.
        translation: Động cơ đời cũ thải ra nhiều khói hơn hẳn động cơ hiện đại.
      - form: carbon emissions
        pos: noun
        meaning: lượng khí thải các-bon
        example: The airline has promised to cut its carbon emissions.
        translation: Hãng hàng không đã cam kết cắt giảm lượng khí thải các-bon.
    gap:
      sentence: Filters on the factory's chimneys limit the ____ of harmful gases into the air.
      distractors: [omission, permission, commission]
  - word: dispose
    pos: verb
    ipa: dɪˈspoʊz
    meaning: { en: to get rid of something, vi: "vứt bỏ, thải bỏ" }
    picture: [litter-in-bin-sign, low-battery, gloves]
    usage:
      en: 'In this sense it always needs "of": "dispose of old paint". The "of" stays in the passive, as in "It must be disposed of safely".'
      vi: 'Với nghĩa vứt bỏ, bắt buộc có "of": "dispose of old paint". Sang câu bị động vẫn phải giữ "of", như "It must be disposed of safely".'
    example: Please dispose of old batteries in the red container.
    translation: Vui lòng bỏ pin cũ vào thùng màu đỏ.
    family:
      - form: disposal
        pos: noun
        meaning: việc vứt bỏ, xử lý
        example: There is a fee for the disposal of large furniture.
        translation: Việc xử lý đồ nội thất cỡ lớn bỏ đi sẽ bị tính phí.
      - form: disposable
        pos: adjective
        meaning: dùng một lần
        example: The cafeteria no longer provides disposable cups or straws.
        translation: Căng tin không còn cung cấp cốc hay ống hút dùng một lần nữa.
    gap:
      sentence: Restaurants must not ____ of cooking oil by pouring it down the sink.
      distractors: [discard, remove, throw]
  - word: waste
    pos: noun
    ipa: weɪst
    meaning: { en: unwanted material that is thrown away, vi: "rác thải, chất thải" }
    picture: [wastebasket, banana, takeout-box]
    usage:
      en: Meaning trash, it is normally uncountable, as in "food waste". "A waste of time" or "of money", with "a", means a poor use of it.
      vi: Với nghĩa rác thải, từ này thường không đếm được, như "food waste". Khi có "a" trong "a waste of time/money", nó nghĩa là sự lãng phí.
    example: The hotel sends its kitchen waste to a nearby farm.
    translation: Khách sạn chuyển rác thải nhà bếp đến một nông trại gần đó.
    family:
      - form: wasteful
        pos: adjective
        meaning: lãng phí
        example: It is wasteful to print every message you receive.
        translation: Thư nào nhận được cũng in ra thì thật lãng phí.
      - form: waste management
        pos: noun
        meaning: việc quản lý chất thải
        example: The town hired a private company for waste management.
        translation: Thị trấn đã thuê một công ty tư nhân lo việc quản lý chất thải.
    gap:
      sentence: By selling soap without packaging, the store has cut the amount of plastic ____ it throws away.
      distractors: [waist, wealth, width]
  - word: solar
    pos: adjective
    ipa: ˈsoʊlər
    meaning: { en: using energy from the sun, vi: dùng năng lượng mặt trời }
    picture: [sun, high-voltage, house]
    usage:
      en: It comes before a noun, as in "solar power" and "solar energy". For weather with a lot of sun, the word is "sunny".
      vi: Từ này đứng trước danh từ, như "solar power" (điện mặt trời). Để tả trời nắng, bạn dùng "sunny" chứ không dùng "solar".
    example: The parking lot is lit by solar lamps at night.
    translation: Ban đêm, bãi đỗ xe được chiếu sáng bằng đèn năng lượng mặt trời.
    family:
      - form: solar panel
        pos: noun
        meaning: tấm pin mặt trời
        example: A worker is installing a solar panel on the roof.
        translation: Một công nhân đang lắp tấm pin mặt trời trên mái nhà.
      - form: solar power
        pos: noun
        meaning: điện mặt trời
        example: The entire resort now runs on solar power.
        translation: Cả khu nghỉ dưỡng hiện vận hành bằng điện mặt trời.
    gap:
      sentence: With 300 days of sunshine a year, the region is ideal for producing ____ energy.
      distractors: [polar, lunar, sole]
  - word: resource
    pos: noun
    ipa: ˈriːsɔːrs
    meaning: { en: "a useful supply, such as water, wood or oil", vi: tài nguyên }
    picture: [wood, oil-drum, droplet]
    usage:
      en: 'It is often plural and can also mean money or staff, as in "human resources". A "source" is different: it is the place that something comes from.'
      vi: Thường ở số nhiều và còn chỉ nguồn lực như tiền bạc, con người ("human resources"). Đừng nhầm với "source", là nơi bắt nguồn của một thứ gì đó.
    example: Clean water is the region's most precious resource.
    translation: Nước sạch là tài nguyên quý giá nhất của vùng này.
    family:
      - form: natural resources
        pos: noun
        meaning: tài nguyên thiên nhiên
        example: The country is rich in natural resources such as copper.
        translation: Đất nước này giàu tài nguyên thiên nhiên, chẳng hạn như đồng.
      - form: resourceful
        pos: adjective
        meaning: tháo vát, giỏi xoay xở
        example: A resourceful employee turned the old crates into shelves.
        translation: Một nhân viên tháo vát đã biến những thùng gỗ cũ thành kệ.
    gap:
      sentence: Wood is a renewable ____ as long as new trees are planted to replace those cut down.
      distractors: [resort, response, resident]
  - word: habitat
    pos: noun
    ipa: ˈhæbətæt
    meaning: { en: the natural home of an animal or plant, vi: môi trường sống (của loài) }
    picture: [frog, lotus, nest-with-eggs]
    usage:
      en: It is used for animals and plants, often in "natural habitat". It looks like "habit", which is something a person does regularly.
      vi: Dùng cho động vật và thực vật, hay gặp trong cụm "natural habitat". Từ này trông giống "habit" (thói quen) nhưng nghĩa khác hẳn.
    example: Visitors can watch elephants in their natural habitat.
    translation: Du khách có thể ngắm voi trong môi trường sống tự nhiên của chúng.
    family:
      - form: wildlife habitat
        pos: noun
        meaning: nơi sống của động vật hoang dã
        example: The new road will go around an important wildlife habitat.
        translation: Con đường mới sẽ đi vòng để tránh một nơi sinh sống quan trọng của động vật hoang dã.
      - form: habitat loss
        pos: noun
        meaning: sự mất môi trường sống
        example: Habitat loss is the greatest threat to these birds.
        translation: Mất môi trường sống là mối đe dọa lớn nhất với những loài chim này.
    gap:
      sentence: The wetland provides an ideal ____ for the frogs, ducks and rare fish that live there.
      distractors: [habit, hobby, inhabitant]
  - word: preserve
    pos: verb
    ipa: prɪˈzɜːrv
    meaning: { en: to keep something safe from damage or change, vi: gìn giữ nguyên trạng }
    picture: [palms-up-together, national-park, evergreen-tree]
    usage:
      en: You "preserve" a forest, an old building or food so that it stays as it is. You "conserve" energy by using less, and "reserve" a table or a room.
      vi: '"Preserve" là giữ nguyên trạng một khu rừng, tòa nhà cổ, hoặc bảo quản thực phẩm. Hãy phân biệt với "conserve" (dùng tiết kiệm) và "reserve" (đặt chỗ trước).'
    example: The park was created to preserve the ancient forest.
    translation: Công viên được lập ra để bảo tồn khu rừng cổ.
    family:
      - form: preservation
        pos: noun
        meaning: sự bảo tồn, gìn giữ
        example: Ticket sales support the preservation of the caves.
        translation: Tiền bán vé được dùng để hỗ trợ việc bảo tồn các hang động.
      - form: preservative
        pos: noun
        meaning: chất bảo quản
        example: Salt is the only preservative in this sauce.
        translation: Muối là chất bảo quản duy nhất trong loại nước xốt này.
    gap:
      sentence: Residents want to ____ the old bridge exactly as it is so that their grandchildren can enjoy it.
      distractors: [prevent, predict, prescribe]
  - word: landfill
    pos: noun
    ipa: ˈlændfɪl
    meaning: { en: a place where trash is buried, vi: bãi chôn lấp rác }
    picture: [hole, wastebasket, articulated-lorry]
    usage:
      en: Trash is "sent to" a landfill or "ends up in" one. Advertisements for recycling services often promise to keep things "out of landfills".
      vi: Rác được "sent to a landfill" (đưa ra bãi chôn lấp) hoặc "end up in a landfill". Quảng cáo dịch vụ tái chế hay hứa "keep ... out of landfills", tức giúp đồ cũ không bị đem chôn.
    example: Too many old phones end up in a landfill.
    translation: Quá nhiều điện thoại cũ cuối cùng bị đưa ra bãi chôn lấp.
    family:
      - form: landfill site
        pos: noun
        meaning: khu chôn lấp rác
        example: The former landfill site is now a golf course.
        translation: Khu chôn lấp rác trước kia nay là một sân gôn.
      - form: landfill gas
        pos: noun
        meaning: khí sinh ra từ bãi rác
        example: This power plant turns landfill gas into electricity.
        translation: Nhà máy điện này biến khí bãi rác thành điện năng.
    gap:
      sentence: Any trash that cannot be recycled is buried in a ____ outside the city.
      distractors: [landlord, landmark, landline]
