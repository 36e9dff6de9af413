title: { en: Present Simple and Continuous, vi: Hiện tại đơn và hiện tại tiếp diễn }
theory:
  - id: present-tenses-t1
    prompt: Which tense do we use for things we do every day?
    options: [Present continuous, Past simple, Present simple, Past continuous]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        Habits take the present simple: "I take the bus every day". The present continuous is for what is happening now, and the past simple and past continuous are for finished time.
      vi: >-
        Thói quen dùng hiện tại đơn (present simple): "I take the bus every day". Hiện tại tiếp diễn dành cho việc đang xảy ra, còn quá khứ đơn và quá khứ tiếp diễn nói về thời gian đã qua.
  - id: present-tenses-t2
    prompt: How do we make the present continuous?
    options: [am/is/are + verb-ing, do/does + base verb, was/were + verb-ing, have/has + verb-ed]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        It is "am/is/are" plus the -ing form: "is working". "Do/does" belongs to the present simple, "was/were + verb-ing" is the past continuous, and "have/has + verb-ed" is the present perfect.
      vi: >-
        Hiện tại tiếp diễn gồm "am/is/are" và V-ing, như "is working". "Do/does" thuộc hiện tại đơn, "was/were + verb-ing" là quá khứ tiếp diễn, còn "have/has + verb-ed" là hiện tại hoàn thành.
  - id: present-tenses-t3
    prompt: Which form of the verb comes after "does not"?
    options: [The -s form, The -ing form, The past form, The base form]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Does" already shows the tense and the subject, so the base form follows: "does not sell". The -s form would mark the subject twice, the -ing form goes with "be", and the past form never follows "does".
      vi: >-
        "Does" đã được chia rồi nên động từ theo sau giữ nguyên mẫu (base form): "does not sell". Thêm "-s" là chia hai lần, dạng "-ing" phải đi với "be", còn dạng quá khứ không bao giờ đứng sau "does".
  - id: present-tenses-t4
    prompt: Which verb is NOT normally used in a continuous tense?
    options: [write, know, travel, wait]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Know" names a state, so we say "I know", not "I am knowing". "Write", "travel" and "wait" are actions that can be in progress.
      vi: >-
        "Know" (biết) chỉ trạng thái nên ta nói "I know" chứ không nói "I am knowing". "Write", "travel" và "wait" là hành động nên chia tiếp diễn được.
  - id: present-tenses-t5
    prompt: We are talking about tomorrow. Which verb form comes after "as soon as"?
    options: [will + base verb, Past simple, would + base verb, Present simple]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        A time clause uses the present simple for the future: "I will call as soon as I land". "Will" goes only in the main clause, and the past simple and "would" do not state a plan for tomorrow.
      vi: >-
        Mệnh đề thời gian dùng hiện tại đơn để nói về tương lai: "I will call as soon as I land". "Will" chỉ nằm ở mệnh đề chính, còn quá khứ đơn và "would" không diễn tả kế hoạch ngày mai.
practice:
  - id: present-tenses-p01
    prompt: The company cafeteria ____ breakfast from seven to nine o'clock every weekday morning.
    options: [serve, serving, to serve, serves]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Every weekday morning" shows a routine, and "cafeteria" is singular, so the verb is "serves". "Serve" needs a plural subject, and "serving" and "to serve" cannot be the main verb.
      vi: >-
        "Every weekday morning" chỉ việc lặp lại, chủ ngữ "cafeteria" số ít nên chọn "serves". "Serve" đi với chủ ngữ số nhiều, còn "serving" và "to serve" không làm động từ chính được.
  - id: present-tenses-p02
    prompt: Ms. Ibarra cannot come to the phone because she ____ a job candidate right now.
    options: [interviewed, is interviewing, interview, was interviewing]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Right now" calls for the present continuous, "is interviewing". "Interviewed" and "was interviewing" are past, and "interview" does not agree with "she".
      vi: >-
        "Right now" (ngay lúc này) cần hiện tại tiếp diễn "is interviewing". "Interviewed" và "was interviewing" là quá khứ, còn "interview" không hợp với chủ ngữ "she".
  - id: present-tenses-p03
    prompt: The price shown on our Web site does not ____ delivery or assembly charges.
    options: [include, includes, included, including]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Does not" is followed by the base form, "include". "Includes" repeats the ending that "does" already carries, and neither "included" nor "including" can follow "does not".
      vi: >-
        Sau "does not" là động từ nguyên mẫu "include" (bao gồm). "Includes" thừa "-s" vì "does" đã được chia, còn "included" và "including" không đứng sau "does not".
  - id: present-tenses-p04
    prompt: Our technicians are currently ____ the network, so some files may be unavailable until noon.
    options: [upgrade, upgraded, upgrading, upgrades]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Are currently" and the object "the network" call for the active continuous, "upgrading". "Are upgraded" would be passive and could not take that object. "Upgrade" and "upgrades" form no tense with "are".
      vi: >-
        Có "are currently" và tân ngữ "the network" nên cần dạng tiếp diễn chủ động "upgrading" (đang nâng cấp). "Are upgraded" là bị động, không đi với tân ngữ này. "Upgrade" và "upgrades" không kết hợp với "are" thành thì nào cả.
  - id: present-tenses-p05
    prompt: Mr. Lindqvist normally ____ to the office, but this week he is taking the train.
    options: [is driving, drives, drive, driven]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Normally" marks his habit, in contrast with "this week", so use "drives". "Is driving" is for a temporary action, "drive" lacks the singular "-s", and "driven" needs a helping verb.
      vi: >-
        "Normally" (thường ngày) chỉ thói quen, đối lập với "this week", nên dùng "drives". "Is driving" dành cho việc tạm thời, "drive" thiếu "-s", còn "driven" cần trợ động từ.
  - id: present-tenses-p06
    prompt: We will ship the replacement parts as soon as the bank ____ your payment.
    options: [confirms, will confirm, confirmed, confirming]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        After "as soon as", the present simple "confirms" stands for the future, so "will confirm" is wrong. Past "confirmed" clashes with "will ship", and "confirming" leaves the clause without a verb.
      vi: >-
        Sau "as soon as" (ngay khi), ta dùng hiện tại đơn "confirms" thay cho "will confirm". Quá khứ "confirmed" không khớp với "will ship", còn "confirming" khiến mệnh đề thiếu động từ chính.
  - id: present-tenses-p07
    prompt: The vacant lot beside the warehouse now ____ to a property developer based in Singapore.
    options: [is belonging, belong, is belonged, belongs]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Belong" names a state, so it stays simple even with "now": "belongs". It has no continuous ("is belonging") or passive ("is belonged"), and "belong" does not agree with the singular "lot".
      vi: >-
        "Belong" (thuộc về) chỉ trạng thái nên dù có "now" vẫn chia hiện tại đơn: "belongs". Động từ này không có dạng tiếp diễn "is belonging" hay bị động "is belonged", còn "belong" không hợp với "lot" số ít.
  - id: present-tenses-p08
    prompt: Visitors should use the side entrance today, as workers ____ the lobby floor at the moment.
    options: [replace, replaced, are replacing, had replaced]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Today" and "at the moment" show work in progress: "are replacing". "Replace" would be a habit, and "replaced" and "had replaced" belong to the past.
      vi: >-
        "Today" và "at the moment" (lúc này) cho thấy việc đang diễn ra: "are replacing". "Replace" chỉ thói quen, còn "replaced" và "had replaced" thuộc về quá khứ.
  - id: present-tenses-p09
    prompt: Ticket holders will be notified by text message the moment the revised concert schedule ____ available.
    options: [will become, becomes, became, becoming]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "The moment" works here as a conjunction meaning "as soon as", so its clause takes the present simple "becomes", not "will become". "Became" clashes with "will be notified", and "becoming" is not a full verb.
      vi: >-
        "The moment" ở đây là liên từ, nghĩa như "as soon as", nên mệnh đề sau nó dùng hiện tại đơn "becomes" chứ không dùng "will become". "Became" không khớp với "will be notified", còn "becoming" chưa phải động từ được chia.
  - id: present-tenses-p10
    prompt: The museum's collection, which began with forty donated prints, currently ____ more than nine thousand works.
    options: [numbers, is numbered, numbering, number]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The sentence lacks a main verb, and "number" as a state verb means "amount to": the collection currently "numbers" over nine thousand works. "Is numbered" means is marked with a number, "numbering" cannot be the main verb, and "number" does not agree with "collection".
      vi: >-
        Câu thiếu động từ chính; "number" ở đây là động từ trạng thái, nghĩa là "lên tới", chia theo "collection" thành "numbers". "Is numbered" là "được đánh số", "numbering" không làm động từ chính được, còn "number" thiếu "-s".
