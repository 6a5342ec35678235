- key: moped-where-position-wide-shoulder
  learningPoint: shoulder
  categories: [moped]
  free: true
  image: scenes/moped-shoulder-positions
  source: 1998:1276 3 kap. 12 §
  sv:
    text: Vägrenen är bred, ren och jämn. Vilken av förarna på moped klass I har rätt placering?
    correct: Förare A
    wrong:
      - Förare B
      - Förare C
      - Både A och B
    explanation: Moped klass I ska köras på vägrenen när den är tillräckligt bred och lämplig. B:s placering är rätt först när vägrenen saknas eller inte går att använda.
  en:
    text: The hard shoulder is wide, clean and even. Which of the class I riders is correctly positioned?
    correct: Rider A
    wrong:
      - Rider B
      - Rider C
      - Both A and B
    explanation: A class I moped must use the hard shoulder when it is wide enough and suitable. B's position is right only when there is no usable shoulder.

- key: moped-where-solid-edge-line
  learningPoint: shoulder
  categories: [moped]
  source: 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 12 §
  sv:
    text: En heldragen kantlinje skiljer körbanan från en bred och fin vägren. Var kör du din EU-moped?
    correct: På vägrenen, jag får korsa linjen
    wrong:
      - På körbanan, linjen får inte korsas
      - Ovanpå själva kantlinjen
      - På vägrenen, men bara när jag blir omkörd
    explanation: Fordon som ska använda vägrenen får korsa en heldragen kantlinje för att göra det. Det är bilarna som måste hålla sig innanför linjen.
  en:
    text: A solid edge line separates the carriageway from a wide, well-surfaced hard shoulder. Where do you ride your EU moped?
    correct: On the shoulder, as I may cross the line
    wrong:
      - On the carriageway, as the line may not be crossed
      - On top of the edge line itself
      - On the shoulder, but only when being overtaken
    explanation: Vehicles that must use the hard shoulder may cross a solid edge line to do so. It is cars that must stay inside the line.

- key: moped-where-gravel-on-shoulder
  learningPoint: shoulder
  categories: [moped]
  source: 1998:1276 3 kap. 12 §; 1998:1276 3 kap. 7 §
  sv:
    text: Vägrenen är full av hål och löst grus. Var ska du köra din moped klass I?
    correct: Till höger på körbanan
    wrong:
      - På vägrenen, men i gångfart
      - Nära mittlinjen, där jag syns bäst
      - På cykelbanan bredvid vägen
    explanation: Du måste bara använda vägrenen när den är lämplig att köra på. Annars håller du till höger på körbanan, för cykelbanan är stängd för klass I.
  en:
    text: The hard shoulder is full of potholes and loose gravel. Where should you ride your class I moped?
    correct: On the right of the carriageway
    wrong:
      - On the shoulder, but at walking speed
      - Near the centre line, where I am easiest to see
      - On the cycle path beside the road
    explanation: You only have to use the hard shoulder when it is suitable for riding. Otherwise you keep right on the carriageway, since the cycle path is closed to class I.

- key: moped-where-motorway-by-mistake
  learningPoint: motorway
  categories: [moped]
  image: signs/E1
  source: 1998:1276 9 kap. 1 §; driving technique
  sv:
    text: Du upptäcker för sent att du har passerat det här märket och är ute på vägen med din moped. Vad är säkrast?
    correct: Stanna längst till höger, gå bakom räcket och ringa efter hjälp
    wrong:
      - Vända och köra tillbaka på vägrenen
      - Köra över mittremsan och tillbaka
      - Fortsätta i höger körfält till mitt mål
    explanation: Bilarna kör mer än dubbelt så fort som du och räknar inte med en moped. Ta dig bort från trafiken. Att vända och köra mot den gör faran ännu större.
  en:
    text: You realise too late that you have passed this sign and are out on the road on your moped. What is safest?
    correct: Stopping on the far right, getting behind the barrier and phoning for help
    wrong:
      - Turning round and riding back on the shoulder
      - Crossing the central reservation and riding back
      - Continuing in the right lane to my destination
    explanation: The cars are going more than twice as fast as you and do not expect a moped. Get away from the traffic. Turning round and riding against it makes the danger even greater.

- key: moped-where-shoulder-ends
  learningPoint: leave-shoulder
  categories: [moped]
  image: signs/A5-right
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 65 §
  sv:
    text: Du kör på vägrenen och ser det här märket. Längre fram tar vägrenen slut. Hur gör du?
    correct: Ser bakåt, ger tecken och kör ut när det finns en lucka
    wrong:
      - Följer kanten utan tecken, för det är vägen som ändras
      - Ökar farten för att hinna ut före nästa bil
      - Kör ut efter varannan bil
    explanation: Du har väjningsplikt även när vägrenen tar slut, och du ska ge tecken när du flyttar dig i sidled. Vägrenen är inget körfält, så ni turas inte om.
  en:
    text: You are riding on the hard shoulder and see this sign. Further on, the shoulder ends. What do you do?
    correct: Look behind, signal and move out when there is a gap
    wrong:
      - Follow the edge without any need to signal
      - Speed up to get out ahead of the next car
      - Move out after every second car
    explanation: You must give way even when the shoulder ends, and you must signal when moving sideways. The shoulder is not a lane, so you do not merge in turn.

- key: moped-where-riding-abreast
  learningPoint: keep-right
  categories: [moped]
  image: scenes/moped-two-abreast
  source: 1998:1276 3 kap. 7 §; 1998:1276 6 kap. 1 §
  sv:
    text: Du och en kompis kör mopederna A och B. Vägen är tom. Får ni köra så här?
    correct: Nej, vi ska köra på rad
    wrong:
      - Ja, så länge ingen annan hindras
      - Ja, om vi ryms i samma körfält
      - Ja, om vi håller högst 30 km/h
    explanation: Varje moped ska köras så nära högerkanten som möjligt, och det gör inte den yttre. Undantaget som tillåter färd i bredd gäller bara cyklister.
  en:
    text: You and a friend are riding mopeds A and B. The road is empty. May you ride like this?
    correct: No, only in single file
    wrong:
      - Yes, as long as nobody else is obstructed
      - Yes, if we fit in the same lane
      - Yes, if we keep to 30 km/h or less
    explanation: Each moped must be ridden as near the right-hand edge as possible, and the outer one is not. The exception that allows riding abreast is only for cyclists.

- key: moped-where-block-lane
  learningPoint: keep-right
  categories: [moped]
  source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 38 §
  sv:
    text: Du kör rakt fram på en 60-väg utan vägren. En kompis tipsar om att ligga vid mittlinjen så att ingen kan köra om. Vad säger reglerna?
    correct: Jag ska köra så nära högerkanten som möjligt
    wrong:
      - Jag får välja plats fritt i mitt körfält
      - Tipset stämmer om jag håller 45 km/h
      - Tipset stämmer när det är mörkt
    explanation: Mopeder ska hålla till höger och får inte försvåra omkörning. Mot mitten flyttar du dig när du ska svänga vänster.
  en:
    text: You are riding straight on along a 60 road with no hard shoulder. A friend suggests riding by the centre line so that nobody can overtake. What do the rules say?
    correct: I must ride as near the right-hand edge as possible
    wrong:
      - I may choose any position within my own lane
      - The tip is right if I am doing 45 km/h
      - The tip is right when it is dark
    explanation: Mopeds must keep right and may not hinder overtaking. You move towards the centre when you are going to turn left.

- key: moped-where-class-one-cycle-path
  learningPoint: cycle-path-one
  categories: [moped]
  free: true
  image: signs/D4
  source: 1998:1276 3 kap. 6 §; 2001:651 2 §
  sv:
    text: Biltrafiken är tät, och bredvid vägen går en tom bana med det här märket. Får du köra din moped klass I där?
    correct: Nej, inte med den mopeden
    wrong:
      - Ja, om jag håller högst 25 km/h
      - Ja, eftersom ingen tilläggstavla förbjuder moped
      - Ja, om vägens fartgräns är över 50 km/h
    explanation: Klass I får inte köras på en cykelbana, oavsett fart och trafik. Tilläggstavlan ”Ej moped” behövs bara för att stänga ute klass II.
  en:
    text: Traffic is heavy, and beside the road runs an empty path with this sign. May you ride your class I moped there?
    correct: No, not on that moped
    wrong:
      - Yes, if I keep to 25 km/h or less
      - Yes, because no additional plate prohibits mopeds here
      - Yes, if the road's limit is above 50 km/h
    explanation: Class I may not be ridden on a cycle path, whatever the speed or traffic. The “Ej moped” plate is only needed to exclude class II.

- key: moped-where-cycle-lane-position
  learningPoint: cycle-path-one
  categories: [moped]
  image: scenes/moped-cycle-lane-positions
  source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 10 §; 2001:651 2 §
  sv:
    text: Gatan har ett cykelfält längst till höger. Alla tre kör moped klass I och ska rakt fram. Vem ligger rätt?
    correct: Förare B
    wrong:
      - Förare A
      - Förare C
      - Både A och B
    explanation: Cykelfältet är till för cyklister och moped klass II, så A ligger fel. Med klass I håller du till höger i det vanliga körfältet, som B.
  en:
    text: The street has a cycle lane on the far right. All three are riding class I mopeds and going straight on. Who is in the right place?
    correct: Rider B
    wrong:
      - Rider A
      - Rider C
      - Both A and B
    explanation: The cycle lane is for cyclists and class II mopeds, so A is wrong. On class I you keep right in the ordinary lane, like B.

- key: moped-where-class-two-fast-road
  learningPoint: cycle-path-two
  categories: [moped]
  image: signs/D6
  source: 1998:1276 3 kap. 6 §
  sv:
    text: Du kör tvåhjulig moped klass II längs en 70-väg. En bana med det här märket följer vägen ända fram till ditt mål. Var ska du köra?
    correct: På banan, med hänsyn till de gående
    wrong:
      - På vägrenen, eftersom gående använder banan
      - På körbanan, längst till höger
      - Där jag själv tycker är bäst
    explanation: Märket visar en gemensam gång- och cykelbana, och där hör tvåhjulig klass II hemma. Fritt val av körbanan har du bara där fartgränsen är högst 50 km/h.
  en:
    text: You are riding a two-wheeled class II moped along a 70 road. A path with this sign follows the road all the way to your destination. Where must you ride?
    correct: On the path, with care for pedestrians
    wrong:
      - On the shoulder, because pedestrians use the path
      - On the carriageway, far to the right
      - Wherever I think is best
    explanation: The sign shows a shared path for pedestrians and cyclists, which is where a two-wheeled class II belongs. You are free to choose the carriageway only where the limit is 50 km/h or less.

- key: moped-where-class-two-town-street
  learningPoint: cycle-path-two
  categories: [moped]
  source: 1998:1276 3 kap. 6 §
  sv:
    text: Du är 15 år och kör tvåhjulig moped klass II. Gatan har fartgränsen 40 km/h och en cykelbana vid sidan. Får du köra på körbanan?
    correct: Ja, om jag är särskilt försiktig
    wrong:
      - Ja, men bara om cykelbanan är avstängd
      - Nej, inte förrän jag har fyllt 18 år
      - Nej, bara på 30-gator
    explanation: Cykelbanan är huvudregeln, men där fartgränsen är högst 50 km/h får du välja körbanan. Du ska då vara särskilt försiktig.
  en:
    text: You are 15 and riding a two-wheeled class II moped. The street has a 40 km/h limit and a cycle path alongside. May you ride on the carriageway?
    correct: Yes, if I take special care
    wrong:
      - Yes, but only if the cycle path is closed
      - No, not until I have turned 18
      - No, only on 30 streets
    explanation: The cycle path is the main rule, but where the limit is 50 km/h or less you may choose the carriageway. You must then take special care.

- key: moped-where-no-moped-plate
  learningPoint: cycle-path-two
  categories: [moped]
  image: signposts/moped-cycle-path-no-moped
  source: 2007:90 2 kap. 10 §
  sv:
    text: Du kommer på en moped klass II till den här skyltningen. Vad innebär den för dig?
    correct: Jag får inte köra på banan utan använder vägen
    wrong:
      - Inget, tavlan gäller bara klass I
      - Jag får köra på banan i gångfart
      - Jag får köra på banan om mopeden går på el
    explanation: Tavlan stänger cykelbanan för moped klass II, oavsett drivmedel. Klass I får inte köra på cykelbanor alls, så den behöver ingen tavla.
  en:
    text: You reach these signs on a class II moped. What do they mean for you?
    correct: I may not ride on the path and use the road instead
    wrong:
      - Nothing, as the plate only concerns class I
      - I may ride on the path at walking speed
      - I may ride on the path if my moped is electric
    explanation: The plate closes the cycle path to class II mopeds, however they are powered. Class I may not use cycle paths at all, so it needs no plate.

- key: moped-where-shared-path-children
  learningPoint: cycle-path-two
  categories: [moped]
  image: signs/D6
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 14 §
  sv:
    text: Du kör moped klass II på en bana med det här märket och hinner ikapp två små barn som går. Hur passerar du?
    correct: Mycket sakta och med god marginal
    wrong:
      - I 25 km/h, eftersom det är tillåtet på banan
      - I samma fart som förut, efter att ha tutat
      - Snabbt, innan de hinner ändra riktning
    explanation: Du ska hålla tillräckligt låg fart nära barn, för de kan byta sida utan förvarning. En signal kan få dem att hoppa åt fel håll.
  en:
    text: You are riding a class II moped on a path with this sign and catch up with two small children on foot. How do you pass?
    correct: Very slowly and with plenty of room
    wrong:
      - At 25 km/h, because that is allowed on the path
      - At the same speed as before, after beeping
      - Quickly, before they can change direction
    explanation: You must keep a sufficiently low speed near children, because they can change sides without warning. A beep may make them jump the wrong way.

- key: moped-where-three-wheeler
  learningPoint: cycle-path-two
  categories: [moped]
  source: 1998:1276 3 kap. 6 §
  sv:
    text: När får en trehjulig flakmoped klass II köras på en cykelbana?
    correct: När banan är tillräckligt bred och har lite trafik
    wrong:
      - När flaket är tomt
      - När vägen bredvid saknar vägren
      - På samma villkor som en tvåhjulig
    explanation: En trehjuling tar stor plats och får därför bara använda breda cykelbanor med ringa trafik. Föraren ska dessutom vara särskilt försiktig.
  en:
    text: When may a three-wheeled class II cargo moped be ridden on a cycle path?
    correct: When the path is wide enough and has little traffic
    wrong:
      - When its cargo bed is empty
      - When the road beside it has no hard shoulder
      - On the same terms as a two-wheeler
    explanation: A three-wheeler takes up a lot of room and may therefore only use wide cycle paths with little traffic. The rider must also take special care.

- key: moped-where-footpath-shortcut
  learningPoint: pavement
  categories: [moped]
  image: signs/D5
  source: 1998:1276 1 kap. 4 §; 1998:1276 3 kap. 6 §
  sv:
    text: Den kortaste vägen hem går på en bana med det här märket. Hur får du ta med mopeden där?
    correct: Genom att leda den
    wrong:
      - Genom att köra i gångfart
      - Genom att sitta kvar och rulla med motorn av
      - Inte alls, om den är klass I
    explanation: På en gångbana får ingen moped köras. När du leder den räknas du som gående, och det gäller båda klasserna.
  en:
    text: The shortest way home is along a path with this sign. How may you take your moped along it?
    correct: By wheeling it
    wrong:
      - By riding at walking speed
      - By staying seated and coasting with the engine off
      - Not at all, if it is class I
    explanation: No moped may be ridden on a footpath. When you wheel it you count as a pedestrian, and that applies to both classes.

- key: moped-where-bus-lane-class-one
  learningPoint: bus-lane
  categories: [moped]
  image: scenes/moped-classes-bus-lane
  source: 1998:1276 8 kap. 2 §
  sv:
    text: Det högra körfältet är ett kollektivkörfält utan tilläggstavla. Både A och B kör moped klass I. Vem kör rätt?
    correct: Bara A
    wrong:
      - Bara B
      - Både A och B
      - Ingen av dem
    explanation: Klass I får inte köra i ett kollektivkörfält om ingen tilläggstavla tillåter det. Du håller till höger i närmaste vanliga körfält, som A.
  en:
    text: The right-hand lane is a bus lane with no additional plate. A and B are both riding class I mopeds. Who is riding correctly?
    correct: Only A
    wrong:
      - Only B
      - Both A and B
      - Neither of them
    explanation: Class I may not use a bus lane unless an additional plate allows it. You keep right in the nearest ordinary lane, like A.

- key: moped-where-bus-lane-class-two
  learningPoint: bus-lane
  categories: [moped]
  image: signs/D10
  source: 1998:1276 8 kap. 2 §
  sv:
    text: När får du köra moped klass II i ett körfält med det här märket?
    correct: När körfältet ligger till höger i färdriktningen
    wrong:
      - När ingen buss syns i backspegeln
      - När det inte är rusningstrafik
      - Bara när en tilläggstavla tillåter moped
    explanation: Cykel och moped klass II får använda ett kollektivkörfält som ligger till höger. Det är klass I som behöver en tilläggstavla.
  en:
    text: When may you ride a class II moped in a lane with this sign?
    correct: When the lane is on the right in my direction of travel
    wrong:
      - When there is no bus in my mirror
      - When it is not the rush hour
      - Only when an additional plate allows mopeds
    explanation: Bicycles and class II mopeds may use a bus lane that lies on the right. It is class I that needs an additional plate.

- key: moped-where-expressway-app
  learningPoint: motorway
  categories: [moped]
  free: true
  image: signs/E3
  source: 1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §
  sv:
    text: Kartappen vill att du kör in på en väg med det här märket. Du kör EU-moped. Vad gör du?
    correct: Väljer en annan väg
    wrong:
      - Kör in och håller mig på vägrenen
      - Kör in, eftersom mopeden går över 40 km/h
      - Kör in och tar första avfarten
    explanation: Märket betyder motortrafikled, och där är mopeder förbjudna precis som på motorväg. Förbudet gäller också vägrenen och påfarten.
  en:
    text: Your map app wants you to join a road with this sign. You are riding an EU moped. What do you do?
    correct: Choose another road
    wrong:
      - Join it and stay on the hard shoulder
      - Join it, as my moped does over 40 km/h
      - Join it and take the first exit
    explanation: The sign means expressway, where mopeds are prohibited just as on a motorway. The ban also covers the hard shoulder and the slip road.

- key: moped-where-moped-car-motorway
  learningPoint: motorway
  categories: [moped]
  image: signs/E1
  source: 1998:1276 9 kap. 1 §
  sv:
    text: Får du köra förbi det här märket med en mopedbil som går i 45 km/h?
    correct: Nej, den är en moped klass I
    wrong:
      - Ja, den har fyra hjul och kaross
      - Ja, med varningsblinkers
      - Ja, den klarar kravet på 40 km/h
    explanation: Moped klass I är uttryckligen förbjuden på motorväg, trots att den går fortare än 40 km/h. Mopedbilen är inget undantag.
  en:
    text: May you drive past this sign in a moped car that does 45 km/h?
    correct: No, it is a class I moped
    wrong:
      - Yes, it has four wheels and a body
      - Yes, with hazard lights
      - Yes, it meets the 40 km/h requirement
    explanation: Class I mopeds are expressly banned from motorways, even though they exceed 40 km/h. The moped car is no exception.

- key: moped-where-no-motor-vehicles
  learningPoint: prohibitory-signs
  categories: [moped]
  image: signs/C3
  source: 2007:90 2 kap. 8 §
  sv:
    text: Märket har ingen tilläggstavla. Vilka tvåhjuliga mopeder får köra förbi det?
    correct: Bara klass II
    wrong:
      - Bara klass I
      - Båda klasserna
      - Ingen av klasserna
    explanation: Märket förbjuder alla motordrivna fordon utom moped klass II. Ska även klass II stoppas står det på en tilläggstavla.
  en:
    text: The sign has no additional plate. Which two-wheeled mopeds may be ridden past it?
    correct: Class II only
    wrong:
      - Class I only
      - Both classes
      - Neither class
    explanation: The sign prohibits all power-driven vehicles except class II mopeds. If class II is also to be stopped, an additional plate says so.

- key: moped-where-motorcycle-ban
  learningPoint: prohibitory-signs
  categories: [moped]
  image: signs/C5
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör EU-moped och din kompis kör moped klass II. Vem får fortsätta förbi märket?
    correct: Min kompis, men inte jag
    wrong:
      - Jag, men inte min kompis
      - Vi båda, eftersom ingen kör motorcykel
      - Ingen av oss
    explanation: Märket gäller motorcykel och moped klass I, fast det bara visar en motorcykel. Klass II omfattas inte.
  en:
    text: You are riding an EU moped and your friend a class II moped. Who may continue past the sign?
    correct: My friend, but not me
    wrong:
      - Me, but not my friend
      - Both of us, as neither is on a motorcycle
      - Neither of us
    explanation: The sign applies to motorcycles and class I mopeds, although it only shows a motorcycle. Class II is not included.

- key: moped-where-moped-symbol
  learningPoint: prohibitory-signs
  categories: [moped]
  image: signs/C11
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vid en tunnel står det här märket utan tilläggstavla. Får du köra igenom med moped klass I?
    correct: Ja, förbudet gäller klass II
    wrong:
      - Nej, förbudet gäller alla mopeder
      - Nej, förbudet gäller just klass I
      - Ja, men bara med elmoped
    explanation: Märket betyder förbud mot moped klass II. Om det också gäller klass I visas det på en tilläggstavla.
  en:
    text: This sign stands at a tunnel, with no additional plate. May you ride through on a class I moped?
    correct: Yes, the ban applies to class II
    wrong:
      - No, the ban applies to all mopeds
      - No, the ban applies to class I in particular
      - Yes, but only if it is electric
    explanation: The sign means no class II mopeds. If it also applies to class I, an additional plate shows this.

- key: moped-where-bicycle-ban
  learningPoint: prohibitory-signs
  categories: [moped]
  image: signs/C10
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vilka fordon förbjuder det här märket när det saknar tilläggstavla?
    correct: Cykel och moped klass II
    wrong:
      - Cykel och moped av båda klasserna
      - Cykel och moped klass I
      - Alla fordon med två hjul
    explanation: Klass II följer här cykeln. Med klass I får du köra vidare, om ingen tilläggstavla säger något annat.
  en:
    text: Which vehicles does this sign prohibit when it has no additional plate?
    correct: Bicycles and class II mopeds
    wrong:
      - Bicycles and mopeds of both classes
      - Bicycles and class I mopeds
      - All vehicles with two wheels
    explanation: Here class II goes with the bicycle. On class I you may continue, unless an additional plate says otherwise.

- key: moped-where-more-than-two-wheels
  learningPoint: prohibitory-signs
  categories: [moped]
  image: signs/C4
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vilket av de här AM-fordonen får du köra förbi märket?
    correct: En tvåhjulig moped klass I
    wrong:
      - En trehjulig flakmoped klass II
      - En mopedbil
      - En A-traktor
    explanation: Märket förbjuder motordrivna fordon med fler än två hjul. Här är det antalet hjul som avgör, inte mopedens klass.
  en:
    text: Which of these AM vehicles may you take past the sign?
    correct: A two-wheeled class I moped
    wrong:
      - A three-wheeled class II cargo moped
      - A moped car
      - An A-tractor
    explanation: The sign prohibits power-driven vehicles with more than two wheels. Here the number of wheels decides, not the moped's class.

- key: moped-where-no-entry
  learningPoint: prohibitory-signs
  categories: [moped]
  image: signs/C1
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §; 1998:1276 1 kap. 4 §
  sv:
    text: Du kör moped klass II och ska till ett hus 30 meter bakom det här märket. Vad får du göra?
    correct: Kliva av och leda mopeden dit
    wrong:
      - Köra in, eftersom klass II följer cykelns regler
      - Köra in, om jag håller gångfart
      - Köra dit på gångbanan
    explanation: Förbud mot infart gäller alla fordon, även cyklar. Leder du mopeden är du gående, och då gäller märket inte dig.
  en:
    text: You are on a class II moped and are going to a house 30 metres beyond this sign. What may you do?
    correct: Get off and wheel the moped there
    wrong:
      - Ride in, because class II follows the rules for bicycles
      - Ride in, if I keep to walking speed
      - Ride there on the pavement
    explanation: No entry applies to all vehicles, including bicycles. If you wheel the moped you are a pedestrian, and the sign does not apply to you.

- key: moped-where-pedestrian-street
  learningPoint: special-streets
  categories: [moped]
  image: signs/E7
  source: 1998:1276 8 kap. 1 §
  sv:
    text: Du vill ta en genväg till skolan längs den här gatan på din moped klass II. Får du köra där?
    correct: Nej, men jag får korsa gatan
    wrong:
      - Ja, på samma villkor som en cyklist
      - Ja, innan butikerna öppnar
      - Nej, och jag får inte heller korsa den
    explanation: På en gågata får motordrivna fordon inte köra igenom, och dit hör båda mopedklasserna. Att korsa gatan i gångfart är tillåtet.
  en:
    text: You want to take a short cut to school along this street on your class II moped. May you ride there?
    correct: No, but I may cross the street
    wrong:
      - Yes, on the same terms as a cyclist
      - Yes, before the shops open
      - No, and I may not cross it either
    explanation: Power-driven vehicles, which include both moped classes, may not travel along a pedestrian street. Crossing it at walking speed is allowed.

- key: moped-where-cycle-street
  learningPoint: special-streets
  categories: [moped]
  image: signs/E33
  source: 1998:1276 8 kap. 1 a §
  sv:
    text: Vad gäller för dig på moped klass I efter det här märket?
    correct: Högst 30 km/h, och jag anpassar farten till cyklisterna
    wrong:
      - Jag får inte köra här, för gatan är en cykelbana
      - Högst 45 km/h om inga cyklister syns
      - Jag får köra, men bara i gångfart
    explanation: En cykelgata är ingen cykelbana, så motorfordon får köra där. Farten är högst 30 km/h och ska anpassas till cykeltrafiken.
  en:
    text: What applies to you on a class I moped after this sign?
    correct: At most 30 km/h, and I adapt my speed to the cyclists
    wrong:
      - I may not ride here, as the street is a cycle path
      - At most 45 km/h if no cyclists are in sight
      - I may ride, but only at walking speed
    explanation: A cycle street is not a cycle path, so motor vehicles may use it. The limit is 30 km/h and your speed must be adapted to the cycle traffic.

- key: moped-where-divided-path
  learningPoint: cycle-path-two
  categories: [moped]
  image: signs/D7
  source: 1998:1276 3 kap. 6 §; 2007:90 2 kap. 10 §
  sv:
    text: Du kör moped klass II på en bana med det här märket. Cyklisterna framför dig kör sakta, och de gåendes del är tom. Får du köra om där?
    correct: Nej, jag ska hålla mig på cyklisternas del
    wrong:
      - Ja, så länge jag inte hindrar någon gående
      - Ja, om jag håller gångfart
      - Nej, klass II får inte köra på banan alls
    explanation: Märket delar banan i en gångbana och en cykelbana. Klass II hör hemma på cykelbanan och får inte köras på gångbanan, även om den är tom.
  en:
    text: You are riding a class II moped on a path with this sign. The cyclists ahead are slow, and the pedestrians' part is empty. May you overtake there?
    correct: No, I must stay on the cyclists' part
    wrong:
      - Yes, as long as I obstruct no pedestrian
      - Yes, if I keep to walking speed
      - No, class II may not use the path at all
    explanation: The sign divides the path into a footpath and a cycle path. Class II belongs on the cycle path and may not be ridden on the footpath, even if it is empty.

- key: moped-where-meadow
  learningPoint: terrain
  categories: [moped]
  source: 1975:1313 1 §
  sv:
    text: En bonde säger att du gärna får nöjesköra din crossmoped på hans äng i sommar. Vad gäller?
    correct: Det är ändå förbjudet
    wrong:
      - Det är tillåtet, eftersom markägaren bestämmer
      - Det är tillåtet enligt allemansrätten
      - Det är tillåtet med klass II
    explanation: Nöjeskörning med motordrivna fordon på barmark i terrängen är förbjuden i lag. Varken markägarens lov eller allemansrätten ändrar det.
  en:
    text: A farmer says you are welcome to ride your off-road style moped for fun on his meadow this summer. What applies?
    correct: It is still prohibited
    wrong:
      - It is allowed, because the landowner decides
      - It is allowed under the right of public access
      - It is allowed on class II
    explanation: Riding power-driven vehicles for fun off road on bare ground is prohibited by law. Neither the landowner's consent nor the right of public access changes that.

- key: moped-where-parking-fee
  learningPoint: parking
  categories: [moped]
  image: signposts/moped-parking-fee
  source: 1998:1276 3 kap. 49 a §
  sv:
    text: Du ställer din EU-moped på gatan vid den här skyltningen. Behöver du betala?
    correct: Ja, avgiften gäller också moped klass I
    wrong:
      - Nej, avgiften gäller bara fordon med fyra hjul
      - Nej, inte om jag delar ruta med en bil
      - Ja, men först efter en timme
    explanation: Klass I följer samma parkeringsregler som bilar och motorcyklar. Att mopeden tar liten plats ger inget undantag, om inte skyltningen säger det.
  en:
    text: You leave your EU moped in the street at these signs. “Avgift” means fee. Do you have to pay?
    correct: Yes, the fee also covers class I mopeds
    wrong:
      - No, the fee only covers four-wheeled vehicles
      - No, not if I share a bay with a car
      - Yes, but only after an hour
    explanation: Class I follows the same parking rules as cars and motorcycles. Taking up little room is no exception, unless the signs say so.

- key: moped-where-overtaken-despite-sign
  learningPoint: being-overtaken
  categories: [moped]
  image: signs/C27
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör tvåhjulig moped och har passerat det här märket. Vad ska du räkna med?
    correct: Att bilar får köra om mig
    wrong:
      - Att inga fordon får köra om mig
      - Att bara motorcyklar får köra om mig
      - Att jag får köras om bara om jag kör klass II
    explanation: Förbudet gäller inte omkörning av tvåhjuliga mopeder och motorcyklar. Fortsätt alltså att hålla till höger och ha uppsikt bakåt.
  en:
    text: You are riding a two-wheeled moped and have passed this sign. What should you expect?
    correct: That cars may overtake me
    wrong:
      - That no vehicle may overtake me
      - That only motorcycles may overtake me
      - That I may be overtaken only if I am on class II
    explanation: The ban does not cover overtaking two-wheeled mopeds and motorcycles. So keep right and keep watching behind you.

- key: moped-where-pass-a-tractor
  learningPoint: overtaking
  categories: [moped]
  image: signs/C27
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör EU-moped och hinner ikapp en A-traktor där det här märket gäller. Får du köra om den?
    correct: Nej, förbudet gäller även mig
    wrong:
      - Ja, märket gäller inte mopedförare
      - Ja, eftersom den har LGF-skylt
      - Ja, på höger sida
    explanation: Märket förbjuder alla förare att köra om motordrivna fordon med fler än två hjul. Undantaget gäller när mopeden blir omkörd, inte när den kör om.
  en:
    text: You are riding an EU moped and catch up with an A-tractor where this sign applies. May you overtake it?
    correct: No, the ban applies to me too
    wrong:
      - Yes, the sign does not apply to moped riders
      - Yes, because it has an LGF plate
      - Yes, on the right
    explanation: The sign forbids all drivers to overtake power-driven vehicles with more than two wheels. The exception applies when the moped is being overtaken, not when it overtakes.

- key: moped-where-risks-beside-queue
  learningPoint: overtaking
  categories: [moped]
  image: scenes/moped-slow-queue
  source: 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 32 §
  sv:
    text: Bilkön har nästan stannat, och du tänker köra förbi till höger med moped A. Vad ska främst bestämma din fart?
    correct: Att en passagerare kan öppna en dörr
    wrong:
      - Att jag ska hinna förbi innan kön börjar rulla
      - Att vägens fartgräns tillåter 40 km/h
      - Att mopeden går stadigare i högre fart
    explanation: Få i kön räknar med trafik på höger sida, och mellan bilarna och kanten kan du inte väja. Du får köra om där bara om det kan ske utan fara, så håll en fart där du kan stanna direkt.
  en:
    text: The queue has almost stopped, and you intend to pass it on the right on moped A. What should mainly decide your speed?
    correct: That a passenger may open a door
    wrong:
      - That I should get past before the queue moves
      - That the road's limit allows 40 km/h
      - That the moped is steadier at a higher speed
    explanation: Few people in the queue expect traffic on the right, and between the cars and the kerb you cannot swerve. You may overtake there only if it is safe, so keep a speed at which you can stop at once.

- key: moped-where-pass-cyclist
  learningPoint: overtaking
  categories: [moped]
  image: scenes/moped-cyclist-ahead
  source: 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 33 §
  sv:
    text: Du kör moped A och hinner ikapp cyklisten, som ska rakt fram. Hur kör du om?
    correct: Till vänster, med gott avstånd i sidled
    wrong:
      - Till höger, som mopeder får göra
      - På den sida där det finns mest plats
      - Till vänster, så tätt som möjligt
    explanation: Rätten att köra om till höger gäller inte när du kör om en cykel eller en annan moped. Lämna god marginal, för cyklisten kan vingla.
  en:
    text: You are riding moped A and catch up with the cyclist, who is going straight on. How do you overtake?
    correct: On the left, leaving plenty of room
    wrong:
      - On the right, as mopeds may do
      - On whichever side has more room
      - On the left, as close as possible
    explanation: The right to overtake on the right does not apply when you pass a bicycle or another moped. Leave a good margin, because the cyclist may wobble.

- key: moped-where-park-on-pavement
  learningPoint: parking
  categories: [moped]
  source: 1998:1276 3 kap. 48 §
  sv:
    text: Det finns ett cykelställ på gångbanan utanför affären. Vilken moped får parkeras där?
    correct: En tvåhjulig klass II
    wrong:
      - En tvåhjulig klass I
      - Alla tvåhjuliga mopeder
      - Alla eldrivna mopeder
    explanation: Bara tvåhjuliga cyklar och tvåhjuliga mopeder klass II får stå på en gång- eller cykelbana. Klass I parkeras som en motorcykel.
  en:
    text: There is a bicycle rack on the pavement outside the shop. Which moped may be parked there?
    correct: A two-wheeled class II
    wrong:
      - A two-wheeled class I
      - Any two-wheeled moped
      - Any electrically driven moped
    explanation: Only two-wheeled bicycles and two-wheeled class II mopeds may stand on a pavement or cycle path. Class I is parked like a motorcycle.

- key: moped-where-motorcycle-bay
  learningPoint: parking
  categories: [moped]
  image: signposts/moped-parking-motorcycle
  source: 2007:90 2 kap. 28 §
  sv:
    text: Får du parkera din tvåhjuliga moped klass I vid den här skyltningen?
    correct: Ja, symbolen omfattar min moped
    wrong:
      - Nej, platsen är bara för motorcyklar
      - Nej, den ska stå i ett cykelställ
      - Ja, men högst en timme
    explanation: Motorcykelsymbolen på en tilläggstavla betyder tvåhjulig motorcykel och tvåhjulig moped klass I. Någon tidsgräns på en timme visas inte.
  en:
    text: May you park your two-wheeled class I moped at these signs?
    correct: Yes, the symbol covers my moped
    wrong:
      - No, the space is for motorcycles only
      - No, it belongs in a bicycle rack
      - Yes, but for one hour at most
    explanation: The motorcycle symbol on an additional plate means two-wheeled motorcycles and two-wheeled class I mopeds. No one-hour limit is shown.

- key: moped-where-no-parking-sign
  learningPoint: parking
  categories: [moped]
  image: signs/C35
  source: 2007:90 2 kap. 8 §; 1998:1276 3 kap. 48 §
  sv:
    text: Du ska handla i tio minuter och vill ställa din EU-moped vid kanten där märket gäller. Vad stämmer?
    correct: Jag måste hitta en annan plats
    wrong:
      - Det går bra, märket gäller fordon med fyra hjul
      - Det går bra om jag rullar upp den på gångbanan
      - Det går bra i högst en kvart
    explanation: Parkeringsförbudet gäller även mopeder, och att lämna mopeden för att handla är parkering. På gångbanan får klass I inte stå alls.
  en:
    text: You are going shopping for ten minutes and want to leave your EU moped at the kerb where this sign applies. What is correct?
    correct: I must find another place
    wrong:
      - It is fine, as the sign is for four-wheeled vehicles
      - It is fine if I roll it onto the pavement
      - It is fine for 15 minutes
    explanation: The parking ban also applies to mopeds, and leaving the moped to go shopping is parking. Class I may not stand on the pavement at all.

- key: moped-where-key-left-in
  learningPoint: parking
  categories: [moped]
  source: 1998:1276 3 kap. 50 §
  sv:
    text: Du springer in i kiosken och lämnar mopeden olåst med nyckeln i. Vad säger trafikreglerna?
    correct: Jag är skyldig att hindra obehöriga från att köra den
    wrong:
      - Inget, det är bara en försäkringsfråga
      - Det är tillåtet om motorn är avstängd
      - Det är tillåtet i högst fem minuter
    explanation: Föraren av ett motordrivet fordon ska se till att ingen obehörig kan använda det. Ta därför med nyckeln och lås, även vid korta ärenden.
  en:
    text: You run into the kiosk and leave your moped unlocked with the key in. What do the traffic rules say?
    correct: I am obliged to prevent unauthorised people from riding it
    wrong:
      - Nothing, as it is only a matter of insurance
      - It is allowed if the engine is switched off
      - It is allowed for up to five minutes
    explanation: The driver of a power-driven vehicle must make sure that no unauthorised person can use it. So take the key and lock up, even for short errands.
