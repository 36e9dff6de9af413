questions:
  - id: cp1-p1-01
    scene: waiter-serving
    speaker: woman2
    options:
      - A diner is looking through a menu.
      - A server is bringing food to a table.
      - A waiter is filling a glass with water.
      - A customer is getting up from her seat.
    answer: B
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        The man in the apron holds a salad over the table, so he is "bringing food to a table". He is not filling the glass. The woman has no menu, and she remains seated.
      vi: >-
        Người đeo tạp dề đang đưa đĩa salad tới bàn, nên "bringing food to a table" (mang món ra bàn) là đúng. Anh ấy không rót nước vào ly (filling a glass). Vị khách không cầm thực đơn và vẫn ngồi chứ không đứng dậy (getting up).
  - id: cp1-p1-02
    scene: bicycles-by-fence
    speaker: man2
    options:
      - Some cyclists are riding through a park.
      - A wooden fence is being repaired.
      - Some branches have fallen on a path.
      - Several bicycles are lined up by a fence.
    answer: D
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Three bicycles stand one behind another, "lined up by a fence". There are no people, so nobody is riding and the fence is not "being repaired". No branches lie on the path.
      vi: >-
        Ba chiếc xe đạp dựng nối nhau, tức "lined up by a fence" (xếp thành hàng cạnh hàng rào). Tranh không có người nên không ai đạp xe, và hàng rào không thể "being repaired" (đang được sửa). Trên lối đi cũng không có cành cây gãy.
