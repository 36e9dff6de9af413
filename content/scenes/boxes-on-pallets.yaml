backdrop: warehouse
items:
  - { prop: forklift, at: [670, 490], scale: 0.7, flip: true }
  - { prop: pallet, at: [125, 550], count: 2, step: [225, 0] }
  - { prop: box, at: [79, 526], count: 4, step: [0, -72] }
  - { prop: box, at: [171, 526], count: 4, step: [0, -72] }
  - { prop: box, at: [304, 526], count: 3, step: [0, -72] }
  - { prop: box, at: [396, 526], count: 2, step: [0, -72] }
