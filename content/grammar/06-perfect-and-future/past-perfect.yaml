title: { en: The Past Perfect, vi: Thì quá khứ hoàn thành }
theory:
  - id: past-perfect-t1
    prompt: Which verb is in the past perfect?
    options: [has written, was written, had to write, had written]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The past perfect is "had" plus a past participle: "had written". "Has written" is the present perfect, "was written" is a past passive, and "had to write" means that writing was necessary.
      vi: >-
        Quá khứ hoàn thành có dạng "had" + V3: "had written". "Has written" là hiện tại hoàn thành, "was written" là bị động quá khứ, còn "had to write" nghĩa là "đã phải viết".
  - id: past-perfect-t2
    prompt: What does the past perfect describe?
    options: [An action that is still going on now, An action before another past time, An action planned for the future, A habit in the present]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The past perfect looks back from one past time to an earlier action. An action still going on now takes a present tense such as "has been working", a future plan takes "will" or "be going to", and a present habit takes the present simple.
      vi: >-
        Quá khứ hoàn thành diễn tả việc xảy ra trước một mốc khác trong quá khứ. Việc vẫn đang tiếp diễn dùng các thì hiện tại như "has been working", kế hoạch tương lai dùng "will" hoặc "be going to", còn thói quen dùng hiện tại đơn.
  - id: past-perfect-t3
    prompt: What does "When Ms. Lindqvist got to the bank, it had closed" tell us?
    options: [It closed after she went in., It closed while she was inside., It was about to close., It closed before she got there.]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Had closed" marks the earlier event, so the bank closed before she got there. Closing after she went in, closing while she was inside and being about to close would all mean that she found it open.
      vi: >-
        "Had closed" đánh dấu việc xảy ra trước, tức là ngân hàng đóng cửa trước khi cô ấy tới. Đóng sau khi cô ấy vào (after), trong lúc cô ấy ở bên trong (while) hay sắp đóng (about to) đều có nghĩa là lúc cô ấy tới, ngân hàng còn mở.
  - id: past-perfect-t4
    prompt: Which opening can be followed by "the guests had left"?
    options: ['By the time I arrive,', 'By the time I arrived,', 'By this time tomorrow,', 'As soon as I arrive,']
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Had left" needs a past moment to look back from, and "By the time I arrived" gives one. "By the time I arrive", "By this time tomorrow" and "As soon as I arrive" all point to a time that has not come.
      vi: >-
        "Had left" cần một mốc quá khứ, và "By the time I arrived" (lúc tôi đến nơi) chính là mốc đó. "By the time I arrive", "By this time tomorrow" và "As soon as I arrive" đều nói về thời điểm chưa tới.
  - id: past-perfect-t5
    prompt: Which sentence is correct?
    options: [He has been driving for hours when he stopped., He had been driving for hours when he stops., He had been driving for hours when he stopped., He had being driving for hours when he stopped.]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        An activity that lasted up to a past event takes "had been driving", and that event takes the past simple "stopped". "Has been driving" runs up to now, not up to "stopped". "When he stops" gives no past moment, and "had being" is not an English form.
      vi: >-
        Việc kéo dài tới một sự kiện quá khứ dùng "had been driving", còn sự kiện đó chia quá khứ đơn "stopped". "Has been driving" kéo dài tới hiện tại nên không hợp với "stopped". "When he stops" không phải mốc quá khứ, và tiếng Anh không có dạng "had being".
practice:
  - id: past-perfect-p01
    prompt: By the time Mr. Adeyemi reached the gate, his flight to Lisbon ____ already departed.
    options: [has, did, had, will]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The flight left before he "reached" the gate, so it "had already departed". "Has" links to the present rather than to that past moment. "Did" and "will" take a base verb, not "departed".
      vi: >-
        Chuyến bay cất cánh trước khi ông ấy tới cửa ra máy bay ("reached"), nên dùng "had already departed". "Has" gắn với hiện tại chứ không phải mốc quá khứ này. "Did" và "will" đi với động từ nguyên mẫu, không đi với "departed".
  - id: past-perfect-p02
    prompt: The receptionist realized that she had ____ the wrong room key to a guest.
    options: [given, gave, give, giving]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        After "had", the verb must be a past participle: "given". "Gave" is the past simple and "give" is the base form, while "giving" would need "had been".
      vi: >-
        Sau "had" phải là V3: "given" (give, gave, given). "Gave" là quá khứ đơn, "give" là nguyên mẫu, còn "giving" thì phải đi sau "had been".
  - id: past-perfect-p03
    prompt: Before she joined our firm in 2021, Ms. Castellanos ____ two design studios in Madrid.
    options: [has managed, manages, was managed, had managed]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        Her work in Madrid came "Before she joined" in 2021, so "had managed" fits. "Has managed" and "manages" connect with the present, and passive "was managed" cannot take the object "two design studios".
      vi: >-
        Công việc ở Madrid diễn ra trước mốc quá khứ "joined our firm in 2021" nên dùng "had managed". "Has managed" và "manages" gắn với hiện tại, còn dạng bị động "was managed" không đi với tân ngữ "two design studios".
  - id: past-perfect-p04
    prompt: After the electrician had checked all the wiring, she ____ the power back on and left.
    options: [switched, switches, has switched, will switch]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Had checked" is the earlier action; the later one takes the past simple "switched", like "left". "Switches", "has switched" and "will switch" move out of the past in the middle of a past story.
      vi: >-
        "Had checked" là việc xảy ra trước; việc xảy ra sau chia quá khứ đơn "switched", giống như "left". "Switches", "has switched" và "will switch" thuộc về hiện tại hoặc tương lai nên không hợp với chuỗi sự việc đã qua.
  - id: past-perfect-p05
    prompt: By the end of last year, Tolliver Books ____ all of its paper records to a digital archive.
    options: [had transferred, has transferred, will have transferred, is transferring]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "By the end of last year" is a deadline in the past, so the verb is "had transferred". "Will have transferred" needs a future deadline. "Has transferred" and "is transferring" are tied to the present.
      vi: >-
        "By the end of last year" (tính đến cuối năm ngoái) là mốc quá khứ nên dùng "had transferred". "Will have transferred" cần mốc tương lai. "Has transferred" và "is transferring" đều gắn với hiện tại.
  - id: past-perfect-p06
    prompt: Mr. Nakamura could not enter the laboratory yesterday because he ____ his badge on the train.
    options: [has left, was left, leaves, had left]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        He lost the badge first and "could not enter" afterward, so the cause takes "had left". "Has left" and "leaves" cannot explain something that happened "yesterday", and passive "was left" would mean that someone left the badge for him.
      vi: >-
        Ông ấy bỏ quên thẻ trước rồi mới "could not enter" (không vào được), nên nguyên nhân chia "had left". "Has left" và "leaves" không giải thích được chuyện của "yesterday", còn bị động "was left" lại thành ra có người để lại thẻ cho ông ấy.
  - id: past-perfect-p07
    prompt: ____ the caterers finally found the right building, most of the guests had already gone home.
    options: [Until, By the time, During, As long as]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Had already gone" was complete before the caterers arrived, which is what "By the time" expresses. "Until" needs a situation that continues and then stops. "During" cannot introduce a clause, and "As long as" states a condition.
      vi: >-
        Khách đã về ("had already gone") trước khi bên phục vụ tiệc tới, nên dùng "By the time" (đến lúc... thì). "Until" cần một tình trạng kéo dài rồi chấm dứt. "During" không đi với mệnh đề, còn "As long as" (miễn là) nêu điều kiện.
  - id: past-perfect-p08
    prompt: The two airlines ____ a merger for nearly a year when the talks suddenly collapsed in March.
    options: [have been negotiating, had been negotiated, had been negotiating, will have negotiated]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The activity lasted "for nearly a year" up to a past event, "collapsed", so it takes "had been negotiating". "Have been negotiating" would mean that the talks reach the present. "Had been negotiated" is passive and cannot take "a merger", and "will have negotiated" is future.
      vi: >-
        Việc đàm phán kéo dài "for nearly a year" cho tới lúc đổ vỡ ("collapsed") nên dùng "had been negotiating". "Have been negotiating" nghĩa là đến nay vẫn đàm phán. "Had been negotiated" là bị động, không đi với tân ngữ "a merger" (vụ sáp nhập), còn "will have negotiated" là tương lai.
  - id: past-perfect-p09
    prompt: Attendance at last weekend's furniture expo was far higher than the organizers ____ when they booked the hall.
    options: [have anticipated, had anticipated, were anticipated, anticipate]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        The organizers formed their expectation "when they booked the hall", before the expo, so "had anticipated" is right. "Have anticipated" and "anticipate" cannot go with that finished time. "Were anticipated" would mean that someone expected the organizers.
      vi: >-
        Ban tổ chức dự tính từ lúc đặt hội trường ("when they booked the hall"), tức là trước hội chợ, nên dùng "had anticipated". "Have anticipated" và "anticipate" không đi với thời điểm đã qua đó. "Were anticipated" là bị động, trong khi ban tổ chức là người dự tính.
  - id: past-perfect-p10
    prompt: Now that the city ____ the permit, construction of the hotel can begin next Monday.
    options: [has issued, had issued, issuing, had been issuing]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Now that" and "can begin" look back from the present, so the earlier action takes "has issued". "Had issued" and "had been issuing" need a past moment, and there is none. "Issuing" alone cannot be the verb of a clause.
      vi: >-
        "Now that" (giờ đây khi) và "can begin" lấy hiện tại làm mốc, nên việc xảy ra trước chia "has issued". "Had issued" và "had been issuing" cần một mốc quá khứ mà câu này không có. "Issuing" đứng một mình thì không làm động từ của mệnh đề được.
