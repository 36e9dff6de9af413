questions:
  - id: p5-13-01
    prompt: Mr. Estrada gave a short ____ on the new billing system at Monday's meeting.
    options: [presented, presentation, presentable, presently]
    answer: B
    skill: noun-slots
    difficulty: easy
    explanation:
      en: '"A short" needs a noun: he gave a "presentation". "Presented" is a verb form, "presentable" an adjective, and "presently" an adverb.'
      vi: 'Sau "a short" cần danh từ: "give a presentation" là thuyết trình. "Presented" là động từ, "presentable" là tính từ, còn "presently" là trạng từ.'
  - id: p5-13-02
    prompt: This box is too ____ for one person to lift, so please ask a coworker for help.
    options: [busy, loud, early, heavy]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'A box that is hard "to lift" is "heavy". "Busy", "loud" and "early" say nothing about weight.'
      vi: 'Thùng mà một người không nhấc nổi thì là "heavy" (nặng). "Busy" (bận), "loud" (ồn) và "early" (sớm) không nói về trọng lượng.'
  - id: p5-13-03
    prompt: There are only a ____ seats left for Saturday's performance at the Dorset Theater.
    options: [few, little, much, many]
    answer: A
    skill: quantifiers
    difficulty: easy
    explanation:
      en: '"Seats" is a plural countable noun, so it takes "a few". "A little" and "much" go with uncountable nouns, and "many" cannot follow "only a".'
      vi: '"Seats" là danh từ đếm được số nhiều nên dùng "a few" (một vài). "A little" và "much" đi với danh từ không đếm được, còn "many" không đứng sau "only a".'
  - id: p5-13-04
    prompt: The updated mobile app allows account holders ____ checks without visiting a branch.
    options: [deposit, deposited, to deposit, are depositing]
    answer: C
    skill: infinitives
    difficulty: medium
    explanation:
      en: 'The pattern is "allow someone to do something": "to deposit". The bare "deposit" would follow "let", and "deposited" and "are depositing" cannot complete "allows".'
      vi: 'Cấu trúc là "allow someone to do" (cho phép ai làm gì) nên chọn "to deposit". Nguyên mẫu "deposit" đi với "let", còn "deposited" và "are depositing" không dùng sau "allow + tân ngữ".'
  - id: p5-13-05
    prompt: To keep up with growing ____ for its electric scooters, Daxon Mobility is building a second plant.
    options: [supply, demand, amount, interest]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: '"Demand for" a product is customers'' wish to buy it, a reason to build a plant. "Supply" and "amount" take "of", and "interest" takes "in".'
      vi: '"Demand for" là nhu cầu mua một sản phẩm, lý do để xây thêm nhà máy. "Supply" và "amount" đi với "of", còn "interest" đi với "in".'
  - id: p5-13-06
    prompt: Please sign the ____ agreement and return it to our office in the envelope provided.
    options: [enclose, enclosing, encloses, enclosed]
    answer: D
    skill: participle-adjectives
    difficulty: medium
    explanation:
      en: 'The agreement has been put in with the letter, so it is "enclosed". "Enclosing" would mean that it surrounds something, and "enclose" and "encloses" cannot stand between "the" and a noun.'
      vi: 'Bản thỏa thuận được gửi kèm thư nên dùng phân từ bị động "enclosed". "Enclosing" mang nghĩa chủ động, còn "enclose" và "encloses" không đứng giữa "the" và danh từ.'
  - id: p5-13-07
    prompt: By ____ reviewing its energy bills, Edgerton Hospital has found many ways to save money.
    options: [systematically, systematic, system, systematize]
    answer: A
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: '"Reviewing" has an object and acts as a verb, so it takes the adverb "systematically". The adjective "systematic", the noun "system" and the verb "systematize" cannot modify it.'
      vi: '"Reviewing" có tân ngữ nên vẫn mang tính động từ và cần trạng từ "systematically" (một cách có hệ thống). Tính từ "systematic", danh từ "system" và động từ "systematize" không bổ nghĩa được cho nó.'
  - id: p5-13-08
    prompt: Among the items to be discussed at tomorrow's meeting of regional managers ____ a proposal to merge two warehouses.
    options: [are, have been, is, being]
    answer: C
    skill: finding-the-subject
    difficulty: hard
    explanation:
      en: 'The sentence opens with an "Among" phrase, so its subject comes after the verb: "a proposal", which takes "is". "Are" and "have been" wrongly agree with "items" or "managers", and "being" is not a main verb.'
      vi: 'Câu mở đầu bằng cụm "Among" nên chủ ngữ thật nằm sau động từ: "a proposal" (số ít), đi với "is". "Are" và "have been" chia nhầm theo "items" hay "managers", còn "being" không làm động từ chính.'
  - id: p5-13-09
    prompt: The defect was judged too minor to ____ a full recall of the product.
    options: [result, warrant, entitle, convince]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'To "warrant" an action is to be serious enough to justify it. "Entitle" and "convince" need a person as object, and "result" needs "in".'
      vi: '"Warrant" ở đây là đủ nghiêm trọng để cần đến một biện pháp, như thu hồi sản phẩm. "Entitle" (cho quyền) và "convince" (thuyết phục) cần tân ngữ chỉ người, còn "result" phải có "in".'
  - id: p5-13-10
    prompt: The rooftop lounge is reserved ____ for hotel guests and is not open to the public.
    options: [extremely, roughly, exclusively, eagerly]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: '"Exclusively for" guests means for them only, which matches "not open to the public". "Extremely" means very, "roughly" means approximately, and "eagerly" means with enthusiasm.'
      vi: '"Exclusively for" là dành riêng cho, khớp với ý không mở cho khách ngoài. "Extremely" là cực kỳ, "roughly" là xấp xỉ, còn "eagerly" là háo hức.'
