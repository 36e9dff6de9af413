backdrop: lobby
items:
  - { prop: window, at: [150, 240] }
  - { emoji: potted-plant, at: [90, 510], size: 140 }
  - { prop: stairs, at: [210, 560], height: 360 }
  - person: woman
    at: [368, 440]
    pose: climb
    top: red
    skin: medium
    hair: ponytail
    farHand: [462, 236]
    holds: [{ emoji: briefcase, at: [0, 68], size: 80 }]
