- key: belts-leg-reach
  learningPoint: position
  categories: [car, truck]
  source: driving technique
  sv:
    text: Hur vet du att stolen står på rätt avstånd från pedalerna?
    correct: Benet är lite böjt när pedalen är i botten
    wrong:
      - Benet är helt rakt när pedalen är i botten
      - Jag når precis pedalen med tåspetsarna
      - Knäna ligger an mot panelen när jag släpper pedalen
    explanation: Med böjt ben har du kraft kvar till en nödbromsning. Ett sträckt ben ger mindre kraft och skadas lättare i en krock.
  en:
    text: How do you know that the seat is the right distance from the pedals?
    correct: My leg is slightly bent with the pedal fully down
    wrong:
      - My leg is quite straight with the pedal fully down
      - I can just reach the pedal with my toes
      - My knees touch the dashboard when I release the pedal
    explanation: With a bent leg you have strength left for an emergency stop. A straight leg gives less force and is more easily injured in a crash.

- key: belts-reclined-passenger
  learningPoint: position
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Din passagerare fäller ryggstödet långt bakåt för att sova. Vad är risken vid en krock?
    correct: Att hen glider under bältet
    wrong:
      - Att bältet låser sig för tidigt
      - Att krockkudden inte löser ut
      - Att nackskyddet lossnar från stolen
    explanation: När kroppen ligger ner får bältet inget grepp om axel och höft. Höftbandet kan då pressas in i magen och ge svåra skador.
  en:
    text: Your passenger reclines the seat a long way to sleep. What is the risk in a crash?
    correct: They slide under the belt
    wrong:
      - The belt locks much too early
      - The airbag fails to deploy
      - The head restraint comes off the seat
    explanation: When the body is lying down, the belt cannot hold the shoulder and hips. The lap strap may then be forced into the stomach and cause severe injuries.

- key: belts-choose-head-restraint
  learningPoint: head-restraint
  categories: [car, truck]
  free: true
  image: diagrams/belts-head-restraints
  source: vehicle technology
  sv:
    text: Vem har bäst skydd för nacken?
    correct: B
    wrong:
      - A
      - C
    explanation: Skyddet ska nå upp till hjässan och vara nära huvudet, som för B. Hos A sitter det för lågt, och C har för långt till skyddet.
  en:
    text: Whose neck is best protected?
    correct: B
    wrong:
      - A
      - C
    explanation: The restraint should reach the top of the head and be close to it, as for B. A's is too low, and C is too far from it.

- key: belts-whiplash-crash
  learningPoint: head-restraint
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Vid vilken olycka gör nackskyddet störst nytta?
    correct: När jag blir påkörd bakifrån
    wrong:
      - När jag blir påkörd från sidan
      - När bilen voltar
      - När jag kör in i ett vägräcke
    explanation: Vid en påkörning bakifrån knuffas kroppen framåt medan huvudet blir kvar. Nackskyddet fångar huvudet. Mot sidokrockar hjälper det föga.
  en:
    text: In which accident is the head restraint most useful?
    correct: When I am hit from behind
    wrong:
      - When I am hit from the side
      - When the vehicle rolls
      - When I drive into a crash barrier
    explanation: In a rear impact the body is pushed forwards while the head lags behind. The restraint catches the head. It does little in a side impact.

- key: belts-belt-exception
  learningPoint: belt-duty
  categories: [car, truck]
  source: 1998:1276 4 kap. 10 §; 1998:1276 4 kap. 10 d §
  sv:
    text: När får du köra utan bälte?
    correct: När jag backar
    wrong:
      - När jag kör högst 30 km/h
      - När jag kör i långsam kö
      - När bilen har krockkudde
    explanation: Backning är ett av undantagen, liksom körning inom till exempel en parkeringsplats. Låg fart på en vanlig väg är inget undantag.
  en:
    text: When may you drive without a seat belt?
    correct: When reversing
    wrong:
      - When doing 30 km/h or less
      - When moving in a slow queue
      - When the vehicle has an airbag
    explanation: Reversing is one of the exceptions, as is driving within a car park, for example. Low speed on an ordinary road is no exception.

- key: belts-seat-without-belt
  learningPoint: belt-duty
  categories: [car]
  source: 1998:1276 4 kap. 10 §; 1998:1276 4 kap. 10 d §
  sv:
    text: En äldre bil har bälten fram men inte bak. Du tar med en vuxen passagerare. Var ska hen sitta?
    correct: Fram, med bältet på
    wrong:
      - Bak, eftersom det är säkrast
      - Var hen vill, eftersom bilen är gammal
      - Bak, om resan är kort
    explanation: Finns det en ledig plats med bälte ska den användas. Att bilen är gammal ger ingen rätt att välja bort den platsen.
  en:
    text: An older car has belts in the front but not in the back. You take one adult passenger. Where must they sit?
    correct: In front, wearing the belt
    wrong:
      - In the back, since it is safest
      - Anywhere, since the car is old
      - In the back, if the trip is short
    explanation: If a seat with a belt is free, it must be used. The car's age gives no right to choose another seat.

- key: belts-leaving-car-park
  learningPoint: belt-duty
  categories: [car, truck]
  source: 1998:1276 4 kap. 10 §; 1998:1276 4 kap. 10 d §
  sv:
    text: Du har kört utan bälte inne på en bensinstation och ska nu 200 meter längs gatan. Vad gäller?
    correct: Bältet ska vara på innan jag kör ut på gatan
    wrong:
      - Bälte behövs först efter 500 meter
      - Bälte behövs först över 30 km/h
      - Bälte behövs inte i tätort
    explanation: Undantaget gäller bara inom stationsområdet. På gatan krävs bälte hur kort sträckan än är.
  en:
    text: You have driven without a belt within a filling station and are now going 200 metres along the street. What applies?
    correct: The belt must be on before I enter the street
    wrong:
      - A belt is needed only after 500 metres
      - A belt is needed only above 30 km/h
      - No belt is needed in a built-up area
    explanation: The exception applies only within the station area. On the street a belt is required, however short the distance.

- key: belts-three-passengers
  learningPoint: responsibility
  categories: [car, truck]
  free: true
  source: 1998:1276 4 kap. 10 c §
  sv:
    text: Dina passagerare är 14 och 16 år. Vems bälte ansvarar du för, utöver ditt eget?
    correct: 14-åringens
    wrong:
      - Bådas
      - 16-åringens
      - Ingens, de ansvarar själva
    explanation: Föraren ska se till att passagerare under 15 år använder bälte. Gränsen är alltså inte 18 år, och 16-åringen ansvarar själv.
  en:
    text: Your passengers are 14 and 16 years old. Whose belt are you responsible for, besides your own?
    correct: The 14-year-old's
    wrong:
      - Both of theirs
      - The 16-year-old's
      - Neither, they answer for themselves
    explanation: The driver must see that passengers under 15 wear a belt. The limit is not 18, so the 16-year-old is responsible for their own.

- key: belts-one-too-many
  learningPoint: passengers
  categories: [car]
  source: 1998:1276 4 kap. 6 §
  sv:
    text: Bilen är registrerad för fyra passagerare. Får du ta med fem om två av dem är små barn?
    correct: Nej, även små barn räknas med
    wrong:
      - Ja, om barnen delar ett bälte
      - Ja, om ett barn sitter i knät
      - Ja, om maximilasten inte överskrids
    explanation: Varje barn räknas som en passagerare och ska ha en egen plats. Vikten ändrar inte hur många bilen är registrerad för.
  en:
    text: The car is registered for four passengers. May you take five if two of them are small children?
    correct: No, small children count as well
    wrong:
      - Yes, if the children share a belt
      - Yes, if one child sits on a lap
      - Yes, if the maximum load is not exceeded
    explanation: Each child counts as a passenger and needs their own seat. Weight does not change the number for which the car is registered.

- key: belts-choose-belt-route
  learningPoint: belt-fit
  categories: [car, truck]
  free: true
  image: diagrams/belts-belt-routes
  source: vehicle technology
  sv:
    text: Vem har bältet rätt placerat?
    correct: C
    wrong:
      - A
      - B
    explanation: Hos C går bältet över axeln och lågt över höften. Under armen, som hos A, håller det inte överkroppen. Över magen, som hos B, kan det skada inre organ.
  en:
    text: Who is wearing the belt correctly?
    correct: C
    wrong:
      - A
      - B
    explanation: C's belt runs over the shoulder and low over the hips. Under the arm, as for A, it does not hold the upper body. Over the stomach, as for B, it can injure organs.

- key: belts-thick-coat
  learningPoint: belt-fit
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Varför bör du öppna en tjock täckjacka innan du tar på bältet?
    correct: För att bältet ska ligga tätt mot kroppen
    wrong:
      - För att bältet inte ska slitas
      - För att krockkudden ska lösa ut
      - För att låset ska gå att öppna
    explanation: Jackan pressas ihop i en krock, så du hinner kastas framåt innan bältet tar emot. Krockkudden påverkas inte av kläderna.
  en:
    text: Why should you open a thick padded coat before putting on the belt?
    correct: So that the belt lies close to my body
    wrong:
      - So that the belt does not wear
      - So that the airbag will deploy
      - So that the buckle can be opened
    explanation: The coat compresses in a crash, so you are thrown forwards before the belt holds you. Clothing does not affect the airbag.

- key: belts-pregnant
  learningPoint: belt-fit
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Hur bör en gravid kvinna använda bältet?
    correct: Med höftbandet under magen
    wrong:
      - Med höftbandet mitt över magen
      - Med axelbandet bakom ryggen
      - Löst, så att det inte trycker
    explanation: Höftbandet ska ligga lågt mot bäckenet och axelbandet vid sidan av magen. Ett sträckt bälte skyddar både kvinnan och barnet.
  en:
    text: How should a pregnant woman wear the belt?
    correct: With the lap strap below the bump
    wrong:
      - With the lap strap right across the bump
      - With the shoulder strap behind her back
      - Loosely, so that it does not press
    explanation: The lap strap should lie low on the pelvis and the shoulder strap beside the bump. A tight belt protects both mother and baby.

- key: belts-belt-after-crash
  learningPoint: belt-fit
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Bältena användes i en kraftig krock men ser hela ut. Vad bör göras när bilen lagas?
    correct: De ska bytas ut mot nya bälten
    wrong:
      - De kan behållas om de rullar in
      - De ska tvättas och torkas
      - De kan flyttas till en annan plats
    explanation: Bandet töjs i en krock och bältessträckaren fungerar bara en gång. Skadorna behöver inte synas.
  en:
    text: The belts were worn in a severe crash but look intact. What should be done when the vehicle is repaired?
    correct: They should be replaced with new ones
    wrong:
      - They can stay if they still retract
      - They should be washed and dried
      - They can be moved to another seat
    explanation: The webbing stretches in a crash, and a pretensioner works only once. The damage need not be visible.

- key: belts-pretensioner
  learningPoint: belt-fit
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Vad gör en bältessträckare?
    correct: Drar åt bältet i början av en krock
    wrong:
      - Förlänger bältet för stora personer och barnstolar
      - Varnar när någon har glömt att ta på bältet
      - Öppnar låset efter en krock
    explanation: Sträckaren tar bort slack så att kroppen bromsas tidigare. Det är bältespåminnaren som varnar.
  en:
    text: What does a belt pretensioner do?
    correct: Tightens the belt at the start of a crash
    wrong:
      - Lengthens the belt for large people and child seats
      - Warns when somebody has forgotten to fasten the belt
      - Opens the buckle after a crash
    explanation: The pretensioner removes slack so that the body is slowed earlier. It is the belt reminder that gives a warning.

- key: belts-tug-test
  learningPoint: belt-fit
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Du rycker snabbt i bältet vid säkerhetskontrollen. Vad ska hända?
    correct: Det ska låsa sig direkt i rullen
    wrong:
      - Det ska löpa ut mjukt
      - Det ska lossna ur låset
      - En varningslampa ska tändas
    explanation: Rullen ska spärra vid ett snabbt ryck, precis som i en krock. Bara när du drar sakta ska bältet löpa ut.
  en:
    text: You tug the belt sharply during a safety check. What should happen?
    correct: It should lock at once in the reel
    wrong:
      - It should run out smoothly
      - It should leave the buckle
      - A warning light should come on
    explanation: The reel should lock at a sharp tug, just as in a crash. The belt should run out only when you pull slowly.

- key: belts-airbag-without-belt
  learningPoint: airbag
  categories: [car, truck]
  free: true
  source: vehicle technology
  sv:
    text: Hur skyddar krockkudden en förare som inte har bälte?
    correct: Dåligt, och den kan själv ge svåra skador
    wrong:
      - Lika bra som bältet i stadstrafik
      - Bättre, eftersom föraren når kudden tidigare
      - Fullt ut vid frontalkrock
    explanation: Utan bälte kastas föraren mot kudden medan den blåses upp. Den är gjord för att ta emot en kropp som bältet redan bromsar.
  en:
    text: How does an airbag protect a driver who is not wearing a belt?
    correct: Poorly, and it can itself cause severe injury
    wrong:
      - As well as a belt in town traffic
      - Better, since the driver reaches the bag sooner
      - Fully in a frontal crash
    explanation: Without a belt, the driver is thrown at the bag while it inflates. It is designed to catch a body that the belt is already slowing.

- key: belts-distance-to-wheel
  learningPoint: airbag
  categories: [car, truck]
  image: diagrams/belts-wheel-distance
  source: vehicle technology
  sv:
    text: Ratten har krockkudde. Vilket är det minsta avstånd du bör ha mellan bröstet och ratten?
    correct: Cirka 25 cm
    wrong:
      - Cirka 5 cm
      - Cirka 10 cm
      - Cirka 75 cm
    explanation: Kudden behöver omkring 25 cm för att vecklas ut innan den tar emot dig. Sitter du närmare kan den slå dig hårt.
  en:
    text: The steering wheel has an airbag. What is the least distance that you should keep between your chest and the wheel?
    correct: About 25 cm
    wrong:
      - About 5 cm
      - About 10 cm
      - About 75 cm
    explanation: The bag needs about 25 cm to unfold before it catches you. If you sit closer, it can hit you hard.

- key: belts-feet-on-dashboard
  learningPoint: airbag
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Din passagerare har bältet på och lägger fötterna på instrumentpanelen. Vad är den största faran?
    correct: Krockkudden kan slunga benen mot ansiktet
    wrong:
      - Kudden kan lösas ut av fötternas tyngd
      - Bältet kan låsa sig
      - Rutan kan imma igen
    explanation: Kudden slår ut genom panelen med stor kraft vid en krock. Den löses ut av krockgivare, inte av tryck mot luckan.
  en:
    text: Your passenger is wearing the belt and puts their feet on the dashboard. What is the greatest danger?
    correct: The airbag can hurl their legs into their face
    wrong:
      - The weight of the feet can set off the bag
      - The belt may lock
      - The windscreen may mist up
    explanation: In a crash the bag bursts through the dashboard with great force. It is triggered by crash sensors, not by pressure on the cover.

- key: belts-height-limit
  learningPoint: child-law
  categories: [car, truck]
  free: true
  image: diagrams/belts-child-height
  source: 1998:1276 4 kap. 10 §
  sv:
    text: Barnet är nio år och så långt som bilden visar. Vad krävs på en långresa?
    correct: Bälteskudde eller bältesstol tillsammans med bältet
    wrong:
      - Enbart bälte, eftersom barnet är över sju år
      - Enbart bälte, om det ställs lågt
      - En vanlig kudde under bältet
    explanation: Barn kortare än 135 cm ska ha ett särskilt barnskydd, oavsett ålder. En vanlig kudde glider undan i en krock.
  en:
    text: The child is nine years old and as tall as the picture shows. What is required on a long journey?
    correct: A booster cushion or seat together with the belt
    wrong:
      - The belt alone, as the child is over seven
      - The belt alone, if it is set low
      - An ordinary cushion under the belt
    explanation: Children shorter than 135 cm need a child restraint, whatever their age. An ordinary cushion slides away in a crash.

- key: belts-unexpected-lift
  learningPoint: child-law
  categories: [car]
  source: 1998:1276 4 kap. 10 §
  sv:
    text: Du måste oväntat skjutsa en sexåring på 118 cm en kort bit och saknar barnskydd. Hur får barnet åka?
    correct: I baksätet med bälte
    wrong:
      - I framsätet med bälte
      - I knät på en bältad vuxen
      - Fram, om krockkudden är urkopplad
    explanation: Vid en tillfällig, kort transport får ett barn som fyllt tre åka med enbart bälte, men inte i framsätet.
  en:
    text: You unexpectedly have to take a six-year-old of 118 cm a short way and have no child restraint. How may the child travel?
    correct: In the back with a belt
    wrong:
      - In the front with a belt
      - On the lap of a belted adult
      - In front, if the airbag is off
    explanation: On an occasional short journey, a child aged three or over may use the belt alone, but not in the front seat.

- key: belts-two-year-old
  learningPoint: child-law
  categories: [car]
  source: 1998:1276 4 kap. 10 §
  sv:
    text: När får en tvååring åka bil utan barnskydd?
    correct: I baksätet under en tillfällig, kort taxiresa
    wrong:
      - I baksätet på väg till förskolan
      - I framsätet på en taxi
      - När en förälder håller i barnet
    explanation: För barn under tre år gäller undantaget bara tillfälliga, korta taxiresor, och inte i framsätet. I din egen bil krävs barnskydd.
  en:
    text: When may a two-year-old travel by car without a child restraint?
    correct: In the back on an occasional short taxi ride
    wrong:
      - In the back on the way to nursery
      - In the front of a taxi
      - When a parent holds the child
    explanation: For children under three, the exception covers only occasional short taxi rides, and not the front seat. In your own car a restraint is required.

- key: belts-why-rear-facing
  learningPoint: child-seats
  categories: [car, truck]
  free: true
  image: diagrams/belts-rear-facing
  source: vehicle technology
  sv:
    text: Varför åker små barn säkrast så här?
    correct: Nacken belastas mindre vid en frontalkrock
    wrong:
      - Barnet blir mer sällan åksjukt
      - Selen behöver inte spännas lika hårt som annars
      - Stolen tål då en krockkudde
    explanation: Stolen tar emot huvud och rygg samtidigt. Framåtvänt kastas det tunga huvudet fram medan kroppen hålls fast.
  en:
    text: Why are small children safest travelling like this?
    correct: The neck takes less load in a frontal crash
    wrong:
      - The child is less often travel-sick
      - The harness need not be as tight as otherwise
      - The seat can then withstand an airbag
    explanation: The seat catches head and back together. Facing forwards, the heavy head is thrown ahead while the body is held.

- key: belts-turn-forward
  learningPoint: child-seats
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Hur länge bör ett barn åka bakåtvänt?
    correct: Till minst fyra års ålder
    wrong:
      - Tills det kan sitta utan stöd
      - Till ett års ålder
      - Tills fötterna når ryggstödet
    explanation: Nacken är känslig i flera år. Böjda ben är inget skäl att vända barnet, så länge det ryms inom stolens gränser för längd och vikt.
  en:
    text: How long should a child travel rear-facing?
    correct: Until at least the age of four
    wrong:
      - Until they can sit up without support
      - Until the age of one
      - Until their feet reach the backrest
    explanation: The neck is vulnerable for several years. Bent legs are no reason to turn the child, as long as they are within the seat's height and weight limits.

- key: belts-booster-purpose
  learningPoint: child-seats
  categories: [car, truck]
  image: diagrams/belts-booster
  source: vehicle technology
  sv:
    text: Vilken är bälteskuddens viktigaste uppgift?
    correct: Att få bältet att ligga rätt över höften
    wrong:
      - Att ge barnet bättre utsikt
      - Att dämpa stötarna mot barnets rygg och nacke
      - Att skydda mot krockkudden
    explanation: Kudden lyfter barnet och styr höftbandet ner mot låren. Annars kan bältet glida upp över magen i en krock.
  en:
    text: What is the main job of a booster cushion?
    correct: To make the belt lie correctly over the hips
    wrong:
      - To give the child a better view
      - To soften the jolts to the child's back and neck
      - To protect against the airbag
    explanation: The cushion lifts the child and guides the lap strap down to the thighs. Otherwise the belt can ride up over the stomach in a crash.

- key: belts-isofix
  learningPoint: child-seats
  categories: [car]
  source: vehicle technology
  sv:
    text: Vad är fördelen med att fästa bilbarnstolen med Isofix?
    correct: Risken att montera fel minskar
    wrong:
      - Krockkudden kopplas ur i alla bilar
      - Barnet behöver ingen sele eller bälte
      - Stolen passar barn i alla åldrar
    explanation: Stolen klickas fast i fästen i karossen. Du måste ändå spänna fast barnet och själv kontrollera krockkudden.
  en:
    text: What is the advantage of attaching a child seat with Isofix?
    correct: It is less likely to be fitted wrongly
    wrong:
      - The airbag is switched off in every car
      - The child needs neither harness nor belt
      - The seat will suit children of every age
    explanation: The seat clicks into anchorages in the body of the car. You must still strap the child in and check the airbag yourself.

- key: belts-active-airbag
  learningPoint: child-airbag
  categories: [car, truck]
  image: diagrams/belts-rear-facing-airbag
  source: vehicle technology
  sv:
    text: Krockkudden framför platsen är inkopplad. Kan barnet åka så här?
    correct: Nej, kudden måste kopplas ur
    wrong:
      - Ja, om sätet skjuts längst bak
      - Ja, om stolen är E-märkt och rätt fäst
      - Ja, i högst 50 km/h
    explanation: Kudden träffar stolens rygg precis bakom barnets huvud och kan döda barnet. Det räcker inte att skjuta bak sätet.
  en:
    text: The airbag in front of this seat is active. Can the child travel like this?
    correct: No, the airbag must be off
    wrong:
      - Yes, if the seat is slid right back
      - Yes, if the child seat is E-marked
      - Yes, at up to 50 km/h
    explanation: The bag strikes the back of the child seat just behind the head and can kill the child. Sliding the seat back is not enough.

- key: belts-airbag-height
  learningPoint: child-airbag
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Hur långt bör ett barn minst vara för att sitta framför en aktiv krockkudde?
    correct: 140 cm
    wrong:
      - 110 cm
      - 125 cm
      - 135 cm
    explanation: Rådet är minst 140 cm, eftersom kudden är gjord för vuxna. Gränsen 135 cm gäller kravet på barnskydd.
  en:
    text: How tall should a child be, at least, to sit in front of an active airbag?
    correct: 140 cm
    wrong:
      - 110 cm
      - 125 cm
      - 135 cm
    explanation: The advice is at least 140 cm, because the bag is designed for adults. The 135 cm limit concerns the duty to use a child restraint.

- key: belts-unbelted-behind
  learningPoint: loose
  categories: [car]
  source: physics
  sv:
    text: En vuxen i baksätet vill åka utan bälte och säger att det bara är hens egen risk. Stämmer det?
    correct: Nej, hen kan kastas mot den som sitter fram
    wrong:
      - Ja, framsätets rygg är byggd för att ta emot hen
      - Ja, om bilen har sidokrockkuddar
      - Ja, i farter under 50 km/h
    explanation: Kroppen fortsätter framåt i bilens fart. Redan i stadstrafik kan den pressa ihop framsätet och skada den som sitter där svårt.
  en:
    text: An adult in the back wants to travel unbelted and says that the risk is theirs alone. Is that true?
    correct: No, they can be thrown against the person in front
    wrong:
      - Yes, the back of the front seat is built to stop them
      - Yes, if the car has side airbags
      - Yes, at speeds below 50 km/h
    explanation: The body carries on at the car's speed. Even in town it can crush the front seat and seriously injure its occupant.

- key: belts-dog-in-car
  learningPoint: loose
  categories: [car, truck]
  source: physics
  sv:
    text: Hur tar du säkrast med en hund?
    correct: I en förankrad bur
    wrong:
      - I knät på en passagerare
      - Lös på golvet framför sätet
      - Med kopplet knutet i nackskyddet
    explanation: En lös hund kan störa dig och kastas runt i en krock. Ett koppel i halsbandet kan strypa den. Använd bur eller bilsele.
  en:
    text: What is the safest way to carry a dog?
    correct: In an anchored crate
    wrong:
      - On a passenger's lap
      - Loose on the floor in front of the seat
      - With its lead tied to the head restraint
    explanation: A loose dog can distract you and is thrown about in a crash. A lead on its collar can strangle it. Use a crate or a car harness.

- key: belts-chafing-strap
  learningPoint: belt-fit
  categories: [car]
  image: diagrams/belts-booster
  source: vehicle technology
  sv:
    text: Barnet klagar på att axelbandet skaver mot halsen. Vad gör du?
    correct: Stannar och justerar bältets höjd
    wrong:
      - Låter barnet lägga bandet under armen
      - Lägger bandet bakom ryggen och drar åt höftbandet
      - Ger bältet lite extra slack
    explanation: Flytta bältets fäste eller bältesstolens nackstöd, så att bandet ligger över axeln. Under armen eller bakom ryggen håller det inte överkroppen i en krock.
  en:
    text: The child complains that the shoulder strap chafes their neck. What do you do?
    correct: Stop and adjust the height of the belt
    wrong:
      - Let the child put the strap under their arm
      - Put the strap behind their back and tighten the lap strap
      - Give the belt a little extra slack
    explanation: Move the belt anchorage or the booster seat's headrest, so that the strap lies over the shoulder. Under the arm or behind the back, it does not hold the upper body in a crash.
