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

- key: moped-ride-gaze-in-tight-turn
  learningPoint: gaze
  categories: [moped]
  source: driving technique
  sv:
    text: Du övar på att vända mopeden på en smal yta, men svängen blir för vid varje gång. Hur bör du använda blicken?
    correct: Vrida huvudet och se dit svängen ska sluta
    wrong:
      - Titta på kanten som jag vill undvika att köra på
      - Följa framhjulet med blicken
      - Titta rakt fram över styret
    explanation: Mopeden följer blicken, så svängen blir snävare när du ser mot dess slut. Tittar du på kanten styr du mot den.
  en:
    text: You are practising turning the moped round in a narrow space, but the turn is too wide every time. How should you use your eyes?
    correct: Turn my head and look to where the turn will end
    wrong:
      - Look at the edge that I want to avoid running into
      - Follow the front wheel with my eyes
      - Look straight ahead over the bars
    explanation: The moped follows your gaze, so the turn tightens when you look towards its end. If you look at the edge, you steer towards it.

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

- key: moped-ride-moving-off-on-grit
  learningPoint: moving-off
  categories: [moped]
  image: scenes/moped-leaving-kerb
  source: driving technique
  sv:
    text: Cyklisten B ska få passera, och sedan kör du ut med moped A. Det ligger grus vid kanten och styret är vridet. Hur startar du?
    correct: Med lite gas i början
    wrong:
      - Med full gas, så att jag snabbt kommer ur gruset
      - Med mycket gas och frambromsen åtdragen
      - Med mopeden kraftigt lutad
    explanation: På grus räcker greppet inte till att både svänga och accelerera hårt. Med för mycket gas glider bakhjulet ut åt sidan.
  en:
    text: You will let cyclist B pass and then pull out on moped A. There is grit by the kerb and the handlebars are turned. How do you move off?
    correct: With little throttle at first
    wrong:
      - With full throttle, to get off the grit quickly
      - With plenty of throttle and the front brake on
      - With the moped leaning steeply
    explanation: On grit there is not enough grip for both turning and hard acceleration. With too much throttle the rear wheel slides out sideways.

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

- key: moped-ride-scooter-downhill
  learningPoint: braking
  categories: [moped]
  image: signs/A3
  source: driving technique; vehicle technology
  sv:
    text: Du kör en automatväxlad skoter och kommer till det här märket. Hur håller du nere farten i backen?
    correct: Stänger gasen och använder båda bromsarna
    wrong:
      - Litar på att motorbromsen räcker
      - Håller bakbromsen åtdragen hela vägen ned
      - Stänger av motorn och rullar
    explanation: På en automat kan du inte växla ned, och motorbromsen är svag. Använder du båda bromsarna delar de på värmen, medan en ensam broms kan bli överhettad.
  en:
    text: You are riding an automatic scooter and come to this sign. How do you keep your speed down on the hill?
    correct: Close the throttle and use both brakes
    wrong:
      - Rely on engine braking being enough
      - Keep the rear brake applied all the way down
      - Switch off the engine and coast
    explanation: On an automatic you cannot change down, and engine braking is weak. If you use both brakes they share the heat, while a single brake can overheat.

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

- key: moped-ride-braking-on-slippery-road
  learningPoint: braking
  categories: [moped]
  image: signs/A10
  source: driving technique
  sv:
    text: Din moped saknar ABS, och vägen efter märket är lerig. Hur bromsar du där jämfört med på torr asfalt?
    correct: Tidigare och mjukare, med båda bromsarna
    wrong:
      - Lika sent, men med hårdare tag i frambromsen
      - Med låst bakhjul, så att det gräver ned sig
      - Med fötterna mot marken
    explanation: På halt underlag låser sig hjulen redan vid liten bromskraft, och ett låst framhjul fäller dig. Fördela en mjuk bromsning på båda hjulen och ge den längre sträcka.
  en:
    text: Your moped has no ABS, and the road after this sign is muddy. How do you brake there compared with on dry asphalt?
    correct: Earlier and more gently, with both brakes
    wrong:
      - Just as late, but gripping the front brake harder
      - With the rear wheel locked, so that it digs in
      - With my feet on the ground
    explanation: On a slippery surface the wheels lock with little braking force, and a locked front wheel brings you down. Share gentle braking between both wheels and allow more distance.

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

- key: moped-ride-throttle-in-bend
  learningPoint: bends
  categories: [moped]
  free: true
  image: scenes/moped-bend-positions
  source: driving technique
  sv:
    text: Bilden visar samma moped på tre ställen. Föraren fick ned farten lagom vid A. Hur bör gasen skötas vid B?
    correct: Hållas jämn
    wrong:
      - Vridas upp till fullt
      - Stängas tvärt
      - Öppnas och stängas i korta ryck
    explanation: Jämn gas håller mopeden stabil medan den lutar. Tvära ändringar flyttar tyngden mellan hjulen, så öka farten först vid C, där vägen rätar ut sig.
  en:
    text: The picture shows the same moped in three places. The rider slowed to the right speed at A. How should the throttle be used at B?
    correct: Held steady
    wrong:
      - Opened fully
      - Closed abruptly
      - Opened and closed in short bursts
    explanation: An even throttle keeps the moped stable while it leans. Abrupt changes shift the load between the wheels, so speed up only at C, where the road straightens.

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

- key: moped-ride-rear-brake-habit
  learningPoint: braking
  categories: [moped]
  source: driving technique; traffic psychology
  sv:
    text: En kompis bromsar bara bak till vardags och tänker spara frambromsen till nödlägen. Vad är problemet?
    correct: I ett nödläge gör man det man är van vid
    wrong:
      - Frambromsen tar för hårt om den används sällan
      - Bromsljuset tänds bara av frambromsen
      - Inget, om farten är högst 45 km/h
    explanation: När det blir bråttom hinner du inte tänka, och vanan tar över. Den som aldrig övar med frambromsen glömmer den eller rycker till för hårt, och får ett långt stopp eller ett fall.
  en:
    text: A friend uses only the rear brake day to day and plans to save the front brake for emergencies. What is the problem?
    correct: In an emergency you do what you are used to
    wrong:
      - The front brake gets too strong if it is rarely used
      - Only the front brake works the brake light
      - None, at up to 45 km/h
    explanation: When it is urgent you have no time to think, and habit takes over. A rider who never practises with the front brake forgets it or snatches it, and stops late or falls.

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

- key: moped-ride-gap-between-parked-cars
  learningPoint: parked-cars
  categories: [moped]
  image: scenes/moped-parked-row
  source: driving technique
  sv:
    text: Du kör moped A längs de parkerade bilarna. Varför bör du inte svänga in mot kanten i den korta luckan?
    correct: Jag döljs för dem bakom och dyker sedan upp oväntat
    wrong:
      - Det räknas som att jag parkerar
      - Jag får då inte köra om nästa bil
      - Mopeder ska köras mitt i körfältet inom tättbebyggt område
    explanation: Inne i luckan syns du dåligt, och strax måste du ut framför trafiken igen. Håll till höger, men på en rak linje som andra kan förutse.
  en:
    text: You are riding moped A past the parked cars. Why should you not swing in towards the kerb at the short gap?
    correct: I am hidden from those behind and then reappear suddenly
    wrong:
      - It counts as parking
      - I may then not pass the next car
      - Mopeds must be ridden in the middle of the lane in built-up areas
    explanation: In the gap you are hard to see, and you soon have to move out in front of the traffic again. Keep right, but on a straight line that others can predict.

- key: moped-ride-plan-group-ride
  learningPoint: group-riding
  categories: [moped]
  image: scenes/moped-residential-group
  source: traffic psychology; driving technique
  sv:
    text: Ni ska köra mopederna A, B och C genom stan, och bara den främsta föraren hittar. Vad minskar risken för chansningar mest?
    correct: Att bestämma i förväg var ni väntar in varandra
    wrong:
      - Att köra så tätt att ingen bil kan komma emellan er
      - Att den främsta vinkar fram de andra i korsningar
      - Att köra i bredd
    explanation: Den som vet att de andra väntar behöver inte köra mot gult eller ta en för liten lucka. Att ligga tätt ger i stället risk för påkörning.
  en:
    text: You are riding mopeds A, B and C through town, and only the front rider knows the way. What does most to reduce the risk of someone taking chances?
    correct: Agreeing beforehand where to wait for each other
    wrong:
      - Riding so close that no car can get in between you
      - The front rider waving the others through junctions
      - Riding side by side
    explanation: A rider who knows that the others will wait need not run an amber light or take too small a gap. Riding close together instead risks a collision.

- key: moped-ride-squeeze-front-brake
  learningPoint: locked-wheel
  categories: [moped]
  source: driving technique; physics
  sv:
    text: Du måste nödbromsa en moped utan ABS. Hur tar du i frambromsen för att hjulet inte ska låsa sig?
    correct: Kramar handtaget med snabbt ökande kraft
    wrong:
      - Rycker till med full kraft direkt
      - Pumpar handtaget med korta, hårda tag hela vägen
      - Väntar tills bakhjulet har låst sig
    explanation: Framhjulet tål hård bromsning först när tyngden har flyttats dit. Ett ryck kan låsa hjulet innan det har fått sitt grepp.
  en:
    text: You must make an emergency stop on a moped without ABS. How do you apply the front brake so that the wheel does not lock?
    correct: Squeeze the lever with quickly increasing force
    wrong:
      - Snatch it with full force at once
      - Pump the lever in short, hard pulls all the way
      - Wait until the rear wheel has locked
    explanation: The front wheel can take hard braking only once the load has shifted onto it. A snatch can lock the wheel before it has gained its grip.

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

- key: moped-ride-skid-on-two-wheels
  learningPoint: weather
  categories: [moped]
  image: scenes/moped-winter-road
  source: driving technique; physics
  sv:
    text: Bilen på bilden får ett kort släpp på isen men kör vidare. Varför är samma släpp farligare på en tvåhjulig moped?
    correct: Jag behöver greppet för att hålla balansen
    wrong:
      - Mopedens däck blir varma och smälter isen under sig
      - Mopeden är så lätt att den glider mycket längre
      - Bromsarna fryser fortare
    explanation: En bil står kvar på fyra hjul när den glider, men en tvåhjuling faller nästan direkt. Låt därför mopeden stå när det är snö och is.
  en:
    text: The car in the picture slips briefly on the ice but drives on. Why is the same slip more dangerous on a two-wheeled moped?
    correct: I need the grip to keep my balance
    wrong:
      - The moped's tyres get warm and melt the ice
      - The moped is so light that it slides much further
      - The brakes freeze sooner
    explanation: A car stays on four wheels when it slides, but a two-wheeler falls almost at once. So leave the moped at home in snow and ice.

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

- key: moped-ride-time-within-headlight
  learningPoint: darkness
  categories: [moped]
  image: scenes/moped-night-road
  source: physics; 1998:1276 3 kap. 14 §
  sv:
    text: Du kör moped A i 45 km/h, och ljuset räcker så långt som bilden visar. Ett hinder dyker upp där ljuset slutar. När är du framme vid det, om du inte bromsar?
    correct: Efter ungefär 1,5 sekunder
    wrong:
      - Efter ungefär 3 sekunder
      - Efter ungefär 4,5 sekunder
      - Efter ungefär 6 sekunder
    explanation: Du kör 12,5 meter i sekunden, så 20 meter tar 1,6 sekunder. En sekund går åt till att reagera, och då hinner du inte stanna. Sänk farten.
  en:
    text: You are riding moped A at 45 km/h, and the light reaches as far as the picture shows. An obstacle appears where the light ends. When do you reach it if you do not brake?
    correct: After about 1.5 seconds
    wrong:
      - After about 3 seconds
      - After about 4.5 seconds
      - After about 6 seconds
    explanation: You cover 12.5 metres a second, so 20 metres takes 1.6 seconds. One second goes on reacting, and you then cannot stop in time. Slow down.

- key: moped-ride-practise-hard-braking
  learningPoint: braking
  categories: [moped]
  source: driving technique
  sv:
    text: Du vill bli bättre på att bromsa hårt med mopeden. Hur övar du?
    correct: På en avstängd yta, från låg fart som jag ökar lite i taget
    wrong:
      - På en avstängd yta, från toppfart redan första gången
      - Vid rödljusen på väg till skolan
      - På löst grus, där däcken slits mindre
    explanation: I låg fart lär du dig känna när ett hjul är nära att låsa sig, utan att ett misstag blir allvarligt. I trafiken kan en oväntad inbromsning göra att du blir påkörd.
  en:
    text: You want to get better at hard braking on your moped. How do you practise?
    correct: In a closed area, from a low speed that I raise gradually
    wrong:
      - In a closed area, from top speed the very first time
      - At the traffic lights on my way to school
      - On loose gravel, where the tyres wear less
    explanation: At low speed you learn to feel when a wheel is about to lock, without a mistake being serious. In traffic, unexpected braking can get you hit from behind.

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

- key: moped-ride-small-wheels
  learningPoint: surfaces
  categories: [moped]
  source: physics; driving technique
  sv:
    text: Du byter från en moped med stora hjul till en skoter med små. Vad behöver du vara mer försiktig med?
    correct: Gropar och kanter
    wrong:
      - Långa raksträckor
      - Uppförsbackar
      - Torr och nylagd asfalt
    explanation: Ett litet hjul sjunker djupare i en grop och träffar kanten brantare. Stöten kan slå styret ur kurs, så läs vägen långt fram och sänk farten i tid.
  en:
    text: You change from a moped with large wheels to a scooter with small ones. What do you need to be more careful about?
    correct: Potholes and edges
    wrong:
      - Long straights
      - Uphill slopes
      - Dry, newly laid asphalt
    explanation: A small wheel drops deeper into a pothole and meets the edge more steeply. The blow can knock the handlebars off course, so read the road far ahead and slow down in time.

- key: moped-ride-drink-in-left-hand
  learningPoint: distraction
  categories: [moped]
  free: true
  source: driving technique; vehicle technology
  sv:
    text: Du kör en automatväxlad skoter med en dricka i vänster hand. Vad kan du inte göra om något plötsligt händer?
    correct: Använda bakbromsen
    wrong:
      - Använda frambromsen
      - Släppa gasen
      - Sätta ned en fot
    explanation: På en skoter sitter bakbromsen vid vänster hand, medan höger hand sköter gasen och frambromsen. Hård bromsning med en hand vrider dessutom lätt styret, så stanna när du ska dricka.
  en:
    text: You are riding an automatic scooter with a drink in your left hand. What are you unable to do if something suddenly happens?
    correct: Use the rear brake
    wrong:
      - Use the front brake
      - Close the throttle
      - Put a foot down
    explanation: On a scooter the rear brake is at your left hand, while the right works the throttle and front brake. Hard braking with one hand also tends to twist the bars, so stop when you want a drink.

- key: moped-ride-upright-before-braking
  learningPoint: bends
  categories: [moped]
  source: physics; driving technique
  sv:
    text: Mitt i en kurva ser du att vägen är helt blockerad längre fram. Varför ska du räta upp mopeden innan du bromsar fullt?
    correct: Då kan däckens hela grepp användas till att bromsa
    wrong:
      - Då blir min reaktionstid kortare
      - Bromsarna får inget tryck när mopeden lutar
      - Då flyttas tyngden till bakhjulet
    explanation: När mopeden lutar går en del av greppet åt till att svänga. Bromsarna fungerar som vanligt, men full bromsning i lutning får hjulen att glida undan.
  en:
    text: In the middle of a bend you see that the road is completely blocked further on. Why should you bring the moped upright before braking fully?
    correct: All the tyres' grip can then be used for braking
    wrong:
      - My reaction time is then shorter
      - The brakes get no pressure while the moped is leaning
      - The load then shifts to the rear wheel
    explanation: While the moped leans, part of the grip is used for turning. The brakes work as usual, but full braking while leaning makes the wheels slide away.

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
