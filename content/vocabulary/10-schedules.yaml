title: { en: Schedules, vi: Lịch làm việc }
words:
  - word: appointment
    pos: noun
    ipa: əˈpɔɪntmənt
    meaning: { en: an agreed time to see someone, vi: cuộc hẹn }
    picture: [spiral-calendar, ten-oclock, handshake]
    usage:
      en: You "make an appointment with" a person, such as a doctor or client. For a table, room or seat, you make a "reservation".
      vi: Hẹn gặp bác sĩ hay khách hàng là "make an appointment with". Còn đặt bàn, đặt phòng, đặt chỗ thì dùng "reservation".
    example: I have an appointment with the dentist at three.
    translation: Tôi có hẹn với nha sĩ lúc ba giờ.
    family:
      - form: appoint
        pos: verb
        meaning: bổ nhiệm, chỉ định
        example: The board will appoint a new director next month.
        translation: Hội đồng quản trị sẽ bổ nhiệm giám đốc mới vào tháng sau.
      - form: by appointment
        pos: phrase
        meaning: theo lịch hẹn trước
        example: On Saturdays, the showroom is open by appointment only.
        translation: Vào thứ Bảy, phòng trưng bày chỉ tiếp khách có hẹn trước.
    gap:
      sentence: I would like to make an ____ to see Dr. Moreno on Tuesday morning.
      distractors: [apartment, achievement, assortment]
  - word: arrange
    pos: verb
    ipa: əˈreɪndʒ
    meaning: { en: to make the plans for something, vi: 'sắp xếp, thu xếp' }
    picture: [card-index-dividers, calendar, telephone-receiver]
    usage:
      en: Say "arrange a meeting" or "arrange for someone to do" something, keeping the "for". In Part 1 it means putting things in order, as in "arranging chairs".
      vi: Dùng "arrange a meeting" hoặc "arrange for someone to do" (đừng bỏ "for"). Trong Part 1, từ này nghĩa là bày, xếp đồ vật, như "arranging chairs".
    example: My assistant will arrange a meeting for next week.
    translation: Trợ lý của tôi sẽ sắp xếp một cuộc họp vào tuần sau.
    family:
      - form: arrangement
        pos: noun
        meaning: sự sắp xếp
        example: This arrangement suits everyone on the team.
        translation: Cách sắp xếp này phù hợp với mọi người trong nhóm.
      - form: rearrange
        pos: verb
        meaning: sắp xếp lại
        example: I can rearrange my schedule to see you today.
        translation: Tôi có thể sắp xếp lại lịch để gặp anh hôm nay.
    gap:
      sentence: We will ____ for a driver to meet you at the airport.
      distractors: [arrive, arise, attract]
  - word: cancel
    pos: verb
    ipa: ˈkænsəl
    meaning: { en: to decide that an event will not happen, vi: hủy bỏ }
    picture: [cross-mark, tear-off-calendar]
    usage:
      en: A canceled event does not happen at all, while a "postponed" one happens later. Speakers often say "call off". Americans write "canceled", with one l.
      vi: Phân biệt "cancel" (hủy hẳn) với "postpone" (hoãn sang lúc khác). Bài nghe hay dùng "call off" với cùng nghĩa. Người Mỹ viết "canceled" với một chữ l.
    example: We had to cancel the picnic because of the storm.
    translation: Chúng tôi đã phải hủy buổi dã ngoại vì bão.
    family:
      - form: cancellation
        pos: noun
        meaning: việc hủy
        example: We had a cancellation, so the doctor can see you now.
        translation: Có người vừa hủy hẹn nên bác sĩ có thể khám cho anh ngay.
      - form: cancellation fee
        pos: noun
        meaning: phí hủy
        example: There is no cancellation fee if you call a day ahead.
        translation: Bạn không mất phí hủy nếu gọi báo trước một ngày.
    gap:
      sentence: If fewer than five people sign up, we will ____ the class and return your money.
      distractors: [calculate, capture, celebrate]
  - word: conflict
    pos: noun
    ipa: ˈkɑːnflɪkt
    say: { conflict: k aa1 n f l ih0 k t }
    meaning: { en: the problem of having two events at the same time, vi: sự trùng lịch }
    picture: [calendar, collision, spiral-calendar]
    usage:
      en: In talk about dates, "I have a conflict" means that I am busy then, not that I am in an argument. The noun is stressed on the first syllable, the verb on the second.
      vi: Khi bàn về lịch, "I have a conflict" nghĩa là tôi bị trùng lịch, không phải đang mâu thuẫn với ai. Danh từ nhấn âm đầu, động từ nhấn âm thứ hai.
    example: I have a conflict on Monday, but Tuesday is fine.
    translation: Thứ Hai tôi bị trùng lịch, nhưng thứ Ba thì được.
    family:
      - form: conflict with
        pos: verb
        say: { conflict: k ah0 n f l ih1 k t }
        meaning: trùng với; mâu thuẫn với
        example: The training dates conflict with my business trip.
        translation: Lịch đào tạo trùng với chuyến công tác của tôi.
      - form: conflicting
        pos: adjective
        meaning: trái ngược nhau, chồng chéo
        example: We received conflicting information about the start time.
        translation: Chúng tôi nhận được thông tin trái ngược nhau về giờ bắt đầu.
    gap:
      sentence: Ms. Dahl has a scheduling ____, as both of her meetings start at ten.
      distractors: [contest, comfort, concert]
  - word: punctual
    pos: adjective
    ipa: ˈpʌŋktʃuəl
    meaning: { en: arriving on time, vi: đúng giờ }
    picture: [watch, bullseye, office-worker]
    usage:
      en: It usually describes a person's habit. For one occasion, "on time" is more common. "In time" is different and means early enough.
      vi: Thường chỉ thói quen đúng giờ của một người. Nói về một lần cụ thể thì hay dùng "on time"; còn "in time" nghĩa là kịp lúc.
    example: Our drivers are always polite and punctual.
    translation: Tài xế của chúng tôi luôn lịch sự và đúng giờ.
    family:
      - form: punctuality
        pos: noun
        meaning: sự đúng giờ
        example: Punctuality is very important in this job.
        translation: Đúng giờ là điều rất quan trọng trong công việc này.
      - form: punctually
        pos: adverb
        meaning: một cách đúng giờ
        example: The ceremony began punctually at nine.
        translation: Buổi lễ bắt đầu đúng chín giờ.
    gap:
      sentence: Mr. Okafor is so ____ that he has not been late once in ten years.
      distractors: [casual, gradual, mutual]
  - word: upcoming
    pos: adjective
    ipa: ˈʌpkʌmɪŋ
    meaning: { en: happening soon, vi: sắp diễn ra }
    picture: [soon-arrow, spiral-calendar, party-popper]
    usage:
      en: It normally goes before a noun, as in "the upcoming holiday". After "be", say "The holiday is coming up".
      vi: Thường đứng trước danh từ, như "the upcoming holiday". Sau động từ "be", hãy nói "The holiday is coming up".
    example: Check our website for a list of upcoming events.
    translation: Hãy xem danh sách các sự kiện sắp diễn ra trên trang web của chúng tôi.
    family:
      - form: come up
        pos: verb
        meaning: sắp đến; phát sinh
        example: Something has come up, so I will be a little late.
        translation: Có việc phát sinh nên tôi sẽ đến muộn một chút.
      - form: coming
        pos: adjective
        meaning: tới, sắp tới
        example: We will be very busy in the coming weeks.
        translation: Chúng ta sẽ rất bận trong những tuần tới.
    gap:
      sentence: Staff are preparing for the ____ trade fair, which opens next Monday.
      distractors: [previous, former, expired]
  - word: tentative
    pos: adjective
    ipa: ˈtentətɪv
    meaning: { en: not yet certain and open to change, vi: 'tạm định, chưa chốt' }
    picture: [pencil, calendar, thinking-face]
    usage:
      en: It goes with "date", "schedule", "plan" and "agreement". Texts often paraphrase it as "subject to change".
      vi: Hay đi với "date", "schedule", "plan" và "agreement". Bài đọc thường diễn đạt lại bằng "subject to change" (có thể thay đổi).
    example: We have set a tentative date for the store opening.
    translation: Chúng tôi đã tạm định ngày khai trương cửa hàng.
    family:
      - form: tentatively
        pos: adverb
        meaning: tạm thời, chưa chính thức
        example: The visit is tentatively scheduled for early May.
        translation: Chuyến thăm tạm được xếp vào đầu tháng Năm.
      - form: tentative agreement
        pos: noun
        meaning: thỏa thuận sơ bộ
        example: The two firms reached a tentative agreement on Friday.
        translation: Hai công ty đã đạt được thỏa thuận sơ bộ hôm thứ Sáu.
    gap:
      sentence: These dates are only ____ and may change once we hear from the speakers.
      distractors: [attentive, talkative, permanent]
  - word: annual
    pos: adjective
    ipa: ˈænjuəl
    meaning: { en: happening once a year, vi: 'hằng năm, thường niên' }
    picture: [repeat-single-button, calendar, fireworks]
    usage:
      en: It takes "an", as in "an annual event". In Part 7, "the fifth annual fair" lets you infer that the fair has been held before.
      vi: Đi với mạo từ "an", như "an annual event". Trong Part 7, từ cụm "the fifth annual fair" có thể suy ra hội chợ đã từng được tổ chức trước đó.
    example: Our annual company trip takes place in September.
    translation: Chuyến du lịch hằng năm của công ty diễn ra vào tháng Chín.
    family:
      - form: annually
        pos: adverb
        meaning: mỗi năm một lần
        example: Salaries are reviewed annually.
        translation: Lương được xét lại mỗi năm một lần.
      - form: semiannual
        pos: adjective
        meaning: nửa năm một lần
        example: The semiannual sale is held in June and December.
        translation: Đợt giảm giá nửa năm một lần diễn ra vào tháng Sáu và tháng Mười Hai.
    gap:
      sentence: The ____ awards dinner is held every November.
      distractors: [hourly, weekly, daily]
  - word: priority
    pos: noun
    ipa: praɪˈɔːrəti
    meaning: { en: something more important than other things, vi: 'việc ưu tiên, sự ưu tiên' }
    picture: [1st-place-medal, clipboard, top-arrow]
    usage:
      en: Learn "our top priority", "give priority to" and "take priority over". The last two have no article.
      vi: Ba cụm cần nhớ là "top priority" (ưu tiên hàng đầu), "give priority to" (ưu tiên cho) và "take priority over" (được ưu tiên hơn). Hai cụm sau không có mạo từ.
    example: Finishing the budget is my top priority this week.
    translation: Hoàn thành bản ngân sách là ưu tiên hàng đầu của tôi tuần này.
    family:
      - form: prioritize
        pos: verb
        meaning: ưu tiên, xếp thứ tự ưu tiên
        example: A simple list can help you prioritize your tasks.
        translation: Một danh sách đơn giản có thể giúp bạn xếp thứ tự ưu tiên công việc.
      - form: prior to
        pos: preposition
        meaning: trước khi
        example: Please arrive ten minutes prior to your appointment.
        translation: Vui lòng đến trước giờ hẹn mười phút.
    gap:
      sentence: Other tasks can wait, because fixing the website is our top ____ today.
      distractors: [majority, minority, popularity]
  - word: remind
    pos: verb
    ipa: rɪˈmaɪnd
    meaning: { en: to help someone remember, vi: nhắc nhở }
    picture: [bell, spiral-calendar, index-pointing-up]
    usage:
      en: It needs a person after it, as in "remind me to call" or "remind staff of the rule". You "remember" something yourself but "remind" someone else.
      vi: Sau từ này phải có người được nhắc, như "remind me to call" hay "remind staff of the rule". Tự mình nhớ là "remember", nhắc người khác là "remind".
    example: Please remind me to call the bank this afternoon.
    translation: Chiều nay nhắc tôi gọi cho ngân hàng nhé.
    family:
      - form: reminder
        pos: noun
        meaning: lời nhắc
        example: This is a reminder that the office will be closed tomorrow.
        translation: Xin nhắc lại là ngày mai văn phòng sẽ đóng cửa.
      - form: reminder call
        pos: noun
        meaning: cuộc gọi nhắc lịch
        example: You will get a reminder call the day before your visit.
        translation: Bạn sẽ nhận được cuộc gọi nhắc lịch vào hôm trước ngày hẹn.
    gap:
      sentence: Mr. Chen may forget the meeting, so please ____ him about it.
      distractors: [remember, memorize, remain]
  - word: duration
    pos: noun
    ipa: dʊˈreɪʃən
    meaning: { en: the length of time that something lasts, vi: thời lượng }
    picture: [hourglass-not-done, straight-ruler]
    usage:
      en: The phrase "for the duration of" means from the start to the end of something. On a form, "Duration" asks how long, not when.
      vi: Cụm "for the duration of" nghĩa là trong suốt thời gian diễn ra. Trên biểu mẫu, mục "Duration" hỏi kéo dài bao lâu, không phải khi nào.
    example: The duration of the course is six weeks.
    translation: Thời lượng của khóa học là sáu tuần.
    family:
      - form: during
        pos: preposition
        meaning: trong lúc, trong thời gian
        example: I will call you during my lunch break.
        translation: Tôi sẽ gọi cho bạn trong giờ nghỉ trưa.
      - form: for the duration of
        pos: phrase
        meaning: trong suốt
        example: Phones must be off for the duration of the exam.
        translation: Phải tắt điện thoại trong suốt thời gian thi.
    gap:
      sentence: The side entrance will stay closed for the entire ____ of the repairs, about two months.
      distractors: [donation, direction, decoration]
  - word: in advance
    pos: phrase
    ipa: ɪn ədˈvæns
    meaning: { en: before a particular date or event, vi: 'trước, từ trước' }
    picture: [fast-reverse-button, tear-off-calendar, admission-tickets]
    usage:
      en: The length of time comes first, as in "two weeks in advance". Add "of" before a noun, and never write "in advanced".
      vi: Khoảng thời gian đứng trước cụm này, như "two weeks in advance" (trước hai tuần). Nếu có danh từ theo sau thì thêm "of". Đừng viết nhầm thành "in advanced".
    example: Meeting rooms must be booked two days in advance.
    translation: Phòng họp phải được đặt trước hai ngày.
    family:
      - form: advance notice
        pos: noun
        meaning: sự báo trước
        example: Please give us advance notice of any changes.
        translation: Vui lòng báo trước cho chúng tôi nếu có thay đổi.
      - form: advanced
        pos: adjective
        meaning: nâng cao, tiên tiến
        example: The advanced class meets on Thursday evenings.
        translation: Lớp nâng cao học vào các tối thứ Năm.
    gap:
      sentence: Tickets sell out quickly, so buy yours at least a month ____.
      distractors: [in common, by mistake, in return]
