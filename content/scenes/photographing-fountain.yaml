backdrop: plaza
crop: [40, 60, 720]
items:
  - { prop: tree, at: [110, 445], scale: 0.85 }
  - { emoji: fountain, at: [570, 530], size: 320 }
  - person: woman
    at: [240, 570]
    top: yellow
    hair: ponytail
    wears: [backpack]
    hand: [282, 258]
    farHand: [312, 262]
    holds: [{ prop: camera, at: [-4, -4] }]
