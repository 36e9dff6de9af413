groups:
  - script:
      - woman: Attention, passengers on Gullwing Air flight two sixteen to Toronto. The plane for this flight was held in Chicago by thunderstorms, and we now expect to begin boarding at six thirty, about two hours late. We're sorry for the wait. In the meantime, please come to the counter and show your boarding pass to receive a coupon for dinner at any restaurant in this terminal. If you're changing planes in Toronto, there's no need to call us. We've already booked you on a later flight, and you'll find the details in your e-mail, so please take a moment to look them over.
    questions:
      - id: p4-01-01
        prompt: What has caused a delay?
        options: [A mechanical problem, A missing crew member, Bad weather, A booking error]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [held in Chicago by thunderstorms]
        explanation:
          en: >-
            The plane was held by "thunderstorms", which are bad weather. Nothing is said to be wrong with the plane or its crew, and the new bookings are a result of the delay, not its cause.
          vi: >-
            Máy bay bị giữ lại vì "thunderstorms" (giông bão), tức thời tiết xấu. Thông báo không nói máy bay hỏng hay thiếu người trong tổ bay; việc đặt lại chỗ là hệ quả chứ không phải nguyên nhân chậm chuyến.
      - id: p4-01-02
        prompt: What can the listeners get at the counter?
        options: [A meal voucher, A new boarding pass, A terminal map, A seat upgrade]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [show your boarding pass to receive a coupon for dinner]
        explanation:
          en: >-
            "A coupon for dinner" is a meal voucher. Passengers show a boarding pass rather than get a new one, and neither a map nor a better seat is offered.
          vi: >-
            "A coupon for dinner" (phiếu ăn tối) đồng nghĩa với "a meal voucher". Hành khách xuất trình thẻ lên máy bay chứ không nhận thẻ mới; hãng cũng không phát bản đồ hay nâng hạng ghế.
      - id: p4-01-03
        prompt: What are passengers with connecting flights asked to do?
        options: [Call the airline, Book a later flight, Collect their luggage, Review a message]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ["you'll find the details in your e-mail, so please take a moment to look them over"]
        explanation:
          en: >-
            They should "look over" the details in their e-mail. She says there is "no need to call", the later flight is already booked, and luggage is not mentioned.
          vi: >-
            Khách nối chuyến được đề nghị "look over" (xem lại) thông tin trong e-mail. Người nói bảo "no need to call" (không cần gọi), chuyến sau đã được hãng đặt sẵn, còn hành lý không được nhắc tới.
  - script:
      - man: Hello, Ms. Franklin. This is Owen from Greenbank Rentals. On Monday you told me that the apartment on Maple Street was perfect, except that it was too far from the train. Well, the same owner has another one with exactly the same layout, just two minutes from Central Station. The rent is fifty dollars higher, and there's no parking space, but I know you don't drive. Now, you mentioned that you'd rather do viewings on weekends. The thing is, four people have already asked about it. I'm at the office until seven tonight, and I have the keys here. Let me know.
    questions:
      - id: p4-01-04
        prompt: Who most likely is the speaker?
        options: [A car rental clerk, A real estate agent, A station manager, A locksmith]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [the apartment on Maple Street, the same owner has another one]
        explanation:
          en: >-
            He finds apartments for a client and arranges "viewings", so he is a real estate agent. The rentals are homes, not cars; the station is only nearby; and he holds the keys to show the apartment, not as a locksmith.
          vi: >-
            Anh ấy tìm căn hộ cho khách và sắp xếp "viewings" (buổi xem nhà), nên là nhân viên môi giới bất động sản. Thứ cho thuê là nhà chứ không phải xe; nhà ga chỉ ở gần đó; anh giữ chìa khóa để dẫn khách xem nhà chứ không phải thợ khóa.
      - id: p4-01-05
        prompt: Why does the speaker think an apartment will suit the listener?
        options: [It is cheaper than the one she saw., It has a better floor plan., It comes with its own parking space., It is convenient to public transit.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [it was too far from the train, just two minutes from Central Station]
        explanation:
          en: >-
            Her only complaint was the distance from the train, and this one is "two minutes from Central Station". Its rent is higher, its layout is the same, and it has no parking.
          vi: >-
            Cô ấy chỉ chê căn trước xa ga tàu, còn căn này "two minutes from Central Station", tức tiện đi phương tiện công cộng (public transit). Tiền thuê cao hơn, cách bố trí y hệt căn trước, và không có chỗ đỗ xe.
      - id: p4-01-06
        prompt: Why does the speaker say, "four people have already asked about it"?
        options: [To urge an earlier visit, To justify a higher rent, To propose a group viewing, To apologize for a late reply]
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence: [you'd rather do viewings on weekends, "I'm at the office until seven tonight, and I have the keys here"]
        explanation:
          en: >-
            He sets the remark against her wish for weekend viewings and adds that he has the keys tonight: she should come before it is taken. The rent was an earlier, separate point. The four people are rivals, not a group to join, and he makes no apology.
          vi: >-
            Anh nói câu này ngay sau khi nhắc việc cô thích xem nhà cuối tuần, rồi thêm rằng tối nay anh có sẵn chìa khóa: ý là nên đi xem sớm kẻo mất. Tiền thuê là ý riêng đã nói trước đó. Bốn người kia là người tranh thuê chứ không phải nhóm đi xem cùng, và anh không xin lỗi gì.
  - script:
      - woman2: One last item before we finish. Starting next month, you won't hand in paper forms to get your travel costs paid back. Instead, you'll take a picture of each receipt with a phone app. The sales team has been trying it since January, and they've been getting their money in three days rather than three weeks. Now, my memo said that everyone would have to attend a training session this Thursday. But the app has turned out to be so simple that the session will be just for those of you who sign off on other people's claims. Everyone else can watch a short video instead.
    questions:
      - id: p4-01-07
        prompt: What is the speaker mainly discussing?
        options: [A cut in the travel budget, A new way to claim expenses, A plan to replace phones, A change in sales targets]
        answer: B
        skill: gist
        difficulty: medium
        evidence: [you won't hand in paper forms to get your travel costs paid back]
        explanation:
          en: >-
            An app will replace paper forms for getting "travel costs paid back", that is, for claiming expenses. No budget is cut, the phones themselves stay, and the sales team only tested the app.
          vi: >-
            Nhân viên sẽ dùng ứng dụng thay cho mẫu giấy để "get your travel costs paid back" (xin hoàn công tác phí), tức "claim expenses". Ngân sách không bị cắt, điện thoại không bị thay, còn đội bán hàng chỉ dùng thử ứng dụng chứ không đổi chỉ tiêu.
      - id: p4-01-08
        prompt: What benefit does the speaker mention?
        options: [Fewer lost receipts, Lower paper costs, Faster payments, Shorter trips]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [getting their money in three days rather than three weeks]
        explanation:
          en: >-
            Money arrives "in three days rather than three weeks", so payment is faster. Those periods are not the length of trips. Receipts and paper are mentioned, but not losing fewer or spending less.
          vi: >-
            Tiền về "in three days rather than three weeks" (sau ba ngày thay vì ba tuần), tức được thanh toán nhanh hơn. Đó không phải độ dài chuyến đi. Bài có nhắc biên lai và giấy, nhưng không nói là đỡ thất lạc hay đỡ tốn tiền giấy.
      - id: p4-01-09
        prompt: Who is expected to attend a session on Thursday?
        options: [Everyone who received a memo, Those who tested the app, People who travel frequently, Staff who approve requests]
        answer: D
        skill: detail
        difficulty: hard
        evidence: [the session will be just for those of you who sign off on other people's claims]
        explanation:
          en: >-
            To "sign off on" claims is to approve them, and the session is now just for those people. Requiring everyone was the memo's old plan. Neither testing the app nor traveling often decides who attends.
          vi: >-
            "Sign off on" nghĩa là phê duyệt, và buổi tập huấn giờ chỉ dành cho người duyệt đề nghị thanh toán của người khác. Yêu cầu tất cả tham dự là kế hoạch cũ trong thông báo. Việc đã dùng thử ứng dụng hay thường đi công tác không phải là tiêu chí.
