- key: truck-rules-being-overtaken
  scene: truck-being-overtaken-film
  durationSec: 18
  title: { sv: Släpp förbi kön, en: Letting the queue pass }
  captions:
    - { at: 0, sv: Det har bildats kö bakom lastbil A., en: A queue has formed behind truck A. }
    - { at: 4, sv: Föraren blinkar och kör in på en ficka., en: The driver indicates and pulls into a lay-by. }
    - { at: 9, sv: Bilarna kommer förbi utan att behöva köra om., en: The cars get past without having to overtake. }
    - { at: 14, sv: Ett kort stopp gör vägen säkrare för alla., en: A short stop makes the road safer for everyone. }
