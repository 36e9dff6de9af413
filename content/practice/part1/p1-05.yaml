questions:
  - id: p1-05-01
    scene: street-musician
    speaker: man2
    options:
      - Some people are dancing on a stage.
      - A man is playing a guitar outdoors.
      - A man is putting a guitar in a case.
      - A woman is leaning against a lamppost.
    answer: B
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        The man in the hat has his hands on the strings, "playing a guitar outdoors". There is no case. The other two stand still, with no stage, and the woman is not touching the lamppost.
      vi: >-
        Người đội mũ đang gảy đàn, tức "playing a guitar outdoors" (chơi ghi-ta ngoài trời). Không có hộp đàn (case) nào. Hai người kia đứng yên, không có sân khấu, và người phụ nữ không tựa vào cột đèn.
  - id: p1-05-02
    scene: pouring-coffee
    speaker: woman
    options:
      - Some mugs are being taken down from a shelf.
      - A pastry is being handed to a customer.
      - Some coffee has been spilled on a counter.
      - A beverage is being poured into a cup.
    answer: D
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        Coffee runs from the pot into the cup, so "a beverage is being poured". None of it has been spilled. The other mugs stay on the shelf, and the pastry is on a plate with no customer in sight.
      vi: >-
        Cà phê đang chảy từ bình vào tách, tức "a beverage is being poured" (đồ uống đang được rót). Không có giọt nào đổ ra quầy (spilled). Những chiếc cốc khác vẫn ở trên kệ, còn bánh (pastry) nằm trên đĩa và không có khách nào.
  - id: p1-05-03
    scene: kneeling-by-tire
    speaker: woman2
    options:
      - He's kneeling down next to a vehicle.
      - He's looking under the hood of a car.
      - He's rolling a tire across the floor.
      - He's lifting a toolbox onto a cabinet.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        He has one knee on the floor by the wheel, "kneeling down next to a vehicle". The tire is on the car, so he is not rolling it. The hood is shut, and the toolbox stays on the floor.
      vi: >-
        Anh ấy quỳ một gối cạnh bánh xe, tức "kneeling down next to a vehicle". Lốp vẫn gắn trên xe nên không phải đang lăn lốp. Nắp ca-pô (hood) đang đóng, còn hộp dụng cụ nằm dưới sàn.
  - id: p1-05-04
    scene: patio-umbrellas
    say: { row: r ow1 }
    speaker: man
    options:
      - Some umbrellas are being folded up for the day.
      - Some chairs have been turned upside down on tables.
      - A dining area overlooks a body of water.
      - A patio is enclosed by a row of hedges.
    answer: C
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        The tables stand beside the lake, so the "dining area overlooks a body of water". The umbrellas are open and nobody is folding them. The chairs stand upright on the ground, and there are no hedges around the patio.
      vi: >-
        Bàn ăn đặt ngay bên hồ, nên "overlooks a body of water" (nhìn ra mặt nước) là đúng. Ô đang mở và không ai gấp lại. Ghế đặt bình thường trên nền chứ không úp ngược lên bàn, và quanh sân không có hàng rào cây (hedges).
  - id: p1-05-05
    scene: climbing-stairs
    speaker: man2
    options:
      - She's heading down a flight of stairs.
      - She's setting her briefcase on a step.
      - She's carrying a plant up to another floor.
      - She's holding a handrail as she goes upstairs.
    answer: D
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        One hand is on the rail and she is stepping up: "holding a handrail as she goes upstairs". "Heading down" has the wrong direction. Her briefcase is still at her side, and the plant stays on the floor below.
      vi: >-
        Một tay cô ấy vịn lan can khi bước lên: "holding a handrail as she goes upstairs". "Heading down" (đi xuống) sai hướng. Cô ấy vẫn xách cặp bên người chứ không đặt xuống bậc thang, còn chậu cây ở dưới sàn.
  - id: p1-05-06
    scene: mowing-lawn
    speaker: woman
    options:
      - Some leaves are being raked into a pile.
      - The grass is being cut with a machine.
      - A lawn is being watered with a hose.
      - A tree is being planted near a house.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        He pushes a mower toward the long grass, so "the grass is being cut". He has no rake and no hose, so he is not raking or watering. The tree is fully grown, and nobody is planting it.
      vi: >-
        Anh ấy đẩy máy cắt vào đám cỏ cao, nên "the grass is being cut" (cỏ đang được cắt) là đúng. Không có cào hay vòi nước (hose), nên không phải cào lá hay tưới cỏ. Cái cây đã lớn, không ai đang trồng.
