backdrop: lobby
items:
  - { prop: picture, at: [400, 300], width: 240, height: 190, color: purple }
  - { prop: picture, at: [90, 260], width: 120, color: orange }
  - { prop: picture, at: [715, 260], width: 120, color: teal }
  - person: woman
    at: [210, 550]
    top: red
    hair: bob
    hairColor: gray
    nod: -8
  - person: man
    at: [595, 550]
    flip: true
    top: navy
    pants: gray
    skin: medium
    nod: -8
  - { prop: table, at: [400, 580], width: 240, height: 80, color: slate }
