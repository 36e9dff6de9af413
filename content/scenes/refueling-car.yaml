backdrop: yard
items:
  - { prop: fuel-pump, at: [85, 520] }
  - { prop: car, at: [550, 550], color: blue }
  - { cord: [[140, 350], [190, 620], [328, 420]], width: 8 }
  - person: woman
    at: [245, 570]
    lean: 10
    nod: 14
    top: purple
    skin: medium
    hand: [335, 410]
    holds: [{ prop: nozzle, rotate: 12 }]
  - { prop: panel, at: [388, 445], width: 26, height: 28, color: black }
