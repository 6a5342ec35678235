- code: A1
  name:
    sv: Varning för farlig kurva
    en: Dangerous bend
  meaning:
    sv: En farlig kurva kommer, åt det håll som symbolen visar. Sänk farten före kurvan så att du slipper bromsa i den.
    en: A dangerous bend is ahead, in the direction shown. Slow down before the bend so that you do not have to brake in it.
- code: A2
  name:
    sv: Varning för flera farliga kurvor
    en: Series of dangerous bends
  meaning:
    sv: Flera farliga kurvor följer på varandra, och symbolen visar vart den första svänger. Håll nere farten tills du har passerat alla.
    en: Several dangerous bends follow one another, and the symbol shows which way the first one goes. Keep your speed down until you are through them all.
- code: A3
  name:
    sv: Varning för nedförslutning
    en: Steep hill downwards
  meaning:
    sv: Vägen går brant nedför, och siffran är lutningen i procent. Bromssträckan blir längre, så sänk farten och motorbromsa.
    en: The road goes steeply downhill, and the figure is the gradient in per cent. Your braking distance grows, so slow down and use engine braking.
- code: A4
  name:
    sv: Varning för stigning
    en: Steep hill upwards
  meaning:
    sv: Vägen går brant uppför, och siffran är stigningen i procent. Växla ner i tid och räkna med långsamma fordon i backen.
    en: The road climbs steeply, and the figure is the gradient in per cent. Change down in time and expect slow vehicles on the hill.
- code: A5
  name:
    sv: Varning för avsmalnande väg
    en: Road narrows
  meaning:
    sv: Vägen blir smalare, från en sida eller från båda. Sänk farten och planera så att du inte får möte där det är som trångast.
    en: The road narrows from one side or both. Slow down and plan ahead so that you do not meet traffic at the narrowest point.
- code: A6
  name:
    sv: Varning för bro
    en: Opening bridge
  meaning:
    sv: Du närmar dig en bro som kan öppnas för båtar. Var beredd på kö och på att stanna för rött blinkande ljus.
    en: You are approaching a bridge that can open for boats. Be ready for a queue and to stop at flashing red lights.
- code: A7
  name:
    sv: Varning för kaj
    en: Quayside
  meaning:
    sv: Vägen tar slut vid vatten, till exempel vid ett färjeläge. Kör sakta och håll avstånd till kanten.
    en: The road ends at water, for example at a ferry berth. Drive slowly and keep away from the edge.
- code: A8
  name:
    sv: Varning för ojämn väg
    en: Uneven road
  meaning:
    sv: Vägen har gropar, gupp eller andra skador. Sänk farten så att du behåller kontrollen över fordonet.
    en: The road has potholes, bumps or other damage. Slow down so that you stay in control of your vehicle.
- code: A9
  name:
    sv: Varning för farthinder
    en: Speed hump
  meaning:
    sv: Längre fram finns ett gupp eller en grop som är byggd för att få ner farten. Bromsa före hindret och kör sakta över.
    en: A hump or dip built to slow traffic is ahead. Brake before it and cross slowly.
- code: A10
  name:
    sv: Varning för slirig väg
    en: Slippery road
  meaning:
    sv: Vägen kan vara hal av till exempel lera eller ny beläggning. Sänk farten, öka avståndet och styr mjukt. Räkna inte med att märket varnar för vanlig vinterhalka.
    en: The road may be slippery, for example from mud or a new surface. Slow down, leave a bigger gap and steer gently. Do not expect the sign to warn of ordinary snow and ice.
- code: A11
  name:
    sv: Varning för stenskott
    en: Loose chippings
  meaning:
    sv: Löst grus kan slungas upp av hjulen. Sänk farten och håll längre avstånd till andra.
    en: Wheels can throw up loose stones. Slow down and keep further away from others.
- code: A12
  name:
    sv: Varning för stenras
    en: Falling rocks
  meaning:
    sv: Stenar kan rasa ner eller redan ligga på vägen. Kör så att du hinner stanna för ett hinder.
    en: Rocks may fall or already be lying on the road. Drive so that you can stop for an obstacle.
- code: A13
  name:
    sv: Varning för övergångsställe
    en: Pedestrian crossing ahead
  meaning:
    sv: Du närmar dig ett övergångsställe. Sänk farten, leta efter gående på båda sidor och var beredd att stanna.
    en: You are approaching a pedestrian crossing. Slow down, look for pedestrians on both sides and be ready to stop.
- code: A14
  name:
    sv: Varning för gående
    en: Pedestrians on the road
  meaning:
    sv: Här går människor ofta längs vägen eller över den. Sänk farten och lämna gott om plats när du passerar.
    en: People often walk along or across the road here. Slow down and leave plenty of room as you pass.
- code: A15
  name:
    sv: Varning för barn
    en: Children
  meaning:
    sv: Här finns ofta barn på eller nära vägen, till exempel vid en skola. Kör sakta, för ett barn kan springa ut utan att se sig för.
    en: Children are often on or near the road here, for example by a school. Drive slowly, because a child may run out without looking.
- code: A16
  name:
    sv: Varning för cyklande och mopedförare
    en: Cyclists and moped riders
  meaning:
    sv: Cyklister och mopedförare korsar ofta vägen här eller kör ut på den. Titta åt sidorna och var beredd att bromsa.
    en: Cyclists and moped riders often cross or join the road here. Look to both sides and be ready to brake.
- code: A17
  name:
    sv: Varning för skidåkare
    en: Skiers
  meaning:
    sv: Skidåkare korsar ofta vägen här. De har svårt att stanna snabbt, så sänk farten.
    en: Skiers often cross the road here. They cannot stop quickly, so slow down.
- code: A18
  name:
    sv: Varning för ridande
    en: Horse riders
  meaning:
    sv: Här finns ofta ryttare på vägen. Passera sakta och med stort avstånd, och låt bli att tuta eller rusa motorn.
    en: Horse riders are often on the road here. Pass slowly and wide, and do not sound the horn or rev the engine.
- code: A19
  name:
    sv: Varning för djur
    en: Animals
  meaning:
    sv: Risken för djur på vägen är extra stor, och symbolen visar vilket slags djur. Sänk farten och sök av vägkanterna, särskilt i gryning och skymning.
    en: Animals are especially likely on this road, and the symbol shows which kind. Slow down and scan the verges, above all at dawn and dusk.
- code: A20
  name:
    sv: Varning för vägarbete
    en: Roadworks
  meaning:
    sv: Arbete pågår på eller vid vägen. Sänk farten och räkna med människor, maskiner och ändrade körfält.
    en: Work is going on in or beside the road. Slow down and expect people, machines and altered lanes.
- code: A21
  name:
    sv: Slut på sträcka med vägarbete
    en: End of roadworks
  meaning:
    sv: Sträckan med vägarbete är slut. Kontrollera vilken hastighet som gäller innan du ökar farten.
    en: The roadworks end here. Check which speed limit applies before you speed up.
- code: A22
  name:
    sv: Varning för flerfärgssignal
    en: Traffic signals ahead
  meaning:
    sv: Längre fram finns trafiksignaler. Var beredd på rött ljus och på fordon som står och väntar.
    en: There are traffic signals ahead. Be ready for a red light and for waiting vehicles.
- code: A23
  name:
    sv: Varning för lågt flygande flygplan
    en: Low-flying aircraft
  meaning:
    sv: Flygplan kan passera lågt över vägen. Var beredd på plötsligt buller och håll blicken på vägen.
    en: Aircraft may pass low over the road. Be ready for sudden noise and keep your eyes on the road.
- code: A24
  name:
    sv: Varning för sidvind
    en: Side winds
  meaning:
    sv: Här blåser det ofta hårt från sidan. Sänk farten och var beredd att styra emot, särskilt på två hjul, med släp eller i ett högt fordon.
    en: Strong side winds are common here. Slow down and be ready to correct your course, especially on two wheels, with a trailer or in a tall vehicle.
- code: A25
  name:
    sv: Varning för mötande trafik
    en: Two-way traffic
  meaning:
    sv: Körbanan slutar vara enkelriktad och du kan få möte. Håll till höger.
    en: The one-way carriageway ends and you may meet oncoming traffic. Keep to the right.
- code: A26
  name:
    sv: Varning för tunnel
    en: Tunnel ahead
  meaning:
    sv: Du närmar dig en tunnel, där ljus och väglag kan ändras snabbt. Ta av solglasögonen, tänd halvljuset och håll avstånd.
    en: You are approaching a tunnel, where the light and road surface can change quickly. Take off sunglasses, switch on dipped beam and keep your distance.
- code: A27
  name:
    sv: Varning för svag vägkant eller hög körbanekant
    en: Soft verge or high carriageway edge
  meaning:
    sv: Vägkanten kan ge vika, eller så är kanten på körbanan hög. Kör inte för långt ut, och styr lugnt tillbaka om ett hjul hamnar utanför.
    en: The verge may collapse, or the carriageway has a high edge. Keep away from the edge, and steer back gently if a wheel drops off.
- code: A28
  name:
    sv: Varning för vägkorsning
    en: Junction ahead
  meaning:
    sv: Du närmar dig en korsning där högerregeln gäller. Sänk farten och var beredd att väja för fordon från höger.
    en: You are approaching a junction where the right-hand rule applies. Slow down and be ready to give way to vehicles from the right.
- code: A29
  name:
    sv: Varning för vägkorsning där trafikanter på anslutande väg har väjningsplikt eller stopplikt
    en: Junction where side-road traffic must give way or stop
  meaning:
    sv: I nästa korsning har de som kommer från sidovägen väjningsplikt eller stopplikt. Det breda strecket är din väg. Var ändå beredd på att någon kör ut.
    en: At the next junction, traffic from the side road must give way or stop. The broad line is your road. Still be ready for someone to pull out.
- code: A30
  name:
    sv: Varning för cirkulationsplats
    en: Roundabout ahead
  meaning:
    sv: Du närmar dig en cirkulationsplats. Sänk farten, välj körfält och var beredd att väja för dem som redan kör i den.
    en: You are approaching a roundabout. Slow down, choose your lane and be ready to give way to traffic already on it.
- code: A31
  name:
    sv: Varning för långsamtgående fordon
    en: Slow-moving vehicles
  meaning:
    sv: Traktorer och andra långsamma fordon korsar ofta vägen här eller kör ut på den. Var beredd att bromsa, för du hinner snabbt ikapp dem.
    en: Tractors and other slow vehicles often cross or join the road here. Be ready to brake, because you catch up with them quickly.
- code: A32
  name:
    sv: Varning för fordon med förspänt dragdjur
    en: Animal-drawn vehicles
  meaning:
    sv: Här finns ofta vagnar som dras av hästar eller andra djur. Sänk farten och passera lugnt med gott avstånd.
    en: Vehicles drawn by horses or other animals are common here. Slow down and pass calmly, leaving plenty of room.
- code: A33
  name:
    sv: Varning för terrängskotertrafik
    en: Snowmobiles and other off-road scooters
  meaning:
    sv: Snöskotrar och andra terrängskotrar korsar ofta vägen här. Sänk farten, för de kan vara dolda bakom snövallar.
    en: Snowmobiles and other off-road scooters often cross the road here. Slow down, because snowbanks can hide them.
- code: A34
  name:
    sv: Varning för kö
    en: Queues likely
  meaning:
    sv: Det kan vara kö längre fram. Öka avståndet, titta i backspegeln och bromsa tidigt och mjukt.
    en: There may be a queue ahead. Leave a bigger gap, check your mirror and brake early and gently.
- code: A35
  name:
    sv: Varning för järnvägskorsning med bommar
    en: Level crossing with barriers
  meaning:
    sv: Du närmar dig en korsning med järnväg eller spårväg som har bommar. Kör så att du kan stanna före den, och se efter tåg även när bommarna är uppe.
    en: You are approaching a railway or tramway crossing with barriers. Drive so that you can stop before it, and look for trains even when the barriers are up.
- code: A36
  name:
    sv: Varning för järnvägskorsning utan bommar
    en: Level crossing without barriers
  meaning:
    sv: Du närmar dig en järnvägskorsning som saknar bommar. Sänk farten så att du kan stanna, och titta åt båda hållen innan du kör över.
    en: You are approaching a railway crossing with no barriers. Slow down so that you can stop, and look both ways before crossing.
- code: A37
  name:
    sv: Varning för korsning med spårväg utan bommar
    en: Tramway crossing without barriers
  meaning:
    sv: Spårvagnar korsar vägen längre fram, och det finns inga bommar. Var beredd att stanna, för en spårvagn kan inte väja och har lång bromssträcka.
    en: Trams cross the road ahead, and there are no barriers. Be ready to stop, because a tram cannot swerve and has a long braking distance.
- code: A38
  name:
    sv: Avstånd till plankorsning
    en: Distance to level crossing
  meaning:
    sv: Strecken räknar ner till en plankorsning. Tre streck står längst bort, vid två återstår två tredjedelar och vid ett en tredjedel. Sänk farten efter hand.
    en: The stripes count down to a level crossing. Three stripes stand furthest away; at two, two thirds of the distance remain, and at one, a third. Slow down as you go.
- code: A39
  name:
    sv: Kryssmärke
    en: Level crossing cross
  meaning:
    sv: Märket står precis före spåret i en plankorsning. Kör över bara när inget tåg kommer och du kan ta dig hela vägen förbi.
    en: The sign stands just before the track at a level crossing. Cross only when no train is coming and you can get all the way over.
- code: A40
  name:
    sv: Varning för annan fara
    en: Other danger
  meaning:
    sv: Här finns en fara som saknar eget varningsmärke. Läs tilläggstavlan för att se vad det gäller och anpassa farten.
    en: There is a danger here that has no warning sign of its own. Read the additional plate to see what it is, and adjust your speed.
- code: A41
  name:
    sv: Varning för olycka
    en: Accident
  meaning:
    sv: Det har hänt en olycka längre fram. Sänk farten, var beredd att stanna och lämna plats åt räddningspersonalen.
    en: There has been an accident ahead. Slow down, be ready to stop and leave room for the emergency services.
