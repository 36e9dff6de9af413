title: { en: Pay and Benefits, vi: Lương và phúc lợi }
words:
  - word: salary
    pos: noun
    ipa: ˈsæləri
    meaning: { en: 'fixed pay for a job, stated by the month or year', vi: 'lương cố định (theo tháng, năm)' }
    picture: [money-bag, spiral-calendar, necktie]
    usage:
      en: A salary is "high" or "low", never "expensive" or "cheap". American job advertisements usually give the figure for a whole year.
      vi: Lương cao hay thấp là "high/low salary", không dùng "expensive" hay "cheap". Tin tuyển dụng ở Mỹ thường ghi lương cả năm chứ không ghi theo tháng như ở Việt Nam.
    example: Her salary went up when she became team leader.
    translation: Lương của cô ấy tăng khi cô ấy lên làm trưởng nhóm.
    family:
      - form: salaried
        pos: adjective
        meaning: hưởng lương cố định
        example: Salaried employees receive the same amount every month.
        translation: Nhân viên hưởng lương cố định tháng nào cũng nhận số tiền như nhau.
      - form: starting salary
        pos: noun
        meaning: lương khởi điểm
        example: The starting salary depends on your work experience.
        translation: Lương khởi điểm tùy thuộc vào kinh nghiệm làm việc của bạn.
    gap:
      sentence: The new director will earn an annual ____ of $90,000.
      distractors: [summary, survey, fare]
  - word: bonus
    pos: noun
    ipa: ˈboʊnəs
    meaning: { en: extra money given as a reward for good work, vi: tiền thưởng }
    picture: [red-envelope, trophy, dollar-banknote]
    usage:
      en: You "earn" or "receive" a bonus "for" good results. It is a separate payment, whereas a "raise" increases your regular pay from then on.
      vi: Dùng "earn/receive a bonus for" + thành tích. "Bonus" là khoản thưởng riêng theo từng đợt, còn "raise" là tăng lương, áp dụng cho mọi kỳ lương về sau.
    example: Everyone received a bonus for finishing the job early.
    translation: Mọi người đều được thưởng vì hoàn thành công việc sớm.
    family:
      - form: year-end bonus
        pos: noun
        meaning: tiền thưởng cuối năm
        example: I spent my year-end bonus on a family trip.
        translation: Tôi đã dùng tiền thưởng cuối năm để đưa gia đình đi du lịch.
      - form: signing bonus
        pos: noun
        meaning: tiền thưởng khi nhận việc
        example: The hospital offers new nurses a signing bonus.
        translation: Bệnh viện có khoản thưởng nhận việc cho điều dưỡng mới.
    gap:
      sentence: Salespeople who beat their targets will be rewarded with a ____ of $500.
      distractors: [debt, penalty, shortage]
  - word: benefit
    pos: noun
    ipa: ˈbenəfɪt
    meaning: { en: 'something helpful that a job gives besides pay, such as insurance', vi: 'phúc lợi, lợi ích' }
    picture: [wrapped-gift, hospital, beach-with-umbrella]
    usage:
      en: >-
        In job advertisements, "benefits" are things such as health insurance and paid vacation. The verb has two patterns: "it benefits us" and "we benefit from it".
      vi: >-
        Trong tin tuyển dụng, "benefits" là các phúc lợi như bảo hiểm y tế, ngày nghỉ có lương. Động từ có hai cách dùng: "it benefits us" (có lợi cho) và "we benefit from it" (hưởng lợi từ).
    example: Free child care is our most popular employee benefit.
    translation: Trông trẻ miễn phí là phúc lợi được nhân viên chúng tôi ưa chuộng nhất.
    family:
      - form: beneficial
        pos: adjective
        meaning: có lợi
        example: Short breaks are beneficial to both workers and employers.
        translation: Những quãng nghỉ ngắn có lợi cho cả người lao động lẫn chủ doanh nghiệp.
      - form: benefits package
        pos: noun
        meaning: gói phúc lợi
        example: The benefits package includes twenty days of paid vacation.
        translation: Gói phúc lợi bao gồm hai mươi ngày nghỉ phép có lương.
    gap:
      sentence: Dental insurance at no cost is just one ____ of working for our firm.
      distractors: [behavior, belief, border]
  - word: overtime
    pos: noun
    ipa: ˈoʊvərtaɪm
    meaning: { en: hours worked beyond the usual working day, vi: 'giờ làm thêm, tăng ca' }
    picture: [night-with-stars, technologist, nine-oclock]
    usage:
      en: >-
        It is uncountable and also works as an adverb: "work overtime", with no preposition. Written as two words, "over time" means gradually.
      vi: >-
        Từ này không đếm được và còn dùng như trạng từ: "work overtime" (tăng ca), không có giới từ. Nếu viết rời, "over time" lại có nghĩa là dần dần theo thời gian.
    example: I did six hours of overtime last week.
    translation: Tuần trước tôi đã tăng ca sáu tiếng.
    family:
      - form: work overtime
        pos: phrase
        meaning: làm thêm giờ
        example: The bakers often work overtime before the holidays.
        translation: Thợ làm bánh thường phải làm thêm giờ trước các dịp lễ.
      - form: overtime pay
        pos: noun
        meaning: tiền làm thêm giờ
        example: Overtime pay is double the normal rate on Sundays.
        translation: Tiền làm thêm giờ vào Chủ nhật gấp đôi mức bình thường.
    gap:
      sentence: Any work beyond forty hours a week counts as ____ and is paid at a higher rate.
      distractors: [overlap, overview, outline]
  - word: payroll
    pos: noun
    ipa: ˈpeɪroʊl
    meaning: { en: a company's list of employees and what each one earns, vi: bảng lương }
    picture: [ledger, busts-in-silhouette, heavy-dollar-sign]
    usage:
      en: Someone "on the payroll" is employed by the company. In "Please contact Payroll", the word names the department that calculates everyone's pay.
      vi: >-
        "On the payroll" là có tên trong bảng lương, tức đang là nhân viên của công ty. Trong câu "Please contact Payroll", từ này chỉ bộ phận tính lương.
    example: The factory has three hundred workers on its payroll.
    translation: Nhà máy có ba trăm công nhân trong bảng lương.
    family:
      - form: payroll department
        pos: noun
        meaning: bộ phận tính lương
        example: Give your new bank details to the payroll department.
        translation: Hãy gửi thông tin ngân hàng mới của bạn cho bộ phận tính lương.
      - form: paycheck
        pos: noun
        meaning: tiền lương mỗi kỳ; séc trả lương
        example: You will get your first paycheck next Friday.
        translation: Thứ Sáu tuần sau bạn sẽ nhận kỳ lương đầu tiên.
    gap:
      sentence: New hires cannot be paid until their names have been added to the ____.
      distractors: [pavement, payoff, patrol]
  - word: eligible
    pos: adjective
    ipa: ˈelɪdʒəbəl
    meaning: { en: meeting the conditions to have or do something, vi: đủ điều kiện }
    picture: [bust-in-silhouette, check-mark-button, ticket]
    usage:
      en: Use "eligible for" with a noun and "eligible to" with a verb. The similar "entitled" takes "to" before a noun as well, so the preposition often decides the answer.
      vi: Dùng "eligible for" + danh từ và "eligible to" + động từ. Từ gần nghĩa "entitled" đi với "to" ngay cả trước danh từ, nên nhiều khi chỉ cần nhìn giới từ là bạn chọn được đáp án.
    example: You will be eligible for a raise after one year.
    translation: Sau một năm, bạn sẽ đủ điều kiện được tăng lương.
    family:
      - form: eligibility
        pos: noun
        meaning: việc đủ điều kiện, tư cách
        example: Eligibility for the program depends on your weekly hours.
        translation: Việc đủ điều kiện tham gia chương trình tùy thuộc vào số giờ làm mỗi tuần của bạn.
      - form: ineligible
        pos: adjective
        meaning: không đủ điều kiện
        example: Temporary workers are ineligible for the staff discount.
        translation: Nhân viên thời vụ không đủ điều kiện hưởng ưu đãi nội bộ.
    gap:
      sentence: Only full-time employees are ____ to receive company health insurance.
      distractors: [legible, capable, possible]
  - word: pension
    pos: noun
    ipa: ˈpenʃən
    meaning: { en: money paid regularly to a person who has retired, vi: lương hưu }
    picture: [old-woman, old-man, money-bag]
    usage:
      en: Workers "pay into" a pension plan and later "receive" or "collect" a pension. A test question may paraphrase it as "retirement income".
      vi: Khi còn đi làm, người ta đóng tiền vào quỹ ("pay into a pension plan"); về hưu thì lĩnh lương ("receive/collect a pension"). Đề thi có thể diễn đạt lại thành "retirement income".
    example: My grandfather receives a small pension from the railroad.
    translation: Ông tôi nhận một khoản lương hưu nhỏ từ công ty đường sắt.
    family:
      - form: pension plan
        pos: noun
        meaning: chương trình hưu trí
        example: Most of our staff have joined the pension plan.
        translation: Phần lớn nhân viên của chúng tôi đã tham gia chương trình hưu trí.
      - form: pension fund
        pos: noun
        meaning: quỹ hưu trí
        example: The pension fund owns several office buildings downtown.
        translation: Quỹ hưu trí sở hữu vài tòa nhà văn phòng ở khu trung tâm.
    gap:
      sentence: After retiring at sixty-five, Ms. Okafor will collect a monthly ____ for the rest of her life.
      distractors: [tension, mansion, passion]
  - word: wage
    pos: noun
    ipa: weɪdʒ
    meaning: { en: money earned for each hour or day of work, vi: 'tiền công (theo giờ, ngày)' }
    picture: [construction-worker, timer-clock, coin]
    usage:
      en: A wage depends on the hours worked, while a "salary" is fixed. The plural, "wages", is common for the money that a person takes home.
      vi: >-
        "Wage" tính theo số giờ hoặc số ngày làm, còn "salary" là lương cố định. Khi nói về số tiền công một người nhận được, người ta hay dùng số nhiều "wages".
    example: The restaurant pays its cooks a fair wage.
    translation: Nhà hàng trả công thỏa đáng cho các đầu bếp.
    family:
      - form: minimum wage
        pos: noun
        meaning: mức lương tối thiểu
        example: The government will raise the minimum wage in July.
        translation: Chính phủ sẽ tăng mức lương tối thiểu vào tháng Bảy.
      - form: wage earner
        pos: noun
        meaning: người làm công ăn lương
        example: She is the only wage earner in her family.
        translation: Cô ấy là người duy nhất trong nhà đi làm có lương.
    gap:
      sentence: Part-time cashiers earn a ____ of $17 an hour.
      distractors: [fare, toll, fine]
  - word: deduct
    pos: verb
    ipa: dɪˈdʌkt
    meaning: { en: to take an amount away from a total, vi: 'khấu trừ, trừ đi' }
    picture: [minus, dollar-banknote, scissors]
    usage:
      en: >-
        Say "deduct an amount from" a total. It is often passive: "taxes are deducted from your pay". The look-alike "deduce" means to work something out by reasoning.
      vi: >-
        Dùng "deduct ... from", thường ở dạng bị động: "taxes are deducted from your pay". Tiếng Việt nói "trừ vào lương" nhưng tiếng Anh phải dùng "from". Đừng nhầm với "deduce" (suy luận).
    example: We deduct the parking fee from your monthly pay.
    translation: Chúng tôi trừ phí gửi xe vào lương hằng tháng của bạn.
    family:
      - form: deduction
        pos: noun
        meaning: khoản khấu trừ
        example: What is this deduction at the bottom of the page?
        translation: Khoản khấu trừ ở cuối trang này là gì vậy?
      - form: tax-deductible
        pos: adjective
        meaning: được trừ khi tính thuế
        example: Gifts to most charities are tax-deductible in this country.
        translation: Ở nước này, tiền tặng cho hầu hết các tổ chức từ thiện được trừ khi tính thuế.
    gap:
      sentence: Employers must ____ income tax from each paycheck before it is issued.
      distractors: [conduct, decline, depart]
  - word: compensation
    pos: noun
    ipa: ˌkɑːmpənˈseɪʃən
    meaning: { en: 'everything paid in return for work, or to make up for a loss', vi: thù lao; tiền bồi thường }
    picture: [balance-scale, money-bag, briefcase]
    usage:
      en: In a job advertisement it means pay and benefits together. In a complaint, "compensation for" a delay or damage is money that makes up for it. It is uncountable.
      vi: Trong tin tuyển dụng, từ này chỉ toàn bộ lương và đãi ngộ. Trong thư khiếu nại, "compensation for" là tiền bồi thường cho sự chậm trễ hay hư hỏng. Đây là danh từ không đếm được.
    example: The firm offers excellent compensation to attract experienced engineers.
    translation: Công ty đưa ra mức thù lao rất tốt để thu hút kỹ sư giàu kinh nghiệm.
    family:
      - form: compensate
        pos: verb
        meaning: trả thù lao; bồi thường
        example: We will compensate you for your travel time.
        translation: Chúng tôi sẽ trả thù lao cho thời gian bạn di chuyển.
      - form: compensation package
        pos: noun
        meaning: gói lương và đãi ngộ
        example: His compensation package includes shares in the company.
        translation: Gói lương và đãi ngộ của ông ấy có cả cổ phần công ty.
    gap:
      sentence: The airline paid Mr. Silva $400 as ____ for his lost suitcase.
      distractors: [competition, composition, concentration]
  - word: allowance
    pos: noun
    ipa: əˈlaʊəns
    meaning: { en: money given regularly to cover a particular cost, vi: phụ cấp }
    picture: [purse, bento-box, fuel-pump]
    usage:
      en: >-
        The word before it names the purpose: "a housing allowance", "a meal allowance". It can also be a limit, as in "baggage allowance". It does not mean "permission".
      vi: >-
        Từ đứng trước cho biết phụ cấp dùng vào việc gì: "housing allowance" (nhà ở), "meal allowance" (ăn uống). Từ này còn có nghĩa là hạn mức. Muốn nói sự cho phép, bạn dùng "permission".
    example: Drivers get a daily allowance for meals on the road.
    translation: Tài xế được phụ cấp tiền ăn dọc đường mỗi ngày.
    family:
      - form: travel allowance
        pos: noun
        meaning: phụ cấp đi lại
        example: My travel allowance covers the train fare to work.
        translation: Phụ cấp đi lại của tôi đủ trả tiền tàu đi làm.
      - form: baggage allowance
        pos: noun
        meaning: hạn mức hành lý
        example: The baggage allowance on this flight is twenty kilograms.
        translation: Hạn mức hành lý trên chuyến bay này là hai mươi ki-lô-gam.
    gap:
      sentence: Employees sent overseas receive an ____ of $800 a month to help with rent.
      distractors: [alliance, appliance, appearance]
  - word: sick leave
    pos: noun
    ipa: ˈsɪk liːv
    meaning: { en: time away from work because of illness, vi: chế độ nghỉ ốm }
    picture: [face-with-thermometer, bed, tear-off-calendar]
    usage:
      en: >-
        "Leave" is an uncountable noun here. Say "take sick leave", "be on sick leave" or "two days of sick leave", never "two sick leaves".
      vi: >-
        "Leave" ở đây là danh từ không đếm được, nghĩa là thời gian nghỉ phép. Bạn nói "take sick leave", "be on sick leave" hoặc "two days of sick leave", không nói "two sick leaves".
    example: Maria is on sick leave until next Wednesday.
    translation: Maria nghỉ ốm đến thứ Tư tuần sau.
    family:
      - form: sick day
        pos: noun
        meaning: ngày nghỉ ốm
        example: He has not taken a sick day all year.
        translation: Cả năm nay anh ấy chưa nghỉ ốm ngày nào.
      - form: call in sick
        pos: phrase
        meaning: gọi điện báo nghỉ ốm
        example: Two of our waiters called in sick tonight.
        translation: Tối nay có hai nhân viên phục vụ gọi điện báo nghỉ ốm.
    gap:
      sentence: When he caught the flu, Mr. Tanaka took four days of ____ and stayed in bed.
      distractors: [rush hour, small talk, job security]
