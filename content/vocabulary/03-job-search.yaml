title: { en: Job Search, vi: Tìm việc }
words:
  - word: apply
    pos: verb
    ipa: əˈplaɪ
    meaning: { en: to ask formally for a job, vi: 'nộp đơn, ứng tuyển' }
    picture: [writing-hand, envelope-with-arrow, briefcase]
    usage:
      en: You apply "for" a job but "to" a company. Do not drop the preposition and say "apply a job".
      vi: Dùng "apply for" + công việc và "apply to" + công ty. Người Việt hay nói "apply job", nhưng tiếng Anh phải là "apply for a job".
    example: She decided to apply for a job at the bank.
    translation: Cô ấy quyết định nộp đơn xin việc ở ngân hàng.
    family:
      - form: application
        pos: noun
        meaning: đơn, hồ sơ ứng tuyển
        example: We received your application yesterday.
        translation: Chúng tôi đã nhận được hồ sơ ứng tuyển của bạn hôm qua.
      - form: applicant
        pos: noun
        meaning: người nộp đơn
        example: Each applicant must take a short writing test.
        translation: Mỗi người nộp đơn phải làm một bài kiểm tra viết ngắn.
      - form: applicable
        pos: adjective
        meaning: được áp dụng, có thể áp dụng
        example: This rule is applicable to all employees.
        translation: Quy định này áp dụng cho mọi nhân viên.
    gap:
      sentence: To ____ for the sales job, fill out the form on our website.
      distractors: [supply, imply, comply]
  - word: résumé
    pos: noun
    ipa: ˈrezəmeɪ
    say: { résumé: r eh1 z ah0 m ey2 }
    meaning: { en: a written summary of your education and past jobs, vi: 'sơ yếu lý lịch, CV' }
    picture: [page-facing-up, bust-in-silhouette, graduation-cap]
    usage:
      en: This is the American word for a CV, and it has three syllables. Do not confuse it with the verb "resume" /rɪˈzuːm/, to start again.
      vi: Đây là cách người Mỹ gọi CV, đọc thành ba âm tiết. Đừng nhầm với động từ "resume" /rɪˈzuːm/ (tiếp tục lại).
    example: Please send your résumé and a cover letter.
    translation: Vui lòng gửi sơ yếu lý lịch kèm thư xin việc.
    family:
      - form: résumé writing
        pos: noun
        say: { résumé: r eh1 z ah0 m ey2 }
        meaning: việc viết CV
        example: The library offers a free class on résumé writing.
        translation: Thư viện có một lớp dạy viết CV miễn phí.
      - form: résumé template
        pos: noun
        say: { résumé: r eh1 z ah0 m ey2 }
        meaning: mẫu CV
        example: Choose a résumé template with a simple design.
        translation: Hãy chọn một mẫu CV có thiết kế đơn giản.
    gap:
      sentence: List your most recent job first when you write your ____.
      distractors: [recipe, receipt, resort]
  - word: vacancy
    pos: noun
    ipa: ˈveɪkənsi
    meaning: { en: an opening that an employer needs to fill, vi: chỗ trống cần tuyển người }
    picture: [chair, dotted-line-face, placard]
    usage:
      en: A company "has a vacancy for" a worker and then "fills" it. The exam often paraphrases it as "job opening". At a hotel, it means a free room.
      vi: Dùng "have a vacancy for" (đang cần tuyển) và "fill a vacancy" (tuyển được người). Đề thi hay diễn đạt lại bằng "job opening". Ở khách sạn, từ này nghĩa là phòng trống.
    example: We have a vacancy for a delivery driver.
    translation: Chúng tôi đang cần tuyển một tài xế giao hàng.
    family:
      - form: vacant
        pos: adjective
        meaning: còn trống, bỏ trống
        example: The manager's job has been vacant since April.
        translation: Vị trí quản lý đã bỏ trống từ tháng Tư.
      - form: vacate
        pos: verb
        meaning: rời khỏi, trả lại (chỗ, chức vụ)
        example: Mr. Hill will vacate his office on Friday.
        translation: Ông Hill sẽ dọn khỏi phòng làm việc vào thứ Sáu.
    gap:
      sentence: Ms. Kwon's retirement has created a ____ that we hope to fill by June.
      distractors: [variety, voyage, warranty]
  - word: qualification
    pos: noun
    ipa: ˌkwɑːləfəˈkeɪʃən
    meaning: { en: a degree or certificate that shows your ability, vi: 'bằng cấp, trình độ chuyên môn' }
    picture: [graduation-cap, scroll, check-mark]
    usage:
      en: It is usually plural and takes "for", as in "the qualifications for the job". In job ads it covers skills as well as degrees. Do not confuse it with "quality".
      vi: Thường ở số nhiều và đi với "for", như "the qualifications for the job". Trong tin tuyển dụng, từ này gồm cả kỹ năng lẫn bằng cấp. Đừng nhầm với "quality" (chất lượng).
    example: A teaching qualification would help you get this job.
    translation: Có bằng sư phạm sẽ giúp bạn dễ được nhận vào công việc này.
    family:
      - form: qualify
        pos: verb
        meaning: đủ điều kiện, đủ tiêu chuẩn
        example: You must pass two exams to qualify for the program.
        translation: Bạn phải đỗ hai kỳ thi mới đủ điều kiện tham gia chương trình.
      - form: qualified
        pos: adjective
        meaning: có đủ trình độ
        example: We are looking for a highly qualified engineer.
        translation: Chúng tôi đang tìm một kỹ sư có trình độ cao.
    gap:
      sentence: Her highest academic ____ is a master's degree in finance.
      distractors: [quotation, notification, location]
  - word: candidate
    pos: noun
    ipa: ˈkændədeɪt
    meaning: { en: a person being considered for a job, vi: ứng viên }
    picture: [person-raising-hand, necktie, magnifying-glass-tilted-left]
    usage:
      en: Say "a candidate for" a job. In job ads, "the ideal candidate" or "the successful candidate" introduces what the employer wants.
      vi: Dùng "a candidate for" + vị trí. Trong tin tuyển dụng, sau cụm "the ideal candidate" hoặc "the successful candidate" thường là các yêu cầu của nhà tuyển dụng.
    example: The ideal candidate speaks both English and Japanese.
    translation: Ứng viên lý tưởng là người nói được cả tiếng Anh và tiếng Nhật.
    family:
      - form: candidacy
        pos: noun
        meaning: việc ứng cử, tư cách ứng viên
        example: Several directors support her candidacy.
        translation: Một số giám đốc ủng hộ việc bà ấy ứng cử.
      - form: internal candidate
        pos: noun
        meaning: ứng viên nội bộ
        example: The job went to an internal candidate.
        translation: Công việc đó đã thuộc về một ứng viên nội bộ.
    gap:
      sentence: Of the six people we met, Mr. Silva is the strongest ____ for the job.
      distractors: [certificate, calendar, category]
  - word: interview
    pos: noun
    ipa: ˈɪntərvjuː
    meaning: { en: a meeting where an employer asks you questions, vi: buổi phỏng vấn }
    picture: [woman-office-worker, red-question-mark, necktie]
    usage:
      en: An employer "conducts" an interview and a job seeker "has" one. For "mai tôi đi phỏng vấn", say "I have an interview tomorrow".
      vi: Nhà tuyển dụng thì "conduct an interview", còn người xin việc thì "have an interview". "Mai tôi đi phỏng vấn" là "I have an interview tomorrow".
    example: I have an interview with a travel company on Tuesday.
    translation: Thứ Ba tôi có buổi phỏng vấn với một công ty du lịch.
    family:
      - form: interviewer
        pos: noun
        meaning: người phỏng vấn
        example: The interviewer asked why I wanted to change jobs.
        translation: Người phỏng vấn hỏi vì sao tôi muốn đổi việc.
      - form: interviewee
        pos: noun
        meaning: người được phỏng vấn
        example: The next interviewee is waiting outside.
        translation: Người được phỏng vấn tiếp theo đang chờ bên ngoài.
    gap:
      sentence: During the ____, the manager asked Lan about her strengths and weaknesses.
      distractors: [interior, interest, intersection]
  - word: experience
    pos: noun
    ipa: ɪkˈspɪriəns
    meaning: { en: knowledge gained by doing something over time, vi: kinh nghiệm }
    picture: [older-person, toolbox, star]
    usage:
      en: Meaning knowledge from work, it is uncountable, as in "five years of experience in sales". "An experience" is something that happened to you.
      vi: Với nghĩa kinh nghiệm, từ này không đếm được, như "five years of experience in sales". Còn "an experience" là một trải nghiệm.
    example: He has six years of experience in hotel management.
    translation: Anh ấy có sáu năm kinh nghiệm quản lý khách sạn.
    family:
      - form: experienced
        pos: adjective
        meaning: giàu kinh nghiệm
        example: We need an experienced cook for our new restaurant.
        translation: Chúng tôi cần một đầu bếp giàu kinh nghiệm cho nhà hàng mới.
      - form: inexperienced
        pos: adjective
        meaning: thiếu kinh nghiệm
        example: Inexperienced workers receive extra training.
        translation: Nhân viên chưa có kinh nghiệm được đào tạo thêm.
    gap:
      sentence: No previous ____ is needed, because we train all new employees.
      distractors: [expense, expansion, exception]
  - word: reference
    pos: noun
    ipa: ˈrefərəns
    meaning: { en: a letter or person that speaks for your character and work, vi: 'thư giới thiệu, người giới thiệu' }
    picture: [envelope, thumbs-up, fountain-pen]
    usage:
      en: Job seekers "provide references" and employers "check" them. In e-mails, "for your reference" means "in case you need this information".
      vi: Người xin việc "provide references", còn nhà tuyển dụng "check references" (liên hệ người giới thiệu để xác minh). Trong e-mail, "for your reference" nghĩa là "để bạn tham khảo".
    example: My former manager wrote me an excellent reference.
    translation: Quản lý cũ đã viết cho tôi một lá thư giới thiệu rất tốt.
    family:
      - form: refer
        pos: verb
        meaning: giới thiệu; tham khảo (refer to)
        example: Employees who refer a friend receive a bonus.
        translation: Nhân viên giới thiệu bạn bè vào làm sẽ được thưởng.
      - form: referral
        pos: noun
        meaning: sự giới thiệu
        example: She found the job through a referral.
        translation: Cô ấy tìm được việc nhờ có người giới thiệu.
    gap:
      sentence: May I give your name as a ____ in case the company wants to ask about my work?
      distractors: [conference, difference, residence]
  - word: hire
    pos: verb
    ipa: ˈhaɪər
    meaning: { en: to give someone a job, vi: 'thuê, nhận vào làm' }
    picture: [handshake, briefcase, new-button]
    usage:
      en: Use "hire someone as" a job title or "hire someone to do" a task. In American English you hire people but "rent" cars and apartments.
      vi: Dùng "hire someone as" + chức danh hoặc "hire someone to do". Tiếng Việt đều nói "thuê", nhưng tiếng Anh Mỹ dùng "hire" cho người và "rent" cho xe, nhà.
    example: The factory plans to hire thirty workers this spring.
    translation: Nhà máy dự định tuyển ba mươi công nhân vào mùa xuân này.
    family:
      - form: new hire
        pos: noun
        meaning: nhân viên mới tuyển
        example: Every new hire gets a tour of the building.
        translation: Mỗi nhân viên mới đều được dẫn đi tham quan tòa nhà.
      - form: hiring manager
        pos: noun
        meaning: quản lý phụ trách tuyển người
        example: The hiring manager will call you next week.
        translation: Quản lý phụ trách tuyển người sẽ gọi cho bạn vào tuần sau.
    gap:
      sentence: The café is so busy that the owner needs to ____ two more servers.
      distractors: [earn, spend, owe]
  - word: position
    pos: noun
    ipa: pəˈzɪʃən
    meaning: { en: the role or rank that someone holds in a company, vi: 'chức vụ, vị trí đảm nhiệm' }
    picture: [briefcase, identification-card, round-pushpin]
    usage:
      en: It is a formal word for "job", used with "hold", "offer" and "accept". In Part 1, "is positioned" simply means "is placed".
      vi: Đây là cách nói trang trọng của "job", hay đi với "hold", "offer", "accept". Trong Part 1, "is positioned" chỉ có nghĩa là "được đặt ở".
    example: She has held the position of sales director for three years.
    translation: Bà ấy đã giữ chức giám đốc kinh doanh được ba năm.
    family:
      - form: entry-level position
        pos: noun
        meaning: vị trí cho người mới vào nghề
        example: He started in an entry-level position after college.
        translation: Sau khi tốt nghiệp, anh ấy bắt đầu từ một vị trí cho người mới vào nghề.
      - form: full-time position
        pos: noun
        meaning: vị trí toàn thời gian
        example: This is a full-time position with health insurance.
        translation: Đây là vị trí toàn thời gian có bảo hiểm y tế.
    gap:
      sentence: Mr. Adeyemi has accepted a ____ as head chef at a seaside hotel.
      distractors: [portion, possession, population]
  - word: requirement
    pos: noun
    ipa: rɪˈkwaɪərmənt
    meaning: { en: something that a rule says is necessary, vi: 'yêu cầu, điều kiện bắt buộc' }
    picture: [check-box-with-check, red-exclamation-mark, clipboard]
    usage:
      en: You "meet" or "satisfy" a requirement. In job ads, separate what is "required" from what is only "preferred" or "a plus"; Part 7 often tests this.
      vi: Đáp ứng yêu cầu là "meet/satisfy a requirement". Khi đọc tin tuyển dụng ở Part 7, hãy phân biệt "required" (bắt buộc) với "preferred" hoặc "a plus" (chỉ là lợi thế).
    example: A driver's license is a requirement for this job.
    translation: Bằng lái xe là điều kiện bắt buộc cho công việc này.
    family:
      - form: require
        pos: verb
        meaning: đòi hỏi, yêu cầu
        example: Some jobs require a lot of travel.
        translation: Một số công việc đòi hỏi phải đi lại nhiều.
      - form: required
        pos: adjective
        meaning: bắt buộc
        example: Bring all the required forms on your first day.
        translation: Hãy mang đủ các giấy tờ bắt buộc vào ngày đầu đi làm.
    gap:
      sentence: Fluent English is a ____ for this job, so people without it will not be considered.
      distractors: [retirement, replacement, repayment]
  - word: internship
    pos: noun
    ipa: ˈɪntɜːrnʃɪp
    meaning: { en: a period of training at a company for a student, vi: kỳ thực tập }
    picture: [student, office-building, seedling]
    usage:
      en: You "do" or "complete" an internship "at" a company. The person is an "intern", so never say "I am an internship".
      vi: Đi thực tập là "do an internship at" + công ty. Thực tập sinh là "intern", vì vậy đừng nói "I am an internship".
    example: Mark completed a summer internship at a law firm.
    translation: Mark đã hoàn thành kỳ thực tập hè tại một công ty luật.
    family:
      - form: intern
        pos: noun
        say: { intern: ih1 n t er0 n }
        meaning: thực tập sinh
        example: Our new intern is studying marketing.
        translation: Thực tập sinh mới của chúng tôi đang học ngành tiếp thị.
      - form: internship program
        pos: noun
        meaning: chương trình thực tập
        example: The internship program accepts ten students a year.
        translation: Chương trình thực tập nhận mười sinh viên mỗi năm.
    gap:
      sentence: Students who finish a three-month ____ with us are often offered permanent jobs.
      distractors: [ingredient, entrance, invoice]
