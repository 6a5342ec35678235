- key: speed-reason-to-slow
  kind: findHazard
  scene: speed-reason-to-slow
  target: bus
  source: 1998:1276 3 kap. 15 §
  prompt: { sv: Du kör A. Tryck på det fordon som gör att du måste sänka farten., en: You are driving A. Tap the vehicle that requires you to slow down. }
  explanation:
    sv: Du ska hålla tillräckligt låg fart nära en buss som har stannat för passagerare. Någon kan kliva ut framför den eller springa över gatan för att hinna med.
    en: You must keep a sufficiently low speed near a bus that has stopped for passengers. Someone may step out in front of it or run across to catch it.
- key: speed-limit-per-vehicle
  kind: matchPairs
  source: 1998:1276 4 kap. 20 §
  prompt: { sv: Landsvägen är skyltad 100. Hur fort får fordonen köras?, en: The country road is signed 100. How fast may each vehicle go? }
  pairs:
    - { left: { sv: A-traktor, en: A-tractor }, right: { sv: 30 km/h, en: 30 km/h } }
    - { left: { sv: Moped klass I, en: Class I moped }, right: { sv: 45 km/h, en: 45 km/h } }
    - { left: { sv: Tung lastbil, en: Heavy truck }, right: { sv: 80 km/h, en: 80 km/h } }
    - { left: { sv: Motorcykel, en: Motorcycle }, right: { sv: 100 km/h, en: 100 km/h } }
  explanation:
    sv: Den lägsta av vägens och fordonets gräns gäller. Av de här fordonen saknar bara motorcykeln en egen gräns.
    en: The lower of the road's and the vehicle's limit applies. Of these vehicles, only the motorcycle has no limit of its own.
- key: speed-limit-without-figure
  kind: matchPairs
  source: 1998:1276 3 kap. 17 §; 1998:1276 8 kap. 1 §; 1998:1276 8 kap. 1 a §
  prompt: { sv: Vilken gräns följer med märket om inget annat är skyltat?, en: Which limit comes with each sign if nothing else is shown? }
  pairs:
    - { image: signs/E7, right: { sv: Gångfart, en: Walking speed } }
    - { image: signs/E33, right: { sv: 30 km/h, en: 30 km/h } }
    - { image: signs/E5, right: { sv: 50 km/h, en: 50 km/h } }
    - { image: signs/E6, right: { sv: 70 km/h, en: 70 km/h } }
  explanation:
    sv: På gågata gäller gångfart och på cykelgata 30 km/h. Grundgränsen är 50 km/h inom tättbebyggt område och 70 utanför.
    en: A pedestrian street means walking speed, and a cycle street 30 km/h. The default is 50 km/h in a built-up area and 70 outside one.
- key: speed-entering-a-village
  kind: orderSteps
  image: signposts/speed-town-forty
  source: 2007:90 2 kap. 8 §; driving technique
  prompt: { sv: Du kommer från landsvägen in i en by. Ordna stegen., en: You are coming off a country road into a village. Put the steps in order. }
  steps:
    - { sv: Upptäck märket på långt håll, en: Spot the sign from far away }
    - { sv: Kontrollera trafiken bakom, en: Check the traffic behind }
    - { sv: Sakta in mjukt tills mätaren visar 40, en: Slow smoothly until the speedometer shows 40 }
    - { sv: Passera märket, en: Pass the sign }
  explanation:
    sv: Gränsen gäller från märket, så inbromsningen ska vara klar där. Titta bakåt innan du saktar in, och lita på mätaren i stället för känslan.
    en: The limit applies from the sign, so you must have finished slowing by then. Look behind before you slow down, and trust the speedometer rather than your feeling.
