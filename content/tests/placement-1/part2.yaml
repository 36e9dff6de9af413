questions:
  - id: pl1-p2-01
    script:
      - woman: Where can I buy a ticket for the ferry?
    speaker: man
    options:
      - About forty minutes.
      - At the window by the gate.
      - Yes, I bought two.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Where" asks for a place, and "At the window by the gate" gives one. "About forty minutes" answers "How long". "Yes, I bought two" echoes "buy", but a "Where" question cannot take "Yes".
      vi: >-
        "Where" hỏi nơi chốn, nên đáp án là "At the window by the gate" (ở quầy vé cạnh cổng). "About forty minutes" trả lời cho "How long". "Yes, I bought two" nhắc lại ý mua vé, nhưng câu hỏi "Where" không trả lời bằng "Yes".
  - id: pl1-p2-02
    script:
      - man2: Who's teaching the evening Spanish class?
    speaker: woman2
    options:
      - Ms. Castro is.
      - It starts at seven.
      - A glass of water, please.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Who" asks for a person, and "Ms. Castro is" names the teacher. "It starts at seven" tells when the class is. In "A glass of water", "glass" only sounds like "class".
      vi: >-
        "Who" hỏi người, và "Ms. Castro is" cho biết ai đứng lớp. "It starts at seven" nói về giờ học. "A glass of water" là bẫy âm: "glass" nghe gần giống "class".
  - id: pl1-p2-03
    script:
      - woman2: Why is the bakery opening late tomorrow?
    speaker: man2
    options:
      - I haven't seen him lately.
      - A dozen dinner rolls, please.
      - A new oven is being put in.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "A new oven is being put in" gives the reason, even without "because". "I haven't seen him lately" plays on "late", and no man was mentioned. "A dozen dinner rolls" is an order at a bakery, not a reason.
      vi: >-
        "A new oven is being put in" (tiệm lắp lò mới) nêu lý do dù không có "because". "I haven't seen him lately" bẫy âm "late", và câu hỏi không nhắc đến ai để gọi là "him". "A dozen dinner rolls" là câu mua bánh, không phải lý do.
  - id: pl1-p2-04
    script:
      - man: How much do these reading glasses cost?
    speaker: woman
    options:
      - Mostly history books.
      - Twice a year.
      - Thirty dollars.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        The question asks for a price, so "Thirty dollars" fits. "Mostly history books" is only linked to "reading", and "Twice a year" answers "How often".
      vi: >-
        Câu này hỏi giá nên chọn "Thirty dollars". "Mostly history books" (chủ yếu là sách lịch sử) chỉ liên tưởng từ "reading", còn "Twice a year" trả lời cho "How often".
  - id: pl1-p2-05
    script:
      - woman: Should I mail you the tax forms or leave them at reception?
    speaker: man2
    options:
      - I'll pick them up on my way home.
      - The taxi's waiting outside.
      - It was a lovely reception.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "I'll pick them up" chooses to have the forms left at reception. "The taxi's waiting" plays on the sound of "tax". "A lovely reception" uses the word to mean a party, and is about the past.
      vi: >-
        "I'll pick them up" (tôi sẽ ghé lấy) tức là chọn cách để giấy tờ ở quầy lễ tân. "The taxi's waiting" bẫy âm "tax". Trong "a lovely reception", từ này lại có nghĩa là buổi tiệc, và là chuyện đã qua.
  - id: pl1-p2-06
    script:
      - man2: When will the courier get here with the samples?
    speaker: woman
    options:
      - No, it's a fairly simple design.
      - Let me check the tracking page.
      - From our supplier in Denver.
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        She does not know the time yet, so she offers to "check the tracking page". "No, it's a fairly simple design" cannot answer "When", and "simple" only sounds like "samples". "From our supplier in Denver" tells where the samples come from.
      vi: >-
        Cô ấy chưa biết giờ giao nên nói sẽ "check the tracking page" (xem trang theo dõi đơn hàng). "No, it's a fairly simple design" không đáp được câu hỏi "When", và "simple" chỉ nghe giống "samples". "From our supplier in Denver" cho biết hàng gửi từ đâu.
  - id: pl1-p2-07
    script:
      - woman2: Weren't we supposed to switch to the new software today?
    speaker: man
    options:
      - You must have missed Carla's message.
      - The light switch is behind the door.
      - I suppose it does feel a bit softer now.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "You must have missed Carla's message" implies that the plan changed and that Carla announced it. "The light switch" repeats "switch" in another meaning. "I suppose it does feel a bit softer" only echoes "supposed" and "software".
      vi: >-
        "You must have missed Carla's message" (chắc chị chưa xem tin nhắn của Carla) ngụ ý kế hoạch đã đổi và Carla đã báo rồi. "The light switch" lặp từ "switch" nhưng với nghĩa công tắc. "I suppose it does feel a bit softer" chỉ nhại âm "supposed" và "software".
  - id: pl1-p2-08
    script:
      - man: Why don't we move the rose bushes closer to the entrance?
    speaker: woman2
    options:
      - Because the entrance fee rose.
      - I moved here two years ago.
      - Good idea. I'll get a cart.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Why don't we" makes a suggestion, and "Good idea" accepts it. "Because the entrance fee rose" treats it as a request for a reason and uses "rose" as a verb. "I moved here two years ago" is about changing homes.
      vi: >-
        "Why don't we" là lời đề nghị, và "Good idea" là lời đồng ý. "Because the entrance fee rose" hiểu nhầm thành câu hỏi lý do, và "rose" ở đó là "đã tăng" chứ không phải hoa hồng. "I moved here two years ago" nói về chuyện chuyển nhà.
  - id: pl1-p2-09
    script:
      - man2: I'm thinking of ordering more of these hiking boots.
    speaker: woman
    options:
      - Yes, they're in alphabetical order.
      - Have you seen the stockroom lately?
      - The trail took us about three hours.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "Have you seen the stockroom lately?" hints that he should not order more, because the store has plenty or has no space. "Alphabetical order" uses "order" to mean sequence. "The trail took us about three hours" is only linked to "hiking".
      vi: >-
        "Have you seen the stockroom lately?" (dạo này anh có vào kho xem không?) là cách ngầm can đừng đặt thêm, vì kho còn nhiều hàng hoặc đã hết chỗ. "Alphabetical order" dùng "order" với nghĩa thứ tự. "The trail took us about three hours" chỉ liên tưởng từ "hiking".
