- key: mc-bend-left-line
  scene: mc-bend-left-line-film
  durationSec: 13
  title:
    sv: Spåret i en vänsterkurva
    en: The line in a left-hand bend
  captions:
    - at: 0
      sv: A bromsar och håller till höger i körfältet.
      en: A brakes and keeps to the right of the lane.
    - at: 4
      sv: Den mötande bilen ligger nära mitten, men A har marginal.
      en: The oncoming car is near the centre, but A has room.
    - at: 8.5
      sv: När kurvan öppnar sig går A inåt och ökar farten.
      en: As the bend opens, A moves in and speeds up.

- key: mc-bend-right-line
  scene: mc-bend-right-line-film
  durationSec: 13
  title:
    sv: Möte i en högerkurva
    en: Meeting traffic in a right-hand bend
  captions:
    - at: 0
      sv: A ligger till vänster i körfältet för att se långt.
      en: A keeps left in the lane to see further.
    - at: 4
      sv: A ser lastbilen tidigt och flyttar sig åt höger.
      en: A sees the truck early and moves to the right.
    - at: 8.5
      sv: Avståndet till mötande går före sikten.
      en: Room to oncoming traffic comes before view.
