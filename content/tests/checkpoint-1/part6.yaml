groups:
  - passages:
      - kind: letter
        text: |
          Dear Ms. Brandt,

          Thank you for choosing a dining table from Aspen & Cole. Each piece that leaves our workshop is __(1)__ inspected, and we hope yours will serve you for decades.

          Please remember that solid wood reacts to its surroundings. Hot, dry air can cause it to crack. __(2)__, we advise placing the table well away from heaters. __(3)__. To keep this change even across the surface, move any bowls or mats every few days during the first months.

          Your table comes with a ten-year warranty. Damage __(4)__ to improper care, however, is not covered, so please read the enclosed booklet.

          Sincerely,
          Tomas Cole
    questions:
      - id: cp1-p6-01
        options: [care, carefully, careful, carefulness]
        answer: B
        skill: adverb-slots
        difficulty: easy
        explanation:
          en: >-
            Between "is" and the participle "inspected", only an adverb fits: "carefully". "Careful" is an adjective, and "care" and "carefulness" are nouns, so none can describe the verb.
          vi: >-
            Giữa "is" và phân từ "inspected" chỉ có thể là trạng từ: "carefully" (một cách cẩn thận). "Careful" là tính từ, "care" và "carefulness" là danh từ, đều không bổ nghĩa được cho động từ.
      - id: cp1-p6-02
        options: [For this reason, On the other hand, Even so, Until then]
        answer: A
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            The risk of cracking is the reason for the advice about heaters, so "For this reason" fits. "On the other hand" and "Even so" signal a contrast that is not there. "Until then" needs a time mentioned earlier.
          vi: >-
            Vì hơi nóng làm nứt gỗ nên mới khuyên đặt bàn xa máy sưởi: dùng "For this reason" (vì lý do đó). "On the other hand" và "Even so" chỉ sự tương phản, không có ở đây. "Until then" cần một mốc thời gian đã nêu trước.
      - id: cp1-p6-03
        options:
          - Matching chairs can be ordered at any time.
          - We have recently changed our delivery policy.
          - Spills should also be wiped up immediately.
          - Exposure to daylight will also gradually darken the wood.
        answer: D
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            The next sentence tells how to keep "this change even across the surface", so a change in the wood is needed: daylight darkens it, except under bowls and mats. The advice on spills fits the topic but names no change. A delivery policy is not a change in the surface, and matching chairs are unrelated.
          vi: >-
            Câu sau nói cách giữ cho "this change" đều khắp mặt bàn ("even" ở đây là "đều"), nên chỗ trống phải nêu một thay đổi của gỗ: ánh sáng làm gỗ sẫm dần, trừ chỗ bị bát đĩa che. Câu về lau vết đổ đúng chủ đề nhưng không nêu thay đổi nào. Chính sách giao hàng và ghế đồng bộ không liên quan đến mặt bàn.
      - id: cp1-p6-04
        options: [accountable, susceptible, attributable, proportionate]
        answer: C
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            "Attributable to" means "caused by": the warranty excludes damage caused by poor care. "Accountable to" describes a person who must answer to someone. The wood, not the damage, could be "susceptible to" something, and "proportionate to" compares sizes instead of naming a cause.
          vi: >-
            "Attributable to" nghĩa là "do ... gây ra": hư hỏng do bảo quản sai thì không được bảo hành. "Accountable to" là chịu trách nhiệm trước ai. "Susceptible to" (dễ bị ảnh hưởng) dùng cho gỗ chứ không cho "damage", còn "proportionate to" (tương xứng với) không nêu nguyên nhân.
