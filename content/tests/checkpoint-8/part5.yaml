questions:
  - id: cp8-p5-01
    prompt: Ms. Sorensen asked the movers to call ____ thirty minutes before they arrived.
    options: [she, her, hers, herself]
    answer: B
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: >-
        "Call" needs the object pronoun "her". "She" is a subject, and "hers" stands for something she owns. "Herself" is wrong because the movers, not Ms. Sorensen, make the call.
      vi: >-
        Sau động từ "call" cần đại từ tân ngữ "her". "She" làm chủ ngữ, "hers" chỉ vật thuộc về cô ấy. "Herself" sai vì người gọi là đội chuyển nhà chứ không phải chính cô Sorensen.
  - id: cp8-p5-02
    prompt: Sunfish Games had the dialogue for its latest title ____ by professional stage actors.
    options: [perform, performing, performance, performed]
    answer: D
    skill: causatives
    difficulty: medium
    explanation:
      en: >-
        "Have something done by someone" takes a past participle: "had the dialogue performed". "Perform" and "performing" would make the dialogue do the acting, and the noun "performance" cannot complete the pattern.
      vi: >-
        Cấu trúc "have something done by someone" (thuê, nhờ ai làm gì) cần quá khứ phân từ: "had the dialogue performed". "Perform" và "performing" mang nghĩa chủ động, như thể lời thoại tự diễn, còn danh từ "performance" không dùng được trong cấu trúc này.
  - id: cp8-p5-03
    prompt: Store loose tea in a dry place to keep it from losing its ____.
    options: [flavor, thirst, meal, kettle]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: >-
        Tea that is stored badly loses its "flavor", or taste. "Thirst" is something people feel, and a "meal" or a "kettle" is not a quality that tea can lose.
      vi: >-
        Trà bảo quản không đúng sẽ mất "flavor" (hương vị). "Thirst" (cơn khát) là cảm giác của người, còn "meal" (bữa ăn) và "kettle" (ấm đun nước) không phải đặc tính của trà.
  - id: cp8-p5-04
    prompt: The main kiln may need a new heating element, in ____ case all tile orders will be delayed by a week.
    options: [that, what, which, whose]
    answer: C
    skill: relative-pronouns
    difficulty: hard
    explanation:
      en: >-
        "In which case" means "and if that happens" and joins the two clauses. "In that case" has the same sense but would need "and" or a new sentence, not just a comma. "In what case" asks a question, and "whose" would make the case belong to the heating element.
      vi: >-
        "In which case" (và nếu vậy thì) thay cho cả ý phía trước, đồng thời nối hai mệnh đề. "In that case" cùng nghĩa nhưng phải có "and" hoặc tách thành câu mới, không nối được chỉ bằng dấu phẩy. "In what case" dùng để hỏi, còn "whose" chỉ sở hữu nên không hợp nghĩa.
  - id: cp8-p5-05
    prompt: Residents are urged to check their water meters ____ so that any leaks are discovered early.
    options: [narrowly, periodically, formerly, considerably]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: >-
        To check "periodically" is to check at regular intervals, which is how leaks are found early. "Narrowly" means by a small margin, "formerly" means in the past, and "considerably" describes the size of a change or difference.
      vi: >-
        "Check periodically" là kiểm tra định kỳ, nhờ vậy mới sớm phát hiện rò rỉ. "Narrowly" nghĩa là sít sao, "formerly" là trước đây, còn "considerably" (đáng kể) chỉ mức độ thay đổi hay chênh lệch nên không đi với "check".
  - id: cp8-p5-06
    prompt: The nearest taxi stand is located ____ the train station and the Sheldon Hotel.
    options: [into, among, through, between]
    answer: D
    skill: place-prepositions
    difficulty: easy
    explanation:
      en: >-
        A place with one landmark on each side is "between" them. "Among" is for a larger group, and "into" and "through" describe movement, not a location.
      vi: >-
        Nằm giữa hai địa điểm thì dùng "between ... and ...". "Among" dùng cho nhóm từ ba trở lên, còn "into" (vào trong) và "through" (xuyên qua) chỉ sự di chuyển chứ không chỉ vị trí.
  - id: cp8-p5-07
    prompt: Having checked all their references, Strand Staffing can ____ for the honesty of the candidates it sends.
    options: [vouch, assure, certify, endorse]
    answer: A
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "vouch for" a quality is to confirm it from one's own knowledge. "Assure", "certify" and "endorse" are near in meaning, but each takes a direct object, without "for".
      vi: >-
        "Vouch for" nghĩa là đứng ra bảo đảm cho. "Assure" (cam đoan), "certify" (chứng nhận) và "endorse" (tán thành) gần nghĩa nhưng đều đi thẳng với tân ngữ, không có "for".
  - id: cp8-p5-08
    prompt: The tea was held at the port because inspectors deemed the labeling on the crates ____.
    options: [inadequately, inadequacy, inadequate, inadequacies]
    answer: C
    skill: adjective-slots
    difficulty: medium
    explanation:
      en: >-
        Like "consider", "deem" takes an object and then an adjective that describes it: the labeling was "inadequate". "Inadequately" would describe how the inspectors judged and leave the verdict unsaid. The nouns "inadequacy" and "inadequacies" cannot describe "the labeling" here.
      vi: >-
        Giống "consider", "deem + tân ngữ + tính từ" nghĩa là đánh giá cái gì là thế nào: nhãn hàng bị coi là "inadequate" (không đạt). Trạng từ "inadequately" bổ nghĩa cho động từ nên câu thiếu ý. Danh từ "inadequacy" và "inadequacies" không mô tả được "the labeling" ở đây.
  - id: cp8-p5-09
    prompt: According to Sapphire Cabs, its electric taxis cost only half as ____ to run as the diesel cars they replaced.
    options: [many, more, most, much]
    answer: D
    skill: comparatives
    difficulty: medium
    explanation:
      en: >-
        An amount of money is compared with "half as much ... as". "Many" is for things that can be counted, and neither "more" nor "most" can stand between "as" and "as".
      vi: >-
        So sánh số tiền thì dùng "half as much ... as" (chỉ bằng một nửa). "Many" dùng cho danh từ đếm được, còn "more" và "most" không đứng giữa "as ... as".
  - id: cp8-p5-10
    prompt: Sepia Artist Colors refuses to use cheaper pigments that might ____ its reputation for quality.
    options: [deprive, plummet, tarnish, discourage]
    answer: C
    skill: vocabulary
    difficulty: hard
    explanation:
      en: >-
        To "tarnish" a reputation is to damage it. A reputation can "plummet", or fall sharply, but that verb takes no object. "Deprive" needs the pattern "deprive someone of something", and one can "discourage" people or actions, not a reputation.
      vi: >-
        "Tarnish a reputation" là làm hoen ố danh tiếng. "Plummet" (tụt dốc) là nội động từ nên không nhận tân ngữ. "Deprive" (tước đi) phải theo cấu trúc "deprive someone of something", còn "discourage" (làm nản, can ngăn) dùng cho người hoặc hành động chứ không dùng cho danh tiếng.
