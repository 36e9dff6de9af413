title: { en: Projects, vi: Dự án }
words:
  - word: progress
    pos: noun
    ipa: ˈprɑːɡres
    meaning: { en: movement toward finishing or improving something, vi: 'tiến độ, sự tiến triển' }
    picture: [footprints, chart-increasing, hourglass-not-done]
    usage:
      en: It is uncountable, so say "make progress on" a task, never "make a progress". Stress the noun on the first syllable and the verb on the second.
      vi: Là danh từ không đếm được, nên nói "make progress on" + công việc, không nói "make a progress". Danh từ nhấn âm đầu, động từ nhấn âm sau.
    example: We have made good progress on the new website.
    translation: Chúng tôi đã đạt tiến triển tốt với trang web mới.
    family:
      - form: in progress
        pos: phrase
        say: { progress: p r aa1 g r eh0 s }
        meaning: đang được tiến hành
        example: Testing is still in progress, so please be patient.
        translation: Việc kiểm thử vẫn đang được tiến hành, mong bạn kiên nhẫn.
      - form: progress
        pos: verb
        say: { progress: p r ah0 g r eh1 s }
        meaning: tiến triển
        example: The work should progress faster once the parts arrive.
        translation: Công việc chắc sẽ tiến triển nhanh hơn khi linh kiện về.
    gap:
      sentence: The team is making steady ____ and should finish well before the deadline.
      distractors: [process, program, promise]
  - word: phase
    pos: noun
    ipa: feɪz
    meaning: { en: one stage of a longer process, vi: giai đoạn }
    picture: [waxing-crescent-moon, first-quarter-moon, full-moon]
    usage:
      en: Work "enters" or is "in" a phase, and "stage" is the usual paraphrase. Do not confuse it with "phrase", a group of words.
      vi: Dùng "enter a phase" (bước vào giai đoạn) hoặc "in the first phase"; từ đồng nghĩa hay gặp là "stage". Đừng nhầm với "phrase" (cụm từ).
    example: The design phase will last until the end of May.
    translation: Giai đoạn thiết kế sẽ kéo dài đến hết tháng Năm.
    family:
      - form: phase in
        pos: verb
        meaning: áp dụng dần
        example: We will phase in the new system over six months.
        translation: Chúng tôi sẽ áp dụng dần hệ thống mới trong sáu tháng.
      - form: phase out
        pos: verb
        meaning: loại bỏ dần
        example: The bank intends to phase out paper forms.
        translation: Ngân hàng dự định bỏ dần các biểu mẫu giấy.
    gap:
      sentence: With planning finished, the project now enters its second ____, which will take ten weeks.
      distractors: [phrase, pace, praise]
  - word: coordinate
    pos: verb
    ipa: koʊˈɔːrdəneɪt
    say: { coordinate: k ow0 ao1 r d ah0 n ey2 t }
    meaning: { en: to organize people or tasks so that they fit together, vi: điều phối }
    picture: [control-knobs, spiral-calendar, link]
    usage:
      en: You "coordinate" activities, or "coordinate with" other people so that your plans match. "Coordinator" is a common job title on the exam.
      vi: >-
        "Coordinate" + công việc là điều phối; "coordinate with" + người là phối hợp để kế hoạch ăn khớp. "Coordinator" là chức danh rất hay gặp trong đề thi.
    example: Maria will coordinate the work of all three teams.
    translation: Maria sẽ điều phối công việc của cả ba nhóm.
    family:
      - form: coordinator
        pos: noun
        meaning: điều phối viên
        example: Send your travel dates to the event coordinator.
        translation: Hãy gửi ngày đi và về của bạn cho điều phối viên sự kiện.
      - form: coordination
        pos: noun
        meaning: sự phối hợp, điều phối
        example: Poor coordination between departments caused the two-week delay.
        translation: Các phòng ban phối hợp kém nên công việc bị chậm hai tuần.
    gap:
      sentence: Someone must ____ the deliveries so that the trucks do not all arrive at once.
      distractors: [cooperate, coincide, correspond]
  - word: collaborate
    pos: verb
    ipa: kəˈlæbəreɪt
    meaning: { en: to work with others to create something, vi: 'cộng tác, hợp tác' }
    picture: [woman-technologist, puzzle-piece, man-technologist]
    usage:
      en: It takes no direct object. You collaborate "with" a person "on" a piece of work, and Part 5 tests both prepositions.
      vi: Không có tân ngữ trực tiếp. Bạn dùng "collaborate with" + người và "collaborate on" + công việc; Part 5 hỏi cả hai giới từ này.
    example: Our engineers often collaborate with researchers at the university.
    translation: Các kỹ sư của chúng tôi thường cộng tác với các nhà nghiên cứu ở trường đại học.
    family:
      - form: collaboration
        pos: noun
        meaning: sự cộng tác
        example: The app was built in collaboration with a hospital.
        translation: Ứng dụng được xây dựng với sự cộng tác của một bệnh viện.
      - form: collaborative
        pos: adjective
        meaning: có tính hợp tác, chung sức
        example: The report was a collaborative effort by four offices.
        translation: Bản báo cáo là công sức chung của bốn văn phòng.
    gap:
      sentence: The two designers agreed to ____ with each other on the new logo and share the fee.
      distractors: [accompany, accumulate, accomplish]
  - word: objective
    pos: noun
    ipa: əbˈdʒektɪv
    meaning: { en: something that you plan to achieve, vi: mục tiêu }
    picture: [bullseye, clipboard, bow-and-arrow]
    usage:
      en: You "set", "meet", or "achieve" an objective. It means the same as "goal". Do not confuse it with "objection", a reason for being against something.
      vi: Dùng "set/meet/achieve an objective"; từ này đồng nghĩa với "goal". Đừng nhầm với "objection" (ý kiến phản đối).
    example: Our main objective is to cut waiting times in half.
    translation: Mục tiêu chính của chúng tôi là giảm một nửa thời gian chờ.
    family:
      - form: objective
        pos: adjective
        meaning: khách quan
        example: An outside consultant can give us an objective opinion.
        translation: Một cố vấn bên ngoài có thể cho chúng ta ý kiến khách quan.
      - form: objectively
        pos: adverb
        meaning: một cách khách quan
        example: Try to compare the two plans objectively before choosing.
        translation: Hãy cố so sánh hai kế hoạch một cách khách quan trước khi chọn.
    gap:
      sentence: The team achieved its ____ of signing up 500 new users by June.
      distractors: [objection, obstacle, occasion]
  - word: implement
    pos: verb
    ipa: ˈɪmpləment
    say: { implement: ih1 m p l ah0 m eh2 n t }
    meaning: { en: to put a plan into action, vi: 'triển khai, thực thi' }
    picture: [clipboard, play-button, gear]
    usage:
      en: You implement a plan, a policy, or a change after it has been decided. In speech, people say "carry out" or "put in place".
      vi: Tân ngữ thường là "plan", "policy", "change", tức những điều đã được quyết định. Trong văn nói, người ta dùng "carry out" hoặc "put in place".
    example: The company will implement the new policy in January.
    translation: Công ty sẽ triển khai chính sách mới vào tháng Một.
    family:
      - form: implementation
        pos: noun
        meaning: việc triển khai
        example: Full implementation of the system will take a year.
        translation: Việc triển khai toàn bộ hệ thống sẽ mất một năm.
      - form: newly implemented
        pos: adjective
        meaning: mới được áp dụng
        example: The newly implemented rules have already saved us money.
        translation: Các quy định mới áp dụng đã giúp chúng tôi tiết kiệm tiền.
    gap:
      sentence: The board has approved the changes, and managers must now ____ them in every store.
      distractors: [imply, implore, impress]
  - word: milestone
    pos: noun
    ipa: ˈmaɪlstoʊn
    meaning: { en: an important point reached along the way, vi: cột mốc quan trọng }
    picture: [triangular-flag, motorway, glowing-star]
    usage:
      en: You "reach" a milestone, and an event "marks" one. It is an achievement, while a "deadline" is only the date when something is due.
      vi: Dùng "reach a milestone" (đạt cột mốc) và "mark a milestone" (đánh dấu cột mốc). "Milestone" là thành quả đạt được, còn "deadline" chỉ là hạn chót.
    example: The team reached its first milestone a week early.
    translation: Nhóm đã đạt cột mốc đầu tiên sớm một tuần.
    family:
      - form: major milestone
        pos: noun
        meaning: cột mốc lớn
        example: Passing the safety test was a major milestone for us.
        translation: Vượt qua bài kiểm tra an toàn là một cột mốc lớn với chúng tôi.
      - form: milestone payment
        pos: noun
        meaning: khoản thanh toán theo mốc tiến độ
        example: The next milestone payment is due when testing ends.
        translation: Khoản thanh toán theo tiến độ tiếp theo đến hạn khi kiểm thử xong.
    gap:
      sentence: Selling our millionth bicycle marks an important ____ in the company's history.
      distractors: [mileage, limestone, timetable]
  - word: oversee
    pos: verb
    ipa: ˌoʊvərˈsiː
    say: { oversee: ow2 v er0 s iy1 }
    meaning: { en: to be in charge of work and check that it is done well, vi: giám sát }
    picture: [eyes, woman-office-worker, gear]
    usage:
      en: It means "supervise", and its past forms are "oversaw" and "overseen". Do not confuse it with "overlook", which means to fail to notice.
      vi: Đồng nghĩa với "supervise"; dạng quá khứ là "oversaw", phân từ là "overseen". Đừng nhầm với "overlook" (bỏ sót).
    example: Mr. Kim was hired to oversee the office move.
    translation: Ông Kim được tuyển để giám sát việc chuyển văn phòng.
    family:
      - form: oversight
        pos: noun
        meaning: sơ suất; sự giám sát
        example: Because of an oversight, two names were left off the list.
        translation: Do sơ suất, hai cái tên đã bị bỏ sót khỏi danh sách.
      - form: overseen
        pos: verb
        meaning: được giám sát (phân từ hai)
        example: All electrical work is overseen by a senior engineer.
        translation: Mọi hạng mục điện đều do một kỹ sư cấp cao giám sát.
    gap:
      sentence: As director, Ms. Petrov will ____ a staff of forty and make sure their work meets our standards.
      distractors: [overhear, overflow, overdo]
  - word: delegate
    pos: verb
    ipa: ˈdeləɡeɪt
    say: { delegate: d eh1 l ah0 g ey2 t }
    meaning: { en: to give part of your work to someone under you, vi: 'giao việc, ủy quyền' }
    picture: [man-office-worker, outbox-tray, woman-technologist]
    usage:
      en: Say "delegate a task to someone". The verb ends like "gate". The noun, a representative at a conference, has a weak last vowel.
      vi: Dùng "delegate a task to someone". Động từ có âm cuối là /ɡeɪt/, còn danh từ (đại biểu) có âm cuối là /ɡət/.
    example: Good managers delegate routine tasks to their assistants.
    translation: Quản lý giỏi biết giao các việc thường ngày cho trợ lý.
    family:
      - form: delegation
        pos: noun
        meaning: việc giao quyền; phái đoàn
        example: Careful delegation gives her more time for planning.
        translation: Nhờ giao việc hợp lý, cô ấy có thêm thời gian lập kế hoạch.
      - form: delegate
        pos: noun
        say: { delegate: d eh1 l ah0 g ah0 t }
        meaning: đại biểu
        example: Each country sent one delegate to the talks.
        translation: Mỗi nước cử một đại biểu đến cuộc đàm phán.
    gap:
      sentence: You cannot do everything yourself, so ____ some of your duties to junior staff.
      distractors: [delete, deserve, detect]
  - word: feasible
    pos: adjective
    ipa: ˈfiːzəbəl
    meaning: { en: possible to do with the time and money available, vi: khả thi }
    picture: [thinking-face, abacus, thumbs-up]
    usage:
      en: It describes plans and ideas, not people. Common patterns are "it is feasible to do something" and "technically" or "financially feasible".
      vi: Dùng cho kế hoạch, ý tưởng, không dùng cho người. Các mẫu hay gặp là "it is feasible to do something" và "technically/financially feasible".
    example: The plan is feasible if we hire two more people.
    translation: Kế hoạch này khả thi nếu chúng ta tuyển thêm hai người.
    family:
      - form: feasibility
        pos: noun
        meaning: tính khả thi
        example: Engineers have doubts about the feasibility of the tunnel.
        translation: Các kỹ sư còn nghi ngờ tính khả thi của đường hầm.
      - form: feasibility study
        pos: noun
        meaning: nghiên cứu khả thi
        example: The bank wants a feasibility study before lending any money.
        translation: Ngân hàng muốn có bản nghiên cứu khả thi trước khi cho vay.
    gap:
      sentence: With only two programmers, it is simply not ____ to build the app in a week.
      distractors: [capable, visible, edible]
  - word: scope
    pos: noun
    ipa: skoʊp
    say: { project: p r aa1 jh eh0 k t }
    meaning: { en: the range of things that a piece of work covers, vi: phạm vi }
    picture: [telescope, left-right-arrow, card-index-dividers]
    usage:
      en: Work is "within", "outside", or "beyond the scope of" a project. You can "expand" or "narrow" the scope.
      vi: Các cụm cần nhớ là "within the scope of" (trong phạm vi) và "beyond/outside the scope of" (ngoài phạm vi). Mở rộng hay thu hẹp phạm vi là "expand/narrow the scope".
    example: Staff training is outside the scope of this project.
    translation: Việc đào tạo nhân viên nằm ngoài phạm vi dự án này.
    family:
      - form: scope of work
        pos: phrase
        meaning: phạm vi công việc
        example: Both sides signed a document describing the scope of work.
        translation: Hai bên đã ký một văn bản mô tả phạm vi công việc.
      - form: in scope
        pos: phrase
        meaning: về phạm vi; thuộc phạm vi
        example: The first study was useful but limited in scope.
        translation: Nghiên cứu đầu tiên hữu ích nhưng còn hạn chế về phạm vi.
    gap:
      sentence: We were hired to fix only the roof, so the windows are beyond the ____ of our contract.
      distractors: [score, slope, scoop]
  - word: complete
    pos: verb
    ipa: kəmˈpliːt
    meaning: { en: to finish doing something, vi: hoàn thành }
    picture: [chequered-flag, check-mark-button, hundred-points]
    usage:
      en: It is often passive, as in "will be completed by Friday". "Complete a form" means to fill it out, and "upon completion of" means when something is finished.
      vi: Hay dùng ở thể bị động, như "will be completed by Friday". "Complete a form" là điền đơn, còn "upon completion of" là ngay khi hoàn thành.
    example: We expect to complete the job ahead of schedule.
    translation: Chúng tôi dự kiến hoàn thành công việc trước thời hạn.
    family:
      - form: completion
        pos: noun
        meaning: sự hoàn thành
        example: You will be paid upon completion of the work.
        translation: Bạn sẽ được thanh toán ngay khi hoàn thành công việc.
      - form: completely
        pos: adverb
        meaning: hoàn toàn
        example: The client now wants a completely different design.
        translation: Giờ khách hàng lại muốn một thiết kế hoàn toàn khác.
    gap:
      sentence: Only one wall is left to paint, so we should ____ the work by noon.
      distractors: [compete, comply, complain]
