title: { en: Present and Past Tenses, vi: Thì hiện tại và quá khứ }
subtopics: [present-tenses, past-tenses]
