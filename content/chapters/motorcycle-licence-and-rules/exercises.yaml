- key: mc-rules-match-classes
  kind: matchPairs
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  prompt:
    sv: Vilken är den lägsta behörighet som räcker?
    en: What is the lowest class that is enough?
  pairs:
    - left:
        sv: 125 cm³, 10 kW, 140 kg
        en: 125 cm³, 10 kW, 140 kg
      right:
        sv: A1
        en: A1
    - left:
        sv: 400 cm³, 30 kW, 170 kg
        en: 400 cm³, 30 kW, 170 kg
      right:
        sv: A2
        en: A2
    - left:
        sv: 700 cm³, 54 kW, 185 kg
        en: 700 cm³, 54 kW, 185 kg
      right:
        sv: A
        en: A
  explanation:
    sv: Kontrollera både effekten och effekten per kilo.
    en: Check both the power and the power per kilo.

- key: mc-rules-match-ages
  kind: matchPairs
  source: 1998:488 3 kap. 1 §; 1998:1276 4 kap. 6 b §
  prompt:
    sv: Från vilken ålder får du göra det?
    en: From what age may you do it?
  pairs:
    - left:
        sv: Ta A1-körkort
        en: Get an A1 licence
      right:
        sv: 16 år
        en: Age 16
    - left:
        sv: Skjutsa en passagerare
        en: Carry a passenger
      right:
        sv: 18 år
        en: Age 18
    - left:
        sv: Ta A efter två år med A2
        en: Get A after two years of A2
      right:
        sv: 20 år
        en: Age 20
    - left:
        sv: Ta A direkt
        en: Get A directly
      right:
        sv: 24 år
        en: Age 24
  explanation:
    sv: Den som tar A1 vid 16 får vänta två år med att skjutsa.
    en: Someone who gets A1 at 16 must wait two years to carry a passenger.

- key: mc-rules-find-wrong-lane
  kind: findHazard
  scene: mc-rules-three-riders
  target: C
  source: 1998:1276 3 kap. 10 §
  prompt:
    sv: Tryck på motorcykeln som kör där den inte får.
    en: Tap the motorcycle that is riding where it may not.
  explanation:
    sv: C kör i cykelfältet. Det får en motorcykel bara korsa.
    en: C is riding in the cycle lane. A motorcycle may only cross it.

- key: mc-rules-order-at-junction
  kind: tapOrder
  scene: mc-rules-junction
  order: [C, A, B]
  source: 1998:1276 3 kap. 18 §
  prompt:
    sv: Inga märken finns. Tryck på fordonen i den ordning de kör.
    en: There are no signs. Tap the vehicles in the order they go.
  explanation:
    sv: Högerregeln gäller lika för alla fordon. A väjer för C, och lastbilen B väjer för motorcykeln A.
    en: The right-hand rule is the same for every vehicle. A gives way to C, and truck B gives way to motorcycle A.
