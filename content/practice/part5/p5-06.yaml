questions:
  - id: p5-06-01
    prompt: All passengers must ____ their seat belts until the bus comes to a complete stop.
    options: [wears, wear, to wear, wearing]
    answer: B
    skill: basic-modals
    difficulty: easy
    explanation:
      en: 'The modal "must" takes the base form, "wear". It is never followed directly by "wears", "to wear" or "wearing".'
      vi: 'Sau "must" là động từ nguyên mẫu không "to": "wear". "Wears", "to wear" và "wearing" đều không đứng ngay sau "must".'
  - id: p5-06-02
    prompt: Dolan Hardware is ____ two cashiers, and people interested in the jobs should apply in person.
    options: [earning, spending, costing, hiring]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'A store with jobs to offer is "hiring". "Earning", "spending" and "costing" go with money, not with new workers.'
      vi: 'Cửa hàng đang cần người nên dùng "hiring" (tuyển). "Earning" (kiếm), "spending" (tiêu) và "costing" (tốn) đi với tiền chứ không đi với nhân viên.'
  - id: p5-06-03
    prompt: The annual company picnic will take place ____ August 12 at Emerald Lake Park.
    options: ['on', in, at, to]
    answer: A
    skill: time-prepositions
    difficulty: easy
    explanation:
      en: 'A date such as "August 12" takes "on". "In" is for a month alone, "at" is for a clock time, and "to" marks the end of a range.'
      vi: 'Ngày cụ thể như "August 12" đi với "on". "In" dùng khi chỉ có tháng, "at" dùng với giờ, còn "to" chỉ điểm cuối của một khoảng.'
  - id: p5-06-04
    prompt: Paying by mobile phone has become ____ common among shoppers under the age of thirty.
    options: [increase, increasing, increasingly, increased]
    answer: C
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: '"Become" already has its adjective, "common", which only the adverb "increasingly" can modify. "Increase" is a noun or verb, and "increasing" and "increased" describe nouns.'
      vi: 'Sau "become" đã có tính từ "common", nên chỗ trống là trạng từ "increasingly" (ngày càng). "Increase" là danh từ hoặc động từ, còn "increasing" và "increased" bổ nghĩa cho danh từ.'
  - id: p5-06-05
    prompt: The pool will be ____ closed for cleaning on Monday morning and will reopen at noon.
    options: [permanently, temporarily, formerly, recently]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'The pool "will reopen at noon", so it is closed "temporarily". "Permanently" means forever, and "formerly" and "recently" refer to the past.'
      vi: 'Hồ bơi sẽ mở lại lúc trưa nên chỉ đóng "temporarily" (tạm thời). "Permanently" là vĩnh viễn, còn "formerly" (trước kia) và "recently" (gần đây) nói về quá khứ.'
  - id: p5-06-06
    prompt: Of the three bids that the council received, one was incomplete and ____ were over budget.
    options: [the other, another, each other, the others]
    answer: D
    skill: indefinite-pronouns
    difficulty: medium
    explanation:
      en: 'Two known bids remain and the verb is "were", so the pronoun is "the others". "The other" and "another" are singular, and "each other" cannot be a subject.'
      vi: 'Còn lại đúng hai hồ sơ thầu và động từ là "were" nên dùng "the others". "The other" và "another" là số ít, còn "each other" (lẫn nhau) không làm chủ ngữ.'
  - id: p5-06-07
    prompt: Tenants who end their lease early will ____ a penalty equal to two months' rent.
    options: [incur, impose, inflict, enforce]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'To "incur" a penalty is to have to pay it because of your own action. "Impose", "inflict" and "enforce" describe what the punishing side does, not the tenants.'
      vi: '"Incur a penalty" là phải chịu phạt do việc mình làm. "Impose" (áp đặt), "inflict" (giáng xuống) và "enforce" (thi hành) là hành động của bên phạt chứ không phải người thuê.'
  - id: p5-06-08
    prompt: If the replacement parts ____ before Thursday, the assembly line will restart on schedule.
    options: [would arrive, had arrived, arrive, arriving]
    answer: C
    skill: real-conditionals
    difficulty: medium
    explanation:
      en: 'With "will restart" in the result, the if-clause takes the present simple, "arrive". "Would arrive" and "had arrived" belong to unreal situations, and "arriving" is not a full verb.'
      vi: 'Mệnh đề chính có "will restart" (điều kiện loại 1) nên mệnh đề "if" dùng hiện tại đơn "arrive". "Would arrive" và "had arrived" thuộc câu giả định, còn "arriving" không làm động từ chính.'
  - id: p5-06-09
    prompt: The vase now on display at the Ellery Gallery is believed ____ more than 600 years ago.
    options: [to have made, to have been made, having been made, that it was made]
    answer: B
    skill: passive-patterns
    difficulty: hard
    explanation:
      en: '"Is believed" takes a to-infinitive, here passive and earlier in time: "to have been made". "To have made" is active, "having been made" is no infinitive, and "that it was made" needs "It is believed".'
      vi: 'Sau "is believed" là "to V"; chiếc bình được làm ra từ trước nên dùng "to have been made". "To have made" là chủ động, "having been made" không phải "to V", còn "that it was made" chỉ đi với "It is believed".'
  - id: p5-06-10
    prompt: ____ any further delays, the Dunbar Bridge should reopen to traffic in early October as planned.
    options: [Opposing, Omitting, Banning, Barring]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: '"Barring" is a preposition meaning "unless there are". "Opposing", "Omitting" and "Banning" are only verb forms, and would have the bridge itself oppose, leave out or forbid delays.'
      vi: '"Barring" là giới từ, nghĩa là "nếu không có". "Opposing" (phản đối), "Omitting" (bỏ sót) và "Banning" (cấm) chỉ là V-ing, khiến cây cầu thành chủ thể của các hành động đó.'
