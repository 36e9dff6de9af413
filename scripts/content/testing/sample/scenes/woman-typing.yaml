backdrop: office
items:
  - { person: woman, pose: sit, at: [300, 560] }
  - { prop: desk, at: [450, 560] }
