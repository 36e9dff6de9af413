backdrop: street
items:
  - { prop: bus, at: [150, 490], scale: 0.5 }
  - { prop: car, at: [440, 490], scale: 0.46, color: green }
  - { prop: truck, at: [690, 490], scale: 0.52 }
  - { prop: car, at: [60, 540], scale: 0.5, color: purple, count: 2, step: [510, 0] }
  - { prop: car, at: [315, 540], scale: 0.5, color: white, count: 2, step: [510, 0] }
  - { prop: car, at: [140, 595], scale: 0.54, color: red }
  - { prop: car, at: [415, 595], scale: 0.54 }
  - { prop: car, at: [690, 595], scale: 0.54, color: orange }
  - { emoji: anger-symbol, at: [440, 370], size: 70 }
