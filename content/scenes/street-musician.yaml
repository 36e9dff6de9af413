backdrop: plaza
items:
  - { prop: tree, at: [100, 450] }
  - { prop: lamppost, at: [450, 470] }
  - person: man
    at: [220, 565]
    top: navy
    pants: gray
    wears: [sun-hat]
    skin: medium
    hand: [232, 372]
    farHand: [335, 318]
    holds: [{ prop: guitar, rotate: -25 }]
  - person: woman
    at: [570, 555]
    flip: true
    top: pink
    skin: dark
    hair: bob
  - person: man
    at: [690, 575]
    flip: true
    top: green
    hairColor: brown
