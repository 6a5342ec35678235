- key: roundabouts-order-at-entry
  kind: tapOrder
  scene: roundabouts-order-at-entry
  order: [C, B, A]
  source: 1998:1276 3 kap. 22 §
  prompt:
    sv: B och C ska fortsätta förbi A:s infart. Tryck på fordonen i den ordning de passerar den platsen.
    en: B and C are continuing past A's entry. Tap the vehicles in the order they pass that point.
  explanation:
    sv: Mopeden C och bilen B är redan i cirkulationen. A har väjningsplikt mot båda och får inte tränga sig in mellan dem.
    en: Moped C and car B are already on the roundabout. A must give way to both and may not push in between them.

- key: roundabouts-straight-on-in-order
  kind: orderSteps
  source: 1998:1276 3 kap. 22 §; 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 65 §
  prompt:
    sv: Du ska rakt fram och ta den andra utfarten. Lägg stegen i rätt ordning.
    en: You are going straight on and taking the second exit. Put the steps in order.
  steps:
    - { sv: Sänk farten före infarten, en: Slow down before the entry }
    - { sv: Kör in när du inte hindrar någon, en: Enter when you obstruct nobody }
    - { sv: Passera den första utfarten, en: Pass the first exit }
    - { sv: Börja blinka åt höger, en: Start indicating right }
    - { sv: Kör ut och släpp fram gående, en: Leave and let pedestrians cross }
  explanation:
    sv: Tecknet kommer efter den första utfarten. Blinkar du tidigare tror andra att du ska ut redan där.
    en: The signal comes after the first exit. If you indicate earlier, others think that you are leaving there.

- key: roundabouts-before-lane-change
  kind: findHazard
  scene: roundabouts-before-lane-change
  target: motorcycle
  source: 1998:1276 3 kap. 43 §
  prompt:
    sv: A vill byta till det yttre körfältet. Tryck på fordonet som A måste se upp för just nu.
    en: A wants to move to the outer lane. Tap the vehicle that A must watch out for right now.
  explanation:
    sv: Motorcykeln ligger snett bakom A i det yttre körfältet. I en kurva missar högerspegeln den lätt, så A måste också vrida på huvudet.
    en: The motorcycle is diagonally behind A in the outer lane. In a curve the right mirror can easily miss it, so A must also look over the shoulder.

- key: roundabouts-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 5 §; 2007:90 2 kap. 6 §; 2007:90 2 kap. 10 §
  prompt:
    sv: Du passerar de här märkena vid en cirkulationsplats. Para ihop dem med vad du gör.
    en: You pass these signs at a roundabout. Match them with what you do.
  pairs:
    - { image: signs/A30, right: { sv: Förbereder mig på en cirkulationsplats, en: Prepare for a roundabout ahead } }
    - { image: signs/D3, right: { sv: Kör motsols runt rondellen här, en: Drive anticlockwise round the island here } }
    - { image: signs/B3, right: { sv: Väjer för gående, en: Give way to pedestrians } }
    - { image: signs/B8, right: { sv: Väjer för cyklister, en: Give way to cyclists } }
  explanation:
    sv: Triangeln förvarnar och det runda märket står vid infarten. De fyrkantiga märkena visar var gående och cyklister korsar din väg.
    en: The triangle gives advance warning and the round sign stands at the entry. The square signs show where pedestrians and cyclists cross your path.
