groups:
  - passages:
      - kind: notice
        title: Pickup Lockers at Ashgrove City Library
        text: |
          Many members have told us that they cannot visit during our regular hours. We are therefore pleased to __(1)__ a new service. Starting next month, you will be able to collect reserved books from lockers outside the main entrance, day or night.

          Simply choose "locker pickup" when you reserve a title online. As soon as your book is ready, we __(2)__ you a six-digit code by text message. __(3)__. The door of your locker will then open automatically.

          Because there are only forty lockers, books must be collected within three days. __(4)__, they will be returned to the shelves.
    questions:
      - id: pl1-p6-01
        options: [announcement, announced, announce, announcing]
        answer: C
        skill: infinitives
        difficulty: easy
        explanation:
          en: >-
            "Be pleased to" is followed by a base verb: "announce". "Announced" and "announcing" are not base forms, and the noun "announcement" cannot take the object "a new service".
          vi: >-
            Sau "be pleased to" là động từ nguyên mẫu: "announce" (thông báo). "Announced" và "announcing" không phải dạng nguyên mẫu, còn danh từ "announcement" không nhận được tân ngữ "a new service".
      - id: pl1-p6-02
        options: [will send, sent, have sent, were sending]
        answer: A
        skill: future-forms
        difficulty: medium
        explanation:
          en: >-
            The service starts "next month", and "As soon as your book is ready" points to the future, so "will send" fits. "Sent", "have sent" and "were sending" all place the message before now.
          vi: >-
            Dịch vụ đến tháng sau mới bắt đầu, và "As soon as your book is ready" (ngay khi có sách) nói về tương lai, nên dùng "will send". "Sent", "have sent" và "were sending" đều diễn tả việc đã xảy ra.
      - id: pl1-p6-03
        options:
          - Most of them were donated by local residents.
          - Late fees can also be paid at the front desk.
          - The author will sign copies after the talk.
          - Enter it on the keypad by the lockers when you arrive.
        answer: D
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            In "Enter it on the keypad", "it" is the six-digit code, and this step explains why the door "will then open". "Most of them" has no plural noun to refer to. Late fees and an author's talk have nothing to do with opening a locker.
          vi: >-
            Trong "Enter it on the keypad", "it" chính là mã sáu số, và nhập mã xong thì cửa mới mở ("will then open"). "Most of them" không có danh từ số nhiều nào ngay trước để thay thế. Phí trả muộn và buổi ký tặng sách không liên quan đến việc mở tủ.
      - id: pl1-p6-04
        options: [Likewise, Otherwise, For example, In contrast]
        answer: B
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            "Otherwise" introduces what happens if the books are not collected in time. "Likewise" adds a similar point, "For example" gives an instance, and "In contrast" compares two different things.
          vi: >-
            "Otherwise" (nếu không thì) nêu hậu quả khi sách không được lấy đúng hạn. "Likewise" thêm một ý tương tự, "For example" nêu ví dụ, còn "In contrast" dùng để đối chiếu hai sự việc.
