backdrop: warehouse
crop: [80, 120, 640]
items:
  - { prop: box, at: [455, 565], width: 120, count: 3, step: [0, -72] }
  - { prop: box, at: [590, 565], width: 120, count: 5, step: [0, -72] }
  - { prop: box, at: [445, 325], width: 120, rotate: -6 }
  - person: woman
    at: [285, 565]
    top: teal
    hair: ponytail
    hand: [400, 318]
    farHand: [395, 280]
