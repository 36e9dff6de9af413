part: 7
title:
  en: Reach the last question in time
  vi: Chia thời gian để làm hết bài đọc
sample: true
