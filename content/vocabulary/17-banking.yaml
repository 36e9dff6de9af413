title: { en: Banking, vi: Ngân hàng }
words:
  - word: deposit
    pos: verb
    ipa: dɪˈpɑːzɪt
    meaning: { en: to put money into a bank, vi: 'gửi tiền, nộp tiền' }
    picture: [dollar-banknote, right-arrow, bank]
    usage:
      en: >-
        You deposit cash or a check "in" or "into" an account. The noun has a second common meaning: money paid in advance to hold a booking or rent a home.
      vi: Dùng "deposit ... in/into an account" khi nộp tiền mặt hoặc séc vào tài khoản. Danh từ "deposit" còn một nghĩa rất hay gặp là tiền đặt cọc khi giữ chỗ hay thuê nhà.
    example: I would like to deposit this check, please.
    translation: Tôi muốn nộp tấm séc này vào tài khoản.
    family:
      - form: deposit
        pos: noun
        meaning: khoản tiền gửi; tiền đặt cọc
        example: You can make a deposit at any of our branches.
        translation: Quý khách có thể gửi tiền tại bất kỳ chi nhánh nào của chúng tôi.
      - form: direct deposit
        pos: noun
        meaning: hình thức chuyển thẳng vào tài khoản
        example: All of our employees are paid by direct deposit.
        translation: Toàn bộ nhân viên của chúng tôi được trả lương qua tài khoản.
    gap:
      sentence: Store managers must ____ the day's cash into the company's account before going home.
      distractors: [depart, deserve, depend]
  - word: withdraw
    pos: verb
    ipa: wɪðˈdrɔː
    meaning: { en: to take money out of a bank, vi: rút tiền }
    picture: [atm-sign, dollar-banknote, palm-up-hand]
    usage:
      en: Its forms are "withdraw, withdrew, withdrawn", and it takes "from". You can also withdraw an application, or withdraw from a contest.
      vi: Đây là động từ bất quy tắc (withdraw, withdrew, withdrawn) và đi với "from". Ngoài rút tiền, bạn còn gặp "withdraw an application" (rút đơn) và "withdraw from a contest" (rút khỏi cuộc thi).
    example: I need to withdraw some cash for the taxi.
    translation: Tôi cần rút ít tiền mặt để đi taxi.
    family:
      - form: withdrawal
        pos: noun
        meaning: việc rút tiền, lần rút tiền
        example: There is a small fee for each overseas withdrawal.
        translation: Mỗi lần rút tiền ở nước ngoài sẽ mất một khoản phí nhỏ.
      - form: withdrawal limit
        pos: noun
        meaning: hạn mức rút tiền
        example: Can the bank raise my daily withdrawal limit?
        translation: Ngân hàng có thể nâng hạn mức rút tiền mỗi ngày cho tôi không?
    gap:
      sentence: Cardholders may ____ up to $500 a day from any of our cash machines.
      distractors: [withstand, witness, wander]
  - word: account
    pos: noun
    ipa: əˈkaʊnt
    meaning: { en: an arrangement with a bank to keep your money there, vi: tài khoản }
    picture: [bank, bust-in-silhouette, credit-card]
    usage:
      en: You "open" an account "with" or "at" a bank. A "checking account" is for daily payments. In sales, "an account" is a regular client.
      vi: Mở tài khoản là "open an account with/at a bank"; "checking account" là tài khoản thanh toán. Trong ngành bán hàng, "an account" còn chỉ một khách hàng thường xuyên.
    example: You need a passport to open an account here.
    translation: Bạn cần có hộ chiếu để mở tài khoản ở đây.
    family:
      - form: savings account
        pos: noun
        meaning: tài khoản tiết kiệm
        example: She puts part of her pay into a savings account.
        translation: Cô ấy gửi một phần lương vào tài khoản tiết kiệm.
      - form: account holder
        pos: noun
        meaning: chủ tài khoản
        example: The account holder must sign this form in person.
        translation: Chủ tài khoản phải trực tiếp ký vào mẫu đơn này.
      - form: accountant
        pos: noun
        meaning: kế toán viên
        example: Our accountant checks every payment before it goes out.
        translation: Kế toán của chúng tôi kiểm tra từng khoản trước khi chi.
    gap:
      sentence: Mr. Farouk closed his ____ at Harbor Bank and moved his money elsewhere.
      distractors: [amount, accent, income]
  - word: balance
    pos: noun
    ipa: ˈbæləns
    meaning: { en: 'the amount of money in an account, or still to be paid', vi: số dư; số tiền còn phải trả }
    picture: [balance-scale, coin, mobile-phone]
    usage:
      en: At a bank, your balance is what you have. On an invoice, "the balance" is what you still owe after any earlier payment.
      vi: Ở ngân hàng, "balance" là số tiền bạn đang có. Trên hóa đơn, "the balance" lại là số tiền bạn còn thiếu sau khi trừ phần đã trả trước.
    example: You can check your balance on our mobile app.
    translation: Quý khách có thể kiểm tra số dư trên ứng dụng di động của chúng tôi.
    family:
      - form: outstanding balance
        pos: noun
        meaning: số tiền chưa thanh toán, dư nợ
        example: Please pay the outstanding balance within ten days.
        translation: Vui lòng thanh toán số tiền còn thiếu trong vòng mười ngày.
      - form: balance sheet
        pos: noun
        meaning: bảng cân đối kế toán
        example: The balance sheet shows what the company owns and owes.
        translation: Bảng cân đối kế toán cho thấy tài sản và các khoản nợ của công ty.
    gap:
      sentence: After the rent was paid, the ____ in her checking account was only $85.
      distractors: [ballot, border, distance]
  - word: loan
    pos: noun
    ipa: loʊn
    meaning: { en: a sum of money that is lent for any purpose, vi: khoản vay }
    picture: [money-bag, handshake, bank]
    usage:
      en: You "apply for" a loan, "take out" the loan and finally "pay it off". As a verb, "loan" means to lend, never to borrow.
      vi: >-
        Ba cụm nên học cùng nhau: "apply for a loan" (xin vay), "take out a loan" (vay) và "pay off a loan" (trả hết nợ). Khi là động từ, "loan" nghĩa là cho vay chứ không phải đi vay.
    example: They took out a loan to buy a delivery van.
    translation: Họ đã vay một khoản để mua xe giao hàng.
    family:
      - form: loan officer
        pos: noun
        meaning: nhân viên tín dụng
        example: The loan officer asked to see our business plan.
        translation: Nhân viên tín dụng đề nghị xem kế hoạch kinh doanh của chúng tôi.
      - form: on loan
        pos: phrase
        meaning: đang được cho mượn
        example: These paintings are on loan from a private collector.
        translation: Những bức tranh này do một nhà sưu tập tư nhân cho mượn.
    gap:
      sentence: The bakery received a $20,000 ____ that must be repaid within five years.
      distractors: [loss, lane, lawn]
  - word: interest
    pos: noun
    ipa: ˈɪntrəst
    meaning: { en: the extra money paid on a debt or earned on savings, vi: tiền lãi }
    picture: [coin, plus, chart-increasing]
    usage:
      en: In this sense it is uncountable. You "earn" or "pay" interest "on" a sum; "interest in" something is curiosity. What a business gains from sales is "profit".
      vi: >-
        Với nghĩa tiền lãi, từ này không đếm được và đi với "on": "earn/pay interest on". Còn "interest in" là sự quan tâm. Tiền lãi do buôn bán mà có thì gọi là "profit".
    example: Your savings will earn four percent interest a year.
    translation: Tiền tiết kiệm của quý khách sẽ hưởng lãi bốn phần trăm một năm.
    family:
      - form: interest rate
        pos: noun
        meaning: lãi suất
        example: Which bank offers the best interest rate right now?
        translation: Hiện giờ ngân hàng nào có lãi suất tốt nhất?
      - form: interest-free
        pos: adjective
        meaning: không tính lãi
        example: You can buy this sofa with twelve interest-free payments.
        translation: Bạn có thể mua chiếc sofa này trả góp mười hai kỳ không tính lãi.
    gap:
      sentence: If you do not pay your credit card bill in full, you will be charged ____ at 18 percent a year.
      distractors: [interval, interior, income]
  - word: transaction
    pos: noun
    ipa: trænˈzækʃən
    meaning: { en: 'a single act of paying, buying or moving money', vi: giao dịch }
    picture: [credit-card, left-right-arrow, convenience-store]
    usage:
      en: It covers any payment, deposit or withdrawal, and you "complete" or "process" one. A "transfer" is just one kind, in which money moves between accounts.
      vi: Từ này chỉ chung mọi lần thanh toán, gửi hay rút tiền, thường đi với "complete" hoặc "process". "Transfer" (chuyển khoản) chỉ là một loại giao dịch.
    example: We send you a text message after every transaction.
    translation: Chúng tôi gửi tin nhắn cho quý khách sau mỗi giao dịch.
    family:
      - form: transaction fee
        pos: noun
        meaning: phí giao dịch
        example: There is no transaction fee for online payments.
        translation: Thanh toán trực tuyến không mất phí giao dịch.
      - form: transaction history
        pos: noun
        meaning: lịch sử giao dịch
        example: Tap here to see your full transaction history.
        translation: Chạm vào đây để xem toàn bộ lịch sử giao dịch của bạn.
    gap:
      sentence: The bank called to ask about a $900 ____ made with my card at a jewelry store.
      distractors: [transition, tradition, transformation]
  - word: statement
    pos: noun
    ipa: ˈsteɪtmənt
    meaning: { en: a bank's regular list of the money paid in and out, vi: bản sao kê }
    picture: [page-with-curl, bank, input-numbers]
    usage:
      en: >-
        A charge appears "on" your statement. In news articles the word has another meaning: to "issue a statement" is to make an official announcement.
      vi: >-
        Một khoản tiền ghi trong sao kê là "on the statement". Trong bản tin, từ này mang nghĩa khác: "issue a statement" là đưa ra thông cáo chính thức.
    example: The same charge appears twice on my March statement.
    translation: Cùng một khoản phí xuất hiện hai lần trên sao kê tháng Ba của tôi.
    family:
      - form: bank statement
        pos: noun
        meaning: sao kê ngân hàng
        example: Attach a recent bank statement to your visa application.
        translation: Hãy đính kèm bản sao kê ngân hàng gần đây vào hồ sơ xin thị thực.
      - form: financial statement
        pos: noun
        meaning: báo cáo tài chính
        example: The company publishes its financial statements every April.
        translation: Công ty công bố báo cáo tài chính vào tháng Tư hằng năm.
    gap:
      sentence: Your monthly ____ lists every payment made into or out of the account.
      distractors: [pavement, treatment, amusement]
  - word: teller
    pos: noun
    ipa: ˈtelər
    meaning: { en: a bank employee who serves customers at the counter, vi: giao dịch viên ngân hàng }
    picture: [woman-office-worker, bank, dollar-banknote]
    usage:
      en: A teller works in a bank, and a "cashier" in a store. Hearing this word in Part 3 is a strong clue to where the speakers are.
      vi: >-
        "Teller" làm ở quầy ngân hàng, còn "cashier" là thu ngân ở cửa hàng. Nghe thấy từ này trong Part 3 là bạn có manh mối rõ ràng về nơi diễn ra cuộc hội thoại.
    example: The teller counted the bills in front of me.
    translation: Giao dịch viên đếm tiền ngay trước mặt tôi.
    family:
      - form: teller window
        pos: noun
        meaning: quầy giao dịch
        example: Only one teller window is open during lunch.
        translation: Giờ ăn trưa chỉ có một quầy giao dịch làm việc.
      - form: automated teller machine
        pos: noun
        meaning: máy rút tiền tự động (ATM)
        example: There is an automated teller machine in the hotel lobby.
        translation: Có một máy rút tiền tự động ở sảnh khách sạn.
    gap:
      sentence: Please wait in line, and the next available ____ will cash your check.
      distractors: [tailor, trailer, tenant]
  - word: mortgage
    pos: noun
    ipa: ˈmɔːrɡɪdʒ
    meaning: { en: 'money lent to buy a home, with the home as security', vi: khoản vay thế chấp mua nhà }
    picture: [house, link, bank]
    usage:
      en: The "t" is silent. You have a mortgage "on" a house or an apartment; money for a car or for school is simply a "loan".
      vi: Chữ "t" trong từ này không được đọc. Dùng "a mortgage on" + nhà hoặc căn hộ; còn vay mua xe hay vay đi học thì chỉ gọi là "loan".
    example: They finally paid off the mortgage on their house.
    translation: Cuối cùng họ đã trả hết khoản vay thế chấp mua nhà.
    family:
      - form: mortgage payment
        pos: noun
        meaning: tiền trả góp mua nhà
        example: Our mortgage payment is due on the fifth.
        translation: Tiền trả góp mua nhà của chúng tôi đến hạn vào ngày mùng năm.
      - form: mortgage lender
        pos: noun
        meaning: bên cho vay mua nhà
        example: Talk to several mortgage lenders before you decide.
        translation: Hãy trao đổi với vài bên cho vay mua nhà trước khi quyết định.
    gap:
      sentence: To buy their first home, the Garcias applied to the bank for a thirty-year ____.
      distractors: [shortage, postage, storage]
  - word: currency
    pos: noun
    ipa: ˈkɜːrənsi
    meaning: { en: the kind of money that a country uses, vi: 'tiền tệ, đồng tiền' }
    picture: [currency-exchange, euro-banknote, yen-banknote]
    usage:
      en: >-
        It is countable when it means one country's money: "the local currency", "three currencies". Do not confuse it with the adverb "currently", meaning now.
      vi: >-
        Từ này đếm được khi chỉ đồng tiền của từng nước: "the local currency", "three currencies". Đừng nhìn nhầm thành trạng từ "currently" (hiện nay).
    example: Would you like to pay in the local currency?
    translation: Quý khách có muốn thanh toán bằng đồng tiền bản địa không?
    family:
      - form: foreign currency
        pos: noun
        meaning: ngoại tệ
        example: Order your foreign currency a week before you travel.
        translation: Hãy đặt mua ngoại tệ một tuần trước chuyến đi.
      - form: currency exchange
        pos: noun
        meaning: việc đổi tiền; quầy đổi tiền
        example: The currency exchange at the airport is open all night.
        translation: Quầy đổi tiền ở sân bay mở cửa suốt đêm.
    gap:
      sentence: The yen is the official ____ of Japan.
      distractors: [agency, frequency, vacancy]
  - word: borrow
    pos: verb
    ipa: ˈbɑːroʊ
    meaning: { en: to take something that you will give back later, vi: 'đi vay, mượn' }
    picture: [palms-up-together, coin, hourglass-not-done]
    usage:
      en: You "borrow something from" a person, who "lends it to" you. Ask "Can I borrow your pen?" or "Can you lend me your pen?", never "Can you borrow me...?".
      vi: >-
        "Borrow ... from" là mượn của ai, còn "lend ... to" là cho ai mượn. Tiếng Việt đều có chữ "mượn" nên rất dễ nhầm: hãy nói "Can you lend me your pen?", không nói "Can you borrow me...?".
    example: How much do you need to borrow for the business?
    translation: Anh cần vay bao nhiêu cho việc kinh doanh?
    family:
      - form: borrower
        pos: noun
        meaning: người đi vay
        example: Each borrower must show proof of a steady income.
        translation: Mỗi người đi vay phải chứng minh mình có thu nhập ổn định.
      - form: borrowing
        pos: noun
        meaning: việc vay tiền
        example: Lower rates have made borrowing cheaper for small firms.
        translation: Lãi suất giảm giúp các công ty nhỏ vay tiền với chi phí thấp hơn.
    gap:
      sentence: Ms. Dubois had to ____ $2,000 from her brother, but she paid him back in June.
      distractors: [lend, owe, afford]
