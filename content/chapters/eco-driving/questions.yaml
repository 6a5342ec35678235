- key: eco-side-benefit
  learningPoint: benefits
  categories: [car, truck, motorcycle, moped]
  free: true
  source: driving technique
  sv:
    text: Varför brukar sparsam körning också vara säkrare?
    correct: Jag planerar längre fram och får större marginaler
    wrong:
      - Jag tillbringar kortare tid i varje korsning
      - Jag ligger närmare fordonet framför och ser dess bromsljus
      - Jag rullar i friläge och får bättre väggrepp
    explanation: Den som tittar långt fram och håller avstånd upptäcker både hinder och risker tidigt. Att skynda genom korsningar eller ligga nära andra hör inte till sparsam körning.
  en:
    text: Why does eco-driving tend to be safer as well?
    correct: I plan further ahead and get larger margins
    wrong:
      - I spend less time in each junction
      - I stay closer to the vehicle ahead and see its brake lights
      - I coast in neutral and get better grip
    explanation: A driver who looks far ahead and keeps a distance spots both obstacles and risks early. Hurrying through junctions or following closely is not part of eco-driving.

- key: eco-where-braking-energy-goes
  learningPoint: benefits
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Varför ökar förbrukningen om du ofta gasar och sedan bromsar hårt?
    correct: Rörelseenergin blir värme och måste byggas upp igen
    wrong:
      - Motorn får extra bränsle medan bromsarna används
      - Bromsljusen belastar generatorn så mycket
      - Motorn hinner kallna vid varje inbromsning
    explanation: Bränslet har gått åt till att ge fordonet fart, och bromsarna gör om den energin till värme. Det är inte själva bromsningen som drar bränsle utan accelerationen efteråt.
  en:
    text: Why does consumption rise if you often accelerate and then brake hard?
    correct: Kinetic energy turns into heat and must be built up again
    wrong:
      - The engine gets extra fuel while the brakes are in use
      - The brake lights put a heavy load on the alternator
      - The engine cools down each time I brake
    explanation: The fuel was used to give the vehicle speed, and the brakes turn that energy into heat. It is not the braking itself that uses fuel but the acceleration afterwards.

- key: eco-red-light-ahead
  learningPoint: anticipation
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/eco-red-light-ahead
  source: driving technique
  sv:
    text: Du kör fordon A och ser att signalen längre fram visar rött. Hur kör du mest sparsamt?
    correct: Släpper gasen nu och rullar mot signalen
    wrong:
      - Håller farten och bromsar nära stopplinjen
      - Ökar farten för att påverka signalen tidigare
      - Stannar här och kör fram när det blir grönt
    explanation: Släpper du gasen tidigt drar motorn lite eller inget, och det kan hinna bli grönt medan du rullar. Håller du farten ända fram får du oftare stanna och starta om.
  en:
    text: You are driving vehicle A and see that the lights ahead are red. What is the most economical way to drive?
    correct: Release the throttle now and roll on
    wrong:
      - Keep my speed and brake near the stop line
      - Speed up to trigger the lights sooner
      - Stop here and move on when they turn green
    explanation: If you release the throttle early the engine uses little or no fuel, and the lights may turn green while you roll. If you keep your speed all the way, you more often have to stop and start again.

- key: eco-roundabout-approach
  learningPoint: anticipation
  categories: [car, truck, motorcycle, moped]
  image: scenes/eco-roundabout-approach
  source: driving technique; 1998:1276 3 kap. 22 §
  sv:
    text: Du kör fordon A mot cirkulationsplatsen. B ska passera din infart. Hur kör du både rätt och sparsamt?
    correct: Saktar in tidigt och rullar in efter B
    wrong:
      - Ökar farten och kör in precis före B
      - Håller farten och stannar tvärt vid väjningslinjen
      - Håller jämn fart och låter B anpassa sig
    explanation: Du har väjningsplikt mot B. Saktar du in tidigt visar du det tydligt och kan ofta slippa stanna. Att köra fort fram och stanna kostar en onödig start.
  en:
    text: You are driving vehicle A towards the roundabout. B is about to pass your entry. How do you drive both correctly and economically?
    correct: Slow down early and roll in after B
    wrong:
      - Speed up and enter just ahead of B
      - Keep my speed and stop sharply at the give-way line
      - Keep a steady speed and let B adjust
    explanation: You must give way to B. Slowing down early shows this clearly and often saves you from stopping. Driving up fast and stopping costs a needless start.

- key: eco-lower-limit-ahead
  learningPoint: anticipation
  categories: [car, truck, motorcycle, moped]
  image: scenes/eco-lower-limit-ahead
  source: driving technique; 2007:90 2 kap. 8 §
  sv:
    text: Du kör fordon A fortare än vad märket längre fram tillåter. Hur sänker du farten både lagligt och sparsamt?
    correct: Släpper gasen så tidigt att farten är rätt vid märket
    wrong:
      - Släpper gasen vid märket och låter farten sjunka
      - Håller farten och bromsar hårt strax före märket
      - Bromsar lätt och behåller samtidigt gasen
    explanation: Den nya gränsen gäller från märket, så det är för sent att släppa gasen där. Släpper du den i god tid rullar fordonet sista biten på den fart det redan har.
  en:
    text: You are driving vehicle A faster than the sign ahead allows. How do you slow down both legally and economically?
    correct: Ease off early enough to be at the right speed by the sign
    wrong:
      - Ease off at the sign and let my speed drop
      - Keep my speed and brake hard just before the sign
      - Brake lightly while keeping the throttle open
    explanation: The new limit applies from the sign, so easing off there is too late. If you release the throttle in good time, the vehicle covers the last stretch on the speed it already has.

- key: eco-where-to-look
  learningPoint: anticipation
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Var bör du främst ha blicken för att kunna köra sparsamt?
    correct: Långt fram i trafiken
    wrong:
      - På förbrukningsmätaren
      - På närmaste fordons bromsljus
      - På vägen strax framför mig
    explanation: Långt fram ser du köer och signaler så tidigt att det räcker att släppa gasen. Följer du bara fordonet närmast framför reagerar du sent och måste bromsa mer.
  en:
    text: Where should you mainly look in order to drive economically?
    correct: Far ahead in the traffic
    wrong:
      - At the consumption display
      - At the nearest vehicle's brake lights
      - At the road just in front of me
    explanation: Far ahead you see queues and signals so early that releasing the throttle is enough. If you only watch the nearest vehicle, you react late and have to brake more.

- key: eco-uneven-queue
  learningPoint: following-distance
  categories: [car, truck, motorcycle, moped]
  image: scenes/eco-uneven-queue
  source: driving technique
  sv:
    text: Du kör fordon A i en kö där farten hela tiden ökar och minskar. Vad ger lägst förbrukning?
    correct: Att öka avståndet och hålla jämn, låg fart
    wrong:
      - Att ligga nära B för att få mindre luftmotstånd
      - Att snabbt köra ikapp varje gång det blir en lucka
      - Att följa varje fartändring som B gör
    explanation: Ett längre avstånd tar upp ryckningarna i kön, så att du slipper bromsa och accelerera. Ligger du nära måste du göra varje inbromsning som B gör, och risken för påkörning ökar.
  en:
    text: You are driving vehicle A in a queue that keeps speeding up and slowing down. What gives the lowest consumption?
    correct: Leaving a larger gap and keeping a low, steady speed
    wrong:
      - Staying close behind B so that I get less air resistance
      - Catching up quickly every time a gap opens
      - Copying every change of speed that B makes
    explanation: A larger gap absorbs the surges in the queue, so you need not brake and accelerate. Close behind, you have to brake every time B does, and the risk of a collision rises.

- key: eco-stop-sign-empty-road
  learningPoint: safety-first
  categories: [car, truck, motorcycle, moped]
  image: signs/B2
  source: 2007:90 2 kap. 6 §
  sv:
    text: Du vill undvika onödiga stopp för att spara bränsle. Vid det här märket är sikten god och vägen tom. Vad gör du?
    correct: Släpper gasen tidigt och stannar helt
    wrong:
      - Rullar förbi i gångfart
      - Motorbromsar och stannar om någon kommer
      - Växlar ner och kör vidare med bromsberedskap
    explanation: Stopplikt betyder att fordonet ska stå helt stilla, även när ingen kommer. Du kan spara bränsle på vägen fram till märket, men inte genom att hoppa över stoppet.
  en:
    text: You want to avoid needless stops to save fuel. At this sign the view is good and the road is empty. What do you do?
    correct: Ease off early and stop completely
    wrong:
      - Roll past at walking speed
      - Use engine braking and stop if someone comes
      - Change down and drive on, ready to brake
    explanation: A duty to stop means that the vehicle must come to a complete standstill, even when nobody is coming. You can save fuel on the way to the sign, but not by skipping the stop.

- key: eco-children-near-road
  learningPoint: safety-first
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Om du håller farten hinner du fram medan signalen är grön. Före signalen leker barn vid vägkanten. Vad gör du?
    correct: Saktar ner, även om jag då får rött
    wrong:
      - Håller farten och ger ljudsignal
      - Håller farten och styr lite närmare mitten
      - Ökar farten så att jag snabbt är förbi barnen
    explanation: Du ska hålla tillräckligt låg fart när du närmar dig barn vid vägen. Ett extra stopp kostar lite bränsle, men säkerheten går före. Ljudsignal ersätter inte lägre fart.
  en:
    text: If you keep your speed, you will reach the lights while they are green. Before the lights, children are playing at the roadside. What do you do?
    correct: Slow down, even if I then get a red light
    wrong:
      - Keep my speed and sound the horn
      - Keep my speed and move a little towards the centre
      - Speed up so that I am quickly past the children
    explanation: You must keep your speed low enough when approaching children by the road. An extra stop costs a little fuel, but safety comes first. The horn is no substitute for slowing down.

- key: eco-how-to-engine-brake
  learningPoint: engine-braking
  categories: [car, truck, motorcycle]
  source: driving technique
  sv:
    text: Hur motorbromsar du i ett fordon med manuell växellåda?
    correct: Släpper gasen helt och låter växeln ligga i
    wrong:
      - Släpper gasen helt och kopplar ur
      - Lägger i friläge och låter motorn gå på tomgång
      - Stänger av motorn medan fordonet rullar
    explanation: Med en växel i driver hjulen runt motorn, som då håller emot. Kopplar du ur eller lägger i friläge skiljs motorn från hjulen och kan inte bromsa.
  en:
    text: How do you use engine braking in a vehicle with a manual gearbox?
    correct: Release the throttle fully and stay in gear
    wrong:
      - Release the throttle and disengage the clutch
      - Select neutral and let the engine idle
      - Switch off the engine while the vehicle rolls
    explanation: In gear, the wheels turn the engine, which resists. If you disengage the clutch or select neutral, the engine is separated from the wheels and cannot brake.

- key: eco-fuel-during-engine-braking
  learningPoint: engine-braking
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: Hur mycket bränsle drar en varm, modern insprutningsmotor när du motorbromsar på ett varvtal klart över tomgång?
    correct: Inget alls
    wrong:
      - Lika mycket som på tomgång
      - Mer ju högre varvtalet är
      - Hälften mot jämn fart
    explanation: Hjulen håller motorn igång, så insprutningen stängs av. Motorn kan låta mer än på tomgång, men den får inget bränsle.
  en:
    text: How much fuel does a warm, modern fuel-injected engine use during engine braking at revs well above idle?
    correct: None at all
    wrong:
      - As much as when idling
      - More as the revs get higher
      - Half as much as at a steady speed
    explanation: The wheels keep the engine turning, so the injection is cut off. The engine may be louder than at idle, but it gets no fuel.

- key: eco-change-down-while-slowing
  learningPoint: engine-braking
  categories: [car, truck]
  source: driving technique
  sv:
    text: Du motorbromsar mot en korsning och varvtalet närmar sig tomgång. Hur kan du fortsätta sakta in utan att motorn drar bränsle?
    correct: Genom att växla ner
    wrong:
      - Genom att växla upp
      - Genom att koppla ur
      - Genom att lägga i friläge
    explanation: Nära tomgångsvarv börjar motorn få bränsle igen för att inte stanna. En lägre växel höjer varvtalet, så att bränslet förblir avstängt. Urkopplad går motorn på tomgång och drar bränsle.
  en:
    text: You are engine braking towards a junction and the revs are approaching idle. How can you keep slowing down without the engine using fuel?
    correct: By changing down
    wrong:
      - By changing up
      - By disengaging the clutch
      - By selecting neutral
    explanation: Near idle the engine starts getting fuel again so that it does not stall. A lower gear raises the revs, so the fuel stays cut off. With the clutch disengaged the engine idles and uses fuel.

- key: eco-long-descent
  learningPoint: hills
  categories: [car, truck, motorcycle]
  image: signs/A3
  source: driving technique
  sv:
    text: Du kör ett fordon med förbränningsmotor och manuell växellåda. Hur tar du dig säkert och sparsamt nerför backen?
    correct: Med en lämplig växel i och utan gas
    wrong:
      - I friläge och med lätt broms
      - Med motorn frikopplad och helt utan gas
      - På högsta växeln, med lite gas och lätt broms
    explanation: Med växeln i håller motorn emot, och en modern motor drar då inget bränsle. I friläge går motorn på tomgång, och bromsarna får ta hela jobbet och kan bli för varma.
  en:
    text: You are driving a vehicle with a combustion engine and a manual gearbox. How do you get down the hill safely and economically?
    correct: In a suitable gear with no throttle
    wrong:
      - In neutral, braking lightly
      - With the clutch disengaged and no throttle
      - In top gear, with a little throttle and light braking
    explanation: In gear, the engine holds the vehicle back, and a modern engine then uses no fuel. In neutral the engine idles, and the brakes do all the work and can overheat.

- key: eco-climbing
  learningPoint: hills
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Hur kör du mest sparsamt i en uppförsbacke?
    correct: Håller jämn gas och låter farten sjunka något
    wrong:
      - Ökar farten stegvis hela vägen upp
      - Saktar in före backen och accelererar i den
      - Växlar mellan att ge full gas och att släppa gasen
    explanation: Att accelerera uppför kräver extra mycket energi. Ha därför rätt fart redan före backen och godta att den sjunker lite på vägen upp.
  en:
    text: What is the most economical way to drive uphill?
    correct: Keep a steady throttle and let my speed drop slightly
    wrong:
      - Increase my speed step by step all the way up
      - Slow down before the hill and accelerate on it
      - Alternate between full throttle and no throttle
    explanation: Accelerating uphill takes a great deal of extra energy. Reach the right speed before the hill and accept that it drops a little on the way up.

- key: eco-before-crest
  learningPoint: hills
  categories: [car, truck, motorcycle, moped]
  image: diagrams/eco-hill-question
  source: driving technique
  sv:
    text: Du kör fordon A och är strax framme vid krönet. Vad är mest sparsamt?
    correct: Att lätta på gasen och rulla över
    wrong:
      - Att gasa mer för att få fart utför
      - Att hålla gasen till mitten av nedförsbacken
      - Att bromsa nu och gasa på väg ner
    explanation: Farten räcker för att ta dig över krönet, och sedan hjälper lutningen till. Gasar du över krönet får du ofta bromsa bort farten i nedförsbacken.
  en:
    text: You are driving vehicle A and have almost reached the crest. What is most economical?
    correct: Easing off and rolling over it
    wrong:
      - Accelerating to gain speed for the descent
      - Keeping the throttle on until halfway down
      - Braking now and accelerating on the way down
    explanation: Your speed is enough to carry you over the crest, and then the slope helps. If you accelerate over the crest, you often have to brake away the speed on the descent.

- key: eco-accelerating
  learningPoint: gears
  categories: [car]
  source: driving technique
  sv:
    text: Du ska öka farten från stillastående till 70 km/h i en bensinbil med manuell växellåda. Vad är mest sparsamt?
    correct: Bestämd acceleration och tidiga uppväxlingar
    wrong:
      - Mycket svag acceleration och sena uppväxlingar
      - Full gas och höga varv på varje växel
      - Svag gas på tvåan ända upp till 70 km/h
    explanation: Med bestämd gas och tidiga växlingar kommer du snabbt till en hög växel och jämn fart. Att smyga upp i fart på låga växlar håller motorn länge på varv där den är ineffektiv.
  en:
    text: You are going from a standstill to 70 km/h in a petrol car with a manual gearbox. What is most economical?
    correct: Brisk acceleration and early gear changes
    wrong:
      - Very gentle acceleration and late gear changes
      - Full throttle and high revs in each gear
      - Light throttle in second gear all the way to 70 km/h
    explanation: With a brisk throttle and early changes you soon reach a high gear and a steady speed. Creeping up to speed in low gears keeps the engine at inefficient revs for a long time.

- key: eco-rev-counters
  learningPoint: gears
  categories: [car]
  image: diagrams/eco-rev-counters
  source: driving technique
  sv:
    text: Varvräknarna visar samma bil i 60 km/h på plan väg, på tre olika växlar. Motorn går jämnt på alla. När drar den minst?
    correct: Vid varvtal B
    wrong:
      - Vid varvtal A
      - Vid varvtal C
      - Lika mycket vid alla tre
    explanation: B visar lägst varvtal och alltså högst växel. Då går minst energi förlorad inne i motorn. Samma fart betyder inte samma förbrukning.
  en:
    text: The rev counters show the same car at 60 km/h on a level road in three different gears. The engine runs smoothly in each. When does it use least fuel?
    correct: At the revs in B
    wrong:
      - At the revs in A
      - At the revs in C
      - It uses the same in each
    explanation: B shows the lowest revs and therefore the highest gear. Least energy is then lost inside the engine. The same speed does not mean the same consumption.

- key: eco-skipping-gears
  learningPoint: gears
  categories: [car]
  source: driving technique
  sv:
    text: Du har accelererat till 70 km/h på trean och ska hålla den farten på plan väg. Bilen går bra på femman. Hur växlar du mest sparsamt?
    correct: Direkt till femman
    wrong:
      - Till fyran, och till femman efter någon kilometer
      - Inte alls, jag ligger kvar på trean
      - Till friläge då och då
    explanation: Du kan hoppa över växlar när farten räcker, och det skadar inte växellådan. Ju tidigare du når den höga växeln, desto mindre bränsle går åt.
  en:
    text: You have accelerated to 70 km/h in third gear and will keep that speed on a level road. The car runs well in fifth. What is the most economical gear change?
    correct: Straight to fifth
    wrong:
      - To fourth, then to fifth after a kilometre or so
      - None, I stay in third
      - Into neutral now and then
    explanation: You can skip gears when your speed is high enough, and it does not harm the gearbox. The sooner you reach the high gear, the less fuel you use.

- key: eco-first-gear
  learningPoint: gears
  categories: [car]
  source: driving technique
  sv:
    text: Du startar på plan väg i en bil med manuell växellåda. När är det sparsamt att växla till tvåan?
    correct: Så snart bilen har kommit i rullning
    wrong:
      - När farten är ungefär 40 km/h
      - När varvräknaren visar 4 000 varv
      - När motorn har blivit varm
    explanation: Ettan är till för att sätta bilen i rörelse och drar mycket per meter. Växla efter någon billängd eller två, även om motorn är kall.
  en:
    text: You move off on a level road in a car with a manual gearbox. When is it economical to change to second gear?
    correct: As soon as the car has started rolling
    wrong:
      - When my speed is about 40 km/h
      - When the rev counter shows 4,000
      - When the engine has warmed up
    explanation: First gear is for getting the car moving and uses a lot of fuel per metre. Change up after a car length or two, even if the engine is cold.

- key: eco-labouring-engine
  learningPoint: gears
  categories: [car, truck, motorcycle]
  source: driving technique
  sv:
    text: Du kör på hög växel för att spara bränsle. I en backe börjar motorn hacka och vibrera. Vad gör du?
    correct: Växlar ner
    wrong:
      - Växlar upp ett steg till
      - Ger full gas på samma växel
      - Slirar på kopplingen
    explanation: Hög växel är sparsam bara så länge motorn går jämnt. När varvtalet blir för lågt orkar den inte, och mer gas sliter på motorn utan att hjälpa.
  en:
    text: You are driving in a high gear to save fuel. On a hill the engine starts to judder and vibrate. What do you do?
    correct: Change down
    wrong:
      - Change up one more gear
      - Use full throttle in the same gear
      - Slip the clutch
    explanation: A high gear is only economical while the engine runs smoothly. When the revs are too low it cannot cope, and more throttle strains it without helping.

- key: eco-automatic-gearbox
  learningPoint: gears
  categories: [car, truck]
  source: driving technique
  sv:
    text: Hur får du en automatlåda att välja sparsamma växlar?
    correct: Jag använder ekoläget och gasar måttligt
    wrong:
      - Jag använder sportläget och gasar försiktigt
      - Jag trampar gasen i botten vid varje start
      - Jag låser lådan på en låg växel i tätort
    explanation: I ekoläget och med måttlig gas växlar lådan upp tidigt. Sportläge och gas i botten får den att ligga kvar på låga växlar med höga varv.
  en:
    text: How do you get an automatic gearbox to choose economical gears?
    correct: I use eco mode and a moderate throttle
    wrong:
      - I use sport mode and a gentle throttle
      - I floor the accelerator each time I move off
      - I lock it in a low gear in town
    explanation: In eco mode and with a moderate throttle, the gearbox changes up early. Sport mode and flooring the accelerator make it hold low gears at high revs.

- key: eco-air-resistance-doubling
  learningPoint: speed
  categories: [car, truck, motorcycle, moped]
  free: true
  source: physics
  sv:
    text: Vad händer med luftmotståndet när du fördubblar farten?
    correct: Det blir fyra gånger så stort
    wrong:
      - Det blir dubbelt så stort
      - Det blir tre gånger så stort
      - Det ökar med hälften
    explanation: Luftmotståndet växer med farten gånger sig själv, och två gånger två är fyra. Därför stiger förbrukningen snabbt i höga farter.
  en:
    text: What happens to air resistance when you double your speed?
    correct: It becomes four times as great
    wrong:
      - It becomes twice as great
      - It becomes three times as great
      - It increases by half
    explanation: Air resistance grows with the speed multiplied by itself, and two times two is four. That is why consumption rises quickly at high speeds.

- key: eco-time-lost-by-slowing
  learningPoint: speed
  categories: [car, truck, motorcycle]
  source: physics
  sv:
    text: Du kör i 80 km/h i stället för 90 km/h för att spara bränsle. Hur mycket längre tid tar en mil?
    correct: Knappt en minut
    wrong:
      - Ungefär tre minuter
      - Ungefär fem minuter
      - Tio sekunder
    explanation: En mil tar 7 minuter och 30 sekunder i 80 km/h och 6 minuter och 40 sekunder i 90 km/h. Skillnaden är 50 sekunder, vilket är mindre än de flesta tror.
  en:
    text: You drive at 80 km/h instead of 90 km/h to save fuel. How much longer do 10 km take?
    correct: Just under a minute
    wrong:
      - Roughly three minutes
      - Roughly five minutes
      - Ten seconds
    explanation: Ten kilometres take 7 minutes 30 seconds at 80 km/h and 6 minutes 40 seconds at 90 km/h. The difference is 50 seconds, which is less than most people think.

- key: eco-main-resistance-on-motorway
  learningPoint: speed
  categories: [car, motorcycle]
  source: physics
  sv:
    text: Du kör i jämn fart, 110 km/h, på plan motorväg. Vad går det mesta av drivkraften åt till?
    correct: Att övervinna luftmotståndet
    wrong:
      - Att övervinna däckens rullmotstånd
      - Att övervinna friktionen i hjullagren
      - Att driva generatorn
    explanation: Luftmotståndet växer mycket snabbare med farten än rullmotståndet och är störst i motorvägsfart. Därför märks även en liten fartsänkning på förbrukningen.
  en:
    text: You are driving at a steady 110 km/h on a level motorway. What is most of the driving force used for?
    correct: Overcoming air resistance
    wrong:
      - Overcoming the tyres' rolling resistance
      - Overcoming friction in the wheel bearings
      - Driving the alternator
    explanation: Air resistance grows much faster with speed than rolling resistance and is the greatest force at motorway speed. That is why even a small drop in speed shows in your consumption.

- key: eco-overtaking-in-dense-traffic
  learningPoint: speed
  categories: [car, motorcycle]
  source: driving technique
  sv:
    text: Trafiken på landsvägen är tät och flyter strax under hastighetsgränsen. Vad blir följden om du kör om så ofta du kan?
    correct: Högre förbrukning och liten tidsvinst
    wrong:
      - Högre förbrukning och mycket kortare restid
      - Lägre förbrukning tack vare kortare restid
      - Samma förbrukning och samma restid
    explanation: Varje omkörning kräver en acceleration och följs ofta av en inbromsning bakom nästa fordon. I tät trafik kommer du bara några platser längre fram i kön.
  en:
    text: Traffic on a country road is dense and flowing just below the speed limit. What is the result if you overtake as often as you can?
    correct: Higher consumption and little time gained
    wrong:
      - Higher consumption and a much shorter journey
      - Lower consumption thanks to a shorter journey
      - The same consumption and journey time
    explanation: Each overtake needs an acceleration and is often followed by braking behind the next vehicle. In dense traffic you only move a few places up the queue.

- key: eco-cruise-control
  learningPoint: speed
  categories: [car, truck, motorcycle]
  source: driving technique
  sv:
    text: Var hjälper en enkel farthållare dig mest att spara bränsle?
    correct: På plan väg med gles trafik
    wrong:
      - På backig väg med gles trafik
      - I tät trafik med ojämn fart
      - På kurvig, smal väg
    explanation: På plan väg håller farthållaren en jämnare fart än de flesta förare. I backar gasar den för att hålla farten ända upp till krönet, där du själv hade kunnat lätta.
  en:
    text: Where does basic cruise control help you most to save fuel?
    correct: On a level road with light traffic
    wrong:
      - On a very hilly road with light traffic
      - In dense traffic at uneven speed
      - On a narrow, winding road
    explanation: On a level road, cruise control holds a steadier speed than most drivers. On hills it accelerates to hold the speed right up to the crest, where you could have eased off.

- key: eco-empty-roof-box
  learningPoint: drag-and-weight
  categories: [car]
  image: diagrams/eco-roof-box
  source: physics
  sv:
    text: Bilarna är likadana och kör lika fort på landsväg. Takboxen på B är tom. Vad gäller för förbrukningen?
    correct: B drar mer, främst på grund av luftmotståndet
    wrong:
      - B drar mer, främst på grund av boxens vikt
      - B drar mindre, eftersom boxen är strömlinjeformad
      - De drar lika mycket, eftersom boxen är tom
    explanation: Boxen gör att bilen måste tränga undan mer luft, vare sig den är tom eller full. Vikten betyder mycket mindre. Ta av boxen när du inte använder den.
  en:
    text: The cars are identical and travel at the same speed on a country road. The roof box on B is empty. What is true of their consumption?
    correct: B uses more, mainly because of air resistance
    wrong:
      - B uses more, mainly because of the box's weight
      - B uses less, because the box is streamlined
      - They use the same, because the box is empty
    explanation: The box makes the car push aside more air, whether it is empty or full. Its weight matters much less. Remove the box when you are not using it.

- key: eco-when-weight-costs
  learningPoint: drag-and-weight
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du har tung last som du inte behöver ha med. När ökar den förbrukningen mest?
    correct: I stadstrafik med många starter och stopp
    wrong:
      - I jämn fart på plan väg
      - I en lång nedförsbacke
      - När fordonet står och går på tomgång
    explanation: Varje gång du accelererar måste även lasten sättas i rörelse. I jämn fart på plan väg ökar den bara rullmotståndet något.
  en:
    text: You are carrying a heavy load that you do not need. When does it raise consumption most?
    correct: In town traffic with many starts and stops
    wrong:
      - At a steady speed on a level road
      - On a long descent
      - When the vehicle is standing and idling
    explanation: Every time you accelerate, the load has to be set in motion too. At a steady speed on a level road it only adds a little rolling resistance.

- key: eco-low-tyre-pressure
  learningPoint: tyres
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: Hur påverkas förbrukningen av för lågt lufttryck i däcken?
    correct: Den ökar, eftersom rullmotståndet blir större
    wrong:
      - Den ökar, eftersom luftmotståndet blir större
      - Den minskar, eftersom däcken följer vägen mjukare
      - Den påverkas inte, men däcken slits
    explanation: Ett mjukt däck trycks ihop mer för varje varv, och den energin blir värme. Däcket rullar alltså tyngre och slits dessutom fortare.
  en:
    text: How does low tyre pressure affect consumption?
    correct: It rises, because rolling resistance increases
    wrong:
      - It rises, because air resistance increases
      - It falls, because the tyres follow the road more softly
      - It is unaffected, but the tyres wear
    explanation: A soft tyre flexes more with every turn, and that energy becomes heat. The tyre is harder to roll and also wears faster.

- key: eco-tyre-label-choice
  learningPoint: tyres
  categories: [car, truck]
  image: diagrams/eco-tyre-labels
  source: EU 2020/740
  sv:
    text: Du jämför märkningen på tre däck. Vilket ger lägst bränsleförbrukning?
    correct: Däck 2
    wrong:
      - Däck 1
      - Däck 3
      - Det framgår inte
    explanation: Bokstaven vid bränslepumpen visar rullmotståndet, och A är bäst. Däck 1 har sitt A vid regnmolnet, som visar greppet på våt väg.
  en:
    text: You are comparing the labels on three tyres. Which gives the lowest fuel consumption?
    correct: Tyre 2
    wrong:
      - Tyre 1
      - Tyre 3
      - The labels do not say
    explanation: The letter by the fuel pump shows rolling resistance, and A is best. Tyre 1 has its A by the rain cloud, which shows grip on a wet road.

- key: eco-air-conditioning
  learningPoint: equipment-and-service
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Hur påverkar luftkonditioneringen bränsleförbrukningen?
    correct: Den ökar förbrukningen, eftersom kylningen tar energi
    wrong:
      - Den minskar förbrukningen, eftersom motorn kyls
      - Den påverkar inte, eftersom fartvinden driver den
      - Den påverkar inte, eftersom den går på spillvärme
    explanation: Luftkonditioneringens kompressor får sin energi från motorn. Använd den när du behöver svalka eller imfria rutor och stäng av den annars.
  en:
    text: How does air conditioning affect fuel consumption?
    correct: It raises it, because cooling takes energy
    wrong:
      - It lowers it, because the engine is cooled
      - It has no effect, because the airflow drives it
      - It has no effect, because it runs on waste heat
    explanation: The air conditioning compressor gets its energy from the engine. Use it when you need cooling or clear windows, and switch it off otherwise.

- key: eco-open-windows
  learningPoint: equipment-and-service
  categories: [car, truck]
  source: physics
  sv:
    text: När ökar öppna sidorutor förbrukningen mest?
    correct: I hög fart
    wrong:
      - I krypfart i en kö
      - På tomgång vid rödljus
      - Vid start i uppförsbacke
    explanation: Öppna rutor stör luftströmmen runt fordonet. Det märks mest i hög fart, där luftmotståndet är stort. I låg fart spelar det nästan ingen roll.
  en:
    text: When do open side windows raise consumption most?
    correct: At high speed
    wrong:
      - When crawling in a queue
      - When idling at a red light
      - When moving off uphill
    explanation: Open windows disturb the airflow around the vehicle. This shows most at high speed, where air resistance is great. At low speed it hardly matters.

- key: eco-rising-consumption
  learningPoint: equipment-and-service
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Ditt fordon har börjat dra tydligt mer, fast väder, last och körsätt är som förut. Vad bör du göra?
    correct: Kontrollera lufttrycket och vid behov låta en verkstad felsöka
    wrong:
      - Vänta och se vad nästa besiktning visar
      - Köra på höga varv några dagar för att rensa motorn
      - Släppa ut lite luft så att däcken rullar mjukare
    explanation: Ökad förbrukning kan bero på mjuka däck, en broms som ligger på eller ett motorfel. Så länge felet finns kvar ökar både utsläppen och slitaget, så vänta inte.
  en:
    text: Your vehicle has started using clearly more fuel, although the weather, load and your driving are unchanged. What should you do?
    correct: Check the tyre pressure and, if needed, have a garage find the fault
    wrong:
      - Wait and see what the next roadworthiness test shows
      - Drive at high revs for a few days to clear out the engine
      - Let out some air so that the tyres roll more softly
    explanation: Higher consumption can be due to soft tyres, a dragging brake or an engine fault. Emissions and wear stay high for as long as the fault remains, so do not wait.

- key: eco-combining-errands
  learningPoint: cold-starts
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Du har tre korta ärenden åt olika håll. Varför blir utsläppen lägre om du gör dem i en följd, även när körsträckan blir densamma?
    correct: Motorn hinner inte kallna mellan turerna
    wrong:
      - Katalysatorn hinner svalna mellan turerna
      - Startmotorn används färre gånger
      - Däcken hinner inte bli varma
    explanation: En kall motor drar mer bränsle, och avgasreningen fungerar dåligt innan den är varm. Ärenden i en följd ger en kallstart i stället för tre.
  en:
    text: You have three short errands in different directions. Why are emissions lower if you do them one after another, even if the distance is the same?
    correct: The engine has no time to go cold between the trips
    wrong:
      - The converter has time to cool between the trips
      - The starter motor is used fewer times
      - The tyres have no time to warm up
    explanation: A cold engine uses more fuel, and the exhaust cleaning works poorly until it is hot. Doing the errands in a row gives one cold start instead of three.

- key: eco-warming-up
  learningPoint: cold-starts
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Motorn är kall, men fordonet är klart att köra och du har fri sikt. Hur värmer du upp motorn med minst miljöpåverkan?
    correct: Kör iväg direkt med måttliga varv
    wrong:
      - Låter den gå på tomgång i fem minuter
      - Rusar den några gånger innan jag kör
      - Kör första biten på höga varv
    explanation: Motorn och avgasreningen blir varma fortare av lugn körning än av tomgång. Höga varv sliter hårt på en kall motor och ökar utsläppen.
  en:
    text: The engine is cold, but the vehicle is ready to go and you have a clear view. How do you warm the engine with least environmental impact?
    correct: Drive off at once at moderate revs
    wrong:
      - Let it idle for five minutes
      - Rev it a few times before I drive off
      - Drive the first stretch at high revs
    explanation: Gentle driving warms the engine and the exhaust cleaning faster than idling does. High revs are hard on a cold engine and increase emissions.

- key: eco-heater-benefit
  learningPoint: engine-heater
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Vad är miljövinsten med att använda motorvärmare?
    correct: Lägre utsläpp under de första kilometrarna
    wrong:
      - Lägre utsläpp även efter flera timmars körning
      - Att katalysatorn börjar ta bort koldioxid
      - Att tomgångskörning blir utsläppsfri
    explanation: En förvärmd motor behöver mindre bränsle efter start och når arbetstemperatur fortare. När motorn väl är varm gör värmaren ingen skillnad.
  en:
    text: What is the environmental gain from using an engine heater?
    correct: Lower emissions during the first kilometres
    wrong:
      - Lower emissions even after hours of driving
      - The converter starts to remove carbon dioxide
      - Idling becomes free of emissions
    explanation: A preheated engine needs less fuel after starting and reaches working temperature sooner. Once the engine is warm, the heater makes no difference.

- key: eco-heater-time-at-zero
  learningPoint: engine-heater
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Det är 0 °C ute. Ungefär hur länge bör en elektrisk motorvärmare vara på innan du kör?
    correct: En timme
    wrong:
      - Fem minuter
      - Fyra timmar
      - Hela natten
    explanation: Efter ungefär en timme är motorn tillräckligt varm. Längre tid ger nästan ingen extra nytta men drar mer el, så använd en timer.
  en:
    text: It is 0 °C outside. Roughly how long should an electric engine heater be on before you drive?
    correct: One hour
    wrong:
      - Five minutes
      - Four hours
      - All night
    explanation: After about an hour the engine is warm enough. A longer time gives almost no extra benefit but uses more electricity, so use a timer.

- key: eco-heater-temperature
  learningPoint: engine-heater
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Upp till ungefär vilken utetemperatur gör en motorvärmare nytta?
    correct: +10 °C
    wrong:
      - −10 °C
      - 0 °C
      - +25 °C
    explanation: Motorn är långt under sin arbetstemperatur även en sval höstmorgon. Värmaren minskar därför förbrukning och utsläpp upp till ungefär +10 °C, inte bara vid minusgrader.
  en:
    text: Up to roughly what outside temperature is an engine heater useful?
    correct: +10 °C
    wrong:
      - −10 °C
      - 0 °C
      - +25 °C
    explanation: The engine is far below its working temperature even on a cool autumn morning. The heater therefore cuts consumption and emissions up to about +10 °C, not just in frost.

- key: eco-idling-limit
  learningPoint: idling
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1998:899 40 §
  sv:
    text: Du står parkerad och väntar på en vän. Hur länge får motorn gå på tomgång i de flesta kommuner?
    correct: Högst en minut
    wrong:
      - Högst tre minuter
      - Högst fem minuter
      - Så länge jag är kvar vid fordonet
    explanation: De flesta kommuner har en gräns på en minut i sina lokala föreskrifter. Den gäller även om du är kvar vid fordonet eller vill hålla värmen.
  en:
    text: You are parked and waiting for a friend. How long may the engine idle in most municipalities?
    correct: One minute at most
    wrong:
      - Three minutes at most
      - Five minutes at most
      - As long as I stay with the vehicle
    explanation: Most municipalities set a limit of one minute in their local regulations. It applies even if you stay with the vehicle or want to keep warm.

- key: eco-idling-exception
  learningPoint: idling
  categories: [car, truck, motorcycle, moped]
  source: 1998:899 40 §
  sv:
    text: I vilken situation gäller kommunens tidsgräns för tomgång normalt inte?
    correct: När jag står stilla i en trafikkö
    wrong:
      - När jag värmer motorn en kall morgon
      - När jag väntar på en passagerare
      - När jag gör ett snabbt ärende
    explanation: Gränsen gäller inte när det är trafiken som tvingar dig att stå stilla. Att värma motorn eller vänta på någon är inget undantag.
  en:
    text: In which situation does the municipality's time limit on idling normally not apply?
    correct: When I am standing still in a traffic queue
    wrong:
      - When I warm the engine on a cold morning
      - When I am waiting for a passenger
      - When I am running a quick errand
    explanation: The limit does not apply when it is the traffic that forces you to stand still. Warming the engine or waiting for someone is no exception.

- key: eco-bridge-opening
  learningPoint: idling
  categories: [car, truck, motorcycle, moped]
  image: signs/A6
  source: driving technique
  sv:
    text: Du har stannat efter det här märket eftersom bron är öppen. Väntan blir ungefär fem minuter. Vad är bäst för miljön?
    correct: Att stänga av motorn direkt
    wrong:
      - Att låta motorn gå, eftersom en omstart drar mer
      - Att gasa lite då och då så att katalysatorn hålls varm
      - Att ha tomgång i friläge
    explanation: Att starta en varm motor drar mycket mindre än flera minuters tomgång. Motorn och katalysatorn hinner inte bli kalla på så kort tid.
  en:
    text: You have stopped after this sign because the bridge is open. The wait will be about five minutes. What is best for the environment?
    correct: Switching off the engine at once
    wrong:
      - Leaving the engine on, since restarting uses more
      - Revving now and then to keep the converter hot
      - Idling in neutral
    explanation: Starting a warm engine uses far less fuel than several minutes of idling. The engine and catalytic converter do not go cold in such a short time.

- key: eco-stop-start-system
  learningPoint: idling
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Var sparar ett fordons start- och stoppautomatik mest bränsle?
    correct: I stadstrafik med många rödljus
    wrong:
      - På landsväg i jämn fart
      - I långa nedförsbackar
      - På backiga vägar utan stopp
    explanation: Systemet stänger av motorn när fordonet står stilla och startar den när du ska köra. Ju fler och längre stopp, desto mer tomgång slipper du.
  en:
    text: Where does a vehicle's stop-start system save most fuel?
    correct: In town traffic with many red lights
    wrong:
      - On a country road at a steady speed
      - On long descents
      - On hilly roads without stops
    explanation: The system switches off the engine when the vehicle stands still and starts it when you move off. The more and longer the stops, the more idling you avoid.

- key: eco-regenerative-braking
  learningPoint: electric-driving
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Ditt elfordon kan ladda batteriet när det saktar in. Hur får du tillbaka mest energi inför ett stopp?
    correct: Saktar in tidigt och mjukt med elmotorn
    wrong:
      - Bromsar sent och så hårt som möjligt
      - Rullar i friläge och stannar med hjulbromsarna
      - Håller gas och broms samtidigt
    explanation: Vid mjuk inbromsning kan elmotorn ta hand om det mesta av rörelseenergin. Bromsar du hårt måste hjulbromsarna hjälpa till, och deras del blir bara värme.
  en:
    text: Your electric vehicle can charge its battery as it slows down. How do you recover most energy before a stop?
    correct: Slow down early and gently with the motor
    wrong:
      - Brake late and as hard as possible
      - Coast in neutral and stop with the wheel brakes
      - Use the throttle and brake together
    explanation: In gentle braking the motor can capture most of the kinetic energy. If you brake hard, the wheel brakes have to help, and their share just becomes heat.

- key: eco-extending-range
  learningPoint: electric-driving
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Batteriet i ditt elfordon börjar ta slut och det är en bit kvar till laddstationen. Hur kommer du längst?
    correct: Jag sänker farten och håller den jämn
    wrong:
      - Jag ökar farten så att batteriet används kortare tid
      - Jag gasar och bromsar om vartannat för att ladda
      - Jag släcker belysningen
    explanation: Lägre fart ger mindre luftmotstånd och längre räckvidd. Inbromsningar ger aldrig tillbaka all energi som accelerationen kostade. Belysningen drar lite och ska vara tänd.
  en:
    text: Your electric vehicle's battery is running low and the charging station is still some way off. How do you get furthest?
    correct: I lower my speed and keep it steady
    wrong:
      - I speed up so that the battery is used for less time
      - I accelerate and brake in turn to charge it
      - I switch off the lights
    explanation: A lower speed means less air resistance and more range. Braking never returns all the energy that the acceleration cost. The lights use little and must stay on.

- key: eco-preheating-electric-vehicle
  learningPoint: electric-driving
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Du ska köra långt med ett elfordon en kall vinterdag. Hur får du varmt i kupén med minst förlust av räckvidd?
    correct: Värmer kupén medan laddkabeln fortfarande sitter i
    wrong:
      - Drar ur kabeln och värmer kupén innan jag kör
      - Sätter på full värme när jag har börjat köra
      - Kör fort i början så att motorn ger spillvärme
    explanation: Så länge kabeln sitter i kommer energin till uppvärmningen från elnätet. När den är urdragen tas samma energi från batteriet.
  en:
    text: You are making a long trip in an electric vehicle on a cold winter day. How do you warm the cabin with the least loss of range?
    correct: Heat the cabin while the vehicle is still plugged in
    wrong:
      - Unplug the vehicle and heat the cabin before I leave
      - Turn the heating to full once I have set off
      - Drive fast at first so that the motor gives waste heat
    explanation: While the cable is connected, the energy for heating comes from the mains. Once it is unplugged, the same energy is taken from the battery.

- key: eco-short-trip
  learningPoint: travel-choices
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Du ska köpa en liter mjölk i en affär 800 meter bort. Vad minskar utsläppen mest?
    correct: Att gå eller cykla dit
    wrong:
      - Att köra dit på så hög växel som möjligt
      - Att värma motorn först och sedan köra
      - Att köra dit utan stopp
    explanation: På en så kort sträcka hinner motorn inte bli varm, så utsläppen per kilometer är höga. Ett sparsamt körsätt hjälper lite, men att låta fordonet stå hjälper mest.
  en:
    text: You are going to buy a litre of milk from a shop 800 metres away. What cuts emissions most?
    correct: Walking or cycling there
    wrong:
      - Driving there in the highest possible gear
      - Warming the engine first and then driving
      - Driving there without stopping
    explanation: On such a short trip the engine has no time to warm up, so emissions per kilometre are high. Economical driving helps a little, but leaving the vehicle at home helps most.

- key: eco-ride-sharing
  learningPoint: travel-choices
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Fyra kollegor som bor grannar börjar åka i samma bil i stället för i var sin. Vad händer med utsläppet per person?
    correct: Det sjunker till drygt en fjärdedel
    wrong:
      - Det sjunker med ungefär en tiondel
      - Det är oförändrat, eftersom bilen blir tyngre
      - Det ökar något
    explanation: En bil med fyra personer drar bara lite mer än en bil med en. Tre bilar får stå, så utsläppet per person blir drygt en fjärdedel av det tidigare.
  en:
    text: Four colleagues who are neighbours start sharing one car instead of driving one each. What happens to emissions per person?
    correct: They fall to just over a quarter
    wrong:
      - They fall by about a tenth
      - They are unchanged, because the car is heavier
      - They rise slightly
    explanation: A car with four people uses only a little more fuel than a car with one. Three cars stay at home, so emissions per person are just over a quarter of what they were.

- key: eco-long-journey-mode
  learningPoint: travel-choices
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Du ska resa ensam från Stockholm till Göteborg. Vilket färdsätt ger lägst klimatpåverkan?
    correct: Eldrivet tåg
    wrong:
      - Direktflyg
      - Snål dieselbil
      - Bensindriven motorcykel
    explanation: Tåget tar många resenärer med lite energi per person och går på el. Även ett snålt fordon med förbränningsmotor ger mycket större utsläpp när du åker ensam.
  en:
    text: You are travelling alone from Stockholm to Gothenburg. Which way of travelling has the lowest climate impact?
    correct: An electric train
    wrong:
      - A direct flight
      - An economical diesel car
      - A petrol motorcycle
    explanation: The train carries many passengers with little energy per person and runs on electricity. Even an economical vehicle with a combustion engine emits far more when you travel alone.

- key: eco-route-choice
  learningPoint: travel-choices
  categories: [car, truck, motorcycle, moped]
  free: true
  source: driving technique
  sv:
    text: Du kan välja mellan fyra lika långa vägar med samma hastighetsgräns. Vilken ger normalt lägst förbrukning?
    correct: En plan väg med få korsningar och jämnt flyt
    wrong:
      - En plan väg med många trafiksignaler
      - En väg med många farthinder
      - En backig grusväg med lite trafik
    explanation: Jämn fart på plan väg kräver minst energi. Signaler och farthinder tvingar dig att bromsa och accelerera, och löst grus rullar tungt.
  en:
    text: You can choose between four equally long routes with the same speed limit. Which normally gives the lowest consumption?
    correct: A level road with few junctions and a steady flow
    wrong:
      - A level road with many traffic lights
      - A road with many speed humps
      - A hilly gravel road with little traffic
    explanation: A steady speed on a level road takes least energy. Lights and speed humps force you to brake and accelerate, and loose gravel is hard to roll on.

- key: eco-rush-hour
  learningPoint: travel-choices
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du kör samma sträcka genom staden med ett bensin- eller dieselfordon, en gång i rusningstid och en gång i gles trafik. När går det åt mest bränsle?
    correct: I rusningstid, på grund av alla stopp och starter
    wrong:
      - I gles trafik, eftersom medelfarten är högre
      - I gles trafik, eftersom ingen tar vinden åt mig
      - Det blir lika, eftersom sträckan är densamma
    explanation: Köer betyder låga växlar, tomgång och många accelerationer. Låg medelfart är alltså inte sparsam när den beror på stopp.
  en:
    text: You drive the same route through town in a petrol or diesel vehicle, once in the rush hour and once in light traffic. When do you use more fuel?
    correct: In the rush hour, because of all the stops and starts
    wrong:
      - In light traffic, as the average speed is higher
      - In light traffic, as nobody shields me from the wind
      - It is equal, because the distance is the same
    explanation: Queues mean low gears, idling and many accelerations. A low average speed is not economical when it is caused by stops.

- key: eco-choosing-a-car
  learningPoint: travel-choices
  categories: [car]
  source: environmental science
  sv:
    text: Du kör oftast ensam men behöver en stor bil en vecka om året. Vilket val ger normalt lägst utsläpp?
    correct: Att ha en liten, snål bil och hyra en stor vid behov
    wrong:
      - Att ha en stor bil och köra den sparsamt
      - Att ha en stor bil med stark motor som går på låga varv
      - Att ha en mellanstor bil med takboxen på året om
    explanation: En stor och tung bil drar mer varje dag, även när den är tom. Välj bil efter vardagens behov. Körsättet kan inte väga upp hela skillnaden.
  en:
    text: You usually drive alone but need a large car for one week a year. Which choice normally gives the lowest emissions?
    correct: Owning a small, economical car and hiring a large one when needed
    wrong:
      - Owning a large car and driving it economically
      - Owning a large car with a powerful engine that runs at low revs
      - Owning a medium-sized car with a roof box on all year
    explanation: A large, heavy car uses more every day, even when it is empty. Choose a car for your everyday needs. Driving style cannot make up the whole difference.

- key: eco-vehicle-ahead-turning
  learningPoint: anticipation
  categories: [car, truck, motorcycle, moped]
  image: scenes/eco-vehicle-ahead-turning
  source: driving technique
  sv:
    text: Du kör fordon A. B blinkar höger och ska snart svänga av. Vad är mest sparsamt och säkert?
    correct: Att släppa gasen nu så att B hinner svänga undan
    wrong:
      - Att hålla farten och bromsa när jag är ikapp B
      - Att öka farten och köra om B i korsningen
      - Att hålla farten och räkna med att B hinner undan
    explanation: B kommer att sakta in och kan behöva stanna. Släpper du gasen direkt behåller du avståndet och slipper ofta bromsa. Kör du ikapp tappar du mer fart och får mindre marginal.
  en:
    text: You are driving vehicle A. B is indicating right and is about to turn off. What is most economical and safe?
    correct: Easing off now so that B has time to turn
    wrong:
      - Keeping my speed and braking when I reach B
      - Speeding up and overtaking B in the junction
      - Keeping my speed and counting on B being gone
    explanation: B will slow down and may have to stop. If you ease off at once, you keep your distance and often need not brake. If you catch up, you lose more speed and have less margin.

- key: eco-speed-humps
  learningPoint: anticipation
  categories: [car, truck, motorcycle, moped]
  image: signs/A9
  source: driving technique
  sv:
    text: Efter det här märket kommer flera farthinder tätt efter varandra. Hur kör du mest sparsamt?
    correct: Håller låg och jämn fart hela sträckan
    wrong:
      - Accelererar mellan hindren och bromsar före varje
      - Stannar före varje hinder och startar mjukt
      - Gasar till på varje hinder
    explanation: Fart som du bygger upp mellan hindren måste du bromsa bort direkt. Låg och jämn fart drar mindre, bullrar mindre och tar nästan lika lång tid.
  en:
    text: After this sign there are several speed humps close together. What is the most economical way to drive?
    correct: Keep a low, steady speed all the way
    wrong:
      - Accelerate between the humps and brake before each
      - Stop before each hump and move off gently
      - Give a burst of throttle on each hump
    explanation: Any speed you build up between the humps has to be braked away at once. A low, steady speed uses less fuel, makes less noise and takes almost the same time.

- key: eco-wear
  learningPoint: benefits
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Vilka delar håller längre när du planerar körningen och undviker hårda inbromsningar?
    correct: Bromsbeläggen och däcken
    wrong:
      - Lamporna och säkringarna
      - Luftfiltret och tändstiften
      - Kylaren och batteriet
    explanation: Bromsar och däck slits mest vid kraftiga fartändringar. Mjuk körning ger därför både lägre kostnader och färre slitagepartiklar i luften.
  en:
    text: Which parts last longer when you plan your driving and avoid hard braking?
    correct: The brake pads and tyres
    wrong:
      - The bulbs and fuses
      - The air filter and spark plugs
      - The radiator and battery
    explanation: Brakes and tyres wear most in sharp changes of speed. Smooth driving therefore means both lower costs and fewer wear particles in the air.

- key: eco-journey-time-in-town
  learningPoint: benefits
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Hur påverkas restiden i stadstrafik normalt när du börjar köra sparsamt?
    correct: Den blir ungefär densamma
    wrong:
      - Den blir ungefär dubbelt så lång
      - Den ökar lika mycket som förbrukningen minskar
      - Den blir hälften så lång
    explanation: I staden är det signalerna och den övriga trafiken som bestämmer restiden. Den som rusar mot rött får bara vänta längre där. Sparsam körning är inte samma sak som långsam körning.
  en:
    text: How is your journey time in town normally affected when you start eco-driving?
    correct: It stays about the same
    wrong:
      - It becomes about twice as long
      - It rises as much as consumption falls
      - It is cut by half
    explanation: In town, the lights and the other traffic decide your journey time. A driver who rushes towards a red light just waits there longer. Eco-driving is not the same as slow driving.

- key: eco-heated-rear-window
  learningPoint: equipment-and-service
  categories: [car]
  source: vehicle technology
  sv:
    text: Bakrutan på din bensinbil är fri från imma, men elvärmen i rutan är fortfarande på. Påverkar det förbrukningen?
    correct: Ja, generatorn blir tyngre för motorn att driva
    wrong:
      - Ja, värmen tas från motorn, som då blir för kall
      - Nej, strömmen kommer från batteriet
      - Nej, generatorn ger ändå ett överskott av ström
    explanation: Strömmen i en bensinbil kommer från generatorn, som drivs av motorn. Även det som tas ur batteriet måste laddas tillbaka. Stäng därför av elvärme som inte behövs.
  en:
    text: The rear window of your petrol car is clear, but its electric heating is still on. Does that affect consumption?
    correct: Yes, the alternator is harder for the engine to turn
    wrong:
      - Yes, the heat is taken from the engine, which gets too cold
      - No, the current comes from the battery
      - No, the alternator makes surplus current anyway
    explanation: The current in a petrol car comes from the alternator, which the engine drives. Whatever is taken from the battery must also be put back. So switch off heating that you do not need.

- key: eco-scraping-windows
  learningPoint: cold-starts
  categories: [car, truck]
  source: driving technique
  sv:
    text: Rutorna på ditt fordon är täckta av frost. Vad är rätt med tanke på både miljö och säkerhet?
    correct: Att skrapa rutorna rena och sedan starta motorn
    wrong:
      - Att starta motorn och sedan skrapa rutorna rena
      - Att låta motorn gå tills frosten har smält
      - Att skrapa en liten glugg och köra iväg direkt
    explanation: Du måste ha fri sikt innan du kör, men motorn behöver inte gå medan du skrapar. En kall motor på tomgång ger nästan orenade avgaser och värms mycket långsamt.
  en:
    text: Your vehicle's windows are covered in frost. What is right for both the environment and safety?
    correct: Scraping the windows clear and then starting the engine
    wrong:
      - Starting the engine and then scraping the windows
      - Running the engine until the frost has melted
      - Scraping a small gap and driving off at once
    explanation: You need a clear view before you drive, but the engine need not run while you scrape. A cold, idling engine gives almost uncleaned exhaust and warms up very slowly.

- key: eco-calculating-consumption
  learningPoint: benefits
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du följer upp din sparsamma körning. Ett fordon har dragit 12 liter på 300 km. Hur stor är förbrukningen?
    correct: 4 liter per 100 km
    wrong:
      - 2,5 liter per 100 km
      - 3,6 liter per 100 km
      - 6 liter per 100 km
    explanation: Sträckan är tre gånger 100 km, och 12 liter delat med tre är 4 liter. Det är samma sak som 0,4 liter per mil.
  en:
    text: You are following up your eco-driving. A vehicle has used 12 litres over 300 km. What is its consumption?
    correct: 4 litres per 100 km
    wrong:
      - 2.5 litres per 100 km
      - 3.6 litres per 100 km
      - 6 litres per 100 km
    explanation: The distance is three times 100 km, and 12 litres divided by three is 4 litres. That is the same as 0.4 litres per Swedish mil (10 km).
