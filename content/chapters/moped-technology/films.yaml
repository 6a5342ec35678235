- key: moped-brake-test
  scene: moped-brake-test-film
  durationSec: 14
  title:
    sv: Provbromsa innan det gäller
    en: Test the brakes before it matters
  captions:
    - at: 0
      sv: A ser sig om, ger tecken och rullar iväg.
      en: A looks round, signals and moves off.
    - at: 4
      sv: Ingen är bakom. A provar bromsarna i låg fart.
      en: Nobody is behind. A tests the brakes at low speed.
    - at: 9
      sv: Båda tar som de ska, och turen kan börja.
      en: Both work as they should, and the ride can begin.
