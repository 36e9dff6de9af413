questions:
  - id: pl2-p1-01
    scene: drinking-water
    speaker: man2
    options:
      - She's sitting on a park bench.
      - She's drinking from a water bottle.
      - She's tying one of her shoes.
      - She's throwing a bottle into a trash can.
    answer: B
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        She tips a bottle to her mouth, so she is "drinking from a water bottle", not throwing it away. She stands beside the empty bench, and her hands are nowhere near her shoes.
      vi: >-
        Cô ấy nghiêng chai lên miệng, tức "drinking from a water bottle" (uống nước trong chai), chứ không vứt chai đi. Cô ấy đứng cạnh băng ghế trống chứ không ngồi, và cũng không buộc dây giày.
  - id: pl2-p1-02
    scene: wiping-window
    speaker: woman2
    options:
      - A window frame is being measured.
      - A bucket has been placed on a windowsill.
      - The floor of an office is being mopped.
      - A pane of glass is being wiped.
    answer: D
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        He presses a cloth to the window, so "a pane of glass is being wiped". He has nothing to measure the frame with, and no mop for the floor. The bucket is on the floor, not on the windowsill.
      vi: >-
        Anh ấy áp khăn lên cửa sổ, tức "a pane of glass is being wiped" (ô kính đang được lau). Anh ấy không có thước để đo khung, cũng không có cây lau sàn (mop). Cái xô nằm dưới sàn chứ không ở trên bậu cửa (windowsill).
