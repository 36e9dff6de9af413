title: { en: Calls and E-mail, vi: Điện thoại và e-mail }
words:
  - word: attach
    pos: verb
    ipa: əˈtætʃ
    meaning: { en: to add a file to an e-mail, vi: đính kèm }
    picture: [paperclip, e-mail]
    usage:
      en: You attach a file "to" an e-mail. For something put inside a paper letter, use "enclose".
      vi: Dùng "attach a file to an e-mail". Với giấy tờ gửi kèm trong phong bì, người ta dùng "enclose".
    example: Remember to attach the price list to your message.
    translation: Nhớ đính kèm bảng giá vào thư nhé.
    family:
      - form: attachment
        pos: noun
        meaning: tệp đính kèm
        example: I could not open the attachment on my phone.
        translation: Tôi không mở được tệp đính kèm trên điện thoại.
      - form: attached
        pos: adjective
        meaning: được đính kèm
        example: Please fill out the attached form.
        translation: Vui lòng điền vào biểu mẫu đính kèm.
    gap:
      sentence: Sorry, I forgot to ____ the photo to my last e-mail, so here it is.
      distractors: [attack, attract, attempt]
  - word: forward
    pos: verb
    ipa: ˈfɔːrwərd
    meaning: { en: to pass a message you received on to someone else, vi: chuyển tiếp }
    picture: [e-mail, fast-forward-button, bust-in-silhouette]
    usage:
      en: Say "forward the message to me", not "for me". The phrase "look forward to" is different; it means to await with pleasure and takes -ing.
      vi: Chuyển tiếp cho ai là "forward to someone", không dùng "for". Cụm "look forward to + V-ing" mang nghĩa khác hẳn là mong chờ.
    example: I will forward your question to our legal team.
    translation: Tôi sẽ chuyển tiếp câu hỏi của anh cho bộ phận pháp lý.
    family:
      - form: forwarding address
        pos: noun
        meaning: địa chỉ nhận thư chuyển tiếp
        example: Leave a forwarding address when you move.
        translation: Khi chuyển nhà, hãy để lại địa chỉ nhận thư chuyển tiếp.
      - form: call forwarding
        pos: noun
        meaning: tính năng chuyển tiếp cuộc gọi
        example: Turn on call forwarding before you leave the office.
        translation: Hãy bật chuyển tiếp cuộc gọi trước khi rời văn phòng.
    gap:
      sentence: When the hotel's e-mail reaches you, please ____ it to the rest of the team.
      distractors: [afford, reward, forbid]
  - word: recipient
    pos: noun
    ipa: rɪˈsɪpiənt
    meaning: { en: the person who gets something, vi: người nhận }
    picture: [incoming-envelope, palms-up-together, woman]
    usage:
      en: Use "the recipient of" a message, a package or an award. The part of a phone that you hold is the "receiver".
      vi: Dùng "the recipient of" cho người nhận thư, bưu kiện hoặc giải thưởng. Còn ống nghe điện thoại là "receiver".
    example: Check the name of the recipient before you press send.
    translation: Hãy kiểm tra tên người nhận trước khi bấm gửi.
    family:
      - form: intended recipient
        pos: noun
        meaning: người mà thư muốn gửi tới
        example: Delete this message if you are not the intended recipient.
        translation: Hãy xóa thư này nếu bạn không phải là người mà thư muốn gửi tới.
      - form: award recipient
        pos: noun
        meaning: người nhận giải
        example: We will contact each award recipient by phone.
        translation: Chúng tôi sẽ liên hệ với từng người nhận giải qua điện thoại.
    gap:
      sentence: The ____ of the letter must sign his or her name when it is delivered.
      distractors: [receipt, reception, recipe]
  - word: extension
    pos: noun
    ipa: ɪkˈstenʃən
    meaning: { en: the number of one phone line inside a company, vi: số máy lẻ }
    picture: [telephone, keycap-hashtag, keycap-3]
    usage:
      en: Say "Call me at extension 204", often written "ext. 204". It also means extra time, as in "a deadline extension".
      vi: Nói "Call me at extension 204", thường viết tắt là "ext. 204". Từ này còn có nghĩa là sự gia hạn, như "a deadline extension".
    example: You can reach Ms. Grant at extension fifteen.
    translation: Bạn có thể gọi cô Grant theo số máy lẻ mười lăm.
    family:
      - form: extend
        pos: verb
        meaning: kéo dài, gia hạn
        example: He called to extend his stay by two nights.
        translation: Anh ấy gọi điện để xin ở thêm hai đêm.
      - form: extensive
        pos: adjective
        meaning: sâu rộng, rộng lớn
        example: Our operators receive extensive training.
        translation: Các tổng đài viên của chúng tôi được đào tạo chuyên sâu.
    gap:
      sentence: To speak to the billing office, call our main number and ask for ____ 312.
      distractors: [expansion, expression, exception]
  - word: inquire
    pos: verb
    ipa: ɪnˈkwaɪər
    meaning: { en: to ask for information, vi: hỏi thông tin }
    picture: [telephone-receiver, red-question-mark, information]
    usage:
      en: Use "inquire about" a thing or "inquire whether" plus a clause. "To inquire about" is a frequent answer to "Why is the woman calling?".
      vi: Dùng "inquire about" + danh từ hoặc "inquire whether" + mệnh đề. "To inquire about" rất hay xuất hiện trong đáp án của câu hỏi về mục đích cuộc gọi.
    example: I am calling to inquire about your evening classes.
    translation: Tôi gọi để hỏi về các lớp buổi tối của trung tâm.
    family:
      - form: inquiry
        pos: noun
        meaning: câu hỏi, yêu cầu cung cấp thông tin
        example: Thank you for your inquiry about our services.
        translation: Cảm ơn quý khách đã hỏi về dịch vụ của chúng tôi.
      - form: inquiry form
        pos: noun
        meaning: mẫu yêu cầu thông tin
        example: There is an inquiry form on our website.
        translation: Trên trang web của chúng tôi có mẫu yêu cầu thông tin.
    gap:
      sentence: Several people who wanted more details phoned to ____ about the apartment.
      distractors: [require, acquire, inspire]
  - word: respond
    pos: verb
    ipa: rɪˈspɑːnd
    meaning: { en: to give an answer, vi: 'trả lời, hồi đáp' }
    picture: [right-arrow-curving-left, e-mail, speech-balloon]
    usage:
      en: Like "reply", it needs "to" before an object. Compare "respond to an e-mail" with "answer an e-mail".
      vi: Giống "reply", từ này cần "to" trước tân ngữ. Hãy so sánh "respond to an e-mail" với "answer an e-mail" (không có giới từ).
    example: We respond to all messages within one business day.
    translation: Chúng tôi trả lời mọi tin nhắn trong vòng một ngày làm việc.
    family:
      - form: response
        pos: noun
        meaning: câu trả lời, sự hồi đáp
        example: I am writing in response to your letter.
        translation: Tôi viết thư này để hồi đáp thư của ông.
      - form: responsive
        pos: adjective
        meaning: đáp ứng nhanh
        example: Their support team is friendly and responsive.
        translation: Đội hỗ trợ của họ thân thiện và đáp ứng nhanh.
      - form: respondent
        pos: noun
        meaning: người trả lời khảo sát
        example: Each respondent answered ten questions by phone.
        translation: Mỗi người tham gia khảo sát đã trả lời mười câu hỏi qua điện thoại.
    gap:
      sentence: I have written to Mr. Lund twice, but he did not ____ to either message.
      distractors: [contact, inform, request]
  - word: confirm
    pos: verb
    ipa: kənˈfɜːrm
    meaning: { en: to say that something is definite or correct, vi: xác nhận }
    picture: [check-mark-button, mobile-phone, ok-hand]
    usage:
      en: Use "confirm a booking" or "confirm that" plus a clause. Do not confuse it with "conform to", which means to follow a rule.
      vi: Dùng "confirm a booking" hoặc "confirm that" + mệnh đề. Đừng nhầm với "conform to" (tuân theo), một từ chỉ khác một chữ cái.
    example: Please confirm that you have received the files.
    translation: Vui lòng xác nhận là bạn đã nhận được các tệp.
    family:
      - form: confirmation
        pos: noun
        meaning: sự xác nhận; thư xác nhận
        example: You will get a confirmation by text message.
        translation: Bạn sẽ nhận được xác nhận qua tin nhắn.
      - form: unconfirmed
        pos: adjective
        meaning: chưa được xác nhận
        example: The date of the visit is still unconfirmed.
        translation: Ngày đến thăm vẫn chưa được xác nhận.
    gap:
      sentence: I am calling to ____ that your address is still 18 Birch Lane.
      distractors: [conform, consume, confuse]
  - word: voicemail
    pos: noun
    ipa: ˈvɔɪsmeɪl
    meaning: { en: a spoken message left when a call is missed, vi: 'thư thoại, hộp thư thoại' }
    picture: [mobile-phone, speaker-high-volume, envelope]
    usage:
      en: You "leave a voicemail" and "check your voicemail". In Part 4, the caller usually gives the reason right after saying who is calling.
      vi: Để lại lời nhắn là "leave a voicemail", nghe lời nhắn là "check your voicemail". Trong Part 4, người gọi thường nêu lý do ngay sau khi xưng tên.
    example: I left you a voicemail about tomorrow's visit.
    translation: Tôi đã để lại thư thoại cho anh về chuyến thăm ngày mai.
    family:
      - form: voicemail greeting
        pos: noun
        meaning: lời chào của hộp thư thoại
        example: Change your voicemail greeting before your vacation.
        translation: Hãy đổi lời chào hộp thư thoại trước kỳ nghỉ.
      - form: voice message
        pos: noun
        meaning: tin nhắn thoại
        example: You have one new voice message.
        translation: Bạn có một tin nhắn thoại mới.
    gap:
      sentence: Nobody picked up the phone, so I waited for the beep and left a ____.
      distractors: [postcard, keyboard, headset]
  - word: urgent
    pos: adjective
    ipa: ˈɜːrdʒənt
    meaning: { en: needing attention right away, vi: khẩn cấp }
    picture: [double-exclamation-mark, e-mail, person-running]
    usage:
      en: It describes a matter, a request or a need. For "tôi đang gấp", say "I am in a hurry", not "I am urgent".
      vi: Dùng cho sự việc, như "an urgent matter" hay "an urgent request". "Tôi đang gấp" là "I am in a hurry", không phải "I am urgent".
    example: If the matter is urgent, call my cell phone.
    translation: Nếu có việc khẩn cấp, hãy gọi vào di động của tôi.
    family:
      - form: urgently
        pos: adverb
        meaning: gấp, một cách khẩn cấp
        example: We urgently need your signature.
        translation: Chúng tôi cần gấp chữ ký của anh.
      - form: urgency
        pos: noun
        meaning: tính cấp bách
        example: Requests are sorted by urgency.
        translation: Các yêu cầu được phân loại theo mức độ cấp bách.
      - form: urge
        pos: verb
        meaning: thúc giục, khuyến cáo
        example: We urge all staff to change their passwords.
        translation: Chúng tôi khuyến cáo toàn thể nhân viên đổi mật khẩu.
    gap:
      sentence: This request is ____ and cannot wait until tomorrow.
      distractors: [absent, fluent, patient]
  - word: notify
    pos: verb
    ipa: ˈnoʊtəfaɪ
    meaning: { en: to tell someone officially about news or a change, vi: thông báo cho ai }
    picture: [bell, mobile-phone-with-arrow]
    usage:
      en: The person comes right after it, as in "notify staff of a change". With "announce", the news comes first, as in "announce a change to staff".
      vi: Ngay sau "notify" là người nhận tin, như "notify staff of a change". Còn sau "announce" là nội dung, như "announce a change to staff". Part 5 rất hay hỏi điểm này.
    example: We will notify you when your order is ready.
    translation: Chúng tôi sẽ thông báo cho quý khách khi đơn hàng sẵn sàng.
    family:
      - form: notification
        pos: noun
        meaning: sự thông báo; tin báo
        example: A notification appears whenever a message arrives.
        translation: Mỗi khi có tin nhắn đến, một thông báo sẽ hiện lên.
      - form: notice
        pos: noun
        meaning: bản thông báo; sự báo trước
        example: Prices may change without notice.
        translation: Giá có thể thay đổi mà không báo trước.
    gap:
      sentence: Please ____ the bank of any change in your phone number.
      distractors: [modify, classify, justify]
  - word: regarding
    pos: preposition
    ipa: rɪˈɡɑːrdɪŋ
    meaning: { en: on the subject of, vi: 'về việc, liên quan đến' }
    picture: [link, envelope, page-facing-up]
    usage:
      en: It is a formal "about" and takes a noun directly. Never write "regarding to"; that mixes it up with "with regard to".
      vi: Đây là cách nói trang trọng của "about", theo sau là danh từ. Đừng viết "regarding to"; lỗi này do lẫn với cụm "with regard to".
    example: I have a question regarding my last bill.
    translation: Tôi có một câu hỏi về hóa đơn gần nhất của mình.
    family:
      - form: regardless of
        pos: preposition
        meaning: bất kể
        example: Calls cost the same regardless of distance.
        translation: Cước gọi là như nhau bất kể khoảng cách.
      - form: regards
        pos: noun
        meaning: lời hỏi thăm, lời chào cuối thư
        example: Please give my regards to your team.
        translation: Cho tôi gửi lời hỏi thăm cả nhóm của anh.
    gap:
      sentence: Ms. Amari called with a question ____ the cost of the repairs.
      distractors: [among, throughout, until]
  - word: correspondence
    pos: noun
    ipa: ˌkɔːrəˈspɑːndəns
    meaning: { en: the letters and e-mails that people write to each other, vi: thư từ qua lại }
    picture: [envelope, left-right-arrow, postbox]
    usage:
      en: It is uncountable, so say "all correspondence is", not "correspondences are". It takes "with" before the other person.
      vi: Đây là danh từ không đếm được, nên nói "all correspondence is", không nói "correspondences are". Thư từ với ai là "correspondence with someone".
    example: My assistant handles all correspondence with overseas clients.
    translation: Trợ lý của tôi phụ trách toàn bộ thư từ với khách hàng nước ngoài.
    family:
      - form: correspond
        pos: verb
        meaning: trao đổi thư từ; tương ứng
        example: We correspond with our partners in English.
        translation: Chúng tôi trao đổi thư từ với đối tác bằng tiếng Anh.
      - form: correspondent
        pos: noun
        meaning: phóng viên thường trú, phóng viên chuyên trách
        example: A business correspondent called to ask about the merger.
        translation: Một phóng viên mảng kinh doanh đã gọi đến hỏi về vụ sáp nhập.
    gap:
      sentence: Letters, e-mails and other ____ should be addressed to our head office.
      distractors: [confidence, convenience, competence]
