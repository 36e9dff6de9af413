questions:
  - id: p2-09-01
    script:
      - woman: How far is the hotel from the airport?
    speaker: man2
    options: [For three nights., About ten miles., 'So far, so good.']
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"How far" asks for a distance: "ten miles". "Three nights" is the length of a stay, and "so far, so good" means that things are going well.'
      vi: '"How far" hỏi khoảng cách nên chọn "ten miles" (mười dặm). "Three nights" là thời gian lưu trú, còn "so far, so good" nghĩa là đến giờ vẫn ổn.'
  - id: p2-09-02
    script:
      - man2: Who approved the overtime for the night shift?
    speaker: woman2
    options: [It has improved over time., From ten until six., The plant supervisor did.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"The plant supervisor" is the person who approved it. "Improved over time" only sounds like "approved the overtime", and "from ten until six" gives the hours of the shift.'
      vi: '"The plant supervisor" (quản đốc nhà máy) là người duyệt tăng ca. "Improved over time" chỉ nghe giống "approved the overtime", còn "from ten until six" là giờ của ca làm.'
  - id: p2-09-03
    script:
      - woman2: Would you like to join us for tennis on Sunday?
    speaker: man
    options: [My parents are visiting this weekend., There were ten of us., 'Yes, it was very sunny.']
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: 'His parents'' visit is a polite reason to decline. "Ten of us" only sounds like "tennis", and "it was very sunny" is past and echoes "Sunday".'
      vi: '"My parents are visiting" (bố mẹ tôi đến chơi) là lời từ chối khéo. "Ten of us" chỉ nghe giống "tennis", còn "it was very sunny" ở quá khứ và chỉ nghe giống "Sunday".'
  - id: p2-09-04
    script:
      - man: Why are you leaving so early today?
    speaker: woman
    options: [To pick up my car from the garage., Leave it on my desk., 'Yes, nearly every day.']
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"To pick up my car" gives her purpose. "Leave it on my desk" uses "leave" to mean put, and a "Why" question cannot take "Yes".'
      vi: '"To pick up my car" (để đi lấy xe) nêu mục đích về sớm. "Leave it on my desk" dùng "leave" với nghĩa để lại, và câu hỏi "Why" không trả lời bằng "Yes".'
  - id: p2-09-05
    script:
      - woman: Wouldn't it be cheaper to ship the samples by sea?
    speaker: man
    options: ['Yes, I''ve seen a few examples.', The buyer needs them by Monday., A room by the sea costs a lot more.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"The buyer needs them by Monday" implies that sea freight is too slow. "Examples" only sounds like "samples", and "a room by the sea" compares hotel prices, not shipping costs.'
      vi: '"The buyer needs them by Monday" (thứ Hai khách đã cần) ngụ ý gửi đường biển sẽ không kịp. "Examples" chỉ nghe giống "samples", còn "a room by the sea" nói về giá phòng chứ không phải cước vận chuyển.'
  - id: p2-09-06
    script:
      - man2: Can I try on these shoes?
    speaker: woman
    options: [I tried calling twice., It's hard to choose., Certainly. What size do you wear?]
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Certainly" gives permission, and she asks for his size. "Tried calling" repeats "try", and "choose" only sounds like "shoes".'
      vi: '"Certainly" là đồng ý cho thử giày, rồi cô ấy hỏi cỡ. "Tried calling" chỉ lặp từ "try", còn "choose" nghe giống "shoes".'
  - id: p2-09-07
    script:
      - woman2: The elevator will be out of service all afternoon.
    speaker: man2
    options: [The service was excellent at that hotel., I guess we'll be taking the stairs., 'No, she went out before noon.']
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: 'With no elevator, they must take "the stairs". "The service was excellent" uses "service" in another sense, and "she went out" refers to nobody mentioned.'
      vi: 'Thang máy "out of service" (ngừng hoạt động) nên họ đành đi thang bộ. "The service was excellent" khen dịch vụ, còn trong "she went out" thì "she" không chỉ ai cả.'
  - id: p2-09-08
    script:
      - man: Is the training online, or do we have to attend in person?
    speaker: woman2
    options: [You can do it from home., She's a very nice person., Attendance was quite high.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"From home" is another way to say that it is online. "A very nice person" repeats "person", and "attendance was quite high" reports on a past event.'
      vi: '"You can do it from home" (học ở nhà được) tức là học trực tuyến. "A very nice person" chỉ lặp từ "person", còn "attendance was quite high" nói về số người dự một buổi đã qua.'
  - id: p2-09-09
    script:
      - man2: Where's the contract that I left on the copier?
    speaker: woman
    options: [For another two years., The copier's down the hall on the left., Daniel was just tidying up in there.]
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"Daniel was just tidying up" suggests that Daniel moved it. "Down the hall" locates the copier, not the missing contract, and "another two years" is the length of a contract.'
      vi: '"Daniel was just tidying up" (Daniel vừa dọn ở đó) ngụ ý nên hỏi Daniel. "Down the hall" chỉ chỗ máy photocopy chứ không phải bản hợp đồng, còn "another two years" là thời hạn hợp đồng.'
  - id: p2-09-10
    script:
      - woman2: Ms. Diaz speaks Japanese, doesn't she?
    speaker: man
    options: [The speakers are too loud., 'Yes, she studied in Tokyo.', 'No, I''ve never been there.']
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"She studied in Tokyo" confirms it and explains how she learned. "The speakers" are audio equipment, and "I''ve never been there" is about the wrong person.'
      vi: '"She studied in Tokyo" xác nhận và giải thích vì sao bà Diaz biết tiếng Nhật. "The speakers" ở đây là loa, còn "I''ve never been there" nói về bản thân chứ không phải bà ấy.'
