questions:
  - id: p5-16-01
    prompt: The outdoor concert was moved to the school gym ____ it was raining heavily.
    options: [due to, because of, during, because]
    answer: D
    skill: conjunction-or-preposition
    difficulty: easy
    explanation:
      en: '"It was raining" is a clause, so the reason takes "because". "Due to", "because of" and "during" are followed by nouns.'
      vi: '"It was raining" là mệnh đề nên dùng liên từ "because". "Due to", "because of" và "during" chỉ đi với danh từ.'
  - id: p5-16-02
    prompt: Anyone who is interested ____ joining the company soccer team should speak to Mr. Dao.
    options: ['on', for, in, to]
    answer: C
    skill: dependent-prepositions
    difficulty: easy
    explanation:
      en: 'The fixed pattern is "interested in" doing something. "On", "for" and "to" do not link "interested" to an -ing form.'
      vi: 'Cụm cố định là "be interested in + V-ing" (quan tâm, muốn làm gì). "On", "for" và "to" không nối "interested" với V-ing.'
  - id: p5-16-03
    prompt: The ____ for entering the photo contest is May 1, and late entries will not be accepted.
    options: [deadline, headline, airline, outline]
    answer: A
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'The last date for doing something is the "deadline". A "headline" is a news title, an "airline" flies planes, and an "outline" is a summary.'
      vi: 'Ngày cuối cùng nhận bài là "deadline" (hạn chót). "Headline" là tít báo, "airline" là hãng hàng không, còn "outline" là dàn ý.'
  - id: p5-16-04
    prompt: Regular software updates help keep customers' personal data ____ from online threats.
    options: [safely, safe, safety, safeties]
    answer: B
    skill: adjective-slots
    difficulty: medium
    explanation:
      en: '"Keep + object + adjective" describes the state of the data: "safe from" threats. The adverb "safely" does not take "from", and "safety" and "safeties" are nouns.'
      vi: '"Keep + tân ngữ + tính từ" tả trạng thái của dữ liệu: "safe from" (an toàn trước). Trạng từ "safely" không đi với "from", còn "safety" và "safeties" là danh từ.'
  - id: p5-16-05
    prompt: Of all the delivery vans that we tested, the Dart 300 uses fuel the ____.
    options: [more efficient, efficiency, most efficiently, efficiently]
    answer: C
    skill: superlatives
    difficulty: medium
    explanation:
      en: '"Of all" calls for a superlative, and it modifies "uses", so it is "most efficiently". "More efficient" is a comparative adjective, plain "efficiently" cannot follow "the", and "efficiency" is a noun.'
      vi: '"Of all" báo hiệu so sánh nhất, và từ cần điền bổ nghĩa cho "uses" nên chọn "most efficiently". "More efficient" là tính từ so sánh hơn, "efficiently" không đứng sau "the", còn "efficiency" là danh từ.'
  - id: p5-16-06
    prompt: The Excelsior Cinema will ____ extensive renovations this winter and reopen in March.
    options: [underline, undergo, undercut, understate]
    answer: B
    skill: vocabulary
    difficulty: medium
    explanation:
      en: 'A building "undergoes" renovations when they are done to it. "Underline" is to stress, "undercut" is to charge less than a rival, and "understate" is to make something seem smaller.'
      vi: '"Undergo renovations" là trải qua đợt cải tạo. "Underline" là nhấn mạnh, "undercut" là bán rẻ hơn đối thủ, còn "understate" là nói giảm đi.'
  - id: p5-16-07
    prompt: ____ the keynote speaker be delayed, the panel discussion will be moved to the opening session.
    options: [When, Were, Had, Should]
    answer: D
    skill: inversion
    difficulty: hard
    explanation:
      en: '"Should + subject + base verb" is a formal way to say "if", and it explains the form "be". "Were" would need "to be", "Had" would need "been", and "When" would need "is".'
      vi: '"Should + chủ ngữ + V nguyên mẫu" là đảo ngữ của điều kiện loại 1, vì thế động từ là "be". "Were" cần "to be", "Had" cần "been", còn "When" cần "is".'
  - id: p5-16-08
    prompt: The drive from the airport to our head office takes ____ forty minutes in normal traffic.
    options: [approximately, approximate, approximation, approximated]
    answer: A
    skill: adverb-slots
    difficulty: medium
    explanation:
      en: 'A number such as "forty" is modified by the adverb "approximately". "Approximate" and "approximated" would need an article before them, and "approximation" is a noun.'
      vi: 'Bổ nghĩa cho con số "forty" là trạng từ "approximately" (khoảng). "Approximate" và "approximated" phải có mạo từ đứng trước, còn "approximation" là danh từ.'
  - id: p5-16-09
    prompt: The warranty will remain in effect as long as the unit ____ annually by an authorized dealer.
    options: [will service, were serviced, is serviced, has serviced]
    answer: C
    skill: real-conditionals
    difficulty: hard
    explanation:
      en: '"As long as" sets a real condition in the present simple, and the unit receives the work: "is serviced". "Were serviced" is unreal and clashes with "will remain". "Will service" and "has serviced" are active.'
      vi: '"As long as" (miễn là) nêu điều kiện có thật nên dùng hiện tại đơn, và máy được bảo dưỡng nên là "is serviced". "Were serviced" là giả định, không hợp với "will remain". "Will service" và "has serviced" là chủ động.'
  - id: p5-16-10
    prompt: In ____ of a year-end cash bonus, employees may request five extra vacation days, but they may not have both.
    options: [light, spite, excess, lieu]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: '"In lieu of" means in place of, and employees get the days or the cash, never both. "In light of" means because of, "in spite of" shows contrast, and "in excess of" means more than an amount.'
      vi: '"In lieu of" là thay cho: nhân viên nhận ngày nghỉ hoặc tiền thưởng, không được cả hai. "In light of" là xét đến, "in spite of" là mặc dù, còn "in excess of" là vượt quá một mức.'
