title: { en: Relative Pronouns, vi: Đại từ quan hệ }
theory:
  - id: relative-pronouns-t1
    prompt: Which pronoun stands for a thing?
    options: [who, whom, whoever, which]
    answer: D
    difficulty: easy
    explanation: { en: The others are for people., vi: Các từ còn lại dùng cho người. }
practice:
  - id: relative-pronouns-p01
    prompt: The technician ____ repaired the elevator will come back to inspect it on Friday.
    options: [who, whose, what, which]
    answer: A
    difficulty: easy
    explanation: { en: A technician is a person., vi: Kỹ thuật viên là người. }
