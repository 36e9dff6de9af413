backdrop: cafe
crop: [100, 140, 600]
items:
  - { prop: picture, at: [220, 290] }
  - { prop: ceiling-lamp, at: [400, 220], color: teal }
  - { prop: chair, at: [200, 550] }
  - { prop: chair, at: [600, 550], flip: true }
  - { prop: cafe-table, at: [400, 550], width: 330 }
  - { prop: plates, at: [285, 399], count: 2, step: [230, 0] }
  - { emoji: wine-glass, at: [345, 400], size: 48, count: 2, step: [110, 0] }
  - { prop: vase, at: [400, 400] }
