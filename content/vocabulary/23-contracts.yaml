title: { en: Contracts, vi: Hợp đồng }
words:
  - word: contract
    pos: noun
    ipa: ˈkɑːntrækt
    say: { contract: k aa1 n t r ae2 k t }
    meaning: { en: a formal legal agreement, vi: hợp đồng }
    picture: [scroll, handshake, fountain-pen]
    usage:
      en: You "sign a contract with" a company "for" a job. In news articles, a firm that "wins" or "is awarded" a contract has been chosen to do the work.
      vi: Nói "sign a contract with" + đối tác, "for" + công việc. Trong bài báo ở Part 7, "win a contract" hoặc "be awarded a contract" nghĩa là trúng thầu.
    example: We signed a two-year contract with a cleaning company.
    translation: Chúng tôi đã ký hợp đồng hai năm với một công ty vệ sinh.
    family:
      - form: contractor
        pos: noun
        meaning: nhà thầu
        example: The contractor promised to finish the roof by Friday.
        translation: Nhà thầu hứa sẽ làm xong mái nhà chậm nhất vào thứ Sáu.
      - form: contractual
        pos: adjective
        meaning: theo hợp đồng
        example: You have a contractual right to twenty vacation days.
        translation: Theo hợp đồng, bạn được hưởng hai mươi ngày nghỉ phép.
    gap:
      sentence: Both companies must sign the ____ before any work can begin.
      distractors: [contact, contrast, contest]
  - word: negotiate
    pos: verb
    ipa: nəˈɡoʊʃieɪt
    meaning: { en: to talk in order to reach terms that both sides accept, vi: 'đàm phán, thương lượng' }
    picture: [woman-office-worker, balance-scale, man-office-worker]
    usage:
      en: You "negotiate with" a person, but you "negotiate a price" with no preposition. "Salary negotiable" in a job ad means that the pay is not fixed.
      vi: Dùng "negotiate with" + người, nhưng "negotiate a price" thì không có giới từ. Trong tin tuyển dụng, "salary negotiable" chính là "lương thỏa thuận".
    example: Our lawyer will negotiate a lower rent with the owner.
    translation: Luật sư của chúng tôi sẽ thương lượng với chủ nhà để giảm tiền thuê.
    family:
      - form: negotiation
        pos: noun
        meaning: cuộc đàm phán
        example: After weeks of negotiation, they agreed on a price.
        translation: Sau nhiều tuần đàm phán, họ đã thống nhất được giá.
      - form: negotiable
        pos: adjective
        meaning: có thể thương lượng
        example: The fee is fixed, but the start date is negotiable.
        translation: Mức phí là cố định, nhưng ngày bắt đầu thì có thể thương lượng.
      - form: negotiator
        pos: noun
        meaning: nhà đàm phán
        example: A good negotiator listens more than she talks.
        translation: Nhà đàm phán giỏi thường nghe nhiều hơn nói.
    gap:
      sentence: Do not accept the seller's first offer; try to ____ with him for better terms.
      distractors: [navigate, nominate, neglect]
  - word: clause
    pos: noun
    ipa: klɔːz
    meaning: { en: one section of a legal document, vi: điều khoản }
    picture: [bookmark-tabs, magnifying-glass-tilted-right, keycap-7]
    usage:
      en: Say "a clause in the contract" and "under clause 4". The word ends in a /z/ sound and rhymes with "pause". In grammar books it means a part of a sentence.
      vi: Nói "a clause in the contract" và "under clause 4" (theo điều 4). Nhớ phát âm /z/ ở cuối, cùng vần với "pause". Trong sách ngữ pháp, từ này nghĩa là mệnh đề.
    example: This clause explains what happens if a payment is late.
    translation: Điều khoản này nêu rõ cách xử lý khi thanh toán chậm.
    family:
      - form: penalty clause
        pos: noun
        meaning: điều khoản phạt
        example: Under the penalty clause, the builder pays for any delay.
        translation: Theo điều khoản phạt, bên thi công phải trả tiền nếu chậm tiến độ.
      - form: confidentiality clause
        pos: noun
        meaning: điều khoản bảo mật
        example: The confidentiality clause stops us from naming the buyer.
        translation: Điều khoản bảo mật không cho phép chúng tôi nêu tên bên mua.
    gap:
      sentence: The landlord added a ____ to the lease stating that pets are not allowed.
      distractors: [cause, pause, phase]
  - word: signature
    pos: noun
    ipa: ˈsɪɡnətʃər
    meaning: { en: your name written in your own special way, vi: chữ ký }
    picture: [writing-hand, black-nib, page-with-curl]
    usage:
      en: The verb is "sign", so ask for "your signature", never "your sign". The g is heard in "signature" but silent in "sign".
      vi: >-
        "Sign" là động từ (ký); muốn nói chữ ký, bạn phải dùng "your signature", không nói "your sign". Chữ g được đọc trong "signature" nhưng câm trong "sign".
    example: We need your signature at the bottom of each page.
    translation: Chúng tôi cần chữ ký của anh ở cuối mỗi trang.
    family:
      - form: sign
        pos: verb
        meaning: ký tên
        example: Please sign both copies and return one to us.
        translation: Vui lòng ký cả hai bản rồi gửi lại chúng tôi một bản.
      - form: electronic signature
        pos: noun
        meaning: chữ ký điện tử
        example: The bank now accepts an electronic signature on most forms.
        translation: Ngân hàng hiện chấp nhận chữ ký điện tử trên hầu hết các biểu mẫu.
    gap:
      sentence: Here is a pen; just put your ____ on the dotted line, next to the date.
      distractors: [signal, significance, structure]
  - word: expire
    pos: verb
    ipa: ɪkˈspaɪər
    meaning: { en: to reach the end of its period of use, vi: hết hạn }
    picture: [hourglass-done, identification-card, tear-off-calendar]
    usage:
      en: Contracts, passports and coupons expire by themselves, so the verb takes no object. Say "It expires on May 1", not "They will expire it".
      vi: Hợp đồng, hộ chiếu, phiếu giảm giá tự hết hạn, nên động từ này không có tân ngữ. Nói "It expires on May 1", không nói "They will expire it".
    example: Our office lease will expire at the end of March.
    translation: Hợp đồng thuê văn phòng của chúng tôi sẽ hết hạn vào cuối tháng Ba.
    family:
      - form: expiration date
        pos: noun
        meaning: ngày hết hạn
        example: What is the expiration date on your credit card?
        translation: Thẻ tín dụng của chị hết hạn vào ngày nào?
      - form: expired
        pos: adjective
        meaning: đã hết hạn
        example: You cannot travel abroad with an expired passport.
        translation: Bạn không thể ra nước ngoài bằng hộ chiếu đã hết hạn.
    gap:
      sentence: Use your reward points soon, because they ____ on December 31 and cannot be restored.
      distractors: [inspire, expand, exhale]
  - word: renew
    pos: verb
    ipa: rɪˈnuː
    meaning: { en: to make something continue for another period, vi: gia hạn }
    picture: [counterclockwise-arrows-button, scroll, calendar]
    usage:
      en: You renew a contract, membership, license or subscription. To make an old building look new is to "renovate" it.
      vi: >-
        Thường đi với "contract", "membership", "license", "subscription". Đừng dịch máy móc là "làm mới": sửa sang lại nhà cửa thì dùng "renovate".
    example: The hotel decided to renew its agreement with our laundry.
    translation: Khách sạn quyết định gia hạn thỏa thuận với xưởng giặt của chúng tôi.
    family:
      - form: renewal
        pos: noun
        meaning: việc gia hạn
        example: Your gym membership is due for renewal next month.
        translation: Thẻ hội viên phòng tập của bạn đến kỳ gia hạn vào tháng sau.
      - form: renewable
        pos: adjective
        meaning: có thể gia hạn; (năng lượng) tái tạo
        example: The license is renewable every three years for a small fee.
        translation: Giấy phép có thể gia hạn ba năm một lần với một khoản phí nhỏ.
    gap:
      sentence: To keep receiving the magazine for another year, ____ your subscription by June 30.
      distractors: [remove, reveal, renovate]
  - word: obligation
    pos: noun
    ipa: ˌɑːbləˈɡeɪʃən
    meaning: { en: something you must do because of a law or promise, vi: nghĩa vụ }
    picture: [index-pointing-at-the-viewer, scroll, red-exclamation-mark]
    usage:
      en: You "have an obligation to do" something and "meet" or "fulfill" it. In ads, "no obligation" means that you do not have to buy anything.
      vi: Dùng "have an obligation to do" (có nghĩa vụ làm gì) và "meet/fulfill an obligation" (làm tròn nghĩa vụ). Trong quảng cáo, "no obligation" nghĩa là bạn không bắt buộc phải mua.
    example: Employers have an obligation to pay their staff on time.
    translation: Người sử dụng lao động có nghĩa vụ trả lương đúng hạn cho nhân viên.
    family:
      - form: obligated
        pos: adjective
        meaning: có nghĩa vụ phải làm
        example: The seller is obligated to replace any broken items.
        translation: Bên bán có nghĩa vụ đổi mọi món hàng bị hỏng.
      - form: obligatory
        pos: adjective
        meaning: bắt buộc
        example: A medical exam is obligatory for all new drivers.
        translation: Khám sức khỏe là yêu cầu bắt buộc đối với mọi tài xế mới.
    gap:
      sentence: The first lesson is free, and you are under no ____ to continue.
      distractors: [observation, objection, occupation]
  - word: terminate
    pos: verb
    ipa: ˈtɜːrməneɪt
    meaning: { en: 'to bring an agreement to an end, often early', vi: chấm dứt }
    picture: [scissors, scroll, cross-mark]
    usage:
      en: This is a formal word for "end". Someone decides to "terminate" a contract, usually by giving notice; a contract "expires" when its time simply runs out.
      vi: Đây là cách nói trang trọng của "end". "Terminate a contract" là chủ động chấm dứt hợp đồng, thường phải báo trước; còn "expire" là hợp đồng tự hết hạn.
    example: You may terminate this agreement with thirty days' notice.
    translation: Quý khách có thể chấm dứt thỏa thuận này nếu báo trước ba mươi ngày.
    family:
      - form: termination
        pos: noun
        meaning: sự chấm dứt
        example: Notice of termination must be given in writing.
        translation: Thông báo chấm dứt hợp đồng phải được lập thành văn bản.
      - form: early termination fee
        pos: noun
        meaning: phí chấm dứt hợp đồng trước hạn
        example: This phone plan has no early termination fee.
        translation: Gói cước điện thoại này không thu phí chấm dứt hợp đồng trước hạn.
    gap:
      sentence: If the caterer is late again, we will ____ the contract and hire another firm.
      distractors: [tolerate, translate, dominate]
  - word: valid
    pos: adjective
    ipa: ˈvælɪd
    meaning: { en: officially accepted and able to be used, vi: 'hợp lệ, còn giá trị sử dụng' }
    picture: [ticket, check-mark-button, spiral-calendar]
    usage:
      en: Use "valid for" a length of time and "valid until" a date. "Valid through June 5" includes June 5, a detail that Part 7 likes to test.
      vi: Dùng "valid for" + khoảng thời gian, "valid until" + mốc thời gian. "Valid through June 5" là dùng được đến hết ngày 5/6; Part 7 hay hỏi chi tiết này.
    example: This offer is valid for sixty days from today.
    translation: Ưu đãi này có giá trị trong sáu mươi ngày kể từ hôm nay.
    family:
      - form: invalid
        pos: adjective
        say: { invalid: ih2 n v ae1 l ah0 d }
        meaning: không hợp lệ
        example: The form is invalid without the company stamp.
        translation: Mẫu đơn sẽ không hợp lệ nếu thiếu con dấu công ty.
      - form: validate
        pos: verb
        meaning: xác nhận là hợp lệ
        example: The front desk can validate your parking ticket.
        translation: Quầy lễ tân có thể đóng dấu xác nhận vé gửi xe cho bạn.
      - form: validity
        pos: noun
        meaning: tính hợp lệ, hiệu lực
        example: The buyer questioned the validity of the old documents.
        translation: Bên mua nghi ngờ tính hợp lệ của những giấy tờ cũ.
    gap:
      sentence: Your ticket is ____ until midnight; after that, you will need to buy a new one.
      distractors: [vivid, rapid, vague]
  - word: amend
    pos: verb
    ipa: əˈmend
    meaning: { en: to change the wording of an official document, vi: sửa đổi (văn bản) }
    picture: [pencil, scroll, plus]
    usage:
      en: You amend a contract, law or policy, but you "mend" or "repair" a broken thing. The noun takes "to", as in "an amendment to the lease".
      vi: >-
        "Amend" dùng cho hợp đồng, luật, chính sách; sửa đồ vật hỏng thì dùng "mend" hoặc "repair". Danh từ đi với "to", như "an amendment to the lease".
    example: They agreed to amend the lease to include parking.
    translation: Họ đồng ý sửa đổi hợp đồng thuê để bổ sung chỗ đỗ xe.
    family:
      - form: amendment
        pos: noun
        meaning: điểm sửa đổi, bản sửa đổi
        example: Our lawyer suggested one amendment to the payment terms.
        translation: Luật sư của chúng tôi đề nghị sửa một điểm trong điều khoản thanh toán.
      - form: amended
        pos: adjective
        meaning: đã được sửa đổi
        example: The amended version shows the correct delivery date.
        translation: Bản đã sửa đổi ghi đúng ngày giao hàng.
    gap:
      sentence: We must ____ the second paragraph of the agreement so that it shows our new address.
      distractors: [attend, amuse, ascend]
  - word: party
    pos: noun
    ipa: ˈpɑːrti
    meaning: { en: a person or company on one side of an agreement, vi: bên (tham gia hợp đồng) }
    picture: [bust-in-silhouette, scroll, office-building]
    usage:
      en: In legal texts this is not a celebration. Learn "both parties", which takes a plural verb, and "either party", which takes a singular one.
      vi: Trong văn bản pháp lý, từ này không phải là bữa tiệc. Hãy nhớ "both parties" (cả hai bên, động từ số nhiều) và "either party" (một trong hai bên, động từ số ít).
    example: Each party will keep one copy of the agreement.
    translation: Mỗi bên sẽ giữ một bản của thỏa thuận.
    family:
      - form: third party
        pos: noun
        meaning: bên thứ ba
        example: We never share your details with a third party.
        translation: Chúng tôi không bao giờ chia sẻ thông tin của bạn cho bên thứ ba.
      - form: interested party
        pos: noun
        meaning: bên quan tâm, bên liên quan
        example: Any interested party may submit a bid before Monday.
        translation: Bên nào quan tâm đều có thể nộp hồ sơ dự thầu trước thứ Hai.
    gap:
      sentence: The buyer and the seller have both signed, so neither ____ can change its mind now.
      distractors: [portion, partition, piece]
  - word: binding
    pos: adjective
    ipa: ˈbaɪndɪŋ
    meaning: { en: that must be obeyed by law, vi: có tính ràng buộc }
    picture: [chains, scroll, locked-with-pen]
    usage:
      en: The usual phrase is "legally binding". An agreement is "binding on" the people who sign it, and they are "bound by" it.
      vi: Cụm hay gặp nhất là "legally binding" (có tính ràng buộc pháp lý). Thỏa thuận thì "binding on" người ký, còn người ký thì "bound by" thỏa thuận.
    example: Once you sign it, the agreement is legally binding.
    translation: Một khi bạn đã ký, thỏa thuận sẽ có tính ràng buộc pháp lý.
    family:
      - form: bind
        pos: verb
        meaning: ràng buộc
        example: These terms bind both companies for five years.
        translation: Các điều khoản này ràng buộc cả hai công ty trong năm năm.
      - form: nonbinding
        pos: adjective
        meaning: không có tính ràng buộc
        example: The offer is nonbinding, so you can still walk away.
        translation: Đề nghị này không có tính ràng buộc nên bạn vẫn có thể rút lui.
    gap:
      sentence: The judge's decision is ____ on both firms, so they have no choice but to follow it.
      distractors: [dependent, optional, reliant]
