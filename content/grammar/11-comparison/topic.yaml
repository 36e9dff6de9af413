title: { en: Comparison, vi: So sánh }
subtopics: [comparatives, superlatives]
