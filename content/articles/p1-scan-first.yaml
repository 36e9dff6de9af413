part: 1
title:
  en: Read the picture before you listen
  vi: Quan sát tranh trước khi nghe
sample: true
