raw: [0, 50, 100]
listening: [5, 255, 495]
reading: [5, 205, 495]
