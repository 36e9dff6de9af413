groups:
  - script:
      - woman2: Good afternoon, passengers, and thank you for sailing with us. We'll be docking at Crane Island in about twenty minutes. Normally, passengers on foot leave first, by the walkway on the upper deck. However, that walkway is being repainted this week, so everyone will be leaving by the vehicle ramp. For safety, if you're on foot, please stay in the lounge until the last car has driven off. Don't worry about the bus into town. The driver knows about the change and will wait for you. Meanwhile, our snack bar is open for ten more minutes, and all remaining sandwiches are now half price.
    questions:
      - id: pl1-p4-01
        prompt: Where is the announcement being made?
        options: [On a bus, On a boat, On an airplane, On a train]
        answer: B
        skill: gist
        difficulty: easy
        evidence:
          - thank you for sailing with us
          - We'll be docking at Crane Island
        explanation:
          en: >-
            "Sailing" and "docking at Crane Island" show that the listeners are on a boat. The bus is what some will take afterward. An airplane or a train does not sail or dock.
          vi: >-
            "Sailing" (đi tàu thủy) và "docking" (cập bến) cho thấy người nghe đang ở trên tàu thủy. Xe buýt là phương tiện đi tiếp sau khi lên bờ. Hai từ này không dùng cho máy bay hay tàu hỏa.
      - id: pl1-p4-02
        prompt: What will be different from usual today?
        options: [The lounge will be closed for painting., The bus will leave from another stop., People with vehicles will exit first., Passengers will use an upper walkway.]
        answer: C
        skill: inference
        difficulty: hard
        evidence:
          - Normally, passengers on foot leave first
          - please stay in the lounge until the last car has driven off
        explanation:
          en: >-
            Foot passengers "normally" leave first, but today they wait "until the last car has driven off", so drivers go first. The upper walkway is the usual exit and is the thing being painted; the lounge stays open. The bus will wait, but no change of stop is announced.
          vi: >-
            Bình thường khách đi bộ xuống trước, nhưng hôm nay họ phải chờ "until the last car has driven off" (đến khi chiếc xe cuối cùng rời tàu), tức người đi xe ra trước. Lối đi tầng trên là lối ra thường ngày và đang được sơn lại; phòng chờ vẫn mở. Xe buýt sẽ đợi khách chứ không đổi điểm đón.
      - id: pl1-p4-03
        prompt: What does the speaker say about some food?
        options: [It has sold out., It is being sold at a reduced price., It will be ready in ten minutes., It was made in town.]
        answer: B
        skill: detail
        difficulty: medium
        evidence:
          - all remaining sandwiches are now half price
        explanation:
          en: >-
            "Half price" means that the sandwiches are discounted. Some are "remaining", so they have not sold out. Ten minutes is how long the snack bar stays open, and the town is where the bus goes.
          vi: >-
            "Half price" (nửa giá) nghĩa là bánh đang được giảm giá. Bánh vẫn còn ("remaining") chứ chưa bán hết. Mười phút là thời gian quầy còn mở, còn thị trấn là nơi xe buýt chạy tới.
