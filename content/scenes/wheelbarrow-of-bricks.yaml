backdrop: yard
crop: [40, 60, 720]
items:
  - { prop: house, at: [570, 435], scale: 0.7 }
  - { prop: cone, at: [650, 560], count: 2, step: [65, -20] }
  - { prop: bricks, at: [465, 425], width: 176 }
  - { prop: wheelbarrow, at: [455, 560] }
  - person: man
    at: [205, 565]
    pose: walk
    lean: 14
    skin: dark
    wears: [vest, hard-hat]
    hand: [277, 397]
    farHand: [290, 402]
