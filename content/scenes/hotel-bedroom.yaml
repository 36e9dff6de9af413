backdrop: room
crop: [40, 60, 720]
items:
  - { prop: picture, at: [400, 260], width: 220, color: blue }
  - { prop: drawers, at: [145, 520], width: 110, count: 2, step: [510, 0] }
  - { prop: lamp, at: [145, 410], count: 2, step: [510, 0] }
  - { prop: bed, at: [400, 560] }
