questions:
  - id: cp5-p5-01
    prompt: Rosewell Cosmetics has developed an ____ treatment for dry and damaged hair.
    options: [effect, effectively, effective, effectiveness]
    answer: C
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: >-
        Between "an" and the noun "treatment", an adjective is needed: "effective". "Effect" and "effectiveness" are nouns that form no compound with "treatment", and the adverb "effectively" cannot describe a noun.
      vi: >-
        Giữa "an" và danh từ "treatment" cần một tính từ: "effective" (hiệu quả). "Effect" và "effectiveness" là danh từ, không ghép được với "treatment", còn trạng từ "effectively" không bổ nghĩa cho danh từ.
  - id: cp5-p5-02
    prompt: Each passenger on the coach tour may bring one suitcase that ____ no more than twenty kilograms.
    options: [weighs, lifts, packs, counts]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        Kilograms tell how heavy something is, so the suitcase "weighs" no more than twenty. It is a person who "lifts" or "packs" a suitcase, and "counts" is used for numbers of things, not for heaviness.
      vi: >-
        Ki-lô-gam là đơn vị cân nặng nên dùng "weighs" (nặng). "Lifts" (nhấc) và "packs" (xếp đồ) là việc con người làm với va li, còn "counts" (đếm) không dùng cho cân nặng.
  - id: cp5-p5-03
    prompt: ____ thick fog in the channel, all three container ships reached the port on schedule.
    options: [Although, Even so, Whereas, Despite]
    answer: D
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: >-
        "Thick fog in the channel" is a noun phrase with no verb, so it needs the preposition "Despite". "Although" and "Whereas" must introduce a clause, and "Even so" is an adverb that cannot take a noun.
      vi: >-
        "Thick fog in the channel" là cụm danh từ, không có động từ, nên cần giới từ "Despite" (mặc dù). "Although" và "Whereas" phải đi với mệnh đề, còn "Even so" là trạng từ nối, không đứng trước danh từ.
  - id: cp5-p5-04
    prompt: Students who have moved recently should give ____ new address to the records office.
    options: [they, their, them, themselves]
    answer: B
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: >-
        The noun phrase "new address" needs the possessive "their". "They" is a subject, and "them" and "themselves" are objects; none can show whose address it is.
      vi: >-
        Trước cụm danh từ "new address" cần tính từ sở hữu "their". "They" làm chủ ngữ, "them" và "themselves" làm tân ngữ, đều không cho biết địa chỉ là của ai.
  - id: cp5-p5-05
    prompt: Reporters at the Ridgeway Courier are ____ forbidden to accept gifts from the businesses they write about.
    options: [tightly, narrowly, strictly, densely]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        "Strictly forbidden" describes a rule with no exceptions. "Tightly" goes with "closed" or "controlled", "narrowly" with "avoided" or "defeated", and "densely" with "populated"; none is used with "forbidden".
      vi: >-
        "Strictly forbidden" là cụm cố định, nghĩa là bị nghiêm cấm. "Tightly" (chặt) đi với "closed", "narrowly" (suýt soát) đi với "avoided", "densely" (dày đặc) đi với "populated"; cả ba không kết hợp với "forbidden".
  - id: cp5-p5-06
    prompt: The installation guide issued this month ____ all earlier versions, which technicians should now discard.
    options: [supersedes, expires, precedes, relinquishes]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        A new document "supersedes" old ones when it takes their place. "Precedes" means comes before, which reverses the order. "Expires" is what an old document does by itself, and "relinquishes" means gives up a right or a position.
      vi: >-
        "Supersede" là thay thế, làm cho bản cũ hết hiệu lực. "Precedes" (có trước) ngược trình tự thời gian. "Expires" (hết hạn) là nội động từ, dùng cho chính bản cũ, còn "relinquishes" là từ bỏ quyền hay chức vụ.
  - id: cp5-p5-07
    prompt: The owners of Quayside Tower have the windows ____ by a professional crew twice a year.
    options: [wash, to wash, washing, washed]
    answer: D
    skill: causatives
    difficulty: medium
    explanation:
      en: >-
        The windows receive the action, so the pattern is "have something done": "washed". "Wash" would follow a person, as in "have a crew wash the windows". "To wash" and "washing" are active and cannot go with "by a professional crew".
      vi: >-
        Cửa sổ được người khác lau nên dùng cấu trúc "have something done": "washed". "Wash" chỉ dùng khi tân ngữ là người làm, như "have a crew wash the windows". "To wash" và "washing" mang nghĩa chủ động, không đi với "by a professional crew".
  - id: cp5-p5-08
    prompt: Not until the old ceiling was taken down ____ the full extent of the water damage.
    options: [the architects realized, did the architects realize, the architects had realized, were the architects realized]
    answer: B
    skill: inversion
    difficulty: hard
    explanation:
      en: >-
        After an opening "Not until" clause, the main clause is inverted: "did the architects realize". "The architects realized" and "the architects had realized" keep normal word order. "Were the architects realized" is passive and cannot take the object "the full extent".
      vi: >-
        Câu mở đầu bằng "Not until" thì mệnh đề chính phải đảo ngữ: "did the architects realize". "The architects realized" và "the architects had realized" không đảo. "Were the architects realized" có đảo nhưng ở thể bị động nên không nhận tân ngữ "the full extent".
  - id: cp5-p5-09
    prompt: The latest Quillon headphones are ____ lighter than the model they replace, yet the battery lasts longer.
    options: [very, more, much, too]
    answer: C
    skill: comparatives
    difficulty: medium
    explanation:
      en: >-
        A comparative such as "lighter" is strengthened with "much". "Very" and "too" go with the plain adjective "light", and "more" cannot be added to a word that already ends in "-er".
      vi: >-
        Để nhấn mạnh dạng so sánh hơn "lighter", ta dùng "much" (nhẹ hơn nhiều). "Very" và "too" chỉ đi với tính từ nguyên dạng "light", còn "more" không dùng với từ đã có đuôi "-er".
  - id: cp5-p5-10
    prompt: The port authority expressed concern about the dredging costs but stopped ____ of canceling the project.
    options: [clear, short, apart, shortly]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "stop short of" doing something is to come close to it without doing it. "Clear of" belongs to "steer clear of", and "apart" takes "from". "Shortly" means soon and cannot be followed by "of".
      vi: >-
        "Stop short of doing something" là thành ngữ, nghĩa là chưa đến mức làm việc gì: cảng lo ngại nhưng chưa đến mức hủy dự án. "Clear of" thuộc cụm "steer clear of" (tránh xa), "apart" đi với "from", còn "shortly" (chẳng bao lâu nữa) không đi với "of".
