title: { en: Renting Storage, vi: Thuê kho }
words:
  - word: enlarge
    pos: verb
    ipa: ɪnˈlɑːrdʒ
    meaning: { en: to make something bigger, vi: 'mở rộng, phóng to' }
    picture: [magnifying-glass-tilted-left, framed-picture, up-right-arrow]
    usage:
      en: >-
        Used for spaces and pictures: "enlarge a room", "enlarge a photo". For prices and sales, use "increase".
      vi: >-
        Dùng cho không gian và hình ảnh: "enlarge a room", "enlarge a photo". Với giá cả hay doanh số, hãy dùng "increase".
    example: The owners plan to enlarge the loading area next spring.
    translation: Chủ kho dự định mở rộng khu bốc dỡ hàng vào mùa xuân tới.
    family:
      - form: enlargement
        pos: noun
        meaning: sự mở rộng; ảnh phóng to
        example: The enlargement of the parking lot will take three weeks.
        translation: Việc mở rộng bãi đỗ xe sẽ mất ba tuần.
      - form: largely
        pos: adverb
        meaning: phần lớn, chủ yếu
        example: Our customers are largely small local businesses.
        translation: Khách hàng của chúng tôi chủ yếu là các doanh nghiệp nhỏ ở địa phương.
    gap:
      sentence: The print on this map is too small to read, so please ____ it.
      distractors: [enroll, endure, enforce]
  - word: deposit
    pos: noun
    ipa: dɪˈpɑːzɪt
    meaning: { en: money paid in advance, vi: tiền đặt cọc }
    picture: [money-bag]
    usage: { en: You pay it before you rent., vi: Bạn trả khoản này trước khi thuê. }
    example: We return the deposit within a week.
    translation: Chúng tôi trả lại tiền đặt cọc trong một tuần.
    family:
      - form: depositor
        pos: noun
        meaning: người gửi tiền
        example: The bank wrote to every depositor.
        translation: Ngân hàng đã viết thư cho từng người gửi tiền.
    gap:
      sentence: New tenants must pay a ____ of one month's rent.
      distractors: [receipt, salary, profit]
