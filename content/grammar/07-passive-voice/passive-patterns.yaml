title: { en: Common Passive Patterns, vi: Các cấu trúc bị động thường gặp }
theory:
  - id: passive-patterns-t1
    prompt: What follows "Passengers are asked"?
    options: [to wait, waiting, wait, to waiting]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Ask someone to wait" becomes "be asked to wait" in the passive. "Wait" drops the necessary "to", and neither "waiting" nor "to waiting" can follow "be asked".
      vi: >-
        "Ask someone to wait" chuyển sang bị động thành "be asked to wait" (được đề nghị chờ). "Wait" thiếu "to", còn "waiting" và "to waiting" đều không đứng sau "be asked" được.
  - id: passive-patterns-t2
    prompt: Which preposition completes "She is interested ____ the job"?
    options: [of, to, with, in]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The fixed phrase is "be interested in". "To" is a word-for-word translation that English does not use here, "with" goes with words such as "satisfied", and "of" with words such as "composed".
      vi: >-
        Cụm cố định là "be interested in" (quan tâm đến). "To" là do dịch từng chữ từ "đến", "with" đi với những từ như "satisfied", còn "of" đi với những từ như "composed".
  - id: passive-patterns-t3
    prompt: Which passive sentence means "The bank gave Mr. Oduya a loan"?
    options: [Mr. Oduya was given to a loan., A loan was given by Mr. Oduya., Mr. Oduya was given a loan., The bank was given a loan.]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The receiver becomes the subject and the thing stays after the verb: "Mr. Oduya was given a loan". "Given to a loan" hands the man to the loan, "by Mr. Oduya" makes him the lender, and "The bank was given" makes the bank the borrower.
      vi: >-
        Người nhận lên làm chủ ngữ, còn vật vẫn đứng sau động từ: "Mr. Oduya was given a loan". "Given to a loan" thành ra đem người trao cho khoản vay, "by Mr. Oduya" biến ông ấy thành bên cho vay, còn "The bank was given" biến ngân hàng thành bên đi vay.
  - id: passive-patterns-t4
    prompt: What does "The hotel is said to be excellent" mean?
    options: [The hotel says that it is excellent., It has been told to improve., It used to be excellent., People say that it is excellent.]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Is said to" reports a general opinion: people say so. The hotel is not the speaker, and nobody has told it to improve. "To be" refers to the present, not to what it used to be.
      vi: >-
        "Is said to" (được cho là) thuật lại ý kiến chung: mọi người nói vậy. Khách sạn không phải bên nói, cũng không ai bảo nó phải cải thiện (told to improve). "To be" nói về hiện tại nên "used to be" (đã từng) cũng sai.
  - id: passive-patterns-t5
    prompt: Which passive verb can have a noun directly after it, as in "She ____ a promotion"?
    options: [was offered, was suggested, was explained, was announced]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Offer" takes two objects ("offer her a promotion"), so one remains after "was offered". "Suggest", "explain" and "announce" take only the thing as their object, so the listener cannot be the subject of "was suggested", "was explained" or "was announced".
      vi: >-
        "Offer" có hai tân ngữ ("offer her a promotion") nên sau "was offered" vẫn còn một danh từ. "Suggest", "explain" và "announce" chỉ nhận sự việc làm tân ngữ, nên người nghe không thể làm chủ ngữ của "was suggested", "was explained" hay "was announced".
practice:
  - id: passive-patterns-p01
    prompt: All laboratory employees are required ____ protective glasses whenever they handle chemicals.
    options: [wearing, to wear, wear, worn]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The pattern is "be required to" plus a base verb: "are required to wear". "Wear" lacks "to", and "wearing" and "worn" cannot follow "are required".
      vi: >-
        Cấu trúc là "be required to" + nguyên mẫu (bắt buộc phải): "are required to wear". "Wear" thiếu "to", còn "wearing" và "worn" không theo sau "are required" được.
  - id: passive-patterns-p02
    prompt: Each meeting room on the fifth floor is equipped ____ a projector and a large screen.
    options: [by, of, with, from]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Be equipped with" names what a place has. "By" would name the people who put the equipment in, and a projector did not do that. "Of" and "from" do not introduce equipment after "equipped".
      vi: >-
        "Be equipped with" nghĩa là "được trang bị". "By" dùng để nêu người lắp đặt, mà máy chiếu thì không phải người lắp. "Of" và "from" không dùng để nêu thiết bị sau "equipped".
  - id: passive-patterns-p03
    prompt: After six months in the sales office, Ms. Thapa ____ a permanent position, which she gladly accepted.
    options: [was offered, offered, has offered, was offering]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        She "accepted" the position, so she received the offer: "was offered". The noun after the blank is a trap, because "offer" has two objects. "Offered", "has offered" and "was offering" would make her the employer.
      vi: >-
        Cô ấy nhận lời ("accepted") nên là người được mời: "was offered". Danh từ sau chỗ trống là bẫy, vì "offer" có hai tân ngữ. "Offered", "has offered" và "was offering" đều biến cô ấy thành bên tuyển dụng.
  - id: passive-patterns-p04
    prompt: Demand for electric bicycles ____ to grow by about fifteen percent next year.
    options: [expects, is expecting, is expected, has expected]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        Analysts do the expecting, not demand, so the forecast is passive: "is expected to grow". "Expects", "is expecting" and "has expected" need a subject that can think.
      vi: >-
        Người dự báo là giới phân tích chứ không phải "demand" (nhu cầu), nên dùng bị động "is expected to grow" (được dự báo sẽ tăng). "Expects", "is expecting" và "has expected" cần một chủ ngữ biết suy nghĩ.
  - id: passive-patterns-p05
    prompt: Year-end bonuses at Corvath Logistics are based ____ both individual performance and company profits.
    options: [by, on, at, for]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Be based on" introduces the facts that decide something. "By" is tempting after a passive, but performance and profits are not doers. "Based at" gives a workplace, and "based for" is not a phrase.
      vi: >-
        "Be based on" nghĩa là "dựa trên". Thấy bị động, bạn dễ chọn "by", nhưng thành tích và lợi nhuận không phải người thực hiện. "Based at" nêu nơi làm việc, còn "based for" không phải một cụm từ.
  - id: passive-patterns-p06
    prompt: Hikers are strongly ____ to check the weather forecast before setting out on the mountain trail.
    options: [suggested, advised, advising, advisable]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Advise someone to do" gives the passive "are strongly advised to check". "Suggested" cannot take a person plus "to". "Advising" is active and lacks an object, and "advisable" describes an action ("it is advisable"), not people.
      vi: >-
        "Advise someone to do" chuyển sang bị động thành "are strongly advised to check" (rất nên xem). "Suggested" không dùng theo mẫu người + "to". "Advising" là chủ động mà thiếu tân ngữ, còn "advisable" chỉ dùng cho sự việc ("it is advisable"), không dùng cho người.
  - id: passive-patterns-p07
    prompt: Clients will be kept ____ of any changes to the construction schedule throughout the project.
    options: [informing, information, informative, informed]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Keep someone informed" becomes "be kept informed of". "Informing" would have the clients give the news. "Information" cannot describe the clients, and "informative" describes a report or talk that teaches you something.
      vi: >-
        "Keep someone informed" chuyển thành "be kept informed of" (luôn được cập nhật về). "Informing" thành ra khách hàng đi báo tin. "Information" là danh từ, không mô tả khách hàng được, còn "informative" (nhiều thông tin bổ ích) dùng cho tài liệu, bài nói.
  - id: passive-patterns-p08
    prompt: All complaints about damaged luggage are dealt ____ by our customer care team within two days.
    options: [for, in, with, out]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The verb is "deal with" (handle), and it keeps its preposition in the passive, even before "by": "are dealt with by". "Deal in" means to trade goods, "deal out" means to distribute, and "dealt for" does not mean "handled".
      vi: >-
        Cụm động từ "deal with" (xử lý) vẫn giữ giới từ khi sang bị động, kể cả khi ngay sau là "by": "are dealt with by". "Deal in" là buôn bán, "deal out" là phân phát, còn "dealt for" không có nghĩa "được xử lý".
  - id: passive-patterns-p09
    prompt: The Aldwick Library, completed in 1926, is widely ____ the architect's finest work.
    options: [considered, regarded, referred, viewed]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Be considered" can be followed directly by a noun phrase, here "the architect's finest work". "Regarded" and "viewed" mean the same but need "as", and "referred" needs "to as".
      vi: >-
        "Be considered" (được coi là) đi thẳng với cụm danh từ, ở đây là "the architect's finest work". "Regarded" và "viewed" cùng nghĩa nhưng phải có "as", còn "referred" phải có "to as".
  - id: passive-patterns-p10
    prompt: The painting in the hotel's lobby is believed ____ by the first owner more than a century ago.
    options: [to have purchased, to be purchasing, that it had been purchased, to have been purchased]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The buying happened "a century ago", before the present belief, and was done "by the first owner", so it needs the perfect passive "to have been purchased". "To have purchased" and "to be purchasing" are active. A clause like "that it had been purchased" follows "It is believed", not "The painting is believed".
      vi: >-
        Việc mua xảy ra từ "a century ago" và do người chủ đầu tiên thực hiện, nên cần dạng hoàn thành bị động "to have been purchased". "To have purchased" và "to be purchasing" là chủ động. Mệnh đề như "that it had been purchased" chỉ theo sau "It is believed", không theo sau "The painting is believed".
