title: { en: The Subjunctive, vi: Thức giả định }
theory:
  - id: subjunctive-t1
    prompt: Which verb form is the subjunctive in "We request that she ..."?
    options: [The base form, The form with -s, The -ing form, The past tense]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The subjunctive is the base form: "We request that she wait". It takes no "-s" after "she", does not move into the past, and is never an -ing form.
      vi: >-
        Thức giả định dùng động từ nguyên mẫu (base form): "We request that she wait". Động từ không thêm "-s" dù chủ ngữ là "she", không chia quá khứ và cũng không ở dạng -ing.
  - id: subjunctive-t2
    prompt: Which verb is followed by a "that" clause in the subjunctive?
    options: [believe, demand, notice, discover]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Demand" says that something must be done: "They demand that he pay". "Believe", "notice" and "discover" report facts or opinions, so they take normal tenses.
      vi: >-
        "Demand" (đòi hỏi) nêu việc phải làm: "They demand that he pay". "Believe" (tin), "notice" (nhận thấy) và "discover" (phát hiện) chỉ thuật lại sự việc hay ý kiến nên đi với thì bình thường.
  - id: subjunctive-t3
    prompt: Which adjective calls for the subjunctive in "It is ... that he be present"?
    options: [obvious, essential, fortunate, likely]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Essential" expresses a need, so it takes "that he be present". "Obvious", "fortunate" and "likely" comment on what is or will be true and take "is" or "will be".
      vi: >-
        "Essential" (thiết yếu) nêu sự cần thiết nên đi với "that he be present". "Obvious" (hiển nhiên), "fortunate" (may mắn) và "likely" (có khả năng) chỉ nhận xét sự việc, nên đi với "is" hoặc "will be".
  - id: subjunctive-t4
    prompt: Which clause contains a negative subjunctive?
    options: [that he not leaves, that he don't leave, that he not leave, that he not to leave]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The negative subjunctive is simply "not" plus the base form: "that he not leave". "Leaves" wrongly adds "-s", and neither "don't" nor "to" is used.
      vi: >-
        Thức giả định phủ định chỉ gồm "not" và động từ nguyên mẫu: "that he not leave". "Leaves" thừa "-s", và ta cũng không mượn "don't" hay thêm "to".
  - id: subjunctive-t5
    prompt: Which sentence states a fact rather than a demand?
    options: [She insists that he be on time., She requires that he arrive on time., She asks that he not be late., She insists that he is on time.]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        With the normal tense "is", "insists" means she says firmly that it is true. "Be on time", "arrive on time" and "not be late" are subjunctives, so they say what she wants him to do.
      vi: >-
        Khi đi với thì bình thường "is", "insists" nghĩa là khẳng định một sự thật. "Be on time", "arrive on time" và "not be late" đều ở thức giả định, nêu điều cô ấy yêu cầu anh ta làm.
practice:
  - id: subjunctive-p01
    prompt: The dentist recommended that Mr. Alvarez ____ another appointment in six months.
    options: [making, to make, make, was made]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Recommended that" takes the base form "make", even after "Mr. Alvarez". "Making" and "to make" cannot be the verb of a clause, and the passive "was made" cannot take the object "another appointment".
      vi: >-
        Sau "recommended that", động từ giữ nguyên mẫu "make" dù chủ ngữ là "Mr. Alvarez". "Making" và "to make" không làm động từ của mệnh đề, còn bị động "was made" không hợp với tân ngữ "another appointment".
  - id: subjunctive-p02
    prompt: We ask that all audience members ____ off their phones before the performance begins.
    options: [turned, turn, turning, turns]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "We ask that" makes a request, so the verb is the base form "turn". "Turned" is past although the action is still to come, "turning" is not a full verb, and "turns" has an "-s" that the subjunctive never takes.
      vi: >-
        "We ask that" là lời yêu cầu, nên động từ ở nguyên mẫu "turn". "Turned" là quá khứ trong khi việc chưa xảy ra, "turning" không làm động từ chính, còn "turns" thừa "-s".
  - id: subjunctive-p03
    prompt: It is essential that every delivery driver ____ a valid license at all times.
    options: [carry, carrying, to carry, is carried]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "It is essential that" is followed by the base form "carry". "To carry" would need "for every delivery driver" instead of "that", "carrying" is not a full verb, and "is carried" is passive.
      vi: >-
        Sau "It is essential that" là nguyên mẫu "carry" (mang theo). "To carry" chỉ đúng nếu thay "that" bằng "for", "carrying" không làm động từ chính, còn "is carried" là bị động.
  - id: subjunctive-p04
    prompt: The client has requested that the final invoice ____ to her home address instead.
    options: [send, sends, is sending, be sent]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Requested that" needs the base form, and an invoice is sent by someone, so use the passive "be sent". "Send" is a base form but active. "Sends" and "is sending" are active and not subjunctive.
      vi: >-
        "Requested that" cần nguyên mẫu, mà hóa đơn thì được gửi đi, nên dùng bị động "be sent". "Send" là nguyên mẫu nhưng chủ động. "Sends" và "is sending" vừa chủ động vừa không phải thức giả định.
  - id: subjunctive-p05
    prompt: The safety officer ____ that each forklift be inspected before the start of every shift.
    options: [hopes, knows, insists, notices]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Be inspected" is a subjunctive, so the main verb must make a demand: "insists". "Hopes", "knows" and "notices" take normal tenses, such as "is inspected".
      vi: >-
        "Be inspected" là thức giả định, nên động từ chính phải mang ý yêu cầu: "insists" (nhất quyết đòi). "Hopes", "knows" và "notices" đi với thì bình thường, như "is inspected".
  - id: subjunctive-p06
    prompt: Because the paint is still wet, the contractor advises that staff ____ the east stairway today.
    options: [not to use, not using, not use, no use]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        After "advises that", the negative subjunctive is "not use". "Not to use" fits only without "that" ("advises staff not to use"), "not using" is not a full verb, and "no" cannot make a verb negative.
      vi: >-
        Sau "advises that", dạng giả định phủ định là "not use". "Not to use" chỉ đúng khi không có "that" ("advises staff not to use"), "not using" không làm động từ chính, còn "no" không dùng để phủ định động từ.
  - id: subjunctive-p07
    prompt: It is ____ that the vaccine remain below eight degrees Celsius throughout the journey.
    options: [evident, probable, true, vital]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        Singular "the vaccine" is followed by "remain" with no "-s", so the adjective must express a need: "vital". "Evident", "probable" and "true" comment on facts and would take "remains" or "will remain".
      vi: >-
        Chủ ngữ số ít "the vaccine" đi với "remain" không có "-s", nên tính từ phải chỉ sự cần thiết: "vital" (tối quan trọng). "Evident" (rõ ràng), "probable" (có khả năng) và "true" (đúng) phải đi với "remains" hoặc "will remain".
  - id: subjunctive-p08
    prompt: Last quarter's survey results suggest that customer satisfaction ____ since the call center moved to Manila.
    options: [improve, has improved, be improved, have improved]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        Survey results cannot make a request; "suggest" here means "show", so a normal tense follows, and "since" calls for "has improved". "Improve" and "be improved" are subjunctives, and "have improved" does not agree with "satisfaction".
      vi: >-
        Kết quả khảo sát không đưa ra yêu cầu; "suggest" ở đây là "cho thấy" nên chia thì bình thường, và "since" đòi hỏi "has improved". "Improve" và "be improved" là thức giả định, còn "have improved" không hợp với chủ ngữ số ít "satisfaction".
  - id: subjunctive-p09
    prompt: The auditor's recommendation that the company ____ its purchasing records in one place was accepted immediately.
    options: [keep, to keep, be kept, keeping]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The noun "recommendation" triggers the subjunctive just as the verb does, and "its purchasing records" is an object, so use the active "keep". "Be kept" is passive, and "to keep" and "keeping" cannot be the verb of the "that" clause; "was accepted" belongs to the main clause.
      vi: >-
        Danh từ "recommendation" cũng kéo theo thức giả định, và phía sau có tân ngữ "its purchasing records", nên dùng dạng chủ động "keep". "Be kept" là bị động. "To keep" và "keeping" không làm động từ của mệnh đề "that" được; "was accepted" là động từ của mệnh đề chính.
  - id: subjunctive-p10
    prompt: The lease stipulates that any sign displayed on the outside of the building first ____ by the owner.
    options: [approved, approve, being approved, be approved]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "Stipulates that" sets a requirement, and the subject "any sign" still needs its verb, the passive subjunctive "be approved". "Displayed" is only a participle, so "approved" or "being approved" would leave the clause with no verb. The active "approve" does not fit "by the owner".
      vi: >-
        "Stipulates that" (quy định rằng) nêu yêu cầu, và chủ ngữ "any sign" còn thiếu động từ: dạng giả định bị động "be approved". "Displayed" chỉ là phân từ, nên "approved" hay "being approved" khiến mệnh đề không có động từ. Dạng chủ động "approve" không hợp với "by the owner".
