part: 5
title:
  en: Let the options tell you the task
  vi: Nhìn lựa chọn để biết dạng câu
sample: true
