backdrop: warehouse
crop: [80, 120, 640]
items:
  - { prop: ladder, at: [630, 480], rotate: 5, height: 320 }
  - { prop: table, at: [520, 565], width: 220, height: 130, color: slate }
  - { prop: panel, at: [490, 435], width: 370, height: 26, color: tan }
  - person: man
    at: [235, 565]
    pose: bend
    top: green
    wears: [glasses, hard-hat]
    hand: [318, 352]
    farHand: [325, 402]
    holds: [{ prop: saw, rotate: 42 }]
