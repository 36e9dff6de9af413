title: { en: Conjunctions and Connectors, vi: Liên từ và từ nối }
subtopics: [paired-conjunctions, conjunction-or-preposition, linking-adverbs]
