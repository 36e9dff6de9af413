backdrop: tiled
crop: [100, 150, 600]
items:
  - { prop: panel, at: [550, 260], width: 240, color: wood }
  - { prop: bottle, at: [470, 212], count: 4, step: [52, 0], color: orange }
  - { prop: office-chair, at: [280, 570] }
  - { prop: table, at: [500, 570], width: 350, color: wood }
  - { emoji: microscope, at: [396, 420], size: 110, flip: true }
  - { emoji: test-tube, at: [540, 420], count: 2, step: [55, 0] }
  - person: woman
    at: [284, 570]
    pose: sit
    lean: 16
    nod: 10
    top: white
    hair: ponytail
    skin: medium
    hand: [372, 404]
