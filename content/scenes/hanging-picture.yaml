backdrop: room
crop: [40, 60, 720]
items:
  - { prop: sofa, at: [620, 520], width: 260, color: purple }
  - { prop: box, at: [130, 540], width: 120, height: 90 }
  - { emoji: hammer, at: [400, 535], size: 76, rotate: 130 }
  - { prop: picture, at: [420, 255], width: 150 }
  - { cord: [[385, 136], [420, 90], [455, 136]], width: 2 }
  - person: man
    at: [285, 520]
    top: green
    skin: dark
    nod: -16
    hand: [400, 256]
    farHand: [348, 175]
