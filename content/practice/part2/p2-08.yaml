questions:
  - id: p2-08-01
    script:
      - man: When is your appointment with Dr. Edwards?
    speaker: woman
    options: [Next Thursday morning., That's a good point., At the downtown clinic.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Next Thursday morning" answers "When". "The downtown clinic" answers "Where", and "point" only echoes "appointment".'
      vi: '"Next Thursday morning" (sáng thứ Năm tới) trả lời đúng câu hỏi "When". "The downtown clinic" là nơi khám, còn "point" chỉ lặp âm "appointment".'
  - id: p2-08-02
    script:
      - woman2: Shall I make copies of the agenda for everyone?
    speaker: man2
    options: ['No, I don''t drink coffee.', Everyone enjoyed it., That would be a big help.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Shall I" makes an offer, and "That would be a big help" accepts it. "Coffee" only sounds like "copies", and "everyone enjoyed it" is about a past event.'
      vi: '"Shall I" là lời đề nghị giúp, và "That would be a big help" (được vậy thì tốt quá) là nhận lời. "Coffee" chỉ nghe giống "copies", còn "everyone enjoyed it" nói chuyện đã qua.'
  - id: p2-08-03
    script:
      - man2: Where did you get that leather briefcase?
    speaker: woman2
    options: [I'll keep it brief., It was a gift., The letter is on your desk.]
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"It was a gift" explains that she did not buy it anywhere herself. "Brief" echoes "briefcase", and "on your desk" locates a "letter", which only sounds like "leather".'
      vi: '"It was a gift" (tôi được tặng) nghĩa là cô ấy không tự mua chiếc cặp. "Brief" chỉ lặp âm "briefcase", còn "on your desk" là chỗ để lá thư, với "letter" nghe giống "leather".'
  - id: p2-08-04
    script:
      - woman: What kind of soup are you serving today?
    speaker: man
    options: [That's very kind of you., Tomato with basil., A customer survey.]
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Tomato with basil" names the soup. "Very kind of you" uses "kind" to mean nice, and "survey" only sounds like "serving".'
      vi: '"Tomato with basil" (cà chua húng tây) là tên loại súp. "Very kind of you" dùng "kind" với nghĩa tốt bụng, còn "survey" chỉ nghe giống "serving".'
  - id: p2-08-05
    script:
      - man: We can fit one more desk in here, can't we?
    speaker: woman2
    options: ['Yes, it fits me perfectly.', I can't hear it anymore., Not without blocking the fire exit.]
    answer: C
    skill: direct-reply
    difficulty: hard
    explanation:
      en: '"Not without blocking the fire exit" means that there is no safe space for a desk. "It fits me" is about clothing, and "hear it anymore" only sounds like "here" and "one more".'
      vi: '"Not without blocking the fire exit" nghĩa là kê thêm bàn thì sẽ chắn lối thoát hiểm. "It fits me" nói về quần áo vừa người, còn "hear it anymore" chỉ nghe giống "here" và "one more".'
  - id: p2-08-06
    script:
      - woman2: Have you finished writing the newsletter?
    speaker: man
    options: ['Yes, I just sent it to the editor.', He's riding his bicycle to work today., On the evening news.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"I just sent it to the editor" confirms that it is finished. "Riding" only sounds like "writing", and "the evening news" echoes "newsletter".'
      vi: '"I just sent it to the editor" (vừa gửi cho biên tập viên) xác nhận đã viết xong. "Riding" chỉ nghe giống "writing", còn "the evening news" lặp âm "newsletter".'
  - id: p2-08-07
    script:
      - man2: Which caterer should we hire for the anniversary party?
    speaker: woman
    options: [It's our twenty-fifth., Nobody complained about last year's., 'Yes, later would be better.']
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"Last year''s" means last year''s caterer, whom she suggests hiring again. "Our twenty-fifth" says which anniversary it is. "Which" cannot take "Yes", and "later" only sounds like "caterer".'
      vi: '"Nobody complained about last year''s" (bên năm ngoái có ai chê đâu) ngầm đề nghị thuê lại đơn vị nấu tiệc cũ. "Our twenty-fifth" nói lễ kỷ niệm lần thứ mấy. Câu hỏi "Which" không đáp bằng "Yes", và "later" chỉ nghe giống "caterer".'
  - id: p2-08-08
    script:
      - woman: Do you want to discuss the schedule now or after lunch?
    speaker: man2
    options: [Either is fine with me., Just a sandwich., It arrived on schedule.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Either is fine" accepts both times. "A sandwich" says what he eats for lunch, and "on schedule" repeats "schedule" to mean on time.'
      vi: '"Either is fine" nghĩa là lúc nào trong hai lúc đó cũng được. "A sandwich" nói về món ăn trưa, còn "on schedule" (đúng lịch) chỉ lặp từ "schedule".'
  - id: p2-08-09
    script:
      - man: Aren't you taking this Friday off?
    speaker: woman
    options: [The plane takes off in twenty minutes., It's twenty percent off., 'That''s next week, not this one.']
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"That''s next week" corrects the date of her day off. A plane "takes off" when it leaves the ground, and "twenty percent off" is a discount.'
      vi: '"Take Friday off" là nghỉ thứ Sáu, và cô ấy đính chính là tuần sau mới nghỉ. "The plane takes off" là máy bay cất cánh, còn "twenty percent off" là giảm giá.'
  - id: p2-08-10
    script:
      - woman2: These sales totals don't match the ones in my report.
    speaker: man2
    options: [The match was totally sold out., Are you looking at the revised version?, I report to the sales director.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'Asking about "the revised version" suggests that she has outdated figures. "The match" is a sports event, and "I report to" names his boss; both only reuse her words.'
      vi: 'Hỏi về "the revised version" (bản đã sửa) là ngầm nói có thể cô ấy đang xem số liệu cũ. "The match" là trận đấu, còn "I report to" cho biết cấp trên là ai; cả hai chỉ lặp từ.'
