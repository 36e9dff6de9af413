part: 7
title:
  en: Connect the facts across texts
  vi: Nối thông tin giữa các văn bản
sample: true
