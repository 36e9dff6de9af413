title: { en: Finding the Real Subject, vi: Tìm đúng chủ ngữ }
theory:
  - id: finding-the-subject-t1
    prompt: Which verb goes with the subject "the manager"?
    options: [work, works, are working, have worked]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "The manager" is one person, so the verb takes "-s": "works". "Work", "are working" and "have worked" go with plural subjects.
      vi: >-
        "The manager" là một người nên động từ thêm "-s": "works". "Work", "are working" và "have worked" đi với chủ ngữ số nhiều.
  - id: finding-the-subject-t2
    prompt: The subject is "the color of the walls in our offices". Which word decides the verb?
    options: [color, walls, our, offices]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Color" is the main noun, so the verb is singular. "Walls" and "offices" sit inside preposition phrases, and "our" is not a noun.
      vi: >-
        "Color" là danh từ chính nên động từ chia số ít. "Walls" và "offices" nằm trong các cụm giới từ, còn "our" không phải danh từ.
  - id: finding-the-subject-t3
    prompt: Which one joins two singular nouns and makes the subject plural?
    options: [along with, as well as, together with, and]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        Only "and" makes a plural subject: "Mai and Tom are here". After "along with", "as well as" or "together with", the verb still agrees with the first noun.
      vi: >-
        Chỉ "and" tạo ra chủ ngữ số nhiều: "Mai and Tom are here". Với "along with", "as well as" hay "together with", động từ vẫn chia theo danh từ đầu.
  - id: finding-the-subject-t4
    prompt: The subject is an activity, such as "answering e-mails". Which verb can follow it?
    options: [are, were, is, have]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        One activity is singular, even when its object is plural: "Answering e-mails is my job". "Are", "were" and "have" wrongly agree with "e-mails".
      vi: >-
        Một hoạt động được tính là số ít dù tân ngữ của nó số nhiều: "Answering e-mails is my job". Chọn "are", "were" hay "have" là chia nhầm theo "e-mails".
  - id: finding-the-subject-t5
    prompt: In "There are two desks in the room", which word makes the verb plural?
    options: [There, desks, in, room]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        After "there", the verb agrees with the noun that follows it: "desks". "There" has no number of its own, and "in" and "room" only give the place.
      vi: >-
        Trong câu có "there", động từ chia theo danh từ đứng sau nó: "desks". Bản thân "there" không có số ít hay số nhiều, còn "in" và "room" chỉ cho biết nơi chốn.
practice:
  - id: finding-the-subject-p01
    prompt: The computers in the training room ____ available to all employees during the lunch hour.
    options: [is, was, are, being]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The main noun is the plural "computers", so use "are". "Is" and "was" wrongly agree with "room", and "being" cannot be the main verb.
      vi: >-
        Danh từ chính là "computers" số nhiều nên dùng "are". "Is" và "was" là chia nhầm theo "room", còn "being" không làm động từ chính được.
  - id: finding-the-subject-p02
    prompt: A list of nearby hotels ____ been sent to everyone attending the conference.
    options: [has, have, having, are]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        What was sent is one "list", so use "has". "Have" wrongly agrees with "hotels", "having" leaves no main verb, and "are" cannot precede "been".
      vi: >-
        Thứ được gửi là một danh sách ("a list") nên dùng "has". "Have" là chia nhầm theo "hotels", "having" khiến câu thiếu động từ chính, còn "are" không đứng trước "been".
  - id: finding-the-subject-p03
    prompt: Ms. Arnaud and her business partner ____ to open a second bakery next spring.
    options: [plans, planning, is planning, plan]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        Two people joined by "and" make a plural subject, so use "plan". "Plans" and "is planning" are singular, and "planning" alone is not a main verb.
      vi: >-
        Hai người nối bằng "and" là chủ ngữ số nhiều nên dùng "plan". "Plans" và "is planning" là số ít, còn "planning" đứng một mình không làm động từ chính.
  - id: finding-the-subject-p04
    prompt: Customers who sign up for our monthly newsletter ____ a ten percent discount on their first order.
    options: [receives, receive, receiving, has received]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        Skip the "who" clause and the subject is "Customers", which takes "receive". "Receives" and "has received" wrongly agree with "newsletter", and "receiving" leaves no main verb.
      vi: >-
        Bỏ mệnh đề "who..." đi, chủ ngữ là "Customers" nên chọn "receive". "Receives" và "has received" là chia nhầm theo "newsletter", còn "receiving" khiến câu thiếu động từ chính.
  - id: finding-the-subject-p05
    prompt: Comparing prices from several different suppliers ____ small restaurants keep their costs down.
    options: [helps, help, are helping, have helped]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The subject is the activity "Comparing", which is singular: "helps". "Help", "are helping" and "have helped" wrongly agree with "prices" or "suppliers".
      vi: >-
        Chủ ngữ là hoạt động "Comparing" (việc so sánh), tính là số ít, nên chọn "helps". "Help", "are helping" và "have helped" là chia nhầm theo "prices" hoặc "suppliers".
  - id: finding-the-subject-p06
    prompt: The chief engineer, along with three of her technicians, ____ inspecting the bridge this week.
    options: [are, have been, is, were]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Along with" does not add to the subject, so the singular "engineer" takes "is". "Are", "have been" and "were" are all plural.
      vi: >-
        Cụm "along with" (cùng với) không làm chủ ngữ thành số nhiều, nên "engineer" vẫn đi với "is". "Are", "have been" và "were" đều là số nhiều.
  - id: finding-the-subject-p07
    prompt: The equipment ordered for the two new dental clinics ____ delivered earlier than expected.
    options: [were, was, have been, are]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Ordered for the two new dental clinics" only describes the uncountable "equipment", which takes "was". "Were", "have been" and "are" wrongly agree with "clinics".
      vi: >-
        "Ordered for the two new dental clinics" chỉ bổ nghĩa cho "equipment" (thiết bị), một danh từ không đếm được, nên dùng "was". "Were", "have been" và "are" là chia nhầm theo "clinics".
  - id: finding-the-subject-p08
    prompt: Pellham Travel is looking for tour guides who ____ at least two foreign languages fluently.
    options: [speaks, speaking, has spoken, speak]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Who" stands for the plural "tour guides", so its verb is "speak". "Speaks" and "has spoken" are singular, and "speaking" cannot be the verb of the clause.
      vi: >-
        "Who" thay cho "tour guides" số nhiều nên động từ là "speak". "Speaks" và "has spoken" là số ít, còn "speaking" không làm động từ của mệnh đề được.
  - id: finding-the-subject-p09
    prompt: Among the documents enclosed with these instructions ____ a prepaid label for returning any unwanted items.
    options: [are, have been, is, being]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The sentence opens with a place phrase, so its subject comes after the verb: "a prepaid label", which takes "is". "Are" and "have been" wrongly agree with nouns inside the "Among" phrase, and "being" is not a main verb.
      vi: >-
        Đây là câu đảo ngữ: chủ ngữ thật "a prepaid label" (nhãn đã trả cước) nằm sau động từ, nên chọn "is". "Are" và "have been" là chia nhầm theo danh từ trong cụm "Among...", còn "being" không làm động từ chính.
  - id: finding-the-subject-p10
    prompt: The criteria that the selection committee uses to evaluate each proposal ____ from year to year.
    options: [vary, varies, has varied, varying]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The subject "criteria" has no "-s" but is the plural of "criterion", so use "vary". "Varies" and "has varied" are singular, matching "committee" or "proposal" by mistake, and "varying" leaves no main verb.
      vi: >-
        Chủ ngữ "criteria" (các tiêu chí) không có "-s" nhưng là số nhiều của "criterion", nên dùng "vary". "Varies" và "has varied" là chia nhầm theo "committee" hoặc "proposal", còn "varying" khiến câu thiếu động từ chính.
