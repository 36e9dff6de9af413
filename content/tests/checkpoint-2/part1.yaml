questions:
  - id: cp2-p1-01
    scene: painting-wall
    speaker: woman
    options:
      - He's painting a wall with a roller.
      - He's climbing up a tall ladder.
      - He's carrying a bucket across the room.
      - He's folding up a large cloth.
    answer: A
    skill: detail
    difficulty: easy
    explanation:
      en: >-
        His roller is against the half-colored wall, so he is "painting a wall". The ladder is behind him with nobody on it. The bucket and the cloth are on the floor; he is not carrying or folding them.
      vi: >-
        Con lăn đang áp vào bức tường sơn dở, nên "painting a wall" (sơn tường) là đúng. Cái thang ở sau lưng, không ai leo. Xô và tấm vải nằm trên sàn chứ anh ấy không xách (carrying) hay gấp (folding).
  - id: cp2-p1-02
    scene: boats-at-dock
    speaker: man
    options:
      - A sail is being lowered by a crew.
      - Some boats have been pulled onto the shore.
      - Some vessels have been secured to a dock.
      - Some ropes have been coiled on a pier.
    answer: C
    skill: detail
    difficulty: hard
    explanation:
      en: >-
        Ropes tie both boats to the posts, so the "vessels have been secured to a dock". The ropes are stretched out, not coiled. The boats float in the water, not on the shore, and there is no crew to lower the sail.
      vi: >-
        Hai chiếc thuyền được buộc vào cọc, tức "vessels have been secured to a dock" (thuyền đã được neo vào bến). Dây thừng được kéo dài ra chứ không cuộn lại (coiled). Thuyền nổi trên nước chứ không nằm trên bờ (shore), và không có thủy thủ nào hạ buồm.
