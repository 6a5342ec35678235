order: 60
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/C31-50
title: { sv: Hastighet, en: Speed limits }
learningPoints:
  base-limits: The default limits are 50 km/h in built-up areas and 70 km/h outside them (1998:1276 3 kap. 17 §).
  where-a-limit-starts: A limit applies from its sign (2007:90 2 kap. 7 §).
  where-a-limit-ends: A limit applies until another one is shown (2007:90 2 kap. 8 §).
  special-limit-signs: Read limits with times, above lanes and on illuminated signs (2007:90 2 kap. 3 §).
  recommended-speed: Tell a recommended speed from a limit (2007:90 2 kap. 12 §).
  adapt-speed: Adapt speed to road, weather, vehicle and traffic (1998:1276 3 kap. 14 §).
  stop-within-sight: Be able to stop within sight and before any foreseeable obstacle (1998:1276 3 kap. 14 §).
  low-speed-required: Know where a sufficiently low speed is required (1998:1276 3 kap. 15 §).
  too-slow: Do not drive excessively slowly without a valid reason (1998:1276 3 kap. 16 §).
  vehicle-limits: The lower of the road's and the vehicle's limit applies (1998:1276 4 kap. 20 §).
  walking-speed-area: Keep to walking speed and give way to pedestrians (1998:1276 8 kap. 1 §).
  pedestrian-street: Motor traffic may cross a pedestrian street and use it for certain errands (1998:1276 8 kap. 1 §).
  cycle-street: Keep to 30 km/h at most and adapt to cyclists (1998:1276 8 kap. 1 a §).
  judging-speed: Check the speedometer, since the sense of speed adapts (traffic psychology).
  time-saved: A higher speed saves little time (physics).
blocks:
  - type: text
    heading: { sv: Två grundgränser, en: Two default limits }
    body:
      sv: |
        Om inget annat är skyltat får du köra högst 50 km/h inom tättbebyggt område och högst 70 km/h utanför. Det gäller även på små grusvägar och enskilda vägar. Det är märket med stadssilhuetten som visar var tättbebyggt område börjar, inte hur tätt husen står.
        Ofta är en annan gräns skyltad: till exempel 30 eller 40 i tätort, 80 till 100 på landsväg och 110 eller 120 på motorväg. Du får inte köra fortare än gränsen ens när du kör om eller när alla andra gör det.
      en: |
        Unless signs say otherwise, you may drive at up to 50 km/h in a built-up area and up to 70 km/h outside one. That includes small gravel roads and private roads. It is the sign with the skyline that shows where a built-up area begins, not how close together the houses are.
        Another limit is often signed: for example 30 or 40 in town, 80 to 100 on country roads and 110 or 120 on motorways. You may not exceed the limit even when overtaking or when everyone else does.
    image: signposts/speed-town-forty
    caption: { sv: Här börjar ett tättbebyggt område med gränsen 40 km/h., en: A built-up area with a 40 km/h limit begins here. }
    source: 1998:1276 3 kap. 17 §; 1998:1276 9 kap. 1 §; 2007:90 2 kap. 12 §
  - type: text
    heading: { sv: Från märke till märke, en: From sign to sign }
    body:
      sv: |
        En gräns gäller från märket. Sänk farten före ett märke med lägre gräns, och öka först när du har nått ett med högre. Har märket en avståndstavla är det en förvarning, och den nya gränsen börjar så långt fram som tavlan visar.
        Gränsen fortsätter förbi korsningar tills en ny anges eller tills en gågata eller ett gångfartsområde börjar. En överstruken siffra avslutar en tillfällig gräns, och då gäller vägens vanliga igen.
        Ett märke över ett körfält gäller det körfältet och vägrenen intill. Med en tidstavla gäller gränsen bara under de tiderna. Utan tavla gäller den dygnet runt, även vid ett vägarbete där ingen arbetar.
      en: |
        A limit applies from its sign. Slow down before a sign with a lower limit, and speed up only once you have reached one with a higher limit. A sign with a distance plate is advance notice, and the new limit starts as far ahead as the plate shows.
        The limit continues past junctions until a new one is shown, or until a pedestrian street or walking-speed area begins. A crossed-out figure ends a temporary limit, and the road's usual limit applies again.
        A sign above a lane applies to that lane and the adjoining hard shoulder. With a time plate, the limit applies only during those hours. Without one it applies around the clock, even at roadworks where nobody is working.
    source: 2007:90 2 kap. 3 §; 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  - type: videoRef
    film: speed-down-before-the-sign
  - type: text
    body:
      sv: |
        En röd ring betyder alltid en gräns, även på en lysande tavla. Ett blått, fyrkantigt märke rekommenderar en lägre fart, till exempel vid farthinder. Lysande siffror utan ring rekommenderar en högsta fart just nu, till exempel vid kö. En rekommendation ändrar inte gränsen, men den visar vilken fart som är lämplig.
      en: |
        A red ring always means a limit, even on an illuminated panel. A square blue sign recommends a lower speed, at speed humps for example. Illuminated figures with no ring recommend a maximum speed for the moment, for example in a queue. A recommendation does not change the limit, but it shows what speed is suitable.
    image: diagrams/speed-four-signs
    caption:
      sv: A och C är rekommendationer. B är en gräns. D avslutar en tillfällig gräns.
      en: A and C are recommendations. B is a limit. D ends a temporary limit.
    source: 2007:90 1 kap. 4 §; 2007:90 2 kap. 8 §; 2007:90 2 kap. 12 §
  - type: text
    heading: { sv: Gränsen är ett tak, en: The limit is a ceiling }
    body:
      sv: |
        Du ska alltid anpassa farten till vägen, vädret, sikten, trafiken och fordonets skick och last. Du kan alltså köra olagligt fort trots att du ligger under gränsen.
        Du måste ha kontroll över fordonet och kunna stanna på den del av vägen som du ser. Du måste också kunna stanna för varje hinder som går att förutse, som en gående bakom en buss. Ser du 40 meter framåt ska du hinna både reagera och bromsa på 40 meter.
        Att du känner vägen är inget skäl att köra fortare. Du vet hur kurvan går, men inte vad som står bakom den just i dag.
      en: |
        You must always adapt your speed to the road, the weather, the visibility, the traffic, and the vehicle's condition and load. So you can be driving illegally fast while below the limit.
        You must be in control of the vehicle and able to stop within the part of the road that you can see. You must also be able to stop for any obstacle that can be foreseen, such as a pedestrian behind a bus. If you can see 40 metres ahead, you must be able to both react and brake within 40 metres.
        Knowing the road is no reason to go faster. You know how the bend runs, but not what is standing beyond it today.
    source: 1998:1276 3 kap. 14 §
  - type: imageSeries
    key: speed-same-limit
    title: { sv: Samma gräns men olika fart, en: Same limit but different speeds }
    steps:
      - image: scenes/speed-clear-road
        caption: { sv: Vägen är torr och rak och sikten är fri. Här kan 70 vara lagom för en bil., en: The road is dry and straight and the view is clear. Here 70 can be right for a car. }
      - image: scenes/speed-blind-bend
        caption: { sv: Skogen skymmer kurvan. Du ska kunna stanna på den bit du ser., en: Trees hide the bend. You must be able to stop within what you can see. }
      - image: scenes/speed-snowfall
        caption: { sv: Snön ger både sämre sikt och längre bromssträcka., en: Snow means both poorer visibility and a longer braking distance. }
      - image: scenes/speed-children-at-roadside
        caption: { sv: Barn vid vägen kan springa ut. Kör så sakta att du hinner stanna., en: Children by the road may run out. Go slowly enough to stop in time. }
  - type: text
    heading: { sv: Här krävs låg fart, en: Where a low speed is required }
    body:
      sv: |
        Lagen kräver tillräckligt låg hastighet i vissa lägen. Den anger ingen siffra, utan du måste bedöma vad som räcker:
        - inom tättbebyggt område, vid övergångsställen och där korsande trafik kan förekomma
        - i skarpa kurvor, vid backkrön och där sikten annars är skymd
        - i mörker eller väder som försämrar sikten, och vid risk för bländning
        - vid halka och vid möte på smal väg
        - nära en buss, spårvagn eller skolskjuts som har stannat för passagerare
        - nära barn på eller vid vägen och nära kreatur på vägen
        - vid pågående vägarbete och förbi en olycksplats
        - där du riskerar att stänka smuts på någon
      en: |
        The law requires a sufficiently low speed in certain situations. It gives no figure, so you must judge what is enough:
        - in built-up areas, at pedestrian crossings and where there may be crossing traffic
        - in sharp bends, at crests and wherever else the view is blocked
        - in darkness or weather that reduces visibility, and where you risk being dazzled
        - on slippery roads and when meeting traffic on a narrow road
        - near a bus, tram or school transport that has stopped for passengers
        - near children on or by the road, and near livestock on the road
        - at roadworks in progress and past the scene of an accident
        - where you risk splashing someone with dirt
    source: 1998:1276 3 kap. 15 §
  - type: exerciseRef
    exercise: speed-reason-to-slow
  - type: text
    style: tip
    body:
      sv: |
        Efter en stund i hög fart känns 50 som krypfart. Det kallas fartblindhet, så läs av mätaren. Du vinner lite på att skynda: en mil tar 7,5 minuter i 80 km/h och bara 50 sekunder mindre i 90.
        Du får inte heller köra överdrivet sakta utan giltigt skäl. Halka, dålig sikt och ett fel på fordonet är sådana skäl.
      en: |
        After a while at high speed, 50 feels like a crawl. This is called speed blindness, so read the speedometer. Hurrying gains you little: 10 km takes 7.5 minutes at 80 km/h and only 50 seconds less at 90.
        Nor may you drive excessively slowly without a valid reason. Ice, poor visibility and a vehicle fault are such reasons.
    source: 1998:1276 3 kap. 16 §; traffic psychology; physics
  - type: text
    heading: { sv: Fordon med egen gräns, en: Vehicles with their own limit }
    body:
      sv: |
        Har vägen och fordonet olika gränser gäller den lägsta.
        - Moped klass I: 45 km/h, även i nedförsbacke.
        - A-traktor, och bil som bogserar en annan med lina: 30 km/h.
        - Bil med bromsat släp, till exempel en husvagn, och motorcykel med släp: 80 km/h.
        - Tung lastbil utan släp: 80 km/h, men 90 på motorväg och motortrafikled. Med släp är gränsen 80 även där.
        - Tung buss: 90 km/h, eller 100 om alla över tre år har en plats med bälte.
        Personbilar, lätta lastbilar och motorcyklar utan släp följer vägens gräns.
      en: |
        If the road and the vehicle have different limits, the lower one applies.
        - Class I moped: 45 km/h, even downhill.
        - A-tractor, and a car towing another with a rope: 30 km/h.
        - Car with a braked trailer, such as a caravan, and motorcycle with a trailer: 80 km/h.
        - Heavy truck without a trailer: 80 km/h, but 90 on motorways and expressways. With a trailer the limit is 80 there too.
        - Heavy bus: 90 km/h, or 100 if everyone over three has a seat with a belt.
        Cars, light trucks and motorcycles without a trailer follow the road's limit.
    image: diagrams/speed-vehicle-limits
    caption:
      sv: Högsta fart för moped klass I, bil med husvagn, tung lastbil och bogsering.
      en: Top speeds for a class I moped, a car with a caravan, a heavy truck and towing.
    source: 1998:1276 4 kap. 20 §
  - type: exerciseRef
    exercise: speed-limit-per-vehicle
  - type: text
    heading: { sv: Gator på andras villkor, en: Streets where others come first }
    body:
      sv: |
        I ett gångfartsområde och på en gågata får du köra högst i gångfart, även när det är tomt. Du har väjningsplikt mot gående på hela ytan. Du får inte parkera, om inte en plats är särskilt skyltad för det.
        I ett gångfartsområde får alla köra. En gågata får du korsa med motordrivet fordon, men köra längs bara när det behövs för:
        - varuleveranser till eller från butiker där
        - transport av gods, boende eller hotellgäster till eller från en adress där
        - transport av sjuka eller rörelsehindrade till eller från en adress där
        På en cykelgata är gränsen 30 km/h, och du ska anpassa farten till cyklisterna. Du har väjningsplikt både när du kör in på den och när du lämnar den. Parkera bara på anordnade platser.
      en: |
        In a walking-speed area and on a pedestrian street you may go no faster than walking speed, even when it is empty. You must give way to pedestrians everywhere. You may not park, unless a space is specially signed for it.
        Anyone may drive in a walking-speed area. With a motor-driven vehicle you may cross a pedestrian street, but drive along it only when needed for:
        - deliveries to or from shops there
        - taking goods, residents or hotel guests to or from an address there
        - taking sick or disabled people to or from an address there
        On a cycle street the limit is 30 km/h, and you must adapt your speed to the cyclists. You must give way both when entering it and when leaving it. Park only in designated spaces.
    image: diagrams/speed-four-streets
    caption:
      sv: A är gångfartsområde, B cykelgata, C gågata och D tättbebyggt område.
      en: A is a walking-speed area, B a cycle street, C a pedestrian street and D a built-up area.
    source: 1998:1276 8 kap. 1 §; 1998:1276 8 kap. 1 a §; 1998:1276 3 kap. 21 §; 1998:1276 2 kap. 2 §
  - type: videoRef
    film: speed-walking-pace
  - type: exerciseRef
    exercise: speed-limit-without-figure
  - type: exerciseRef
    exercise: speed-entering-a-village
  - type: text
    style: summary
    body:
      sv: |
        - Utan andra märken gäller 50 km/h inom tättbebyggt område och 70 utanför.
        - Var nere i rätt fart när du når märket.
        - Du ska kunna stanna på den sträcka du ser.
        - Den lägsta av vägens och fordonets gräns gäller.
        - Gågata och gångfartsområde betyder gångfart. Cykelgata betyder högst 30 km/h.
      en: |
        - Without other signs, the limit is 50 km/h in built-up areas and 70 outside them.
        - Be down to the right speed when you reach the sign.
        - You must be able to stop within the distance you can see.
        - The lower of the road's and the vehicle's limit applies.
        - Pedestrian streets and walking-speed areas mean walking speed. A cycle street means 30 km/h at most.
    source: 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 17 §; 1998:1276 4 kap. 20 §; 1998:1276 8 kap. 1 §; 1998:1276 8 kap. 1 a §
