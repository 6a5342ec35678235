- key: loads-match-weights
  kind: matchPairs
  source: 2001:559 2 §; 2001:651 2 §
  prompt:
    sv: Vad heter vikten?
    en: What is each weight called?
  pairs:
    - left:
        sv: Körklar bil med förare
        en: Car ready to drive, with driver
      right:
        sv: Tjänstevikt
        en: Kerb weight
    - left:
        sv: Det mesta du får lasta
        en: The most that you may load
      right:
        sv: Maximilast
        en: Maximum load
    - left:
        sv: Det mesta bilen får väga
        en: The most that the car may weigh
      right:
        sv: Totalvikt
        en: Total weight
    - left:
        sv: Det vågen visar just nu
        en: What the scales show now
      right:
        sv: Bruttovikt
        en: Gross weight
  explanation:
    sv: Bara bruttovikten ändras när du lastar. De andra står i registreringsbeviset.
    en: Only the gross weight changes when you load. The others are in the registration certificate.

- key: loads-match-balance
  kind: matchPairs
  source: physics
  prompt:
    sv: Vad blir följden av lastens placering?
    en: What results from each load position?
  pairs:
    - image: diagrams/loads-load-at-rear
      right:
        sv: Släpet kan börja slingra
        en: The trailer may snake
    - image: diagrams/loads-load-over-axle
      right:
        sv: Lagom kultryck
        en: Correct nose weight
    - image: diagrams/loads-load-at-front
      right:
        sv: Bilens framhjul avlastas
        en: The car's front wheels are lightened
  explanation:
    sv: Lägg det tunga över eller strax framför släpets axel.
    en: Put heavy items over or just ahead of the trailer's axle.

- key: loads-find-inside-corner
  kind: findHazard
  scene: loads-corner
  target: child
  source: driving technique
  prompt:
    sv: Du ska svänga höger med husvagnen. Tryck på den som vagnen kan komma för nära.
    en: You are turning right with the caravan. Tap the person that it may come too close to.
  explanation:
    sv: Husvagnen genar och kan gå upp över innerhörnet, där barnet står.
    en: The caravan cuts in and may mount the inside corner, where the child is standing.
