title: { en: The Passive Voice, vi: Câu bị động }
subtopics: [active-or-passive, passive-patterns]
