part: 4
title:
  en: Know the shape of the talk
  vi: Nắm bố cục quen thuộc của bài nói
sample: true
