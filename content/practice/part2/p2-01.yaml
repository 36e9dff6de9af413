questions:
  - id: p2-01-01
    script:
      - woman: Where do we keep the extra printer paper?
    speaker: man
    options: [About fifty copies., In the cabinet by the door., I saw it in today's newspaper.]
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Where" asks for a place, and "in the cabinet" gives one. "Fifty copies" answers "How many", and "newspaper" only echoes "paper".'
      vi: '"Where" hỏi nơi chốn nên chọn "in the cabinet" (trong tủ). "Fifty copies" trả lời câu hỏi số lượng, còn "newspaper" (tờ báo) chỉ lặp âm "paper".'
  - id: p2-01-02
    script:
      - man2: Who's meeting the clients at the airport?
    speaker: woman2
    options: [Ms. Dawson is., A window seat would be nice., The meeting went well.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Who" asks for a person: "Ms. Dawson". "A window seat" is merely linked with airports, and "the meeting went well" repeats "meeting" about a past event.'
      vi: '"Who" hỏi ai đi đón khách nên chọn "Ms. Dawson". "A window seat" (ghế cạnh cửa sổ) chỉ gợi liên tưởng đến sân bay, còn "the meeting went well" lặp từ "meeting" và nói chuyện đã qua.'
  - id: p2-01-03
    script:
      - man: Could you help me move these boxes upstairs?
    speaker: woman
    options: [I enjoyed that movie too., At the box office., 'Sure, let me get a cart.']
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Could you" makes a request, and "Sure" accepts it. "Movie" only sounds like "move", and a "box office" sells tickets.'
      vi: '"Could you" là lời nhờ, và "Sure, let me get a cart" (được, để tôi lấy xe đẩy) là nhận lời. "Movie" chỉ nghe giống "move", còn "box office" là quầy vé, không liên quan đến thùng hàng.'
  - id: p2-01-04
    script:
      - woman2: When does the safety training begin?
    speaker: man2
    options: [The train was crowded., Check the invitation., 'Yes, it''s perfectly safe.']
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"Check the invitation" tells her where to find the time. "The train" only sounds like "training", and a "When" question cannot take "Yes".'
      vi: '"Check the invitation" (xem thư mời đi) chỉ cho cô ấy chỗ tìm giờ bắt đầu. "The train" (tàu hỏa) chỉ nghe giống "training", và câu hỏi "When" không trả lời bằng "Yes".'
  - id: p2-01-05
    script:
      - woman: Would you like the receipt printed or sent by e-mail?
    speaker: man2
    options: ['A paper copy, please.', 'Yes, I received it.', The mail comes at noon.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"A paper copy" chooses "printed" in other words. "Yes, I received it" makes no choice, and "the mail comes at noon" only echoes "e-mail".'
      vi: '"A paper copy" (bản giấy) là cách nói khác của lựa chọn "printed". "Yes, I received it" không chọn bên nào, còn "the mail comes at noon" chỉ lặp âm của "e-mail".'
  - id: p2-01-06
    script:
      - man: Haven't you ordered the new uniforms yet?
    speaker: woman2
    options: [In alphabetical order., She knew about the form., 'Yes, they''ll arrive on Friday.']
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: 'After a negative question, "Yes" still means that she has ordered them. "Alphabetical order" takes "order" in another sense, and "knew about the form" only sounds like "new uniforms".'
      vi: 'Với câu hỏi phủ định, "Yes" vẫn có nghĩa là đã đặt rồi, và thứ Sáu hàng sẽ đến. "Alphabetical order" dùng "order" với nghĩa thứ tự, còn "knew about the form" chỉ nghe giống "new uniforms".'
  - id: p2-01-07
    script:
      - man2: The projector in this room isn't working.
    speaker: woman
    options: [I usually walk to work., It was a successful design., The room next door is free.]
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"The room next door is free" suggests solving the problem by changing rooms. "Walk to work" echoes "working", and "a successful design" ignores the fault.'
      vi: '"The room next door is free" (phòng bên đang trống) ngầm đề nghị đổi phòng vì máy chiếu hỏng. "Walk to work" chỉ lặp âm "working", còn "a successful design" (thiết kế thành công) không ăn nhập với sự cố.'
  - id: p2-01-08
    script:
      - woman2: You're coming to the staff dinner tonight, aren't you?
    speaker: man
    options: [My flight leaves at five tomorrow morning., 'Yes, the fish was excellent.', They come in three sizes.]
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'A flight "at five tomorrow morning" is his reason for missing the dinner. "The fish was excellent" is past, but the dinner is still ahead. "They come in three sizes" only echoes "coming".'
      vi: 'Anh ấy phải bay lúc năm giờ sáng mai, tức là khéo léo từ chối bữa tối. "The fish was excellent" ở thì quá khứ trong khi bữa tối chưa diễn ra. "They come in three sizes" (có ba cỡ) chỉ lặp từ "come".'
  - id: p2-01-09
    script:
      - man: Does this hotel have a shuttle to the convention center?
    speaker: woman2
    options: ['No, I didn''t mention it.', One leaves every half hour., A double room for two nights.]
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"One" stands for a shuttle, so "One leaves every half hour" confirms the service. "Mention" only rhymes with "convention", and "a double room" is about booking a stay.'
      vi: '"One" thay cho "a shuttle" (xe đưa đón): cứ nửa tiếng có một chuyến. "Mention" chỉ cùng vần với "convention", còn "a double room" nói về việc đặt phòng.'
  - id: p2-01-10
    script:
      - woman: Why did we stop buying from Dalton Packaging?
    speaker: man2
    options: [Because the bus stop was moved last month., Have you seen their latest prices?, I'll stop by with the package.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"Have you seen their latest prices?" implies that the supplier became too expensive. "Because" sounds right, but a bus stop does not explain dropping a supplier. "Stop by with the package" only echoes her words.'
      vi: 'Câu hỏi ngược "Have you seen their latest prices?" ngụ ý giá của nhà cung cấp đã quá cao. "Because" nghe có vẻ đúng, nhưng trạm xe buýt không phải lý do ngừng mua hàng. "Stop by with the package" (mang gói hàng ghé qua) chỉ nghe giống vài từ trong câu hỏi.'
