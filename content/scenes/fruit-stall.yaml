backdrop: plaza
items:
  - { prop: panel, at: [285, 540], width: 10, height: 400, count: 2, step: [450, 0] }
  - { prop: awning, at: [510, 160], width: 500, color: green }
  - person: man
    at: [660, 535]
    flip: true
    skin: dark
    top: red
    wears: [apron]
  - { prop: counter, at: [510, 555], width: 480, height: 125, color: wood }
  - { emoji: red-apple, at: [315, 395], size: 44, count: 3, step: [38, 0] }
  - { emoji: pineapple, at: [465, 402], size: 80, count: 3, step: [40, 0] }
  - { emoji: tangerine, at: [620, 395], size: 44, count: 3, step: [38, 0] }
  - { prop: crate, at: [355, 430], count: 3, step: [151, 0] }
  - person: woman
    at: [185, 575]
    wears: [sun-hat]
    nod: 10
    hand: [268, 335]
    holds: [{ emoji: red-apple, at: [6, -4], size: 44 }]
