questions:
  - id: pl2-p5-01
    prompt: Mr. Ortega teaches piano on weekdays, and ____ also directs the student choir on Saturdays.
    options: [him, he, his, its]
    answer: B
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: >-
        The verb "directs" needs the subject pronoun "he". "Him" is an object, and "his" and "its" show possession and do not name the person who directs the choir.
      vi: >-
        Động từ "directs" cần chủ ngữ, nên chọn "he". "Him" là tân ngữ, còn "his" và "its" chỉ sự sở hữu, không thay được cho người chỉ huy dàn hợp xướng.
  - id: pl2-p5-02
    prompt: The billing office at Parkhurst Hospital closes ____ 4:30 P.M. on the last day of each month.
    options: [in, 'on', of, at]
    answer: D
    skill: time-prepositions
    difficulty: easy
    explanation:
      en: >-
        A clock time takes "at": "at 4:30 P.M." "On" goes with days and dates, "in" goes with months and years, and "of" does not tell when something happens.
      vi: >-
        Giờ cụ thể đi với "at": "at 4:30 P.M." "On" dùng cho thứ và ngày, "in" dùng cho tháng và năm, còn "of" không dùng để nêu thời điểm.
  - id: pl2-p5-03
    prompt: The glass bottles collected in Oakmere last year ____ into building materials at a nearby plant.
    options: [were made, made, have made, were making]
    answer: A
    skill: active-or-passive
    difficulty: medium
    explanation:
      en: >-
        The bottles received the action, so the passive "were made into" is needed. "Made", "have made" and "were making" are active and would need an object, as if the bottles made something.
      vi: >-
        Chai thủy tinh là vật được tái chế nên phải dùng bị động: "were made into" (được làm thành). "Made", "have made" và "were making" đều là chủ động, cần có tân ngữ, mà chai thì không tự làm ra thứ gì.
  - id: pl2-p5-04
    prompt: To keep cut flowers ____ for a full week, change the water in the vase every day.
    options: [busy, early, fresh, quick]
    answer: C
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        Clean water keeps flowers "fresh". "Busy" describes people or places, "early" is about time, and "quick" is about speed; none describes the condition of flowers.
      vi: >-
        Thay nước là để giữ hoa "fresh" (tươi). "Busy" (bận rộn), "early" (sớm) và "quick" (nhanh) đều không dùng để tả tình trạng của hoa.
  - id: pl2-p5-05
    prompt: The upper slopes at Pinecrest Resort will stay closed this morning ____ poor visibility.
    options: [because, therefore, so that, due to]
    answer: D
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: >-
        "Poor visibility" is a noun phrase, so the reason needs the preposition "due to". "Because" and "so that" must be followed by a clause, and the adverb "therefore" introduces a result.
      vi: >-
        "Poor visibility" (tầm nhìn kém) là cụm danh từ nên cần giới từ "due to" (do). "Because" và "so that" phải đi với mệnh đề, còn trạng từ "therefore" (vì vậy) dùng để nêu kết quả.
  - id: pl2-p5-06
    prompt: Not until the final pages had been translated ____ that the client had sent an outdated draft.
    options: [the agency realized, did the agency realize, the agency had realized, was the agency realized]
    answer: B
    skill: inversion
    difficulty: hard
    explanation:
      en: >-
        When a sentence opens with "Not until", its main clause is inverted: "did the agency realize". "The agency realized" and "the agency had realized" lack the inversion. "Was the agency realized" is passive, but the agency is the one that noticed the mistake.
      vi: >-
        Câu mở đầu bằng "Not until" (mãi đến khi) thì mệnh đề chính phải đảo ngữ: "did the agency realize". "The agency realized" và "the agency had realized" chưa đảo. "Was the agency realized" có đảo nhưng là bị động, trong khi công ty dịch là bên nhận ra vấn đề.
  - id: pl2-p5-07
    prompt: Builders who ____ an order with Olmstead Hardware before noon can collect their supplies the same day.
    options: [place, apply, spend, inform]
    answer: A
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        To "place an order with" a store is to order from it. One can "apply" for a job, "spend" money or time, and "inform" a person, but none of these goes with an order for goods.
      vi: >-
        "Place an order with" là cụm cố định, nghĩa là đặt hàng ở đâu. "Apply" (nộp đơn, áp dụng), "spend" (tiêu) và "inform" (báo cho ai) đều không đi với "an order" theo nghĩa đơn hàng.
  - id: pl2-p5-08
    prompt: Pipkin Toys has become known for its ____ priced wooden puzzles and building sets.
    options: [reason, reasonable, reasonably, reasoning]
    answer: C
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: >-
        The blank tells how the puzzles are "priced", so it needs an adverb: "reasonably priced". The adjective "reasonable" would fit before the noun "price", but not before this participle. "Reason" and "reasoning" are nouns.
      vi: >-
        Chỗ trống bổ nghĩa cho phân từ "priced" nên cần trạng từ: "reasonably priced" (giá phải chăng). Tính từ "reasonable" đi với danh từ "price" chứ không đi với "priced". "Reason" và "reasoning" là danh từ.
  - id: pl2-p5-09
    prompt: Coverage will ____ automatically if the premium remains unpaid thirty days after the due date.
    options: [revoke, elapse, lapse, omit]
    answer: C
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        Insurance is said to "lapse" when it ends because it has not been paid for. Only time can "elapse". "Revoke" and "omit" need an object: an insurer could revoke the coverage, but coverage does not revoke.
      vi: >-
        "Lapse" là mất hiệu lực, dùng cho bảo hiểm không được đóng phí. "Elapse" (trôi qua) chỉ dùng cho thời gian. "Revoke" (thu hồi) và "omit" (bỏ sót) cần tân ngữ; muốn dùng "revoke" thì phải viết "will be revoked".
  - id: pl2-p5-10
    prompt: Passengers agree that the seats on Orbit Transit's new buses are very ____.
    options: [comfortable, comfortably, comfort, comforts]
    answer: A
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: >-
        "Are very" is followed by an adjective that describes the seats: "comfortable". "Comfortably" is an adverb, and "comfort" and "comforts" are nouns or verbs, which cannot follow "very".
      vi: >-
        Sau "are very" cần tính từ để tả ghế ngồi: "comfortable" (thoải mái). "Comfortably" là trạng từ, còn "comfort" và "comforts" là danh từ hoặc động từ, không đứng sau "very".
  - id: pl2-p5-11
    prompt: Any disputes ____ from this agreement will be referred to the law firm of Osgood and Pruitt.
    options: [arise, arisen, have arisen, arising]
    answer: D
    skill: reduced-clauses
    difficulty: hard
    explanation:
      en: >-
        The main verb is "will be referred", so the blank shortens "that arise" to "arising". "Arise" and "have arisen" would add a second main verb. "Arisen" alone would be passive, but "arise" takes no object and has no passive.
      vi: >-
        Câu đã có động từ chính "will be referred", nên chỗ trống là dạng rút gọn của "that arise", tức "arising" (phát sinh). "Arise" và "have arisen" làm câu thừa một động từ chính. "Arisen" là dạng rút gọn bị động, mà "arise" là nội động từ nên không có bị động.
