groups:
  - passages:
      - kind: notice
        title: 'Ironleaf Fitness: Pool Closure'
        text: |
          Our swimming pool will be closed from March 3 __(1)__ March 14 while workers replace the cracked tiles at the shallow end. The weight room and exercise studios will remain open as usual.

          We know that many of you swim every day. __(2)__, we have arranged for members to use the pool at the nearby Hotel Ilsworth free of charge. __(3)__. An employee there will check it and hand you a locker key. Because the hotel pool has only three lanes, we ask that you __(4)__ from bringing guests during this period. Thank you for your patience.
    questions:
      - id: p6-01-01
        options: [at, until, during, since]
        answer: B
        skill: time-prepositions
        difficulty: easy
        explanation:
          en: >-
            "From March 3" gives the start of the closure, so "until" must give its end. "At" goes with clock times, "during" does not mark an end, and "since" marks a starting point in the past.
          vi: >-
            "From March 3" nêu ngày bắt đầu đóng cửa, nên cần "until" (cho đến) để nêu ngày kết thúc. "At" đi với giờ, "during" (trong suốt) không chỉ điểm kết thúc, còn "since" (kể từ) chỉ mốc bắt đầu trong quá khứ.
      - id: p6-01-02
        options: [Otherwise, In contrast, Similarly, Therefore]
        answer: D
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            The gym found another pool because "many of you swim every day", so "Therefore" introduces the result. "Otherwise" means "if not". "In contrast" and "Similarly" compare two things, and nothing is compared here.
          vi: >-
            Vì nhiều hội viên bơi hằng ngày nên phòng tập mới thu xếp hồ bơi khác; đây là quan hệ nhân quả, dùng "Therefore" (vì vậy). "Otherwise" nghĩa là "nếu không thì". "In contrast" (trái lại) và "Similarly" (tương tự) dùng để so sánh, mà ở đây không có gì được so sánh.
      - id: p6-01-03
        options:
          - Simply show your membership card at the hotel's front desk.
          - The new tiles will be a lighter shade of blue.
          - Our exercise classes are also very popular.
          - Hotel guests must leave their rooms by eleven o'clock.
        answer: A
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "An employee there will check it" needs a place (the front desk) and something to check (the membership card). The color of the tiles and the exercise classes supply neither. The time to leave hotel rooms has nothing to do with giving swimmers a locker key.
          vi: >-
            Câu sau, "An employee there will check it", cần một nơi chốn cho "there" (quầy lễ tân) và một vật cho "it" (thẻ hội viên). Câu về màu gạch và câu về lớp tập đều không có hai ý này. Giờ trả phòng khách sạn thì không liên quan đến việc phát chìa khóa tủ cho người đi bơi.
      - id: p6-01-04
        options: [avoid, refrain, prohibit, withhold]
        answer: B
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            "Refrain from doing" means to choose not to do something. "Avoid" has a similar meaning but takes no "from". "Prohibit" and "withhold" need an object first: "prohibit someone from", "withhold something from".
          vi: >-
            "Refrain from + V-ing" là cách nói lịch sự của "đừng làm gì". "Avoid" gần nghĩa nhưng đi thẳng với V-ing, không có "from". "Prohibit" (cấm) và "withhold" (giữ lại) phải có tân ngữ đứng trước "from".
  - passages:
      - kind: email
        fields:
          From: orders@juniperlane.example
          To: Marta Hidalgo
          Subject: Your order 58214
        text: |
          Dear Ms. Hidalgo,

          Thank you for your recent __(1)__ from Juniper Lane Home. Your tablecloth left our warehouse this morning and should reach you by Friday. __(2)__. Our supplier expects to have more of them ready in about two weeks, and we will send yours then at no extra cost.

          __(3)__ you prefer not to wait, you may choose another color or cancel that part of the order on our Web site. Please note that, so far, you have paid only for the tablecloth. Your credit card __(4)__ for the remaining items on the day they ship.

          Customer Care
          Juniper Lane Home
    questions:
      - id: p6-01-05
        options: [donation, interview, purchase, invitation]
        answer: C
        skill: vocabulary
        difficulty: easy
        explanation:
          en: >-
            Ms. Hidalgo has ordered and paid for a tablecloth, so the shop thanks her for a "purchase". A "donation" is a gift to a charity, and nothing in the e-mail concerns an "interview" or an "invitation".
          vi: >-
            Bà Hidalgo đã đặt và trả tiền khăn trải bàn, nên cửa hàng cảm ơn về "purchase" (lần mua hàng). "Donation" là khoản quyên góp; e-mail cũng không nói gì đến "interview" (phỏng vấn) hay "invitation" (lời mời).
      - id: p6-01-06
        options:
          - Unfortunately, the matching napkins are out of stock.
          - It should be washed in cool water before first use.
          - We are sorry to hear that the package arrived damaged.
          - The rest of your items are packed in the same box.
        answer: A
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "More of them" must refer to plural goods that cannot be sent yet: the napkins that are out of stock. The washing advice gives "them" nothing to refer to. The package cannot have "arrived damaged", as it left only this morning, and items "in the same box" would not be sent later.
          vi: >-
            "More of them" ở câu sau phải chỉ một món hàng số nhiều chưa gửi được, đó là khăn ăn đang "out of stock" (hết hàng). Lời khuyên về cách giặt không có danh từ nào cho "them". Kiện hàng sáng nay mới rời kho nên chưa thể "arrived damaged", còn nếu hàng nằm "in the same box" thì đã không phải gửi sau.
      - id: p6-01-07
        options: [Would, Unless, Whether, Should]
        answer: D
        skill: inversion
        difficulty: hard
        explanation:
          en: >-
            "Should you prefer" is the formal, inverted form of "If you prefer". "Would" would begin a question, and "Whether" needs an alternative with "or" in its own clause. "Unless" reverses the meaning, offering cancellation only if she is happy to wait.
          vi: >-
            "Should you prefer" là dạng đảo ngữ trang trọng của "If you prefer". "Would" sẽ biến vế đầu thành câu hỏi, còn "Whether" cần có "or" ngay trong mệnh đề của nó. "Unless" làm ngược nghĩa: hóa ra khách chỉ được hủy khi sẵn lòng chờ.
      - id: p6-01-08
        options: [was charged, will charge, will be charged, has been charging]
        answer: C
        skill: active-or-passive
        difficulty: medium
        explanation:
          en: >-
            The remaining items ship in the future, and a card receives a charge, so the future passive "will be charged" fits. "Was charged" conflicts with "you have paid only for the tablecloth". "Will charge" and "has been charging" are active, as if the card asked for the money.
          vi: >-
            Số hàng còn lại chưa gửi, và thẻ là đối tượng bị trừ tiền, nên dùng bị động tương lai "will be charged". "Was charged" mâu thuẫn với việc khách mới chỉ trả tiền khăn trải bàn. "Will charge" và "has been charging" là chủ động, trong khi thẻ không tự tính tiền.
