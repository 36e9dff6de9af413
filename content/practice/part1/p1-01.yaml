questions:
  - id: p1-01-01
    scene: phone-at-desk
    speaker: woman
    options:
      - He's adjusting a clock on the wall.
      - He's speaking on the phone at a desk.
      - He's searching through a desk drawer.
      - He's standing next to an office window.
    answer: B
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        He holds the receiver to his ear, so he is "speaking on the phone". He is sitting, not standing by the window. The drawers are shut, and he is not touching the clock.
      vi: >-
        Anh ấy áp ống nghe vào tai, nên "speaking on the phone" (nói chuyện điện thoại) là đúng. Anh ấy ngồi chứ không đứng cạnh cửa sổ. Các ngăn kéo (drawer) đều đóng, và anh ấy không chỉnh đồng hồ.
  - id: p1-01-02
    scene: pushing-cart
    speaker: man
    options:
      - She's paying for some groceries at a counter.
      - She's taking a can off a shelf.
      - She's putting vegetables into a bag.
      - She's pushing a cart through a store.
    answer: D
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        She walks with both hands on the handle, "pushing a cart". She is not taking a can from the shelf. The vegetables are in the cart, not going into a bag, and there is no counter to pay at.
      vi: >-
        Cô ấy vừa đi vừa nắm tay cầm, tức "pushing a cart" (đẩy xe hàng). Cô ấy không lấy lon nào trên kệ. Rau nằm trong xe chứ không được bỏ vào túi, và trong tranh không có quầy thanh toán.
  - id: p1-01-03
    scene: shaking-hands
    speaker: woman2
    options:
      - They're greeting each other with a handshake.
      - They're handing out some documents to visitors.
      - The man is setting his briefcase on a chair.
      - The woman is pointing out of a window.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Their hands are joined, so they are "greeting each other with a handshake". "Handing out" only sounds similar; there are no documents. The man still holds his briefcase and there is no chair. The woman is not pointing.
      vi: >-
        Hai người đang bắt tay, tức "greeting each other with a handshake". "Handing out" (phát) chỉ nghe na ná, trong tranh không có tài liệu. Người đàn ông vẫn xách cặp và không có chiếc ghế nào. Người phụ nữ không chỉ tay ra cửa sổ.
  - id: p1-01-04
    scene: newspaper-on-bench
    speaker: man2
    options:
      - He's putting on a pair of glasses.
      - He's lying on the grass under a tree.
      - He's looking at a newspaper outdoors.
      - He's moving a bench off a walkway.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        He sits in a park with an open paper, "looking at a newspaper outdoors". He is already wearing glasses; "putting on" is the action of placing them on his face. He is sitting on the bench, not moving it or lying on the grass.
      vi: >-
        Ông ấy ngồi trong công viên với tờ báo đang mở, tức "looking at a newspaper outdoors" (xem báo ngoài trời). Kính đã đeo sẵn (wearing), còn "putting on" là động tác đang đeo vào. Ông ấy ngồi trên ghế chứ không khiêng ghế hay nằm trên cỏ.
  - id: p1-01-05
    scene: table-set-for-meal
    speaker: man
    options:
      - Some dishes are being cleared from a table.
      - A vase has been placed between two glasses.
      - A light fixture is being installed.
      - A painting has been left on the floor.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        The flowers stand in the middle with a glass on each side: "placed between two glasses". With nobody there, dishes are not "being cleared" and the light is not "being installed". The painting is on the wall, not the floor.
      vi: >-
        Bình hoa ở giữa, mỗi bên một chiếc ly: "placed between two glasses" (đặt giữa hai ly). Không có người nên đĩa không thể "being cleared" (đang được dọn), đèn cũng không "being installed" (đang được lắp). Bức tranh treo trên tường chứ không ở dưới sàn.
  - id: p1-01-06
    scene: stacked-chairs
    speaker: woman
    options:
      - Some chairs are being stacked near a window.
      - Some seats have been arranged around a table.
      - A door has been propped open with a chair.
      - Some furniture has been stacked in a room.
    answer: D
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        The chairs sit on top of one another, so "furniture has been stacked". "Are being stacked" needs someone doing it now, and nobody is there. No seats surround the table, and the door is shut, not propped open.
      vi: >-
        Ghế đã chồng lên nhau, nên "furniture has been stacked" (đồ đạc đã được xếp chồng) là đúng. "Are being stacked" cần có người đang xếp, mà phòng không có ai. Quanh bàn không có ghế, và cửa đóng chứ không được chặn cho mở (propped open).
