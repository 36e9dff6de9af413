part: 2
title:
  en: When the reply does not seem to answer
  vi: Khi câu đáp không trả lời thẳng
sample: true
