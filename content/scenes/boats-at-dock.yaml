backdrop: water
items:
  - { prop: sailboat, at: [640, 450], scale: 0.7, color: navy }
  - { prop: pier, at: [210, 480], width: 480 }
  - { prop: panel, at: [150, 372], width: 20, height: 44, color: brown, count: 2, step: [275, 0] }
  - { prop: boat, at: [400, 565], scale: 0.85 }
  - { cord: [[425, 345], [465, 420], [520, 405]], color: cream, width: 6 }
  - { cord: [[150, 345], [170, 500], [252, 510]], color: cream, width: 6 }
