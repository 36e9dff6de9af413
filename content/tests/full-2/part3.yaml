groups:
  - script:
      - man: Hi, I bought these glasses here last week. I can see perfectly, but they slide down my nose whenever I look at my keyboard.
      - woman: That's common with new frames. I'll just warm the plastic and bend it a little behind the ears. There's no charge, but I have two customers waiting for eye exams, so it'll be about half an hour.
      - man: That's all right. I have my old pair with me, and I need to pick up some groceries next door anyway.
      - woman: Great. Leave them on this tray, and I'll send you a text message as soon as they're ready.
    questions:
      - id: ft2-p3-01
        prompt: Where most likely are the speakers?
        options:
          - At a computer store
          - At an optician's shop
          - At a picture-framing shop
          - At a supermarket
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - I bought these glasses here last week
          - I have two customers waiting for eye exams
        explanation:
          en: >-
            He bought his "glasses here", and customers are waiting for "eye exams". The frames belong to the glasses, not to pictures. The keyboard only shows when the problem occurs, and the groceries are next door.
          vi: >-
            Anh ấy mua kính ở đây ("bought these glasses here") và có khách đang chờ đo mắt, nên đây là tiệm kính. "Frames" là gọng kính, không phải khung tranh. Bàn phím chỉ được nhắc để tả lúc kính bị trễ, còn hàng thực phẩm thì ở bên cạnh.
      - id: ft2-p3-02
        prompt: What problem does the man describe?
        options:
          - An item is too loose.
          - An item has been scratched.
          - He was charged twice.
          - He cannot see clearly.
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - they slide down my nose whenever I look at my keyboard
        explanation:
          en: >-
            Glasses that "slide down my nose" are too loose. He says that he "can see perfectly". No scratch is mentioned, and "charge" comes up only because the adjustment is free.
          vi: >-
            Kính "slide down my nose" (trễ xuống mũi) tức là bị lỏng. Anh ấy nói vẫn nhìn rất rõ. Bài không nhắc vết xước nào, còn từ "charge" chỉ xuất hiện khi cô ấy nói chỉnh kính không mất phí.
      - id: ft2-p3-03
        prompt: What will the man most likely do next?
        options:
          - Have an eye exam
          - Send a text message
          - Go home for his old pair
          - Do some food shopping
        answer: D
        skill: inference
        difficulty: medium
        evidence:
          - I need to pick up some groceries next door anyway
        explanation:
          en: >-
            He will use the wait to "pick up some groceries". The eye exams are for other customers, the woman is the one who will send a text, and he already has his old pair with him.
          vi: >-
            Trong lúc chờ, anh ấy sẽ "pick up some groceries" (mua ít thực phẩm). Người chờ đo mắt là khách khác, người nhắn tin là cô nhân viên, còn cặp kính cũ thì anh đã mang theo.
  - script:
      - woman2: Warren, we threw away almost sixty kilos of fruit and vegetables last week. Most of it was fine to eat. It just had a few marks, so shoppers left it on the shelves.
      - man2: I know. The supermarket where I worked before put that kind of thing in mixed boxes and sold them at half price. They were usually gone by noon.
      - woman2: I like that. But I can't create a new product code without permission from the regional office.
      - man2: Isn't the regional manager visiting tomorrow?
      - woman2: She is. Could you put one box together before she gets here? She's more likely to agree if she can see it.
    questions:
      - id: ft2-p3-04
        prompt: What are the speakers mainly discussing?
        options:
          - Finding a new fruit supplier
          - Rearranging some shelves
          - Reducing the amount of waste
          - Applying for a regional position
        answer: C
        skill: gist
        difficulty: medium
        evidence:
          - we threw away almost sixty kilos of fruit and vegetables last week
        explanation:
          en: >-
            The store "threw away almost sixty kilos" of good food, and they look for a way to sell it instead. They do not blame a supplier. The shelves are only where the food was left, and the regional office gives permission, not a job.
          vi: >-
            Siêu thị đã "threw away almost sixty kilos" rau quả còn ăn được, và hai người bàn cách bán số hàng đó để bớt lãng phí. Họ không chê nhà cung cấp. Kệ hàng chỉ là nơi rau quả bị bỏ lại, còn văn phòng khu vực là nơi cấp phép chứ không phải nơi ứng tuyển.
      - id: ft2-p3-05
        prompt: Where did the man get his idea?
        options:
          - From a former workplace
          - From a survey of shoppers
          - From a visiting manager
          - From a trade magazine
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - The supermarket where I worked before put that kind of thing in mixed boxes
        explanation:
          en: >-
            He saw it at "the supermarket where I worked before". Shoppers were not surveyed, the manager does not visit until tomorrow, and no magazine is mentioned.
          vi: >-
            Anh ấy học cách này ở "the supermarket where I worked before", tức chỗ làm cũ. Không có cuộc khảo sát khách hàng nào, quản lý khu vực thì ngày mai mới đến, và bài không nhắc đến tạp chí.
      - id: ft2-p3-06
        prompt: What does the woman ask the man to do?
        options:
          - Create a product code
          - Call the regional office
          - Prepare a sample
          - Mark down prices by noon
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - Could you put one box together before she gets here?
        explanation:
          en: >-
            "One box" for the manager to look at is a sample. The product code must wait for permission, and nobody needs to call because the manager is coming. Noon is when the boxes sold out at his old store.
          vi: >-
            "Put one box together" (xếp thử một hộp) cho quản lý xem tức là chuẩn bị hàng mẫu. Mã sản phẩm phải chờ được duyệt, và không cần gọi điện vì quản lý sắp đến. Buổi trưa là lúc siêu thị cũ của anh thường bán hết các hộp đó.
  - script:
      - man: Yasmin, the chef who was going to be on our two o'clock program just called. Her flight's been canceled, so she can't get to the studio.
      - woman: Oh, no. We've been telling listeners about that interview all week. Couldn't she do it by phone?
      - man: I could hardly hear her just now.
      - woman: I see. Airports are terrible for that. Well, we still have twenty minutes of airtime to fill. What about the piece I made on the city's beekeepers? It was meant for Sunday, but it's finished.
      - man: That'll work. Send me the sound file, and I'll write a short introduction for the host.
    questions:
      - id: ft2-p3-07
        prompt: Where do the speakers most likely work?
        options:
          - At an airport
          - At a restaurant
          - At a telephone company
          - At a radio station
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - We've been telling listeners about that interview all week.
          - we still have twenty minutes of airtime to fill
        explanation:
          en: >-
            "Listeners", "the studio" and "airtime" point to a radio station. The chef is a guest, so they do not work at a restaurant. She is the one at the airport, and the phone is only a possible way to interview her.
          vi: >-
            Các từ "listeners", "studio" và "airtime" (thời lượng phát sóng) cho thấy đây là đài phát thanh. Đầu bếp là khách mời, nên họ không làm ở nhà hàng. Người ở sân bay là bà ấy, còn điện thoại chỉ là một cách phỏng vấn được nêu ra.
      - id: ft2-p3-08
        prompt: Why does the man say, "I could hardly hear her just now"?
        options:
          - To ask for a message to be repeated
          - To reject a suggestion
          - To complain about noise in the studio
          - To apologize for a misunderstanding
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - Couldn't she do it by phone?
          - I could hardly hear her just now.
        explanation:
          en: >-
            She proposes an interview "by phone", and he means that the sound would be too poor. The noise is at the airport, not in the studio. He understood the chef's message, so nothing needs repeating and there is no misunderstanding.
          vi: >-
            Cô ấy đề xuất phỏng vấn "by phone", và anh ngụ ý âm thanh quá kém nên không làm được. Chỗ ồn là sân bay chứ không phải phòng thu. Anh vẫn nắm được lời nhắn của đầu bếp, nên không cần ai nhắc lại và cũng không có hiểu lầm nào.
      - id: ft2-p3-09
        prompt: What is suggested about the woman's report?
        options:
          - It needs to be shortened.
          - It features a well-known chef.
          - It has been advertised all week.
          - It will be broadcast ahead of schedule.
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - It was meant for Sunday, but it's finished.
          - That'll work.
        explanation:
          en: >-
            The piece "was meant for Sunday" but will fill today's gap, so it airs early. It is about beekeepers, not a chef. The interview is what was advertised all week, and "short" describes the introduction.
          vi: >-
            Phóng sự "was meant for Sunday" (vốn dành cho Chủ nhật) nhưng sẽ lấp chỗ trống hôm nay, tức là phát sớm hơn dự kiến. Bài nói về người nuôi ong, không phải đầu bếp. Thứ được quảng bá cả tuần là cuộc phỏng vấn, còn "short" tả lời dẫn.
  - script:
      - woman: Thanks for coming, Wesley and Zach. Thirty nurses have now worn our new work shoe for a month. What did they tell you?
      - man: Nearly all of them loved how little it weighs. Their legs felt less tired after a long shift.
      - man2: But there's one complaint we didn't expect. The soles squeak on polished floors, and that wakes patients up at night.
      - woman: We can't sell it to hospitals like that. Zach, would a different rubber help?
      - man2: It might, but it would cost more. I'd rather try changing the pattern on the bottom first. I can have a few pairs made by Friday.
      - man: Then I'll ask the same nurses to try them.
    questions:
      - id: ft2-p3-10
        prompt: What does the speakers' company make?
        options: [Footwear, Floor polish, Hospital beds, Weighing scales]
        answer: A
        skill: gist
        difficulty: easy
        evidence:
          - Thirty nurses have now worn our new work shoe for a month.
        explanation:
          en: >-
            "Our new work shoe" shows that they make footwear. Polished floors are where the soles squeak, hospitals are the customers, and weight is only a feature of the shoe.
          vi: >-
            "Our new work shoe" cho thấy công ty sản xuất giày. Sàn đánh bóng là nơi đế giày phát ra tiếng, bệnh viện là khách hàng, còn cân nặng chỉ là một đặc điểm của đôi giày.
      - id: ft2-p3-11
        prompt: What did some users dislike about a product?
        options:
          - It is heavy.
          - It is slippery.
          - It is noisy.
          - It is expensive.
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - The soles squeak on polished floors, and that wakes patients up at night.
        explanation:
          en: >-
            Soles that "squeak" and wake patients are noisy. The nurses loved how little the shoe weighs. Nobody slipped on the polished floors, and cost comes up only for a different rubber.
          vi: >-
            Đế giày "squeak" (kêu kin kít) làm bệnh nhân thức giấc, tức là gây ồn. Các y tá khen giày nhẹ. Không ai nói bị trượt trên sàn bóng, còn chi phí chỉ được nhắc khi bàn đến loại cao su khác.
      - id: ft2-p3-12
        prompt: What does Zach want to do first?
        options:
          - Switch to another material
          - Modify part of a design
          - Recruit different testers
          - Raise the selling price
        answer: B
        skill: detail
        difficulty: hard
        evidence:
          - I'd rather try changing the pattern on the bottom first.
        explanation:
          en: >-
            "Changing the pattern on the bottom" is a change of design. He puts off using a different rubber because it costs more, and he does not propose a higher price. The same nurses will test the new pairs.
          vi: >-
            "Changing the pattern on the bottom" (đổi vân đế) là sửa một phần thiết kế. Anh ấy chưa muốn đổi loại cao su vì tốn kém hơn, và cũng không đề xuất tăng giá bán. Người đi thử vẫn là nhóm y tá cũ.
  - script:
      - man2: Zipline Couriers. How can I help you?
      - woman2: Hi, I'm calling from Whitaker Architects. One of your riders collected some drawings from us twenty minutes ago, and I've just realized that I put our client's old address on the label. They moved last month.
      - man2: Let me look. He hasn't crossed the river yet, so I can still redirect him. Where are they now?
      - woman2: Ninety Willow Road.
      - man2: That's outside our central zone, so it'll be six dollars more, but it should still get there by eleven.
      - woman2: That's fine. Could you let me know once someone's signed for it? I want to call the client right afterward.
    questions:
      - id: ft2-p3-13
        prompt: Why is the woman calling?
        options:
          - To schedule a pickup
          - To order some labels
          - To complain about a rider
          - To correct an address
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - I put our client's old address on the label
        explanation:
          en: >-
            She wrote the "old address on the label" and gives the new one. The pickup has already happened. She needs no more labels, and the mistake is hers, not the rider's.
          vi: >-
            Cô ấy ghi nhầm "old address" lên nhãn và gọi để báo địa chỉ mới. Hàng đã được lấy rồi nên không cần hẹn lấy. Cô không đặt mua nhãn, và lỗi là của cô chứ không phải của người giao hàng.
      - id: ft2-p3-14
        prompt: What does the man say about a delivery?
        options:
          - It will cost extra.
          - It will arrive after eleven.
          - It has already crossed the river.
          - It must go back to the sender.
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - That's outside our central zone, so it'll be six dollars more
        explanation:
          en: >-
            The new address makes it "six dollars more". It should still arrive by eleven, the rider has not crossed the river yet, and he will be redirected, not sent back.
          vi: >-
            Địa chỉ mới nằm ngoài khu trung tâm nên phí tăng "six dollars more". Hàng vẫn đến trước mười một giờ, người giao chưa qua sông, và anh ta sẽ đổi hướng chứ không quay về nơi gửi.
      - id: ft2-p3-15
        prompt: What does the woman request?
        options:
          - A copy of some drawings
          - A client's phone number
          - Confirmation of receipt
          - A map of the central zone
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - Could you let me know once someone's signed for it?
        explanation:
          en: >-
            Being told "once someone's signed for it" is confirmation of receipt. The drawings come from her own firm. She plans to call the client but does not ask for the number, and the zone only explains the price.
          vi: >-
            Cô ấy nhờ báo lại "once someone's signed for it" (khi có người ký nhận), tức là xác nhận đã giao. Bản vẽ là của chính công ty cô. Cô định gọi cho khách nhưng không xin số, còn khu trung tâm chỉ được nhắc để giải thích mức phí.
  - script:
      - woman: Hi, I'd like a ticket on the next ferry to Yarrow Island. I'm photographing a wedding there this afternoon.
      - man2: Certainly. Are you on foot, or are you driving?
      - woman: Driving. I have far too much equipment to carry.
      - man2: Then the eight fifteen won't work, since it doesn't take vehicles. And the first one that does is fully booked. I can put you on the car ferry after that.
      - woman: That'll do. The ceremony isn't until four.
      - man2: Here you are. Hang this tag from your mirror so the crew can see it, and be in lane three half an hour before departure.
    graphic:
      kind: schedule
      title: Departures to Yarrow Island
      text: |
        | Time | Carries |
        | 8:15 A.M. | Passengers only |
        | 9:30 A.M. | Passengers and cars |
        | 10:45 A.M. | Passengers only |
        | 12:30 P.M. | Passengers and cars |
    questions:
      - id: ft2-p3-16
        prompt: Why is the woman going to the island?
        options:
          - To sell some equipment
          - To take pictures at an event
          - To receive an award
          - To go on a walking tour
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - I'm photographing a wedding there this afternoon.
        explanation:
          en: >-
            She is "photographing a wedding". The equipment is for her own work, not for sale. The ceremony is the wedding, not an award, and she is driving, not going on foot.
          vi: >-
            Cô ấy ra đảo để "photographing a wedding" (chụp ảnh đám cưới). Thiết bị là đồ nghề chứ không phải hàng bán. "Ceremony" là lễ cưới, không phải lễ trao giải, và cô lái xe chứ không đi bộ.
      - id: ft2-p3-17
        prompt: Look at the graphic. When will the woman depart?
        options: [At 8:15 A.M., At 9:30 A.M., At 10:45 A.M., At 12:30 P.M.]
        answer: D
        skill: graphic
        difficulty: hard
        evidence:
          - And the first one that does is fully booked. I can put you on the car ferry after that.
        explanation:
          en: >-
            The first boat that takes cars, at 9:30, is "fully booked", so she gets "the car ferry after that", at 12:30. The 8:15 and 10:45 boats carry passengers only.
          vi: >-
            Chuyến chở ô tô sớm nhất, lúc 9:30, đã "fully booked" (kín chỗ), nên cô ấy đi "the car ferry after that", tức chuyến 12:30. Hai chuyến 8:15 và 10:45 chỉ chở người.
      - id: ft2-p3-18
        prompt: What does the man tell the woman to do?
        options:
          - Display a tag in her vehicle
          - Fold in her mirrors
          - Hand her luggage to the crew
          - Return at three o'clock
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Hang this tag from your mirror so the crew can see it
        explanation:
          en: >-
            "Hang this tag from your mirror" means displaying it in the car, not folding the mirrors in. The crew only needs to see the tag, not take her luggage, and three is the number of the lane.
          vi: >-
            "Hang this tag from your mirror" là treo thẻ lên gương xe, không phải gập gương. Nhân viên phà chỉ cần nhìn thấy thẻ chứ không nhận hành lý, còn số ba là số làn xe, không phải giờ.
  - script:
      - man: I run a small lawn care business, and I'd like to borrow about fifteen thousand dollars for a second truck. A friend said your rates are lower than the bank's.
      - woman2: They usually are. But as a credit union, we lend only to members, and to join, you need to have a home or a job in Wexford County.
      - man: My office is across the street.
      - woman2: Then this will only take a few minutes. For the loan itself, I'll need your last two years of tax returns.
      - man: My accountant has those. I'll ask her to send them over this afternoon.
    questions:
      - id: ft2-p3-19
        prompt: Why does the man want a loan?
        options:
          - To purchase a home
          - To pay a tax bill
          - To buy a vehicle
          - To open a second office
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - I'd like to borrow about fifteen thousand dollars for a second truck
        explanation:
          en: >-
            The money is "for a second truck", not a second office. A home is one way to qualify for membership, and the tax returns are documents for the application, not a bill.
          vi: >-
            Anh ấy vay tiền "for a second truck" (mua xe tải thứ hai), không phải mở văn phòng thứ hai. Nhà ở chỉ là một điều kiện để làm thành viên, còn tờ khai thuế là giấy tờ cần nộp chứ không phải khoản phải trả.
      - id: ft2-p3-20
        prompt: What does the man mean when he says, "My office is across the street"?
        options:
          - He can quickly fetch some papers.
          - He meets a requirement.
          - He would prefer to talk elsewhere.
          - He does not need a parking space.
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - to join, you need to have a home or a job in Wexford County
          - My office is across the street.
        explanation:
          en: >-
            She has just said that members need "a home or a job in Wexford County", so he is showing that he works there. Papers come up only later, and his accountant has them. Nobody mentions moving the meeting or parking.
          vi: >-
            Cô ấy vừa nói thành viên phải có "a home or a job in Wexford County", nên câu này ngụ ý anh làm việc ngay trong hạt và đủ điều kiện. Giấy tờ thì sau đó mới được nhắc và do kế toán giữ. Không ai nói đến đổi chỗ trao đổi hay đỗ xe.
      - id: ft2-p3-21
        prompt: What does the man say he will do?
        options:
          - Compare rates at a bank
          - Recommend a friend
          - Come back in a few minutes
          - Contact his accountant
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - My accountant has those. I'll ask her to send them over this afternoon.
        explanation:
          en: >-
            He will ask his accountant "to send them over". A friend has already told him about the rates; he is not recommending anyone or going to a bank. "A few minutes" is how long joining takes.
          vi: >-
            Anh ấy sẽ nhờ kế toán "send them over" (gửi giấy tờ sang). Người bạn là người đã mách anh về lãi suất; anh không giới thiệu ai và cũng không định ra ngân hàng. "A few minutes" là thời gian làm thủ tục gia nhập.
  - script:
      - woman: Yuri, I watched last night's rehearsal from the balcony, and there's a problem with the second act. When the actors are at the top of the staircase, you can't see their faces from up there.
      - man2: Really? It looked fine from the front row. I suppose I could take off the top three steps, but my carpenters would need the stage for a whole day.
      - woman: You can have it tomorrow. The cast will be trying on costumes in the morning, and I'll hold the afternoon rehearsal in the lobby.
      - man2: All right. I'd better tell Winona, since she'll have to aim the lights lower for that scene.
    questions:
      - id: ft2-p3-22
        prompt: What problem does the woman mention?
        options:
          - Some seats have a poor view.
          - A staircase is unsafe.
          - Some actors missed a rehearsal.
          - The second act is too long.
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - When the actors are at the top of the staircase, you can't see their faces from up there.
        explanation:
          en: >-
            From the balcony "you can't see their faces", so the view from those seats is poor. The staircase is too high, not unsafe. The actors were at the rehearsal, and the length of the second act is not discussed.
          vi: >-
            Ngồi trên ban công thì "you can't see their faces" (không thấy mặt diễn viên), tức là tầm nhìn bị hạn chế. Cầu thang quá cao chứ không phải thiếu an toàn. Diễn viên vẫn dự buổi tập, và không ai bàn về độ dài màn hai.
      - id: ft2-p3-23
        prompt: What will most likely happen on the stage tomorrow?
        options:
          - Costumes will be fitted.
          - A rehearsal will be held.
          - Some scenery will be altered.
          - A performance will be filmed.
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - I could take off the top three steps, but my carpenters would need the stage for a whole day
          - You can have it tomorrow.
        explanation:
          en: >-
            The carpenters need the stage "for a whole day" to lower the staircase, and she gives it to them tomorrow. The costume fitting therefore takes place off the stage, and the rehearsal moves to the lobby. Filming is never mentioned.
          vi: >-
            Thợ mộc cần sân khấu "for a whole day" để hạ thấp cầu thang, và cô ấy nhường sân khấu ngày mai, tức là cảnh trí sẽ được sửa. Vì vậy việc thử trang phục diễn ra ở chỗ khác, còn buổi tập chuyển ra sảnh. Bài không nhắc đến quay phim.
      - id: ft2-p3-24
        prompt: Who most likely is Winona?
        options:
          - A carpenter
          - A lighting technician
          - A costume designer
          - A member of the cast
        answer: B
        skill: inference
        difficulty: medium
        evidence:
          - she'll have to aim the lights lower for that scene
        explanation:
          en: >-
            Winona will "aim the lights lower", so she works on lighting. The carpenters, the costumes and the cast are all mentioned, but not in connection with her.
          vi: >-
            Winona sẽ phải "aim the lights lower" (chỉnh đèn chiếu thấp xuống), nên cô phụ trách ánh sáng. Thợ mộc, trang phục và dàn diễn viên đều được nhắc đến nhưng không gắn với cô.
  - script:
      - man: Zoe, the Waverly Hotel just called. They've tried the samples we roasted for them, and they want twenty kilos a week.
      - woman2: That's our biggest order yet! Did they go for the one that tastes of chocolate? Most hotels do.
      - man: Their manager liked that one, but the chef had the final say, and he preferred the one with the berry flavor.
      - woman2: Hmm. Those beans come from a single small farm, and we only have enough for about a month.
      - man: Then before we sign anything, I'll call the importer and find out whether we can get more.
    graphic:
      kind: list
      title: Our Coffees
      text: |
        | Name | Flavor |
        | Wake-Up | Lemon and honey |
        | Woodsmoke | Dark chocolate |
        | Yellowbird | Ripe berries |
        | Zenith | Toasted nuts |
    questions:
      - id: ft2-p3-25
        prompt: What news does the man share?
        options:
          - A chef has been hired.
          - Some samples were lost.
          - A small farm is for sale.
          - A business wants to place an order.
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - They've tried the samples we roasted for them, and they want twenty kilos a week.
        explanation:
          en: >-
            The hotel wants "twenty kilos a week". The samples were tried, not lost. The chef already works at the hotel, and the farm is only where the beans are grown.
          vi: >-
            Khách sạn muốn lấy "twenty kilos a week", tức là muốn đặt hàng. Hàng mẫu đã được nếm thử chứ không thất lạc. Bếp trưởng vốn làm ở khách sạn, còn nông trại chỉ là nơi trồng cà phê.
      - id: ft2-p3-26
        prompt: Look at the graphic. Which coffee did the hotel choose?
        options: [Wake-Up, Woodsmoke, Yellowbird, Zenith]
        answer: C
        skill: graphic
        difficulty: medium
        evidence:
          - the chef had the final say, and he preferred the one with the berry flavor
        explanation:
          en: >-
            The chef "had the final say" and chose the berry flavor, which is Yellowbird. Woodsmoke is the chocolate one that the manager liked. Nobody mentions the lemon of Wake-Up or the nuts of Zenith.
          vi: >-
            Bếp trưởng "had the final say" (là người quyết định) và chọn vị quả mọng, tức Yellowbird. Woodsmoke có vị sô-cô-la, loại người quản lý thích. Không ai nhắc đến vị chanh của Wake-Up hay vị hạt của Zenith.
      - id: ft2-p3-27
        prompt: What is the woman concerned about?
        options:
          - A limited supply
          - A rise in import fees
          - An unsigned contract
          - A change in flavor
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - we only have enough for about a month
        explanation:
          en: >-
            "We only have enough for about a month" is a worry about supply. The importer will be asked for more beans, not about fees. It is the man who wants to wait before signing, and the flavor has not changed.
          vi: >-
            "We only have enough for about a month" (chỉ đủ dùng khoảng một tháng) là nỗi lo thiếu nguồn hàng. Họ gọi nhà nhập khẩu để hỏi mua thêm, không phải về phí. Người muốn khoan ký là anh đồng nghiệp, còn hương vị không hề thay đổi.
  - script:
      - man2: Hi, I need to cancel my membership. I love this gym, but my company's sending me overseas for three months.
      - woman: I'm sorry to hear that. I only started here on Monday, so let me ask my supervisor. Ximena, how do I cancel an account?
      - woman2: Well, sir, if you cancel, you'll have to pay the joining fee again when you come back. We could freeze your membership instead. You'd pay nothing while you're away, and you'd keep your current rate.
      - man2: I didn't know that was possible. Let's do that.
      - woman2: Good. Just remember to empty your locker before you go. We have a waiting list for those.
    say: { ximena: hh iy0 m eh1 n ah0 }
    questions:
      - id: ft2-p3-28
        prompt: Why does the man want to cancel his membership?
        options:
          - The rates have gone up.
          - He will be working abroad.
          - He has found another gym.
          - His company has stopped paying for it.
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - my company's sending me overseas for three months
        explanation:
          en: >-
            His company is "sending me overseas". He loves this gym and mentions no other. No rise in rates is reported, and nothing says that his company paid for the membership.
          vi: >-
            Công ty cử anh ấy ra nước ngoài ("sending me overseas") ba tháng. Anh rất thích phòng tập này và không nhắc đến nơi nào khác. Bài không nói phí tăng, cũng không nói công ty từng trả phí cho anh.
      - id: ft2-p3-29
        prompt: What does the supervisor suggest?
        options:
          - Paying a fee in advance
          - Using a partner gym
          - Transferring an account to a friend
          - Suspending an account for a while
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - We could freeze your membership instead.
        explanation:
          en: >-
            To "freeze" a membership is to suspend it. He would "pay nothing" while away, and the joining fee is what he avoids. She mentions neither a partner gym nor a friend.
          vi: >-
            "Freeze your membership" nghĩa là bảo lưu thẻ một thời gian. Trong lúc đi vắng anh không phải trả gì, lại tránh được phí gia nhập. Cô ấy không nhắc đến phòng tập liên kết hay việc nhượng thẻ cho bạn.
      - id: ft2-p3-30
        prompt: What is the man reminded to do?
        options:
          - Remove his belongings
          - Join a waiting list
          - Return on Monday
          - Hand in his card
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - Just remember to empty your locker before you go.
        explanation:
          en: >-
            To "empty your locker" is to remove his belongings. The waiting list is of other people who want lockers. Monday is when the receptionist started, and no card is mentioned.
          vi: >-
            "Empty your locker" là lấy hết đồ cá nhân ra khỏi tủ. Danh sách chờ là của những người khác đang cần tủ. Thứ Hai là ngày cô lễ tân bắt đầu đi làm, và bài không nhắc đến nộp lại thẻ.
  - script:
      - woman2: Hi, Walt. How's the garden at the Yardley office building coming along?
      - man: The stone path is done, and we were about to start digging the holes for the maple trees. But the building manager just told me there's a power cable under that part of the lawn, and he isn't sure exactly where.
      - woman2: Then don't dig until the electric company has marked it. They usually take three days to come out.
      - man: I've got five people standing here.
      - woman2: Right. Well, the hedges at the public library need trimming. That job's down for Thursday, but I'll call and see if they'll have you today.
    questions:
      - id: ft2-p3-31
        prompt: What type of business do the speakers most likely work for?
        options:
          - An electric company
          - A property agency
          - A landscaping firm
          - A stone supplier
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - The stone path is done, and we were about to start digging the holes for the maple trees.
        explanation:
          en: >-
            They lay paths, plant trees and trim hedges, which is landscaping. The electric company is another firm that must come out, the building manager is their client, and stone is just a material that they used.
          vi: >-
            Họ lát lối đi, trồng cây và tỉa hàng rào, tức là làm cảnh quan sân vườn. Công ty điện lực là bên khác cần mời đến, quản lý tòa nhà là khách hàng, còn đá chỉ là vật liệu họ dùng.
      - id: ft2-p3-32
        prompt: Why has some work stopped?
        options:
          - The power has been cut off.
          - The wrong trees were delivered.
          - A manager dislikes a path.
          - The location of a cable is unknown.
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - there's a power cable under that part of the lawn, and he isn't sure exactly where
        explanation:
          en: >-
            There is a buried cable, and the manager "isn't sure exactly where". The power has not been cut. Nothing is wrong with the trees, and the path is finished without complaint.
          vi: >-
            Dưới bãi cỏ có cáp điện mà người quản lý "isn't sure exactly where" (không rõ nằm ở đâu). Điện không bị cắt. Cây không có vấn đề gì, còn lối đi đã làm xong và không bị chê.
      - id: ft2-p3-33
        prompt: What does the man imply when he says, "I've got five people standing here"?
        options:
          - He cannot speak privately.
          - His crew needs something to do.
          - He has enough help to finish today.
          - Several customers are waiting for him.
        answer: B
        skill: implied-meaning
        difficulty: hard
        evidence:
          - They usually take three days to come out.
          - Well, the hedges at the public library need trimming.
        explanation:
          en: >-
            He has just heard that digging must wait three days, and she responds by finding another job, so the five are idle workers, not customers. He cannot finish today however much help he has, and privacy is not at issue.
          vi: >-
            Anh ấy vừa biết phải chờ ba ngày mới được đào, và cô liền tìm việc khác cho cả đội, nên năm người đó là thợ đang không có việc chứ không phải khách. Dù đủ người anh cũng không thể làm xong hôm nay, và câu này không liên quan đến chuyện riêng tư.
  - script:
      - man2: I've been going through the calls to our help line about the new washing machine. Almost a third are from people who think the door is broken.
      - woman: But it's designed to stay locked for two minutes after the cycle ends. That's explained in the manual.
      - man2: On page forty. And meanwhile, the screen says "Finished," so naturally they start pulling the handle. We've sent out ninety technicians this month, and not one found anything to repair.
      - woman: That's expensive. Suppose the screen counted down the seconds until the door opens? It's only a software change.
      - man2: That should do it. I'll bring it up when I meet the engineers tomorrow.
    questions:
      - id: ft2-p3-34
        prompt: What problem are the speakers discussing?
        options:
          - Customers are misunderstanding a feature.
          - A handle breaks easily.
          - A manual is missing a page.
          - Calls to a help line are going unanswered.
        answer: A
        skill: gist
        difficulty: hard
        evidence:
          - Almost a third are from people who think the door is broken.
          - it's designed to stay locked for two minutes after the cycle ends
        explanation:
          en: >-
            Callers "think the door is broken", although it is "designed to stay locked". People pull the handle, but nothing breaks. Page forty is in the manual, just easy to overlook, and the calls are being answered.
          vi: >-
            Khách "think the door is broken" trong khi cửa máy vốn được thiết kế để khóa thêm hai phút, tức là họ hiểu nhầm một tính năng. Họ kéo tay nắm nhưng không có gì gãy. Trang bốn mươi vẫn có trong sách, chỉ ít ai đọc tới, và các cuộc gọi vẫn được tiếp nhận.
      - id: ft2-p3-35
        prompt: What does the man indicate about some service visits?
        options:
          - They took ninety minutes each.
          - They were put off for a month.
          - They turned out to be unnecessary.
          - They required expensive replacement parts.
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - We've sent out ninety technicians this month, and not one found anything to repair.
        explanation:
          en: >-
            "Not one found anything to repair", so the visits were not needed and used no parts. What is expensive is sending the technicians. Ninety counts technicians, not minutes, and the visits took place this month.
          vi: >-
            "Not one found anything to repair" (không ai thấy có gì phải sửa), nên các chuyến đó là thừa và không tốn linh kiện nào. Cái tốn kém là việc cử thợ đi. Chín mươi là số lượt thợ, không phải số phút, và họ đã đi ngay trong tháng này.
      - id: ft2-p3-36
        prompt: What does the woman propose?
        options:
          - Shortening a wash cycle
          - Adding a timer to a display
          - Rewriting some instructions
          - Hiring more software engineers
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - Suppose the screen counted down the seconds until the door opens?
        explanation:
          en: >-
            A screen that "counted down the seconds" is a timer on the display. The cycle and the manual would stay as they are, and the engineers are existing staff whom the man will meet.
          vi: >-
            Cho màn hình "counted down the seconds" (đếm ngược từng giây) tức là thêm đồng hồ lên màn hình. Chu trình giặt và sách hướng dẫn vẫn giữ nguyên, còn các kỹ sư là nhân viên sẵn có mà anh ấy sẽ gặp.
  - script:
      - woman2: Excuse me, I'm writing a book about the town's old shoe factories. Does the library keep newspapers from the nineteen fifties? I looked in the newspaper section, but I only saw recent ones.
      - man: We do. Anything more than ten years old is kept with the local history collection, so that's where you'll need to go.
      - woman2: Thanks. Can I make photocopies there?
      - man: I'm afraid not. The pages are so delicate that the machine would damage them. But you're welcome to take pictures with your phone, as long as the flash is off.
    graphic:
      kind: list
      title: Westbrook Library Directory
      text: |
        | Floor | Collection |
        | 1 | Fiction |
        | 2 | Newspapers and Magazines |
        | 3 | Business and Industry |
        | 4 | Local History |
    questions:
      - id: ft2-p3-37
        prompt: What is the woman working on?
        options:
          - A book
          - A newspaper article
          - A photography exhibit
          - A factory tour
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - I'm writing a book about the town's old shoe factories
        explanation:
          en: >-
            She says, "I'm writing a book". Newspapers are her sources, and factories are her subject, not a place that she will tour. Photographs are only a way to copy the pages.
          vi: >-
            Cô ấy nói "I'm writing a book" (tôi đang viết sách). Báo cũ là tư liệu, còn nhà máy là đề tài chứ không phải nơi tham quan. Chụp ảnh chỉ là cách sao lại các trang báo.
      - id: ft2-p3-38
        prompt: Look at the graphic. Which floor will the woman go to next?
        options: [Floor 1, Floor 2, Floor 3, Floor 4]
        answer: D
        skill: graphic
        difficulty: medium
        evidence:
          - Anything more than ten years old is kept with the local history collection
        explanation:
          en: >-
            Old newspapers are "kept with the local history collection", on Floor 4. She has already tried the newspaper section on Floor 2. Her subject is factories, but he does not send her to Business and Industry on Floor 3 or to Fiction on Floor 1.
          vi: >-
            Báo cũ được "kept with the local history collection", tức ở tầng 4. Khu báo chí tầng 2 thì cô ấy đã tìm rồi. Dù đề tài là nhà máy, anh thủ thư không chỉ cô lên khu kinh doanh và công nghiệp tầng 3 hay khu tiểu thuyết tầng 1.
      - id: ft2-p3-39
        prompt: Why is the woman unable to make photocopies?
        options:
          - A machine is out of order.
          - She has no library card.
          - Some materials are fragile.
          - The pages are too large.
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - The pages are so delicate that the machine would damage them.
        explanation:
          en: >-
            "Delicate" means fragile. The machine would damage the pages; it is not damaged itself. He says nothing about the size of the pages or about a library card.
          vi: >-
            "Delicate" đồng nghĩa với "fragile" (dễ rách, dễ hỏng). Máy photo sẽ làm hỏng giấy chứ bản thân máy không hỏng. Anh ấy không nói gì về khổ giấy hay thẻ thư viện.
