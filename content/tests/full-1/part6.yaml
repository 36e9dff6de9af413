groups:
  - passages:
      - kind: notice
        title: 'Tamarack Rail: Changes to the Valley Line'
        text: |
          Beginning on September 8, crews will replace the tracks between Upland and Vesper. To keep disruption to a minimum, most of the work will be done __(1)__ the night. Daytime trains will therefore run as usual. The last two departures each evening, however, __(2)__ by buses until the project ends in October.

          Because the buses must use local roads, the trip will take about twenty minutes longer. __(3)__. Connecting trains at Vesper cannot be held for late arrivals.

          Once the new tracks are in place, passengers will enjoy a noticeably __(4)__ ride, with far less shaking and noise. Thank you for your patience.
    questions:
      - id: ft1-p6-01
        options: [while, during, among, between]
        answer: B
        skill: time-prepositions
        difficulty: easy
        explanation:
          en: >-
            "The night" is a period of time, so the preposition is "during". "While" must introduce a clause, "among" needs a group, and "between" needs two points.
          vi: >-
            "The night" là một khoảng thời gian nên dùng giới từ "during". "While" phải đi với mệnh đề, "among" cần một nhóm, còn "between" cần hai mốc.
      - id: ft1-p6-02
        options: [will be replaced, were replaced, will replace, had been replaced]
        answer: A
        skill: active-or-passive
        difficulty: medium
        explanation:
          en: >-
            The crews "will" start in September, and the departures receive the action ("by buses"), so the verb is the future passive "will be replaced". "Were replaced" and "had been replaced" are past, and "will replace" is active.
          vi: >-
            Việc sửa đường chưa bắt đầu ("crews will replace") và các chuyến tàu được thay "by buses", nên dùng bị động tương lai "will be replaced". "Were replaced" và "had been replaced" là quá khứ, còn "will replace" là chủ động.
      - id: ft1-p6-03
        options:
          - This saving has been welcomed by commuters.
          - Those roads will be closed to all vehicles until then.
          - Applications from drivers are now being accepted.
          - Please allow for this when planning your travel.
        answer: D
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "This" is the extra twenty minutes, and the warning about connections explains why to allow for it. A longer trip is not a "saving". The roads cannot be closed if the buses use them, and hiring drivers is unrelated to the warning.
          vi: >-
            "Allow for this" là trừ hao 20 phút phát sinh, và câu sau giải thích lý do: tàu nối chuyến không chờ. Đi lâu hơn thì không thể gọi là "saving". Đường không thể bị cấm khi xe buýt phải chạy qua, còn tuyển tài xế thì lạc đề.
      - id: ft1-p6-04
        options: [steeper, cheaper, smoother, rougher]
        answer: C
        skill: vocabulary
        difficulty: easy
        explanation:
          en: >-
            A ride with "far less shaking and noise" is "smoother". "Rougher" is the opposite, "steeper" describes a slope, and "cheaper" concerns fares, which the notice never mentions.
          vi: >-
            Chuyến đi "far less shaking and noise" (ít rung, ít ồn) là "smoother" (êm hơn). "Rougher" (xóc hơn) ngược nghĩa, "steeper" là dốc hơn, còn "cheaper" nói về giá vé, điều thông báo không đề cập.
  - passages:
      - kind: email
        fields:
          From: Lena Voigt
          To: Samir Toumi
          Subject: Your first week
        text: |
          Dear Mr. Toumi,

          We are __(1)__ that you will be joining Upshaw Accounting on March 3. You were originally going to spend your first week at our downtown office. __(2)__, please report to our Tilden branch, as the downtown training room is being renovated.

          You will be working closely with two of our senior auditors, Grace Udo and Paul Varela. __(3)__. They will therefore understand exactly what it is like to be in your position.

          Finally, please sign the attached agreement, which states that you will not __(4)__ any client's financial information to people outside the firm.

          Sincerely,
          Lena Voigt
    questions:
      - id: ft1-p6-05
        options: [delighting, delight, delightfully, delighted]
        answer: D
        skill: participle-adjectives
        difficulty: easy
        explanation:
          en: >-
            "We are ... that" needs an adjective for how the writers feel: "delighted". "Delighting" would mean pleasing someone else, "delight" is a noun or verb, and "delightfully" is an adverb.
          vi: >-
            "We are ... that" cần tính từ chỉ cảm xúc của người viết: "delighted" (rất vui). "Delighting" là làm người khác vui, "delight" là danh từ hoặc động từ, còn "delightfully" là trạng từ.
      - id: ft1-p6-06
        options: [Instead, Likewise, For example, In addition]
        answer: A
        skill: linking-adverbs
        difficulty: medium
        explanation:
          en: >-
            The Tilden branch replaces the place where he was "originally" going, so "Instead" fits. "Likewise" and "In addition" would add a second place to the first, and the branch is not an "example" of the downtown office.
          vi: >-
            Chi nhánh Tilden thay cho địa điểm dự kiến ban đầu ("originally"), nên dùng "Instead" (thay vào đó). "Likewise" và "In addition" là thêm ý chứ không thay thế, còn "For example" dùng để nêu ví dụ.
      - id: ft1-p6-07
        options:
          - Both began their careers at this firm as trainees.
          - Both are often away visiting major clients.
          - She has managed that branch for a decade.
          - The position has now been advertised online.
        answer: A
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "Therefore" needs a reason why they understand a newcomer: both were once trainees at the firm. Being away with clients is no such reason. "She" covers only one of the two, and his position is filled, not advertised.
          vi: >-
            "Therefore" ở câu sau cần một lý do khiến họ hiểu người mới: cả hai từng là thực tập viên ở đây. Hay đi gặp khách không phải lý do đó. "She" chỉ nói về một trong hai người, còn vị trí này đã tuyển xong nên không đăng tin nữa.
      - id: ft1-p6-08
        options: [enclose, notify, withhold, disclose]
        answer: D
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            To "disclose" information to someone is to reveal it, which the agreement forbids. "Notify" takes a person as its object. "Withhold" takes "from" and reverses the meaning, and "enclose" means to put in the same envelope.
          vi: >-
            "Disclose information to someone" là tiết lộ thông tin, điều bản cam kết cấm. "Notify" cần tân ngữ chỉ người. "Withhold" (giữ lại) đi với "from" và làm ngược nghĩa, còn "enclose" là gửi kèm.
  - passages:
      - kind: advertisement
        title: Winter Plant Care
        text: |
          Do you own a lemon tree or palm that is too large to bring indoors? Let Twin Oaks Garden Center look after __(1)__ this winter. We will collect your plant in October and keep it in our heated greenhouse until the danger of frost has passed. During its stay, our specialists will water it and check it __(2)__ for pests.

          __(3)__. For an additional fee, we can also trim your plant or move it to a larger pot.

          Greenhouse space is limited, and last year we reached full __(4)__ by mid-September. Call 555-0142 today to reserve a place.
    questions:
      - id: ft1-p6-09
        options: [them, us, it, itself]
        answer: C
        skill: personal-pronouns
        difficulty: easy
        explanation:
          en: >-
            The pronoun stands for "a lemon tree or palm", one plant, so it is "it". "Them" is plural, "us" would be the garden center's staff, and "itself" would mean that the center looks after the center.
          vi: >-
            Đại từ thay cho "a lemon tree or palm", tức một cái cây, nên dùng "it". "Them" là số nhiều, "us" chỉ phía cửa hàng, còn "itself" thành ra cửa hàng tự chăm sóc mình.
      - id: ft1-p6-10
        options: [regular, regularity, regularly, regulate]
        answer: C
        skill: adverb-slots
        difficulty: easy
        explanation:
          en: >-
            "Check it" is complete, and the blank tells how often, so it needs the adverb "regularly". "Regular" is an adjective, "regularity" a noun, and "regulate" a verb.
          vi: >-
            "Check it" đã đủ động từ và tân ngữ; chỗ trống chỉ tần suất nên cần trạng từ "regularly" (thường xuyên). "Regular" là tính từ, "regularity" là danh từ, "regulate" là động từ.
      - id: ft1-p6-11
        options:
          - Unfortunately, we are unable to offer transportation.
          - All of this is included in one monthly rate.
          - These insects are harmless to most lawns.
          - Your lemon tree is now ready to be picked up.
        answer: B
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "All of this" sums up the services just listed, and the "monthly rate" prepares for "an additional fee". Having no transportation contradicts "We will collect your plant". Lawns are off the topic, and an advertisement would not tell one customer that a tree is ready.
          vi: >-
            "All of this" tóm lại các dịch vụ vừa kể, và "monthly rate" (phí tháng) dẫn sang "an additional fee" ở câu sau. Không nhận vận chuyển thì trái với "We will collect your plant". Bãi cỏ lạc đề, còn báo cây đã sẵn sàng là lời nhắn riêng, không phải quảng cáo.
      - id: ft1-p6-12
        options: [quantity, capacity, ability, maturity]
        answer: B
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            When limited space is all taken, a place has reached "full capacity". "Quantity" and "ability" do not form this phrase. Plants may reach full "maturity", but the subject is "we" and the point is space.
          vi: >-
            Hết chỗ thì nói "reach full capacity" (kín sức chứa). "Quantity" (số lượng) và "ability" (khả năng) không tạo thành cụm này. "Maturity" (độ trưởng thành) dùng cho cây, trong khi chủ ngữ là "we" và câu đang nói về chỗ.
  - passages:
      - kind: article
        title: Sign Maker's Work Finds a Home
        text: |
          TORRANCE BAY (May 12) — The Museum of Local History has been given more than eighty shop signs painted by the late Emil Urbanek. The __(1)__ was made by his granddaughter, who found the signs in a barn and declined all offers from private buyers.

          Mr. Urbanek's lettering once hung above nearly every store in town. __(2)__ cheaper plastic signs became available, however, orders dwindled, and he closed his studio.

          Decades of damp air have left many of the pieces in poor condition. __(3)__. The rest will be added as they are restored. The exhibition, __(4)__ by a grant from the town's merchants, opens on June 1.
    questions:
      - id: ft1-p6-13
        options: [purchase, request, donation, repair]
        answer: C
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            The museum "has been given" the signs, so the granddaughter made a "donation". She refused buyers, so there was no "purchase". No "request" has been mentioned, and the "repair" of the signs is still to come.
          vi: >-
            Bảo tàng "has been given" (được tặng) các tấm biển, nên đây là "donation". Người cháu từ chối bán nên không có "purchase". Phía trước không nhắc đến "request" (yêu cầu) nào, còn "repair" (sửa chữa) thì chưa diễn ra.
      - id: ft1-p6-14
        options: [Unless, Owing to, Even if, Once]
        answer: D
        skill: conjunction-or-preposition
        difficulty: medium
        explanation:
          en: >-
            A clause follows, and it tells when orders began to fall: "Once". "Owing to" takes a noun phrase, not a clause. "Unless" and "Even if" set conditions that make no sense for what actually happened.
          vi: >-
            Phía sau là mệnh đề cho biết từ lúc nào đơn hàng giảm dần ("dwindled"), nên dùng "Once" (khi). "Owing to" chỉ đi với cụm danh từ. "Unless" và "Even if" nêu điều kiện, không hợp với chuyện đã thật sự xảy ra.
      - id: ft1-p6-15
        options:
          - For now, only about twenty are fit to be shown.
          - Nevertheless, the entire set will be on view from the start.
          - Plastic is far more resistant to moisture.
          - The barn has since been sold to a neighbor.
        answer: A
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "The rest will be added" needs a first portion, and "only about twenty" supplies it. If the entire set were on view, there would be no rest. Plastic and the barn connect with earlier words but leave "The rest" with nothing to contrast with.
          vi: >-
            "The rest" (số còn lại) đòi hỏi câu trước nêu một phần: "only about twenty". Nếu trưng bày toàn bộ ngay thì không có số còn lại. Hai câu về nhựa và nhà kho có liên hệ với ý phía trên nhưng không dẫn được tới "The rest".
      - id: ft1-p6-16
        options: [is funded, funded, funding, having funded]
        answer: B
        skill: reduced-clauses
        difficulty: hard
        explanation:
          en: >-
            The main verb is "opens", so the words between the commas are a reduced passive clause: "funded by a grant". "Is funded" adds a second main verb. "Funding" and "having funded" are active, as if the exhibition paid for something.
          vi: >-
            Động từ chính là "opens", nên phần giữa hai dấu phẩy là mệnh đề bị động rút gọn: "funded by" (được tài trợ bởi). "Is funded" làm câu thừa động từ chính. "Funding" và "having funded" là chủ động, như thể triển lãm đi tài trợ.
