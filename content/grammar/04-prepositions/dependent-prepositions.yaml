title: { en: Words with Fixed Prepositions, vi: Giới từ đi kèm cố định }
theory:
  - id: dependent-prepositions-t1
    prompt: Which preposition follows the verb "depend"?
    options: ['on', in, at, to]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The fixed pair is "depend on": "It depends on the weather". "Depend" does not pair with "in", "at" or "to".
      vi: >-
        Cụm cố định là "depend on" (phụ thuộc vào). Đừng dịch chữ "vào" thành "in", "at" hay "to".
  - id: dependent-prepositions-t2
    prompt: Which adjective completes "This model is ____ to the old one"?
    options: [aware, capable, interested, similar]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        We say "similar to". "Aware" and "capable" go with "of", and "interested" goes with "in".
      vi: >-
        Ta nói "similar to" (tương tự với). "Aware" và "capable" đi với "of", còn "interested" đi với "in".
  - id: dependent-prepositions-t3
    prompt: Which verb needs NO preposition before its object?
    options: [listen, discuss, participate, rely]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Discuss" takes a direct object: "discuss the plan". The others need a preposition: "listen to", "participate in" and "rely on".
      vi: >-
        "Discuss" đi thẳng với tân ngữ: "discuss the plan", không có "about". Ba từ còn lại cần giới từ: "listen to", "participate in", "rely on".
  - id: dependent-prepositions-t4
    prompt: Which sentence has a preposition that should NOT be there?
    options: [We apply for jobs., We deal with problems., We contact with clients., We respond to complaints.]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The verb "contact" takes a direct object, so "We contact with clients" should be "We contact clients". "Apply for", "deal with" and "respond to" are all correct pairs.
      vi: >-
        Động từ "contact" đi thẳng với tân ngữ, nên phải nói "We contact clients", không có "with". "Apply for", "deal with" và "respond to" đều là các cụm đúng.
  - id: dependent-prepositions-t5
    prompt: Which verb form comes after "look forward to"?
    options: [The -ing form, The base form, The past form, The -s form]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        This "to" is a preposition, so the -ing form follows: "look forward to seeing you". The base form follows only the infinitive "to", and past and -s forms follow neither.
      vi: >-
        "To" ở đây là giới từ nên theo sau là V-ing: "look forward to seeing you". Dạng nguyên mẫu chỉ đi sau "to" của động từ nguyên mẫu, còn dạng quá khứ và dạng "-s" không đứng sau "to".
practice:
  - id: dependent-prepositions-p01
    prompt: As office manager, Mr. Delgado is responsible ____ ordering supplies and booking meeting rooms.
    options: [of, with, at, for]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        A person is "responsible for" a duty. "Of", "with" and "at" do not link "responsible" to a task.
      vi: >-
        "Be responsible for" nghĩa là phụ trách việc gì. "Of", "with" và "at" không nối "responsible" với một nhiệm vụ.
  - id: dependent-prepositions-p02
    prompt: More than sixty local businesses will participate ____ this year's job fair at the civic center.
    options: [to, in, of, for]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        You "participate in" an event. The verb does not take "to", "of" or "for" before the event that you join.
      vi: >-
        "Participate in" nghĩa là tham gia một sự kiện. Động từ này không dùng "to", "of" hay "for" trước tên sự kiện.
  - id: dependent-prepositions-p03
    prompt: If you are not completely satisfied ____ your new mattress, we will collect it free of charge.
    options: [with, from, to, 'on']
    answer: A
    difficulty: easy
    explanation:
      en: >-
        A customer is "satisfied with" a product. "From", "to" and "on" do not introduce the thing that pleases you.
      vi: >-
        "Be satisfied with" nghĩa là hài lòng với một sản phẩm. "From", "to" và "on" không đi với "satisfied" theo nghĩa này.
  - id: dependent-prepositions-p04
    prompt: Norvane Airlines reported a twelve percent increase ____ ticket sales during the first quarter.
    options: [at, into, in, with]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The thing that grows follows "an increase in". "At", "into" and "with" cannot link the noun "increase" to what has risen.
      vi: >-
        Sau "an increase in" là thứ tăng lên, ở đây là doanh số vé. "At", "into" và "with" không nối danh từ "increase" với đối tượng tăng.
  - id: dependent-prepositions-p05
    prompt: Quillon Studio ____ in designing packaging for small coffee roasters and tea shops.
    options: [focuses, specializes, dedicates, commits]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Specializes in" names the main work of a business. "Focuses" is close in meaning but takes "on", and "dedicates" and "commits" would need "itself to".
      vi: >-
        "Specializes in" nghĩa là chuyên về một lĩnh vực. "Focuses" gần nghĩa nhưng đi với "on", còn "dedicates" và "commits" ở đây cần "itself to".
  - id: dependent-prepositions-p06
    prompt: Employees become ____ for paid vacation after completing three months of full-time work.
    options: [entitled, capable, allowed, eligible]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Eligible for" means meeting the conditions to receive something. "Entitled" is close in meaning but takes "to", "capable" takes "of", and people are "allowed to" do something.
      vi: >-
        "Eligible for" nghĩa là đủ điều kiện hưởng. "Entitled" gần nghĩa nhưng đi với "to", "capable" đi với "of", còn "allowed" dùng trong "be allowed to do".
  - id: dependent-prepositions-p07
    prompt: The organizers will provide each of the conference speakers ____ a microphone and a laptop.
    options: [for, to, with, from]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The receiver comes first, so the pattern is "provide someone with something". "For" and "to" are used when the thing comes first and the receiver second, and "from" would name a source.
      vi: >-
        Người nhận đứng trước nên cấu trúc là "provide someone with something". "For" và "to" chỉ dùng khi vật đứng trước, người nhận đứng sau; còn "from" chỉ nguồn gốc.
  - id: dependent-prepositions-p08
    prompt: Ms. Kowalczyk attributes the rapid growth of her catering business ____ recommendations from loyal customers.
    options: [to, by, with, 'on']
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The controlling word is far back: you "attribute" a result "to" its cause. "With" belongs to "credit someone with", "on" to "blame something on", and "by" does not pair with "attributes".
      vi: >-
        Từ quyết định nằm khá xa: "attribute A to B" nghĩa là cho rằng A có được nhờ B. "With" thuộc cụm "credit someone with", "on" thuộc cụm "blame something on", còn "by" không đi với "attributes".
  - id: dependent-prepositions-p09
    prompt: The sale of the warehouse is ____ on the buyer's obtaining a bank loan by the end of May.
    options: [subject, contingent, liable, bound]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Contingent on" means depending on a condition. "Subject" has that meaning only with "to". "Liable" takes "for" or "to", and "bound" takes "by" or "to".
      vi: >-
        "Contingent on" nghĩa là tùy thuộc vào một điều kiện. "Subject" chỉ có nghĩa này khi đi với "to". "Liable" đi với "for" hoặc "to", còn "bound" (bị ràng buộc) đi với "by" hoặc "to".
  - id: dependent-prepositions-p10
    prompt: Now that all records are stored online, the clinic can ____ with paper forms altogether.
    options: [dispose, abolish, refrain, dispense]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Dispense with" means to stop using something that is no longer needed. "Dispose" takes "of", "refrain" takes "from", and "abolish" takes a direct object.
      vi: >-
        "Dispense with" nghĩa là bỏ, không cần dùng đến nữa. "Dispose" đi với "of", "refrain" đi với "from", còn "abolish" đi thẳng với tân ngữ.
