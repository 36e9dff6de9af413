groups:
  - passages:
      - kind: form
        title: 'Hexley Appliances: Warranty Service Request'
        fields:
          Customer: Daniel Jovanovic
          Product: QuietWash 40 dishwasher
          Purchased: February 11
          Submitted: September 3
        text: |
          Describe the problem:
          The dishes come out clean, but a pool of water stays in the bottom of the machine after every cycle. Nothing leaks onto the floor. I rinsed the filter, as the manual suggests, but it made no difference.

          Notes for the technician:
          Any weekday morning is fine. My doorbell is broken, so please phone me at 555-0177 when you are outside. You may park in the driveway.
    questions:
      - id: p7-03-01
        prompt: What is wrong with the dishwasher?
        options: [It does not drain fully., It leaves dishes dirty., It makes the floor wet., It is missing a filter.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [a pool of water stays in the bottom of the machine after every cycle]
        explanation:
          en: >-
            Water "stays in the bottom of the machine", so it does not drain fully. The dishes "come out clean" and "nothing leaks onto the floor". He rinsed the filter, so it is not missing.
          vi: >-
            Nước đọng lại dưới đáy máy, nghĩa là máy không "drain" (thoát nước) hết. Bát đĩa vẫn sạch và nước không rò ra sàn. Ông ấy đã rửa bộ lọc, nên máy không thiếu bộ lọc.
      - id: p7-03-02
        prompt: What is the technician asked to do?
        options: [Repair a doorbell, Bring a manual, Call on arrival, Park on the street]
        answer: C
        skill: detail
        difficulty: easy
        evidence: [please phone me at 555-0177 when you are outside]
        explanation:
          en: >-
            "Phone me ... when you are outside" means call on arrival. The broken doorbell is only the reason for calling. He already has the manual, and he offers his driveway for parking.
          vi: >-
            "Phone me ... when you are outside" tức là gọi điện khi đến nơi (on arrival). Chuông cửa hỏng chỉ là lý do phải gọi, không phải thứ cần sửa. Khách đã có sách hướng dẫn, và cho phép đỗ xe ở lối vào nhà chứ không phải ngoài đường.
  - passages:
      - kind: memo
        fields:
          To: All Ingleby Design staff
          From: Omar Haddad, Operations
          Date: November 4
          Subject: Commuting benefit
        text: |
          On January 1, the company will begin paying $60 a month to employees who come to work by bus, train, or bicycle. We will lose a third of our parking lot when construction of the new studio starts that month, and we hope this program will ease the pressure on the remaining spaces.

          To take part, hand in your parking permit to Julia Imhof at reception by December 15. The money will be added to your paycheck, and no receipts are needed.

          We realize that everyone needs a car now and then. Participants may therefore request up to three one-day parking passes a month. Anyone who asks for a fourth will receive it but will give up that month's payment.
    questions:
      - id: p7-03-03
        prompt: Why is the company introducing the benefit?
        options: [Train fares are going up., It is moving to another town., Employees have been arriving late., There will soon be less room for cars.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [We will lose a third of our parking lot]
        explanation:
          en: >-
            The company "will lose a third" of its parking lot, leaving less room for cars. It is building a studio on its own site, not moving. Neither higher fares nor late arrivals are mentioned.
          vi: >-
            Công ty sắp mất "a third of our parking lot" (một phần ba bãi đỗ xe) nên sẽ thiếu chỗ đỗ. Công ty xây thêm studio ngay tại chỗ chứ không chuyển đi. Thông báo không nhắc đến giá vé tăng hay nhân viên đi muộn.
      - id: p7-03-04
        prompt: How can employees join the program?
        options: [By submitting receipts, By returning a permit, By writing to Mr. Haddad, By paying a monthly fee]
        answer: B
        skill: detail
        difficulty: easy
        evidence: ['To take part, hand in your parking permit']
        explanation:
          en: >-
            To "hand in your parking permit" is to return it. "No receipts are needed", and staff go to Ms. Imhof, not Mr. Haddad. They receive $60 a month and pay no fee.
          vi: >-
            "Hand in your parking permit" là nộp lại thẻ đỗ xe. Nhân viên không cần hóa đơn, và gặp cô Imhof chứ không phải viết cho ông Haddad. Họ được nhận $60 mỗi tháng, không phải đóng phí.
      - id: p7-03-05
        prompt: What will happen to a participant who requests four passes in March?
        options: [The last request will be refused., The person will be removed from the program., The person will not get the extra $60 for March., The person will be allowed only two passes in April.]
        answer: C
        skill: inference
        difficulty: medium
        evidence: [Anyone who asks for a fourth will receive it but will give up that month's payment, paying $60 a month]
        explanation:
          en: >-
            A fourth pass means giving up "that month's payment", which is $60. The person "will receive it", so the request is not refused. Only that month is affected, so there is no removal from the program and no cut in April's passes.
          vi: >-
            Ai xin vé thứ tư sẽ "give up that month's payment" (mất khoản trợ cấp tháng đó), tức $60. Vé thứ tư vẫn được cấp chứ không bị từ chối. Chỉ tháng đó bị ảnh hưởng, nên người này không bị loại khỏi chương trình hay bị trừ vé tháng Tư.
  - passages:
      - kind: schedule
        title: Independent Online Sellers Conference, May 16
        text: |
          Hartwell Convention Center, Room 2

          | Time | Session | Speaker |
          | 9:00 A.M. | Photographing Products | Mei Hsu |
          | 10:30 A.M. | Shipping Overseas | Victor Idowu |
          | 1:00 P.M. | Reducing Returns | Carla Jimenez |
          | 2:30 P.M. | Setting Prices | Anders Holm |

          A Standard pass ($90) includes all sessions and lunch. A Plus pass ($140) also includes a private twenty-minute meeting with the speaker of your choice.
      - kind: email
        fields:
          From: Beth Irwin, Conference Coordinator
          To: All registered attendees
          Date: May 14
          Subject: Program update
        text: |
          Because his flight has been rescheduled, Mr. Idowu cannot reach us before noon on Friday. He and Mr. Holm have agreed to trade time slots. All other details are the same. The programs have already been printed and will not show this change, so please make a note of it.

          Badges can be collected in the lobby from 8:15 A.M. Remember to bring photo identification. The convention center's garage fills up early, so we suggest coming by bus or train if you can. We look forward to meeting you.
      - kind: review
        title: Attendee Feedback
        fields:
          Name: Leo Jansen
          Rating: 4 out of 5
        text: |
          I have sold handmade belts online for two years, and this was the most useful event I have attended. I had to leave at 2:15 to catch my train, so I missed the last session, but the other three were excellent. Best of all was my one-on-one conversation with Ms. Jimenez. She looked at my Web site and saw at once that my size chart was confusing buyers. I rewrote it that same night. My only complaint is that the room had too few chairs, and some people had to stand.
    questions:
      - id: p7-03-06
        prompt: For whom is the conference most likely intended?
        options: [Wedding photographers, Owners of Internet shops, Travel agents, Convention center managers]
        answer: B
        skill: gist
        difficulty: easy
        evidence: [Independent Online Sellers Conference]
        explanation:
          en: >-
            "Independent Online Sellers" are owners of Internet shops. The photography session is about products, not weddings, and "Overseas" refers to shipping, not travel. The convention center is only the location.
          vi: >-
            "Independent Online Sellers" là những người tự bán hàng trên mạng. Buổi về nhiếp ảnh dạy chụp sản phẩm chứ không phải chụp ảnh cưới, còn "Overseas" nói về gửi hàng ra nước ngoài, không phải du lịch. Trung tâm hội nghị chỉ là địa điểm tổ chức.
      - id: p7-03-07
        prompt: What does Ms. Irwin indicate about the printed programs?
        options: [They contain outdated information., They will not be ready before noon., They include photos of the speakers., They have been mailed to attendees.]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [The programs have already been printed and will not show this change]
        explanation:
          en: >-
            The programs "will not show this change", so they are out of date. Noon concerns Mr. Idowu's arrival, and "photo" refers to attendees' identification. Nothing is said about mailing them.
          vi: >-
            Tờ chương trình đã in nên "will not show this change", tức là thông tin đã cũ (outdated). Mốc buổi trưa nói về lúc ông Idowu đến, còn "photo" là giấy tờ có ảnh của người dự. E-mail không nói đến việc gửi chương trình qua bưu điện.
      - id: p7-03-08
        prompt: Which session did Mr. Jansen miss?
        options: [Photographing Products, Setting Prices, Reducing Returns, Shipping Overseas]
        answer: D
        skill: cross-text
        difficulty: hard
        evidence: [He and Mr. Holm have agreed to trade time slots, I missed the last session, Victor Idowu]
        explanation:
          en: >-
            He missed "the last session", and after the two speakers traded slots, that was Mr. Idowu's Shipping Overseas. Setting Prices is last in the original schedule but moved to 10:30. Photographing Products and Reducing Returns kept their times, before he left.
          vi: >-
            Anh Jansen lỡ buổi cuối; sau khi hai diễn giả "trade time slots" (đổi giờ cho nhau), buổi cuối là Shipping Overseas của ông Idowu. Setting Prices đứng cuối trong lịch cũ nhưng đã chuyển lên 10:30. Photographing Products và Reducing Returns giữ nguyên giờ, trước lúc anh ra về.
      - id: p7-03-09
        prompt: What is most likely true about Mr. Jansen?
        options: [He bought his lunch separately., He hired Ms. Jimenez to rewrite a chart., He paid the higher registration fee., He traveled home by plane.]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence: [A Plus pass ($140) also includes a private twenty-minute meeting, my one-on-one conversation with Ms. Jimenez]
        explanation:
          en: >-
            His "one-on-one conversation" with a speaker is the private meeting that comes with the more expensive Plus pass. Both passes include lunch. He rewrote the chart himself, and he left by train.
          vi: >-
            "One-on-one conversation" (trao đổi riêng) với diễn giả là quyền lợi của vé Plus, loại vé đắt hơn. Cả hai loại vé đều đã gồm bữa trưa. Anh tự viết lại bảng kích cỡ, và về bằng tàu chứ không phải máy bay.
      - id: p7-03-10
        prompt: What did Mr. Jansen dislike about the conference?
        options: [The lack of seating, The confusing Web site, The length of the talks, The distance from the station]
        answer: A
        skill: detail
        difficulty: easy
        evidence: [My only complaint is that the room had too few chairs]
        explanation:
          en: >-
            His "only complaint" is "too few chairs", a lack of seating. The confusing item was on his own Web site. He calls the talks excellent and does not say how far away the station was.
          vi: >-
            Điều duy nhất anh phàn nàn là "too few chairs" (quá ít ghế), tức "lack of seating". Thứ gây khó hiểu nằm trên trang web của chính anh. Anh khen các buổi nói chuyện và không nhắc đến khoảng cách tới nhà ga.
