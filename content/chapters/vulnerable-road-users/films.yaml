- key: vulnerable-ball
  scene: vulnerable-ball-film
  durationSec: 15
  title: { sv: Efter bollen kommer barnet, en: After the ball comes the child }
  captions:
    - at: 0
      sv: Bilarna skymmer gångbanan.
      en: The cars hide the pavement.
    - at: 2.5
      sv: En boll rullar ut. A bromsar direkt.
      en: A ball rolls out. A brakes at once.
    - at: 6
      sv: Barnet följer efter utan att titta.
      en: The child follows without looking.
    - at: 10
      sv: A står kvar. Det kan komma fler.
      en: A waits. More may follow.

- key: vulnerable-school-bus
  scene: vulnerable-school-bus-film
  durationSec: 16
  title: { sv: Skolskjutsen har stannat, en: The school bus has stopped }
  captions:
    - at: 0
      sv: En skolskjuts står på andra sidan vägen.
      en: A school bus has stopped across the road.
    - at: 3.5
      sv: A saktar in fast ingen syns.
      en: A slows down although nobody is in sight.
    - at: 7
      sv: Ett barn kommer fram bakom bussen.
      en: A child appears from behind the bus.
    - at: 11
      sv: Tack vare den låga farten hann A stanna.
      en: Thanks to the low speed, A could stop.

- key: vulnerable-cyclist-swings-out
  scene: vulnerable-cyclist-swings-out-film
  durationSec: 14
  title: { sv: Cyklisten måste ut, en: The cyclist has to move out }
  captions:
    - at: 0
      sv: En parkerad bil står i cyklistens väg.
      en: A parked car is in the cyclist's path.
    - at: 3.5
      sv: A förstår vad som väntar och ligger kvar.
      en: A sees what is coming and stays behind.
    - at: 8
      sv: Cyklisten får plats att passera bilen.
      en: The cyclist has room to pass the car.

- key: vulnerable-horse
  scene: vulnerable-horse-film
  durationSec: 17
  title: { sv: Förbi en häst, en: Passing a horse }
  captions:
    - at: 0
      sv: A saktar in långt före hästen.
      en: A slows down well before the horse.
    - at: 4
      sv: Vägen är fri, så A håller ut ordentligt.
      en: The road is clear, so A moves well out.
    - at: 8
      sv: Låg, jämn fart och inget tutande.
      en: A low, steady speed and no hooting.
    - at: 13
      sv: A går tillbaka först en bra bit efter.
      en: A moves back only when well past.
