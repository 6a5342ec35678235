- key: vulnerable-who-is-vulnerable
  learningPoint: unprotected
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Vem räknas som oskyddad trafikant?
    correct: En motorcyklist med hjälm och skyddskläder
    wrong:
      - En bilförare utan bälte
      - En stående passagerare i en buss
      - Ett barn i baksätet på en bil
    explanation: Oskyddad är den som saknar en kaross som tar upp krockkraften. Hjälm och skyddskläder lindrar skador men ersätter inte karossen.
  en:
    text: Who counts as a vulnerable road user?
    correct: A motorcyclist with a helmet and protective clothing
    wrong:
      - A car driver without a seat belt
      - A standing passenger on a bus
      - A child in the back seat of a car
    explanation: Vulnerable road users have no bodywork to absorb the force of a crash. A helmet and protective clothing reduce injuries but do not replace bodywork.

- key: vulnerable-thirty-versus-fifty
  learningPoint: unprotected
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/C31-30
  source: physics
  sv:
    text: Hur ändras en gåendes risk att dö om påkörningen sker i 50 km/h i stället för i den här farten?
    correct: Den blir flera gånger så stor
    wrong:
      - Den ökar med ungefär en tiondel
      - Den är ungefär densamma
      - Den ökar för barn men inte för vuxna
    explanation: De flesta överlever i 30 km/h, men sedan stiger risken brant. Rörelseenergin är nästan tre gånger så stor i 50, och det drabbar alla åldrar.
  en:
    text: How does a pedestrian's risk of dying change if they are hit at 50 km/h instead of this speed?
    correct: It becomes several times as high
    wrong:
      - It rises by about a tenth
      - It is about the same
      - It rises for children but not for adults
    explanation: Most survive at 30 km/h, but then the risk climbs steeply. The kinetic energy is almost three times as great at 50, and that affects all ages.

- key: vulnerable-wrong-place
  learningPoint: special-consideration
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-mid-block
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du kör A. En äldre man går sakta över gatan där det inte finns något övergångsställe. Vad gäller?
    correct: Jag ska sakta in och vid behov stanna
    wrong:
      - Jag får hålla farten, för han ska vänta på mig
      - Jag ska tuta så att han går tillbaka
      - Jag ska passera tätt bakom honom
    explanation: Du ska undvika olyckor och visa särskild hänsyn mot äldre, var de än går. Att han kanske borde ha väntat ändrar inte det.
  en:
    text: You are driving A. An elderly man is slowly crossing where there is no pedestrian crossing. What applies?
    correct: I must slow down and stop if necessary
    wrong:
      - I may keep my speed, as he must wait for me
      - I must hoot so that he goes back
      - I must pass close behind him
    explanation: You must avoid accidents and show special consideration to older people, wherever they cross. That he perhaps should have waited does not change this.

- key: vulnerable-child-peripheral
  learningPoint: child-senses
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Ett sjuårigt barn tittar rakt över gatan när du närmar dig från sidan. Vad ska du räkna med?
    correct: Barnet kanske inte uppfattar mig i ögonvrån
    wrong:
      - Barnet ser mig tidigare än en vuxen skulle göra
      - Barnet märker mig om jag har halvljus
      - Barnet märker mig om fordonet är stort
    explanation: Barn uppfattar mindre än vuxna av det som händer vid sidan av blicken. Varken ljus eller storlek gör det säkert att du är upptäckt.
  en:
    text: A seven-year-old is looking straight across the street as you approach from the side. What should you expect?
    correct: The child may not notice me from the corner of their eye
    wrong:
      - The child sees me sooner than an adult would
      - The child notices me if I use dipped beam
      - The child notices me if the vehicle is large
    explanation: Children take in less than adults of what happens to the side of their gaze. Neither lights nor size makes it certain that you have been noticed.

- key: vulnerable-child-hearing
  learningPoint: child-senses
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Varför kan du inte lita på att en ljudsignal får ett litet barn att flytta sig åt rätt håll?
    correct: Barn har svårt att avgöra varifrån ljud kommer
    wrong:
      - Barn hör inte så höga toner
      - Barn hör ljud senare än vuxna
      - Barn har lärt sig att stå stilla när någon tutar på dem
    explanation: Barnet hör signalen men kan titta eller springa åt fel håll. Det säkra är att bromsa.
  en:
    text: Why can you not rely on the horn to make a small child move the right way?
    correct: Children find it hard to locate sounds
    wrong:
      - Children cannot hear such high tones
      - Children hear sounds later than adults
      - Children are taught to stand still when hooted at
    explanation: The child hears the horn but may look or run the wrong way. The safe thing is to brake.

- key: vulnerable-child-gap
  learningPoint: child-senses
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-child-kerb
  source: physiology
  sv:
    text: Du kör A. Barnet har tittat åt båda hållen. Varför kan det ändå gå ut precis framför dig?
    correct: Det har svårt att bedöma fart och avstånd
    wrong:
      - Det har sämre färgseende än en vuxen
      - Det reagerar snabbare än en vuxen
      - Det har rätt att gå först överallt på gatan
    explanation: Att titta är inte detsamma som att förstå hur snart du är framme. Små barn tror dessutom ofta att ett fordon kan stanna direkt.
  en:
    text: You are driving A. The child has looked both ways. Why might they still step out just in front of you?
    correct: They find speed and distance hard to judge
    wrong:
      - They have poorer colour vision than an adult
      - They react faster than an adult
      - They are entitled to go first anywhere in the street
    explanation: Looking is not the same as understanding how soon you will arrive. Small children also often believe that a vehicle can stop at once.

- key: vulnerable-empty-looking-row
  learningPoint: child-senses
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-parked-row
  source: physiology
  sv:
    text: Du kör A förbi en lekplats och ser inga huvuden ovanför de parkerade bilarna. Vad kan du dra för slutsats?
    correct: Det kan ändå stå barn mellan bilarna
    wrong:
      - Ingen är på väg ut i gatan
      - Barn där ser mig innan jag ser dem
      - Det räcker att bevaka den andra sidan av gatan
    explanation: Ett barn är ofta lägre än en bil. Barnet ser inte heller dig förrän det har gått fram till körfältet.
  en:
    text: You are driving A past a playground and see no heads above the parked cars. What can you conclude?
    correct: There may still be children between the cars
    wrong:
      - Nobody is about to step into the street
      - Children there see me before I see them
      - It is enough to watch the other side of the street
    explanation: A child is often lower than a car. Nor can the child see you before reaching the lane.

- key: vulnerable-eye-contact
  learningPoint: child-impulses
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/vulnerable-child-kerb
  source: traffic psychology
  sv:
    text: Du kör A och får ögonkontakt med barnet vid kanten. Hur kör du vidare?
    correct: Sakta och beredd att stanna
    wrong:
      - I vanlig fart, eftersom barnet har sett mig
      - Lite fortare, så att barnet slipper vänta
      - I vanlig fart efter en kort signal
    explanation: Barn handlar på impuls och kan tro att ögonkontakten betyder att du stannar. Låg fart krävs även när barnet har sett dig.
  en:
    text: You are driving A and make eye contact with the child at the kerb. How do you proceed?
    correct: Slowly and ready to stop
    wrong:
      - At normal speed, since the child has seen me
      - A little faster, so the child need not wait
      - At normal speed after a short hoot
    explanation: Children act on impulse and may think that eye contact means you will stop. A low speed is required even when the child has seen you.

- key: vulnerable-knows-the-rules
  learningPoint: child-impulses
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: En åttaåring har fått lära sig trafikregler i skolan. Vad kan du vänta dig av barnet?
    correct: Att reglerna kan glömmas på ett ögonblick
    wrong:
      - Att det följer reglerna på sin vanliga skolväg
      - Att det klarar trafiken som en vuxen
      - Att det är försiktigare bland kompisar
    explanation: Undervisning ersätter inte mognad. När något fångar intresset försvinner tanken på trafiken, även på en välkänd väg.
  en:
    text: An eight-year-old has been taught traffic rules at school. What can you expect of the child?
    correct: That the rules may be forgotten in an instant
    wrong:
      - That they follow the rules on their usual way to school
      - That they cope with traffic like an adult
      - That they are more careful among friends
    explanation: Teaching does not replace maturity. When something catches the child's interest, traffic is forgotten, even on a familiar route.

- key: vulnerable-both-sides
  learningPoint: child-impulses
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-both-sides
  source: traffic psychology
  sv:
    text: Du kör A. Barnen ropar till varandra över gatan. Varför är läget särskilt farligt?
    correct: Något av dem kan springa över till de andra
    wrong:
      - Ropen gör att jag inte hör annan trafik
      - De kan bli stående kvar länge
      - De skymmer varandra för mig
    explanation: Barnen har uppmärksamheten på varandra och ett skäl att korsa gatan. Du måste kunna stanna för ett barn från vilken sida som helst.
  en:
    text: You are driving A. The children are calling to each other across the street. Why is this especially dangerous?
    correct: One of them may run across to the others
    wrong:
      - The shouting stops me hearing other traffic
      - They may stay standing there for long
      - They hide each other from me
    explanation: The children's attention is on each other, and they have a reason to cross. You must be able to stop for a child from either side.

- key: vulnerable-second-child
  learningPoint: child-impulses
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-first-child
  source: traffic psychology
  sv:
    text: Du kör A och har bromsat för ett barn som sprang över från höger. Vart bör du titta innan du ökar farten?
    correct: Mot platsen som barnet kom från
    wrong:
      - Efter barnet, tills det är utom synhåll
      - På hastighetsmätaren
      - Långt fram mot nästa korsning
    explanation: Barn leker sällan ensamma, och nästa barn följer efter utan att titta. Följer du bara det första med blicken missar du det andra.
  en:
    text: You are driving A and have braked for a child who ran across from the right. Where should you look before speeding up?
    correct: At the place the child came from
    wrong:
      - After the child, until it is out of sight
      - At the speedometer
      - Far ahead to the next junction
    explanation: Children seldom play alone, and the next one follows without looking. If you only watch the first, you miss the second.

- key: vulnerable-rolling-ball
  learningPoint: near-children
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-ball
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. Bollen hinner rulla över innan du är framme. Vad gör du?
    correct: Bromsar direkt
    wrong:
      - Håller farten
      - Styr runt bollen
      - Tutar och kör vidare
    explanation: Det farliga är inte bollen utan barnet som kan komma efter. Väntar du tills barnet syns kan det vara för sent.
  en:
    text: You are driving A. The ball will have rolled across before you get there. What do you do?
    correct: Brake at once
    wrong:
      - Keep my speed up
      - Steer around the ball
      - Hoot and drive on
    explanation: The danger is not the ball but the child who may follow it. If you wait until the child appears, it may be too late.

- key: vulnerable-ice-cream-van
  learningPoint: near-children
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-ice-cream
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A i ett villaområde. B är en glassbil som just har stannat. Var behöver du söka efter barn?
    correct: Runt bilen och på båda sidor av gatan
    wrong:
      - Vid luckan, där kön brukar stå
      - På den gångbana där bilen står
      - Vid närmaste övergångsställe längre fram
    explanation: Barn springer till glassbilen från alla håll och går därifrån med blicken på glassen. De tar närmaste vägen, inte den säkraste.
  en:
    text: You are driving A in a residential area. B is an ice cream van that has just stopped. Where do you need to look for children?
    correct: Around the van and on both sides of the street
    wrong:
      - At the hatch, where the queue usually is
      - On the pavement where the van is
      - At the nearest crossing further on
    explanation: Children run to the van from all directions and leave with their eyes on the ice cream. They take the shortest way, not the safest.

- key: vulnerable-sledging
  learningPoint: near-children
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Barn åker pulka i en backe som slutar vid gatan där du kör. Vad ska du utgå från?
    correct: Ett barn kan glida ut utan att kunna stanna
    wrong:
      - Snövallen stoppar pulkorna före gatan
      - Barnen väntar med att åka när de hör mitt fordon
      - Barnen styr undan om det behövs
    explanation: En pulka är svår att bromsa och så låg att den döljs av snövallen. Du behöver låg fart, särskilt som din egen bromssträcka är lång.
  en:
    text: Children are sledging on a slope that ends at the street where you are driving. What should you assume?
    correct: A child may slide out, unable to stop
    wrong:
      - The snowbank stops the sledges before the street
      - The children wait when they hear my vehicle
      - The children steer away if needed
    explanation: A sledge is hard to brake and so low that the snowbank hides it. You need a low speed, especially as your own braking distance is long.

- key: vulnerable-child-looks-back
  learningPoint: children-cycling
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-cyclist-ahead
  source: traffic psychology
  sv:
    text: Du kör A. Cyklisten är ett barn som vänder på huvudet för att titta på dig. Vad händer lätt då?
    correct: Cykeln drar ut mot mitten av gatan
    wrong:
      - Barnet stannar vid kanten
      - Barnet håller rakare kurs
      - Cykeln saktar in och blir stadigare
    explanation: Ett barn vrider ofta styret åt samma håll som huvudet. Vänta bakom tills du kan passera sakta med mycket stor lucka.
  en:
    text: You are driving A. The cyclist is a child who turns their head to look at you. What can easily happen?
    correct: The bicycle veers towards the middle
    wrong:
      - The child stops at the kerb
      - The child holds a straighter course
      - The bicycle slows and becomes steadier
    explanation: A child often turns the handlebars the same way as their head. Wait behind until you can pass slowly with a very wide gap.

- key: vulnerable-patrol-role
  learningPoint: schools
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-patrol
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du kör A mot ett övergångsställe där en skolpatrull står. Vilken uppgift har patrullen?
    correct: Att hjälpa barnen att gå över säkert
    wrong:
      - Att dirigera trafiken på samma sätt som en polis
      - Att bötfälla förare som kör för fort
      - Att ta över förarnas ansvar för barnen
    explanation: Patrullen håller ordning på barnen men har inte en polis befogenheter. Din väjningsplikt gäller som vanligt, och du ska visa särskild hänsyn.
  en:
    text: You are driving A towards a crossing where a school patrol is standing. What is the patrol's task?
    correct: To help the children cross safely
    wrong:
      - To direct traffic in the same way as the police
      - To fine drivers who go too fast
      - To take over drivers' responsibility
    explanation: The patrol looks after the children but has no police powers. Your duty to give way applies as usual, and you must show special consideration.

- key: vulnerable-drop-off
  learningPoint: schools
  categories: [car]
  source: 1998:1276 3 kap. 50 §; 1998:1276 3 kap. 53 §
  sv:
    text: Du skjutsar ett barn till skolan. Var är det säkrast att släppa av det?
    correct: På skolans sida, mot gångbanan
    wrong:
      - Mitt emot entrén, där jag ser barnet gå över
      - Precis före övergångsstället
      - I körfältet, med varningsblinkers
    explanation: Då behöver barnet varken stiga ut i trafiken eller korsa gatan. Precis före ett övergångsställe får du inte stanna, eftersom bilen skymmer andra barn.
  en:
    text: You are driving a child to school. Where is it safest to drop the child off?
    correct: On the school's side, onto the pavement
    wrong:
      - Opposite the entrance, where I can watch them cross
      - Just before the pedestrian crossing
      - In the lane, with hazard lights on
    explanation: The child then need neither step into traffic nor cross the street. You must not stop just before a crossing, because the car hides other children.

- key: vulnerable-bus-same-side
  learningPoint: school-transport
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-bus-ahead
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A och ska passera skolskjutsen, som har stannat för avstigning. Vilken fart krävs?
    correct: Så låg att jag kan stanna för ett barn framför bussen
    wrong:
      - Högst vägens hastighetsgräns
      - 20 km/h under hastighetsgränsen
      - Så hög att jag snabbt lämnar mötande körfält
    explanation: Du ska hålla tillräckligt låg fart vid en stannad skolskjuts. Regeln anger ingen siffra, så farten måste passa att ett barn kan komma ut.
  en:
    text: You are driving A and are about to pass the school bus, which has stopped to set down. What speed is required?
    correct: Low enough to stop for a child in front of the bus
    wrong:
      - No more than the road's speed limit
      - 20 km/h below the speed limit
      - High enough to leave the oncoming lane quickly
    explanation: You must keep a sufficiently low speed near stopped school transport. The rule gives no figure, so your speed must allow for a child stepping out.

- key: vulnerable-bus-other-side
  learningPoint: school-transport
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-bus-opposite
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. Skolskjutsen släpper av barn på andra sidan vägen. Gäller kravet på låg fart dig?
    correct: Ja, det gäller från båda hållen
    wrong:
      - Nej, det gäller trafiken bakom bussen
      - Ja, men först när jag ser ett barn
      - Nej, inte utanför tättbebyggt område
    explanation: Kravet gäller alla som närmar sig en stannad skolskjuts. Ett barn som går över bakom bussen kommer rakt ut i ditt körfält.
  en:
    text: You are driving A. The school bus is setting down children across the road. Does the low-speed requirement apply to you?
    correct: Yes, it applies from both directions
    wrong:
      - No, it applies to traffic behind the bus
      - Yes, but not until I actually see a child
      - No, not when outside a built-up area
    explanation: The requirement applies to everyone approaching stopped school transport. A child crossing behind the bus comes straight into your lane.

- key: vulnerable-flashing-sign
  learningPoint: school-transport
  categories: [car, truck, motorcycle, moped]
  source: 1970:340 5 §; 1998:1276 3 kap. 15 §
  sv:
    text: På minibussen framför dig börjar gula lyktor blinka vid en skylt med två barn. Vad betyder det?
    correct: Barn ska stiga på eller av
    wrong:
      - Föraren vill att jag kör om
      - Fordonet har fått ett fel
      - Fordonet kör utan passagerare
    explanation: Lyktorna på en skolskjuts varnar före, under och efter ett stopp. Sänk farten i stället för att försöka hinna om.
  en:
    text: On the minibus ahead, amber lamps start flashing by a sign showing two children. What does it mean?
    correct: Children are getting on or off
    wrong:
      - The driver wants me to overtake
      - The vehicle has developed a fault
      - The vehicle is carrying no passengers
    explanation: The lamps on school transport warn before, during and after a stop. Slow down rather than trying to get past first.

- key: vulnerable-bus-has-left
  learningPoint: school-transport
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-bus-left
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. Skolskjutsen har just lämnat hållplatsen. Är faran över?
    correct: Nej, barnen kan gå över vägen nu
    wrong:
      - Ja, barnen ser mig när bussen är borta
      - Ja, barn går över innan bussen kör
      - Nej, bussen kan börja backa
    explanation: Många barn har lärt sig att vänta tills bussen har kört. Att sikten är fri betyder inte att de tittar åt ditt håll.
  en:
    text: You are driving A. The school bus has just left the stop. Is the danger over?
    correct: No, the children may cross now
    wrong:
      - Yes, the children see me once the bus has gone
      - Yes, children cross before the bus leaves
      - No, the bus may start reversing
    explanation: Many children have been taught to wait until the bus has left. A clear view does not mean that they are looking your way.

- key: vulnerable-frailty
  learningPoint: older-people
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Varför dör äldre gående oftare än yngre vuxna när de blir påkörda i samma fart?
    correct: Kroppen tål mindre våld
    wrong:
      - De går oftare mot rött
      - De bär mörkare kläder
      - De blir oftare påkörda bakifrån
    explanation: Skelett och organ blir skörare med åren, och skador läker sämre. Kläder och beteende kan påverka risken att bli påkörd men inte vad kroppen tål.
  en:
    text: Why do older pedestrians die more often than younger adults when hit at the same speed?
    correct: Their bodies withstand less force
    wrong:
      - They cross on red more often
      - They wear darker clothes
      - They are more often hit from behind
    explanation: Bones and organs become frailer with age, and injuries heal less well. Clothes and behaviour may affect the risk of being hit, but not what the body withstands.

- key: vulnerable-hesitating
  learningPoint: older-people
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-crossing-wait
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du har stannat med A. En äldre kvinna med rollator tvekar halvvägs över. Vad hjälper henne mest?
    correct: Att jag står stilla och väntar
    wrong:
      - Att jag rullar sakta framåt
      - Att jag vinkar åt henne att skynda på
      - Att jag ger en kort ljudsignal
    explanation: Hon behöver tid och måste kunna lita på att du står kvar. Den som känner sig jagad kan ramla eller vända om.
  en:
    text: You have stopped A. An elderly woman with a walking frame hesitates halfway across. What helps her most?
    correct: Keeping still and waiting
    wrong:
      - Rolling slowly forwards
      - Waving at her to hurry up
      - Giving a short hoot
    explanation: She needs time and must be able to trust you to stay put. Someone who feels hurried may fall or turn back.

- key: vulnerable-older-cyclist
  learningPoint: older-people
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-cyclist-junction
  source: physiology
  sv:
    text: Du kör A bakom en äldre cyklist som saktar in före en väg åt vänster. Vad bör du vara beredd på?
    correct: En sväng utan tecken eller blick bakåt
    wrong:
      - Att cyklisten hör mig och väntar
      - Att cyklisten kliver av före en sväng
      - Att cyklisten fortsätter rakt fram om armen inte sträcks ut
    explanation: Sämre balans och stel nacke kan göra det svårt att släppa styret och se bakåt. Att tecken saknas betyder alltså inte att cyklisten ska rakt fram.
  en:
    text: You are driving A behind an elderly cyclist who slows down before a road to the left. What should you be ready for?
    correct: A turn with no signal or backward look
    wrong:
      - The cyclist hearing me and waiting
      - The cyclist dismounting before a turn
      - The cyclist going straight on unless an arm is held out
    explanation: Poorer balance and a stiff neck can make it hard to let go of the handlebars and look back. So no signal does not mean that the cyclist is going straight on.

- key: vulnerable-cane-forward
  learningPoint: visual-impairment
  categories: [car, truck, motorcycle, moped]
  image: diagrams/vulnerable-cane
  source: driving technique
  sv:
    text: En person vid trottoarkanten håller sin vita käpp så här. Vad visar det?
    correct: Personen tänker gå över
    wrong:
      - Personen vill att jag kör först
      - Personen väntar på en buss
      - Personen lyssnar och står kvar
    explanation: Käppen snett framåt visar att personen tänker börja gå. Den som väntar och lyssnar håller den oftast rakt ner.
  en:
    text: A person at the kerb holds a white cane like this. What does it show?
    correct: They intend to cross
    wrong:
      - They want me to go first
      - They are waiting for a bus
      - They are listening and staying put
    explanation: A cane held diagonally forwards shows that the person intends to start walking. Someone waiting and listening usually holds it straight down.

- key: vulnerable-stopped-for-cane
  learningPoint: visual-impairment
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-cane@5
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du har stannat med A för en person med vit käpp. Hur beter du dig?
    correct: Väntar stilla utan onödiga ljud
    wrong:
      - Tutar kort för att visa att det är fritt
      - Blinkar med helljuset
      - Gasar lite så att jag hörs
    explanation: Personen lyssnar på hela trafiken för att avgöra när det går att gå. En signal kan skrämma eller tolkas som att även andra körfält är fria.
  en:
    text: You have stopped A for a person with a white cane. How do you behave?
    correct: Wait without needless noise
    wrong:
      - Hoot briefly to show that it is clear
      - Flash the main beam
      - Rev a little so that I am heard
    explanation: The person listens to all the traffic to decide when to cross. A hoot may frighten them or be taken to mean that other lanes are clear too.

- key: vulnerable-guide-dog
  learningPoint: visual-impairment
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En person med ledarhund i vit sele står vid gatan. Vad kan du räkna med att hunden gör?
    correct: Leder runt hinder och markerar kanter
    wrong:
      - Bedömer om jag hinner stanna
      - Läser av trafiksignalens färg
      - Väljer en tillräckligt stor lucka i trafiken
    explanation: Det är människan som bestämmer när de ska gå, främst med hjälp av hörseln. Visa samma hänsyn som mot en person med vit käpp.
  en:
    text: A person with a guide dog in a white harness is standing by the street. What can you expect the dog to do?
    correct: Lead around obstacles and stop at kerbs
    wrong:
      - Judge whether I can stop in time
      - Read the colour of the traffic light
      - Choose a large enough gap in the traffic
    explanation: It is the person who decides when to cross, mainly by hearing. Show the same consideration as to someone with a white cane.

- key: vulnerable-silent-vehicle
  learningPoint: visual-impairment
  categories: [car, truck, motorcycle, moped]
  image: signs/T9
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du kör ett eldrivet fordon sakta mot en plats med den här tavlan. Vad ska du särskilt tänka på?
    correct: Gående som går efter ljud kan missa mig
    wrong:
      - Gående här ser mig men hör dåligt
      - Eldrivna fordon ska tuta här
      - Gående här använder ofta rullstol eller rollator
    explanation: Tavlan visar att personer med nedsatt syn ofta finns här. De lyssnar efter fordon, och ditt är svårt att höra i låg fart.
  en:
    text: You are driving an electric vehicle slowly towards a place with this plate. What should you particularly bear in mind?
    correct: Pedestrians who go by sound may miss me
    wrong:
      - Pedestrians here see me but hear poorly
      - Electric vehicles must hoot here
      - Pedestrians here often use wheelchairs or frames
    explanation: The plate shows that visually impaired people are common here. They listen for vehicles, and yours is hard to hear at low speed.

- key: vulnerable-no-reaction
  learningPoint: other-disabilities
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-walker-ahead
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du kör A på en smal väg. Personen framför går vidare utan att reagera på ditt fordon. Vad bör du anta?
    correct: Personen kanske inte hör mig
    wrong:
      - Personen har hört mig och håller sin kurs
      - Personen hindrar mig med flit
      - Personen flyttar sig om jag kör närmare
    explanation: Nedsatt hörsel syns inte utanpå. Håll avstånd och passera först när det finns gott om plats, för personen kan ta ett steg åt sidan.
  en:
    text: You are driving A on a narrow road. The person ahead walks on without reacting to your vehicle. What should you assume?
    correct: They may not hear me
    wrong:
      - They have heard me and will hold their course
      - They are obstructing me on purpose
      - They will move if I drive closer
    explanation: Impaired hearing does not show. Keep your distance and pass only when there is plenty of room, since the person may step sideways.

- key: vulnerable-wheelchair-kerb
  learningPoint: other-disabilities
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-wheelchair
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du väntar med A. Personen i rullstol är nästan över. Varför bör du vänta lite till?
    correct: Rullstolen kan fastna eller rulla bakåt vid kanten
    wrong:
      - Rullstolar räknas som fordon från höger
      - Jag måste vänta på ett tecken från personen
      - Det är förbjudet att köra inom tio meter
    explanation: Även en låg kantsten kan kräva ett nytt försök. Kör när du ser att personen är uppe på gångbanan.
  en:
    text: You are waiting in A. The wheelchair user is almost across. Why should you wait a little longer?
    correct: The chair may stick or roll back at the kerb
    wrong:
      - Wheelchairs count as vehicles from the right
      - I must wait for a signal from the person
      - Driving within ten metres is prohibited
    explanation: Even a low kerb can take a second attempt. Go when you see that the person is up on the pavement.

- key: vulnerable-wheelchair-hidden
  learningPoint: other-disabilities
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §; driving technique
  sv:
    text: En person i rullstol ska korsa en gata där det står parkerade bilar. Vilken är den särskilda risken?
    correct: Vi ser varandra sent, eftersom personen sitter lågt
    wrong:
      - Personen hör mig sent, eftersom rullstolen låter
      - Rullstolen går fortare än en cykel
      - Rullstolen går inte att bromsa på plan mark
    explanation: Den som sitter i rullstol kan döljas helt av en bil och ser inte heller över den. Det är sikten, inte rullstolens fart, som gör att du behöver köra sakta.
  en:
    text: A wheelchair user is about to cross a street lined with parked cars. What is the particular risk?
    correct: We see each other late, as the person sits low
    wrong:
      - The person hears me late, as the wheelchair is noisy
      - The wheelchair is faster than a bicycle
      - The wheelchair cannot brake on level ground
    explanation: A wheelchair user can be completely hidden by a car and cannot see over it either. It is the view, not the wheelchair's speed, that calls for driving slowly.

- key: vulnerable-phone-walker
  learningPoint: inattentive-pedestrians
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-phone
  source: traffic psychology
  sv:
    text: Du kör A. Personen går mot körbanan med hörlurar och blicken i mobilen. Vad gör du?
    correct: Saktar in och gör mig beredd att bromsa
    wrong:
      - Håller farten, för vuxna stannar vid kanten
      - Blinkar med helljuset och håller farten
      - Litar på att motorljudet varnar
    explanation: Personen varken ser eller hör trafiken och kan fortsätta rakt ut. Ljus och motorljud når inte fram.
  en:
    text: You are driving A. The person is walking towards the carriageway wearing headphones and looking at a phone. What do you do?
    correct: Slow down and get ready to brake
    wrong:
      - Keep my speed, as adults stop at the kerb
      - Flash the main beam and keep my speed
      - Trust the engine noise to warn them
    explanation: The person neither sees nor hears the traffic and may walk straight out. Lights and engine noise do not get through.

- key: vulnerable-drunk-walker
  learningPoint: inattentive-pedestrians
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Sent en kväll ser du en person som går ostadigt längs vägkanten. Hur passerar du?
    correct: Sakta och med god marginal ifall personen faller
    wrong:
      - I vanlig fart med en meters lucka
      - Snabbt, medan personen håller sig vid kanten
      - Tätt intill efter en ljudsignal
    explanation: En berusad eller sjuk person kan falla rakt ut utan förvarning. Marginalen måste räcka även då.
  en:
    text: Late one evening you see someone walking unsteadily along the roadside. How do you pass?
    correct: Slowly, leaving room in case the person falls
    wrong:
      - At normal speed with a one-metre gap
      - Quickly, while the person is still at the edge
      - Close by, after sounding the horn
    explanation: A drunk or ill person may fall straight out without warning. Your margin must be enough even then.

- key: vulnerable-downpour
  learningPoint: inattentive-pedestrians
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Det börjar ösregna i stan. Hur ändras de gåendes beteende ofta?
    correct: De skyndar och ser sig för sämre
    wrong:
      - De väntar längre innan de går över
      - De håller sig oftare till övergångsställen
      - De hör fordonen tydligare
    explanation: Luvor och paraplyer skymmer, och många tar närmaste vägen till skydd. Samtidigt ser du själv sämre och behöver längre bromssträcka.
  en:
    text: It starts pouring with rain in town. How does pedestrians' behaviour often change?
    correct: They hurry and look less carefully
    wrong:
      - They wait longer before they cross
      - They keep to pedestrian crossings more
      - They hear the vehicles more clearly
    explanation: Hoods and umbrellas block the view, and many take the shortest way to shelter. At the same time you see less and need longer to brake.

- key: vulnerable-cyclist-parked-car
  learningPoint: cyclists
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-cyclist-parked
  source: driving technique
  sv:
    text: Du kör A och närmar dig cyklisten. Vad är lämpligast?
    correct: Vänta bakom tills cyklisten har passerat bilen
    wrong:
      - Köra om nu, innan cyklisten når bilen
      - Köra jämsides så att cyklisten väntar
      - Tuta och köra om vid bilen
    explanation: Cyklisten måste ut i körfältet för att komma förbi bilen och kanske inte ger tecken. Kör du om nu möts ni där det är trängst.
  en:
    text: You are driving A and approaching the cyclist. What is most suitable?
    correct: Wait behind until the cyclist has passed the car
    wrong:
      - Overtake now, before the cyclist reaches the car
      - Drive alongside so that the cyclist waits
      - Hoot and overtake beside the car
    explanation: The cyclist has to move out to get past the car and may not signal. If you overtake now, you meet where it is narrowest.

- key: vulnerable-uphill-wobble
  learningPoint: cyclists
  categories: [car, truck, motorcycle, moped]
  image: diagrams/vulnerable-uphill
  source: driving technique
  sv:
    text: Varför behöver cyklisten extra utrymme här?
    correct: Låg fart gör cykeln vingligare
    wrong:
      - Cykeln har sämre bromsar uppför
      - Cyklister ska hålla mitt i vägen uppför
      - Däcken får sämre grepp i backen
    explanation: I låg fart och med hårda tramptag rör sig cykeln mer i sidled. Det är balansen, inte bromsarna eller greppet, som är problemet.
  en:
    text: Why does the cyclist need extra room here?
    correct: Low speed makes the bicycle wobble
    wrong:
      - The bicycle brakes less well uphill
      - Cyclists must keep to the middle uphill
      - The tyres have less grip on the hill
    explanation: At low speed and with hard pedalling, the bicycle moves more from side to side. The problem is balance, not brakes or grip.

- key: vulnerable-electric-bike
  learningPoint: cyclists
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-cycle-path
  source: driving technique
  sv:
    text: Du kör A och ska svänga höger över cykelbanan. Cyklisten trampar lugnt. Varför kan du ändå missbedöma luckan?
    correct: En elcykel kan gå fort utan att det syns på trampandet
    wrong:
      - Cyklister brukar bromsa före varje korsning
      - En cykel ser större ut än den är
      - Cyklar går högst 15 km/h på cykelbanor
    explanation: Med elmotor kan cyklisten hålla omkring 25 km/h utan ansträngning. Titta tillräckligt länge för att se hur fort avståndet krymper.
  en:
    text: You are driving A and turning right across the cycle path. The cyclist is pedalling gently. Why might you still misjudge the gap?
    correct: An electric bicycle can be fast despite gentle pedalling
    wrong:
      - Cyclists usually brake before every junction
      - A bicycle looks larger than it is
      - Bicycles do 15 km/h at most on cycle paths
    explanation: With a motor, the cyclist can keep about 25 km/h without effort. Look long enough to see how fast the distance is shrinking.

- key: vulnerable-from-the-right
  learningPoint: cyclists
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-two-way-path
  source: driving technique
  sv:
    text: Du kör A och ska svänga höger. Du har tittat länge åt vänster efter en lucka. Vad måste du göra innan du rullar?
    correct: Titta åt höger längs cykelbanan
    wrong:
      - Titta en sista gång åt vänster
      - Kontrollera fordonet bakom mig
      - Kontrollera att blinkersen fortfarande är på
    explanation: Cyklister kan komma från båda hållen på en cykelbana. Den från höger hinner fram medan du bevakar bilarna från vänster.
  en:
    text: You are driving A and turning right. You have long been looking left for a gap. What must you do before moving?
    correct: Look right along the cycle path
    wrong:
      - Take one last look to the left
      - Check the vehicle behind me
      - Check that the indicator is still on
    explanation: Cyclists may come from both directions on a cycle path. One from the right can arrive while you watch the cars from the left.

- key: vulnerable-overtake-then-turn
  learningPoint: cyclists
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-right-hook
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör A och ska svänga höger i korsningen. Cyklisten ska rakt fram. Hur gör du?
    correct: Stannar bakom cyklisten och svänger efter
    wrong:
      - Kör om och svänger snabbt framför cyklisten
      - Kör upp jämsides och ger tecken
      - Kör om och stannar tätt vid kanten
    explanation: Du hinner inte om utan att skära av cyklistens väg. Ett tecken hjälper inte den som redan är bredvid dig.
  en:
    text: You are driving A and turning right at the junction. The cyclist is going straight on. What do you do?
    correct: Stay behind and turn after the cyclist
    wrong:
      - Overtake and turn quickly in front of the cyclist
      - Pull alongside and signal
      - Overtake and stop close to the kerb
    explanation: You cannot get past without cutting across the cyclist's path. A signal is no help to someone already beside you.

- key: vulnerable-small-wheels
  learningPoint: scooters
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-scooter
  source: driving technique
  sv:
    text: Du kör A bakom en elsparkcykel på en gata med gropar. Varför ska du hålla extra avstånd?
    correct: De små hjulen kan fastna så att föraren faller
    wrong:
      - Elsparkcyklar saknar broms
      - Föraren måste kliva av vid varje grop
      - Motorn stängs av automatiskt när underlaget är ojämnt
    explanation: En grop som en cykel rullar över kan tvärstoppa en elsparkcykel. Föraren kan också väja tvärt för att undvika den.
  en:
    text: You are driving A behind an electric scooter in a street with potholes. Why should you keep an extra gap?
    correct: The small wheels may catch and throw the rider
    wrong:
      - Electric scooters have no brakes
      - The rider must get off at every pothole
      - The motor cuts out automatically on an uneven surface
    explanation: A pothole that a bicycle rolls over can stop a scooter dead. The rider may also swerve sharply to avoid it.

- key: vulnerable-motorcycle-distance
  learningPoint: motor-two-wheelers
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/vulnerable-oncoming-motorcycle
  source: traffic psychology
  sv:
    text: Du kör A och ska svänga vänster. Vilket misstag är vanligt när man bedömer motorcykeln B?
    correct: Att tro att den är längre bort än den är
    wrong:
      - Att tro att den kör fortare än den gör
      - Att tro att den är närmare än den är
      - Att tro att den är bredare än den egentligen är
    explanation: Ett smalt fordon verkar avlägset och växer sakta i synfältet. Därför ser luckan större ut än den är.
  en:
    text: You are driving A and turning left. Which mistake is common when judging motorcycle B?
    correct: Thinking it is further away than it is
    wrong:
      - Thinking it is going faster than it is
      - Thinking it is closer than it is
      - Thinking it is wider than it actually is
    explanation: A narrow vehicle seems distant and grows slowly in your view. So the gap looks larger than it is.

- key: vulnerable-looked-but-missed
  learningPoint: motor-two-wheelers
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: En förare tittar åt vänster, kör ut och krockar med en fullt synlig motorcykel. Vad hade bäst förebyggt det?
    correct: Att medvetet leta efter tvåhjulingar och titta igen
    wrong:
      - Att köra ut snabbare
      - Att lyssna efter motorljud i stället
      - Att ge tecken tidigare
    explanation: Hjärnan hittar lättast det den letar efter, och många letar bara efter bilar. En andra blick fångar också den som nyss var dold.
  en:
    text: A driver looks left, pulls out and hits a motorcycle that was in full view. What would best have prevented it?
    correct: Searching for two-wheelers and looking again
    wrong:
      - Pulling out more quickly
      - Listening for engines instead
      - Signalling earlier
    explanation: The brain most easily finds what it is looking for, and many look only for cars. A second look also catches anyone who was hidden a moment ago.

- key: vulnerable-motorcycle-position
  learningPoint: motor-two-wheelers
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-motorcycle-left
  source: driving technique
  sv:
    text: Du kör A. Motorcykeln B flyttar sig till vänstra delen av körfältet före en grusfläck. Hur tolkar du det?
    correct: B undviker gruset och behöver hela körfältet
    wrong:
      - B lämnar plats så att jag kan köra upp bredvid
      - B tänker vända på vägen
      - B vill att jag kör om till höger
    explanation: Motorcyklister byter spår för att få grepp och sikt. B kan gå tillbaka åt höger direkt efter gruset.
  en:
    text: You are driving A. Motorcycle B moves to the left part of the lane before a patch of gravel. How do you read this?
    correct: B is avoiding the gravel and needs the whole lane
    wrong:
      - B is making room for me to pull up alongside
      - B is going to turn round
      - B wants me to overtake on the right
    explanation: Motorcyclists change their line for grip and a view. B may move back to the right straight after the gravel.

- key: vulnerable-moped-on-right
  learningPoint: motor-two-wheelers
  categories: [car, truck]
  image: scenes/vulnerable-moped-queue
  source: 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 31 §
  sv:
    text: Du har stått i kö med A och ska svänga höger. Varför måste du kontrollera högra sidan igen?
    correct: Mopeder och cyklar får köra om till höger
    wrong:
      - Bilen bakom kan ha börjat köra om
      - Högerregeln gäller för fordon bakifrån
      - Motorcyklar får använda gångbanan när det är kö
    explanation: Medan du stod stilla kan en moped eller cykel ha kommit upp bredvid dig. Du får svänga bara om det kan ske utan fara för dem.
  en:
    text: You have been queuing in A and are about to turn right. Why must you check your right side again?
    correct: Mopeds and bicycles may overtake on the right
    wrong:
      - The car behind may have started to overtake
      - The right-hand rule covers vehicles from behind
      - Motorcycles may use the pavement in a queue
    explanation: While you were stationary, a moped or bicycle may have come up beside you. You may turn only if it does not endanger them.

- key: vulnerable-catching-up-horse
  learningPoint: horses
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-horse
  source: driving technique
  sv:
    text: Du kör A och kommer ikapp ryttaren. Hur passerar du?
    correct: Sakta, tyst och med stor lucka
    wrong:
      - Sakta, efter en kort ljudsignal
      - Snabbt, så att hästen störs kort tid
      - Med stor lucka och blinkande helljus
    explanation: Hästen kan kasta sig åt sidan av plötsliga ljud, ljus och rörelser. En välmenad signal kan alltså utlösa olyckan.
  en:
    text: You are driving A and catching up with the rider. How do you pass?
    correct: Slowly, quietly and with a wide gap
    wrong:
      - Slowly, after a short hoot
      - Quickly, to disturb the horse only briefly
      - With a wide gap and flashing main beam
    explanation: Sudden sounds, lights and movements can make the horse leap sideways. A well-meant hoot can therefore trigger the accident.

- key: vulnerable-nervous-horse
  learningPoint: horses
  categories: [car, truck, motorcycle, moped]
  image: scenes/vulnerable-horse-meeting
  source: driving technique
  sv:
    text: Du kör A. Den mötande hästen trampar åt sidan och kastar med huvudet. Vad gör du?
    correct: Stannar och väntar
    wrong:
      - Kör förbi innan det blir värre
      - Håller farten längst till höger
      - Tutar så att ryttaren märker mig
    explanation: En orolig häst kan hamna framför dig på ett ögonblick. Stå stilla tills ryttaren har kontroll eller har passerat.
  en:
    text: You are driving A. The oncoming horse is stepping sideways and tossing its head. What do you do?
    correct: Stop and wait
    wrong:
      - Drive past before it gets worse
      - Keep my speed on the far right
      - Hoot so that the rider notices me
    explanation: A nervous horse can be in front of you in an instant. Keep still until the rider has control or has passed.

- key: vulnerable-cattle
  learningPoint: livestock
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 15 §
  sv:
    text: En lantbrukare driver kor över vägen framför dig. Hur gör du?
    correct: Stannar på avstånd tills alla är över
    wrong:
      - Kör sakta genom en lucka i flocken
      - Tutar så att djuren skyndar på
      - Kör tätt intill så att djuren håller sig samlade
    explanation: Du ska hålla tillräckligt låg fart vid kreatur på vägen, och här betyder det att vänta. Ett djur som skiljs från flocken kan rusa efter de andra.
  en:
    text: A farmer is driving cows across the road ahead of you. What do you do?
    correct: Stop at a distance until all are across
    wrong:
      - Drive slowly through a gap in the herd
      - Hoot to hurry the animals along
      - Drive close up to keep the animals together
    explanation: You must keep a sufficiently low speed near livestock on the road, and here that means waiting. An animal separated from the herd may rush after the others.
