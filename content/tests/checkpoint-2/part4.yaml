groups:
  - script:
      - woman2: Welcome to the Barlow Furniture workshop, everyone. I'm Grace, and I'll be showing you around today. You'll see how our tables and chairs are made, from the first cut to the final coat of oil. What sets us apart is that we never buy newly cut wood. Every board here was once part of a barn, a bridge, or a factory floor. We usually begin in the cutting room, but a truck is being unloaded there right now, so we'll save that for last and start where the pieces are polished. It gets loud inside, so please take a pair of earplugs from this basket.
    questions:
      - id: cp2-p4-01
        prompt: Where is the tour taking place?
        options: [At a flooring showroom, At a lumber mill, At a furniture factory, At a construction site]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - Welcome to the Barlow Furniture workshop
          - You'll see how our tables and chairs are made
        explanation:
          en: >-
            Visitors will see "how our tables and chairs are made", so they are where furniture is produced. A lumber mill saws new wood, which this company never uses. Floors, barns and bridges are only where its boards come from, so this is not a flooring showroom or a construction site.
          vi: >-
            Khách sẽ được xem "how our tables and chairs are made" (cách làm ra bàn ghế), nên đây là xưởng sản xuất đồ nội thất. Xưởng cưa ("lumber mill") xẻ gỗ mới, còn công ty này chỉ dùng gỗ cũ. Sàn nhà, nhà kho và cầu chỉ là nguồn gỗ, nên đây không phải nơi trưng bày ván sàn hay công trường.
      - id: cp2-p4-02
        prompt: According to the speaker, what is special about the company?
        options: [All of its wood has been used before., It is located in a former barn., It grows its own trees., It makes its own finishing oil.]
        answer: A
        skill: inference
        difficulty: medium
        evidence:
          - we never buy newly cut wood. Every board here was once part of a barn, a bridge, or a factory floor.
        explanation:
          en: >-
            "Every board here was once part of" something else, so the wood is all reused, not grown by the company. A barn is one source of boards, not the location. Oil is applied, but she does not say who makes it.
          vi: >-
            "Every board here was once part of..." cho biết tấm gỗ nào cũng lấy từ công trình cũ, tức là gỗ tái sử dụng chứ không phải tự trồng. Nhà kho ("barn") là một nguồn gỗ, không phải nơi đặt xưởng. Cô ấy có nhắc lớp dầu phủ nhưng không nói xưởng tự làm dầu.
      - id: cp2-p4-03
        prompt: Why will the listeners see the polishing area first?
        options: [It is quieter than the other rooms., It is about to close for the day., A floor is being replaced nearby., A delivery is under way elsewhere.]
        answer: D
        skill: detail
        difficulty: hard
        evidence:
          - We usually begin in the cutting room, but a truck is being unloaded there right now
        explanation:
          en: >-
            "A truck is being unloaded" in the cutting room, the usual first stop, so a delivery changes the order. Noise is the reason for the earplugs. The factory floor is a source of wood, and no closing time is given.
          vi: >-
            Ở phòng cắt, điểm bắt đầu thường lệ, "a truck is being unloaded" (xe tải đang dỡ hàng), tức đang có chuyến giao hàng nên phải đổi thứ tự. Tiếng ồn là lý do phát nút tai. Sàn nhà máy chỉ là một nguồn gỗ cũ, và bài không nói khu nào sắp đóng cửa.
  - script:
      - man2: Hi, Julia. It's Ben Archer, the editor at Coastal Shipping Magazine. Thanks for sending in your article on electric ferries. It's very well written, and I'd like to make it our cover story. There's just one thing. You quote three boat builders, and naturally they all say the technology is wonderful. But our readers are the people who have to operate these boats. Could you talk to a captain or a fleet manager and add a few paragraphs? I know we agreed on this Friday for the final version, but we don't go to press until the twentieth. Call me back and tell me what you think.
    questions:
      - id: cp2-p4-04
        prompt: Who most likely is the listener?
        options: [A boat builder, A writer, A ferry captain, A photographer]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - Thanks for sending in your article on electric ferries.
        explanation:
          en: >-
            An editor thanks her for "your article", so she is a writer. Boat builders are people she quoted, and a captain is someone she should talk to. Photographs are not mentioned.
          vi: >-
            Biên tập viên cảm ơn cô ấy về "your article" (bài viết của chị), nên cô là người viết bài. Thợ đóng tàu là người cô đã trích lời, thuyền trưởng là người cô nên hỏi thêm. Bài không nhắc đến ảnh.
      - id: cp2-p4-05
        prompt: What concern does the speaker have about an article?
        options: [It uses too much technical language., It quotes some sources incorrectly., It is too long for a cover story., It presents only one point of view.]
        answer: D
        skill: inference
        difficulty: hard
        evidence:
          - You quote three boat builders, and naturally they all say the technology is wonderful.
          - Could you talk to a captain or a fleet manager
        explanation:
          en: >-
            All her sources are builders, who "naturally" praise the technology, and he wants an operator's opinion too. He does not say that the quotes are wrong or the language too technical. He asks her to add paragraphs, so it is not too long.
          vi: >-
            Bài chỉ trích lời các hãng đóng tàu, mà họ thì đương nhiên khen ("naturally they all say..."), nên ông ấy muốn có thêm ý kiến người vận hành: bài đang một chiều. Ông không nói trích dẫn sai hay lời văn quá kỹ thuật. Ông còn nhờ viết thêm nên bài không hề quá dài.
      - id: cp2-p4-06
        prompt: What does the speaker mean when he says, "we don't go to press until the twentieth"?
        options: [The listener can have more time., A payment will be sent late., A printer has fallen behind schedule., Some news must be kept secret.]
        answer: A
        skill: implied-meaning
        difficulty: medium
        evidence:
          - I know we agreed on this Friday for the final version
        explanation:
          en: >-
            He asks for extra work, recalls the Friday deadline, and adds "but" with the later printing date, so the deadline can move. Nothing says that the printer is late, and he mentions neither payment nor secrecy.
          vi: >-
            Ông ấy nhờ viết thêm, nhắc hạn thứ Sáu rồi nói "but" ngày 20 mới "go to press" (đưa đi in), tức cô có thể nộp muộn hơn. Không có gì cho thấy nhà in bị chậm, và ông không nói đến nhuận bút hay chuyện giữ bí mật.
  - script:
      - woman: Good morning, team. Before we unlock the doors, I want to thank you all. Last month, we sold more shoes than any other branch in the region. Now, take a look at this week's discounts. The sign went up last night, but there's a mistake on it. The main office wants the biggest discount to go on sandals, since summer's nearly over. The shoes that are listed at that rate now should only be fifteen percent off. I'll print a new sign right away. And remember, when customers pay, invite them to join our rewards club. It only takes a minute.
    graphic:
      kind: notice
      title: This Week's Discounts
      text: |
        | Item | Discount |
        | Boots | 10% off |
        | Sandals | 15% off |
        | Sneakers | 40% off |
        | Slippers | 25% off |
        | Dress shoes | 20% off |
    questions:
      - id: cp2-p4-07
        prompt: Why does the speaker thank the listeners?
        options: [They achieved strong sales., They came to work early., They put up decorations., They helped another store.]
        answer: A
        skill: detail
        difficulty: easy
        evidence:
          - we sold more shoes than any other branch in the region
        explanation:
          en: >-
            They "sold more shoes than any other branch", which means strong sales. Other branches are only a comparison. She does not mention arriving early, and what went up was a sign with a mistake, not decorations.
          vi: >-
            Cửa hàng "sold more shoes than any other branch" (bán nhiều nhất vùng), tức doanh số rất tốt. Các chi nhánh khác chỉ được nêu để so sánh. Bà ấy không nhắc chuyện đi làm sớm, và thứ được treo lên là tấm biển in sai chứ không phải đồ trang trí.
      - id: cp2-p4-08
        prompt: Look at the graphic. Which items should be 15 percent off?
        options: [Boots, Slippers, Sneakers, Dress shoes]
        answer: C
        skill: graphic
        difficulty: hard
        evidence:
          - The main office wants the biggest discount to go on sandals
          - The shoes that are listed at that rate now should only be fifteen percent off.
        explanation:
          en: >-
            "That rate" is "the biggest discount", 40%, which the sign gives to sneakers; they drop to fifteen percent. Boots, slippers and dress shoes are not listed at the highest rate, so they do not change.
          vi: >-
            "That rate" chính là "the biggest discount", tức 40%, mức mà tấm biển đang ghi cho giày thể thao (sneakers); loại này sẽ chỉ còn giảm 15%. Boots, slippers và dress shoes không ở mức cao nhất nên giữ nguyên.
      - id: cp2-p4-09
        prompt: What are the listeners reminded to do?
        options: [Lock the doors at night, Print a new sign, Check customers' receipts, Promote a loyalty program]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - invite them to join our rewards club
        explanation:
          en: >-
            Inviting customers to "join our rewards club" is promoting a loyalty program. The speaker will print the sign herself. She mentions unlocking the doors, not locking them, and says nothing about receipts.
          vi: >-
            Mời khách "join our rewards club" tức là giới thiệu chương trình khách hàng thân thiết ("loyalty program"). Tấm biển mới do chính người nói in. Bà ấy nhắc việc mở cửa chứ không dặn khóa cửa, và không nói gì về hóa đơn.
