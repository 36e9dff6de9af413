questions:
  - id: cp7-p2-01
    script:
      - woman: How many boxes are left on the truck?
    speaker: man2
    options:
      - Turn left at the corner.
      - Only five or six.
      - They're made of cardboard.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "How many" asks for a number: "Only five or six". "Turn left" uses "left" as a direction, and "made of cardboard" gives the material of the boxes, not their number.
      vi: >-
        "How many" hỏi số lượng, nên chọn "Only five or six" (chỉ còn năm, sáu thùng). "Turn left" dùng "left" với nghĩa bên trái chứ không phải còn lại. "Made of cardboard" nói về chất liệu của thùng.
  - id: cp7-p2-02
    script:
      - man: Which aisle are the colored pencils in?
    speaker: woman2
    options:
      - Yes, I'll be there.
      - Mostly blue and green.
      - The one by the window.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "The one by the window" picks out an aisle, as "Which" requires. A "Which" question cannot take "Yes", and "I'll" only sounds like "aisle". "Blue and green" names colors, not a place.
      vi: >-
        "Which aisle" hỏi dãy hàng nào, nên đáp "The one by the window" (dãy cạnh cửa sổ). Câu hỏi "Which" không trả lời bằng "Yes", và "I'll" chỉ là bẫy đồng âm với "aisle". "Blue and green" nêu màu sắc chứ không chỉ chỗ.
  - id: cp7-p2-03
    script:
      - woman2: Do you know why the water's been shut off?
    speaker: man
    options:
      - A crew's replacing a pipe.
      - Because I had the day off.
      - Just a small glass, please.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        The real question is "why", and "A crew's replacing a pipe" gives the reason. "Because I had the day off" starts like a reason but explains his own absence. "Just a small glass" accepts a drink that nobody offered.
      vi: >-
        Ý cần hỏi nằm ở "why", và "A crew's replacing a pipe" (thợ đang thay ống) là lý do cắt nước. "Because I had the day off" có "Because" nhưng lại giải thích việc anh ấy nghỉ làm. "Just a small glass" là câu đáp khi được mời uống nước.
  - id: cp7-p2-04
    script:
      - woman: These mugs can go in the dishwasher, can't they?
    speaker: man
    options:
      - No, I can't go tonight.
      - That's my favorite dish, too.
      - It should say on the bottom.
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "It should say on the bottom" gives no yes or no, but tells her where to check. "I can't go tonight" repeats "go" and turns down an invitation. "My favorite dish" echoes "dishwasher" but is about food.
      vi: >-
        "It should say on the bottom" (chắc dưới đáy cốc có ghi) không nói có hay không mà chỉ chỗ để kiểm tra. "I can't go tonight" lặp từ "go" và là lời từ chối đi chơi. "My favorite dish" nhại âm "dishwasher" nhưng nói về món ăn.
  - id: cp7-p2-05
    script:
      - man2: When is the agency going to send us a receptionist?
    speaker: woman
    options:
      - The reception went on until nine.
      - Didn't you see her on your way in?
      - I'd send it by express mail if I were you.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "Didn't you see her on your way in?" implies that the receptionist has already started. "The reception went on until nine" gives a time, but for a past party. "Send it by express mail" repeats "send" and is about a package, not a person.
      vi: >-
        Câu hỏi lại "Didn't you see her on your way in?" (lúc vào anh không thấy cô ấy à?) ngụ ý lễ tân đã đến làm rồi. "The reception went on until nine" có mốc giờ nhưng nói về một buổi tiệc đã qua. "Send it by express mail" lặp từ "send" nhưng là gửi đồ chứ không phải cử người.
  - id: cp7-p2-06
    script:
      - woman2: Should I order one taxi or two for our visitors?
    speaker: man2
    options:
      - They'll all fit in one.
      - In alphabetical order.
      - Yes, the tax is included.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "They'll all fit in one" chooses a single taxi. "In alphabetical order" uses "order" to mean sequence. "Yes, the tax is included" makes no choice, and "tax" only sounds like "taxi".
      vi: >-
        "They'll all fit in one" (một xe là ngồi đủ) chọn một trong hai khả năng. "In alphabetical order" dùng "order" với nghĩa thứ tự. "Yes, the tax is included" không chọn gì cả, và "tax" (thuế) chỉ nghe giống "taxi".
  - id: cp7-p2-07
    script:
      - man: The testers think our new game is far too difficult.
    speaker: woman2
    options:
      - It's not that far if you take the highway.
      - Congratulations on passing the test.
      - They said that about our best seller.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "They said that about our best seller" suggests that the criticism is no cause for worry, since an earlier game succeeded despite it. "Not that far" takes "far" as a distance. "Passing the test" echoes "testers", but he has not taken a test.
      vi: >-
        "They said that about our best seller" (game bán chạy nhất của mình cũng từng bị họ chê thế) ngụ ý không có gì đáng lo. "Not that far" hiểu "far" là xa, trong khi "far too" nghĩa là quá mức. "Passing the test" nhại âm "testers", mà anh ấy không hề đi thi.
