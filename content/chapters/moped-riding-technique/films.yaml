- key: moped-parked-cars
  scene: moped-parked-cars-film
  durationSec: 14
  title:
    sv: Beredd mellan bilarna
    en: Ready beside parked cars
  captions:
    - at: 0
      sv: A håller låg fart och avstånd till bilarna.
      en: A keeps its speed low and stays clear of the cars.
    - at: 4
      sv: Ett barn kommer ut mellan dem.
      en: A child steps out between them.
    - at: 8
      sv: Med fingrarna vid bromsarna hinner A stanna.
      en: With the brakes covered, A stops in time.

- key: moped-truck-draught
  scene: moped-truck-draught-film
  durationSec: 14
  title:
    sv: När lastbilen kör om
    en: When a truck overtakes
  captions:
    - at: 0
      sv: A ser lastbilen i spegeln och håller till höger.
      en: A sees the truck in the mirror and keeps right.
    - at: 4
      sv: Luften kan först trycka undan mopeden och sedan suga in den.
      en: The air can first push the moped away, then suck it in.
    - at: 9
      sv: A ligger kvar tills också släpet har passerat.
      en: A holds its line until the trailer has passed too.
