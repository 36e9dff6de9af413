groups:
  - passages:
      - kind: chat
        messages:
          - { from: Rina Quach, time: 10:41 A.M., text: 'Rob, are you still in the admissions office? We''ve run out of course catalogs at the information table, and another busload of high school students is due at 11:00.' }
          - { from: Rob Reyes, time: 10:42 A.M., text: 'I am, and there are four boxes here. But I''m the only one answering the phones.' }
          - { from: Rina Quach, time: 10:43 A.M., text: 'No problem. Two of our student guides are free, so I''ll send them over.' }
          - { from: Rob Reyes, time: 10:45 A.M., text: 'Good. I''ll have everything on a cart by the door.' }
    questions:
      - id: cp5-p7-01
        prompt: Why does Ms. Quach contact Mr. Reyes?
        options: [A bus has been delayed., She cannot find the admissions office., She needs more printed materials., A table has to be moved.]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - We've run out of course catalogs at the information table
        explanation:
          en: >-
            She has "run out of course catalogs", which are printed materials. The bus is expected at 11:00 and is not late. She asks whether he is in the office, not where it is, and the table is staying where it is.
          vi: >-
            Cô ấy đã phát hết "course catalogs" (cuốn giới thiệu khóa học), tức cần thêm tài liệu in. Xe buýt sẽ đến lúc 11:00 chứ không bị trễ. Cô hỏi anh còn ở văn phòng không chứ không hỏi đường, và không ai cần chuyển bàn.
      - id: cp5-p7-02
        prompt: At 10:42 A.M., what does Mr. Reyes most likely mean when he writes, "I'm the only one answering the phones"?
        options: [He is unable to make a delivery., He missed a call from Ms. Quach., He wants the guides to take messages., He knows how many visitors are coming.]
        answer: A
        skill: implied-meaning
        difficulty: medium
        evidence:
          - there are four boxes here
          - Two of our student guides are free, so I'll send them over.
        explanation:
          en: >-
            He has the boxes "but" cannot leave the phones, so Ms. Quach sends guides to fetch them. The guides are coming for the cart, not to take messages. She has not called him, and he says nothing about the number of visitors.
          vi: >-
            Anh ấy có sẵn bốn thùng nhưng phải trực điện thoại một mình nên không mang ra được, vì vậy cô Quach cử người đến lấy. Các bạn hướng dẫn viên đến để đẩy xe chứ không phải nghe máy thay. Cô không gọi điện cho anh, và anh không nói gì về số khách.
  - passages:
      - kind: article
        title: Quieter Nights Ahead at the Harbor
        text: |
          ROCKHAVEN (May 12) — Cruise ships staying overnight in Rockhaven have always kept their engines running to power their lights and kitchens. [1] From July, they will be able to switch them off and plug into the city's electricity supply instead.

          The port has spent $9 million installing the equipment at Pier 2, which faces the Ropewalk apartments. "We chose that pier first because of the letters we get," said port director Renata Quiroga. [2] "People tell us they cannot sleep with their windows open."

          Not every visitor will benefit right away. Of the forty ships that call regularly, only twenty-six have the necessary connections on board. [3] Until then, they will be sent to Pier 5, at the industrial end of the harbor.

          Ships that plug in will pay for the electricity they use, but their docking fees will be cut by 10 percent. [4] The port will hold a public demonstration on June 28.
    questions:
      - id: cp5-p7-03
        prompt: What is the article mainly about?
        options: [The building of waterfront apartments, A new source of power for ships, The appointment of a port director, A rise in electricity prices]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - they will be able to switch them off and plug into the city's electricity supply instead
        explanation:
          en: >-
            Ships will "plug into the city's electricity supply" instead of running their engines. The apartments already exist, the director is only quoted, and no price increase is reported.
          vi: >-
            Tàu sẽ "plug into the city's electricity supply" (dùng điện lưới thành phố) thay vì nổ máy, tức có nguồn điện mới. Khu căn hộ đã có từ trước, giám đốc cảng chỉ được trích lời, và bài không nói giá điện tăng.
      - id: cp5-p7-04
        prompt: Why was Pier 2 selected for the project?
        options: [It was the cheapest pier to equip., It receives the largest ships., It is close to an industrial area., Its neighbors have complained.]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - We chose that pier first because of the letters we get
          - People tell us they cannot sleep with their windows open.
        explanation:
          en: >-
            The pier faces apartments, and the "letters" from people who "cannot sleep" are complaints. It is Pier 5 that is at the industrial end. The article does not compare the piers' costs or the size of their ships.
          vi: >-
            Cầu tàu này đối diện khu căn hộ, và những lá thư kêu "cannot sleep" chính là lời phàn nàn của cư dân. Nơi gần khu công nghiệp là cầu tàu số 5. Bài không so sánh chi phí hay cỡ tàu giữa các cầu tàu.
      - id: cp5-p7-05
        prompt: What is suggested about the cruise ships that will be sent to Pier 5?
        options: [They will miss out on a discount., They will not be allowed to stay overnight., They make up most of the regular visitors., They will take part in an event in June.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - only twenty-six have the necessary connections on board
          - Ships that plug in will pay for the electricity they use, but their docking fees will be cut by 10 percent.
        explanation:
          en: >-
            Pier 5 takes the ships that cannot plug in, and the 10 percent cut is for "ships that plug in". They are fourteen of forty, so they are not the majority. No ban on overnight stays is mentioned, and nothing links them to the June demonstration.
          vi: >-
            Cầu tàu số 5 dành cho tàu chưa cắm điện được, mà mức giảm 10% chỉ áp dụng cho "ships that plug in", nên các tàu này không được giảm. Chúng chỉ có 14 trên 40 chiếc, không phải đa số. Bài không cấm đậu qua đêm và không nói chúng tham gia buổi trình diễn tháng Sáu.
      - id: cp5-p7-06
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "The rest are expected to be fitted with them within three years."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: medium
        evidence:
          - Of the forty ships that call regularly, only twenty-six have the necessary connections on board.
        explanation:
          en: >-
            "The rest" are the ships other than the twenty-six, "them" is the connections, and "three years" gives "Until then" its meaning. The sentences about engines, letters and docking fees name nothing that the other ships still have to be fitted with.
          vi: >-
            "The rest" là số tàu còn lại ngoài 26 chiếc, "them" là các đầu nối điện, và "three years" chính là mốc cho "Until then" ở câu sau. Các câu về động cơ, thư của cư dân hay phí cập bến không nêu thiết bị nào mà số tàu còn lại cần lắp.
  - passages:
      - kind: web-page
        title: 'Rainwater Cleaning: One-Time Services for Businesses'
        text: |
          Whether you are expecting important visitors or tidying up after an event, we can help, with no contract to sign. Prices are for premises of up to 200 square meters. For larger spaces, please call us for a quote.

          | Service | What is included | Price |
          | Refresh | Floors, desks, and restrooms | $140 |
          | Refresh Plus | Refresh, with kitchen appliances | $190 |
          | Deep Clean | Refresh Plus, with carpet shampooing | $280 |
          | Complete | Deep Clean, with windows inside and out | $360 |

          Our crews bring all their own equipment and use only unscented products. You do not need to be present; simply leave a key at our office the day before.

          Weekday visits can be booked by anyone. Saturday visits are reserved for businesses that have used our services before. If you are not satisfied with any area, tell us within 48 hours and we will clean it again at no cost.
      - kind: email
        fields:
          From: Rohan Qureshi
          To: All staff, Qureshi Architects
          Date: Tuesday, September 9
          Subject: Getting the studio ready
        text: |
          Hello, everyone,

          A photographer from the Riverton Gazette is coming next Monday to take pictures of our studio for a feature on local designers. I have therefore arranged for Rainwater Cleaning to come this Saturday, and they have just confirmed the visit.

          They will be shampooing the carpets, so please get all models and boxes of samples off the floor before you leave on Friday. There is room for them on the shelves in the print room. I did not include the windows, since the landlord had those done last week.

          Thanks,
          Rohan
    questions:
      - id: cp5-p7-07
        prompt: According to the Web page, what will Rainwater Cleaning do for a dissatisfied customer?
        options: [Give a refund within 48 hours, Send a different crew, Switch to unscented products, Redo the work for free]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - we will clean it again at no cost
        explanation:
          en: >-
            "Clean it again at no cost" is redoing the work for free. The 48 hours are the time allowed for a complaint, and no refund is offered. Unscented products are always used, and a different crew is not promised.
          vi: >-
            "Clean it again at no cost" nghĩa là làm lại miễn phí. 48 giờ là hạn để khách phản ánh, không phải hạn hoàn tiền. Sản phẩm không mùi thì lúc nào công ty cũng dùng, và họ không hứa cử đội khác.
      - id: cp5-p7-08
        prompt: Why is Mr. Qureshi having the studio cleaned?
        options: [The landlord is going to inspect it., It will appear in a publication., Clients are coming to see some models., New designers are starting on Monday.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - A photographer from the Riverton Gazette is coming next Monday to take pictures of our studio for a feature
        explanation:
          en: >-
            The Gazette will photograph the studio "for a feature", that is, a newspaper article. Designers are the article's subject, not new staff. The landlord only had the windows washed, and the models just need to be moved.
          vi: >-
            Báo Gazette sẽ chụp ảnh văn phòng cho "a feature" (bài chuyên đề), tức văn phòng sắp lên báo. Các nhà thiết kế là đề tài bài viết, không phải nhân viên mới. Chủ nhà chỉ cho lau cửa sổ, còn mô hình thì chỉ cần dọn đi.
      - id: cp5-p7-09
        prompt: What are staff members asked to do?
        options: [Move some items, Come in on Saturday, Print some pictures, Drop off a key]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - please get all models and boxes of samples off the floor
        explanation:
          en: >-
            They must get models and boxes "off the floor". Only the cleaners come on Saturday. The print room is where the items can go, and the key is mentioned on the Web page, not in the request to staff.
          vi: >-
            Nhân viên được nhờ dọn mô hình và thùng mẫu "off the floor" (khỏi sàn). Thứ Bảy chỉ có đội vệ sinh đến. Phòng in là nơi cất đồ chứ không ai phải in ảnh, còn chuyện gửi chìa khóa chỉ có trên trang web.
      - id: cp5-p7-10
        prompt: Which service did Mr. Qureshi most likely book?
        options: [Refresh, Refresh Plus, Deep Clean, Complete]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence:
          - They will be shampooing the carpets
          - I did not include the windows
          - Refresh Plus, with carpet shampooing
        explanation:
          en: >-
            He ordered carpet shampooing but "did not include the windows", which matches Deep Clean. Refresh and Refresh Plus leave out the shampooing, and Complete adds the windows.
          vi: >-
            Ông ấy đặt giặt thảm nhưng không đặt lau cửa sổ, khớp với gói Deep Clean. Hai gói Refresh và Refresh Plus không có giặt thảm, còn gói Complete thì gồm cả cửa sổ.
      - id: cp5-p7-11
        prompt: What is suggested about Qureshi Architects?
        options: [It owns the building where it is located., It will pay extra for a weekend visit., It must provide some cleaning equipment., It is a repeat customer of Rainwater.]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence:
          - Saturday visits are reserved for businesses that have used our services before.
          - arranged for Rainwater Cleaning to come this Saturday, and they have just confirmed the visit
        explanation:
          en: >-
            Its Saturday visit is confirmed, and Saturdays are only for businesses that "have used our services before". No weekend charge is listed. The firm has a landlord, so it does not own the building, and crews bring their own equipment.
          vi: >-
            Lịch thứ Bảy đã được xác nhận, mà thứ Bảy chỉ dành cho doanh nghiệp "have used our services before", nên đây là khách cũ. Trang web không nêu phụ phí cuối tuần. Công ty có chủ nhà tức là đang đi thuê, và đội vệ sinh tự mang dụng cụ.
  - passages:
      - kind: advertisement
        title: Projector Sale at Relay Electronics
        text: |
          These prices are good through March 31, in our stores and online.

          | Model | Weight | Power | Price |
          | Pocket | 0.5 kg | Battery (1 hour) | $210 |
          | Roamer | 1.2 kg | Battery (3 hours) | $340 |
          | Studio | 1.8 kg | Wall outlet only | $390 |
          | Summit | 4.5 kg | Battery (4 hours) | $620 |

          Every projector comes with a tabletop tripod and a two-year warranty. Order online and collect your purchase from one of our stores, and we will add a padded carrying case at no charge. Delivery to your home or office is also available for $12.
      - kind: email
        fields:
          From: Rosalind Quigley
          To: Ruben Rao
          Date: March 18
          Subject: Projector
        text: |
          Ruben,

          Could you order a projector from Relay's Web site for the talks I give about our tours? Some of the community halls I visit have no outlet near the screen, and each talk lasts about two hours. I get to most of them by train, so it must be under two kilograms. My next talk is on March 26.

          Please charge it to the agency's marketing account.

          Rosalind
      - kind: review
        title: Relay Electronics Customer Reviews
        fields:
          Reviewer: Rosalind Quigley
          Date: April 7
          Rating: 4 out of 5
        text: |
          This projector meets every requirement I had. My colleague ordered it online in the morning and picked it up at the Regent Street store the same afternoon. I have now used it for three talks, and my photographs of beaches and mountains look sharp even with the lights on. My one complaint is the built-in speaker. People in the back rows could barely hear my videos, so I will have to bring a separate one.
    questions:
      - id: cp5-p7-12
        prompt: According to the advertisement, what is included with all of the projectors?
        options: [A battery, A small stand, A remote control, Delivery to an office]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - Every projector comes with a tabletop tripod
        explanation:
          en: >-
            Every projector comes with "a tabletop tripod", which is a small stand. The Studio runs only from a wall outlet, so not all have a battery. Delivery costs $12 extra, and no remote control is mentioned.
          vi: >-
            Quảng cáo ghi máy nào cũng kèm "a tabletop tripod" (chân máy để bàn), tức một giá đỡ nhỏ ("stand"). Mẫu Studio chỉ cắm điện nên không phải máy nào cũng có pin. Giao hàng phải trả thêm $12, còn điều khiển từ xa không được nhắc đến.
      - id: cp5-p7-13
        prompt: What type of business does Ms. Quigley most likely work for?
        options: [A railway company, A photography studio, A community center, A travel agency]
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - the talks I give about our tours
          - the agency's marketing account
        explanation:
          en: >-
            She promotes "our tours" and mentions "the agency's" account, so she works for a travel agency. Trains are how she gets around, community halls are places that she visits, and the photographs only illustrate her talks.
          vi: >-
            Bà ấy đi giới thiệu "our tours" và nhắc đến tài khoản của "the agency", nên làm ở công ty du lịch. Tàu hỏa chỉ là phương tiện đi lại, nhà sinh hoạt cộng đồng là nơi bà đến nói chuyện, còn ảnh chỉ để minh họa.
      - id: cp5-p7-14
        prompt: Which projector did Mr. Rao most likely order?
        options: [The Pocket, The Roamer, The Studio, The Summit]
        answer: B
        skill: cross-text
        difficulty: medium
        evidence:
          - have no outlet near the screen, and each talk lasts about two hours
          - it must be under two kilograms
          - This projector meets every requirement I had.
        explanation:
          en: >-
            She needs two hours of battery power and a weight "under two kilograms", and only the Roamer has both. The Pocket runs for just one hour, the Studio needs an outlet, and the Summit is too heavy.
          vi: >-
            Bà ấy cần máy chạy pin được hai tiếng và nặng dưới 2 kg, chỉ Roamer đáp ứng cả hai. Pocket chỉ chạy được một tiếng, Studio phải cắm điện, còn Summit quá nặng.
      - id: cp5-p7-15
        prompt: What is most likely true about the purchase?
        options: [It was made after a sale had ended., It involved a charge of $12., It came with a free case., It included a separate speaker.]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence:
          - Order online and collect your purchase from one of our stores, and we will add a padded carrying case at no charge.
          - My colleague ordered it online in the morning and picked it up at the Regent Street store
        explanation:
          en: >-
            It was "ordered online" and "picked up" at a store, which earns a case "at no charge". The $12 fee is only for delivery. She needed it by March 26, within the sale; April 7 is only the review's date. She has yet to bring a separate speaker of her own.
          vi: >-
            Máy được đặt trên mạng rồi nhận tại cửa hàng, đúng điều kiện để được tặng túi đựng ("at no charge"). Phí $12 chỉ áp dụng khi giao tận nơi. Bà ấy cần máy trước 26 tháng Ba, khi còn khuyến mãi; 7 tháng Tư chỉ là ngày viết đánh giá. Loa rời là thứ bà ấy sẽ phải tự mang theo.
      - id: cp5-p7-16
        prompt: In the review, the word "sharp" is closest in meaning to
        options: [clear, pointed, sudden, clever]
        answer: A
        skill: vocabulary
        difficulty: medium
        evidence:
          - my photographs of beaches and mountains look sharp even with the lights on
        explanation:
          en: >-
            Photographs that "look sharp" are clear in every detail. "Sharp" means "pointed" for a pencil, "sudden" for a rise or fall, and "clever" for a person.
          vi: >-
            Ảnh "look sharp" là ảnh rõ nét ("clear"). "Sharp" mang nghĩa "pointed" (nhọn) khi nói về đồ vật, "sudden" (đột ngột) khi nói về mức tăng giảm, và "clever" (sắc sảo) khi nói về người.
