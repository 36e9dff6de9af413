title: { en: Where Adjectives Go, vi: Vị trí của tính từ }
theory:
  - id: adjective-slots-t1
    prompt: What does an adjective describe?
    options: [A noun, An action verb, An adverb, A preposition]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        An adjective describes a noun, as in "a large office". Action verbs and adverbs are described by adverbs, and a preposition only links words.
      vi: >-
        Tính từ mô tả danh từ (noun), như "a large office". Muốn bổ nghĩa cho động từ hành động hay trạng từ thì dùng trạng từ, còn giới từ chỉ để nối các từ.
  - id: adjective-slots-t2
    prompt: Which ending usually shows that a word is an adjective?
    options: ['-ness', '-tion', '-ous', '-ify']
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "-ous" makes adjectives such as "dangerous". "-ness" and "-tion" make nouns ("illness", "action"), and "-ify" makes verbs ("notify").
      vi: >-
        Đuôi "-ous" tạo tính từ, như "dangerous" (nguy hiểm). "-ness" và "-tion" là đuôi danh từ ("illness", "action"), còn "-ify" là đuôi động từ ("notify").
  - id: adjective-slots-t3
    prompt: Which verb, like "be", can have an adjective right after it?
    options: [discuss, send, explain, become]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Become" is a linking verb, so an adjective alone can follow it: "become popular". "Discuss", "send" and "explain" are action verbs that take an object.
      vi: >-
        "Become" là động từ nối nên sau nó chỉ cần tính từ: "become popular" (trở nên phổ biến). "Discuss", "send" và "explain" là động từ hành động, theo sau là tân ngữ.
  - id: adjective-slots-t4
    prompt: Which phrase has the correct word order?
    options: [a plan very simple, a very simple plan, a simple very plan, very a simple plan]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The order is article, adverb, adjective, noun: "a very simple plan". "A plan very simple" follows Vietnamese order. "Simple very" and "very a" fail to put "very" right before the adjective.
      vi: >-
        Trật tự đúng là mạo từ, trạng từ, tính từ, danh từ: "a very simple plan". "A plan very simple" là trật tự tiếng Việt. "Simple very" và "very a" sai vì "very" phải đứng ngay trước tính từ.
  - id: adjective-slots-t5
    prompt: In "Workers must keep the floor clean", what does "clean" describe?
    options: [Workers, must, the floor, keep]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        In "keep + object + adjective", the adjective describes the object: the floor is clean. It says nothing about the "workers", and an adjective cannot describe the verbs "must" or "keep".
      vi: >-
        Trong cấu trúc "keep + tân ngữ + tính từ", tính từ mô tả tân ngữ: sàn nhà (the floor) sạch. Nó không nói về "workers", và tính từ cũng không bổ nghĩa cho động từ "must" hay "keep".
practice:
  - id: adjective-slots-p01
    prompt: The Larkfield Hotel offers ____ rooms within walking distance of the central train station.
    options: [comfortably, comfortable, comforts, comforted]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The noun "rooms" needs the adjective "comfortable". "Comfortably" is an adverb, "comforts" is a plural noun or a verb, and "comforted" describes a person who has been made less sad.
      vi: >-
        Trước danh từ "rooms" cần tính từ "comfortable" (thoải mái). "Comfortably" là trạng từ, "comforts" là danh từ số nhiều hoặc động từ, còn "comforted" (được an ủi) chỉ dùng cho người.
  - id: adjective-slots-p02
    prompt: Please be ____ when you move the glass shelves into the new showroom.
    options: [care, carefully, cares, careful]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The linking verb "be" takes the adjective "careful". "Carefully" would need an action verb to describe, and "care" and "cares" are nouns or verbs that cannot describe a person.
      vi: >-
        Sau động từ nối "be" là tính từ: "be careful" (hãy cẩn thận). "Carefully" phải đi với động từ hành động, còn "care" và "cares" là danh từ hoặc động từ nên không mô tả người được.
  - id: adjective-slots-p03
    prompt: Mr. Varga came up with a very ____ solution to the shortage of parking spaces.
    options: [creative, create, creatively, creation]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        Between "a very" and the noun "solution" only an adjective fits: "creative". "Create" is a verb, "creatively" is an adverb, and the noun "creation" cannot be graded by "very".
      vi: >-
        Giữa "a very" và danh từ "solution" chỉ có thể là tính từ "creative" (sáng tạo). "Create" là động từ, "creatively" là trạng từ, còn danh từ "creation" không đi sau "a very".
  - id: adjective-slots-p04
    prompt: Despite higher fuel costs, Tolland Freight remained ____ throughout the second half of the year.
    options: [profitably, profit, profitable, profitability]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Remained" is a linking verb here, so the adjective "profitable" describes the company. The adverb "profitably" cannot describe the subject, and a company is not itself "profit" or "profitability".
      vi: >-
        "Remained" (vẫn) là động từ nối nên cần tính từ "profitable" (có lãi) để mô tả công ty. Trạng từ "profitably" không mô tả chủ ngữ, và công ty cũng không thể là "profit" (lợi nhuận) hay "profitability" (khả năng sinh lời).
  - id: adjective-slots-p05
    prompt: Most of the trainees found the video on customer service extremely ____ and asked to see it again.
    options: [informative, information, informatively, inform]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The pattern is "find + object + adjective": they found the video "informative". "Informatively" would describe the act of finding. The noun "information" and the verb "inform" cannot follow "extremely".
      vi: >-
        Cấu trúc "find + tân ngữ + tính từ": học viên thấy video "informative" (bổ ích). "Informatively" sẽ bổ nghĩa cho "found" nên vô nghĩa. Danh từ "information" và động từ "inform" không đứng sau "extremely".
  - id: adjective-slots-p06
    prompt: When the alarm sounds, all employees should leave the building in an ____ manner.
    options: [order, ordering, orders, orderly]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Orderly" is an adjective despite its "-ly", and "in an orderly manner" means calmly and in good order. "Order", "orders" and "ordering" are noun or verb forms that make no phrase with "manner".
      vi: >-
        "Orderly" có đuôi "-ly" nhưng là tính từ; "in an orderly manner" nghĩa là một cách trật tự. "Order", "orders" và "ordering" là danh từ hoặc động từ, không ghép được với "manner".
  - id: adjective-slots-p07
    prompt: The position calls for a candidate with ____ technical knowledge and a willingness to travel.
    options: [extensively, extensive, extend, extent]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        Two adjectives can share a noun: the knowledge is both "extensive" and "technical". "Extensively" would describe "technical", but it is the knowledge that is wide. "Extend" is a verb and "extent" is a noun.
      vi: >-
        Hai tính từ có thể cùng bổ nghĩa cho một danh từ: "extensive technical knowledge" (kiến thức kỹ thuật sâu rộng). "Extensively" sẽ bổ nghĩa cho "technical", trong khi thứ sâu rộng là kiến thức. "Extend" là động từ, "extent" là danh từ.
  - id: adjective-slots-p08
    prompt: After the joint training session, the branch managers returned to their ____ offices in Hue, Vinh, and Can Tho.
    options: [respectful, respectively, respective, respecting]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Their respective offices" means that each went back to his or her own. "Respectful" is also an adjective but means polite. The adverb "respectively" cannot describe "offices", and "respecting" means "concerning".
      vi: >-
        "Their respective offices" nghĩa là ai về văn phòng nấy. "Respectful" cũng là tính từ nhưng có nghĩa lễ phép. Trạng từ "respectively" không bổ nghĩa cho "offices", còn "respecting" nghĩa là "liên quan đến".
  - id: adjective-slots-p09
    prompt: A grant from the Ellery Foundation has made ____ the restoration of the theater's original painted ceiling.
    options: [possibly, possibility, possibilities, possible]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        This is "make something possible", with the long object "the restoration of..." moved after the adjective. "Possibly" cannot complete that pattern, and "possibility" or "possibilities" would put two unconnected nouns after "made".
      vi: >-
        Đây là cấu trúc "make something possible", nhưng tân ngữ dài "the restoration of..." được đưa ra sau tính từ. Trạng từ "possibly" không dùng trong cấu trúc này, còn "possibility" hay "possibilities" khiến sau "made" có hai danh từ rời rạc.
  - id: adjective-slots-p10
    prompt: Analysts caution that one strong quarter is not necessarily ____ of a lasting recovery in the housing market.
    options: [indicative, indication, indicated, indicator]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Be indicative of" means to be a sign of something. The nouns "indication" and "indicator" would need "an" here, and the participle "indicated" does not take "of".
      vi: >-
        "Be indicative of" nghĩa là "là dấu hiệu của". Hai danh từ "indication" và "indicator" ở đây phải có "an" đứng trước, còn phân từ "indicated" không đi với "of".
