backdrop: lobby
crop: [160, 170, 480]
items:
  - person: woman
    at: [290, 555]
    top: red
    hair: bun
    wears: [apron]
    hand: [385, 358]
  - { prop: counter, at: [400, 580], width: 460, color: blue }
  - { prop: register, at: [440, 410], scale: 1.3 }
  - { emoji: dollar-banknote, at: [565, 412], size: 70 }
