- key: moped-ride-feet-down
  learningPoint: posture
  categories: [moped]
  source: 1998:1276 6 kap. 2 §
  sv:
    text: Du kör på en grusväg och vill låta fötterna släpa som stöd. Vad säger reglerna?
    correct: Båda fötterna ska vara på fotstöden
    wrong:
      - Minst en fot ska vara på fotstödet
      - Det är tillåtet på löst underlag
      - Det finns ingen regel om fötterna
    explanation: En mopedförare ska ha båda fötterna på fotstöden eller pedalerna. En släpande fot kan fastna och gör mopeden mindre stabil.
  en:
    text: You are riding on a gravel road and want to trail your feet for support. What do the rules say?
    correct: Both feet must be on the footrests
    wrong:
      - At least one foot must be on a footrest
      - It is allowed on loose surfaces
      - There is no rule about feet
    explanation: A moped rider must keep both feet on the footrests or pedals. A trailing foot can catch on something and makes the moped less stable.

- key: moped-ride-arms-on-rough-road
  learningPoint: posture
  categories: [moped]
  image: signs/A8
  source: driving technique
  sv:
    text: Du har sänkt farten efter det här märket. Hur bör du hålla i mopedens styre?
    correct: Med båda händerna och lätt böjda armar
    wrong:
      - Så hårt jag kan, med raka och låsta armar
      - Med en hand, så att styret kan röra sig
      - Med hela min tyngd mot styret
    explanation: Böjda armar fjädrar och låter mopeden hitta balansen över ojämnheterna. Med låsta armar blir varje stöt ett ryck i styret.
  en:
    text: You have slowed down after this sign. How should you hold the moped's handlebars?
    correct: With both hands and slightly bent arms
    wrong:
      - As tightly as I can, with straight, locked arms
      - With one hand, so that the bars can move
      - With all my weight on the bars
    explanation: Bent arms act as springs and let the moped find its balance over the bumps. With locked arms every jolt becomes a tug on the handlebars.

- key: moped-ride-target-fixation
  learningPoint: gaze
  categories: [moped]
  source: driving technique
  sv:
    text: En sten ligger på vägen längre fram och det finns gott om plats bredvid. Var ska du ha blicken när du styr undan?
    correct: På den fria vägen bredvid stenen
    wrong:
      - På stenen, tills jag har passerat den
      - På framhjulet
      - På diket, så att jag undviker det
    explanation: Du styr omedvetet mot det du tittar på. Stirrar du på stenen ökar risken att du träffar den.
  en:
    text: A stone lies in the road ahead and there is plenty of room beside it. Where should you look as you steer round it?
    correct: At the clear road beside the stone
    wrong:
      - At the stone, until I have passed it
      - At the front wheel
      - At the ditch, so that I avoid it
    explanation: You unconsciously steer towards what you look at. If you stare at the stone, you are more likely to hit it.

- key: moped-ride-tight-u-turn
  learningPoint: braking
  categories: [moped]
  source: driving technique
  sv:
    text: Du vänder mopeden i krypfart med styret kraftigt vridet och behöver dämpa farten. Vad fungerar bäst?
    correct: Att bromsa lätt med bakbromsen
    wrong:
      - Att nypa till med frambromsen
      - Att bromsa med skosulorna mot marken
      - Att slå av tändningen
    explanation: Bakbromsen dämpar farten utan att störa styrningen. Ett tag i frambromsen med vridet styre får lätt mopeden att tippa inåt.
  en:
    text: You are turning the moped round at a crawl with the handlebars turned sharply and need to check your speed. What works best?
    correct: Using the rear brake lightly
    wrong:
      - Giving the front brake a quick grab
      - Dragging the soles of my shoes on the ground
      - Turning off the ignition
    explanation: The rear brake checks your speed without upsetting the steering. Grabbing the front brake with the bars turned easily tips the moped inwards.

- key: moped-ride-starting-automatic
  learningPoint: moving-off
  categories: [moped]
  source: driving technique
  sv:
    text: Varför ska du hålla in en broms när du startar en automatväxlad moped?
    correct: Den kan dra iväg om motorn går upp i varv
    wrong:
      - Bromsarna behöver värmas upp
      - Batteriet laddas av bromsen
      - Motorn får mer bränsle då
    explanation: En automatväxlad moped har inget friläge, utan börjar driva när varvtalet stiger. Bromsen håller den stilla om du råkar vrida på gasen.
  en:
    text: Why should you hold a brake when you start an automatic moped?
    correct: It can shoot off if the engine speeds up
    wrong:
      - The brakes need to be warmed up
      - The brake charges the battery
      - The engine then gets more fuel
    explanation: An automatic moped has no neutral and starts to drive when the engine speed rises. The brake holds it still if you twist the throttle by accident.

- key: moped-ride-leave-kerb
  learningPoint: moving-off
  categories: [moped]
  image: scenes/moped-leaving-kerb
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 65 §
  sv:
    text: Du har stått vid kanten med moped A och ska köra iväg. Du blinkar och ser cyklisten B närma sig. Vad gäller?
    correct: Jag väntar tills B är förbi
    wrong:
      - Jag kör, eftersom jag snart är snabbare än B
      - Jag kör, eftersom B kommer bakifrån och ska anpassa sig
      - Jag rullar ut sakta så att B kan väja
    explanation: Du får starta från vägkanten bara när det kan ske utan fara eller onödigt hinder för andra. Det gäller även mot cyklister, och blinkersen ändrar inte det.
  en:
    text: You have been standing at the kerb on moped A and want to move off. You indicate and see cyclist B approaching. What applies?
    correct: I wait until B has passed
    wrong:
      - I go, because I will soon be faster than B
      - I go, because B is coming from behind and must adapt
      - I roll out slowly so that B can swerve
    explanation: You may move off from the edge only when it can be done without danger or needless obstruction to others. That includes cyclists, and your indicator does not change it.

- key: moped-ride-shortest-stop
  learningPoint: braking
  categories: [moped]
  free: true
  source: driving technique
  sv:
    text: Hur stannar du en moped på kortast sträcka på torr asfalt?
    correct: Med båda bromsarna, och mest kraft fram
    wrong:
      - Med båda bromsarna, så hårt att hjulen låser sig
      - Med båda bromsarna, och mest kraft bak
      - Med bara bakbromsen
    explanation: Tyngden flyttas framåt, så framhjulet kan bromsa mest. Bara bakbroms ger mycket längre bromssträcka, och med låsta hjul tappar du kontrollen.
  en:
    text: How do you stop a moped in the shortest distance on dry asphalt?
    correct: With both brakes, and most force at the front
    wrong:
      - With both brakes, so hard that the wheels lock up
      - With both brakes, and most force at the rear
      - With the rear brake only
    explanation: The load shifts forwards, so the front wheel can brake hardest. The rear brake alone gives a much longer braking distance, and with locked wheels you lose control.

- key: moped-ride-rear-locks-easily
  learningPoint: braking
  categories: [moped]
  image: diagrams/moped-braking-dive
  source: physics
  sv:
    text: Mopeden på bilden bromsar hårt. Varför låser sig bakhjulet lätt?
    correct: Det avlastas och får mindre grepp
    wrong:
      - Det pressas hårdare mot vägen än framhjulet
      - Det snurrar fortare än framhjulet
      - Bakbromsen är starkare än frambromsen
    explanation: Vid inbromsning flyttas tyngden från bakhjulet till framhjulet. Ett hjul med lite tyngd på sig behöver bara lite bromskraft för att låsas.
  en:
    text: The moped in the picture is braking hard. Why does its rear wheel lock easily?
    correct: It is unloaded and has less grip
    wrong:
      - It is pressed onto the road harder than the front wheel
      - It spins faster than the front wheel
      - The rear brake is stronger than the front one
    explanation: Under braking the load moves from the rear wheel to the front. A wheel with little load on it needs only a little braking force to lock.

- key: moped-ride-front-wheel-locks
  learningPoint: locked-wheel
  categories: [moped]
  source: driving technique
  sv:
    text: Framhjulet låser sig när du bromsar. Vad gör du?
    correct: Lättar genast på frambromsen och bromsar igen
    wrong:
      - Håller kvar bromsen och styr emot
      - Klämmer hårdare om handtaget
      - Sätter ned båda fötterna
    explanation: Ett låst framhjul kan varken styra eller hålla balansen. Det måste börja rulla direkt, och sedan kan du bromsa på nytt med lite mindre kraft.
  en:
    text: The front wheel locks as you brake. What do you do?
    correct: Ease off the front brake at once and brake again
    wrong:
      - Hold the brake on and steer against it
      - Squeeze the lever harder
      - Put both feet down
    explanation: A locked front wheel can neither steer nor keep you balanced. It must start rolling at once, and then you can brake again with slightly less force.

- key: moped-ride-one-second
  learningPoint: distances
  categories: [moped]
  image: diagrams/moped-reaction-45
  source: physics
  sv:
    text: Du kör i 45 km/h och reagerar på en sekund. Hur långt hinner mopeden innan du börjar bromsa?
    correct: 12,5 meter
    wrong:
      - 4,5 meter
      - 7,5 meter
      - 22,5 meter
    explanation: 45 km/h är 45 000 meter på 3 600 sekunder, alltså 12,5 meter i sekunden. Bromssträckan kommer sedan utöver det.
  en:
    text: You are doing 45 km/h and take one second to react. How far does the moped travel before you start braking?
    correct: 12.5 metres
    wrong:
      - 4.5 metres
      - 7.5 metres
      - 22.5 metres
    explanation: 45 km/h is 45,000 metres in 3,600 seconds, or 12.5 metres a second. The braking distance comes on top of that.

- key: moped-ride-close-behind-car
  learningPoint: distances
  categories: [moped]
  image: scenes/moped-tailgating
  source: 1998:1276 3 kap. 2 §; driving technique
  sv:
    text: Du kör moped A så här nära bil B i 40 km/h. Vilken bedömning är riktig?
    correct: Jag ligger för nära och bör ha minst tre sekunder
    wrong:
      - Det räcker, för en lätt moped stannar snabbare
      - Avståndet räcker om jag tittar på bromsljusen
      - Jag bör öka till en sekund
    explanation: Du hinner rulla drygt elva meter innan du ens börjar bromsa. Låg vikt ger inte kortare bromssträcka, och bilen kan ofta bromsa hårdare än du.
  en:
    text: You are riding moped A this close to car B at 40 km/h. Which assessment is correct?
    correct: I am too close and should leave at least three seconds
    wrong:
      - It is enough, as a light moped stops faster
      - The gap is enough if I watch the brake lights
      - I should increase it to one second
    explanation: You travel just over eleven metres before you even start braking. Low weight does not shorten the braking distance, and the car can often brake harder than you.

- key: moped-ride-covering-brakes
  learningPoint: distances
  categories: [moped]
  image: signs/A15
  source: driving technique
  sv:
    text: Efter det här märket lägger du fingrarna på mopedens bromshandtag, utan att bromsa. Vad blir kortare om du måste stanna?
    correct: Reaktionssträckan
    wrong:
      - Bromssträckan
      - Både reaktionssträckan och bromssträckan
      - Ingen av sträckorna
    explanation: Du sparar tiden det tar att flytta fingrarna och börjar därför bromsa tidigare. Själva bromssträckan blir kortare först när du också sänker farten.
  en:
    text: After this sign you rest your fingers on the moped's brake levers without braking. What becomes shorter if you have to stop?
    correct: The reaction distance
    wrong:
      - The braking distance
      - Both the reaction distance and the braking distance
      - Neither of the distances
    explanation: You save the time it takes to move your fingers and so start braking sooner. The braking distance itself only shortens if you also slow down.

- key: moped-ride-brake-then-steer
  learningPoint: swerving
  categories: [moped]
  source: driving technique
  sv:
    text: En låda faller av ett släp framför dig. Du bromsar hårt men hinner inte stanna. Det är fritt bredvid lådan. Vad gör du?
    correct: Släpper bromsarna och styr undan
    wrong:
      - Styr undan tvärt med full broms kvar
      - Låser bakhjulet och sladdar runt den
      - Lägger omkull mopeden med flit före lådan
    explanation: Däckens grepp räcker inte till full bromsning och en tvär sväng på en gång. Bromsa bort så mycket fart du hinner, släpp och styr sedan.
  en:
    text: A box falls off a trailer ahead of you. You brake hard but cannot stop in time. There is clear space beside the box. What do you do?
    correct: Release the brakes and steer round it
    wrong:
      - Swerve sharply with the brakes still fully on
      - Lock the rear wheel and skid round it
      - Deliberately lay the moped down before the box
    explanation: The tyres do not have enough grip for full braking and a sharp turn at once. Lose as much speed as you can, then release and steer.

- key: moped-ride-where-to-brake
  learningPoint: bends
  categories: [moped]
  free: true
  image: scenes/moped-bend-positions
  source: driving technique
  sv:
    text: Bilden visar samma moped på tre ställen. Var bör föraren bromsa ned till rätt fart?
    correct: Vid A
    wrong:
      - Vid B
      - Vid C
      - Lika mycket vid A och B
    explanation: Före kurvan är mopeden upprätt och hela greppet kan användas till att bromsa. Inne i kurvan behövs greppet för att svänga.
  en:
    text: The picture shows the same moped in three places. Where should the rider brake to the right speed?
    correct: At A
    wrong:
      - At B
      - At C
      - Equally at A and B
    explanation: Before the bend the moped is upright and all the grip can be used for braking. In the bend the grip is needed for turning.

- key: moped-ride-bend-tightens
  learningPoint: bends
  categories: [moped]
  image: signs/A1-right
  source: driving technique
  sv:
    text: Kurvan efter märket är snävare än du trodde. Asfalten är torr och ren. Hur klarar du den bäst på mopeden?
    correct: Tittar mot utgången, saktar in mjukt och lutar mer
    wrong:
      - Tar i hårt med frambromsen medan mopeden lutar
      - Rätar upp och använder det mötande körfältet
      - Sätter ned den inre foten
    explanation: Blicken och lutningen tar dig runt, och mjuk fartminskning bevarar greppet. Hård bromsning i lutning kan få framhjulet att glida undan.
  en:
    text: The bend after this sign is tighter than you thought. The asphalt is dry and clean. How do you best get round it on your moped?
    correct: Look towards the exit, slow gently and lean more
    wrong:
      - Grab the front brake hard while the moped is leaning
      - Straighten up and use the oncoming lane
      - Put my inside foot down
    explanation: Your gaze and lean take you round, and slowing gently preserves grip. Hard braking while leaning can make the front wheel slide away.

- key: moped-ride-left-bend-centre
  learningPoint: bends
  categories: [moped]
  image: scenes/moped-left-bend-centre
  source: driving technique
  sv:
    text: Moped A har hjulen strax till höger om mittlinjen i vänsterkurvan. Vilken är den största risken?
    correct: Överkroppen lutar in över det mötande körfältet
    wrong:
      - Det ligger mer grus där än ute vid vägkanten
      - Bilar bakifrån får svårare att se mopedens baklyse
      - Däcken slits ojämnt
    explanation: I en vänsterkurva lutar du åt vänster, så huvud och axlar kommer längre ut än hjulen. Håll till höger, så klarar du också en mötande som ligger nära mitten.
  en:
    text: Moped A has its wheels just to the right of the centre line in the left-hand bend. What is the greatest risk?
    correct: The rider's upper body leans into the oncoming lane
    wrong:
      - There is more gravel there than at the edge of the road
      - Cars behind find it harder to see the moped's rear light
      - The tyres wear unevenly
    explanation: In a left-hand bend you lean left, so your head and shoulders are further out than the wheels. Keep right, which also protects you from an oncoming vehicle near the centre.

- key: moped-ride-fresh-chippings
  learningPoint: surfaces
  categories: [moped]
  image: signs/A11
  source: driving technique
  sv:
    text: Vägen har nyss fått ny beläggning och det här märket står uppe. Vad är särskilt viktigt på moped?
    correct: Att sakta in före gruset och köra mjukt
    wrong:
      - Att hålla hög fart, så att mopeden går stabilt
      - Att köra där gruset ligger tjockast
      - Att bara använda frambromsen
    explanation: Lösa stenar sprutar inte bara, de rullar också under däcken. Sänk farten medan du har grepp och undvik tvära rörelser i gruset.
  en:
    text: The road has just been resurfaced and this sign is up. What is especially important on a moped?
    correct: Slowing before the chippings and riding smoothly
    wrong:
      - Keeping my speed up so that the moped stays stable
      - Riding where the chippings lie deepest
      - Using only the front brake
    explanation: Loose stones do not just fly up, they also roll under your tyres. Slow down while you have grip and avoid sudden movements on the chippings.

- key: moped-ride-wet-cover
  learningPoint: surfaces
  categories: [moped]
  source: driving technique
  sv:
    text: Det regnar och du hinner inte styra runt ett stort brunnslock. Hur passerar du?
    correct: Rakt och upprätt, utan att bromsa
    wrong:
      - Med frambromsen åtdragen över hela locket
      - Med full gas, så att det går fort
      - I en sväng, så att bara ena hjulet träffar
    explanation: Våt metall ger nästan inget grepp. Rullar du rakt över behöver däcken inget, men bromsar eller svänger du kan de släppa.
  en:
    text: It is raining and you have no time to steer round a large drain cover. How do you cross it?
    correct: Straight and upright, without braking
    wrong:
      - With the front brake applied all the way over
      - At full throttle, to get it over with
      - In a turn, so that only one wheel touches it
    explanation: Wet metal gives almost no grip. If you roll straight over, the tyres need none, but if you brake or turn they can let go.

- key: moped-ride-wet-paint
  learningPoint: surfaces
  categories: [moped]
  image: signs/M15
  source: driving technique
  sv:
    text: Du ska svänga över den här markeringen med mopeden i regn. Vad behöver du veta om den?
    correct: De vita fälten kan vara halare än asfalten
    wrong:
      - De vita fälten ger bättre grepp än asfalten
      - Färgen blir hal först vid minusgrader
      - Greppet påverkas bara om däcken är slitna
    explanation: Våt vägfärg kan ge sämre fäste, även med nya däck och plusgrader. Ta svängen sakta så att du knappt behöver luta.
  en:
    text: You are about to turn across this marking on your moped in the rain. What do you need to know about it?
    correct: The white stripes can be more slippery than the asphalt
    wrong:
      - The white stripes give the tyres better grip than the asphalt
      - The paint only gets slippery below zero
      - Grip is only affected if the tyres are worn
    explanation: Wet road paint can give less grip, even with new tyres and above freezing. Take the turn slowly so that you hardly need to lean.

- key: moped-ride-spring-grit
  learningPoint: surfaces
  categories: [moped]
  source: driving technique
  sv:
    text: Det är en torr och varm eftermiddag i april. Vad gör oftast att mopeder tappar greppet i stadens korsningar då?
    correct: Grus som ligger kvar efter vintern
    wrong:
      - Asfalt som har mjuknat i vårsolen
      - Däck som blir för varma av alla inbromsningar
      - Pollen från träden
    explanation: Vinterns sand ligger kvar tills gatorna sopas och samlas där du svänger. Torrt väder betyder alltså inte att greppet är bra.
  en:
    text: It is a dry, warm afternoon in April. What most often makes mopeds lose grip at town junctions then?
    correct: Grit left over from the winter
    wrong:
      - Asphalt softened by the spring sun
      - Tyres overheating from all the braking
      - Pollen from the trees
    explanation: Winter grit stays until the streets are swept and collects where you turn. So dry weather does not mean good grip.

- key: moped-ride-rainbow-patch
  learningPoint: surfaces
  categories: [moped]
  source: driving technique
  sv:
    text: Du ser en regnbågsfärgad fläck på den våta vägen utanför en bensinstation. Vad betyder det för dig på moped?
    correct: Det är ett mycket halt spill
    wrong:
      - Det är en ljusreflex som inte påverkar greppet
      - Det är vägsalt som ger bättre fäste
      - Det är asfalt som har börjat torka
    explanation: Färgerna kommer från en tunn hinna av olja eller diesel. Kör runt fläcken om det går, annars rakt över utan att bromsa.
  en:
    text: You see a rainbow-coloured patch on the wet road outside a petrol station. What does it mean for you on a moped?
    correct: It is a very slippery spill
    wrong:
      - It is a reflection that does not affect grip
      - It is road salt, which improves grip
      - It is asphalt that has begun to dry
    explanation: The colours come from a thin film of oil or diesel. Go round the patch if you can, or else straight over without braking.

- key: moped-ride-pothole
  learningPoint: surfaces
  categories: [moped]
  source: driving technique
  sv:
    text: Du bromsar för en grop men kan varken stanna eller styra runt den. Vad gör du precis innan framhjulet når gropen?
    correct: Släpper bromsen och håller styret rakt
    wrong:
      - Bromsar ännu hårdare med frambromsen
      - Vrider styret så att hjulet träffar kanten snett
      - Lutar mig fram över styret
    explanation: När du bromsar är framgaffeln redan hoptryckt. Släpper du bromsen kan fjädringen ta stöten och hjulet rulla vidare.
  en:
    text: You are braking for a pothole but can neither stop nor steer round it. What do you do just before the front wheel reaches it?
    correct: Release the brake and hold the bars straight
    wrong:
      - Brake even harder with the front brake
      - Turn the bars so that the wheel hits the edge at an angle
      - Lean forward over the bars
    explanation: While you brake, the front fork is already compressed. If you release the brake, the suspension can take the blow and the wheel can roll on.

- key: moped-ride-rail-line
  learningPoint: rails
  categories: [moped]
  image: diagrams/moped-rail-choice
  source: driving technique
  sv:
    text: Du måste korsa spåren med mopeden. Vilken linje är säkrast?
    correct: Linje C
    wrong:
      - Linje A
      - Linje B
      - Alla är lika säkra i låg fart
    explanation: Ju närmare rät vinkel du korsar, desto mindre är risken att däcket glider längs rälsen eller fastnar i spåret. En flack vinkel är farlig även i låg fart.
  en:
    text: You have to cross the rails on your moped. Which line is safest?
    correct: Line C
    wrong:
      - Line A
      - Line B
      - They are equally safe at low speed
    explanation: The nearer to a right angle you cross, the smaller the risk that the tyre slides along the rail or catches in the groove. A shallow angle is dangerous even at low speed.

- key: moped-ride-asphalt-edge
  learningPoint: rails
  categories: [moped]
  image: signs/A27
  source: driving technique
  sv:
    text: Efter det här märket hamnar du med mopeden i gruset utanför en hög asfaltkant. Hur tar du dig upp igen?
    correct: Saktar in mjukt, ser bakåt och kör upp i tydlig vinkel
    wrong:
      - Styr upp direkt, innan mopeden hinner tappa fart
      - Låter hjulen glida längs kanten tills de tar sig upp
      - Tvärbromsar med frambromsen först
    explanation: Träffar hjulet kanten i flack vinkel följer det kanten och du välter. Få ned farten lugnt och kör upp när vägen är fri.
  en:
    text: After this sign your moped drops onto the gravel beyond a high asphalt edge. How do you get back up?
    correct: Slow gently, look behind and ride up at a clear angle
    wrong:
      - Steer back up at once, before the moped loses speed
      - Let the wheels slide along the edge until they climb
      - Slam on the front brake first
    explanation: If the wheel meets the edge at a shallow angle, it follows the edge and you fall. Lose speed calmly and ride up when the road is clear.

- key: moped-ride-door-zone
  learningPoint: parked-cars
  categories: [moped]
  image: scenes/moped-parked-row
  source: driving technique; 1998:1276 3 kap. 7 §
  sv:
    text: Du kör moped A och ska passera raden av parkerade bilar, där det finns en kort lucka. Hur placerar du dig?
    correct: På en rak linje, en dörrbredd från bilarna
    wrong:
      - Så tätt intill bilarna som det går
      - In mot kanten i luckan och sedan ut igen
      - I det mötande körfältet tills hela raden är slut
    explanation: Att hålla till höger betyder inte att du ska köra där en dörr kan träffa dig. En rak linje gör dig också synlig och lätt att förstå för dem bakom.
  en:
    text: You are riding moped A and are about to pass the row of parked cars, which has a short gap in it. How do you position yourself?
    correct: In a straight line, a door's width from the cars
    wrong:
      - As close to the cars as I can get
      - In towards the kerb at the gap and then out again
      - In the oncoming lane until the whole row has ended
    explanation: Keeping right does not mean riding where a door can hit you. A straight line also keeps you visible and predictable to those behind.

- key: moped-ride-bus-at-stop
  learningPoint: parked-cars
  categories: [moped]
  image: scenes/moped-bus-stopped
  source: 1998:1276 3 kap. 15 §; driving technique
  sv:
    text: Du kör moped A och ska förbi bussen, som just har släppt av passagerare. Vad ska främst bestämma din fart?
    correct: Att någon kan gå ut framför bussen
    wrong:
      - Att jag ska hinna förbi innan bussen börjar blinka
      - Att jag inte ska sinka bilarna bakom
      - Att jag ska vara kort tid bredvid bussen
    explanation: Bussen döljer dem som ska över gatan, och de ser inte heller dig. Kör så sakta att du kan stanna direkt.
  en:
    text: You are riding moped A and are about to pass the bus, which has just let passengers off. What should mainly decide your speed?
    correct: That someone may step out in front of the bus
    wrong:
      - That I should get past before the bus starts indicating
      - That I should not delay the cars behind
      - That I should spend little time beside the bus
    explanation: The bus hides people who want to cross, and they cannot see you either. Ride slowly enough to stop at once.

- key: moped-ride-first-rain
  learningPoint: weather
  categories: [moped]
  source: driving technique
  sv:
    text: Det börjar regna efter två torra sommarveckor. När är asfalten som halast för din moped?
    correct: Den första stunden
    wrong:
      - Efter ett par timmars regn
      - Precis när regnet har slutat
      - När vägen nästan har torkat igen
    explanation: De första dropparna blandas med damm, gummi och olja till en hal hinna. Efter en längre stunds regn har mycket av den sköljts bort.
  en:
    text: It starts to rain after two dry summer weeks. When is the asphalt most slippery for your moped?
    correct: In the first few minutes
    wrong:
      - After a couple of hours of rain
      - Just after the rain has stopped
      - When the road has almost dried again
    explanation: The first drops mix with dust, rubber and oil to form a slippery film. After longer rain, much of it has been washed away.

- key: moped-ride-windy-bridge
  learningPoint: weather
  categories: [moped]
  image: signs/A24
  source: driving technique
  sv:
    text: Du ska köra moped över en hög bro i byig vind och ser det här märket. Hur förbereder du dig?
    correct: Sänker farten och lämnar marginal åt båda håll
    wrong:
      - Kör så nära broräcket jag kan för att få lä
      - Håller full fart och spänner armarna ordentligt
      - Lägger mig tätt bakom en lastbil
    explanation: En vindby kan flytta den lätta mopeden i sidled, och när byn släpper går du åt andra hållet. Lägre fart och utrymme ger dig tid att styra emot.
  en:
    text: You are about to ride your moped over a high bridge in gusty wind and see this sign. How do you prepare?
    correct: Slow down and leave a margin on both sides
    wrong:
      - Ride as close to the parapet as I can for shelter
      - Keep full speed and brace my arms firmly
      - Tuck in close behind a truck
    explanation: A gust can push the light moped sideways, and when it drops you veer the other way. Lower speed and space give you time to correct.

- key: moped-ride-truck-overtakes
  learningPoint: weather
  categories: [moped]
  image: scenes/moped-truck-overtaking
  source: driving technique
  sv:
    text: Lastbil B med släp kör om dig på moped A. Vad ska du vara beredd på?
    correct: Att luften både trycker bort mig och suger mig mot släpet
    wrong:
      - Att mopeden går stadigare i lä av lastbilen
      - Att jag kan styra ut så fort hytten har passerat
      - Att luften bara bromsar mig
    explanation: Framför lastbilen pressas luften undan, och längs sidan och bakom den uppstår ett sug. Håll till höger med båda händerna på styret tills hela släpet är förbi.
  en:
    text: Truck B and its trailer are overtaking you on moped A. What should you be ready for?
    correct: The air both pushing me away and sucking me towards the trailer
    wrong:
      - The moped running more steadily in the truck's shelter
      - Being able to move out once the cab has passed
      - The air only slowing me down
    explanation: Air is pushed aside ahead of the truck, and suction forms along its side and behind it. Keep right with both hands on the bars until the whole trailer has passed.

- key: moped-ride-icy-morning
  learningPoint: weather
  categories: [moped]
  image: scenes/moped-winter-road
  source: driving technique
  sv:
    text: Vägen till skolan ser ut så här och det är is under snön. Din tvåhjuliga moped har vanliga däck. Vad är klokast?
    correct: Att ta bussen i stället
    wrong:
      - Att köra med fötterna nere som stöd
      - Att köra i bilarnas blanka hjulspår
      - Att pumpa däcken extra hårt
    explanation: På två hjul leder tappat grepp nästan alltid till ett fall, och bilarna bakom har också svårt att stanna. Ingen körteknik gör vanliga däck säkra på is.
  en:
    text: The road to school looks like this and there is ice under the snow. Your two-wheeled moped has ordinary tyres. What is wisest?
    correct: Taking the bus instead
    wrong:
      - Riding with my feet down for support
      - Riding in the cars' shiny wheel tracks
      - Pumping the tyres extra hard
    explanation: On two wheels, losing grip nearly always leads to a fall, and the cars behind also find it hard to stop. No technique makes ordinary tyres safe on ice.

- key: moped-ride-numb-fingers
  learningPoint: weather
  categories: [moped]
  source: physiology
  sv:
    text: Efter en kvart på mopeden i tre plusgrader börjar fingrarna domna. Varför bör du stanna och värma dig?
    correct: Jag bromsar senare och med sämre känsla
    wrong:
      - Bromshandtagen kan frysa fast i fartvinden
      - Kylan gör att jag reagerar för snabbt
      - Bara för att det är obekvämt
    explanation: Stela fingrar rör sig långsamt och känner inte hur hårt de klämmer. Kylan stjäl också uppmärksamhet, så den är en risk och inte bara obehaglig.
  en:
    text: After a quarter of an hour on your moped at three degrees, your fingers start to go numb. Why should you stop and warm up?
    correct: I brake later and with less feel
    wrong:
      - The brake levers can freeze solid in the wind
      - The cold makes me react too quickly
      - Only because it is uncomfortable
    explanation: Stiff fingers move slowly and cannot feel how hard they squeeze. Cold also steals your attention, so it is a risk and not just unpleasant.

- key: moped-ride-short-headlight
  learningPoint: darkness
  categories: [moped]
  image: scenes/moped-night-road
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Mopedens ljus räcker 20 meter på den mörka vägen. I 45 km/h är din stoppsträcka ungefär 26 meter. Vad gäller?
    correct: Jag måste köra saktare än 45 km/h
    wrong:
      - Jag får hålla 45 km/h om jag känner vägen väl
      - Jag får hålla 45 km/h om jag har reflexväst
      - Jag får hålla 45 km/h nära mittlinjen
    explanation: Du ska kunna stanna på den sträcka du kan överblicka. Här skulle du vara framme vid ett hinder innan mopeden har stannat, hur väl du än känner vägen.
  en:
    text: Your moped's light reaches 20 metres along the dark road. At 45 km/h your stopping distance is about 26 metres. What applies?
    correct: I must ride slower than 45 km/h
    wrong:
      - I may do 45 km/h if I know the road well
      - I may do 45 km/h if I wear a reflective vest
      - I may do 45 km/h near the centre line
    explanation: You must be able to stop within the distance you can see. Here you would reach an obstacle before the moped had stopped, however well you know the road.

- key: moped-ride-dip-on-moped
  learningPoint: darkness
  categories: [moped]
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör EU-moped med helljus och får möte i mörkret. Måste du blända av?
    correct: Ja, innan den mötande kan bländas
    wrong:
      - Nej, en ensam strålkastare är för svag för att blända
      - Ja, men först när den mötande blinkar åt mig
      - Nej, inte på vägrenen
    explanation: Helljus får inte användas så att en mötande förare kan bländas, och det gäller även moped. En bländad förare har dessutom svårare att se var du är.
  en:
    text: You are riding an EU moped on main beam and meet a vehicle in the dark. Must you dip your light?
    correct: Yes, before the other driver can be dazzled
    wrong:
      - No, a single headlight is too weak to dazzle anyone
      - Yes, but only when the other driver flashes at me
      - No, not on the hard shoulder
    explanation: Main beam may not be used where an oncoming driver can be dazzled, and that includes mopeds. A dazzled driver also finds it harder to see where you are.

- key: moped-ride-last-in-group
  learningPoint: group-riding
  categories: [moped]
  image: scenes/moped-group-at-junction
  source: traffic psychology; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör moped A. Kompisarna har just kört över huvudleden, och nu närmar sig bil B. Vad gör du?
    correct: Stannar och väntar på en egen lucka
    wrong:
      - Följer efter, eftersom en grupp räknas som ett fordon
      - Följer efter, för B har redan sett de andra
      - Kör om kompisarna vinkar
    explanation: Väjningsplikten gäller varje förare för sig, och luckan som räckte för dem är borta. Bestäm i förväg var ni väntar in varandra, så slipper du stressa.
  en:
    text: You are riding moped A. Your friends have just crossed the priority road, and now car B is approaching. What do you do?
    correct: Stop and wait for a gap of my own
    wrong:
      - Follow them, because a group counts as one vehicle
      - Follow them, as B has already seen the others
      - Go if my friends wave
    explanation: The duty to give way applies to each rider separately, and the gap that was enough for them has gone. Agree beforehand where to wait for each other, so you need not rush.

- key: moped-ride-friends-too-fast
  learningPoint: group-riding
  categories: [moped]
  source: traffic psychology
  sv:
    text: Kompisarna tar kurvorna fortare än du känner att du klarar. Vad visar bäst omdöme?
    correct: Att hålla min egen fart och komma fram lite senare
    wrong:
      - Att följa deras spår, eftersom de klarar farten
      - Att gena i kurvorna för att hänga med
      - Att ligga tätt bakom och titta på baklyset
    explanation: Att någon annan klarar kurvan säger inget om dina däck eller din vana. Den som försöker hänga med tittar dessutom på kompisen i stället för på vägen.
  en:
    text: Your friends take the bends faster than you feel you can manage. What shows the best judgement?
    correct: Keeping to my own speed and arriving a little later
    wrong:
      - Following their line, as they manage the speed
      - Cutting the bends to keep up
      - Staying close and watching the rear light ahead
    explanation: That someone else manages the bend says nothing about your tyres or your experience. A rider trying to keep up also watches the friend instead of the road.

- key: moped-ride-phone-map
  learningPoint: distraction
  categories: [moped]
  free: true
  source: 1998:1276 4 kap. 10 e §
  sv:
    text: Du vill titta på kartan i mobilen, som ligger i fickan, medan du kör moped. Hur gör du?
    correct: Stannar på en säker plats först
    wrong:
      - Håller den i vänster hand, eftersom en hand på styret räcker
      - Tar upp den på en tom raksträcka
      - Saktar in till gångfart och tar upp den
    explanation: Förbudet mot att använda handhållen mobil gäller alla motordrivna fordon, även mopeder i låg fart. Med en hand upptagen kan du inte heller bromsa ordentligt.
  en:
    text: You want to check the map on your phone, which is in your pocket, while riding your moped. What do you do?
    correct: Stop in a safe place first
    wrong:
      - Hold it in my left hand, as one hand on the bars is enough
      - Take it out on an empty straight
      - Slow to walking speed and take it out
    explanation: The ban on using a hand-held phone applies to all power-driven vehicles, including mopeds at low speed. With one hand occupied you cannot brake properly either.

- key: moped-ride-loud-music
  learningPoint: distraction
  categories: [moped]
  source: traffic psychology
  sv:
    text: Vilken är den största trafikrisken med hög musik i lurarna under hjälmen?
    correct: Jag missar sirener och fordon som kommer bakifrån
    wrong:
      - Jag hör inte när bensinen håller på att ta slut
      - Jag kör omedvetet för sakta
      - Jag får sämre mörkerseende
    explanation: Hörseln varnar dig för sådant du inte ser, och hjälmen dämpar redan en del ljud. Musiken tar dessutom uppmärksamhet från trafiken.
  en:
    text: What is the greatest traffic risk of loud music in earphones under your helmet?
    correct: I miss sirens and vehicles coming from behind
    wrong:
      - I cannot hear when the petrol is running out
      - I unknowingly ride too slowly
      - My night vision gets worse
    explanation: Hearing warns you of things you cannot see, and the helmet already muffles some sound. Music also takes attention away from the traffic.

- key: moped-ride-wheelie
  learningPoint: distraction
  categories: [moped]
  source: 1951:649 1 §; driving technique
  sv:
    text: En kompis kör på bakhjulet förbi skolan, bland gående och cyklister. Han håller fartgränsen. Vad stämmer?
    correct: Han kan dömas för vårdslöshet i trafik
    wrong:
      - Det är straffbart först om någon blir skadad
      - Det är tillåtet med båda händerna på styret
      - Det är tillåtet på en 30-gata
    explanation: Med framhjulet i luften kan han varken styra undan eller använda frambromsen. Att ta en så stor risk kan vara brottsligt även om ingen olycka sker.
  en:
    text: A friend pulls a wheelie past the school, among pedestrians and cyclists. He keeps to the speed limit. What is correct?
    correct: He can be convicted of careless driving
    wrong:
      - It is only an offence if someone gets hurt
      - It is allowed with both hands on the bars
      - It is allowed on a 30 street
    explanation: With the front wheel in the air he can neither swerve nor use the front brake. Taking such a risk can be an offence even if no accident happens.
