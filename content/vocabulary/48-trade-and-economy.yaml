title: { en: Trade and the Economy, vi: Thương mại và kinh tế }
words:
  - word: export
    pos: verb
    ipa: ɪkˈspɔːrt
    say: { export: ih0 k s p ao1 r t }
    meaning: { en: to sell goods to another country, vi: xuất khẩu }
    picture: [ship, outbox-tray, sheaf-of-rice]
    usage:
      en: You export goods "to" a country. The verb is often stressed on the second syllable, while the noun is always stressed on the first.
      vi: Nói "export something to" + nước mua hàng. Động từ thường nhấn âm tiết thứ hai, còn danh từ "export" (hàng xuất khẩu) luôn nhấn âm tiết đầu.
    example: We export coffee to more than twenty countries.
    translation: Chúng tôi xuất khẩu cà phê sang hơn hai mươi quốc gia.
    family:
      - form: exporter
        pos: noun
        meaning: nhà xuất khẩu, nước xuất khẩu
        example: Vietnam is a major exporter of rice and pepper.
        translation: Việt Nam là nước xuất khẩu lớn về gạo và hồ tiêu.
      - form: exports
        pos: noun
        say: { exports: eh1 k s p ao0 r t s }
        meaning: hàng xuất khẩu; lượng xuất khẩu
        example: Seafood exports rose sharply in the second quarter.
        translation: Xuất khẩu thủy sản tăng mạnh trong quý hai.
    gap:
      sentence: We sell half of our shoes at home and ____ the rest to Europe.
      distractors: [explore, expire, explain]
  - word: import
    pos: verb
    ipa: ɪmˈpɔːrt
    say: { import: ih0 m p ao1 r t }
    meaning: { en: to bring in goods from another country, vi: nhập khẩu }
    picture: [inbox-tray, ship, cheese-wedge]
    usage:
      en: You import goods "from" a country. In the noun, and in compounds such as "import duty", the stress moves to the first syllable.
      vi: Nói "import something from" + nước bán hàng. Khi là danh từ hoặc nằm trong cụm như "import duty" (thuế nhập khẩu), trọng âm chuyển lên âm tiết đầu.
    example: They import most of their cotton from India.
    translation: Họ nhập khẩu phần lớn bông từ Ấn Độ.
    family:
      - form: importer
        pos: noun
        meaning: nhà nhập khẩu
        example: The importer is responsible for all customs fees.
        translation: Nhà nhập khẩu chịu mọi khoản phí hải quan.
      - form: imported
        pos: adjective
        meaning: được nhập khẩu, ngoại nhập
        example: You will find imported cheese in the next aisle.
        translation: Phô mai nhập khẩu nằm ở dãy hàng kế bên.
    gap:
      sentence: Because the island has no oil of its own, it must ____ all its fuel from abroad.
      distractors: [impress, imply, improve]
  - word: tariff
    pos: noun
    ipa: ˈterɪf
    meaning: { en: a tax on goods entering a country, vi: thuế quan }
    picture: [customs, package, heavy-dollar-sign]
    usage:
      en: A government "imposes", "raises" or "lifts" a tariff "on" goods. It is a tax on trade between countries, so tax on your pay is never a tariff.
      vi: Chính phủ "impose" (áp), "raise" (tăng) hoặc "lift" (dỡ bỏ) "a tariff on" một mặt hàng. Đây là thuế đánh vào hàng qua biên giới; thuế thu nhập thì phải dùng "tax".
    example: The new tariff on steel will make cars more expensive.
    translation: Mức thuế quan mới đối với thép sẽ khiến ô tô đắt hơn.
    family:
      - form: tariff rate
        pos: noun
        meaning: thuế suất thuế quan
        example: The tariff rate depends on where the goods were made.
        translation: Thuế suất tùy thuộc vào nơi sản xuất hàng hóa.
      - form: tariff-free
        pos: adjective
        meaning: được miễn thuế quan
        example: The agreement allows tariff-free trade between the two nations.
        translation: Hiệp định cho phép hai nước buôn bán mà không chịu thuế quan.
    gap:
      sentence: To protect its own growers, the government imposed a 15 percent ____ on foreign sugar.
      distractors: [traffic, trophy, territory]
  - word: economy
    pos: noun
    ipa: ɪˈkɑːnəmi
    meaning: { en: "a country's system of making, buying and selling things", vi: nền kinh tế }
    picture: [cityscape, gear, currency-exchange]
    usage:
      en: 'It has two adjectives that Part 5 likes to contrast: "economic" means related to the economy, and "economical" means saving money. "Economy class" is the cheapest way to fly.'
      vi: 'Part 5 hay bắt phân biệt hai tính từ của nó: "economic" (thuộc kinh tế) và "economical" (tiết kiệm). Trên máy bay, "economy class" là hạng phổ thông.'
    example: Tourism is an important part of the island's economy.
    translation: Du lịch là một phần quan trọng trong nền kinh tế của hòn đảo.
    family:
      - form: economic
        pos: adjective
        meaning: thuộc kinh tế
        example: The new port should bring rapid economic growth.
        translation: Cảng mới được kỳ vọng sẽ giúp kinh tế tăng trưởng nhanh.
      - form: economical
        pos: adjective
        meaning: tiết kiệm, ít tốn kém
        example: Shipping by sea is more economical than by air.
        translation: Vận chuyển bằng đường biển tiết kiệm hơn đường hàng không.
      - form: economist
        pos: noun
        meaning: nhà kinh tế học
        example: One economist predicts that wages will keep rising.
        translation: Một nhà kinh tế dự đoán tiền lương sẽ tiếp tục tăng.
    gap:
      sentence: The nation's ____ grew by 6 percent last year as trade and production increased.
      distractors: [economist, ecology, ceremony]
  - word: inflation
    pos: noun
    ipa: ɪnˈfleɪʃən
    meaning: { en: a general rise in prices over time, vi: lạm phát }
    picture: [balloon, shopping-cart, up-arrow]
    usage:
      en: It is uncountable and usually has no article, as in "Inflation is rising". Figures "adjusted for inflation" have had the effect of rising prices removed.
      vi: Không đếm được và thường không có mạo từ, như "Inflation is rising". Số liệu "adjusted for inflation" là số liệu đã loại trừ yếu tố trượt giá.
    example: Because of inflation, groceries cost more than they did last year.
    translation: Do lạm phát, thực phẩm đắt hơn so với năm ngoái.
    family:
      - form: inflation rate
        pos: noun
        meaning: tỷ lệ lạm phát
        example: The inflation rate fell to three percent in May.
        translation: Tỷ lệ lạm phát đã giảm xuống ba phần trăm vào tháng Năm.
      - form: inflated
        pos: adjective
        meaning: bị đẩy lên quá cao
        example: Tourists often pay inflated prices near the beach.
        translation: Du khách thường phải trả giá bị đội lên ở khu gần bãi biển.
    gap:
      sentence: With ____ at 8 percent, prices in the shops are rising faster than wages.
      distractors: [inspection, invitation, insulation]
  - word: recession
    pos: noun
    ipa: rɪˈseʃən
    meaning: { en: a period when business is bad across a country, vi: thời kỳ suy thoái }
    picture: [chart-decreasing, cloud-with-rain, cityscape-at-dusk]
    usage:
      en: A country "enters", is "in" and "recovers from" a recession. Articles also call it an "economic downturn". A "recess" is only a short break.
      vi: Một nước "enter a recession" (rơi vào suy thoái) rồi "recover from" (phục hồi). Báo chí còn gọi là "economic downturn". Đừng nhầm với "recess" (giờ giải lao).
    example: Many small shops went out of business during the recession.
    translation: Nhiều cửa hàng nhỏ đã phải ngừng kinh doanh trong thời kỳ suy thoái.
    family:
      - form: recession-proof
        pos: adjective
        meaning: không bị suy thoái ảnh hưởng
        example: Health care is often called a recession-proof business.
        translation: Y tế thường được gọi là ngành không sợ suy thoái.
      - form: in recession
        pos: phrase
        meaning: đang suy thoái
        example: The country has been in recession since last winter.
        translation: Đất nước đã rơi vào suy thoái từ mùa đông năm ngoái.
    gap:
      sentence: Thousands of workers lost their jobs when the country fell into a deep ____.
      distractors: [reception, recipe, concession]
  - word: industry
    pos: noun
    ipa: ˈɪndəstri
    meaning: { en: all the businesses of one kind, vi: "ngành, ngành công nghiệp" }
    picture: [factory, t-shirt, automobile]
    usage:
      en: It covers services as well as factories, as in "the tourism industry". Part 3 often asks "What industry do the speakers work in?" Stress the first syllable.
      vi: Không chỉ là công nghiệp mà là ngành nghề nói chung, như "the tourism industry". Part 3 hay hỏi "What industry do the speakers work in?" Trọng âm ở âm tiết đầu.
    example: He has worked in the fashion industry for fifteen years.
    translation: Anh ấy đã làm trong ngành thời trang mười lăm năm.
    family:
      - form: industrial
        pos: adjective
        meaning: thuộc công nghiệp
        example: Our factory is in an industrial park near the airport.
        translation: Nhà máy của chúng tôi nằm trong một khu công nghiệp gần sân bay.
      - form: industry leader
        pos: noun
        meaning: doanh nghiệp đầu ngành
        example: The company is an industry leader in food packaging.
        translation: Công ty này là doanh nghiệp đầu ngành về bao bì thực phẩm.
    gap:
      sentence: Carmakers and parts suppliers from across the automobile ____ will attend the trade show.
      distractors: [injury, inquiry, interior]
  - word: global
    pos: adjective
    ipa: ˈɡloʊbəl
    meaning: { en: involving the whole world, vi: toàn cầu }
    picture: [globe-showing-americas, globe-showing-europe-africa, globe-showing-asia-australia]
    usage:
      en: It often comes before "market", "demand" or "economy". The exam rewords it as "worldwide" or "international"; the contrast is "domestic", within one country.
      vi: Hay đứng trước "market", "demand", "economy". Đề thi thường diễn đạt lại bằng "worldwide" hoặc "international"; đối lập với nó là "domestic" (trong nước).
    example: Global demand for electric cars is growing quickly.
    translation: Nhu cầu ô tô điện trên toàn cầu đang tăng nhanh.
    family:
      - form: globally
        pos: adverb
        meaning: trên toàn cầu
        example: The new phone will be released globally next month.
        translation: Mẫu điện thoại mới sẽ ra mắt trên toàn cầu vào tháng sau.
      - form: globe
        pos: noun
        meaning: địa cầu, thế giới
        example: Buyers from around the globe attend this fair.
        translation: Khách mua hàng từ khắp thế giới đến dự hội chợ này.
      - form: globalization
        pos: noun
        meaning: toàn cầu hóa
        example: Globalization has opened new markets for small producers.
        translation: Toàn cầu hóa đã mở ra thị trường mới cho các nhà sản xuất nhỏ.
    gap:
      sentence: With stores in ninety countries on six continents, the brand has become truly ____.
      distractors: [rural, domestic, regional]
  - word: decline
    pos: verb
    ipa: dɪˈklaɪn
    meaning: { en: to become lower or weaker, vi: "giảm, sụt giảm" }
    picture: [down-right-arrow, bar-chart, fallen-leaf]
    usage:
      en: 'Numbers decline "by" an amount, and the noun takes "in": "a decline in sales". With an object, as in "decline an invitation", it means to refuse politely.'
      vi: Dùng "decline by" + mức giảm; danh từ đi với "in", như "a decline in sales". Khi có tân ngữ, như "decline an invitation", từ này nghĩa là từ chối một cách lịch sự.
    example: Orders from overseas usually decline after the holidays.
    translation: Đơn hàng từ nước ngoài thường giảm sau kỳ nghỉ lễ.
    family:
      - form: declining
        pos: adjective
        meaning: đang sụt giảm
        example: Declining sales forced the company to cut prices.
        translation: Doanh số sụt giảm buộc công ty phải hạ giá.
      - form: in decline
        pos: phrase
        meaning: đang đi xuống, sa sút
        example: The town's fishing industry has been in decline for years.
        translation: Nghề cá của thị trấn đã sa sút nhiều năm nay.
    gap:
      sentence: Demand for coal is expected to ____ from 90 million tons to just 60 million.
      distractors: [declare, define, climb]
  - word: commodity
    pos: noun
    ipa: kəˈmɑːdəti
    meaning: { en: "a basic product, such as oil or rice, traded in large amounts", vi: "hàng hóa cơ bản, mặt hàng thô" }
    picture: [oil-drum, beans, ear-of-corn]
    usage:
      en: It is countable, with the plural "commodities", and mostly means raw goods such as metals and grain. Finished goods in a store are "merchandise".
      vi: Đây là danh từ đếm được (số nhiều "commodities"), chủ yếu chỉ hàng thô như kim loại, ngũ cốc. Hàng thành phẩm bày bán trong cửa hàng thì gọi là "merchandise".
    example: Rubber is still the region's most valuable commodity.
    translation: Cao su vẫn là mặt hàng có giá trị nhất của vùng.
    family:
      - form: commodity prices
        pos: noun
        meaning: giá hàng hóa cơ bản
        example: Higher commodity prices are good news for farmers.
        translation: Giá hàng hóa tăng là tin vui với nông dân.
      - form: commodity market
        pos: noun
        meaning: thị trường hàng hóa
        example: She buys and sells wheat on the commodity market.
        translation: Cô ấy mua bán lúa mì trên thị trường hàng hóa.
    gap:
      sentence: Crude oil is the most widely traded ____ in the world.
      distractors: [community, committee, commentary]
  - word: unemployment
    pos: noun
    ipa: ˌʌnɪmˈplɔɪmənt
    meaning: { en: the state of having no job, vi: tình trạng thất nghiệp }
    picture: [pensive-face, briefcase, cross-mark]
    usage:
      en: It is uncountable and is "high" or "low". A person is "unemployed", so say "He is unemployed", never "He is unemployment".
      vi: 'Là danh từ không đếm được, đi với "high" hoặc "low". Nói về người thì dùng tính từ: "He is unemployed", không nói "He is unemployment".'
    example: Unemployment is at its lowest level in ten years.
    translation: Tình trạng thất nghiệp đang ở mức thấp nhất trong mười năm.
    family:
      - form: unemployed
        pos: adjective
        meaning: thất nghiệp, không có việc làm
        example: The center offers free training to unemployed workers.
        translation: Trung tâm đào tạo miễn phí cho người lao động thất nghiệp.
      - form: employment
        pos: noun
        meaning: việc làm
        example: The shipyard provides employment for two thousand people.
        translation: Xưởng đóng tàu tạo việc làm cho hai nghìn người.
    gap:
      sentence: The new factory hired 3,000 people who had been out of work, so ____ in the town fell sharply.
      distractors: [employment, equipment, enjoyment]
  - word: thrive
    pos: verb
    ipa: θraɪv
    meaning: { en: to grow and be very successful, vi: "phát đạt, phát triển mạnh" }
    picture: [sunflower, convenience-store, sparkles]
    usage:
      en: It takes no object and means the same as "flourish" or "prosper". Job advertisements seek people who "thrive in" a busy workplace, meaning they do well there.
      vi: Là nội động từ, đồng nghĩa với "flourish", "prosper". Tin tuyển dụng hay tìm người "thrive in a fast-paced environment", tức phát huy tốt trong môi trường làm việc nhịp độ nhanh.
    example: Small businesses thrive in this busy port city.
    translation: Các doanh nghiệp nhỏ làm ăn phát đạt ở thành phố cảng nhộn nhịp này.
    family:
      - form: thriving
        pos: adjective
        meaning: phát đạt, thịnh vượng
        example: She turned her hobby into a thriving business.
        translation: Cô ấy đã biến sở thích thành một công việc kinh doanh phát đạt.
      - form: thrive on
        pos: phrase
        meaning: càng phát huy tốt nhờ
        example: The best traders seem to thrive on pressure.
        translation: Những nhà giao dịch giỏi nhất dường như càng áp lực càng làm tốt.
    gap:
      sentence: Thanks to a steady flow of tourists, the town's hotels continue to ____ and earn record profits.
      distractors: [threaten, throw, shrink]
