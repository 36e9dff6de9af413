questions:
  - id: cp5-p1-01
    scene: cutting-vegetables
    speaker: man
    options:
      - She's preparing some food at a counter.
      - She's rinsing vegetables in a sink.
      - She's tying an apron around her waist.
      - She's putting a knife in a drawer.
    answer: A
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        She is cutting a carrot on a board, which is "preparing some food". There is no sink. She already wears the apron and is not tying it, and she is cutting with the knife, not putting it away.
      vi: >-
        Cô ấy đang thái cà rốt trên thớt, tức "preparing some food" (chuẩn bị đồ ăn). Không có bồn để rửa rau (rinsing). Tạp dề đã đeo sẵn chứ không phải đang buộc, và cô ấy đang dùng dao chứ không cất đi.
  - id: cp5-p1-02
    scene: waiting-on-platform
    speaker: woman
    options:
      - Some passengers are getting off a train.
      - Some workers are repairing the tracks.
      - Some travelers are standing on a platform.
      - Some luggage is being lifted onto a rack.
    answer: C
    skill: detail
    difficulty: medium
    explanation:
      en: >-
        Three people wait beside the train, "standing on a platform". The doors are shut, so nobody is getting off. Nobody is working on the tracks, and the suitcase stands on the ground.
      vi: >-
        Ba người đứng chờ cạnh đoàn tàu, tức "standing on a platform" (đứng trên sân ga). Cửa tàu đóng nên không ai đang xuống (getting off). Không ai sửa đường ray, và va li đặt dưới đất chứ không được nhấc lên giá.
