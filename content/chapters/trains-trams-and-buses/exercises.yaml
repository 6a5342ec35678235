- key: trains-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 5 §
  prompt:
    sv: Para ihop varje märke med vad det berättar.
    en: Match each sign with what it tells you.
  pairs:
    - { image: signs/A35, right: { sv: Korsning med bommar längre fram, en: Crossing with barriers ahead } }
    - { image: signs/A36, right: { sv: Järnväg utan bommar längre fram, en: Railway without barriers ahead } }
    - { image: signs/A37, right: { sv: Spårväg utan bommar längre fram, en: Tramway without barriers ahead } }
    - { image: signs/A38-1, right: { sv: En tredjedel av avståndet återstår, en: A third of the distance remains } }
    - { image: signs/A39-multiple, right: { sv: Flera spår direkt efter märket, en: Several tracks just past the sign } }
  explanation:
    sv: Trianglarna varnar i förväg och strecken räknar ner. Kryssmärket står vid själva korsningen.
    en: The triangles warn in advance and the stripes count down. The cross stands at the crossing itself.

- key: trains-stranded-steps
  kind: orderSteps
  image: scenes/trains-stalled
  source: 1998:1276 3 kap. 57 §
  prompt:
    sv: Ditt fordon får motorstopp på spåret. Inget tåg syns än. Lägg stegen i rätt ordning.
    en: Your vehicle stalls on the track. No train is in sight yet. Put the steps in order.
  steps:
    - { sv: Gör ett snabbt försök att flytta fordonet, en: Make one quick attempt to move the vehicle }
    - { sv: Få alla att lämna fordonet, en: Get everyone to leave the vehicle }
    - { sv: Gå bort från spåret, en: Move away from the track }
    - { sv: Ring 112 från en säker plats, en: Call 112 from a safe place }
  explanation:
    sv: Går fordonet inte att flytta direkt kommer människorna först. Larma sedan genast, så att tågen kan stoppas.
    en: If the vehicle cannot be moved at once, people come first. Then raise the alarm immediately, so that trains can be stopped.

- key: trains-order-tram
  kind: tapOrder
  scene: trains-order-tram
  order: [C, B, A]
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 24 §
  prompt:
    sv: Korsningen saknar märken och signaler. Tryck på trafikanterna i den ordning de ska köra.
    en: The junction has no signs or lights. Tap the road users in the order they should go.
  explanation:
    sv: Båda bilförarna lämnar fri väg för spårvagnen C. A svänger vänster och väntar sedan på mötande B.
    en: Both car drivers give tram C free passage. A is turning left and then waits for oncoming B.

- key: trains-in-front-of-bus
  kind: findHazard
  scene: trains-in-front-of-bus
  target: passenger
  source: 1998:1276 3 kap. 15 §
  prompt:
    sv: Du kör fordon A förbi hållplatsen. Tryck på personen som kan hamna framför dig.
    en: You are driving vehicle A past the bus stop. Tap the person who may end up in your path.
  explanation:
    sv: Personen framför bussen är på väg ut i gatan, och ni ser inte varandra. Passera sakta och med avstånd till bussen.
    en: The person in front of the bus is heading into the street, and you cannot see each other. Pass slowly and well clear of the bus.
