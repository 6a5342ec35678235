- key: moped-turn-car-turns-across-passage
  learningPoint: from-cycle-path
  categories: [moped]
  free: true
  image: scenes/moped-passage-turning-car
  source: 1998:1276 3 kap. 61 §; 1998:1276 6 kap. 6 §
  sv:
    text: Du kör A, en moped klass II, på cykelbanan. Bil B svänger höger och ska låta dig passera på den obevakade cykelpassagen. Vad krävs av dig?
    correct: Att jag sänker farten och korsar bara om det går utan fara
    wrong:
      - Ingenting, eftersom hela ansvaret ligger på den som svänger
      - Att jag ökar farten så att B slipper vänta
      - Att jag kliver av och leder mopeden
    explanation: Ni har skyldigheter båda två. Du ska sakta in och ta hänsyn till bilen innan du kör ut, för föraren kan ha missat dig snett bakom sig.
  en:
    text: You are riding A, a class II moped, on the cycle path. Car B is turning right and must let you pass on the uncontrolled cycle passage. What is required of you?
    correct: To slow down and cross only if it is safe
    wrong:
      - Nothing, as the turning driver bears all responsibility
      - To speed up so that B need not wait
      - To get off and wheel the moped
    explanation: You both have duties. You must slow down and take the car into account before riding out, because the driver may have missed you behind and to the side.

- key: moped-turn-from-cycle-lane
  learningPoint: same-rules
  categories: [moped]
  image: scenes/moped-cycle-lane-junction
  source: 1998:1276 3 kap. 18 §; 2001:651 2 §
  sv:
    text: Du kör A, en moped klass II, i cykelfältet. Korsningen saknar vägmärken och bil B kommer från vänster. Vem ska väja?
    correct: B, eftersom högerregeln gäller även i ett cykelfält
    wrong:
      - Jag, eftersom ett cykelfält räknas som cykelbana
      - Jag, eftersom klass II ska väja för bilar
      - Den som kommer fram sist
    explanation: Ett cykelfält är ett körfält på körbanan, så du följer samma väjningsregler som bilarna. Det är när du kommer från en cykelbana som du ska väja åt båda håll.
  en:
    text: You are riding A, a class II moped, in the cycle lane. The junction has no signs and car B is coming from the left. Who must give way?
    correct: B, as the right-hand rule applies in a cycle lane too
    wrong:
      - I must, as a cycle lane counts as a cycle path
      - I must, as class II gives way to cars
      - Whoever arrives last
    explanation: A cycle lane is a lane of the carriageway, so you follow the same give-way rules as the cars. It is when you come from a cycle path that you give way in both directions.

- key: moped-turn-gap-for-a-car
  learningPoint: same-rules
  categories: [moped]
  image: signs/B1
  source: 1998:1276 3 kap. 5 §; driving technique
  sv:
    text: Du väntar på mopeden vid märket. Bilen före dig kör ut i en lucka som precis räcker, och nästa lucka är lika stor. Hur bedömer du den?
    correct: Den kan vara för liten, för jag får upp farten långsammare
    wrong:
      - Den räcker, eftersom mopeden är kortare än bilen
      - Den räcker, om jag håller mig nära högerkanten
      - Den räcker, eftersom de andra måste sakta in för en oskyddad
    explanation: En moped accelererar sämre än en bil och blir upphunnen fortare. Tvingar du någon att bromsa har du inte följt väjningsplikten, hur liten plats du än tar.
  en:
    text: You are waiting on your moped at this sign. The car ahead pulls into a gap that is only just enough, and the next gap is the same size. How do you judge it?
    correct: It may be too small, as I gain speed more slowly
    wrong:
      - It is enough, as the moped is shorter than the car
      - It is enough, if I keep near the right edge
      - It is enough, as others must slow for a vulnerable rider
    explanation: A moped accelerates less well than a car and is caught up sooner. If you force someone to brake you have not given way, however little room you take.

- key: moped-turn-one-hand-while-signalling
  learningPoint: signals
  categories: [moped]
  image: diagrams/moped-arm-raised
  source: 1998:1276 6 kap. 2 §; 1998:1276 3 kap. 65 §
  sv:
    text: En förare på en gammal moped utan bromsljus ger tecken som på bilden. Är det tillåtet att släppa styret så under färd?
    correct: Ja, så länge en hand är kvar på styret
    wrong:
      - Nej, båda händerna måste vara på styret hela tiden
      - Ja, men bara i gångfart
      - Ja, men bara på en cykelbana
    explanation: En mopedförare ska ha minst en hand på styret, oavsett fart och plats. Den andra behövs för att ge tecken när mopeden saknar bromsljus eller blinkers.
  en:
    text: A rider on an old moped with no brake light signals as in the picture. Is it allowed to let go of the handlebars like this while riding?
    correct: Yes, as long as one hand stays on the bars
    wrong:
      - No, both hands must stay on the bars all the time
      - Yes, but only at walking speed
      - Yes, but only on a cycle path
    explanation: A moped rider must keep at least one hand on the handlebars, whatever the speed and place. The other is needed for signalling when the moped has no brake light or indicators.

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

- key: moped-turn-wheeling-at-lights
  learningPoint: pedestrian-crossing
  categories: [moped]
  source: 1998:1276 1 kap. 4 §; 2007:90 3 kap. 2 §
  sv:
    text: Du kliver av din EU-moped för att leda den över en stor korsning med trafiksignaler. Vilken signal följer du?
    correct: Gångsignalen
    wrong:
      - Cykelsignalen
      - Fordonssignalen
      - Den som först blir grön
    explanation: Den som leder en moped räknas som gående och följer gångsignalen. Fordonssignalen gäller dig igen när du kör vidare.
  en:
    text: You get off your EU moped to wheel it across a large junction with traffic lights. Which signal do you follow?
    correct: The pedestrian signal
    wrong:
      - The cycle signal
      - The vehicle signal
      - Whichever turns green first
    explanation: Anyone wheeling a moped counts as a pedestrian and follows the pedestrian signal. The vehicle signal applies to you again when you ride on.

- key: moped-turn-car-turns-across-shoulder
  learningPoint: overlooked
  categories: [moped]
  image: scenes/moped-shoulder-turning-car
  source: traffic psychology; driving technique
  sv:
    text: Du kör moped A rakt fram på vägrenen. Bil B har just kört om dig, bromsar och blinkar höger. Vad gör du?
    correct: Saktar in och håller mig bakom B
    wrong:
      - Kör förbi på vägrenen innan B svänger
      - Håller farten, eftersom B nyss såg mig
      - Tutar och fortsätter bredvid B
    explanation: Föraren kan tro att du är långt bakom och svänga rakt över din väg. Bredvid bilen hamnar du i döda vinkeln, även om föraren såg dig för en stund sedan.
  en:
    text: You are riding moped A straight on along the hard shoulder. Car B has just overtaken you, and is braking and indicating right. What do you do?
    correct: Slow down and stay behind B
    wrong:
      - Pass on the shoulder before B turns
      - Keep my speed, as B has just seen me
      - Beep and carry on alongside B
    explanation: The driver may think you are far behind and turn right across your path. Beside the car you are in its blind spot, even if the driver saw you a moment ago.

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

- key: moped-turn-left-from-edge
  learningPoint: look-behind
  categories: [moped]
  free: true
  image: scenes/moped-left-from-edge
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Föraren på A, en moped klass I, blinkar och tänker svänga vänster direkt från högerkanten. Vilken är den största faran?
    correct: A korsar vägen för B, som kommer bakifrån
    wrong:
      - A får för lite plats att svänga på
      - A skymmer sikten för B
      - A kommer för nära gångbanan på den nya vägen
    explanation: Från kanten skär mopeden tvärs över körfältet, där B kan vara på väg att köra om. Därför ska du se bakåt och flytta dig mot mitten i god tid före svängen.
  en:
    text: The rider of A, a class I moped, is indicating and intends to turn left straight from the right-hand edge. What is the greatest danger?
    correct: A crosses the path of B, coming from behind
    wrong:
      - A has too little room to turn
      - A blocks the view for B
      - A gets too close to the pavement in the new road
    explanation: From the edge the moped cuts right across the lane, where B may be about to overtake. That is why you look behind and move towards the centre in good time before the turn.

- key: moped-turn-two-stage-at-ban
  learningPoint: two-stage-turn
  categories: [moped]
  image: signs/C25
  source: 2007:90 2 kap. 8 §; 1998:1276 3 kap. 28 §
  sv:
    text: Du kör moped klass II på körbanan och ser märket före en korsning. Får du köra in på gatan till vänster genom att göra stora svängen?
    correct: Nej, också stora svängen är en vänstersväng
    wrong:
      - Ja, eftersom jag först kör rakt genom korsningen
      - Ja, märket gäller inte klass II
      - Ja, om jag stannar helt på andra sidan
    explanation: Förbudet gäller alla fordon, hur svängen än görs. Välj en annan väg, eller kliv av och led mopeden som gående.
  en:
    text: You are riding a class II moped on the carriageway and see this sign before a junction. May you enter the street on the left by making a two-stage turn?
    correct: No, a two-stage turn is still a left turn
    wrong:
      - Yes, because I first ride straight through the junction
      - Yes, the sign does not cover class II
      - Yes, if I stop fully on the far side
    explanation: The ban applies to all vehicles, however the turn is made. Take another route, or get off and wheel the moped as a pedestrian.

- key: moped-turn-hand-back-before-turn
  learningPoint: signals
  categories: [moped]
  source: 1998:1276 3 kap. 65 §; driving technique
  sv:
    text: Din moped saknar blinkers, och du ska ge tecken med höger arm. När bör du göra det?
    correct: I god tid, så att jag kan ta tillbaka handen före svängen
    wrong:
      - Mitt i svängen, när mopeden lutar
      - Samtidigt som jag bromsar som hårdast
      - Från korsningens början tills svängen är klar
    explanation: Höger hand sköter gasen och frambromsen. Ger du tecknet tidigt hinner andra se det, och du har båda händerna på styret när du bromsar och svänger.
  en:
    text: Your moped has no indicators, and you need to signal with your right arm. When should you do it?
    correct: In good time, so that my hand is back before the turn
    wrong:
      - In the middle of the turn, while leaning
      - Just as I am braking hardest
      - From the junction until the turn is complete
    explanation: Your right hand works the throttle and front brake. If you signal early, others have time to see it, and you have both hands on the bars when you brake and turn.

- key: moped-turn-straight-past-turn-lane
  learningPoint: lane-choice
  categories: [moped]
  image: scenes/moped-right-turn-lane-ahead
  source: 1998:1276 2 kap. 2 §; 1998:1276 3 kap. 25 §
  sv:
    text: Du kör A, en moped klass I, och ska rakt fram. Ditt körfält är till för högersväng. Hur gör du?
    correct: Ser bakåt, ger tecken och byter till fältet för rakt fram
    wrong:
      - Kör rakt fram från högerkanten, eftersom mopeder ska hålla till höger
      - Kör på linjen mellan de två fälten
      - Ligger kvar och blinkar vänster i korsningen
    explanation: Körfältspilarna gäller också mopeder. Kör du rakt fram från svängfältet hamnar du i vägen för bilar som svänger höger.
  en:
    text: You are riding A, a class I moped, and going straight on. Your lane is for turning right. What do you do?
    correct: Look behind, signal and move to the straight-on lane
    wrong:
      - Go straight on from the right edge, as mopeds must keep right
      - Ride on the line between the two lanes
      - Stay in lane and indicate left in the junction
    explanation: Lane arrows apply to mopeds too. If you go straight on from the turning lane, you end up in the path of cars turning right.

- key: moped-turn-right-beside-cycle-lane
  learningPoint: right-turn
  categories: [moped]
  image: scenes/moped-right-beside-cycle-lane
  source: 1998:1276 3 kap. 10 §; 1998:1276 3 kap. 26 §
  sv:
    text: Du kör A, en moped klass I, och ska svänga höger längre fram. Cykelfältet är tomt. Var kör du fram till korsningen?
    correct: Till höger i det vanliga körfältet
    wrong:
      - I cykelfältet, så nära kanten som möjligt
      - I cykelfältet, så snart jag har börjat blinka
      - Vid mittlinjen
    explanation: Klass I får bara korsa ett cykelfält, och det gör du i själva svängen. Titta då efter cyklister bakom dig till höger.
  en:
    text: You are riding A, a class I moped, and will turn right further on. The cycle lane is empty. Where do you ride up to the junction?
    correct: On the right of the ordinary lane
    wrong:
      - In the cycle lane, as near the kerb as possible
      - In the cycle lane, once I have started indicating
      - By the centre line
    explanation: Class I may only cross a cycle lane, and you do that in the turn itself. Look for cyclists behind you on the right when you do.

- key: moped-turn-class-two-busy-street
  learningPoint: two-stage-turn
  categories: [moped]
  image: scenes/moped-busy-left-turn
  source: 1998:1276 3 kap. 28 §
  sv:
    text: Du kör A, en moped klass II, och ska till vänster. Trafiken bakom dig är tät och mycket snabbare än du. Vilket sätt är säkrast?
    correct: Hålla till höger genom korsningen och svänga på andra sidan
    wrong:
      - Blinka och snedda över båda körfälten
      - Svänga direkt från högerkanten
      - Köra över på gångbanan till vänster
    explanation: Med stora svängen slipper du byta körfält framför snabbare fordon. På andra sidan kan du stå still och vänta tills det är fritt.
  en:
    text: You are riding A, a class II moped, and want to go left. The traffic behind you is heavy and much faster than you. Which way is safest?
    correct: Keeping right through the junction and turning on the far side
    wrong:
      - Indicating and cutting across both lanes
      - Turning straight from the right-hand edge
      - Riding over onto the pavement on the left
    explanation: With the two-stage turn you avoid changing lanes in front of faster vehicles. On the far side you can stand still and wait until it is clear.

- key: moped-turn-wheels-start-rolling
  learningPoint: overlooked
  categories: [moped]
  image: scenes/moped-side-road-car
  source: traffic psychology; driving technique
  sv:
    text: Du kör moped A, och bil B står vid väjningslinjen. Vad visar säkrast att B är på väg ut framför dig?
    correct: Att bilens framhjul börjar rulla
    wrong:
      - Att föraren tittar åt mitt håll
      - Att bilen blinkar
      - Att bilen har halvljuset tänt och motorn i gång
    explanation: Hjulens rörelse syns innan du märker att hela bilen flyttar sig. Blinkers och blickar visar vart föraren ska, men inte när bilen kör.
  en:
    text: You are riding moped A, and car B is standing at the give-way line. What shows most reliably that B is pulling out in front of you?
    correct: The car's front wheels starting to roll
    wrong:
      - The driver looking my way
      - The car indicating
      - The car having its lights on and engine running
    explanation: The wheels' movement shows before you notice the whole car moving. Indicators and glances show where the driver is going, but not when the car will move.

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
    explanation: Det här är en obevakad cykelpassage, och du som kommer från cykelbanan har väjningsplikt. B ska anpassa farten, men de vita rutorna ger inte B väjningsplikt.
  en:
    text: You are riding A, a class II moped, on the cycle path. The passage across the road has white squares but no sign or signal. What applies?
    correct: I must give way to B
    wrong:
      - B must give way, because of the squares
      - The right-hand rule decides who goes first
      - Whoever is first may go
    explanation: This is an uncontrolled cycle passage, and you must give way as you come from the cycle path. B must adapt its speed, but the white squares do not oblige B to give way.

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

- key: moped-turn-beside-car-in-roundabout
  learningPoint: roundabout
  categories: [moped]
  image: signs/D3
  source: driving technique
  sv:
    text: Du kör moped efter det här märket och ska fortsätta förbi nästa utfart. En bil ligger jämsides till vänster om dig och blinkar inte. Vad är säkrast?
    correct: Att sakta in och lägga mig bakom bilen
    wrong:
      - Att ligga kvar, eftersom bilen inte blinkar
      - Att hålla ännu längre ut åt höger bredvid bilen
      - Att blinka höger och fortsätta runt
    explanation: Om bilen tar utfarten korsar den din väg, och föraren kan ha dig i döda vinkeln. Många glömmer att blinka, så ett uteblivet tecken är ingen garanti.
  en:
    text: You are riding a moped beyond this sign and will continue past the next exit. A car is alongside on your left and is not indicating. What is safest?
    correct: Slowing down and dropping in behind the car
    wrong:
      - Staying put, as the car is not indicating
      - Keeping even further to the right beside the car
      - Indicating right and continuing round
    explanation: If the car takes the exit it crosses your path, and you may be in the driver's blind spot. Many forget to indicate, so the lack of a signal is no guarantee.

- key: moped-turn-red-cycle-signal
  learningPoint: cycle-signals
  categories: [moped]
  image: signs/SIG1-bicycle
  source: 2007:90 3 kap. 2 §; 1998:1276 2 kap. 2 §
  sv:
    text: Du kör moped klass II i ett cykelfält. Bilarna bredvid får grönt, men signalen vid ditt fält ser ut så här. Vad gör du?
    correct: Stannar och väntar
    wrong:
      - Kör, eftersom mopeden är ett motorfordon
      - Kör, om jag ska rakt fram
      - Väljer själv vilken signal jag följer
    explanation: För klass II går cykelsignalen före fordonssignalen. Den kan visa rött just för att bilarna ska svänga över cykelfältet.
  en:
    text: You are riding a class II moped in a cycle lane. The cars beside you get green, but the signal at your lane looks like this. What do you do?
    correct: Stop and wait
    wrong:
      - Go, because a moped is a motor vehicle
      - Go, if I am going straight on
      - Choose which signal to follow
    explanation: For class II the cycle signal takes precedence over the vehicle signal. It may be red precisely because the cars are to turn across the cycle lane.

- key: moped-turn-truck-draws-alongside
  learningPoint: heavy-vehicles
  categories: [moped]
  free: true
  image: scenes/moped-truck-at-red
  source: driving technique
  sv:
    text: Du väntar vid rött på moped A när lastbil B ställer sig tätt intill dig och blinkar höger. Vad är säkrast?
    correct: Att kliva av och leda undan mopeden till gångbanan
    wrong:
      - Att stå kvar, eftersom föraren såg mig på väg fram
      - Att rulla fram och ställa mig tätt framför hytten
      - Att ge full gas vid grönt och hinna före lastbilen i korsningen
    explanation: Föraren kan ha tappat bort dig, och bakhjulen genar över platsen där du står. Ta dig undan medan lastbilen står still. Tätt framför hytten syns du inte heller.
  en:
    text: You are waiting at red on moped A when truck B pulls up right beside you and indicates right. What is safest?
    correct: Getting off and wheeling the moped onto the pavement
    wrong:
      - Staying put, as the driver saw me when pulling up
      - Rolling forward to stand just ahead of the cab
      - Using full throttle at green to beat the truck into the junction
    explanation: The driver may have lost track of you, and the rear wheels cut across the spot where you are. Get clear while the truck is stationary. Just ahead of the cab you cannot be seen either.

- key: moped-turn-where-to-wheel-across
  learningPoint: country-left
  categories: [moped]
  source: 1998:1276 3 kap. 53 §; 1998:1276 7 kap. 4 §
  sv:
    text: Du vill leda mopeden över en landsväg i stället för att svänga vänster. Avtagsvägen ligger strax efter ett backkrön. Var stannar du?
    correct: Längre fram, där sikten är fri åt båda håll
    wrong:
      - Mitt för avtagsvägen, så att sträckan blir kortast
      - Uppe på krönet
      - Vid mittlinjen strax före krönet
    explanation: Nära krönet ser varken du eller bilförarna varandra i tid, och där är det förbjudet att stanna. En liten omväg är värd den fria sikten.
  en:
    text: You want to wheel your moped across a country road instead of turning left. The side road is just beyond a crest. Where do you stop?
    correct: Further on, where the view is clear both ways
    wrong:
      - Opposite the side road, to keep the distance short
      - On top of the crest
      - By the centre line just before the crest
    explanation: Near the crest you and the drivers cannot see each other in time, and stopping there is prohibited. A clear view is worth a small detour.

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

- key: moped-turn-passing-before-crossing
  learningPoint: pedestrian-crossing
  categories: [moped]
  image: scenes/moped-passing-before-crossing
  source: 1998:1276 3 kap. 40 §
  sv:
    text: Skåpbil B saktar in före det obevakade övergångsstället. Får du köra om den på höger sida med moped A?
    correct: Nej, förbudet gäller omkörning på båda sidor
    wrong:
      - Ja, mopeder får köra om bilar till höger
      - Ja, om jag inte ser någon gående
      - Ja, om jag kör moped klass II
    explanation: Strax före och på ett obevakat övergångsställe får du inte köra om, inte heller till höger. B kan sakta in för en gående som skåpbilen döljer för dig.
  en:
    text: Van B is slowing before the uncontrolled pedestrian crossing. May you overtake it on the right on moped A?
    correct: No, the ban covers overtaking on either side
    wrong:
      - Yes, mopeds may overtake cars on the right
      - Yes, if I can see no pedestrian
      - Yes, if I am on a class II moped
    explanation: You may not overtake just before or on an uncontrolled pedestrian crossing, not even on the right. B may be slowing for a pedestrian whom the van hides from you.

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

- key: moped-turn-headlight-lost-in-glare
  learningPoint: overlooked
  categories: [moped]
  source: traffic psychology
  sv:
    text: Du kör moped i mörker med en bil en bit bakom dig. Varför kan en förare som väntar på en sidoväg köra ut precis framför dig?
    correct: Mitt ljus smälter ihop med bilens strålkastare
    wrong:
      - Mitt ljus får mig att verka närmare än jag är
      - Väjningsplikten gäller bara mot bilen
      - Föraren tror att jag kör fortare än bilen bakom mig
    explanation: Föraren kan se ljusen som ett enda fordon och bedöma luckan efter bilen, som är längre bort. Släpp gasen och var beredd att bromsa.
  en:
    text: You are riding a moped in the dark with a car some way behind you. Why might a driver waiting in a side road pull out right in front of you?
    correct: My light blends in with the car's headlights
    wrong:
      - My light makes me seem closer than I am
      - The duty to give way is owed only to the car
      - The driver thinks I am faster than the car behind me
    explanation: The driver may see the lights as a single vehicle and judge the gap by the car, which is further away. Ease off and be ready to brake.

- key: moped-turn-crossing-over-cycle-path
  learningPoint: pedestrian-crossing
  categories: [moped]
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör moped klass II på en cykelbana. Ett obevakat övergångsställe går över banan, och en gående ska just gå ut. Vad gäller?
    correct: Jag har väjningsplikt
    wrong:
      - Den gående ska vänta, eftersom banan är min
      - Jag får köra först om jag tutar
      - Väjningsplikten gäller bara på körbanan
    explanation: Alla förare har väjningsplikt mot gående vid ett obevakat övergångsställe. Det gäller lika mycket när övergångsstället korsar en cykelbana.
  en:
    text: You are riding a class II moped on a cycle path. An uncontrolled pedestrian crossing runs across the path, and a pedestrian is about to step out. What applies?
    correct: I must give way
    wrong:
      - The pedestrian must wait, as the path is mine
      - I may go first if I beep
      - The duty to give way applies only on the carriageway
    explanation: All drivers must give way to pedestrians at an uncontrolled pedestrian crossing. That applies just as much where the crossing runs across a cycle path.
