backdrop: lobby
crop: [60, 90, 680]
items:
  - { prop: shelves, at: [540, 520], width: 340, color: silver }
  - { emoji: jar, at: [415, 255], count: 5, step: [62, 0] }
  - { emoji: canned-food, at: [490, 340], count: 4, step: [58, 0] }
  - { emoji: beverage-box, at: [415, 425], count: 5, step: [62, 0] }
  - { emoji: honey-pot, at: [415, 510], count: 5, step: [62, 0] }
  - { emoji: canned-food, at: [145, 500], count: 2, step: [50, 0] }
  - { prop: box, at: [170, 565], width: 130, height: 85 }
  - person: woman
    at: [305, 560]
    top: green
    skin: dark
    hair: bob
    wears: [apron]
    hand: [402, 315]
    holds: [{ emoji: canned-food, at: [22, 20] }]
