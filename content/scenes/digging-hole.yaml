backdrop: lawn
crop: [40, 60, 720]
items:
  - { prop: fence, at: [400, 430], scale: 0.8, width: 1000, color: tan }
  - { prop: wheelbarrow, at: [650, 480], scale: 0.65, color: red }
  - { prop: soil, at: [530, 570] }
  - person: woman
    at: [250, 565]
    pose: bend
    hair: ponytail
    wears: [sun-hat]
    hand: [315, 368]
    farHand: [345, 420]
    holds: [{ prop: shovel, rotate: -30, height: 225 }]
