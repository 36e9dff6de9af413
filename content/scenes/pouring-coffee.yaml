backdrop: cafe
crop: [100, 130, 600]
items:
  - { prop: panel, at: [560, 260], width: 230 }
  - { prop: mug, at: [450, 231], count: 4, step: [52, 0], color: teal }
  - person: woman
    at: [260, 555]
    top: green
    hair: bun
    hairColor: brown
    wears: [apron]
    nod: 14
    hand: [345, 295]
    holds: [{ prop: coffee-pot }]
  - { prop: counter, at: [500, 570], width: 360, color: wood }
  - { prop: mug, at: [396, 380], scale: 1.2 }
  - { prop: plates, at: [590, 400] }
  - { emoji: croissant, at: [590, 394], size: 54 }
