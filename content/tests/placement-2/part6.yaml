groups:
  - passages:
      - kind: notice
        title: Electronics Recycling Day at Orwin Tower
        text: |
          Are old computers taking up space in your office? All tenants are invited to __(1)__ unwanted electronics to the loading dock next Friday between 8 A.M. and 3 P.M. Pathway Recycling will take them away at no charge. At a similar event last spring, the company __(2)__ more than two tons of equipment from our building.

          Some items, such as copiers, are too heavy to move safely. __(3)__. A crew will then come up to your floor for them.

          Nearly anything with a plug is welcome. __(4)__, refrigerators cannot be accepted, as they require special treatment.
    questions:
      - id: pl2-p6-01
        options: [brought, bring, brings, bringing]
        answer: B
        skill: infinitives
        difficulty: easy
        explanation:
          en: >-
            The pattern is "be invited to do something", with a base verb: "bring". "Brought" is a past form, "brings" needs a subject, and "bringing" does not follow "invited to".
          vi: >-
            Cấu trúc "be invited to do something" cần động từ nguyên mẫu: "bring" (mang đến). "Brought" là dạng quá khứ, "brings" là dạng đã chia theo chủ ngữ, còn "bringing" không đứng sau "invited to".
      - id: pl2-p6-02
        options: [removes, will remove, has removed, removed]
        answer: D
        skill: past-tenses
        difficulty: medium
        explanation:
          en: >-
            This sentence is about "last spring", a finished time, so it takes the simple past "removed". "Will remove" would suit next Friday's event, "removes" is present, and "has removed" cannot go with a finished time.
          vi: >-
            Câu này kể chuyện "last spring" (mùa xuân vừa rồi), một mốc đã qua, nên dùng quá khứ đơn "removed". "Will remove" chỉ hợp với đợt thu gom thứ Sáu tới, "removes" là hiện tại, còn "has removed" không đi với mốc thời gian đã kết thúc.
      - id: pl2-p6-03
        options:
          - If you have any of these, just call the front desk.
          - Color copies now cost ten cents a page.
          - It will be moved to a larger building in the fall.
          - Please carry them down to the dock yourself anyway.
        answer: A
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "Any of these" refers to the heavy items, and the call explains why a crew "will then come up". Telling tenants to carry them down contradicts both neighboring sentences. The price of copies is unrelated, and "It will be moved" has no singular noun to refer to.
          vi: >-
            "Any of these" chỉ các món đồ nặng vừa nêu, và có gọi lễ tân thì đội thu gom mới lên ("will then come up"). Bảo người thuê tự khiêng xuống là trái với cả câu trước lẫn câu sau. Giá photo màu không liên quan, còn "It will be moved" không có danh từ số ít nào ngay trước để thay thế.
      - id: pl2-p6-04
        options: [Similarly, As a result, However, In other words]
        answer: C
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            Refrigerators are an exception to "nearly anything with a plug", so the contrast needs "However". "Similarly" adds a like point, "As a result" gives a consequence, and "In other words" repeats an idea.
          vi: >-
            Tủ lạnh là ngoại lệ của ý "nearly anything with a plug" (hầu như mọi đồ điện đều được nhận), nên cần "However" (tuy nhiên). "Similarly" thêm ý tương tự, "As a result" nêu kết quả, còn "In other words" dùng để nói lại cùng một ý.
