- key: parking-waiting-with-engine-on
  learningPoint: stopping-or-parking
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/C35
  source: 2001:651 2 §; 2007:90 2 kap. 8 §
  sv:
    text: Du vill vänta här i två minuter medan en vän går in i en kiosk. Du sitter kvar med motorn igång. Är det tillåtet?
    correct: Nej, att stå och vänta räknas som parkering
    wrong:
      - Nej, märket förbjuder även korta stopp för avstigning
      - Ja, så länge jag sitter kvar och kan flytta mig
      - Ja, stopp på upp till fem minuter är inte parkering
    explanation: Att vänta på någon är parkering, hur kort tiden än är och även med föraren kvar. Vid det här märket får du däremot stanna medan någon stiger av eller på.
  en:
    text: You want to wait here for two minutes while a friend goes into a shop. You stay seated with the engine running. Is that allowed?
    correct: No, standing and waiting counts as parking
    wrong:
      - No, the sign bans even brief stops to drop someone off
      - Yes, as long as I stay seated and ready to move
      - Yes, a stop of up to five minutes is not parking
    explanation: Waiting for someone is parking, however briefly and even with the driver present. At this sign you may, however, stop while someone gets in or out.

- key: parking-which-is-not-parking
  learningPoint: stopping-or-parking
  categories: [car, truck, motorcycle, moped]
  source: 2001:651 2 §
  sv:
    text: Vilket av följande räknas inte som parkering?
    correct: Tio minuters avlastning av flyttkartonger
    wrong:
      - Två minuters telefonsamtal vid vägkanten
      - En minuts ärende till en uttagsautomat
      - Tre minuters kartläsning
    explanation: På- och avlastning av gods är inte parkering, även om det tar en stund. Det är skälet till stoppet som avgör, inte hur länge det varar.
  en:
    text: Which of the following does not count as parking?
    correct: Ten minutes of unloading removal boxes
    wrong:
      - A two-minute phone call at the roadside
      - A one-minute trip to a cash machine
      - Three minutes of map reading
    explanation: Loading and unloading goods is not parking, even if it takes a while. The reason for the stop decides, not how long it lasts.

- key: parking-hiding-a-sign
  learningPoint: no-danger-or-obstruction
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 47 §
  sv:
    text: En hög skåpbil stannar för lastning så att den döljer ett varningsmärke. Inget förbud är skyltat. Är det tillåtet?
    correct: Nej, ett vägmärke får inte skymmas
    wrong:
      - Nej, lastning kräver en skyltad lastplats
      - Ja, det är bara parkering som är förbjuden
      - Ja, om varningsblinkers är på
    explanation: Du får varken stanna eller parkera så att vägmärken eller trafiksignaler skyms. Andra kan missa varningen även under ett kort stopp.
  en:
    text: A tall van stops for loading where it hides a warning sign. No ban is signed. Is that allowed?
    correct: No, a road sign must not be hidden
    wrong:
      - No, loading requires a signed loading bay
      - Yes, only parking is prohibited there
      - Yes, if the hazard lights are on
    explanation: You may neither stop nor park where you hide road signs or traffic lights. Others can miss the warning even during a brief stop.

- key: parking-free-space-on-left
  learningPoint: side-of-the-road
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-space-on-left
  source: 1998:1276 3 kap. 52 §
  sv:
    text: Du kör A på en gata med trafik åt båda hållen. Den enda lediga platsen ligger till vänster. Hur får du använda den?
    correct: Genom att först vända på ett lämpligt ställe
    wrong:
      - Genom att köra direkt in när ingen möter
      - Genom att backa in från mitt körfält
      - Genom att köra in och tända parkeringsljuset
    explanation: Du får bara stanna och parkera på höger sida i färdriktningen. Vänd först, så att platsen hamnar till höger om dig.
  en:
    text: You are driving A on a two-way street. The only free space is on the left. How may you use it?
    correct: By first turning round somewhere suitable
    wrong:
      - By driving straight in when nobody is coming
      - By reversing in from my lane
      - By driving in and using my parking lights
    explanation: You may stop and park only on the right in your direction of travel. Turn round first, so that the space is on your right.

- key: parking-when-left-is-allowed
  learningPoint: side-of-the-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 52 §
  sv:
    text: På vilken gata får du stanna på vänster sida, om inget märke förbjuder det?
    correct: En enkelriktad gata
    wrong:
      - En återvändsgata
      - En gata med gränsen 30 km/h
      - En gata med stoppförbud på höger sida
    explanation: På enkelriktade vägar får du stanna och parkera även till vänster. Detsamma gäller där det går spår på höger sida. Låg fart eller lite trafik ger inget undantag.
  en:
    text: On which street may you stop on the left, if no sign prohibits it?
    correct: A one-way street
    wrong:
      - A dead end
      - A street with a 30 km/h limit
      - A street with no stopping on the right
    explanation: On one-way roads you may also stop and park on the left. The same applies where there are tracks on the right. A low limit or light traffic is no exception.

- key: parking-off-the-carriageway
  learningPoint: side-of-the-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 52 §
  sv:
    text: Du ska parkera längs en rak landsväg som inte är huvudled. Det finns en bred, fast vägren. Var ställer du fordonet?
    correct: På vägrenen, så långt åt höger det går
    wrong:
      - På körbanan, tätt intill kantlinjen
      - Mitt över kantlinjen, så att det syns
      - På vänster vägren, vänt mot trafiken
    explanation: Du ska parkera utanför körbanan när det går, och så långt från vägens mitt som möjligt. Kravet på höger sida gäller även på landet.
  en:
    text: You are going to park along a straight country road that is not a priority road. It has a wide, firm hard shoulder. Where do you put the vehicle?
    correct: On the shoulder, as far right as possible
    wrong:
      - On the carriageway, close to the edge line
      - Astride the edge line, so that it is seen
      - On the left shoulder, facing the traffic
    explanation: You must park off the carriageway when you can, and as far from the middle of the road as possible. The right-hand side is required in the countryside too.

- key: parking-before-and-after-crossing
  learningPoint: ten-metres-before-crossings
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/parking-around-crossing
  source: 1998:1276 3 kap. 53 §
  sv:
    text: A och B har stannat för att släppa av passagerare. Vem står tillåtet?
    correct: B, men inte A
    wrong:
      - A, men inte B
      - Både A och B
      - Varken A eller B
    explanation: Förbudet gäller på övergångsstället och tio meter före det, där ett fordon skymmer de gående. Efter övergångsstället finns inget sådant avståndskrav.
  en:
    text: A and B have stopped to drop off passengers. Who is standing legally?
    correct: B but not A
    wrong:
      - A but not B
      - Both A and B
      - Neither A nor B
    explanation: The ban applies on the crossing and for ten metres before it, where a vehicle hides pedestrians. There is no such distance requirement after the crossing.

- key: parking-before-cycle-passage
  learningPoint: ten-metres-before-crossings
  categories: [car, truck, motorcycle, moped]
  image: signs/M16
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Du vill stanna före den här markeringen för att lasta av en väska. Hur långt ifrån måste du minst stå?
    correct: 10 meter
    wrong:
      - 3 meter
      - 5 meter
      - 20 meter
    explanation: Tiometersregeln gäller före cykelpassager och cykelöverfarter, precis som före övergångsställen. Den gäller även korta stopp, eftersom cyklister annars skyms.
  en:
    text: You want to stop before this marking to unload a bag. What is the least distance you must leave?
    correct: 10 metres
    wrong:
      - 3 metres
      - 5 metres
      - 20 metres
    explanation: The ten-metre rule applies before cycle passages and cycle crossings, just as before pedestrian crossings. It covers brief stops too, since cyclists would otherwise be hidden.

- key: parking-seven-metres-after-junction
  learningPoint: ten-metres-from-junctions
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-after-junction
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Du har kört igenom korsningen med A. Får du stanna här och hämta en passagerare?
    correct: Nej, jag är för nära korsningen
    wrong:
      - Nej, det krävs 20 meter efter en korsning
      - Ja, avståndskravet gäller före korsningen
      - Ja, det är bara parkering som är förbjuden
    explanation: Vid en korsning gäller stoppförbudet tio meter både före och efter. Det är vid övergångsställen som avståndet bara gäller före.
  en:
    text: You have driven A through the junction. May you stop here to pick up a passenger?
    correct: No, I am too close to the junction
    wrong:
      - No, 20 metres is required after a junction
      - Yes, the distance applies before the junction
      - Yes, it is only parking that is prohibited
    explanation: At a junction the stopping ban applies for ten metres both before and after. It is at pedestrian crossings that the distance applies only before.

- key: parking-measuring-from-junction
  learningPoint: ten-metres-from-junctions
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Varifrån mäter du de tio metrarna när du ska parkera nära en korsning?
    correct: Från den korsande körbanans närmaste kant
    wrong:
      - Från mitten av den korsande körbanan
      - Från hörnet på det närmaste huset
      - Från stolpen med gatunamnet
    explanation: Avståndet räknas från den korsande körbanans närmaste ytterkant, och hela fordonet ska vara utanför. Mäter du från mitten hamnar du för nära.
  en:
    text: From where do you measure the ten metres when parking near a junction?
    correct: From the nearest edge of the crossing carriageway
    wrong:
      - From the middle of the crossing carriageway
      - From the corner of the nearest building
      - From the post with the street name
    explanation: The distance is counted from the nearest outer edge of the crossing carriageway, and the whole vehicle must be beyond it. Measuring from the middle puts you too close.

- key: parking-picking-up-in-bend
  learningPoint: restricted-view
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-blind-bend
  source: 1998:1276 3 kap. 53 §
  sv:
    text: En vän vill bli hämtad där A står. Skogen skymmer sikten. Vad gäller?
    correct: Jag får varken stanna eller parkera här
    wrong:
      - Jag får stanna, men inte parkera
      - Jag får stanna om jag varnar med blinkers
      - Jag får stanna, eftersom mittlinjen är streckad
    explanation: I och nära en kurva med skymd sikt är det förbjudet även att stanna. De som kommer bakifrån ser dig sent och tvingas ut i mötande körfält utan sikt.
  en:
    text: A friend wants to be picked up where A is standing. Trees block the view. What applies?
    correct: I may neither stop nor park here
    wrong:
      - I may stop but not park
      - I may stop if I warn with my indicators
      - I may stop, since the centre line is broken
    explanation: In and near a bend with a restricted view, even stopping is prohibited. Drivers from behind see you late and are forced into the oncoming lane with no view.

- key: parking-shelter-in-underpass
  learningPoint: restricted-view
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Det börjar regna och du vill ta fram en jacka ur packningen. Får du stanna i vägporten under en bro?
    correct: Nej, där är det stoppförbud
    wrong:
      - Nej, inte om vägporten saknar belysning
      - Ja, om det tar under en minut
      - Ja, om andra kan passera
    explanation: Du får inte stanna i en vägport eller tunnel. Där är det trångt och ljuset växlar, så fortsätt till en plats där du syns och kan stå säkert.
  en:
    text: It starts to rain and you want to get a jacket out of your luggage. May you stop in the underpass below a bridge?
    correct: No, stopping is prohibited there
    wrong:
      - No, not if the underpass is unlit
      - Yes, if it takes under a minute
      - Yes, if others can get past
    explanation: You may not stop in an underpass or tunnel. Space is tight and the light changes, so continue to a place where you can be seen and stand safely.

- key: parking-gap-to-solid-line
  learningPoint: beside-a-solid-line
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-beside-solid-line
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Du vill stanna som A. Hur stort måste avståndet minst vara mellan fordonet och mittlinjen?
    correct: 3 meter
    wrong:
      - 1,5 meter
      - 2 meter
      - 5 meter
    explanation: Vid en heldragen linje ska det finnas minst tre meter kvar. Då kan andra köra förbi dig utan att korsa linjen.
  en:
    text: You want to stop like A. What is the minimum distance between the vehicle and the centre line?
    correct: 3 metres
    wrong:
      - 1.5 metres
      - 2 metres
      - 5 metres
    explanation: Beside a solid line, at least three metres must remain. Others can then pass you without crossing the line.

- key: parking-broken-line-in-between
  learningPoint: beside-a-solid-line
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-beside-combined-line
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Du har stannat med A två meter från linjerna i mitten. Hindrar linjerna dig från att stå här?
    correct: Nej, för den streckade linjen är närmast mig
    wrong:
      - Nej, för två meter räcker vid en heldragen linje
      - Ja, för en av linjerna är heldragen
      - Ja, men bara om jag parkerar
    explanation: Tremeterskravet gäller inte när en streckad linje löper mellan dig och den heldragna. De som ska förbi dig får ju korsa linjerna från din sida.
  en:
    text: You have stopped A two metres from the lines in the middle. Do the lines prevent you from standing here?
    correct: No, because the broken line is nearest to me
    wrong:
      - No, because two metres is enough at a solid line
      - Yes, because one of the lines is solid
      - Yes, but only if I park
    explanation: The three-metre rule does not apply when a broken line runs between you and the solid one. Those passing you may cross the lines from your side.

- key: parking-pick-up-in-cycle-lane
  learningPoint: lanes-and-paths
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-in-cycle-lane
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Du kör A och ska hämta personen på gångbanan. Inga cyklister syns. Får du stanna i cykelfältet?
    correct: Nej, inte ens för påstigning
    wrong:
      - Nej, bara för att lasta tungt gods
      - Ja, så länge ingen cyklist hindras
      - Ja, om jag sitter kvar och ger tecken
    explanation: I ett cykelfält är det förbjudet både att stanna och att parkera. En cyklist som kommer skulle tvingas ut bland bilarna.
  en:
    text: You are driving A and picking up the person on the pavement. No cyclists are in sight. May you stop in the cycle lane?
    correct: No, not even to pick someone up
    wrong:
      - No, only to load heavy goods
      - Yes, as long as no cyclist is obstructed
      - Yes, if I stay seated and keep signalling
    explanation: Both stopping and parking are prohibited in a cycle lane. An approaching cyclist would be forced out among the cars.

- key: parking-two-wheels-on-pavement
  learningPoint: lanes-and-paths
  categories: [car, truck]
  image: scenes/parking-on-pavement
  source: 1998:1276 3 kap. 48 §
  sv:
    text: Gatan är smal, så du ställer A delvis på gångbanan medan du lastar ur. Är det tillåtet?
    correct: Nej, jag får inte stanna på gångbanan
    wrong:
      - Ja, om en barnvagn kommer förbi
      - Ja, eftersom jag annars hindrar trafiken
      - Ja, eftersom lastning inte är parkering
    explanation: En bil får varken stannas eller parkeras på en gångbana, inte ens delvis. Kan du inte stå på körbanan utan att hindra får du välja en annan plats.
  en:
    text: The street is narrow, so you put A partly on the pavement while unloading. Is that allowed?
    correct: No, I may not stop on the pavement
    wrong:
      - Yes, if a pram can get past
      - Yes, as I would otherwise obstruct traffic
      - Yes, as unloading is not parking
    explanation: A car may neither be stopped nor parked on a pavement, even partly. If you cannot stand on the carriageway without obstructing, choose another place.

- key: parking-lawn-in-town
  learningPoint: lanes-and-paths
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 48 §
  sv:
    text: Parkeringen vid en stadspark är full. Får du ställa fordonet på parkens gräsmatta, där inga förbudsmärken finns?
    correct: Nej, inte inom tättbebyggt område
    wrong:
      - Ja, i högst 24 timmar
      - Ja, om gräset inte tar skada
      - Ja, om jag betalar parkeringsavgiften
    explanation: Inom tättbebyggt område får du inte stanna eller parkera på allmän plats som är terräng, till exempel en gräsmatta. Förbudet behöver inte skyltas.
  en:
    text: The car park by a town park is full. May you leave your vehicle on the park's lawn, where there are no prohibitory signs?
    correct: No, not in a built-up area
    wrong:
      - Yes, for up to 24 hours
      - Yes, if the grass is not damaged
      - Yes, if I pay the parking fee
    explanation: In a built-up area you may not stop or park on public land that is off-road, such as a lawn. The ban does not have to be signed.

- key: parking-where-to-drop-off
  learningPoint: lanes-and-paths
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 53 §; 1998:1276 3 kap. 55 §
  sv:
    text: Du ska släppa av en passagerare. Vilken av platserna får du använda, om du inte hindrar någon?
    correct: Kanten framför en garageinfart
    wrong:
      - Ytterkanten i en cirkulationsplats
      - Ett tomt kollektivkörfält
      - Ett brett spärrområde
    explanation: Framför en infart är det bara parkering som är förbjuden. I cirkulationsplatser, spärrområden och kollektivkörfält som du inte får köra i får du inte ens stanna.
  en:
    text: You are dropping off a passenger. Which of these places may you use, if you obstruct nobody?
    correct: The kerb in front of a garage entrance
    wrong:
      - The outer edge of a roundabout
      - An empty bus lane
      - A wide hatched area
    explanation: In front of an entrance only parking is prohibited. In roundabouts, hatched areas and bus lanes that you may not use, you may not even stop.

- key: parking-what-at-bus-stop
  learningPoint: bus-stops
  categories: [car, truck, motorcycle, moped]
  image: signs/E22
  source: 1998:1276 3 kap. 54 §
  sv:
    text: Ingen buss är i närheten. Vad får du göra vid det här märket?
    correct: Släppa av en passagerare
    wrong:
      - Lasta ur några tunga väskor
      - Vänta på någon som kommer med bussen
      - Parkera fram till nästa avgång
    explanation: På en hållplats får du bara stanna för på- eller avstigning, och bara om bussen inte hindras. Lastning är inte tillåten här, till skillnad från vid ett vanligt parkeringsförbud.
  en:
    text: There is no bus nearby. What may you do at this sign?
    correct: Drop off a passenger
    wrong:
      - Unload some heavy bags
      - Wait for someone arriving by bus
      - Park until the next departure
    explanation: At a bus stop you may stop only to let people in or out, and only if no bus is obstructed. Loading is not allowed here, unlike at an ordinary parking ban.

- key: parking-unmarked-bus-stop
  learningPoint: bus-stops
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 54 §
  sv:
    text: En busshållplats har en skylt men ingen markering på gatan. Var får du parkera?
    correct: 8 meter efter skylten
    wrong:
      - 8 meter före skylten
      - 15 meter före skylten
      - 3 meter efter skylten
    explanation: Utan markering sträcker sig hållplatsen från 20 meter före skylten till 5 meter efter. Bussen behöver den långa sträckan för att svänga in.
  en:
    text: A bus stop has a sign but no road marking. Where may you park?
    correct: 8 metres after the sign
    wrong:
      - 8 metres before the sign
      - 15 metres before the sign
      - 3 metres after the sign
    explanation: With no marking, the stop extends from 20 metres before the sign to 5 metres after it. The bus needs the longer stretch to pull in.

- key: parking-on-a-priority-road
  learningPoint: no-parking-places
  categories: [car, truck, motorcycle, moped]
  image: signs/B4
  source: 1998:1276 3 kap. 55 §
  sv:
    text: Gatan har det här märket och inga andra. Vad får du göra vid högerkanten?
    correct: Stanna för att lasta, men inte parkera
    wrong:
      - Parkera, men högst 24 timmar
      - Parkera, om gränsen är högst 50 km/h
      - Varken stanna eller parkera
    explanation: På en huvudled är parkering förbjuden utan att det behöver skyltas, även i tätort. Du får däremot stanna för passagerare eller gods.
  en:
    text: The street has this sign and no others. What may you do at the right-hand kerb?
    correct: Stop to load, but not park
    wrong:
      - Park, but for 24 hours at most
      - Park, if the limit is 50 km/h or less
      - Neither stop nor park
    explanation: Parking is prohibited on a priority road without any further sign, in towns too. You may, however, stop for passengers or goods.

- key: parking-near-level-crossing
  learningPoint: no-parking-places
  categories: [car, truck, motorcycle, moped]
  image: signs/A39
  source: 1998:1276 3 kap. 55 §
  sv:
    text: Du har just kört över spåren vid det här märket och vill parkera på vägen. Hur långt måste du minst köra?
    correct: 30 meter
    wrong:
      - 10 meter
      - 20 meter
      - 50 meter
    explanation: Du får inte parkera inom 30 meter från en plankorsning, varken före eller efter. Ett fordon där kan skymma sikten eller skapa en kö som når ut på spåret.
  en:
    text: You have just crossed the tracks at this sign and want to park on the road. How far must you drive at least?
    correct: 30 metres
    wrong:
      - 10 metres
      - 20 metres
      - 50 metres
    explanation: You may not park within 30 metres of a level crossing, either before or after it. A vehicle there can block the view or cause a queue that reaches the track.

- key: parking-double-parking
  learningPoint: no-parking-places
  categories: [car, truck]
  image: scenes/parking-beside-skip
  source: 1998:1276 3 kap. 55 §
  sv:
    text: A har parkerat bredvid en stor container och B bredvid en tvåhjulig motorcykel. Vem bryter mot förbudet att dubbelparkera?
    correct: A, men inte B
    wrong:
      - B, men inte A
      - Både A och B
      - Varken A eller B
    explanation: Du får inte parkera bredvid ett fordon eller en anordning, som en container, vid körbanans kant. Tvåhjuliga cyklar, mopeder och motorcyklar utan sidvagn är undantagna.
  en:
    text: A has parked beside a large skip, and B beside a two-wheeled motorcycle. Who is breaking the ban on double parking?
    correct: A but not B
    wrong:
      - B but not A
      - Both A and B
      - Neither A nor B
    explanation: You may not park beside a vehicle or an object, such as a skip, at the edge of the carriageway. Two-wheeled bicycles, mopeds and motorcycles without a sidecar are excepted.

- key: parking-opposite-an-entrance
  learningPoint: no-parking-places
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-opposite-entrance
  source: 1998:1276 3 kap. 55 §
  sv:
    text: Du har parkerat A mittemot en infart på en smal gata. Nu kommer B inte ut. Står du rätt?
    correct: Nej, jag försvårar trafiken till och från fastigheten
    wrong:
      - Nej, det måste vara tio meter till varje infart
      - Ja, förbudet gäller den sida där infarten ligger
      - Ja, så länge inget märke förbjuder det
    explanation: Du får inte parkera så att trafik till eller från en fastighet väsentligt försvåras. Det kan gälla även på andra sidan gatan. Något fast metertal finns inte för infarter.
  en:
    text: You have parked A opposite an entrance on a narrow street. Now B cannot get out. Are you parked legally?
    correct: No, I am hindering traffic to and from the property
    wrong:
      - No, there must be ten metres to every entrance
      - Yes, the ban applies on the side of the entrance
      - Yes, as long as no sign prohibits it
    explanation: You may not park where traffic to or from a property is made substantially harder. That can include the other side of the street. There is no fixed distance for entrances.

- key: parking-berries-at-passing-place
  learningPoint: no-parking-places
  categories: [car, truck, motorcycle, moped]
  image: signs/E18
  source: 1998:1276 3 kap. 55 §
  sv:
    text: Du ska plocka bär och hittar en ficka med det här märket på en skogsväg. Får du lämna fordonet där?
    correct: Nej, där får jag inte parkera
    wrong:
      - Ja, om halva fickan är fri
      - Ja, om vägen har lite trafik
      - Ja, om det står helt utanför körbanan
    explanation: Märket visar en mötesplats, och där är parkering förbjuden. Hela fickan kan behövas när två stora fordon möts.
  en:
    text: You are going berry picking and find a lay-by with this sign on a forest road. May you leave your vehicle there?
    correct: No, I may not park there
    wrong:
      - Yes, if half the lay-by is free
      - Yes, if the road has little traffic
      - Yes, if it is fully off the carriageway
    explanation: The sign shows a passing place, where parking is prohibited. The whole lay-by may be needed when two large vehicles meet.

- key: parking-wheel-outside-bay
  learningPoint: within-the-bay
  categories: [car, truck, motorcycle, moped]
  image: signs/M24
  source: 1998:1276 3 kap. 49 §
  sv:
    text: Fordonet intill står snett, så ett av dina hjul hamnar utanför rutan. Vad gäller?
    correct: Jag står fel och måste välja en annan plats
    wrong:
      - Jag står rätt, eftersom den andra orsakade det
      - Jag står rätt om större delen är i rutan
      - Jag står rätt om ingen hindras
    explanation: Du får inte parkera med något hjul utanför den markerade platsen. Du ansvarar för ditt eget fordon, oavsett hur andra står.
  en:
    text: The next vehicle is parked askew, so one of your wheels ends up outside the bay. What applies?
    correct: I am parked illegally and must find another space
    wrong:
      - I am fine, since the other driver caused it
      - I am fine if most of the vehicle is in the bay
      - I am fine if nobody is obstructed
    explanation: You may not park with any wheel outside the marked bay. You are responsible for your own vehicle, however others are parked.

- key: parking-boxing-someone-in
  learningPoint: within-the-bay
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 49 §
  sv:
    text: Du får precis plats i en lucka vid kanten, men då kan bilen bakom inte komma ut. Får du parkera där?
    correct: Nej, andra måste kunna köra därifrån
    wrong:
      - Ja, om jag lämnar mitt telefonnummer synligt
      - Ja, om fordonen inte rör vid varandra
      - Ja, om jag är tillbaka inom tio minuter
    explanation: Du får inte parkera så att andra fordon inte kan köras från platsen eller så att ingen kommer in i dem. En lapp med telefonnummer ändrar inte det.
  en:
    text: You can just fit into a gap at the kerb, but then the car behind cannot get out. May you park there?
    correct: No, others must be able to drive away
    wrong:
      - Yes, if I leave my phone number on display
      - Yes, if the vehicles are not touching
      - Yes, if I will be back within ten minutes
    explanation: You may not park so that other vehicles cannot be driven away or cannot be entered. A note with your phone number does not change that.

- key: parking-drop-off-at-red-cross
  learningPoint: prohibition-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/C39
  source: 2007:90 2 kap. 8 §; 2001:651 2 §
  sv:
    text: I vilket fall får du stå stilla på en sträcka med det här märket?
    correct: När kön framför mig står stilla
    wrong:
      - När en passagerare snabbt stiger av
      - När jag lämnar ett paket
      - När jag ställer in navigatorn
    explanation: Krysset förbjuder alla frivilliga stopp, även för passagerare och gods. Du får förstås stanna när trafiken kräver det eller för att undvika fara.
  en:
    text: In which case may you stand still on a stretch with this sign?
    correct: When the queue ahead of me is stationary
    wrong:
      - When a passenger gets out quickly
      - When I am delivering a parcel
      - When I am setting the satnav
    explanation: The cross prohibits all voluntary stops, even for passengers and goods. You may of course stop when traffic requires it or to avoid danger.

- key: parking-who-is-in-the-ban
  learningPoint: prohibition-signs
  categories: [car, truck, motorcycle, moped]
  image: scenes/parking-ban-and-sides
  source: 2007:90 2 kap. 8 §
  sv:
    text: Tre fordon är parkerade. Märket är vänt mot trafik som kommer från vänster i bilden. Vilka omfattas av det?
    correct: Bara B
    wrong:
      - Bara A
      - A och B
      - B och C
    explanation: Förbudet börjar vid märket och gäller på den sida där det står. A står före märket och C på andra sidan gatan.
  en:
    text: Three vehicles are parked. The sign faces traffic coming from the left of the picture. Which does it cover?
    correct: Only B
    wrong:
      - Only A
      - A and B
      - B and C
    explanation: The ban starts at the sign and applies on the side where it stands. A is before the sign, and C is on the other side of the street.

- key: parking-ban-with-down-arrow
  learningPoint: prohibition-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-ban-ends
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  sv:
    text: Du letar efter en plats och kommer fram till skylten. Var tillåter den att du parkerar?
    correct: Efter skylten
    wrong:
      - Före skylten
      - Både före och efter skylten
      - Varken före eller efter skylten
    explanation: Pilen nedåt visar att parkeringsförbudet slutar här. Det gäller alltså sträckan fram till skylten, tvärtemot ett märke utan pil.
  en:
    text: You are looking for a space and reach the sign. Where does it let you park?
    correct: After the sign
    wrong:
      - Before the sign
      - Both before and after the sign
      - Neither before nor after the sign
    explanation: The downward arrow shows that the parking ban ends here. So it covers the stretch up to the sign, the opposite of a sign with no arrow.

- key: parking-ban-with-double-arrow
  learningPoint: prohibition-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-ban-both-ways
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  sv:
    text: Du svänger ut från en gård och ser skylten 20 meter längre fram. Får du släppa av någon innan du når den?
    correct: Nej, förbudet gäller redan där jag är
    wrong:
      - Nej, men direkt efter den går det bra
      - Ja, förbudet börjar först vid skylten
      - Ja, det är parkering som är förbjuden
    explanation: En pil åt båda hållen visar att förbudet gäller både före och efter skylten. Krysset betyder att du inte ens får stanna.
  en:
    text: You turn out of a yard and see the sign 20 metres ahead. May you drop someone off before you reach it?
    correct: No, the ban already applies where I am
    wrong:
      - No, but straight after it is fine
      - Yes, the ban starts only at the sign
      - Yes, it is parking that is banned
    explanation: An arrow pointing both ways shows that the ban applies both before and after the sign. The cross means that you may not even stop.

- key: parking-saturday-afternoon
  learningPoint: prohibition-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-ban-daytime
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §; 1998:1276 3 kap. 49 a §
  sv:
    text: Du parkerar här en vanlig lördag klockan 15. När måste fordonet senast vara borta?
    correct: Måndag klockan 8
    wrong:
      - Lördag klockan 18
      - Söndag klockan 8
      - Söndag klockan 15
    explanation: Lördagens förbud slutade klockan 14, och utan röda siffror finns inget förbud på söndagen. Regeln om 24 timmar gäller inte under helgen, så nästa förbud börjar måndag klockan 8.
  en:
    text: You park here at 15:00 on an ordinary Saturday. By when must the vehicle be gone?
    correct: Monday at 08:00
    wrong:
      - Saturday at 18:00
      - Sunday at 08:00
      - Sunday at 15:00
    explanation: Saturday's ban ended at 14:00, and with no red figures there is none on Sunday. The 24-hour rule does not apply at weekends, so the next ban starts on Monday at 08:00.

- key: parking-rush-hour-stopping-ban
  learningPoint: prohibition-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-rush-hour
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  sv:
    text: Vad gäller här en vanlig onsdag klockan 11?
    correct: Jag får stanna, men inte parkera
    wrong:
      - Jag får både stanna och parkera
      - Jag får varken stanna eller parkera
      - Jag får parkera i två timmar
    explanation: Det stora märket förbjuder parkering dygnet runt. Tavlan skärper det till stoppförbud klockan 7–9, så klockan 11 får du stanna för passagerare eller gods.
  en:
    text: What applies here at 11:00 on an ordinary Wednesday?
    correct: I may stop but not park
    wrong:
      - I may both stop and park
      - I may neither stop nor park
      - I may park for two hours
    explanation: The large sign prohibits parking around the clock. The plate tightens that to no stopping from 7 to 9, so at 11:00 you may stop for passengers or goods.

- key: parking-one-white-bar
  learningPoint: date-parking
  categories: [car, truck, motorcycle, moped]
  image: signs/C36
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du parkerar vid märket klockan 20 den 14 mars. Hur länge får du stå kvar?
    correct: Till midnatt
    wrong:
      - Till klockan 8 nästa morgon
      - Till klockan 20 nästa dag
      - Inte alls
    explanation: Ett vitt streck betyder parkeringsförbud på udda datum. Den 14 får du stå här, men vid midnatt blir det den 15 och förbudet börjar.
  en:
    text: You park by the sign at 20:00 on 14 March. How long may you stay?
    correct: Until midnight
    wrong:
      - Until 08:00 the next morning
      - Until 20:00 the next day
      - Not at all
    explanation: One white bar means no parking on odd dates. You may stand here on the 14th, but at midnight it becomes the 15th and the ban starts.

- key: parking-even-date-which-side
  learningPoint: date-parking
  categories: [car, truck, motorcycle, moped]
  image: signs/C38
  source: 2007:90 2 kap. 8 §
  sv:
    text: Det här märket gäller i hela området. Du ska parkera några timmar mitt på dagen den 22 maj. Var får du stå?
    correct: På sidan med udda husnummer
    wrong:
      - På sidan med jämna husnummer
      - På valfri sida
      - Inte på någon av sidorna
    explanation: Vid datumparkering är det på jämna datum förbjudet att parkera på sidan med jämna husnummer. Den 22 väljer du alltså den udda sidan.
  en:
    text: This sign applies throughout the area. You want to park for a few hours at midday on 22 May. Where may you stand?
    correct: On the side with odd house numbers
    wrong:
      - On the side with even house numbers
      - On either side
      - On neither side
    explanation: With date parking, on even dates you may not park on the side with even house numbers. So on the 22nd you choose the odd side.

- key: parking-solid-yellow-line
  learningPoint: yellow-lines
  categories: [car, truck, motorcycle, moped]
  image: signs/M21
  source: 2007:90 4 kap. 9 §
  sv:
    text: Din passagerare vill stiga av där kanten är markerad så här. Vad gör du?
    correct: Kör till en annan plats
    wrong:
      - Stannar, men sitter själv kvar
      - Stannar med hjulen utanför linjen
      - Stannar i högst en minut
    explanation: En heldragen gul linje visar att det är förbjudet både att stanna och att parkera. Det är vid en streckad gul linje som du får släppa av någon.
  en:
    text: Your passenger wants to get off where the kerb is marked like this. What do you do?
    correct: Drive on to another place
    wrong:
      - Stop, but stay seated myself
      - Stop with my wheels clear of the line
      - Stop for a minute at most
    explanation: A solid yellow line shows that both stopping and parking are prohibited. It is at a broken yellow line that you may drop someone off.

- key: parking-broken-yellow-line
  learningPoint: yellow-lines
  categories: [car, truck, motorcycle, moped]
  image: signs/M22
  source: 2007:90 4 kap. 9 §; 2001:651 2 §
  sv:
    text: Markeringen finns utanför en port, långt från någon hållplats. Vad får du göra där?
    correct: Lasta av varor och sedan köra
    wrong:
      - Stå en kvart med parkeringsskiva
      - Vänta tills en vän kommer ner
      - Ingenting, det är stoppförbud
    explanation: En streckad gul linje betyder parkeringsförbud. Att lasta av är inte parkering, men det är det att stå och vänta.
  en:
    text: The marking is outside a doorway, far from any bus stop. What may you do there?
    correct: Unload goods and then drive off
    wrong:
      - Stay 15 minutes with a parking disc
      - Wait until a friend comes down
      - Nothing, as stopping is banned
    explanation: A broken yellow line means no parking. Unloading is not parking, but standing and waiting is.

- key: parking-letter-at-loading-bay
  learningPoint: reserved-spaces
  categories: [car, truck, motorcycle, moped]
  image: signs/C40
  source: 1998:1276 3 kap. 54 §; 2007:90 2 kap. 8 §
  sv:
    text: Platsen är tom och ingen väntar på den. Vilket får du göra här?
    correct: Stanna medan en passagerare stiger på
    wrong:
      - Stanna medan jag lämnar ett brev
      - Parkera medan jag väljer ut en soffa i butiken
      - Parkera tills en lastbil kommer
    explanation: En lastplats är till för lastning och lossning av tungt eller skrymmande gods. Därutöver får du bara stanna för på- eller avstigning som inte hindrar lastningen.
  en:
    text: The loading bay is empty and nobody is waiting for it. Which may you do here?
    correct: Stop while a passenger gets on board
    wrong:
      - Stop while I deliver a letter
      - Park while I choose a sofa in the shop
      - Park until a truck arrives
    explanation: A loading bay is for loading and unloading heavy or bulky goods. Beyond that, you may stop only to let people in or out without obstructing the loading.

- key: parking-end-of-dead-end
  learningPoint: reserved-spaces
  categories: [car, truck, motorcycle, moped]
  image: signs/C42
  source: 2007:90 2 kap. 8 §
  sv:
    text: Gatan slutar i en stor, tom yta med det här märket. Vad får du göra där, förutom att vända?
    correct: Stanna för att lasta ur
    wrong:
      - Parkera längs ytterkanten
      - Parkera under natten
      - Ingenting annat
    explanation: Det infogade märket har ett streck, så det är parkering som är förbjuden på vändplatsen. Hade det varit ett kryss hade du inte heller fått stanna.
  en:
    text: The street ends in a large, empty area with this turning area sign. What may you do there, apart from turning round?
    correct: Stop to unload
    wrong:
      - Park along the outer edge
      - Park overnight
      - Nothing else
    explanation: The inset sign has one stripe, so it is parking that is prohibited in the turning area. Had it been a cross, you could not have stopped either.

- key: parking-disabled-space-without-permit
  learningPoint: reserved-spaces
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-disabled
  source: 1998:1276 3 kap. 54 §; 2007:90 2 kap. 30 §
  sv:
    text: Du skjutsar en vän som har brutit foten. Ingen av er har parkeringstillstånd. Vad får du göra här?
    correct: Stanna medan vännen stiger av
    wrong:
      - Parkera medan vännen är hos läkaren
      - Parkera om jag visar ett läkarintyg
      - Inte ens stanna
    explanation: För att parkera krävs parkeringstillstånd för rörelsehindrade, och en skada räcker inte. Alla får däremot stanna här för på- eller avstigning.
  en:
    text: You are giving a lift to a friend with a broken foot. Neither of you has a parking permit. What may you do here?
    correct: Stop while my friend gets out
    wrong:
      - Park while my friend sees the doctor
      - Park if I display a doctor's note
      - Not even stop
    explanation: Parking requires a disabled parking permit, and an injury is not enough. Anyone may, however, stop here to let people in or out.

- key: parking-who-uses-charging-space
  learningPoint: reserved-spaces
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-charging
  source: 1998:1276 3 kap. 54 §; 2007:90 2 kap. 30 §
  sv:
    text: Vilka fordon får parkeras här?
    correct: De som kan laddas med el utifrån
    wrong:
      - Alla som har en elmotor, även hybrider utan sladd
      - Rena elfordon, men inte laddhybrider
      - Alla, när övriga platser är fulla
    explanation: En laddplats är till för fordon som kan laddas externt, alltså både elfordon och laddhybrider. En hybrid som inte kan anslutas får inte parkeras där.
  en:
    text: Which vehicles may be parked here?
    correct: Those that can be plugged in to charge
    wrong:
      - All with an electric motor, even non-plug-in hybrids
      - Fully electric ones, but not plug-in hybrids
      - Any, when other spaces are full
    explanation: A charging space is for vehicles that can be charged externally, meaning both electric vehicles and plug-in hybrids. A hybrid that cannot be plugged in may not be parked there.

- key: parking-motorcycle-space
  learningPoint: reserved-spaces
  categories: [car, truck, motorcycle]
  image: signposts/parking-motorcycles
  source: 2007:90 2 kap. 28 §; 1998:1276 3 kap. 54 §
  sv:
    text: Vilket fordon får parkeras här, förutom en tvåhjulig motorcykel?
    correct: En tvåhjulig moped klass I
    wrong:
      - En tvåhjulig moped klass II
      - En fyrhjulig mopedbil
      - En personbil som ryms i rutan
    explanation: Symbolen omfattar tvåhjulig motorcykel och tvåhjulig moped klass I, båda utan sidvagn. Moped klass II parkeras som en cykel.
  en:
    text: Which vehicle may be parked here, besides a two-wheeled motorcycle?
    correct: A two-wheeled class I moped
    wrong:
      - A two-wheeled class II moped
      - A four-wheeled moped car
      - A car that fits in the bay
    explanation: The symbol covers two-wheeled motorcycles and two-wheeled class I mopeds, both without a sidecar. A class II moped is parked like a bicycle.

- key: parking-plain-p-on-tuesday
  learningPoint: twenty-four-hours
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/E19
  source: 1998:1276 3 kap. 49 a §; 2007:90 2 kap. 12 §
  sv:
    text: Du parkerar på en kommunal gata med det här märket en vanlig tisdag klockan 14. Hur länge får du stå?
    correct: Till onsdag klockan 14
    wrong:
      - Till tisdag klockan 16
      - Till midnatt
      - Så länge jag vill
    explanation: Utan tilläggstavla får du parkera högst 24 timmar i följd på vardagar. P-märket tar inte bort den gränsen.
  en:
    text: You park on a municipal street with this sign at 14:00 on an ordinary Tuesday. How long may you stay?
    correct: Until Wednesday at 14:00
    wrong:
      - Until Tuesday at 16:00
      - Until midnight
      - As long as I like
    explanation: With no additional plate you may park for at most 24 hours in a row on weekdays. The P sign does not remove that limit.

- key: parking-whole-weekend
  learningPoint: twenty-four-hours
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 49 a §
  sv:
    text: Du vill parkera på en oskyltad villagata från lördag klockan 9 till söndag klockan 20. Hindrar 24-timmarsregeln det?
    correct: Nej, den gäller inte lördagar och söndagar
    wrong:
      - Nej, den gäller bara där det finns ett P-märke
      - Ja, den gäller veckans alla dagar
      - Ja, eftersom lördagen räknas
    explanation: Regeln gäller vardagar, utom vardag före sön- och helgdag. En vanlig helg räknas därför inte. Under veckan gäller regeln även utan skylt.
  en:
    text: You want to park on an unsigned residential street from Saturday at 09:00 to Sunday at 20:00. Does the 24-hour rule prevent that?
    correct: No, it does not apply on Saturdays and Sundays
    wrong:
      - No, it applies only where there is a P sign
      - Yes, it applies every day of the week
      - Yes, because Saturday counts
    explanation: The rule applies on weekdays, except the one before a Sunday or public holiday. So an ordinary weekend does not count. During the week it applies even with no sign.

- key: parking-p-sign-and-crossing
  learningPoint: parking-plates
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 12 §; 1998:1276 3 kap. 53 §
  sv:
    text: Ett P-märke står i början av ett långt kvarter. Mitt på kvarteret finns ett övergångsställe. Får du parkera fem meter före det?
    correct: Nej, tiometersregeln gäller ändå
    wrong:
      - Nej, P-märket gäller bara de första tio metrarna
      - Ja, märken går före trafikregler
      - Ja, om kanten inte är gulmålad
    explanation: Ett P-märke ger inte rätt att stå där det annars är förbjudet, om det inte tydligt framgår av placeringen eller en tavla. Förbudet före övergångsställen behöver inte markeras.
  en:
    text: A P sign stands at the start of a long block. Halfway along there is a pedestrian crossing. May you park five metres before it?
    correct: No, the ten-metre rule still applies
    wrong:
      - No, the P sign covers only the first ten metres
      - Yes, signs override traffic rules
      - Yes, unless the kerb is painted yellow
    explanation: A P sign gives no right to stand where it is otherwise prohibited, unless its position or a plate makes that clear. The ban before crossings does not have to be marked.

- key: parking-fee-on-sunday
  learningPoint: parking-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-fee-hours
  source: 2007:90 2 kap. 30 §
  sv:
    text: Du kommer hit en söndag klockan 12. Vad gäller?
    correct: Jag får parkera utan att betala
    wrong:
      - Jag får parkera och betalar till klockan 15
      - Jag får parkera och betalar till klockan 18
      - Jag får inte parkera
    explanation: Tiderna visar när avgift tas ut, inte när parkering är tillåten. Söndagar anges med röda siffror, och sådana finns inte här.
  en:
    text: You arrive here at noon on a Sunday. "Avgift" means fee. What applies?
    correct: I may park without paying
    wrong:
      - I may park, and pay until 15:00
      - I may park, and pay until 18:00
      - I may not park
    explanation: The times show when a fee is charged, not when parking is allowed. Sundays are shown in red figures, and there are none here.

- key: parking-separate-plates-in-evening
  learningPoint: parking-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-two-plates
  source: 2007:90 2 kap. 2 §; 2007:90 2 kap. 30 §
  sv:
    text: Du parkerar här en vanlig torsdag klockan 19. Vilka villkor har du?
    correct: Högst två timmar, utan avgift
    wrong:
      - Högst två timmar, mot avgift
      - Hela natten, utan avgift
      - Hela natten, mot avgift
    explanation: Skilda tavlor gäller var för sig. Tvåtimmarsgränsen har inga klockslag och gäller därför jämt, medan avgiften slutade klockan 18.
  en:
    text: You park here at 19:00 on an ordinary Thursday. What are your terms?
    correct: Two hours at most, with no fee
    wrong:
      - Two hours at most, for a fee
      - All night, with no fee
      - All night, for a fee
    explanation: Separate plates apply independently. The two-hour limit has no hours and so always applies, while the fee (Avgift) ended at 18:00.

- key: parking-one-plate-overnight
  learningPoint: parking-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-one-plate
  source: 2007:90 2 kap. 2 §; 2007:90 2 kap. 30 §
  sv:
    text: Du ska på bio en vanlig måndag och vill stå här från klockan 19 till 23. Går det?
    correct: Ja, och det kostar ingenting
    wrong:
      - Ja, men jag måste betala
      - Nej, två timmar är gränsen dygnet runt
      - Nej, parkeringen stänger klockan 18
    explanation: Allt på samma tavla gäller tillsammans. Både tidsgränsen och avgiften gäller alltså bara 9–18, och på kvällen gäller P-märket utan de villkoren.
  en:
    text: You are going to the cinema on an ordinary Monday and want to stay here from 19:00 to 23:00. Can you?
    correct: Yes, and it costs nothing
    wrong:
      - Yes, but I must pay
      - No, two hours is the limit at all times
      - No, the parking closes at 18:00
    explanation: Everything on one plate applies together. So both the time limit and the fee apply only from 9 to 18, and in the evening the P sign applies without those conditions.

- key: parking-street-cleaning-night
  learningPoint: parking-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-cleaning-night
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  sv:
    text: Du vill parkera här klockan 21 och stå till klockan 7 nästa morgon. Vilken kväll går det inte?
    correct: Måndag kväll
    wrong:
      - Tisdag kväll
      - Onsdag kväll
      - Söndag kväll
    explanation: Förbudet gäller tisdagens första sex timmar, alltså natten mellan måndag och tisdag. På tisdag kväll är det redan över.
  en:
    text: You want to park here at 21:00 and stay until 07:00 the next morning. "Tisd" means Tuesday. On which evening can you not do so?
    correct: Monday evening
    wrong:
      - Tuesday evening
      - Wednesday evening
      - Sunday evening
    explanation: The ban covers the first six hours of Tuesday, which is the night between Monday and Tuesday. By Tuesday evening it is already over.

- key: parking-visitor-at-residents-plate
  learningPoint: parking-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-residents
  source: 2007:90 2 kap. 30 §
  sv:
    text: Du är på besök i området och har inget boendetillstånd. Får du parkera här?
    correct: Ja, i högst en timme
    wrong:
      - Ja, i 24 timmar, för timgränsen gäller boende
      - Nej, platserna är reserverade för boende
      - Nej, bara stanna
    explanation: Tavlan Boende betyder att de som har tillstånd får parkera på särskilda villkor. Den stänger inte ute andra, som följer den övriga skyltningen.
  en:
    text: You are visiting the area and have no resident's permit. "Boende" means residents. May you park here?
    correct: Yes, for one hour at most
    wrong:
      - Yes, for 24 hours, as the limit is for residents
      - No, the spaces are reserved for residents
      - No, I may only stop
    explanation: The residents plate means that permit holders may park on special terms. It does not exclude others, who follow the rest of the sign.

- key: parking-disc-at-ten-past
  learningPoint: parking-disc
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-disc
  source: 1998:1276 3 kap. 49 a §
  sv:
    text: Du parkerar här en vanlig fredag klockan 13.10. Vilken tid ställer du in på skivan?
    correct: '13.30'
    wrong:
      - '13.00'
      - '13.10'
      - '15.10'
    explanation: Skivan ska visa den halvtimme som följer närmast efter att du kom. Du ställer alltså in ankomsttiden avrundad framåt, inte tiden då du ska åka.
  en:
    text: You park here at 13:10 on an ordinary Friday. What time do you set on the disc?
    correct: '13:30'
    wrong:
      - '13:00'
      - '13:10'
      - '15:10'
    explanation: The disc must show the next half hour after your arrival. So you set your arrival time rounded forwards, not the time you will leave.

- key: parking-disc-overnight
  learningPoint: parking-disc
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-disc
  source: 1998:1276 3 kap. 49 a §
  sv:
    text: Du kommer hit måndag klockan 21 och ska åka tisdag klockan 9. Hur gör du med skivan?
    correct: Ställer den på klockan 8
    wrong:
      - Ställer den på klockan 21.30
      - Ställer den på klockan 9
      - Låter bli att använda den
    explanation: Står du kvar när tidsbegränsningen börjar ska skivan visa det klockslaget. De två timmarna räknas från klockan 8, så du hinner åka i tid.
  en:
    text: You arrive on Monday at 21:00 and will leave on Tuesday at 09:00. What do you do with the disc?
    correct: Set it to 08:00
    wrong:
      - Set it to 21:30
      - Set it to 09:00
      - Leave it unused
    explanation: If you will still be there when the time limit starts, the disc must show that time. The two hours count from 08:00, so you will leave in time.

- key: parking-free-ticket
  learningPoint: parking-disc
  categories: [car, truck, motorcycle, moped]
  image: signposts/parking-ticket
  source: 2007:90 2 kap. 30 §; 1998:1276 3 kap. 49 a §
  sv:
    text: Du ska stå här i tjugo minuter. Vad måste du göra?
    correct: Ta en gratis biljett och placera den synligt
    wrong:
      - Betala avgift för en hel timme i automaten
      - Ta en gratis biljett och ha den med mig
      - Ingenting, den första timmen är fri
    explanation: Tavlan P-biljett betyder att parkeringen är avgiftsfri men att biljett krävs. Den ska gå att läsa utifrån, framtill i eller på fordonet.
  en:
    text: You will be parked here for twenty minutes. What must you do?
    correct: Take a free ticket and display it on the vehicle
    wrong:
      - Pay for a full hour at the machine
      - Take a free ticket and carry it with me
      - Nothing, as the first hour is free
    explanation: The P-biljett plate means that parking is free but a ticket is required. It must be readable from outside, at the front in or on the vehicle.

- key: parking-wheels-downhill
  learningPoint: leaving-the-vehicle
  categories: [car, truck]
  source: 1998:1276 3 kap. 50 §; driving technique
  sv:
    text: Du parkerar på höger sida i en nedförsbacke med kantsten och drar åt parkeringsbromsen. Hur bör framhjulen stå?
    correct: Vridna åt höger
    wrong:
      - Vridna åt vänster
      - Rakt fram
    explanation: Med hjulen åt höger rullar bilen in mot kantstenen om bromsen släpper. Åt vänster skulle den rulla ut i gatan. Vänster är rätt i uppförsbacke med kantsten.
  en:
    text: You park on the right, facing downhill beside a kerb, and apply the parking brake. How should the front wheels point?
    correct: To the right
    wrong:
      - To the left
      - Straight ahead
    explanation: With the wheels to the right, the vehicle rolls into the kerb if the brake fails. To the left, it would roll out into the street. Left is correct facing uphill beside a kerb.

- key: parking-key-left-in
  learningPoint: leaving-the-vehicle
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 50 §
  sv:
    text: Du parkerar tillåtet för ett ärende på en minut. Vad är du skyldig att göra innan du går?
    correct: Säkra fordonet mot att rulla och mot att andra använder det
    wrong:
      - Säkra det mot att rulla, men låsning är mitt eget val
      - Tända blinkers för att visa att jag snart är tillbaka
      - Ingenting, om jag kan se fordonet
    explanation: Föraren ska både hindra att fordonet kommer i rörelse av sig självt och att någon obehörig använder det. Det gäller även mycket korta ärenden.
  en:
    text: You park legally for a one-minute errand. What are you obliged to do before walking away?
    correct: Secure the vehicle against rolling and against use by others
    wrong:
      - Secure it against rolling, but locking is my own choice
      - Use the indicators to show that I will soon be back
      - Nothing, if I can see the vehicle
    explanation: The driver must prevent both the vehicle moving by itself and any unauthorised person using it. That applies even to very short errands.

- key: parking-door-and-cyclist-behind
  learningPoint: leaving-the-vehicle
  categories: [car, truck]
  image: scenes/parking-door-and-cyclist
  source: 1998:1276 3 kap. 50 §
  sv:
    text: Du har parkerat A och ska stiga ur på vänster sida. Vem ska se till att B inte kör in i dörren?
    correct: Jag, genom att vänta med att öppna
    wrong:
      - Jag, genom att öppna på glänt som varning
      - B, som kommer bakifrån
      - B, som ska hålla en meter till parkerade bilar
    explanation: En dörr får inte öppnas så att det uppstår fara. Titta i spegeln och över axeln, och låt cyklisten passera. Även en dörr på glänt kan få en cyklist att väja ut i trafiken.
  en:
    text: You have parked A and are getting out on the left. Who must make sure that B does not hit the door?
    correct: I must, by waiting before I open it
    wrong:
      - I must, by opening it slightly as a warning
      - B, who is coming from behind
      - B, who must keep a metre from parked cars
    explanation: A door may not be opened in a way that causes danger. Check the mirror and over your shoulder, and let the cyclist pass. Even a door ajar can make a cyclist swerve into traffic.

- key: parking-breakdown-at-stopping-ban
  learningPoint: breakdown
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 51 §
  sv:
    text: Du får motorstopp på en stadsgata där det är förbjudet att stanna. Vad är du skyldig att göra?
    correct: Se till att fordonet flyttas så snart som möjligt
    wrong:
      - Se till att fordonet flyttas inom ett dygn
      - Lämna en lapp om felet, så får det stå kvar
      - Låta det stå tills polisen har varit där
    explanation: Ett fordon som blivit stående på en förbjuden plats ska snarast flyttas till en lämplig plats. Det är lika mycket i vägen även om du inte valde att stanna.
  en:
    text: You break down on a town street where stopping is prohibited. What are you obliged to do?
    correct: Have the vehicle moved as soon as possible
    wrong:
      - Have the vehicle moved within 24 hours
      - Leave a note about the fault so that it may stay
      - Leave it until the police have been
    explanation: A vehicle stranded in a prohibited place must be moved somewhere suitable as soon as possible. It is just as much in the way even though you did not choose to stop.

- key: parking-tram-tracks-on-right
  learningPoint: side-of-the-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 52 §
  sv:
    text: En dubbelriktad gata har spårvagnsspår längs högra kanten. Inga märken finns. Var får du stanna för att lasta ur?
    correct: Vid gatans vänstra kant
    wrong:
      - På spåret, när ingen spårvagn syns
      - I körfältet, strax till vänster om spåret
      - På gångbanan till höger
    explanation: När det går spår på höger sida får du stanna och parkera på vänster sida, även om gatan är dubbelriktad. En spårvagn kan inte väja för ett fordon som står i vägen.
  en:
    text: A two-way street has tram tracks along its right-hand edge. There are no signs. Where may you stop to unload?
    correct: At the left-hand edge of the street
    wrong:
      - On the track, when no tram is in sight
      - In the lane, just left of the track
      - On the right-hand pavement
    explanation: Where there are tracks on the right, you may stop and park on the left, even in a two-way street. A tram cannot swerve round a vehicle in its way.

- key: parking-hazard-lights-at-crest
  learningPoint: no-danger-or-obstruction
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 53 §
  sv:
    text: En budbil står med varningsblinkers strax bakom ett backkrön medan föraren lämnar ett paket. Vad gäller?
    correct: Stoppet är förbjudet trots varningsblinkers
    wrong:
      - Stoppet är tillåtet tack vare varningsblinkers
      - Stoppet är tillåtet, eftersom det gäller gods
      - Stoppet är tillåtet i dagsljus
    explanation: På och nära ett backkrön med skymd sikt får ingen stanna. Blinkande lampor hjälper inte den som har krönet mellan sig och fordonet.
  en:
    text: A delivery van stands with its hazard lights on just beyond a crest while the driver drops off a parcel. What applies?
    correct: The stop is prohibited despite the hazard lights
    wrong:
      - The stop is allowed thanks to the hazard lights
      - The stop is allowed, since it is for goods
      - The stop is allowed in daylight
    explanation: Nobody may stop on or near a crest with a restricted view. Flashing lights are no help to someone who has the crest between them and the vehicle.

- key: parking-which-may-stand-on-pavement
  learningPoint: lanes-and-paths
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 48 §
  sv:
    text: Vilket fordon får parkeras på en bred gångbana, om det inte står i vägen?
    correct: En tvåhjulig moped klass II
    wrong:
      - En tvåhjulig moped klass I
      - En lätt motorcykel
      - En fyrhjulig mopedbil
    explanation: På gång- och cykelbanor får bara tvåhjuliga cyklar och tvåhjuliga mopeder klass II stå. Moped klass I följer samma parkeringsregler som motorcyklar och bilar.
  en:
    text: Which vehicle may be parked on a wide pavement, if it is not in the way?
    correct: A two-wheeled class II moped
    wrong:
      - A two-wheeled class I moped
      - A light motorcycle
      - A four-wheeled moped car
    explanation: Only two-wheeled bicycles and two-wheeled class II mopeds may stand on pavements and cycle paths. A class I moped follows the same parking rules as motorcycles and cars.

- key: parking-which-sign-on-the-ninth
  learningPoint: date-parking
  categories: [car, truck, motorcycle, moped]
  image: diagrams/parking-four-bans
  source: 2007:90 2 kap. 8 §
  sv:
    text: Det är förmiddag den 9 oktober och du vill parkera en timme. Vid vilket märke får du göra det?
    correct: Märke D
    wrong:
      - Märke A
      - Märke B
      - Märke C
    explanation: Två vita streck förbjuder parkering på jämna datum, och den 9 är udda. Märket med ett vitt streck förbjuder parkering just i dag, och de andra två gäller alla dagar.
  en:
    text: It is the morning of 9 October and you want to park for an hour. At which sign may you do so?
    correct: Sign D
    wrong:
      - Sign A
      - Sign B
      - Sign C
    explanation: Two white bars prohibit parking on even dates, and the 9th is odd. The sign with one white bar prohibits parking today, and the other two apply every day.
