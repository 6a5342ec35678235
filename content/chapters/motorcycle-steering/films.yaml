- key: mc-steer-tight-turn
  scene: mc-steer-tight-turn-film
  durationSec: 14
  title:
    sv: Vändning i låg fart
    en: Turning round at low speed
  captions:
    - at: 0
      sv: A kryper fram med jämn gas och dragläge.
      en: A creeps on with steady throttle and a slipping clutch.
    - at: 4.5
      sv: Föraren vrider huvudet och ser dit svängen slutar.
      en: The rider's head turns to where the turn ends.
    - at: 9.5
      sv: Drivningen håller motorcykeln uppe hela vägen.
      en: The drive holds the motorcycle up all the way.

- key: mc-steer-swerve
  scene: mc-steer-swerve-film
  durationSec: 11
  title:
    sv: Bromsa, släpp, styr
    en: Brake, release, steer
  captions:
    - at: 0
      sv: En låda ligger i vägen. A bromsar rakt.
      en: A box is in the way. A brakes in a straight line.
    - at: 3.6
      sv: A släpper bromsen och styr mot luckan.
      en: A releases the brake and steers for the gap.
    - at: 7.2
      sv: A håller sig i sitt körfält hela tiden.
      en: A stays in the same lane throughout.
