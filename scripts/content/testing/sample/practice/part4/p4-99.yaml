groups:
  - script:
      - woman2: Good morning, everyone. Before we open, I have some news about the loading area. The gate will be replaced on Tuesday, so customers will have to use the side entrance for the whole day.
      - woman2: I have put up signs, but some people are sure to miss them. Please tell anyone who calls, and offer to help with heavy boxes, because the path is narrow. Extra carts are waiting behind the front desk. Thank you all for your patience.
    questions:
      - id: p4-99-01
        prompt: Who are the listeners?
        options: [Drivers, Staff, Customers, Builders]
        answer: B
        skill: gist
        difficulty: medium
        evidence: [Before we open]
        explanation: { en: They open the business., vi: Họ là người mở cửa hàng. }
      - id: p4-99-02
        prompt: What will be replaced?
        options: [A sign, A desk, A cart, A gate]
        answer: D
        skill: detail
        difficulty: easy
        evidence: [The gate will be replaced]
        explanation: { en: She names the gate., vi: Cô ấy nhắc đến cái cổng. }
      - id: p4-99-03
        prompt: Where are the carts?
        options: [By a desk, On a path, In a truck, At a gate]
        answer: A
        skill: detail
        difficulty: hard
        evidence: [behind the front desk]
        explanation: { en: They are behind the desk., vi: Chúng ở sau quầy. }
