- key: loads-kerb-weight-includes
  learningPoint: weights
  categories: [car]
  free: true
  source: 2001:559 2 §; 2001:651 2 §
  sv:
    text: Vad ingår i en personbils tjänstevikt?
    correct: Bilen, bränslet och föraren
    wrong:
      - Bilen utan bränsle och förare
      - Bilen, föraren och alla passagerare
      - Bilen med full last
    explanation: Tjänstevikten är den körklara bilen med förare. Passagerare och bagage räknas som last.
  en:
    text: What is included in a car's kerb weight?
    correct: The car, the fuel and the driver
    wrong:
      - The car without any fuel or driver
      - The car, the driver and all passengers
      - The car with a full load
    explanation: Kerb weight is the car ready to drive, with its driver. Passengers and luggage count as load.

- key: loads-weight-that-changes
  learningPoint: weights
  categories: [car]
  free: true
  source: 2001:559 2 §; 2001:651 2 §
  sv:
    text: Du lastar ur 100 kg ur bilen. Vilken vikt minskar?
    correct: Bruttovikten
    wrong:
      - Totalvikten
      - Tjänstevikten
      - Maximilasten
    explanation: Bruttovikten är vad bilen väger för stunden. Totalvikten är en registrerad gräns och ändras inte av lasten.
  en:
    text: You unload 100 kg from the car. Which weight decreases?
    correct: The gross weight
    wrong:
      - The total weight
      - The kerb weight
      - The maximum load
    explanation: Gross weight is what the car weighs at the moment. Total weight is a registered limit and does not change with the load.

- key: loads-luggage-left
  learningPoint: overload
  categories: [car]
  free: true
  source: 1998:1276 4 kap. 4 §
  sv:
    text: Bilens tjänstevikt är 1 500 kg och totalvikten 1 950 kg. Dina passagerare väger 300 kg tillsammans. Hur mycket bagage får du ta med?
    correct: 150 kg
    wrong:
      - 75 kg
      - 300 kg
      - 450 kg
    explanation: Maximilasten är 450 kg, och passagerarna tar 300 kg av den. Föraren ingår redan i tjänstevikten och ska inte dras av igen.
  en:
    text: The car's kerb weight is 1,500 kg and its total weight 1,950 kg. Your passengers weigh 300 kg together. How much luggage may you take?
    correct: 150 kg
    wrong:
      - 75 kg
      - 300 kg
      - 450 kg
    explanation: The maximum load is 450 kg, and the passengers use 300 kg of it. The driver is already in the kerb weight and is not deducted again.

- key: loads-gravel-overload
  learningPoint: overload
  categories: [car]
  source: 1998:1276 4 kap. 4 §
  sv:
    text: Släpets maximilast är 500 kg. Bilen får dra 1 500 kg. Får du lasta 700 kg grus på släpet?
    correct: Nej, släpets totalvikt skulle överskridas
    wrong:
      - Ja, eftersom bilen klarar vikten
      - Ja, om jag kör högst 40 km/h
      - Ja, om jag har BE-körkort
    explanation: Släpet får inte lastas över sin egen gräns. Varken en stark bil, låg fart eller högre behörighet ändrar vad det tål.
  en:
    text: The trailer's maximum load is 500 kg. The car may tow 1,500 kg. May you load 700 kg of gravel on the trailer?
    correct: No, the trailer's total weight would be exceeded
    wrong:
      - Yes, since the car can manage the weight
      - Yes, if I keep to 40 km/h
      - Yes, if I have a BE licence
    explanation: The trailer may not be loaded beyond its own limit. A strong car, low speed or a higher licence does not change what it can bear.

- key: loads-empty-truck
  learningPoint: licence
  categories: [car]
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: En dieseldriven lastbil har totalvikten 3 800 kg men väger tom 2 900 kg. Får du köra den tom med B-körkort?
    correct: Nej, totalvikten är för hög
    wrong:
      - Ja, den väger under 3 500 kg
      - Ja, om jag inte tar med passagerare
      - Ja, om jag har utökad B-behörighet
    explanation: Det är den registrerade totalvikten som avgör, och för en vanlig dieseldriven lastbil är gränsen 3 500 kg. Utökad B gäller bara bil med släp.
  en:
    text: A diesel truck has a total weight of 3,800 kg but weighs 2,900 kg empty. May you drive it empty on a B licence?
    correct: No, its total weight is too high
    wrong:
      - Yes, it weighs less than 3,500 kg
      - Yes, if I take no passengers with me
      - Yes, if I have the extended B licence
    explanation: The registered total weight decides, and for an ordinary diesel truck the limit is 3,500 kg. Extended B only concerns a car with a trailer.

- key: loads-heaviest-trailer
  learningPoint: licence
  categories: [car]
  free: true
  image: diagrams/loads-pair-unknown
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Bilden visar bilens totalvikt. Vilken är den högsta totalvikt släpet får ha med vanligt B-körkort?
    correct: 1 250 kg
    wrong:
      - 750 kg
      - 2 000 kg
      - 2 250 kg
    explanation: Totalvikterna får tillsammans vara 3 500 kg, vilket lämnar 1 250 kg. Släpet får alltså vara tyngre än 750 kg när summan håller.
  en:
    text: The picture shows the car's total weight. What is the highest total weight that the trailer may have on an ordinary B licence?
    correct: 1,250 kg
    wrong:
      - 750 kg
      - 2,000 kg
      - 2,250 kg
    explanation: The total weights may add up to 3,500 kg, which leaves 1,250 kg. The trailer may thus exceed 750 kg as long as the sum is within the limit.

- key: loads-van-with-small-trailer
  learningPoint: licence
  categories: [car]
  image: diagrams/loads-van-and-trailer
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Bilden visar fordonens totalvikter. Räcker vanligt B-körkort?
    correct: Ja, eftersom släpets totalvikt är högst 750 kg
    wrong:
      - Nej, det krävs utökad B
      - Nej, det krävs BE
      - Ja, men bara med tomt släp
    explanation: Ett släp på högst 750 kg är alltid ett lätt släp. Då får summan vara över 3 500 kg.
  en:
    text: The picture shows the vehicles' total weights. Is an ordinary B licence enough?
    correct: Yes, as the trailer's total weight is at most 750 kg
    wrong:
      - No, extended B is required
      - No, BE is required
      - Yes, but only with the trailer empty
    explanation: A trailer of up to 750 kg is always a light trailer. The sum may then exceed 3,500 kg.

- key: loads-empty-horsebox
  learningPoint: licence
  categories: [car]
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Bilens totalvikt är 2 200 kg och hästsläpets 1 600 kg. Tomt väger släpet 700 kg. Får du dra det tomt med vanligt B-körkort?
    correct: Nej, totalvikterna blir 3 800 kg
    wrong:
      - Ja, släpet väger mindre än 750 kg
      - Ja, ekipaget väger under 3 500 kg
      - Ja, om jag kör högst 40 km/h
    explanation: Behörigheten bestäms av totalvikterna, inte av vad fordonen väger för stunden. Summan är över 3 500 kg även när släpet är tomt.
  en:
    text: The car's total weight is 2,200 kg and the horse trailer's 1,600 kg. Empty, the trailer weighs 700 kg. May you tow it empty on an ordinary B licence?
    correct: No, the total weights make 3,800 kg
    wrong:
      - Yes, the trailer weighs less than 750 kg
      - Yes, together they weigh under 3,500 kg
      - Yes, if I keep to 40 km/h
    explanation: The licence depends on the total weights, not on what the vehicles weigh at the time. The sum is above 3,500 kg even with the trailer empty.

- key: loads-caravan-licence
  learningPoint: extended
  categories: [car]
  image: diagrams/loads-pair-above
  source: 1998:488 2 kap. 5 §; 1998:488 2 kap. 7 a §
  sv:
    text: Bilden visar totalvikterna. Vilken är den lägsta behörighet som räcker?
    correct: Utökad B
    wrong:
      - Vanlig B
      - BE
      - C1E
    explanation: Summan är 3 800 kg. Det är över gränsen för vanlig B men inom 4 250 kg, som gäller för utökad B. BE behövs alltså inte.
  en:
    text: The picture shows the total weights. What is the lowest licence that is enough?
    correct: Extended B
    wrong:
      - Ordinary B
      - BE
      - C1E
    explanation: The sum is 3,800 kg. That is above the limit for ordinary B but within the 4,250 kg of extended B, so BE is not needed.

- key: loads-be-limit
  learningPoint: extended
  categories: [car]
  source: 1998:488 2 kap. 5 §; 1998:488 2 kap. 7 a §
  sv:
    text: Vilket är det tyngsta släp som behörigheten BE tillåter?
    correct: Ett släp med totalvikt upp till 3 500 kg
    wrong:
      - Ett släp med totalvikt upp till 4 250 kg
      - Ett släp av vilken vikt som helst
      - Ett släp som väger högst lika mycket som bilen
    explanation: BE gäller släp med sammanlagd totalvikt på högst 3 500 kg. Talet 4 250 kg är gränsen för bil och släp tillsammans med utökad B.
  en:
    text: What is the heaviest trailer that a BE licence allows?
    correct: A trailer with a total weight up to 3,500 kg
    wrong:
      - A trailer with a total weight up to 4,250 kg
      - A trailer of any weight
      - A trailer that weighs no more than the car itself
    explanation: BE covers trailers with a combined total weight of up to 3,500 kg. The figure 4,250 kg is the limit for car and trailer together with extended B.

- key: loads-car-limit
  learningPoint: towing-limit
  categories: [car]
  source: 1998:1276 4 kap. 3 §
  sv:
    text: Bilens högsta släpvagnsvikt är 1 000 kg. Släpet har tjänstevikt 300 kg och totalvikt 1 200 kg. Körkortet räcker. Hur mycket får du lasta på släpet?
    correct: 700 kg
    wrong:
      - 900 kg
      - 1 000 kg
      - Inget, släpet får inte dras
    explanation: Bilens gräns gäller släpets verkliga vikt. Med 700 kg last väger det 1 000 kg. Släpet tål 900 kg, men då blir det för tungt för bilen.
  en:
    text: The car's maximum trailer weight is 1,000 kg. The trailer has a kerb weight of 300 kg and a total weight of 1,200 kg. Your licence is enough. How much may you load on it?
    correct: 700 kg
    wrong:
      - 900 kg
      - 1,000 kg
      - Nothing, it may not be towed
    explanation: The car's limit concerns the trailer's actual weight. With 700 kg of load it weighs 1,000 kg. The trailer can take 900 kg, but would then be too heavy for the car.

- key: loads-heavy-box
  learningPoint: securing
  categories: [car]
  free: true
  source: physics
  sv:
    text: Var placerar du en tung låda i en kombi?
    correct: På golvet tätt mot ryggstödet, fastspänd
    wrong:
      - Längst bak mot bakluckan
      - Ovanpå de mjuka väskorna
      - Mitt på golvet med fritt runt om
    explanation: Mot ryggstödet kan lådan inte ta fart när du bromsar. Med fritt utrymme framför sig kan den slå igenom sätet.
  en:
    text: Where do you put a heavy box in an estate car?
    correct: On the floor against the backrest, strapped down
    wrong:
      - At the very back against the tailgate
      - On top of the soft bags
      - Mid-floor with space all round
    explanation: Against the backrest the box cannot gather speed when you brake. With free space ahead of it, it can smash through the seat.

- key: loads-garden-waste
  learningPoint: securing
  categories: [car]
  source: 1998:1276 3 kap. 80 §
  sv:
    text: Du ska köra löv och ris två kilometer på ett öppet släp. Vad krävs?
    correct: Att lasten täcks eller binds fast
    wrong:
      - Inget, eftersom sträckan är så kort
      - Att jag kör med varningsblinkers på
      - Att en passagerare håller uppsikt bakåt
    explanation: Last får inte kunna falla eller blåsa av, hur kort resan än är. Använd nät eller presenning.
  en:
    text: You are taking leaves and twigs two kilometres on an open trailer. What is required?
    correct: The load is covered or tied down
    wrong:
      - Nothing, since the distance is so short
      - That I drive with the hazard lights on
      - That a passenger keeps watch behind
    explanation: A load must not be able to fall or blow off, however short the trip. Use a net or a sheet.

- key: loads-bikes-hide-lamps
  learningPoint: securing
  categories: [car]
  source: 1998:1276 3 kap. 78 §
  sv:
    text: Cyklarna på dragkrokens hållare skymmer bilens blinkers och bromsljus. Vad gäller?
    correct: Jag får inte köra utan synliga lyktor
    wrong:
      - Jag får köra så länge det är dagsljus ute
      - Jag får köra om jag ger tecken med armen
      - Jag får köra med en röd flagga
    explanation: Lasten får inte skymma föreskrivna lyktor. Använd en hållare med egen belysning. Bromsljus behövs lika mycket på dagen.
  en:
    text: The bicycles on the towbar rack hide the car's indicators and brake lights. What applies?
    correct: I may not drive without visible lamps
    wrong:
      - I may drive as long as it is still daylight
      - I may drive if I give signals with my arm
      - I may drive with a red flag
    explanation: A load may not hide the required lamps. Use a rack with its own lights. Brake lights are needed just as much by day.

- key: loads-retighten
  learningPoint: securing
  categories: [car]
  image: diagrams/loads-strapped
  source: driving technique
  sv:
    text: Du har spänt fast lasten och ska köra 20 mil. När bör du först kontrollera banden?
    correct: Efter några kilometer
    wrong:
      - Efter ungefär halva vägen
      - När jag hör att något rör sig
      - När jag ändå behöver tanka
    explanation: Lasten sätter sig i början av färden och banden kan slakna. När du hör något kan det redan vara för sent.
  en:
    text: You have strapped down the load and will drive 200 km. When should you first check the straps?
    correct: After a few kilometres
    wrong:
      - After about half the distance
      - When I hear something moving
      - When I need to refuel anyway
    explanation: The load settles early in the journey and the straps can slacken. By the time you hear something, it may be too late.

- key: loads-planks-daylight
  learningPoint: marking
  categories: [car]
  free: true
  image: diagrams/loads-rear-overhang
  source: 1998:1276 3 kap. 82 §
  sv:
    text: Du ska köra brädorna i dagsljus. Måste de märkas ut?
    correct: Ja, de sticker ut mer än en meter bak
    wrong:
      - Nej, gränsen går vid två meter
      - Nej, det krävs bara när det är mörkt ute
      - Nej, inte när de ligger på taket
    explanation: Last som skjuter ut mer än en meter bakom bilen ska märkas ut tydligt även på dagen, till exempel med en flagga.
  en:
    text: You are carrying the planks in daylight. Must they be marked?
    correct: Yes, they project over a metre behind
    wrong:
      - No, the limit is two metres
      - No, that is only required when it is dark
      - No, not when they are on the roof
    explanation: A load projecting more than one metre behind the car must be clearly marked by day too, for example with a flag.

- key: loads-mark-in-dark
  learningPoint: marking
  categories: [car]
  source: 1998:1276 3 kap. 82 §
  sv:
    text: En stege sticker ut två meter bakom släpet. Hur ska den märkas ut i mörker?
    correct: Med röd lykta och röda reflexer
    wrong:
      - Med vit lykta och vita reflexer
      - Med en röd och gul flagga
      - Med en reflexväst knuten i änden
    explanation: I mörker krävs både rött ljus och röda reflexer baktill. Vitt används framtill, och en flagga räcker bara i dagsljus.
  en:
    text: A ladder projects two metres behind the trailer. How must it be marked in darkness?
    correct: With a red lamp and red reflectors
    wrong:
      - With a white lamp and white reflectors
      - With a red and yellow flag
      - With a reflective vest tied to the end
    explanation: In darkness both a red light and red reflectors are required at the rear. White is for the front, and a flag is only enough in daylight.

- key: loads-board-sideways
  learningPoint: width
  categories: [car]
  image: diagrams/loads-side-overhang
  source: 1998:1276 4 kap. 15 §
  sv:
    text: Skivorna sticker ut så här på ena sidan. Hela bredden är 215 cm. Vad säger huvudregeln för allmän väg?
    correct: De får sticka ut högst 20 cm
    wrong:
      - Det går bra, bredden är under 260 cm
      - Det går bra upp till 40 cm på en sida
      - Ingen last får sticka ut åt sidan
    explanation: 'Två gränser gäller samtidigt: högst 260 cm totalt och högst 20 cm utanför bilen på någon sida. Sidornas mått får inte läggas ihop.'
  en:
    text: The boards project like this on one side. The overall width is 215 cm. What is the main rule on a public road?
    correct: They may project at most 20 cm
    wrong:
      - It is fine, as the width is under 260 cm
      - Up to 40 cm on one side is fine
      - No load at all may project sideways
    explanation: 'Two limits apply together: at most 260 cm overall and at most 20 cm beyond the car on either side. The two sides may not be added together.'

- key: loads-weight-at-rear
  learningPoint: balance
  categories: [car]
  image: diagrams/loads-load-at-rear
  source: physics
  sv:
    text: Den tunga lådan står som på bilden. Vad är den största risken?
    correct: Släpet börjar slingra
    wrong:
      - Halvljuset pekar för högt
      - Dragkroken trycks mot marken
      - Bilens framhjul tappar greppet
    explanation: Last bakom axeln lyfter kopplingen och ger för lågt kultryck. Ekipaget blir ostadigt. De andra problemen kommer av last för långt fram.
  en:
    text: The heavy box is placed as in the picture. What is the greatest risk?
    correct: The trailer starts to snake
    wrong:
      - The dipped beam points too high
      - The towbar is pressed to the ground
      - The car's front wheels lose grip
    explanation: A load behind the axle lifts the coupling and gives too little nose weight, making the combination unstable. The other problems come from loading too far forward.

- key: loads-nose-heavy
  learningPoint: balance
  categories: [car]
  image: diagrams/loads-load-at-front
  source: physics
  sv:
    text: Bilens bakdel sjunker djupt och styrningen känns lätt när du har kopplat släpet. Vad gör du?
    correct: Flyttar lasten närmare släpets axel
    wrong:
      - Flyttar lasten allra längst bak på släpet
      - Lägger mer last i bilens bagageutrymme
      - Släpper ut luft ur framdäcken
    explanation: Kultrycket är för högt. Flytta lasten bakåt mot axeln, men inte så långt att kopplingen börjar lyfta.
  en:
    text: The rear of the car sinks low and the steering feels light after you couple the trailer. What do you do?
    correct: Move the load nearer the trailer's axle
    wrong:
      - Move the load to the very back of the trailer
      - Put more of the luggage in the boot of the car
      - Let air out of the front tyres
    explanation: The nose weight is too high. Move the load back towards the axle, but not so far that the coupling starts to lift.

- key: loads-roof-box
  learningPoint: balance
  categories: [car]
  source: physics
  sv:
    text: Hur påverkas bilen av en tungt lastad takbox?
    correct: Den kränger mer i kurvor
    wrong:
      - Den ligger stadigare i sidvind
      - Den får kortare bromssträcka
      - Den får lägre tyngdpunkt och bättre grepp
    explanation: Vikt på taket höjer tyngdpunkten, och boxen fångar vind. Lägg lätta saker där och tunga nere i bilen.
  en:
    text: How does a heavily loaded roof box affect the car?
    correct: It leans more in bends
    wrong:
      - It is steadier in a crosswind
      - It has a shorter braking distance
      - It gets a lower centre of gravity
    explanation: Weight on the roof raises the centre of gravity, and the box catches the wind. Put light things there and heavy ones low in the car.

- key: loads-breakaway-cable
  learningPoint: coupling
  categories: [car]
  image: diagrams/loads-step-wire
  source: vehicle technology
  sv:
    text: Vad är den röda vajern till för?
    correct: Att bromsa släpet om det lossnar
    wrong:
      - Att ge ström till släpets bromsljus
      - Att dra släpet om kopplingen går sönder
      - Att hindra stöld
    explanation: Om släpet hoppar av kulan drar vajern åt släpets broms. Den är inte gjord för att dra släpet.
  en:
    text: What is the red cable for?
    correct: To brake the trailer if it comes loose
    wrong:
      - To supply power to the trailer's brake lights
      - To pull the trailer if the coupling breaks
      - To prevent theft
    explanation: If the trailer jumps off the ball, the cable applies its brake. It is not designed to pull the trailer.

- key: loads-overrun-brake
  learningPoint: coupling
  categories: [car]
  source: vehicle technology
  sv:
    text: När börjar ett släp med påskjutsbroms att bromsa?
    correct: När det trycker på mot bilens dragkrok
    wrong:
      - När bilens bromsljus tänds
      - När farten går över 80 km/h
      - När bilen drar i det
    explanation: När bilen saktar in skjuts kopplingen ihop, och rörelsen drar åt släpets bromsar. Elkabeln styr inte bromsen.
  en:
    text: When does a trailer with an overrun brake start braking?
    correct: When it pushes against the car's towbar
    wrong:
      - When the car's brake lights come on
      - When the speed exceeds 80 km/h
      - When the car pulls on it
    explanation: As the car slows, the coupling is compressed, and that movement applies the trailer's brakes. The electric cable does not control them.

- key: loads-caravan-mirrors
  learningPoint: coupling
  categories: [car]
  source: vehicle technology
  sv:
    text: Du ser bara husvagnens framvägg i bilens ytterspeglar. Vad gör du?
    correct: Monterar extra backspeglar
    wrong:
      - Litar på bilens dödavinkelvarnare
      - Håller mig i höger körfält hela vägen
      - Vinklar speglarna nedåt mot vägen
    explanation: Du måste kunna se trafiken bakom på båda sidor. Bilens givare är inte gjorda för att se förbi en husvagn.
  en:
    text: You see only the front of the caravan in the car's door mirrors. What do you do?
    correct: Fit extension mirrors
    wrong:
      - Rely on the car's blind spot monitor
      - Stay in the right-hand lane all the way
      - Angle the mirrors down at the road
    explanation: You must be able to see the traffic behind on both sides. The car's sensors are not designed to see past a caravan.

- key: loads-unbraked-loaded
  learningPoint: speed
  categories: [car]
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Du drar ett fullastat släp utan bromsar. Släpets totalvikt är 750 kg och bilens tjänstevikt 1 200 kg. Hur fort får du högst köra?
    correct: 40 km/h
    wrong:
      - 30 km/h
      - 60 km/h
      - 80 km/h
    explanation: För 80 km/h får släpets totalvikt vara högst halva bilens tjänstevikt, här 600 kg. Släpet ligger över det men väger mindre än bilen, så gränsen är 40 km/h. Gränsen 30 km/h gäller bland annat bogsering med lina.
  en:
    text: You are towing a fully loaded trailer without brakes. Its total weight is 750 kg and the car's kerb weight is 1,200 kg. What is your maximum speed?
    correct: 40 km/h
    wrong:
      - 30 km/h
      - 60 km/h
      - 80 km/h
    explanation: For 80 km/h, the trailer's total weight may be at most half the car's kerb weight, here 600 kg. It is above that but lighter than the car, so the limit is 40 km/h. The 30 km/h limit covers towing a car on a rope, among other cases.

- key: loads-rope-towing
  learningPoint: speed
  categories: [car]
  image: diagrams/loads-tow-rope
  source: 1998:1276 4 kap. 20 §; 1998:1276 4 kap. 5 §
  sv:
    text: Du ska bogsera en bil som på bilden. Vad gäller?
    correct: Högst 30 km/h, och linan ska märkas ut
    wrong:
      - Högst 30 km/h, och linan kan vara omärkt
      - Högst 50 km/h, och linan ska märkas ut
      - Högst 40 km/h, utan andra krav
    explanation: Vid bogsering med lina är gränsen 30 km/h. Linan ska märkas ut när avståndet är över två meter, så att ingen går eller kör emellan.
  en:
    text: You are going to tow a car as in the picture. What applies?
    correct: At most 30 km/h, and the rope must be marked
    wrong:
      - At most 30 km/h, and the rope may be unmarked
      - At most 50 km/h, and the rope must be marked
      - At most 40 km/h, with no other rule
    explanation: When towing on a rope the limit is 30 km/h. The rope must be marked when the gap exceeds two metres, so that nobody passes between the cars.

- key: loads-snaking
  learningPoint: driving
  categories: [car]
  source: driving technique
  sv:
    text: Husvagnen börjar pendla från sida till sida. Vad gör du?
    correct: Släpper gasen och håller ratten stilla
    wrong:
      - Gasar för att sträcka upp hela ekipaget
      - Styr emot varje pendling så snabbt jag kan
      - Drar åt parkeringsbromsen
    explanation: Pendlingen dör ut när farten sjunker. Högre fart och rattrörelser förstärker den lätt.
  en:
    text: The caravan starts to swing from side to side. What do you do?
    correct: Ease off and hold the wheel still
    wrong:
      - Accelerate to pull the combination straight
      - Steer against each swing as fast as I can
      - Apply the parking brake
    explanation: The swinging dies away as the speed falls. More speed and steering movements easily make it worse.

- key: loads-trailer-in-turn
  learningPoint: driving
  categories: [car]
  image: scenes/loads-corner
  source: driving technique
  sv:
    text: Du kör A och svänger höger. Hur går husvagnens hjul jämfört med bilens?
    correct: Närmare hörnet där barnet står
    wrong:
      - I exakt samma spår
      - Längre ut mot vägens mitt
      - Närmare hörnet bara i hög fart
    explanation: Ett släp genar i svängar, även när det går sakta. Kör därför lite längre fram innan du svänger och följ vagnen i spegeln.
  en:
    text: You are driving A and turning right. Where do the caravan's wheels run compared with the car's?
    correct: Closer to the corner where the child is
    wrong:
      - In exactly the same tracks
      - Further out towards the middle
      - Closer in only at high speed
    explanation: A trailer cuts corners, even at low speed. So drive a little further before turning, and watch it in the mirror.

- key: loads-reversing-trailer
  learningPoint: driving
  categories: [car]
  source: driving technique
  sv:
    text: Bil och släp står rakt. Du börjar backa och vrider ratten åt vänster. Åt vilket håll viker släpet av?
    correct: Mot bilens högra sida
    wrong:
      - Mot bilens vänstra sida
      - Det fortsätter rakt bakåt
      - Det beror på hur det är lastat
    explanation: Bilens bakdel går åt vänster och skjuter dragstången dit, så att släpet vrids åt höger. Backa sakta och gör små rattrörelser.
  en:
    text: Car and trailer are in line. You start reversing and turn the wheel to the left. Which way does the trailer swing?
    correct: Towards the car's right side
    wrong:
      - Towards the car's left side
      - It continues straight back
      - It depends on how it is loaded
    explanation: The rear of the car moves left and pushes the drawbar that way, turning the trailer to the right. Reverse slowly with small steering movements.

- key: loads-empty-unbraked
  learningPoint: speed
  categories: [car]
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Ett obromsat släp har tjänstevikt 200 kg och totalvikt 750 kg. Bilens tjänstevikt är 1 100 kg. När får du köra i 80 km/h?
    correct: Bara när släpet är olastat
    wrong:
      - När lasten väger högst 350 kg
      - Med all last som släpet tål
      - Inte i något fall
    explanation: För ett olastat släp jämförs tjänstevikten med halva bilens tjänstevikt, 550 kg. Så fort släpet är lastat räknas totalvikten, och den är för hög.
  en:
    text: An unbraked trailer has a kerb weight of 200 kg and a total weight of 750 kg. The car's kerb weight is 1,100 kg. When may you drive at 80 km/h?
    correct: Only when the trailer is unloaded
    wrong:
      - When the load weighs at most 350 kg
      - With any load that the trailer can take
      - Not in any case
    explanation: For an unloaded trailer, its kerb weight is compared with half the car's, 550 kg. As soon as it is loaded the total weight counts, and that is too high.

- key: loads-find-towing-limit
  learningPoint: towing-limit
  categories: [car]
  source: 1998:1276 4 kap. 3 §
  sv:
    text: Var ser du hur tungt släp din bil är godkänd för att dra?
    correct: I bilens registreringsbevis
    wrong:
      - I släpets registreringsbevis
      - På baksidan av körkortet
      - I bilens försäkringsbrev
    explanation: Högsta släpvagnsvikt är en uppgift om bilen. Körkortet visar vad du har behörighet till, men inte vad bilen klarar.
  en:
    text: Where do you see how heavy a trailer your car is approved to tow?
    correct: In the car's registration certificate
    wrong:
      - In the trailer's registration certificate
      - On the back of the driving licence
      - In the car's insurance policy
    explanation: The maximum trailer weight is a fact about the car. Your licence shows what you are entitled to drive, but not what the car can manage.

- key: loads-canoe-in-front
  learningPoint: marking
  categories: [car]
  source: 1998:1276 3 kap. 82 §
  sv:
    text: En röd kanot på taket sticker ut en halv meter framför bilen och syns tydligt i dagsljuset. Måste den märkas ut framtill?
    correct: Nej, utsticket är kort och syns tydligt
    wrong:
      - Ja, all last framför bilen måste ha en flagga
      - Ja, med en vit lykta
      - Nej, last framtill märks inte ut
    explanation: Last som skjuter ut mindre än en meter framtill behöver inte märkas ut om andra ser den tydligt. Är den längre eller svår att se krävs märkning.
  en:
    text: A red canoe on the roof projects half a metre in front of the car and is clearly visible in daylight. Must it be marked at the front?
    correct: No, the overhang is short and easy to see
    wrong:
      - Yes, any load in front of the car must have a flag
      - Yes, with a white lamp
      - No, loads are not marked at the front
    explanation: A load projecting less than a metre at the front need not be marked if others can see it clearly. If it is longer or hard to see, marking is required.
