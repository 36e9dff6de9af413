backdrop: tiled
crop: [80, 120, 640]
items:
  - { prop: refrigerator, at: [200, 560] }
  - { prop: stove, at: [400, 560] }
  - { prop: panel, at: [600, 560], width: 160, height: 180, color: white }
  - { prop: panel, at: [600, 410], width: 130, height: 16, color: slate }
  - { emoji: black-circle, at: [600, 535], size: 124 }
  - { emoji: blue-circle, at: [600, 522], size: 94 }
  - { emoji: electric-plug, at: [500, 330], size: 140 }
