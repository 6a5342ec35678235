- key: mc-brake-order-hard-stop
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Ordna stegen i en hård inbromsning.
    en: Order the steps of a hard stop.
  steps:
    - sv: Slå av gasen
      en: Close the throttle
    - sv: Lägg an bromsarna
      en: Apply the brakes
    - sv: Öka trycket när fronten sjunker
      en: Add pressure as the front dips
    - sv: Sätt ner foten när du stannar
      en: Put your foot down as you stop
  explanation:
    sv: Framdäcket tål full bromskraft först när tyngden har flyttats fram.
    en: The front tyre can take full braking only once the weight has moved forward.

- key: mc-brake-find-slippery
  kind: findHazard
  scene: mc-brake-wet-turn
  target: cover
  source: driving technique
  prompt:
    sv: Du ska svänga höger i regnet. Tryck på det halaste stället i din väg.
    en: You are turning right in the rain. Tap the most slippery spot in your path.
  explanation:
    sv: Det våta brunnslocket ligger där du lutar. Planera ett spår vid sidan av det.
    en: The wet manhole cover is where you will be leaning. Plan a line beside it.

- key: mc-brake-match-surfaces
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Hur möter du underlaget?
    en: How do you deal with each surface?
  pairs:
    - left:
        sv: Spårvagnsspår
        en: Tram rails
      right:
        sv: Korsa i stor vinkel
        en: Cross at a wide angle
    - left:
        sv: Vatten i hjulspåren
        en: Water in the ruts
      right:
        sv: Kör mellan spåren
        en: Ride between the ruts
    - left:
        sv: Grusväg
        en: A gravel road
      right:
        sv: Följ ett hårt hjulspår
        en: Follow a firm wheel track
    - left:
        sv: En planka du inte kan undvika
        en: A plank that you cannot avoid
      right:
        sv: Lätta från sadeln
        en: Rise off the seat
  explanation:
    sv: Gör fartändringen före, så att däcken har så lite som möjligt att göra på det svåra stället.
    en: Change speed beforehand, so that the tyres have as little as possible to do at the difficult spot.

- key: mc-brake-match-places
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Vad ska du räkna med på platsen?
    en: What should you expect at each place?
  pairs:
    - left:
        sv: Cirkulationsplats vid en bensinstation
        en: A roundabout by a filling station
      right:
        sv: Diesel
        en: Diesel
    - left:
        sv: Gatukorsning i april
        en: A street junction in April
      right:
        sv: Sand
        en: Grit
    - left:
        sv: Utfart från en åker
        en: A field entrance
      right:
        sv: Lera
        en: Mud
    - left:
        sv: Bro en klar höstmorgon
        en: A bridge on a clear autumn morning
      right:
        sv: Frost
        en: Frost
  explanation:
    sv: Vet du var det brukar vara halt kan du sänka farten innan du ser det.
    en: If you know where it tends to be slippery, you can slow down before you see it.
