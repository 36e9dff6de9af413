title: { en: Accounting, vi: Kế toán }
words:
  - word: audit
    pos: noun
    ipa: ˈɔːdɪt
    meaning: { en: an official check of a company's financial records, vi: cuộc kiểm toán }
    picture: [detective, ledger, magnifying-glass-tilted-left]
    usage:
      en: Experts "conduct" or "perform" an audit, and the company being checked "undergoes" one. It is also a verb, as in "audit the accounts".
      vi: Bên kiểm tra thì "conduct/perform an audit", còn công ty được kiểm tra thì "undergo an audit". Từ này cũng là động từ, như "audit the accounts" (kiểm toán sổ sách).
    example: An outside firm will carry out the audit in March.
    translation: Một công ty bên ngoài sẽ tiến hành kiểm toán vào tháng Ba.
    family:
      - form: auditor
        pos: noun
        meaning: kiểm toán viên
        example: The auditor asked to see last year's bank statements.
        translation: Kiểm toán viên yêu cầu xem sao kê ngân hàng của năm ngoái.
      - form: internal audit
        pos: noun
        meaning: kiểm toán nội bộ
        example: An internal audit showed that several receipts were missing.
        translation: Một cuộc kiểm toán nội bộ cho thấy có vài biên lai bị thiếu.
    gap:
      sentence: During the annual ____, independent accountants check every payment in our books.
      distractors: [audition, audience, auditorium]
  - word: revenue
    pos: noun
    ipa: ˈrevənuː
    meaning: { en: all the money a business takes in from sales, vi: doanh thu }
    picture: [inbox-tray, dollar-banknote, department-store]
    usage:
      en: A business "generates revenue". Revenue is counted before any costs are taken away, so a company can have high revenue and still make no "profit".
      vi: Cụm hay gặp là "generate revenue" (tạo ra doanh thu). "Revenue" là tiền thu về khi chưa trừ chi phí, nên doanh thu cao chưa chắc đã có "profit" (lãi).
    example: Most of the hotel's revenue comes from business travelers.
    translation: Phần lớn doanh thu của khách sạn đến từ khách đi công tác.
    family:
      - form: annual revenue
        pos: noun
        meaning: doanh thu hằng năm
        example: The bakery's annual revenue has reached one million dollars.
        translation: Doanh thu hằng năm của tiệm bánh đã đạt một triệu đô la.
      - form: revenue stream
        pos: noun
        meaning: nguồn doanh thu
        example: Cooking classes gave the restaurant a new revenue stream.
        translation: Các lớp dạy nấu ăn mang lại cho nhà hàng một nguồn doanh thu mới.
    gap:
      sentence: Ticket sales generated $80,000 in ____ for the theater last month.
      distractors: [venue, review, revision]
  - word: profit
    pos: noun
    ipa: ˈprɑːfɪt
    meaning: { en: the money left after all costs are paid, vi: lợi nhuận }
    picture: [money-bag, plus, smiling-face-with-sunglasses]
    usage:
      en: 'Say "make a profit on" a product, never "do a profit". The opposite is a "loss": goods are sold "at a profit" or "at a loss".'
      vi: 'Nói "make a profit on" (có lãi từ), không nói "do a profit". Trái nghĩa là "loss": "sell at a profit" là bán có lãi, "sell at a loss" là bán lỗ.'
    example: The shop made a small profit in its first year.
    translation: Cửa hàng đã có một khoản lợi nhuận nhỏ ngay trong năm đầu.
    family:
      - form: profitable
        pos: adjective
        meaning: có lãi, sinh lời
        example: The airport branch is our most profitable location.
        translation: Chi nhánh ở sân bay là cơ sở có lãi nhất của chúng tôi.
      - form: profitability
        pos: noun
        meaning: khả năng sinh lời
        example: Cheaper fuel has improved the airline's profitability this year.
        translation: Năm nay nhiên liệu rẻ hơn đã cải thiện khả năng sinh lời của hãng bay.
      - form: profit margin
        pos: noun
        meaning: biên lợi nhuận
        example: The profit margin on fresh bread is quite low.
        translation: Biên lợi nhuận của bánh mì tươi khá thấp.
    gap:
      sentence: We buy each lamp for $20 and sell it for $35, making a ____ of $15.
      distractors: [loss, profile, fare]
  - word: tax
    pos: noun
    ipa: tæks
    meaning: { en: money that people and businesses must pay to the government, vi: thuế }
    picture: [classical-building, receipt, coin]
    usage:
      en: You pay tax "on" income or goods. On an invoice, check whether a price is "before tax" or "including tax", since questions often ask for the final amount.
      vi: Nói "pay tax on" + thu nhập hoặc hàng hóa. Khi đọc hóa đơn, bạn hãy để ý giá là "before tax" (chưa thuế) hay "including tax" (đã gồm thuế), vì đề hay hỏi số tiền cuối cùng.
    example: All the prices on this menu already include tax.
    translation: Tất cả giá trong thực đơn này đều đã bao gồm thuế.
    family:
      - form: taxable
        pos: adjective
        meaning: phải chịu thuế
        example: Tips from customers also count as taxable income.
        translation: Tiền boa của khách cũng được tính là thu nhập chịu thuế.
      - form: taxpayer
        pos: noun
        meaning: người nộp thuế
        example: Every taxpayer is given a personal identification number.
        translation: Mỗi người nộp thuế được cấp một mã số riêng.
      - form: tax return
        pos: noun
        meaning: tờ khai thuế
        example: Remember to file your tax return by April.
        translation: Hãy nhớ nộp tờ khai thuế chậm nhất vào tháng Tư.
    gap:
      sentence: The government will collect a ten percent ____ on all sugary drinks.
      distractors: [task, tag, wage]
  - word: calculate
    pos: verb
    ipa: ˈkælkjəleɪt
    meaning: { en: to find an amount by using math, vi: tính toán }
    picture: [abacus, divide, heavy-equals-sign]
    usage:
      en: It takes an amount ("calculate the total") or a question clause ("calculate how much we need"). Notices often use the passive, as in "Fees are calculated by weight".
      vi: Theo sau là một khoản cần tính ("calculate the total") hoặc mệnh đề ("calculate how much we need"). Thông báo hay dùng bị động, như "Fees are calculated by weight" (phí tính theo cân nặng).
    example: Could you calculate the total cost of the trip?
    translation: Chị tính giúp tôi tổng chi phí chuyến đi được không?
    family:
      - form: calculation
        pos: noun
        meaning: phép tính, sự tính toán
        example: A quick calculation shows that renting would be cheaper.
        translation: Tính nhanh cũng thấy đi thuê sẽ rẻ hơn.
      - form: calculator
        pos: noun
        meaning: máy tính cầm tay
        example: May I borrow your calculator for a moment?
        translation: Cho tôi mượn máy tính cầm tay của bạn một lát được không?
      - form: miscalculate
        pos: verb
        meaning: tính sai
        example: It is easy to miscalculate overtime pay by hand.
        translation: Tính tiền làm thêm giờ bằng tay thì rất dễ sai.
    gap:
      sentence: To ____ your weekly pay, multiply your hours by your hourly rate.
      distractors: [circulate, cultivate, celebrate]
  - word: accurate
    pos: adjective
    ipa: ˈækjərət
    meaning: { en: correct in every detail, vi: chính xác }
    picture: [bullseye, input-numbers, check-mark]
    usage:
      en: 'It describes information and measurements, as in "accurate records". Part 5 often contrasts it with the adverb: "an accurate count" but "count accurately".'
      vi: 'Dùng cho thông tin, số đo, như "accurate records" (sổ sách chính xác). Part 5 hay bắt phân biệt với trạng từ: "an accurate count" nhưng "count accurately". Trọng âm rơi vào âm tiết đầu.'
    example: Please make sure these numbers are accurate before you sign.
    translation: Hãy kiểm tra cho chắc là các con số này chính xác rồi mới ký.
    family:
      - form: accurately
        pos: adverb
        meaning: một cách chính xác
        example: Every payment must be entered accurately in the system.
        translation: Mọi khoản thanh toán phải được nhập chính xác vào hệ thống.
      - form: accuracy
        pos: noun
        meaning: độ chính xác
        example: In this job, accuracy matters more than speed.
        translation: Trong công việc này, độ chính xác quan trọng hơn tốc độ.
      - form: inaccurate
        pos: adjective
        meaning: không chính xác
        example: The bill was based on an inaccurate meter reading.
        translation: Hóa đơn được tính theo chỉ số công tơ không chính xác.
    gap:
      sentence: Ms. Okafor checked the totals twice and found no errors, so we know they are ____.
      distractors: [anxious, absent, accidental]
  - word: asset
    pos: noun
    ipa: ˈæset
    meaning: { en: something valuable that a company owns, vi: tài sản }
    picture: [office-building, delivery-truck, gem-stone]
    usage:
      en: Buildings, vehicles and cash are all "assets". In a letter of recommendation, "an asset to the team" means a very useful person.
      vi: Nhà xưởng, xe cộ, tiền mặt đều là "assets". Trong thư giới thiệu, "an asset to the team" là lời khen một người rất có ích cho tập thể.
    example: This building is the company's most valuable asset.
    translation: Tòa nhà này là tài sản giá trị nhất của công ty.
    family:
      - form: fixed asset
        pos: noun
        meaning: tài sản cố định
        example: The delivery van is listed as a fixed asset.
        translation: Chiếc xe giao hàng được ghi nhận là tài sản cố định.
      - form: asset management
        pos: noun
        meaning: quản lý tài sản
        example: She has ten years of experience in asset management.
        translation: Cô ấy có mười năm kinh nghiệm trong lĩnh vực quản lý tài sản.
    gap:
      sentence: To raise cash, the firm sold its largest ____, a piece of land near the port.
      distractors: [aspect, effort, attempt]
  - word: debt
    pos: noun
    ipa: det
    meaning: { en: money that has been borrowed and must be paid back, vi: khoản nợ }
    picture: [chains, credit-card, worried-face]
    usage:
      en: The "b" is silent. A company can be "in debt", with no article, and later "pay off" its debts.
      vi: Chữ "b" là âm câm, nên bạn đọc là /det/. "Be in debt" (đang mắc nợ) không có mạo từ; "pay off a debt" là trả hết một khoản nợ.
    example: The airline paid off its debt two years early.
    translation: Hãng hàng không đã trả hết nợ sớm hai năm.
    family:
      - form: debtor
        pos: noun
        meaning: người mắc nợ, bên nợ
        example: The debtor has agreed to make monthly payments.
        translation: Bên nợ đã đồng ý trả dần hằng tháng.
      - form: in debt
        pos: phrase
        meaning: đang mắc nợ
        example: The factory was deeply in debt when we bought it.
        translation: Khi chúng tôi mua lại, nhà máy đang nợ nần chồng chất.
    gap:
      sentence: After borrowing from three banks, the company is heavily in ____.
      distractors: [doubt, depth, stock]
  - word: fiscal
    pos: adjective
    ipa: ˈfɪskəl
    meaning: { en: relating to the finances of a company or government, vi: "thuộc về tài chính, tài khóa" }
    picture: [spiral-calendar, ledger, heavy-dollar-sign]
    usage:
      en: You will meet it most in "fiscal year" (FY), the twelve months that a budget covers. A fiscal year does not have to start in January.
      vi: Bạn sẽ gặp nhiều nhất trong cụm "fiscal year" (viết tắt FY), tức kỳ mười hai tháng dùng để lập ngân sách và báo cáo. Năm tài chính không nhất thiết bắt đầu từ tháng Một.
    example: Our fiscal year ends on the last day of June.
    translation: Năm tài chính của chúng tôi kết thúc vào ngày cuối tháng Sáu.
    family:
      - form: fiscally
        pos: adverb
        meaning: về mặt tài chính
        example: Buying a second warehouse now would not be fiscally responsible.
        translation: Mua thêm nhà kho thứ hai lúc này là thiếu trách nhiệm về mặt tài chính.
      - form: fiscal quarter
        pos: noun
        meaning: quý tài chính
        example: Sales were strongest in the third fiscal quarter.
        translation: Doanh số đạt mức cao nhất trong quý ba của năm tài chính.
    gap:
      sentence: Department heads must submit their budgets before the new ____ year begins on October 1.
      distractors: [fictional, fragile, fluent]
  - word: overdue
    pos: adjective
    ipa: ˌoʊvərˈduː
    meaning: { en: not paid or done by the required date, vi: quá hạn }
    picture: [alarm-clock, receipt, double-exclamation-mark]
    usage:
      en: The length of time comes first, as in "two weeks overdue". A bill is "due" on its payment date and "overdue" or "past due" after it.
      vi: Khoảng thời gian đứng trước từ này, như "two weeks overdue" (quá hạn hai tuần). "Due" là đến hạn; qua ngày đó mà chưa trả mới là "overdue" hay "past due".
    example: Your payment is now more than thirty days overdue.
    translation: Khoản thanh toán của quý khách hiện đã quá hạn hơn ba mươi ngày.
    family:
      - form: due
        pos: adjective
        meaning: đến hạn
        example: The next rent payment is due on Friday.
        translation: Kỳ tiền thuê tiếp theo đến hạn vào thứ Sáu.
      - form: overdue notice
        pos: noun
        meaning: thông báo quá hạn
        example: We received an overdue notice from the electric company.
        translation: Chúng tôi nhận được thông báo quá hạn từ công ty điện lực.
    gap:
      sentence: This invoice should have been paid on May 1 and is now three weeks ____.
      distractors: [overall, overhead, overnight]
  - word: discrepancy
    pos: noun
    ipa: dɪˈskrepənsi
    meaning: { en: a difference between things that should match, vi: "sự chênh lệch, chỗ không khớp" }
    picture: [receipt, red-question-mark, ledger]
    usage:
      en: Use "a discrepancy between A and B" or "a discrepancy in the records". In Part 7, the right answer often rewords it as "an error" or "the numbers do not match".
      vi: Dùng "a discrepancy between A and B" hoặc "a discrepancy in the records". Ở Part 7, đáp án thường diễn đạt lại thành "an error" hoặc "the numbers do not match".
    example: I noticed a discrepancy between the invoice and the receipt.
    translation: Tôi nhận thấy có chỗ không khớp giữa hóa đơn và biên lai.
    family:
      - form: billing discrepancy
        pos: noun
        meaning: sai lệch trên hóa đơn
        example: Please report any billing discrepancy within ten days.
        translation: Vui lòng báo mọi sai lệch trên hóa đơn trong vòng mười ngày.
      - form: inventory discrepancy
        pos: noun
        meaning: chênh lệch hàng tồn kho
        example: A simple counting mistake caused the inventory discrepancy.
        translation: Chỉ một lỗi kiểm đếm đã gây ra chênh lệch hàng tồn kho.
    gap:
      sentence: The bank shows $4,500 but our books show $4,050, and nobody can explain the ____ between the two amounts.
      distractors: [discretion, directory, delivery]
  - word: owe
    pos: verb
    ipa: oʊ
    meaning: { en: to need to pay someone for something you have received, vi: "còn thiếu, phải trả (ai)" }
    picture: [palm-up-hand, dollar-banknote, grinning-face-with-sweat]
    usage:
      en: Say "owe someone money" or "owe money to someone". It sounds just like "oh"; do not confuse it with "own", which means to possess.
      vi: Nói "owe someone money" hoặc "owe money to someone" (nợ ai tiền). Từ này đọc giống hệt "oh"; đừng nhầm với "own" (sở hữu) có âm /n/ ở cuối.
    example: We still owe the supplier six hundred dollars.
    translation: Chúng ta vẫn còn nợ nhà cung cấp sáu trăm đô la.
    family:
      - form: amount owed
        pos: noun
        meaning: số tiền còn phải trả
        example: The amount owed appears at the bottom of the page.
        translation: Số tiền còn phải trả được ghi ở cuối trang.
      - form: owing to
        pos: preposition
        meaning: do, bởi vì
        example: Salaries were paid late owing to a computer problem.
        translation: Lương được trả muộn do sự cố máy tính.
    gap:
      sentence: You have paid $300 of your $500 bill, so you still ____ us $200.
      distractors: [own, borrow, spend]
