backdrop: cafe
items:
  - { prop: ceiling-lamp, at: [330, 130], count: 3, step: [170, 0] }
  - { prop: counter, at: [500, 550], width: 560, color: white }
  - { emoji: green-salad, at: [300, 382], size: 90 }
  - { emoji: spaghetti, at: [400, 382], size: 90 }
  - { emoji: curry-rice, at: [500, 388], size: 90 }
  - { prop: pot, at: [610, 380] }
  - { emoji: shortcake, at: [720, 382], size: 80 }
  - person: man
    at: [110, 570]
    top: green
    hand: [200, 350]
    holds: [{ prop: plates, at: [10, -8] }]
