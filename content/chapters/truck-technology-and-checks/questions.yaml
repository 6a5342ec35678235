- key: truck-tech-turbo
  learningPoint: engine
  categories: [truck]
  source: vehicle technology
  sv:
    text: Vilken uppgift har turbon på lastbilens dieselmotor?
    correct: Att trycka in mer luft i cylindrarna
    wrong:
      - Att höja trycket på bränslet före insprutningen
      - Att fylla bromssystemets tankar
      - Att tända bränslet vid kallstart
    explanation: Turbon använder avgasernas energi för att pressa in mer luft, så att motorn kan ge mer kraft. Bromsarnas luft kommer från kompressorn.
  en:
    text: What does the turbocharger do on a truck's diesel engine?
    correct: It forces more air into the cylinders
    wrong:
      - It raises the fuel pressure before injection
      - It fills the brake system's tanks
      - It ignites the fuel on a cold start
    explanation: The turbocharger uses exhaust energy to force in more air, so that the engine can deliver more power. The air for the brakes comes from the compressor.

- key: truck-tech-clogged-air-filter
  learningPoint: engine
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du har kört flera veckor i ett dammigt grustag. Motorn har blivit svag och sotar mer än vanligt. Vad kontrollerar du först?
    correct: Luftfiltret
    wrong:
      - Lufttorken i bromssystemet
      - Batteriernas laddning
      - Kylvätskans fryspunkt
    explanation: Damm sätter igen luftfiltret. Motorn får då för lite luft och bränslet förbränns ofullständigt. Lufttorken påverkar inte förbränningen.
  en:
    text: You have been working in a dusty gravel pit for several weeks. The engine has become weak and produces more soot than usual. What do you check first?
    correct: The air filter
    wrong:
      - The brake system's air dryer
      - The batteries' charge
      - The coolant's freezing point
    explanation: Dust clogs the air filter. The engine then gets too little air and the fuel burns incompletely. The air dryer does not affect combustion.

- key: truck-tech-summer-diesel
  learningPoint: engine
  categories: [truck]
  free: true
  source: vehicle technology
  sv:
    text: Lastbilen tankades senast i augusti. En morgon med sträng kyla startar motorn, men tappar snart kraft och stannar. Vad är troligast?
    correct: Dieseln har satt igen bränslefiltret
    wrong:
      - Batterierna är urladdade
      - Lufttorken i bromssystemet har frusit
      - Motorn får för kall luft
    explanation: Sommardiesel kan fälla ut paraffin i sträng kyla, så att bränslet inte kommer genom filtret. Med urladdade batterier hade motorn inte startat.
  en:
    text: The truck was last refuelled in August. On a bitterly cold morning the engine starts, but soon loses power and stops. What is most likely?
    correct: The diesel has blocked the fuel filter
    wrong:
      - The batteries are flat
      - The brake system's air dryer has frozen up
      - The engine's air is too cold
    explanation: Summer diesel can form wax in severe cold, so that the fuel cannot pass the filter. With flat batteries the engine would not have started.

- key: truck-tech-adblue-in-diesel
  learningPoint: exhaust-treatment
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du har råkat fylla ett par liter AdBlue i dieseltanken. Vad gör du?
    correct: Låter bli att starta och ser till att tanken töms
    wrong:
      - Fyller upp med diesel så att blandningen späds ut
      - Kör på lågt varvtal till närmaste verkstad
      - Låter motorn gå på tomgång tills det är förbrukat
    explanation: AdBlue består till stor del av vatten och skadar bränslesystemet även i liten mängd. Så länge du inte startar stannar vätskan i tanken.
  en:
    text: You have accidentally put a couple of litres of AdBlue in the diesel tank. What do you do?
    correct: Leave the engine off and have the tank drained
    wrong:
      - Top up with diesel so that the mixture is diluted
      - Drive at low revs to the nearest workshop
      - Let the engine idle until it is used up
    explanation: AdBlue is largely water and damages the fuel system even in small amounts. As long as you do not start, it stays in the tank.

- key: truck-tech-adblue-empty
  learningPoint: exhaust-treatment
  categories: [truck]
  image: diagrams/truck-adblue-gauge
  source: vehicle technology
  sv:
    text: Mätaren visar så här före en lång körning. Vad händer om du inte fyller på?
    correct: Motoreffekten och till sist farten begränsas
    wrong:
      - Motorn överhettas eftersom kylningen försämras
      - Utsläppen ökar, men bilen går som vanligt
      - Bromstrycket börjar sjunka
    explanation: Utan AdBlue fungerar inte reningen av kväveoxider. Bilen är byggd för att då sänka effekten och till slut bara gå i krypfart.
  en:
    text: The gauge reads like this before a long journey. What happens if you do not top up?
    correct: Engine power and eventually speed are limited
    wrong:
      - The engine overheats because cooling is reduced
      - Emissions rise, but the truck runs as usual
      - The brake pressure starts to fall
    explanation: Without AdBlue the nitrogen oxide treatment does not work. The truck is designed to reduce its power and finally move only at a crawl.

- key: truck-tech-regeneration-place
  learningPoint: exhaust-treatment
  categories: [truck]
  source: vehicle technology
  sv:
    text: Displayen ber dig regenerera partikelfiltret med bilen stillastående. Var gör du det?
    correct: På en öppen asfaltplan
    wrong:
      - På en äng med torrt gräs
      - Inne i terminalens lastgarage
      - Vid pumpen medan jag tankar
    explanation: Sotet bränns bort med mycket heta avgaser. Bilen ska därför stå utomhus och långt från gräs, bränsle och annat som kan fatta eld.
  en:
    text: The display asks you to regenerate the particulate filter with the truck stationary. Where do you do it?
    correct: On an open asphalt yard
    wrong:
      - In a field of dry grass
      - Inside the terminal's loading garage
      - At the pump while I refuel
    explanation: The soot is burnt off with very hot exhaust gases. The truck must therefore be outdoors and far from grass, fuel and anything else that can catch fire.

- key: truck-tech-part-d
  learningPoint: drivetrain
  categories: [truck]
  image: diagrams/truck-drivetrain
  source: vehicle technology
  sv:
    text: Bilden visar lastbilens kraftöverföring. Vad gör delen vid D?
    correct: Låter drivhjulen rulla olika fort i kurvor
    wrong:
      - Skiljer motorn från växellådan vid växling
      - Delar växlarna i ett högt och ett lågt område
      - Fördelar bromskraften mellan axlarna
    explanation: Vid D sitter slutväxeln med differentialen. Den behövs eftersom ytterhjulet rullar längre än innerhjulet i en kurva. Det är kopplingen som skiljer motorn från växellådan.
  en:
    text: The picture shows the truck's drivetrain. What does the part at D do?
    correct: Lets the driven wheels turn at different speeds in bends
    wrong:
      - Separates the engine from the gearbox when changing gear
      - Divides the gears into a high and a low range
      - Shares the brake force between the axles
    explanation: D is the final drive with the differential. It is needed because the outer wheel travels further than the inner one in a bend. It is the clutch that separates the engine from the gearbox.

- key: truck-tech-splitter
  learningPoint: drivetrain
  categories: [truck]
  source: vehicle technology
  sv:
    text: I en stigning är en växel lite för hög och nästa lägre växel ger för högt varvtal. Vad hjälper dig?
    correct: Splitväxeln, som ger ett halvt växelsteg
    wrong:
      - Rangeväxeln, som ger ett halvt växelsteg
      - Differentialspärren, som sänker utväxlingen
      - Kraftuttaget, som ger extra dragkraft
    explanation: Splitväxeln delar varje växel i två steg, så att du kan hålla rätt varvtal. Rangeväxeln gör ett stort hopp mellan lågt och högt område.
  en:
    text: On a climb, one gear is slightly too high and the next lower gear gives too many revs. What helps you?
    correct: The splitter, which gives half a gear step
    wrong:
      - The range change, which gives half a gear step
      - The differential lock, which lowers the gearing
      - The power take-off, which adds pulling power
    explanation: The splitter divides each gear into two steps, so that you can keep the right revs. The range change makes a large jump between the low and high ranges.

- key: truck-tech-engage-diff-lock
  learningPoint: traction
  categories: [truck]
  image: diagrams/truck-wheel-on-ice
  source: vehicle technology
  sv:
    text: Ena drivhjulet spinner på en isfläck och bilen kommer inte i väg. Hur använder du differentialspärren?
    correct: Låter hjulet stanna, lägger i spärren och gasar försiktigt
    wrong:
      - Lägger i spärren medan hjulet spinner och ökar gasen
      - Ökar varvtalet först, så att spärren går i lättare
      - Lägger i spärren först när bilen har fått upp farten
    explanation: Spärren tvingar båda hjulen att driva, så att hjulet med fäste kan flytta bilen. Lägger du i den medan ett hjul spinner kan den gå sönder.
  en:
    text: One driven wheel is spinning on a patch of ice and the truck will not move. How do you use the differential lock?
    correct: Let the wheel stop, engage the lock and accelerate gently
    wrong:
      - Engage the lock while the wheel spins and accelerate
      - Raise the revs first, so that the lock engages easily
      - Engage the lock only once the truck is up to speed
    explanation: The lock forces both wheels to drive, so that the one with grip can move the truck. Engaging it while a wheel is spinning can break it.

- key: truck-tech-diff-lock-in-bend
  learningPoint: traction
  categories: [truck]
  free: true
  source: vehicle technology
  sv:
    text: Du har glömt differentialspärren ilagd och kommer till en hal kurva. Vad märker du?
    correct: Bilen vill fortsätta rakt fram
    wrong:
      - Bilen får mindre vändradie
      - Bilen följer kurvan säkrare än vanligt
      - Det inre drivhjulet slutar att driva
    explanation: Drivhjulen tvingas rulla lika fort och motverkar därför svängen. Spärren hjälper dig att komma loss men försämrar styrningen.
  en:
    text: You have left the differential lock engaged and reach a slippery bend. What do you notice?
    correct: The truck wants to go straight on
    wrong:
      - The truck has a smaller turning circle
      - The truck follows the bend more safely than usual
      - The inner driven wheel stops driving
    explanation: The driven wheels are forced to turn at the same speed and so resist the turn. The lock helps you get moving but makes steering worse.

- key: truck-tech-weight-transfer
  learningPoint: traction
  categories: [truck]
  source: vehicle technology
  sv:
    text: Din treaxlade lastbil är nästan tom, och båda drivhjulen slirar när du ska starta i snö. Vad ger bättre fäste?
    correct: Att avlasta eller lyfta stödaxeln
    wrong:
      - Att flytta mer vikt till stödaxeln
      - Att ge mer gas på lägsta växeln
      - Att höja trycket i drivhjulens däck
    explanation: När stödaxeln avlastas hamnar mer tyngd på drivhjulen, och de greppar bättre. Mer gas polerar bara snön till is.
  en:
    text: Your three-axle truck is nearly empty, and the driven wheels on both sides slip as you try to move off in snow. What gives better grip?
    correct: Unloading or raising the tag axle
    wrong:
      - Moving more weight to the tag axle
      - Accelerating harder in the lowest gear
      - Raising the pressure in the driven tyres
    explanation: When the tag axle is unloaded, more weight goes onto the driven wheels and they grip better. More throttle only polishes the snow to ice.

- key: truck-tech-snow-chains
  learningPoint: traction
  categories: [truck]
  image: signs/A4
  source: driving technique
  sv:
    text: Stigningen efter märket är täckt av is. Du har ett par snökedjor och står på en parkeringsficka före backen. Vad gör du?
    correct: Lägger kedjorna på drivhjulen nu
    wrong:
      - Lägger kedjorna på framhjulen nu
      - Provar utan och lägger på dem i backen om det behövs
      - Lägger kedjorna på stödaxelns hjul nu
    explanation: För att komma upp behöver drivhjulen fäste. Kör du fast i backen blockerar du vägen, och bilen kan glida medan du arbetar vid hjulen.
  en:
    text: The climb beyond this sign is covered in ice. You have one pair of snow chains and are in a lay-by before the hill. What do you do?
    correct: Fit the chains to the driven wheels now
    wrong:
      - Fit the chains to the front wheels now
      - Try without and fit them on the hill if needed
      - Fit the chains to the tag axle's wheels now
    explanation: To get up, the driven wheels need grip. If you get stuck on the hill you block the road, and the truck may slide while you work at the wheels.

- key: truck-tech-battery-voltage
  learningPoint: electrics
  categories: [truck]
  image: diagrams/truck-batteries
  source: vehicle technology
  sv:
    text: Lastbilens batterier är kopplade som på bilden. Vilken spänning ska ett starthjälpsaggregat ha om det ansluts till hela systemet?
    correct: 24 volt
    wrong:
      - 6 volt
      - 12 volt
      - 48 volt
    explanation: Batterierna är seriekopplade, plus mot minus, så spänningarna läggs ihop till 24 volt. 12 volt hade gällt om de varit parallellkopplade.
  en:
    text: The truck's batteries are connected as shown. What voltage must a jump starter have if it is connected to the whole system?
    correct: 24 volts
    wrong:
      - 6 volts
      - 12 volts
      - 48 volts
    explanation: The batteries are in series, positive to negative, so their voltages add up to 24 volts. It would be 12 volts if they were in parallel.

- key: truck-tech-main-switch
  learningPoint: electrics
  categories: [truck]
  source: vehicle technology
  sv:
    text: Efter en kollision läcker det diesel och elkablar har klämts. Motorn är avstängd. Vad minskar brandrisken mest?
    correct: Att slå av huvudströmbrytaren
    wrong:
      - Att tömma tryckluftstankarna
      - Att öppna locket till dieseltanken
      - Att tippa hytten så att motorn svalnar
    explanation: Skadade kablar kan kortslutas och ge gnistor även när motorn står still. Huvudströmbrytaren kopplar bort batterierna.
  en:
    text: After a collision, diesel is leaking and electrical cables are crushed. The engine is off. What reduces the fire risk most?
    correct: Turning off the main switch
    wrong:
      - Emptying the air tanks
      - Opening the diesel tank's cap
      - Tilting the cab so that the engine cools
    explanation: Damaged cables can short-circuit and spark even with the engine stopped. The main switch disconnects the batteries.

- key: truck-tech-stone-between-tyres
  learningPoint: tyres
  categories: [truck]
  free: true
  image: diagrams/truck-twin-stone
  source: vehicle technology
  sv:
    text: Du upptäcker det här när du ska lämna en byggplats. Vad gör du?
    correct: Ser till att stenen tas bort och granskar däcken innan jag kör
    wrong:
      - Kör i väg, eftersom stenen lossnar av sig själv i högre fart
      - Höjer lufttrycket så att stenen trycks ut
      - Låter den sitta till nästa däckbyte om däcken håller luft
    explanation: Stenen kan skära sönder däcksidorna. Lossnar den i fart slungas den bakåt mot andra trafikanter.
  en:
    text: You discover this as you are about to leave a building site. What do you do?
    correct: Have the stone removed and inspect the tyres before driving
    wrong:
      - Drive off, since the stone will work loose at higher speed
      - Raise the tyre pressure so that the stone is pushed out
      - Leave it until the next tyre change if the tyres hold air
    explanation: The stone can cut the sidewalls. If it comes loose at speed, it is flung back at other road users.

- key: truck-tech-mismatched-twins
  learningPoint: tyres
  categories: [truck]
  image: diagrams/truck-twin-mismatch
  source: vehicle technology
  sv:
    text: Ett nytt däck (A) har monterats ihop med ett hårt slitet däck (B). Vad blir följden?
    correct: A får bära för stor del av lasten
    wrong:
      - B får bära för stor del av lasten
      - Däcken bär lika mycket om trycket är lika
      - Differentialen jämnar ut skillnaden
    explanation: Det nya däcket har större diameter och tar därför mer av vikten, så att det blir varmt och slits. Däcken sitter på samma nav, så differentialen hjälper inte.
  en:
    text: A new tyre (A) has been paired with a heavily worn one (B). What is the result?
    correct: A carries too much of the load
    wrong:
      - B carries too much of the load
      - The tyres carry the same if their pressure is equal
      - The differential evens out the difference
    explanation: The new tyre has a larger diameter and so takes more of the weight, which makes it hot and wears it. The tyres share a hub, so the differential cannot help.

- key: truck-tech-inner-tyre
  learningPoint: tyres
  categories: [truck]
  source: vehicle technology
  sv:
    text: Varför räcker det inte att titta på ett dubbelmontage från sidan för att upptäcka en punktering?
    correct: Det hela däcket håller uppe det punkterade
    wrong:
      - Däcken delar luft och sjunker lika mycket
      - Lastbilsdäck tätar små hål av sig själva
      - Kompressorn fyller på däcken under färd
    explanation: Bilen vilar på det hela däcket, så det tomma ser nästan normalt ut. Det hela däcket blir då överbelastat. Kontrollera därför varje däck för sig.
  en:
    text: Why is looking at twin tyres from the side not enough to spot a puncture?
    correct: The sound tyre holds up the punctured one
    wrong:
      - The tyres share their air and sink equally
      - Truck tyres seal small holes by themselves
      - The compressor refills the tyres while driving
    explanation: The truck rests on the sound tyre, so the flat one looks almost normal. The sound tyre is then overloaded. So check each tyre separately.

- key: truck-tech-winter-marking
  learningPoint: winter-tyres
  categories: [truck]
  source: TSFS 2009:19
  sv:
    text: Du ska köra tung lastbil i januari med odubbade däck. Vilken märkning visar att däcken på drivaxeln räknas som vinterdäck?
    correct: En alptopp med en snöflinga
    wrong:
      - Enbart bokstäverna M+S
      - Ett E i en ring
      - Ordet Regroovable
    explanation: På fram- och drivaxlar ska odubbade vinterdäck vara märkta med alptopp och snöflinga eller med POR. Enbart M+S räcker inte på de axlarna.
  en:
    text: You are to drive a heavy truck in January on studless tyres. Which marking shows that the tyres on the driven axle count as winter tyres?
    correct: A mountain with a snowflake
    wrong:
      - The letters M+S alone
      - An E in a circle
      - The word Regroovable
    explanation: On front and driven axles, studless winter tyres must be marked with the mountain and snowflake or with POR. M+S alone is not enough on those axles.

- key: truck-tech-nut-indicator
  learningPoint: wheel-nuts
  categories: [truck]
  free: true
  image: diagrams/truck-wheel-nuts
  source: vehicle technology
  sv:
    text: I går pekade alla de gula indikatorerna parvis mot varandra. I dag ser hjulet ut så här. Vad betyder det?
    correct: En hjulmutter har börjat lossna
    wrong:
      - Däcket har tappat lufttryck
      - Hjulet behöver balanseras
      - Bromsbeläggen är snart utslitna
    explanation: Indikatorn följer med när muttern vrider sig. Hjulet måste kontrolleras och muttrarna dras till rätt moment innan du kör, annars kan det lossna.
  en:
    text: Yesterday all the yellow indicators pointed at each other in pairs. Today the wheel looks like this. What does it mean?
    correct: A wheel nut has started to come loose
    wrong:
      - The tyre has lost pressure
      - The wheel needs balancing
      - The brake linings are nearly worn out
    explanation: The indicator moves when the nut turns. The wheel must be inspected and the nuts tightened to the correct torque before you drive, or it may come off.

- key: truck-tech-leaving-cab
  learningPoint: safe-work
  categories: [truck]
  source: driving technique
  sv:
    text: Du går i och ur hytten många gånger om dagen. Hur tar du dig ner säkrast?
    correct: Vänd mot hytten, med tre stödpunkter
    wrong:
      - Vänd från hytten, så att jag ser marken framför mig
      - Med ett hopp från det nedersta steget
      - Med ena handen i dörren och godset i den andra
    explanation: Med två händer och en fot, eller två fötter och en hand, på bilen klarar du att halka på ett steg. Går du framlänges får du dåligt tag, och hopp sliter på knän och fotleder.
  en:
    text: You get in and out of the cab many times a day. What is the safest way down?
    correct: Facing the cab, with three points of contact
    wrong:
      - Facing away from the cab, so that I can see the ground
      - With a jump from the lowest step
      - With one hand on the door and the goods in the other
    explanation: With two hands and a foot, or two feet and a hand, on the truck you can recover from a slip. Facing outwards gives you a poor hold, and jumping strains knees and ankles.

- key: truck-tech-winter-period
  learningPoint: winter-tyres
  categories: [truck]
  free: true
  source: 1998:1276 4 kap. 18 b §
  sv:
    text: Det är den 15 november, åtta plusgrader och torra vägar. Måste din tunga lastbil ha vinterdäck eller likvärdig utrustning?
    correct: Ja, kravet gäller nu oavsett väglag
    wrong:
      - Nej, kravet gäller bara vid vinterväglag
      - Nej, kravet börjar gälla den 1 december
      - Ja, men bara om jag drar ett släp
    explanation: För tunga lastbilar gäller kravet från den 10 november till den 10 april, även på barmark. Den 1 december och villkoret om vinterväglag gäller personbilar och lätta lastbilar.
  en:
    text: It is 15 November, eight degrees above freezing and the roads are dry. Must your heavy truck have winter tyres or equivalent equipment?
    correct: Yes, the requirement applies now whatever the conditions
    wrong:
      - No, the requirement applies only in winter road conditions
      - No, the requirement starts on 1 December
      - Yes, but only if I tow a trailer
    explanation: For heavy trucks the requirement applies from 10 November to 10 April, even on bare roads. 1 December and the winter conditions proviso apply to cars and light trucks.

- key: truck-tech-winter-tread
  learningPoint: winter-tyres
  categories: [truck]
  image: diagrams/truck-tread-depth
  source: TSFS 2009:19
  sv:
    text: Det är januari och vinterväglag. Du mäter mönsterdjupet på ett av den tunga lastbilens vinterdäck. Är däcket tillåtet?
    correct: Nej, det krävs minst 5 mm
    wrong:
      - Ja, det krävs minst 3 mm
      - Ja, det krävs minst 1,6 mm
      - Nej, det krävs minst 8 mm
    explanation: En tung lastbil ska ha minst 5 mm mönsterdjup vid vinterväglag, och det här däcket har 4 mm. Gränsen 3 mm gäller personbilar och lätta lastbilar.
  en:
    text: It is January with winter road conditions. You measure the tread depth of one of the heavy truck's winter tyres. Is the tyre legal?
    correct: No, at least 5 mm is required
    wrong:
      - Yes, at least 3 mm is required
      - Yes, at least 1.6 mm is required
      - No, at least 8 mm is required
    explanation: A heavy truck needs at least 5 mm of tread in winter conditions, and this tyre has 4 mm. The 3 mm limit applies to cars and light trucks.

- key: truck-tech-power-steering-check
  learningPoint: safety-check
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du drar lätt i lastbilens ratt och startar samtidigt motorn. Ratten går lika tungt som innan. Vad betyder det?
    correct: Styrservon fungerar inte, och jag ska inte köra
    wrong:
      - Styrningen är glappfri och fungerar som den ska
      - Bromstrycket är ännu för lågt för styrservon
      - Servon börjar arbeta först när bilen rullar
    explanation: Ratten ska bli tydligt lättare när motorn startar. Utan servo går en tung lastbil knappt att styra. Servon drivs inte av bromsluften.
  en:
    text: You pull lightly on the truck's steering wheel while starting the engine. The wheel is as heavy as before. What does that mean?
    correct: The power steering is not working, and I must not drive
    wrong:
      - The steering has no play and works as it should
      - The brake pressure is still too low for the power steering
      - The assistance starts only once the truck is moving
    explanation: The wheel should become clearly lighter when the engine starts. Without assistance a heavy truck can barely be steered. The power steering does not run on brake air.

- key: truck-tech-leaning-truck
  learningPoint: safety-check
  categories: [truck]
  image: diagrams/truck-leaning
  source: vehicle technology
  sv:
    text: Den tomma, luftfjädrade lastbilen står så här på plan mark med fullt tryck i tankarna. Däcken är hela. Vad misstänker du?
    correct: En trasig luftbälg
    wrong:
      - En ilagd differentialspärr
      - En broms som ligger an
      - Glapp i styrningen
    explanation: När en luftbälg är tom sjunker den sidan. Bilen blir instabil i kurvor, så felet ska åtgärdas innan du lastar och kör.
  en:
    text: The empty truck has air suspension and stands like this on level ground with full tank pressure. The tyres are sound. What do you suspect?
    correct: A broken air bellows
    wrong:
      - An engaged differential lock
      - A dragging brake
      - Play in the steering
    explanation: When an air bellows is empty, that side sinks. The truck becomes unstable in bends, so the fault must be fixed before you load and drive.

- key: truck-tech-ice-on-roof
  learningPoint: safety-check
  categories: [truck]
  image: diagrams/truck-ice-on-roof
  source: driving technique
  sv:
    text: Lastbilen har stått ute och har snö och is på taket. Vad gör du?
    correct: Får bort det på ett säkert sätt innan jag kör
    wrong:
      - Kör sakta de första kilometrarna så att det blåser av
      - Bromsar hårt på gatan så att det glider av
      - Låter det ligga om bilen är under 4,5 meter hög
    explanation: Isflak från ett lastbilstak kan krossa en vindruta eller träffa en gående. Använd en ramp eller annan säker utrustning, så att du inte själv faller.
  en:
    text: The truck has been parked outside and has snow and ice on its roof. What do you do?
    correct: Have it removed safely before I drive
    wrong:
      - Drive slowly for the first few kilometres so that it blows off
      - Brake hard in the street so that it slides off
      - Leave it if the truck is under 4.5 metres tall
    explanation: Slabs of ice from a truck's roof can smash a windscreen or hit a pedestrian. Use a gantry or other safe equipment, so that you do not fall yourself.

- key: truck-tech-underrun-guard
  learningPoint: safety-check
  categories: [truck]
  image: diagrams/truck-underrun-guard
  source: vehicle technology
  sv:
    text: Den markerade balken har spruckit i sitt fäste. Varför är det en allvarlig brist?
    correct: En personbil som kör in bakifrån kan hamna under flaket
    wrong:
      - Bakaxeln kan flytta sig ur sitt läge
      - Lasten kan glida bakåt vid start
      - Ramen kan vrida sig så att bilen välter i kurvor
    explanation: Balken är underkörningsskyddet. Det tar emot en personbil i höjd med dess krockzon, så att flaket inte tränger in i kupén.
  en:
    text: The highlighted bar has cracked at its mounting. Why is that a serious defect?
    correct: A car hitting from behind can go under the body
    wrong:
      - The rear axle can move out of position
      - The load can slide backwards when moving off
      - The frame can twist and overturn the truck in bends
    explanation: The bar is the underrun guard. It meets a car at the height of its crumple zone, so that the truck's body does not enter the passenger compartment.

- key: truck-tech-inspection-interval
  learningPoint: inspection
  categories: [truck]
  source: 2009:211 6 kap. 6 §
  sv:
    text: Din tunga lastbil godkändes vid kontrollbesiktningen i mars i år. När ska den senast besiktas nästa gång?
    correct: I mars nästa år
    wrong:
      - I maj nästa år
      - I september i år
      - I mars om två år
    explanation: Tunga lastbilar ska besiktas senast tolv månader efter månaden för den förra besiktningen. Fjorton månader gäller för äldre personbilar.
  en:
    text: Your heavy truck passed its roadworthiness test in March this year. When is the next test due at the latest?
    correct: In March next year
    wrong:
      - In May next year
      - In September this year
      - In March in two years
    explanation: Heavy trucks must be tested no later than twelve months after the month of the previous test. Fourteen months applies to older cars.

- key: truck-tech-tilting-cab
  learningPoint: safe-work
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du ska tippa hytten för att komma åt motorn. Vad är rätt?
    correct: Jag plockar ur lösa saker och tippar hytten helt
    wrong:
      - Jag tippar den halvvägs så att inget ramlar där inne
      - Jag lägger i en växel i stället för parkeringsbromsen
      - Jag öppnar dörrarna så att hytten blir lättare att styra
    explanation: Lösa föremål kan falla genom vindrutan. En halvtippad hytt kan falla tillbaka över dig, så den ska tippas till sitt ändläge.
  en:
    text: You are going to tilt the cab to reach the engine. What is correct?
    correct: I remove loose items and tilt the cab fully
    wrong:
      - I tilt it halfway so that nothing inside falls
      - I engage a gear instead of the parking brake
      - I open the doors so that the cab is easier to guide
    explanation: Loose objects can fall through the windscreen. A half-tilted cab can fall back on you, so it must be tilted to its end position.

- key: truck-tech-rev-counter
  learningPoint: economical-driving
  categories: [truck]
  image: diagrams/truck-rev-counter-high
  source: driving technique
  sv:
    text: Du håller jämn fart på plan väg med lätt last. Varvräknaren visar så här. Hur sparar du bränsle?
    correct: Jag växlar upp
    wrong:
      - Jag växlar ner ett steg
      - Jag behåller växeln
      - Jag lägger i avgasbromsen
    explanation: Visaren står ovanför det gröna fältet, där motorn är mest effektiv. En högre växel ger lägre varvtal i samma fart.
  en:
    text: You are cruising on a level road with a light load. The rev counter reads like this. How do you save fuel?
    correct: I change up
    wrong:
      - I change down a gear
      - I stay in this gear
      - I engage the exhaust brake
    explanation: The needle is above the green band, where the engine is most efficient. A higher gear gives lower revs at the same speed.

- key: truck-tech-red-light-ahead
  learningPoint: economical-driving
  categories: [truck]
  free: true
  image: scenes/truck-red-light-ahead
  source: driving technique; physics
  sv:
    text: Du närmar dig rött ljus med lastbil A, som väger 25 ton. Varför sparar du så mycket på att sakta in tidigt och slippa stanna?
    correct: Det går åt mycket energi för att få en stor massa i rörelse
    wrong:
      - Motorn drar mer på tomgång än under acceleration
      - Luftmotståndet är störst precis när bilen startar
      - Färdbromsen drivs med diesel från tanken
    explanation: All fart du bromsar bort måste byggas upp igen med bränsle, och energin växer med vikten. Själva tomgången vid signalen kostar mycket mindre än starten.
  en:
    text: You are approaching a red light in truck A, which weighs 25 tonnes. Why do you save so much by slowing early and not having to stop?
    correct: It takes a lot of energy to get a large mass moving
    wrong:
      - The engine uses more when idling than when accelerating
      - Air resistance is greatest just as the truck moves off
      - The service brake runs on diesel from the tank
    explanation: All the speed you brake away has to be rebuilt with fuel, and the energy grows with the weight. Idling at the lights costs far less than moving off.

- key: truck-tech-heat-during-break
  learningPoint: economical-driving
  categories: [truck]
  source: driving technique
  sv:
    text: Du tar 45 minuters rast i hytten en kall dag. Hur håller du värmen med minst bränsle?
    correct: Stänger av motorn och använder hyttvärmaren
    wrong:
      - Låter motorn gå på tomgång
      - Höjer tomgångsvarvtalet så att motorn värmer bättre
      - Startar och rusar motorn då och då
    explanation: Hyttvärmaren är byggd för att bara ge värme och drar mycket mindre än den stora motorn. Tomgång ger dessutom onödiga avgaser och buller.
  en:
    text: You take a 45-minute break in the cab on a cold day. How do you keep warm with the least fuel?
    correct: Switch off the engine and use the cab heater
    wrong:
      - Leave the engine idling
      - Raise the idle speed so that the engine gives more heat
      - Start and rev the engine now and then
    explanation: The cab heater is built only to give heat and uses far less than the large engine. Idling also causes needless exhaust and noise.

- key: truck-tech-roof-deflector
  learningPoint: economical-driving
  categories: [truck]
  image: diagrams/truck-deflector-low
  source: physics
  sv:
    text: Takspoilern är inställd som på bilden. Vad kan du göra för att sänka förbrukningen på landsväg?
    correct: Höja den till skåpets överkant
    wrong:
      - Fälla ner den helt mot hyttaket
      - Höja den en bra bit över skåpet
      - Låta den vara, den påverkar bara bullret
    explanation: Nu träffar luften skåpets plana framvägg. En spoiler i höjd med skåpet leder luften över taket. Står den högre än så ökar motståndet igen.
  en:
    text: The roof deflector is set as shown. What can you do to lower fuel consumption on country roads?
    correct: Raise it to the top edge of the body
    wrong:
      - Fold it flat against the cab roof
      - Raise it well above the body
      - Leave it, as it only affects noise
    explanation: At present the air hits the body's flat front wall. A deflector level with the body guides the air over the roof. Any higher and the drag increases again.

- key: truck-tech-limiter-downhill
  learningPoint: economical-driving
  categories: [truck]
  source: vehicle technology; 1998:1276 4 kap. 20 §
  sv:
    text: Lastbilens hastighetsregulator är inställd på 89 km/h. Vad kan du lita på att den gör?
    correct: Stryper motorn när bilen når 89 km/h
    wrong:
      - Bromsar hjulen så att bilen inte rullar fortare utför
      - Sänker farten till 80 km/h när jag lämnar motorvägen
      - Håller avståndet till fordonet framför
    explanation: Regulatorn begränsar bara motorns drivning. Utför kan bilen rulla fortare, och du ansvarar själv för att hålla den hastighet som gäller på vägen.
  en:
    text: The truck's speed limiter is set to 89 km/h. What can you rely on it to do?
    correct: Cut engine power when the truck reaches 89 km/h
    wrong:
      - Brake the wheels so that the truck cannot roll faster downhill
      - Lower the speed to 80 km/h when I leave the motorway
      - Keep the distance to the vehicle ahead
    explanation: The limiter only restricts the engine's drive. Downhill the truck can roll faster, and you are responsible for keeping to the limit that applies on the road.
