questions:
  - id: p2-03-01
    script:
      - woman2: Why is the front entrance locked today?
    speaker: man
    options: [Because the lobby is being painted., At ten o'clock., In the front row.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"The lobby is being painted" gives the reason. "Ten o''clock" is a time that only sounds like "locked", and "the front row" repeats "front".'
      vi: '"The lobby is being painted" (sảnh đang được sơn) là lý do khóa cửa. "Ten o''clock" chỉ giờ và nghe giống "locked", còn "the front row" (hàng ghế đầu) chỉ lặp từ "front".'
  - id: p2-03-02
    script:
      - man2: Do you have this jacket in a larger size?
    speaker: woman
    options: [It was a big surprise to all of us., 'Yes, on the rack behind you.', Jack sent it yesterday.]
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: 'She says "Yes" and shows him where the larger jackets hang. "Surprise" only rhymes with "size", and "Jack" sounds like "jacket".'
      vi: 'Cô ấy đáp có và chỉ chỗ: "on the rack behind you" (trên giá sau lưng anh). "Surprise" chỉ cùng vần với "size", còn "Jack" nghe giống "jacket".'
  - id: p2-03-03
    script:
      - woman: How do I submit my travel expenses?
    speaker: man2
    options: [Usually by train., It wasn't very expensive., I'm new here myself.]
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"I''m new here myself" means that he does not know either. "By train" says how to travel, not how to claim expenses, and "expensive" only sounds like "expenses".'
      vi: '"I''m new here myself" (tôi cũng mới vào làm) nghĩa là anh ấy cũng không biết. "By train" là cách đi lại chứ không phải cách kê khai công tác phí, còn "expensive" chỉ nghe giống "expenses".'
  - id: p2-03-04
    script:
      - man: Why don't we take a short break?
    speaker: woman2
    options: [Because it was already broken., I'd love some fresh air., It took longer than that.]
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Why don''t we" is a suggestion, and "I''d love some fresh air" welcomes it. "Because it was already broken" mistakes it for a question about a cause. "It took longer" plays on "take" and "short" but is about the past.'
      vi: '"Why don''t we" là lời rủ, và "I''d love some fresh air" (tôi cũng muốn ra ngoài cho thoáng) là đồng ý. "Because it was already broken" hiểu nhầm thành câu hỏi lý do. "It took longer" gợi "take", "short" nhưng nói chuyện đã qua.'
  - id: p2-03-05
    script:
      - woman2: Shouldn't we print more brochures for the trade show?
    speaker: man2
    options: [We brought half of them back last time., 'No, he didn''t show me.', I traded mine for a newer printer last year.]
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'Half of the brochures were left over last time, so he sees no need for more. "He didn''t show me" refers to nobody in the question. "Traded mine for a newer printer" only echoes "trade" and "print".'
      vi: '"We brought half of them back" (lần trước phải mang về một nửa) ngụ ý không cần in thêm. Trong "he didn''t show me", "he" không chỉ ai cả. "Traded mine for a newer printer" chỉ nghe giống "trade" và "print".'
  - id: p2-03-06
    script:
      - man2: Are you driving to the conference or taking the train?
    speaker: woman2
    options: [It starts on the ninth., 'Yes, I''m taking notes for the team.', Emma's giving me a ride.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Emma''s giving me a ride" names a third way of getting there. "On the ninth" answers "When", and "taking notes" repeats "taking" without saying how she will travel.'
      vi: '"Emma''s giving me a ride" (Emma cho tôi đi nhờ xe) nêu một cách đi khác, không tự lái cũng không đi tàu. "On the ninth" trả lời câu hỏi thời gian, còn "taking notes" (ghi chép) chỉ lặp từ "taking".'
  - id: p2-03-07
    script:
      - woman: When did you join the marketing team?
    speaker: man
    options: [About two years ago., At the supermarket., Starting next April.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"When did" asks about the past, so "two years ago" fits. "Next April" is in the future, and "the supermarket" is a place that echoes "marketing".'
      vi: '"When did" hỏi về quá khứ nên chọn "two years ago" (hai năm trước). "Next April" là tương lai, còn "the supermarket" là nơi chốn và chỉ lặp âm "marketing".'
  - id: p2-03-08
    script:
      - man: You've backed up the customer files, haven't you?
    speaker: woman
    options: [He'll be back up here soon., It's a local custom., 'Yes, right before lunch.']
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Yes, right before lunch" confirms that she copied the files, and says when. "Back up here" is about someone returning, and "custom" only sounds like "customer".'
      vi: '"Yes, right before lunch" xác nhận đã sao lưu (back up) ngay trước bữa trưa. "Back up here" nói về một người sắp quay lên đây, còn "custom" (phong tục) chỉ nghe giống "customer".'
  - id: p2-03-09
    script:
      - woman2: I'm thinking of taking our visitors to the harbor restaurant tonight.
    speaker: man
    options: ['Thanks, I enjoyed my visit.', I hope you've booked ahead., They took the rest of them.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"I hope you''ve booked ahead" warns that the restaurant fills up. "I enjoyed my visit" is a guest''s goodbye, not a comment on her plan. "Took the rest" only echoes "taking" and "restaurant".'
      vi: '"I hope you''ve booked ahead" (mong là chị đã đặt bàn trước) ngầm nhắc rằng nhà hàng rất đông. "I enjoyed my visit" là lời khách nói khi ra về. "Took the rest" chỉ nghe giống "taking" và "restaurant".'
  - id: p2-03-10
    script:
      - man2: What did you think of the new logo?
    speaker: woman
    options: [I think he did., The colors are a bit too dark., Not very long ago.]
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"What did you think of" asks for an opinion, and "a bit too dark" gives one. "I think he did" repeats words but refers to nobody, and "long ago" only sounds like "logo".'
      vi: '"What did you think of" hỏi ý kiến, và "a bit too dark" (màu hơi tối) là lời nhận xét. "I think he did" chỉ lặp từ và không rõ "he" là ai, còn "long ago" chỉ nghe giống "logo".'
