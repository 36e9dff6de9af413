backdrop: platform
items:
  - { prop: train, at: [390, 440] }
  - { prop: suitcase, at: [235, 580], scale: 0.8, color: teal }
  - person: man
    at: [160, 580]
    scale: 0.85
    top: orange
    skin: medium
  - person: woman
    at: [410, 575]
    scale: 0.82
    top: purple
    hairColor: brown
    wears: [backpack]
  - person: man
    at: [620, 585]
    scale: 0.85
    flip: true
    skin: dark
    wears: [tie]
