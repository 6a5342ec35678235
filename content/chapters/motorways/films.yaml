- key: motorways-joining
  scene: motorways-joining-film
  durationSec: 15
  title: { sv: Kör på motorvägen, en: Joining the motorway }
  captions:
    - { at: 0, sv: A letar lucka redan på påfarten., en: A looks for a gap while on the slip road. }
    - { at: 3, sv: A ökar till samma fart som trafiken., en: A speeds up to match the traffic. }
    - { at: 6, sv: "Spegel, tecken och en blick i döda vinkeln.", en: "Mirror, signal and a blind-spot check." }
    - { at: 11, sv: A är inne utan att någon behövde bromsa., en: A is in without anyone having to brake. }

- key: motorways-making-room
  scene: motorways-making-room-film
  durationSec: 14
  title: { sv: Lämna plats vid påfarten, en: Making room at a slip road }
  captions:
    - { at: 0, sv: A ser att B är på väg ut på motorvägen., en: A sees that B is about to join. }
    - { at: 3.5, sv: "Vänster körfält är fritt, så A byter dit.", en: "The left lane is clear, so A moves over." }
    - { at: 7.5, sv: B kan köra in utan att bromsa., en: B can join without braking. }
    - { at: 10.5, sv: Går det inte att byta anpassar du farten., en: "If you cannot move over, adapt your speed." }

- key: motorways-missed-exit
  scene: motorways-missed-exit-film
  durationSec: 14
  title: { sv: För sent för avfarten, en: Too late for the exit }
  captions:
    - { at: 0, sv: A kör om och upptäcker sin avfart för sent., en: A is overtaking and notices the exit too late. }
    - { at: 4, sv: Att bromsa eller tränga sig in vore farligt., en: Braking or cutting in would be dangerous. }
    - { at: 8.5, sv: A fortsätter lugnt till nästa avfart., en: A calmly continues to the next exit. }

- key: motorways-lane-ends
  scene: motorways-lane-ends-film
  durationSec: 13
  title: { sv: När två körfält blir ett, en: When two lanes become one }
  captions:
    - { at: 0, sv: A hinner i kapp en lastbil., en: A catches up with a truck. }
    - { at: 2.5, sv: Märket visar att vänster körfält tar slut., en: The sign shows that the left lane ends. }
    - { at: 6, sv: A ligger kvar och håller avståndet., en: A stays behind and keeps the gap. }
    - { at: 9, sv: Omkörningen får vänta till nästa breda del., en: Overtaking can wait for the next wide stretch. }
