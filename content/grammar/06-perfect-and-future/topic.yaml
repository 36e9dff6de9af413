title: { en: Perfect and Future Tenses, vi: Thì hoàn thành và tương lai }
subtopics: [present-perfect, past-perfect, future-forms]
