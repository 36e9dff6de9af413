backdrop: office
crop: [80, 120, 640]
items:
  - { prop: chair, at: [190, 540], count: 2, step: [190, 0] }
  - { prop: chair, at: [610, 540], flip: true }
  - { person: woman, at: [190, 540], pose: sit, top: red, wears: [glasses] }
  - { person: man, at: [380, 540], pose: sit, skin: dark, top: navy, wears: [tie] }
  - { person: woman, at: [610, 540], pose: sit, flip: true, top: teal, hair: bob, hairColor: gray }
  - { emoji: studio-microphone, at: [255, 400], size: 76, count: 2, step: [190, 0] }
  - { emoji: studio-microphone, at: [545, 400], size: 76 }
  - { prop: counter, at: [400, 570], width: 600, color: blue }
  - { emoji: speech-balloon, at: [460, 250], size: 110 }
