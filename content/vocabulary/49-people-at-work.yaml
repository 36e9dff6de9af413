title: { en: People at Work, vi: Con người nơi công sở }
words:
  - word: flexible
    pos: adjective
    ipa: ˈfleksəbəl
    meaning: { en: able to change easily when needed, vi: linh hoạt }
    picture: [person-cartwheeling, mantelpiece-clock, shuffle-tracks-button]
    usage:
      en: It describes both people and arrangements, as in "flexible hours". When a speaker says "I'm flexible", any time or option is fine.
      vi: Dùng cho cả người lẫn cách sắp xếp công việc, như "flexible hours" (giờ làm linh hoạt). Khi hẹn lịch, "I'm flexible" nghĩa là "tôi lúc nào cũng được".
    example: Our manager is flexible about when we start work.
    translation: Quản lý của chúng tôi khá linh hoạt về giờ bắt đầu làm việc.
    family:
      - form: flexibility
        pos: noun
        meaning: sự linh hoạt
        example: Working from home gives parents much more flexibility.
        translation: Làm việc tại nhà giúp các bậc cha mẹ linh hoạt hơn nhiều.
      - form: inflexible
        pos: adjective
        meaning: cứng nhắc
        example: He left the job because the schedule was too inflexible.
        translation: Anh ấy nghỉ việc vì lịch làm quá cứng nhắc.
    gap:
      sentence: My schedule is ____, so I can meet on whichever day suits you.
      distractors: [full, fragile, rigid]
  - word: diligent
    pos: adjective
    ipa: ˈdɪlɪdʒənt
    meaning: { en: working hard and with care, vi: "siêng năng, cần mẫn" }
    picture: [honeybee, writing-hand, books]
    usage:
      en: It is a formal word for "hardworking", common in references and award speeches. Part 5 often needs the adverb, as in "work diligently".
      vi: Đây là từ trang trọng của "hardworking", hay gặp trong thư giới thiệu và lời trao giải. Part 5 thường hỏi dạng trạng từ trong cụm "work diligently".
    example: Maria is a diligent worker who never misses a detail.
    translation: Maria là một nhân viên cần mẫn, không bao giờ bỏ sót chi tiết nào.
    family:
      - form: diligently
        pos: adverb
        meaning: một cách cần mẫn
        example: The team worked diligently to meet the deadline.
        translation: Cả nhóm đã miệt mài làm việc để kịp thời hạn.
      - form: diligence
        pos: noun
        meaning: sự siêng năng
        example: His diligence earned him a promotion within a year.
        translation: Nhờ siêng năng, anh ấy được thăng chức chỉ trong một năm.
    gap:
      sentence: Ms. Ivanova is so ____ that she checks every order twice and never leaves a task unfinished.
      distractors: [distant, careless, digital]
  - word: confident
    pos: adjective
    ipa: ˈkɑːnfədənt
    meaning: { en: sure of yourself or of a result, vi: "tự tin, tin chắc" }
    picture: [smiling-face-with-sunglasses, flexed-biceps, necktie]
    usage:
      en: Use "confident that" with a clause, or "confident in" or "about" with a noun. In business letters, "We are confident that" simply means "We are sure that".
      vi: Dùng "confident that" + mệnh đề, hoặc "confident in/about" + danh từ. Trong thư công việc, "We are confident that" nghĩa là "chúng tôi tin chắc rằng".
    example: After some practice, I feel confident about the interview.
    translation: Sau khi luyện tập, tôi thấy tự tin về buổi phỏng vấn.
    family:
      - form: confidence
        pos: noun
        meaning: sự tự tin; lòng tin
        example: The director has complete confidence in her team.
        translation: Giám đốc hoàn toàn tin tưởng đội ngũ của mình.
      - form: confidently
        pos: adverb
        meaning: một cách tự tin
        example: The new trainee answered all our questions confidently.
        translation: Nhân viên tập sự mới đã tự tin trả lời mọi câu hỏi của chúng tôi.
    gap:
      sentence: The work is ahead of schedule, so we are ____ that it will be finished on time.
      distractors: [confidential, convenient, constant]
  - word: cooperative
    pos: adjective
    ipa: koʊˈɑːpərətɪv
    meaning: { en: willing to work with others and do what is asked, vi: sẵn lòng hợp tác }
    picture: [handshake, puzzle-piece, smiling-face-with-smiling-eyes]
    usage:
      en: 'It describes a person who helps rather than resists. Notices that ask people to follow a rule often end with the noun: "Thank you for your cooperation".'
      vi: 'Chỉ người sẵn lòng phối hợp, không gây khó dễ. Các thông báo nhắc nhở thường kết thúc bằng dạng danh từ: "Thank you for your cooperation".'
    example: The staff were very cooperative during the office move.
    translation: Nhân viên đã rất hợp tác trong đợt chuyển văn phòng.
    family:
      - form: cooperate
        pos: verb
        meaning: hợp tác
        example: The two departments cooperate on every product launch.
        translation: Hai phòng hợp tác với nhau trong mọi đợt ra mắt sản phẩm.
      - form: cooperation
        pos: noun
        meaning: sự hợp tác
        example: We need everyone's cooperation to keep the kitchen clean.
        translation: Chúng tôi cần mọi người hợp tác để giữ bếp sạch sẽ.
    gap:
      sentence: The inspector thanked the workers for being so ____ and doing everything she asked.
      distractors: [comparative, consecutive, costly]
  - word: enthusiastic
    pos: adjective
    ipa: ɪnˌθuːziˈæstɪk
    meaning: { en: showing great interest and excitement, vi: "nhiệt tình, hào hứng" }
    picture: [star-struck, raising-hands, fire]
    usage:
      en: Say "enthusiastic about" a thing or about doing it. It means eager and excited; to thank someone who gave you a lot of help, say "helpful" instead.
      vi: Dùng "enthusiastic about" + danh từ hoặc V-ing. Từ này thiên về sự hào hứng; muốn khen ai "nhiệt tình giúp đỡ", bạn nên dùng "helpful".
    example: The interns are enthusiastic about learning new skills.
    translation: Các thực tập sinh rất hào hứng học kỹ năng mới.
    family:
      - form: enthusiasm
        pos: noun
        meaning: sự nhiệt tình, lòng hăng hái
        example: Her enthusiasm for the job impressed us all.
        translation: Sự nhiệt tình của cô ấy với công việc khiến tất cả chúng tôi ấn tượng.
      - form: enthusiastically
        pos: adverb
        meaning: một cách hào hứng
        example: Employees responded enthusiastically to the idea of a company trip.
        translation: Nhân viên hào hứng hưởng ứng ý tưởng đi du lịch cùng công ty.
      - form: enthusiast
        pos: noun
        meaning: người đam mê
        example: Our new accountant is a real cycling enthusiast.
        translation: Kế toán mới của chúng tôi là người rất mê đạp xe.
    gap:
      sentence: Mr. Yilmaz loved the idea and was so ____ about it that he started work that same night.
      distractors: [doubtful, identical, automatic]
  - word: reluctant
    pos: adjective
    ipa: rɪˈlʌktənt
    meaning: { en: not wanting to do something, vi: "ngần ngại, miễn cưỡng" }
    picture: [face-with-diagonal-mouth, leftwards-pushing-hand, door]
    usage:
      en: It is followed by "to" and a base verb, as in "reluctant to change". The exam rewords it as "unwilling" or "hesitant".
      vi: Theo sau là "to + động từ nguyên mẫu", như "reluctant to change" (ngại thay đổi). Đề thi hay diễn đạt lại bằng "unwilling" hoặc "hesitant".
    example: New employees are sometimes reluctant to ask for help.
    translation: Nhân viên mới đôi khi ngại nhờ người khác giúp.
    family:
      - form: reluctantly
        pos: adverb
        meaning: một cách miễn cưỡng
        example: He reluctantly agreed to work an extra shift on Sunday.
        translation: Anh ấy miễn cưỡng đồng ý làm thêm một ca vào Chủ nhật.
      - form: reluctance
        pos: noun
        meaning: sự ngần ngại
        example: I understand your reluctance to move to another city.
        translation: Tôi hiểu vì sao bạn ngần ngại chuyển đến thành phố khác.
    gap:
      sentence: Ms. Park loves her current team, so she is ____ to leave it, even for higher pay.
      distractors: [eager, relevant, redundant]
  - word: competent
    pos: adjective
    ipa: ˈkɑːmpətənt
    meaning: { en: having enough skill to do a job well, vi: "có năng lực, thạo việc" }
    picture: [woman-mechanic, ok-hand, toolbox]
    usage:
      en: A person is competent "in" a field or competent "to do" a task. Do not confuse it with "competitive", which describes someone who wants to win, or a good price.
      vi: Dùng "competent in" + lĩnh vực hoặc "competent to do" + công việc. Đừng nhầm với "competitive" (có tính cạnh tranh), như trong "a competitive salary".
    example: We need a competent assistant to manage the front office.
    translation: Chúng tôi cần một trợ lý thạo việc để quản lý bộ phận lễ tân.
    family:
      - form: competence
        pos: noun
        meaning: năng lực
        example: The test measures your competence in written English.
        translation: Bài kiểm tra đánh giá năng lực viết tiếng Anh của bạn.
      - form: competently
        pos: adverb
        meaning: một cách thành thạo
        example: She handled the difficult call calmly and competently.
        translation: Cô ấy xử lý cuộc gọi khó một cách bình tĩnh và thành thạo.
    gap:
      sentence: After six months of training, Mr. Diallo is fully ____ to operate the crane on his own.
      distractors: [capable, complete, compatible]
  - word: appreciate
    pos: verb
    ipa: əˈpriːʃieɪt
    meaning: { en: to be grateful for something, vi: "cảm kích, trân trọng" }
    picture: [folded-hands, bouquet, smiling-face-with-smiling-eyes]
    usage:
      en: 'Say "I appreciate your help", with no "for" after the verb. A polite request needs "it": "I would appreciate it if you could call".'
      vi: 'Nói "I appreciate your help", không thêm "for" ngay sau động từ. Khi nhờ vả lịch sự, đừng bỏ sót "it": "I would appreciate it if you could call".'
    example: I really appreciate your help with the report.
    translation: Tôi thật sự cảm kích vì bạn đã giúp làm báo cáo.
    family:
      - form: appreciation
        pos: noun
        meaning: sự cảm kích, lòng biết ơn
        example: Please accept this gift as a sign of our appreciation.
        translation: Xin hãy nhận món quà này thay cho lời tri ân của chúng tôi.
      - form: appreciative
        pos: adjective
        meaning: biết ơn, trân trọng
        example: The owner is always appreciative of our hard work.
        translation: Ông chủ luôn trân trọng sự chăm chỉ của chúng tôi.
    gap:
      sentence: We would ____ it if you could reply by Friday.
      distractors: [thank, apologize, congratulate]
  - word: motivate
    pos: verb
    ipa: ˈmoʊtəveɪt
    meaning: { en: to make someone want to work hard, vi: "tạo động lực, thúc đẩy" }
    picture: [megaphone, person-climbing, trophy]
    usage:
      en: The pattern is "motivate someone to do something". Job advertisements ask for "highly motivated" people, with -ed, because they feel the drive themselves.
      vi: Cấu trúc là "motivate someone to do something". Tin tuyển dụng hay tìm người "highly motivated" (đầy quyết tâm), dùng đuôi -ed vì đó là người có động lực.
    example: Good leaders motivate their teams with clear goals.
    translation: Người lãnh đạo giỏi tạo động lực cho nhóm bằng những mục tiêu rõ ràng.
    family:
      - form: motivation
        pos: noun
        meaning: động lực
        example: Money is not her only motivation for working here.
        translation: Tiền không phải là động lực duy nhất để cô ấy làm việc ở đây.
      - form: motivated
        pos: adjective
        meaning: có động lực, đầy quyết tâm
        example: We are looking for a highly motivated sales assistant.
        translation: Chúng tôi đang tìm một nhân viên bán hàng có tinh thần cầu tiến cao.
    gap:
      sentence: The company hopes the new bonus will ____ employees to sell more.
      distractors: [migrate, moderate, mention]
  - word: attitude
    pos: noun
    ipa: ˈætətuːd
    meaning: { en: the way someone thinks and feels about something, vi: thái độ }
    picture: [slightly-smiling-face, brain, slightly-frowning-face]
    usage:
      en: You have a "positive" or "negative" attitude "toward" something. Watch for the look-alikes "aptitude" (natural ability) and "altitude" (height).
      vi: Nói "a positive/negative attitude toward" + điều gì. Hãy cẩn thận với hai từ trông rất giống là "aptitude" (năng khiếu) và "altitude" (độ cao).
    example: Kevin keeps a positive attitude even on busy days.
    translation: Kevin vẫn giữ thái độ tích cực kể cả những ngày bận rộn.
    family:
      - form: can-do attitude
        pos: noun
        meaning: tinh thần không ngại khó
        example: Her can-do attitude makes hard tasks seem easy.
        translation: Tinh thần không ngại khó của cô ấy khiến việc khó cũng có vẻ dễ dàng.
      - form: professional attitude
        pos: noun
        meaning: thái độ chuyên nghiệp
        example: Please maintain a professional attitude when speaking with guests.
        translation: Hãy giữ thái độ chuyên nghiệp khi nói chuyện với khách.
    gap:
      sentence: Several diners complained about the waiter's rude ____ toward them.
      distractors: [altitude, aptitude, gratitude]
  - word: considerate
    pos: adjective
    ipa: kənˈsɪdərət
    meaning: { en: careful not to trouble or upset others, vi: "chu đáo, biết nghĩ cho người khác" }
    picture: [smiling-face-with-halo, hot-beverage, yellow-heart]
    usage:
      en: Say "be considerate of others" or "It was considerate of you to call". Part 5 often sets it against "considerable", which means large in amount.
      vi: Nói "be considerate of others" hoặc "It was considerate of you to call". Part 5 rất hay gài từ này với "considerable" (đáng kể).
    example: Please be considerate of coworkers when taking phone calls.
    translation: Khi nghe điện thoại, xin hãy giữ ý để không làm phiền đồng nghiệp.
    family:
      - form: consideration
        pos: noun
        meaning: sự quan tâm đến người khác; sự cân nhắc
        example: Show consideration for others by keeping shared desks tidy.
        translation: Hãy nghĩ cho người khác bằng cách giữ bàn làm việc chung gọn gàng.
      - form: inconsiderate
        pos: adjective
        meaning: thiếu ý tứ
        example: It is inconsiderate to take up two parking spaces.
        translation: Chiếm hai chỗ đỗ xe là thiếu ý tứ.
    gap:
      sentence: It was ____ of you to lower your voice while I was on the phone.
      distractors: [considerable, consistent, continuous]
  - word: morale
    pos: noun
    ipa: məˈræl
    meaning: { en: how cheerful and hopeful a group feels, vi: tinh thần (của tập thể) }
    picture: [battery, busts-in-silhouette, beaming-face-with-smiling-eyes]
    usage:
      en: 'It is uncountable: morale is "high" or "low", and managers try to "boost" it. Stress the second syllable; "moral", stressed on the first, is about right and wrong.'
      vi: Không đếm được, đi với "high", "low" và hay gặp trong "boost morale" (nâng cao tinh thần). Trọng âm ở âm tiết thứ hai; "moral" nhấn âm tiết đầu và nghĩa là thuộc về đạo đức.
    example: The extra day off did a lot to boost morale.
    translation: Ngày nghỉ thêm đã giúp tinh thần mọi người phấn chấn hơn hẳn.
    family:
      - form: employee morale
        pos: noun
        meaning: tinh thần làm việc của nhân viên
        example: Employee morale has improved under the new director.
        translation: Tinh thần nhân viên đã tốt lên từ khi có giám đốc mới.
      - form: morale booster
        pos: noun
        meaning: điều khích lệ tinh thần
        example: Winning the award was a real morale booster.
        translation: Giành được giải thưởng thật sự là một liều thuốc tinh thần.
    gap:
      sentence: Staff ____ has been high since the pay raise, and people seem happier at work.
      distractors: [moral, mortgage, merger]
