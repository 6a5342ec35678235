- key: vulnerable-between-cars
  kind: findHazard
  scene: vulnerable-between-cars
  target: child
  source: 1998:1276 3 kap. 15 §
  prompt:
    sv: Du kör A. Tryck på den person som du har svårast att se från förarplatsen.
    en: You are driving A. Tap the person who is hardest to see from the driver's seat.
  explanation:
    sv: Barnet står dolt framför skåpbilen och är på väg ut. Ni ser inte varandra förrän barnet är i körfältet.
    en: The child is hidden in front of the van and about to step out. You cannot see each other until the child is in the lane.

- key: vulnerable-late-for-bus
  kind: findHazard
  scene: vulnerable-late-for-bus
  target: child
  source: 1998:1276 3 kap. 15 §
  prompt:
    sv: Du kör A. Skolskjutsen ska strax gå. Tryck på den som troligast springer ut på vägen.
    en: You are driving A. The school bus is about to leave. Tap the person most likely to run into the road.
  explanation:
    sv: Barnet på din sida måste över vägen för att hinna med och tänker på bussen. De andra är redan på rätt sida.
    en: The child on your side has to cross to catch the bus and is thinking about that. The others are already on the bus's side.

- key: vulnerable-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 5 §; 2007:90 2 kap. 30 §
  prompt:
    sv: Vem ska du vara beredd på? Para ihop.
    en: Who should you be prepared for? Match the pairs.
  pairs:
    - image: signs/T9
      right: { sv: Någon som kanske inte ser dig, en: Someone who may not see you }
    - image: signs/T10
      right: { sv: Någon som kanske inte hör dig, en: Someone who may not hear you }
    - image: signs/A15
      right: { sv: Någon som kan glömma trafiken i leken, en: Someone who may forget the traffic while playing }
    - image: signs/A18
      right: { sv: Någon på ett lättskrämt djur, en: Someone on an easily frightened animal }
  explanation:
    sv: Fem prickar står för nedsatt syn och tre för nedsatt hörsel. Varningsmärkena visar var barn och ryttare ofta finns.
    en: Five dots stand for impaired sight and three for impaired hearing. The warning signs show where children and riders are common.

- key: vulnerable-pothole
  kind: findHazard
  scene: vulnerable-pothole
  target: pothole
  source: driving technique
  prompt:
    sv: Du kör A och tänker köra om cyklisten. Tryck på det som kan få cyklisten att svänga ut.
    en: You are driving A and plan to overtake the cyclist. Tap what could make the cyclist swing out.
  explanation:
    sv: Gropen ligger i cyklistens spår. Läs vägen framför cyklisten och vänta med omkörningen.
    en: The pothole is in the cyclist's path. Read the road ahead of the cyclist and delay your overtaking.

- key: vulnerable-behind-van
  kind: findHazard
  scene: vulnerable-behind-van
  target: motorcycle
  source: 1998:1276 3 kap. 24 §
  prompt:
    sv: Du kör A och ska svänga vänster efter skåpbilen. Tryck på den du riskerar att svänga framför.
    en: You are driving A and will turn left after the van. Tap the road user you risk turning in front of.
  explanation:
    sv: Motorcykeln är dold bakom skåpbilen. Sväng först när du ser att hela det mötande körfältet är fritt.
    en: The motorcycle is hidden behind the van. Turn only when you can see that the whole oncoming lane is clear.

- key: vulnerable-order-horse
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Du kommer ikapp en ryttare. Lägg stegen i ordning.
    en: You catch up with a horse rider. Put the steps in order.
  steps:
    - { sv: Sänk farten i god tid, en: Slow down in good time }
    - { sv: Vänta på avstånd tills vägen är fri, en: Wait at a distance until the road is clear }
    - { sv: Passera sakta med stor lucka, en: Pass slowly with a wide gap }
    - { sv: Öka mjukt när du är långt förbi, en: Speed up gently when well past }
  explanation:
    sv: Hästen ska hinna märka dig utan att bli skrämd. Ett gaspådrag precis efter passagen kan skrämma lika mycket som ett före.
    en: The horse needs time to notice you without being frightened. Accelerating just after passing can scare it as much as doing so before.
