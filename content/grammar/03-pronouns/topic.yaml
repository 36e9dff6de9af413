title: { en: Pronouns, vi: Đại từ }
subtopics: [personal-pronouns, reflexive-pronouns, indefinite-pronouns]
