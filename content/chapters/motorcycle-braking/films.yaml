- key: mc-brake-covering
  scene: mc-brake-covering-film
  durationSec: 13
  title:
    sv: Bromsberedskap ger tid
    en: Covering the brakes buys time
  captions:
    - at: 0
      sv: A ser bilen vid utfarten och gör sig beredd.
      en: A sees the car at the exit and gets ready.
    - at: 4
      sv: Bilen kör ut. A bromsar direkt, rakt och upprätt.
      en: The car pulls out. A brakes at once, upright.
    - at: 8.5
      sv: Beredskapen gav A de meter som behövdes.
      en: Being ready gave A the metres that were needed.

- key: mc-brake-before-gravel
  scene: mc-brake-before-gravel-film
  durationSec: 12
  title:
    sv: Bromsa före gruset
    en: Brake before the gravel
  captions:
    - at: 0
      sv: A ser gruset och bromsar på ren asfalt.
      en: A sees the gravel and brakes on clean asphalt.
    - at: 4
      sv: A släpper bromsen och rullar över upprätt.
      en: A releases the brake and rolls over upright.
    - at: 8.5
      sv: Först efter gruset ökar A farten.
      en: Only after the gravel does A speed up.
