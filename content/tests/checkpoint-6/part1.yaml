questions:
  - id: cp6-p1-01
    scene: umbrellas-in-rain
    speaker: man2
    options:
      - They're waiting inside a tall building.
      - They're holding umbrellas in the rain.
      - They're hanging up their wet coats.
      - They're running toward each other outdoors.
    answer: B
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        Each person walks under an open umbrella, "holding umbrellas in the rain". They are outside, not in a building, and nobody is hanging up a coat. Both face the same way, so they are not moving toward each other.
      vi: >-
        Mỗi người che một chiếc ô, tức "holding umbrellas in the rain" (cầm ô dưới mưa). Họ ở ngoài trời chứ không ở trong tòa nhà, và không ai treo áo khoác. Cả hai đi cùng hướng chứ không chạy về phía nhau.
  - id: cp6-p1-02
    scene: clothing-store
    speaker: woman2
    options:
      - Some shirts have been folded on a shelf.
      - Some garments are being removed from hangers.
      - Some footwear has been lined up beneath a rack.
      - Some light fixtures are suspended above a display.
    answer: D
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        Two lamps hang over the shirts: "light fixtures are suspended above a display". The shirts are on hangers, not folded, and nobody is there to remove them. The shoes are on the shelves, not beneath the rack.
      vi: >-
        Hai chiếc đèn treo phía trên giá áo: "light fixtures are suspended above a display" (suspended: treo lơ lửng). Áo nằm trên móc chứ không được gấp, và không ai đang lấy áo ra nên "being removed" sai. Giày (footwear) ở trên kệ chứ không ở dưới giá áo.
