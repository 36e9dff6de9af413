title: { en: Words of Quantity, vi: Từ chỉ số lượng }
theory:
  - id: quantifiers-t1
    prompt: Which noun can follow "many"?
    options: [money, order, merchandise, orders]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Many" takes a plural countable noun, such as "orders". "Order" is singular, and "money" and "merchandise" are uncountable, so they take "much".
      vi: >-
        "Many" đi với danh từ đếm được số nhiều, như "orders" (các đơn hàng). "Order" là số ít, còn "money" và "merchandise" (hàng hóa) không đếm được nên đi với "much".
  - id: quantifiers-t2
    prompt: Which phrase is correct?
    options: [every customers, every of the customers, every customer, every the customer]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Every" goes directly before a singular noun: "every customer". It cannot take plural "customers" or come before "the", and "every of" must be "each of" or "every one of".
      vi: >-
        "Every" đứng ngay trước danh từ số ít: "every customer". Nó không đi với số nhiều "customers", không đứng trước "the", còn "every of" phải sửa thành "each of" hoặc "every one of".
  - id: quantifiers-t3
    prompt: Which one can go before both "chairs" and "furniture"?
    options: [a lot of, a number of, a great deal of, several]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "A lot of" works with plural and uncountable nouns alike. "A number of" and "several" go only with plurals such as "chairs", and "a great deal of" only with uncountable nouns such as "furniture".
      vi: >-
        "A lot of" dùng được cho cả danh từ số nhiều lẫn không đếm được. "A number of" và "several" chỉ đi với số nhiều như "chairs", còn "a great deal of" chỉ đi với danh từ không đếm được như "furniture".
  - id: quantifiers-t4
    prompt: Which phrase is NOT correct?
    options: [most workers, most of the workers, most of workers, almost all workers]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Most of" needs "the" or a similar word before the noun, so "most of workers" is wrong. "Most workers" and "almost all workers" speak in general, and "most of the workers" speaks of a known group.
      vi: >-
        Sau "most of" phải có "the" hoặc từ tương tự rồi mới đến danh từ, nên "most of workers" là cụm sai. "Most workers" và "almost all workers" nói chung, còn "most of the workers" nói về một nhóm đã xác định; cả ba đều đúng.
  - id: quantifiers-t5
    prompt: Which sentence stresses that there is almost no time?
    options: [We have little time., We have a little time., We have some time., We have quite a bit of time.]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Little" without "a" is negative: almost none. "A little time" and "some time" are positive and say that time is available, and "quite a bit of time" means a fairly large amount.
      vi: >-
        "Little" không có "a" mang ý phủ định: hầu như không có. "A little time" và "some time" mang ý tích cực là vẫn còn chút thời gian, còn "quite a bit of time" lại nghĩa là khá nhiều thời gian.
practice:
  - id: quantifiers-p01
    prompt: ____ locker in the staff changing room has its own four-digit code for security.
    options: [All, Each, Several, Both]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Locker" is singular, so it takes "Each". "All", "Several" and "Both" would need the plural "lockers".
      vi: >-
        "Locker" (tủ để đồ) ở số ít nên đi với "Each". "All", "Several" và "Both" đều cần số nhiều "lockers".
  - id: quantifiers-p02
    prompt: There is not ____ space in the supply closet, so please order only what you need.
    options: [much, many, few, several]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Space" is uncountable here, as "is" shows, so "not much space" is right. "Many", "few" and "several" go only with plural nouns.
      vi: >-
        "Space" (chỗ trống) ở đây không đếm được, động từ cũng là "is", nên ta nói "not much space". "Many", "few" và "several" chỉ đi với danh từ số nhiều.
  - id: quantifiers-p03
    prompt: The technician will need ____ minutes to connect your computer to the office network.
    options: [a little, much, every, a few]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Minutes" is a plural countable noun, so it takes "a few". "A little" and "much" go with uncountable nouns such as "time", and "every" takes a singular.
      vi: >-
        "Minutes" là danh từ đếm được số nhiều nên đi với "a few" (vài). "A little" và "much" đi với danh từ không đếm được như "time", còn "every" đi với số ít.
  - id: quantifiers-p04
    prompt: ____ of the apartments in the Selwyn Tower have a view of the harbor.
    options: [Almost, Every, Most, Much]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Most of the" can introduce plural "apartments". "Almost" is an adverb and would need "all" after it. "Every" never comes directly before "of", and "Much" is for uncountable nouns.
      vi: >-
        "Most of the" (phần lớn) đi được với số nhiều "apartments". "Almost" là trạng từ, phải có "all" theo sau. "Every" không bao giờ đứng ngay trước "of", còn "Much" dành cho danh từ không đếm được.
  - id: quantifiers-p05
    prompt: The redesigned dishwasher uses ____ water than any other model in its price range.
    options: [fewer, less, least, little]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Than" calls for a comparative, and "water" is uncountable, so the word is "less". "Fewer" is for plural nouns, "least" is a superlative, and "little" is not a comparative.
      vi: >-
        Có "than" nên cần dạng so sánh hơn, và "water" không đếm được nên dùng "less". "Fewer" dành cho danh từ số nhiều, "least" là so sánh nhất, còn "little" chưa ở dạng so sánh.
  - id: quantifiers-p06
    prompt: There is ____ charge for delivery on orders of fifty dollars or more.
    options: [none, not, any, no]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "No" goes directly before a noun: "no charge". "None" is a pronoun and takes no noun. "Not" would need "a" or "any" after it, and "any" would need "not" before it.
      vi: >-
        "No" đứng ngay trước danh từ: "no charge" (không mất phí). "None" là đại từ nên không kèm danh từ. "Not" cần thêm "a" hoặc "any" phía sau, còn "any" lại cần "not" phía trước.
  - id: quantifiers-p07
    prompt: Restoring the old theater's ceiling took a great ____ of patience and skill.
    options: [number, deal, many, plenty]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Patience and skill" are uncountable, so they take "a great deal of". "A great number of" and "a great many" are for plurals, and "plenty of" is used without "a great".
      vi: >-
        "Patience and skill" (sự kiên nhẫn và tay nghề) không đếm được nên đi với "a great deal of". "A great number of" và "a great many" dành cho số nhiều, còn "plenty of" không có "a great" đứng trước.
  - id: quantifiers-p08
    prompt: The manufacturer recommends replacing the air filter ____ three months to keep the unit running efficiently.
    options: [all, several, every, much]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Every" can come before a number and a plural noun to say how often: "every three months". "All three months" would point to three known months, "several" cannot be combined with a number, and "much" is for uncountable nouns.
      vi: >-
        "Every" + số đếm + danh từ số nhiều diễn tả tần suất: "every three months" (ba tháng một lần). "All three months" là "cả ba tháng" đã biết trước, "several" không ghép với số đếm, còn "much" dành cho danh từ không đếm được.
  - id: quantifiers-p09
    prompt: Because the seminar was announced so late, very ____ people were able to attend it.
    options: [a few, few, little, fewer]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The late notice kept people away, and "people" is plural, so "very few" fits. "Very" cannot come before "a few" or the comparative "fewer". "Little" expresses quantity only with uncountable nouns.
      vi: >-
        Thông báo muộn nên rất ít người đến được, và "people" là số nhiều: "very few". "Very" không đứng trước "a few" hay dạng so sánh "fewer". "Little" chỉ mang nghĩa "ít" khi đi với danh từ không đếm được.
  - id: quantifiers-p10
    prompt: The supplier says that it will need ____ two weeks to complete our order of custom tiles.
    options: [other, additional, more, another]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Another" can introduce a number and a plural noun, meaning that many more: "another two weeks". "Additional" would need "an" before it, "more" goes after the number ("two more weeks"), and "other" would need "the" and mean different weeks.
      vi: >-
        "Another" + số đếm + danh từ số nhiều nghĩa là "thêm... nữa": "another two weeks". "Additional" cần "an" đứng trước, "more" phải đứng sau số ("two more weeks"), còn "other" cần "the" và lại mang nghĩa "hai tuần kia".
