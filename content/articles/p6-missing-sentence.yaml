part: 6
title:
  en: Fit the missing sentence on both sides
  vi: Câu cần điền phải khớp cả hai phía
sample: true
