title: { en: Prepositions of Time, vi: Giới từ chỉ thời gian }
theory:
  - id: time-prepositions-t1
    prompt: Which preposition goes with a day, such as "Monday"?
    options: [at, 'on', in, within]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        Days and dates take "on": "on Monday". "At" is for clock times, "in" is for months and years, and "within" needs a length of time.
      vi: >-
        Thứ và ngày đi với "on": "on Monday". "At" dùng cho giờ, "in" cho tháng và năm, còn "within" cần một khoảng thời gian.
  - id: time-prepositions-t2
    prompt: Which time goes with "in"?
    options: [noon, Friday, "six o'clock", October]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        Months take "in": "in October". "Noon" and "six o'clock" take "at", and "Friday" takes "on".
      vi: >-
        Tháng đi với "in": "in October". "Noon" và "six o'clock" đi với "at", còn "Friday" đi với "on".
  - id: time-prepositions-t3
    prompt: What does "Pay by Friday" mean?
    options: [Pay on or before Friday., Pay after Friday., Pay every day up to Friday., Pay only on Friday.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "By" sets a deadline: Friday or earlier, so not "only on Friday". "After Friday" is too late, and you pay once, not "every day".
      vi: >-
        "By" nêu hạn chót: trả vào thứ Sáu hoặc sớm hơn, chứ không phải chỉ đúng thứ Sáu (only on Friday). "After Friday" là trễ hạn, và bạn chỉ trả một lần chứ không phải mỗi ngày.
  - id: time-prepositions-t4
    prompt: What comes after the preposition "since"?
    options: [A length of time, A deadline in the future, A past starting point, A number of times]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Since" names the past point when something began: "since March". A length of time takes "for", a future deadline takes "by", and a number of times needs no preposition.
      vi: >-
        Sau "since" là mốc bắt đầu trong quá khứ: "since March". Khoảng thời gian đi với "for", hạn chót đi với "by", còn số lần thì không cần giới từ.
  - id: time-prepositions-t5
    prompt: What does "The shop does not open until ten" mean?
    options: [It closes at ten., It opens before ten., It is open for ten hours., It opens at ten.]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Not ... until ten" means that it stays shut up to ten and opens then, not before. "Closes at ten" would be "is open until ten", and "ten" is a clock time, not a number of hours.
      vi: >-
        "Not ... until ten" là "mãi 10 giờ mới mở", tức là không mở trước đó. Đóng cửa lúc 10 giờ phải là "is open until ten", và "ten" ở đây là giờ chứ không phải số tiếng.
practice:
  - id: time-prepositions-p01
    prompt: The weekly sales meeting will begin ____ 9:30 A.M. in the second-floor conference room.
    options: [at, 'on', in, for]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        A clock time such as "9:30 A.M." takes "at". "On" is for days, "in" is for months and years, and "for" gives a length of time.
      vi: >-
        Giờ cụ thể như "9:30 A.M." đi với "at". "On" dùng cho ngày, "in" cho tháng và năm, còn "for" chỉ độ dài thời gian.
  - id: time-prepositions-p02
    prompt: The Oakhurst Public Library will hold its annual book sale ____ Saturday, September 14.
    options: [in, at, 'on', since]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        A day and date take "on". "In" would suit the month alone, "at" is for clock times, and "since" looks back to the past, unlike "will hold".
      vi: >-
        Có thứ và ngày cụ thể nên dùng "on". "In" chỉ đúng khi có riêng tên tháng, "at" dùng cho giờ, còn "since" chỉ mốc quá khứ nên không hợp với "will hold".
  - id: time-prepositions-p03
    prompt: Mr. Tanaka has managed the company's shipping department ____ more than eleven years.
    options: [since, for, at, until]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "More than eleven years" is a length of time, so it takes "for". "Since" needs a starting point, "until" an end point, and "at" an exact time.
      vi: >-
        "More than eleven years" là một khoảng thời gian nên dùng "for". "Since" cần mốc bắt đầu, "until" cần mốc kết thúc, còn "at" cần một thời điểm chính xác.
  - id: time-prepositions-p04
    prompt: To be considered for the summer internship, students must submit their applications ____ March 31.
    options: [until, within, during, by]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        Submitting happens once and "March 31" is the deadline, so use "by". "Until" needs a continuing action, and "within" and "during" need a period, not a date.
      vi: >-
        Nộp hồ sơ chỉ xảy ra một lần và "March 31" là hạn chót, nên dùng "by". "Until" đi với hành động kéo dài, còn "within" và "during" cần một khoảng thời gian chứ không phải một mốc.
  - id: time-prepositions-p05
    prompt: Unused items may be returned for a full refund ____ thirty days of purchase.
    options: [by, within, since, until]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Within thirty days of purchase" means no more than thirty days after buying. "By" and "until" need an end point such as a date, and "since" needs a past starting point.
      vi: >-
        "Within thirty days of purchase" là trong vòng 30 ngày kể từ ngày mua. "By" và "until" cần một mốc kết thúc, còn "since" cần mốc bắt đầu trong quá khứ.
  - id: time-prepositions-p06
    prompt: Audience members are asked not to take photographs or use their phones ____ the performance.
    options: [while, among, during, when]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "The performance" is an event, so it takes "during". "While" and "when" have a similar meaning but need a clause, and "among" needs a group.
      vi: >-
        "The performance" (buổi biểu diễn) là một sự kiện nên dùng "during". "While" và "when" gần nghĩa nhưng phải đi với mệnh đề, còn "among" cần một nhóm đối tượng.
  - id: time-prepositions-p07
    prompt: Because of storm damage, the rooftop restaurant will remain closed ____ further notice.
    options: [until, by, since, within]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Remain closed" continues up to a new announcement: "until further notice". "By" is for a one-time action, "since" for a past start, and "within" for a length of time.
      vi: >-
        "Remain closed" là trạng thái kéo dài, đi với "until further notice" (cho đến khi có thông báo mới). "By" dùng cho việc xảy ra một lần, "since" cho mốc quá khứ, còn "within" cho khoảng thời gian.
  - id: time-prepositions-p08
    prompt: Just three weeks ____ her new job, Ms. Oyelaran was asked to take over the firm's largest account.
    options: [within, during, since, into]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Three weeks into her new job" means three weeks after it began. "During" and "within" cannot follow a measure of time in this way. "Since" would need a starting event, such as "since starting", not the job that she still held.
      vi: >-
        "Three weeks into her new job" nghĩa là mới vào làm được ba tuần. "During" và "within" không đứng sau một khoảng thời gian như vậy. "Since" cần một mốc bắt đầu, chứ không phải công việc cô vẫn đang làm.
  - id: time-prepositions-p09
    prompt: Customers pay nothing in advance, but the full amount is due immediately ____ completion of the work.
    options: [prior to, upon, throughout, until]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Upon completion" means as soon as the work is finished. "Prior to" means before, which contradicts "pay nothing in advance". "Throughout" and "until" describe a stretch of time and do not go with "immediately".
      vi: >-
        "Upon completion" nghĩa là ngay khi hoàn thành. "Prior to" (trước) mâu thuẫn với "pay nothing in advance" (không phải trả trước khoản nào). "Throughout" và "until" chỉ sự kéo dài nên không đi với "immediately".
  - id: time-prepositions-p10
    prompt: Parking is free for now, but ____ next Monday, all drivers will have to pay an hourly fee.
    options: [since, amid, as of, up to]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "As of next Monday" gives the day on which a change takes effect. "Since" cannot point to the future, "up to" would contradict "free for now", and "amid" goes with a situation, not a date.
      vi: >-
        "As of next Monday" (kể từ thứ Hai tới) nêu ngày quy định có hiệu lực. "Since" cũng dịch là "kể từ" nhưng không dùng cho tương lai, "up to" (cho đến) mâu thuẫn với "free for now", còn "amid" (giữa lúc) đi với một bối cảnh chứ không đi với ngày.
