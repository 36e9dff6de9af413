groups:
  - script:
      - man: Hi, I'm picking up my allergy tablets. The prescription is under Leonard Kemp.
      - woman2: Here you are, Mr. Kemp. That's a thirty-day supply.
      - man: Actually, could I get three months' worth? I'm leaving on the tenth to teach a course in Peru, and I won't be back until December.
      - woman2: Your doctor has allowed enough refills, but your health plan normally pays for only one month at a time. They usually make an exception for travel, though. Let me give them a call.
      - man: Thanks. I need some sunscreen anyway, so I'll look around while you do that.
    questions:
      - id: p3-12-01
        prompt: Where does the conversation most likely take place?
        options: [At a travel agency, At a computer store, At a language school, At a pharmacy]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [I'm picking up my allergy tablets. The prescription is under Leonard Kemp.]
        explanation:
          en: >-
            He is picking up a "prescription", so he is at a pharmacy. The "tablets" are medicine, not computers. His trip and his course only explain why he needs more, and do not point to a travel agency or a school.
          vi: >-
            Anh ấy đến lấy thuốc theo "prescription" (đơn thuốc), nên đây là nhà thuốc. "Tablets" ở đây là thuốc viên, không phải máy tính bảng. Chuyến đi và khóa dạy chỉ là lý do anh cần thêm thuốc, không có nghĩa anh đang ở đại lý du lịch hay trường học.
      - id: p3-12-02
        prompt: Why does the man ask for a larger quantity?
        options: [His allergies have become worse., He will be working abroad., He wants to get a lower price., His doctor will be away.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [I'm leaving on the tenth to teach a course in Peru]
        explanation:
          en: >-
            He is leaving "to teach a course in Peru", which is work abroad. He is the one who will be away, not his doctor, and he mentions neither worse symptoms nor price.
          vi: >-
            Anh sắp đi "teach a course in Peru" (dạy một khóa học ở Peru), tức là làm việc ở nước ngoài. Người đi vắng là anh chứ không phải bác sĩ; anh cũng không nói dị ứng nặng thêm hay muốn mua rẻ hơn.
      - id: p3-12-03
        prompt: What will the woman most likely do next?
        options: [Contact an insurer, Call the man's doctor, Look for some sunscreen, Order from a supplier]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [your health plan normally pays for only one month at a time, Let me give them a call]
        explanation:
          en: >-
            In "give them a call", "them" is the "health plan", the insurer that can make an exception. The doctor has already allowed the refills, it is the man who will look for sunscreen, and nothing is out of stock.
          vi: >-
            Trong "give them a call", "them" là "health plan", tức bên bảo hiểm y tế có thể cho ngoại lệ. Bác sĩ đã cho phép lấy thêm thuốc nên không cần gọi; người đi tìm kem chống nắng là anh khách; và nhà thuốc không thiếu hàng để phải đặt thêm.
  - script:
      - man2: Kate, Lydia, how did the people from Kestrel Bicycles like our advertising campaign?
      - woman: They loved the slogan. But all the riders in our photos are in their twenties, and apparently most people who buy their electric bikes are retired.
      - man2: So we need new pictures. Is there enough money left for another shoot, Lydia?
      - woman2: Not with professional models. But the client runs a riding club for its customers. We could invite some of the members to pose for us.
      - woman: I like that. It would look more natural, too.
      - man2: Agreed. I'll revise the timeline this afternoon so that the client can see we'll still be ready by April.
    questions:
      - id: p3-12-04
        prompt: What kind of business do the speakers work for?
        options: [A bicycle manufacturer, A retirement community, An advertising agency, A sports club]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [how did the people from Kestrel Bicycles like our advertising campaign, They loved the slogan]
        explanation:
          en: >-
            They made an "advertising campaign" and a slogan for a client. The bicycle company is that client, the club belongs to it, and the retired people are its customers.
          vi: >-
            Họ làm "advertising campaign" (chiến dịch quảng cáo) và khẩu hiệu cho khách, nên là công ty quảng cáo. Hãng xe đạp là khách hàng của họ, câu lạc bộ thuộc về hãng đó, còn người về hưu là người mua xe.
      - id: p3-12-05
        prompt: What was the client's concern about some photographs?
        options: [They do not reflect typical buyers., They show an outdated model of bike., They do not go with the slogan., They cost too much to take.]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [all the riders in our photos are in their twenties, most people who buy their electric bikes are retired]
        explanation:
          en: >-
            The riders are "in their twenties" while most buyers "are retired", so the photos show the wrong people. The "models" are people, not bikes. The slogan drew only praise, and money is the agency's own worry about a second shoot.
          vi: >-
            Người trong ảnh đều "in their twenties" (ngoài hai mươi tuổi) còn đa số người mua "are retired" (đã về hưu), nên ảnh không đúng đối tượng khách. "Models" trong bài là người mẫu, không phải mẫu xe. Khẩu hiệu chỉ được khen, còn chi phí là mối lo của công ty quảng cáo về buổi chụp lại.
      - id: p3-12-06
        prompt: What does Lydia suggest?
        options: [Hiring professional models, Starting a riding club, Asking for a bigger budget, Featuring actual customers]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [the client runs a riding club for its customers. We could invite some of the members to pose for us.]
        explanation:
          en: >-
            She would invite members of the customers' club "to pose for us". She rules out professional models, the club already exists, and her idea avoids asking for more money.
          vi: >-
            Lydia muốn mời thành viên câu lạc bộ khách hàng "to pose for us" (làm mẫu chụp ảnh), tức là đưa khách thật vào quảng cáo. Cô đã loại phương án người mẫu chuyên nghiệp, câu lạc bộ thì có sẵn, và cách này giúp họ không phải xin thêm ngân sách.
  - script:
      - woman: Karl, are we still pouring the foundation for the library tomorrow morning? The concrete trucks are booked for seven.
      - man: My crew finished laying the steel bars yesterday. But we can't cover them until the city has approved them, and the inspector hasn't returned my calls.
      - woman: Hmm. If we cancel the trucks after three today, we'll be charged for the whole load.
      - man: Then I'd move them to Friday, to be safe.
      - woman: All right, I will. What will your people do tomorrow?
      - man: The wind knocked down part of the fence along the street. They can put that back up.
    say: { wind: w ih1 n d }
    questions:
      - id: p3-12-07
        prompt: What does the man imply when he says, "the inspector hasn't returned my calls"?
        options: [He may have the wrong phone number., Some work may have to be postponed., An inspection is no longer required., His crew has made a mistake.]
        answer: B
        skill: implied-meaning
        difficulty: medium
        evidence: [are we still pouring the foundation for the library tomorrow morning, we can't cover them until the city has approved them]
        explanation:
          en: >-
            She asks whether they are still pouring tomorrow, and he says they cannot "until the city has approved" the steel, so the work may be delayed. The inspection is still required. He doubts neither the phone number nor his crew's work.
          vi: >-
            Cô ấy hỏi mai có đổ móng không, anh đáp chưa thể làm "until the city has approved" (cho đến khi thành phố nghiệm thu) mà cán bộ kiểm tra chưa gọi lại, tức là có thể phải hoãn. Việc kiểm tra vẫn bắt buộc. Anh không nghĩ mình gọi nhầm số hay thợ làm sai.
      - id: p3-12-08
        prompt: What does the woman warn the man about?
        options: [A cancellation fee, A shortage of steel, A weight limit for trucks, A forecast of high winds]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ["If we cancel the trucks after three today, we'll be charged for the whole load"]
        explanation:
          en: >-
            If they cancel late, "we'll be charged for the whole load". That is about payment, not the load's weight. The steel is already laid, and the wind is something the man reports from the past, not a forecast.
          vi: >-
            Nếu hủy muộn thì "we'll be charged for the whole load" (bị tính tiền cả chuyến), đó là phí hủy. "Load" không liên quan đến giới hạn tải trọng. Thép đã đặt xong, còn gió là chuyện đã xảy ra do người đàn ông kể, không phải dự báo.
      - id: p3-12-09
        prompt: What will the man's crew most likely do tomorrow?
        options: [Pour some concrete, Pave a street, Repair a fence, Lay some steel bars]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [The wind knocked down part of the fence along the street. They can put that back up.]
        explanation:
          en: >-
            They will put the fallen fence "back up". The concrete is moved to Friday, the bars were finished yesterday, and the street is only where the fence stands.
          vi: >-
            Họ sẽ "put that back up", tức dựng lại đoạn hàng rào bị đổ. Việc đổ bê tông dời sang thứ Sáu, thép đã đặt xong hôm qua, còn con phố chỉ là nơi có hàng rào chứ không cần lát.
