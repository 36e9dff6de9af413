backdrop: terminal
items:
  - { prop: airplane, at: [500, 360], scale: 0.26 }
  - { prop: chair, at: [590, 505], color: blue, scale: 0.8, count: 3, step: [80, 0] }
  - { prop: suitcase, at: [150, 556], rotate: 33 }
  - person: woman
    at: [315, 570]
    pose: walk
    top: purple
    skin: medium
    hair: bob
    hand: [252, 400]
    farHand: [385, 400]
