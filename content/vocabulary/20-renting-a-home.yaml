title: { en: Renting a Home, vi: Thuê nhà }
words:
  - word: tenant
    pos: noun
    ipa: ˈtenənt
    meaning: { en: someone who pays to use another person's home or office, vi: người thuê nhà }
    picture: [person, key, door]
    usage:
      en: A tenant can be a person or a business. A notice that begins "Dear Tenants" usually comes from the building's owner or manager.
      vi: >-
        "Tenant" có thể là cá nhân hoặc doanh nghiệp đi thuê. Thông báo mở đầu bằng "Dear Tenants" thường do chủ nhà hoặc ban quản lý tòa nhà gửi.
    example: A new tenant is moving in upstairs on Saturday.
    translation: Thứ Bảy này có người thuê mới dọn vào tầng trên.
    family:
      - form: tenancy
        pos: noun
        meaning: thời gian thuê, việc thuê nhà
        example: Return all keys at the end of your tenancy.
        translation: Hãy trả lại toàn bộ chìa khóa khi hết thời gian thuê.
      - form: prospective tenant
        pos: noun
        meaning: người có ý định thuê
        example: I am showing the apartment to a prospective tenant.
        translation: Tôi đang dẫn một người có ý định thuê đi xem căn hộ.
    gap:
      sentence: The apartment has been empty since the last ____ moved out in March.
      distractors: [tendency, tension, tunnel]
  - word: landlord
    pos: noun
    ipa: ˈlændlɔːrd
    meaning: { en: the owner to whom you pay money for your home each month, vi: chủ nhà cho thuê }
    picture: [man-white-hair, house, old-key]
    usage:
      en: Despite "land", it means the owner of any rented home or office, and it can be a company. The exam often paraphrases it as "property owner".
      vi: Dù có chữ "land", từ này chỉ chủ của bất kỳ căn nhà hay văn phòng cho thuê nào, kể cả khi chủ là một công ty. Đề thi hay diễn đạt lại bằng "property owner".
    example: Our landlord has promised to fix the roof.
    translation: Chủ nhà của chúng tôi đã hứa sẽ sửa mái nhà.
    family:
      - form: landlady
        pos: noun
        meaning: bà chủ nhà
        example: My landlady lets me keep a bicycle in the hall.
        translation: Bà chủ nhà cho tôi để xe đạp ở hành lang.
      - form: landowner
        pos: noun
        meaning: chủ đất
        example: The landowner sold two fields to a builder.
        translation: Chủ đất đã bán hai thửa ruộng cho một nhà thầu xây dựng.
    gap:
      sentence: You do not own the apartment, so ask your ____ for permission before painting the walls.
      distractors: [landmark, landscape, landfill]
  - word: lease
    pos: noun
    ipa: liːs
    meaning: { en: a written agreement to use a home or an office for a set time, vi: hợp đồng thuê }
    picture: [page-with-curl, fountain-pen, house]
    usage:
      en: You "sign", "renew" or "break" a lease, and at its end it "expires". A sign saying "For Lease" means that the space is available. The final sound is /s/, not /z/.
      vi: >-
        Các cụm cần nhớ: "sign a lease" (ký), "renew a lease" (gia hạn), "break a lease" (chấm dứt trước hạn). Biển "For Lease" nghĩa là cho thuê. Âm cuối đọc là /s/, không phải /z/.
    example: The lease on our apartment ends in August.
    translation: Hợp đồng thuê căn hộ của chúng tôi hết hạn vào tháng Tám.
    family:
      - form: lease
        pos: verb
        meaning: thuê hoặc cho thuê dài hạn
        example: The firm plans to lease two floors of the tower.
        translation: Công ty dự định thuê dài hạn hai tầng của tòa tháp.
      - form: leasing office
        pos: noun
        meaning: văn phòng phụ trách cho thuê
        example: Pick up your mailbox key at the leasing office.
        translation: Hãy đến văn phòng phụ trách cho thuê để nhận chìa khóa hộp thư.
    gap:
      sentence: Before moving in, Ms. Ahmed signed a two-year ____ with the building's owner.
      distractors: [leash, leak, lecture]
  - word: furnished
    pos: adjective
    ipa: ˈfɜːrnɪʃt
    meaning: { en: 'already having beds, tables and chairs in it', vi: có sẵn nội thất }
    picture: [couch-and-lamp, bed, chair]
    usage:
      en: Listings say "fully furnished" or "partly furnished", and a room is "furnished with" its contents. The related noun "furniture" is uncountable.
      vi: Tin cho thuê thường ghi "fully furnished" (đầy đủ nội thất) hoặc "partly furnished" (có một phần nội thất); liệt kê đồ đạc thì dùng "furnished with". Danh từ "furniture" không đếm được.
    example: I am looking for a furnished studio near the university.
    translation: Tôi đang tìm một căn hộ studio có sẵn nội thất gần trường đại học.
    family:
      - form: unfurnished
        pos: adjective
        meaning: không có nội thất
        example: Unfurnished apartments usually cost a little less per month.
        translation: Căn hộ không có nội thất thường có giá thuê tháng rẻ hơn một chút.
      - form: furniture
        pos: noun
        meaning: đồ nội thất
        example: The movers carried our furniture up three floors.
        translation: Nhân viên chuyển nhà đã khiêng đồ nội thất của chúng tôi lên ba tầng lầu.
    gap:
      sentence: The apartment comes fully ____, so you will not need to buy a bed or a sofa.
      distractors: [fastened, founded, refunded]
  - word: utility
    pos: noun
    ipa: juːˈtɪləti
    meaning: { en: 'a basic service such as water, gas or electricity', vi: 'dịch vụ điện, nước, ga' }
    picture: [light-bulb, potable-water, fire]
    usage:
      en: >-
        It is usually plural: "utilities included" means that you pay nothing extra for water or power. A building's pool and gym are "amenities", not utilities.
      vi: >-
        Thường dùng ở số nhiều: "utilities included" là giá thuê đã gồm điện nước. Những "tiện ích" như hồ bơi, phòng tập thì gọi là "amenities" chứ không phải "utilities".
    example: Water is the only utility included in the price.
    translation: Nước là dịch vụ duy nhất đã được tính trong giá thuê.
    family:
      - form: utility bill
        pos: noun
        meaning: hóa đơn điện, nước, ga
        example: Our utility bills are highest in the winter.
        translation: Hóa đơn điện nước của chúng tôi cao nhất vào mùa đông.
      - form: utility company
        pos: noun
        meaning: công ty điện, nước, ga
        example: The utility company will turn on the gas tomorrow.
        translation: Ngày mai công ty khí đốt sẽ bắt đầu cấp ga.
    gap:
      sentence: Electricity is the most expensive ____ in this building, followed by gas and water.
      distractors: [ability, utensil, identity]
  - word: property
    pos: noun
    ipa: ˈprɑːpərti
    meaning: { en: a particular building or piece of land that someone owns, vi: khu nhà đất; tài sản }
    picture: [house-with-garden, deciduous-tree, round-pushpin]
    usage:
      en: >-
        It is countable when it means a building with its land: "three properties". Meaning belongings, it is uncountable: "personal property".
      vi: >-
        Khi chỉ một căn nhà hay khu đất cụ thể, từ này đếm được: "three properties". Khi chỉ tài sản, đồ đạc nói chung thì không đếm được: "personal property".
    example: The property has a garage and a small garden.
    translation: Khu nhà này có một ga-ra và một khu vườn nhỏ.
    family:
      - form: property manager
        pos: noun
        meaning: người quản lý tòa nhà
        example: Report any broken lights to the property manager.
        translation: Nếu có đèn hỏng, hãy báo cho người quản lý tòa nhà.
      - form: personal property
        pos: noun
        meaning: tài sản cá nhân
        example: Do not leave personal property in the laundry room.
        translation: Đừng để tài sản cá nhân trong phòng giặt.
    gap:
      sentence: The agent showed us a lakeside ____ with four bedrooms and a large yard.
      distractors: [priority, proportion, prosperity]
  - word: resident
    pos: noun
    ipa: ˈrezɪdənt
    meaning: { en: a person who lives in a particular building or town, vi: cư dân }
    picture: [woman, houses, waving-hand]
    usage:
      en: Say "a resident of" a place, whether the person owns or rents. "Residents" are people and a "residence" is a home; they sound almost the same.
      vi: Dùng "a resident of" + nơi ở, bất kể người đó là chủ hay đi thuê. "Residents" (các cư dân) và "residence" (nơi ở) đọc gần như nhau, nên khi nghe bạn phải dựa vào ngữ cảnh.
    example: Every resident of the building gets one parking space.
    translation: Mỗi cư dân của tòa nhà được một chỗ đỗ xe.
    family:
      - form: residential
        pos: adjective
        meaning: thuộc khu dân cư
        example: Large trucks are not allowed on residential streets.
        translation: Xe tải lớn không được đi vào các tuyến phố dân cư.
      - form: residence
        pos: noun
        meaning: nơi ở, nhà ở
        example: Is this address a business or a private residence?
        translation: Địa chỉ này là cơ sở kinh doanh hay nhà riêng?
      - form: reside
        pos: verb
        meaning: cư trú, sinh sống
        example: Library cards are free if you reside in the city.
        translation: Thẻ thư viện được cấp miễn phí nếu bạn cư trú trong thành phố.
    gap:
      sentence: Mr. Kowalski has been a ____ of Maple Street since he bought a house there in 1998.
      distractors: [residence, recipient, remainder]
  - word: neighborhood
    pos: noun
    ipa: ˈneɪbərhʊd
    meaning: { en: a small part of a town and the streets around your home, vi: 'khu phố, khu dân cư' }
    picture: [houses, school, deciduous-tree]
    usage:
      en: You live "in" a neighborhood. It is a place; the person next door is a "neighbor". The letters "gh" are silent.
      vi: Sống ở một khu phố là "live in a neighborhood". Từ này chỉ nơi chốn; còn người hàng xóm là "neighbor". Hai chữ "gh" không được đọc.
    example: This neighborhood has good schools and plenty of parks.
    translation: Khu phố này có trường học tốt và nhiều công viên.
    family:
      - form: neighbor
        pos: noun
        meaning: người hàng xóm
        example: My neighbor waters the plants while I am away.
        translation: Hàng xóm tưới cây giúp khi tôi đi vắng.
      - form: neighboring
        pos: adjective
        meaning: lân cận
        example: Many of our workers come from neighboring towns.
        translation: Nhiều công nhân của chúng tôi đến từ các thị trấn lân cận.
    gap:
      sentence: They want to live in a quiet ____ with tree-lined streets and little traffic.
      distractors: [childhood, likelihood, livelihood]
  - word: rent
    pos: noun
    ipa: rent
    meaning: { en: the money paid each month to use a home or an office, vi: tiền thuê nhà }
    picture: [dollar-banknote, house, spiral-calendar]
    usage:
      en: Rent is "due" on a certain day, and an available home is "for rent". In American English you "rent" a home or a car but "hire" a person.
      vi: >-
        "The rent is due" là đến hạn trả tiền nhà; "for rent" là cho thuê. Tiếng Việt đều nói "thuê", nhưng tiếng Anh Mỹ dùng "rent" cho nhà, xe và "hire" cho người.
    example: The rent is due on the first of every month.
    translation: Tiền thuê nhà phải trả vào ngày mùng một hằng tháng.
    family:
      - form: rent
        pos: verb
        meaning: thuê
        example: We decided to rent a house near the beach.
        translation: Chúng tôi quyết định thuê một căn nhà gần biển.
      - form: rental
        pos: noun
        meaning: việc cho thuê; nhà, xe cho thuê
        example: Vacation rentals are hard to find in July.
        translation: Tháng Bảy rất khó tìm nhà nghỉ dưỡng cho thuê.
    gap:
      sentence: My roommate and I each pay $600 a month in ____ for our two-bedroom apartment.
      distractors: [fare, tuition, postage]
  - word: relocate
    pos: verb
    ipa: ˌriːˈloʊkeɪt
    meaning: { en: to move to a new place to live or work, vi: 'chuyển đến nơi khác, di dời' }
    picture: [delivery-truck, house, cityscape]
    usage:
      en: People and businesses relocate "to" a new place. It is a formal word for "move", and the exam often swaps one for the other.
      vi: Dùng "relocate to" + nơi mới, cho cả người lẫn doanh nghiệp. Đây là cách nói trang trọng của "move", và đề thi thường dùng từ này để thay cho từ kia.
    example: Are you willing to relocate to Sydney for this job?
    translation: Bạn có sẵn sàng chuyển đến Sydney vì công việc này không?
    family:
      - form: relocation
        pos: noun
        meaning: việc chuyển địa điểm
        example: The store will be closed during the relocation.
        translation: Cửa hàng sẽ đóng cửa trong thời gian chuyển địa điểm.
      - form: located
        pos: adjective
        meaning: nằm ở, tọa lạc
        example: The apartment is conveniently located near a subway station.
        translation: Căn hộ nằm ở vị trí thuận tiện, gần ga tàu điện ngầm.
    gap:
      sentence: The firm has outgrown its office and will ____ to a larger building across town.
      distractors: [allocate, renovate, dedicate]
  - word: adjacent
    pos: adjective
    ipa: əˈdʒeɪsənt
    meaning: { en: right next to something, vi: 'liền kề, sát bên' }
    picture: [house, left-right-arrow, convenience-store]
    usage:
      en: >-
        Say "adjacent to", just like "next to". It can also stand before a noun: "the adjacent room". "Near" and "beside" need no "to".
      vi: >-
        Dùng "adjacent to", giống như "next to". Từ này cũng đứng được trước danh từ: "the adjacent room" (phòng sát bên). "Near" và "beside" thì không cần "to".
    example: Our building is adjacent to a large public park.
    translation: Tòa nhà của chúng tôi nằm sát một công viên lớn.
    family:
      - form: directly adjacent
        pos: phrase
        meaning: ngay sát bên
        example: The laundry room is directly adjacent to the kitchen.
        translation: Phòng giặt nằm ngay sát bên bếp.
      - form: adjacent lot
        pos: noun
        meaning: lô đất, bãi đỗ xe liền kề
        example: Visitors may leave their cars in the adjacent lot.
        translation: Khách có thể để ô tô ở bãi đỗ xe liền kề.
    gap:
      sentence: The garage is ____ to the house; in fact, the two share a wall.
      distractors: [absent, adequate, distant]
  - word: real estate
    pos: noun
    ipa: ˈriːl ɪˌsteɪt
    meaning: { en: 'land and buildings in general, or the business of selling them', vi: 'bất động sản, ngành địa ốc' }
    picture: [cityscape, houses, heavy-dollar-sign]
    usage:
      en: It is uncountable, so never say "a real estate"; one house is "a property". A speaker who offers to show apartments probably works at a real estate agency.
      vi: Từ này không đếm được nên không nói "a real estate"; một căn nhà cụ thể là "a property". Người nói đề nghị dẫn đi xem căn hộ thì nhiều khả năng làm ở "real estate agency".
    example: She has worked in real estate for fifteen years.
    translation: Bà ấy đã làm trong ngành bất động sản mười lăm năm.
    family:
      - form: real estate agent
        pos: noun
        meaning: nhân viên môi giới bất động sản
        example: The real estate agent showed us four apartments today.
        translation: Hôm nay nhân viên môi giới đã dẫn chúng tôi đi xem bốn căn hộ.
      - form: real estate agency
        pos: noun
        meaning: công ty môi giới bất động sản
        example: We found this office through a real estate agency.
        translation: Chúng tôi tìm được văn phòng này qua một công ty môi giới bất động sản.
    gap:
      sentence: Mr. Chau invests only in ____, mainly apartment buildings and farmland.
      distractors: [raw material, office equipment, public transportation]
