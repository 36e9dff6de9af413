groups:
  - script:
      - man: Hello, I'd like to rent a storage unit while my shop is being repainted. I was thinking of your smallest one.
      - woman: That holds about twenty boxes. Will you be storing any furniture?
      - man: Yes, six display cases and a long counter.
      - woman: Then you'll need at least ten square meters. I'm afraid the last unit of that size went this morning, but I can give you the next size up and take off the deposit.
      - man: That's fine. Could I see it before I sign anything?
    graphic:
      kind: list
      title: Monthly Rates
      text: |
        | Size | Rate |
        | 5 square meters | $40 |
        | 10 square meters | $65 |
        | 15 square meters | $85 |
        | 25 square meters | $120 |
    questions:
      - id: p3-99-02
        prompt: Look at the graphic. How much will the man most likely pay each month?
        options: [$40, $65, $85, $120]
        answer: C
        skill: graphic
        difficulty: hard
        evidence:
          - you'll need at least ten square meters
          - I can give you the next size up
        explanation:
          en: >-
            The ten-meter units are gone, so she offers "the next size up": 15 square meters, at $85. $40 is the smallest unit, which he gives up on, $65 is the size that has run out, and $120 is two sizes up.
          vi: >-
            Kho 10 m² đã hết nên cô ấy đề nghị "the next size up" (cỡ lớn hơn liền kề), tức 15 m² giá $85. $40 là kho nhỏ nhất, không đủ chỗ; $65 là cỡ đã hết; còn $120 lớn hơn tới hai cỡ.
      - id: p3-99-03
        prompt: Why does the man need storage?
        options: [A move, A sale, Painting, A long journey]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [my shop is being repainted]
        explanation: { en: His shop is being painted., vi: Cửa hàng đang được sơn lại. }
      - id: p3-99-04
        prompt: What does the man ask for?
        options: [A visit, A discount, A contract, A key]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [Could I see it]
        explanation: { en: He wants to see the unit., vi: Anh ấy muốn xem kho. }
