backdrop: yard
items:
  - { prop: panel, at: [400, 500], width: 720, height: 340, color: silver }
  - { prop: panel, at: [60, 500], width: 4, height: 340, color: gray, count: 18, step: [40, 0] }
  - { prop: panel, at: [400, 175], width: 760, height: 36, color: blue }
  - { prop: panel, at: [225, 500], width: 290, height: 275, color: slate, count: 2, step: [350, 0] }
  - { prop: shelves, at: [225, 500], width: 310, height: 265, scale: 0.85, color: orange, count: 2, step: [350, 0] }
  - { prop: box, at: [145, 491], scale: 0.78, count: 3, step: [0, -72] }
  - { prop: box, at: [225, 491], scale: 0.78, count: 3, step: [0, -72] }
  - { prop: box, at: [305, 491], scale: 0.78, count: 3, step: [0, -72] }
  - { prop: box, at: [495, 491], scale: 0.78, count: 3, step: [0, -72] }
  - { prop: box, at: [575, 491], scale: 0.78, count: 3, step: [0, -72] }
  - { prop: box, at: [655, 491], scale: 0.78, count: 2, step: [0, -72] }
  - { prop: forklift, at: [370, 575], scale: 0.45 }
  - { prop: box, at: [468, 569], scale: 0.7 }
