title: { en: Infinitives, vi: Động từ nguyên mẫu (to V) }
theory:
  - id: infinitives-t1
    prompt: Which verb is followed by "to" and a base verb?
    options: [enjoy, plan, finish, avoid]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        "Plan" takes an infinitive: "plan to expand". "Enjoy", "finish" and "avoid" take a gerund: "enjoy cooking", "finish packing", "avoid waiting".
      vi: >-
        "Plan" (dự định) đi với to V: "plan to expand". "Enjoy", "finish" và "avoid" đều đi với V-ing: "enjoy cooking", "finish packing", "avoid waiting".
  - id: infinitives-t2
    prompt: In "She called to confirm the date", what does "to confirm the date" tell us?
    options: [Why she called, When she called, Whom she called, How she called]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        An infinitive after a complete clause often gives the purpose, so it tells us why she called. "The date" is what she confirmed, not when she called, and the sentence does not say whom she called or how.
      vi: >-
        To V đứng sau một mệnh đề hoàn chỉnh thường chỉ mục đích: cô ấy gọi để xác nhận ngày (why). "The date" là thứ được xác nhận chứ không phải lúc gọi (when), và câu không nói gọi cho ai (whom) hay bằng cách nào (how).
  - id: infinitives-t3
    prompt: Which verb completes "They ____ us leave early", where "leave" has no "to"?
    options: [allowed, asked, let, wanted]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Let" takes an object and a base verb with no "to": "let us leave". "Allowed", "asked" and "wanted" all need "us to leave".
      vi: >-
        "Let" đi với tân ngữ và động từ nguyên mẫu không "to": "let us leave" (cho chúng tôi về). "Allowed", "asked" và "wanted" đều phải đi với "us to leave".
  - id: infinitives-t4
    prompt: Which sentence has a correct negative infinitive?
    options: [We agreed not to wait., We agreed to don't wait., We agreed no to wait., We agreed not waiting.]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        Put "not" before the infinitive: "not to wait". "Don't" cannot follow "to", "no" does not make a verb negative, and "not waiting" is a gerund, which "agree" does not take.
      vi: >-
        Muốn phủ định, bạn đặt "not" trước to V: "not to wait". "Don't" không đứng sau "to", "no" không dùng để phủ định động từ, còn "not waiting" là V-ing nên không đi với "agree".
  - id: infinitives-t5
    prompt: Which sentence says that someone else will interview Mr. Aziz?
    options: [He expects to be interviewing us., He expects to interview us., He expects to be interviewed., He expects us to be interviewed.]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The passive infinitive in "He expects to be interviewed" makes him the receiver of the action. With "to interview us" and "to be interviewing us", he asks the questions. In "expects us to be interviewed", we are the ones who answer them.
      vi: >-
        Dạng bị động trong "He expects to be interviewed" cho biết ông ấy là người được phỏng vấn. Với "to interview us" và "to be interviewing us", ông ấy là người hỏi. Còn trong "expects us to be interviewed", người được phỏng vấn là "chúng tôi".
practice:
  - id: infinitives-p01
    prompt: The board of directors has decided ____ the product launch until early spring.
    options: [postponing, postpone, postponement, to postpone]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Decide" takes an infinitive: "has decided to postpone". It does not take the gerund "postponing" or the bare "postpone", and the noun "postponement" cannot have "the product launch" as an object.
      vi: >-
        "Decide" đi với to V: "has decided to postpone" (quyết định hoãn). Nó không đi với V-ing "postponing" hay nguyên mẫu không "to" là "postpone", còn danh từ "postponement" không nhận tân ngữ "the product launch".
  - id: infinitives-p02
    prompt: In order to ____ a table for more than eight people, please call the restaurant directly.
    options: [reserving, reserved, reservation, reserve]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "In order to" is followed by a base verb: "reserve". "Reserving" and "reserved" have endings that an infinitive cannot take, and "reservation" is a noun.
      vi: >-
        Sau "in order to" (để) là động từ nguyên mẫu: "reserve" (đặt chỗ). "Reserving" và "reserved" đã thêm đuôi nên không còn là nguyên mẫu, còn "reservation" là danh từ.
  - id: infinitives-p03
    prompt: We are pleased ____ that our Riverside branch will now be open on Sundays.
    options: [announce, to announce, announced, announcement]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The adjective "pleased" is followed by an infinitive: "pleased to announce". "Announce" lacks "to", and neither the past form "announced" nor the noun "announcement" can follow "are pleased".
      vi: >-
        Tính từ "pleased" đi với to V: "pleased to announce" (vui mừng thông báo). "Announce" thiếu "to", còn dạng quá khứ "announced" và danh từ "announcement" không đứng sau "are pleased" được.
  - id: infinitives-p04
    prompt: The library's new mobile app allows members ____ their books without visiting a branch.
    options: [renew, renewing, renewed, to renew]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The pattern is "allow someone to do something", so "to renew" is right. Bare "renew" would follow "lets", not "allows". The -ing form "renewing" and the past form "renewed" cannot replace the infinitive in this pattern.
      vi: >-
        Cấu trúc là "allow someone to do something", nên chọn "to renew" (gia hạn). "Renew" không có "to" chỉ đi với "lets" chứ không đi với "allows". Cấu trúc này cũng không dùng V-ing "renewing" hay dạng quá khứ "renewed".
  - id: infinitives-p05
    prompt: ____ delays at the security gate, all drivers should have their passes ready.
    options: [Prevent, To prevent, Prevention, Prevented]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        The opening phrase gives the purpose of having passes ready: "To prevent delays". "Prevent" would start a second sentence with nothing to join it. "Prevention" cannot take an object, and "Prevented" cannot state a purpose.
      vi: >-
        Cụm đầu câu nêu mục đích của việc chuẩn bị sẵn thẻ: "To prevent delays" (để tránh chậm trễ). "Prevent" tạo thêm một câu mệnh lệnh mà không có từ nối. Danh từ "Prevention" không có tân ngữ, còn "Prevented" không diễn tả mục đích.
  - id: infinitives-p06
    prompt: Mr. Dimitriou lets his assistants ____ their own hours during the summer months.
    options: [choose, to choose, choosing, chosen]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Let" takes an object and a base verb without "to": "lets his assistants choose". "To choose" would follow "allows", and "choosing" and "chosen" do not fit the pattern of "let".
      vi: >-
        "Let" + tân ngữ + nguyên mẫu không "to": "lets his assistants choose" (cho trợ lý tự chọn). "To choose" phải đi với "allows", còn "choosing" và "chosen" không dùng trong cấu trúc của "let".
  - id: infinitives-p07
    prompt: In an effort ____ younger visitors, the history museum now stays open late on Fridays.
    options: [attracting, of attraction, attracts, to attract]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The noun "effort" takes an infinitive: "in an effort to attract" means "trying to attract". "Attracting" cannot state the aim of the effort, "of attraction" cannot take the object "younger visitors", and "attracts" would add a second main verb.
      vi: >-
        Danh từ "effort" đi với to V: "in an effort to attract" (nhằm thu hút). "Attracting" không nêu được mục đích của nỗ lực, "of attraction" không nhận tân ngữ "younger visitors", còn "attracts" khiến câu thừa một động từ chính.
  - id: infinitives-p08
    prompt: ____ for the research grant, applicants must submit two letters of recommendation by March 1.
    options: [To be considered, To consider, Having considered, Considering]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        The phrase states a purpose, and the applicants are the ones whom others consider, so it needs the passive infinitive "To be considered". "To consider", "Considering" and "Having considered" are active and would need an object before "for".
      vi: >-
        Cụm đầu câu nêu mục đích, và ứng viên là người được xét, nên cần to V bị động: "To be considered" (để được xét). "To consider", "Considering" và "Having considered" đều là chủ động, phải có tân ngữ trước "for".
  - id: infinitives-p09
    prompt: The conference organizers have arranged ____ a driver to meet Dr. Sandoval at the airport.
    options: [that, to, for, of]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Arrange" introduces the doer of an infinitive with "for": "arranged for a driver to meet". "That" would need a full clause, not "to meet". "To" would have to be followed directly by a verb, and "of" does not go with "arrange".
      vi: >-
        "Arrange" dùng "for" để nêu người thực hiện to V: "arranged for a driver to meet" (bố trí tài xế ra đón). "That" cần một mệnh đề đầy đủ chứ không phải "to meet". "To" phải có động từ theo ngay sau, còn "of" không đi với "arrange".
  - id: infinitives-p10
    prompt: The financial adviser ____ Ms. Whitlock to pay off her business loan before buying new vehicles.
    options: [suggested, urged, insisted, demanded]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        Only "urge" takes a person and an infinitive: "urged Ms. Whitlock to pay". "Suggested", "insisted" and "demanded" are close in meaning, but they need a clause: "that Ms. Whitlock pay".
      vi: >-
        Chỉ "urge" (khuyên, thúc giục) đi với người + to V: "urged Ms. Whitlock to pay". "Suggested", "insisted" và "demanded" gần nghĩa nhưng phải đi với mệnh đề: "that Ms. Whitlock pay".
