title: { en: Where Adverbs Go, vi: Vị trí của trạng từ }
theory:
  - id: adverb-slots-t1
    prompt: How do we make most adverbs?
    options: [Verb + -ment, Noun + -ful, Verb + -er, Adjective + -ly]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        An adjective plus "-ly" gives an adverb: "slow", "slowly". A verb plus "-ment" or "-er" gives a noun ("payment", "driver"), and a noun plus "-ful" gives an adjective ("useful").
      vi: >-
        Tính từ thêm "-ly" thành trạng từ: "slow" thành "slowly". Động từ thêm "-ment" hoặc "-er" thành danh từ ("payment", "driver"), còn danh từ thêm "-ful" thành tính từ ("useful").
  - id: adverb-slots-t2
    prompt: What is the adverb form of "good"?
    options: [goods, well, goodness, best]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Good" has the irregular adverb "well": "She writes well". "Goods" and "goodness" are nouns, and "best" is the superlative.
      vi: >-
        "Good" có trạng từ bất quy tắc là "well": "She writes well". "Goods" (hàng hóa) và "goodness" (lòng tốt) là danh từ, còn "best" là dạng so sánh nhất.
  - id: adverb-slots-t3
    prompt: In "The train has arrived", what kind of word can go between "has" and "arrived"?
    options: [An adverb, An adjective, A noun, An article]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        An adverb can stand between a helping verb and the main verb: "has finally arrived". Adjectives, nouns and articles belong in noun phrases, not inside a verb phrase.
      vi: >-
        Giữa trợ động từ và động từ chính là chỗ của trạng từ (adverb): "has finally arrived". Tính từ, danh từ và mạo từ thuộc cụm danh từ, không chen vào cụm động từ.
  - id: adverb-slots-t4
    prompt: In "We bought a surprisingly cheap printer", which word does "surprisingly" describe?
    options: [We, bought, cheap, printer]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Surprisingly" stands before the adjective "cheap" and says how cheap. It does not describe the noun "printer" or the pronoun "we", and from inside the noun phrase it cannot describe "bought".
      vi: >-
        "Surprisingly" đứng trước tính từ "cheap" để chỉ mức độ: rẻ đến bất ngờ. Nó không bổ nghĩa cho danh từ "printer" hay đại từ "we", và vì nằm trong cụm danh từ nên cũng không bổ nghĩa cho "bought".
  - id: adverb-slots-t5
    prompt: What does "This printer hardly works" mean?
    options: [It almost never works., It works with great power., It works very fast., It is noisy at work.]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Hardly" means "almost not", so the printer almost never works. Great power or effort would be "works hard", and the word says nothing about being fast or noisy.
      vi: >-
        "Hardly" nghĩa là "hầu như không", tức là máy in gần như không chạy. Muốn nói chạy hết sức (great power) phải dùng "works hard"; từ này cũng không liên quan đến tốc độ (fast) hay tiếng ồn (noisy).
practice:
  - id: adverb-slots-p01
    prompt: Please speak ____ so that people at the back of the hall can follow your presentation.
    options: [clearly, clearness, cleared, clarity]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The blank says how to "speak", so it needs the adverb "clearly". "Clearness" and "clarity" are nouns, and "cleared" is a verb form.
      vi: >-
        Chỗ trống cho biết nói (speak) như thế nào nên cần trạng từ "clearly" (rõ ràng). "Clearness" và "clarity" là danh từ, còn "cleared" là động từ.
  - id: adverb-slots-p02
    prompt: The accounting software ____ saves a copy of your work every five minutes.
    options: [automatic, automates, automatically, automate]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The subject "software" and the verb "saves" are already there, so the adverb "automatically" goes between them. "Automatic" is an adjective, and "automate" or "automates" would be a second main verb.
      vi: >-
        Câu đã có chủ ngữ "software" và động từ "saves", nên ở giữa là trạng từ "automatically" (tự động). "Automatic" là tính từ, còn "automate" và "automates" làm câu thừa động từ chính.
  - id: adverb-slots-p03
    prompt: The folding tables can be ____ stored in a closet when they are not needed.
    options: [easy, easily, easiest, ease]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Can be stored" is a complete verb phrase, and only an adverb, "easily", can go inside it. "Easy" and "easiest" are adjectives, and "ease" is a noun or a verb.
      vi: >-
        "Can be stored" đã là cụm động từ hoàn chỉnh, chỉ trạng từ "easily" (dễ dàng) mới chen vào được. "Easy" và "easiest" là tính từ, còn "ease" là danh từ hoặc động từ.
  - id: adverb-slots-p04
    prompt: Demand for electric scooters has risen ____ since the city opened its new bicycle lanes.
    options: [steady, steadiness, steadied, steadily]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Rise" takes no object, so what follows is the adverb "steadily", not the noun "steadiness". The adjective "steady" cannot describe "has risen", and "steadied" is a second verb.
      vi: >-
        "Rise" không có tân ngữ, nên theo sau là trạng từ "steadily" (đều đặn) chứ không phải danh từ "steadiness". Tính từ "steady" không bổ nghĩa cho "has risen", còn "steadied" làm câu thừa động từ.
  - id: adverb-slots-p05
    prompt: Corvale Outfitters is known for its wide selection of ____ priced camping equipment.
    options: [reasonable, reasonably, reason, reasoning]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The blank says how the equipment is "priced", so it is the adverb "reasonably". The adjective "reasonable" cannot describe a participle, and the nouns "reason" and "reasoning" make no phrase with "priced".
      vi: >-
        Chỗ trống bổ nghĩa cho phân từ "priced" nên cần trạng từ: "reasonably priced" (có giá phải chăng). Tính từ "reasonable" không bổ nghĩa cho phân từ, còn danh từ "reason" và "reasoning" không ghép được với "priced".
  - id: adverb-slots-p06
    prompt: The guided tour of the chocolate factory lasts ____ ninety minutes and ends at the gift shop.
    options: [approximate, approximates, approximately, approximated]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        A number is modified by an adverb: "approximately ninety minutes" means about ninety. The adjective "approximate" and the verb forms "approximates" and "approximated" cannot modify "ninety".
      vi: >-
        Bổ nghĩa cho con số là trạng từ: "approximately ninety minutes" (khoảng 90 phút). Tính từ "approximate" và hai dạng động từ "approximates", "approximated" không bổ nghĩa cho "ninety" được.
  - id: adverb-slots-p07
    prompt: You can extend the life of your coffee machine by ____ cleaning its filter and water tank.
    options: [regularly, regularity, regulate, regulation]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Cleaning" has an object ("its filter"), so it acts as a verb and takes the adverb "regularly". The nouns "regularity" and "regulation" cannot describe it, and the base verb "regulate" cannot follow "by".
      vi: >-
        "Cleaning" có tân ngữ "its filter" nên vẫn mang tính động từ và cần trạng từ "regularly" (thường xuyên). Danh từ "regularity" và "regulation" không bổ nghĩa cho nó được, còn động từ nguyên mẫu "regulate" không đứng sau "by".
  - id: adverb-slots-p08
    prompt: Engineers will be monitoring the water level ____ until the repairs to the dam are finished.
    options: [closed, closure, closeness, closely]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Monitoring" already has its object, "the water level", so the adverb "closely" (with attention) follows. A level cannot be "closed", and "closure" and "closeness" form no compound with "water level".
      vi: >-
        "Monitoring" đã có tân ngữ "the water level" nên theo sau là trạng từ: "monitor closely" (theo dõi sát sao). Mực nước không thể "closed" (bị đóng), còn "closure" và "closeness" không tạo danh từ ghép với "water level".
  - id: adverb-slots-p09
    prompt: The fall in this quarter's earnings was due ____ to a temporary shutdown at the company's main factory.
    options: [large, largely, largest, largeness]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The phrase "due to" has been split by an adverb: "due largely to" means mainly because of. The adjectives "large" and "largest" have no noun to describe, and the noun "largeness" cannot follow "was due".
      vi: >-
        Cụm "due to" bị trạng từ chen vào giữa: "due largely to" nghĩa là "phần lớn là do". Tính từ "large" và "largest" không có danh từ nào để bổ nghĩa, còn danh từ "largeness" không đứng sau "was due".
  - id: adverb-slots-p10
    prompt: Completed in 1928, the Aldous Building is ____ the finest example of early office architecture in the region.
    options: [arguable, argued, arguably, arguing]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Is the finest example" is complete, so only the adverb "arguably" (it can fairly be said) fits. The adjective "arguable" cannot precede "the", "argued" would need "to be" after it, and a building cannot be "arguing".
      vi: >-
        "Is the finest example" đã đủ thành phần nên chỉ thêm được trạng từ "arguably" (có thể nói là). Tính từ "arguable" không đứng trước "the", "argued" cần có "to be" theo sau, còn tòa nhà thì không thể "arguing" (đang tranh cãi).
