- key: moped-classes-plate-means-class
  learningPoint: class-one
  categories: [moped]
  free: true
  image: diagrams/moped-with-plate
  source: 2019:370 5 §; 1998:488 2 kap. 1 §
  sv:
    text: Mopeden på bilden har registreringsskylt. Vad säger det dig?
    correct: Den är klass I och kräver körkort
    wrong:
      - Den är klass II och kräver förarbevis
      - Den får köras på motortrafikled
      - Den är godkänd för passagerare
    explanation: Det är bara moped klass I som registreras och har skylt, och för den krävs körkort. Skylten säger inget om passagerare, och ingen moped får köras på motortrafikled.
  en:
    text: The moped in the picture has a number plate. What does that tell you?
    correct: It is class I and needs a driving licence
    wrong:
      - It is class II and needs a rider's certificate
      - It may be ridden on an expressway
      - It is approved for a passenger
    explanation: Only class I mopeds are registered and carry a plate, and they require a driving licence. The plate says nothing about passengers, and no moped may use an expressway.

- key: moped-classes-engine-size
  learningPoint: class-one
  categories: [moped]
  source: 2001:559 2 §
  sv:
    text: En tvåhjulig bensinskoter går i högst 45 km/h men har en motor på 80 kubikcentimeter. Vad är den för fordon?
    correct: En motorcykel
    wrong:
      - En moped klass I
      - En moped klass II
      - Ett motorredskap
    explanation: En mopeds bensinmotor får vara på högst 50 kubikcentimeter. Det räcker att en av gränserna överskrids för att fordonet ska bli en motorcykel, även om farten stämmer.
  en:
    text: A two-wheeled petrol scooter does at most 45 km/h but has an 80 cubic centimetre engine. What kind of vehicle is it?
    correct: A motorcycle
    wrong:
      - A class I moped
      - A class II moped
      - Mobile machinery
    explanation: A moped's petrol engine may be at most 50 cubic centimetres. Exceeding one of the limits is enough to make the vehicle a motorcycle, even if the speed fits.

- key: moped-classes-electric-data
  learningPoint: class-one
  categories: [moped]
  image: diagrams/moped-data-electric
  source: 2001:559 2 §
  sv:
    text: Bilden visar vad en elmoped är konstruerad för. Vilken behörighet behöver du minst?
    correct: Körkort med behörigheten AM
    wrong:
      - Förarbevis för moped klass II
      - Körkort för lätt motorcykel, A1
      - Ingen, den går på el
    explanation: Med 45 km/h och 3 kW är fordonet en moped klass I, som kräver AM. Eldrift ändrar varken klassen eller kravet på körkort.
  en:
    text: The picture shows what an electric moped is designed for. What is the least entitlement you need?
    correct: A driving licence with category AM
    wrong:
      - A rider's certificate for class II mopeds
      - A light motorcycle licence, A1
      - None, as it is electric
    explanation: At 45 km/h and 3 kW the vehicle is a class I moped, which requires AM. Electric drive changes neither the class nor the licence requirement.

- key: moped-classes-slow-data
  learningPoint: class-two
  categories: [moped]
  image: diagrams/moped-data-slow
  source: 2001:559 2 §
  sv:
    text: Mopeden är konstruerad för farten och effekten på bilden. Vad räknas den som?
    correct: Moped klass II
    wrong:
      - Moped klass I
      - Cykel med hjälpmotor
      - EU-moped
    explanation: Högst 25 km/h och högst 1 kW är gränserna för klass II. Den är ett motorfordon och ingen cykel, även om den ofta följer samma trafikregler.
  en:
    text: The moped is designed for the speed and power in the picture. What does it count as?
    correct: A class II moped
    wrong:
      - A class I moped
      - A motor-assisted bicycle
      - An EU moped
    explanation: At most 25 km/h and at most 1 kW are the limits for class II. It is a motor vehicle, not a bicycle, although it often follows the same traffic rules.

- key: moped-classes-grandfathers-moped
  learningPoint: class-two
  categories: [moped]
  source: 2001:559 2 §
  sv:
    text: Din farfars svenska moped från 1975 är godkänd för 30 km/h och är i originalskick. Vilka regler följer du när du kör den?
    correct: Reglerna för moped klass II
    wrong:
      - Reglerna för moped klass I
      - Reglerna för lätt motorcykel
      - Reglerna för A-traktor
    explanation: Mopeder som godkändes enligt de äldre svenska reglerna räknas till klass II så länge de inte har ändrats. Det gäller trots att de går fortare än 25 km/h.
  en:
    text: Your grandfather's Swedish moped from 1975 is approved for 30 km/h and is in original condition. Which rules do you follow when riding it?
    correct: The rules for class II mopeds
    wrong:
      - The rules for class I mopeds
      - The rules for light motorcycles
      - The rules for A-tractors
    explanation: Mopeds approved under the older Swedish rules count as class II as long as they have not been modified. This applies even though they exceed 25 km/h.

- key: moped-classes-downhill-seventy
  learningPoint: speed-cap
  categories: [moped]
  free: true
  image: signs/C31-70
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Du kör moped klass I nedför en lång backe där det här märket gäller. Hur fort får du köra som mest?
    correct: 45 km/h
    wrong:
      - 50 km/h
      - 60 km/h
      - 70 km/h
    explanation: En moped klass I får inte köras fortare än 45 km/h, oavsett vad märket visar. Rullar den fortare i backen måste du bromsa.
  en:
    text: You are riding a class I moped down a long hill where this sign applies. What is the fastest you may go?
    correct: 45 km/h
    wrong:
      - 50 km/h
      - 60 km/h
      - 70 km/h
    explanation: A class I moped may not be ridden faster than 45 km/h, whatever the sign shows. If it rolls faster downhill, you must brake.

- key: moped-classes-moped-car-after-course
  learningPoint: entitlement
  categories: [moped]
  image: diagrams/moped-car
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Du är 15 år och tog AM efter en kurs på tvåhjulig moped. Vad mer krävs för att du ska få köra mopedbilen på bilden?
    correct: Ingenting
    wrong:
      - En tilläggskurs för fyra hjul
      - Att jag har fyllt 16 år
      - Att prövotiden är slut
    explanation: AM gäller alla mopeder klass I, oavsett hur många hjul mopeden på kursen hade. Lär ändå känna mopedbilen på en lugn plats först.
  en:
    text: You are 15 and took AM after a course on a two-wheeled moped. What else do you need before you may drive the moped car in the picture?
    correct: Nothing
    wrong:
      - An extra course for four wheels
      - To have turned 16
      - To have finished my probation
    explanation: AM covers all class I mopeds, however many wheels the moped on the course had. Still, get to know the moped car somewhere quiet first.

- key: moped-classes-strong-e-scooter
  learningPoint: bicycle-boundary
  categories: [moped]
  image: diagrams/moped-kick-scooter
  source: 2001:559 2 §
  sv:
    text: Du har AM-körkort och hittar en elsparkcykel med uppgifterna på bilden. Den är inte godkänd som moped. Får du köra den i trafik?
    correct: Nej, den är för stark och snabb för att vara en cykel
    wrong:
      - Ja, på cykelbanan om jag håller högst 20 km/h
      - Ja, på körbanan om jag har mopedhjälm
      - Ja, elsparkcyklar räknas som cyklar
    explanation: En elsparkcykel är en cykel bara om den är byggd för högst 20 km/h och har högst 250 watt. Det är konstruktionen som räknas, så varken låg fart eller körkort gör den här laglig.
  en:
    text: You hold an AM licence and find an e-scooter with the figures in the picture. It is not approved as a moped. May you ride it in traffic?
    correct: No, it is too powerful and fast to be a bicycle
    wrong:
      - Yes, on the cycle path if I keep to 20 km/h
      - Yes, on the road if I wear a moped helmet
      - Yes, e-scooters count as bicycles
    explanation: An e-scooter is a bicycle only if it is built for at most 20 km/h and has at most 250 watts. The design is what counts, so neither a low speed nor a licence makes this one legal.

- key: moped-classes-strong-e-bike
  learningPoint: bicycle-boundary
  categories: [moped]
  source: 2001:559 2 §
  sv:
    text: En elcykel har en motor på 900 watt som hjälper till upp till 25 km/h när du trampar. Vad är den enligt lagen?
    correct: En moped klass II
    wrong:
      - En vanlig cykel
      - En moped klass I
      - En lätt motorcykel
    explanation: En cykel får ha en motor på högst 250 watt. Med upp till 1 kW och motorhjälp till 25 km/h är fordonet en moped klass II, även om det ser ut som en cykel.
  en:
    text: An electric bike has a 900 watt motor that helps up to 25 km/h while you pedal. What is it in law?
    correct: A class II moped
    wrong:
      - An ordinary bicycle
      - A class I moped
      - A light motorcycle
    explanation: A bicycle may have a motor of at most 250 watts. With up to 1 kW and assistance up to 25 km/h, the vehicle is a class II moped even if it looks like a bicycle.

- key: moped-classes-am-covers
  learningPoint: entitlement
  categories: [moped]
  image: diagrams/moped-licence-card
  source: 1998:488 2 kap. 2 §; 1998:488 2 kap. 3 §; 1998:488 2 kap. 5 §
  sv:
    text: Du har körkortet på bilden och ingen annan behörighet. Vilket av fordonen får du köra?
    correct: A-traktor
    wrong:
      - Lätt motorcykel
      - Terränghjuling
      - Lätt snöskoter
    explanation: AM gäller för mopeder, traktor a och motorredskap klass II, och A-traktorn är en traktor a. Snöskoter och terränghjuling kräver egna förarbevis, och lätt motorcykel kräver A1.
  en:
    text: You hold the licence in the picture and no other entitlement. Which of these vehicles may you drive?
    correct: An A-tractor
    wrong:
      - A light motorcycle
      - An off-road quad
      - A light snowmobile
    explanation: AM covers mopeds, category a tractors and class II mobile machinery, and the A-tractor is a category a tractor. Snowmobiles and off-road quads need their own certificates, and a light motorcycle needs A1.

- key: moped-classes-certificate-on-class-one
  learningPoint: entitlement
  categories: [moped]
  source: 1998:488 2 kap. 1 §; 1998:488 2 kap. 3 §
  sv:
    text: Nora har förarbevis för moped klass II. Får hon köra din EU-moped?
    correct: Nej, hon behöver körkort
    wrong:
      - Ja, om hon håller högst 25 km/h
      - Ja, om jag sitter bakom henne
      - Ja, om hon har körkortstillstånd
    explanation: Det är mopedens klass som avgör, inte hur fort den körs. Klass I kräver körkort, och varken ett tillstånd eller ditt sällskap ersätter det.
  en:
    text: Nora has a rider's certificate for class II mopeds. May she ride your EU moped?
    correct: No, she needs a driving licence
    wrong:
      - Yes, if she keeps to 25 km/h or less
      - Yes, if I sit behind her as a passenger
      - Yes, if she holds a learner permit
    explanation: The moped's class decides, not how fast it is ridden. Class I requires a driving licence, and neither a permit nor your company replaces it.

- key: moped-classes-parent-with-car-licence
  learningPoint: entitlement
  categories: [moped]
  source: 1998:488 2 kap. 7 b §
  sv:
    text: Din mamma har körkort för bil men har aldrig gått någon mopedkurs. Vilka mopeder får hon köra?
    correct: Mopeder av både klass I och klass II
    wrong:
      - Klass II, men inte klass I
      - Mopedbil, men ingen tvåhjuling
      - Inga, förrän hon har gått kursen
    explanation: Alla körkortsbehörigheter ger också AM. Hon får därför köra båda klasserna utan kurs, även om det är klokt att öva först.
  en:
    text: Your mother has a car licence but has never taken a moped course. Which mopeds may she ride?
    correct: Mopeds of both class I and class II
    wrong:
      - Class II, but not class I
      - A moped car, but no two-wheeler
      - None until she takes the course
    explanation: Every licence category also gives AM. She may therefore ride both classes without a course, although it is wise to practise first.

- key: moped-classes-moped-car-rules
  learningPoint: moped-car
  categories: [moped]
  image: diagrams/moped-car
  source: 2001:559 2 §
  sv:
    text: Fordonet på bilden är en mopedbil byggd för 45 km/h. Vilka trafikregler gäller för den?
    correct: De som gäller moped klass I
    wrong:
      - De som gäller personbil
      - De som gäller traktor
      - De som gäller fyrhjulig motorcykel
    explanation: Mopedbilen är en fyrhjulig moped klass I. Att den ser ut som en bil ger den inte bilens rättigheter, som att köra på motorväg.
  en:
    text: The vehicle in the picture is a moped car built for 45 km/h. Which traffic rules apply to it?
    correct: Those for a class I moped
    wrong:
      - Those for a car
      - Those for a tractor
      - Those for a four-wheeled motorcycle
    explanation: A moped car is a four-wheeled class I moped. Looking like a car does not give it a car's rights, such as using a motorway.

- key: moped-classes-moped-car-crash
  learningPoint: moped-car
  categories: [moped]
  image: diagrams/moped-car
  source: physics
  sv:
    text: En mopedbil krockar med en vanlig personbil. Varför är risken störst för dem i mopedbilen?
    correct: Den är mycket lättare och har svagare kaross
    wrong:
      - Den har så styv kaross att den inte kan tryckas ihop
      - Den får inte utrustas med bilbälten
      - Den är tyngre framtill än en personbil
    explanation: Det lätta fordonet får den största fartändringen i krocken, och karossen skyddar sämre än en personbils. Bältet hjälper, men gör inte mopedbilen lika säker som en bil.
  en:
    text: A moped car collides with an ordinary car. Why is the risk greatest for those in the moped car?
    correct: It is much lighter and has a weaker body
    wrong:
      - Its body is so rigid that it cannot be compressed
      - It may not be fitted with seat belts
      - It is heavier at the front than a car
    explanation: The lighter vehicle undergoes the greater change of speed in the crash, and its body protects less than a car's. The belt helps, but does not make a moped car as safe as a car.

- key: moped-classes-a-tractor-speed
  learningPoint: a-tractor
  categories: [moped]
  image: diagrams/moped-a-tractor
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Du kör A-traktor på en väg där gränsen är 60 km/h. Vilken är din högsta tillåtna fart?
    correct: 30 km/h
    wrong:
      - 40 km/h
      - 45 km/h
      - 60 km/h
    explanation: En traktor som är en ombyggd bil får köras i högst 30 km/h. Gränsen 45 km/h gäller moped klass I, trots att körkortet är detsamma.
  en:
    text: You are driving an A-tractor on a road where the limit is 60 km/h. What is your highest permitted speed?
    correct: 30 km/h
    wrong:
      - 40 km/h
      - 45 km/h
      - 60 km/h
    explanation: A tractor that is a converted car may be driven at no more than 30 km/h. The 45 km/h limit is for class I mopeds, even though the licence is the same.

- key: moped-classes-tractor-ban
  learningPoint: a-tractor
  categories: [moped]
  image: signs/C8
  source: 2007:90 2 kap. 8 §; 2001:559 2 §
  sv:
    text: Vilket av fordonen får du inte köra förbi det här märket?
    correct: En A-traktor
    wrong:
      - En mopedbil
      - En tvåhjulig EU-moped
      - En moped klass II
    explanation: Märket förbjuder traktor a och motorredskap klass II. A-traktorn är en traktor a fast den ser ut som en bil, medan mopedbilen är en moped.
  en:
    text: Which of these vehicles may you not drive past this sign?
    correct: An A-tractor
    wrong:
      - A moped car
      - A two-wheeled EU moped
      - A class II moped
    explanation: The sign prohibits category a tractors and class II mobile machinery. An A-tractor is such a tractor although it looks like a car, while a moped car is a moped.

- key: moped-classes-a-tractor-winter
  learningPoint: a-tractor
  categories: [moped]
  source: 1998:1276 4 kap. 18 a §
  sv:
    text: Det är 10 januari och snö på vägen. Vilka däck ska din A-traktor ha?
    correct: Vinterdäck, precis som en personbil
    wrong:
      - Valfria däck, eftersom den är en traktor
      - Vinterdäck på drivhjulen
      - Sommardäck med djupt mönster
    explanation: En traktor som är en ombyggd bil ska ha vinterdäck eller likvärdig utrustning vid vinterväglag från 1 december till 31 mars. Den låga farten ger inget undantag.
  en:
    text: It is 10 January and there is snow on the road. Which tyres must your A-tractor have?
    correct: Winter tyres, just like an ordinary car
    wrong:
      - Any tyres, because it is a tractor
      - Winter tyres on the driven wheels
      - Summer tyres with a deep tread
    explanation: A tractor that is a converted car must have winter tyres or equivalent equipment in winter conditions from 1 December to 31 March. Its low speed is no exception.

- key: moped-classes-a-tractor-belt
  learningPoint: a-tractor
  categories: [moped]
  image: diagrams/moped-a-tractor
  source: 1998:1276 4 kap. 10 §
  sv:
    text: A-traktorn på bilden har bilbälten. Du ska köra en kompis till skolan. Vem av er måste använda bälte?
    correct: Både jag och kompisen
    wrong:
      - Bara jag som kör
      - Bara kompisen
      - Ingen, eftersom den är en traktor
    explanation: Bälteskravet gäller alla som färdas i en A-traktor. Att fordonet räknas som traktor och bara får köras i 30 km/h ger inget undantag.
  en:
    text: The A-tractor in the picture has seat belts. You are driving a friend to school. Which of you must wear a belt?
    correct: Both my friend and I
    wrong:
      - Only I, as the driver
      - Only my friend
      - Neither, because it is a tractor
    explanation: Everyone travelling in an A-tractor must wear a belt. That it counts as a tractor and may only do 30 km/h is no exception.

- key: moped-classes-before-first-lesson
  learningPoint: permit
  categories: [moped]
  source: 1998:488 4 kap. 1 §
  sv:
    text: Vad måste du ha innan du övningskör moped klass I hos en utbildare?
    correct: Ett giltigt körkortstillstånd
    wrong:
      - Ett godkänt kunskapsprov
      - Ett förarbevis för moped klass II
      - En godkänd handledare
    explanation: Körkortstillståndet ska vara klart före den första körningen med klass I. Kunskapsprovet kommer sist, efter kursen.
  en:
    text: What must you have before you practise on a class I moped with a trainer?
    correct: A valid learner permit
    wrong:
      - A pass in the theory test
      - A rider's certificate for class II
      - An approved supervisor
    explanation: The learner permit must be granted before your first ride on class I. The theory test comes last, after the course.

- key: moped-classes-permit-assessment
  learningPoint: permit
  categories: [moped]
  source: 1998:488 3 kap. 2 §
  sv:
    text: Vad prövar Transportstyrelsen när du söker körkortstillstånd för AM?
    correct: Min syn, min hälsa och om jag är lämplig som förare
    wrong:
      - Om jag kan de viktigaste trafikreglerna
      - Om jag kan balansera och bromsa en moped
      - Om jag har tillgång till en försäkrad moped
    explanation: Tillståndet handlar om dina medicinska och personliga förhållanden. Kunskaperna prövas först i provet, och körningen övar du på kursen.
  en:
    text: What does Transportstyrelsen assess when you apply for a learner permit for AM?
    correct: My eyesight, my health and my suitability as a driver
    wrong:
      - Whether I know the main traffic rules
      - Whether I can balance and brake a moped
      - Whether I have access to an insured moped
    explanation: The permit concerns your medical and personal circumstances. Your knowledge is assessed later in the test, and you practise riding on the course.

- key: moped-classes-practice-age
  learningPoint: practice
  categories: [moped]
  source: 1998:488 4 kap. 2 §
  sv:
    text: Från vilken ålder får du övningsköra moped hos en behörig utbildare?
    correct: 14 år och 9 månader
    wrong:
      - 14 år och 6 månader
      - Dagen då jag fyller 14
      - Dagen då jag fyller 15
    explanation: Du får börja övningsköra tre månader före 15-årsdagen. Provet och körkortet får däremot vänta tills du har fyllt 15.
  en:
    text: From what age may you practise on a moped with an authorised trainer?
    correct: 14 years and 9 months
    wrong:
      - 14 years and 6 months
      - The day that I turn 14
      - The day that I turn 15
    explanation: You may start practising three months before your 15th birthday. The test and the licence, however, must wait until you are 15.

- key: moped-classes-practice-with-father
  learningPoint: practice
  categories: [moped]
  free: true
  source: 1998:488 4 kap. 5 §
  sv:
    text: Du har körkortstillstånd för AM. Din pappa är godkänd handledare för din syster, som övar med bil. Får han övningsköra moped med dig?
    correct: Nej, moped får jag öva på bara hos en behörig utbildare
    wrong:
      - Ja, om mopeden har en grön övningskörningsskylt
      - Ja, om han följer efter på en egen moped eller motorcykel
      - Ja, om vi håller oss på lugna villagator
    explanation: Privat övningskörning finns inte för AM. Kör du ändå är det olovlig körning, och din pappa kan dömas för att han tillät den.
  en:
    text: You have a learner permit for AM. Your father is an approved supervisor for your sister, who is learning to drive a car. May he supervise you on a moped?
    correct: No, I may practise on a moped only with an authorised trainer
    wrong:
      - Yes, if the moped carries a green learner plate
      - Yes, if he follows behind me on a moped or motorcycle of his own
      - Yes, if we keep to quiet residential streets
    explanation: There is no private practice for AM. If you ride anyway it is unlicensed driving, and your father can be convicted of allowing it.

- key: moped-classes-which-test
  learningPoint: theory-test
  categories: [moped]
  source: 1998:488 3 kap. 4 §
  sv:
    text: Du har gått färdigt mopedkursen för klass I. Vad återstår hos Trafikverket?
    correct: Ett kunskapsprov
    wrong:
      - Ett körprov i trafik
      - Ett kunskapsprov och ett körprov
      - Ett manöverprov på bana
    explanation: Förarprovet för AM består bara av ett kunskapsprov. Körningen ingår i den obligatoriska kursen, så något körprov görs inte.
  en:
    text: You have completed the class I moped course. What remains at Trafikverket?
    correct: A theory test
    wrong:
      - A driving test in traffic
      - A theory test and a driving test
      - A manoeuvring test on a track
    explanation: The AM test consists only of a theory test. Riding is part of the compulsory course, so there is no driving test.

- key: moped-classes-birthday-ride
  learningPoint: theory-test
  categories: [moped]
  source: 1998:488 2 kap. 1 §; 1998:488 3 kap. 1 §
  sv:
    text: Du fyller 15 i dag och är klar med kursen. Provet är bokat till nästa vecka. Får du köra din EU-moped till skolan?
    correct: Nej, jag måste först klara provet och få körkortet utfärdat
    wrong:
      - Ja, om jag har med mig intyget från kursen
      - Ja, om jag har med mig körkortstillståndet
      - Ja, om jag kan visa att provet är bokat
    explanation: Kursen och åldern ger dig rätt att göra provet, men inte att köra. Utan utfärdat körkort är det olovlig körning.
  en:
    text: You turn 15 today and have finished the course. Your test is booked for next week. May you ride your EU moped to school?
    correct: No, I must first pass the test and have the licence issued
    wrong:
      - Yes, if I carry the certificate from the course
      - Yes, if I carry my learner permit
      - Yes, if I can show that the test is booked
    explanation: The course and your age entitle you to take the test, not to ride. Without an issued licence it is unlicensed driving.

- key: moped-classes-skip-course
  learningPoint: theory-test
  categories: [moped]
  source: 1998:488 3 kap. 4 a §
  sv:
    text: Elias är 16 år, har körkortstillstånd och kan all teori. Får han göra kunskapsprovet för AM utan att gå kursen?
    correct: Nej, kursen krävs för att få göra provet
    wrong:
      - Ja, kursen krävs bara för 15-åringar
      - Ja, om han redan har förarbevis för klass II
      - Ja, om en förälder intygar att han kan köra
    explanation: Alla som ska göra provet för AM måste ha gått utbildningen för moped klass I. Varken ålder eller egna studier ersätter den.
  en:
    text: Elias is 16, has a learner permit and knows all the theory. May he take the AM theory test without doing the course?
    correct: No, the course is required for the test
    wrong:
      - Yes, the course is only required at 15
      - Yes, if he already has a class II certificate
      - Yes, if a parent certifies that he can ride
    explanation: Everyone who takes the AM test must have completed the class I moped course. Neither age nor private study replaces it.

- key: moped-classes-photo-of-licence
  learningPoint: carry-licence
  categories: [moped]
  image: signs/P2
  source: 1998:488 3 kap. 15 §
  sv:
    text: Du har haft ditt AM-körkort i ett halvår när en polis stoppar dig på din EU-moped. Vad ska du kunna lämna fram?
    correct: Själva körkortet
    wrong:
      - Ett foto av körkortet
      - Ett pass eller id-kort
      - Beslutet om körkortstillstånd
    explanation: Körkortet ska vara med när du kör. En id-handling räcker bara under de första två månaderna, om kortet ännu inte har lämnats ut.
  en:
    text: You have had your AM licence for six months when a police officer stops you on your EU moped. What must you be able to hand over?
    correct: The licence itself
    wrong:
      - A photo of the licence
      - A passport or ID card
      - The learner permit decision
    explanation: The licence must be with you when you ride. An identity document is enough only in the first two months, if the card has not yet been handed out.

- key: moped-classes-waiting-for-card
  learningPoint: carry-licence
  categories: [moped]
  source: 1998:488 3 kap. 15 §
  sv:
    text: Ditt AM-körkort utfärdades i går, men du har inte fått själva kortet än. Vad gäller?
    correct: Jag får köra om jag har en id-handling med mig
    wrong:
      - Jag får köra klass II, men inte klass I
      - Jag måste vänta tills jag har kortet
      - Jag får köra om en vuxen följer med
    explanation: Körkortet gäller från att det utfärdas. I väntan på kortet får du köra i upp till två månader med en handling som visar vem du är.
  en:
    text: Your AM licence was issued yesterday, but you have not yet received the card. What applies?
    correct: I may ride if I carry an identity document
    wrong:
      - I may ride class II, but not class I
      - I must wait until I have the card
      - I may ride if an adult comes along
    explanation: The licence is valid from the day it is issued. While waiting for the card you may ride for up to two months with a document that proves who you are.

- key: moped-classes-probation-length
  learningPoint: probation
  categories: [moped]
  source: 1998:488 3 kap. 18 §
  sv:
    text: Hur lång är prövotiden för ett körkort med enbart behörigheten AM?
    correct: Ett år från provet
    wrong:
      - Två år från provet
      - Sex månader från provet
      - Tills jag är 18
    explanation: För AM är prövotiden ett år från dagen för provet. Två år gäller för de andra behörigheterna.
  en:
    text: How long is the probationary period for a licence with category AM only?
    correct: One year from the test
    wrong:
      - Two years from the test
      - Six months from the test
      - Until I am 18
    explanation: For AM the probationary period is one year from the day of the test. Two years applies to the other categories.

- key: moped-classes-probation-after-am
  learningPoint: probation
  categories: [moped]
  source: 1998:488 3 kap. 18 §
  sv:
    text: Du tar AM när du är 15 och nästa körkort, för bil, när du är 18. Vilken prövotid får du då?
    correct: Två nya år
    wrong:
      - Ett år, eftersom ett redan är avklarat
      - Ingen, eftersom den redan har löpt ut
      - Tre år, eftersom tiderna läggs ihop
    explanation: Tiden med AM räknas inte av från prövotiden för andra behörigheter. Du får hela två år från dagen för det nya provet.
  en:
    text: You take AM at 15 and your next licence, for a car, at 18. What probationary period do you get then?
    correct: Two new years
    wrong:
      - One year, as one has already been served
      - None, as it has already expired
      - Three years, as the periods are added up
    explanation: Time with AM is not deducted from the probationary period for other categories. You get the full two years from the day of the new test.

- key: moped-classes-revoked-on-probation
  learningPoint: probation
  categories: [moped]
  source: 1998:488 5 kap. 14 §; 1998:488 5 kap. 15 §; 1998:488 3 kap. 4 a §
  sv:
    text: Tre månader efter provet kör du mot rött med mopeden, och körkortet återkallas. Vad krävs för att få ett nytt efter spärrtiden?
    correct: Nytt körkortstillstånd, ny kurs och nytt prov
    wrong:
      - En ansökan, men inget nytt prov
      - Att böterna är betalda, inget mer
      - Ett intyg från min vårdnadshavare
    explanation: Förseelsen skedde under prövotiden. Då räcker det inte att ansöka om att få tillbaka körkortet, utan du måste ha nytt tillstånd och göra om provet. Den gamla kursen slutade gälla när ditt första körkort utfärdades.
  en:
    text: Three months after the test you ride your moped through a red light and your licence is revoked. What do you need to get a new one after the disqualification period?
    correct: A new learner permit, course and test
    wrong:
      - An application, but no new test
      - Payment of the fine, nothing more
      - A statement from my guardian
    explanation: 'The offence happened during the probationary period. Applying to get the licence back is then not enough: you need a new permit and must retake the test. The old course stopped counting when your first licence was issued.'

- key: moped-classes-stop-sign-consequence
  learningPoint: offences
  categories: [moped]
  image: signs/B2
  source: 1998:488 5 kap. 3 §
  sv:
    text: Du kör förbi det här märket på mopeden utan att stanna, och polisen ser det. Vad riskerar du?
    correct: Böter och att körkortet återkallas
    wrong:
      - Böter, men AM kan inte återkallas
      - En tillsägelse, eftersom jag är under 18 år
      - Inget, om korsningen var tom
    explanation: AM är ett riktigt körkort och kan återkallas av samma skäl som andra. Att inte följa stopplikten är ett sådant skäl, även om du är under 18.
  en:
    text: You ride your moped past this sign without stopping, and the police see it. What do you risk?
    correct: A fine and having my licence revoked
    wrong:
      - A fine, but AM cannot be revoked
      - A telling-off, because I am under 18 years old
      - Nothing, if the junction was empty
    explanation: AM is a real driving licence and can be revoked on the same grounds as any other. Ignoring a duty to stop is one such ground, even if you are under 18.

- key: moped-classes-tractor-licence
  learningPoint: entitlement
  categories: [moped]
  source: 1998:488 2 kap. 1 §; 1998:488 2 kap. 3 §
  sv:
    text: Din kusin har nyss tagit traktorkort och har ingen annan behörighet. Vilka mopeder får hon köra?
    correct: Klass II, men inte klass I
    wrong:
      - Båda klasserna
      - Bara mopedbil klass I
      - Inga mopeder
    explanation: Ett traktorkort räcker för moped klass II. Klass I kräver körkort, även när mopeden har fyra hjul.
  en:
    text: Your cousin has just taken a tractor licence and has no other entitlement. Which mopeds may she ride?
    correct: Class II, but not class I
    wrong:
      - Both classes
      - Only a class I moped car
      - No mopeds
    explanation: A tractor licence is enough for a class II moped. Class I requires a driving licence, even when the moped has four wheels.

- key: moped-classes-lend-to-friend
  learningPoint: lending
  categories: [moped]
  source: 1951:649 3 §
  sv:
    text: Du låter en 16-årig kompis köra din EU-moped, fast ni båda vet att hon saknar körkort. Vem kan straffas?
    correct: Både hon och jag
    wrong:
      - Hon, men inte jag
      - Jag, men inte hon
      - Ingen av oss, om inget händer
    explanation: Hon gör sig skyldig till olovlig körning och du till att ha tillåtit den. Det behöver inte ske någon olycka för att det ska vara brott.
  en:
    text: You let a 16-year-old friend ride your EU moped, although you both know she has no licence. Who can be punished?
    correct: Both of us
    wrong:
      - She can, but not me
      - I can, but not her
      - Neither of us, if nothing happens
    explanation: She commits unlicensed driving and you commit the offence of allowing it. No accident is needed for it to be an offence.

- key: moped-classes-car-park-test
  learningPoint: lending
  categories: [moped]
  source: 1951:649 3 §; 1998:488 2 kap. 1 §
  sv:
    text: En kompis utan behörighet vill provköra din moped på affärens tomma parkering en kväll. Är det tillåtet?
    correct: Nej, kravet på behörighet gäller även där
    wrong:
      - Ja, eftersom parkeringen ligger på privat mark
      - Ja, om affären har stängt
      - Ja, om jag går bredvid
    explanation: Kravet på körkort eller förarbevis gäller också på en parkering. Att den är tom eller privatägd spelar ingen roll.
  en:
    text: A friend with no entitlement wants to try your moped in the shop's empty car park one evening. Is that allowed?
    correct: No, an entitlement is required there too
    wrong:
      - Yes, because the car park is on private land
      - Yes, if the shop has closed
      - Yes, if I walk alongside
    explanation: The requirement for a licence or certificate also applies in a car park. It makes no difference that it is empty or privately owned.
