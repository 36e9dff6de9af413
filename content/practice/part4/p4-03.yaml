groups:
  - script:
      - woman2: Welcome to the Gilford Museum of Transportation. My name is Alice, and I'll be showing you around for the next hour. We normally begin with the steam engines, but a school group has just gone in there, so we'll start with the early bicycles and come back to the engines at the end. You're welcome to take pictures anywhere. However, please keep your hands off the vehicles, as many still have their original paint. And if you enjoy today's visit, do come back in October, when we'll open our workshop to the public so that you can watch our mechanics restoring old cars.
    graphic:
      kind: list
      title: Museum Directory
      text: |
        | Hall | Collection |
        | 1 | Steam Engines |
        | 2 | Classic Cars |
        | 3 | Early Bicycles |
        | 4 | Aircraft |
    questions:
      - id: p4-03-01
        prompt: Who most likely is the speaker?
        options: [A schoolteacher, A mechanic, A photographer, A tour guide]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [I'll be showing you around for the next hour]
        explanation:
          en: >-
            Someone "showing you around" a museum is a guide. The school group and the mechanics are other people, and it is the visitors who may take pictures.
          vi: >-
            Người "showing you around" (dẫn quý vị đi tham quan) bảo tàng là hướng dẫn viên. Đoàn học sinh và các thợ máy là những người khác, còn người chụp ảnh là khách tham quan.
      - id: p4-03-02
        prompt: Look at the graphic. Where will the listeners go first?
        options: [Hall 1, Hall 2, Hall 3, Hall 4]
        answer: C
        skill: graphic
        difficulty: medium
        evidence: [we'll start with the early bicycles]
        explanation:
          en: >-
            Today they "start with the early bicycles", in Hall 3. Hall 1 is the usual start but comes last today. Cars (Hall 2) come up only for October, and aircraft (Hall 4) not at all.
          vi: >-
            Hôm nay đoàn "start with the early bicycles" (bắt đầu từ khu xe đạp cổ), tức Hall 3. Hall 1 thường là điểm đầu nhưng hôm nay để cuối. Ô tô (Hall 2) chỉ được nhắc khi nói về tháng Mười, còn máy bay (Hall 4) không được nhắc.
      - id: p4-03-03
        prompt: What will visitors be able to do in October?
        options: [Drive an antique car, Observe repair work, Take a painting class, Enter a photo contest]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [you can watch our mechanics restoring old cars]
        explanation:
          en: >-
            To "watch our mechanics restoring old cars" is to observe repairs, not to drive. The "workshop" is a place, not a painting class, and pictures are allowed but there is no contest.
          vi: >-
            "Watch our mechanics restoring old cars" là xem thợ phục chế xe cũ, chứ khách không được lái. "Workshop" ở đây là nhà xưởng, không phải lớp học vẽ; khách được chụp ảnh nhưng không có cuộc thi nào.
  - script:
      - man2: Thank you for calling the Oak Street branch of Fairhollow Savings. This branch is being remodeled and will reopen on Monday, May twelfth. The cash machines outside remain available day and night for deposits and withdrawals. For anything else, our tellers will be happy to see you at our Lake Avenue branch. Customers who keep valuables in a safe deposit box here can still get to them on weekday mornings, but since a guard has to walk you through the work area, we need to hear from you a day ahead. To check your account balance, press one now.
    questions:
      - id: p4-03-04
        prompt: What type of business has the listener called?
        options: [A bank, A jewelry store, A security firm, A building company]
        answer: A
        skill: gist
        difficulty: easy
        evidence: [for deposits and withdrawals, To check your account balance]
        explanation:
          en: >-
            "Deposits and withdrawals" and "account balance" belong to a bank. Valuables, a guard and remodeling are mentioned, but the business does not sell jewelry, security or building work.
          vi: >-
            "Deposits and withdrawals" (gửi và rút tiền) cùng "account balance" (số dư) là từ ngữ của ngân hàng. Bài có nhắc đồ quý giá, bảo vệ và việc sửa sang, nhưng đây không phải tiệm trang sức, công ty bảo vệ hay công ty xây dựng.
      - id: p4-03-05
        prompt: Why is a location closed?
        options: [It is a public holiday., It is short of staff., It is being renovated., It has moved permanently.]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [This branch is being remodeled]
        explanation:
          en: >-
            "Being remodeled" means being renovated. The branch will reopen in May, so it has not moved for good, and no holiday or staff shortage is mentioned.
          vi: >-
            "Being remodeled" đồng nghĩa với "being renovated" (đang được sửa sang). Chi nhánh sẽ mở lại vào tháng Năm nên không phải đã chuyển hẳn; lời nhắn không nói đến ngày lễ hay thiếu nhân viên.
      - id: p4-03-06
        prompt: What must customers do to reach their stored belongings?
        options: [Go to Lake Avenue, Give advance notice, Wait until May 12, Show a guard their identification]
        answer: B
        skill: detail
        difficulty: hard
        evidence: [we need to hear from you a day ahead]
        explanation:
          en: >-
            "We need to hear from you a day ahead" asks for advance notice. The boxes are "here" and can "still" be reached, so customers need not go to Lake Avenue or wait until May 12. The guard escorts them; identification is not mentioned.
          vi: >-
            "We need to hear from you a day ahead" nghĩa là khách phải báo trước một ngày (advance notice). Két vẫn ở chi nhánh này và vẫn mở được, nên không cần sang Lake Avenue hay đợi đến 12/5. Bảo vệ chỉ dẫn đường; bài không nói phải xuất trình giấy tờ.
  - script:
      - woman: In local business news, Falconer Furniture announced today that it will build a second factory, here in Glendale. The company had been widely expected to choose Fairview, where land is cheaper and officials had promised lower taxes. But president Maria Gomez said that what tipped the balance was our technical college, which turns out dozens of trained woodworkers every year. The plant will make desks and chairs for schools, and will employ about two hundred people. Hiring won't begin until next spring, but residents who are curious about how the building will look can see the drawings at the public library starting Monday.
    questions:
      - id: p4-03-07
        prompt: What is the report mainly about?
        options: [A manufacturer's expansion, A change in local taxes, The opening of a college, A merger of two firms]
        answer: A
        skill: gist
        difficulty: medium
        evidence: [it will build a second factory]
        explanation:
          en: >-
            Building "a second factory" is an expansion. Lower taxes were only another town's promise, the college already exists, and just one company is involved.
          vi: >-
            Xây "a second factory" (nhà máy thứ hai) tức là mở rộng sản xuất. Giảm thuế chỉ là lời hứa của một thị trấn khác, trường cao đẳng đã có từ trước, và bản tin chỉ nói về một công ty nên không có sáp nhập.
      - id: p4-03-08
        prompt: According to Ms. Gomez, why was Glendale chosen?
        options: [Its land is inexpensive., Its officials offered an incentive., Its schools need new furniture., It has a supply of skilled labor.]
        answer: D
        skill: inference
        difficulty: hard
        evidence: ['what tipped the balance was our technical college, which turns out dozens of trained woodworkers every year']
        explanation:
          en: >-
            What "tipped the balance", or decided the matter, was a college that "turns out" trained woodworkers: skilled labor. Cheap land and the tax incentive were Fairview's advantages. School furniture is the plant's product, not the reason for its location.
          vi: >-
            Yếu tố "tipped the balance" (mang tính quyết định) là trường cao đẳng mỗi năm "turns out" (cho ra trường) hàng chục thợ mộc, tức nguồn lao động có tay nghề. Đất rẻ và ưu đãi thuế là lợi thế của Fairview. Bàn ghế trường học là sản phẩm, không phải lý do chọn địa điểm.
      - id: p4-03-09
        prompt: What can people do at the library starting Monday?
        options: [Apply for a job, Meet a company president, View some designs, Take a drawing course]
        answer: C
        skill: detail
        difficulty: medium
        evidence: [can see the drawings at the public library starting Monday]
        explanation:
          en: >-
            Residents can "see the drawings" of the building, meaning its designs, not take a course. Hiring waits until spring, and the president is not said to be coming.
          vi: >-
            Người dân có thể "see the drawings", tức xem bản vẽ thiết kế nhà máy chứ không phải học vẽ. Đến mùa xuân công ty mới tuyển người, và bản tin không nói bà chủ tịch sẽ có mặt.
