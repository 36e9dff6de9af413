title: { en: Prepositions of Place and Movement, vi: Giới từ chỉ nơi chốn và hướng }
theory:
  - id: place-prepositions-t1
    prompt: Which word goes between "I live" and the name of a city?
    options: ['on', to, in, into]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        A city is an area around you, so say "I live in Hue". "On" is for surfaces and streets, and "to" and "into" show movement.
      vi: >-
        Thành phố là một vùng bao quanh ta nên nói "I live in Hue". "On" dùng cho bề mặt và tên đường, còn "to" và "into" chỉ sự di chuyển.
  - id: place-prepositions-t2
    prompt: Which word has the same meaning as "next to"?
    options: [beside, behind, below, beyond]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Beside" and "next to" both mean at the side of. "Behind" is at the back of, "below" is lower than, and "beyond" is farther than.
      vi: >-
        "Beside" và "next to" đều là "bên cạnh". "Behind" là phía sau, "below" là bên dưới, còn "beyond" là xa hơn, vượt quá.
  - id: place-prepositions-t3
    prompt: Which preposition goes with a full address, such as "48 Mill Street"?
    options: [in, among, between, at]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        An address with a number is one point, so it takes "at". "In" is for rooms and cities, and "among" and "between" need more than one place.
      vi: >-
        Địa chỉ có số nhà là một điểm cụ thể nên dùng "at". "In" dùng cho phòng hay thành phố, còn "among" và "between" cần từ hai nơi trở lên.
  - id: place-prepositions-t4
    prompt: What does "throughout the building" mean?
    options: [Just outside it, In every part of it, On the other side of it, On top of it]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Throughout" means in every part. Despite the "out", it does not mean outside. The other side is "beyond" or "behind", and the top is "on".
      vi: >-
        "Throughout" nghĩa là khắp mọi nơi trong tòa nhà. Dù có "out", từ này không có nghĩa "bên ngoài". Phía bên kia là "beyond" hoặc "behind", còn trên nóc là "on".
  - id: place-prepositions-t5
    prompt: Which word needs "to" before a place, such as "the bank"?
    options: [near, behind, close, beside]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        We must say "close to the bank". "Near", "behind" and "beside" go straight before the noun: "near the bank".
      vi: >-
        Bắt buộc phải nói "close to the bank". "Near", "behind" và "beside" đứng ngay trước danh từ, như "near the bank".
practice:
  - id: place-prepositions-p01
    prompt: The human resources office is located ____ the fourth floor, just past the elevators.
    options: [into, 'on', to, among]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        Floors of a building take "on". "Into" and "to" show movement, which "is located" does not have, and "among" needs a group.
      vi: >-
        Tầng của tòa nhà đi với "on". "Into" và "to" chỉ chuyển động nên không hợp với "is located" (nằm ở), còn "among" cần một nhóm đối tượng.
  - id: place-prepositions-p02
    prompt: A free shuttle bus runs ____ the airport and the convention center every half hour.
    options: [among, onto, from, between]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        The two ends of the route are joined by "and", so use "between". "From" would need "to", "among" is for a larger group, and "onto" means moving to the top of a surface.
      vi: >-
        Hai đầu tuyến xe được nối bằng "and" nên dùng "between". "From" phải đi với "to", "among" dùng cho một nhóm, còn "onto" là lên trên một bề mặt.
  - id: place-prepositions-p03
    prompt: Guests can pick up a map of the city ____ the information desk in the lobby.
    options: [at, into, among, between]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        The desk is the point where guests get the map, so use "at". "Into" shows movement to the inside, "among" needs a group, and "between" needs two places.
      vi: >-
        Quầy thông tin là điểm khách đến lấy bản đồ nên dùng "at". "Into" chỉ chuyển động vào trong, "among" cần một nhóm, còn "between" cần hai địa điểm.
  - id: place-prepositions-p04
    prompt: The town plans to plant two hundred trees ____ the road that leads to the new stadium.
    options: [among, between, along, aboard]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The trees will follow the line of the road: "along". "Among" and "between" need more than one thing, and "aboard" is for ships, trains and planes.
      vi: >-
        Cây được trồng dọc theo con đường nên dùng "along". "Among" và "between" cần từ hai đối tượng trở lên, còn "aboard" là ở trên tàu hay máy bay.
  - id: place-prepositions-p05
    prompt: Wireless Internet access is available ____ the resort, including the pool area and the gardens.
    options: [throughout, toward, among, onto]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Including the pool area and the gardens" shows that every part is covered: "throughout". "Toward" and "onto" show movement, and "among" needs a group, not one resort.
      vi: >-
        "Including the pool area and the gardens" cho thấy chỗ nào cũng có mạng, nên chọn "throughout" (khắp). "Toward" và "onto" chỉ chuyển động, còn "among" cần một nhóm chứ không phải một khu nghỉ dưỡng.
  - id: place-prepositions-p06
    prompt: Our new showroom is on Carver Avenue, directly ____ the main post office.
    options: [next, ahead, close, opposite]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        "Opposite" (facing) goes straight before a noun. "Next" and "close" both need "to", and "ahead" needs "of".
      vi: >-
        "Opposite" (đối diện) đứng ngay trước danh từ. "Next" và "close" đều thiếu "to", còn "ahead" thiếu "of".
  - id: place-prepositions-p07
    prompt: All visitors must pass ____ a security gate before they can enter the research laboratory.
    options: [throughout, through, among, during]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        Visitors go in one side of the gate and out the other: "pass through". "Throughout" means in every part, "among" needs a group, and "during" is for time.
      vi: >-
        Khách đi xuyên qua cổng an ninh nên dùng "pass through". "Throughout" là "khắp", "among" cần một nhóm, còn "during" chỉ thời gian.
  - id: place-prepositions-p08
    prompt: The Fenwick Apartments are ____ easy reach of several schools, parks, and shopping centers.
    options: [inside, beside, within, around]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        "Within easy reach of" means close enough to get to easily; "within" marks a limit of distance. "Inside", "beside" and "around" go with physical places, not with "easy reach".
      vi: >-
        "Within easy reach of" nghĩa là ở gần, dễ đi tới; "within" chỉ phạm vi khoảng cách. "Inside", "beside" và "around" đi với địa điểm cụ thể chứ không đi với "easy reach".
  - id: place-prepositions-p09
    prompt: The consultants declined to comment on staffing levels, saying that the matter lay ____ the scope of their review.
    options: [beyond, across, apart, besides]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        They "declined to comment" because the matter was outside their task: "beyond the scope". "Across" means from side to side, "apart" needs "from", and "besides" means in addition to.
      vi: >-
        Họ từ chối bình luận vì vấn đề nằm ngoài phạm vi: "beyond the scope". "Across" là băng ngang qua, "apart" cần "from", còn "besides" tuy dịch là "ngoài" nhưng mang nghĩa "thêm vào đó".
  - id: place-prepositions-p10
    prompt: The proposal to widen Harbor Road will go ____ the city council for a vote next Tuesday.
    options: [ahead, forward, beneath, before]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        In formal English "before" means in front of, and a proposal "goes before" a council to be judged. "Go ahead" and "go forward" cannot take the object "the city council", and "beneath" means under.
      vi: >-
        Trong văn trang trọng, "before" là "trước mặt": "go before the council" nghĩa là được trình ra hội đồng. "Go ahead" và "go forward" không nhận tân ngữ "the city council", còn "beneath" là bên dưới.
