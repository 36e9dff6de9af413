groups:
  - passages:
      - kind: memo
        fields:
          From: Ines Barreto
        text: |
          The badge printer will be away for repairs until Thursday. [1] Until then, please write passes for visitors by hand. [2] Each pass must show the name of the visitor, the name of the host and the date. [3] Guards have been told to stop anyone whose pass lacks one of these. [4]

          Collect the passes at the end of the day and bring them to my office.
    questions:
      - id: p7-99-01
        prompt: What is being repaired?
        options: [A gate, A printer, An office, A telephone]
        answer: B
        skill: detail
        difficulty: easy
        evidence: [The badge printer]
        explanation: { en: The printer is away., vi: Máy in đang được sửa. }
      - id: p7-99-02
        prompt: Where does "Blank ones are in the drawer" belong?
        options: ['[1]', '[2]', '[3]', '[4]']
        answer: B
        skill: sentence-placement
        difficulty: hard
        evidence: [write passes for visitors by hand]
        explanation: { en: It follows the passes., vi: Câu này nói tiếp về thẻ. }
