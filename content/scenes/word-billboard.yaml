backdrop: street
items:
  - { prop: panel, at: [260, 445], width: 20, height: 140, color: slate, count: 2, step: [280, 0] }
  - { prop: panel, at: [400, 330], width: 600, height: 280, color: slate }
  - { prop: panel, at: [400, 318], width: 576, height: 256, color: yellow }
  - { emoji: cup-with-straw, at: [230, 290], size: 220 }
  - { prop: panel, at: [490, 160], width: 300, height: 46, color: red }
  - { prop: panel, at: [460, 215], width: 240, height: 20, color: navy, count: 2, step: [0, 42] }
  - { prop: car, at: [250, 570], scale: 0.42 }
