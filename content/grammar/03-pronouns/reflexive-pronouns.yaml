title: { en: Reflexive Pronouns, vi: Đại từ phản thân }
theory:
  - id: reflexive-pronouns-t1
    prompt: Which reflexive pronoun goes with "we"?
    options: [myself, themselves, yourselves, ourselves]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "We" goes with "ourselves". "Myself" goes with "I", "themselves" with "they", and "yourselves" with plural "you".
      vi: >-
        "We" đi với "ourselves". "Myself" đi với "I", "themselves" với "they", còn "yourselves" với "you" số nhiều.
  - id: reflexive-pronouns-t2
    prompt: In "I work by myself", what does "by myself" mean?
    options: [Alone, Near my home, With a friend, Very quickly]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "By" plus a reflexive means alone or without help, the opposite of "with a friend". "By" does not mean "near" here, and the phrase says nothing about speed.
      vi: >-
        "By" + đại từ phản thân nghĩa là một mình (alone), trái với "with a friend". "By" ở đây không có nghĩa "gần" (near), và cụm này cũng không nói về tốc độ.
  - id: reflexive-pronouns-t3
    prompt: When should the object of a verb be a reflexive pronoun?
    options:
      - When it is different from the subject
      - When it is the same as the subject
      - When it is more than one person
      - When it is a thing and not a person
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A reflexive object is the same as the subject: "She taught herself". A different person takes "her" or "him". Being plural or being a thing only decides which form to use, such as "themselves" or "itself".
      vi: >-
        Ta dùng đại từ phản thân khi tân ngữ trùng với chủ ngữ: "She taught herself". Nếu là người khác thì dùng "her", "him". Số nhiều hay là đồ vật chỉ quyết định dạng từ, như "themselves" hay "itself".
  - id: reflexive-pronouns-t4
    prompt: Which phrase has the same meaning as "by himself"?
    options: [by his own, on himself, on his own, for himself]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "On his own" also means alone. "By his own" and "on himself" mix up the two phrases, and "for himself" means for his own benefit.
      vi: >-
        "On his own" cũng có nghĩa là một mình. "By his own" và "on himself" là trộn lẫn hai cụm, còn "for himself" nghĩa là cho bản thân anh ấy.
  - id: reflexive-pronouns-t5
    prompt: Which sentence is still correct if we remove "herself"?
    options: [She blamed herself., She made it herself., She is proud of herself., She introduced herself.]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "She made it" is complete, so "herself" only adds emphasis. "Blamed", "introduced" and "proud of" each need "herself" as their object.
      vi: >-
        "She made it" đã trọn vẹn, "herself" chỉ để nhấn mạnh. Còn "blamed", "introduced" và "proud of" đều cần "herself" làm tân ngữ.
practice:
  - id: reflexive-pronouns-p01
    prompt: At the start of the workshop, the participants introduced ____ and briefly described their jobs.
    options: [themselves, they, their, itself]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The participants are both subject and object of "introduced", so use "themselves". "They" is a subject form, "their" needs a noun, and "itself" is for one thing.
      vi: >-
        Những người tham dự tự giới thiệu mình nên dùng "themselves". "They" là dạng chủ ngữ, "their" cần danh từ, còn "itself" dùng cho một vật.
  - id: reflexive-pronouns-p02
    prompt: Because his assistant was on vacation, Mr. Brandt had to pack all the orders by ____.
    options: [he, his own, himself, itself]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "By himself" means without help. "His own" goes with "on", not "by". "He" cannot follow a preposition, and "itself" does not refer to a man.
      vi: >-
        "By himself" nghĩa là tự làm một mình. "His own" đi với "on" chứ không đi với "by". "He" không đứng sau giới từ, còn "itself" không dùng cho người.
  - id: reflexive-pronouns-p03
    prompt: To save energy, the copy machine turns ____ off after twenty minutes without use.
    options: [its, itself, themselves, its own]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        One machine acts on the same machine, so the object is "itself". "Themselves" is plural, and "its" and "its own" would need a noun such as "screen".
      vi: >-
        Chiếc máy tự tắt chính nó nên tân ngữ là "itself". "Themselves" là số nhiều, còn "its" và "its own" cần một danh từ theo sau, chẳng hạn "screen".
  - id: reflexive-pronouns-p04
    prompt: Instead of hiring a photographer, Ms. Adeyemi took the pictures for the catalog ____.
    options: [she, her, hers, herself]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The sentence is complete, so only the emphatic "herself" can be added. "She" would need a verb, and "her" or "hers" would be an extra object.
      vi: >-
        Câu đã đủ thành phần nên chỉ thêm được "herself" để nhấn mạnh cô tự chụp. "She" cần động từ theo sau, còn "her" và "hers" làm câu thừa tân ngữ.
  - id: reflexive-pronouns-p05
    prompt: After two weeks of training, new drivers are expected to make deliveries on ____.
    options: [themselves, their own, they, their]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "On their own" means without help. "Themselves" has that meaning after "by", not "on". "They" cannot follow a preposition, and "their" needs a noun.
      vi: >-
        "On their own" nghĩa là tự làm, không cần ai kèm. "Themselves" mang nghĩa này khi đi với "by" chứ không phải "on". "They" không đứng sau giới từ, còn "their" cần danh từ.
  - id: reflexive-pronouns-p06
    prompt: The hotel ____ is rather small, but its gardens cover more than ten acres.
    options: [it, its own, itself, themselves]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Itself" follows the subject to contrast the hotel with its gardens. "It" would be a second subject, "its own" needs a noun, and "themselves" does not match the singular "hotel".
      vi: >-
        "The hotel itself" (bản thân khách sạn) nhấn mạnh sự đối lập với khu vườn. "It" làm câu có hai chủ ngữ, "its own" cần danh từ, còn "themselves" không hợp với "hotel" số ít.
  - id: reflexive-pronouns-p07
    prompt: Before you operate the forklift, please familiarize ____ with the safety rules posted in the warehouse.
    options: [yourself, you, yours, your]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The hidden subject of a request is "you", so the object must be "yourself", not "you". "Familiarize yourself with" means to learn about. "Your" needs a noun, and "yours" has no noun to replace.
      vi: >-
        Câu đề nghị có chủ ngữ ngầm là "you", nên tân ngữ phải là "yourself" chứ không phải "you". "Familiarize yourself with" nghĩa là tìm hiểu cho quen. "Your" cần danh từ theo sau, còn "yours" không có danh từ nào để thay thế.
  - id: reflexive-pronouns-p08
    prompt: Ms. Petrakis, who will be abroad next week, has asked that the suppliers send ____ any urgent questions by e-mail.
    options: [herself, she, themselves, her]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The subject of "send" is "the suppliers", so Ms. Petrakis is the plain object "her". "Herself" cannot reach back to the subject of another clause. "Themselves" would have the suppliers receive their own questions, and "she" is a subject form.
      vi: >-
        Chủ ngữ của "send" là "the suppliers", nên bà Petrakis chỉ là tân ngữ thường "her". "Herself" không thể chỉ chủ ngữ của mệnh đề khác. "Themselves" thành ra nhà cung cấp tự gửi cho mình, còn "she" là dạng chủ ngữ.
  - id: reflexive-pronouns-p09
    prompt: The open layout of the upper floors lends ____ to exhibitions, receptions, and other large events.
    options: [themselves, it, itself, them]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Lend itself to" means to be suitable for, and the subject is the singular "layout". "Themselves" wrongly agrees with "floors". With "it" or "them", "lend" would mean giving a loan, which a layout cannot do.
      vi: >-
        "Lend itself to" nghĩa là thích hợp cho, và chủ ngữ là "layout" số ít. "Themselves" là bẫy vì đứng gần "floors". Với "it" hay "them", "lend" trở lại nghĩa "cho mượn" nên câu vô lý.
  - id: reflexive-pronouns-p10
    prompt: Mr. Halloran, ____ a former flight attendant, understands the concerns of the cabin crews he now manages.
    options: [him, himself, his, whose]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        An emphatic reflexive can open a phrase that describes the subject: "himself a former flight attendant" means that he was one too. "Him" has no such use, and neither "his" nor "whose" can come before "a".
      vi: >-
        Đại từ phản thân có thể mở đầu cụm chú thích cho chủ ngữ: "himself a former flight attendant" (bản thân ông cũng từng là tiếp viên). "Him" không có cách dùng này, còn "his" và "whose" không đứng trước "a".
