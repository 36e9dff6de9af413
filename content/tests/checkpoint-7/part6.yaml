groups:
  - passages:
      - kind: email
        fields:
          From: Swiftline Taxis
          To: Serena Sandoval
          Date: February 10
          Subject: Airport trips
        text: |
          Dear Ms. Sandoval,

          Beginning March 1, all of our trips between downtown and the airport will be charged at a __(1)__ rate of $38. Until then, drivers __(2)__ to use the meter.

          Many business customers have told us that heavy traffic makes their travel costs hard to predict. __(3)__. No matter how long the ride takes, you will know the price before you set out.

          Please note that the new rate applies only to rides booked in advance. You can reserve a car __(4)__ through our app or by calling our dispatch office.

          Thank you for riding with us,
          Swiftline Taxis
    questions:
      - id: cp7-p6-01
        options: [minimum, flat, plain, variable]
        answer: B
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            A "flat rate" never changes, which matches "No matter how long the ride takes, you will know the price". A "minimum" or "variable" rate would still leave the final price unknown. "Plain" means undecorated and is not used of prices.
          vi: >-
            "Flat rate" là giá cố định, khớp với câu ở đoạn sau: "No matter how long the ride takes, you will know the price". Nếu là giá "minimum" (tối thiểu) hay "variable" (thay đổi) thì khách vẫn không biết trước số tiền. "Plain" (trơn, giản dị) không dùng cho giá cước.
      - id: cp7-p6-02
        options: [continued, had continued, would have continued, will continue]
        answer: D
        skill: future-forms
        difficulty: medium
        explanation:
          en: >-
            The e-mail is dated February 10, so "then", March 1, is still ahead: "will continue". "Continued" and "had continued" would fit only if "then" were in the past. "Would have continued" describes something that did not happen.
          vi: >-
            Thư gửi ngày 10 tháng Hai, nên "then" (ngày 1 tháng Ba) là mốc tương lai: chọn "will continue". "Continued" và "had continued" chỉ đúng khi "then" là mốc quá khứ. "Would have continued" diễn tả việc đã không xảy ra.
      - id: cp7-p6-03
        options:
          - This change will remove that uncertainty.
          - They can be collected from our downtown office.
          - For that reason, waiting time will cost extra.
          - The new runway should open later this year.
        answer: A
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "That uncertainty" refers to costs being "hard to predict", and the next sentence explains how it is removed. Charging extra for waiting contradicts that sentence. Nothing has been named that could "be collected", and a runway has no bearing on fares.
          vi: >-
            "That uncertainty" (sự khó đoán đó) nối với ý chi phí "hard to predict", và câu sau giải thích vì sao nó không còn nữa. Tính thêm tiền chờ thì mâu thuẫn với câu sau. Phía trước không có đồ vật nào để "be collected" (đến nhận), còn đường băng mới không liên quan đến giá cước.
      - id: cp7-p6-04
        options: [ease, eased, easily, easiness]
        answer: C
        skill: adverb-slots
        difficulty: easy
        explanation:
          en: >-
            "You can reserve a car" is complete, so the blank takes the adverb "easily" to say how. "Ease" is a noun or verb, "eased" is a past form, and "easiness" is a noun.
          vi: >-
            "You can reserve a car" đã đủ thành phần, nên chỗ trống cần trạng từ "easily" (một cách dễ dàng). "Ease" là danh từ hoặc động từ, "eased" là dạng quá khứ, còn "easiness" là danh từ.
