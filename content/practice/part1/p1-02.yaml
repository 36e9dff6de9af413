questions:
  - id: p1-02-01
    scene: stirring-pot
    speaker: woman2
    options:
      - A cook is stirring something in a pot.
      - A cook is washing a stack of plates.
      - A cook is opening a refrigerator.
      - A cook is hanging up some pans.
    answer: A
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        He holds a spoon in the pot on the stove, "stirring something". The plates are on the counter and he is not washing them. The refrigerator is shut, and the pans are already on the wall.
      vi: >-
        Đầu bếp cầm thìa đưa vào nồi, tức "stirring something" (khuấy món gì đó). Chồng đĩa nằm trên quầy, anh ấy không rửa. Tủ lạnh đang đóng, còn chảo đã treo sẵn trên tường.
  - id: p1-02-02
    scene: boarding-bus
    speaker: man
    options:
      - Some people are seated at a bus stop.
      - A man is removing his backpack.
      - A passenger is stepping onto a bus.
      - A driver is cleaning the bus windows.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        The woman in the doorway has one foot inside, so she is "stepping onto a bus". The others are standing, not seated. The man keeps his backpack on, and nobody is cleaning the windows.
      vi: >-
        Người phụ nữ ở cửa đã đặt một chân lên xe, tức "stepping onto a bus" (bước lên xe buýt). Những người còn lại đứng chứ không ngồi (seated). Người đàn ông vẫn đeo ba lô, và không ai lau cửa kính.
  - id: p1-02-03
    scene: presenting-chart
    say: { rows: r ow1 z }
    speaker: man2
    options:
      - Some listeners are raising their hands.
      - A woman is erasing a drawing from a board.
      - Some people are setting up rows of chairs.
      - A presenter is pointing at a graph.
    answer: D
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        The standing woman holds a pen toward the bar chart, "pointing at a graph"; she is not erasing it. The listeners' hands are down, and they are sitting on the chairs, not setting them up.
      vi: >-
        Người phụ nữ đang đứng chỉ bút vào biểu đồ, tức "pointing at a graph", chứ không xóa bảng (erasing). Người nghe không giơ tay, và họ đang ngồi chứ không kê ghế (setting up).
  - id: p1-02-04
    scene: sweeping-path
    speaker: woman
    options:
      - He's cutting branches from a tree.
      - He's sweeping leaves on a path.
      - He's sleeping on a park bench.
      - He's planting flowers in a garden.
    answer: B
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        His broom is beside the fallen leaves, so he is "sweeping leaves". "Sleeping" only sounds like "sweeping"; the bench is empty. He is not cutting the tree, and there are no flowers to plant.
      vi: >-
        Cây chổi ở ngay đám lá rụng, nên "sweeping leaves" (quét lá) là đúng. "Sleeping" (ngủ) chỉ nghe giống "sweeping"; băng ghế đang trống. Anh ấy không tỉa cành, và trong tranh không có hoa để trồng.
  - id: p1-02-05
    scene: living-room
    speaker: man
    options:
      - Some artwork has been mounted above a couch.
      - A rug has been rolled up against a wall.
      - Some cushions are being arranged on a sofa.
      - A potted plant has been set beneath a floor lamp.
    answer: A
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        The picture hangs over the sofa: "artwork has been mounted above a couch". The rug lies flat, not rolled up. Nobody is there to be arranging cushions, and the plant and the lamp are at opposite ends of the sofa.
      vi: >-
        Bức tranh treo phía trên sofa: "artwork has been mounted above a couch" (mount: gắn lên tường). Thảm trải phẳng chứ không cuộn lại (rolled up). Không có ai đang xếp gối, còn chậu cây và đèn ở hai đầu sofa chứ cây không nằm dưới đèn.
  - id: p1-02-06
    scene: wheelbarrow-of-bricks
    speaker: woman2
    options:
      - A worker is laying bricks for a wall.
      - A worker is picking up some traffic cones.
      - A worker is moving some building materials.
      - A worker is repairing the roof of a house.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        He pushes a wheelbarrow of bricks, which is "moving some building materials". The bricks are in the wheelbarrow, so he is not laying them. The cones stand untouched, and nobody is on the roof.
      vi: >-
        Anh ấy đẩy xe rùa chở gạch, tức "moving some building materials" (chuyển vật liệu xây dựng). Gạch còn trên xe nên không phải "laying bricks" (xây gạch). Không ai nhặt cọc tiêu, và cũng không ai ở trên mái nhà.
