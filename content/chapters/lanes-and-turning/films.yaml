- key: lanes-merging
  scene: lanes-merging-film
  durationSec: 18
  title: { sv: Två körfält blir ett, en: Two lanes become one }
  captions:
    - { at: 0, sv: Körfälten går ihop. Inget av dem har förtur., en: The lanes merge. Neither has priority. }
    - { at: 4.5, sv: A lämnar en lucka för B., en: A leaves a gap for B. }
    - { at: 8, sv: B ger tecken och glider in., en: B signals and slips in. }
    - { at: 12.5, sv: C går in bakom A. Ingen behöver stanna., en: C moves in behind A. Nobody has to stop. }

- key: lanes-right-turn-cyclist
  scene: lanes-right-turn-cyclist-film
  durationSec: 18
  title: { sv: Högersväng med cyklist bakom, en: Turning right with a cyclist behind }
  captions:
    - { at: 0, sv: A ska svänga höger och ger tecken i god tid., en: A is turning right and signals in good time. }
    - { at: 4.5, sv: En blick snett bakåt visar cyklisten B., en: A look over the shoulder reveals cyclist B. }
    - { at: 8.5, sv: B ska rakt fram. A väntar., en: B is going straight on. A waits. }
    - { at: 12, sv: A kontrollerar en gång till och svänger., en: A checks once more and turns. }

- key: lanes-hidden-oncoming
  scene: lanes-hidden-oncoming-film
  durationSec: 19
  title: { sv: Dolt möte vid vänstersväng, en: Hidden oncoming traffic in a left turn }
  captions:
    - { at: 0, sv: Både A och lastbilen B ska svänga vänster., en: Both A and truck B are turning left. }
    - { at: 4.5, sv: Lastbilen skymmer körfältet bredvid. A väntar., en: The truck hides the lane beside it. A waits. }
    - { at: 9.5, sv: Där kommer motorcykeln C., en: Here comes motorcycle C. }
    - { at: 13, sv: A kryper fram och svänger när hela körfältet syns., en: A creeps forward and turns once the whole lane is visible. }

- key: lanes-u-turn
  scene: lanes-u-turn-film
  durationSec: 19
  title: { sv: Vänd utan att hindra, en: Turn round without obstructing }
  captions:
    - { at: 0, sv: A ska vända och väljer en bred gata med fri sikt., en: A needs to turn round and picks a wide street with a clear view. }
    - { at: 5, sv: Mötande B får passera först., en: Oncoming B gets to pass first. }
    - { at: 8.5, sv: Det får också C som kommer bakifrån., en: So does C coming from behind. }
    - { at: 12, sv: A ger tecken och vänder när ingen hindras., en: A signals and turns when nobody is obstructed. }

- key: lanes-left-from-one-way
  scene: lanes-left-from-one-way-film
  durationSec: 18
  title: { sv: Vänstersväng från enkelriktad gata, en: Turning left from a one-way street }
  captions:
    - { at: 0, sv: Gatan är enkelriktad. A ska svänga vänster., en: The street is one-way. A is going to turn left. }
    - { at: 5, sv: A tittar bakåt och flyttar sig till vänsterkanten., en: A checks behind and moves to the left edge. }
    - { at: 10, sv: Tvärgatan har trafik åt båda hållen., en: The side street carries two-way traffic. }
    - { at: 13.5, sv: Därför avslutar A svängen på höger sida., en: So A finishes the turn on the right-hand side. }

- key: lanes-crossing-bus-lane
  scene: lanes-crossing-bus-lane-film
  durationSec: 18
  title: { sv: Korsa ett kollektivkörfält, en: Crossing a bus lane }
  captions:
    - { at: 0, sv: A ska svänga höger men får inte köra i kollektivkörfältet., en: A is turning right but may not drive in the bus lane. }
    - { at: 5.5, sv: Bussen B kommer bakifrån och ska rakt fram., en: Bus B comes from behind and is going straight on. }
    - { at: 9.5, sv: A väntar i sitt eget körfält., en: A waits in its own lane. }
    - { at: 13, sv: När fältet är fritt får A korsa det., en: When the bus lane is clear A may cross it. }
