questions:
  - id: p1-99-01
    scene: woman-typing
    speaker: man
    options:
      - She is plugging in a computer monitor.
      - She is working at a keyboard.
      - She is drinking from a coffee cup.
      - She is watering a plant by the window.
    answer: B
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        Her hands are on the keyboard, so she is "working at a keyboard". The monitor is already on and she is not plugging it in. The cup stands on the desk, and nobody is touching the plant.
      vi: >-
        Hai tay cô ấy đặt trên bàn phím, nên "working at a keyboard" là đúng. Màn hình đã bật và cô ấy không cắm điện (plugging in). Tách cà phê nằm trên bàn chứ cô ấy không uống, và cũng không ai tưới cây.
