title: { en: Superlatives, vi: So sánh nhất }
theory:
  - id: superlatives-t1
    prompt: What is the superlative form of "good"?
    options: [the better, the best, the goodest, the most well]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Good" is irregular: good, better, "the best". "The better" compares only two things, "goodest" is not a word, and "the most well" is not a form of "good".
      vi: >-
        "Good" là tính từ bất quy tắc: good, better, "the best". "The better" chỉ so sánh hai thứ, "goodest" không tồn tại, còn "the most well" không phải một dạng của "good".
  - id: superlatives-t2
    prompt: How does a long adjective such as "convenient" form its superlative?
    options: [With "more" before it, With "very" before it, With -est at the end, With "most" before it]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        Long adjectives take "most": "the most convenient". "More" makes the comparative, "very" adds strength without ranking anything, and "-est" is for short adjectives.
      vi: >-
        Tính từ dài thêm "most" ở trước: "the most convenient" (tiện nhất). "More" tạo so sánh hơn, "very" chỉ nhấn mạnh chứ không xếp hạng, còn đuôi "-est" dành cho tính từ ngắn.
  - id: superlatives-t3
    prompt: Which phrase is a signal that a sentence needs a superlative?
    options: [than our other store, as our other store, of all our stores, the same as before]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Of all our stores" names a whole group in which one member ranks first. "Than our other store" signals a comparative, while "as our other store" and "the same as before" express equality.
      vi: >-
        "Of all our stores" (trong tất cả cửa hàng) nêu cả một nhóm để chọn ra cái nhất. "Than our other store" báo hiệu so sánh hơn, còn "as our other store" và "the same as before" diễn tả sự ngang bằng.
  - id: superlatives-t4
    prompt: What kind of noun follows "one of the oldest"?
    options: [A plural noun, A singular noun, An uncountable noun, A noun with "a" or "an"]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "One of" picks one from several, so the noun is plural: "one of the oldest hotels". A singular or uncountable noun gives no group to pick from, and "a" or "an" cannot be added after "the oldest".
      vi: >-
        "One of" nghĩa là một trong nhiều cái, nên danh từ ở số nhiều: "one of the oldest hotels". Danh từ số ít hay không đếm được không tạo thành nhóm để chọn, và sau "the oldest" không thể thêm "a" hay "an".
  - id: superlatives-t5
    prompt: What does "Send it by Monday at the latest" mean?
    options: [Do not send it before Monday., Send it late in the day on Monday., Send the newest version on Monday., Do not send it after Monday.]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "At the latest" sets a final deadline, so any day after Monday is too late. "Not before Monday" would be "at the earliest". The phrase says nothing about the time of day, and here "latest" does not mean "newest", as it does in "the latest version".
      vi: >-
        "At the latest" (muộn nhất là) nêu hạn chót, tức là không được gửi sau thứ Hai. Ý "không gửi trước thứ Hai" phải là "at the earliest". Cụm này không bảo bạn gửi vào cuối ngày, và "latest" chỉ có nghĩa mới nhất trong những cụm như "the latest version".
practice:
  - id: superlatives-p01
    prompt: Of the five couriers we contacted, Redwing Express quoted the ____ price for overnight delivery.
    options: [lowly, lowering, lowers, lowest]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Of the five couriers" names a group, so "the lowest price" ranks one against the rest. "Lowly" means humble and does not describe prices, and "lowering" and "lowers" are verb forms.
      vi: >-
        "Of the five couriers" (trong năm hãng chuyển phát) nêu phạm vi so sánh, nên cần "the lowest price" (giá thấp nhất). "Lowly" nghĩa là thấp kém về địa vị, không dùng cho giá; "lowering" và "lowers" là các dạng động từ.
  - id: superlatives-p02
    prompt: The rooftop garden is the ____ popular place in the whole building for lunch breaks.
    options: [most, much, many, very much]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "The" and "in the whole building" call for the superlative "the most popular". "Much" and "very much" cannot form a superlative, and "many" goes with plural nouns, not with "place".
      vi: >-
        "The" và "in the whole building" báo hiệu so sánh nhất: "the most popular" (được ưa chuộng nhất). "Much" và "very much" không tạo được so sánh nhất, còn "many" đi với danh từ số nhiều chứ không đi với "place".
  - id: superlatives-p03
    prompt: Mr. Haddad said that it was the ____ training video he had ever watched.
    options: [clearer, clearly, clearest, clearness]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "He had ever watched" compares this video with all the others, so it is "the clearest". "Clearer" compares only two, "clearly" is an adverb, and "clearness" is a noun.
      vi: >-
        "He had ever watched" (từng xem) so video này với mọi video khác, nên dùng "the clearest" (dễ hiểu nhất). "Clearer" chỉ so hai thứ, "clearly" là trạng từ, còn "clearness" là danh từ.
  - id: superlatives-p04
    prompt: Founded in 1921, Lindqvist Marine is one of the most respected ____ in northern Europe.
    options: [shipbuilder, shipbuilders, shipbuilding, shipbuilder's]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "One of the most respected" picks one firm from many, so it needs the plural "shipbuilders". "Shipbuilder" is singular, "shipbuilding" is the uncountable name of the industry, and the possessive "shipbuilder's" has no noun after it.
      vi: >-
        "One of the most respected" (một trong những hãng uy tín nhất) cần danh từ số nhiều "shipbuilders". "Shipbuilder" ở số ít, "shipbuilding" (ngành đóng tàu) không đếm được, còn dạng sở hữu "shipbuilder's" thiếu danh từ theo sau.
  - id: superlatives-p05
    prompt: The Kestrel 4 has the longest battery life ____ all the laptops reviewed in this issue.
    options: [of, than, as, to]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        After the superlative "the longest", "of" introduces the group: "of all the laptops". "Than" needs the comparative "longer", "as" belongs to "as long as", and "to" does not introduce a group.
      vi: >-
        Sau so sánh nhất "the longest", ta dùng "of" để nêu nhóm: "of all the laptops". "Than" cần dạng "longer", "as" thuộc cấu trúc "as long as", còn "to" không dùng để nêu phạm vi so sánh.
  - id: superlatives-p06
    prompt: Among the dozens of products we sell, the steel water bottle is our ____ item.
    options: [the most profitable, most profitably, more profitably, most profitable]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Among the dozens of products" calls for a superlative adjective before "item": "most profitable". "Our" already takes the place of "the", so "the most profitable" is wrong. "Most profitably" and "more profitably" are adverbs.
      vi: >-
        "Among the dozens of products" báo hiệu so sánh nhất, và trước "item" cần tính từ: "most profitable" (sinh lời nhất). Đã có "our" thì không thêm "the", nên loại "the most profitable". "Most profitably" và "more profitably" là trạng từ.
  - id: superlatives-p07
    prompt: Entries for the design contest must reach the judges by noon on May 9 at the ____.
    options: [later, lately, latest, lateness]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "At the latest" is a fixed phrase that means no later than the time given, here "by noon on May 9". The comparative "later", the adverb "lately" (recently) and the noun "lateness" cannot complete it.
      vi: >-
        "At the latest" là cụm cố định nêu hạn chót: muộn nhất là trưa ngày 9 tháng 5. Dạng so sánh hơn "later", trạng từ "lately" (gần đây) và danh từ "lateness" (sự chậm trễ) đều không tạo được cụm này.
  - id: superlatives-p08
    prompt: Just steps from two subway lines, the Harlan Inn is among the ____ situated hotels in the city.
    options: [most convenient, more convenient, most conveniently, greatest convenience]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The blank describes the participle "situated", not the noun "hotels", so it needs the superlative adverb "most conveniently". "Most convenient" and "more convenient" are adjectives and would fit only without "situated", which cannot stand alone before a noun. "Greatest convenience" is a noun phrase and cannot describe a participle.
      vi: >-
        Chỗ trống bổ nghĩa cho phân từ "situated" chứ không phải danh từ "hotels", nên cần trạng từ: "most conveniently situated" (có vị trí thuận tiện nhất). "Most convenient" và "more convenient" là tính từ, chỉ đúng nếu bỏ "situated", vì từ này không đứng một mình trước danh từ. "Greatest convenience" là cụm danh từ, không bổ nghĩa được cho phân từ.
  - id: superlatives-p09
    prompt: With more than four hundred exhibitors, this year's food expo was ____ the largest in the event's history.
    options: [very, by far, far more, so much]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "By far" strengthens a superlative and stands before "the": "by far the largest". "Very" would have to follow "the" ("the very largest"). "Far more" and "so much" go with comparisons of two, as in "far more crowded" and "so much larger".
      vi: >-
        "By far" (hơn hẳn) nhấn mạnh so sánh nhất và đứng trước "the": "by far the largest". "Very" nếu dùng thì phải đứng sau "the" ("the very largest"). "Far more" và "so much" đi với so sánh hơn, như "far more crowded", "so much larger".
  - id: superlatives-p10
    prompt: To make the ____ of her short stay in Lisbon, Ms. Adeyemi scheduled six client visits in two days.
    options: [most, greatest, highest, fullest]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Make the most of" is a fixed phrase meaning to get the full benefit of something, here "her short stay". "Fullest" belongs to a different phrase, "to the fullest". "Greatest" would need a noun such as "use", and "highest" does not combine with "make ... of".
      vi: >-
        "Make the most of" là cụm cố định nghĩa là tận dụng tối đa, ở đây là chuyến đi ngắn ngày. "Fullest" thuộc một cụm khác là "to the fullest". "Greatest" phải có thêm danh từ như "use", còn "highest" không đi với "make ... of".
