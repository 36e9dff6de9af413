questions:
  - id: p5-08-01
    prompt: The customer service team responded ____ to my question about the missing order.
    options: [quick, quickness, quickly, quicken]
    answer: C
    skill: adverb-slots
    difficulty: easy
    explanation:
      en: 'The adverb "quickly" says how the team responded. "Quick" is an adjective, "quickness" a noun, and "quicken" a verb.'
      vi: 'Bổ nghĩa cho động từ "responded" cần trạng từ "quickly" (nhanh chóng). "Quick" là tính từ, "quickness" là danh từ, còn "quicken" là động từ.'
  - id: p5-08-02
    prompt: A map of the emergency exits is posted ____ the wall beside each elevator.
    options: [of, 'on', among, between]
    answer: B
    skill: place-prepositions
    difficulty: easy
    explanation:
      en: 'Something fixed to a surface is "on" it. "Among" and "between" need more than one thing, and "of" does not show a position.'
      vi: 'Vật dán trên bề mặt dùng "on": "on the wall". "Among" và "between" cần từ hai vật trở lên, còn "of" không chỉ vị trí.'
  - id: p5-08-03
    prompt: Please ____ out this short form and hand it to the nurse at the front desk.
    options: [feel, fall, put, fill]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'To "fill out" a form is to complete it. "Feel out" is to test an opinion, "fall out" is to quarrel, and "put out" is to extinguish or set out.'
      vi: '"Fill out a form" là điền vào mẫu. "Feel out" là thăm dò ý, "fall out" là bất hòa, còn "put out" là dập tắt hoặc bày ra.'
  - id: p5-08-04
    prompt: The downtown site is more expensive; ____, the board chose it because of its excellent transit links.
    options: [nevertheless, therefore, likewise, for example]
    answer: A
    skill: linking-adverbs
    difficulty: medium
    explanation:
      en: 'The board chose the site in spite of its cost, so "nevertheless" fits. "Therefore" makes the cost the reason, "likewise" adds a similar point, and "for example" introduces an illustration.'
      vi: 'Địa điểm đắt hơn mà vẫn được chọn nên dùng "nevertheless" (tuy vậy). "Therefore" chỉ kết quả, "likewise" thêm ý tương tự, còn "for example" nêu ví dụ.'
  - id: p5-08-05
    prompt: Eastlake Dental spent a large part of its budget on several pieces of new ____.
    options: [machine, device, equipment, tool]
    answer: C
    skill: countable-nouns
    difficulty: medium
    explanation:
      en: '"Pieces of" is used to count an uncountable noun such as "equipment". "Machine", "device" and "tool" are countable and would simply be made plural after "several".'
      vi: '"Pieces of" dùng để đếm danh từ không đếm được như "equipment" (thiết bị). "Machine", "device" và "tool" đếm được, chỉ cần thêm "-s" sau "several".'
  - id: p5-08-06
    prompt: Sales of the new blender have ____ all expectations, forcing the factory to add a night shift.
    options: [excelled, exceeded, proceeded, succeeded]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'To "exceed expectations" is to do better than expected. One "excels at" a skill, "proceeds with" a plan and "succeeds in" a task.'
      vi: '"Exceed expectations" là vượt kỳ vọng. Các từ còn lại dùng khác: "excel at" (giỏi về), "proceed with" (tiến hành) và "succeed in" (thành công trong).'
  - id: p5-08-07
    prompt: If Drummond Freight had replaced its aging trucks last year, it ____ so much on repairs now.
    options: [will not spend, has not spent, had not spent, would not be spending]
    answer: D
    skill: unreal-conditionals
    difficulty: hard
    explanation:
      en: 'An unreal past condition has a result "now", so it takes "would not be spending". "Will not spend" and "has not spent" state real facts, and "had not spent" belongs in an if-clause.'
      vi: 'Đây là điều kiện hỗn hợp: giả định trái quá khứ, kết quả ở hiện tại ("now"), nên dùng "would not be spending". "Will not spend" và "has not spent" nói việc có thật, còn "had not spent" là dạng của mệnh đề "if".'
  - id: p5-08-08
    prompt: Ms. Dunne admired the other architects' designs but felt that ____ made better use of natural light.
    options: [hers, her, herself, them]
    answer: A
    skill: personal-pronouns
    difficulty: medium
    explanation:
      en: '"Made" needs a subject, and "hers" stands for "her design", that is, Ms. Dunne''s. "Her" and "them" are object forms, and "herself" cannot be a subject.'
      vi: '"Made" cần chủ ngữ, và "hers" thay cho "her design" (thiết kế của cô Dunne). "Her" và "them" là dạng tân ngữ, còn "herself" không làm chủ ngữ.'
  - id: p5-08-09
    prompt: The passport office has hired extra clerks to clear a ____ of applications that built up over the summer.
    options: [setback, drawback, backdrop, backlog]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'A "backlog" is unfinished work that has "built up". A "setback" is a problem that delays progress, a "drawback" is a disadvantage, and a "backdrop" is a background.'
      vi: '"Clear a backlog" là giải quyết lượng hồ sơ tồn đọng. "Setback" là trở ngại, "drawback" là nhược điểm, còn "backdrop" là phông nền, bối cảnh.'
  - id: p5-08-10
    prompt: The revised environmental rules make ____ of all chemical purchases mandatory for manufacturers of any size.
    options: [disclose, disclosed, disclosure, disclosable]
    answer: C
    skill: noun-slots
    difficulty: hard
    explanation:
      en: 'In "make + object + mandatory", the blank heads the object, so it is the noun "disclosure". The verb "disclose", the participle "disclosed" and the adjective "disclosable" cannot be that object.'
      vi: 'Trong cấu trúc "make + tân ngữ + mandatory", chỗ trống là danh từ chính của tân ngữ: "disclosure" (việc công khai). Động từ "disclose", phân từ "disclosed" và tính từ "disclosable" không làm tân ngữ được.'
