part: 1
title:
  en: Is it happening, or is it already done?
  vi: Đang diễn ra hay đã xong rồi?
sample: true
