- key: pedestrians-approach-steps
  kind: orderSteps
  image: scenes/pedestrians-waiting
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 5 §
  prompt:
    sv: Du närmar dig ett obevakat övergångsställe. Lägg stegen i rätt ordning.
    en: You are approaching an uncontrolled pedestrian crossing. Put the steps in order.
  steps:
    - { sv: Upptäck den gående på långt håll, en: Spot the pedestrian from a distance }
    - { sv: Titta i spegeln och bromsa mjukt, en: Check the mirror and brake gently }
    - { sv: Stanna före övergångsstället, en: Stop before the crossing }
    - { sv: Stå kvar medan den gående går över, en: Stay there while the pedestrian crosses }
    - { sv: Se efter fler gående och kör vidare, en: Check for more pedestrians and drive on }
  explanation:
    sv: Ser du den gående tidigt kan du bromsa mjukt. Då förstår både den gående och föraren bakom vad du tänker göra.
    en: If you see the pedestrian early, you can brake gently. Both the pedestrian and the driver behind then understand what you intend.

- key: pedestrians-hidden-child
  kind: findHazard
  scene: pedestrians-hidden-child
  target: child
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 61 §
  prompt:
    sv: Du kör fordon A. Tryck på den trafikant som plötsligt kan dyka upp framför dig.
    en: You are driving vehicle A. Tap the road user who may suddenly appear in front of you.
  explanation:
    sv: Barnet är redan ute på övergångsstället men döljs av den mötande lastbilen. Kör så sakta att du kan stanna direkt.
    en: The child is already on the crossing but is hidden by the oncoming truck. Drive slowly enough to stop at once.

- key: pedestrians-order-passage
  kind: tapOrder
  scene: pedestrians-order-passage
  order: [C, B, A]
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 24 §
  prompt:
    sv: A och B ska in på samma gata. Tryck på trafikanterna i den ordning de ska köra.
    en: A and B are turning into the same street. Tap the road users in the order they should go.
  explanation:
    sv: Båda förarna svänger och ska låta cyklisten C passera. A svänger vänster och väntar också på mötande B.
    en: Both drivers are turning and must let cyclist C pass. A is turning left and also waits for oncoming B.

- key: pedestrians-match-signs
  kind: matchPairs
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 61 a §; 1998:1276 3 kap. 10 §; 2007:90 2 kap. 5 §
  prompt:
    sv: Para ihop varje bild med det du ska göra.
    en: Match each picture with what you must do.
  pairs:
    - { image: signs/B3, right: { sv: Väj för gående, en: Give way to pedestrians } }
    - { image: signs/B8, right: { sv: Väj för cyklister på överfarten, en: Give way to cyclists on the crossing } }
    - { image: signs/A16, right: { sv: Se upp för cyklister längre fram, en: Watch for cyclists further ahead } }
    - { image: signs/D4, right: { sv: Kör inte bil längs den här banan, en: Do not drive a car along this path } }
  explanation:
    sv: De fyrkantiga märkena står där du har väjningsplikt. Triangeln varnar i förväg, och det runda märket visar en cykelbana.
    en: The square signs stand where you must give way. The triangle warns in advance, and the round sign shows a cycle path.

- key: pedestrians-scooter-behind
  kind: findHazard
  scene: pedestrians-scooter-behind
  target: scooter
  source: 1998:1276 3 kap. 26 §
  prompt:
    sv: Du kör fordon A och ska svänga höger. Tryck på den trafikant som du riskerar att köra på.
    en: You are driving vehicle A and turning right. Tap the road user whom you risk hitting.
  explanation:
    sv: Elsparkcykeln kommer bakifrån i cykelfältet och kan ligga i döda vinkeln. Låt den passera innan du svänger.
    en: The electric scooter is coming from behind in the cycle lane and may be in your blind spot. Let it pass before you turn.

- key: pedestrians-order-driveway
  kind: tapOrder
  scene: pedestrians-order-driveway
  order: [C, B, A]
  source: 1998:1276 3 kap. 58 §; 1998:1276 3 kap. 21 §
  prompt:
    sv: A ska ut från en gård och B ska in. Tryck på trafikanterna i den ordning de får passera.
    en: A is leaving a yard and B is entering it. Tap the road users in the order they may pass.
  explanation:
    sv: Båda förarna korsar gångbanan och väjer för C. A kommer från en utfart och väjer dessutom för B.
    en: Both drivers cross the pavement and give way to C. A is coming from an exit and also gives way to B.
