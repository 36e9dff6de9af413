title: { en: Careers, vi: Sự nghiệp }
words:
  - word: promote
    pos: verb
    ipa: prəˈmoʊt
    meaning: { en: to move someone up to a higher job, vi: 'thăng chức, đề bạt' }
    picture: [ladder, woman-office-worker, up-arrow]
    usage:
      en: It is usually passive, as in "She was promoted to manager", with no article before the title. To "promote a product" is to advertise it.
      vi: >-
        Thường ở dạng bị động: "She was promoted to manager", không cần mạo từ trước chức danh. Còn "promote a product" nghĩa là quảng bá sản phẩm.
    example: The bank plans to promote Linda to branch manager.
    translation: Ngân hàng dự định đề bạt Linda làm giám đốc chi nhánh.
    family:
      - form: promotion
        pos: noun
        meaning: sự thăng chức; đợt khuyến mãi
        example: Congratulations on your promotion to head of sales!
        translation: Chúc mừng anh được thăng chức trưởng phòng kinh doanh!
      - form: promotional
        pos: adjective
        meaning: để quảng bá, khuyến mãi
        example: We made a short promotional video for the job fair.
        translation: Chúng tôi đã làm một video quảng bá ngắn cho ngày hội việc làm.
    gap:
      sentence: Mr. Aziz has done so well that the hotel will ____ him from clerk to supervisor.
      distractors: [promise, provide, prolong]
  - word: retire
    pos: verb
    ipa: rɪˈtaɪər
    meaning: { en: 'to stop working for good, usually because of age', vi: nghỉ hưu }
    picture: [old-man, fishing-pole, beach-with-umbrella]
    usage:
      en: You retire "from" a company, "as" president or "at" sixty. Say "He retired last year", in the active. Retirement parties are a common setting in Part 4.
      vi: Dùng "retire from" + công ty, "as" + chức vụ, "at" + tuổi. Nói "He retired last year" ở dạng chủ động. Tiệc chia tay người nghỉ hưu là bối cảnh quen thuộc ở Part 4.
    example: Our head chef will retire after thirty years here.
    translation: Bếp trưởng của chúng tôi sẽ nghỉ hưu sau ba mươi năm làm việc ở đây.
    family:
      - form: retirement
        pos: noun
        meaning: sự nghỉ hưu
        example: Are you coming to Frank's retirement party on Friday?
        translation: Chị có đến dự tiệc nghỉ hưu của ông Frank vào thứ Sáu không?
      - form: retiree
        pos: noun
        meaning: người đã nghỉ hưu
        example: Each retiree receives a watch from the company.
        translation: Mỗi người nghỉ hưu được công ty tặng một chiếc đồng hồ.
    gap:
      sentence: When she turns sixty-five, Ms. Lindgren will ____ and live on her pension.
      distractors: [require, retain, retrieve]
  - word: resign
    pos: verb
    ipa: rɪˈzaɪn
    meaning: { en: to tell your employer that you are leaving your job, vi: 'từ chức, xin thôi việc' }
    picture: [envelope, door, waving-hand]
    usage:
      en: You resign "from" a job or "as" director. News articles say "step down", and coworkers say "quit". The s sounds like /z/, and the g is silent.
      vi: Dùng "resign from" + công việc, "resign as" + chức vụ. Báo chí hay viết "step down", còn văn nói dùng "quit". Chữ s đọc là /z/ và chữ g câm.
    example: He decided to resign and start his own business.
    translation: Anh ấy quyết định xin thôi việc để ra kinh doanh riêng.
    family:
      - form: resignation
        pos: noun
        meaning: sự từ chức, sự thôi việc
        example: The director's sudden resignation surprised the whole office.
        translation: Việc giám đốc đột ngột từ chức khiến cả văn phòng bất ngờ.
      - form: letter of resignation
        pos: noun
        meaning: đơn xin thôi việc
        example: She handed in her letter of resignation this morning.
        translation: Sáng nay cô ấy đã nộp đơn xin thôi việc.
    gap:
      sentence: Mr. Petrov has accepted a job elsewhere and will ____ from his current post on June 1.
      distractors: [assign, design, resist]
  - word: achieve
    pos: verb
    ipa: əˈtʃiːv
    meaning: { en: to reach a goal through effort, vi: đạt được }
    picture: [person-climbing, snow-capped-mountain, triangular-flag]
    usage:
      en: You achieve a goal, a result or success. For a prize use "win", and for a degree use "earn", although Vietnamese has one verb for all three.
      vi: Đi với "goal", "result", "success". Tiếng Việt đều nói "đạt", nhưng đạt giải là "win a prize", còn lấy được bằng cấp thường là "earn a degree".
    example: A good mentor can help you achieve your career goals.
    translation: Một người cố vấn giỏi có thể giúp bạn đạt được mục tiêu nghề nghiệp.
    family:
      - form: achievement
        pos: noun
        meaning: thành tích, thành tựu
        example: Opening the overseas office was her greatest achievement.
        translation: Mở được văn phòng ở nước ngoài là thành tựu lớn nhất của bà ấy.
      - form: achievable
        pos: adjective
        meaning: có thể đạt được
        example: The target is high, but I think it is achievable.
        translation: Chỉ tiêu này cao, nhưng tôi nghĩ có thể đạt được.
    gap:
      sentence: It took Ms. Kamau ten years of hard work to ____ success as a designer.
      distractors: [arrive, archive, advise]
  - word: evaluate
    pos: verb
    ipa: ɪˈvæljueɪt
    meaning: { en: to judge how good someone or something is, vi: đánh giá }
    picture: [clipboard, star, thinking-face]
    usage:
      en: >-
        It means "assess" and is neutral: the result may be good or bad. To say that you think highly of someone's help, use "appreciate" or "value".
      vi: >-
        Đồng nghĩa với "assess" và mang nghĩa trung tính: kết quả có thể tốt hoặc xấu. "Đánh giá cao" sự giúp đỡ của ai là "appreciate" hoặc "value", không nói "evaluate highly".
    example: Managers evaluate new employees after their first three months.
    translation: Các quản lý đánh giá nhân viên mới sau ba tháng đầu.
    family:
      - form: evaluation
        pos: noun
        meaning: sự đánh giá, bản đánh giá
        example: Please complete the evaluation form before you go.
        translation: Vui lòng điền phiếu đánh giá trước khi ra về.
      - form: evaluator
        pos: noun
        meaning: người đánh giá
        example: An outside evaluator will interview each team member.
        translation: Một người đánh giá độc lập sẽ phỏng vấn từng thành viên trong nhóm.
    gap:
      sentence: The committee will ____ each candidate's skills on a scale of one to five.
      distractors: [evacuate, evaporate, evolve]
  - word: performance
    pos: noun
    ipa: pərˈfɔːrməns
    meaning: { en: how well someone does a job, vi: 'hiệu quả công việc, kết quả làm việc' }
    picture: [office-worker, chart-increasing, hundred-points]
    usage:
      en: At work it is usually uncountable, as in "job performance". The countable "a performance" is a play or concert, and Part 2 uses one sense as a trap for the other.
      vi: Khi nói về công việc, từ này thường không đếm được, như "job performance". Còn "a performance" là buổi biểu diễn; Part 2 hay lấy nghĩa này để gài bẫy nghĩa kia.
    example: Your bonus depends on your performance during the year.
    translation: Tiền thưởng tùy thuộc vào kết quả làm việc của bạn trong năm.
    family:
      - form: perform
        pos: verb
        meaning: thực hiện; làm việc (tốt, kém)
        example: Our interns perform well even under heavy pressure.
        translation: Các thực tập sinh của chúng tôi làm việc tốt ngay cả khi chịu áp lực lớn.
      - form: performance review
        pos: noun
        meaning: buổi đánh giá kết quả làm việc
        example: I will ask for a raise at my performance review.
        translation: Tôi sẽ đề nghị tăng lương trong buổi đánh giá kết quả làm việc.
    gap:
      sentence: Since the training, Diego's ____ at work has improved, and he now makes far fewer errors.
      distractors: [permission, preference, percentage]
  - word: dedicated
    pos: adjective
    ipa: ˈdedəkeɪtɪd
    meaning: { en: giving a lot of time and care to your work, vi: 'tận tụy, tận tâm' }
    picture: [heart-on-fire, woman-health-worker, briefcase]
    usage:
      en: In "be dedicated to", the "to" is a preposition, so say "dedicated to helping", not "to help". "Committed to" and "devoted to" work the same way.
      vi: >-
        Trong "be dedicated to", "to" là giới từ nên theo sau là danh từ hoặc V-ing: "dedicated to helping", không phải "to help". "Committed to" và "devoted to" cũng dùng như vậy.
    example: We are lucky to have such a dedicated team.
    translation: Chúng tôi thật may mắn khi có một đội ngũ tận tụy như vậy.
    family:
      - form: dedication
        pos: noun
        meaning: sự tận tụy, sự cống hiến
        example: Thank you for your years of dedication to this school.
        translation: Cảm ơn thầy đã nhiều năm cống hiến cho ngôi trường này.
      - form: dedicate
        pos: verb
        meaning: cống hiến, dành trọn
        example: She chose to dedicate her career to cancer research.
        translation: Bà ấy đã chọn dành trọn sự nghiệp cho việc nghiên cứu ung thư.
    gap:
      sentence: Nurse Silva is so ____ to her patients that she often stays long after her shift.
      distractors: [complicated, duplicated, educated]
  - word: ambitious
    pos: adjective
    ipa: æmˈbɪʃəs
    meaning: { en: strongly wanting to succeed, vi: 'có hoài bão, nhiều tham vọng' }
    picture: [man-office-worker, telescope, glowing-star]
    usage:
      en: In job ads and references it is praise. An "ambitious plan" or "ambitious goal" is a big one that will be hard to carry out.
      vi: Trong tin tuyển dụng và thư giới thiệu, đây là lời khen, gần với "có chí tiến thủ". "An ambitious plan" là kế hoạch lớn, khó thực hiện.
    example: Ambitious young engineers often ask to work abroad.
    translation: Các kỹ sư trẻ có hoài bão thường xin ra nước ngoài làm việc.
    family:
      - form: ambition
        pos: noun
        meaning: hoài bão, tham vọng
        example: His ambition is to manage a five-star hotel.
        translation: Hoài bão của anh ấy là quản lý một khách sạn năm sao.
      - form: ambitiously
        pos: adverb
        meaning: một cách đầy tham vọng
        example: The firm is expanding ambitiously into three new markets.
        translation: Công ty đang mở rộng đầy tham vọng sang ba thị trường mới.
    gap:
      sentence: 'Mei is highly ____: she plans to be running the company before she is forty.'
      distractors: [ambiguous, anonymous, nutritious]
  - word: expertise
    pos: noun
    ipa: ˌekspɜːrˈtiːz
    meaning: { en: deep knowledge or skill in one field, vi: chuyên môn sâu }
    picture: [brain, graduation-cap, toolbox]
    usage:
      en: It is uncountable and takes "in". An "expert" is the person, and "expertise" is what that person has. Stress the last syllable, which sounds like "tease".
      vi: Không đếm được và đi với "in". "Expert" là chuyên gia, còn "expertise" là vốn chuyên môn của họ. Trọng âm rơi vào âm tiết cuối, đọc là /tiːz/.
    example: We hired her for her expertise in tax law.
    translation: Chúng tôi tuyển cô ấy vì cô ấy có chuyên môn sâu về luật thuế.
    family:
      - form: expert
        pos: noun
        meaning: chuyên gia
        example: He is an expert on online payment systems.
        translation: Ông ấy là chuyên gia về hệ thống thanh toán trực tuyến.
      - form: expertly
        pos: adverb
        meaning: một cách thành thạo
        example: She expertly guided the team through a difficult year.
        translation: Bà ấy đã khéo léo dẫn dắt cả nhóm vượt qua một năm khó khăn.
    gap:
      sentence: Network security is outside my area of ____, so you should ask a specialist.
      distractors: [exception, expiration, excitement]
  - word: recognize
    pos: verb
    ipa: ˈrekəɡnaɪz
    meaning: { en: to praise someone publicly for good work, vi: 'ghi nhận, vinh danh' }
    picture: [trophy, clapping-hands, office-worker]
    usage:
      en: At award events, people are "recognized for" their work or "recognized as" leaders. The everyday sense is to know someone when you see them.
      vi: Ở lễ trao giải, "be recognized for" là được vinh danh vì điều gì, "be recognized as" là được công nhận là ai. Nghĩa thông thường của từ này là nhận ra.
    example: Tonight we recognize five employees for their outstanding service.
    translation: Tối nay chúng ta vinh danh năm nhân viên vì những cống hiến xuất sắc.
    family:
      - form: recognition
        pos: noun
        meaning: sự ghi nhận, sự công nhận
        example: He received a medal in recognition of his work.
        translation: Ông ấy được trao huy chương để ghi nhận những đóng góp của mình.
      - form: recognized
        pos: adjective
        meaning: được công nhận
        example: She is a recognized leader in hotel design.
        translation: Bà ấy được công nhận là người đi đầu trong lĩnh vực thiết kế khách sạn.
    gap:
      sentence: At the awards dinner, the company will ____ Ms. Ito for her twenty years of service.
      distractors: [realize, organize, memorize]
  - word: senior
    pos: adjective
    ipa: ˈsiːnjər
    meaning: { en: high in rank or long in experience, vi: 'cấp cao, lâu năm' }
    picture: [man-white-hair, necktie, top-arrow]
    usage:
      en: Before a job title it shows rank, not age, and its opposite is "junior". To compare, say "senior to me", not "senior than me".
      vi: Đứng trước chức danh, từ này chỉ cấp bậc chứ không chỉ tuổi tác; trái nghĩa là "junior". Khi so sánh, nói "senior to me", không nói "senior than me".
    example: After six years, Maria became a senior accountant.
    translation: Sau sáu năm, Maria đã trở thành kế toán viên cấp cao.
    family:
      - form: seniority
        pos: noun
        meaning: thâm niên
        example: Workers with more seniority choose their vacation dates first.
        translation: Nhân viên có thâm niên cao hơn được chọn ngày nghỉ phép trước.
      - form: senior management
        pos: noun
        meaning: ban lãnh đạo cấp cao
        example: Senior management will announce its decision on Monday.
        translation: Ban lãnh đạo cấp cao sẽ công bố quyết định vào thứ Hai.
    gap:
      sentence: Each junior lawyer is trained by a ____ partner with at least fifteen years at the firm.
      distractors: [spare, vacant, rapid]
  - word: successor
    pos: noun
    ipa: səkˈsesər
    meaning: { en: the person who takes over a job from someone else, vi: người kế nhiệm }
    picture: [older-person, right-arrow, woman-office-worker]
    usage:
      en: Say "her successor" or "the successor to Ms. Lee". It does not mean a successful person. The one who had the job before is the "predecessor".
      vi: Nói "her successor" hoặc "the successor to Ms. Lee". Từ này không có nghĩa là người thành công. Người tiền nhiệm là "predecessor".
    example: The president will name her successor next month.
    translation: Chủ tịch sẽ công bố người kế nhiệm vào tháng sau.
    family:
      - form: succeed
        pos: verb
        meaning: kế nhiệm; thành công
        example: Thomas will succeed his aunt as head of the firm.
        translation: Thomas sẽ kế nhiệm cô mình làm người đứng đầu công ty.
      - form: succession
        pos: noun
        meaning: sự kế nhiệm
        example: Every family business needs a clear succession plan.
        translation: Doanh nghiệp gia đình nào cũng cần có kế hoạch kế nhiệm rõ ràng.
      - form: successive
        pos: adjective
        meaning: liên tiếp
        example: She won the sales award for three successive years.
        translation: Cô ấy giành giải bán hàng ba năm liên tiếp.
    gap:
      sentence: Before he leaves, Mr. Costa will train his ____, who takes over the job in May.
      distractors: [predecessor, ancestor, processor]
