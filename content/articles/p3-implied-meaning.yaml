part: 3
title:
  en: Work out what the speaker really means
  vi: Hiểu đúng ẩn ý của người nói
sample: true
