questions:
  - id: p2-10-01
    script:
      - man2: What color should we paint the waiting room?
    speaker: woman2
    options: [For half an hour., With a large brush., Light green would look nice.]
    answer: C
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Light green" names a color. "Half an hour" is a waiting time, and "a large brush" says how to paint.'
      vi: '"What color" hỏi màu nên chọn "Light green" (xanh lá nhạt). "Half an hour" là thời gian chờ, còn "a large brush" là dụng cụ sơn.'
  - id: p2-10-02
    script:
      - woman: Could you tell me where the fitness center is?
    speaker: man
    options: [Just past the swimming pool., From six in the morning., It doesn't fit in the center.]
    answer: A
    skill: direct-reply
    difficulty: medium
    explanation:
      en: 'The key word is "where", and "just past the swimming pool" gives the place. "From six" gives opening hours, and "fit in the center" only sounds like "fitness center".'
      vi: 'Từ cần nghe là "where", và "just past the swimming pool" (qua hồ bơi một chút) chỉ vị trí. "From six" là giờ mở cửa, còn "fit in the center" chỉ nghe giống "fitness center".'
  - id: p2-10-03
    script:
      - man: Is the new scheduling software any easier to work with?
    speaker: woman
    options: ['Yes, I''m scheduled to work then.', I've been on hold with the help desk since nine., Something softer would be easier to wear.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'Waiting for "the help desk since nine" shows that the software is giving her trouble. "Scheduled to work then" is about her shifts, and "softer ... to wear" only sounds like "software".'
      vi: '"On hold with the help desk since nine" (chờ máy bộ phận hỗ trợ từ chín giờ) cho thấy phần mềm chẳng dễ dùng. "Scheduled to work then" nói về ca làm, còn "softer ... to wear" chỉ nghe giống "software".'
  - id: p2-10-04
    script:
      - woman2: Are these oranges on sale this week?
    speaker: man2
    options: ['Yes, they''re half price.', I arranged it myself., We went sailing.]
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"Half price" confirms that the oranges are on sale. "Arranged" only sounds like "oranges", and "sailing" like "sale".'
      vi: '"Half price" (nửa giá) xác nhận cam đang được giảm giá. "Arranged" chỉ nghe giống "oranges", còn "sailing" nghe giống "sale".'
  - id: p2-10-05
    script:
      - man2: How about asking the interns to help with the inventory?
    speaker: woman
    options: [It was invented here., About three hundred items., Good thinking. I'll talk to them.]
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"How about" makes a suggestion, and "Good thinking" approves of it. "Three hundred items" answers "How many", and "invented" only sounds like "inventory".'
      vi: '"How about" là lời gợi ý, và "Good thinking" (ý hay đấy) là tán thành. "Three hundred items" trả lời câu hỏi số lượng, còn "invented" chỉ nghe giống "inventory" (kiểm kê).'
  - id: p2-10-06
    script:
      - woman: Who's giving the factory tour this afternoon?
    speaker: man2
    options: [A group of tourists took it yesterday., Didn't you hear it was called off?, It was quite satisfactory.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: '"Called off" means canceled, so nobody is giving the tour. "A group of tourists took it" names past visitors, not a guide, and "satisfactory" only echoes "factory".'
      vi: '"Called off" là bị hủy, nên sẽ không ai dẫn đoàn. "A group of tourists took it" nói về khách đã tham quan chứ không phải người hướng dẫn, còn "satisfactory" chỉ lặp âm "factory".'
  - id: p2-10-07
    script:
      - man: Where should I hang my coat?
    speaker: woman2
    options: [There's a hook behind the door., It's made of wool., 'Yes, it''s quite cold.']
    answer: A
    skill: direct-reply
    difficulty: easy
    explanation:
      en: '"A hook behind the door" is a place for the coat. "Made of wool" describes its material, and "Yes, it''s quite cold" cannot answer "Where".'
      vi: '"A hook behind the door" (cái móc sau cửa) là chỗ treo áo. "Made of wool" nói về chất liệu, còn "Yes, it''s quite cold" không trả lời được câu hỏi "Where".'
  - id: p2-10-08
    script:
      - woman2: Doesn't this camera come with a spare battery?
    speaker: man
    options: [I'd love to come with you., In my spare time., 'No, that''s sold separately.']
    answer: C
    skill: direct-reply
    difficulty: medium
    explanation:
      en: '"Sold separately" means that the battery is not included. "Come with you" accepts an invitation that nobody made, and "spare time" only repeats "spare".'
      vi: '"Sold separately" (bán riêng) nghĩa là máy không kèm pin dự phòng. "Come with you" là nhận lời đi cùng dù không ai mời, còn "spare time" (lúc rảnh) chỉ lặp từ "spare".'
  - id: p2-10-09
    script:
      - man2: I doubt we'll finish the proposal by five o'clock.
    speaker: woman2
    options: [I'm so glad that it was finished on time., I don't have any plans this evening., He proposed buying five of them.]
    answer: B
    skill: indirect-reply
    difficulty: hard
    explanation:
      en: 'Having no "plans this evening" is an offer to stay late. "Finished on time" contradicts him, as the work is not done, and "proposed buying five" only echoes "proposal by five".'
      vi: '"I don''t have any plans this evening" (tối nay tôi rảnh) là ngỏ ý ở lại làm thêm. "Finished on time" trái với việc bản đề xuất chưa xong, còn "proposed buying five" chỉ nghe giống "proposal by five".'
  - id: p2-10-10
    script:
      - woman: The flowers for the reception have been delivered, haven't they?
    speaker: man
    options: [Let me check with the front desk., The phone reception is poor., 'Yes, I''d like a dozen roses.']
    answer: A
    skill: indirect-reply
    difficulty: medium
    explanation:
      en: '"Let me check" shows that he does not know yet but will find out. "Phone reception" means signal strength, and "I''d like a dozen roses" places an order instead of confirming a delivery.'
      vi: '"Let me check with the front desk" (để tôi hỏi lễ tân) cho thấy anh ấy chưa rõ. "Phone reception" là sóng điện thoại, còn "I''d like a dozen roses" là đặt mua hoa chứ không xác nhận việc giao hoa.'
