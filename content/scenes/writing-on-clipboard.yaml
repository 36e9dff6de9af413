backdrop: warehouse
crop: [100, 130, 600]
items:
  - { prop: shelves, at: [560, 510], color: blue }
  - { prop: box, at: [500, 500], height: 62, count: 4, step: [0, -85] }
  - { prop: box, at: [615, 500], height: 62, count: 3, step: [0, -85] }
  - person: woman
    at: [260, 560]
    hair: ponytail
    wears: [vest, hard-hat]
    nod: 16
    hand: [328, 322]
    farHand: [352, 372]
    holds: [{ prop: clipboard, at: [18, 46], rotate: 14 }, { prop: pen }]
