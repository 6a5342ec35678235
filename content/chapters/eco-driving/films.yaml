- key: eco-rolling-to-green
  scene: eco-rolling-to-green
  durationSec: 16
  title: { sv: Rulla fram till grönt, en: Rolling up to a green light }
  captions:
    - { at: 0, sv: Det är rött. A släpper gasen tidigt., en: The light is red. A eases off early. }
    - { at: 4.5, sv: B håller farten och måste stanna., en: B keeps going and has to stop. }
    - { at: 9, sv: Det blir grönt medan A rullar., en: It turns green while A is rolling. }
    - { at: 12, sv: A kommer lika långt på mindre bränsle., en: A gets just as far on less fuel. }

- key: eco-gap-evens-speed
  scene: eco-gap-evens-speed
  durationSec: 16
  title: { sv: Avstånd ger jämn fart, en: A gap keeps your speed steady }
  captions:
    - { at: 0, sv: B ligger nära. A håller avstånd., en: B follows closely. A keeps a gap. }
    - { at: 3.5, sv: Kön stannar och B måste bromsa., en: The queue stops and B has to brake. }
    - { at: 7, sv: A använder luckan och rullar vidare., en: A uses the gap and keeps rolling. }
    - at: 11
      sv: B stannar igen. A har inte bromsat en enda gång.
      en: B stops again. A has not braked once.

- key: eco-rolling-into-roundabout
  scene: eco-rolling-into-roundabout
  durationSec: 15
  title: { sv: Rulla in i en lucka, en: Rolling into a gap }
  captions:
    - { at: 0, sv: A ser B tidigt och släpper gasen., en: A sees B early and eases off. }
    - at: 4.5
      sv: A har väjningsplikt och låter B passera.
      en: A must give way and lets B pass.
    - at: 9.5
      sv: Nu är det fritt. A rullar in utan att ha stannat.
      en: Now it is clear. A rolls in without having stopped.
