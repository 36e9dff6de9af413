groups:
  - passages:
      - kind: instructions
        title: Your Halvard Refrigerator Warranty
        text: |
          Halvard guarantees this refrigerator against manufacturing faults for two years from the date of purchase. If a part stops working during that __(1)__, we will repair or replace it free of charge.

          __(2)__. Without it, we cannot confirm when your coverage began. To request service, call 555-0119 and give the model number __(3)__ on the label inside the door. One of our technicians will visit within three business days.

          Do not remove the back panel or attempt to fix the appliance yourself. Doing so will __(4)__ this warranty invalid, and you will be responsible for the cost of all later repairs.
    questions:
      - id: p6-04-01
        options: [distance, amount, period, location]
        answer: C
        skill: vocabulary
        difficulty: easy
        explanation:
          en: >-
            The blank refers back to "two years", a "period" of time. "Distance" measures space, "amount" alone suggests money or quantity, and a "location" is a place.
          vi: >-
            Chỗ trống nhắc lại "two years", tức một "period" (khoảng thời gian). "Distance" là khoảng cách, "amount" đứng một mình chỉ số tiền hay số lượng, còn "location" là địa điểm.
      - id: p6-04-02
        options:
          - The glass shelves can be moved up or down.
          - Please keep your sales receipt in a safe place.
          - A steady power supply is needed at all times.
          - We no longer ask for proof of purchase.
        answer: B
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "It" must be something that shows "when your coverage began": the sales receipt. Neither shelves nor a power supply can show a date. Not asking for "proof of purchase" contradicts "Without it, we cannot confirm".
          vi: >-
            "It" ở câu sau phải là thứ cho biết ngày bắt đầu bảo hành, đó là "sales receipt" (hóa đơn mua hàng). Kệ kính hay nguồn điện không chứng minh được ngày tháng. Ý không cần "proof of purchase" (chứng từ mua hàng) thì mâu thuẫn với "Without it, we cannot confirm".
      - id: p6-04-03
        options: [prints, is printed, to print, printed]
        answer: D
        skill: reduced-clauses
        difficulty: medium
        explanation:
          en: >-
            "The model number printed on the label" is short for "that is printed". "Prints" and "is printed" would add another main verb with nothing to join it. "To print" suggests that the number is not on the label yet.
          vi: >-
            "The model number printed on the label" là dạng rút gọn của "that is printed". "Prints" và "is printed" làm câu thừa một động từ chính mà không có từ nối. "To print" lại hàm ý số hiệu chưa được in lên nhãn.
      - id: p6-04-04
        options: [cause, revoke, result, render]
        answer: D
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            "Render" plus an object and an adjective means "make": "render this warranty invalid". "Cause" would need "to be invalid", and "result" needs "in". A warranty can be revoked, but "revoke" cannot be followed by the extra adjective "invalid".
          vi: >-
            "Render + tân ngữ + tính từ" nghĩa là "khiến cho": "render this warranty invalid" là làm mất hiệu lực bảo hành. "Cause" phải đi với "to be invalid", còn "result" cần "in". "Revoke" (thu hồi) hợp nghĩa nhưng không thể có thêm tính từ "invalid" sau tân ngữ.
  - passages:
      - kind: email
        fields:
          From: Simon Jarrett
          To: Dr. Amara Igwe
          Subject: Hotel Managers' Conference
        text: |
          Dear Dr. Igwe,

          We are delighted that you have agreed __(1)__ at this year's conference on October 6. Your talk on staff training has attracted far more interest than we expected. __(2)__, it is now the most popular session in the program, with over 300 people signed up. __(3)__. It seats twice as many people as the room we first assigned you and has a better sound system.

          Please send me your slides by September 29. Our technical director has requested that every presentation __(4)__ on the venue's equipment before the opening day.

          Best regards,
          Simon Jarrett
    questions:
      - id: p6-04-05
        options: [to speak, speaking, spoken, speak]
        answer: A
        skill: infinitives
        difficulty: easy
        explanation:
          en: >-
            "Agree" takes a to-infinitive: "agreed to speak". It cannot be followed directly by the gerund "speaking", the participle "spoken" or the bare verb "speak".
          vi: >-
            Cấu trúc là "agree + to V": "agreed to speak" (nhận lời phát biểu). Ngay sau "agree" không dùng danh động từ "speaking", phân từ "spoken" hay động từ nguyên mẫu không "to" là "speak".
      - id: p6-04-06
        options: [Even so, In fact, If not, Instead]
        answer: B
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            "In fact" adds a stronger version of the same point: the talk is not just popular but "the most popular". "Even so" signals a contrast, "If not" a condition and "Instead" a replacement, none of which is present.
          vi: >-
            "In fact" (thậm chí) nhấn mạnh thêm ý trước: bài nói không chỉ được quan tâm mà còn đông người đăng ký nhất. "Even so" (dù vậy) chỉ sự tương phản, "If not" chỉ điều kiện, "Instead" chỉ sự thay thế, đều không đúng với mạch ý.
      - id: p6-04-07
        options:
          - We may have to cancel it unless more people register.
          - Your guest room comes with a view of the harbor.
          - For that reason, we have moved you to the main hall.
          - Both of these rooms are on the second floor.
        answer: C
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            The large audience is the reason for the move, and "the main hall" is what "seats twice as many people". Canceling for low numbers contradicts the talk's popularity. A guest room does not seat an audience, and no rooms have been named for "Both of these rooms" to refer to.
          vi: >-
            Đông người đăng ký là lý do đổi phòng, và "the main hall" (hội trường chính) là nơi có sức chứa gấp đôi ở câu sau. Ý hủy vì ít người trái với đoạn trước. Phòng nghỉ của khách không phải nơi cho khán giả ngồi, còn "Both of these rooms" không hợp vì trước đó chưa nhắc phòng nào.
      - id: p6-04-08
        options: [be tested, has tested, to be tested, being tested]
        answer: A
        skill: subjunctive
        difficulty: hard
        explanation:
          en: >-
            After "requested that", the verb takes its base form, and a presentation receives the test, so "be tested" is right. "Has tested" is active and not a base form. "To be tested" and "being tested" cannot be the verb of a that-clause.
          vi: >-
            Sau "request that" dùng thể giả định với động từ nguyên mẫu; bài trình chiếu được chạy thử nên cần bị động "be tested". "Has tested" vừa chủ động vừa không ở dạng nguyên mẫu. "To be tested" và "being tested" không làm động từ chính của mệnh đề "that" được.
