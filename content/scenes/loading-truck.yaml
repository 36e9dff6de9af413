backdrop: yard
items:
  - { prop: building, at: [90, 440], width: 280, color: silver }
  - { prop: truck, at: [550, 545] }
  - { prop: box, at: [530, 445], count: 3, step: [0, -72] }
  - { prop: box, at: [436, 445] }
  - person: man
    at: [255, 555]
    pose: walk
    lean: 12
    top: orange
    wears: [cap]
    hand: [362, 356]
    farHand: [388, 350]
    holds: [{ prop: box, at: [10, 4] }]
  - person: man
    at: [85, 575]
    pose: walk
    top: green
    skin: dark
    hand: [155, 400]
    farHand: [175, 392]
    holds: [{ prop: box, at: [10, 4] }]
