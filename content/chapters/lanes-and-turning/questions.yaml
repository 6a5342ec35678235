- key: lanes-lane-on-fast-road
  learningPoint: keep-right
  categories: [car, truck, motorcycle]
  image: scenes/lanes-fast-road
  source: 1998:1276 3 kap. 7 §
  sv:
    text: Du kör fordon A på en väg med två körfält i din riktning. Hastighetsgränsen är 80 km/h och trafiken är gles. Vilket körfält ska du använda?
    correct: Det högra, utom när jag kör om eller ska svänga vänster
    wrong:
      - Vilket som helst, om jag följer hastighetsgränsen
      - Det vänstra, om jag ska köra långt
      - Det som har jämnast beläggning
    explanation: Huvudregeln är att köra i körfältet längst till höger. Du får välja det körfält som passar färden först när gränsen är 70 km/h eller lägre, eller när körfälten är skyltade mot olika mål.
  en:
    text: You are driving vehicle A on a road with two lanes in your direction. The speed limit is 80 km/h and traffic is light. Which lane must you use?
    correct: The right one, except to overtake or turn left
    wrong:
      - Either one, if I keep to the speed limit
      - The left one, if I am going a long way
      - The one with the smoothest surface
    explanation: The main rule is to use the lane furthest to the right. You may choose the lane that suits your journey only where the limit is 70 km/h or lower, or where the lanes are signed for different destinations.

- key: lanes-conditions-for-lane-choice
  learningPoint: lane-choice
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 7 §
  sv:
    text: Vägen har två markerade körfält i din riktning och saknar körfältsvägvisare. När får du välja det körfält som passar din fortsatta färd bäst?
    correct: När hastighetsgränsen är högst 70 km/h
    wrong:
      - När jag själv kör i högst 70 km/h
      - När hastighetsgränsen är minst 80 km/h
      - När vägen är huvudled, oavsett hastighetsgräns
    explanation: Det krävs minst två markerade körfält i din riktning och en gräns på högst 70 km/h. Det är vägens hastighetsgräns som räknas, inte din egen fart.
  en:
    text: The road has two marked lanes in your direction and no lane direction signs. When may you choose the lane that best suits your onward journey?
    correct: When the speed limit is 70 km/h or lower
    wrong:
      - When my own speed is 70 km/h or lower
      - When the speed limit is 80 km/h or higher
      - When it is a priority road, whatever the limit
    explanation: There must be at least two marked lanes in your direction and a limit of no more than 70 km/h. It is the road's speed limit that counts, not your own speed.

- key: lanes-lane-direction-signs
  learningPoint: lane-choice
  categories: [car, truck, motorcycle]
  image: signs/F8
  source: 1998:1276 3 kap. 7 §
  sv:
    text: Sådana här märken visar olika mål över körfälten på en 90-väg. Ditt mål står över det vänstra körfältet. Vad gäller?
    correct: Jag får köra i det vänstra körfältet
    wrong:
      - Jag får använda det först när jag kör om någon
      - Jag ska ligga till höger tills vägen delar sig
      - Jag måste ner i 70 km/h för att få använda det
    explanation: När körfältsvägvisare anvisar körfälten för olika mål får du använda det som passar din färd. Det gäller oavsett hastighetsgräns.
  en:
    text: Signs like this show different destinations above the lanes of a 90 km/h road. Your destination is above the left lane. What applies?
    correct: I may drive in the left lane
    wrong:
      - I may not use it until I overtake someone
      - I must keep right until the road divides
      - I must slow to 70 km/h before I may use it
    explanation: When lane direction signs assign the lanes to different destinations, you may use the one that suits your journey. That applies whatever the speed limit.

- key: lanes-four-lanes-left-half
  learningPoint: lanes-left-of-centre
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-four-lane-queue
  source: 1998:1276 3 kap. 8 §
  sv:
    text: Du kör fordon A. Det är kö i båda körfälten i din riktning, men tomt på andra sidan. Får du köra förbi kön till vänster om mitten?
    correct: Nej, inte på en körbana med fyra körfält
    wrong:
      - Ja, om sikten är fri
      - Ja, om jag ska svänga vänster längre fram
      - Ja, om jag håller mig i körfältet närmast mitten
    explanation: På en dubbelriktad körbana med fyra eller fler körfält får du inte använda körfälten till vänster om mitten. Fri sikt eller en kommande sväng ger inget undantag.
  en:
    text: You are driving vehicle A. Both lanes in your direction are queuing, but the other side is empty. May you pass the queue to the left of the centre?
    correct: No, not on a carriageway with four lanes
    wrong:
      - Yes, if the view is clear
      - Yes, if I am going to turn left further on
      - Yes, if I stay in the lane nearest the centre
    explanation: On a two-way carriageway with four or more lanes, you must not use the lanes to the left of the centre. A clear view or a turn ahead makes no exception.

- key: lanes-straddling-lane-line
  learningPoint: stay-in-lane
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-straddling
  source: 1998:1276 3 kap. 9 §
  sv:
    text: Föraren i B vet inte vilket körfält som blir rätt och kör därför länge på linjen. Är det tillåtet?
    correct: Nej, hela fordonet ska vara i ett körfält
    wrong:
      - Ja, eftersom linjen är streckad
      - Ja, om föraren blinkar hela tiden
      - Ja, om gränsen är högst 50 km/h
    explanation: När körfälten är markerade ska hela fordonet köras inom ett av dem. En streckad linje får korsas vid ett körfältsbyte, men du får inte ligga kvar på den.
  en:
    text: The driver of B does not know which lane will be right and so keeps driving on the line. Is that allowed?
    correct: No, the whole vehicle must be within one lane
    wrong:
      - Yes, because the line is broken
      - Yes, if the driver keeps indicating
      - Yes, if the limit is 50 km/h or lower
    explanation: Where lanes are marked, the whole vehicle must stay within one of them. A broken line may be crossed to change lanes, but you must not stay on it.

- key: lanes-island-in-the-middle
  learningPoint: traffic-islands
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/lanes-island
  source: 1998:1276 3 kap. 13 §
  sv:
    text: Du kör fordon A på en gata med trafik åt båda hållen. Mitt i gatan ligger en refug utan vägmärken. Hur passerar du den?
    correct: Till höger
    wrong:
      - På valfri sida, eftersom märken saknas
      - Till vänster, om jag strax ska svänga vänster
      - På valfri sida, om jag inte får möte
    explanation: En refug mitt i en dubbelriktad körbana ska passeras till höger, även utan märke. På en enkelriktad gata får du välja sida om inget märke säger annat.
  en:
    text: You are driving vehicle A on a two-way street. In the middle there is a traffic island with no signs. How do you pass it?
    correct: On the right
    wrong:
      - On either side, because there are no signs
      - On the left, if I am about to turn left
      - On either side, if nothing is coming
    explanation: An island in the middle of a two-way carriageway must be passed on the right, even without a sign. In a one-way street you may choose either side unless a sign says otherwise.

- key: lanes-lane-change-vehicle-close
  learningPoint: lane-change
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/lanes-change-vehicle-close
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 66 §
  sv:
    text: Du kör fordon A och blinkar för att byta till vänster körfält före en sväng. B ligger strax bakom i det körfältet. Vad gäller?
    correct: Jag får byta först när det kan ske utan fara eller onödigt hinder
    wrong:
      - Jag får byta direkt, eftersom jag har gett tecken
      - Jag får byta direkt, eftersom jag ligger före B
      - B ska väja för mig enligt högerregeln
    explanation: Det är du som byter körfält som ansvarar för att det går säkert. B ska underlätta, men ditt tecken ger dig ingen rätt att köra in.
  en:
    text: You are driving vehicle A and indicating to move into the left lane before a turn. B is just behind in that lane. What applies?
    correct: I may change only when it causes no danger or needless obstruction
    wrong:
      - I may change at once, because I have signalled
      - I may change at once, because I am ahead of B
      - B must give way to me under the right-hand rule
    explanation: As the one changing lanes, you are responsible for doing it safely. B should make it easier, but your signal gives you no right to move in.

- key: lanes-helping-lane-change
  learningPoint: helping-others-in
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-other-wants-in
  source: 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A. B ligger en bit framför dig och blinkar för att komma in i ditt körfält. Vad ska du göra?
    correct: Anpassa farten så att B lättare kommer in
    wrong:
      - Hålla exakt samma fart, eftersom ansvaret är B:s
      - Öka farten och stänga luckan
      - Stanna helt tills B har bytt körfält
    explanation: När du ser att någon vill in i ditt körfält ska du anpassa farten så att det underlättas. Det räcker oftast att släppa gasen, medan ett tvärt stopp skapar fara.
  en:
    text: You are driving vehicle A. B is a little ahead and is indicating to move into your lane. What must you do?
    correct: Adjust my speed to help B move in
    wrong:
      - Keep exactly the same speed, as it is up to B
      - Speed up and close the gap
      - Stop completely until B has changed lanes
    explanation: When you see that someone wants to enter your lane, you must adjust your speed to make it easier. Easing off is usually enough, whereas a sudden stop creates danger.

- key: lanes-last-check-before-change
  learningPoint: blind-spot-check
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 43 §; driving technique
  sv:
    text: Du har tittat i speglarna och gett tecken. Vad ska du göra precis innan du styr över i nästa körfält?
    correct: Kontrollera döda vinkeln
    wrong:
      - Bromsa lätt för att varna dem bakom
      - Stänga av blinkersen
      - Titta på hastighetsmätaren
    explanation: Snett bakom dig finns ett område som de vanliga speglarna inte visar, och där kan ett helt fordon döljas. Tecknet ska vara på tills bytet är klart.
  en:
    text: You have checked your mirrors and signalled. What should you do just before steering into the next lane?
    correct: Check the blind spot
    wrong:
      - Brake lightly to warn those behind
      - Cancel the indicator
      - Take a look at the speedometer
    explanation: Diagonally behind you is an area that the ordinary mirrors do not show, and a whole vehicle can be hidden there. The signal stays on until the change is complete.

- key: lanes-solid-lane-line
  learningPoint: solid-lines
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-wrong-lane-solid
  source: 1998:1276 3 kap. 9 §; 2007:90 4 kap. 9 §
  sv:
    text: Du kör fordon A och skulle rakt fram, men har hamnat i körfältet för högersväng. Linjen till vänster om dig är heldragen. Vad gör du?
    correct: Svänger höger och söker en ny väg
    wrong:
      - Byter körfält om det är tomt bakom mig
      - Kör rakt fram från det körfält jag ligger i
      - Backar tills linjen är streckad
    explanation: Du får inte byta körfält över en heldragen linje, och då måste du också följa pilen i ditt körfält. Det gäller även när ingen annan är i närheten.
  en:
    text: You are driving vehicle A and meant to go straight on, but have ended up in the right-turn lane. The line on your left is solid. What do you do?
    correct: Turn right and find another route
    wrong:
      - Change lanes if there is nobody behind me
      - Go straight on from the lane that I am in
      - Reverse until the line is broken
    explanation: You must not change lanes across a solid line, and you then also have to follow the arrow in your lane. That applies even when nobody else is near.

- key: lanes-solid-line-to-property
  learningPoint: solid-lines
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 11 §
  sv:
    text: Du ska svänga vänster in till en fastighet. Mittlinjen är heldragen och inget märke förbjuder svängen. Vad gäller?
    correct: Jag får korsa linjen om jag är särskilt försiktig
    wrong:
      - Jag måste köra vidare och vända någon annanstans
      - Linjen får korsas av de boende, men inte av besökare
      - Jag får korsa linjen om gränsen är högst 50 km/h
    explanation: En heldragen linje får korsas när det behövs för att komma till eller från en fastighet. Undantaget gäller alla förare, men kräver särskild försiktighet.
  en:
    text: You want to turn left into a property. The centre line is solid and no sign prohibits the turn. What applies?
    correct: I may cross the line if I take special care
    wrong:
      - I must drive on and turn round somewhere else
      - Residents may cross the line, but visitors may not
      - I may cross the line if the limit is 50 km/h or less
    explanation: A solid line may be crossed when that is needed to get to or from a property. The exception applies to all drivers but requires special care.

- key: lanes-weaving-between-lanes
  learningPoint: limits-on-lane-changes
  categories: [car, truck, motorcycle]
  image: scenes/lanes-dense-queue
  source: 1998:1276 3 kap. 9 §
  sv:
    text: Du kör fordon A i vänster körfält, och det är tät kö i båda körfälten. Av vilket skäl får du byta till det högra?
    correct: Jag ska svänga höger i nästa korsning
    wrong:
      - Kön till höger rullar lite fortare just nu
      - Jag ser dåligt bakom fordonet framför
      - Det har öppnat sig en lucka
    explanation: I tät kö får du som inte ligger längst till höger byta körfält för att stanna, parkera eller placera dig inför en korsning. Att vinna några meter är inget giltigt skäl.
  en:
    text: You are driving vehicle A in the left lane, with dense queues in both lanes. For which reason may you change to the right lane?
    correct: I am turning right at the next junction
    wrong:
      - The queue on the right is moving a bit faster
      - I cannot see well past the vehicle ahead
      - A gap has opened up
    explanation: In dense queues, a driver who is not in the far right lane may change lanes to stop, park or get in position for a junction. Gaining a few metres is no valid reason.

- key: lanes-both-aim-for-middle-lane
  learningPoint: blind-spot-check
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-three-lanes
  source: 1998:1276 3 kap. 43 §; driving technique
  sv:
    text: Du kör fordon A och ska byta till det tomma mittkörfältet, på väg mot en vänstersväng. Varför behöver du ändå hålla ögonen på B?
    correct: B kan byta till samma körfält samtidigt
    wrong:
      - B har rätt till mittkörfältet före mig
      - Jag får inte byta när B är i närheten
      - B måste bekräfta mitt tecken
    explanation: Två förare kan se samma lucka från var sitt håll. Ingen av er har förtur, utan båda ska byta bara om det kan ske utan fara.
  en:
    text: You are driving vehicle A and moving to the empty middle lane on your way to a left turn. Why do you still need to watch B?
    correct: B may move into the same lane at the same time
    wrong:
      - B has a right to the middle lane before me
      - I may not change lanes while B is near
      - B has to acknowledge my signal
    explanation: Two drivers can spot the same gap from opposite sides. Neither of you has priority; each may change only if it can be done without danger.

- key: lanes-merge-sign
  learningPoint: merging
  categories: [car, truck, motorcycle, moped]
  image: signs/E15
  source: 1998:1276 3 kap. 44 §; 2007:90 2 kap. 12 §
  sv:
    text: Vad gäller där två körfält går ihop efter det här märket?
    correct: Förarna i båda körfälten ska anpassa sig till varandra
    wrong:
      - Förarna i vänster körfält har väjningsplikt
      - Förarna i höger körfält har väjningsplikt
      - Körfältet med längst kö ska tömmas först
    explanation: Märket betyder sammanvävning, där alla ska visa ömsesidig hänsyn. Inget körfält går före det andra, och i kö fungerar det bäst om vartannat fordon kör.
  en:
    text: What applies where two lanes become one after this sign?
    correct: Drivers in both lanes must adapt to each other
    wrong:
      - Drivers in the left lane have to give way
      - Drivers in the right lane have to give way
      - The lane with the longer queue goes first
    explanation: The sign means merging, where everyone must show mutual consideration. Neither lane has priority, and in a queue it works best if vehicles take turns.

- key: lanes-lane-change-arrow
  learningPoint: lane-change
  categories: [car, truck, motorcycle, moped]
  image: signs/M20
  source: 2007:90 4 kap. 9 §; 1998:1276 3 kap. 43 §
  sv:
    text: Den här pilen är målad i ditt körfält. Vad ska du göra?
    correct: Byta körfält så snart det kan ske säkert
    wrong:
      - Svänga av vägen i nästa korsning
      - Byta körfält genast, eftersom de andra ska väja
      - Sänka farten inför en skarp kurva
    explanation: Pilen visar att du snarast måste byta körfält. De vanliga reglerna för körfältsbyte gäller, så du får inte tränga dig in.
  en:
    text: This arrow is painted in your lane. What must you do?
    correct: Change lanes as soon as it is safe
    wrong:
      - Turn off at the next junction
      - Change lanes at once, as the others must give way
      - Slow down for a sharp bend ahead
    explanation: The arrow shows that you must change lanes as soon as possible. The usual rules for lane changes apply, so you must not force your way in.

- key: lanes-pulling-out-from-kerb
  learningPoint: moving-off
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-moving-off
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 65 §
  sv:
    text: Du ska starta från vägkanten med fordon A. B närmar sig bakifrån. Vad gäller?
    correct: Jag låter B passera och ger tecken innan jag kör ut
    wrong:
      - B ska släppa ut mig om hastighetsgränsen är högst 50 km/h
      - B ska väja, eftersom jag kommer från höger
      - Jag får köra ut så snart jag har gett tecken
    explanation: Du får starta från vägkanten bara om det kan ske utan fara eller onödigt hinder. Regeln om högst 50 km/h gäller bussar som lämnar en hållplats, inte dig.
  en:
    text: You are about to move off from the kerb in vehicle A. B is approaching from behind. What applies?
    correct: I let B pass and signal before I pull out
    wrong:
      - B must let me out if the speed limit is 50 km/h or lower
      - B must give way, because I come from the right
      - I may pull out as soon as I have signalled
    explanation: You may move off from the kerb only if it causes no danger or needless obstruction. The 50 km/h rule is for buses leaving a bus stop, not for you.

- key: lanes-when-signal-is-required
  learningPoint: when-to-signal
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: I vilken situation ska du ge tecken med blinkers?
    correct: När jag styr ut för att passera en parkerad lastbil
    wrong:
      - När jag följer min väg genom en skarp kurva utan korsning
      - När jag saktar in före ett farthinder
      - När jag kör rakt fram i en korsning
    explanation: Du ska ge tecken vid varje tydlig förflyttning i sidled. Att följa sitt körfält genom en kurva är varken en sväng eller en sidoförflyttning.
  en:
    text: In which situation must you use your indicator?
    correct: When I move out to pass a parked truck
    wrong:
      - When I follow my road round a sharp bend with no junction
      - When I slow down for a speed hump
      - When I go straight on at a junction
    explanation: You must signal for every significant sideways movement. Following your lane round a bend is neither a turn nor a sideways movement.

- key: lanes-signal-in-turn-lane
  learningPoint: when-to-signal
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-left-turn-lane
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du kör fordon A i ett körfält som enbart är till för vänstersväng. Behöver du blinka när du ska svänga?
    correct: Ja, jag ska ge tecken vid varje sväng
    wrong:
      - Nej, pilen i körfältet visar vart jag ska
      - Nej, inte om jag blinkade när jag bytte körfält
      - Nej, inte när det är tomt bakom mig
    explanation: Skyldigheten att ge tecken har inget undantag för svängkörfält. Gående och mötande ser ofta inte pilen i ditt körfält.
  en:
    text: You are driving vehicle A in a lane that is for turning left only. Do you need to indicate for the turn?
    correct: Yes, I must signal for every turn
    wrong:
      - No, the arrow in the lane shows where I am going
      - No, not if I indicated when I changed lanes
      - No, not when there is nobody behind me
    explanation: The duty to signal has no exception for turning lanes. Pedestrians and oncoming drivers often cannot see the arrow in your lane.

- key: lanes-signal-timing-two-turnings
  learningPoint: signal-timing
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du ska svänga höger in till en bensinstation som ligger strax efter en sidogata. På sidogatan väntar en bil. När börjar du blinka?
    correct: När tecknet inte längre kan tolkas som en sväng in på sidogatan
    wrong:
      - Långt före sidogatan, så att alla hinner se det
      - När jag redan har börjat svänga in
      - Inte alls, eftersom en infart inte är en korsning
    explanation: Ett tecken ska ges i god tid men också vara otvetydigt. Blinkar du före sidogatan kan föraren där tro att du ska in på den och köra ut framför dig.
  en:
    text: You are turning right into a petrol station just beyond a side street. A car is waiting in the side street. When do you start indicating?
    correct: When the signal can no longer be taken for a turn into the side street
    wrong:
      - Well before the side street, so that everyone has time to see it
      - When I have already started to turn in
      - Not at all, because an entrance is not a junction
    explanation: A signal must be given in good time but must also be unambiguous. If you indicate before the side street, the driver there may think that you are turning into it and pull out in front of you.

- key: lanes-indicator-still-on
  learningPoint: signal-timing
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du har bytt till höger körfält och ska svänga höger först flera kvarter längre fram. Vad gör du med blinkersen?
    correct: Stänger av den och ger nytt tecken före svängen
    wrong:
      - Låter den vara på, så att tecknet ges i riktigt god tid
      - Stänger av den och svänger sedan utan tecken
      - Låter den vara på tills den slår av själv
    explanation: Tecknet ska upphöra så snart manövern är klar. En blinkers som står på genom flera korsningar lurar andra att tro att du ska svänga där.
  en:
    text: You have moved into the right lane and will not turn right until several blocks further on. What do you do with the indicator?
    correct: Cancel it and signal again before the turn
    wrong:
      - Leave it on, so that the signal is given in really good time
      - Cancel it and later turn without signalling
      - Leave it on until it cancels itself
    explanation: The signal must stop as soon as the manoeuvre is complete. An indicator left on through several junctions misleads others into thinking that you will turn there.

- key: lanes-cyclist-raises-arm
  learningPoint: arm-signals
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: En cyklist framför dig sträcker ena armen rakt upp. Vad betyder tecknet?
    correct: Cyklisten ska stanna eller sakta in hastigt
    wrong:
      - Cyklisten ska fortsätta rakt fram
      - Cyklisten vill att jag kör om
      - Cyklisten ska svänga vänster
    explanation: Den som saknar bromsljus visar med höjd arm att hen ska stanna eller hastigt minska farten. En sväng visas med armen utsträckt åt sidan.
  en:
    text: A cyclist ahead of you raises one arm straight up. What does the signal mean?
    correct: The cyclist is going to stop or slow sharply
    wrong:
      - The cyclist is going straight on
      - The cyclist wants me to overtake
      - The cyclist is going to turn left
    explanation: A rider with no brake light raises an arm to show that they are going to stop or slow sharply. A turn is shown with the arm held out to the side.

- key: lanes-position-for-right-turn
  learningPoint: position-right-turn
  categories: [car, truck, motorcycle, moped]
  image: diagrams/lanes-positions-two-way
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör på en gata med trafik åt båda hållen och ska svänga höger. Ditt fordon har gott om plats i svängen. Vilken placering är rätt?
    correct: Placering 3
    wrong:
      - Placering 2
      - Placering 1
      - Placering 2 eller 3, efter eget val
    explanation: Före en högersväng ska du ligga så nära körbanans högra kant som är lämpligt. Då ser andra vart du ska, och ingen lockas att köra in till höger om dig.
  en:
    text: You are on a two-way street and are going to turn right. Your vehicle has plenty of room for the turn. Which position is correct?
    correct: Position 3
    wrong:
      - Position 2
      - Position 1
      - Position 2 or 3, as I prefer
    explanation: Before a right turn you must keep as close to the right edge of the carriageway as is suitable. Others can then see where you are going, and nobody is tempted to come up on your right.

- key: lanes-position-for-left-turn
  learningPoint: position-left-turn
  categories: [car, truck, motorcycle, moped]
  image: diagrams/lanes-positions-two-way
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Gatan har trafik åt båda hållen, men just nu kommer inget möte. Var placerar du dig före en vänstersväng?
    correct: Vid 2
    wrong:
      - Vid 1
      - Vid 3
      - Vid 1 eller 2, efter eget val
    explanation: Du ska ligga så nära körbanans mitt som möjligt, men på din egen sida. Vid 1 står du i vägen för fordon som svänger in på gatan.
  en:
    text: The street carries two-way traffic, but nothing is coming just now. Where do you position yourself before a left turn?
    correct: At 2
    wrong:
      - At 1
      - At 3
      - At 1 or 2, as I prefer
    explanation: You must keep as close to the centre of the carriageway as possible, but on your own side. At 1 you would be in the way of vehicles turning into the street.

- key: lanes-position-left-turn-one-way
  learningPoint: position-one-way
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/lanes-positions-one-way
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör på gatan i bilden och ska svänga vänster i korsningen. Vilken placering är rätt?
    correct: Placering 1
    wrong:
      - Placering 2
      - Placering 3
      - Placering 2 eller 3, efter eget val
    explanation: Märket visar att gatan är enkelriktad, och då ska du ligga så nära vänsterkanten som möjligt. Mitten är rätt plats bara när gatan har mötande trafik.
  en:
    text: You are driving along the street in the picture and will turn left at the junction. Which position is correct?
    correct: Position 1
    wrong:
      - Position 2
      - Position 3
      - Position 2 or 3, as I prefer
    explanation: The sign shows that the street is one-way, so you must keep as close to the left edge as possible. The centre is the right place only when the street has oncoming traffic.

- key: lanes-lane-before-left-turn
  learningPoint: lane-before-turn
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-two-lanes-before-junction
  source: 1998:1276 3 kap. 25 §
  sv:
    text: Du kör fordon A och ska svänga vänster i korsningen. Det finns inga körfältspilar. Hur gör du?
    correct: Byter till vänster körfält i god tid
    wrong:
      - Svänger från höger körfält, eftersom pilar saknas
      - Byter körfält inne i korsningen
      - Lägger mig på linjen mellan körfälten
    explanation: Finns det flera körfält i din riktning ska du i god tid välja det längst till vänster före en vänstersväng. Från höger körfält skulle du korsa vägen för dem som ska rakt fram.
  en:
    text: You are driving vehicle A and will turn left at the junction. There are no lane arrows. What do you do?
    correct: Move to the left lane in good time
    wrong:
      - Turn from the right lane, because there are no arrows
      - Change lanes inside the junction
      - Drive on the line between the two lanes
    explanation: Where there are several lanes in your direction, you must take the one furthest left in good time before a left turn. From the right lane you would cut across those going straight on.

- key: lanes-reading-lane-arrows
  learningPoint: lane-before-turn
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-arrows-three-vehicles
  source: 2007:90 4 kap. 9 §; 1998:1276 3 kap. 25 §
  sv:
    text: Förarna följer pilarna i sina körfält. Vilka av dem kan köra rakt fram i korsningen?
    correct: B och C
    wrong:
      - A och B
      - Enbart B
      - A, B och C
    explanation: B har en pil rakt fram, och C har en pil som visar både rakt fram och höger. A ligger i körfältet för vänstersväng.
  en:
    text: The drivers follow the arrows in their lanes. Which of them can go straight on at the junction?
    correct: B and C
    wrong:
      - A and B
      - B alone
      - A, B and C
    explanation: B has a straight-on arrow, and C has an arrow showing both straight on and right. A is in the left-turn lane.

- key: lanes-left-turn-oncoming-straight
  learningPoint: turning-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-left-turn-green
  source: 1998:1276 3 kap. 24 §
  sv:
    text: Du kör fordon A och ska svänga vänster. Både du och mötande B har grönt ljus utan pil. Vad gäller?
    correct: Jag väntar tills B har passerat
    wrong:
      - Jag svänger först, eftersom jag har grönt
      - Den som först passerar stopplinjen kör först
      - B väjer när jag har börjat svänga
    explanation: Vanligt grönt ljus låter dig köra in i korsningen, men svängningsregeln gäller ändå. Du får inte hindra mötande trafik när du svänger.
  en:
    text: You are driving vehicle A and turning left. Both you and oncoming B have a green light with no arrow. What applies?
    correct: I wait until B has passed
    wrong:
      - I turn first, because my light is green
      - Whoever crosses the stop line first goes first
      - B gives way once I have started to turn
    explanation: An ordinary green light lets you enter the junction, but the turning rule still applies. You must not obstruct oncoming traffic when you turn.

- key: lanes-left-turn-oncoming-turns-right
  learningPoint: turning-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-same-side-street
  source: 1998:1276 3 kap. 24 §
  sv:
    text: Du kör fordon A och ska svänga vänster. Mötande B ska svänga höger in på samma gata. Vem kör först?
    correct: B, eftersom jag inte får hindra mötande
    wrong:
      - Jag, eftersom jag annars blir stående i korsningen
      - Den som först gav tecken
      - Vi kör samtidigt och väver samman
    explanation: B är mötande trafik även när B svänger höger. Det är du som korsar den mötande körbanehalvan, så du väntar.
  en:
    text: You are driving vehicle A and turning left. Oncoming B is turning right into the same street. Who goes first?
    correct: B, because I must not obstruct oncoming traffic
    wrong:
      - I do, because I would otherwise be left in the junction
      - Whoever signalled first
      - We go together and merge
    explanation: B is oncoming traffic even when turning right. You are the one crossing the oncoming side of the road, so you wait.

- key: lanes-left-into-driveway-cyclist
  learningPoint: turning-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-left-into-driveway
  source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 29 §
  sv:
    text: Du kör fordon A och ska svänga vänster in på en parkering. Cyklisten B kommer emot dig på körbanan. Vad gäller?
    correct: Jag väntar, för svängningsregeln gäller även här
    wrong:
      - Jag svänger, för en infart är ingen korsning
      - Jag svänger om B hinner bromsa
      - B väntar, eftersom jag har gett tecken
    explanation: Svängningsregeln gäller varje gång du lämnar eller korsar körbanan, inte bara i korsningar. En mötande cyklist får inte behöva bromsa för dig.
  en:
    text: You are driving vehicle A and turning left into a car park. Cyclist B is coming towards you on the carriageway. What applies?
    correct: I wait, as the turning rule applies here too
    wrong:
      - I turn, as an entrance is not a junction
      - I turn if B has time to brake
      - B waits, because I have signalled
    explanation: The turning rule applies whenever you leave or cross the carriageway, not just at junctions. An oncoming cyclist must not have to brake for you.

- key: lanes-pedestrian-on-side-street
  learningPoint: turning-and-people-crossing
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-turn-pedestrian
  source: 1998:1276 3 kap. 24 §
  sv:
    text: Du kör fordon A och ska svänga höger. En gående är på väg över gatan som du ska in på. Övergångsställe saknas. Vad gäller?
    correct: Jag låter den gående gå klart
    wrong:
      - Den gående ska stanna, eftersom övergångsställe saknas
      - Jag tutar och svänger före
      - Jag svänger före om jag kommer från en huvudled
    explanation: När du svänger får du inte hindra trafikanter på den körbana du kör in på. Gående är också trafikanter, så det behövs inget övergångsställe.
  en:
    text: You are driving vehicle A and turning right. A pedestrian is crossing the street that you are entering. There is no pedestrian crossing. What applies?
    correct: I let the pedestrian finish crossing
    wrong:
      - The pedestrian must stop, as there is no crossing
      - I hoot and turn first
      - I turn first if I am coming from a priority road
    explanation: When you turn, you must not obstruct road users on the carriageway that you are entering. Pedestrians are road users too, so no crossing is needed.

- key: lanes-cyclist-on-right-when-turning
  learningPoint: traffic-behind-when-turning
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-right-turn-cyclist
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör fordon A och ska svänga höger. Cyklisten B är strax bakom dig på höger sida och ska rakt fram. Vad gör du?
    correct: Låter B passera innan jag svänger
    wrong:
      - Svänger, eftersom jag ligger före B
      - Svänger, eftersom B inte får passera på höger sida
      - Ökar farten och svänger snävt
    explanation: Du får svänga bara om det kan ske utan fara för dem som färdas åt samma håll. Cyklister får köra om på höger sida, så titta bakåt och i döda vinkeln.
  en:
    text: You are driving vehicle A and turning right. Cyclist B is just behind you on your right and going straight on. What do you do?
    correct: Let B pass before I turn
    wrong:
      - Turn, because I am ahead of B
      - Turn, because B may not pass on the right
      - Speed up and turn tightly
    explanation: You may turn only if it causes no danger to those travelling in the same direction. Cyclists are allowed to pass on the right, so check behind and in the blind spot.

- key: lanes-look-behind-before-left-turn
  learningPoint: traffic-behind-when-turning
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-left-turn-overtaken
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör fordon A och blinkar för att svänga vänster. I spegeln ser du att B har börjat köra om dig. Vad gör du?
    correct: Väntar med svängen tills B har passerat
    wrong:
      - Svänger, eftersom B inte får köra om när jag blinkar
      - Styr åt vänster så att B avbryter
      - Svänger snabbt för att hinna före B
    explanation: Du får inte svänga om det innebär fara för någon som kör åt samma håll. Det gäller även om B gör fel som kör om.
  en:
    text: You are driving vehicle A and indicating to turn left. In the mirror you see that B has started to overtake you. What do you do?
    correct: Delay the turn until B has passed
    wrong:
      - Turn, because B may not overtake while I am indicating
      - Steer left so that B drops back
      - Turn quickly to get across ahead of B
    explanation: You must not turn if it endangers someone travelling in the same direction. That applies even if B is wrong to overtake.

- key: lanes-cutting-the-corner
  learningPoint: leaving-the-junction
  categories: [car, truck, motorcycle, moped]
  image: diagrams/lanes-left-turn-paths
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör fordon A och ska svänga vänster. Båda gatorna har trafik åt båda hållen. Vilket spår ska du följa?
    correct: Spår 2
    wrong:
      - Spår 1
      - Spår 1 om sidogatan ser tom ut, annars spår 2
      - Spår 1 om jag har möte, annars spår 2
    explanation: Du ska vara på höger sida av den nya körbanan när du lämnar korsningen. Spår 1 genar över den sida där mötande kan dyka upp.
  en:
    text: You are driving vehicle A and turning left. Both streets carry two-way traffic. Which path should you follow?
    correct: Path 2
    wrong:
      - Path 1
      - Path 1 if the side street looks empty, otherwise path 2
      - Path 1 if there is oncoming traffic, otherwise path 2
    explanation: You must be on the right-hand side of the new carriageway as you leave the junction. Path 1 cuts across the side where oncoming traffic may appear.

- key: lanes-lane-after-turn
  learningPoint: leaving-the-junction
  categories: [car, truck, motorcycle]
  image: scenes/lanes-turn-into-two-lanes
  source: 1998:1276 3 kap. 27 §
  sv:
    text: Du kör fordon A och svänger vänster in på en gata med två körfält i din riktning. Vilket körfält ska du svänga in i?
    correct: Det som passar övrig trafik och min fortsatta färd bäst
    wrong:
      - Det högra, även om jag strax ska svänga vänster igen
      - Det vänstra, även om jag strax ska svänga höger
      - Mitt emellan, tills jag har bestämt mig
    explanation: Har den nya körbanan flera körfält i din riktning svänger du på det sätt som passar trafiken och din fortsatta färd. Ingen regel binder dig till ett bestämt körfält här.
  en:
    text: You are driving vehicle A and turning left into a street with two lanes in your direction. Which lane should you turn into?
    correct: The one that best suits other traffic and my onward journey
    wrong:
      - The right one, even if I am about to turn left again
      - The left one, even if I am about to turn right
      - Between the two, until I have decided
    explanation: If the new carriageway has several lanes in your direction, you turn in the way that suits the traffic and your onward journey. No rule ties you to a particular lane here.

- key: lanes-two-left-turners
  learningPoint: opposing-left-turns
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-both-left
  source: 1998:1276 3 kap. 27 §
  sv:
    text: Du kör fordon A. Både du och mötande B ska svänga vänster. Hur får ni passera varandra?
    correct: Vi får svänga framför varandra om det kan ske utan fara
    wrong:
      - Vi måste köra förbi varandra och svänga bakom varandra
      - En av oss måste vänta tills den andra har svängt
      - Det mindre fordonet måste svänga först
    explanation: Två mötande som båda svänger vänster får hålla till vänster om varandra när det går utan fara eller olägenhet. Ni behöver alltså inte köra runt varandra.
  en:
    text: You are driving vehicle A. Both you and oncoming B are turning left. How may you pass each other?
    correct: We may turn in front of each other if it can be done safely
    wrong:
      - We must drive past each other and turn behind each other
      - One of us must wait until the other has turned
      - The smaller vehicle must turn first
    explanation: Two oncoming drivers who are both turning left may keep to the left of each other when that causes no danger or inconvenience. So you do not have to drive round each other.

- key: lanes-hidden-behind-left-turner
  learningPoint: opposing-left-turns
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-truck-hides-lane
  source: 1998:1276 3 kap. 24 §
  sv:
    text: Du kör fordon A och ska svänga vänster. Den mötande lastbilen B väntar också på att svänga vänster. Vad är viktigast innan du svänger?
    correct: Att se om någon kommer i körfältet bredvid B
    wrong:
      - Att hinna svänga innan B börjar rulla
      - Att B vinkar fram mig
      - Att inte uppehålla fordonen bakom mig
    explanation: Lastbilen skymmer mötande fordon som ska rakt fram, och dem får du inte hindra. Kryp fram tills du ser hela körfältet, även om någon vinkar.
  en:
    text: You are driving vehicle A and turning left. Oncoming truck B is also waiting to turn left. What matters most before you turn?
    correct: Seeing whether anyone is coming in the lane beside B
    wrong:
      - Managing to turn before B moves off
      - Being waved on by B
      - Not holding up the vehicles behind me
    explanation: The truck hides oncoming vehicles that are going straight on, and you must not obstruct them. Creep forward until you can see the whole lane, even if someone waves you on.

- key: lanes-long-vehicle-swings-out
  learningPoint: long-vehicles-turning
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-truck-swings-out
  source: 1998:1276 3 kap. 25 §; driving technique
  sv:
    text: Du kör fordon A. Lastbilen B blinkar åt höger men ligger långt åt vänster. Vad gör du?
    correct: Håller mig bakom, eftersom B behöver plats för att svänga
    wrong:
      - Passerar till höger, eftersom B troligen blinkar åt fel håll
      - Kör upp bredvid B och svänger samtidigt
      - Tutar, eftersom B är felplacerad
    explanation: Ett långt fordon får avvika från den vanliga placeringen om det annars inte kommer runt hörnet. Luckan till höger försvinner i svängen, och föraren kan ha svårt att se dig där.
  en:
    text: You are driving vehicle A. Truck B is indicating right but is positioned well to the left. What do you do?
    correct: Stay behind, because B needs room to turn
    wrong:
      - Pass on the right, because B is probably indicating the wrong way
      - Pull up beside B and turn at the same time
      - Hoot, because B is in the wrong position
    explanation: A long vehicle may depart from the usual position if it cannot otherwise get round the corner. The gap on the right closes during the turn, and the driver may not be able to see you there.

- key: lanes-cyclist-two-stage-turn
  learningPoint: cyclists-turning
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 28 §
  sv:
    text: Vilka får hålla till höger, fortsätta över korsningen och först därefter svänga vänster?
    correct: Cyklister och förare av moped klass II
    wrong:
      - Cyklister och förare av alla slags mopeder
      - Förare av alla tvåhjuliga fordon
      - Förare av traktorer och andra långsamma fordon
    explanation: Den stora svängen är tillåten för cykel och moped klass II. En moped klass I svänger vänster på samma sätt som en bil.
  en:
    text: Who may keep to the right, continue across the junction and only then turn left?
    correct: Cyclists and riders of class II mopeds
    wrong:
      - Cyclists and riders of every kind of moped
      - Riders of all two-wheeled vehicles
      - Drivers of tractors and other slow vehicles
    explanation: The two-stage turn is allowed for bicycles and class II mopeds. A class I moped turns left in the same way as a car.

- key: lanes-wheels-while-waiting
  learningPoint: position-left-turn
  categories: [car, truck]
  image: scenes/lanes-waiting-to-turn
  source: driving technique
  sv:
    text: Du står stilla med fordon A och väntar på att svänga vänster. Hur bör framhjulen stå?
    correct: Rakt fram
    wrong:
      - Åt vänster, så att jag snabbt kommer i väg
      - Åt vänster, så att andra ser vart jag ska
      - Hur som helst, om jag håller foten på bromsen
    explanation: Blir du påkörd bakifrån knuffas fordonet åt det håll som hjulen pekar. Med hjulen åt vänster kan du hamna framför mötande trafik, även om du bromsar.
  en:
    text: You are stationary in vehicle A, waiting to turn left. How should the front wheels be pointing?
    correct: Straight ahead
    wrong:
      - To the left, so that I can get away quickly
      - To the left, so that others see where I am going
      - Any way, if I keep my foot on the brake
    explanation: If you are hit from behind, the vehicle is pushed the way the wheels point. With the wheels to the left you may end up in front of oncoming traffic, even if you are braking.

- key: lanes-u-turn-condition
  learningPoint: u-turns
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-u-turn-oncoming
  source: 1998:1276 3 kap. 46 §
  sv:
    text: Du kör fordon A och vill göra en U-sväng. Mötande B skulle behöva sakta in lite. Får du vända nu?
    correct: Nej, jag får inte hindra någon när jag vänder
    wrong:
      - Nej, U-sväng är förbjuden i tätort
      - Ja, om B inte behöver stanna helt
      - Ja, om jag har gett tecken i god tid
    explanation: Du får vända bara om det kan ske utan fara eller hinder för andra. Det finns inget allmänt förbud i tätort, så vänta tills B har passerat.
  en:
    text: You are driving vehicle A and want to make a U-turn. Oncoming B would have to slow down a little. May you turn now?
    correct: No, I must not obstruct anyone when turning round
    wrong:
      - No, U-turns are prohibited in built-up areas
      - Yes, if B does not have to stop completely
      - Yes, if I have signalled in good time
    explanation: You may turn round only if it causes no danger or obstruction to others. There is no general ban in built-up areas, so wait until B has passed.

- key: lanes-no-u-turn-left-turn
  learningPoint: u-turns
  categories: [car, truck, motorcycle, moped]
  image: signs/C26
  source: 2007:90 2 kap. 8 §
  sv:
    text: Det här märket sitter före en korsning. Du vill svänga vänster in på tvärgatan och vända på en parkering där. Får du det?
    correct: Ja, märket förbjuder U-sväng men inte vänstersväng
    wrong:
      - Nej, märket förbjuder både U-sväng och vänstersväng
      - Nej, märket förbjuder vändning i hela kvarteret
      - Ja, om jag backar in på parkeringen
    explanation: Märket förbjuder U-sväng i den korsning det står vid. En vanlig vänstersväng är tillåten, och parkeringen omfattas inte av förbudet.
  en:
    text: This sign stands before a junction. You want to turn left into the side street and turn round in a car park there. May you?
    correct: Yes, the sign prohibits U-turns but not left turns
    wrong:
      - No, the sign prohibits both U-turns and left turns
      - No, the sign prohibits turning round in the whole block
      - Yes, if I reverse into the car park
    explanation: The sign prohibits U-turns at the junction where it stands. An ordinary left turn is allowed, and the car park is not covered by the ban.

- key: lanes-best-place-to-turn-round
  learningPoint: u-turns
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 46 §; driving technique
  sv:
    text: Du har kört fel på en landsväg och behöver vända. Vilken plats är bäst?
    correct: En parkeringsplats med fri sikt åt båda hållen
    wrong:
      - En bred del av vägen strax efter ett backkrön
      - En kurva där vägrenen är extra bred
      - En raksträcka där mittlinjen är heldragen på min sida
    explanation: Du behöver både se och synas på långt håll, och det är säkrast att vända utanför körbanan. Gott om plats hjälper inte om ett krön eller en kurva döljer dig.
  en:
    text: You have gone the wrong way on a country road and need to turn round. Which place is best?
    correct: A lay-by with a clear view both ways
    wrong:
      - A wide part of the road just beyond a crest
      - A bend with an extra wide shoulder
      - A straight where the centre line is solid on my side
    explanation: You need both to see and to be seen from far away, and it is safest to turn off the carriageway. Plenty of room is no help if a crest or a bend hides you.

- key: lanes-reversing-out-of-bay
  learningPoint: reversing
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-reversing-out
  source: 1998:1276 3 kap. 46 §
  sv:
    text: Du kör fordon A. B backar ut från en parkeringsruta på din högra sida. Vem ska vänta?
    correct: B, eftersom den som backar inte får hindra andra
    wrong:
      - Jag, eftersom B kommer från höger
      - Jag, eftersom B har sämre sikt än jag
      - Den som började röra sig sist
    explanation: Den som backar får göra det bara utan fara eller hinder för andra, så högerregeln hjälper inte B. Var ändå beredd att stanna, eftersom B ser dåligt.
  en:
    text: You are driving vehicle A. B is reversing out of a parking space on your right. Who must wait?
    correct: B, because a reversing driver must not obstruct others
    wrong:
      - I must, because B comes from the right
      - I must, because B has a poorer view than I have
      - Whoever started moving last
    explanation: A driver may reverse only without danger or obstruction to others, so the right-hand rule does not help B. Be ready to stop all the same, since B has a poor view.

- key: lanes-reversing-near-children
  learningPoint: reversing
  categories: [car, truck]
  source: 1998:1276 3 kap. 46 §; driving technique
  sv:
    text: Du ska backa ut från en gård där du nyss såg små barn leka. Nu ser du dem inte. Vad gör du?
    correct: Går ut och tittar bakom fordonet
    wrong:
      - Tutar och backar sedan sakta
      - Backar med varningsblinkers och tittar i speglarna
      - Litar på att backsensorerna varnar
    explanation: Ett litet barn kan vara helt dolt bakom fordonet. Speglar och sensorer missar ibland, och små barn förstår inte en signal, så du måste se efter själv.
  en:
    text: You are about to reverse out of a yard where you just saw small children playing. Now you cannot see them. What do you do?
    correct: Get out and look behind the vehicle
    wrong:
      - Hoot and then reverse slowly
      - Reverse with the hazard lights on, watching the mirrors
      - Rely on the reversing sensors to warn me
    explanation: A small child can be completely hidden behind the vehicle. Mirrors and sensors sometimes miss things, and small children do not understand a horn, so you must look for yourself.

- key: lanes-where-turning-round-is-banned
  learningPoint: u-turns
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 46 §; 1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §
  sv:
    text: Var är det förbjudet att vända även om du inte hindrar någon?
    correct: På en motortrafikled
    wrong:
      - På en huvudled
      - I en korsning med trafiksignaler
      - På en väg där 70 km/h gäller
    explanation: På motorväg och motortrafikled får du varken vända eller backa. På en huvudled eller i en korsning får du vända om det går säkert och inga märken, signalpilar eller linjer hindrar det.
  en:
    text: Where is turning round prohibited even if you obstruct nobody?
    correct: On an expressway
    wrong:
      - On a priority road
      - At a junction with traffic lights
      - On a road with a 70 km/h limit
    explanation: On motorways and expressways you may neither turn round nor reverse. On a priority road or at a junction you may turn round if it is safe and no signs, signal arrows or lines prevent it.

- key: lanes-missed-address-one-way
  learningPoint: one-way-streets
  categories: [car, truck, motorcycle, moped]
  image: signs/E16-straight
  source: 2007:90 2 kap. 12 §; 1998:1276 2 kap. 2 §
  sv:
    text: Du kör på en gata med det här märket och har passerat adressen du skulle till med ett halvt kvarter. Vad gör du?
    correct: Kör runt kvarteret
    wrong:
      - Vänder, om gatan är tom
      - Vänder och kör tillbaka i gångfart
      - Vänder och kör tillbaka tätt intill kanten
    explanation: Gatan är enkelriktad, så fordon får föras bara i pilens riktning. Låg fart eller tom gata ändrar inte det.
  en:
    text: You are on a street with this sign and have gone half a block past the address you wanted. What do you do?
    correct: Drive round the block
    wrong:
      - Turn round, if the street is empty
      - Turn round and go back at walking speed
      - Turn round and go back close to the kerb
    explanation: The street is one-way, so vehicles may travel only in the direction of the arrow. A low speed or an empty street does not change that.

- key: lanes-bus-lane-who
  learningPoint: bus-lanes
  categories: [car, truck, motorcycle, moped]
  image: signs/D10
  source: 1998:1276 8 kap. 2 §
  sv:
    text: Körfältet längst till höger har det här märket, utan tilläggstavla. Vilka får köra där förutom fordon i linjetrafik?
    correct: Cyklister och förare av moped klass II
    wrong:
      - Förare av moped klass I och motorcykel
      - Taxiförare som har passagerare
      - Förare av turistbussar och tunga lastbilar
    explanation: När körfältet ligger till höger får även cykel och moped klass II använda det. Alla andra, också taxi och moped klass I, behöver en tilläggstavla som tillåter det.
  en:
    text: The lane furthest to the right has this sign, with no additional plate. Who may use it besides vehicles in scheduled service?
    correct: Cyclists and riders of class II mopeds
    wrong:
      - Riders of class I mopeds and motorcycles
      - Taxi drivers with passengers
      - Drivers of tourist coaches and heavy trucks
    explanation: When the lane is on the right, bicycles and class II mopeds may use it too. Everyone else, including taxis and class I mopeds, needs an additional plate that allows it.

- key: lanes-bus-lane-before-right-turn
  learningPoint: bus-lanes
  categories: [car, truck, motorcycle]
  image: scenes/lanes-bus-lane-queue
  source: 1998:1276 3 kap. 10 §; 1998:1276 8 kap. 2 §
  sv:
    text: Du kör fordon A i kö och ska svänga höger om 200 meter. Kollektivkörfältet är tomt. Vad gäller?
    correct: Jag får korsa det vid svängen men inte köra längs det
    wrong:
      - Jag får köra i det fram till svängen om jag blinkar
      - Jag får köra i det så länge ingen buss kommer
      - Jag får varken korsa det eller köra i det
    explanation: Ett körfält som är reserverat för andra får du använda bara för att korsa det. Att köra förbi kön där är förbjudet även om du snart ska svänga.
  en:
    text: You are queuing in vehicle A and will turn right in 200 metres. The bus lane is empty. What applies?
    correct: I may cross it at the turn but not drive along it
    wrong:
      - I may drive in it up to the turn if I indicate
      - I may drive in it as long as no bus is coming
      - I may neither cross it nor drive in it
    explanation: You may use a lane reserved for others only to cross it. Passing the queue in it is prohibited even if you are soon turning.

- key: lanes-crossing-bus-lane
  learningPoint: bus-lanes
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-turn-across-bus-lane
  source: 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 10 §
  sv:
    text: Du kör fordon A och ska svänga höger över kollektivkörfältet. Bussen B kommer bakifrån och ska rakt fram. Vad gäller?
    correct: Jag väntar tills bussen har passerat
    wrong:
      - Bussen ska bromsa, eftersom den kommer bakifrån
      - Jag svänger först om jag gav tecken först
      - Bussen får inte passera mig på höger sida
    explanation: Du får svänga bara om det kan ske utan fara eller onödigt hinder för dem som kör åt samma håll. Trafiken i kollektivkörfältet får passera till höger om dig.
  en:
    text: You are driving vehicle A and turning right across the bus lane. Bus B is coming from behind and going straight on. What applies?
    correct: I wait until the bus has passed
    wrong:
      - The bus must brake, because it is coming from behind
      - I turn first if I signalled first
      - The bus may not pass me on the right
    explanation: You may turn only if it causes no danger or needless obstruction to those going the same way. Traffic in the bus lane is allowed to pass on your right.

- key: lanes-bus-lane-hours
  learningPoint: bus-lanes
  categories: [car, truck, motorcycle, moped]
  image: signposts/lanes-bus-lane-hours
  source: 2007:90 2 kap. 10 §; 2007:90 2 kap. 30 §
  sv:
    text: Det är en vanlig tisdag klockan 12. Får du köra i körfältet som har de här märkena?
    correct: Ja, körfältet är inte reserverat vid den tiden
    wrong:
      - Nej, tavlan visar när övrig trafik får köra där
      - Nej, tavlan visar när bussarna går som tätast
      - Ja, men högst ett kvarter
    explanation: Tilläggstavlan anger när märket gäller, här vardagar klockan 7–9. Under övrig tid är det ett vanligt körfält.
  en:
    text: It is 12 noon on an ordinary Tuesday. May you drive in the lane that has these signs?
    correct: Yes, the lane is not reserved at that time
    wrong:
      - No, the plate shows when other traffic may use it
      - No, the plate shows when buses are most frequent
      - Yes, but for one block at most
    explanation: The additional plate states when the sign applies, here on weekdays from 7 to 9. At other times it is an ordinary lane.

- key: lanes-passing-parked-cars
  learningPoint: position-in-lane
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-parked-cars
  source: driving technique
  sv:
    text: Du kör fordon A längs en rad parkerade bilar och har inget möte. Hur placerar du dig?
    correct: Så långt ut att en bildörr kan öppnas
    wrong:
      - Nära bilarna, så att andra lätt kan köra om
      - Intill gatans vänstra kant
      - In mot kanten i varje lucka mellan bilarna
    explanation: En dörr kan öppnas eller någon kan kliva ut mellan bilarna, så du behöver marginal i sidled. Att hålla till höger betyder inte att köra tätt intill hinder.
  en:
    text: You are driving vehicle A past a row of parked cars with nothing coming the other way. How do you position yourself?
    correct: Far enough out for a car door to open
    wrong:
      - Close to the cars, so that others can overtake easily
      - Next to the left kerb
      - In towards the kerb in every gap between the cars
    explanation: A door may open or someone may step out between the cars, so you need a margin at the side. Keeping right does not mean driving close to obstacles.

- key: lanes-reason-to-change-in-town
  learningPoint: limits-on-lane-changes
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-two-lanes-at-fifty
  source: 1998:1276 3 kap. 9 §
  sv:
    text: Du kör fordon A i gles trafik. Vilket är ett tillåtet skäl att byta till vänster körfält här?
    correct: Jag ska köra om ett annat fordon
    wrong:
      - Vänster körfält är tomt just nu
      - Jag vill slippa tänka på trafik från sidogatorna
      - Jag vill hålla nere farten på dem bakom
    explanation: Med två markerade körfält och högst 70 km/h får du byta för att köra om, stanna, parkera eller förbereda en sväng. Att det andra körfältet är tomt eller känns bekvämare räcker inte.
  en:
    text: You are driving vehicle A in light traffic. Which is a permitted reason to move to the left lane here?
    correct: I am going to overtake another vehicle
    wrong:
      - The left lane is empty just now
      - I want to avoid dealing with side-street traffic
      - I want to hold down the speed of those behind
    explanation: With two marked lanes and a limit of 70 km/h or lower, you may change to overtake, stop, park or prepare a turn. The other lane being empty or feeling more comfortable is not enough.

- key: lanes-crossing-two-lanes
  learningPoint: lane-change
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 25 §; driving technique
  sv:
    text: Du ligger längst till höger av tre körfält i tät trafik och ser sent att du skulle svänga vänster i korsningen strax framför dig. Vad gör du?
    correct: Kör vidare och svänger på ett annat ställe
    wrong:
      - Blinkar och korsar båda körfälten i en rörelse
      - Stannar i körfältet tills någon släpper in mig
      - Svänger försiktigt från mitt körfält
    explanation: Du ska välja körfält i god tid och byta ett körfält i taget, med ny kontroll varje gång. Hinner du inte det är en omväg säkrare än att stanna eller tränga sig.
  en:
    text: You are in the far right of three lanes in heavy traffic and realise late that you should turn left at the junction just ahead. What do you do?
    correct: Drive on and turn somewhere else
    wrong:
      - Indicate and cross both lanes in one sweep
      - Stop in my lane until someone lets me in
      - Turn carefully from the lane I am in
    explanation: You must choose your lane in good time and change one lane at a time, checking afresh each time. If there is no time for that, a detour is safer than stopping or pushing in.

- key: lanes-stopping-at-kerb
  learningPoint: when-to-signal
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 65 §
  sv:
    text: Du ska köra in till höger vägkant och stanna. Du har trafik bakom dig. Hur visar du det?
    correct: Med höger blinkers och bromsljus i god tid
    wrong:
      - Med varningsblinkers medan jag bromsar
      - Med höger blinkers när jag har stannat
      - Med en kort ljudsignal
    explanation: Du ger tecken före sidoförflyttningen och bromsar tidigt och mjukt, så att bromsljuset förvarnar. Varningsblinkers visar inte åt vilket håll du ska.
  en:
    text: You are going to pull in to the right-hand kerb and stop. There is traffic behind you. How do you show this?
    correct: With the right indicator and brake light in good time
    wrong:
      - With the hazard lights while I brake
      - With the right indicator once I have stopped
      - With a short hoot
    explanation: You signal before moving sideways and brake early and gently, so that the brake light gives warning. Hazard lights do not show which way you are going.

- key: lanes-mandatory-straight-on
  learningPoint: turning-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/D1-straight
  source: 2007:90 2 kap. 10 §
  sv:
    text: Det här märket sitter före en korsning. Navigatorn säger att du ska svänga höger, och gatan dit ser öppen ut. Vad gör du?
    correct: Kör rakt fram
    wrong:
      - Svänger, eftersom märket är en rekommendation
      - Svänger, eftersom märket betyder enkelriktat
      - Svänger, om gatan saknar infartsförbud
    explanation: Det runda blå märket är ett påbud, så du får köra bara i pilens riktning. Märket för enkelriktad trafik är fyrkantigt och förbjuder inte svängar.
  en:
    text: This sign stands before a junction. Your satnav tells you to turn right, and that street looks open. What do you do?
    correct: Go straight on
    wrong:
      - Turn, because the sign is a recommendation
      - Turn, because the sign means one-way traffic
      - Turn, if the street has no No entry sign
    explanation: The round blue sign is mandatory, so you may go only in the direction of the arrow. The one-way sign is rectangular and does not prohibit turns.

- key: lanes-speed-in-turn
  learningPoint: turning-technique
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du ska svänga höger i en gatukorsning. När bör du ha bromsat färdigt?
    correct: Innan jag börjar svänga
    wrong:
      - Mitt i svängen
      - När jag ser in på den nya gatan
      - När jag rätar upp efter svängen
    explanation: Med rätt fart före svängen kan du ägna dig åt att styra och se efter gående och cyklister. Bromsar du hårt i svängen ska däcken klara två saker på en gång.
  en:
    text: You are going to turn right at a street junction. When should you have finished braking?
    correct: Before I start to turn
    wrong:
      - In mid-turn
      - When I can see into the new street
      - As I straighten up after the turn
    explanation: With the right speed before the turn, you can concentrate on steering and looking for pedestrians and cyclists. If you brake hard in the turn, the tyres have to do two jobs at once.

- key: lanes-parallel-left-turn-lanes
  learningPoint: leaving-the-junction
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-double-left
  source: 1998:1276 3 kap. 27 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A i det högra av två körfält för vänstersväng. B svänger samtidigt bredvid dig. Hur kör du?
    correct: Jag håller mitt spår och kommer ut i höger körfält
    wrong:
      - Jag tar kortaste vägen och kommer ut i vänster körfält
      - Jag väljer fritt, eftersom B ska väja åt höger
      - Jag stannar tills B har svängt klart
    explanation: Svängen ska göras med hänsyn till övrig trafik, och B behöver det vänstra körfältet. Genar du blir det ett körfältsbyte rakt in i B.
  en:
    text: You are driving vehicle A in the right-hand one of two left-turn lanes. B is turning beside you. How do you drive?
    correct: I hold my line and come out in the right lane
    wrong:
      - I take the shortest line and come out in the left lane
      - I choose freely, because B must give way to the right
      - I stop until B has finished turning
    explanation: The turn must be made with regard to other traffic, and B needs the left lane. If you cut in, you are changing lanes straight into B.

- key: lanes-three-lane-two-way-road
  learningPoint: lanes-left-of-centre
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 8 §
  sv:
    text: En körbana har tre körfält och trafik åt båda hållen. Vad gäller för körfältet längst till vänster i din färdriktning?
    correct: Jag får inte köra i det
    wrong:
      - Jag får använda det för att köra om
      - Jag ska använda det före en vänstersväng
      - Jag får använda det när det är kö
    explanation: På en dubbelriktad körbana med tre körfält är fältet längst till vänster till för mötande trafik. Du får inte använda det ens för omkörning.
  en:
    text: A carriageway has three lanes and two-way traffic. What applies to the lane furthest to the left in your direction of travel?
    correct: I must not drive in it
    wrong:
      - I may use it for overtaking
      - I must use it before a left turn
      - I may use it when there is a queue
    explanation: On a two-way carriageway with three lanes, the lane furthest left is for oncoming traffic. You must not use it even for overtaking.

- key: lanes-island-on-one-way-street
  learningPoint: traffic-islands
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 13 §
  sv:
    text: Du kör på en enkelriktad gata och ska snart svänga vänster. Mitt i gatan ligger en refug utan vägmärken. Får du passera till vänster om den?
    correct: Ja, på en enkelriktad gata är båda sidorna tillåtna
    wrong:
      - Nej, en refug ska passeras till höger på alla slags gator
      - Nej, det kräver ett märke med pil åt vänster
      - Ja, men först om högra sidan är blockerad
    explanation: På en enkelriktad körbana får en refug passeras även till vänster, om inget märke säger annat. Kravet på höger sida gäller där det finns mötande trafik.
  en:
    text: You are in a one-way street and will soon turn left. In the middle there is a traffic island with no signs. May you pass to the left of it?
    correct: Yes, in a one-way street both sides are allowed
    wrong:
      - No, an island must be passed on the right in every kind of street
      - No, that takes a sign with an arrow to the left
      - Yes, but not unless the right side is blocked
    explanation: On a one-way carriageway an island may also be passed on the left, unless a sign says otherwise. The keep-right requirement applies where there is oncoming traffic.

- key: lanes-signal-with-nobody-around
  learningPoint: when-to-signal
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du ska svänga höger i en korsning och ser inga andra trafikanter. Vad gäller för blinkersen?
    correct: Jag ska blinka ändå
    wrong:
      - Jag kan låta bli i dagsljus
      - Jag kan låta bli om vägen inte är huvudled
      - Jag kan låta bli, eftersom ingen berörs
    explanation: Du ska ge tecken före varje sväng. Tecknet gör störst nytta för den trafikant som du själv inte har upptäckt.
  en:
    text: You are turning right at a junction and can see no other road users. What applies to the indicator?
    correct: I must indicate all the same
    wrong:
      - I can leave it in daylight
      - I can leave it unless I am on a priority road
      - I can leave it, because nobody is affected
    explanation: You must signal before every turn. The signal is most useful to the road user whom you have not noticed.

- key: lanes-lane-blocked-ahead
  learningPoint: lane-change
  categories: [car, truck, motorcycle, moped]
  image: scenes/lanes-blocked-lane
  source: 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A. En stillastående lastbil blockerar ditt körfält, och B kommer i körfältet bredvid. Vad gäller?
    correct: Jag saktar in och byter körfält när det finns en lucka
    wrong:
      - B har väjningsplikt, eftersom mitt körfält är blockerat
      - Jag får byta utan tecken, eftersom hindret syns
      - Den som först når lastbilen kör först
    explanation: Att köra runt ett hinder är ett vanligt körfältsbyte, och det får ske bara utan fara eller onödigt hinder. B ska underlätta men har ingen väjningsplikt mot dig.
  en:
    text: You are driving vehicle A. A stationary truck is blocking your lane, and B is coming up in the next lane. What applies?
    correct: I slow down and change lanes when there is a gap
    wrong:
      - B has to give way, because my lane is blocked ahead
      - I may change without signalling, as the obstacle is obvious
      - Whoever reaches the truck first goes first
    explanation: Going round an obstacle is an ordinary lane change, which may be made only without danger or needless obstruction. B should make it easier but has no duty to give way to you.
