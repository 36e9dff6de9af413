backdrop: room
items:
  - { prop: shelves, at: [510, 520], width: 400, color: slate, scale: 1.2 }
  - { emoji: running-shoe, at: [335, 204], size: 76, count: 5, step: [88, 0] }
  - { emoji: t-shirt, at: [335, 304], size: 76, count: 5, step: [88, 0] }
  - { emoji: backpack, at: [335, 406], size: 76, count: 5, step: [88, 0] }
  - { prop: box, at: [345, 508], count: 4, step: [110, 0] }
  - { emoji: clipboard, at: [140, 570], size: 260 }
  - { emoji: input-numbers, at: [140, 290], size: 110 }
