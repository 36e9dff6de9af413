part: 2
title:
  en: Hold on to the first words
  vi: Bắt chắc những từ đầu câu
sample: true
