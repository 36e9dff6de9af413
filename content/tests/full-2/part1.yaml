questions:
  - id: ft2-p1-01
    scene: rowing-boat
    say: { row: r ow1, rowing: r ow1 ih0 ng }
    speaker: woman2
    options:
      - He's diving into the deep water.
      - He's tying a boat to a dock.
      - He's rowing a boat on a lake.
      - He's planting a row of trees.
    answer: C
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        He sits in the boat and pulls an oar, "rowing a boat". "A row of trees" repeats the sound, but he is not planting anything. He is not diving, and there is no dock.
      vi: >-
        Anh ấy ngồi trong thuyền và kéo mái chèo, tức "rowing a boat" (chèo thuyền). "A row of trees" (hàng cây) chỉ lặp âm "row"; anh ấy không trồng cây. Anh ấy không lao xuống nước, và cũng không có bến để buộc thuyền.
  - id: ft2-p1-02
    scene: writing-on-clipboard
    speaker: man2
    options:
      - She's writing something on a clipboard.
      - She's taking a box off a shelf.
      - She's hanging up a safety vest.
      - She's driving a truck into a warehouse.
    answer: A
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        Her pen is on the page, so she is "writing something on a clipboard". The boxes stay on the shelves. She is wearing the vest, not hanging it up, and there is no truck.
      vi: >-
        Cô ấy đặt bút lên giấy, tức "writing something on a clipboard" (ghi chép trên bảng kẹp). Các thùng vẫn ở trên kệ. Cô ấy đang mặc áo bảo hộ chứ không treo nó lên, và trong tranh không có xe tải.
  - id: ft2-p1-03
    scene: paying-by-card
    speaker: woman
    options:
      - A baker is slicing a loaf of bread.
      - A cashier is counting out some coins.
      - A shopper is carrying bags out of a store.
      - A customer is making a payment by card.
    answer: D
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        She passes a card across the counter, "making a payment by card". The cashier reaches for the card and has no coins. The bags are on the counter, and the bread is on the shelf with nobody slicing it.
      vi: >-
        Vị khách đưa thẻ qua quầy, tức "making a payment by card" (thanh toán bằng thẻ). Thu ngân nhận thẻ chứ không đếm tiền xu. Túi hàng còn trên quầy, và bánh mì nằm trên kệ, không ai cắt (slicing).
  - id: ft2-p1-04
    scene: tidy-kitchen
    speaker: man
    options:
      - Some plates are being dried with a towel.
      - Some pans are hanging on a wall.
      - A pot has been left on the stove.
      - A refrigerator door has been left open.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Three pans hang from a rail, so they are "hanging on a wall". Nothing is on the stove. The plates are stacked with nobody drying them, and the refrigerator is shut.
      vi: >-
        Ba chiếc chảo móc trên thanh treo, tức "hanging on a wall" (treo trên tường). Trên bếp không có nồi nào. Đĩa đã xếp chồng, không ai đang lau khô, và tủ lạnh đang đóng.
  - id: ft2-p1-05
    scene: sawing-board
    speaker: woman2
    options:
      - He's cutting some wood with a hand tool.
      - He's carrying a board on his shoulder.
      - He's putting on a safety helmet.
      - He's measuring the height of a ladder.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        His saw is on the board, so he is "cutting some wood with a hand tool". The board lies on the bench, not on his shoulder. He already wears the helmet and is not "putting it on", and the ladder is far from him.
      vi: >-
        Lưỡi cưa đặt trên tấm ván, tức "cutting some wood with a hand tool" (cắt gỗ bằng dụng cụ cầm tay). Ván nằm trên bàn chứ không ở trên vai. Mũ bảo hộ đã đội sẵn nên "putting on" (đang đội vào) sai, và anh ấy không đo cái thang.
  - id: ft2-p1-06
    scene: airplane-on-ground
    speaker: man2
    options:
      - Some baggage is being unloaded from an aircraft.
      - Some cones have been stacked beneath a wing.
      - A staircase has been positioned beside an aircraft.
      - An airplane is being towed toward a terminal building.
    answer: C
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        Steps lead up to the plane's door: "a staircase has been positioned beside an aircraft". The cones stand apart in a row, not stacked. There is no baggage, and no vehicle is towing the plane.
      vi: >-
        Cầu thang dẫn lên cửa máy bay: "a staircase has been positioned beside an aircraft" (thang đã được đặt cạnh máy bay). Cọc tiêu đặt rời thành hàng chứ không chồng lên nhau (stacked). Không có hành lý, và không có xe nào đang kéo (towed) máy bay.
