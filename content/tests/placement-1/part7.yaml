groups:
  - passages:
      - kind: advertisement
        title: Bramble Hill Garden Center
        text: |
          No yard? No problem! Learn to raise tomatoes, peppers, and beans on a balcony at our two-hour workshop on Saturday, May 9, at 10 A.M.

          The $30 fee covers pots, soil, and seeds; please bring your own gloves. Members of our Garden Club pay only $20. Anyone who signs up by May 1, member or not, receives a further $5 off. Reserve your place at bramblehill.example.
    questions:
      - id: pl1-p7-01
        prompt: What is being advertised?
        options: [A sale on pots and seeds, A yard cleaning service, A job at a garden center, A class on growing vegetables]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - Learn to raise tomatoes, peppers, and beans on a balcony at our two-hour workshop
        explanation:
          en: >-
            A "workshop" where people "learn to raise tomatoes, peppers, and beans" is a class on growing vegetables. Pots and seeds come with the fee and are not on sale. No yard cleaning or job is offered.
          vi: >-
            "Workshop" hướng dẫn trồng cà chua, ớt và đậu chính là một lớp học trồng rau. Chậu và hạt giống đã nằm trong học phí chứ không phải hàng giảm giá. Bài không nói đến dịch vụ dọn sân hay tuyển dụng.
      - id: pl1-p7-02
        prompt: How much will a nonmember who registers on April 28 pay?
        options: [$15, $20, $25, $30]
        answer: C
        skill: inference
        difficulty: medium
        evidence:
          - The $30 fee
          - Anyone who signs up by May 1, member or not, receives a further $5 off.
        explanation:
          en: >-
            A nonmember's fee is $30, less $5 for signing up "by May 1", which makes $25. $30 ignores that discount. $20 is the members' price, and $15 is for members who sign up early.
          vi: >-
            Người không phải hội viên trả $30, được bớt $5 vì đăng ký sớm ("by May 1"), còn $25. $30 là giá chưa trừ ưu đãi. $20 là giá hội viên, còn $15 dành cho hội viên đăng ký sớm.
  - passages:
      - kind: email
        fields:
          From: Nadia Cho, Burrell Accounting
          To: Felix Amari
          Date: March 3
          Subject: Your tax return
        text: |
          Dear Mr. Amari,

          Thank you for dropping off your shoe store's records. Everything is in order, except that the bank statements end with October, and I need the full calendar year.

          If the rest reach me by March 10, I can file your return at the price I quoted. After that, our peak-season surcharge applies. There is no need to cross town again: you can upload them to our client site, where the password you chose for last year's return is still valid.

          Nadia Cho
    questions:
      - id: pl1-p7-03
        prompt: Why did Ms. Cho write the e-mail?
        options: [To request missing documents, To confirm that a return was filed, To correct a price quote, To recommend a different bank]
        answer: A
        skill: gist
        difficulty: medium
        evidence:
          - the bank statements end with October, and I need the full calendar year
        explanation:
          en: >-
            The statements "end with October" and she needs "the full calendar year", so she is asking for the missing ones. The return has not been filed yet, the quoted price still stands, and she recommends no bank.
          vi: >-
            Sao kê ngân hàng mới có đến tháng Mười mà cô Cho cần đủ cả năm ("the full calendar year"), nên cô viết thư xin phần còn thiếu. Tờ khai thuế chưa được nộp, báo giá vẫn giữ nguyên, và cô không giới thiệu ngân hàng nào.
      - id: pl1-p7-04
        prompt: According to the e-mail, what will happen if Mr. Amari responds after March 10?
        options: [He will be fined by the tax office., He will pay more for a service., His password will stop working., His records will be sent back.]
        answer: B
        skill: detail
        difficulty: hard
        evidence:
          - After that, our peak-season surcharge applies.
        explanation:
          en: >-
            "Our peak-season surcharge" is an extra amount added to the firm's price. "Our" shows that it is not a fine from the tax office. The password is "still valid" with no end date, and nothing is said about sending records back.
          vi: >-
            "Our peak-season surcharge" là phụ phí mùa cao điểm, tức ông ấy phải trả phí dịch vụ cao hơn. Từ "our" cho thấy đây là phí của công ty, không phải tiền phạt của cơ quan thuế. Thư không nêu hạn dùng của mật khẩu và không nói sẽ gửi trả hồ sơ.
      - id: pl1-p7-05
        prompt: What is suggested about Mr. Amari?
        options: [He opened his store in October., He sent his records by mail., He works next door to Ms. Cho., He has used the firm before.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - our client site, where the password you chose for last year's return is still valid
        explanation:
          en: >-
            He chose a password on the firm's site "for last year's return", so he is a returning client. October is only where the statements stop. "Dropping off" means that he brought the records himself, and having to "cross town" rules out working next door.
          vi: >-
            Ông ấy đã tạo mật khẩu trên trang của công ty cho kỳ khai thuế năm ngoái ("last year's return"), vậy ông là khách cũ. Tháng Mười chỉ là tháng cuối của tập sao kê. "Dropping off" là tự mang đến chứ không gửi bưu điện, và "cross town" (đi sang đầu kia thành phố) cho thấy ông không ở sát bên.
