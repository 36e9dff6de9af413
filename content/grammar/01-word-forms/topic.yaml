title: { en: Word Forms, vi: Từ loại }
subtopics: [noun-slots, adjective-slots, adverb-slots]
