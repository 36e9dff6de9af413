title: { en: Past Simple and Continuous, vi: Quá khứ đơn và quá khứ tiếp diễn }
theory:
  - id: past-tenses-t1
    prompt: Which time phrase goes with the past simple?
    options: [next Monday, two days ago, at the moment, tomorrow]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Two days ago" is a finished time, so it takes the past simple. "At the moment" is the present, and "next Monday" and "tomorrow" are the future.
      vi: >-
        "Two days ago" (cách đây hai ngày) là mốc đã qua nên đi với quá khứ đơn. "At the moment" chỉ hiện tại, còn "next Monday" và "tomorrow" chỉ tương lai.
  - id: past-tenses-t2
    prompt: Which verb does NOT add "-ed" in the past simple?
    options: [visit, order, buy, call]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Buy" is irregular: its past form is "bought". The others are regular: "visited", "ordered" and "called".
      vi: >-
        "Buy" là động từ bất quy tắc, có dạng quá khứ "bought". Ba từ còn lại đều thêm "-ed": "visited", "ordered", "called".
  - id: past-tenses-t3
    prompt: What is the negative form of "She paid"?
    options: [She did not pay., She did not paid., She not paid., She does not pay.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The past negative is "did not" plus the base form: "did not pay". "Did not paid" marks the past twice, "not paid" has no helping verb, and "does not pay" is present.
      vi: >-
        Phủ định ở quá khứ đơn là "did not" + động từ nguyên mẫu: "did not pay". "Did not paid" chia quá khứ hai lần, "not paid" thiếu trợ động từ, còn "does not pay" là hiện tại.
  - id: past-tenses-t4
    prompt: What does "was/were + verb-ing" show?
    options: [A habit that someone has now, An action in progress now, A fact that is always true, A past action in progress]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        This is the past continuous, for an action in progress at a past time. An action in progress now uses "am/is/are", and present habits and facts use the present simple.
      vi: >-
        Đây là quá khứ tiếp diễn, chỉ việc đang xảy ra tại một lúc trong quá khứ. Việc đang xảy ra bây giờ dùng "am/is/are", còn thói quen (habit) và sự thật (fact) dùng hiện tại đơn.
  - id: past-tenses-t5
    prompt: What does "Lan was eating when Tom called" tell us?
    options: [Tom called before Lan ate., Lan started eating before the call., Lan finished eating before the call., Lan ate because Tom called.]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Was eating" shows that the meal had started and was not finished when the call came. So Tom did not call before she ate, she had not finished, and the call was not her reason for eating.
      vi: >-
        "Was eating" cho biết Lan đang ăn dở thì Tom gọi, tức là cô bắt đầu ăn trước cuộc gọi. Vì vậy không phải Tom gọi trước, Lan chưa ăn xong (finished), và cuộc gọi cũng không phải lý do cô ăn.
practice:
  - id: past-tenses-p01
    prompt: Halvern Books ____ its second store in the harbor district three months ago.
    options: [opens, will open, opened, has opened]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Three months ago" is a finished time, so use the past simple "opened". "Opens" is present, "will open" is future, and "has opened" cannot go with "ago".
      vi: >-
        "Three months ago" là mốc đã qua nên dùng quá khứ đơn "opened". "Opens" là hiện tại, "will open" là tương lai, còn "has opened" không đi với "ago".
  - id: past-tenses-p02
    prompt: Mr. Achebe ____ the signed contract to the legal department by courier yesterday afternoon.
    options: [sent, sends, sending, send]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Yesterday afternoon" needs "sent", the past form of "send". "Send" and "sends" are present, and "sending" cannot be the main verb.
      vi: >-
        Có "yesterday afternoon" (chiều qua) nên cần "sent", dạng quá khứ của "send". "Send" và "sends" là hiện tại, còn "sending" không làm động từ chính được.
  - id: past-tenses-p03
    prompt: The supplier did not ____ us about the price increase until the end of last week.
    options: [told, tells, telling, tell]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Did not" already marks the past, so the base form "tell" follows. "Told" would mark it twice, and "tells" and "telling" never follow "did not".
      vi: >-
        "Did not" đã thể hiện quá khứ nên theo sau là nguyên mẫu "tell". Dùng "told" là chia hai lần, còn "tells" và "telling" không đứng sau "did not".
  - id: past-tenses-p04
    prompt: Ms. Novak ____ the sales figures to the board when the projector suddenly stopped working.
    options: [is presenting, was presenting, presents, has presented]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        Her talk was in progress when the projector "stopped", so use "was presenting". "Is presenting", "presents" and "has presented" are present tenses and do not fit that past moment.
      vi: >-
        Cô Novak đang trình bày thì máy chiếu hỏng ("stopped"), nên dùng quá khứ tiếp diễn "was presenting". "Is presenting", "presents" và "has presented" đều là các thì hiện tại, không khớp với thời điểm đó.
  - id: past-tenses-p05
    prompt: While the movers ____ the cabinets upstairs, one of the glass doors came loose.
    options: [are carrying, was carrying, were carried, were carrying]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "While" introduces the action in progress when the door "came loose", and "movers" is plural: "were carrying". "Was carrying" is singular, "are carrying" is present, and passive "were carried" cannot take the object "the cabinets".
      vi: >-
        "While" mở đầu việc đang diễn ra lúc cánh cửa bị bung ("came loose"), và "movers" số nhiều nên chọn "were carrying". "Was carrying" là số ít, "are carrying" là hiện tại, còn bị động "were carried" không đi với tân ngữ "the cabinets".
  - id: past-tenses-p06
    prompt: The auditor collected the receipts, ____ them with the bank statements, and wrote a short report.
    options: [compared, compares, is comparing, compare]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        Three finished actions follow one another, so "compared" must match "collected" and "wrote". "Compares", "compare" and "is comparing" are present forms that break the series.
      vi: >-
        Ba hành động nối tiếp nhau trong quá khứ, nên "compared" (đối chiếu) phải cùng thì với "collected" và "wrote". "Compares", "compare" và "is comparing" là dạng hiện tại, làm lệch chuỗi này.
  - id: past-tenses-p07
    prompt: Dr. Mehta, who now runs her own clinic, ____ at Stanwick Hospital from 2012 to 2018.
    options: [works, has worked, worked, is working]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "From 2012 to 2018" is a closed period, so use "worked". "Now" belongs only to "runs", so "works" and "is working" are wrong, and "has worked" does not go with a period that has ended.
      vi: >-
        "From 2012 to 2018" là giai đoạn đã kết thúc nên dùng "worked". "Now" chỉ đi với "runs", vì vậy "works" và "is working" sai; "has worked" không dùng với khoảng thời gian đã khép lại.
  - id: past-tenses-p08
    prompt: Several unexpected difficulties ____ during last spring's transfer of customer records to the new database.
    options: [have arisen, arose, were arisen, arisen]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The time signal hides in "last spring's transfer", so use "arose", the past of "arise". "Have arisen" cannot go with a finished time. "Arise" has no passive such as "were arisen", and "arisen" alone is only a participle.
      vi: >-
        Dấu hiệu thời gian ẩn trong "last spring's transfer", nên dùng "arose", quá khứ của "arise" (phát sinh). "Have arisen" không đi với mốc đã qua. "Arise" là nội động từ nên không có bị động "were arisen", còn "arisen" đứng một mình chỉ là phân từ.
  - id: past-tenses-p09
    prompt: Passenger numbers have nearly doubled since the ferry operator last ____ its fares.
    options: [cuts, has cut, was cutting, cut]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Since ... last" names the most recent time something happened, so it takes the past simple, and the past of "cut" is "cut". "Cuts" is present, "has cut" cannot go with "last", and "was cutting" does not name a completed event.
      vi: >-
        "Since ... last" (kể từ lần gần nhất) đi với quá khứ đơn, mà quá khứ của "cut" vẫn là "cut". "Cuts" là hiện tại, "has cut" không đi với "last", còn "was cutting" không chỉ một việc đã hoàn tất.
  - id: past-tenses-p10
    prompt: The old textile mill ____ empty for two decades before a developer converted it into apartments.
    options: [lay, laid, lies, has lain]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Lie empty" means to stay unused, and the past simple of this "lie" is "lay". "Laid" is the past of "lay" (to put) and needs an object. The mill has since been "converted", so "lies" and "has lain" are the wrong time.
      vi: >-
        "Lie empty" nghĩa là bị bỏ không, và quá khứ đơn của "lie" là "lay". "Laid" là quá khứ của "lay" (đặt, để) nên cần tân ngữ. Nhà máy đã được cải tạo ("converted") rồi, nên "lies" và "has lain" sai thì.
