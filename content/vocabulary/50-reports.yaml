title: { en: Reports, vi: Báo cáo }
words:
  - word: approximately
    pos: adverb
    ipa: əˈprɑːksəmətli
    meaning: { en: "close to a number, but not exactly", vi: "xấp xỉ, khoảng" }
    picture: [wavy-dash, input-numbers, person-shrugging]
    usage:
      en: It is a formal word for "about" or "roughly" and stands right before a number. In Part 5, a blank before a number often needs this adverb, not "approximate".
      vi: Đây là từ trang trọng của "about", "roughly" và đứng ngay trước con số. Ở Part 5, chỗ trống trước một con số thường cần trạng từ này chứ không phải tính từ "approximate".
    example: Approximately four hundred customers took part in the study.
    translation: Khoảng bốn trăm khách hàng đã tham gia cuộc nghiên cứu.
    family:
      - form: approximate
        pos: adjective
        say: { approximate: ah0 p r aa1 k s ah0 m ah0 t }
        meaning: ước chừng, gần đúng
        example: What is the approximate cost of the repairs?
        translation: Chi phí sửa chữa ước chừng là bao nhiêu?
      - form: approximation
        pos: noun
        meaning: con số ước chừng
        example: The total on page two is only a rough approximation.
        translation: Số tổng ở trang hai chỉ là con số ước chừng.
    gap:
      sentence: The report will take ____ three weeks to finish, give or take a day or two.
      distractors: [appropriately, anxiously, attentively]
  - word: significantly
    pos: adverb
    ipa: sɪɡˈnɪfɪkəntli
    meaning: { en: by a large or important amount, vi: một cách đáng kể }
    picture: [chart-increasing, elephant, double-exclamation-mark]
    usage:
      en: It goes with verbs of change ("rise significantly") and comparatives ("significantly cheaper"). "Considerably" and "substantially" mean the same.
      vi: Đi với động từ chỉ sự thay đổi ("rise significantly") và dạng so sánh hơn ("significantly cheaper"). Từ đồng nghĩa hay gặp là "considerably" và "substantially".
    example: Online orders have grown significantly since last spring.
    translation: Đơn hàng trực tuyến đã tăng đáng kể từ mùa xuân năm ngoái.
    family:
      - form: significant
        pos: adjective
        meaning: đáng kể, quan trọng
        example: The report shows a significant drop in complaints.
        translation: Báo cáo cho thấy số lượng khiếu nại giảm đáng kể.
      - form: significance
        pos: noun
        meaning: tầm quan trọng, ý nghĩa
        example: Few people understood the significance of these results.
        translation: Ít người hiểu được tầm quan trọng của những kết quả này.
    gap:
      sentence: Profits rose ____ last year, jumping from $1 million to $5 million.
      distractors: [slightly, silently, sincerely]
  - word: gradually
    pos: adverb
    ipa: ˈɡrædʒuəli
    meaning: { en: "slowly, over a period of time", vi: dần dần }
    picture: [snail, ladder, up-right-arrow]
    usage:
      en: It tells how slowly a change happens, not how big it is, so a gradual change can end up large. The opposites are "suddenly" and "sharply".
      vi: Từ này nói về tốc độ thay đổi chậm chứ không nói mức độ, nên tăng dần vẫn có thể thành tăng nhiều. Trái nghĩa là "suddenly" (đột ngột) và "sharply" (mạnh, nhanh).
    example: Sales gradually improved as more people discovered the shop.
    translation: Doanh số dần dần cải thiện khi có thêm nhiều người biết đến cửa hàng.
    family:
      - form: gradual
        pos: adjective
        meaning: từ từ, diễn ra dần dần
        example: The chart shows a gradual rise in membership.
        translation: Biểu đồ cho thấy số hội viên tăng dần.
      - form: gradual transition
        pos: noun
        meaning: sự chuyển đổi từng bước
        example: The report recommends a gradual transition to electric vans.
        translation: Báo cáo đề xuất từng bước chuyển sang dùng xe tải điện cỡ nhỏ.
    gap:
      sentence: Instead of changing all at once, prices will go up ____ over the next five years.
      distractors: [suddenly, instantly, formerly]
  - word: indicate
    pos: verb
    ipa: ˈɪndəkeɪt
    meaning: { en: to show that something is true, vi: "cho thấy, chỉ ra" }
    picture: [index-pointing-up, bar-chart, page-facing-up]
    usage:
      en: Results "indicate that" something is so. In Part 7, "What is indicated about...?" asks what the text says. On a form, "Please indicate" means to mark or state.
      vi: Kết quả, số liệu "indicate that" (cho thấy rằng). Câu hỏi Part 7 "What is indicated about...?" hỏi bài đọc cho biết điều gì. Trên mẫu đơn, "Please indicate" là "vui lòng ghi rõ".
    example: The results indicate that customers want faster delivery.
    translation: Kết quả cho thấy khách hàng muốn được giao hàng nhanh hơn.
    family:
      - form: indication
        pos: noun
        meaning: dấu hiệu
        example: There is no indication that demand is slowing.
        translation: Không có dấu hiệu nào cho thấy nhu cầu đang chững lại.
      - form: indicator
        pos: noun
        meaning: chỉ số, chỉ báo
        example: Repeat orders are a good indicator of customer satisfaction.
        translation: Đơn đặt lại là một chỉ báo tốt về mức độ hài lòng của khách.
      - form: indicative
        pos: adjective
        meaning: là dấu hiệu của (đi với of)
        example: Long lines are indicative of a staffing problem.
        translation: Khách xếp hàng dài là dấu hiệu của vấn đề về nhân lực.
    gap:
      sentence: The latest numbers ____ that more people are shopping by phone than ever before.
      distractors: [dedicate, install, inhabit]
  - word: figure
    pos: noun
    ipa: ˈfɪɡjər
    meaning: { en: a number in a report or an account, vi: "con số, số liệu" }
    picture: [keycap-7, keycap-3, clipboard]
    usage:
      en: It is often plural, as in "sales figures". In a report, "Figure 2" is a chart or picture, and the verb "figure out" means to find an answer.
      vi: Thường ở số nhiều, như "sales figures" (số liệu bán hàng). Trong báo cáo, "Figure 2" là "Hình 2"; còn cụm động từ "figure out" nghĩa là tìm ra, hiểu ra.
    example: This figure does not include shipping or storage costs.
    translation: Con số này chưa bao gồm chi phí vận chuyển và lưu kho.
    family:
      - form: sales figures
        pos: noun
        meaning: số liệu bán hàng
        example: The sales figures for October look very strong.
        translation: Số liệu bán hàng tháng Mười trông rất khả quan.
      - form: figure out
        pos: verb
        meaning: tìm ra, hiểu ra
        example: We need to figure out why costs went up.
        translation: Chúng ta cần tìm ra lý do chi phí tăng.
    gap:
      sentence: The report says we had 5,200 visitors, but the correct ____ is 2,500.
      distractors: [feature, fixture, failure]
  - word: previous
    pos: adjective
    ipa: ˈpriːviəs
    meaning: { en: coming before this one, vi: "trước, trước đó" }
    picture: [last-track-button, tear-off-calendar, page-facing-up]
    usage:
      en: '"The previous year" is the year before the one being discussed, while "last year" is counted from now. Job advertisements ask for "previous experience".'
      vi: '"The previous year" là năm liền trước năm đang được nhắc tới, còn "last year" là năm ngoái tính từ hiện tại. Tin tuyển dụng hay yêu cầu "previous experience" (kinh nghiệm đã có).'
    example: Profits were higher in June than in the previous month.
    translation: Lợi nhuận tháng Sáu cao hơn tháng trước đó.
    family:
      - form: previously
        pos: adverb
        meaning: trước đây, trước đó
        example: The costs are lower than we previously thought.
        translation: Chi phí thấp hơn chúng tôi nghĩ trước đây.
      - form: previous version
        pos: noun
        meaning: phiên bản trước
        example: Please delete the previous version of the report.
        translation: Vui lòng xóa phiên bản trước của báo cáo.
    gap:
      sentence: We sold 900 units in April, up from 700 in March, the ____ month.
      distractors: [following, precious, upcoming]
  - word: average
    pos: noun
    ipa: ˈævərɪdʒ
    meaning: { en: the total of several amounts divided by how many there are, vi: mức trung bình }
    picture: [level-slider, divide, bar-chart]
    usage:
      en: Learn "an average of" before a number, "on average" with no article, and "above" or "below average". It is also an adjective, as in "the average price".
      vi: Bạn cần nhớ "an average of" + con số, "on average" (không có mạo từ) và "above/below average". Từ này cũng là tính từ, như "the average price".
    example: We receive an average of sixty calls a day.
    translation: Trung bình mỗi ngày chúng tôi nhận sáu mươi cuộc gọi.
    family:
      - form: on average
        pos: phrase
        meaning: tính trung bình
        example: On average, guests stay with us for three nights.
        translation: Tính trung bình, khách lưu trú ở chỗ chúng tôi ba đêm.
      - form: above average
        pos: phrase
        meaning: trên mức trung bình
        example: Attendance at this month's workshop was well above average.
        translation: Số người dự hội thảo tháng này cao hơn hẳn mức trung bình.
    gap:
      sentence: The three stores sold 10, 20 and 30 sofas, for an ____ of 20 per store.
      distractors: [avenue, advantage, outline]
  - word: conclude
    pos: verb
    ipa: kənˈkluːd
    meaning: { en: to decide after studying the facts, vi: kết luận }
    picture: [thinking-face, right-arrow, chequered-flag]
    usage:
      en: A report "concludes that" something is true. The verb also means to end, as in "The tour concludes with lunch".
      vi: '"Conclude that" + mệnh đề là kết luận rằng. Từ này còn có nghĩa kết thúc, như "The tour concludes with lunch" (chuyến tham quan khép lại bằng bữa trưa).'
    example: The authors conclude that shorter meetings save money.
    translation: Các tác giả kết luận rằng họp ngắn hơn giúp tiết kiệm tiền.
    family:
      - form: conclusion
        pos: noun
        meaning: kết luận; phần kết
        example: Both of the studies came to the same conclusion.
        translation: Cả hai nghiên cứu đều đi đến cùng một kết luận.
      - form: conclusive
        pos: adjective
        meaning: đủ để kết luận, thuyết phục
        example: The results of the first test were not conclusive.
        translation: Kết quả thử nghiệm đầu tiên chưa đủ để kết luận.
    gap:
      sentence: From these results, we can ____ that the new packaging has increased sales.
      distractors: [conduct, consume, consist]
  - word: compare
    pos: verb
    ipa: kəmˈper
    meaning: { en: to look at how things are alike or different, vi: so sánh }
    picture: [balance-scale, red-apple, green-apple]
    usage:
      en: Use "compare A with B" or "A to B". Reports often use the -ed form to bring in a second number, as in "compared with last year", not "comparing with".
      vi: Dùng "compare A with/to B". "So với năm ngoái" là "compared with last year", ở dạng -ed; người Việt hay viết sai thành "compare with" hoặc "comparing with".
    example: Let's compare this year's results with last year's.
    translation: Chúng ta hãy so sánh kết quả năm nay với năm ngoái.
    family:
      - form: comparison
        pos: noun
        meaning: sự so sánh
        example: Page six has a comparison of the three suppliers.
        translation: Trang sáu có phần so sánh ba nhà cung cấp.
      - form: comparable
        pos: adjective
        meaning: tương đương
        example: The two printers are comparable in price and speed.
        translation: Hai chiếc máy in tương đương nhau về giá và tốc độ.
      - form: comparatively
        pos: adverb
        meaning: tương đối
        example: Office rents in this district are comparatively low.
        translation: Giá thuê văn phòng ở quận này tương đối thấp.
    gap:
      sentence: The table lets readers ____ our prices with those of other stores to see which are lower.
      distractors: [compete, compose, comply]
  - word: overall
    pos: adjective
    ipa: ˌoʊvərˈɔːl
    say: { overall: ow2 v er0 ao1 l }
    meaning: { en: "including every part, taken as a whole", vi: "tổng thể, chung" }
    picture: [world-map, eyes, puzzle-piece]
    usage:
      en: Before a noun it means total or general, as in "overall satisfaction". At the start of a sentence, "Overall," is an adverb that introduces the writer's main opinion.
      vi: Đứng trước danh từ, nó nghĩa là tổng thể, như "overall satisfaction". Ở đầu câu, "Overall," là trạng từ (nhìn chung) và báo hiệu nhận xét chính của người viết.
    example: Despite a few delays, the overall result was good.
    translation: Dù có vài lần chậm trễ, kết quả chung vẫn tốt.
    family:
      - form: overall rating
        pos: noun
        meaning: điểm đánh giá chung
        example: Guests gave the hotel an overall rating of four stars.
        translation: Khách chấm cho khách sạn điểm đánh giá chung là bốn sao.
      - form: overall cost
        pos: noun
        meaning: tổng chi phí
        example: Buying in bulk lowered the overall cost of the event.
        translation: Mua số lượng lớn đã giúp giảm tổng chi phí của sự kiện.
    gap:
      sentence: Two branches lost money, but the company's ____ performance, with all twenty counted together, was strong.
      distractors: [overdue, overcast, overweight]
  - word: slightly
    pos: adverb
    ipa: ˈslaɪtli
    meaning: { en: by a very small amount, vi: "một chút, hơi" }
    picture: [pinching-hand, ant, straight-ruler]
    usage:
      en: It means "a little" and goes with verbs of change and comparatives, as in "fall slightly" or "slightly higher". Its opposite is "significantly".
      vi: Nghĩa là "a little", đi với động từ chỉ sự thay đổi và dạng so sánh hơn, như "fall slightly" (giảm nhẹ), "slightly higher". "Giảm nhẹ" không dịch là "fall lightly".
    example: Travel costs were slightly higher than we had planned.
    translation: Chi phí đi lại cao hơn một chút so với dự tính của chúng tôi.
    family:
      - form: slight
        pos: adjective
        meaning: nhỏ, nhẹ
        example: There has been a slight change to the schedule.
        translation: Lịch trình có một thay đổi nhỏ.
      - form: slightest
        pos: adjective
        meaning: nhỏ nhất
        example: Even the slightest error can affect the final total.
        translation: Ngay cả sai sót nhỏ nhất cũng có thể ảnh hưởng đến con số tổng.
    gap:
      sentence: Attendance rose only ____, from 500 people to 503.
      distractors: [sharply, tightly, greatly]
  - word: attribute
    pos: verb
    ipa: əˈtrɪbjuːt
    say: { attribute: ah0 t r ih1 b y uw2 t }
    meaning: { en: to say that something is the result of a certain cause, vi: "cho là do, quy cho" }
    picture: [trophy, link, light-bulb]
    usage:
      en: In "attribute A to B", A is the result and B is the cause. The noun, stressed on the first syllable, means a quality that someone has.
      vi: Trong "attribute A to B", A là kết quả còn B là nguyên nhân. Danh từ "attribute" nhấn âm tiết đầu và nghĩa là phẩm chất, đặc điểm.
    example: We attribute our success to excellent customer service.
    translation: Chúng tôi cho rằng thành công của mình là nhờ dịch vụ khách hàng xuất sắc.
    family:
      - form: attributable
        pos: adjective
        meaning: là do, bắt nguồn từ
        example: The delay was largely attributable to bad weather.
        translation: Sự chậm trễ phần lớn là do thời tiết xấu.
      - form: be attributed to
        pos: phrase
        meaning: được cho là do
        example: The rise in sales can be attributed to lower prices.
        translation: Doanh số tăng có thể là nhờ giá bán thấp hơn.
    gap:
      sentence: Analysts ____ the drop in ticket sales to the unusually cold summer.
      distractors: [contribute, distribute, accuse]
