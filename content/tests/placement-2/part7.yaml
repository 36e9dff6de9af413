groups:
  - passages:
      - kind: advertisement
        title: Overton School of Music
        text: |
          Did you always want to play the guitar? It is not too late! Our eight-week evening course is for people aged 18 and over who have never had a lesson.

          Groups meet downtown on Mondays and Wednesdays, and at our Pond Road studio on Tuesdays and Thursdays. Choose one evening a week. Monday and Tuesday groups start at 5:30 P.M.; the others start at 7:30 P.M. Register at overtonmusic.example.
    questions:
      - id: pl2-p7-01
        prompt: For whom is the advertisement intended?
        options: [Guitar teachers, Adult beginners, Young children, Studio musicians]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - for people aged 18 and over who have never had a lesson
        explanation:
          en: >-
            People "aged 18 and over who have never had a lesson" are adult beginners. Children are too young for the course, and guitar teachers and studio musicians already know how to play.
          vi: >-
            Khóa học dành cho người từ 18 tuổi và "have never had a lesson" (chưa học buổi nào), tức người lớn mới bắt đầu. Trẻ nhỏ chưa đủ tuổi, còn giáo viên guitar và nhạc công phòng thu thì đã biết chơi đàn.
      - id: pl2-p7-02
        prompt: On which day can a student attend a 7:30 P.M. class downtown?
        options: [Monday, Tuesday, Wednesday, Thursday]
        answer: C
        skill: inference
        difficulty: medium
        evidence:
          - Groups meet downtown on Mondays and Wednesdays
          - Monday and Tuesday groups start at 5:30 P.M.; the others start at 7:30 P.M.
        explanation:
          en: >-
            Groups meet "downtown on Mondays and Wednesdays", and Monday's starts at 5:30, which leaves Wednesday. Thursday's starts at 7:30 but is on Pond Road, and Tuesday's has both the wrong place and the wrong time.
          vi: >-
            Cơ sở trung tâm ("downtown") có lớp thứ Hai và thứ Tư, mà lớp thứ Hai học lúc 5:30, nên chỉ còn thứ Tư. Lớp thứ Năm học lúc 7:30 nhưng ở Pond Road, còn lớp thứ Ba sai cả giờ lẫn địa điểm.
  - passages:
      - kind: email
        fields:
          From: Petra Olsen, Polaris Translations
          To: Orlando Pace
          Date: September 8
          Subject: Your toy catalog
        text: |
          Dear Mr. Pace,

          The German version of your catalog is nearly finished. However, page 4 recommends the train set for ages three and up, while page 19 says five and up. Which is correct?

          Our layout designer is away for a week from Thursday, so unless I hear from you by Wednesday, the files will have to wait for her return. I realize that this would leave your printer very little time before you set up your booth in Munich.

          Petra Olsen
    questions:
      - id: pl2-p7-03
        prompt: What is the purpose of the e-mail?
        options: [To ask about conflicting details, To deliver a finished translation, To recommend a product, To report some missing pages]
        answer: A
        skill: gist
        difficulty: medium
        evidence:
          - page 4 recommends the train set for ages three and up, while page 19 says five and up. Which is correct?
        explanation:
          en: >-
            Two pages give different ages for one toy, and Ms. Olsen asks, "Which is correct?" The translation is only "nearly finished". It is the catalog that recommends the train set, and no page is missing.
          vi: >-
            Hai trang ghi hai độ tuổi khác nhau cho cùng một món đồ chơi, nên cô Olsen hỏi "Which is correct?" (thông tin nào đúng). Bản dịch mới gần xong ("nearly finished"). Từ "recommends" là nói về nội dung catalog chứ cô không giới thiệu sản phẩm, và không có trang nào bị thiếu.
      - id: pl2-p7-04
        prompt: According to the e-mail, what will happen if Mr. Pace replies on Friday?
        options: [Another designer will take over., A printer will charge a rush fee., His files will be returned to him., A project will be held up.]
        answer: D
        skill: detail
        difficulty: hard
        evidence:
          - unless I hear from you by Wednesday, the files will have to wait for her return
        explanation:
          en: >-
            After Wednesday, the files "will have to wait" for the designer, so the project is held up, or delayed, and nobody takes over. "Her return" is the designer coming back, not files being sent back. The printer would have little time, but no fee is mentioned.
          vi: >-
            Quá thứ Tư thì các tệp "will have to wait" (phải chờ) người dàn trang, tức dự án bị đình lại ("held up") chứ không có ai làm thay. "Her return" là lúc cô ấy đi làm lại, không phải việc gửi trả tệp. Nhà in sẽ bị gấp thời gian, nhưng thư không nhắc đến phí in gấp.
      - id: pl2-p7-05
        prompt: What is suggested about Mr. Pace?
        options: [He owns a printing company., He will exhibit at a trade event., He is moving his office to Germany., He will be on vacation next week.]
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - before you set up your booth in Munich
        explanation:
          en: >-
            He needs catalogs for "your booth in Munich", and a booth is a stand at a trade event, not a new office. "Your printer" is a firm that he hires; his own business is toys. The person who will be away is the designer.
          vi: >-
            Ông ấy cần catalog cho "your booth in Munich"; "booth" là gian hàng ở hội chợ chứ không phải văn phòng mới. "Your printer" là nhà in ông thuê, còn ông kinh doanh đồ chơi. Người sắp vắng một tuần là nhân viên dàn trang.
