- key: mc-gear-full-face
  learningPoint: helmet-type
  categories: [motorcycle]
  free: true
  image: diagrams/mc-gear-helmet-types
  source: UN Regulation 22
  sv:
    text: Båda hjälmarna är godkända. Vad är den viktigaste skillnaden vid en olycka?
    correct: A skyddar även hakan och ansiktet
    wrong:
      - B dämpar slag bättre, eftersom den är lättare
      - A klarar flera olyckor utan att behöva bytas
      - Ingen, de skyddar lika bra
    explanation: Integralhjälmens hakskydd tar upp slag mot ansiktet. Att båda är godkända betyder inte att de täcker lika mycket.
  en:
    text: Both helmets are approved. What is the most important difference in an accident?
    correct: A also protects the chin and face
    wrong:
      - B absorbs impacts better, since it is lighter
      - A survives several accidents without replacement
      - None, they protect equally
    explanation: The full-face helmet's chin bar absorbs blows to the face. Both being approved does not mean that they cover the same area.

- key: mc-gear-number-in-mark
  learningPoint: helmet-type
  categories: [motorcycle]
  image: diagrams/mc-gear-approval
  source: UN Regulation 22
  sv:
    text: En hjälm är märkt så här och en annan med E1. Vad visar siffran?
    correct: Vilket land som godkände hjälmen
    wrong:
      - Vilket betyg hjälmen fick i krockprovet
      - Hur många år hjälmen får användas
      - Vilken storlek skalet har
    explanation: E betyder att hjälmen är typgodkänd, och siffran anger landet. En högre siffra betyder inte bättre skydd.
  en:
    text: One helmet is marked like this and another with E1. What does the number show?
    correct: Which country approved the helmet
    wrong:
      - What rating the helmet got in the crash test
      - For how many years the helmet may be used
      - What size the shell is
    explanation: E means that the helmet is type-approved, and the number gives the country. A higher number does not mean better protection.

- key: mc-gear-flip-front
  learningPoint: helmet-type
  categories: [motorcycle]
  source: UN Regulation 22
  sv:
    text: Hur ger en öppningsbar hjälm bäst skydd under färd?
    correct: Med hakdelen nedfälld och låst
    wrong:
      - Med hakdelen uppfälld och solvisiret nere
      - Med hakdelen nedfälld men olåst
      - Med hakdelen uppfälld i stadstrafik
    explanation: Bara en låst hakdel stannar på plats vid ett slag. Även i stadsfart kan ansiktet skadas svårt.
  en:
    text: How does a flip-front helmet give the best protection on the move?
    correct: With the chin bar down and locked
    wrong:
      - With the chin bar up and the sun visor down
      - With the chin bar down but not locked
      - With the chin bar up in town traffic
    explanation: Only a locked chin bar stays in place in an impact. The face can be badly injured even at town speeds.

- key: mc-gear-helmet-slides
  learningPoint: helmet-fit
  categories: [motorcycle]
  image: diagrams/mc-gear-shake
  source: vehicle technology
  sv:
    text: Du provar en hjälm. När du vrider på den glider den mot kinderna och pannan. Vad betyder det?
    correct: Den är för stor eller har fel form
    wrong:
      - Den är lagom, för stoppningen sväller med tiden
      - Den passar om remmen dras åt extra hårt
      - Den är för liten över kinder och panna
    explanation: Huden ska följa med när hjälmen vrids. Stoppningen blir lösare med tiden, och remmen kan inte rätta till fel storlek.
  en:
    text: You try on a helmet. When you twist it, it slides over your cheeks and forehead. What does this mean?
    correct: It is too big or the wrong shape
    wrong:
      - It is right, as the padding swells with time
      - It fits if the strap is pulled extra tight
      - It is too small over the cheeks and forehead
    explanation: Your skin should move with the helmet. The padding loosens with time, and the strap cannot correct a wrong size.

- key: mc-gear-after-impact
  learningPoint: helmet-fit
  categories: [motorcycle]
  free: true
  image: diagrams/mc-gear-layers
  source: vehicle technology
  sv:
    text: Du slog huvudet i asfalten, men hjälmens skal har bara en repa. Varför ska hjälmen ändå bytas?
    correct: Skummet vid 2 kan vara hoptryckt
    wrong:
      - Repan vid 1 ökar luftmotståndet
      - Fodret vid 3 går inte längre att tvätta rent
      - Märkningen gäller bara orepade hjälmar
    explanation: Skummet tar upp slaget genom att tryckas ihop och fjädrar inte tillbaka. Skadan syns inte utifrån, men nästa slag dämpas sämre.
  en:
    text: You hit your head on the asphalt, but the helmet's shell has only a scratch. Why must it still be replaced?
    correct: The foam at 2 may be crushed
    wrong:
      - The scratch at 1 adds drag
      - The lining at 3 can no longer be washed clean
      - The approval covers only unscratched helmets
    explanation: The foam absorbs the blow by crushing and does not spring back. The damage is invisible from outside, but the next blow is absorbed less well.

- key: mc-gear-roll-off-test
  learningPoint: helmet-fit
  categories: [motorcycle]
  image: diagrams/mc-gear-roll-off
  source: vehicle technology
  sv:
    text: Vad kontrollerar du när du lyfter den knäppta hjälmen i bakkanten?
    correct: Att den inte kan slitas av i en olycka
    wrong:
      - Att ventilationen är öppen
      - Att skalet är tillräckligt hårt
      - Att visiret sluter tätt
    explanation: En hjälm som går att rulla av framåt kan lossna vid första slaget. Välj då en annan storlek eller modell.
  en:
    text: What are you checking when you lift the fastened helmet at its rear edge?
    correct: That it cannot be pulled off in a crash
    wrong:
      - That the vents are open
      - That the shell is hard enough
      - That the visor seals properly
    explanation: A helmet that can be rolled off forwards may come off at the first impact. If so, choose another size or model.

- key: mc-gear-remove-insects
  learningPoint: helmet-fit
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Hur tar du bort intorkade insekter från hjälmen?
    correct: Blöter upp dem med ljummet vatten och mild tvål
    wrong:
      - Gnuggar med bensin på en trasa
      - Skrapar med en isskrapa
      - Sprutar på avfettning
    explanation: Vatten och tvål skadar varken skal eller visir. Lösningsmedel kan försvaga plasten utan att det syns.
  en:
    text: How do you remove dried insects from your helmet?
    correct: Soak them with warm water and mild soap
    wrong:
      - Rub with petrol on a rag
      - Scrape with an ice scraper
      - Spray on degreaser
    explanation: Soap and water harm neither shell nor visor. Solvents can weaken the plastic without leaving a trace.

- key: mc-gear-tinted-evening
  learningPoint: visor
  categories: [motorcycle]
  image: diagrams/mc-gear-visors
  source: driving technique
  sv:
    text: Du åker i solsken men kommer hem efter mörkrets inbrott. Hur planerar du för sikten?
    correct: Jag ser till att ha visir B på hemvägen
    wrong:
      - Jag använder visir A, som minskar bländningen
      - Jag kör hem med visir A helt uppfällt
      - Jag använder visir A och helljus
    explanation: I mörker behöver du ett klart visir. Ett tonat döljer gående och djur, och med visiret uppe är ögonen oskyddade.
  en:
    text: You leave in sunshine but will get home after dark. How do you plan for your vision?
    correct: I make sure to have visor B for the ride home
    wrong:
      - I use visor A, since it reduces the dazzle at night
      - I ride home with visor A fully raised
      - I use visor A and main beam
    explanation: In darkness you need a clear visor. A tinted one hides pedestrians and animals, and with the visor up your eyes are unprotected.

- key: mc-gear-starry-lights
  learningPoint: visor
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Mötande ljus bildar stjärnor och strimmor fast visiret är rent och torrt. Vad behöver du göra?
    correct: Byta det repiga visiret
    wrong:
      - Skaffa ett tonat visir
      - Ställa upp min egen strålkastare
      - Polera visiret med hushållspapper
    explanation: Små repor sprider ljuset och bländar dig. Torrt papper ger fler repor, och toning gör att du ser ännu mindre.
  en:
    text: Oncoming lights form stars and streaks although your visor is clean and dry. What do you need to do?
    correct: Replace the scratched visor
    wrong:
      - Get a tinted visor
      - Aim my own headlight higher up
      - Polish the visor with kitchen paper
    explanation: Fine scratches scatter the light and dazzle you. Dry paper adds scratches, and a tint lets you see even less.

- key: mc-gear-misting
  learningPoint: visor
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Visiret immar igen vid varje rödljus en kall morgon. Vad förebygger det bäst?
    correct: Ett innervisir och öppen ventilation
    wrong:
      - Att stänga alla ventiler så att värmen stannar
      - En tjock halsduk uppdragen över näsan
      - Vax på visirets utsida
    explanation: Imman är din utandningsluft som kyls mot visiret. Ett innervisir isolerar och ventilationen för bort fukten. Stängda ventiler håller den kvar.
  en:
    text: Your visor mists up at every red light on a cold morning. What prevents it best?
    correct: An anti-fog insert and open vents
    wrong:
      - Closing all the vents to keep the warmth in
      - A thick scarf pulled up over my nose
      - Wax on the outside
    explanation: The mist is your breath cooling on the visor. An insert insulates it and the vents remove moisture. Closed vents trap it.

- key: mc-gear-eye-protection
  learningPoint: visor
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Din hjälm saknar visir, men motorcykeln har en låg vindruta. Vad behöver du för ögonen?
    correct: Tättslutande skyddsglasögon
    wrong:
      - Inget, eftersom vindrutan tar insekterna
      - Vanliga solglasögon med stora glas
      - En skärm på hjälmen
    explanation: En sten eller insekt i ögat kan få dig att tappa kontrollen. Vindrutan skyddar inte ögonen, och vanliga glasögon släpper in vind och kan splittras.
  en:
    text: Your helmet has no visor, but the motorcycle has a low windscreen. What do you need for your eyes?
    correct: Close-fitting goggles
    wrong:
      - Nothing, as the windscreen stops the insects
      - Ordinary sunglasses with large lenses
      - A peak on the helmet
    explanation: A stone or insect in the eye can make you lose control. The screen does not protect your eyes, and ordinary glasses let wind in and may shatter.

- key: mc-gear-jeans
  learningPoint: clothing
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Hur skyddar vanliga jeans om du glider på asfalt i 50 km/h?
    correct: De nöts igenom nästan direkt
    wrong:
      - De håller om tyget är tjockt och torrt
      - De skyddar mot nötning men inte mot slag
      - De skyddar som mc-byxor i den farten
    explanation: Vanligt tyg tål inte asfalt, inte ens i stadsfart. Mc-byxor har både nötningståligt material och skydd.
  en:
    text: How do ordinary jeans protect you if you slide on asphalt at 50 km/h?
    correct: They wear through almost at once
    wrong:
      - They hold if the cloth is thick and dry
      - They protect against abrasion but not impact
      - They match motorcycle trousers at that speed
    explanation: Ordinary cloth cannot withstand asphalt, even at town speeds. Motorcycle trousers have both tough material and protectors.

- key: mc-gear-loose-jacket
  learningPoint: clothing
  categories: [motorcycle]
  image: diagrams/mc-gear-protectors
  source: vehicle technology
  sv:
    text: Varför är det en nackdel för skyddet vid 2 om jackan är för stor?
    correct: Det kan vridas bort från armbågen när jag faller
    wrong:
      - Det blir för hårt i fartvinden
      - Det nöts ut av tyget
      - Det hindrar blodet till händerna
    explanation: Ett skydd fungerar bara om det sitter kvar över leden. Jackan ska därför sitta tätt utan att hindra dina rörelser.
  en:
    text: Why is it bad for the protector at 2 if the jacket is too big?
    correct: It can twist away from the elbow when I fall
    wrong:
      - It gets too hard in the airflow
      - It is worn out by the cloth
      - It restricts blood to the hands
    explanation: A protector works only if it stays over the joint. The jacket should therefore fit closely without restricting movement.

- key: mc-gear-foam-pad
  learningPoint: clothing
  categories: [motorcycle]
  image: diagrams/mc-gear-back-protector
  source: vehicle technology
  sv:
    text: Din nya jacka har en tunn, omärkt skumskiva där bilden visar. Vad bör du göra?
    correct: Skaffa ett CE-märkt ryggskydd
    wrong:
      - Lita på den, eftersom jackan är gjord för mc
      - Komplettera med en välfylld ryggsäck
      - Vika den dubbel så att den blir tjockare
    explanation: Skivan är ofta bara utfyllnad och tar inte upp ett slag. Hårda saker i en ryggsäck kan tvärtom skada ryggen.
  en:
    text: Your new jacket has a thin, unmarked foam pad where the picture shows. What should you do?
    correct: Get a CE-marked back protector
    wrong:
      - Trust it, since the jacket is made for riding
      - Add a well-filled rucksack on top
      - Fold it double to make it thicker
    explanation: The pad is often just filler and does not absorb an impact. Hard objects in a rucksack can actually injure your back.

- key: mc-gear-zip-together
  learningPoint: clothing
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Vilken säkerhetsnytta har dragkedjan mellan jacka och byxor?
    correct: Jackan åker inte upp när jag glider
    wrong:
      - Ryggskyddet behövs inte när den är stängd
      - Jag sitter stadigare kvar på sadeln i en krock
      - Kläderna blir vattentäta
    explanation: Utan den kan jackan dras upp så att rygg och mage skrapar mot asfalten. Mot slag behövs fortfarande ett ryggskydd.
  en:
    text: What is the safety benefit of the zip between jacket and trousers?
    correct: The jacket does not ride up when I slide
    wrong:
      - No back protector is needed once it is closed
      - I stay more firmly on the seat in a collision
      - The clothing becomes waterproof
    explanation: Without it, the jacket can be dragged up so that your back and stomach scrape the asphalt. You still need a back protector against impacts.

- key: mc-gear-airbag-vest
  learningPoint: clothing
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Vad kan du vänta dig av en airbagväst?
    correct: Extra skydd för överkroppen
    wrong:
      - Att den ersätter mc-jackan på sommaren
      - Att den hindrar motorcykeln från att välta
      - Fullt skydd upp till 90 km/h
    explanation: Västen dämpar slag mot bröst och rygg. Den skyddar inte armar och ben och gör ingen krock ofarlig.
  en:
    text: What can you expect from an airbag vest?
    correct: Extra upper-body protection
    wrong:
      - That it replaces the jacket in summer
      - That it stops the motorcycle falling over
      - Full protection at up to 90 km/h
    explanation: The vest cushions blows to the chest and back. It does not protect arms and legs, and makes no crash harmless.

- key: mc-gear-short-errand
  learningPoint: clothing
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Du ska bara köra två kilometer till affären en varm dag. Vilken utrustning bör du ha?
    correct: Samma skydd som på en långtur
    wrong:
      - Hjälm och handskar räcker i tätort
      - Hjälm och ryggskydd räcker under 50 km/h
      - Det som lagen kräver
    explanation: Asfalten är lika hård nära hemmet, och i tätort finns många korsningar. Lagens hjälmkrav är bara ett minimum.
  en:
    text: You are only riding two kilometres to the shop on a hot day. What gear should you wear?
    correct: The same as on a long tour
    wrong:
      - Helmet and gloves are enough in town
      - Helmet and back protector will do below 50 km/h
      - What the law requires
    explanation: The asphalt is just as hard near home, and towns are full of junctions. The legal helmet rule is only a minimum.

- key: mc-gear-glove-strap
  learningPoint: hands-feet
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Varför ska en mc-handske gå att spänna runt handleden?
    correct: Så att den inte dras av när jag tar emot mig
    wrong:
      - Så att handen inte domnar
      - Så att gashandtaget går lättare
      - Så att jag kan välja en större storlek
    explanation: Händerna träffar ofta marken först. En handske utan spänne kan slitas av innan du har slutat glida.
  en:
    text: Why should a motorcycle glove fasten round the wrist?
    correct: So that it is not pulled off as I break a fall
    wrong:
      - So that my hand does not go numb
      - So that the throttle turns more easily
      - So that I can choose a larger size
    explanation: Your hands often hit the ground first. A glove without a fastener can be torn off before you stop sliding.

- key: mc-gear-footwear
  learningPoint: hands-feet
  categories: [motorcycle]
  image: diagrams/mc-gear-footwear
  source: vehicle technology
  sv:
    text: Varför är B ett bättre val än A på motorcykel?
    correct: B täcker och stöder fotleden
    wrong:
      - B gör att jag kan bromsa med foten i marken
      - B krävs enligt lag på motorväg
      - B ger lägre tyngdpunkt
    explanation: Fotleden kan vridas eller klämmas under motorcykeln, även när den välter stillastående. Stövlar är inget lagkrav men ett viktigt skydd.
  en:
    text: Why is B a better choice than A on a motorcycle?
    correct: B covers and supports the ankle
    wrong:
      - B lets me brake with a foot on the ground
      - B is required by law on motorways
      - B lowers the centre of gravity
    explanation: The ankle can be twisted or crushed under the motorcycle, even in a standstill fall. Boots are not a legal requirement but are important protection.

- key: mc-gear-long-laces
  learningPoint: hands-feet
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Vad är risken med långa, lösa skosnören?
    correct: De fastnar så att jag inte får ner foten
    wrong:
      - De skymmer växelpedalen när jag ska växla
      - De leder in regnvatten så att foten kyls ner
      - De repar lacken
    explanation: En ögla kan haka i växelpedalen eller fotpinnen. Du märker det först när du stannar, och då välter du.
  en:
    text: What is the risk of long, loose bootlaces?
    correct: They snag so that I cannot put my foot down
    wrong:
      - They hide the gear lever when I need to change
      - They lead rainwater in so that my foot gets cold
      - They scratch the paint
    explanation: A loop can hook on the gear lever or footrest. You notice only when you stop, and then you fall over.

- key: mc-gear-night-conspicuity
  learningPoint: conspicuity
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Vad på dina kläder gör mest för att du ska synas på en mörk landsväg?
    correct: Reflexer
    wrong:
      - Fluorescerande tyg
      - Blankt skinn
      - Starka färger
    explanation: Reflexer kastar tillbaka strålkastarljuset. Fluorescerande färg behöver dagsljus för att lysa.
  en:
    text: What on your clothing does most to make you visible on a dark country road?
    correct: Reflectors
    wrong:
      - Fluorescent fabric
      - Shiny leather
      - Strong colours
    explanation: Reflectors throw headlight beams back. Fluorescent colour needs daylight in order to glow.

- key: mc-gear-vest-assumption
  learningPoint: conspicuity
  categories: [motorcycle]
  image: diagrams/mc-gear-visibility
  source: driving technique
  sv:
    text: Du byter från kläderna hos A till dem hos B. Hur bör du tänka i korsningar?
    correct: Jag syns bättre men kan ändå bli missad
    wrong:
      - Jag kan räkna med att bilisterna har sett mig
      - Jag behöver inte längre tänka på placeringen
      - Jag kan hålla högre fart
    explanation: Ljusa färger ökar chansen att bli upptäckt. De hjälper inte om du är skymd eller om föraren tittar åt ett annat håll.
  en:
    text: You change from A's clothing to B's. How should you think at junctions?
    correct: I am more visible but can still be missed
    wrong:
      - I can count on the car drivers having seen me
      - I no longer need to think about my position
      - I can keep a higher speed
    explanation: Bright colours improve your chance of being noticed. They do not help if you are hidden or the driver is looking elsewhere.

- key: mc-gear-noise-source
  learningPoint: hearing
  categories: [motorcycle]
  source: physiology
  sv:
    text: Vad är oftast det största hotet mot hörseln när du kör i 100 km/h?
    correct: Vindbruset runt hjälmen
    wrong:
      - Ljudet från det egna avgasröret
      - Däckljudet från mötande lastbilar
      - Rasslet från kedjan och dreven
    explanation: I hög fart överröstar vinden motorn, även i en integralhjälm. Använd öronproppar, eftersom en hörselskada inte läker.
  en:
    text: What is usually the greatest threat to your hearing when riding at 100 km/h?
    correct: Wind noise round the helmet
    wrong:
      - The sound of my own exhaust pipe
      - Tyre noise from oncoming trucks
      - The rattle of the chain and sprockets
    explanation: At speed the wind drowns out the engine, even in a full-face helmet. Wear earplugs, because hearing damage does not heal.

- key: mc-gear-earplug-effect
  learningPoint: hearing
  categories: [motorcycle]
  source: physiology
  sv:
    text: Hur påverkar lämpliga öronproppar dig på en långtur?
    correct: Jag blir mindre trött
    wrong:
      - Jag kan inte höra sirener
      - Jag får sämre balans i kurvor
      - Jag får längre reaktionstid
    explanation: Buller tröttar ut dig. Propparna dämpar bruset, men starka ljud som sirener och signalhorn hörs fortfarande.
  en:
    text: How do suitable earplugs affect you on a long ride?
    correct: I become less tired
    wrong:
      - I am unable to hear sirens
      - My balance is worse in bends
      - My reaction time gets longer
    explanation: Noise wears you out. The plugs cut the roar, but loud sounds such as sirens and horns can still be heard.

- key: mc-gear-wind-chill
  learningPoint: temperature
  categories: [motorcycle]
  image: diagrams/mc-gear-cold-ride
  source: physiology
  sv:
    text: Du har kört en timme under de här förhållandena och börjar huttra. Vad gör du?
    correct: Stannar och värmer mig ordentligt
    wrong:
      - Ökar farten för att komma fram tidigare
      - Fortsätter, eftersom det är plusgrader
      - Håller hårdare i styret
    explanation: Huttrandet visar att kroppen kyls ner, och då reagerar du sämre. Fartvinden kyler kraftigt även vid plusgrader.
  en:
    text: You have ridden for an hour in these conditions and are starting to shiver. What do you do?
    correct: Stop and warm up properly
    wrong:
      - Speed up so as to arrive sooner
      - Carry on, since it is above freezing
      - Grip the bars harder
    explanation: Shivering shows that your body is cooling, which impairs your reactions. The airflow chills strongly even above freezing.

- key: mc-gear-cold-fingers
  learningPoint: temperature
  categories: [motorcycle]
  source: physiology
  sv:
    text: Hur märks kalla händer främst i körningen?
    correct: Jag doserar broms och gas sämre
    wrong:
      - Jag ser sämre åt sidorna
      - Jag lutar för mycket i kurvorna
      - Jag reagerar snabbare än jag brukar
    explanation: Stela fingrar har dålig känsel och rör sig långsamt. Bromsningen blir då både senare och ryckigare.
  en:
    text: How do cold hands mainly show in your riding?
    correct: I control brake and throttle less well
    wrong:
      - I see less well to the sides
      - I lean too much in the bends
      - I react more quickly than I normally do
    explanation: Stiff fingers have little feeling and move slowly. Your braking becomes both later and jerkier.

- key: mc-gear-rain-ahead
  learningPoint: temperature
  categories: [motorcycle]
  image: diagrams/mc-gear-rain-ahead
  source: physiology; 1998:1276 9 kap. 1 §
  sv:
    text: Du kör i skinnställ och ser regn längre fram. Du har tio mil kvar. När tar du på regnstället?
    correct: På en säker plats innan regnet börjar
    wrong:
      - När skinnet har blivit genomvått
      - När jag märker att jag börjar frysa om kroppen
      - Under en bro på motorvägens vägren
    explanation: Våta kläder kyler snabbt i fartvinden, även under ett regnställ. På motorvägens vägren får du inte stanna för att byta om.
  en:
    text: You are riding in leathers and see rain ahead. You have 100 km to go. When do you put on your waterproofs?
    correct: Somewhere safe before the rain starts
    wrong:
      - When the leather is soaked through
      - When I notice that my body is starting to get cold
      - Under a bridge on the motorway shoulder
    explanation: Wet clothes chill you fast in the airflow, even under waterproofs. You may not stop on a motorway hard shoulder to change.

- key: mc-gear-hot-day
  learningPoint: temperature
  categories: [motorcycle]
  image: diagrams/mc-gear-hot-ride
  source: physiology
  sv:
    text: Efter några timmar i den här värmen får du huvudvärk och svårt att koncentrera dig. Vad är rätt?
    correct: Vila i skuggan och dricka vatten
    wrong:
      - Ta av jackan och köra vidare i t-tröja
      - Köra fortare så att fartvinden kyler mer
      - Ta en värktablett och köra
    explanation: Det är tecken på vätskebrist och överhettning. Utan jacka torkar du ut ännu fortare och är dessutom oskyddad.
  en:
    text: After a few hours in this heat you have a headache and find it hard to concentrate. What is right?
    correct: Rest in the shade and drink water
    wrong:
      - Take off the jacket and ride on in a T-shirt
      - Ride faster so that the airflow cools me more
      - Take a painkiller and ride on
    explanation: These are signs of dehydration and overheating. Without a jacket you dry out even faster and are unprotected too.

- key: mc-gear-one-beer
  learningPoint: fitness
  categories: [motorcycle]
  source: physiology
  sv:
    text: Vilken effekt av alkohol är ett större problem på motorcykel än i bil?
    correct: Sämre balans
    wrong:
      - Sämre hörsel
      - Sämre färgseende
      - Sämre minne
    explanation: En motorcykel måste balanseras och styras med små, exakta rörelser. Den förmågan försämras redan av lite alkohol.
  en:
    text: Which effect of alcohol is a bigger problem on a motorcycle than in a car?
    correct: Poorer balance
    wrong:
      - Poorer hearing
      - Poorer colour vision
      - Poorer memory
    explanation: A motorcycle must be balanced and steered with small, precise movements. Even a little alcohol impairs that ability.

- key: mc-gear-sloppy-riding
  learningPoint: fitness
  categories: [motorcycle]
  source: physiology
  sv:
    text: Sent på en lång dagstur missar du växlar och blir överraskad av kurvor. Vad är den troliga förklaringen?
    correct: Jag är trött och behöver vila
    wrong:
      - Däcken har blivit för varma av körningen
      - Jag kör för sakta för att hålla rytmen
      - Kedjan behöver smörjas
    explanation: Små misstag är tidiga tecken på trötthet, ofta innan du känner dig sömnig. Högre fart gör bara följderna värre.
  en:
    text: Late in a long day's ride you are missing gears and being surprised by bends. What is the likely explanation?
    correct: I am tired and need to rest
    wrong:
      - The tyres have become too hot from riding
      - I am going too slowly to keep a rhythm
      - The chain needs oiling
    explanation: Small mistakes are early signs of fatigue, often before you feel sleepy. More speed only makes the consequences worse.

- key: mc-gear-first-spring-ride
  learningPoint: judgement
  categories: [motorcycle]
  free: true
  source: traffic psychology
  sv:
    text: Du har inte kört sedan i oktober. Hur börjar du säsongen bäst?
    correct: Med att öva bromsning och balans på en lugn plats
    wrong:
      - Med en långtur, så att vanan kommer fort
      - Med att följa en snabbare vän
      - Med min kurvigaste favoritväg
    explanation: Färdigheterna försämras under vintern även om självförtroendet finns kvar. Öva där ett misstag inte får svåra följder.
  en:
    text: You have not ridden since October. What is the best way to start the season?
    correct: Practising braking and balance somewhere quiet
    wrong:
      - A long tour, to get used to it quickly
      - Following a faster friend
      - My twistiest favourite road
    explanation: Skills fade over winter even though confidence remains. Practise where a mistake has no serious consequences.

- key: mc-gear-unfamiliar-bike
  learningPoint: judgement
  categories: [motorcycle]
  source: traffic psychology
  sv:
    text: Du ska provköra en motorcykel som är starkare än din egen. Vad är klokast?
    correct: Att lära känna gas och bromsar i låg fart
    wrong:
      - Att ge full gas tidigt för att lära mig var gränsen går
      - Att köra som vanligt, eftersom reglagen sitter lika
      - Att stänga av antispinn
    explanation: Samma handrörelse kan ge mycket mer kraft än du är van vid. Att reglagen sitter på samma ställe betyder inte att de svarar lika.
  en:
    text: You are going to test ride a motorcycle more powerful than your own. What is wisest?
    correct: Getting to know throttle and brakes at low speed
    wrong:
      - Using full throttle early to learn where the limit is
      - Riding as usual, since the controls are in the same place
      - Switching off traction control
    explanation: The same hand movement may give far more force than you are used to. Controls in the same place need not respond in the same way.

- key: mc-gear-near-misses
  learningPoint: judgement
  categories: [motorcycle]
  source: traffic psychology
  sv:
    text: Du har klarat dig ur tre nära ögat-situationer på en månad. Vilken slutsats är rimlig?
    correct: Jag kör med för små marginaler
    wrong:
      - Jag har ovanligt snabba reflexer
      - Jag har haft otur med andra trafikanter
      - Jag är redo för en starkare motorcykel
    explanation: En skicklig förare hamnar sällan i nödlägen. Upprepade tillbud visar att du behöver lägre fart eller bättre framförhållning.
  en:
    text: You have got out of three near misses in a month. What is a reasonable conclusion?
    correct: My margins are too small
    wrong:
      - My reflexes are unusually fast
      - I have been unlucky with other road users
      - I am ready for a more powerful motorcycle
    explanation: A skilled rider is rarely in an emergency. Repeated near misses show that you need less speed or better anticipation.

- key: mc-gear-rucksack-over-vest
  learningPoint: conspicuity
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du ska köra i mörker med en stor, svart ryggsäck utanpå reflexvästen. Hur syns du bäst?
    correct: Med reflexer även på armar, ben och hjälm
    wrong:
      - Med västen som den är, eftersom framsidan syns
      - Med en ljus tröja under västen
      - Med ett överdrag i stark färg utan reflexer
    explanation: Ryggsäcken döljer västen för dem som kommer bakifrån. Reflexer på armar, ben och hjälm syns från flera håll. Starka färger hjälper mest i dagsljus.
  en:
    text: You will be riding in darkness with a large black rucksack over your reflective vest. How are you best seen?
    correct: With reflectors on my arms, legs and helmet too
    wrong:
      - With the vest as it is, since its front is still visible
      - With a pale top under the vest
      - With a bright cover that has no reflectors
    explanation: The rucksack hides the vest from those behind you. Reflectors on arms, legs and helmet show from several directions. Bright colours mainly help in daylight.

- key: mc-gear-gear-limit
  learningPoint: limits
  categories: [motorcycle]
  source: physics
  sv:
    text: I vilken situation kan även mycket bra skyddskläder göra minst för dig?
    correct: När jag träffar en räckesstolpe i hög fart
    wrong:
      - När jag glider på asfalt utan att träffa något
      - När jag välter i låg fart
      - När en sten slår upp mot benet
    explanation: Kläderna skyddar mot nötning och måttliga slag. Ett tvärstopp mot något fast ger krafter som bara lägre fart kan minska tillräckligt.
  en:
    text: In which situation can even very good protective clothing do least for you?
    correct: When I hit a barrier post at high speed
    wrong:
      - When I slide on asphalt without hitting anything
      - When I fall over at low speed
      - When a stone flies up at my leg
    explanation: Clothing protects against abrasion and moderate blows. A dead stop against something solid creates forces that only lower speed can reduce enough.
