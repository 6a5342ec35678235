- key: mc-bend-what-sets-lean
  learningPoint: forces
  categories: [motorcycle]
  free: true
  source: physics
  sv:
    text: När måste du luta motorcykeln mest?
    correct: I hög fart i en snäv kurva
    wrong:
      - I hög fart i en vid kurva
      - I låg fart i en snäv kurva
      - I låg fart i en lång och vid kurva
    explanation: Både högre fart och mindre radie kräver större sidkraft, och därmed mer lutning. Kurvans längd spelar ingen roll.
  en:
    text: When must you lean the motorcycle most?
    correct: At high speed in a tight bend
    wrong:
      - At high speed in a gentle bend
      - At low speed in a tight bend
      - At low speed in a long, gentle bend
    explanation: Both higher speed and a smaller radius need more side force, and so more lean. The length of the bend makes no difference.

- key: mc-bend-who-is-faster
  learningPoint: forces
  categories: [motorcycle]
  image: diagrams/mc-bend-two-leans
  source: physics
  sv:
    text: Förarna sitter likadant och följer samma spår genom samma kurva. Vad visar lutningen?
    correct: B kör fortare än A
    wrong:
      - A kör fortare än B
      - B har bättre däck än A
      - A har tyngre motorcykel än B
    explanation: I samma spår är det farten som bestämmer lutningen. Bättre däck ger större reserv, men ändrar inte hur mycket du behöver luta.
  en:
    text: The riders sit the same way and follow the same line through the same bend. What does the lean show?
    correct: B is going faster than A
    wrong:
      - A is going faster than B
      - B has better tyres than A
      - A has a heavier motorcycle than B
    explanation: On the same line, speed determines the lean. Better tyres give a larger reserve, but do not change how far you need to lean.

- key: mc-bend-braking-reserve
  learningPoint: grip-budget
  categories: [motorcycle]
  image: diagrams/mc-bend-leaning
  source: physics
  sv:
    text: Varför kan du inte bromsa lika hårt i det här läget som på raksträckan?
    correct: En del av greppet går åt till att svänga
    wrong:
      - Bromsvätskan rinner åt sidan i behållaren
      - Bromsskivorna kyls sämre när hjulen lutar
      - Motorbromsen slutar att verka
    explanation: Däcket har ett begränsat grepp som delas mellan sväng och bromsning. Själva bromsen är lika stark, och kan därför lätt bli för mycket.
  en:
    text: Why can you not brake as hard in this position as on the straight?
    correct: Part of the grip is being used for turning
    wrong:
      - The brake fluid runs to one side of the reservoir
      - The discs are cooled less when the wheels lean
      - Engine braking stops working
    explanation: The tyre has limited grip, shared between turning and braking. The brake itself is just as strong, so it can easily be too much.

- key: mc-bend-wet-favourite
  learningPoint: grip-budget
  categories: [motorcycle]
  image: scenes/mc-bend-wet
  source: physics
  sv:
    text: Du kan kurvan väl, men i dag regnar det. Vad ändrar du?
    correct: Jag sänker farten så att jag kan luta mindre
    wrong:
      - Jag håller farten men lutar mer
      - Jag bromsar lätt genom hela kurvan
      - Jag följer kantlinjen med hjulen
    explanation: Lägre fart minskar behovet av grepp. Att bromsa i kurvan tar av det grepp som finns, och våta linjer är hala.
  en:
    text: You know the bend well, but today it is raining. What do you change?
    correct: I slow down so that I can lean less
    wrong:
      - I keep my speed but lean more
      - I brake lightly all through the bend
      - I run my wheels along the edge line
    explanation: Lower speed reduces the need for grip. Braking in the bend uses up what grip there is, and wet lines are slippery.

- key: mc-bend-cold-tyres
  learningPoint: grip-budget
  categories: [motorcycle]
  source: physics
  sv:
    text: Varför ska du ta de första kurvorna extra lugnt en kall morgon?
    correct: Kalla däck greppar sämre
    wrong:
      - Kalla däck har för högt lufttryck
      - Kall motor ger starkare motorbroms
      - Kall luft ger mer luftmotstånd
    explanation: Gummit är hårdare innan det har blivit varmt. Däcken värms av några kilometers lugn körning. Trycket är lägre i kyla, inte högre.
  en:
    text: Why should you take the first bends extra gently on a cold morning?
    correct: Cold tyres have less grip than warm ones
    wrong:
      - Cold tyres have too much pressure
      - A cold engine brakes more strongly
      - Cold air creates more resistance
    explanation: The rubber is harder until it has warmed up. A few kilometres of gentle riding warm the tyres. Pressure is lower in the cold, not higher.

- key: mc-bend-point-closes-in
  learningPoint: reading
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Punkten där vägkanterna ser ut att mötas kommer allt närmare dig. Vad betyder det?
    correct: Kurvan blir allt snävare framför mig
    wrong:
      - Kurvan håller på att ta slut
      - Vägen blir bredare längre fram
      - Min fart passar kurvan precis
    explanation: När punkten närmar sig krymper din fria sikt, och du behöver sänka farten. När kurvan öppnar sig flyttar punkten bort.
  en:
    text: The point where the road edges seem to meet is coming ever closer to you. What does it mean?
    correct: The bend is getting tighter and tighter
    wrong:
      - The bend is coming to an end
      - The road gets wider further on
      - My speed suits the bend exactly
    explanation: As the point approaches, your clear view shrinks and you need to slow down. When the bend opens, the point moves away.

- key: mc-bend-grip-on-crest
  learningPoint: reading
  categories: [motorcycle]
  source: physics
  sv:
    text: En kurva börjar precis på ett krön. Varför klarar däcken mindre där än på plan väg?
    correct: Motorcykeln lättar så att däcken avlastas
    wrong:
      - Fjädringen pressas ihop så att däcken överbelastas
      - Lufttrycket i däcken sjunker på krönet
      - Hjulens gyroverkan upphör
    explanation: På ett krön viker vägen undan och däcken trycks lösare mot asfalten. Sänk därför farten före krönet. Det är i en svacka som fjädringen pressas ihop.
  en:
    text: A bend begins right on a crest. Why can the tyres do less there than on a level road?
    correct: The motorcycle goes light, unloading the tyres
    wrong:
      - The suspension compresses and overloads the tyres
      - The tyre pressure falls on the crest
      - The gyroscopic effect stops
    explanation: On a crest the road falls away and the tyres press less firmly on the asphalt, so slow down before it. It is in a dip that the suspension compresses.

- key: mc-bend-adverse-camber
  learningPoint: reading
  categories: [motorcycle]
  image: diagrams/mc-bend-camber
  source: driving technique
  sv:
    text: Båda kör i en högerkurva med samma fart och radie. Vem har minst marginal?
    correct: B, eftersom vägen lutar utåt
    wrong:
      - A, eftersom vägen lutar inåt
      - Ingen, lutningen på vägen saknar betydelse
      - A, eftersom fotpinnen tar i tidigare där
    explanation: När vägen lutar utåt lutar motorcykeln mer i förhållande till asfalten. Både greppet och markfrigången tar slut tidigare.
  en:
    text: Both are in a right-hand bend at the same speed and radius. Who has the smaller margin?
    correct: B, as the road slopes outwards
    wrong:
      - A, as the road slopes inwards
      - Neither, the road's slope does not matter
      - A, as the footrest touches sooner there
    explanation: When the road slopes outwards, the motorcycle leans more relative to the asphalt. Both grip and ground clearance run out sooner.

- key: mc-bend-chevrons
  learningPoint: reading
  categories: [motorcycle]
  image: signs/X1
  source: driving technique
  sv:
    text: Du ser flera sådana här skärmar längs vägens högra sida framför dig. Hur förbereder du dig på motorcykeln?
    correct: Bromsar nu och lägger mig till höger i körfältet
    wrong:
      - Bromsar nu och lägger mig intill mittlinjen
      - Håller farten fram till den första skärmen
      - Växlar upp och fäster blicken på skärmarna
    explanation: Pilarna visar en skarp vänsterkurva. Sänk farten på raksträckan och börja ytterst, alltså till höger. Titta sedan längs vägen.
  en:
    text: You see several boards like this along the right side of the road ahead. How do you prepare on your motorcycle?
    correct: Brake now and move to the right of my lane
    wrong:
      - Brake now and move next to the centre line
      - Keep my speed up as far as the first board
      - Change up and fix my eyes on the row of boards
    explanation: The arrows show a sharp left-hand bend. Slow down on the straight and start wide, that is, on the right. Then look along the road.

- key: mc-bend-downhill-bend
  learningPoint: reading
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur tar du en skarp kurva i brant nedförsbacke jämfört med på plan väg?
    correct: Med lägre ingångsfart och lägre växel
    wrong:
      - Med samma fart och kopplingen indragen
      - Med högre växel för att slippa motorbroms
      - Med samma fart och hårdare frambroms i kurvan
    explanation: Backen ökar farten och lägger mer tyngd på framhjulet. En låg växel håller farten utan att du behöver bromsa hårt i lutning.
  en:
    text: How do you take a sharp bend on a steep descent, compared with a level road?
    correct: With a lower entry speed and a lower gear
    wrong:
      - At the same speed with the clutch pulled in
      - In a higher gear to avoid engine braking
      - At the same speed, braking harder in the bend
    explanation: The hill adds speed and puts more weight on the front wheel. A low gear holds the speed without hard braking while leaning.

- key: mc-bend-speed-in-blind-bend
  learningPoint: entry
  categories: [motorcycle]
  free: true
  image: scenes/mc-bend-before-right
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du kör A. Vägen är torr och gränsen är 70 km/h. Vad avgör hur fort du kan ta den skymda kurvan?
    correct: Att jag kan stanna på den sträcka jag ser
    wrong:
      - Hur mycket motorcykeln kan luta utan att ta i
      - Hur fort jag körde här förra gången
      - Att jag håller mig under 70 km/h
    explanation: Bakom kurvan kan det stå ett fordon eller ligga grus. Sikten sätter ofta gränsen långt före däcken och vägmärket.
  en:
    text: You are riding A. The road is dry and the limit is 70 km/h. What decides how fast you can take the blind bend?
    correct: Being able to stop in the distance I see
    wrong:
      - How far the motorcycle can lean without grounding
      - How fast I rode here last time
      - That I stay below 70 km/h
    explanation: There may be a stopped vehicle or grit round the bend. Your view often sets the limit long before the tyres or the sign do.

- key: mc-bend-when-to-downshift
  learningPoint: entry
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du behöver en lägre växel för en kurva. När växlar du?
    correct: Innan jag börjar luta
    wrong:
      - Samtidigt som jag styr in
      - Där kurvan är som snävast
      - När motorn börjar hacka i kurvan
    explanation: En nedväxling kan ge ett ryck i bakhjulet. Gör den medan motorcykeln är upprätt och däcket har grepp över.
  en:
    text: You need a lower gear for a bend. When do you change?
    correct: Before I start to lean
    wrong:
      - At the moment that I steer in
      - Where the bend is tightest
      - When the engine labours in the bend
    explanation: A downshift can jerk the rear wheel. Do it while the motorcycle is upright and the tyre has grip to spare.

- key: mc-bend-sign-of-too-fast
  learningPoint: entry
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du behöver ofta slå av gasen eller bromsa mitt i kurvorna. Vad bör du ändra?
    correct: Ingångsfarten, som är för hög
    wrong:
      - Växeln, som är för låg
      - Blicken, som ligger för långt fram
      - Insvängen, som bör komma tidigare
    explanation: Med rätt ingångsfart kan du hålla jämn gas hela vägen. En tidigare insväng gör slutet av kurvan ännu svårare.
  en:
    text: You often need to close the throttle or brake in the middle of bends. What should you change?
    correct: My entry speed, which is too high
    wrong:
      - My gear, which is too low
      - My gaze, which is too far up the road
      - My turn-in, which should come earlier
    explanation: With the right entry speed you can hold a steady throttle all the way. Turning in earlier makes the end of the bend even harder.

- key: mc-bend-rider-ahead
  learningPoint: entry
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Motorcykeln framför dig går in i en skymd kurva utan att bromsljuset tänds. Vad säger det om din fart?
    correct: Inget, jag måste bedöma kurvan själv
    wrong:
      - Att jag inte heller behöver bromsa
      - Att kurvan är vidare än den ser ut att vara
      - Att vägen är fri bakom kurvan
    explanation: Föraren kan motorbromsa, vara mer van eller göra ett misstag. Välj fart efter det du själv ser och klarar.
  en:
    text: The motorcycle ahead enters a blind bend without its brake light coming on. What does that say about your speed?
    correct: Nothing, I must judge the bend myself
    wrong:
      - That I need not brake either
      - That the bend is gentler than it appears to be
      - That the road beyond is clear
    explanation: The rider may be using engine braking, be more experienced or be making a mistake. Choose your speed by what you can see and manage.

- key: mc-bend-where-to-look
  learningPoint: gaze
  categories: [motorcycle]
  image: diagrams/mc-bend-look-points
  source: driving technique
  sv:
    text: Du har just styrt in i kurvan. Var ska blicken främst vara?
    correct: Vid C
    wrong:
      - Vid A
      - Vid B
    explanation: Titta så långt genom kurvan som du kan. Blicken vid A ger ryckig körning, och vid B drar den dig mot diket.
  en:
    text: You have just steered into the bend. Where should you mainly be looking?
    correct: At C
    wrong:
      - At A
      - At B
    explanation: Look as far through the bend as you can. Looking at A makes your riding jerky, and looking at B draws you towards the ditch.

- key: mc-bend-level-eyes
  learningPoint: gaze
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur håller du huvudet när motorcykeln lutar?
    correct: Vridet mot kurvans utgång, med ögonen i våg
    wrong:
      - Lutat mer än motorcykeln, in mot kurvan
      - Rakt fram, så att bara ögonen rör sig
      - Böjt ner mot det inre handtaget
    explanation: Med vågrät blick bedömer du fart och avstånd bäst. När du vrider hela huvudet följer styrningen naturligt med.
  en:
    text: How do you hold your head when the motorcycle is leaning?
    correct: Turned to the exit, with my eyes level
    wrong:
      - Tilted into the bend more than the motorcycle
      - Straight ahead, moving only my eyes
      - Bent down towards the inner grip
    explanation: With level eyes you judge speed and distance best. When you turn your whole head, your steering follows naturally.

- key: mc-bend-position-before-left
  learningPoint: line
  categories: [motorcycle]
  free: true
  image: scenes/mc-bend-before-left
  source: driving technique
  sv:
    text: Vägbanan är ren. Var placerar du A inför kurvan?
    correct: I körfältets högra del
    wrong:
      - I körfältets vänstra del
      - Med hjulen på mittlinjen
      - Utanför den högra kantlinjen
    explanation: Från höger ser du längre in i en vänsterkurva och får avstånd till mötande. Utanför kantlinjen ligger ofta grus.
  en:
    text: The road surface is clean. Where do you place A for the bend?
    correct: In the right part of the lane
    wrong:
      - In the left-hand part of the lane
      - With the wheels on the centre line
      - Outside the right-hand edge line
    explanation: From the right you see further into a left-hand bend and are clear of oncoming traffic. There is often grit outside the edge line.

- key: mc-bend-position-before-right
  learningPoint: line
  categories: [motorcycle]
  image: scenes/mc-bend-before-right
  source: driving technique
  sv:
    text: Du kör A. Ingen mötande syns. Vilken placering ger dig god sikt utan onödig risk?
    correct: Till vänster i körfältet, med marginal till mitten
    wrong:
      - Så nära den högra vägkanten som möjligt
      - Strax till vänster om mittlinjen
      - Mitt på den målade mittlinjen
    explanation: Från körfältets vänstra del ser du längre runt en högerkurva. Lämna ändå plats, eftersom mötande kan dyka upp nära mitten.
  en:
    text: You are riding A. No oncoming traffic is visible. Which position gives you a good view without needless risk?
    correct: Left in my lane, with a margin to the centre
    wrong:
      - As near the right-hand edge as possible
      - Just to the left of the centre line
      - Right on the painted centre line
    explanation: From the left of your lane you see further round a right-hand bend. Still leave room, as oncoming traffic may appear near the centre.

- key: mc-bend-truck-appears
  learningPoint: line
  categories: [motorcycle]
  image: scenes/mc-bend-right-line-film@3.6
  source: driving technique
  sv:
    text: Du kör A och ligger till vänster i körfältet när lastbilen dyker upp. Vad gör du?
    correct: Flyttar mig mjukt åt höger
    wrong:
      - Ligger kvar för att behålla sikten
      - Bromsar hårt med frambromsen
      - Håller blicken på lastbilens front
    explanation: Avståndet till mötande är viktigare än sikten. Hård bromsning eller blicken på lastbilen kan föra dig mot den.
  en:
    text: You are riding A on the left of your lane when the truck appears. What do you do?
    correct: Move smoothly to the right
    wrong:
      - Stay there to keep my view ahead
      - Brake hard with the front brake
      - Keep my eyes on the truck's front
    explanation: Room to oncoming traffic matters more than view. Hard braking or staring at the truck can take you towards it.

- key: mc-bend-leaning-over-line
  learningPoint: line
  categories: [motorcycle]
  image: diagrams/mc-bend-head-over-line
  source: driving technique
  sv:
    text: Du ser motorcykeln bakifrån i en vänsterkurva. Vad är fel?
    correct: Föraren har inte räknat med platsen som lutningen tar
    wrong:
      - Föraren borde luta kroppen mer inåt än motorcykeln lutar
      - Föraren ligger för långt från mittlinjen
      - Inget, hjulen är på rätt sida
    explanation: En lutande motorcykel är mycket bredare än hjulspåret. Huvudet kan träffas av mötande fast hjulen är i rätt körfält.
  en:
    text: You see the motorcycle from behind in a left-hand bend. What is wrong?
    correct: The rider has not allowed for the room that leaning takes
    wrong:
      - The rider should lean further in
      - The rider is too far from the centre line
      - Nothing, the wheels are on the correct side
    explanation: A leaning motorcycle is much wider than its wheel track. Oncoming traffic can hit the rider's head although the wheels are in the correct lane.

- key: mc-bend-early-turn-in
  learningPoint: line
  categories: [motorcycle]
  image: diagrams/mc-bend-early-turn
  source: driving technique
  sv:
    text: Du svänger in tidigt i högerkurvan, som linjen visar, och håller farten. Vad riskerar du i slutet av kurvan?
    correct: Att hamna i mötande körfält
    wrong:
      - Att köra av vägen på insidan
      - Att motorn tappar för mycket varv
      - Att lutningen blir för liten för balansen
    explanation: En tidig insväng lämnar mycket av svängen till slutet. Spåret pekar då utåt, och i en högerkurva finns mötande trafik där.
  en:
    text: You turn in early in the right-hand bend, as the line shows, and keep your speed. What do you risk at the end of the bend?
    correct: Ending up in the oncoming lane
    wrong:
      - Running off the road on the inside
      - The engine losing too many revs
      - Having too little lean to balance
    explanation: An early turn-in leaves much of the turning until the end. Your line then points outwards, and in a right-hand bend that is towards oncoming traffic.

- key: mc-bend-when-to-move-in
  learningPoint: line
  categories: [motorcycle]
  source: driving technique
  sv:
    text: När är det dags att lämna det yttre spåret och gå inåt i en okänd kurva?
    correct: När jag ser var kurvan slutar
    wrong:
      - Så snart jag har släppt bromsen
      - När jag passerar varningsmärket
      - När jag har lutat i två sekunder
    explanation: Först när du ser utgången vet du att kurvan inte blir snävare. Går du in tidigare förlorar du både sikt och marginal.
  en:
    text: When is it time to leave the outer line and move inwards in an unfamiliar bend?
    correct: When I can see where it ends
    wrong:
      - As soon as I have released the brake
      - When I pass the warning sign
      - When I have leaned for two seconds
    explanation: Only when you see the exit do you know that the bend does not tighten. Moving in earlier costs both view and margin.

- key: mc-bend-linked-bends
  learningPoint: line
  categories: [motorcycle]
  image: signs/A2-right
  source: driving technique
  sv:
    text: En högerkurva följs direkt av en vänsterkurva. Var i körfältet vill du vara när den första tar slut?
    correct: Till höger
    wrong:
      - Till vänster
      - På mittlinjen
      - Där farten för mig
    explanation: Höger sida är ytterspår för vänsterkurvan som kommer. Ta den första kurvan så lugnt att du inte drivs ut mot mitten.
  en:
    text: A right-hand bend leads straight into a left-hand one. Where in the lane do you want to be when the first ends?
    correct: On the right
    wrong:
      - On the left
      - On the centre line
      - Wherever my speed takes me
    explanation: The right side is the outer line for the coming left-hand bend. Take the first bend gently enough not to drift towards the centre.

- key: mc-bend-grit-on-inside
  learningPoint: line
  categories: [motorcycle]
  image: scenes/mc-bend-gravel
  source: driving technique
  sv:
    text: Du kör A och hade tänkt gå in mot högerkanten. Vad gör du nu?
    correct: Saktar in och kör på ren asfalt i mitt körfält
    wrong:
      - Följer det tänkta spåret men lutar mer
      - Går över i mötande körfält för säkerhets skull
      - Följer det tänkta spåret och bromsar på gruset
    explanation: Greppet är viktigare än det ideala spåret. Det finns ren asfalt i ditt eget körfält, så du behöver inte utsätta dig för mötande.
  en:
    text: You are riding A and had planned to move in towards the right edge. What do you do now?
    correct: Slow down and stay on clean asphalt in my lane
    wrong:
      - Follow the planned line but lean further over
      - Move into the oncoming lane to be on the safe side
      - Follow the planned line and brake on the grit
    explanation: Grip matters more than the ideal line. There is clean asphalt in your own lane, so you need not expose yourself to oncoming traffic.

- key: mc-bend-mid-bend-throttle
  learningPoint: throttle
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur använder du gasen mitt i en jämn kurva på plan väg?
    correct: Håller den lätt och jämn
    wrong:
      - Har den helt avslagen
      - Växlar mellan på och av
      - Ger så mycket att framhjulet lättar
    explanation: Lite jämn gas håller farten och gör fjädringen lugn. Med gasen helt av sjunker farten och framdäcket får bära mer.
  en:
    text: How do you use the throttle in the middle of a constant bend on a level road?
    correct: Keep it light and steady
    wrong:
      - Keep it completely closed
      - Alternate between on and off
      - Give enough to lighten the front wheel
    explanation: A little steady throttle holds the speed and settles the suspension. With it closed, speed falls and the front tyre carries more.

- key: mc-bend-snap-shut
  learningPoint: throttle
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Vad händer om du slår av gasen tvärt på låg växel när du lutar mycket?
    correct: Tyngden kastas fram och motorcykeln blir orolig
    wrong:
      - Bakhjulet får mer tyngd och därmed ett bättre grepp
      - Markfrigången ökar när fjädringen sträcks
      - Inget, så länge jag inte rör bromsarna
    explanation: Motorbromsen är också en bromsning. Fronten sjunker och däcken belastas plötsligt, så minska gasen mjukt.
  en:
    text: What happens if you snap the throttle shut in a low gear while leaning a long way?
    correct: Weight pitches forward and unsettles the motorcycle
    wrong:
      - The rear wheel gets more weight and grip
      - Ground clearance grows as the suspension extends
      - Nothing, as long as I leave the brakes alone
    explanation: Engine braking is braking too. The front dips and the tyres are loaded suddenly, so roll off gently.

- key: mc-bend-coasting
  learningPoint: throttle
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Varför är det olämpligt att ta en landsvägskurva med kopplingen indragen?
    correct: Jag kan inte reglera farten med gasen
    wrong:
      - Bromsarna tar mycket sämre utan drivning
      - Motstyrningen fungerar då åt motsatt håll
      - Bakhjulet låser sig av sig självt
    explanation: Utan drivning kan du inte finjustera fart och balans, och när kopplingen släpps kan det rycka till. Bromsarna påverkas inte.
  en:
    text: Why is it unwise to take a country-road bend with the clutch pulled in?
    correct: I cannot control speed with the throttle
    wrong:
      - The brakes are much weaker without any drive
      - Countersteering then works the opposite way
      - The rear wheel locks by itself
    explanation: Without drive you cannot fine-tune speed and balance, and releasing the clutch may cause a jerk. The brakes are not affected.

- key: mc-bend-exit-throttle
  learningPoint: throttle
  categories: [motorcycle]
  image: scenes/mc-bend-left-line-film@10
  source: driving technique
  sv:
    text: Du kör A och ser nu ut ur kurvan. Hur ökar du farten?
    correct: Gradvis, i takt med att jag rätar upp
    wrong:
      - Med full gas direkt, så att motorcykeln reser sig
      - Genom att växla ner och släppa kopplingen snabbt
      - I korta stötar tills jag är upprätt
    explanation: När lutningen minskar blir mer grepp ledigt för drivning. Mycket gas i full lutning kan få bakhjulet att släppa.
  en:
    text: You are riding A and can now see out of the bend. How do you speed up?
    correct: Gradually, as I bring the motorcycle back upright
    wrong:
      - With full throttle at once, to stand it up
      - By changing down and dropping the clutch
      - In short bursts until I am upright
    explanation: As the lean decreases, more grip is free for drive. A lot of throttle at full lean can make the rear wheel let go.

- key: mc-bend-tightening-bend
  learningPoint: too-fast
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Kurvan blir snävare och du börjar driva utåt. Asfalten är torr och du lutar måttligt. Vad gör du?
    correct: Tittar genom kurvan och trycker mer på inre handtaget
    wrong:
      - Trycker på yttre handtaget och tittar på vägkanten
      - Griper hårt om frambromsen och håller lutningen
      - Sätter ner den inre foten och ger mer gas
    explanation: Vid måttlig lutning på torr väg finns grepp kvar. Mer tryck på inre handtaget ger snävare sväng, medan det yttre för dig av vägen.
  en:
    text: The bend tightens and you start to run wide. The asphalt is dry and your lean is moderate. What do you do?
    correct: Look through the bend and press the inner grip more
    wrong:
      - Press the outer grip and keep watching the road edge
      - Grab the front brake hard and hold the lean
      - Put my inside foot down and add throttle
    explanation: At moderate lean on a dry road there is grip left. More pressure on the inner grip tightens the turn, while the outer one takes you off the road.

- key: mc-bend-fear-reaction
  learningPoint: too-fast
  categories: [motorcycle]
  source: traffic psychology
  sv:
    text: Varför kör förare ofta av vägen i kurvor som motorcykeln hade klarat?
    correct: De stelnar till och stirrar mot diket
    wrong:
      - De tittar alldeles för långt fram på vägen
      - De håller för löst i styret med händerna
      - De kniper för hårt om tanken
    explanation: Rädsla låser blicken på faran och gör armarna stela, så att föraren slutar styra. Öva på att titta dit du ska.
  en:
    text: Why do riders often run off the road in bends that the motorcycle could have made?
    correct: They freeze and stare at the ditch
    wrong:
      - They look much too far along the road
      - They hold the handlebars too loosely
      - They grip the tank too hard with their knees
    explanation: Fear locks the eyes on the danger and stiffens the arms, so the rider stops steering. Practise looking where you want to go.

- key: mc-bend-front-brake-stands-up
  learningPoint: braking
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du tar i frambromsen mitt i en kurva och däcket har grepp. Vad gör många motorcyklar då?
    correct: Reser sig och går utåt
    wrong:
      - Lägger sig och svänger snävare
      - Lyfter framhjulet från vägen
      - Håller exakt samma spår som förut
    explanation: Bromskraften på det lutande däcket vrider styrningen så att motorcykeln rätas upp. Bromsa mjukt och var beredd att hålla emot.
  en:
    text: You apply the front brake in mid-bend and the tyre grips. What do many motorcycles do?
    correct: Stand up and run towards the outside
    wrong:
      - Drop in and turn tighter
      - Lift the front wheel off the road
      - Hold exactly the same line as before
    explanation: The braking force on the leaning tyre turns the steering so that the motorcycle stands up. Brake gently and be ready to resist it.

- key: mc-bend-stop-in-bend
  learningPoint: braking
  categories: [motorcycle]
  image: scenes/mc-bend-stopped-tractor
  source: driving technique
  sv:
    text: Du kör A. Traktorn står stilla och du har möte. Hur stannar du?
    correct: Bromsar mjukt och allt hårdare medan jag rätar upp
    wrong:
      - Bromsar fullt direkt med samma lutning
      - Låser bakhjulet och lägger ner motorcykeln
      - Växlar ner till ettan utan att bromsa
    explanation: Ju mer upprätt du är, desto mer grepp kan du bromsa med. En motorcykel som glider på sidan går inte att styra och bromsar sämre.
  en:
    text: You are riding A. The tractor is stationary and you face oncoming traffic. How do you stop?
    correct: Brake gently, then harder as I straighten up
    wrong:
      - Brake fully at once at the same lean
      - Lock the rear wheel and lay the motorcycle down
      - Change down to first without braking
    explanation: The more upright you are, the more grip you have for braking. A motorcycle sliding on its side cannot be steered and slows less well.

- key: mc-bend-abs-when-leaning
  learningPoint: braking
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Din motorcykel har vanlig ABS utan kurvfunktion. Vad gäller vid hård bromsning i kraftig lutning?
    correct: Däcken kan ändå glida undan i sidled
    wrong:
      - Systemet håller motorcykeln kvar i spåret
      - Systemet rätar upp motorcykeln åt mig
      - Bromsen kopplas bort helt
    explanation: Vanlig ABS känner bara av hjulens hastighet och vet inte hur mycket grepp som går åt till svängen. Du måste själv dosera mjukt.
  en:
    text: Your motorcycle has ordinary ABS without a cornering function. What applies to hard braking at a steep lean?
    correct: The tyres can still slide away sideways
    wrong:
      - The system keeps the motorcycle on its line
      - The system stands the motorcycle up for me
      - The brake is cut out completely
    explanation: Ordinary ABS senses only wheel speed and does not know how much grip the turn is using. You must brake smoothly yourself.

- key: mc-bend-unavoidable-grit
  learningPoint: braking
  categories: [motorcycle]
  image: scenes/mc-bend-gravel-across
  source: driving technique
  sv:
    text: Du kör A och hinner varken stanna eller väja för den korta grusfläcken. Vad ger bäst chans?
    correct: Att räta upp och rulla över med jämn gas
    wrong:
      - Att luta mer så att jag kommer fortare igenom
      - Att bromsa med frambromsen över hela fläcken
      - Att gasa hårt över gruset
    explanation: En upprätt motorcykel behöver nästan inget sidgrepp. Styr in igen efter gruset. Broms, gas och lutning kan alla få däcken att släppa.
  en:
    text: You are riding A and can neither stop nor avoid the short patch of grit. What gives you the best chance?
    correct: Crossing upright on a steady throttle
    wrong:
      - Leaning further so that I get through sooner
      - Using the front brake across the whole patch
      - Accelerating hard over the grit
    explanation: An upright motorcycle needs almost no side grip. Steer in again after the grit. Braking, accelerating and leaning can all make the tyres let go.

- key: mc-bend-highside
  learningPoint: slides
  categories: [motorcycle]
  source: physics
  sv:
    text: Hur uppstår en highside, där föraren kastas över motorcykeln?
    correct: Ett sladdande bakhjul får plötsligt fäste igen
    wrong:
      - Framhjulet glider undan på grus
      - Föraren kör för sakta i en doserad kurva
      - Motorn stannar mitt i en kurva
    explanation: När ett bakhjul som står på tvären greppar reser sig motorcykeln våldsamt. Glider framhjulet undan faller du i stället inåt.
  en:
    text: How does a highside happen, in which the rider is thrown over the motorcycle?
    correct: A skidding rear wheel suddenly grips again
    wrong:
      - The front wheel slides away on grit
      - The rider goes too slowly in a banked bend
      - The engine stalls in mid-bend
    explanation: When a rear wheel that is out of line grips, the motorcycle flips upright violently. If the front slides away, you fall inwards instead.

- key: mc-bend-footrest-scrapes
  learningPoint: slides
  categories: [motorcycle]
  source: physics
  sv:
    text: Den fällbara fotpinnen skrapar lätt i asfalten i en kurva. Hur bör du reagera?
    correct: Hålla spåret lugnt och ta nästa kurva saktare
    wrong:
      - Räta upp direkt, även om jag lämnar mitt körfält
      - Luta mer, eftersom pinnen kan fällas undan
      - Bromsa hårt med båda bromsarna
    explanation: Skrapet varnar för att markfrigången nästan är slut. En tvär upprätning för dig ut ur kurvan, och mer lutning kan få fasta delar att ta i.
  en:
    text: The folding footrest lightly scrapes the asphalt in a bend. How should you react?
    correct: Hold my line calmly and take the next bend slower
    wrong:
      - Straighten up at once, even if I have to leave my lane
      - Lean more, since the footrest can fold away
      - Brake hard with both brakes
    explanation: The scrape warns that your ground clearance is almost gone. Standing up abruptly takes you out of the bend, and more lean may ground rigid parts.

- key: mc-bend-rigid-part
  learningPoint: slides
  categories: [motorcycle]
  source: physics
  sv:
    text: Varför är det farligt om centralstödet tar i marken i en kurva?
    correct: Det kan lyfta ett hjul från vägen
    wrong:
      - Det kan fällas ut av fartvinden efteråt
      - Det bryter tändningen så att motorn stannar
      - Det får ABS-systemet att ingripa
    explanation: En fast del ger inte efter utan tar över tyngd från däcken. Då försvinner greppet och motorcykeln glider undan.
  en:
    text: Why is it dangerous if the centre stand touches the ground in a bend?
    correct: It can lever one of the wheels right off the road
    wrong:
      - The airflow may fold it out afterwards
      - It cuts the ignition so that the engine stops
      - It makes the ABS start to intervene
    explanation: A rigid part does not give way, but takes weight off the tyres. Grip is then lost and the motorcycle slides away.
