backdrop: office
crop: [80, 120, 640]
items:
  - { prop: drawers, at: [150, 490], height: 240, color: silver }
  - { emoji: ten-oclock, at: [640, 240], size: 70 }
  - { prop: copier, at: [470, 555] }
  - { prop: box, at: [655, 560], width: 80, height: 50, count: 2, step: [0, -50] }
  - person: woman
    at: [310, 565]
    top: orange
    skin: dark
    hair: bun
    lean: 6
    nod: 14
    hand: [408, 345]
    holds: [{ prop: paper, at: [-2, -24], rotate: 50 }]
