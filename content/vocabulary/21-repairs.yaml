title: { en: Repairs, vi: Sửa chữa }
words:
  - word: repair
    pos: verb
    ipa: rɪˈper
    meaning: { en: to fix something that is broken, vi: sửa chữa }
    picture: [hammer-and-wrench, bicycle]
    usage:
      en: When someone else does the work, say "have the car repaired". In Part 1, "is being repaired" is right only if the work is going on in the picture.
      vi: Khi mang đồ cho người khác sửa, bạn nói "have the car repaired"; "I repaired my car" nghĩa là tự tay sửa. Ở Part 1, "is being repaired" chỉ đúng khi trong tranh việc sửa đang diễn ra.
    example: How much will it cost to repair this watch?
    translation: Sửa chiếc đồng hồ này hết bao nhiêu tiền?
    family:
      - form: repair
        pos: noun
        meaning: việc sửa chữa
        example: The pool is closed for repairs until Friday.
        translation: Hồ bơi đóng cửa để sửa chữa đến thứ Sáu.
      - form: repair shop
        pos: noun
        meaning: tiệm sửa chữa
        example: My motorcycle is still at the repair shop.
        translation: Xe máy của tôi vẫn còn ở tiệm sửa.
    gap:
      sentence: The mechanic needs two days to ____ the engine and get the truck running again.
      distractors: [repeat, repay, reply]
  - word: maintenance
    pos: noun
    ipa: ˈmeɪntənəns
    meaning: { en: regular work that keeps something in good condition, vi: 'việc bảo trì, bảo dưỡng' }
    picture: [gear, oil-drum, spiral-calendar]
    usage:
      en: >-
        It is uncountable and often follows "routine", "regular" or "scheduled". Note the spelling and stress: the verb is "mainTAIN" but the noun is "MAINtenance".
      vi: >-
        Danh từ không đếm được, hay đứng sau "routine", "regular" hoặc "scheduled". Chú ý chính tả và trọng âm: động từ "maintain" nhấn âm sau, còn danh từ nhấn âm đầu và không viết là "maintainance".
    example: Regular maintenance keeps the elevators running safely all year.
    translation: Việc bảo trì định kỳ giúp thang máy chạy an toàn quanh năm.
    family:
      - form: maintain
        pos: verb
        meaning: bảo dưỡng; duy trì
        example: Older buildings are often more expensive to maintain.
        translation: Các tòa nhà cũ thường tốn nhiều tiền bảo dưỡng hơn.
      - form: maintenance crew
        pos: noun
        meaning: đội bảo trì
        example: The maintenance crew checks the heating every October.
        translation: Đội bảo trì kiểm tra hệ thống sưởi vào tháng Mười hằng năm.
    gap:
      sentence: Routine ____, such as changing the oil, will add years to the life of your car.
      distractors: [attendance, allowance, appearance]
  - word: leak
    pos: noun
    ipa: liːk
    meaning: { en: a hole or crack through which liquid or gas escapes, vi: 'chỗ rò rỉ, chỗ dột' }
    picture: [droplet, bucket, house]
    usage:
      en: >-
        Say "a leak in" the roof or a pipe. As a verb, it takes either the container or the liquid as its subject: "the pipe is leaking", "water is leaking".
      vi: Dùng "a leak in" + mái nhà, đường ống. Khi là động từ, chủ ngữ có thể là vật chứa hoặc chất lỏng. "Ống bị rò" là "the pipe is leaking", không dùng bị động.
    example: There is a leak under the kitchen sink.
    translation: Có một chỗ rò nước dưới bồn rửa trong bếp.
    family:
      - form: leak
        pos: verb
        meaning: rò rỉ, dột
        example: Oil is leaking from the back of the truck.
        translation: Dầu đang rò ra từ phía sau xe tải.
      - form: leaky
        pos: adjective
        meaning: bị rò, bị dột
        example: A leaky faucet wastes a lot of water.
        translation: Vòi bị rò làm lãng phí rất nhiều nước.
    gap:
      sentence: Whenever it rains, water drips onto the floor because of a ____ in the roof.
      distractors: [lack, leap, lease]
  - word: plumber
    pos: noun
    ipa: ˈplʌmər
    meaning: { en: a worker who fits and fixes water pipes, vi: thợ sửa ống nước }
    picture: [man-mechanic, plunger, toilet]
    usage:
      en: The "b" is silent, so it rhymes with "summer". Words such as "sink", "faucet", "pipe" and "drain" tell you that a speaker is calling a plumber.
      vi: Chữ "b" không được đọc, nên từ này vần với "summer". Nghe thấy "sink" (bồn rửa), "faucet" (vòi nước), "pipe" (ống) hay "drain" (ống thoát), bạn có thể đoán người nói đang gọi thợ nước.
    example: The plumber fixed our shower in half an hour.
    translation: Thợ ống nước đã sửa xong vòi sen nhà tôi trong nửa tiếng.
    family:
      - form: plumbing
        pos: noun
        meaning: hệ thống ống nước
        example: The plumbing in this house is fifty years old.
        translation: Hệ thống ống nước của căn nhà này đã năm mươi năm tuổi.
      - form: plumbing supplies
        pos: noun
        meaning: vật tư ngành nước
        example: You will find plumbing supplies in aisle nine.
        translation: Vật tư ngành nước nằm ở dãy số chín.
    gap:
      sentence: The bathroom sink is blocked again, so I have called a ____ to clear the pipe.
      distractors: [painter, printer, publisher]
  - word: replace
    pos: verb
    ipa: rɪˈpleɪs
    meaning: { en: to put a new thing where an old one was, vi: 'thay, thay thế' }
    picture: [low-battery, right-arrow, battery]
    usage:
      en: >-
        The old thing comes first: "replace the old one with a new one". The word also works for people, as in "Who will replace Ms. Kim?"
      vi: >-
        Cái cũ đứng trước, cái mới đứng sau "with": "replace the old one with a new one". Từ này cũng dùng cho người, như "Who will replace Ms. Kim?" (Ai sẽ thay bà Kim?).
    example: You should replace the air filter twice a year.
    translation: Bạn nên thay bộ lọc không khí mỗi năm hai lần.
    family:
      - form: replacement
        pos: noun
        meaning: vật hoặc người thay thế
        example: If the lamp arrives broken, we will send a replacement.
        translation: Nếu đèn bị vỡ khi giao đến, chúng tôi sẽ gửi chiếc khác thay thế.
      - form: replacement part
        pos: noun
        meaning: phụ tùng thay thế
        example: The replacement part should arrive from Germany on Tuesday.
        translation: Phụ tùng thay thế từ Đức dự kiến sẽ về vào thứ Ba.
    gap:
      sentence: The carpet is too worn to clean, so we will throw it out and ____ it with a new one.
      distractors: [repeat, remind, reflect]
  - word: malfunction
    pos: noun
    ipa: mælˈfʌŋkʃən
    meaning: { en: a failure of a machine to work properly, vi: 'sự trục trặc, sự cố kỹ thuật' }
    picture: [robot, collision, gear]
    usage:
      en: >-
        "Mal-" means badly. The word is both a noun and a verb, and the verb has no passive: "the printer malfunctioned". A speaker may just say that something "isn't working right".
      vi: Tiền tố "mal-" nghĩa là xấu, sai. Từ này vừa là danh từ vừa là động từ; "máy in bị trục trặc" là "the printer malfunctioned", không dùng bị động. Trong bài nghe, người nói có thể chỉ bảo "it isn't working right".
    example: A computer malfunction delayed several flights this morning.
    translation: Một sự cố máy tính đã làm chậm nhiều chuyến bay sáng nay.
    family:
      - form: malfunction
        pos: verb
        meaning: bị trục trặc
        example: The scanner may malfunction in very cold weather.
        translation: Máy quét có thể bị trục trặc khi trời quá lạnh.
      - form: functional
        pos: adjective
        meaning: hoạt động được
        example: The ticket machines are now fully functional again.
        translation: Các máy bán vé giờ đã hoạt động bình thường trở lại.
    gap:
      sentence: There was no fire; the alarm went off because of a ____ in one of its sensors.
      distractors: [manuscript, mortgage, membership]
  - word: appliance
    pos: noun
    ipa: əˈplaɪəns
    meaning: { en: 'a machine used in the home, such as a stove or a washer', vi: đồ điện gia dụng }
    scene: word-appliance
    usage:
      en: It is countable and often follows "household" or "kitchen". When a talk mentions a refrigerator or a microwave, the right answer may say only "an appliance".
      vi: Danh từ đếm được, hay đứng sau "household" hoặc "kitchen". Khi bài nghe nhắc đến tủ lạnh hay lò vi sóng, đáp án đúng có thể chỉ ghi chung là "an appliance".
    example: Always unplug the appliance before you clean it.
    translation: Luôn rút điện trước khi vệ sinh đồ điện gia dụng.
    family:
      - form: household appliance
        pos: noun
        meaning: thiết bị gia dụng
        example: Modern household appliances need less electricity than older ones.
        translation: Thiết bị gia dụng hiện đại tốn ít điện hơn đồ đời cũ.
      - form: appliance store
        pos: noun
        meaning: cửa hàng điện máy
        example: The appliance store will take away your old refrigerator.
        translation: Cửa hàng điện máy sẽ chở tủ lạnh cũ của bạn đi.
    gap:
      sentence: The dishwasher is the only ____ in the kitchen that is still under warranty.
      distractors: [applicant, alliance, allowance]
  - word: adjust
    pos: verb
    ipa: əˈdʒʌst
    meaning: { en: to change something slightly so that it works or fits better, vi: điều chỉnh }
    picture: [control-knobs, pinching-hand, level-slider]
    usage:
      en: In Part 1, people are often "adjusting" a microphone, a chair or their glasses. "Adjust to" something means to get used to it.
      vi: Trong tranh Part 1, bạn hay gặp người đang "adjusting" (chỉnh) micro, ghế hoặc kính. Còn "adjust to" nghĩa là thích nghi, quen dần với điều gì.
    example: Could you adjust the brakes on my bicycle?
    translation: Anh chỉnh giúp tôi phanh xe đạp được không?
    family:
      - form: adjustment
        pos: noun
        meaning: sự điều chỉnh
        example: After one small adjustment, the door stopped squeaking.
        translation: Chỉ sau một lần chỉnh nhẹ, cánh cửa đã hết kêu cót két.
      - form: adjustable
        pos: adjective
        meaning: có thể điều chỉnh
        example: The cabinet comes with four fully adjustable shelves.
        translation: Chiếc tủ có bốn ngăn kệ điều chỉnh được tùy ý.
    gap:
      sentence: Pull the lever under the seat to ____ the height of the chair.
      distractors: [admit, adopt, advise]
  - word: damage
    pos: noun
    ipa: ˈdæmɪdʒ
    meaning: { en: physical harm done to a thing, vi: 'sự hư hại, thiệt hại' }
    picture: [derelict-house, cloud-with-lightning-and-rain]
    usage:
      en: >-
        It is uncountable and takes "to": "cause damage to the roof". Things are "damaged", but people are "injured". The plural "damages" means money awarded by a court.
      vi: >-
        Danh từ không đếm được, đi với "to": "cause damage to the roof". Đồ vật thì "damaged", còn người bị thương là "injured". Dạng số nhiều "damages" lại là tiền bồi thường do tòa tuyên.
    example: The storm caused serious damage to the warehouse roof.
    translation: Cơn bão đã gây hư hại nghiêm trọng cho mái nhà kho.
    family:
      - form: damage
        pos: verb
        meaning: làm hư hại
        example: Strong cleaning products can damage the wooden floor.
        translation: Chất tẩy rửa mạnh có thể làm hỏng sàn gỗ.
      - form: damaged
        pos: adjective
        meaning: bị hư hại
        example: Please send us a photo of the damaged item.
        translation: Vui lòng gửi cho chúng tôi ảnh chụp món hàng bị hư hại.
    gap:
      sentence: Luckily, the only ____ to the car was a small scratch on the door.
      distractors: [dosage, postage, disease]
  - word: tool
    pos: noun
    ipa: tuːl
    meaning: { en: 'an object held in the hand to do a job, such as a hammer', vi: 'dụng cụ, công cụ' }
    picture: [hammer, screwdriver, carpentry-saw]
    usage:
      en: Part 1 often says "using a tool" instead of naming the hammer or the drill. It is countable, unlike "equipment". Software can be "a tool for" doing something, too.
      vi: Part 1 hay nói chung là "using a tool" thay vì gọi tên cái búa hay máy khoan. Từ này đếm được, khác với "equipment". Phần mềm cũng có thể là "a tool for" + V-ing.
    example: You need a special tool to open this phone.
    translation: Bạn cần một dụng cụ chuyên dụng để mở chiếc điện thoại này.
    family:
      - form: toolbox
        pos: noun
        meaning: hộp dụng cụ
        example: He keeps a toolbox in the back of his van.
        translation: Anh ấy để một hộp dụng cụ ở phía sau xe.
      - form: power tool
        pos: noun
        meaning: dụng cụ chạy điện
        example: Wear safety glasses when working with power tools.
        translation: Hãy đeo kính bảo hộ khi làm việc với dụng cụ chạy điện.
    gap:
      sentence: A screwdriver is the only ____ you will need to put this desk together.
      distractors: [toll, stool, tile]
  - word: loose
    pos: adjective
    ipa: luːs
    meaning: { en: not firmly fixed in place, vi: 'lỏng, không chặt' }
    picture: [nut-and-bolt, wavy-dash, screwdriver]
    usage:
      en: A screw or a cable can "come loose"; the opposite is "tight". "Loose" ends in /s/, while the verb "lose" has one "o" and ends in /z/.
      vi: Ốc vít hay dây cáp bị lỏng ra là "come loose"; trái nghĩa là "tight" (chặt). "Loose" tận cùng bằng âm /s/, còn động từ "lose" (làm mất) chỉ có một chữ "o" và tận cùng bằng /z/.
    example: The screen went black because of a loose cable.
    translation: Màn hình tối đen vì một sợi cáp bị lỏng.
    family:
      - form: loosen
        pos: verb
        meaning: nới lỏng
        example: Loosen the two bolts and lift off the cover.
        translation: Hãy nới lỏng hai con bu lông rồi nhấc nắp ra.
      - form: loosely
        pos: adverb
        meaning: một cách lỏng lẻo
        example: The sign was only loosely attached to the wall.
        translation: Tấm biển chỉ được gắn lỏng lẻo vào tường.
    gap:
      sentence: The table shakes because one of its screws is ____ and needs to be tightened.
      distractors: [lost, firm, loyal]
  - word: out of order
    pos: phrase
    ipa: ˌaʊt əv ˈɔːrdər
    meaning: { en: not working and so not available for use, vi: 'bị hỏng, ngừng hoạt động' }
    picture: [elevator, cross-mark, placard]
    usage:
      en: It follows "be" and describes shared machines such as elevators and copiers. For your own phone, say "broken". Goods that have sold out are "out of stock".
      vi: Cụm này đứng sau "be" và dùng cho máy móc dùng chung như thang máy, máy photocopy. Điện thoại của bạn hỏng thì nói "broken". Đừng nhầm với "out of stock" (hết hàng).
    example: The vending machine is out of order again.
    translation: Máy bán hàng tự động lại bị hỏng rồi.
    family:
      - form: in working order
        pos: phrase
        meaning: còn hoạt động tốt
        example: The oven is old but still in working order.
        translation: Chiếc lò nướng đã cũ nhưng vẫn hoạt động tốt.
      - form: out of service
        pos: phrase
        meaning: tạm ngừng phục vụ
        example: Two of our buses are out of service today.
        translation: Hôm nay có hai xe buýt của chúng tôi tạm ngừng phục vụ.
    gap:
      sentence: The elevator is ____, so please take the stairs until it has been fixed.
      distractors: [out of stock, out of print, out of town]
