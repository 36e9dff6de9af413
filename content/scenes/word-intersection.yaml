backdrop: lawn
items:
  - { prop: panel, at: [400, 610], width: 820, height: 620, color: lime }
  - { prop: panel, at: [400, 610], width: 220, height: 620, color: gray }
  - { prop: panel, at: [400, 410], width: 820, height: 220, color: gray }
  - { prop: panel, at: [315, 180], width: 18, height: 50, color: white, count: 6, step: [34, 0] }
  - { prop: panel, at: [315, 470], width: 18, height: 50, color: white, count: 6, step: [34, 0] }
  - { prop: panel, at: [255, 224], width: 50, height: 18, color: white, count: 6, step: [0, 34] }
  - { prop: panel, at: [545, 224], width: 50, height: 18, color: white, count: 6, step: [0, 34] }
  - { prop: panel, at: [105, 303], width: 220, height: 6, color: yellow, count: 2, step: [590, 0] }
  - { prop: panel, at: [400, 115], width: 6, height: 120, color: yellow, count: 2, step: [0, 490] }
  - { prop: car, at: [120, 395], scale: 0.36, color: red }
  - { prop: car, at: [680, 285], scale: 0.36, flip: true }
  - { emoji: vertical-traffic-light, at: [570, 170], size: 120 }
  - { prop: bush, at: [130, 130], count: 2, step: [540, 410] }
