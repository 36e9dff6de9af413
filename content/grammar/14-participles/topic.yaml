title: { en: Participles, vi: Phân từ }
subtopics: [participle-adjectives, reduced-clauses]
