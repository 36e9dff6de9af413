title: { en: Where Nouns Go, vi: Vị trí của danh từ }
theory:
  - id: noun-slots-t1
    prompt: What kind of word goes between "the" and "of"?
    options: [A verb, A noun, An adverb, A preposition]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "The" opens a noun phrase, so a noun must come before "of", as in "the cost of". A verb, an adverb or a preposition cannot be the main word of that phrase.
      vi: >-
        "The" mở đầu cụm danh từ nên trước "of" phải có danh từ, như "the cost of". Động từ (verb), trạng từ (adverb) và giới từ (preposition) không làm từ chính của cụm này được.
  - id: noun-slots-t2
    prompt: Which ending usually shows that a word is a noun?
    options: ['-ous', '-ize', '-able', '-ment']
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "-ment" makes nouns such as "payment". "-ous" and "-able" make adjectives ("famous", "washable"), and "-ize" makes verbs ("organize").
      vi: >-
        Đuôi "-ment" tạo danh từ, như "payment" (khoản thanh toán). "-ous" và "-able" là đuôi tính từ ("famous", "washable"), còn "-ize" là đuôi động từ ("organize").
  - id: noun-slots-t3
    prompt: Which word is a noun for a person?
    options: [consultant, consultation, consult, consulted]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The ending "-ant" often names a person: a "consultant" gives advice. A "consultation" is a meeting for advice, and "consult" and "consulted" are verb forms.
      vi: >-
        Đuôi "-ant" thường chỉ người: "consultant" là chuyên viên tư vấn. "Consultation" là buổi tư vấn, còn "consult" và "consulted" là động từ.
  - id: noun-slots-t4
    prompt: In "The bank needs your signature", what is the job of "your signature"?
    options: [Subject, Main verb, Object of the verb, Object of a preposition]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Your signature" follows "needs" and says what is needed, so it is the object of the verb. The subject is "the bank", the main verb is "needs", and there is no preposition.
      vi: >-
        "Your signature" (chữ ký của bạn) đứng sau "needs" và cho biết ngân hàng cần gì, nên là tân ngữ của động từ. Chủ ngữ là "the bank", động từ chính là "needs", và câu không có giới từ.
  - id: noun-slots-t5
    prompt: All these words end in "-al". Which one is a noun?
    options: [financial, arrival, optional, global]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        A verb plus "-al" is usually a noun: "arrive" gives "arrival". "Financial", "optional" and "global" are adjectives, made from the nouns "finance", "option" and "globe".
      vi: >-
        Động từ thêm "-al" thường thành danh từ: "arrive" thành "arrival" (sự đến nơi). "Financial", "optional" và "global" là tính từ, tạo từ các danh từ "finance", "option" và "globe".
practice:
  - id: noun-slots-p01
    prompt: The ____ of the old air conditioners will take about three working days.
    options: [replace, replaced, replacement, replaces]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        Between "The" and "of", the subject needs a noun: "replacement". "Replace", "replaces" and "replaced" are verb forms and cannot be the subject.
      vi: >-
        Giữa "The" và "of" cần một danh từ làm chủ ngữ: "replacement" (việc thay mới). "Replace", "replaces" và "replaced" đều là động từ nên không đứng ở đây được.
  - id: noun-slots-p02
    prompt: Ms. Okada thanked the sales team for their ____ during the busy holiday season.
    options: [flexibility, flexible, flexibly, flexed]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The possessive "their" must be followed by a noun, and "-ity" marks "flexibility" as one. "Flexible" is an adjective with no noun to describe, "flexibly" is an adverb, and "flexed" is a verb form.
      vi: >-
        Sau từ sở hữu "their" phải có danh từ, đó là "flexibility" (sự linh hoạt) với đuôi "-ity". "Flexible" là tính từ nhưng phía sau không có danh từ, "flexibly" là trạng từ, còn "flexed" là động từ.
  - id: noun-slots-p03
    prompt: Customers who write to our help desk can expect a quick ____ from one of our agents.
    options: [respond, responsive, responded, response]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "A quick" is an article and an adjective, so the noun "response" completes the phrase. "Respond" and "responded" are verbs, and "responsive" is another adjective.
      vi: >-
        "A quick" mới có mạo từ và tính từ, còn thiếu danh từ "response" (phản hồi). "Respond" và "responded" là động từ, còn "responsive" lại là một tính từ nữa.
  - id: noun-slots-p04
    prompt: Brenmoor Foods has hired an experienced ____ to check the kitchens in all twelve of its restaurants.
    options: [inspection, inspector, inspect, inspecting]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A company hires a person, so "an experienced" needs "inspector". "Inspection" is a noun too, but it names the activity. "Inspect" and "inspecting" are verb forms.
      vi: >-
        "Hired" (tuyển) đi với người, nên sau "an experienced" cần "inspector" (nhân viên kiểm tra). "Inspection" cũng là danh từ nhưng chỉ việc kiểm tra. "Inspect" và "inspecting" là các dạng động từ.
  - id: noun-slots-p05
    prompt: All overseas business trips require written ____ from the head of the department.
    options: [approval, approve, approved, approvingly]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Require" needs an object, and "written" describes that object: the noun "approval". "Approve" and "approved" are verb forms, and "approvingly" is an adverb.
      vi: >-
        "Require" cần tân ngữ, mà "written" chỉ là tính từ, nên phải điền danh từ: "written approval" (sự chấp thuận bằng văn bản). "Approve" và "approved" là động từ, còn "approvingly" là trạng từ.
  - id: noun-slots-p06
    prompt: Managers at the Dunleith plant believe that shorter shifts have improved worker ____ over the past year.
    options: [productive, productively, productivity, produced]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        What has improved is "worker productivity", a compound noun. Singular "worker" has no article, so it cannot be the object alone; that rules out the adverb "productively". "Productive" and "produced" also leave the phrase without its main noun.
      vi: >-
        Thứ được cải thiện là "worker productivity" (năng suất công nhân), một danh từ ghép. "Worker" số ít, không có mạo từ nên không thể tự làm tân ngữ, vì vậy loại trạng từ "productively". "Productive" và "produced" cũng khiến cụm thiếu danh từ chính.
  - id: noun-slots-p07
    prompt: Although ____ in the mentoring program is voluntary, most new employees choose to sign up.
    options: [participate, participants, participant, participation]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The subject of "is voluntary" is an activity: the uncountable noun "participation". "Participant" would need an article, plural "participants" does not agree with "is", and "participate" is a verb.
      vi: >-
        Chủ ngữ của "is voluntary" (là tự nguyện) là danh từ không đếm được "participation" (việc tham gia). "Participant" chỉ người nên cần mạo từ, "participants" số nhiều không đi với "is", còn "participate" là động từ.
  - id: noun-slots-p08
    prompt: The architect made several ____ to the floor plan after meeting with the building's owners.
    options: [revision, revisions, revised, revises]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Several" takes a plural noun, so "revisions" is right. "Revision" is singular. "Revised" is a past form, and "revises" is a verb despite its "-s".
      vi: >-
        Sau "several" (một vài) là danh từ số nhiều: "revisions" (các chỉnh sửa). "Revision" ở số ít. "Revised" là dạng quá khứ, còn "revises" tuy có "-s" nhưng là động từ.
  - id: noun-slots-p09
    prompt: The council's latest recycling ____, launched in March, has already cut household waste by a fifth.
    options: [initiated, initiation, initiator, initiative]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        Although it ends in "-ive", "initiative" is a noun meaning a new plan, which can be "launched". "Initiation" is the act of starting or of admitting a member, not a program. An "initiator" is a person, and "initiated" is a verb form.
      vi: >-
        Dù có đuôi "-ive", "initiative" là danh từ (sáng kiến, chương trình mới) và đi với "launched" (phát động). "Initiation" là sự khởi đầu hoặc lễ kết nạp chứ không phải một chương trình. "Initiator" là người khởi xướng, còn "initiated" là động từ.
  - id: noun-slots-p10
    prompt: In just two years, chef Amara Diallo has built a devoted ____ among the city's office workers.
    options: [following, follower, followed, followers]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "A following" is a noun for a body of fans, and "build a following" is a set phrase. A "follower" is one person and cannot be built, plural "followers" cannot follow "a", and "followed" is a verb form.
      vi: >-
        "Following" ở đây là danh từ: "build a devoted following" nghĩa là gây dựng được lượng khách hâm mộ trung thành. "Follower" là một người nên không đi với "build", "followers" số nhiều không đi với "a", còn "followed" là động từ.
