backdrop: room
crop: [40, 60, 720]
items:
  - { prop: rug, at: [400, 595], width: 600 }
  - { prop: picture, at: [390, 290], width: 220, height: 150 }
  - { prop: sofa, at: [390, 520], width: 400 }
  - { prop: cushion, at: [275, 430], count: 2, step: [230, 0] }
  - { prop: lamp, at: [120, 510], height: 310 }
  - { emoji: potted-plant, at: [680, 510], size: 150 }
