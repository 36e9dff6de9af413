backdrop: office
crop: [80, 120, 640]
items:
  - { prop: window, at: [210, 320] }
  - { prop: drawers, at: [570, 555], width: 130, height: 240, color: gray }
  - { emoji: potted-plant, at: [570, 315], size: 100 }
  - { emoji: file-folder, at: [428, 410], size: 64, count: 3, step: [22, 0] }
  - { prop: drawers, at: [450, 440], width: 125, height: 62, color: gray }
  - person: man
    at: [315, 565]
    lean: 12
    nod: 16
    skin: medium
    wears: [glasses, tie]
    hand: [400, 325]
    farHand: [392, 408]
    holds: [{ emoji: file-folder, at: [32, 26], size: 72 }]
