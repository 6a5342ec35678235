- key: hazard-look-past
  scene: hazard-look-past-film
  durationSec: 15
  title: { sv: Se förbi fordonet framför, en: Look past the vehicle ahead }
  captions:
    - at: 0
      sv: A tittar förbi B och ser att det är kö.
      en: A looks past B and sees a queue.
    - at: 3.5
      sv: A släpper gasen i god tid.
      en: A eases off in good time.
    - at: 6
      sv: B ser kön sent och tvärbromsar.
      en: B sees the queue late and brakes hard.
    - at: 10
      sv: A stannar mjukt och lämnar en lucka.
      en: A stops gently and leaves a gap.

- key: hazard-shoulder-check
  scene: hazard-shoulder-check-film
  durationSec: 14
  title: { sv: Blicken som räddar, en: The glance that saves the day }
  captions:
    - at: 0
      sv: A vill byta körfält. Spegeln är tom.
      en: A wants to change lanes. The mirror is empty.
    - at: 3.5
      sv: En blick åt sidan avslöjar B.
      en: A sideways glance reveals B.
    - at: 6.5
      sv: A väntar tills B har passerat.
      en: A waits until B has passed.
    - at: 9.5
      sv: Efter en ny kontroll byter A körfält.
      en: After checking again, A changes lanes.

- key: hazard-gap-in-queue
  scene: hazard-gap-in-queue-film
  durationSec: 14
  title: { sv: Luckan i kön, en: The gap in the queue }
  captions:
    - at: 0
      sv: A kör sakta förbi en stillastående kö.
      en: A drives slowly past a stationary queue.
    - at: 3.5
      sv: Luckan vid sidogatan är en ledtråd.
      en: The gap at the side street is a clue.
    - at: 7
      sv: B svänger genom luckan utan att se A.
      en: B turns through the gap without seeing A.
    - at: 10.5
      sv: B borde ha väntat, men A var beredd.
      en: B should have waited, but A was ready.

- key: hazard-door-opens
  scene: hazard-door-opens-film
  durationSec: 12
  title: { sv: Dörren öppnas, en: The door opens }
  captions:
    - at: 0
      sv: Någon sitter i en parkerad bil.
      en: Someone is sitting in a parked car.
    - at: 3
      sv: A håller ut och sänker farten.
      en: A moves out and slows down.
    - at: 6.5
      sv: Dörren öppnas, men A har lämnat plats.
      en: The door opens, but A has left room.

- key: hazard-one-at-a-time
  scene: hazard-one-at-a-time-film
  durationSec: 15
  title: { sv: En risk i taget, en: One risk at a time }
  captions:
    - at: 0
      sv: A ser både en gående och ett möte.
      en: A sees both a pedestrian and a truck.
    - at: 3.5
      sv: A saktar in och låter lastbilen passera.
      en: A slows down and lets the truck pass.
    - at: 8
      sv: Nu finns det gott om plats för den gående.
      en: Now there is plenty of room for the pedestrian.
