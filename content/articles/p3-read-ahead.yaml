part: 3
title:
  en: Stay one conversation ahead
  vi: Luôn đọc trước một bài hội thoại
sample: true
