questions:
  - id: cp1-p2-01
    script:
      - man: What time does the library open on Saturdays?
    speaker: woman2
    options:
      - On the second floor.
      - Up to five books.
      - At nine thirty.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "What time" needs a clock time: "At nine thirty". "On the second floor" gives a place, and "Up to five books" tells how many can be borrowed.
      vi: >-
        "What time" hỏi giờ, nên chọn "At nine thirty" (lúc 9 giờ 30). "On the second floor" chỉ nơi chốn, còn "Up to five books" là số sách được mượn tối đa.
  - id: cp1-p2-02
    script:
      - woman: How many chairs did the restaurant order?
    speaker: man2
    options:
      - The fish, please.
      - Two dozen altogether.
      - They're made of solid oak.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "How many" asks for a number, and "Two dozen" is twenty-four. "The fish, please" is an order for a meal. "Made of solid oak" gives the material, not the quantity.
      vi: >-
        "How many" hỏi số lượng, và "Two dozen" là hai tá, tức 24 chiếc. "The fish, please" là câu gọi món. "Made of solid oak" (làm bằng gỗ sồi) nói về chất liệu chứ không phải số lượng.
  - id: cp1-p2-03
    script:
      - man2: You've installed the payroll update, haven't you?
    speaker: woman
    options:
      - I'd rather pay in cash.
      - Yes, first thing this morning.
      - No, that stall sells fruit.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        He wants confirmation, and "Yes, first thing this morning" says that it is done and when. "Pay in cash" only echoes "payroll". "That stall sells fruit" begins with a possible "No", but "stall" merely sounds like "installed".
      vi: >-
        Câu hỏi đuôi cần lời xác nhận: "Yes, first thing this morning" (rồi, ngay đầu giờ sáng nay). "Pay in cash" chỉ nhại âm "payroll". "No, that stall sells fruit" mở đầu có vẻ hợp, nhưng "stall" (sạp hàng) chỉ nghe giống "installed".
  - id: cp1-p2-04
    script:
      - woman2: Which photo should we put on the magazine's cover?
    speaker: man
    options:
      - A one-year subscription.
      - Thanks for covering my shift.
      - That's the editor's decision.
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "That's the editor's decision" picks no photo, but tells her who will. "A one-year subscription" is only linked to magazines. "Covering my shift" uses "cover" to mean working in someone's place.
      vi: >-
        "That's the editor's decision" (việc đó do biên tập viên quyết) không chọn ảnh nào nhưng cho biết ai sẽ chọn. "A one-year subscription" (gói đặt báo một năm) chỉ liên tưởng từ "magazine". "Covering my shift" dùng "cover" với nghĩa làm thay ca.
  - id: cp1-p2-05
    script:
      - woman: Could you drop these cakes off at the hotel before noon?
    speaker: man
    options:
      - Martin has the van until two.
      - No, I didn't drop any of them.
      - A room with a view, if possible.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "Martin has the van until two" declines the request: he has no vehicle before noon. "I didn't drop any of them" confuses "drop off" (deliver) with letting something fall, and is in the past. "A room with a view" is only linked to "hotel".
      vi: >-
        "Martin has the van until two" là lời từ chối gián tiếp: Martin giữ xe đến hai giờ nên trước trưa không có xe đi giao. "I didn't drop any of them" nhầm "drop off" (giao) với "drop" (làm rơi), lại ở thì quá khứ. "A room with a view" chỉ liên tưởng từ "hotel".
  - id: cp1-p2-06
    script:
      - man: How do I sign up for the advanced French course?
    speaker: woman2
    options:
      - There's a form on our website.
      - Of course you can borrow it.
      - The sign was put up yesterday.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "How do I" asks for a method, and the "form on our website" is the way to register. "Of course you can borrow it" only repeats "course". "The sign was put up" is about a notice board, not signing up.
      vi: >-
        "How do I" hỏi cách làm, và điền "form on our website" chính là cách đăng ký. "Of course you can borrow it" chỉ lặp từ "course". "The sign was put up" nói về tấm biển, không phải "sign up" (đăng ký).
  - id: cp1-p2-07
    script:
      - woman2: I thought the audit would be wrapped up by now.
    speaker: man2
    options:
      - Gift wrapping is free of charge.
      - Yes, the auditorium is filling up.
      - They found another box of invoices.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        She is surprised that the audit is not "wrapped up" (finished), and "another box of invoices" explains the extra time. "Gift wrapping" takes "wrapped" literally, and "auditorium" only sounds like "audit".
      vi: >-
        Cô ấy ngạc nhiên vì đợt kiểm toán chưa "wrapped up" (xong xuôi), và việc tìm thấy thêm một thùng hóa đơn giải thích vì sao bị kéo dài. "Gift wrapping" hiểu "wrap" theo nghĩa đen là gói quà, còn "auditorium" (hội trường) chỉ nghe giống "audit".
