backdrop: warehouse
items:
  - { emoji: red-apple, at: [215, 392], size: 130, count: 4, step: [123, 0] }
  - { prop: crate, at: [400, 550], width: 120, scale: 4.6 }
