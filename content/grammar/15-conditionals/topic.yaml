title: { en: Conditionals, vi: Câu điều kiện }
subtopics: [real-conditionals, unreal-conditionals]
