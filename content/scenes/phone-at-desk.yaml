backdrop: office
crop: [100, 150, 600]
items:
  - { prop: window, at: [240, 340], height: 160 }
  - { emoji: three-oclock, at: [600, 250], size: 70 }
  - { prop: office-chair, at: [270, 560] }
  - { prop: desk, at: [500, 560], width: 340 }
  - { prop: monitor, at: [570, 410] }
  - { prop: desk-phone, at: [440, 410] }
  - person: man
    at: [270, 560]
    pose: sit
    skin: medium
    wears: [tie]
    hand: [294, 336]
    farHand: [365, 400]
    holds: [{ prop: receiver, at: [-14, -10], rotate: -20, scale: 1.1 }]
  - { cord: [[304, 342], [350, 430], [412, 395]], width: 3 }
