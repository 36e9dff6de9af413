groups:
  - passages:
      - kind: advertisement
        title: Box Office Supervisor Needed
        text: |
          The Hollybrook Playhouse is looking for a friendly, __(1)__ person to lead its ticket sales team. The supervisor prepares weekly schedules, trains six part-time clerks, and handles bookings for school groups.

          Applicants should have two years of experience in customer service and must be __(2)__ with standard ticketing software, as they will be teaching others to use it. __(3)__. In return for these late hours, we offer a free taxi ride home after every evening show.

          Send your résumé to jobs@hollybrook.example by July 12. Candidates __(4)__ are chosen for an interview will hear from us the following week.
    questions:
      - id: p6-05-01
        options: [rely, reliable, reliably, reliability]
        answer: B
        skill: adjective-slots
        difficulty: easy
        explanation:
          en: >-
            Like "friendly", the blank describes "person", so it takes the adjective "reliable". "Rely" is a verb, "reliably" an adverb and "reliability" a noun.
          vi: >-
            Cũng như "friendly", chỗ trống bổ nghĩa cho "person" nên cần tính từ "reliable" (đáng tin cậy). "Rely" là động từ, "reliably" là trạng từ, còn "reliability" là danh từ.
      - id: p6-05-02
        options: [conversant, accustomed, compatible, recognizable]
        answer: A
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            A person who is "conversant with" software knows it well. "Accustomed" takes "to". "Compatible with" software describes devices or programs, not applicants, and "recognizable" means easy to identify.
          vi: >-
            "Conversant with" nghĩa là am hiểu, thông thạo. "Accustomed" (quen) phải đi với "to". "Compatible with" một phần mềm (tương thích) dùng cho thiết bị hay chương trình chứ không dùng cho ứng viên, còn "recognizable" là dễ nhận ra.
      - id: p6-05-03
        options:
          - The workday always ends by four in the afternoon.
          - Late applications will not be considered.
          - On performance nights, shifts can run until midnight.
          - Unused tickets may be returned for a full refund.
        answer: C
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "These late hours" points back to shifts that "run until midnight". A day that ends "by four" is not late. "Late applications" and tickets "returned" only echo words of the next sentence and mention no working hours.
          vi: >-
            "These late hours" (giờ làm khuya này) nhắc lại những ca kéo dài đến nửa đêm. Tan làm lúc bốn giờ chiều thì không phải là muộn. "Late applications" và vé được "returned" chỉ lặp từ của câu sau, không nói gì về giờ làm.
      - id: p6-05-04
        options: [who, whose, which, they]
        answer: A
        skill: relative-pronouns
        difficulty: easy
        explanation:
          en: >-
            The blank stands for people ("Candidates") and is the subject of "are chosen", so it is "who". "Whose" needs a noun after it, "which" is for things, and "they" cannot join two clauses.
          vi: >-
            Chỗ trống thay cho người ("Candidates") và làm chủ ngữ của "are chosen" nên dùng "who". "Whose" cần danh từ theo sau, "which" dùng cho vật, còn "they" không nối được hai mệnh đề.
  - passages:
      - kind: notice
        title: Bicycles on Highmoor Rail Trains
        text: |
          The number of passengers traveling with bicycles __(1)__ sharply since the Lakeshore Trail opened last year. On busy weekends, bicycles sometimes block the doors, creating a safety __(2)__ for everyone on board.

          Starting May 1, cyclists will therefore need to reserve a space before traveling. Reservations are free and can be made online or at any station. __(3)__. They count as ordinary luggage, provided that they are collapsed before boarding and stored on the racks.

          __(4)__ each train has only eight bicycle spaces, we advise you to book early, especially in summer. Thank you for your cooperation.
    questions:
      - id: p6-05-05
        options: [have risen, will rise, are rising, has risen]
        answer: D
        skill: finding-the-subject
        difficulty: medium
        explanation:
          en: >-
            The subject is the singular "The number", and "since" calls for the present perfect: "has risen". "Have risen" and "are rising" wrongly agree with "passengers" or "bicycles". "Will rise" cannot describe a change that began last year.
          vi: >-
            Chủ ngữ là "The number" (số ít), lại có "since" nên dùng hiện tại hoàn thành "has risen". "Have risen" và "are rising" chia nhầm theo "passengers" hoặc "bicycles". "Will rise" không diễn tả được thay đổi đã bắt đầu từ năm ngoái.
      - id: p6-05-06
        options: [measure, record, hazard, feature]
        answer: C
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            Blocked doors are a danger, a "safety hazard". A safety "measure" or "feature" protects people, and a safety "record" is a history of accidents.
          vi: >-
            Cửa bị chắn là một "safety hazard" (mối nguy mất an toàn). "Safety measure" (biện pháp) và "safety feature" (tính năng) là những thứ bảo vệ hành khách, còn "safety record" là thành tích an toàn.
      - id: p6-05-07
        options:
          - They can also be canceled by telephone.
          - This fee will help pay for additional trains.
          - Large suitcases are not allowed on any train.
          - Folding models are exempt from this new requirement.
        answer: D
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            Things that are "collapsed" and then "count as ordinary luggage" are folding bicycles, which are exempt from reservations. After "They can also be canceled", the next "They" would mean reservations. There is no "fee", and suitcases that are "not allowed" could not go on the racks.
          vi: >-
            Thứ được "collapsed" (gập lại) rồi tính như hành lý thường là xe đạp gấp, loại được "exempt" (miễn) đặt chỗ. Nếu chọn "They can also be canceled" thì "They" ở câu sau lại thành các lượt đặt chỗ. Đặt chỗ miễn phí nên không có "fee", còn vali đã bị cấm thì không thể xếp lên giá.
      - id: p6-05-08
        options: [Due to, Because, Although, Despite]
        answer: B
        skill: conjunction-or-preposition
        difficulty: easy
        explanation:
          en: >-
            Having "only eight bicycle spaces" is the reason to book early, and a full clause follows, so "Because" fits. "Due to" and "Despite" take nouns, not clauses. "Although" signals a contrast that is not there.
          vi: >-
            Chỉ có tám chỗ để xe là lý do nên đặt sớm, và phía sau là một mệnh đề nên dùng "Because". "Due to" và "Despite" đi với danh từ, không đi với mệnh đề. "Although" chỉ sự tương phản, không hợp nghĩa.
