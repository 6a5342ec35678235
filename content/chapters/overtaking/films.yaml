- key: overtaking-obstacle
  scene: overtaking-obstacle-film
  durationSec: 18
  title: { sv: Hinder på din sida, en: An obstacle on your side }
  captions:
    - { at: 0, sv: En parkerad bil står på A:s sida., en: A parked car is on A's side. }
    - { at: 4, sv: A stannar en bit före och släpper fram B., en: A stops a little before it and lets B through. }
    - { at: 9, sv: "A tittar bakåt, ger tecken och kör ut.", en: "A looks behind, signals and pulls out." }
    - { at: 14, sv: Efter hindret går A tillbaka till höger., en: "After the obstacle, A returns to the right." }

- key: overtaking-left-turner
  scene: overtaking-left-turner-film
  durationSec: 15
  title: { sv: Förbi på höger sida, en: Passing on the right }
  captions:
    - { at: 0, sv: B blinkar vänster och ligger vid mitten., en: B indicates left and keeps to the centre. }
    - { at: 4, sv: Det finns plats till höger om B., en: There is room to the right of B. }
    - { at: 7, sv: A passerar sakta på den sidan., en: A passes slowly on that side. }
    - { at: 11, sv: Till vänster hade A hamnat i B:s väg., en: "On the left, A would have been in B's path." }

- key: overtaking-cyclist
  scene: overtaking-cyclist-film
  durationSec: 17
  title: { sv: Kör om en cyklist, en: Overtaking a cyclist }
  captions:
    - { at: 0, sv: Vägen är för smal för tre i bredd., en: The road is too narrow for three abreast. }
    - { at: 3, sv: A väntar bakom cyklisten under mötet., en: A waits behind the cyclist while C passes. }
    - { at: 7.5, sv: När det är fritt håller A ut ordentligt., en: "When it is clear, A moves well out." }
    - { at: 12.5, sv: A går tillbaka med god marginal., en: A returns with a good margin. }

- key: overtaking-abort
  scene: overtaking-abort-film
  durationSec: 14
  title: { sv: Avbryt i tid, en: Abandon it in time }
  captions:
    - { at: 0, sv: A börjar köra om traktorn., en: A starts to overtake the tractor. }
    - { at: 4, sv: Då dyker C upp., en: Then C appears. }
    - { at: 6, sv: A bromsar och går tillbaka bakom B., en: A brakes and returns behind B. }
    - { at: 10, sv: Ett tidigt beslut ger god marginal., en: An early decision leaves a good margin. }

- key: overtaking-blind-bend
  scene: overtaking-blind-bend-film
  durationSec: 15
  title: { sv: Skymd kurva, en: A blind bend }
  captions:
    - { at: 0, sv: "Vägen ser tom ut, men skogen skymmer.", en: "The road looks empty, but trees block the view." }
    - { at: 4, sv: A ligger kvar bakom traktorn., en: A stays behind the tractor. }
    - { at: 7, sv: C kommer fram ur kurvan., en: C emerges from the bend. }
    - { at: 10, sv: Vid en omkörning hade de mötts i samma körfält., en: "Had A overtaken, they would have met in one lane." }
