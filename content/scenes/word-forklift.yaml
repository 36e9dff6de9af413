backdrop: yard
items:
  - { prop: forklift, at: [310, 555], scale: 1.3, height: 70, color: orange }
  - { prop: pallet, at: [600, 474], width: 200 }
  - { prop: bricks, at: [600, 450], width: 176, height: 100 }
