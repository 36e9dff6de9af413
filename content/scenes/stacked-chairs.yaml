backdrop: room
crop: [40, 60, 720]
items:
  - { prop: window, at: [430, 290], width: 200 }
  - { prop: door, at: [670, 460] }
  - { prop: chair, at: [120, 540], color: blue, count: 2, step: [160, 0] }
  - { prop: chair, at: [133, 510], color: orange, count: 2, step: [160, 0] }
  - { prop: chair, at: [146, 480], color: green, count: 2, step: [160, 0] }
  - { prop: chair, at: [159, 450], color: red, count: 2, step: [160, 0] }
  - { prop: table, at: [560, 565], color: slate }
