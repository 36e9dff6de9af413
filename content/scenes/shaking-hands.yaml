backdrop: lobby
crop: [80, 120, 640]
items:
  - { prop: window, at: [400, 330], width: 300 }
  - { emoji: potted-plant, at: [650, 500], size: 140 }
  - person: man
    at: [305, 565]
    top: navy
    wears: [tie]
    skin: dark
    hand: [396, 362]
    farHand: [262, 408]
  - { emoji: briefcase, at: [250, 485], size: 84 }
  - person: woman
    at: [495, 565]
    flip: true
    top: red
    hair: bob
    hand: [408, 362]
