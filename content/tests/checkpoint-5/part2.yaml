questions:
  - id: cp5-p2-01
    script:
      - woman: Where can I pick up my student card?
    speaker: man
    options:
      - For about four years.
      - At the admissions office.
      - I picked the blue one instead.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Where" needs a place: "At the admissions office". "For about four years" is a length of time. "I picked the blue one" uses "pick" to mean choose, while "pick up" means collect.
      vi: >-
        "Where" hỏi nơi chốn, nên chọn "At the admissions office" (ở phòng tuyển sinh). "For about four years" là một khoảng thời gian. "I picked the blue one" dùng "pick" với nghĩa chọn, khác với "pick up" (đến nhận).
  - id: cp5-p2-02
    script:
      - man2: When will the carpets in the lobby be cleaned?
    speaker: woman2
    options:
      - Next Tuesday evening.
      - No, pets aren't allowed.
      - With a steam machine.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "When" asks for a time, and "Next Tuesday evening" gives one. It cannot take "No", and "pets" only sounds like "carpets". "With a steam machine" tells how, not when.
      vi: >-
        "When" hỏi thời gian, nên chọn "Next Tuesday evening" (tối thứ Ba tới). Câu hỏi "When" không trả lời bằng "No", và "pets" chỉ nghe giống "carpets". "With a steam machine" (bằng máy hơi nước) nói về cách giặt thảm.
  - id: cp5-p2-03
    script:
      - woman2: Didn't this hand cream come in a bigger tube before?
    speaker: man2
    options:
      - No cream in my coffee, thank you.
      - I'll hand it in by four.
      - Yes, the size changed in March.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        She wants her memory confirmed, and "Yes, the size changed in March" does that. "No cream in my coffee" is about another kind of cream. "Hand it in by four" means submit something, and only echoes "hand" and "before".
      vi: >-
        Cô ấy hỏi có phải trước đây tuýp kem to hơn không, và "Yes, the size changed in March" xác nhận là đã đổi cỡ từ tháng Ba. "No cream in my coffee" nói về kem cho vào cà phê. "Hand it in by four" (nộp trước bốn giờ) chỉ nhại âm "hand" và "before".
  - id: cp5-p2-04
    script:
      - man: Who's interviewing the mayor for Sunday's paper?
    speaker: woman
    options:
      - That story's been canceled.
      - Yes, she was offered the job.
      - There's more paper in the cabinet.
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "That story's been canceled" tells him that nobody will do the interview. A "Who" question cannot take "Yes", and "offered the job" belongs to a job interview. "More paper in the cabinet" is office paper, not the newspaper.
      vi: >-
        "That story's been canceled" (bài đó bị hủy rồi) ngầm cho biết sẽ không ai đi phỏng vấn cả. Câu hỏi "Who" không trả lời bằng "Yes", và "offered the job" là chuyện phỏng vấn xin việc. "More paper in the cabinet" nói về giấy, còn "paper" trong câu hỏi là tờ báo.
  - id: cp5-p2-05
    script:
      - woman: Should we show the client the floor plans or the model?
    speaker: man2
    options:
      - Yes, she's modeled for us before.
      - I don't have any plans that evening.
      - Well, the glue's still drying.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "The glue's still drying" means that the model of the building is not ready, so they should show the floor plans. "She's modeled for us" is about a fashion model. "Plans that evening" are personal arrangements, not drawings.
      vi: >-
        "The glue's still drying" (keo còn chưa khô) ngụ ý mô hình tòa nhà chưa xong, vậy nên cho khách xem bản vẽ mặt bằng. "She's modeled for us" nói về người mẫu. "Plans that evening" là dự định cá nhân, không phải bản vẽ.
  - id: cp5-p2-06
    script:
      - man2: Why is that cargo ship still waiting outside the harbor?
    speaker: woman
    options:
      - Because I'd rather sit outside.
      - All the docks are occupied.
      - Since early this morning.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "All the docks are occupied" gives the reason, even without "because". "Because I'd rather sit outside" is about the speaker, not the ship. "Since early this morning" answers "How long".
      vi: >-
        "All the docks are occupied" (các cầu cảng đều kín chỗ) nêu đúng lý do dù không có "because". "Because I'd rather sit outside" nói về ý thích của người đáp, không liên quan đến con tàu. "Since early this morning" trả lời cho "How long".
  - id: cp5-p2-07
    script:
      - man: I can't believe how much flights to Quito have gone up.
    speaker: woman2
    options:
      - How flexible are your dates?
      - It's up two flights of stairs.
      - Didn't you leave it on my desk?
    answer: A
    skill: indirect-reply
    difficulty: hard
    say: { quito: k iy1 t ow0 }
    explanation:
      en: >-
        He is complaining that fares have "gone up", and "How flexible are your dates?" hints that another day may be cheaper. "Two flights of stairs" uses a different meaning of "flights". "Leave it on my desk" only sounds like "believe".
      vi: >-
        Anh ấy than giá vé "gone up" (tăng), và câu hỏi lại "How flexible are your dates?" ngầm gợi ý đổi ngày bay cho rẻ hơn. "Two flights of stairs" là hai đoạn cầu thang, không phải chuyến bay. "Leave it on my desk" chỉ có "leave" nghe giống "believe".
