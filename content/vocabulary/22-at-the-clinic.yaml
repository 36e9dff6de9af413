title: { en: At the Clinic, vi: Ở phòng khám }
words:
  - word: patient
    pos: noun
    ipa: ˈpeɪʃənt
    meaning: { en: a person who is receiving medical care, vi: bệnh nhân }
    picture: [person-in-bed, hospital]
    usage:
      en: A doctor "sees" patients. The same word is an adjective meaning willing to wait, so "Thank you for your patience" has nothing to do with illness.
      vi: Bác sĩ khám bệnh là "see patients". Từ này còn là tính từ, nghĩa là kiên nhẫn; vì thế câu "Thank you for your patience" là cảm ơn bạn đã chờ, không liên quan đến bệnh nhân.
    example: Dr. Patel is with another patient right now.
    translation: Bác sĩ Patel hiện đang khám cho một bệnh nhân khác.
    family:
      - form: outpatient
        pos: noun
        meaning: bệnh nhân ngoại trú
        example: Outpatients should check in at the east entrance.
        translation: Bệnh nhân ngoại trú vui lòng làm thủ tục ở cửa phía đông.
      - form: patiently
        pos: adverb
        meaning: một cách kiên nhẫn
        example: Several people were waiting patiently to see the nurse.
        translation: Vài người đang kiên nhẫn chờ gặp điều dưỡng.
    gap:
      sentence: The nurse asked the ____ to roll up his sleeve for a blood test.
      distractors: [patience, patent, pattern]
  - word: prescription
    pos: noun
    ipa: prɪˈskrɪpʃən
    meaning: { en: a doctor's written order for medicine, vi: đơn thuốc }
    picture: [memo, pill, stethoscope]
    usage:
      en: A doctor "writes" a prescription "for" a medicine, and a pharmacist "fills" it, which means prepares it. Do not confuse it with a magazine "subscription".
      vi: Bác sĩ kê đơn là "write a prescription"; còn "fill a prescription" là dược sĩ lấy thuốc theo đơn, không phải điền vào đơn. Đừng nhầm với "subscription" (việc đặt báo dài hạn).
    example: The doctor gave me a prescription for eye drops.
    translation: Bác sĩ đã kê cho tôi một đơn thuốc nhỏ mắt.
    family:
      - form: prescribe
        pos: verb
        meaning: kê đơn
        example: The dentist may prescribe something for the pain.
        translation: Nha sĩ có thể sẽ kê thuốc giảm đau.
      - form: prescription drug
        pos: noun
        meaning: thuốc kê đơn
        example: Does your insurance cover the cost of prescription drugs?
        translation: Bảo hiểm của bạn có chi trả tiền thuốc kê đơn không?
    gap:
      sentence: This medicine cannot be sold without a ____ signed by your doctor.
      distractors: [subscription, prediction, precaution]
  - word: symptom
    pos: noun
    ipa: ˈsɪmptəm
    meaning: { en: a change in the body that is a sign of illness, vi: triệu chứng }
    picture: [sneezing-face, thermometer]
    usage:
      en: Say "a symptom of" an illness. People "have" or "experience" symptoms, and medicine "relieves" them.
      vi: Dùng "a symptom of" + tên bệnh. Có triệu chứng là "have/experience symptoms", còn thuốc làm dịu triệu chứng là "relieve symptoms".
    example: A sore throat is often the first symptom of a cold.
    translation: Đau họng thường là triệu chứng đầu tiên của cảm lạnh.
    family:
      - form: flu symptoms
        pos: noun
        meaning: các triệu chứng cúm
        example: Employees with flu symptoms should stay at home.
        translation: Nhân viên có triệu chứng cúm nên ở nhà.
      - form: symptom-free
        pos: adjective
        meaning: không còn triệu chứng
        example: She has been symptom-free for almost a week.
        translation: Cô ấy đã hết triệu chứng được gần một tuần.
    gap:
      sentence: The most common ____ of this illness is a high fever.
      distractors: [sympathy, symphony, syllable]
  - word: physician
    pos: noun
    ipa: fɪˈzɪʃən
    meaning: { en: a medical doctor, vi: bác sĩ }
    picture: [woman-health-worker, stethoscope]
    usage:
      en: >-
        It is a formal word for "doctor", common on forms and labels: "consult your physician". A scientist who studies physics is a "physicist".
      vi: >-
        Đây là cách gọi trang trọng của "doctor", hay gặp trên biểu mẫu và nhãn thuốc: "consult your physician" (hỏi ý kiến bác sĩ). Đừng nhầm với "physicist" (nhà vật lý).
    example: Talk to your physician before starting a new exercise program.
    translation: Hãy trao đổi với bác sĩ trước khi bắt đầu một chương trình tập luyện mới.
    family:
      - form: family physician
        pos: noun
        meaning: bác sĩ gia đình
        example: Our family physician has known me since childhood.
        translation: Bác sĩ gia đình của chúng tôi biết tôi từ khi tôi còn nhỏ.
      - form: physical
        pos: adjective
        meaning: thuộc về thể chất
        example: Daily physical activity is good for your heart.
        translation: Vận động thể chất hằng ngày rất tốt cho tim.
    gap:
      sentence: After finishing medical school, Dr. Moreau worked as a ____, treating patients in a village clinic.
      distractors: [physicist, musician, politician]
  - word: pharmacy
    pos: noun
    ipa: ˈfɑːrməsi
    meaning: { en: a store where medicines are prepared and sold, vi: hiệu thuốc }
    picture: [convenience-store, pill, medical-symbol]
    usage:
      en: The place is a "pharmacy" or "drugstore", and the person is a "pharmacist". A message saying that your medication is ready for pickup comes from one.
      vi: Nơi bán thuốc là "pharmacy" hoặc "drugstore", còn dược sĩ là "pharmacist". Lời nhắn báo thuốc của bạn đã sẵn sàng ("ready for pickup") thường là của hiệu thuốc.
    example: The pharmacy on the corner stays open until midnight.
    translation: Hiệu thuốc ở góc phố mở cửa đến nửa đêm.
    family:
      - form: pharmacist
        pos: noun
        meaning: dược sĩ
        example: Ask the pharmacist whether these pills cause sleepiness.
        translation: Hãy hỏi dược sĩ xem loại thuốc này có gây buồn ngủ không.
      - form: pharmaceutical
        pos: adjective
        meaning: thuộc ngành dược
        example: He does research for a large pharmaceutical company.
        translation: Anh ấy làm nghiên cứu cho một công ty dược lớn.
    gap:
      sentence: You can buy cough syrup and bandages at the ____ across from the clinic.
      distractors: [laundry, gallery, embassy]
  - word: examine
    pos: verb
    ipa: ɪɡˈzæmɪn
    meaning: { en: to look at someone or something carefully, vi: 'khám, xem xét kỹ' }
    picture: [man-health-worker, magnifying-glass-tilted-right, ear]
    usage:
      en: The doctor examines you, so "I examined my eyes" is wrong; say "I had my eyes examined". In Part 1, a shopper "examining" an item is looking at it closely.
      vi: Người khám là bác sĩ, nên "tôi đi khám mắt" phải nói "I had my eyes examined", không nói "I examined my eyes". Ở Part 1, "examining an item" là đang xem kỹ một món hàng.
    example: The doctor will examine your knee in a moment.
    translation: Lát nữa bác sĩ sẽ khám đầu gối cho anh.
    family:
      - form: examination
        pos: noun
        meaning: việc khám, việc kiểm tra
        example: A complete eye examination takes about half an hour.
        translation: Một lần khám mắt toàn diện mất khoảng nửa tiếng.
      - form: exam room
        pos: noun
        meaning: buồng khám
        example: The nurse will take you to the exam room.
        translation: Điều dưỡng sẽ đưa chị vào buồng khám.
    gap:
      sentence: The dentist used a small mirror to ____ my back teeth for signs of decay.
      distractors: [exceed, exchange, excuse]
  - word: treatment
    pos: noun
    ipa: ˈtriːtmənt
    meaning: { en: medical care given to cure an illness or injury, vi: 'sự điều trị, cách chữa' }
    picture: [adhesive-bandage, syringe, health-worker]
    usage:
      en: You "receive" or "undergo" treatment "for" a condition. To "treat" is to give care, while to "cure" is to end the illness.
      vi: Được điều trị bệnh gì là "receive/undergo treatment for". "Treat" là chữa trị (chưa chắc đã khỏi), còn "cure" là chữa khỏi hẳn.
    example: He is receiving treatment for a shoulder injury.
    translation: Anh ấy đang được điều trị chấn thương vai.
    family:
      - form: treat
        pos: verb
        meaning: điều trị
        example: This clinic treats both adults and young children.
        translation: Phòng khám này điều trị cho cả người lớn lẫn trẻ nhỏ.
      - form: treatable
        pos: adjective
        meaning: có thể chữa được
        example: Most skin problems are easily treatable at home.
        translation: Hầu hết các vấn đề về da đều có thể dễ dàng chữa tại nhà.
    gap:
      sentence: Rest and ice are the best ____ for a twisted ankle.
      distractors: [treaty, statement, agreement]
  - word: recover
    pos: verb
    ipa: rɪˈkʌvər
    meaning: { en: to become well again after being sick or hurt, vi: 'hồi phục, khỏi bệnh' }
    picture: [face-with-head-bandage, right-arrow, flexed-biceps]
    usage:
      en: >-
        Say "recover from" an illness; sales and economies recover too. With a direct object, it means to get something back: "recover lost files".
      vi: >-
        Khỏi bệnh là "recover from" + tên bệnh; doanh số hay nền kinh tế cũng có thể "recover". Khi có tân ngữ ngay sau, từ này nghĩa là lấy lại: "recover lost files" (khôi phục tệp bị mất).
    example: Most people recover from the flu within two weeks.
    translation: Đa số mọi người khỏi cúm trong vòng hai tuần.
    family:
      - form: recovery
        pos: noun
        meaning: sự hồi phục
        example: Everyone at the office wishes you a speedy recovery.
        translation: Cả văn phòng chúc anh mau bình phục.
      - form: recovery room
        pos: noun
        meaning: phòng hồi sức
        example: You can visit her in the recovery room soon.
        translation: Lát nữa anh có thể vào thăm cô ấy ở phòng hồi sức.
    gap:
      sentence: It took Ms. Ito a month to ____ from her operation and return to work.
      distractors: [discover, remove, prevent]
  - word: checkup
    pos: noun
    ipa: ˈtʃekʌp
    meaning: { en: a routine visit to a doctor to make sure that you are healthy, vi: buổi kiểm tra sức khỏe định kỳ }
    picture: [stethoscope, check-box-with-check, spiral-calendar]
    usage:
      en: You "have", "get" or "schedule" a checkup even when you feel well. Americans also call it "a physical". Do not mix it up with "checkout" or "check-in".
      vi: Dùng "have/get/schedule a checkup" khi đi khám định kỳ dù không ốm. Người Mỹ còn gọi là "a physical". Đừng nghe nhầm thành "checkout" (trả phòng, thanh toán) hay "check-in" (làm thủ tục).
    example: The company pays for one checkup every year.
    translation: Mỗi năm công ty chi trả cho một lần kiểm tra sức khỏe.
    family:
      - form: dental checkup
        pos: noun
        meaning: buổi khám răng định kỳ
        example: I have a dental checkup on Thursday morning.
        translation: Sáng thứ Năm tôi có lịch khám răng định kỳ.
      - form: annual checkup
        pos: noun
        meaning: buổi khám sức khỏe hằng năm
        example: It is time to schedule your annual checkup.
        translation: Đã đến lúc bạn đặt lịch khám sức khỏe hằng năm.
    gap:
      sentence: Even if you feel healthy, see your doctor once a year for a routine ____.
      distractors: [checkout, checkbook, checkpoint]
  - word: allergic
    pos: adjective
    ipa: əˈlɜːrdʒɪk
    meaning: { en: made sick by a food or substance that is harmless to most people, vi: bị dị ứng }
    picture: [peanuts, shrimp, sneezing-face]
    usage:
      en: >-
        Say "be allergic to", not "with". With the noun, say "have an allergy to". The stress moves: "alLERgic" but "ALlergy".
      vi: Nói "be allergic to"; người Việt hay dùng nhầm "with" vì quen nói "dị ứng với". Dùng danh từ thì là "have an allergy to". Tính từ nhấn âm thứ hai, còn danh từ nhấn âm đầu.
    example: Are you allergic to any kind of medicine?
    translation: Anh có bị dị ứng với loại thuốc nào không?
    family:
      - form: allergy
        pos: noun
        meaning: chứng dị ứng
        example: Please tell your server if you have a food allergy.
        translation: Vui lòng báo cho nhân viên phục vụ nếu quý khách bị dị ứng thực phẩm.
      - form: allergic reaction
        pos: noun
        meaning: phản ứng dị ứng
        example: The new soap gave me a mild allergic reaction.
        translation: Loại xà phòng mới khiến tôi bị dị ứng nhẹ.
    gap:
      sentence: Mr. Rossi is ____ to shrimp, and even one bite makes his skin turn red.
      distractors: [athletic, loyal, similar]
  - word: dose
    pos: noun
    ipa: doʊs
    meaning: { en: the amount of medicine taken at one time, vi: liều thuốc }
    picture: [spoon, pill, timer-clock]
    usage:
      en: You "take" or "miss" a dose "of" a medicine. English uses "take" for medicine, not "drink". The word ends in /s/ and does not sound like "does".
      vi: Uống một liều là "take a dose", quên một liều là "miss a dose". Uống thuốc trong tiếng Anh dùng "take", không dùng "drink". Từ này tận cùng bằng âm /s/; đừng nhìn nhầm thành "does".
    example: Take the first dose tonight with a glass of water.
    translation: Tối nay hãy uống liều đầu tiên với một cốc nước.
    family:
      - form: dosage
        pos: noun
        meaning: liều lượng
        example: The correct dosage depends on the child's weight.
        translation: Liều lượng phù hợp tùy thuộc vào cân nặng của trẻ.
      - form: daily dose
        pos: noun
        meaning: liều dùng mỗi ngày
        example: Never take more than the recommended daily dose.
        translation: Tuyệt đối không uống quá liều khuyến cáo mỗi ngày.
    gap:
      sentence: If you forget to take a ____ of this medicine, do not take two the next time.
      distractors: [dozen, dome, disease]
  - word: diagnose
    pos: verb
    ipa: ˌdaɪəɡˈnoʊs
    meaning: { en: to find out what illness or fault is causing a problem, vi: chẩn đoán }
    picture: [x-ray, health-worker, light-bulb]
    usage:
      en: A doctor diagnoses an illness, and a person "is diagnosed with" it. Mechanics and technicians also "diagnose a problem".
      vi: Bác sĩ "diagnose" một căn bệnh, còn người bệnh thì "be diagnosed with" (được chẩn đoán mắc). Thợ máy và kỹ thuật viên cũng "diagnose a problem", tức tìm ra nguyên nhân hỏng hóc.
    example: A simple blood test can help doctors diagnose the disease.
    translation: Một xét nghiệm máu đơn giản có thể giúp bác sĩ chẩn đoán căn bệnh này.
    family:
      - form: diagnosis
        pos: noun
        meaning: sự chẩn đoán, kết quả chẩn đoán
        example: A second doctor confirmed the diagnosis last week.
        translation: Tuần trước, một bác sĩ khác đã xác nhận kết quả chẩn đoán.
      - form: diagnostic
        pos: adjective
        meaning: dùng để chẩn đoán
        example: The hospital has just bought new diagnostic equipment.
        translation: Bệnh viện vừa mua thiết bị chẩn đoán mới.
    gap:
      sentence: Without an X-ray, the doctor cannot ____ the injury or tell you how serious it is.
      distractors: [dictate, donate, decorate]
