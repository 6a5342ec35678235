- key: moped-two-stage-turn
  scene: moped-two-stage-turn-film
  durationSec: 17
  title:
    sv: Stora svängen
    en: The two-stage turn
  captions:
    - at: 0
      sv: A kör klass II och ska till vänster, men håller till höger.
      en: A is on class II and wants to go left, but keeps right.
    - at: 5
      sv: A stannar på andra sidan och släpper fram trafiken.
      en: A stops on the far side and lets the traffic pass.
    - at: 11
      sv: När det är fritt åt båda håll kör A över.
      en: When it is clear both ways, A rides across.

- key: moped-truck-turns-right
  scene: moped-truck-turns-right-film
  durationSec: 15
  title:
    sv: Stanna bakom lastbilen
    en: Stay behind the truck
  captions:
    - at: 0
      sv: Lastbilen saktar in och blinkar höger.
      en: The truck slows down and indicates right.
    - at: 4
      sv: Moped A väntar bakom. Luckan vid kanten stängs i svängen.
      en: Moped A waits behind. The gap by the kerb closes in the turn.
    - at: 10
      sv: När lastbilen är borta kör A vidare.
      en: Once the truck has gone, A rides on.

- key: moped-car-pulls-out
  scene: moped-car-pulls-out-film
  durationSec: 14
  title:
    sv: Bilen som inte såg dig
    en: The car that did not see you
  captions:
    - at: 0
      sv: A kör på huvudleden och ser bil B på sidovägen.
      en: A is on the priority road and sees car B in the side road.
    - at: 4
      sv: B kör ut, trots sin väjningsplikt.
      en: B pulls out despite its duty to give way.
    - at: 8
      sv: A hade redan släppt gasen och hinner bromsa.
      en: A had already eased off and has time to brake.
