groups:
  - script:
      - man2: Step right up, everyone, and thanks for stopping by the Lumo booth. I know you've seen a lot of cleaning equipment at this trade show, but watch this. I'm pouring coffee on the floor, and here comes our robot to mop it up. Now, other robots can find a spill and steer around people, too. But did you notice that I haven't had to raise my voice? You could run this one past your guests' doors at three in the morning, and nobody would call the front desk. Leave me your business card today, and we'll lend you one for a month, with no obligation to buy.
    questions:
      - id: p4-11-01
        prompt: What is the speaker demonstrating?
        options: [A coffee maker, An automatic door, A cleaning machine, A telephone system]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [here comes our robot to mop it up]
        explanation:
          en: >-
            The robot comes "to mop" the floor. The coffee is only the spill, and the doors and the call to the front desk belong to his example of using it at night.
          vi: >-
            Con robot chạy tới "to mop" (lau sàn), nên đó là máy vệ sinh. Cà phê chỉ là thứ đổ ra để thử; cửa phòng và cuộc gọi xuống lễ tân nằm trong ví dụ về việc dùng máy ban đêm.
      - id: p4-11-02
        prompt: What does the speaker suggest sets the product apart?
        options: [It operates quietly., It responds to voice commands., It avoids obstacles., It runs all night on one charge.]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [I haven't had to raise my voice, nobody would call the front desk]
        explanation:
          en: >-
            "I haven't had to raise my voice" means that he can talk over it, not that it obeys speech, and it would wake no guests. Other robots steer around people too, and he says nothing about the battery.
          vi: >-
            "I haven't had to raise my voice" (tôi không phải nói to lên) và việc khách không bị đánh thức cho thấy máy chạy êm, chứ không phải điều khiển bằng giọng nói. Tránh vật cản thì robot khác cũng làm được, còn pin không được nhắc tới.
      - id: p4-11-03
        prompt: What does the speaker offer the listeners?
        options: [A monthly payment plan, A free trial, A gift card, A night at a hotel]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ["we'll lend you one for a month, with no obligation to buy"]
        explanation:
          en: >-
            Lending one "with no obligation to buy" is a free trial. The month is its length, not a payment plan, the card is one that listeners give him, and no hotel stay is offered.
          vi: >-
            Cho mượn máy "with no obligation to buy" (không bắt buộc mua) là cho dùng thử miễn phí. Một tháng là thời gian mượn chứ không phải trả góp; "card" là danh thiếp người nghe để lại; và không có quà nghỉ khách sạn.
  - script:
      - woman: Good morning, and thanks for being extras in our film. In this scene, you're passengers in a busy train station. When you hear the word action, walk across the hall as if you're heading to your platform. You can pretend to chat, but just move your lips, because we'll add the crowd noise later. Now, I know many of you are fans of our star, Lila Knox, and you're hoping for a picture with her. She's happy to do that. But we only have this station until eleven. She'll be joining us for lunch in the tent afterward. All right, places, everyone!
    questions:
      - id: p4-11-04
        prompt: Who are the listeners?
        options: [Railway employees, News photographers, Members of a tour group, Performers in a movie]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [thanks for being extras in our film. In this scene]
        explanation:
          en: >-
            "Extras in our film" are background performers. They only pretend to be travelers and do not work for the railway, and they want pictures as fans, not as news photographers.
          vi: >-
            "Extras in our film" là diễn viên quần chúng. Họ chỉ đóng vai hành khách, không phải khách du lịch hay nhân viên đường sắt; họ muốn chụp ảnh vì hâm mộ chứ không phải phóng viên ảnh.
      - id: p4-11-05
        prompt: What are the listeners instructed to do?
        options: [Remain silent, Board a train, Wave at a camera, Stand still]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ["just move your lips, because we'll add the crowd noise later"]
        explanation:
          en: >-
            "Just move your lips" means to make no sound. They must walk rather than stand still, but only across the hall, not onto a train. Waving is not mentioned.
          vi: >-
            "Just move your lips" (chỉ mấp máy môi) nghĩa là không phát ra tiếng. Họ phải đi lại chứ không đứng yên, nhưng chỉ băng qua sảnh chứ không lên tàu. Việc vẫy tay không được nhắc tới.
      - id: p4-11-06
        prompt: What does the speaker imply when she says, "we only have this station until eleven"?
        options: [A scene will be moved to a tent., Ms. Knox has to leave before lunch., Requests for photos should wait., A location was booked by mistake.]
        answer: C
        skill: implied-meaning
        difficulty: hard
        evidence: [you're hoping for a picture with her, She'll be joining us for lunch in the tent afterward]
        explanation:
          en: >-
            The star is happy to pose, but filming time is short, and she will be at lunch "afterward": that is the time for pictures. So she is not leaving early. The tent is for lunch, not a scene, and no booking error is suggested.
          vi: >-
            Ngôi sao sẵn lòng chụp ảnh, nhưng giờ quay có hạn và cô ấy sẽ ăn trưa cùng đoàn "afterward" (sau đó): hãy đợi đến lúc ấy. Như vậy cô ấy không về sớm. Lều là chỗ ăn trưa chứ không phải nơi quay, và không có chuyện đặt nhầm địa điểm.
  - script:
      - man: Hi, Kara, it's Leo at the warehouse. Last night's storm blew open a skylight, and rain came in over the shelves where we keep the printer paper. About forty cartons are ruined. Luckily, nothing else got wet, not even the envelopes in the next aisle. The skylight's already been fixed, so don't worry about that. The trouble is that those cartons were supposed to go to the Lawton school district today, and the mill can't send more until Friday. You handle their account, so I think the news should come from you. Could you get in touch with them this morning?
    graphic:
      kind: list
      title: Warehouse Directory
      text: |
        | Aisle | Stock |
        | 1 | Printer ink |
        | 2 | Notebooks |
        | 3 | Envelopes |
        | 4 | Printer paper |
    questions:
      - id: p4-11-07
        prompt: What problem does the speaker report?
        options: [Some shelves have collapsed., Water has damaged some goods., A printer has stopped working., Some lights were left on.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [rain came in over the shelves, About forty cartons are ruined]
        explanation:
          en: >-
            "Rain came in", and forty cartons "are ruined". The shelves did not fall, "printer" only names the kind of paper, and a "skylight" is a roof window, not a lamp.
          vi: >-
            "Rain came in" (mưa hắt vào) khiến bốn mươi thùng hàng "ruined" (hỏng). Kệ không sập; "printer" chỉ loại giấy; còn "skylight" là cửa sổ trên mái chứ không phải đèn.
      - id: p4-11-08
        prompt: Look at the graphic. Where did the problem occur?
        options: [In aisle 1, In aisle 2, In aisle 3, In aisle 4]
        answer: D
        skill: graphic
        difficulty: easy
        evidence: [the shelves where we keep the printer paper]
        explanation:
          en: >-
            The rain fell "where we keep the printer paper", which is aisle 4. The envelopes in aisle 3 stayed dry, as did the ink in aisle 1 and the notebooks in aisle 2.
          vi: >-
            Mưa rơi vào chỗ "where we keep the printer paper" (để giấy in), theo bảng là dãy 4. Phong bì ở dãy 3 không ướt; mực in ở dãy 1 và sổ ở dãy 2 cũng vậy.
      - id: p4-11-09
        prompt: What does the speaker ask the listener to do?
        options: [Inform a client of a delay, Place an order with a mill, Arrange a roof repair, Open a new account]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [those cartons were supposed to go to the Lawton school district today, 'You handle their account, so I think the news should come from you']
        explanation:
          en: >-
            "The news should come from you" asks her to tell the school district that its paper will be late. He already has the mill's date, the skylight is fixed, and the account is an existing one.
          vi: >-
            "The news should come from you" là nhờ cô báo cho học khu (khách hàng) rằng giấy sẽ giao trễ. Anh đã hỏi được ngày giao của nhà máy giấy, cửa mái đã sửa xong, và đây là khách cô đang phụ trách chứ không phải khách mới.
