title: { en: Causatives, vi: Cấu trúc nhờ và sai khiến }
theory:
  - id: causatives-t1
    prompt: In "Ms. Cho had her car washed", who washed the car?
    options: [Ms. Cho herself, Nobody yet, Someone else, Ms. Cho and a helper]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Have something done" means arranging for someone else to do it. If she had done it herself or with a helper, we would say "washed her car". The past "had" shows that the washing has happened.
      vi: >-
        "Have something done" là nhờ hoặc thuê người khác làm. Nếu cô ấy tự rửa hay rửa cùng ai đó thì câu sẽ là "washed her car". "Had" ở quá khứ cho biết xe đã được rửa rồi.
  - id: causatives-t2
    prompt: Which verb form follows "let someone"?
    options: [The form with "to", The -ing form, The past participle, The base form]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Let" takes an object and the base form: "let him go". "To" is used after "allow", not "let", and neither "let him going" nor "let him gone" is English.
      vi: >-
        Sau "let" và tân ngữ là động từ nguyên mẫu: "let him go". Dạng có "to" đi với "allow" chứ không đi với "let", còn "let him going" và "let him gone" đều sai.
  - id: causatives-t3
    prompt: Which verb fits the pattern "... someone to sign a form"?
    options: [get, make, let, insist]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Get" takes "to": "get someone to sign". "Make" and "let" take the base form with no "to", and "insist" needs a "that" clause or "on".
      vi: >-
        "Get" đi với "to": "get someone to sign" (thuyết phục ai ký). "Make" và "let" đi với nguyên mẫu không "to", còn "insist" cần mệnh đề "that" hoặc giới từ "on".
  - id: causatives-t4
    prompt: When is "have + object" followed by a past participle?
    options: [When the object performs the action, When the object receives the action, Whenever the sentence is in the past, Whenever the object is plural]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The past participle is passive: in "have the room painted", the room receives the action. An object that performs the action takes the base form. Tense and number make no difference.
      vi: >-
        Quá khứ phân từ mang nghĩa bị động: trong "have the room painted", căn phòng được sơn. Nếu tân ngữ tự thực hiện hành động thì dùng nguyên mẫu. Thì của câu và số ít, số nhiều không ảnh hưởng gì.
  - id: causatives-t5
    prompt: What is the passive of "They made us wait"?
    options: [We were made to wait., We were made wait., We were made waiting., We were made waited.]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Make" takes no "to" in the active, but needs it in the passive: "were made to wait". "Made wait" leaves it out, and neither "waiting" nor "waited" can follow "were made".
      vi: >-
        Ở chủ động "make" không có "to", nhưng sang bị động thì phải thêm: "were made to wait". "Made wait" thiếu "to", còn "waiting" và "waited" không đứng sau "were made".
practice:
  - id: causatives-p01
    prompt: The museum lets visitors ____ photographs in every gallery except the textile room.
    options: [to take, taking, take, taken]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Lets visitors" is followed by the base form "take". "To take" would follow "allows visitors", and "let" takes neither "taking" nor "taken".
      vi: >-
        Sau "lets visitors" là nguyên mẫu "take". "To take" chỉ đúng với "allows visitors", còn "taking" và "taken" không đi với "let".
  - id: causatives-p02
    prompt: Ms. Bergstrom had her suit ____ by the hotel's laundry service before the interview.
    options: [pressed, press, pressing, to press]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The suit receives the action "by the hotel's laundry service", so she had it "pressed". "Press" and "pressing" would make the suit do the work, and "to press" does not fit "by" and the doer.
      vi: >-
        Bộ vest được bộ phận giặt ủi của khách sạn là phẳng, nên dùng "had her suit pressed". "Press" và "pressing" hóa ra bộ vest tự là, còn "to press" không hợp với cụm "by" chỉ người làm.
  - id: causatives-p03
    prompt: The new booking system allows patients ____ their appointments without calling the clinic.
    options: [change, changed, be changing, to change]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Allow" takes an object and "to": "allows patients to change". The base forms "change" and "be changing" lack "to", and "changed" is passive although the patients act.
      vi: >-
        "Allow" đi với tân ngữ và "to": "allows patients to change". "Change" và "be changing" thiếu "to", còn "changed" mang nghĩa bị động trong khi bệnh nhân là người tự đổi lịch.
  - id: causatives-p04
    prompt: I will have one of our technicians ____ your furnace first thing tomorrow morning.
    options: [examined, examines, examine, be examined]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The technician does the work, so "have someone" takes the base form "examine". "Examined" and "be examined" are passive and cannot take the object "your furnace", and "examines" wrongly agrees with "one".
      vi: >-
        Kỹ thuật viên là người thực hiện, nên sau "have someone" dùng nguyên mẫu "examine" (kiểm tra). "Examined" và "be examined" là bị động, không nhận tân ngữ "your furnace" (lò sưởi); còn "examines" sai vì động từ ở đây không chia theo "one".
  - id: causatives-p05
    prompt: After a week of talks, Mr. Rahman finally ____ the supplier to extend the payment deadline.
    options: [got, made, let, insisted]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        Only "got" takes a person and "to": "got the supplier to extend". "Made" and "let" would need "extend" without "to", and "insisted" needs a "that" clause.
      vi: >-
        Chỉ "got" đi với tân ngữ và "to": "got the supplier to extend" (thuyết phục được nhà cung cấp gia hạn). "Made" và "let" đi với "extend" không có "to", còn "insisted" cần mệnh đề "that".
  - id: causatives-p06
    prompt: The sudden rise in fuel prices made the airline ____ its plans for new routes.
    options: [to reconsider, reconsidered, reconsidering, reconsider]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        Active "made" takes an object and the base form: "made the airline reconsider". "To reconsider" follows only the passive "was made". "Made" already shows the past, so "reconsidered" is wrong, and "make" never takes "reconsidering".
      vi: >-
        "Made" ở chủ động đi với tân ngữ và nguyên mẫu: "made the airline reconsider" (khiến hãng bay xem xét lại). "To reconsider" chỉ dùng sau bị động "was made". Thì quá khứ đã nằm ở "made" nên không chia "reconsidered", và "make" không đi với "reconsidering".
  - id: causatives-p07
    prompt: A color-coded filing system can ____ office staff find customer records in seconds.
    options: [enable, allow, permit, help]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Find" has no "to" before it, and only "help" can take an object and a bare verb. "Enable", "allow" and "permit" fit the meaning but all need "to find".
      vi: >-
        Trước "find" không có "to", mà chỉ "help" mới đi được với tân ngữ và động từ nguyên mẫu không "to". "Enable", "allow" và "permit" hợp nghĩa nhưng đều cần "to find".
  - id: causatives-p08
    prompt: The resort has all of its newly hired lifeguards ____ in first aid by a certified instructor.
    options: [train, trained, to train, trainer]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The object is a group of people, but "by a certified instructor" shows that they receive the training, so use "trained". "Train" and "to train" are active and do not fit that "by" phrase, and the noun "trainer" cannot follow "lifeguards".
      vi: >-
        Tân ngữ là người, nhưng "by a certified instructor" cho thấy họ được huấn luyện, nên dùng "trained". "Train" và "to train" là chủ động, không hợp với cụm "by"; còn danh từ "trainer" không đứng sau "lifeguards" được.
  - id: causatives-p09
    prompt: Several passengers complained that they had been made ____ in the rain while the bus was cleaned.
    options: [stand, to stand, standing, stood]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Had been made" is passive, and passive "make" needs "to": "made to stand". The base form "stand" is right only in the active ("made them stand"), and neither "standing" nor "stood" follows "be made".
      vi: >-
        "Had been made" là bị động, mà "make" ở bị động phải có "to": "made to stand" (bị bắt đứng). Nguyên mẫu "stand" chỉ đúng ở chủ động ("made them stand"), còn "standing" và "stood" không đi sau "be made".
  - id: causatives-p10
    prompt: Subscribers who are moving abroad can have any issues that remain on their subscription ____ to the new address.
    options: [forward, forwarding, forwarded, are forwarded]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        Skip the clause "that remain on their subscription": the pattern is "have any issues forwarded", because the magazines are sent by someone. "Forward" and "forwarding" are active, and "are forwarded" adds a second main verb after "can have".
      vi: >-
        Bỏ qua mệnh đề "that remain on their subscription", bạn sẽ thấy cấu trúc "have any issues forwarded": các số báo được chuyển tiếp. "Forward" và "forwarding" là chủ động, còn "are forwarded" thành động từ chính thứ hai sau "can have".
