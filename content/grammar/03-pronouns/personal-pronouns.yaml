title: { en: Personal and Possessive Pronouns, vi: Đại từ nhân xưng và sở hữu }
theory:
  - id: personal-pronouns-t1
    prompt: Which word can be the subject of a sentence?
    options: [they, them, their, him]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "They" is a subject form: "They work here". "Them" and "him" are object forms, and "their" needs a noun after it.
      vi: >-
        "They" là dạng chủ ngữ: "They work here". "Them" và "him" là dạng tân ngữ, còn "their" phải có danh từ theo sau.
  - id: personal-pronouns-t2
    prompt: Which word always needs a noun after it?
    options: [ours, us, our, we]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        "Our" goes before a noun, as in "our office". "Ours" replaces the noun, and "we" and "us" stand alone as subject and object.
      vi: >-
        "Our" là tính từ sở hữu, luôn đi kèm danh từ, như "our office". "Ours" thay cho cả cụm danh từ, còn "we" và "us" tự làm chủ ngữ và tân ngữ.
  - id: personal-pronouns-t3
    prompt: Which word can stand alone after a preposition such as "with"?
    options: [I, me, my, he]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        A preposition takes the object form: "Come with me". "I" and "he" are subject forms, and "my" cannot stand alone because it needs a noun.
      vi: >-
        Sau giới từ ta dùng dạng tân ngữ: "Come with me". "I" và "he" là dạng chủ ngữ, còn "my" cần danh từ theo sau nên không thể đứng một mình.
  - id: personal-pronouns-t4
    prompt: Which word means "belonging to it"?
    options: ["it's", itself, it, its]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The possessive is "its", with no apostrophe. "It's" means "it is" or "it has", "itself" is reflexive, and "it" is a subject or an object.
      vi: >-
        Dạng sở hữu là "its" (của nó), không có dấu nháy. "It's" là viết tắt của "it is" hoặc "it has", "itself" là đại từ phản thân, còn "it" làm chủ ngữ hoặc tân ngữ.
  - id: personal-pronouns-t5
    prompt: In "My laptop is old, but hers is new", what does "hers" mean?
    options: [she, my laptop, her laptop, her laptops]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        "Hers" replaces "her" plus a noun, and "is" shows that the noun is singular: "her laptop". "Her laptops" would take "are", "she" is the owner, and "my laptop" would be "mine".
      vi: >-
        "Hers" thay cho "her" + danh từ, và "is" cho biết danh từ đó số ít: "her laptop". "Her laptops" phải đi với "are", "she" là người sở hữu, còn "my laptop" thì thay bằng "mine".
practice:
  - id: personal-pronouns-p01
    prompt: All passengers must show ____ boarding passes to the agent at the gate.
    options: [they, their, them, theirs]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The noun "boarding passes" needs the possessive "their". "They" is a subject, "them" cannot be the receiver when "to the agent" follows, and "theirs" never goes before a noun.
      vi: >-
        Trước danh từ "boarding passes" (thẻ lên máy bay) cần tính từ sở hữu "their". "They" là chủ ngữ, "them" bị thừa vì đã có "to the agent", còn "theirs" không đứng trước danh từ.
  - id: personal-pronouns-p02
    prompt: Ms. Farouk said that ____ would finish the budget report before the end of the day.
    options: [her, hers, herself, she]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Would finish" needs the subject "she". "Her" and "herself" cannot be subjects, and "hers" has no earlier noun to replace.
      vi: >-
        Động từ "would finish" cần chủ ngữ "she". "Her" và "herself" không làm chủ ngữ, còn "hers" không có danh từ nào phía trước để thay thế.
  - id: personal-pronouns-p03
    prompt: If you have any questions about your bill, please contact ____ during regular business hours.
    options: [us, we, our, ourselves]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        "Contact" needs the object form "us". "We" is a subject, "our" needs a noun, and "ourselves" is wrong because the person who makes contact is "you".
      vi: >-
        Sau "contact" cần tân ngữ "us". "We" là chủ ngữ, "our" cần danh từ theo sau, còn "ourselves" sai vì người liên hệ là "you" chứ không phải "we".
  - id: personal-pronouns-p04
    prompt: I left my phone charger at the hotel, so Ms. Duval kindly lent me ____.
    options: [her, she, hers, herself]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        She lent "her charger", which shortens to "hers". Possessive "her" would need the noun, "she" is a subject, and "herself" would make Ms. Duval the thing that was lent.
      vi: >-
        Cô ấy cho mượn "her charger" (bộ sạc của cô ấy), rút gọn thành "hers". "Her" chỉ sở hữu thì cần danh từ, "she" là chủ ngữ, còn "herself" lại thành cho mượn chính bản thân.
  - id: personal-pronouns-p05
    prompt: The Wexcombe Art Gallery has extended ____ opening hours for the rest of the summer.
    options: [its, it, itself, theirs]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        The "opening hours" belong to one gallery, so use "its". "It" and "itself" show no possession, and "theirs" cannot stand before a noun.
      vi: >-
        "Opening hours" (giờ mở cửa) là của một phòng tranh nên dùng "its". "It" và "itself" không chỉ sở hữu, còn "theirs" không đứng trước danh từ.
  - id: personal-pronouns-p06
    prompt: When the samples arrive from the factory, please put ____ in the cabinet next to my desk.
    options: [it, they, their, them]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The object of "put" stands for the plural "samples", so it is "them". "It" would point to the factory, "they" is a subject, and "their" needs a noun.
      vi: >-
        Tân ngữ của "put" thay cho "samples" (hàng mẫu) số nhiều nên là "them". "It" sẽ chỉ nhà máy, "they" là chủ ngữ, còn "their" cần danh từ theo sau.
  - id: personal-pronouns-p07
    prompt: Mr. Castellano is still waiting for the office chair ____ ordered more than a month ago.
    options: [him, himself, he, his]
    answer: C
    difficulty: medium
    explanation:
      en: >-
        The phrase means "the chair that he ordered", with "that" left out, so "ordered" needs the subject "he". "Him" and "himself" cannot be subjects, and "his" would name something he owns, not the buyer.
      vi: >-
        Cụm đầy đủ là "the chair that he ordered" (chiếc ghế ông ấy đã đặt), "that" được lược bỏ, nên cần chủ ngữ "he". "Him" và "himself" không làm chủ ngữ, còn "his" chỉ vật sở hữu chứ không chỉ người đặt.
  - id: personal-pronouns-p08
    prompt: The director has asked Mr. Yoon and ____ to represent the company at the trade fair.
    options: [I, me, my, she]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        Both people are objects of "has asked"; remove "Mr. Yoon and" and you get "has asked me". "I" and "she" are subject forms, and "my" needs a noun.
      vi: >-
        Cả hai người đều là tân ngữ của "has asked"; thử bỏ "Mr. Yoon and" sẽ còn "has asked me". "I" và "she" là dạng chủ ngữ, còn "my" cần danh từ.
  - id: personal-pronouns-p09
    prompt: The Osaka engineers were surprised to learn that, of all the designs submitted, ____ was the only one within budget.
    options: [they, their, themselves, theirs]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The subject of singular "was" is "their design", which shortens to "theirs". "They" would need "were" and would mean the engineers. "Their" needs a noun, and "themselves" cannot be a subject.
      vi: >-
        Chủ ngữ của "was" là "their design" (thiết kế của họ), rút gọn thành "theirs". "They" phải đi với "were" và lại chỉ các kỹ sư. "Their" cần danh từ, còn "themselves" không làm chủ ngữ.
  - id: personal-pronouns-p10
    prompt: The organizing committee greatly appreciates ____ agreeing to give the opening speech on such short notice.
    options: [your, yours, yourselves, your own]
    answer: A
    difficulty: hard
    explanation:
      en: >-
        "Agreeing" is a gerund, and formal English names its doer with a possessive: "your agreeing". "Yours" must stand alone, and "your own" adds a contrast with someone else that the sentence lacks. "Yourselves" would need "you" as the subject.
      vi: >-
        "Agreeing" là danh động từ; văn trang trọng dùng tính từ sở hữu để chỉ người thực hiện: "your agreeing" (việc quý vị nhận lời). "Yours" phải đứng một mình, "your own" hàm ý đối lập với người khác mà câu không có. "Yourselves" chỉ dùng khi chủ ngữ là "you".
