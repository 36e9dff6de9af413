questions:
  - id: cp4-p2-01
    script:
      - woman: Who ordered these two dozen yellow roses?
    speaker: man2
    options:
      - In a tall vase.
      - No, it doesn't.
      - A customer named Mr. Ortiz.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Who" asks for a person, and "A customer named Mr. Ortiz" gives one. "In a tall vase" tells where the roses go. "No, it doesn't" cannot answer "Who", and "doesn't" only sounds like "dozen".
      vi: >-
        "Who" hỏi người, nên chọn "A customer named Mr. Ortiz" (một vị khách tên Ortiz). "In a tall vase" cho biết cắm hoa vào đâu. "No, it doesn't" không đáp được câu hỏi "Who", và "doesn't" chỉ nghe giống "dozen".
  - id: cp4-p2-02
    script:
      - man2: When does the ski season usually end here?
    speaker: woman2
    options:
      - In early April.
      - At the end of the hall.
      - Yes, I usually do.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "When" needs a time: "In early April". "At the end of the hall" repeats "end" but gives a place. "Yes, I usually do" repeats "usually", and a "When" question cannot take "Yes".
      vi: >-
        "When" hỏi thời gian: "In early April" (đầu tháng Tư). "At the end of the hall" lặp từ "end" nhưng chỉ nơi chốn. "Yes, I usually do" lặp từ "usually", và câu hỏi "When" không trả lời bằng "Yes".
  - id: cp4-p2-03
    script:
      - man: Would you like some help getting that ladder to your car?
    speaker: woman
    options:
      - I mailed the letter yesterday.
      - Thanks, but I can manage.
      - Yes, I like your car a lot.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        He offers help, and "Thanks, but I can manage" politely declines. In "I mailed the letter", "letter" only sounds like "ladder". "I like your car" repeats "like" and "car" but does not respond to the offer.
      vi: >-
        Anh ấy ngỏ ý giúp, và "Thanks, but I can manage" (cảm ơn, tôi tự làm được) là lời từ chối lịch sự. "I mailed the letter" bẫy âm "letter" với "ladder" (cái thang). "I like your car" lặp "like" và "car" nhưng không đáp lại lời đề nghị.
  - id: cp4-p2-04
    script:
      - woman2: How many patients were admitted over the weekend?
    speaker: man
    options:
      - I haven't seen the report yet.
      - Thank you for your patience.
      - It was very relaxing, thanks.
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "I haven't seen the report yet" explains why he cannot give a number. In "Thank you for your patience", "patience" merely sounds like "patients". "It was very relaxing" answers "How was your weekend?"
      vi: >-
        "I haven't seen the report yet" (tôi chưa xem báo cáo) cho biết anh ấy chưa nắm được con số. Trong "Thank you for your patience", "patience" (sự kiên nhẫn) chỉ trùng âm với "patients" (bệnh nhân). "It was very relaxing" là câu đáp cho "How was your weekend?"
  - id: cp4-p2-05
    script:
      - man2: Don't we need to book an interpreter for Monday's negotiations?
    speaker: woman
    options:
      - Sorry, I didn't mean to interrupt.
      - Yes, it's the best book she's written.
      - Their whole team studied in London.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "Their whole team studied in London" implies that the other side speaks English, so no interpreter is needed. "Interrupt" only sounds like "interpreter". "The best book she's written" uses "book" as a noun, not to mean reserve.
      vi: >-
        "Their whole team studied in London" (cả đoàn bên họ đều học ở London) ngụ ý đối tác nói được tiếng Anh nên không cần phiên dịch. "Interrupt" (ngắt lời) chỉ nghe giống "interpreter". "The best book she's written" dùng "book" với nghĩa cuốn sách chứ không phải đặt trước.
  - id: cp4-p2-06
    script:
      - woman: What did the inspector say about our butter factory?
    speaker: man
    options:
      - Just a little on my toast, please.
      - That everything was in order.
      - I expect her at three.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "That everything was in order" reports the inspector's words: there were no problems. "A little on my toast" is only linked to "butter". "I expect her at three" sounds like "inspector" but gives a time.
      vi: >-
        "That everything was in order" thuật lại lời thanh tra: mọi thứ đều ổn. "A little on my toast" (phết một chút lên bánh mì) chỉ liên tưởng từ "butter". "I expect her at three" nghe giống "inspector" nhưng lại nói về giờ hẹn.
  - id: cp4-p2-07
    script:
      - man: I'm about to send the new puzzle boxes off for printing.
    speaker: woman2
    options:
      - Has legal approved the warning label?
      - It's about a boxer from Chicago.
      - I was puzzled by the ending of it, too.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "Has legal approved the warning label?" checks that the legal department has cleared the boxes before they are printed. "It's about a boxer" only echoes "about" and "boxes". "Puzzled by the ending" uses "puzzled" to mean confused, and no story was mentioned.
      vi: >-
        "Has legal approved the warning label?" (phòng pháp chế duyệt nhãn cảnh báo chưa?) là lời nhắc kiểm tra trước khi đem vỏ hộp đi in. "It's about a boxer" chỉ nhại "about" và "boxes". "Puzzled by the ending" dùng "puzzled" với nghĩa khó hiểu, mà ở đây không có câu chuyện nào.
