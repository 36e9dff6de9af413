backdrop: lawn
items:
  - { emoji: seedling, at: [515, 405], size: 190 }
  - { prop: soil, at: [450, 540], scale: 2.3 }
  - { emoji: worm, at: [200, 530], size: 90 }
