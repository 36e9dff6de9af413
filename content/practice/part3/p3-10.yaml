groups:
  - script:
      - woman2: Glenrock Bank card services. How may I help you?
      - man: Hi, I'm at a camera shop in Tokyo, and my credit card has just been refused. It worked fine at home yesterday.
      - woman2: I can see why. Our system blocked it because you don't normally make large purchases abroad. I've sent a code to your phone. Could you tell me what it is?
      - man: It's four, nine, two, seven.
      - woman2: Thank you. The card will work now. Next time, you can avoid this by entering your travel dates in our app before you leave.
      - man: I will. The cashier's still waiting, so I'd better go.
    questions:
      - id: p3-10-01
        prompt: What problem does the man have?
        options: [He has lost his card., He cannot make a payment., His camera is broken., He has forgotten a password.]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [my credit card has just been refused]
        explanation:
          en: >-
            His card "has just been refused", so he cannot pay. He still has the card, he is shopping at a camera store rather than seeking a repair, and the code is new, not forgotten.
          vi: >-
            Thẻ "has just been refused" (vừa bị từ chối) nên anh không thanh toán được. Anh vẫn cầm thẻ; anh đang mua hàng ở tiệm máy ảnh chứ không sửa máy; còn mã số là do ngân hàng vừa gửi, không phải mật khẩu bị quên.
      - id: p3-10-02
        prompt: According to the woman, what caused the problem?
        options: [A credit limit was exceeded., A system was out of service., A transaction seemed unusual., A code was entered incorrectly.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [Our system blocked it because you don't normally make large purchases abroad]
        explanation:
          en: >-
            "You don't normally make large purchases abroad" means the purchase did not fit his habits. It was large, but no limit is mentioned. The system was working as intended, and the code was sent only afterward.
          vi: >-
            "You don't normally make large purchases abroad" cho thấy giao dịch này khác với thói quen của anh, tức bị xem là bất thường. Số tiền lớn nhưng không ai nói vượt hạn mức. Hệ thống vẫn hoạt động đúng, còn mã số được gửi sau khi thẻ đã bị chặn.
      - id: p3-10-03
        prompt: What does the woman advise the man to do in the future?
        options: [Tell the bank about his trips, Carry a second card, Pay with a phone app, Exchange cash before he leaves]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [entering your travel dates in our app before you leave]
        explanation:
          en: >-
            "Entering your travel dates in our app" tells the bank about a trip. The app is for giving notice, not for paying, and she mentions no second card or cash.
          vi: >-
            "Entering your travel dates in our app" (nhập ngày đi vào ứng dụng) chính là báo cho ngân hàng về chuyến đi. Ứng dụng ở đây dùng để báo trước chứ không phải để trả tiền; cô không nhắc đến thẻ thứ hai hay tiền mặt.
  - script:
      - man2: Olivia, here are the results of the staff questionnaire on improving the office. The director says we can afford one change this year.
      - woman: Let's see. I'm not surprised that more parking came first, but the landlord has already told us there's no land for it.
      - man2: Right. So I suggest we go with the runner-up.
      - woman: Agreed. People will wonder why we've passed over their top choice, though.
      - man2: I could explain that in the newsletter.
      - woman: Hardly anyone opens it. Why don't you say a few words at Monday's staff meeting instead?
      - man2: Okay, I'll do that.
    graphic:
      kind: list
      title: Staff Survey Results
      text: |
        | Request | Votes |
        | Standing desks | 31 |
        | More parking | 58 |
        | A larger kitchen | 44 |
        | Quiet rooms | 19 |
    questions:
      - id: p3-10-04
        prompt: According to the woman, what has the landlord said?
        options: [The rent is going up this year., Some work would cost too much., A lease is about to end., There is not enough space.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [the landlord has already told us there's no land for it]
        explanation:
          en: >-
            The landlord has said "there's no land for it", so there is no space for more parking. It is the director who speaks of what they can afford this year, and the landlord says nothing about the rent or a lease.
          vi: >-
            Chủ nhà đã nói "there's no land for it", tức không còn đất làm thêm chỗ đỗ xe. Người nhắc đến chi phí năm nay là giám đốc; chủ nhà không nói gì về việc tăng tiền thuê hay hợp đồng sắp hết hạn.
      - id: p3-10-05
        prompt: Look at the graphic. Which change do the speakers agree on?
        options: [Standing desks, More parking, A larger kitchen, Quiet rooms]
        answer: C
        skill: graphic
        difficulty: hard
        evidence: [I suggest we go with the runner-up]
        explanation:
          en: >-
            "The runner-up" is the one in second place: the kitchen, with 44 votes. Parking came first but is impossible, standing desks came third, and quiet rooms came last.
          vi: >-
            "The runner-up" là phương án về nhì, tức mở rộng bếp với 44 phiếu. Chỗ đỗ xe đứng đầu nhưng không làm được, bàn đứng xếp thứ ba, còn phòng yên tĩnh xếp cuối.
      - id: p3-10-06
        prompt: How will the man explain a decision?
        options: [In a newsletter, In person, In a survey report, In a video]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ["Why don't you say a few words at Monday's staff meeting instead?"]
        explanation:
          en: >-
            He agrees to "say a few words" at the staff meeting, so he will explain in person. The newsletter idea is dropped because few people open it, and no report or video is proposed.
          vi: >-
            Anh đồng ý "say a few words" (nói vài lời) trong cuộc họp, tức giải thích trực tiếp (in person). Ý định viết bản tin bị bỏ vì ít người đọc; không ai đề xuất báo cáo hay video.
  - script:
      - woman2: Hello, I bought this electric kettle here along with my groceries yesterday, but when I opened the box, the lid was cracked.
      - man2: I'm sorry about that. Would you like your money back or a replacement?
      - woman2: Another one, please. The trouble is, I've thrown away the receipt.
      - man2: Did you scan a membership card at the checkout?
      - woman2: Yes, I always do. Here it is.
      - man2: Then I can find the purchase on our computer. Yes, there it is. We have no more white ones, I'm afraid. Would black be all right?
      - woman2: Actually, that would match my toaster better.
    questions:
      - id: p3-10-07
        prompt: Why has the woman come to the store?
        options: [To pick up some groceries, To apply for a membership, To buy a toaster, To exchange a damaged item]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [the lid was cracked, 'Another one, please']
        explanation:
          en: >-
            The kettle's lid "was cracked", and she asks for another one. She bought her groceries yesterday, and she already has both a membership and a toaster.
          vi: >-
            Nắp ấm "was cracked" (bị nứt) và cô xin đổi chiếc khác. Thực phẩm cô đã mua từ hôm qua; thẻ thành viên và máy nướng bánh thì cô đều có rồi.
      - id: p3-10-08
        prompt: Why does the man ask about a card?
        options: [To confirm a sale, To issue a refund, To add reward points, To update an address]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [I've thrown away the receipt, Then I can find the purchase on our computer]
        explanation:
          en: >-
            She has no receipt, and the card lets him "find the purchase", confirming the sale. She has turned down a refund, and neither points nor an address is mentioned.
          vi: >-
            Cô không còn hóa đơn, nên anh dùng thẻ để "find the purchase" (tra lại giao dịch). Cô đã chọn đổi hàng chứ không lấy lại tiền; điểm thưởng và địa chỉ không được nhắc tới.
      - id: p3-10-09
        prompt: How will the new product differ from the old one?
        options: [In size, In price, In color, In brand]
        answer: C
        skill: detail
        difficulty: easy
        evidence: ["We have no more white ones, I'm afraid. Would black be all right?"]
        explanation:
          en: >-
            There are "no more white ones", so she takes black. No difference in size, price or brand is mentioned.
          vi: >-
            Cửa hàng "no more white ones" (hết màu trắng) nên cô lấy màu đen. Không có khác biệt nào về kích cỡ, giá hay nhãn hiệu được nhắc tới.
