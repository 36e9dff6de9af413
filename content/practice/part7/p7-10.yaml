groups:
  - passages:
      - kind: web-page
        title: Northern Miles Magazine Photo Contest
        text: |
          Amateur photographers are invited to enter up to three pictures by July 31. There is no entry fee. Pictures may be cropped, but nothing may be added to them digitally.

          | Category | Subject | First prize |
          | Wild | Animals and plants | A zoom lens |
          | Built | Buildings and bridges | A two-night hotel stay |
          | Working | People doing their jobs | A weekend photography course |
          | Festive | Parades and celebrations | A leather camera bag |

          Winning pictures will be printed in our October issue. Runners-up receive a one-year subscription.
      - kind: email
        fields:
          From: Moira Nesmith, Picture Editor
          To: Nikhil Menon
          Date: August 25
          Subject: Your entry
        text: |
          Dear Mr. Menon,

          Congratulations! "Second Coat" has won first prize in its category. The judges admired how closely you framed the two painters' faces as they concentrated on their task. One hardly notices that they are hanging from a bridge.

          The file you uploaded is too small to print well, so please send me the original by September 3. I should also mention that our anniversary feature has run longer than planned, and the winners will therefore appear one month later than announced.

          Moira Nesmith
      - kind: email
        fields:
          From: Nikhil Menon
          To: Moira Nesmith
          Date: August 26
          Subject: 'RE: Your entry'
        text: |
          Dear Ms. Nesmith,

          What wonderful news! The file is attached. I very nearly did not enter this one, as I thought the two pictures of herons that I sent you were stronger. I took it on my way to open my pharmacy one morning, when roadwork forced me to walk a different way.

          Could you send me two extra copies of the issue? I promised the painters that they would each get one if the picture was ever published.

          Nikhil Menon
    questions:
      - id: p7-10-01
        prompt: What is stated about the contest?
        options: [It is for subscribers only., It does not allow cropping., It is meant for professionals., It costs nothing to enter.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [There is no entry fee]
        explanation:
          en: >-
            "There is no entry fee" means it costs nothing. A subscription is a prize, not a condition. Pictures "may be cropped", and the contest invites amateurs, not professionals.
          vi: >-
            "There is no entry fee" nghĩa là dự thi miễn phí. Gói đặt báo là giải thưởng chứ không phải điều kiện dự thi. Ảnh được phép cắt khung (cropped), và cuộc thi dành cho người chụp nghiệp dư chứ không phải chuyên nghiệp.
      - id: p7-10-02
        prompt: What will Mr. Menon most likely receive?
        options: [A piece of camera equipment, A place in a class, A stay at a hotel, A magazine subscription]
        answer: B
        skill: cross-text
        difficulty: hard
        evidence: [the two painters' faces as they concentrated on their task, People doing their jobs, A weekend photography course]
        explanation:
          en: >-
            His picture shows painters concentrating "on their task", so it won the Working category, whose prize is a course. The bridge is hardly noticeable, which rules out the hotel stay. The lens and the bag are for nature and festival pictures, and subscriptions go to runners-up.
          vi: >-
            Bức ảnh chụp cận mặt hai thợ sơn đang chăm chú "on their task", nên thuộc hạng mục Working, có giải là một khóa học. Cây cầu gần như không thấy rõ nên không phải giải kỳ nghỉ khách sạn. Ống kính và túi máy ảnh dành cho ảnh thiên nhiên và lễ hội, còn gói đặt báo dành cho người về nhì.
      - id: p7-10-03
        prompt: What does Ms. Nesmith ask Mr. Menon to provide?
        options: [A larger version of an image, A frame for his photograph, The names of the two painters, A short article about himself]
        answer: A
        skill: detail
        difficulty: medium
        evidence: ['The file you uploaded is too small to print well, so please send me the original']
        explanation:
          en: >-
            The uploaded file is "too small", so the original that she wants is a larger version. "Framed" describes how he composed the shot. She does not ask who the painters are, and the only article mentioned is the magazine's own anniversary feature.
          vi: >-
            Tệp đã nộp "too small" (quá nhỏ) để in, nên bản gốc mà bà cần chính là bản lớn hơn. "Framed" nói về cách lấy khung hình, không phải khung treo ảnh. Bà không hỏi tên hai người thợ, và bài viết duy nhất được nhắc đến là chuyên đề kỷ niệm của tạp chí.
      - id: p7-10-04
        prompt: When will Mr. Menon's picture be published?
        options: [In August, In September, In October, In November]
        answer: D
        skill: cross-text
        difficulty: medium
        evidence: [Winning pictures will be printed in our October issue, the winners will therefore appear one month later than announced]
        explanation:
          en: >-
            The Web page announced October, but the winners will appear "one month later", in November. August is when the e-mails were written, and September is the deadline for the file.
          vi: >-
            Trang web thông báo đăng ở số tháng Mười, nhưng e-mail cho biết sẽ lùi "one month later", tức tháng Mười Một. Tháng Tám là lúc hai bên viết e-mail, còn tháng Chín là hạn gửi tệp ảnh.
      - id: p7-10-05
        prompt: What does Mr. Menon suggest about "Second Coat"?
        options: [It was his only entry., It hangs in his pharmacy., It was not planned in advance., It was requested by the painters.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: [when roadwork forced me to walk a different way]
        explanation:
          en: >-
            He came upon the scene only because "roadwork forced" him onto another route, so the picture was unplanned. He also sent in two heron pictures, so it was not his only entry. The pharmacy is just where he was going, and the painters were promised copies but did not order the picture.
          vi: >-
            Ông gặp cảnh này chỉ vì "roadwork forced me to walk a different way" (sửa đường nên phải đi lối khác), tức là chụp tình cờ. Ông còn gửi hai ảnh chim diệc nên đây không phải ảnh dự thi duy nhất. Hiệu thuốc chỉ là nơi ông đang đi tới, còn hai người thợ được hứa tặng báo chứ không nhờ ông chụp.
  - passages:
      - kind: notice
        title: Window Replacement at Magnolia Court
        fields:
          Posted: April 22
        text: |
          Norcross Property Management has hired a contractor to fit double-glazed windows in every apartment. Residents of our other building, where the same work was done last year, have seen their heating bills fall by about a fifth. We apologize in advance for any dust in the hallways.

          | Floor | Apartments | Date |
          | First | 101–108 | Monday, May 12 |
          | Second | 201–208 | Tuesday, May 13 |
          | Third | 301–308 | Wednesday, May 14 |
          | Fourth | 401–408 | Thursday, May 15 |

          Before your date, please take down curtains and move furniture one meter away from the windows. You do not need to be home, as our superintendent, Mr. Maguire, will let the crew in. He can also shift heavy items for you if given two days' notice. Friday, May 16, is being kept for residents whose assigned date is unsuitable.
      - kind: form
        title: 'Norcross Resident Portal: Send a Message'
        fields:
          Name: Nora Mikkelsen
          Apartment: '305'
          Date: April 24
        text: |
          I am glad to hear about the windows, but my date is a problem. I teach online from my living room, and that day I will be giving oral examinations from morning to evening, so I cannot have any drilling going on in the apartment. The alternative day in your notice would be fine.

          Also, there is an upright piano directly under my bedroom window, and I cannot possibly move it by myself. Could you arrange some help?

          One last thing: I put up wooden blinds at my own expense when I moved in. Will they fit the new frames, or should I plan on buying others?
    questions:
      - id: p7-10-06
        prompt: What benefit of the new windows is mentioned?
        options: [Less street noise, Lower energy costs, Better home security, Easier cleaning]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [have seen their heating bills fall by about a fifth]
        explanation:
          en: >-
            Falling "heating bills" are lower energy costs. New windows might also reduce noise, improve security, or be easier to clean, but the notice claims none of these.
          vi: >-
            "Heating bills fall" (tiền sưởi giảm) tức là chi phí năng lượng thấp hơn. Ngoài đời, cửa sổ mới có thể giảm ồn, an toàn hơn hay dễ lau hơn, nhưng thông báo không nêu những điều đó.
      - id: p7-10-07
        prompt: What is indicated about Norcross Property Management?
        options: [It looks after more than one property., It bought Magnolia Court last year., It will install the windows with its own staff., It requires residents to be home for the work.]
        answer: A
        skill: inference
        difficulty: medium
        evidence: [Residents of our other building]
        explanation:
          en: >-
            "Our other building" shows that it manages more than one. Last year is when that building got its windows. It has "hired a contractor" for the job, and residents "do not need to be home".
          vi: >-
            Cụm "our other building" (tòa nhà kia của chúng tôi) cho thấy công ty quản lý không chỉ một tòa. Năm ngoái là lúc tòa kia được thay cửa sổ. Công ty thuê nhà thầu chứ không tự lắp, và cư dân không cần có mặt ở nhà.
      - id: p7-10-08
        prompt: When will Ms. Mikkelsen be testing her students?
        options: [On May 12, On May 13, On May 14, On May 16]
        answer: C
        skill: cross-text
        difficulty: medium
        evidence: [that day I will be giving oral examinations, '305', 'Wednesday, May 14']
        explanation:
          en: >-
            The "oral examinations" fall on her assigned date, and apartment 305 is scheduled for May 14. May 12 and 13 are for the first and second floors. May 16 is the alternative day, which she says would be fine.
          vi: >-
            Buổi "oral examinations" (thi vấn đáp) trùng ngày cô được xếp lịch, mà căn 305 có lịch ngày 14/5. Ngày 12 và 13 dành cho tầng một và tầng hai. Ngày 16 là ngày dự phòng mà cô nói là thuận tiện.
      - id: p7-10-09
        prompt: What will Mr. Maguire most likely do for Ms. Mikkelsen?
        options: [Find her a quiet room, Take down her curtains, Order new wooden blinds, Reposition an instrument]
        answer: D
        skill: cross-text
        difficulty: medium
        evidence: [He can also shift heavy items for you, there is an upright piano directly under my bedroom window]
        explanation:
          en: >-
            Mr. Maguire can "shift heavy items", and she needs help with a piano, a musical instrument. She asks for another date, not another room. Residents take down their own curtains, and she would buy any new blinds herself.
          vi: >-
            Ông Maguire nhận "shift heavy items" (dời đồ nặng), còn cô cần người dời cây đàn piano, tức một nhạc cụ (instrument). Cô xin đổi ngày chứ không xin phòng yên tĩnh. Rèm do cư dân tự tháo, và nếu cần mành mới thì cô tự mua.
      - id: p7-10-10
        prompt: What does Ms. Mikkelsen want to know?
        options: [Whether her rent will be going up, Whether she can reuse her blinds, How long the drilling will take, What color the frames will be]
        answer: B
        skill: detail
        difficulty: easy
        evidence: ['Will they fit the new frames, or should I plan on buying others?']
        explanation:
          en: >-
            She asks whether her blinds will "fit the new frames", that is, whether she can use them again. She mentions drilling and frames but not their duration or color, and says nothing about rent.
          vi: >-
            Cô hỏi bộ mành có "fit the new frames" (vừa khung mới) không, tức là có dùng lại được không. Cô có nhắc đến việc khoan và khung cửa nhưng không hỏi thời gian hay màu sắc, và không nói gì đến tiền thuê.
