backdrop: tiled
crop: [40, 60, 720]
items:
  - { prop: refrigerator, at: [675, 530] }
  - { prop: counter, at: [235, 530], width: 360, color: green }
  - { prop: stove, at: [502, 530] }
  - { prop: sink, at: [160, 360] }
  - { prop: window, at: [160, 260], height: 140, width: 160 }
  - { prop: plates, at: [330, 360], height: 54 }
  - { prop: panel, at: [440, 150], width: 270, height: 8 }
  - { prop: pan, at: [355, 266], count: 3, step: [85, 0] }
