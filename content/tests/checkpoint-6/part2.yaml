questions:
  - id: cp6-p2-01
    script:
      - man: How long does the boat tour of the islands take?
    speaker: woman
    options:
      - About three hours.
      - Yes, it belongs to me.
      - From the main pier.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "How long does it take" asks for a length of time: "About three hours". "It belongs to me" only echoes "long", and "From the main pier" tells where the tour starts.
      vi: >-
        "How long ... take" hỏi mất bao lâu, nên chọn "About three hours" (khoảng ba tiếng). "It belongs to me" chỉ nhại âm "long", còn "From the main pier" (từ bến tàu chính) là nơi khởi hành.
  - id: cp6-p2-02
    script:
      - woman2: Who left this mop and bucket in the hallway?
    speaker: man2
    options:
      - Turn left at the stairs.
      - It's marked on the map.
      - I think Ramon did.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Who" asks for a person, and "Ramon did" names one. "Turn left" is a direction, not the past of "leave". "On the map" only sounds like "mop".
      vi: >-
        "Who" hỏi người, nên chọn "I think Ramon did" (chắc là Ramon). "Left" trong "Turn left" là bên trái, không phải quá khứ của "leave". "Map" (bản đồ) chỉ nghe giống "mop" (cây lau nhà).
  - id: cp6-p2-03
    script:
      - woman: Do you want the newspaper delivered daily or only on weekends?
    speaker: man
    options:
      - Yes, that's wonderful news.
      - Every morning, please.
      - Mine was very relaxing, thanks.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Every morning" chooses daily delivery in other words. "Yes, that's wonderful news" makes no choice and only echoes "newspaper". "Mine was very relaxing" would answer a question about his weekend.
      vi: >-
        "Every morning" là cách nói khác của "daily", tức chọn giao báo hằng ngày. "Yes, that's wonderful news" không chọn gì cả mà chỉ lặp âm "news". "Mine was very relaxing" dùng để đáp lời hỏi thăm cuối tuần thế nào.
  - id: cp6-p2-04
    script:
      - man2: Can you fix the screen on this tablet today?
    speaker: woman2
    options:
      - We'd have to order the part.
      - Take one tablet after each meal.
      - No, the screening was yesterday.
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "We'd have to order the part" is a polite way to say that it cannot be done today. "One tablet after each meal" is about medicine, and a "screening" is the showing of a film, not a repair.
      vi: >-
        "We'd have to order the part" (chúng tôi phải đặt linh kiện đã) là cách nói khéo rằng hôm nay chưa sửa được. "One tablet after each meal" nói về viên thuốc, còn "screening" là buổi chiếu phim, không phải màn hình.
  - id: cp6-p2-05
    script:
      - man: The scholarship letters haven't gone out yet, have they?
    speaker: woman2
    options:
      - No, I'd rather stay in tonight.
      - Yes, they let us go early.
      - The dean's been away all week.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "The dean's been away all week" implies that the letters are still waiting for approval. "I'd rather stay in tonight" takes "go out" as a social outing, when it means be sent. In "they let us go early", "let us" only sounds like "letters".
      vi: >-
        "The dean's been away all week" (trưởng khoa đi vắng cả tuần) ngụ ý thư chưa được ký duyệt nên chưa gửi. "I'd rather stay in tonight" hiểu "go out" là đi chơi, trong khi ở đây là được gửi đi. "They let us go early" chỉ có "let us" nghe giống "letters".
  - id: cp6-p2-06
    script:
      - woman2: Why don't we add a skylight above the staircase?
    speaker: man
    options:
      - Because I took the elevator.
      - That would brighten it up.
      - The ad runs until Friday.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Why don't we" makes a suggestion, and "That would brighten it up" welcomes it. "Because I took the elevator" gives an unrelated reason, linked only to "staircase". "The ad" merely sounds like "add".
      vi: >-
        "Why don't we" là lời đề xuất làm thêm giếng trời, và "That would brighten it up" (thế thì sáng hẳn lên) là tán thành. "Because I took the elevator" là bẫy cho ai tưởng đây là câu hỏi lý do. "Ad" (quảng cáo) chỉ đồng âm với "add".
  - id: cp6-p2-07
    script:
      - woman: How many more cases of sunscreen should I order?
    speaker: man2
    options:
      - In that case, I'll sit in the shade.
      - Summer's nearly over, you know.
      - No more than twelve dollars each.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "Summer's nearly over" suggests ordering few or none, since sales will soon fall. "In that case" uses "case" to mean situation, not box. "Twelve dollars each" has a number, but it is a price, not a quantity.
      vi: >-
        "Summer's nearly over" (sắp hết hè rồi) ngụ ý không nên nhập thêm nhiều kem chống nắng. "In that case" dùng "case" với nghĩa trường hợp, không phải thùng hàng. "Twelve dollars each" có con số nhưng là giá tiền chứ không phải số lượng.
