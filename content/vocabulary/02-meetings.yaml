title: { en: Meetings, vi: Hội họp }
words:
  - word: agenda
    pos: noun
    ipa: əˈdʒendə
    meaning: { en: a list of topics planned for a meeting, vi: chương trình họp }
    picture: [clipboard, input-numbers, speech-balloon]
    usage:
      en: A topic is "on the agenda", not "in" it. The agenda is written before a meeting; the "minutes" report it afterward.
      vi: Nói "on the agenda", không dùng "in". "Agenda" được soạn trước cuộc họp, còn "minutes" (biên bản) ghi lại những gì đã diễn ra.
    example: There are five topics on the agenda this morning.
    translation: Chương trình họp sáng nay có năm nội dung.
    family:
      - form: agenda item
        pos: noun
        meaning: mục trong chương trình họp
        example: The next agenda item is the holiday schedule.
        translation: Mục tiếp theo trong chương trình họp là lịch nghỉ lễ.
      - form: draft agenda
        pos: noun
        meaning: dự thảo chương trình họp
        example: Send me your comments on the draft agenda.
        translation: Hãy gửi tôi góp ý của bạn về dự thảo chương trình họp.
    gap:
      sentence: Parking is the first topic on the ____ for tomorrow's staff meeting.
      distractors: [agency, agent, avenue]
  - word: attend
    pos: verb
    ipa: əˈtend
    meaning: { en: to go to an event, vi: 'đến dự, có mặt' }
    picture: [person-walking, door, busts-in-silhouette]
    usage:
      en: Say "attend a meeting", with no preposition. "Attend to" has another meaning, to take care of someone or something.
      vi: Nói "attend a meeting", không có giới từ. "Attend to" mang nghĩa khác là chăm lo, xử lý, như "attend to a customer".
    example: All team leaders must attend the budget meeting.
    translation: Tất cả trưởng nhóm phải dự cuộc họp ngân sách.
    family:
      - form: attendance
        pos: noun
        meaning: sự có mặt; số người dự
        example: Attendance was higher than we expected.
        translation: Số người đến dự đông hơn chúng tôi dự kiến.
      - form: attendee
        pos: noun
        meaning: người đến dự
        example: Every attendee will receive a name tag.
        translation: Mỗi người đến dự sẽ nhận một thẻ tên.
      - form: attendant
        pos: noun
        meaning: nhân viên phục vụ, người trông coi
        example: Give your ticket to the parking attendant.
        translation: Hãy đưa vé cho nhân viên trông xe.
    gap:
      sentence: Ms. Novak cannot ____ the seminar because she will be abroad that week.
      distractors: [participate, arrive, intend]
  - word: postpone
    pos: verb
    ipa: poʊstˈpoʊn
    meaning: { en: to move an event to a later time, vi: hoãn lại }
    picture: [spiral-calendar, right-arrow, pause-button]
    usage:
      en: Use "postpone something until" a new date. A verb after it takes -ing. Speakers often say "put off" or "push back" instead.
      vi: Dùng "postpone something until" + thời điểm mới. Động từ theo sau ở dạng V-ing. Trong bài nghe, người nói hay dùng "put off" hoặc "push back" với cùng nghĩa.
    example: We had to postpone the meeting until next Monday.
    translation: Chúng tôi đã phải hoãn cuộc họp đến thứ Hai tuần sau.
    family:
      - form: postponement
        pos: noun
        meaning: việc hoãn lại
        example: The postponement gave us more time to prepare.
        translation: Việc hoãn lại giúp chúng tôi có thêm thời gian chuẩn bị.
      - form: postponed
        pos: adjective
        meaning: bị hoãn
        example: The postponed workshop will now take place in June.
        translation: Buổi hội thảo bị hoãn sẽ diễn ra vào tháng Sáu.
    gap:
      sentence: Since half the team is away today, let's ____ the vote until everyone is back.
      distractors: [possess, persuade, pronounce]
  - word: minutes
    pos: noun
    ipa: ˈmɪnəts
    say: { minutes: m ih1 n ah0 t s }
    meaning: { en: the written report of what was said at a meeting, vi: biên bản cuộc họp }
    picture: [writing-hand, spiral-notepad, speaking-head]
    usage:
      en: In this sense the word is always plural. "Who is taking the minutes?" asks who is writing the notes and has nothing to do with time.
      vi: Với nghĩa biên bản, từ này luôn ở số nhiều. "Who is taking the minutes?" là hỏi ai ghi biên bản, không liên quan gì đến số phút.
    example: Daniel agreed to take the minutes at today's meeting.
    translation: Daniel đã nhận ghi biên bản cuộc họp hôm nay.
    family:
      - form: meeting minutes
        pos: noun
        meaning: biên bản họp
        example: The meeting minutes are saved in the shared folder.
        translation: Biên bản họp được lưu trong thư mục chung.
      - form: minute taker
        pos: noun
        say: { minute: m ih1 n ah0 t }
        meaning: người ghi biên bản
        example: The minute taker asked me to repeat the figure.
        translation: Người ghi biên bản đề nghị tôi nhắc lại con số.
    gap:
      sentence: If you missed the meeting, read the ____ to find out what was decided.
      distractors: [seconds, moments, periods]
  - word: discuss
    pos: verb
    ipa: dɪˈskʌs
    meaning: { en: to talk something over with others, vi: 'thảo luận, bàn bạc' }
    picture: [speech-balloon, left-speech-bubble, busts-in-silhouette]
    usage:
      en: Say "discuss the plan with someone". "Discuss about" is a common mistake, copied from "thảo luận về". Only the noun takes "about".
      vi: Nói "discuss the plan with someone". Người Việt hay viết sai "discuss about" vì quen nói "thảo luận về". Chỉ danh từ mới đi với "about" (a discussion about).
    example: The managers met to discuss next year's goals.
    translation: Các quản lý đã họp để bàn về mục tiêu năm tới.
    family:
      - form: discussion
        pos: noun
        meaning: cuộc thảo luận
        example: We had a long discussion about prices.
        translation: Chúng tôi đã có một cuộc thảo luận dài về giá cả.
      - form: under discussion
        pos: phrase
        meaning: đang được bàn bạc
        example: The office move is still under discussion.
        translation: Việc chuyển văn phòng vẫn đang được bàn bạc.
    gap:
      sentence: I would like to ____ the problem with my team before giving you an answer.
      distractors: [talk, disagree, reply]
  - word: propose
    pos: verb
    ipa: prəˈpoʊz
    meaning: { en: to suggest a plan or an idea, vi: đề xuất }
    picture: [light-bulb, person-tipping-hand]
    usage:
      en: Use "propose doing something" or "propose that he go", with the base verb. Never say "propose him to go".
      vi: Dùng "propose + V-ing" hoặc "propose that + chủ ngữ + động từ nguyên mẫu" (propose that he go). Không nói "propose him to go".
    example: I propose that we meet twice a month.
    translation: Tôi đề xuất chúng ta họp mỗi tháng hai lần.
    family:
      - form: proposal
        pos: noun
        meaning: bản đề xuất
        example: The committee accepted her proposal.
        translation: Ủy ban đã chấp nhận đề xuất của cô ấy.
      - form: proposed
        pos: adjective
        meaning: được đề xuất
        example: Most employees support the proposed changes.
        translation: Đa số nhân viên ủng hộ những thay đổi được đề xuất.
    gap:
      sentence: At tomorrow's meeting, Mr. Haddad will ____ that the company open a second store.
      distractors: [produce, protect, proceed]
  - word: participant
    pos: noun
    ipa: pɑːrˈtɪsəpənt
    meaning: { en: someone who joins in an activity, vi: người tham gia }
    picture: [woman-raising-hand, man-raising-hand, identification-card]
    usage:
      en: Both noun and verb take "in", as in "a participant in the study". Part 5 often contrasts the person, "participant", with the uncountable "participation".
      vi: Cả danh từ lẫn động từ đều đi với "in", như "a participant in the study". Part 5 hay yêu cầu phân biệt "participant" (người, đếm được) với "participation" (sự tham gia, không đếm được).
    example: Each participant will have a chance to speak.
    translation: Mỗi người tham gia đều sẽ có cơ hội phát biểu.
    family:
      - form: participate
        pos: verb
        meaning: tham gia
        example: Overseas staff can participate in the meeting by video.
        translation: Nhân viên ở nước ngoài có thể tham gia cuộc họp qua video.
      - form: participation
        pos: noun
        meaning: sự tham gia
        example: Thank you for your active participation today.
        translation: Cảm ơn các bạn đã tham gia tích cực hôm nay.
    gap:
      sentence: Every ____ in the workshop was asked to introduce himself or herself.
      distractors: [partition, particle, paragraph]
  - word: brief
    pos: adjective
    ipa: briːf
    meaning: { en: lasting only a short time, vi: 'ngắn, diễn ra nhanh' }
    picture: [stopwatch, pinching-hand, speech-balloon]
    usage:
      en: It describes time or speech, not objects, so say "a brief visit" but "a short cable". As a verb, "brief someone on" means to give them the key facts.
      vi: Dùng cho thời gian hoặc lời nói, không dùng cho độ dài đồ vật ("a brief visit" nhưng "a short cable"). Động từ "brief someone on" nghĩa là phổ biến thông tin cho ai.
    example: The president gave a brief speech before lunch.
    translation: Chủ tịch đã có bài phát biểu ngắn trước bữa trưa.
    family:
      - form: briefly
        pos: adverb
        meaning: một cách ngắn gọn; trong chốc lát
        example: Let me briefly explain the new plan.
        translation: Tôi xin giải thích ngắn gọn kế hoạch mới.
      - form: briefing
        pos: noun
        meaning: buổi phổ biến thông tin
        example: The safety briefing starts at eight.
        translation: Buổi phổ biến về an toàn bắt đầu lúc tám giờ.
    gap:
      sentence: We have only five minutes left, so please keep your comments ____.
      distractors: [lengthy, steep, recent]
  - word: consensus
    pos: noun
    ipa: kənˈsensəs
    meaning: { en: agreement among a whole group, vi: sự đồng thuận }
    picture: [thumbs-up, busts-in-silhouette, check-mark-button]
    usage:
      en: A group can "reach a consensus on" a question. One person cannot have a consensus; one person gives "consent", which is permission.
      vi: Cụm cần nhớ là "reach a consensus on" (đạt được đồng thuận về). "Consensus" là ý kiến chung của cả nhóm; đừng nhầm với "consent" (sự cho phép).
    example: The committee finally reached a consensus on the new logo.
    translation: Cuối cùng ủy ban đã đạt được đồng thuận về logo mới.
    family:
      - form: general consensus
        pos: noun
        meaning: ý kiến chung của mọi người
        example: The general consensus is that we need more staff.
        translation: Ý kiến chung là chúng ta cần thêm nhân viên.
      - form: by consensus
        pos: phrase
        meaning: theo nguyên tắc đồng thuận
        example: Our team makes big decisions by consensus.
        translation: Nhóm chúng tôi đưa ra các quyết định lớn theo nguyên tắc đồng thuận.
    gap:
      sentence: The directors disagreed at first, but there is now a ____ among them that the plan will work.
      distractors: [census, consequence, container]
  - word: summarize
    pos: verb
    ipa: ˈsʌməraɪz
    meaning: { en: to give only the main points, vi: tóm tắt }
    picture: [books, right-arrow, memo]
    usage:
      en: It takes a direct object, so say "summarize the results", without "about". In a talk, "to summarize" or "to sum up" signals that the main idea is coming.
      vi: Đi thẳng với tân ngữ, như "summarize the results", không thêm "about". Trong bài nói, nghe thấy "to summarize" hoặc "to sum up" là ý chính sắp được nhắc lại.
    example: Could you summarize the report for those who just arrived?
    translation: Anh có thể tóm tắt báo cáo cho những người vừa đến không?
    family:
      - form: summary
        pos: noun
        meaning: bản tóm tắt
        example: I will send everyone a summary of our decisions.
        translation: Tôi sẽ gửi mọi người bản tóm tắt các quyết định của chúng ta.
      - form: in summary
        pos: phrase
        meaning: tóm lại
        example: In summary, it has been a very good year.
        translation: Tóm lại, đây là một năm rất thành công.
    gap:
      sentence: Nobody has time to read all sixty pages, so please ____ them in one paragraph.
      distractors: [supervise, surprise, socialize]
  - word: chairperson
    pos: noun
    ipa: ˈtʃerpɜːrsən
    meaning: { en: the leader of a meeting or committee, vi: 'chủ tọa, người chủ trì' }
    picture: [office-worker, chair, microphone]
    usage:
      en: It suits a man or a woman and is often shortened to "chair". After "elect" or "serve as", it needs no article, as in "She was elected chairperson".
      vi: Dùng được cho cả nam và nữ, thường rút gọn thành "chair". Sau "elect" hoặc "serve as" không cần mạo từ, như "She was elected chairperson".
    example: The chairperson opened the meeting by welcoming two new members.
    translation: Chủ tọa mở đầu cuộc họp bằng lời chào mừng hai thành viên mới.
    family:
      - form: chair
        pos: verb
        meaning: chủ trì
        example: Dr. Evans will chair the afternoon session.
        translation: Tiến sĩ Evans sẽ chủ trì phiên họp buổi chiều.
      - form: chairman
        pos: noun
        meaning: chủ tịch (thường là nam)
        example: The chairman of the board will retire in May.
        translation: Chủ tịch hội đồng quản trị sẽ nghỉ hưu vào tháng Năm.
    gap:
      sentence: As ____ of the committee, Ms. Rao decides who speaks next.
      distractors: [passenger, customer, pedestrian]
  - word: objection
    pos: noun
    ipa: əbˈdʒekʃən
    meaning: { en: a reason given for being against something, vi: ý kiến phản đối }
    picture: [person-gesturing-no, speech-balloon]
    usage:
      en: You "raise" or "have" an objection "to" something. This "to" is a preposition, so say "no objection to waiting", not "to wait".
      vi: Dùng "raise/have an objection to". "To" ở đây là giới từ nên theo sau là danh từ hoặc V-ing, như "no objection to waiting", không phải "to wait".
    example: Nobody raised an objection to the new schedule.
    translation: Không ai nêu ý kiến phản đối lịch làm việc mới.
    family:
      - form: object
        pos: verb
        say: { object: ah0 b jh eh1 k t }
        meaning: phản đối
        example: Some employees object to working on Saturdays.
        translation: Một số nhân viên phản đối việc đi làm thứ Bảy.
      - form: objectionable
        pos: adjective
        meaning: gây khó chịu, phản cảm
        example: Several viewers found the advertisement objectionable.
        translation: Một số người xem thấy quảng cáo đó phản cảm.
    gap:
      sentence: Mr. Berg voted against the plan, and his main ____ to it was the high cost.
      distractors: [occasion, occupation, operation]
