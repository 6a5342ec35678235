- key: stopping-react-then-brake
  scene: stopping-react-then-brake-film
  durationSec: 14
  title: { sv: "Först reaktion, sedan broms", en: "First react, then brake" }
  captions:
    - at: 0
      sv: A kör med jämn fart.
      en: A drives at a steady speed.
    - at: 2.5
      sv: En boll! A hinner inte bromsa än.
      en: A ball! A is not braking yet.
    - at: 5
      sv: Först nu tar bromsarna.
      en: Only now do the brakes act.
    - at: 8
      sv: Blått är reaktion, rött är bromsning. Ihop blir de stoppsträckan.
      en: Blue is reacting and red is braking. Together they are the stopping distance.

- key: stopping-thirty-or-fifty
  scene: stopping-thirty-or-fifty-film
  durationSec: 13
  title: { sv: "30 eller 50?", en: "30 or 50?" }
  captions:
    - at: 0
      sv: A och B ser faran på samma plats.
      en: A and B see the danger at the same spot.
    - at: 3.5
      sv: A stannar på 13 meter från 30 km/h.
      en: A stops in 13 metres from 30 km/h.
    - at: 7.5
      sv: B behöver 25 meter från 50 km/h, nästan det dubbla.
      en: B needs 25 metres from 50 km/h, almost twice as far.

- key: stopping-room-for-two
  scene: stopping-room-for-two-film
  durationSec: 14
  title: { sv: När någon ligger tätt bakom, en: When someone follows closely }
  captions:
    - at: 0
      sv: C ligger för nära A.
      en: C is too close to A.
    - at: 3
      sv: A släpper gasen och ökar luckan till B.
      en: A eases off and widens the gap to B.
    - at: 7
      sv: B bromsar tvärt.
      en: B brakes sharply.
    - at: 9.5
      sv: A kan bromsa mjukt, så C hinner stanna.
      en: A can brake gently, so C has time to stop.

- key: stopping-brake-before-bend
  scene: stopping-brake-before-bend-film
  durationSec: 14
  title: { sv: Bromsa före kurvan, en: Brake before the bend }
  captions:
    - at: 0
      sv: A bromsar medan vägen är rak.
      en: A brakes while the road is straight.
    - at: 4
      sv: Med jämn fart går greppet till att styra.
      en: At a steady speed, the grip is used for steering.
    - at: 9
      sv: A ökar först när vägen rätar ut sig.
      en: A speeds up only as the road straightens.
