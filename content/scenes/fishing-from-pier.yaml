backdrop: water
items:
  - { prop: pier, at: [190, 570], width: 440 }
  - { emoji: bucket, at: [110, 462], size: 76 }
  - person: man
    at: [290, 460]
    top: red
    wears: [sun-hat]
    hand: [365, 265]
    farHand: [398, 242]
    holds: [{ prop: fishing-rod }]
