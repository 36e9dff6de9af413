title: { en: Product Design, vi: Thiết kế sản phẩm }
words:
  - word: prototype
    pos: noun
    ipa: ˈproʊtətaɪp
    meaning: { en: 'the first model of a product, made for testing', vi: 'nguyên mẫu, bản mẫu thử nghiệm' }
    picture: [robot, keycap-1, screwdriver]
    usage:
      en: You "build" and "test" a prototype before production begins. If a speaker mentions one, the product is probably not on sale yet.
      vi: Dùng "build/test a prototype". Nguyên mẫu có trước khi sản xuất hàng loạt, nên nghe thấy từ này, bạn có thể suy ra sản phẩm chưa được bán.
    example: The first prototype was made of cardboard and tape.
    translation: Nguyên mẫu đầu tiên được làm bằng bìa cứng và băng keo.
    family:
      - form: working prototype
        pos: noun
        meaning: nguyên mẫu hoạt động được
        example: Investors want to see a working prototype by June.
        translation: Các nhà đầu tư muốn thấy một nguyên mẫu chạy được chậm nhất vào tháng Sáu.
      - form: prototyping
        pos: noun
        meaning: việc tạo mẫu thử
        example: Rapid prototyping lets us test an idea within days.
        translation: Tạo mẫu nhanh giúp chúng tôi thử một ý tưởng chỉ trong vài ngày.
    gap:
      sentence: Before mass production begins, engineers will build a single ____ of the scooter for road tests.
      distractors: [protocol, stereotype, proportion]
  - word: innovative
    pos: adjective
    ipa: ˈɪnəveɪtɪv
    meaning: { en: using new and clever ideas, vi: 'sáng tạo, mang tính đổi mới' }
    picture: [light-bulb, mechanical-arm, sparkles]
    usage:
      en: It praises a design, a solution, or a company for being original, not just recent. Americans stress the first syllable.
      vi: Dùng để khen thiết kế, giải pháp hay công ty có ý tưởng mới mẻ, chứ không chỉ là mới ra đời. Người Mỹ nhấn âm đầu.
    example: The chair won an award for its innovative design.
    translation: Chiếc ghế đã đoạt giải nhờ thiết kế sáng tạo.
    family:
      - form: innovation
        pos: noun
        meaning: sự đổi mới; sáng kiến
        example: Their latest innovation is a window that cleans itself.
        translation: Sáng kiến mới nhất của họ là loại cửa sổ tự làm sạch.
      - form: innovate
        pos: verb
        meaning: đổi mới
        example: Phone makers must innovate constantly to keep their customers.
        translation: Các hãng điện thoại phải liên tục đổi mới để giữ khách.
    gap:
      sentence: The judges praised the ____ lamp, which runs on salt water in a way never tried before.
      distractors: [outdated, ordinary, impatient]
  - word: feature
    pos: noun
    ipa: ˈfiːtʃər
    meaning: { en: a useful or special part of a product, vi: 'tính năng, đặc điểm' }
    picture: [mobile-phone, star, puzzle-piece]
    usage:
      en: Questions often ask which feature a speaker mentions. The word is also a verb that means to include something special, as in "The car features heated seats".
      vi: Đề hay hỏi người nói nhắc đến tính năng nào. Từ này còn là động từ, nghĩa là có điểm nổi bật là, như "The car features heated seats".
    example: The camera's best feature is its long battery life.
    translation: Điểm hay nhất của chiếc máy ảnh là pin dùng được lâu.
    family:
      - form: feature
        pos: verb
        meaning: có (điểm nổi bật)
        example: All our ovens feature a simple touch screen.
        translation: Tất cả lò nướng của chúng tôi đều có màn hình cảm ứng dễ dùng.
      - form: safety feature
        pos: noun
        meaning: tính năng an toàn
        example: A safety feature turns the iron off after ten minutes.
        translation: Một tính năng an toàn sẽ tắt bàn là sau mười phút.
    gap:
      sentence: Voice control is the ____ of this television that users like most.
      distractors: [fortune, lecture, departure]
  - word: launch
    pos: verb
    ipa: lɔːntʃ
    meaning: { en: to start selling or offering something new, vi: 'ra mắt, tung ra thị trường' }
    picture: [rocket, mobile-phone, new-button]
    usage:
      en: Companies launch products, websites, and campaigns. The exam paraphrases it as "introduce" or "release", and Part 2 uses "lunch" as a sound trap.
      vi: Tân ngữ thường là sản phẩm, trang web, chiến dịch. Đề thi hay thay bằng "introduce" hoặc "release"; Part 2 hay gài bẫy âm gần giống là "lunch".
    example: We will launch the new tablet in time for the holidays.
    translation: Chúng tôi sẽ ra mắt máy tính bảng mới cho kịp mùa lễ.
    family:
      - form: product launch
        pos: noun
        meaning: buổi, đợt ra mắt sản phẩm
        example: Over fifty reporters came to the product launch.
        translation: Hơn năm mươi phóng viên đã đến buổi ra mắt sản phẩm.
      - form: relaunch
        pos: verb
        meaning: ra mắt lại
        example: They plan to relaunch the snack under a different name.
        translation: Họ định ra mắt lại món ăn vặt này với tên khác.
    gap:
      sentence: The company will ____ its new perfume on May 1, when it goes on sale in twelve countries.
      distractors: [lend, lean, loosen]
  - word: develop
    pos: verb
    ipa: dɪˈveləp
    meaning: { en: to design and improve something over time, vi: phát triển }
    picture: [seedling, gear, laptop]
    usage:
      en: Teams develop products and plans, and people develop skills. There is no "e" at the end. "R and D" stands for "research and development".
      vi: Dùng với sản phẩm, kế hoạch và cả kỹ năng. Cuối từ không có chữ "e", trọng âm ở âm thứ hai. "R and D" là viết tắt của "research and development".
    example: It took four years to develop this lightweight fabric.
    translation: Phải mất bốn năm mới phát triển được loại vải nhẹ này.
    family:
      - form: development
        pos: noun
        meaning: sự phát triển
        example: A quieter version of the motor is in development.
        translation: Một phiên bản động cơ êm hơn đang được phát triển.
      - form: developer
        pos: noun
        meaning: nhà phát triển, lập trình viên
        example: The developer fixed the problem in a single afternoon.
        translation: Lập trình viên đã sửa xong lỗi chỉ trong một buổi chiều.
    gap:
      sentence: No such battery exists yet, but our scientists hope to ____ one within five years.
      distractors: [deduct, deposit, decline]
  - word: patent
    pos: noun
    ipa: ˈpætənt
    meaning: { en: the legal right to be the only maker of something new, vi: bằng sáng chế }
    picture: [scroll, light-bulb, locked]
    usage:
      en: You "apply for" a patent, and a government office "grants" it. A patent protects an invention, while "copyright" protects writing, music, and art.
      vi: Dùng "apply for a patent" (xin cấp) và "be granted a patent" (được cấp). "Patent" bảo hộ sáng chế, còn "copyright" bảo hộ sách, nhạc, tác phẩm nghệ thuật.
    example: She holds a patent for a folding bicycle helmet.
    translation: Cô ấy sở hữu bằng sáng chế cho loại mũ bảo hiểm xe đạp gấp được.
    family:
      - form: patented
        pos: adjective
        meaning: đã được cấp bằng sáng chế
        example: Our patented filter removes dust and smoke from the air.
        translation: Bộ lọc đã được cấp bằng sáng chế của chúng tôi loại bỏ bụi và khói trong không khí.
      - form: patent application
        pos: noun
        meaning: đơn đăng ký sáng chế
        example: Our lawyer filed the patent application last week.
        translation: Luật sư của chúng tôi đã nộp đơn đăng ký sáng chế tuần trước.
    gap:
      sentence: To stop others from copying his invention, Mr. Silva applied for a ____.
      distractors: [pattern, patron, pension]
  - word: modify
    pos: verb
    ipa: ˈmɑːdəfaɪ
    meaning: { en: to change something slightly, vi: 'điều chỉnh, sửa đổi' }
    picture: [wrench, level-slider, automobile]
    usage:
      en: It means to make small changes, usually for a purpose. The exam paraphrases it as "alter" or "make changes to".
      vi: Chỉ việc thay đổi một phần cho phù hợp hơn, không phải làm lại từ đầu. Đề thi hay thay bằng "alter" hoặc "make changes to".
    example: We had to modify the handle to fit smaller hands.
    translation: Chúng tôi đã phải điều chỉnh tay cầm cho vừa với bàn tay nhỏ.
    family:
      - form: modification
        pos: noun
        meaning: sự điều chỉnh, chỗ sửa đổi
        example: One small modification made the lid easier to open.
        translation: Chỉ một điều chỉnh nhỏ đã giúp nắp dễ mở hơn.
      - form: modified
        pos: adjective
        meaning: đã được sửa đổi
        example: A modified version will be sold in colder countries.
        translation: Một phiên bản đã điều chỉnh sẽ được bán ở các nước lạnh hơn.
    gap:
      sentence: There is no need to start over; just ____ the design slightly so that the cable fits.
      distractors: [notify, qualify, identify]
  - word: portable
    pos: adjective
    ipa: ˈpɔːrtəbəl
    meaning: { en: light and easy to carry, vi: 'dễ mang theo, xách tay' }
    picture: [radio, backpack, feather]
    usage:
      en: It describes equipment that you can take with you. When an advertisement says "easy to carry" or "fits in your bag", the answer may say "portable".
      vi: Dùng cho thiết bị có thể mang theo người. Khi quảng cáo nói "easy to carry" hay "fits in your bag", đáp án có thể dùng "portable".
    example: This portable printer weighs less than a kilogram.
    translation: Chiếc máy in xách tay này nặng chưa đến một ki-lô-gam.
    family:
      - form: portability
        pos: noun
        meaning: tính gọn nhẹ, dễ mang theo
        example: Business travelers choose this laptop for its portability.
        translation: Người hay đi công tác chọn chiếc máy tính này vì nó dễ mang theo.
      - form: portable charger
        pos: noun
        meaning: sạc dự phòng
        example: I always take a portable charger on long trips.
        translation: Tôi luôn mang sạc dự phòng trong những chuyến đi dài.
    gap:
      sentence: The speaker is so ____ that you can carry it anywhere in a coat pocket.
      distractors: [probable, bulky, spacious]
  - word: laboratory
    pos: noun
    ipa: ˈlæbrətɔːri
    meaning: { en: a room or building for scientific tests, vi: phòng thí nghiệm }
    picture: [microscope, lab-coat, petri-dish]
    usage:
      en: Speakers usually shorten it to "lab". Americans stress the first syllable, but British speakers on the exam stress the second.
      vi: Trong văn nói thường rút gọn thành "lab". Giọng Mỹ nhấn âm đầu, còn giọng Anh trong bài nghe nhấn âm thứ hai, nên bạn cần quen cả hai.
    example: Every material is tested in our own laboratory.
    translation: Mọi vật liệu đều được kiểm tra trong phòng thí nghiệm riêng của chúng tôi.
    family:
      - form: lab coat
        pos: noun
        meaning: áo blouse phòng thí nghiệm
        example: A woman in a lab coat is looking through a microscope.
        translation: Một phụ nữ mặc áo blouse đang nhìn qua kính hiển vi.
      - form: laboratory equipment
        pos: noun
        meaning: thiết bị thí nghiệm
        example: Only trained staff may handle the laboratory equipment.
        translation: Chỉ nhân viên đã qua đào tạo mới được dùng thiết bị thí nghiệm.
    gap:
      sentence: Chemists must wear goggles whenever they are mixing acids in the ____.
      distractors: [directory, labor, category]
  - word: experiment
    pos: noun
    ipa: ɪkˈsperəmənt
    meaning: { en: a test done to find out what happens, vi: 'cuộc thí nghiệm, cuộc thử nghiệm' }
    picture: [test-tube, scientist, red-question-mark]
    usage:
      en: You "do", "run", or "conduct" an experiment. Do not confuse it with "experience". As a verb, it takes "with".
      vi: Làm thí nghiệm là "do/run/conduct an experiment". Đừng nhầm với "experience" (kinh nghiệm). Khi là động từ, nó đi với "with".
    example: The experiment showed that the glue works under water.
    translation: Thí nghiệm cho thấy loại keo này vẫn dính dưới nước.
    family:
      - form: experiment with
        pos: verb
        meaning: thử nghiệm với
        example: Our designers like to experiment with unusual colors.
        translation: Các nhà thiết kế của chúng tôi thích thử nghiệm những màu sắc lạ.
      - form: experimental
        pos: adjective
        meaning: đang trong giai đoạn thử nghiệm
        example: The engine is still experimental and is not for sale.
        translation: Động cơ này vẫn đang thử nghiệm và chưa được bán.
    gap:
      sentence: The researchers conducted an ____ to see which of the three paints dries fastest.
      distractors: [experience, expense, expert]
  - word: versatile
    pos: adjective
    ipa: ˈvɜːrsətəl
    meaning: { en: able to be used in many different ways, vi: 'đa năng, nhiều công dụng' }
    picture: [toolbox, person-juggling, cooking]
    usage:
      en: A versatile product has many uses, and a versatile person has many skills. British speakers make the last syllable rhyme with "mile".
      vi: Nói về đồ vật là nhiều công dụng, nói về người là đa tài. Giọng Mỹ đọc âm cuối là /təl/, giọng Anh đọc là /taɪl/.
    example: This versatile sofa turns into a bed or a desk.
    translation: Chiếc ghế sofa đa năng này có thể biến thành giường hoặc bàn làm việc.
    family:
      - form: versatility
        pos: noun
        meaning: tính đa năng
        example: Furniture makers value bamboo for its strength and versatility.
        translation: Các hãng nội thất chuộng tre vì độ chắc và tính đa dụng.
      - form: highly versatile
        pos: phrase
        meaning: rất đa năng
        example: Aluminum is a highly versatile metal found in many products.
        translation: Nhôm là kim loại rất đa dụng, có trong nhiều sản phẩm.
    gap:
      sentence: Able to chop, blend, steam, and bake, it is the most ____ machine in any kitchen.
      distractors: [vertical, vacant, verbal]
  - word: invent
    pos: verb
    ipa: ɪnˈvent
    meaning: { en: to create something that has never existed before, vi: phát minh }
    picture: [man-scientist, light-bulb, wheel]
    usage:
      en: You "invent" something new, such as a machine, but "discover" something that was already there, such as an island.
      vi: >-
        "Invent" là tạo ra thứ chưa từng có, như một cỗ máy. "Discover" là phát hiện ra thứ đã tồn tại sẵn, như một hòn đảo.
    example: He hopes to invent a tire that never goes flat.
    translation: Anh ấy mong phát minh ra loại lốp không bao giờ xẹp.
    family:
      - form: invention
        pos: noun
        meaning: phát minh
        example: Her invention keeps vegetables fresh for a month.
        translation: Phát minh của cô ấy giữ rau tươi được cả tháng.
      - form: inventor
        pos: noun
        meaning: nhà phát minh
        example: The inventor sold his idea to a toy company.
        translation: Nhà phát minh đã bán ý tưởng cho một công ty đồ chơi.
    gap:
      sentence: Nobody had ever made a tool for the job, so Ms. Lindgren had to ____ one herself.
      distractors: [invite, invest, invade]
