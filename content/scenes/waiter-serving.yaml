backdrop: cafe
crop: [80, 120, 640]
items:
  - { prop: window, at: [610, 300], height: 150 }
  - { prop: ceiling-lamp, at: [410, 200] }
  - { prop: chair, at: [600, 560], flip: true }
  - person: woman
    at: [600, 560]
    pose: sit
    flip: true
    top: purple
    skin: medium
    nod: -8
  - { prop: cafe-table, at: [440, 560], width: 230 }
  - { emoji: wine-glass, at: [505, 410], size: 54 }
  - person: man
    at: [245, 560]
    lean: 12
    top: slate
    pants: black
    wears: [apron]
    hand: [365, 362]
    holds:
      [{ prop: plates, at: [25, -8], scale: 1.2 }, { emoji: green-salad, at: [25, -16], size: 64 }]
