groups:
  - script:
      - woman: You've reached Kimball Pharmacy. All of our staff are helping other customers, so please stay on the line. While you wait, here's some news. Do you take several medicines and have trouble remembering which to take when? We can now sort your pills into small packets, each marked with a day and a time, at no extra charge. And if your bathroom cabinet is full of medicine that's past its date, please don't throw it in the trash or pour it down the sink. Bring it in this Saturday, and we'll get rid of it safely. Everyone who does will go home with a free first aid kit.
    questions:
      - id: p4-08-01
        prompt: Why must the listener wait?
        options: [The store has not opened yet., A phone line is being repaired., The employees are all busy., An order is still being packed.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [All of our staff are helping other customers]
        explanation:
          en: >-
            All the staff "are helping other customers", so the store is open but busy. "Stay on the line" means not to hang up, not that a line is broken, and the caller has no order being packed.
          vi: >-
            Mọi nhân viên "are helping other customers" (đang phục vụ khách khác), tức nhà thuốc đang mở cửa nhưng ai cũng bận. "Stay on the line" là giữ máy, không phải đường dây hỏng; người gọi cũng không có đơn nào đang đóng gói.
      - id: p4-08-02
        prompt: What is a new service designed to help customers do?
        options: [Follow a medication schedule, Remember their appointments, Compare the prices of medicines, Track the delivery of packages]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [have trouble remembering which to take when, 'sort your pills into small packets, each marked with a day and a time']
        explanation:
          en: >-
            Packets marked with a day and a time show "which to take when". Those times are for pills, not appointments. The packets are not deliveries to track, and no prices are compared.
          vi: >-
            Gói thuốc ghi sẵn ngày giờ giúp khách biết "which to take when" (thuốc nào uống lúc nào). Đó là giờ uống thuốc chứ không phải giờ hẹn khám. "Packets" không phải bưu kiện cần theo dõi, và bài không nói đến so sánh giá.
      - id: p4-08-03
        prompt: How can listeners receive a gift?
        options: [By attending a first aid class, By signing up for a new service, By making a purchase on Saturday, By turning in expired products]
        answer: D
        skill: detail
        difficulty: hard
        evidence: [medicine that's past its date, Bring it in this Saturday, Everyone who does will go home with a free first aid kit]
        explanation:
          en: >-
            "Everyone who does" means everyone who brings in medicine that is "past its date". Nothing has to be bought on Saturday, the first aid kit is the gift rather than a class, and the packet service is a separate item.
          vi: >-
            "Everyone who does" là những ai mang thuốc "past its date" (hết hạn, expired) đến nộp. Khách không cần mua gì vào thứ Bảy; bộ sơ cứu là quà chứ không phải lớp học; còn dịch vụ chia thuốc là một tin riêng.
  - script:
      - man2: Good evening, night shift. Before you start up the sewing machines, I have two things for you. First, we're switching from school backpacks to hiking packs tonight. The material is much thicker, so take out your regular needles and put in the heavy ones from the red box. Second, some of you have seen that the day shift finished nine hundred bags yesterday, and I hear you're planning to beat that number. Well, a hundred of those came back from inspection. Our bonus depends on how many bags we can actually sell. So keep doing what you've been doing, and have a good night.
    questions:
      - id: p4-08-04
        prompt: Where do the listeners work?
        options: [At a school, At a bag factory, At a hiking store, At a repair shop]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [Before you start up the sewing machines, the day shift finished nine hundred bags yesterday]
        explanation:
          en: >-
            Shifts that sew "nine hundred bags" work in a factory. "School" and "hiking" only name kinds of backpack, and the bags are being made, not repaired.
          vi: >-
            Làm theo ca và may tới "nine hundred bags" thì là nhà máy sản xuất túi. "School" và "hiking" chỉ là tên các loại ba lô; họ may hàng mới chứ không sửa đồ.
      - id: p4-08-05
        prompt: What are the listeners told to do?
        options: [Move some heavy boxes, Order thicker material, Inspect another shift's work, Change a machine part]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [take out your regular needles and put in the heavy ones]
        explanation:
          en: >-
            They must "take out" their needles and put in others. It is the needles that are heavy, not the box. The material is already there, and the day shift's bags have been inspected.
          vi: >-
            Công nhân phải "take out" (tháo) kim thường và lắp kim khác, tức thay một bộ phận của máy. "Heavy" nói về loại kim to chứ không phải thùng nặng. Vải đã có sẵn, còn hàng của ca ngày đã được kiểm rồi.
      - id: p4-08-06
        prompt: Why does the speaker say, "a hundred of those came back from inspection"?
        options: [To discourage the listeners from rushing, To praise the speed of some inspectors, To announce that goods are ready to sell, To explain why a bonus was canceled]
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence: [I hear you're planning to beat that number, Our bonus depends on how many bags we can actually sell]
        explanation:
          en: >-
            They plan to "beat that number", and he warns that the fast shift had a hundred bags rejected. Those bags cannot be sold, so they are not ready. He is not commenting on the inspectors' speed, and the bonus still stands.
          vi: >-
            Ca đêm định "beat that number" (vượt con số đó), nên anh cảnh báo rằng ca ngày làm nhanh mà bị trả lại một trăm chiếc: đừng chạy theo số lượng. Số túi ấy bị loại chứ không phải sẵn sàng để bán. Anh không khen tổ kiểm hàng, và tiền thưởng không bị hủy.
  - script:
      - woman2: Welcome to Lorimer Park, everyone. I'm Kelly, your guide for today's walk. It's hard to believe, but just thirty years ago, these lawns were covered in railroad tracks, and freight trains were loaded right where we're standing. Your leaflet shows our four stops, but I have to make one change. There's a wedding in the greenhouse this morning, so we can't go inside. We'll spend that time at the beehives instead, and you'll get to taste some honey. Now, our group is quite large, and I'd rather not shout, so please take a headset from this basket before we set off.
    graphic:
      kind: schedule
      title: Lorimer Park Guided Walk
      text: |
        | Time | Stop |
        | 10:10 | Stone bridge |
        | 10:30 | Sculpture lawn |
        | 10:50 | Greenhouse |
        | 11:20 | Lily pond |
    questions:
      - id: p4-08-07
        prompt: What does the speaker say about the park?
        options: [It is easy to reach by train., It used to be a rail yard., It has thirty walking paths., Its lawns are being replanted.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: ['these lawns were covered in railroad tracks, and freight trains were loaded']
        explanation:
          en: >-
            The lawns "were covered in railroad tracks" where trains were loaded. That is the park's history, not a way to get there. Thirty is a number of years, not of paths, and no replanting is mentioned.
          vi: >-
            Các bãi cỏ trước kia "were covered in railroad tracks" (chằng chịt đường ray) và là nơi chất hàng lên tàu. Đó là lịch sử công viên, không phải cách đi đến đây. Ba mươi là số năm chứ không phải số lối đi; việc trồng lại cỏ không được nhắc tới.
      - id: p4-08-08
        prompt: Look at the graphic. When will the listeners visit the beehives?
        options: ['At 10:10', 'At 10:30', 'At 10:50', 'At 11:20']
        answer: C
        skill: graphic
        difficulty: medium
        evidence: [There's a wedding in the greenhouse this morning, We'll spend that time at the beehives instead]
        explanation:
          en: >-
            They will go to the beehives "instead" of the greenhouse, whose time is 10:50. The bridge (10:10), the sculpture lawn (10:30) and the pond (11:20) are unchanged.
          vi: >-
            Đoàn sẽ thăm khu nuôi ong "instead" (thay cho) nhà kính, mà giờ của nhà kính là 10:50. Cầu đá (10:10), vườn tượng (10:30) và ao súng (11:20) vẫn giữ nguyên.
      - id: p4-08-09
        prompt: What are the listeners asked to take?
        options: [A listening device, A jar of honey, A picnic basket, A group photograph]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [please take a headset from this basket]
        explanation:
          en: >-
            "A headset" is a listening device. The basket only holds the headsets, the honey is for tasting later, and no photograph is mentioned.
          vi: >-
            "A headset" (tai nghe) là thiết bị nghe. Cái giỏ chỉ để đựng tai nghe, mật ong thì lát nữa mới được nếm, còn ảnh chụp chung không được nhắc tới.
