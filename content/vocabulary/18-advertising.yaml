title: { en: Advertising, vi: Quảng cáo }
words:
  - word: advertise
    pos: verb
    ipa: ˈædvərtaɪz
    meaning: { en: to tell the public about a product or a job, vi: 'quảng cáo, đăng tin' }
    picture: [megaphone, newspaper, shopping-bags]
    usage:
      en: You advertise "in" a newspaper but "on" television or a website. To "advertise for" staff is to announce that you want to hire them.
      vi: Quảng cáo trên báo là "advertise in a newspaper", nhưng trên truyền hình hay website thì dùng "on". "Advertise for" + người nghĩa là đăng tin tuyển người đó.
    example: We advertise our tours in several travel magazines.
    translation: Chúng tôi quảng cáo các tour của mình trên một số tạp chí du lịch.
    family:
      - form: advertisement
        pos: noun
        meaning: mẩu quảng cáo (đếm được)
        example: I saw your advertisement for a used piano.
        translation: Tôi có thấy mẩu quảng cáo bán đàn piano cũ của anh.
      - form: advertising
        pos: noun
        meaning: hoạt động quảng cáo (không đếm được)
        example: The company spends very little on online advertising.
        translation: Công ty chi rất ít cho hoạt động quảng cáo trực tuyến.
      - form: advertiser
        pos: noun
        meaning: bên đăng quảng cáo
        example: Advertisers pay more for space on the front page.
        translation: Các bên đăng quảng cáo phải trả nhiều hơn để có chỗ trên trang nhất.
    gap:
      sentence: Few people know about our new shop, so we should ____ it on the radio.
      distractors: [advise, admit, adopt]
  - word: campaign
    pos: noun
    ipa: kæmˈpeɪn
    meaning: { en: a planned series of activities with one goal, vi: chiến dịch }
    picture: [bullseye, megaphone, spiral-calendar]
    usage:
      en: >-
        A company "launches" a campaign and then "runs" it. Its purpose follows with "to": "a campaign to win new customers". The "g" is silent.
      vi: >-
        "Launch a campaign" là tung ra chiến dịch, "run a campaign" là chạy chiến dịch. Mục đích đi sau "to": "a campaign to win new customers". Chữ "g" không được đọc.
    example: Our summer campaign is aimed at college students.
    translation: Chiến dịch mùa hè của chúng tôi nhắm đến sinh viên đại học.
    family:
      - form: advertising campaign
        pos: noun
        meaning: chiến dịch quảng cáo
        example: Orders doubled during the first month of the advertising campaign.
        translation: Đơn hàng tăng gấp đôi trong tháng đầu của chiến dịch quảng cáo.
      - form: campaign
        pos: verb
        meaning: vận động
        example: Shop owners are campaigning for more parking downtown.
        translation: Các chủ cửa hàng đang vận động để có thêm chỗ đỗ xe ở khu trung tâm.
    gap:
      sentence: The agency will launch a six-week marketing ____ that includes posters, videos and contests.
      distractors: [campus, cabinet, companion]
  - word: brand
    pos: noun
    ipa: brænd
    meaning: { en: the name under which a company sells its products, vi: 'thương hiệu, nhãn hiệu' }
    picture: [running-shoe, trade-mark, label]
    usage:
      en: Say "a brand of" coffee or shampoo; for cars, the usual word is "make". "Brand-new" simply means completely new.
      vi: Dùng "a brand of" + mặt hàng như cà phê, dầu gội; với ô tô, người ta hay dùng "make". "Brand-new" nghĩa là mới tinh chứ không phải "thương hiệu mới".
    example: Which brand of coffee sells best in your store?
    translation: Thương hiệu cà phê nào bán chạy nhất ở cửa hàng của chị?
    family:
      - form: brand awareness
        pos: noun
        meaning: mức độ nhận biết thương hiệu
        example: Free samples are a good way to build brand awareness.
        translation: Phát hàng dùng thử là cách hay để tăng mức độ nhận biết thương hiệu.
      - form: brand-new
        pos: adjective
        meaning: mới tinh
        example: The winner will drive home in a brand-new car.
        translation: Người thắng cuộc sẽ lái một chiếc ô tô mới tinh về nhà.
    gap:
      sentence: Many shoppers buy the same ____ of toothpaste for years because they trust the name.
      distractors: [branch, band, brake]
  - word: slogan
    pos: noun
    ipa: ˈsloʊɡən
    meaning: { en: 'a short, memorable phrase that a company repeats in its marketing', vi: khẩu hiệu }
    picture: [speech-balloon, sparkles, input-latin-uppercase]
    usage:
      en: A good slogan is "catchy", or easy to remember. A slogan is made of words, while a "logo" is a design.
      vi: Khẩu hiệu hay, dễ nhớ được khen là "catchy". "Slogan" là câu chữ, còn "logo" là hình biểu trưng. Trọng âm rơi vào âm tiết đầu, âm tiết sau đọc nhẹ là /ɡən/.
    example: We need a slogan that children can easily remember.
    translation: Chúng ta cần một khẩu hiệu mà trẻ em dễ nhớ.
    family:
      - form: company slogan
        pos: noun
        meaning: khẩu hiệu của công ty
        example: The company slogan is printed on every shopping bag.
        translation: Khẩu hiệu của công ty được in trên mọi chiếc túi đựng hàng.
      - form: campaign slogan
        pos: noun
        meaning: khẩu hiệu của chiến dịch
        example: The campaign slogan was difficult to translate into Korean.
        translation: Khẩu hiệu của chiến dịch rất khó dịch sang tiếng Hàn.
    gap:
      sentence: Every radio ad for the bakery ends with its three-word ____, "Warm Since Sunrise."
      distractors: [salary, slope, storage]
  - word: brochure
    pos: noun
    ipa: broʊˈʃʊr
    meaning: { en: a thin book with pictures that describes products or services, vi: tập sách nhỏ giới thiệu sản phẩm }
    picture: [open-book, beach-with-umbrella, information]
    usage:
      en: Stress the second syllable and say "ch" as in "machine". The exam may call a brochure a "pamphlet", a "booklet" or "promotional material".
      vi: Trọng âm rơi vào âm tiết thứ hai, và "ch" đọc là /ʃ/ như trong "machine". Đề thi có thể gọi nó là "pamphlet", "booklet" hoặc "promotional material" (tài liệu quảng bá).
    example: This brochure has photos of all our guest rooms.
    translation: Tập giới thiệu này có ảnh tất cả các phòng nghỉ của chúng tôi.
    family:
      - form: travel brochure
        pos: noun
        meaning: tập giới thiệu du lịch
        example: The beach looked much bigger in the travel brochure.
        translation: Trong tập giới thiệu du lịch, bãi biển trông rộng hơn nhiều.
      - form: product brochure
        pos: noun
        meaning: tập giới thiệu sản phẩm
        example: Could you mail me your latest product brochure?
        translation: Anh gửi cho tôi tập giới thiệu sản phẩm mới nhất qua bưu điện được không?
    gap:
      sentence: Our cruises are described in a colorful twelve-page ____, free at the front desk.
      distractors: [broker, bracelet, broadcast]
  - word: attract
    pos: verb
    ipa: əˈtrækt
    meaning: { en: to make people come to a place or take an interest, vi: thu hút }
    picture: [magnet, busts-in-silhouette, convenience-store]
    usage:
      en: Common objects are "customers", "visitors" and "attention", and the place follows "to". The exam often paraphrases it as "draw" or "bring in".
      vi: Thường đi với "customers", "visitors", "attention"; nơi được thu hút đến đứng sau "to". Đề thi hay diễn đạt lại bằng "draw" hoặc "bring in".
    example: Bright window displays attract shoppers to the store.
    translation: Những ô kính trưng bày rực rỡ thu hút người mua đến cửa hàng.
    family:
      - form: attractive
        pos: adjective
        meaning: hấp dẫn, bắt mắt
        example: The tea comes in an attractive wooden box.
        translation: Loại trà này được đựng trong một chiếc hộp gỗ bắt mắt.
      - form: attraction
        pos: noun
        meaning: điểm thu hút khách
        example: The night market is the town's main attraction.
        translation: Chợ đêm là điểm thu hút khách chính của thị trấn.
    gap:
      sentence: The café hopes that free music on weekends will ____ more customers.
      distractors: [attach, attempt, subtract]
  - word: commercial
    pos: noun
    ipa: kəˈmɜːrʃəl
    meaning: { en: a paid message on television or radio, vi: 'đoạn quảng cáo trên truyền hình, phát thanh' }
    picture: [television, clapper-board, cup-with-straw]
    usage:
      en: >-
        Despite its "-al" ending, it is a countable noun here: "a commercial for shampoo". A station "airs" or "runs" it. As an adjective, it means related to business.
      vi: >-
        Tuy có đuôi "-al", ở đây nó là danh từ đếm được: "a commercial for shampoo". Phát quảng cáo là "air/run a commercial". Khi là tính từ, nó có nghĩa là thuộc về thương mại.
    example: Our new commercial will air during the evening news.
    translation: Đoạn quảng cáo mới của chúng tôi sẽ phát trong bản tin tối.
    family:
      - form: commercial break
        pos: noun
        meaning: quãng nghỉ để phát quảng cáo
        example: We will have the weather after this commercial break.
        translation: Bản tin thời tiết sẽ đến với quý vị sau ít phút quảng cáo.
      - form: commercially
        pos: adverb
        meaning: về mặt thương mại
        example: Her first movie was commercially successful in Asia.
        translation: Bộ phim đầu tay của cô ấy thành công về mặt thương mại ở châu Á.
    gap:
      sentence: The carmaker filmed a thirty-second ____ to be shown on television during the final game.
      distractors: [commerce, commission, committee]
  - word: publicity
    pos: noun
    ipa: pʌˈblɪsəti
    meaning: { en: attention from the news media and the public, vi: 'sự chú ý của truyền thông, công chúng' }
    picture: [camera-with-flash, rolled-up-newspaper, star-struck]
    usage:
      en: >-
        It is uncountable: an event "generates" or "receives" a lot of publicity. Do not confuse it with a "publication", which is a book or a magazine.
      vi: Đây là danh từ không đếm được, hay đi với "generate" hoặc "receive". Đừng nhầm với "publication" (ấn phẩm như sách, tạp chí).
    example: The award brought our small restaurant a lot of publicity.
    translation: Giải thưởng giúp nhà hàng nhỏ của chúng tôi được truyền thông rất chú ý.
    family:
      - form: publicize
        pos: verb
        meaning: quảng bá, thông tin rộng rãi
        example: How should we publicize the opening of the gym?
        translation: Chúng ta nên quảng bá lễ khai trương phòng tập như thế nào?
      - form: publicist
        pos: noun
        meaning: người phụ trách truyền thông
        example: The singer's publicist arranged three interviews for Monday.
        translation: Người phụ trách truyền thông của ca sĩ đã sắp xếp ba cuộc phỏng vấn vào thứ Hai.
    gap:
      sentence: The shop got plenty of free ____ when three newspapers wrote about its unusual cakes.
      distractors: [privacy, simplicity, capacity]
  - word: billboard
    pos: noun
    ipa: ˈbɪlbɔːrd
    meaning: { en: a very large outdoor sign that promotes something, vi: biển quảng cáo lớn ngoài trời }
    scene: word-billboard
    usage:
      en: An advertisement is "on" a billboard, usually beside a road. The small board for notices in an office is a "bulletin board".
      vi: Quảng cáo nằm "on a billboard", thường ở ven đường. Đừng nhầm với "bulletin board", là bảng tin nhỏ để ghim thông báo trong văn phòng.
    example: Workers are putting up a billboard near the airport.
    translation: Công nhân đang dựng một tấm biển quảng cáo lớn gần sân bay.
    family:
      - form: digital billboard
        pos: noun
        meaning: biển quảng cáo điện tử
        example: The picture on the digital billboard changes every ten seconds.
        translation: Hình ảnh trên biển quảng cáo điện tử cứ mười giây lại đổi một lần.
      - form: billboard space
        pos: noun
        meaning: chỗ đặt quảng cáo trên biển lớn
        example: Billboard space is expensive in the city center.
        translation: Chỗ đặt quảng cáo trên biển lớn ở trung tâm thành phố rất đắt.
    gap:
      sentence: About 50,000 drivers a day see our ad on the ____ beside the highway.
      distractors: [keyboard, cupboard, clipboard]
  - word: persuade
    pos: verb
    ipa: pərˈsweɪd
    meaning: { en: to get someone to do something by giving good reasons, vi: thuyết phục }
    picture: [speaking-head, thinking-face, shopping-cart]
    usage:
      en: >-
        A person must follow the verb: "persuade someone to do something". "Suggest" and "insist" cannot be used in this pattern.
      vi: >-
        Sau động từ này phải có tân ngữ chỉ người: "persuade someone to do something". "Suggest" và "insist" không dùng được theo cấu trúc đó.
    example: Good reviews can persuade people to try a new product.
    translation: Những đánh giá tốt có thể thuyết phục mọi người dùng thử sản phẩm mới.
    family:
      - form: persuasive
        pos: adjective
        meaning: có sức thuyết phục
        example: She made a persuasive argument for a bigger budget.
        translation: Cô ấy đưa ra lý lẽ đầy thuyết phục để xin tăng ngân sách.
      - form: persuasion
        pos: noun
        meaning: sự thuyết phục
        example: After some persuasion, the owner agreed to an interview.
        translation: Sau một hồi được thuyết phục, người chủ đã đồng ý trả lời phỏng vấn.
    gap:
      sentence: It took three meetings to ____ the client to accept the new logo.
      distractors: [suggest, insist, prevent]
  - word: flyer
    pos: noun
    ipa: ˈflaɪər
    meaning: { en: a single printed sheet handed out to promote something, vi: tờ rơi }
    picture: [page-facing-up, rightwards-hand, person-walking]
    usage:
      en: People "hand out", "distribute" or "post" flyers. A flyer is one sheet, while a brochure is folded or has several pages. It is also spelled "flier".
      vi: Phát tờ rơi là "hand out/distribute flyers", dán tờ rơi là "post flyers". "Flyer" chỉ có một tờ, còn "brochure" được gấp lại hoặc có nhiều trang. Từ này còn được viết là "flier".
    example: Bring this flyer to the store for a free gift.
    translation: Hãy mang tờ rơi này đến cửa hàng để nhận quà miễn phí.
    family:
      - form: promotional flyer
        pos: noun
        meaning: tờ rơi khuyến mãi
        example: We put a promotional flyer in every pizza box.
        translation: Chúng tôi bỏ một tờ rơi khuyến mãi vào mỗi hộp pizza.
      - form: event flyer
        pos: noun
        meaning: tờ rơi giới thiệu sự kiện
        example: The date on the event flyer is wrong.
        translation: Ngày ghi trên tờ rơi giới thiệu sự kiện bị sai.
    gap:
      sentence: A student outside the station handed me a one-page ____ about a furniture sale.
      distractors: [fryer, flight, flavor]
  - word: endorse
    pos: verb
    ipa: ɪnˈdɔːrs
    meaning: { en: to say publicly that you support a product or a plan, vi: 'công khai ủng hộ, làm gương mặt đại diện cho' }
    picture: [person-bouncing-ball, thumbs-up, running-shoe]
    usage:
      en: A famous person endorses a product, usually for money; a board or a newspaper endorses a plan. At a bank, to "endorse a check" is to sign its back.
      vi: Người nổi tiếng "endorse a product" là đứng ra giới thiệu sản phẩm, thường có thù lao; "endorse a plan" là công khai tán thành kế hoạch. Ở ngân hàng, "endorse a check" là ký vào mặt sau tấm séc.
    example: A famous chef has agreed to endorse our knives.
    translation: Một đầu bếp nổi tiếng đã nhận làm gương mặt đại diện cho sản phẩm dao của chúng tôi.
    family:
      - form: endorsement
        pos: noun
        meaning: sự ủng hộ công khai
        example: The plan has the endorsement of the mayor.
        translation: Kế hoạch này được thị trưởng công khai ủng hộ.
      - form: celebrity endorsement
        pos: noun
        meaning: việc người nổi tiếng quảng bá sản phẩm
        example: One celebrity endorsement made the shampoo popular overnight.
        translation: Chỉ một lần được người nổi tiếng quảng bá, loại dầu gội này đã lập tức được ưa chuộng.
    gap:
      sentence: The sportswear company pays a tennis champion to ____ its shoes in interviews.
      distractors: [enforce, enroll, enclose]
