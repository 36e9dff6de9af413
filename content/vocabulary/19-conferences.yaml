title: { en: Conferences, vi: Hội nghị }
words:
  - word: register
    pos: verb
    ipa: ˈredʒɪstər
    meaning: { en: to put your name on an official list, vi: đăng ký }
    picture: [clipboard, pen, admission-tickets]
    usage:
      en: Say "register for" an event; leaving out "for" is a common mistake. In a Part 1 picture of a store, a "cash register" is the machine that holds the money.
      vi: Đăng ký dự sự kiện là "register for"; người Việt hay bỏ sót "for" vì tiếng Việt không cần giới từ. Trong tranh Part 1, "cash register" là máy tính tiền ở cửa hàng.
    example: Did you register for the conference in Toronto?
    translation: Bạn đã đăng ký dự hội nghị ở Toronto chưa?
    family:
      - form: registration
        pos: noun
        meaning: việc đăng ký
        example: Registration opens at eight in the main lobby.
        translation: Việc đăng ký bắt đầu lúc tám giờ tại sảnh chính.
      - form: registered
        pos: adjective
        meaning: đã đăng ký
        example: Only registered guests may join the welcome dinner.
        translation: Chỉ khách đã đăng ký mới được dự tiệc tối chào mừng.
    gap:
      sentence: Those who ____ for the trade show by May 1 will save $50 on admission.
      distractors: [attend, regulate, reside]
  - word: venue
    pos: noun
    ipa: ˈvenjuː
    meaning: { en: the place where an event is held, vi: địa điểm tổ chức }
    picture: [round-pushpin, stadium, classical-building]
    usage:
      en: You "book" a venue "for" an event. The word is not used for ordinary places such as a home address. Answers often paraphrase it as "location".
      vi: Đặt địa điểm cho sự kiện là "book a venue for". Từ này không dùng cho những nơi thông thường như chỗ ở. Đáp án hay diễn đạt lại bằng "location".
    example: This hotel is an ideal venue for large meetings.
    translation: Khách sạn này là địa điểm lý tưởng để tổ chức các cuộc họp lớn.
    family:
      - form: change of venue
        pos: phrase
        meaning: sự thay đổi địa điểm
        example: We e-mailed all the guests about the change of venue.
        translation: Chúng tôi đã gửi e-mail báo cho tất cả khách mời về việc đổi địa điểm.
      - form: concert venue
        pos: noun
        meaning: địa điểm tổ chức hòa nhạc
        example: The old factory is now a popular concert venue.
        translation: Nhà máy cũ nay là một địa điểm tổ chức hòa nhạc được ưa chuộng.
    gap:
      sentence: The hall holds only 200 people, so we must find a larger ____ for the awards dinner.
      distractors: [revenue, verdict, volume]
  - word: keynote
    pos: noun
    ipa: ˈkiːnoʊt
    meaning: { en: the main speech at a conference, vi: bài phát biểu chính }
    picture: [microphone, key, glowing-star]
    usage:
      en: It often comes before "speaker", "speech" or "address". In "keynote address", "address" means a formal speech, not a place. The verb is "give" or "deliver".
      vi: Thường đứng trước "speaker", "speech" hoặc "address". Trong "keynote address", từ "address" là bài diễn văn chứ không phải địa chỉ. Động từ đi kèm là "give" hoặc "deliver".
    example: Her keynote on clean energy filled the entire hall.
    translation: Bài phát biểu chính của bà về năng lượng sạch thu hút người nghe kín cả hội trường.
    family:
      - form: keynote speaker
        pos: noun
        meaning: diễn giả chính
        example: Who is meeting the keynote speaker at the airport?
        translation: Ai sẽ ra sân bay đón diễn giả chính?
      - form: keynote address
        pos: noun
        meaning: bài diễn văn chính
        example: The keynote address will be shown online as well.
        translation: Bài diễn văn chính cũng sẽ được phát trực tuyến.
    gap:
      sentence: Dr. Mensah will open the conference by delivering a forty-minute ____ on the future of banking.
      distractors: [keypad, keyhole, banknote]
  - word: booth
    pos: noun
    ipa: buːθ
    meaning: { en: a small area where a company shows its products at a fair, vi: gian hàng }
    scene: word-booth
    usage:
      en: Companies "reserve" and "set up" a booth, and invite visitors to "stop by". In a restaurant, a booth is a table between two high-backed benches.
      vi: >-
        Các cụm hay gặp: "reserve a booth" (đặt gian hàng), "set up a booth" (dựng gian hàng), "stop by our booth" (ghé gian hàng). Trong nhà hàng, "booth" là bàn có hai băng ghế lưng cao.
    example: Stop by our booth to try the new headphones.
    translation: Mời bạn ghé gian hàng của chúng tôi để dùng thử tai nghe mới.
    family:
      - form: information booth
        pos: noun
        meaning: quầy thông tin
        example: Free maps are available at the information booth.
        translation: Bản đồ miễn phí có sẵn tại quầy thông tin.
      - form: ticket booth
        pos: noun
        meaning: quầy bán vé
        example: A long line has formed at the ticket booth.
        translation: Một hàng dài đang xếp trước quầy bán vé.
    gap:
      sentence: Each exhibitor at the fair gets a ____ furnished with a table and two chairs.
      distractors: [boot, boost, broom]
  - word: badge
    pos: noun
    ipa: bædʒ
    meaning: { en: a card that you wear to show who you are, vi: 'thẻ đeo, phù hiệu' }
    picture: [identification-card, necktie]
    usage:
      en: You "wear" a badge and "show" or "scan" it at the door. The exam often paraphrases it as "identification". Say the final /dʒ/, or it will sound like "bad".
      vi: Đeo thẻ là "wear a badge", quét thẻ là "scan a badge". Đề thi hay diễn đạt lại bằng "identification". Bạn nhớ bật âm cuối /dʒ/, nếu không sẽ nghe thành "bad".
    example: My last name is spelled wrong on this badge.
    translation: Họ của tôi bị viết sai trên chiếc thẻ đeo này.
    family:
      - form: identification badge
        pos: noun
        meaning: thẻ nhận dạng, thẻ nhân viên
        example: Scan your identification badge to open the gate.
        translation: Hãy quét thẻ nhân viên của bạn để mở cổng.
      - form: visitor badge
        pos: noun
        meaning: thẻ dành cho khách
        example: Please return your visitor badge before you leave.
        translation: Vui lòng trả lại thẻ khách trước khi ra về.
    gap:
      sentence: Wear your ____ at all times so that security staff can see your name and photo.
      distractors: [budget, bridge, batch]
  - word: seminar
    pos: noun
    ipa: ˈsemənɑːr
    meaning: { en: a class in which an expert and a small group discuss one subject, vi: buổi hội thảo chuyên đề }
    picture: [woman-teacher, bar-chart, speech-balloon]
    usage:
      en: You attend a seminar "on" a subject. It is mostly talk and discussion, whereas people at a "workshop" practice doing something.
      vi: Dùng "a seminar on" + chủ đề. Ở "seminar", người dự chủ yếu nghe và thảo luận, còn ở "workshop" thì họ bắt tay vào thực hành.
    example: The bank is offering a free seminar on retirement planning.
    translation: Ngân hàng đang mở một buổi hội thảo miễn phí về lập kế hoạch nghỉ hưu.
    family:
      - form: seminar room
        pos: noun
        meaning: phòng hội thảo
        example: The seminar room is on the second floor.
        translation: Phòng hội thảo nằm ở tầng hai.
      - form: webinar
        pos: noun
        say: { webinar: w eh1 b ah0 n aa2 r }
        meaning: hội thảo trực tuyến
        example: Click this link at noon to join the webinar.
        translation: Hãy nhấp vào đường dẫn này lúc mười hai giờ trưa để dự hội thảo trực tuyến.
    gap:
      sentence: A tax lawyer will lead a half-day ____ for owners of small businesses.
      distractors: [semester, signature, souvenir]
  - word: host
    pos: verb
    ipa: hoʊst
    meaning: { en: to provide the place for an event and welcome its guests, vi: 'đăng cai, làm chủ nhà' }
    picture: [stadium, open-hands, party-popper]
    usage:
      en: >-
        The subject is the city, company or person that receives the guests: "Seoul will host the forum". In a Part 4 broadcast, the "host" is the presenter.
      vi: >-
        Chủ ngữ là thành phố, công ty hoặc người đứng ra đón khách: "Seoul will host the forum". Trong bài phát thanh ở Part 4, "host" là người dẫn chương trình.
    example: Our city will host an international book fair next spring.
    translation: Thành phố chúng tôi sẽ đăng cai một hội chợ sách quốc tế vào mùa xuân tới.
    family:
      - form: host
        pos: noun
        meaning: chủ nhà; người dẫn chương trình
        example: The host thanked her guests at the end of the show.
        translation: Cuối chương trình, người dẫn đã cảm ơn các khách mời.
      - form: host city
        pos: noun
        meaning: thành phố đăng cai
        example: Hotels in the host city are already full.
        translation: Các khách sạn ở thành phố đăng cai đã kín phòng.
    gap:
      sentence: With its three large halls, the hotel can ____ several conferences at the same time.
      distractors: [cost, hatch, haul]
  - word: convention
    pos: noun
    ipa: kənˈvenʃən
    meaning: { en: a large gathering of people from one profession or industry, vi: 'đại hội, hội nghị lớn của một ngành' }
    picture: [stadium, busts-in-silhouette, globe-showing-americas]
    usage:
      en: A convention is large, often yearly, and usually has exhibits as well as talks. People are "at" a convention. The adjective "conventional" means traditional.
      vi: >-
        "Convention" có quy mô lớn, thường diễn ra hằng năm và có cả khu trưng bày. Có mặt tại đó là "at a convention". Lưu ý tính từ "conventional" lại có nghĩa là thông thường, truyền thống.
    example: Five thousand dentists attended this year's convention in Chicago.
    translation: Năm nghìn nha sĩ đã dự đại hội năm nay ở Chicago.
    family:
      - form: convention center
        pos: noun
        meaning: trung tâm hội nghị
        example: A free bus runs to the convention center hourly.
        translation: Mỗi giờ có một chuyến xe buýt miễn phí đến trung tâm hội nghị.
      - form: conventional
        pos: adjective
        meaning: thông thường, truyền thống
        example: These lamps last much longer than conventional ones.
        translation: Loại đèn này bền hơn nhiều so với đèn thông thường.
    gap:
      sentence: Toy makers from thirty countries will gather at the industry's annual ____ in Osaka.
      distractors: [convenience, conviction, condition]
  - word: organize
    pos: verb
    ipa: ˈɔːrɡənaɪz
    meaning: { en: to plan an event or put things in order, vi: 'tổ chức, sắp xếp' }
    picture: [clipboard, balloon, card-index-dividers]
    usage:
      en: >-
        To organize an event is to do the planning. To say when or where it happens, use "be held": "The fair is held in May". You can also organize files or a desk.
      vi: >-
        "Organize" là lo khâu lên kế hoạch, chuẩn bị. Muốn nói sự kiện "được tổ chức" ở đâu, khi nào, bạn nên dùng "be held": "The fair is held in May". Từ này còn có nghĩa là sắp xếp hồ sơ, đồ đạc.
    example: It takes six months to organize an event this big.
    translation: Phải mất sáu tháng để tổ chức một sự kiện lớn thế này.
    family:
      - form: organizer
        pos: noun
        meaning: người tổ chức, ban tổ chức
        example: The organizers expect a large crowd on Saturday.
        translation: Ban tổ chức dự kiến thứ Bảy sẽ rất đông khách.
      - form: organization
        pos: noun
        meaning: tổ chức, cơ quan
        example: Our organization has members in more than forty countries.
        translation: Tổ chức của chúng tôi có thành viên ở hơn bốn mươi quốc gia.
    gap:
      sentence: Ms. Lindqvist volunteered to ____ the company picnic, from booking the park to ordering the food.
      distractors: [memorize, apologize, specialize]
  - word: auditorium
    pos: noun
    ipa: ˌɔːdɪˈtɔːriəm
    meaning: { en: a large room with a stage and rows of seats, vi: 'hội trường, khán phòng' }
    scene: word-auditorium
    usage:
      en: >-
        It shares "audi-", meaning to hear, with "audience". Its size is given with the verb "seat": "The auditorium seats 500".
      vi: >-
        Từ này có chung gốc "audi-" (nghe) với "audience" (khán giả). Để nói sức chứa, bạn dùng động từ "seat": "The auditorium seats 500" (hội trường có 500 chỗ).
    example: Food and drinks are not allowed in the auditorium.
    translation: Không được mang đồ ăn thức uống vào hội trường.
    family:
      - form: main auditorium
        pos: noun
        meaning: hội trường chính
        example: The opening ceremony takes place in the main auditorium.
        translation: Lễ khai mạc diễn ra tại hội trường chính.
      - form: auditorium seating
        pos: noun
        meaning: chỗ ngồi trong hội trường
        example: Auditorium seating is limited, so please arrive early.
        translation: Chỗ ngồi trong hội trường có hạn, vì vậy xin hãy đến sớm.
    gap:
      sentence: The lecture has been moved to an ____ with 600 seats and a wide stage.
      distractors: [audition, auditor, audience]
  - word: sponsor
    pos: noun
    ipa: ˈspɑːnsər
    meaning: { en: a company that helps pay for an event in return for publicity, vi: nhà tài trợ }
    picture: [office-building, money-with-wings, trophy]
    usage:
      en: >-
        Say "a sponsor of" an event. The same word is a verb, often passive: "sponsored by". The noun already names the giver, so there is no "sponsorer".
      vi: Dùng "a sponsor of" + sự kiện. Từ này cũng là động từ, hay gặp ở dạng bị động "sponsored by" (do ai tài trợ). Bản thân danh từ đã chỉ nhà tài trợ, nên không có từ "sponsorer".
    example: A local bank is the main sponsor of the festival.
    translation: Một ngân hàng địa phương là nhà tài trợ chính của lễ hội.
    family:
      - form: sponsor
        pos: verb
        meaning: tài trợ
        example: Would your company like to sponsor the closing dinner?
        translation: Quý công ty có muốn tài trợ tiệc tối bế mạc không?
      - form: sponsorship
        pos: noun
        meaning: sự tài trợ
        example: Without sponsorship, tickets would cost twice as much.
        translation: Nếu không có tài trợ, giá vé sẽ đắt gấp đôi.
    gap:
      sentence: In return for its $10,000 contribution, each corporate ____ will have its logo on the stage.
      distractors: [sensor, spouse, sample]
  - word: panel
    pos: noun
    ipa: ˈpænəl
    meaning: { en: a small group of experts who discuss or judge something in public, vi: 'nhóm chuyên gia tọa đàm, ban giám khảo' }
    scene: word-panel
    usage:
      en: Say "a panel of experts" or "a panel of judges"; a member is "on" the panel. The word also means a flat board, as in "solar panel".
      vi: Hay gặp trong "a panel of experts/judges"; là thành viên thì dùng "on the panel". Từ này còn có nghĩa là tấm, bảng, như "solar panel" (tấm pin mặt trời).
    example: A panel of doctors answered questions from the audience.
    translation: Một nhóm bác sĩ đã trả lời các câu hỏi của khán giả.
    family:
      - form: panelist
        pos: noun
        meaning: khách mời tọa đàm
        example: Each panelist described one mistake from her early career.
        translation: Mỗi khách mời tọa đàm kể về một sai lầm hồi mới vào nghề.
      - form: panel discussion
        pos: noun
        meaning: buổi tọa đàm
        example: I enjoyed the panel discussion on working from home.
        translation: Tôi rất thích buổi tọa đàm về làm việc tại nhà.
    gap:
      sentence: The best design will be chosen by a ____ of five judges.
      distractors: [parcel, channel, pedal]
