title: { en: Inversion, vi: Đảo ngữ }
theory:
  - id: inversion-t1
    prompt: Which word causes inversion when it opens a statement?
    options: [Sometimes, Yesterday, Usually, Never]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Never" is negative, so it brings the helping verb forward: "Never have I seen it". "Sometimes", "Yesterday" and "Usually" are not negative and keep the normal order.
      vi: >-
        "Never" mang nghĩa phủ định nên kéo trợ động từ lên trước chủ ngữ: "Never have I seen it". "Sometimes", "Yesterday" và "Usually" không phủ định nên câu giữ trật tự bình thường.
  - id: inversion-t2
    prompt: What does "Should you need a receipt" mean?
    options: [If you need a receipt, You ought to get a receipt, Because you need a receipt, Although you need a receipt]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Should" before the subject of a statement replaces "if". It gives no advice, so it does not mean "ought to", and it expresses neither a reason ("because") nor a contrast ("although").
      vi: >-
        "Should" đảo lên trước chủ ngữ trong câu kể có nghĩa là "nếu". Ở đây nó không phải lời khuyên ("ought to"), cũng không chỉ lý do ("because") hay sự tương phản ("although").
  - id: inversion-t3
    prompt: How does "She rarely travels" change when "rarely" comes first?
    options: [Rarely travels she., Rarely does she travels., Rarely does she travel., Rarely she does travel.]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        With no helping verb, add "does" before the subject and use the base form: "does she travel". "Travels she" moves the main verb, "does she travels" marks "-s" twice, and "she does travel" is not inverted.
      vi: >-
        Câu chưa có trợ động từ nên ta mượn "does", đặt trước chủ ngữ và đưa động từ về nguyên mẫu: "does she travel". "Travels she" đảo nhầm động từ chính, "does she travels" thừa "-s", còn "she does travel" chưa đảo.
  - id: inversion-t4
    prompt: Which word completes the pair that begins with "No sooner"?
    options: [when, than, that, but]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Sooner" is a comparative, so it pairs with "than". "When" pairs with "hardly", "that" with "so", and "but" with "not only".
      vi: >-
        "Sooner" là dạng so sánh hơn nên đi với "than". "When" đi cặp với "hardly", "that" với "so", còn "but" với "not only".
  - id: inversion-t5
    prompt: In a sentence that begins "Only when ...", which part is inverted?
    options: [The "when" clause, Both clauses, Neither clause, The main clause]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        Only the main clause inverts: "Only when it rained did we stop". The "when" clause keeps normal order ("it rained"), so inverting it or both is wrong, and leaving out the inversion is wrong too.
      vi: >-
        Chỉ mệnh đề chính được đảo: "Only when it rained did we stop". Mệnh đề "when" giữ trật tự thường ("it rained"), nên đảo mệnh đề đó hay đảo cả hai đều sai; không đảo gì cũng sai.
practice:
  - id: inversion-p01
    prompt: ____ you require extra towels during your stay, please call the housekeeping desk.
    options: [Should, Would, Had, Were]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Should you require" means "if you require" and leads to the instruction "please call". "Would" does not form a condition, "Had" needs "required", and "Were" needs "to require".
      vi: >-
        "Should you require" nghĩa là nếu quý khách cần, dẫn tới lời hướng dẫn "please call". "Would" không tạo câu điều kiện, "Had" phải đi với "required", còn "Were" phải đi với "to require".
  - id: inversion-p02
    prompt: Never before ____ the festival attracted so many visitors from outside the region.
    options: [did, was, is, has]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        After "Never before", the helping verb comes first, and the active participle "attracted" needs "has". "Did" would need "attract", and "was" and "is" would make a passive, which cannot take the object "so many visitors".
      vi: >-
        Sau "Never before", trợ động từ được đảo lên; phân từ "attracted" mang nghĩa chủ động nên cần "has". "Did" phải đi với "attract", còn "was" và "is" tạo câu bị động nên không nhận tân ngữ "so many visitors".
  - id: inversion-p03
    prompt: The marketing team liked the new logo, and ____ did the company's directors.
    options: [too, so, also, either]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "So did the directors" means that they liked it too. "Too" and "also" do not cause inversion ("the directors did too"), and "either" is used in negative sentences.
      vi: >-
        "So did the company's directors" nghĩa là ban giám đốc cũng thích. "Too" và "also" không đi với đảo ngữ (phải nói "the directors did too"), còn "either" dùng trong câu phủ định.
  - id: inversion-p04
    prompt: ____ we known about the road closure, we would have sent the driver another way.
    options: [If, Have, Should, Had]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Had we known" is the inverted form of "if we had known" and matches "would have sent". "If we known" lacks "had", "Have" would start a question, and "Should" needs the base form "know".
      vi: >-
        "Had we known" là dạng đảo của "if we had known", khớp với "would have sent". "If we known" thiếu "had", "Have" tạo thành câu hỏi, còn "Should" cần nguyên mẫu "know".
  - id: inversion-p05
    prompt: "Pellam Cycles is more than a store: not only ____ bicycles, but it also runs free repair classes."
    options: [it sells, sells it, does it sell, it is selling]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Not only" opens the clause, so a helping verb must come before the subject: "does it sell". "It sells" and "it is selling" are not inverted, and "sells it" moves the main verb instead of adding "does".
      vi: >-
        "Not only" đứng đầu mệnh đề nên trợ động từ phải lên trước chủ ngữ: "does it sell". "It sells" và "it is selling" chưa đảo, còn "sells it" đảo động từ chính thay vì mượn "does".
  - id: inversion-p06
    prompt: The mountain lodge has no television sets, ____ is there a phone signal anywhere in the valley.
    options: [or, so, nor, and]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        After the negative "has no television sets", "nor" adds a second negative and causes the inversion "is there". "Or" and "and" do not invert a statement, and "so" with inversion agrees only with a positive one.
      vi: >-
        Sau vế phủ định "has no television sets", "nor" (cũng không) thêm một ý phủ định nữa và kéo theo đảo ngữ "is there". "Or" và "and" không gây đảo ngữ, còn "so" với đảo ngữ chỉ dùng sau câu khẳng định.
  - id: inversion-p07
    prompt: ____ does a first novel sell as well as Ms. Okonta's has this year.
    options: [Seldom, Ever, Almost, Nearly]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The inverted "does a first novel sell" needs a negative opener, and "Seldom" means "not often". "Ever", "Almost" and "Nearly" are not negative by themselves and cannot cause inversion.
      vi: >-
        Phần đảo ngữ "does a first novel sell" cần một từ phủ định đứng đầu, đó là "Seldom" (hiếm khi). "Ever", "Almost" và "Nearly" tự chúng không mang nghĩa phủ định nên không gây đảo ngữ.
  - id: inversion-p08
    prompt: ____ after the brochures had been mailed did anyone notice that the telephone number was wrong.
    options: [Only, Soon, Even, Shortly]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The main clause is inverted ("did anyone notice"), and "Only after" is the opener that causes this. "Soon after", "Shortly after" and "Even after" are common phrases, but all are followed by normal word order.
      vi: >-
        Mệnh đề chính được đảo ("did anyone notice"), và chỉ "Only after" (mãi sau khi) mới gây ra điều đó. "Soon after", "Shortly after" và "Even after" đều quen tai nhưng đi với trật tự bình thường.
  - id: inversion-p09
    prompt: Enclosed with this letter ____ the two parking permits that you requested for your visitors.
    options: [is, are, has, have]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The subject comes after the verb: "the two parking permits are enclosed". "Is" wrongly agrees with "this letter", which is only the object of "with". "Has" and "have" cannot form the passive with "enclosed".
      vi: >-
        Chủ ngữ nằm sau động từ; trật tự thường là "the two parking permits are enclosed". "Is" chia nhầm theo "this letter", vốn chỉ là tân ngữ của "with". "Has" và "have" không tạo được bị động với "enclosed".
  - id: inversion-p10
    prompt: ____ was the demand for playoff tickets that the stadium's Web site crashed within minutes.
    options: [So, Such, Much, Very]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Such was the demand that ..." means that the demand was so great that the site crashed. "So" needs an adjective ("So great was the demand"), and neither "Much" nor "Very" pairs with a "that" clause of result.
      vi: >-
        "Such was the demand that ..." nghĩa là nhu cầu lớn đến mức trang web bị sập. "So" phải có tính từ đi kèm ("So great was the demand"), còn "Much" và "Very" không đi với mệnh đề "that" chỉ kết quả.
