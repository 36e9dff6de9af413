backdrop: office
crop: [40, 60, 720]
items:
  - { prop: chart, at: [290, 320] }
  - { prop: window, at: [610, 310] }
  - { prop: office-chair, at: [130, 550] }
  - { prop: office-chair, at: [670, 550], flip: true }
  - { prop: table, at: [400, 555], width: 440 }
  - { prop: laptop, at: [320, 405] }
  - { prop: mug, at: [480, 388], color: red }
