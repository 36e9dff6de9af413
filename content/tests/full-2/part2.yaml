questions:
  - id: ft2-p2-01
    script:
      - man: What time does the last ferry leave the island?
    speaker: woman
    options:
      - From the north pier.
      - At a quarter past nine.
      - It lasted about an hour.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "What time" asks for a clock time: "a quarter past nine". "From the north pier" says where the ferry leaves. "It lasted about an hour" echoes "last" and gives a length of time in the past.
      vi: >-
        "What time" hỏi giờ, nên chọn "At a quarter past nine" (chín giờ mười lăm). "From the north pier" cho biết phà rời bến nào. "It lasted about an hour" lặp âm "last" và nói về một khoảng thời gian đã qua.
  - id: ft2-p2-02
    script:
      - woman2: Excuse me, where do you keep the olive oil?
    speaker: man
    options:
      - In aisle seven.
      - You can keep the change.
      - Yes, all of it.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Where" needs a place: "In aisle seven". "Keep the change" only repeats "keep". A "Where" question cannot take "Yes", and "all of" merely sounds like "olive".
      vi: >-
        "Where" hỏi nơi chốn, nên chọn "In aisle seven" (ở dãy số bảy). "Keep the change" (khỏi trả lại tiền thừa) chỉ lặp từ "keep". Câu hỏi "Where" không đáp bằng "Yes", và "all of" chỉ nghe giống "olive".
  - id: ft2-p2-03
    script:
      - man2: Who's teaching the six o'clock yoga class tonight?
    speaker: woman2
    options:
      - Twelve dollars a session.
      - I'd like a glass of water, please.
      - The new instructor, Yolanda.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Who" needs a person: "The new instructor, Yolanda". "Twelve dollars a session" is the price of the class, and "a glass of water" plays on the sound of "class".
      vi: >-
        "Who" hỏi người, nên chọn "The new instructor, Yolanda" (huấn luyện viên mới). "Twelve dollars a session" là giá một buổi tập, còn "a glass of water" là bẫy gần âm giữa "glass" và "class".
  - id: ft2-p2-04
    script:
      - woman: Could you sign for this package, please?
    speaker: man2
    options:
      - The sign above the door is new.
      - Of course. Do you have a pen?
      - I packed last night.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Of course" agrees to the request, and he needs a pen to sign. "The sign above the door" uses "sign" as a noun with another meaning, and "I packed last night" only echoes "package".
      vi: >-
        "Of course" là lời đồng ý, và anh ấy hỏi mượn bút để ký nhận. "The sign above the door" dùng "sign" với nghĩa biển hiệu, còn "I packed last night" (tôi xếp hành lý tối qua) chỉ gần âm với "package".
  - id: ft2-p2-05
    script:
      - man: How often should I have my eyes tested?
    speaker: woman2
    options:
      - No ice for me, thanks.
      - Yes, I passed the test on my first try.
      - At least once every two years.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "How often" asks about frequency: "once every two years". "No ice" only sounds like "eyes". "I passed the test" echoes "tested", and a "How often" question cannot take "Yes".
      vi: >-
        "How often" hỏi tần suất, nên chọn "At least once every two years" (ít nhất hai năm một lần). "Ice" (đá) chỉ nghe giống "eyes". "I passed the test" lặp âm "tested", và câu hỏi "How often" không đáp bằng "Yes".
  - id: ft2-p2-06
    script:
      - woman2: Why is the library's second floor blocked off?
    speaker: man2
    options:
      - They're putting in new carpet.
      - Just two blocks from here.
      - You can borrow five books at a time.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "They're putting in new carpet" gives the reason, even without "because". "Two blocks from here" is a distance that echoes "blocked", and "five books at a time" is a borrowing limit.
      vi: >-
        "They're putting in new carpet" (người ta đang trải thảm mới) nêu lý do dù không có "because". "Two blocks from here" là khoảng cách, chỉ lặp âm "blocked", còn "five books at a time" là số sách được mượn mỗi lần.
  - id: ft2-p2-07
    script:
      - man2: When will the costumes for the musical be finished?
    speaker: woman
    options:
      - Mostly cotton and silk.
      - Wanda has the production schedule.
      - Our customers love the music we play.
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        She gives no date, but sends him to someone who knows: "Wanda has the production schedule". "Cotton and silk" is what costumes are made of. "Our customers love the music" only sounds like "costumes" and "musical".
      vi: >-
        Cô ấy không nêu ngày mà chỉ người nắm thông tin: "Wanda has the production schedule" (Wanda giữ lịch dàn dựng). "Cotton and silk" là chất liệu trang phục. "Customers" và "music" chỉ nghe giống "costumes" và "musical".
  - id: ft2-p2-08
    script:
      - woman: Do you want these beans ground, or left whole?
    speaker: man
    options:
      - Yes, I've been there twice.
      - The cafeteria is on the ground floor.
      - Just leave them as they are.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        Leaving the beans "as they are" chooses whole beans. "Yes, I've been there" makes no choice and plays on the sound of "beans". "The ground floor" uses "ground" in another sense.
      vi: >-
        "Just leave them as they are" (cứ để nguyên) tức là chọn cà phê nguyên hạt. "Yes, I've been there" không chọn gì, và "been" chỉ gần âm với "beans". "Ground floor" là tầng trệt, còn "ground" trong câu hỏi nghĩa là xay.
  - id: ft2-p2-09
    script:
      - man: Aren't we sending the new blenders to stores this week?
    speaker: woman
    options:
      - The boxes had the wrong logo on them.
      - It's a blend of three fruits.
      - Store them in the freezer for a week.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "The boxes had the wrong logo" explains why the shipment is held up, so the answer is no. "A blend of three fruits" only echoes "blenders". Storing something "in the freezer for a week" repeats "store" and "week" but is advice about food.
      vi: >-
        "The boxes had the wrong logo on them" (vỏ hộp in sai logo) ngầm trả lời là chưa gửi được và nêu lý do. "A blend of three fruits" chỉ lặp âm "blenders". "Store them in the freezer for a week" lặp "store" và "week" nhưng là cách bảo quản thực phẩm, không phải máy xay.
  - id: ft2-p2-10
    script:
      - woman2: These hiking boots are waterproof, aren't they?
    speaker: man
    options:
      - I watered them this morning.
      - Yes, all the seams are sealed.
      - No, it's a fairly short hike to the lake.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Yes" confirms it, and sealed seams are what keep the water out. "I watered them" is about plants. "No" could begin an answer, but "a fairly short hike" describes a walk, not the boots.
      vi: >-
        "Yes" xác nhận giày chống nước, vì "all the seams are sealed" (mọi đường may đều được dán kín). "I watered them" nói về tưới cây. "No" nghe có vẻ hợp, nhưng "a fairly short hike" tả chuyến đi bộ chứ không tả đôi giày.
  - id: ft2-p2-11
    script:
      - man2: The lines at the checkouts are getting really long.
    speaker: woman2
    options:
      - I checked out of the hotel early.
      - About two meters wide.
      - I'll open another register.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        He points out a problem, and she offers to solve it: "I'll open another register". Checking out of a hotel only echoes "checkouts", and "two meters wide" is a measurement suggested by "long".
      vi: >-
        Anh ấy báo khách đang xếp hàng dài, và cô đưa ra cách xử lý: "I'll open another register" (tôi sẽ mở thêm quầy tính tiền). "Checked out of the hotel" là trả phòng, chỉ gần âm với "checkouts", còn "two meters wide" là số đo, gài theo từ "long".
  - id: ft2-p2-12
    script:
      - woman: Which van should I take for the airport deliveries?
    speaker: man2
    options:
      - There's only one left in the lot.
      - It usually takes about forty minutes.
      - A window seat, if possible.
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "There's only one left" tells her that there is no choice: she must take the remaining van. "About forty minutes" answers "How long", and "A window seat" is a flight request suggested by "airport".
      vi: >-
        "There's only one left in the lot" (trong bãi chỉ còn một chiếc) ngụ ý cứ lấy chiếc đó, không có gì để chọn. "About forty minutes" trả lời cho "How long", còn "A window seat" là chọn ghế máy bay, gài theo từ "airport".
  - id: ft2-p2-13
    script:
      - man: Would you like to open a savings account today?
    speaker: woman
    options:
      - We open at eight thirty.
      - No, thanks. I already have one.
      - I counted them yesterday.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        She declines the offer and gives a reason: "I already have one". "We open at eight thirty" uses "open" for business hours, and "I counted them" only sounds like "account".
      vi: >-
        Cô ấy từ chối lời mời và nêu lý do: "I already have one" (tôi có tài khoản rồi). "We open at eight thirty" dùng "open" với nghĩa mở cửa, còn "counted" (đã đếm) chỉ nghe giống "account".
  - id: ft2-p2-14
    script:
      - woman2: How much will it cost to fix the treadmill?
    speaker: man2
    options:
      - Every morning before work.
      - It's across from the weight room.
      - Isn't it still under warranty?
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        His question suggests that the repair should cost nothing, since the machine is probably "under warranty". "Every morning before work" tells when someone exercises, and "Across from the weight room" gives a place, with "across" echoing "cost".
      vi: >-
        Anh ấy hỏi ngược lại "Isn't it still under warranty?" (máy vẫn còn bảo hành mà?), ngụ ý sửa sẽ không mất tiền. "Every morning before work" nói về giờ tập, còn "Across from the weight room" chỉ vị trí, trong đó "across" gần âm với "cost".
  - id: ft2-p2-15
    script:
      - man2: Let's invite a local author to speak at the library.
    speaker: woman
    options:
      - Do you have anyone in mind?
      - It's due back on Tuesday.
      - Thanks, I enjoyed your speech too.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        She takes up the suggestion by asking which author he means. "Due back on Tuesday" is about a borrowed book. "I enjoyed your speech too" returns a compliment that he never paid, about a talk that has not happened.
      vi: >-
        Cô ấy hưởng ứng đề xuất bằng câu "Do you have anyone in mind?" (anh đã nhắm ai chưa?). "Due back on Tuesday" là hạn trả sách. "I enjoyed your speech too" dùng để đáp lời khen, trong khi anh không khen gì và buổi nói chuyện cũng chưa diễn ra.
  - id: ft2-p2-16
    script:
      - woman: What did you think of the play at the Winslow Theater?
    speaker: man
    options:
      - I don't play any instruments myself.
      - My tickets are for next Saturday.
      - Yes, I think so too.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "My tickets are for next Saturday" means that he has not seen it yet and has no opinion. "Play any instruments" uses "play" as a verb. "Yes, I think so too" agrees with an opinion, but she gave none.
      vi: >-
        "My tickets are for next Saturday" (vé của tôi là thứ Bảy tới) ngụ ý anh chưa xem nên chưa nhận xét được. "Play any instruments" dùng "play" với nghĩa chơi nhạc cụ. "Yes, I think so too" là tán thành một ý kiến, mà cô ấy chưa nêu ý kiến nào.
  - id: ft2-p2-17
    script:
      - man: Is there a snack bar on this boat?
    speaker: woman2
    options:
      - I bought it last year.
      - A bar of soap.
      - Yes, it's on the upper deck.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Yes" answers the question, and "the upper deck" says where the snack bar is. "I bought it" only sounds like "boat", and "A bar of soap" uses "bar" in another sense.
      vi: >-
        "Yes" xác nhận trên tàu có quầy đồ ăn nhẹ, ở "the upper deck" (boong trên). "Bought" chỉ nghe giống "boat", còn "A bar of soap" (bánh xà phòng) dùng "bar" với nghĩa khác.
  - id: ft2-p2-18
    script:
      - woman2: Can you tell me who approves applications for car loans?
    speaker: man
    options:
      - Mr. Zamora handles all of those.
      - Yes, it's improved a lot.
      - No, I usually drive alone on weekdays.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        The real question is "who approves", and the reply names Mr. Zamora. "It's improved" only sounds like "approves", and "drive alone" plays on "car" and "loans"; neither names anyone.
      vi: >-
        Ý cần hỏi nằm ở "who approves" (ai duyệt), nên câu nêu tên ông Zamora là đúng. "Improved" chỉ nghe giống "approves", còn "drive alone" gài theo "car" và "loans"; cả hai đều không cho biết là ai.
  - id: ft2-p2-19
    script:
      - man2: Should we reorder the leather now or after the trade show?
    speaker: woman2
    options:
      - The weather was fine, actually.
      - We're down to our last two rolls.
      - He showed me around the booth earlier.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        Being "down to our last two rolls" means that stock is nearly gone, so they should order now. "The weather" only rhymes with "leather", and "He showed me around the booth" echoes "trade show" but tells of the past.
      vi: >-
        "We're down to our last two rolls" (chỉ còn hai cuộn cuối) ngụ ý da sắp hết, phải đặt ngay. "Weather" chỉ cùng vần với "leather", còn "He showed me around the booth" gài theo "trade show" nhưng kể chuyện đã qua.
  - id: ft2-p2-20
    script:
      - woman: Haven't the lenses for Ms. Yoder's glasses come in yet?
    speaker: man2
    options:
      - Come in and have a seat by the window.
      - She can lend you hers.
      - They were delivered an hour ago.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "They were delivered an hour ago" confirms that the lenses have arrived. "Come in and have a seat" uses "come in" as an invitation, and "lend you hers" only sounds like "lenses".
      vi: >-
        "They were delivered an hour ago" xác nhận tròng kính đã về cách đây một tiếng. "Come in and have a seat" dùng "come in" với nghĩa mời vào, còn "lend" (cho mượn) chỉ nghe giống "lenses".
  - id: ft2-p2-21
    script:
      - man: I thought Xavier was hosting the morning show today.
    speaker: woman
    options:
      - Have you heard how bad his cough is?
      - I'll post them in the morning.
      - No, I bought a different radio.
    answer: A
    skill: indirect-reply
    difficulty: hard
    say: { xavier: z ey1 v y er0 }
    explanation:
      en: >-
        He is surprised that Xavier is not on the air, and her question gives the reason: Xavier has a bad cough. "I'll post them" sounds like "hosting", but "them" refers to nothing. "Bought a different radio" rhymes with "thought" and concerns a purchase.
      vi: >-
        Anh ấy ngạc nhiên vì Xavier không lên sóng, và câu hỏi của cô ngầm giải thích: Xavier đang ho nặng ("how bad his cough is"). "Post" gần âm với "hosting", nhưng "them" không chỉ thứ gì cả. "Bought a different radio" cùng vần với "thought" và nói chuyện mua đài.
  - id: ft2-p2-22
    script:
      - woman2: How do I change the temperature on this roaster?
    speaker: man
    options:
      - It's only a temporary job.
      - Turn the dial on the left side.
      - It should be warmer tomorrow.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "How do I" asks for instructions: "Turn the dial". "A temporary job" only sounds like "temperature", and "warmer tomorrow" is about the weather, not the machine.
      vi: >-
        "How do I" hỏi cách làm, nên chọn "Turn the dial on the left side" (vặn núm bên trái). "Temporary" (tạm thời) chỉ nghe giống "temperature", còn "warmer tomorrow" nói về thời tiết chứ không phải máy rang.
  - id: ft2-p2-23
    script:
      - man2: You're coming to the staff dinner on Thursday, right?
    speaker: woman
    options:
      - No, it's on your left.
      - The fish was delicious, and so was the dessert.
      - I'm working the late shift that night.
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "Working the late shift that night" is a polite way of saying that she cannot come. "On your left" treats "right" as a direction, and "The fish was delicious" describes a meal that is already over.
      vi: >-
        "I'm working the late shift that night" (tối đó tôi làm ca muộn) là cách nói khéo rằng cô không đến được. "On your left" hiểu nhầm "right" thành bên phải, còn "The fish was delicious" nói về bữa ăn đã xong.
  - id: ft2-p2-24
    script:
      - woman: Who's been chosen to manage the new dishwasher factory?
    speaker: man2
    options:
      - The interviews don't start until Monday.
      - I can manage, but thanks for offering.
      - The results were satisfactory.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        If "the interviews don't start until Monday", nobody has been chosen yet. "I can manage" turns down an offer of help, which she did not make. "The results were satisfactory" echoes "factory" and says nothing about who has the job.
      vi: >-
        "The interviews don't start until Monday" (thứ Hai mới bắt đầu phỏng vấn) nghĩa là chưa chọn được ai. "I can manage" (tôi tự lo được) dùng để từ chối lời đề nghị giúp đỡ. "Satisfactory" chỉ lặp âm "factory" và không cho biết ai được chọn.
  - id: ft2-p2-25
    script:
      - man: Doesn't my gym membership include use of the pool?
    speaker: woman2
    options:
      - I don't remember his name.
      - It's a used car.
      - Only on weekdays, I'm afraid.
    answer: C
    skill: direct-reply
    difficulty: medium
    say: { use: y uw1 s }
    explanation:
      en: >-
        "Only on weekdays" means that the pool is included, but with a limit. "Remember his name" only sounds like "membership", and "a used car" plays on "use" and "carpool".
      vi: >-
        "Only on weekdays" nghĩa là thẻ có bao gồm bể bơi, nhưng chỉ vào ngày thường. "Remember" chỉ nghe giống "membership", còn "a used car" (xe cũ) gài theo từ "use" và không liên quan đến câu hỏi.
