title: { en: Presentations, vi: Thuyết trình }
words:
  - word: audience
    pos: noun
    ipa: ˈɔːdiəns
    meaning: { en: the people who watch or listen to a talk or show, vi: 'khán giả, người nghe' }
    picture: [busts-in-silhouette, clapping-hands, microphone]
    usage:
      en: It names the whole group. Say "a large audience" for many listeners, and "an audience member" for one of them.
      vi: Từ này chỉ cả nhóm người nghe. "Đông khán giả" là "a large audience", không phải "many audiences"; một khán giả là "an audience member".
    example: The speaker took several questions from the audience.
    translation: Diễn giả đã trả lời một số câu hỏi của khán giả.
    family:
      - form: audience member
        pos: noun
        meaning: một khán giả
        example: An audience member asked him to speak more slowly.
        translation: Một khán giả đề nghị ông ấy nói chậm hơn.
      - form: target audience
        pos: noun
        meaning: đối tượng hướng đến
        example: Our target audience is people who run small shops.
        translation: Đối tượng chúng tôi hướng đến là các chủ cửa hàng nhỏ.
    gap:
      sentence: When Dr. Mensah finished her talk, every member of the ____ stood up and clapped.
      distractors: [audit, audio, evidence]
  - word: slide
    pos: noun
    ipa: slaɪd
    meaning: { en: one page of a presentation shown on a screen, vi: trang trình chiếu }
    picture: [desktop-computer, framed-picture, next-track-button]
    usage:
      en: Information is "on" a slide. If you hear "as you can see on this slide" in Part 4, the speaker is giving a presentation.
      vi: Thông tin nằm "on the slide". Ở Part 4, nghe thấy "as you can see on this slide" là bạn biết người nói đang thuyết trình.
    example: The next slide shows our three most popular products.
    translation: Trang chiếu tiếp theo cho thấy ba sản phẩm được ưa chuộng nhất của chúng ta.
    family:
      - form: slide show
        pos: noun
        meaning: phần trình chiếu ảnh
        example: The evening began with a slide show of old photos.
        translation: Buổi tối mở đầu bằng phần trình chiếu những bức ảnh cũ.
      - form: slide deck
        pos: noun
        meaning: bộ trang chiếu, tệp thuyết trình
        example: Could you send me your slide deck after the talk?
        translation: Chị gửi cho tôi tệp thuyết trình sau buổi nói chuyện được không?
    gap:
      sentence: Could you click back to the previous ____ so that we can see those numbers on the screen again?
      distractors: [slice, slope, sleeve]
  - word: projector
    pos: noun
    ipa: prəˈdʒektər
    meaning: { en: a machine that throws pictures onto a screen or wall, vi: máy chiếu }
    picture: [film-projector, laptop, white-large-square]
    usage:
      en: You "set up" a projector and "connect it to" a laptop. The stress is on the second syllable, unlike in the noun "project".
      vi: Hay đi với "set up" (lắp đặt) và "connect it to a laptop" (nối với máy tính). Trọng âm rơi vào âm tiết thứ hai, khác với danh từ "project" (dự án).
    example: Can you help me connect my laptop to the projector?
    translation: Anh giúp tôi nối máy tính với máy chiếu được không?
    family:
      - form: project
        pos: verb
        say: { project: p r ah0 jh eh1 k t }
        meaning: chiếu lên; dự tính
        example: We can project the video onto that white wall.
        translation: Chúng ta có thể chiếu video lên bức tường trắng kia.
      - form: projection
        pos: noun
        meaning: sự chiếu hình; con số dự tính
        example: Our sales projection for next year looks very good.
        translation: Doanh số dự tính cho năm sau của chúng ta rất khả quan.
    gap:
      sentence: The picture on the screen went dark when the bulb in the ____ burned out.
      distractors: [stapler, folder, microphone]
  - word: handout
    pos: noun
    ipa: ˈhændaʊt
    meaning: { en: a printed sheet given to people at a talk, vi: tài liệu phát tay }
    picture: [page-facing-up, rightwards-hand, busts-in-silhouette]
    usage:
      en: The noun is one word, stressed on "hand"; the verb is two words, "hand out". Answer choices often paraphrase it as "printed materials".
      vi: Danh từ viết liền và nhấn vào "hand"; động từ viết rời là "hand out". Đáp án trong đề thường diễn đạt lại thành "printed materials" (tài liệu in).
    example: You will find my contact details on the handout.
    translation: Thông tin liên hệ của tôi có trong tài liệu đã phát cho các bạn.
    family:
      - form: hand out
        pos: verb
        meaning: phát cho từng người
        example: My assistant will hand out the forms at the door.
        translation: Trợ lý của tôi sẽ phát biểu mẫu ở cửa ra vào.
      - form: hand in
        pos: verb
        meaning: nộp
        example: Please hand in your comment cards before you leave.
        translation: Vui lòng nộp phiếu góp ý trước khi ra về.
    gap:
      sentence: There is no need to take notes, since all the key points are printed on the two-page ____.
      distractors: [handshake, checkout, turnout]
  - word: demonstrate
    pos: verb
    ipa: ˈdemənstreɪt
    meaning: { en: to show how something works by using it, vi: 'làm mẫu, trình diễn (cách dùng)' }
    picture: [woman-tipping-hand, robot, eyes]
    usage:
      en: Say "demonstrate how to do something" or "demonstrate a product to someone". In job ads, "demonstrate an ability" means to prove that you have it.
      vi: Dùng "demonstrate how to do" hoặc "demonstrate a product to someone", không nói "demonstrate me". Trong tin tuyển dụng, "demonstrate an ability" là chứng tỏ năng lực.
    example: Let me demonstrate how this coffee machine works.
    translation: Để tôi thao tác thử cho quý vị xem máy pha cà phê này hoạt động ra sao.
    family:
      - form: demonstration
        pos: noun
        meaning: buổi trình diễn, buổi làm mẫu
        example: A free cooking demonstration starts in ten minutes.
        translation: Buổi trình diễn nấu ăn miễn phí sẽ bắt đầu sau mười phút nữa.
      - form: demo
        pos: noun
        meaning: bản dùng thử; phần giới thiệu thử
        example: You can download a demo of the software today.
        translation: Bạn có thể tải bản dùng thử của phần mềm ngay hôm nay.
    gap:
      sentence: Watch closely as I ____ how to fold the bicycle in three easy steps.
      distractors: [dominate, donate, decorate]
  - word: emphasize
    pos: verb
    ipa: ˈemfəsaɪz
    meaning: { en: to give special importance to a point, vi: nhấn mạnh }
    picture: [double-exclamation-mark, speaking-head, index-pointing-up]
    usage:
      en: The verb takes no preposition, so say "emphasize quality", not "emphasize on quality". Only the noun takes "on", as in "put emphasis on quality".
      vi: >-
        Động từ không có giới từ: nói "emphasize quality". Người Việt hay thêm "on" vì quen nói "nhấn mạnh vào", nhưng chỉ danh từ mới đi với "on" (put emphasis on).
    example: I want to emphasize that these numbers may change.
    translation: Tôi muốn nhấn mạnh rằng những con số này có thể thay đổi.
    family:
      - form: emphasis
        pos: noun
        meaning: sự nhấn mạnh, sự chú trọng
        example: Her talk put a strong emphasis on teamwork.
        translation: Bài nói của cô ấy đặc biệt chú trọng tinh thần làm việc nhóm.
      - form: emphatic
        pos: adjective
        meaning: dứt khoát, quả quyết
        example: His answer to our question was an emphatic no.
        translation: Ông ấy trả lời câu hỏi của chúng tôi bằng một tiếng "không" dứt khoát.
    gap:
      sentence: The trainer repeated the rule three times to ____ its importance.
      distractors: [sympathize, memorize, economize]
  - word: chart
    pos: noun
    ipa: tʃɑːrt
    meaning: { en: 'a drawing that shows numbers as bars, lines or slices', vi: biểu đồ }
    picture: [bar-chart, chart-increasing]
    usage:
      en: A chart "shows" or "compares" figures. Common kinds are bar, pie and line charts. A "seating chart" is a plan of who sits where.
      vi: Hay đi với "show" hoặc "compare". Các loại thường gặp là "bar chart" (cột), "pie chart" (tròn), "line chart" (đường). Riêng "seating chart" là sơ đồ chỗ ngồi.
    example: This chart compares our sales in four different cities.
    translation: Biểu đồ này so sánh doanh số của chúng ta ở bốn thành phố.
    family:
      - form: pie chart
        pos: noun
        meaning: biểu đồ tròn
        example: The pie chart shows where our money goes.
        translation: Biểu đồ tròn cho thấy tiền của chúng ta được chi vào đâu.
      - form: organizational chart
        pos: noun
        meaning: sơ đồ tổ chức
        example: Your name has been added to the organizational chart.
        translation: Tên của bạn đã được thêm vào sơ đồ tổ chức.
    gap:
      sentence: The tallest bar on the ____ stands for July, our busiest month.
      distractors: [charge, charm, charity]
  - word: outline
    pos: noun
    ipa: ˈaʊtlaɪn
    meaning: { en: a list of main points made before writing something in full, vi: 'dàn ý, đề cương' }
    picture: [spiral-notepad, keycap-1, keycap-2]
    usage:
      en: You "write" or "prepare" an outline "of" a talk. The word is just as common as a verb, as in "the steps outlined below".
      vi: Nói "write/prepare an outline of a talk" (lập dàn ý bài nói). Từ này cũng rất hay làm động từ, như "the steps outlined below" (các bước nêu dưới đây).
    example: Write a short outline before you design any slides.
    translation: Hãy viết một dàn ý ngắn trước khi thiết kế các trang chiếu.
    family:
      - form: outline
        pos: verb
        meaning: nêu những nét chính
        example: The director will outline her plans for next year.
        translation: Giám đốc sẽ nêu những nét chính trong kế hoạch năm tới.
      - form: course outline
        pos: noun
        meaning: đề cương khóa học
        example: The course outline lists the topic for each week.
        translation: Đề cương khóa học liệt kê chủ đề của từng tuần.
    gap:
      sentence: I have not written the speech yet, only an ____ with five headings.
      distractors: [outlet, outfit, outage]
  - word: rehearse
    pos: verb
    ipa: rɪˈhɜːrs
    meaning: { en: to practice before speaking or performing in public, vi: tập dượt }
    picture: [mirror, speaking-head, repeat-button]
    usage:
      en: You rehearse a speech, play or concert for a particular occasion. For a general skill use "practice", as in "practice English".
      vi: >-
        "Rehearse" là tập trước một bài nói, vở kịch hay buổi hòa nhạc cụ thể. Luyện một kỹ năng nói chung thì dùng "practice", như "practice English".
    example: Let's rehearse the presentation once more before the clients arrive.
    translation: Chúng ta hãy tập lại bài thuyết trình một lần nữa trước khi khách đến.
    family:
      - form: rehearsal
        pos: noun
        meaning: buổi tập dượt
        example: The talk ran five minutes too long in rehearsal.
        translation: Trong buổi tập, bài nói bị quá giờ năm phút.
      - form: dress rehearsal
        pos: noun
        meaning: buổi tổng duyệt
        example: All speakers must come to the dress rehearsal tonight.
        translation: Tất cả diễn giả phải có mặt ở buổi tổng duyệt tối nay.
    gap:
      sentence: You will feel less nervous on stage if you ____ your speech at home first.
      distractors: [reverse, reimburse, reserve]
  - word: illustrate
    pos: verb
    ipa: ˈɪləstreɪt
    meaning: { en: to make an idea clear with examples or pictures, vi: minh họa }
    picture: [framed-picture, light-bulb, paintbrush]
    usage:
      en: Speakers "illustrate a point with" a story, picture or example. To "illustrate a book" is to draw the pictures for it.
      vi: Cụm cần nhớ là "illustrate a point with" + câu chuyện, hình ảnh hoặc ví dụ. Còn "illustrate a book" là vẽ tranh minh họa cho sách.
    example: She told a customer's story to illustrate her point.
    translation: Cô ấy kể câu chuyện của một khách hàng để minh họa cho ý của mình.
    family:
      - form: illustration
        pos: noun
        meaning: hình minh họa; ví dụ minh họa
        example: The illustration on page six shows the new design.
        translation: Hình minh họa ở trang sáu cho thấy mẫu thiết kế mới.
      - form: illustrator
        pos: noun
        meaning: họa sĩ minh họa
        example: We hired an illustrator to draw the cover.
        translation: Chúng tôi đã thuê một họa sĩ minh họa để vẽ bìa.
    gap:
      sentence: These two photos clearly ____ how much the store has changed in ten years.
      distractors: [irritate, immigrate, imitate]
  - word: introduce
    pos: verb
    ipa: ˌɪntrəˈduːs
    meaning: { en: to tell people who someone is when they first meet, vi: giới thiệu }
    picture: [man-tipping-hand, woman-office-worker, microphone]
    usage:
      en: Say "introduce someone to someone", not "with". A company also "introduces" a new product. To suggest a good restaurant or book, use "recommend".
      vi: Nói "introduce someone to someone", không dùng "with". "Introduce a product" là ra mắt sản phẩm. Còn "giới thiệu" một quán ngon, cuốn sách hay thì dùng "recommend".
    example: It is my pleasure to introduce today's guest speaker.
    translation: Tôi rất hân hạnh được giới thiệu diễn giả khách mời hôm nay.
    family:
      - form: introduction
        pos: noun
        meaning: lời giới thiệu, phần mở đầu
        example: After a short introduction, we will watch a video.
        translation: Sau phần giới thiệu ngắn, chúng ta sẽ xem một đoạn video.
      - form: introductory
        pos: adjective
        meaning: mở đầu, nhập môn
        example: The president made a few introductory remarks before dinner.
        translation: Chủ tịch đã nói vài lời mở đầu trước bữa tối.
    gap:
      sentence: 'Most of you have never met me, so allow me to ____ myself: I''m Farah, the new designer.'
      distractors: [reduce, produce, include]
  - word: overview
    pos: noun
    ipa: ˈoʊvərvjuː
    meaning: { en: 'a short, general description of a whole subject', vi: 'phần tổng quan, cái nhìn khái quát' }
    picture: [eagle, world-map, eye]
    usage:
      en: You "give" or "provide" an overview "of" a subject. Do not confuse it with "review", which looks at something again or judges it.
      vi: Dùng "give/provide an overview of" (trình bày tổng quan về). Đừng nhầm với "review" là xem xét lại hoặc bài đánh giá.
    example: I will begin with a quick overview of our services.
    translation: Tôi sẽ bắt đầu bằng phần tổng quan ngắn về các dịch vụ của chúng tôi.
    family:
      - form: company overview
        pos: noun
        meaning: phần tổng quan về công ty
        example: The brochure opens with a one-page company overview.
        translation: Tập giới thiệu mở đầu bằng một trang tổng quan về công ty.
      - form: market overview
        pos: noun
        meaning: tổng quan thị trường
        example: Our weekly market overview is sent out every Monday.
        translation: Bản tổng quan thị trường hằng tuần của chúng tôi được gửi vào thứ Hai.
    gap:
      sentence: Before going into detail, Mr. Tanaka gave a general ____ of the whole project.
      distractors: [overtime, overflow, overcharge]
