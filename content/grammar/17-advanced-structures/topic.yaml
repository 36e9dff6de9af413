title: { en: Advanced Structures, vi: Cấu trúc nâng cao }
subtopics: [subjunctive, causatives, inversion]
