questions:
  - id: p2-02-01
    script:
      - man: What time does the pharmacy open on Saturdays?
    speaker: woman2
    options: [On a small farm., Across from the bank., At eight thirty.]
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"What time" needs a clock time: "eight thirty". "Farm" only sounds like "pharmacy", and "across from the bank" answers "Where".'
      vi: '"What time" hỏi giờ nên chọn "eight thirty" (tám rưỡi). "Farm" chỉ nghe giống "pharmacy" (hiệu thuốc), còn "across from the bank" trả lời câu hỏi nơi chốn.'
  - id: p2-02-02
    script:
      - woman: How many people signed up for the workshop?
    speaker: man2
    options: [Nearly forty so far., The sign is on the wall., For about two hours.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Nearly forty" gives the number of people. "The sign" only echoes "signed up", and "two hours" is a length of time.'
      vi: '"Nearly forty" (gần bốn mươi) cho biết số người đăng ký. "The sign" (tấm biển) chỉ lặp âm "signed up", còn "two hours" là khoảng thời gian.'
  - id: p2-02-03
    script:
      - woman2: Is Mr. Evans in his office this afternoon?
    speaker: man
    options: [We need some more office supplies., His assistant would know., 'No, it isn''t even.']
    answer: B
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"His assistant would know" sends her to someone who has the answer. "Office supplies" repeats "office", and "it isn''t even" describes a thing and only sounds like "Evans".'
      vi: '"His assistant would know" (trợ lý của ông ấy chắc biết) ngầm bảo cô ấy hỏi người khác. "Office supplies" chỉ lặp từ "office", còn "it isn''t even" nói về đồ vật và chỉ nghe giống "Evans".'
  - id: p2-02-04
    script:
      - man2: Would you mind switching shifts with me on Tuesday?
    speaker: woman
    options: ['Not at all. When does yours start?', The light switch is on the left., He changed his mind.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Not at all" agrees to a "Would you mind" request, and "yours" means his shift. "The light switch" and "changed his mind" reuse "switch" and "mind" in other senses.'
      vi: 'Với "Would you mind", đáp "Not at all" (không phiền gì) là đồng ý đổi ca. "The light switch" (công tắc đèn) và "changed his mind" (đổi ý) dùng lại "switch", "mind" với nghĩa khác.'
  - id: p2-02-05
    script:
      - woman: Should we repair the delivery van or buy a new one?
    speaker: man
    options: ['Yes, I bought a new pair.', Delivery is free on weekends., It's broken down three times this month.]
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'A van that has "broken down three times this month" is not worth repairing, so he favors a new one. "A new pair" only sounds like "repair", and free delivery has nothing to do with the choice.'
      vi: 'Xe đã "broken down three times" (hỏng ba lần) trong tháng, ý là nên mua xe mới. "A new pair" chỉ nghe giống "repair", còn chuyện giao hàng miễn phí không liên quan đến việc sửa hay mua.'
  - id: p2-02-06
    script:
      - man: The budget report is due tomorrow, isn't it?
    speaker: woman
    options: [A reporter from the local newspaper., 'No, we have until Monday.', 'Yes, I usually do.']
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"We have until Monday" corrects the deadline. "Reporter" echoes "report", and "I usually do" describes a habit and only sounds like "due".'
      vi: '"We have until Monday" (đến thứ Hai mới hết hạn) đính chính hạn nộp. "Reporter" (phóng viên) chỉ lặp âm "report", còn "I usually do" nói về thói quen, trong đó "do" nghe giống "due".'
  - id: p2-02-07
    script:
      - woman2: Which of these suitcases is yours?
    speaker: man2
    options: [I think it suits you very well., 'Yes, just in case.', The one with the red tag.]
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"The one with the red tag" picks out a suitcase. "It suits you" and "just in case" each echo half of "suitcases" and identify nothing.'
      vi: '"The one with the red tag" (chiếc có thẻ đỏ) chỉ rõ va li nào. "It suits you" (hợp với bạn) và "just in case" (để phòng hờ) chỉ nghe giống hai nửa của từ "suitcases".'
  - id: p2-02-08
    script:
      - man2: Who's going to replace Diana when she retires?
    speaker: woman2
    options: [Interviews start next week., She's going to a quieter place., The tires were replaced in May.]
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"Interviews start next week" means that nobody has been chosen yet. "A quieter place" says where she is going, not who follows her. "The tires were replaced" echoes "retires" and "replace".'
      vi: '"Interviews start next week" (tuần sau mới phỏng vấn) nghĩa là chưa chọn được người thay. "A quieter place" nói bà ấy đi đâu chứ không nói ai thay. "The tires were replaced" (đã thay lốp) chỉ nghe giống "retires" và "replace".'
  - id: p2-02-09
    script:
      - woman: I can't find my security badge anywhere.
    speaker: man2
    options: [That's not a bad idea., Reception can give you a temporary one., 'I''m fine, thanks for asking.']
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"A temporary one" is a temporary badge, which solves her problem. She has offered no idea to call "not bad", and "I''m fine" only sounds like "find".'
      vi: '"A temporary one" là thẻ tạm do lễ tân cấp, giải quyết đúng việc mất thẻ. Cô ấy không nêu ý tưởng nào để khen "not a bad idea", còn "I''m fine" chỉ nghe giống "find".'
  - id: p2-02-10
    script:
      - man: Weren't the auditors supposed to be here by now?
    speaker: woman2
    options: ['Yes, in the main auditorium last year.', I suppose I could buy some., They've been held up in traffic.]
    answer: C
    skill: direct-reply
    difficulty: hard
    explanation:
      en: 'He means that the auditors are late, and "held up in traffic" explains why. "Auditorium last year" echoes "auditors" and has the wrong time. "I suppose I could buy" only sounds like "supposed to be here by".'
      vi: 'Anh ấy thắc mắc sao đoàn kiểm toán chưa đến, và "held up in traffic" (bị kẹt xe) là lý do. "Auditorium last year" nghe giống "auditors" và sai thời gian. "I suppose I could buy" chỉ nghe giống "supposed to be here by".'
