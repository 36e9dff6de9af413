questions:
  - id: p5-11-01
    prompt: Mr. Donovan said that ____ would be out of the office until Wednesday afternoon.
    options: [he, him, himself, his own]
    answer: A
    skill: personal-pronouns
    difficulty: easy
    explanation:
      en: '"Would be" needs the subject pronoun "he". "Him" is an object, "himself" cannot be a subject, and "his own" lacks a noun to refer to.'
      vi: '"Would be" cần đại từ chủ ngữ "he". "Him" là tân ngữ, "himself" không làm chủ ngữ, còn "his own" thiếu danh từ đi kèm.'
  - id: p5-11-02
    prompt: More than 300 people are expected to ____ this year's conference on renewable energy.
    options: [come, participate, attend, go]
    answer: C
    skill: vocabulary
    difficulty: medium
    explanation:
      en: '"Attend" takes an event directly as its object. "Participate" needs "in", and "come" and "go" need "to".'
      vi: '"Attend" (tham dự) đi thẳng với tân ngữ chỉ sự kiện. "Participate" cần "in", còn "come" và "go" cần "to".'
  - id: p5-11-03
    prompt: For ____ information about our catering menus, please call the events office.
    options: [add, additional, additionally, adds]
    answer: B
    skill: adjective-slots
    difficulty: easy
    explanation:
      en: 'The noun "information" is described by the adjective "additional". "Add" and "adds" are verbs, and "additionally" is an adverb.'
      vi: 'Trước danh từ "information" cần tính từ "additional" (thêm). "Add" và "adds" là động từ, còn "additionally" là trạng từ.'
  - id: p5-11-04
    prompt: Earthwise Cleaning is committed to ____ the amount of plastic in its packaging.
    options: [reduced, reduction, reduces, reducing]
    answer: D
    skill: gerunds
    difficulty: medium
    explanation:
      en: 'In "committed to", "to" is a preposition, so it takes "reducing". The noun "reduction" cannot take the object "the amount", and "reduced" and "reduces" cannot follow a preposition here.'
      vi: 'Trong "be committed to" (cam kết), "to" là giới từ nên theo sau là "reducing". Danh từ "reduction" không nhận tân ngữ "the amount", còn "reduced" và "reduces" không đứng sau giới từ ở đây.'
  - id: p5-11-05
    prompt: The copier on the second floor is broken, but someone will come to ____ it tomorrow.
    options: [repeat, repair, reply, remind]
    answer: B
    skill: vocabulary
    difficulty: easy
    explanation:
      en: 'A "broken" machine needs someone to "repair" it. "Repeat" is to do again, "reply" is to answer, and "remind" is to help a person remember.'
      vi: 'Máy bị hỏng ("broken") thì cần "repair" (sửa). "Repeat" là lặp lại, "reply" là trả lời, còn "remind" là nhắc nhở.'
  - id: p5-11-06
    prompt: Staff may work from home two days a week ____ their supervisors agree in advance.
    options: [provided that, in case of, according to, as well as]
    answer: A
    skill: conjunction-or-preposition
    difficulty: medium
    explanation:
      en: '"Provided that" means "only if" and introduces the clause "their supervisors agree". "In case of" and "according to" take noun phrases, and "as well as" adds an item rather than a condition.'
      vi: '"Provided that" (với điều kiện là) mở đầu mệnh đề "their supervisors agree". "In case of" và "according to" đi với cụm danh từ, còn "as well as" thêm ý chứ không nêu điều kiện.'
  - id: p5-11-07
    prompt: Several customers have called to ask when ____ available in stores again.
    options: [will the jacket be, is the jacket, the jacket will be, the jacket being]
    answer: C
    skill: indirect-and-tag-questions
    difficulty: medium
    explanation:
      en: 'A question reported after "ask" keeps statement order: "when the jacket will be". "Will the jacket be" and "is the jacket" use direct-question order, and "the jacket being" has no full verb.'
      vi: 'Câu hỏi gián tiếp sau "ask" giữ trật tự chủ ngữ rồi đến động từ: "when the jacket will be". "Will the jacket be" và "is the jacket" đảo như câu hỏi trực tiếp, còn "the jacket being" thiếu động từ chia thì.'
  - id: p5-11-08
    prompt: The lease ____ that the tenant must give sixty days' notice before moving out.
    options: [obliges, compels, entitles, stipulates]
    answer: D
    skill: vocabulary
    difficulty: hard
    explanation:
      en: 'A contract "stipulates that" something must be done. "Obliges", "compels" and "entitles" need a person and a to-infinitive, not a that-clause.'
      vi: '"Stipulate that" là quy định rằng, thường dùng cho hợp đồng. "Obliges", "compels" (buộc) và "entitles" (cho quyền) phải đi với "someone to do", không đi với mệnh đề "that".'
  - id: p5-11-09
    prompt: ____ in three countries before joining Elmhurst Bank, Ms. Dang is well prepared to lead its overseas division.
    options: [Worked, Having worked, Having been worked, To work]
    answer: B
    skill: reduced-clauses
    difficulty: hard
    explanation:
      en: 'Ms. Dang did the work herself, and earlier, so the phrase takes "Having worked". "Worked" and "Having been worked" are passive here, and "To work" gives a purpose, which cannot lie in the past.'
      vi: 'Bà Dang tự làm việc và việc đó xảy ra trước, nên rút gọn bằng "Having worked". "Worked" và "Having been worked" ở đây mang nghĩa bị động, còn "To work" chỉ mục đích, không hợp với việc đã qua.'
  - id: p5-11-10
    prompt: Flexible working hours have led to a clear improvement in employee ____ at Dorrance Insurance.
    options: [productivity, productive, productively, produced]
    answer: A
    skill: noun-slots
    difficulty: medium
    explanation:
      en: 'What improved is "employee productivity", a compound noun. The adjective "productive", the adverb "productively" and the participle "produced" cannot complete the noun phrase after "in".'
      vi: 'Thứ được cải thiện là "employee productivity" (năng suất nhân viên), một danh từ ghép. Tính từ "productive", trạng từ "productively" và phân từ "produced" không hoàn chỉnh được cụm danh từ sau "in".'
