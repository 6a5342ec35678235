order: 700
subjectArea: rules
categories: [motorcycle]
icon: signs/C5
title:
  sv: Körkort och regler för motorcykel
  en: Motorcycle licences and rules
learningPoints:
  classes: The limits of licence classes A1, A2 and A (1998:488 2 kap. 5 §; 2001:559 2 §).
  ages: The minimum age for each class (1998:488 3 kap. 1 §).
  practice-age: The minimum age for practice (1998:488 4 kap. 2 §).
  supervision: Who may supervise motorcycle practice and how (1998:980 4 kap. 5 §; 1998:980 4 kap. 6 §; 1998:488 4 kap. 7 §).
  risk-course: The motorcycle risk course is required once (1998:488 3 kap. 4 b §; 1998:980 8 kap. 7 §).
  passenger: One passenger, on a passenger seat, with a rider aged 18 (1998:1276 4 kap. 6 b §).
  helmet: Rider and passenger wear helmets; the rider answers for those under 15 (1998:1276 4 kap. 9 §).
  where: A motorcycle uses the carriageway and has none of a bicycle's exceptions (1998:1276 3 kap. 6 §; 1998:1276 3 kap. 12 §; 1998:1276 8 kap. 2 §).
  overtaking: Overtaking rules apply in queues, and two-wheelers may be overtaken in more places (1998:1276 3 kap. 31 §; 1998:1276 3 kap. 33 §; 1998:1276 3 kap. 39 §).
  parking: Parking rules and their exceptions for two-wheelers (1998:1276 3 kap. 48 §; 1998:1276 3 kap. 52 §).
  lights: Lights are on in daylight too (1998:1276 3 kap. 69 §; 1998:1276 3 kap. 71 §).
  towing: A motorcycle may pull a small trailer but may not be towed (1998:1276 4 kap. 15 a §; 1998:1276 4 kap. 19 §; 1998:1276 4 kap. 20 §).
blocks:
  - type: text
    heading:
      sv: Tre behörigheter
      en: Three licence classes
    body:
      sv: |
        Vilken motorcykel du får köra beror på motorns effekt och på hur stark den är i förhållande till vikten. Alla gränser för behörigheten måste vara uppfyllda samtidigt.
        - A1, från 16 år, gäller lätt motorcykel: högst 125 kubikcentimeter, 11 kW och 0,1 kW per kilo.
        - A2, från 18 år, gäller högst 35 kW och 0,2 kW per kilo. En strypt motorcykel får från början ha haft högst dubbelt så hög effekt.
        - A gäller alla tvåhjuliga motorcyklar. Du ska vara 24 år, eller 20 år om du har haft A2 i minst två år.
        Dela effekten med tjänstevikten för att få kW per kilo. Båda står i registreringsbeviset. En motorcykel på 30 kW och 200 kg har 0,15 kW per kilo. För en eldriven motorcykel räknas bara effekt och vikt.
        Behörigheten höjs aldrig av sig själv när du blir äldre. Varje steg kräver ett nytt körprov. B-körkort ger inte rätt att köra tvåhjulig motorcykel i Sverige.
      en: |
        Which motorcycle you may ride depends on its power and on how powerful it is for its weight. Every limit of the class must be met at the same time.
        - A1, from age 16, covers light motorcycles: at most 125 cubic centimetres, 11 kW and 0.1 kW per kilo.
        - A2, from 18, covers at most 35 kW and 0.2 kW per kilo. A restricted motorcycle may originally have had at most twice the power.
        - A covers all two-wheeled motorcycles. You must be 24, or 20 if you have held A2 for at least two years.
        Divide the power by the kerb weight to get kW per kilo. Both are in the registration certificate. A motorcycle of 30 kW and 200 kg has 0.15 kW per kilo. For an electric motorcycle only power and weight count.
        Your class never rises by itself as you get older. Each step needs a new riding test. A B licence does not cover two-wheeled motorcycles in Sweden.
    image: diagrams/mc-rules-classes
    caption:
      sv: Högsta effekt och högsta effekt per kilo för varje behörighet.
      en: The maximum power and power per kilo for each class.
    source: 1998:488 2 kap. 5 §; 1998:488 3 kap. 1 §; 2001:559 2 §
  - type: exerciseRef
    exercise: mc-rules-match-classes
  - type: text
    heading:
      sv: Övningskörning
      en: Practice
    body:
      sv: |
        Du behöver körkortstillstånd. För A1 får du börja öva vid 15 år och 9 månader, och för A2 vid 17 år och 6 månader. För A är gränsen 23 år, eller 19 år och 6 månader om du har haft A2 i ett och ett halvt år.
        En privat handledare ska vara godkänd för just dig, ha fyllt 24 år och ha haft behörighet för motorcykeln i minst fem av de senaste tio åren. I trafik ska handledaren sitta bakom dig eller köra en egen motorcykel, och får bara ha en elev med sig. Det går alltså inte att följa efter i bil. Handledaren räknas som förare. Det ska synas att du övningskör, till exempel på en väst med text på ryggen.
      en: |
        You need a learner permit. You may start practising for A1 at 15 years and 9 months, and for A2 at 17 years and 6 months. For A the limit is 23, or 19 years and 6 months if you have held A2 for a year and a half.
        A private supervisor must be approved for you, be 24 or over and have held a licence for the motorcycle for at least five of the last ten years. In traffic the supervisor must sit behind you or ride another motorcycle, and may take only one learner. Following in a car is therefore not allowed. The supervisor counts as the driver. It must be visible that you are practising, for example on a vest with text on the back.
    source: 1998:488 4 kap. 1 §; 1998:488 4 kap. 2 §; 1998:488 4 kap. 7 §; 1998:980 4 kap. 5 §; 1998:980 4 kap. 6 §; 1998:980 4 kap. 7 §
  - type: text
    heading:
      sv: Riskutbildning och prov
      en: Risk course and tests
    body:
      sv: |
        Före proven måste du gå riskutbildningen för motorcykel, som har en teoretisk och en praktisk del. Riskutbildning för bil räknas inte. Har du gått den för A1 eller A2 och har kvar körkortet behöver du inte göra om den för nästa steg.
      en: |
        Before the tests you must take the motorcycle risk course, which has a theory part and a practical part. The car risk course does not count. If you took it for A1 or A2 and still hold that licence, you need not repeat it for the next step.
    source: 1998:488 3 kap. 4 b §; 1998:980 8 kap. 7 §
  - type: imageSeries
    key: mc-rules-riding-test
    title:
      sv: Körprovets delar
      en: The parts of the riding test
    steps:
      - image: diagrams/mc-rules-test-check
        caption:
          sv: Du gör en säkerhetskontroll av motorcykeln.
          en: You do a safety check of the motorcycle.
      - image: scenes/mc-rules-test-cones
        caption:
          sv: Du visar att du kan manövrera i både låg och högre fart.
          en: You show that you can manoeuvre at both low and higher speed.
      - image: diagrams/mc-rules-test-braking
        caption:
          sv: Du bromsar hårt och kontrollerat.
          en: You brake hard and under control.
      - image: scenes/mc-rules-test-traffic
        caption:
          sv: Du kör självständigt i och utanför tätort.
          en: You ride independently in and outside built-up areas.
  - type: text
    heading:
      sv: Hjälm och passagerare
      en: Helmet and passenger
    body:
      sv: |
        Både förare och passagerare ska ha skyddshjälm. Du ska se till att en passagerare under 15 år har det. Ett barn under sju år får ha ett annat lämpligt huvudskydd. Kravet gäller inte när motorcykeln står stilla eller körs inom en parkeringsplats, en bensinstation eller ett liknande område.
        Du måste ha fyllt 18 år för att skjutsa. Motorcykeln ska vara byggd för passagerare, och du får ta högst en, som sitter på passagerarplatsen. I en sidvagn får dessutom så många åka som vagnen är avsedd för.
      en: |
        Both rider and passenger must wear a helmet. You must see that a passenger under 15 does. A child under seven may wear other suitable head protection. The rule does not apply when the motorcycle is stationary or ridden within a car park, a filling station or a similar area.
        You must be 18 to carry a passenger. The motorcycle must be built for it, and you may take only one, who sits on the passenger seat. A sidecar may also carry as many as it is designed for.
    source: 1998:1276 4 kap. 6 b §; 1998:1276 4 kap. 9 §
  - type: exerciseRef
    exercise: mc-rules-match-ages
  - type: text
    heading:
      sv: Var får du köra?
      en: Where may you ride?
    body:
      sv: |
        En motorcykel följer i stort sett samma regler som en bil. Du kör på körbanan och får använda motorväg, även med lätt motorcykel. Cykelbanor och cykelfält är inte till för dig. Kollektivkörfält får du använda bara om en tilläggstavla tillåter motorcyklar. Vägrenen får du använda tillfälligt för att släppa fram andra, men inte för att själv komma förbi en kö. Det är förbjudet att nöjesköra i terräng på barmark, även på stigar och på egen mark.
        Lär dig skilja på förbudsmärkena. Det som visar en bil framifrån gäller bara fordon med fler än två hjul.
      en: |
        A motorcycle largely follows the same rules as a car. You ride on the carriageway and may use motorways, even on a light motorcycle. Cycle paths and cycle lanes are not for you. You may use a bus lane only if an additional plate admits motorcycles. You may use the hard shoulder briefly to let others past, but not to pass a queue yourself. Riding off-road for fun on snow-free ground is prohibited, even on paths and on your own land.
        Learn to tell the prohibitory signs apart. The one that shows a car from the front applies only to vehicles with more than two wheels.
    image: diagrams/mc-rules-signs
    caption:
      sv: En tvåhjulig motorcykel får inte passera märke 1 eller 2, men får passera märke 3.
      en: A two-wheeled motorcycle may not pass sign 1 or 2, but may pass sign 3.
    source: 1998:1276 3 kap. 6 §; 1998:1276 3 kap. 12 §; 1998:1276 8 kap. 2 §; 1998:1276 9 kap. 1 §; 2007:90 2 kap. 8 §; 1975:1313 1 §
  - type: exerciseRef
    exercise: mc-rules-find-wrong-lane
  - type: text
    heading:
      sv: Omkörning och köer
      en: Overtaking and queues
    body:
      sv: |
        Att motorcykeln är smal ger dig ingen särskild rätt att ta dig fram. Du får köra om bara när det kan ske utan fara och med betryggande avstånd i sidled, även i en kö. Cyklister och mopedförare får köra om bilar till höger, men det undantaget gäller inte dig. Heldragna linjer och omkörningsförbudet vid obevakade övergångsställen gäller fullt ut.
        Förbuden att köra om vid korsningar och skymda krön gäller inte när den som blir omkörd har två hjul och saknar sidvagn. En bil kan alltså få köra om dig där du inte får köra om bilen. Håll uppsikt i speglarna.
      en: |
        Being narrow gives a motorcycle no special right to get through. You may overtake only when it is safe and with a safe gap to the side, even in a queue. Cyclists and moped riders may overtake cars on the right, but that exception does not apply to you. Solid lines and the ban on overtaking at uncontrolled pedestrian crossings apply in full.
        The bans on overtaking at junctions and blind crests do not apply when the vehicle being overtaken has two wheels and no sidecar. A car may thus be allowed to overtake you where you may not overtake the car. Keep an eye on your mirrors.
    source: 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 33 §; 1998:1276 3 kap. 39 §; 1998:1276 3 kap. 40 §
  - type: videoRef
    film: mc-rules-wait-at-crossing
  - type: exerciseRef
    exercise: mc-rules-order-at-junction
  - type: text
    heading:
      sv: Ljus, parkering och släp
      en: Lights, parking and trailers
    body:
      sv: |
        Kör med halvljus, eller med varselljus när det är ljust och sikten är god. I dagsljus får en motorcykel, till skillnad från en bil, ha halvljus och dimljus tända samtidigt.
        Parkeringsreglerna gäller även dig. Du får inte parkera på en gång- eller cykelbana. Normalt ska fordon stå i vägens längdriktning, men inom en markerad ruta får en tvåhjuling stå snett eller på tvären.
        En tvåhjulig motorcykel får inte bogseras, och du får inte dra en cyklist eller någon annan trafikant. Du får dra ett släp som är högst 125 cm brett och väger högst hälften av motorcykelns tjänstevikt utan bränsle och verktyg. Ingen får åka i släpet, och högsta hastighet är 80 km/h.
      en: |
        Ride with dipped beam, or with daytime running lights in daylight and good visibility. In daylight a motorcycle, unlike a car, may have dipped beam and fog lights on together.
        The parking rules apply to you too. You may not park on a pavement or cycle path. Vehicles must normally stand along the road, but within a marked bay a two-wheeler may stand at an angle or crosswise.
        A two-wheeled motorcycle may not be towed, and you may not pull a cyclist or any other road user. You may pull a trailer that is at most 125 cm wide and weighs at most half the motorcycle's kerb weight without fuel and tools. Nobody may travel in it, and the maximum speed is 80 km/h.
    image: scenes/mc-rules-angled-parking
    caption:
      sv: I en markerad ruta får motorcykeln stå snett.
      en: In a marked bay the motorcycle may stand at an angle.
    source: 1998:1276 3 kap. 48 §; 1998:1276 3 kap. 52 §; 1998:1276 3 kap. 69 §; 1998:1276 3 kap. 71 §; 1998:1276 4 kap. 15 a §; 1998:1276 4 kap. 15 b §; 1998:1276 4 kap. 19 §; 1998:1276 4 kap. 20 §
  - type: text
    style: warning
    body:
      sv: |
        Tar du bort strypningen så att motorcykeln blir för stark för din behörighet kör du olovligt, hur sakta du än kör.
      en: |
        If you remove the restrictor so that the motorcycle is too powerful for your class, you are riding unlicensed, however slowly you go.
    source: 1951:649 3 §
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - A1: 11 kW från 16 år. A2: 35 kW från 18 år. A: från 24 år, eller 20 efter två år med A2.
        - Handledaren åker med eller kör egen motorcykel.
        - Du får skjutsa en passagerare när du är 18 år.
        - Cyklisternas och mopedisternas undantag gäller inte dig.
      en: |
        - A1: 11 kW from 16. A2: 35 kW from 18. A: from 24, or 20 after two years of A2.
        - The supervisor rides pillion or on another motorcycle.
        - You may carry one passenger once you are 18.
        - The exceptions for cyclists and moped riders do not apply to you.
