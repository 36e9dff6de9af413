backdrop: cafe
crop: [100, 150, 600]
items:
  - { prop: window, at: [560, 310], height: 140 }
  - { prop: ceiling-lamp, at: [380, 220], color: green }
  - { prop: chair, at: [260, 565] }
  - { prop: chair, at: [630, 565], flip: true }
  - { prop: table, at: [445, 565], width: 260 }
  - { prop: laptop, at: [420, 415] }
  - { prop: mug, at: [510, 398], color: red }
  - person: woman
    at: [262, 565]
    pose: sit
    lean: 10
    nod: 8
    skin: dark
    hair: bun
    wears: [glasses]
    hand: [378, 402]
    farHand: [398, 398]
