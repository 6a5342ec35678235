- key: mc-position-changing
  scene: mc-position-changing-film
  durationSec: 13
  title:
    sv: Rätt plats ändras hela tiden
    en: The right position keeps changing
  captions:
    - at: 0
      sv: A ser en lastbil komma och går åt höger.
      en: A sees a truck coming and moves right.
    - at: 4
      sv: Avståndet skyddar mot vindstöten.
      en: The distance protects against the gust.
    - at: 8
      sv: Sedan går A åt vänster, bort från den gående.
      en: Then A moves left, away from the pedestrian.

- key: mc-position-left-turner
  scene: mc-position-left-turner-film
  durationSec: 13
  title:
    sv: Bilen som svänger vänster
    en: The car that turns left
  captions:
    - at: 0
      sv: B ska svänga vänster. A saktar in och är beredd.
      en: B is about to turn left. A slows down and is ready.
    - at: 4
      sv: B missar motorcykeln och svänger.
      en: B overlooks the motorcycle and turns.
    - at: 8
      sv: B skulle ha väjt, men A hade plats att stanna.
      en: B should have given way, but A had room to stop.

- key: mc-position-leaving-blind-spot
  scene: mc-position-leaving-blind-spot-film
  durationSec: 13
  title:
    sv: Lämna döda vinkeln
    en: Leaving the blind spot
  captions:
    - at: 0
      sv: A ligger dold snett bakom B, som närmar sig lastbilen.
      en: A is hidden beside B, which is closing on the truck.
    - at: 4
      sv: A släpper gasen och faller tillbaka.
      en: A eases off and drops back.
    - at: 8
      sv: B byter körfält utan att ha sett A. Nu finns det plats.
      en: B changes lane without having seen A. Now there is room.
