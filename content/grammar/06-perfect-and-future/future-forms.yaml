title: { en: Talking About the Future, vi: Các cách diễn đạt tương lai }
theory:
  - id: future-forms-t1
    prompt: Which form of a verb comes right after "will"?
    options: [The -ing form, The base form, The past participle, 'The form with "to"']
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Will" takes the base form for every subject: "she will call". The -ing form needs "be" first ("will be calling"), a past participle needs "be" or "have", and "to" never follows "will".
      vi: >-
        Sau "will" là động từ nguyên mẫu (base form) với mọi chủ ngữ: "she will call". Dạng -ing cần "be" đứng trước ("will be calling"), V3 (past participle) cần "be" hoặc "have", còn "to" không bao giờ theo sau "will".
  - id: future-forms-t2
    prompt: Which phrase points to the future?
    options: [in the past few weeks, several weeks ago, in the coming weeks, earlier this week]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "The coming weeks" are the weeks ahead. "In the past few weeks" looks back from now, and "several weeks ago" and "earlier this week" name times that are over.
      vi: >-
        "In the coming weeks" nghĩa là "trong những tuần tới". "In the past few weeks" là vài tuần qua, "several weeks ago" là cách đây vài tuần, còn "earlier this week" là hồi đầu tuần: cả ba đều đã qua.
  - id: future-forms-t3
    prompt: Which sentence about tomorrow is correct?
    options: [I will call you when I land., I will call you when I will land., I called you when I will land., I will call you when I landed.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        A time clause uses the present for the future, so "when I land" goes with "I will call". Both sentences with "when I will land" put "will" in the time clause, and the past forms "called" and "landed" cannot describe tomorrow.
      vi: >-
        Mệnh đề thời gian dùng thì hiện tại để nói về tương lai, nên "when I land" đi với "I will call". Hai câu có "when I will land" sai vì đặt "will" trong mệnh đề thời gian, còn "called" và "landed" là quá khứ, không dùng cho ngày mai.
  - id: future-forms-t4
    prompt: Why does "The ferry leaves at 7:15 tomorrow" use the present simple?
    options: [It follows a timetable., It is leaving right now., It has already left., The speaker is only guessing.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The present simple can describe a future event that a timetable fixes. "Tomorrow" rules out both "leaving right now" and "already left", and a guess would use "will probably" or "might".
      vi: >-
        Hiện tại đơn dùng được cho việc tương lai theo lịch trình cố định (timetable). Có "tomorrow" nên phà không thể đang rời bến (right now) hay đã đi (already left); còn nếu chỉ đoán (guessing), người nói sẽ dùng "will probably" hoặc "might".
  - id: future-forms-t5
    prompt: Which sentence says that the painting will be complete at noon or earlier?
    options: [We will be painting it at noon., We will have painted it by noon., We are going to start painting it by noon., We will not paint it until noon.]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The future perfect "will have painted" with "by noon" shows completion before a deadline. "Will be painting" means that the work is in progress at noon. "Start painting it by noon" and "not paint it until noon" say only when it begins.
      vi: >-
        Tương lai hoàn thành "will have painted" đi với "by noon" cho biết việc sơn sẽ xong chậm nhất là trưa. "Will be painting" nghĩa là lúc trưa vẫn đang sơn. "Start painting it by noon" và "not paint it until noon" chỉ nói khi nào bắt đầu.
practice:
  - id: future-forms-p01
    prompt: The staff cafeteria ____ a new vegetarian menu next Monday, according to the head cook.
    options: [introduced, has introduced, introducing, will introduce]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Next Monday" is in the future, so the verb is "will introduce". "Introduced" and "has introduced" describe something already done, and "introducing" cannot be the main verb without "is".
      vi: >-
        "Next Monday" là thời điểm tương lai nên dùng "will introduce" (sẽ ra mắt). "Introduced" và "has introduced" nói về việc đã làm, còn "introducing" thiếu "is" nên không làm động từ chính được.
  - id: future-forms-p02
    prompt: A member of our service team will ____ you within two business days to arrange a visit.
    options: [contacts, contact, contacted, contacting]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Will" is followed by the base form "contact". "Contacts" is wrong even though "a member" is singular. "Contacted" would need "will have", and "contacting" would need "will be".
      vi: >-
        Sau "will" là động từ nguyên mẫu "contact". Dù "a member" là số ít, bạn cũng không dùng "contacts". "Contacted" phải đi sau "will have", còn "contacting" phải đi sau "will be".
  - id: future-forms-p03
    prompt: Ms. Farouk is going ____ the results of the customer survey at tomorrow's staff meeting.
    options: [to explain, explain, explained, will explain]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        A plan is expressed with "be going to" and a base verb: "is going to explain". "Explain" lacks "to", "explained" is a past form, and "will explain" cannot be added to "is going".
      vi: >-
        Cấu trúc nói dự định là "be going to" + nguyên mẫu: "is going to explain". "Explain" thiếu "to", "explained" là dạng quá khứ, còn "will explain" không ghép được vào sau "is going".
  - id: future-forms-p04
    prompt: The cabin crew will begin serving dinner as soon as the plane ____ its cruising altitude.
    options: [will reach, reached, reaching, reaches]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "As soon as" opens a time clause, which uses the present "reaches" for a future event. "Will reach" is not used in such a clause. "Reached" does not match "will begin", and "reaching" leaves the clause without a full verb.
      vi: >-
        "As soon as" (ngay khi) mở đầu mệnh đề thời gian, nên dùng hiện tại đơn "reaches" dù việc chưa xảy ra. Mệnh đề này không dùng "will reach". "Reached" lệch thì với "will begin", còn "reaching" khiến mệnh đề thiếu động từ được chia.
  - id: future-forms-p05
    prompt: At this time tomorrow, Dr. Mbeki ____ to Singapore, so she cannot join the video call.
    options: [will be flying, has been flying, had flown, has flown]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "At this time tomorrow" asks for an action in progress at a future moment: "will be flying". "Has been flying" and "has flown" look back from now, and "had flown" looks back from a past moment.
      vi: >-
        "At this time tomorrow" (giờ này ngày mai) cần một việc đang diễn ra tại thời điểm tương lai: "will be flying". "Has been flying" và "has flown" chỉ tính đến hiện tại, còn "had flown" là đã bay trước một mốc quá khứ.
  - id: future-forms-p06
    prompt: Once the new bridge opens in October, the drive to the airport ____ only twenty minutes.
    options: [took, has been taking, will take, to take]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Once the new bridge opens in October" is a future time clause, so the main clause needs "will take". "Took" and "has been taking" describe the time before the bridge opens, and "to take" cannot be a main verb.
      vi: >-
        "Once the new bridge opens in October" (khi cầu mới thông xe) nói về tương lai, nên vế chính dùng "will take". "Took" và "has been taking" nói về lúc cầu chưa thông xe, còn "to take" không làm động từ chính được.
  - id: future-forms-p07
    prompt: Please take your seats and silence your phones, as the performance is ____ to begin.
    options: [near, almost, close, about]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Be about to" plus a base verb means that something will happen in a moment. "Near" and "close" take "to" plus a noun, not the verb "begin". "Almost" would need an adjective, as in "almost ready to begin".
      vi: >-
        "Be about to" + nguyên mẫu nghĩa là "sắp sửa". "Near" và "close" đi với "to" + danh từ chứ không đi với động từ "begin". "Almost" thì cần thêm tính từ, như "almost ready to begin".
  - id: future-forms-p08
    prompt: By the time Mr. Kowalczyk retires next June, he ____ the orchestra for thirty years.
    options: [has been directing, had directed, will have directed, will direct]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "By the time" with "next June" sets a future point, and "for thirty years" is the total reached by then: "will have directed". "Has been directing" counts up to now and "had directed" up to a past time. "Will direct" cannot count years already completed.
      vi: >-
        "By the time" cùng "next June" đặt ra mốc tương lai, và "for thirty years" là tổng thời gian tính đến mốc đó, nên dùng "will have directed". "Has been directing" tính đến hiện tại, "had directed" tính đến một mốc quá khứ, còn "will direct" không diễn tả được số năm đã tích lũy.
  - id: future-forms-p09
    prompt: The contractor will not receive the final payment until an inspector ____ all of the plumbing work.
    options: [will have approved, has approved, had approved, is approved]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        After "until", the present perfect "has approved" stands for an action completed in the future. "Will have approved" has that meaning, but a time clause does not take "will". "Had approved" is past, and passive "is approved" cannot take the object "all of the plumbing work".
      vi: >-
        Sau "until", hiện tại hoàn thành "has approved" diễn tả việc sẽ hoàn tất trong tương lai. "Will have approved" nghe hợp nghĩa nhưng mệnh đề thời gian không dùng "will". "Had approved" là quá khứ, còn bị động "is approved" không đi với tân ngữ "all of the plumbing work" (phần ống nước).
  - id: future-forms-p10
    prompt: The Quillon Theater closed for repairs last week, and its owners cannot yet say when it ____ to the public.
    options: [has reopened, reopened, will reopen, reopening]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        Here "when" opens an indirect question, the object of "say", not a time clause, so "will reopen" is correct. The theater is still closed, which rules out "reopened" and "has reopened". "Reopening" is not a full verb.
      vi: >-
        "When" ở đây mở đầu câu hỏi gián tiếp (khi nào) làm tân ngữ của "say", không phải mệnh đề thời gian, nên vẫn dùng "will reopen". Nhà hát còn đang đóng cửa nên loại "reopened" và "has reopened". "Reopening" chưa phải động từ được chia.
