questions:
  - id: p2-99-01
    script:
      - woman: When will the new price list be ready?
    speaker: man2
    options:
      - It's a very reasonable price.
      - Yes, I read it this morning.
      - Dana's still checking the figures.
    answer: C
    skill: indirect-reply
    difficulty: medium
    say: { read: r eh1 d }
    explanation:
      en: >-
        "Dana's still checking the figures" gives no date, but tells her that the list is not ready yet. "A very reasonable price" only repeats "price". A "When" question cannot take "Yes", and "read it" merely sounds like "ready".
      vi: >-
        "Dana's still checking the figures" (Dana vẫn đang kiểm tra số liệu) không nêu ngày nhưng ngầm cho biết bảng giá chưa xong. "A very reasonable price" chỉ lặp lại từ "price". Câu hỏi "When" không trả lời bằng "Yes", còn "read it" chỉ nghe giống "ready".
