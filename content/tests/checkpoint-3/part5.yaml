questions:
  - id: cp3-p5-01
    prompt: Pickett Hardware offers a wide ____ of door handles, hinges, and locks at both of its stores.
    options: [select, selected, selection, selectively]
    answer: C
    skill: noun-slots
    difficulty: easy
    explanation:
      en: >-
        Between "a wide" and "of", only a noun fits: "a wide selection of". "Select" and "selected" are verbs or adjectives, and "selectively" is an adverb.
      vi: >-
        Giữa "a wide" và "of" cần danh từ: "a wide selection of" (nhiều mẫu để chọn). "Select" và "selected" là động từ hoặc tính từ, còn "selectively" là trạng từ.
  - id: cp3-p5-02
    prompt: For their own safety, all ski school students must ____ a helmet during lessons.
    options: [wear, dress, follow, join]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        People "wear" helmets, hats and clothes. "Dress" takes a person as its object, as in "dress a child". Students can "follow" an instructor or "join" a class, but not a helmet.
      vi: >-
        Đội mũ bảo hiểm là "wear a helmet". "Dress" cũng dịch là "mặc" nhưng tân ngữ là người, như "dress a child". "Follow" (đi theo) và "join" (tham gia) không đi với "a helmet".
  - id: cp3-p5-03
    prompt: Ms. Oyama ____ medical documents for Prism Language Services ever since she moved to Toronto.
    options: [translates, is translating, was translated, has been translating]
    answer: D
    skill: present-perfect
    difficulty: medium
    explanation:
      en: >-
        "Ever since she moved" covers a period from the past until now, which needs "has been translating". "Translates" and "is translating" do not reach back into the past, and the passive "was translated" cannot take the object "medical documents".
      vi: >-
        "Ever since she moved" (kể từ khi chuyển đến) chỉ việc kéo dài từ quá khứ đến nay, nên dùng "has been translating". "Translates" và "is translating" chỉ nói về hiện tại, còn bị động "was translated" không nhận tân ngữ "medical documents".
  - id: cp3-p5-04
    prompt: Our toy airplanes are so simple that most children can put them together by ____.
    options: [they, themselves, their, itself]
    answer: B
    skill: reflexive-pronouns
    difficulty: easy
    explanation:
      en: >-
        "By themselves" means without help and matches the plural "children". "Itself" is singular, "they" is a subject, and "their" needs a noun after it.
      vi: >-
        "By themselves" nghĩa là tự mình làm, hợp với danh từ số nhiều "children". "Itself" là số ít, "they" chỉ làm chủ ngữ, còn "their" phải có danh từ theo sau.
  - id: cp3-p5-05
    prompt: Homeowners who install smoke alarms on every floor may ____ for a lower insurance rate.
    options: [deserve, qualify, obtain, entitle]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        To "qualify for" something is to meet its conditions. "Deserve" and "obtain" take an object without "for", and "entitle" follows the pattern "be entitled to".
      vi: >-
        "Qualify for" là đủ điều kiện được hưởng. "Deserve" (xứng đáng) và "obtain" (có được) đi thẳng với tân ngữ, không có "for". "Entitle" dùng theo mẫu "be entitled to".
  - id: cp3-p5-06
    prompt: Mr. Prescott's earlier work for the seller ____ him from representing the buyer in the same transaction.
    options: [averts, refrains, withholds, precludes]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "preclude someone from doing" something is to make it impossible for that person. "Refrains from" takes no object and describes a person's own choice. One "averts" a crisis and "withholds" information or money, not a person from an action.
      vi: >-
        "Preclude someone from doing" là khiến ai không thể làm việc gì. "Refrains from" là tự kiềm chế và không có tân ngữ xen giữa. "Averts" (ngăn chặn) đi với tai họa, khủng hoảng, còn "withholds" (giữ lại) đi với thông tin hoặc tiền.
  - id: cp3-p5-07
    prompt: Visitors to Orland General Hospital may pay for parking ____ at the lobby kiosk or through the mobile app.
    options: [either, both, neither, not only]
    answer: A
    skill: paired-conjunctions
    difficulty: medium
    explanation:
      en: >-
        The two ways to pay are joined by "or", which pairs with "either". "Both" pairs with "and", "neither" with "nor", and "not only" with "but also".
      vi: >-
        Hai cách trả tiền được nối bằng "or", nên phía trước phải là "either". "Both" đi với "and", "neither" đi với "nor", còn "not only" đi với "but also".
  - id: cp3-p5-08
    prompt: Had the cooling tank been serviced on schedule, Pomeroy Dairy ____ an entire day's milk last month.
    options: [did not lose, had not lost, would not have lost, would not have been lost]
    answer: C
    skill: unreal-conditionals
    difficulty: hard
    explanation:
      en: >-
        "Had the cooling tank been serviced" means "If it had been serviced", an unreal past, so the result is "would not have lost". The passive "would not have been lost" cannot take the object "milk". "Did not lose" states a fact, and "had not lost" belongs in the condition, not the result.
      vi: >-
        "Had the cooling tank been serviced" là đảo ngữ của câu điều kiện loại 3, nên vế kết quả dùng "would not have lost". Bị động "would not have been lost" không nhận tân ngữ "milk". "Did not lose" kể một việc có thật, còn "had not lost" là dạng của vế điều kiện.
  - id: cp3-p5-09
    prompt: During the morning rush hour, buses on the Palmer Avenue line run more ____ than at midday.
    options: [lately, frequently, nearly, absolutely]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        Buses that "run more frequently" come more often. "Lately" means recently, not behind schedule. "Nearly" (almost) and "absolutely" (completely) cannot describe how buses run.
      vi: >-
        "Run more frequently" là xe chạy dày chuyến hơn. "Lately" nghĩa là gần đây chứ không phải muộn. "Nearly" (gần như) và "absolutely" (hoàn toàn) không mô tả được việc xe chạy thế nào.
  - id: cp3-p5-10
    prompt: Demand for recycled aluminum has ____ supply for three consecutive years, driving scrap prices to new highs.
    options: [outstripped, excelled, escalated, predominated]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        Demand has "outstripped supply" when it has grown larger than supply, which raises prices. "Excelled" resembles "exceeded" but is about doing something well. "Escalated" means rose or intensified and compares nothing, and "predominated" takes no object.
      vi: >-
        "Demand has outstripped supply" nghĩa là cầu đã vượt cung, vì thế giá mới tăng. "Excelled" trông giống "exceeded" nhưng nghĩa là làm xuất sắc. "Escalated" (leo thang) không mang ý so sánh hai lượng, còn "predominated" (chiếm ưu thế) không có tân ngữ.
