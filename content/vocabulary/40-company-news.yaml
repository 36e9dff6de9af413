title: { en: Company News, vi: Tin doanh nghiệp }
words:
  - word: merger
    pos: noun
    ipa: ˈmɜːrdʒər
    meaning: { en: the joining of two companies into one, vi: vụ sáp nhập }
    picture: [office-building, plus, bank]
    usage:
      en: Say "a merger with" another firm or "between" two firms. Despite its "-er" ending, it is an event, not a person. When one firm buys another, that is an "acquisition".
      vi: Dùng "a merger with" hoặc "a merger between". Dù có đuôi "-er", từ này chỉ sự việc chứ không chỉ người. Công ty này mua lại công ty kia thì gọi là "acquisition".
    example: The merger will create the country's largest airline.
    translation: Vụ sáp nhập sẽ tạo ra hãng hàng không lớn nhất nước.
    family:
      - form: merge
        pos: verb
        meaning: sáp nhập, hợp nhất
        example: Our firm will merge with a smaller rival in July.
        translation: Công ty chúng tôi sẽ sáp nhập với một đối thủ nhỏ hơn vào tháng Bảy.
      - form: mergers and acquisitions
        pos: phrase
        meaning: mua bán và sáp nhập
        example: She is a lawyer who specializes in mergers and acquisitions.
        translation: Cô ấy là luật sư chuyên về mua bán và sáp nhập.
    gap:
      sentence: After the ____ of the two banks, they will operate as a single company under one name.
      distractors: [margin, merchant, mixture]
  - word: expand
    pos: verb
    ipa: ɪkˈspænd
    meaning: { en: to become or make larger, vi: mở rộng }
    picture: [convenience-store, up-right-arrow, world-map]
    usage:
      en: A company "expands into" a new market or "expands" its range. Use "extend" for time, as in "extend a deadline".
      vi: >-
        "Expand into" + thị trường mới, hoặc "expand" + quy mô, dòng sản phẩm. Kéo dài thời gian thì dùng "extend", như "extend a deadline".
    example: The coffee chain plans to expand into Thailand next year.
    translation: Chuỗi cà phê dự định mở rộng sang Thái Lan vào năm tới.
    family:
      - form: expansion
        pos: noun
        meaning: sự mở rộng
        example: The factory expansion will create two hundred jobs.
        translation: Việc mở rộng nhà máy sẽ tạo ra hai trăm việc làm.
      - form: expanding
        pos: adjective
        meaning: đang mở rộng, đang lớn mạnh
        example: We need more desks for our rapidly expanding team.
        translation: Chúng tôi cần thêm bàn cho đội ngũ đang lớn nhanh.
    gap:
      sentence: Having succeeded at home, the retailer is ready to ____ into foreign markets.
      distractors: [expend, expect, expose]
  - word: headquarters
    pos: noun
    ipa: ˈhedkwɔːrtərz
    meaning: { en: the main office of an organization, vi: trụ sở chính }
    picture: [office-building, crown, round-pushpin]
    usage:
      en: It keeps its "s" even for one building, and takes a singular or plural verb. The exam paraphrases it as "main office" or "head office".
      vi: Luôn có "s" dù chỉ một trụ sở; động từ chia số ít hay số nhiều đều được. Đề thi hay thay bằng "main office" hoặc "head office".
    example: The company is moving its headquarters to Singapore.
    translation: Công ty đang chuyển trụ sở chính sang Singapore.
    family:
      - form: headquartered
        pos: adjective
        meaning: đặt trụ sở tại
        example: The firm is headquartered in Boston but operates worldwide.
        translation: Công ty đặt trụ sở ở Boston nhưng hoạt động khắp thế giới.
      - form: regional headquarters
        pos: noun
        meaning: trụ sở khu vực
        example: Store managers meet monthly at the regional headquarters.
        translation: Các quản lý cửa hàng họp hằng tháng tại trụ sở khu vực.
    gap:
      sentence: We have offices in nine countries, but the president works at our ____ in Oslo.
      distractors: [headlines, headphones, headings]
  - word: announce
    pos: verb
    ipa: əˈnaʊns
    meaning: { en: to tell people something officially, vi: 'công bố, thông báo' }
    picture: [megaphone, man-office-worker, newspaper]
    usage:
      en: You announce news, or "announce that" something will happen. The listener is never the direct object, so say "inform the staff" or "announce it to the staff".
      vi: Sau "announce" là tin tức hoặc mệnh đề "that", không phải người nghe. Muốn nói thông báo cho nhân viên, bạn dùng "inform the staff" hoặc "announce it to the staff".
    example: The board will announce its decision on Monday.
    translation: Hội đồng quản trị sẽ công bố quyết định vào thứ Hai.
    family:
      - form: announcement
        pos: noun
        meaning: thông báo
        example: The president made a surprise announcement at lunch.
        translation: Chủ tịch đã đưa ra một thông báo bất ngờ trong bữa trưa.
      - form: unannounced
        pos: adjective
        meaning: không báo trước
        example: The owner paid an unannounced visit to the factory.
        translation: Ông chủ đã đến thăm nhà máy mà không báo trước.
    gap:
      sentence: We are pleased to ____ that Ms. Okafor has been named vice president.
      distractors: [inform, notify, tell]
  - word: branch
    pos: noun
    ipa: bræntʃ
    meaning: { en: a local office or store of a larger business, vi: chi nhánh }
    picture: [bank, deciduous-tree, round-pushpin]
    usage:
      en: Banks, libraries, and stores have branches, and the exam often calls one a "location". In Part 1, the word usually means part of a tree.
      vi: Dùng cho ngân hàng, thư viện, cửa hàng; đề thi hay thay bằng "location". Ở Part 1, "branch" thường có nghĩa là cành cây.
    example: Our bank is opening a branch near the university.
    translation: Ngân hàng chúng tôi sắp mở một chi nhánh gần trường đại học.
    family:
      - form: branch manager
        pos: noun
        meaning: giám đốc chi nhánh
        example: Large loans must be approved by the branch manager.
        translation: Các khoản vay lớn phải được giám đốc chi nhánh phê duyệt.
      - form: branch out
        pos: verb
        meaning: lấn sang lĩnh vực mới
        example: The shoe company wants to branch out into sportswear.
        translation: Công ty giày muốn lấn sang mảng quần áo thể thao.
    gap:
      sentence: While the bank's main office is closed, customers can visit its ____ on King Street.
      distractors: [bunch, batch, breach]
  - word: establish
    pos: verb
    ipa: ɪˈstæblɪʃ
    meaning: { en: to start an organization that is meant to last, vi: 'thành lập, thiết lập' }
    picture: [seedling, office-building, placard]
    usage:
      en: >-
        "Was established in" a year means the same as "was founded in". You can also establish a relationship, a rule, or a reputation.
      vi: >-
        "Was established in" + năm đồng nghĩa với "was founded in". Từ này còn đi với "relationship", "rule", "reputation" với nghĩa thiết lập, tạo dựng.
    example: The sisters borrowed money to establish their own company.
    translation: Mấy chị em đã vay tiền để thành lập công ty riêng.
    family:
      - form: established
        pos: adjective
        meaning: lâu năm, có uy tín
        example: We prefer to buy from large, established suppliers.
        translation: Chúng tôi thích mua của các nhà cung cấp lớn, lâu năm hơn.
      - form: establishment
        pos: noun
        meaning: cơ sở kinh doanh; sự thành lập
        example: This is the oldest dining establishment in town.
        translation: Đây là cơ sở ăn uống lâu đời nhất thị trấn.
    gap:
      sentence: The automaker has no presence in India yet, but it will ____ a research center there next year.
      distractors: [estimate, astonish, accomplish]
  - word: executive
    pos: noun
    ipa: ɪɡˈzekjətɪv
    meaning: { en: a senior manager who makes important decisions, vi: 'lãnh đạo cấp cao, nhà điều hành' }
    picture: [necktie, briefcase, top-arrow]
    usage:
      en: Despite its "-ive" ending, it is often a noun for a person. It is also an adjective, as in "executive director". Stress the second syllable.
      vi: Dù có đuôi "-ive", từ này thường là danh từ chỉ người, một bẫy quen thuộc ở Part 5. Nó cũng là tính từ, như "executive director". Trọng âm ở âm thứ hai.
    example: A senior executive from Tokyo will visit us tomorrow.
    translation: Ngày mai một lãnh đạo cấp cao từ Tokyo sẽ đến thăm chúng ta.
    family:
      - form: chief executive officer
        pos: noun
        meaning: tổng giám đốc (CEO)
        example: The board has chosen a new chief executive officer.
        translation: Hội đồng quản trị đã chọn được tổng giám đốc mới.
      - form: execute
        pos: verb
        meaning: thực hiện, thi hành
        example: We have the people and money to execute this plan.
        translation: Chúng ta có đủ người và tiền để thực hiện kế hoạch này.
    gap:
      sentence: Mr. Rahman, an ____ who runs the firm's Asian division, will join the board in May.
      distractors: [execution, exemption, enterprise]
  - word: subsidiary
    pos: noun
    ipa: səbˈsɪdieri
    meaning: { en: a company that is owned by a larger one, vi: công ty con }
    picture: [nesting-dolls, office-building, down-right-arrow]
    usage:
      en: Say "a subsidiary of" the "parent company". It is a separate company, while a "branch" is only another office of the same one.
      vi: Nói "a subsidiary of" + công ty mẹ ("parent company"). Công ty con là một pháp nhân riêng, còn "branch" chỉ là chi nhánh của cùng một công ty.
    example: The studio is a subsidiary of a Korean media group.
    translation: Hãng phim này là công ty con của một tập đoàn truyền thông Hàn Quốc.
    family:
      - form: wholly owned subsidiary
        pos: noun
        meaning: công ty con do công ty mẹ sở hữu toàn bộ
        example: The delivery service became a wholly owned subsidiary last year.
        translation: Năm ngoái hãng giao hàng đã trở thành công ty con thuộc sở hữu hoàn toàn của công ty mẹ.
      - form: overseas subsidiary
        pos: noun
        meaning: công ty con ở nước ngoài
        example: Each overseas subsidiary prepares its own financial reports.
        translation: Mỗi công ty con ở nước ngoài tự lập báo cáo tài chính.
    gap:
      sentence: Since being bought, the bakery chain has operated as a ____ of a much larger food company.
      distractors: [subsidy, subscription, suburb]
  - word: anniversary
    pos: noun
    ipa: ˌænəˈvɜːrsəri
    meaning: { en: the date on which something happened in an earlier year, vi: ngày kỷ niệm hằng năm }
    picture: [tear-off-calendar, bottle-with-popping-cork, keycap-10]
    usage:
      en: Use an ordinal number, as in "our tenth anniversary". Part 7 may expect you to work out from it how long a company has been in business.
      vi: Đi với số thứ tự, như "our tenth anniversary". Part 7 hay dựa vào chi tiết này để hỏi công ty đã hoạt động được bao lâu.
    example: The store is celebrating its twentieth anniversary with a sale.
    translation: Cửa hàng đang giảm giá để mừng kỷ niệm hai mươi năm thành lập.
    family:
      - form: anniversary celebration
        pos: noun
        meaning: lễ kỷ niệm
        example: Former employees are welcome at the anniversary celebration.
        translation: Các cựu nhân viên đều được chào đón tại lễ kỷ niệm.
      - form: work anniversary
        pos: noun
        meaning: ngày kỷ niệm vào làm
        example: Anna received flowers on her fifth work anniversary.
        translation: Anna được tặng hoa nhân dịp tròn năm năm làm việc.
    gap:
      sentence: Next Monday marks the fiftieth ____ of the day our first shop opened.
      distractors: [adversary, inventory, itinerary]
  - word: restructure
    pos: verb
    ipa: ˌriːˈstrʌktʃər
    meaning: { en: to organize a company in a new way, vi: tái cơ cấu }
    picture: [shuffle-tracks-button, office-building, puzzle-piece]
    usage:
      en: It is used for companies, departments, and debts, and the usual paraphrase is "reorganize". To build something again is to "reconstruct" it.
      vi: Dùng cho công ty, phòng ban, khoản nợ; từ đồng nghĩa hay gặp là "reorganize". Đừng nhầm với "reconstruct" (xây dựng lại công trình).
    example: The new owners intend to restructure the sales department.
    translation: Các chủ sở hữu mới dự định tái cơ cấu phòng kinh doanh.
    family:
      - form: restructuring
        pos: noun
        meaning: việc tái cơ cấu
        example: No jobs will be lost in the restructuring.
        translation: Sẽ không ai mất việc trong đợt tái cơ cấu.
      - form: structure
        pos: noun
        meaning: cơ cấu, cấu trúc
        example: This chart shows the company's new management structure.
        translation: Sơ đồ này thể hiện cơ cấu quản lý mới của công ty.
    gap:
      sentence: The president plans to ____ the company by turning its seven divisions into three.
      distractors: [reimburse, rehearse, resemble]
  - word: corporate
    pos: adjective
    ipa: ˈkɔːrpərət
    meaning: { en: belonging or related to a large company, vi: thuộc doanh nghiệp }
    picture: [cityscape-at-dusk, briefcase, necktie]
    usage:
      en: It comes before nouns such as "client", "policy", and "culture". Although it ends in "-ate", it is not a verb, and the last vowel is weak.
      vi: Đứng trước các danh từ như "client", "policy", "culture". Dù có đuôi "-ate", đây là tính từ và âm cuối đọc là /rət/, không phải /reɪt/.
    example: The hotel offers special rates to corporate clients.
    translation: Khách sạn có giá ưu đãi cho khách hàng doanh nghiệp.
    family:
      - form: corporation
        pos: noun
        meaning: tập đoàn, công ty lớn
        example: The family business grew into an international corporation.
        translation: Doanh nghiệp gia đình đã phát triển thành một tập đoàn quốc tế.
      - form: corporate culture
        pos: noun
        meaning: văn hóa doanh nghiệp
        example: Teamwork is an important part of our corporate culture.
        translation: Tinh thần đồng đội là phần quan trọng trong văn hóa doanh nghiệp của chúng tôi.
    gap:
      sentence: The bank serves individuals on the first floor and ____ customers, such as manufacturers and airlines, on the second.
      distractors: [accurate, moderate, adequate]
  - word: partnership
    pos: noun
    ipa: ˈpɑːrtnərʃɪp
    meaning: { en: an arrangement in which separate businesses work together, vi: 'quan hệ đối tác, sự hợp tác' }
    picture: [handshake, factory, department-store]
    usage:
      en: Companies "form" or "enter into" a partnership, and then work "in partnership with" each other. Unlike in a merger, they stay separate.
      vi: Dùng "form/enter into a partnership" và "in partnership with" (hợp tác với). Khác với "merger", hai bên vẫn là hai công ty riêng.
    example: We have formed a partnership with a local college.
    translation: Chúng tôi đã thiết lập quan hệ đối tác với một trường cao đẳng địa phương.
    family:
      - form: partner
        pos: noun
        meaning: đối tác
        example: We are looking for a business partner in Brazil.
        translation: Chúng tôi đang tìm một đối tác kinh doanh ở Brazil.
      - form: partner with
        pos: verb
        meaning: hợp tác với
        example: The supermarket will partner with farmers to reduce waste.
        translation: Siêu thị sẽ hợp tác với nông dân để giảm lãng phí.
    gap:
      sentence: The airline offers this discount in ____ with a car rental company.
      distractors: [ownership, leadership, membership]
