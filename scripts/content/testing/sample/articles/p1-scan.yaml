part: 1
title: { en: Scan First, vi: Nhìn trước }
sample: true
