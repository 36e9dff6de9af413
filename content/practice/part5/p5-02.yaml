questions:
  - id: p5-02-01
    prompt: Dorsey Couriers has provided ____ delivery service to local businesses for more than twenty years.
    options: [rely, reliably, reliable, relies]
    answer: C
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: 'The blank describes "delivery service", so it takes the adjective "reliable". "Rely" and "relies" are verbs, and the adverb "reliably" cannot describe a noun.'
      vi: 'Chỗ trống bổ nghĩa cho "delivery service" nên cần tính từ "reliable" (đáng tin cậy). "Rely" và "relies" là động từ, còn trạng từ "reliably" không bổ nghĩa cho danh từ.'
  - id: p5-02-02
    prompt: Guests may have breakfast either in the garden café ____ in their own rooms.
    options: [or, and, nor, but]
    answer: A
    skill: paired-conjunctions
    difficulty: easy
    explanation:
      en: '"Either" pairs with "or" to offer two places. "And" pairs with "both", "nor" with "neither", and "but" with "not only".'
      vi: '"Either ... or" (hoặc ... hoặc) nêu hai nơi ăn sáng để chọn. "And" đi với "both", "nor" đi với "neither", còn "but" đi với "not only".'
  - id: p5-02-03
    prompt: The renovated ballroom at the Edgewood Hotel can ____ up to 400 guests for a seated dinner.
    options: [accomplish, accommodate, accumulate, accompany]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'A room that can "accommodate" 400 guests has space for them. "Accomplish" is to achieve, "accumulate" to build up over time, and "accompany" to go with someone.'
      vi: '"Accommodate 400 guests" là đủ chỗ cho 400 khách. "Accomplish" là hoàn thành, "accumulate" là tích lũy, còn "accompany" là đi cùng.'
  - id: p5-02-04
    prompt: Because the technician was unavailable, Mr. Duong installed the new accounting software by ____.
    options: [he, his, his own, himself]
    answer: D
    skill: reflexive-pronouns
    difficulty: medium
    explanation:
      en: '"By himself" means without help. "His own" has that meaning only after "on". "He" cannot follow a preposition, and "his" refers to nothing that he owns.'
      vi: '"By himself" nghĩa là tự mình làm. "His own" chỉ có nghĩa này trong "on his own". "He" không đứng sau giới từ, còn "his" không thay cho vật sở hữu nào trong câu.'
  - id: p5-02-05
    prompt: Please speak ____ in the reading room so that other library visitors are not disturbed.
    options: [nearly, quietly, lately, widely]
    answer: B
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'Speaking "quietly" keeps others from being disturbed. "Nearly" means almost, "lately" means recently, and "widely" means in many places.'
      vi: 'Để không làm phiền người khác thì phải "speak quietly" (nói khẽ). "Nearly" là gần như, "lately" là gần đây, còn "widely" là rộng rãi.'
  - id: p5-02-06
    prompt: The winners of the design competition ____ at a ceremony in the city hall next Friday.
    options: [will announce, are announcing, have been announced, will be announced]
    answer: D
    skill: active-or-passive
    difficulty: medium
    explanation:
      en: 'Someone else announces the winners "next Friday", so the verb is future and passive. "Will announce" and "are announcing" are active and lack an object, and "have been announced" clashes with the future date.'
      vi: 'Người thắng giải sẽ được công bố vào "next Friday" nên dùng bị động tương lai. "Will announce" và "are announcing" là chủ động mà thiếu tân ngữ, còn "have been announced" không đi với mốc tương lai.'
  - id: p5-02-07
    prompt: The bank has agreed to ____ its usual transfer fee for customers affected by last week's system failure.
    options: [waive, exempt, refrain, relieve]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'To "waive a fee" is to choose not to charge it. The bank would "exempt" customers from the fee or "relieve" them of it, with the people as object. "Refrain" takes "from" and no object.'
      vi: '"Waive a fee" là miễn thu phí. "Exempt" và "relieve" phải lấy khách hàng làm tân ngữ ("exempt someone from", "relieve someone of"). "Refrain" (kiềm chế) đi với "from" và không có tân ngữ.'
  - id: p5-02-08
    prompt: The cost of the repairs to the two loading docks ____ higher than the manager had expected.
    options: [were, being, was, have been]
    answer: C
    skill: finding-the-subject
    difficulty: medium
    explanation:
      en: 'The subject is the singular "cost", so the verb is "was". "Were" and "have been" wrongly agree with "repairs" or "docks", and "being" cannot be a main verb.'
      vi: 'Chủ ngữ chính là "cost" (số ít) nên chọn "was". "Were" và "have been" chia nhầm theo "repairs" hay "docks", còn "being" không làm động từ chính.'
  - id: p5-02-09
    prompt: The fire inspector has recommended that the storage room ____ of all cardboard before the next visit.
    options: [has cleared, be cleared, to be cleared, clears]
    answer: B
    skill: subjunctive
    difficulty: hard
    explanation:
      en: '"Recommend that" takes the base form, and the room receives the action: "be cleared". "Has cleared" and "clears" are active, and "to be cleared" leaves the clause without a main verb.'
      vi: 'Sau "recommend that" dùng động từ nguyên mẫu, và căn phòng được dọn nên chọn bị động "be cleared". "Has cleared" và "clears" là chủ động, còn "to be cleared" khiến mệnh đề thiếu động từ chính.'
  - id: p5-02-10
    prompt: Reducing packaging waste is the aim of a companywide ____ launched by Everly Foods in January.
    options: [initiate, initiator, initially, initiative]
    answer: D
    skill: noun-slots
    difficulty: hard
    explanation:
      en: 'Despite its "-ive" ending, "initiative" is a noun: a plan that can be "launched". An "initiator" is a person, "initiate" is a verb or a newly admitted member, and "initially" is an adverb.'
      vi: 'Dù có đuôi "-ive", "initiative" (sáng kiến) là danh từ và hợp với "launched". "Initiator" là người khởi xướng, "initiate" chủ yếu là động từ, còn "initially" là trạng từ.'
