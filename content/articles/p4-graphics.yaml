part: 4
title:
  en: With a graphic, watch the other column
  vi: Gặp bảng biểu, hãy nhìn cột còn lại
sample: true
