backdrop: room
crop: [80, 120, 640]
items:
  - { prop: window, at: [560, 330] }
  - { prop: bookcase, at: [160, 480], width: 150, height: 265 }
  - { prop: table, at: [520, 560], width: 220, height: 100 }
  - { emoji: potted-plant, at: [505, 460], size: 150 }
  - person: woman
    at: [285, 560]
    top: red
    hand: [372, 300]
    nod: 12
    holds: [{ prop: watering-can }]
