title: { en: Workplace Safety, vi: An toàn lao động }
words:
  - word: hazard
    pos: noun
    ipa: ˈhæzərd
    meaning: { en: something that could cause harm, vi: mối nguy hiểm }
    picture: [high-voltage, skull-and-crossbones, electric-plug]
    usage:
      en: A hazard is the dangerous thing itself, as in "a fire hazard" or "a hazard to health". "Risk" is the chance that the harm will happen.
      vi: >-
        "Hazard" là chính thứ gây nguy hiểm, như "a fire hazard" hay "a hazard to health". Còn "risk" là khả năng điều xấu xảy ra.
    example: Loose cables on the floor are a serious hazard.
    translation: Dây cáp vương vãi trên sàn là một mối nguy hiểm lớn.
    family:
      - form: hazardous
        pos: adjective
        meaning: nguy hiểm, độc hại
        example: Keep all hazardous chemicals in the locked cabinet.
        translation: Hãy cất mọi hóa chất độc hại trong tủ có khóa.
      - form: fire hazard
        pos: noun
        meaning: thứ dễ gây cháy, nguy cơ hỏa hoạn
        example: Piles of paper near the heater are a fire hazard.
        translation: Những chồng giấy để gần máy sưởi rất dễ gây cháy.
    gap:
      sentence: That broken step is a safety ____, and someone will get hurt unless it is fixed.
      distractors: [measure, feature, manual]
  - word: helmet
    pos: noun
    ipa: ˈhelmət
    meaning: { en: a hard hat that keeps your head safe, vi: 'mũ bảo hộ, mũ bảo hiểm' }
    picture: [rescue-workers-helmet, construction-worker]
    usage:
      en: On building sites it is usually called a "hard hat". In Part 1, "wearing a helmet" means that it is already on; "putting on a helmet" is the action.
      vi: Ở công trường, người ta thường gọi là "hard hat". Ở Part 1, "wearing a helmet" là đã đội sẵn trên đầu, còn "putting on a helmet" là đang đưa mũ lên đội.
    example: Every visitor must wear a helmet inside the plant.
    translation: Mọi khách tham quan phải đội mũ bảo hộ khi ở trong nhà máy.
    family:
      - form: safety helmet
        pos: noun
        meaning: mũ bảo hộ lao động
        example: Replace your safety helmet if it has a crack.
        translation: Hãy thay mũ bảo hộ nếu mũ bị nứt.
      - form: motorcycle helmet
        pos: noun
        meaning: mũ bảo hiểm xe máy
        example: Please remove your motorcycle helmet before entering the bank.
        translation: Vui lòng cởi mũ bảo hiểm trước khi vào ngân hàng.
    gap:
      sentence: A falling brick struck the top of his head, but his ____ saved him from harm.
      distractors: [apron, glove, vest]
  - word: precaution
    pos: noun
    ipa: prɪˈkɔːʃən
    meaning: { en: something done in advance to stay safe, vi: biện pháp đề phòng }
    picture: [closed-umbrella, cloud, fire-extinguisher]
    usage:
      en: You "take precautions", never "make" or "do" them. "As a precaution" means just to be safe, even if nothing is wrong.
      vi: Nói "take precautions", không dùng "make" hay "do". "As a precaution" nghĩa là để đề phòng, dù có thể chưa có gì xảy ra.
    example: As a precaution, unplug the machine before cleaning it.
    translation: Để đề phòng, hãy rút điện trước khi vệ sinh máy.
    family:
      - form: precautionary
        pos: adjective
        meaning: mang tính đề phòng
        example: The bridge was closed as a precautionary measure.
        translation: Cây cầu đã được đóng lại để đề phòng.
      - form: caution
        pos: noun
        meaning: sự thận trọng
        example: Use caution when you open the oven door.
        translation: Hãy thận trọng khi mở cửa lò.
      - form: cautious
        pos: adjective
        meaning: thận trọng
        example: Drivers should be especially cautious near the gate.
        translation: Tài xế cần đặc biệt thận trọng khi đến gần cổng.
    gap:
      sentence: The gas is probably not leaking, but we have shut it off as a ____.
      distractors: [prediction, preference, promotion]
  - word: emergency
    pos: noun
    ipa: ɪˈmɜːrdʒənsi
    meaning: { en: 'a sudden, dangerous event that needs action at once', vi: trường hợp khẩn cấp }
    picture: [sos-button, ambulance, fire-engine]
    usage:
      en: Say "in an emergency" or "in case of emergency". It also goes before nouns, as in "emergency exit". An important e-mail is "urgent", not "emergency".
      vi: Nói "in an emergency" hoặc "in case of emergency". Từ này cũng đứng trước danh từ, như "emergency exit". Muốn nói "việc này gấp", bạn dùng "It's urgent", không nói "It's emergency".
    example: In an emergency, press the red button by the door.
    translation: Trong trường hợp khẩn cấp, hãy nhấn nút đỏ cạnh cửa.
    family:
      - form: emergency exit
        pos: noun
        meaning: lối thoát hiểm
        example: Never leave boxes in front of an emergency exit.
        translation: Tuyệt đối không để thùng hàng trước lối thoát hiểm.
      - form: emergency contact
        pos: noun
        meaning: người liên hệ khi khẩn cấp
        example: I listed my sister as my emergency contact.
        translation: Tôi ghi tên chị gái làm người liên hệ khi khẩn cấp.
    gap:
      sentence: Break this glass only in an ____, such as a fire.
      distractors: [agency, efficiency, economy]
  - word: evacuate
    pos: verb
    ipa: ɪˈvækjueɪt
    meaning: { en: to get everyone out of a dangerous place, vi: sơ tán }
    picture: [person-running, door, fire]
    usage:
      en: You can "evacuate a building", with no preposition, or "evacuate people from" it. Notices about fire drills often use this word.
      vi: Có thể nói "evacuate a building" (không có giới từ) hoặc "evacuate people from a building". Từ này hay xuất hiện trong thông báo về "fire drill" (diễn tập chữa cháy).
    example: If the alarm rings, evacuate the building by the stairs.
    translation: Nếu chuông báo động reo, hãy sơ tán khỏi tòa nhà bằng cầu thang bộ.
    family:
      - form: evacuation
        pos: noun
        meaning: cuộc sơ tán
        example: The evacuation of the factory took only four minutes.
        translation: Việc sơ tán nhà máy chỉ mất bốn phút.
      - form: evacuation route
        pos: noun
        meaning: đường sơ tán
        example: This map shows the evacuation route for your floor.
        translation: Sơ đồ này chỉ đường sơ tán cho tầng của bạn.
    gap:
      sentence: When smoke filled the lobby, staff had to ____ all the guests from the hotel.
      distractors: [evaluate, educate, calculate]
  - word: injury
    pos: noun
    ipa: ˈɪndʒəri
    meaning: { en: harm done to a person's body, vi: 'chấn thương, thương tích' }
    picture: [face-with-head-bandage, crutch, adhesive-bandage]
    usage:
      en: People suffer "injuries", while things suffer "damage". Say "a back injury" or "an injury to the hand", and "He was injured", in the passive.
      vi: Người bị thương thì dùng "injury", đồ vật hư hại thì dùng "damage". Nói "a back injury" hoặc "an injury to the hand". "Anh ấy bị thương" là "He was injured", ở dạng bị động.
    example: Report any injury, however small, to your supervisor.
    translation: Hãy báo cho cấp trên mọi thương tích, dù nhỏ đến đâu.
    family:
      - form: injure
        pos: verb
        meaning: làm bị thương
        example: You could injure your back by lifting that alone.
        translation: Anh có thể bị chấn thương lưng nếu nhấc thứ đó một mình.
      - form: injured
        pos: adjective
        meaning: bị thương
        example: The injured worker was taken to a nearby clinic.
        translation: Người công nhân bị thương đã được đưa đến phòng khám gần đó.
    gap:
      sentence: Ms. Haugen is walking with a cane while she recovers from a knee ____.
      distractors: [inquiry, industry, insult]
  - word: protective
    pos: adjective
    ipa: prəˈtektɪv
    meaning: { en: made to keep someone or something from harm, vi: 'có tác dụng bảo vệ, bảo hộ' }
    picture: [goggles, gloves, safety-vest]
    usage:
      en: It goes with "clothing", "gear" and "equipment", all uncountable. Part 1 may call gloves, goggles and helmets simply "protective gear".
      vi: Hay đi với "clothing", "gear", "equipment" (đều không đếm được). Part 1 có thể gọi chung găng tay, kính và mũ là "protective gear" (đồ bảo hộ).
    example: Always wear protective glasses when you use the saw.
    translation: Luôn đeo kính bảo hộ khi dùng máy cưa.
    family:
      - form: protect
        pos: verb
        meaning: bảo vệ
        example: Thick gloves protect your hands from the heat.
        translation: Găng tay dày bảo vệ tay bạn khỏi sức nóng.
      - form: protection
        pos: noun
        meaning: sự bảo vệ; đồ bảo vệ
        example: Ear protection is required in the engine room.
        translation: Bắt buộc phải đeo đồ bảo vệ tai trong phòng máy.
    gap:
      sentence: Lab workers wear ____ clothing so that acid cannot burn their skin.
      distractors: [productive, prospective, progressive]
  - word: procedure
    pos: noun
    ipa: prəˈsiːdʒər
    meaning: { en: the official set of steps for doing something, vi: 'quy trình, thủ tục' }
    picture: [keycap-1, keycap-2, keycap-3]
    usage:
      en: You "follow" a procedure "for" doing something. At a clinic, "a procedure" is a medical treatment, such as a small operation.
      vi: Dùng "follow the procedure for" + V-ing (làm theo quy trình). Ở phòng khám, "a procedure" là một thủ thuật y khoa.
    example: Follow the correct procedure for shutting down the oven.
    translation: Hãy làm đúng quy trình tắt lò.
    family:
      - form: proceed
        pos: verb
        meaning: tiến hành; đi tiếp đến
        example: Please proceed calmly to the nearest exit now.
        translation: Xin hãy bình tĩnh di chuyển ngay đến lối ra gần nhất.
      - form: procedural
        pos: adjective
        meaning: thuộc về quy trình, thủ tục
        example: The accident led to several procedural changes at the plant.
        translation: Vụ tai nạn đã dẫn đến một số thay đổi về quy trình ở nhà máy.
    gap:
      sentence: The ____ for cleaning up a spill has five steps, which must be followed in order.
      distractors: [producer, profession, proportion]
  - word: prohibit
    pos: verb
    ipa: proʊˈhɪbɪt
    meaning: { en: to say by rule that something is not allowed, vi: cấm }
    picture: [no-smoking, prohibited, guard]
    usage:
      en: Say "prohibit someone from doing", not "to do". Signs use the passive, "strictly prohibited", and answer choices say "not allowed".
      vi: Nói "prohibit someone from" + V-ing, không dùng "to do". Biển báo hay viết "strictly prohibited" (nghiêm cấm), còn đáp án diễn đạt lại thành "not allowed".
    example: Company rules prohibit smoking anywhere near the fuel tanks.
    translation: Nội quy công ty cấm hút thuốc ở gần các bồn nhiên liệu.
    family:
      - form: prohibited
        pos: adjective
        meaning: bị cấm
        example: A list of prohibited items is posted at the gate.
        translation: Danh sách các vật dụng bị cấm được dán ở cổng.
      - form: prohibition
        pos: noun
        meaning: lệnh cấm
        example: The prohibition on phones applies to visitors as well.
        translation: Lệnh cấm dùng điện thoại áp dụng cho cả khách tham quan.
      - form: prohibitive
        pos: adjective
        meaning: (giá) cao đến mức không kham nổi
        example: The cost of replacing every window would be prohibitive.
        translation: Chi phí thay toàn bộ cửa sổ sẽ cao đến mức không kham nổi.
    gap:
      sentence: The new regulations ____ drivers from working more than ten hours a day.
      distractors: [permit, exhibit, require]
  - word: warning
    pos: noun
    ipa: ˈwɔːrnɪŋ
    meaning: { en: a message that tells people of possible danger, vi: lời cảnh báo }
    picture: [warning, loudspeaker, red-exclamation-mark]
    usage:
      en: You "give" or "issue" a warning "about" a danger. "Without warning" means suddenly. The first syllable sounds like "war", not like "were".
      vi: Dùng "give/issue a warning about" (đưa ra cảnh báo về). "Without warning" là đột ngột, không báo trước. Âm tiết đầu đọc như "war", không đọc như "were".
    example: The label carries a warning about high temperatures.
    translation: Trên nhãn có lời cảnh báo về nhiệt độ cao.
    family:
      - form: warn
        pos: verb
        meaning: cảnh báo
        example: Please warn the others about the wet paint.
        translation: Hãy báo cho những người khác biết là sơn còn ướt.
      - form: warning sign
        pos: noun
        meaning: biển cảnh báo; dấu hiệu cảnh báo
        example: Put a warning sign next to the open hole.
        translation: Hãy đặt biển cảnh báo cạnh cái hố chưa đậy.
    gap:
      sentence: The weather service has issued a storm ____, so all work on the roof must stop.
      distractors: [warranty, warming, wording]
  - word: slippery
    pos: adjective
    ipa: ˈslɪpəri
    meaning: { en: so wet or smooth that it is easy to fall on, vi: trơn trượt }
    picture: [banana, droplet, mans-shoe]
    usage:
      en: >-
        It describes the surface, not the person: a floor "is slippery", and a person "slips" on it. Signs often say "Slippery when wet".
      vi: >-
        Từ này tả bề mặt chứ không tả người: sàn nhà thì "is slippery", còn người thì "slips" (trượt chân). Biển báo hay ghi "Slippery when wet" (trơn khi ướt).
    example: Be careful, because the steps are slippery after rain.
    translation: Hãy cẩn thận vì các bậc thang rất trơn sau cơn mưa.
    family:
      - form: slip
        pos: verb
        meaning: trượt chân
        example: Someone could slip on that oil and fall.
        translation: Có người có thể trượt chân trên vết dầu đó và ngã.
      - form: nonslip
        pos: adjective
        meaning: chống trượt
        example: All kitchen staff are given nonslip shoes to wear.
        translation: Tất cả nhân viên bếp đều được phát giày chống trượt.
    gap:
      sentence: The floor has just been mopped and is still ____, so walk slowly or you may fall.
      distractors: [sleepy, dusty, steep]
  - word: prevent
    pos: verb
    ipa: prɪˈvent
    meaning: { en: to stop something from happening, vi: 'ngăn ngừa, phòng tránh' }
    picture: [shield, raised-hand, collision]
    usage:
      en: Say "prevent accidents" or "prevent someone from falling". A rule "prohibits" an action by saying no; a fence "prevents" it by making it impossible.
      vi: Dùng "prevent" + danh từ hoặc "prevent someone from" + V-ing. "Prohibit" là cấm bằng quy định, còn "prevent" là làm cho việc đó không xảy ra được.
    example: Good lighting helps prevent accidents on the stairs.
    translation: Đủ ánh sáng sẽ giúp ngăn ngừa tai nạn ở cầu thang.
    family:
      - form: prevention
        pos: noun
        meaning: sự phòng ngừa
        example: All new employees take a class in fire prevention.
        translation: Mọi nhân viên mới đều học một lớp về phòng cháy.
      - form: preventive
        pos: adjective
        meaning: mang tính phòng ngừa
        example: The elevators receive preventive maintenance twice a year.
        translation: Thang máy được bảo trì phòng ngừa mỗi năm hai lần.
      - form: preventable
        pos: adjective
        meaning: có thể phòng tránh được
        example: Most falls in the workplace are easily preventable.
        translation: Hầu hết các vụ té ngã ở nơi làm việc đều dễ phòng tránh.
    gap:
      sentence: Tie the boxes down to ____ them from sliding around in the truck.
      distractors: [pretend, predict, prefer]
