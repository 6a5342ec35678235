- key: junctions-narrower-road-from-right
  learningPoint: right-hand-where
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 18 §
  sv:
    text: Du kör på en bred gata. Från höger kommer ett fordon på en smalare gata. Märken saknas och ingen gångbana korsas. Vad gäller?
    correct: Jag ska väja, för gatans bredd saknar betydelse
    wrong:
      - Föraren på den smalare gatan ska väja
      - Föraren på den gata som har minst trafik ska väja
      - Föraren med lägst hastighetsgräns ska väja
    explanation: Högerregeln tar inte hänsyn till vilken gata som är bredast eller mest trafikerad. En bred gata kan kännas som en huvudled, men är det bara om den är skyltad så.
  en:
    text: You are driving along a wide street. A vehicle comes from the right on a narrower street. There are no signs and no pavement is crossed. What applies?
    correct: I must give way, as the street's width is irrelevant
    wrong:
      - The driver on the narrower street must give way
      - The driver on the street with less traffic must give way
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
    explanation: The Junction warning sign is used where the right-hand rule applies. The sign showing that side roads must give way has a broad line with thinner lines to the side instead.

- key: junctions-side-road-warning-sign
  learningPoint: warning-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/A29
  source: 2007:90 2 kap. 5 §
  sv:
    text: Vad får du veta om nästa korsning av det här märket?
    correct: Förare på den anslutande vägen har väjningsplikt eller stopplikt
    wrong:
      - Högerregeln gäller mellan mig och förare på den anslutande vägen
      - Jag får inte svänga av från vägen
      - Min väg blir huvudled efter korsningen
    explanation: Det breda strecket är din väg och de smala är vägar där förarna ska väja eller stanna. Märket gäller den korsningen och gör inte vägen till huvudled.
  en:
    text: What does this sign tell you about the next junction?
    correct: Drivers on the joining road have a duty to give way or stop
    wrong:
      - The right-hand rule applies between me and drivers on the joining road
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
      - Ja, om det finns en väjningslinje målad på körbanan
    explanation: Väjningsplikt kräver att du stannar när det behövs för att inte hindra någon. Det är vid märket Stopplikt som du måste stanna även när vägen är tom.
  en:
    text: You come to this sign. The view is good and the crossing road is empty. Do you have to stop?
    correct: No, I may go once I have seen that it is clear
    wrong:
      - Yes, the wheels must be still for a moment
      - Yes, if I am going to turn left
      - Yes, if a give-way line is painted on the carriageway
    explanation: A duty to give way requires you to stop when that is needed to avoid obstructing anyone. It is at a Stop sign that you must stop even when the road is empty.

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
      - Ett farthinder i form av ett gupp
    explanation: Den stora triangeln förvarnar om väjningsplikt eller stopplikt, så börja sänka farten. Ett körfält som tar slut visas i stället med en snett böjd pil.
  en:
    text: You see this large marking in your lane. What should you prepare for?
    correct: A duty to give way or stop ahead
    wrong:
      - The end of the lane
      - Oncoming traffic using my lane
      - A speed hump across the carriageway
    explanation: The large triangle gives advance notice of a duty to give way or stop, so start slowing down. A lane that ends is shown by a slanting arrow instead.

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
      - Att jag stannar om någon närmar sig
      - Att jag växlar ner och ser mig noga för
    explanation: Stopplikten gäller dygnet runt, även när vägen är tom. Att rulla sakta räknas inte som att stanna.
  en:
    text: It is night, the view is clear and no other traffic is in sight. What does the sign require of you?
    correct: That I stop completely
    wrong:
      - That I slow to walking speed
      - That I stop if anyone is approaching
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
      - Tills inget fordon alls syns på den korsande vägen
    explanation: Reglerna anger ingen tid. Fordonet ska stå helt stilla, och sedan får du köra så snart du har sett att du inte hindrar någon.
  en:
    text: How long must you stand still at a stop sign?
    correct: Until I can go without causing danger or obstruction
    wrong:
      - For at least three seconds
      - For at least five seconds
      - Until no vehicle at all is visible on the crossing road
    explanation: The rules set no time. The vehicle must be completely still, and then you may go as soon as you have seen that you will not obstruct anyone.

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

- key: junctions-signal-on-bending-priority-road
  learningPoint: priority-road-bends
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Huvudleden svänger vänster i en fyrvägskorsning, och du ska följa den. Ska du ge tecken?
    correct: Ja, åt vänster, eftersom jag svänger i en korsning
    wrong:
      - Nej, eftersom jag stannar kvar på huvudleden
      - Nej, eftersom de andra förarna har väjningsplikt
      - Ja, men först när jag är mitt i svängen
    explanation: Du ger tecken när du svänger i en korsning, även om huvudleden svänger åt samma håll. Utan tecken kan andra tro att du ska rakt fram.
  en:
    text: The priority road turns left at a crossroads and you are going to follow it. Should you signal?
    correct: Yes, left, because I am turning at a junction
    wrong:
      - No, because I am staying on the priority road
      - No, because the other drivers have to give way
      - Yes, but not until I am in mid-turn
    explanation: You signal when you turn at a junction, even if the priority road turns the same way. Without a signal, others may think that you are going straight on.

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

- key: junctions-leaving-walking-speed-area
  learningPoint: exit-special-streets
  categories: [car, truck, motorcycle, moped]
  image: signs/E10
  source: 1998:1276 3 kap. 21 §
  sv:
    text: Du passerar det här märket och kör direkt ut på en korsande gata. Vad gäller?
    correct: Jag väjer för fordon från både höger och vänster
    wrong:
      - Jag väjer för fordon från höger men inte från vänster
      - Jag väjer för gående men inte för fordon
      - Jag måste stanna även om gatan är tom
    explanation: Märket visar att ett gångfartsområde upphör. När du kör ut därifrån gäller utfartsregeln och inte högerregeln.
  en:
    text: You pass this sign and drive straight out onto a crossing street. What applies?
    correct: I give way to vehicles from both right and left
    wrong:
      - I give way to vehicles from the right but not the left
      - I give way to pedestrians but not to vehicles
      - I must stop even if the street is empty
    explanation: The sign shows the end of a walking-speed area. When you drive out of one, the exit rule applies rather than the right-hand rule.

- key: junctions-vehicle-leaves-cycle-street
  learningPoint: exit-special-streets
  categories: [car, truck, motorcycle, moped]
  image: signs/E33
  source: 1998:1276 3 kap. 21 §
  sv:
    text: En sidogata till höger har det här märket. En cyklist kommer därifrån och ska ut på din gata. Vem har väjningsplikt?
    correct: Cyklisten, som lämnar en cykelgata
    wrong:
      - Jag, eftersom cyklisten kommer från höger
      - Jag, eftersom märket anger en cykelöverfart
      - Den av oss som kommer fram sist
    explanation: Märket betyder cykelgata. Alla som kör ut från en cykelgata har väjningsplikt, också cyklister som kommer från höger.
  en:
    text: A side street on your right has this sign. A cyclist is coming out of it onto your street. Who has to give way?
    correct: The cyclist, who is leaving a cycle street
    wrong:
      - I do, because the cyclist comes from the right
      - I do, because the sign marks a cycle crossing
      - Whichever of us arrives last
    explanation: The sign means cycle street. Everyone leaving a cycle street must give way, including cyclists who come from the right.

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
