questions:
  - id: cp2-p5-01
    prompt: Ferry passengers can buy tickets either online ____ at the terminal on the day of travel.
    options: [and, but, nor, or]
    answer: D
    skill: paired-conjunctions
    difficulty: easy
    explanation:
      en: >-
        "Either" always pairs with "or". "And" pairs with "both", "nor" with "neither", and "but" with "not only".
      vi: >-
        "Either" luôn đi cặp với "or" (hoặc ... hoặc). "And" đi với "both", "nor" đi với "neither", còn "but" đi với "not only".
  - id: cp2-p5-02
    prompt: Ms. Bellamy ____ the tax department at Archway Partners since the firm was founded.
    options: [heads, has been heading, is heading, was headed]
    answer: B
    skill: present-perfect
    difficulty: medium
    explanation:
      en: >-
        "Since the firm was founded" covers the time from then until now, which needs the present perfect continuous "has been heading". "Heads" and "is heading" describe only the present. "Was headed" is passive and cannot take the object "the tax department".
      vi: >-
        "Since the firm was founded" chỉ khoảng thời gian từ lúc thành lập đến nay, nên dùng hiện tại hoàn thành tiếp diễn "has been heading" (đã đứng đầu). "Heads" và "is heading" chỉ nói về hiện tại. "Was headed" là bị động, không đi với tân ngữ "the tax department".
  - id: cp2-p5-03
    prompt: The bread at Crumb Corner is always ____ because it is baked every morning.
    options: [fresh, busy, loud, hungry]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        Bread that is "baked every morning" is "fresh". "Busy" and "hungry" describe people, not bread. "Loud" describes a sound.
      vi: >-
        Bánh được nướng mỗi sáng thì luôn "fresh" (tươi mới). "Busy" (bận) và "hungry" (đói) không dùng để tả bánh. "Loud" (ồn) dùng cho âm thanh.
  - id: cp2-p5-04
    prompt: Of the four courier companies we tried last year, Comet Express was by far the ____.
    options: [more reliably, reliability, most reliable, most reliably]
    answer: C
    skill: superlatives
    difficulty: medium
    explanation:
      en: >-
        One company is picked out of four, and "was by far the" calls for a superlative adjective: "most reliable". "More reliably" and "most reliably" are adverbs and cannot describe the company after "was". The noun "reliability" makes no comparison.
      vi: >-
        Chọn một trong bốn công ty, lại có "was by far the", nên cần tính từ so sánh nhất "most reliable" (đáng tin cậy nhất). "More reliably" và "most reliably" là trạng từ, không mô tả chủ ngữ sau "was". Danh từ "reliability" không diễn tả so sánh.
  - id: cp2-p5-05
    prompt: ____ any unforeseen technical problems, the new inventory system will be running in all branches by June.
    options: [Unless, Provided, Barring, Except]
    answer: C
    skill: conjunction-or-preposition
    difficulty: hard
    explanation:
      en: >-
        The preposition "Barring" means "if there are no" and takes a noun phrase. "Unless" and "Provided" set conditions too, but need a clause with a verb. "Except" removes an item from a group and cannot set a condition.
      vi: >-
        "Barring" là giới từ nghĩa là "nếu không có", đi với cụm danh từ. "Unless" và "Provided" cũng nêu điều kiện nhưng phải đi với mệnh đề. "Except" (ngoại trừ) loại một thứ ra khỏi nhóm chứ không nêu điều kiện.
  - id: cp2-p5-06
    prompt: Library visitors must ____ their bags in a locker before entering the rare book room.
    options: [leaving, left, to leave, leave]
    answer: D
    skill: basic-modals
    difficulty: easy
    explanation:
      en: >-
        The modal "must" takes a base verb without "to": "leave". "To leave" adds "to", "leaving" is an -ing form, and "left" is a past form.
      vi: >-
        Sau động từ khuyết thiếu "must" là động từ nguyên mẫu không "to": "leave". "To leave" thừa "to", "leaving" là V-ing, còn "left" là dạng quá khứ.
  - id: cp2-p5-07
    prompt: Employees who work at a screen all day are ____ for a free eye exam at Bayard Optical.
    options: [capable, acceptable, eligible, possible]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "Eligible for" means having the right to receive something. "Capable" takes "of". "Acceptable" means good enough, not entitled, and "possible" describes events, not the people who receive a benefit.
      vi: >-
        "Eligible for" nghĩa là đủ điều kiện được hưởng. "Capable" (có khả năng) đi với "of". "Acceptable" là chấp nhận được, không nói về quyền lợi, còn "possible" dùng cho sự việc chứ không dùng cho người.
  - id: cp2-p5-08
    prompt: If the greenhouse heaters had been serviced last fall, the garden center ____ such heavy losses now.
    options: [would not be facing, will not have faced, had not been facing, is not facing]
    answer: A
    skill: unreal-conditionals
    difficulty: hard
    explanation:
      en: >-
        An unreal past condition ("had been serviced") has a result "now", so the mixed conditional takes "would not be facing". "Will not have faced" and "is not facing" state real situations. "Had not been facing" is past perfect, which cannot express the result.
      vi: >-
        Điều kiện trái với quá khứ ("had been serviced") nhưng kết quả ở hiện tại ("now"), nên đây là câu điều kiện hỗn hợp: "would not be facing". "Will not have faced" và "is not facing" dùng cho tình huống có thật. "Had not been facing" là quá khứ hoàn thành, không dùng ở vế kết quả.
  - id: cp2-p5-09
    prompt: Rather than hire a photographer, Mr. Alvarez took the pictures for the furniture catalog ____.
    options: [he, his own, him, himself]
    answer: D
    skill: reflexive-pronouns
    difficulty: medium
    explanation:
      en: >-
        The sentence is already complete, and "himself" stresses that he did it without help. "He" is a subject and "him" an object, and neither is missing. "His own" would need "on" before it.
      vi: >-
        Câu đã đủ thành phần, nên "himself" được thêm vào để nhấn mạnh ông ấy tự chụp. Câu không thiếu chủ ngữ ("he") hay tân ngữ ("him"). "His own" phải có "on" đứng trước mới mang nghĩa tự mình.
  - id: cp2-p5-10
    prompt: Reading trade magazines helps footwear retailers keep ____ of changes in consumer taste.
    options: [adjacent, abreast, acquainted, attuned]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        "Keep abreast of" means to stay informed about something. "Acquainted" takes "with", and "attuned" takes "to". "Adjacent" also takes "to", and describes position.
      vi: >-
        "Keep abreast of" là thành ngữ nghĩa là theo kịp, luôn nắm được thông tin. "Acquainted" (quen với) đi với "with", "adjacent" (liền kề) đi với "to". "Attuned" (nhạy bén với) hợp nghĩa nhưng cũng phải đi với "to".
