backdrop: lobby
crop: [40, 60, 720]
items:
  - { prop: shelves, at: [480, 475], width: 520, color: silver }
  - { emoji: canned-food, at: [265, 210], count: 8, step: [61, 0] }
  - { emoji: jar, at: [265, 295], count: 8, step: [61, 0] }
  - { emoji: beverage-box, at: [265, 380], count: 8, step: [61, 0] }
  - { emoji: leafy-green, at: [385, 480], size: 90 }
  - { emoji: bread, at: [450, 482], size: 70 }
  - { prop: shopping-cart, at: [410, 570] }
  - person: woman
    at: [195, 570]
    pose: walk
    top: teal
    hair: ponytail
    hairColor: brown
    hand: [292, 374]
    farHand: [302, 376]
