questions:
  - id: p5-15-01
    prompt: Mr. Dominguez has managed the Elkton branch of the bank ____ eleven years.
    options: [since, for, at, from]
    answer: B
    skill: time-prepositions
    difficulty: easy
    explanation:
      en: '"Eleven years" is a length of time, so it takes "for". "Since" and "from" need a starting point, and "at" marks a moment.'
      vi: '"Eleven years" là khoảng thời gian nên dùng "for". "Since" và "from" cần mốc bắt đầu, còn "at" chỉ một thời điểm.'
  - id: p5-15-02
    prompt: If you have any questions about your bill, please ____ our accounts office by phone.
    options: [talk, speak, contact, listen]
    answer: C
    skill: vocabulary
    difficulty: easy
    explanation:
      en: '"Contact" means get in touch with, and takes its object directly. "Talk", "speak" and "listen" would each need "to".'
      vi: '"Contact" (liên hệ) đi thẳng với tân ngữ, không cần giới từ. "Talk", "speak" và "listen" đều phải có "to".'
  - id: p5-15-03
    prompt: The shelves can be ____ removed for cleaning without the use of any tools.
    options: [easily, easy, ease, easier]
    answer: A
    skill: adverb-slots
    difficulty: easy
    explanation:
      en: 'Between "be" and "removed" goes the adverb "easily". "Easy" and "easier" are adjectives, and "ease" is a noun or verb.'
      vi: 'Giữa "be" và "removed" cần trạng từ "easily" (dễ dàng). "Easy" và "easier" là tính từ, còn "ease" là danh từ hoặc động từ.'
  - id: p5-15-04
    prompt: The Eastbrook Public Library, which ____ in 1952, will get a new roof this summer.
    options: [built, has built, was building, was built]
    answer: D
    skill: active-or-passive
    difficulty: medium
    explanation:
      en: 'People built the library in 1952, so the verb is the past passive "was built". "Built", "has built" and "was building" make the library the builder.'
      vi: 'Thư viện được xây năm 1952 nên dùng bị động quá khứ "was built". "Built", "has built" và "was building" là chủ động, thành ra thư viện tự đi xây.'
  - id: p5-15-05
    prompt: Ms. Doyle accepted the award on ____ of the entire design team, most of whom could not attend.
    options: [place, behalf, top, charge]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: '"On behalf of" means as the representative of the team. "On top of" means in addition to, while "charge" and "place" form their phrases with "in", not "on".'
      vi: '"On behalf of" là thay mặt cho. "On top of" là thêm vào đó, còn "charge" và "place" đi với "in" ("in charge of", "in place of") chứ không đi với "on".'
  - id: p5-15-06
    prompt: The employee handbook, ____ was last revised five years ago, no longer reflects company policy.
    options: [which, what, it, who]
    answer: A
    skill: relative-pronouns
    difficulty: medium
    explanation:
      en: '"Which" adds information about a thing, the handbook. "Who" is for people, "what" cannot refer back to a noun, and "it" cannot join clauses.'
      vi: '"Which" mở đầu mệnh đề bổ sung thông tin cho vật là cuốn sổ tay. "Who" dùng cho người, "what" không thay cho danh từ đứng trước, còn "it" không nối được mệnh đề.'
  - id: p5-15-07
    prompt: Made of thick canvas, Duffield backpacks are ____ enough to last through years of daily use.
    options: [fragile, frequent, durable, punctual]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'Something that lasts for years is "durable". "Fragile" means easily broken, "frequent" describes events, and "punctual" means on time.'
      vi: 'Dùng được nhiều năm là "durable" (bền). "Fragile" là dễ vỡ, "frequent" là thường xuyên, còn "punctual" là đúng giờ.'
  - id: p5-15-08
    prompt: The batteries made at the Derby plant last considerably longer than ____ produced by competing firms.
    options: [that, them, which, those]
    answer: D
    skill: indefinite-pronouns
    difficulty: hard
    explanation:
      en: '"Those" replaces the plural "batteries" and can be followed by "produced by ...". "That" is singular, "them" cannot take such a phrase, and "which" has no noun to refer to.'
      vi: '"Those" thay cho danh từ số nhiều "batteries" và đi được với cụm "produced by ...". "That" là số ít, "them" không nhận cụm bổ nghĩa phía sau, còn "which" thiếu danh từ đứng trước.'
  - id: p5-15-09
    prompt: ____ at this year's home and garden show was the highest in the event's history.
    options: [Attendant, Attendance, Attendees, Attended]
    answer: B
    skill: noun-slots
    difficulty: medium
    explanation:
      en: '"Attendance", the number of people present, can be "the highest". "Attendees" is plural and clashes with "was", an "attendant" is a worker, and "Attended" is a verb form.'
      vi: '"Attendance" (lượng người dự) mới có thể "cao nhất". "Attendees" là số nhiều, không đi với "was"; "attendant" là nhân viên phục vụ; còn "Attended" là động từ.'
  - id: p5-15-10
    prompt: Mr. Emerson apologized for ____ deleting the file, explaining that he had clicked the wrong button.
    options: [inadvertently, indefinitely, invariably, inadequately]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'Clicking "the wrong button" shows that he acted "inadvertently", or by accident. "Indefinitely" means with no end date, "invariably" means always, and "inadequately" means not well enough.'
      vi: 'Bấm nhầm nút cho thấy ông ấy xóa tệp "inadvertently" (do vô ý). "Indefinitely" là vô thời hạn, "invariably" là luôn luôn, còn "inadequately" là không thỏa đáng.'
