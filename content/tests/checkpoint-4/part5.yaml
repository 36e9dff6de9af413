questions:
  - id: cp4-p5-01
    prompt: Bus drivers are reminded to announce each stop ____ so that all passengers can hear.
    options: [clearly, clearing, cleared, clearness]
    answer: A
    skill: adverb-slots
    difficulty: easy
    explanation:
      en: >-
        The blank tells how drivers should "announce each stop", so it needs the adverb "clearly". "Clearing" and "cleared" are verb forms, and "clearness" is a noun.
      vi: >-
        Chỗ trống cho biết tài xế phải báo tên trạm như thế nào, nên cần trạng từ "clearly" (rõ ràng). "Clearing" và "cleared" là các dạng của động từ, còn "clearness" là danh từ.
  - id: cp4-p5-02
    prompt: Primrose Florist gives a ten percent ____ to customers who order wedding flowers three months ahead.
    options: [distance, decision, direction, discount]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        A "ten percent discount" is a lower price, here a reward for ordering early. A shop cannot give customers a ten percent "distance", "decision" or "direction".
      vi: >-
        "A ten percent discount" là giảm giá 10%, ưu đãi cho khách đặt sớm. "Distance" (khoảng cách), "decision" (quyết định) và "direction" (phương hướng) đều không hợp nghĩa.
  - id: cp4-p5-03
    prompt: Parents ____ in renting a flute or clarinet for their child should speak to Ms. Paquette.
    options: [interest, interesting, interested, are interested]
    answer: C
    skill: participle-adjectives
    difficulty: medium
    explanation:
      en: >-
        "Parents interested in" is short for "parents who are interested in". "Interesting" describes what causes interest, not who feels it. "Interest" and "are interested" would add a second main verb beside "should speak".
      vi: >-
        "Parents interested in" là dạng rút gọn của "parents who are interested in" (phụ huynh quan tâm đến). "Interesting" tả thứ gây hứng thú chứ không tả người thấy hứng thú. "Interest" và "are interested" làm câu thừa động từ chính, vì đã có "should speak".
  - id: cp4-p5-04
    prompt: This aluminum ladder is much ____ than the steel one, so it is easy to carry.
    options: [light, lighter, lightest, lightly]
    answer: B
    skill: comparatives
    difficulty: easy
    explanation:
      en: >-
        "Than" calls for the comparative "lighter". "Light" is the plain adjective, "lightest" is the superlative, and "lightly" is an adverb.
      vi: >-
        Có "than" nên phải dùng so sánh hơn: "lighter" (nhẹ hơn). "Light" là tính từ dạng gốc, "lightest" là so sánh nhất, còn "lightly" là trạng từ.
  - id: cp4-p5-05
    prompt: Hospital staff may not share a patient's test results with anyone without written ____ from the patient.
    options: [consent, content, conduct, concern]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "Written consent" is permission given in writing. "Content" is what a document contains, "conduct" is behavior, and "concern" is worry; none of them allows anything to be shared.
      vi: >-
        "Written consent" là sự đồng ý bằng văn bản. "Content" (nội dung), "conduct" (cách cư xử) và "concern" (mối lo) viết gần giống nhưng không mang nghĩa cho phép.
  - id: cp4-p5-06
    prompt: Powder Basin Resort cannot be held ____ for skis or poles left unattended outside the lodge.
    options: [reliant, prone, liable, obligatory]
    answer: C
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To be "held liable for" something is to be legally responsible for it. "Reliant" takes "on" and "prone" takes "to". "Obligatory" describes an action that is required, not the party that must pay.
      vi: >-
        "Be held liable for" là phải chịu trách nhiệm pháp lý về điều gì. "Reliant" (phụ thuộc) đi với "on", "prone" (dễ bị) đi với "to". "Obligatory" (bắt buộc) dùng cho việc phải làm chứ không dùng cho bên chịu trách nhiệm.
  - id: cp4-p5-07
    prompt: Cardboard boxes will not be collected for recycling ____ they have been flattened and tied together.
    options: [without, despite, rather than, unless]
    answer: D
    skill: real-conditionals
    difficulty: medium
    explanation:
      en: >-
        "Unless" means "if not" and introduces the clause that states the condition. "Without" and "despite" are prepositions and cannot take a clause, and "rather than" compares alternatives.
      vi: >-
        "Unless" (trừ khi) mở đầu mệnh đề điều kiện: thùng phải được gấp dẹp và buộc lại thì mới được thu gom. "Without" và "despite" là giới từ, không đi với mệnh đề, còn "rather than" (thay vì) dùng để so hai lựa chọn.
  - id: cp4-p5-08
    prompt: The partners at Ogden Pierce will assign the case to ____ has the most experience in patent law.
    options: [whom, whoever, anyone, those who]
    answer: B
    skill: that-and-wh-clauses
    difficulty: hard
    explanation:
      en: >-
        The whole clause is the object of "to", and its verb "has" needs a subject: "whoever", meaning the person who. "Whom" cannot be a subject, "anyone" would need "who" after it, and "those who" would need "have".
      vi: >-
        Cả mệnh đề phía sau là tân ngữ của "to", và động từ "has" còn thiếu chủ ngữ, nên chọn "whoever" (người nào mà). "Whom" không làm chủ ngữ được, "anyone" phải có thêm "who", còn "those who" phải đi với "have".
  - id: cp4-p5-09
    prompt: Orchid Valley Dairy ____ out quality tests on every tank of milk that arrives from the farms.
    options: [carries, performs, holds, looks]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        To "carry out" tests is to do them. "Performs" has the same meaning but takes no "out". "Holds out" means offers or resists, and "looks out" means takes care.
      vi: >-
        "Carry out tests" là tiến hành kiểm nghiệm. "Performs" cùng nghĩa nhưng không đi với "out". "Holds out" là chìa ra hoặc cầm cự, còn "looks out" là coi chừng.
  - id: cp4-p5-10
    prompt: Toys intended for infants are subject to far more ____ safety standards than those made for older children.
    options: [strenuous, stringent, cramped, vulnerable]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        "Stringent standards" are very strict ones. "Strenuous" describes an activity that takes great effort, and "cramped" describes a tight space. It is the infants, not the standards, that are "vulnerable".
      vi: >-
        "Stringent standards" là tiêu chuẩn nghiêm ngặt. "Strenuous" (tốn sức) dùng cho hoạt động, "cramped" (chật chội) dùng cho không gian. "Vulnerable" (dễ bị tổn thương) hợp với trẻ sơ sinh chứ không hợp với tiêu chuẩn.
