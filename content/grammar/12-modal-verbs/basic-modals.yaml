title: { en: "Can, May, Should and Must", vi: Động từ khuyết thiếu cơ bản }
theory:
  - id: basic-modals-t1
    prompt: Which verb form follows a modal such as "can" or "must"?
    options: [The -ing form, The past tense, The form with -s, The base form]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        A modal is followed by the base form: "can go". The -ing form would need "be" first ("must be going"), and the verb after a modal never shows past tense or takes "-s".
      vi: >-
        Sau động từ khuyết thiếu là động từ nguyên mẫu (base form): "can go". Dạng -ing phải có "be" đứng trước ("must be going"), và động từ sau modal không chia quá khứ, cũng không thêm "-s".
  - id: basic-modals-t2
    prompt: Which modal is normally used to give advice?
    options: [will, can, should, may not]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Should" says that something is a good idea: "You should rest". "Will" predicts or promises, "can" shows ability or permission, and "may not" refuses permission or shows doubt.
      vi: >-
        "Should" (nên) dùng để khuyên: "You should rest". "Will" dùng để dự đoán hoặc hứa, "can" chỉ khả năng hoặc sự cho phép, còn "may not" là không được phép hoặc có thể không.
  - id: basic-modals-t3
    prompt: Which word needs "to" before the next verb?
    options: [ought, might, should, could]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        We say "ought to leave". "Might", "should" and "could" are followed directly by the verb, as in "should leave".
      vi: >-
        "Ought" luôn đi kèm "to": "ought to leave" (nên rời đi). "Might", "should" và "could" đi thẳng với động từ nguyên mẫu, như "should leave".
  - id: basic-modals-t4
    prompt: How is the passive formed after a modal?
    options: [Modal + been + past participle, Modal + past participle, Modal + be + -ing form, Modal + be + past participle]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The passive needs "be", and the modal keeps it in the base form: "can be repaired". "Been" is not a base form, a past participle cannot follow a modal directly, and "be" with an -ing form is active.
      vi: >-
        Câu bị động cần "be", và sau modal thì "be" giữ nguyên mẫu: "can be repaired". "Been" không phải nguyên mẫu, quá khứ phân từ không đứng ngay sau modal, còn "be" cộng dạng -ing là thể chủ động tiếp diễn.
  - id: basic-modals-t5
    prompt: Which sentence means the same as "You need not sign the form"?
    options: [You must not sign it., You do not have to sign it., You had better not sign it., You are not supposed to sign it.]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Need not" and "do not have to" both remove a duty: signing is optional. "Must not" forbids signing, "had better not" warns against it, and "are not supposed to" says it is against the rules.
      vi: >-
        "Need not" và "do not have to" đều là không cần: ký hay không tùy bạn. "Must not" là cấm ký, "had better not" là lời cảnh báo đừng ký, còn "are not supposed to" là theo quy định thì không được ký.
practice:
  - id: basic-modals-p01
    prompt: Hotel guests can ____ bicycles from the front desk at no extra charge.
    options: [borrows, borrowing, borrow, to borrow]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The modal "can" takes the base form "borrow". "Borrows" adds "-s", "borrowing" adds "-ing" and "to borrow" adds "to", and none of these may follow "can".
      vi: >-
        Sau "can" là động từ nguyên mẫu "borrow" (mượn). "Borrows" thừa "-s", "borrowing" thừa "-ing", còn "to borrow" thừa "to".
  - id: basic-modals-p02
    prompt: For safety reasons, everyone entering the laboratory ____ wear gloves and protective glasses.
    options: [has, must, needs, ought]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        Only "must" can stand directly before the base form "wear". "Has", "needs" and "ought" would each need "to" first.
      vi: >-
        Chỉ "must" (phải) đứng được ngay trước động từ nguyên mẫu "wear". "Has", "needs" và "ought" đều còn thiếu "to".
  - id: basic-modals-p03
    prompt: ____ you please send me the seating chart for Friday's awards dinner?
    options: [Must, May, Should, Could]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Could you please ...?" is a polite request. "May" asks permission with "I" or "we" and does not make requests with "you". "Must" asks about duty and "Should" about advice, so neither goes with "please send me".
      vi: >-
        "Could you please ...?" là mẫu câu nhờ lịch sự. "May" dùng để xin phép với "I" hoặc "we", không dùng để nhờ với "you". "Must" hỏi về sự bắt buộc, "Should" hỏi có nên không, nên đều không hợp với "please send me".
  - id: basic-modals-p04
    prompt: Under company policy, unused vacation days may ____ to the following year with a supervisor's approval.
    options: [be carried over, be carrying over, carried over, to carry over]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The days are moved by someone, so "may" takes the passive "be carried over". "Be carrying over" describes an action in progress, not a rule about what is allowed. "Carried over" lacks "be", and "to carry over" cannot follow a modal.
      vi: >-
        Ngày phép được chuyển sang năm sau, nên sau "may" là dạng bị động "be carried over". "Be carrying over" tả việc đang diễn ra chứ không nêu quy định. "Carried over" thiếu "be", còn "to carry over" không đứng sau modal.
  - id: basic-modals-p05
    prompt: Anyone who notices a gas smell in the kitchen should immediately ____ the building manager.
    options: [notifies, notify, notified, be notified]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Immediately" only separates "should" from its verb, which stays in the base form: "notify". "Notifies" and "notified" are not base forms, and the passive "be notified" cannot take the object "the building manager".
      vi: >-
        "Immediately" chỉ xen giữa "should" và động từ, nên vẫn cần nguyên mẫu "notify" (báo cho). "Notifies" và "notified" không phải nguyên mẫu, còn dạng bị động "be notified" không nhận tân ngữ "the building manager".
  - id: basic-modals-p06
    prompt: Once the new ticket machines are installed, passengers will ____ pay by phone.
    options: [be able to, can, able to, be capable of]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        After "will", ability is expressed with "be able to". "Can" is a second modal and cannot follow "will", "able to" lacks "be", and "be capable of" would need "paying".
      vi: >-
        Sau "will", muốn nói "có thể" bạn dùng "be able to". "Can" cũng là modal nên không đứng sau "will", "able to" thiếu "be", còn "be capable of" phải đi với "paying".
  - id: basic-modals-p07
    prompt: Because the elevator was out of service yesterday, the movers ____ carry every desk upstairs.
    options: [must, have to, should, had to]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Was out of service yesterday" sets a past necessity, which is "had to". "Must" and "have to" express a present duty, and "should" gives advice about the present or future.
      vi: >-
        "Was out of service yesterday" cho biết đây là việc buộc phải làm trong quá khứ, nên dùng "had to". "Must" và "have to" nói về hiện tại, còn "should" là lời khuyên cho hiện tại hoặc tương lai.
  - id: basic-modals-p08
    prompt: Applicants who have already sent us their transcripts ____ not submit them again, although they may do so if they wish.
    options: [must, have, need, are]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "They may do so if they wish" shows that sending them again is optional, so use "need not submit". "Must not" would forbid it and contradict that clause. "Have not" and "are not" cannot be followed by the base form "submit".
      vi: >-
        "They may do so if they wish" cho thấy nộp lại hay không là tùy ý, nên dùng "need not submit" (không cần nộp). "Must not" là cấm, mâu thuẫn với vế sau. "Have not" và "are not" không đi với nguyên mẫu "submit".
  - id: basic-modals-p09
    prompt: With the printer's deadline only two days away, the editors ____ better approve the cover design today.
    options: [had, would, have, ought]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Had better" plus a base form gives urgent advice about the present or future, despite the past form "had". "Would" belongs to "would rather", "have better approve" is not English, and "ought" needs "to".
      vi: >-
        "Had better" cộng nguyên mẫu nghĩa là tốt nhất nên làm ngay; dù có "had", cụm này vẫn nói về hiện tại hoặc tương lai. "Would" thuộc cụm "would rather", không có cấu trúc "have better approve", còn "ought" phải đi với "to".
  - id: basic-modals-p10
    prompt: Given the strong early demand, the limited-edition watch may ____ sell out before the end of the week.
    options: [very, well, quite, much]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "May well" plus a verb means that something is quite likely, which suits "strong early demand". "Very" works here only as "may very well". "Quite" would need another adverb ("may quite possibly"), and "much" cannot modify "sell out".
      vi: >-
        "May well" cộng động từ nghĩa là rất có thể, hợp với "strong early demand" (nhu cầu ban đầu cao). "Very" chỉ dùng được trong "may very well". "Quite" cần thêm trạng từ khác ("may quite possibly"), còn "much" không bổ nghĩa được cho "sell out" (bán hết).
