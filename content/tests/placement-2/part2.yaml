questions:
  - id: pl2-p2-01
    script:
      - man: When does the next bus to the airport leave?
    speaker: woman2
    options:
      - In about ten minutes.
      - From the stop across the street.
      - No, I left it at home.
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "When" asks for a time, and "In about ten minutes" gives one. "From the stop across the street" answers "Where". "No, I left it at home" echoes "leave", but a "When" question cannot take "No".
      vi: >-
        "When" hỏi thời gian, nên đáp án là "In about ten minutes" (khoảng mười phút nữa). "From the stop across the street" trả lời cho "Where". "No, I left it at home" nhắc lại động từ "leave", nhưng câu hỏi "When" không trả lời bằng "No".
  - id: pl2-p2-02
    script:
      - woman: Whose violin is that on the table?
    speaker: man2
    options:
      - A table for four, please.
      - Since I was six.
      - I think it's Pedro's.
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "Whose" asks for an owner, and "I think it's Pedro's" names one. "A table for four" only repeats "table". "Since I was six" tells how long someone has played.
      vi: >-
        "Whose" hỏi đồ của ai, và "I think it's Pedro's" (chắc là của Pedro) nêu đúng chủ cây đàn. "A table for four" (bàn cho bốn người) chỉ lặp từ "table". "Since I was six" cho biết chơi đàn từ bao giờ.
  - id: pl2-p2-03
    script:
      - man2: Would you mind watering the tulips in the window?
    speaker: woman
    options:
      - No thanks, I'm not thirsty.
      - Not at all. I'll do it now.
      - I'd prefer a seat by the window.
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Would you mind" makes a request, and "Not at all" agrees to it. "No thanks, I'm not thirsty" turns down a drink of water, which nobody offered. "A seat by the window" only repeats "window".
      vi: >-
        "Would you mind" là lời nhờ, và "Not at all" (không phiền gì đâu) tức là nhận lời. "No thanks, I'm not thirsty" là câu từ chối khi được mời nước, trong khi "watering" ở đây là tưới hoa. "A seat by the window" chỉ lặp từ "window".
  - id: pl2-p2-04
    script:
      - woman2: How often are the recycling bins emptied?
    speaker: man
    options:
      - Mostly paper and glass.
      - Every Tuesday.
      - I've been there, too.
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: >-
        "How often" asks about frequency, so "Every Tuesday" fits. "Mostly paper and glass" tells what is in the bins. In "I've been there", "been" only sounds like "bins".
      vi: >-
        "How often" hỏi tần suất nên chọn "Every Tuesday" (thứ Ba hằng tuần). "Mostly paper and glass" cho biết trong thùng có gì. "I've been there" là bẫy âm: "been" nghe gần giống "bins".
  - id: pl2-p2-05
    script:
      - man: Who's going to translate the safety manual into Korean?
    speaker: woman
    options:
      - Yes, it's perfectly safe.
      - She's had a long career in sales.
      - It hasn't been assigned yet.
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: >-
        "It hasn't been assigned yet" gives no name because nobody has been chosen. "Yes, it's perfectly safe" echoes "safety" and cannot answer "Who". In "a long career in sales", "career" only sounds like "Korean", and "she" refers to nobody.
      vi: >-
        "It hasn't been assigned yet" (việc này chưa giao cho ai) không nêu tên vì chưa chọn được người dịch. "Yes, it's perfectly safe" nhại từ "safety" và không đáp được câu hỏi "Who". Trong "a long career in sales", "career" chỉ nghe giống "Korean", và cũng không rõ "she" là ai.
  - id: pl2-p2-06
    script:
      - woman2: Does my insurance cover a broken windshield?
    speaker: man2
    options:
      - Yes, up to five hundred dollars.
      - No, it isn't very windy.
      - The cover's in the back of the car.
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        Here "cover" means to pay for, and "Yes, up to five hundred dollars" confirms it and gives the limit. "It isn't very windy" only echoes "windshield". "The cover's in the back of the car" uses "cover" as the name of an object.
      vi: >-
        "Cover" ở đây là bảo hiểm chi trả, và "Yes, up to five hundred dollars" vừa xác nhận vừa nêu mức tối đa. "It isn't very windy" (trời không gió lắm) chỉ nhại âm "windshield" (kính chắn gió). "The cover's in the back of the car" dùng "cover" với nghĩa tấm phủ.
  - id: pl2-p2-07
    script:
      - man2: Shouldn't we be leaving for the courthouse by now?
    speaker: woman2
    options:
      - No, the house hasn't been sold.
      - The hearing got pushed back.
      - I believe she bought one last week.
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        A "hearing" is a session in court, and "pushed back" means postponed, so there is no need to leave yet. "The house hasn't been sold" picks up only half of "courthouse". "I believe she bought one" plays on the sounds of "be leaving" and "by".
      vi: >-
        "Hearing" là phiên tòa, còn "pushed back" là bị lùi lại, nên ý cô ấy là chưa cần đi. "The house hasn't been sold" chỉ lặp nửa sau của "courthouse" (tòa án). "I believe she bought one" là bẫy âm: "believe" giống "be leaving", còn "by" dễ nghe nhầm thành "buy".
  - id: pl2-p2-08
    script:
      - woman: Do you want to rent skis for one day or two?
    speaker: man
    options:
      - Yes, I found my keys.
      - The apartment has two bedrooms.
      - Just for today, thanks.
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: >-
        "Just for today" chooses one day. "Yes, I found my keys" makes no choice, and "keys" only sounds like "skis". "The apartment has two bedrooms" repeats "two" and is only linked to "rent".
      vi: >-
        "Just for today" (chỉ hôm nay thôi) tức là chọn thuê một ngày. "Yes, I found my keys" không chọn gì cả, và "keys" chỉ nghe giống "skis" (ván trượt tuyết). "The apartment has two bedrooms" lặp từ "two" và liên tưởng từ "rent" sang chuyện thuê nhà.
  - id: pl2-p2-09
    script:
      - man: I doubt our peach yogurt will sell at this price.
    speaker: woman2
    options:
      - Two supermarkets have already reordered.
      - No, my cell phone's out of power.
      - I didn't expect her speech to win the prize, either.
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: >-
        Stores reorder only what they have sold, so "Two supermarkets have already reordered" tells him that he is wrong. "My cell phone" merely sounds like "sell". "I didn't expect her speech to win the prize, either" sounds like agreement, but "speech" and "prize" only echo "peach" and "price".
      vi: >-
        Hàng có bán được thì siêu thị mới đặt thêm, nên "Two supermarkets have already reordered" là cách ngầm nói anh ấy lo thừa. "My cell phone" chỉ trùng âm với "sell". "I didn't expect her speech to win the prize, either" nghe như đồng tình, nhưng "speech" và "prize" chỉ nhại âm "peach" và "price".
