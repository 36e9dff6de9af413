groups:
  - passages:
      - kind: notice
        title: Canvases Made to Measure
        text: |
          Sienna Art Supply is pleased to announce the __(1)__ of a workshop to our store on Salisbury Street. In the past, canvases in unusual sizes __(2)__ from an outside supplier, and painters often waited three weeks for them. Now our own staff build every one, usually within two days.

          To place an order, simply bring us your measurements and choose either cotton or linen. __(3)__. Many professionals feel, however, that its finer surface is worth the extra money.

          Please measure carefully. Because a custom canvas can __(4)__ be sold to anyone else, we are unable to offer refunds on these items.
    questions:
      - id: cp8-p6-01
        options: [add, additional, addition, additionally]
        answer: C
        skill: noun-slots
        difficulty: easy
        explanation:
          en: >-
            A noun belongs between "the" and "of": "the addition of a workshop". "Add" is a verb, "additional" an adjective, and "additionally" an adverb.
          vi: >-
            Giữa "the" và "of" cần danh từ: "the addition of a workshop" (việc có thêm một xưởng). "Add" là động từ, "additional" là tính từ, còn "additionally" là trạng từ.
      - id: cp8-p6-02
        options: [were ordered, are ordered, had ordered, will be ordered]
        answer: A
        skill: active-or-passive
        difficulty: medium
        explanation:
          en: >-
            Canvases receive the action, and "In the past" sets the time, so the past passive "were ordered" is needed. "Had ordered" is active, as if the canvases did the ordering. "Are ordered" and "will be ordered" are in the wrong tense.
          vi: >-
            "Canvases" là thứ được đặt mua, lại có "In the past", nên cần bị động quá khứ "were ordered". "Had ordered" là chủ động, như thể tấm toan tự đặt hàng. "Are ordered" và "will be ordered" sai thì.
      - id: cp8-p6-03
        options:
          - Both are sold at exactly the same price.
          - They will be returned to you by mail.
          - Our painting classes are also free of charge.
          - The latter costs about twice as much.
        answer: D
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "The latter" is linen, and its higher cost sets up "however", "its finer surface" and "the extra money". "Exactly the same price" contradicts "the extra money". Returning something by mail and free classes leave "its" with nothing to refer to.
          vi: >-
            "The latter" (loại nêu sau) là vải lanh, và ý đắt gấp đôi dẫn vào "however", "its finer surface", "the extra money" ở câu sau. "Exactly the same price" mâu thuẫn với "the extra money". Câu về gửi trả qua bưu điện và câu về lớp vẽ miễn phí đều không có danh từ nào để "its" thay thế.
      - id: cp8-p6-04
        options: [readily, seldom, still, always]
        answer: B
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            The store gives no refunds because a custom size can "seldom", or rarely, be resold. If it could "readily", "still" or "always" be sold to someone else, there would be no reason to refuse.
          vi: >-
            Cửa hàng không hoàn tiền vì toan đặt theo cỡ riêng "seldom" (hiếm khi) bán lại được. Nếu "readily" (dễ dàng), "still" (vẫn) hay "always" (luôn) bán được cho người khác thì chẳng có lý do gì để từ chối.
