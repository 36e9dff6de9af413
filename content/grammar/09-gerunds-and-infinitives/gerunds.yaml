title: { en: Gerunds, vi: Danh động từ (V-ing) }
theory:
  - id: gerunds-t1
    prompt: Which form does a verb take after a preposition such as "without"?
    options: [The base form, The -ing form, 'The form with "to"', The past simple]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        A preposition needs a noun or something that acts as one, so the verb takes the -ing form: "without paying". The base form ("without pay the bill"), the form with "to" and the past simple cannot be its object.
      vi: >-
        Sau giới từ phải là danh từ hoặc từ đóng vai trò danh từ, nên động từ chuyển sang dạng -ing: "without paying". Nguyên mẫu (base form), dạng có "to" và quá khứ đơn đều không làm tân ngữ của giới từ được.
  - id: gerunds-t2
    prompt: Which verb is followed by a gerund?
    options: [avoid, decide, hope, agree]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Avoid" takes a gerund: "avoid driving". "Decide", "hope" and "agree" take an infinitive: "decide to go", "hope to win", "agree to pay".
      vi: >-
        "Avoid" (tránh) đi với V-ing: "avoid driving". "Decide", "hope" và "agree" đều đi với to V: "decide to go", "hope to win", "agree to pay".
  - id: gerunds-t3
    prompt: In which sentence is "training" a gerund?
    options: [She is training the new staff., They were training all day., We have been training since May., Training new staff takes time.]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        In "Training new staff takes time", the -ing phrase is the subject, so it does the job of a noun. "Is training", "were training" and "have been training" are continuous tenses, where the word is part of the main verb.
      vi: >-
        Trong "Training new staff takes time", cụm V-ing làm chủ ngữ (việc đào tạo nhân viên mới), tức là đóng vai trò danh từ. "Is training", "were training" và "have been training" là các thì tiếp diễn, ở đó "training" thuộc động từ chính.
  - id: gerunds-t4
    prompt: What does "The store stopped selling magazines" mean?
    options: [It no longer sells them., It paused in order to sell them., It has just begun to sell them., It never sold them.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Stop" plus a gerund ends that activity, so the store no longer sells magazines. Pausing in order to sell would be "stopped to sell". "Just begun" is the opposite, and "never sold" is wrong because you can only stop what you used to do.
      vi: >-
        "Stop" + V-ing là thôi không làm nữa, tức là cửa hàng không còn bán tạp chí. Dừng lại để bán (paused in order to) phải là "stopped to sell". "Just begun" ngược nghĩa, còn "never sold" sai vì phải từng bán thì mới ngừng bán được.
  - id: gerunds-t5
    prompt: In which phrase is "to" a preposition, so that a gerund follows?
    options: [be supposed to, be willing to, be likely to, be opposed to]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        You can be "opposed to" a noun ("opposed to the plan"), so a verb after it is a gerund: "opposed to moving". "Be supposed to", "be willing to" and "be likely to" cannot take a noun; they take a base verb.
      vi: >-
        Sau "be opposed to" (phản đối) đặt được danh từ ("opposed to the plan"), nên "to" là giới từ và động từ theo sau phải là V-ing. "Be supposed to", "be willing to" và "be likely to" không đi với danh từ mà đi với động từ nguyên mẫu.
practice:
  - id: gerunds-p01
    prompt: Thank you for ____ the time to complete our survey about your recent stay.
    options: [take, taking, to take, taken]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "For" is a preposition, so the verb after it is the gerund "taking". The base form "take", the infinitive "to take" and the participle "taken" cannot be its object.
      vi: >-
        "For" là giới từ nên động từ theo sau phải là V-ing: "taking the time" (dành thời gian). Nguyên mẫu "take", dạng "to take" và V3 "taken" đều không làm tân ngữ của giới từ được.
  - id: gerunds-p02
    prompt: Once you have finished ____ the spreadsheet, please save a copy in the shared folder.
    options: [to edit, edit, editing, edited]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Finish" is followed by a gerund: "finished editing". It never takes an infinitive such as "to edit", and neither the base form "edit" nor the past form "edited" can be its object.
      vi: >-
        "Finish" đi với V-ing: "finished editing" (chỉnh sửa xong). Động từ này không đi với "to edit", còn nguyên mẫu "edit" và dạng quá khứ "edited" không làm tân ngữ được.
  - id: gerunds-p03
    prompt: The owners of Pinecrest Bakery are considering ____ a second shop near the university.
    options: [opening, to open, opened, being opened]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Consider" takes a gerund, even when it is already in the -ing form itself: "are considering opening". "To open" and "opened" cannot follow it, and passive "being opened" cannot take the object "a second shop".
      vi: >-
        "Consider" (cân nhắc) đi với V-ing, kể cả khi bản thân nó đã có đuôi -ing: "are considering opening". "To open" và "opened" không theo sau được, còn bị động "being opened" không đi với tân ngữ "a second shop".
  - id: gerunds-p04
    prompt: Everyone at the Osaka branch looks forward to ____ you at next month's conference.
    options: [welcome, welcoming, welcomed, be welcoming]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        In "look forward to", "to" is a preposition, so it takes the gerund "welcoming". "Welcome" and "be welcoming" treat it as the "to" of an infinitive, and "welcomed" is a past form.
      vi: >-
        Trong "look forward to" (mong chờ), "to" là giới từ nên theo sau là V-ing: "welcoming". Chọn "welcome" hay "be welcoming" là nhầm nó với "to" của động từ nguyên mẫu, còn "welcomed" là dạng quá khứ.
  - id: gerunds-p05
    prompt: ____ your password regularly is one of the simplest ways to protect your account.
    options: [Change, Changed, Changes, Changing]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The main verb "is" needs a subject, and the gerund phrase "Changing your password" provides it. "Change" would start a command and leave "is" without a subject. "Changed" is a past form, and "Changes" as a noun cannot take an object.
      vi: >-
        Động từ chính "is" cần chủ ngữ, đó là cụm "Changing your password" (việc đổi mật khẩu). "Change" tạo câu mệnh lệnh, khiến "is" không có chủ ngữ. "Changed" là dạng quá khứ, còn "Changes" là danh từ nên không thể đi liền với tân ngữ "your password".
  - id: gerunds-p06
    prompt: The factory lowered its energy bills by ____ solar panels on the roof of its warehouse.
    options: [installation, install, installing, installed]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The blank follows "by" and has the object "solar panels", so it needs the gerund "installing". The noun "installation" would need "of" before that object. "Install" and "installed" cannot express the method after "by".
      vi: >-
        Chỗ trống đứng sau "by" và có tân ngữ "solar panels" (pin mặt trời) nên cần V-ing: "installing". Danh từ "installation" phải có "of" mới nối được với tân ngữ. "Install" và "installed" không dùng sau "by" để nói cách thức.
  - id: gerunds-p07
    prompt: Several customers have reported that they had difficulty ____ the discount code on our Web site.
    options: [entering, to enter, entry, entered]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The fixed pattern is "have difficulty doing something", so "entering" is right. "To enter" follows the adjective in "it is difficult to enter", not this noun. "Entry" cannot take an object, and "entered" is a past form.
      vi: >-
        Cấu trúc cố định là "have difficulty" + V-ing (gặp khó khăn khi làm gì), nên chọn "entering". "To enter" chỉ theo sau tính từ, như "it is difficult to enter". Danh từ "entry" không có tân ngữ, còn "entered" là dạng quá khứ.
  - id: gerunds-p08
    prompt: After ____ to regional director, Ms. Oyelaran moved from Lagos to the company's Nairobi office.
    options: [promoting, having promoted, being promoted, promoted]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        She received the promotion, so "After" takes the passive gerund "being promoted". "Promoting" and "having promoted" are active and would need an object. "Promoted" alone cannot follow "After".
      vi: >-
        Bà ấy là người được thăng chức, nên sau "After" dùng danh động từ bị động "being promoted". "Promoting" và "having promoted" là chủ động, cần có tân ngữ. "Promoted" đứng một mình thì không theo sau "After" được.
  - id: gerunds-p09
    prompt: Tessaro Packaging remains ____ to reducing the amount of plastic in all of its products.
    options: [determined, willing, eager, committed]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The clue is "to reducing": only "committed" takes the preposition "to" and a gerund. "Determined", "willing" and "eager" fit the meaning but take an infinitive, "to reduce".
      vi: >-
        Manh mối là "to reducing": chỉ "committed" (cam kết) đi với giới từ "to" + V-ing. "Determined" (quyết tâm), "willing" (sẵn lòng) và "eager" (háo hức) hợp nghĩa nhưng phải đi với "to reduce".
  - id: gerunds-p10
    prompt: The hospital's new approach to ____ patient records has saved its nurses several hours a week.
    options: [manages, management, managing, be managed]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The noun "approach" takes the preposition "to", and "patient records" is an object, so the gerund "managing" is right. "Be managed" mistakes "to" for part of an infinitive, "manages" can never follow "to", and "management" would need "of".
      vi: >-
        Danh từ "approach" (cách tiếp cận) đi với giới từ "to", phía sau lại có tân ngữ "patient records", nên cần V-ing "managing". "Be managed" là do nhầm "to" này với to V, "manages" không bao giờ đứng sau "to", còn "management" thì phải có "of".
