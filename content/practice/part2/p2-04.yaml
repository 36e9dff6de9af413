questions:
  - id: p2-04-01
    script:
      - man2: How much does a monthly parking pass cost?
    speaker: woman
    options: [I passed it on the way., Near the city park., Sixty dollars.]
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"How much" asks for a price: "Sixty dollars". "Passed it" echoes "pass", and "the city park" is a place that sounds like "parking".'
      vi: '"How much" hỏi giá vé gửi xe tháng nên chọn "Sixty dollars". "Passed it" chỉ lặp âm "pass", còn "the city park" là nơi chốn và nghe giống "parking".'
  - id: p2-04-02
    script:
      - woman2: Would you like something to drink while you wait?
    speaker: man
    options: ['Some water would be nice, thanks.', It weighs a little more than two kilos., 'Yes, he''s a waiter.']
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: 'She offers a drink, and he accepts by asking for "some water". "Weighs" and "waiter" only sound like "wait".'
      vi: 'Cô ấy mời đồ uống và anh ấy xin "some water" (chút nước). "Weighs" (cân nặng) và "waiter" (người phục vụ) chỉ nghe giống "wait".'
  - id: p2-04-03
    script:
      - man: Where will the awards banquet be held this year?
    speaker: woman2
    options: [In early December., The committee votes on that tomorrow., I can hold it for you.]
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: 'A vote "tomorrow" means that no place has been chosen. "In early December" starts like a place but gives a time, and "hold it" plays on "held".'
      vi: '"The committee votes on that tomorrow" (mai ban tổ chức mới biểu quyết) nghĩa là chưa chốt địa điểm. "In early December" chỉ thời gian, còn "hold it" (cầm giúp) chỉ gợi từ "held".'
  - id: p2-04-04
    script:
      - woman: Has the plumber fixed the leak in the kitchen?
    speaker: man2
    options: ['Yes, it''s a fixed price.', I'll have the chicken., He had to order a part.]
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"He had to order a part" implies that the repair is unfinished. "A fixed price" uses "fixed" in another sense, and "chicken" only sounds like "kitchen".'
      vi: '"He had to order a part" (thợ phải đặt phụ tùng) ngụ ý chưa sửa xong. "A fixed price" dùng "fixed" với nghĩa cố định, còn "chicken" chỉ nghe giống "kitchen".'
  - id: p2-04-05
    script:
      - man: Whose umbrella is this on the counter?
    speaker: woman
    options: [I counted them twice., I think it's David's., It rained all morning.]
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Whose" asks for the owner, and "David''s" names him. "Counted" only sounds like "counter", and "it rained" is merely linked with umbrellas.'
      vi: '"Whose" hỏi chiếc ô của ai nên chọn "David''s" (của David). "Counted" chỉ nghe giống "counter", còn "it rained" là bẫy liên tưởng từ chiếc ô sang trời mưa.'
  - id: p2-04-06
    script:
      - woman2: This bus doesn't stop at the art museum, does it?
    speaker: man2
    options: ['No, you need the number twelve.', Mostly modern paintings., My boss doesn't start until nine.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"No" confirms that it does not stop there, and "the number twelve" is the right bus. "Modern paintings" is about the museum''s collection, and "boss" only sounds like "bus".'
      vi: '"No" xác nhận xe này không dừng ở đó, và "the number twelve" là tuyến cần đi. "Modern paintings" nói về tranh trong bảo tàng, còn "boss" chỉ nghe giống "bus".'
  - id: p2-04-07
    script:
      - man2: Can you look over my slides before I send them out?
    speaker: woman2
    options: [It overlooks the river., 'Thanks, I sent them out already.', My next client just walked in.]
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'Her client has arrived, so she cannot check the slides now. "Overlooks" reverses "look over" and describes a view. "I sent them out already" is impossible, since the slides are his and still unsent.'
      vi: '"My next client just walked in" (khách của tôi vừa đến) là lời từ chối khéo vì đang bận. "Overlooks" (nhìn ra) khác với "look over" (xem qua). "I sent them out already" vô lý vì bài là của anh ấy và chưa được gửi.'
  - id: p2-04-08
    script:
      - woman: Our online sales went up again last month.
    speaker: man
    options: [Those new ads must be working., The line starts over there by the door., 'No, I went up by elevator.']
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: 'He responds to the good news with a likely cause, the "new ads". "The line" echoes "online", and "went up by elevator" takes "went up" literally.'
      vi: 'Nghe tin doanh số tăng, anh ấy đoán là nhờ "new ads" (quảng cáo mới). "The line" (hàng chờ) chỉ lặp âm "online", còn "went up by elevator" hiểu "went up" thành đi lên tầng.'
  - id: p2-04-09
    script:
      - woman2: Should I book the morning flight or the evening one?
    speaker: man
    options: ['Yes, it landed this morning.', Whichever has the shorter layover., I finished that book on the flight.]
    answer: B
    skill: direct-reply
    difficulty: hard
    explanation:
      en: '"Whichever has the shorter layover" tells her how to choose: by the wait between planes. "It landed this morning" describes a finished trip, and "that book" turns the verb "book" into a noun.'
      vi: '"Whichever has the shorter layover" nghĩa là chuyến nào quá cảnh ngắn hơn thì đặt. "It landed this morning" nói về chuyến bay đã xong, còn "that book" đổi nghĩa "book" từ đặt vé sang quyển sách.'
  - id: p2-04-10
    script:
      - man2: How come the warehouse is so short-staffed today?
    speaker: woman
    options: [They usually come by bus., Several people called in sick., It's only a short way from my house.]
    answer: B
    skill: direct-reply
    difficulty: hard
    explanation:
      en: '"How come" means "Why", and "called in sick" explains the lack of workers. "By bus" answers "How do they come", and "a short way from my house" echoes "short-staffed" and "warehouse".'
      vi: '"How come" nghĩa là tại sao, và "called in sick" (báo nghỉ ốm) là lý do kho thiếu người. "By bus" hiểu nhầm thành đến bằng cách nào, còn "a short way from my house" chỉ nghe giống "short-staffed" và "warehouse".'
