questions:
  - id: p2-06-01
    script:
      - man: Which floor is the dental clinic on?
    speaker: woman2
    options: [A bag of flour., The seventh., It's a rental car.]
    answer: B
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"The seventh" is short for "the seventh floor". "Flour" only sounds a little like "floor", and "rental" rhymes with "dental".'
      vi: '"The seventh" là cách nói gọn của tầng bảy. "Flour" (bột mì) chỉ nghe hơi giống "floor", còn "rental" cùng vần với "dental".'
  - id: p2-06-02
    script:
      - woman: Why was the product launch postponed?
    speaker: man2
    options: [The packaging wasn't ready., Until the end of June., We had lunch near the post office.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"The packaging wasn''t ready" gives a reason without saying "because". "Until the end of June" says for how long, and "lunch" and "post office" only sound like "launch" and "postponed".'
      vi: '"The packaging wasn''t ready" (bao bì chưa xong) nêu lý do dù không có "because". "Until the end of June" nói hoãn đến bao giờ, còn "lunch", "post office" chỉ nghe giống "launch", "postponed".'
  - id: p2-06-03
    script:
      - man2: Are you going to apply for the manager's position?
    speaker: woman
    options: [Apply two coats and let it dry overnight., 'Yes, he managed it well.', They want ten years of experience.]
    answer: C
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'By mentioning "ten years of experience", she implies that she does not qualify. "Apply two coats" is about paint, and "he managed it well" echoes "manager" but is about someone else.'
      vi: 'Nhắc đến yêu cầu "ten years of experience", cô ấy ngụ ý mình chưa đủ kinh nghiệm để ứng tuyển. "Apply two coats" là quét hai lớp sơn, còn "he managed it well" chỉ nghe giống "manager" và nói về người khác.'
  - id: p2-06-04
    script:
      - woman2: May I borrow your stapler for a minute?
    speaker: man
    options: ['Of course, here you are.', It's ten minutes fast., A loan from the bank.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Here you are" is said while handing something over. "Ten minutes fast" describes a clock, and "a loan" is merely linked with borrowing.'
      vi: '"Of course, here you are" (được chứ, đây này) là lời nói khi đưa đồ cho mượn. "Ten minutes fast" nói về đồng hồ chạy nhanh, còn "a loan" (khoản vay) chỉ gợi liên tưởng từ "borrow".'
  - id: p2-06-05
    script:
      - man: Don't we need a signature on this invoice?
    speaker: woman
    options: [She has a lovely voice., Not for such a small amount., There's a sign in the front window.]
    answer: B
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Not for such a small amount" says that this invoice needs no signature. "Voice" only echoes "invoice", and "a sign" is a notice, not a signature.'
      vi: '"Not for such a small amount" nghĩa là số tiền nhỏ thế này thì không cần ký. "Voice" chỉ lặp âm "invoice", còn "a sign" là tấm biển chứ không phải chữ ký.'
  - id: p2-06-06
    script:
      - woman: How soon could you have this manual translated?
    speaker: man
    options: [Into French and Korean., It's an annual event., How many pages is it?]
    answer: C
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: 'He must know "how many pages" there are before he can name a time. "French and Korean" answers "Which languages", and "annual" only rhymes with "manual".'
      vi: 'Anh ấy hỏi lại số trang vì phải biết độ dài mới ước được thời gian dịch. "French and Korean" trả lời dịch sang tiếng gì, còn "annual" chỉ cùng vần với "manual".'
  - id: p2-06-07
    script:
      - woman2: Are we designing the posters ourselves or hiring an agency?
    speaker: man2
    options: [There's hardly anything left in the budget., 'A little higher, and to the left.', 'Yes, he resigned from the agency.']
    answer: A
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'With "hardly anything left in the budget", they must do the work themselves. "A little higher" is about hanging a poster and sounds like "hiring". "He resigned" sounds like "designing" and makes no choice.'
      vi: 'Ngân sách "hardly anything left" (gần cạn) nên họ phải tự thiết kế. "A little higher" là lời chỉ chỗ treo áp phích và nghe giống "hiring". "He resigned" (anh ta đã nghỉ việc) chỉ nghe giống "designing" và không chọn bên nào.'
  - id: p2-06-08
    script:
      - man2: Where do visitors get their parking tokens?
    speaker: woman2
    options: [Every forty minutes in the summer., 'Yes, it''s very quick.', From the machine near the gate.]
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"The machine near the gate" is where the tokens come from. "Every forty minutes" answers "How often", and a "Where" question cannot take "Yes".'
      vi: '"The machine near the gate" (chiếc máy gần cổng) là nơi khách lấy thẻ gửi xe. "Every forty minutes" chỉ tần suất, và câu hỏi "Where" không trả lời bằng "Yes".'
  - id: p2-06-09
    script:
      - woman: I hear the deal with Denton Steel fell through.
    speaker: man2
    options: [Was anybody hurt?, 'Yes, we couldn''t agree on the terms.', 'Great, so when do we sign it?']
    answer: B
    skill: direct-reply
    difficulty: hard
    explanation:
      en: '"Fell through" means failed, and "we couldn''t agree on the terms" says why. "Was anybody hurt?" takes "fell" literally, and "when do we sign it" assumes that the deal went through.'
      vi: '"Fell through" là đổ bể, và "couldn''t agree on the terms" (không thống nhất được điều khoản) là lý do. "Was anybody hurt?" hiểu "fell" thành bị ngã, còn "when do we sign it" hiểu nhầm là thương vụ đã thành.'
  - id: p2-06-10
    script:
      - man: The warranty covers water damage, right?
    speaker: woman2
    options: [I'm afraid it doesn't., I watered them yesterday., The cover is on the right.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"I''m afraid it doesn''t" is a polite no. "Watered them" is about plants, and "the cover is on the right" reuses "cover" and "right" in other senses.'
      vi: '"I''m afraid it doesn''t" (e là không) lịch sự cho biết hỏng do nước không được bảo hành. "Watered them" là tưới cây, còn "the cover is on the right" dùng "cover", "right" với nghĩa khác.'
