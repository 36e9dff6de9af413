title: { en: Market Research, vi: Nghiên cứu thị trường }
words:
  - word: survey
    pos: noun
    ipa: ˈsɜːrveɪ
    say: { survey: s er1 v ey0 }
    meaning: { en: a study made by asking many people the same questions, vi: cuộc khảo sát }
    picture: [clipboard, busts-in-silhouette, bar-chart]
    usage:
      en: A company "conducts" a survey, and customers "take" or "complete" it. Stress the noun on the first syllable; the verb is usually stressed on the second.
      vi: Công ty thì "conduct a survey" (tiến hành khảo sát), khách hàng thì "take/complete a survey" (trả lời khảo sát). Danh từ nhấn âm đầu, động từ thường nhấn âm sau.
    example: Our survey shows that most shoppers pay by phone.
    translation: Khảo sát của chúng tôi cho thấy đa số người mua trả tiền bằng điện thoại.
    family:
      - form: survey
        pos: verb
        say: { survey: s er0 v ey1 }
        meaning: khảo sát
        example: We plan to survey five hundred drivers in March.
        translation: Chúng tôi dự định khảo sát năm trăm tài xế trong tháng Ba.
      - form: survey respondent
        pos: noun
        say: { survey: s er1 v ey0 }
        meaning: người trả lời khảo sát
        example: Each survey respondent will get a discount coupon.
        translation: Mỗi người trả lời khảo sát sẽ nhận một phiếu giảm giá.
    gap:
      sentence: We conducted a telephone ____ of 2,000 households to learn what they eat for breakfast.
      distractors: [surface, supply, surplus]
  - word: consumer
    pos: noun
    ipa: kənˈsuːmər
    meaning: { en: a person who buys things for personal use, vi: người tiêu dùng }
    picture: [woman, shopping-cart, lotion-bottle]
    usage:
      en: >-
        "Consumers" are the buying public in general. The people who buy from one particular store are its "customers".
      vi: >-
        "Consumers" là người tiêu dùng nói chung trên thị trường. Người mua hàng của một cửa hàng cụ thể thì gọi là "customers".
    example: The typical consumer compares prices online before buying.
    translation: Người tiêu dùng thường so sánh giá trên mạng trước khi mua.
    family:
      - form: consume
        pos: verb
        meaning: tiêu thụ
        example: Young adults consume less sugar than their parents did.
        translation: Người trẻ tiêu thụ ít đường hơn cha mẹ họ ngày trước.
      - form: consumption
        pos: noun
        meaning: sự tiêu thụ, lượng tiêu thụ
        example: Coffee consumption has doubled in the last ten years.
        translation: Lượng tiêu thụ cà phê đã tăng gấp đôi trong mười năm qua.
    gap:
      sentence: Any ____ who buys a faulty product has the right to return it.
      distractors: [consumption, costume, commodity]
  - word: trend
    pos: noun
    ipa: trend
    meaning: { en: the general direction in which something is changing, vi: xu hướng }
    picture: [chart-increasing, fire, running-shoe]
    usage:
      en: Say "a trend in" a field and "a trend toward" something new. A chart can show an "upward" or a "downward" trend.
      vi: Dùng "a trend in" + lĩnh vực và "a trend toward" + điều đang được hướng tới. Khi tả biểu đồ, bạn sẽ gặp "upward/downward trend" (xu hướng tăng/giảm).
    example: There is a growing trend toward smaller cars.
    translation: Xu hướng chuộng xe cỡ nhỏ đang ngày càng rõ.
    family:
      - form: trendy
        pos: adjective
        meaning: hợp mốt, thời thượng
        example: Students want trendy clothes at prices they can afford.
        translation: Sinh viên muốn quần áo hợp mốt với giá vừa túi tiền.
      - form: trendsetter
        pos: noun
        meaning: người hoặc hãng tạo ra xu hướng
        example: The brand has become a trendsetter in home furniture.
        translation: Thương hiệu này đã trở thành hãng tạo xu hướng về nội thất gia đình.
    gap:
      sentence: Online orders have risen every month this year, and we expect this upward ____ to continue.
      distractors: [trait, treat, trial]
  - word: analyze
    pos: verb
    ipa: ˈænəlaɪz
    meaning: { en: to study something in detail in order to understand it, vi: phân tích }
    picture: [magnifying-glass-tilted-right, bar-chart, brain]
    usage:
      en: It takes a direct object, as in "analyze the data". Part 5 contrasts "analysis", the work, with "analyst", the person. The plural of "analysis" is "analyses".
      vi: Đi thẳng với tân ngữ, như "analyze the data". Part 5 hay yêu cầu phân biệt "analysis" (bài phân tích) với "analyst" (người phân tích). Số nhiều của "analysis" là "analyses".
    example: We analyze customer reviews to find common complaints.
    translation: Chúng tôi phân tích đánh giá của khách để tìm ra những lời phàn nàn thường gặp.
    family:
      - form: analysis
        pos: noun
        meaning: sự phân tích, bản phân tích
        example: Her analysis explains why sales fell in the north.
        translation: Bản phân tích của cô ấy lý giải vì sao doanh số ở miền bắc giảm.
      - form: analyst
        pos: noun
        meaning: chuyên viên phân tích
        example: One market analyst expects prices to drop soon.
        translation: Một chuyên viên phân tích thị trường dự đoán giá sẽ sớm giảm.
    gap:
      sentence: Once the data has been collected, Mr. Osei will ____ it to look for patterns.
      distractors: [apologize, authorize, advertise]
  - word: competitor
    pos: noun
    ipa: kəmˈpetɪtər
    meaning: { en: a company that tries to win the same customers as yours, vi: đối thủ cạnh tranh }
    picture: [convenience-store, vs-button, department-store]
    usage:
      en: The exam paraphrases it as "rival". "A competitor" is one company, while "the competition" can mean all of them together.
      vi: Đề thi hay thay bằng "rival". "A competitor" là một đối thủ, còn "the competition" có thể chỉ chung tất cả các đối thủ.
    example: Our main competitor has just cut its delivery fees.
    translation: Đối thủ chính của chúng ta vừa giảm phí giao hàng.
    family:
      - form: compete
        pos: verb
        meaning: cạnh tranh
        example: Small shops find it hard to compete with supermarkets.
        translation: Các cửa hàng nhỏ khó cạnh tranh với siêu thị.
      - form: competitive
        pos: adjective
        meaning: có tính cạnh tranh
        example: We offer excellent service at a competitive price.
        translation: Chúng tôi cung cấp dịch vụ tuyệt vời với giá cạnh tranh.
      - form: competition
        pos: noun
        meaning: sự cạnh tranh; cuộc thi
        example: Competition among airlines has made tickets much cheaper.
        translation: Sự cạnh tranh giữa các hãng bay đã làm giá vé rẻ đi nhiều.
    gap:
      sentence: We are losing customers to a ____ that sells the same shoes for less.
      distractors: [commuter, component, complaint]
  - word: demand
    pos: noun
    ipa: dɪˈmænd
    meaning: { en: the wish of customers to buy a product, vi: 'nhu cầu, sức cầu' }
    picture: [raising-hands, shopping-bags, up-arrow]
    usage:
      en: Say "demand for" a product, not "demand of". A company that makes enough can "meet" or "keep up with" demand.
      vi: Nhu cầu về một mặt hàng là "demand for", không dùng "of". Đáp ứng nhu cầu là "meet demand" hoặc "keep up with demand".
    example: Demand for air conditioners rises sharply in April.
    translation: Nhu cầu mua máy lạnh tăng mạnh vào tháng Tư.
    family:
      - form: in demand
        pos: phrase
        meaning: được nhiều người tìm mua, đắt hàng
        example: Electric scooters are in demand among city workers.
        translation: Xe máy điện đang được người đi làm ở thành phố ưa chuộng.
      - form: demanding
        pos: adjective
        meaning: khó tính, đòi hỏi cao
        example: Buyers of luxury watches are often very demanding.
        translation: Người mua đồng hồ cao cấp thường rất khó tính.
    gap:
      sentence: The factory added a night shift to meet the growing ____ for its toys.
      distractors: [delay, decline, damage]
  - word: questionnaire
    pos: noun
    ipa: ˌkwestʃəˈner
    meaning: { en: a form with a list of things for people to answer, vi: 'bảng câu hỏi, phiếu hỏi' }
    picture: [memo, red-question-mark, check-box-with-check]
    usage:
      en: You "fill out" or "complete" a questionnaire. It is the form itself, while a "survey" can be the whole study. Spell it with a double "n".
      vi: Dùng "fill out/complete a questionnaire". Đây là tờ phiếu câu hỏi, còn "survey" có thể là cả cuộc khảo sát. Bạn nhớ viết hai chữ "n".
    example: This questionnaire takes about five minutes to complete.
    translation: Bảng câu hỏi này mất khoảng năm phút để điền xong.
    family:
      - form: question
        pos: verb
        meaning: hỏi; nghi ngờ
        example: Some managers question whether the results are accurate.
        translation: Một số quản lý nghi ngờ độ chính xác của kết quả.
      - form: questionable
        pos: adjective
        meaning: đáng ngờ, chưa chắc đúng
        example: The report is based on old and questionable data.
        translation: Báo cáo dựa trên dữ liệu cũ và không đáng tin.
    gap:
      sentence: Please fill out the enclosed ____ to tell us what you thought of your stay.
      distractors: [quotation, dictionary, souvenir]
  - word: preference
    pos: noun
    ipa: ˈprefərəns
    meaning: { en: a greater liking for one thing than for another, vi: 'sự ưa thích hơn, thị hiếu' }
    picture: [red-apple, red-heart, green-apple]
    usage:
      en: Say "a preference for" one thing "over" another. The stress is on the first syllable, although the verb "prefer" is stressed on the second.
      vi: Dùng "a preference for A over B" (thích A hơn B). Danh từ nhấn âm đầu, trong khi động từ "prefer" nhấn âm sau.
    example: Older customers showed a clear preference for paper catalogs.
    translation: Khách hàng lớn tuổi rõ ràng thích danh mục in giấy hơn.
    family:
      - form: prefer
        pos: verb
        meaning: thích hơn
        example: Most people prefer the blue package to the green one.
        translation: Đa số thích bao bì xanh dương hơn bao bì xanh lá.
      - form: preferably
        pos: adverb
        meaning: tốt nhất là
        example: We need ten more volunteers, preferably parents of young children.
        translation: Chúng tôi cần thêm mười tình nguyện viên, tốt nhất là người có con nhỏ.
    gap:
      sentence: Teenagers have a strong ____ for texting over making phone calls.
      distractors: [reference, conference, difference]
  - word: sample
    pos: noun
    ipa: ˈsæmpəl
    meaning: { en: a small amount that shows what the whole is like, vi: 'mẫu thử, mẫu nghiên cứu' }
    picture: [pinching-hand, cheese-wedge, free-button]
    usage:
      en: Stores hand out "free samples of" a product. In research, a sample is also the group of people chosen to stand for everyone else.
      vi: >-
        "Free samples" là hàng mẫu dùng thử miễn phí. Trong nghiên cứu, "sample" còn là nhóm người được chọn để đại diện cho số đông.
    example: Every shopper received a free sample of our new shampoo.
    translation: Mỗi người mua sắm đều được tặng một mẫu dầu gội mới của chúng tôi.
    family:
      - form: sample
        pos: verb
        meaning: nếm thử, dùng thử
        example: Visitors were invited to sample three kinds of yogurt.
        translation: Khách được mời nếm thử ba loại sữa chua.
      - form: sample size
        pos: noun
        meaning: cỡ mẫu
        example: The sample size was too small to prove anything.
        translation: Cỡ mẫu quá nhỏ nên chưa chứng minh được gì.
    gap:
      sentence: Before you order a whole roll, we can mail you a small ____ of the fabric to touch and test.
      distractors: [symbol, signal, summary]
  - word: target
    pos: verb
    ipa: ˈtɑːrɡɪt
    meaning: { en: to aim at a particular group of people, vi: nhắm đến }
    picture: [bullseye, busts-in-silhouette, megaphone]
    usage:
      en: The active verb needs no preposition, so say "target students". The passive is "be targeted at students". As a noun, it means a goal.
      vi: Ở thể chủ động không có giới từ, như "target students"; thể bị động là "be targeted at students". Khi là danh từ, nó có nghĩa là mục tiêu, chỉ tiêu.
    example: These advertisements target people who work from home.
    translation: Những quảng cáo này nhắm đến người làm việc tại nhà.
    family:
      - form: target market
        pos: noun
        meaning: thị trường mục tiêu
        example: Our target market is women between twenty and thirty.
        translation: Thị trường mục tiêu của chúng tôi là phụ nữ từ hai mươi đến ba mươi tuổi.
      - form: targeted
        pos: adjective
        meaning: nhắm đúng đối tượng
        example: Targeted messages get more replies than general ones.
        translation: Tin nhắn nhắm đúng đối tượng nhận được nhiều phản hồi hơn tin nhắn chung chung.
    gap:
      sentence: Since few retirees buy our games, the next campaign will ____ teenagers instead.
      distractors: [aim, appeal, concentrate]
  - word: findings
    pos: noun
    ipa: ˈfaɪndɪŋz
    meaning: { en: the facts learned from a study, vi: kết quả nghiên cứu }
    picture: [bookmark-tabs, magnifying-glass-tilted-left, light-bulb]
    usage:
      en: It is usually plural and takes a plural verb, as in "The findings suggest". The exam paraphrases it as "results".
      vi: Thường ở số nhiều nên động từ cũng chia số nhiều, như "The findings suggest". Đề thi hay thay bằng "results".
    example: The research team will share its findings on Thursday.
    translation: Nhóm nghiên cứu sẽ chia sẻ kết quả vào thứ Năm.
    family:
      - form: find out
        pos: verb
        meaning: tìm hiểu, tìm ra
        example: We called former members to find out why they left.
        translation: Chúng tôi gọi cho các hội viên cũ để tìm hiểu vì sao họ rời đi.
      - form: key finding
        pos: noun
        meaning: phát hiện chính
        example: One key finding is that speed matters more than price.
        translation: Một phát hiện chính là tốc độ quan trọng hơn giá cả.
    gap:
      sentence: The study is finished, and its ____ show that shoppers dislike plastic packaging.
      distractors: [belongings, surroundings, fittings]
  - word: focus group
    pos: noun
    ipa: ˈfoʊkəs ɡruːp
    meaning: { en: a few people brought together to give opinions on a product, vi: nhóm thảo luận góp ý sản phẩm }
    picture: [busts-in-silhouette, left-speech-bubble, beverage-box]
    usage:
      en: A company "holds" a focus group, and people "take part in" it. The members are usually ordinary customers, not employees.
      vi: Công ty thì "hold a focus group", người được mời thì "take part in a focus group". Thành viên thường là khách hàng bình thường chứ không phải nhân viên.
    example: The focus group thought the drink was too sweet.
    translation: Nhóm khách hàng được mời góp ý cho rằng đồ uống này quá ngọt.
    family:
      - form: focus on
        pos: verb
        meaning: tập trung vào
        example: Today's discussion will focus on the shape of the bottle.
        translation: Buổi thảo luận hôm nay sẽ tập trung vào kiểu dáng chai.
      - form: focus group moderator
        pos: noun
        meaning: người điều phối nhóm thảo luận
        example: A good focus group moderator lets everyone speak.
        translation: Người điều phối nhóm thảo luận giỏi sẽ để ai cũng được nói.
    gap:
      sentence: Eight parents joined a ____ to try our new stroller and discuss their opinions of it.
      distractors: [price range, market share, profit margin]
