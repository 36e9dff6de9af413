title: { en: Relative Pronouns, vi: Đại từ quan hệ }
theory:
  - id: relative-pronouns-t1
    prompt: Which relative pronoun refers to things but not to people?
    options: [who, which, whom, whose]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Which" is for things: "the bus, which was late". "Who" and "whom" are for people, and "whose" shows possession for both people and things.
      vi: >-
        "Which" chỉ dùng cho vật: "the bus, which was late". "Who" và "whom" dùng cho người, còn "whose" chỉ sở hữu và dùng được cho cả người lẫn vật.
  - id: relative-pronouns-t2
    prompt: Which word opens a relative clause that shows possession?
    options: [who's, whom, whose, that]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Whose" replaces "his", "her", "its" or "their": "a writer whose book sold well". "Who's" sounds the same but means "who is". "Whom" is an object, and "that" is a subject or an object.
      vi: >-
        "Whose" thay cho "his", "her", "its", "their": "a writer whose book sold well". "Who's" đọc giống hệt nhưng là "who is". "Whom" làm tân ngữ, còn "that" làm chủ ngữ hoặc tân ngữ chứ không chỉ sở hữu.
  - id: relative-pronouns-t3
    prompt: Which pronoun CANNOT start a relative clause that stands between commas?
    options: [that, which, who, whose]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "That" starts only clauses that identify a noun, and these have no commas. "Which", "who" and "whose" can all add extra information between commas.
      vi: >-
        "That" chỉ mở đầu mệnh đề xác định, tức loại không có dấu phẩy. "Which", "who" và "whose" đều dùng được trong mệnh đề bổ sung thông tin nằm giữa hai dấu phẩy.
  - id: relative-pronouns-t4
    prompt: Which relative pronoun refers to a person directly after a preposition such as "to" or "with"?
    options: [who, that, which, whom]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        A preposition takes the object form: "the person to whom I wrote". "Who" and "that" do not directly follow a preposition in a relative clause, and "which" is for things.
      vi: >-
        Sau giới từ phải dùng dạng tân ngữ: "the person to whom I wrote". Trong mệnh đề quan hệ, "who" và "that" không đứng ngay sau giới từ, còn "which" dùng cho vật.
  - id: relative-pronouns-t5
    prompt: In which phrase can "that" be left out?
    options: [the desk that arrived today, the desk that we ordered, the desk that has two drawers, the desk that belongs to Mia]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        Only an object pronoun can be dropped. In "that we ordered", the subject is "we" and "that" is the object. Before "arrived", "has" and "belongs", "that" is the subject and must stay.
      vi: >-
        Chỉ đại từ quan hệ làm tân ngữ mới được lược bỏ. Trong "that we ordered", chủ ngữ là "we" còn "that" là tân ngữ. Trước "arrived", "has" và "belongs", "that" là chủ ngữ nên phải giữ lại.
practice:
  - id: relative-pronouns-p01
    prompt: The electrician ____ rewired our showroom has offered to inspect the warehouse as well.
    options: [which, whose, he, who]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "The electrician" is a person and "rewired" needs a subject, so use "who". "Which" is for things, "whose" needs a noun after it, and "he" cannot join two clauses.
      vi: >-
        "The electrician" (thợ điện) là người và "rewired" đang thiếu chủ ngữ, nên dùng "who". "Which" dùng cho vật, "whose" cần danh từ theo sau, còn "he" không nối được hai mệnh đề.
  - id: relative-pronouns-p02
    prompt: Please return any library books ____ are more than two weeks overdue to the main desk.
    options: [who, that, they, whom]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Books" are things, and "that" serves as the subject of "are ... overdue". "Who" and "whom" refer to people, and "they" cannot attach a clause to a noun.
      vi: >-
        "Books" là vật, và "that" làm chủ ngữ cho "are ... overdue" (quá hạn). "Who" và "whom" chỉ người, còn "they" không gắn được mệnh đề vào danh từ.
  - id: relative-pronouns-p03
    prompt: Passengers ____ luggage has not arrived should go to the service counter near Exit 3.
    options: [whose, who, whom, their]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The luggage belongs to the passengers, so the clause starts "whose luggage". "Their" is possessive but cannot link "has not arrived" to the main clause. "Who" and "whom" do not show possession.
      vi: >-
        Hành lý là của hành khách, nên mệnh đề mở đầu bằng "whose luggage". "Their" cũng chỉ sở hữu nhưng không nối được "has not arrived" với mệnh đề chính. "Who" và "whom" không chỉ sở hữu.
  - id: relative-pronouns-p04
    prompt: The Marlowe Theater, ____ was closed for repairs all winter, will reopen on April 4.
    options: [which, that, it, what]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The clause stands between commas and describes a building, so it takes "which". "That" cannot start such a clause, "it" cannot join clauses, and "what" never refers back to a noun.
      vi: >-
        Mệnh đề nằm giữa hai dấu phẩy và nói về nhà hát, nên dùng "which". "That" không mở đầu loại mệnh đề này, "it" không nối được mệnh đề, còn "what" không thay cho danh từ đứng trước.
  - id: relative-pronouns-p05
    prompt: The consultant with ____ Ms. Novak shared an office has moved to our Prague branch.
    options: [who, that, whom, which]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        After the preposition "with", a person ("the consultant") is "whom". "Who" and "that" cannot directly follow the preposition, and "which" is for things.
      vi: >-
        Sau giới từ "with", đại từ chỉ người ("the consultant") phải là "whom". "Who" và "that" không đứng ngay sau giới từ, còn "which" dùng cho vật.
  - id: relative-pronouns-p06
    prompt: Everything ____ you need to assemble the bookcase is included in the small plastic bag.
    options: [what, whose, whom, that]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The clause describes "everything", so it starts with "that". "What" already means "the thing that" and cannot follow "everything". "Whose" needs a noun after it, and "whom" is for people.
      vi: >-
        Mệnh đề bổ nghĩa cho "everything" nên mở đầu bằng "that". "What" đã mang sẵn nghĩa "thứ mà" nên không đứng sau "everything". "Whose" cần danh từ theo sau, còn "whom" chỉ người.
  - id: relative-pronouns-p07
    prompt: Solvang Dairy operates nine delivery trucks, four of ____ run entirely on electricity.
    options: [them, whom, which, those]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        Two clauses meet at a comma with no conjunction, so they need the relative phrase "four of which". "Them" and "those" would need "and" before "four", and "whom" cannot refer to trucks.
      vi: >-
        Hai mệnh đề chỉ cách nhau bằng dấu phẩy, không có liên từ, nên cần "four of which" (bốn chiếc trong số đó). Muốn dùng "them" hay "those" thì phải có "and" trước "four", còn "whom" không dùng cho xe tải.
  - id: relative-pronouns-p08
    prompt: The board has nominated Dr. Farouk, ____ many analysts believe is the best person to lead the merger.
    options: [whose, which, who, whoever]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        Set aside the inserted words "many analysts believe": the blank is the subject of "is", so it is "who". "Whose" would make the analysts his and leave "is" with no subject. "Which" is not for people, and "whoever" cannot refer back to a named person.
      vi: >-
        Bạn tạm bỏ cụm chen giữa "many analysts believe" sẽ thấy chỗ trống là chủ ngữ của "is", nên chọn "who". "Whose" gắn vào "many analysts" khiến "is" mất chủ ngữ. "Which" không dùng cho người, còn "whoever" (bất cứ ai) không thay cho một người đã nêu tên.
  - id: relative-pronouns-p09
    prompt: The panel interviewed all twelve candidates in one morning, ____ left little time for questions about their experience.
    options: [who, what, that, which]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        What "left little time" is the whole fact of holding twelve interviews in one morning, and only "which" can refer to a whole clause. "Who" cannot refer to that fact or to "morning", "that" cannot start a relative clause after a comma, and "what" does not refer back.
      vi: >-
        Điều khiến thời gian hỏi còn ít là cả việc phỏng vấn mười hai người trong một buổi sáng, và chỉ "which" thay được cho cả mệnh đề. "Who" không thay cho sự việc hay cho "morning", "that" không mở đầu mệnh đề quan hệ sau dấu phẩy, còn "what" không thay cho ý đứng trước.
  - id: relative-pronouns-p10
    prompt: The study measures the extent ____ online reviews influence a shopper's choice of brand.
    options: [of which, to which, in that, by whom]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        Reviews influence a choice "to" a certain extent, so the clause starts "the extent to which". "Of which" has the wrong preposition, "in that" means "because", and "by whom" needs a person before it.
      vi: >-
        Ta nói "to a certain extent" (ở mức độ nào đó), nên giới từ đi cùng là "to": "the extent to which". "Of which" sai giới từ, "in that" nghĩa là "ở chỗ, bởi vì", còn "by whom" cần danh từ chỉ người đứng trước.
