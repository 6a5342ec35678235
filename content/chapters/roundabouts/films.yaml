- key: roundabouts-giving-way
  scene: roundabouts-giving-way-film
  durationSec: 16
  title: { sv: Väj när du kör in, en: Give way as you enter }
  captions:
    - { at: 0, sv: A sänker farten och tittar åt vänster., en: A slows down and looks to the left. }
    - { at: 5, sv: B är inne i cirkulationen. A väntar vid linjen., en: B is on the roundabout. A waits at the line. }
    - { at: 10.5, sv: Nu är det fritt. A blinkar höger och tar första utfarten., en: Now it is clear. A indicates right and takes the first exit. }

- key: roundabouts-exit-signal
  scene: roundabouts-exit-signal-film
  durationSec: 17
  title: { sv: Blinka före utfarten, en: Indicate before the exit }
  captions:
    - { at: 0, sv: A ska rakt fram och kör in utan att blinka., en: A is going straight on and enters without indicating. }
    - { at: 6, sv: A passerar den första utfarten., en: A passes the first exit. }
    - { at: 9.5, sv: Nu blinkar A åt höger., en: Now A indicates right. }
    - { at: 12.5, sv: B ser att A svänger ut och kan köra in., en: B sees A turning off and can enter. }

- key: roundabouts-changing-lanes
  scene: roundabouts-changing-lanes-film
  durationSec: 20
  title: { sv: Byt körfält före utfarten, en: Change lanes before the exit }
  captions:
    - { at: 0, sv: A ska till vänster och kör in i det inre körfältet., en: A is going left and enters the inner lane. }
    - { at: 5, sv: B ligger i det yttre körfältet. A får inte hindra B., en: B is in the outer lane. A must not obstruct B. }
    - { at: 11, sv: När B har kört ut ger A tecken och byter körfält., en: B leaves. Then A signals and changes lanes. }
    - { at: 16, sv: A kör ut från det yttre körfältet., en: A leaves from the outer lane. }

- key: roundabouts-crossing-at-exit
  scene: roundabouts-crossing-at-exit-film
  durationSec: 18
  title: { sv: Gående och cyklister vid utfarten, en: Pedestrians and cyclists at the exit }
  captions:
    - { at: 0, sv: A ska köra ut och håller låg fart., en: A is about to leave and keeps the speed low. }
    - { at: 4, sv: En gående och en cyklist ska korsa utfarten., en: A pedestrian and a cyclist are about to cross the exit. }
    - { at: 9, sv: A stannar och låter båda passera., en: A stops and lets them both cross. }
    - { at: 14, sv: Först därefter ökar A farten., en: Only then does A speed up. }
