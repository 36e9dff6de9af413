questions:
  - id: p1-04-01
    scene: cycling-by-water
    speaker: woman2
    options:
      - He's sailing a boat across a lake.
      - He's locking his bicycle to a railing.
      - He's riding a bicycle by the water.
      - He's putting air in a tire.
    answer: C
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        He is on the saddle with his feet on the pedals, "riding a bicycle by the water". The boat is far away and he is not in it. He is not locking the bicycle or pumping a tire.
      vi: >-
        Anh ấy ngồi trên yên, chân đặt lên bàn đạp, tức "riding a bicycle by the water" (đạp xe ven hồ). Chiếc thuyền ở xa và anh ấy không ở trên đó. Anh ấy cũng không khóa xe vào lan can hay bơm lốp.
  - id: p1-04-02
    scene: using-copier
    speaker: man
    options:
      - The lid of a copier has been raised.
      - Some papers are scattered on the floor.
      - A woman is opening a filing cabinet.
      - A woman is unpacking some cardboard boxes.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        The cover is up while she holds a page over the glass, so "the lid of a copier has been raised". No papers are on the floor. The filing cabinet behind her is shut, and the boxes are still sealed.
      vi: >-
        Nắp máy đang mở khi cô ấy đưa tờ giấy vào, nên "the lid of a copier has been raised" (nắp máy photocopy đã được nâng lên) là đúng. Dưới sàn không có giấy vương vãi (scattered). Tủ hồ sơ vẫn đóng, và các thùng còn dán kín.
  - id: p1-04-03
    scene: looking-into-microscope
    speaker: man2
    options:
      - She's pouring liquid into a test tube.
      - She's putting a microscope away in a cabinet.
      - She's labeling some bottles on a high shelf.
      - She's working with some laboratory equipment.
    answer: D
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        She is looking into a microscope, which is "laboratory equipment". She is using it, not putting it away, and there is no cabinet. She is not pouring anything into the test tubes, and the bottles are out of her reach.
      vi: >-
        Cô ấy đang nhìn vào kính hiển vi, một loại "laboratory equipment" (thiết bị thí nghiệm). Kính đang được dùng chứ không phải đang được cất vào tủ (put away). Cô ấy không rót gì vào ống nghiệm, cũng không dán nhãn (labeling) các chai trên kệ.
  - id: p1-04-04
    scene: hanging-picture
    speaker: woman
    options:
      - He's hammering a nail into a wall.
      - He's holding a frame with both hands.
      - He's painting a picture of some mountains.
      - He's pushing a sofa into a corner.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Both of his hands are on the picture, so he is "holding a frame". The hammer lies on the floor. The picture shows mountains, but he is not painting it, and he is not touching the sofa.
      vi: >-
        Hai tay anh ấy giữ bức tranh, tức "holding a frame" (giữ khung tranh). Cái búa nằm dưới sàn nên không phải đang đóng đinh. Tranh có hình núi nhưng anh ấy không vẽ, và cũng không đẩy sofa.
  - id: p1-04-05
    scene: crossing-street
    speaker: man
    options:
      - Some people are walking in a crosswalk.
      - Some people are getting into a taxi.
      - Some people are painting lines on a road.
      - Some people are resting under a tree.
    answer: A
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        Both are stepping over the white stripes, "walking in a crosswalk". The lines are already there; nobody is painting them. There is no taxi, and nobody is under the tree.
      vi: >-
        Hai người đang bước trên các vạch trắng, tức "walking in a crosswalk" (đi trên vạch sang đường). Vạch đã có sẵn, không ai đang sơn. Trong tranh không có taxi, và không ai nghỉ dưới gốc cây.
  - id: p1-04-06
    scene: boxes-on-pallets
    speaker: woman2
    options:
      - Some boxes are being stacked in a warehouse.
      - A forklift has been loaded with merchandise.
      - Some machinery has been left unattended.
      - Some pallets are leaning against a wall.
    answer: C
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        Nobody is in or near the forklift, so "machinery has been left unattended". Its forks are empty, not loaded. The boxes are already stacked, with nobody stacking them now, and the pallets lie flat beneath them.
      vi: >-
        Không ai ở trên hay ở gần xe nâng, nên "machinery has been left unattended" (máy móc không có người trông) là đúng. Càng nâng trống, không chở hàng. Thùng đã xếp xong chứ không "being stacked" (đang được xếp), còn pa-lét nằm phẳng bên dưới chứ không tựa vào tường.
