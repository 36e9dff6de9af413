groups:
  - script:
      - woman: Luis, why has the bottling line stopped?
      - man: I shut it down. The labels were peeling off the juice bottles before they even reached the packing table.
      - woman: Is it the new glue? I did wonder why it was so cheap.
      - man: That was my first thought, but the other line has the same glue, and it's fine. These bottles were stored outside overnight, so they're cold, and moisture is forming on the glass.
      - woman: Then let's give them an hour to warm up and dry. In the meantime, have your crew help load the trucks. Shipping is two people short today.
    questions:
      - id: p3-11-01
        prompt: Where do the speakers most likely work?
        options: [At a print shop, At a grocery store, At a beverage factory, At a recycling center]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [why has the bottling line stopped, The labels were peeling off the juice bottles]
        explanation:
          en: >-
            A "bottling line" for "juice bottles" belongs in a beverage factory. They apply labels rather than print them, they ship the juice rather than sell it to shoppers, and the glass is being filled, not recycled.
          vi: >-
            "Bottling line" (dây chuyền đóng chai) và "juice bottles" cho thấy đây là nhà máy đồ uống. Họ dán nhãn chứ không in nhãn, xuất hàng đi chứ không bán lẻ như cửa hàng thực phẩm, còn chai thủy tinh dùng để đựng nước ép chứ không phải đem tái chế.
      - id: p3-11-02
        prompt: According to the man, what has caused a problem?
        options: [Some containers are damp., Some glue is of poor quality., A machine has overheated., Some labels were left outside.]
        answer: A
        skill: detail
        difficulty: hard
        evidence: ["the other line has the same glue, and it's fine", moisture is forming on the glass]
        explanation:
          en: >-
            "Moisture is forming on the glass" means that the bottles are damp. The glue was only his "first thought", and it works on the other line. He stopped the machine himself, and nothing overheated. It was the bottles, not the labels, that were outside.
          vi: >-
            "Moisture is forming on the glass" (hơi nước đọng trên vỏ chai) được diễn đạt lại thành "containers are damp". Keo chỉ là nghi ngờ ban đầu, vì dây chuyền kia dùng cùng loại mà vẫn ổn. Máy do anh chủ động tắt chứ không bị quá nóng, và thứ để ngoài trời là chai chứ không phải nhãn.
      - id: p3-11-03
        prompt: What does the woman want the man's crew to do?
        options: [Take an hour's break, Clear a packing table, Wash some trucks, Assist another department]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [have your crew help load the trucks. Shipping is two people short today.]
        explanation:
          en: >-
            The crew should "help load the trucks" for Shipping, another department. The hour is for the bottles to dry, not for a break. The trucks need loading, not washing, and she says nothing about the packing table.
          vi: >-
            Cô ấy bảo tổ của anh "help load the trucks" (phụ chất hàng lên xe) cho bộ phận giao hàng, tức là hỗ trợ bộ phận khác. Một tiếng là thời gian chờ chai khô chứ không phải giờ nghỉ. Xe cần chất hàng chứ không cần rửa, và cô không nhắc đến bàn đóng gói.
  - script:
      - man2: Hi, I bought this suit online, and the jacket sleeves are too long. Can you shorten them?
      - woman2: Certainly. Hold your arms down while I pin them. There. It'll be ready a week from today.
      - man2: Oh. My job interview is on Thursday.
      - woman2: I see. Well, for another twenty dollars, I can put it ahead of my other work and have it done tomorrow.
      - man2: That's worth it. And what about the pants? They seem a little long, too.
      - woman2: It's hard to tell while you're in sneakers. When you come for the jacket, bring the pair you'll actually be wearing, and if the pants need hemming, I'll do it while you wait.
    questions:
      - id: p3-11-04
        prompt: Who most likely is the woman?
        options: [A job recruiter, A tailor, A shoe salesperson, A Web designer]
        answer: B
        skill: gist
        difficulty: easy
        evidence: ['the jacket sleeves are too long. Can you shorten them?', Hold your arms down while I pin them]
        explanation:
          en: >-
            She pins his sleeves in order to "shorten them", which is a tailor's work. His interview is with someone else, she sells him no shoes, and "online" is only where he bought the suit.
          vi: >-
            Cô ấy ghim tay áo để "shorten them" (sửa ngắn lại), đó là việc của thợ may. Buổi phỏng vấn của anh diễn ra ở nơi khác nên cô không phải nhà tuyển dụng; cô không bán giày; còn "online" chỉ là nơi anh mua bộ vest, không liên quan đến thiết kế web.
      - id: p3-11-05
        prompt: Why does the man say, "My job interview is on Thursday"?
        options: [To turn down an invitation, To ask for advice on a style, To correct a mistaken date, To request faster service]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence: [It'll be ready a week from today, I can put it ahead of my other work and have it done tomorrow]
        explanation:
          en: >-
            "A week from today" is too late for his interview, and she responds by offering to finish tomorrow. She has not invited him anywhere, he has already chosen the suit, and her date was no mistake, only too late for him.
          vi: >-
            "A week from today" (đúng một tuần nữa) thì không kịp buổi phỏng vấn, nên anh ngầm xin làm nhanh hơn, và cô liền đề nghị làm xong vào ngày mai. Cô không mời anh đi đâu, kiểu vest anh đã chọn rồi, còn ngày cô hẹn không sai mà chỉ quá muộn.
      - id: p3-11-06
        prompt: What does the woman tell the man to bring next time?
        options: [A different pair of shoes, Another pair of pants, A matching jacket, A receipt for his purchase]
        answer: A
        skill: inference
        difficulty: hard
        evidence: [It's hard to tell while you're in sneakers, bring the pair you'll actually be wearing]
        explanation:
          en: >-
            She cannot judge the length "while you're in sneakers", so "the pair you'll actually be wearing" means his interview shoes. The pants to be checked are the suit's own, not another pair. He will collect the jacket, not bring one, and no receipt is mentioned.
          vi: >-
            Cô ấy khó ước độ dài ống quần "while you're in sneakers" (khi anh đang đi giày thể thao), nên "the pair you'll actually be wearing" là đôi giày anh sẽ đi phỏng vấn. Quần cần xem là quần của chính bộ vest, không phải chiếc khác. Áo là thứ anh đến lấy chứ không mang tới; biên lai không được nhắc đến.
  - script:
      - woman2: Kurt, the organizers of the kitchenware trade show need our choice of booth by tonight. Shall we take the one at the main entrance again?
      - man: We did get a lot of visitors there. But this year we'll be making soup to show off the new blender, so we'll have to rinse it all day long.
      - woman2: Good point. The only booth with running water is the one beside the food court.
      - man: Let's take that one, then. Will it cost more?
      - woman2: A little, but we're saving on hotels. The show has moved to Lakemont, so we can drive home every night.
    graphic:
      kind: list
      title: Booths Still Available
      text: |
        | Booth | Next to |
        | 104 | Main entrance |
        | 118 | Food court |
        | 205 | Demonstration stage |
        | 231 | Elevators |
    questions:
      - id: p3-11-07
        prompt: What will the speakers do at the trade show?
        options: [Hold a cooking contest, Sell a new line of soups, Demonstrate an appliance, Give away bottled water]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [we'll be making soup to show off the new blender]
        explanation:
          en: >-
            To "show off the new blender" is to demonstrate an appliance. The soup is made only for that, not for a contest or for sale, and they need water to rinse the blender, not to give away.
          vi: >-
            "Show off the new blender" (giới thiệu máy xay mới) tức là trình diễn một thiết bị gia dụng. Họ nấu súp chỉ để giới thiệu máy, không phải để thi hay để bán; còn nước dùng để tráng máy chứ không phải để phát cho khách.
      - id: p3-11-08
        prompt: Look at the graphic. Which booth will the speakers reserve?
        options: [Booth 104, Booth 118, Booth 205, Booth 231]
        answer: B
        skill: graphic
        difficulty: easy
        evidence: [The only booth with running water is the one beside the food court, "Let's take that one, then"]
        explanation:
          en: >-
            They choose "the one beside the food court", which is Booth 118. Booth 104, their earlier place at the entrance, has no running water, and neither do Booths 205 and 231.
          vi: >-
            Họ chọn "the one beside the food court" (gian cạnh khu ăn uống), theo bảng là gian 118. Gian 104 ở lối vào mà họ từng thuê không có vòi nước; gian 205 và 231 cũng vậy.
      - id: p3-11-09
        prompt: Why is the woman not worried about a cost?
        options: [The organizers offer a discount., Recent sales have been strong., A hotel has lowered its rates., No lodging will be needed.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [we're saving on hotels, we can drive home every night]
        explanation:
          en: >-
            They save on hotels because they "can drive home every night", so they need no rooms at all; no hotel has cut its rates. Neither a discount from the organizers nor sales figures come up.
          vi: >-
            Họ đỡ tiền khách sạn vì "can drive home every night" (tối nào cũng lái xe về nhà được), tức là không cần chỗ trọ (lodging), chứ không phải khách sạn giảm giá. Ưu đãi của ban tổ chức và doanh số gần đây đều không được nhắc tới.
