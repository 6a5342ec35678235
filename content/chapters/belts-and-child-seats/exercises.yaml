- key: belts-match-protection
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vad gör de olika skydden?
    en: What does each device do?
  pairs:
    - left:
        sv: Bältet
        en: The belt
      right:
        sv: Håller dig kvar i stolen
        en: Keeps you in the seat
    - left:
        sv: Bältessträckaren
        en: The pretensioner
      right:
        sv: Tar bort slack vid krocken
        en: Removes slack in a crash
    - left:
        sv: Krockkudden
        en: The airbag
      right:
        sv: Dämpar slaget mot ratten
        en: Cushions the blow against the wheel
    - left:
        sv: Nackskyddet
        en: The head restraint
      right:
        sv: Hindrar att huvudet slungas bakåt
        en: Stops the head being flung back
  explanation:
    sv: Skydden är gjorda för att arbeta tillsammans. Inget av dem ersätter bältet.
    en: The devices are designed to work together. None of them replaces the belt.

- key: belts-match-child-seats
  kind: matchPairs
  source: 1998:1276 4 kap. 10 §; vehicle technology
  prompt:
    sv: Vem passar skyddet för?
    en: Who is each restraint for?
  pairs:
    - image: diagrams/belts-infant-carrier
      right:
        sv: En nyfödd
        en: A newborn baby
    - image: diagrams/belts-rear-facing
      right:
        sv: En treåring
        en: A three-year-old
    - image: diagrams/belts-booster
      right:
        sv: En sjuåring på 122 cm
        en: A seven-year-old of 122 cm
    - image: diagrams/belts-belt-only
      right:
        sv: En trettonåring på 158 cm
        en: A thirteen-year-old of 158 cm
  explanation:
    sv: Byt till nästa skydd först när barnet har vuxit ur det förra.
    en: Move to the next restraint only when the child has outgrown the last one.

- key: belts-order-front-seat
  kind: orderSteps
  source: vehicle technology
  prompt:
    sv: En ettåring ska åka i framsätet. Ordna stegen.
    en: A one-year-old is to travel in the front seat. Put the steps in order.
  steps:
    - sv: Läs i instruktionsboken om platsen får användas
      en: Read in the handbook whether the seat may be used
    - sv: Koppla ur krockkudden och montera stolen
      en: Switch off the airbag and fit the child seat
    - sv: Sätt barnet i stolen
      en: Put the child in the seat
    - sv: Spänn selen så att den ligger tätt
      en: Tighten the harness until it is snug
  explanation:
    sv: Går krockkudden inte att koppla ur måste barnet åka på en annan plats.
    en: If the airbag cannot be switched off, the child must use another seat.
