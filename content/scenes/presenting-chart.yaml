backdrop: office
items:
  - { prop: chart, at: [200, 340], scale: 1.1 }
  - person: woman
    at: [410, 530]
    flip: true
    top: teal
    skin: dark
    hair: bun
    hand: [292, 212]
    holds: [{ prop: pen, at: [16, -4], rotate: -65 }]
  - { prop: chair, at: [590, 565], flip: true }
  - person: man
    at: [590, 565]
    flip: true
    pose: sit
    top: orange
    nod: -8
  - { prop: chair, at: [735, 585], flip: true }
  - person: woman
    at: [735, 585]
    flip: true
    pose: sit
    top: purple
    hairColor: brown
    nod: -8
