questions:
  - id: ft1-p2-01
    script:
      - woman: Which platform does the express train leave from?
    speaker: man2
    options:
      - Number six, across the bridge.
      - About twenty minutes ago.
      - A round-trip ticket, please.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Which platform" is answered by "Number six", with directions for finding it. "About twenty minutes ago" tells when a train left, and "A round-trip ticket" is a request at the ticket window.
      vi: >-
        "Which platform" hỏi sân ga số mấy, nên chọn "Number six, across the bridge" (số sáu, bên kia cầu). "About twenty minutes ago" nói tàu chạy lúc nào, còn "A round-trip ticket" là câu mua vé khứ hồi.
  - id: ft1-p2-02
    script:
      - man: Who designed the poster for the dinosaur exhibit?
    speaker: woman2
    options:
      - At the post office on the corner.
      - Millions of years old.
      - A local art student.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Who" needs a person: "A local art student". "At the post office" is a place that only sounds like "poster". "Millions of years old" describes the dinosaurs, not the designer.
      vi: >-
        "Who" hỏi người, nên chọn "A local art student" (một sinh viên mỹ thuật ở địa phương). "Post office" là nơi chốn, chỉ gần âm với "poster". "Millions of years old" là tuổi của khủng long, không cho biết ai thiết kế.
  - id: ft1-p2-03
    script:
      - man2: How long do these rolls need to bake?
    speaker: woman
    options:
      - They're two dollars each.
      - Another ten minutes.
      - Yes, I need a break.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        He asks how long the baking takes, and "Another ten minutes" is a length of time. "Two dollars each" is the price of the rolls. A "How long" question cannot take "Yes", and "break" only resembles "bake".
      vi: >-
        Anh ấy hỏi bánh cần nướng bao lâu, và "Another ten minutes" là thêm mười phút nữa. "Two dollars each" là giá bánh. Câu hỏi "How long" không đáp bằng "Yes", và "break" (giờ nghỉ) chỉ nghe giống "bake".
  - id: ft1-p2-04
    script:
      - woman2: Would you like me to wrap this vase for you?
    speaker: man
    options:
      - That would be nice, thanks.
      - I have a map in the car.
      - No, he didn't like them.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        She offers to wrap a vase, and "That would be nice, thanks" accepts. "Map" only rhymes with "wrap". "He didn't like them" repeats "like" but speaks of another person and of the past.
      vi: >-
        Cô ấy ngỏ ý gói chiếc bình, và "That would be nice, thanks" là lời nhận. "Map" (bản đồ) chỉ cùng vần với "wrap". "He didn't like them" lặp từ "like" nhưng nói về một người khác, lại ở quá khứ.
  - id: ft1-p2-05
    script:
      - man: When does the city council vote on the stadium plan?
    speaker: woman
    options:
      - In the main hall on the second floor.
      - It seats thirty thousand.
      - At its next monthly meeting.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "At its next monthly meeting" gives the time of the vote by naming an event. "In the main hall" would answer "Where", and "It seats thirty thousand" gives the size of the stadium.
      vi: >-
        "At its next monthly meeting" (tại kỳ họp hằng tháng sắp tới) cho biết khi nào bỏ phiếu. "In the main hall" là bẫy nếu bạn nghe nhầm "When" thành "Where". "It seats thirty thousand" là sức chứa của sân vận động.
  - id: ft1-p2-06
    script:
      - woman: Why are the fruit trees marked down this week?
    speaker: man
    options:
      - Because Mark is downtown.
      - Mostly apples and a few cherries.
      - To make room for new stock.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Marked down" means reduced in price, and "To make room for new stock" gives the reason. "Because Mark is downtown" starts like a reason but only copies the sounds. "Apples and a few cherries" tells which kinds of trees there are.
      vi: >-
        "Marked down" là được giảm giá, và lý do là "To make room for new stock" (lấy chỗ cho hàng mới). "Because Mark is downtown" có "Because" nhưng chỉ nhại âm "marked down". "Mostly apples and a few cherries" kể loại cây chứ không nêu lý do.
  - id: ft1-p2-07
    script:
      - man2: Where can I find last year's tax files?
    speaker: woman2
    options:
      - Teresa was just using them.
      - By the fifteenth of April.
      - A taxi would be much faster.
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "Teresa was just using them" names no place, but tells him who is likely to have the files. "By the fifteenth of April" is a deadline, and "taxi" merely sounds like "tax".
      vi: >-
        "Teresa was just using them" (Teresa vừa dùng) không nêu chỗ để nhưng ngầm bảo anh ấy hỏi Teresa. "By the fifteenth of April" là hạn chót, còn "taxi" chỉ gần âm với "tax" (thuế).
  - id: ft1-p2-08
    script:
      - woman2: Does this bookcase come in a darker color?
    speaker: man2
    options:
      - Yes, we also make it in black.
      - No, I haven't booked one.
      - It gets dark early now.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        She asks whether another color is available, and "we also make it in black" confirms it. "Booked" only echoes "bookcase", and "It gets dark early" is about daylight.
      vi: >-
        Cô ấy hỏi tủ sách có màu sẫm hơn không, và "we also make it in black" xác nhận có màu đen. "Booked" (đặt chỗ) chỉ nhại âm "bookcase", còn "It gets dark early" nói chuyện trời nhanh tối.
  - id: ft1-p2-09
    script:
      - man: Should we release the update tonight or wait until Monday?
    speaker: woman2
    options:
      - Yes, we signed the lease on Monday.
      - Nobody's on support duty this weekend.
      - The waiter said it would be ready shortly.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        With nobody "on support duty this weekend", problems could not be fixed, so she is advising him to wait. "We signed the lease" repeats "Monday" and echoes "release" without choosing. "The waiter" only sounds like "wait".
      vi: >-
        "Nobody's on support duty this weekend" (cuối tuần không ai trực hỗ trợ) ngầm khuyên chờ đến thứ Hai, vì có lỗi sẽ không ai xử lý. "We signed the lease" (đã ký hợp đồng thuê) nhại âm "release" và lặp "Monday". "The waiter" (người phục vụ) chỉ gần âm với "wait".
  - id: ft1-p2-10
    script:
      - woman: You've been to our dental clinic before, haven't you?
    speaker: man2
    options:
      - Yes, it's a rental car.
      - Sometime before four, if possible.
      - No, this is my first visit.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        She checks whether he is a returning patient, and "this is my first visit" corrects her. "Rental" only rhymes with "dental". "Sometime before four" repeats "before" but requests an appointment time.
      vi: >-
        Cô ấy hỏi anh đã từng đến khám chưa, và "this is my first visit" cho biết đây là lần đầu. "Rental" (cho thuê) chỉ cùng vần với "dental". "Sometime before four" lặp từ "before" nhưng là câu xin giờ hẹn.
  - id: ft1-p2-11
    script:
      - man2: The microphone in the ballroom keeps cutting out.
    speaker: woman
    options:
      - You can keep the scissors.
      - I'll bring you a spare.
      - A room with a view, please.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Cutting out" means that the sound keeps stopping, so she offers "a spare" microphone. "Keep the scissors" takes "keeps cutting" literally, and "A room with a view" is a guest's request that echoes "ballroom".
      vi: >-
        "Keeps cutting out" là micro cứ mất tiếng, nên cô ấy hứa mang "a spare" (cái dự phòng) tới. "Keep the scissors" (giữ cái kéo) bẫy người hiểu "cutting" là cắt. "A room with a view" là câu đặt phòng, chỉ nhại "ballroom".
  - id: ft1-p2-12
    script:
      - woman2: How many tennis rackets did we sell last month?
    speaker: man
    options:
      - On the indoor court.
      - I'm still adding up the figures.
      - They usually last for years.
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "I'm still adding up the figures" explains why he cannot give the number yet. "On the court" is a place to play tennis. "Last for years" uses "last" as a verb and tells how durable rackets are.
      vi: >-
        "I'm still adding up the figures" (tôi còn đang cộng số liệu) giải thích vì sao chưa có con số. "On the court" là nơi chơi quần vợt. Trong "last for years", "last" nghĩa là dùng bền, không phải "tháng trước".
  - id: ft1-p2-13
    script:
      - man: Could you cover the ticket desk while I'm at lunch?
    speaker: woman
    options:
      - It has a leather cover.
      - The chicken salad was delicious.
      - Sure, I'll be right there.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        He asks her to take his place, and "Sure, I'll be right there" agrees. "A leather cover" uses "cover" as a noun, and "The chicken salad" is linked only to "lunch".
      vi: >-
        "Cover the ticket desk" là trực thay ở quầy vé, và "Sure, I'll be right there" là nhận lời. Trong "a leather cover", "cover" là lớp bọc da. "The chicken salad" chỉ gợi liên tưởng đến bữa trưa.
  - id: ft1-p2-14
    script:
      - woman: Wasn't the lumber supposed to arrive this morning?
    speaker: man
    options:
      - Have you looked behind the workshop?
      - No, that's my old phone number.
      - I suppose she'll drive there herself.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        She thinks that the wood has not come. "Have you looked behind the workshop?" hints that it may already be there. "Number" only rhymes with "lumber". "I suppose she'll drive" echoes "supposed" and "arrive", but there is no "she".
      vi: >-
        Cô ấy tưởng gỗ ("lumber") chưa được giao. Câu hỏi lại "Have you looked behind the workshop?" ngụ ý có thể gỗ đã nằm sau xưởng. "Number" chỉ cùng vần với "lumber". "I suppose she'll drive" nhại "supposed" và "arrive", mà "she" không chỉ ai cả.
  - id: ft1-p2-15
    script:
      - man2: What's the charge for five hundred business cards?
    speaker: woman2
    options:
      - That depends on the paper you choose.
      - The battery is fully charged.
      - Business has been very good.
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        He wants a price, and "That depends on the paper" says what she must know before giving one. "Fully charged" is about a battery, not a fee. "Business has been very good" only repeats "business".
      vi: >-
        Anh ấy hỏi giá in danh thiếp, và "That depends on the paper you choose" nghĩa là còn tùy loại giấy. "Fully charged" là pin đã sạc đầy, khác với "charge" (phí). "Business has been very good" chỉ lặp từ "business".
  - id: ft1-p2-16
    script:
      - woman2: Why don't we offer free samples of the new bread?
    speaker: man2
    options:
      - Because I wasn't free then.
      - Let's try it on Saturday.
      - He turned down the job offer.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Why don't we" makes a suggestion, and "Let's try it on Saturday" accepts it. "Because I wasn't free then" explains a past absence and uses another meaning of "free". "The job offer" only repeats "offer".
      vi: >-
        "Why don't we" là lời gợi ý, và "Let's try it on Saturday" là đồng ý thử. "Because I wasn't free then" (vì lúc đó tôi không rảnh) nói chuyện đã qua và dùng "free" theo nghĩa khác. "The job offer" (lời mời làm việc) chỉ lặp từ "offer".
  - id: ft1-p2-17
    script:
      - man: Whose turn is it to lock up the greenhouse?
    speaker: woman2
    options:
      - I think it's Victor's.
      - Turn left at the gate.
      - The green one looks better.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Whose turn" asks for a person, and "it's Victor's" names one. "Turn left" uses "turn" to give directions, and "The green one" only echoes "greenhouse".
      vi: >-
        "Whose turn" hỏi đến lượt ai, và "it's Victor's" là lượt của Victor. Trong "Turn left", "turn" nghĩa là rẽ. "The green one" chỉ nhại âm "greenhouse" (nhà kính).
  - id: ft1-p2-18
    script:
      - woman: I'm going to reserve the small meeting room for the orientation.
    speaker: man2
    options:
      - Yes, it was a pleasure meeting you too.
      - They really deserved that award.
      - We hired eighteen people this time.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "We hired eighteen people" warns her that the small room will not hold everyone at the orientation. "A pleasure meeting you" is a goodbye that repeats "meeting", and "deserved" only sounds like "reserve".
      vi: >-
        "We hired eighteen people this time" (đợt này tuyển tới 18 người) ngầm nhắc rằng phòng nhỏ không đủ chỗ cho buổi định hướng nhân viên mới. "A pleasure meeting you" là lời chào, chỉ lặp "meeting". "Deserved" (xứng đáng) chỉ gần âm với "reserve".
  - id: ft1-p2-19
    script:
      - man2: Would you rather sit in the quiet car or the dining car?
    speaker: woman
    options:
      - Yes, with milk and sugar.
      - I parked it quite near the entrance.
      - Whichever has more legroom.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        Offered two places on a train, she chooses "Whichever has more legroom". "With milk and sugar" answers an offer of coffee. "I parked it" mistakes the train car for an automobile.
      vi: >-
        Được chọn giữa hai chỗ trên tàu, cô ấy đáp "Whichever has more legroom" (chỗ nào để chân rộng hơn thì lấy). "With milk and sugar" là câu đáp khi được mời cà phê. "I parked it" hiểu nhầm "car" (toa tàu) thành ô tô.
  - id: ft1-p2-20
    script:
      - woman2: Who's taking over the Underwood account after you transfer?
    speaker: man
    options:
      - Actually, I've decided to stay.
      - It took over an hour to count them.
      - Into my savings account, please.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        The question assumes that he is transferring. "I've decided to stay" means that nobody needs to take over the client. "Took over an hour" is a length of time, and "Into my savings account" belongs to a transfer of money.
      vi: >-
        Câu hỏi mặc định anh ấy sắp chuyển công tác. "I've decided to stay" (tôi quyết định ở lại) tức là không cần ai tiếp quản khách hàng này. "Took over an hour" là mất hơn một giờ. "Into my savings account" hiểu "transfer" thành chuyển tiền.
  - id: ft1-p2-21
    script:
      - man: Do you know whether the sculpture garden is open yet?
    speaker: woman
    options:
      - Not until the first of May.
      - Warm and sunny, I heard.
      - No, I've never met the sculptor.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Not until the first of May" says that the garden is still closed and when it opens. "Warm and sunny" mistakes "whether" for "weather". "I've never met the sculptor" answers a question about knowing a person.
      vi: >-
        "Not until the first of May" nghĩa là đến ngày 1 tháng Năm vườn tượng mới mở. "Warm and sunny" bẫy người nghe "whether" thành "weather". "I've never met the sculptor" (tôi chưa gặp nhà điêu khắc) trả lời câu hỏi có quen ai đó không.
  - id: ft1-p2-22
    script:
      - woman: These brochures are ready to be folded, aren't they?
    speaker: man
    options:
      - Yes, he's ready to order.
      - The ink's still wet.
      - No, it's an older building.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        "The ink's still wet" means no: the brochures must dry before they are folded. "He's ready to order" repeats "ready" with the wrong subject, and "an older building" only resembles the sound of "folded".
      vi: >-
        "The ink's still wet" (mực còn ướt) ngầm nói chưa gấp tờ quảng cáo được. "He's ready to order" lặp "ready" nhưng sai chủ ngữ. "An older building" nói về tòa nhà, chỉ hơi giống âm "folded".
  - id: ft1-p2-23
    script:
      - man2: Where are we putting the display of ski jackets?
    speaker: woman2
    options:
      - Early in November.
      - In the front window.
      - No, they aren't playing today.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Where" asks for a place: "In the front window". "Early in November" would answer "When". A "Where" question cannot take "No", and "playing" only echoes "display".
      vi: >-
        "Where" hỏi nơi bày áo trượt tuyết, nên chọn "In the front window" (ở tủ kính mặt tiền). "Early in November" trả lời cho "When". Câu hỏi "Where" không đáp bằng "No", và "playing" chỉ nhại âm "display".
  - id: ft1-p2-24
    script:
      - woman2: How did the residents react to the parking proposal?
    speaker: man2
    options:
      - Most of them came by bus.
      - She's the acting president.
      - Well, we're working on a new version.
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        Needing "a new version" implies that the residents did not like the proposal. "Came by bus" tells how they traveled, not how they reacted. "Acting president" only sounds like "react" and "residents".
      vi: >-
        "We're working on a new version" (chúng tôi đang soạn bản mới) ngụ ý cư dân không ủng hộ đề xuất. "Came by bus" nói họ đến bằng gì chứ không phải phản ứng ra sao. "Acting president" (quyền chủ tịch) chỉ gần âm với "react" và "residents".
  - id: ft1-p2-25
    script:
      - man: Hasn't the client approved the fabric for the armchairs?
    speaker: woman
    options:
      - My arm has improved a lot.
      - Yes, she signed off on it yesterday.
      - No, I'd rather stand.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        To "sign off on" something is to approve it, so the reply confirms the approval. "My arm has improved" copies the sounds of "armchairs" and "approved". "I'd rather stand" declines a seat that nobody offered.
      vi: >-
        "Sign off on" nghĩa là phê duyệt, tức khách đã duyệt vải hôm qua. "My arm has improved" (tay tôi đỡ rồi) nhại âm "armchairs" và "approved". "I'd rather stand" là câu từ chối khi được mời ngồi.
