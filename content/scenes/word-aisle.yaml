backdrop: lobby
items:
  - { prop: shelves, at: [250, 470], scale: 0.7, color: silver, count: 2, step: [300, 0] }
  - { emoji: jar, at: [310, 463], size: 40, count: 4, step: [0, -59.5] }
  - { emoji: honey-pot, at: [490, 463], size: 40, count: 4, step: [0, -59.5] }
  - { prop: shelves, at: [155, 520], color: silver, count: 2, step: [490, 0] }
  - { emoji: beverage-box, at: [242, 510], count: 4, step: [0, -85] }
  - { emoji: bread, at: [558, 510], count: 4, step: [0, -85] }
  - { prop: shelves, at: [25, 590], scale: 1.4, color: silver, count: 2, step: [750, 0] }
  - { emoji: canned-food, at: [50, 576], size: 86, count: 4, step: [0, -119] }
  - { emoji: canned-food, at: [140, 576], size: 86, count: 4, step: [0, -119] }
  - { emoji: jar, at: [660, 576], size: 86, count: 4, step: [0, -119] }
  - { emoji: jar, at: [750, 576], size: 86, count: 4, step: [0, -119] }
  - { cord: [[400, 580], [400, 530], [400, 485]], color: red, width: 16 }
  - { cord: [[360, 520], [380, 502], [400, 485]], color: red, width: 16 }
  - { cord: [[440, 520], [420, 502], [400, 485]], color: red, width: 16 }
