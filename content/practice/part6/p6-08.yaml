groups:
  - passages:
      - kind: email
        fields:
          From: news@hatchmere.example
          To: Yusuf Jalali
          Subject: A new way to return items
        text: |
          Dear Mr. Jalali,

          Returning shoes to Hatchmere Online is now easier than ever. You can __(1)__ mail them to us as before or take them to one of our 400 partner stores. __(2)__. Just show the clerk the code on your phone, and the store will do the packing for you.

          Whichever method you choose, the shoes must be in their original __(3)__, with no marks or signs of outdoor wear. Refunds are issued __(4)__ receipt of the goods at our warehouse and usually appear in your account two days later.

          Happy shopping,
          The Hatchmere Team
    questions:
      - id: p6-08-01
        options: [both, neither, either, not only]
        answer: C
        skill: paired-conjunctions
        difficulty: easy
        explanation:
          en: >-
            The two choices are joined by "or", which pairs with "either". "Both" pairs with "and", "neither" with "nor", and "not only" with "but also".
          vi: >-
            Hai lựa chọn được nối bằng "or" nên dùng cặp "either ... or". "Both" đi với "and", "neither" đi với "nor", còn "not only" đi với "but also".
      - id: p6-08-02
        options:
          - The latter option requires no box or label.
          - The former option is no longer available.
          - In both cases, you must wrap them yourself.
          - They come in a wide range of sizes.
        answer: A
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "The latter option" is going to a store, which "will do the packing", so no box is needed. That also rules out having to "wrap them yourself". "The former option", mail, is still offered "as before", and sizes have nothing to do with how to return shoes.
          vi: >-
            "The latter option" (cách thứ hai) là mang ra cửa hàng; cửa hàng đóng gói giúp nên khách không cần hộp. Vì thế ý phải tự gói trong cả hai trường hợp là sai. "The former option" (cách thứ nhất, gửi bưu điện) vẫn áp dụng "as before", còn kích cỡ giày không liên quan đến cách trả hàng.
      - id: p6-08-03
        options: [situation, quantity, direction, condition]
        answer: D
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            Shoes "with no marks" are in their original "condition", or physical state. "Situation" means circumstances and is not used for the state of goods. "Quantity" and "direction" have nothing to do with wear.
          vi: >-
            Giày không có vết bẩn hay vết mòn là còn "in their original condition" (nguyên trạng). "Situation" cũng hay được dịch là "tình trạng" nhưng chỉ hoàn cảnh, không dùng cho đồ vật. "Quantity" (số lượng) và "direction" (hướng) không liên quan đến độ mới cũ.
      - id: p6-08-04
        options: [once, upon, within, as soon as]
        answer: B
        skill: time-prepositions
        difficulty: hard
        explanation:
          en: >-
            "Upon receipt of the goods" means "when the goods are received". "Once" and "as soon as" have that meaning but need a subject and a verb. "Within" needs a length of time, as in "within two days of receipt".
          vi: >-
            "Upon receipt of the goods" nghĩa là ngay khi nhận được hàng; "receipt" ở đây là việc nhận chứ không phải hóa đơn. "Once" và "as soon as" cùng nghĩa nhưng phải đi với mệnh đề. "Within" cần một khoảng thời gian, như "within two days of receipt".
  - passages:
      - kind: article
        title: Brighter Nights Ahead for Jarrow Heights
        text: |
          JARROW HEIGHTS (February 6) — Crews began replacing all 5,200 of the city's streetlights on Monday. The project is the __(1)__ that the public works department has ever carried out. The new lamps use half as much electricity as the old ones. __(2)__, they last three times as long, so fewer repair visits will be needed.

          Not everyone was pleased with a trial held on Iris Avenue last fall. __(3)__. In response, engineers have added shields that direct the beam down toward the sidewalk.

          The work should be finished by November. Residents can __(4)__ the city's Web site to see when crews will reach their street.
    questions:
      - id: p6-08-05
        options: [large, larger, largely, largest]
        answer: D
        skill: superlatives
        difficulty: easy
        explanation:
          en: >-
            "The ... that the department has ever carried out" compares this project with all others, so it needs "largest". "Larger" compares only two, "large" would need a noun, and "largely" is an adverb meaning "mostly".
          vi: >-
            Cấu trúc "the ... that ... has ever" so dự án này với mọi dự án trước đó, nên dùng so sánh nhất "largest". "Larger" chỉ so hai đối tượng, "large" cần danh từ theo sau, còn "largely" là trạng từ nghĩa là "phần lớn".
      - id: p6-08-06
        options: [However, Moreover, In other words, On the contrary]
        answer: B
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            Lasting longer is a second advantage after using less electricity, so "Moreover" adds it. "However" and "On the contrary" would introduce an opposing point. "In other words" restates an idea, but this is a new one.
          vi: >-
            Bền hơn là ưu điểm thứ hai sau tiết kiệm điện, nên dùng "Moreover" (hơn nữa). "However" và "On the contrary" mở đầu ý trái ngược. "In other words" (nói cách khác) dùng để nhắc lại ý cũ, còn đây là ý mới.
      - id: p6-08-07
        options:
          - Several drivers praised the improved visibility.
          - Many felt that the installation cost too much.
          - Some homeowners said the glare kept them awake at night.
          - The judge is expected to rule on it next month.
        answer: C
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            Shields that "direct the beam down" answer a complaint about "glare", or harsh light. They would do nothing about cost. Praise from drivers needs no response, and this "trial" is a test, so no judge is involved.
          vi: >-
            Tấm chắn hướng luồng sáng xuống vỉa hè là để xử lý lời phàn nàn về "glare" (ánh sáng chói). Tấm chắn không giải quyết được chuyện chi phí. Lời khen của tài xế thì không cần khắc phục, và "trial" ở đây là đợt thử nghiệm chứ không phải phiên tòa nên không có thẩm phán.
      - id: p6-08-08
        options: [visit, look, go, arrive]
        answer: A
        skill: vocabulary
        difficulty: easy
        explanation:
          en: >-
            "Visit" takes a direct object: "visit the city's Web site". The others need a preposition: "look at", "go to" and "arrive at".
          vi: >-
            "Visit" đi thẳng với tân ngữ: "visit the city's Web site" (truy cập trang web của thành phố). Ba từ còn lại đều cần giới từ: "look at", "go to", "arrive at".
