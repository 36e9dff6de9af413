groups:
  - script:
      - man: Thank you for calling Stillbrook Water. If you're calling about brown or cloudy water, please listen to this message. This week, our crews are flushing out the main pipes north of the river, as they do every spring. This can stir up harmless minerals. Simply run a cold tap for five minutes before drinking. The minerals may also stain light fabrics, so we suggest that you hold off on washing clothes until after four o'clock, when the crews finish and the water clears. To find out which day we'll be working on your street, visit our website. For all other matters, please stay on the line.
    questions:
      - id: cp7-p4-01
        prompt: According to the message, why might the water look unusual?
        options: [A river has flooded., A main pipe has burst., Routine maintenance is under way., Minerals are being added to the supply.]
        answer: C
        skill: detail
        difficulty: medium
        evidence:
          - our crews are flushing out the main pipes north of the river, as they do every spring
        explanation:
          en: >-
            Crews are cleaning the pipes "as they do every spring", which is routine maintenance, not a burst. The river only marks the area. The minerals are stirred up by the work; nobody is adding them.
          vi: >-
            Công nhân đang súc rửa đường ống "as they do every spring" (như mọi mùa xuân), tức là bảo trì định kỳ chứ không phải vỡ ống. Con sông chỉ dùng để xác định khu vực. Cặn khoáng bị khuấy lên chứ không phải được cho thêm vào nước.
      - id: cp7-p4-02
        prompt: What are the listeners advised to do?
        options: [Do their laundry later in the day, Boil their water for five minutes, Keep their cars off the street, Call back after four o'clock]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - hold off on washing clothes until after four o'clock
        explanation:
          en: >-
            To "hold off on washing clothes until after four" is to do laundry later; that time has nothing to do with calling back. Five minutes is how long to run a tap, not to boil water, and cars are not mentioned.
          vi: >-
            "Hold off on washing clothes until after four" là khoan giặt đồ cho đến sau bốn giờ; mốc giờ này không liên quan đến việc gọi lại. Năm phút là thời gian xả vòi chứ không phải đun nước, và bài không nhắc đến xe cộ.
      - id: cp7-p4-03
        prompt: What can the listeners find on a Web site?
        options: [A refund form, A list of plumbers, Some test results, A work schedule]
        answer: D
        skill: detail
        difficulty: easy
        evidence:
          - To find out which day we'll be working on your street, visit our website.
        explanation:
          en: >-
            The site shows "which day we'll be working on your street", which is a work schedule. The message says nothing about refunds, plumbers or water tests.
          vi: >-
            Trang web cho biết "which day we'll be working on your street" (ngày nào làm đến phố của bạn), tức lịch thi công. Lời nhắn không nói gì về hoàn tiền, thợ sửa ống nước hay kết quả xét nghiệm.
  - script:
      - woman2: Hello, Mr. Soriano. This is Sylvia from Summit Staffing. Your assignment at the insurance office ends on Friday, and I've already found you another. A shipping firm needs a bookkeeper for six months, while one of theirs is on leave. Now, it's out in Sandhurst, and I remember that you turned down a job there last year because of the drive. But this team only meets in person on Mondays. So please give it some thought. They'd normally want an interview, but after seeing what your current supervisor wrote about you, they're happy to skip that. I just need your answer by noon tomorrow.
    questions:
      - id: cp7-p4-04
        prompt: Why is the speaker calling?
        options: [To sell an insurance policy, To offer a temporary job, To approve a request for leave, To ask about a shipment]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - I've already found you another. A shipping firm needs a bookkeeper for six months
        explanation:
          en: >-
            She has found him work as "a bookkeeper for six months", a temporary job. Insurance and shipping are only the two employers' businesses, and the person on leave is someone else.
          vi: >-
            Cô ấy tìm được cho ông việc "a bookkeeper for six months" (làm sổ sách trong sáu tháng), tức một công việc tạm thời. Bảo hiểm và vận tải chỉ là ngành của hai nơi làm việc, còn người nghỉ phép là một nhân viên khác.
      - id: cp7-p4-05
        prompt: Why does the speaker say, "this team only meets in person on Mondays"?
        options: [To explain why a decision has been delayed, To propose a day for an interview, To warn that a team is hard to reach, To point out that little travel is needed]
        answer: D
        skill: implied-meaning
        difficulty: medium
        evidence:
          - you turned down a job there last year because of the drive
        explanation:
          en: >-
            He once refused a job in Sandhurst "because of the drive", so she stresses that he would go there just once a week. It is meant as good news, not a warning. There will be no interview, and the firm has already decided.
          vi: >-
            Ông ấy từng từ chối việc ở Sandhurst "because of the drive" (vì ngại lái xe xa), nên cô nhấn mạnh mỗi tuần chỉ phải đến một lần. Đây là lời thuyết phục chứ không phải cảnh báo. Sẽ không có buổi phỏng vấn nào, và công ty kia cũng đã quyết định rồi.
      - id: cp7-p4-06
        prompt: What is suggested about the listener?
        options: [He received a favorable reference., He worked in Sandhurst last year., He has been promoted to supervisor., He did well in a recent interview.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - after seeing what your current supervisor wrote about you, they're happy to skip that
        explanation:
          en: >-
            The firm will take him without an interview because of "what your current supervisor wrote", so that must have been praise. He has a supervisor and has not become one. He turned down last year's Sandhurst job, and no interview took place.
          vi: >-
            Công ty bỏ qua vòng phỏng vấn sau khi đọc "what your current supervisor wrote about you", chứng tỏ cấp trên đã nhận xét rất tốt về ông ("a favorable reference"). Ông không được thăng chức giám sát. Việc ở Sandhurst năm ngoái ông đã từ chối, và chưa có cuộc phỏng vấn nào diễn ra.
  - script:
      - man2: Let's start with some good news. Sovereign Hotels has just ordered five thousand of our dinner plates. That means we can't afford much waste, so look at how many pieces cracked in each kiln last month. Don't be alarmed by the worst figure. That was caused by a faulty thermostat, which has already been replaced. It's the next highest that bothers me, because nobody can explain it. We'll let that kiln cool down on Thursday so that an engineer can look inside. To make up the lost time, we're adding a shift on Saturday. If you'd like the extra hours, put your name on the sheet outside my office.
    graphic:
      kind: list
      title: Cracked Pieces in March
      text: |
        | Kiln | Pieces |
        | Kiln 1 | 35 |
        | Kiln 2 | 110 |
        | Kiln 3 | 180 |
        | Kiln 4 | 20 |
    questions:
      - id: cp7-p4-07
        prompt: What good news does the speaker share?
        options: [A staff dinner will be held at a hotel., A new engineer has been hired., A large order has come in., An office has been renovated.]
        answer: C
        skill: detail
        difficulty: easy
        evidence:
          - Sovereign Hotels has just ordered five thousand of our dinner plates.
        explanation:
          en: >-
            A customer "has just ordered five thousand" plates. "Hotels" and "dinner" belong to that order, not to a staff event. The engineer is only coming to check a kiln, and the office is where the sign-up sheet hangs.
          vi: >-
            Khách "has just ordered five thousand" chiếc đĩa, tức xưởng vừa có đơn hàng lớn. "Hotels" và "dinner" là tên khách và loại đĩa, không phải tiệc nhân viên. Kỹ sư chỉ đến kiểm tra lò, còn văn phòng là nơi dán tờ đăng ký.
      - id: cp7-p4-08
        prompt: Look at the graphic. Which kiln will be inspected on Thursday?
        options: [Kiln 1, Kiln 2, Kiln 3, Kiln 4]
        answer: B
        skill: graphic
        difficulty: hard
        evidence:
          - It's the next highest that bothers me
          - We'll let that kiln cool down on Thursday so that an engineer can look inside.
        explanation:
          en: >-
            The engineer will examine the kiln with "the next highest" figure after the worst: Kiln 2, with 110. Kiln 3 has the worst figure but is already repaired. Kilns 1 and 4 have the lowest numbers.
          vi: >-
            Kỹ sư sẽ kiểm tra lò có số hàng nứt "the next highest" (cao thứ nhì), tức Kiln 2 với 110 sản phẩm. Kiln 3 có con số tệ nhất nhưng đã được sửa. Kiln 1 và Kiln 4 có số hàng nứt thấp nhất.
      - id: cp7-p4-09
        prompt: Why would the listeners write their names on a sheet?
        options: [To report broken pieces, To request a day off, To attend a safety course, To volunteer for overtime]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - If you'd like the extra hours, put your name on the sheet outside my office.
        explanation:
          en: >-
            The sheet is for those who would "like the extra hours" on Saturday, which is overtime and the opposite of a day off. The cracked pieces have already been counted, and no course is mentioned.
          vi: >-
            Tờ giấy dành cho ai muốn "the extra hours" vào thứ Bảy, tức đăng ký tăng ca chứ không phải xin nghỉ. Số hàng nứt đã được thống kê xong, và bài không nhắc khóa học nào.
