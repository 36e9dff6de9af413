title: { en: The Present Perfect, vi: Thì hiện tại hoàn thành }
theory:
  - id: present-perfect-t1
    prompt: How is the present perfect formed?
    options: [have/has + past participle, had + past participle, am/is/are + past participle, have/has + base verb]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The present perfect is "have/has + past participle", as in "has sent". "Had + past participle" is the past perfect, "am/is/are + past participle" is the present passive, and a base verb cannot follow "has" ("has send" is wrong).
      vi: >-
        Hiện tại hoàn thành có dạng "have/has + past participle" (V3), như "has sent". "Had" + V3 là quá khứ hoàn thành, "am/is/are" + V3 là bị động hiện tại, còn động từ nguyên mẫu (base verb) không đứng ngay sau "has" ("has send" là sai).
  - id: present-perfect-t2
    prompt: Which time phrase can follow "since"?
    options: [three weeks, last April, a long time, several years]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Since" takes a starting point, such as "last April". "Three weeks", "a long time" and "several years" are lengths of time, so they follow "for".
      vi: >-
        "Since" (kể từ) đi với mốc bắt đầu, như "last April". "Three weeks", "a long time" và "several years" đều là khoảng thời gian nên phải đi với "for".
  - id: present-perfect-t3
    prompt: Which time phrase can NOT complete "We have sold fifty tickets"?
    options: [so far, in the past two days, up to now, two days ago]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Two days ago" is a finished time, so it needs the past simple "sold". "So far", "up to now" and "in the past two days" all reach the present, which is what "have sold" needs.
      vi: >-
        "Two days ago" là thời điểm đã qua hẳn nên phải dùng quá khứ đơn "sold". "So far", "up to now" (cho đến nay) và "in the past two days" (trong hai ngày qua) đều kéo dài tới hiện tại nên hợp với "have sold".
  - id: present-perfect-t4
    prompt: What does "Mr. Haddad has worked at the bank for six years" tell us?
    options: [He left six years ago., He will stay six more years., He still works there., He has just started there.]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Has worked" with "for six years" describes a period that runs up to now, so he still works there. Six years ago he joined; he did not leave then, and he has not just started. The sentence says nothing about staying six more years.
      vi: >-
        "Has worked" đi với "for six years" diễn tả việc kéo dài tới bây giờ, tức là ông ấy vẫn làm ở đó. Sáu năm trước là lúc ông ấy vào làm, nên "left six years ago" và "just started" đều sai. Câu cũng không nói ông ấy sẽ ở thêm sáu năm.
  - id: present-perfect-t5
    prompt: Which sentence uses its tenses correctly?
    options: [Costs fall since we have moved last May., Costs have fallen since we move in May., Costs have fallen when we moved in May., Costs have fallen since we moved in May.]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The main clause takes the present perfect and the starting point takes the past simple: "have fallen since we moved". "Fall since we have moved" gets both verbs wrong, "since we move" puts a past event in the present, and "when we moved" names a finished time that would need "fell".
      vi: >-
        Mệnh đề chính chia hiện tại hoàn thành, còn mốc bắt đầu chia quá khứ đơn: "have fallen since we moved". "Fall since we have moved" sai cả hai động từ, "since we move" dùng hiện tại cho việc đã qua, còn "when we moved" nêu một thời điểm quá khứ nên vế chính phải là "fell".
practice:
  - id: present-perfect-p01
    prompt: Ms. Petrenko has managed the gift shop at the Harlow Bay Museum ____ 2019.
    options: [since, for, during, ago]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "2019" is the point at which "has managed" began, so it takes "since". "For" would need a length of time such as "five years". "During 2019" is a finished period and needs the past simple, and "ago" follows a length of time.
      vi: >-
        "2019" là mốc bắt đầu của "has managed" nên dùng "since". "For" cần một khoảng thời gian như "five years". "During 2019" là giai đoạn đã kết thúc, phải đi với quá khứ đơn, còn "ago" thì đứng sau khoảng thời gian.
  - id: present-perfect-p02
    prompt: The hiring committee has already ____ three candidates for the final round of interviews.
    options: [chose, choosing, chosen, choose]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Has already" must be followed by a past participle: "chosen". "Chose" is the past simple, "choose" is the base form, and "choosing" would need "been" before it.
      vi: >-
        Sau "has already" phải là V3: "chosen" (choose, chose, chosen). "Chose" là quá khứ đơn, "choose" là nguyên mẫu, còn "choosing" thì cần có "been" đứng trước.
  - id: present-perfect-p03
    prompt: So far, more than two hundred runners ____ for next month's charity race along the river.
    options: [have registered, has registered, registering, to be registering]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "So far" counts up to the present, and "runners" is plural, so the verb is "have registered". "Has registered" is singular, and neither "registering" nor "to be registering" can be a main verb.
      vi: >-
        "So far" (cho đến nay) báo hiệu hiện tại hoàn thành, và "runners" số nhiều nên chọn "have registered". "Has registered" dành cho số ít, còn "registering" và "to be registering" không làm động từ chính được.
  - id: present-perfect-p04
    prompt: The price of imported coffee beans ____ steadily over the past six months.
    options: [rises, is rising, has risen, will rise]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Over the past six months" runs from the past up to now, so it takes "has risen". "Rises" states a habit, "is rising" covers only the present, and "will rise" cannot describe months that have passed.
      vi: >-
        "Over the past six months" (trong sáu tháng qua) kéo dài từ quá khứ tới nay nên dùng "has risen". "Rises" chỉ thói quen, "is rising" chỉ nói về lúc này, còn "will rise" không dùng cho những tháng đã qua.
  - id: present-perfect-p05
    prompt: Although the new billing software ____ two weeks ago, nobody has installed it yet.
    options: [has arrived, arrives, has been arriving, arrived]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Two weeks ago" fixes the event at a finished time, so it needs the past simple "arrived". "Has arrived" and "has been arriving" cannot go with "ago"; the "yet" belongs to the other clause. "Arrives" is present.
      vi: >-
        "Two weeks ago" là thời điểm đã qua nên dùng quá khứ đơn "arrived". "Has arrived" và "has been arriving" không đi với "ago"; bạn đừng để chữ "yet" của vế sau đánh lừa. "Arrives" là thì hiện tại.
  - id: present-perfect-p06
    prompt: Complaints about long lines have dropped sharply since the pharmacy ____ a second counter last spring.
    options: [has added, added, adds, will add]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The clause after "since" names the starting point, "last spring", so it takes the past simple "added". "Has added" copies the tense of "have dropped" but cannot go with a finished time. "Adds" and "will add" do not refer to the past.
      vi: >-
        Mệnh đề sau "since" nêu mốc bắt đầu là "last spring" nên chia quá khứ đơn: "added". "Has added" cùng thì với "have dropped" nhưng không đi được với thời điểm đã qua. "Adds" và "will add" không nói về quá khứ.
  - id: present-perfect-p07
    prompt: The landlord has not ____ replied to our request, but we hope to hear from her by Friday.
    options: [still, ago, yet, anymore]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Has not yet replied" means that a reply is expected but has not come. "Still" would have to stand before "has not". "Ago" needs a length of time, and "anymore" goes at the end of a clause and means that something has stopped.
      vi: >-
        "Has not yet replied" nghĩa là chưa trả lời và người nói vẫn đang chờ. "Still" phải đứng trước "has not". "Ago" cần một khoảng thời gian đi trước, còn "anymore" (không còn nữa) đứng cuối mệnh đề và cũng sai nghĩa.
  - id: present-perfect-p08
    prompt: Technicians ____ to restore the booking system since dawn, and they expect to finish within the hour.
    options: [have been working, are working, had been working, have been worked]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Since dawn" and "expect to finish" show work that began earlier and is still going on: "have been working". "Are working" cannot reach back to a starting point, "had been working" stops at a past moment, and "have been worked" is passive although the technicians do the work.
      vi: >-
        "Since dawn" (từ rạng sáng) và "expect to finish" cho thấy việc bắt đầu từ trước và vẫn đang diễn ra: "have been working". "Are working" không đi với mốc "since", "had been working" chỉ kéo dài tới một lúc trong quá khứ, còn "have been worked" là bị động trong khi kỹ thuật viên là người làm.
  - id: present-perfect-p09
    prompt: Orvane Textiles began as a single market stall in 1998 and has ____ grown into a national chain.
    options: [yet, after, ever, since]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Since" can be an adverb meaning "from then until now": "has since grown". "Yet" needs a negative or "to" ("has yet to grow"). "After" cannot stand between "has" and a participle, and "ever" alone does not fit a positive statement like this.
      vi: >-
        "Since" ở đây là trạng từ, nghĩa là "từ đó đến nay": "has since grown". "Yet" cần câu phủ định hoặc "to" ("has yet to grow"). "After" không xen được giữa "has" và V3, còn "ever" không đứng một mình trong câu khẳng định như thế này.
  - id: present-perfect-p10
    prompt: Since the main auditorium ____ under repair at the moment, tomorrow's lecture will take place in the library.
    options: [was, is, had been, being]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        Here "Since" means "because", and "at the moment" calls for the present "is". "Was" treats "since" as a time word and clashes with "at the moment", as does "had been". "Being" cannot be the verb of a clause.
      vi: >-
        "Since" ở đây nghĩa là "bởi vì", và "at the moment" (lúc này) đòi thì hiện tại: "is". Nếu hiểu nhầm là "kể từ", bạn sẽ chọn "was", nhưng cả "was" lẫn "had been" đều mâu thuẫn với "at the moment". "Being" không làm động từ của mệnh đề được.
