- key: country-round-the-bend
  scene: country-round-the-bend-film
  durationSec: 15
  title: { sv: Bakom kurvan, en: Beyond the bend }
  captions:
    - at: 0
      sv: Skogen skymmer, så A saktar in.
      en: The forest blocks the view, so A slows.
    - at: 4
      sv: A håller sig på sin sida.
      en: A keeps to its own side.
    - at: 7.5
      sv: En bil står stilla efter kurvan.
      en: A car is standing beyond the bend.
    - at: 11
      sv: A kan stanna på den väg som syns.
      en: A can stop within the visible road.

- key: country-joining
  scene: country-joining-film
  durationSec: 16
  title: { sv: Vänta på rätt lucka, en: Waiting for the right gap }
  captions:
    - at: 0
      sv: A väntar. B närmar sig fort.
      en: A waits. B is approaching fast.
    - at: 4
      sv: Luckan före C är för kort.
      en: The gap ahead of C is too short.
    - at: 9
      sv: Nu är det fritt. A kör ut och ökar raskt.
      en: Now it is clear. A pulls out and speeds up briskly.

- key: country-tractor-turns
  scene: country-tractor-turns-film
  durationSec: 15
  title: { sv: Traktorn svänger, en: The tractor turns }
  captions:
    - at: 0
      sv: Traktorn saktar in utan att blinka.
      en: The tractor slows without indicating.
    - at: 3.5
      sv: A ser grusvägen och väntar bakom.
      en: A sees the gravel track and waits behind.
    - at: 8
      sv: Traktorn svänger vänster.
      en: The tractor turns left.
    - at: 11
      sv: En omkörning hade slutat illa.
      en: Overtaking would have ended badly.

- key: country-lane-ends
  scene: country-lane-ends-film
  durationSec: 14
  title: { sv: Två körfält blir ett, en: Two lanes become one }
  captions:
    - at: 0
      sv: Vänster körfält tar snart slut.
      en: The left lane is about to end.
    - at: 3
      sv: A avstår från att köra om.
      en: A decides not to overtake.
    - at: 6
      sv: A går in bakom lastbilen i god tid.
      en: A moves in behind the truck in good time.
    - at: 10
      sv: Nästa chans kommer snart.
      en: The next chance will come soon.

- key: country-more-deer
  scene: country-more-deer-film
  durationSec: 15
  title: { sv: Ett rådjur är sällan ensamt, en: A deer is seldom alone }
  captions:
    - at: 0
      sv: Ett rådjur går ut. A bromsar.
      en: A deer steps out. A brakes.
    - at: 4
      sv: A tittar dit djuret kom ifrån.
      en: A looks where the animal came from.
    - at: 7
      sv: Två till följer efter.
      en: Two more follow.
    - at: 11
      sv: A kör sakta vidare när det är fritt.
      en: A drives on slowly once it is clear.
