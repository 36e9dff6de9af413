backdrop: office
crop: [60, 90, 680]
items:
  - { prop: window, at: [500, 370], width: 320, height: 240 }
  - { emoji: bucket, at: [470, 550], size: 90 }
  - { prop: office-chair, at: [140, 510] }
  - person: man
    at: [305, 545]
    top: teal
    skin: dark
    wears: [apron]
    nod: -10
    hand: [415, 230]
    holds: [{ prop: cloth, at: [8, 0] }]
