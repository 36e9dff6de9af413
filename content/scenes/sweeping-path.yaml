backdrop: park
crop: [40, 60, 720]
items:
  - { prop: tree, at: [140, 450] }
  - { prop: bench, at: [610, 485], scale: 0.8 }
  - { emoji: fallen-leaf, at: [490, 572], size: 44, count: 4, step: [52, -6] }
  - { emoji: maple-leaf, at: [510, 588], size: 32, count: 3, step: [64, 0] }
  - person: man
    at: [280, 565]
    pose: walk
    lean: 14
    nod: 12
    wears: [vest]
    skin: medium
    hand: [348, 340]
    farHand: [372, 395]
    holds: [{ prop: broom, height: 240, rotate: -23 }]
