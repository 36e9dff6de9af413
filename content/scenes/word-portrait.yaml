backdrop: room
items:
  - { prop: panel, at: [400, 420], width: 320, height: 380, color: brown }
  - { prop: panel, at: [400, 404], width: 288, height: 348, color: yellow }
  - { prop: panel, at: [400, 394], width: 268, height: 328, color: teal }
  - { emoji: woman-office-worker-medium-light, at: [400, 394], size: 310 }
  - { emoji: artist-palette, at: [640, 570], size: 150 }
