questions:
  - id: p2-05-01
    script:
      - woman: How often do you clean the air filters?
    speaker: man
    options: [Twice a month., With warm water., It's often cloudy.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"How often" asks about frequency: "Twice a month". "With warm water" answers plain "How", and "often cloudy" is about the weather.'
      vi: '"How often" hỏi tần suất nên chọn "Twice a month" (mỗi tháng hai lần). "With warm water" nói cách vệ sinh, còn "often cloudy" nói về thời tiết.'
  - id: p2-05-02
    script:
      - man2: Isn't the cafeteria open until three?
    speaker: woman2
    options: [A table for three., I haven't opened mine., Only on weekdays.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Only on weekdays" confirms the hours but limits them. "A table for three" counts people, and "I haven''t opened mine" echoes "open" about some object.'
      vi: '"Only on weekdays" cho biết căng tin chỉ mở đến ba giờ vào ngày thường. "A table for three" là bàn cho ba người, còn "I haven''t opened mine" chỉ lặp từ "open" và nói về một món đồ.'
  - id: p2-05-03
    script:
      - woman2: Who has the key to the supply room?
    speaker: man2
    options: [I applied last week., It's never locked., A wireless keyboard.]
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"It''s never locked" tells her that she needs no key. "Applied" only sounds like "supply", and "keyboard" echoes "key".'
      vi: '"It''s never locked" (phòng đó có khóa bao giờ đâu) nghĩa là không cần chìa. "Applied" chỉ nghe giống "supply", còn "keyboard" lặp âm "key".'
  - id: p2-05-04
    script:
      - man: Did you enjoy your vacation in Italy?
    speaker: woman
    options: [It's a convenient location., He joined the company last July., 'Yes, we had a wonderful time.']
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"We had a wonderful time" says that she enjoyed the trip. "Location" only rhymes with "vacation", and "joined" sounds like "enjoy".'
      vi: '"We had a wonderful time" nghĩa là kỳ nghỉ rất vui. "Location" chỉ cùng vần với "vacation", còn "joined" nghe giống "enjoy".'
  - id: p2-05-05
    script:
      - woman: Please remember to turn off the heaters when you leave.
    speaker: man2
    options: ['Don''t worry, I won''t forget.', Turn left at the next traffic light., 'Yes, I''m a member.']
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"I won''t forget" promises to do as she asks. "Turn left" gives directions, and "a member" only sounds like "remember".'
      vi: '"I won''t forget" (tôi không quên đâu) là lời hứa sẽ tắt máy sưởi. "Turn left" là chỉ đường, còn "a member" chỉ nghe giống "remember".'
  - id: p2-05-06
    script:
      - man2: When can we start moving into the new building?
    speaker: woman
    options: [Since the beginning of March., It still hasn't passed inspection., Into the offices on the top floor.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'The building "hasn''t passed inspection", so no date can be set. "Since the beginning of March" looks back, while he asks about the future. "Into the offices" answers "Where".'
      vi: 'Tòa nhà "hasn''t passed inspection" (chưa được nghiệm thu) nên chưa thể định ngày dọn vào. "Since the beginning of March" tính từ quá khứ trong khi câu hỏi về tương lai. "Into the offices" trả lời câu hỏi nơi chốn.'
  - id: p2-05-07
    script:
      - man: Will you be paying with cash or by credit card?
    speaker: woman2
    options: [A birthday card., 'With cash, please.', They're playing outside.]
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"With cash" picks one of the two ways to pay. "A birthday card" repeats "card", and "playing" only sounds like "paying".'
      vi: '"With cash" (bằng tiền mặt) chọn một trong hai cách thanh toán. "A birthday card" là thiệp sinh nhật, còn "playing" chỉ nghe giống "paying".'
  - id: p2-05-08
    script:
      - woman2: That was a useful seminar, wasn't it?
    speaker: man
    options: ['No, the bottle isn''t full.', I hope it will be., I certainly learned a lot.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"I certainly learned a lot" agrees that it was useful. "I hope it will be" treats a finished seminar as still to come, and "full" only echoes "useful".'
      vi: '"I certainly learned a lot" (tôi học được rất nhiều) là đồng tình. "I hope it will be" nói về tương lai trong khi hội thảo đã xong, còn "full" chỉ lặp âm cuối của "useful".'
  - id: p2-05-09
    script:
      - man: I was about to send the catalog to the printer.
    speaker: woman
    options: [Didn't you get the message about the price changes?, It was about two hundred kilometers., 'No, I haven''t logged in to that printer.']
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'Her question about "the price changes" warns him that the catalog is out of date. "About two hundred kilometers" takes "about" as "roughly". "Logged in to that printer" echoes his words and answers a question that he never asked.'
      vi: 'Cô ấy hỏi lại về "the price changes" (việc đổi giá) để ngầm bảo khoan gửi in. "About two hundred kilometers" dùng "about" với nghĩa khoảng, khác "be about to" (sắp). "Logged in to that printer" chỉ lặp lại từ và trả lời điều anh ấy không hỏi.'
  - id: p2-05-10
    script:
      - woman2: What's the fastest way to get to the stadium?
    speaker: man2
    options: [About twenty minutes ago., They're a very fast team., Take the subway to Dover Street.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: 'She asks for a route, and "Take the subway" gives one. "Twenty minutes ago" is a past time, and "a very fast team" only echoes "fastest".'
      vi: 'Cô ấy hỏi cách đi nhanh nhất nên chọn "Take the subway" (đi tàu điện ngầm). "Twenty minutes ago" là thời điểm đã qua, còn "a very fast team" chỉ lặp âm "fastest".'
