- key: roundabouts-entering-vehicle-from-left
  learningPoint: give-way-on-entry
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/roundabouts-entering
  source: 1998:1276 3 kap. 22 §
  sv:
    text: Du kör fordon A och ska in i cirkulationsplatsen. Vad gäller mot B?
    correct: Jag väjer, eftersom B är inne i cirkulationen
    wrong:
      - B väjer, eftersom jag kommer från höger
      - Vi turas om, precis som när två körfält går ihop
      - Den som är närmast infarten kör först
    explanation: Den som kör in har väjningsplikt mot varje fordon i cirkulationen. Högerregeln gäller inte vid infarten.
  en:
    text: You are driving vehicle A and are about to enter the roundabout. What applies towards B?
    correct: I give way, because B is on the roundabout
    wrong:
      - B gives way, because I come from the right
      - We take turns, just as when two lanes merge
      - Whoever is nearest the entry goes first
    explanation: A driver entering must give way to every vehicle on the roundabout. The right-hand rule does not apply at the entry.

- key: roundabouts-circulating-vehicle-waiting
  learningPoint: give-way-on-entry
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-circulating
  source: 1998:1276 3 kap. 22 §; 1998:1276 2 kap. 1 §
  sv:
    text: Du kör fordon A inne i cirkulationen. B närmar sig en infart till höger om dig. Vad gör du?
    correct: Kör vidare och ser efter att B väjer
    wrong:
      - Stannar och släpper in B enligt högerregeln
      - Bromsar och vinkar in B
      - Ökar farten så att B inte hinner köra in
    explanation: B har väjningsplikt mot dig, så du fortsätter i jämn fart med beredskap. Stannar du i onödan överraskar du dem bakom och stoppar flödet.
  en:
    text: You are driving vehicle A on the roundabout. B is approaching an entry on your right. What do you do?
    correct: Drive on and check that B is giving way
    wrong:
      - Stop and let B in under the right-hand rule
      - Brake and wave B in
      - Speed up so that B has no time to enter
    explanation: B must give way to you, so you carry on at a steady speed, ready to react. If you stop needlessly, you surprise those behind and halt the flow.

- key: roundabouts-empty-roundabout
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signposts/roundabouts-entry
  source: 1998:1276 3 kap. 22 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du kommer till de här märkena. Sikten är god och cirkulationen är tom. Hur kör du?
    correct: Jag saktar in och kör in utan att stanna
    wrong:
      - Jag stannar vid linjen, eftersom det krävs här
      - Jag håller samma fart som på vägen
      - Jag stannar om någon närmar sig infarten till höger
    explanation: Du har väjningsplikt men ingen stopplikt. Sänk farten så att du hinner se och klarar kurvan, och rulla in om det är fritt.
  en:
    text: You come to these signs. The view is good and the roundabout is empty. How do you drive?
    correct: I slow down and enter without stopping
    wrong:
      - I stop at the line, because that is required here
      - I keep the same speed as on the road
      - I stop if someone is approaching the entry on my right
    explanation: You have a duty to give way but no duty to stop. Slow down enough to look and to take the curve, and roll in if it is clear.

- key: roundabouts-vehicle-in-inner-lane
  learningPoint: give-way-to-all
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-inner-lane-vehicle
  source: 1998:1276 3 kap. 22 §
  sv:
    text: Du kör fordon A och ska in i det yttre körfältet. B kör i det inre. Har du väjningsplikt mot B?
    correct: Ja, den gäller mot fordon i alla körfält
    wrong:
      - Nej, inte när vi använder olika körfält
      - Nej, inte om jag ska ta första utfarten
      - Ja, men först när B blinkar åt höger
    explanation: Väjningsplikten gäller mot varje fordon i cirkulationen. B kan vara på väg att byta till det yttre körfältet för att köra ut, med eller utan tecken.
  en:
    text: You are driving vehicle A and will enter the outer lane. B is in the inner lane. Do you have to give way to B?
    correct: Yes, the duty covers vehicles in every lane
    wrong:
      - No, not when we are using different lanes
      - No, not if I am taking the first exit
      - Yes, but not until B indicates right
    explanation: The duty to give way applies towards every vehicle on the roundabout. B may be about to move to the outer lane to leave, with or without a signal.

- key: roundabouts-cyclist-in-roundabout
  learningPoint: give-way-to-all
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-cyclist-inside
  source: 1998:1276 3 kap. 22 §
  sv:
    text: Du kör fordon A. Cyklisten B cyklar på körbanan inne i cirkulationen. Vem ska väja?
    correct: Jag, eftersom cykeln är ett fordon i cirkulationen
    wrong:
      - B, eftersom cyklister inte får köra där
      - B, eftersom det saknas cykelöverfart
      - B, eftersom långsamma fordon ska väja
    explanation: Du ska väja för varje fordon i cirkulationen, och dit hör cyklar. De får köra där och är lätta att missa när du letar efter bilar.
  en:
    text: You are driving vehicle A. Cyclist B is riding on the carriageway of the roundabout. Who must give way?
    correct: I must, because the bicycle is a vehicle on the roundabout
    wrong:
      - B, because cyclists are not allowed there
      - B, because there is no cycle crossing
      - B, because slow vehicles must give way
    explanation: You must give way to every vehicle on the roundabout, and that includes bicycles. They are allowed there and are easy to miss when you are looking for cars.

- key: roundabouts-direction-of-travel
  learningPoint: direction
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-empty
  source: 1998:1276 3 kap. 13 §
  sv:
    text: Du kör fordon A och ska till vägen åt vänster. Det finns ingen annan trafik. Hur får du köra?
    correct: Motsols, med rondellen på min vänstra sida
    wrong:
      - Medsols, med rondellen på min högra sida
      - Åt valfritt håll, eftersom det är tomt
      - Rakt över rondellen, om den är låg
    explanation: I en cirkulationsplats kör du motsols runt rondellen. Du får inte gena åt vänster ens när du är ensam.
  en:
    text: You are driving vehicle A and want the road to the left. There is no other traffic. How may you drive?
    correct: Anticlockwise, with the central island on my left
    wrong:
      - Clockwise, with the central island on my right
      - Either way round, because it is empty
      - Straight over the central island, if it is low
    explanation: On a roundabout you drive anticlockwise round the central island. You must not take a short cut to the left even when you are alone.

- key: roundabouts-warning-sign
  learningPoint: recognising
  categories: [car, truck, motorcycle, moped]
  image: signs/A30
  source: 2007:90 2 kap. 5 §
  sv:
    text: Du ser det här märket på en landsväg. Vad bör du göra?
    correct: Sänka farten och förbereda mig på att väja
    wrong:
      - Börja blinka åt vänster
      - Förbereda mig på att vända, eftersom vägen tar slut
      - Hålla farten, eftersom sidovägarna ska väja
    explanation: Märket varnar för en cirkulationsplats längre fram. Där har du väjningsplikt vid infarten, hur stor din väg än är.
  en:
    text: You see this sign on a country road. What should you do?
    correct: Slow down and prepare to give way
    wrong:
      - Start indicating left
      - Prepare to turn round, because the road ends
      - Keep my speed, because the side roads must give way
    explanation: The sign warns of a roundabout ahead. You will have to give way at the entry, however major your road is.

- key: roundabouts-round-island-without-sign
  learningPoint: recognising
  categories: [car, truck, motorcycle, moped]
  source: 2001:651 2 §; 1998:1276 3 kap. 18 §
  sv:
    text: En korsning i ett villaområde har en rund plantering i mitten men inga vägmärken. Vilken väjningsregel gäller?
    correct: Högerregeln
    wrong:
      - Den som kör in väjer för den som kör runt
      - Utfartsregeln
      - Den som ska rakt fram kör först
    explanation: En plats är en cirkulationsplats bara om den har märket Cirkulationsplats. Utan märken är det en vanlig korsning, hur rund den än ser ut.
  en:
    text: A junction in a residential area has a round flower bed in the middle but no road signs. Which give-way rule applies?
    correct: The right-hand rule
    wrong:
      - Those entering give way to those going round
      - The exit rule
      - Those going straight on go first
    explanation: A place is a roundabout only if it has the Roundabout sign. Without signs it is an ordinary junction, however round it looks.

- key: roundabouts-arriving-on-priority-road
  learningPoint: give-way-on-entry
  categories: [car, truck, motorcycle, moped]
  image: signs/D3
  source: 1998:1276 3 kap. 22 §
  sv:
    text: Du har kört på en huvudled och kommer fram till det här märket. Ett fordon från en liten sidogata är redan inne i cirkulationen. Vad gäller?
    correct: Jag har väjningsplikt mot fordonet
    wrong:
      - Fordonet ska väja, eftersom jag kommer från huvudleden
      - Fordonet ska väja om jag ska rakt fram
      - Högerregeln avgör
    explanation: Alla som kör in i en cirkulationsplats har väjningsplikt. Det spelar ingen roll vilken väg du eller det andra fordonet kom från.
  en:
    text: You have been on a priority road and come to this sign. A vehicle from a small side street is already on the roundabout. What applies?
    correct: I must give way to the vehicle
    wrong:
      - The vehicle must give way, as I come from the priority road
      - The vehicle must give way if I am going straight on
      - The right-hand rule decides
    explanation: Everyone entering a roundabout must give way. It makes no difference which road you or the other vehicle came from.

- key: roundabouts-signal-when-leaving
  learningPoint: signal-on-exit
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/roundabouts-straight-route
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du kör fordon A och ska rakt fram, som pilen visar. Hur ska du ge tecken?
    correct: Inget tecken in, höger före utfarten
    wrong:
      - Inget tecken alls, eftersom jag ska rakt fram
      - Höger hela vägen
      - Vänster in, inget tecken före utfarten
    explanation: Att lämna cirkulationen räknas som en högersväng, så du ska blinka höger även när du kör rakt fram. Blinkar du höger redan på väg in tror andra att du tar första utfarten.
  en:
    text: You are driving vehicle A and going straight on, as the arrow shows. How must you signal?
    correct: No signal going in, right before the exit
    wrong:
      - No signal at all, because I am going straight on
      - Right all the way
      - Left going in, no signal before the exit
    explanation: Leaving the roundabout counts as a right turn, so you must indicate right even when going straight on. If you indicate right on the way in, others think that you are taking the first exit.

- key: roundabouts-when-to-start-signal
  learningPoint: signal-on-exit
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-left-route
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du kör fordon A och ska ta den tredje utfarten. När börjar du blinka åt höger?
    correct: När jag har passerat den andra utfarten
    wrong:
      - När jag kör in i cirkulationen
      - När jag har passerat den första utfarten
      - När jag redan är ute på den nya vägen
    explanation: Tecknet ska komma i god tid men får inte kunna missförstås. Börja därför när du har passerat utfarten före din egen.
  en:
    text: You are driving vehicle A and taking the third exit. When do you start indicating right?
    correct: When I have passed the second exit
    wrong:
      - When I enter the roundabout
      - When I have just passed the first exit
      - When I am already on the new road
    explanation: The signal must come in good time but must not be open to misunderstanding. So start once you have passed the exit before your own.

- key: roundabouts-left-signal-status
  learningPoint: left-signal
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §; driving technique
  sv:
    text: Du ska till vänster i en cirkulationsplats med ett körfält. Vilket tecken är du skyldig att ge?
    correct: Höger, när jag ska köra ut
    wrong:
      - Vänster, tills jag har kört ut
      - Höger, när jag ska köra in
      - Inget, när det finns ett enda körfält
    explanation: Kravet är att blinka höger före utfarten. Vänster blinkers på väg in kan hjälpa andra, men den är frivillig och måste bytas mot höger innan du kör ut.
  en:
    text: You are going left at a single-lane roundabout. Which signal are you required to give?
    correct: Right, when I am about to leave
    wrong:
      - Left, until I have left the roundabout
      - Right, when I am about to enter
      - None, when there is just a single lane
    explanation: The requirement is to indicate right before the exit. Indicating left on the way in can help others, but it is optional and must be changed to right before you leave.

- key: roundabouts-purpose-of-exit-signal
  learningPoint: signal-on-exit
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-no-signal
  source: 1998:1276 3 kap. 65 §; driving technique
  sv:
    text: B lämnar cirkulationen utan att blinka. Vilken följd får det för dig som väntar i fordon A?
    correct: Jag väntar i onödan på en lucka som redan fanns
    wrong:
      - Jag slipper min väjningsplikt mot nästa fordon i cirkulationen
      - Jag får stopplikt vid infarten
      - Ingen, eftersom tecknet är till för dem bakom B
    explanation: Utan tecken måste du räkna med att B fortsätter förbi din infart. Tecknet hjälper alltså både dem som väntar och dem som kör bakom.
  en:
    text: B leaves the roundabout without indicating. What is the consequence for you, waiting in vehicle A?
    correct: I wait needlessly for a gap that was already there
    wrong:
      - I am released from giving way to the next vehicle on the roundabout
      - I get a duty to stop at the entry
      - None, because the signal is for those behind B
    explanation: Without a signal you have to assume that B will continue past your entry. So the signal helps both those who are waiting and those behind.

- key: roundabouts-lane-for-first-exit
  learningPoint: lane-choice
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-two-lane-approach
  source: 1998:1276 3 kap. 25 §
  sv:
    text: Du närmar dig cirkulationsplatsen nerifrån i bilden och ska ta första utfarten. Pilar och körfältsmärken saknas. Vilket körfält väljer du?
    correct: Det högra
    wrong:
      - Det vänstra
      - Det där kön är kortast
      - Det vänstra in och det högra ut
    explanation: Ska du till höger väljer du höger körfält och stannar i det. Från det vänstra måste du korsa ett körfält på mycket kort sträcka.
  en:
    text: You are approaching the roundabout from the bottom of the picture and will take the first exit. There are no arrows or lane signs. Which lane do you choose?
    correct: The right one
    wrong:
      - The left one
      - The one with the shorter queue
      - The left going in and the right going out
    explanation: If you are going right, choose the right lane and stay in it. From the left lane you would have to cross a lane in a very short distance.

- key: roundabouts-lane-for-third-exit
  learningPoint: lane-choice
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 25 §; driving technique
  sv:
    text: Du ska till vänster i en cirkulationsplats med två körfält. Inga märken eller pilar styr valet. Hur är det normalt lämpligast att köra?
    correct: In i vänster körfält och byta till höger före utfarten
    wrong:
      - In i höger körfält och byta till vänster före utfarten
      - In i vänster körfält och svänga ut utan att titta åt höger
      - Mitt på linjen hela vägen runt
    explanation: Vänster körfält passar när du ska långt runt. Byt i god tid till det högra, efter kontroll och tecken, så att du kan köra ut utan att korsa någons väg.
  en:
    text: You are going left at a two-lane roundabout. No signs or arrows govern the choice. What is normally the best way to drive?
    correct: Enter in the left lane and move right before the exit
    wrong:
      - Enter in the right lane and move left before the exit
      - Enter in the left lane and turn off without checking to the right
      - Stay on the lane line all the way round
    explanation: The left lane suits you when you are going a long way round. Move to the right lane in good time, after checking and signalling, so that you can leave without cutting across anyone.

- key: roundabouts-arrows-decide-lane
  learningPoint: lane-signs
  categories: [car, truck, motorcycle]
  source: 2007:90 4 kap. 9 §; 1998:1276 2 kap. 2 §
  sv:
    text: Du ska rakt fram i en cirkulationsplats. Pilarna i tillfarten visar att höger körfält är till för högersväng och vänster för rakt fram och vänster. Vad gör du?
    correct: Väljer vänster körfält i god tid
    wrong:
      - Väljer höger körfält, som är det normala för rakt fram
      - Väljer höger körfält och blinkar vänster
      - Väljer körfält först inne i cirkulationen
    explanation: Märken och pilar på platsen går före tumregeln om höger körfält. Det högra körfältet kan leda direkt ut i första utfarten.
  en:
    text: You are going straight on at a roundabout. The arrows on the approach show that the right lane is for turning right and the left for straight on and left. What do you do?
    correct: Take the left lane in good time
    wrong:
      - Take the right lane, which is the usual one for straight on
      - Take the right lane and indicate left
      - Choose a lane once I am on the roundabout
    explanation: Signs and arrows on the spot override the rule of thumb about the right lane. The right lane may lead straight off at the first exit.

- key: roundabouts-changing-to-outer-lane
  learningPoint: lane-change
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-lane-conflict
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 66 §
  sv:
    text: A kör i det inre körfältet och vill ta nästa utfart. B kör i det yttre och ska fortsätta runt. Vad gäller?
    correct: A får köra ut när det går utan att hindra B
    wrong:
      - B måste stanna, eftersom den som ska ut kör först
      - B måste ta samma utfart som A
      - A får köra ut direkt, bara A har gett tecken i god tid
    explanation: A måste korsa B:s körfält, och det är ett körfältsbyte. Det får ske bara utan fara eller onödigt hinder, oavsett tecken.
  en:
    text: A is in the inner lane and wants the next exit. B is in the outer lane and is continuing round. What applies?
    correct: A may leave once that will not obstruct B
    wrong:
      - B must stop, because the driver leaving goes first
      - B must take the same exit as A
      - A may leave at once, provided A has signalled in good time
    explanation: A has to cross B's lane, and that is a lane change. It may be made only without danger or needless obstruction, whatever signal is given.

- key: roundabouts-cannot-reach-exit
  learningPoint: missed-exit
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 43 §; driving technique
  sv:
    text: Du ligger i det inre körfältet och närmar dig din utfart, men det yttre körfältet är fullt. Vad gör du?
    correct: Kör ett varv till
    wrong:
      - Stannar och väntar på en lucka
      - Styr sakta utåt tills någon bromsar
      - Ökar farten och svänger ut framför kön
    explanation: Ett extra varv ger dig tid att byta körfält lugnt. Stannar du i det inre körfältet riskerar du att bli påkörd och hindrar andra.
  en:
    text: You are in the inner lane approaching your exit, but the outer lane is full. What do you do?
    correct: Go round once more
    wrong:
      - Stop and wait for a gap
      - Edge outwards until someone brakes
      - Speed up and turn off ahead of the line of traffic
    explanation: An extra circuit gives you time to change lanes calmly. If you stop in the inner lane, you risk being hit and you obstruct others.

- key: roundabouts-letting-inner-vehicle-out
  learningPoint: lane-change
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-help-change
  source: 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A i det yttre körfältet. B ligger en bit framför dig i det inre och blinkar åt höger. Vad ska du göra?
    correct: Anpassa farten så att B kan byta körfält
    wrong:
      - Köra i kapp B så att jag syns bättre
      - Köra ut i nästa utfart
      - Tuta för att visa att körfältet är mitt
    explanation: Du ska underlätta för den som vill in i ditt körfält, också i en cirkulationsplats. Kör du i kapp hamnar du dessutom i B:s döda vinkel.
  en:
    text: You are driving vehicle A in the outer lane. B is a little ahead in the inner lane and is indicating right. What must you do?
    correct: Adjust my speed so that B can change lanes
    wrong:
      - Draw level with B so that I am seen
      - Leave at the next exit
      - Hoot to show that the lane is mine
    explanation: You must make it easier for a driver who wants to enter your lane, on a roundabout too. If you draw level, you also end up in B's blind spot.

- key: roundabouts-straight-line-through-lanes
  learningPoint: lane-change
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 9 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du ska rakt fram genom en cirkulationsplats med två markerade körfält och kör in i det högra. Hur ska du köra?
    correct: Följa mitt körfält genom hela kurvan
    wrong:
      - Gena över det inre körfältet för att få en rakare väg
      - Ligga på linjen så att ingen kör om
      - Byta till det inre körfältet direkt
    explanation: Hela fordonet ska hållas inom ett körfält. Att gena är två körfältsbyten, och du kan klämma någon som kör bredvid dig.
  en:
    text: You are going straight on through a roundabout with two marked lanes and enter in the right one. How should you drive?
    correct: Follow my lane all the way through the curve
    wrong:
      - Cut across the inner lane to get a straighter line
      - Stay on the line so that nobody overtakes
      - Move to the inner lane at once
    explanation: The whole vehicle must stay within one lane. Cutting across is two lane changes, and you may squeeze someone driving beside you.

- key: roundabouts-pedestrian-at-exit
  learningPoint: pedestrians-at-exit
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-exit-pedestrian
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A ut ur cirkulationen och har B bakom dig. En gående ska just gå ut på övergångsstället. Vad gör du?
    correct: Bromsar mjukt och väjer för den gående
    wrong:
      - Kör vidare, eftersom jag inte får stanna i en cirkulationsplats
      - Kör vidare, så att B inte hindras
      - Tutar och passerar före den gående
    explanation: Du har väjningsplikt mot gående som är på eller just ska gå ut på ett obevakat övergångsställe. Förbudet mot att stanna gäller inte när trafiken kräver ett stopp.
  en:
    text: You are driving vehicle A off the roundabout with B behind you. A pedestrian is just about to step onto the crossing. What do you do?
    correct: Brake gently and give way to the pedestrian
    wrong:
      - Drive on, because I may not stop on a roundabout
      - Drive on, so that B is not held up
      - Hoot and pass ahead of the pedestrian
    explanation: You must give way to pedestrians who are on or about to step onto an uncontrolled crossing. The ban on stopping does not apply when traffic requires you to stop.

- key: roundabouts-cycle-passage-at-exit
  learningPoint: cyclists-at-exit
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-exit-cycle-passage
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A ut ur cirkulationen. Cyklisten B ska just ut på den obevakade cykelpassagen. Vad ska du göra?
    correct: Köra sakta och låta B passera
    wrong:
      - Hålla farten, eftersom det inte är en cykelöverfart
      - Köra först, eftersom B ännu inte är ute på passagen
      - Låta B passera om B kliver av cykeln
    explanation: När du kör ut ur en cirkulationsplats ska du hålla låg fart och låta cyklister passera som är på eller just ska ut på cykelpassagen. Kravet är alltså strängare än på en raksträcka.
  en:
    text: You are driving vehicle A off the roundabout. Cyclist B is just about to ride onto the uncontrolled cycle passage. What must you do?
    correct: Drive slowly and let B cross
    wrong:
      - Keep my speed, because it is not a cycle crossing
      - Go first, because B is not yet on the passage
      - Let B cross if B gets off the bicycle
    explanation: When leaving a roundabout you must keep your speed low and let cyclists cross who are on or about to enter the cycle passage. The requirement is thus stricter than on a straight road.

- key: roundabouts-cycle-crossing-before-entry
  learningPoint: cyclists-at-exit
  categories: [car, truck, motorcycle, moped]
  image: signs/B8
  source: 1998:1276 3 kap. 61 a §; 1998:1276 3 kap. 22 §
  sv:
    text: Det här märket står strax före infarten till en cirkulationsplats. Vilka har du väjningsplikt mot på väg in?
    correct: Cyklister vid överfarten och fordon i cirkulationen
    wrong:
      - Fordon i cirkulationen, men inte cyklisterna
      - Cyklister vid överfarten, men inga andra
      - De cyklister och fordon som kommer från vänster
    explanation: Vid en cykelöverfart väjer du för cyklister och förare av moped klass II från båda hållen. Därefter väjer du för fordonen i cirkulationen, så titta inte bara åt vänster.
  en:
    text: This sign stands just before the entry to a roundabout. Who must you give way to on the way in?
    correct: Cyclists at the crossing and vehicles on the roundabout
    wrong:
      - Vehicles on the roundabout, but not the cyclists
      - Cyclists at the crossing, but nobody else
      - Those cyclists and vehicles that come from the left
    explanation: At a cycle crossing you give way to cyclists and class II moped riders from both directions. After that you give way to vehicles on the roundabout, so do not look only to the left.

- key: roundabouts-cyclist-beside-at-exit
  learningPoint: cyclists-at-exit
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-cyclist-beside
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör fordon A och ska ta nästa utfart. Cyklisten B ligger i ytterkanten strax framför dig och ger inget tecken. Vad gör du?
    correct: Håller mig bakom tills jag ser vart B ska
    wrong:
      - Kör om och svänger ut framför B
      - Räknar med att B kör ut, eftersom B håller till höger
      - Blinkar och räknar med att B väjer
    explanation: Cyklister håller ofta till höger även när de ska fortsätta runt. Svänger du ut framför B korsar du cyklistens väg, och det får du inte göra om det blir farligt.
  en:
    text: You are driving vehicle A and taking the next exit. Cyclist B is at the outer edge just ahead of you and gives no signal. What do you do?
    correct: Stay behind until I see where B is going
    wrong:
      - Overtake and turn off in front of B
      - Assume that B is leaving, because B is keeping right
      - Indicate and expect B to give way
    explanation: Cyclists often keep right even when they are continuing round. If you turn off in front of B you cut across the cyclist's path, which you must not do if it causes danger.

- key: roundabouts-queue-over-crossing
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-queue-at-crossing
  source: 1998:1276 3 kap. 62 §
  sv:
    text: Du kör fordon A. B väntar vid infarten, och du får inte plats mellan B och övergångsstället. Var väntar du?
    correct: Före övergångsstället
    wrong:
      - På övergångsstället, om ingen gående syns
      - Tätt bakom B, så att kön blir kort
      - Bredvid B
    explanation: Du ska anpassa körningen så att du inte blir stående på ett övergångsställe. Det gäller även när det är tomt, eftersom någon kan komma medan du väntar.
  en:
    text: You are driving vehicle A. B is waiting at the entry, and there is no room for you between B and the pedestrian crossing. Where do you wait?
    correct: Before the crossing
    wrong:
      - On the crossing, if no pedestrian is in sight
      - Close behind B, to keep the queue short
      - Beside B
    explanation: You must adapt your driving so that you do not end up standing on a pedestrian crossing. That applies even when it is empty, since someone may come while you wait.

- key: roundabouts-beside-long-vehicle
  learningPoint: long-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-long-vehicle
  source: driving technique; 1998:1276 2 kap. 1 §
  sv:
    text: Du kör fordon A. Lastbilen B är på väg in i cirkulationsplatsen i körfältet bredvid. Hur bör du köra?
    correct: Hålla mig bakom, eftersom B kan behöva båda körfälten
    wrong:
      - Ligga jämsides, eftersom B då skyddar mig mot annan trafik
      - Köra om inne i cirkulationen, där B kör sakta
      - Köra som vanligt, eftersom vi har var sitt körfält
    explanation: Ett långt fordon sveper över mer än ett körfält i en snäv kurva. Ligger du bredvid kan du bli klämd, och föraren ser dig kanske inte.
  en:
    text: You are driving vehicle A. Truck B is entering the roundabout in the next lane. How should you drive?
    correct: Stay behind, because B may need both lanes
    wrong:
      - Stay alongside, because B then shields me from other traffic
      - Overtake on the roundabout, where B is going slowly
      - Drive as usual, because we each have a lane
    explanation: A long vehicle sweeps across more than one lane in a tight curve. If you are alongside you may be squeezed, and the driver may not see you.

- key: roundabouts-dropping-off-passenger
  learningPoint: no-stopping
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Din passagerare vill stiga av inne i en cirkulationsplats. Det är ingen annan trafik där. Får du stanna?
    correct: Nej, jag måste köra ut först
    wrong:
      - Ja, om stoppet är kort
      - Ja, om jag stannar i det yttre körfältet
      - Ja, om inget märke förbjuder det
    explanation: Det är förbjudet att stanna och parkera i en cirkulationsplats, även för att släppa av någon. Förbudet gäller utan särskilt märke.
  en:
    text: Your passenger wants to get off on a roundabout. There is no other traffic. May you stop?
    correct: No, I have to leave it first
    wrong:
      - Yes, if the stop is brief
      - Yes, if I stop in the outer lane
      - Yes, unless a sign prohibits it
    explanation: Stopping and parking on a roundabout are prohibited, even to drop someone off. The ban applies without any special sign.

- key: roundabouts-rear-end-at-entry
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-behind-at-entry
  source: 1998:1276 3 kap. 2 §; driving technique
  sv:
    text: Du kör fordon A. B börjar rulla, och du tittar åt vänster efter en lucka. Vad måste du göra innan du gasar?
    correct: Se efter att B verkligen har kört
    wrong:
      - Börja blinka åt vänster
      - Kontrollera att infarten till höger är tom
      - Se efter att föraren bakom följer med
    explanation: B kan ångra sig och stanna igen medan du tittar åt sidan. Titta därför framåt innan du kör, annars kan du köra in i B bakifrån.
  en:
    text: You are driving vehicle A. B starts to roll, and you look left for a gap. What must you do before accelerating?
    correct: Check that B really has gone
    wrong:
      - Start indicating to the left
      - Check that the entry on my right is empty
      - Check that the driver behind is following
    explanation: B may think again and stop while you are looking to the side. So look ahead before you move, or you may run into the back of B.

- key: roundabouts-why-roundabouts-are-safer
  learningPoint: purpose
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Varför blir skadorna oftast lindrigare vid en krock i en cirkulationsplats än i en vanlig fyrvägskorsning?
    correct: Farten är låg och fordonen kör åt nästan samma håll
    wrong:
      - Alla förare måste stanna helt innan de kör in i cirkulationen
      - Tunga fordon måste välja en annan väg
      - Hastighetsgränsen är 30 km/h i alla cirkulationsplatser
    explanation: Rondellen tvingar ner farten, och fordonen möts i flack vinkel i stället för rakt från sidan eller framifrån. Det är formen som sänker farten, inte någon särskild hastighetsgräns.
  en:
    text: Why are injuries usually less serious in a collision on a roundabout than at an ordinary crossroads?
    correct: Speeds are low and the vehicles travel almost the same way
    wrong:
      - All drivers have to stop completely before they enter the roundabout
      - Heavy vehicles have to take another route
      - The speed limit is 30 km/h on every roundabout
    explanation: The central island forces speeds down, and vehicles meet at a shallow angle instead of side-on or head-on. It is the layout that lowers speed, not any special speed limit.

- key: roundabouts-unreliable-signal
  learningPoint: give-way-on-entry
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 22 §; 1998:1276 3 kap. 5 §; driving technique
  sv:
    text: Du väntar vid infarten. Ett fordon i cirkulationen har blinkat åt höger förbi två utfarter och närmar sig nu utfarten före din infart. Vad gör du?
    correct: Väntar tills jag ser att fordonet svänger ut
    wrong:
      - Kör in, eftersom tecknet befriar mig från väjningsplikten
      - Kör in till hälften för att markera
      - Tutar och kör in
    explanation: Tecken ges ofta fel i cirkulationsplatser, och det här har redan visat sig opålitligt. Din väjningsplikt gäller även om den andra föraren blinkar fel.
  en:
    text: You are waiting at the entry. A vehicle on the roundabout has been indicating right past two exits and is now nearing the exit before your entry. What do you do?
    correct: Wait until I see the vehicle turn off
    wrong:
      - Enter, because the signal releases me from giving way
      - Pull halfway in to make a point
      - Hoot and enter
    explanation: Signals are often given wrongly on roundabouts, and this one has already proved unreliable. Your duty to give way applies even if the other driver signals wrongly.

- key: roundabouts-blocked-exit-queue
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-blocked
  source: 1998:1276 3 kap. 20 §; 1998:1276 2 kap. 1 §
  sv:
    text: Du kör fordon A och ska rakt fram. Kön från din utfart står stilla ända bak till din infart. Vad gör du?
    correct: Väntar vid väjningslinjen tills kön rör sig
    wrong:
      - Kör in en bit för att behålla min plats
      - Kör runt rondellen åt andra hållet
      - Passerar kön över rondellens kant
    explanation: Kör inte in om du blir stående på tvären och hindrar andra. En cirkulationsplats låser sig snabbt när förare fyller varje lucka.
  en:
    text: You are driving vehicle A and going straight on. The queue from your exit is at a standstill all the way back to your entry. What do you do?
    correct: Wait at the give-way line until the queue moves
    wrong:
      - Pull in a little way to keep my place
      - Go round the central island the other way
      - Pass the queue over the edge of the island
    explanation: Do not enter if you will be left standing across the way and obstructing others. A roundabout soon locks up when drivers fill every gap.

- key: roundabouts-turning-round-in-roundabout
  learningPoint: missed-exit
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 13 §; 1998:1276 3 kap. 65 §
  sv:
    text: Du har kört åt fel håll och kommer till en cirkulationsplats. Får du använda den för att vända?
    correct: Ja, jag kör runt och blinkar höger före utfarten
    wrong:
      - Ja, jag vänder runt refugen före infarten
      - Nej, jag får inte köra ett helt varv
      - Nej, inte utan ett märke som tillåter det
    explanation: Du får köra hela varvet och ut på vägen du kom från. Det är ett av de säkraste sätten att vända, eftersom du inte korsar mötande trafik.
  en:
    text: You have been going the wrong way and come to a roundabout. May you use it to turn round?
    correct: Yes, I go round and indicate right before the exit
    wrong:
      - Yes, I turn round the island before the entry
      - No, I may not drive a full circuit
      - No, not without a sign that allows it
    explanation: You may go all the way round and leave by the road you came from. It is one of the safest ways to turn round, because you do not cross oncoming traffic.

- key: roundabouts-sign-at-entry
  learningPoint: recognising
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 10 §; 2001:651 2 §
  sv:
    text: Vilket vägmärke visar att du är framme vid en cirkulationsplats?
    correct: Ett runt blått märke med tre vita pilar
    wrong:
      - En gul triangel med tre svarta pilar
      - Ett runt blått märke med en vit pil åt höger
      - Ett fyrkantigt blått märke med en vit pil
    explanation: Det runda blå påbudsmärket med tre pilar står vid infarten. Triangeln med tre pilar är en förvarning och står en bit före.
  en:
    text: Which road sign shows that you have reached a roundabout?
    correct: A round blue sign with three white arrows
    wrong:
      - A yellow triangle with three black arrows
      - A round blue sign with one white arrow to the right
      - A rectangular blue sign with a white arrow
    explanation: The round blue mandatory sign with three arrows stands at the entry. The triangle with three arrows is an advance warning and stands some way before it.

- key: roundabouts-speed-after-fast-road
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 15 §; driving technique
  sv:
    text: Du har kört länge på landsväg och närmar dig en cirkulationsplats i regn. Vad är viktigast att tänka på?
    correct: Farten är ofta högre än den känns, så jag bromsar tidigt
    wrong:
      - Farten är ofta lägre än den känns, så jag bromsar sent
      - Greppet är bäst i kurvan, så jag bromsar där
      - Skyltad hastighet fungerar genom hela cirkulationen
    explanation: Efter en lång stund i jämn fart underskattar du lätt hastigheten. Bromsa medan du kör rakt, för i den snäva kurvan behövs greppet till att styra.
  en:
    text: You have been on a country road for a long time and are approaching a roundabout in the rain. What is most important to keep in mind?
    correct: My speed is often higher than it feels, so I brake early
    wrong:
      - My speed is often lower than it feels, so I brake late
      - Grip is best in the curve, so I brake there
      - The signed speed works all the way round
    explanation: After a long spell at a steady speed it is easy to underestimate how fast you are going. Brake while you are travelling straight, because in the tight curve the grip is needed for steering.

- key: roundabouts-signal-for-first-exit
  learningPoint: signal-on-exit
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-right-route
  source: 1998:1276 3 kap. 65 §; driving technique
  sv:
    text: Du kör fordon A och ska ta första utfarten i en liten cirkulationsplats. När bör du börja blinka åt höger?
    correct: Redan innan jag kör in
    wrong:
      - När jag har börjat svänga ut
      - När jag ser att någon väntar på mig
      - Inte alls, eftersom jag inte kör runt rondellen
    explanation: Första utfarten kommer direkt, så tecknet hinner göra nytta bara om du börjar före infarten. Kravet på tecken gäller vid alla utfarter.
  en:
    text: You are driving vehicle A and taking the first exit at a small roundabout. When should you start indicating right?
    correct: Before I even enter
    wrong:
      - Once I have begun to turn off
      - When I see that someone is waiting for me
      - Not at all, because I am not going round the island
    explanation: The first exit comes at once, so the signal is of use only if you start before the entry. The requirement to signal applies at every exit.

- key: roundabouts-two-vehicles-arrive-together
  learningPoint: give-way-on-entry
  categories: [car, truck, motorcycle, moped]
  image: scenes/roundabouts-opposite-entries
  source: 1998:1276 3 kap. 22 §
  sv:
    text: Du kör fordon A. Du och B kommer samtidigt till en tom cirkulationsplats, och båda ska rakt fram. Vad gäller?
    correct: Vi kan köra in samtidigt
    wrong:
      - Jag ska vänta tills B har kört ut
      - Båda ska stanna och komma överens
      - Det större fordonet kör in först
    explanation: Väjningsplikten gäller mot fordon som är i cirkulationen och som du skulle hindra. Ni kör på var sin sida om rondellen, så ingen behöver vänta.
  en:
    text: You are driving vehicle A. You and B reach an empty roundabout together, and both are going straight on. What applies?
    correct: We can enter at the same time
    wrong:
      - I must wait until B has left
      - We must both stop and agree who goes
      - The larger vehicle enters first
    explanation: The duty to give way applies towards vehicles on the roundabout that you would obstruct. You pass on opposite sides of the central island, so nobody needs to wait.
