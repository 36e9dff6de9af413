title: { en: Community, vi: Cộng đồng }
words:
  - word: volunteer
    pos: noun
    ipa: ˌvɑːlənˈtɪr
    meaning: { en: someone who chooses to work without pay, vi: tình nguyện viên }
    picture: [person-raising-hand, safety-vest, green-heart]
    usage:
      en: The stress is on the last syllable. As a verb, "volunteer to do something" means to offer to do it, as in "She volunteered to drive".
      vi: Trọng âm rơi vào âm tiết cuối. Khi là động từ, "volunteer to do something" nghĩa là xung phong làm gì, như "She volunteered to drive".
    example: My sister is a volunteer at the public library.
    translation: Chị tôi là tình nguyện viên ở thư viện công cộng.
    family:
      - form: voluntary
        pos: adjective
        meaning: tự nguyện, không bắt buộc
        example: Taking part in the beach cleanup is completely voluntary.
        translation: Việc tham gia dọn bãi biển là hoàn toàn tự nguyện.
      - form: voluntarily
        pos: adverb
        meaning: một cách tự nguyện
        example: Several neighbors voluntarily stayed late to stack the chairs.
        translation: Vài người hàng xóm đã tự nguyện ở lại muộn để xếp ghế.
    gap:
      sentence: As a ____, Mr. Petrov receives no pay for the hours he works at the animal shelter.
      distractors: [voucher, vacancy, volume]
  - word: donate
    pos: verb
    ipa: ˈdoʊneɪt
    meaning: { en: to give money or goods to help people in need, vi: "quyên tặng, hiến tặng" }
    picture: [package, teddy-bear, heart-hands]
    usage:
      en: The pattern is "donate something to" a group, so say "donate books to the school", not "donate the school books". You can also "donate blood".
      vi: Cấu trúc là "donate something to" + nơi nhận, như "donate books to the school"; không đặt nơi nhận ngay sau động từ như với "give". "Donate blood" là hiến máu.
    example: We will donate our old computers to a village school.
    translation: Chúng tôi sẽ tặng máy tính cũ cho một ngôi trường làng.
    family:
      - form: donation
        pos: noun
        meaning: khoản quyên góp, đồ quyên tặng
        example: The hospital received a large donation from a former patient.
        translation: Bệnh viện nhận được một khoản quyên góp lớn từ một bệnh nhân cũ.
      - form: donor
        pos: noun
        meaning: nhà hảo tâm, người hiến tặng
        example: Each donor will receive a letter of thanks.
        translation: Mỗi nhà hảo tâm sẽ nhận được một lá thư cảm ơn.
    gap:
      sentence: Instead of throwing away winter coats, please ____ them to families in need.
      distractors: [dominate, locate, decorate]
  - word: charity
    pos: noun
    ipa: ˈtʃerəti
    meaning: { en: an organization that helps people in need, vi: tổ chức từ thiện }
    picture: [heart-with-ribbon, bowl-with-spoon, palms-up-together]
    usage:
      en: '"A charity" is one organization. Without an article, as in "The money goes to charity", it means such organizations in general.'
      vi: '"A charity" là một tổ chức từ thiện cụ thể. Khi không có mạo từ, như "The money goes to charity", từ này chỉ việc từ thiện nói chung.'
    example: The charity delivers free meals to older people.
    translation: Tổ chức từ thiện này mang các suất ăn miễn phí đến cho người cao tuổi.
    family:
      - form: charitable
        pos: adjective
        meaning: mang tính từ thiện
        example: The bank is known for its charitable work.
        translation: Ngân hàng này được biết đến nhờ các hoạt động từ thiện.
      - form: charity auction
        pos: noun
        meaning: buổi đấu giá từ thiện
        example: Her painting was sold at a charity auction.
        translation: Bức tranh của cô ấy đã được bán tại một buổi đấu giá từ thiện.
    gap:
      sentence: All the money raised by the race will go to a ____ that helps homeless children.
      distractors: [clarity, capacity, category]
  - word: mayor
    pos: noun
    ipa: ˈmeɪər
    meaning: { en: the elected leader of a city or town, vi: thị trưởng }
    picture: [woman-office-worker, cityscape, military-medal]
    usage:
      en: Write "the mayor", but "Mayor Chen" with no article before a name. In local news reports, the mayor is often reworded as "a city official".
      vi: 'Viết "the mayor", nhưng khi đi với tên riêng thì bỏ mạo từ: "Mayor Chen". Trong câu hỏi về bản tin địa phương, đáp án hay gọi thị trưởng là "a city official" (quan chức thành phố).'
    example: The mayor will open the new bridge on Saturday.
    translation: Thị trưởng sẽ khánh thành cây cầu mới vào thứ Bảy.
    family:
      - form: mayoral
        pos: adjective
        meaning: thuộc về thị trưởng
        example: Three candidates are running in the mayoral election.
        translation: Có ba ứng viên tranh cử trong cuộc bầu cử thị trưởng.
      - form: deputy mayor
        pos: noun
        meaning: phó thị trưởng
        example: The deputy mayor answered questions from reporters after the ceremony.
        translation: Phó thị trưởng đã trả lời câu hỏi của các phóng viên sau buổi lễ.
    gap:
      sentence: Voters elected Ms. Adeyemi ____ of the city for a second four-year term.
      distractors: [major, tenant, merchant]
  - word: council
    pos: noun
    ipa: ˈkaʊnsəl
    meaning: { en: a group elected to make decisions for a town, vi: hội đồng }
    picture: [busts-in-silhouette, classical-building, ballot-box-with-ballot]
    usage:
      en: A "city council" meets, votes and approves plans; in American English it takes a singular verb. "Counsel" sounds the same but means advice.
      vi: '"City council" (hội đồng thành phố) là nơi họp, biểu quyết và duyệt các kế hoạch; trong tiếng Anh Mỹ nó đi với động từ số ít. "Counsel" đọc giống hệt nhưng nghĩa là lời khuyên.'
    example: The city council approved the plan for a new playground.
    translation: Hội đồng thành phố đã duyệt kế hoạch xây sân chơi mới.
    family:
      - form: council member
        pos: noun
        meaning: ủy viên hội đồng
        example: One council member voted against the parking fee.
        translation: Một ủy viên hội đồng đã bỏ phiếu phản đối việc thu phí đỗ xe.
      - form: council meeting
        pos: noun
        meaning: phiên họp hội đồng
        example: Tonight's council meeting is open to the public.
        translation: Người dân có thể đến dự phiên họp hội đồng tối nay.
    gap:
      sentence: All nine members of the town ____ voted to repair the library roof.
      distractors: [counter, console, coupon]
  - word: contribute
    pos: verb
    ipa: kənˈtrɪbjuːt
    meaning: { en: to add your share to a common effort, vi: "đóng góp, góp phần" }
    picture: [puzzle-piece, open-hands, houses]
    usage:
      en: You contribute time, ideas or money "to" something. "Contribute to" also means to help cause, and a verb after this "to" takes -ing.
      vi: Dùng "contribute (time, ideas, money) to". "Contribute to" còn có nghĩa góp phần dẫn đến; "to" là giới từ nên nói "contribute to improving", không phải "to improve".
    example: Everyone can contribute ideas for the community garden.
    translation: Ai cũng có thể đóng góp ý tưởng cho khu vườn cộng đồng.
    family:
      - form: contribution
        pos: noun
        meaning: sự đóng góp
        example: She was honored for her contribution to education.
        translation: Bà ấy được vinh danh vì những đóng góp cho giáo dục.
      - form: contributor
        pos: noun
        meaning: người đóng góp; cộng tác viên
        example: He is a regular contributor to the neighborhood newsletter.
        translation: Anh ấy là cộng tác viên thường xuyên của bản tin khu phố.
    gap:
      sentence: Each shop on the street agreed to ____ $200 toward the cost of the holiday lights.
      distractors: [contradict, construct, convince]
  - word: local
    pos: adjective
    ipa: ˈloʊkəl
    meaning: { en: belonging to the area where you live, vi: ở địa phương }
    picture: [round-pushpin, houses, convenience-store]
    usage:
      en: It means nearby, as in "local businesses" and "local residents". On a flight, "local time" is the time at the place where you land.
      vi: Chỉ những gì thuộc khu vực đang nói tới, như "local businesses", "local residents". Trên máy bay, "local time" là giờ địa phương tại nơi hạ cánh.
    example: The restaurant buys its eggs from local farmers.
    translation: Nhà hàng mua trứng của nông dân địa phương.
    family:
      - form: locally
        pos: adverb
        meaning: tại địa phương
        example: All the gifts in this shop are made locally.
        translation: Mọi món quà trong cửa hàng này đều được làm tại địa phương.
      - form: locals
        pos: noun
        meaning: người dân địa phương
        example: This noodle shop is popular with the locals.
        translation: Quán mì này được người dân địa phương ưa chuộng.
    gap:
      sentence: We support ____ businesses by buying only from shops in our own town.
      distractors: [distant, overseas, vacant]
  - word: festival
    pos: noun
    ipa: ˈfestəvəl
    meaning: { en: "a public celebration with music, food or shows", vi: lễ hội }
    picture: [red-paper-lantern, fireworks, long-drum]
    usage:
      en: A festival "is held" or "takes place"; never say "is taken place". The subject comes first, as in "a film festival" or "a food festival".
      vi: '"Lễ hội được tổ chức" là "is held" hoặc "takes place"; không nói "is taken place". Từ này cũng dịch là liên hoan, như "a film festival" (liên hoan phim).'
    example: The lantern festival attracts thousands of visitors every fall.
    translation: Lễ hội đèn lồng thu hút hàng nghìn du khách mỗi mùa thu.
    family:
      - form: festive
        pos: adjective
        meaning: mang không khí lễ hội
        example: Colorful flags gave the square a festive look.
        translation: Những lá cờ rực rỡ mang lại không khí lễ hội cho quảng trường.
      - form: festivities
        pos: noun
        meaning: các hoạt động vui hội
        example: The festivities begin with a parade at noon.
        translation: Các hoạt động vui hội mở đầu bằng cuộc diễu hành lúc giữa trưa.
    gap:
      sentence: More than forty bands will perform at the three-day music ____ in Riverside Park.
      distractors: [instrument, interval, fixture]
  - word: nonprofit
    pos: adjective
    ipa: ˌnɑːnˈprɑːfɪt
    meaning: { en: run for a good cause rather than to make money, vi: phi lợi nhuận }
    picture: [reminder-ribbon, money-bag, prohibited]
    usage:
      en: It usually comes before "organization" or "group", and "a nonprofit" alone is a noun. A business that tries to make money but fails is "unprofitable".
      vi: Thường đứng trước "organization" hoặc "group"; "a nonprofit" đứng một mình là danh từ. Doanh nghiệp làm ăn không có lãi thì là "unprofitable", không phải "nonprofit".
    example: She runs a nonprofit group that teaches children to swim.
    translation: Cô ấy điều hành một nhóm phi lợi nhuận dạy bơi cho trẻ em.
    family:
      - form: nonprofit organization
        pos: noun
        meaning: tổ chức phi lợi nhuận
        example: Any nonprofit organization may book the hall for free.
        translation: Mọi tổ chức phi lợi nhuận đều có thể đặt hội trường miễn phí.
      - form: nonprofit sector
        pos: noun
        meaning: khu vực phi lợi nhuận
        example: He left banking to work in the nonprofit sector.
        translation: Anh ấy rời ngành ngân hàng để làm việc trong khu vực phi lợi nhuận.
    gap:
      sentence: As a ____ organization, we have no owners to pay and spend every dollar on our reading programs.
      distractors: [nonstop, nonrefundable, nonverbal]
  - word: municipal
    pos: adjective
    ipa: mjuːˈnɪsəpəl
    meaning: { en: run by or relating to a city government, vi: thuộc chính quyền thành phố }
    picture: [classical-building, cityscape, bus]
    usage:
      en: It is a formal word for "city" before a noun, as in "municipal building" or "municipal parking lot". Stress the second syllable.
      vi: Đây là cách nói trang trọng thay cho "city" khi đứng trước danh từ, như "municipal parking lot" (bãi đỗ xe do thành phố quản lý). Trọng âm ở âm tiết thứ hai.
    example: All municipal offices will be closed for the holiday.
    translation: Tất cả cơ quan của thành phố sẽ đóng cửa trong dịp lễ.
    family:
      - form: municipality
        pos: noun
        meaning: đô thị; chính quyền đô thị
        example: Each municipality in the region sets its own parking rules.
        translation: Mỗi đô thị trong vùng tự đặt ra quy định đỗ xe riêng.
      - form: municipal services
        pos: noun
        meaning: dịch vụ công của thành phố
        example: Property taxes pay for municipal services like street cleaning.
        translation: Thuế nhà đất được dùng để chi trả cho các dịch vụ công như vệ sinh đường phố.
    gap:
      sentence: Unlike private pools, the ____ pool is owned and operated by the city.
      distractors: [mutual, multiple, manual]
  - word: generous
    pos: adjective
    ipa: ˈdʒenərəs
    meaning: { en: happy to give more than is expected, vi: "hào phóng, rộng rãi" }
    picture: [wrapped-gift, hugging-face, money-with-wings]
    usage:
      en: It describes people and also what they give, as in "a generous gift" or "generous benefits". A person is generous "with" time or money.
      vi: Dùng cho cả người lẫn thứ được cho, như "a generous gift" hay "generous benefits" (phúc lợi hậu hĩnh). Nói "generous with" + thời gian hoặc tiền bạc.
    example: A generous neighbor paid for the new park benches.
    translation: Một người hàng xóm hào phóng đã bỏ tiền mua ghế mới cho công viên.
    family:
      - form: generously
        pos: adverb
        meaning: một cách hào phóng
        example: A nearby bakery generously provided breakfast for the runners.
        translation: Một tiệm bánh gần đó đã hào phóng tài trợ bữa sáng cho người chạy.
      - form: generosity
        pos: noun
        meaning: lòng hào phóng, lòng hảo tâm
        example: Thanks to your generosity, the shelter has a new roof.
        translation: Nhờ lòng hảo tâm của quý vị, nhà tạm trú đã có mái mới.
    gap:
      sentence: It was very ____ of Mr. Rahman to give half his prize money to the children's hospital.
      distractors: [general, generic, numerous]
  - word: recreation
    pos: noun
    ipa: ˌrekriˈeɪʃən
    meaning: { en: activities done for fun in free time, vi: "hoạt động vui chơi, giải trí" }
    picture: [badminton, kite, person-biking]
    usage:
      en: It is usually uncountable and often comes before another noun, as in "recreation area". A city's "Parks and Recreation Department" runs its sports fields and classes.
      vi: Thường không đếm được và hay đứng trước danh từ khác, như "recreation area". "Parks and Recreation Department" là cơ quan quản lý công viên và hoạt động vui chơi của thành phố.
    example: The lake is a popular place for outdoor recreation.
    translation: Hồ này là điểm vui chơi ngoài trời được nhiều người yêu thích.
    family:
      - form: recreational
        pos: adjective
        meaning: mang tính giải trí
        example: The town offers recreational activities for all ages.
        translation: Thị trấn có các hoạt động giải trí cho mọi lứa tuổi.
      - form: recreation center
        pos: noun
        meaning: trung tâm thể thao và giải trí
        example: Yoga classes are held at the recreation center.
        translation: Các lớp yoga được tổ chức tại trung tâm thể thao và giải trí.
    gap:
      sentence: Swimming and cycling are the most popular forms of weekend ____ among residents.
      distractors: [reception, recession, reduction]
