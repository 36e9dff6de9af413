groups:
  - passages:
      - kind: memo
        fields:
          To: All Halbrook Insurance employees
          From: Priya Iyer, Human Resources
          Subject: Vacation requests
        text: |
          Beginning next month, we will no longer accept vacation requests on paper. Instead, employees must enter __(1)__ preferred dates in the online staff calendar. The new system is much __(2)__ than the old one: in a recent trial, most people received an answer within a day rather than a week.

          __(3)__. You must still ask at least two weeks before your first day off. Also, approval will continue to be __(4)__ on the number of colleagues available to cover your duties, so please do not book any travel until you have heard from your manager.
    questions:
      - id: p6-02-01
        options: [their, them, theirs, they]
        answer: A
        skill: personal-pronouns
        difficulty: easy
        explanation:
          en: >-
            The noun phrase "preferred dates" needs the possessive "their" before it. "They" is a subject and "them" an object, while "theirs" stands alone without a noun.
          vi: >-
            Trước cụm danh từ "preferred dates" (ngày muốn nghỉ) cần tính từ sở hữu "their". "They" làm chủ ngữ, "them" làm tân ngữ, còn "theirs" đứng một mình, không đi kèm danh từ.
      - id: p6-02-02
        options: [quick, quickly, quicker, quickest]
        answer: C
        skill: comparatives
        difficulty: easy
        explanation:
          en: >-
            "Much ... than" calls for the comparative "quicker". The plain adjective "quick", the adverb "quickly" and the superlative "quickest" cannot go with "than".
          vi: >-
            Có "much ... than" thì phải dùng so sánh hơn "quicker". Tính từ nguyên dạng "quick", trạng từ "quickly" và so sánh nhất "quickest" đều không đi với "than".
      - id: p6-02-03
        options:
          - Extra paper forms will be handed out next month.
          - As a result, advance notice is no longer necessary.
          - The rules for taking leave, however, are not changing.
          - We hope to test the system for the first time soon.
        answer: C
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "Must still" and "will continue" describe rules that stay the same, so the paragraph opens by saying that they "are not changing". Dropping "advance notice" contradicts the two-week rule. Paper forms are being withdrawn, not handed out, and the system has already been tested in "a recent trial".
          vi: >-
            "Must still" (vẫn phải) và "will continue" cho thấy đoạn này nói về những quy định được giữ nguyên, nên câu mở đoạn là câu có "are not changing". Ý không cần "advance notice" (báo trước) trái với quy định xin trước hai tuần. Đơn giấy sắp bị bỏ chứ không phát thêm, và hệ thống đã được chạy thử rồi ("a recent trial").
      - id: p6-02-04
        options: [subject, liable, pursuant, contingent]
        answer: D
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            "Contingent on" means "depending on": approval depends on how many colleagues can cover the work. "Subject" and "pursuant" take "to", not "on". "Liable" means legally responsible ("liable for") or likely ("liable to").
          vi: >-
            "Contingent on" nghĩa là "tùy thuộc vào": đơn có được duyệt hay không tùy vào số người làm thay. "Subject" và "pursuant" (chiếu theo) đi với "to" chứ không đi với "on". "Liable" là "chịu trách nhiệm" (liable for) hoặc "dễ bị" (liable to).
  - passages:
      - kind: article
        title: Curtain to Rise Again at the Jessamine
        text: |
          HOLLIS BAY (August 9) — The Jessamine Theater, closed for repairs since last fall, will welcome audiences again on September 20. The ninety-year-old building now has wider seats and a __(1)__ rebuilt stage.

          The work was supposed to end in May. __(2)__. Experts needed four months to clean the artwork, which __(3)__ behind a false ceiling for decades before the crew came across it.

          "It was worth the wait," said manager Colin Ingram. The public seems to agree. __(4)__ for opening-night tickets has been so strong that the theater has added a second performance on September 21.
    questions:
      - id: p6-02-05
        options: [completion, completely, completes, completing]
        answer: B
        skill: adverb-slots
        difficulty: easy
        explanation:
          en: >-
            The blank describes the participle "rebuilt", so it takes the adverb "completely". The noun "completion" and the verb forms "completes" and "completing" cannot modify a participle.
          vi: >-
            Chỗ trống bổ nghĩa cho phân từ "rebuilt" nên cần trạng từ "completely" (được xây lại hoàn toàn). Danh từ "completion" và hai dạng động từ "completes", "completing" không bổ nghĩa cho phân từ được.
      - id: p6-02-06
        options:
          - In fact, the builders finished several weeks early.
          - Paintings by local students will be sold in the lobby.
          - The summer shows there have drawn large crowds.
          - That changed when electricians found an old mural.
        answer: D
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            The "old mural", a picture painted on a wall or ceiling, explains both the delay and "the artwork" in the next sentence. Finishing "early" contradicts "worth the wait". Student paintings were not hidden for decades, and a closed theater had no "summer shows".
          vi: >-
            "An old mural" (bức bích họa cổ) vừa giải thích vì sao công trình bị chậm, vừa là "the artwork" ở câu sau. Ý hoàn thành sớm trái với "worth the wait" (bõ công chờ). Tranh của học sinh không thể bị che khuất hàng chục năm, và nhà hát đang đóng cửa thì không có "summer shows".
      - id: p6-02-07
        options: [had lain, has lain, had laid, is lying]
        answer: A
        skill: past-perfect
        difficulty: hard
        explanation:
          en: >-
            The artwork was there for decades before a past event ("came across"), so it takes the past perfect of "lie": "had lain". "Had laid" comes from "lay", which needs an object. "Has lain" and "is lying" reach the present, but the mural is no longer hidden.
          vi: >-
            Bức tranh nằm đó hàng chục năm trước một mốc quá khứ ("came across": tình cờ thấy), nên dùng quá khứ hoàn thành của "lie" (nằm) là "had lain". "Had laid" là của động từ "lay" (đặt), cần có tân ngữ. "Has lain" và "is lying" gắn với hiện tại, trong khi bức tranh không còn bị che nữa.
      - id: p6-02-08
        options: [Interest, Demand, Supply, Attendance]
        answer: B
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            Strong "demand for" tickets is a reason to add a performance. "Interest" takes "in", not "for". A strong "supply" would make a second show unnecessary, and "attendance" is at an event, not for tickets.
          vi: >-
            "Demand for" (nhu cầu về) vé tăng cao là lý do mở thêm suất diễn. "Interest" đi với "in" chứ không đi với "for". Nếu "supply" (nguồn cung) dồi dào thì đã không cần thêm suất, còn "attendance" (lượng người dự) dùng cho sự kiện, không dùng cho vé.
