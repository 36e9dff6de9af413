groups:
  - passages:
      - kind: memo
        fields:
          To: All Jessop & Hale staff
          From: Nadia Hakimi
          Subject: Packing for our move
        text: |
          Our move to Ironside Plaza is now just one week away. Tomorrow, each of you will receive three plastic crates and a sheet of colored labels. __(1)__. Blue, for instance, means the fourth floor. Please attach one to __(2)__ crate you fill.

          There is no need to disconnect your computer __(3)__. The technology team will do that for you on Friday evening.

          Finally, storage space will be at a __(4)__ in the new office, which has half as many cabinets as this one. Please take this opportunity to recycle any papers that you no longer need.
    questions:
      - id: p6-06-01
        options:
          - The walls there have all been freshly painted.
          - You may use whichever color you like best.
          - Please do not leave them lying on the floor.
          - These tell the movers where your things belong.
        answer: D
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "Blue, for instance, means the fourth floor" is an example of labels telling the movers where things belong. If colors have meanings, staff cannot use "whichever color" they like. The example illustrates neither freshly painted walls nor leaving things "on the floor".
          vi: >-
            "Blue, for instance, means the fourth floor" là ví dụ cho việc nhãn giúp đội chuyển đồ biết phải mang đồ đến đâu. Mỗi màu đã có ý nghĩa riêng nên không thể chọn màu tùy thích. Ví dụ này cũng không minh họa cho chuyện tường mới sơn hay để đồ "on the floor" (trên sàn).
      - id: p6-06-02
        options: [all, many, every, several]
        answer: C
        skill: quantifiers
        difficulty: easy
        explanation:
          en: >-
            "Crate" is a singular countable noun, so it takes "every". "All", "many" and "several" would need the plural "crates".
          vi: >-
            "Crate" (thùng) là danh từ đếm được số ít nên đi với "every". "All", "many" và "several" đều cần dạng số nhiều "crates".
      - id: p6-06-03
        options: [yourself, yours, themselves, your own]
        answer: A
        skill: reflexive-pronouns
        difficulty: easy
        explanation:
          en: >-
            The team "will do that for you", so you need not do it "yourself". "Themselves" does not match the reader, "you". "Yours" cannot follow a noun, and "your own" would need "on" before it.
          vi: >-
            Đội kỹ thuật sẽ làm giúp nên bạn không cần tự làm, dùng "yourself". "Themselves" không khớp với người đọc là "you". "Yours" không đứng sau danh từ, còn "your own" phải có "on" phía trước.
      - id: p6-06-04
        options: [shortage, premium, surplus, standstill]
        answer: B
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            Space that is "at a premium" is scarce, which fits "half as many cabinets". We say "a shortage of space", not "at a shortage". "Surplus" means too much, and "at a standstill" describes traffic or work that has stopped.
          vi: >-
            Thành ngữ "at a premium" nghĩa là khan hiếm, hợp với việc số tủ chỉ còn một nửa. Ta nói "a shortage of space" chứ không nói "at a shortage". "Surplus" là dư thừa, còn "at a standstill" (đình trệ) dùng cho giao thông hay công việc.
  - passages:
      - kind: web-page
        title: Volunteer with Inkwell Friends
        text: |
          Inkwell Friends is a charity that helps adults improve their reading. Over the past decade, we __(1)__ more than 2,000 learners with volunteer tutors, and we hope to reach 3,000 soon. Each pair meets once a week at a public library, __(2)__ private study rooms are provided at no cost.

          You do not need a teaching background to become a tutor. __(3)__. Learners tend to lose heart when a familiar face disappears after only a few weeks.

          Our volunteers often tell us that tutoring is the most __(4)__ thing they have ever done. To find out why, come to our next information evening on March 5.
    questions:
      - id: p6-06-05
        options: [will match, have matched, are matching, were matched]
        answer: B
        skill: present-perfect
        difficulty: medium
        explanation:
          en: >-
            "Over the past decade" runs up to now, so it takes the present perfect "have matched". "Will match" and "are matching" do not cover past years. The passive "were matched" cannot take the object "more than 2,000 learners".
          vi: >-
            "Over the past decade" (mười năm qua) kéo dài đến hiện tại nên dùng hiện tại hoàn thành "have matched". "Will match" và "are matching" không nói về những năm đã qua. Dạng bị động "were matched" không thể có tân ngữ "more than 2,000 learners".
      - id: p6-06-06
        options: [where, which, what, whom]
        answer: A
        skill: relative-adverbs
        difficulty: medium
        explanation:
          en: >-
            The library is a place and the clause after the blank is complete, so "where" fits. "Which" and "whom" would have to replace a missing subject or object, and "what" cannot refer back to a noun.
          vi: >-
            Thư viện là nơi chốn và mệnh đề phía sau đã đủ thành phần, nên dùng "where". "Which" và "whom" chỉ dùng khi mệnh đề thiếu chủ ngữ hoặc tân ngữ, còn "what" không thay cho danh từ đứng trước.
      - id: p6-06-07
        options:
          - For this reason, only licensed teachers may apply.
          - Likewise, feel free to stop after a session or two.
          - We do, however, ask for a six-month commitment.
          - Most books may be borrowed for up to three weeks.
        answer: C
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            Learners "lose heart" when a tutor leaves after a few weeks, which explains the request for "a six-month commitment". Inviting tutors to stop "after a session or two" goes against that reason. "Only licensed teachers" contradicts the sentence before, and borrowing books is unrelated.
          vi: >-
            Học viên dễ "lose heart" (nản lòng) khi người kèm bỏ đi sau vài tuần; đó là lý do cần "a six-month commitment" (cam kết sáu tháng). Ý cứ thoải mái nghỉ sau một hai buổi đi ngược lý do này. "Only licensed teachers" mâu thuẫn với câu trước, còn chuyện mượn sách thì lạc đề.
      - id: p6-06-08
        options: [satisfied, satisfaction, satisfy, satisfying]
        answer: D
        skill: participle-adjectives
        difficulty: medium
        explanation:
          en: >-
            Tutoring causes the feeling, so it is a "satisfying" thing. "Satisfied" describes the person who has the feeling. The noun "satisfaction" and the verb "satisfy" cannot form a superlative before "thing".
          vi: >-
            Việc dạy kèm mang lại cảm giác mãn nguyện nên dùng tính từ đuôi -ing "satisfying". "Satisfied" tả người có cảm giác đó. Danh từ "satisfaction" và động từ "satisfy" không tạo được dạng so sánh nhất trước "thing".
