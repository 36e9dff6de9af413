backdrop: warehouse
crop: [40, 60, 720]
items:
  - { prop: drawers, at: [130, 480], width: 140, height: 180, color: red }
  - { prop: car, at: [500, 535], flip: true, color: teal }
  - { emoji: toolbox, at: [500, 592], size: 84 }
  - person: man
    at: [205, 565]
    pose: kneel
    lean: 26
    nod: 14
    wears: [cap]
    top: gray
    skin: medium
    hand: [330, 472]
    farHand: [352, 448]
    holds: [{ emoji: wrench, at: [-10, 10], size: 50, rotate: 80 }]
