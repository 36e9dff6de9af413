questions:
  - id: cp8-p1-01
    scene: filing-folder
    speaker: woman2
    options:
      - He's holding a folder above an open drawer.
      - He's watering a plant on a cabinet.
      - He's cleaning his glasses with a cloth.
      - He's signing a document at a desk.
    answer: A
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        The drawer is pulled out and he has a file in his hand: "holding a folder above an open drawer". He is not watering the plant. His glasses are on his face, and there is no desk or pen for signing.
      vi: >-
        Ngăn kéo đang mở và anh ấy cầm một tập hồ sơ: "holding a folder above an open drawer". Anh ấy không tưới cây. Kính vẫn đeo trên mặt chứ không được lau, và không có bàn hay bút để ký giấy tờ.
  - id: cp8-p1-02
    scene: forklift-lifting
    speaker: man2
    options:
      - A worker is climbing out of a forklift.
      - Some storage shelves have been cleared of boxes.
      - A load has been raised off the ground.
      - Some packages are being sealed with tape.
    answer: C
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        The forklift holds a pallet of boxes in the air, so "a load has been raised off the ground". The driver is seated, not climbing out. The shelves still hold boxes, and nobody is sealing the packages.
      vi: >-
        Xe nâng giữ pa-lét hàng trên cao, tức "a load has been raised off the ground" (kiện hàng đã được nâng khỏi mặt đất). Người lái đang ngồi chứ không trèo ra. Trên kệ vẫn còn thùng nên "cleared" (dọn trống) sai, và không ai đang dán thùng.
