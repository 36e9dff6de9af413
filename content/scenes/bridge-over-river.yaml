backdrop: river
items:
  - { prop: tree, at: [90, 330], scale: 0.6, count: 2, step: [620, 0] }
  - { prop: bridge, at: [400, 470] }
  - { prop: boat, at: [410, 565], scale: 0.5 }
  - { prop: bush, at: [60, 530], count: 2, step: [690, 0] }
