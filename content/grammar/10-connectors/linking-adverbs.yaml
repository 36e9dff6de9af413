title: { en: Linking Adverbs, vi: Trạng từ nối câu }
theory:
  - id: linking-adverbs-t1
    prompt: Which linking adverb shows a contrast?
    options: [therefore, moreover, however, for example]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "However" introduces an idea that goes against the one before it. "Therefore" gives a result, "moreover" adds a point, and "for example" illustrates one.
      vi: >-
        "However" (tuy nhiên) dẫn ra ý trái với ý trước. "Therefore" (vì vậy) nêu kết quả, "moreover" (hơn nữa) thêm ý, còn "for example" đưa ví dụ.
  - id: linking-adverbs-t2
    prompt: Which one is closest in meaning to "as a result"?
    options: [consequently, nevertheless, meanwhile, similarly]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Consequently" and "as a result" both introduce an effect. "Nevertheless" shows contrast, "meanwhile" shows the same time, and "similarly" shows likeness.
      vi: >-
        "Consequently" và "as a result" đều nghĩa là "do đó". "Nevertheless" là "dù vậy", "meanwhile" là "trong lúc đó", còn "similarly" là "tương tự".
  - id: linking-adverbs-t3
    prompt: Which sentence is punctuated correctly?
    options: ['It was late, however we kept working.', 'It was late however, we kept working.', 'It was late, however, we kept working.', 'It was late; however, we kept working.']
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "However" cannot join two clauses by itself, so it needs a semicolon or period before it and a comma after it: "late; however, we". A comma only before it, a comma only after it, or commas on both sides leave two sentences run together.
      vi: >-
        "However" không tự nối được hai mệnh đề, nên trước nó phải là dấu chấm phẩy hoặc dấu chấm, sau nó là dấu phẩy: "late; however, we". Chỉ đặt dấu phẩy ở trước, ở sau hay cả hai bên thì hai câu vẫn bị dính vào nhau.
  - id: linking-adverbs-t4
    prompt: A Part 6 sentence begins with a blank and a comma, and the options are all linking adverbs. What decides the answer?
    options: [The tense of its main verb, Its link to the sentence before, Whether its subject is singular or plural, The length of the sentence]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A linking adverb shows how two ideas are related, so you must compare the sentence with the one before. Any of these adverbs can go with any tense, with a singular or plural subject, and with a sentence of any length.
      vi: >-
        Trạng từ nối thể hiện quan hệ giữa hai ý, nên bạn phải đối chiếu với câu đứng trước. Thì của động từ (tense), chủ ngữ số ít hay số nhiều và độ dài của câu (length) đều không giúp phân biệt các trạng từ này.
  - id: linking-adverbs-t5
    prompt: Which one rejects an idea and says that the opposite is true?
    options: [on the other hand, in other words, in the meantime, on the contrary]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "On the contrary" follows a denial and states the opposite: "It was not dull. On the contrary, it was exciting". "On the other hand" adds a second side that is also true, "in other words" repeats an idea, and "in the meantime" is about time.
      vi: >-
        "On the contrary" (trái lại) bác bỏ một ý rồi khẳng định điều ngược lại: "It was not dull. On the contrary, it was exciting". "On the other hand" (mặt khác) nêu thêm một khía cạnh cũng đúng, "in other words" diễn đạt lại, còn "in the meantime" nói về thời gian.
practice:
  - id: linking-adverbs-p01
    prompt: The apartment is close to the subway; ____, the rent is more than we can afford.
    options: [for example, however, likewise, otherwise]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        A good point, "close to the subway", is followed by a bad one, so "however" fits. The rent is not an example of the location ("for example") or a similar advantage ("likewise"), and "otherwise" means "if not".
      vi: >-
        Ưu điểm "close to the subway" được nối với nhược điểm là tiền thuê quá cao, nên dùng "however". Tiền thuê không phải ví dụ về vị trí ("for example") hay một ưu điểm tương tự ("likewise"), còn "otherwise" nghĩa là "nếu không thì".
  - id: linking-adverbs-p02
    prompt: Monday is a national holiday; ____, all branches of the bank will be closed.
    options: [nevertheless, instead, therefore, previously]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The closing is the result of the "national holiday", so "therefore" is right. "Nevertheless" would make it a surprise, "instead" needs something to replace, and "previously" points to the past, against "will be".
      vi: >-
        Ngân hàng đóng cửa là kết quả của ngày lễ ("national holiday") nên dùng "therefore". "Nevertheless" (dù vậy) dành cho điều bất ngờ, "instead" (thay vào đó) cần một thứ bị thay thế, còn "previously" (trước đây) mâu thuẫn với "will be".
  - id: linking-adverbs-p03
    prompt: There are many easy ways to save energy at work; ____, you can turn off your monitor at night.
    options: [on the contrary, even so, in contrast, for instance]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        Turning off a monitor is one of the "many easy ways", so "for instance" introduces it. "On the contrary", "even so" and "in contrast" all signal opposition, but the second idea supports the first.
      vi: >-
        Tắt màn hình là một trong "many easy ways" nên dùng "for instance" (chẳng hạn). "On the contrary" (trái lại), "even so" (dù thế) và "in contrast" (ngược lại) đều chỉ sự đối lập, trong khi ý sau minh họa cho ý trước.
  - id: linking-adverbs-p04
    prompt: Please submit your expense report by Friday; ____, you will not be reimbursed until next month.
    options: [previously, similarly, otherwise, for example]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        Being paid back late is what happens if you miss Friday, and "otherwise" means "if not". "Previously" refers to the past, "similarly" needs a parallel case, and "for example" fails because the delay is not an example of the request.
      vi: >-
        Nếu lỡ hạn thứ Sáu thì đến tháng sau bạn mới được hoàn tiền (reimbursed), nên dùng "otherwise" (nếu không thì). "Previously" (trước đây) nói về quá khứ, "similarly" cần một trường hợp tương tự, còn "for example" sai vì vế sau không phải ví dụ cho vế trước.
  - id: linking-adverbs-p05
    prompt: Ms. Haugen did not fly to the meeting in Toronto; ____, she joined it by video from her office.
    options: [instead, likewise, furthermore, otherwise]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        Joining "by video" replaced the trip that she "did not" make, so "instead" is right. "Likewise" introduces a similar action, "furthermore" adds a further point of the same kind, and "otherwise" would need "would have joined".
      vi: >-
        Họp qua video là việc thay cho chuyến bay mà bà ấy không đi, nên dùng "instead" (thay vào đó). "Likewise" dẫn ra hành động tương tự, "furthermore" thêm một ý cùng chiều, còn "otherwise" (nếu không thì) không dùng cho việc đã thực sự xảy ra.
  - id: linking-adverbs-p06
    prompt: The new delivery vans are cheaper to run than the old ones; ____, they can carry larger loads.
    options: [in other words, in addition, on the contrary, as well as]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        Larger loads are a second advantage after "cheaper to run", so "in addition" fits. "In other words" would repeat the first point and "on the contrary" would deny it. "As well as" cannot stand alone before a comma.
      vi: >-
        Chở được nhiều hơn là ưu điểm thứ hai, sau "cheaper to run" (ít tốn chi phí hơn), nên dùng "in addition". "In other words" chỉ nhắc lại ý cũ, "on the contrary" thì bác bỏ ý đó. "As well as" không đứng một mình trước dấu phẩy.
  - id: linking-adverbs-p07
    prompt: Your permanent ID card will be ready next week; ____, please use this temporary pass.
    options: [afterward, in particular, after all, in the meantime]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The "temporary pass" covers the time from now until next week, which is what "in the meantime" means. "Afterward" would have you use it once the real card is ready. "In particular" singles out a detail, and "after all" introduces a reason.
      vi: >-
        Thẻ tạm ("temporary pass") dùng từ nay đến tuần sau, đúng nghĩa của "in the meantime" (trong lúc chờ). "Afterward" (sau đó) thành ra có thẻ chính thức rồi mới dùng thẻ tạm. "In particular" là "đặc biệt là", còn "after all" (suy cho cùng) dẫn ra lý do.
  - id: linking-adverbs-p08
    prompt: Reviewers found the tablet slow and overpriced; it has ____ become the company's best-selling product.
    options: [nonetheless, accordingly, although, furthermore]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        Strong sales are surprising after bad reviews, so the adverb "nonetheless" fits between "has" and "become". "Accordingly" would make the reviews the cause, and "furthermore" would add another fault. "Although" shows contrast but is a conjunction and cannot stand inside a verb phrase.
      vi: >-
        Bị chê mà vẫn bán chạy nhất là điều bất ngờ, nên trạng từ "nonetheless" (dù vậy) đứng giữa "has" và "become". "Accordingly" (do đó) biến lời chê thành nguyên nhân, "furthermore" phải thêm một nhược điểm nữa. "Although" cũng chỉ tương phản nhưng là liên từ, không xen vào giữa cụm động từ.
  - id: linking-adverbs-p09
    prompt: The downtown store attracts mostly office workers, ____ the suburban branch is popular with young families.
    options: [however, in contrast, whereas, conversely]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        Two full clauses are separated by only a comma, so they need a conjunction: "whereas". "However", "in contrast" and "conversely" have a suitable meaning, but they are adverbs and would need a semicolon or a period before them.
      vi: >-
        Hai mệnh đề đầy đủ chỉ cách nhau một dấu phẩy nên phải có liên từ: "whereas" (trong khi). "However", "in contrast" và "conversely" hợp nghĩa nhưng là trạng từ, phía trước phải là dấu chấm phẩy hoặc dấu chấm.
  - id: linking-adverbs-p10
    prompt: The price increase has not driven subscribers away; ____, their number has reached an all-time high.
    options: [alternatively, on the contrary, to that end, in the same way]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The first clause denies a loss, and the second says that the very opposite happened: "on the contrary". "Alternatively" offers another choice, "to that end" introduces a step toward a goal, and "in the same way" needs a second, similar case.
      vi: >-
        Vế đầu phủ nhận chuyện mất khách, vế sau khẳng định điều ngược hẳn lại (số thuê bao cao kỷ lục), nên dùng "on the contrary". "Alternatively" nêu một lựa chọn khác, "to that end" là "để đạt mục tiêu đó", còn "in the same way" cần một trường hợp tương tự thứ hai.
