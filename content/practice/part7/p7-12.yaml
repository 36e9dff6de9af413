groups:
  - passages:
      - kind: instructions
        title: 'MetroPedal: Ending Your Ride'
        text: |
          Push the front wheel firmly into any empty dock and wait for the green light. Until it appears, your ride is still open and you are still being charged.

          Is the station full? Tap your card on the screen to get fifteen free minutes and a map of nearby stations with space.

          Is something wrong with the bicycle? After docking it, press the red button. This locks it so that no one else can take it before our mechanics have checked it.
    questions:
      - id: p7-12-01
        prompt: What does the green light show?
        options: [A battery is fully charged., A dock is empty., A rental has ended., A repair has been completed.]
        answer: C
        skill: inference
        difficulty: medium
        evidence: ['Until it appears, your ride is still open']
        explanation:
          en: >-
            The ride is "still open" until the light appears, so the light marks the end of the rental. "Charged" refers to money, not a battery. The light comes on when a dock is filled, not when it is empty, and repairs are connected with the red button.
          vi: >-
            Khi đèn chưa sáng thì chuyến đi "still open" (chưa kết thúc), vậy đèn xanh báo lượt thuê đã xong. "Charged" ở đây là bị tính tiền, không phải sạc pin. Đèn sáng khi xe đã vào trụ chứ không phải khi trụ trống, còn việc sửa xe liên quan đến nút đỏ.
      - id: p7-12-02
        prompt: When can riders get extra time at no cost?
        options: [When all the docks are in use, When a bicycle breaks down, When they use a new card, When a station's screen is not working]
        answer: A
        skill: detail
        difficulty: easy
        evidence: ['Is the station full? Tap your card on the screen to get fifteen free minutes']
        explanation:
          en: >-
            The "fifteen free minutes" are for riders who find the station full. A faulty bicycle calls for the red button and brings no extra time. The card and the screen are only the means of claiming the minutes.
          vi: >-
            "Fifteen free minutes" dành cho người gặp trạm đã kín chỗ. Xe hỏng thì bấm nút đỏ chứ không được thêm giờ. Thẻ và màn hình chỉ là phương tiện để nhận số phút đó; bài không nói đến thẻ mới hay màn hình hỏng.
  - passages:
      - kind: letter
        title: Mansfield Commercial Properties
        fields:
          To: Ms. Nuria Montoya, Montoya Flowers, 18 Market Arcade
          Date: February 3
        text: |
          Dear Ms. Montoya:

          Your lease expires on April 30, and we very much hope that you will stay. [1] Yours is now the only shop that has been with us since the arcade opened.

          We can offer you two choices. A one-year renewal would raise your monthly rent from $1,900 to $2,050. [2] A three-year renewal would keep it at the present figure for the whole term.

          You have told us more than once that the rear entrance is too narrow for your delivery carts. [3] The job should take a single weekend, and we will bear the full cost.

          Please mark your preference on the enclosed form and return it by March 1. [4]

          Sincerely,
          Magnus Nyberg, Leasing Manager
    questions:
      - id: p7-12-03
        prompt: Why did Mr. Nyberg write to Ms. Montoya?
        options: [To request an overdue payment, To invite her to extend a contract, To welcome her to a new shopping arcade, To complain about her delivery carts]
        answer: B
        skill: gist
        difficulty: easy
        evidence: ['Your lease expires on April 30, and we very much hope that you will stay']
        explanation:
          en: >-
            Her lease is expiring, and he writes, "we very much hope that you will stay". No rent is overdue. She has been there since the arcade opened, and it was she who complained, about the entrance.
          vi: >-
            Hợp đồng thuê sắp hết hạn và ông viết "we very much hope that you will stay", tức là mời bà gia hạn. Không có khoản nào quá hạn. Bà thuê từ ngày khu mua sắm mở cửa nên không phải khách mới, và chính bà mới là người phàn nàn về lối vào.
      - id: p7-12-04
        prompt: What would the monthly rent be under the three-year option?
        options: ['$2,050 in all three years', '$1,900 at first and $2,050 later', '$2,050 at first and $1,900 later', '$1,900 in all three years']
        answer: D
        skill: detail
        difficulty: medium
        evidence: ['raise your monthly rent from $1,900 to $2,050', A three-year renewal would keep it at the present figure for the whole term]
        explanation:
          en: >-
            The three-year option keeps the rent "at the present figure", which is $1,900. $2,050 applies only to the one-year option. "For the whole term" rules out both a later rise and a later fall.
          vi: >-
            Gia hạn ba năm thì tiền thuê giữ "at the present figure" (ở mức hiện tại), tức $1,900. Mức $2,050 chỉ áp dụng khi gia hạn một năm. "For the whole term" (trong suốt thời hạn thuê) cho thấy về sau giá không tăng cũng không giảm.
      - id: p7-12-05
        prompt: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Whichever term you choose, we will have that put right this spring."
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: C
        skill: sentence-placement
        difficulty: hard
        evidence: [the rear entrance is too narrow for your delivery carts, The job should take a single weekend]
        explanation:
          en: >-
            To "put right" is to fix, so "that" must be a problem, the narrow entrance, and "The job" then refers to fixing it. "Whichever term" cannot come before both choices have been given, which rules out the opening and the place between the two offers. Returning the form is not something to be fixed.
          vi: >-
            "Put right" là khắc phục, nên "that" phải chỉ một vấn đề, ở đây là lối vào quá hẹp; "The job" ở câu sau chính là việc sửa đó. "Whichever term" không thể xuất hiện khi chưa nêu đủ hai thời hạn, nên loại đoạn mở đầu và chỗ giữa hai đề nghị. Việc gửi lại mẫu đơn thì không có gì để khắc phục.
  - passages:
      - kind: advertisement
        title: Switch to Nimbus Mobile
        text: |
          Every plan comes with unlimited calls and texts within the country, and none ties you to a contract.

          | Plan | Monthly data | Use abroad | Per month |
          | Mini | 3 GB | Not available | $14 |
          | Everyday | 12 GB | $5 a day | $22 |
          | Max | 40 GB | $5 a day | $31 |
          | Nomad | 40 GB | Included | $45 |

          Join by June 30 and bring your existing phone number with you, and your first month is free. You can change plans at any time in the Nimbus app. Changes take effect on the first day of the following month.
      - kind: review
        title: Three months with Nimbus Mobile
        fields:
          Posted by: Mustafa Noorani
          Date: September 18
        text: |
          I joined in mid-June, mainly because my old provider's signal did not reach my basement workshop and I kept missing customers' calls. That has not happened once with Nimbus. Transferring my number took under an hour, so I did not even have to reprint my business cards.

          I started on the cheapest plan but ran out of data twice, so I moved up one level, and that has been plenty. Last week I went to a furniture show overseas. I had hoped to switch to Nomad just for the trip, but I only thought of it at the airport, and I ended up paying the daily charge instead. That was my own fault for not reading the terms.

          My one real criticism is that support is offered only by online chat. It seems odd that you cannot phone a phone company. Still, I would recommend Nimbus to anyone who runs a small business.
    questions:
      - id: p7-12-06
        prompt: What is true of all Nimbus Mobile plans?
        options: [They can be used in other countries., They require no long-term commitment., They include unlimited data., They come with a free phone.]
        answer: B
        skill: detail
        difficulty: medium
        evidence: [none ties you to a contract]
        explanation:
          en: >-
            "None ties you to a contract" means there is no long-term commitment. The Mini plan cannot be used abroad. Calls and texts are unlimited, but data is not, and the free item is a month of service, not a phone.
          vi: >-
            "None ties you to a contract" nghĩa là không gói nào buộc khách cam kết lâu dài. Gói Mini không dùng được ở nước ngoài. Chỉ cuộc gọi và tin nhắn là không giới hạn, còn dữ liệu thì có; thứ được tặng là một tháng cước chứ không phải điện thoại.
      - id: p7-12-07
        prompt: Why did Mr. Noorani leave his previous provider?
        options: [It raised its prices., It changed his number., Its support staff were unhelpful., Its coverage was poor where he works.]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [my old provider's signal did not reach my basement workshop]
        explanation:
          en: >-
            The signal "did not reach" his workshop, so coverage was poor there. He says nothing about its prices, and he still has the same number. His complaint about support concerns Nimbus.
          vi: >-
            Sóng của nhà mạng cũ "did not reach" (không tới được) xưởng của ông, tức là phủ sóng kém. Ông không nói gì về giá cước cũ, và số điện thoại không hề bị đổi. Lời chê về khâu hỗ trợ là dành cho Nimbus.
      - id: p7-12-08
        prompt: What is the monthly price of Mr. Noorani's current plan?
        options: [$14, $22, $31, $45]
        answer: B
        skill: cross-text
        difficulty: medium
        evidence: ['I started on the cheapest plan but ran out of data twice, so I moved up one level', Everyday]
        explanation:
          en: >-
            He "moved up one level" from the cheapest plan, from Mini at $14 to Everyday at $22. The $31 plan is two levels up, and he only hoped to switch to the $45 Nomad plan.
          vi: >-
            Từ gói rẻ nhất là Mini ($14), ông "moved up one level" (nâng lên một bậc), tức gói Everyday giá $22. Gói $31 cao hơn hai bậc, còn gói Nomad $45 ông mới chỉ định chuyển sang.
      - id: p7-12-09
        prompt: What is most likely true about Mr. Noorani?
        options: [He was not billed for his first month., He ordered new business cards in June., He could not use his phone on his trip., He has spoken to a Nimbus agent by phone.]
        answer: A
        skill: cross-text
        difficulty: hard
        evidence: ['Join by June 30 and bring your existing phone number with you, and your first month is free', I joined in mid-June, Transferring my number took under an hour]
        explanation:
          en: >-
            He joined "in mid-June" and transferred his number, meeting both conditions for a free first month. He did not have to reprint his cards. He paid the daily charge, so he did use his phone abroad, and Nimbus offers support only by chat.
          vi: >-
            Ông đăng ký "in mid-June" và giữ số cũ, đủ cả hai điều kiện để được miễn cước tháng đầu. Ông không phải in lại danh thiếp. Ông trả phí theo ngày, tức là vẫn dùng máy ở nước ngoài, còn Nimbus chỉ hỗ trợ qua chat.
      - id: p7-12-10
        prompt: Why most likely did Mr. Noorani not use the Nomad plan on his trip?
        options: [It is offered only to new customers., It did not cover the country he visited., It would not have started soon enough., He had already changed plans too often.]
        answer: C
        skill: cross-text
        difficulty: hard
        evidence: [Changes take effect on the first day of the following month, I only thought of it at the airport]
        explanation:
          en: >-
            He thought of switching only "at the airport" in September, and changes take effect "the following month", after his trip. Customers may change plans "at any time", so neither being an existing customer nor his earlier change was an obstacle. No country is said to be excluded.
          vi: >-
            Ra đến sân bay (trong tháng Chín) ông mới nghĩ tới việc đổi gói, mà thay đổi chỉ có hiệu lực từ "the following month", khi chuyến đi đã xong. Khách được đổi gói "at any time", nên việc là khách cũ hay từng đổi gói đều không cản trở. Quảng cáo cũng không loại trừ nước nào.
