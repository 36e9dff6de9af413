groups:
  - passages:
      - kind: notice
        text: |
          From the first of May, the storage center will stay open __(1)__ nine every evening. Many of you have told us that it is hard to visit after work, and we hope that the __(2)__ hours will help. The office itself will still shut at six, so you will need your card to enter the building after that time. __(3)__ Please remember to lock your unit and to return your cart before you __(4)__ the site. We thank you for your business and look forward to seeing you.
    questions:
      - id: p6-99-01
        options: [until, by, since, during]
        answer: A
        skill: vocabulary
        difficulty: easy
        explanation: { en: It stays open up to nine., vi: Mở cửa đến chín giờ. }
      - id: p6-99-02
        options: [shorter, longer, earlier, former]
        answer: B
        skill: vocabulary
        difficulty: medium
        explanation: { en: The hours grow., vi: Giờ mở cửa dài hơn. }
      - id: p6-99-03
        options: [It is sold out., We have moved., Cards are free., Parking has ended.]
        answer: C
        skill: sentence-placement
        difficulty: hard
        explanation: { en: It follows the card., vi: Câu này nói tiếp về thẻ. }
      - id: p6-99-04
        options: [rent, build, paint, leave]
        answer: D
        skill: vocabulary
        difficulty: medium
        explanation: { en: People lock up and go., vi: Mọi người khóa cửa rồi về. }
