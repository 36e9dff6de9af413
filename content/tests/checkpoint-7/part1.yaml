questions:
  - id: cp7-p1-01
    scene: vacuuming-rug
    speaker: woman
    options:
      - He's unplugging a cord from the wall.
      - He's rearranging some furniture in a room.
      - He's cleaning a rug with a vacuum.
      - He's shaking a carpet out of a window.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        He pushes a vacuum cleaner over the rug, so he is "cleaning a rug". The rug lies on the floor; he is not shaking it. He is not touching the cord, and the sofa stays where it is.
      vi: >-
        Anh ấy đẩy máy hút bụi trên thảm, tức "cleaning a rug with a vacuum". Thảm nằm dưới sàn chứ anh ấy không giũ (shaking). Anh ấy không rút dây điện (unplugging), cũng không kê lại sofa.
  - id: cp7-p1-02
    scene: bridge-over-river
    say: { rowing: r ow1 ih0 ng }
    speaker: man
    options:
      - A bridge extends across a narrow river.
      - Some people are rowing under a bridge.
      - Some cars are crossing over the water.
      - A boat has been pulled onto the grass.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        The arch joins the two banks, so it "extends across a narrow river". There are no cars on it. The boat is empty, so nobody is rowing, and it floats on the water, not on the grass.
      vi: >-
        Cây cầu nối hai bờ, tức "extends across a narrow river" (bắc qua con sông hẹp). Trên cầu không có ô tô. Thuyền trống nên không ai chèo (rowing), và nó nổi trên nước chứ không nằm trên cỏ.
