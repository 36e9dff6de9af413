backdrop: tiled
crop: [80, 120, 640]
items:
  - { prop: refrigerator, at: [170, 520] }
  - { prop: counter, at: [640, 550], width: 240 }
  - { prop: stove, at: [440, 550] }
  - { prop: pan, at: [570, 310], count: 2, step: [85, 0] }
  - { prop: plates, at: [630, 380], height: 36 }
  - person: man
    at: [305, 565]
    top: slate
    wears: [apron, chef-hat]
    skin: medium
    nod: 12
    hand: [405, 280]
    holds: [{ prop: spoon, height: 90, rotate: -20 }]
  - { prop: pot, at: [435, 380], color: red }
