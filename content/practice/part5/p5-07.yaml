questions:
  - id: p5-07-01
    prompt: Thank you for your ____ while we work to restore Internet service in your area.
    options: [patience, patient, patiently, more patient]
    answer: A
    skill: noun-slots
    difficulty: easy
    explanation:
      en: '"Your" needs a noun, and "patience" is the quality of waiting calmly. "Patient" is an adjective or a sick person, "more patient" is a comparative, and "patiently" is an adverb.'
      vi: 'Sau "your" cần danh từ "patience" (sự kiên nhẫn). "Patient" là tính từ hoặc có nghĩa bệnh nhân, "more patient" là so sánh hơn, còn "patiently" là trạng từ.'
  - id: p5-07-02
    prompt: With 900 rooms, the Embassy Crest is the ____ hotel that has ever been built in the city.
    options: [large, larger, largest, largely]
    answer: C
    skill: superlatives
    difficulty: easy
    explanation:
      en: '"That has ever been built" compares the hotel with all others, so it is "the largest". "Large" makes no comparison, "larger" compares two, and "largely" means mostly.'
      vi: '"That has ever been built" so khách sạn này với tất cả nên dùng so sánh nhất "largest". "Large" không so sánh, "larger" so hai đối tượng, còn "largely" nghĩa là phần lớn.'
  - id: p5-07-03
    prompt: The discount coupon is ____ only until December 31 and cannot be used after that date.
    options: [accurate, valid, fluent, actual]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'A coupon that can still be used is "valid". "Accurate" means free of errors, "fluent" describes speech, and "actual" means real.'
      vi: 'Phiếu giảm giá còn dùng được là "valid" (có hiệu lực). "Accurate" là chính xác, "fluent" là lưu loát, còn "actual" là thực tế.'
  - id: p5-07-04
    prompt: Orders cannot be sent to the warehouse ____ the customer has paid the full amount.
    options: [without, despite, except for, unless]
    answer: D
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: '"The customer has paid" is a clause, so the condition needs the conjunction "unless". "Without", "despite" and "except for" are prepositions and take noun phrases.'
      vi: '"The customer has paid" là mệnh đề nên cần liên từ "unless" (trừ khi). "Without", "despite" và "except for" là giới từ, chỉ đi với cụm danh từ.'
  - id: p5-07-05
    prompt: Our technicians ____ the network right now, so some files may be unavailable.
    options: [updated, are updating, had updated, were updating]
    answer: B
    skill: present-tenses
    difficulty: easy
    explanation:
      en: '"Right now" marks an action in progress: "are updating". "Updated", "had updated" and "were updating" all refer to the past.'
      vi: '"Right now" báo hiệu hành động đang diễn ra nên dùng "are updating". "Updated", "had updated" và "were updating" đều là các thì quá khứ.'
  - id: p5-07-06
    prompt: Members are encouraged to take ____ of the free fitness classes offered every weekend.
    options: [advantage, benefit, profit, opportunity]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'To "take advantage of" something is to make good use of it. We say "benefit from", "profit from" and "take the opportunity to", so those words do not fit "take ... of".'
      vi: '"Take advantage of" là tận dụng. Các từ còn lại có cấu trúc khác: "benefit from", "profit from" và "take the opportunity to".'
  - id: p5-07-07
    prompt: The workshop ____ Ms. Endo built her first bicycle is now a small museum.
    options: [which, when, where, what]
    answer: C
    skill: relative-adverbs
    difficulty: medium
    explanation:
      en: 'The workshop is a place and the clause after it is complete, so "where" fits. "Which" would need "in", "when" refers to a time, and "what" cannot follow a noun.'
      vi: '"Workshop" (xưởng) là nơi chốn và mệnh đề sau đã đủ thành phần nên dùng "where". "Which" cần thêm "in", "when" chỉ thời gian, còn "what" không đứng sau danh từ.'
  - id: p5-07-08
    prompt: By the time Mr. Dubois found the right gate, his connecting flight ____.
    options: [has departed, departs, will depart, had departed]
    answer: D
    skill: past-perfect
    difficulty: medium
    explanation:
      en: 'The flight left before the past action "found", so it takes "had departed". "Has departed", "departs" and "will depart" relate to the present or future.'
      vi: 'Máy bay cất cánh trước hành động quá khứ "found" nên dùng quá khứ hoàn thành "had departed". "Has departed", "departs" và "will depart" gắn với hiện tại hoặc tương lai.'
  - id: p5-07-09
    prompt: Many employees say that the noisy open-plan office is not ____ to work that demands concentration.
    options: [compatible, conducive, consistent, cooperative]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: '"Conducive to" means helping something to happen; "work" is a noun here. "Compatible" and "consistent" take "with", and "cooperative" describes helpful people.'
      vi: '"Conducive to" là thuận lợi cho; "work" ở đây là danh từ. "Compatible" và "consistent" đi với "with", còn "cooperative" tả người có tinh thần hợp tác.'
  - id: p5-07-10
    prompt: The outgoing director stayed an extra month to ensure an ____ transfer of duties to her successor.
    options: [orderly, order, ordering, orderliness]
    answer: A
    skill: adjective-slots
    difficulty: hard
    explanation:
      en: 'Despite its "-ly", "orderly" is an adjective meaning well organized, and it describes "transfer". The nouns "order", "ordering" and "orderliness" make no meaningful compound with "transfer of duties".'
      vi: 'Dù có đuôi "-ly", "orderly" là tính từ: "an orderly transfer" là cuộc bàn giao có trật tự. Các danh từ "order", "ordering" và "orderliness" không ghép được với "transfer of duties" thành cụm có nghĩa.'
