- key: mc-rules-a1-limits
  learningPoint: classes
  categories: [motorcycle]
  free: true
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Vilken motorcykel får du köra med A1-körkort?
    correct: 125 cm³, 11 kW och 135 kg
    wrong:
      - 125 cm³, 15 kW och 160 kg
      - 250 cm³, 11 kW och 140 kg
      - 125 cm³, 11 kW och 100 kg
    explanation: A1 tillåter högst 125 cm³, 11 kW och 0,1 kW per kilo. Med 11 kW måste motorcykeln därför väga minst 110 kg.
  en:
    text: Which motorcycle may you ride on an A1 licence?
    correct: 125 cm³, 11 kW and 135 kg
    wrong:
      - 125 cm³, 15 kW and 160 kg
      - 250 cm³, 11 kW and 140 kg
      - 125 cm³, 11 kW and 100 kg
    explanation: A1 allows at most 125 cm³, 11 kW and 0.1 kW per kilo. With 11 kW, the motorcycle must therefore weigh at least 110 kg.

- key: mc-rules-power-to-weight
  learningPoint: classes
  categories: [motorcycle]
  image: diagrams/mc-rules-data-light
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Bilden visar effekt och tjänstevikt. Får du köra motorcykeln med A2?
    correct: Nej, den har för hög effekt per kilo
    wrong:
      - Ja, eftersom effekten är högst 35 kW
      - Ja, eftersom den väger mindre än 200 kg
      - Nej, A2 gäller högst 25 kW
    explanation: 35 kW delat med 160 kg är ungefär 0,22 kW per kilo, och gränsen är 0,2. Det räcker inte att effekten i sig är tillåten.
  en:
    text: The picture shows the power and kerb weight. May you ride this motorcycle on A2?
    correct: No, it has too much power per kilo
    wrong:
      - Yes, since the power is at most 35 kW
      - Yes, since it weighs less than 200 kg
      - No, A2 allows at most 25 kW
    explanation: 35 kW divided by 160 kg is about 0.22 kW per kilo, and the limit is 0.2. It is not enough that the power itself is allowed.

- key: mc-rules-restricted-origin
  learningPoint: classes
  categories: [motorcycle]
  image: diagrams/mc-rules-data-restricted
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: En motorcykel på 200 kg har strypts som bilden visar. Vilken behörighet krävs?
    correct: A, eftersom den från början hade mer än dubbla effekten
    wrong:
      - A2, eftersom den nu har 35 kW
      - A2, om strypningen är besiktad
      - A2, om föraren har fyllt 20 år
    explanation: För A2 får en motorcykel på 35 kW ha haft högst 70 kW i original. En besiktning ändrar inte den gränsen.
  en:
    text: A 200 kg motorcycle has been restricted as shown. Which licence class is required?
    correct: A, since it originally had more than twice the power
    wrong:
      - A2, since it now has 35 kW
      - A2, if the restriction has been inspected
      - A2, if the rider is 20 or over
    explanation: For A2, a 35 kW motorcycle may originally have had at most 70 kW. An inspection does not change that limit.

- key: mc-rules-electric-class
  learningPoint: classes
  categories: [motorcycle]
  image: diagrams/mc-rules-data-electric
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Bilden visar nettoeffekt och tjänstevikt för en elmotorcykel. Vilken är den lägsta behörighet som räcker?
    correct: A1
    wrong:
      - AM
      - A2
      - A
    explanation: Effekten är under 11 kW och under 0,1 kW per kilo, så det är en lätt motorcykel. AM gäller bara mopeder.
  en:
    text: The picture shows the net power and kerb weight of an electric motorcycle. What is the lowest class that is enough?
    correct: A1
    wrong:
      - AM
      - A2
      - A
    explanation: The power is below 11 kW and below 0.1 kW per kilo, so it is a light motorcycle. AM covers only mopeds.

- key: mc-rules-car-licence-scooter
  learningPoint: classes
  categories: [motorcycle]
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Du tog B-körkort förra året. Får du köra en tvåhjulig skoter på 125 cm³ i Sverige?
    correct: Nej, det krävs minst A1
    wrong:
      - Ja, om den har automatlåda
      - Ja, när prövotiden är slut
      - Ja, om jag håller högst 45 km/h
    explanation: Skotern är en motorcykel, och B gäller inte tvåhjuliga motorcyklar. Den blir inte en moped av att du kör sakta.
  en:
    text: You got a B licence last year. May you ride a two-wheeled 125 cm³ scooter in Sweden?
    correct: No, at least A1 is required
    wrong:
      - Yes, if it has automatic gears
      - Yes, once my probationary period ends
      - Yes, if I keep to 45 km/h or less
    explanation: The scooter is a motorcycle, and B does not cover two-wheeled motorcycles. Riding slowly does not make it a moped.

- key: mc-rules-derestricted
  learningPoint: classes
  categories: [motorcycle]
  source: 1998:488 2 kap. 5 §; 1951:649 3 §
  sv:
    text: Du har A2 och tar bort strypningen, så att effekten blir 52 kW. Vad gör du dig skyldig till när du kör?
    correct: Olovlig körning
    wrong:
      - Inget, om jag följer hastighetsgränserna
      - Vårdslöshet i trafik
      - Fortkörning
    explanation: Motorcykeln kräver nu behörighet A, som du saknar. Det avgörande är vilken effekt den har, inte hur mycket av den du använder.
  en:
    text: You hold A2 and remove the restrictor, raising the power to 52 kW. What are you guilty of when you ride it?
    correct: Unlicensed driving
    wrong:
      - Nothing, if I keep to the speed limits
      - Careless driving in traffic
      - Speeding
    explanation: The motorcycle now requires class A, which you lack. What matters is the power that it has, not how much of it you use.

- key: mc-rules-a-after-a2
  learningPoint: ages
  categories: [motorcycle]
  source: 1998:488 3 kap. 1 §
  sv:
    text: Du tog A2-körkort när du fyllde 19 år. När kan du tidigast få behörighet A?
    correct: Vid 21 år
    wrong:
      - Vid 20 år
      - Vid 23 år
      - Vid 24 år
    explanation: Före 24 års ålder måste du ha haft A2 i två år. Vid 20 har du bara haft det i ett.
  en:
    text: You got your A2 licence on turning 19. When can you get class A at the earliest?
    correct: At 21
    wrong:
      - At 20
      - At 23
      - At 24
    explanation: Before the age of 24 you must have held A2 for two years. At 20 you have held it for only one.

- key: mc-rules-no-automatic-upgrade
  learningPoint: ages
  categories: [motorcycle]
  source: 1998:488 3 kap. 1 §; 1998:488 3 kap. 4 §
  sv:
    text: Du har haft A2 i fem år och fyller 24. Vad krävs för att du ska få köra en motorcykel på 80 kW?
    correct: Ett godkänt körprov för A
    wrong:
      - Inget, behörigheten höjs av sig själv
      - Att jag beställer ett nytt körkort
      - Ett intyg från en trafikskola
    explanation: Åldern ger dig rätt att ta A, men inte själva behörigheten. Varje steg uppåt kräver ett körprov.
  en:
    text: You have held A2 for five years and are turning 24. What is required before you may ride an 80 kW motorcycle?
    correct: Passing a riding test for A
    wrong:
      - Nothing, the class rises by itself
      - That I order a new licence card
      - A certificate from a driving school
    explanation: Your age lets you take class A, but does not give it to you. Each step up requires a riding test.

- key: mc-rules-start-practice
  learningPoint: practice-age
  categories: [motorcycle]
  source: 1998:488 4 kap. 2 §
  sv:
    text: När får du tidigast övningsköra med lätt motorcykel?
    correct: Vid 15 år och 9 månader
    wrong:
      - Vid 14 år och 9 månader
      - Vid 16 år och 6 månader
      - Vid 17 år och 6 månader
    explanation: Du får börja tre månader före 16-årsdagen. Åldern 14 år och 9 månader gäller moped, och 17 år och 6 månader gäller A2.
  en:
    text: What is the earliest age at which you may practise on a light motorcycle?
    correct: 15 years and 9 months
    wrong:
      - 14 years and 9 months
      - 16 years and 6 months
      - 17 years and 6 months
    explanation: You may start three months before turning 16. The age of 14 years and 9 months is for mopeds, and 17 years and 6 months for A2.

- key: mc-rules-practise-at-21
  learningPoint: practice-age
  categories: [motorcycle]
  source: 1998:488 4 kap. 2 §
  sv:
    text: Du är 21 år, har körkortstillstånd och godkänd handledare men inget mc-körkort. Vilka motorcyklar får du öva med privat?
    correct: De som kräver A1 eller A2
    wrong:
      - Alla tvåhjuliga motorcyklar
      - Enbart de som kräver A1
      - Alla, om handledaren sitter bakom
    explanation: Utan A2 måste du vara 23 år för att öva privat med en motorcykel som kräver A. Det ändras inte av att handledaren åker med.
  en:
    text: You are 21, with a learner permit and an approved supervisor but no motorcycle licence. Which motorcycles may you practise on privately?
    correct: Those that require A1 or A2
    wrong:
      - Any two-wheeled motorcycle at all
      - Only those that require A1
      - Any, if the supervisor sits behind
    explanation: Without A2 you must be 23 to practise privately on a motorcycle that requires A. Having the supervisor on the back does not change that.

- key: mc-rules-supervisor-in-car
  learningPoint: supervision
  categories: [motorcycle]
  image: diagrams/mc-rules-supervisor-car
  source: 1998:980 4 kap. 6 §
  sv:
    text: Du övningskör på landsväg och handledaren följer efter som på bilden. Ni har radiokontakt. Är det tillåtet?
    correct: Nej, handledaren ska åka med eller köra motorcykel
    wrong:
      - Ja, eftersom ni har radiokontakt
      - Ja, om bilen har övningskörningsskylt
      - Nej, bilen måste köra först
    explanation: I trafik ska handledaren vara passagerare på din motorcykel eller köra en egen. Radiokontakt ersätter inte det.
  en:
    text: You are practising on a country road and your supervisor follows as in the picture. You are in radio contact. Is this allowed?
    correct: No, the supervisor must ride pillion or on a motorcycle
    wrong:
      - Yes, since you are in radio contact
      - Yes, if the car has a learner sign
      - No, the car must go first
    explanation: In traffic the supervisor must be your passenger or ride another motorcycle. Radio contact is no substitute.

- key: mc-rules-two-learners
  learningPoint: supervision
  categories: [motorcycle]
  source: 1998:980 4 kap. 6 §
  sv:
    text: En mamma är godkänd handledare för båda sina barn. Får de tre köra tillsammans på var sin motorcykel, med barnen som elever?
    correct: Nej, hon får ha med en elev åt gången
    wrong:
      - Ja, om båda eleverna kör framför henne
      - Ja, om de håller sig utanför tättbebyggt område
      - Ja, om alla har väst
    explanation: Vid övningskörning med motorcykel i trafik får bara en elev följa med. Handledaren måste kunna ägna sig helt åt den eleven.
  en:
    text: A mother is the approved supervisor of both her children. May the three ride together on a motorcycle each, with the children as learners?
    correct: No, she may take one learner at a time
    wrong:
      - Yes, if both learners ride in front of her
      - Yes, if they stay outside built-up areas
      - Yes, if they all wear vests
    explanation: Only one learner may come along during motorcycle practice in traffic. The supervisor must be able to give that learner full attention.

- key: mc-rules-supervisor-experience
  learningPoint: supervision
  categories: [motorcycle]
  source: 1998:488 4 kap. 7 §
  sv:
    text: Din pappa är 50 år. Han har haft B i 30 år och mc-körkort i tre år. Kan han bli din handledare för motorcykel?
    correct: Nej, han har haft mc-körkort för kort tid
    wrong:
      - Ja, åren med B-körkort räknas in
      - Ja, tre år räcker när man har fyllt 24
      - Ja, om han går riskutbildningen tillsammans med mig
    explanation: Handledaren ska ha haft behörighet för fordonsslaget i minst fem av de senaste tio åren. Bilkörkortet räknas inte.
  en:
    text: Your father is 50. He has held B for 30 years and a motorcycle licence for three. Can he be your motorcycle supervisor?
    correct: No, his motorcycle licence is too recent
    wrong:
      - Yes, his years with B count too
      - Yes, three years is enough from age 24
      - Yes, if he takes the risk course together with me
    explanation: A supervisor must have held a licence for that kind of vehicle for at least five of the last ten years. The car licence does not count.

- key: mc-rules-who-is-driver
  learningPoint: supervision
  categories: [motorcycle]
  source: 1998:980 4 kap. 7 §
  sv:
    text: Du övningskör och handledaren kör en egen motorcykel bakom dig. Vem räknas enligt reglerna som förare av din motorcykel?
    correct: Handledaren
    wrong:
      - Jag själv
      - Motorcykelns ägare
      - Den som kör först
    explanation: Den som har uppsikt över övningskörningen anses som förare, även från en egen motorcykel. Du ska ändå följa trafikreglerna.
  en:
    text: You are practising and your supervisor is riding another motorcycle behind you. Who counts as the driver of your motorcycle under the rules?
    correct: The supervisor
    wrong:
      - I do
      - The motorcycle's owner
      - Whoever rides first
    explanation: The person supervising the practice is regarded as the driver, even from another motorcycle. You must still follow the traffic rules.

- key: mc-rules-car-risk-course
  learningPoint: risk-course
  categories: [motorcycle]
  source: 1998:488 3 kap. 4 b §; 1998:980 8 kap. 7 §
  sv:
    text: Du gick riskutbildningen för bil förra året och ska nu ta ditt första mc-körkort. Vad gäller?
    correct: Jag måste gå båda delarna för motorcykel
    wrong:
      - Jag behöver gå den praktiska delen, inte teorin
      - Jag behöver inte gå någon ny utbildning alls
      - Jag kan gå den efter körprovet
    explanation: Motorcykel har en egen riskutbildning, som ska vara klar före förarprovet. Ingen del av bilens utbildning ersätter den.
  en:
    text: You took the car risk course last year and are now going for your first motorcycle licence. What applies?
    correct: I must take both parts for motorcycles
    wrong:
      - I need the practical part, but not the theory
      - I do not need to take any new course at all
      - I can take it after the riding test
    explanation: Motorcycles have their own risk course, which must be completed before the tests. No part of the car course replaces it.

- key: mc-rules-passenger-at-17
  learningPoint: passenger
  categories: [motorcycle]
  free: true
  image: diagrams/mc-rules-with-passenger
  source: 1998:1276 4 kap. 6 b §
  sv:
    text: Du är 17 år och har haft A1 i ett år. Får du köra så här?
    correct: Nej, jag måste ha fyllt 18 år
    wrong:
      - Ja, om passageraren har fyllt 15 år
      - Ja, om passageraren har mc-körkort
      - Nej, det krävs A2
    explanation: Passagerare får tas med bara om föraren har fyllt 18 år. Det är åldern som avgör, inte behörigheten.
  en:
    text: You are 17 and have held A1 for a year. May you ride like this?
    correct: No, I must be 18 or over
    wrong:
      - Yes, if the passenger is 15 or over
      - Yes, if the passenger has a licence
      - No, A2 is required
    explanation: A passenger may be carried only if the rider is 18 or over. It is age that decides, not the licence class.

- key: mc-rules-child-on-tank
  learningPoint: passenger
  categories: [motorcycle]
  source: 1998:1276 4 kap. 6 b §
  sv:
    text: Ett barn når inte ner till passagerarens fotpinnar. Får barnet sitta framför dig på tanken i stället?
    correct: Nej, en passagerare ska sitta på passagerarplatsen
    wrong:
      - Ja, om barnet har hjälm
      - Ja, på vägar med högst 30 km/h
      - Ja, om barnet är under sju år
    explanation: Tanken är inte avsedd för passagerare. Ett barn som inte kan sitta säkert bakom dig ska inte åka med.
  en:
    text: A child cannot reach the passenger footrests. May the child sit in front of you on the tank instead?
    correct: No, a passenger must use the passenger seat
    wrong:
      - Yes, if the child wears a helmet
      - Yes, on roads limited to 30 km/h
      - Yes, if the child is under seven
    explanation: The tank is not intended for passengers. A child who cannot sit safely behind you should not come along.

- key: mc-rules-helmet-responsibility
  learningPoint: helmet
  categories: [motorcycle]
  source: 1998:1276 4 kap. 9 §
  sv:
    text: Du skjutsar din 13-åriga kusin. Vem ansvarar för att kusinen har hjälm?
    correct: Jag som kör
    wrong:
      - Kusinen själv
      - Kusinens vårdnadshavare
      - Motorcykelns ägare
    explanation: Föraren ska se till att passagerare under 15 år använder hjälm. Det gäller även om föräldrarna har sagt ja till turen.
  en:
    text: You are carrying your 13-year-old cousin. Who is responsible for your cousin wearing a helmet?
    correct: I am, as the rider
    wrong:
      - My cousin personally
      - My cousin's guardians
      - The motorcycle's owner
    explanation: The rider must see that passengers under 15 wear a helmet. This applies even if the parents have agreed to the ride.

- key: mc-rules-helmet-exception
  learningPoint: helmet
  categories: [motorcycle]
  source: 1998:1276 4 kap. 9 §
  sv:
    text: Var tillåter reglerna att du kör motorcykel utan hjälm?
    correct: Inne på en bensinstation
    wrong:
      - På en villagata med 30 km/h
      - På en enskild grusväg utan trafik
      - I en långsam kö
    explanation: Undantaget gäller inom bensinstationer, parkeringsplatser och liknande områden. På vägen krävs hjälm oavsett fart.
  en:
    text: Where do the rules allow you to ride a motorcycle without a helmet?
    correct: Within a filling station
    wrong:
      - On a residential street at 30 km/h
      - On a private gravel road without traffic
      - In a slow queue
    explanation: The exception covers filling stations, car parks and similar areas. On the road a helmet is required at any speed.

- key: mc-rules-bus-lane
  learningPoint: where
  categories: [motorcycle]
  free: true
  image: scenes/mc-rules-bus-lane
  source: 1998:1276 8 kap. 2 §
  sv:
    text: Du kör motorcykel A i kö. Märket saknar tilläggstavla. Får du köra förbi i det högra körfältet?
    correct: Nej, motorcyklar får inte använda det
    wrong:
      - Ja, det får alla tvåhjuliga fordon göra
      - Ja, så länge jag inte hindrar någon buss
      - Ja, när kön står stilla
    explanation: Utöver linjetrafik får bara cyklar och mopeder klass II använda ett kollektivkörfält längst till höger. För motorcykel krävs en tilläggstavla.
  en:
    text: You are riding motorcycle A in a queue. The sign has no additional plate. May you pass in the right-hand lane?
    correct: No, motorcycles may not use it
    wrong:
      - Yes, all two-wheeled vehicles may do so
      - Yes, as long as I do not obstruct a bus
      - Yes, if the queue stops
    explanation: Besides scheduled services, only bicycles and class II mopeds may use a bus lane on the far right. Motorcycles need an additional plate.

- key: mc-rules-shoulder-past-queue
  learningPoint: where
  categories: [motorcycle]
  image: scenes/mc-rules-shoulder-queue
  source: 1998:1276 3 kap. 12 §
  sv:
    text: Kön kryper fram och vägrenen är tom. Får du köra förbi där med motorcykel A?
    correct: Nej, vägrenen är inte till för att passera köer
    wrong:
      - Ja, om jag håller gångfart
      - Ja, eftersom kantlinjen är streckad
      - Ja, om motorn börjar bli varm
    explanation: Du får använda vägrenen tillfälligt för att underlätta för andra, inte för att själv komma före. En streckad kantlinje ändrar inte det.
  en:
    text: The queue is crawling and the hard shoulder is empty. May you pass there on motorcycle A?
    correct: No, the shoulder is not for passing queues
    wrong:
      - Yes, if I keep to walking speed
      - Yes, since the edge line is broken
      - Yes, if the engine is getting hot
    explanation: You may use the hard shoulder briefly to help others, not to get ahead yourself. A broken edge line does not change that.

- key: mc-rules-light-on-motorway
  learningPoint: where
  categories: [motorcycle]
  image: signs/E1
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Du är 16 år och kör lätt motorcykel med A1. Får du fortsätta förbi märket?
    correct: Ja, på samma villkor som en personbil
    wrong:
      - Ja, men jag ska hålla mig på vägrenen
      - Nej, det krävs en motor på mer än 125 cm³
      - Nej, inte förrän jag är 18 år
    explanation: En lätt motorcykel får köras på motorväg, i ett vanligt körfält. Det är mopeder som är förbjudna där.
  en:
    text: You are 16 and riding a light motorcycle on A1. May you continue past this sign?
    correct: Yes, on the same terms as a car
    wrong:
      - Yes, but I must keep to the hard shoulder
      - No, an engine of over 125 cm³ is required
      - No, not until I am 18
    explanation: A light motorcycle may be ridden on a motorway, in an ordinary lane. It is mopeds that are banned there.

- key: mc-rules-forest-path
  learningPoint: where
  categories: [motorcycle]
  source: 1975:1313 1 §
  sv:
    text: Du vill nöjesköra din registrerade enduromotorcykel på en skogsstig i juli. Vad gäller?
    correct: Det är förbjuden terrängkörning
    wrong:
      - Det ingår i allemansrätten
      - Det är tillåtet om markägaren säger ja
      - Det är tillåtet om marken är torr och hård
    explanation: En stig räknas som terräng, och där är nöjeskörning med motorfordon förbjuden på barmark. Markägaren kan inte ge undantag.
  en:
    text: You want to ride your registered enduro motorcycle for fun on a forest path in July. What applies?
    correct: It is prohibited off-road riding
    wrong:
      - It is part of the right to roam
      - It is allowed if the landowner agrees
      - It is allowed if the ground is dry and hard
    explanation: A path counts as terrain, where riding motor vehicles for fun is prohibited on snow-free ground. The landowner cannot grant an exception.

- key: mc-rules-second-passenger
  learningPoint: passenger
  categories: [motorcycle]
  image: diagrams/mc-rules-with-passenger
  source: 1998:1276 4 kap. 6 b §
  sv:
    text: Du är 25 år och brukar skjutsa en vuxen så här. Får du i stället ta två barn på passagerarsadeln?
    correct: Nej, högst en passagerare får åka där
    wrong:
      - Ja, om maximilasten inte överskrids
      - Ja, om båda har hjälm och når fotpinnarna
      - Ja, om båda är under tio år
    explanation: På själva motorcykeln får högst en passagerare åka, oavsett ålder och vikt. För att ta med fler krävs en sidvagn.
  en:
    text: You are 25 and often carry an adult like this. May you take two children on the passenger seat instead?
    correct: No, at most one passenger may ride there
    wrong:
      - Yes, if the maximum load is not exceeded
      - Yes, if both wear helmets and reach the footrests
      - Yes, if both are under ten
    explanation: At most one passenger may ride on the motorcycle itself, whatever their age and weight. Carrying more requires a sidecar.

- key: mc-rules-moped-habit
  learningPoint: overtaking
  categories: [motorcycle]
  image: scenes/mc-rules-slow-car
  source: 1998:1276 3 kap. 31 §
  sv:
    text: Bil B kör sakta rakt fram. När du körde moped brukade du passera till höger. Får du göra så med motorcykel A?
    correct: Nej, jag ska köra om till vänster
    wrong:
      - Ja, alla tvåhjulingar får köra om till höger
      - Ja, om luckan är minst en meter bred
      - Ja, inom tättbebyggt område
    explanation: Rätten att köra om bilar till höger gäller bara cyklister och mopedförare. På motorcykel följer du samma regel som bilister.
  en:
    text: Car B is going slowly straight ahead. On your moped you used to pass on the right. May you do so on motorcycle A?
    correct: No, I must overtake on the left
    wrong:
      - Yes, all two-wheelers may overtake on the right
      - Yes, if the gap is at least a metre wide
      - Yes, in a built-up area
    explanation: The right to overtake cars on the right is only for cyclists and moped riders. On a motorcycle you follow the same rule as car drivers.

- key: mc-rules-exception-direction
  learningPoint: overtaking
  categories: [motorcycle]
  image: scenes/mc-rules-blind-bend
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Du kör A. Sikten är skymd i kurvan. Du har hört att tvåhjulingar är undantagna från omkörningsförbudet. Får du köra om B i mötande körfält?
    correct: Nej, undantaget gäller när tvåhjulingen blir omkörd
    wrong:
      - Ja, undantaget gäller alla omkörningar med motorcykel
      - Ja, om jag håller mig nära mittlinjen
      - Ja, om B kör under 50 km/h
    explanation: Undantaget handlar om vilket fordon som körs om. En bil får du inte köra om i mötande körfält där sikten är skymd.
  en:
    text: You are riding A. The bend is blind. You have heard that two-wheelers are excepted from the overtaking ban. May you overtake B in the oncoming lane?
    correct: No, it applies when the two-wheeler is overtaken
    wrong:
      - Yes, it covers all overtaking done on a motorcycle
      - Yes, if I stay close to the centre line
      - Yes, if B is doing under 50 km/h
    explanation: The exception concerns which vehicle is being overtaken. You may not overtake a car in the oncoming lane where the view is blocked.

- key: mc-rules-just-over-line
  learningPoint: overtaking
  categories: [motorcycle]
  image: scenes/mc-rules-solid-line
  source: 1998:1276 3 kap. 11 §
  sv:
    text: B kör i 65 km/h. Du kör A och kommer förbi om hjulen går strax till vänster om linjerna. Vad gäller?
    correct: Jag måste ligga kvar bakom
    wrong:
      - Jag får köra om när ingen möter
      - Jag får köra om, eftersom B har släp
      - Jag får köra om, eftersom det går fort
    explanation: En heldragen linje på din sida får inte överskridas med något hjul för en sådan omkörning. Motorcyklar har inget undantag.
  en:
    text: B is doing 65 km/h. You are riding A and can get past if your wheels run just left of the lines. What applies?
    correct: I must stay behind for now
    wrong:
      - I may overtake if nobody is coming
      - I may overtake, since B has a trailer
      - I may overtake, since it will be quick
    explanation: No wheel may cross a solid line on your side for such an overtake. Motorcycles have no exception.

- key: mc-rules-between-queues
  learningPoint: overtaking
  categories: [motorcycle]
  source: 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 33 §
  sv:
    text: Gatan har ett körfält åt varje håll. Vad gäller om du vill köra förbi bilarna i en långsam kö?
    correct: Vanliga omkörningsregler, med säkert avstånd i sidled
    wrong:
      - Bilarna är skyldiga att öppna en lucka
      - Det är fritt upp till 30 km/h
      - Varningsblinkers ger mig företräde
    explanation: Det finns ingen särskild rätt för motorcyklar att passera köer. Räcker inte utrymmet för en säker omkörning ska du vänta.
  en:
    text: The street has one lane each way. What applies if you want to ride past the cars in a slow queue?
    correct: The usual overtaking rules, with a safe side gap
    wrong:
      - The cars are obliged to open a gap
      - It is unrestricted up to 30 km/h
      - Hazard lights give me priority
    explanation: There is no special right for motorcycles to pass queues. If there is no room to overtake safely, you must wait.

- key: mc-rules-van-at-crossing
  learningPoint: overtaking
  categories: [motorcycle]
  image: scenes/mc-rules-wait-at-crossing-film@2
  source: 1998:1276 3 kap. 40 §
  sv:
    text: Skåpbilen saktar in. Du kör A och får plats bredvid bilen utan att korsa mittlinjen. Får du köra om?
    correct: Nej, förbudet gäller även inom körfältet
    wrong:
      - Ja, eftersom jag håller mig i mitt eget körfält
      - Ja, om jag ger ljudsignal innan jag passerar
      - Ja, i högst 30 km/h
    explanation: Det är förbjudet att köra om strax före ett obevakat övergångsställe, hur lite plats du än tar. Bilen kan skymma en gående.
  en:
    text: The van is slowing. You are riding A and can fit beside the van without crossing the centre line. May you overtake?
    correct: No, the ban applies within the lane too
    wrong:
      - Yes, since I would be staying in my own lane
      - Yes, if I sound the horn before I go past
      - Yes, at up to 30 km/h
    explanation: Overtaking just before an uncontrolled pedestrian crossing is prohibited, however little room you take. The van may hide a pedestrian.

- key: mc-rules-pavement-parking
  learningPoint: parking
  categories: [motorcycle]
  image: scenes/mc-rules-on-pavement
  source: 1998:1276 3 kap. 48 §
  sv:
    text: Du ställer motorcykel A så här medan du handlar. Vad gäller?
    correct: Det är förbjudet att parkera på gångbanan
    wrong:
      - Det är tillåtet om en barnvagn kan komma förbi
      - Det är tillåtet i högst tio minuter
      - Det är tillåtet för lätt motorcykel
    explanation: En motorcykel får varken stannas eller parkeras på en gångbana. Att den tar liten plats spelar ingen roll.
  en:
    text: You leave motorcycle A like this while you shop. What applies?
    correct: Parking on the pavement is prohibited
    wrong:
      - It is allowed if a pram is able to get past
      - It is allowed for up to ten minutes
      - It is allowed for a light motorcycle
    explanation: A motorcycle may be neither stopped nor parked on a pavement. It makes no difference that it takes little room.

- key: mc-rules-park-crosswise
  learningPoint: parking
  categories: [motorcycle]
  source: 1998:1276 3 kap. 52 §
  sv:
    text: När får du parkera en tvåhjulig motorcykel på tvären längs en gata?
    correct: Inom en markerad parkeringsruta
    wrong:
      - Överallt där det är tillåtet att parkera
      - När bakhjulet står mot trottoarkanten
      - När gatan är enkelriktad
    explanation: Huvudregeln är att fordon ska stå i vägens längdriktning. Tvåhjulingar är undantagna bara inom en plats som anges med vägmarkering.
  en:
    text: When may you park a two-wheeled motorcycle crosswise along a street?
    correct: Within a marked parking bay
    wrong:
      - Anywhere that parking is allowed
      - When the rear wheel is against the kerb
      - When the street is one-way
    explanation: The main rule is that vehicles stand along the road. Two-wheelers are excepted only within a space shown by road markings.

- key: mc-rules-daytime-lights
  learningPoint: lights
  categories: [motorcycle]
  source: 1998:1276 3 kap. 69 §; 1998:1276 3 kap. 71 §
  sv:
    text: Din motorcykel har dimljus. När får du ha dem tända tillsammans med halvljuset?
    correct: I dagsljus
    wrong:
      - I mörker på landsväg
      - När som helst på dygnet
      - Inte alls
    explanation: Förbudet mot att kombinera halvljus och dimljus gäller inte motorcykel i dagsljus. I mörker gäller samma förbud som för bil.
  en:
    text: Your motorcycle has fog lights. When may you have them on together with dipped beam?
    correct: In daylight
    wrong:
      - In darkness on country roads
      - At any time of day
      - Not at all
    explanation: The ban on combining dipped beam and fog lights does not apply to motorcycles in daylight. In darkness it applies as for cars.

- key: mc-rules-breakdown-tow
  learningPoint: towing
  categories: [motorcycle]
  image: diagrams/mc-rules-towed
  source: 1998:1276 4 kap. 19 §
  sv:
    text: Din motorcykel har fått motorstopp. Får en vän hjälpa dig så här?
    correct: Nej, den får inte bogseras på väg
    wrong:
      - Ja, i högst 30 km/h
      - Ja, om linan är tydligt utmärkt med en flagga
      - Ja, men bara till närmaste verkstad
    explanation: En tvåhjulig motorcykel får inte dras av ett annat fordon. Ett ryck kan fälla den. Frakta den på släp eller bärgningsbil.
  en:
    text: Your motorcycle has broken down. May a friend help you like this?
    correct: No, it may not be towed on a road
    wrong:
      - Yes, at up to 30 km/h
      - Yes, if the rope is clearly marked with a flag
      - Yes, but only as far as the nearest garage
    explanation: A two-wheeled motorcycle may not be pulled by another vehicle. One jerk can bring it down. Carry it on a trailer or recovery truck.

- key: mc-rules-trailer-weight
  learningPoint: towing
  categories: [motorcycle]
  source: 1998:1276 4 kap. 15 a §
  sv:
    text: Din motorcykel väger 240 kg utan bränsle och verktyg. Hur mycket får ett släp bakom den högst väga?
    correct: 120 kg
    wrong:
      - 160 kg
      - 240 kg
      - 750 kg
    explanation: Släpet får väga högst hälften så mycket som motorcykeln. Gränsen 750 kg hör till reglerna för bil.
  en:
    text: Your motorcycle weighs 240 kg without fuel and tools. What is the most that a trailer behind it may weigh?
    correct: 120 kg
    wrong:
      - 160 kg
      - 240 kg
      - 750 kg
    explanation: The trailer may weigh at most half as much as the motorcycle. The 750 kg limit belongs to the rules for cars.

- key: mc-rules-trailer-speed
  learningPoint: towing
  categories: [motorcycle]
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Hur påverkas din högsta tillåtna hastighet av ett litet, obromsat bagagesläp bakom motorcykeln?
    correct: Den blir 80 km/h
    wrong:
      - Den blir 40 km/h
      - Den blir 60 km/h
      - Den påverkas inte
    explanation: En motorcykel med släp får köras i högst 80 km/h, med eller utan broms på släpet. En lägre skyltad hastighet gäller förstås före.
  en:
    text: How does a small, unbraked luggage trailer behind your motorcycle affect your maximum permitted speed?
    correct: It becomes 80 km/h
    wrong:
      - It becomes 40 km/h
      - It becomes 60 km/h
      - It is not affected
    explanation: A motorcycle with a trailer may be ridden at up to 80 km/h, whether or not the trailer has brakes. A lower posted limit still comes first.

- key: mc-rules-pull-cyclist
  learningPoint: towing
  categories: [motorcycle]
  source: 1998:1276 4 kap. 19 §
  sv:
    text: En trött cyklist vill hålla i din motorcykel uppför en backe. Vad gäller?
    correct: Jag får inte dra en annan trafikant
    wrong:
      - Det går bra om cyklisten har hjälm på sig
      - Det går bra om vi håller oss på vägrenen
      - Cyklisten bär hela ansvaret
    explanation: Du får inte dra eller skjuta någon annan trafikant med motorcykeln. Förbudet riktar sig till dig som förare.
  en:
    text: A tired cyclist wants to hold on to your motorcycle up a hill. What applies?
    correct: I may not pull another road user
    wrong:
      - It is fine if the cyclist is wearing a helmet
      - It is fine if we keep to the hard shoulder
      - The cyclist alone is liable
    explanation: You may not pull or push any other road user with the motorcycle. The ban is addressed to you as the rider.

- key: mc-rules-second-risk-course
  learningPoint: risk-course
  categories: [motorcycle]
  source: 1998:488 3 kap. 4 b §; 1998:980 8 kap. 7 §
  sv:
    text: Du gick riskutbildningen när du tog A1 för sex år sedan och har kvar körkortet. Nu ska du ta A2. Måste du gå den igen?
    correct: Nej, den behöver inte göras om
    wrong:
      - Ja, eftersom det har gått mer än fem år
      - Ja, den krävs för varje ny behörighet
      - Ja, den praktiska delen
    explanation: Den som har ett giltigt A1-körkort och har gått riskutbildningen för motorcykel är undantagen när behörigheten ska höjas.
  en:
    text: You took the risk course when you got A1 six years ago and still hold the licence. Now you are going for A2. Must you take it again?
    correct: No, it need not be repeated
    wrong:
      - Yes, since more than five years have passed
      - Yes, it is required for each new class
      - Yes, the practical part
    explanation: Someone with a valid A1 licence who has taken the motorcycle risk course is exempt when moving up a class.
