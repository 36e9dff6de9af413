title: { en: Orders and Suppliers, vi: Đặt hàng và nhà cung cấp }
words:
  - word: supplier
    pos: noun
    ipa: səˈplaɪər
    meaning: { en: a company that provides goods to a business, vi: nhà cung cấp }
    picture: [factory, delivery-truck, convenience-store]
    usage:
      en: Say "a supplier of" a product; "vendor" is a common paraphrase. The verb pattern is "supply someone with something".
      vi: Dùng "a supplier of" + mặt hàng; đề thi hay diễn đạt lại bằng "vendor". Động từ có cấu trúc "supply someone with something".
    example: We are looking for a new supplier of coffee beans.
    translation: Chúng tôi đang tìm nhà cung cấp hạt cà phê mới.
    family:
      - form: supply
        pos: verb
        meaning: cung cấp
        example: Local farms supply us with fresh eggs.
        translation: Các trang trại địa phương cung cấp trứng tươi cho chúng tôi.
      - form: supplies
        pos: noun
        meaning: vật tư, đồ dùng
        example: We are running low on cleaning supplies.
        translation: Chúng ta sắp hết đồ dùng vệ sinh.
    gap:
      sentence: The bakery changed to a different ____ after the old one kept delivering flour late.
      distractors: [survivor, spectator, subscriber]
  - word: quantity
    pos: noun
    ipa: ˈkwɑːntəti
    meaning: { en: how much or how many there are of something, vi: số lượng }
    picture: [abacus, package, input-numbers]
    usage:
      en: A quantity is "large" or "small", not "many" or "few". Order forms shorten it to "Qty". Do not mishear it as "quality".
      vi: Đi với "large" hoặc "small", không đi với "many" hay "few". Trên đơn hàng thường viết tắt là "Qty". Cẩn thận kẻo nghe nhầm thành "quality" (chất lượng).
    example: Write the quantity you need next to each item.
    translation: Hãy ghi số lượng bạn cần bên cạnh từng mặt hàng.
    family:
      - form: quantify
        pos: verb
        meaning: định lượng, tính thành con số
        example: It is too early to quantify the savings.
        translation: Còn quá sớm để tính ra con số tiết kiệm được.
      - form: quantitative
        pos: adjective
        meaning: thuộc về định lượng
        example: We need quantitative data to compare the two vendors.
        translation: Chúng ta cần dữ liệu định lượng để so sánh hai nhà cung cấp.
    gap:
      sentence: Please change the ____ on our order from 20 chairs to 35.
      distractors: [quality, warranty, currency]
  - word: invoice
    pos: noun
    ipa: ˈɪnvɔɪs
    meaning: { en: a bill asking for payment for goods or work, vi: hóa đơn yêu cầu thanh toán }
    picture: [page-with-curl, heavy-dollar-sign, envelope]
    usage:
      en: The seller "issues" an invoice and the buyer "pays" or "settles" it. In Part 7, check the due date and any note below the total.
      vi: Bên bán "issue an invoice" (xuất hóa đơn), bên mua "pay" hoặc "settle" (thanh toán). Trong Part 7, hãy chú ý hạn thanh toán và dòng ghi chú dưới tổng tiền.
    example: Please pay this invoice within thirty days.
    translation: Vui lòng thanh toán hóa đơn này trong vòng ba mươi ngày.
    family:
      - form: invoice number
        pos: noun
        meaning: số hóa đơn
        example: Include the invoice number with your payment.
        translation: Hãy ghi kèm số hóa đơn khi thanh toán.
      - form: invoicing
        pos: noun
        meaning: việc lập hóa đơn
        example: The new software makes invoicing much faster.
        translation: Phần mềm mới giúp việc lập hóa đơn nhanh hơn nhiều.
    gap:
      sentence: The printer sent us an ____ for $480, which must be paid by June 1.
      distractors: [invention, interview, instinct]
  - word: quote
    pos: noun
    ipa: kwoʊt
    meaning: { en: a price that a seller offers before you decide to order, vi: bản báo giá }
    picture: [speech-balloon, heavy-dollar-sign, memo]
    usage:
      en: You "request" or "get" a quote "for" a job. It comes before you order, and the invoice comes after. A close paraphrase is "estimate".
      vi: Xin báo giá là "request" hoặc "get a quote for". Báo giá có trước khi đặt hàng, hóa đơn có sau. Đề thi hay diễn đạt lại bằng "estimate".
    example: Please send me a quote for two hundred uniforms.
    translation: Vui lòng gửi tôi báo giá cho hai trăm bộ đồng phục.
    family:
      - form: quotation
        pos: noun
        meaning: bảng báo giá (trang trọng)
        example: This quotation is valid for two weeks.
        translation: Bảng báo giá này có hiệu lực trong hai tuần.
      - form: quoted price
        pos: noun
        meaning: giá đã báo
        example: The quoted price includes delivery.
        translation: Giá đã báo bao gồm cả phí giao hàng.
    gap:
      sentence: Before choosing a painter, get a written ____ from three companies and compare their prices.
      distractors: [quiz, quarter, quarrel]
  - word: catalog
    pos: noun
    ipa: ˈkætəlɔːɡ
    meaning: { en: a book showing all the products that a company sells, vi: danh mục sản phẩm }
    picture: [open-book, chair, label]
    usage:
      en: Products are listed "in" a catalog, and you order "from" it. The British spelling is "catalogue". A "brochure" is much shorter.
      vi: Sản phẩm nằm "in the catalog", và ta đặt hàng "from the catalog". Người Anh viết là "catalogue". "Brochure" là tập giới thiệu mỏng hơn nhiều.
    example: Our spring catalog has over fifty new products.
    translation: Danh mục mùa xuân của chúng tôi có hơn năm mươi sản phẩm mới.
    family:
      - form: online catalog
        pos: noun
        meaning: danh mục trực tuyến
        example: Prices in the online catalog are updated daily.
        translation: Giá trong danh mục trực tuyến được cập nhật hằng ngày.
      - form: catalog number
        pos: noun
        meaning: mã sản phẩm trong danh mục
        example: I need the catalog number of that lamp.
        translation: Tôi cần mã sản phẩm của chiếc đèn đó.
    gap:
      sentence: The desk that I want to order is on page 42 of your ____.
      distractors: [carpet, cafeteria, cabinet]
  - word: bulk
    pos: noun
    ipa: bʌlk
    meaning: { en: a very large amount bought at one time, vi: 'lô lớn, khối hàng lớn' }
    picture: [articulated-lorry, package, elephant]
    usage:
      en: The key phrase is "buy in bulk", with no article. "The bulk of" something means most of it.
      vi: Cụm quan trọng nhất là "buy in bulk" (mua số lượng lớn), không có mạo từ. Còn "the bulk of" nghĩa là phần lớn.
    example: We save money by buying paper in bulk.
    translation: Chúng tôi tiết kiệm tiền nhờ mua giấy theo lô lớn.
    family:
      - form: bulk order
        pos: noun
        meaning: đơn hàng số lượng lớn
        example: The school placed a bulk order for notebooks.
        translation: Nhà trường đã đặt mua vở với số lượng lớn.
      - form: bulky
        pos: adjective
        meaning: cồng kềnh
        example: Bulky items cost more to ship.
        translation: Hàng cồng kềnh có phí vận chuyển cao hơn.
    gap:
      sentence: Restaurants buy rice in ____, often hundreds of kilograms at a time.
      distractors: [brief, doubt, length]
  - word: wholesale
    pos: adjective
    ipa: ˈhoʊlseɪl
    meaning: { en: sold to stores rather than to the public, vi: 'bán sỉ, bán buôn' }
    picture: [package, right-arrow, department-store]
    usage:
      en: It is the opposite of "retail", as in "wholesale prices". It is also an adverb, as in "We buy wholesale".
      vi: Trái nghĩa với "retail" (bán lẻ), như "wholesale prices" (giá sỉ). Từ này cũng là trạng từ, như "We buy wholesale".
    example: Shop owners can buy our tea at wholesale prices.
    translation: Các chủ cửa hàng có thể mua trà của chúng tôi với giá sỉ.
    family:
      - form: wholesaler
        pos: noun
        meaning: nhà bán sỉ
        example: We get our fabric from a wholesaler in the city.
        translation: Chúng tôi lấy vải từ một nhà bán sỉ trong thành phố.
      - form: wholesale market
        pos: noun
        meaning: chợ đầu mối
        example: The chef goes to the wholesale market before sunrise.
        translation: Bếp trưởng đi chợ đầu mối từ trước khi trời sáng.
    gap:
      sentence: Stores pay the ____ price of $6 and sell each mug at the retail price of $11.
      distractors: [wholesome, wireless, waterproof]
  - word: fulfill
    pos: verb
    ipa: fʊlˈfɪl
    meaning: { en: to do everything that was ordered or promised, vi: 'hoàn tất, thực hiện đầy đủ' }
    picture: [check-box-with-check, package, chequered-flag]
    usage:
      en: You fulfill an "order", a "request" or a "promise". You do not fulfill a form; you "fill out" a form.
      vi: Hay đi với "order", "request" và "promise". Đừng hiểu thành "điền đầy đủ"; điền biểu mẫu là "fill out a form".
    example: We can fulfill your order within three days.
    translation: Chúng tôi có thể hoàn tất đơn hàng của quý khách trong vòng ba ngày.
    family:
      - form: fulfillment
        pos: noun
        meaning: việc hoàn tất (đơn hàng, cam kết)
        example: Order fulfillment takes longer during the holidays.
        translation: Việc hoàn tất đơn hàng mất nhiều thời gian hơn vào dịp lễ.
      - form: fulfilling
        pos: adjective
        meaning: đem lại sự mãn nguyện
        example: She finds running her own shop very fulfilling.
        translation: Cô ấy thấy rất mãn nguyện khi tự điều hành cửa hàng của mình.
    gap:
      sentence: The factory added a night shift to ____ all its orders on time.
      distractors: [forbid, flatter, frighten]
  - word: specify
    pos: verb
    ipa: ˈspesəfaɪ
    meaning: { en: to state exactly what you want, vi: 'nêu rõ, ghi rõ' }
    picture: [index-pointing-up, triangular-ruler, artist-palette]
    usage:
      en: It takes a noun or a question word, as in "specify which size". "Unless otherwise specified" means if no different instruction is given.
      vi: Theo sau là danh từ hoặc từ để hỏi, như "specify which size". Cụm "unless otherwise specified" nghĩa là "trừ khi có ghi chú khác".
    example: Please specify the size and color when you order.
    translation: Vui lòng ghi rõ kích cỡ và màu sắc khi đặt hàng.
    family:
      - form: specific
        pos: adjective
        meaning: cụ thể
        example: The client asked for a specific shade of blue.
        translation: Khách hàng yêu cầu một sắc xanh cụ thể.
      - form: specifications
        pos: noun
        meaning: thông số kỹ thuật
        example: The parts were made to our specifications.
        translation: Các linh kiện được làm theo thông số kỹ thuật của chúng tôi.
      - form: specifically
        pos: adverb
        meaning: riêng cho, một cách cụ thể
        example: These desks are designed specifically for small offices.
        translation: Những chiếc bàn này được thiết kế riêng cho văn phòng nhỏ.
    gap:
      sentence: The order form did not ____ which model the customer wanted.
      distractors: [satisfy, occupy, multiply]
  - word: minimum
    pos: adjective
    ipa: ˈmɪnəməm
    meaning: { en: smallest that is allowed or possible, vi: tối thiểu }
    picture: [pinching-hand, down-arrow, package]
    usage:
      en: It is also a noun, and "a minimum of ten" is often paraphrased as "at least ten". The opposite is "maximum".
      vi: Từ này cũng là danh từ; "a minimum of ten" hay được diễn đạt lại là "at least ten". Trái nghĩa là "maximum" (tối đa).
    example: The minimum order for free delivery is fifty dollars.
    translation: Đơn hàng tối thiểu để được giao miễn phí là năm mươi đô la.
    family:
      - form: minimize
        pos: verb
        meaning: giảm đến mức thấp nhất
        example: We order small amounts to minimize waste.
        translation: Chúng tôi đặt từng lượng nhỏ để giảm thiểu lãng phí.
      - form: minimal
        pos: adjective
        meaning: rất ít, không đáng kể
        example: The difference in price is minimal.
        translation: Chênh lệch về giá là không đáng kể.
    gap:
      sentence: We cannot print only 40 cards, because our ____ order is 100.
      distractors: [maximum, mutual, manual]
  - word: discontinue
    pos: verb
    ipa: ˌdɪskənˈtɪnjuː
    meaning: { en: to stop making a product for good, vi: ngừng sản xuất hẳn }
    picture: [stop-sign, factory, videocassette]
    usage:
      en: It is often passive, as in "This model has been discontinued". Such an item will not return, unlike one that is only "out of stock".
      vi: Thường ở dạng bị động, như "This model has been discontinued". Hàng đã "discontinued" sẽ không có lại, khác với hàng chỉ tạm "out of stock".
    example: The company will discontinue this printer next year.
    translation: Công ty sẽ ngừng sản xuất mẫu máy in này vào năm sau.
    family:
      - form: discontinued
        pos: adjective
        meaning: đã ngừng sản xuất
        example: Parts for discontinued models are hard to find.
        translation: Rất khó tìm linh kiện cho các mẫu đã ngừng sản xuất.
      - form: continue
        pos: verb
        meaning: tiếp tục
        example: We will continue to order from the same factory.
        translation: Chúng tôi sẽ tiếp tục đặt hàng từ chính nhà máy đó.
    gap:
      sentence: Sales of the lemon soap are so poor that the maker will ____ it in March.
      distractors: [discover, disappoint, disobey]
  - word: out of stock
    pos: phrase
    ipa: ˌaʊt əv ˈstɑːk
    meaning: { en: all sold for now, vi: tạm hết hàng }
    picture: [person-shrugging, basket, keycap-0]
    usage:
      en: It follows "be", often with "temporarily" or "currently". Answer options usually paraphrase it as "An item is unavailable".
      vi: Đứng sau "be", thường đi kèm "temporarily" hoặc "currently". Đáp án hay diễn đạt lại là "An item is unavailable".
    example: The black ink is out of stock until next week.
    translation: Mực đen tạm hết hàng cho đến tuần sau.
    family:
      - form: in stock
        pos: phrase
        meaning: còn hàng
        example: We have all sizes in stock.
        translation: Chúng tôi còn hàng đủ mọi kích cỡ.
      - form: restock
        pos: verb
        meaning: bổ sung hàng
        example: Workers restock the shelves every night.
        translation: Tối nào nhân viên cũng bổ sung hàng lên kệ.
    gap:
      sentence: We sold the last gray chair yesterday, so that color is ____ until more arrive.
      distractors: [out of breath, on duty, in charge]
