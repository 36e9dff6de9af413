part: 6
title:
  en: Look beyond the sentence
  vi: Đừng chỉ đọc câu có chỗ trống
sample: true
