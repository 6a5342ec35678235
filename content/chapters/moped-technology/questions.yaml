- key: moped-tech-front-brake-lever
  learningPoint: controls
  categories: [moped]
  image: diagrams/moped-handlebar
  source: vehicle technology
  sv:
    text: Bilden visar styret på en vanlig skoter, sett från sadeln. Vilket reglage är frambromsen?
    correct: Reglage 4
    wrong:
      - Reglage 1
      - Reglage 2
      - Reglage 3
    explanation: Frambromsen är handtaget framför höger hand. Det vänstra handtaget är bakbroms på en skoter, och det vridbara greppet är gasen.
  en:
    text: The picture shows an ordinary scooter's handlebars, seen from the seat. Which control is the front brake?
    correct: Control 4
    wrong:
      - Control 1
      - Control 2
      - Control 3
    explanation: The front brake is the lever ahead of your right hand. On a scooter the left lever is the rear brake, and the twist grip is the throttle.

- key: moped-tech-geared-moped
  learningPoint: controls
  categories: [moped]
  source: vehicle technology
  sv:
    text: Du är van vid skoter och lånar en växlad moped. Vad händer om du av vana drar in vänster handtag för att bromsa?
    correct: Motorn kopplas ur och mopeden rullar vidare
    wrong:
      - Bakhjulet bromsas, som på en skoter
      - Framhjulet bromsas hårt
      - En lägre växel läggs i
    explanation: På en växlad moped är vänster handtag kopplingen. Bakbromsen sköter du med höger fot.
  en:
    text: You are used to a scooter and borrow a moped with gears. What happens if, out of habit, you pull the left lever to brake?
    correct: The engine disengages and the moped rolls on
    wrong:
      - The rear wheel is braked, as on a scooter
      - The front wheel is braked hard
      - A lower gear is engaged
    explanation: On a moped with gears, the left lever is the clutch. You work the rear brake with your right foot.

- key: moped-tech-sticking-throttle
  learningPoint: controls
  categories: [moped]
  source: vehicle technology
  sv:
    text: Gashandtaget stannar kvar i sitt läge när du släpper det. Vad gör du?
    correct: Lagar det innan jag kör
    wrong:
      - Kör som vanligt och vrider tillbaka det för hand
      - Använder det som farthållare
      - Kör, men med bromsen lätt åtdragen
    explanation: Gasen ska stängas av sig själv. Annars fortsätter motorn att driva när du måste bromsa snabbt eller tappar greppet om handtaget.
  en:
    text: The throttle stays where it is when you let go of it. What do you do?
    correct: Repair it before I ride
    wrong:
      - Ride as usual and twist it back by hand
      - Use it as cruise control
      - Ride, but with the brake lightly on
    explanation: The throttle must close by itself. Otherwise the engine keeps driving when you have to brake quickly or lose your hold on the grip.

- key: moped-tech-no-two-stroke-oil
  learningPoint: engine-oil
  categories: [moped]
  image: diagrams/moped-oil-lamp
  source: vehicle technology
  sv:
    text: Den här lampan tänds på din tvåtaktsmoped och oljebehållaren är tom. Vad riskerar du om du kör vidare?
    correct: Att motorn skär och tvärstannar
    wrong:
      - Att bromsarna slutar att fungera
      - Att avgaserna blir blå, men inget annat
      - Att batteriet laddas ur
    explanation: Utan olja blir kolven så het att den kan fastna i cylindern. Motorn förstörs, och på en växlad moped kan bakhjulet låsa sig.
  en:
    text: This lamp lights up on your two-stroke moped and the oil reservoir is empty. What do you risk by riding on?
    correct: The engine seizing and stopping dead
    wrong:
      - The brakes ceasing to work
      - Blue exhaust smoke, but nothing worse than that
      - The battery going flat
    explanation: Without oil the piston gets so hot that it can stick in the cylinder. The engine is ruined, and on a geared moped the rear wheel can lock.

- key: moped-tech-four-stroke-fuel
  learningPoint: engine-oil
  categories: [moped]
  source: vehicle technology
  sv:
    text: Vad ska du hälla i tanken på en moped med fyrtaktsmotor?
    correct: Bensin utan olja
    wrong:
      - Bensin blandad med tvåtaktsolja
      - Bensin blandad med motorolja
      - Bensin med en skvätt diesel
    explanation: Fyrtaktsmotorn har sin olja i motorn, skild från bränslet. Det är tvåtaktsmotorn som förbränner olja tillsammans med bensinen.
  en:
    text: What should you put in the tank of a moped with a four-stroke petrol engine?
    correct: Petrol without oil
    wrong:
      - Petrol mixed with two-stroke oil
      - Petrol mixed with engine oil
      - Petrol with a dash of diesel
    explanation: A four-stroke keeps its oil in the engine, separate from the fuel. It is the two-stroke that burns oil together with the petrol.

- key: moped-tech-dipstick
  learningPoint: engine-oil
  categories: [moped]
  image: diagrams/moped-dipstick
  source: vehicle technology
  sv:
    text: Du mäter oljan i din fyrtaktsmoped, som står upprätt på plan mark. Stickan ser ut så här. Vad gör du?
    correct: Fyller på tills nivån är mellan märkena
    wrong:
      - Fyller på en bra bit över MAX
      - Inget, det finns ju olja på stickan
      - Lutar mopeden och mäter igen
    explanation: Nivån är under MIN, så motorn riskerar att få för lite smörjning. För mycket olja är också skadligt, så fyll på lite i taget.
  en:
    text: You check the oil in your four-stroke moped, which is upright on level ground. The dipstick looks like this. What do you do?
    correct: Top up until the level is between the marks
    wrong:
      - Fill to well above the MAX mark
      - Nothing, as there is oil on the stick
      - Tilt the moped and measure again
    explanation: The level is below MIN, so the engine may get too little lubrication. Too much oil is also harmful, so add a little at a time.

- key: moped-tech-choke-left-on
  learningPoint: engine-care
  categories: [moped]
  source: vehicle technology; environmental science
  sv:
    text: Du glömmer choken på när motorn har blivit varm. Vad blir följden?
    correct: Högre förbrukning och smutsigare avgaser
    wrong:
      - Lägre förbrukning, eftersom motorn får mindre bensin
      - Högre toppfart
      - Bättre smörjning av motorn
    explanation: Choken ger en bensinrik blandning som bara en kall motor behöver. En varm motor går ojämnt på den och släpper ut oförbränd bensin.
  en:
    text: You leave the choke on after the engine has warmed up. What is the result?
    correct: Higher consumption and dirtier exhaust
    wrong:
      - Lower consumption, as the engine gets less petrol
      - A higher top speed
      - Better engine lubrication
    explanation: The choke gives a petrol-rich mixture that only a cold engine needs. A warm engine runs unevenly on it and emits unburnt petrol.

- key: moped-tech-dusty-summer
  learningPoint: engine-care
  categories: [moped]
  source: vehicle technology
  sv:
    text: Efter en sommar på dammiga grusvägar har mopeden blivit slö och drar mer bensin. Vad bör du kontrollera först?
    correct: Luftfiltret
    wrong:
      - Batteriet
      - Bromsvätskan
      - Styrlagret
    explanation: Damm sätter igen filtret så att motorn får för lite luft. Rengör eller byt det, men kör inte utan, för då sliter dammet på motorn.
  en:
    text: After a summer on dusty gravel roads your moped has become sluggish and uses more petrol. What should you check first?
    correct: The air filter
    wrong:
      - The battery
      - The brake fluid
      - The steering bearing
    explanation: Dust clogs the filter so that the engine gets too little air. Clean or replace it, but do not ride without one, as the dust then wears the engine.

- key: moped-tech-closed-garage
  learningPoint: engine-care
  categories: [moped]
  source: physiology
  sv:
    text: Du mekar i ett stängt garage och vill låta motorn gå en stund. Vad är farligast?
    correct: Kolmonoxid, som varken syns eller luktar
    wrong:
      - Inget, så länge det inte luktar
      - Att motorn blir överhettad
      - Att ljudet skadar hörseln
    explanation: Även en liten motor kan snabbt ge livsfarliga halter av kolmonoxid i ett stängt rum. Du kan bli medvetslös utan förvarning, så kör motorn utomhus.
  en:
    text: You are working on your moped in a closed garage and want to run the engine for a while. What is the greatest danger?
    correct: Carbon monoxide, which you cannot see or smell
    wrong:
      - Nothing, as long as there is no smell
      - The engine overheating
      - The noise harming my hearing
    explanation: Even a small engine can quickly produce deadly levels of carbon monoxide in a closed room. You can pass out without warning, so run the engine outdoors.

- key: moped-tech-range-in-cold
  learningPoint: electric
  categories: [moped]
  source: vehicle technology
  sv:
    text: Din elmoped går fem mil på en laddning på sommaren. Vad ska du räkna med en kall novemberdag med passagerare?
    correct: Klart kortare räckvidd
    wrong:
      - Längre räckvidd, eftersom batteriet kyls
      - Samma räckvidd, men lägre toppfart
      - Samma räckvidd, om det är fulladdat
    explanation: Ett kallt batteri lämnar mindre energi, och mer vikt kräver mer. Planera så att du inte blir stående på en mörk väg.
  en:
    text: Your electric moped does 50 kilometres on a charge in summer. What should you expect on a cold November day with a passenger?
    correct: A clearly shorter range
    wrong:
      - A longer range, because the battery is cooled
      - The same range, but a lower top speed
      - The same range, if it is fully charged
    explanation: A cold battery delivers less energy, and extra weight demands more. Plan so that you are not left stranded on a dark road.

- key: moped-tech-swollen-battery
  learningPoint: electric
  categories: [moped]
  source: vehicle technology
  sv:
    text: Du har tappat elmopedens batteri i marken, och höljet är sprucket och buktar. Vad gör du?
    correct: Slutar använda det och kontaktar en verkstad
    wrong:
      - Tejpar sprickan och laddar som vanligt
      - Provladdar det inomhus över natten
      - Använder det, men laddar bara till hälften
    explanation: Ett skadat litiumbatteri kan börja brinna häftigt, särskilt vid laddning. Förvara det utomhus, på avstånd från sådant som kan brinna.
  en:
    text: You have dropped your electric moped's battery, and its case is cracked and bulging. What do you do?
    correct: Stop using it and contact a workshop
    wrong:
      - Tape up the crack and charge it as usual
      - Try charging it indoors overnight
      - Use it, but only charge it halfway
    explanation: A damaged lithium battery can burst into fierce flames, especially while charging. Keep it outdoors, away from anything that can burn.

- key: moped-tech-silent-approach
  learningPoint: electric
  categories: [moped]
  image: scenes/moped-pedestrian-ahead
  source: driving technique
  sv:
    text: Du kör elmoped A. Den gående har ryggen mot dig och är på väg mot kanten av gångbanan. Vad är särskilt viktigt med just elmoped?
    correct: Personen hör mig kanske inte, så jag saktar in
    wrong:
      - Elmotorn bromsar så bra att jag kan hålla farten
      - Mopeden varnar själv och stannar vid behov
      - Personen hör däcken i god tid
    explanation: Många gående litar på hörseln och kliver ut utan att titta. En elmoped är nästan ljudlös, så räkna med att du inte är upptäckt.
  en:
    text: You are riding electric moped A. The pedestrian has their back to you and is heading for the kerb. What matters especially on an electric moped?
    correct: The person may not hear me, so I slow down
    wrong:
      - The motor brakes so well that I can keep my speed
      - The moped warns and stops by itself if needed
      - The person hears the tyres in good time
    explanation: Many pedestrians rely on their ears and step out without looking. An electric moped is almost silent, so assume you have not been noticed.

- key: moped-tech-slack-chain
  learningPoint: chain
  categories: [moped]
  image: diagrams/moped-chain-loose
  source: vehicle technology
  sv:
    text: Mopedens kedja ser ut som på bilden. Vilken är den största risken?
    correct: Den kan hoppa av och låsa bakhjulet
    wrong:
      - Den belastar hjullagret så hårt att det spricker
      - Mopeden går för fort
      - Hastighetsmätaren visar för lite
    explanation: Kedjan är alldeles för slak och kan kila fast vid drevet. Det är en för hårt spänd kedja som belastar lagren.
  en:
    text: Your moped's chain looks like the one in the picture. What is the greatest risk?
    correct: It can jump off and lock the rear wheel
    wrong:
      - It loads the wheel bearing so hard that it cracks
      - The moped goes too fast
      - The speedometer reads too low
    explanation: The chain is far too slack and can jam at the sprocket. It is a chain that is too tight that strains the bearings.

- key: moped-tech-where-to-measure
  learningPoint: chain
  categories: [moped]
  image: diagrams/moped-chain-points
  source: vehicle technology
  sv:
    text: Var känner du efter om kedjan är lagom spänd?
    correct: Vid B
    wrong:
      - Vid A
      - Vid C
      - Var som helst, spelet är lika stort
    explanation: Spelet mäts mitt mellan dreven, där kedjan kan röra sig mest. På dreven hålls den fast av kuggarna.
  en:
    text: Where do you check whether the chain is correctly tensioned?
    correct: At B
    wrong:
      - At A
      - At C
      - Anywhere, as the slack is the same
    explanation: Slack is measured midway between the sprockets, where the chain can move most. On the sprockets it is held by the teeth.

- key: moped-tech-lubricate-safely
  learningPoint: chain
  categories: [moped]
  source: vehicle technology
  sv:
    text: Hur smörjer du kedjan på ett säkert sätt?
    correct: Med motorn av, medan jag snurrar hjulet för hand
    wrong:
      - Med motorn på tomgång och ettans växel i
      - Med en trasa medan en kompis gasar lätt
      - Genom att spreja över hela bakhjulet
    explanation: En kedja som drivs av motorn kan dra in både trasa och fingrar. Se också till att inget smörjmedel hamnar på däck eller broms.
  en:
    text: How do you lubricate the chain safely?
    correct: With the engine off, turning the wheel by hand
    wrong:
      - With the engine idling in first gear
      - With a rag while a friend revs gently
      - By spraying the whole rear wheel
    explanation: A chain driven by the engine can pull in both rag and fingers. Also make sure that no lubricant gets on the tyre or brake.

- key: moped-tech-side-stand-down
  learningPoint: controls
  categories: [moped]
  free: true
  source: vehicle technology
  sv:
    text: Du kör iväg med sidostödet nedfällt på mopedens vänstra sida. När är risken att köra omkull störst?
    correct: I första vänstersvängen
    wrong:
      - I första högersvängen
      - När jag bromsar rakt fram
      - När jag kör uppför en backe
    explanation: När mopeden lutar åt vänster tar stödet i marken och kan lyfta hjulet eller stoppa svängen. På rak väg märks ofta inget, så kontrollera stödet före start.
  en:
    text: You ride off with the side stand down on the moped's left side. When is the risk of falling greatest?
    correct: In the first left turn
    wrong:
      - In the first right turn
      - When braking in a straight line
      - When riding uphill
    explanation: When the moped leans left, the stand hits the ground and can lift the wheel or stop the turn. On a straight road you often notice nothing, so check the stand before setting off.

- key: moped-tech-low-fluid
  learningPoint: disc-brake
  categories: [moped]
  image: diagrams/moped-brake-fluid
  source: vehicle technology
  sv:
    text: Så här ser det ut i fönstret på behållaren vid bromshandtaget. Vad kan det bero på?
    correct: Slitna bromsbelägg eller ett läckage
    wrong:
      - Att vätskan förbrukas varje gång jag bromsar
      - Att motorn drar olja
      - Att bromsvajern har töjt sig
    explanation: Bromsvätska förbrukas inte. Nivån sjunker när beläggen slits eller när systemet läcker, så ta reda på orsaken i stället för att bara fylla på.
  en:
    text: This is what you see in the window of the reservoir by the brake lever. What could be the cause?
    correct: Worn brake pads or a leak
    wrong:
      - The fluid being used up each time I brake
      - The engine burning oil
      - A stretched brake cable
    explanation: Brake fluid is not used up. The level falls when the pads wear or the system leaks, so find the cause rather than just topping up.

- key: moped-tech-oil-on-disc
  learningPoint: disc-brake
  categories: [moped]
  source: vehicle technology
  sv:
    text: Du råkar spreja kedjeolja på bromsskivan och beläggen. Vad gör du?
    correct: Låter mopeden stå tills bromsen är åtgärdad
    wrong:
      - Kör och bromsar hårt tills oljan har bränts bort
      - Kör som vanligt, eftersom oljan skyddar mot rost
      - Fyller på mer bromsvätska
    explanation: Olja tar bort nästan all bromsverkan. Skivan måste rengöras, och belägg som har sugit åt sig olja behöver bytas, för den går inte att bromsa bort.
  en:
    text: You accidentally spray chain oil on the brake disc and pads. What do you do?
    correct: Leave the moped until the brake is put right
    wrong:
      - Ride and brake hard until the oil has burnt off
      - Ride as usual, as the oil protects against rust
      - Add more brake fluid
    explanation: Oil removes almost all braking effect. The disc must be cleaned, and pads that have soaked up oil need replacing, because braking will not remove it.

- key: moped-tech-frayed-cable
  learningPoint: drum-brake
  categories: [moped]
  image: diagrams/moped-frayed-cable
  source: vehicle technology
  sv:
    text: Vajern till bakbromsen ser ut så här, men bromsen tar fortfarande. Vad gör du?
    correct: Byter vajern innan jag kör
    wrong:
      - Spänner vajern hårdare så att den håller ihop
      - Lindar tejp runt skadan
      - Väntar tills bromsen tar sämre
    explanation: En fransad vajer går lättast av när du drar som hårdast, alltså i en nödbromsning. Tejp gör den inte starkare.
  en:
    text: The rear brake cable looks like this, but the brake still works. What do you do?
    correct: Replace the cable before riding
    wrong:
      - Tighten the cable so that it holds together
      - Wrap tape round the damage
      - Wait until the brake gets weaker
    explanation: A frayed cable is most likely to snap when you pull hardest, which is in an emergency stop. Tape does not make it stronger.

- key: moped-tech-wheeling-electric
  learningPoint: electric
  categories: [moped]
  source: vehicle technology
  sv:
    text: Du har stannat din elmoped och ska leda den in på gården. Den är helt tyst. Vad gör du först?
    correct: Slår av den, så att gasen inte fungerar
    wrong:
      - Ingenting, tystnaden visar att den är avstängd
      - Vrider på gasen för att se om den är på
      - Tänder helljuset
    explanation: En elmoped kan vara körklar utan att låta. Råkar du vrida på gashandtaget när du leder den drar den iväg direkt.
  en:
    text: You have stopped your electric moped and are going to wheel it into the yard. It is completely silent. What do you do first?
    correct: Switch it off, so that the throttle is dead
    wrong:
      - Nothing, as the silence shows that it is switched off
      - Twist the throttle to see if it is on
      - Turn on main beam
    explanation: An electric moped can be ready to go without a sound. If you twist the throttle by accident while wheeling it, it shoots off at once.

- key: moped-tech-one-brake-only
  learningPoint: drum-brake
  categories: [moped]
  source: vehicle technology
  sv:
    text: Bakbromsen har slutat fungera, men frambromsen är bra. Får du köra till skolan?
    correct: Nej, båda krävs
    wrong:
      - Ja, eftersom frambromsen är den starkaste
      - Ja, om vägen är torr
      - Ja, om jag kör utan passagerare
    explanation: Mopeden ska kunna bromsas på båda hjulen. Med bara en broms stannar du sämre och har ingen reserv om också den sviker.
  en:
    text: The rear brake has stopped working, but the front brake is good. May you ride to school?
    correct: No, both must work
    wrong:
      - Yes, because the front brake is the stronger one
      - Yes, if the road is dry
      - Yes, if I carry no passenger
    explanation: A moped must have working brakes on both wheels. With only one you stop less well and have no reserve if that one fails too.

- key: moped-tech-soft-tyre
  learningPoint: tyre-pressure
  categories: [moped]
  free: true
  image: diagrams/moped-tyre-soft
  source: vehicle technology
  sv:
    text: Bakdäcket ser ut så här när du sitter på mopeden. Hur påverkas körningen?
    correct: Mopeden blir vinglig och trög
    wrong:
      - Mopeden blir stadigare, eftersom mer gummi ligger mot vägen
      - Mopeden rullar lättare men studsar mer
      - Däcket slits mest på mitten
    explanation: Däcket har för lite luft och viker sig i kurvorna. Det rullar också tyngre, blir varmt och slits fortare.
  en:
    text: The rear tyre looks like this when you sit on the moped. How does it affect your riding?
    correct: It becomes wobbly and sluggish
    wrong:
      - The moped becomes steadier, as more rubber touches the road
      - The moped rolls more easily but bounces more
      - The tyre wears most in the middle
    explanation: The tyre has too little air and squirms in bends. It also rolls more heavily, heats up and wears faster.

- key: moped-tech-wheel-rocks-sideways
  learningPoint: bearings
  categories: [moped]
  source: vehicle technology
  sv:
    text: Mopeden står på mittstödet. Du tar tag i framhjulet och kan vicka det i sidled, fast axeln är åtdragen. Vad tyder det på?
    correct: Ett slitet hjullager
    wrong:
      - För lågt lufttryck
      - Slitna bromsbelägg
      - Att fjädringen fungerar som den ska
    explanation: Hjulet ska snurra lätt men inte glappa i sidled. Ett slitet lager gör mopeden ostadig och kan skära. Fjädringen rör sig bara upp och ned.
  en:
    text: The moped is on its centre stand. You grip the front wheel and can rock it sideways, although the axle is tight. What does this suggest?
    correct: A worn wheel bearing
    wrong:
      - Low tyre pressure
      - Worn brake pads
      - The suspension working as it should
    explanation: The wheel should spin easily but have no sideways play. A worn bearing makes the moped unsteady and can seize. The suspension only moves up and down.

- key: moped-tech-overinflated-tyre
  learningPoint: tyre-pressure
  categories: [moped]
  image: diagrams/moped-tyre-pressure
  source: vehicle technology
  sv:
    text: Däck B har rätt lufttryck. Du har pumpat ditt så att det ser ut som C. Hur blir mopeden att köra?
    correct: Studsig, med sämre grepp
    wrong:
      - Mjuk och trög i kurvorna
      - Stadigare, med kortare bromssträcka
      - Som vanligt, men med högre förbrukning
    explanation: Ett för hårt pumpat däck fjädrar dåligt och har mindre yta mot vägen. Mjuk och trög blir mopeden av för lite luft, som i A.
  en:
    text: Tyre B has the right pressure. You have inflated yours so that it looks like C. What is the moped like to ride?
    correct: Bouncy, with less grip
    wrong:
      - Soft and sluggish in bends
      - Steadier, with a shorter braking distance
      - As usual, but with higher consumption
    explanation: An overinflated tyre absorbs bumps poorly and has a smaller contact area. It is too little air, as in A, that makes the moped soft and sluggish.

- key: moped-tech-visible-cord
  learningPoint: tyre-condition
  categories: [moped]
  source: vehicle technology
  sv:
    text: Däcket har bra mönster, men i en spricka på sidan syns väven. Vad gäller?
    correct: Det måste bytas
    wrong:
      - Däcket duger så länge det håller luften
      - Däcket duger om det sitter bak
      - Sprickan kan limmas
    explanation: Väven är däckets stomme, och är den blottad kan däcket brista utan förvarning. Bra mönster väger inte upp en sådan skada.
  en:
    text: The tyre has good tread, but the cord is visible in a crack in its side. What applies?
    correct: It must be replaced
    wrong:
      - The tyre will do as long as it holds its air
      - The tyre will do if it is on the rear
      - The crack can be glued
    explanation: The cord is the tyre's skeleton, and if it is exposed the tyre can burst without warning. Good tread does not make up for such damage.

- key: moped-tech-rocking-test
  learningPoint: bearings
  categories: [moped]
  image: diagrams/moped-rocking
  source: vehicle technology
  sv:
    text: Du håller in frambromsen och gungar mopeden som pilen visar. Det klickar och glappar under styret. Vad tyder det på?
    correct: Ett löst styrlager
    wrong:
      - Att frambromsen tar precis som den ska
      - För högt tryck i framdäcket
      - En sliten eller slak drivrem
    explanation: Styret ska gå lätt att vrida men inte glappa. Ett glapp kan få mopeden att wobbla och ska åtgärdas innan du kör.
  en:
    text: You hold the front brake and rock the moped as the arrow shows. There is clicking and play below the handlebars. What does this suggest?
    correct: A loose steering bearing
    wrong:
      - That the front brake is working just as it should
      - Too much pressure in the front tyre
      - A worn or slack drive belt
    explanation: The handlebars should turn easily but have no play. Play can make the moped wobble and must be fixed before you ride.

- key: moped-tech-oily-fork
  learningPoint: bearings
  categories: [moped]
  source: vehicle technology
  sv:
    text: Det rinner olja längs ena benet på framgaffeln. Varför är det allvarligt?
    correct: Dämpningen blir sämre och oljan kan nå bromsen
    wrong:
      - Motorn förlorar sin smörjning och kan skära
      - Styrlåset kan gå i under färd
      - Det är det inte, gaffeln smörjs på det sättet
    explanation: Oljan ska vara inne i gaffeln och dämpa fjädringen, så att hjulet håller kontakt med vägen. På bromsskivan eller däcket tar den bort greppet.
  en:
    text: Oil is running down one leg of the front fork. Why is this serious?
    correct: Damping gets worse and the oil can reach the brake
    wrong:
      - The engine loses its lubrication and can seize
      - The steering lock can engage while riding
      - It is not, as that is how the fork is lubricated
    explanation: The oil belongs inside the fork, damping the suspension so that the wheel stays in contact with the road. On the brake disc or tyre it removes the grip.

- key: moped-tech-lights-by-day
  learningPoint: lights
  categories: [moped]
  free: true
  source: 1998:1276 3 kap. 68 §; 1998:1276 3 kap. 69 §; 1998:1276 3 kap. 71 §
  sv:
    text: Du kör EU-moped en solig förmiddag. Mopeden har inga särskilda varselljus. Vilket ljus använder du?
    correct: Halvljus
    wrong:
      - Parkeringsljus
      - Inget, förrän det skymmer
      - Inget i tätort, annars halvljus
    explanation: Mopeden ska ha ljuset tänt även i dagsljus. Det är till för att andra ska upptäcka dig, och parkeringsljuset är för svagt för det.
  en:
    text: You are riding an EU moped on a sunny morning. It has no separate daytime running lights. Which light do you use?
    correct: Dipped beam
    wrong:
      - Parking lights
      - None until dusk
      - None in town, otherwise dipped beam
    explanation: A moped must have its lights on in daylight too. They are there so that others notice you, and parking lights are too weak for that.

- key: moped-tech-blue-lamp
  learningPoint: lights
  categories: [moped]
  image: diagrams/moped-main-beam-lamp
  source: 1998:1276 3 kap. 70 §; vehicle technology
  sv:
    text: Den här lampan lyser på mopedens instrument när du kör på en väl upplyst gata. Vad ska du göra?
    correct: Slå om till halvljus
    wrong:
      - Ingenting, den visar att halvljuset är på
      - Stänga av blinkersen
      - Stanna och låta motorn svalna
    explanation: Den blå lampan visar att helljuset är tänt. Helljus får inte användas där vägen är tillräckligt belyst.
  en:
    text: This lamp is lit on your moped's instruments as you ride along a well-lit street. What should you do?
    correct: Switch to dipped beam
    wrong:
      - Nothing, as it shows that dipped beam is on
      - Cancel the indicator
      - Stop and let the engine cool
    explanation: The blue lamp shows that main beam is on. Main beam may not be used where the road is adequately lit.

- key: moped-tech-test-brake-light
  learningPoint: lights
  categories: [moped]
  source: vehicle technology
  sv:
    text: Hur kontrollerar du skoterns bromsljus ordentligt?
    correct: Drar i ett bromshandtag i taget och ser att det tänds
    wrong:
      - Drar i båda bromshandtagen samtidigt och ser att det tänds
      - Ser efter att baklyset lyser när motorn går
      - Litar på att en varningslampa tänds vid fel
    explanation: Varje broms har en egen kontakt till bromsljuset. Drar du i båda samtidigt märker du inte om den ena kontakten är trasig.
  en:
    text: How do you check your scooter's brake light properly?
    correct: Pull one brake lever at a time and see that it lights
    wrong:
      - Pull both brake levers together and see that it lights
      - See that the rear light is on when the engine runs
      - Rely on a warning lamp to show any fault
    explanation: Each brake has its own switch for the brake light. If you pull both at once, you will not notice if one switch has failed.

- key: moped-tech-fast-indicator
  learningPoint: lights
  categories: [moped]
  source: vehicle technology
  sv:
    text: Vänster blinkers blinkar plötsligt mycket fortare än höger. Vad är den vanligaste orsaken?
    correct: En lampa på vänster sida är trasig
    wrong:
      - En lampa på höger sida är trasig
      - Batteriet har blivit för hårt laddat
      - Bromsljuset har fastnat
    explanation: Takten ändras på den sida där en lampa inte fungerar. Gå runt mopeden och titta, annars kan du svänga vänster utan att de bakom ser något tecken.
  en:
    text: The left indicator suddenly flashes much faster than the right one. What is the most common cause?
    correct: A bulb on the left side has failed
    wrong:
      - A bulb on the right side has failed
      - The battery has been overcharged
      - The brake light is stuck on
    explanation: The rate changes on the side where a bulb is not working. Walk round the moped and look, or you may turn left without those behind seeing any signal.

- key: moped-tech-setting-mirrors
  learningPoint: mirrors
  categories: [moped]
  source: vehicle technology
  sv:
    text: Du ser mest dina egna axlar i mopedens speglar. Hur rättar du till det?
    correct: Vinklar ut dem när jag sitter stilla i körställning
    wrong:
      - Vinklar ut dem under färd på en raksträcka
      - Ställer in dem när jag står bredvid mopeden
      - Riktar dem ned mot bakhjulet
    explanation: Speglarna ska passa den ställning du har när du kör, och visa vägen bakom med bara en skymt av armen. Gör det före start, så har du båda händerna på styret sedan.
  en:
    text: You mostly see your own shoulders in the moped's mirrors. How do you put this right?
    correct: Angle them out while stationary in my riding position
    wrong:
      - Angle them out while riding along a straight
      - Set them while standing beside the moped
      - Point them down at the rear wheel
    explanation: The mirrors must suit the position you ride in and show the road behind with just a glimpse of your arm. Do it before setting off, so both hands stay on the bars afterwards.

- key: moped-tech-after-a-fall
  learningPoint: daily-check
  categories: [moped]
  source: vehicle technology
  sv:
    text: Mopeden har vält i låg fart. Du är oskadd och motorn startar. Vad gör du innan du kör vidare?
    correct: Kontrollerar styrning, bromsar, gas, ljus och läckage
    wrong:
      - Inget mer, eftersom motorn går som den ska
      - Ser efter om lacken har fått repor
      - Provar full fart för att känna om något är snett
    explanation: Handtag, styre och lyktor tar ofta smällen även i ett litet fall. Att motorn går säger inget om att du kan styra och stanna.
  en:
    text: Your moped has gone down at low speed. You are unhurt and the engine starts. What do you do before riding on?
    correct: Check the steering, brakes, throttle, lights and for leaks
    wrong:
      - Nothing more, since the engine runs as it should
      - See whether the paint is scratched
      - Try full speed to feel whether anything is bent
    explanation: Levers, handlebars and lamps often take the blow even in a minor fall. A running engine says nothing about whether you can steer and stop.

- key: moped-tech-borrowed-moped
  learningPoint: daily-check
  categories: [moped]
  source: 1998:1276 3 kap. 68 §; 2009:211 8 kap. 9 §
  sv:
    text: Du lånar en kompis moped och märker att strålkastaren inte fungerar. Kan du få böter om du kör ändå?
    correct: Ja, föraren har ett eget ansvar
    wrong:
      - Nej, det är bara ägaren som ansvarar för skicket
      - Nej, inte om felet fanns när jag lånade den
      - Ja, men bara i mörker
    explanation: Du som kör ansvarar för att belysningen är tänd, även på dagen och på ett lånat fordon. Att ägaren också har ett ansvar tar inte bort ditt.
  en:
    text: You borrow a friend's moped and notice that the headlight does not work. Can you be fined if you ride it anyway?
    correct: Yes, the rider is responsible too
    wrong:
      - No, only the owner is responsible for its condition
      - No, not if the fault was there when I borrowed it
      - Yes, but only in the dark
    explanation: As the rider you are responsible for the lights being on, in the daytime too and on a borrowed vehicle. The owner's responsibility does not remove yours.
