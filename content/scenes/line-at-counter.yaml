backdrop: lobby
items:
  - { emoji: two-oclock, at: [620, 150], size: 76 }
  - { prop: picture, at: [250, 170], width: 220, color: teal }
  - person: woman
    at: [700, 535]
    flip: true
    top: navy
    hair: bun
    skin: medium
  - { prop: counter, at: [660, 565], width: 270, color: wood }
  - { emoji: bellhop-bell, at: [600, 395], size: 40 }
  - person: man
    at: [465, 565]
    top: green
    hand: [548, 385]
  - { prop: suitcase, at: [355, 570], scale: 0.9 }
  - person: woman
    at: [270, 565]
    scale: 0.95
    top: yellow
    skin: dark
    hand: [352, 400]
  - person: man
    at: [110, 565]
    top: purple
    hairColor: brown
    wears: [backpack]
