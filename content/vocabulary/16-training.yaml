title: { en: Training, vi: Đào tạo }
words:
  - word: workshop
    pos: noun
    ipa: ˈwɜːrkʃɑːp
    meaning: { en: a short class in which a group learns by doing activities, vi: buổi tập huấn }
    picture: [teacher, busts-in-silhouette, light-bulb]
    usage:
      en: You "attend" or "lead" a workshop "on" a subject. In Part 1 the word can also mean a room where things are made or repaired.
      vi: Dùng "attend/lead a workshop on" + chủ đề (dự hoặc hướng dẫn buổi tập huấn về). Trong Part 1, từ này còn có thể chỉ xưởng chế tác, sửa chữa.
    example: We practiced writing short reports in yesterday's workshop.
    translation: Trong buổi tập huấn hôm qua, chúng tôi đã tập viết báo cáo ngắn.
    family:
      - form: workshop leader
        pos: noun
        meaning: người hướng dẫn buổi tập huấn
        example: The workshop leader divided us into four teams.
        translation: Người hướng dẫn buổi tập huấn chia chúng tôi thành bốn nhóm.
      - form: online workshop
        pos: noun
        meaning: buổi tập huấn trực tuyến
        example: You will need a microphone for the online workshop.
        translation: Bạn sẽ cần micro để tham gia buổi tập huấn trực tuyến.
    gap:
      sentence: Twenty employees have signed up to attend Friday's two-hour ____ on time management.
      distractors: [workforce, workplace, workload]
  - word: enroll
    pos: verb
    ipa: ɪnˈroʊl
    meaning: { en: to join a course or program officially, vi: 'ghi danh, đăng ký học' }
    picture: [writing-hand, school, student]
    usage:
      en: >-
        The preposition is "in": "enroll in a course". Its synonyms take "for": "register for", "sign up for". Part 5 uses the preposition to tell them apart.
      vi: >-
        "Enroll" đi với "in": "enroll in a course". Các từ đồng nghĩa lại đi với "for": "register for", "sign up for". Ở Part 5, bạn hãy nhìn giới từ để chọn đúng.
    example: I plan to enroll in an evening accounting class.
    translation: Tôi định ghi danh vào một lớp kế toán buổi tối.
    family:
      - form: enrollment
        pos: noun
        meaning: việc ghi danh; số người theo học
        example: Enrollment is limited to fifteen people per class.
        translation: Mỗi lớp chỉ nhận tối đa mười lăm người ghi danh.
      - form: enrollment fee
        pos: noun
        meaning: phí ghi danh
        example: The enrollment fee includes all books and materials.
        translation: Phí ghi danh đã bao gồm toàn bộ sách và tài liệu.
    gap:
      sentence: Staff who wish to ____ in the Spanish course should fill out this form.
      distractors: [attend, enclose, entitle]
  - word: instructor
    pos: noun
    ipa: ɪnˈstrʌktər
    meaning: { en: a person who teaches a class, vi: 'giảng viên, người đứng lớp' }
    picture: [teacher, open-book]
    usage:
      en: >-
        It is the usual word for a teacher of adults or of a practical subject: "a driving instructor", "a yoga instructor". What the person tells you to do is "instructions".
      vi: >-
        Thường chỉ người dạy học viên người lớn hoặc dạy môn thực hành: "a driving instructor", "a yoga instructor". Phân biệt từ chỉ người này với "instructions" (lời chỉ dẫn).
    example: Our instructor stayed after class to answer questions.
    translation: Giảng viên của chúng tôi ở lại sau giờ học để giải đáp thắc mắc.
    family:
      - form: instruct
        pos: verb
        meaning: chỉ dẫn, yêu cầu
        example: The trainer instructed us to work in pairs.
        translation: Người huấn luyện yêu cầu chúng tôi làm việc theo cặp.
      - form: instructions
        pos: noun
        meaning: lời chỉ dẫn
        example: Follow the instructions on the screen to begin.
        translation: Hãy làm theo chỉ dẫn trên màn hình để bắt đầu.
      - form: instructional
        pos: adjective
        meaning: dùng để hướng dẫn
        example: Each lesson starts with a short instructional video.
        translation: Mỗi bài học mở đầu bằng một video hướng dẫn ngắn.
    gap:
      sentence: The first-aid class is taught by an ____ who spent ten years as a nurse.
      distractors: [instruction, instrument, institution]
  - word: orientation
    pos: noun
    ipa: ˌɔːriənˈteɪʃən
    meaning: { en: an event that introduces newcomers to a workplace, vi: buổi định hướng cho người mới }
    picture: [compass, new-button, office-building]
    usage:
      en: >-
        If a speaker welcomes new employees and goes over company rules, the event is probably an orientation. It often has no article: "during orientation".
      vi: >-
        Nếu người nói chào mừng nhân viên mới rồi phổ biến nội quy, sự kiện đó nhiều khả năng là "orientation". Từ này hay được dùng không có mạo từ: "during orientation".
    example: You will meet your new coworkers at Monday's orientation.
    translation: Bạn sẽ gặp các đồng nghiệp mới tại buổi định hướng hôm thứ Hai.
    family:
      - form: orientation packet
        pos: noun
        meaning: bộ tài liệu cho người mới
        example: There is a building map in your orientation packet.
        translation: Trong bộ tài liệu cho người mới của bạn có sơ đồ tòa nhà.
      - form: detail-oriented
        pos: adjective
        meaning: tỉ mỉ, chú trọng chi tiết
        example: We are looking for a friendly, detail-oriented assistant.
        translation: Chúng tôi đang tìm một trợ lý thân thiện và tỉ mỉ.
    gap:
      sentence: On their first morning, new hires attend an ____ that explains company rules and benefits.
      distractors: [obligation, ornament, origin]
  - word: certificate
    pos: noun
    ipa: sərˈtɪfɪkət
    meaning: { en: an official paper showing that you have completed a course, vi: 'chứng chỉ, giấy chứng nhận' }
    picture: [scroll, sports-medal, student]
    usage:
      en: You "earn a certificate in" a subject. The paper is the "certificate", and its holder is "certified". A "gift certificate" is a voucher to spend at a store.
      vi: Dùng "earn a certificate in" + lĩnh vực. Tờ chứng chỉ là "certificate", còn người có chứng chỉ thì được gọi là "certified". Riêng "gift certificate" là phiếu quà tặng.
    example: She earned a certificate in hotel management last year.
    translation: Năm ngoái cô ấy đã lấy chứng chỉ quản lý khách sạn.
    family:
      - form: certified
        pos: adjective
        meaning: có chứng chỉ, được chứng nhận
        example: Only a certified electrician may do this work.
        translation: Chỉ thợ điện có chứng chỉ mới được làm việc này.
      - form: certify
        pos: verb
        meaning: chứng nhận, xác nhận
        example: This letter certifies that Mr. Lee completed the course.
        translation: Thư này xác nhận ông Lee đã hoàn thành khóa học.
    gap:
      sentence: Everyone who passes the final exam receives a signed ____ of completion.
      distractors: [ceremony, category, circumstance]
  - word: mentor
    pos: noun
    ipa: ˈmentɔːr
    meaning: { en: an experienced person who advises a newer colleague over time, vi: 'người cố vấn, người dìu dắt' }
    picture: [older-person, speech-balloon, seedling]
    usage:
      en: A mentor guides one person over months or years, while an instructor teaches a class. Say "serve as a mentor to" someone.
      vi: >-
        "Mentor" kèm cặp riêng một người trong thời gian dài, còn "instructor" dạy cả lớp. Cụm hay gặp là "serve as a mentor to" (làm người dìu dắt cho ai).
    example: My mentor helped me through my difficult first year.
    translation: Người cố vấn đã giúp tôi vượt qua năm đầu tiên đầy khó khăn.
    family:
      - form: mentor
        pos: verb
        meaning: dìu dắt, kèm cặp
        example: Senior designers mentor the interns during the summer.
        translation: Các nhà thiết kế lâu năm kèm cặp thực tập sinh trong mùa hè.
      - form: mentoring program
        pos: noun
        meaning: chương trình kèm cặp
        example: Our mentoring program has helped many young managers.
        translation: Chương trình kèm cặp của chúng tôi đã giúp ích cho nhiều quản lý trẻ.
    gap:
      sentence: Each junior lawyer is paired with an experienced ____ who offers career advice.
      distractors: [motor, method, mention]
  - word: skill
    pos: noun
    ipa: skɪl
    meaning: { en: an ability that comes from learning and practice, vi: kỹ năng }
    picture: [person-juggling, bullseye, star]
    usage:
      en: >-
        It is usually plural after another noun: "computer skills", "communication skills". A person is "skilled at" or "skilled in" doing something.
      vi: >-
        Khi đứng sau một danh từ khác, từ này thường ở số nhiều: "computer skills", "communication skills". Giỏi việc gì là "skilled at/in" + V-ing.
    example: Listening is the most important skill for a salesperson.
    translation: Lắng nghe là kỹ năng quan trọng nhất của người bán hàng.
    family:
      - form: skilled
        pos: adjective
        meaning: lành nghề, có tay nghề
        example: Skilled carpenters are hard to find in this area.
        translation: Ở vùng này rất khó tìm thợ mộc lành nghề.
      - form: skillfully
        pos: adverb
        meaning: một cách khéo léo
        example: She skillfully answered every question from the reporters.
        translation: Cô ấy khéo léo trả lời mọi câu hỏi của phóng viên.
    gap:
      sentence: Public speaking is a ____ that anyone can learn with enough practice.
      distractors: [scale, spill, supply]
  - word: mandatory
    pos: adjective
    ipa: ˈmændətɔːri
    meaning: { en: required by a rule or a law, vi: bắt buộc }
    picture: [red-exclamation-mark, safety-vest, teacher]
    usage:
      en: Something is "mandatory for" the people who must do it. The exam paraphrases it as "required"; its opposite is "optional".
      vi: Dùng "mandatory for" + đối tượng phải thực hiện. Đề thi hay diễn đạt lại bằng "required"; từ trái nghĩa là "optional" (không bắt buộc).
    example: Safety training is mandatory for everyone in the warehouse.
    translation: Mọi người làm trong kho đều bắt buộc phải học khóa an toàn.
    family:
      - form: mandate
        pos: verb
        meaning: quy định bắt buộc
        example: The law mandates regular breaks for truck drivers.
        translation: Luật quy định tài xế xe tải phải nghỉ giải lao đều đặn.
      - form: mandatory training
        pos: noun
        meaning: khóa đào tạo bắt buộc
        example: Have you finished this year's mandatory training yet?
        translation: Bạn đã học xong khóa đào tạo bắt buộc của năm nay chưa?
    gap:
      sentence: Attendance at the fire drill is ____, so no one may skip it.
      distractors: [optional, voluntary, spacious]
  - word: session
    pos: noun
    ipa: ˈseʃən
    meaning: { en: a period of time set aside for one activity, vi: 'buổi, phiên' }
    picture: [timer-clock, teacher, chair]
    usage:
      en: A course or a conference is divided into sessions, which are periods of time. A "section" is a part of a text or a place. The two sound alike, so listen for the /k/.
      vi: Một khóa học hay hội nghị được chia thành nhiều "session" theo thời gian. Còn "section" là một phần của văn bản hoặc một khu vực. Hai từ nghe gần giống nhau, nên bạn hãy để ý âm /k/.
    example: The afternoon session will begin right after lunch.
    translation: Buổi học chiều sẽ bắt đầu ngay sau bữa trưa.
    family:
      - form: training session
        pos: noun
        meaning: buổi đào tạo
        example: Bring your own laptop to the training session.
        translation: Hãy mang máy tính xách tay của bạn đến buổi đào tạo.
      - form: question-and-answer session
        pos: noun
        meaning: phần hỏi đáp
        example: A short question-and-answer session will follow the talk.
        translation: Sau bài nói chuyện sẽ có phần hỏi đáp ngắn.
    gap:
      sentence: The course meets twice a week, and each ____ lasts ninety minutes.
      distractors: [season, sector, station]
  - word: manual
    pos: noun
    ipa: ˈmænjuəl
    meaning: { en: a book that explains how to use or do something, vi: sách hướng dẫn }
    picture: [blue-book, gear, information]
    usage:
      en: You "consult" or "refer to" a manual, which the exam may also call a "handbook" or "instructions". As an adjective, the word means done by hand.
      vi: Tra sách hướng dẫn là "consult/refer to the manual"; đề thi có thể gọi nó là "handbook" hoặc "instructions". Khi là tính từ, "manual" nghĩa là thủ công, làm bằng tay.
    example: The manual explains how to clean the coffee machine.
    translation: Sách hướng dẫn có giải thích cách vệ sinh máy pha cà phê.
    family:
      - form: user manual
        pos: noun
        meaning: sách hướng dẫn sử dụng
        example: The user manual is available in six languages.
        translation: Sách hướng dẫn sử dụng có sẵn bằng sáu thứ tiếng.
      - form: manually
        pos: adverb
        meaning: bằng tay, thủ công
        example: The scanner broke, so we entered the prices manually.
        translation: Máy quét bị hỏng nên chúng tôi nhập giá bằng tay.
    gap:
      sentence: For help with paper jams, see page 42 of the copier's ____.
      distractors: [manner, mansion, manager]
  - word: acquire
    pos: verb
    ipa: əˈkwaɪər
    meaning: { en: 'to gain knowledge or an ability, or to get by buying', vi: 'tiếp thu, có được; mua lại' }
    picture: [brain, inbox-tray, books]
    usage:
      en: People acquire "skills", "knowledge" or "experience". In business news, one company "acquires" another by buying it. Do not confuse it with "require" or "inquire".
      vi: Thường đi với "skills", "knowledge", "experience". Trong tin kinh doanh, "acquire a company" là mua lại một công ty. Đừng nhầm với "require" (đòi hỏi) hay "inquire" (hỏi thông tin).
    example: Trainees acquire basic sales skills in their first month.
    translation: Học viên tiếp thu các kỹ năng bán hàng cơ bản trong tháng đầu tiên.
    family:
      - form: acquisition
        pos: noun
        meaning: sự tiếp thu; thương vụ mua lại
        example: The acquisition will double the size of our company.
        translation: Thương vụ mua lại này sẽ tăng gấp đôi quy mô công ty chúng ta.
      - form: newly acquired
        pos: adjective
        meaning: mới học được, mới có được
        example: He practiced his newly acquired Japanese with the visitors.
        translation: Anh ấy thực hành vốn tiếng Nhật mới học được với các vị khách.
    gap:
      sentence: Working in several departments helped Ms. Petrov ____ a deep knowledge of the business.
      distractors: [inquire, expire, accuse]
  - word: hands-on
    pos: adjective
    ipa: ˌhændz ˈɑːn
    meaning: { en: 'involving doing something yourself, not just studying it', vi: 'mang tính thực hành, trực tiếp làm' }
    picture: [open-hands, wrench, gear]
    usage:
      en: It usually comes before "experience" or "training" and means "practical". Do not confuse it with "on hand", which means available nearby.
      vi: Thường đứng trước "experience" hoặc "training", đồng nghĩa với "practical" (thực tế, tự tay làm). Đừng nhầm với "on hand", nghĩa là có sẵn, túc trực.
    example: Students get hands-on experience in a real hotel kitchen.
    translation: Học viên được trực tiếp thực hành trong bếp của một khách sạn thật.
    family:
      - form: hands-on training
        pos: noun
        meaning: đào tạo thực hành
        example: New mechanics receive six weeks of hands-on training.
        translation: Thợ máy mới được đào tạo thực hành trong sáu tuần.
      - form: hands-off
        pos: adjective
        meaning: ít can thiệp, để người khác tự làm
        example: Our director trusts us and takes a hands-off approach.
        translation: Giám đốc tin tưởng chúng tôi và ít khi can thiệp vào công việc.
    gap:
      sentence: 'The class is entirely ____: instead of listening to lectures, you take apart real engines.'
      distractors: [secondhand, handwritten, theoretical]
