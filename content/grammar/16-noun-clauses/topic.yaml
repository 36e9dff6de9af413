title: { en: Noun Clauses and Questions, vi: Mệnh đề danh từ và câu hỏi }
subtopics: [that-and-wh-clauses, indirect-and-tag-questions]
