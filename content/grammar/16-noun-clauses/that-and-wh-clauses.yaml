title: { en: "That, Whether and Wh- Clauses", vi: "Mệnh đề danh từ với that, whether và từ để hỏi" }
theory:
  - id: that-and-wh-clauses-t1
    prompt: Which word opens a noun clause that reports a fact?
    options: [whether, whoever, if, that]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "That" reports a fact: "We know that it works". "Whether" and "if" leave a yes-or-no question open, and "whoever" means any person.
      vi: >-
        "That" (rằng) dùng để thuật lại một sự việc: "We know that it works". "Whether" và "if" nêu điều chưa biết có hay không, còn "whoever" là bất cứ ai.
  - id: that-and-wh-clauses-t2
    prompt: Which word often pairs with "or not"?
    options: [what, that, whether, whichever]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Whether or not" presents the two answers to a yes-or-no question. "What" stands for a thing, "that" states a fact, and "whichever" picks from a set; none forms a pair with "or not".
      vi: >-
        "Whether or not" nêu hai khả năng có hoặc không. "What" thay cho sự vật, "that" nêu một sự việc, còn "whichever" là bất cứ cái nào; cả ba không đi thành cặp với "or not".
  - id: that-and-wh-clauses-t3
    prompt: In "What the client wants is a lower price", what is the subject of "is"?
    options: [The client, What the client wants, A lower price, Wants]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The whole noun clause "What the client wants" is the subject of "is". "The client" is only the subject of "wants", which is the verb inside that clause, and "a lower price" completes "is".
      vi: >-
        Cả mệnh đề danh từ "What the client wants" (điều khách muốn) làm chủ ngữ của "is". "The client" chỉ là chủ ngữ của "wants", "wants" là động từ trong mệnh đề đó, còn "a lower price" là bổ ngữ.
  - id: that-and-wh-clauses-t4
    prompt: How does "what" differ from "that" at the start of a noun clause?
    options: [It can be the clause's object., It refers only to people., It needs question word order., It must have a noun before it.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        In "what we sell", "what" is the object of "sell", while "that" has no job inside its clause. "What" refers to things, not people, keeps statement word order, and does not describe a noun before it.
      vi: >-
        Trong "what we sell", "what" là tân ngữ của "sell", còn "that" chỉ nối chứ không giữ vai trò gì trong mệnh đề. "What" chỉ sự vật chứ không chỉ người, không cần đảo như câu hỏi, và không bổ nghĩa cho danh từ đứng trước.
  - id: that-and-wh-clauses-t5
    prompt: In which sentence can "if" replace "whether"?
    options: [Ask whether it is open., Decide whether to go., We talked about whether it was fair., Whether it sells is not yet clear.]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "If" can replace "whether" in a full clause that is the object of a verb: "Ask if it is open". It cannot stand before "to go", after the preposition "about", or at the start of a subject clause.
      vi: >-
        "If" chỉ thay được "whether" khi mệnh đề đầy đủ và làm tân ngữ của động từ: "Ask if it is open". "If" không đứng trước "to go", sau giới từ "about", hay mở đầu mệnh đề làm chủ ngữ.
practice:
  - id: that-and-wh-clauses-p01
    prompt: Tavira Textiles announced on Monday ____ it will open a second factory next year.
    options: [what, who, which, that]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "It will open a second factory" is a complete statement of fact, so "announced" takes "that". "What", "who" and "which" would need a missing subject or object to stand for.
      vi: >-
        "It will open a second factory" là một sự việc và đã đủ thành phần, nên sau "announced" dùng "that". "What", "who" và "which" chỉ hợp khi mệnh đề thiếu chủ ngữ hoặc tân ngữ.
  - id: that-and-wh-clauses-p02
    prompt: This short video shows new cashiers ____ to process a return without a receipt.
    options: [what, that, who, how]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The video teaches a method: "how to process a return". "Process" already has the object "a return", so "what" and "who" have no job, and "that" cannot come before "to" plus a verb.
      vi: >-
        Video hướng dẫn cách làm: "how to process a return" (cách xử lý hàng trả lại). "Process" đã có tân ngữ "a return" nên "what" và "who" bị thừa, còn "that" không đứng trước "to" cộng động từ.
  - id: that-and-wh-clauses-p03
    prompt: The receptionist is trying to find out ____ left a gray briefcase in the lobby.
    options: [where, who, when, why]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Left a gray briefcase" has no subject, and only "who" can be one. "Where", "when" and "why" must be followed by a clause that has its own subject.
      vi: >-
        "Left a gray briefcase" đang thiếu chủ ngữ, và chỉ "who" (ai) làm chủ ngữ được. Sau "where", "when" và "why" phải là mệnh đề có chủ ngữ riêng.
  - id: that-and-wh-clauses-p04
    prompt: Mr. Eriksen has not yet decided ____ to renew the lease or move to a larger office.
    options: [if, neither, whether, that]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Whether to renew ... or move" presents the two choices still open. "If" and "that" cannot come before "to" plus a verb. "Neither" pairs with "nor", not "or".
      vi: >-
        "Whether to renew ... or move" nêu hai khả năng còn đang cân nhắc. "If" và "that" không đứng trước "to" cộng động từ. "Neither" đi cặp với "nor" chứ không đi với "or".
  - id: that-and-wh-clauses-p05
    prompt: ____ impressed the judges most was the low cost of the students' water filter.
    options: [What, That, It, Whether]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The subject of "was" is a clause whose verb "impressed" needs a subject; "What" (the thing that) does both jobs. "It" and "That" as pronouns leave two verbs unjoined, and the conjunctions "That" and "Whether" need a complete clause.
      vi: >-
        Chủ ngữ của "was" là một mệnh đề, trong đó "impressed" lại thiếu chủ ngữ; "What" (điều mà) đảm nhận được cả hai việc. Đại từ "It" hay "That" khiến hai động từ không được nối, còn liên từ "That" và "Whether" cần mệnh đề đầy đủ.
  - id: that-and-wh-clauses-p06
    prompt: Please indicate on the form ____ of the three workshops you plan to attend.
    options: [whom, which, that, whether]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Which of the three workshops" asks for a choice from a known set. "Whom" is for people, and the conjunctions "that" and "whether" cannot be followed by "of".
      vi: >-
        "Which of the three workshops" (buổi nào trong ba buổi) hỏi về lựa chọn trong một nhóm có sẵn. "Whom" chỉ người, còn liên từ "that" và "whether" không đi với "of".
  - id: that-and-wh-clauses-p07
    prompt: The fact ____ the apartment has no elevator has discouraged several possible buyers.
    options: [which, what, whether, that]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "The apartment has no elevator" is complete and states what the fact is, so use "the fact that". "Which" and "what" need a gap in the clause, and "whether" expresses doubt, which a fact does not have.
      vi: >-
        "The apartment has no elevator" đã đầy đủ và nêu nội dung của "the fact", nên dùng "the fact that" (việc ...). "Which" và "what" cần mệnh đề còn thiếu thành phần, còn "whether" chỉ điều chưa chắc nên không hợp với "fact".
  - id: that-and-wh-clauses-p08
    prompt: A gift certificate will be presented to ____ suggests the best name for the staff newsletter.
    options: [whoever, anyone, whom, those]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Suggests" needs a subject that also opens the clause after "to", and "whoever" means "anyone who". "Anyone" and "those" lack the "who" that would join the clause, and "whom" cannot be a subject even though it follows "to".
      vi: >-
        "Suggests" cần một chủ ngữ đồng thời mở đầu mệnh đề sau "to"; "whoever" bằng "anyone who" nên đáp ứng được. "Anyone" và "those" thiếu "who" để nối, còn "whom" không làm chủ ngữ được dù đứng sau "to".
  - id: that-and-wh-clauses-p09
    prompt: Few of the trainees realized ____ physically demanding the work on a fishing boat would be.
    options: [what, that, how, however]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The adjective phrase "physically demanding" has moved to the front of its clause, which happens after "how" of degree. "That" would need the order "the work would be physically demanding". "What" does not modify adjectives, and "however" means "no matter how" and cannot open the object of "realized".
      vi: >-
        Cụm tính từ "physically demanding" được đưa lên đầu mệnh đề, dấu hiệu của "how" chỉ mức độ (vất vả đến mức nào). Dùng "that" thì trật tự phải là "the work would be physically demanding". "What" không bổ nghĩa cho tính từ, còn "however" (dù ... đến đâu) không mở đầu tân ngữ của "realized".
  - id: that-and-wh-clauses-p10
    prompt: Both payment plans cost the same overall, so customers may simply choose ____ suits their budget better.
    options: [whoever, whichever, either, each]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Whichever" means "the one that" out of "both payment plans", and it is the subject of "suits". "Either" and "each" could be objects of "choose" but cannot join a second verb to it, and "whoever" refers to a person, not a plan.
      vi: >-
        "Whichever" (gói nào ... thì chọn) chỉ một trong "both payment plans" và làm chủ ngữ của "suits". "Either" và "each" làm tân ngữ của "choose" được nhưng không nối được động từ thứ hai, còn "whoever" chỉ người chứ không chỉ gói thanh toán.
