backdrop: water
crop: [60, 80, 680]
items:
  - { prop: tree, at: [140, 292], scale: 0.4, count: 3, step: [260, 0] }
  - person: man
    at: [370, 470]
    pose: row
    top: orange
    wears: [cap]
    skin: medium
    hand: [440, 372]
    farHand: [455, 366]
  - { prop: boat, at: [410, 490], scale: 1.15, color: green, flip: true }
  - { prop: oar, at: [440, 372], rotate: 42, height: 230 }
