title: { en: Weather and Farming, vi: Thời tiết và nông nghiệp }
words:
  - word: harvest
    pos: verb
    ipa: ˈhɑːrvəst
    meaning: { en: "to gather ripe fruit, vegetables or grain", vi: thu hoạch }
    picture: [basket, grapes, woman-farmer]
    usage:
      en: The same form is a noun for the season or the amount gathered, as in "a good harvest". Menus often boast of "freshly harvested" vegetables.
      vi: Từ này cũng là danh từ chỉ vụ thu hoạch, như "a good harvest" (được mùa). Thực đơn hay quảng cáo rau "freshly harvested", tức vừa mới thu hoạch.
    example: Workers harvest the grapes by hand in September.
    translation: Công nhân thu hoạch nho bằng tay vào tháng Chín.
    family:
      - form: harvest season
        pos: noun
        meaning: mùa thu hoạch
        example: The farm hires extra help during the harvest season.
        translation: Nông trại thuê thêm người làm trong mùa thu hoạch.
      - form: harvester
        pos: noun
        meaning: máy gặt; người thu hoạch
        example: Three neighboring farms share a single rice harvester.
        translation: Ba nông trại cạnh nhau dùng chung một máy gặt lúa.
    gap:
      sentence: The apples are now ripe, so we will ____ them this week and take them to market.
      distractors: [invest, hatch, harm]
  - word: crop
    pos: noun
    ipa: krɑːp
    meaning: { en: a plant grown in large amounts for food or sale, vi: "cây trồng, hoa màu" }
    picture: [ear-of-corn, sheaf-of-rice, potato]
    usage:
      en: Farmers "plant", "grow" and "harvest" crops. The word also means one season's total, as in "this year's apple crop".
      vi: Thường đi với "plant", "grow", "harvest". Từ này còn chỉ sản lượng của cả một vụ, như "this year's apple crop" (vụ táo năm nay).
    example: Rice is the most important crop in this province.
    translation: Lúa là cây trồng quan trọng nhất ở tỉnh này.
    family:
      - form: bumper crop
        pos: noun
        meaning: vụ mùa bội thu
        example: Growers are expecting a bumper crop of mangoes.
        translation: Các nhà vườn đang trông đợi một vụ xoài bội thu.
      - form: crop rotation
        pos: noun
        meaning: luân canh
        example: Crop rotation helps farmers keep their fields healthy.
        translation: Luân canh giúp nông dân giữ cho đồng ruộng không bị bạc màu.
    gap:
      sentence: Corn is the only ____ that Mr. Alvarez grows on his farm.
      distractors: [crew, crate, cattle]
  - word: drought
    pos: noun
    ipa: draʊt
    meaning: { en: a long period with little or no rain, vi: hạn hán }
    picture: [desert, wilted-flower, sun]
    usage:
      en: It rhymes with "out", and the "gh" is silent. A bad one is a "severe drought" and a long one a "prolonged drought".
      vi: Từ này cùng vần với "out", chữ "gh" không đọc. Hạn nặng là "severe drought", hạn kéo dài là "prolonged drought".
    example: The long drought has pushed up vegetable prices.
    translation: Đợt hạn hán kéo dài đã đẩy giá rau lên cao.
    family:
      - form: drought-resistant
        pos: adjective
        meaning: chịu hạn
        example: Many farmers are switching to drought-resistant corn.
        translation: Nhiều nông dân đang chuyển sang trồng ngô chịu hạn.
      - form: drought relief
        pos: noun
        meaning: sự cứu trợ hạn hán
        example: The government has set aside money for drought relief.
        translation: Chính phủ đã dành một khoản tiền để cứu trợ hạn hán.
    gap:
      sentence: No rain has fallen for five months, making this the worst ____ in decades.
      distractors: [draft, downpour, doubt]
  - word: temperature
    pos: noun
    ipa: ˈtemprətʃər
    meaning: { en: how hot or cold something is, vi: nhiệt độ }
    picture: [thermometer, sun, snowflake]
    usage:
      en: Temperatures are "high" or "low", and they "rise" or "drop". Use "at", as in "at a low temperature". American forecasts use Fahrenheit, so seventy degrees is mild.
      vi: Nhiệt độ tăng là "rise", giảm là "drop"; giới từ đi kèm là "at", như "at a low temperature". Bản tin Mỹ dùng độ F, nên "seventy degrees" chỉ khoảng 21 độ C.
    example: The temperature in the mountains will drop below freezing tonight.
    translation: Đêm nay nhiệt độ ở vùng núi sẽ xuống dưới mức đóng băng.
    family:
      - form: room temperature
        pos: noun
        meaning: nhiệt độ phòng
        example: Tomatoes taste best when stored at room temperature.
        translation: Cà chua ngon nhất khi được bảo quản ở nhiệt độ phòng.
      - form: temperature-controlled
        pos: adjective
        meaning: được kiểm soát nhiệt độ
        example: The flowers are shipped in temperature-controlled trucks.
        translation: Hoa được vận chuyển bằng xe tải có kiểm soát nhiệt độ.
    gap:
      sentence: Keep the ____ inside the greenhouse between 20 and 25 degrees Celsius.
      distractors: [temper, template, texture]
  - word: humid
    pos: adjective
    ipa: ˈhjuːmɪd
    meaning: { en: having a lot of moisture in the air, vi: "ẩm, nồm ẩm (không khí)" }
    picture: [hot-face, sweat-droplets, palm-tree]
    usage:
      en: It describes air and weather, often in "hot and humid". A towel or a wall that is a little wet is "damp", not "humid".
      vi: Dùng cho không khí và thời tiết, hay gặp trong cụm "hot and humid" (nóng ẩm). Khăn hay tường bị ẩm thì dùng "damp", không dùng "humid".
    example: Summers on the coast are hot and humid.
    translation: Mùa hè ở vùng ven biển nóng và ẩm.
    family:
      - form: humidity
        pos: noun
        meaning: độ ẩm
        example: High humidity can quickly damage grain in storage.
        translation: Độ ẩm cao có thể nhanh chóng làm hỏng ngũ cốc trong kho.
      - form: dehumidifier
        pos: noun
        meaning: máy hút ẩm
        example: We run a dehumidifier throughout the rainy season.
        translation: Chúng tôi bật máy hút ẩm suốt mùa mưa.
    gap:
      sentence: The air is so ____ in July that wet clothes take days to dry.
      distractors: [humble, dry, hollow]
  - word: inclement
    pos: adjective
    ipa: ɪnˈklemənt
    meaning: { en: "unpleasantly rainy, cold or stormy", vi: "xấu, có mưa gió (thời tiết)" }
    picture: [cloud-with-lightning-and-rain, wind-face, umbrella-with-rain-drops]
    usage:
      en: This formal word nearly always goes with "weather". When a notice says "in case of inclement weather", the answer usually rewords it as "if it rains" or "bad weather".
      vi: Từ trang trọng này gần như luôn đi với "weather". Khi thông báo viết "in case of inclement weather", đáp án thường diễn đạt lại là "if it rains" hoặc "bad weather".
    example: The outdoor market was canceled because of inclement weather.
    translation: Phiên chợ ngoài trời đã bị hủy vì thời tiết xấu.
    family:
      - form: inclement weather policy
        pos: noun
        meaning: quy định khi thời tiết xấu
        example: Our inclement weather policy lets staff work from home.
        translation: Quy định của chúng tôi cho phép nhân viên làm việc tại nhà khi thời tiết xấu.
      - form: inclement conditions
        pos: noun
        meaning: điều kiện thời tiết xấu
        example: The ferry does not operate in inclement conditions.
        translation: Phà không hoạt động trong điều kiện thời tiết xấu.
    gap:
      sentence: In case of ____ weather, such as heavy rain or snow, the ceremony will be held indoors.
      distractors: [incomplete, inaccurate, indirect]
  - word: flood
    pos: noun
    ipa: flʌd
    meaning: { en: a large amount of water covering land that is usually dry, vi: "lũ lụt, trận lụt" }
    picture: [water-wave, houses, cloud-with-rain]
    usage:
      en: It rhymes with "blood", not "food". It is also a verb, and an office that is "flooded with calls" is getting more than it can handle.
      vi: Từ này cùng vần với "blood", không đọc như "food". Nó cũng là động từ; "be flooded with calls" nghĩa là nhận được cuộc gọi tới tấp.
    example: Last month's flood destroyed several rice fields along the river.
    translation: Trận lụt tháng trước đã tàn phá một số ruộng lúa ven sông.
    family:
      - form: flooding
        pos: noun
        meaning: tình trạng ngập lụt
        example: Heavy rain may cause flooding in low areas.
        translation: Mưa lớn có thể gây ngập lụt ở các vùng trũng.
      - form: flooded
        pos: adjective
        meaning: bị ngập
        example: Drivers should avoid the flooded streets near the station.
        translation: Người lái xe nên tránh các tuyến phố bị ngập gần nhà ga.
    gap:
      sentence: The river rose overnight, and the ____ left Main Street under a meter of water.
      distractors: [drought, frost, flour]
  - word: agriculture
    pos: noun
    ipa: ˈæɡrɪkʌltʃər
    meaning: { en: the work and science of farming, vi: nông nghiệp }
    picture: [tractor, cow, sheaf-of-rice]
    usage:
      en: It is uncountable and takes no article in "work in agriculture". If speakers mention seeds and tractors, this may be the answer to "What industry do they work in?"
      vi: Đây là danh từ không đếm được; nói "work in agriculture", không có mạo từ. Nếu người nói nhắc đến hạt giống, máy kéo thì đây có thể là đáp án cho câu hỏi họ làm trong ngành nào.
    example: Nearly half the people in this valley work in agriculture.
    translation: Gần một nửa người dân ở thung lũng này làm nông nghiệp.
    family:
      - form: agricultural
        pos: adjective
        meaning: thuộc nông nghiệp
        example: The company sells tractors and other agricultural equipment.
        translation: Công ty bán máy kéo và các thiết bị nông nghiệp khác.
      - form: agriculturally
        pos: adverb
        meaning: về mặt nông nghiệp
        example: The delta is the country's most agriculturally productive area.
        translation: Vùng châu thổ này có sản lượng nông nghiệp cao nhất cả nước.
    gap:
      sentence: Ms. Lindqvist studied ____ to learn better ways of growing wheat and raising cattle.
      distractors: [architecture, astronomy, advertising]
  - word: organic
    pos: adjective
    ipa: ɔːrˈɡænɪk
    meaning: { en: grown without artificial chemicals, vi: hữu cơ }
    picture: [leafy-green, lady-beetle, carrot]
    usage:
      en: You will often hear "organic produce". There, "produce" is a noun meaning fruit and vegetables, stressed on the first syllable.
      vi: Bạn sẽ hay nghe cụm "organic produce" (nông sản hữu cơ). Ở đây "produce" là danh từ chỉ rau quả và nhấn vào âm tiết đầu.
    example: This store sells only organic fruit and vegetables.
    translation: Cửa hàng này chỉ bán rau quả hữu cơ.
    family:
      - form: organically
        pos: adverb
        meaning: theo phương pháp hữu cơ
        example: Our tea is grown organically in the mountains.
        translation: Chè của chúng tôi được trồng theo phương pháp hữu cơ trên núi.
      - form: certified organic
        pos: adjective
        meaning: được chứng nhận hữu cơ
        example: All the milk from this dairy is certified organic.
        translation: Toàn bộ sữa của trang trại này đều được chứng nhận hữu cơ.
    gap:
      sentence: Because the farm uses no chemical sprays or fertilizers, its berries can be labeled ____.
      distractors: [organized, optional, artificial]
  - word: irrigate
    pos: verb
    ipa: ˈɪrəɡeɪt
    meaning: { en: to bring water to farmland through pipes or canals, vi: "tưới, dẫn nước vào ruộng" }
    picture: [shower, seedling, ear-of-corn]
    usage:
      en: Farmers "irrigate" fields or crops on a large scale. For a plant in an office, as in many Part 1 pictures, the verb is "water".
      vi: '"Irrigate" là tưới trên quy mô lớn cho đồng ruộng bằng kênh mương, đường ống. Tưới một chậu cây như trong tranh Part 1 thì dùng động từ "water".'
    example: Farmers irrigate their fields with water from the lake.
    translation: Nông dân tưới ruộng bằng nước lấy từ hồ.
    family:
      - form: irrigation
        pos: noun
        meaning: việc tưới tiêu
        example: Without irrigation, very little would grow in this area.
        translation: Nếu không được tưới tiêu, vùng này gần như chẳng trồng được gì.
      - form: irrigation system
        pos: noun
        meaning: hệ thống tưới
        example: The irrigation system turns on automatically at dawn.
        translation: Hệ thống tưới tự động bật lúc rạng sáng.
    gap:
      sentence: A new canal will carry enough water to ____ 500 hectares of dry farmland.
      distractors: [irritate, imitate, illustrate]
  - word: soil
    pos: noun
    ipa: sɔɪl
    meaning: { en: "the top layer of earth, in which plants grow", vi: đất trồng }
    scene: word-soil
    usage:
      en: '"Soil" is the material that plants grow in, "land" is an area that you can own, and "the ground" is the surface you walk on.'
      vi: Tiếng Việt đều gọi là "đất", nhưng "soil" là lớp đất để trồng cây, "land" là khu đất có thể mua bán, còn "the ground" là mặt đất.
    example: Coffee grows well in the rich red soil here.
    translation: Cà phê phát triển tốt trên đất đỏ màu mỡ ở đây.
    family:
      - form: potting soil
        pos: noun
        meaning: đất trồng cây trong chậu
        example: Bags of potting soil are stacked by the entrance.
        translation: Các bao đất trồng chậu được xếp chồng cạnh lối vào.
      - form: soil erosion
        pos: noun
        meaning: sự xói mòn đất
        example: Planting trees on hillsides helps prevent soil erosion.
        translation: Trồng cây trên sườn đồi giúp chống xói mòn đất.
    gap:
      sentence: Dig a small hole, drop in the seed, and cover it with moist ____.
      distractors: [soap, steel, sail]
  - word: severe
    pos: adjective
    ipa: səˈvɪr
    meaning: { en: very serious or intense, vi: "dữ dội, nghiêm trọng" }
    picture: [tornado, warning, high-voltage]
    usage:
      en: It is used for bad things, such as a "severe storm", "severe damage" or "severe delays". Stress the second syllable, and do not mistake it for "several".
      vi: Dùng cho những điều tiêu cực, như "severe storm", "severe damage", "severe delays". Trọng âm ở âm tiết thứ hai; đừng nhìn nhầm thành "several" (một vài).
    example: A severe storm is expected to reach the coast tomorrow.
    translation: Một cơn bão dữ dội được dự báo sẽ đổ bộ vào bờ biển ngày mai.
    family:
      - form: severely
        pos: adverb
        meaning: một cách nặng nề
        example: The greenhouse roof was severely damaged by hail.
        translation: Mái nhà kính bị mưa đá làm hư hỏng nặng.
      - form: severity
        pos: noun
        meaning: mức độ nghiêm trọng
        example: The severity of the frost surprised many growers.
        translation: Mức độ nghiêm trọng của đợt sương giá khiến nhiều nhà vườn bất ngờ.
    gap:
      sentence: The typhoon caused such ____ damage that the port was closed for a month.
      distractors: [several, slight, sincere]
