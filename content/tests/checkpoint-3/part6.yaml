groups:
  - passages:
      - kind: letter
        text: |
          Dear Parents,

          Our spring concert on May 17 promises to be the most __(1)__ event of the school year, with ninety students performing.

          Last year, so many relatives came that some had to stand in the corridor. We have __(2)__ moved the concert to the Orion Theater, which has twice as many seats. __(3)__. Please do not let your child miss it, as there will be no other chance to try the theater's piano before the performance.

          Admission remains free. However, donations to help __(4)__ the cost of renting the theater will be gratefully accepted at the door.

          Sincerely,
          Paloma Ochoa
          Director, Penrose Music Academy
    questions:
      - id: cp3-p6-01
        options: [enjoy, enjoys, enjoyably, enjoyable]
        answer: D
        skill: adjective-slots
        difficulty: easy
        explanation:
          en: >-
            Between "the most" and the noun "event", an adjective is needed: "enjoyable". "Enjoy" and "enjoys" are verbs, and the adverb "enjoyably" cannot describe a noun.
          vi: >-
            Giữa "the most" và danh từ "event" cần tính từ: "enjoyable" (thú vị). "Enjoy" và "enjoys" là động từ, còn trạng từ "enjoyably" không bổ nghĩa cho danh từ.
      - id: cp3-p6-02
        options: [nevertheless, therefore, otherwise, likewise]
        answer: B
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            The move to a larger hall is the result of last year's crowding, so "therefore" fits. "Nevertheless" signals a contrast, "otherwise" an alternative, and "likewise" a similar action; none of these is present.
          vi: >-
            Năm ngoái thiếu chỗ ngồi nên năm nay mới chuyển sang nơi rộng hơn: quan hệ nhân quả cần "therefore" (vì vậy). "Nevertheless" (dù vậy) chỉ sự tương phản, "otherwise" là nếu không thì, còn "likewise" nêu một việc tương tự.
      - id: cp3-p6-03
        options:
          - A rehearsal will be held there on the previous afternoon.
          - The concert itself should last about two hours.
          - Practice rooms at the school can be booked by the hour.
          - A reception for the performers will follow in the lobby.
        answer: A
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            In "do not let your child miss it", "it" must be a chance to try the theater's piano "before the performance": the rehearsal. The concert is the performance itself, and a reception would come after it. Practice rooms at the school do not have the theater's piano.
          vi: >-
            Trong "do not let your child miss it", "it" phải là dịp thử đàn của nhà hát "before the performance", tức buổi tổng duyệt ("rehearsal"). Buổi hòa nhạc chính là buổi biểu diễn, còn tiệc chiêu đãi thì diễn ra sau đó. Phòng tập ở trường không có cây đàn của nhà hát.
      - id: cp3-p6-04
        options: [incur, disburse, defray, compensate]
        answer: C
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            To "defray the cost" is to provide money toward it. To "incur" a cost is to become liable for it, which donations do not help with. One can "disburse" funds but not a cost, and "compensate" would need "for".
          vi: >-
            "Defray the cost" là trang trải chi phí. "Incur" là làm phát sinh, phải gánh chi phí, trái với mục đích quyên góp. "Disburse" (giải ngân) đi với khoản tiền chứ không đi với "cost", còn "compensate" phải có "for".
