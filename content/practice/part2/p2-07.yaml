questions:
  - id: p2-07-01
    script:
      - woman2: Who should I call about a broken window?
    speaker: man
    options: [It's windy today., Around four o'clock., The maintenance office.]
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: 'A department can answer "Who", and "the maintenance office" handles repairs. "Windy" only sounds like "window", and "four o''clock" answers "When".'
      vi: 'Câu hỏi "Who" có thể được trả lời bằng một bộ phận: "the maintenance office" (phòng bảo trì). "Windy" chỉ nghe giống "window", còn "four o''clock" chỉ giờ.'
  - id: p2-07-02
    script:
      - man2: Do you know when the next shipment is coming?
    speaker: woman
    options: [From our factory in Mexico., Sometime on Wednesday., It's a very large ship.]
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: 'The real question is the "when" after "Do you know", and "on Wednesday" answers it. "From our factory" gives a place, and "ship" only echoes "shipment".'
      vi: 'Ý cần hỏi nằm ở "when" sau "Do you know", nên chọn "Sometime on Wednesday" (trong ngày thứ Tư). "From our factory" chỉ nơi gửi, còn "ship" chỉ lặp âm "shipment" (lô hàng).'
  - id: p2-07-03
    script:
      - woman: Let's share a taxi to the station.
    speaker: man2
    options: [That's a good idea., The tax is included., A radio station.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Let''s" makes a suggestion, and "a good idea" accepts it. "Tax" only sounds like "taxi", and "a radio station" is another kind of station.'
      vi: '"Let''s" là lời rủ đi chung taxi, và "That''s a good idea" là đồng ý. "Tax" (thuế) chỉ nghe giống "taxi", còn "a radio station" là đài phát thanh.'
  - id: p2-07-04
    script:
      - man: Didn't Elena give a great speech this morning?
    speaker: woman2
    options: ['Yes, I''ll give it to her.', 'No, the beach was too crowded this morning.', I was stuck on a call the whole time.]
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"Stuck on a call" means that she missed the speech and cannot judge it. "I''ll give it to her" repeats "give" with nothing to hand over, and "beach" only sounds like "speech".'
      vi: '"Stuck on a call" (bận điện thoại suốt) nghĩa là cô ấy không được nghe bài phát biểu. "I''ll give it to her" lặp từ "give" nhưng chẳng có gì để đưa, còn "beach" chỉ nghe giống "speech".'
  - id: p2-07-05
    script:
      - woman2: What should I do with these old catalogs?
    speaker: man2
    options: [Put them in the recycling bin., 'Yes, you probably should.', About three years old.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Put them in the recycling bin" tells her what to do. A "What" question cannot take "Yes, you probably should", and "three years old" gives an age.'
      vi: '"Put them in the recycling bin" (bỏ vào thùng tái chế) chỉ cách xử lý. Câu hỏi "What" không trả lời bằng "Yes, you probably should", còn "three years old" chỉ lặp từ "old".'
  - id: p2-07-06
    script:
      - man2: Would you rather sit indoors or on the patio?
    speaker: woman
    options: [Both doors are open right now., Isn't it supposed to rain?, It was rather salty.]
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: 'By mentioning rain, she shows that she prefers to sit indoors. "Both doors" only echoes "indoors", and "rather salty" repeats "rather" about food.'
      vi: '"Isn''t it supposed to rain?" (chẳng phải sắp mưa sao?) ngụ ý muốn ngồi trong nhà. "Both doors" chỉ lặp âm "indoors", còn "rather salty" (khá mặn) nói về món ăn.'
  - id: p2-07-07
    script:
      - man: Is there a bank near this office?
    speaker: woman
    options: [I'd like to open a savings account., 'Yes, just around the corner.', Leave that page blank.]
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Just around the corner" confirms that a bank is nearby. "A savings account" is merely linked with banks, and "blank" only sounds like "bank".'
      vi: '"Just around the corner" (ngay góc phố) xác nhận có ngân hàng ở gần. "A savings account" (tài khoản tiết kiệm) chỉ cùng chủ đề, còn "blank" nghe giống "bank".'
  - id: p2-07-08
    script:
      - woman: You haven't met our new accountant, have you?
    speaker: man
    options: [I've opened a new account., It's made of metal., 'Actually, we used to work together.']
    answer: C
    skill: direct-reply
    difficulty: medium
    say: { used: y uw1 s t }
    explanation:
      en: '"Actually" corrects her: he knows the accountant from an earlier job. "A new account" only echoes "new accountant", and "metal" sounds like "met".'
      vi: '"Actually" dùng để đính chính: hai người từng làm chung ("used to work together"). "A new account" chỉ nghe giống "new accountant", còn "metal" nghe giống "met".'
  - id: p2-07-09
    script:
      - man2: How did the negotiations with the landlord go?
    speaker: woman2
    options: [We'd better start looking at other properties., They went by taxi., It should land in about an hour.]
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'Needing to look at "other properties" means that the talks went badly. "By taxi" takes "How did ... go" as a question about travel, and "land" only echoes "landlord".'
      vi: 'Phải đi tìm "other properties" (mặt bằng khác) nghĩa là đàm phán với chủ nhà không thành. "By taxi" hiểu nhầm "How did ... go" (diễn ra thế nào) thành đi bằng gì, còn "land" chỉ lặp âm "landlord".'
  - id: p2-07-10
    script:
      - woman2: We're almost out of coffee filters.
    speaker: man
    options: ['Milk and sugar, please.', I've already filled it out and signed it., I'll pick some up at lunchtime.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Almost out of" means that few are left, so he offers to buy more. "Milk and sugar" answers an offer of coffee, and "filled it out" only sounds like "filters".'
      vi: '"Almost out of" là sắp hết, nên anh ấy nhận đi mua ("pick some up"). "Milk and sugar" là câu đáp khi được mời cà phê, còn "filled it out" (đã điền xong) chỉ nghe giống "filters".'
