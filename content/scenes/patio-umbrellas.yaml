backdrop: waterfront
items:
  - { prop: parasol, at: [205, 550], count: 2, step: [390, 0] }
  - { prop: chair, at: [75, 555], scale: 0.8, count: 2, step: [390, 0] }
  - { prop: chair, at: [335, 555], scale: 0.8, flip: true, count: 2, step: [390, 0] }
  - { prop: cafe-table, at: [205, 555], scale: 0.8, count: 2, step: [390, 0] }
