title: { en: Computers, vi: Máy tính }
words:
  - word: install
    pos: verb
    ipa: ɪnˈstɔːl
    meaning: { en: to put in a program or equipment so that it is ready to use, vi: 'cài đặt, lắp đặt' }
    picture: [optical-disk, down-arrow, laptop]
    usage:
      en: You install a program "on" a computer and equipment "in" a room. A speaker may say "set up" or "put in" while the right answer says "install".
      vi: Cài phần mềm vào máy là "install ... on", còn lắp thiết bị trong phòng là "install ... in". Người nói có thể dùng "set up" hoặc "put in" trong khi đáp án lại ghi "install".
    example: Please install the new accounting program on every laptop.
    translation: Vui lòng cài chương trình kế toán mới vào tất cả máy tính xách tay.
    family:
      - form: installation
        pos: noun
        meaning: việc cài đặt, việc lắp đặt
        example: Installation of the security cameras took two days.
        translation: Việc lắp camera an ninh mất hai ngày.
      - form: uninstall
        pos: verb
        meaning: gỡ cài đặt
        example: You must uninstall the old version before you begin.
        translation: Bạn phải gỡ phiên bản cũ trước khi bắt đầu.
    gap:
      sentence: Once the download has finished, click the file to ____ the program on your computer.
      distractors: [insist, inspire, inform]
  - word: software
    pos: noun
    ipa: ˈsɔːftwer
    meaning: { en: the programs that run on a computer, vi: phần mềm }
    picture: [desktop-computer, gear, input-symbols]
    usage:
      en: It is uncountable, so "a software" and "softwares" are both wrong. To count it, say "a software program" or "a piece of software".
      vi: Tiếng Việt nói được "một phần mềm", nhưng "software" không đếm được nên "a software" và "softwares" đều sai. Muốn đếm, bạn dùng "a software program" hoặc "a piece of software".
    example: This software turns spoken words into written text.
    translation: Phần mềm này chuyển lời nói thành văn bản.
    family:
      - form: software developer
        pos: noun
        meaning: người phát triển phần mềm
        example: My sister works as a software developer in Singapore.
        translation: Chị tôi làm nghề phát triển phần mềm ở Singapore.
      - form: antivirus software
        pos: noun
        meaning: phần mềm diệt vi-rút
        example: Our antivirus software blocked a dangerous file yesterday.
        translation: Hôm qua phần mềm diệt vi-rút của chúng tôi đã chặn một tệp nguy hiểm.
    gap:
      sentence: You can download our photo-editing ____ and try it free for thirty days.
      distractors: [hardware, footwear, glassware]
  - word: password
    pos: noun
    ipa: ˈpæswɜːrd
    meaning: { en: a secret set of characters that you type to log in, vi: mật khẩu }
    picture: [locked-with-key, keycap-asterisk, keyboard]
    usage:
      en: You "enter" a password to log in and "reset" it when you forget it. If it is "case-sensitive", capital and small letters count as different.
      vi: >-
        "Enter a password" là nhập mật khẩu, còn "reset a password" là đặt lại khi bị quên. Mật khẩu "case-sensitive" là mật khẩu có phân biệt chữ hoa và chữ thường.
    example: I forgot my password after the long holiday.
    translation: Sau kỳ nghỉ dài, tôi quên mất mật khẩu.
    family:
      - form: password-protected
        pos: adjective
        meaning: được bảo vệ bằng mật khẩu
        example: Customer details are kept in a password-protected folder.
        translation: Thông tin khách hàng được lưu trong một thư mục có đặt mật khẩu.
      - form: one-time password
        pos: noun
        meaning: mật khẩu dùng một lần, mã OTP
        example: We have sent a one-time password to your phone.
        translation: Chúng tôi đã gửi mã OTP đến điện thoại của quý khách.
    gap:
      sentence: To log in, type your username and a secret ____ of at least eight characters.
      distractors: [passport, passage, pastime]
  - word: upgrade
    pos: verb
    ipa: ʌpˈɡreɪd
    say: { upgrade: ah0 p g r ey1 d }
    meaning: { en: to change to a newer or better version, vi: nâng cấp }
    picture: [laptop, fast-up-button, sparkles]
    usage:
      en: Say "upgrade to" the better version, seat or room. To "update" something is only to add the latest information or fixes. The noun is stressed on "up".
      vi: Dùng "upgrade to" + phiên bản, hạng ghế hoặc hạng phòng tốt hơn. Đừng nhầm với "update" (cập nhật thông tin, bản sửa lỗi mới nhất). Khi là danh từ, trọng âm rơi vào "up".
    example: The company will upgrade its phone system this summer.
    translation: Công ty sẽ nâng cấp hệ thống điện thoại vào mùa hè này.
    family:
      - form: upgrade
        pos: noun
        say: { upgrade: ah1 p g r ey2 d }
        meaning: bản nâng cấp; sự nâng hạng
        example: The latest upgrade is free for current users.
        translation: Bản nâng cấp mới nhất được miễn phí cho người dùng hiện tại.
      - form: upgraded
        pos: adjective
        meaning: đã được nâng cấp
        example: Pages open twice as fast on the upgraded website.
        translation: Trên website đã nâng cấp, các trang mở nhanh gấp đôi.
    gap:
      sentence: For just five dollars more a month, you can ____ from the basic plan to the premium one.
      distractors: [uphold, upset, undergo]
  - word: device
    pos: noun
    ipa: dɪˈvaɪs
    meaning: { en: a small machine made for a particular job, vi: thiết bị }
    picture: [mobile-phone, watch, headphone]
    usage:
      en: >-
        Unlike "equipment", it is countable: "two devices". When a talk mentions a phone or a tablet, the right answer often calls it "an electronic device".
      vi: >-
        Khác với "equipment", từ này đếm được: "two devices". Khi bài nghe nhắc đến điện thoại hay máy tính bảng, đáp án đúng thường gọi chung là "an electronic device".
    example: This small device lets shops accept card payments anywhere.
    translation: Thiết bị nhỏ này giúp các cửa hàng nhận thanh toán thẻ ở bất cứ đâu.
    family:
      - form: mobile device
        pos: noun
        meaning: thiết bị di động
        example: You can show your ticket on any mobile device.
        translation: Bạn có thể xuất trình vé trên bất kỳ thiết bị di động nào.
      - form: devise
        pos: verb
        meaning: nghĩ ra, sáng chế ra
        example: Our engineers devised a way to save battery power.
        translation: Các kỹ sư của chúng tôi đã nghĩ ra một cách tiết kiệm pin.
    gap:
      sentence: Charge the ____ for three hours before switching it on for the first time.
      distractors: [advice, degree, delay]
  - word: network
    pos: noun
    ipa: ˈnetwɜːrk
    meaning: { en: a group of computers or people connected to one another, vi: 'mạng, mạng lưới' }
    picture: [globe-with-meridians, desktop-computer, laptop]
    usage:
      en: You connect "to" a network, and when it stops working it "is down". A "networking event" is about meeting business contacts, not about computers.
      vi: Kết nối mạng là "connect to the network", còn mất mạng là "the network is down". Lưu ý "networking event" là buổi giao lưu để mở rộng quan hệ, không liên quan đến máy tính.
    example: All our printers are connected to the office network.
    translation: Tất cả máy in của chúng tôi đều được nối với mạng văn phòng.
    family:
      - form: networking
        pos: noun
        meaning: việc xây dựng quan hệ trong công việc
        example: She found her current job through networking at trade shows.
        translation: Cô ấy tìm được công việc hiện tại nhờ giao lưu ở các hội chợ thương mại.
      - form: network administrator
        pos: noun
        meaning: quản trị viên mạng
        example: Only the network administrator can change these settings.
        translation: Chỉ quản trị viên mạng mới thay đổi được các cài đặt này.
    gap:
      sentence: Visitors who need the Internet may join the library's wireless ____ at no charge.
      distractors: [artwork, teamwork, paperwork]
  - word: access
    pos: noun
    ipa: ˈækses
    meaning: { en: the right or ability to enter or use something, vi: 'quyền truy cập, quyền ra vào' }
    picture: [unlocked, open-file-folder, identification-card]
    usage:
      en: >-
        The noun is uncountable and takes "to": "have access to the files". The verb takes no preposition: "access the files". Part 5 often tests this difference.
      vi: >-
        Danh từ "access" không đếm được và đi với "to": "have access to the files". Động từ thì không có giới từ: "access the files". Part 5 rất hay hỏi điểm khác nhau này.
    example: Only managers have access to the personnel files.
    translation: Chỉ cấp quản lý mới có quyền truy cập hồ sơ nhân sự.
    family:
      - form: access
        pos: verb
        meaning: truy cập
        example: Can I access my work e-mail from home?
        translation: Tôi có thể truy cập e-mail công việc từ nhà không?
      - form: accessible
        pos: adjective
        meaning: có thể truy cập, dễ tiếp cận
        example: The training videos are accessible to all employees.
        translation: Mọi nhân viên đều truy cập được các video đào tạo.
    gap:
      sentence: New employees are given ____ to the shared drive on their first day.
      distractors: [excess, success, process]
  - word: back up
    pos: verb
    ipa: bæk ˈʌp
    meaning: { en: to make a spare copy of data in case it is lost, vi: sao lưu }
    picture: [floppy-disk, right-arrow, cloud]
    usage:
      en: >-
        The verb is two words and the noun "backup" is one. A pronoun goes in the middle: "back it up". In a traffic report, "backed up" means jammed.
      vi: >-
        Động từ viết rời, còn danh từ "backup" viết liền. Đại từ phải đứng ở giữa: "back it up". Trong bản tin giao thông, "backed up" lại có nghĩa là ùn tắc.
    example: We back up our sales data every Friday evening.
    translation: Chúng tôi sao lưu dữ liệu bán hàng vào mỗi tối thứ Sáu.
    family:
      - form: backup
        pos: noun
        meaning: bản sao lưu
        example: Luckily, I had a backup of the entire presentation.
        translation: May là tôi có bản sao lưu của toàn bộ bài thuyết trình.
      - form: backup plan
        pos: noun
        meaning: phương án dự phòng
        example: What is our backup plan if the server fails?
        translation: Nếu máy chủ gặp sự cố thì phương án dự phòng của chúng ta là gì?
    gap:
      sentence: Always ____ your photos so that you have a second copy if your phone is stolen.
      distractors: [give up, tear up, use up]
  - word: compatible
    pos: adjective
    ipa: kəmˈpætəbəl
    meaning: { en: able to work together with another product, vi: tương thích }
    picture: [electric-plug, puzzle-piece, laptop]
    usage:
      en: The pattern is "be compatible with". Do not confuse it with "comparable to", which means similar in size or quality.
      vi: Cấu trúc cần nhớ là "be compatible with" (tương thích với). Đừng nhầm với "comparable to", nghĩa là tương đương về quy mô hay chất lượng.
    example: Is this keyboard compatible with my old tablet?
    translation: Bàn phím này có tương thích với máy tính bảng cũ của tôi không?
    family:
      - form: compatibility
        pos: noun
        meaning: tính tương thích
        example: We test every app for compatibility with older phones.
        translation: Chúng tôi kiểm tra tính tương thích của từng ứng dụng với điện thoại đời cũ.
      - form: incompatible
        pos: adjective
        meaning: không tương thích
        example: The two systems are incompatible and cannot share data.
        translation: Hai hệ thống không tương thích nên không thể chia sẻ dữ liệu.
    gap:
      sentence: These ink cartridges will not work in your printer, as they are ____ only with newer models.
      distractors: [competent, considerate, confident]
  - word: database
    pos: noun
    ipa: ˈdeɪtəbeɪs
    meaning: { en: an organized store of information on a computer, vi: cơ sở dữ liệu }
    picture: [card-file-box, desktop-computer]
    usage:
      en: You enter information "into" a database, and then it is "in" the database. To look something up, you "search the database for" it.
      vi: Nhập thông tin vào là "enter ... into a database"; thông tin đã có sẵn thì "in the database". Muốn tra cứu thứ gì, bạn dùng "search the database for".
    example: I cannot find your name in our customer database.
    translation: Tôi không tìm thấy tên anh trong cơ sở dữ liệu khách hàng.
    family:
      - form: data
        pos: noun
        meaning: dữ liệu
        example: We collect data on how visitors find our website.
        translation: Chúng tôi thu thập dữ liệu về cách khách tìm đến website của mình.
      - form: data entry
        pos: noun
        meaning: việc nhập liệu
        example: The job involves data entry and some telephone work.
        translation: Công việc này gồm nhập liệu và thỉnh thoảng trực điện thoại.
    gap:
      sentence: The museum's online ____ holds searchable records of more than 40,000 paintings.
      distractors: [daylight, deadline, doorway]
  - word: technician
    pos: noun
    ipa: tekˈnɪʃən
    meaning: { en: a worker trained to set up and fix equipment, vi: kỹ thuật viên }
    picture: [technologist, screwdriver]
    usage:
      en: The ending "-ian" marks a person, and the stress is on the second syllable. Keep it apart from "technique", a method, and "technology".
      vi: Đuôi "-ian" cho biết đây là từ chỉ người, trọng âm rơi vào âm tiết thứ hai. Bạn cần phân biệt với "technique" (kỹ thuật, cách làm) và "technology" (công nghệ).
    example: A technician is coming to look at the server.
    translation: Một kỹ thuật viên sắp đến kiểm tra máy chủ.
    family:
      - form: technical
        pos: adjective
        meaning: thuộc về kỹ thuật
        example: Call technical support if the screen freezes again.
        translation: Hãy gọi bộ phận hỗ trợ kỹ thuật nếu màn hình lại bị treo.
      - form: technique
        pos: noun
        meaning: kỹ thuật, phương pháp
        example: He showed me a simple technique for typing faster.
        translation: Anh ấy chỉ cho tôi một phương pháp đơn giản để gõ phím nhanh hơn.
    gap:
      sentence: The ____ who fixed my laptop said that its fan was full of dust.
      distractors: [technique, technology, telephone]
  - word: delete
    pos: verb
    ipa: dɪˈliːt
    meaning: { en: to remove text or a file, vi: xóa }
    picture: [wastebasket, page-facing-up, computer-mouse]
    usage:
      en: >-
        You delete words, files or messages "from" a place. For physical things use "remove": "remove a stain", not "delete a stain".
      vi: >-
        Dùng "delete ... from" khi xóa chữ, tệp hoặc tin nhắn. Với những thứ hữu hình, bạn phải dùng "remove": xóa vết bẩn là "remove a stain", không phải "delete a stain".
    example: Did you delete my message by mistake this morning?
    translation: Sáng nay bạn có xóa nhầm tin nhắn của tôi không?
    family:
      - form: deletion
        pos: noun
        meaning: việc xóa
        example: Lock the file to protect it from accidental deletion.
        translation: Hãy khóa tệp để tránh bị xóa nhầm.
      - form: deleted
        pos: adjective
        meaning: đã bị xóa
        example: Deleted photos stay in this folder for thirty days.
        translation: Ảnh đã xóa được giữ trong thư mục này ba mươi ngày.
    gap:
      sentence: Your mailbox is almost full, so ____ any e-mails you no longer need.
      distractors: [defend, depend, delight]
