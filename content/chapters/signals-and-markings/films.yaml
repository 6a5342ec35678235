- key: signals-amber-decision
  scene: signals-amber-decision
  durationSec: 16
  title: { sv: När det slår om till gult, en: When the light turns amber }
  captions:
    - { at: 0, sv: Det har varit grönt länge. A är beredd., en: It has been green for a while. A is ready. }
    - { at: 4, sv: Gult! B är för nära för att stanna och fortsätter., en: Amber! B is too close to stop and continues. }
    - { at: 8, sv: A kan stanna utan fara och måste göra det., en: A can stop safely and must do so. }
    - { at: 12, sv: Strax därefter kör den korsande trafiken., en: Moments later the crossing traffic moves off. }
- key: signals-green-arrow
  scene: signals-green-arrow-film
  durationSec: 14
  title: { sv: Grön pil bredvid rött, en: A green arrow beside red }
  captions:
    - { at: 0, sv: Signalen visar rött och en grön pil åt höger., en: The signal shows red and a green arrow to the right. }
    - { at: 4, sv: A ska åt höger och får köra utan att stanna., en: A is turning right and may go without stopping. }
    - { at: 9, sv: B ska rakt fram och måste vänta på grönt., en: B is going straight on and must wait for green. }
- key: signals-obstacle-at-solid-line
  scene: signals-obstacle-at-solid-line-film
  durationSec: 19
  title: { sv: Hinder vid heldragen linje, en: An obstacle at a solid line }
  captions:
    - { at: 0, sv: B har fått motorstopp och blockerar körfältet., en: B has broken down and is blocking the lane. }
    - { at: 4, sv: A väntar tills det mötande körfältet är fritt., en: A waits until the oncoming lane is clear. }
    - { at: 9, sv: För att passera ett hinder får A försiktigt korsa linjen., en: To pass an obstacle A may cross the line with care. }
    - { at: 14, sv: A kör tillbaka direkt efter hindret., en: A moves back straight after the obstacle. }
- key: signals-police-at-junction
  scene: signals-police-at-junction
  durationSec: 19
  title: { sv: Polisen dirigerar, en: A police officer directs traffic }
  captions:
    - { at: 0, sv: A ser polisen framifrån och stannar., en: A sees the officer from the front and stops. }
    - { at: 4, sv: B kommer mot polisens sida och får köra., en: B approaches the officer's side and may go. }
    - { at: 10, sv: Polisen vänder sig., en: The officer turns. }
    - { at: 13, sv: Nu ser A polisen från sidan och får köra., en: Now A sees the officer from the side and may go. }
