- key: hazard-order-thinking
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Hur hanterar en defensiv förare en möjlig fara? Lägg stegen i ordning.
    en: How does a defensive driver handle a possible hazard? Put the steps in order.
  steps:
    - { sv: Sök av vägen långt fram, en: Scan the road far ahead }
    - { sv: Upptäck en skymd utfart, en: Notice a concealed exit }
    - { sv: Inse att någon kan köra ut där, en: Realise that someone may pull out there }
    - { sv: Sänk farten och var beredd, en: Slow down and be ready }
  explanation:
    sv: Du kan bara planera för det du har sett. Ju tidigare du upptäcker ledtråden, desto lugnare kan du handla.
    en: You can only plan for what you have seen. The sooner you notice the clue, the more calmly you can act.

- key: hazard-in-blind-spot
  kind: findHazard
  scene: hazard-in-blind-spot
  target: motorcycle
  source: driving technique
  prompt:
    sv: Du kör A och ska byta till vänster körfält. Tryck på fordonet som du kan missa om du bara tittar framåt och i speglarna.
    en: You are driving A and are about to move into the left lane. Tap the vehicle you could miss by looking only ahead and in the mirrors.
  explanation:
    sv: Motorcykeln ligger snett bakom dig, i döda vinkeln. Bilen rakt bakom syns i spegeln.
    en: The motorcycle is diagonally behind you, in the blind spot. The car directly behind shows in the mirror.

- key: hazard-bus-front
  kind: findHazard
  scene: hazard-bus-front
  target: front
  source: 1998:1276 3 kap. 15 §
  prompt:
    sv: Du kör A och ska passera bussen. Tryck på platsen där en gående kan komma ut utan att du ser det i förväg.
    en: You are driving A and are about to pass the bus. Tap the place where a pedestrian could step out without your seeing them beforehand.
  explanation:
    sv: Bussen döljer allt som finns framför den. Den som går över där ser inte heller dig.
    en: The bus hides everything in front of it. Someone crossing there cannot see you either.

- key: hazard-hedge-exit
  kind: findHazard
  scene: hazard-hedge-exit
  target: exit
  source: 1998:1276 3 kap. 14 §
  prompt:
    sv: Du kör A. Gatan ser tom ut. Tryck på platsen som kräver bromsberedskap.
    en: You are driving A. The street looks empty. Tap the place that calls for readiness to brake.
  explanation:
    sv: Häcken döljer en utfart. Ett fordon eller ett barn på cykel kan vara ute på gatan innan ni ser varandra.
    en: The hedge hides a driveway. A vehicle or a child on a bicycle could be in the street before you see each other.

- key: hazard-about-to-leave
  kind: findHazard
  scene: hazard-about-to-leave
  target: leaving
  source: driving technique
  prompt:
    sv: Du kör A. Tryck på den parkerade bil som troligast kör ut framför dig.
    en: You are driving A. Tap the parked car most likely to pull out in front of you.
  explanation:
    sv: Bilen blinkar och har börjat vrida ut fronten. Föraren ska vänta på dig men har kanske inte sett dig.
    en: The car is indicating and has begun to angle out. Its driver must wait for you but may not have seen you.

- key: hazard-match-clues
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Para ihop ledtråden med det som kan hända.
    en: Match each clue with what may happen.
  pairs:
    - left: { sv: Vitt ljus bak på en bil, en: White lights at the rear of a car }
      right: { sv: Bilen backar, en: The car reverses }
    - left: { sv: Fötter syns under en skåpbil, en: Feet visible under a van }
      right: { sv: Någon kliver ut i gatan, en: Someone steps into the street }
    - left: { sv: En taxi har just stannat, en: A taxi has just stopped }
      right: { sv: En dörr öppnas, en: A door opens }
    - left: { sv: Många bromsljus långt fram, en: Many brake lights far ahead }
      right: { sv: Det blir kö, en: A queue forms }
  explanation:
    sv: Små tecken kommer ofta någon sekund före faran. Den sekunden kan räcka för att stanna.
    en: Small signs often come a second or so before the danger. That second can be enough to stop.

- key: hazard-reversing-out
  kind: findHazard
  scene: hazard-reversing-out
  target: reversing
  source: driving technique
  prompt:
    sv: Du kör A på parkeringen. Tryck på fordonet som du måste vara beredd att stanna för.
    en: You are driving A in the car park. Tap the vehicle you must be ready to stop for.
  explanation:
    sv: Bilen har börjat backa ut ur sin ruta. Skåpbilen bredvid gör att föraren inte ser dig.
    en: The car has started reversing out of its bay. The van beside it stops the driver from seeing you.

- key: hazard-worker
  kind: findHazard
  scene: hazard-worker
  target: worker
  source: 1998:1276 3 kap. 15 §
  prompt:
    sv: Du kör A förbi vägarbetet. Tryck på det som främst ska styra din fart.
    en: You are driving A past the roadworks. Tap what should decide your speed above all.
  explanation:
    sv: Vägarbetaren står oskyddad med ryggen mot dig. Ett steg åt sidan räcker för att hamna i ditt körfält.
    en: The road worker is unprotected and facing away from you. One step sideways is enough to end up in your lane.
