title: { en: Eating Out, vi: Đi ăn nhà hàng }
words:
  - word: reservation
    pos: noun
    ipa: ˌrezərˈveɪʃən
    meaning: { en: an arrangement to have a table or room kept for you, vi: việc đặt chỗ trước }
    picture: [fork-and-knife-with-plate, telephone-receiver, spiral-calendar]
    usage:
      en: You "make" a reservation "for" a number of people. "It's under Nguyen" gives the name that it was made in.
      vi: Đặt bàn cho bốn người là "make a reservation for four". Câu "It's under Nguyen" nghĩa là chỗ được đặt dưới tên Nguyễn.
    example: I made a reservation for six people at seven o'clock.
    translation: Tôi đã đặt bàn cho sáu người lúc bảy giờ.
    family:
      - form: reserve
        pos: verb
        meaning: đặt trước
        example: Call early to reserve a table by the window.
        translation: Hãy gọi sớm để đặt bàn cạnh cửa sổ.
      - form: reserved
        pos: adjective
        meaning: đã được đặt, dành riêng
        example: This room is reserved for a birthday party.
        translation: Phòng này đã được đặt cho một bữa tiệc sinh nhật.
    gap:
      sentence: The restaurant is always full on Fridays, so you cannot get a table without a ____.
      distractors: [renovation, resignation, regulation]
  - word: beverage
    pos: noun
    ipa: ˈbevərɪdʒ
    meaning: { en: a drink, vi: đồ uống }
    picture: [cup-with-straw, hot-beverage, tropical-drink]
    usage:
      en: It is the formal word on menus and signs. When a speaker says "coffee" or "juice", the right option often says "a beverage".
      vi: Đây là từ trang trọng trên thực đơn và biển báo. Khi bài nghe nhắc đến "coffee" hay "juice", đáp án thường gọi chung là "a beverage".
    example: Each lunch comes with a salad and a beverage.
    translation: Mỗi suất ăn trưa đều kèm một đĩa salad và một đồ uống.
    family:
      - form: beverage menu
        pos: noun
        meaning: thực đơn đồ uống
        example: The beverage menu lists twelve kinds of tea.
        translation: Thực đơn đồ uống có mười hai loại trà.
      - form: alcoholic beverage
        pos: noun
        meaning: đồ uống có cồn
        example: You must show identification to order an alcoholic beverage.
        translation: Bạn phải xuất trình giấy tờ tùy thân khi gọi đồ uống có cồn.
    gap:
      sentence: Iced tea is our most popular ____ in the summer.
      distractors: [vegetable, utensil, napkin]
  - word: appetizer
    pos: noun
    ipa: ˈæpətaɪzər
    meaning: { en: a small dish eaten at the start of a meal, vi: món khai vị }
    picture: [dumpling, green-salad, keycap-1]
    usage:
      en: An American menu runs from "appetizer" to "entrée" (main course) to "dessert". British speakers call it a "starter".
      vi: Thực đơn kiểu Mỹ đi từ "appetizer" đến "entrée" (món chính) rồi "dessert" (tráng miệng). Người Anh gọi món khai vị là "starter".
    example: We ordered spring rolls as an appetizer.
    translation: Chúng tôi gọi nem cuốn làm món khai vị.
    family:
      - form: appetite
        pos: noun
        meaning: cảm giác thèm ăn
        example: The long walk gave me a good appetite.
        translation: Đi bộ một quãng dài khiến tôi ăn rất ngon miệng.
      - form: appetizing
        pos: adjective
        meaning: ngon mắt, gợi thèm ăn
        example: The grilled fish looks very appetizing.
        translation: Món cá nướng trông rất ngon mắt.
    gap:
      sentence: Would you like to share an ____, such as fried shrimp, before your main course?
      distractors: [appliance, apron, appointment]
  - word: recommend
    pos: verb
    ipa: ˌrekəˈmend
    meaning: { en: to say that something is a good choice, vi: 'gợi ý, khuyên chọn' }
    picture: [thumbs-up, steaming-bowl, speech-balloon]
    usage:
      en: Say "recommend trying it" or "recommend that he try it", not "recommend to try". You recommend a dish "to" someone.
      vi: Dùng "recommend + V-ing" hoặc "recommend that he try" (động từ nguyên mẫu), không nói "recommend to try". Gợi ý món cho ai là "recommend a dish to someone".
    example: I recommend the chicken soup on a cold day.
    translation: Vào ngày lạnh, tôi khuyên bạn nên chọn món súp gà.
    family:
      - form: recommendation
        pos: noun
        meaning: lời gợi ý, lời giới thiệu
        example: We came here on a friend's recommendation.
        translation: Chúng tôi đến đây theo lời giới thiệu của một người bạn.
      - form: highly recommended
        pos: phrase
        meaning: rất nên, được đánh giá cao
        example: Booking ahead is highly recommended.
        translation: Quý khách rất nên đặt chỗ trước.
    gap:
      sentence: I have never eaten here before, so which dish do you ____ that I try?
      distractors: [recover, remind, represent]
  - word: serve
    pos: verb
    ipa: sɜːrv
    meaning: { en: to bring food to people at a table, vi: 'phục vụ, dọn món' }
    picture: [person-in-tuxedo, spaghetti, palm-up-hand]
    usage:
      en: Say "serve customers", not "serve for customers". Menus use the passive, as in "served with rice".
      vi: Nói "serve customers", đừng thêm "for" theo kiểu "phục vụ cho khách". Thực đơn hay dùng dạng bị động, như "served with rice" (ăn kèm cơm).
    example: We serve breakfast until eleven on weekends.
    translation: Cuối tuần chúng tôi phục vụ bữa sáng đến mười một giờ.
    family:
      - form: server
        pos: noun
        meaning: nhân viên phục vụ bàn
        example: The server is pouring water into a glass.
        translation: Nhân viên phục vụ đang rót nước vào ly.
      - form: service
        pos: noun
        meaning: sự phục vụ, dịch vụ
        example: The food was good, but the service was slow.
        translation: Đồ ăn ngon nhưng phục vụ chậm.
      - form: serving
        pos: noun
        meaning: một suất, một phần ăn
        example: I asked for an extra serving of rice.
        translation: Tôi đã xin thêm một phần cơm.
    gap:
      sentence: The waiters will ____ dinner as soon as all the guests are seated.
      distractors: [solve, spell, steer]
  - word: vegetarian
    pos: adjective
    ipa: ˌvedʒəˈteriən
    meaning: { en: made without meat or fish, vi: 'chay, không có thịt cá' }
    picture: [broccoli, carrot, green-salad]
    usage:
      en: It is also a noun, as in "I am a vegetarian". Vegetarian food may contain eggs or milk, but "vegan" food does not.
      vi: Từ này cũng là danh từ; "tôi ăn chay" là "I am a vegetarian". Món "vegetarian" có thể có trứng, sữa, còn món "vegan" (thuần chay) thì không.
    example: The menu includes several vegetarian dishes.
    translation: Thực đơn có một số món chay.
    family:
      - form: vegetable
        pos: noun
        meaning: rau củ
        example: The vegetable soup is made fresh every morning.
        translation: Món súp rau củ được nấu mới mỗi sáng.
      - form: vegan
        pos: adjective
        meaning: thuần chay
        example: This vegan cake contains no eggs or butter.
        translation: Chiếc bánh thuần chay này không có trứng hay bơ.
    gap:
      sentence: Ms. Patel does not eat meat, so please order her a ____ meal.
      distractors: [vacant, vertical, voluntary]
  - word: portion
    pos: noun
    ipa: ˈpɔːrʃən
    meaning: { en: the amount of food given to one person, vi: khẩu phần }
    picture: [curry-rice, balance-scale]
    usage:
      en: Reviews praise "generous portions". Outside restaurants, "a portion of" means a part of something, as in "a portion of the profits".
      vi: Bài đánh giá nhà hàng hay khen "generous portions" (suất ăn đầy đặn). Ngoài chuyện ăn uống, "a portion of" nghĩa là một phần, như "a portion of the profits".
    example: One portion of noodles is enough for two children.
    translation: Một phần mì đủ cho hai đứa trẻ.
    family:
      - form: portion size
        pos: noun
        meaning: cỡ khẩu phần
        example: Diners can choose their portion size.
        translation: Thực khách có thể chọn cỡ khẩu phần.
      - form: half portion
        pos: noun
        meaning: nửa suất
        example: I ordered a half portion of pasta.
        translation: Tôi đã gọi nửa suất mì Ý.
    gap:
      sentence: The ____ of fried rice was so large that I could not finish it.
      distractors: [portrait, position, porter]
  - word: cuisine
    pos: noun
    ipa: kwɪˈziːn
    meaning: { en: the cooking style of a country or region, vi: nền ẩm thực }
    picture: [steaming-bowl, sushi, globe-showing-asia-australia]
    usage:
      en: It names a whole style, as in "Thai cuisine". One item on the menu is a "dish", so pho is a dish, not a cuisine.
      vi: Từ này chỉ cả một nền ẩm thực, như "Thai cuisine". Một món cụ thể là "dish", nên phở là "a dish" chứ không phải "a cuisine".
    example: The restaurant is known for traditional Italian cuisine.
    translation: Nhà hàng này nổi tiếng với ẩm thực Ý truyền thống.
    family:
      - form: local cuisine
        pos: noun
        meaning: ẩm thực địa phương
        example: The night market is the best place to try the local cuisine.
        translation: Chợ đêm là nơi lý tưởng nhất để thử ẩm thực địa phương.
      - form: fusion cuisine
        pos: noun
        meaning: ẩm thực kết hợp nhiều phong cách
        example: Her fusion cuisine mixes French and Korean cooking.
        translation: Phong cách ẩm thực kết hợp của cô ấy pha trộn lối nấu Pháp và Hàn.
    gap:
      sentence: Fresh herbs and fish sauce are basic ingredients in Vietnamese ____.
      distractors: [currency, climate, costume]
  - word: complimentary
    pos: adjective
    ipa: ˌkɑːmpləˈmentəri
    meaning: { en: given free of charge, vi: 'miễn phí, được tặng kèm' }
    picture: [free-button, shortcake, wrapped-gift]
    usage:
      en: The exam paraphrases it as "free" or "at no cost". "Complementary", with an e, sounds the same but means going well together.
      vi: Đề thi hay diễn đạt lại bằng "free" hoặc "at no cost". "Complementary" (viết với chữ e) đọc giống hệt nhưng nghĩa là bổ sung cho nhau.
    example: Every table receives a basket of complimentary bread.
    translation: Mỗi bàn đều được tặng một giỏ bánh mì miễn phí.
    family:
      - form: compliment
        pos: noun
        meaning: lời khen
        example: The chef thanked us for the compliment.
        translation: Bếp trưởng cảm ơn chúng tôi về lời khen.
      - form: with our compliments
        pos: phrase
        meaning: do chúng tôi kính tặng
        example: Please enjoy this dessert with our compliments.
        translation: Mời quý khách dùng món tráng miệng do nhà hàng kính tặng.
    gap:
      sentence: You do not have to pay for the tea, because it is ____ with every meal.
      distractors: [complicated, competitive, confidential]
  - word: patron
    pos: noun
    ipa: ˈpeɪtrən
    meaning: { en: 'a customer, especially a regular one', vi: 'khách hàng, khách quen' }
    picture: [man-beard, fork-and-knife, red-heart]
    usage:
      en: Restaurants, libraries and theaters call their customers "patrons". A "patron of the arts" is someone who supports artists with money.
      vi: Nhà hàng, thư viện và nhà hát thường gọi khách là "patrons". Còn "a patron of the arts" là nhà bảo trợ nghệ thuật.
    example: Mr. Ross has been a patron of this bakery for years.
    translation: Ông Ross là khách quen của tiệm bánh này đã nhiều năm.
    family:
      - form: patronage
        pos: noun
        meaning: sự ủng hộ của khách hàng
        example: Thank you for your continued patronage.
        translation: Cảm ơn quý khách đã luôn ủng hộ.
      - form: patronize
        pos: verb
        meaning: thường lui tới (quán, cửa hàng)
        example: Many office workers patronize the noodle shop next door.
        translation: Nhiều nhân viên văn phòng thường lui tới quán mì bên cạnh.
    gap:
      sentence: One regular ____ of the diner orders the same breakfast every morning.
      distractors: [pattern, patent, pastry]
  - word: flavor
    pos: noun
    ipa: ˈfleɪvər
    meaning: { en: the way something tastes, vi: hương vị }
    picture: [face-savoring-food, strawberry, ice-cream]
    usage:
      en: Food can be "full of flavor" or "come in three flavors". Sound the l clearly, or you will say "favor". The British spelling is "flavour".
      vi: Hay gặp trong "full of flavor" (đậm đà) và "come in three flavors" (có ba vị). Nhớ đọc rõ âm /l/ kẻo thành "favor" (sự giúp đỡ). Người Anh viết là "flavour".
    example: Fresh ginger gives the sauce its strong flavor.
    translation: Gừng tươi tạo nên hương vị đậm đà cho nước sốt.
    family:
      - form: flavorful
        pos: adjective
        meaning: đậm đà
        example: The beef was tender and flavorful.
        translation: Thịt bò mềm và đậm đà.
      - form: flavoring
        pos: noun
        meaning: hương liệu
        example: Our ice cream contains no artificial flavoring.
        translation: Kem của chúng tôi không chứa hương liệu nhân tạo.
    gap:
      sentence: Lime juice gives the soup a slightly sour ____.
      distractors: [favor, fever, flame]
  - word: specialty
    pos: noun
    ipa: ˈspeʃəlti
    meaning: { en: the dish that a chef or place is best known for, vi: 'món đặc trưng, đặc sản' }
    picture: [cook, lobster, glowing-star]
    usage:
      en: The "house specialty" is a restaurant's best-known dish. "Today's special" is different, a dish offered only that day.
      vi: Cụm "house specialty" là món tủ của quán, "local specialty" là đặc sản địa phương. Còn "today's special" là món đặc biệt chỉ có trong ngày.
    example: Roast duck is the specialty of this restaurant.
    translation: Vịt quay là món đặc trưng của nhà hàng này.
    family:
      - form: specialize
        pos: verb
        meaning: chuyên về (specialize in)
        example: We specialize in fresh seafood.
        translation: Chúng tôi chuyên về hải sản tươi sống.
      - form: specialist
        pos: noun
        meaning: chuyên gia
        example: A coffee specialist chooses all our beans.
        translation: Toàn bộ hạt cà phê của chúng tôi do một chuyên gia tuyển chọn.
    gap:
      sentence: Be sure to try the crab soup, a local ____ that visitors come from far away to taste.
      distractors: [specialist, spectator, facility]
