- key: mc-brake-most-braking
  learningPoint: load-transfer
  categories: [motorcycle]
  free: true
  source: physics
  sv:
    text: Varför ger frambromsen mest bromskraft på torr asfalt?
    correct: Tyngden flyttas till framhjulet
    wrong:
      - Framdäcket är bredare än bakdäcket
      - Framhjulet snurrar fortare än bakhjulet
      - Motorbromsen verkar på framhjulet
    explanation: Vid bromsning pressas framdäcket hårdare mot vägen och får mer grepp. Det gäller trots att det oftast är smalare än bakdäcket.
  en:
    text: Why does the front brake give most braking on dry asphalt?
    correct: Weight moves to the front wheel
    wrong:
      - The front tyre is wider than the rear
      - The front wheel spins faster than the rear
      - Engine braking acts on the front wheel
    explanation: Under braking the front tyre is pressed harder onto the road and gains grip. This is so although it is usually narrower than the rear.

- key: mc-brake-rear-locks-late
  learningPoint: load-transfer
  categories: [motorcycle]
  image: diagrams/mc-brake-diving
  source: physics
  sv:
    text: Du håller samma tryck på bakbromsen och ökar frambromsen kraftigt. Motorcykeln saknar ABS. Vad kan hända bak?
    correct: Hjulet avlastas och låser sig
    wrong:
      - Hjulet får mer grepp än tidigare
      - Bromsen slutar ta av värmen
      - Hjulet börjar snurra fortare
    explanation: När tyngden går fram tål bakdäcket mindre bromskraft. Lätta därför på pedalen ju hårdare du bromsar fram.
  en:
    text: You keep the same pressure on the rear brake and increase the front sharply. The motorcycle has no ABS. What can happen at the rear?
    correct: The wheel is unloaded and locks
    wrong:
      - The wheel gets more grip than before
      - The brake fades from the heat
      - The wheel starts to spin faster
    explanation: As weight moves forward, the rear tyre can take less braking. So ease the pedal the harder you brake at the front.

- key: mc-brake-rear-only
  learningPoint: load-transfer
  categories: [motorcycle]
  source: physics
  sv:
    text: En förare är rädd för frambromsen och använder bara bakbromsen. Vad blir följden i ett nödläge?
    correct: Bromssträckan blir mycket längre
    wrong:
      - Bromssträckan blir ungefär densamma
      - Risken för låst hjul försvinner helt
      - Motorcykeln slår lättare runt framåt
    explanation: Bakhjulet kan bara ge en mindre del av möjlig bromskraft och låser sig lätt. Använd båda bromsarna till vardags, så sitter vanan.
  en:
    text: A rider is afraid of the front brake and uses only the rear. What is the result in an emergency?
    correct: The braking distance is much longer
    wrong:
      - The braking distance is about the same
      - The risk of a locked wheel disappears
      - The motorcycle flips forward more easily
    explanation: The rear wheel can give only a small share of the possible braking and locks easily. Use both brakes every day so that it becomes a habit.

- key: mc-brake-braking-two-up
  learningPoint: load-transfer
  categories: [motorcycle]
  source: physics
  sv:
    text: Hur ändras bromsningen när du har passagerare?
    correct: Bakbromsen kan användas mer, men sträckan blir längre
    wrong:
      - Bakhjulet låser sig lättare än när jag är ensam
      - Sträckan blir kortare tack vare vikten
      - Frambromsen behövs inte längre
    explanation: Passageraren belastar bakhjulet, som då tål mer broms. Ekipaget är samtidigt tyngre och svårare att bromsa fullt, så börja tidigare.
  en:
    text: How does braking change when you have a passenger?
    correct: The rear brake can do more, but the distance grows
    wrong:
      - The rear wheel locks more easily than when alone
      - The distance is shorter thanks to the weight
      - The front brake is no longer needed
    explanation: The passenger loads the rear wheel, which can then take more braking. The machine is also heavier and harder to brake fully, so start earlier.

- key: mc-brake-versus-car
  learningPoint: load-transfer
  categories: [motorcycle]
  source: physics
  sv:
    text: Bilen framför dig nödbromsar. Vad bör du räkna med om din egen bromssträcka?
    correct: Den kan bli längre än bilens
    wrong:
      - Den blir kortare, eftersom motorcykeln är lätt
      - Den blir hälften, eftersom jag har två bromsreglage
      - Den blir densamma oavsett teknik
    explanation: Bilföraren behöver bara trampa, medan du ska dosera två bromsar och hålla balansen. Låg vikt ger inte kortare bromssträcka.
  en:
    text: The car ahead makes an emergency stop. What should you expect of your own braking distance?
    correct: It may be longer than the car's
    wrong:
      - It is shorter, since the motorcycle is light
      - It is halved, since I have two brake controls
      - It is the same whatever my technique
    explanation: The driver only has to press a pedal, while you must meter two brakes and balance. Low weight does not shorten the braking distance.

- key: mc-brake-pressure-curve
  learningPoint: technique
  categories: [motorcycle]
  image: diagrams/mc-brake-pressure-curves
  source: driving technique
  sv:
    text: Kurvorna visar trycket på frambromsen över tid. Vilken ger en kort och kontrollerad inbromsning utan ABS?
    correct: B
    wrong:
      - A
      - C
    explanation: B bygger upp trycket snabbt men gradvis, så att tyngden hinner fram. A kan låsa hjulet direkt, och C använder bara en del av greppet.
  en:
    text: The curves show front brake pressure over time. Which gives a short, controlled stop without ABS?
    correct: B
    wrong:
      - A
      - C
    explanation: B builds pressure quickly but progressively, so the weight has time to move. A can lock the wheel at once, and C uses only part of the grip.

- key: mc-brake-eyes-when-braking
  learningPoint: technique
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Var har du blicken under en hård inbromsning?
    correct: Högt upp och rakt fram längs vägen
    wrong:
      - På vägen strax framför hjulet
      - På hastighetsmätaren
      - I backspegeln hela tiden
    explanation: Blicken långt fram hjälper dig att hålla motorcykeln rak och upprätt. Tittar du ner tappar du lätt balansen mot slutet.
  en:
    text: Where do you look during a hard stop?
    correct: Well up and straight ahead along the road
    wrong:
      - At the road just ahead of the wheel
      - Down at the speedometer
      - In the mirror all the time
    explanation: Looking far ahead helps you keep the motorcycle straight and upright. If you look down, you easily lose balance near the end.

- key: mc-brake-sliding-forward
  learningPoint: technique
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du glider fram och hänger på styret när du bromsar hårt. Hur rättar du till det?
    correct: Kniper hårdare om tanken med knäna
    wrong:
      - Låser armbågarna och tar spjärn mot styret
      - Ställer mig upp på fotpinnarna
      - Sträcker fram fötterna mot marken
    explanation: Benen ska ta upp kraften så att armarna kan styra och handen dosera bromsen. Raka armar för in din tyngd i styret.
  en:
    text: You slide forward and hang on the bars when you brake hard. How do you correct this?
    correct: Grip the tank harder with my knees
    wrong:
      - Lock my elbows and brace against the bars
      - Stand up on the footrests
      - Stretch my feet forward to the ground
    explanation: Your legs should take the force so that your arms can steer and your hand can meter the brake. Straight arms put your weight into the bars.

- key: mc-brake-clutch-in-emergency
  learningPoint: technique
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Varför drar du in kopplingen vid en nödbromsning?
    correct: Så att motorn varken driver på eller stannar
    wrong:
      - Så att bromsljuset ska tändas
      - Så att frambromsen får högre tryck
      - Så att ABS-systemet kopplas in
    explanation: Med kopplingen inne påverkar motorn inte bakhjulet, även om du råkar hålla kvar gasen. Bromsar och ABS fungerar oberoende av kopplingen.
  en:
    text: Why do you pull in the clutch in an emergency stop?
    correct: So that the engine neither drives on nor stalls
    wrong:
      - So that the brake light comes on
      - So that the front brake gets more pressure
      - So that the ABS is switched in
    explanation: With the clutch in, the engine does not affect the rear wheel, even if you hold some throttle. Brakes and ABS work independently of the clutch.

- key: mc-brake-front-locks
  learningPoint: lock
  categories: [motorcycle]
  free: true
  source: driving technique
  sv:
    text: Framhjulet låser sig när du bromsar utan ABS. Vad gör du?
    correct: Släpper frambromsen direkt och bromsar igen
    wrong:
      - Håller kvar greppet tills motorcykeln står stilla
      - Trampar hårdare på bakbromsen
      - Vrider styret åt sidan
    explanation: Ett glidande framhjul kan inte hålla motorcykeln i balans. Det måste börja rulla genast, annars går du omkull.
  en:
    text: The front wheel locks as you brake without ABS. What do you do?
    correct: Release the front brake at once and reapply
    wrong:
      - Hold on until the motorcycle has come to a stop
      - Press harder on the rear brake
      - Turn the bars to one side
    explanation: A sliding front wheel cannot keep the motorcycle balanced. It must start rolling immediately, or you will fall.

- key: mc-brake-rear-lifts
  learningPoint: lock
  categories: [motorcycle]
  image: diagrams/mc-brake-rear-lift
  source: driving technique
  sv:
    text: Det här händer när du bromsar hårt. Vad gör du?
    correct: Lättar något på frambromsen
    wrong:
      - Trampar hårdare på bakbromsen
      - Lutar mig fram över styret
      - Släpper ut kopplingen och gasar
    explanation: Bakhjulet lyfter för att frambromsen tar för hårt. Bakbromsen kan inget göra med ett hjul som är i luften.
  en:
    text: This happens when you brake hard. What do you do?
    correct: Ease the front brake slightly
    wrong:
      - Press harder on the rear brake
      - Lean forward over the bars
      - Let out the clutch and accelerate
    explanation: The rear wheel lifts because the front brake is on too hard. The rear brake can do nothing with a wheel that is in the air.

- key: mc-brake-tail-drifts
  learningPoint: lock
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Det tjuter från ett däck och bakänden börjar vandra åt sidan när du bromsar. Vad är orsaken?
    correct: För mycket bakbroms
    wrong:
      - För lite tryck på pedalen
      - Att framhjulet har låst sig
      - Att kopplingen är indragen
    explanation: Ett låst bakhjul har inget sidgrepp, så bakänden glider ut. Ett låst framhjul känns i stället som att styret viker undan.
  en:
    text: A tyre squeals and the tail starts to drift sideways as you brake. What is the cause?
    correct: Too much pressure on the rear brake
    wrong:
      - Too little pressure on the pedal
      - The front wheel has locked
      - The clutch is pulled in
    explanation: A locked rear wheel has no side grip, so the tail slides out. A locked front wheel instead feels like the bars tucking away.

- key: mc-brake-abs-main-benefit
  learningPoint: systems
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Vilken är den största säkerhetsvinsten med ABS på just en motorcykel?
    correct: Jag går mer sällan omkull vid panikbromsning
    wrong:
      - Jag kan hålla kortare avstånd
      - Jag kan luta mer i kurvorna
      - Jag behöver bara använda bakbromsen
    explanation: På två hjul leder ett låst framhjul nästan direkt till en vurpa. ABS håller hjulen rullande, men ger inte mer grepp.
  en:
    text: What is the greatest safety benefit of ABS on a motorcycle in particular?
    correct: I am less likely to fall in a panic stop
    wrong:
      - I can keep a shorter gap
      - I can lean further in bends
      - I only need to use the rear brake
    explanation: On two wheels, a locked front wheel leads almost at once to a fall. ABS keeps the wheels turning, but adds no grip.

- key: mc-brake-combined-brakes
  learningPoint: systems
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: En lätt motorcykel har kombinerade bromsar men inte ABS. Vad innebär det?
    correct: Ett reglage bromsar båda hjulen
    wrong:
      - Hjulen kan inte låsa sig på torr väg
      - Motorn bromsar automatiskt vid fara
      - Kopplingen dras in när jag bromsar
    explanation: Systemet fördelar bromskraft mellan hjulen. Det känner inte av låsning, så du måste fortfarande dosera själv.
  en:
    text: A light motorcycle has combined brakes but no ABS. What does this mean?
    correct: One control brakes both wheels
    wrong:
      - The wheels cannot lock on a dry road
      - The engine brakes by itself in danger
      - The clutch is pulled in when I brake
    explanation: The system shares braking between the wheels. It does not sense locking, so you must still meter the brakes yourself.

- key: mc-brake-abs-light-at-start
  learningPoint: systems
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: ABS-lampan lyser efter start men slocknar när motorcykeln har rullat några meter. Vad betyder det?
    correct: Systemet har testat sig självt och fungerar
    wrong:
      - Systemet har stängts av för resten av färden
      - En givare glappar och behöver bytas
      - Bromsvätskan ligger nära MIN
    explanation: Systemet behöver känna att hjulen snurrar för att avsluta sitt test. Det är om lampan fortsätter lysa som ABS är ur funktion.
  en:
    text: The ABS light is on after starting but goes out when the motorcycle has rolled a few metres. What does it mean?
    correct: The system has tested itself and works
    wrong:
      - The system is off for the rest of the journey
      - A sensor is loose and needs replacing
      - The brake fluid is close to MIN
    explanation: The system must sense the wheels turning to finish its test. It is if the light stays on that the ABS is out of action.

- key: mc-brake-cover-brakes
  learningPoint: readiness
  categories: [motorcycle]
  image: scenes/mc-brake-covering-film@1
  source: driving technique
  sv:
    text: Du kör A och ser bil B vid utfarten. Hur intar du bromsberedskap?
    correct: Slår av gasen och har hand och fot på bromsarna
    wrong:
      - Drar in kopplingen och sätter ner fötterna
      - Håller gasen och lägger tummen på signalhornet
      - Växlar upp så att motorn går tystare
    explanation: När hand och fot redan är på plats börjar bromsningen tidigare. Signalhornet stannar inte motorcykeln om bilen kör ut.
  en:
    text: You are riding A and see car B at the exit. How do you cover the brakes?
    correct: Close the throttle, with hand and foot on the brakes
    wrong:
      - Pull in the clutch and lower my feet
      - Hold the throttle and put my thumb on the horn button
      - Change up so that the engine is quieter
    explanation: With hand and foot already in place, braking starts sooner. The horn will not stop the motorcycle if the car pulls out.

- key: mc-brake-laying-it-down
  learningPoint: technique
  categories: [motorcycle]
  source: driving technique
  sv:
    text: En bil spärrar hela vägen och du är osäker på om du hinner stanna. Vad ger lägst fart vid en krock?
    correct: Att bromsa upprätt hela vägen fram
    wrong:
      - Att lägga ner motorcykeln och låta den glida
      - Att låsa bakhjulet och sladda in med sidan först
      - Att växla ner och motorbromsa
    explanation: Däcken bromsar mycket bättre än plåt och plast som glider på asfalt. Så länge du sitter kvar kan du dessutom styra om en lucka öppnar sig.
  en:
    text: A car blocks the whole road and you are unsure whether you can stop in time. What gives the lowest speed in a crash?
    correct: Braking upright all the way
    wrong:
      - Laying the motorcycle down and letting it slide
      - Locking the rear wheel and skidding in sideways
      - Changing down for engine braking
    explanation: Tyres brake far better than metal and plastic sliding on asphalt. While you are still on the motorcycle, you can also steer if a gap opens.

- key: mc-brake-silent-slowing
  learningPoint: readiness
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du saktar in kraftigt genom att växla ner och har en bil bakom dig. Vad bör du också göra?
    correct: Bromsa lätt så att bromsljuset tänds
    wrong:
      - Slå på helljuset en kort stund
      - Flytta mig ut på vägrenen utan att ge tecken
      - Inget, bromsljuset tänds av motorbromsen
    explanation: Motorcykeln kan tappa fart snabbt utan att det syns bakifrån. Bromsljuset tänds normalt bara av handtaget eller pedalen.
  en:
    text: You slow down sharply by changing down, with a car behind you. What should you also do?
    correct: Brake lightly to show the brake light
    wrong:
      - Switch on main beam for a moment
      - Move onto the hard shoulder without signalling
      - Nothing, engine braking lights the brake light
    explanation: The motorcycle can lose speed quickly with no sign from behind. The brake light is normally lit only by the lever or pedal.

- key: mc-brake-practise-stops
  learningPoint: readiness
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur övar du nödbromsning på ett bra sätt?
    correct: På en avskild yta, med stegvis högre fart
    wrong:
      - I vanlig trafik, så att det blir verkligt
      - Direkt från 90 km/h, där det är svårast
      - På grus, så att däcken inte slits
    explanation: Börja sakta och öka när tekniken sitter. I trafik riskerar du att bli påkörd bakifrån.
  en:
    text: What is a good way to practise emergency stops?
    correct: In a secluded area, building up speed
    wrong:
      - In ordinary traffic, to make it realistic
      - Straight from 90 km/h, where it is hardest
      - On gravel, to save the tyres
    explanation: Start slowly and build up as your technique settles. In traffic you risk being hit from behind.

- key: mc-brake-wet-paint
  learningPoint: rain
  categories: [motorcycle]
  free: true
  image: scenes/mc-brake-wet-street
  source: driving technique
  sv:
    text: Du kör A. Det regnar och du behöver sakta in. Var har du bäst grepp att bromsa?
    correct: På den omålade asfalten
    wrong:
      - På övergångsställets vita fält
      - På brunnslockets räfflade yta
      - På mittlinjens markeringar
    explanation: Asfaltens skrovliga yta greppar även i väta. Färg och metall blir mycket hala, också när metallen är räfflad.
  en:
    text: You are riding A. It is raining and you need to slow down. Where is the best grip for braking?
    correct: On the unpainted asphalt
    wrong:
      - On the crossing's white stripes
      - On the ribbed manhole cover
      - On the centre line markings
    explanation: The rough surface of asphalt grips even when wet. Paint and metal get very slippery, even ribbed metal.

- key: mc-brake-rainbow-patch
  learningPoint: rain
  categories: [motorcycle]
  image: scenes/mc-brake-diesel
  source: driving technique
  sv:
    text: Du kör A, känner diesellukt och ser ett skimrande stråk i cirkulationsplatsen. Vad gör du?
    correct: Saktar in före och väljer ett spår bredvid
    wrong:
      - Provbromsar på stråket för att känna greppet
      - Gasar över så att däcken inte hinner bli hala
      - Kör som vanligt om jag har ABS
    explanation: Diesel kan vara hal som is, och i en cirkulationsplats lutar du. ABS hjälper inte när däcket glider i sidled.
  en:
    text: You are riding A. You smell diesel and see a shimmering streak on the roundabout. What do you do?
    correct: Slow down first and take a line beside it
    wrong:
      - Test the brakes on the streak to feel the grip
      - Accelerate over it before the tyres get slippery
      - Ride as usual if I have ABS
    explanation: Diesel can be as slippery as ice, and on a roundabout you are leaning. ABS does not help when the tyre slides sideways.

- key: mc-brake-narrow-tyres-in-water
  learningPoint: rain
  categories: [motorcycle]
  image: scenes/mc-brake-ruts
  source: driving technique
  sv:
    text: Du kör A. En vän har sagt att smala mc-däck inte kan få vattenplaning. Vad stämmer?
    correct: De kan få det i djupt vatten och hög fart
    wrong:
      - Vännen har rätt, eftersom däcken har rund profil
      - Vännen har rätt om motorcykeln har ABS
      - De kan få det i kurvor men inte på en raksträcka
    explanation: Även ett smalt däck kan lyftas av vattnet, och då går du lätt omkull. ABS hjälper inte ett däck som saknar kontakt med vägen. Sänk farten och kör mellan spåren.
  en:
    text: You are riding A. A friend has said that narrow motorcycle tyres cannot aquaplane. What is true?
    correct: They can, in deep water and at high speed
    wrong:
      - My friend is right, since the tyres have a round profile
      - My friend is right if I have ABS
      - They can in bends, but not on a straight road
    explanation: Even a narrow tyre can be lifted by the water, and then you easily fall. ABS cannot help a tyre that has no contact with the road. Slow down and ride between the ruts.

- key: mc-brake-stop-beside-centre
  learningPoint: rain
  categories: [motorcycle]
  image: scenes/mc-brake-red-light
  source: driving technique
  sv:
    text: Du kör A och ska stanna vid rödljuset i regn. Varför bör du undvika körfältets mitt just där?
    correct: Väntande bilar droppar olja där
    wrong:
      - Regnvattnet är som djupast där
      - Signalen syns sämst därifrån
      - Platsen är avsedd för cyklister
    explanation: Olja samlas mellan hjulspåren där bilar står stilla. Både däcket och foten kan halka på den.
  en:
    text: You are riding A and stopping at the red light in rain. Why should you avoid the middle of the lane just there?
    correct: Waiting cars drip oil there
    wrong:
      - The rainwater is deepest there
      - The signal is hardest to see there
      - That space is meant for cyclists
    explanation: Oil collects between the wheel tracks where cars stand still. Both your tyre and your foot can slip on it.

- key: mc-brake-tar-seams
  learningPoint: rain
  categories: [motorcycle]
  image: diagrams/mc-brake-tar-seams
  source: driving technique
  sv:
    text: Asfalten har svarta, blanka strängar efter lagning. När kan de vara hala?
    correct: Både i regn och i stark värme
    wrong:
      - Enbart när det är minusgrader ute
      - Enbart det första dygnet
      - När de är torra och svala
    explanation: Lagningsmassan saknar den sten som ger grepp. Den blir glatt av vatten och mjuk av solvärme.
  en:
    text: The asphalt has shiny black seams from repairs. When can they be slippery?
    correct: Both in rain and in great heat
    wrong:
      - Only when it is below freezing
      - Only on the first day
      - When they are dry and fairly cool
    explanation: The sealant lacks the stone that gives grip. Water makes it slick and hot sun makes it soft.

- key: mc-brake-wet-discs
  learningPoint: rain
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du har kört länge i ösregn utan att bromsa. Vad ska du vara beredd på när du tar i frambromsen?
    correct: Den tar först svagt och sedan plötsligt mer
    wrong:
      - Den tar hårdare än vanligt från första stund
      - Handtaget går ända in till styret
      - Den verkar på bakhjulet i stället
    explanation: Beläggen måste först torka bort vattnet från skivan. Klämmer du för hårt under tiden kan hjulet låsa sig när bromsen nyper.
  en:
    text: You have ridden a long way in heavy rain without braking. What should you expect when you apply the front brake?
    correct: It is weak at first and then suddenly bites
    wrong:
      - It bites harder than usual from the very start
      - The lever goes right back to the bar
      - It acts on the rear wheel instead
    explanation: The pads must first wipe the water off the disc. If you squeeze too hard meanwhile, the wheel may lock when the brake bites.

- key: mc-brake-gravel-wanders
  learningPoint: gravel
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Motorcykeln rör sig lite i sidled på en grusväg. Hur kör du?
    correct: Med löst grepp, jämn gas och lyft blick
    wrong:
      - Med hårt grepp, så att styret står helt stilla
      - Med fötterna släpande som stöd
      - Med frambromsen lätt ansatt hela tiden
    explanation: Små rörelser är normala och motorcykeln rättar till dem själv. Spänner du dig eller ligger på frambromsen blir den ostadigare.
  en:
    text: The motorcycle moves about a little on a gravel road. How do you ride?
    correct: With a light grip, steady throttle and eyes up
    wrong:
      - With a hard grip, so that the bars stay quite still
      - With my feet trailing for support
      - With the front brake lightly on all the time
    explanation: Small movements are normal and the motorcycle corrects them itself. Tensing up or dragging the front brake makes it less steady.

- key: mc-brake-gravel-track
  learningPoint: gravel
  categories: [motorcycle]
  image: diagrams/mc-brake-gravel-road
  source: driving technique
  sv:
    text: Du kör uppåt i bilden på en smal grusväg. Var är greppet oftast bäst?
    correct: Vid B
    wrong:
      - Vid A
      - Vid C
    explanation: I hjulspåret har bilarna packat underlaget och sopat undan gruset. I mitten och vid kanten ligger det löst.
  en:
    text: You are riding up the picture on a narrow gravel road. Where is the grip usually best?
    correct: At B
    wrong:
      - At A
      - At C
    explanation: In the wheel track, cars have packed the surface and swept the gravel aside. In the middle and at the edge it lies loose.

- key: mc-brake-brake-on-gravel
  learningPoint: gravel
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur bromsar du på löst grus jämfört med på torr asfalt?
    correct: Mjukare fram och med större andel bak
    wrong:
      - Hårdare fram så att däcket gräver ner sig
      - Enbart fram, med korta och hårda ryck
      - På samma sätt men lite senare
    explanation: På grus flyttas mindre tyngd fram, och framhjulet låser sig tidigt. Börja tidigare och låt bakbromsen göra mer av arbetet.
  en:
    text: How do you brake on loose gravel compared with dry asphalt?
    correct: More gently in front, with a larger rear share
    wrong:
      - Harder in front, so that the tyre digs itself in
      - Front only, in short, hard snatches
      - In the same way but a little later
    explanation: On gravel less weight moves forward, and the front wheel locks early. Start sooner and let the rear brake do more of the work.

- key: mc-brake-chippings-sign
  learningPoint: gravel
  categories: [motorcycle]
  image: signs/A11
  source: driving technique
  sv:
    text: Vad är den största faran för dig som motorcyklist efter det här märket?
    correct: Lös sten som ger dåligt grepp
    wrong:
      - Stenar som rasar från en bergvägg
      - Vatten som stänker från mötande
      - Skador på motorcykelns lack
    explanation: Märket varnar för stenskott och står ofta vid nylagd beläggning. För en bil hotas rutan, men för dig kan stenen rulla under däcken.
  en:
    text: What is the greatest danger to you as a rider after this sign?
    correct: Loose stones giving poor grip
    wrong:
      - Rocks falling from a cliff face
      - Water splashed by oncoming traffic
      - Damage to the motorcycle's paint
    explanation: The sign warns of loose chippings and often stands by new surfacing. For a car the windscreen is at risk, but for you the stones can roll under the tyres.

- key: mc-brake-everyday-habit
  learningPoint: technique
  categories: [motorcycle]
  image: diagrams/mc-brake-step-apply
  source: driving technique
  sv:
    text: Vid en lugn inbromsning hade en broms räckt. Varför bör du ändå använda båda?
    correct: I ett nödläge gör jag det jag är van vid
    wrong:
      - Bromsljuset tänds först när båda används
      - ABS kopplas in först när båda bromsarna används
      - Motorn bromsar inte annars
    explanation: I ett nödläge hinner du inte tänka, utan vanan styr. Bromsljuset och ABS fungerar även när du använder en enda broms.
  en:
    text: In a gentle stop, one brake would be enough. Why should you still use both?
    correct: In an emergency I do what I am used to
    wrong:
      - The brake light needs both to be applied
      - The ABS is not active until both brakes are applied
      - Otherwise there is no engine braking
    explanation: In an emergency there is no time to think, so habit takes over. The brake light and ABS also work when you use a single brake.

- key: mc-brake-milled-asphalt
  learningPoint: gravel
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Vid ett vägarbete är asfalten fräst i längsgående räfflor och motorcykeln börjar vandra. Vad gör du?
    correct: Håller låg, jämn fart och slappnar av
    wrong:
      - Styr emot varje liten rörelse så fort jag kan
      - Bromsar hårt och stannar i körfältet
      - Kör i sicksack över räfflorna
    explanation: Däcken följer räfflorna, vilket känns obehagligt men sällan är farligt i låg fart. Tvära rättelser gör det värre.
  en:
    text: At roadworks the asphalt is milled into lengthwise grooves and the motorcycle starts to wander. What do you do?
    correct: Keep a low, steady speed and relax
    wrong:
      - Steer against every little movement at once
      - Brake hard and stop in the lane
      - Zigzag across the grooves
    explanation: The tyres follow the grooves, which feels unpleasant but is rarely dangerous at low speed. Abrupt corrections make it worse.

- key: mc-brake-crossing-rails
  learningPoint: edges
  categories: [motorcycle]
  image: diagrams/mc-brake-rail-angles
  source: driving technique
  sv:
    text: Varför är spår B säkrare än spår A över rälsen?
    correct: Framhjulet kan inte lika lätt följa skenan
    wrong:
      - Jag kan bromsa hårdare på själva skenan
      - Jag kan luta mer medan jag passerar
      - Fjädringen behöver inte arbeta alls där
    explanation: I flack vinkel kan däcket glida längs skenan eller fastna i rännan. Metallen är hal oavsett vinkel, så bromsa och luta inte där.
  en:
    text: Why is line B safer than line A across the rails?
    correct: The front wheel is less likely to follow the rail
    wrong:
      - I can brake harder on the rail itself
      - I can lean further as I cross
      - The suspension has no work to do there
    explanation: At a shallow angle the tyre can slide along the rail or catch in the groove. The metal is slippery at any angle, so do not brake or lean on it.

- key: mc-brake-raised-lane
  learningPoint: edges
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Körfältet bredvid har ny asfalt och ligger flera centimeter högre. Du måste byta dit. Hur gör du?
    correct: Saktar in och korsar kanten i tydlig vinkel
    wrong:
      - Glider över så flackt och långsamt som möjligt
      - Bromsar just när framhjulet når kanten
      - Följer kanten tätt tills den blir lägre
    explanation: I flack vinkel kan kanten hindra framhjulet från att gå upp, så att du faller. Korsa bestämt och med jämn gas.
  en:
    text: The next lane has new asphalt and is several centimetres higher. You must move into it. How?
    correct: Slow down and cross the edge at a clear angle
    wrong:
      - Drift over at as shallow an angle as I possibly can
      - Brake just as the front wheel meets the edge
      - Follow the edge closely until it gets lower
    explanation: At a shallow angle the edge can stop the front wheel from climbing, and you fall. Cross decisively on a steady throttle.

- key: mc-brake-plank
  learningPoint: edges
  categories: [motorcycle]
  image: diagrams/mc-brake-plank
  source: driving technique
  sv:
    text: Du har bromsat men måste köra över plankan. Vad gör du precis före den?
    correct: Släpper bromsen och lättar från sadeln
    wrong:
      - Bromsar hårdare och sätter mig tungt i sadeln
      - Lutar motorcykeln och tar den på snedden
      - Lyfter fötterna från fotpinnarna
    explanation: När bromsen släpps får framgaffeln tillbaka sin fjädringsväg, och böjda ben tar upp stöten. Kör på hindret rakt och upprätt.
  en:
    text: You have braked but must ride over the plank. What do you do just before it?
    correct: Release the brake and rise off the seat
    wrong:
      - Brake harder and sit down heavily on the seat
      - Lean the motorcycle and take it at a slant
      - Lift my feet off the footrests
    explanation: Releasing the brake gives the fork its travel back, and bent legs absorb the jolt. Meet the obstacle square and upright.

- key: mc-brake-wet-leaves
  learningPoint: seasons
  categories: [motorcycle]
  image: scenes/mc-brake-leaves
  source: driving technique
  sv:
    text: Du kör A. Asfalten har torkat efter nattens regn. Vad ska du räkna med vid löven?
    correct: Att de kan vara våta och hala undertill
    wrong:
      - Att de har torkat lika fort som asfalten omkring
      - Att de suger upp vatten och ger bättre grepp
      - Att de blåser undan framför hjulet
    explanation: Löv håller kvar fukt och glider mot varandra. De kan också dölja hål. Sakta in före och kör över utan att luta.
  en:
    text: You are riding A. The asphalt has dried after the night's rain. What should you expect at the leaves?
    correct: They may be wet and slippery underneath
    wrong:
      - They have dried as fast as the asphalt around them
      - They soak up water and so give better grip
      - They blow away ahead of the wheel
    explanation: Leaves hold moisture and slide on each other. They can also hide holes. Slow down first and cross without leaning.

- key: mc-brake-april-junction
  learningPoint: seasons
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Det är en torr och solig dag i april. Var är risken störst att däcken släpper?
    correct: Där jag svänger i en osopad korsning
    wrong:
      - I hjulspåret på en rak och hårt trafikerad väg
      - I en lång och rak uppförsbacke
      - Där solen har värmt asfalten
    explanation: Vinterns sand samlas i korsningar och kurvor, just där du lutar. I hjulspåren har trafiken oftast sopat rent.
  en:
    text: It is a dry, sunny day in April. Where are the tyres most likely to let go?
    correct: Where I turn at an unswept junction
    wrong:
      - In the wheel track of a straight, busy road
      - On a long, straight uphill stretch
      - Where the sun has warmed the asphalt
    explanation: Winter grit collects at junctions and in bends, just where you lean. In the wheel tracks, traffic has usually swept it away.

- key: mc-brake-frosty-morning
  learningPoint: seasons
  categories: [motorcycle]
  source: driving technique
  sv:
    text: En oktobermorgon är det två plusgrader och rimfrost på bilarna. Vägen till jobbet går över flera broar. Vad är klokast?
    correct: Att låta motorcykeln stå och ta mig dit på annat sätt
    wrong:
      - Att köra som vanligt, eftersom det är plusgrader
      - Att köra fort i början så att däcken blir varma
      - Att lita på ABS och antispinn
    explanation: Vägbanan kan vara frusen fast luften är över noll, särskilt på broar. På is håller inga hjälpsystem en motorcykel upprätt.
  en:
    text: One October morning it is two degrees above zero, with frost on the cars. Your way to work crosses several bridges. What is wisest?
    correct: Leaving the motorcycle and travelling another way
    wrong:
      - Riding as usual, since it is above freezing
      - Riding fast at first to warm the tyres
      - Relying on ABS and traction control
    explanation: The road can be frozen although the air is above zero, especially on bridges. On ice, no assistance system keeps a motorcycle upright.
