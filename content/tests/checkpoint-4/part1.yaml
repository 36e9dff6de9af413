questions:
  - id: cp4-p1-01
    scene: fishing-from-pier
    speaker: woman2
    options:
      - A man is swimming in a lake.
      - A man is emptying out a bucket.
      - A man is buying fish at a market.
      - A man is fishing from a pier.
    answer: D
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        He stands on the wooden deck with his line in the water, "fishing from a pier". He is not swimming, and the bucket sits behind him. "Buying fish" repeats a sound, but there is no market.
      vi: >-
        Anh ấy đứng trên cầu gỗ và thả dây câu, tức "fishing from a pier" (câu cá trên cầu tàu). Anh ấy không bơi, còn cái xô nằm yên phía sau. "Buying fish" chỉ lặp âm "fish"; ở đây không có chợ.
  - id: cp4-p1-02
    scene: stocking-shelves
    speaker: man2
    options:
      - Some shelving units are being assembled.
      - Some shelves have been stocked with merchandise.
      - A carton has been flattened on the floor.
      - Some groceries are being rung up at a register.
    answer: B
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        Every shelf holds goods, so they "have been stocked with merchandise". The unit is already built, not being assembled. The carton stands upright with cans in it, not flattened, and there is no register.
      vi: >-
        Ngăn nào cũng có hàng, nên "stocked with merchandise" (đã được xếp hàng hóa) là đúng. Kệ đã lắp xong chứ không "being assembled" (đang được lắp). Thùng các-tông còn nguyên, không bị gấp dẹp (flattened), và không có quầy nào đang tính tiền (rung up).
