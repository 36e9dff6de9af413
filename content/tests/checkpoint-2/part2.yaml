questions:
  - id: cp2-p2-01
    script:
      - woman2: How often should I water this plant?
    speaker: man
    options:
      - About once a week.
      - No thanks, I'm not thirsty.
      - It's twelve dollars.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "How often" asks about frequency: "About once a week". "I'm not thirsty" refuses a drink of water, and "twelve dollars" answers "How much".
      vi: >-
        "How often" hỏi tần suất, nên chọn "About once a week" (khoảng mỗi tuần một lần). "I'm not thirsty" là lời từ chối khi được mời nước, còn "twelve dollars" trả lời cho "How much".
  - id: cp2-p2-02
    script:
      - man2: Where do we keep the shipping labels?
    speaker: woman
    options:
      - By Thursday at the latest.
      - In the bottom drawer.
      - Yes, you can keep it.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "In the bottom drawer" gives the place that "Where" asks for. "By Thursday" is a deadline. "Yes, you can keep it" repeats "keep", but a "Where" question cannot take "Yes".
      vi: >-
        "In the bottom drawer" (trong ngăn kéo dưới cùng) trả lời đúng câu hỏi nơi chốn. "By Thursday" là thời hạn. "Yes, you can keep it" lặp từ "keep", nhưng câu hỏi "Where" không đáp bằng "Yes".
  - id: cp2-p2-03
    script:
      - woman: Would you prefer the metal frames or the plastic ones?
    speaker: man2
    options:
      - Yes, I'd like that very much.
      - She won a silver medal.
      - Whichever pair is lighter.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Whichever pair is lighter" chooses between the frames by weight. "Yes, I'd like that" does not say which kind he wants. In "a silver medal", "medal" only sounds like "metal".
      vi: >-
        "Whichever pair is lighter" (cái nào nhẹ hơn thì lấy) là cách chọn gọng theo trọng lượng. "Yes, I'd like that" không cho biết chọn loại nào. "A silver medal" (huy chương bạc) là bẫy âm giữa "medal" và "metal".
  - id: cp2-p2-04
    script:
      - man: Who's going to lead the software training tomorrow?
    speaker: woman2
    options:
      - It's been put off until next month.
      - The train leaves from platform two.
      - I found it very helpful.
    answer: A
    skill: indirect-reply
    difficulty: medium
    say: { lead: l iy1 d }
    explanation:
      en: >-
        "It's been put off" tells him that nobody will lead it tomorrow, because it is postponed. "The train leaves" only sounds like "training". "I found it very helpful" describes something that has already happened.
      vi: >-
        "It's been put off" (đã bị hoãn) cho biết ngày mai không có ai hướng dẫn cả. "The train leaves" chỉ nhại âm "training". "I found it very helpful" nói về việc đã diễn ra, không hợp với "tomorrow".
  - id: cp2-p2-05
    script:
      - woman2: Shouldn't we leave now to catch the six o'clock ferry?
    speaker: man2
    options:
      - No, I didn't catch his name.
      - I left mine on the upper deck.
      - There's one every twenty minutes.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "There's one every twenty minutes" implies that there is no need to hurry, since they can take a later ferry. "Catch his name" uses "catch" to mean hear. "I left mine on the upper deck" is about a forgotten object, and "mine" refers to nothing.
      vi: >-
        "There's one every twenty minutes" (cứ 20 phút có một chuyến) ngụ ý không cần vội, lỡ thì đi chuyến sau. "Catch his name" dùng "catch" với nghĩa nghe kịp. "I left mine on the upper deck" nói về đồ bỏ quên, và "mine" không chỉ vật gì trong câu hỏi.
  - id: cp2-p2-06
    script:
      - man2: Would you mind looking over these expense figures?
    speaker: woman
    options:
      - Not at all. Leave them with me.
      - It overlooks the park.
      - Yes, it was an expensive hotel room.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Not at all" agrees to a "Would you mind" request. "It overlooks the park" confuses "look over" (check) with having a view. "An expensive hotel room" echoes "expense" but ignores the request.
      vi: >-
        Với lời nhờ "Would you mind", đáp "Not at all" (không phiền gì cả) là đồng ý. "It overlooks the park" nhầm "look over" (xem lại) với "overlook" (nhìn ra). "An expensive hotel room" chỉ có âm giống "expense" chứ không đáp lại lời nhờ.
  - id: cp2-p2-07
    script:
      - woman: We really ought to hire another baker for the weekends.
    speaker: man
    options:
      - A little higher on the left, I think.
      - Our rent's about to go up, though.
      - Mine was very relaxing, thanks.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "Our rent's about to go up, though" doubts that they can afford another employee. "A little higher" only sounds like "hire". "Mine was very relaxing" answers "How was your weekend?"
      vi: >-
        "Our rent's about to go up, though" (nhưng tiền thuê mặt bằng sắp tăng) ngầm lo không đủ tiền thuê thêm người. "A little higher" là bẫy đồng âm với "hire". "Mine was very relaxing" là câu đáp cho "How was your weekend?".
