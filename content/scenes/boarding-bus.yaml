backdrop: yard
items:
  - { prop: bus, at: [340, 520], scale: 1.15 }
  - person: woman
    at: [462, 508]
    scale: 0.9
    pose: climb
    top: red
    pants: blue
    hairColor: brown
    hand: [570, 275]
  - person: man
    at: [310, 570]
    scale: 0.92
    top: teal
    skin: dark
    wears: [backpack]
  - person: woman
    at: [170, 575]
    scale: 0.9
    top: purple
    hair: bun
