title: { en: "Where, When and Why", vi: Trạng từ quan hệ }
theory:
  - id: relative-adverbs-t1
    prompt: Which relative adverb follows a noun such as "day" or "year"?
    options: [where, why, how, when]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Day" and "year" name times, so they take "when". "Where" follows places, "why" follows "reason", and "how" does not follow a noun at all.
      vi: >-
        "Day" và "year" chỉ thời gian nên đi với "when". "Where" đi sau nơi chốn, "why" đi sau "reason", còn "how" không đứng sau danh từ.
  - id: relative-adverbs-t2
    prompt: Which noun comes before the relative adverb "why"?
    options: [place, moment, reason, method]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Why" explains a cause, so it follows "reason". "Place" takes "where", "moment" takes "when", and "method" takes "by which".
      vi: >-
        "Why" nêu nguyên nhân nên đứng sau "reason" (lý do). "Place" đi với "where", "moment" đi với "when", còn "method" (phương pháp) đi với "by which".
  - id: relative-adverbs-t3
    prompt: In "the town where I grew up", what can replace "where"?
    options: [in which, which, for which, in that]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        You grow up "in" a town, so "where" equals "in which". "Which" alone loses the preposition, "for which" replaces "why", and the relative "that" cannot follow a preposition.
      vi: >-
        Ta nói "grow up in a town", nên "where" tương đương "in which". Chỉ dùng "which" thì mất giới từ, "for which" thay cho "why", còn đại từ quan hệ "that" không đứng sau giới từ.
  - id: relative-adverbs-t4
    prompt: In a relative clause such as "the shop where ...", what follows "where"?
    options: [A verb with no subject, A complete clause, A noun with no verb, A clause missing its object]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Where" only stands for a phrase of place, so the clause is complete: "the shop where I bought it". A missing subject or object calls for "which" or "that", and a noun with no verb is not a clause.
      vi: >-
        "Where" chỉ thay cho cụm chỉ nơi chốn, nên mệnh đề sau nó vẫn đầy đủ: "the shop where I bought it". Nếu thiếu chủ ngữ hay tân ngữ thì phải dùng "which" hoặc "that", còn danh từ không có động từ thì chưa thành mệnh đề.
  - id: relative-adverbs-t5
    prompt: Which phrase is NOT correct in standard English?
    options: [the way how we work, the way we work, the way in which we work, the way that we work]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "The way" and "how" do the same job, so "the way how we work" is wrong. "The way" may stand alone before the clause or be followed by "that" or "in which".
      vi: >-
        "The way" và "how" cùng một chức năng nên không dùng chung; "the way how we work" là sai. Sau "the way" có thể là mệnh đề luôn, hoặc thêm "that" hay "in which".
practice:
  - id: relative-adverbs-p01
    prompt: The café ____ our team usually eats lunch will be closed for the rest of the month.
    options: [when, why, where, who]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "The café" is a place, and "our team usually eats lunch" is complete, so use "where". "When" is for times, "why" for reasons and "who" for people.
      vi: >-
        "The café" là nơi chốn và "our team usually eats lunch" đã đầy đủ, nên dùng "where". "When" dành cho thời gian, "why" cho lý do, còn "who" cho người.
  - id: relative-adverbs-p02
    prompt: August is the month ____ most of our factory workers take their annual vacation.
    options: [which, what, when, whose]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "The month" is a time, and the clause has both a subject and an object, so use "when". "Which" would need "in" before it, "what" cannot follow a noun, and "whose" shows possession.
      vi: >-
        "The month" chỉ thời gian, và mệnh đề sau đã đủ chủ ngữ lẫn tân ngữ, nên dùng "when". "Which" phải có "in" đứng trước, "what" không đi sau danh từ, còn "whose" chỉ sở hữu.
  - id: relative-adverbs-p03
    prompt: High parking fees are the main reason ____ many shoppers avoid the downtown area.
    options: [why, which, how, whom]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "The main reason" is followed by "why" and a complete clause. "Which" would need "for" before it, "how" cannot open a relative clause after a noun, and "whom" refers to people.
      vi: >-
        Sau "the main reason" (lý do chính) là "why" và một mệnh đề đầy đủ. "Which" phải có "for" đứng trước, "how" không mở đầu mệnh đề quan hệ sau danh từ, còn "whom" chỉ người.
  - id: relative-adverbs-p04
    prompt: Ms. Quiroga is looking for a conference hotel ____ offers a free shuttle to the airport.
    options: [where, that, in which, when]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A hotel is a place, but "offers" has no subject, so the pronoun "that" is needed. "Where", "in which" and "when" cannot be subjects and must be followed by a complete clause.
      vi: >-
        Khách sạn là nơi chốn, nhưng "offers" đang thiếu chủ ngữ nên cần đại từ "that". "Where", "in which" và "when" không làm chủ ngữ được; sau chúng phải là mệnh đề đầy đủ.
  - id: relative-adverbs-p05
    prompt: The warranty begins on the date on ____ the appliance is delivered to your home.
    options: [which, when, where, that]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The preposition "on" is already there, so it takes "which": "on which" equals "when". "When" would repeat the preposition's work, "where" is for places, and "that" cannot follow a preposition.
      vi: >-
        Trước chỗ trống đã có giới từ "on" nên điền "which": "on which" bằng nghĩa "when". Điền "when" thì thừa giới từ, "where" dành cho nơi chốn, còn "that" không đứng sau giới từ.
  - id: relative-adverbs-p06
    prompt: The city has launched a Web site ____ residents can report broken streetlights and potholes.
    options: [which, what, where, how]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        A Web site counts as a place, and "residents can report broken streetlights" is complete, so use "where". "Which" would have no job in that clause without "on", and neither "what" nor "how" can describe a noun before it.
      vi: >-
        Trang web được coi là một nơi chốn, và "residents can report broken streetlights" đã đầy đủ, nên dùng "where". "Which" thiếu "on" thì không có vai trò gì trong mệnh đề, còn "what" và "how" không bổ nghĩa cho danh từ đứng trước.
  - id: relative-adverbs-p07
    prompt: Mobile payment has changed the way ____ small market stalls handle their daily sales.
    options: [how, which, of which, in which]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        Stalls handle sales "in" a certain way, so the phrase is "the way in which". "How" never follows "the way", "which" lacks the preposition, and "of which" has the wrong one.
      vi: >-
        Ta nói "in a way" (theo một cách), nên cụm đúng là "the way in which". "How" không bao giờ đi sau "the way", "which" thiếu giới từ, còn "of which" sai giới từ.
  - id: relative-adverbs-p08
    prompt: The coastal village, ____ several travel magazines recommended to their readers last summer, has only two small guesthouses.
    options: [where, which, when, in which]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Recommended" needs an object, and "last summer" is only a time phrase, so the object is "which", meaning the village. "Where" and "in which" would leave the magazines recommending nothing, and "when" does not refer to a place.
      vi: >-
        "Recommended" (giới thiệu) cần tân ngữ, mà "last summer" chỉ là cụm thời gian, nên tân ngữ chính là "which" (thay cho ngôi làng). "Where" và "in which" khiến "recommended" thiếu tân ngữ, còn "when" không thay cho nơi chốn.
  - id: relative-adverbs-p09
    prompt: The two airlines have reached an agreement ____ each will accept the other's tickets during strikes.
    options: [whereas, wherever, whichever, whereby]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Whereby" means "by which" and introduces the terms of "an agreement". "Whereas" contrasts two facts, "wherever" means in any place, and "whichever" picks from a set of choices; none can explain the agreement.
      vi: >-
        "Whereby" (theo đó) bằng nghĩa "by which", dùng để nêu nội dung của "an agreement". "Whereas" (trong khi) chỉ sự đối lập, "wherever" là bất cứ đâu, còn "whichever" là bất cứ cái nào; cả ba đều không giải thích được thỏa thuận.
  - id: relative-adverbs-p10
    prompt: The outdoor pool at the resort stays closed until late May, ____ the weather is finally warm enough for swimming.
    options: [which, that, during, when]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The clause after the comma is complete and describes "late May", so it takes "when". "Which" would need a missing subject or object, "that" cannot start a relative clause after a comma, and the preposition "during" cannot introduce a clause.
      vi: >-
        Mệnh đề sau dấu phẩy đã đầy đủ và bổ nghĩa cho "late May" (cuối tháng Năm), nên dùng "when". "Which" chỉ hợp khi mệnh đề thiếu chủ ngữ hoặc tân ngữ, "that" không mở đầu mệnh đề quan hệ sau dấu phẩy, còn giới từ "during" không đi với mệnh đề.
