- key: moped-passenger-start
  scene: moped-passenger-start-film
  durationSec: 13
  title:
    sv: Trögare med passagerare
    en: Slower with a passenger
  captions:
    - at: 0
      sv: A kör ensam. B har passagerare.
      en: A rides alone. B has a passenger.
    - at: 3
      sv: De startar samtidigt, men B kommer efter.
      en: They start together, but B falls behind.
    - at: 8
      sv: Med passagerare behöver du större luckor.
      en: With a passenger you need bigger gaps.
