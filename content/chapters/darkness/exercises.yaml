- key: darkness-no-reflector
  kind: findHazard
  scene: darkness-no-reflector
  target: walker
  source: 1998:1276 3 kap. 14 §
  prompt:
    sv: Du kör A och har bländat av för ett möte. Tryck på faran som är svårast att se.
    en: You are driving A and have dipped for an oncoming vehicle. Tap the hazard that is hardest to see.
  explanation:
    sv: En gående utan reflex går vid högra kanten, strax utanför ljuset. Det är dit du ska titta under mötet.
    en: A pedestrian with no reflector is at the right edge, just beyond your beam. That is where to look while meeting.

- key: darkness-match-lights
  kind: matchPairs
  source: 1998:1276 3 kap. 70 §; 1998:1276 3 kap. 71 §; 1998:1276 3 kap. 74 §
  prompt:
    sv: Para ihop läget med det ljus som passar.
    en: Match each situation with the light that suits it.
  pairs:
    - left: { sv: Ensam på mörk landsväg, en: Alone on a dark country road }
      right: { sv: Helljus, en: Main beam }
    - left: { sv: Väl belyst gata på natten, en: A well-lit street at night }
      right: { sv: Halvljus, en: Dipped beam }
    - left: { sv: Parkerad vid en mörk väg, en: Parked on a dark road }
      right: { sv: Parkeringsljus, en: Parking lights }
    - left: { sv: Körning i klart dagsljus, en: Driving in clear daylight }
      right: { sv: Varselljus räcker, en: Daytime running lights suffice }
  explanation:
    sv: Använd så mycket ljus som du behöver för att se och synas, utan att blända någon.
    en: Use as much light as you need to see and be seen, without dazzling anyone.

- key: darkness-who-dazzles
  kind: findHazard
  scene: darkness-who-dazzles
  target: dazzler
  source: 1998:1276 3 kap. 70 §
  prompt:
    sv: Tryck på fordonet som använder fel ljus.
    en: Tap the vehicle that is using the wrong lights.
  explanation:
    sv: Den bakre bilen har helljus tätt bakom en annan och bländar föraren i speglarna. Den främsta har ingen framför sig och får ha helljus.
    en: The rear car is on main beam close behind another and dazzles its driver through the mirrors. The leading car has nobody ahead and may use main beam.

- key: darkness-order-fog
  kind: orderSteps
  source: 1998:1276 3 kap. 15 §; driving technique
  prompt:
    sv: Du ser en dimbank längre fram. Lägg stegen i ordning.
    en: You see a fog bank ahead. Put the steps in order.
  steps:
    - { sv: Se i backspegeln, en: Check the mirror }
    - { sv: Sänk farten före dimman, en: Slow down before the fog }
    - { sv: Följ kantlinjen genom dimman, en: Follow the edge line through the fog }
    - { sv: Öka när sikten är tillbaka, en: Speed up when the view returns }
  explanation:
    sv: Bromsa medan de bakom fortfarande ser dig. En tvär inbromsning inne i dimman kan ge en seriekrock.
    en: Brake while those behind can still see you. Sharp braking inside the fog can cause a pile-up.
