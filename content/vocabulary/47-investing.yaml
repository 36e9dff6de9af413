title: { en: Investing, vi: Đầu tư }
words:
  - word: invest
    pos: verb
    ipa: ɪnˈvest
    meaning: { en: to put money into something in order to earn more, vi: đầu tư }
    picture: [coin, potted-plant, briefcase]
    usage:
      en: 'The preposition is "in": "invest in stocks", "invest time in training". Compare "spend money on".'
      vi: 'Giới từ đi kèm là "in": "invest in stocks", "invest time in training". Đừng dùng "on" theo thói quen từ "spend money on".'
    example: She decided to invest her savings in real estate.
    translation: Cô ấy quyết định đầu tư tiền tiết kiệm vào bất động sản.
    family:
      - form: investment
        pos: noun
        meaning: khoản đầu tư, sự đầu tư
        example: The new ovens turned out to be a good investment.
        translation: Những chiếc lò nướng mới hóa ra là một khoản đầu tư đúng đắn.
      - form: investor
        pos: noun
        meaning: nhà đầu tư
        example: A foreign investor has offered to buy the hotel.
        translation: Một nhà đầu tư nước ngoài đã ngỏ ý mua khách sạn.
    gap:
      sentence: Mr. Kowalski plans to ____ $10,000 in his niece's company in return for a share of the profits.
      distractors: [invent, invite, investigate]
  - word: shareholder
    pos: noun
    ipa: ˈʃerhoʊldər
    meaning: { en: someone who owns part of a company, vi: cổ đông }
    picture: [bust-in-silhouette, pie, office-building]
    usage:
      en: A shareholder holds "shares", the equal parts that a company is divided into. "Stockholder" means the same; a "stakeholder" is anyone affected by the business.
      vi: '"Shareholder" là người nắm "shares" (cổ phần), đồng nghĩa với "stockholder". Còn "stakeholder" rộng hơn, chỉ mọi bên có liên quan đến doanh nghiệp.'
    example: Every shareholder is invited to vote at the annual meeting.
    translation: Mọi cổ đông đều được mời biểu quyết tại đại hội thường niên.
    family:
      - form: share
        pos: noun
        meaning: cổ phần, cổ phiếu
        example: Each share is now worth about forty dollars.
        translation: Mỗi cổ phiếu hiện có giá khoảng bốn mươi đô la.
      - form: majority shareholder
        pos: noun
        meaning: cổ đông nắm đa số cổ phần
        example: The founder's daughter is now the majority shareholder.
        translation: Con gái nhà sáng lập hiện là cổ đông nắm đa số cổ phần.
    gap:
      sentence: With 30 percent of its stock, Ms. Tanaka is the company's largest ____.
      distractors: [shopkeeper, bystander, householder]
  - word: dividend
    pos: noun
    ipa: ˈdɪvɪdend
    meaning: { en: a part of a company's profit paid to its owners, vi: cổ tức }
    picture: [shortcake, dollar-banknote, envelope-with-arrow]
    usage:
      en: A company "pays" or "declares" a dividend, stated as an amount "per share". Money earned on a bank deposit is "interest" instead.
      vi: Công ty "pay" (chi trả) hoặc "declare" (công bố) cổ tức, tính theo "per share" (trên mỗi cổ phiếu). Tiền lãi gửi ngân hàng thì gọi là "interest".
    example: The company pays a dividend four times a year.
    translation: Công ty chi trả cổ tức mỗi năm bốn lần.
    family:
      - form: dividend payment
        pos: noun
        meaning: khoản chi trả cổ tức
        example: Your next dividend payment will arrive in December.
        translation: Khoản cổ tức tiếp theo của quý vị sẽ được chuyển vào tháng Mười Hai.
      - form: cash dividend
        pos: noun
        meaning: cổ tức bằng tiền mặt
        example: The board approved a special cash dividend yesterday.
        translation: Hôm qua hội đồng quản trị đã thông qua một đợt cổ tức đặc biệt bằng tiền mặt.
    gap:
      sentence: After a profitable year, the firm will pay its investors a ____ of 50 cents per share.
      distractors: [division, divider, deficit]
  - word: portfolio
    pos: noun
    ipa: pɔːrtˈfoʊlioʊ
    meaning: { en: all the investments that a person or firm holds, vi: danh mục đầu tư }
    picture: [open-file-folder, bar-chart, gem-stone]
    usage:
      en: Investors "build" and "manage" a portfolio. In job advertisements for designers or photographers, it means a collection of work samples.
      vi: Nhà đầu tư "build" (xây dựng) và "manage" (quản lý) danh mục. Trong tin tuyển nhà thiết kế hay nhiếp ảnh gia, "portfolio" là bộ sản phẩm mẫu, thường được diễn đạt lại là "work samples".
    example: His portfolio includes stocks, bonds, and a little gold.
    translation: Danh mục đầu tư của anh ấy gồm cổ phiếu, trái phiếu và một ít vàng.
    family:
      - form: portfolio manager
        pos: noun
        meaning: người quản lý danh mục đầu tư
        example: Our portfolio manager recommends selling the airline shares.
        translation: Người quản lý danh mục của chúng tôi khuyên nên bán cổ phiếu hàng không.
      - form: product portfolio
        pos: noun
        meaning: danh mục sản phẩm
        example: The firm added sports drinks to its product portfolio.
        translation: Công ty đã bổ sung nước uống thể thao vào danh mục sản phẩm.
    gap:
      sentence: Technology stocks make up nearly half of Ms. Farah's investment ____.
      distractors: [portrait, porter, porch]
  - word: capital
    pos: noun
    ipa: ˈkæpətəl
    meaning: { en: money used to start or grow a business, vi: vốn }
    picture: [money-bag, right-arrow, factory]
    usage:
      en: In this sense it is uncountable, so say "raise capital", without "a". "A capital" is the city where a government sits.
      vi: 'Với nghĩa vốn, từ này không đếm được: nói "raise capital" (huy động vốn), không thêm "a". "A capital" lại là thủ đô.'
    example: We need more capital to open a second factory.
    translation: Chúng tôi cần thêm vốn để mở nhà máy thứ hai.
    family:
      - form: venture capital
        pos: noun
        meaning: vốn đầu tư mạo hiểm
        example: The software company grew quickly with venture capital.
        translation: Công ty phần mềm đã phát triển nhanh nhờ vốn đầu tư mạo hiểm.
      - form: capital gain
        pos: noun
        meaning: lãi từ việc bán tài sản
        example: He made a large capital gain on the apartment.
        translation: Anh ấy thu được khoản lãi lớn khi bán căn hộ.
    gap:
      sentence: The founders raised enough ____ from investors to pay for their first workshop.
      distractors: [caption, capsule, captain]
  - word: fluctuate
    pos: verb
    ipa: ˈflʌktʃueɪt
    meaning: { en: to go up and down again and again, vi: "dao động, lên xuống thất thường" }
    picture: [roller-coaster, up-down-arrow, heavy-dollar-sign]
    usage:
      en: 'It takes no object: prices and rates "fluctuate", often "between" two levels. A change in only one direction is a "rise" or a "fall".'
      vi: 'Đây là nội động từ, không có tân ngữ: giá cả, tỷ giá "fluctuate between A and B". Nếu chỉ thay đổi theo một chiều thì dùng "rise" hoặc "fall".'
    example: Gold prices can fluctuate widely within a single week.
    translation: Giá vàng có thể dao động mạnh chỉ trong một tuần.
    family:
      - form: fluctuation
        pos: noun
        meaning: sự dao động, biến động
        example: Some fluctuation in the exchange rate is normal.
        translation: Tỷ giá biến động đôi chút là chuyện bình thường.
      - form: fluctuating
        pos: adjective
        meaning: lên xuống thất thường
        example: Fluctuating fuel costs make it hard to plan ahead.
        translation: Chi phí nhiên liệu lên xuống thất thường khiến việc lập kế hoạch trở nên khó khăn.
    gap:
      sentence: Share prices ____ constantly, rising one hour and falling the next.
      distractors: [formulate, facilitate, furnish]
  - word: yield
    pos: noun
    ipa: jiːld
    meaning: { en: the rate of income that an investment earns, vi: lợi suất }
    picture: [deciduous-tree, coin, basket]
    usage:
      en: A yield is given as a percentage, as in "a yield of four percent on the bond". On a farm it is the amount grown, and the verb in "yield results" means to produce.
      vi: Lợi suất tính theo phần trăm, như "a yield of four percent on the bond". Trong nông nghiệp, "yield" là năng suất; còn động từ trong "yield results" nghĩa là mang lại.
    example: This bond offers a yield of five percent a year.
    translation: Trái phiếu này có lợi suất năm phần trăm một năm.
    family:
      - form: high-yield
        pos: adjective
        meaning: có lợi suất cao
        example: She moved her money into a high-yield savings account.
        translation: Cô ấy đã chuyển tiền sang một tài khoản tiết kiệm lợi suất cao.
      - form: yield results
        pos: phrase
        meaning: mang lại kết quả
        example: The new strategy should yield results within a year.
        translation: Chiến lược mới dự kiến sẽ mang lại kết quả trong vòng một năm.
    gap:
      sentence: A $1,000 bond that pays $60 a year has an annual ____ of 6 percent.
      distractors: [field, shield, yard]
  - word: stable
    pos: adjective
    ipa: ˈsteɪbəl
    meaning: { en: steady and unlikely to change suddenly, vi: ổn định }
    picture: [anchor, left-right-arrow, bar-chart]
    usage:
      en: 'After "remain" or "stay", use the adjective: "Prices remained stable", not "stably". The exam often rewords it as "steady" or "unchanged".'
      vi: 'Sau "remain" hoặc "stay" phải dùng tính từ: "Prices remained stable", không dùng "stably". Đề thi hay diễn đạt lại bằng "steady" hoặc "unchanged".'
    example: Interest rates have remained stable for two years.
    translation: Lãi suất đã giữ ổn định suốt hai năm.
    family:
      - form: stability
        pos: noun
        meaning: sự ổn định
        example: Older investors often value stability more than growth.
        translation: Nhà đầu tư lớn tuổi thường coi trọng sự ổn định hơn tăng trưởng.
      - form: stabilize
        pos: verb
        meaning: ổn định lại, làm ổn định
        example: Experts expect house prices to stabilize by summer.
        translation: Các chuyên gia dự đoán đến mùa hè giá nhà sẽ ổn định lại.
      - form: unstable
        pos: adjective
        meaning: bất ổn
        example: The market is too unstable for us to buy now.
        translation: Thị trường đang quá bất ổn nên chúng ta chưa thể mua vào.
    gap:
      sentence: The fund's value has been very ____, hardly changing at all in five years.
      distractors: [steep, strict, sudden]
  - word: entrepreneur
    pos: noun
    ipa: ˌɑːntrəprəˈnɜːr
    meaning: { en: someone who starts a new business, vi: doanh nhân khởi nghiệp }
    picture: [woman-technologist, rocket, light-bulb]
    usage:
      en: It begins with an "ah" sound, takes "an", and is stressed on the last syllable. Answers often reword it as "business owner".
      vi: Từ này mở đầu bằng âm /ɑː/, đi với mạo từ "an" và nhấn vào âm tiết cuối. Đáp án hay diễn đạt lại thành "business owner" (chủ doanh nghiệp).
    example: The young entrepreneur opened her first shop at nineteen.
    translation: Nữ doanh nhân trẻ mở cửa hàng đầu tiên năm mười chín tuổi.
    family:
      - form: entrepreneurial
        pos: adjective
        meaning: có tinh thần khởi nghiệp
        example: The judges admired the entrepreneurial spirit of the students.
        translation: Ban giám khảo khâm phục tinh thần khởi nghiệp của các sinh viên.
      - form: entrepreneurship
        pos: noun
        meaning: hoạt động khởi nghiệp
        example: The college offers an evening course in entrepreneurship.
        translation: Trường có một khóa học buổi tối về khởi nghiệp.
    gap:
      sentence: Having started three successful companies, Mr. Mensah is the best-known ____ in the city.
      distractors: [enterprise, entrance, envelope]
  - word: lucrative
    pos: adjective
    ipa: ˈluːkrətɪv
    meaning: { en: bringing in a lot of money, vi: "sinh lời cao, béo bở" }
    picture: [money-mouth-face, handshake, money-bag]
    usage:
      en: It describes a "contract", "market" or "career", and is stronger than "profitable". A person with a lot of money is "wealthy", not "lucrative".
      vi: Dùng cho "contract", "market", "career" và mạnh hơn "profitable". Người có nhiều tiền là "wealthy", không gọi là "lucrative".
    example: The firm signed a lucrative deal with a hotel chain.
    translation: Công ty đã ký một hợp đồng béo bở với một chuỗi khách sạn.
    family:
      - form: lucrative market
        pos: noun
        meaning: thị trường sinh lời cao
        example: Pet care has become a lucrative market in Asia.
        translation: Chăm sóc thú cưng đã trở thành một thị trường sinh lời cao ở châu Á.
      - form: lucrative offer
        pos: noun
        meaning: lời đề nghị hậu hĩnh
        example: He turned down a lucrative offer from a rival bank.
        translation: Anh ấy đã từ chối lời đề nghị hậu hĩnh của một ngân hàng đối thủ.
    gap:
      sentence: Renting out boats proved so ____ that Ms. Costa doubled her income in a year.
      distractors: [talkative, tentative, defective]
  - word: diversify
    pos: verb
    ipa: daɪˈvɜːrsəfaɪ
    meaning: { en: to spread money or business over different areas, vi: đa dạng hóa }
    picture: [egg, basket, shuffle-tracks-button]
    usage:
      en: Investors "diversify a portfolio" so that their eggs are not all in one basket. A company "diversifies into" a new kind of business.
      vi: '"Diversify a portfolio" là đa dạng hóa danh mục để không bỏ hết trứng vào một giỏ. Công ty mở rộng sang lĩnh vực mới thì dùng "diversify into".'
    example: One way to lower risk is to diversify your investments.
    translation: Một cách để giảm rủi ro là đa dạng hóa các khoản đầu tư.
    family:
      - form: diverse
        pos: adjective
        meaning: đa dạng
        example: The fund invests in a diverse range of companies.
        translation: Quỹ này đầu tư vào nhiều công ty thuộc đủ loại khác nhau.
      - form: diversification
        pos: noun
        meaning: sự đa dạng hóa
        example: Diversification helped the business survive a difficult year.
        translation: Việc đa dạng hóa đã giúp doanh nghiệp vượt qua một năm khó khăn.
    gap:
      sentence: Rather than holding just one stock, ____ your portfolio by buying shares in many industries.
      distractors: [notify, testify, justify]
  - word: adviser
    pos: noun
    ipa: ədˈvaɪzər
    meaning: { en: someone whose job is to give expert suggestions, vi: "cố vấn, chuyên viên tư vấn" }
    picture: [person-tipping-hand, speech-balloon, chart-increasing]
    usage:
      en: It is also spelled "advisor", and "consultant" is a close synonym. An adviser "advises" (verb) or gives "advice" (uncountable noun).
      vi: Cũng được viết là "advisor" và gần nghĩa với "consultant". Bạn cần phân biệt động từ "advise" với danh từ không đếm được "advice"; không nói "an advice".
    example: Talk to a financial adviser before you buy any shares.
    translation: Hãy trao đổi với cố vấn tài chính trước khi mua cổ phiếu.
    family:
      - form: advise
        pos: verb
        meaning: khuyên, tư vấn
        example: We advise clients to review their savings every year.
        translation: Chúng tôi khuyên khách hàng xem lại các khoản tiết kiệm mỗi năm.
      - form: advice
        pos: noun
        meaning: lời khuyên
        example: Her advice saved me a lot of money.
        translation: Lời khuyên của cô ấy đã giúp tôi tiết kiệm rất nhiều tiền.
      - form: advisory
        pos: adjective
        meaning: có vai trò cố vấn
        example: Two retired bankers have joined our advisory board.
        translation: Hai cán bộ ngân hàng về hưu đã tham gia ban cố vấn của chúng tôi.
    gap:
      sentence: Unsure how to save for retirement, Mr. Singh made an appointment with a financial ____.
      distractors: [advice, advance, advantage]
