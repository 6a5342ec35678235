- key: mc-bend-match-clues
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Vad säger ledtråden om kurvan?
    en: What does each clue say about the bend?
  pairs:
    - left:
        sv: Punkten där kanterna möts kommer närmare
        en: The point where the edges meet comes closer
      right:
        sv: Kurvan blir snävare
        en: The bend tightens
    - left:
        sv: Punkten där kanterna möts flyttar sig bort
        en: The point where the edges meet moves away
      right:
        sv: Kurvan öppnar sig
        en: The bend opens
    - left:
        sv: En grusväg ansluter
        en: A gravel road joins
      right:
        sv: Det kan ligga grus på asfalten
        en: There may be grit on the asphalt
    - left:
        sv: Ytterkanten ligger lägre än innerkanten
        en: The outer edge is lower than the inner
      right:
        sv: Fotpinnen tar i tidigare
        en: The footrest touches down sooner
  explanation:
    sv: Läs vägen hela tiden, så slipper du ändra dig när du redan lutar.
    en: Keep reading the road, so that you need not change plans while leaning.

- key: mc-bend-order-phases
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Ordna det du gör i en kurva.
    en: Put what you do in a bend in order.
  steps:
    - sv: Bedöm kurvan på avstånd
      en: Judge the bend from a distance
    - sv: Bromsa och växla ner
      en: Brake and change down
    - sv: Styr in och håll jämn gas
      en: Steer in and hold a steady throttle
    - sv: Räta upp och accelerera
      en: Straighten up and accelerate
  explanation:
    sv: När fart och växel är klara i förväg kan allt grepp användas till att svänga.
    en: With speed and gear settled beforehand, all the grip is available for turning.

- key: mc-bend-find-exposed-rider
  kind: findHazard
  scene: mc-bend-three-lines
  target: C
  source: driving technique
  prompt:
    sv: Tre förare kör genom vänsterkurvan. Tryck på den som har farligast placering.
    en: Three riders are taking the left-hand bend. Tap the one in the most dangerous position.
  explanation:
    sv: C har hjulen intill mittlinjen och lutar in över mötande körfält.
    en: C has the wheels next to the centre line and leans over the oncoming lane.

- key: mc-bend-find-gravel
  kind: findHazard
  scene: mc-bend-gravel
  target: gravel
  source: driving technique
  prompt:
    sv: Du kör A. Tryck på det som hotar ditt väggrepp.
    en: You are riding A. Tap what threatens your grip.
  explanation:
    sv: Bilar som genar drar upp grus i innerkurvan. Välj ett spår längre från kanten.
    en: Cars that cut the corner drag grit onto the inside of the bend. Choose a line further from the edge.
