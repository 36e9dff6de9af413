title: { en: Office Life, vi: Đời sống văn phòng }
words:
  - word: colleague
    pos: noun
    ipa: ˈkɑːliːɡ
    meaning: { en: a person you work with, vi: đồng nghiệp }
    picture: [woman-office-worker, man-office-worker, hot-beverage]
    usage:
      en: Say "a colleague of mine", not "a colleague of me". The word ends in a hard /ɡ/, unlike "college", which ends in /dʒ/.
      vi: Nói "a colleague of mine", không nói "a colleague of me". Từ này kết thúc bằng âm /ɡ/; đừng đọc thành "college" (trường đại học, cao đẳng) với âm cuối /dʒ/.
    example: A colleague offered to answer my calls while I was away.
    translation: Một đồng nghiệp đã ngỏ ý nghe điện thoại giúp khi tôi đi vắng.
    family:
      - form: former colleague
        pos: noun
        meaning: đồng nghiệp cũ
        example: I heard about this job from a former colleague.
        translation: Tôi biết đến công việc này qua một đồng nghiệp cũ.
      - form: collegial
        pos: adjective
        meaning: có tinh thần hợp tác giữa đồng nghiệp
        example: New employees enjoy the collegial atmosphere in our office.
        translation: Nhân viên mới thích bầu không khí hợp tác, thân thiện ở văn phòng chúng tôi.
    gap:
      sentence: Ms. Tran shares an office with a ____ who joined the firm in the same year.
      distractors: [college, column, collection]
  - word: deadline
    pos: noun
    ipa: ˈdedlaɪn
    meaning: { en: the time by which work must be finished, vi: hạn chót }
    picture: [alarm-clock, tear-off-calendar, fire]
    usage:
      en: You "meet", "miss" or "extend" a deadline. The Vietnamese "chạy deadline" is not "run a deadline"; say "rush to meet a deadline".
      vi: Nhớ ba cụm "meet a deadline" (kịp hạn), "miss a deadline" (trễ hạn), "extend a deadline" (gia hạn). "Chạy deadline" là "rush to meet a deadline", không phải "run a deadline".
    example: The design team worked late to meet the deadline.
    translation: Nhóm thiết kế đã làm việc đến khuya để kịp hạn chót.
    family:
      - form: tight deadline
        pos: noun
        meaning: thời hạn gấp
        example: With such a tight deadline, we will need extra help.
        translation: Với thời hạn gấp như vậy, chúng ta sẽ cần thêm người hỗ trợ.
      - form: application deadline
        pos: noun
        meaning: hạn nộp hồ sơ
        example: The application deadline is the last day of March.
        translation: Hạn nộp hồ sơ là ngày cuối cùng của tháng Ba.
    gap:
      sentence: The report was due on Monday, but the ____ has been extended to Thursday.
      distractors: [headline, coastline, airline]
  - word: submit
    pos: verb
    ipa: səbˈmɪt
    meaning: { en: to hand something in for someone to consider, vi: 'nộp, đệ trình' }
    picture: [inbox-tray, page-facing-up, palm-up-hand]
    usage:
      en: You submit something "to" a person "by" a date, never "until" a date. Double the t in "submitted" and "submitting".
      vi: Cấu trúc là "submit something to someone". Hạn nộp đi với "by" (by Friday), không dùng "until". Nhớ gấp đôi chữ t trong "submitted" và "submitting".
    example: Please submit your time sheet to Mr. Cole by Friday.
    translation: Vui lòng nộp bảng chấm công cho ông Cole chậm nhất vào thứ Sáu.
    family:
      - form: submission
        pos: noun
        meaning: việc nộp; bài nộp, hồ sơ đã nộp
        example: Each submission will be reviewed within a week.
        translation: Mỗi hồ sơ gửi về sẽ được xem xét trong vòng một tuần.
      - form: resubmit
        pos: verb
        meaning: nộp lại
        example: Correct the address and resubmit the form.
        translation: Hãy sửa địa chỉ rồi nộp lại biểu mẫu.
    gap:
      sentence: Employees must ____ their vacation requests to the manager for approval.
      distractors: [subtract, subscribe, succeed]
  - word: document
    pos: noun
    ipa: ˈdɑːkjəmənt
    say: { document: d aa1 k y ah0 m ah0 n t }
    meaning: { en: an official paper or computer file, vi: 'tài liệu, giấy tờ' }
    picture: [page-facing-up, open-file-folder]
    usage:
      en: You can count documents, but not "documentation" or "paperwork". In Part 1, any sheet of paper may be called "a document".
      vi: Từ "document" đếm được, còn "documentation" và "paperwork" thì không. Trong Part 1, tờ giấy nào trong ảnh cũng có thể được gọi chung là "a document".
    example: Please sign the last page of this document.
    translation: Vui lòng ký vào trang cuối của tài liệu này.
    family:
      - form: documentation
        pos: noun
        meaning: giấy tờ chứng minh; tài liệu hướng dẫn
        example: The bank asked for documentation of my income.
        translation: Ngân hàng yêu cầu giấy tờ chứng minh thu nhập của tôi.
      - form: documentary
        pos: noun
        meaning: phim tài liệu
        example: Our founder appeared in a documentary about family businesses.
        translation: Nhà sáng lập của chúng tôi đã xuất hiện trong một phim tài liệu về doanh nghiệp gia đình.
    gap:
      sentence: The lawyer read every page of the ____ before signing it.
      distractors: [monument, department, environment]
  - word: department
    pos: noun
    ipa: dɪˈpɑːrtmənt
    meaning: { en: one section of a company, vi: 'phòng ban, bộ phận' }
    picture: [office-building, puzzle-piece, busts-in-silhouette]
    usage:
      en: You work "in" a department. Its name usually comes first, the reverse of Vietnamese, as in "the sales department".
      vi: Nói "work in a department". Tên phòng ban thường đứng trước, ngược với tiếng Việt, ví dụ "the sales department" (phòng kinh doanh).
    example: The accounting department is moving to the third floor.
    translation: Phòng kế toán sắp chuyển lên tầng ba.
    family:
      - form: departmental
        pos: adjective
        meaning: thuộc phòng ban
        example: We hold a departmental meeting every Tuesday.
        translation: Chúng tôi họp phòng vào thứ Ba hằng tuần.
      - form: department store
        pos: noun
        meaning: cửa hàng bách hóa
        example: She bought her suit at a department store downtown.
        translation: Cô ấy mua bộ vest ở một cửa hàng bách hóa trong trung tâm.
    gap:
      sentence: Twelve people work in the marketing ____, which is headed by Ms. Osei.
      distractors: [departure, deposit, description]
  - word: supervisor
    pos: noun
    ipa: ˈsuːpərvaɪzər
    meaning: { en: a person in charge of other workers, vi: 'người giám sát, cấp trên trực tiếp' }
    picture: [office-worker, eyes, clipboard]
    usage:
      en: Your "immediate supervisor" is the person you report to directly. Answer options often use "supervisor" where the speaker said "manager" or "boss".
      vi: Cụm "immediate supervisor" chỉ người quản lý trực tiếp của bạn. Đáp án thường dùng "supervisor" để diễn đạt lại "manager" hoặc "boss" trong bài nghe.
    example: Ask your supervisor before changing your work hours.
    translation: Hãy hỏi cấp trên trước khi đổi giờ làm việc.
    family:
      - form: supervise
        pos: verb
        meaning: giám sát
        example: Ms. Park will supervise the evening staff.
        translation: Cô Park sẽ giám sát nhân viên ca tối.
      - form: supervision
        pos: noun
        meaning: sự giám sát
        example: Trainees work under the supervision of a senior clerk.
        translation: Nhân viên tập sự làm việc dưới sự giám sát của một nhân viên lâu năm.
      - form: supervisory
        pos: adjective
        meaning: thuộc về giám sát, quản lý
        example: He moved into a supervisory role last year.
        translation: Năm ngoái anh ấy đã chuyển sang vai trò giám sát.
    gap:
      sentence: If you are too sick to come to work, call your ____ and tell her before 9 A.M.
      distractors: [surface, supplement, surplus]
  - word: assign
    pos: verb
    ipa: əˈsaɪn
    meaning: { en: to give someone a task to do, vi: 'phân công, giao việc' }
    picture: [index-pointing-at-the-viewer, clipboard]
    usage:
      en: You can "assign a task to someone" or "assign someone to a task". The passive "be assigned to" is very common. The g is silent.
      vi: Có thể nói "assign a task to someone" hoặc "assign someone to a task". Dạng bị động "be assigned to" (được phân công) rất hay gặp. Chữ g không phát âm.
    example: The manager will assign a different task to each team member.
    translation: Quản lý sẽ giao cho mỗi thành viên trong nhóm một việc khác nhau.
    family:
      - form: assignment
        pos: noun
        meaning: nhiệm vụ được giao
        example: Her first assignment was to check the mailing list.
        translation: Nhiệm vụ đầu tiên của cô ấy là kiểm tra danh sách gửi thư.
      - form: reassign
        pos: verb
        meaning: phân công lại, điều chuyển
        example: We may reassign two clerks to the front desk.
        translation: Chúng tôi có thể sẽ điều chuyển hai nhân viên sang quầy lễ tân.
    gap:
      sentence: Mr. Diaz decided to ____ the hardest job to his most experienced worker.
      distractors: [assume, assure, assist]
  - word: stationery
    pos: noun
    ipa: ˈsteɪʃəneri
    meaning: { en: 'pens, envelopes and other writing supplies', vi: văn phòng phẩm }
    picture: [pencil, paperclip, straight-ruler]
    usage:
      en: It is uncountable, so say "some stationery", not "stationeries". It sounds the same as "stationary" (not moving); remember e for "envelope".
      vi: Đây là danh từ không đếm được, nên nói "some stationery", không nói "stationeries". Từ này đồng âm với "stationary" (đứng yên); hãy nhớ chữ e như trong "envelope".
    example: We order pens and other stationery once a month.
    translation: Mỗi tháng chúng tôi đặt mua bút và các loại văn phòng phẩm khác một lần.
    family:
      - form: stationery store
        pos: noun
        meaning: cửa hàng văn phòng phẩm
        example: The stationery store on the corner sells printer paper.
        translation: Cửa hàng văn phòng phẩm ở góc phố có bán giấy in.
      - form: company stationery
        pos: noun
        meaning: giấy viết thư, phong bì in tên công ty
        example: Print the letter on company stationery.
        translation: Hãy in lá thư trên giấy có tên công ty.
    gap:
      sentence: Envelopes, notepads and other ____ can be found in the supply room.
      distractors: [machinery, scenery, jewelry]
  - word: memo
    pos: noun
    ipa: ˈmemoʊ
    meaning: { en: a short message sent to staff inside a company, vi: thông báo nội bộ }
    picture: [memo, pushpin, office-building]
    usage:
      en: You "send" or "circulate" a memo. In Part 7, its subject line and first sentences usually tell you why it was written.
      vi: Thường đi với "send" hoặc "circulate" (gửi cho nhiều người). Trong Part 7, dòng tiêu đề và vài câu đầu của memo thường cho biết mục đích viết.
    example: The director sent a memo about the new dress code.
    translation: Giám đốc đã gửi thông báo nội bộ về quy định trang phục mới.
    family:
      - form: memorandum
        pos: noun
        meaning: bản ghi nhớ, thông báo nội bộ (trang trọng)
        example: This memorandum explains the changes to our travel policy.
        translation: Thông báo này giải thích những thay đổi trong chính sách công tác.
      - form: memo pad
        pos: noun
        meaning: tập giấy ghi chú
        example: I keep a memo pad next to the phone.
        translation: Tôi để một tập giấy ghi chú cạnh điện thoại.
    gap:
      sentence: The office manager wrote a ____ reminding all staff to lock their desks.
      distractors: [memory, member, merger]
  - word: cabinet
    pos: noun
    ipa: ˈkæbənət
    meaning: { en: a piece of furniture with drawers or shelves, vi: 'tủ đựng đồ, tủ hồ sơ' }
    picture: [file-cabinet, key]
    usage:
      en: Things are kept "in" a cabinet or "on top of" it. In Part 1, listen for sentences like "A cabinet door has been left open".
      vi: Đồ để trong tủ là "in the cabinet", trên nóc tủ là "on top of the cabinet". Part 1 hay có kiểu câu "A cabinet door has been left open" (cửa tủ đang để mở).
    example: The spare keys are in the cabinet behind my desk.
    translation: Chìa khóa dự phòng nằm trong chiếc tủ sau bàn tôi.
    family:
      - form: filing cabinet
        pos: noun
        meaning: tủ hồ sơ
        example: Lock the filing cabinet before you go home.
        translation: Hãy khóa tủ hồ sơ trước khi về.
      - form: supply cabinet
        pos: noun
        meaning: tủ đựng vật tư, đồ dùng
        example: There is more ink in the supply cabinet.
        translation: Trong tủ vật tư vẫn còn mực.
    gap:
      sentence: Put these folders back in the top drawer of the metal ____.
      distractors: [ladder, ceiling, stapler]
  - word: routine
    pos: noun
    ipa: ruːˈtiːn
    meaning: { en: the usual order in which you do things, vi: 'nếp quen, việc làm thường lệ' }
    picture: [repeat-button, sunrise, hot-beverage]
    usage:
      en: Stress the second syllable. It is common in "daily routine", and is also an adjective, as in "a routine inspection".
      vi: Trọng âm rơi vào âm tiết thứ hai. Hay gặp trong "daily routine" (nếp sinh hoạt hằng ngày). Từ này còn là tính từ, như "a routine inspection" (cuộc kiểm tra định kỳ).
    example: Checking messages is part of my morning routine.
    translation: Kiểm tra tin nhắn là một trong những việc tôi vẫn làm mỗi sáng.
    family:
      - form: routinely
        pos: adverb
        meaning: đều đặn, theo thông lệ
        example: The smoke alarms are routinely tested.
        translation: Chuông báo khói được kiểm tra đều đặn.
      - form: routine maintenance
        pos: noun
        meaning: bảo trì định kỳ
        example: The elevator is closed for routine maintenance.
        translation: Thang máy tạm ngừng hoạt động để bảo trì định kỳ.
    gap:
      sentence: Mr. Ito follows the same ____ every day, opening the mail first and then making calls.
      distractors: [receipt, region, revenue]
  - word: available
    pos: adjective
    ipa: əˈveɪləbəl
    meaning: { en: 'free to meet, or ready to be used', vi: 'rảnh; có sẵn' }
    picture: [green-circle, person-raising-hand, chair]
    usage:
      en: It describes both people and things. Say "available for a meeting", "available to help" or "available to all staff".
      vi: Dùng cho cả người (rảnh) lẫn vật (có sẵn). Các mẫu hay gặp là "available for a meeting", "available to help" và "available to all staff".
    example: Ms. Lee is available to meet after lunch.
    translation: Cô Lee rảnh để gặp sau giờ ăn trưa.
    family:
      - form: availability
        pos: noun
        meaning: thời gian rảnh; tình trạng còn hàng, còn chỗ
        example: Please let me know your availability for next week.
        translation: Vui lòng cho tôi biết tuần sau anh rảnh lúc nào.
      - form: unavailable
        pos: adjective
        meaning: bận; không có sẵn
        example: The director is unavailable until Thursday.
        translation: Giám đốc bận đến thứ Năm.
    gap:
      sentence: The large meeting room is booked all morning, but it will be ____ after two o'clock.
      distractors: [capable, probable, avoidable]
