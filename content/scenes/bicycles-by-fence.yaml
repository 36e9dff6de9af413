backdrop: park
items:
  - { prop: tree, at: [170, 430], count: 2, step: [450, 0] }
  - { prop: fence, at: [400, 495], color: tan }
  - { prop: bicycle, at: [140, 535], scale: 0.75 }
  - { prop: bicycle, at: [400, 535], scale: 0.75, color: blue }
  - { prop: bicycle, at: [660, 535], scale: 0.75, color: navy }
