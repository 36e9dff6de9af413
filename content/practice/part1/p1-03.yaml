questions:
  - id: p1-03-01
    scene: photographing-fountain
    speaker: man2
    options:
      - She's drinking water from a fountain.
      - She's looking for something in her backpack.
      - She's sitting in the shade of a tree.
      - She's taking a picture near a fountain.
    answer: D
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        She holds a camera to her eye, so she is "taking a picture". She is not drinking from the fountain. Her backpack stays on her back, and she is standing, not sitting under the tree.
      vi: >-
        Cô ấy đưa máy ảnh lên mắt, nên "taking a picture" (chụp ảnh) là đúng. Cô ấy không uống nước ở đài phun. Ba lô vẫn ở trên lưng, và cô ấy đứng chứ không ngồi dưới bóng cây.
  - id: p1-03-02
    scene: reaching-for-book
    speaker: woman
    options:
      - He's reaching toward an upper shelf of a bookcase.
      - He's switching on a table lamp.
      - He's turning the pages of a book.
      - He's standing on a stool by a window.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        His arm is stretched up to the books, "reaching toward an upper shelf". His feet are on the floor, not on a stool. No book is open, and the lamp is on a table behind him.
      vi: >-
        Anh ấy vươn tay lên hàng sách, tức "reaching toward an upper shelf" (với lên ngăn kệ phía trên). Anh ấy đứng trên sàn chứ không đứng trên ghế đẩu (stool). Không có cuốn sách nào đang mở, còn cây đèn ở sau lưng anh ấy.
  - id: p1-03-03
    scene: pulling-suitcase
    speaker: man
    options:
      - She's taking a seat on an airplane.
      - She's pulling a suitcase behind her.
      - She's showing her ticket to an agent.
      - She's packing some clothes for a trip.
    answer: B
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        She walks with a wheeled case, "pulling a suitcase behind her". She is in the terminal, not on the airplane. There is no ticket or agent, and the suitcase is shut, so she is not packing.
      vi: >-
        Cô ấy vừa đi vừa kéo va li, tức "pulling a suitcase behind her". Cô ấy ở trong nhà ga chứ chưa lên máy bay. Không có vé hay nhân viên nào, và va li đang đóng nên không phải "packing" (xếp đồ).
  - id: p1-03-04
    scene: cars-in-a-row
    speaker: woman2
    options:
      - Some cars are entering a parking garage.
      - Some vehicles are facing the same direction.
      - Some pedestrians are walking past the shops.
      - Some trees have been planted along a street.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        All three cars point to the right, so they are "facing the same direction". They are on the street, and there is no garage. The sidewalk has lampposts, but no trees and no pedestrians.
      vi: >-
        Cả ba ô tô đều quay đầu sang phải, tức "facing the same direction" (cùng hướng). Xe ở trên phố, không có nhà để xe nào. Vỉa hè chỉ có cột đèn, không có cây hay người đi bộ (pedestrians).
  - id: p1-03-05
    scene: fruit-stall
    speaker: man2
    options:
      - A vendor is weighing some fruit on a scale.
      - A shopper is trying on a pair of sunglasses.
      - Some fruit is on display at a stand.
      - Some crates are being emptied into a cart.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Apples, pineapples and oranges are set out for sale, "on display at a stand". The vendor has no scale. The shopper holds an apple, not sunglasses, and nobody is emptying the crates.
      vi: >-
        Táo, dứa và cam được bày bán, tức "on display at a stand" (trưng bày ở sạp). Người bán không có cái cân (scale) nào. Người mua cầm quả táo chứ không thử kính râm, và không ai đổ hàng ra khỏi thùng (crates).
  - id: p1-03-06
    scene: ladder-against-house
    speaker: woman
    options:
      - A ladder is being carried across a lawn.
      - Some shrubs are blocking the entrance to a house.
      - A section of a roof is being replaced.
      - A ladder has been propped against a building.
    answer: D
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        The ladder leans on the house: "propped against a building". Nobody is there, so it is not "being carried" and the roof is not "being replaced". The bush is at the corner, well clear of the entrance.
      vi: >-
        Cái thang tựa vào nhà: "propped against a building" (prop: dựng tựa vào). Không có người nên thang không "being carried" (đang được khiêng), mái cũng không "being replaced" (đang được thay). Bụi cây (shrubs) ở góc nhà, không chắn lối vào.
