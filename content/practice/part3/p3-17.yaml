groups:
  - script:
      - woman2: Lewis, customers were lined up to the door of the pharmacy again at five thirty. Most of them only needed to collect medicine that was already prepared.
      - man2: Our branch in Kirkwood has put in pickup lockers. People get a code on their phones and help themselves, even after the store has shut for the night.
      - woman2: Would that work for everything we dispense?
      - man2: Almost. The lockers aren't refrigerated, so anything that has to stay cold would still be handed out at the counter.
      - woman2: I'd like to see them in action before we decide. I'll drive over there on Wednesday.
    questions:
      - id: p3-17-01
        prompt: What problem are the speakers discussing?
        options: [A broken door, A shortage of medicine, A faulty phone system, Long lines of customers]
        answer: D
        skill: gist
        difficulty: easy
        evidence: [customers were lined up to the door of the pharmacy again]
        explanation:
          en: >-
            Customers were "lined up to the door". The door itself is fine, the medicine was already prepared, and phones come up only as part of the solution.
          vi: >-
            Khách "lined up to the door" (xếp hàng ra tận cửa). Cửa không hỏng, thuốc đã soạn sẵn chứ không thiếu, còn điện thoại chỉ xuất hiện trong giải pháp.
      - id: p3-17-02
        prompt: What does the man say about the lockers?
        options: [They cannot be opened at night., They are unsuitable for certain products., They keep their contents cold., They must be installed next to the counter.]
        answer: B
        skill: detail
        difficulty: hard
        evidence: ["The lockers aren't refrigerated, so anything that has to stay cold would still be handed out at the counter"]
        explanation:
          en: >-
            They "aren't refrigerated", so they keep nothing cold and cannot hold medicine that needs it. The counter is where that medicine is handed out, not where the lockers go, and they work even after the store shuts for the night.
          vi: >-
            Tủ "aren't refrigerated" (không làm lạnh), nên không giữ lạnh được và không hợp với thuốc cần bảo quản lạnh. Quầy là nơi phát loại thuốc đó chứ không phải chỗ bắt buộc đặt tủ; và tủ vẫn dùng được sau giờ đóng cửa buổi tối.
      - id: p3-17-03
        prompt: What does the woman plan to do on Wednesday?
        options: [Visit another location, Announce a decision, Deliver some prescriptions, Work an evening shift]
        answer: A
        skill: detail
        difficulty: medium
        evidence: [Our branch in Kirkwood has put in pickup lockers, I'll drive over there on Wednesday]
        explanation:
          en: >-
            "Over there" is the Kirkwood branch, where she wants to see the lockers. The decision will come only afterward. She is not driving to make deliveries, and no shift is mentioned.
          vi: >-
            "Over there" là chi nhánh Kirkwood, nơi cô muốn đến xem tủ hoạt động ra sao. Xem xong mới quyết định. Cô lái xe không phải để giao thuốc, và ca làm việc không được nhắc tới.
  - script:
      - woman: Hi, Mr. Keller. I'm calling to see how construction of my flower shop is coming along.
      - man: Very well. The roof was finished last Friday, and the electricians are putting in the wiring this week.
      - woman: Then I'm glad I caught you. I've decided to get a second cooler for the roses. Could you add an outlet on the back wall?
      - man: That's easy now. Once the walls are plastered, it would cost three times as much. I just need to know how much power the cooler draws.
      - woman: I'm not sure, but the dealer sent me a sheet with all the technical details. I'll forward it to you.
    graphic:
      kind: schedule
      title: Keller Builders Work Plan
      text: |
        | Week | Work |
        | 5 | Roofing |
        | 6 | Wiring |
        | 7 | Plastering |
        | 8 | Flooring |
    questions:
      - id: p3-17-04
        prompt: Look at the graphic. In which week does the conversation take place?
        options: [Week 5, Week 6, Week 7, Week 8]
        answer: B
        skill: graphic
        difficulty: easy
        evidence: [the electricians are putting in the wiring this week]
        explanation:
          en: >-
            The wiring is going in "this week", and the plan puts wiring in week 6. The roof (week 5) is finished, while the plastering (week 7) and flooring (week 8) are still to come.
          vi: >-
            Thợ đang đi dây điện (wiring) "this week", theo bảng là tuần 6. Mái (tuần 5) đã xong, còn trát tường (tuần 7) và lát sàn (tuần 8) chưa tới.
      - id: p3-17-05
        prompt: What does the man say about the woman's request?
        options: [It will triple the cost of the work., It will require removing a wall., It has come at a convenient time., It needs the power company's approval.]
        answer: C
        skill: inference
        difficulty: hard
        evidence: ["That's easy now. Once the walls are plastered, it would cost three times as much."]
        explanation:
          en: >-
            "That's easy now" means that her timing is good. It "would" cost three times as much only if she had asked after the plastering. No wall has to come down, and he asks about the cooler's power use, not about a power company.
          vi: >-
            "That's easy now" (bây giờ làm thì dễ) cho thấy cô yêu cầu rất đúng lúc. Chi phí gấp ba chỉ là giả định ("would") nếu để đến khi trát tường xong. Không phải phá bức tường nào, và "power" là công suất tủ mát, không liên quan đến công ty điện lực.
      - id: p3-17-06
        prompt: What will the woman send the man?
        options: [A dealer's address, A revised floor plan, An additional payment, Some product specifications]
        answer: D
        skill: detail
        difficulty: medium
        evidence: [a sheet with all the technical details. I'll forward it to you.]
        explanation:
          en: >-
            A sheet of "technical details" about the cooler gives its specifications. The dealer is only where the sheet came from, and she offers neither a floor plan nor a payment.
          vi: >-
            Tờ ghi "technical details" của tủ mát chính là thông số kỹ thuật (specifications). Đại lý chỉ là bên gửi tờ đó, không ai hỏi địa chỉ; cô cũng không hứa gửi bản vẽ hay tiền.
  - script:
      - man2: Kendra, have you looked at my script for the Lullaby Mattress radio commercial?
      - woman2: I have, and the part with the snoring dog made me laugh out loud. But I timed it at fifty seconds, and the client has only paid for thirty.
      - man2: I could drop the list of store addresses at the end.
      - woman2: The owner wrote that part himself.
      - man2: Ah. Then I'll trim the opening instead. When do you need it?
      - woman2: By three, please. The voice actors are coming in tomorrow morning, and I'd like them to have it tonight so they can practice.
    questions:
      - id: p3-17-07
        prompt: What is the man working on?
        options: [A store directory, A comedy film, A radio advertisement, A guide to pet care]
        answer: C
        skill: gist
        difficulty: easy
        evidence: [my script for the Lullaby Mattress radio commercial]
        explanation:
          en: >-
            A "radio commercial" is an advertisement. It is funny but is not a film, and the dog and the store addresses are only parts of its script.
          vi: >-
            "Radio commercial" là quảng cáo trên đài phát thanh. Kịch bản gây cười nhưng không phải phim hài; con chó và địa chỉ cửa hàng chỉ là chi tiết trong đó.
      - id: p3-17-08
        prompt: What does the woman imply when she says, "The owner wrote that part himself"?
        options: [A section should be kept., The man is not to blame for an error., A client is a talented writer., A fee ought to be reduced.]
        answer: A
        skill: implied-meaning
        difficulty: hard
        evidence: [I could drop the list of store addresses at the end, Then I'll trim the opening instead]
        explanation:
          en: >-
            He offers to drop the addresses, and after her remark he decides to "trim the opening instead": the client would not want his own part cut. She is not praising the writing, no error has been found in it, and changing the fee is not discussed.
          vi: >-
            Anh định bỏ phần địa chỉ, nhưng nghe câu này thì chuyển sang "trim the opening instead" (rút gọn đoạn đầu): phần do chính khách viết thì không nên cắt. Cô không khen khách viết hay, phần đó không có lỗi gì, và không ai bàn chuyện giảm phí.
      - id: p3-17-09
        prompt: Why does the woman want the work finished today?
        options: [She will be away tomorrow., A broadcast is planned for tonight., The client is visiting at three., Some performers need to rehearse.]
        answer: D
        skill: detail
        difficulty: medium
        evidence: ["The voice actors are coming in tomorrow morning, and I'd like them to have it tonight so they can practice"]
        explanation:
          en: >-
            The voice actors should get the script "so they can practice". Tonight is when they receive it, not when it airs, three is the man's deadline rather than a visit, and she does not say that she will be away.
          vi: >-
            Diễn viên lồng tiếng cần có kịch bản "so they can practice" (để tập trước), tức "rehearse". Tối nay là lúc họ nhận kịch bản chứ chưa phát sóng; ba giờ là hạn nộp chứ không phải giờ khách đến; và cô không nói mai đi vắng.
