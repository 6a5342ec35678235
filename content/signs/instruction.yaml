- code: "E1"
  name:
    sv: Motorväg
    en: Motorway
  meaning:
    sv: Här börjar en motorväg, där du inte får stanna, backa eller vända. Bara motorfordon som är byggda för och får köras i minst 40 km/h är tillåtna. Du får inte köra moped här.
    en: A motorway begins, where you must not stop, reverse or turn round. Only motor vehicles built and permitted to do at least 40 km/h are allowed. You must not ride a moped here.
- code: "E2"
  name:
    sv: Motorväg upphör
    en: End of motorway
  meaning:
    sv: Motorvägen slutar, så räkna med korsningar, möten och långsam trafik. Titta på hastighetsmätaren, för det är lätt att bli fartblind.
    en: The motorway ends, so expect junctions, oncoming vehicles and slow traffic. Check the speedometer, because it is easy to lose your sense of speed.
- code: "E3"
  name:
    sv: Motortrafikled
    en: Expressway
  meaning:
    sv: Här börjar en motortrafikled. Precis som på motorväg får du inte stanna, backa, vända eller köra moped. Du kan däremot få möte.
    en: An expressway begins. As on a motorway, you must not stop, reverse, turn round or ride a moped. You may, however, meet oncoming traffic.
- code: "E4"
  name:
    sv: Motortrafikled upphör
    en: End of expressway
  meaning:
    sv: Motortrafikleden slutar. Räkna med korsande trafik, gående, cyklister och långsamma fordon.
    en: The expressway ends. Expect crossing traffic, pedestrians, cyclists and slow vehicles.
- code: "E5"
  name:
    sv: Tättbebyggt område
    en: Built-up area
  meaning:
    sv: Du kör in i ett tättbebyggt område. Högsta hastighet är 50 km/h om inget annat är skyltat. Räkna med fler gående och cyklister.
    en: You are entering a built-up area. The speed limit is 50 km/h unless signs say otherwise. Expect more pedestrians and cyclists.
- code: "E6"
  name:
    sv: Tättbebyggt område upphör
    en: End of built-up area
  meaning:
    sv: Du lämnar det tättbebyggda området. Högsta hastighet är 70 km/h om inget annat är skyltat.
    en: You are leaving the built-up area. The speed limit is 70 km/h unless signs say otherwise.
- code: "E7"
  name:
    sv: Gågata
    en: Pedestrian street
  meaning:
    sv: Med motordrivet fordon får du bara korsa gågatan eller köra vissa transporter, till exempel av varor eller boende. Kör i gångfart, väj för gående och parkera inte.
    en: In a motor-driven vehicle you may only cross the street or make certain trips, such as carrying goods or residents. Drive at walking speed, give way to pedestrians and do not park.
- code: "E8"
  name:
    sv: Gågata upphör
    en: End of pedestrian street
  meaning:
    sv: Gågatan slutar. När du kör ut från den på en annan väg har du väjningsplikt.
    en: The pedestrian street ends. You must give way when you drive out of it onto another road.
- code: "E9"
  name:
    sv: Gångfartsområde
    en: Walking-speed area
  meaning:
    sv: Kör i gångfart och väj för gående, som får använda hela ytan. Du får inte parkera, om inte en plats är skyltad för det.
    en: Drive at walking speed and give way to pedestrians, who may use the whole area. You must not park unless a space is signed for it.
- code: "E10"
  name:
    sv: Gångfartsområde upphör
    en: End of walking-speed area
  meaning:
    sv: Gångfartsområdet slutar. När du kör ut från området har du väjningsplikt mot trafiken på vägen.
    en: The walking-speed area ends. As you leave it, you must give way to traffic on the road.
- code: "E11"
  name:
    sv: Rekommenderad lägre hastighet
    en: Recommended lower speed
  meaning:
    sv: Här är det lämpligt att köra saktare än hastighetsgränsen, till exempel på grund av farthinder. Siffran är ett råd, inte ett förbud.
    en: It is wise to drive below the speed limit here, for example because of speed humps. The figure is advice, not a limit.
- code: "E12"
  name:
    sv: Rekommenderad lägre hastighet upphör
    en: End of recommended lower speed
  meaning:
    sv: Rådet om lägre fart slutar här. Följ hastighetsgränsen och anpassa farten efter trafiken.
    en: The advice to drive more slowly ends here. Follow the speed limit and adapt your speed to the traffic.
- code: "E13"
  name:
    sv: Rekommenderad högsta hastighet
    en: Recommended maximum speed
  meaning:
    sv: Märket tänds när det tillfälligt är olämpligt att köra fortare än siffran, till exempel vid kö eller halka. Följ rådet även om du inte ser orsaken.
    en: The sign lights up when it is temporarily unwise to exceed the figure, for example in queues or on ice. Follow the advice even if you cannot see the reason.
- code: "E14"
  name:
    sv: Rekommenderad högsta hastighet upphör
    en: End of recommended maximum speed
  meaning:
    sv: Det tillfälliga rådet om högsta fart slutar. Du kan åter köra efter vägens vanliga hastighetsgräns.
    en: The temporary speed advice ends. You can go by the road's normal speed limit again.
- code: "E15"
  name:
    sv: Sammanvävning
    en: Merging lanes
  meaning:
    sv: Två körfält eller körbanor går ihop, och ni ska visa varandra hänsyn. Anpassa farten och turas om, som i ett blixtlås.
    en: Two lanes or carriageways merge, and drivers must show each other consideration. Match your speed and take turns, like a zip.
- code: "E16"
  name:
    sv: Enkelriktad trafik
    en: One-way traffic
  meaning:
    sv: Trafiken går bara åt det håll pilen visar. Du får inte köra eller backa mot den riktningen.
    en: Traffic runs only in the direction of the arrow. You must not drive or reverse against it.
- code: "E17"
  name:
    sv: Återvändsväg
    en: No through road
  meaning:
    sv: Vägen tar slut, så du måste vända för att komma ut. En cykelsymbol på märket visar att cyklar och moped klass II kan fortsätta.
    en: The road is a dead end, so you must turn round to get out. A bicycle symbol on the sign shows that bicycles and class II mopeds can continue.
- code: "E18"
  name:
    sv: Mötesplats
    en: Passing place
  meaning:
    sv: Här är den smala vägen bredare så att fordon kan mötas. Vänta här när du ser ett möte. Du får inte parkera på platsen.
    en: The narrow road is wider here so that vehicles can pass. Wait here when you see oncoming traffic. You must not park in the passing place.
- code: "E19"
  name:
    sv: Parkering
    en: Parking
  meaning:
    sv: Du får parkera på platsen eller på den här sidan av vägen, på de villkor som tilläggstavlorna visar. Utan tavla gäller högst 24 timmar i följd på vardagar, utom vardag före söndag och helgdag.
    en: You may park in this car park or on this side of the road, on the terms shown on the additional plates. With no plate, the limit is 24 hours in a row on weekdays, except a weekday before a Sunday or public holiday.
- code: "E20"
  name:
    sv: Områdesmärke
    en: Zone
  meaning:
    sv: Det infogade märket gäller i hela området, även efter korsningar. Följ det fram till slutmärket, utom där andra märken visar ett undantag.
    en: The inset sign applies throughout the zone, even after junctions. Follow it until the end sign, except where other signs show an exception.
- code: "E21"
  name:
    sv: Slut på område
    en: End of zone
  meaning:
    sv: Du lämnar området där det infogade märket gällde. Följ de vanliga reglerna och märkena längs vägen.
    en: You are leaving the zone where the inset sign applied. Follow the normal rules and the signs along the road.
- code: "E22"
  name:
    sv: Busshållplats
    en: Bus stop
  meaning:
    sv: Du får bara stanna här för att släppa av eller på någon, och bara om du inte hindrar bussen. Saknas markering gäller det från 20 meter före till 5 meter efter märket.
    en: You may stop here only to drop off or pick up someone, and only if you do not obstruct the bus. Without a marking, this applies from 20 metres before the sign to 5 metres after it.
- code: "E23"
  name:
    sv: Taxi
    en: Taxi rank
  meaning:
    sv: Märket står i den bortre änden av en plats där taxibilar väntar. Lämna platsen fri åt dem.
    en: The sign stands at the far end of a space where taxis wait. Leave the space free for them.
- code: "E24"
  name:
    sv: Automatisk trafikövervakning
    en: Traffic enforcement cameras
  meaning:
    sv: Trafiken kan övervakas med kameror här, till exempel för att mäta farten. Kontrollera din hastighet och undvik att tvärbromsa.
    en: Cameras may monitor traffic here, for example to measure speed. Check your speed and avoid braking sharply.
- code: "E25"
  name:
    sv: Betalväg
    en: Toll road
  meaning:
    sv: Det tas ut avgift eller trängselskatt på vägen eller i området. Ta reda på vad som gäller för ditt fordon.
    en: A toll or congestion tax is charged on this road or in this area. Find out what applies to your vehicle.
- code: "E26"
  name:
    sv: Tunnel
    en: Tunnel
  meaning:
    sv: Här börjar en tunnel, och märket visar hur lång den är. Kör med halvljus och håll avstånd. Du får inte stanna eller parkera i tunneln.
    en: A tunnel begins, and the sign shows its length. Use dipped beam and keep your distance. You must not stop or park in the tunnel.
- code: "E27"
  name:
    sv: Nöduppställningsplats
    en: Emergency lay-by
  meaning:
    sv: Här kan du ställa fordonet vid motorstopp eller annat haveri. Använd inte platsen för en vanlig paus.
    en: You can pull in here if your engine fails or your vehicle breaks down. Do not use the space for an ordinary break.
- code: "E28"
  name:
    sv: Nödutgång
    en: Emergency exit
  meaning:
    sv: Här finns en nödutgång för gående. Använd den om du måste lämna fordonet, till exempel vid brand i en tunnel.
    en: This is an emergency exit for people on foot. Use it if you have to leave your vehicle, for example in a tunnel fire.
- code: "E29"
  name:
    sv: Utrymningsväg
    en: Escape route
  meaning:
    sv: Märket visar åt vilket håll en nödutgång ligger och hur långt det är dit. Följ pilen till fots vid en utrymning.
    en: The sign shows the direction and distance to an emergency exit. Follow the arrow on foot in an evacuation.
- code: "E30"
  name:
    sv: Särskilda bestämmelser för parkering
    en: Special parking rules
  meaning:
    sv: Du får parkera på de villkor som står bredvid P-symbolen. Läs märket ihop med det ovanför, för det kan vara ett undantag från ett förbud.
    en: You may park on the terms beside the P symbol. Read the sign together with the one above, because it may be an exception to a ban.
- code: "E31"
  name:
    sv: Miljözon
    en: Low emission zone
  meaning:
    sv: Här ställs krav på fordonens utsläpp, så kontrollera att ditt får köra in. Klass 1 gäller tunga lastbilar och tunga bussar. Klass 2 gäller personbilar, lätta lastbilar och lätta bussar, och klass 3 gäller alla dessa.
    en: Emission requirements apply here, so check that your vehicle may enter. Class 1 covers heavy trucks and heavy buses. Class 2 covers cars, light trucks and light buses, and class 3 covers all of these.
- code: "E32"
  name:
    sv: Slut på miljözon
    en: End of low emission zone
  meaning:
    sv: Du lämnar miljözonen, och dess utsläppskrav slutar gälla.
    en: You are leaving the low emission zone, and its requirements no longer apply.
- code: "E33"
  name:
    sv: Cykelgata
    en: Cycle street
  meaning:
    sv: Kör högst 30 km/h och anpassa farten efter cyklisterna. Du har väjningsplikt när du kör in på gatan, och får bara parkera på anordnade parkeringsplatser.
    en: Drive at no more than 30 km/h and adapt your speed to the cyclists. You must give way when you enter the street, and may park only in designated spaces.
- code: "E34"
  name:
    sv: Cykelgata upphör
    en: End of cycle street
  meaning:
    sv: Cykelgatan slutar. När du kör ut från den på en annan väg har du väjningsplikt.
    en: The cycle street ends. You must give way when you drive out of it onto another road.
