groups:
  - script:
      - woman: Good morning, Alder Opticians. How can I help you?
      - man: Hi. I dropped my glasses last night, and the frame snapped in half. The lenses are fine. Could you put them into a new frame?
      - woman: Yes, if it's the same model. We'd have to order one, so it would be here on Friday.
      - man: That's a problem. I'm driving to a conference on Thursday, and I can't drive without them.
      - woman: Well, our shop on Bridge Street keeps more frames in stock than we do. Stay on the line, and I'll ask whether they have yours.
    questions:
      - id: pl1-p3-01
        prompt: Why is the man calling?
        options: [To schedule an eye exam, To cancel an order, To ask about a repair, To report a lost item]
        answer: C
        skill: gist
        difficulty: easy
        evidence:
          - the frame snapped in half
          - Could you put them into a new frame?
        explanation:
          en: >-
            His frame "snapped in half" and he wants the lenses put into a new one, which is a repair. He mentions no eye exam and has no order to cancel. The glasses were dropped, not lost.
          vi: >-
            Gọng kính bị gãy đôi ("snapped in half") và anh ấy muốn lắp tròng vào gọng mới, tức là hỏi về việc sửa kính. Anh ấy không nhắc đến khám mắt, cũng chưa có đơn hàng nào để hủy. Kính bị rơi chứ không bị mất.
      - id: pl1-p3-02
        prompt: What is the man concerned about?
        options: [A part will not arrive before a trip., A model is no longer being made., A conference date has been changed., A shop is too far away to drive to.]
        answer: A
        skill: inference
        difficulty: hard
        evidence:
          - it would be here on Friday
          - I'm driving to a conference on Thursday
        explanation:
          en: >-
            The frame "would be here on Friday", but he drives to a conference "on Thursday", so it would come too late. The model can still be ordered. Nobody says that the conference has moved or that a shop is too far away.
          vi: >-
            Cần ghép hai chi tiết: thứ Sáu gọng mới về ("here on Friday") mà thứ Năm anh ấy đã phải lái xe đi hội nghị, nên hàng không về kịp. Mẫu gọng vẫn đặt được chứ chưa ngừng sản xuất. Không ai nói hội nghị đổi ngày hay cửa hàng quá xa.
      - id: pl1-p3-03
        prompt: What will the woman do next?
        options: [Measure some lenses, Give driving directions, Unpack some new stock, Contact another branch]
        answer: D
        skill: detail
        difficulty: medium
        evidence:
          - our shop on Bridge Street
          - I'll ask whether they have yours
        explanation:
          en: >-
            She will ask "our shop on Bridge Street", another branch, whether it has the frame. She names the street but offers no directions. Lenses and stock are mentioned, but she is not going to measure or unpack anything.
          vi: >-
            Cô ấy sẽ hỏi "our shop on Bridge Street", tức một chi nhánh khác, xem có gọng đó không. Cô ấy nêu tên phố chứ không chỉ đường. Bài có từ "lenses" và "stock", nhưng không có việc đo tròng kính hay dỡ hàng mới.
  - script:
      - man2: Paula, the printer needs the June issue of the magazine by five, and page twelve is still empty.
      - woman2: I know. That was meant for the interview with the hotel owner, but she hasn't approved her quotes yet.
      - man2: We could run Victor's article on restaurant lighting instead. It's already been edited.
      - woman2: That article is four pages long.
      - man2: Oh, right. Then how about the advertisement for our awards dinner? It's only half a page, but the designers could enlarge it.
      - woman2: Good thinking. Ticket sales have been slow anyway. You talk to the designers, and I'll tell the hotel owner that she'll be in the July issue.
    questions:
      - id: pl1-p3-04
        prompt: What problem are the speakers mainly discussing?
        options: [A printer has broken down., Some space has not been filled., An article has not been edited., An interview has too many quotes.]
        answer: B
        skill: gist
        difficulty: medium
        evidence:
          - the printer needs the June issue of the magazine by five, and page twelve is still empty
        explanation:
          en: >-
            "Page twelve is still empty", and they are looking for something to put there. The printer is the firm waiting for the issue, not a broken machine. The article has "already been edited", and the quotes are awaiting approval; nobody says that there are too many.
          vi: >-
            "Page twelve is still empty" (trang 12 vẫn trống), và hai người đang tìm nội dung để lấp vào. "The printer" là nhà in đang chờ số báo, không phải máy in bị hỏng. Bài viết đã biên tập xong ("already been edited"), còn các câu trích dẫn chỉ chưa được duyệt chứ không ai chê là quá nhiều.
      - id: pl1-p3-05
        prompt: Why does the woman say, "That article is four pages long"?
        options: [To praise a colleague's effort, To explain a delay in editing, To ask for help with a task, To turn down a suggestion]
        answer: D
        skill: implied-meaning
        difficulty: hard
        evidence:
          - page twelve is still empty
          - We could run Victor's article on restaurant lighting instead.
        explanation:
          en: >-
            Only "page twelve" is empty, so a four-page article cannot fit: she is rejecting his idea, and he offers another. She is not praising Victor. The article has "already been edited", so there is no editing delay and no task to help with.
          vi: >-
            Chỉ có trang 12 còn trống nên bài dài bốn trang không thể vừa: cô ấy đang bác đề xuất, và anh ấy liền đưa phương án khác. Cô ấy không có ý khen Victor. Bài đã biên tập xong ("already been edited") nên không có chuyện chậm biên tập hay cần người giúp.
      - id: pl1-p3-06
        prompt: What will the man most likely ask the designers to do?
        options: [Make an advertisement bigger, Print tickets for a dinner, Shorten an interview, Create a cover for July]
        answer: A
        skill: detail
        difficulty: medium
        evidence:
          - It's only half a page, but the designers could enlarge it.
        explanation:
          en: >-
            He says the designers "could enlarge" the half-page advertisement, and she agrees. Tickets are already on sale, so nobody asks to print them. The interview is moved to July, not shortened, and no cover is discussed.
          vi: >-
            Anh ấy nói bộ phận thiết kế có thể "enlarge" (phóng to) mẫu quảng cáo nửa trang, và cô ấy đồng ý. Vé đang bán rồi, không ai nhờ in. Bài phỏng vấn được dời sang tháng Bảy chứ không bị rút ngắn, và họ không bàn đến trang bìa.
