part: 5
title:
  en: Choose words by their partners
  vi: Chọn từ theo cụm, đừng chọn theo nghĩa dịch
sample: true
