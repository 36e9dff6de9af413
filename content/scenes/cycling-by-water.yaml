backdrop: waterfront
items:
  - { prop: sailboat, at: [660, 335], scale: 0.35 }
  - { prop: railing, at: [400, 485], color: white }
  - { prop: bicycle, at: [340, 570] }
  - person: man
    at: [340, 570]
    pose: cycle
    top: yellow
    wears: [cap]
    hand: [418, 364]
    farHand: [410, 364]
