backdrop: lawn
items:
  - { prop: fence, at: [400, 450], scale: 0.6, width: 1360 }
  - { prop: tree, at: [720, 480], scale: 0.9 }
  - { prop: house, at: [270, 520] }
  - { prop: bush, at: [110, 545] }
  - { prop: ladder, at: [545, 550], rotate: -17, height: 400 }
