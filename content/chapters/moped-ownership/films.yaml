- key: moped-tuned-stopping
  scene: moped-tuned-stopping-film
  durationSec: 14
  title:
    sv: Trimmad eller inte
    en: Tuned or not
  captions:
    - at: 0
      sv: A kör i 45 km/h. B är trimmad och kör i 70.
      en: A rides at 45 km/h. B is tuned and does 70.
    - at: 4
      sv: Båda ska stanna och reagerar vid samma linje.
      en: Both must stop, and react at the same line.
    - at: 9
      sv: B behöver ungefär dubbelt så lång sträcka.
      en: B needs about twice the distance.
