backdrop: room
crop: [40, 60, 720]
items:
  - { prop: panel, at: [620, 446], width: 400, height: 446, color: teal }
  - { prop: ladder, at: [130, 500], rotate: 5 }
  - { prop: panel, at: [470, 565], width: 520, height: 75, color: white }
  - { emoji: bucket, at: [520, 545], size: 80 }
  - person: man
    at: [335, 540]
    top: yellow
    wears: [cap]
    skin: medium
    nod: -14
    hand: [432, 240]
    holds: [{ prop: roller, rotate: 14 }]
