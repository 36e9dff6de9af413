title: { en: 'A, An and The', vi: 'Mạo từ a, an, the' }
theory:
  - id: articles-t1
    prompt: What decides between "a" and "an"?
    options: [The first letter of the next word, The length of the noun, The first sound of the next word, Whether the noun is a person]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "An" comes before a vowel sound and "a" before a consonant sound. The first letter can mislead: we say "an hour" but "a unit". The length of the noun and whether it is a person make no difference.
      vi: >-
        "An" đứng trước âm nguyên âm, "a" đứng trước âm phụ âm, nên điều quyết định là âm đầu (first sound). Chữ cái đầu (first letter) dễ gây nhầm: "an hour" nhưng "a unit". Danh từ dài hay ngắn, chỉ người hay vật đều không liên quan.
  - id: articles-t2
    prompt: What kind of noun can "a" or "an" introduce?
    options: [A plural countable noun, A singular countable noun, An uncountable noun, Any noun with an adjective]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "A" and "an" mean "one", so they go with a singular countable noun. They cannot introduce a plural ("a tickets") or an uncountable noun ("a luggage"), and adding an adjective does not change that.
      vi: >-
        "A" và "an" mang nghĩa "một" nên chỉ đi với danh từ đếm được số ít. Chúng không đi với số nhiều ("a tickets") hay danh từ không đếm được ("a luggage"), và có thêm tính từ (adjective) thì cũng vậy.
  - id: articles-t3
    prompt: Why does "a" change to "the" in "I ordered a lamp, but the lamp was broken"?
    options: [We now know which lamp., There are now two lamps., It means lamps in general., '"But" is always followed by "the".']
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "A lamp" introduces the item, and "the lamp" points back to it, because we now know which one. There is only one lamp, not two, and it is a particular one, not lamps in general. "But" has no effect on articles.
      vi: >-
        "A lamp" nhắc tới chiếc đèn lần đầu; đến lần sau người nghe đã biết là chiếc nào nên dùng "the lamp". Chỉ có một chiếc chứ không phải hai, và đó là chiếc cụ thể chứ không phải đèn nói chung. Từ "but" không ảnh hưởng gì đến mạo từ.
  - id: articles-t4
    prompt: Which sentence about a job is correct?
    options: [She is engineer., She is an engineer., She is a engineer., She is an engineers.]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A job is a countable noun, and "engineer" begins with a vowel sound, so we say "an engineer". "She is engineer" lacks an article, "a engineer" has the wrong one, and "an engineers" puts "an" with a plural.
      vi: >-
        Tên nghề là danh từ đếm được, và "engineer" bắt đầu bằng nguyên âm nên ta nói "an engineer". "She is engineer" thiếu mạo từ, "a engineer" dùng sai mạo từ, còn "an engineers" ghép "an" với số nhiều.
  - id: articles-t5
    prompt: Which phrase has the right article?
    options: [an European city, a honest answer, an one-way ticket, an MBA program]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "MBA" is spoken "em-bee-ay", with a vowel sound first, so it takes "an". "European" begins with a "y" sound and "one-way" with a "w" sound, so both take "a". The "h" of "honest" is silent, so it takes "an".
      vi: >-
        "MBA" đọc là "em-bi-ây", mở đầu bằng nguyên âm nên đi với "an". "European" mở đầu bằng âm /j/ và "one-way" bằng âm /w/, nên cả hai đi với "a". "Honest" có "h" câm nên phải đi với "an".
practice:
  - id: articles-p01
    prompt: Let the glue dry for at least ____ hour before you attach the legs to the tabletop.
    options: [an, a, the, some]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The "h" of "hour" is silent, so one hour is "an hour", not "a hour". "The" would point to a particular hour instead of a length of time, and "some" would need the plural "hours".
      vi: >-
        "Hour" có "h" câm, mở đầu bằng nguyên âm, nên "một tiếng" là "an hour" chứ không dùng "a". "The" chỉ một giờ cụ thể chứ không nói độ dài thời gian, còn "some" thì cần số nhiều "hours".
  - id: articles-p02
    prompt: Kestrel Foods is now ____ largest producer of frozen vegetables in the region.
    options: [a, an, the, any]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        Only one producer can be "largest", so the superlative takes "the". "A" and "an" mean one of several, and "any" means that it does not matter which.
      vi: >-
        Chỉ có một nhà sản xuất "largest" (lớn nhất), nên so sánh nhất đi với "the". "A" và "an" chỉ một trong số nhiều, còn "any" nghĩa là "bất kỳ".
  - id: articles-p03
    prompt: Mr. Baptiste called the clinic this morning to make an ____ with the eye doctor.
    options: [appointments, reservation, visit, appointment]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "An" needs a singular noun that begins with a vowel sound: "appointment". "Appointments" is plural, and "reservation" and "visit" begin with consonant sounds, so they would take "a".
      vi: >-
        Sau "an" cần danh từ số ít mở đầu bằng nguyên âm: "appointment" (lịch hẹn). "Appointments" là số nhiều, còn "reservation" và "visit" mở đầu bằng phụ âm nên phải đi với "a".
  - id: articles-p04
    prompt: Every new cashier receives ____ uniform and two name tags on the first day of work.
    options: [a, an, many, these]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Uniform" is singular and begins with the consonant sound of "you", so it takes "a". "An" follows the spelling instead of the sound. "Many" and "these" need a plural noun.
      vi: >-
        "Uniform" (đồng phục) là số ít và mở đầu bằng phụ âm /j/, nên đi với "a". Chọn "an" là bạn đã nhìn chữ viết thay vì nghe âm. "Many" và "these" cần danh từ số nhiều.
  - id: articles-p05
    prompt: The two laptops look quite different, but they use exactly ____ same battery.
    options: [a, one, the, its]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Same" identifies one particular thing, so the phrase is "the same battery". "A same" and "one same" are not used in this way, and singular "its" cannot refer to "the two laptops".
      vi: >-
        "Same" xác định đúng một thứ cụ thể nên ta nói "the same battery" (cùng một loại pin). Dù tiếng Việt có chữ "một", tiếng Anh không nói "a same" hay "one same". "Its" là số ít nên không thay cho "the two laptops" được.
  - id: articles-p06
    prompt: Because downtown parking is so expensive, most of our employees commute by ____ during the week.
    options: [train, a train, the trains, trains]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        After "by", a means of travel is singular and has no article: "by train". "A train" and "the trains" add an article, and "trains" adds a plural ending that this fixed phrase does not take.
      vi: >-
        Khi nói phương tiện, sau "by" là danh từ số ít không có mạo từ: "by train". "A train" và "the trains" thừa mạo từ, còn "trains" thừa "-s" trong cụm cố định này.
  - id: articles-p07
    prompt: Please read the enclosed agreement carefully and sign your name at ____ bottom of each page.
    options: [a, the, an, some]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A page has only one bottom, and "of each page" says which, so it is "the bottom". "A" and "some" suggest that there are several to choose from, and "an" cannot come before a consonant sound.
      vi: >-
        Mỗi trang chỉ có một phần cuối, và "of each page" đã xác định rõ, nên dùng "the bottom". "A" và "some" ngụ ý có nhiều phần cuối để chọn, còn "an" không đứng trước phụ âm.
  - id: articles-p08
    prompt: The Brightwell Hotel is looking for ____ HR assistant who can speak both Korean and English.
    options: [a, other, several, an]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "HR" is spoken "aitch-ar", which begins with a vowel sound, so it takes "an". "A" matches only the written consonant. "Other" cannot introduce a singular countable noun alone, and "several" needs a plural.
      vi: >-
        "HR" (nhân sự) đọc là /eɪtʃ ɑːr/, mở đầu bằng nguyên âm nên đi với "an". "A" là bẫy cho người chỉ nhìn chữ H. "Other" không tự đứng trước danh từ đếm được số ít, còn "several" cần số nhiều.
  - id: articles-p09
    prompt: The engineering team has made ____ progress on the tunnel despite several weeks of heavy rain.
    options: [a remarkable, a remarkably, remarkable, remarkably]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Progress" is uncountable, so it takes the adjective with no article: "made remarkable progress". "A remarkable" would suit a countable noun such as "improvement". "Remarkably" and "a remarkably" use an adverb, which cannot describe a noun.
      vi: >-
        "Progress" (tiến triển) không đếm được, nên chỉ cần tính từ, không có mạo từ: "made remarkable progress". "A remarkable" chỉ hợp với danh từ đếm được như "improvement". "Remarkably" và "a remarkably" dùng trạng từ nên không bổ nghĩa cho danh từ được.
  - id: articles-p10
    prompt: Although the brand is well known in Canada, only ____ handful of stores carry it overseas.
    options: [the, few, one of, a]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "A handful of" is a fixed phrase meaning a small number. "The handful" would need stores that are already identified, and here "of stores" does not identify them. "Few" and "one of" both need a plural noun.
      vi: >-
        "A handful of" là cụm cố định nghĩa là "một số ít". Đừng thấy "of" mà chọn "the": "the handful" chỉ dùng khi đã biết đó là những cửa hàng nào. "Few" và "one of" đều cần danh từ số nhiều.
