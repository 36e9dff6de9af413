backdrop: plaza
items:
  - { prop: building, at: [400, 540], width: 500, height: 480, color: cream }
  - { cord: [[130, 555], [220, 475], [310, 395]], color: gray, width: 7 }
  - { cord: [[310, 395], [400, 315], [490, 235]], color: gray, width: 7 }
  - { cord: [[490, 235], [580, 155], [670, 75]], color: gray, width: 7 }
  - { cord: [[670, 555], [580, 475], [490, 395]], color: gray, width: 7 }
  - { cord: [[310, 235], [220, 155], [130, 75]], color: gray, width: 7 }
  - { person: man, at: [400, 226], scale: 0.38, wears: [vest, hard-hat] }
  - { person: woman, at: [580, 386], scale: 0.38, flip: true, wears: [vest, hard-hat] }
  - { prop: panel, at: [130, 565], width: 12, height: 520, color: slate, count: 4, step: [180, 0] }
  - { prop: panel, at: [400, 402], width: 590, height: 16, color: orange, count: 3, step: [0, -160] }
