groups:
  - script:
      - man: Hi, I saw the sign in your window. Is it true that I can get money off a new laptop if I bring in my old one?
      - woman2: That's right. The offer covers all the computers and televisions we sell. Let me see. This one's in good shape, so I could give you a hundred and twenty dollars, as long as you have the power cord.
      - man: Oh, I left that at home. I can come back with it tomorrow.
      - woman2: No problem. And tonight, be sure to copy any photos or documents you want to keep. We erase every machine as soon as it's handed in.
    questions:
      - id: cp5-p3-01
        prompt: Where most likely are the speakers?
        options: [At a bank, At a television studio, At an electronics store, At a sign-printing company]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - all the computers and televisions we sell
        explanation:
          en: >-
            "The computers and televisions we sell" places them in an electronics store. Televisions are its goods, so it is not a studio. The money is a discount, not a bank matter, and the sign only advertises the offer.
          vi: >-
            "The computers and televisions we sell" cho thấy đây là cửa hàng điện máy. Ti vi là hàng bán ra nên đây không phải trường quay. Số tiền được nhắc đến là khoản giảm giá, không liên quan đến ngân hàng, còn tấm biển chỉ để quảng cáo ưu đãi.
      - id: cp5-p3-02
        prompt: Why will the man return tomorrow?
        options: [To bring a missing accessory, To collect a repaired machine, To speak with a manager, To show a receipt]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - as long as you have the power cord
          - I left that at home. I can come back with it tomorrow.
        explanation:
          en: >-
            He left "the power cord", an accessory, at home and will "come back with it". His laptop is being traded in, not repaired, and nobody mentions a manager or a receipt.
          vi: >-
            Anh ấy để quên "power cord" (dây nguồn, một phụ kiện) ở nhà nên mai sẽ mang tới. Chiếc máy được đem đổi chứ không phải đem sửa, và không ai nhắc đến quản lý hay hóa đơn.
      - id: cp5-p3-03
        prompt: What does the woman advise the man to do?
        options: [Take a photo of a product, Save his files, Sign a document, Compare some prices]
        answer: B
        skill: detail
        difficulty: easy
        evidence:
          - be sure to copy any photos or documents you want to keep
        explanation:
          en: >-
            To "copy any photos or documents" is to save his files before the laptop is erased. He is not told to take a photo or sign anything, and she suggests no comparison of prices.
          vi: >-
            "Copy any photos or documents" tức là sao lưu dữ liệu trước khi máy bị xóa sạch. Cô ấy không bảo anh chụp ảnh sản phẩm, ký giấy tờ hay so sánh giá.
  - script:
      - man2: Rhea, Quinn, how did the meeting with the school board go? Did they like our drawings for the new gym?
      - woman: Mostly. But the entrance is right where that old oak tree stands, and they won't hear of cutting it down.
      - man2: Could we shift the whole building a few meters east?
      - woman2: Rhea and I looked into that, but there's a water pipe under that side. It's simpler to turn the plan around so the doors face the playing field.
      - man2: All right. Will that add to the cost?
      - woman2: Only for a longer footpath. I'll ask the builder for a price this afternoon.
    say: { rhea: r iy1 ah0 }
    questions:
      - id: cp5-p3-04
        prompt: Who most likely are the speakers?
        options: [Teachers, Gardeners, Fitness trainers, Architects]
        answer: D
        skill: gist
        difficulty: easy
        evidence:
          - Did they like our drawings for the new gym?
        explanation:
          en: >-
            They made the "drawings for the new gym", so they are architects. The school is their client, not their employer. They are designing a gym, not training people in it, and the tree matters only because it is in the way.
          vi: >-
            Họ là người làm "drawings for the new gym" (bản vẽ nhà thể chất mới), nên là kiến trúc sư. Nhà trường là khách hàng chứ họ không phải giáo viên. Họ thiết kế phòng tập chứ không huấn luyện, và nhắc đến cây chỉ vì nó vướng lối vào.
      - id: cp5-p3-05
        prompt: Why is the man's suggestion rejected?
        options: [It would require removing a tree., There is an obstacle underground., It would make a playing field smaller., The school board finds it too costly.]
        answer: B
        skill: inference
        difficulty: hard
        evidence:
          - Could we shift the whole building a few meters east?
          - there's a water pipe under that side
        explanation:
          en: >-
            He suggests moving the building east, but "there's a water pipe under that side". It is the original plan, not his idea, that threatens the tree. The playing field is only what the doors will face, and the board has not objected to any cost.
          vi: >-
            Anh ấy đề xuất dịch tòa nhà sang phía đông, nhưng bên dưới có "a water pipe" (đường ống nước), tức một vật cản ngầm. Phải chặt cây là vấn đề của bản vẽ ban đầu, không phải của đề xuất này. Sân thể thao chỉ là hướng cửa sẽ quay ra, và nhà trường không chê đắt.
      - id: cp5-p3-06
        prompt: What will one of the women do this afternoon?
        options: [Request an estimate, Inspect a footpath, Order some new doors, Attend a board meeting]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - I'll ask the builder for a price this afternoon.
        explanation:
          en: >-
            To "ask the builder for a price" is to request an estimate. The footpath has not been built, so it cannot be inspected. The doors are only moving on the plan, and the board meeting is over.
          vi: >-
            "Ask the builder for a price" tức là xin báo giá ("estimate"). Lối đi bộ chưa xây nên không thể kiểm tra. Cửa chỉ đổi hướng trên bản vẽ chứ không ai đặt mua, còn cuộc họp với nhà trường đã diễn ra rồi.
  - script:
      - woman: Rafael, is your article on the new hospital finished? I'm saving room for it on tomorrow's front page.
      - man: Nearly. Two people have told me the opening will be delayed by a year, but the hospital's director hasn't confirmed it. She's promised to call me back at nine tonight.
      - woman: The pages go to the printer at eight.
      - man: I know. But I don't want to publish that part until I've heard from her. If it's wrong, we'll have to apologize.
      - woman: Agreed. I'll move the piece on bus fares to the front, then. Once you've spoken to her, put yours straight on the website.
    questions:
      - id: cp5-p3-07
        prompt: What does the woman imply when she says, "The pages go to the printer at eight"?
        options: [The man should deliver some pages., A printer has changed its hours., The man has plenty of time., A call will come too late.]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence:
          - She's promised to call me back at nine tonight.
        explanation:
          en: >-
            The director will call "at nine", an hour after the pages are sent, so the call is too late for tomorrow's paper. That is the opposite of having plenty of time. She asks for no delivery, and his "I know" shows that the hour is nothing new.
          vi: >-
            Chín giờ bà giám đốc mới gọi lại, mà tám giờ báo đã đưa đi in, nên cuộc gọi đến quá muộn chứ không phải anh ấy còn nhiều thời gian. Cô ấy không nhờ anh mang bản in đi, và câu "I know" cho thấy giờ in vẫn như cũ.
      - id: cp5-p3-08
        prompt: What is the man concerned about?
        options: [Losing a story to a rival paper, Having offended a director, Reporting an unverified claim, Exceeding the space for an article]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - the hospital's director hasn't confirmed it
          - I don't want to publish that part until I've heard from her
        explanation:
          en: >-
            The director "hasn't confirmed" the delay, and he will not publish it until she does. An apology would be needed only if the claim proved wrong; nobody has been offended. Room has been saved for the article, and no rival paper is mentioned.
          vi: >-
            Tin hoãn khai trương chưa được giám đốc xác nhận ("unverified" là chưa kiểm chứng) nên anh ấy chưa dám đăng. Chỉ khi tin sai mới phải xin lỗi, hiện chưa ai phật lòng. Anh không lo bài quá dài, và không có tờ báo đối thủ nào được nhắc đến.
      - id: cp5-p3-09
        prompt: What does the woman tell the man to do?
        options: [Write about bus fares, Post an article online, Issue a public apology, Visit a hospital]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - put yours straight on the website
        explanation:
          en: >-
            "Put yours straight on the website" means post the article online. The piece on bus fares is already written. It is the man who mentions a possible apology, and he will speak to the director by phone, not at the hospital.
          vi: >-
            "Put yours straight on the website" nghĩa là đăng bài lên mạng ngay. Bài về giá vé xe buýt đã có sẵn. Chuyện xin lỗi là do anh ấy giả định, và anh sẽ nói chuyện qua điện thoại chứ không đến bệnh viện.
  - script:
      - man2: Hello, is this the port office? I'm driving in with a container for Rudd Exports, and I've never been here before. Which gate do I need?
      - woman2: That depends. What are you carrying?
      - man2: Frozen shrimp. After I drop it off, I'm collecting an empty container.
      - woman2: Go by what you're bringing in. You can reach the empty ones from inside. When's your appointment?
      - man2: At two, but there's been road work all along the highway. I'll be about twenty minutes late.
      - woman2: That's fine. Just have your driver's license ready for the guard.
    graphic:
      kind: notice
      title: Port of Quarrow Truck Entrances
      text: |
        | Gate | Load |
        | Gate 1 | Empty containers |
        | Gate 2 | Dry goods |
        | Gate 3 | Oversized machinery |
        | Gate 4 | Temperature-controlled goods |
    questions:
      - id: cp5-p3-10
        prompt: Look at the graphic. Which gate should the man use?
        options: [Gate 1, Gate 2, Gate 3, Gate 4]
        answer: D
        skill: graphic
        difficulty: hard
        evidence:
          - Frozen shrimp.
          - Go by what you're bringing in.
        explanation:
          en: >-
            He must "go by" what he is bringing in, and frozen shrimp is temperature-controlled: Gate 4. He will reach the empty container "from inside", so he does not need Gate 1. Gates 2 and 3 are for dry goods and machinery.
          vi: >-
            "Go by what you're bringing in" nghĩa là chọn cổng theo hàng chở vào. Tôm đông lạnh là hàng cần kiểm soát nhiệt độ nên đi cổng 4. Container rỗng lấy được từ bên trong nên không cần qua cổng 1. Cổng 2 và 3 dành cho hàng khô và máy móc.
      - id: cp5-p3-11
        prompt: Why will the man be late?
        options: [His truck broke down., He took a wrong turn., A road is being repaired., A container was not ready.]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - there's been road work all along the highway
        explanation:
          en: >-
            "Road work all along the highway" has slowed him down. He is new to the port but has not taken a wrong turn, and he reports no trouble with his truck or the container.
          vi: >-
            Anh ấy đến muộn vì "road work" (sửa đường) dọc cao tốc. Anh mới đến cảng lần đầu nhưng không đi lạc, và cũng không nói xe hỏng hay container chưa sẵn sàng.
      - id: cp5-p3-12
        prompt: What will the man need to do when he arrives?
        options: [Show identification, Make a new appointment, Have his load weighed, Apply for a license]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - have your driver's license ready for the guard
        explanation:
          en: >-
            Having his "driver's license ready for the guard" means showing identification, not applying for a license. She says that being late is "fine", so he needs no new appointment. Weighing is not mentioned.
          vi: >-
            Chuẩn bị sẵn "driver's license" cho bảo vệ tức là xuất trình giấy tờ tùy thân, không phải xin cấp giấy phép. Cô ấy bảo đến muộn cũng không sao nên không cần hẹn lại. Bài không nhắc đến việc cân hàng.
