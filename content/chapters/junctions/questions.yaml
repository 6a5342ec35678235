- key: junctions-vehicle-from-right
  learningPoint: right-hand-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-from-right
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A. Både du och B ska rakt fram. Vad gäller?
    correct: Jag väjer, eftersom B kommer från höger
    wrong:
      - B väjer, eftersom jag kommer från vänster
      - Den som kommer först till korsningen kör först
      - Båda måste stanna före korsningen
    explanation: Inga märken eller signaler reglerar korsningen, så högerregeln gäller. Att du kommer fram strax före B ändrar inte din väjningsplikt.
  en:
    text: You are driving vehicle A. Both you and B are going straight on. What applies?
    correct: I give way, because B comes from my right
    wrong:
      - B gives way, because I come from the left
      - Whoever reaches the junction first goes first
      - We must both stop before the junction
    explanation: No signs or lights control the junction, so the right-hand rule applies. Arriving just ahead of B does not change your duty to give way.

- key: junctions-truck-from-left
  learningPoint: right-hand-all-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-truck-from-left
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A och ska rakt fram. B är en tung lastbil. Vem har väjningsplikt?
    correct: B, eftersom jag kommer från höger
    wrong:
      - Jag, eftersom tunga fordon har längre stoppsträcka
      - Jag, eftersom B kommer från vänster
      - Ingen, eftersom det saknas vägmärken
    explanation: Lastbilsföraren har dig på sin högra sida och ska väja. Fordonets storlek påverkar inte högerregeln, men kontrollera att B verkligen saktar in.
  en:
    text: You are driving vehicle A and going straight on. B is a heavy truck. Who has to give way?
    correct: B, because I come from the right
    wrong:
      - I do, because heavy vehicles take longer to stop
      - I do, because B comes from the left
      - Nobody, because there are no road signs
    explanation: The truck driver has you on the right and must give way. A vehicle's size has no bearing on the right-hand rule, but check that B really is slowing down.

- key: junctions-cyclist-from-right
  learningPoint: right-hand-all-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-cyclist-from-right
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A. Cyklisten B cyklar på körbanan. Ni ska båda rakt fram. Vad gäller?
    correct: Jag väjer, eftersom högerregeln gäller även mot cyklister
    wrong:
      - B väjer, eftersom cyklister ska väja för motortrafik
      - B väjer, eftersom det saknas cykelöverfart
      - Jag väjer först när B ger tecken med armen
    explanation: En cykel är ett fordon, och B kommer från höger på en vanlig gata. Det är när cyklisten kommer ut från en cykelbana som andra regler gäller.
  en:
    text: You are driving vehicle A. Cyclist B is riding on the carriageway. You are both going straight on. What applies?
    correct: I give way, because the right-hand rule covers cyclists too
    wrong:
      - B gives way, because motor traffic goes before cyclists
      - B gives way, because there is no cycle crossing
      - I do not give way until B gives an arm signal
    explanation: A bicycle is a vehicle, and B is coming from the right on an ordinary street. Different rules apply when a cyclist comes out from a cycle path.

- key: junctions-vehicle-from-right-turns-left
  learningPoint: right-hand-when-turning
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-right-turns-left
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A rakt fram. B ska svänga vänster. Vem ska väja?
    correct: Jag, eftersom B kommer från höger
    wrong:
      - B, eftersom den som svänger väjer för den som kör rakt
      - B, eftersom B ska in på min väg
      - Ingen, eftersom våra kurser inte skär varandra
    explanation: B kommer från höger och korsar din kurs, så högerregeln gäller. Den som svänger vänster ska väja för mötande, men du är inte mötande trafik för B.
  en:
    text: You are driving vehicle A straight on. B is going to turn left. Who must give way?
    correct: I must, because B comes from my right
    wrong:
      - B, because a turning driver gives way to one going straight
      - B, because B is entering my road
      - Nobody, because our paths do not cross at all
    explanation: B comes from the right and crosses your path, so the right-hand rule applies. A driver turning left must give way to oncoming traffic, but you are not oncoming traffic for B.

- key: junctions-turning-left-vehicle-from-left
  learningPoint: right-hand-when-turning
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-left-turn-from-left
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A och ska svänga vänster. B ska rakt fram. Vad gäller?
    correct: B ska väja enligt högerregeln
    wrong:
      - Jag ska väja enligt svängningsregeln
      - Jag ska väja enligt högerregeln
      - B ska väja enligt utfartsregeln
    explanation: B har dig på sin högra sida och ska väja. Din vänstersväng gör att du ska väja för mötande trafik, men B kommer från sidan.
  en:
    text: You are driving vehicle A and turning left. B is going straight on. What applies?
    correct: B must give way under the right-hand rule
    wrong:
      - I must give way to B under the turning rule
      - I must give way to B under the right-hand rule
      - B must give way under the exit rule
    explanation: B has you on the right and must give way. Your left turn means giving way to oncoming traffic, but B is coming from the side.

- key: junctions-paths-do-not-cross
  learningPoint: crossing-paths
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-no-conflict
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A. Både du och B ska svänga höger, och det finns gott om plats. Behöver du vänta på B?
    correct: Nej, våra kurser skär inte varandra
    wrong:
      - Nej, högerregeln gäller inte i tättbebyggt område
      - Ja, B kommer från höger
      - Ja, ett fordon i taget får vara i korsningen
    explanation: Högerregeln behövs när två fordons kurser skär varandra. Här svänger ni åt var sitt håll och kan köra samtidigt, men håll låg fart ifall B ändrar sig.
  en:
    text: You are driving vehicle A. Both you and B are turning right, and there is plenty of room. Do you need to wait for B?
    correct: No, our paths do not cross
    wrong:
      - No, the right-hand rule does not apply in built-up areas
      - Yes, B comes from my right
      - Yes, one vehicle at a time may be in the junction
    explanation: The right-hand rule is needed when two vehicles' paths cross. Here you turn away from each other and can go at the same time, but keep your speed low in case B does something else.

- key: junctions-through-road-at-t-junction
  learningPoint: right-hand-where
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-t-side-road
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A rakt fram. B kommer från en gata som slutar i korsningen. Vad gäller?
    correct: Jag väjer, eftersom högerregeln gäller även här
    wrong:
      - B väjer, eftersom min gata är genomgående
      - B väjer, eftersom B måste svänga
      - B väjer, eftersom utfartsregeln gäller
    explanation: Högerregeln gäller också i en trevägskorsning utan märken. Att din gata fortsätter rakt fram gör den inte till huvudled.
  en:
    text: You are driving vehicle A straight on. B comes from a street that ends at the junction. What applies?
    correct: I give way, because the right-hand rule applies here too
    wrong:
      - B gives way, because I am on the through street
      - B gives way, because B has to turn
      - B gives way, because the exit rule applies
    explanation: The right-hand rule also applies at a T-junction without signs. The fact that your street carries straight on does not make it a priority road.

- key: junctions-narrower-road-from-right
  learningPoint: right-hand-where
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör på en bred gata. Från höger kommer ett fordon på en smalare gata. Märken saknas och ingen gångbana korsas. Vad gäller?
    correct: Jag ska väja, för gatans bredd saknar betydelse
    wrong:
      - Föraren på den smalare gatan ska väja
      - Föraren på gatan med minst trafik ska väja
      - Föraren med lägst hastighetsgräns ska väja
    explanation: Högerregeln tar inte hänsyn till vilken gata som är bredast eller mest trafikerad. En bred gata kan kännas som en huvudled, men är det bara om den är skyltad så.
  en:
    text: You are driving along a wide street. A vehicle comes from the right on a narrower street. There are no signs and no pavement is crossed. What applies?
    correct: I must give way, as the street's width is irrelevant
    wrong:
      - The driver on the narrower street must give way
      - The driver on the quieter street must give way
      - The driver with the lower speed limit must give way
    explanation: The right-hand rule takes no account of which street is wider or busier. A wide street may feel like a priority road, but it is one only if it is signed as such.

- key: junctions-inside-car-park
  learningPoint: right-hand-where
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör mellan raderna inne på en stor parkering utan väjningsmärken. Ett fordon kommer från höger i en korsande körgång. Vad gäller?
    correct: Jag väjer enligt högerregeln
    wrong:
      - Den andra föraren väjer enligt utfartsregeln
      - Den som är på väg mot utfarten kör först
      - Inga väjningsregler gäller på en parkering
    explanation: Högerregeln gäller överallt där kurser skär varandra och inget annat anges, också på parkeringar. Utfartsregeln gäller först när någon kör ut från parkeringen till vägen.
  en:
    text: You are driving between the rows inside a large car park with no give-way signs. A vehicle comes from the right along a crossing aisle. What applies?
    correct: I give way under the right-hand rule
    wrong:
      - The other driver gives way under the exit rule
      - Whoever is heading for the exit goes first
      - No give-way rules apply inside a car park
    explanation: The right-hand rule applies wherever paths cross and nothing else is indicated, car parks included. The exit rule applies when someone leaves the car park for the road.

- key: junctions-when-right-hand-rule-applies
  learningPoint: right-hand-where
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 22 §
  sv:
    text: I vilken situation gäller högerregeln?
    correct: I en korsning med släckta signaler och utan vägmärken
    wrong:
      - När jag kör in i en cirkulationsplats
      - När jag kör ut från en bensinstation
      - När jag kör ut på en huvudled från en sidogata
    explanation: Högerregeln gäller när ingen signal, inget märke och ingen annan väjningsregel styr. I de andra fallen har du väjningsplikt även mot fordon från vänster.
  en:
    text: In which situation does the right-hand rule apply?
    correct: At a junction with the lights off and no road signs
    wrong:
      - When I enter a roundabout
      - When I leave a petrol station
      - When I enter a priority road from a side street
    explanation: The right-hand rule applies when no light, sign or other give-way rule is in control. In the other cases you must also give way to vehicles from the left.

- key: junctions-three-vehicles-straight
  learningPoint: several-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-three-straight
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Alla tre fordonen ska rakt fram. I vilken ordning ska de köra?
    correct: B, A, C
    wrong:
      - A, B, C
      - C, A, B
      - B, C, A
    explanation: B har ingen till höger och kör först. Sedan är det fritt till höger om A, och C kör sist eftersom C har A på sin högra sida.
  en:
    text: All three vehicles are going straight on. In which order should they go?
    correct: B, A, C
    wrong:
      - A, B, C
      - C, A, B
      - B, C, A
    explanation: B has nobody on the right and goes first. A's right is then clear, and C goes last because C has A on the right.

- key: junctions-left-turn-with-two-others
  learningPoint: several-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-left-turn-two-others
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 24 §
  sv:
    text: Du kör fordon A och ska svänga vänster. B och C ska rakt fram. Vilka ska du släppa fram?
    correct: Både B och C
    wrong:
      - B men inte C
      - C men inte B
      - Varken B eller C
    explanation: B kommer från höger, så du väjer enligt högerregeln. C är mötande och får inte hindras av din vänstersväng, så du kör sist.
  en:
    text: You are driving vehicle A and turning left. B and C are going straight on. Who must you let go first?
    correct: Both B and C
    wrong:
      - B but not C
      - C but not B
      - Neither B nor C
    explanation: B comes from the right, so you give way under the right-hand rule. C is oncoming and must not be obstructed by your left turn, so you go last.

- key: junctions-four-vehicles-at-once
  learningPoint: several-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-four-at-once
  source: 1998:1276 3 kap. 18 §; 1998:1276 2 kap. 1 §
  sv:
    text: Fyra fordon kommer samtidigt till korsningen och alla ska rakt fram. Hur ska förarna lösa det?
    correct: De tar ögonkontakt och låter en köra sakta först
    wrong:
      - Det största fordonet kör först
      - Den som först ger ljudsignal kör först
      - Alla kör fram till mitten och följer högerregeln där
    explanation: Alla har någon till höger, så regeln pekar inte ut vem som börjar. Förarna måste samspela, och när en har kört löser högerregeln resten.
  en:
    text: Four vehicles reach the junction together and all are going straight on. How should the drivers resolve this?
    correct: They make eye contact and let one go slowly first
    wrong:
      - The largest vehicle goes first
      - Whoever sounds the horn first goes first
      - They all drive to the middle and apply the right-hand rule there
    explanation: Everyone has someone on the right, so the rule does not say who starts. The drivers have to cooperate, and once one has gone the right-hand rule settles the rest.

- key: junctions-hidden-view-to-right
  learningPoint: approach-speed
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-hidden-right
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 18 §
  sv:
    text: Du kör fordon A mot en korsning utan märken. Sikten åt höger är skymd. Hur väljer du fart?
    correct: Så låg att jag kan stanna om någon kommer från höger
    wrong:
      - Som hastighetsgränsen, tills jag ser ett fordon
      - Lite högre, så att jag snabbt är förbi
      - Oförändrad, men jag tutar före korsningen
    explanation: Du har väjningsplikt även mot fordon som du ännu inte ser. Väntar du med att bromsa tills de syns hinner du inte stanna.
  en:
    text: You are driving vehicle A towards a junction with no signs. The view to the right is blocked. How do you choose your speed?
    correct: Low enough to stop if someone comes from the right
    wrong:
      - At the speed limit, until I see a vehicle
      - A little higher, so that I am quickly past
      - Unchanged, but I hoot before the junction
    explanation: You must give way even to vehicles that you cannot see yet. If you wait to brake until they appear, you will not stop in time.

- key: junctions-where-to-look
  learningPoint: approach-speed
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du närmar dig en fyrvägskorsning där högerregeln gäller. Vart behöver du titta?
    correct: Framåt och åt båda sidorna
    wrong:
      - Åt höger, eftersom förare från vänster ska väja
      - Åt vänster, eftersom den trafiken är närmast
      - Framåt, eftersom sidorna syns i ögonvrån
    explanation: Du ska väja åt höger, men förare från vänster kan missa sin väjningsplikt och mötande kan svänga framför dig. Därför behöver du söka av hela korsningen.
  en:
    text: You are approaching a crossroads where the right-hand rule applies. Where do you need to look?
    correct: Ahead and to both sides
    wrong:
      - To the right, since drivers from the left must give way
      - To the left, since that traffic is nearest
      - Ahead, since I see the sides from the corner of my eye
    explanation: You must give way to the right, but drivers from the left may fail to give way and oncoming drivers may turn across you. That is why you need to scan the whole junction.

- key: junctions-junction-warning-sign
  learningPoint: warning-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/A28
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 18 §
  sv:
    text: Du passerar det här märket. Vad gäller i korsningen längre fram?
    correct: Jag ska väja för fordon från höger
    wrong:
      - Fordon från båda sidorna ska väja för mig
      - Jag ska väja för fordon från båda sidorna
      - Jag ska lämna fri väg för tåg
    explanation: Märket Varning för vägkorsning används där högerregeln gäller. Märket som visar att sidovägarna ska väja har i stället ett brett streck med smalare streck åt sidan.
  en:
    text: You pass this sign. What applies at the junction ahead?
    correct: I must give way to vehicles from the right
    wrong:
      - Vehicles from both sides must give way to me
      - I must give way to vehicles from both sides
      - I must give free passage to trains
    explanation: The Junction ahead sign is used where the right-hand rule applies. The sign showing that side roads must give way has a broad line with thinner lines to the side instead.

- key: junctions-side-road-warning-sign
  learningPoint: warning-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/A29
  source: 2007:90 2 kap. 5 §
  sv:
    text: Vad får du veta om nästa korsning av det här märket?
    correct: Förare på den anslutande vägen har väjningsplikt eller stopplikt
    wrong:
      - Högerregeln gäller mot förare på den anslutande vägen
      - Jag får inte svänga av från vägen
      - Min väg blir huvudled efter korsningen
    explanation: Det breda strecket är din väg och de smala är vägar där förarna ska väja eller stanna. Märket gäller den korsningen och gör inte vägen till huvudled.
  en:
    text: What does this sign tell you about the next junction?
    correct: Drivers on the joining road have a duty to give way or stop
    wrong:
      - The right-hand rule applies towards the joining road
      - I may not turn off the road
      - My road becomes a priority road after it
    explanation: The broad line is your road and the thin ones are roads where drivers must give way or stop. The sign concerns that junction and does not make the road a priority road.

- key: junctions-show-that-you-give-way
  learningPoint: show-intention
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 5 §
  sv:
    text: Du har väjningsplikt och ser ett fordon närma sig på den korsande vägen. Hur visar du att du tänker väja?
    correct: Jag sänker farten eller stannar i god tid
    wrong:
      - Jag håller farten och bromsar kraftigt vid linjen
      - Jag blinkar med helljuset
      - Jag vinkar fram föraren medan jag rullar på
    explanation: Du ska tydligt visa din avsikt genom att sakta in eller stanna i god tid. Bromsar du sent kan den andra föraren tro att du inte tänker stanna och tvärnita.
  en:
    text: You have a duty to give way and see a vehicle approaching on the crossing road. How do you show that you intend to give way?
    correct: I slow down or stop in good time
    wrong:
      - I keep my speed and brake hard at the line
      - I flash my main beam
      - I wave the driver on while I keep rolling
    explanation: You must clearly show your intention by slowing down or stopping in good time. If you brake late, the other driver may think that you will not stop and slam on the brakes.

- key: junctions-forcing-other-to-brake
  learningPoint: give-way-meaning
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-small-gap
  source: 1998:1276 3 kap. 5 §
  sv:
    text: Du kör fordon A och ska svänga höger. Du hinner ut före B, men då måste B bromsa. Får du köra?
    correct: Nej, då hindrar jag B
    wrong:
      - Ja, så länge det inte blir en kollision
      - Ja, om jag har gett tecken i god tid
      - Ja, eftersom B kommer från vänster
    explanation: Med väjningsplikt får du köra först när det varken uppstår fara eller hinder. Att tvinga någon att bromsa är ett hinder, även om ni inte krockar.
  en:
    text: You are driving vehicle A and turning right. You can get out ahead of B, but B would then have to brake. May you go?
    correct: No, I would be obstructing B
    wrong:
      - Yes, as long as there is no collision
      - Yes, if I have signalled in good time
      - Yes, because B comes from the left
    explanation: With a duty to give way, you may go only when you cause neither danger nor obstruction. Forcing someone to brake is an obstruction, even if you do not collide.

- key: junctions-judging-the-gap
  learningPoint: give-way-meaning
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 5 §
  sv:
    text: Du har väjningsplikt och väntar på en lucka. Vad avgör om du får köra?
    correct: De andras placering, avstånd och fart
    wrong:
      - Hur länge jag har väntat
      - Hur många fordon som står i kö bakom mig
      - Hastighetsgränsen på den korsande vägen
    explanation: Du ska bedöma var de andra trafikanterna är och hur fort de faktiskt närmar sig. Hastighetsgränsen säger inte hur fort någon verkligen kör.
  en:
    text: You have a duty to give way and are waiting for a gap. What decides whether you may go?
    correct: The others' position, distance and speed
    wrong:
      - How long I have been waiting
      - How many vehicles are queuing up behind me
      - The speed limit signed on the crossing road
    explanation: You must judge where the other road users are and how fast they are actually approaching. The speed limit does not tell you how fast anyone is really going.

- key: junctions-waiting-halfway-across
  learningPoint: give-way-meaning
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-waiting-halfway
  source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 20 §
  sv:
    text: Du kör fordon A och ska korsa landsvägen. Från höger kommer en lång rad fordon. Får du köra fram till mittlinjen och vänta på en lucka där?
    correct: Nej, där skulle jag stå i vägen för B
    wrong:
      - Ja, om jag hinner dit innan B är framme
      - Ja, eftersom B får plats bakom mig
      - Nej, märket innebär att jag har stopplikt
    explanation: Du har väjningsplikt åt båda hållen och får inte tvinga B att bromsa eller väja. Vänta bakom väjningslinjen tills du kan korsa hela vägen.
  en:
    text: You are driving vehicle A and want to cross the country road. A long line of vehicles is coming from the right. May you move up to the centre line and wait for a gap there?
    correct: No, I would be standing in the way of B
    wrong:
      - Yes, if I can get there before B arrives
      - Yes, because B has room behind me
      - No, the sign means that I have a duty to stop
    explanation: You must give way in both directions and must not force B to brake or swerve. Wait behind the give-way line until you can cross the whole road.

- key: junctions-give-way-sign-empty-road
  learningPoint: give-way-sign
  categories: [car, truck, motorcycle, moped]
  image: signs/B1
  source: 1998:1276 3 kap. 5 §; 2007:90 2 kap. 6 §
  sv:
    text: Du kommer till det här märket. Sikten är god och den korsande vägen är tom. Måste du stanna?
    correct: Nej, jag får köra när jag har sett att det är fritt
    wrong:
      - Ja, hjulen måste stå stilla ett ögonblick
      - Ja, om jag ska svänga vänster
      - Ja, om det finns en väjningslinje
    explanation: Väjningsplikt kräver att du stannar när det behövs för att inte hindra någon. Det är vid märket Stopplikt som du måste stanna även när vägen är tom.
  en:
    text: You come to this sign. The view is good and the crossing road is empty. Do you have to stop?
    correct: No, I may go once I have seen that it is clear
    wrong:
      - Yes, the wheels must be still for a moment
      - Yes, if I am going to turn left
      - Yes, if there is a give-way line
    explanation: A duty to give way requires you to stop when that is needed to avoid obstructing anyone. It is at a Stop sign that you must stop even when the road is empty.

- key: junctions-give-way-both-directions
  learningPoint: give-way-sign
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-give-way-both
  source: 2007:90 2 kap. 6 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör fordon A och ska rakt fram. Mot vilka har du väjningsplikt?
    correct: Både B och C
    wrong:
      - B, som kommer från höger, men inte C
      - C, som kör i det närmaste körfältet, men inte B
      - Ingen av dem, eftersom jag inte svänger
    explanation: Märket Väjningsplikt gäller mot alla fordon på den korsande vägen. Högerregeln är satt ur spel, så C behöver inte väja för dig.
  en:
    text: You are driving vehicle A and going straight on. Who must you give way to?
    correct: Both B and C
    wrong:
      - B, who comes from the right, but not C
      - C, who is in the nearest lane, but not B
      - Neither of them, because I am not turning
    explanation: The Give way sign applies towards all vehicles on the crossing road. It overrides the right-hand rule, so C does not have to give way to you.

- key: junctions-side-road-has-give-way-line
  learningPoint: give-way-markings
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-other-gives-way
  source: 2007:90 2 kap. 6 §; 2007:90 4 kap. 8 §
  sv:
    text: Du kör fordon A och ska rakt fram. Vem har väjningsplikt?
    correct: B, eftersom märket och linjen gäller B
    wrong:
      - Jag, eftersom B kommer från höger
      - Jag, eftersom min väg inte är skyltad som huvudled
      - Båda, eftersom märket gäller hela korsningen
    explanation: B har märket Väjningsplikt och en väjningslinje, och de går före högerregeln. Din väg behöver inte vara huvudled för det.
  en:
    text: You are driving vehicle A and going straight on. Who has to give way?
    correct: B, because the sign and the line apply to B
    wrong:
      - I do, because B comes from the right
      - I do, because my road is not signed as a priority road
      - Both, because the sign covers the whole junction
    explanation: B faces a Give way sign and a give-way line, and they override the right-hand rule. Your road does not have to be a priority road for that.

- key: junctions-give-way-line
  learningPoint: give-way-markings
  categories: [car, truck, motorcycle, moped]
  image: signs/M14
  source: 2007:90 4 kap. 8 §
  sv:
    text: Den här markeringen ligger tvärs över ditt körfält. Vad visar den?
    correct: Linjen jag inte bör passera medan jag väjer
    wrong:
      - Linjen där jag måste stanna även om vägen är fri
      - Att ett farthinder börjar
      - Att korsande trafik ska väja för mig
    explanation: En rad trianglar är en väjningslinje, och du väntar bakom den om någon kommer. En stopplinje är i stället ett brett, heldraget streck.
  en:
    text: This marking runs across your lane. What does it show?
    correct: The line I should not pass while giving way
    wrong:
      - The line where I must stop even if the road is clear
      - That a speed hump begins
      - That crossing traffic must give way to me
    explanation: A row of triangles is a give-way line, and you wait behind it if anyone is coming. A stop line is a broad, solid line instead.

- key: junctions-large-painted-triangle
  learningPoint: give-way-markings
  categories: [car, truck, motorcycle, moped]
  image: signs/M18
  source: 2007:90 4 kap. 9 §
  sv:
    text: Du ser den här stora markeringen i ditt körfält. Vad ska du förbereda dig på?
    correct: Väjningsplikt eller stopplikt längre fram
    wrong:
      - Att körfältet tar slut
      - Mötande trafik i mitt körfält
      - Ett farthinder
    explanation: Den stora triangeln förvarnar om väjningsplikt eller stopplikt, så börja sänka farten. Ett körfält som tar slut visas i stället med en snett böjd pil.
  en:
    text: You see this large marking in your lane. What should you prepare for?
    correct: A duty to give way or stop ahead
    wrong:
      - The end of the lane
      - Oncoming traffic using my lane
      - A speed hump
    explanation: The large triangle gives advance notice of a duty to give way or stop, so start slowing down. A lane that ends is shown by a slanting arrow instead.

- key: junctions-advance-give-way-sign
  learningPoint: advance-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/junctions-give-way-ahead
  source: 2007:90 2 kap. 6 §
  sv:
    text: Vad betyder märket med tilläggstavlan?
    correct: Jag får väjningsplikt om 100 meter
    wrong:
      - Jag har väjningsplikt på en sträcka av 100 meter
      - Jag ska väja för fordon som är närmare än 100 meter
      - Jag får stopplikt om 100 meter
    explanation: Tavlan anger avståndet till korsningen där du ska väja. Den anger ingen sträcka, och vid stopplikt hade det stått STOPP på tavlan.
  en:
    text: What does the sign with its additional plate mean?
    correct: I will have to give way in 100 metres
    wrong:
      - I have to give way along the next 100 metres
      - I must give way to vehicles closer than 100 metres
      - I will have to stop in 100 metres
    explanation: The plate gives the distance to the junction where you must give way. It does not mark a stretch of road, and for a duty to stop the plate would say STOPP.

- key: junctions-advance-stop-sign
  learningPoint: advance-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/junctions-stop-ahead
  source: 2007:90 2 kap. 6 §
  sv:
    text: Du passerar de här märkena. Vad ska du göra?
    correct: Sänka farten och stanna vid korsningen längre fram
    wrong:
      - Stanna vid märket och sedan köra vidare
      - Väja i korsningen längre fram och stanna om någon kommer
      - Undvika att stanna på den angivna sträckan
    explanation: Triangeln med den här tavlan förvarnar om stopplikt och visar hur långt det är dit. I korsningen sitter ett stoppmärke, så där räcker det inte att väja.
  en:
    text: You pass these signs. What must you do?
    correct: Slow down and stop at the junction ahead
    wrong:
      - Stop at the sign and then drive on
      - Give way at the junction ahead and stop if anyone is coming
      - Avoid stopping along the distance shown
    explanation: The triangle with this plate gives advance notice of a duty to stop and shows how far away it is. There is a stop sign at the junction, so giving way is not enough there.

- key: junctions-trusting-an-indicator
  learningPoint: give-way-meaning
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-indicator-from-left
  source: 1998:1276 3 kap. 5 §; driving technique
  sv:
    text: Du kör fordon A och har väjningsplikt. B blinkar åt höger men håller hög fart. Vad gör du?
    correct: Väntar tills jag ser att B verkligen svänger
    wrong:
      - Kör, eftersom B måste följa sitt tecken
      - Rullar ut en bit så att B saktar in
      - Kör, eftersom B har mig till höger
    explanation: Blinkersen kan vara kvarglömd eller gälla en infart längre fram. Farten och placeringen säger mer, och väjningsplikten är fortfarande din.
  en:
    text: You are driving vehicle A and must give way. B is indicating right but is still going fast. What do you do?
    correct: Wait until I can see that B really is turning
    wrong:
      - Go, because B must do as the signal says
      - Edge out so that B slows down
      - Go, because B has me on the right
    explanation: The indicator may have been left on or be meant for an entrance further along. Speed and position tell you more, and the duty to give way is still yours.

- key: junctions-hidden-behind-turning-truck
  learningPoint: approach-speed
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-truck-turning-in
  source: 1998:1276 3 kap. 5 §; driving technique
  sv:
    text: Du kör fordon A och ska ut på vägen. Lastbilen B saktar in och svänger in på din väg. Vilken är den största risken om du kör nu?
    correct: Ett fordon kan vara dolt bakom lastbilen
    wrong:
      - Föraren bakom mig kan följa efter för tätt
      - Lastbilen kan börja backa
      - Vinddraget från lastbilen kan få mig ur kurs
    explanation: Lastbilen skymmer vägen, och en bil eller motorcykel kan vara på väg förbi den. Vänta tills du ser hela vägen, eftersom du har väjningsplikt mot dem också.
  en:
    text: You are driving vehicle A and want to enter the road. Truck B is slowing down and turning into your road. What is the greatest risk if you go now?
    correct: A vehicle may be hidden behind the truck
    wrong:
      - The driver behind me may follow too closely
      - The truck may start to reverse
      - The draught from the truck may push me off course
    explanation: The truck blocks your view, and a car or motorcycle may be passing it. Wait until you can see the whole road, because you must give way to them too.

- key: junctions-right-turn-check-right
  learningPoint: give-way-sign
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-right-turn-country
  source: 1998:1276 3 kap. 5 §; 2007:90 2 kap. 6 §
  sv:
    text: Du kör fordon A och ska svänga höger ut på landsvägen. Varför måste du titta åt höger också?
    correct: Någon kan köra om och ligga i det körfält jag ska in i
    wrong:
      - Högerregeln ersätter märket när jag svänger höger
      - Jag måste vänta tills vägen är tom åt båda hållen
      - Fordon från höger måste se min blinkers
    explanation: Ett fordon från höger som kör om kommer rakt mot dig i ditt nya körfält. Vägen behöver inte vara tom, men du får inte hindra någon som kör på den.
  en:
    text: You are driving vehicle A and turning right onto the country road. Why must you look to the right as well?
    correct: Someone may be overtaking in the lane that I am entering
    wrong:
      - The right-hand rule replaces the sign in a right turn
      - I must wait until the road is empty both ways
      - Vehicles from the right must see my indicator
    explanation: A vehicle from the right that is overtaking comes straight towards you in your new lane. The road need not be empty, but you must not obstruct anyone on it.

- key: junctions-stop-sign-at-night
  learningPoint: stop-duty
  categories: [car, truck, motorcycle, moped]
  image: signs/B2
  source: 2007:90 2 kap. 6 §; 1998:1276 3 kap. 19 §
  sv:
    text: Det är natt, sikten är fri och ingen annan trafik syns. Vad kräver märket av dig?
    correct: Att jag stannar helt
    wrong:
      - Att jag saktar in till gångfart
      - Att jag kan stanna, men inte att jag gör det
      - Att jag växlar ner och ser mig noga för
    explanation: Stopplikten gäller dygnet runt, även när vägen är tom. Att rulla sakta räknas inte som att stanna.
  en:
    text: It is night, the view is clear and no other traffic is in sight. What does the sign require of you?
    correct: That I stop completely
    wrong:
      - That I slow to walking speed
      - That I am able to stop, but not that I do
      - That I change down and look carefully
    explanation: The duty to stop applies round the clock, even when the road is empty. Rolling slowly does not count as stopping.

- key: junctions-how-long-to-stop
  learningPoint: stop-duty
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 5 §
  sv:
    text: Hur länge måste du stå stilla vid stopplikt?
    correct: Tills jag kan köra utan fara eller hinder
    wrong:
      - I minst tre sekunder
      - I minst fem sekunder
      - Tills inget fordon alls är inom synhåll
    explanation: Reglerna anger ingen tid. Fordonet ska stå helt stilla, och sedan får du köra så snart du har sett att du inte hindrar någon.
  en:
    text: How long must you stand still at a stop sign?
    correct: Until I can go without causing danger or obstruction
    wrong:
      - For at least three seconds
      - For at least five seconds
      - Until no vehicle at all is in sight
    explanation: The rules set no time. The vehicle must be completely still, and then you may go as soon as you have seen that you will not obstruct anyone.

- key: junctions-second-in-queue-at-stop
  learningPoint: stop-duty
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-stop-queue
  source: 1998:1276 3 kap. 19 §
  sv:
    text: Du kör fordon A och har stått stilla bakom B. Nu kör B, och vägen är fri. Vad gör du?
    correct: Kör fram till stopplinjen och stannar igen
    wrong:
      - Följer efter B, eftersom jag redan har stannat
      - Rullar sakta över linjen
      - Stannar vid linjen om ett nytt fordon dyker upp
    explanation: Varje förare ska stanna vid stopplinjen. Ett stopp längre bak i kön räknas inte.
  en:
    text: You are driving vehicle A and have been stationary behind B. B now drives off and the road is clear. What do you do?
    correct: Move up to the stop line and stop again
    wrong:
      - Follow B, because I have already stopped once
      - Roll slowly over the line
      - Stop at the line if another vehicle appears
    explanation: Every driver must stop at the stop line. A stop further back in the queue does not count.

- key: junctions-stop-without-line
  learningPoint: stop-position
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 19 §
  sv:
    text: Stoppmärket står några meter före korsningen, och det finns ingen stopplinje. Var ska du stanna?
    correct: Precis innan jag kör in på den korsande vägen
    wrong:
      - Med fronten i höjd med stoppmärket
      - Tio meter före den korsande vägen
      - En bit ute på den korsande vägen, där sikten är bäst
    explanation: Utan stopplinje stannar du omedelbart före den korsande vägen. Märket talar om att du ska stanna, men stolpen visar inte var.
  en:
    text: The stop sign stands a few metres before the junction and there is no stop line. Where must you stop?
    correct: Just before I enter the crossing road
    wrong:
      - With my front level with the stop sign
      - Ten metres before the crossing road
      - A little way into the crossing road, where the view is best
    explanation: With no stop line, you stop immediately before the crossing road. The sign tells you to stop, but its post does not show where.

- key: junctions-poor-view-at-stop-line
  learningPoint: stop-position
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-stop-poor-view
  source: 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör fordon A. Från stopplinjen är det svårt att se den korsande vägen. Hur gör du?
    correct: Stannar vid linjen och kryper sedan fram tills jag ser
    wrong:
      - Rullar förbi linjen och stannar där jag ser bättre
      - Stannar vid linjen och kör sedan snabbt över
      - Stannar vid linjen, tutar och kör
    explanation: Stoppet ska göras vid linjen även om sikten är dålig där. Därefter smyger du fram och stannar igen om det behövs, för du har fortfarande väjningsplikt.
  en:
    text: You are driving vehicle A. It is hard to see the crossing road from the stop line. What do you do?
    correct: Stop at the line, then creep forward until I can see
    wrong:
      - Roll past the line and stop where I can see better
      - Stop at the line, then cross quickly
      - Stop at the line, hoot and go
    explanation: The stop must be made at the line even if the view is poor there. After that you inch forward and stop again if necessary, because you still have to give way.

- key: junctions-after-stopping
  learningPoint: stop-duty
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-stopped-from-left
  source: 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör fordon A och har stannat vid stopplinjen. B närmar sig från vänster. Vad gäller nu?
    correct: Jag ska vänta tills B har passerat
    wrong:
      - Högerregeln gäller, eftersom jag har stannat
      - Jag kör först, eftersom jag kom först
      - B ska också stanna
    explanation: Stopplikt betyder både att stanna och att väja. Efter stoppet får du köra först när du inte hindrar någon på den korsande vägen, från något håll.
  en:
    text: You are driving vehicle A and have stopped at the stop line. B is approaching from the left. What applies now?
    correct: I must wait until B has passed
    wrong:
      - The right-hand rule applies, because I have stopped
      - I go first, because I arrived first
      - B must stop as well
    explanation: A duty to stop means both stopping and giving way. After the stop you may go only when you obstruct nobody on the crossing road, from either direction.

- key: junctions-who-must-stop
  learningPoint: stop-duty
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 6 §; 1998:1276 3 kap. 19 §
  sv:
    text: En bil, en moped och en cykel kommer på körbanan till ett stoppmärke. Vilka av förarna måste stanna?
    correct: Bilisten, mopedföraren och cyklisten
    wrong:
      - Bilisten och mopedföraren, men inte cyklisten
      - Bilisten, men inte de två andra
      - De som ska rakt fram eller till vänster
    explanation: Stopplikten gäller alla förare av fordon, också cyklister. Den gäller vart de än ska, även vid högersväng.
  en:
    text: A car, a moped and a bicycle come along the carriageway to a stop sign. Which of them must stop?
    correct: The car, the moped and the bicycle
    wrong:
      - The car and the moped, but not the bicycle
      - The car, but not the other two
      - Those going straight on or turning left
    explanation: The duty to stop applies to all drivers of vehicles, cyclists included. It applies wherever they are going, right turns too.

- key: junctions-all-way-stop-plate
  learningPoint: all-way
  categories: [car, truck, motorcycle, moped]
  image: signposts/junctions-all-way-stop
  source: 2007:90 2 kap. 6 §; 2007:90 2 kap. 30 §
  sv:
    text: Vad betyder tilläggstavlan under stoppmärket?
    correct: Förare på alla tillfarter har stopplikt
    wrong:
      - Jag ska stanna före varje körfält som jag korsar
      - Jag har stopplikt i flera korsningar i rad
      - Jag ska stanna om det kommer fordon från flera håll
    explanation: Flervägsstopp betyder att alla som kommer till korsningen ska stanna. Tavlan gäller den här korsningen, och du ska stanna även om du är ensam.
  en:
    text: What does the additional plate under the stop sign mean?
    correct: Drivers on every approach must stop
    wrong:
      - I must stop before each lane that I cross
      - I must stop at several junctions in a row
      - I must stop if vehicles come from several directions
    explanation: An all-way stop means that everyone arriving at the junction must stop. The plate concerns this junction, and you must stop even if you are alone.

- key: junctions-all-way-give-way-plate
  learningPoint: all-way
  categories: [car, truck, motorcycle, moped]
  image: signposts/junctions-all-way-give-way
  source: 2007:90 2 kap. 6 §; 2007:90 2 kap. 30 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du och en annan förare kommer samtidigt från olika håll till en korsning med de här märkena. Vad gäller?
    correct: Båda har väjningsplikt och måste samspela
    wrong:
      - Jag har väjningsplikt, men inte den andra föraren
      - Båda har stopplikt
      - Den som kör på den bredaste vägen kör först
    explanation: Flervägsväjning betyder att alla tillfarter har väjningsplikt. Sänk farten, sök ögonkontakt och kör när det är klart vem som väntar.
  en:
    text: You and another driver arrive together from different directions at a junction with these signs. What applies?
    correct: We both have to give way and must cooperate
    wrong:
      - I have to give way, but the other driver does not
      - We both have a duty to stop
      - Whoever is on the wider road is the one to go first
    explanation: All-way give way means that every approach has a duty to give way. Slow down, make eye contact and go when it is clear who is waiting.

- key: junctions-priority-road-sign
  learningPoint: priority-road
  categories: [car, truck, motorcycle, moped]
  image: signs/B4
  source: 2007:90 2 kap. 6 §; 1998:1276 3 kap. 21 §
  sv:
    text: Du kör på en väg med det här märket. Vad gäller i korsningar utan trafiksignal?
    correct: Fordon från båda sidorna ska väja för mig
    wrong:
      - Jag ska väja för fordon från höger
      - Fordon från sidorna måste stanna även när vägen är fri
      - Mötande fordon ska väja när jag svänger vänster
    explanation: Märket betyder huvudled, och den som kör in på en huvudled har väjningsplikt. Stopplikt har de bara där det sitter ett stoppmärke.
  en:
    text: You are driving on a road with this sign. What applies at junctions without traffic lights?
    correct: Vehicles from both sides must give way to me
    wrong:
      - I must give way to vehicles from the right
      - Vehicles from the sides must stop even when the road is clear
      - Oncoming vehicles must give way when I turn left
    explanation: The sign means priority road, and anyone entering a priority road must give way. They have a duty to stop only where there is a stop sign.

- key: junctions-end-of-priority-road
  learningPoint: priority-road-ends
  categories: [car, truck, motorcycle, moped]
  image: signs/B5
  source: 2007:90 2 kap. 6 §; 1998:1276 3 kap. 18 §
  sv:
    text: Du har passerat det här märket. Nästa korsning saknar märken och signaler. Vad gäller där?
    correct: Jag väjer för fordon från höger
    wrong:
      - Jag väjer för fordon från båda hållen
      - Korsande fordon väjer för mig en sista gång
      - Jag har stopplikt
    explanation: Huvudleden upphör vid märket. Finns inga andra anvisningar gäller högerregeln redan i nästa korsning.
  en:
    text: You have passed this sign. The next junction has no signs or lights. What applies there?
    correct: I give way to vehicles from the right
    wrong:
      - I give way to vehicles from both directions
      - Crossing vehicles give way to me one last time
      - I have a duty to stop
    explanation: The priority road ends at the sign. If there are no other instructions, the right-hand rule applies at the very next junction.

- key: junctions-recognising-priority-road
  learningPoint: priority-road
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 6 §; 2001:651 2 §
  sv:
    text: Du har svängt in på en ny väg. Vad visar att den är huvudled?
    correct: Ett huvudledsmärke efter korsningen
    wrong:
      - En mittlinje och kantlinjer på vägen
      - En hastighetsgräns på minst 70 km/h
      - En skylt med vägnummer
    explanation: En huvudled är utmärkt med märket Huvudled, som normalt upprepas efter varje korsning. Linjer, hastighetsgräns och vägnummer säger inget säkert om väjningsplikten.
  en:
    text: You have turned into a new road. What shows that it is a priority road?
    correct: A priority road sign after the junction
    wrong:
      - A centre line and edge lines along the road
      - A speed limit of at least 70 km/h
      - A sign with a road number
    explanation: A priority road is marked with the Priority road sign, which is normally repeated after every junction. Lines, speed limits and road numbers tell you nothing certain about who gives way.

- key: junctions-left-turn-off-priority-road
  learningPoint: turning-and-priority
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-priority-left-turn
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  sv:
    text: A och B kör på huvudleden. A ska svänga vänster, B och C ska rakt fram. I vilken ordning ska de köra?
    correct: B, A, C
    wrong:
      - A, B, C
      - B, C, A
      - C, B, A
    explanation: A svänger vänster och väntar på mötande B. C har väjningsplikt mot alla på huvudleden, också mot den som svänger av, och kör sist.
  en:
    text: A and B are on the priority road. A is turning left; B and C are going straight on. In which order should they go?
    correct: B, A, C
    wrong:
      - A, B, C
      - B, C, A
      - C, B, A
    explanation: A is turning left and waits for oncoming B. C must give way to everyone on the priority road, including a driver turning off it, and goes last.

- key: junctions-both-have-give-way
  learningPoint: turning-and-priority
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-both-give-way
  source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör fordon A och ska svänga vänster. B ska rakt fram. Ni har båda väjningsplikt, och den korsande vägen är tom. Vem kör först?
    correct: B, eftersom jag inte får hindra mötande när jag svänger
    wrong:
      - Jag, eftersom jag ska in på den större vägen
      - Jag, eftersom B har väjningsplikt mot alla
      - Den som först gav tecken
    explanation: Märkena gäller mot trafiken på den korsande vägen, inte mellan er två. Mellan er gäller svängningsregeln, så du väntar på B.
  en:
    text: You are driving vehicle A and turning left. B is going straight on. You both face Give way signs and the crossing road is empty. Who goes first?
    correct: B, because I must not obstruct oncoming traffic when I turn
    wrong:
      - I do, because I am joining the larger road
      - I do, because B has to give way to everyone
      - Whoever signalled first
    explanation: The signs apply towards traffic on the crossing road, not between the two of you. Between you the turning rule applies, so you wait for B.

- key: junctions-priority-vehicle-turns-across
  learningPoint: turning-and-priority
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-both-turn-left
  source: 1998:1276 3 kap. 21 §; 2007:90 2 kap. 6 §
  sv:
    text: Du kör fordon A och ska svänga vänster ut på huvudleden. B ska svänga vänster in på din väg. Vad gäller?
    correct: Jag väntar tills B har svängt
    wrong:
      - B väntar, eftersom B lämnar huvudleden
      - Den som kom först svänger först
      - Vi svänger samtidigt, eftersom båda ska vänster
    explanation: Din väjningsplikt gäller mot alla fordon på huvudleden, även dem som ska svänga av. Era kurser skär varandra, så ni kan inte köra samtidigt.
  en:
    text: You are driving vehicle A and turning left onto the priority road. B is turning left into your road. What applies?
    correct: I wait until B has turned
    wrong:
      - B waits, because B is leaving the priority road
      - Whoever arrived first turns first
      - We turn together, because both are going left
    explanation: Your duty to give way applies towards all vehicles on the priority road, including those turning off. Your paths cross, so you cannot go at the same time.

- key: junctions-bending-priority-plate
  learningPoint: priority-road-bends
  categories: [car, truck, motorcycle, moped]
  image: signs/T15
  source: 2007:90 2 kap. 30 §
  sv:
    text: Vad visar de smala strecken på den här tilläggstavlan?
    correct: Vägar där förarna har väjningsplikt
    wrong:
      - Vägar som är för smala för tung trafik
      - Vägar som är enkelriktade
      - Vägar där genomfart inte är möjlig
    explanation: Förare på vägar med smalt streck ska väja för fordon på vägen med brett streck. Strecken visar alltså väjningsplikten och inte hur breda vägarna är.
  en:
    text: What do the thin lines on this additional plate show?
    correct: Roads where drivers must give way
    wrong:
      - Roads too narrow for heavy traffic
      - Roads that are one-way
      - Roads with no way through for vehicles
    explanation: Drivers on roads with a thin line must give way to vehicles on the road with the broad line. So the lines show who gives way, not how wide the roads are.

- key: junctions-following-bending-priority-road
  learningPoint: priority-road-bends
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-priority-bends
  source: 2007:90 2 kap. 30 §; 2007:90 2 kap. 6 §; 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A och följer huvudleden, som svänger vänster. B kommer från höger. Vad gäller?
    correct: B väjer, eftersom B kommer in på huvudleden
    wrong:
      - Jag väjer, eftersom B kommer från höger
      - Jag väjer, eftersom jag svänger medan B kör rakt fram
      - Den som kommer först kör först
    explanation: Huvudleden fortsätter åt vänster, och B har väjningsplikt mot fordon på den. Det spelar ingen roll att B kommer från höger eller kör rakt fram.
  en:
    text: You are driving vehicle A and following the priority road, which turns left. B comes from the right. What applies?
    correct: B gives way, because B is entering the priority road
    wrong:
      - I give way, because B comes from the right
      - I give way, because I am turning while B is going straight on
      - Whoever arrives first goes first
    explanation: The priority road continues to the left, and B must give way to vehicles on it. It makes no difference that B comes from the right or is going straight on.

- key: junctions-signal-on-bending-priority-road
  learningPoint: priority-road-bends
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: I en fyrvägskorsning kan du köra åt tre håll. Du svänger vänster, dit huvudleden fortsätter. Ska du ge tecken?
    correct: Ja, åt vänster, eftersom jag svänger i en korsning
    wrong:
      - Nej, eftersom jag stannar kvar på huvudleden
      - Nej, eftersom de andra förarna har väjningsplikt
      - Ja, men först när jag är mitt i svängen
    explanation: Du ger tecken när du svänger i en korsning, även om huvudleden svänger åt samma håll. Utan tecken kan andra tro att du ska rakt fram.
  en:
    text: At a crossroads you can go three ways. You turn left, where the priority road continues. Should you signal?
    correct: Yes, left, because I am turning at a junction
    wrong:
      - No, because I am staying on the priority road
      - No, because the other drivers have to give way
      - Yes, but not until I am in mid-turn
    explanation: You signal when you turn at a junction, even if the priority road turns the same way. Without a signal, others may think that you are going straight on.

- key: junctions-leaving-car-park
  learningPoint: exit-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-leaving-car-park
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A ut från en parkeringsplats. B kommer från vänster. Vad gäller?
    correct: Jag väjer enligt utfartsregeln
    wrong:
      - B väjer enligt högerregeln
      - B väjer, eftersom jag inte har något väjningsmärke
      - Jag har stopplikt enligt utfartsregeln
    explanation: När du kör ut från en parkeringsplats har du väjningsplikt åt båda hållen, utan att det behövs något märke. Du behöver stanna om trafiken kräver det, men det är ingen stopplikt.
  en:
    text: You are driving vehicle A out of a car park. B comes from the left. What applies?
    correct: I give way under the exit rule
    wrong:
      - B gives way under the right-hand rule
      - B gives way, because I have no Give way sign
      - I have a duty to stop under the exit rule
    explanation: When you leave a car park you must give way in both directions, and no sign is needed for that. You have to stop if the traffic requires it, but there is no duty to stop as such.

- key: junctions-vehicle-leaves-petrol-station
  learningPoint: exit-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-petrol-station
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A. B är på väg ut från en bensinstation på din högra sida. Vem ska väja?
    correct: B, eftersom B kommer från en utfart
    wrong:
      - Jag, eftersom B kommer från höger
      - Jag, om min väg inte är huvudled
      - B om B ska vänster, annars jag
    explanation: Den som kör ut från en bensinstation har väjningsplikt mot trafiken på vägen. Utfartsregeln går före högerregeln och gäller på alla vägar.
  en:
    text: You are driving vehicle A. B is coming out of a petrol station on your right. Who must give way?
    correct: B, because B is coming from an exit
    wrong:
      - I must, because B comes from the right
      - I must, unless I am on a priority road
      - B if turning left, otherwise me
    explanation: A driver leaving a petrol station must give way to traffic on the road. The exit rule overrides the right-hand rule and applies on all roads.

- key: junctions-where-exit-rule-applies
  learningPoint: exit-rule
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du kör ut på en väg där vägmärken saknas. I vilket fall ska du väja även för fordon från vänster?
    correct: När jag kommer från en ägoväg vid en åker
    wrong:
      - När jag kommer från en återvändsgata
      - När jag kommer från en enkelriktad gata
      - När jag kommer från en gata där 30 km/h gäller
    explanation: Utfartsregeln gäller från stigar, ägovägar och liknande utfartsvägar. En vanlig gata blir ingen utfart av att vara enkelriktad, sakna genomfart eller ha låg hastighetsgräns.
  en:
    text: You are entering a road where there are no signs. In which case must you also give way to vehicles from the left?
    correct: When I come from a farm track by a field
    wrong:
      - When I come from a dead-end street
      - When I come from a one-way street
      - When I come from a street with a 30 km/h limit
    explanation: The exit rule applies from paths, farm tracks and similar access roads. An ordinary street does not become an exit by being one-way, a dead end or subject to a low speed limit.

- key: junctions-crossing-unbroken-pavement
  learningPoint: exit-across-pavement
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-across-pavement
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A. Gångbanan fortsätter obruten tvärs över din gata. B kommer från vänster. Vad gäller?
    correct: Jag väjer, eftersom jag korsar en gångbana
    wrong:
      - B väjer, eftersom jag kommer från höger
      - B väjer, så länge det inte finns gående på gångbanan
      - Den som är närmast korsningen kör först
    explanation: Kommer du in på en väg efter att ha korsat en gångbana eller cykelbana har du väjningsplikt åt båda hållen. Det gäller även om gångbanan är tom.
  en:
    text: You are driving vehicle A. The pavement continues unbroken across your street. B comes from the left. What applies?
    correct: I give way, because I am crossing a pavement
    wrong:
      - B gives way, because I come from the right
      - B gives way, as long as nobody is walking on the pavement
      - Whoever is nearest the junction goes first
    explanation: If you enter a road after crossing a pavement or cycle path, you must give way in both directions. That applies even if the pavement is empty.

- key: junctions-pedestrian-crossing-is-no-exit
  learningPoint: exit-across-pavement
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-crossing-on-side-road
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A rakt fram. B kör över ett övergångsställe precis före korsningen. Vem ska väja?
    correct: Jag, eftersom högerregeln gäller
    wrong:
      - B, eftersom utfartsregeln gäller
      - B, eftersom ett övergångsställe ger väjningsplikt mot alla
      - Ingen, eftersom två regler tar ut varandra
    explanation: Ett vanligt övergångsställe är ingen gångbana, så B kommer inte från en utfart. Utfartsregeln hade gällt om gångbanan fortsatt obruten över gatan.
  en:
    text: You are driving vehicle A straight on. B drives over a pedestrian crossing just before the junction. Who must give way?
    correct: I must, because the right-hand rule applies
    wrong:
      - B, because the exit rule applies
      - B, because a pedestrian crossing means giving way to everyone
      - Nobody, because two rules cancel each other out
    explanation: An ordinary pedestrian crossing is not a pavement, so B is not coming from an exit. The exit rule would have applied if the pavement had continued unbroken across the street.

- key: junctions-leaving-walking-speed-area
  learningPoint: exit-special-streets
  categories: [car, truck, motorcycle, moped]
  image: signs/E10
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du lämnar ett gångfartsområde vid det här märket och kör ut på en korsande gata. Vad gäller?
    correct: Jag väjer för fordon från både höger och vänster
    wrong:
      - Jag väjer för fordon från höger men inte från vänster
      - Jag väjer för gående men inte för fordon
      - Jag måste stanna även om gatan är tom
    explanation: När du kör ut från ett gångfartsområde gäller utfartsregeln och inte högerregeln. Därför väjer du även för fordon från vänster.
  en:
    text: You leave a walking-speed area at this sign and drive out onto a crossing street. What applies?
    correct: I give way to vehicles from both right and left
    wrong:
      - I give way to vehicles from the right but not the left
      - I give way to pedestrians but not to vehicles
      - I must stop even if the street is empty
    explanation: When you leave a walking-speed area, the exit rule applies rather than the right-hand rule. So you also give way to vehicles from the left.

- key: junctions-vehicle-leaves-cycle-street
  learningPoint: exit-special-streets
  categories: [car, truck, motorcycle, moped]
  image: signs/E33
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Sidogatan till höger är en cykelgata. En cyklist kommer därifrån och ska ut på din gata. Vem har väjningsplikt?
    correct: Cyklisten, enligt utfartsregeln
    wrong:
      - Jag, eftersom cyklisten kommer från höger
      - Jag, eftersom cyklister går före vid en cykelgata
      - Den av oss som kommer fram sist
    explanation: Alla som kör ut från en cykelgata har väjningsplikt, också cyklister. Utfartsregeln går före högerregeln.
  en:
    text: The side street on your right is a cycle street. A cyclist is coming out of it onto your street. Who has to give way?
    correct: The cyclist, under the exit rule
    wrong:
      - I do, because the cyclist comes from the right
      - I do, because cyclists go first at a cycle street
      - Whichever of us arrives last
    explanation: Everyone leaving a cycle street must give way, cyclists included. The exit rule overrides the right-hand rule.

- key: junctions-from-hard-shoulder
  learningPoint: exit-from-shoulder
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-from-shoulder
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A på vägrenen och ska in på körbanan. B närmar sig bakifrån. Vad gäller?
    correct: Jag har väjningsplikt mot B
    wrong:
      - B har väjningsplikt, eftersom jag är till höger
      - B har väjningsplikt när jag har gett tecken
      - Vi ska turas om, precis som när två körfält går ihop
    explanation: Den som kommer in på körbanan från vägrenen har väjningsplikt. Att du ligger före eller blinkar ändrar inte det.
  en:
    text: You are driving vehicle A on the hard shoulder and want to join the carriageway. B is approaching from behind. What applies?
    correct: I must give way to B
    wrong:
      - B must give way, because I am on the right
      - B must give way once I have signalled
      - We take turns, just as when two lanes merge
    explanation: A driver joining the carriageway from the hard shoulder must give way. Being ahead or indicating does not change that.

- key: junctions-pedestrian-at-driveway
  learningPoint: exit-and-pedestrians
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-driveway-pedestrian
  source: 1998:1276 3 kap. 58 §; 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A ut från en fastighet. Vilka har du väjningsplikt mot?
    correct: Både den gående och fordon B
    wrong:
      - Fordon B men inte den gående
      - Den gående men inte fordon B
      - Den av dem som kommer från höger
    explanation: På gångbanan ska du väja för gående, och på vägen ska du väja för fordon från båda hållen. Det behövs inget övergångsställe för att den gående ska gå först.
  en:
    text: You are driving vehicle A out from a property. Who must you give way to?
    correct: Both the pedestrian and vehicle B
    wrong:
      - Vehicle B but not the pedestrian
      - The pedestrian but not vehicle B
      - Whichever of them comes from the right
    explanation: On the pavement you must give way to pedestrians, and on the road you must give way to vehicles from both directions. No pedestrian crossing is needed for the pedestrian to go first.

- key: junctions-green-light-queue-ahead
  learningPoint: blocking-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-green-queue
  source: 1998:1276 3 kap. 20 §
  sv:
    text: Du kör fordon A och har grönt. Kön står stilla på andra sidan korsningen. Vad gör du?
    correct: Väntar vid stopplinjen tills det finns plats på andra sidan
    wrong:
      - Kör in och väntar i korsningen, så att fler hinner med
      - Kör fram tätt bakom sista fordonet i kön
      - Kör, eftersom jag inte får stå kvar vid grönt
    explanation: Du ska köra så att du inte blir stående i vägen för korsande trafik. Grönt betyder att du får köra om det går, inte att du måste.
  en:
    text: You are driving vehicle A and the light is green. The queue beyond the junction is at a standstill. What do you do?
    correct: Wait at the stop line until there is room on the far side
    wrong:
      - Wait inside the junction, so that more get through
      - Move up close behind the last vehicle in the queue
      - Go, because I may not stay put at a green light
    explanation: You must drive so that you do not end up standing in the way of crossing traffic. Green means that you may go if you can, not that you have to.

- key: junctions-queue-on-priority-road
  learningPoint: blocking-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-priority-queue
  source: 1998:1276 3 kap. 20 §
  sv:
    text: Du kör fordon A på en huvudled, och kön framför dig har stannat. Var väntar du?
    correct: Före korsningen, så att B kan korsa vägen
    wrong:
      - I korsningen, eftersom B har väjningsplikt
      - I korsningen, så att ingen tränger sig in i kön
      - Bredvid sista fordonet i kön
    explanation: Blockeringsregeln gäller också på huvudled. B har väjningsplikt, men du får ändå inte hindra den korsande trafiken i onödan.
  en:
    text: You are driving vehicle A on a priority road and the queue ahead has stopped. Where do you wait?
    correct: Before the junction, so that B can cross
    wrong:
      - In the junction, because B has to give way
      - In the junction, so that nobody pushes into the queue
      - Beside the last vehicle in the queue
    explanation: The blocking rule applies on priority roads too. B has to give way, but you still must not obstruct crossing traffic needlessly.

- key: junctions-what-blocking-rule-means
  learningPoint: blocking-rule
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 20 §
  sv:
    text: Vad är syftet med blockeringsregeln?
    correct: Att korsande trafik ska komma fram när min väg har kö
    wrong:
      - Att ingen ska parkera framför en utfart
      - Att långsamma fordon ska släppa förbi snabbare
      - Att ingen ska byta körfält i en kö
    explanation: Regeln säger att du ska anpassa körningen så att du inte hindrar den korsande vägen om du måste stanna. Parkering, omkörning och körfältsbyte har egna regler.
  en:
    text: What is the purpose of the blocking rule?
    correct: To let crossing traffic through when my road has a queue
    wrong:
      - To stop anyone parking in front of a driveway
      - To make slow vehicles let faster ones pass
      - To stop anyone changing lanes in a queue
    explanation: The rule says that you must adapt your driving so as not to obstruct the crossing road if you have to stop. Parking, overtaking and lane changes have rules of their own.

- key: junctions-waved-through-gap
  learningPoint: give-way-meaning
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-waved-through
  source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 21 §
  sv:
    text: Du kör fordon A och ska korsa en väg med två körfält åt varje håll. B har stannat och vinkar fram dig. Vad gäller?
    correct: Jag har kvar min väjningsplikt mot de andra körfälten
    wrong:
      - Min väjningsplikt upphör när en förare vinkar fram mig
      - Förare i körfältet bredvid B måste också stanna
      - B ansvarar för att vägen är fri
    explanation: B kan bara avstå från sin egen tur. I nästa körfält kan någon komma i full fart, skymd av B, så kryp fram och kontrollera ett körfält i taget.
  en:
    text: You are driving vehicle A and want to cross a road with two lanes each way. B has stopped and waves you on. What applies?
    correct: I still have to give way to the other lanes
    wrong:
      - My duty to give way ends when a driver waves me on
      - Drivers in the lane next to B must stop too
      - B is responsible for the road being clear
    explanation: B can give up only B's own turn. Someone may be coming at full speed in the next lane, hidden by B, so creep forward and check one lane at a time.

- key: junctions-stopping-to-be-kind
  learningPoint: priority-road
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-priority-flowing
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 16 §
  sv:
    text: Du kör fordon A på en huvudled där trafiken flyter, med C bakom dig. B väntar på sidovägen. Vad är lämpligast?
    correct: Att köra vidare och vara beredd om B kör ut
    wrong:
      - Att bromsa in och vinka fram B
      - Att stanna, eftersom B kommer från höger
      - Att öka farten och tuta så att B säkert står kvar
    explanation: Trafiken blir säkrast när alla gör det som de andra väntar sig. Stannar du oväntat riskerar du att bli påkörd av C och att locka ut B framför mötande.
  en:
    text: You are driving vehicle A in flowing traffic on a priority road, with C behind you. B is waiting on the side road. What is most appropriate?
    correct: To drive on and be ready in case B pulls out
    wrong:
      - To brake and wave B out
      - To stop, because B comes from the right
      - To speed up and hoot to make sure that B stays put
    explanation: Traffic is safest when everyone does what the others expect. If you stop unexpectedly, you risk being hit by C and tempting B out in front of oncoming traffic.

- key: junctions-snow-covered-sign
  learningPoint: stop-duty
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 6 §
  sv:
    text: Ett vägmärke före en korsning är täckt av snö, men du ser att det är åttakantigt. Vad gör du?
    correct: Stannar helt och väjer åt båda hållen
    wrong:
      - Följer högerregeln, eftersom märket inte går att läsa
      - Saktar in och stannar om någon kommer
      - Kör vidare som på en huvudled
    explanation: Stoppmärket är det enda åttakantiga vägmärket, så formen räcker för att känna igen det. Väjningspliktsmärket är en triangel med spetsen nedåt.
  en:
    text: A sign before a junction is covered in snow, but you can see that it has eight sides. What do you do?
    correct: Stop completely and give way in both directions
    wrong:
      - Follow the right-hand rule, because the sign is unreadable
      - Slow down and stop if anyone is coming
      - Drive on as on a priority road
    explanation: The stop sign is the only eight-sided road sign, so its shape is enough to recognise it. The Give way sign is a triangle pointing down.

- key: junctions-cyclist-on-priority-road
  learningPoint: give-way-sign
  categories: [car, truck, motorcycle, moped]
  image: scenes/junctions-cyclist-on-priority-road
  source: 1998:1276 3 kap. 21 §; 2007:90 2 kap. 6 §
  sv:
    text: Du kör fordon A och ska svänga höger. Cyklisten B kommer från vänster på körbanan. Vad gäller?
    correct: Jag väjer för B som för vilket fordon som helst
    wrong:
      - B väjer, eftersom märket gäller mot motorfordon
      - Jag får svänga ut bredvid B om vi får plats i bredd
      - B väjer, eftersom jag kommer från höger
    explanation: Din väjningsplikt gäller mot alla fordon på den korsande vägen, och en cykel är ett fordon. Svänger du ut bredvid B tvingar du cyklisten att bromsa eller väja.
  en:
    text: You are driving vehicle A and turning right. Cyclist B is coming from the left on the carriageway. What applies?
    correct: I give way to B as I would to any vehicle
    wrong:
      - B gives way, because the sign concerns motor vehicles
      - I may turn out beside B if we fit side by side
      - B gives way, because I come from the right
    explanation: Your duty to give way applies towards all vehicles on the crossing road, and a bicycle is a vehicle. If you turn out beside B, you force the cyclist to brake or swerve.
