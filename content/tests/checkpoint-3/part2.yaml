questions:
  - id: cp3-p2-01
    script:
      - woman2: Where should I put these cans of paint?
    speaker: man
    options:
      - Yes, you can.
      - On the bottom shelf.
      - Light blue, I think.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Where" asks for a place, and "On the bottom shelf" gives one. "Yes, you can" echoes "cans" and cannot answer a "Where" question. "Light blue" tells the color of the paint.
      vi: >-
        "Where" hỏi nơi chốn, nên chọn "On the bottom shelf" (ở ngăn kệ dưới cùng). "Yes, you can" chỉ nhại âm "cans" (lon, hộp) và không đáp được câu hỏi "Where". "Light blue" nói về màu sơn.
  - id: cp3-p2-02
    script:
      - man: How long is each singing lesson?
    speaker: woman
    options:
      - Forty-five minutes.
      - It's my favorite song.
      - About two miles from here.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "How long" asks how much time a lesson takes: "Forty-five minutes". "My favorite song" is only linked to "singing", and "About two miles from here" answers "How far".
      vi: >-
        "How long" hỏi buổi học kéo dài bao lâu: "Forty-five minutes" (45 phút). "My favorite song" chỉ liên tưởng từ "singing", còn "About two miles from here" trả lời cho "How far".
  - id: cp3-p2-03
    script:
      - man2: Why was my insurance claim sent back to me?
    speaker: woman2
    options:
      - My back's much better, thanks.
      - Next to the baggage claim.
      - You forgot to sign the last page.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "You forgot to sign the last page" gives the reason that the claim was returned. "My back's much better" uses "back" for a part of the body. "Next to the baggage claim" repeats "claim" but names a place in an airport.
      vi: >-
        "You forgot to sign the last page" (anh quên ký trang cuối) là lý do hồ sơ yêu cầu bồi thường bị trả lại. "My back's much better" dùng "back" với nghĩa cái lưng. "Next to the baggage claim" lặp từ "claim" nhưng là khu nhận hành lý ở sân bay.
  - id: cp3-p2-04
    script:
      - woman: Has the nurses' schedule for July been posted?
    speaker: man2
    options:
      - The post office is on Pearl Street.
      - Ms. Park is still working on it.
      - Yes, she's an excellent nurse.
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "Still working on it" means that the schedule is unfinished, so it has not been posted. "The post office" only echoes "posted". "Yes, she's an excellent nurse" repeats "nurse" but describes a person, not the schedule.
      vi: >-
        "Still working on it" (vẫn đang làm) ngầm cho biết lịch trực chưa xong nên chưa được đăng. "The post office" (bưu điện) chỉ nhại âm "posted". "Yes, she's an excellent nurse" lặp từ "nurse" nhưng là lời khen một người, không nói về lịch trực.
  - id: cp3-p2-05
    script:
      - man: Are we showing the robot or the dollhouse at the toy fair?
    speaker: woman2
    options:
      - We've booked a double booth this year.
      - Yes, that seems like a fair amount to me.
      - The late showing is already sold out.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "A double booth" has room for both toys, so she means that there is no need to choose. "A fair amount" uses "fair" as an adjective, and its "Yes" chooses nothing. "The late showing" is about a movie.
      vi: >-
        "A double booth" (gian hàng đôi) đủ chỗ cho cả hai món, nên ý cô ấy là không cần phải chọn. Trong "a fair amount", "fair" là tính từ chứ không phải hội chợ, và "Yes" không đáp được câu hỏi lựa chọn. "The late showing" là suất chiếu phim muộn.
  - id: cp3-p2-06
    script:
      - woman2: This bus stops at the stadium, doesn't it?
    speaker: man2
    options:
      - It was an exciting game.
      - Yes, the rain has finally stopped.
      - No, you want the number twelve.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "No, you want the number twelve" corrects her and names the bus that she needs. "An exciting game" is only linked to "stadium". "The rain has finally stopped" begins with a possible "Yes" but is about the weather.
      vi: >-
        "No, you want the number twelve" nghĩa là không phải, chị cần đi xe số 12. "An exciting game" chỉ liên tưởng từ "stadium" (sân vận động). "Yes, the rain has finally stopped" mở đầu có vẻ hợp nhưng lại nói chuyện tạnh mưa.
  - id: cp3-p2-07
    script:
      - man2: I'll never get through all these contracts by Friday.
    speaker: woman
    options:
      - I threw them a party last Friday.
      - Didn't Paolo just finish his case?
      - No, I've never worn contact lenses.
    answer: B
    skill: indirect-reply
    difficulty: hard
    say: { contracts: k aa1 n t r ae2 k t s }
    explanation:
      en: >-
        He has too much work, and "Didn't Paolo just finish his case?" hints that Paolo is free to help. "I threw them a party" plays on "through" and repeats "Friday". "I've never worn contact lenses" only echoes "never" and "contracts".
      vi: >-
        Anh ấy than không xem kịp đống hợp đồng, và "Didn't Paolo just finish his case?" (Paolo vừa xong vụ của cậu ấy mà?) là lời gợi ý nhờ Paolo giúp. "I threw them a party" bẫy âm "through" và lặp từ "Friday". "I've never worn contact lenses" (kính áp tròng) chỉ nhại "never" và "contracts".
