questions:
  - id: ft1-p1-01
    scene: laptop-in-cafe
    speaker: man
    options:
      - She's taking a sip from a mug.
      - She's ordering a meal from a server.
      - She's putting a computer in a bag.
      - She's typing on a laptop computer.
    answer: D
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        Her hands are on the keys, so she is "typing on a laptop", not putting it in a bag. The mug stands on the table, and there is no server to order from.
      vi: >-
        Hai tay cô ấy đặt trên bàn phím, tức "typing on a laptop" (gõ máy tính), chứ không cất máy vào túi. Chiếc cốc nằm trên bàn, cô ấy không uống, và không có nhân viên nào để gọi món.
  - id: ft1-p1-02
    scene: line-at-counter
    speaker: woman
    options:
      - A clerk is lifting a suitcase onto a counter.
      - Some people have formed a line at a desk.
      - Some guests are relaxing on sofas in a lobby.
      - A man is pointing up at a clock.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Three people stand one behind another at reception, so they "have formed a line". The suitcase is on the floor, away from the clerk. There are no sofas, and nobody points at the clock.
      vi: >-
        Ba người đứng nối nhau trước quầy lễ tân, tức "have formed a line" (đã xếp thành hàng). Va li ở dưới sàn, nhân viên không nhấc nó lên. Sảnh không có sofa, và không ai chỉ vào đồng hồ.
  - id: ft1-p1-03
    scene: digging-hole
    speaker: man2
    options:
      - She's digging a hole with a shovel.
      - She's pushing a wheelbarrow across a yard.
      - She's building a long wooden fence.
      - She's taking off her sun hat.
    answer: A
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        Her shovel is at a hole beside a pile of soil, so she is "digging a hole". The wheelbarrow stands far from her, and the fence is already built. Her hat stays on her head.
      vi: >-
        Lưỡi xẻng ở ngay miệng hố, cạnh đống đất, nên "digging a hole" (đào hố) là đúng. Xe rùa (wheelbarrow) ở xa cô ấy, còn hàng rào đã dựng xong. Cô ấy vẫn đội mũ chứ không cởi ra.
  - id: ft1-p1-04
    scene: art-gallery
    speaker: woman2
    options:
      - They're taking a painting down from a wall.
      - They're seated at opposite ends of a bench.
      - They're viewing some artwork in a gallery.
      - They're hiking along a trail in the mountains.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Both stand facing the large picture, "viewing some artwork". Neither is touching it, and the bench is empty. The mountains are only in the paintings, so nobody is hiking.
      vi: >-
        Hai người đứng nhìn bức tranh lớn, tức "viewing some artwork" (ngắm tác phẩm nghệ thuật). Không ai gỡ tranh xuống, và băng ghế đang trống. Núi chỉ có trong tranh treo tường nên không ai đang leo núi (hiking).
  - id: ft1-p1-05
    scene: refueling-car
    speaker: man
    options:
      - A windshield is being washed by hand.
      - A vehicle is being filled with fuel.
      - A woman is getting into the driver's seat.
      - A woman is loading bags into a trunk.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        She holds the pump's nozzle to the car, so it "is being filled with fuel". She stands at the back and is not getting in. There are no bags, and nobody is washing the windshield.
      vi: >-
        Cô ấy đưa vòi bơm vào xe, tức "being filled with fuel" (đang được đổ xăng). Cô ấy đứng ở đuôi xe chứ không vào ghế lái. Không có túi nào để xếp vào cốp (trunk), và không ai rửa kính chắn gió (windshield).
  - id: ft1-p1-06
    scene: hotel-bedroom
    speaker: woman
    options:
      - Some bedding has been piled on the floor.
      - Some pillows are being placed against a headboard.
      - The drawers of a nightstand have been pulled out.
      - Matching lamps are positioned on either side of a bed.
    answer: D
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        The same kind of lamp stands to the left and right: "on either side of a bed". The pillows are already there, with nobody placing them. The bedding is on the bed, not the floor, and all the drawers are shut.
      vi: >-
        Hai chiếc đèn giống nhau đặt bên trái và bên phải: "on either side of a bed" (ở cả hai bên giường). Gối đã có sẵn, không ai đang đặt nên "being placed" sai. Chăn ga (bedding) ở trên giường chứ không dưới sàn, và các ngăn kéo đều đóng.
