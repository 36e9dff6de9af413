backdrop: room
items:
  - { prop: panel, at: [400, 330], width: 810, height: 340, color: navy }
  - { prop: panel, at: [400, 610], width: 810, height: 280, color: slate }
  - { prop: panel, at: [400, 360], width: 810, height: 50 }
  - { prop: panel, at: [15, 310], width: 34, height: 320, color: red, count: 4, step: [36, 0] }
  - { prop: panel, at: [677, 310], width: 34, height: 320, color: red, count: 4, step: [36, 0] }
  - { prop: chart, at: [470, 240], scale: 0.9 }
  - { person: man, at: [220, 312], scale: 0.48, top: white }
  - { prop: panel, at: [262, 312], width: 50, height: 95 }
  - { prop: sofa, at: [85, 440], width: 190, scale: 0.42, color: red, count: 8, step: [90, 0] }
  - { prop: sofa, at: [64, 515], width: 190, scale: 0.52, color: red, count: 7, step: [112, 0] }
  - { prop: sofa, at: [62, 605], width: 190, scale: 0.64, color: red, count: 6, step: [135, 0] }
