- key: motorways-why-safe
  learningPoint: design
  categories: [car, truck, motorcycle]
  source: driving technique
  sv:
    text: Vad är det främst som gör en motorväg säkrare än en vanlig landsväg?
    correct: Mötande och korsande trafik saknas
    wrong:
      - Den jämna farten gör förarna mer vakna
      - Bromssträckan är kortare på bred väg
      - Vilda djur kan inte komma in på vägen
    explanation: Skilda körbanor och planskilda korsningar tar bort de farligaste krockarna. Den jämna körningen gör dig däremot lättare trött.
  en:
    text: What mainly makes a motorway safer than an ordinary country road?
    correct: There is no oncoming or crossing traffic
    wrong:
      - The steady speed keeps drivers more alert
      - Braking distances are shorter on a wide road
      - Wild animals cannot get onto the road
    explanation: Separate carriageways and bridges at junctions remove the most dangerous collisions. The steady driving, however, makes you tire more easily.

- key: motorways-which-vehicle
  learningPoint: permitted-traffic
  categories: [car, truck, motorcycle]
  free: true
  image: signs/E1
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Vilket av fordonen får köra vidare efter det här märket?
    correct: En lätt motorcykel
    wrong:
      - En moped klass I
      - En A-traktor
      - En traktor som är byggd för 40 km/h
    explanation: På motorväg får bara motorfordon som bilar och motorcyklar köra, och de måste klara minst 40 km/h. Mopeder och traktorer är förbjudna oavsett fart.
  en:
    text: Which of these vehicles may continue past this sign?
    correct: A light motorcycle
    wrong:
      - A class I moped
      - An A-tractor
      - A tractor built for 40 km/h
    explanation: Only motor vehicles such as cars and motorcycles may use a motorway, and they must manage at least 40 km/h. Mopeds and tractors are prohibited whatever their speed.

- key: motorways-moped-car
  learningPoint: permitted-traffic
  categories: [car, truck, motorcycle]
  source: 1998:1276 9 kap. 1 §
  sv:
    text: En vän med en mopedbil som går i 45 km/h vill följa efter dig på motorvägen. Är det tillåtet?
    correct: Nej, mopeder får inte köra där
    wrong:
      - Ja, den går fortare än 40 km/h
      - Ja, om den körs på vägrenen
      - Nej, fordonet måste klara 70 km/h
    explanation: En mopedbil är en moped klass I, och sådana är uttryckligen förbjudna på motorväg. Det hjälper inte att den klarar kravet på 40 km/h.
  en:
    text: A friend with a moped car that does 45 km/h wants to follow you on the motorway. Is that allowed?
    correct: No, mopeds may not be driven there
    wrong:
      - Yes, it goes faster than 40 km/h
      - Yes, if it uses the hard shoulder
      - No, a vehicle must manage 70 km/h
    explanation: A moped car is a class I moped, and those are expressly prohibited on motorways. Meeting the 40 km/h requirement does not help.

- key: motorways-meaning-of-forty
  learningPoint: permitted-traffic
  categories: [car, truck, motorcycle]
  source: 1998:1276 9 kap. 1 §; 1998:1276 3 kap. 14 §
  sv:
    text: Vad innebär gränsen 40 km/h i reglerna för motorväg?
    correct: Fordonet ska vara byggt för och få köras i minst den farten
    wrong:
      - Jag måste hålla minst den farten även i kö och halka
      - Det är högsta tillåtna fart på påfarter
      - Det är högsta tillåtna fart på vägrenen
    explanation: Kravet gäller fordonet och är ingen lägsta hastighet. I kö, dimma eller halka ska du köra så sakta som säkerheten kräver.
  en:
    text: What does the figure of 40 km/h mean in the motorway rules?
    correct: The vehicle must be built and permitted to go at least that fast
    wrong:
      - I must keep at least that speed even in queues and on ice
      - It is the speed limit on slip roads
      - It is the speed limit on the hard shoulder
    explanation: The requirement concerns the vehicle and is not a minimum speed. In queues, fog or ice you must go as slowly as safety demands.

- key: motorways-hitchhiker
  learningPoint: prohibitions
  categories: [car, truck, motorcycle]
  source: 1998:1276 9 kap. 1 §
  sv:
    text: En person står och liftar på motorvägens vägren. Vad gäller?
    correct: Personen får inte vara där, och jag får inte stanna
    wrong:
      - Personen får vara där, men jag får inte stanna
      - Jag får stanna kort för påstigning
      - Jag får stanna med varningsblinkers
    explanation: Gående får inte använda motorvägen. Du får inte heller stanna där för att ta upp eller släppa av någon.
  en:
    text: Someone is hitchhiking on the motorway's hard shoulder. What applies?
    correct: The person may not be there, and I may not stop
    wrong:
      - The person may be there, but I may not stop
      - I may stop briefly to pick someone up
      - I may stop with hazard lights on
    explanation: Pedestrians may not use a motorway. Nor may you stop there to pick anyone up or drop anyone off.

- key: motorways-set-navigation
  learningPoint: prohibitions
  categories: [car, truck, motorcycle]
  free: true
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Du behöver ställa om navigatorn under en motorvägsresa. Var får du stanna?
    correct: På en skyltad rastplats
    wrong:
      - På vägrenen, om varningsblinkers är på
      - På en nöduppställningsplats
      - På spärrområdet vid en avfart
    explanation: På motorväg får du stanna bara på platser som är skyltade som parkerings- eller rastplats. Vägren och nöduppställningsplats är till för verkliga nödlägen.
  en:
    text: You need to reset your satnav during a motorway journey. Where may you stop?
    correct: At a signed rest area
    wrong:
      - On the hard shoulder with hazard lights on
      - In an emergency lay-by
      - On the hatched area at an exit
    explanation: On a motorway you may stop only at places signed as parking or rest areas. The hard shoulder and emergency lay-bys are for real emergencies.

- key: motorways-gap-in-barrier
  learningPoint: prohibitions
  categories: [car, truck, motorcycle]
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Du är på väg bort från ditt mål på en motorväg och ser en asfalterad förbindelse till den andra körbanan. Får du använda den?
    correct: Nej, jag måste fortsätta till en avfart
    wrong:
      - Ja, om jag lämnar företräde åt all trafik
      - Ja, om det inte finns något förbudsmärke
      - Nej, utom när trafiken står still
    explanation: Det är förbjudet att vända och att köra på förbindelsevägar mellan körbanorna. Förbudet gäller utan särskilt vägmärke.
  en:
    text: You are heading away from your destination on a motorway and see a paved link to the other carriageway. May you use it?
    correct: No, I must continue to an exit
    wrong:
      - Yes, if I give way to all traffic
      - Yes, if there is no prohibitory sign
      - No, except when traffic is stationary
    explanation: Turning round and using links between the carriageways are prohibited. The ban applies without any special sign.

- key: motorways-reverse-to-rest-area
  learningPoint: prohibitions
  categories: [car, truck, motorcycle]
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Du har just passerat infarten till en rastplats vid motorvägen. Vägrenen är bred och tom. Får du backa dit?
    correct: Nej, inte någon sträcka alls
    wrong:
      - Ja, om det är kortare än 50 meter
      - Ja, om någon går bakom och vinkar
      - Ja, om jag håller mig på vägrenen
    explanation: Förbudet mot att backa gäller hela motorvägen, även vägrenen. Ingen räknar med ett fordon som rör sig åt fel håll.
  en:
    text: You have just passed the entrance to a motorway rest area. The hard shoulder is wide and empty. May you reverse to it?
    correct: No, not for any distance
    wrong:
      - Yes, if it is less than 50 metres
      - Yes, if someone guides me from behind
      - Yes, if I stay on the hard shoulder
    explanation: The ban on reversing covers the whole motorway, including the hard shoulder. Nobody expects a vehicle moving the wrong way.

- key: motorways-service-gate
  learningPoint: prohibitions
  categories: [car, truck, motorcycle]
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Kön står still på motorvägen. En öppning i stängslet leder till en liten grusväg intill. Får du köra av där?
    correct: Nej, bara på en avfart eller där motorvägen slutar
    wrong:
      - Ja, eftersom trafiken står still
      - Ja, om jag håller gångfart över vägrenen
      - Nej, om inte grusvägen är en allmän väg
    explanation: Du får lämna en motorväg bara på en avfartsväg eller vid vägens slut. En kö ändrar inte det.
  en:
    text: Traffic is stationary on the motorway. A gap in the fence leads to a small gravel road alongside. May you leave there?
    correct: No, only at an exit or where the motorway ends
    wrong:
      - Yes, because traffic is stationary
      - Yes, at walking pace over the hard shoulder
      - No, unless the gravel road is public
    explanation: You may leave a motorway only by an exit road or at its end. A queue does not change that.

- key: motorways-default-limit
  learningPoint: speed
  categories: [car, motorcycle]
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Vilken högsta hastighet gäller på motorväg för personbil och motorcykel utan släp, om inget annat är skyltat?
    correct: 110 km/h
    wrong:
      - 90 km/h
      - 100 km/h
      - 120 km/h
    explanation: Grundregeln på motorväg är högst 110 km/h. Du får köra i 120 km/h bara där det är skyltat.
  en:
    text: What is the motorway speed limit for a car or motorcycle without a trailer, unless signs show otherwise?
    correct: 110 km/h
    wrong:
      - 90 km/h
      - 100 km/h
      - 120 km/h
    explanation: The basic motorway limit is 110 km/h. You may do 120 km/h only where signs say so.

- key: motorways-expressway-speed
  learningPoint: expressway
  categories: [car, truck, motorcycle]
  image: signs/E3
  source: 1998:1276 9 kap. 2 §; 1998:1276 3 kap. 17 §
  sv:
    text: Du kör in på en väg med det här märket. Vad säger märket om vägens hastighetsgräns?
    correct: Inget, så jag följer hastighetsmärkena
    wrong:
      - Att den är 110 km/h, precis som på motorväg
      - Att den är 100 km/h
      - Att den är 120 km/h där det finns mitträcke
    explanation: En motortrafikled har motorvägens förbud, men inte dess gräns på 110 km/h. Utan hastighetsmärken gäller 70 km/h utanför tättbebyggt område.
  en:
    text: You enter a road with this sign. What does the sign say about the road's speed limit?
    correct: Nothing, so I follow the speed signs
    wrong:
      - That it is 110 km/h, just as on a motorway
      - That it is 100 km/h
      - That it is 120 km/h where there is a central barrier
    explanation: An expressway has the motorway's prohibitions, but not its 110 km/h limit. Without speed signs, the limit outside built-up areas is 70 km/h.

- key: motorways-too-slow
  learningPoint: speed
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 16 §
  sv:
    text: En förare håller 50 km/h på en torr motorväg med gränsen 110 km/h för att titta på utsikten. Är det tillåtet?
    correct: Nej, det är överdrivet sakta utan giltigt skäl
    wrong:
      - Ja, all fart över 40 km/h är tillåten
      - Ja, så länge föraren ligger i höger körfält
      - Nej, lägsta tillåtna fart är 70 km/h
    explanation: Det finns ingen bestämd lägsta fart, men du får inte hindra andra genom att köra överdrivet sakta. Stora fartskillnader ökar risken för påkörning.
  en:
    text: A driver does 50 km/h on a dry motorway with a 110 km/h limit in order to enjoy the view. Is that allowed?
    correct: No, it is excessively slow without good reason
    wrong:
      - Yes, any speed above 40 km/h is allowed
      - Yes, as long as the driver is in the right lane
      - No, the minimum speed is 70 km/h
    explanation: There is no fixed minimum, but you must not obstruct others by driving excessively slowly. Large speed differences raise the risk of a rear-end crash.

- key: motorways-ramp-speed
  learningPoint: acceleration-lane
  categories: [car, truck, motorcycle]
  free: true
  image: scenes/motorways-on-ramp
  source: 1998:1276 3 kap. 23 §
  sv:
    text: Du kör fordon A och ska ut på motorvägen. Hur använder du accelerationsfältet?
    correct: Jag anpassar farten till trafiken i höger körfält
    wrong:
      - Jag kör sakta till slutet och väntar där på en lucka
      - Jag stannar i början och ser mig för
      - Jag håller 70 km/h tills jag är ute
    explanation: Fältet är till för att du ska nå samma fart som trafiken du kör in i. Kör du sakta eller stannar behöver du en mycket större lucka.
  en:
    text: You are driving vehicle A and joining the motorway. How do you use the acceleration lane?
    correct: I match my speed to traffic in the right lane
    wrong:
      - I drive slowly to the end and wait there for a gap
      - I stop at the start and look around
      - I keep to 70 km/h until I have joined
    explanation: The lane is there to let you reach the speed of the traffic you are joining. If you go slowly or stop, you need a much larger gap.

- key: motorways-beside-truck
  learningPoint: acceleration-lane
  categories: [car, truck, motorcycle]
  image: scenes/motorways-beside-truck
  source: 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A och ligger vid bakdelen av B i samma fart. Bakom B är det fritt. Vad är säkrast?
    correct: Att släppa gasen något och gå in bakom B
    wrong:
      - Att ge full gas och försöka hinna före B
      - Att börja styra in så att B byter körfält
      - Att fortsätta på vägrenen tills jag är förbi
    explanation: Du ska anpassa farten och köra in utan fara eller onödigt hinder. Luckan finns bakom B, och fältet kan ta slut innan du hinner förbi ett långt fordon.
  en:
    text: You are driving vehicle A, level with the rear of B at the same speed. It is clear behind B. What is safest?
    correct: To ease off a little and join behind B
    wrong:
      - To accelerate hard and try to get ahead of B
      - To start moving in so that B changes lanes
      - To continue on the hard shoulder until past
    explanation: You must adapt your speed and join without danger or needless obstruction. The gap is behind B, and the lane may end before you get past a long vehicle.

- key: motorways-when-to-leave-lane
  learningPoint: acceleration-lane
  categories: [car, truck, motorcycle]
  image: scenes/motorways-free-lane
  source: 1998:1276 3 kap. 23 §
  sv:
    text: Du kör fordon A och har nått rätt fart. Höger körfält är fritt. När ska du lämna accelerationsfältet?
    correct: Nu, efter tecken och kontroll
    wrong:
      - Först när fältet tar slut
      - När jag har kört minst halva fältet
      - När ett annat fordon släpper in mig
    explanation: Du ska lämna fältet så snart det kan ske utan fara eller onödigt hinder. Väntar du till slutet har du ingen reserv om läget ändras.
  en:
    text: You are driving vehicle A and have reached the right speed. The right lane is clear. When should you leave the acceleration lane?
    correct: Now, after signalling and checking
    wrong:
      - Only when the lane ends
      - After at least half of the lane
      - When another vehicle lets me in
    explanation: You must leave the lane as soon as you can without danger or needless obstruction. Waiting until the end leaves no reserve if things change.

- key: motorways-right-hand-rule
  learningPoint: acceleration-lane
  categories: [car, truck, motorcycle]
  image: signs/F19
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 43 §
  sv:
    text: Vilken regel gäller mellan förarna vid den påfart som märket visar?
    correct: Båda ska anpassa farten till varandra
    wrong:
      - Högerregeln, så den som kör på går först
      - Den som kör på har stopplikt
      - Den som är på motorvägen måste byta körfält
    explanation: Märket visar ett accelerationsfält. Den som kör på ska anpassa sig till trafiken, och den som redan är på vägen ska anpassa farten för att underlätta.
  en:
    text: Which rule applies between drivers at the entry shown by this sign?
    correct: Both must adapt their speed to each other
    wrong:
      - The right-hand rule, so the joining driver goes first
      - The joining driver has a duty to stop
      - The driver on the motorway must change lanes
    explanation: The sign shows an acceleration lane. The joining driver adapts to the traffic, and the driver already on the road adapts their speed to help.

- key: motorways-hesitant-ahead
  learningPoint: acceleration-lane
  categories: [car, truck, motorcycle]
  image: scenes/motorways-following-on-ramp
  source: 1998:1276 3 kap. 2 §; driving technique
  sv:
    text: Du kör fordon A på påfarten och tittar bakåt efter en lucka. Vilken risk är lättast att glömma?
    correct: Att B bromsar framför mig
    wrong:
      - Att jag får möte på påfarten
      - Att B ökar farten kraftigt
      - Att lastbilen byter till vänster körfält
    explanation: En osäker förare kan bromsa eller stanna just när du tittar bakåt. Skaffa ett rejält avstånd till B tidigt på påfarten.
  en:
    text: You are driving vehicle A on the slip road and looking behind for a gap. Which risk is easiest to forget?
    correct: B braking in front of me
    wrong:
      - Meeting traffic on the slip road
      - B speeding up sharply
      - The truck moving to the left lane
    explanation: An unsure driver may brake or stop just as you look behind. Open up a good gap to B early on the slip road.

- key: motorways-no-acceleration-lane
  learningPoint: other-entries
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Vid ett vägarbete är accelerationsfältet borttaget, och påfarten leder rakt ut i motorvägens högra körfält. Vad gäller när du kör på?
    correct: Jag har väjningsplikt
    wrong:
      - Vi ska turas om, varannan gång
      - Trafiken på motorvägen ska väja enligt högerregeln
      - Jag får ta fart på vägrenen
    explanation: Där accelerationsfält saknas har du väjningsplikt mot trafiken på motorvägen. Vänta på en stor lucka, eftersom du börjar från låg fart.
  en:
    text: At roadworks the acceleration lane has been removed, and the slip road leads straight into the motorway's right lane. What applies as you join?
    correct: I must give way
    wrong:
      - We take turns, one by one
      - Motorway traffic gives way under the right-hand rule
      - I may gain speed on the hard shoulder
    explanation: Where there is no acceleration lane, you must give way to traffic on the motorway. Wait for a large gap, as you are starting from low speed.

- key: motorways-left-lane-busy
  learningPoint: helping-in
  categories: [car, truck, motorcycle]
  image: scenes/motorways-joiner-left-busy
  source: 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A. B ska in från accelerationsfältet och C ligger bredvid dig. Vad gör du?
    correct: Släpper gasen så att B får en lucka
    wrong:
      - Byter körfält och låter C bromsa
      - Ökar farten så att B får vänta
      - Stannar och släpper in B
    explanation: Du ska anpassa farten så att B kommer in lättare. Körfältsbyte är uteslutet när C är i vägen, och att stanna vore livsfarligt.
  en:
    text: You are driving vehicle A. B is joining from the acceleration lane and C is beside you. What do you do?
    correct: Ease off so that B gets a gap
    wrong:
      - Move to the left lane and let C brake
      - Speed up so that B has to wait
      - Stop and let B in
    explanation: You must adapt your speed to help B in. Changing lanes is ruled out while C is there, and stopping would be extremely dangerous.

- key: motorways-left-lane-at-limit
  learningPoint: lanes
  categories: [car, motorcycle]
  image: scenes/motorways-left-lane-empty
  source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 37 §
  sv:
    text: Du kör fordon A i precis 110 km/h och har avslutat en omkörning. Får du ligga kvar i vänster körfält?
    correct: Nej, jag ska tillbaka till höger
    wrong:
      - Ja, eftersom ingen får köra fortare
      - Ja, tills någon kommer bakifrån
      - Nej, inte längre än en kilometer
    explanation: Du ska använda körfältet längst till höger när gränsen är över 70 km/h. Att du håller högsta tillåtna fart ger inget undantag.
  en:
    text: You are driving vehicle A at exactly 110 km/h and have finished overtaking. May you stay in the left lane?
    correct: No, I must return to the right
    wrong:
      - Yes, since nobody may go faster
      - Yes, until someone comes from behind
      - No, not for more than a kilometre
    explanation: You must use the rightmost lane when the limit is above 70 km/h. Driving at the limit is no exception.

- key: motorways-three-lanes
  learningPoint: lanes
  categories: [car, truck, motorcycle]
  image: scenes/motorways-three-lanes
  source: 1998:1276 3 kap. 7 §
  sv:
    text: Du kör fordon A på en nästan tom motorväg med gränsen 100 km/h. Alla tre körfält leder åt samma håll. Vilket ska du använda?
    correct: Det högra
    wrong:
      - Det mittersta, så att påfarter hålls fria
      - Det som passar min fart bäst
      - Det högra eller det mittersta
    explanation: Regeln om att hålla till höger gäller även med tre körfält. Ligger du kvar i mitten tvingar du andra till extra körfältsbyten.
  en:
    text: You are driving vehicle A on an almost empty motorway with a 100 km/h limit. All three lanes lead the same way. Which must you use?
    correct: The right one
    wrong:
      - The middle one, to keep slip roads clear
      - Whichever suits my speed best
      - The right or the middle one
    explanation: The rule to keep right also applies with three lanes. Staying in the middle forces others into extra lane changes.

- key: motorways-queue-on-right
  learningPoint: lanes
  categories: [car, truck, motorcycle]
  image: scenes/motorways-dense-queues
  source: 1998:1276 3 kap. 41 §
  sv:
    text: Det är tät kö i båda körfälten på en motorväg med gränsen 110 km/h. Kön till vänster stannar. Får du i fordon A rulla förbi?
    correct: Ja, det räknas inte som omkörning
    wrong:
      - Nej, inte när gränsen är över 70 km/h
      - Nej, jag måste först byta till vänster körfält
      - Ja, men högst tre fordon i taget
    explanation: Vid tät kö i alla körfält får du följa ditt eget körfält, även om det går fortare. Kör försiktigt, eftersom någon kan svänga in framför dig.
  en:
    text: There are dense queues in both lanes of a motorway with a 110 km/h limit. The left queue stops. May you, in vehicle A, roll past?
    correct: Yes, it does not count as overtaking
    wrong:
      - No, not with a limit above 70 km/h
      - No, I must first move to the left lane
      - Yes, but at most three vehicles at a time
    explanation: In dense queues in all lanes you may follow your own lane, even if it is faster. Take care, as someone may pull in ahead of you.

- key: motorways-lane-signs
  learningPoint: lanes
  categories: [car, truck, motorcycle]
  image: signs/F8
  source: 1998:1276 3 kap. 41 §; 1998:1276 3 kap. 7 §
  sv:
    text: Märken av den här typen visar olika mål för motorvägens två körfält. Får du i höger körfält passera ett långsammare fordon i det vänstra?
    correct: Ja, när körfälten leder till olika mål
    wrong:
      - Nej, inte om trafiken är gles
      - Ja, men bara i högst 70 km/h
      - Nej, bara tunga fordon får passeras så
    explanation: Där körfältsvägvisare delar upp körfälten efter färdmål räknas det inte som omkörning. Var beredd på sena körfältsbyten.
  en:
    text: Signs of this kind show different destinations for the motorway's two lanes. May you, in the right lane, pass a slower vehicle in the left?
    correct: Yes, when the lanes lead to different places
    wrong:
      - No, not if traffic is light
      - Yes, but only at 70 km/h or less
      - No, only heavy vehicles may be passed so
    explanation: Where lane direction signs divide the lanes by destination, it does not count as overtaking. Be ready for late lane changes.

- key: motorways-shoulder-to-exit
  learningPoint: lanes
  categories: [car, truck, motorcycle]
  image: scenes/motorways-queue-before-exit
  source: 1998:1276 3 kap. 12 §; 1998:1276 3 kap. 6 §
  sv:
    text: Du står i kö med fordon A och ska av vid nästa avfart. Får du köra dit på vägrenen?
    correct: Nej, jag ska följa kön fram till avfarten
    wrong:
      - Ja, när det är högst 500 meter kvar
      - Ja, om jag blinkar åt höger hela vägen
      - Nej, inte utan varningsblinkers
    explanation: Vägrenen är inget körfält för att komma förbi en kö. Där kan det stå havererade fordon, och räddningstjänsten kan behöva den.
  en:
    text: You are queuing in vehicle A and want the next exit. May you drive there on the hard shoulder?
    correct: No, I must follow the queue to the exit
    wrong:
      - Yes, with 500 metres or less to go
      - Yes, if I indicate right all the way
      - No, not without hazard lights
    explanation: The hard shoulder is not a lane for passing a queue. Broken-down vehicles may be there, and the emergency services may need it.

- key: motorways-fast-from-behind
  learningPoint: lane-change
  categories: [car, truck, motorcycle]
  image: scenes/motorways-fast-from-behind
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 32 §
  sv:
    text: Du kör fordon A och närmar dig B. Bilen C växer snabbt i spegeln. Vad gör du?
    correct: Saktar in och kör om när C har passerat
    wrong:
      - Blinkar och går ut, eftersom C ska släppa in mig
      - Går ut snabbt för att hinna före C
      - Kör tätt inpå B i väntan på C
    explanation: Du får byta körfält bara utan fara eller onödigt hinder. Ett fordon som växer snabbt i spegeln är framme om några sekunder.
  en:
    text: You are driving vehicle A and closing on B. Car C is growing quickly in your mirror. What do you do?
    correct: Slow down and overtake once C has passed
    wrong:
      - Indicate and pull out, since C must let me in
      - Pull out quickly to get ahead of C
      - Close right up on B while waiting for C
    explanation: You may change lanes only without danger or needless obstruction. A vehicle that grows quickly in the mirror will be with you in seconds.

- key: motorways-other-closing-in
  learningPoint: lane-change
  categories: [car, truck, motorcycle]
  image: scenes/motorways-other-closing-in
  source: driving technique
  sv:
    text: Du kör fordon A i vänster körfält. B närmar sig lastbilen C snabbt men blinkar inte. Vad ska du vara mest beredd på?
    correct: Att B går ut framför mig
    wrong:
      - Att C kör ut på vägrenen
      - Att B stannar bakom C
      - Att C ökar farten kraftigt
    explanation: En förare som snabbt hinner i kapp ett fordon vill oftast köra om, och kanske har B inte sett dig. Var beredd att bromsa och dröj inte i B:s döda vinkel.
  en:
    text: You are driving vehicle A in the left lane. B is closing quickly on truck C but is not indicating. What should you be most ready for?
    correct: B pulling out in front of me
    wrong:
      - C moving onto the hard shoulder
      - B stopping behind C
      - C speeding up sharply
    explanation: A driver who is catching up quickly usually wants to overtake, and B may not have seen you. Be ready to brake and do not linger in B's blind spot.

- key: motorways-gap-in-metres
  learningPoint: distance-and-queues
  categories: [car, truck, motorcycle]
  source: physics; 1998:1276 3 kap. 2 §
  sv:
    text: Trafiken på motorvägen håller 110 km/h. Ungefär hur långt är då ett avstånd på tre sekunder?
    correct: 90 meter
    wrong:
      - 30 meter
      - 55 meter
      - 150 meter
    explanation: I 110 km/h rör sig ett fordon drygt 30 meter varje sekund. Ett avstånd på 30 meter är alltså bara en sekund.
  en:
    text: Motorway traffic is doing 110 km/h. About how long is a three-second gap?
    correct: 90 metres
    wrong:
      - 30 metres
      - 55 metres
      - 150 metres
    explanation: At 110 km/h a vehicle covers just over 30 metres every second. A 30-metre gap is therefore only one second.

- key: motorways-queue-ahead
  learningPoint: distance-and-queues
  categories: [car, truck, motorcycle]
  image: scenes/motorways-queue-ahead
  source: 1998:1276 3 kap. 2 §; driving technique
  sv:
    text: Du kör fordon A och ser bromsljus i båda körfälten långt fram. Hur minskar du risken att bli påkörd bakifrån?
    correct: Jag bromsar tidigt och håller uppsikt bakåt
    wrong:
      - Jag håller farten och bromsar hårt nära kön
      - Jag motorbromsar så att bromsljuset inte tänds
      - Jag byter till det körfält där kön är kortast
    explanation: Tidiga bromsljus varnar föraren bakom och ger er båda lång tid att stanna. Enbart motorbroms syns inte bakåt.
  en:
    text: You are driving vehicle A and see brake lights in both lanes far ahead. How do you reduce the risk of being hit from behind?
    correct: I brake early and keep watch behind
    wrong:
      - I keep my speed and brake hard near the queue
      - I use engine braking so no brake light shows
      - I move to the lane with the shorter queue
    explanation: Early brake lights warn the driver behind and give you both plenty of time to stop. Engine braking alone cannot be seen from behind.

- key: motorways-where-to-brake
  learningPoint: leaving
  categories: [car, truck, motorcycle]
  image: scenes/motorways-exit-ahead
  source: 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 16 §
  sv:
    text: Du kör fordon A och ska svänga av. Trafiken flyter normalt. Var bör du göra inbromsningen?
    correct: I retardationsfältet
    wrong:
      - I höger körfält, före avfarten
      - På vägrenen före avfarten
      - Inne i avfartens kurva
    explanation: Kör in i retardationsfältet så tidigt du kan och bromsa där. Då hindrar du inte trafiken bakom och hinner ner i fart före kurvan.
  en:
    text: You are driving vehicle A and will take the exit. Traffic is flowing normally. Where should you brake?
    correct: In the deceleration lane
    wrong:
      - In the right lane, before the exit
      - On the hard shoulder before the exit
      - In the bend of the exit road
    explanation: Enter the deceleration lane as early as you can and brake there. You then hold nobody up and have slowed before the bend.

- key: motorways-overtake-before-exit
  learningPoint: leaving
  categories: [car, truck, motorcycle]
  image: scenes/motorways-truck-before-exit
  source: 1998:1276 3 kap. 23 §
  sv:
    text: Du kör fordon A och ska ta avfarten om 500 meter. Lastbilen B håller 80 km/h. Vad gör du?
    correct: Ligger kvar bakom B fram till avfarten
    wrong:
      - Kör om B och går in tätt framför den
      - Lägger mig i vänster körfält för att se bättre
      - Passerar B på vägrenen
    explanation: Du ska i god tid välja det körfält som passar för avfarten. En omkörning av ett långt ekipage kan kräva hela sträckan och sparar bara några sekunder.
  en:
    text: You are driving vehicle A and will take the exit in 500 metres. Truck B is doing 80 km/h. What do you do?
    correct: Stay behind B until the exit
    wrong:
      - Overtake B and pull in close ahead of it
      - Move to the left lane for a better view
      - Pass B on the hard shoulder
    explanation: You must take the lane that suits your exit in good time. Overtaking a long combination may use up the whole distance and saves only a few seconds.

- key: motorways-shared-lane
  learningPoint: leaving
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 43 §
  sv:
    text: Påfart och avfart delar på samma körfält. Du ska av, och snett framför dig ska en bil ut på motorvägen. Hur löser du det bäst?
    correct: Jag ger tecken och går in bakom bilen
    wrong:
      - Jag ökar farten, för den som ska av går först
      - Jag stannar i mitt körfält tills bilen är ute
      - Jag signalerar så att bilen stannar
    explanation: Båda ska byta körfält och måste anpassa farten till varandra. När du går in bakom bilen lämnar du samtidigt en lucka åt den.
  en:
    text: An entry and an exit share one lane. You are leaving, and just ahead of you a car is joining. How do you best handle it?
    correct: I signal and move in behind the car
    wrong:
      - I speed up, as the driver leaving goes first
      - I stop in my lane until the car has joined
      - I hoot so that the car stops
    explanation: You are both changing lanes and must adapt your speed to each other. By moving in behind the car, you also leave it a gap.

- key: motorways-exit-marker
  learningPoint: leaving
  categories: [car, truck, motorcycle]
  image: signs/X4
  source: 2007:90 5 kap. 1 §
  sv:
    text: Var står den här skärmen?
    correct: Där avfarten skiljs från huvudkörbanan
    wrong:
      - Där accelerationsfältet tar slut
      - Där motorvägen övergår i landsväg
      - Där det går att vända
    explanation: Avfartsskärmen markerar punkten där vägen delar sig. Du ska ha valt körfält långt innan du kommer fram till den.
  en:
    text: Where does this marker stand?
    correct: Where the exit leaves the main carriageway
    wrong:
      - Where the acceleration lane ends
      - Where the motorway becomes a country road
      - Where you can turn round
    explanation: The exit marker shows the point where the road divides. You should have chosen your lane long before you reach it.

- key: motorways-late-for-exit
  learningPoint: missed-exit
  categories: [car, truck, motorcycle]
  image: scenes/motorways-late-for-exit
  source: 1998:1276 3 kap. 11 §; 1998:1276 9 kap. 1 §
  sv:
    text: Du kör fordon A och inser först nu att det här är din avfart. Vad gör du?
    correct: Fortsätter till nästa avfart
    wrong:
      - Ger tecken och svänger över linjerna
      - Bromsar hårt för att hinna svänga
      - Stannar till höger och inväntar en lucka
    explanation: Det är för sent att komma in i retardationsfältet. Du får varken korsa de heldragna linjerna, stanna eller backa.
  en:
    text: You are driving vehicle A and only now realise that this is your exit. What do you do?
    correct: Continue to the next exit
    wrong:
      - Signal and cut across the lines
      - Brake hard to make the turn
      - Stop on the right and wait for a gap
    explanation: It is too late to enter the deceleration lane. You may not cross the solid lines, stop or reverse.

- key: motorways-speed-blindness
  learningPoint: speed-blindness
  categories: [car, truck, motorcycle]
  source: traffic psychology
  sv:
    text: Du svänger av efter två timmar på motorväg. Vilket misstag är vanligast i avfartens kurva?
    correct: Att köra fortare än man tror
    wrong:
      - Att köra saktare än man tror
      - Att överskatta sin bromssträcka
      - Att börja bromsa för tidigt
    explanation: Efter lång tid i hög fart känns även 70 km/h som krypfart. Titta på hastighetsmätaren i stället för att lita på känslan.
  en:
    text: You turn off after two hours on a motorway. Which mistake is most common in the exit's bend?
    correct: Going faster than you think
    wrong:
      - Going more slowly than you think
      - Overestimating your braking distance
      - Starting to brake too early
    explanation: After a long time at high speed, even 70 km/h feels like a crawl. Check the speedometer instead of trusting the feeling.

- key: motorways-motorway-ends
  learningPoint: speed-blindness
  categories: [car, truck, motorcycle]
  image: signs/E2
  source: 2007:90 2 kap. 12 §
  sv:
    text: Vad ska du vara särskilt beredd på efter det här märket?
    correct: Mötande och korsande trafik
    wrong:
      - Att vägen är avstängd längre fram
      - Att jag måste ta nästa avfart
      - Att all omkörning är förbjuden
    explanation: Märket visar att motorvägen upphör. Vägen fortsätter, men nu kan det finnas möten, korsningar och långsamma fordon.
  en:
    text: What should you be especially ready for after this sign?
    correct: Oncoming and crossing traffic
    wrong:
      - The road being closed ahead
      - Having to take the next exit
      - All overtaking being prohibited
    explanation: The sign shows that the motorway ends. The road continues, but there may now be oncoming vehicles, junctions and slow traffic.

- key: motorways-losing-power
  learningPoint: breakdown
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 51 §; driving technique
  sv:
    text: Motorn tappar plötsligt kraften när du ligger i vänster körfält. Vad försöker du göra först?
    correct: Ge tecken och rulla ut på högra vägrenen
    wrong:
      - Stanna tätt intill mitträcket
      - Bromsa och starta om motorn i körfältet
      - Ringa efter bärgning medan jag rullar
    explanation: Använd farten du har kvar för att komma bort från körfälten. Vid mitträcket står du kvar i den snabbaste trafiken.
  en:
    text: The engine suddenly loses power while you are in the left lane. What do you try to do first?
    correct: Signal and roll onto the right hard shoulder
    wrong:
      - Stop close to the central barrier
      - Brake and restart the engine in the lane
      - Call for recovery while I am rolling
    explanation: Use your remaining speed to get out of the lanes. By the central barrier you remain in the fastest traffic.

- key: motorways-where-to-wait
  learningPoint: breakdown
  categories: [car, truck, motorcycle]
  image: scenes/motorways-on-shoulder
  source: driving technique
  sv:
    text: Ditt fordon A har gått sönder och bärgaren är på väg. Var väntar du säkrast?
    correct: Bakom räcket, en bit från vägen
    wrong:
      - På förarplatsen, med varningsblinkers på
      - På vägrenen framför fordonet
      - På vägrenen bakom fordonet, där jag syns
    explanation: Fordon på vägrenen riskerar att bli påkörda i hög fart. Bakom räcket är du skyddad både från trafiken och från ditt eget fordon om det knuffas i väg.
  en:
    text: Your vehicle A has broken down and recovery is on its way. Where is it safest to wait?
    correct: Behind the barrier, away from the road
    wrong:
      - In the driver's seat, with hazard lights on
      - On the hard shoulder ahead of the vehicle
      - On the hard shoulder behind it, where I am seen
    explanation: Vehicles on the hard shoulder risk being hit at high speed. Behind the barrier you are protected from the traffic, and from your own vehicle if it is shunted.

- key: motorways-triangle-on-shoulder
  learningPoint: breakdown
  categories: [car, truck]
  image: scenes/motorways-on-shoulder
  source: 1998:1276 3 kap. 57 §
  sv:
    text: Ditt fordon A har fått motorstopp och står helt på vägrenen i dagsljus. Gränsen är 110 km/h. Måste du sätta ut varningstriangeln?
    correct: Ja, även när fordonet står på vägrenen
    wrong:
      - Nej, varningsblinkers räcker i dagsljus
      - Nej, inte om jag har ringt efter bärgning
      - Ja, men först efter en halvtimme
    explanation: Triangeln ska sättas ut när du blir stående på en motorvägs körbana eller vägren och gränsen är över 50 km/h. Varningsblinkers ersätter den inte.
  en:
    text: Your vehicle A has broken down and is entirely on the hard shoulder in daylight. The limit is 110 km/h. Must you put out the warning triangle?
    correct: Yes, even with the vehicle on the hard shoulder
    wrong:
      - No, hazard lights are enough in daylight
      - No, not if I have called for recovery
      - Yes, but only after half an hour
    explanation: The triangle is required when you are stranded on a motorway's carriageway or hard shoulder and the limit is above 50 km/h. Hazard lights do not replace it.

- key: motorways-leave-overnight
  learningPoint: breakdown
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 51 §
  sv:
    text: Ditt fordon går sönder på motorvägen en kväll. Får du låta det stå på vägrenen tills verkstaden öppnar?
    correct: Nej, det ska flyttas snarast
    wrong:
      - Ja, i högst 24 timmar
      - Ja, om det är tydligt utmärkt
      - Nej, om jag inte lämnar mitt nummer
    explanation: Ett fordon som blivit stående där det är förbjudet att stanna ska snarast flyttas till en lämplig plats. Det är du som förare som ska ordna det.
  en:
    text: Your vehicle breaks down on the motorway one evening. May you leave it on the hard shoulder until the garage opens?
    correct: No, it must be moved promptly
    wrong:
      - Yes, for up to 24 hours
      - Yes, if it is clearly marked
      - No, unless I leave my phone number
    explanation: A vehicle stranded where stopping is prohibited must be moved to a suitable place as soon as possible. As the driver, you must arrange it.

- key: motorways-expressway-difference
  learningPoint: expressway
  categories: [car, truck, motorcycle]
  image: signs/E3
  source: 1998:1276 9 kap. 2 §
  sv:
    text: Vad kan finnas på den här vägtypen, men normalt inte på en motorväg?
    correct: Mötande trafik på samma körbana
    wrong:
      - Cyklister på vägrenen
      - Traktorer och andra långsamma fordon
      - Parkerade fordon längs vägkanten
    explanation: Märket visar motortrafikled, där körriktningarna inte behöver vara åtskilda. Cyklar, traktorer och parkering vid vägkanten är förbjudna, precis som på motorväg.
  en:
    text: What may you find on this type of road, but not normally on a motorway?
    correct: Oncoming traffic on the same carriageway
    wrong:
      - Cyclists on the hard shoulder
      - Tractors and other slow vehicles
      - Vehicles parked along the roadside
    explanation: The sign shows an expressway, where the two directions need not be separated. Bicycles, tractors and roadside parking are prohibited, just as on a motorway.

- key: motorways-expressway-slip-road
  learningPoint: expressway
  categories: [car, truck, motorcycle]
  source: 1998:1276 9 kap. 2 §; 1998:1276 9 kap. 1 §
  sv:
    text: En passagerare vill stiga av på påfarten till en motortrafikled, efter märket. Får du stanna där?
    correct: Nej, stoppförbudet gäller även på påfarten
    wrong:
      - Ja, förbudet börjar först ute på själva leden
      - Ja, avstigning räknas inte som att stanna
      - Nej, om inte vägrenen är bred nog
    explanation: Förbuden mot att stanna, backa och vända gäller också på en motortrafikleds påfarter och avfarter. Släpp av passageraren innan du kommer dit.
  en:
    text: A passenger wants to get off on the slip road to an expressway, past the sign. May you stop there?
    correct: No, the ban also covers the slip road
    wrong:
      - Yes, the ban starts only on the expressway itself
      - Yes, dropping someone off is not stopping
      - No, unless the hard shoulder is wide
    explanation: The bans on stopping, reversing and turning round also apply on an expressway's slip roads. Drop the passenger off before you get there.

- key: motorways-lane-ends
  learningPoint: expressway
  categories: [car, truck, motorcycle]
  image: scenes/motorways-lane-ends
  source: 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 36 §
  sv:
    text: Du kör fordon A på en motortrafikled och vill köra om B. Vad är rätt här?
    correct: Att vänta till nästa sträcka med två körfält
    wrong:
      - Att köra om, eftersom B måste släppa in mig
      - Att köra om och använda spärrområdet vid behov
      - Att köra upp bredvid B och blinka
    explanation: Vänster körfält tar slut innan du hinner förbi. Du riskerar att klämmas mellan lastbilen och mitträcket.
  en:
    text: You are driving vehicle A on an expressway and want to overtake B. What is right here?
    correct: To wait for the next two-lane stretch
    wrong:
      - To overtake, since B must let me in
      - To overtake and use the hatched area if needed
      - To draw level with B and indicate
    explanation: The left lane ends before you can get past. You risk being squeezed between the truck and the central barrier.
