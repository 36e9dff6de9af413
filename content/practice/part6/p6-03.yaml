groups:
  - passages:
      - kind: letter
        title: City of Ivesdale Water Department
        text: |
          April 2

          Dear Resident,

          On Tuesday, April 15, city crews __(1)__ the main water pipe under Hawthorn Street. Service to your home will be shut off from 9 A.M. to about 3 P.M. that day. We recommend __(2)__ a few bottles with drinking water the night before.

          When service returns, your water may look cloudy or slightly brown. __(3)__. Just run a cold tap for five minutes, and it should become clear.

          __(4)__ an emergency, we will not need to shut off your water again this year. If you have questions, please call us at 555-0142.

          Sincerely,
          Lena Jacoby, Director
    questions:
      - id: p6-03-01
        options: [replaced, have replaced, replacing, will replace]
        answer: D
        skill: future-forms
        difficulty: easy
        explanation:
          en: >-
            The letter is dated April 2 and the work is on April 15, so the future "will replace" is right. "Replaced" and "have replaced" say that it is already done, and "replacing" cannot be a main verb alone.
          vi: >-
            Thư viết ngày 2/4 còn việc thay ống diễn ra ngày 15/4, nên dùng thì tương lai "will replace". "Replaced" và "have replaced" chỉ việc đã xong, còn "replacing" không thể một mình làm động từ chính.
      - id: p6-03-02
        options: [filling, to fill, filled, fill]
        answer: A
        skill: gerunds
        difficulty: medium
        explanation:
          en: >-
            A verb directly after "recommend" takes the -ing form: "recommend filling". "To fill" is a common mistake after this verb. "Fill" would need a subject ("that you fill"), and "filled" cannot be the object.
          vi: >-
            Động từ đứng ngay sau "recommend" phải ở dạng V-ing: "recommend filling". "Recommend to fill" là lỗi rất hay gặp. "Fill" cần có chủ ngữ đi trước ("that you fill"), còn "filled" không làm tân ngữ được.
      - id: p6-03-03
        options:
          - Several other colors are available.
          - This is harmless and does not last long.
          - Rain is also expected in the afternoon.
          - Only a plumber can correct the problem.
        answer: B
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "This" refers to the cloudy water, and "does not last long" leads to the five-minute remedy. Needing "a plumber" contradicts that simple remedy. "Other colors" treats brown as a product choice, and "Rain" mistakes "cloudy" for the weather.
          vi: >-
            "This" chỉ hiện tượng nước đục, và ý "harmless" (vô hại), mau hết dẫn vào cách xử lý trong năm phút ở câu sau. Ý phải gọi "a plumber" (thợ ống nước) trái với cách xử lý đơn giản đó. "Other colors" coi màu nâu như màu sản phẩm, còn "Rain" hiểu nhầm "cloudy" (đục) thành trời nhiều mây.
      - id: p6-03-04
        options: [Unless, Provided, Barring, Except]
        answer: C
        skill: conjunction-or-preposition
        difficulty: hard
        explanation:
          en: >-
            The preposition "Barring" means "unless there is" and takes the noun phrase "an emergency". "Unless" and "Provided" are conjunctions that need a subject and a verb. "Except" cannot state this condition alone: it would need "in" ("except in an emergency").
          vi: >-
            Giới từ "Barring" nghĩa là "trừ khi có", đi được với cụm danh từ "an emergency" (sự cố khẩn cấp). "Unless" và "Provided" là liên từ, phía sau phải có chủ ngữ và động từ. "Except" (ngoại trừ) đứng một mình thì không nêu được điều kiện, phải nói "except in an emergency".
  - passages:
      - kind: advertisement
        title: Fresh Coffee from Hearthwick Roasters
        text: |
          Supermarket coffee can sit on a shelf for months. Ours, __(1)__, is mailed to you within a day of roasting. Join the Hearthwick Coffee Club and taste the __(2)__ for yourself!

          Every month, you will receive two bags of beans from a small family farm, along with a card describing the people who grew them. Are you going on vacation? __(3)__. They will start again on whatever date you choose.

          Membership costs $28 a month plus shipping, and there is no long-term contract. Sign up at www.hearthwick.example by June 30, and we will __(4)__ the shipping fee on your first three boxes, a savings of $15.
    questions:
      - id: p6-03-05
        options: [by contrast, for example, in addition, as a result]
        answer: A
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            Coffee that sits "for months" is set against coffee mailed "within a day", so "by contrast" fits. Hearthwick's coffee is not an instance of old coffee ("for example"), a further point of the same kind ("in addition") or a consequence of it ("as a result").
          vi: >-
            Cà phê nằm trên kệ "for months" đối lập với cà phê được gửi đi "within a day", nên chọn "by contrast" (trái lại). Câu sau không phải ví dụ ("for example"), ý bổ sung cùng chiều ("in addition") hay kết quả ("as a result") của câu trước.
      - id: p6-03-06
        options: [differ, different, difference, differently]
        answer: C
        skill: noun-slots
        difficulty: easy
        explanation:
          en: >-
            After "the", the object of "taste" must be a noun: "difference". "Differ" is a verb, "different" an adjective with no noun to describe, and "differently" an adverb.
          vi: >-
            Sau mạo từ "the" cần danh từ làm tân ngữ cho "taste", đó là "difference" (sự khác biệt). "Differ" là động từ, "different" là tính từ nhưng phía sau không có danh từ, còn "differently" là trạng từ.
      - id: p6-03-07
        options:
          - Our office is closed on national holidays.
          - You can pause your deliveries online at any time.
          - The harvest usually begins in October.
          - A travel mug makes an excellent gift.
        answer: B
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "They will start again on whatever date you choose" follows from pausing "your deliveries". A customer cannot choose when "national holidays" start. "The harvest" and "a travel mug" are singular, so "They" cannot refer to either.
          vi: >-
            "They will start again" (sẽ bắt đầu lại) nối tiếp ý tạm dừng giao hàng, "pause your deliveries". Khách không thể chọn ngày bắt đầu cho "national holidays". "The harvest" (vụ thu hoạch) và "a travel mug" (cốc du lịch) là số ít nên không thay bằng "They" được.
      - id: p6-03-08
        options: [impose, exceed, dispense, waive]
        answer: D
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            To "waive" a fee is to agree not to charge it, which gives "a savings of $15". "Impose" means the opposite. "Exceed" is to go above an amount, and "dispense" without "with" means to hand out.
          vi: >-
            "Waive a fee" là miễn một khoản phí, nhờ vậy khách tiết kiệm $15. "Impose" (áp phí) mang nghĩa ngược lại. "Exceed" là vượt quá một mức nào đó, còn "dispense" khi không có "with" nghĩa là phân phát.
