- key: truck-rules-match-documents
  kind: matchPairs
  source: 2007:1157 3 kap. 1 §; 2012:210 2 kap. 1 §; EU 165/2014 art. 34; ADR 8.2.1
  prompt:
    sv: Para ihop handlingen med vad den är till för.
    en: Match each document with its purpose.
  pairs:
    - left:
        sv: Yrkeskompetensbevis
        en: YKB certificate
      right:
        sv: Visar att du har grundutbildning som yrkesförare
        en: Shows that you have initial training as a professional driver
    - left:
        sv: Förarkort
        en: Driver card
      right:
        sv: Lagrar dina kör- och vilotider
        en: Stores your driving and rest times
    - left:
        sv: ADR-intyg
        en: ADR certificate
      right:
        sv: Ger dig rätt att köra farligt gods
        en: Entitles you to carry dangerous goods
    - left:
        sv: Yrkestrafiktillstånd
        en: Operator's permit
      right:
        sv: Ger företaget rätt att sälja transporter
        en: Entitles the company to sell transport
    - left:
        sv: Fraktsedel
        en: Consignment note
      right:
        sv: Anger avsändare, mottagare och gods
        en: States the sender, recipient and goods
  explanation:
    sv: YKB, förarkort och ADR-intyg är personliga. Yrkestrafiktillståndet hör till företaget och fraktsedeln till godset.
    en: YKB, the driver card and the ADR certificate are personal. The operator's permit belongs to the company and the consignment note to the goods.

- key: truck-rules-order-speeds
  kind: orderSteps
  source: 1998:1276 4 kap. 20 §; 1998:1276 8 kap. 1 §
  prompt:
    sv: Ordna situationerna efter den tunga lastbilens högsta tillåtna hastighet. Börja med den lägsta.
    en: Order the situations by the heavy truck's maximum permitted speed. Start with the lowest.
  steps:
    - sv: Leverans på en gågata
      en: Delivering on a pedestrian street
    - sv: Bogsering med stång på en 70-väg
      en: Towing with a bar on a 70 road
    - sv: Körning på en gata skyltad 50
      en: Driving on a street signed 50
    - sv: Med ett lätt släp på en motorväg skyltad 110
      en: With a light trailer on a motorway signed 110
    - sv: Utan släp på en motortrafikled skyltad 100
      en: Without a trailer on an expressway signed 100
  explanation:
    sv: Gränserna är gångfart, 30, 50, 80 och 90 km/h. Det lägsta av vägens och fordonets gräns gäller.
    en: The limits are walking speed, 30, 50, 80 and 90 km/h. The lower of the road's and the vehicle's limit applies.

- key: truck-rules-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 17 §
  prompt:
    sv: Vad betyder märket för dig som kör tung lastbil?
    en: What does each sign mean for you in a heavy truck?
  pairs:
    - image: signs/C7
      right:
        sv: Jag får inte köra här, inte ens utan last
        en: I may not drive here, even when empty
    - image: signs/C29
      right:
        sv: Jag får inte köra om en bil
        en: I may not overtake a car
    - image: signs/C30
      right:
        sv: Jag får köra om igen
        en: I may overtake again
    - image: signs/C9
      right:
        sv: Jag får inte köra här med skyltat farligt gods
        en: I may not drive here with placarded dangerous goods
    - image: signs/F31
      right:
        sv: Den här vägen är lämplig för mig
        en: This route is suitable for me
  explanation:
    sv: Runda märken med röd kant är förbud. Svarta snedstreck över en grå symbol visar att förbudet slutar, och det fyrkantiga märket visar vägen.
    en: Round signs with a red border are prohibitions. Black diagonals across a grey symbol end the prohibition, and the rectangular sign shows the way.

- key: truck-rules-junction-order
  kind: tapOrder
  source: 1998:1276 3 kap. 18 §
  prompt:
    sv: Korsningen har inga vägmärken och alla ska rakt fram. Tryck på fordonen i den ordning de får köra.
    en: The junction has no signs and everyone is going straight on. Tap the vehicles in the order they may go.
  scene: truck-unmarked-junction
  order:
    - C
    - B
    - A
  explanation:
    sv: Högerregeln gäller oavsett storlek. Mopeden C har ingen till höger. Sedan kör bilen B, och lastbilen A kör sist.
    en: The right-hand rule applies regardless of size. Moped C has nobody on the right. Car B goes next, and truck A goes last.
