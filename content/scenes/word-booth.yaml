backdrop: office
items:
  - { prop: panel, at: [-90, 500], width: 420, height: 390, color: orange, count: 2, step: [980, 0] }
  - { prop: panel, at: [400, 500], width: 480, height: 400, color: white }
  - { prop: panel, at: [160, 540], width: 14, height: 460, color: slate, count: 2, step: [480, 0] }
  - { prop: panel, at: [400, 140], width: 510, height: 80, color: purple }
  - { emoji: star, at: [330, 125], size: 56, count: 3, step: [70, 0] }
  - { prop: chart, at: [510, 290], scale: 0.6 }
  - { person: woman, at: [275, 535], top: purple, hand: [385, 320] }
  - { prop: counter, at: [400, 560], width: 420, height: 150, color: purple }
  - { prop: laptop, at: [510, 410] }
