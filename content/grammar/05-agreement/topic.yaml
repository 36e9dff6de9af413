title: { en: Subject–Verb Agreement, vi: Hòa hợp chủ ngữ – động từ }
subtopics: [finding-the-subject, quantity-subjects]
