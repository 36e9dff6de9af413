title: { en: Catering, vi: Dịch vụ tiệc }
words:
  - word: cater
    pos: verb
    ipa: ˈkeɪtər
    meaning: { en: to provide food and drinks for an event as a business, vi: 'nhận nấu tiệc, cung cấp đồ ăn cho sự kiện' }
    picture: [delivery-truck, shallow-pan-of-food, party-popper]
    usage:
      en: A company "caters an event". With "to", the meaning changes, and "cater to families" means to serve their needs.
      vi: >-
        "Cater an event" là lo đồ ăn thức uống cho sự kiện. Thêm "to" thì nghĩa khác đi, như "cater to families" là đáp ứng nhu cầu của các gia đình.
    example: A Thai restaurant will cater our year-end party.
    translation: Một nhà hàng Thái sẽ lo đồ ăn cho tiệc tất niên của chúng tôi.
    family:
      - form: caterer
        pos: noun
        meaning: người hoặc đơn vị nấu tiệc
        example: The caterer needs the final guest count by Friday.
        translation: Bên nấu tiệc cần biết số khách chính thức chậm nhất là thứ Sáu.
      - form: catering
        pos: noun
        meaning: dịch vụ nấu tiệc
        example: We spent half of the event budget on catering.
        translation: Chúng tôi đã chi nửa ngân sách sự kiện cho dịch vụ nấu tiệc.
    gap:
      sentence: Our kitchen can ____ weddings of up to 300 guests, supplying all the food and servers.
      distractors: [scatter, dine, consume]
  - word: banquet
    pos: noun
    ipa: ˈbæŋkwət
    meaning: { en: a large formal dinner for a special occasion, vi: 'tiệc lớn, tiệc chiêu đãi' }
    picture: [clinking-glasses, person-in-tuxedo, fork-and-knife-with-plate]
    usage:
      en: You "hold" or "attend" a banquet, often "in honor of" someone. It is more formal than a party and usually includes speeches.
      vi: Dùng "hold/attend a banquet", hay kèm "in honor of" (để vinh danh ai). "Banquet" trang trọng hơn "party" và thường có phần phát biểu.
    example: The company held a banquet for its retiring president.
    translation: Công ty đã mở tiệc chiêu đãi vị chủ tịch sắp nghỉ hưu.
    family:
      - form: banquet hall
        pos: noun
        meaning: sảnh tiệc
        example: Our largest banquet hall seats four hundred people.
        translation: Sảnh tiệc lớn nhất của chúng tôi có bốn trăm chỗ ngồi.
      - form: awards banquet
        pos: noun
        meaning: tiệc trao giải
        example: Please wear formal clothes to the awards banquet.
        translation: Vui lòng mặc trang phục trang trọng khi dự tiệc trao giải.
    gap:
      sentence: The conference will end with speeches and a five-course ____ in the ballroom.
      distractors: [bouquet, blanket, banner]
  - word: ingredient
    pos: noun
    ipa: ɪnˈɡriːdiənt
    meaning: { en: one of the foods used to make a dish, vi: 'nguyên liệu, thành phần món ăn' }
    picture: [tomato, garlic, egg]
    usage:
      en: Say "an ingredient in" a dish. Food and cosmetics have ingredients, while furniture and clothes are made from "materials".
      vi: Nói "an ingredient in" + món ăn. Tiếng Việt đều gọi là "nguyên liệu", nhưng đồ ăn và mỹ phẩm dùng "ingredient", còn bàn ghế, quần áo dùng "material".
    example: Fresh ginger is the main ingredient in this sauce.
    translation: Gừng tươi là nguyên liệu chính của loại nước xốt này.
    family:
      - form: ingredient list
        pos: noun
        meaning: bảng thành phần
        example: Check the ingredient list to see if it contains nuts.
        translation: Hãy xem bảng thành phần để biết món đó có các loại hạt không.
      - form: key ingredient
        pos: noun
        meaning: nguyên liệu chủ chốt; yếu tố then chốt
        example: Good timing is a key ingredient of any successful dinner.
        translation: Lên món đúng lúc là yếu tố then chốt của mọi bữa tiệc thành công.
    gap:
      sentence: Flour is the only ____ we still need to buy for the cake.
      distractors: [appliance, beverage, instrument]
  - word: refreshments
    pos: noun
    ipa: rɪˈfreʃmənts
    meaning: { en: snacks and drinks served at an event, vi: đồ ăn nhẹ và thức uống }
    picture: [cookie, cup-with-straw, teapot]
    usage:
      en: In this sense it is normally plural. When a speaker mentions "coffee and cookies", the right answer often says "refreshments".
      vi: Với nghĩa này, từ thường ở số nhiều. Khi bài nghe nhắc đến "coffee and cookies", đáp án đúng hay dùng từ khái quát là "refreshments".
    example: Light refreshments will be served after the lecture.
    translation: Sau buổi thuyết giảng sẽ có đồ ăn nhẹ và thức uống.
    family:
      - form: refreshing
        pos: adjective
        meaning: mát lành, làm sảng khoái
        example: Iced lemon tea is refreshing on a hot afternoon.
        translation: Trà chanh đá uống vào buổi chiều nóng thật sảng khoái.
      - form: refresh
        pos: verb
        meaning: làm tỉnh táo lại; làm mới
        example: Guests can refresh themselves with cold towels and juice.
        translation: Khách có thể dùng khăn lạnh và nước ép cho tỉnh táo.
    gap:
      sentence: During the break, ____ such as tea, fruit, and muffins will be available in the lobby.
      distractors: [requirements, refunds, references]
  - word: buffet
    pos: noun
    ipa: bəˈfeɪ
    say: { buffet: b ah0 f ey1 }
    meaning: { en: a meal at which people serve themselves, vi: tiệc tự chọn }
    scene: word-buffet
    usage:
      en: The "t" is silent and the last syllable rhymes with "day". The opposite is a "sit-down" or "plated" meal, which servers bring to you.
      vi: Chữ "t" câm, âm cuối được nhấn và vần với "day", khác cách đọc "búp-phê" của người Việt. Tiệc phục vụ tại bàn là "sit-down meal" hoặc "plated meal".
    example: Guests are lining up at the seafood buffet.
    translation: Khách đang xếp hàng ở quầy hải sản tự chọn.
    family:
      - form: buffet table
        pos: noun
        say: { buffet: b ah0 f ey1 }
        meaning: bàn bày món tự chọn
        example: Put the clean plates at the end of the buffet table.
        translation: Hãy đặt đĩa sạch ở cuối bàn bày món tự chọn.
      - form: breakfast buffet
        pos: noun
        say: { buffet: b ah0 f ey1 }
        meaning: bữa sáng tự chọn
        example: The breakfast buffet opens at six thirty every day.
        translation: Bữa sáng tự chọn bắt đầu lúc sáu giờ rưỡi hằng ngày.
    gap:
      sentence: Lunch will be a ____, so take a plate and help yourself to whatever you like.
      distractors: [budget, bulletin, beverage]
  - word: recipe
    pos: noun
    ipa: ˈresəpi
    meaning: { en: a set of instructions for cooking a dish, vi: công thức nấu ăn }
    picture: [open-book, spoon, pie]
    usage:
      en: Say "a recipe for" a dish and "follow a recipe". It has three syllables. Do not confuse it with "receipt", the proof that you paid.
      vi: Nói "a recipe for" + món ăn và "follow a recipe". Từ này có ba âm tiết. Đừng nhầm với "receipt" (biên lai).
    example: Could I have the recipe for this pumpkin soup?
    translation: Cho tôi xin công thức món xúp bí đỏ này được không?
    family:
      - form: recipe book
        pos: noun
        meaning: sách dạy nấu ăn
        example: The bakery sells its own recipe book at the counter.
        translation: Tiệm bánh bán sách công thức của chính tiệm ngay tại quầy.
      - form: family recipe
        pos: noun
        meaning: công thức gia truyền
        example: Our spring rolls are made from an old family recipe.
        translation: Chả giò của chúng tôi được làm theo công thức gia truyền lâu đời.
    gap:
      sentence: The ____ says to add two eggs and bake the mixture for forty minutes.
      distractors: [receipt, reception, recession]
  - word: chef
    pos: noun
    ipa: ʃef
    meaning: { en: a trained professional cook, vi: đầu bếp }
    picture: [woman-cook, cooking, star]
    usage:
      en: The "ch" sounds like "sh", unlike in "chief". A person who cooks is a "chef" or a "cook"; a "cooker" is a piece of equipment.
      vi: Chữ "ch" đọc là /ʃ/, khác với "chief" (người đứng đầu). Người nấu ăn là "chef" hoặc "cook"; "cooker" là cái nồi hay cái bếp.
    example: The chef changes the menu with every season.
    translation: Đầu bếp thay đổi thực đơn theo từng mùa.
    family:
      - form: head chef
        pos: noun
        meaning: bếp trưởng
        example: The head chef tastes each sauce before it is served.
        translation: Bếp trưởng nếm từng loại xốt trước khi đem ra phục vụ.
      - form: pastry chef
        pos: noun
        meaning: đầu bếp bánh ngọt
        example: Our pastry chef spent two days on the wedding cake.
        translation: Đầu bếp bánh của chúng tôi đã mất hai ngày làm chiếc bánh cưới.
    gap:
      sentence: The diners asked to meet the ____ who had cooked such a wonderful meal.
      distractors: [cooker, cuisine, shelf]
  - word: dietary
    pos: adjective
    ipa: ˈdaɪəteri
    meaning: { en: related to what a person eats, vi: thuộc chế độ ăn uống }
    picture: [broccoli, peanuts, prohibited]
    usage:
      en: It comes before a noun such as "needs" or "restrictions". On an event form, it asks what you cannot eat, not whether you want to lose weight.
      vi: Đứng trước danh từ như "needs", "restrictions". Trên phiếu đăng ký sự kiện, "dietary restrictions" hỏi bạn phải kiêng món gì, không phải hỏi chuyện giảm cân.
    example: Please tell us if you have any dietary restrictions.
    translation: Vui lòng cho chúng tôi biết nếu quý khách phải kiêng món gì.
    family:
      - form: diet
        pos: noun
        meaning: chế độ ăn
        example: Two of our guests follow a low-salt diet.
        translation: Hai vị khách của chúng ta theo chế độ ăn ít muối.
      - form: dietitian
        pos: noun
        meaning: chuyên gia dinh dưỡng
        example: A dietitian helps us plan the school lunches.
        translation: Một chuyên gia dinh dưỡng giúp chúng tôi lên thực đơn bữa trưa cho trường.
    gap:
      sentence: Vegetarian and gluten-free meals are available for guests with special ____ needs.
      distractors: [literary, legal, technical]
  - word: utensil
    pos: noun
    ipa: juːˈtensəl
    meaning: { en: a tool used for cooking or eating, vi: 'dụng cụ ăn uống, dụng cụ nhà bếp' }
    picture: [fork-and-knife, spoon, chopsticks]
    usage:
      en: It begins with a "y" sound, so say "a utensil". Part 1 uses "utensils" as the general word for forks, knives, and spoons.
      vi: Từ này bắt đầu bằng âm /j/ nên nói "a utensil", không dùng "an". Part 1 hay dùng "utensils" để gọi chung dao, nĩa, thìa.
    example: Wash each utensil after it touches raw meat.
    translation: Hãy rửa từng dụng cụ sau khi nó chạm vào thịt sống.
    family:
      - form: cooking utensils
        pos: noun
        meaning: dụng cụ nấu ăn
        example: Some cooking utensils are hanging above the stove.
        translation: Một số dụng cụ nấu ăn đang được treo phía trên bếp.
      - form: disposable utensils
        pos: noun
        meaning: dao, nĩa, thìa dùng một lần
        example: Every boxed lunch comes with a napkin and disposable utensils.
        translation: Mỗi suất cơm hộp đều kèm khăn giấy và thìa nĩa dùng một lần.
    gap:
      sentence: A wooden spoon is the best ____ for stirring this sauce.
      distractors: [utility, uniform, flavor]
  - word: prepare
    pos: verb
    ipa: prɪˈper
    meaning: { en: to make food or something else ready, vi: 'chuẩn bị, chế biến' }
    picture: [kitchen-knife, carrot, bowl-with-spoon]
    usage:
      en: >-
        "Prepare a meal" means to make it. "Prepare for a party" means to get ready for it, so "for" changes the meaning.
      vi: >-
        "Prepare a meal" là làm ra bữa ăn, còn "prepare for a party" là chuẩn bị sẵn sàng cho bữa tiệc. Có hay không có "for" sẽ làm nghĩa khác đi.
    example: We prepare all our salads on the morning of the event.
    translation: Chúng tôi làm tất cả các món rau trộn ngay sáng hôm diễn ra sự kiện.
    family:
      - form: preparation
        pos: noun
        meaning: sự chuẩn bị; việc chế biến
        example: Keep the food preparation area clean at all times.
        translation: Luôn giữ khu chế biến thực phẩm sạch sẽ.
      - form: prepared
        pos: adjective
        meaning: sẵn sàng; được làm sẵn
        example: The kitchen is prepared for twenty extra guests.
        translation: Nhà bếp đã sẵn sàng phục vụ thêm hai mươi khách.
    gap:
      sentence: The cooks arrive at five to ____ breakfast for the hotel's 200 guests.
      distractors: [repair, prevent, pretend]
  - word: platter
    pos: noun
    ipa: ˈplætər
    meaning: { en: a large flat dish for serving food, vi: 'đĩa lớn, khay bày thức ăn' }
    scene: word-platter
    usage:
      en: A platter is shared, while a "plate" is for one person. On order forms, the word includes the food, as in "two sandwich platters".
      vi: >-
        "Platter" là đĩa lớn dùng chung, còn "plate" là đĩa của từng người. Trên phiếu đặt món, từ này chỉ cả phần đồ ăn, như "two sandwich platters".
    example: A server is carrying a platter of grilled shrimp.
    translation: Một nhân viên phục vụ đang bưng một đĩa lớn tôm nướng.
    family:
      - form: fruit platter
        pos: noun
        meaning: đĩa trái cây lớn
        example: One fruit platter is enough for ten people.
        translation: Một đĩa trái cây lớn là đủ cho mười người.
      - form: serving platter
        pos: noun
        meaning: đĩa lớn để dọn món
        example: Please return the serving platter when the party is over.
        translation: Vui lòng trả lại đĩa dọn món khi tiệc kết thúc.
    gap:
      sentence: Arrange the sliced meat on a large, flat ____ and pass it around the table.
      distractors: [pitcher, kettle, ladle]
  - word: decorate
    pos: verb
    ipa: ˈdekəreɪt
    meaning: { en: to add things that make something look more attractive, vi: trang trí }
    picture: [balloon, ribbon, birthday-cake]
    usage:
      en: Say "decorate something with" flowers or lights. In Part 1, "has been decorated" describes the result, while "is being decorated" needs someone doing it.
      vi: Dùng "decorate something with" + hoa, đèn. Ở Part 1, "has been decorated" là đã trang trí xong, còn "is being decorated" thì trong tranh phải có người đang làm.
    example: We will decorate each table with candles and roses.
    translation: Chúng tôi sẽ trang trí mỗi bàn bằng nến và hoa hồng.
    family:
      - form: decoration
        pos: noun
        meaning: đồ trang trí; việc trang trí
        example: All decorations must be taken down before midnight.
        translation: Mọi đồ trang trí phải được tháo xuống trước nửa đêm.
      - form: decorative
        pos: adjective
        meaning: dùng để trang trí
        example: The leaves around the fish are purely decorative.
        translation: Những chiếc lá quanh con cá chỉ để trang trí.
    gap:
      sentence: To make the hall look festive, the staff will ____ it with balloons and ribbons.
      distractors: [dedicate, declare, donate]
