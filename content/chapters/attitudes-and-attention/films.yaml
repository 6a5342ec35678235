- key: attitudes-two-seconds-on-phone
  scene: attitudes-two-seconds-on-phone
  durationSec: 16
  title: { sv: Två sekunder med mobilen, en: Two seconds on the phone }
  captions:
    - { at: 0, sv: A följer B i 36 km/h., en: A is following B at 36 km/h. }
    - at: 3.5
      sv: Föraren tittar på mobilen och missar att B bromsar.
      en: The driver looks at the phone and misses B braking.
    - { at: 8.5, sv: A måste tvärbromsa., en: A has to brake hard. }
    - at: 11
      sv: Två sekunder blev 20 meter utan blicken på vägen.
      en: Two seconds meant 20 metres with no eyes on the road.

- key: attitudes-pressure-from-behind
  scene: attitudes-pressure-from-behind
  durationSec: 16
  title: { sv: Du väljer luckan, en: You choose the gap }
  captions:
    - { at: 0, sv: A har väjningsplikt och stannar., en: A must give way and stops. }
    - { at: 3.5, sv: B tutar och vill att A ska köra., en: B hoots and wants A to go. }
    - { at: 7.5, sv: Luckorna är för små. A väntar lugnt., en: The gaps are too small. A waits calmly. }
    - { at: 11.5, sv: A kör först när det är fritt., en: A only goes when the road is clear. }
