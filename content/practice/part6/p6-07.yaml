groups:
  - passages:
      - kind: review
        title: A gym that suits night workers
        fields:
          Reviewer: Felix Hwang
        text: |
          As a nurse, I often finish work after midnight, when most gyms are closed. That is why I __(1)__ Jetstone Athletic Club three months ago. It is open around the clock, and the equipment is always clean.

          At first, I was worried __(2)__ exercising in an empty building so late. __(3)__. A trainer is on duty all night, and there are usually a dozen other members around.

          At $65 a month, Jetstone is admittedly more expensive than its competitors. For me, though, the convenience far __(4)__ the extra cost. I have already recommended the club to several coworkers.
    questions:
      - id: p6-07-01
        options: [joined, join, have joined, will join]
        answer: A
        skill: past-tenses
        difficulty: easy
        explanation:
          en: >-
            "Three months ago" is a finished time, so it takes the simple past "joined". The present perfect "have joined" is not used with "ago". "Join" is present and "will join" is future.
          vi: >-
            "Three months ago" là mốc đã qua nên dùng quá khứ đơn "joined". Hiện tại hoàn thành "have joined" không đi với "ago". "Join" là thì hiện tại, còn "will join" là tương lai.
      - id: p6-07-02
        options: [to, of, into, about]
        answer: D
        skill: dependent-prepositions
        difficulty: easy
        explanation:
          en: >-
            The cause of a worry follows "about": "worried about exercising". "Of" goes with "afraid", not "worried", and neither "to" nor "into" can introduce what someone worries about here.
          vi: >-
            Lo về điều gì là "worried about + V-ing". "Of" đi với "afraid" chứ không đi với "worried"; "to" và "into" cũng không dùng để nêu điều khiến ta lo lắng trong câu này.
      - id: p6-07-03
        options:
          - Sadly, the staff all go home at ten.
          - As it turns out, I have never been alone.
          - That is why I only go in the afternoon.
          - The building used to be a shoe factory.
        answer: B
        skill: sentence-placement
        difficulty: medium
        explanation:
          en: >-
            "At first" prepares for a change of mind, and the trainer and "a dozen other members" show that he has "never been alone". Staff going home at ten contradicts "on duty all night". He joined to exercise after midnight, not in the afternoon, and the building's history does not answer his worry.
          vi: >-
            "At first" (lúc đầu) báo hiệu sau đó anh đổi ý; có huấn luyện viên và cả chục hội viên khác nên hóa ra anh chưa bao giờ phải tập một mình. Ý nhân viên về lúc mười giờ trái với "on duty all night". Anh đăng ký để tập sau nửa đêm chứ không phải buổi chiều, còn lai lịch tòa nhà không liên quan đến nỗi lo.
      - id: p6-07-04
        options: [overtakes, compensates, outweighs, outnumbers]
        answer: C
        skill: vocabulary
        difficulty: hard
        explanation:
          en: >-
            A benefit that "far outweighs" a cost matters much more than it. "Compensates" would need "for" and does not follow "far". "Outnumbers" compares counts of people or things, and "overtakes" means to catch up and pass.
          vi: >-
            "Far outweighs the cost" nghĩa là lợi ích đáng giá hơn hẳn chi phí. "Compensates" (bù đắp) cần có "for" và không đi sau "far". "Outnumbers" là đông hơn về số lượng, còn "overtakes" là đuổi kịp rồi vượt lên.
  - passages:
      - kind: letter
        title: Indigo Hill Coffee Roasters
        text: |
          Dear Ms. Jamison,

          For three years, we have kept our wholesale prices unchanged __(1)__ steady increases in our own costs. This season, however, poor harvests have made raw beans __(2)__ more expensive, and we can no longer absorb the difference. On September 1, the price of our house blend will rise from $18 to $20 per kilogram.

          __(3)__. In the end, we decided that your café's customers would notice the drop in quality.

          All orders __(4)__ by August 31 will be billed at the current rate, so you may wish to stock up. Thank you for your continued business.

          Sincerely,
          Mateo Iglesias
    questions:
      - id: p6-07-05
        options: [even though, whereas, despite, nevertheless]
        answer: C
        skill: conjunction-or-preposition
        difficulty: medium
        explanation:
          en: >-
            "Steady increases in our own costs" is a noun phrase, so the contrast needs the preposition "despite". "Even though" and "whereas" need a clause, and the adverb "nevertheless" cannot take an object.
          vi: >-
            "Steady increases in our own costs" là cụm danh từ ("increases" ở đây không phải động từ), nên cần giới từ "despite". "Even though" và "whereas" phải đi với mệnh đề, còn trạng từ "nevertheless" không có tân ngữ theo sau.
      - id: p6-07-06
        options: [considerable, considerably, considering, consideration]
        answer: B
        skill: adverb-slots
        difficulty: medium
        explanation:
          en: >-
            Only an adverb can strengthen the comparative "more expensive": "considerably". The adjective "considerable" is tempting after "made", but "expensive" already fills that place. "Considering" and the noun "consideration" cannot modify an adjective.
          vi: >-
            Để nhấn mạnh so sánh hơn "more expensive" cần trạng từ "considerably" (đáng kể). Thấy "made" dễ chọn tính từ "considerable", nhưng vị trí tính từ đã có "expensive". "Considering" và danh từ "consideration" không bổ nghĩa cho tính từ.
      - id: p6-07-07
        options:
          - We did look into switching to a cheaper grade of bean.
          - We considered buying from even better farms instead.
          - This reduction is our way of thanking loyal clients.
          - Please display this notice where customers can see it.
        answer: A
        skill: sentence-placement
        difficulty: hard
        explanation:
          en: >-
            "In the end, we decided" follows an idea that was rejected, and "the drop in quality" shows that the idea was "a cheaper grade of bean". "Even better farms" would not lower quality. The price is rising, so there is no "reduction", and displaying a notice gives nothing to decide.
          vi: >-
            "In the end, we decided" phải đi sau một phương án đã được cân nhắc rồi bỏ; "the drop in quality" cho thấy đó là chuyển sang loại hạt rẻ hơn. Mua từ "even better farms" thì chất lượng không giảm. Giá đang tăng nên không có "reduction", còn việc dán thông báo không dẫn tới quyết định nào.
      - id: p6-07-08
        options: [spent, attended, located, placed]
        answer: D
        skill: vocabulary
        difficulty: medium
        explanation:
          en: >-
            Customers "place" orders, so these are "orders placed by August 31". Money is "spent" and events are "attended". "Located" is close to "placed" only when it describes a position.
          vi: >-
            "Place an order" là đặt hàng, nên "orders placed by August 31" là các đơn đặt chậm nhất ngày 31/8. "Spent" dùng cho tiền, "attended" dùng cho sự kiện. "Located" chỉ gần nghĩa với "placed" khi nói về vị trí.
