- key: motorways-joining-steps
  kind: orderSteps
  image: scenes/motorways-on-ramp
  source: 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 65 §
  prompt:
    sv: Du ska köra på motorvägen. Lägg stegen i rätt ordning.
    en: You are joining the motorway. Put the steps in order.
  steps:
    - { sv: Börja leta lucka från påfarten, en: Start looking for a gap from the slip road }
    - { sv: Kom upp i trafikens fart i accelerationsfältet, en: Reach the traffic's speed in the acceleration lane }
    - { sv: Gör en sista kontroll av döda vinkeln, en: Make a final blind-spot check }
    - { sv: Styr in i höger körfält, en: Move into the right lane }
    - { sv: Stäng av blinkersen och justera avståndet, en: Cancel the indicator and adjust your gap }
  explanation:
    sv: Väljer du lucka tidigt kan du använda accelerationsfältet till att nå rätt fart. Döda vinkeln kontrollerar du precis innan du styr in.
    en: If you choose a gap early, you can use the acceleration lane to reach the right speed. Check the blind spot just before you move in.

- key: motorways-blind-spot
  kind: findHazard
  scene: motorways-blind-spot
  target: motorcycle
  source: 1998:1276 3 kap. 43 §
  prompt:
    sv: Du kör fordon A och vill köra om lastbilen. Tryck på fordonet som speglarna kanske inte visar.
    en: You are driving vehicle A and want to overtake the truck. Tap the vehicle that your mirrors may not show.
  explanation:
    sv: Motorcykeln ligger snett bakom dig, i döda vinkeln. Vrid på huvudet innan du byter körfält.
    en: The motorcycle is just behind and beside you, in the blind spot. Turn your head before you change lanes.

- key: motorways-breakdown-steps
  kind: orderSteps
  source: 1998:1276 3 kap. 51 §; 1998:1276 3 kap. 57 §
  prompt:
    sv: En bil får motorstopp på motorvägen. Lägg förarens åtgärder i rätt ordning.
    en: A car's engine fails on the motorway. Put the driver's actions in order.
  steps:
    - { sv: Rulla ut på vägrenen, en: Roll onto the hard shoulder }
    - { sv: Stanna långt åt höger med varningsblinkers på, en: Stop far to the right with hazard lights on }
    - { sv: Få ut alla bakom räcket, en: Get everyone out and behind the barrier }
    - { sv: Sätt ut varningstriangeln, en: Put out the warning triangle }
    - { sv: Vänta i säkerhet på bärgaren, en: Wait in safety for recovery }
  explanation:
    sv: Först ska bilen bort från körbanan och människorna i säkerhet. Sedan varnar triangeln andra medan ni väntar på hjälp.
    en: First get the car off the carriageway and the people to safety. The triangle then warns others while you wait for help.

- key: motorways-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 12 §; 2007:90 2 kap. 17 §
  prompt:
    sv: Para ihop varje märke med dess betydelse.
    en: Match each sign with its meaning.
  pairs:
    - { image: signs/E1, right: { sv: Motorväg, en: Motorway } }
    - { image: signs/E3, right: { sv: Motortrafikled, en: Expressway } }
    - { image: signs/F19, right: { sv: Påfart med accelerationsfält, en: Entry with an acceleration lane } }
    - { image: signs/F20, right: { sv: Påfart med eget körfält, en: Entry with its own lane } }
    - { image: signs/F17, right: { sv: Två körfält blir ett, en: Two lanes become one } }
  explanation:
    sv: De gröna märkena visar vägtypen. På de vita är varje pilspets ett körfält som fortsätter.
    en: The green signs show the type of road. On the white ones, each arrowhead is a lane that continues.
