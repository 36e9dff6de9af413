title: { en: Indirect and Tag Questions, vi: Câu hỏi gián tiếp và câu hỏi đuôi }
theory:
  - id: indirect-and-tag-questions-t1
    prompt: Which word order does an indirect question use after its question word?
    options: ["Subject, then verb", "Verb, then subject", "Helping verb, subject, verb", "Object, verb, subject"]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        An indirect question has statement order, subject then verb: "where the exit is". Putting the verb or a helping verb before the subject makes a direct question, and object, verb, subject is not a normal English order.
      vi: >-
        Câu hỏi gián tiếp theo trật tự câu kể, chủ ngữ rồi đến động từ: "where the exit is". Đưa động từ hay trợ động từ lên trước chủ ngữ là câu hỏi trực tiếp, còn tân ngữ, động từ, chủ ngữ không phải trật tự bình thường của tiếng Anh.
  - id: indirect-and-tag-questions-t2
    prompt: What kind of tag normally follows a negative statement?
    options: [A positive tag, A negative tag, A tag with "what", A tag with no verb]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        A negative statement takes a positive tag: "It isn't late, is it?" A negative tag follows a positive statement. A standard tag always has a verb and never uses "what".
      vi: >-
        Câu phủ định đi với đuôi khẳng định: "It isn't late, is it?". Đuôi phủ định dành cho câu khẳng định. Phần đuôi chuẩn luôn có trợ động từ và không dùng "what".
  - id: indirect-and-tag-questions-t3
    prompt: Which word turns "Is the store open?" into an indirect question after "I wonder"?
    options: [that, if, what, does]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A yes-or-no question is introduced by "if" or "whether": "I wonder if the store is open". "That" reports a fact, "what" asks about a thing, and "does" is used to form direct questions.
      vi: >-
        Câu hỏi có/không khi chuyển sang gián tiếp cần "if" hoặc "whether": "I wonder if the store is open". "That" thuật lại sự việc, "what" hỏi về sự vật, còn "does" dùng để tạo câu hỏi trực tiếp.
  - id: indirect-and-tag-questions-t4
    prompt: Which word makes a statement negative, so that its tag is positive?
    options: [always, already, usually, seldom]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Seldom" means "almost never", so it counts as negative: "He seldom drives, does he?" "Always", "already" and "usually" leave a statement positive, with a negative tag.
      vi: >-
        "Seldom" (hiếm khi) mang nghĩa phủ định nên đuôi ở dạng khẳng định: "He seldom drives, does he?". Câu có "always", "already" hay "usually" vẫn là câu khẳng định và đi với đuôi phủ định.
  - id: indirect-and-tag-questions-t5
    prompt: You have not paid yet. How do you answer "You haven't paid, have you?"
    options: ["Yes, I haven't.", "Yes, I have.", "No, I haven't.", "No, I have."]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        English answers follow the facts, so not having paid is "No, I haven't". "Yes, I have" says that you did pay. "Yes, I haven't" and "No, I have" each mix a positive with a negative.
      vi: >-
        Tiếng Anh trả lời theo sự thật: chưa trả tiền thì nói "No, I haven't". "Yes, I have" nghĩa là đã trả rồi. "Yes, I haven't" (dịch từ "vâng, tôi chưa") và "No, I have" đều sai vì lẫn khẳng định với phủ định.
practice:
  - id: indirect-and-tag-questions-p01
    prompt: The quarterly sales meeting is in the main conference room, ____ it?
    options: [isn't, doesn't, hasn't, won't]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The statement uses "is" and is positive, so the tag is "isn't it". "Doesn't" follows an ordinary present verb, "hasn't" a present perfect, and "won't" a statement with "will".
      vi: >-
        Câu kể dùng "is" ở dạng khẳng định, nên đuôi là "isn't it". "Doesn't" dành cho động từ thường ở hiện tại, "hasn't" cho thì hiện tại hoàn thành, còn "won't" cho câu có "will".
  - id: indirect-and-tag-questions-p02
    prompt: Excuse me, could you tell me where ____ so that I can pay for these shirts?
    options: [is the cashier, does the cashier, the cashier is, the cashier being]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        After "could you tell me where", use statement order: "the cashier is". "Is the cashier" and "does the cashier" have direct-question order, and "the cashier being" has no full verb.
      vi: >-
        Sau "could you tell me where" là trật tự câu kể: "the cashier is". "Is the cashier" và "does the cashier" đảo như câu hỏi trực tiếp, còn "the cashier being" thiếu động từ được chia.
  - id: indirect-and-tag-questions-p03
    prompt: You can finish the window display before the store opens tomorrow, ____ you?
    options: [don't, aren't, haven't, can't]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        A tag repeats the statement's helping verb, so "You can finish" takes "can't you". "Don't", "aren't" and "haven't" bring in helping verbs that the statement does not use.
      vi: >-
        Phần đuôi lặp lại trợ động từ của câu kể, nên "You can finish" đi với "can't you". "Don't", "aren't" và "haven't" dùng những trợ động từ không có trong câu.
  - id: indirect-and-tag-questions-p04
    prompt: Do you happen to know what time the last train to Ashby ____ on Sundays?
    options: [does it leave, leave, leaving, leaves]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        After "Do you happen to know", the question has statement order, so singular "the last train" takes "leaves". "Leave" would need the "does" of a direct question, "does it leave" adds a second subject, and "leaving" is not a full verb.
      vi: >-
        Sau "Do you happen to know" là trật tự câu kể, nên chủ ngữ số ít "the last train" đi với "leaves". "Leave" chỉ đúng khi có "does" của câu hỏi trực tiếp, "does it leave" thừa chủ ngữ, còn "leaving" chưa được chia.
  - id: indirect-and-tag-questions-p05
    prompt: A customer called this morning to ask ____ the blue sofa is still in stock.
    options: [that, if, what, does]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The customer's question was "Is the blue sofa still in stock?", a yes-or-no question, so use "if". "Ask that" makes a request and would need "be". "What" has no job in this complete clause, and "does" cannot join clauses.
      vi: >-
        Khách hỏi ghế còn hàng không, tức là câu hỏi có/không, nên dùng "if". "Ask that" là yêu cầu và phải đi với "be". "What" bị thừa vì mệnh đề đã đầy đủ, còn "does" không nối được mệnh đề.
  - id: indirect-and-tag-questions-p06
    prompt: Ms. Ferreira put the signed contracts on my desk before she left, ____ she?
    options: [didn't, doesn't, wasn't, hasn't]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Put" has no "-s" and goes with "before she left", so it is past simple and the tag is "didn't she". "Doesn't" would follow "puts", "wasn't" would follow "was", and "hasn't" would follow "has put".
      vi: >-
        "Put" không có "-s" và đi cùng "before she left", nên đây là quá khứ đơn và đuôi là "didn't she". "Doesn't" phải đi với "puts", "wasn't" với "was", còn "hasn't" với "has put".
  - id: indirect-and-tag-questions-p07
    prompt: There are enough handouts for everyone who registered for the seminar, ____?
    options: [aren't they, don't they, aren't there, isn't it]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        When a statement begins "There are", the tag repeats "there": "aren't there". "Aren't they" uses the wrong subject, and "don't they" and "isn't it" match neither the subject nor the verb.
      vi: >-
        Câu mở đầu bằng "There are" thì đuôi lặp lại "there": "aren't there". "Aren't they" sai chủ ngữ, còn "don't they" và "isn't it" sai cả chủ ngữ lẫn trợ động từ.
  - id: indirect-and-tag-questions-p08
    prompt: Mr. Nakamura hardly ever has lunch in the staff cafeteria these days, ____?
    options: [doesn't he, does he, hasn't he, is he]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Hardly ever" is negative, so the tag is positive, and "has" in "has lunch" is an ordinary verb that takes "does": "does he". "Doesn't he" and "hasn't he" are negative, and "is he" repeats a verb that is not there.
      vi: >-
        "Hardly ever" (hầu như không bao giờ) mang nghĩa phủ định nên đuôi phải khẳng định; "has" trong "has lunch" là động từ thường nên mượn "does": "does he". "Doesn't he" và "hasn't he" là đuôi phủ định, còn "is he" dùng động từ không có trong câu.
  - id: indirect-and-tag-questions-p09
    prompt: I think she's already sent the revised floor plans to the client, ____?
    options: [isn't she, hasn't she, don't I, doesn't she]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        After "I think", the tag checks the second clause, and "she's already sent the ... plans" means "she has sent", so it is "hasn't she". "Isn't she" misreads "she's" as "she is", "doesn't she" ignores the helping verb, and "don't I" asks about the speaker's own thought.
      vi: >-
        Với câu mở đầu bằng "I think", phần đuôi theo mệnh đề sau; "she's already sent" có tân ngữ nên là "she has sent", đuôi là "hasn't she". "Isn't she" hiểu nhầm "she's" thành "she is", "doesn't she" bỏ qua trợ động từ, còn "don't I" lại hỏi về suy nghĩ của chính người nói.
  - id: indirect-and-tag-questions-p10
    prompt: Which of the two suppliers do you think ____ us the better price on next year's order?
    options: [will it offer, that will offer, will offer, offering]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Which of the two suppliers" is the subject of the missing verb, and "do you think" already forms the question, so only "will offer" is needed. "Will it offer" adds a second subject, "that" cannot stand before a verb whose subject has moved to the front, and "offering" is not a full verb.
      vi: >-
        "Which of the two suppliers" là chủ ngữ của động từ cần điền, và "do you think" đã tạo câu hỏi rồi, nên chỉ cần "will offer". "Will it offer" thừa chủ ngữ, "that will offer" sai vì chủ ngữ đã chuyển lên đầu câu thì phải bỏ "that", còn "offering" chưa được chia.
