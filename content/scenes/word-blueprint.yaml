backdrop: office
items:
  - { prop: panel, at: [400, 610], width: 820, height: 620, color: tan }
  - { prop: panel, at: [390, 530], width: 660, height: 470, color: blue }
  - { prop: panel, at: [390, 470], width: 540, height: 350, color: white }
  - { prop: panel, at: [390, 460], width: 520, height: 330, color: blue }
  - { prop: panel, at: [380, 370], width: 8, height: 245, color: white }
  - { prop: panel, at: [205, 300], width: 160, height: 8, color: white }
  - { prop: panel, at: [555, 260], width: 200, height: 8, color: white }
  - { cord: [[285, 296], [285, 255], [285, 210]], color: white }
  - { cord: [[285, 210], [372, 215], [376, 296]], color: white, width: 2 }
  - { cord: [[380, 368], [425, 368], [470, 368]], color: white }
  - { cord: [[470, 368], [465, 455], [380, 460]], color: white, width: 2 }
  - { cord: [[120, 92], [390, 92], [660, 92]], color: white, width: 2 }
  - { emoji: triangular-ruler, at: [120, 580], size: 170 }
  - { emoji: pencil, at: [690, 560], size: 180 }
