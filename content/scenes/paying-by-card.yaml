backdrop: room
crop: [80, 120, 640]
items:
  - { prop: panel, at: [400, 230], width: 200 }
  - { emoji: bread, at: [335, 220], size: 54, count: 3, step: [65, 0] }
  - person: man
    at: [520, 545]
    flip: true
    top: green
    wears: [apron]
    skin: dark
    hand: [408, 325]
  - { prop: counter, at: [510, 570], width: 390 }
  - { prop: register, at: [630, 400] }
  - { emoji: shopping-bags, at: [440, 400], size: 62 }
  - person: woman
    at: [240, 570]
    top: orange
    hairColor: brown
    hand: [345, 335]
    holds: [{ prop: card }]
