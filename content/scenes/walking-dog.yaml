backdrop: park
crop: [40, 60, 720]
items:
  - { prop: tree, at: [420, 430], scale: 0.85, count: 2, step: [240, 15] }
  - { prop: bush, at: [120, 450] }
  - { emoji: dog, at: [540, 565], size: 170, flip: true }
  - { cord: [[335, 375], [450, 470], [562, 474]], color: red }
  - person: man
    at: [245, 565]
    pose: walk
    top: orange
    hairColor: brown
    hand: [335, 375]
