groups:
  - passages:
      - kind: letter
        text: |
          Dear Mr. Rinaldi,

          Thank you for being a loyal __(1)__ of the Quarrington Herald. We are writing to tell you about a change to your home delivery.

          Next month, printing will move to a plant sixty kilometers outside the city. As a result, your paper __(2)__ by 7:30 A.M., an hour later than it does now. __(3)__. If you are one of them, you may prefer our digital edition, which appears at 5:00 A.M. and is included in your subscription.

          This was not a decision we made __(4)__. However, our own presses are forty years old, and replacing them would have meant raising our prices.

          Sincerely,
          Ramona Quill, Circulation Manager
    questions:
      - id: cp6-p6-01
        options: [read, reading, reader, readable]
        answer: C
        skill: noun-slots
        difficulty: easy
        explanation:
          en: >-
            After "a loyal", a noun for a person is needed, since it describes Mr. Rinaldi: "reader". "Reading" is the activity, "read" is a verb, and "readable" is an adjective.
          vi: >-
            Sau "a loyal" cần danh từ chỉ người vì đang nói về ông Rinaldi: "reader" (độc giả). "Reading" là việc đọc, "read" là động từ, còn "readable" (dễ đọc) là tính từ.
      - id: cp6-p6-02
        options: [will arrive, arrived, has been arriving, would have arrived]
        answer: A
        skill: future-forms
        difficulty: medium
        explanation:
          en: >-
            The later delivery results from a move "next month", so the verb is "will arrive". "Arrived" and "has been arriving" say that the change has already happened, and "would have arrived" describes something that never did.
          vi: >-
            Báo đến muộn hơn là hệ quả của việc chuyển nhà in vào "next month", nên dùng tương lai "will arrive". "Arrived" và "has been arriving" hàm ý thay đổi đã xảy ra, còn "would have arrived" là giả định trái với quá khứ.
      - id: cp6-p6-03
        options:
          - Several of our drivers will be given new routes.
          - The new presses can print every page in full color.
          - We apologize for the late delivery last week.
          - We realize that some customers leave home before then.
        answer: D
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "If you are one of them" needs a group that Mr. Rinaldi could belong to and that would want an earlier edition: customers who "leave home before then". The drivers are also a group, but he is a subscriber, not a driver. The presses and last week's delivery give "them" no people to refer to.
          vi: >-
            "If you are one of them" cần một nhóm người mà ông Rinaldi có thể thuộc về và cần đọc báo sớm: những khách ra khỏi nhà trước 7:30. Tài xế cũng là một nhóm người, nhưng ông ấy là người đặt báo. Hai câu về máy in và lời xin lỗi giao trễ không nêu nhóm người nào cho "them".
      - id: cp6-p6-04
        options: [slightly, lightly, faintly, mildly]
        answer: B
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            A decision that is not made "lightly" is made only after serious thought. "Slightly", "faintly" and "mildly" all mean to a small degree, and none describes how a decision is made.
          vi: >-
            "Not make a decision lightly" là không quyết định một cách dễ dãi, tức đã cân nhắc rất kỹ. "Slightly" (hơi), "faintly" (thoang thoảng, mờ nhạt) và "mildly" (nhẹ) chỉ mức độ, không đi với "make a decision".
