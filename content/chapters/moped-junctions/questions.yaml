- key: moped-turn-car-from-right
  learningPoint: same-rules
  categories: [moped]
  free: true
  image: scenes/moped-car-from-right
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör moped A och når korsningen samtidigt som bil B. Det finns inga vägmärken. Hur gör du?
    correct: Saktar in i god tid och låter B köra
    wrong:
      - Kör först, eftersom bilar ska väja för oskyddade
      - Kör först, eftersom jag ska rakt fram
      - Håller farten och bromsar vid behov
    explanation: B kommer från höger, så du har väjningsplikt och ska visa det genom att sakta in tidigt. Att du är oskyddad ger dig inget företräde.
  en:
    text: You are riding moped A and reach the junction at the same time as car B. There are no road signs. What do you do?
    correct: Slow down in good time and let B go
    wrong:
      - Go first, because cars must give way to vulnerable road users
      - Go first, because I am going straight on
      - Keep my speed and brake if needed
    explanation: B is coming from the right, so you must give way and show it by slowing early. Being vulnerable gives you no priority.

- key: moped-turn-truck-from-left
  learningPoint: same-rules
  categories: [moped]
  image: scenes/moped-truck-from-left
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör moped A på körbanan. Lastbil B kommer från vänster i en korsning utan vägmärken. Vem har väjningsplikt?
    correct: B, eftersom jag kommer från höger
    wrong:
      - Jag, eftersom mitt fordon är långsammast
      - Jag, eftersom B har längre bromssträcka
      - Den som kommer fram sist
    explanation: Högerregeln gäller lika för alla fordon, så lastbilen ska väja. Kör ändå inte ut förrän du ser att föraren verkligen saktar in.
  en:
    text: You are riding moped A on the carriageway. Truck B comes from the left at a junction without signs. Who must give way?
    correct: B, because I am coming from its right
    wrong:
      - I must, because my vehicle is the slower one
      - I must, because B has a longer braking distance
      - Whoever arrives last
    explanation: The right-hand rule applies equally to all vehicles, so the truck must give way. Even so, do not ride out until you see that the driver really is slowing.

- key: moped-turn-balancing-at-stop
  learningPoint: stop
  categories: [moped]
  image: signs/B2
  source: 1998:1276 3 kap. 19 §
  sv:
    text: Sikten är fri och du kan balansera mopeden i krypfart förbi det här märket. Räcker det?
    correct: Nej, jag måste stanna helt
    wrong:
      - Ja, om jag nuddar marken med ena foten
      - Ja, om jag kör moped klass II
      - Ja, om ingen annan är i närheten
    explanation: Stopplikt betyder att fordonet ska stanna, vid stopplinjen om det finns en. En fot i marken hjälper inte om hjulen fortfarande rullar.
  en:
    text: The view is clear and you can balance your moped past this sign at a crawl. Is that enough?
    correct: No, I must stop completely
    wrong:
      - Yes, as long as I touch the ground with one foot
      - Yes, if I am on a class II moped
      - Yes, if nobody else is nearby
    explanation: A duty to stop means that the vehicle must stop, at the stop line if there is one. A foot on the ground does not help if the wheels are still rolling.

- key: moped-turn-raised-arm
  learningPoint: signals
  categories: [moped]
  image: diagrams/moped-arm-raised
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Föraren framför dig kör en gammal moped och gör så här. Vad betyder tecknet?
    correct: Föraren ska stanna eller sakta in kraftigt
    wrong:
      - Föraren ska svänga till vänster
      - Föraren vill att jag kör om
      - Föraren ska fortsätta rakt fram
    explanation: En höjd arm ersätter bromsljuset på fordon som saknar ett. Inför en sväng sträcks armen i stället rakt ut åt sidan.
  en:
    text: The rider ahead of you is on an old moped and does this. What does the signal mean?
    correct: The rider is going to stop or slow sharply
    wrong:
      - The rider is going to turn left
      - The rider wants me to overtake
      - The rider is going straight on
    explanation: A raised arm replaces the brake light on vehicles that have none. For a turn, the arm is held straight out to the side instead.

- key: moped-turn-no-indicators
  learningPoint: signals
  categories: [moped]
  source: 1998:1276 3 kap. 65 §; 1998:1276 6 kap. 2 §
  sv:
    text: Din moped klass II har inga blinkers. Hur visar du att du ska svänga höger?
    correct: Jag sträcker ut höger arm i god tid
    wrong:
      - Jag behöver inget tecken när blinkers saknas
      - Jag sträcker ut höger ben
      - Jag lägger mig nära kanten, det räcker
    explanation: Skyldigheten att ge tecken gäller även utan blinkers, och då använder du armen. Fötterna ska vara kvar på fotstöden eller pedalerna.
  en:
    text: Your class II moped has no indicators. How do you show that you are turning right?
    correct: I hold out my right arm in good time
    wrong:
      - I need not signal when there are no indicators
      - I hold out my right leg
      - I move close to the edge, which is enough
    explanation: The duty to signal applies even without indicators, and you then use your arm. Your feet must stay on the footrests or pedals.

- key: moped-turn-forgotten-indicator
  learningPoint: signals
  categories: [moped]
  image: scenes/moped-forgotten-indicator
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du kör moped A och ska rakt fram, men höger blinkers är kvar på sedan förra svängen. Vilken är den största risken?
    correct: Att B tror att jag ska svänga och kör ut
    wrong:
      - Att väjningsplikten går över till mig
      - Att B väntar onödigt länge
      - Att bromsljuset slutar fungera
    explanation: Ett felaktigt tecken kan lura B att köra ut rakt framför dig, även om B fortfarande har väjningsplikt. Stäng av blinkersen direkt efter varje sväng.
  en:
    text: You are riding moped A and going straight on, but your right indicator is still on from the last turn. What is the greatest risk?
    correct: That B thinks I am turning and pulls out
    wrong:
      - That I now have the duty to give way
      - That B waits needlessly long
      - That the brake light stops working
    explanation: A wrong signal can trick B into pulling out right in front of you, although B still has to give way. Cancel the indicator straight after every turn.

- key: moped-turn-mirror-empty
  learningPoint: look-behind
  categories: [moped]
  source: 1998:1276 3 kap. 43 §; driving technique
  sv:
    text: Du ska flytta dig mot mitten före en vänstersväng. Spegeln är tom och blinkersen är på. Vad återstår innan du styr ut?
    correct: En snabb blick över vänster axel
    wrong:
      - En kort signal med tutan
      - En snabb blick över höger axel
      - Inget, spegeln visar allt som finns bakom
    explanation: En bil som redan kör om kan ligga i döda vinkeln, snett bakom dig till vänster. Den ser du bara genom att vrida på huvudet.
  en:
    text: You are about to move towards the centre before a left turn. The mirror is empty and your indicator is on. What remains before you steer out?
    correct: A quick look over my left shoulder
    wrong:
      - A short beep of the horn
      - A quick look over my right shoulder
      - Nothing, as the mirror shows everything behind
    explanation: A car that is already overtaking can be in the blind spot, diagonally behind you on the left. You only see it by turning your head.

- key: moped-turn-car-overtaking-before-left
  learningPoint: look-behind
  categories: [moped]
  image: scenes/moped-left-car-behind
  source: 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör moped A och har börjat blinka vänster. Då ser du att bil B är på väg att köra om. Vad gör du?
    correct: Väntar till höger på att B passerar
    wrong:
      - Styr mot mitten, eftersom jag gav tecken först
      - Svänger snabbt, innan B hinner fram
      - Styr ut lite, så att B måste bromsa
    explanation: Du får flytta dig i sidled bara när det kan ske utan fara för dem som kör åt samma håll. Tecknet ger dig ingen rätt att styra ut framför B.
  en:
    text: You are riding moped A and have started to indicate left. You then see that car B is about to overtake. What do you do?
    correct: Wait on the right for B to pass
    wrong:
      - Steer towards the centre, as I signalled first
      - Turn quickly before B gets there
      - Edge out so that B has to brake
    explanation: You may move sideways only when it can be done without danger to those going the same way. Your signal gives you no right to steer out in front of B.

- key: moped-turn-right-across-passage
  learningPoint: right-turn
  categories: [moped]
  image: scenes/moped-right-turn-cyclist
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör moped A och svänger höger. Cyklisten B ska just köra ut på den obevakade cykelpassagen. Vad gäller?
    correct: Jag kör sakta och låter B passera
    wrong:
      - Jag kör först, för regeln gäller bara bilar
      - Jag kör först om jag har gett tecken
      - Jag tutar så att B stannar
    explanation: Den som svänger och ska korsa en obevakad cykelpassage ska hålla låg fart och låta cyklister passera. Det gäller dig på moped lika mycket som en bilist.
  en:
    text: You are riding moped A and turning right. Cyclist B is just about to ride onto the uncontrolled cycle passage. What applies?
    correct: I ride slowly and let B pass
    wrong:
      - I go first, as the rule is only for cars
      - I go first if I have signalled
      - I beep so that B stops
    explanation: Anyone who turns and is about to cross an uncontrolled cycle passage must go slowly and let cyclists pass. That applies to you on a moped as much as to a car driver.

- key: moped-turn-right-from-shoulder
  learningPoint: right-turn
  categories: [moped]
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör moped klass I på vägrenen och ska svänga höger i nästa korsning. Var placerar du dig?
    correct: Kvar på vägrenen, nära vägens högra kant
    wrong:
      - Mitt i körfältet, så att jag syns
      - Strax till vänster om kantlinjen
      - Vid mittlinjen, för en vid sväng
    explanation: Den som kör på vägrenen ska svänga höger så nära vägens högra kant som möjligt. Styr du först ut åt vänster kan du bli påkörd bakifrån.
  en:
    text: You are riding a class I moped on the hard shoulder and will turn right at the next junction. Where do you position yourself?
    correct: Still on the shoulder, near the road's right edge
    wrong:
      - In the middle of the lane, to be seen
      - Just to the left of the edge line
      - By the centre line, for a wide turn
    explanation: Anyone on the hard shoulder must turn right as near the road's right-hand edge as possible. If you first swing left you may be hit from behind.

- key: moped-turn-left-position
  learningPoint: left-position
  categories: [moped]
  free: true
  image: scenes/moped-left-positions
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Gatan har trafik i båda riktningarna. Vilken moped klass I är rätt placerad för att svänga vänster?
    correct: Moped B
    wrong:
      - Moped A
      - Moped C
      - Både A och B
    explanation: Klass I ska ligga så nära körbanans mitt som möjligt, men på sin egen sida. Att svänga vänster från högerkanten är bara tillåtet för cykel och klass II.
  en:
    text: The street has two-way traffic. Which class I moped is correctly positioned for turning left?
    correct: Moped B
    wrong:
      - Moped A
      - Moped C
      - Both A and B
    explanation: Class I must be as near the centre of the carriageway as possible, but on its own side. Turning left from the right-hand edge is only allowed for bicycles and class II.

- key: moped-turn-left-from-one-way
  learningPoint: left-position
  categories: [moped]
  image: signs/E16-straight
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör EU-moped på en gata med det här märket och ska svänga vänster. Var ska du ligga före svängen?
    correct: Nära körbanans vänstra kant
    wrong:
      - Strax till höger om körbanans mitt
      - Nära körbanans högra kant
      - Precis mitt på körbanan
    explanation: Gatan är enkelriktad, så du möter ingen och ska ligga vid vänsterkanten. Placeringen vid mitten gäller på gator med trafik åt båda håll.
  en:
    text: You are riding an EU moped in a street with this sign and are going to turn left. Where should you be before the turn?
    correct: Near the left edge of the carriageway
    wrong:
      - Just right of the centre of the carriageway
      - Near the right edge of the carriageway
      - In the very middle of the street
    explanation: The street is one-way, so you meet nobody and must be at the left-hand edge. The position by the centre is for two-way streets.

- key: moped-turn-left-two-lanes
  learningPoint: left-position
  categories: [moped]
  source: 1998:1276 3 kap. 25 §
  sv:
    text: Före en korsning finns två körfält i din riktning. Du kör moped klass I och ska till vänster. Vilket körfält väljer du?
    correct: Det vänstra, och jag byter i god tid
    wrong:
      - Det högra, eftersom mopeder ska hålla till höger
      - Det vänstra, men först inne i korsningen
      - Linjen mellan körfälten
    explanation: Inför en vänstersväng ska du i god tid lägga dig i körfältet längst till vänster. Regeln om att hålla till höger gäller inte när du förbereder svängen.
  en:
    text: Before a junction there are two lanes in your direction. You are on a class I moped and want to go left. Which lane do you choose?
    correct: The left one, and I change in good time
    wrong:
      - The right one, because mopeds must keep to the right
      - The left one, but only once in the junction
      - The line between the lanes
    explanation: Before a left turn you must move into the leftmost lane in good time. The rule about keeping right does not apply while you prepare the turn.

- key: moped-turn-cutting-corner
  learningPoint: left-position
  categories: [moped]
  image: scenes/moped-cutting-corner
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Moped A tänker svänga vänster längs pilen. Vad är fel?
    correct: A kommer in på fel sida av den nya vägen
    wrong:
      - A borde ha börjat svängen från högerkanten
      - Inget, om A inte ser någon mötande
      - A tar svängen för vitt
    explanation: När du lämnar korsningen ska du vara på högra sidan av den nya vägen. Genar du kan du möta ett fordon som du inte hann se.
  en:
    text: Moped A intends to turn left along the arrow. What is wrong?
    correct: A enters the new road on the wrong side
    wrong:
      - A should have begun the turn from the right-hand edge
      - Nothing, if A sees nobody coming
      - A takes the turn too wide
    explanation: When you leave the junction you must be on the right-hand side of the new road. If you cut the corner you may meet a vehicle you had no time to see.

- key: moped-turn-left-oncoming
  learningPoint: left-give-way
  categories: [moped]
  image: scenes/moped-left-oncoming
  source: 1998:1276 3 kap. 24 §
  sv:
    text: Du kör moped A och ska svänga vänster. Bil B kommer emot dig och ska rakt fram. Vad gör du?
    correct: Väntar på min sida om mitten tills B har passerat
    wrong:
      - Rullar in i B:s körfält och väntar där
      - Svänger först, eftersom jag är närmast
      - Svänger först, eftersom jag blinkar
    explanation: Den som svänger får inte hindra mötande trafik. En moped accelererar dessutom långsamt, så du behöver en större lucka än du tror.
  en:
    text: You are riding moped A and are going to turn left. Car B is coming towards you and going straight on. What do you do?
    correct: Wait on my side of the centre until B has passed
    wrong:
      - Roll into B's lane and wait there
      - Turn first, because I am nearest
      - Turn first, because I am indicating
    explanation: Whoever turns may not obstruct oncoming traffic. A moped also accelerates slowly, so you need a bigger gap than you think.

- key: moped-turn-left-view-blocked
  learningPoint: left-give-way
  categories: [moped]
  image: scenes/moped-left-view-blocked
  source: 1998:1276 3 kap. 24 §; driving technique
  sv:
    text: Du kör moped A och ska svänga vänster. Den mötande lastbilen B väntar också på att svänga vänster. Vad är viktigast att tänka på?
    correct: Ett fordon kan komma dolt bredvid lastbilen
    wrong:
      - Lastbilen stoppar all mötande trafik åt mig
      - Jag bör svänga snabbt för att inte hindra lastbilen
      - Det minsta fordonet svänger först
    explanation: Lastbilen skymmer trafik som ska rakt fram, och den måste du släppa förbi. Vänta tills du ser att hela vägen är fri.
  en:
    text: You are riding moped A and are going to turn left. The oncoming truck B is also waiting to turn left. What is most important to consider?
    correct: A vehicle may be coming, hidden beside the truck
    wrong:
      - The truck is stopping all the oncoming traffic for me
      - I should turn quickly so as not to hold up the truck
      - The smaller vehicle turns first
    explanation: The truck hides traffic that is going straight on, which you must let pass. Wait until you can see that the whole road is clear.

- key: moped-turn-who-may-two-stage
  learningPoint: two-stage-turn
  categories: [moped]
  image: scenes/moped-two-stage-route
  source: 1998:1276 3 kap. 28 §
  sv:
    text: Föraren A håller till höger genom korsningen och svänger vänster först på andra sidan. Med vilken moped får man köra så?
    correct: Bara klass II
    wrong:
      - Bara klass I
      - Båda klasserna
      - Ingen av klasserna
    explanation: Stora svängen är tillåten för cyklister och förare av moped klass II. Med klass I ska du svänga från körbanans mitt, eller kliva av och leda mopeden.
  en:
    text: Rider A keeps right through the junction and only turns left on the far side. On which moped may you ride like this?
    correct: Class II only
    wrong:
      - Class I only
      - Both classes
      - Neither class
    explanation: The two-stage turn is allowed for cyclists and class II riders. On class I you must turn from the centre of the carriageway, or get off and wheel the moped.

- key: moped-turn-direct-turn-class-two
  learningPoint: two-stage-turn
  categories: [moped]
  source: 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 28 §
  sv:
    text: Du kör moped klass II på en lugn villagata utan cykelbana. Får du svänga vänster från körbanans mitt, som en bil?
    correct: Ja, jag får välja sväng själv
    wrong:
      - Nej, klass II måste göra stora svängen
      - Ja, men bara om mopeden har blinkers
      - Ja, men bara om jag har AM-körkort
    explanation: Stora svängen är en möjlighet för klass II, inget krav. På en lugn gata är lilla svängen ofta enklast, medan den stora passar bättre i tät trafik.
  en:
    text: You are riding a class II moped in a quiet residential street with no cycle path. May you turn left from the centre of the carriageway, like a car?
    correct: Yes, I may choose either turn
    wrong:
      - No, class II must make the two-stage turn
      - Yes, but only if the moped has indicators
      - Yes, but only if I hold an AM licence
    explanation: The two-stage turn is an option for class II, not a requirement. In a quiet street the direct turn is often easiest, while the two-stage turn suits heavy traffic better.

- key: moped-turn-second-stage
  learningPoint: two-stage-turn
  categories: [moped]
  source: 1998:1276 3 kap. 28 §
  sv:
    text: Du gör stora svängen med moped klass II och har kommit till korsningens andra sida. När får du köra över åt vänster?
    correct: När det kan ske utan fara
    wrong:
      - Direkt, eftersom jag redan är inne i korsningen
      - Så snart jag har gett tecken
      - När de mötande har passerat, de bakom ska väja
    explanation: I det andra steget korsar du både dem som kom bakom dig och de mötande. Du får köra först när det är ofarligt med tanke på all trafik.
  en:
    text: You are making a two-stage turn on a class II moped and have reached the far side of the junction. When may you ride across to the left?
    correct: When it can be done without danger
    wrong:
      - At once, because I am already in the junction
      - As soon as I have signalled
      - Once oncoming traffic has passed, as those behind must give way
    explanation: In the second stage you cross both those who were behind you and the oncoming traffic. You may go only when it is safe with regard to all traffic.

- key: moped-turn-right-turn-lane
  learningPoint: two-stage-turn
  categories: [moped]
  image: signs/M19-right
  source: 1998:1276 3 kap. 28 §
  sv:
    text: Du kör moped klass II och vill göra stora svängen åt vänster. Körfältet längst till höger har den här pilen. Får du börja svängen därifrån?
    correct: Nej, inte från det fältet
    wrong:
      - Ja, klass II ska ligga längst till höger
      - Ja, om jag ger tecken åt vänster
      - Ja, pilen gäller bara bilar
    explanation: Stora svängen får inte göras från ett körfält som enbart är för högersvängande. Där skulle du köra rakt fram medan bilarna bredvid svänger över din väg.
  en:
    text: You are on a class II moped and want to make a two-stage left turn. The rightmost lane has this arrow. May you start the turn from that lane?
    correct: No, not from that lane
    wrong:
      - Yes, class II must keep furthest to the right
      - Yes, if I signal to the left
      - Yes, the arrow is only for cars
    explanation: The two-stage turn may not be made from a lane that is solely for turning right. You would be going straight on while the cars beside you turn across your path.

- key: moped-turn-busy-country-road
  learningPoint: country-left
  categories: [moped]
  image: scenes/moped-country-left
  source: 1998:1276 3 kap. 26 §; 1998:1276 1 kap. 4 §
  sv:
    text: Du kör moped A på en 80-väg och ska in på vägen till vänster. Trafiken är tät åt båda håll. Vad är säkrast?
    correct: Stanna till höger och leda mopeden över när det är fritt
    wrong:
      - Vänta vid mittlinjen med blinkersen på
      - Svänga direkt från kanten utan att sakta in
      - Köra över till vänster sida i god tid
    explanation: Vid mittlinjen står du oskyddad mellan snabba fordon och kan bli påkörd bakifrån. Vid kanten kan du vänta tills det är fritt åt båda håll.
  en:
    text: You are riding moped A on an 80 road and want to take the road on the left. Traffic is heavy both ways. What is safest?
    correct: Stop on the right and wheel the moped across when it is clear
    wrong:
      - Wait by the centre line with the indicator on
      - Turn straight from the edge without slowing
      - Cross to the left-hand side in good time
    explanation: By the centre line you stand unprotected between fast vehicles and may be hit from behind. At the edge you can wait until it is clear both ways.

- key: moped-turn-closing-speed
  learningPoint: country-left
  categories: [moped]
  source: physics
  sv:
    text: Du kör i 45 km/h och ska svänga vänster. En bil 100 meter bakom dig håller 90 km/h. Ungefär när är den ikapp om ni håller farten?
    correct: Om 8 sekunder
    wrong:
      - Om 2 sekunder
      - Om 20 sekunder
      - Om 45 sekunder
    explanation: Bilen närmar sig med 45 km/h, alltså 12,5 meter i sekunden, och 100 meter tar då 8 sekunder. När du saktar in för svängen går det ännu fortare.
  en:
    text: You are doing 45 km/h and plan to turn left. A car 100 metres behind you is doing 90 km/h. Roughly when will it reach you if you both keep your speed?
    correct: In 8 seconds
    wrong:
      - In 2 seconds
      - In 20 seconds
      - In 45 seconds
    explanation: The car closes in at 45 km/h, or 12.5 metres a second, so 100 metres takes 8 seconds. When you slow for the turn it happens even sooner.

- key: moped-turn-cycle-passage
  learningPoint: from-cycle-path
  categories: [moped]
  image: scenes/moped-cycle-passage
  source: 1998:1276 3 kap. 21 §; 1998:1276 6 kap. 6 §
  sv:
    text: Du kör A, en moped klass II, på cykelbanan. Passagen över vägen har vita rutor men inget vägmärke och ingen signal. Vad gäller?
    correct: Jag ska väja för B
    wrong:
      - B har väjningsplikt, eftersom rutorna finns
      - Högerregeln avgör vem som kör först
      - Den som är först får köra
    explanation: Det här är en obevakad cykelpassage, och du som kommer från cykelbanan har väjningsplikt. B ska anpassa farten, men väjningsplikt har B bara vid en cykelöverfart.
  en:
    text: You are riding A, a class II moped, on the cycle path. The passage across the road has white squares but no sign or signal. What applies?
    correct: I must give way to B
    wrong:
      - B must give way, because of the squares
      - The right-hand rule decides who goes first
      - Whoever is first may go
    explanation: This is an uncontrolled cycle passage, and you must give way as you come from the cycle path. B must adapt its speed, but has a duty to give way only at a cycle crossing.

- key: moped-turn-cycle-crossing
  learningPoint: from-cycle-path
  categories: [moped]
  image: signs/B8
  source: 1998:1276 3 kap. 61 a §; 1998:1276 6 kap. 6 §
  sv:
    text: Du kör moped klass II på cykelbanan och ska korsa en gata där det här märket står. Vad gäller?
    correct: Bilarna ska väja, men jag ska ta hänsyn till deras fart och avstånd
    wrong:
      - Bilarna ska väja för cyklister, men inte för mig på moped
      - Bilarna ska väja, så jag kan köra ut utan att titta
      - Jag måste kliva av och leda mopeden
    explanation: Vid en cykelöverfart har förarna väjningsplikt mot både cyklister och moped klass II. Du får ändå inte köra ut framför en bil som inte hinner stanna.
  en:
    text: You are riding a class II moped on the cycle path and are about to cross a street where this sign stands. What applies?
    correct: Cars must give way, but I must consider their speed and distance
    wrong:
      - Cars must give way to cyclists, but not to me on a moped
      - Cars must give way, so I can ride out without looking
      - I must get off and wheel the moped
    explanation: At a cycle crossing, drivers must give way to both cyclists and class II mopeds. You still may not ride out in front of a car that cannot stop in time.

- key: moped-turn-cycle-path-ends
  learningPoint: from-cycle-path
  categories: [moped]
  image: signs/D11-bicycle
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du kör moped klass II. Vid det här märket leds du ut på körbanan, där en bil kommer bakifrån. Vem ska väja?
    correct: Jag, som lämnar banan
    wrong:
      - Bilen, eftersom jag kommer från höger
      - Bilen, eftersom jag inte har någon annan väg
      - Ingen av oss, vi ska turas om
    explanation: Den som kör in på körbanan från en cykelbana har väjningsplikt. Högerregeln gäller inte här, och det spelar ingen roll att banan tar slut.
  en:
    text: You are riding a class II moped. At this sign you are led out onto the carriageway, where a car is coming from behind. Who must give way?
    correct: I must, as I join the road
    wrong:
      - The car, because I am coming from its right
      - The car, because I have nowhere else that I can go
      - Neither of us, as we merge in turn
    explanation: Whoever enters the carriageway from a cycle path must give way. The right-hand rule does not apply here, and it makes no difference that the path ends.

- key: moped-turn-green-cycle-signal
  learningPoint: cycle-signals
  categories: [moped]
  image: signs/SIG3-bicycle
  source: 2007:90 3 kap. 2 §
  sv:
    text: Du väntar vid rött ljus på din moped klass I. Då tänds den här signalen bredvid. Vad gör du?
    correct: Står kvar tills den vanliga signalen blir grön
    wrong:
      - Kör, signalen gäller alla tvåhjulingar
      - Kör, om jag ska svänga höger
      - Kör, men efter cyklisterna
    explanation: Cykelsignalen gäller cyklister och förare av moped klass II. Med klass I följer du fordonssignalen, annars kör du mot rött.
  en:
    text: You are waiting at a red light on your class I moped. This signal then lights up beside it. What do you do?
    correct: Stay until the ordinary signal turns green
    wrong:
      - Go, as it applies to all two-wheelers
      - Go, if I am turning right
      - Go, but after the cyclists
    explanation: The cycle signal is for cyclists and class II riders. On class I you follow the vehicle signal, or you are running a red light.

- key: moped-turn-cycle-box
  learningPoint: cycle-signals
  categories: [moped]
  image: signs/M17a
  source: 2007:90 4 kap. 8 §; 1998:1276 3 kap. 19 §
  sv:
    text: Det är rött, och framför bilarnas stopplinje finns den här rutan. Var stannar du med din EU-moped?
    correct: Vid stopplinjen före rutan
    wrong:
      - Längst till höger inne i rutan
      - Mitt i rutan, där jag syns bäst
      - Framför rutan
    explanation: Cykelboxen är till för cyklister och moped klass II. Med klass I stannar du vid samma linje som bilarna.
  en:
    text: The light is red, and ahead of the cars' stop line is this box. Where do you stop on your EU moped?
    correct: At the stop line before the box
    wrong:
      - On the far right inside the box
      - In the middle of the box, where I am seen best
      - Beyond the box
    explanation: The cycle box is for cyclists and class II mopeds. On class I you stop at the same line as the cars.

- key: moped-turn-over-pedestrian-crossing
  learningPoint: pedestrian-crossing
  categories: [moped]
  image: signs/B3
  source: 1998:1276 1 kap. 4 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du vill ta mopeden över gatan vid ett obevakat övergångsställe. När ger övergångsstället bilarna väjningsplikt mot dig?
    correct: När jag går och leder mopeden
    wrong:
      - När jag kör över i gångfart
      - När jag kör över med en moped klass II
      - När jag har gett tecken
    explanation: Väjningsplikten vid ett övergångsställe gäller mot gående. Gående blir du när du leder mopeden, inte när du kör den sakta.
  en:
    text: You want to take your moped across the street at an uncontrolled pedestrian crossing. When does the crossing oblige cars to give way to you?
    correct: When I walk and wheel the moped
    wrong:
      - When I ride over at walking speed
      - When I ride across on a class II moped
      - When I have signalled
    explanation: The duty to give way at a pedestrian crossing is owed to pedestrians. You become one by wheeling the moped, not by riding it slowly.

- key: moped-turn-roundabout-entry
  learningPoint: roundabout
  categories: [moped]
  image: scenes/moped-roundabout
  source: 1998:1276 3 kap. 22 §; traffic psychology
  sv:
    text: Du kör moped A inne i cirkulationsplatsen. Bil B närmar sig infarten utan att sakta in. Vad är rätt?
    correct: B ska väja, men jag är bromsberedd
    wrong:
      - Jag har väjningsplikt, eftersom B kommer från höger
      - B ska väja, så jag gasar för att visa det
      - Jag har väjningsplikt mot alla större fordon
    explanation: Den som kör in har väjningsplikt mot alla i cirkulationen. Att B inte saktar in tyder på att föraren har missat dig, och då hjälper det inte att ha rätt.
  en:
    text: You are riding moped A in the roundabout. Car B is approaching the entry without slowing. What is correct?
    correct: B must give way, but I cover the brakes
    wrong:
      - I must give way, because B is coming from the right
      - B must give way, so I speed up to show it
      - I have a duty to give way to larger vehicles
    explanation: Whoever enters must give way to everyone in the roundabout. That B is not slowing suggests the driver has missed you, and being in the right will not protect you.

- key: moped-turn-roundabout-exit
  learningPoint: roundabout
  categories: [moped]
  image: signs/D3
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du kör EU-moped och ska ta andra utfarten, rakt fram, efter det här märket. När ska du blinka höger?
    correct: När jag har passerat första utfarten
    wrong:
      - Hela vägen, eftersom jag håller till höger
      - Inte alls, eftersom jag ska rakt fram
      - Bara när jag kör in
    explanation: Att lämna cirkulationen är en högersväng, så du ska ge tecken inför din utfart. Blinkar du tidigare kan andra tro att du tar den första och köra ut framför dig.
  en:
    text: You are riding an EU moped and will take the second exit, straight on, after this sign. When should you indicate right?
    correct: Once I have passed the first exit
    wrong:
      - All the way round, because I keep to the right
      - Not at all, as I am going straight on
      - Only as I enter
    explanation: Leaving the roundabout is a right turn, so you signal before your exit. If you indicate earlier, others may think you are taking the first exit and pull out in front of you.

- key: moped-turn-truck-at-red
  learningPoint: heavy-vehicles
  categories: [moped]
  free: true
  image: scenes/moped-truck-at-red
  source: driving technique
  sv:
    text: Lastbil B väntar vid rött ljus. Du kör moped A, ska rakt fram och skulle få plats till höger om den. Var väntar du?
    correct: Bakom lastbilen
    wrong:
      - Till höger, i höjd med hytten
      - Till höger, vid bakhjulen
      - Tätt framför hytten
    explanation: Både till höger om hytten och tätt framför den kan du vara osynlig för föraren. Bakom lastbilen är du utom fara om den svänger.
  en:
    text: Truck B is waiting at a red light. You are on moped A, going straight on, and would fit on its right. Where do you wait?
    correct: Behind the truck
    wrong:
      - On its right, level with the cab
      - On its right, by the rear wheels
      - Just in front of the cab
    explanation: Both to the right of the cab and just in front of it you may be invisible to the driver. Behind the truck you are out of danger if it turns.

- key: moped-turn-truck-swings-left
  learningPoint: heavy-vehicles
  categories: [moped]
  source: driving technique
  sv:
    text: En lång lastbil framför dig saktar in före en korsning och drar sig åt vänster. Du ser inte om den blinkar. Vad bör du räkna med?
    correct: Att den kan behöva plats för en högersväng
    wrong:
      - Att föraren lämnar plats så att jag kan köra förbi
      - Att den säkert ska svänga vänster
      - Att den ska parkera
    explanation: Långa fordon tar ofta ut svängen åt vänster, eftersom bakhjulen genar. Luckan till höger stängs när lastbilen svänger, så stanna bakom.
  en:
    text: A long truck ahead of you slows before a junction and moves to the left. You cannot see whether it is indicating. What should you allow for?
    correct: That it may need room for a right turn
    wrong:
      - That the driver is making room for me to pass
      - That it is sure to turn left
      - That it is going to park
    explanation: Long vehicles often swing out to the left because their rear wheels cut the corner. The gap on the right closes when the truck turns, so stay behind.

- key: moped-turn-hidden-behind-bus
  learningPoint: overlooked
  categories: [moped]
  image: scenes/moped-hidden-behind-bus
  source: traffic psychology; driving technique
  sv:
    text: Du kör moped A tätt bakom bussen och ska rakt fram. Bilen på andra sidan korsningen ska svänga vänster. Hur minskar du risken?
    correct: Ökar avståndet till bussen och är beredd att bromsa
    wrong:
      - Kör närmare bussen, så att den skyddar mig
      - Håller farten, eftersom bilen ska väja
      - Kör om bussen på höger sida
    explanation: Bussen döljer dig, och bilföraren kan svänga direkt bakom den. Med större avstånd upptäcker ni varandra tidigare.
  en:
    text: You are riding moped A close behind the bus and going straight on. The car across the junction is going to turn left. How do you reduce the risk?
    correct: Drop back from the bus and be ready to brake
    wrong:
      - Ride closer, so that the bus shields me
      - Keep my speed, as the car must give way
      - Overtake the bus on its right
    explanation: The bus hides you, and the driver may turn right behind it. With a bigger gap you see each other sooner.

- key: moped-turn-gap-in-queue
  learningPoint: overlooked
  categories: [moped]
  image: scenes/moped-gap-in-queue
  source: driving technique
  sv:
    text: Du kör moped A till höger om en stillastående kö. Vid korsningen har bilarna lämnat en lucka. Vad ska du främst vara beredd på?
    correct: Att en mötande bil svänger genom luckan
    wrong:
      - Att bilen framför luckan börjar backa
      - Att luckan är lämnad åt mig
      - Att bilarna bakom mig tutar
    explanation: Luckan släpper fram korsande och svängande trafik, och kön döljer dig för de förarna. Sakta in så att du kan stanna före luckan.
  en:
    text: You are riding moped A on the right of a stationary queue. At the junction the cars have left a gap. What should you mainly be ready for?
    correct: An oncoming car turning through the gap
    wrong:
      - The car beyond the gap reversing
      - The gap having been left for me
      - The cars behind me hooting
    explanation: The gap lets crossing and turning traffic through, and the queue hides you from those drivers. Slow down so that you can stop before the gap.

- key: moped-turn-driver-looks-at-you
  learningPoint: overlooked
  categories: [moped]
  image: scenes/moped-side-road-car
  source: traffic psychology
  sv:
    text: Du kör moped A på huvudleden. Föraren i bil B verkar titta åt ditt håll. Vad kan du dra för slutsats?
    correct: Inget säkert, så jag håller mig beredd att bromsa
    wrong:
      - Att jag är sedd och kan titta åt ett annat håll
      - Att föraren har bedömt min fart och mitt avstånd rätt
      - Att jag ska stanna och släppa ut B
    explanation: En förare som letar efter bilar kan titta rakt mot en smal moped utan att uppfatta den. Se om bilens hjul börjar rulla och ha fingrarna vid bromsarna.
  en:
    text: You are riding moped A on the priority road. The driver of car B seems to be looking your way. What can you conclude?
    correct: Nothing for certain, so I stay ready to brake
    wrong:
      - That I have been seen and can look elsewhere
      - That the driver has judged my speed and distance correctly
      - That I should stop and let B out
    explanation: A driver looking for cars can look straight at a narrow moped without noticing it. Watch whether the car's wheels start to roll, and cover the brakes.

- key: moped-turn-looks-further-away
  learningPoint: overlooked
  categories: [moped]
  source: traffic psychology
  sv:
    text: Hur brukar bilförare missbedöma en moped som kommer rakt emot dem?
    correct: De tror att den är längre bort än den är
    wrong:
      - De tror att den är närmare än den är
      - De tror att den kör mycket fortare än den gör
      - De tror att den är bredare än den är
    explanation: Ett litet och smalt fordon ser ut att vara långt borta, och farten är svår att uppfatta. Därför svänger bilister ibland framför mopeder som de faktiskt har sett.
  en:
    text: How do car drivers tend to misjudge a moped that is coming straight towards them?
    correct: They think it is further away than it is
    wrong:
      - They think it is closer than it is
      - They think it is going much faster than it is
      - They think it is wider than it is
    explanation: A small, narrow vehicle looks far away, and its speed is hard to judge. That is why drivers sometimes turn in front of mopeds they have actually seen.

- key: moped-turn-leaving-school-yard
  learningPoint: same-rules
  categories: [moped]
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du kör ut från skolans mopedparkering. På gatan kommer en cyklist från vänster. Vem ska väja?
    correct: Jag, enligt utfartsregeln
    wrong:
      - Cyklisten, eftersom jag kommer från höger
      - Cyklisten, eftersom motorfordon går före cyklar
      - Den av oss som kommer fram sist
    explanation: När du kör ut från en parkering har du väjningsplikt mot alla fordon på vägen, även cyklar. Högerregeln gäller inte vid en utfart.
  en:
    text: You ride out of the school's moped parking area. A cyclist is coming along the street from the left. Who must give way?
    correct: I must, under the exit rule
    wrong:
      - The cyclist, because I am coming from the right
      - The cyclist, because motor vehicles go before bicycles
      - Whichever of us gets there last
    explanation: When you leave a parking area you must give way to all vehicles on the road, including bicycles. The right-hand rule does not apply at an exit.
