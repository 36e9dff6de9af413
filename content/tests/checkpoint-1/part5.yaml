questions:
  - id: cp1-p5-01
    prompt: The ____ of the new ferry terminal is expected to take about eighteen months.
    options: [construct, construction, constructed, constructs]
    answer: B
    skill: noun-slots
    difficulty: easy
    explanation:
      en: >-
        Between "The" and "of", the subject must be a noun: "construction". "Construct", "constructs" and "constructed" are forms of the verb, and none names the work of building.
      vi: >-
        Giữa "The" và "of" cần một danh từ làm chủ ngữ: "construction" (việc xây dựng). "Construct", "constructs" và "constructed" là các dạng của động từ, không dùng để gọi tên việc xây dựng.
  - id: cp1-p5-02
    prompt: Please call Brightwell Opticians to make an ____ for your yearly eye exam.
    options: [ingredient, advantage, employment, appointment]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        To "make an appointment" is to arrange a time for a visit. An "ingredient" is part of a dish, an "advantage" is a benefit, and "employment" means paid work; none is arranged for an eye exam.
      vi: >-
        "Make an appointment" là đặt lịch hẹn. "Ingredient" (nguyên liệu), "advantage" (lợi thế) và "employment" (việc làm) đều không hợp với việc gọi điện để đi khám mắt.
  - id: cp1-p5-03
    prompt: The list of titles recommended by our librarians ____ posted near the entrance every month.
    options: [is, are, have been, being]
    answer: A
    skill: finding-the-subject
    difficulty: medium
    explanation:
      en: >-
        The subject is the singular "list", so the verb is "is". "Are" and "have been" wrongly agree with "titles" or "librarians". "Being" leaves the sentence without a main verb.
      vi: >-
        Chủ ngữ chính là "list" (số ít) nên dùng "is". "Are" và "have been" là bẫy chia theo "titles" hoặc "librarians". Chọn "being" thì câu không có động từ chính.
  - id: cp1-p5-04
    prompt: Ms. Calloway ____ her first shoe store in Portland eleven years ago.
    options: [opens, will open, opened, has opened]
    answer: C
    skill: past-tenses
    difficulty: easy
    explanation:
      en: >-
        "Eleven years ago" is a finished time, so the verb is the simple past "opened". "Opens" is present, "will open" is future, and "has opened" cannot go with "ago".
      vi: >-
        "Eleven years ago" là mốc thời gian đã qua nên dùng quá khứ đơn "opened". "Opens" là hiện tại, "will open" là tương lai, còn "has opened" không đi với "ago".
  - id: cp1-p5-05
    prompt: Online parcel tracking will be ____ unavailable tonight while technicians replace a server.
    options: [formerly, closely, temporarily, recently]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        The service stops only while the work lasts, so it is "temporarily unavailable". "Formerly" and "recently" refer to the past and clash with "will be". "Closely" goes with words such as "related" or "watched".
      vi: >-
        Dịch vụ chỉ ngừng trong lúc thay máy chủ, nên là "temporarily unavailable" (tạm thời không dùng được). "Formerly" (trước kia) và "recently" (gần đây) nói về quá khứ, không hợp với "will be". "Closely" (chặt chẽ) đi với những từ như "related", "watched".
  - id: cp1-p5-06
    prompt: Aldana Language Institute will ____ its registration fee for any student who enrolls in two courses at once.
    options: [exempt, refrain, deprive, waive]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "waive a fee" is to choose not to charge it. "Exempt" takes the person as its object: exempt a student from a fee. "Refrain" needs "from" and takes no object, and "deprive" follows the pattern "deprive someone of something".
      vi: >-
        "Waive a fee" là miễn một khoản phí. "Exempt" cũng dịch là "miễn" nhưng tân ngữ là người được miễn: "exempt a student from a fee". "Refrain" (kiềm chế) phải đi với "from", còn "deprive" (tước đi) dùng theo mẫu "deprive someone of something".
  - id: cp1-p5-07
    prompt: Birchall Woodworks is considering ____ a line of office furniture to its catalog next spring.
    options: [to add, adding, added, addition]
    answer: B
    skill: gerunds
    difficulty: medium
    explanation:
      en: >-
        "Consider" is followed by a gerund, so "adding" is right and "to add" is not. "Added" cannot follow "is considering" here, and the noun "addition" cannot take the object "a line".
      vi: >-
        Sau "consider" (cân nhắc) là V-ing, nên chọn "adding" chứ không phải "to add". "Added" không đứng được sau "is considering" ở đây, còn danh từ "addition" không nhận tân ngữ "a line".
  - id: cp1-p5-08
    prompt: ____ the firm's accounts for over a decade, Mr. Choudhury was the obvious choice for finance director.
    options: [Managed, Having been managed, Having managed, To be managing]
    answer: C
    skill: reduced-clauses
    difficulty: hard
    explanation:
      en: >-
        He managed the accounts before he was chosen, so the active perfect participle "Having managed" fits. "Managed" and "Having been managed" are passive and cannot take the object "the firm's accounts". "To be managing" cannot express past experience.
      vi: >-
        Ông ấy đã quản lý sổ sách hơn mười năm rồi mới được chọn, nên dùng phân từ hoàn thành chủ động "Having managed". "Managed" và "Having been managed" mang nghĩa bị động, không đi với tân ngữ "the firm's accounts". "To be managing" không diễn tả được kinh nghiệm đã có.
  - id: cp1-p5-09
    prompt: The pastry chef ____ recipes appeared in Baking Trade Weekly will lead Saturday's demonstration.
    options: [whose, whom, that, whoever]
    answer: A
    skill: relative-pronouns
    difficulty: medium
    explanation:
      en: >-
        The recipes belong to the chef, so the possessive "whose" is needed. "Whom" and "that" would need a gap in the clause, but "recipes appeared" is already complete. "Whoever" never follows the noun it refers to.
      vi: >-
        Các công thức là của người đầu bếp nên cần đại từ quan hệ sở hữu "whose". "Whom" và "that" chỉ dùng khi mệnh đề sau còn thiếu thành phần, mà "recipes appeared" đã đủ. "Whoever" (bất cứ ai) không đứng sau danh từ để bổ nghĩa.
  - id: cp1-p5-10
    prompt: Gains in digital subscriptions have more than ____ the magazine's decline in print advertising revenue.
    options: [offset, compensated, prevailed, reimbursed]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        Gains "offset" a decline when they cancel it out; the past participle is also "offset". "Compensated" would need "for", and "prevailed" would need "over". "Reimbursed" means paid back a person or an expense, not a decline.
      vi: >-
        "Offset" là bù đắp (quá khứ phân từ vẫn là "offset"); "more than offset" là bù lại còn dư. "Compensated" phải có "for", "prevailed" phải có "over". "Reimbursed" là hoàn tiền cho ai hoặc cho khoản chi nào, không dùng với "decline".
