backdrop: yard
items:
  - { prop: airplane, at: [370, 490] }
  - { prop: stairs, at: [735, 500], flip: true, scale: 0.42, height: 280, color: yellow }
  - { prop: cone, at: [130, 550], scale: 0.6, count: 3, step: [120, 0] }
