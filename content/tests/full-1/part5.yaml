questions:
  - id: ft1-p5-01
    prompt: Dr. Ueda asks all patients to bring ____ insurance cards to every visit.
    options: [they, them, their, theirs]
    answer: C
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: >-
        The noun "insurance cards" needs a possessive before it: "their". "They" is a subject, "them" is an object, and "theirs" stands alone without a noun.
      vi: >-
        Trước cụm danh từ "insurance cards" (thẻ bảo hiểm) cần tính từ sở hữu "their". "They" làm chủ ngữ, "them" làm tân ngữ, còn "theirs" đứng một mình, không kèm danh từ.
  - id: ft1-p5-02
    prompt: The ____ for Tavares Bakery's almond cake has been a family secret for sixty years.
    options: [recipe, receipt, menu, appetite]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        The instructions for making a cake are its "recipe", which can be kept secret. A "receipt" proves payment, a "menu" lists dishes for customers, and an "appetite" is a wish to eat.
      vi: >-
        Bí mật gia truyền của món bánh là "recipe" (công thức). "Receipt" (biên lai) chỉ có mặt chữ gần giống. "Menu" (thực đơn) và "appetite" (sự thèm ăn) không phải thứ được giữ bí mật.
  - id: ft1-p5-03
    prompt: The new sleeper cars offer a ____ way to travel between the two capitals.
    options: [comfortably, comfort, comfortable, comforts]
    answer: C
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: >-
        Between "a" and the noun "way", an adjective is needed: "comfortable". "Comfortably" is an adverb. "Comfort" and "comforts" are nouns or verbs and form no compound with "way".
      vi: >-
        Giữa "a" và danh từ "way" cần tính từ "comfortable" (thoải mái). "Comfortably" là trạng từ; "comfort" và "comforts" là danh từ hoặc động từ, không ghép được với "way".
  - id: ft1-p5-04
    prompt: The Vasquez Gallery will hold a reception for its volunteers ____ Friday evening.
    options: [at, on, in, to]
    answer: B
    skill: time-prepositions
    difficulty: easy
    explanation:
      en: >-
        A named day, even with "evening" after it, takes "on". "In" is for "the evening" without a day, "at" is for clock times, and "to" needs a starting point with "from".
      vi: >-
        Buổi của một ngày cụ thể như "Friday evening" đi với "on". "In" chỉ dùng khi không nêu thứ ("in the evening"), "at" đi với giờ, còn "to" cần mốc bắt đầu với "from".
  - id: ft1-p5-05
    prompt: Orders for wedding invitations have risen ____ since Tomlin Press lowered its prices.
    options: [steady, steadily, steadiness, steadied]
    answer: B
    skill: adverb-slots
    difficulty: easy
    explanation:
      en: >-
        "Have risen" takes no object, and the blank tells how orders rose, so it is the adverb "steadily". "Steady" is an adjective, "steadiness" a noun, and "steadied" a second verb with nothing to join it.
      vi: >-
        "Have risen" không có tân ngữ; chỗ trống cho biết tăng thế nào nên cần trạng từ "steadily" (đều đặn). "Steady" là tính từ, "steadiness" là danh từ, còn "steadied" là một động từ thừa.
  - id: ft1-p5-06
    prompt: Hotel guests may ____ an umbrella from the front desk and return it at checkout.
    options: [lend, owe, spend, borrow]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        Guests take the umbrella "from" the desk and return it, so they "borrow" it. The hotel is the one that would "lend" it. "Owe" is for debts, and "spend" is for money or time.
      vi: >-
        Khách lấy ô từ ("from") quầy lễ tân rồi trả lại, tức là "borrow" (mượn). "Lend" (cho mượn) là việc của khách sạn. "Owe" là nợ, còn "spend" là tiêu tiền hoặc thời gian.
  - id: ft1-p5-07
    prompt: Customers can have the bookshelf finished in either natural oak ____ dark walnut.
    options: [nor, and, or, but]
    answer: C
    skill: paired-conjunctions
    difficulty: easy
    explanation:
      en: >-
        "Either" is completed by "or". "Nor" pairs with "neither", "and" with "both", and "but" with "not only".
      vi: >-
        "Either" luôn đi với "or" (hoặc... hoặc...). "Nor" đi với "neither", "and" đi với "both", còn "but" đi với "not only".
  - id: ft1-p5-08
    prompt: All tax returns ____ by a senior accountant before they are sent to clients.
    options: [have reviewed, are reviewing, are reviewed, to be reviewed]
    answer: C
    skill: active-or-passive
    difficulty: medium
    explanation:
      en: >-
        The returns receive the action, as "by a senior accountant" shows, so the passive "are reviewed" is right. "Have reviewed" and "are reviewing" are active. "To be reviewed" leaves the sentence without a main verb.
      vi: >-
        Tờ khai thuế được kế toán kiểm tra ("by a senior accountant"), nên dùng bị động "are reviewed". "Have reviewed" và "are reviewing" là chủ động. "To be reviewed" khiến câu thiếu động từ chính.
  - id: ft1-p5-09
    prompt: The ballroom at the Valmont Hotel can ____ up to six hundred guests for a seated dinner.
    options: [accommodate, accompany, accumulate, accomplish]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        A room that has space for six hundred guests can "accommodate" them. To "accompany" is to go with someone, to "accumulate" is to gather over time, and to "accomplish" is to complete a task.
      vi: >-
        Phòng đủ chỗ cho 600 khách thì dùng "accommodate" (chứa được). "Accompany" là đi cùng, "accumulate" là tích lũy, còn "accomplish" là hoàn thành, đều không nói về sức chứa.
  - id: ft1-p5-10
    prompt: Ms. Tiwari received written ____ of her promotion from the personnel office this morning.
    options: [confirmation, confirm, confirmed, confirms]
    answer: A
    skill: noun-slots
    difficulty: easy
    explanation:
      en: >-
        After the adjective "written" and before "of", the object of "received" must be a noun: "confirmation". "Confirm", "confirms" and "confirmed" are verb forms.
      vi: >-
        Sau tính từ "written" và trước "of" cần danh từ làm tân ngữ của "received": "confirmation" (sự xác nhận). "Confirm", "confirms" và "confirmed" đều là dạng động từ.
  - id: ft1-p5-11
    prompt: ____ the unusually cold spring, Verdant Garden Supply sold more seedlings than ever before.
    options: [Although, Despite, Nevertheless, Whereas]
    answer: B
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: >-
        "The unusually cold spring" is a noun phrase, so the contrast needs the preposition "Despite". "Although" and "Whereas" must introduce a clause with a verb, and the adverb "Nevertheless" cannot take an object.
      vi: >-
        "The unusually cold spring" là cụm danh từ nên cần giới từ "Despite" (mặc dù). "Although" và "Whereas" phải đi với mệnh đề, còn trạng từ "Nevertheless" không nhận danh từ theo sau.
  - id: ft1-p5-12
    prompt: The north entrance is ____ closed and will reopen as soon as the steps are repaired.
    options: [permanently, formerly, scarcely, temporarily]
    answer: D
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        An entrance that "will reopen" is closed "temporarily". "Permanently" contradicts the reopening, "formerly" refers to the past and clashes with "is", and "scarcely" means almost not.
      vi: >-
        Lối vào "will reopen" (sẽ mở lại) nên chỉ đóng "temporarily" (tạm thời). "Permanently" (vĩnh viễn) trái với ý đó, "formerly" (trước kia) không hợp với "is", còn "scarcely" là hầu như không.
  - id: ft1-p5-13
    prompt: Ultrabyte Software is dedicated to ____ every support request within one business day.
    options: [answer, answered, answering, be answered]
    answer: C
    skill: gerunds
    difficulty: medium
    explanation:
      en: >-
        In "be dedicated to", "to" is a preposition, so it takes the gerund "answering". "Answer" treats it as part of an infinitive. "Answered" and the passive "be answered" cannot follow it or take the object "every support request".
      vi: >-
        Trong "be dedicated to" (hết lòng làm gì), "to" là giới từ nên theo sau là V-ing: "answering". "Answer" là bẫy cho người tưởng đây là "to V". "Answered" và dạng bị động "be answered" không đứng được ở đây, nhất là khi phía sau có tân ngữ.
  - id: ft1-p5-14
    prompt: Approval of the riverside apartments is ____ on the developer's agreeing to widen the access road.
    options: [subject, contingent, liable, pursuant]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        "Contingent on" means depending on a condition. "Subject" has that meaning only with "to". "Liable" takes "for" or "to" and concerns responsibility or risk, and "pursuant to" means in accordance with.
      vi: >-
        "Contingent on" nghĩa là tùy thuộc vào một điều kiện. "Subject" cũng có nghĩa này nhưng phải đi với "to". "Liable" (chịu trách nhiệm, dễ bị) đi với "for" hoặc "to", còn "pursuant to" là chiếu theo.
  - id: ft1-p5-15
    prompt: The museum has acquired forty antique clocks, several of ____ are still in working order.
    options: [them, whom, what, which]
    answer: D
    skill: relative-pronouns
    difficulty: medium
    explanation:
      en: >-
        Two clauses joined by only a comma need a relative pronoun, and for things after "of" it is "which". "Them" cannot join clauses, "whom" is for people, and "what" never refers back to a noun.
      vi: >-
        Hai mệnh đề chỉ cách nhau dấu phẩy nên cần đại từ quan hệ; chỉ vật và đứng sau "of" thì dùng "which". "Them" không nối được mệnh đề, "whom" chỉ người, còn "what" không thay cho danh từ đứng trước.
  - id: ft1-p5-16
    prompt: Because the morning train was ____, Mr. Uribe had to stand for the entire trip.
    options: [crowded, vacant, polite, accurate]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        He had to stand because the train was "crowded", or full of people. A "vacant" train would have free seats. "Polite" describes people, and "accurate" describes information.
      vi: >-
        Ông ấy phải đứng vì tàu "crowded" (đông). Nếu "vacant" (trống) thì đã có chỗ ngồi. "Polite" (lịch sự) tả người, còn "accurate" (chính xác) tả thông tin.
  - id: ft1-p5-17
    prompt: The latest Trailmark bicycle helmet is ____ lighter than the model it replaces.
    options: [considerably, very, more, extremely]
    answer: A
    skill: comparatives
    difficulty: medium
    explanation:
      en: >-
        A comparative such as "lighter" can be strengthened by "considerably". "Very" and "extremely" go only with the plain adjective, and "more" cannot be added to a form that already ends in "-er".
      vi: >-
        Để nhấn mạnh dạng so sánh hơn "lighter", dùng "considerably" (đáng kể). "Very" và "extremely" chỉ đi với tính từ nguyên dạng, còn "more" không thêm vào từ đã có đuôi "-er".
  - id: ft1-p5-18
    prompt: By the time the inspector arrived, the bakers ____ cleaning the entire kitchen.
    options: [have finished, will have finished, are finishing, had finished]
    answer: D
    skill: past-perfect
    difficulty: medium
    explanation:
      en: >-
        The cleaning ended before a past event, "the inspector arrived", so it takes the past perfect "had finished". "Have finished" and "are finishing" relate to the present, and "will have finished" to the future.
      vi: >-
        Việc dọn bếp xong trước một mốc quá khứ ("the inspector arrived") nên dùng quá khứ hoàn thành "had finished". "Have finished" và "are finishing" gắn với hiện tại, còn "will have finished" là tương lai.
  - id: ft1-p5-19
    prompt: Savings on electricity are expected to ____ the cost of the new presses within four years.
    options: [outlast, offset, deduct, compensate]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        Savings "offset" a cost when they balance it out. "Compensate" would need "for" before "the cost". A person, not savings, can "deduct" one amount from another, and "outlast" means to exist longer than something.
      vi: >-
        "Offset the cost" là bù lại chi phí. "Compensate" cũng là bù đắp nhưng phải có "for". "Deduct" (khấu trừ) cần chủ ngữ là người thực hiện phép trừ, còn "outlast" là tồn tại lâu hơn.
  - id: ft1-p5-20
    prompt: Unless otherwise ____, all workshops listed in the conference program begin at 9:00 A.M.
    options: [noted, noting, notes, notable]
    answer: A
    skill: reduced-clauses
    difficulty: hard
    explanation:
      en: >-
        The phrase is short for "unless it is otherwise noted", so it needs the past participle. "Noting" would mean that the workshops note something. "Notes" would need a subject, and "notable" means remarkable, not stated.
      vi: >-
        "Unless otherwise noted" (trừ khi có ghi chú khác) là mệnh đề bị động rút gọn nên cần phân từ hai. "Noting" mang nghĩa chủ động, như thể các buổi học tự ghi chú. "Notes" thiếu chủ ngữ, còn "notable" nghĩa là đáng chú ý.
  - id: ft1-p5-21
    prompt: Please give the clinic at least one day's ____ if you need to cancel a checkup.
    options: [attention, notice, advice, caution]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        To give "one day's notice" is to tell someone a day ahead. "Attention" is care or interest, "advice" is a recommendation, and "caution" is carefulness; none means advance warning of a cancellation.
      vi: >-
        "Give one day's notice" là báo trước một ngày. "Attention" (sự chú ý), "advice" (lời khuyên) và "caution" (sự thận trọng) đều không mang nghĩa báo trước.
  - id: ft1-p5-22
    prompt: The auditors recommended that each travel expense ____ by a receipt from now on.
    options: [to be supported, has supported, being supported, be supported]
    answer: D
    skill: subjunctive
    difficulty: hard
    explanation:
      en: >-
        After "recommended that", the verb takes its base form, and "by a receipt" makes it passive: "be supported". "To be supported" and "being supported" cannot be the verb of a clause, and "has supported" is active.
      vi: >-
        Sau "recommended that", động từ ở dạng nguyên mẫu; có "by a receipt" nên dùng bị động "be supported". "To be supported" và "being supported" không làm động từ chính của mệnh đề được, còn "has supported" là chủ động.
  - id: ft1-p5-23
    prompt: Visitors found the glassblowing demonstration so ____ that many stayed to watch it again.
    options: [fascinated, fascination, fascinating, fascinatingly]
    answer: C
    skill: participle-adjectives
    difficulty: medium
    explanation:
      en: >-
        After "found the demonstration so", an adjective describes the demonstration, which causes the feeling: "fascinating". "Fascinated" would describe the visitors. "Fascination" is a noun, and the adverb "fascinatingly" cannot describe a thing.
      vi: >-
        Cấu trúc "find + tân ngữ + tính từ": buổi trình diễn thổi thủy tinh gây thích thú nên dùng "fascinating" (cuốn hút). "Fascinated" tả cảm giác của khách. "Fascination" là danh từ, còn trạng từ "fascinatingly" không tả được sự vật.
  - id: ft1-p5-24
    prompt: Mr. Vukovic has been asked to ____ the differences between the bank statement and the company's books.
    options: [reimburse, coincide, comply, reconcile]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        Accountants "reconcile" differences by making two sets of figures agree. To "reimburse" is to pay back a person or an expense. "Coincide" and "comply" take "with" and cannot have a direct object.
      vi: >-
        "Reconcile the differences" là đối chiếu, xử lý chênh lệch giữa sao kê và sổ sách. "Reimburse" là hoàn tiền cho ai. "Coincide" (trùng) và "comply" (tuân thủ) đi với "with", không nhận tân ngữ trực tiếp.
  - id: ft1-p5-25
    prompt: Demand for handmade tables and chairs ____ grown quickly in the past two years.
    options: [have, are, has, having]
    answer: C
    skill: finding-the-subject
    difficulty: medium
    explanation:
      en: >-
        The subject is the uncountable "Demand", so the present perfect is "has grown". "Have" and "are" wrongly agree with "tables and chairs", and "having" leaves no main verb.
      vi: >-
        Chủ ngữ chính là "Demand" (nhu cầu, không đếm được) nên dùng "has grown". "Have" và "are" là bẫy chia theo "tables and chairs", còn "having" khiến câu thiếu động từ chính.
  - id: ft1-p5-26
    prompt: The contract will go to ____ firm can complete the traffic study soonest.
    options: [whoever, each, another, whichever]
    answer: D
    skill: that-and-wh-clauses
    difficulty: hard
    explanation:
      en: >-
        The blank must both modify "firm" and introduce the clause "can complete...", which only "whichever" does. "Whoever" cannot stand before a noun. "Each" and "another" can, but would need "that" after "firm".
      vi: >-
        Chỗ trống vừa bổ nghĩa cho "firm" vừa mở mệnh đề "can complete...", nên chỉ "whichever" (bất cứ... nào) phù hợp. "Whoever" không đứng trước danh từ. "Each" và "another" đứng được nhưng không nối mệnh đề, phải có thêm "that".
  - id: ft1-p5-27
    prompt: Tennant Outdoor extended its weekend hours in ____ to requests from customers.
    options: [charge, response, favor, place]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "In response to" means as a reaction to the requests. "In charge", "in favor" and "in place" are all followed by "of", not by "to".
      vi: >-
        "In response to" nghĩa là để đáp lại yêu cầu của khách. "In charge" (phụ trách), "in favor" (ủng hộ) và "in place" (thay cho) đều đi với "of", không đi với "to".
  - id: ft1-p5-28
    prompt: ____ the software fail to restart after the update, contact the help desk immediately.
    options: [Should, If, Unless, Had]
    answer: A
    skill: inversion
    difficulty: hard
    explanation:
      en: >-
        The singular "software" is followed by the base form "fail", so this is the inverted condition "Should the software fail". "If" and "Unless" would need "fails", and "Had" would need "failed".
      vi: >-
        "Software" là số ít mà "fail" lại ở nguyên mẫu, nên đây là đảo ngữ điều kiện "Should the software fail" (nếu phần mềm không...). "If" và "Unless" cần "fails", còn "Had" cần "failed".
  - id: ft1-p5-29
    prompt: Nearly ____ seat on the holiday trains was reserved within a week of going on sale.
    options: [all, every, most, several]
    answer: B
    skill: quantifiers
    difficulty: medium
    explanation:
      en: >-
        The singular "seat" and "was" call for "every", which can follow "Nearly". "All", "most" and "several" would need the plural "seats".
      vi: >-
        "Seat" và "was" ở số ít nên chọn "every"; "nearly every" là gần như mọi. "All", "most" và "several" phải đi với danh từ số nhiều "seats".
  - id: ft1-p5-30
    prompt: The Umberto Hotel has its lobby carpets professionally ____ twice a year.
    options: [clean, cleaning, cleaned, to clean]
    answer: C
    skill: causatives
    difficulty: medium
    explanation:
      en: >-
        To "have something done" takes a past participle, since the carpets receive the action: "cleaned". "Clean" and "cleaning" would make the carpets do the work, and "to clean" does not fit this pattern.
      vi: >-
        Cấu trúc "have something done" (thuê người làm) cần phân từ hai vì thảm được giặt: "cleaned". "Clean" và "cleaning" khiến thảm thành bên thực hiện, còn "to clean" không dùng trong cấu trúc này.
