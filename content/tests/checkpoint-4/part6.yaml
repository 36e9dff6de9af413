groups:
  - passages:
      - kind: memo
        fields:
          From: Odile Perrin, Administration
          To: All Pinewood Hospital staff
          Subject: New identification badges
        text: |
          On March 1, the hospital will switch to a new door security system. All employees must replace __(1)__ identification badges before that date.

          Photographs will be taken in Room 114 every weekday in February from 9 A.M. to 4 P.M. __(2)__. For them, the room will also open on Wednesdays at midnight.

          The new badges will not open any doors __(3)__ the system is switched on, so keep carrying your current one for now. We realize that this is a busy season, and we will make every effort to keep __(4)__ to patient care to a minimum.
    questions:
      - id: cp4-p6-01
        options: [they, them, their, theirs]
        answer: C
        skill: personal-pronouns
        difficulty: easy
        explanation:
          en: >-
            The noun phrase "identification badges" needs the possessive adjective "their". "They" is a subject, "them" is an object, and "theirs" stands alone without a noun.
          vi: >-
            Trước cụm danh từ "identification badges" (thẻ nhân viên) cần tính từ sở hữu "their". "They" làm chủ ngữ, "them" làm tân ngữ, còn "theirs" đứng một mình, không kèm danh từ.
      - id: cp4-p6-02
        options:
          - Visitors must leave the building by eight in the evening.
          - The whole process takes about five minutes.
          - The current doors were installed ten years ago.
          - We know that these hours will not suit night staff.
        answer: D
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "For them" must refer to people who need a photograph "at midnight": the night staff. Visitors are people too, but they get no staff badges and would have left by then. The sentences on the five-minute process and the old doors name nobody that "them" could refer to.
          vi: >-
            "For them" ở câu sau phải chỉ những người cần chụp ảnh lúc nửa đêm, tức "night staff" (nhân viên ca đêm). Khách thăm cũng là người, nhưng họ không làm thẻ và giờ đó đã ra về. Câu về thủ tục năm phút và câu về cửa cũ không nhắc đến ai để "them" thay thế.
      - id: cp4-p6-03
        options: [until, during, whereas, prior to]
        answer: A
        skill: conjunction-or-preposition
        difficulty: medium
        explanation:
          en: >-
            The badges start working only when the system does, so they will not open doors "until" then. "During" and "prior to" are prepositions and cannot take the clause "the system is switched on". "Whereas" contrasts two facts and gives no time.
          vi: >-
            Thẻ mới chỉ dùng được khi hệ thống hoạt động, nên chọn "until" (cho đến khi). "During" và "prior to" là giới từ, không đi với mệnh đề "the system is switched on". "Whereas" (trong khi đó) dùng để đối chiếu chứ không chỉ thời gian.
      - id: cp4-p6-04
        options: [commitment, disruption, shortage, access]
        answer: B
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            What the hospital wants to keep "to a minimum" is "disruption to" patient care. "Commitment to" and "access to" patient care are real phrases, but no hospital would try to minimize them. "Shortage" takes "of".
          vi: >-
            Thứ bệnh viện muốn giữ ở mức thấp nhất ("to a minimum") là "disruption to patient care", tức sự gián đoạn trong chăm sóc bệnh nhân. "Commitment to" (sự tận tâm) và "access to" (khả năng tiếp cận) đúng giới từ nhưng không ai muốn giảm. "Shortage" (sự thiếu hụt) đi với "of".
