backdrop: lobby
crop: [60, 90, 680]
items:
  - { prop: window, at: [560, 290] }
  - { prop: sofa, at: [570, 485], scale: 0.85, color: orange }
  - { prop: rug, at: [430, 595], color: blue }
  - { cord: [[425, 530], [260, 560], [70, 440]], width: 3 }
  - person: man
    at: [240, 560]
    pose: walk
    lean: 10
    nod: 12
    top: red
    hand: [320, 380]
    holds: [{ prop: vacuum, rotate: -36 }]
