title: { en: Gerunds and Infinitives, vi: Danh động từ và động từ nguyên mẫu }
subtopics: [gerunds, infinitives]
