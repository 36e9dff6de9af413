groups:
  - script:
      - man: Welcome to Pennant Hill Dairy, everyone. I'm Otto, and I'll be showing you around for the next hour. Your brochure says that we begin in the barn, but our cheese makers started early today, and they'll be cleaning up in twenty minutes. I'd hate for you to find an empty room, so we'll go there first and meet the cows afterward. Before we go in, please put on the paper hats that I'm handing out. They're required wherever food is made. You're welcome to take pictures at any point. We'll finish in the farm shop, where you can taste all six of our cheeses.
    questions:
      - id: pl2-p4-01
        prompt: Who most likely is the speaker?
        options: [A tour guide, A photographer, A cleaner, An animal doctor]
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - I'll be showing you around for the next hour
        explanation:
          en: >-
            "I'll be showing you around" is what a tour guide says. It is the visitors who may take pictures and the cheese makers who will clean up. The group will meet the cows, but he is not treating them.
          vi: >-
            "I'll be showing you around" (tôi sẽ dẫn quý vị đi tham quan) là lời của hướng dẫn viên. Người chụp ảnh là khách, còn người dọn dẹp là thợ làm phô mai. Đoàn sẽ đi xem bò chứ anh ấy không chữa bệnh cho chúng.
      - id: pl2-p4-02
        prompt: Why has the speaker changed a plan?
        options: [So that a barn can be cleaned first, So that the visit will end twenty minutes early, So that the listeners can see work in progress, So that a room will be less crowded]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - our cheese makers started early today, and they'll be cleaning up in twenty minutes
          - I'd hate for you to find an empty room
        explanation:
          en: >-
            The cheese makers will soon stop, and he does not want the group "to find an empty room", so they will go while cheese is still being made. The cleaning is in the cheese room, not the barn. Twenty minutes is the time left to watch, and he is avoiding an empty room, not a crowded one.
          vi: >-
            Thợ làm phô mai sắp xong việc, mà anh ấy không muốn đoàn đến nơi chỉ thấy "an empty room" (căn phòng trống), nên đưa khách vào trước để kịp xem họ làm. Nơi sắp được dọn là xưởng phô mai chứ không phải chuồng bò. Hai mươi phút là thời gian còn lại để xem, và anh ấy sợ phòng vắng chứ không sợ phòng đông.
      - id: pl2-p4-03
        prompt: What are the listeners asked to do?
        options: [Put away their cameras, Hand in their brochures, Leave their food outside, Cover their heads]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - please put on the paper hats that I'm handing out
        explanation:
          en: >-
            To "put on the paper hats" is to cover their heads. Pictures are welcome, so cameras need not be put away. He is handing out hats, not collecting brochures, and food is mentioned only as the reason for the rule.
          vi: >-
            "Put on the paper hats" (đội mũ giấy) được diễn đạt lại thành "cover their heads". Khách được chụp ảnh thoải mái nên không phải cất máy. Anh ấy phát mũ chứ không thu tờ giới thiệu, còn thực phẩm chỉ được nhắc đến để giải thích quy định.
