- key: accident-first-on-scene
  scene: accident-first-on-scene-film
  durationSec: 17
  title: { sv: Säkra platsen, en: Securing the scene }
  captions:
    - at: 0
      sv: A ser en olycka och stannar en bit före.
      en: A sees an accident and stops short of it.
    - at: 4.5
      sv: Varningsblinkers varnar dem som kommer.
      en: Hazard lights warn approaching drivers.
    - at: 8.5
      sv: B ser varningen och hinner stanna.
      en: B sees the warning and stops in time.
    - at: 12.5
      sv: Nu kan A larma 112 och hjälpa.
      en: Now A can call 112 and help.

- key: accident-passing
  scene: accident-passing-film
  durationSec: 16
  title: { sv: Förbi en olycksplats, en: Passing an accident }
  captions:
    - at: 0
      sv: Ambulansen är redan på plats.
      en: The ambulance is already there.
    - at: 3
      sv: A saktar in och byter körfält i tid.
      en: A slows down and changes lanes early.
    - at: 7.5
      sv: A tittar på vägen, där personal kan gå.
      en: A watches the road, where crew may walk.
    - at: 12
      sv: A kör vidare utan att stanna.
      en: A drives on without stopping.
