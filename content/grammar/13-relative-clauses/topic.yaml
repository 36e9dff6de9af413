title: { en: Relative Clauses, vi: Mệnh đề quan hệ }
subtopics: [relative-pronouns, relative-adverbs]
