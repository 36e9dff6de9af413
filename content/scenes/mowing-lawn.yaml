backdrop: lawn
crop: [40, 60, 720]
items:
  - { prop: house, at: [610, 420], scale: 0.6, color: mist }
  - { prop: tree, at: [110, 430], scale: 0.8 }
  - { prop: tall-grass, at: [680, 530], width: 220, count: 3, step: [-10, 24] }
  - { prop: mower, at: [470, 565] }
  - person: man
    at: [225, 565]
    pose: walk
    lean: 8
    top: white
    wears: [sun-hat]
    skin: dark
    hand: [314, 375]
    farHand: [328, 373]
