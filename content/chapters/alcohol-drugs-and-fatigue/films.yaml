- key: impairment-microsleep
  scene: impairment-microsleep
  durationSec: 17
  title: { sv: Fyra sekunders sömn, en: Four seconds of sleep }
  captions:
    - { at: 0, sv: En trött förare kör i 90 km/h., en: A tired driver is doing 90 km/h. }
    - at: 3.5
      sv: Föraren somnar. Ingen styr och ingen bromsar.
      en: The driver falls asleep. Nobody steers or brakes.
    - at: 8.5
      sv: På fyra sekunder har bilen rullat 100 meter.
      en: In four seconds the car has travelled 100 metres.
    - at: 12.5
      sv: Det kan snart hända igen. Stanna och sov.
      en: It can soon happen again. Stop and sleep.
