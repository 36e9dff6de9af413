groups:
  - passages:
      - kind: memo
        fields:
          To: All teachers, Beacon Language School
          From: Amira Costa, Director
          Subject: Attendance app
        text: |
          On September 4, we will replace our paper attendance sheets with an app called ClassMark. It is very easy to use, and you can install it on __(1)__ own phone or on a school tablet.

          Two of our teachers __(2)__ the app in their summer classes. When those classes end next Friday, they will share their tips at a short workshop. __(3)__. A recording will be available for anyone who cannot be there.

          Please note that the paper sheets will not disappear __(4)__. We will still keep a few in each classroom in case the Internet connection fails.
    questions:
      - id: cp2-p6-01
        options: [your, you, yours, yourself]
        answer: A
        skill: personal-pronouns
        difficulty: easy
        explanation:
          en: >-
            "Own phone" needs a possessive adjective before it: "your own phone". "You" is a subject or object, "yours" never comes before a noun, and "yourself" is reflexive.
          vi: >-
            Trước "own phone" cần tính từ sở hữu: "your own phone" (điện thoại riêng của bạn). "You" làm chủ ngữ hoặc tân ngữ, "yours" không đứng trước danh từ, còn "yourself" là đại từ phản thân.
      - id: cp2-p6-02
        options: [would have tested, have been tested, are being tested, have been testing]
        answer: D
        skill: present-perfect
        difficulty: medium
        explanation:
          en: >-
            The classes do not end until "next Friday", so the testing is still going on: "have been testing". "Would have tested" means that they did not test it. "Have been tested" and "are being tested" are passive and cannot take the object "the app".
          vi: >-
            Thứ Sáu tới các lớp hè mới kết thúc, nên việc dùng thử vẫn đang tiếp diễn: "have been testing". "Would have tested" hàm ý thực tế họ không thử. "Have been tested" và "are being tested" là bị động, không đi với tân ngữ "the app".
      - id: cp2-p6-03
        options:
          - Unfortunately, very few people attended it.
          - It will begin at 4 P.M. in the staff room.
          - They must be charged at the end of each day.
          - Summer tuition will rise as a result.
        answer: B
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "It" is the workshop, and "the staff room" gives "there" in the next sentence its meaning. "Very few people attended" is past, but the workshop is still to come. The tablets that might "be charged" are in another paragraph, and tuition is not a result of the workshop.
          vi: >-
            "It" là buổi hướng dẫn vừa nhắc, và "the staff room" chính là "there" ở câu sau. "Very few people attended" ở thì quá khứ trong khi buổi này chưa diễn ra. Câu về sạc pin không có máy tính bảng nào ngay trước để "They" thay thế, còn học phí không liên quan.
      - id: cp2-p6-04
        options: [exclusively, respectively, altogether, throughout]
        answer: C
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            "Not disappear altogether" means not completely, which matches "we will still keep a few". "Exclusively" means only for one group or purpose. "Respectively" matches the items of two lists, and "throughout" needs a period or area already named.
          vi: >-
            "Not disappear altogether" là không biến mất hoàn toàn, khớp với câu sau "we will still keep a few". "Exclusively" nghĩa là dành riêng. "Respectively" (lần lượt) dùng khi ghép hai danh sách, còn "throughout" (suốt, khắp) cần một khoảng thời gian hay không gian đã nêu.
