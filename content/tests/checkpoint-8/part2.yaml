questions:
  - id: cp8-p2-01
    script:
      - man: When does the next pottery class start?
    speaker: woman
    options:
      - At seven this evening.
      - In the studio upstairs.
      - A pot of coffee, please.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "When" asks for a time: "At seven this evening". "In the studio upstairs" answers "Where", and "a pot of coffee" only sounds like "pottery".
      vi: >-
        "When" hỏi thời gian, nên chọn "At seven this evening" (bảy giờ tối nay). "In the studio upstairs" trả lời cho "Where", còn "a pot of coffee" chỉ nhại âm "pottery" (đồ gốm).
  - id: cp8-p2-02
    script:
      - woman2: Who left these paintbrushes in the sink?
    speaker: man2
    options:
      - With soap and warm water.
      - Yes, it's a lovely painting.
      - I think Sonia did.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "I think Sonia did" names the person that "Who" asks for. "With soap and warm water" tells how to wash brushes. "A lovely painting" echoes "paintbrushes", and a "Who" question cannot take "Yes".
      vi: >-
        "Who" hỏi người, và "I think Sonia did" (chắc là Sonia) nêu đúng tên người. "With soap and warm water" nói về cách rửa cọ. "A lovely painting" nhại âm "paintbrushes", và câu hỏi "Who" không đáp bằng "Yes".
  - id: cp8-p2-03
    script:
      - woman: Driver, could you pull over just past the bank?
    speaker: man
    options:
      - No, you have to push it.
      - Sure. Next to that mailbox?
      - It closes at half past four.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        To "pull over" is to stop at the side of the road; he agrees with "Sure" and checks the spot. "You have to push it" takes "pull" literally. "Half past four" repeats "past" and gives the bank's hours, which she did not ask about.
      vi: >-
        "Pull over" là tấp xe vào lề; tài xế đồng ý bằng "Sure" rồi hỏi lại chỗ dừng. "You have to push it" hiểu "pull" theo nghĩa đen là kéo. "Half past four" lặp từ "past" và nói giờ đóng cửa của ngân hàng, điều cô ấy không hỏi.
  - id: cp8-p2-04
    script:
      - man2: How did you hear about our staffing agency?
    speaker: woman2
    options:
      - A former coworker recommended it.
      - I came here on the subway.
      - About forty staff members.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "How did you hear about" asks for the source of her information: "A former coworker". "On the subway" answers "How did you get here?", and "forty staff members" answers "How many".
      vi: >-
        "How did you hear about" hỏi nhờ đâu mà biết đến công ty, nên đáp "A former coworker recommended it" (đồng nghiệp cũ giới thiệu). "On the subway" trả lời cho "How did you get here?", với bẫy đồng âm "hear" và "here". "Forty staff members" trả lời cho "How many".
  - id: cp8-p2-05
    script:
      - man: Where would you like us to put this sofa?
    speaker: woman2
    options:
      - I like it so far.
      - From a store on Seventh Avenue.
      - My husband has the floor plan.
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "My husband has the floor plan" sends the mover to the person who knows. "So far" only sounds like "sofa". "From a store" tells where the sofa came from, not where it should go.
      vi: >-
        "My husband has the floor plan" (chồng tôi giữ sơ đồ nhà) ngầm bảo người thợ hỏi chồng cô ấy. "So far" chỉ nghe giống "sofa". "From a store" cho biết sofa mua ở đâu chứ không phải cần kê ở đâu.
  - id: cp8-p2-06
    script:
      - woman: Isn't the hotel's water bill a lot higher than usual?
    speaker: man2
    options:
      - No, Bill works on a lower floor.
      - We did refill the pool.
      - I usually ask for sparkling.
    answer: B
    skill: indirect-reply
    difficulty: hard
    say: { refill: r iy0 f ih1 l }
    explanation:
      en: >-
        "We did refill the pool" accepts that the bill is high and suggests why. "Bill works on a lower floor" turns "bill" into a name. "I usually ask for sparkling" echoes "usual" but is about ordering a drink.
      vi: >-
        "We did refill the pool" (thì mình vừa thay nước bể bơi mà) ngầm đồng ý và giải thích vì sao tiền nước tăng. "Bill works on a lower floor" biến "bill" (hóa đơn) thành tên người. "I usually ask for sparkling" nhại âm "usual" nhưng nói về việc gọi nước có ga.
  - id: cp8-p2-07
    script:
      - man2: The jasmine tea should have cleared customs by now.
    speaker: woman
    options:
      - Monday was a public holiday.
      - It's an old custom in my hometown.
      - Yes, the sky's much clearer now.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        He is concerned that the tea is late, and "Monday was a public holiday" offers a reason for the delay. "An old custom" is a tradition, not the customs office. "The sky's much clearer" echoes "cleared" but is about the weather.
      vi: >-
        Anh ấy sốt ruột vì lẽ ra lô trà đã thông quan, và "Monday was a public holiday" (thứ Hai là ngày lễ) giải thích vì sao bị chậm. "An old custom" là phong tục, khác với "customs" (hải quan). "The sky's much clearer" nhại âm "cleared" nhưng nói về thời tiết.
