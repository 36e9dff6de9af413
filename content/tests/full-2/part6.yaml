groups:
  - passages:
      - kind: advertisement
        title: Coffee by Mail from Wren Street Roasters
        text: |
          Supermarket coffee may sit on a shelf for months before you buy it. Ours is on its way to you __(1)__ 24 hours of being roasted.

          When you subscribe, you answer five quick questions about your taste. Our head roaster then uses your __(2)__ to choose a different coffee for you each month. Going away for a while? __(3)__. Deliveries will start again on whatever date you choose.

          Sign up before March 31, and we __(4)__ a steel measuring scoop in your first box at no extra cost. Visit our Web site to get started.
    questions:
      - id: ft2-p6-01
        options: [within, until, since, during]
        answer: A
        skill: time-prepositions
        difficulty: medium
        explanation:
          en: >-
            "Within 24 hours of" an event means no more than 24 hours after it. "Until" marks an end point and "since" a starting point in the past. "During" would mean that the coffee travels while it is being roasted.
          vi: >-
            "Within 24 hours of" nghĩa là trong vòng 24 giờ kể từ khi rang. "Until" chỉ mốc kết thúc, "since" chỉ mốc bắt đầu trong quá khứ, còn "during" lại thành ra cà phê được gửi đi trong lúc đang rang.
      - id: ft2-p6-02
        options: [receipts, recipes, responses, refunds]
        answer: C
        skill: vocabulary
        difficulty: easy
        explanation:
          en: >-
            Subscribers "answer five quick questions", so the roaster uses their "responses". They send no "recipes", and "receipts" and "refunds" concern payment, not taste.
          vi: >-
            Câu trước nói khách "answer five quick questions", nên thứ được dùng là "responses" (các câu trả lời). Khách không gửi "recipes" (công thức), còn "receipts" (biên lai) và "refunds" (tiền hoàn) không cho biết khẩu vị.
      - id: ft2-p6-03
        options:
          - We also roast beans for several hotels.
          - You can pause your plan at any time.
          - Unfortunately, the dates cannot be changed.
          - These questions take only a minute.
        answer: B
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            Pausing answers "Going away for a while?" and leads to "Deliveries will start again". Fixed dates contradict "whatever date you choose". Hotels are off topic, and the remark about questions belongs two sentences earlier.
          vi: >-
            "Pause your plan" (tạm dừng gói) trả lời cho câu "Going away for a while?" và dẫn vào ý "Deliveries will start again". Nói không đổi được ngày thì trái với "whatever date you choose". Chuyện khách sạn lạc đề, còn câu về bảng hỏi lẽ ra phải nằm ở phía trên.
      - id: ft2-p6-04
        options: [included, have included, were including, will include]
        answer: D
        skill: future-forms
        difficulty: easy
        explanation:
          en: >-
            "Sign up ..., and" works like a condition with a future result: "we will include". The first box has not been sent yet, so "included", "have included" and "were including" do not fit.
          vi: >-
            Mẫu "Sign up ..., and" có nghĩa như câu điều kiện, kết quả nằm ở tương lai: "will include". Hộp đầu tiên chưa được gửi, nên "included", "have included" và "were including" đều sai thì.
  - passages:
      - kind: letter
        text: |
          Dear Mr. Yeager,

          Our records show that you own a Wattson K2 electric kettle. We have learned that the lids on a small number of these kettles do not close __(1)__. Hot water could therefore escape during pouring. No injuries have been reported. __(2)__, we are asking all owners to check their kettles as a precaution.

          Please look at the serial number printed on the base. __(3)__. In that case, stop using the kettle and call us at 555-0148 for a free replacement. Kettles with any other number are not __(4)__ and can be used as usual.

          Sincerely,
          Zainab Wali
          Product Safety, Wattson Appliances
    questions:
      - id: ft2-p6-05
        options: [secure, securely, security, securing]
        answer: B
        skill: adverb-slots
        difficulty: easy
        explanation:
          en: >-
            The blank tells how the lids close, so it is the adverb "securely". "Secure" is an adjective or verb, "security" is a noun, and "securing" would need an object.
          vi: >-
            Chỗ trống cho biết nắp đóng như thế nào, nên cần trạng từ "securely" (chặt, chắc chắn). "Secure" là tính từ hoặc động từ, "security" là danh từ, còn "securing" phải có tân ngữ.
      - id: ft2-p6-06
        options: [Similarly, For instance, As a result, Nevertheless]
        answer: D
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            Nobody has been hurt, yet the company still asks for a check, so the link is the contrast "Nevertheless". The request is not caused by the lack of injuries ("As a result"), nor an example of it ("For instance"), nor a like case ("Similarly").
          vi: >-
            Chưa ai bị thương nhưng công ty vẫn đề nghị kiểm tra, nên cần từ nối tương phản "Nevertheless" (dù vậy). Lời đề nghị không phải kết quả ("As a result"), ví dụ ("For instance") hay trường hợp tương tự ("Similarly") của câu trước.
      - id: ft2-p6-07
        options:
          - You may find that it begins with the letters ZX.
          - Every kettle we make is given one at the factory.
          - The base should never be placed in water.
          - It is also shown on the original box.
        answer: A
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "In that case" needs a possibility before it, and "any other number" needs a particular number; only "it begins with the letters ZX" gives both. That every kettle has a number, or that the box shows it, is no reason to stop using one, and the advice about water names no number.
          vi: >-
            "In that case" cần một khả năng được nêu ngay trước, và "any other number" cần một loại số cụ thể; chỉ câu "it begins with the letters ZX" đáp ứng cả hai. Việc ấm nào cũng có số, hay số có in trên hộp, không phải lý do ngừng dùng, còn lời dặn tránh nước không nêu số nào.
      - id: ft2-p6-08
        options: [approved, guaranteed, affected, effective]
        answer: C
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            Kettles that "can be used as usual" are not "affected" by the fault. Kettles that were not "approved", not "guaranteed" or not "effective" would give owners a new worry instead of reassuring them.
          vi: >-
            Những chiếc ấm "can be used as usual" là ấm không bị ảnh hưởng bởi lỗi này ("not affected"). Nếu ấm không "approved" (được duyệt), không "guaranteed" (được bảo hành) hay không "effective" (hiệu quả) thì không thể là lý do để yên tâm dùng tiếp.
  - passages:
      - kind: memo
        fields:
          To: All instructors
          From: Yannick Weber, Zest Fitness
          Subject: Gaps between classes
        text: |
          At present, each class in the main studio starts the moment the previous one ends. This leaves members no time to put equipment away, and the doorway often becomes __(1)__ as one group leaves and another enters.

          From October 1, there will be a ten-minute break between sessions. __(2)__. Most of them will simply begin a little later than they do now. Please check the attached schedule, and tell me by Friday if any of the new times conflict with __(3)__ other commitments.

          I would also appreciate your __(4)__ the change at the end of each class next week, since not all members read our newsletter.
    questions:
      - id: ft2-p6-09
        options: [vacant, spacious, distant, crowded]
        answer: D
        skill: vocabulary
        difficulty: easy
        explanation:
          en: >-
            With two groups passing at once, the doorway becomes "crowded". "Vacant" and "spacious" suggest the opposite, and "distant" means far away.
          vi: >-
            Một nhóm đi ra, một nhóm đi vào cùng lúc nên lối cửa trở nên "crowded" (chen chúc). "Vacant" (trống) và "spacious" (rộng rãi) ngược nghĩa, còn "distant" là xa xôi.
      - id: ft2-p6-10
        options:
          - It has already reduced the number of complaints.
          - The studio will be closed for the whole month.
          - The classes themselves will not be shortened.
          - New exercise mats have also been ordered.
        answer: C
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "Most of them will simply begin a little later" needs a plural thing that can begin: "the classes". Mats do not begin. The break has not started, so it cannot have reduced complaints, and a closed studio would have no sessions.
          vi: >-
            Câu sau nói "Most of them will simply begin a little later", nên "them" phải là "the classes"; thảm tập thì không thể bắt đầu. Giờ nghỉ chưa áp dụng nên chưa thể làm giảm phàn nàn, còn nếu phòng tập đóng cửa thì đã không có buổi nào.
      - id: ft2-p6-11
        options: [your, yours, you, yourselves]
        answer: A
        skill: personal-pronouns
        difficulty: easy
        explanation:
          en: >-
            The noun phrase "other commitments" needs the possessive "your". "Yours" stands alone, "you" is a subject or object, and "yourselves" is reflexive.
          vi: >-
            Trước cụm danh từ "other commitments" (các lịch bận khác) cần tính từ sở hữu "your". "Yours" đứng một mình, "you" làm chủ ngữ hoặc tân ngữ, còn "yourselves" là đại từ phản thân.
      - id: ft2-p6-12
        options: [announcement, announcing, announce, announced]
        answer: B
        skill: gerunds
        difficulty: hard
        explanation:
          en: >-
            After "your", the word must act as a noun, and it must also take the object "the change". Only the gerund "announcing" does both. "Announcement" would need "of", and the verb forms "announce" and "announced" cannot follow "your" here.
          vi: >-
            Sau "your" cần một từ đóng vai danh từ, đồng thời nhận được tân ngữ "the change"; chỉ danh động từ "announcing" làm được cả hai. "Announcement" phải có "of" theo sau, còn các dạng động từ "announce" và "announced" không đứng sau "your" ở đây được.
  - passages:
      - kind: article
        title: Electric Ferry Joins Lake Fleet
        text: |
          WINDMERE (May 12)—The first battery-powered ferry on Lake Yarwood entered service yesterday. The vessel, __(1)__ at a shipyard just ten kilometers away, carries 200 passengers and recharges while they board.

          It cost nearly twice as much as a diesel boat of the same size. However, its operator, Yarwood Lines, expects to __(2)__ the difference within eight years through lower spending on fuel and repairs.

          What struck passengers most on the first crossing was __(3)__ quiet the boat is. "I used to go out on deck to get away from the engine whenever my phone rang," said commuter Xander Wills. "__(4)__."

          A second electric ferry is due next spring.
    questions:
      - id: ft2-p6-13
        options: [building, was built, built, builds]
        answer: C
        skill: reduced-clauses
        difficulty: medium
        explanation:
          en: >-
            The main verb is "carries", so the phrase between the commas is a shortened "which was built". "Was built" and "builds" would add a second main verb, and "building" would mean that the vessel builds something.
          vi: >-
            Động từ chính là "carries", nên phần giữa hai dấu phẩy là dạng rút gọn của "which was built", tức "built". "Was built" và "builds" làm câu thừa động từ chính, còn "building" mang nghĩa chủ động, như thể con tàu đi đóng thứ khác.
      - id: ft2-p6-14
        options: [recoup, reimburse, incur, redeem]
        answer: A
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            To "recoup" money is to get back what one has spent, here through savings. To "reimburse" is to pay someone else back, to "incur" a cost is to take it on, and one would "redeem" a voucher or a bond.
          vi: >-
            "Recoup" là thu hồi khoản đã bỏ ra, ở đây nhờ tiết kiệm nhiên liệu và sửa chữa. "Reimburse" là hoàn tiền cho người khác, "incur" là phải gánh chi phí, còn "redeem" dùng khi đổi phiếu quà tặng hay trái phiếu.
      - id: ft2-p6-15
        options: [what, how, so, very]
        answer: B
        skill: that-and-wh-clauses
        difficulty: medium
        explanation:
          en: >-
            "How" plus an adjective opens a noun clause: "how quiet the boat is". "What" needs a noun ("what a quiet boat"), and "so" and "very" cannot introduce the clause or move the adjective in front of its subject.
          vi: >-
            "How + tính từ + chủ ngữ + động từ" tạo thành mệnh đề danh từ: "how quiet the boat is" (con tàu êm đến mức nào). "What" phải đi với danh từ, còn "so" và "very" không mở đầu được mệnh đề này.
      - id: ft2-p6-16
        options:
          - The extra noise will take some getting used to.
          - That is why I have never traveled by boat.
          - The shipyard has not called me back yet.
          - Now I can take calls without leaving my seat.
        answer: D
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "I used to" sets up a contrast with "Now", and taking calls in his seat shows how quiet the boat is. There is less noise, not extra. He commutes by ferry, so he has certainly traveled by boat, and he has no business with the shipyard.
          vi: >-
            "I used to" (trước đây) dẫn đến ý đối lập với "Now", và việc ngồi tại chỗ nghe điện thoại cho thấy tàu rất êm. Tàu bớt ồn chứ không ồn thêm. Anh ấy vẫn đi làm bằng phà nên không thể nói chưa từng đi tàu, và anh cũng không liên hệ gì với xưởng đóng tàu.
