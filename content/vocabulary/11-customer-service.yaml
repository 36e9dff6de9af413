title: { en: Customer Service, vi: Chăm sóc khách hàng }
words:
  - word: complaint
    pos: noun
    ipa: kəmˈpleɪnt
    meaning: { en: a statement that you are unhappy about something, vi: 'lời phàn nàn, khiếu nại' }
    picture: [angry-face, right-anger-bubble, telephone-receiver]
    usage:
      en: You "make" or "file" a complaint "about" something. Sound the final t, since it is all that separates the noun from the verb "complain".
      vi: Khiếu nại là "make" hoặc "file a complaint about". Nhớ đọc âm /t/ cuối, vì đó là điểm duy nhất phân biệt danh từ này với động từ "complain".
    example: We received a complaint about the noise.
    translation: Chúng tôi đã nhận được một lời phàn nàn về tiếng ồn.
    family:
      - form: complain
        pos: verb
        meaning: phàn nàn
        example: Customers often complain about long lines.
        translation: Khách hàng thường phàn nàn vì phải xếp hàng lâu.
      - form: complaint form
        pos: noun
        meaning: mẫu đơn khiếu nại
        example: Describe the problem on this complaint form.
        translation: Hãy mô tả vấn đề vào mẫu đơn khiếu nại này.
    gap:
      sentence: An angry shopper made a ____ about the rude service.
      distractors: [compliment, component, commitment]
  - word: apologize
    pos: verb
    ipa: əˈpɑːlədʒaɪz
    meaning: { en: to say that you are sorry, vi: xin lỗi }
    picture: [person-bowing, folded-hands]
    usage:
      en: You apologize "to" a person "for" a problem. "I apologize you", copied from "tôi xin lỗi bạn", is wrong.
      vi: Cấu trúc là "apologize to someone for something". Dịch từng chữ "tôi xin lỗi bạn" thành "I apologize you" là sai.
    example: We apologize for the mistake on your bill.
    translation: Chúng tôi xin lỗi về sai sót trên hóa đơn của quý khách.
    family:
      - form: apology
        pos: noun
        meaning: lời xin lỗi
        example: The manager sent a letter of apology.
        translation: Người quản lý đã gửi thư xin lỗi.
      - form: apologetic
        pos: adjective
        meaning: tỏ ý xin lỗi, áy náy
        example: The clerk was very apologetic about the wait.
        translation: Nhân viên tỏ ra rất áy náy vì để khách phải chờ.
    gap:
      sentence: The error was ours, and we sincerely ____ for sending you the wrong size.
      distractors: [apply, qualify, search]
  - word: resolve
    pos: verb
    ipa: rɪˈzɑːlv
    meaning: { en: to bring a problem to a successful end, vi: giải quyết dứt điểm }
    picture: [puzzle-piece, check-mark-button, relieved-face]
    usage:
      en: You resolve an "issue", a "complaint" or a "dispute". For a puzzle or a math problem, use "solve".
      vi: Hay đi với "issue", "complaint" và "dispute" (tranh chấp). Với câu đố hay bài toán thì dùng "solve".
    example: We resolve most problems during the first call.
    translation: Chúng tôi giải quyết xong hầu hết vấn đề ngay trong cuộc gọi đầu tiên.
    family:
      - form: resolution
        pos: noun
        meaning: sự giải quyết
        example: Thank you for the quick resolution of this matter.
        translation: Cảm ơn anh đã giải quyết việc này nhanh chóng.
      - form: unresolved
        pos: adjective
        meaning: chưa được giải quyết
        example: Only two cases remain unresolved.
        translation: Chỉ còn hai trường hợp chưa được giải quyết.
    gap:
      sentence: Our technicians are working to ____ the issue so that you can log in again.
      distractors: [reserve, revolve, resemble]
  - word: satisfaction
    pos: noun
    ipa: ˌsætɪsˈfækʃən
    meaning: { en: the pleased feeling of getting what you wanted, vi: sự hài lòng }
    picture: [smiling-face-with-smiling-eyes, hundred-points, star]
    usage:
      en: Part 5 often tests the compound "customer satisfaction". People are "satisfied with" something, while results are "satisfactory".
      vi: Part 5 hay hỏi danh từ ghép "customer satisfaction". Người thì "satisfied with" (hài lòng với), còn kết quả thì "satisfactory" (đạt yêu cầu).
    example: Customer satisfaction has improved since last year.
    translation: Mức độ hài lòng của khách hàng đã tăng so với năm ngoái.
    family:
      - form: satisfy
        pos: verb
        meaning: làm hài lòng
        example: It is hard to satisfy every customer.
        translation: Thật khó làm hài lòng mọi khách hàng.
      - form: satisfied
        pos: adjective
        meaning: cảm thấy hài lòng
        example: I am very satisfied with my new sofa.
        translation: Tôi rất hài lòng với chiếc ghế sofa mới.
      - form: satisfactory
        pos: adjective
        meaning: đạt yêu cầu, thỏa đáng
        example: We are still waiting for a satisfactory answer.
        translation: Chúng tôi vẫn đang chờ một câu trả lời thỏa đáng.
    gap:
      sentence: We guarantee your ____, so if you are not happy, you pay nothing.
      distractors: [subtraction, frustration, population]
  - word: assist
    pos: verb
    ipa: əˈsɪst
    meaning: { en: to help someone, vi: 'hỗ trợ, giúp đỡ' }
    picture: [person-tipping-hand, ring-buoy]
    usage:
      en: Use "assist someone with" a thing or "assist someone in doing" it. Unlike "help", it cannot take a bare verb, so "assist you find" is wrong.
      vi: Dùng "assist someone with" + danh từ hoặc "assist someone in" + V-ing. Khác với "help", từ này không đi với động từ nguyên mẫu, nên "assist you find" là sai.
    example: Our staff will be happy to assist you with your order.
    translation: Nhân viên của chúng tôi rất sẵn lòng hỗ trợ quý khách đặt hàng.
    family:
      - form: assistance
        pos: noun
        meaning: sự hỗ trợ
        example: Press zero if you need further assistance.
        translation: Hãy bấm phím không nếu quý khách cần hỗ trợ thêm.
      - form: assistant
        pos: noun
        meaning: trợ lý
        example: My assistant will send you the details.
        translation: Trợ lý của tôi sẽ gửi anh thông tin chi tiết.
    gap:
      sentence: A clerk will ____ you with your bags if they are too heavy to carry.
      distractors: [insist, consist, resist]
  - word: feedback
    pos: noun
    ipa: ˈfiːdbæk
    meaning: { en: 'opinions, good or bad, that help someone improve', vi: ý kiến đóng góp }
    picture: [speech-balloon, thumbs-up, thumbs-down]
    usage:
      en: It is uncountable, so never say "a feedback" or "feedbacks". You "give" or "provide" feedback "on" something.
      vi: Đây là danh từ không đếm được, nên không nói "a feedback" hay "feedbacks". Góp ý về điều gì là "give" hoặc "provide feedback on".
    example: Your feedback helps us improve our service.
    translation: Ý kiến đóng góp của quý khách giúp chúng tôi cải thiện dịch vụ.
    family:
      - form: feedback form
        pos: noun
        meaning: phiếu góp ý
        example: Please complete the feedback form before you leave.
        translation: Vui lòng điền phiếu góp ý trước khi ra về.
      - form: customer feedback
        pos: noun
        meaning: ý kiến của khách hàng
        example: We changed our hours because of customer feedback.
        translation: Chúng tôi đã đổi giờ mở cửa theo ý kiến của khách hàng.
    gap:
      sentence: Tell us what you think, because we value your ____ on our new menu.
      distractors: [setback, backup, background]
  - word: courteous
    pos: adjective
    ipa: ˈkɜːrtiəs
    meaning: { en: polite and respectful, vi: 'lịch sự, nhã nhặn' }
    picture: [woman-bowing, slightly-smiling-face, tulip]
    usage:
      en: You are courteous "to" someone. The first syllable sounds like the start of "curtain", not like "court".
      vi: Lịch sự với ai là "courteous to someone". Âm tiết đầu đọc như trong "curtain", không đọc như "court".
    example: The staff were courteous and answered all my questions.
    translation: Nhân viên rất lịch sự và đã trả lời mọi câu hỏi của tôi.
    family:
      - form: courtesy
        pos: noun
        meaning: phép lịch sự
        example: Treat every caller with courtesy.
        translation: Hãy cư xử lịch sự với mọi người gọi đến.
      - form: courteously
        pos: adverb
        meaning: một cách lịch sự
        example: The guard greeted us courteously.
        translation: Người bảo vệ chào chúng tôi rất lịch sự.
    gap:
      sentence: Even when callers are rude, our agents must remain calm and ____.
      distractors: [furious, spacious, numerous]
  - word: representative
    pos: noun
    ipa: ˌreprɪˈzentətɪv
    meaning: { en: a person who speaks or acts for a company, vi: nhân viên đại diện }
    picture: [office-worker, telephone-receiver, identification-card]
    usage:
      en: It ends in -ive like an adjective, but here it is a countable noun, a common trap in Part 5. In speech it is shortened to "rep".
      vi: Có đuôi -ive giống tính từ nhưng ở đây là danh từ đếm được, một bẫy quen thuộc của Part 5. Khi nói, người ta hay rút gọn thành "rep".
    example: A customer service representative will be with you shortly.
    translation: Nhân viên chăm sóc khách hàng sẽ tiếp quý khách trong giây lát.
    family:
      - form: represent
        pos: verb
        meaning: đại diện cho
        example: You represent the company whenever you answer the phone.
        translation: Mỗi khi nghe điện thoại là bạn đang đại diện cho công ty.
      - form: sales representative
        pos: noun
        meaning: nhân viên kinh doanh
        example: A sales representative visits our store every month.
        translation: Tháng nào cũng có một nhân viên kinh doanh đến cửa hàng chúng tôi.
    gap:
      sentence: Please stay on the line, and a ____ will speak with you as soon as he or she is free.
      distractors: [representation, reputation, regulation]
  - word: inconvenience
    pos: noun
    ipa: ˌɪnkənˈviːnjəns
    meaning: { en: trouble that costs someone time or effort, vi: sự bất tiện }
    picture: [weary-face, elevator, construction]
    usage:
      en: Notices often say "We apologize for any inconvenience". When you see this line, the problem is usually described just before it.
      vi: Thông báo hay có câu "We apologize for any inconvenience". Khi gặp câu này, hãy nhìn lên ngay phía trước để tìm vấn đề được nói đến.
    example: We are sorry for any inconvenience the repairs may cause.
    translation: Chúng tôi xin lỗi nếu việc sửa chữa gây ra bất tiện.
    family:
      - form: inconvenient
        pos: adjective
        meaning: bất tiện
        example: The new hours are inconvenient for working parents.
        translation: Giờ mở cửa mới gây bất tiện cho các phụ huynh đi làm.
      - form: convenience
        pos: noun
        meaning: sự thuận tiện
        example: Please call us at your earliest convenience.
        translation: Vui lòng gọi cho chúng tôi ngay khi thuận tiện.
      - form: conveniently
        pos: adverb
        meaning: một cách thuận tiện
        example: Our service center is conveniently located near the station.
        translation: Trung tâm dịch vụ của chúng tôi nằm ở vị trí thuận tiện gần nhà ga.
    gap:
      sentence: The elevator is not working today, and we regret any ____ this may cause.
      distractors: [independence, intelligence, insurance]
  - word: promptly
    pos: adverb
    ipa: ˈprɑːmptli
    meaning: { en: quickly and without waiting, vi: 'nhanh chóng, ngay lập tức' }
    picture: [high-voltage, stopwatch, telephone]
    usage:
      en: It goes with "reply", "respond" and "pay". Before a clock time it means exactly, as in "promptly at nine".
      vi: Hay đi với "reply", "respond" và "pay". Khi đứng trước giờ cụ thể, từ này nghĩa là đúng giờ đó, như "promptly at nine" (đúng chín giờ).
    example: The company replied promptly to my message.
    translation: Công ty đã nhanh chóng trả lời tin nhắn của tôi.
    family:
      - form: prompt
        pos: adjective
        meaning: nhanh chóng, kịp thời
        example: Thank you for your prompt reply.
        translation: Cảm ơn anh đã hồi âm nhanh chóng.
      - form: promptness
        pos: noun
        meaning: sự mau lẹ
        example: Clients praise the promptness of our repair team.
        translation: Khách hàng khen đội sửa chữa của chúng tôi làm việc mau lẹ.
    gap:
      sentence: Please answer the phone ____ so that callers never have to wait.
      distractors: [rarely, formerly, lately]
  - word: loyal
    pos: adjective
    ipa: ˈlɔɪəl
    meaning: { en: staying with the same company or person for a long time, vi: trung thành }
    picture: [dog, red-heart, convenience-store]
    usage:
      en: You are loyal "to" a brand or person. Keep the l clear, because "royal" means belonging to a king or queen.
      vi: Dùng "loyal to" + thương hiệu hoặc người. "Khách hàng thân thiết" là "loyal customer". Đừng nhầm với "royal" (thuộc hoàng gia).
    example: This special offer is for our most loyal customers.
    translation: Ưu đãi đặc biệt này dành cho những khách hàng trung thành nhất của chúng tôi.
    family:
      - form: loyalty
        pos: noun
        meaning: lòng trung thành
        example: Good service builds customer loyalty.
        translation: Dịch vụ tốt tạo nên lòng trung thành của khách hàng.
      - form: loyalty program
        pos: noun
        meaning: chương trình khách hàng thân thiết
        example: Join our loyalty program to earn points.
        translation: Hãy tham gia chương trình khách hàng thân thiết để tích điểm.
    gap:
      sentence: Ms. Ferro has stayed ____ to our store for twenty years and never shops anywhere else.
      distractors: [royal, legal, equal]
  - word: handle
    pos: verb
    ipa: ˈhændəl
    meaning: { en: to be in charge of a type of work, vi: 'phụ trách, đảm nhận' }
    picture: [person-juggling, telephone, inbox-tray]
    usage:
      en: It means "deal with" but takes no preposition, so say "handle complaints". On a box, "Handle with care" means to carry it gently.
      vi: Đồng nghĩa với "deal with" (xử lý) nhưng không có giới từ, nên nói "handle complaints". Dòng chữ "Handle with care" trên thùng hàng nghĩa là "xin nhẹ tay".
    example: Our agents handle hundreds of calls every day.
    translation: Nhân viên của chúng tôi đảm nhận hàng trăm cuộc gọi mỗi ngày.
    family:
      - form: handling
        pos: noun
        meaning: cách xử lý; việc đóng gói, bốc xếp
        example: The manager praised her handling of the situation.
        translation: Quản lý đã khen cách cô ấy xử lý tình huống.
      - form: mishandle
        pos: verb
        meaning: xử lý sai
        example: If we mishandle a complaint, we may lose a customer.
        translation: Nếu xử lý sai một khiếu nại, chúng ta có thể mất khách.
    gap:
      sentence: We hired extra operators to ____ the large number of holiday calls.
      distractors: [happen, hesitate, behave]
