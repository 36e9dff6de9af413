questions:
  - id: p5-09-01
    prompt: The apartment is in a ____ location, just two minutes from the subway and several stores.
    options: [careful, convenient, grateful, delicious]
    answer: B
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'A place near the subway and stores is "convenient". "Careful" and "grateful" describe people, and "delicious" describes food.'
      vi: 'Gần tàu điện ngầm và cửa hàng là vị trí "convenient" (thuận tiện). "Careful" (cẩn thận) và "grateful" (biết ơn) tả người, còn "delicious" (ngon) tả món ăn.'
  - id: p5-09-02
    prompt: The fund-raising concert was so ____ that the organizers have decided to hold another in May.
    options: [successful, success, succeed, successfully]
    answer: A
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: '"Was so ... that" needs an adjective describing the concert: "successful". "Success" is a noun, "succeed" a verb, and "successfully" an adverb.'
      vi: 'Cấu trúc "was so ... that" cần tính từ tả buổi hòa nhạc: "successful". "Success" là danh từ, "succeed" là động từ, còn "successfully" là trạng từ.'
  - id: p5-09-03
    prompt: The guided tour of the Dellwood chocolate factory lasts about ____ hour and includes a tasting.
    options: [a, the, an, any]
    answer: C
    skill: articles
    difficulty: easy
    explanation:
      en: 'The "h" in "hour" is silent, so one hour is "an hour". "A" goes before a consonant sound, while "the" and "any" do not state a length of time.'
      vi: '"Hour" có "h" câm, bắt đầu bằng nguyên âm nên dùng "an". "A" đứng trước phụ âm, còn "the" và "any" không diễn tả độ dài một tiếng.'
  - id: p5-09-04
    prompt: The company will ____ employees for any meals that they pay for during business trips.
    options: [replace, restore, retrieve, reimburse]
    answer: D
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'To "reimburse someone for" a cost is to pay the money back. "Replace" is to substitute, "restore" is to return something to its old condition, and "retrieve" is to fetch.'
      vi: '"Reimburse someone for" là hoàn lại khoản ai đó đã chi. "Replace" là thay thế, "restore" là khôi phục, còn "retrieve" là lấy lại.'
  - id: p5-09-05
    prompt: The number of commuters who cycle to work ____ sharply since the new bike lanes opened.
    options: [has risen, have risen, are rising, rise]
    answer: A
    skill: quantity-subjects
    difficulty: medium
    explanation:
      en: '"The number of" is singular, and "since" calls for the present perfect: "has risen". "Have risen", "are rising" and "rise" are plural forms.'
      vi: '"The number of" đi với động từ số ít, và "since" cần hiện tại hoàn thành: "has risen". "Have risen", "are rising" và "rise" đều chia số nhiều.'
  - id: p5-09-06
    prompt: Train service between Easton and Danville has been suspended ____ emergency repairs to the track.
    options: [because, so that, due to, now that]
    answer: C
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: '"Emergency repairs to the track" is a noun phrase, so the reason takes "due to". "Because", "so that" and "now that" each need a clause.'
      vi: '"Emergency repairs to the track" là cụm danh từ ("repairs" không phải động từ) nên dùng "due to" (do). "Because", "so that" và "now that" đều cần mệnh đề.'
  - id: p5-09-07
    prompt: Analysts ____ the rise in Eldridge Air's profits to lower fuel prices and fuller planes.
    options: [contribute, attribute, account, distribute]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'To "attribute" a result "to" something is to name its cause. The prices, not the analysts, "contribute" to the rise. "Account" needs "for", and "distribute" means hand out.'
      vi: '"Attribute A to B" là cho rằng A có được nhờ B. Thứ "contribute" (góp phần) vào mức tăng là giá nhiên liệu chứ không phải nhà phân tích. "Account" cần "for", còn "distribute" là phân phát.'
  - id: p5-09-08
    prompt: Though barely five years old, Dashwell is ____ the most influential design studio in the country.
    options: [arguable, arguing, argued, arguably]
    answer: D
    skill: adverb-slots
    difficulty: hard
    explanation:
      en: 'The sentence is complete without the blank, so it takes the adverb "arguably" (it can be claimed). "Arguable" cannot stand before "the", "is argued" would need "to be", and one cannot be "arguing" a studio.'
      vi: 'Bỏ chỗ trống đi câu vẫn đủ nên cần trạng từ "arguably" (có thể nói là). Tính từ "arguable" không đứng trước "the", "is argued" cần thêm "to be", còn "arguing" (tranh luận) không hợp với tân ngữ "studio".'
  - id: p5-09-09
    prompt: Ms. Eze had the office carpets ____ over the weekend while the staff were away.
    options: [shampoo, shampooed, were shampooed, shampooing]
    answer: B
    skill: causatives
    difficulty: medium
    explanation:
      en: 'She arranged for someone to wash the carpets, so the pattern is "have + thing + past participle": "shampooed". "Shampoo" and "shampooing" make the carpets do the washing, and "were shampooed" adds a second main verb.'
      vi: 'Bà Eze thuê người giặt thảm nên dùng "have + vật + V3": "shampooed". "Shampoo" và "shampooing" khiến tấm thảm thành người giặt, còn "were shampooed" làm câu thừa một động từ chính.'
  - id: p5-09-10
    prompt: Before any work begins, the contractor will provide a written ____ of the total cost.
    options: [estimate, attempt, admission, outcome]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'An "estimate" states the likely cost before a job starts. An "attempt" is a try, an "admission" is a confession or entry, and an "outcome" comes only at the end.'
      vi: '"Estimate" là bản dự toán chi phí trước khi thi công. "Attempt" là nỗ lực, "admission" là sự thừa nhận hoặc việc vào cửa, còn "outcome" là kết quả sau cùng.'
