title: { en: Sales, vi: Bán hàng }
words:
  - word: client
    pos: noun
    ipa: ˈklaɪənt
    meaning: { en: a person or company that pays for professional services, vi: khách hàng (của dịch vụ chuyên môn) }
    picture: [man-office-worker, briefcase, hot-beverage]
    usage:
      en: Law firms, agencies and banks have "clients"; stores have "customers"; hotels have "guests". In Part 3, the word is a clue to where the speakers work.
      vi: Hãng luật, công ty dịch vụ, ngân hàng gọi khách là "client"; cửa hàng gọi là "customer"; khách sạn gọi là "guest". Ở Part 3, đây là manh mối để đoán nơi người nói làm việc.
    example: I am having lunch with an important client tomorrow.
    translation: Ngày mai tôi sẽ ăn trưa với một khách hàng quan trọng.
    family:
      - form: clientele
        pos: noun
        meaning: giới khách hàng, lượng khách
        example: The salon has a young and fashionable clientele.
        translation: Khách của tiệm làm tóc này là những người trẻ và sành điệu.
      - form: client base
        pos: noun
        meaning: tệp khách hàng
        example: Our client base has doubled in two years.
        translation: Tệp khách hàng của chúng tôi đã tăng gấp đôi trong hai năm.
    gap:
      sentence: The agency's biggest ____ is a bank that pays it two million dollars a year.
      distractors: [climate, clinic, clerk]
  - word: commission
    pos: noun
    ipa: kəˈmɪʃən
    meaning: { en: a share of each sale paid to the person who made it, vi: tiền hoa hồng }
    picture: [money-bag, pie, necktie]
    usage:
      en: You "earn a commission on" each sale. Someone who "works on commission" is paid by how much they sell. As a verb, it means to order a special piece of work.
      vi: Nói "earn a commission on a sale". "Work on commission" là ăn hoa hồng theo doanh số. Khi là động từ, từ này nghĩa là đặt làm một tác phẩm hay công trình.
    example: Agents earn a five percent commission on every sale.
    translation: Các đại lý được hưởng năm phần trăm hoa hồng trên mỗi đơn hàng.
    family:
      - form: on commission
        pos: phrase
        meaning: hưởng hoa hồng theo doanh số
        example: Most of our car salespeople work on commission.
        translation: Phần lớn nhân viên bán ô tô của chúng tôi hưởng hoa hồng theo doanh số.
      - form: commission
        pos: verb
        meaning: đặt làm, thuê thực hiện
        example: The board will commission a study of the Asian market.
        translation: Hội đồng quản trị sẽ thuê thực hiện một nghiên cứu về thị trường châu Á.
    gap:
      sentence: On top of her salary, Ms. Duarte receives a 3 percent ____ for each house she sells.
      distractors: [commitment, permission, committee]
  - word: quota
    pos: noun
    ipa: ˈkwoʊtə
    meaning: { en: a fixed amount that someone is expected to sell, vi: 'chỉ tiêu, định mức' }
    picture: [bullseye, bar-chart, input-numbers]
    usage:
      en: Salespeople "meet", "reach" or "fall short of" a quota. In trade, a quota is an upper limit instead, as in "import quota".
      vi: Dùng "meet/reach a quota" (đạt chỉ tiêu) và "fall short of a quota" (không đạt). Trong ngoại thương, "quota" lại là hạn ngạch, tức mức tối đa được phép.
    example: Kevin reached his monthly quota a week early.
    translation: Kevin đã đạt chỉ tiêu tháng sớm một tuần.
    family:
      - form: sales quota
        pos: noun
        meaning: chỉ tiêu doanh số
        example: New employees have a lower sales quota at first.
        translation: Thời gian đầu, nhân viên mới có chỉ tiêu doanh số thấp hơn.
      - form: import quota
        pos: noun
        say: { import: ih1 m p ao2 r t }
        meaning: hạn ngạch nhập khẩu
        example: The government has raised the import quota on sugar.
        translation: Chính phủ đã nâng hạn ngạch nhập khẩu đường.
    gap:
      sentence: Each agent must sell 40 policies a month, and Lars needs two more to meet his ____.
      distractors: [quote, quarter, query]
  - word: retail
    pos: noun
    ipa: ˈriːteɪl
    meaning: { en: the business of selling goods directly to the public, vi: ngành bán lẻ }
    picture: [convenience-store, shopping-bags, woman-walking]
    usage:
      en: It is uncountable, as in "work in retail", and often stands before another noun, as in "retail store". Its opposite is "wholesale".
      vi: Đây là danh từ không đếm được ("work in retail") và hay đứng trước danh từ khác, như "retail store". Trái nghĩa là "wholesale" (bán sỉ).
    example: She worked in retail for six years before joining us.
    translation: Cô ấy làm trong ngành bán lẻ sáu năm trước khi về công ty chúng tôi.
    family:
      - form: retailer
        pos: noun
        meaning: nhà bán lẻ
        example: The clothing retailer is opening ten more stores.
        translation: Nhà bán lẻ quần áo này sắp mở thêm mười cửa hàng.
      - form: retail price
        pos: noun
        meaning: giá bán lẻ
        example: Members pay twenty percent less than the retail price.
        translation: Hội viên được mua rẻ hơn giá bán lẻ hai mươi phần trăm.
    gap:
      sentence: After years of selling only to other businesses, the firm moved into ____ and opened shops for the public.
      distractors: [detail, wholesale, retirement]
  - word: prospective
    pos: adjective
    ipa: prəˈspektɪv
    meaning: { en: 'likely to become a buyer, employee or the like in the future', vi: 'tiềm năng, tương lai' }
    picture: [crystal-ball, bust-in-silhouette, shopping-cart]
    usage:
      en: It goes only before a noun, usually a person, as in "prospective buyer", and means "potential". Do not confuse it with "perspective", a point of view.
      vi: Chỉ đứng trước danh từ, thường là danh từ chỉ người như "prospective buyer", và đồng nghĩa với "potential". Đừng nhầm với "perspective" (góc nhìn).
    example: We send free samples to all prospective customers.
    translation: Chúng tôi gửi hàng mẫu miễn phí cho mọi khách hàng tiềm năng.
    family:
      - form: prospect
        pos: noun
        meaning: khách hàng tiềm năng; triển vọng
        example: Call each new prospect within two business days.
        translation: Hãy gọi cho mỗi khách hàng tiềm năng mới trong vòng hai ngày làm việc.
      - form: prospectus
        pos: noun
        meaning: bản cáo bạch, tài liệu giới thiệu
        example: Study the prospectus carefully before you invest any money.
        translation: Hãy nghiên cứu kỹ bản cáo bạch trước khi bỏ tiền đầu tư.
    gap:
      sentence: Three ____ buyers have visited the house, but none has made an offer yet.
      distractors: [respective, preventive, comprehensive]
  - word: exceed
    pos: verb
    ipa: ɪkˈsiːd
    meaning: { en: to be more than a certain number or limit, vi: vượt quá }
    picture: [chart-increasing, chequered-flag, top-arrow]
    usage:
      en: It already means "be more than", so do not add "over" or "than". Learn "exceed expectations" and "must not exceed" a limit.
      vi: Bản thân từ này đã có nghĩa "nhiều hơn", nên không thêm "over" hay "than". Hai cụm hay gặp là "exceed expectations" (vượt mong đợi) và "must not exceed" (không được vượt quá).
    example: This year's sales will easily exceed one million dollars.
    translation: Doanh số năm nay sẽ dễ dàng vượt một triệu đô la.
    family:
      - form: excess
        pos: noun
        meaning: sự vượt quá, phần vượt mức
        example: Orders in excess of fifty dollars ship free.
        translation: Đơn hàng trên năm mươi đô la được miễn phí vận chuyển.
      - form: excessive
        pos: adjective
        meaning: quá mức
        example: Some customers felt that the delivery charge was excessive.
        translation: Một số khách hàng thấy phí giao hàng cao quá mức.
      - form: exceedingly
        pos: adverb
        meaning: cực kỳ
        example: The new model has been exceedingly popular with students.
        translation: Mẫu mới cực kỳ được sinh viên ưa chuộng.
    gap:
      sentence: You may offer a small discount, but it must not ____ 10 percent.
      distractors: [proceed, succeed, excel]
  - word: boost
    pos: verb
    ipa: buːst
    meaning: { en: to help something increase or improve, vi: 'thúc đẩy, làm tăng' }
    picture: [rocket, chart-increasing, heavy-dollar-sign]
    usage:
      en: It needs an object, as in "boost sales" or "boost morale". Say "sales rose", not "sales boosted". Answer choices often use "increase" in its place.
      vi: Luôn cần tân ngữ, như "boost sales", "boost morale". Muốn nói doanh số tăng, dùng "sales rose" chứ không phải "sales boosted". Đáp án thường thay từ này bằng "increase".
    example: Free delivery should boost our online sales this summer.
    translation: Giao hàng miễn phí hẳn sẽ thúc đẩy doanh số trực tuyến của chúng ta hè này.
    family:
      - form: boost
        pos: noun
        meaning: cú hích, sự thúc đẩy
        example: The festival gave local shops a welcome boost.
        translation: Lễ hội đã tạo một cú hích đáng mừng cho các cửa hàng địa phương.
      - form: booster
        pos: noun
        meaning: điều giúp tăng thêm, thứ tiếp sức
        example: Making my first sale was a real confidence booster.
        translation: Bán được đơn hàng đầu tiên thực sự giúp tôi thêm tự tin.
    gap:
      sentence: The café hopes that longer hours will bring in more customers and ____ its profits.
      distractors: [boast, borrow, boil]
  - word: territory
    pos: noun
    ipa: ˈterətɔːri
    meaning: { en: the area that a salesperson is responsible for, vi: 'địa bàn, khu vực phụ trách' }
    picture: [world-map, triangular-flag, briefcase]
    usage:
      en: A salesperson "covers" a territory or "is assigned" one. Answer choices often call it a "region" or an "area".
      vi: Trong kinh doanh, từ này không dịch là "lãnh thổ". "Cover a territory" là phụ trách một địa bàn. Đáp án thường diễn đạt lại bằng "region" hoặc "area".
    example: Her territory covers all the towns along the coast.
    translation: Địa bàn của cô ấy gồm tất cả các thị trấn ven biển.
    family:
      - form: sales territory
        pos: noun
        meaning: địa bàn bán hàng
        example: Each sales territory has its own regional manager.
        translation: Mỗi địa bàn bán hàng có một quản lý vùng riêng.
      - form: territorial
        pos: adjective
        meaning: thuộc về địa bàn, lãnh thổ
        example: The manager settled a territorial dispute between two agents.
        translation: Người quản lý đã dàn xếp vụ tranh chấp địa bàn giữa hai đại lý.
    gap:
      sentence: Mr. Okoye drives more now that his sales ____ stretches from the capital to the border.
      distractors: [technique, receipt, theory]
  - word: convince
    pos: verb
    ipa: kənˈvɪns
    meaning: { en: to make someone believe something or agree to it, vi: 'thuyết phục, làm cho tin' }
    picture: [man-tipping-hand, automobile, head-shaking-vertically]
    usage:
      en: A person must follow the verb. Say "convince someone that", "convince someone of" something, or "convince someone to do" it.
      vi: >-
        Ngay sau động từ phải là người được thuyết phục: "convince someone that" + mệnh đề, "convince someone of" + danh từ, hoặc "convince someone to do".
    example: A test drive may convince him to buy the car.
    translation: Một lần lái thử có thể thuyết phục ông ấy mua chiếc xe.
    family:
      - form: convincing
        pos: adjective
        meaning: có sức thuyết phục
        example: She gave a convincing reason for the higher price.
        translation: Cô ấy đưa ra một lý do thuyết phục cho mức giá cao hơn.
      - form: convinced
        pos: adjective
        meaning: tin chắc
        example: I am convinced that this product will sell well.
        translation: Tôi tin chắc sản phẩm này sẽ bán chạy.
    gap:
      sentence: It took an hour to ____ the store owner that our ovens were worth the price.
      distractors: [explain, suggest, convey]
  - word: deal
    pos: noun
    ipa: diːl
    say: { close: k l ow1 z }
    meaning: { en: a business agreement to buy or sell, vi: 'thương vụ, thỏa thuận mua bán' }
    picture: [handshake, money-bag, sparkles]
    usage:
      en: To "close a deal" is to complete it successfully, not to cancel it. "A good deal" can be a low price, but "a good deal of" means a lot of.
      vi: >-
        "Close a deal" là chốt được thương vụ, không phải hủy bỏ. "A good deal" có thể là món hời, còn "a good deal of" nghĩa là rất nhiều.
    example: We hope to close the deal by Friday afternoon.
    translation: Chúng tôi hy vọng chốt được thương vụ này chậm nhất vào chiều thứ Sáu.
    family:
      - form: dealer
        pos: noun
        meaning: đại lý, người buôn bán
        example: Contact your nearest dealer for a price list.
        translation: Hãy liên hệ đại lý gần nhất để nhận bảng giá.
      - form: dealership
        pos: noun
        meaning: cửa hàng đại lý (thường bán ô tô)
        example: The dealership sold thirty electric cars last month.
        translation: Tháng trước, đại lý này đã bán được ba mươi chiếc ô tô điện.
      - form: deal with
        pos: verb
        meaning: xử lý; giao dịch với
        example: I deal with overseas buyers almost every day.
        translation: Hầu như ngày nào tôi cũng giao dịch với khách mua nước ngoài.
    gap:
      sentence: After months of talks, the airline signed a ____ to buy twelve new planes.
      distractors: [dial, degree, delay]
  - word: incentive
    pos: noun
    ipa: ɪnˈsentɪv
    meaning: { en: a reward that encourages someone to do something, vi: 'phần thưởng khích lệ, ưu đãi' }
    picture: [carrot, person-running, wrapped-gift]
    usage:
      en: Say "an incentive to do something" or "an incentive for someone". When a question asks what incentive is offered, listen for a bonus, gift or discount.
      vi: Dùng "an incentive to do something" hoặc "an incentive for someone". Khi đề hỏi "What incentive is offered?", bạn hãy chú ý nghe tiền thưởng, quà tặng hoặc mức giảm giá.
    example: As an incentive, the top seller wins a beach vacation.
    translation: Để khích lệ nhân viên, người bán giỏi nhất sẽ được thưởng một kỳ nghỉ ở biển.
    family:
      - form: incentive program
        pos: noun
        meaning: chương trình khen thưởng
        example: The new incentive program rewards teams rather than individuals.
        translation: Chương trình khen thưởng mới dành cho tập thể thay vì cá nhân.
      - form: incentivize
        pos: verb
        meaning: khuyến khích bằng phần thưởng
        example: We use gift cards to incentivize early payment.
        translation: Chúng tôi dùng thẻ quà tặng để khuyến khích khách thanh toán sớm.
    gap:
      sentence: A cash prize gives the sales team an ____ to work harder.
      distractors: [incident, invoice, ingredient]
  - word: vendor
    pos: noun
    ipa: ˈvendər
    meaning: { en: a person or company that sells something, vi: 'người bán, bên bán hàng' }
    picture: [man-cook, hot-dog, umbrella-on-ground]
    usage:
      en: In office e-mails, a vendor is an outside company that supplies goods or services. At a market or festival, it is a person selling from a stand.
      vi: Trong e-mail công việc, "vendor" là công ty bên ngoài cung cấp hàng hóa, dịch vụ, gần nghĩa với "supplier". Ở chợ hay lễ hội, đó là người bán ở quầy.
    example: We buy all our printers from the same vendor.
    translation: Chúng tôi mua tất cả máy in của cùng một bên bán.
    family:
      - form: street vendor
        pos: noun
        meaning: người bán hàng rong
        example: A street vendor is selling fruit outside the station.
        translation: Một người bán hàng rong đang bán trái cây bên ngoài nhà ga.
      - form: vending machine
        pos: noun
        meaning: máy bán hàng tự động
        example: The vending machine in the hall takes only coins.
        translation: Máy bán hàng tự động ở hành lang chỉ nhận tiền xu.
    gap:
      sentence: Any ____ who wants to sell food at the fair must rent a stand by May 1.
      distractors: [venue, venture, version]
