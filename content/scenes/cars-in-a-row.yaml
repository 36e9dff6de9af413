backdrop: street
items:
  - { prop: building, at: [140, 410], width: 240 }
  - { prop: building, at: [400, 410], width: 240, color: pink }
  - { prop: building, at: [660, 410], width: 240, color: cream }
  - { prop: lamppost, at: [270, 445], scale: 0.65, count: 2, step: [260, 0] }
  - { prop: car, at: [140, 500], scale: 0.48, color: red }
  - { prop: car, at: [400, 500], scale: 0.48 }
  - { prop: car, at: [660, 500], scale: 0.48, color: green }
