title: { en: News and Publishing, vi: Báo chí và xuất bản }
words:
  - word: publish
    pos: verb
    ipa: ˈpʌblɪʃ
    meaning: { en: to print writing or put it online for the public, vi: 'xuất bản, đăng' }
    picture: [books, printer, globe-with-meridians]
    usage:
      en: It is used for books, articles, and reports, and is often passive, as in "was published in May". Films and albums are "released".
      vi: Dùng cho sách, bài báo, báo cáo và hay ở thể bị động, như "was published in May". Phim và album nhạc thì dùng "release".
    example: We publish about thirty travel books every year.
    translation: Mỗi năm chúng tôi xuất bản khoảng ba mươi cuốn sách du lịch.
    family:
      - form: publisher
        pos: noun
        meaning: nhà xuất bản
        example: The publisher has ordered ten thousand more copies.
        translation: Nhà xuất bản đã đặt in thêm mười nghìn bản.
      - form: publication
        pos: noun
        meaning: ấn phẩm; việc xuất bản
        example: This monthly publication is popular with restaurant owners.
        translation: Ấn phẩm hằng tháng này được các chủ nhà hàng ưa chuộng.
    gap:
      sentence: The newspaper has agreed to ____ my letter in its Sunday edition.
      distractors: [punish, furnish, purchase]
  - word: subscribe
    pos: verb
    ipa: səbˈskraɪb
    meaning: { en: to pay to receive something regularly, vi: 'đặt mua dài hạn, đăng ký thuê bao' }
    picture: [open-mailbox-with-raised-flag, rolled-up-newspaper, repeat-button]
    usage:
      en: Say "subscribe to" a magazine or a service; learners often drop the "to". Later you "renew" or "cancel" your subscription.
      vi: Nói "subscribe to" + tạp chí, dịch vụ; người Việt hay quên "to". Gia hạn là "renew a subscription", còn hủy là "cancel a subscription".
    example: Many of our clients subscribe to this business magazine.
    translation: Nhiều khách hàng của chúng tôi đặt mua dài hạn tạp chí kinh doanh này.
    family:
      - form: subscription
        pos: noun
        meaning: gói đặt mua dài hạn
        example: Your subscription ends in March unless you renew it.
        translation: Gói đặt báo của bạn sẽ hết hạn vào tháng Ba nếu không gia hạn.
      - form: subscriber
        pos: noun
        meaning: người đặt mua dài hạn
        example: Every subscriber gets free access to our website.
        translation: Mọi độc giả đặt báo đều được truy cập trang web của chúng tôi miễn phí.
    gap:
      sentence: Readers who ____ to the journal for two years pay 30 percent less per copy.
      distractors: [describe, prescribe, purchase]
  - word: editor
    pos: noun
    ipa: ˈedɪtər
    meaning: { en: a person who chooses and corrects writing before it is printed, vi: biên tập viên }
    picture: [glasses, crayon, page-facing-up]
    usage:
      en: The head of a newspaper is the "editor in chief". In Part 7, a "letter to the editor" is written by a reader, often to correct or praise an article.
      vi: Tổng biên tập là "editor in chief". Ở Part 7, "letter to the editor" là thư bạn đọc gửi tòa soạn, thường để đính chính hoặc khen một bài báo.
    example: My editor asked me to shorten the first chapter.
    translation: Biên tập viên đề nghị tôi rút ngắn chương đầu.
    family:
      - form: edit
        pos: verb
        meaning: biên tập, chỉnh sửa
        example: Could you edit this story before three o'clock?
        translation: Bạn biên tập bài này trước ba giờ được không?
      - form: edition
        pos: noun
        meaning: ấn bản, lần xuất bản
        example: The second edition includes twelve new color maps.
        translation: Ấn bản thứ hai có thêm mười hai bản đồ màu mới.
      - form: editorial
        pos: noun
        meaning: bài xã luận
        example: Today's editorial calls for better public bus service.
        translation: Bài xã luận hôm nay kêu gọi cải thiện dịch vụ xe buýt công cộng.
    gap:
      sentence: Every story is checked by an ____, who corrects errors before it goes to print.
      distractors: [edition, electrician, usher]
  - word: article
    pos: noun
    ipa: ˈɑːrtɪkəl
    meaning: { en: a piece of writing in a newspaper or magazine, vi: bài báo }
    picture: [newspaper, fountain-pen, hot-beverage]
    usage:
      en: Say "an article on" or "about" a subject, "in" a newspaper. It is countable, unlike "news". "An article of clothing" is one piece of clothing.
      vi: Nói "an article on/about" + chủ đề và "in" + tờ báo. Từ này đếm được, khác với "news". Riêng "an article of clothing" là một món quần áo.
    example: Did you see the article about our store yesterday?
    translation: Hôm qua bạn có thấy bài báo viết về cửa hàng mình không?
    family:
      - form: feature article
        pos: noun
        meaning: bài chuyên đề, phóng sự
        example: She is writing a feature article on young farmers.
        translation: Cô ấy đang viết một bài chuyên đề về những nông dân trẻ.
      - form: news article
        pos: noun
        meaning: bài đưa tin
        example: A short news article mentioned the factory's opening.
        translation: Một bản tin ngắn có nhắc đến việc khai trương nhà máy.
    gap:
      sentence: Dr. Mensah wrote a two-page ____ on sleep for a health magazine.
      distractors: [particle, audience, aisle]
  - word: issue
    pos: noun
    ipa: ˈɪʃuː
    meaning: { en: a magazine or newspaper for one particular date, vi: 'số báo, kỳ tạp chí' }
    picture: [notebook-with-decorative-cover, tear-off-calendar, keycap-hashtag]
    usage:
      en: Say "the May issue of" a magazine. The noun also means a problem, and Part 7 likes to ask which sense is meant.
      vi: >-
        "The May issue" là số báo tháng Năm. Danh từ này còn có nghĩa là vấn đề, nên Part 7 hay hỏi nó mang nghĩa nào trong bài.
    example: Your photographs will appear in the October issue.
    translation: Ảnh của bạn sẽ được đăng trong số tháng Mười.
    family:
      - form: back issue
        pos: noun
        meaning: số báo cũ
        example: You can order any back issue for five dollars.
        translation: Bạn có thể đặt mua bất kỳ số báo cũ nào với giá năm đô la.
      - form: issue
        pos: verb
        meaning: đưa ra, ban hành, cấp
        example: The newspaper will issue a correction tomorrow morning.
        translation: Sáng mai tờ báo sẽ đưa ra lời đính chính.
    gap:
      sentence: The interview begins in this month's magazine and continues in next month's ____.
      distractors: [tissue, income, invoice]
  - word: journalist
    pos: noun
    ipa: ˈdʒɜːrnəlɪst
    meaning: { en: a person whose job is to report the news, vi: nhà báo }
    picture: [person-curly-hair, microphone, spiral-notepad]
    usage:
      en: The usual paraphrase is "reporter". In Part 3, someone who says "I'm writing a story for" a newspaper is a journalist.
      vi: Từ đồng nghĩa hay gặp là "reporter". Ở Part 3, ai nói "I'm writing a story for" + tên báo thì đó là nhà báo; "story" ở đây là bài báo chứ không phải truyện.
    example: A journalist called to ask about our hiring plans.
    translation: Một nhà báo đã gọi đến hỏi về kế hoạch tuyển dụng của chúng ta.
    family:
      - form: journalism
        pos: noun
        meaning: nghề báo, ngành báo chí
        example: He studied journalism before joining the radio station.
        translation: Anh ấy học báo chí trước khi vào làm ở đài phát thanh.
      - form: journal
        pos: noun
        meaning: tạp chí chuyên ngành
        example: The results first appeared in a medical journal.
        translation: Kết quả được đăng lần đầu trên một tạp chí y khoa.
    gap:
      sentence: As a ____ for a daily newspaper, Ms. Farah interviews business leaders and reports what they say.
      distractors: [journal, journey, janitor]
  - word: broadcast
    pos: verb
    ipa: ˈbrɔːdkæst
    meaning: { en: to send out a program on radio or television, vi: phát sóng }
    picture: [satellite-antenna, television, radio]
    usage:
      en: The past forms are usually also "broadcast", as in "was broadcast last night". Part 4 uses the noun to introduce radio news and traffic reports.
      vi: Dạng quá khứ và phân từ thường vẫn là "broadcast", như "was broadcast last night". Ở Part 4, lời dẫn có "broadcast" báo hiệu bạn sắp nghe một chương trình phát thanh.
    example: Channel Nine will broadcast the mayor's speech tonight.
    translation: Tối nay Kênh Chín sẽ phát sóng bài phát biểu của thị trưởng.
    family:
      - form: live broadcast
        pos: noun
        say: { live: l ay1 v }
        meaning: buổi phát sóng trực tiếp
        example: Millions watched the live broadcast of the final game.
        translation: Hàng triệu người đã xem buổi truyền hình trực tiếp trận chung kết.
      - form: broadcaster
        pos: noun
        meaning: đài phát sóng; phát thanh viên
        example: The national broadcaster is adding a morning news show.
        translation: Đài quốc gia sắp có thêm một chương trình tin tức buổi sáng.
    gap:
      sentence: The radio station will ____ the concert so that listeners can enjoy it at home.
      distractors: [forecast, broaden, browse]
  - word: headline
    pos: noun
    ipa: ˈhedlaɪn
    meaning: { en: the title printed above a news story, vi: 'tiêu đề bài báo, dòng tít' }
    picture: [newspaper, input-latin-uppercase, double-exclamation-mark]
    usage:
      en: Read it first in Part 7, since it gives the main idea. In a headline, "to" with a verb means the future, so "Mall to Open" means that it will open.
      vi: Ở Part 7, bạn hãy đọc dòng tít trước để nắm ý chính. Trong tít báo, "to + động từ" chỉ tương lai, nên "Mall to Open" nghĩa là trung tâm thương mại sắp khai trương.
    example: The headline on the front page caught my attention.
    translation: Dòng tít trên trang nhất đã khiến tôi chú ý.
    family:
      - form: make headlines
        pos: phrase
        meaning: được báo chí đưa tin rầm rộ
        example: The airline made headlines with its one-dollar tickets.
        translation: Hãng bay được báo chí đưa tin rầm rộ nhờ vé giá một đô la.
      - form: headline news
        pos: noun
        meaning: tin nổi bật
        example: The sale of the bank was headline news for days.
        translation: Vụ bán ngân hàng là tin nổi bật suốt nhiều ngày.
    gap:
      sentence: The ____ above the story said "Port to Add 500 Jobs" in large black letters.
      distractors: [deadline, headlight, hotline]
  - word: manuscript
    pos: noun
    ipa: ˈmænjəskrɪpt
    meaning: { en: the text of a book before it is printed, vi: bản thảo }
    picture: [page-with-curl, black-nib, open-file-folder]
    usage:
      en: A writer "submits" a manuscript, and a publisher "accepts" or "rejects" it. It may be typed; it does not have to be handwritten.
      vi: Người viết "submit a manuscript" (nộp bản thảo), nhà xuất bản "accept" hoặc "reject". Bản đánh máy vẫn gọi là "manuscript", không nhất thiết phải viết tay.
    example: She sent her manuscript to six different publishers.
    translation: Cô ấy đã gửi bản thảo đến sáu nhà xuất bản khác nhau.
    family:
      - form: unpublished manuscript
        pos: noun
        meaning: bản thảo chưa xuất bản
        example: An unpublished manuscript was found in the poet's desk.
        translation: Người ta tìm thấy một bản thảo chưa xuất bản trong bàn của nhà thơ.
      - form: manuscript submission
        pos: noun
        meaning: việc nộp bản thảo
        example: The rules for manuscript submission are on our website.
        translation: Quy định nộp bản thảo có trên trang web của chúng tôi.
    gap:
      sentence: The novelist submitted a 400-page ____, which will become a book next spring.
      distractors: [manufacturer, mannequin, monument]
  - word: author
    pos: noun
    ipa: ˈɔːθər
    meaning: { en: the writer of a book, vi: tác giả }
    picture: [writing-hand, closed-book, person-white-hair]
    usage:
      en: Say "the author of" a book, but "a book by" an author. On the exam, authors often give readings and sign books at stores.
      vi: Nói "the author of" + tên sách, nhưng "a book by" + tác giả. Trong đề thi, tác giả hay xuất hiện ở buổi đọc sách và ký tặng ("book signing").
    example: The author will sign copies of her novel at noon.
    translation: Tác giả sẽ ký tặng tiểu thuyết của bà vào buổi trưa.
    family:
      - form: coauthor
        pos: noun
        say: { coauthor: k ow2 ao1 th er0 }
        meaning: đồng tác giả
        example: He thanked his coauthor for collecting all the data.
        translation: Ông cảm ơn đồng tác giả đã thu thập toàn bộ dữ liệu.
      - form: best-selling author
        pos: noun
        meaning: tác giả có sách bán chạy
        example: Our guest tonight is a best-selling author from Canada.
        translation: Khách mời tối nay là một tác giả ăn khách đến từ Canada.
    gap:
      sentence: Mr. Dlamini is the ____ of five books, all of which he wrote after retiring.
      distractors: [authority, audience, actor]
  - word: revise
    pos: verb
    ipa: rɪˈvaɪz
    meaning: { en: to change a text in order to correct or improve it, vi: 'chỉnh sửa, sửa lại' }
    picture: [memo, counterclockwise-arrows-button, check-mark]
    usage:
      en: You revise a draft, a schedule, or an estimate. In American English, studying again for a test is "review", not "revise".
      vi: Dùng với bản nháp, lịch trình, bảng dự toán. Ở trường bạn có thể đã học "revise" là ôn bài, nhưng đó là tiếng Anh-Anh; trong TOEIC, từ này thường có nghĩa là sửa lại.
    example: Please revise the last paragraph to make it clearer.
    translation: Vui lòng sửa lại đoạn cuối cho rõ ý hơn.
    family:
      - form: revision
        pos: noun
        meaning: sự chỉnh sửa, chỗ sửa
        example: The story needs one more revision before we print it.
        translation: Bài viết cần sửa thêm một lượt nữa trước khi in.
      - form: revised
        pos: adjective
        meaning: đã chỉnh sửa
        example: I have attached the revised draft for your approval.
        translation: Tôi đã đính kèm bản nháp đã sửa để anh duyệt.
    gap:
      sentence: Several figures in your draft are out of date, so please ____ it and send me the new version.
      distractors: [reserve, reveal, resist]
  - word: press release
    pos: noun
    ipa: ˈpres rɪˌliːs
    meaning: { en: an official statement that a company sends to the media, vi: thông cáo báo chí }
    picture: [loudspeaker, page-facing-up, camera-with-flash]
    usage:
      en: A company "issues" a press release. In Part 7, the words "For immediate release" tell you that the company itself wrote the text.
      vi: Dùng "issue a press release" (ra thông cáo báo chí). Ở Part 7, dòng "For immediate release" cho biết văn bản do chính công ty viết, không phải do nhà báo.
    example: The airline issued a press release about its new routes.
    translation: Hãng hàng không đã ra thông cáo báo chí về các đường bay mới.
    family:
      - form: press conference
        pos: noun
        meaning: cuộc họp báo
        example: The director will answer questions at a press conference.
        translation: Giám đốc sẽ trả lời câu hỏi tại một cuộc họp báo.
      - form: release
        pos: verb
        meaning: công bố, phát hành
        example: We will release the names of the winners tomorrow.
        translation: Ngày mai chúng tôi sẽ công bố tên những người thắng giải.
    gap:
      sentence: Our media team sent a ____ to every local newspaper to announce the store's opening.
      distractors: [pay raise, boarding pass, dress code]
