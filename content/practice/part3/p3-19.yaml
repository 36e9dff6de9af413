groups:
  - script:
      - woman2: Leon, I'm about to send in the lab's monthly supply order. Could you look it over?
      - man: Sure. The gloves and the test tubes are fine. But we'll need twice as many safety glasses. We have four university students starting their summer internships on the first.
      - woman2: I'd forgotten about that. Will they need lab coats as well?
      - man: No, they've been told to bring their own.
      - woman2: Okay. That change takes the total above five hundred dollars, so I can't place the order myself anymore. I'll have to catch Dr. Klein and get her signature before she leaves for the day.
    graphic:
      kind: form
      title: Supply Order
      text: |
        | Item | Quantity |
        | Lab coats | 4 |
        | Safety glasses | 6 |
        | Boxes of gloves | 12 |
        | Test tubes | 200 |
    questions:
      - id: p3-19-01
        prompt: Look at the graphic. Which quantity on the form will be changed?
        options: ['4', '6', '12', '200']
        answer: B
        skill: graphic
        difficulty: medium
        evidence: [we'll need twice as many safety glasses]
        explanation:
          en: >-
            They need "twice as many safety glasses", so the 6 on the form must change. The gloves (12) and test tubes (200) are fine, and the lab coats (4) stay because the students will bring their own.
          vi: >-
            Họ cần "twice as many safety glasses" (gấp đôi số kính bảo hộ), nên con số phải sửa trên phiếu là 6. Găng tay (12) và ống nghiệm (200) đã đủ; áo phòng thí nghiệm (4) giữ nguyên vì sinh viên tự mang.
      - id: p3-19-02
        prompt: What does the man say will happen soon?
        options: [A safety inspection will be held., A lab will close for the summer., He will start a university course., Some interns will begin work.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [We have four university students starting their summer internships on the first]
        explanation:
          en: >-
            Four students are "starting their summer internships". They are the ones from a university, not the man. The lab will be busier rather than closed, and "safety" only describes the glasses.
          vi: >-
            Anh nhắc đến bốn sinh viên "starting their summer internships" (bắt đầu kỳ thực tập hè). Người học đại học là họ chứ không phải anh. Phòng thí nghiệm sẽ đông hơn chứ không đóng cửa, còn "safety" chỉ nói về kính, không có đợt thanh tra nào.
      - id: p3-19-03
        prompt: Why does the woman need to see Dr. Klein?
        options: [A purchase exceeds a spending limit., A supplier has raised its prices., An order has missed a monthly deadline., A farewell card needs to be signed.]
        answer: A
        skill: inference
        difficulty: hard
        evidence: ["That change takes the total above five hundred dollars, so I can't place the order myself anymore"]
        explanation:
          en: >-
            With the total "above five hundred dollars", she may not order on her own authority. The total rose because of a larger quantity, not higher prices. The order is not late, and Dr. Klein is only leaving "for the day", so there is no farewell.
          vi: >-
            Tổng tiền "above five hundred dollars" nên cô không được tự đặt nữa, tức là vượt hạn mức chi. Tiền tăng do thêm số lượng chứ không phải do tăng giá. Đơn không trễ hạn, và tiến sĩ Klein chỉ "leaves for the day" (tan làm) chứ không nghỉ việc.
  - script:
      - man2: Hi, Ms. Larkin. I'm with Kiln Street Coffee. We enjoy your gardening podcast, and we'd like to pay to be mentioned on it.
      - woman: Thank you! I do have room for one more sponsor. How did you hear about the show?
      - man2: You told your listeners that old coffee grounds are good for the soil. Ever since, people have been coming into our shops asking for ours.
      - woman: That's wonderful. I should tell you, though, that I have a rule. I never recommend anything I haven't tried myself.
      - man2: Fair enough. Give me your address, and I'll put a few bags in the mail today.
    questions:
      - id: p3-19-04
        prompt: What does the man want to do?
        options: [Hire a gardener, Be interviewed on a show, Advertise on a podcast, Open another shop]
        answer: C
        skill: gist
        difficulty: easy
        evidence: ["We enjoy your gardening podcast, and we'd like to pay to be mentioned on it", I do have room for one more sponsor]
        explanation:
          en: >-
            To "pay to be mentioned" as a "sponsor" is to advertise. He does not ask to be a guest, gardening is only the show's subject, and he mentions no new shop.
          vi: >-
            "Pay to be mentioned" (trả tiền để được nhắc tên) với tư cách "sponsor" chính là quảng cáo. Anh không xin làm khách mời; làm vườn chỉ là chủ đề chương trình; và anh không nói đến việc mở thêm quán.
      - id: p3-19-05
        prompt: How did the man most likely learn about the woman's show?
        options: [From his customers, From a gardening magazine, From another sponsor, From a flyer in the mail]
        answer: A
        skill: inference
        difficulty: medium
        evidence: ['Ever since, people have been coming into our shops asking for ours']
        explanation:
          en: >-
            After her tip about coffee grounds, people began "coming into our shops" to ask for some, which is how he heard. He names no magazine or other sponsor, and the mail is how he will send the coffee.
          vi: >-
            Sau khi cô chia sẻ mẹo dùng bã cà phê, nhiều người "coming into our shops" (ghé quán) để xin, nhờ vậy anh biết đến chương trình. Anh không nhắc tạp chí hay nhà tài trợ nào khác; "mail" là cách anh sẽ gửi cà phê.
      - id: p3-19-06
        prompt: Why does the man ask for the woman's address?
        options: [To mail her a contract, To deliver some soil, To visit her studio, To send her some samples]
        answer: D
        skill: inference
        difficulty: medium
        evidence: [I never recommend anything I haven't tried myself, I'll put a few bags in the mail today]
        explanation:
          en: >-
            She recommends only what she has tried, so he will mail "a few bags" of his coffee. The bags do not hold soil, and he mentions neither a contract nor a visit.
          vi: >-
            Cô chỉ giới thiệu thứ mình đã dùng, nên anh sẽ gửi "a few bags" (vài gói cà phê) cho cô thử. Đó không phải bao đất; anh cũng không nhắc đến hợp đồng hay việc ghé thăm.
  - script:
      - woman: Congratulations, Kareem! I hear you're being named Salesperson of the Year at the company dinner on Friday.
      - man: Thanks. I was delighted until I found out that I have to give a speech. There'll be three hundred people in that ballroom.
      - woman: Come on, you talk to strangers for a living.
      - man: One at a time! I don't even know how to begin.
      - woman: Tell them about your first sale, when you drove to the wrong city. Everyone loves that story. Then thank your team and sit down.
      - man: That might work. If I write something tonight, would you listen to it at lunch tomorrow and tell me what you think?
    questions:
      - id: p3-19-07
        prompt: Why does the woman congratulate the man?
        options: [He has made his first sale., He will receive an award., He has been made team leader., He has published a story.]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [you're being named Salesperson of the Year]
        explanation:
          en: >-
            "Salesperson of the Year" is an award, not a promotion to team leader. His first sale is long past, and it is a story that he tells, not one that he has published.
          vi: >-
            "Salesperson of the Year" (Nhân viên kinh doanh của năm) là một giải thưởng, không phải chức trưởng nhóm. Đơn hàng đầu tiên là chuyện đã lâu, và đó là chuyện anh hay kể chứ không phải truyện được xuất bản.
      - id: p3-19-08
        prompt: Why does the woman say, "you talk to strangers for a living"?
        options: [To explain why the man was selected, To ask the man to greet some guests, To express confidence in the man, To sympathize about a tiring job]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence: [There'll be three hundred people in that ballroom, 'Come on, you talk to strangers for a living.']
        explanation:
          en: >-
            He is nervous about facing "three hundred people", and she replies that talking is his job, so he can do it. She is answering his worry, not explaining the award. She gives him no task with guests and does not call his job tiring.
          vi: >-
            Anh lo phải nói trước "three hundred people", và cô đáp rằng nói chuyện với người lạ vốn là nghề của anh ("for a living"), ý là anh thừa sức làm được. Cô đang trấn an chứ không giải thích vì sao anh được giải, không nhờ anh đón khách, cũng không than nghề này vất vả.
      - id: p3-19-09
        prompt: What does the man ask the woman to do?
        options: [Write a speech for him, Give him some feedback, Drive him to an event, Book a team lunch]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [would you listen to it at lunch tomorrow and tell me what you think]
        explanation:
          en: >-
            "Tell me what you think" is a request for feedback. He will write the speech himself, the driving belongs to an old story, and lunch is only when she would listen.
          vi: >-
            "Tell me what you think" là nhờ góp ý. Bài phát biểu do anh tự viết; chuyện lái xe nằm trong kỷ niệm cũ; còn bữa trưa chỉ là lúc cô nghe thử.
