title: { en: Countable and Uncountable Nouns, vi: Danh từ đếm được và không đếm được }
theory:
  - id: countable-nouns-t1
    prompt: Which noun is uncountable?
    options: [desk, furniture, armchair, bookshelf]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Furniture" names a whole class of things and has no plural. "Desk", "armchair" and "bookshelf" are single items that you can count: two desks, three armchairs, four bookshelves.
      vi: >-
        "Furniture" (đồ nội thất) gọi chung cả một nhóm đồ vật và không có số nhiều. "Desk", "armchair" và "bookshelf" là từng món cụ thể nên đếm được: two desks, three armchairs, four bookshelves.
  - id: countable-nouns-t2
    prompt: Which phrase is correct?
    options: [an information, many informations, two information, some information]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Information" is uncountable, so it can follow "some". It cannot take "an" or a number such as "two", and "many informations" uses a plural that does not exist.
      vi: >-
        "Information" không đếm được nên đi được với "some". Từ này không đi với "an" hay số đếm như "two", còn "many informations" sai vì nó không có dạng số nhiều.
  - id: countable-nouns-t3
    prompt: How do you count "advice"?
    options: [two pieces of advices, two pieces of advice, two advices, two piece of advice]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The unit takes the plural and the uncountable noun stays the same: "two pieces of advice". "Two advices" and "two pieces of advices" add "-s" to "advice", and "two piece" leaves the unit singular.
      vi: >-
        Từ chỉ đơn vị chuyển sang số nhiều, còn danh từ không đếm được giữ nguyên: "two pieces of advice" (hai lời khuyên). "Two advices" và "two pieces of advices" sai vì thêm "-s" vào "advice", còn "two piece" thì thiếu "-s" ở đơn vị.
  - id: countable-nouns-t4
    prompt: Which sentence is NOT correct?
    options: [We need printer., We need paper., We need printers., We need a printer.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        A singular countable noun cannot stand alone, so "We need printer" is wrong. "A printer" has an article, "printers" is plural, and "paper" is uncountable, so those three are correct.
      vi: >-
        Danh từ đếm được số ít không đứng trơ trọi được, nên "We need printer" là câu sai. "A printer" có mạo từ, "printers" ở số nhiều, còn "paper" (giấy) không đếm được, nên ba câu đó đều đúng.
  - id: countable-nouns-t5
    prompt: In which sentence is "room" uncountable?
    options: ['Is my room ready yet?', 'Which room is the meeting in?', 'Does each room have a safe?', 'Is there room for my bag?']
    answer: D
    difficulty: hard
    explanation:
      en: >-
        In "room for my bag", the word means "space" and stands with no article, so it is uncountable. "My room", "which room" and "each room" all mean one part of a building, which can be counted.
      vi: >-
        Trong "room for my bag", "room" nghĩa là "chỗ trống" và không có mạo từ, nên là danh từ không đếm được. "My room", "which room" và "each room" đều chỉ một căn phòng, tức là đếm được.
practice:
  - id: countable-nouns-p01
    prompt: For more ____ about our evening language classes, please call the enrollment office.
    options: [informations, fact, information, informed]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Information" is uncountable, so it follows "more" with no "-s", and "informations" is not a word. Countable "fact" would have to be plural after "more", and "informed" is not a noun.
      vi: >-
        "Information" không đếm được nên đứng sau "more" mà không thêm "-s"; dạng "informations" không tồn tại. "Fact" đếm được nên sau "more" phải ở số nhiều, còn "informed" không phải danh từ.
  - id: countable-nouns-p02
    prompt: Each passenger on the airport bus may bring two ____ at no extra charge.
    options: [suitcases, luggage, baggage, suitcase]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Two" needs a plural countable noun: "suitcases". "Suitcase" is singular. "Luggage" and "baggage" are uncountable and would need "two pieces of".
      vi: >-
        Sau "two" cần danh từ đếm được số nhiều: "suitcases" (va li). "Suitcase" là số ít. "Luggage" và "baggage" (hành lý) không đếm được, muốn đếm phải nói "two pieces of".
  - id: countable-nouns-p03
    prompt: Ms. Varga gave the interns a useful ____ on how to organize their files.
    options: [advice, tip, guidance, feedback]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "A useful" must be followed by a singular countable noun, and only "tip" is one. "Advice", "guidance" and "feedback" fit the meaning, but they are uncountable and cannot take "a".
      vi: >-
        Sau "a useful" phải là danh từ đếm được số ít, và chỉ "tip" (mẹo) đáp ứng điều đó. "Advice", "guidance" và "feedback" tuy hợp nghĩa nhưng không đếm được nên không đi với "a".
  - id: countable-nouns-p04
    prompt: The new ____ for the dental clinic is scheduled to arrive on Wednesday morning.
    options: [equipment, devices, instruments, machines]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The verb "is" needs a singular or uncountable subject: "equipment". "Devices", "instruments" and "machines" suit a clinic too, but they are plural and would take "are".
      vi: >-
        Động từ "is" cần chủ ngữ số ít hoặc không đếm được: "equipment" (thiết bị). "Devices", "instruments" và "machines" cũng hợp với phòng khám nhưng ở số nhiều nên phải đi với "are".
  - id: countable-nouns-p05
    prompt: The movers wrapped every ____ of furniture in blankets before loading the truck.
    options: [pieces, amount, piece, number]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        Uncountable "furniture" is counted in pieces, and "every" takes the singular "piece", not "pieces". An "amount" is a quantity rather than an object to wrap, and "number of" needs a plural noun.
      vi: >-
        "Furniture" không đếm được nên phải đếm bằng "piece" (món), và sau "every" là số ít chứ không phải "pieces". "Amount" chỉ lượng chứ không phải món đồ để bọc, còn "number of" cần danh từ số nhiều.
  - id: countable-nouns-p06
    prompt: Vendors must obtain a ____ from the city before selling food in Larkin Square.
    options: [permission, permits, permitting, permit]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        After "a", the noun must be singular and countable: a "permit" is an official document. "Permission" is uncountable in this sense, "permits" is plural, and "permitting" names a process, not something to obtain.
      vi: >-
        Sau "a" cần danh từ đếm được số ít: "permit" (giấy phép). "Permission" (sự cho phép) không đếm được, "permits" ở số nhiều, còn "permitting" chỉ việc cấp phép chứ không phải thứ có thể xin được.
  - id: countable-nouns-p07
    prompt: Halvorsen Travel offers ____ to customers who book their tours at least three months ahead.
    options: [discounts, discount, discounted, discountable]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        There is no article before the blank, so the countable noun must be plural: "discounts". Singular "discount" would need "a". "Discounted" and "discountable" are adjectives with no noun to describe.
      vi: >-
        Trước chỗ trống không có mạo từ, nên danh từ đếm được phải ở số nhiều: "discounts" (các khoản giảm giá). "Discount" số ít thì cần "a". "Discounted" và "discountable" là tính từ nhưng phía sau không có danh từ.
  - id: countable-nouns-p08
    prompt: Recent ____ suggests that shoppers spend more time in stores that play slow music.
    options: [report, research, survey, findings]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The subject has no article and takes singular "suggests", so it must be uncountable: "research". "Report" and "survey" are countable and would need "A recent". Plural "findings" would need "suggest".
      vi: >-
        Chủ ngữ không có mạo từ mà lại đi với động từ số ít "suggests", nên phải là danh từ không đếm được: "research". "Report" và "survey" đếm được nên cần "A recent". "Findings" (các phát hiện) số nhiều thì phải đi với "suggest".
  - id: countable-nouns-p09
    prompt: Although the ordering process is faster than before, the consultants still see ____ for improvement.
    options: [place, area, room, rooms]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        Uncountable "room" means space or opportunity, and "room for improvement" needs no article. Plural "rooms" are parts of a building. "Area" would need "an" or "-s", and "place" is also countable and cannot stand alone here.
      vi: >-
        "Room" khi không đếm được nghĩa là "chỗ, dư địa": "room for improvement" là "còn chỗ để cải thiện", không cần mạo từ. "Rooms" là các căn phòng. "Area" phải có "an" hoặc thêm "-s", và "place" cũng đếm được nên không đứng trơ trọi ở đây.
  - id: countable-nouns-p10
    prompt: Moving the entire archive to the new building in one weekend will require careful ____ by the library staff.
    options: [plan, planner, planned, planning]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Careful" has no article before it, so the noun must be uncountable or plural: "planning". "Plan" and "planner" are singular countable nouns and would need "a careful". "Planned" is a verb form.
      vi: >-
        Trước "careful" không có mạo từ, nên danh từ phải không đếm được hoặc ở số nhiều: "planning" (việc lên kế hoạch). "Plan" (bản kế hoạch) và "planner" (người lập kế hoạch) đếm được, số ít nên cần "a careful". "Planned" là dạng động từ.
