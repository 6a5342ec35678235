- key: tyres-brake-and-steer
  scene: tyres-brake-and-steer-film
  durationSec: 12
  title:
    sv: Bromsa och styr med ABS
    en: Braking and steering with ABS
  captions:
    - at: 0
      sv: En låda ligger i körfältet framför bil A.
      en: A box is lying in the lane ahead of car A.
    - at: 3.5
      sv: A bromsar fullt och styr samtidigt undan.
      en: A brakes fully and steers aside at the same time.
    - at: 7.5
      sv: ABS håller hjulen rullande, så bilen lyder ratten.
      en: ABS keeps the wheels turning, so the car can be steered.

- key: tyres-stationary-queue
  scene: tyres-stationary-queue-film
  durationSec: 13
  title:
    sv: När farthållaren inte ser kön
    en: When cruise control misses the queue
  captions:
    - at: 0
      sv: A följer B med adaptiv farthållare.
      en: A follows B using adaptive cruise control.
    - at: 3.5
      sv: B byter körfält. Framför står en bil stilla.
      en: B changes lane. A car is standing still ahead.
    - at: 7.5
      sv: Systemet kan missa den. Föraren i A bromsar själv.
      en: The system may miss it. The driver of A applies the brakes.
