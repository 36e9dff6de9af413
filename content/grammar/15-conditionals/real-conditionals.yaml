title: { en: Real Conditions, vi: Câu điều kiện có thật (loại 0 và 1) }
theory:
  - id: real-conditionals-t1
    prompt: Which tense does an "if" clause normally use for a real possibility in the future?
    options: [Future with "will", Past perfect, Past simple, Present simple]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The condition uses the present simple: "If she calls tomorrow". "Will" belongs in the main clause. The past simple would make a future condition imaginary, and the past perfect imagines a different past.
      vi: >-
        Mệnh đề điều kiện dùng hiện tại đơn: "If she calls tomorrow". "Will" nằm ở mệnh đề chính. Quá khứ đơn biến điều kiện thành giả định, còn quá khứ hoàn thành dùng cho điều trái với quá khứ.
  - id: real-conditionals-t2
    prompt: What does "unless" mean?
    options: [because, as soon as, if not, even though]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Unless you pay" means "if you do not pay". "Because" gives a reason, "as soon as" gives a time, and "even though" shows contrast.
      vi: >-
        "Unless you pay" nghĩa là nếu bạn không trả tiền, tức "if not". "Because" nêu lý do, "as soon as" (ngay khi) chỉ thời gian, còn "even though" (mặc dù) chỉ sự tương phản.
  - id: real-conditionals-t3
    prompt: Which expression means "only if"?
    options: [as well as, as long as, as far as, as though]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "As long as" sets a necessary condition: "You can go as long as you tell me". "As well as" adds something, "as far as" gives a distance or limit, and "as though" says how something seems.
      vi: >-
        "As long as" (miễn là) đặt ra điều kiện bắt buộc. "As well as" (cũng như) dùng để thêm ý, "as far as" chỉ khoảng cách hoặc phạm vi, còn "as though" nghĩa là cứ như thể.
  - id: real-conditionals-t4
    prompt: Which expression is followed by a noun rather than a clause?
    options: [in the event of, provided that, on condition that, even if]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "In the event of" ends in a preposition, so it takes a noun: "in the event of rain". "Provided that", "on condition that" and "even if" are conjunctions and take a subject and a verb.
      vi: >-
        "In the event of" kết thúc bằng giới từ nên đi với danh từ: "in the event of rain". "Provided that", "on condition that" và "even if" là liên từ, theo sau là chủ ngữ và động từ.
  - id: real-conditionals-t5
    prompt: What does "I will get some cash in case the shop refuses my card" tell us about the cash?
    options: [I will get it if my card is refused., I will get it unless my card is refused., I will get it after I try my card., I will get it before I try my card.]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "In case" describes a precaution taken in advance, so the speaker gets the cash "before I try my card". "If my card is refused" and "after I try my card" both wait to see what happens first. "Unless my card is refused" would leave the speaker without cash just when it is needed.
      vi: >-
        "In case" (phòng khi) chỉ việc chuẩn bị trước, nên người nói lấy sẵn tiền mặt trước khi thử quẹt thẻ: "before I try my card". "If my card is refused" và "after I try my card" đều là quẹt thẻ rồi mới đi lấy tiền. Còn "unless my card is refused" (trừ khi thẻ bị từ chối) hóa ra đúng lúc cần tiền mặt thì lại không lấy.
practice:
  - id: real-conditionals-p01
    prompt: If the fabric ____ by Thursday, we will start sewing the uniforms next Monday.
    options: [arriving, arrives, would arrive, to arrive]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        With "we will start" in the main clause, the "if" clause takes the present simple "arrives". "Would arrive" does not state a real condition, and "arriving" and "to arrive" cannot be the verb of a clause.
      vi: >-
        Mệnh đề chính có "we will start", nên mệnh đề "if" dùng hiện tại đơn "arrives". "Would arrive" không dùng cho điều kiện có thật, còn "arriving" và "to arrive" không làm động từ chính của mệnh đề được.
  - id: real-conditionals-p02
    prompt: If you forget your password, please ____ the link at the bottom of the sign-in page.
    options: [clicked, click, will click, clicking]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        After "please", the main clause is an instruction, so it uses the base form "click". "Clicked" and "will click" need a subject, and "clicking" cannot give an instruction.
      vi: >-
        Sau "please" là câu mệnh lệnh nên dùng nguyên mẫu "click". "Clicked" và "will click" cần chủ ngữ, còn "clicking" không tạo được câu mệnh lệnh.
  - id: real-conditionals-p03
    prompt: Customers receive a free dessert ____ they spend more than forty dollars on dinner.
    options: [with, during, if, despite]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        Spending forty dollars is the condition for the dessert, and "they spend" is a clause, so use "if". "With", "during" and "despite" are prepositions and cannot introduce a clause.
      vi: >-
        Chi hơn bốn mươi đô la là điều kiện để được tặng món tráng miệng, và "they spend" là mệnh đề, nên dùng "if". "With", "during" và "despite" là giới từ, không đi với mệnh đề.
  - id: real-conditionals-p04
    prompt: Your reservation will be canceled for nonpayment ____ we receive your deposit within 48 hours.
    options: [if, without, unless, as long as]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The booking is canceled "for nonpayment" if the deposit does not come, which is "unless". "If" and "as long as" would cancel it when the guest has paid, and the preposition "without" cannot take the clause "we receive".
      vi: >-
        Nếu bạn không chuyển tiền cọc thì chỗ đã đặt sẽ bị hủy do chưa thanh toán ("for nonpayment"), nên dùng "unless" (trừ khi). Dùng "if" hay "as long as" thì hóa ra khách trả tiền rồi lại bị hủy, còn giới từ "without" không đi với mệnh đề "we receive".
  - id: real-conditionals-p05
    prompt: If the council approves the plan at next week's meeting, construction ____ in September.
    options: [will begin, would have begun, began, has begun]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Approves" and "next week's meeting" set a real future condition, so the result is "will begin". "Would have begun" imagines a different past, and "began" and "has begun" put the result before the approval.
      vi: >-
        "Approves" và "next week's meeting" nêu điều kiện có thật ở tương lai, nên kết quả là "will begin". "Would have begun" là giả định về quá khứ, còn "began" và "has begun" khiến việc xây dựng xảy ra trước cả khi được duyệt.
  - id: real-conditionals-p06
    prompt: Employees may work from home on Fridays, ____ that their supervisors agree in advance.
    options: [provided, unless, even, in case]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Provided that" means "only if" and states the condition for working from home. "Unless" and "in case" are not followed by "that" and give the wrong meaning, and "even" cannot join clauses by itself.
      vi: >-
        "Provided that" (với điều kiện là) nêu điều kiện để được làm việc tại nhà. "Unless" và "in case" không đi với "that" và cũng sai nghĩa, còn "even" đứng một mình không nối được mệnh đề.
  - id: real-conditionals-p07
    prompt: If any item ____ during the move, Castellan Movers will pay the full cost of replacing it.
    options: [will be broken, is broken, had been broken, is breaking]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The result is "will pay", so the condition takes the present, here the passive "is broken". "Will be broken" puts "will" in the condition, "had been broken" imagines the past, and "is breaking" describes an action still in progress.
      vi: >-
        Kết quả là "will pay", nên điều kiện dùng thì hiện tại, ở đây là bị động "is broken" (bị vỡ). "Will be broken" sai vì đưa "will" vào mệnh đề "if", "had been broken" là giả định quá khứ, còn "is breaking" tả việc đang diễn ra dở dang.
  - id: real-conditionals-p08
    prompt: ____ the keynote speaker's flight is delayed, the panel discussion will be moved to the morning.
    options: [In case of, As a result of, With the exception of, In the event that]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "The keynote speaker's flight is delayed" is a full clause, so it needs the conjunction "In the event that". "In case of" is close in meaning but, like "As a result of" and "With the exception of", takes only a noun.
      vi: >-
        "The keynote speaker's flight is delayed" là cả một mệnh đề, nên cần liên từ "In the event that" (trong trường hợp). "In case of" gần nghĩa nhưng chỉ đi với danh từ; "As a result of" (do) và "With the exception of" (ngoại trừ) cũng vậy.
  - id: real-conditionals-p09
    prompt: ____ demand stays at its current level, the new bottling line will pay for itself within two years.
    options: [Regarding, Depending, Pending, Assuming]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Assuming" works like "if" and can introduce the clause "demand stays at its current level". "Regarding" (about) and "Pending" (while waiting for) are prepositions that take nouns, and "Depending" would need "on whether".
      vi: >-
        "Assuming" (giả sử) dùng như "if" và đi được với mệnh đề "demand stays at its current level". "Regarding" (về việc) và "Pending" (trong khi chờ) là giới từ, chỉ đi với danh từ; còn "Depending" phải có "on whether".
  - id: real-conditionals-p10
    prompt: The full course fee is charged ____ a student attends only one of the ten sessions.
    options: [as if, so that, even if, whether]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        Attending "only one of the ten sessions" does not change the fee, which is the meaning of "even if". "As if" makes a comparison that would suggest a lower fee, "so that" gives a purpose, and "whether" needs an alternative with "or".
      vi: >-
        Dù chỉ học một trong mười buổi thì học phí vẫn không đổi, đó là nghĩa của "even if" (ngay cả khi). "As if" (cứ như thể) không hợp với việc thu đủ phí, "so that" chỉ mục đích, còn "whether" cần thêm vế có "or".
