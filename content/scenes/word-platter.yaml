backdrop: cafe
items:
  - { prop: table, at: [400, 620], width: 760, height: 180, color: brown }
  - { emoji: grapes, at: [210, 392], size: 160 }
  - { emoji: cheese-wedge, at: [345, 400], size: 170 }
  - { emoji: sandwich, at: [500, 404], size: 170 }
  - { emoji: strawberry, at: [620, 388], size: 90 }
  - { prop: plates, at: [400, 440], scale: 7 }
