questions:
  - id: cp6-p5-01
    prompt: The Rotaro vacuum cleaner operates so ____ that crews can use it during office hours.
    options: [quiet, quietly, quieter, quietness]
    answer: B
    skill: adverb-slots
    difficulty: easy
    explanation:
      en: >-
        The blank tells how the machine "operates", so it needs the adverb "quietly". "Quiet" is an adjective, the comparative "quieter" cannot follow "so", and "quietness" is a noun.
      vi: >-
        Chỗ trống bổ nghĩa cho động từ "operates" nên cần trạng từ "quietly" (chạy êm). "Quiet" là tính từ, dạng so sánh "quieter" không đứng sau "so", còn "quietness" là danh từ.
  - id: cp6-p5-02
    prompt: Readers who wish to share their ____ on a local issue may write a letter to the editor.
    options: [salaries, distances, entrances, opinions]
    answer: D
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        People write to an editor to share their "opinions on" an issue. "Salaries" are pay, "distances" are lengths between places, and "entrances" are ways in; none is held on an issue.
      vi: >-
        Độc giả viết thư cho tòa soạn để nêu "opinions on" (ý kiến về) một vấn đề. "Salaries" (tiền lương), "distances" (khoảng cách) và "entrances" (lối vào) đều không hợp nghĩa.
  - id: cp6-p5-03
    prompt: Diplomas ____ to graduates by registered mail within six weeks of the ceremony.
    options: [will be sent, will send, are sending, have sent]
    answer: A
    skill: active-or-passive
    difficulty: medium
    explanation:
      en: >-
        Diplomas do not send anything; the university sends them, so the passive "will be sent" is needed. "Will send", "are sending" and "have sent" are all active and would need an object.
      vi: >-
        Bằng tốt nghiệp là thứ được gửi đi nên phải dùng bị động "will be sent". "Will send", "are sending" và "have sent" đều ở thể chủ động và cần tân ngữ phía sau.
  - id: cp6-p5-04
    prompt: The Rialto Travel office on Quarry Street will reopen ____ January 4 after the holiday break.
    options: [at, in, on, to]
    answer: C
    skill: time-prepositions
    difficulty: easy
    explanation:
      en: >-
        A date takes "on": "on January 4". "In" is for a month without a day, "at" is for clock times, and "to" marks the end of a range that begins with "from".
      vi: >-
        Trước ngày cụ thể dùng "on": "on January 4". "In" chỉ dùng khi có tháng mà không có ngày, "at" đi với giờ, còn "to" chỉ điểm cuối trong cụm "from ... to".
  - id: cp6-p5-05
    prompt: Deepening the channel will ____ larger vessels to enter the Port of Rosslyn at low tide.
    options: [let, enable, provide, accept]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        To "enable" something "to" happen is to make it possible. "Let" has a similar meaning but takes a verb without "to". "Provide" means supply, and deepening a channel supplies no ships. "Accept" is not followed by an object and an infinitive.
      vi: >-
        "Enable + tân ngữ + to V" là giúp cho ai, cái gì làm được việc gì. "Let" gần nghĩa nhưng đi với động từ không "to". "Provide" (cung cấp) sai nghĩa vì nạo vét luồng không tạo ra tàu, còn "accept" không dùng với tân ngữ kèm "to V".
  - id: cp6-p5-06
    prompt: Because the serum is highly concentrated, it should be applied ____, and one small bottle will last for months.
    options: [scarcely, liberally, vaguely, sparingly]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        "Sparingly" means in small amounts, which is why the bottle lasts. "Liberally" means in large amounts. "Scarcely" means almost not at all and does not describe a way of applying something, and "vaguely" means unclearly.
      vi: >-
        "Apply sparingly" là thoa từng chút một, nhờ vậy một lọ dùng được nhiều tháng. "Liberally" (thật nhiều) trái nghĩa. "Scarcely" (hầu như không) không chỉ cách thức thoa, còn "vaguely" là mơ hồ.
  - id: cp6-p5-07
    prompt: Rademaker Architects submitted two designs for the museum, but ____ of them met the height limit.
    options: [neither, nothing, nobody, no]
    answer: A
    skill: indefinite-pronouns
    difficulty: medium
    explanation:
      en: >-
        "Neither of them" means not one and not the other of the two designs. "Nothing" does not pick from a counted group, "nobody" is for people, and "no" must stand directly before a noun.
      vi: >-
        Có hai bản thiết kế nên dùng "neither of them" (cả hai đều không). "Nothing" không dùng để chọn trong một nhóm đếm được, "nobody" chỉ người, còn "no" phải đứng ngay trước danh từ.
  - id: cp6-p5-08
    prompt: The finance committee insists that every research grant ____ by an outside auditor from now on.
    options: [was reviewed, reviews, be reviewed, to be reviewed]
    answer: C
    skill: subjunctive
    difficulty: hard
    explanation:
      en: >-
        When "insist that" makes a demand, the verb takes the base form, here the passive "be reviewed". "Was reviewed" clashes with "from now on". "Reviews" is active, and "to be reviewed" leaves the clause without a main verb.
      vi: >-
        Sau "insist that" với nghĩa yêu cầu, động từ ở dạng nguyên mẫu; ở đây là bị động "be reviewed". "Was reviewed" mâu thuẫn với "from now on" (từ nay trở đi). "Reviews" là chủ động, còn "to be reviewed" khiến mệnh đề thiếu động từ chính.
  - id: cp6-p5-09
    prompt: Many buyers found the setup instructions for the Quorra speaker ____, so the manufacturer rewrote them.
    options: [frustrated, frustratingly, frustrating, frustration]
    answer: C
    skill: participle-adjectives
    difficulty: medium
    explanation:
      en: >-
        "Find something + adjective" gives an opinion, and instructions that cause the feeling are "frustrating". "Frustrated" would describe the buyers. The adverb "frustratingly" and the noun "frustration" cannot describe "instructions" here.
      vi: >-
        Cấu trúc "find + tân ngữ + tính từ" nêu nhận xét; bản hướng dẫn gây bực bội nên dùng "frustrating". "Frustrated" tả cảm giác của người mua. Trạng từ "frustratingly" và danh từ "frustration" không bổ nghĩa được cho "instructions".
  - id: cp6-p5-10
    prompt: Under the contract, the tour operator must ____ the cost of any hotel stays caused by canceled flights.
    options: [spend, bear, undergo, afford]
    answer: B
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "bear the cost" is to be responsible for paying it. One can "spend" money but not a cost. "Afford" is about having enough money and goes with "can", not with a duty. "Undergo" is used for a process, such as an inspection.
      vi: >-
        "Bear the cost" là chịu chi phí. "Spend" đi với "money" chứ không đi với "cost". "Afford" (đủ tiền) nói về khả năng, thường đi với "can", không dùng cho nghĩa vụ. "Undergo" (trải qua) dùng cho một quá trình như kiểm tra, sửa chữa.
