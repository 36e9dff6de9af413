title: { en: 'Active or Passive?', vi: 'Chủ động hay bị động?' }
theory:
  - id: active-or-passive-t1
    prompt: What does a passive verb consist of?
    options: [be + -ing form, have + past participle, be + past participle, do + base form]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The passive is "be + past participle", as in "is made". "Be + -ing form" is an active continuous tense, "have + past participle" is an active perfect tense, and "do + base form" makes questions and negatives.
      vi: >-
        Dạng bị động là "be + past participle" (V3), như "is made". "Be" + V-ing là thì tiếp diễn chủ động, "have" + V3 là thì hoàn thành chủ động, còn "do" + nguyên mẫu dùng để hỏi hoặc phủ định.
  - id: active-or-passive-t2
    prompt: Which sentence is passive?
    options: [The van was moving., The van has stopped., The van was very dirty., The van was washed.]
    answer: D
    difficulty: easy
    explanation:
      en: >-
        "Was washed" is "be" plus a past participle: someone washed the van. "Was moving" and "has stopped" say what the van itself did, and "dirty" is only an adjective.
      vi: >-
        "Was washed" gồm "be" + V3: chiếc xe được ai đó rửa. "Was moving" và "has stopped" là hành động của chính chiếc xe, còn "dirty" (bẩn) chỉ là tính từ.
  - id: active-or-passive-t3
    prompt: Which verb can NOT be made passive?
    options: [happen, deliver, repair, invite]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        "Happen" takes no object, so nothing can become the subject of a passive. You can deliver a box, repair a car and invite a guest, so "deliver", "repair" and "invite" all have passives.
      vi: >-
        "Happen" (xảy ra) là nội động từ, không có tân ngữ nên không chuyển sang bị động được. "Deliver" (giao hàng), "repair" (sửa xe) và "invite" (mời khách) đều có tân ngữ nên có dạng bị động.
  - id: active-or-passive-t4
    prompt: A verb is missing from a sentence. Which words right after the blank suggest that the verb is active?
    options: [by the director, the budget, in March, very carefully]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "The budget" is an object, and an object normally follows an active verb. "By the director" points to a passive. "In March" and "very carefully" can follow either voice, so they do not suggest the active.
      vi: >-
        "The budget" là tân ngữ, mà tân ngữ thường theo sau động từ chủ động. "By the director" là dấu hiệu bị động. "In March" và "very carefully" đứng sau dạng nào cũng được nên không phải dấu hiệu chủ động.
  - id: active-or-passive-t5
    prompt: What is the passive of "They are testing the alarm"?
    options: [The alarm has been tested., The alarm is been tested., The alarm is being tested., The alarm is testing.]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        The present continuous passive is "is being" plus a participle: "is being tested". "Has been tested" means that the test is over, "is been" is not an English form, and "is testing" is active and has the alarm do the testing.
      vi: >-
        Bị động của hiện tại tiếp diễn là "is being" + V3: "is being tested" (đang được kiểm tra). "Has been tested" nghĩa là đã kiểm tra xong, "is been" là dạng không tồn tại, còn "is testing" là chủ động, như thể chuông báo động đang kiểm tra thứ khác.
practice:
  - id: active-or-passive-p01
    prompt: The company's new logo ____ by a student from a local art college.
    options: [was designed, designed, has designed, was designing]
    answer: A
    difficulty: easy
    explanation:
      en: >-
        A logo does not design anything, and "by a student" names the doer, so the verb is passive: "was designed". "Designed", "has designed" and "was designing" are all active as main verbs.
      vi: >-
        Logo không tự thiết kế được, và "by a student" nêu người thực hiện, nên dùng bị động "was designed". "Designed", "has designed" và "was designing" khi làm động từ chính đều là chủ động.
  - id: active-or-passive-p02
    prompt: All guest rooms at the Marisol Inn are ____ every morning before eleven o'clock.
    options: [vacuuming, vacuum, vacuumed, vacuums]
    answer: C
    difficulty: easy
    explanation:
      en: >-
        The rooms receive the action, so "are" needs the participle "vacuumed". "Are vacuuming" would have the rooms do the work. "Vacuum" and "vacuums" cannot form a verb with "are".
      vi: >-
        Phòng là thứ được hút bụi, nên sau "are" cần V3 "vacuumed". "Are vacuuming" thành ra căn phòng đang tự hút bụi. "Vacuum" và "vacuums" không kết hợp với "are" để tạo thành động từ được.
  - id: active-or-passive-p03
    prompt: The winners of the photography contest will ____ by e-mail at the end of August.
    options: [notify, be notified, be notifying, have notified]
    answer: B
    difficulty: easy
    explanation:
      en: >-
        The winners receive the news, and no object follows, so they "will be notified". "Notify", "be notifying" and "have notified" are active and would need an object saying whom the winners tell.
      vi: >-
        Người thắng giải là người nhận tin, và sau chỗ trống không có tân ngữ, nên dùng "will be notified" (sẽ được thông báo). "Notify", "be notifying" và "have notified" là chủ động, cần tân ngữ cho biết họ báo cho ai.
  - id: active-or-passive-p04
    prompt: The accounting department ____ all travel expenses by the tenth of each month.
    options: [is reviewed, has been reviewed, reviewing, reviews]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The object "all travel expenses" calls for the active "reviews". "By the tenth" is a deadline, not a doer, so it does not support the passives "is reviewed" and "has been reviewed". "Reviewing" is not a full verb.
      vi: >-
        Có tân ngữ "all travel expenses" (mọi chi phí công tác) nên dùng chủ động "reviews". "By the tenth" là hạn chót chứ không phải người thực hiện, nên bạn đừng chọn bị động "is reviewed" hay "has been reviewed". "Reviewing" chưa phải động từ được chia.
  - id: active-or-passive-p05
    prompt: Please use the side entrance while the floor of the main lobby ____ this afternoon.
    options: [is being polished, is polishing, has been polishing, polishes]
    answer: A
    difficulty: medium
    explanation:
      en: >-
        Workers are doing something to the floor, so it "is being polished". "Is polishing", "has been polishing" and "polishes" are active, as if the floor did the polishing.
      vi: >-
        Sàn nhà đang được thợ đánh bóng, nên dùng bị động tiếp diễn "is being polished". "Is polishing", "has been polishing" và "polishes" đều là chủ động, như thể sàn nhà đi đánh bóng thứ khác.
  - id: active-or-passive-p06
    prompt: A brief power failure ____ at the Westmarch data center shortly after midnight last night.
    options: [was occurred, occurred, has been occurred, occurring]
    answer: B
    difficulty: medium
    explanation:
      en: >-
        "Occur" takes no object and has no passive, so the past simple "occurred" is right. "Was occurred" and "has been occurred" do not exist, however unwelcome the event. "Occurring" leaves the sentence without a main verb.
      vi: >-
        "Occur" (xảy ra) là nội động từ, không có bị động, nên dùng quá khứ đơn "occurred". Dù tiếng Việt nói "bị mất điện", "was occurred" và "has been occurred" vẫn sai. "Occurring" khiến câu thiếu động từ chính.
  - id: active-or-passive-p07
    prompt: Because of the storm, all ferry crossings to Pellin Island ____ until further notice.
    options: [have suspended, are suspending, have been suspending, have been suspended]
    answer: D
    difficulty: medium
    explanation:
      en: >-
        The ferry company stops the crossings, so the crossings "have been suspended". "Have suspended", "are suspending" and "have been suspending" are active and need an object, but only "until further notice" follows.
      vi: >-
        Các chuyến phà bị hãng tạm ngừng, nên dùng "have been suspended". "Have suspended", "are suspending" và "have been suspending" là chủ động, cần tân ngữ, mà phía sau chỉ có "until further notice" (cho đến khi có thông báo mới).
  - id: active-or-passive-p08
    prompt: The safety guidelines that the committee ____ last month will take effect on the first of July.
    options: [was drafted, were drafted, drafted, drafting]
    answer: C
    difficulty: hard
    explanation:
      en: >-
        No object follows the blank, but "that" (the guidelines) is the object and the committee is the doer, so the active "drafted" is right. "Was drafted" and "were drafted" would leave "that" with no role in the clause. "Drafting" is not a full verb.
      vi: >-
        Sau chỗ trống không có tân ngữ vì tân ngữ chính là "that" (thay cho "guidelines"); ủy ban là bên soạn thảo nên dùng chủ động "drafted". Với "was drafted" hay "were drafted", từ "that" sẽ bị thừa. "Drafting" chưa phải động từ được chia.
  - id: active-or-passive-p09
    prompt: The training course for new flight attendants ____ of six modules and a practical examination.
    options: [is consisted, consists, composes, is included]
    answer: B
    difficulty: hard
    explanation:
      en: >-
        "Consist of" means "be made up of" and is always active, so "consists" is right and "is consisted" is impossible. "Composes" would have to be passive ("is composed of"), and "is included" takes "in" and reverses the meaning.
      vi: >-
        "Consist of" (gồm có) luôn ở dạng chủ động, nên "consists" đúng còn "is consisted" sai. "Composes" thì ngược lại, phải ở bị động ("is composed of"). "Is included" đi với "in" và nghĩa là "nằm trong", ngược với ý của câu.
  - id: active-or-passive-p10
    prompt: Any concerns that tenants raise about the new parking rules ____ at Thursday's meeting.
    options: [will be addressing, have addressed, to be addressed, will be addressed]
    answer: D
    difficulty: hard
    explanation:
      en: >-
        The subject is "concerns", not "tenants", and concerns are dealt with by someone: "will be addressed". "Will be addressing" and "have addressed" are active and lack an object. "To be addressed" leaves no main verb, since "raise" belongs to the "that" clause.
      vi: >-
        Chủ ngữ là "concerns" (những băn khoăn) chứ không phải "tenants", nên dùng bị động "will be addressed" (sẽ được giải đáp). "Will be addressing" và "have addressed" là chủ động mà lại thiếu tân ngữ. "To be addressed" khiến câu không có động từ chính, vì "raise" thuộc mệnh đề "that".
