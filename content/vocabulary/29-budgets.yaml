title: { en: Budgets, vi: Ngân sách }
words:
  - word: budget
    pos: noun
    ipa: ˈbʌdʒɪt
    meaning: { en: a plan for how much money can be spent, vi: ngân sách }
    picture: [money-bag, abacus, ledger]
    usage:
      en: A project can be "within", "under" or "over" budget, with no article. Someone "on a tight budget" has little money to spend.
      vi: Nói "within budget" (trong ngân sách), "under budget" (chi ít hơn dự kiến), "over budget" (vượt ngân sách), không cần mạo từ. "On a tight budget" là túi tiền eo hẹp.
    example: Our advertising budget is smaller than it was last year.
    translation: Ngân sách quảng cáo của chúng tôi ít hơn so với năm ngoái.
    family:
      - form: budgetary
        pos: adjective
        meaning: thuộc về ngân sách
        example: The company trip was canceled for budgetary reasons.
        translation: Chuyến du lịch công ty đã bị hủy vì lý do ngân sách.
      - form: over budget
        pos: phrase
        meaning: vượt ngân sách
        example: The repairs went two thousand dollars over budget.
        translation: Việc sửa chữa đã vượt ngân sách hai nghìn đô la.
    gap:
      sentence: We have a ____ of $800 for the party and cannot spend a dollar more.
      distractors: [badge, bucket, gadget]
  - word: expense
    pos: noun
    ipa: ɪkˈspens
    meaning: { en: money spent on one particular thing, vi: 'khoản chi, chi phí' }
    picture: [receipt, money-with-wings, taxi]
    usage:
      en: It is often plural, as in "travel expenses". You "cover" or "cut" expenses. "At your own expense" means that you pay for it yourself.
      vi: Thường ở số nhiều, như "travel expenses" (chi phí đi lại). Hay đi với "cover" (chi trả) và "cut" (cắt giảm). "At your own expense" nghĩa là bạn tự bỏ tiền túi.
    example: The hotel was our biggest expense on the trip.
    translation: Tiền khách sạn là khoản chi lớn nhất của chúng tôi trong chuyến đi.
    family:
      - form: expense report
        pos: noun
        meaning: bảng kê chi phí
        example: Attach all your receipts to the expense report.
        translation: Hãy đính kèm tất cả biên lai vào bảng kê chi phí.
      - form: expenditure
        pos: noun
        meaning: khoản chi tiêu, tổng chi
        example: Total expenditure on training rose slightly this year.
        translation: Tổng chi cho đào tạo năm nay tăng nhẹ.
      - form: inexpensive
        pos: adjective
        meaning: không đắt, vừa tiền
        example: We found an inexpensive way to print the menus.
        translation: Chúng tôi đã tìm được cách in thực đơn ít tốn tiền.
    gap:
      sentence: The company pays for your flight, but any sightseeing is at your own ____.
      distractors: [expanse, extent, expertise]
  - word: allocate
    pos: verb
    ipa: ˈæləkeɪt
    meaning: { en: to set aside a share of money or time for a purpose, vi: phân bổ }
    picture: [pie, divide, dollar-banknote]
    usage:
      en: You allocate money, time or space "to" or "for" something. In conversation, people say "set aside" instead.
      vi: Dùng "allocate" + tiền, thời gian hoặc chỗ + "to/for" + mục đích. Trong hội thoại, người ta hay nói "set aside" (dành riêng ra) với cùng nghĩa.
    example: The board will allocate more money to staff training.
    translation: Hội đồng quản trị sẽ phân bổ thêm tiền cho việc đào tạo nhân viên.
    family:
      - form: allocation
        pos: noun
        meaning: sự phân bổ; phần được cấp
        example: Our department has already spent its allocation for travel.
        translation: Phòng chúng tôi đã tiêu hết khoản được cấp cho việc đi công tác.
      - form: reallocate
        pos: verb
        meaning: phân bổ lại
        example: We can reallocate the unused money to other teams.
        translation: Chúng ta có thể phân bổ lại số tiền chưa dùng cho các nhóm khác.
    gap:
      sentence: The city plans to ____ 30 percent of next year's spending to schools.
      distractors: [locate, alternate, alleviate]
  - word: estimate
    pos: noun
    ipa: ˈestəmət
    say: { estimate: eh1 s t ah0 m ah0 t }
    meaning: { en: a rough calculation of what a job will cost, vi: 'bản dự toán, con số ước tính' }
    picture: [thinking-face, abacus, heavy-dollar-sign]
    usage:
      en: You "get an estimate for" a job before it starts, and the final bill may differ. The noun ends in a weak /mət/, but the verb ends in /meɪt/.
      vi: >-
        "Get an estimate for" là xin dự toán chi phí trước khi làm; hóa đơn cuối cùng có thể khác con số này. Danh từ có âm cuối /mət/, còn động từ đọc là /meɪt/.
    example: The painter gave us a free estimate for the job.
    translation: Thợ sơn đã lập dự toán miễn phí cho công việc này.
    family:
      - form: estimate
        pos: verb
        say: { estimate: eh1 s t ah0 m ey2 t }
        meaning: ước tính
        example: We estimate that the move will cost nine thousand dollars.
        translation: Chúng tôi ước tính việc chuyển địa điểm sẽ tốn chín nghìn đô la.
      - form: estimated
        pos: adjective
        meaning: theo ước tính, dự kiến
        example: The estimated cost includes both parts and labor.
        translation: Chi phí ước tính đã gồm cả phụ tùng lẫn tiền công.
      - form: underestimate
        pos: verb
        say: { underestimate: ah2 n d er0 eh1 s t ah0 m ey2 t }
        meaning: ước tính quá thấp
        example: New owners often underestimate the cost of electricity.
        translation: Những người chủ mới thường ước tính tiền điện quá thấp.
    gap:
      sentence: The figure of $600 is only an ____; the final bill may be higher or lower.
      distractors: [estate, errand, entrance]
  - word: reduce
    pos: verb
    ipa: rɪˈduːs
    meaning: { en: to make something smaller in amount, vi: 'giảm bớt, cắt giảm' }
    picture: [scissors, dollar-banknote, chart-decreasing]
    usage:
      en: >-
        "Reduce by" gives the size of the cut, and "reduce to" gives the new amount. A $50 price reduced by $10 is reduced to $40.
      vi: >-
        "Reduce by" cho biết giảm bao nhiêu, còn "reduce to" cho biết giảm còn bao nhiêu. Giá $50 mà "reduced by $10" tức là "reduced to $40".
    example: Video calls have helped us reduce our travel costs.
    translation: Họp qua video đã giúp chúng tôi giảm chi phí đi lại.
    family:
      - form: reduction
        pos: noun
        meaning: sự cắt giảm
        example: The owner agreed to a small reduction in rent.
        translation: Chủ nhà đã đồng ý giảm một chút tiền thuê.
      - form: reduced
        pos: adjective
        meaning: đã được giảm
        example: Employees can buy our products at a reduced price.
        translation: Nhân viên được mua sản phẩm của công ty với giá ưu đãi.
    gap:
      sentence: Turning off the lights at night will save money and ____ our power bill by 15 percent.
      distractors: [produce, induce, refuse]
  - word: approve
    pos: verb
    ipa: əˈpruːv
    meaning: { en: to say yes officially to a plan or request, vi: phê duyệt }
    picture: [check-mark-button, woman-office-worker, page-facing-up]
    usage:
      en: To "approve a plan" is to allow it officially; to "approve of" something is just to think that it is good. Part 5 tests "approval", a noun despite its -al ending.
      vi: >-
        "Approve a plan" là chính thức phê duyệt; "approve of" chỉ là tán thành. Part 5 hay hỏi "approval": tuy có đuôi -al nhưng đây là danh từ.
    example: A manager must approve any purchase over five hundred dollars.
    translation: Mọi khoản mua sắm trên năm trăm đô la phải được quản lý phê duyệt.
    family:
      - form: approval
        pos: noun
        meaning: sự phê duyệt
        example: We are still waiting for approval from the director.
        translation: Chúng tôi vẫn đang chờ giám đốc phê duyệt.
      - form: approved
        pos: adjective
        meaning: đã được phê duyệt
        example: Please order only from our list of approved suppliers.
        translation: Vui lòng chỉ đặt hàng từ danh sách nhà cung cấp đã được duyệt.
    gap:
      sentence: We cannot order the laptops until the directors ____ our request by signing this form.
      distractors: [prove, appear, appoint]
  - word: fund
    pos: noun
    ipa: fʌnd
    meaning: { en: a sum of money saved or collected for a purpose, vi: quỹ }
    picture: [jar, coin, dollar-banknote]
    usage:
      en: >-
        "A fund" is money kept for one purpose. The plural "funds" simply means money, as in "raise funds". "Funding" is uncountable and means financial support.
      vi: >-
        "A fund" là quỹ dành cho một mục đích. Số nhiều "funds" nghĩa là tiền nói chung, như "raise funds" (gây quỹ). "Funding" (kinh phí tài trợ) thì không đếm được.
    example: The company keeps a special fund for urgent repairs.
    translation: Công ty có một quỹ riêng dành cho việc sửa chữa gấp.
    family:
      - form: funding
        pos: noun
        meaning: kinh phí, nguồn tài trợ
        example: The library received government funding for new computers.
        translation: Thư viện được nhà nước cấp kinh phí mua máy tính mới.
      - form: fundraiser
        pos: noun
        meaning: sự kiện gây quỹ
        example: Saturday's fundraiser brought in over ten thousand dollars.
        translation: Sự kiện gây quỹ hôm thứ Bảy đã thu được hơn mười nghìn đô la.
      - form: fund
        pos: verb
        meaning: cấp vốn, tài trợ
        example: A local bank has agreed to fund the research.
        translation: Một ngân hàng địa phương đã đồng ý tài trợ cho nghiên cứu này.
    gap:
      sentence: Each employee pays $5 a month into a ____ that is used to buy birthday gifts.
      distractors: [fare, fine, fee]
  - word: reimburse
    pos: verb
    ipa: ˌriːɪmˈbɜːrs
    meaning: { en: to pay someone back for money they spent, vi: hoàn trả (khoản đã chi) }
    picture: [receipt, right-arrow-curving-left, purse]
    usage:
      en: Say "reimburse someone for" a cost, or "be reimbursed for" it. An employer reimburses what you spent for work; a store "refunds" what you paid it.
      vi: Dùng "reimburse someone for" hoặc "be reimbursed for" + khoản chi. Công ty "reimburse" số tiền bạn đã ứng ra vì công việc; cửa hàng thì "refund" khi bạn trả hàng.
    example: We will reimburse you for the taxi fare.
    translation: Chúng tôi sẽ hoàn lại tiền taxi cho bạn.
    family:
      - form: reimbursement
        pos: noun
        meaning: việc hoàn trả chi phí
        example: Requests for reimbursement must be made within thirty days.
        translation: Đề nghị hoàn trả chi phí phải được gửi trong vòng ba mươi ngày.
      - form: reimbursable
        pos: adjective
        meaning: được hoàn trả
        example: Meals are reimbursable, but movie tickets are not.
        translation: Tiền ăn được hoàn trả, còn vé xem phim thì không.
    gap:
      sentence: Pay for the hotel yourself, and the company will ____ you when you hand in the receipt.
      distractors: [reinforce, replace, resemble]
  - word: quarterly
    pos: adjective
    ipa: ˈkwɔːrtərli
    meaning: { en: happening every three months, vi: hằng quý }
    picture: [calendar, keycap-4, bar-chart]
    usage:
      en: It is both an adjective ("a quarterly report") and an adverb ("paid quarterly"). Answer choices say "every three months" or "four times a year".
      vi: Vừa là tính từ ("a quarterly report") vừa là trạng từ ("paid quarterly"). Đáp án thường diễn đạt lại thành "every three months" hoặc "four times a year", không phải bốn tháng một lần.
    example: The quarterly report shows that spending is under control.
    translation: Báo cáo quý cho thấy chi tiêu vẫn trong tầm kiểm soát.
    family:
      - form: quarter
        pos: noun
        meaning: quý (ba tháng)
        example: Profits were highest in the third quarter of the year.
        translation: Lợi nhuận đạt mức cao nhất vào quý ba của năm.
      - form: quarterly
        pos: adverb
        meaning: mỗi quý một lần
        example: The rent is paid quarterly rather than monthly.
        translation: Tiền thuê được trả theo quý chứ không theo tháng.
    gap:
      sentence: Our ____ budget reviews take place in March, June, September and December.
      distractors: [weekly, monthly, daily]
  - word: costly
    pos: adjective
    ipa: ˈkɔːstli
    meaning: { en: needing or wasting a lot of money, vi: tốn kém }
    picture: [money-with-wings, face-screaming-in-fear, gem-stone]
    usage:
      en: Despite its -ly ending, it is an adjective, a trap in Part 5. It often describes things that you would rather avoid, such as repairs, delays and mistakes.
      vi: Tuy có đuôi -ly nhưng đây là tính từ, một bẫy quen thuộc ở Part 5. Từ này hay đi với những thứ không ai muốn, như "repairs", "delays", "mistakes".
    example: Regular oil changes can help you avoid costly repairs.
    translation: Thay dầu định kỳ có thể giúp bạn tránh những lần sửa chữa tốn kém.
    family:
      - form: cost
        pos: noun
        meaning: chi phí, giá
        example: The cost of paper has gone up again.
        translation: Giá giấy lại tăng nữa rồi.
      - form: cost-effective
        pos: adjective
        meaning: hiệu quả về chi phí
        example: Renting the equipment is more cost-effective than buying it.
        translation: Thuê thiết bị thì lợi về chi phí hơn là mua.
    gap:
      sentence: 'Printing the wrong date was a ____ mistake: we lost $9,000 replacing the posters.'
      distractors: [timely, friendly, thrifty]
  - word: forecast
    pos: noun
    ipa: ˈfɔːrkæst
    meaning: { en: a statement of what is expected to happen, vi: bản dự báo }
    picture: [crystal-ball, chart-increasing, sun-behind-cloud]
    usage:
      en: Say "the forecast for" next year or tomorrow. It is used for business as well as weather. The past tense of the verb is usually "forecast" too.
      vi: Nói "the forecast for" + thời gian. Dùng cho cả kinh doanh lẫn thời tiết. Khi là động từ, dạng quá khứ thường vẫn là "forecast".
    example: The sales forecast for next year is very positive.
    translation: Dự báo doanh số năm tới rất khả quan.
    family:
      - form: forecast
        pos: verb
        meaning: dự báo
        example: Economists forecast higher fuel prices for the winter.
        translation: Các nhà kinh tế dự báo giá nhiên liệu sẽ tăng vào mùa đông.
      - form: forecaster
        pos: noun
        meaning: người làm dự báo
        example: Even the best forecaster is sometimes wrong about demand.
        translation: Ngay cả người dự báo giỏi nhất đôi khi cũng đoán sai nhu cầu.
    gap:
      sentence: According to the latest ____, profits will rise by 4 percent next year.
      distractors: [format, formality, fortune]
  - word: overhead
    pos: noun
    ipa: ˈoʊvərhed
    say: { overhead: ow1 v er0 hh eh2 d }
    meaning: { en: 'the regular costs of running a business, such as rent and power', vi: 'chi phí vận hành chung (thuê nhà, điện nước)' }
    picture: [office-building, electric-plug, money-with-wings]
    usage:
      en: In American English it is uncountable, as in "low overhead". In Part 1 and on planes, the same word means above your head, as in "overhead lights".
      vi: Trong tiếng Anh Mỹ, đây là danh từ không đếm được, như "low overhead". Ở Part 1 và thông báo trên máy bay, từ này lại nghĩa là ở phía trên đầu, như "overhead lights".
    example: Sharing an office helps us keep our overhead low.
    translation: Dùng chung văn phòng giúp chúng tôi giữ chi phí vận hành ở mức thấp.
    family:
      - form: overhead costs
        pos: noun
        meaning: các khoản chi phí chung
        example: Rent and insurance are our largest overhead costs.
        translation: Tiền thuê nhà và bảo hiểm là những khoản chi phí chung lớn nhất của chúng tôi.
      - form: overhead
        pos: adjective
        meaning: ở phía trên đầu
        example: Please put your bag in the overhead compartment.
        translation: Vui lòng để túi vào ngăn hành lý phía trên đầu.
    gap:
      sentence: With no rent or heating bills to pay, an online shop has very low ____.
      distractors: [overview, overpass, overlap]
