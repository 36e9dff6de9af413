backdrop: plaza
items:
  - { prop: building, at: [150, 435], color: silver }
  - { prop: building, at: [660, 435], color: cream }
  - { prop: rain, at: [400, 600] }
  - person: woman
    at: [220, 570]
    pose: walk
    top: yellow
    hand: [278, 320]
    holds: [{ prop: umbrella, rotate: -8 }]
  - person: man
    at: [500, 560]
    pose: walk
    top: green
    skin: dark
    hand: [558, 310]
    holds: [{ prop: umbrella, rotate: -8, color: blue }]
