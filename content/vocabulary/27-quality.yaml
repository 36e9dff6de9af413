title: { en: Quality, vi: Chất lượng }
words:
  - word: inspect
    pos: verb
    ipa: ɪnˈspekt
    meaning: { en: to look at something closely to check its condition, vi: 'kiểm tra, thanh tra' }
    picture: [magnifying-glass-tilted-right, factory-worker, clipboard]
    usage:
      en: You inspect something "for" the problem that you might find, as in "inspect the boxes for damage". In Part 1, "inspecting" and "examining" both mean looking closely.
      vi: Dùng "inspect something for" + lỗi cần tìm, như "inspect the boxes for damage" (kiểm tra xem thùng có hư hại không). Ở Part 1, "inspecting" và "examining" đều tả người đang xem xét kỹ.
    example: We inspect every chair before it leaves the factory.
    translation: Chúng tôi kiểm tra từng chiếc ghế trước khi xuất xưởng.
    family:
      - form: inspection
        pos: noun
        meaning: cuộc kiểm tra, đợt thanh tra
        example: The kitchen passed its health inspection last week.
        translation: Nhà bếp đã đạt yêu cầu trong đợt kiểm tra vệ sinh tuần trước.
      - form: inspector
        pos: noun
        meaning: người kiểm tra, thanh tra viên
        example: An inspector will check the elevators on Tuesday.
        translation: Một thanh tra viên sẽ kiểm tra các thang máy vào thứ Ba.
    gap:
      sentence: Hold each glass up to the light and ____ it for cracks.
      distractors: [expect, respect, suspect]
  - word: defect
    pos: noun
    ipa: ˈdiːfekt
    say: { defect: d iy1 f eh0 k t }
    meaning: { en: a fault that stops a product from working properly, vi: 'lỗi kỹ thuật, lỗi sản xuất' }
    picture: [broken-chain, gear, cross-mark]
    usage:
      en: Say "a defect in" a product. Customers usually use the adjective "defective", which answer choices paraphrase as "faulty" or "not working".
      vi: Nói "a defect in" + sản phẩm. Khi khiếu nại, khách thường dùng tính từ "defective"; đáp án hay diễn đạt lại thành "faulty" hoặc "not working".
    example: A defect in the switch made the fan overheat.
    translation: Lỗi ở công tắc đã khiến chiếc quạt bị quá nóng.
    family:
      - form: defective
        pos: adjective
        meaning: bị lỗi
        example: We will replace any defective item free of charge.
        translation: Chúng tôi sẽ đổi miễn phí mọi sản phẩm bị lỗi.
      - form: defect rate
        pos: noun
        say: { defect: d iy1 f eh0 k t }
        meaning: tỷ lệ hàng lỗi
        example: Our defect rate has fallen below one percent.
        translation: Tỷ lệ hàng lỗi của chúng tôi đã giảm xuống dưới một phần trăm.
    gap:
      sentence: Some of the toasters will not heat up because of a manufacturing ____.
      distractors: [defeat, defense, deficit]
  - word: standard
    pos: noun
    ipa: ˈstændərd
    meaning: { en: a level of quality that is expected or required, vi: tiêu chuẩn }
    picture: [straight-ruler, sports-medal, check-mark]
    usage:
      en: Products "meet" standards, and companies "set" or "maintain" them. As an adjective it means ordinary, so "standard shipping" is not the fast kind.
      vi: >-
        "Đạt tiêu chuẩn" là "meet a standard"; "đặt ra tiêu chuẩn" là "set a standard". Khi là tính từ, từ này nghĩa là thông thường: "standard shipping" là giao hàng thường, không phải giao nhanh.
    example: All our toys meet the national safety standard.
    translation: Tất cả đồ chơi của chúng tôi đều đạt tiêu chuẩn an toàn quốc gia.
    family:
      - form: standardize
        pos: verb
        meaning: chuẩn hóa
        example: We need to standardize box sizes across our factories.
        translation: Chúng ta cần chuẩn hóa kích cỡ thùng ở tất cả các nhà máy.
      - form: substandard
        pos: adjective
        meaning: dưới chuẩn, kém chất lượng
        example: The builder was fined for using substandard materials.
        translation: Bên thi công bị phạt vì dùng vật liệu kém chất lượng.
    gap:
      sentence: Any fruit that falls below our high ____ of quality is sold for juice instead.
      distractors: [standby, statue, station]
  - word: warranty
    pos: noun
    ipa: ˈwɔːrənti
    meaning: { en: a written promise to repair or replace a product, vi: 'chế độ bảo hành, giấy bảo hành' }
    picture: [shield, wrench, receipt]
    usage:
      en: A product "comes with" a warranty, and the warranty "covers" certain repairs. Say "a two-year warranty", with no s on "year".
      vi: Sản phẩm "comes with a warranty" (có bảo hành), còn bảo hành thì "covers" (chi trả cho) một số hư hỏng. Viết "a two-year warranty", không thêm s vào "year".
    example: This refrigerator comes with a three-year warranty on parts.
    translation: Chiếc tủ lạnh này được bảo hành linh kiện ba năm.
    family:
      - form: under warranty
        pos: phrase
        meaning: còn trong hạn bảo hành
        example: Your laptop is still under warranty until next June.
        translation: Máy tính của bạn vẫn còn hạn bảo hành đến tháng Sáu tới.
      - form: extended warranty
        pos: noun
        meaning: gói bảo hành mở rộng
        example: Would you like to buy an extended warranty?
        translation: Anh có muốn mua thêm gói bảo hành mở rộng không?
    gap:
      sentence: The repair will cost you nothing, because the camera is covered by a two-year ____.
      distractors: [warning, penalty, vacancy]
  - word: recall
    pos: verb
    ipa: rɪˈkɔːl
    say: { recall: r ih0 k ao1 l }
    meaning: { en: to ask buyers to return an unsafe product, vi: thu hồi (sản phẩm) }
    picture: [loudspeaker, automobile, back-arrow]
    usage:
      en: A company "recalls" a product; a customer "returns" one. The verb also means "remember", as in "I don't recall". The noun is usually stressed on the first syllable.
      vi: Công ty thì "recall" (thu hồi), còn khách hàng thì "return" (trả lại) sản phẩm. Động từ này còn nghĩa là nhớ lại, như "I don't recall". Danh từ thường nhấn âm tiết đầu.
    example: The company will recall two thousand cars with weak brakes.
    translation: Công ty sẽ thu hồi hai nghìn chiếc ô tô có phanh yếu.
    family:
      - form: product recall
        pos: noun
        say: { recall: r iy1 k ao2 l }
        meaning: đợt thu hồi sản phẩm
        example: The product recall cost the firm millions of dollars.
        translation: Đợt thu hồi sản phẩm khiến công ty mất hàng triệu đô la.
      - form: recall notice
        pos: noun
        say: { recall: r iy1 k ao2 l }
        meaning: thông báo thu hồi
        example: Every owner will receive a recall notice by mail.
        translation: Mỗi chủ sở hữu sẽ nhận được thông báo thu hồi qua bưu điện.
    gap:
      sentence: The maker had to ____ the heaters, asking everyone who had bought one to send it back.
      distractors: [recruit, recite, rehearse]
  - word: durable
    pos: adjective
    ipa: ˈdʊrəbəl
    meaning: { en: strong enough to last a long time, vi: 'bền, lâu hỏng' }
    picture: [hiking-boot, rock, flexed-biceps]
    usage:
      en: It describes materials and goods, not people. Ads often say "built to last" or "long-lasting", and the answer choice says "durable".
      vi: Dùng cho vật liệu và hàng hóa, thường không dùng cho người. Quảng cáo hay nói "built to last" hoặc "long-lasting", còn đáp án sẽ dùng "durable".
    example: These work boots are made of very durable leather.
    translation: Đôi ủng lao động này được làm bằng loại da rất bền.
    family:
      - form: durability
        pos: noun
        meaning: độ bền
        example: We drop each suitcase fifty times to test its durability.
        translation: Chúng tôi thả rơi mỗi chiếc va li năm mươi lần để thử độ bền.
      - form: durable goods
        pos: noun
        meaning: hàng lâu bền
        example: Sales of durable goods, such as ovens, are rising.
        translation: Doanh số hàng lâu bền, chẳng hạn lò nướng, đang tăng.
    gap:
      sentence: Our floor tiles are so ____ that they show no wear even after twenty years.
      distractors: [fragile, portable, disposable]
  - word: reliable
    pos: adjective
    ipa: rɪˈlaɪəbəl
    meaning: { en: able to be trusted to work or do what is needed, vi: đáng tin cậy }
    picture: [anchor, thumbs-up, watch]
    usage:
      en: It suits people, machines, services and information, and means "dependable". Do not confuse it with "reliant on", which means needing something.
      vi: Dùng được cho người, máy móc, dịch vụ lẫn thông tin; đồng nghĩa với "dependable". Part 5 hay gài bẫy bằng "reliant (on)", nghĩa là phụ thuộc vào.
    example: We need a reliable van for our daily deliveries.
    translation: Chúng tôi cần một chiếc xe tải nhỏ đáng tin cậy để giao hàng mỗi ngày.
    family:
      - form: rely on
        pos: verb
        meaning: dựa vào, tin cậy vào
        example: Many hospitals rely on our equipment every day.
        translation: Nhiều bệnh viện tin dùng thiết bị của chúng tôi mỗi ngày.
      - form: reliability
        pos: noun
        meaning: độ tin cậy
        example: This brand is known for the reliability of its engines.
        translation: Thương hiệu này nổi tiếng về độ tin cậy của động cơ.
      - form: unreliable
        pos: adjective
        meaning: không đáng tin cậy, chập chờn
        example: The Internet connection in this building is unreliable.
        translation: Kết nối mạng trong tòa nhà này rất chập chờn.
    gap:
      sentence: This copier is extremely ____; it has not broken down once in six years.
      distractors: [reliant, reluctant, relative]
  - word: ensure
    pos: verb
    ipa: ɪnˈʃʊr
    meaning: { en: to make certain that something happens, vi: bảo đảm }
    picture: [check-box-with-check, locked, ok-hand]
    usage:
      en: Say "ensure that" or "ensure safety". If a person comes next, you need "assure", as in "I assure you that it is safe".
      vi: Dùng "ensure that" + mệnh đề hoặc "ensure" + danh từ. Nếu ngay sau đó là người được trấn an, bạn phải dùng "assure", như "I assure you that it is safe".
    example: Please ensure that every jar is sealed tightly.
    translation: Hãy bảo đảm rằng lọ nào cũng được đậy kín.
    family:
      - form: sure
        pos: adjective
        meaning: chắc chắn
        example: Are you sure that these measurements are correct?
        translation: Anh có chắc những số đo này chính xác không?
      - form: make sure
        pos: phrase
        meaning: kiểm tra cho chắc, nhớ làm
        example: Make sure the paint is dry before packing.
        translation: Hãy kiểm tra chắc chắn là sơn đã khô trước khi đóng gói.
    gap:
      sentence: The fish is packed in ice to ____ that it stays fresh on the way to market.
      distractors: [endure, enclose, enable]
  - word: thorough
    pos: adjective
    ipa: ˈθɜːroʊ
    meaning: { en: 'careful and complete, with nothing missed', vi: 'kỹ lưỡng, thấu đáo' }
    picture: [face-with-monocle, microscope, check-box-with-check]
    usage:
      en: It goes with "check", "review", "cleaning" and "knowledge". It has two syllables; do not mix it up with "through" or "though", which have one.
      vi: Hay đi với "check", "review", "cleaning", "knowledge". Từ này có hai âm tiết; đừng nhầm với "through" (xuyên qua) và "though" (mặc dù), vốn chỉ có một âm tiết.
    example: The mechanic gave the truck a thorough check.
    translation: Người thợ máy đã kiểm tra kỹ lưỡng chiếc xe tải.
    family:
      - form: thoroughly
        pos: adverb
        meaning: một cách kỹ lưỡng
        example: Each new model is thoroughly tested in our laboratory.
        translation: Mỗi mẫu mới đều được thử nghiệm kỹ lưỡng trong phòng thí nghiệm của chúng tôi.
      - form: thoroughness
        pos: noun
        meaning: sự kỹ lưỡng
        example: The client praised the thoroughness of her report.
        translation: Khách hàng khen báo cáo của cô ấy rất kỹ lưỡng.
    gap:
      sentence: 'The review was very ____: the team looked at every page and checked every number twice.'
      distractors: [rough, hasty, casual]
  - word: reject
    pos: verb
    ipa: rɪˈdʒekt
    say: { reject: r ih0 jh eh1 k t }
    meaning: { en: to refuse to accept something, vi: 'loại bỏ, không chấp nhận' }
    picture: [thumbs-down, package, wastebasket]
    usage:
      en: You reject a thing, such as an offer, application or shipment. Before another verb use "refuse", as in "refuse to pay", never "reject to pay".
      vi: Sau "reject" là danh từ như "offer", "application", "shipment". Muốn nói từ chối làm gì, bạn dùng "refuse to pay", không nói "reject to pay".
    example: We reject any bottle that has a scratch.
    translation: Chúng tôi loại bỏ mọi chai có vết xước.
    family:
      - form: rejection
        pos: noun
        meaning: sự từ chối, sự loại bỏ
        example: Poor stitching is the most common reason for rejection.
        translation: Đường may xấu là lý do bị loại phổ biến nhất.
      - form: rejected
        pos: adjective
        meaning: bị loại, bị từ chối
        example: Put the rejected parts in the red bin.
        translation: Hãy bỏ các chi tiết bị loại vào thùng màu đỏ.
    gap:
      sentence: If the fabric is the wrong color, the buyer will ____ it and demand a refund.
      distractors: [inject, reflect, elect]
  - word: flaw
    pos: noun
    ipa: flɔː
    meaning: { en: a small mark or weakness that makes something less than perfect, vi: 'tì vết, điểm thiếu sót' }
    picture: [gem-stone, magnifying-glass-tilted-left, anger-symbol]
    usage:
      en: Objects, plans and arguments can all have "a flaw in" them. It is close to "defect", but an item with a minor flaw may still work. Do not confuse it with "flow".
      vi: >-
        "A flaw in" dùng được cho đồ vật, kế hoạch lẫn lập luận. Từ này gần nghĩa với "defect", nhưng món đồ có "minor flaw" có thể vẫn dùng tốt. Đừng nhầm với "flow" (dòng chảy).
    example: This vase is half price because of a tiny flaw.
    translation: Chiếc bình này được bán nửa giá vì có một tì vết rất nhỏ.
    family:
      - form: flawless
        pos: adjective
        meaning: hoàn hảo, không tì vết
        example: The surface of each mirror must be flawless.
        translation: Bề mặt của mỗi tấm gương phải không có chút tì vết nào.
      - form: flawed
        pos: adjective
        meaning: có thiếu sót
        example: The first test was flawed, so we repeated it.
        translation: Lần thử đầu tiên có sai sót nên chúng tôi đã làm lại.
    gap:
      sentence: The only ____ in this otherwise perfect table is a small scratch on one leg.
      distractors: [flow, flight, flavor]
  - word: consistent
    pos: adjective
    ipa: kənˈsɪstənt
    meaning: { en: always the same in quality or behavior, vi: 'đồng đều, nhất quán' }
    picture: [cookie, heavy-equals-sign, repeat-button]
    usage:
      en: Learn "consistent quality" and "be consistent with", which means to match. The adverb is a Part 5 favorite, as in "consistently high ratings".
      vi: Hãy nhớ "consistent quality" (chất lượng đồng đều) và "be consistent with" (khớp với). Part 5 rất hay hỏi dạng trạng từ, như "consistently high ratings" (luôn được đánh giá cao).
    example: Customers expect consistent quality at all our branches.
    translation: Khách hàng mong đợi chất lượng đồng đều ở mọi chi nhánh của chúng tôi.
    family:
      - form: consistently
        pos: adverb
        meaning: luôn luôn, một cách ổn định
        example: Our rice cookers consistently receive excellent reviews online.
        translation: Nồi cơm điện của chúng tôi luôn được đánh giá rất tốt trên mạng.
      - form: consistency
        pos: noun
        meaning: sự đồng đều, tính nhất quán
        example: We weigh every ingredient to maintain consistency between batches.
        translation: Chúng tôi cân từng nguyên liệu để các mẻ luôn đồng đều.
      - form: inconsistent
        pos: adjective
        meaning: không đồng đều, thiếu nhất quán
        example: The sizes were inconsistent, so we changed suppliers.
        translation: Kích cỡ không đồng đều nên chúng tôi đã đổi nhà cung cấp.
    gap:
      sentence: The color must be ____ from one can of paint to the next, with no differences at all.
      distractors: [considerate, conscious, consecutive]
