questions:
  - id: ft2-p5-01
    prompt: Ms. Yamada left the keys to the delivery van with ____ assistant before going to lunch.
    options: [she, her, hers, herself]
    answer: B
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: >-
        The noun "assistant" needs a possessive before it: "her". "She" is a subject, "hers" stands alone without a noun, and "herself" is reflexive.
      vi: >-
        Trước danh từ "assistant" (trợ lý) cần tính từ sở hữu "her". "She" làm chủ ngữ, "hers" đứng một mình, không kèm danh từ, còn "herself" là đại từ phản thân.
  - id: ft2-p5-02
    prompt: To keep coffee beans ____, store them in a sealed container away from heat and light.
    options: [fresh, recent, early, modern]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        Food that is stored well stays "fresh". "Recent" describes events, "early" refers to time, and "modern" describes styles or technology; none describes the condition of coffee.
      vi: >-
        Bảo quản đúng cách thì cà phê luôn "fresh" (tươi mới). "Recent" (gần đây) dùng cho sự việc, "early" (sớm) nói về thời gian, còn "modern" (hiện đại) tả kiểu dáng hay công nghệ.
  - id: ft2-p5-03
    prompt: The captain steered the ferry ____ through the narrow entrance to Wyvern Harbor.
    options: [careful, care, cared, carefully]
    answer: D
    skill: adverb-slots
    difficulty: easy
    explanation:
      en: >-
        The sentence is complete without the blank, so an adverb tells how the captain steered: "carefully". "Careful" is an adjective, "care" is a noun or verb, and "cared" would be a second main verb.
      vi: >-
        Câu đã đủ chủ ngữ, động từ và tân ngữ, nên chỗ trống cần trạng từ "carefully" bổ nghĩa cho "steered". "Careful" là tính từ, "care" là danh từ hoặc động từ, còn "cared" làm câu thừa một động từ chính.
  - id: ft2-p5-04
    prompt: The landscapers planted a row of cherry trees ____ the path that leads to the main gate.
    options: [among, into, along, during]
    answer: C
    skill: place-prepositions
    difficulty: easy
    explanation:
      en: >-
        A row of trees follows the line of the path, so it is "along" it. "Among" needs a plural noun, "into" would put the trees inside the path, and "during" needs a period of time.
      vi: >-
        Hàng cây chạy dọc theo lối đi nên dùng "along". "Among" cần danh từ số nhiều, "into" nghĩa là vào bên trong lối đi, còn "during" đi với một khoảng thời gian.
  - id: ft2-p5-05
    prompt: Zimmer Opticians offers the widest ____ of children's frames of any store in the region.
    options: [select, selection, selected, selectively]
    answer: B
    skill: noun-slots
    difficulty: easy
    explanation:
      en: >-
        After "the widest" and before "of", a noun is needed: "selection". "Select" is a verb or adjective, "selected" is a participle, and "selectively" is an adverb.
      vi: >-
        Sau "the widest" và trước "of" cần danh từ "selection" (các mẫu để lựa chọn). "Select" là động từ hoặc tính từ, "selected" là phân từ, còn "selectively" là trạng từ.
  - id: ft2-p5-06
    prompt: Library users who return books after the due date must pay a small ____ for each day.
    options: [fare, wage, salary, fine]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        Money paid for breaking a rule is a "fine". A "fare" is paid for travel, and a "wage" or "salary" is paid to an employee for work.
      vi: >-
        Tiền phải nộp vì trả sách trễ là "fine" (tiền phạt). "Fare" là tiền vé tàu xe, còn "wage" và "salary" là tiền công, tiền lương trả cho người lao động.
  - id: ft2-p5-07
    prompt: The packing machine ____ down twice last week, so several wholesale orders went out late.
    options: [broke, breaks, has broken, will break]
    answer: A
    skill: past-tenses
    difficulty: easy
    explanation:
      en: >-
        "Last week" names a finished time, so the verb is the simple past "broke". "Has broken" cannot go with "last week", "breaks" is present, and "will break" is future.
      vi: >-
        "Last week" là mốc đã qua, nên dùng quá khứ đơn "broke" ("break down" là bị hỏng). Hiện tại hoàn thành "has broken" không đi với "last week", "breaks" là hiện tại, còn "will break" là tương lai.
  - id: ft2-p5-08
    prompt: Members of Wingate Fitness are ____ to one free session with a personal trainer every year.
    options: [allowed, deserved, entitled, granted]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "Be entitled to" plus a noun means to have a right to it. "Allowed" and "granted" take the noun directly, without "to", when the person is the subject. "Deserve" is not used in this passive pattern.
      vi: >-
        "Be entitled to" + danh từ nghĩa là được quyền hưởng. Khi chủ ngữ là người nhận, "allowed" và "granted" đi thẳng với danh từ, không có "to". "Deserve" (xứng đáng) không dùng ở dạng bị động như vậy.
  - id: ft2-p5-09
    prompt: The outdoor performance will go ahead as planned ____ the wind becomes strong enough to damage the scenery.
    options: [without, unless, despite, otherwise]
    answer: B
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: >-
        A clause follows, and it states the one exception to the plan, so the conjunction is "unless". "Without" and "despite" are prepositions that take nouns, and "otherwise" is an adverb that cannot join clauses.
      vi: >-
        Sau chỗ trống là một mệnh đề nêu trường hợp ngoại lệ, nên cần liên từ "unless" (trừ khi). "Without" và "despite" là giới từ, chỉ đi với danh từ, còn "otherwise" là trạng từ, không nối được hai mệnh đề.
  - id: ft2-p5-10
    prompt: As a penalty, Yorkton Credit Union members who withdraw their savings early will ____ three months of interest.
    options: [deprive, confiscate, expire, forfeit]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "forfeit" something is to lose it "as a penalty". "Confiscate" is what the side that imposes a penalty does, not the members. "Deprive" needs the pattern "deprive someone of something", and "expire" (come to an end) takes no object.
      vi: >-
        "Forfeit" là mất một quyền lợi vì bị phạt: rút tiền trước hạn thì mất ba tháng lãi. "Confiscate" (tịch thu) là việc của bên phạt, không phải của người gửi tiền. "Deprive" (tước đi) cần cấu trúc "deprive someone of something", còn "expire" (hết hạn) không có tân ngữ.
  - id: ft2-p5-11
    prompt: The new tracking system enables customers ____ the progress of their parcels minute by minute.
    options: [to follow, following, follow, followed]
    answer: A
    skill: infinitives
    difficulty: medium
    explanation:
      en: >-
        The pattern is "enable someone to do something", so "to follow" is right. "Enable" does not take the bare verb "follow", and "following" or "followed" would leave unsaid what customers are enabled to do.
      vi: >-
        Cấu trúc là "enable someone to do something" (giúp ai có thể làm gì), nên chọn "to follow". "Enable" không đi với động từ nguyên mẫu không "to" như "follow", cũng không đi với "following" hay "followed".
  - id: ft2-p5-12
    prompt: Of the five refrigerators that the magazine tested, the Xenon 400 was the ____ to clean.
    options: [easily, easier, easiest, ease]
    answer: C
    skill: superlatives
    difficulty: easy
    explanation:
      en: >-
        One refrigerator is picked out "of the five", so the superlative "the easiest" is needed. "Easier" compares only two, "easily" is an adverb, and "ease" is a noun.
      vi: >-
        So sánh một chiếc trong nhóm năm chiếc ("Of the five") thì dùng so sánh nhất "the easiest". "Easier" chỉ dùng khi so hai vật, "easily" là trạng từ, còn "ease" là danh từ.
  - id: ft2-p5-13
    prompt: The supermarket's two entrances are ____ identical, so shoppers often forget which one they came in by.
    options: [closely, virtually, scarcely, highly]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "Virtually identical" means almost exactly the same, which explains the confusion. "Scarcely" would say that they are not alike. "Closely" goes with words such as "related", and "highly" cannot grade an absolute word like "identical".
      vi: >-
        "Virtually identical" là gần như giống hệt, vì thế khách mới hay nhầm. "Scarcely" (hầu như không) cho nghĩa ngược lại. "Closely" đi với những từ như "related", còn "highly" không bổ nghĩa cho tính từ tuyệt đối như "identical".
  - id: ft2-p5-14
    prompt: The interviews recorded for last week's program on city gardens ____ now available on the station's Web site.
    options: [is, being, has been, are]
    answer: D
    skill: finding-the-subject
    difficulty: medium
    explanation:
      en: >-
        The subject is the plural "interviews", not "program", so the verb is "are". "Is" and "has been" are singular, and "being" would leave the sentence without a main verb.
      vi: >-
        Chủ ngữ là danh từ số nhiều "interviews" chứ không phải "program", nên chọn "are". "Is" và "has been" là số ít, còn "being" khiến câu thiếu động từ chính.
  - id: ft2-p5-15
    prompt: Because of a ____ of qualified mechanics, two of the company's ferries will remain out of service until May.
    options: [shortage, shortcut, failure, vacancy]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "A shortage of" mechanics means that there are too few to do the work. A "shortcut" is a quicker way. "A failure of" would need to say what they failed to do, and a "vacancy" is an open job, "for" a mechanic.
      vi: >-
        "A shortage of" là tình trạng thiếu hụt, ở đây là thiếu thợ máy. "Shortcut" là lối tắt. Dùng "a failure of" thì phải nói rõ họ không làm được việc gì, còn "vacancy" (vị trí trống) đi với "for".
  - id: ft2-p5-16
    prompt: ____ from a single piece of leather, the Zanetti loafer has no seams that could rub against the foot.
    options: [Cutting, To cut, Cut, Having cut]
    answer: C
    skill: reduced-clauses
    difficulty: hard
    explanation:
      en: >-
        The loafer is cut by someone, so the opening phrase needs the past participle "Cut". "Cutting" and "Having cut" are active and would mean that the shoe does the cutting, and "To cut" would give the shoe a purpose.
      vi: >-
        Chiếc giày được cắt từ một miếng da, nên mệnh đề rút gọn dùng quá khứ phân từ "Cut" (cut – cut – cut). "Cutting" và "Having cut" mang nghĩa chủ động, như thể giày tự cắt, còn "To cut" chỉ mục đích, không hợp nghĩa.
  - id: ft2-p5-17
    prompt: Please ____ your mobile phones before the play begins so that the actors are not disturbed.
    options: [put on, turn off, look up, fill out]
    answer: B
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        To avoid disturbing the actors, people "turn off" their phones. "Put on" is for clothes or for starting a device, "look up" is for information, and "fill out" is for forms.
      vi: >-
        Để không làm phiền diễn viên, khán giả cần "turn off" (tắt) điện thoại. "Put on" là mặc vào hoặc bật lên, "look up" là tra cứu, còn "fill out" là điền mẫu đơn.
  - id: ft2-p5-18
    prompt: Wildwood Coffee is moving to a former warehouse ____ visitors will be able to watch the beans being roasted.
    options: [which, what, whom, where]
    answer: D
    skill: relative-adverbs
    difficulty: medium
    explanation:
      en: >-
        The clause after the blank is complete and tells what happens in the warehouse, so "where" is right. "Which" would need "in" before it, "whom" refers to people, and "what" cannot follow a noun.
      vi: >-
        Mệnh đề phía sau đã đủ thành phần và nói về việc diễn ra trong nhà kho, nên dùng "where". "Which" phải có "in" đứng trước, "whom" chỉ người, còn "what" không đứng sau danh từ.
  - id: ft2-p5-19
    prompt: Although early sales of the steam oven were ____, demand rose sharply once a television chef recommended it.
    options: [sluggish, reluctant, brisk, tedious]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        "Although" sets up a contrast with the later rise, so sales were "sluggish", or slow. "Brisk" sales are already strong and give no contrast. "Reluctant" describes unwilling people, and "tedious" describes boring tasks.
      vi: >-
        "Although" báo hiệu ý đối lập với việc nhu cầu tăng mạnh về sau, nên doanh số ban đầu là "sluggish" (ì ạch). "Brisk" (bán chạy) không tạo ra đối lập. "Reluctant" (miễn cưỡng) tả người, còn "tedious" (tẻ nhạt) tả công việc.
  - id: ft2-p5-20
    prompt: Wider aisles and lower shelves have made the Waterford branch more ____ to customers who use wheelchairs.
    options: [access, accessibly, accessible, accessibility]
    answer: C
    skill: adjective-slots
    difficulty: medium
    explanation:
      en: >-
        "Make" plus an object is followed by an adjective that describes the object: "more accessible". The adverb "accessibly" cannot describe the branch, and "access" and "accessibility" are nouns.
      vi: >-
        Cấu trúc "make + tân ngữ + tính từ" cần "accessible" (dễ tiếp cận) để tả chi nhánh. Trạng từ "accessibly" không tả được danh từ, còn "access" và "accessibility" là danh từ.
  - id: ft2-p5-21
    prompt: If the crew had covered the young plants overnight, most of them ____ last Tuesday's frost.
    options:
      - will survive
      - would have survived
      - had survived
      - would be survived
    answer: B
    skill: unreal-conditionals
    difficulty: hard
    explanation:
      en: >-
        "If ... had covered" imagines a different past, and the result is also past ("last Tuesday's"), so it is "would have survived". "Will survive" is a real future, "had survived" lacks "would", and the passive "would be survived" cannot take the object "frost".
      vi: >-
        "If ... had covered" là điều kiện trái với quá khứ, kết quả cũng ở quá khứ ("last Tuesday's"), nên dùng "would have survived". "Will survive" nói về tương lai, "had survived" thiếu "would", còn dạng bị động "would be survived" không thể có tân ngữ "frost".
  - id: ft2-p5-22
    prompt: Contact lens wearers should ____ an eye doctor immediately if their eyes become red or painful.
    options: [confer, inquire, discuss, consult]
    answer: D
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        To "consult" a professional is to ask for an opinion. "Confer" needs "with" before the person. "Inquire" takes no person as its direct object, and we "discuss" a problem with someone.
      vi: >-
        "Consult" + người có chuyên môn nghĩa là hỏi ý kiến họ. "Confer" (bàn bạc) phải có "with" trước từ chỉ người. "Inquire" không lấy người làm tân ngữ trực tiếp, còn "discuss" đi với vấn đề được bàn ("discuss a problem with someone").
  - id: ft2-p5-23
    prompt: ____ who wish to renew their parking permits should speak to Mr. Xiong at the front desk.
    options: [Those, Anyone, Whoever, Them]
    answer: A
    skill: indefinite-pronouns
    difficulty: medium
    explanation:
      en: >-
        "Those who" means "the people who" and agrees with the plural verb "wish". "Anyone" would need "wishes", "Whoever" cannot be followed by "who", and "Them" cannot be a subject.
      vi: >-
        "Those who" nghĩa là những ai, và hợp với động từ số nhiều "wish". "Anyone" phải đi với "wishes", sau "Whoever" không có "who", còn "Them" không làm chủ ngữ được.
  - id: ft2-p5-24
    prompt: Refunds for missed fitness classes are given only at the ____ of the club's general manager.
    options: [permission, authority, discretion, preference]
    answer: C
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        "At the discretion of" someone means that the person decides in each case. The other nouns take other prepositions: "with the permission of", "on the authority of", "according to the preference of".
      vi: >-
        "At the discretion of" là cụm cố định, nghĩa là tùy người đó xem xét quyết định. Các danh từ còn lại đi với giới từ khác: "with the permission of", "on the authority of", "according to the preference of".
  - id: ft2-p5-25
    prompt: Any parcel weighing more than thirty kilograms must ____ by two people to prevent injuries.
    options: [lift, be lifted, have lifted, be lifting]
    answer: B
    skill: passive-patterns
    difficulty: medium
    explanation:
      en: >-
        The parcel receives the action ("by two people"), so "must" is followed by the passive "be lifted". "Lift", "have lifted" and "be lifting" are all active and would have the parcel doing the lifting.
      vi: >-
        Kiện hàng được người khiêng ("by two people"), nên sau "must" dùng bị động "be lifted". "Lift", "have lifted" và "be lifting" đều là chủ động, như thể kiện hàng tự nâng vật khác.
  - id: ft2-p5-26
    prompt: Not until the station moved its transmitter to Mount Wilkes ____ able to receive its programs in the valley.
    options:
      - listeners were
      - did listeners
      - listeners being
      - were listeners
    answer: D
    skill: inversion
    difficulty: hard
    explanation:
      en: >-
        An opening "Not until" clause inverts the main clause: "were listeners able". "Listeners were" lacks the inversion, "did" cannot go with the adjective "able", and "listeners being" has no main verb.
      vi: >-
        Câu mở đầu bằng "Not until" thì mệnh đề chính phải đảo ngữ: "were listeners able". "Listeners were" chưa đảo, trợ động từ "did" không đi với tính từ "able", còn "listeners being" thiếu động từ chính.
  - id: ft2-p5-27
    prompt: The renovated library provides not only quiet study rooms ____ a studio for recording podcasts.
    options: [but also, as well, and then, so that]
    answer: A
    skill: paired-conjunctions
    difficulty: medium
    explanation:
      en: >-
        "Not only" is completed by "but also". "As well" goes at the end of a phrase and cannot join the two nouns, "and then" shows a sequence, and "so that" introduces a clause of purpose.
      vi: >-
        "Not only" luôn đi cặp với "but also" (không những... mà còn). "As well" đứng cuối cụm từ, không nối được hai danh từ; "and then" chỉ trình tự, còn "so that" mở đầu mệnh đề chỉ mục đích.
  - id: ft2-p5-28
    prompt: Customers who find any ____ goods in their grocery delivery can request a refund through the app.
    options: [damage, damages, damaged, to damage]
    answer: C
    skill: participle-adjectives
    difficulty: medium
    explanation:
      en: >-
        The goods have suffered harm, so the past participle "damaged" describes them. "Damage" and "damages" are nouns or verbs that form no compound with "goods", and "to damage" cannot stand between "any" and its noun.
      vi: >-
        Hàng bị hư hỏng nên dùng quá khứ phân từ "damaged" làm tính từ. "Damage" và "damages" là danh từ hoặc động từ, không ghép được với "goods", còn "to damage" không thể chen giữa "any" và danh từ.
  - id: ft2-p5-29
    prompt: ____ how little time the cast had to rehearse, the opening night at the Wharf Theater went remarkably smoothly.
    options: [Provided, Given, Whereas, Owing]
    answer: B
    skill: conjunction-or-preposition
    difficulty: hard
    explanation:
      en: >-
        "Given" is a preposition meaning "considering", and it can take the noun clause "how little time...". "Provided" and "Whereas" are conjunctions that need a full clause of their own. "Owing" lacks "to" and would make the short rehearsal the cause of the success.
      vi: >-
        "Given" ở đây là giới từ, nghĩa là xét đến, và đi được với mệnh đề danh từ "how little time...". "Provided" (miễn là) và "Whereas" (trong khi) là liên từ, cần một mệnh đề hoàn chỉnh. "Owing" thiếu "to", lại biến việc ít được tập thành nguyên nhân thành công.
  - id: ft2-p5-30
    prompt: By the end of next month, Ms. Zielinski ____ the credit union's lending department for exactly twenty years.
    options: [has led, was leading, had led, will have led]
    answer: D
    skill: future-forms
    difficulty: medium
    explanation:
      en: >-
        "By the end of next month" with "for exactly twenty years" looks back from a future point, so the verb is the future perfect "will have led". "Has led" counts only up to now, and "was leading" and "had led" are past.
      vi: >-
        "By the end of next month" đi cùng "for exactly twenty years" là tính đến một mốc tương lai, nên dùng tương lai hoàn thành "will have led". "Has led" chỉ tính đến hiện tại, còn "was leading" và "had led" nói về quá khứ.
