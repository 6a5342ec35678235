- key: slippery-freezes-first
  learningPoint: where-ice-forms
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/slippery-bridge-points
  source: physics
  sv:
    text: Temperaturen sjunker mot noll en fuktig höstkväll. Var blir vägen troligen hal först?
    correct: Vid 2
    wrong:
      - Vid 1
      - Vid 3
    explanation: Bron kyls av luft både ovanifrån och underifrån och får fukt från vattnet. Vägen på land värms ännu av marken.
  en:
    text: The temperature is falling towards zero on a damp autumn evening. Where is the road likely to become slippery first?
    correct: At 2
    wrong:
      - At 1
      - At 3
    explanation: The bridge is cooled by air from above and below and gets moisture from the water. The road on land is still warmed by the ground.

- key: slippery-shaded-stretch
  learningPoint: where-ice-forms
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-shade
  source: physics
  sv:
    text: Du kör A på torr väg en solig marsmorgon. Varför bör du sakta in före skuggan?
    correct: Nattens is kan ligga kvar där
    wrong:
      - Sidvinden är starkast vid träden
      - Asfalten är grövre i skogspartier
      - Bromsarna kyls och tar sämre
    explanation: Solen tinar och torkar vägen ojämnt. Att greppet är bra där du är säger inget om greppet i skuggan.
  en:
    text: You are driving A on a dry road on a sunny March morning. Why should you slow down before the shade?
    correct: The night's ice may remain there
    wrong:
      - Side winds are strongest by the trees
      - Asphalt is coarser in wooded areas
      - The brakes cool and work less well
    explanation: The sun thaws and dries the road unevenly. Good grip where you are says nothing about the grip in the shade.

- key: slippery-polished
  learningPoint: where-ice-forms
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-junction
  source: physics
  sv:
    text: Du kör A på packad snö. Varför är det ofta halast de sista metrarna före korsningen?
    correct: Bromsande och spinnande hjul har polerat snön
    wrong:
      - Korsningar får inte sandas
      - Det blåser mer i korsningar
      - Snön är djupast där fordonen har stått stilla
    explanation: Där många bromsar och startar blir snön till blank is. Gör därför det mesta av inbromsningen tidigare.
  en:
    text: You are driving A on packed snow. Why is it often most slippery in the last metres before the junction?
    correct: Braking and spinning wheels have polished the snow
    wrong:
      - Junctions may not be gritted
      - It is windier at junctions
      - The snow is deepest where vehicles have stood
    explanation: Where many brake and move off, the snow turns to sheet ice. So do most of your braking earlier.

- key: slippery-open-water
  learningPoint: where-ice-forms
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-lake
  source: physics
  sv:
    text: Du kör A. Det är några minusgrader och sjön har inte frusit. Vad bör du räkna med längs stranden?
    correct: Frost på vägen av den fuktiga luften
    wrong:
      - Torr väg, eftersom vattnet värmer
      - Samma grepp som på resten av vägen
      - Bättre grepp, eftersom snön blåser bort
    explanation: Öppet vatten avger fukt som fryser på den kalla vägbanan. Det kan därför vara halt där utan att det har regnat eller snöat.
  en:
    text: You are driving A. It is a few degrees below zero and the lake has not frozen. What should you expect along the shore?
    correct: Frost on the road from the damp air
    wrong:
      - A dry road, as the water warms it
      - The same grip as on the rest of the road
      - Better grip, as the snow blows away
    explanation: Open water gives off moisture that freezes on the cold road. So it can be slippery there without any rain or snow.

- key: slippery-plus-two
  learningPoint: weather
  categories: [car, truck, motorcycle, moped]
  image: diagrams/slippery-thermometer
  source: physics
  sv:
    text: Termometern visar så här tidigt på morgonen efter en klar natt. Kan vägen vara isig?
    correct: Ja, vägbanan kan vara kallare än luften
    wrong:
      - Nej, is kräver minusgrader i luften
      - Ja, men bara om det har snöat under natten
      - Nej, inte om asfalten är svart
    explanation: Under klara nätter strålar vägen ut värme och kan ligga under noll. Tunn is är genomskinlig, så asfalten ser svart ut.
  en:
    text: The thermometer shows this early in the morning after a clear night. Can the road be icy?
    correct: Yes, the road may be colder than the air
    wrong:
      - No, ice needs air below zero
      - Yes, but only if it has snowed during the night
      - No, not if the asphalt is black
    explanation: On clear nights the road radiates heat and can be below zero. Thin ice is transparent, so the asphalt looks black.

- key: slippery-most-slippery
  learningPoint: weather
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Vid vilken temperatur är en isbelagd väg halast?
    correct: Omkring 0 °C
    wrong:
      - Omkring −10 °C
      - Omkring −20 °C
      - Omkring −30 °C
    explanation: Nära noll ligger en tunn vattenhinna på isen och fungerar som smörjmedel. I sträng kyla är isen torrare och ger lite mer grepp.
  en:
    text: At what temperature is an icy road most slippery?
    correct: Around 0 °C
    wrong:
      - Around −10 °C
      - Around −20 °C
      - Around −30 °C
    explanation: Near zero, a thin film of water lies on the ice and acts as a lubricant. In severe cold the ice is drier and gives slightly more grip.

- key: slippery-freezing-rain
  learningPoint: weather
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Väderprognosen varnar för underkylt regn. Vad innebär det?
    correct: Dropparna fryser när de träffar vägen
    wrong:
      - Regnet övergår i lätt nysnö
      - Regnet smälter isen på vägen
      - Det faller hagel som studsar bort från vägbanan
    explanation: Dropparna är kallare än noll grader och blir till blank is direkt. Det ser ut som vanligt regn, men resan bör om möjligt skjutas upp.
  en:
    text: The forecast warns of freezing rain. What does that mean?
    correct: The drops freeze when they hit the road
    wrong:
      - The rain turns into light new snow
      - The rain melts the ice on the road
      - Hail falls and bounces off the road surface
    explanation: The drops are colder than zero and turn to sheet ice at once. It looks like ordinary rain, but the journey should be postponed if possible.

- key: slippery-salted
  learningPoint: weather
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Vägen saltades i går. I natt har det blivit 15 minusgrader. Vad gäller för greppet?
    correct: Vägen kan ha frusit trots saltet
    wrong:
      - Saltet håller vägen isfri i flera dygn
      - Saltet verkar bättre ju kallare det är
      - Greppet är som på sommaren
    explanation: Salt sänker fryspunkten bara en bit och späds ut av smältvatten. I sträng kyla kan den våta vägen frysa igen.
  en:
    text: The road was salted yesterday. Overnight it has fallen to 15 degrees below zero. What about the grip?
    correct: The road may have frozen despite the salt
    wrong:
      - The salt keeps the road free of ice for days
      - Salt works better the colder it is
      - The grip is as in summer
    explanation: Salt lowers the freezing point only so far and is diluted by meltwater. In severe cold, the wet road can freeze again.

- key: slippery-no-spray
  learningPoint: signs-of-ice
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Det är nära noll grader. Vägen ser våt ut, men det stänker inte om bilen framför. Vad tyder det på?
    correct: Att vägen är täckt av is
    wrong:
      - Att vägen håller på att torka
      - Att bilen har nya vinterdäck
      - Att vägen nyss har saltats
    explanation: Vatten stänker, men det gör inte is. En saltad, våt väg ger tvärtom mycket stänk.
  en:
    text: It is close to zero. The road looks wet, but the car ahead throws up no spray. What does that suggest?
    correct: The road is covered in ice
    wrong:
      - The road is drying out
      - The car has new winter tyres
      - The road has just been salted
    explanation: Water sprays, but ice does not. A salted, wet road gives plenty of spray instead.

- key: slippery-light-steering
  learningPoint: signs-of-ice
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En vinterdag känns styrningen plötsligt ovanligt lätt och däckljudet tystnar. Vad gör du?
    correct: Lättar mjukt på gasen och håller kursen
    wrong:
      - Bromsar hårt för att prova greppet
      - Svänger fram och tillbaka för att känna efter
      - Ökar, eftersom vägen har blivit jämnare
    explanation: Tecknen tyder på att du redan kör på is. Häftiga prov med broms eller styrning kan utlösa en sladd.
  en:
    text: On a winter day the steering suddenly feels unusually light and the tyre noise fades. What do you do?
    correct: Ease off gently and hold my course
    wrong:
      - Brake hard to test the grip
      - Weave from side to side to feel the grip
      - Speed up, as the road is smoother
    explanation: The signs suggest that you are already on ice. Harsh tests with the brakes or steering can start a skid.

- key: slippery-new-snow
  learningPoint: snow-and-slush
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-snowfall
  source: driving technique
  sv:
    text: Du kör A. I går var vägen isig, och nu har det fallit ett tunt lager snö. Hur är greppet troligen?
    correct: Mycket dåligt, för snön glider på isen
    wrong:
      - Bättre, för snön täcker isen
      - Som på packad snö
      - Bra där ingen har kört före mig
    explanation: Lös snö fäster inte på isen och gör dessutom att du inte ser den. Orörd snö är därför inget tecken på bra grepp.
  en:
    text: You are driving A. Yesterday the road was icy, and now a thin layer of snow has fallen. What is the grip likely to be?
    correct: Very poor, as the snow slides on the ice
    wrong:
      - Better, as the snow covers the ice
      - The same as on packed snow
      - Good where nobody has driven before me
    explanation: Loose snow does not stick to the ice, and also stops you seeing it. So untouched snow is no sign of good grip.

- key: slippery-crossing-slush
  learningPoint: snow-and-slush
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-slush
  source: driving technique
  sv:
    text: Bil A måste byta körfält över strängen av snömodd. Hur bör det ske?
    correct: I flack vinkel med låg, jämn fart
    wrong:
      - Med en snabb styrrörelse
      - Med kraftig gas genom modden
      - Med en ordentlig inbromsning i modden
    explanation: Modden rycker i hjulen och ger ojämnt grepp. Ju mindre du styr, gasar och bromsar i den, desto mindre är risken för sladd.
  en:
    text: Car A must change lanes across the ridge of slush. How should this be done?
    correct: At a shallow angle and low, steady speed
    wrong:
      - With a quick steering movement
      - Accelerating hard through the slush
      - While braking firmly in the middle of the slush
    explanation: Slush tugs at the wheels and gives uneven grip. The less you steer, accelerate and brake in it, the lower the risk of a skid.

- key: slippery-bare-tracks
  learningPoint: snow-and-slush
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-tracks
  source: driving technique
  sv:
    text: Du kör A i bara hjulspår med snö och is omkring. Vad är förrädiskt med det?
    correct: Greppet kan försvinna om jag kommer lite åt sidan
    wrong:
      - Spåren är halare än isen bredvid
      - Spåren gör att hastighetsmätaren visar fel
      - Däcken blir för varma i spåren
    explanation: Det goda greppet i spåren lockar till hög fart. Vid ett möte eller en väjning hamnar du på isen i samma fart.
  en:
    text: You are driving A in bare wheel tracks with snow and ice around them. What is treacherous about that?
    correct: Grip may vanish if I move slightly sideways
    wrong:
      - The tracks are more slippery than the ice beside them
      - The tracks make the speedometer read wrongly
      - The tyres get too hot in the tracks
    explanation: The good grip in the tracks tempts you to go fast. When meeting or swerving, you end up on the ice at the same speed.

- key: slippery-first-rain
  learningPoint: other-seasons
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/slippery-rain
  source: driving technique
  sv:
    text: Du kör A, och det har just börjat regna efter flera torra sommarveckor. Varför är vägen extra hal nu?
    correct: Damm och olja bildar en hal hinna
    wrong:
      - Vinterns vägsalt löses upp igen
      - Asfalten sväller av vattnet
      - Däckens gummi blir hårt av sommarregn
    explanation: Smuts som har samlats under torkan löses upp av de första dropparna. Efter en längre stunds regn har mycket av den sköljts bort.
  en:
    text: You are driving A, and it has just started raining after several dry summer weeks. Why is the road extra slippery now?
    correct: Dust and oil form a slippery film
    wrong:
      - Last winter's road salt dissolves again
      - The asphalt swells with the water
      - Summer rain hardens the tyres' rubber
    explanation: Dirt that has built up in the dry spell is loosened by the first drops. After longer rain, much of it has been washed away.

- key: slippery-wet-leaves
  learningPoint: other-seasons
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-leaves
  source: driving technique
  sv:
    text: Du kör A mot en kurva med våta löv. Det är tio plusgrader. Hur bör du köra?
    correct: Som på halka, med farten sänkt före löven
    wrong:
      - Som vanligt, eftersom det inte kan vara is
      - Som vanligt, men bromsa när jag är på löven
      - Med mer gas så att löven blåser undan
    explanation: Våta löv glider mot varandra och kan vara nästan lika hala som is. Bromsa medan du har ren asfalt under däcken.
  en:
    text: You are driving A towards a bend with wet leaves. It is ten degrees above zero. How should you drive?
    correct: As on ice, slowing down before the leaves
    wrong:
      - As usual, since there cannot be any ice
      - As usual, but braking once I am on the leaves
      - With more throttle, to blow the leaves away
    explanation: Wet leaves slide over each other and can be almost as slippery as ice. Brake while you have clean asphalt under the tyres.

- key: slippery-new-asphalt
  learningPoint: other-seasons
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En varm dag kommer du till nylagd asfalt med svarta, blanka partier. Det börjar regna. Vad ska du räkna med?
    correct: Sämre grepp än på äldre, sträv asfalt
    wrong:
      - Bättre grepp, eftersom ytan är jämn
      - Samma grepp som på torr väg
      - Att vattnet sugs upp av den nya beläggningen
    explanation: De blanka partierna är bindemedel som ligger på ytan och blir mycket halt i väta. En jämn väg är inte detsamma som en sträv.
  en:
    text: On a hot day you reach newly laid asphalt with black, shiny patches. It starts to rain. What should you expect?
    correct: Less grip than on older, rough asphalt
    wrong:
      - Better grip, as the surface is smooth
      - The same grip as on a dry road
      - The new surface soaking up the water
    explanation: The shiny patches are binder lying on the surface, which gets very slippery when wet. A smooth road is not the same as a grippy one.

- key: slippery-rainbow
  learningPoint: other-seasons
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-oil
  source: driving technique
  sv:
    text: Du kör A och ser en regnbågsskimrande fläck på den våta vägen. Vad är det troligen?
    correct: Olja eller diesel som ger halka
    wrong:
      - Vägsalt som ger bättre grepp
      - Rent vatten som speglar himlen
      - Färg från en ny vägmarkering
    explanation: Olja på vatten skimrar i många färger. Undvik fläcken, eller rulla rakt över den utan att bromsa.
  en:
    text: You are driving A and see a rainbow-coloured patch on the wet road. What is it likely to be?
    correct: Oil or diesel, which is slippery
    wrong:
      - Road salt, which improves grip
      - Clean water reflecting the sky
      - Paint from a new road marking
    explanation: Oil on water shimmers in many colours. Avoid the patch, or roll straight over it without braking.

- key: slippery-winter-gap
  learningPoint: gentle-driving
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-following
  source: 1998:1276 3 kap. 2 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A på isig väg tre sekunder bakom B. Räcker det?
    correct: Nej, jag behöver en betydligt större lucka
    wrong:
      - Ja, tre sekunder räcker i alla väglag
      - Ja, för B glider lika långt som jag
      - Ja, om jag håller hastighetsgränsen
    explanation: Tre sekunder är ett riktmärke för torr väg. B kan ha bättre däck än du eller få ett tvärstopp mot ett hinder.
  en:
    text: You are driving A on an icy road three seconds behind B. Is that enough?
    correct: No, I need a much larger gap
    wrong:
      - Yes, three seconds suits any surface
      - Yes, as B will slide as far as I do
      - Yes, if I keep to the speed limit
    explanation: Three seconds is a guide for dry roads. B may have better tyres than you or stop dead against an obstacle.

- key: slippery-on-the-patch
  learningPoint: gentle-driving
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-ice-patch
  source: driving technique
  sv:
    text: Du kör A på rak, fri väg och upptäcker isfläcken för sent för att sakta in. Vad gör du?
    correct: Rullar rakt över den
    wrong:
      - Bromsar hårt på isen
      - Väjer tvärt åt vänster
      - Gasar för att komma över fort
    explanation: Ett fordon som rullar rakt behöver nästan inget grepp. Det är när du bromsar, gasar eller svänger som det börjar glida.
  en:
    text: You are driving A on a straight, clear road and see the patch of ice too late to slow down. What do you do?
    correct: Roll straight across it
    wrong:
      - Brake hard on the ice
      - Swerve sharply to the left
      - Accelerate to get across quickly
    explanation: A vehicle rolling straight needs hardly any grip. It is when you brake, accelerate or turn that it starts to slide.

- key: slippery-cruise-control
  learningPoint: gentle-driving
  categories: [car, truck, motorcycle]
  source: driving technique
  sv:
    text: Varför bör du stänga av farthållaren när det kan vara halt?
    correct: Den kan gasa där jag själv hade lättat
    wrong:
      - Den kopplar ur de låsningsfria bromsarna
      - Den gör styrningen tyngre
      - Den slutar fungera i minusgrader
    explanation: Farthållaren ser inte isen och försöker hålla farten, även uppför och i kurvor. Du känner dessutom senare att hjulen släpper.
  en:
    text: Why should you switch off cruise control when the road may be slippery?
    correct: It may accelerate where I would ease off
    wrong:
      - It disconnects the anti-lock brakes
      - It makes the steering heavier
      - It stops working below zero
    explanation: Cruise control cannot see the ice and tries to hold the speed, even uphill and in bends. You also feel later that the wheels are slipping.

- key: slippery-harsh-downshift
  learningPoint: gentle-driving
  categories: [car, truck, motorcycle]
  source: driving technique
  sv:
    text: Vad kan hända om du växlar ner flera steg och släpper kopplingen snabbt på is?
    correct: Drivhjulen kan tappa greppet
    wrong:
      - Bromssträckan halveras
      - Greppet ökar på alla hjul
      - ABS hindrar hjulen från att glida
    explanation: Kraftig motorbroms verkar som en hård inbromsning på enbart drivhjulen. ABS reglerar hjulbromsarna och hjälper inte mot det.
  en:
    text: What can happen if you change down several gears and release the clutch quickly on ice?
    correct: The driven wheels may lose grip
    wrong:
      - The braking distance is halved
      - Grip increases on all wheels
      - ABS stops the wheels from sliding
    explanation: Harsh engine braking acts like hard braking on the driven wheels alone. ABS controls the wheel brakes and does not help with that.

- key: slippery-winter-turn
  learningPoint: gentle-driving
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-turning
  source: driving technique
  sv:
    text: Du kör A och ska svänga höger på halt underlag. Hur använder du greppet bäst?
    correct: Bromsar färdigt först och styr sedan
    wrong:
      - Styr först och bromsar mitt i svängen
      - Bromsar och styr lika mycket hela vägen
      - Gasar in i svängen och bromsar ut ur den
    explanation: På halka räcker greppet sällan till både bromsning och styrning. Farten ska vara nere innan du börjar svänga.
  en:
    text: You are driving A and turning right on a slippery surface. How do you best use the grip?
    correct: Finish braking first and then steer
    wrong:
      - Steer first and brake in mid-turn
      - Brake and steer equally all the way
      - Accelerate into the turn and brake out of it
    explanation: On a slippery road there is seldom enough grip for both braking and steering. Your speed must be down before you start turning.

- key: slippery-wheelspin
  learningPoint: hills-and-starting
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Ett drivhjul spinner när du ska starta på snö. Vad gör du?
    correct: Minskar gasen och försöker mjukt igen
    wrong:
      - Gasar mer tills hjulet når asfalten
      - Svänger fullt och gasar
      - Håller samma gas tills däcket har blivit varmt
    explanation: Ett spinnande hjul polerar snön och gräver ner sig. Med lite kraft har däcket störst chans att få fäste.
  en:
    text: A driven wheel spins as you try to move off on snow. What do you do?
    correct: Ease off and try again gently
    wrong:
      - Accelerate more until the wheel reaches asphalt
      - Steer fully to one side and accelerate
      - Hold the throttle until the tyre is warm
    explanation: A spinning wheel polishes the snow and digs itself in. With little power, the tyre has the best chance of gripping.

- key: slippery-icy-descent
  learningPoint: hills-and-starting
  categories: [car, truck, motorcycle, moped]
  image: diagrams/slippery-descent
  source: driving technique
  sv:
    text: Du närmar dig en hal nedförsbacke. Var ska du sänka farten?
    correct: Vid 1
    wrong:
      - Vid 2
      - Vid 3
    explanation: På plan väg går allt grepp till att sänka farten. I backen drar tyngdkraften på, och greppet räcker kanske inte ens för att hålla farten nere.
  en:
    text: You are approaching a slippery descent. Where should you slow down?
    correct: At 1
    wrong:
      - At 2
      - At 3
    explanation: On the level, all the grip goes to reducing speed. On the slope, gravity pulls you on, and the grip may not even be enough to hold your speed down.

- key: slippery-blocked-hill
  learningPoint: hills-and-starting
  categories: [car, truck, motorcycle, moped]
  image: diagrams/slippery-ascent
  source: driving technique
  sv:
    text: En bil har fastnat i den hala uppförsbacken framför dig. Vad är klokast?
    correct: Vänta nedanför tills backen är fri
    wrong:
      - Köra upp och stanna tätt bakom bilen
      - Ta hög fart och köra om före krönet
      - Köra halvvägs upp och vänta där
    explanation: Stannar du i backen kommer du kanske inte igång igen, och bilen kan glida bakåt. När det är fritt kan du köra upp med jämn fart.
  en:
    text: A car is stuck on the slippery hill ahead of you. What is wisest?
    correct: Wait at the bottom until the hill is clear
    wrong:
      - Drive up and stop close behind the car
      - Build up speed and overtake before the crest
      - Drive halfway up and wait there
    explanation: If you stop on the hill you may not get going again, and the car may slide backwards. Once it is clear, you can climb at a steady speed.

- key: slippery-name-the-skid
  learningPoint: skids
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-understeer
  source: driving technique
  sv:
    text: Föraren i bil A styr åt vänster, men bilen fortsätter längs den röda pilen. Vad har hänt?
    correct: Greppet fram har släppt
    wrong:
      - Greppet bak har släppt
      - Bromsarna har blivit överhettade
      - Däcken fram har fått för bra grepp
    explanation: När fordonet inte följer styrningen saknas grepp fram, vilket kallas understyrning. Släpper det bak svänger fordonet i stället för mycket.
  en:
    text: The driver of car A is steering left, but the car carries on along the red arrow. What has happened?
    correct: Grip has been lost at the front
    wrong:
      - Grip has been lost at the rear
      - The brakes have overheated
      - The front tyres have too much grip
    explanation: When the vehicle does not follow the steering, it lacks grip at the front, which is called understeer. If the rear lets go, it turns too much instead.

- key: slippery-fix-understeer
  learningPoint: skids
  categories: [car, truck]
  image: scenes/slippery-understeer
  source: driving technique
  sv:
    text: Du kör A och framhjulen plöjer rakt fram i kurvan. Hur får du tillbaka styrförmågan?
    correct: Släpper gasen och minskar rattutslaget
    wrong:
      - Vrider ratten mer åt vänster
      - Gasar så att fronten dras in i kurvan
      - Drar åt parkeringsbromsen
    explanation: Framhjulen behöver lägre fart och mindre vinkel för att greppa igen. Mer ratt känns naturligt men får dem att glida ännu mer.
  en:
    text: You are driving A and the front wheels plough straight on in the bend. How do you regain steering?
    correct: Ease off and reduce the steering angle
    wrong:
      - Turn the wheel further to the left
      - Accelerate to pull the front into the bend
      - Apply the parking brake
    explanation: The front wheels need less speed and less angle to grip again. More steering feels natural but makes them slide even more.

- key: slippery-fix-oversteer
  learningPoint: skids
  categories: [car, truck]
  image: scenes/slippery-oversteer
  source: driving technique
  sv:
    text: Du kör A, och bakänden har glidit ut åt höger. Vad gör du?
    correct: Släpper gasen och styr åt höger
    wrong:
      - Släpper gasen och styr åt vänster
      - Gasar och håller ratten stilla
      - Drar åt parkeringsbromsen och styr rakt
    explanation: Fronten pekar åt vänster, så du styr åt höger, dit vägen går. Styr du åt vänster snurrar bilen ännu mer.
  en:
    text: You are driving A, and the rear has slid out to the right. What do you do?
    correct: Ease off and steer to the right
    wrong:
      - Ease off and steer to the left
      - Accelerate and hold the wheel still
      - Apply the parking brake and steer straight
    explanation: The front is pointing left, so you steer right, where the road goes. Steering left makes the vehicle spin further.

- key: slippery-second-skid
  learningPoint: skids
  categories: [car, truck]
  source: driving technique
  sv:
    text: Du har styrt emot en bakhjulssladd, och bilen börjar räta upp sig. Vad måste du vara beredd på?
    correct: En ny sladd åt andra hållet
    wrong:
      - Att ratten låser sig
      - Att bromsarna slutar fungera
      - Att samma sladd fortsätter om jag rätar upp
    explanation: Bakänden svänger lätt tillbaka förbi mittläget. Ta därför tillbaka rattutslaget i takt med att bilen rätar upp sig.
  en:
    text: You have steered into a rear-wheel skid, and the vehicle is starting to straighten. What must you be ready for?
    correct: A new skid the other way
    wrong:
      - The steering wheel locking
      - The brakes ceasing to work
      - The same skid continuing if I straighten up
    explanation: The rear easily swings back past the middle. So unwind the steering as the vehicle straightens.

- key: slippery-cyclist-in-gusts
  learningPoint: wind
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 33 §; driving technique
  sv:
    text: Det blåser i hårda byar från höger, och du ska köra om en cyklist. Hur anpassar du omkörningen?
    correct: Jag lämnar större lucka i sidled än vanligt
    wrong:
      - Jag kör nära så att cyklisten får lä
      - Jag ökar farten för att bli stadigare
      - Jag håller vanlig lucka men tutar först
    explanation: En vindby kan föra cyklisten långt ut i körfältet, och ditt eget fordon kan också flytta sig. En ljudsignal hjälper inte cyklisten att stå emot vinden.
  en:
    text: Strong gusts are blowing from the right, and you are about to overtake a cyclist. How do you adapt?
    correct: I leave more room at the side than I usually do
    wrong:
      - I pass close by to shelter the cyclist
      - I speed up to make myself steadier
      - I leave the usual room but hoot first
    explanation: A gust can carry the cyclist far out into the lane, and your own vehicle may shift too. The horn does not help the cyclist to resist the wind.

- key: slippery-four-wheel-drive
  learningPoint: technology-limits
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Ditt fyrhjulsdrivna fordon accelererar utan problem på snö. Vad säger det om bromssträckan?
    correct: Inget, den kan ändå vara mycket lång
    wrong:
      - Den är hälften så lång som med tvåhjulsdrift
      - Den är som på bar asfalt
      - Den är kort så länge hjulen inte spinner
    explanation: Alla bilar bromsar redan med alla hjul, så fyrhjulsdriften ger inget extra där. Den lätta starten kan dölja hur halt det är.
  en:
    text: Your four-wheel-drive vehicle accelerates easily on snow. What does that say about the braking distance?
    correct: Nothing; it may still be very long
    wrong:
      - It is half that of a two-wheel drive
      - It is the same as on bare asphalt
      - It is short as long as the wheels do not spin
    explanation: All cars already brake with every wheel, so four-wheel drive adds nothing there. The easy start can hide how slippery it is.

- key: slippery-early-abs
  learningPoint: technology-limits
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Ditt fordon har ABS, som börjar arbeta fast du bara bromsar lätt på en jämn vinterväg. Vad betyder det troligen?
    correct: Det är mycket halt
    wrong:
      - Bromsarna är utslitna
      - Greppet är ovanligt bra
      - Systemet behöver bli varmt
    explanation: ABS ingriper när ett hjul är på väg att låsa sig. Sker det redan vid lätt bromsning finns nästan inget grepp, så sänk farten.
  en:
    text: Your vehicle has ABS, which starts working although you are only braking lightly on an even winter road. What does that probably mean?
    correct: It is very slippery
    wrong:
      - The brakes are worn out
      - The grip is unusually good
      - The system needs to warm up
    explanation: ABS steps in when a wheel is about to lock. If that happens under light braking, there is hardly any grip, so slow down.

- key: slippery-what-it-is
  learningPoint: aquaplaning
  categories: [car, truck, motorcycle, moped]
  image: diagrams/slippery-water-high
  source: physics
  sv:
    text: Vad innebär läget på bilden för dig som förare?
    correct: Jag kan varken styra eller bromsa med hjulet
    wrong:
      - Jag kan styra men inte bromsa
      - Jag kan bromsa men inte styra
      - Jag har fullt grepp om fordonet har ABS
    explanation: Däcket bärs av vattnet och saknar kontakt med vägen. Då kan inga krafter föras över, och ABS ändrar inte det.
  en:
    text: What does the situation in the picture mean for you as the driver?
    correct: I can neither steer nor brake with that wheel
    wrong:
      - I can steer but not brake
      - I can brake but not steer
      - I have full grip if the vehicle has ABS
    explanation: The tyre is carried by the water and has no contact with the road. No forces can then be transmitted, and ABS does not change that.

- key: slippery-worst-tyres
  learningPoint: aquaplaning
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Vilka däck ger störst risk för vattenplaning?
    correct: Breda och slitna
    wrong:
      - Smala och slitna
      - Breda och nya
      - Smala och nya
    explanation: Ett brett däck måste tränga undan mer vatten, och ett grunt mönster rymmer mindre. Smala däck skär lättare igenom.
  en:
    text: Which tyres give the greatest risk of aquaplaning?
    correct: Wide and worn
    wrong:
      - Narrow and worn
      - Wide and new
      - Narrow and new
    explanation: A wide tyre has to push more water aside, and a shallow tread holds less. Narrow tyres cut through more easily.

- key: slippery-when-floating
  learningPoint: aquaplaning
  categories: [car, truck, motorcycle]
  image: scenes/slippery-puddle
  source: physics
  sv:
    text: Du kör A i hög fart och får vattenplaning. Vad gör du?
    correct: Släpper gasen och håller styrningen rak
    wrong:
      - Bromsar hårt och håller styrningen rak
      - Styr mot vägkanten, där det är grundare
      - Gasar lätt så att däcken skär igenom
    explanation: När farten sjunker får däcken kontakt igen, och då ska hjulen rulla och peka rakt. Broms eller styrutslag kan ge ett kast när greppet kommer.
  en:
    text: You are driving A at high speed and start aquaplaning. What do you do?
    correct: Ease off and keep the steering straight
    wrong:
      - Brake hard and keep the steering straight
      - Steer to the edge, where it is shallower
      - Accelerate lightly so the tyres cut through
    explanation: As the speed drops, the tyres make contact again, and the wheels must then be rolling and straight. Braking or steering can cause a lurch when grip returns.

- key: slippery-best-prevention
  learningPoint: aquaplaning
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du hamnar i ett skyfall under färden. Vad minskar risken för vattenplaning mest?
    correct: Att sänka farten
    wrong:
      - Att följa tätt i spåren efter en lastbil
      - Att hålla hårdare i styrningen
      - Att släppa ut lite luft ur däcken
    explanation: I lägre fart hinner mönstret leda undan vattnet. Lägre däcktryck gör tvärtom att däcket lyfter lättare.
  en:
    text: You run into a downpour. What reduces the risk of aquaplaning most?
    correct: Slowing down
    wrong:
      - Following closely in a truck's tracks
      - Gripping the steering harder
      - Letting some air out of the tyres
    explanation: At a lower speed the tread has time to clear the water. Lower tyre pressure makes the tyre lift more easily instead.

- key: slippery-water-in-ruts
  learningPoint: aquaplaning
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-ruts
  source: driving technique
  sv:
    text: Du kör A, och hjulspåren är fulla av vatten. Var i körfältet bör däcken gå?
    correct: Strax vid sidan av spåren
    wrong:
      - Mitt i spåren
      - Växelvis i och ur spåren
      - Där vattnet glänser som mest
    explanation: Vattnet är djupast i de nedslitna spåren. En liten förflyttning inom körfältet ger däcken mindre vatten att tränga undan.
  en:
    text: You are driving A, and the ruts are full of water. Where in the lane should your tyres run?
    correct: Just to the side of the ruts
    wrong:
      - In the middle of the ruts
      - In and out of the ruts by turns
      - Where the water shines most
    explanation: The water is deepest in the worn ruts. A small shift within the lane gives the tyres less water to push aside.

- key: slippery-flooded
  learningPoint: aquaplaning
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-flood
  source: driving technique
  sv:
    text: Du kör A. Vägen är översvämmad och du ser inte hur djupt det är. Vad gör du?
    correct: Tar en annan väg
    wrong:
      - Kör igenom i hög fart
      - Kör sakta längs högerkanten
      - Kör igenom mitt på vägen
    explanation: Vattnet kan vara djupare än det ser ut, och vägen under kan vara bortspolad. Låg fart hjälper inte mot ett hål som du inte ser.
  en:
    text: You are driving A. The road is flooded and you cannot see how deep it is. What do you do?
    correct: Take another route
    wrong:
      - Drive through at speed
      - Drive slowly along the right edge
      - Drive through in the middle
    explanation: The water may be deeper than it looks, and the road beneath may have been washed away. A low speed is no help against a hole you cannot see.

- key: slippery-sign-of-aquaplaning
  learningPoint: aquaplaning
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du kör i kraftigt regn. Vad tyder på att däcken håller på att lyfta från vägen?
    correct: Styrningen känns plötsligt lätt
    wrong:
      - Styrningen blir allt tyngre
      - Motorvarvet sjunker fast jag håller gasen
      - Däcken lämnar tydliga spår efter sig
    explanation: Ett däck som bärs av vatten gör nästan inget motstånd när du styr. Om drivhjulen lyfter stiger motorvarvet i stället för att sjunka.
  en:
    text: You are driving in heavy rain. What suggests that the tyres are lifting off the road?
    correct: The steering suddenly feels light
    wrong:
      - The steering gets heavier
      - The revs drop although I hold the throttle
      - The tyres leave clear tracks behind them
    explanation: A tyre carried by water offers hardly any resistance when you steer. If the driven wheels lift, the revs rise rather than drop.

- key: slippery-car-period
  learningPoint: winter-tyre-duty
  categories: [car]
  source: 1998:1276 4 kap. 18 a §
  sv:
    text: När måste en personbil ha vinterdäck eller likvärdig utrustning?
    correct: 1 december–31 mars, om det är vinterväglag
    wrong:
      - 1 december–31 mars, oavsett väglag
      - 1 oktober–15 april, om det är vinterväglag
      - Hela året, så snart det är vinterväglag
    explanation: Både datum och väglag måste stämma för att kravet ska gälla. 1 oktober–15 april är tiden då dubbdäck är tillåtna.
  en:
    text: When must a car have winter tyres or equivalent equipment?
    correct: 1 December–31 March, in winter conditions
    wrong:
      - 1 December–31 March, whatever the conditions
      - 1 October–15 April, in winter conditions
      - All year, whenever there are winter conditions
    explanation: Both the date and the conditions must be met for the requirement to apply. 1 October–15 April is when studded tyres are allowed.

- key: slippery-winter-conditions
  learningPoint: winter-tyre-duty
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-tracks
  source: TSFS 2009:19
  sv:
    text: Hjulspåren är bara, men det ligger snö och modd mellan dem. Räknas det som vinterväglag?
    correct: Ja, det räcker med någon del av vägen
    wrong:
      - Nej, hela körbanan måste vara täckt
      - Nej, inte när hjulspåren är bara
      - Ja, men bara om det också är minusgrader
    explanation: Det är vinterväglag när det finns snö, is, modd eller frost på någon del av vägen. Temperaturen avgör inte.
  en:
    text: The wheel tracks are bare, but there is snow and slush between them. Does that count as winter road conditions?
    correct: Yes, any part of the road is enough
    wrong:
      - No, the whole carriageway must be covered
      - No, not when the wheel tracks are bare
      - Yes, but only if it is also below zero
    explanation: Winter conditions exist when there is snow, ice, slush or frost on any part of the road. The temperature does not decide it.

- key: slippery-october-snow
  learningPoint: winter-tyre-duty
  categories: [car, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §; driving technique
  sv:
    text: Det är blank is en morgon i oktober och ditt fordon har sommardäck. Vad är rätt beslut?
    correct: Låta fordonet stå
    wrong:
      - Köra som vanligt, eftersom däcken är lagliga
      - Köra med lägre däcktryck
      - Köra med varningsblinkers
    explanation: Att vinterdäck inte krävs i oktober gör inte färden säker. Du måste kunna behålla kontrollen, och det klarar inte sommardäck på is.
  en:
    text: There is sheet ice one October morning and your vehicle has summer tyres. What is the right decision?
    correct: Leave the vehicle at home
    wrong:
      - Drive as usual, as the tyres are legal
      - Drive with lower tyre pressure
      - Drive with the hazard lights on
    explanation: That winter tyres are not required in October does not make the journey safe. You must be able to keep control, and summer tyres cannot do that on ice.

- key: slippery-car-tread
  learningPoint: tyre-requirements
  categories: [car]
  image: diagrams/slippery-tread
  source: TSFS 2009:19
  sv:
    text: Du ska köra personbil på snöig väg i januari. Vinterdäcken har det här mönsterdjupet. Är de tillåtna?
    correct: Nej, det krävs minst 3 mm
    wrong:
      - Ja, det krävs minst 1,6 mm
      - Ja, det krävs minst 2 mm
      - Nej, det krävs minst 5 mm
    explanation: Vid vinterväglag under vinterdäcksperioden krävs 3 millimeter på en personbil. Gränsen 1,6 millimeter gäller annars.
  en:
    text: You are going to drive a car on a snowy road in January. Its winter tyres have this tread depth. Are they legal?
    correct: No, at least 3 mm is required
    wrong:
      - Yes, at least 1.6 mm is required
      - Yes, at least 2 mm is required
      - No, at least 5 mm is required
    explanation: In winter conditions during the winter tyre period, a car needs 3 millimetres. The limit of 1.6 millimetres applies otherwise.

- key: slippery-studs-in-april
  learningPoint: tyre-requirements
  categories: [car, truck]
  image: diagrams/slippery-studs
  source: TSFS 2009:19
  sv:
    text: Det är den 25 april och du ska köra till fjällen, där det väntas snö och is. Får du använda de här däcken?
    correct: Ja, eftersom vinterväglag väntas
    wrong:
      - Nej, de är förbjudna efter den 15 april
      - Ja, de är tillåtna hela året
      - Nej, inte utan tillstånd från polisen
    explanation: Dubbdäck är tillåtna 1 oktober–15 april och dessutom när det är eller väntas bli vinterväglag. Något tillstånd behövs inte.
  en:
    text: It is 25 April and you are driving to the mountains, where snow and ice are expected. May you use these tyres?
    correct: Yes, as winter conditions are expected
    wrong:
      - No, they are prohibited after 15 April
      - Yes, they are allowed all year
      - No, not without a police permit
    explanation: Studded tyres are allowed from 1 October to 15 April, and also when winter conditions exist or are expected. No permit is needed.

- key: slippery-trailer-studs
  learningPoint: tyre-requirements
  categories: [car]
  image: diagrams/slippery-caravan
  source: TSFS 2009:19
  sv:
    text: Bilen har dubbdäck och det är vinterväglag i februari. Vilka däck ska husvagnen ha?
    correct: Dubbade vinterdäck
    wrong:
      - Valfria vinterdäck
      - Dubbfria vinterdäck
      - Sommardäck med minst 3 mm mönster
    explanation: Har bilen dubbdäck ska släpet också ha det vid vinterväglag. Annars kan släpet tappa greppet före bilen och svänga ut.
  en:
    text: The car has studded tyres and there are winter conditions in February. Which tyres must the caravan have?
    correct: Studded winter tyres
    wrong:
      - Any winter tyres
      - Studless winter tyres
      - Summer tyres with at least 3 mm of tread
    explanation: If the car has studs, the trailer needs them too in winter conditions. Otherwise the trailer may lose grip before the car and swing out.

- key: slippery-studs-advantage
  learningPoint: tyre-requirements
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: På vilket underlag har dubbdäck störst fördel framför dubbfria vinterdäck?
    correct: Blank is
    wrong:
      - Lös nysnö
      - Våt asfalt
      - Torr, kall asfalt
    explanation: Dubbarna hugger i isen där gummit glider. I snö är det främst mönstret som ger grepp, och där är skillnaden liten.
  en:
    text: On which surface do studded tyres have the greatest advantage over studless winter tyres?
    correct: Sheet ice
    wrong:
      - Loose new snow
      - Wet asphalt
      - Dry, cold asphalt
    explanation: The studs bite into ice where rubber slides. In snow it is mainly the tread that grips, and there the difference is small.

- key: slippery-summer-rubber
  learningPoint: tyre-requirements
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Varför greppar även helt nya sommardäck dåligt på vinterväg?
    correct: Gummit blir hårt i kyla
    wrong:
      - Gummit blir för mjukt i kyla
      - Mönstret är för djupt
      - Lufttrycket stiger när det är kallt
    explanation: Vinterdäck har gummi som förblir mjukt och många små skåror som griper i underlaget. Ett djupt mönster räcker alltså inte.
  en:
    text: Why do even brand-new summer tyres grip poorly on a winter road?
    correct: The rubber hardens in the cold
    wrong:
      - The rubber gets too soft in the cold
      - The tread is too deep
      - The pressure rises when it is cold
    explanation: Winter tyres have rubber that stays soft and many small slits that grip the surface. So a deep tread is not enough.

- key: slippery-roof-snow
  learningPoint: winter-preparation
  categories: [car, truck]
  image: diagrams/slippery-roof-snow
  source: driving technique
  sv:
    text: Du har skrapat rutorna. Varför måste du också ta bort snön på taket?
    correct: Den kan skymma sikten för mig och andra
    wrong:
      - Den gör att taket rostar
      - Den gör att fordonet räknas som överlastat
      - Den hindrar kupén från att bli tillräckligt varm
    explanation: När du bromsar kan snön rasa ner över vindrutan, och i fart blåser snö och is på dem bakom. Den försvinner inte ofarligt av sig själv.
  en:
    text: You have scraped the windows. Why must you also clear the snow from the roof?
    correct: It can block my view and other people's
    wrong:
      - It makes the roof rust
      - It makes the vehicle count as overloaded
      - It stops the cabin getting warm
    explanation: When you brake, the snow can slide over the windscreen, and at speed snow and ice blow onto those behind. It does not vanish harmlessly by itself.

- key: slippery-winter-kit
  learningPoint: winter-preparation
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du ska köra i glesbygd i sträng kyla. Vad är viktigast att ha med om fordonet stannar?
    correct: Varma kläder och laddad mobil
    wrong:
      - Extra motorolja och tratt
      - Reservlampor och säkringar
      - Instruktionsbok och däcktrycksmätare
    explanation: Utan motor blir du snabbt nedkyld, och hjälpen kan dröja. Reservdelar skyddar dig inte medan du väntar.
  en:
    text: You are going to drive through a remote area in severe cold. What is most important to have if the vehicle stops?
    correct: Warm clothes and a charged phone
    wrong:
      - Extra engine oil and a funnel
      - Spare bulbs and fuses
      - The handbook and a tyre pressure gauge
    explanation: With no engine you quickly get cold, and help may take time. Spare parts do not protect you while you wait.

- key: slippery-stuck-in-drift
  learningPoint: winter-preparation
  categories: [car, truck]
  source: driving technique
  sv:
    text: Du sitter fast i en snödriva och har bensin- eller dieselmotorn igång för värmen. Vad måste du kontrollera?
    correct: Att avgasröret är fritt från snö
    wrong:
      - Att rutorna är helt stängda
      - Att helljuset är tänt
      - Att motorn går på ett tillräckligt högt varvtal
    explanation: Om snön stänger in avgaserna kan kolmonoxid tränga in i kupén. Gasen är luktlös och dödlig, och stängda rutor håller den inte ute.
  en:
    text: You are stuck in a snowdrift with the petrol or diesel engine running for warmth. What must you check?
    correct: That the exhaust is clear of snow
    wrong:
      - That the windows are fully closed
      - That main beam is on
      - That the engine is revving high enough
    explanation: If snow traps the exhaust gases, carbon monoxide can enter the cabin. The gas is odourless and deadly, and closed windows do not keep it out.

- key: slippery-behind-plough
  learningPoint: snowploughs
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-behind-plough
  source: driving technique
  sv:
    text: Du kör A och har kommit ikapp plogbilen i tätt snöfall. Vad är oftast bäst?
    correct: Ligga kvar på gott avstånd
    wrong:
      - Köra om så snart som möjligt
      - Ligga tätt bakom, i lä för snön
      - Passera på höger sida
    explanation: Framför plogbilen är vägen oplogad, och vid en omkörning möter du både snörök och en sträng av snö. Tätt bakom ser du inget och syns inte.
  en:
    text: You are driving A and have caught up with the snowplough in heavy snow. What is usually best?
    correct: Stay well behind it
    wrong:
      - Overtake as soon as possible
      - Follow closely, sheltered from the snow
      - Pass on the right
    explanation: Ahead of the plough the road is uncleared, and overtaking takes you through blowing snow and a ridge of snow. Close behind, you see nothing and cannot be seen.

- key: slippery-false-edge
  learningPoint: snowploughs
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Det är slätt plogat även utanför snökäpparna. Kan du använda den ytan vid ett möte?
    correct: Nej, det kan vara dike under snön
    wrong:
      - Ja, allt som är plogat bär
      - Ja, om jag håller farten uppe
      - Nej, den är reserverad för snöskotrar
    explanation: Plogen kan jämna ut lös snö långt utanför vägkanten. Sakta in och möt innanför käpparna.
  en:
    text: The snow is ploughed smooth even outside the snow poles. Can you use that area when meeting?
    correct: No, there may be a ditch under the snow
    wrong:
      - Yes, anything ploughed will bear weight
      - Yes, if I keep my speed up
      - No, it is reserved for snowmobiles
    explanation: The plough can level loose snow well beyond the edge of the road. Slow down and meet inside the poles.

- key: slippery-snow-cloud
  learningPoint: snowploughs
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-meeting-truck
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A på en väg med torr, lös snö och ska möta lastbilen. Varför bör du sakta in redan nu?
    correct: Snöröken kan ta bort sikten en stund
    wrong:
      - Lastbilen har rätt till hela vägen
      - Gränsen är 30 km/h vid möte på snö
      - Det lättare fordonet ska väja vid möte
    explanation: Efter lastbilen kan du köra i blindo i flera sekunder. Då är det för sent att börja bromsa, särskilt med någon bakom dig.
  en:
    text: You are driving A on a road with dry, loose snow and are about to meet the truck. Why should you slow down now?
    correct: Blowing snow may blind me for a moment
    wrong:
      - The truck is entitled to the whole road
      - The limit is 30 km/h when meeting on snow
      - The lighter vehicle must give way when meeting
    explanation: After the truck you may be driving blind for several seconds. That is too late to start braking, especially with someone behind you.

- key: slippery-out-of-shelter
  learningPoint: wind
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/slippery-gust
  source: driving technique
  sv:
    text: Du kör A och det blåser hårt i pilarnas riktning. Vad händer när du har passerat byggnaden?
    correct: Fordonet trycks åt höger
    wrong:
      - Fordonet trycks åt vänster
      - Fordonet får bättre grepp
      - Vinden märks mindre än förut
    explanation: Byggnaden ger lä, och när den tar slut kommer vinden plötsligt från vänster. Sänk farten och var beredd att styra emot.
  en:
    text: You are driving A and a strong wind is blowing in the direction of the arrows. What happens once you pass the building?
    correct: The vehicle is pushed to the right
    wrong:
      - The vehicle is pushed to the left
      - The vehicle gets better grip
      - The wind is felt less than it was before
    explanation: The building gives shelter, and where it ends the wind suddenly comes from the left. Slow down and be ready to steer against it.

- key: slippery-truck-shelter
  learningPoint: wind
  categories: [car, truck, motorcycle, moped]
  image: scenes/slippery-wind-meeting
  source: driving technique
  sv:
    text: Du kör A och styr emot stark vind från vänster. Vad kan hända just när du möter lastbilen?
    correct: Jag hamnar i lä och drar mot mitten
    wrong:
      - Vinden blir dubbelt så stark bredvid lastbilen
      - Fordonet går rakare av sig självt
      - Jag hamnar i lä och drar mot diket
    explanation: Du styr lite åt vänster för att hålla emot vinden. När lastbilen tar bort vinden för den styrningen dig mot mitten.
  en:
    text: You are driving A and steering against a strong wind from the left. What may happen just as you meet the truck?
    correct: I am sheltered and veer towards the centre
    wrong:
      - The wind gets twice as strong beside the truck
      - The vehicle runs straighter by itself
      - I am sheltered and veer towards the ditch
    explanation: You are steering slightly left to resist the wind. When the truck takes the wind away, that steering carries you towards the centre.

- key: slippery-sensitive-vehicle
  learningPoint: wind
  categories: [car, truck, motorcycle, moped]
  image: signs/A24
  source: driving technique
  sv:
    text: Efter märket blåser det hårt. Vilket fordon bör du främst räkna med kan kastas i sidled?
    correct: En bil med husvagn
    wrong:
      - En låg sportbil
      - En fullastad grusbil
      - En kombi utan last på taket
    explanation: Husvagnen har stor sidoyta och låg vikt. En lastad grusbil är också stor men mycket tyngre.
  en:
    text: A strong wind is blowing after this sign. Which vehicle should you most expect to be thrown sideways?
    correct: A car with a caravan
    wrong:
      - A low sports car
      - A fully loaded gravel truck
      - An estate car with no roof load
    explanation: The caravan has a large side area and low weight. A loaded gravel truck is also large but much heavier.

- key: slippery-wind-and-ice
  learningPoint: wind
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Varför är sidvind på en isig bro farligare än samma vind på torr väg?
    correct: Däcken har mindre grepp att hålla emot med
    wrong:
      - Reaktionstiden blir längre på is
      - Broräcket suger fordonet åt sidan
      - Styrningen blir trögare när det är kallt ute
    explanation: Det är däckens sidgrepp som hindrar vinden från att flytta fordonet. På is kan en vindby räcka för att det ska börja glida.
  en:
    text: Why is a side wind on an icy bridge more dangerous than the same wind on a dry road?
    correct: The tyres have less grip to resist it with
    wrong:
      - Reaction time is longer on ice
      - The parapet sucks the vehicle sideways
      - The steering is stiffer in the cold
    explanation: It is the tyres' sideways grip that stops the wind moving the vehicle. On ice, one gust can be enough to start a slide.
