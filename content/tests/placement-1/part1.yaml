questions:
  - id: pl1-p1-01
    scene: watering-plant
    speaker: man
    options:
      - She's taking a book from a shelf.
      - She's wiping off a low table.
      - She's watering a plant in a pot.
      - She's opening a window in the room.
    answer: C
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        Water is falling from her can onto the leaves, so she is "watering a plant". The books are behind her and she is not taking one. She is not wiping the table, and the window stays shut.
      vi: >-
        Nước đang chảy từ bình tưới xuống lá, nên "watering a plant" (tưới cây) là đúng. Kệ sách ở sau lưng và cô ấy không lấy cuốn nào. Cô ấy cũng không lau bàn (wiping), còn cửa sổ vẫn đóng.
  - id: pl1-p1-02
    scene: loading-truck
    speaker: woman
    options:
      - Some cargo is being loaded onto a vehicle.
      - Some cartons have been piled on the pavement.
      - A truck is being backed into a garage.
      - Some packages are being wheeled up a ramp.
    answer: A
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        The men are carrying boxes to the open truck: "cargo is being loaded onto a vehicle". The cartons are piled inside the truck, not on the pavement. Nobody is backing the truck into a garage, and there is no ramp or cart for wheeling packages.
      vi: >-
        Hai người đang bê thùng lên xe tải, tức "cargo is being loaded onto a vehicle" (hàng đang được chất lên xe). Các thùng được xếp trong xe chứ không phải trên mặt đường (pavement). Không ai lùi xe vào ga-ra, và cũng không có xe đẩy hay cầu dốc (ramp) nào.
