title: { en: Law, vi: Pháp luật }
words:
  - word: attorney
    pos: noun
    ipa: əˈtɜːrni
    meaning: { en: a person whose job is to advise and speak for others on the law, vi: luật sư }
    picture: [man-office-worker, balance-scale, briefcase]
    usage:
      en: This is a formal American word for "lawyer", and the exam often swaps one for the other. You "consult" or "hire" an attorney.
      vi: Đây là từ trang trọng của "lawyer" trong tiếng Anh Mỹ; đề thi hay dùng từ này trong bài và từ kia ở đáp án. Nói "consult an attorney" (hỏi ý kiến luật sư) hoặc "hire an attorney".
    example: Our attorney will review the agreement before we sign it.
    translation: Luật sư của chúng tôi sẽ xem lại thỏa thuận trước khi chúng tôi ký.
    family:
      - form: attorney's fees
        pos: noun
        meaning: phí luật sư
        example: The losing side must pay the attorney's fees.
        translation: Bên thua kiện phải trả phí luật sư.
      - form: power of attorney
        pos: noun
        meaning: giấy ủy quyền
        example: You need a power of attorney to sign for her.
        translation: Bạn cần có giấy ủy quyền mới ký thay bà ấy được.
    gap:
      sentence: The company hired an ____ to defend it in court.
      distractors: [architect, attendant, electrician]
  - word: regulation
    pos: noun
    ipa: ˌreɡjəˈleɪʃən
    meaning: { en: an official rule, vi: quy định }
    picture: [closed-book, classical-building, red-exclamation-mark]
    usage:
      en: It is often plural, as in "safety regulations". A new regulation "takes effect" on a date, and "under the regulations" means according to them.
      vi: Thường ở số nhiều, như "safety regulations". Quy định "có hiệu lực" là "take effect", còn "under the regulations" nghĩa là theo quy định.
    example: The new regulation on food labels takes effect in January.
    translation: Quy định mới về nhãn thực phẩm có hiệu lực từ tháng Một.
    family:
      - form: regulate
        pos: verb
        meaning: quản lý, điều tiết
        example: Many cities regulate the size of outdoor signs.
        translation: Nhiều thành phố quản lý kích thước của biển hiệu ngoài trời.
      - form: regulatory
        pos: adjective
        meaning: thuộc cơ quan quản lý
        example: The medicine is still waiting for regulatory approval.
        translation: Loại thuốc này vẫn đang chờ cơ quan quản lý phê duyệt.
    gap:
      sentence: A government ____ requires every hotel room to have a smoke alarm.
      distractors: [reputation, relocation, reservation]
  - word: comply
    pos: verb
    ipa: kəmˈplaɪ
    meaning: { en: to do what a rule requires, vi: tuân thủ }
    picture: [saluting-face, scroll, check-box-with-check]
    usage:
      en: 'It needs "with" before an object. Part 5 tests the prepositions of its synonyms too: "comply with", "adhere to", "abide by", but "follow" and "obey" with none.'
      vi: 'Phải có "with" trước tân ngữ. Part 5 hay kiểm tra giới từ của nhóm đồng nghĩa này: "comply with", "adhere to", "abide by"; riêng "follow" và "obey" không cần giới từ.'
    example: All restaurants must comply with the city's health rules.
    translation: Mọi nhà hàng đều phải tuân thủ quy định vệ sinh của thành phố.
    family:
      - form: compliance
        pos: noun
        meaning: sự tuân thủ
        example: The stairs were built in compliance with the fire code.
        translation: Cầu thang được xây theo đúng quy chuẩn phòng cháy.
      - form: compliant
        pos: adjective
        meaning: đúng quy định, đạt chuẩn
        example: Our website is fully compliant with privacy laws.
        translation: Trang web của chúng tôi tuân thủ đầy đủ luật về quyền riêng tư.
    gap:
      sentence: Factories that fail to ____ with the new safety law may be shut down.
      distractors: [obey, follow, adhere]
  - word: legal
    pos: adjective
    ipa: ˈliːɡəl
    meaning: { en: "relating to the law, or allowed by it", vi: thuộc pháp lý; hợp pháp }
    picture: [balance-scale, books, check-mark-button]
    usage:
      en: 'It has two senses: about the law ("legal advice", "the legal department") and allowed by law ("It is legal to park here"). Only the second has the opposite "illegal".'
      vi: 'Từ này có hai nghĩa: thuộc về pháp luật ("the legal department" là phòng pháp chế) và hợp pháp ("It is legal to park here"). Chỉ nghĩa thứ hai mới có từ trái nghĩa "illegal".'
    example: You should get legal advice before selling the business.
    translation: Anh nên nhờ tư vấn pháp lý trước khi bán doanh nghiệp.
    family:
      - form: legally
        pos: adverb
        meaning: theo luật, một cách hợp pháp
        example: Employers are legally required to provide safety training.
        translation: Theo luật, chủ lao động phải tổ chức huấn luyện an toàn.
      - form: illegal
        pos: adjective
        meaning: trái pháp luật
        example: It is illegal to copy and sell this software.
        translation: Sao chép và bán phần mềm này là trái pháp luật.
    gap:
      sentence: The firm's lawyers offer free ____ advice on contracts and tenants' rights.
      distractors: [legible, loyal, dental]
  - word: violate
    pos: verb
    ipa: ˈvaɪəleɪt
    meaning: { en: to break a rule or an agreement, vi: vi phạm }
    picture: [no-entry, person-running, broken-chain]
    usage:
      en: 'It is a formal word for "break" and takes a direct object: you violate "a law", "a policy" or "the terms" of a contract. It has nothing to do with being "violent".'
      vi: 'Trang trọng hơn "break" và đi thẳng với tân ngữ: "violate a law", "violate the terms" (vi phạm điều khoản). Đừng nhầm với tính từ "violent" (bạo lực).'
    example: Keeping a pet would violate the terms of your lease.
    translation: Nuôi thú cưng sẽ vi phạm điều khoản hợp đồng thuê nhà của bạn.
    family:
      - form: violation
        pos: noun
        meaning: sự vi phạm
        example: Blocking a fire exit is a serious safety violation.
        translation: Chắn lối thoát hiểm là hành vi vi phạm an toàn nghiêm trọng.
      - form: violator
        pos: noun
        meaning: người vi phạm
        example: A first-time violator will receive only a written warning.
        translation: Người vi phạm lần đầu sẽ chỉ bị cảnh cáo bằng văn bản.
    gap:
      sentence: Drivers who ____ the parking rules will be fined $75.
      distractors: [vacate, validate, vibrate]
  - word: penalty
    pos: noun
    ipa: ˈpenəlti
    meaning: { en: a punishment for breaking a rule, vi: "hình phạt, tiền phạt" }
    picture: [money-with-wings, police-officer, receipt]
    usage:
      en: You "pay" or "face" a penalty "for" something, and an authority "imposes" one. "Cancel without penalty" means that canceling costs nothing.
      vi: Người vi phạm "pay/face a penalty for", còn cơ quan chức năng "impose a penalty" (xử phạt). "Cancel without penalty" nghĩa là được hủy mà không mất phí.
    example: There is a penalty for ending the lease early.
    translation: Chấm dứt hợp đồng thuê trước hạn sẽ bị phạt.
    family:
      - form: penalize
        pos: verb
        meaning: xử phạt
        example: The city may penalize builders who work at night.
        translation: Thành phố có thể xử phạt các nhà thầu thi công vào ban đêm.
      - form: penalty fee
        pos: noun
        meaning: phí phạt
        example: Passengers without a ticket must pay a penalty fee.
        translation: Hành khách không có vé phải nộp phí phạt.
    gap:
      sentence: Anyone who files a tax return late must pay a ____ of $100.
      distractors: [pension, reward, salary]
  - word: lawsuit
    pos: noun
    ipa: ˈlɔːsuːt
    meaning: { en: a case that one side brings against another in court, vi: vụ kiện }
    picture: [judge, vs-button, page-with-curl]
    usage:
      en: Say "file a lawsuit against" someone; the verb with the same meaning is "sue". To "settle" a lawsuit is to end it by agreement.
      vi: '"File a lawsuit against" là đệ đơn kiện ai; động từ cùng nghĩa là "sue". "Settle a lawsuit" là khép lại vụ kiện bằng thỏa thuận giữa hai bên.'
    example: The two companies settled the lawsuit out of court.
    translation: Hai công ty đã dàn xếp vụ kiện mà không cần tòa xét xử.
    family:
      - form: sue
        pos: verb
        meaning: kiện
        example: The owner plans to sue the builder over the delay.
        translation: Chủ nhà định kiện nhà thầu vì chậm tiến độ.
      - form: file a lawsuit
        pos: phrase
        meaning: đệ đơn kiện
        example: The tenants may file a lawsuit to recover their deposits.
        translation: Những người thuê nhà có thể đệ đơn kiện để đòi lại tiền cọc.
    gap:
      sentence: The designer went to court and won her ____ against the store that had copied her work.
      distractors: [lawyer, layout, suitcase]
  - word: confidential
    pos: adjective
    ipa: ˌkɑːnfəˈdenʃəl
    meaning: { en: meant to be kept secret, vi: "mật, cần giữ kín" }
    picture: [shushing-face, file-folder, locked]
    usage:
      en: Information is "kept confidential" or "strictly confidential". Do not confuse it with "confident", which describes a person who feels sure.
      vi: Hay gặp trong "keep something confidential" (giữ kín) và "strictly confidential" (tuyệt mật). Đừng nhầm với "confident" (tự tin), vốn dùng để tả người.
    example: Never leave confidential files on your desk overnight.
    translation: Đừng bao giờ để hồ sơ mật trên bàn qua đêm.
    family:
      - form: confidentiality
        pos: noun
        meaning: sự bảo mật
        example: All new employees must sign a confidentiality agreement.
        translation: Mọi nhân viên mới đều phải ký thỏa thuận bảo mật.
      - form: confidentially
        pos: adverb
        meaning: một cách kín đáo, bảo mật
        example: Your complaint will be handled confidentially by our team.
        translation: Khiếu nại của bạn sẽ được nhóm chúng tôi xử lý và giữ kín.
    gap:
      sentence: Client files are strictly ____ and must not be shown to anyone outside the firm.
      distractors: [confident, convenient, considerate]
  - word: authorize
    pos: verb
    ipa: ˈɔːθəraɪz
    meaning: { en: to give official permission, vi: "cho phép, ủy quyền" }
    picture: [person-gesturing-ok, fountain-pen, unlocked]
    usage:
      en: Use "authorize a payment" or "authorize someone to do something". The sign "Authorized personnel only" means that only staff with permission may enter.
      vi: Dùng "authorize a payment" (duyệt chi) hoặc "authorize someone to do something". Biển "Authorized personnel only" tương đương "Không phận sự miễn vào".
    example: Only the director can authorize payments of this size.
    translation: Chỉ giám đốc mới có quyền cho phép chi những khoản lớn thế này.
    family:
      - form: authorization
        pos: noun
        meaning: sự cho phép chính thức
        example: You need written authorization to enter the laboratory.
        translation: Bạn cần được cho phép bằng văn bản mới được vào phòng thí nghiệm.
      - form: unauthorized
        pos: adjective
        meaning: trái phép, chưa được phép
        example: Call the bank if you notice any unauthorized charges.
        translation: Hãy gọi ngân hàng nếu bạn thấy khoản trừ tiền trái phép nào.
      - form: authority
        pos: noun
        meaning: thẩm quyền
        example: I do not have the authority to change the price.
        translation: Tôi không có thẩm quyền thay đổi giá.
    gap:
      sentence: By signing this form, you ____ the bank to take the fee from your account each month.
      distractors: [memorize, summarize, specialize]
  - word: license
    pos: noun
    ipa: ˈlaɪsəns
    meaning: { en: an official document that allows you to do something, vi: giấy phép }
    picture: [identification-card, rosette, taxi]
    usage:
      en: You "apply for", "obtain" and "renew" a license, and an office "issues" it. British texts spell the noun "licence".
      vi: Bạn "apply for" (xin), "obtain" (được cấp) rồi "renew" (gia hạn) giấy phép; cơ quan cấp thì "issue a license". Tiếng Anh Anh viết danh từ này là "licence".
    example: You need a license to sell food on the street.
    translation: Bạn cần có giấy phép mới được bán đồ ăn trên đường phố.
    family:
      - form: licensed
        pos: adjective
        meaning: có giấy phép hành nghề
        example: Only a licensed electrician should repair this wiring.
        translation: Chỉ thợ điện có giấy phép hành nghề mới nên sửa đường dây này.
      - form: driver's license
        pos: noun
        meaning: bằng lái xe
        example: Please show your driver's license at the rental counter.
        translation: Vui lòng xuất trình bằng lái xe tại quầy cho thuê.
    gap:
      sentence: Dr. Moreau cannot treat patients in this state until she obtains a ____ to practice medicine.
      distractors: [lecture, luxury, ledger]
  - word: dispute
    pos: noun
    ipa: dɪˈspjuːt
    meaning: { en: a serious disagreement between two sides, vi: tranh chấp }
    picture: [man-gesturing-no, right-anger-bubble, woman-gesturing-no]
    usage:
      en: A dispute is "with" someone and "over" something, and the two sides "settle" or "resolve" it. As a verb, "dispute a charge" means to say that it is wrong.
      vi: Nói "a dispute with someone over something"; giải quyết tranh chấp là "settle/resolve a dispute". Động từ trong "dispute a charge" nghĩa là khiếu nại một khoản bị tính sai.
    example: The dispute over the land lasted nearly three years.
    translation: Vụ tranh chấp đất đai kéo dài gần ba năm.
    family:
      - form: disputed
        pos: adjective
        meaning: đang bị tranh chấp, khiếu nại
        example: The bank returned the disputed amount to my account.
        translation: Ngân hàng đã hoàn khoản tiền bị khiếu nại vào tài khoản của tôi.
      - form: labor dispute
        pos: noun
        meaning: tranh chấp lao động
        example: A labor dispute has slowed work at the port.
        translation: Một vụ tranh chấp lao động đã làm chậm hoạt động ở cảng.
    gap:
      sentence: The two neighbors asked a judge to settle their ____ over who owns the driveway.
      distractors: [display, dispatch, distance]
  - word: enforce
    pos: verb
    ipa: ɪnˈfɔːrs
    meaning: { en: to make people obey a rule, vi: "thực thi, buộc chấp hành" }
    picture: [woman-police-officer, stop-sign, scroll]
    usage:
      en: Officials "enforce" a rule, and everyone else "complies with" it. Notices often warn that a rule "will be strictly enforced".
      vi: Cơ quan chức năng "enforce" (thực thi) quy định, còn người dân thì "comply with" (tuân thủ). Thông báo hay viết "will be strictly enforced", tức sẽ được áp dụng nghiêm.
    example: Cameras help the police enforce the speed limit.
    translation: Camera giúp cảnh sát thực thi quy định về giới hạn tốc độ.
    family:
      - form: enforcement
        pos: noun
        meaning: việc thực thi
        example: Residents are asking for stricter enforcement of noise rules.
        translation: Cư dân đang đề nghị thực thi nghiêm hơn các quy định về tiếng ồn.
      - form: enforceable
        pos: adjective
        meaning: có hiệu lực thi hành
        example: The agreement is not enforceable without both signatures.
        translation: Thỏa thuận không có hiệu lực thi hành nếu không đủ chữ ký của hai bên.
    gap:
      sentence: Security guards strictly ____ the no-smoking rule and will ask anyone who breaks it to leave.
      distractors: [enroll, enlarge, enclose]
