backdrop: warehouse
items:
  - { prop: shelves, at: [700, 490], width: 180, color: blue }
  - { prop: box, at: [700, 480], height: 62, width: 120, count: 4, step: [0, -85] }
  - person: man
    at: [205, 508]
    scale: 0.85
    pose: sit
    wears: [vest, hard-hat]
    skin: dark
    nod: -10
    hand: [285, 362]
    farHand: [298, 366]
  - { prop: forklift, at: [240, 560], height: 240 }
  - { prop: pallet, at: [470, 320], width: 170 }
  - { prop: box, at: [430, 296], width: 80, count: 2, step: [80, 0] }
  - { prop: box, at: [470, 224], width: 80 }
