- key: mc-rules-wait-at-crossing
  scene: mc-rules-wait-at-crossing-film
  durationSec: 14
  title:
    sv: Det finns plats, men du väntar
    en: There is room, but you wait
  captions:
    - at: 0
      sv: Skåpbilen saktar in före övergångsstället.
      en: The van slows before the pedestrian crossing.
    - at: 4
      sv: A skulle få plats bredvid, men stannar bakom.
      en: A could fit alongside, but stops behind.
    - at: 8.5
      sv: Bilen skymde en gående. Här är omkörning förbjuden.
      en: The van hid a pedestrian. Overtaking is prohibited here.
