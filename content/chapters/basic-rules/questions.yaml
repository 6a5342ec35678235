- key: basic-rules-care-depends-on-conditions
  learningPoint: duty-of-care
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du håller hastighetsgränsen och följer alla vägmärken. Vad kräver trafikens grundregel dessutom av dig?
    correct: Att jag är så försiktig som omständigheterna kräver
    wrong:
      - Att jag håller samma fart som övrig trafik
      - Att jag släpper fram alla större fordon
      - Inget mer, så länge jag följer märkena
    explanation: Du ska visa den omsorg och varsamhet som behövs för att undvika olyckor just där och då. Att följa märkena räcker inte när det till exempel är halt, mörkt eller trångt.
  en:
    text: You keep to the speed limit and obey every sign. What else does the basic rule of the road require of you?
    correct: That I take as much care as the circumstances demand
    wrong:
      - That I keep to the same speed as other traffic
      - That I let all larger vehicles go first
      - Nothing more, as long as I obey the signs
    explanation: You must show the care and caution needed to avoid accidents there and then. Obeying the signs is not enough when it is slippery, dark or crowded, for example.

- key: basic-rules-other-driver-fails-to-give-way
  learningPoint: duties-not-rights
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-driver-not-slowing
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du kör fordon A. Fordon B har väjningsplikt men saktar inte in. Vad gör du?
    correct: Bromsar och är beredd att stanna
    wrong:
      - Håller farten, eftersom ansvaret ligger på B
      - Ökar farten för att hinna förbi före B
      - Signalerar och fortsätter i samma fart
    explanation: Du är skyldig att försöka undvika en olycka även när någon annan gör fel. En signal kan varna B, men den ersätter inte att du bromsar.
  en:
    text: You are driving vehicle A. Vehicle B has a duty to give way but is not slowing down. What do you do?
    correct: Brake and get ready to stop
    wrong:
      - Keep my speed, because the responsibility lies with B
      - Speed up to get past ahead of B
      - Sound the horn and carry on at the same speed
    explanation: You must try to avoid an accident even when someone else makes a mistake. The horn may warn B, but it is no substitute for braking.

- key: basic-rules-rules-give-duties
  learningPoint: duties-not-rights
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Vad innebär det för dig att en annan förare har väjningsplikt mot dig?
    correct: Föraren ska väja, men jag måste ändå vara uppmärksam
    wrong:
      - Jag har rätt att köra först, vad föraren än gör
      - Jag är fri från ansvar om vi krockar
      - Jag måste köra först för att inte bryta mot regeln
    explanation: Trafikreglerna ger skyldigheter, inte rättigheter. Den andra förarens väjningsplikt tar inte bort din skyldighet att köra försiktigt.
  en:
    text: What does it mean for you that another driver has a duty to give way to you?
    correct: The driver must give way, but I still have to stay alert
    wrong:
      - I am entitled to go first, whatever the driver does
      - I am free of responsibility if we collide
      - I have to go first so as not to break the rule
    explanation: Traffic rules create duties, not rights. The other driver's duty to give way does not remove your duty to drive with care.

- key: basic-rules-who-gets-special-consideration
  learningPoint: special-consideration
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Vilka ska du enligt trafikreglerna visa särskild hänsyn?
    correct: Barn, äldre, skolpatruller och personer med funktionsnedsättning
    wrong:
      - Övningsförare, nyblivna förare och förare av utländska fordon
      - Taxiförare, bussförare och andra yrkesförare
      - Motorcyklister, mopedförare och traktorförare
    explanation: Regeln pekar ut barn, äldre, skolpatruller och personer som märkbart har en funktionsnedsättning eller sjukdom som hindrar dem i trafiken. Du ska visa hänsyn mot de andra också, men de nämns inte särskilt.
  en:
    text: Who must you show special consideration to under the traffic rules?
    correct: Children, older people, school patrols and disabled people
    wrong:
      - Learners, newly qualified drivers and foreign drivers
      - Taxi drivers, bus drivers and other professionals
      - Motorcyclists, moped riders and tractor drivers
    explanation: The rule names children, older people, school patrols and people with an evident disability or illness that hinders them in traffic. You must be considerate to the others too, but they are not singled out.

- key: basic-rules-children-beside-road
  learningPoint: special-consideration
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-children-on-pavement
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du kör fordon A. Några barn leker på gångbanan längre fram. Hur visar du rätt hänsyn?
    correct: Jag sänker farten så att jag snabbt kan stanna
    wrong:
      - Jag håller farten så länge barnen är kvar på gångbanan
      - Jag tutar och passerar i samma fart
      - Jag ökar farten så att jag snabbt kommer förbi dem
    explanation: Barn kan springa ut utan att se sig för. Du ska hålla tillräckligt låg fart redan när de är bredvid vägen, inte först när de är ute på körbanan.
  en:
    text: You are driving vehicle A. Some children are playing on the pavement ahead. How do you show proper consideration?
    correct: I slow down so that I can stop quickly
    wrong:
      - I keep my speed as long as the children stay on the pavement
      - I hoot and pass at the same speed
      - I speed up so that I get past them quickly
    explanation: Children may run out without looking. You must keep your speed low enough while they are still beside the road, not just once they are on the carriageway.

- key: basic-rules-slow-pedestrian-when-green
  learningPoint: special-consideration
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-pedestrian-still-crossing
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 60 §
  sv:
    text: Du kör fordon A och får grönt. En äldre person som gick ut vid grön gubbe är kvar på övergångsstället. Vad gör du?
    correct: Står kvar tills personen har passerat
    wrong:
      - Rullar sakta fram så att personen skyndar sig
      - Kör förbi framför personen
      - Ger en kort signal för att visa att jag har grönt
    explanation: Den som har gått ut på rätt sätt ska få gå klart, och äldre ska visas särskild hänsyn. Grönt ljus tar inte bort de skyldigheterna.
  en:
    text: You are driving vehicle A and the light turns green. An older person who stepped out on a green signal is still on the crossing. What do you do?
    correct: Stay where I am until the person has passed
    wrong:
      - Roll slowly forwards so that the person hurries up
      - Drive past in front of the person
      - Give a short hoot to show that my light is green
    explanation: Anyone who stepped out correctly must be allowed to finish crossing, and older people are owed special consideration. A green light does not remove those duties.

- key: basic-rules-searching-for-address
  learningPoint: no-obstruction
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-queue-behind
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 16 §
  sv:
    text: Du kör fordon A mycket sakta och letar efter en adress. Det har bildats kö bakom dig. Vad bör du göra?
    correct: Stanna på en lämplig plats och ta reda på vägen
    wrong:
      - Fortsätta sakta, eftersom det inte finns någon lägsta hastighet
      - Fortsätta sakta med höger blinkers på
      - Köra fortare och bromsa in vid varje hus
    explanation: Du får inte hindra andra i onödan eller köra överdrivet sakta utan giltigt skäl. Det gäller fast ingen lägsta hastighet är skyltad, så släpp förbi kön och leta i lugn och ro.
  en:
    text: You are driving vehicle A very slowly, looking for an address. A queue has built up behind you. What should you do?
    correct: Stop in a suitable place and work out the way
    wrong:
      - Carry on slowly, because there is no minimum speed limit
      - Carry on slowly with my right indicator on
      - Drive faster and brake at every house
    explanation: You must not obstruct others needlessly or drive excessively slowly without good reason. That applies although no minimum speed is signed, so let the queue pass and search in peace.

- key: basic-rules-meaning-of-free-passage
  learningPoint: free-passage
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Vad kräver skyldigheten att lämna fri väg av dig?
    correct: Att jag håller mig undan och stannar om det behövs
    wrong:
      - Att jag stannar genast, på den plats där jag befinner mig
      - Att jag håller jämn fart och låter bli att köra om
      - Att jag väjer när fordonet kommer från höger, men inte annars
    explanation: Det andra fordonet ska kunna komma fram, från vilket håll det än kommer. Ibland måste du stanna, men ett stopp på fel plats kan i stället spärra vägen.
  en:
    text: What does the duty to give free passage require of you?
    correct: That I keep out of the way and stop if necessary
    wrong:
      - That I stop at once, in the place where I happen to be
      - That I keep a steady speed and do not overtake
      - That I give way to a vehicle from the right, but not otherwise
    explanation: The other vehicle must be able to get through, whichever direction it comes from. Sometimes you have to stop, but stopping in the wrong place may block the road instead.

- key: basic-rules-missed-turn-with-car-behind
  learningPoint: slow-driving-and-braking
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-late-turn
  source: 1998:1276 3 kap. 16 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A i god fart och ser i sista stund att du skulle ha svängt höger. B ligger tätt bakom. Vad gör du?
    correct: Kör vidare och vänder på en lämplig plats
    wrong:
      - Bromsar hårt och svänger, eftersom B ansvarar för avståndet
      - Svänger utan att bromsa
      - Stannar efter korsningen och backar tillbaka
    explanation: Du får inte bromsa plötsligt utan giltigt skäl, och en missad sväng är inget sådant skäl. Att B ska hålla avstånd ger dig inte rätt att skapa fara.
  en:
    text: You are driving vehicle A at a fair speed and realise at the last moment that you should turn right. B is close behind. What do you do?
    correct: Drive on and turn round in a suitable place
    wrong:
      - Brake hard and turn, because B is responsible for the distance
      - Turn without braking
      - Stop beyond the junction and reverse back to it
    explanation: You must not brake suddenly without good reason, and a missed turning is not one. B's duty to keep a distance does not entitle you to create danger.

- key: basic-rules-when-sudden-braking-is-allowed
  learningPoint: slow-driving-and-braking
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 16 §
  sv:
    text: I vilket fall får du bromsa plötsligt?
    correct: När ett barn springer ut framför mig
    wrong:
      - När jag vill visa att någon ligger för nära
      - När jag får syn på en ledig parkeringsplats
      - När en vän vinkar åt mig
    explanation: Att undvika en olycka är ett giltigt skäl att bromsa hårt. Att bromsa för att markera mot föraren bakom är förbjudet och kan orsaka en påkörning.
  en:
    text: In which case may you brake suddenly?
    correct: When a child runs out in front of me
    wrong:
      - When I want to show that someone is too close
      - When I catch sight of an empty parking space
      - When a friend waves at me
    explanation: Avoiding an accident is a valid reason to brake hard. Braking to make a point to the driver behind is prohibited and may cause a collision.

- key: basic-rules-circling-residential-area
  learningPoint: people-by-the-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §; 1998:1276 4 kap. 8 §
  sv:
    text: Några vänner kör varv på varv med motorfordon eller moped i ett villaområde och stör de boende. De håller hastighetsgränsen. Är det tillåtet?
    correct: Nej, onödig och störande körning vid bostäder är förbjuden
    wrong:
      - Ja, fram till klockan 22 på kvällen
      - Ja, om inget vägmärke förbjuder motortrafik
      - Ja, om någon av dem bor i området
    explanation: Du ska visa hänsyn mot dem som bor vid vägen. Förbudet mot onödig och störande körning vid bostäder gäller hela dygnet och behöver inget vägmärke.
  en:
    text: Some friends drive motor vehicles or mopeds round and round a residential area, disturbing the residents. They keep to the speed limit. Is that allowed?
    correct: No, needless and disturbing driving near homes is prohibited
    wrong:
      - Yes, until 10 o'clock in the evening
      - Yes, unless a sign prohibits motor traffic
      - Yes, if one of them lives in the area
    explanation: You must be considerate to people who live by the road. The ban on needless and disturbing driving near homes applies round the clock and needs no sign.

- key: basic-rules-puddle-by-pedestrians
  learningPoint: people-by-the-road
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-puddle
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du kör fordon A mot en stor, smutsig vattenpöl. Det står människor på gångbanan intill. Vad gäller?
    correct: Jag ska köra så sakta att de inte blir nedstänkta
    wrong:
      - Jag ska signalera så att de hinner flytta sig från kanten
      - Jag får hålla farten, eftersom de inte står på körbanan
      - Jag får hålla farten om den är laglig
    explanation: Du ska visa hänsyn mot dem som uppehåller sig vid vägen och hålla tillräckligt låg fart när andra kan få smutsstänk på sig. Det är du som ska anpassa dig, inte de.
  en:
    text: You are driving vehicle A towards a large, muddy puddle. People are standing on the pavement next to it. What applies?
    correct: I must drive slowly enough not to splash them
    wrong:
      - I must sound the horn so that they can step back from the kerb
      - I may keep my speed, because they are not on the carriageway
      - I may keep my speed if it is legal
    explanation: You must be considerate to people by the road and keep your speed low enough when others could be splashed. It is you who must adapt, not them.

- key: basic-rules-who-is-road-user
  learningPoint: road-user
  categories: [car, truck, motorcycle, moped]
  source: 2001:651 2 §
  sv:
    text: En buss med passagerare kör förbi en person som står på gångbanan. Vilka är trafikanter?
    correct: Föraren, passagerarna och personen på gångbanan
    wrong:
      - Föraren och passagerarna
      - Föraren och personen på gångbanan
      - Föraren, men ingen av de andra
    explanation: Trafikant är den som färdas eller uppehåller sig på en väg eller i ett fordon på en väg. Man behöver alltså inte köra, och gångbanan är en del av vägen.
  en:
    text: A bus with passengers drives past a person standing on the pavement. Who counts as a road user?
    correct: The driver, the passengers and the person on the pavement
    wrong:
      - The driver and the passengers
      - The driver and the person on the pavement
      - The driver, but none of the others
    explanation: A road user is anyone who travels or is present on a road, or in a vehicle on a road. You do not have to be driving, and the pavement is part of the road.

- key: basic-rules-pushing-a-moped
  learningPoint: who-is-pedestrian
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 1 kap. 4 §
  sv:
    text: En person leder sin moped, som har fått motorstopp. Vilka regler gäller för personen?
    correct: Reglerna för gående
    wrong:
      - Reglerna för mopedförare
      - Reglerna för cyklister
      - Reglerna för långsamma fordon
    explanation: Den som leder en cykel, moped eller motorcykel räknas som gående. Reglerna för förare gäller först när personen åker på fordonet.
  en:
    text: A person is pushing a moped whose engine has failed. Which rules apply to that person?
    correct: The rules for pedestrians
    wrong:
      - The rules for moped riders
      - The rules for people who cycle
      - The rules for slow vehicles
    explanation: Anyone pushing a bicycle, moped or motorcycle counts as a pedestrian. The rules for drivers apply once the person rides the vehicle.

- key: basic-rules-roller-skater-at-crossing
  learningPoint: who-is-pedestrian
  categories: [car, truck, motorcycle, moped]
  image: signs/B3
  source: 1998:1276 1 kap. 4 §; 1998:1276 3 kap. 61 §
  sv:
    text: Vid det här märket har du väjningsplikt mot gående. Vem räknas som gående?
    correct: Den som åker rullskridskor
    wrong:
      - Den som cyklar i gångfart
      - Den som åker elsparkcykel
      - Den som rider på en häst i skritt
    explanation: Reglerna för gående gäller även den som åker rullskridskor, skidor eller liknande. Cykel och elsparkcykel är fordon också i låg fart, och ryttare följer reglerna för fordon.
  en:
    text: At this sign you must give way to pedestrians. Who counts as a pedestrian?
    correct: Someone on roller skates
    wrong:
      - Someone cycling at walking speed
      - Someone riding an electric scooter
      - Someone riding a horse at a walk
    explanation: The rules for pedestrians also cover people on roller skates, skis and the like. Bicycles and electric scooters are vehicles even at low speed, and horse riders follow the rules for vehicles.

- key: basic-rules-horse-rider-rules
  learningPoint: who-follows-vehicle-rules
  categories: [car, truck, motorcycle, moped]
  image: signs/A18
  source: 1998:1276 1 kap. 4 §
  sv:
    text: Efter det här märket kan du möta ryttare på vägen. Vilka regler följer de?
    correct: Reglerna för fordon, så de håller till höger
    wrong:
      - Reglerna för gående, så de håller till vänster
      - Reglerna för terräng, så de väljer sida själva
      - Reglerna för cyklister, så de tar cykelbanan
    explanation: Reglerna för fordon gäller i tillämpliga delar även den som rider. Räkna därför med att hinna i kapp ryttare på din egen sida av vägen.
  en:
    text: After this sign you may meet horse riders on the road. Which rules do they follow?
    correct: The rules for vehicles, so they keep to the right
    wrong:
      - The rules for pedestrians, so they keep to the left
      - The rules for off-road travel, so they choose their side
      - The rules for cyclists, so they use the cycle path
    explanation: The rules for vehicles also apply, where relevant, to horse riders. So expect to catch up with riders on your own side of the road.

- key: basic-rules-electric-scooter-is-bicycle
  learningPoint: who-follows-vehicle-rules
  categories: [car, truck, motorcycle, moped]
  source: 2001:559 2 §
  sv:
    text: En elsparkcykel är byggd för högst 20 km/h och har en motor på 250 watt. Vad räknas den som?
    correct: En cykel
    wrong:
      - Ett lekfordon
      - En moped klass II
      - Ett hjälpmedel för gående
    explanation: En sådan elsparkcykel är en cykel och alltså ett fordon. Den är inget lekfordon, så samma väjningsregler gäller som för andra cyklar.
  en:
    text: An electric scooter is built for no more than 20 km/h and has a 250-watt motor. What does it count as?
    correct: A bicycle
    wrong:
      - A toy vehicle
      - A class II moped
      - A walking aid
    explanation: Such a scooter is a bicycle and therefore a vehicle. It is not a toy vehicle, so the same give-way rules apply as for other bicycles.

- key: basic-rules-parts-of-the-road
  learningPoint: road
  categories: [car, truck, motorcycle, moped]
  image: diagrams/basic-rules-street-parts
  source: 2001:651 2 §
  sv:
    text: Bilden visar en gångbana (1), en cykelbana (2) och en körbana (3). Vilka delar hör till vägen?
    correct: Del 1, 2 och 3
    wrong:
      - Del 2 och 3, men inte 1
      - Del 1 och 3, men inte 2
      - Del 3
    explanation: Vägen är mer än körbanan. Även cykelbanan och en gångbana intill räknas till vägen, så trafikreglerna för väg gäller där också.
  en:
    text: The picture shows a pavement (1), a cycle path (2) and a carriageway (3). Which parts belong to the road?
    correct: Parts 1, 2 and 3
    wrong:
      - Parts 2 and 3, but not 1
      - Parts 1 and 3, but not 2
      - Part 3
    explanation: The road is more than the carriageway. The cycle path and a pavement alongside are part of the road too, so the rules of the road apply there as well.

- key: basic-rules-rules-in-car-park
  learningPoint: road
  categories: [car, truck, motorcycle, moped]
  image: signs/E19
  source: 2001:651 2 §; 1998:1276 1 kap. 1 §
  sv:
    text: Du kör på en stor parkering vid ett köpcentrum, öppen för alla. Gäller trafikreglerna där?
    correct: Ja, platsen räknas som väg
    wrong:
      - Ja, men först när ägaren har satt upp vägmärken
      - Nej, inte om marken är privatägd
      - Nej, där gäller enbart parkeringsreglerna
    explanation: En plats som allmänt används för trafik med motorfordon är en väg, även om den är ett torg eller en parkering. Vem som äger marken spelar ingen roll.
  en:
    text: You are driving in a large shopping-centre car park that is open to everyone. Do the traffic rules apply there?
    correct: Yes, the place counts as a road
    wrong:
      - Yes, but not until the owner has put up road signs
      - No, not if the land is privately owned
      - No, just the parking rules apply there
    explanation: A place in general use by motor vehicles is a road, even if it is a square or a car park. Who owns the land makes no difference.

- key: basic-rules-which-is-carriageway
  learningPoint: carriageway
  categories: [car, truck, motorcycle, moped]
  image: diagrams/basic-rules-road-parts
  source: 2001:651 2 §
  sv:
    text: Vilken siffra visar körbanan?
    correct: "3"
    wrong:
      - "1"
      - "2"
      - "4"
    explanation: Körbanan (3) är delen mellan kantlinjerna och består här av två körfält. Vägrenarna hör till vägen (4) men inte till körbanan.
  en:
    text: Which number shows the carriageway?
    correct: "3"
    wrong:
      - "1"
      - "2"
      - "4"
    explanation: The carriageway (3) is the part between the edge lines and here consists of two lanes. The hard shoulders belong to the road (4) but not to the carriageway.

- key: basic-rules-name-of-outer-strip
  learningPoint: hard-shoulder
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-cyclist-on-shoulder
  source: 2001:651 2 §
  sv:
    text: Vad kallas den del av vägen där cyklisten B befinner sig?
    correct: Vägren
    wrong:
      - Cykelfält
      - Cykelbana
      - Yttre körfält
    explanation: Delen utanför kantlinjen är vägrenen. Ett cykelfält är däremot ett körfält på körbanan som har markerats särskilt för cyklister.
  en:
    text: What is the part of the road where cyclist B is riding called?
    correct: Hard shoulder
    wrong:
      - Cycle lane
      - Cycle path
      - Outer traffic lane
    explanation: The part outside the edge line is the hard shoulder. A cycle lane, by contrast, is a lane on the carriageway that is specially marked for cyclists.

- key: basic-rules-lanes-without-markings
  learningPoint: lane
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-unmarked-road
  source: 2001:651 2 §
  sv:
    text: Vägen saknar linjer och är precis så bred att två bilar kan mötas. Hur många körfält har den?
    correct: Två, eftersom två rader bilar får plats
    wrong:
      - Inga, eftersom körfält måste vara markerade
      - Ett, eftersom mittlinje saknas
      - Fyra, eftersom fyra motorcyklar får plats
    explanation: Ett körfält behöver inte vara målat. Utan markering är det ett fält som är brett nog för en rad fyrhjuliga fordon, och här ryms två sådana.
  en:
    text: The road has no lines and is just wide enough for two cars to meet. How many lanes does it have?
    correct: Two, because two lines of cars fit
    wrong:
      - None, because lanes have to be marked
      - One, because there is no centre line
      - Four, because four motorcycles fit
    explanation: A lane does not have to be painted. Without markings it is a strip wide enough for one line of four-wheeled vehicles, and two of those fit here.

- key: basic-rules-count-carriageways-and-lanes
  learningPoint: lane
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-four-lanes
  source: 2001:651 2 §
  sv:
    text: Hur många körbanor och körfält har gatan på bilden?
    correct: En körbana och fyra körfält
    wrong:
      - Två körbanor och fyra körfält
      - En körbana och två körfält
      - Fyra körbanor och två körfält
    explanation: Hela ytan mellan trottoarkanterna är en enda körbana, med två körfält åt varje håll. En målad mittlinje delar inte vägen i två körbanor; det gör först till exempel en mittremsa.
  en:
    text: How many carriageways and lanes does the street in the picture have?
    correct: One carriageway and four lanes
    wrong:
      - Two carriageways and four lanes
      - One carriageway and two lanes
      - Four carriageways and two lanes
    explanation: The whole area between the kerbs is a single carriageway, with two lanes in each direction. A painted centre line does not split a road into two carriageways; that takes something like a central reservation.

- key: basic-rules-pavement-to-pass-queue
  learningPoint: reserved-paths
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-blocked-by-turning-car
  source: 1998:1276 3 kap. 6 §
  sv:
    text: Du kör fordon A. B väntar på att få svänga vänster. Får du köra upp på gångbanan för att komma förbi?
    correct: Nej, jag får korsa en gångbana men inte köra längs den
    wrong:
      - Ja, om jag kör i gångfart
      - Ja, om det inte finns några gående där
      - Ja, om det annars bildas kö bakom mig
    explanation: Fordon ska köras på körbanan. En bana som är avsedd för andra får du korsa, till exempel vid en infart, men inte använda som omväg ens när den är tom.
  en:
    text: You are driving vehicle A. B is waiting to turn left. May you drive on the pavement to get past?
    correct: No, I may cross a pavement but not drive along it
    wrong:
      - Yes, if I drive at walking speed
      - Yes, if there are no pedestrians on it
      - Yes, if a queue would otherwise form
    explanation: Vehicles must be driven on the carriageway. You may cross a path meant for others, at a driveway for example, but not use it as a way round even when it is empty.

- key: basic-rules-order-of-instructions
  learningPoint: precedence-order
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 2 §; 1998:1276 2 kap. 3 §
  sv:
    text: I en korsning säger anvisningarna olika saker om vem som får köra. I vilken ordning gäller de, med den starkaste först?
    correct: Polis, trafiksignal, vägmärke, trafikregel
    wrong:
      - Trafiksignal, polis, vägmärke, trafikregel
      - Polis, vägmärke, trafiksignal, trafikregel
      - Trafikregel, polis, trafiksignal, vägmärke
    explanation: Polisens tecken går före allt annat. En signal med fast sken går före märken om stopplikt och väjningsplikt, och märkena går före allmänna regler som högerregeln.
  en:
    text: At a junction the instructions disagree about who may go. In which order do they apply, strongest first?
    correct: Police, traffic light, road sign, traffic rule
    wrong:
      - Traffic light, police, road sign, traffic rule
      - Police, road sign, traffic light, traffic rule
      - Traffic rule, police, traffic light, road sign
    explanation: A police officer's signal overrides everything else. A steady traffic light overrides stop and give-way signs, and the signs override general rules such as the right-hand rule.

- key: basic-rules-police-waves-at-red
  learningPoint: police-first
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-police-at-red
  source: 1998:1276 2 kap. 3 §
  sv:
    text: Du kör fordon A. Signalen visar rött, men en polis i korsningen vinkar fram dig. Vad gör du?
    correct: Kör fram försiktigt
    wrong:
      - Väntar tills signalen visar grönt
      - Väntar tills polisen har släckt signalen
      - Kör fram om jag ska höger, annars väntar jag
    explanation: En polis anvisning gäller före trafiksignaler, vägmärken och regler. Står du kvar och väntar på grönt följer du inte anvisningen.
  en:
    text: You are driving vehicle A. The light is red, but a police officer in the junction waves you on. What do you do?
    correct: Drive on with care
    wrong:
      - Wait until the light turns green
      - Wait until the officer has switched the light off
      - Drive on if I am turning right, otherwise wait
    explanation: A police officer's instruction overrides traffic lights, signs and rules. If you stay and wait for green, you are not following the instruction.

- key: basic-rules-escort-officer-stops-traffic
  learningPoint: other-officials
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 3 §
  sv:
    text: Du har grönt ljus, men en vägtransportledare som eskorterar en bred transport ger dig stopptecken. Vad gäller?
    correct: Jag ska stanna, precis som för en polis
    wrong:
      - Jag får köra, eftersom enbart polisens tecken går före signalen
      - Jag får köra om jag hinner före transporten
      - Tecknet är ett råd, inget krav
    explanation: Anvisningar från en vägtransportledare eller en bilinspektör gäller på samma sätt som polisens. De går alltså före trafiksignalen.
  en:
    text: Your light is green, but a road transport escort officer accompanying a wide load signals you to stop. What applies?
    correct: I must stop, just as for a police officer
    wrong:
      - I may go, because police signals alone override the lights
      - I may go if I can get through ahead of the load
      - The signal is advice, not an order
    explanation: Instructions from a road transport escort officer or a vehicle inspector carry the same force as those of the police. So they override the traffic light.

- key: basic-rules-green-light-and-stop-sign
  learningPoint: signal-over-sign
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-green-and-stop
  source: 1998:1276 2 kap. 2 §
  sv:
    text: Du kör fordon A och ska rakt fram. Signalen visar grönt och korsningen är fri. Måste du stanna?
    correct: Nej, den gröna signalen gäller före stoppmärket
    wrong:
      - Ja, stoppmärket gäller oavsett vad signalen visar
      - Ja, om jag är först i kön
      - Ja, om ett fordon väntar på den korsande vägen
    explanation: En signal med fast sken gäller före märken om stopplikt och väjningsplikt. Märket sitter där för de tillfällen då signalen är släckt eller blinkar gult.
  en:
    text: You are driving vehicle A and going straight on. The light is green and the junction is clear. Do you have to stop?
    correct: No, the green light overrides the stop sign
    wrong:
      - Yes, the stop sign applies whatever the light shows
      - Yes, if I am first in the queue
      - Yes, if a vehicle is waiting on the crossing road
    explanation: A steady light overrides stop and give-way signs. The sign is there for the times when the lights are off or flashing amber.

- key: basic-rules-dark-signal-and-give-way
  learningPoint: signal-out-of-order
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-dark-signal
  source: 1998:1276 2 kap. 2 §; 2007:90 2 kap. 6 §
  sv:
    text: Du kör fordon A. Trafiksignalerna är släckta. Vad gäller mot fordon B?
    correct: Jag väjer, eftersom vägmärket gäller nu
    wrong:
      - B väjer, eftersom högerregeln gäller vid släckt signal
      - Den som kom först kör först
      - Båda ska stanna och sedan komma överens
    explanation: När signalen är släckt gäller vägmärkena, och du har märket Väjningsplikt. Högerregeln tar över först om det också saknas märken.
  en:
    text: You are driving vehicle A. The traffic lights are off. What applies towards vehicle B?
    correct: I give way, because the road sign now applies
    wrong:
      - B gives way, because the right-hand rule applies when lights are off
      - Whoever arrived first goes first
      - We must both stop and then agree who goes
    explanation: When the lights are off the signs apply, and you face a Give way sign. The right-hand rule takes over only if there are no signs either.

- key: basic-rules-flashing-amber-and-stop-sign
  learningPoint: signal-out-of-order
  categories: [car, truck, motorcycle, moped]
  image: signs/B2
  source: 1998:1276 2 kap. 2 §; 2007:90 3 kap. 6 §
  sv:
    text: En trafiksignal blinkar gult. På samma stolpe sitter det här märket. Vad gör du?
    correct: Stannar helt och väjer för korsande trafik
    wrong:
      - Kör försiktigt utan att stanna, eftersom signalen går före märket
      - Väntar tills signalen visar grönt
      - Saktar in och följer högerregeln
    explanation: Det är fast sken som går före ett stoppmärke. Blinkande gult betyder att signalen är ur funktion och att du ska vara särskilt försiktig, så stopplikten gäller.
  en:
    text: A traffic light is flashing amber. This sign is on the same post. What do you do?
    correct: Stop completely and give way to crossing traffic
    wrong:
      - Go carefully without stopping, because the light overrides the sign
      - Wait until the light turns green
      - Slow down and follow the right-hand rule
    explanation: It is a steady light that overrides a stop sign. Flashing amber means that the lights are out of order and you must take special care, so the duty to stop applies.

- key: basic-rules-red-light-on-priority-road
  learningPoint: signal-over-sign
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-red-on-priority-road
  source: 1998:1276 2 kap. 2 §; 2007:90 3 kap. 6 §
  sv:
    text: Du kör fordon A på en huvudled. Signalen visar rött och ingen annan syns till. Vad gäller?
    correct: Jag stannar och väntar på grönt
    wrong:
      - Jag stannar och kör sedan om det är fritt
      - Jag får köra, eftersom jag är på huvudled
      - Jag får svänga höger men inte köra rakt fram
    explanation: Du ska följa trafiksignalen också på en huvudled och också när vägen är tom. Rött betyder stopp tills signalen slår om, även för den som ska svänga höger.
  en:
    text: You are driving vehicle A on a priority road. The light is red and nobody else is in sight. What applies?
    correct: I stop and wait for green
    wrong:
      - I stop and then go if the way is clear
      - I may go, because I am on a priority road
      - I may turn right but not go straight on
    explanation: You must obey the lights on a priority road too, and even when the road is empty. Red means stop until the light changes, including for drivers turning right.

- key: basic-rules-sign-overrides-general-rule
  learningPoint: sign-over-rule
  categories: [car, truck, motorcycle, moped]
  image: signs/D2-left
  source: 1998:1276 2 kap. 2 §
  sv:
    text: Enligt trafikreglerna ska du passera till höger om en refug mitt i vägen. Vid ett vägarbete står det här märket på refugen. Vad gäller?
    correct: Jag passerar till vänster, eftersom märket går före regeln
    wrong:
      - Jag passerar till höger, eftersom regeln går före märket
      - Jag väljer den sida där det finns mest plats
      - Jag väntar tills en vakt vinkar fram mig
    explanation: När ett vägmärke avviker från en trafikregel gäller märket. Det gäller lika mycket när märket är tillfälligt uppsatt, och pilen är inget du kan välja bort.
  en:
    text: The traffic rules say that you pass to the right of an island in the middle of the road. At some roadworks this sign stands on the island. What applies?
    correct: I pass on the left, because the sign overrides the rule
    wrong:
      - I pass on the right, because the rule overrides the sign
      - I choose the side where there is most room
      - I wait until a guard waves me on
    explanation: Where a road sign departs from a traffic rule, the sign applies. That is just as true of a temporary sign, and the arrow is not optional.

- key: basic-rules-guard-at-roadworks
  learningPoint: other-officials
  categories: [car, truck, motorcycle, moped]
  image: signs/V1
  source: 1998:1276 2 kap. 2 §; 2007:90 5 kap. 2 §
  sv:
    text: En vakt vid ett vägarbete ger dig stopptecken. Vägen ser fri ut. Vad gäller?
    correct: Jag måste stanna och vänta på tecken att köra
    wrong:
      - Jag får köra förbi i gångfart
      - Jag får köra, eftersom vakten inte är polis
      - Jag stannar kort och kör sedan om det är fritt
    explanation: Du är skyldig att följa en vakts tecken, precis som vägmärken och signaler. Vakten kan veta att en maskin eller mötande trafik är på väg.
  en:
    text: A guard at roadworks signals you to stop. The road looks clear. What applies?
    correct: I must stop and wait for a signal to go
    wrong:
      - I may drive past at walking speed
      - I may go, because the guard is not a police officer
      - I stop briefly and then go if it is clear
    explanation: You must obey a guard's signals, just like signs and traffic lights. The guard may know that a machine or oncoming traffic is on its way.

- key: basic-rules-ambulance-when-green
  learningPoint: free-passage
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-ambulance-at-green
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du kör fordon A och har grönt. Från vänster kommer ett utryckningsfordon med blåljus och siren. Vad gör du?
    correct: Lämnar fri väg och stannar om det behövs
    wrong:
      - Kör, eftersom utryckningsfordonet har rött ljus
      - Kör, eftersom jag kommer från höger
      - Kör in i korsningen och stannar där
    explanation: Du ska lämna fri väg för ett utryckningsfordon som larmar, även när du har grönt. Stanna före korsningen så att du inte står i vägen.
  en:
    text: You are driving vehicle A and have a green light. An emergency vehicle with blue lights and siren is coming from the left. What do you do?
    correct: Give free passage and stop if necessary
    wrong:
      - Go, because the emergency vehicle has a red light
      - Go, because I come from the right
      - Drive into the junction and stop there
    explanation: You must give free passage to an emergency vehicle that is using its warning devices, even when your light is green. Stop before the junction so that you are not in the way.

- key: basic-rules-police-car-without-alarm
  learningPoint: free-passage
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §
  sv:
    text: En polisbil kör utan blåljus och siren och ger inga tecken. Vad gäller när ni möts i en korsning?
    correct: De vanliga väjningsreglerna
    wrong:
      - Jag ska lämna fri väg för polisbilen
      - Polisbilen ska väja för all annan trafik
      - Jag ska stanna tills polisen vinkar fram mig
    explanation: Skyldigheten att lämna fri väg gäller när utryckningsfordonet larmar. Annars följer ni samma väjningsregler som alla andra.
  en:
    text: A police car is driving without blue lights or siren and gives no signals. What applies when you meet it at a junction?
    correct: The ordinary give-way rules
    wrong:
      - I must give the police car free passage
      - The police car must give way to all other traffic
      - I must stop until the officer waves me on
    explanation: The duty to give free passage applies when the emergency vehicle is using its warning devices. Otherwise you both follow the same give-way rules as everyone else.

- key: basic-rules-who-gets-free-passage
  learningPoint: free-passage
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Vilket av fordonen ska du lämna fri väg för?
    correct: En brandbil med blinkande blåljus
    wrong:
      - En bärgningsbil med blinkande orange ljus
      - En taxi som tutar
      - En väktarbil med varningsblinkers på
    explanation: Fri väg ska lämnas för utryckningsfordon som larmar med blåljus eller siren. Orange ljus och varningsblinkers varnar dig men begär inte fri väg.
  en:
    text: Which of these vehicles must you give free passage to?
    correct: A fire engine with flashing blue lights
    wrong:
      - A recovery truck with flashing amber lights
      - A taxi sounding its horn
      - A security van with its hazard lights on
    explanation: Free passage is owed to emergency vehicles using blue lights or a siren. Amber lights and hazard lights warn you but do not demand free passage.

- key: basic-rules-gap-in-group-of-children
  learningPoint: processions
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-group-of-children
  source: 1998:1276 2 kap. 6 §
  sv:
    text: Du kör fordon A. En grupp barn med ledare går över gatan, och det blir en lucka mitt i gruppen. Vad gör du?
    correct: Väntar tills hela gruppen har gått över
    wrong:
      - Kör genom luckan i gångfart
      - Kör, eftersom de inte går på ett övergångsställe
      - Signalerar så att de sista barnen väntar på mig
    explanation: Du får inte bryta eller hindra en grupp barn som har en ledare med sig, vare sig det finns övergångsställe eller inte. Barn som kommit efter springer ofta för att hinna i kapp.
  en:
    text: You are driving vehicle A. A group of children with a leader is crossing the street, and a gap opens in the middle of the group. What do you do?
    correct: Wait until the whole group has crossed
    wrong:
      - Drive through the gap at walking speed
      - Drive on, because they are not on a pedestrian crossing
      - Hoot so that the last children wait
    explanation: You must not cut through or obstruct a group of children with a leader, whether or not there is a crossing. Children who have fallen behind often run to catch up.

- key: basic-rules-military-convoy
  learningPoint: processions
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-convoy
  source: 1998:1276 2 kap. 6 §
  sv:
    text: Du kör fordon A. En militärkolonn från vänster håller på att passera korsningen. Vad gäller?
    correct: Jag väntar tills hela kolonnen har passerat
    wrong:
      - Jag kör emellan, eftersom kolonnen ska följa högerregeln
      - Jag släpper fram ett fordon och kör sedan
      - Jag signalerar så att kolonnen öppnar en lucka
    explanation: En militärkolonn får inte brytas eller hindras. Det gäller även om du kommer från höger.
  en:
    text: You are driving vehicle A. A military convoy from the left is passing through the junction. What applies?
    correct: I wait until the whole convoy has passed
    wrong:
      - I drive between them, because the convoy must follow the right-hand rule
      - I let one vehicle pass and then go
      - I sound the horn so that the convoy opens a gap
    explanation: A military convoy must not be cut through or obstructed. That applies even if you come from the right.

- key: basic-rules-which-group-not-to-break
  learningPoint: processions
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 6 §
  sv:
    text: Vilket av följande får du enligt en särskild regel inte bryta eller hindra?
    correct: Ett begravningsfölje
    wrong:
      - En rad turistbussar
      - En kö av taxibilar vid en station
      - Flera lastbilar från samma åkeri
    explanation: Regeln skyddar begravningsföljen och andra processioner, barngrupper med ledare samt militärens och räddningstjänstens kolonner. Fordon som råkar köra efter varandra omfattas inte.
  en:
    text: Which of the following does a special rule forbid you to cut through or obstruct?
    correct: A funeral procession
    wrong:
      - A line of coaches
      - A queue of taxis at a station
      - Several trucks from the same haulier
    explanation: The rule protects funeral and other processions, groups of children with a leader, and military and rescue service convoys. Vehicles that merely follow one another are not covered.

- key: basic-rules-knocked-over-sign
  learningPoint: traffic-devices
  categories: [car, truck, motorcycle, moped]
  image: signs/B1
  source: 1998:1276 2 kap. 9 §
  sv:
    text: Du råkar köra omkull det här märket och kan inte resa det igen. Vad ska du göra?
    correct: Snarast meddela polisen eller väghållaren och varna andra vid behov
    wrong:
      - Lägga märket vid sidan av vägen och köra vidare
      - Anmäla skadan till mitt försäkringsbolag inom en vecka
      - Fästa en lapp med mitt telefonnummer på stolpen
    explanation: Kan du inte återställa märket ska du snarast underrätta polisen eller den som sköter det, och göra det som trafiken kräver. En försäkringsanmälan hjälper inte nästa förare, som inte ser sin väjningsplikt.
  en:
    text: You accidentally knock this sign over and cannot put it back up. What must you do?
    correct: Promptly tell the police or the road authority and warn others if needed
    wrong:
      - Lay the sign at the side of the road and drive on
      - Report the damage to my insurer within a week
      - Leave a note with my phone number on the post
    explanation: If you cannot restore the sign, you must promptly inform the police or whoever maintains it, and do what the traffic requires. An insurance claim does not help the next driver, who cannot see the duty to give way.

- key: basic-rules-dropped-object
  learningPoint: objects-on-road
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-dropped-box
  source: 1998:1276 2 kap. 10 §
  sv:
    text: Du kör fordon A och tappar en låda på körbanan. Vem ska se till att den kommer bort?
    correct: Jag, och det ska ske omedelbart
    wrong:
      - Jag, senast inom ett dygn
      - Väghållaren, vid nästa kontroll av vägen
      - Polisen, när någon har anmält hindret
    explanation: Den som har orsakat ett hinder på vägen ska ta bort det omedelbart. Ansvaret går inte över till väghållaren för att du kör vidare.
  en:
    text: You are driving vehicle A and drop a box on the carriageway. Who must see that it is removed?
    correct: I must, and straight away
    wrong:
      - I must, within 24 hours
      - The road authority, at its next inspection
      - The police, once someone has reported it
    explanation: Whoever causes an obstruction on the road must remove it immediately. The responsibility does not pass to the road authority because you drive on.

- key: basic-rules-oil-spill
  learningPoint: objects-on-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 10 §
  sv:
    text: Ditt fordon har läckt olja i en kurva, och du kan inte få bort den själv. Vad ska du göra?
    correct: Varna andra och se till att oljan tas bort
    wrong:
      - Köra till en verkstad och berätta om oljan där
      - Flytta fordonet och låta oljan torka
      - Ingenting, eftersom läckan inte var avsiktlig
    explanation: Går faran inte att ta bort direkt ska du märka ut den eller varna på annat sätt tills du har fått den undanröjd. Skyldigheten gäller även när det var en olyckshändelse.
  en:
    text: Your vehicle has leaked oil on a bend and you cannot remove it yourself. What must you do?
    correct: Warn others and arrange for the oil to be removed
    wrong:
      - Drive to a garage and tell them about the oil there
      - Move the vehicle and let the oil dry
      - Nothing, because the leak was not deliberate
    explanation: If the danger cannot be removed at once, you must mark it or warn others in some way until you have had it cleared. The duty applies even when it was an accident.

- key: basic-rules-horn-for-reversing-car
  learningPoint: warning-signals
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-car-reversing-at-you
  source: 1998:1276 3 kap. 64 §
  sv:
    text: Du står stilla med fordon A. B börjar backa mot dig och verkar inte ha sett dig. Vad ska du göra?
    correct: Ge ljudsignal direkt
    wrong:
      - Vänta, eftersom ljudsignal är förbjuden i tättbebyggt område
      - Slå på blinkers för att synas bättre
      - Avvakta, eftersom B har hela ansvaret
    explanation: När det behövs för att avvärja fara ska du väcka andras uppmärksamhet med ljud eller ljus. Det gäller också i tättbebyggt område.
  en:
    text: You are stationary in vehicle A. B starts reversing towards you and does not seem to have seen you. What should you do?
    correct: Sound the horn at once
    wrong:
      - Wait, because the horn is prohibited in built-up areas
      - Switch on an indicator to be seen better
      - Wait and see, because B is fully responsible
    explanation: When it is needed to avert danger, you must attract other people's attention with sound or light. That applies in built-up areas too.

- key: basic-rules-proper-use-of-horn
  learningPoint: warning-signals
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 64 §
  sv:
    text: I vilken situation är det rätt att tuta?
    correct: En gående är på väg ut i gatan utan att se mig
    wrong:
      - En förare har nyss trängt sig före mig i kön
      - Jag är framme hos en vän som jag ska hämta
      - Jag vill tacka en förare som släppte fram mig
    explanation: Ljudsignalen är till för att förebygga eller avvärja fara. När faran redan är över, eller när du vill hälsa eller tacka, stör den i onödan.
  en:
    text: In which situation is it right to sound the horn?
    correct: A pedestrian is stepping into the street without seeing me
    wrong:
      - A driver has just pushed in ahead of me in the queue
      - I have arrived to pick up a friend
      - I want to thank a driver who let me through
    explanation: The horn is for preventing or averting danger. When the danger is already over, or you want to greet or thank someone, it is a needless disturbance.

- key: basic-rules-length-of-signal
  learningPoint: warning-signals
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 64 §
  sv:
    text: Du behöver varna en annan trafikant med ljudsignal. Hur länge får du signalera?
    correct: Inte längre än vad som behövs
    wrong:
      - Högst en sekund
      - Tills jag har passerat trafikanten
      - Hur länge jag vill under dagtid
    explanation: Signalen får inte vara längre än nödvändigt. Det finns ingen gräns i sekunder, utan du slutar när den andra har uppmärksammat faran.
  en:
    text: You need to warn another road user with the horn. How long may you sound it?
    correct: No longer than is necessary
    wrong:
      - One second at most
      - Until I have passed the road user
      - As long as I like in the daytime
    explanation: A signal must not last longer than necessary. There is no limit in seconds; you stop once the other person has noticed the danger.

- key: basic-rules-flashed-headlights
  learningPoint: warning-signals
  categories: [car, truck, motorcycle, moped]
  image: scenes/basic-rules-oncoming-flash
  source: 1998:1276 3 kap. 64 §; 1998:1276 3 kap. 24 §
  sv:
    text: Du kör fordon A och väntar på att svänga vänster. Mötande B blinkar med helljuset. Hur ska du tolka det?
    correct: B vill ha min uppmärksamhet, och jag ska fortfarande väja
    wrong:
      - B har tagit över väjningsplikten
      - B visar att det är fritt åt alla håll
      - B kräver att jag svänger genast
    explanation: En ljussignal är ett sätt att väcka uppmärksamhet och ändrar inga väjningsregler. Den kan lika gärna vara en varning som en vänlig gest, så sväng först när du själv ser att det går.
  en:
    text: You are driving vehicle A and waiting to turn left. Oncoming B flashes the main beam. How should you interpret that?
    correct: B wants my attention, and I must still give way
    wrong:
      - B has taken over the duty to give way
      - B is showing that the whole junction is clear
      - B is demanding that I turn at once
    explanation: Flashing the lights is a way to attract attention and changes no give-way rules. It may just as well be a warning as a friendly gesture, so turn only when you can see for yourself that it is safe.

- key: basic-rules-towing-a-sledge
  learningPoint: riding-and-towing
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 4 §
  sv:
    text: En kompis vill åka pulka efter ditt fordon på en snöig villagata. Är det tillåtet?
    correct: Nej, det är förbjudet på en sådan väg
    wrong:
      - Ja, om jag kör i högst 20 km/h
      - Ja, om kompisen har hjälm och har fyllt 15 år
      - Ja, om linan är tydligt utmärkt
    explanation: Den som åker pulka, skidor eller liknande får inte dras av ett motordrivet fordon på väg. Undantaget gäller ägovägar och liknande med mycket lite trafik, och varken hjälm eller låg fart ändrar det.
  en:
    text: A friend wants to be towed on a sledge behind your vehicle along a snowy residential street. Is that allowed?
    correct: No, it is prohibited on such a road
    wrong:
      - Yes, if I keep below 20 km/h
      - Yes, if my friend wears a helmet and is at least 15
      - Yes, if the rope is clearly marked
    explanation: Someone on a sledge, skis or the like must not be towed by a power-driven vehicle on a road. The exception is farm tracks and similar roads with very little traffic, and neither a helmet nor a low speed changes that.

- key: basic-rules-passenger-leaves-moving-vehicle
  learningPoint: riding-and-towing
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 3 §
  sv:
    text: Du rullar sakta i en kö, och din passagerare vill stiga av. När får det ske?
    correct: När fordonet står helt stilla
    wrong:
      - När farten är lägre än gångfart
      - När jag har gett tecken åt höger
      - När vi rullar intill trottoarkanten
    explanation: Ingen får stiga på eller av ett fordon som är i rörelse, hur sakta det än går. Stanna först på en plats där det är tillåtet och säkert.
  en:
    text: You are rolling slowly in a queue and your passenger wants to get off. When may that happen?
    correct: When the vehicle is completely still
    wrong:
      - When we are below walking speed
      - When I have signalled to the right
      - When we are rolling right next to the kerb
    explanation: Nobody may get on or off a moving vehicle, however slowly it is going. Stop first, in a place where it is legal and safe.
