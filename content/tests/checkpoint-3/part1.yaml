questions:
  - id: cp3-p1-01
    scene: walking-dog
    speaker: woman
    options:
      - He's bending down to feed a dog.
      - He's tying a leash to a tree.
      - He's taking a pet for a walk.
      - He's trimming some bushes in a park.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        He follows a dog on a leash, "taking a pet for a walk". The leash is in his hand, not being tied to a tree. He is upright and has no food, and he is not trimming the bush.
      vi: >-
        Anh ấy cầm dây đi sau con chó, tức "taking a pet for a walk" (dắt thú cưng đi dạo). Dây dắt (leash) ở trong tay chứ không buộc vào cây. Anh ấy không cúi xuống cho chó ăn, cũng không tỉa bụi cây.
  - id: cp3-p1-02
    scene: empty-meeting-room
    speaker: man
    options:
      - The seats at a table are unoccupied.
      - A chart is being taken off a wall.
      - A laptop has been left on a chair.
      - Some people are gathering for a meeting.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Both chairs are empty, so the seats are "unoccupied". There are no people to gather or to take down the chart. The laptop is on the table, not on a chair.
      vi: >-
        Cả hai ghế đều trống, tức "unoccupied" (không có người ngồi). Phòng không có ai nên không có chuyện tụ họp hay gỡ biểu đồ xuống. Máy tính nằm trên bàn chứ không phải trên ghế.
