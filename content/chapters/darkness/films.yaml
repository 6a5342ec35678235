- key: darkness-hidden-walker
  scene: darkness-hidden-walker-film
  durationSec: 15
  title: { sv: Det mötet döljer, en: What the meeting hides }
  captions:
    - at: 0
      sv: A har bländat av och sänker farten.
      en: A has dipped and slows down.
    - at: 3.5
      sv: Bakom B:s lyktor är allt svart.
      en: Beyond B's lights, all is black.
    - at: 6.5
      sv: Helljuset visar en gående vid kanten.
      en: Main beam reveals a pedestrian at the edge.
    - at: 10.5
      sv: A hinner hålla ut i god tid.
      en: A has time to move out.

- key: darkness-bend
  scene: darkness-bend-film
  durationSec: 14
  title: { sv: Möte i en kurva, en: Meeting in a bend }
  captions:
    - at: 0
      sv: A ser ett ljussken bakom kurvan.
      en: A sees a glow beyond the bend.
    - at: 3
      sv: A bländar av innan B syns.
      en: A dips before B comes into view.
    - at: 7.5
      sv: När de är jämsides tänds helljuset igen.
      en: When they are level, main beam goes back on.

- key: darkness-overtaking
  scene: darkness-overtaking-film
  durationSec: 15
  title: { sv: Omkörning i mörker, en: Overtaking in the dark }
  captions:
    - at: 0
      sv: A har halvljus bakom B.
      en: A uses dipped beam behind B.
    - at: 3
      sv: B:s helljus visar vägen för båda.
      en: B's main beam shows the road for both.
    - at: 7
      sv: Jämsides tänder A helljus och B bländar av.
      en: When level, A uses main beam and B dips.
    - at: 11.5
      sv: Nu lyser A upp vägen.
      en: Now A lights up the road.

- key: darkness-fog
  scene: darkness-fog-film
  durationSec: 14
  title: { sv: Kö i dimman, en: A queue in the fog }
  captions:
    - at: 0
      sv: Sikten är kort, så A sänker farten.
      en: The view is short, so A slows down.
    - at: 4
      sv: A räknar med att något står stilla.
      en: A expects something to be standing still.
    - at: 8
      sv: Där är kön. A hinner stanna mjukt.
      en: There is the queue. A stops gently in time.
