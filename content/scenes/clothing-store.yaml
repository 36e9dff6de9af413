backdrop: room
crop: [40, 60, 720]
items:
  - { prop: clothes-rack, at: [280, 540], width: 400 }
  - { prop: shelves, at: [630, 500], width: 210, color: white }
  - { emoji: womans-hat, at: [585, 497], size: 76, count: 2, step: [90, 0] }
  - { emoji: handbag, at: [585, 320], size: 66, count: 2, step: [90, 0] }
  - { emoji: billed-cap, at: [585, 410], size: 66, count: 2, step: [90, 0] }
  - { emoji: running-shoe, at: [585, 237], size: 70, count: 2, step: [90, 0] }
  - { prop: ceiling-lamp, at: [190, 150], color: navy, count: 2, step: [190, 0] }
