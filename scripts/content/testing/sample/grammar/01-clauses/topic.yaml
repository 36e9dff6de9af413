title: { en: Clauses, vi: Mệnh đề }
subtopics: [relative-pronouns]
