backdrop: park
crop: [120, 130, 600]
items:
  - { prop: tree, at: [620, 460] }
  - { prop: bench, at: [560, 520], scale: 0.85 }
  - { prop: bush, at: [190, 450] }
  - person: woman
    at: [320, 560]
    top: pink
    hair: ponytail
    skin: medium
    nod: -18
    hand: [384, 233]
    holds: [{ prop: bottle, rotate: -110, color: blue }]
