backdrop: tiled
crop: [100, 140, 600]
items:
  - { prop: window, at: [560, 320], height: 150 }
  - { prop: counter, at: [500, 565], width: 380, color: blue }
  - { prop: panel, at: [430, 395], width: 180, height: 10, color: tan }
  - { emoji: carrot, at: [425, 400], size: 70, rotate: 40 }
  - { emoji: tomato, at: [545, 395], size: 42 }
  - { emoji: broccoli, at: [595, 395] }
  - { emoji: bell-pepper, at: [650, 395], size: 48 }
  - person: woman
    at: [275, 570]
    lean: 14
    nod: 16
    top: red
    hair: bun
    wears: [apron]
    hand: [365, 352]
    farHand: [410, 372]
    holds: [{ prop: knife, rotate: 10 }]
