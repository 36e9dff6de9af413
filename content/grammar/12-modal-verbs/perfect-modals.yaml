title: { en: Modals About the Past, vi: Động từ khuyết thiếu hoàn thành }
theory:
  - id: perfect-modals-t1
    prompt: Which pattern makes a guess about the past?
    options: [might has left, might have left, might had left, might have leave]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The pattern is modal + "have" + past participle: "might have left". "Has" and "had" cannot follow a modal, and "leave" is not a past participle.
      vi: >-
        Cấu trúc đúng là modal + "have" + quá khứ phân từ: "might have left" (có lẽ đã đi). "Has" và "had" không đứng sau modal, còn "leave" chưa phải quá khứ phân từ.
  - id: perfect-modals-t2
    prompt: What does the speaker express with "I should have saved the file"?
    options: [Permission, Ability, Regret, A future plan]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Should have saved" means the speaker did not save the file and is sorry: regret. Permission uses "may", ability uses "can", and a future plan uses "will" or "going to".
      vi: >-
        "Should have saved" (lẽ ra phải lưu) cho thấy người nói đã không lưu tệp và đang tiếc (regret). Sự cho phép dùng "may", khả năng dùng "can", còn kế hoạch tương lai dùng "will" hoặc "going to".
  - id: perfect-modals-t3
    prompt: What does "She must have missed the train" mean?
    options: [She was told to miss it., I am sure she missed it., I am sure she caught it., She is going to miss it.]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Must have missed" is a confident guess about the past. It does not report an order, so she was not told to miss it. Being sure that she caught it is "can't have missed", and "is going to" is about the future.
      vi: >-
        "Must have missed" là suy đoán chắc chắn về quá khứ: chắc hẳn cô ấy đã lỡ tàu. Câu không có ý ai bắt cô ấy làm vậy. Tin chắc cô ấy kịp tàu thì phải nói "can't have missed", còn "is going to" là chuyện tương lai.
  - id: perfect-modals-t4
    prompt: Which verb phrase is passive?
    options: [may have been moved, may have been moving, may have moved, may have to move]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        A passive needs a form of "be" plus a past participle, as in "may have been moved". "May have been moving" is continuous, "may have moved" is active, and "may have to move" is about a possible duty.
      vi: >-
        Bị động cần một dạng của "be" cộng quá khứ phân từ: "may have been moved" (có lẽ đã bị dời đi). "May have been moving" là tiếp diễn, "may have moved" là chủ động, còn "may have to move" nghĩa là có thể sẽ phải chuyển.
  - id: perfect-modals-t5
    prompt: What does "You needn't have printed the slides" tell us?
    options: ["You did not print them, and that was fine.", "You printed them, although it was forbidden.", "You did not print them, and that was a mistake.", "You printed them, but it was unnecessary."]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Needn't have printed" describes something that was done and turned out to be unnecessary, so both readings with "did not print" are wrong; a missed duty is "should have printed". Doing something forbidden would be "shouldn't have printed".
      vi: >-
        "Needn't have printed" nghĩa là bạn đã in rồi nhưng hóa ra không cần, nên hai cách hiểu "did not print" đều sai; quên in thì phải nói "should have printed". Còn in dù bị cấm (forbidden) sẽ là "shouldn't have printed".
practice:
  - id: perfect-modals-p01
    prompt: Ms. Varga cannot find her umbrella and thinks she may have ____ it in the taxi.
    options: [leave, leaves, leaving, left]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "May have" takes a past participle, so "left" completes the guess about the past. The base form "leave", the present "leaves" and the -ing form "leaving" cannot follow it.
      vi: >-
        Sau "may have" là quá khứ phân từ: "may have left" (có lẽ đã để quên). Nguyên mẫu "leave", dạng hiện tại "leaves" và dạng "leaving" đều không đứng ở đây được.
  - id: perfect-modals-p02
    prompt: The lights in the accounting office are off, so Mr. Tembo must ____ gone home.
    options: [has, had, have, having]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        After "must", the helping verb stays in the base form: "must have gone". "Has" is wrong even though "Mr. Tembo" is singular, and "had" and "having" cannot follow a modal either.
      vi: >-
        Sau "must", trợ động từ giữ nguyên mẫu: "must have gone" (chắc hẳn đã về). Dù "Mr. Tembo" là số ít, bạn vẫn không dùng "has"; "had" và "having" cũng không đứng sau modal.
  - id: perfect-modals-p03
    prompt: We ran out of brochures by noon yesterday, so we ____ more copies before the fair opened.
    options: [should order, should have ordered, should be ordering, should have been ordered]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Before the fair opened" is past, and running out is a reason for regret: "should have ordered". "Should order" and "should be ordering" are about now or later, and the passive "should have been ordered" does not suit "we", who place the order.
      vi: >-
        "Before the fair opened" là chuyện đã qua, và hết tờ giới thiệu là điều đáng tiếc, nên dùng "should have ordered" (lẽ ra phải đặt). "Should order" và "should be ordering" nói về hiện tại hoặc tương lai, còn bị động "should have been ordered" không hợp vì "we" là người đặt.
  - id: perfect-modals-p04
    prompt: Mr. Ishida ____ have signed for the parcel at our Denver office on Monday, because he was in Tokyo all week.
    options: [must, couldn't, should, might]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        Being "in Tokyo all week" makes signing in Denver impossible: "couldn't have signed". "Must" and "might" say that he certainly or possibly did it, and "should" says it was his duty; his absence supports none of these.
      vi: >-
        Ông ấy ở Tokyo cả tuần nên không thể nào đã ký nhận ở Denver: "couldn't have signed". "Must" (chắc hẳn đã), "might" (có lẽ đã) và "should" (lẽ ra phải) đều không hợp với lý do nêu sau "because".
  - id: perfect-modals-p05
    prompt: The vase was in perfect condition when it left our warehouse, so it must ____ during shipping.
    options: [have damaged, be damaging, have been damaging, have been damaged]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The vase received the damage, and shipping is over, so use the past passive "must have been damaged". "Have damaged", "be damaging" and "have been damaging" are active and would mean that the vase does the harm.
      vi: >-
        Chiếc bình bị làm hỏng, và việc vận chuyển đã xong, nên dùng bị động "must have been damaged". "Have damaged", "be damaging" và "have been damaging" đều là chủ động, hóa ra chiếc bình gây hại cho thứ khác.
  - id: perfect-modals-p06
    prompt: The bank apologized and returned the late fee, admitting that it ____ have been charged in the first place.
    options: [must not, cannot, should not, ought not to be]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The fee was charged and the bank "apologized", so it "should not have been charged". "Must not" and "cannot" would be guesses that no charge was made, yet the bank returned it. "Ought not to be" has an extra "be" before "have".
      vi: >-
        Phí đã bị thu và ngân hàng phải xin lỗi, nên dùng "should not have been charged" (lẽ ra không được thu). "Must not" và "cannot" sẽ thành suy đoán rằng phí chưa hề bị thu, trong khi ngân hàng vừa hoàn lại. "Ought not to be" thừa "be" trước "have".
  - id: perfect-modals-p07
    prompt: Ms. Moreau ____ to Geneva for last month's conference, but she chose to take the train instead.
    options: [could have flown, must have flown, can fly, will have been flying]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "But she chose to take the train" shows a past possibility that she did not use: "could have flown". "Must have flown" concludes that she did fly, "can fly" is present, and "will have been flying" describes a flight in progress.
      vi: >-
        "But she chose to take the train" cho thấy bà ấy đã có thể đi máy bay mà không đi: "could have flown". "Must have flown" lại khẳng định bà ấy đã bay, "can fly" là hiện tại, còn "will have been flying" tả một chuyến bay đang kéo dài.
  - id: perfect-modals-p08
    prompt: The organizers ____ have rented the extra chairs, since the hall turned out to have more than enough.
    options: [need not, were not, had not, had better not]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The chairs were rented but proved unnecessary, which is "need not have rented". "Were not" and "had not" cannot come before "have rented", and "had better not" is a warning, not a comment on how things "turned out".
      vi: >-
        Ghế đã thuê rồi nhưng hóa ra thừa, nên dùng "need not have rented" (lẽ ra không cần thuê). "Were not" và "had not" không đứng trước "have rented" được, còn "had better not" là lời cảnh báo chứ không phải nhận xét khi đã biết kết quả ("turned out").
  - id: perfect-modals-p09
    prompt: Judging by the noise in the background, Mr. Osei must ____ when he left this voice message.
    options: [be driving, drive, have been driving, had driven]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The noise is evidence of an action in progress "when he left this voice message", so use "must have been driving". "Be driving" guesses about the present, "must drive" states a present duty, and "had driven" cannot follow "must".
      vi: >-
        Tiếng ồn cho thấy một việc đang diễn ra vào lúc ông ấy để lại lời nhắn, nên dùng "must have been driving" (chắc lúc đó đang lái xe). "Be driving" là đoán về hiện tại, "must drive" nghĩa là phải lái xe, còn "had driven" không đứng sau "must".
  - id: perfect-modals-p10
    prompt: According to the auditors, the pricing error ____ to have been caught long before the catalog went to print.
    options: [ought, should, must, could]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The "to" after the blank decides it: "ought to have been caught" means it should have been caught but was not. "Should" has the right meaning but, like "must" and "could", is never followed by "to".
      vi: >-
        Mấu chốt là chữ "to" sau chỗ trống: "ought to have been caught" (lẽ ra phải được phát hiện). "Should" đúng nghĩa nhưng không đi với "to"; "must" và "could" cũng vậy.
