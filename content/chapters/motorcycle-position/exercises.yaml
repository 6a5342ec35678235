- key: mc-position-match-positions
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Var i körfältet lägger du dig?
    en: Where in the lane do you ride?
  pairs:
    - left:
        sv: Parkerade bilar, inget möte
        en: Parked cars, nothing oncoming
      right:
        sv: Till vänster
        en: On the left
    - left:
        sv: Ett skymt backkrön
        en: A blind crest
      right:
        sv: Till höger
        en: On the right
    - left:
        sv: Parkerade bilar och möte samtidigt
        en: Parked cars and oncoming traffic at once
      right:
        sv: I mitten, med lägre fart
        en: In the middle, more slowly
  explanation:
    sv: Flytta dig bort från faran. Går det inte måste farten ner.
    en: Move away from the danger. If you cannot, your speed must come down.

- key: mc-position-find-crossing-driver
  kind: findHazard
  scene: mc-position-hidden-by-truck
  target: B
  source: driving technique
  prompt:
    sv: Du kör A rakt fram. Tryck på den som kan korsa din väg utan att ha sett dig.
    en: You are riding A straight on. Tap whoever may cross your path without having seen you.
  explanation:
    sv: Lastbilen döljer dig. B kan svänga direkt bakom den.
    en: The truck hides you. B may turn just behind it.

- key: mc-position-find-unseen-rider
  kind: findHazard
  scene: mc-position-three-around-car
  target: B
  source: driving technique
  prompt:
    sv: Tryck på motorcyklisten som bilföraren har svårast att se.
    en: Tap the rider whom the car driver will find hardest to see.
  explanation:
    sv: B ligger snett bakom bilen, i döda vinkeln. A syns i innerspegeln och C genom vindrutan.
    en: B is diagonally behind the car, in the blind spot. A shows in the interior mirror and C through the windscreen.

- key: mc-position-order-lane-change
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Ordna stegen när du byter körfält på motorcykel.
    en: Order the steps of a lane change on a motorcycle.
  steps:
    - sv: Titta i speglarna och ge tecken
      en: Check the mirrors and signal
    - sv: Kasta en sista blick i döda vinkeln
      en: Take a last glance at the blind spot
    - sv: Flytta dig mjukt till det nya körfältet
      en: Move smoothly into the new lane
    - sv: Stäng av blinkersen
      en: Cancel the indicator
  explanation:
    sv: Blicken åt sidan kommer sist före förflyttningen. Glöm inte att stänga av blinkersen.
    en: The sideways glance comes last before you move. Remember to cancel the indicator.
