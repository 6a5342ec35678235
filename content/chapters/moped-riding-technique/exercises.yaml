- key: moped-hard-braking
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Du måste stanna snabbt på torr asfalt. Lägg stegen i rätt ordning.
    en: You must stop quickly on dry asphalt. Put the steps in order.
  steps:
    - sv: Stäng gasen
      en: Close the throttle
    - sv: Lägg an båda bromsarna
      en: Apply both brakes
    - sv: Öka trycket fram när tyngden flyttas framåt
      en: Add front pressure as the load shifts forwards
    - sv: Sätt ned foten när mopeden står still
      en: Put a foot down once the moped has stopped
  explanation:
    sv: Framhjulet tål hård bromsning först när tyngden har kommit dit. Fötterna stannar på fotstöden tills du har stannat.
    en: The front wheel can take hard braking only once the load has reached it. Your feet stay on the footrests until you have stopped.

- key: moped-find-child
  kind: findHazard
  scene: moped-child-between-cars
  target: child
  source: driving technique
  prompt:
    sv: Du kör moped A. Tryck på det som gör att du måste bromsa nu.
    en: You are riding moped A. Tap the reason you must brake now.
  explanation:
    sv: Barnet mellan bilarna ser inte dig och kan springa ut. Den mötande bilen gör att du inte kan styra undan, så sänk farten direkt.
    en: The child between the cars cannot see you and may run out. The oncoming car means you cannot swerve, so slow down at once.

- key: moped-surfaces
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Para ihop faran med rätt åtgärd.
    en: Match each hazard with the right action.
  pairs:
    - left:
        sv: Spårvagnsspår
        en: Tram rails
      right:
        sv: Korsa i så rät vinkel som möjligt
        en: Cross as squarely as possible
    - left:
        sv: Parkerade bilar
        en: Parked cars
      right:
        sv: Lämna plats för en dörr
        en: Leave room for a door
    - left:
        sv: Mötande helljus
        en: Oncoming main beam
      right:
        sv: Titta mot högra vägkanten
        en: Look towards the right-hand edge
    - left:
        sv: Låst framhjul
        en: A locked front wheel
      right:
        sv: Lätta genast på bromsen
        en: Ease off the brake at once
  explanation:
    sv: På två hjul har du små marginaler. Har du tänkt igenom åtgärden i förväg hinner du göra rätt.
    en: On two wheels your margins are small. If you have thought through the action beforehand, you have time to get it right.

- key: moped-find-pulling-out
  kind: findHazard
  scene: moped-car-pulling-out
  target: leaving
  source: driving technique
  prompt:
    sv: Du kör moped A längs de parkerade bilarna. Tryck på bilen som du ska se upp mest för.
    en: You are riding moped A past the parked cars. Tap the car you most need to watch.
  explanation:
    sv: Bilen blinkar och har börjat vrida ut från kanten. En moped syns dåligt i förarens spegel, så sakta in och var beredd att stanna.
    en: The car is indicating and has begun to angle out from the kerb. A moped is hard to see in the driver's mirror, so slow down and be ready to stop.
