backdrop: lobby
crop: [40, 60, 720]
items:
  - { prop: bookcase, at: [590, 530], width: 300, height: 435 }
  - { prop: window, at: [180, 290] }
  - { prop: table, at: [170, 530], width: 220 }
  - { prop: lamp, at: [130, 380], color: green }
  - person: man
    at: [385, 560]
    top: red
    lean: 4
    nod: -20
    wears: [glasses]
    hand: [466, 180]
