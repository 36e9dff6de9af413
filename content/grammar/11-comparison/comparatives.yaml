title: { en: Comparing Two Things, vi: So sánh hơn và so sánh bằng }
theory:
  - id: comparatives-t1
    prompt: Which word links a comparative such as "cheaper" to the second thing compared?
    options: [as, then, than, that]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        We say "cheaper than the bus". "As" goes with the plain form ("as cheap as"), "then" is a time word that only looks similar, and "that" does not compare.
      vi: >-
        Dạng so sánh hơn đi với "than": "cheaper than the bus". "As" đi với dạng nguyên ("as cheap as"), "then" (sau đó) chỉ có cách viết gần giống, còn "that" không dùng để so sánh.
  - id: comparatives-t2
    prompt: What is the comparative form of "heavy"?
    options: [heaviest, heavier, more heavier, heavily]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        A two-syllable adjective in "-y" takes "-ier": "heavier". "More heavier" marks the comparison twice, "heaviest" is the superlative, and "heavily" is an adverb.
      vi: >-
        Tính từ hai âm tiết đuôi "-y" đổi thành "-ier": "heavier" (nặng hơn). "More heavier" bị thừa "more", "heaviest" là so sánh nhất, còn "heavily" là trạng từ.
  - id: comparatives-t3
    prompt: Which form of an adjective goes between "as" and "as"?
    options: [The plain form, The form with -er, The form with -est, The form with "more"]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "As ... as" already makes the comparison, so the adjective stays plain: "as safe as". Forms with "-er" or "more" go with "than", and "-est" ranks one thing in a group.
      vi: >-
        Bản thân "as ... as" đã mang nghĩa so sánh nên tính từ giữ dạng nguyên (plain form): "as safe as". Dạng có "-er" hoặc "more" đi với "than", còn "-est" là so sánh nhất.
  - id: comparatives-t4
    prompt: Which word CANNOT go directly before "larger"?
    options: [much, far, very, slightly]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Very" goes with a plain adjective ("very large"), not with a comparative. "Much larger" and "far larger" show a big difference, and "slightly larger" shows a small one.
      vi: >-
        "Very" đi với tính từ dạng nguyên ("very large") chứ không đi với so sánh hơn. "Much larger", "far larger" (lớn hơn nhiều) và "slightly larger" (lớn hơn một chút) đều đúng.
  - id: comparatives-t5
    prompt: Which adjective compares two things with "to" instead of "than"?
    options: [worse, farther, costlier, inferior]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Inferior" is one of a few adjectives that take "to": "inferior to the original". "Worse", "farther" and "costlier" are the comparatives of "bad", "far" and "costly", and all take "than".
      vi: >-
        "Inferior" (kém hơn) thuộc nhóm nhỏ các tính từ đi với "to": "inferior to the original". "Worse", "farther" và "costlier" là dạng so sánh hơn của "bad", "far" và "costly" nên đều đi với "than".
practice:
  - id: comparatives-p01
    prompt: The new loading dock is ____ than the old one, so two trucks can use it at once.
    options: [wide, widest, widely, wider]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Than the old one" calls for the comparative "wider". "Wide" is the plain form, "widest" is the superlative, and "widely" is an adverb that cannot describe the dock.
      vi: >-
        Thấy "than the old one", bạn chọn dạng so sánh hơn "wider" (rộng hơn). "Wide" là dạng nguyên, "widest" là so sánh nhất, còn trạng từ "widely" không mô tả được khu bốc hàng.
  - id: comparatives-p02
    prompt: Our recycled cartons are just as strong ____ those made from new wood fiber.
    options: [than, as, like, so]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Just as strong" must be completed by a second "as". "Than" would need "stronger", and neither "like" nor "so" can close the pattern "as ... as".
      vi: >-
        "Just as strong" cần chữ "as" thứ hai để thành so sánh bằng: bền không kém. "Than" phải đi với "stronger", còn "like" và "so" không thay được chữ "as" thứ hai trong cấu trúc "as ... as".
  - id: comparatives-p03
    prompt: Because of the bridge repairs, traffic on Alder Road is ____ today than it was last week.
    options: [bad, worse, worst, badly]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Than it was last week" needs the comparative of "bad", which is the irregular "worse". "Bad" itself does not compare, "worst" is the superlative, and "badly" is an adverb.
      vi: >-
        "Than it was last week" đòi hỏi dạng so sánh hơn của "bad", đó là từ bất quy tắc "worse" (tệ hơn). "Bad" chưa có nghĩa so sánh, "worst" là so sánh nhất, còn "badly" là trạng từ.
  - id: comparatives-p04
    prompt: When filing an insurance claim, describe the damage to your vehicle as ____ as possible.
    options: [accurately, accurate, more accurately, accuracy]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The blank says how to "describe the damage" and sits inside "as ... as", so it is the plain adverb "accurately". "Accurate" is an adjective, "accuracy" is a noun, and "more accurately" cannot go in this pattern.
      vi: >-
        Chỗ trống bổ nghĩa cho "describe" và nằm giữa "as ... as", nên cần trạng từ dạng nguyên "accurately" (một cách chính xác). "Accurate" là tính từ, "accuracy" là danh từ, còn "more accurately" không đứng trong so sánh bằng.
  - id: comparatives-p05
    prompt: Office rents near the harbor are ____ higher than those in the northern suburbs.
    options: [very, far, more, too]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Far" strengthens the comparative "higher". "Very" and "too" go with the plain form "high", and "more" would repeat the work of "-er".
      vi: >-
        "Far" nhấn mạnh dạng so sánh hơn: "far higher" là cao hơn hẳn. "Very" và "too" chỉ đi với dạng nguyên "high", còn "more" bị thừa vì "higher" đã có đuôi "-er".
  - id: comparatives-p06
    prompt: With its stacking chairs and folding tables, the Nesta range needs ____ storage space than ordinary furniture.
    options: [less, fewer, little, least]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Storage space" is uncountable and "than" follows, so use "less". "Fewer" needs a plural noun, "little" is not a comparative, and "least" is a superlative.
      vi: >-
        "Storage space" (chỗ cất giữ) không đếm được và phía sau có "than", nên dùng "less". "Fewer" cần danh từ số nhiều, "little" chưa phải dạng so sánh hơn, còn "least" là so sánh nhất.
  - id: comparatives-p07
    prompt: The earlier you reserve a booth at the trade fair, the ____ your choice of locations will be.
    options: [greatest, great, greatly, greater]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "The earlier ..." opens the pattern "the + comparative, the + comparative", so the second half needs "greater". "The" makes "greatest" tempting, but a superlative breaks the pair, as do the plain "great" and the adverb "greatly".
      vi: >-
        "The earlier ..." mở đầu cấu trúc "càng ... càng ...", nên vế sau cũng cần so sánh hơn: "greater". Đừng vì thấy "the" mà chọn "greatest". Dạng nguyên "great" và trạng từ "greatly" cũng không tạo được cặp so sánh này.
  - id: comparatives-p08
    prompt: This year's job fair attracted nearly three times ____ employers as the one held last spring.
    options: [as much, more, so few, as many]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The later "as" and the plural "employers" give "three times as many employers as". "As much" is for uncountable nouns, "more" would need "than", and "so few" cannot follow "three times".
      vi: >-
        Phía sau có "as" và "employers" là danh từ số nhiều, nên ta có "three times as many employers as" (nhiều gấp ba). "As much" dùng cho danh từ không đếm được, "more" phải đi với "than", còn "so few" không đứng sau "three times".
  - id: comparatives-p09
    prompt: In laboratory tests, the new roof coating proved ____ to every competing product in heat resistance.
    options: [better, stronger, superior, more effective]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The comparison is made with "to", and only "superior" takes it: "superior to every competing product". "Better", "stronger" and "more effective" fit the meaning but would all need "than".
      vi: >-
        Câu so sánh bằng giới từ "to", mà chỉ "superior" (vượt trội) đi với "to". "Better", "stronger" và "more effective" tuy hợp nghĩa nhưng đều phải đi với "than".
  - id: comparatives-p10
    prompt: Most of the nurses surveyed found the revised shift schedule considerably ____ than the one it replaced.
    options: [more manageably, most manageable, more manageable, manageable]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        In "find + object + adjective", the blank describes the schedule, and "than" makes it "more manageable". The adverb "more manageably" would wrongly describe "found". Neither "manageable" nor "most manageable" goes with "than".
      vi: >-
        Cấu trúc "find + tân ngữ + tính từ" (thấy cái gì ra sao) cần tính từ mô tả lịch làm việc; có "than" nên chọn "more manageable" (dễ xoay xở hơn). Trạng từ "more manageably" là bẫy vì chỗ trống không bổ nghĩa cho "found". "Manageable" và "most manageable" không đi với "than".
