backdrop: street
items:
  - { prop: building, at: [150, 410], color: cream }
  - { prop: building, at: [440, 410], color: tan }
  - { prop: tree, at: [690, 430], scale: 0.9 }
  - { prop: crosswalk, at: [400, 590] }
  - person: man
    at: [230, 545]
    scale: 0.85
    pose: walk
    top: red
    skin: dark
    wears: [backpack]
  - person: woman
    at: [430, 565]
    scale: 0.85
    pose: walk
    top: teal
    hairColor: brown
    holds: [{ emoji: handbag, at: [0, 66], size: 80 }]
