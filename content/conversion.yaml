# Raw score (0 to 100) to scaled score (5 to 495). Raw scores between these are interpolated.
raw: [0, 8, 18, 28, 38, 48, 58, 68, 78, 88, 98, 100]
listening: [5, 30, 60, 115, 170, 220, 275, 325, 380, 440, 485, 495]
reading: [5, 25, 60, 100, 150, 210, 270, 330, 380, 430, 480, 495]
