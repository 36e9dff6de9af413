title: { en: Prepositions, vi: Giới từ }
subtopics: [time-prepositions, place-prepositions, dependent-prepositions]
