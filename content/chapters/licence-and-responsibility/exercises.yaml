- key: licence-match-periods
  kind: matchPairs
  source: 1998:980 3 kap. 3 §; 1998:488 3 kap. 18 §; 1998:488 3 kap. 14 §; 1998:488 3 kap. 15 §
  prompt:
    sv: Para ihop varje regel med rätt tid.
    en: Match each rule with the right period.
  pairs:
    - { left: { sv: Körkortstillståndet gäller, en: A learner permit lasts }, right: { sv: Fem år, en: Five years } }
    - { left: { sv: Prövotid för ett första B-körkort, en: Probation for a first B licence }, right: { sv: Två år, en: Two years } }
    - { left: { sv: Prövotid för AM, en: Probation for AM }, right: { sv: Ett år, en: One year } }
    - { left: { sv: Ett B-körkort förnyas inom, en: A B licence is renewed within }, right: { sv: Tio år, en: Ten years } }
    - { left: { sv: Köra med id-handling i väntan på kortet, en: Driving with ID while awaiting the card }, right: { sv: Två månader, en: Two months } }
  explanation:
    sv: Tillståndet ger dig fem år att bli klar. Prövotiden räknas från provet, och själva kortet byts senast efter tio år.
    en: The permit gives you five years to finish. Probation runs from the test, and the card itself is replaced after ten years at most.

- key: licence-revocation-steps
  kind: orderSteps
  image: scenes/licence-roadside-check
  source: 1998:488 5 kap. 7 §; 1998:488 5 kap. 6 §; 1998:488 5 kap. 14 §; 1998:488 5 kap. 15 §; 1998:488 3 kap. 4 §
  prompt:
    sv: En förare stoppas för en grov fortkörning under prövotiden. Lägg det som händer i rätt ordning.
    en: A driver is stopped for serious speeding during the probationary period. Put what happens in order.
  steps:
    - { sv: Polisen omhändertar körkortet, en: The police seize the licence }
    - { sv: Transportstyrelsen återkallar det, en: Transportstyrelsen revokes it }
    - { sv: Spärrtiden tar slut, en: The disqualification period ends }
    - { sv: Föraren gör om förarprovet, en: The driver retakes the tests }
    - { sv: Ett nytt körkort utfärdas, en: A new licence is issued }
  explanation:
    sv: Polisen tar kortet på plats, men Transportstyrelsen beslutar om återkallelse. Proven får göras först efter spärrtiden och kräver ett nytt körkortstillstånd.
    en: The police take the card on the spot, but Transportstyrelsen decides on revocation. The tests may be taken only after the disqualification period and require a new learner permit.

- key: licence-match-offences
  kind: matchPairs
  source: 1951:649 1 §; 1951:649 3 §; 1951:649 5 §
  prompt:
    sv: Para ihop varje händelse med rätt brott.
    en: Match each event with the right offence.
  pairs:
    - { left: { sv: Kör med återkallat körkort, en: Drives with a revoked licence }, right: { sv: Olovlig körning, en: Unlicensed driving } }
    - { left: { sv: Skadar en parkerad bil och försvinner, en: Damages a parked car and disappears }, right: { sv: Smitning, en: Leaving the scene } }
    - { left: { sv: Kappkör bland gående, en: Races among pedestrians }, right: { sv: Grov vårdslöshet i trafik, en: Grossly careless driving } }
    - { left: { sv: Lånar ut bilen till någon utan körkort, en: Lends a car to someone with no licence }, right: { sv: Tillåtande av olovlig körning, en: Permitting unlicensed driving } }
  explanation:
    sv: Alla fyra står i trafikbrottslagen. Du ansvarar både för hur du själv kör och för vem du låter köra.
    en: All four are in the Traffic Offences Act. You are responsible both for how you drive and for whom you allow to drive.
