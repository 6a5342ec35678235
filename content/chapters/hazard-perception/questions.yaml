- key: hazard-defensive-meaning
  learningPoint: defensive-driving
  categories: [car, truck, motorcycle, moped]
  free: true
  source: driving technique
  sv:
    text: Vilken förare kör defensivt?
    correct: Den som släpper gasen före en skymd korsning
    wrong:
      - Den som stannar i varje korsning
      - Den som litar på sin snabba reaktion
      - Den som håller på sin rätt att köra först
    explanation: Defensiv körning är att skaffa marginal innan faran visar sig. Att stanna utan skäl gör dig svår att förstå och hindrar andra.
  en:
    text: Which driver is driving defensively?
    correct: One who eases off before a blind junction
    wrong:
      - One who stops at every junction
      - One who relies on quick reactions
      - One who insists on going first
    explanation: Defensive driving means gaining a margin before the danger appears. Stopping for no reason makes you hard to read and obstructs others.

- key: hazard-frequent-hard-braking
  learningPoint: defensive-driving
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du märker att du ofta måste bromsa hårt i stadstrafik. Vad tyder det främst på?
    correct: Att jag upptäcker faror för sent
    wrong:
      - Att jag har ovanligt god reaktionsförmåga
      - Att jag håller för långt avstånd
      - Att jag tittar för långt fram
    explanation: Den som ser och planerar i tid kan oftast nöja sig med att släppa gasen. Många tvärbromsningar är ett tecken på små marginaler, inte på skicklighet.
  en:
    text: You notice that you often have to brake hard in town. What does this mainly suggest?
    correct: That I spot hazards too late
    wrong:
      - That my reactions are unusually good
      - That I keep too large a gap
      - That I look too far ahead
    explanation: If you see and plan in time, easing off is usually enough. Frequent hard braking is a sign of small margins, not of skill.

- key: hazard-sign-of-giving-way
  learningPoint: clues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-fast-side
  source: 1998:1276 3 kap. 5 §; driving technique
  sv:
    text: Du kör A, och B har väjningsplikt. Vad är det säkraste tecknet på att B verkligen tänker väja?
    correct: B saktar in tydligt i god tid
    wrong:
      - Föraren i B tittar åt mitt håll
      - B har fri sikt mot väjningsmärket
      - B blinkar till med helljuset
    explanation: En tidig fartsänkning visar att föraren har uppfattat läget och kan stanna. En förare kan titta åt ditt håll utan att lägga märke till dig.
  en:
    text: You are driving A, and B must give way. What is the surest sign that B really intends to do so?
    correct: B clearly slows down in good time
    wrong:
      - B's driver looks in my direction
      - B has a clear view of the give-way sign
      - B flashes its main beam
    explanation: Slowing early shows that the driver has grasped the situation and can stop. A driver can look your way without noticing you.

- key: hazard-fresh-green
  learningPoint: hidden-hazards
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-green
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du kör A och har just fått grönt. Lastbilen bredvid står kvar och skymmer åt vänster. Hur kör du?
    correct: Rullar sakta fram tills jag ser att det är fritt
    wrong:
      - Kör snabbt för att komma före lastbilen
      - Kör som vanligt, för de andra har rött
      - Tutar på lastbilen och kör
    explanation: Lastbilsföraren kan vänta på någon som är kvar i korsningen. Grönt ljus säger inte att vägen är fri.
  en:
    text: You are driving A and the light has just turned green. The truck beside you stays put and blocks your view left. How do you proceed?
    correct: Roll slowly until I can see that it is clear
    wrong:
      - Go quickly to get ahead of the truck
      - Go as usual, since crossing traffic has a red light
      - Sound the horn at the truck and go
    explanation: The truck driver may be waiting for someone still in the junction. A green light does not say that the way is clear.

- key: hazard-where-to-look
  learningPoint: scanning
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-open-road
  source: driving technique
  sv:
    text: Du kör A. Hur bör du använda blicken?
    correct: Långt fram, med täta blickar åt sidorna och bakåt
    wrong:
      - Stadigt på bromsljusen på fordonet framför
      - Mest på kantlinjen strax framför fordonet
      - Stadigt på en enda punkt långt bort
    explanation: En rörlig blick med tyngdpunkten långt fram ger både tid och överblick. Stirrar du på en punkt missar du det som händer runt omkring.
  en:
    text: You are driving A. How should you use your eyes?
    correct: Far ahead, with frequent glances aside and behind
    wrong:
      - Steadily on the brake lights of the vehicle ahead
      - Mostly on the edge line just in front of me
      - Steadily on a single point far away
    explanation: Moving eyes that mostly look far ahead give you both time and an overview. If you stare at one point, you miss what happens around it.

- key: hazard-scanning-in-town
  learningPoint: scanning
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du kommer från en landsväg in i tät stadstrafik. Hur bör din avsökning ändras?
    correct: Jag söker mer åt sidorna
    wrong:
      - Jag håller blicken strax framför fordonet
      - Jag följer främst fordonet framför
      - Jag ser mer sällan i speglarna
    explanation: I stan kommer farorna ofta från gångbanor, utfarter och sidogator. Att farten är lägre är inget skäl att fästa blicken nära fordonet.
  en:
    text: You come off a country road into dense town traffic. How should your scanning change?
    correct: I search more to the sides
    wrong:
      - I keep my eyes just ahead of the vehicle
      - I mainly watch the vehicle ahead
      - I check the mirrors less
    explanation: In town, hazards often come from pavements, driveways and side streets. The lower speed is no reason to fix your eyes close to the vehicle.

- key: hazard-look-at-the-gap
  learningPoint: scanning
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-box
  source: driving technique
  sv:
    text: Du kör A och måste väja för lådan. Var ska du ha blicken?
    correct: På den fria vägen bredvid lådan
    wrong:
      - På lådan tills jag är förbi
      - På vägen precis framför fordonet
      - På diket som jag vill undvika
    explanation: Du styr lätt dit du tittar. Fastnar blicken på lådan ökar risken att du träffar just den.
  en:
    text: You are driving A and have to swerve around the box. Where should you look?
    correct: At the clear path beside the box
    wrong:
      - At the box until I am past it
      - At the road just in front of the vehicle
      - At the ditch I want to avoid
    explanation: You tend to steer where you look. If your eyes fix on the box, you are more likely to hit it.

- key: hazard-too-much-to-see
  learningPoint: scanning
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-busy
  source: driving technique
  sv:
    text: Du kör A och hinner inte uppfatta allt som händer på gatan. Vad är bäst?
    correct: Att sänka farten
    wrong:
      - Att bara titta rakt fram
      - Att följa tätt efter fordonet framför
      - Att hoppa över speglarna
    explanation: Lägre fart ger mer tid att se och förstå. Om du i stället väljer bort sidorna missar du de faror som är vanligast i stan.
  en:
    text: You are driving A and cannot take in everything happening in the street. What is best?
    correct: Slowing down
    wrong:
      - Looking only straight ahead
      - Following the vehicle ahead closely
      - Skipping the mirrors
    explanation: A lower speed gives more time to see and understand. If you ignore the sides instead, you miss the hazards most common in town.

- key: hazard-wandering-course
  learningPoint: scanning
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du har svårt att hålla rak kurs och gör hela tiden små styrrörelser. Vad hjälper troligen?
    correct: Att lyfta blicken
    wrong:
      - Att följa mittlinjen med blicken
      - Att hålla hårdare i styrningen
      - Att köra närmare vägkanten
    explanation: Med blicken långt fram märker du avvikelser tidigt och styr lugnare. Tittar du på linjen nära fordonet blir kursen ofta vingligare.
  en:
    text: You find it hard to hold a straight course and keep making small corrections. What is likely to help?
    correct: Looking further ahead
    wrong:
      - Following the centre line with my eyes
      - Gripping the steering harder
      - Driving closer to the edge
    explanation: Looking far ahead lets you notice drift early and steer more calmly. Watching the line close to the vehicle often makes you wander more.

- key: hazard-brake-lights-far-ahead
  learningPoint: queues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-far-brakes
  source: driving technique
  sv:
    text: Du kör A. Flera fordon långt fram bromsar, men B gör det inte än. Vad gör du?
    correct: Släpper gasen och ser i spegeln
    wrong:
      - Väntar tills B:s bromsljus tänds
      - Tvärbromsar för att varna dem bakom
      - Kör närmare B för att se bättre
    explanation: B måste snart bromsa, kanske hårt. Börjar du redan nu får både du och de bakom dig mer tid.
  en:
    text: You are driving A. Several vehicles far ahead are braking, but B is not yet. What do you do?
    correct: Ease off and check the mirror
    wrong:
      - Wait for B's brake lights
      - Brake hard to warn those behind
      - Move closer to B to see better
    explanation: B will soon have to brake, perhaps hard. Starting now gives both you and those behind you more time.

- key: hazard-before-slowing
  learningPoint: mirrors
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du ska sakta in för att stanna vid vägkanten. Vad gör du först?
    correct: Ser i speglarna
    wrong:
      - Börjar bromsa
      - Styr mot kanten
      - Växlar ner och släpper gasen
    explanation: Du behöver veta vad som finns bakom innan du ändrar fart eller placering. Först då kan du välja hur tidigt och mjukt du ska bromsa.
  en:
    text: You are going to slow down and stop at the roadside. What do you do first?
    correct: Check the mirrors
    wrong:
      - Start braking
      - Steer towards the edge
      - Change down and ease off
    explanation: You need to know what is behind before changing speed or position. Only then can you choose how early and gently to brake.

- key: hazard-mirrors-on-straight
  learningPoint: mirrors
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Varför ska du se i speglarna ofta även när du bara kör rakt fram?
    correct: För att redan veta var det är fritt om något händer
    wrong:
      - För att slippa kontrollera döda vinkeln
      - För att kunna hålla samma fart som den bakom
      - För att ögonen ska få vila från vägen
    explanation: I ett nödläge hinner du inte titta först, så du behöver redan ha bilden klar. Döda vinkeln måste du ändå kontrollera före en sidoförflyttning.
  en:
    text: Why should you check the mirrors often even when just driving straight on?
    correct: To know where there is room if something happens
    wrong:
      - To avoid having to check the blind spot when changing lanes
      - To match the speed of the driver behind
      - To rest my eyes from the road
    explanation: In an emergency there is no time to look first, so you need the picture already. You must still check the blind spot before moving sideways.

- key: hazard-who-is-hidden
  learningPoint: blind-spots
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/hazard-three-around
  source: driving technique
  sv:
    text: Vilket fordon har föraren i bil A svårast att upptäcka utan att vrida på huvudet?
    correct: Fordon C
    wrong:
      - Fordon B
      - Fordon D
    explanation: C ligger snett bakom A, mellan det föraren ser framåt och det speglarna visar. B rakt bakom syns i innerspegeln.
  en:
    text: Which vehicle is hardest for the driver of car A to notice without turning their head?
    correct: Vehicle C
    wrong:
      - Vehicle B
      - Vehicle D
    explanation: C is diagonally behind A, between what the driver sees ahead and what the mirrors show. B, directly behind, shows in the interior mirror.

- key: hazard-adjusted-mirrors
  learningPoint: blind-spots
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du har ställt in speglarna noga. Vad gäller för de döda vinklarna?
    correct: De är mindre men finns kvar på båda sidor
    wrong:
      - De är borta så länge jag sitter rakt
      - De finns kvar enbart på höger sida
      - De är för små för att dölja ett fordon
    explanation: Bra inställning minskar de döda vinklarna, men ett fordon kan fortfarande döljas. Du behöver därför kontrollera dem särskilt.
  en:
    text: You have adjusted your mirrors carefully. What is true of the blind spots?
    correct: They are smaller but remain on both sides
    wrong:
      - They are gone as long as I sit upright
      - They remain on the right side alone
      - They are too small to hide a vehicle
    explanation: Good adjustment shrinks the blind spots, but a vehicle can still be hidden. So you need to check them separately.

- key: hazard-vanished-from-mirror
  learningPoint: blind-spots
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En motorcykel har närmat sig i din vänstra spegel. Nu syns den inte längre. Vad ska du utgå från?
    correct: Att den är snett bakom mig
    wrong:
      - Att den har svängt av
      - Att den har saktat in och hamnat långt bak
      - Att den har stannat vid kanten
    explanation: Ett fordon som närmar sig och försvinner ur spegeln är ofta i döda vinkeln. Flytta dig inte i sidled förrän du vet var det är.
  en:
    text: A motorcycle has been approaching in your left mirror. Now you cannot see it. What should you assume?
    correct: That it is diagonally behind me
    wrong:
      - That it has turned off
      - That it has slowed and dropped far back
      - That it has stopped at the side
    explanation: A vehicle that approaches and vanishes from the mirror is often in the blind spot. Do not move sideways until you know where it is.

- key: hazard-pillar
  learningPoint: blind-spots
  categories: [car, truck]
  image: scenes/hazard-pillar
  source: driving technique
  sv:
    text: Du kör A och ska svänga vänster. Hur undviker du att vindrutans stolpe döljer en gående?
    correct: Jag flyttar huvudet och tittar runt stolpen
    wrong:
      - Jag tittar i vänster ytterspegel
      - Jag svänger med jämn fart så att stolpen flyttar sig
      - Jag fäller ner solskyddet
    explanation: Stolpen och den gående kan röra sig i takt, så att personen är dold under hela svängen. När du flyttar huvudet ser du området bakom stolpen.
  en:
    text: You are driving A and turning left. How do you stop the windscreen pillar from hiding a pedestrian?
    correct: I move my head and look around the pillar
    wrong:
      - I look in the left side mirror
      - I turn at a steady speed so that the pillar moves
      - I lower the sun visor
    explanation: The pillar and the pedestrian can move in step, hiding the person throughout the turn. Moving your head lets you see the area behind the pillar.

- key: hazard-short-glance
  learningPoint: blind-spots
  categories: [car, motorcycle, moped]
  source: driving technique
  sv:
    text: Varför ska blicken över axeln vara kort?
    correct: Jag kan dra åt sidan och missa det som händer framåt
    wrong:
      - Andra kan tro att jag tänker stanna
      - Döda vinkeln växer ju längre jag tittar
      - Blinkersen hinner annars stängas av
    explanation: Medan du tittar åt sidan kör du utan uppsikt framåt, och styrningen följer lätt med huvudet. En snabb blick räcker för att se om någon är där.
  en:
    text: Why should a glance over your shoulder be brief?
    correct: I may drift sideways and miss what happens ahead
    wrong:
      - Others may think that I am going to stop
      - The blind spot grows the longer I look
      - The indicator may otherwise cancel
    explanation: While you look sideways you are not watching ahead, and the steering tends to follow your head. A quick glance is enough to see if anyone is there.

- key: hazard-lingering
  learningPoint: others-blind-spots
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-lingering
  source: driving technique
  sv:
    text: Du kör A och har legat så här en stund, i samma fart som B. Vad bör du göra?
    correct: Ändra farten så att jag lämnar B:s döda vinkel
    wrong:
      - Ligga kvar, eftersom B måste se sig för
      - Köra närmare B i sidled
      - Tända helljuset så att jag syns
    explanation: B kan byta körfält utan att se dig. Att B är skyldig att titta skyddar dig inte om det glöms bort.
  en:
    text: You are driving A and have been in this position for a while, at B's speed. What should you do?
    correct: Change speed so that I leave B's blind spot
    wrong:
      - Stay, since B has to look first
      - Move closer to B sideways
      - Switch on main beam to be seen
    explanation: B may change lanes without seeing you. B's duty to look does not protect you if it is forgotten.

- key: hazard-beside-truck
  learningPoint: others-blind-spots
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-truck-at-red
  source: driving technique
  sv:
    text: Du kör A. Lastbilen väntar vid rött och blinkar åt höger. Det finns plats till höger om den. Var väntar du?
    correct: Bakom lastbilen
    wrong:
      - Till höger om hytten
      - Till höger om bakhjulen
      - Snett framför högra framhjulet
    explanation: Längs högra sidan är du svår att se, och bakhjulen skär in mot hörnet i svängen. Även vid hytten kan du vara helt dold.
  en:
    text: You are driving A. The truck is waiting at a red light and indicating right. There is room on its right. Where do you wait?
    correct: Behind the truck
    wrong:
      - To the right of the cab
      - To the right of the rear wheels
      - Just ahead of the right front wheel
    explanation: Along the right side you are hard to see, and the rear wheels cut in towards the corner in the turn. Even by the cab you can be completely hidden.

- key: hazard-no-mirrors-in-sight
  learningPoint: others-blind-spots
  categories: [car, truck, motorcycle, moped]
  image: diagrams/hazard-truck-close
  source: driving technique
  sv:
    text: Du ligger så nära en lastbil att du inte ser någon av dess speglar. Vad betyder det?
    correct: Föraren kan inte se mig i speglarna
    wrong:
      - Föraren ser mig i innerspegeln
      - Jag ligger lagom långt bakom
      - Föraren ser mig om jag har halvljus
    explanation: Ser du inte speglarna kan de inte visa dig. En lastbil med skåp har ingen sikt bakåt genom en innerspegel, så öka avståndet.
  en:
    text: You are so close behind a truck that you cannot see either of its mirrors. What does that mean?
    correct: The driver cannot see me in the mirrors
    wrong:
      - The driver sees me in the interior mirror
      - I am a suitable distance behind
      - The driver sees me if I use dipped beam
    explanation: If you cannot see the mirrors, they cannot show you. A box truck has no rear view through an interior mirror, so increase the gap.

- key: hazard-in-front-of-cab
  learningPoint: others-blind-spots
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-before-cab
  source: driving technique
  sv:
    text: Kön står stilla och bil A har kört in tätt framför lastbilen. Vilken är den särskilda risken?
    correct: Lastbilsföraren kan starta utan att ha sett A
    wrong:
      - Lastbilen skymmer sikten framåt för A
      - Lastbilens automatiska nödbroms löser ut
      - Lastbilsföraren kan bli bländad av A:s bromsljus
    explanation: Området tätt framför och snett till höger om en hög hytt är svårt att överblicka. Lämna så mycket plats att föraren ser dig genom vindrutan.
  en:
    text: The queue is stationary and car A has pulled in just ahead of the truck. What is the particular risk?
    correct: The truck driver may move off without seeing A
    wrong:
      - The truck blocks A's view ahead
      - The truck's automatic braking is triggered
      - The truck driver may be dazzled by A's brake lights
    explanation: The area just in front and to the right of a high cab is hard to see. Leave enough room for the driver to see you through the windscreen.

- key: hazard-bus-opposite
  learningPoint: hidden-hazards
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-bus-opposite
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. Bussen på andra sidan har just släppt av passagerare. Varifrån kan någon komma mest överraskande?
    correct: Bakom bussen, från vänster
    wrong:
      - Framför bussen, från vänster
      - Från gångbanan på min högra sida
      - Från körfältet bakom mig
    explanation: När du möter bussen döljer den området bakom sin bakände. Framför bussen och på din egen gångbana ser du gående i tid.
  en:
    text: You are driving A. The bus on the other side has just let passengers off. From where could someone appear most unexpectedly?
    correct: Behind the bus, from the left
    wrong:
      - In front of the bus, from the left
      - From the pavement on my right
      - From the lane behind me
    explanation: As you meet the bus, it hides the area behind its rear. In front of the bus and on your own pavement you can see pedestrians in time.

- key: hazard-high-hedge
  learningPoint: hidden-hazards
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-hedge-exit
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du kör A längs en hög häck med en utfart. Du har inget möte. Hur får du bäst marginal?
    correct: Saktar in och håller ut lite från kanten
    wrong:
      - Saktar in och kör så nära kanten som möjligt
      - Håller farten och tutar vid utfarten
      - Håller farten, för den som kör ut ska väja
    explanation: Längre ut i körfältet ser du utfarten tidigare och syns själv bättre. Den som kör ut ska väja men ser inget förrän fronten redan är ute.
  en:
    text: You are driving A along a high hedge with a driveway. Nothing is oncoming. How do you gain the best margin?
    correct: Slow down and move out a little from the edge
    wrong:
      - Slow down and keep as close to the edge as possible
      - Keep my speed and hoot at the driveway
      - Keep my speed, as anyone leaving must give way
    explanation: Further out in the lane you see the driveway sooner and are seen better. A driver leaving must give way but sees nothing until the front is already out.

- key: hazard-gap-at-side-street
  learningPoint: queues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-gap
  source: driving technique
  sv:
    text: Du kör A förbi den stillastående kön. Vad kan luckan framför skåpbilen betyda?
    correct: Att en mötande släpps fram för att svänga över mitt körfält
    wrong:
      - Att kön håller på att lösas upp
      - Att skåpbilen lämnar plats åt mig
      - Att mitt körfält tar slut efter korsningen
    explanation: Luckor lämnas ofta vid sidogator så att andra kan svänga. Kön döljer er för varandra, så passera sakta och med bromsberedskap.
  en:
    text: You are driving A past the stationary queue. What might the gap in front of the van mean?
    correct: An oncoming driver is being let through across my lane
    wrong:
      - The queue is about to clear
      - The van is leaving room for me
      - My lane ends after the junction
    explanation: Gaps are often left at side streets so that others can turn. The queue hides you from each other, so pass slowly and be ready to brake.

- key: hazard-oncoming-queue
  learningPoint: queues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-opposite-queue
  source: driving technique
  sv:
    text: Du kör A på en affärsgata. Ditt körfält är fritt, men mötande trafik står still. Vilken risk ska främst styra din fart?
    correct: Gående kan komma ut mellan fordonen
    wrong:
      - Kön kan börja rulla
      - Fordonen i kön kan backa
      - Avgaserna från kön kan försämra min sikt
    explanation: Gående passar ofta på att gå genom en stillastående kö och syns först när de är i ditt körfält. Att kön börjar rulla påverkar inte din väg.
  en:
    text: You are driving A in a shopping street. Your lane is clear, but oncoming traffic is stationary. Which risk should mainly decide your speed?
    correct: Pedestrians may step out between vehicles
    wrong:
      - The queue may start moving
      - Vehicles in the queue may reverse
      - Exhaust from the queue may reduce my view
    explanation: Pedestrians often take the chance to cross through a stationary queue and appear only once in your lane. The queue moving off does not affect your path.

- key: hazard-last-in-queue
  learningPoint: queues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-queue-bend
  source: driving technique
  sv:
    text: Du har stannat med A sist i en kö strax efter en skymd kurva. Vart bör du rikta extra uppmärksamhet?
    correct: Bakåt
    wrong:
      - Mot köns början
      - Mot mötande trafik
      - Mot högra diket
    explanation: Den som kommer runt kurvan ser dig sent. Håll bromsljuset tänt, ha en lucka framåt och följ trafiken i spegeln.
  en:
    text: You have stopped A at the back of a queue just after a blind bend. Where should you direct extra attention?
    correct: Behind me
    wrong:
      - To the front of the queue
      - To oncoming traffic
      - To the right-hand ditch
    explanation: Anyone coming round the bend will see you late. Keep your brake light on, leave a gap ahead and watch the traffic in your mirror.

- key: hazard-slows-for-no-reason
  learningPoint: hidden-hazards
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-van-brakes
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du kör A. Skåpbilen B bromsar in utan att du ser varför. Vad gör du?
    correct: Saktar också in
    wrong:
      - Passerar i oförändrad fart
      - Ökar för att snabbt komma förbi
      - Tutar och passerar
    explanation: Föraren kan ha sett en gående eller ett djur som skåpbilen döljer för dig. Kör du förbi i full fart kan ni mötas precis framför den.
  en:
    text: You are driving A. Van B brakes and you cannot see why. What do you do?
    correct: Slow down too
    wrong:
      - Pass at the same speed
      - Speed up to get past quickly
      - Sound the horn and pass
    explanation: The driver may have seen a pedestrian or animal that the van hides from you. If you pass at full speed, you may meet them just in front of it.

- key: hazard-snowbanks
  learningPoint: hidden-hazards
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-snowbanks
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du kör A i ett villaområde med höga snövallar. Vad gör vallarna farliga, även om gatan är sandad?
    correct: De döljer barn och utfarter
    wrong:
      - De förlänger min bromssträcka
      - De förlänger min reaktionstid
      - De ger kraftigare sidvind
    explanation: Bakom en vall kan ett barn eller en bil vara helt dold. Din reaktion är lika snabb som vanligt, men du får syn på faran senare.
  en:
    text: You are driving A in a residential area with high snowbanks. What makes them dangerous, even if the street is gritted?
    correct: They hide children and driveways
    wrong:
      - They lengthen my braking distance
      - They lengthen my reaction time
      - They cause stronger side winds
    explanation: A child or a car can be completely hidden behind a bank. Your reaction is as quick as usual, but you see the danger later.

- key: hazard-feet-under-van
  learningPoint: parked-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-parked-van
  source: driving technique
  sv:
    text: Du kör A mot den parkerade skåpbilen, som saknar rutor bak. Var kan du tidigast upptäcka någon som står framför den?
    correct: Under skåpbilen
    wrong:
      - Över skåpbilens tak
      - I min högra spegel
      - Vid skåpbilens vänstra hörn
    explanation: Under fordonet kan du skymta fötter medan resten av personen är dold. Den som syns vid hörnet är redan på väg ut framför dig.
  en:
    text: You are driving A towards the parked van, which has no rear windows. Where can you first notice someone standing in front of it?
    correct: Under the van
    wrong:
      - Over the van's roof
      - In my right mirror
      - At the van's left corner
    explanation: Under the vehicle you may glimpse feet while the rest of the person is hidden. Anyone visible at the corner is already stepping out in front of you.

- key: hazard-searching-driver
  learningPoint: clues
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Bilen framför kör sakta och ojämnt, och föraren tittar mot husen. Vad ska du vara beredd på?
    correct: Att den stannar eller svänger utan tecken
    wrong:
      - Att den håller undan så att jag kan köra om
      - Att den strax ökar till vanlig fart
      - Att den har fått motorfel
    explanation: Föraren letar troligen efter en adress och har uppmärksamheten där. Öka avståndet i stället för att räkna med att bli förbisläppt.
  en:
    text: The car ahead is going slowly and unevenly, and its driver is looking at the houses. What should you be ready for?
    correct: It may stop or turn without signalling
    wrong:
      - It will move aside so that I can overtake
      - It will soon return to normal speed
      - It has developed an engine fault
    explanation: The driver is probably looking for an address and is attending to that. Increase the gap rather than expecting to be let past.

- key: hazard-running-for-bus
  learningPoint: clues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-runner
  source: driving technique
  sv:
    text: Du kör A. Personen på vänstra gångbanan springer och tittar mot bussen. Vad är den största risken?
    correct: Personen rusar över gatan utan att se mig
    wrong:
      - Personen stannar tvärt på gångbanan
      - Bussen backar för att hämta upp personen
      - Bussen blir stående länge
    explanation: Den som har bråttom till bussen tar gärna närmaste vägen och glömmer trafiken. Sänk farten innan personen lämnar gångbanan.
  en:
    text: You are driving A. The person on the left pavement is running and looking at the bus. What is the greatest risk?
    correct: They dash across without seeing me
    wrong:
      - They stop suddenly on the pavement
      - The bus reverses to pick the person up
      - The bus stays for a long time
    explanation: Someone hurrying for a bus tends to take the shortest way and forget the traffic. Slow down before the person leaves the pavement.

- key: hazard-drifting-to-centre
  learningPoint: clues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-towards-centre
  source: driving technique
  sv:
    text: Du kör A. B saktar in och lägger sig nära mittlinjen utan att blinka. Vad är troligast?
    correct: B ska svänga vänster
    wrong:
      - B vill att jag kör om till vänster
      - B ska stanna vid högerkanten
      - B ska svänga höger
    explanation: Fart och placering visar ofta avsikten före blinkersen. En omkörning till vänster kan sluta med att B svänger rakt framför dig.
  en:
    text: You are driving A. B slows down and moves close to the centre line without indicating. What is most likely?
    correct: B is going to turn left
    wrong:
      - B wants me to overtake on the left
      - B is going to stop on the right
      - B is going to turn right
    explanation: Speed and position often show the intention before the indicator does. Overtaking on the left could end with B turning across your path.

- key: hazard-obstacle-in-their-lane
  learningPoint: clues
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-their-obstacle
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du kör A. Containern står på B:s sida, och B saktar inte in. Vad bör du räkna med?
    correct: B kan svänga ut i mitt körfält
    wrong:
      - B stannar, eftersom hindret är på den sidan
      - B kör upp på gångbanan
      - B tutar innan något händer
    explanation: B ska vänta men verkar inte tänka göra det. Sänk farten så att ni inte möts vid containern.
  en:
    text: You are driving A. The skip is on B's side, and B is not slowing down. What should you expect?
    correct: B may pull out into my lane
    wrong:
      - B will stop, as the obstacle is on that side
      - B will mount the pavement
      - B will hoot before anything happens
    explanation: B should wait but does not seem about to. Slow down so that you do not meet at the skip.

- key: hazard-consistent-cues
  learningPoint: being-clear
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du ska snart svänga och har gett tecken. Vad hjälper andra mest att förstå din avsikt?
    correct: Att fart och placering stämmer med tecknet
    wrong:
      - Att jag håller farten ända fram till svängen
      - Att jag också blinkar med helljuset
      - Att jag först styr ut åt motsatt håll
    explanation: Andra läser av hela ditt körsätt. Håller du farten eller lägger dig åt fel håll kan de tro att blinkersen är glömd.
  en:
    text: You are about to turn and have signalled. What helps others most to understand your intention?
    correct: Matching my speed and position to the signal
    wrong:
      - Keeping up my speed all the way to the turning
      - Flashing the main beam as well
      - First moving out the opposite way
    explanation: Others read the whole way you drive. If you keep your speed or move the wrong way, they may think that the indicator has been left on.

- key: hazard-signs-of-departure
  learningPoint: parked-vehicles
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Vad tyder tydligast på att en parkerad bil kan vara på väg ut?
    correct: Lyktorna lyser och framhjulen är vridna
    wrong:
      - Ytterspeglarna är infällda
      - Det ligger en parkeringsskiva i framrutan
      - Den står nära kantstenen
    explanation: Tända lyktor och hjul som pekar ut mot gatan visar att någon gör sig klar att köra. Infällda speglar tyder snarare på att bilen är låst.
  en:
    text: What most clearly suggests that a parked car may be about to pull out?
    correct: Its lights are on and its front wheels turned
    wrong:
      - Its side mirrors are folded in
      - There is a parking disc in the windscreen
      - It is close to the kerb
    explanation: Lights on and wheels pointing into the street show that someone is preparing to go. Folded mirrors rather suggest that the car is locked.

- key: hazard-taxi-stopped
  learningPoint: parked-vehicles
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/hazard-taxi
  source: driving technique
  sv:
    text: Du kör A. Taxin B har just stannat med passagerare i baksätet. Hur passerar du?
    correct: Sakta och med plats för en öppen dörr
    wrong:
      - Tätt intill, så att jag håller mig i mitt körfält
      - Snabbt, innan någon hinner stiga ur
      - Som vanligt, för passagerare ska se sig för
    explanation: En dörr kan öppnas på vilken sida som helst. Den som öppnar ska se sig för, men bara avstånd och låg fart skyddar om det glöms.
  en:
    text: You are driving A. Taxi B has just stopped with passengers in the back. How do you pass?
    correct: Slowly, leaving room for an open door
    wrong:
      - Close by, so that I stay within my own lane
      - Quickly, before anyone gets out
      - As usual, since passengers must look first
    explanation: A door may open on either side. Whoever opens it must look first, but only distance and low speed protect you if they forget.

- key: hazard-delivery
  learningPoint: parked-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-delivery
  source: driving technique
  sv:
    text: Du kör A mot en lastbil som lossar varor. Vad ska du särskilt räkna med?
    correct: Att någon med skymd sikt kliver ut vid lastbilen
    wrong:
      - Att lastbilen står kvar så länge varningsblinkersen är på
      - Att föraren vinkar fram mig när det är fritt
      - Att mötande väntar på mig
    explanation: Den som bär eller drar varor ser dåligt och kan komma fram bakom lastbilen. Hindret är på din sida, så du kan inte räkna med att mötande väntar.
  en:
    text: You are driving A towards a truck that is unloading. What should you particularly expect?
    correct: Someone with a blocked view stepping out by the truck
    wrong:
      - The truck staying put for as long as its hazard lights flash
      - The driver waving me on when it is clear
      - Oncoming traffic waiting for me
    explanation: Someone carrying or pulling goods sees poorly and may appear from behind the truck. The obstacle is on your side, so you cannot expect oncoming traffic to wait.

- key: hazard-narrow-both-sides
  learningPoint: margins
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-both-sides
  source: driving technique
  sv:
    text: Du kör A och kan inte hålla en dörrbredd till bilarna på någon sida. Hur kompenserar du?
    correct: Jag kör mycket sakta
    wrong:
      - Jag kör fort så att passagen blir kort
      - Jag håller mig tätt intill högra raden
      - Jag kör med varningsblinkers
    explanation: När du inte kan få marginal i sidled måste du få den i tid. Högre fart gör passagen kortare men tar bort din chans att stanna.
  en:
    text: You are driving A and cannot keep a door's width from the cars on either side. How do you compensate?
    correct: I drive very slowly
    wrong:
      - I drive fast to get through quickly
      - I keep close to the right-hand row
      - I drive with hazard lights on
    explanation: When you cannot get a margin at the sides, you must get it in time. A higher speed shortens the passage but removes your chance of stopping.

- key: hazard-hidden-from-reverser
  learningPoint: car-parks
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-reversing-out
  source: driving technique
  sv:
    text: Bil A närmar sig. Föraren i den röda bilen ser sig för men fortsätter ändå att backa. Vad är den troligaste orsaken?
    correct: Skåpbilen döljer A för föraren
    wrong:
      - Den som har börjat backa får köra först
      - A ska väja enligt högerregeln
      - Föraren bländas av A:s halvljus
    explanation: Föraren ser inte förbi skåpbilen förrän halva bilen är ute. Den som backar ska vänta, men du behöver ändå stanna när du inte är sedd.
  en:
    text: Car A is approaching. The driver of the red car looks around but still keeps reversing. What is the most likely reason?
    correct: The van hides A from the driver
    wrong:
      - A driver who has begun reversing goes first
      - A must give way under the right-hand rule
      - A's dipped beam is dazzling
    explanation: The driver cannot see past the van until half the car is out. A reversing driver must wait, but you still need to stop when you have not been seen.

- key: hazard-escape-room
  learningPoint: margins
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-alongside
  source: driving technique
  sv:
    text: Du kör A i samma fart som B. Varför är det bättre att ligga förskjutet med god lucka?
    correct: Jag får plats att väja
    wrong:
      - Jag får lägre luftmotstånd
      - Jag slipper använda speglarna
      - Jag kan ligga närmare fordonet framför
    explanation: Med ett fordon bredvid dig är bromsning din enda utväg. En fri yta vid sidan ersätter däremot inte avståndet framåt.
  en:
    text: You are driving A at the same speed as B. Why is it better to be staggered with a good gap?
    correct: I get room to swerve
    wrong:
      - I get less air resistance
      - I need not use the mirrors
      - I can follow the vehicle ahead more closely
    explanation: With a vehicle beside you, braking is your only way out. Free space at the side does not replace the gap ahead, however.

- key: hazard-white-rear-lights
  learningPoint: car-parks
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du kör på en parkering. En bil i en ruta strax framför dig tänder vitt ljus bakåt. Vad gör du?
    correct: Stannar eller saktar in, för den kan backa ut
    wrong:
      - Kör förbi, för den som backar ska vänta på mig
      - Kör förbi, för ljuset visar att den är parkerad
      - Kör tätt bakom den så att föraren ser mig
    explanation: Vitt ljus bakåt betyder att backen är ilagd. Föraren ska vänta men har skymd sikt och kanske inte ser dig.
  en:
    text: You are in a car park. White lights come on at the rear of a car in a bay just ahead. What do you do?
    correct: Stop or slow down, as it may reverse out
    wrong:
      - Drive past, as a reversing driver must wait for me
      - Drive past, as the lights show that it is parked
      - Pass close behind it so that the driver sees me
    explanation: White lights at the rear mean that reverse is engaged. The driver must wait but has a blocked view and may not see you.

- key: hazard-car-park-risk
  learningPoint: car-parks
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-car-park
  source: driving technique
  sv:
    text: Varför bör du köra A i gångfart här?
    correct: Folk rör sig åt alla håll och tänker på annat
    wrong:
      - Alla parkeringar räknas som gångfartsområden
      - Trafikreglerna gäller inte på parkeringar
      - Asfalten är halare på parkeringar
    explanation: Förare letar efter platser och gående kommer fram mellan bilarna. Trafikreglerna gäller, men en parkering är inte ett gångfartsområde utan märke.
  en:
    text: Why should you drive A at walking pace here?
    correct: People move in all directions and are distracted
    wrong:
      - All car parks count as walking-speed areas
      - Traffic rules do not apply in car parks
      - Asphalt is more slippery in car parks
    explanation: Drivers are looking for spaces and pedestrians appear between the cars. Traffic rules apply, but a car park is not a walking-speed area unless signed.

- key: hazard-reverse-in
  learningPoint: car-parks
  categories: [car]
  source: driving technique
  sv:
    text: Varför är det ofta säkrast att backa in i en parkeringsruta?
    correct: Jag ser bättre när jag ska ut
    wrong:
      - Andra får väjningsplikt när jag kör ut
      - Jag slipper titta åt sidorna efteråt
      - Jag får då stå med hjulen på linjen
    explanation: När du kommer har du överblick över rutan, och när du åker kan du köra framåt ut bland gående och bilar. Väjningsreglerna ändras inte.
  en:
    text: Why is it often safest to reverse into a parking bay?
    correct: I see better when leaving
    wrong:
      - Others must give way when I leave
      - I need not look sideways afterwards
      - I may then park with wheels on the line
    explanation: When you arrive you can see the whole bay, and when you leave you can drive forwards among pedestrians and cars. The rules on giving way do not change.

- key: hazard-speed-by-workers
  learningPoint: roadworks
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-worker
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. Gränsen är 50 km/h, och en vägarbetare står tätt intill ditt körfält. Vilken fart väljer du?
    correct: Så låg att jag kan stanna om personen tar ett steg ut
    wrong:
      - Skyltad fart, som är satt för det här arbetet
      - Samma fart som trafiken bakom vill hålla
      - Vanlig fart, så länge jag inte rör konerna
    explanation: Där vägarbete pågår ska farten vara tillräckligt låg för läget. Gränsen är ett tak, och koner skyddar ingen.
  en:
    text: You are driving A. The limit is 50 km/h, and a road worker is right beside your lane. What speed do you choose?
    correct: Low enough to stop if the person steps out
    wrong:
      - The signed speed, as it was set for these very works
      - The speed that traffic behind wants to keep
      - My usual speed, provided I miss the cones
    explanation: Where roadworks are in progress, your speed must be low enough for the situation. The limit is a maximum, and cones protect nobody.

- key: hazard-works-surface
  learningPoint: roadworks
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-empty-works
  source: driving technique
  sv:
    text: Du kör A. Arbetarna har gått hem för dagen. Vilken fara finns ändå kvar vid arbetsplatsen?
    correct: Grus, kanter och trånga körfält
    wrong:
      - Att märkena slutar gälla efter arbetstid
      - Att mötande får använda mitt körfält
      - Ingen, när maskinerna står stilla
    explanation: Underlaget och utrymmet är lika dåliga när ingen arbetar. Den låga farten skyddar alltså även dig själv.
  en:
    text: You are driving A. The workers have gone home for the day. What danger still remains at the site?
    correct: Gravel, edges and narrow lanes
    wrong:
      - The signs ceasing to apply after working hours
      - Oncoming traffic being allowed in my lane
      - None, once the machines are idle
    explanation: The surface and the space are just as poor when nobody is working. So the low speed protects you too.

- key: hazard-far-hand
  learningPoint: opening-doors
  categories: [car, truck]
  image: scenes/hazard-own-door
  source: driving technique
  sv:
    text: Du har parkerat A och sitter på vänster sida. Varför är det bra att öppna dörren med höger hand?
    correct: Kroppen vrids så att jag ser bakåt
    wrong:
      - Dörren öppnas fortare
      - Jag slipper då titta i spegeln
      - Dörren syns bättre för dem som kommer bakifrån
    explanation: När du sträcker dig över kroppen vänds huvudet mot döda vinkeln, där en cyklist kan finnas. Spegeln behövs ändå för att se längre bak.
  en:
    text: You have parked A and are sitting on the left. Why is it good to open the door with your right hand?
    correct: My body turns so that I look behind
    wrong:
      - The door opens faster
      - I then need not check the mirror
      - The door shows better to those coming from behind
    explanation: Reaching across your body turns your head towards the blind spot, where a cyclist may be. You still need the mirror to see further back.

- key: hazard-emergency-first
  learningPoint: mirrors
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En person kliver ut precis framför dig. Du vet inte hur nära fordonet bakom är. Vad gör du först?
    correct: Bromsar fullt
    wrong:
      - Ser i speglarna
      - Slår på varningsblinkers
      - Bromsar lätt för att varna bakåt
    explanation: I ett nödläge kostar varje tiondels sekund sträcka, och personen framför är oskyddad. Att titta i spegeln först gäller inbromsningar som du kan planera.
  en:
    text: Someone steps out just in front of you. You do not know how close the vehicle behind is. What do you do first?
    correct: Brake fully
    wrong:
      - Check the mirrors
      - Switch on the hazard lights
      - Brake lightly to warn those behind
    explanation: In an emergency every tenth of a second costs distance, and the person ahead is unprotected. Checking the mirror first applies to braking that you can plan.

- key: hazard-temporary-red
  learningPoint: roadworks
  categories: [car, truck, motorcycle, moped]
  image: scenes/hazard-works-signal
  source: 1998:1276 2 kap. 2 §
  sv:
    text: Du kör A. Den tillfälliga signalen visar rött, men du ser inget möte. Vad gör du?
    correct: Väntar på grönt
    wrong:
      - Kör sakta med bromsberedskap
      - Stannar först och kör sedan
      - Kör om ingen arbetar på platsen
    explanation: En tillfällig signal gäller som alla andra. Mötande kan ha grönt och vara på väg in i det enda körfältet.
  en:
    text: You are driving A. The temporary light is red, but you see nothing oncoming. What do you do?
    correct: Wait for green
    wrong:
      - Go slowly, ready to brake
      - Stop first and then go
      - Go if nobody is working there
    explanation: A temporary light applies like any other. Oncoming traffic may have green and be entering the only lane.

- key: hazard-machine
  learningPoint: roadworks
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En grävmaskin arbetar tätt intill ditt körfält. Vad ska du utgå från?
    correct: Den kan svänga ut utan att föraren ser mig
    wrong:
      - Den stannar när föraren hör mitt fordon
      - Den håller sig innanför konerna
      - Den ger tecken med blinkers före varje rörelse
    explanation: Föraren har stora döda vinklar och tittar på sitt arbete. Bullret gör att varken föraren eller de runt omkring hör dig.
  en:
    text: An excavator is working right beside your lane. What should you assume?
    correct: It may swing out without the operator seeing me
    wrong:
      - It will stop when the operator hears my vehicle
      - It will stay inside the cones
      - It will use its indicators before every movement
    explanation: The operator has large blind spots and is watching the work. The noise means that neither the operator nor those nearby can hear you.

- key: hazard-steel-plates
  learningPoint: roadworks
  categories: [car, truck, motorcycle, moped]
  image: signs/A20
  source: driving technique
  sv:
    text: Efter märket ligger våta stålplåtar över körbanan. Hur kör du över dem?
    correct: Saktar in före och rullar rakt över
    wrong:
      - Bromsar mjukt när jag är uppe på plåtarna
      - Gasar så att jag snabbt är över
      - Kör snett över dem i en båge
    explanation: Våt plåt ger mycket dåligt grepp. Gör fartändringen på asfalten och undvik att bromsa, gasa eller svänga på plåten.
  en:
    text: After this sign, wet steel plates cover the carriageway. How do you cross them?
    correct: Slow down first and roll straight across
    wrong:
      - Brake gently once I am up on the plates
      - Accelerate to get across quickly
      - Cross them diagonally in a curve
    explanation: Wet steel gives very poor grip. Change speed on the asphalt, and avoid braking, accelerating or turning on the plate.

- key: hazard-tunnel-openings
  learningPoint: tunnels
  categories: [car, truck, motorcycle, moped]
  image: signs/A26
  source: driving technique
  sv:
    text: Det är fuktigt och nära noll grader när du passerar märket. Var ska du vara mest beredd på halka?
    correct: Vid tunnelns båda mynningar
    wrong:
      - Mitt inne i tunneln
      - Under tunnelns fläktar
      - Vid nödutgångarna
    explanation: Vid mynningarna möter fukt från tunneln kall luft och kall vägbana. Längre in är temperaturen jämnare, så torr väg där säger inget om utfarten.
  en:
    text: It is damp and close to zero as you pass this sign. Where should you be most prepared for ice?
    correct: At both openings of the tunnel
    wrong:
      - In the middle of the tunnel
      - Under the tunnel's fans
      - By the emergency exits
    explanation: At the openings, moisture from the tunnel meets cold air and a cold road. Further in, the temperature is steadier, so a dry road there says nothing about the exit.

- key: hazard-tunnel-gradient
  learningPoint: tunnels
  categories: [car, truck, motorcycle, moped]
  image: signs/E26
  source: driving technique
  sv:
    text: Varför ska du titta extra ofta på hastighetsmätaren efter det här märket?
    correct: Lutning och fart är svåra att bedöma
    wrong:
      - Gränsen är 50 km/h i alla tunnlar
      - Märket sänker gränsen med 20 km/h
      - Det finns en lägsta tillåten fart i tunnlar
    explanation: Utan horisont märker du knappt att vägen lutar, och farten kan smyga upp eller ner. Märket ändrar inte hastighetsgränsen.
  en:
    text: Why should you check the speedometer more often after this sign?
    correct: Gradient and speed are hard to judge
    wrong:
      - The limit is 50 km/h in all tunnels
      - The sign lowers the limit by 20 km/h
      - There is a minimum speed in tunnels
    explanation: With no horizon you hardly notice that the road slopes, and your speed can creep up or down. The sign does not change the speed limit.

- key: hazard-queue-in-tunnel
  learningPoint: tunnels
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Kön i en tunnel har stått stilla i flera minuter. Det finns ingen rök. Vad gör du?
    correct: Behåller luckan och stänger av motorn
    wrong:
      - Kör tätt intill så att fler får plats i tunneln
      - Vänder och kör ut
      - Lämnar fordonet och går fram för att titta
    explanation: Avstängd motor håller luften bättre, och luckan minskar risken att en brand sprids. Stanna vid fordonet och följ tunnelns anvisningar.
  en:
    text: The queue in a tunnel has been stationary for several minutes. There is no smoke. What do you do?
    correct: Keep the gap and switch off the engine
    wrong:
      - Close up so that more vehicles fit in the tunnel
      - Turn round and drive out
      - Leave the vehicle and walk ahead to look
    explanation: Switching off keeps the air cleaner, and the gap reduces the risk of a fire spreading. Stay with the vehicle and follow the tunnel's instructions.

- key: hazard-smoke-ahead
  learningPoint: tunnel-emergencies
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Trafiken har stannat i en tunnel och tät rök kommer emot dig. Vad gör du?
    correct: Lämnar fordonet och går till en nödutgång
    wrong:
      - Väntar vid fordonet på hjälp
      - Vänder och kör ut mot trafiken
      - Kör genom röken med helljus
    explanation: Röken är giftig och sprider sig fort, så du måste ut direkt. Fordonet skyddar inte, och den som vänder kan köra på människor som flyr.
  en:
    text: Traffic has stopped in a tunnel and thick smoke is coming towards you. What do you do?
    correct: Leave the vehicle and walk to an emergency exit
    wrong:
      - Wait with the vehicle for help
      - Turn round and drive out against the traffic
      - Drive through the smoke on main beam
    explanation: Smoke is toxic and spreads fast, so you must get out at once. The vehicle is no protection, and turning round risks hitting people who are escaping.

- key: hazard-own-fire
  learningPoint: tunnel-emergencies
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Det börjar ryka från ditt fordon i en tunnel. Det går att köra och du ser utfarten. Vad är bäst?
    correct: Köra ut och stanna utanför
    wrong:
      - Stanna direkt i körfältet
      - Backa till närmaste nöduppställningsplats
      - Stanna vid väggen och leta efter felet
    explanation: En brand är mycket farligare inne i tunneln, där röken blir kvar. Stanna i tunneln bara om du inte kan ta dig ut.
  en:
    text: Smoke starts coming from your vehicle in a tunnel. It still drives and you can see the exit. What is best?
    correct: Drive out and stop outside
    wrong:
      - Stop at once in the lane
      - Reverse to the nearest emergency lay-by
      - Stop by the wall and look for the fault
    explanation: A fire is far more dangerous inside the tunnel, where the smoke is trapped. Stop in the tunnel only if you cannot get out.

- key: hazard-emergency-phone
  learningPoint: tunnel-emergencies
  categories: [car, truck, motorcycle, moped]
  image: signs/E27
  source: driving technique
  sv:
    text: Du har fått motorfel och stannat vid det här märket i en tunnel. Varför är nödtelefonen bättre än mobilen?
    correct: Den visar var jag är
    wrong:
      - Mobilen får inte användas i tunnlar
      - Den stänger tunneln när jag lyfter luren
      - Det går inte att ringa 112 under jord
    explanation: Den som svarar ser vilken telefon du ringer från och kan varna trafiken på rätt plats. Mobilen fungerar ofta men ger sämre besked om läget.
  en:
    text: You have engine trouble and have stopped at this sign in a tunnel. Why is the emergency phone better than your mobile?
    correct: It shows where I am
    wrong:
      - Mobiles may not be used in tunnels
      - Lifting it closes the tunnel
      - 112 cannot be called underground
    explanation: The operator sees which phone you are using and can warn traffic at the right place. A mobile often works but gives a less exact position.
