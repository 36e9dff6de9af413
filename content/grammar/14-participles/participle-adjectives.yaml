title: { en: Adjectives in -ing and -ed, vi: Tính từ đuôi -ing và -ed }
theory:
  - id: participle-adjectives-t1
    prompt: What does an -ing adjective such as "confusing" say about its noun?
    options: [It causes the feeling., It has the feeling., It is plural., It belongs to the past.]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        A "confusing" sign causes confusion. Someone who has the feeling is "confused". An adjective's ending shows neither number nor time.
      vi: >-
        "A confusing sign" là tấm biển gây khó hiểu, tức là nó gây ra cảm giác đó. Người có cảm giác ấy thì là "confused". Đuôi tính từ không cho biết số nhiều hay thời gian.
  - id: participle-adjectives-t2
    prompt: Which phrase means "a contract that someone has signed"?
    options: [a signing contract, a sign contract, a contract to sign, a signed contract]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The contract received the action, so it is "a signed contract". "Signing" would make the contract the doer, the base form "sign" is not an adjective, and "a contract to sign" has not been signed yet.
      vi: >-
        Hợp đồng được ký nên dùng quá khứ phân từ: "a signed contract". "Signing" biến hợp đồng thành bên thực hiện, nguyên mẫu "sign" không phải tính từ, còn "a contract to sign" là hợp đồng chưa ký.
  - id: participle-adjectives-t3
    prompt: Which sentence says that the trainer made the class lose interest?
    options: [The trainer was bored., The trainer was boring., The trainer felt bored., The class bored the trainer.]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A person who causes a feeling takes "-ing": "The trainer was boring". "Was bored", "felt bored" and "The class bored the trainer" all say that the trainer was the one who lost interest.
      vi: >-
        Người gây ra cảm xúc cũng dùng đuôi "-ing": "The trainer was boring" (giảng viên dạy chán). "Was bored", "felt bored" và "The class bored the trainer" đều nói chính giảng viên là người thấy chán.
  - id: participle-adjectives-t4
    prompt: In "The staff found the news exciting", what does "exciting" describe?
    options: [The staff, The verb "found", The whole sentence, The news]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        In "find + object + adjective", the adjective describes the object, so the news is exciting. The staff would be "excited". A word that described "found" or the whole sentence would be an adverb.
      vi: >-
        Trong cấu trúc "find + tân ngữ + tính từ", tính từ mô tả tân ngữ, tức là "the news". Nếu nói về nhân viên thì phải là "excited". Từ bổ nghĩa cho "found" hay cho cả câu phải là trạng từ.
  - id: participle-adjectives-t5
    prompt: Why do we say "the remaining seats" and never "the remained seats"?
    options: ["\"Remain\" is an irregular verb.", Things always take -ing., "\"Remain\" has no passive.", Plural nouns always take -ing.]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Remain" takes no object, so nothing can "be remained" and only the active form works. The verb is regular. Things and plural nouns can take "-ed" too, as in "reserved seats".
      vi: >-
        "Remain" (còn lại) là nội động từ, không có bị động, nên chỉ dùng được dạng "-ing". Đây là động từ có quy tắc. Danh từ chỉ vật và danh từ số nhiều vẫn đi được với "-ed", như "reserved seats" (ghế đã đặt).
practice:
  - id: participle-adjectives-p01
    prompt: The owners of the bakery were ____ with the design of their new shop sign.
    options: [delighting, delighted, delight, delightfully]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The owners have the feeling, so they were "delighted with" the design. "Delighting" would mean that they gave pleasure to someone else, "delight" is a noun or base verb, and "delightfully" is an adverb.
      vi: >-
        Chủ tiệm là người có cảm xúc, nên dùng "delighted with" (rất hài lòng với). "Delighting" nghĩa là làm người khác vui, "delight" là danh từ hoặc động từ nguyên mẫu, còn "delightfully" là trạng từ.
  - id: participle-adjectives-p02
    prompt: Please fill out the ____ questionnaire and mail it back to us by March 3.
    options: [enclosing, enclosed, enclose, encloses]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        Someone put the questionnaire in with the letter, so it is "the enclosed questionnaire". "Enclosing" is active, but the questionnaire received the action. "Enclose" and "encloses" are verbs and cannot stand between "the" and a noun.
      vi: >-
        Phiếu khảo sát được gửi kèm theo thư, nên là "the enclosed questionnaire". "Enclosing" mang nghĩa chủ động nên không hợp. "Enclose" và "encloses" là động từ, không đứng giữa "the" và danh từ.
  - id: participle-adjectives-p03
    prompt: Despite a large advertising campaign, sales of the new soft drink have been ____.
    options: [disappointing, disappointed, disappoint, disappointingly]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The sales cause the feeling, so they "have been disappointing". "Disappointed" describes people who have the feeling. The base verb "disappoint" cannot follow "been", and "disappointingly" has no adjective to modify.
      vi: >-
        Doanh số gây ra sự thất vọng, nên dùng "disappointing" (đáng thất vọng). "Disappointed" tả người cảm thấy thất vọng. Nguyên mẫu "disappoint" không đứng sau "been", còn trạng từ "disappointingly" thiếu tính từ để bổ nghĩa.
  - id: participle-adjectives-p04
    prompt: For a ____ time, new members can join the Oakhurst Fitness Club without paying a registration fee.
    options: [limiting, limits, limited, limitation]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The club has set a limit on the time, so it is "a limited time". "Limiting" would mean that the time restricts something else. "Limits" and the noun "limitation" do not form a phrase with "time" here.
      vi: >-
        Thời gian ưu đãi bị giới hạn, nên ta có cụm "for a limited time". "Limiting" nghĩa là gây hạn chế cho thứ khác. "Limits" và danh từ "limitation" không ghép được với "time" ở đây.
  - id: participle-adjectives-p05
    prompt: The lower monthly rate is available to both new and ____ subscribers until the end of June.
    options: [existing, existed, exist, existence]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Exist" has no passive, so its adjective is "existing", parallel to "new". "Existed" cannot stand before a noun, "exist" is a verb, and "existence" is a noun.
      vi: >-
        "Exist" là nội động từ, không có bị động, nên tính từ của nó là "existing" (hiện có), song song với "new". "Existed" không đứng trước danh từ, "exist" là động từ, còn "existence" là danh từ.
  - id: participle-adjectives-p06
    prompt: The project manager promised to keep all of the investors ____ of any changes to the budget.
    options: [informed, informing, informative, inform]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The investors receive the news, so the pattern is "keep someone informed of". "Informing" would make them the ones who tell, "informative" describes a useful source and does not fit people awaiting news, and "keep" does not take the base form "inform".
      vi: >-
        Nhà đầu tư là người được báo tin, nên dùng "keep someone informed of". "Informing" biến họ thành người báo tin, "informative" (giàu thông tin) dùng cho tài liệu hay bài nói, còn sau "keep" và tân ngữ không dùng nguyên mẫu "inform".
  - id: participle-adjectives-p07
    prompt: Although the hours are long, Mr. Petrenko finds his work at the animal clinic very ____.
    options: [rewarded, rewards, rewardingly, rewarding]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        After "finds his work", the adjective describes the work, which gives satisfaction: "rewarding". "Rewarded" describes someone who gets a reward, "rewards" cannot follow "very", and "rewardingly" is an adverb.
      vi: >-
        Sau "finds his work" là tính từ mô tả công việc; công việc đem lại niềm vui nên là "rewarding" (đáng làm). "Rewarded" tả người được thưởng, "rewards" không đứng sau "very", còn "rewardingly" là trạng từ.
  - id: participle-adjectives-p08
    prompt: Ms. Laurent is known as a ____ supervisor who accepts nothing less than perfect work from her staff.
    options: [demanded, demanding, demand, demandingly]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        She "accepts nothing less than perfect work", so she is the one who demands: "a demanding supervisor". "Demanded" is passive and is wrong even though the noun is a person. "Demand" is a noun or verb, and "demandingly" is an adverb.
      vi: >-
        Bà ấy chỉ chấp nhận kết quả hoàn hảo, tức là người đưa ra đòi hỏi: "a demanding supervisor" (cấp trên khắt khe). Đừng thấy danh từ chỉ người mà chọn dạng bị động "demanded". "Demand" là danh từ hoặc động từ, còn "demandingly" là trạng từ.
  - id: participle-adjectives-p09
    prompt: The summer workshop will be taught by Ravi Talwalkar, an ____ cellist who has performed on four continents.
    options: [accomplishing, accomplishment, accomplished, accomplishable]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Accomplished" is a fixed adjective meaning highly skilled. "Accomplishing" looks active but is not used as an adjective. "Accomplishment" is a noun, and "accomplishable" describes a task that can be done, not a musician.
      vi: >-
        "Accomplished" là tính từ cố định nghĩa là tài năng, điêu luyện. "Accomplishing" trông có vẻ chủ động nhưng không được dùng làm tính từ. "Accomplishment" (thành tựu) là danh từ, còn "accomplishable" (có thể hoàn thành) tả công việc chứ không tả nghệ sĩ.
  - id: participle-adjectives-p10
    prompt: Faced with ____ pressure from commuters, who complain more loudly each week, the rail operator has added evening trains.
    options: [mounted, mountable, mounts, mounting]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        "More loudly each week" shows that the pressure is growing, and "mount" in this sense is active: "mounting pressure". "Mounted" and "mountable" belong to another sense, fixing something to a wall, and "mounts" is not an adjective.
      vi: >-
        "More loudly each week" cho thấy áp lực đang tăng dần; với nghĩa này "mount" là nội động từ nên ta có "mounting pressure". "Mounted" (được gắn lên) và "mountable" (gắn lên được) thuộc nghĩa khác, còn "mounts" không phải tính từ.
