title: { en: Arts, vi: Nghệ thuật }
words:
  - word: exhibit
    pos: noun
    ipa: ɪɡˈzɪbɪt
    meaning: { en: a public display of art or other objects, vi: 'cuộc trưng bày, vật trưng bày' }
    picture: [amphora, framed-picture, eyes]
    usage:
      en: The "h" is silent. In American English it can be one object or a whole show, and "on exhibit" means on display. It is also a verb.
      vi: Chữ "h" là âm câm. Trong tiếng Anh-Mỹ, từ này chỉ một hiện vật hoặc cả cuộc trưng bày; "on exhibit" là đang được trưng bày. Nó cũng là động từ.
    example: The museum's new exhibit on ancient pottery opens Friday.
    translation: Cuộc trưng bày gốm cổ mới của bảo tàng khai mạc vào thứ Sáu.
    family:
      - form: exhibition
        pos: noun
        meaning: cuộc triển lãm
        example: The photography exhibition runs until the end of August.
        translation: Triển lãm ảnh kéo dài đến hết tháng Tám.
      - form: exhibitor
        pos: noun
        meaning: người, đơn vị tham gia triển lãm
        example: Each exhibitor at the craft fair gets one table.
        translation: Mỗi đơn vị trưng bày tại hội chợ thủ công được bố trí một bàn.
    gap:
      sentence: More than eighty masks are on display in an ____ on the museum's second floor.
      distractors: [exception, excuse, expense]
  - word: gallery
    pos: noun
    ipa: ˈɡæləri
    meaning: { en: a room or building where art is shown or sold, vi: 'phòng tranh, phòng trưng bày' }
    picture: [framed-picture, classical-building, person-walking]
    usage:
      en: A gallery may sell its art, which a museum does not normally do. The rooms inside a large museum are also called galleries.
      vi: >-
        "Gallery" có thể bán tác phẩm, còn "museum" thường chỉ trưng bày. Các gian bên trong một bảo tàng lớn cũng được gọi là "galleries".
    example: This small gallery sells paintings by local artists.
    translation: Phòng tranh nhỏ này bán tranh của các họa sĩ địa phương.
    family:
      - form: gallery owner
        pos: noun
        meaning: chủ phòng tranh
        example: The gallery owner offered to show ten of my drawings.
        translation: Chủ phòng tranh ngỏ ý trưng bày mười bức vẽ của tôi.
      - form: gallery opening
        pos: noun
        meaning: buổi khai mạc tại phòng tranh
        example: We met the painter at a gallery opening downtown.
        translation: Chúng tôi gặp họa sĩ tại một buổi khai mạc phòng tranh ở trung tâm.
    gap:
      sentence: Ms. Duarte runs a ____ where collectors come to view and buy modern paintings.
      distractors: [galaxy, laundry, pharmacy]
  - word: sculpture
    pos: noun
    ipa: ˈskʌlptʃər
    meaning: { en: 'a work of art shaped from stone, wood, or metal', vi: tác phẩm điêu khắc }
    picture: [moai, hammer-and-pick, rock]
    usage:
      en: >-
        "Sculpture" is the work and "sculptor" is the artist; they sound alike. A "statue" is a sculpture of a person or an animal.
      vi: >-
        "Sculpture" là tác phẩm, "sculptor" là nhà điêu khắc; hai từ nghe rất giống nhau. "Statue" là tượng hình người hoặc con vật.
    example: A large bronze sculpture stands near the entrance.
    translation: Một tác phẩm điêu khắc lớn bằng đồng được đặt gần lối vào.
    family:
      - form: sculptor
        pos: noun
        meaning: nhà điêu khắc
        example: The sculptor works mostly with wood and glass.
        translation: Nhà điêu khắc này chủ yếu sáng tác bằng gỗ và thủy tinh.
      - form: sculpt
        pos: verb
        meaning: tạc, nặn
        example: Children can learn to sculpt animals out of clay.
        translation: Trẻ em có thể học nặn các con vật bằng đất sét.
    gap:
      sentence: The artist carved this ____ from a single block of marble.
      distractors: [sculptor, melody, watercolor]
  - word: orchestra
    pos: noun
    ipa: ˈɔːrkɪstrə
    meaning: { en: a large group of musicians who play together, vi: dàn nhạc }
    picture: [violin, trumpet, flute]
    usage:
      en: The "ch" sounds like "k". Musicians play "in" an orchestra, and a "conductor" directs it. On an American theater ticket, it means the main floor.
      vi: Chữ "ch" đọc là /k/. Nói "play in an orchestra"; nhạc trưởng là "conductor". Trên vé nhà hát ở Mỹ, "orchestra" là khu ghế tầng trệt.
    example: My sister plays the violin in the city orchestra.
    translation: Chị tôi chơi vĩ cầm trong dàn nhạc thành phố.
    family:
      - form: orchestral
        pos: adjective
        meaning: dành cho dàn nhạc
        example: The festival ends with an evening of orchestral music.
        translation: Liên hoan khép lại bằng một đêm nhạc do dàn nhạc trình diễn.
      - form: orchestra seat
        pos: noun
        meaning: ghế tầng trệt trong nhà hát
        example: An orchestra seat costs more than one in the balcony.
        translation: Ghế tầng trệt đắt hơn ghế trên ban công.
    gap:
      sentence: All seventy musicians in the ____ stood up when the conductor walked on stage.
      distractors: [orchard, ornament, organ]
  - word: critic
    pos: noun
    ipa: ˈkrɪtɪk
    meaning: { en: 'a person whose job is to judge films, books, or art', vi: nhà phê bình }
    picture: [face-with-monocle, star, pen]
    usage:
      en: Despite its "-ic" ending, it is a noun for a person; the adjective is "critical". What a critic writes is a "review".
      vi: Dù có đuôi "-ic", đây là danh từ chỉ người; tính từ là "critical". Bài viết của nhà phê bình gọi là "review".
    example: One critic called it the best play of the year.
    translation: Một nhà phê bình gọi đó là vở kịch hay nhất năm.
    family:
      - form: criticize
        pos: verb
        meaning: chê, chỉ trích
        example: Some viewers criticize the film for being too long.
        translation: Một số khán giả chê bộ phim quá dài.
      - form: criticism
        pos: noun
        meaning: lời phê bình, chỉ trích
        example: Young artists must learn to accept criticism calmly.
        translation: Nghệ sĩ trẻ phải học cách bình tĩnh đón nhận lời phê bình.
      - form: critical
        pos: adjective
        meaning: có ý chê; rất quan trọng
        example: Good lighting is critical to the success of any show.
        translation: Ánh sáng tốt rất quan trọng đối với thành công của mọi buổi diễn.
    gap:
      sentence: The newspaper's film ____, who sees five movies a week, gave this one only two stars.
      distractors: [criticism, critique, credit]
  - word: premiere
    pos: noun
    ipa: prɪˈmɪr
    meaning: { en: the first public showing of a film or play, vi: 'buổi công chiếu, buổi công diễn đầu tiên' }
    picture: [clapper-board, camera-with-flash, keycap-1]
    usage:
      en: The exam paraphrases it as "opening night" or "first performance". Without the final "e", "premier" is an adjective that means best or leading.
      vi: Đề thi hay thay bằng "opening night" hoặc "first performance". Bỏ chữ "e" cuối thì thành "premier", tính từ có nghĩa là hàng đầu.
    example: All the actors attended the premiere in London.
    translation: Tất cả diễn viên đã dự buổi công chiếu ở Luân Đôn.
    family:
      - form: premiere
        pos: verb
        meaning: ra mắt, công diễn lần đầu
        example: The musical will premiere in Chicago next spring.
        translation: Vở nhạc kịch sẽ công diễn lần đầu ở Chicago vào mùa xuân tới.
      - form: world premiere
        pos: noun
        meaning: buổi ra mắt đầu tiên trên thế giới
        example: Tickets for the world premiere sold out in an hour.
        translation: Vé buổi ra mắt đầu tiên trên thế giới đã bán hết trong một giờ.
    gap:
      sentence: No audience has seen the film yet; its ____ will be held at the festival on Friday night.
      distractors: [premium, premise, privilege]
  - word: intermission
    pos: noun
    ipa: ˌɪntərˈmɪʃən
    meaning: { en: a short break in the middle of a show, vi: giờ giải lao giữa buổi diễn }
    picture: [performing-arts, pause-button, popcorn]
    usage:
      en: Say "during intermission". It is used for plays and concerts, so it tells you that the speakers are at a theater. Meetings have "breaks".
      vi: Nói "during intermission". Từ này dùng cho kịch và hòa nhạc, nên nghe thấy nó là bạn đoán được bối cảnh nhà hát. Giờ nghỉ trong cuộc họp là "break".
    example: Drinks are sold in the lobby during intermission.
    translation: Đồ uống được bán ở sảnh trong giờ giải lao.
    family:
      - form: without intermission
        pos: phrase
        meaning: không có giờ giải lao
        example: The play runs for ninety minutes without intermission.
        translation: Vở kịch kéo dài chín mươi phút, không có giờ giải lao.
      - form: intermittent
        pos: adjective
        meaning: lúc có lúc không, ngắt quãng
        example: The outdoor concert continued in spite of intermittent rain.
        translation: Buổi hòa nhạc ngoài trời vẫn tiếp tục dù mưa từng cơn.
    gap:
      sentence: There will be a fifteen-minute ____ between the two acts so that the audience can stretch their legs.
      distractors: [intersection, commission, submission]
  - word: talented
    pos: adjective
    ipa: ˈtæləntɪd
    meaning: { en: having a natural ability to do something well, vi: 'có tài, có năng khiếu' }
    picture: [woman-singer, glowing-star, artist-palette]
    usage:
      en: Say "a talented singer", not "a talent singer". It is often used with "highly", and "gifted" means the same.
      vi: Nói "a talented singer", không nói "a talent singer"; tiếng Việt dùng "tài năng" cho cả danh từ lẫn tính từ nên bạn dễ quên đuôi "-ed". Từ đồng nghĩa là "gifted".
    example: The festival brings together talented dancers from twenty countries.
    translation: Liên hoan quy tụ các vũ công tài năng từ hai mươi quốc gia.
    family:
      - form: talent
        pos: noun
        meaning: tài năng, năng khiếu
        example: He showed a talent for drawing at an early age.
        translation: Anh ấy bộc lộ năng khiếu vẽ từ nhỏ.
      - form: talent show
        pos: noun
        meaning: cuộc thi tài năng
        example: Our receptionist sang in the company talent show.
        translation: Nhân viên lễ tân của chúng tôi đã hát trong cuộc thi tài năng của công ty.
    gap:
      sentence: The young pianist is so ____ that she won a national prize after only two years of lessons.
      distractors: [crowded, detailed, limited]
  - word: portrait
    pos: noun
    ipa: ˈpɔːrtrət
    meaning: { en: a painting or photograph of a person, vi: bức chân dung }
    scene: word-portrait
    usage:
      en: A portrait "of" someone shows that person, while a portrait "by" someone is that artist's work. A picture of the countryside is a "landscape".
      vi: >-
        "A portrait of" + người được vẽ, còn "a portrait by" + họa sĩ. Tranh phong cảnh là "landscape".
    example: A portrait of the queen hangs above the fireplace.
    translation: Bức chân dung nữ hoàng được treo phía trên lò sưởi.
    family:
      - form: self-portrait
        pos: noun
        meaning: chân dung tự họa
        example: She painted this self-portrait at the age of nineteen.
        translation: Bà vẽ bức chân dung tự họa này năm mười chín tuổi.
      - form: portray
        pos: verb
        meaning: khắc họa; thủ vai
        example: His paintings portray daily life in mountain villages.
        translation: Tranh của ông khắc họa cuộc sống thường ngày ở các bản miền núi.
    gap:
      sentence: The retiring judge sat still for hours while an artist painted her ____.
      distractors: [portion, porter, poetry]
  - word: curator
    pos: noun
    ipa: ˈkjʊreɪtər
    say: { curator: k y uh1 r ey0 t er0 }
    meaning: { en: a person in charge of a museum's collection, vi: 'giám tuyển, người phụ trách bộ sưu tập' }
    picture: [woman-office-worker, amphora, old-key]
    usage:
      en: A curator chooses and looks after works of art but does not make them. This job title tells you that the setting is a museum or a gallery.
      vi: >-
        "Curator" là người tuyển chọn và trông coi tác phẩm chứ không sáng tác. Nghe thấy chức danh này, bạn có thể đoán bối cảnh là bảo tàng hoặc phòng tranh.
    example: The curator chose forty paintings for the summer show.
    translation: Giám tuyển đã chọn bốn mươi bức tranh cho triển lãm mùa hè.
    family:
      - form: curate
        pos: verb
        say: { curate: k y uh1 r ey2 t }
        meaning: tuyển chọn và sắp xếp tác phẩm
        example: She was invited to curate a show of Asian textiles.
        translation: Cô ấy được mời làm giám tuyển cho một triển lãm đồ dệt châu Á.
      - form: curated
        pos: adjective
        say: { curated: k y uh1 r ey2 t ih0 d }
        meaning: được tuyển chọn kỹ
        example: The shop offers a carefully curated selection of art books.
        translation: Cửa hàng bán các đầu sách nghệ thuật được tuyển chọn kỹ.
    gap:
      sentence: As the museum's ____, Dr. Anand decides which works to buy and how to display them.
      distractors: [spectator, courier, cashier]
  - word: compose
    pos: verb
    ipa: kəmˈpoʊz
    meaning: { en: to write a piece of music, vi: 'sáng tác nhạc, soạn' }
    picture: [musical-score, writing-hand, musical-keyboard]
    usage:
      en: You can also compose a poem or an e-mail. "Be composed of" means to be made up of; compare "consist of", which is never passive.
      vi: Cũng dùng cho làm thơ, soạn e-mail. "Be composed of" nghĩa là gồm có; Part 5 hay đặt nó cạnh "consist of", cụm không bao giờ ở thể bị động.
    example: He was asked to compose the music for a film.
    translation: Anh ấy được mời sáng tác nhạc cho một bộ phim.
    family:
      - form: composer
        pos: noun
        meaning: nhà soạn nhạc
        example: The composer came on stage to thank the musicians.
        translation: Nhà soạn nhạc đã lên sân khấu cảm ơn các nhạc công.
      - form: composition
        pos: noun
        meaning: tác phẩm, bản nhạc
        example: Her latest composition is for piano and flute.
        translation: Tác phẩm mới nhất của cô ấy viết cho dương cầm và sáo.
    gap:
      sentence: The city has hired Ms. Varga to ____ an original song for its hundredth birthday.
      distractors: [oppose, dispose, suppose]
  - word: acclaimed
    pos: adjective
    ipa: əˈkleɪmd
    meaning: { en: publicly praised by many people, vi: 'được ca ngợi, được đánh giá cao' }
    picture: [clapping-hands, trophy, performing-arts]
    usage:
      en: It often follows "highly", "widely", or "internationally". When a text says "acclaimed", the answer may say "received good reviews".
      vi: Thường đứng sau "highly", "widely", "internationally". Khi bài đọc dùng "acclaimed", đáp án có thể viết là "received good reviews".
    example: The acclaimed director will speak after tonight's screening.
    translation: Vị đạo diễn được đánh giá cao sẽ giao lưu sau buổi chiếu tối nay.
    family:
      - form: acclaim
        pos: noun
        meaning: sự ca ngợi
        example: Her first album won acclaim around the world.
        translation: Album đầu tay của cô ấy được ca ngợi khắp thế giới.
      - form: critically acclaimed
        pos: phrase
        meaning: được giới phê bình khen ngợi
        example: The critically acclaimed drama returns for a second season.
        translation: Bộ phim được giới phê bình khen ngợi sẽ trở lại với mùa thứ hai.
    gap:
      sentence: The highly ____ novel has won three awards and praise from reviewers everywhere.
      distractors: [accused, accustomed, ashamed]
