- key: loads-wide-turn
  scene: loads-wide-turn-film
  durationSec: 13
  title:
    sv: Släpet genar i svängen
    en: The trailer cuts the corner
  captions:
    - at: 0
      sv: A ska svänga höger med husvagn och saktar in.
      en: A is turning right with a caravan and slows down.
    - at: 4
      sv: Husvagnen tar en snävare väg än bilen.
      en: The caravan takes a tighter path than the car.
    - at: 8.5
      sv: Vagnen går nära kanten. Följ den i spegeln.
      en: It runs close to the kerb. Watch it in the mirror.
