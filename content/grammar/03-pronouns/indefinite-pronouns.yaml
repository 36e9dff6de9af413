title: { en: Indefinite Pronouns, vi: Đại từ bất định }
theory:
  - id: indefinite-pronouns-t1
    prompt: Which verb can follow the subject "everyone"?
    options: [are, have, is, were]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Everyone" is singular in grammar, so it takes "is". "Are", "have" and "were" go with plural subjects.
      vi: >-
        "Everyone" có nghĩa "mọi người" nhưng về ngữ pháp là số ít, nên đi với "is". "Are", "have" và "were" đi với chủ ngữ số nhiều.
  - id: indefinite-pronouns-t2
    prompt: Which one means "one more"?
    options: [others, another, each other, none]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Another" is "an" plus "other": one more. "Others" is plural, "each other" shows a two-way action, and "none" means not any.
      vi: >-
        "Another" là "an" ghép với "other": thêm một cái nữa. "Others" là số nhiều, "each other" là "lẫn nhau", còn "none" là "không cái nào".
  - id: indefinite-pronouns-t3
    prompt: You have two keys. You give one away. What do we call the key that is left?
    options: [the other, another, the others, others]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The last one of two is "the other". "Another" suggests that there are several to choose from, and "others" and "the others" are plural.
      vi: >-
        Cái còn lại trong hai cái là "the other". "Another" ngụ ý vẫn còn nhiều cái để chọn, còn "others" và "the others" là số nhiều.
  - id: indefinite-pronouns-t4
    prompt: What does "those who" mean?
    options: [the person who, the things that, the places where, the people who]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Those" is plural and "who" is for people, so it means "the people who". "The person who" is singular, and "who" does not refer to things or places.
      vi: >-
        "Those" là số nhiều và "who" chỉ người, nên cụm này là "the people who" (những người mà). "The person who" là số ít, và "who" không dùng cho vật hay nơi chốn.
  - id: indefinite-pronouns-t5
    prompt: Which word can NOT be a subject by itself, with no other words?
    options: [others, another, other, both]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Other" needs a noun ("other people") or "the" ("the other"). "Others", "another" and "both" can each stand alone, as in "Others agree".
      vi: >-
        "Other" phải có danh từ ("other people") hoặc có "the" ("the other"). "Others", "another" và "both" đều tự làm chủ ngữ được, như "Others agree".
practice:
  - id: indefinite-pronouns-p01
    prompt: The manager has invited ____ in the marketing department to lunch on Friday.
    options: [every, everything, everyone, everywhere]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        Only people are invited to lunch, so use "everyone". "Everything" is for things, "everywhere" is for places, and "every" needs a noun.
      vi: >-
        Được mời ăn trưa phải là người, nên chọn "everyone" (mọi người). "Everything" chỉ vật, "everywhere" chỉ nơi chốn, còn "every" cần danh từ theo sau.
  - id: indefinite-pronouns-p02
    prompt: The mechanic examined the delivery van twice but could not find ____ wrong with it.
    options: [anything, nothing, anyone, any]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        After "could not", use "anything" for a thing. "Nothing" makes a double negative, "anyone" is a person, and "any" would need a noun such as "problem".
      vi: >-
        Sau "could not", dùng "anything": không tìm thấy trục trặc gì. "Nothing" làm câu phủ định hai lần, "anyone" chỉ người, còn "any" cần một danh từ như "problem".
  - id: indefinite-pronouns-p03
    prompt: Some of our customers like to shop online, while ____ prefer to visit the store.
    options: [other, another, each other, others]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Some ..., while others ..." contrasts two groups, and "prefer" is plural. "Other" needs a noun, "another" is singular, and "each other" cannot be a subject.
      vi: >-
        "Some ..., while others ..." nghĩa là "một số thì..., số khác thì...", và "prefer" chia số nhiều. "Other" cần danh từ, "another" là số ít, còn "each other" không làm chủ ngữ.
  - id: indefinite-pronouns-p04
    prompt: Of the building's two elevators, one is for visitors and ____ is reserved for freight.
    options: [other, the other, the others, others]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        There are only "two elevators", so the remaining one is "the other". "Others" and "the others" are plural and do not fit "is", and "other" cannot stand alone.
      vi: >-
        Chỉ có hai thang máy ("two elevators") nên chiếc còn lại là "the other". "Others" và "the others" số nhiều, không đi với "is", còn "other" không đứng một mình.
  - id: indefinite-pronouns-p05
    prompt: A shuttle bus will be provided for ____ who wish to tour the factory after lunch.
    options: [those, anyone, that, each]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Wish" is plural, so "those who" (the people who) is right. "Anyone" and "each" would need "wishes", and "that" does not stand for people before "who".
      vi: >-
        "Wish" chia số nhiều nên chọn "those who" (những ai). "Anyone" và "each" phải đi với "wishes", còn "that" không đứng trước "who" để chỉ người.
  - id: indefinite-pronouns-p06
    prompt: Although they work in different countries, Ms. Rahman and Mr. Silva speak to ____ almost every day.
    options: [other, one other, each other, every]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        She speaks to him and he speaks to her, so use "each other". "One other" is not the two-way phrase "one another", and "other" and "every" need a noun.
      vi: >-
        Hai người nói chuyện với nhau nên dùng "each other". "One other" không phải là "one another" (lẫn nhau), còn "other" và "every" cần danh từ theo sau.
  - id: indefinite-pronouns-p07
    prompt: We interviewed six candidates last week, but ____ of them had the required license.
    options: [neither, nobody, nothing, none]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        With "six candidates", "none of them" means not one. "Neither" is only for two, "nobody" is not followed by "of them", and "nothing" is for things.
      vi: >-
        Có sáu ứng viên nên dùng "none of them" (không ai trong số họ). "Neither" chỉ dùng cho hai, "nobody" không đi với "of them", còn "nothing" chỉ vật.
  - id: indefinite-pronouns-p08
    prompt: If the lamp you received is damaged, we will gladly send you ____ at no extra charge.
    options: [other, another, every, anyone]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Another" stands alone to mean a different lamp. "Other" and "every" need a noun, and "anyone" is a person.
      vi: >-
        "Another" đứng một mình, nghĩa là một chiếc đèn khác. "Other" và "every" cần danh từ theo sau, còn "anyone" chỉ người.
  - id: indefinite-pronouns-p09
    prompt: The storage capacity of the new Veltra tablets is nearly double ____ of the models released last year.
    options: [that, those, one, them]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The blank replaces the singular "storage capacity", so it is "that". "Those" wrongly matches "tablets". "One of the models" would compare a capacity with a device, and "them" cannot take an "of" phrase.
      vi: >-
        Chỗ trống thay cho "storage capacity" (dung lượng) số ít nên là "that". "Those" là bẫy vì có "tablets". "One of the models" thành ra so dung lượng với một thiết bị, còn "them" không đi với cụm "of".
  - id: indefinite-pronouns-p10
    prompt: Although many people have tried to copy the bakery's famous sourdough, ____ have come close to matching its flavor.
    options: [little, no one, few, either]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Few" (hardly any people) contrasts with "many" and agrees with the plural "have". "No one" fits the meaning but needs "has". "Little" is for uncountable things, and "either" needs a pair.
      vi: >-
        "Few" (rất ít người) đối lập với "many" và hợp với "have" số nhiều. "No one" hợp nghĩa nhưng phải đi với "has". "Little" dùng cho thứ không đếm được, còn "either" chỉ dùng khi có hai đối tượng.
