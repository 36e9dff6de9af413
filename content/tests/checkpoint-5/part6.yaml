groups:
  - passages:
      - kind: notice
        title: Refills Come to Quenby Beauty
        text: |
          Beginning on April 2, customers will be able to __(1)__ their empty shampoo and lotion bottles at any Quenby Beauty shop. A refill costs 20 percent less than a new bottle. __(2)__, it earns you double points on your loyalty card.

          Please wash your bottles and let them dry completely before bringing them in, as even a few drops of water can __(3)__ the quality of the product. Our staff will check each one at the counter. __(4)__. Should that happen, we will recycle it for you and supply a replacement for one dollar.
    questions:
      - id: cp5-p6-01
        options: [reusing, reused, reuses, reuse]
        answer: D
        skill: infinitives
        difficulty: easy
        explanation:
          en: >-
            "Be able to" is followed by the base form of the verb: "reuse". "Reusing", "reused" and "reuses" all have endings and cannot complete the infinitive.
          vi: >-
            Sau "be able to" là động từ nguyên mẫu: "reuse" (dùng lại). "Reusing", "reused" và "reuses" đều đã thêm đuôi nên không đứng được ở đây.
      - id: cp5-p6-02
        options: [Instead, In addition, Otherwise, For example]
        answer: B
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            Double points are a second benefit, after the lower price, so "In addition" fits. They do not replace the discount ("Instead") or illustrate it ("For example"), and "Otherwise" would introduce what happens if a condition is not met.
          vi: >-
            Nhân đôi điểm là lợi ích thứ hai, bên cạnh giá rẻ hơn, nên dùng "In addition" (ngoài ra). Điểm thưởng không thay cho khoản giảm giá ("Instead"), cũng không phải ví dụ của nó ("For example"). "Otherwise" (nếu không thì) cần một điều kiện ở câu trước.
      - id: cp5-p6-03
        options: [compromise, detract, concede, interfere]
        answer: A
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            To "compromise" quality is to harm it. "Detract" would need "from", and "interfere" would need "with". "Concede" means admit or give up, and is close only to the other sense of "compromise", in a negotiation.
          vi: >-
            Ngoài nghĩa thỏa hiệp, "compromise" còn là làm tổn hại: "compromise the quality" là làm giảm chất lượng. "Detract" phải có "from", "interfere" phải có "with". "Concede" (thừa nhận, nhượng bộ) không hợp nghĩa.
      - id: cp5-p6-04
        options:
          - Most are approved in a matter of seconds.
          - Lines may be longer than usual on weekends.
          - Occasionally, a container proves too worn to be filled.
          - All of our bottles are now made from recycled materials.
        answer: C
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "Should that happen, we will recycle it" needs a possible problem and one object for "it": a container that is "too worn to be filled". Bottles that are approved need no replacement. Long lines are no reason to recycle anything, and what bottles are made from is a fact, not something that might happen.
          vi: >-
            Câu sau "Should that happen, we will recycle it" (nếu vậy, chúng tôi sẽ tái chế nó) cần một sự cố có thể xảy ra và một vật số ít cho "it": chiếc chai quá cũ, không dùng được nữa. Chai đã đạt thì không cần thay. Xếp hàng lâu không phải lý do để tái chế, còn chất liệu chai là điều có sẵn chứ không phải sự cố.
