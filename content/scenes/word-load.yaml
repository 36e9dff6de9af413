backdrop: warehouse
items:
  - { prop: truck, at: [575, 550], color: red, scale: 0.92 }
  - { prop: crate, at: [545, 458], width: 110, count: 4, step: [0, -46] }
  - person: woman
    at: [100, 517]
    scale: 0.6
    pose: sit
    wears: [vest, hard-hat]
    hand: [156, 414]
  - { prop: forklift, at: [125, 555], scale: 0.7, height: 170 }
  - { prop: crate, at: [290, 436], width: 110, count: 2, step: [0, -46] }
  - { emoji: right-arrow, at: [310, 315], size: 70 }
