- key: slippery-early-braking
  scene: slippery-early-braking-film
  durationSec: 15
  title: { sv: Polerad is före korsningen, en: Polished ice before the junction }
  captions:
    - at: 0
      sv: Där många har bromsat är snön blank.
      en: The snow is shiny where many have braked.
    - at: 3.5
      sv: A tar ner farten långt före korsningen.
      en: A slows down well before the junction.
    - at: 7.5
      sv: Den sista biten rullar A i gångfart.
      en: A covers the last part at walking pace.
    - at: 11.5
      sv: A stannar före linjen.
      en: A stops before the line.

- key: slippery-rear-skid
  scene: slippery-rear-skid-film
  durationSec: 13
  title: { sv: Bakänden släpper, en: The rear lets go }
  captions:
    - at: 0
      sv: A närmar sig en isfläck.
      en: A approaches a patch of ice.
    - at: 3
      sv: Bakänden går åt höger. A styr åt höger.
      en: The rear slides right. A steers right.
    - at: 6.5
      sv: A rätar upp och fångar retursladden.
      en: A straightens and catches the second skid.
    - at: 10
      sv: Sedan kör A saktare.
      en: Then A drives more slowly.

- key: slippery-standing-water
  scene: slippery-standing-water-film
  durationSec: 13
  title: { sv: Vatten på vägen, en: Water on the road }
  captions:
    - at: 0
      sv: A ser vattnet och bromsar före det.
      en: A sees the water and brakes before it.
    - at: 4.5
      sv: A rullar rakt igenom utan att bromsa.
      en: A rolls straight through without braking.
    - at: 9.5
      sv: Efteråt provar A bromsarna lätt.
      en: Afterwards A tries the brakes lightly.

- key: slippery-plough
  scene: slippery-plough-film
  durationSec: 13
  title: { sv: Möte med plogbil, en: Meeting a snowplough }
  captions:
    - at: 0
      sv: Plogbladet är bredare än fordonet.
      en: The blade is wider than the vehicle.
    - at: 3.5
      sv: A saktar in och håller åt höger.
      en: A slows down and keeps right.
    - at: 8
      sv: Efter mötet kan snörök dölja fler fordon.
      en: Blowing snow may then hide more vehicles.
