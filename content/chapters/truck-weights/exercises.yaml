- key: truck-weights-match-terms
  kind: matchPairs
  source: 2001:559 2 §
  prompt:
    sv: En körklar lastbil väger 9 ton med förare. Den är byggd för 17 ton last och har nu 5 ton på flaket. Para ihop.
    en: A truck ready to drive weighs 9 tonnes with its driver. It is built for 17 tonnes of load and now carries 5 tonnes. Match the pairs.
  pairs:
    - left:
        sv: Tjänstevikt
        en: Kerb weight
      right:
        sv: 9 ton
        en: 9 tonnes
    - left:
        sv: Bruttovikt
        en: Gross weight
      right:
        sv: 14 ton
        en: 14 tonnes
    - left:
        sv: Maximilast
        en: Maximum load
      right:
        sv: 17 ton
        en: 17 tonnes
    - left:
        sv: Totalvikt
        en: Total weight
      right:
        sv: 26 ton
        en: 26 tonnes
  explanation:
    sv: Bruttovikten är tjänstevikten plus den verkliga lasten. Totalvikten är tjänstevikten plus maximilasten.
    en: Gross weight is kerb weight plus the actual load. Total weight is kerb weight plus maximum load.

- key: truck-weights-order-classes
  kind: orderSteps
  source: 1998:1276 4 kap. 12 §
  prompt:
    sv: Ordna bärighetsklasserna från den som tål minst till den som tål mest.
    en: Order the bearing capacity classes from the weakest to the strongest.
  steps:
    - sv: BK3
      en: BK3
    - sv: BK2
      en: BK2
    - sv: BK1
      en: BK1
    - sv: BK4
      en: BK4
  explanation:
    sv: Från BK1 till BK3 blir vägen svagare. BK4 bryter mönstret och tillåter de tyngsta fordonstågen.
    en: From BK1 to BK3 the road gets weaker. BK4 breaks the pattern and allows the heaviest combinations.

- key: truck-weights-order-calculation
  kind: orderSteps
  source: 1998:1276 4 kap. 4 §; 1998:1276 4 kap. 12 §
  prompt:
    sv: Du ska räkna ut hur mycket du får lasta. Lägg stegen i rätt ordning.
    en: You are working out how much you may load. Put the steps in order.
  steps:
    - sv: Ta reda på färdvägens svagaste bärighetsklass
      en: Find the weakest bearing capacity class on the route
    - sv: Läs av den klassens bruttoviktstabell
      en: Read that class's gross weight table
    - sv: Jämför tabellvärdet med övriga gränser och välj det lägsta
      en: Compare the table's value with the other limits and take the lowest
    - sv: Dra bort tjänstevikten
      en: Subtract the kerb weight
    - sv: Lasta och kontrollera varje axeltryck
      en: Load and check each axle load
  explanation:
    sv: Klassen avgör vilken tabell som gäller. Den lägsta gränsen minus tjänstevikten är tillåten last, om den fördelas rätt.
    en: The class decides which table applies. The lowest limit minus the kerb weight is the permitted load, if it is correctly distributed.

- key: truck-weights-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 8 §
  prompt:
    sv: Vad begränsar märket?
    en: What does each sign limit?
  pairs:
    - image: signs/C20
      right:
        sv: Vikten av varje fordon för sig
        en: The weight of each vehicle separately
    - image: signs/C21
      right:
        sv: Vikten av bil och släp tillsammans
        en: The weight of truck and trailer together
    - image: signs/C23
      right:
        sv: Vikten på en axel
        en: The weight on one axle
    - image: signs/C24
      right:
        sv: Vikten på en boggi
        en: The weight on a bogie
    - image: signs/C46
      right:
        sv: Vikten på en trippelaxel
        en: The weight on a triple axle
  explanation:
    sv: Alla fem gäller den verkliga vikten just nu. Symbolen visar vilken del av ekipaget du ska räkna på.
    en: All five refer to the actual weight right now. The symbol shows which part of the vehicle or combination to count.
