title: { en: Modal Verbs, vi: Động từ khuyết thiếu }
subtopics: [basic-modals, perfect-modals]
