title: { en: Insurance, vi: Bảo hiểm }
words:
  - word: policy
    pos: noun
    ipa: ˈpɑːləsi
    meaning: { en: a written agreement with an insurance company, vi: hợp đồng bảo hiểm }
    picture: [scroll, umbrella, fountain-pen]
    usage:
      en: You "take out", "renew" or "cancel" a policy. Outside insurance, the word means an official rule, as in a store's "return policy".
      vi: '"Take out a policy" là mua bảo hiểm, "renew a policy" là gia hạn hợp đồng. Ngoài lĩnh vực bảo hiểm, từ này nghĩa là chính sách, như "return policy" (chính sách trả hàng).'
    example: Your car insurance policy expires at the end of August.
    translation: Hợp đồng bảo hiểm ô tô của quý khách hết hạn vào cuối tháng Tám.
    family:
      - form: policyholder
        pos: noun
        meaning: chủ hợp đồng bảo hiểm
        example: Only the policyholder is allowed to add another driver.
        translation: Chỉ chủ hợp đồng bảo hiểm mới có thể đăng ký thêm người lái.
      - form: policy number
        pos: noun
        meaning: số hợp đồng bảo hiểm
        example: Please have your policy number ready when you call.
        translation: Vui lòng chuẩn bị sẵn số hợp đồng bảo hiểm khi gọi điện.
    gap:
      sentence: Before opening her salon, Ms. Duarte took out an insurance ____ on the equipment.
      distractors: [politics, police, politician]
  - word: claim
    pos: noun
    ipa: kleɪm
    meaning: { en: a request for payment after a loss, vi: yêu cầu bồi thường }
    picture: [memo, palm-up-hand, umbrella]
    usage:
      en: A customer "files" or "submits" a claim, and the company "approves" or "denies" it. The verb in "claim that" means to say that something is true.
      vi: Khách hàng "file/submit a claim" (nộp yêu cầu bồi thường), còn công ty sẽ "approve" (duyệt) hoặc "deny" (từ chối). Động từ trong "claim that" lại có nghĩa là khẳng định rằng.
    example: She filed a claim for her lost suitcase.
    translation: Cô ấy đã nộp yêu cầu bồi thường cho chiếc va li bị thất lạc.
    family:
      - form: claim form
        pos: noun
        meaning: mẫu đơn yêu cầu bồi thường
        example: Attach photos of the damage to the claim form.
        translation: Hãy đính kèm ảnh chụp chỗ hư hỏng vào đơn yêu cầu bồi thường.
      - form: claimant
        pos: noun
        meaning: người yêu cầu bồi thường
        example: The claimant will receive a decision within two weeks.
        translation: Người yêu cầu bồi thường sẽ nhận được quyết định trong vòng hai tuần.
    gap:
      sentence: To be paid for the storm damage, you must file a ____ within thirty days.
      distractors: [clause, climate, clue]
  - word: coverage
    pos: noun
    ipa: ˈkʌvərɪdʒ
    meaning: { en: the protection that insurance gives, vi: phạm vi bảo hiểm }
    picture: [umbrella-with-rain-drops, house, automobile]
    usage:
      en: It is uncountable, so say "coverage for dental care", without "a". In texts about the news, "media coverage" means reporting.
      vi: 'Đây là danh từ không đếm được: nói "coverage for dental care", không thêm "a". Trong bài về báo chí, "media coverage" nghĩa là việc truyền thông đưa tin.'
    example: This plan includes coverage for dental and eye care.
    translation: Phạm vi bảo hiểm của gói này gồm cả khám chữa răng và mắt.
    family:
      - form: cover
        pos: verb
        meaning: chi trả, bảo hiểm cho
        example: Does my insurance cover the cost of a rental car?
        translation: Bảo hiểm của tôi có chi trả tiền thuê xe không?
      - form: health coverage
        pos: noun
        meaning: quyền lợi bảo hiểm y tế
        example: Your health coverage begins on your first day of work.
        translation: Quyền lợi bảo hiểm y tế của bạn có hiệu lực từ ngày đầu đi làm.
    gap:
      sentence: The basic travel plan provides ____ for medical costs but not for lost luggage.
      distractors: [courage, postage, shortage]
  - word: premium
    pos: noun
    ipa: ˈpriːmiəm
    meaning: { en: the amount paid regularly for insurance, vi: phí bảo hiểm }
    picture: [coin, tear-off-calendar, umbrella]
    usage:
      en: The premium is what you pay the insurer, not what it pays you. As an adjective, the word means high in quality, as in "premium coffee".
      vi: '"Premium" là tiền bạn đóng cho công ty bảo hiểm, không phải tiền bạn được nhận. Khi là tính từ, nó nghĩa là cao cấp, như "premium coffee".'
    example: Drivers with more experience usually pay a lower premium.
    translation: Người lái xe nhiều kinh nghiệm hơn thường đóng phí bảo hiểm thấp hơn.
    family:
      - form: annual premium
        pos: noun
        meaning: phí bảo hiểm hằng năm
        example: Installing an alarm could reduce your annual premium.
        translation: Lắp chuông báo động có thể giúp bạn giảm phí bảo hiểm hằng năm.
      - form: premium payment
        pos: noun
        meaning: khoản đóng phí bảo hiểm
        example: We have not yet received your premium payment for July.
        translation: Chúng tôi chưa nhận được khoản phí bảo hiểm tháng Bảy của quý khách.
    gap:
      sentence: To keep his health insurance active, Mr. Sato pays a monthly ____ of $140.
      distractors: [premiere, premise, preview]
  - word: insure
    pos: verb
    ipa: ɪnˈʃʊr
    meaning: { en: to buy financial protection for something, vi: mua bảo hiểm cho }
    picture: [shield, framed-picture, dollar-banknote]
    usage:
      en: You insure something "against" a danger and "for" an amount. "Ensure" sounds almost the same but means to make certain.
      vi: Dùng "insure something against" + rủi ro và "for" + số tiền. "Ensure" đọc gần như giống hệt nhưng nghĩa là bảo đảm, nên bạn cần nhìn kỹ chữ cái đầu.
    example: Would you like to insure this package for its full value?
    translation: Anh có muốn mua bảo hiểm cho toàn bộ giá trị bưu kiện này không?
    family:
      - form: insurance
        pos: noun
        meaning: bảo hiểm
        example: Travel insurance is included in the tour price.
        translation: Giá tour đã bao gồm bảo hiểm du lịch.
      - form: insurer
        pos: noun
        meaning: công ty bảo hiểm
        example: Contact your insurer before you begin any repairs.
        translation: Hãy liên hệ công ty bảo hiểm trước khi bắt đầu sửa chữa.
      - form: insured
        pos: adjective
        meaning: được bảo hiểm
        example: All of our moving trucks are fully insured.
        translation: Tất cả xe tải chuyển nhà của chúng tôi đều được bảo hiểm đầy đủ.
    gap:
      sentence: The museum will ____ the painting against fire and theft for $2 million.
      distractors: [insist, insert, inspire]
  - word: liable
    pos: adjective
    ipa: ˈlaɪəbəl
    meaning: { en: responsible by law for paying a cost, vi: chịu trách nhiệm pháp lý }
    picture: [index-pointing-at-the-viewer, balance-scale, receipt]
    usage:
      en: Use "be liable for" damage or costs; notices often say "cannot be held liable for". "Liable to do something" is different and means likely to do it.
      vi: Dùng "be liable for" + thiệt hại hoặc chi phí; thông báo hay viết "cannot be held liable for" (không chịu trách nhiệm về). Còn "liable to + động từ" nghĩa là dễ, có khả năng xảy ra.
    example: The hotel is not liable for items left in cars.
    translation: Khách sạn không chịu trách nhiệm về đồ đạc để trong ô tô.
    family:
      - form: liability
        pos: noun
        meaning: trách nhiệm pháp lý
        example: The moving company accepted liability for the broken mirror.
        translation: Công ty chuyển nhà đã nhận trách nhiệm về chiếc gương bị vỡ.
      - form: liability insurance
        pos: noun
        meaning: bảo hiểm trách nhiệm
        example: Every contractor on this site must have liability insurance.
        translation: Mọi nhà thầu tại công trường này đều phải có bảo hiểm trách nhiệm.
    gap:
      sentence: Renters will be held ____ for any damage to the vehicle and must pay for repairs.
      distractors: [likely, reliable, capable]
  - word: risk
    pos: noun
    ipa: rɪsk
    meaning: { en: the chance that something bad will happen, vi: "rủi ro, nguy cơ" }
    picture: [game-die, warning, fire]
    usage:
      en: Learn "the risk of", "at risk" and "at your own risk". As a verb it takes -ing, as in "risk losing a client".
      vi: Bạn nên nhớ "the risk of" (nguy cơ), "at risk" (đang bị đe dọa) và "at your own risk" (tự chịu rủi ro). Động từ "risk" đi với V-ing, như "risk losing a client".
    example: Checking the wiring regularly lowers the risk of fire.
    translation: Kiểm tra đường dây điện thường xuyên giúp giảm nguy cơ hỏa hoạn.
    family:
      - form: risky
        pos: adjective
        meaning: mạo hiểm, nhiều rủi ro
        example: It is risky to travel abroad without insurance.
        translation: Ra nước ngoài mà không có bảo hiểm là mạo hiểm.
      - form: at risk
        pos: phrase
        meaning: có nguy cơ, bị đe dọa
        example: Homes near the river are most at risk.
        translation: Những ngôi nhà gần sông có nguy cơ cao nhất.
    gap:
      sentence: If you do not back up your files, you run the ____ of losing them.
      distractors: [rate, rule, route]
  - word: accident
    pos: noun
    ipa: ˈæksɪdənt
    meaning: { en: an unexpected event that causes damage or injury, vi: tai nạn }
    picture: [automobile, collision, taxi]
    usage:
      en: People "have" an accident or are "involved in" one; they do not "meet an accident". In traffic reports, it is a common reason for a delay.
      vi: '"Gặp tai nạn" là "have an accident" hoặc "be involved in an accident", đừng dịch từng chữ thành "meet an accident". Trong bản tin giao thông, đây là lý do gây chậm trễ rất hay gặp.'
    example: Luckily, nobody was hurt in the accident last night.
    translation: May mắn là không ai bị thương trong vụ tai nạn tối qua.
    family:
      - form: accidental
        pos: adjective
        meaning: do vô ý, ngoài ý muốn
        example: Your new phone is insured against accidental damage.
        translation: Điện thoại mới của bạn được bảo hiểm cho các hư hỏng ngoài ý muốn.
      - form: accidentally
        pos: adverb
        meaning: vô tình, lỡ
        example: I accidentally spilled tea on my laptop this morning.
        translation: Sáng nay tôi lỡ làm đổ trà lên máy tính xách tay.
    gap:
      sentence: Two trucks were damaged in a traffic ____ on the icy bridge this morning.
      distractors: [accent, account, access]
  - word: assess
    pos: verb
    ipa: əˈses
    meaning: { en: to judge the amount or value of something, vi: "đánh giá, giám định" }
    picture: [face-with-monocle, derelict-house, clipboard]
    usage:
      en: You can assess "damage", "risk" or "needs"; a close synonym is "evaluate". Do not confuse it with "access", which is stressed on the first syllable.
      vi: 'Thường đi với "damage", "risk", "needs" và gần nghĩa với "evaluate". Đừng nhầm với "access" (truy cập): "assess" nhấn âm tiết thứ hai và không có âm /k/.'
    example: An expert will come tomorrow to assess the water damage.
    translation: Ngày mai chuyên gia sẽ đến giám định thiệt hại do nước gây ra.
    family:
      - form: assessment
        pos: noun
        meaning: sự đánh giá, bản đánh giá
        example: Repairs can begin once the assessment is finished.
        translation: Có thể bắt đầu sửa chữa ngay khi việc đánh giá hoàn tất.
      - form: assessor
        pos: noun
        meaning: giám định viên, người định giá
        example: The assessor took several photos of the roof.
        translation: Giám định viên đã chụp vài tấm ảnh mái nhà.
    gap:
      sentence: An engineer was sent to ____ how badly the fire had weakened the building.
      distractors: [access, assist, assemble]
  - word: theft
    pos: noun
    ipa: θeft
    meaning: { en: the crime of stealing, vi: "vụ trộm, hành vi trộm cắp" }
    picture: [ninja, handbag, police-car]
    usage:
      en: '"Theft" is the crime and a "thief" is the person who commits it. The usual verb is "steal", so a bicycle "was stolen", never "was thefted".'
      vi: '"Theft" là hành vi trộm cắp, còn "thief" là kẻ trộm. Động từ thường dùng là "steal", nên "bị mất trộm" là "was stolen", không có dạng "thefted".'
    example: He reported the theft of his bicycle to the police.
    translation: Anh ấy đã trình báo cảnh sát về vụ mất trộm xe đạp.
    family:
      - form: thief
        pos: noun
        meaning: kẻ trộm
        example: The thief got in through a back window.
        translation: Kẻ trộm đã đột nhập qua cửa sổ phía sau.
      - form: identity theft
        pos: noun
        meaning: hành vi đánh cắp danh tính
        example: Strong passwords help protect you from identity theft.
        translation: Mật khẩu mạnh giúp bạn tránh bị đánh cắp danh tính.
    gap:
      sentence: Police are investigating the ____ of six laptops that were taken from the office overnight.
      distractors: [thief, threat, theme]
  - word: comprehensive
    pos: adjective
    ipa: ˌkɑːmprɪˈhensɪv
    meaning: { en: including everything or nearly everything, vi: toàn diện }
    picture: [umbrella, hundred-points, globe-with-meridians]
    usage:
      en: It often comes before "coverage", "guide" or "review". Part 5 likes to set it against "comprehensible", which means easy enough to understand.
      vi: Hay đứng trước "coverage", "guide", "review". Part 5 thường gài bẫy bằng "comprehensible" (có thể hiểu được); hai từ trông giống nhau nhưng khác hẳn nghĩa.
    example: We offer comprehensive medical insurance to all employees.
    translation: Chúng tôi cung cấp bảo hiểm y tế toàn diện cho mọi nhân viên.
    family:
      - form: comprehensively
        pos: adverb
        meaning: một cách toàn diện
        example: The safety rules were comprehensively reviewed after the fire.
        translation: Các quy tắc an toàn đã được rà soát toàn diện sau vụ cháy.
      - form: comprehensive plan
        pos: noun
        meaning: gói toàn diện; kế hoạch tổng thể
        example: The comprehensive plan costs only ten dollars more.
        translation: Gói toàn diện chỉ đắt hơn mười đô la.
    gap:
      sentence: Our most ____ insurance package covers everything from canceled flights to hospital stays.
      distractors: [apprehensive, consecutive, compressed]
  - word: exclude
    pos: verb
    ipa: ɪkˈskluːd
    meaning: { en: to leave something out on purpose, vi: "loại trừ, không bao gồm" }
    picture: [cross-mark, closed-umbrella, skier]
    usage:
      en: 'It is the opposite of "include", and the preposition changes too: "included in" but "excluded from". Look for it in the small print of advertisements.'
      vi: 'Trái nghĩa với "include" và giới từ cũng khác: "included in" nhưng "excluded from". Bạn hãy để ý từ này ở dòng chữ nhỏ cuối quảng cáo, nơi nêu các trường hợp không áp dụng.'
    example: Many travel policies exclude injuries from dangerous sports.
    translation: Nhiều hợp đồng bảo hiểm du lịch loại trừ chấn thương do chơi thể thao mạo hiểm.
    family:
      - form: exclusion
        pos: noun
        meaning: sự loại trừ; điều khoản loại trừ
        example: The agent explained each exclusion before I signed.
        translation: Nhân viên đại lý đã giải thích từng điều khoản loại trừ trước khi tôi ký.
      - form: excluding
        pos: preposition
        meaning: không kể, ngoại trừ
        example: Our help line is open daily, excluding public holidays.
        translation: Đường dây hỗ trợ của chúng tôi hoạt động hằng ngày, trừ ngày lễ.
      - form: exclusively
        pos: adverb
        meaning: dành riêng, chỉ
        example: This rate is offered exclusively to new customers.
        translation: Mức giá này chỉ dành riêng cho khách hàng mới.
    gap:
      sentence: Most home policies ____ earthquakes from their coverage, so you must buy that protection separately.
      distractors: [include, exceed, excel]
