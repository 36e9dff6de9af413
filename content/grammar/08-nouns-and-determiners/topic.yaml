title: { en: Nouns and Determiners, vi: Danh từ và từ hạn định }
subtopics: [countable-nouns, articles, quantifiers]
