- key: checks-borrowed-vehicle
  learningPoint: routine
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 2009:211 8 kap. 9 §
  sv:
    text: Du lånar ett fordon och märker att bromsarna tar dåligt. Ägaren säger att det går bra att köra. Vad gäller?
    correct: Jag ska låta bli att köra tills de är lagade
    wrong:
      - Jag kan köra, eftersom ägaren har tagit ansvaret
      - Jag kan köra om jag håller högst 30 km/h
      - Jag kan köra så länge det är dagsljus
    explanation: Även föraren ansvarar för att fordonet är trafiksäkert. Ägarens besked gör varken bromsarna bättre eller körningen laglig.
  en:
    text: You borrow a vehicle and notice that the brakes are poor. The owner says that it is fine to drive. What applies?
    correct: I must not drive it until they are repaired
    wrong:
      - I can drive, since the owner has taken responsibility
      - I can drive if I keep to 30 km/h or less
      - I can drive as long as it is daylight
    explanation: The driver is also responsible for the vehicle being safe. The owner's word makes neither the brakes better nor the journey lawful.

- key: checks-first-brake-test
  learningPoint: routine
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: När bör du provbromsa ett fordon som du inte har kört förut?
    correct: I låg fart, direkt när jag har börjat rulla
    wrong:
      - Vid det första rödljuset
      - När jag har nått landsvägsfart
      - När motorn har blivit varm
    explanation: Prova bromsarna innan du behöver dem, där ett fel inte gör någon skada. Vid rödljuset kan det vara för sent.
  en:
    text: When should you test the brakes of a vehicle that you have not driven before?
    correct: At low speed, as soon as I have moved off
    wrong:
      - At the first red light
      - When I have reached open-road speed
      - When the engine has warmed up
    explanation: Try the brakes before you need them, where a fault does no harm. At the red light it may be too late.

- key: checks-brake-light-alone
  learningPoint: lamps
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: Hur kan du kontrollera bromsljuset utan hjälp?
    correct: Bromsa och se efter skenet mot en vägg
    wrong:
      - Tända halvljuset och gå bakom fordonet
      - Se om bromslampan på instrumentpanelen tänds
      - Slå på varningsblinkers
    explanation: En vägg eller ett skyltfönster visar om ljuset tänds. Lampan på instrumentpanelen gäller bromssystemet och inte bromsljuset.
  en:
    text: How can you check the brake light without help?
    correct: Brake and look for the glow on a wall
    wrong:
      - Switch on dipped beam and walk behind
      - See whether the dashboard brake symbol lights up
      - Switch on the hazard lights
    explanation: A wall or a shop window shows whether it lights up. The dashboard symbol concerns the brake system, not the brake light.

- key: checks-fast-indicator
  learningPoint: lamps
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: Kontrollampan tickar dubbelt så fort som vanligt när du blinkar åt höger. Vad kontrollerar du?
    correct: Lamporna på höger sida
    wrong:
      - Batteriets laddning och poler
      - Säkringen till halvljuset
      - Knappen för varningsblinkers
    explanation: Snabb takt åt ena hållet betyder oftast att en blinkerslampa där är trasig. Ett svagt batteri skulle påverka båda sidorna.
  en:
    text: The tell-tale flashes twice as fast as usual when you indicate right. What do you check?
    correct: The bulbs on the right
    wrong:
      - The battery's charge and terminals
      - The fuse for the dipped beam
      - The switch for the hazard lights
    explanation: A fast rhythm on one side usually means that an indicator bulb there has failed. A weak battery would affect both sides.

- key: checks-high-level-lamp
  learningPoint: lamps
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/checks-rear-lamps
  source: vehicle technology
  sv:
    text: Du hjälper en vän att kontrollera bilens lyktor. När ska lyktan vid D lysa?
    correct: När föraren bromsar
    wrong:
      - När halvljuset är tänt
      - När backen ligger i
      - När dimbakljuset är påslaget
    explanation: D är det höga bromsljuset och ska tändas tillsammans med de två nedre. Det är bakljusen vid B som lyser ihop med halvljuset.
  en:
    text: You are helping a friend check a car's lamps. When should the lamp at D be lit?
    correct: When the driver brakes
    wrong:
      - When dipped beam is on
      - When in reverse
      - When the rear fog light is on
    explanation: D is the high-level brake light and should come on with the two lower ones. It is the rear lights at B that are lit together with dipped beam.

- key: checks-spot-the-fault
  learningPoint: lamps
  categories: [car, truck, motorcycle, moped]
  image: diagrams/checks-one-brake-light
  source: vehicle technology
  sv:
    text: En vän trampar på bromsen medan du står bakom bilen. Vad visar kontrollen?
    correct: Vänster bromsljus fungerar inte och ska lagas
    wrong:
      - Allt är rätt, eftersom två av de tre bromsljusen räcker
      - Höger blinkers har fastnat
      - Dimbakljuset är tänt
    explanation: Båda de nedre bromsljusen och det höga ska tändas. Med ett släckt ljus blir signalen otydlig för dem som kör bakom.
  en:
    text: A friend presses the brake while you stand behind the car. What does the check show?
    correct: The left brake light has failed and needs repair
    wrong:
      - All is well, since two of the three brake lights are enough
      - The right indicator is stuck
      - The rear fog light is on
    explanation: Both lower brake lights and the high one should come on. With one out, the signal is unclear to those behind.

- key: checks-loaded-beam
  learningPoint: lamps
  categories: [car, truck, motorcycle]
  image: diagrams/checks-beam-too-high
  source: vehicle technology
  sv:
    text: Du har tung last bak, och mötande blinkar åt dig fast du kör med halvljus. Vad gör du?
    correct: Ställer ner halvljusets höjd
    wrong:
      - Byter till parkeringsljus vid möte
      - Sänker trycket i framdäcken
      - Tänder dimbakljuset också
    explanation: Lasten lyfter fronten så att halvljuset bländar. Justera ljusets höjd. Med parkeringsljus ser du inte vägen.
  en:
    text: You have a heavy load at the rear, and oncoming drivers flash you although you are on dipped beam. What do you do?
    correct: Lower the aim of the dipped beam
    wrong:
      - Use parking lights when meeting
      - Lower the front tyre pressure
      - Put on the rear fog light too
    explanation: The load lifts the front, so the dipped beam dazzles. Adjust its height. With parking lights you cannot see the road.

- key: checks-dirty-lamps
  learningPoint: lamps
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: Efter en stund på slaskig väg tycker du att ljuset har blivit svagt. Vad gör du först?
    correct: Stannar och torkar av lyktglasen
    wrong:
      - Fortsätter med helljuset tänt hela tiden
      - Riktar upp ljuset så att det når längre
      - Byter till starkare lampor
    explanation: Ett tunt lager smuts tar bort mycket av ljuset. Torka även baklyktor och reflexer. Helljus eller uppriktat ljus bländar andra.
  en:
    text: After a while on a slushy road, your lights seem weak. What do you do first?
    correct: Stop and wipe the lenses
    wrong:
      - Carry on with main beam on all the time
      - Aim the beam higher so that it reaches further
      - Fit stronger bulbs
    explanation: A thin layer of dirt blocks much of the light. Wipe the rear lamps and reflectors too. Main beam or a raised beam dazzles others.

- key: checks-blue-symbol
  learningPoint: light-symbols
  categories: [car, truck, motorcycle]
  image: diagrams/checks-lamp-main-beam
  source: vehicle technology
  sv:
    text: Vad visar den blå symbolen?
    correct: Helljuset är tänt
    wrong:
      - Halvljuset är tänt
      - Dimljuset är tänt
      - Motorn är kall
    explanation: En blå lykta med raka strålar betyder helljus. Halvljusets symbol är grön och har strålar som pekar nedåt.
  en:
    text: What does the blue symbol show?
    correct: Main beam is on
    wrong:
      - Dipped beam is on
      - The fog lights are on
      - The engine is cold
    explanation: A blue lamp with straight rays means main beam. The dipped beam symbol is green, with rays that point down.

- key: checks-yellow-fog-symbol
  learningPoint: light-symbols
  categories: [car, truck]
  image: diagrams/checks-lamp-rear-fog
  source: vehicle technology
  sv:
    text: Sikten är god och den här symbolen lyser. Vad ska du göra?
    correct: Släcka dimbakljuset
    wrong:
      - Byta en trasig strålkastarlampa
      - Blända av till halvljus
      - Släcka de främre dimljusen
    explanation: Den gula symbolen visar att dimbakljuset är tänt. I god sikt bländar det dem bakom. De främre dimljusens symbol är grön.
  en:
    text: Visibility is good and this symbol is lit. What should you do?
    correct: Turn off the rear fog light
    wrong:
      - Replace a failed headlight bulb
      - Change from main to dipped beam
      - Turn off the front fog lights
    explanation: The yellow symbol shows that the rear fog light is on. In good visibility it dazzles those behind. The front fog light symbol is green.

- key: checks-only-parking-lights
  learningPoint: light-symbols
  categories: [car, truck]
  image: diagrams/checks-lamp-parking-lights
  source: 1998:1276 3 kap. 69 §
  sv:
    text: Ljusreglaget står på den här symbolen när du ska köra iväg i skymningen. Vad behöver du göra?
    correct: Slå på halvljuset, för detta är parkeringsljus
    wrong:
      - Inget, för detta är halvljus
      - Blända av, för detta är helljus
      - Inget, för detta är varselljus
    explanation: Två små lyktor vända från varandra betyder parkeringsljus. De visar en stillastående bil men räcker inte under färd.
  en:
    text: The light switch is set to this symbol as you are about to set off at dusk. What do you need to do?
    correct: Select dipped beam, as these are parking lights
    wrong:
      - Nothing, as this is dipped beam
      - Dip the lights, as this is main beam
      - Nothing, as these are daytime lights
    explanation: Two small lamps facing away from each other mean parking lights. They mark a stationary vehicle but are not enough for driving.

- key: checks-red-unknown
  learningPoint: warnings
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: En röd varningslampa som du inte känner igen tänds under färd. Vad gör du?
    correct: Stannar säkert och tar reda på vad den betyder
    wrong:
      - Kör hem och läser om den där
      - Väntar och ser om den slocknar
      - Nämner den vid nästa service
    explanation: Rött används för fel som kan vara farliga eller snabbt skada fordonet. Det är gula lampor som brukar kunna vänta en stund.
  en:
    text: A red warning light that you do not recognise comes on while you are moving. What do you do?
    correct: Stop safely and find out what it means
    wrong:
      - Go home and read about it there
      - Wait and see whether it goes out
      - Mention it at the next service
    explanation: Red is used for faults that may be dangerous or quickly damage the vehicle. It is yellow lights that can usually wait a while.

- key: checks-self-test
  learningPoint: warnings
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Flera varningslampor tänds när du slår på tändningen och slocknar strax efter starten. Vad betyder det?
    correct: Det är ett normalt självtest
    wrong:
      - Batteriet håller på att ta slut
      - Det är glapp i en säkring eller kabel
      - Det är dags att lämna in på service
    explanation: Lamporna tänds för att du ska se att de fungerar. Det är en lampa som fortsätter att lysa som visar ett fel.
  en:
    text: Several warning lights come on with the ignition and go out soon after starting. What does this mean?
    correct: It is a normal self-test
    wrong:
      - The battery is about to go flat
      - A fuse or a cable is loose
      - It is time to book a service
    explanation: The lights come on so that you can see that they work. It is a light that stays on that shows a fault.

- key: checks-oil-pressure
  learningPoint: warnings
  categories: [car, truck, motorcycle]
  image: diagrams/checks-lamp-oil
  source: vehicle technology
  sv:
    text: Den här lampan börjar lysa rött på landsvägen. Vad gör du?
    correct: Stannar och stänger av motorn snarast
    wrong:
      - Kör lugnt vidare till närmaste bensinstation
      - Stannar och låter motorn gå på tomgång
      - Bokar tid för oljebyte
    explanation: Lampan varnar för lågt oljetryck. Utan smörjning kan motorn förstöras på mycket kort tid, även på tomgång.
  en:
    text: This red light comes on while you are on a country road. What do you do?
    correct: Stop and switch off without delay
    wrong:
      - Carry on gently to the nearest filling station
      - Stop and leave the engine idling for a while
      - Book an oil change
    explanation: The light warns of low oil pressure. Without lubrication the engine can be ruined very quickly, even when idling.

- key: checks-charging-light
  learningPoint: warnings
  categories: [car, truck]
  image: diagrams/checks-lamp-charging
  source: vehicle technology
  sv:
    text: Lampan tänds medan motorn går. Vad kan vara orsaken?
    correct: Remmen till generatorn har gått av
    wrong:
      - Batteriet är fulladdat
      - Startmotorn är sliten
      - Bränslet är nästan slut
    explanation: Symbolen betyder att batteriet inte laddas. Remmen kan också driva kylvätskepumpen, så stanna och undersök saken.
  en:
    text: The light comes on while the engine is running. What could be the cause?
    correct: The belt to the alternator has broken
    wrong:
      - The battery is fully charged
      - The starter motor is worn
      - The fuel has almost run out
    explanation: The symbol means that the battery is not being charged. The belt may also drive the coolant pump, so stop and investigate.

- key: checks-temperature-light
  learningPoint: warnings
  categories: [car, truck, motorcycle]
  image: diagrams/checks-lamp-temperature
  source: vehicle technology
  sv:
    text: Vad varnar den röda symbolen för?
    correct: Motorn är för varm
    wrong:
      - Det är risk för frost på vägen
      - Spolarvätskan har frusit
      - Det finns vatten i bränslet
    explanation: Termometern i vätska gäller motorns kylning. Stanna och låt motorn svalna. Frostvarningen brukar vara en snöflinga.
  en:
    text: What does the red symbol warn of?
    correct: The engine is too hot
    wrong:
      - There may be frost on the road
      - The washer fluid has frozen
      - There is water in the fuel
    explanation: The thermometer in liquid concerns engine cooling. Stop and let the engine cool. A frost warning is usually a snowflake.

- key: checks-brake-light-stays
  learningPoint: warnings
  categories: [car, truck]
  image: diagrams/checks-lamp-brake
  source: vehicle technology
  sv:
    text: Parkeringsbromsen är helt lossad, men lampan lyser fortfarande. Vad gör du?
    correct: Låter bilen stå tills bromsarna är kontrollerade
    wrong:
      - Kör och bromsar tills den slocknar
      - Byter lampan i bromsljuset
      - Fyller på luft i däcken
    explanation: Lampan kan betyda ett allvarligt fel i bromssystemet, till exempel en läcka. Den har inget med bromsljusen att göra.
  en:
    text: The parking brake is fully released, but the light is still on. What do you do?
    correct: Stay parked until the brakes have been checked
    wrong:
      - Drive and brake until it goes out
      - Replace the brake light bulb
      - Put more air in the tyres
    explanation: The light may mean a serious fault in the brake system, such as a leak. It has nothing to do with the brake lights.

- key: checks-engine-light
  learningPoint: warnings
  categories: [car, truck, motorcycle, moped]
  image: diagrams/checks-lamp-engine
  source: vehicle technology
  sv:
    text: Lampan lyser med fast gult sken, men motorn går som vanligt. Vad är lämpligt?
    correct: Att köra lugnt och boka verkstad snart
    wrong:
      - Att nödbromsa och stanna där jag är
      - Att strunta i den så länge motorn går bra
      - Att köra på högt varv tills den slocknar
    explanation: Lampan visar ett fel i motorstyrningen eller avgasreningen. Det är sällan akut, men utsläppen kan öka och felet förvärras om du väntar länge.
  en:
    text: The light is a steady yellow, but the engine runs normally. What is appropriate?
    correct: To go gently and book a garage soon
    wrong:
      - To brake hard and stop where I am
      - To ignore it as long as the engine runs well
      - To use high revs until the light goes out
    explanation: The light shows a fault in engine management or emission control. It is rarely urgent, but emissions may rise and the fault worsen if you wait long.

- key: checks-washer-symbol
  learningPoint: warnings
  categories: [car, truck]
  image: diagrams/checks-lamp-washer
  source: vehicle technology
  sv:
    text: Vad behöver du fylla på när den här symbolen lyser?
    correct: Spolarvätska
    wrong:
      - Kylarvätska
      - Bromsvätska
      - Motorolja
    explanation: Symbolen är en vindruta med en stråle. Utan spolarvätska kan sikten försvinna fort på en saltad väg. Kylningens symbol är en termometer.
  en:
    text: What needs topping up when this symbol is lit?
    correct: Washer fluid
    wrong:
      - Coolant
      - Brake fluid
      - Engine oil
    explanation: The symbol is a windscreen with a jet. Without washer fluid, your view can vanish quickly on a salted road. The cooling symbol is a thermometer.

- key: checks-dipstick-reading
  learningPoint: oil
  categories: [car, truck, motorcycle]
  image: diagrams/checks-oil-low
  source: vehicle technology
  sv:
    text: Oljestickan ser ut så här. Vad gör du?
    correct: Fyller på lite i taget och mäter igen
    wrong:
      - Fyller på tills oljan står en bra bit över MAX
      - Väntar tills oljelampan börjar lysa rött
      - Tappar ur lite olja
    explanation: Oljan når inte upp till MIN. Fyll på tills nivån ligger mellan märkena. När den röda lampan tänds kan motorn redan ha tagit skada.
  en:
    text: The dipstick looks like this. What do you do?
    correct: Add a little at a time and measure again
    wrong:
      - Add oil until the level is well above the MAX mark
      - Wait until the red oil warning light comes on
      - Drain off a little oil
    explanation: The oil does not reach MIN. Top up until the level is between the marks. By the time the red light comes on, the engine may be damaged.

- key: checks-oil-conditions
  learningPoint: oil
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Hur får du rätt värde när du mäter motoroljan med sticka?
    correct: Fordonet står plant och motorn har vilat en stund
    wrong:
      - Motorn går på tomgång
      - Fordonet står med fronten uppåt
      - Jag läser av utan att torka stickan
    explanation: Oljan behöver några minuter för att rinna ner, och lutning ger fel nivå. Stänk på en otorkad sticka kan visa för mycket.
  en:
    text: How do you get a true reading when checking engine oil with a dipstick?
    correct: The vehicle is level and the engine has rested a while
    wrong:
      - The engine is idling
      - The vehicle is facing uphill
      - I read it without wiping the stick
    explanation: The oil needs a few minutes to drain down, and a slope gives a false level. Splashes on an unwiped stick can read too high.

- key: checks-oil-job
  learningPoint: oil
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Vilken är motoroljans viktigaste uppgift?
    correct: Att minska friktionen i motorn
    wrong:
      - Att skydda kylaren mot frost på vintern
      - Att rena avgaserna från kolmonoxid
      - Att föra över kraft till bromsarna
    explanation: Oljan lägger en hinna mellan de rörliga delarna och leder bort värme. Frostskyddet i kylaren är glykol.
  en:
    text: What is the main job of engine oil?
    correct: To reduce friction in the engine
    wrong:
      - To protect the radiator from frost in winter
      - To clean carbon monoxide from the exhaust
      - To transmit force to the wheel brakes
    explanation: The oil forms a film between moving parts and carries away heat. The antifreeze in the radiator is glycol.

- key: checks-hot-coolant
  learningPoint: fluids
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: Motorn har kokat och du vill fylla på kylarvätska. Vad är viktigast?
    correct: Att låta motorn svalna innan locket öppnas
    wrong:
      - Att öppna locket fort så att ångan kommer ut
      - Att hälla kallt vatten över den heta motorn
      - Att gasa medan jag fyller på
    explanation: Het kylarvätska står under tryck och kan spruta ut när locket lossas. Vänta tills motorn har svalnat, annars kan du bli svårt skållad.
  en:
    text: The engine has boiled and you want to add coolant. What matters most?
    correct: Letting the engine cool before opening the cap
    wrong:
      - Opening the cap quickly so that the steam gets out
      - Pouring plenty of cold water over the hot engine
      - Revving while I top up
    explanation: Hot coolant is under pressure and can spray out when the cap is loosened. Wait until the engine has cooled, or you may be badly scalded.

- key: checks-glycol
  learningPoint: fluids
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: Varför blandas glykol i kylarvätskan?
    correct: Den skyddar mot både frost och rost
    wrong:
      - Den sänker motorns bränsleförbrukning
      - Den smörjer kolvarna
      - Den tätar små läckor
    explanation: Rent vatten kan frysa och spränga motorn, och det får kylsystemet att rosta. Kolvarna smörjs av motoroljan.
  en:
    text: Why is glycol mixed into the coolant?
    correct: It protects against both frost and rust
    wrong:
      - It lowers the fuel consumption of the engine
      - It lubricates the pistons
      - It seals small leaks
    explanation: Plain water can freeze and crack the engine, and it makes the cooling system rust. The pistons are lubricated by the engine oil.

- key: checks-brake-fluid-dropped
  learningPoint: fluids
  categories: [car, motorcycle]
  image: diagrams/checks-brake-fluid-low
  source: vehicle technology
  sv:
    text: Bromsvätskan stod vid MAX förra veckan. Nu ser behållaren ut så här. Vad gör du?
    correct: Kör inte förrän orsaken är hittad
    wrong:
      - Fyller på bromsvätska och kör som vanligt
      - Fyller på vatten tills jag når en verkstad
      - Väntar och mäter igen om en vecka till
    explanation: En nivå som sjunker så fort tyder på en läcka. Påfyllning döljer felet, och bromsen kan sluta fungera när du behöver den.
  en:
    text: The brake fluid was at MAX last week. Now the reservoir looks like this. What do you do?
    correct: Stay parked until the cause is found
    wrong:
      - Top up with brake fluid and carry on as usual
      - Top up with water until I reach a garage
      - Wait and check it again in another week
    explanation: A level that falls so fast suggests a leak. Topping up hides the fault, and the brake may fail when you need it.

- key: checks-petrol-smell
  learningPoint: fluids
  categories: [car, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Det luktar starkt av bensin och droppar under fordonet. Vad gör du?
    correct: Låter bli att starta och ordnar hjälp
    wrong:
      - Startar och ser om droppandet upphör av sig självt
      - Kör till en verkstad innan tanken är tom
      - Tankar fullt och kör hem
    explanation: Bensinångor kan antändas av en gnista eller ett hett avgasrör. Även en kort tur till verkstaden innebär brandrisk.
  en:
    text: There is a strong smell of petrol and something is dripping under the vehicle. What do you do?
    correct: Leave the engine off and get help
    wrong:
      - Start up and see whether the dripping stops
      - Get to a garage before the tank is empty
      - Fill up and go home
    explanation: Petrol vapour can be ignited by a spark or a hot exhaust pipe. Even a short trip to the garage is a fire risk.

- key: checks-winter-washer
  learningPoint: fluids
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Du har bara vatten i spolarbehållaren när det blir minusgrader. Vad riskerar du?
    correct: Att vattnet fryser på rutan och i slangarna
    wrong:
      - Att motorn blir överhettad när vattnet har frusit
      - Att batteriet laddas ur
      - Att torkarna går för fort
    explanation: Vatten kan bli till is i samma stund som det träffar rutan. Använd spolarvätska med frostskydd. Motorn kyls av ett annat system.
  en:
    text: You have only water in the washer bottle when the temperature falls below zero. What is the risk?
    correct: The water freezes on the glass and in the hoses
    wrong:
      - The engine overheats once the water has turned to ice
      - The battery goes flat
      - The wipers run too fast
    explanation: Water can turn to ice the moment it hits the glass. Use washer fluid with antifreeze. The engine is cooled by a separate system.

- key: checks-last-clamp
  learningPoint: electrics
  categories: [car, truck]
  image: diagrams/checks-jump-leads
  source: vehicle technology
  sv:
    text: Varför sätts den sista startkabelklämman vid 4 och inte på det tomma batteriet?
    correct: En gnista kan antända gas från batteriet
    wrong:
      - Batteriet laddas annars åt fel håll och förstörs
      - Startmotorn får annars dubbelt så hög spänning
      - Klämman sitter stadigare där
    explanation: När kretsen sluts kan det slå en gnista, och batteriet kan avge explosiv gas. Spänningen blir densamma var du än jordar.
  en:
    text: Why is the last jump lead clamp placed at 4 and not on the flat battery?
    correct: A spark could ignite gas from the battery
    wrong:
      - The battery would otherwise charge the wrong way
      - The starter would otherwise get twice the voltage
      - The clamp holds better there
    explanation: Closing the circuit can cause a spark, and the battery can give off explosive gas. The voltage is the same wherever you earth the lead.

- key: checks-blown-fuse
  learningPoint: electrics
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: En säkring märkt 10 A har gått. Vad ersätter du den med?
    correct: En ny som också är märkt 10 A
    wrong:
      - En på 20 A, så att den håller
      - En bit metallfolie tills vidare
      - Vilken som helst som passar
    explanation: Säkringen ska gå innan kabeln blir överhettad. En starkare säkring eller folie kan orsaka brand. Går den nya också finns ett elfel.
  en:
    text: A fuse marked 10 A has blown. What do you replace it with?
    correct: A new one that is also marked 10 A
    wrong:
      - A 20 A fuse, so that it lasts
      - A piece of foil for the time being
      - Any fuse that fits the holder
    explanation: The fuse must blow before the cable overheats. A stronger fuse or foil can cause a fire. If the new one blows too, there is an electrical fault.

- key: checks-battery-acid
  learningPoint: electrics
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Du får vätska från ett blybatteri på handen. Vad gör du?
    correct: Sköljer genast med mycket vatten
    wrong:
      - Torkar av med en trasa
      - Tvättar med spolarvätska
      - Smörjer in handen med olja
    explanation: Vätskan är frätande svavelsyra och måste sköljas bort direkt. En trasa lämnar kvar syra på huden.
  en:
    text: You get fluid from a lead battery on your hand. What do you do?
    correct: Rinse at once with plenty of water
    wrong:
      - Wipe it off with a rag
      - Wash with washer fluid
      - Rub oil into the hand
    explanation: The fluid is corrosive sulphuric acid and must be rinsed off at once. A rag leaves acid on the skin.

- key: checks-short-winter-trips
  learningPoint: electrics
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Efter en kall vecka med många korta turer orkar startmotorn knappt dra runt. Vad är troligast?
    correct: Batteriet har inte hunnit laddas
    wrong:
      - Batteriet har blivit överladdat av alla starter
      - Det är för lite bränsle kvar i tanken
      - Luftfiltret är igensatt
    explanation: Varje start tar mycket ström, och på en kort tur hinner generatorn inte ladda tillbaka den. Kyla gör dessutom batteriet svagare.
  en:
    text: After a cold week of many short trips, the starter barely turns the engine. What is most likely?
    correct: The battery has had no time to charge
    wrong:
      - All the starts have overcharged the battery
      - There is too little fuel left in the tank
      - The air filter is blocked
    explanation: Each start takes a lot of current, and on a short trip the alternator cannot put it back. Cold also weakens the battery.

- key: checks-orange-cable
  learningPoint: electrics
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Du ser en skadad orange kabel under ett elfordon. Vad gör du?
    correct: Låter den vara och ringer en verkstad
    wrong:
      - Lindar eltejp runt skadan innan jag kör vidare
      - Kopplar loss den när fordonet är avstängt
      - Känner efter om den är varm
    explanation: Orange kablar hör till drivbatteriets system och kan ha livsfarlig spänning även när fordonet är avstängt. Bara utbildad personal ska röra dem.
  en:
    text: You see a damaged orange cable under an electric vehicle. What do you do?
    correct: Leave it alone and call a garage
    wrong:
      - Wrap tape round the damage before driving on
      - Disconnect it once the vehicle is off
      - Feel whether it is warm
    explanation: Orange cables belong to the traction battery system and can carry a lethal voltage even when the vehicle is off. Only trained staff should touch them.

- key: checks-misted-screen
  learningPoint: visibility
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Vindrutan immar igen på insidan en regnig dag. Vad hjälper bäst?
    correct: Fläkt mot rutan och luftkonditionering
    wrong:
      - Återcirkulation av kupéluften
      - Torkarna på högsta fart
      - Att stänga av fläkten
    explanation: Luftkonditioneringen torkar luften som blåser mot rutan. Återcirkulation håller kvar fukten och gör imman värre.
  en:
    text: The windscreen mists up on the inside on a rainy day. What helps most?
    correct: The demister and air conditioning
    wrong:
      - Recirculating the cabin air
      - Wipers at top speed
      - Switching off the fan
    explanation: The air conditioning dries the air blown at the screen. Recirculation traps the moisture and makes the mist worse.

- key: checks-streaky-wipers
  learningPoint: visibility
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Torkarna lämnar ränder trots att du har rengjort både ruta och blad. Vad behövs?
    correct: Att torkarbladen byts ut
    wrong:
      - Starkare spolarvätska
      - En ny säkring till torkarna
      - Högre fart på torkarna
    explanation: Gummit har blivit hårt eller sprucket. Ränderna sprider ljuset och ger dålig sikt i mörker och motljus, hur fort torkarna än går.
  en:
    text: The wipers leave streaks although you have cleaned both the glass and the blades. What is needed?
    correct: Replacing the wiper blades
    wrong:
      - Stronger washer fluid
      - A new fuse for the wipers
      - A higher wiper speed
    explanation: The rubber has hardened or split. The streaks scatter light and spoil your view in darkness and low sun, however fast the wipers run.

- key: checks-convex-mirror
  learningPoint: visibility
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Din backspegel är buktig och visar ett brett område. Vad måste du tänka på?
    correct: Fordon är närmare än de ser ut
    wrong:
      - Fordon är längre bort än de ser ut
      - Spegeln tar bort hela döda vinkeln
      - Spegeln visar rätt avstånd i dagsljus
    explanation: En buktig spegel förminskar bilden, så att avståndet verkar större än det är. Den minskar döda vinkeln men tar inte bort den.
  en:
    text: Your mirror is convex and shows a wide area. What must you bear in mind?
    correct: Vehicles are closer than they look
    wrong:
      - Vehicles are further away than they look
      - The mirror removes the whole blind spot
      - The mirror shows true distances in daylight
    explanation: A convex mirror shrinks the image, so the distance seems greater than it is. It reduces the blind spot but does not remove it.

- key: checks-headache-in-cabin
  learningPoint: exhaust
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Avgassystemet låter mer än vanligt, och under färden får ni huvudvärk och mår illa. Vad gör du?
    correct: Stannar, stänger av motorn och går ut
    wrong:
      - Slår på återcirkulationen och fortsätter köra
      - Fortsätter så länge det inte luktar avgaser
      - Höjer värmen i kupén
    explanation: Det kan vara kolmonoxid från en läcka. Gasen är luktfri och livsfarlig, så ni behöver frisk luft direkt och bör ringa 112.
  en:
    text: The exhaust is louder than usual, and during the journey you all get headaches and feel sick. What do you do?
    correct: Stop, switch off and get out
    wrong:
      - Switch on recirculation and keep driving
      - Carry on as long as there is no smell of fumes
      - Turn up the heating
    explanation: It may be carbon monoxide from a leak. The gas is odourless and lethal, so you need fresh air at once and should call 112.

- key: checks-first-test
  learningPoint: test
  categories: [car]
  source: 2009:211 6 kap. 5 §
  sv:
    text: När ska en ny personbil senast kontrollbesiktas första gången?
    correct: Efter tre år
    wrong:
      - Efter ett år
      - Efter två år
      - Efter fem år
    explanation: Första besiktningen ska ske senast tre år efter den månad då bilen togs i bruk. Två år gäller mellan den första och den andra.
  en:
    text: When must a new car have its first roadworthiness test at the latest?
    correct: After three years
    wrong:
      - After one year
      - After two years
      - After five years
    explanation: The first test is due within three years of the month in which the car was first used. Two years applies between the first and second tests.

- key: checks-older-car-test
  learningPoint: test
  categories: [car]
  source: 2009:211 6 kap. 5 §
  sv:
    text: Din åtta år gamla personbil godkändes vid besiktningen i mars. När ska den senast besiktas igen?
    correct: I maj nästa år
    wrong:
      - I mars nästa år
      - I september nästa år
      - I mars om två år
    explanation: Efter de två första besiktningarna gäller 14 månader från den senaste besiktningsmånaden. Tolv månader gäller bland annat tunga lastbilar.
  en:
    text: Your eight-year-old car passed its test in March. When is the next one due at the latest?
    correct: In May next year
    wrong:
      - In March next year
      - In September next year
      - In March in two years
    explanation: After the first two tests, the limit is 14 months from the month of the last test. Twelve months applies to heavy trucks, among others.

- key: checks-test-scope
  learningPoint: test
  categories: [car, truck, motorcycle]
  source: 2009:211 6 kap. 13 §
  sv:
    text: Säljaren säger att fordonet är nybesiktat. Vad vet du då?
    correct: Att det klarade kraven på säkerhet och miljö den dagen
    wrong:
      - Att det nyss har fått service
      - Att motorn håller till nästa besiktning
      - Att det är fritt från skulder
    explanation: Besiktningen kontrollerar trafiksäkerhet och miljö vid ett tillfälle. Den är varken en service eller en garanti.
  en:
    text: The seller says that the vehicle has just passed its test. What does that tell you?
    correct: It met the safety and environmental rules that day
    wrong:
      - It has just been serviced
      - The engine will last until the next test
      - No money is owed on it
    explanation: The test checks safety and environmental standards on one occasion. It is neither a service nor a guarantee.

- key: checks-missed-test
  learningPoint: ban
  categories: [car, truck, motorcycle]
  source: 2009:211 6 kap. 15 §; 2009:211 6 kap. 16 §; 2009:211 6 kap. 21 §
  sv:
    text: Du har missat sista månaden för kontrollbesiktning. Vart får du köra fordonet?
    correct: Kortaste lämpliga väg till verkstad eller besiktning
    wrong:
      - Till och från arbetet tills jag har fått en besiktningstid
      - Vart jag vill om en tid är bokad
      - Vart jag vill i en månad till
    explanation: Körförbudet börjar automatiskt månaden efter. En bokad tid häver det inte, men du får köra till reparation eller besiktning.
  en:
    text: You have missed the last month for the roadworthiness test. Where may you take the vehicle?
    correct: By the shortest suitable route to a garage or a test
    wrong:
      - To and from work until I have been given a time for the test
      - Anywhere, if a test is booked
      - Anywhere, for one more month
    explanation: The driving ban starts automatically the next month. A booking does not lift it, but you may drive to a repair or a test.

- key: checks-dangerous-vehicle
  learningPoint: ban
  categories: [car, truck, motorcycle]
  source: 2009:211 6 kap. 15 §; 2009:211 6 kap. 16 §; 2009:211 6 kap. 21 §
  sv:
    text: Vid besiktningen får fordonet körförbud för att det är trafikfarligt. Hur får du det till verkstaden?
    correct: Det måste bärgas
    wrong:
      - Jag kör dit i högst 30 km/h
      - Jag kör dit samma dag
      - Jag kör dit med varningsblinkers
    explanation: Ett trafikfarligt fordon får inte köras till verkstaden. Den möjligheten finns bara vid andra körförbud, till exempel efter missad besiktning.
  en:
    text: At its test, the vehicle is given a driving ban for being dangerous. How do you get it to the garage?
    correct: It must be transported
    wrong:
      - I drive there at 30 km/h or less
      - I drive there on the same day
      - I drive there with hazard lights on
    explanation: A dangerous vehicle may not be driven to the garage. That is only allowed under other bans, such as after a missed test.

- key: checks-simple-defect
  learningPoint: ban
  categories: [car, truck, motorcycle]
  source: 2009:211 6 kap. 17 §
  sv:
    text: Besiktningen visar en enkel brist som inte kräver efterkontroll. Vad gäller?
    correct: Bristen ska lagas fast ingen kontrollerar
    wrong:
      - Bristen kan vänta till nästa besiktning
      - Fordonet får körförbud efter en vecka
      - Polisen ska godkänna lagningen
    explanation: Ägaren är skyldig att avhjälpa bristen även utan efterkontroll. Finns den kvar nästa gång leder den till krav på ny kontroll.
  en:
    text: The test finds a simple defect that needs no retest. What applies?
    correct: It must be repaired all the same
    wrong:
      - It can wait until the next test
      - The vehicle is banned after a week
      - The police must approve the repair
    explanation: The owner must fix the defect even without a retest. If it is still there next time, a retest will be required.

- key: checks-roadside
  learningPoint: inspection
  categories: [car, truck, motorcycle, moped]
  source: 2009:211 6 kap. 23 §; 2009:211 6 kap. 26 §
  sv:
    text: Vad är en flygande inspektion?
    correct: En teknisk kontroll ute på vägen
    wrong:
      - En hastighetskontroll från helikopter
      - En besiktning på station utan bokad tid
      - Förarens egen kontroll
    explanation: En polis eller bilinspektör kan stoppa ett fordon och undersöka dess skick. Allvarliga fel kan ge körförbud direkt.
  en:
    text: What is the inspection called "flygande inspektion"?
    correct: A technical check at the roadside
    wrong:
      - A speed check made from a helicopter
      - A test at a station without a booking
      - The driver's own check
    explanation: A police officer or vehicle inspector can stop a vehicle and examine its condition. Serious faults can lead to an immediate driving ban.

- key: checks-engine-swap
  learningPoint: inspection
  categories: [car, truck, motorcycle]
  source: 2009:211 4 kap. 20 §
  sv:
    text: Du har bytt till en starkare motor av annan typ i ditt påställda fordon. Vad krävs?
    correct: Registreringsbesiktning inom en månad
    wrong:
      - Att jag nämner det vid nästa kontrollbesiktning
      - Att jag sparar kvittot och har det i fordonet
      - En flygande inspektion
    explanation: Fordonet stämmer inte längre med det godkända utförandet. Ändringen måste prövas och registreras, och det sker inte vid en vanlig kontrollbesiktning.
  en:
    text: You have fitted a more powerful engine of another type to a vehicle that is in use. What is required?
    correct: A registration inspection within a month
    wrong:
      - That I mention it at the next roadworthiness test
      - That I keep the receipt with the vehicle at all times
      - A roadside inspection
    explanation: The vehicle no longer matches its approved design. The change must be assessed and registered, which an ordinary roadworthiness test does not do.

- key: checks-compulsory-cover
  learningPoint: insurance
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1975:1410 2 §
  sv:
    text: Vilken försäkring måste ett motorfordon i trafik ha?
    correct: Trafikförsäkring
    wrong:
      - Halvförsäkring
      - Vagnskadeförsäkring
      - Olycksfallsförsäkring
    explanation: Lagen kräver trafikförsäkring, så att den som skadas får ersättning. De andra försäkringarna är frivilliga.
  en:
    text: Which insurance must a motor vehicle in traffic have?
    correct: Traffic insurance
    wrong:
      - Partial cover
      - Vehicle damage cover
      - Personal accident cover
    explanation: The law requires traffic insurance, so that anyone injured is compensated. The other kinds are voluntary.

- key: checks-fence-and-bumper
  learningPoint: insurance
  categories: [car, truck, motorcycle]
  source: 1975:1410 10 §; 1975:1410 11 §
  sv:
    text: Du kör in i grannens staket. Både staketet och ditt fordon skadas. Vad ersätter trafikförsäkringen?
    correct: Staketet men inte fordonet
    wrong:
      - Fordonet men inte staketet
      - Både staketet och fordonet
      - Varken staketet eller fordonet
    explanation: Trafikförsäkringen ersätter andras egendom. För ditt eget fordon behövs vagnskadeförsäkring, som ingår i helförsäkringen.
  en:
    text: You hit your neighbour's fence. Both the fence and your vehicle are damaged. What does traffic insurance cover?
    correct: The fence but not the vehicle
    wrong:
      - The vehicle but not the fence
      - Both the fence and the vehicle
      - Neither of them
    explanation: Traffic insurance covers other people's property. Your own vehicle needs vehicle damage cover, which is part of comprehensive insurance.

- key: checks-comprehensive-adds
  learningPoint: insurance
  categories: [car, truck, motorcycle, moped]
  source: 1975:1410 10 §
  sv:
    text: Vad ersätter en helförsäkring som en halvförsäkring normalt inte ersätter?
    correct: Skador på mitt fordon i en olycka jag orsakar
    wrong:
      - Stöld av mitt fordon
      - Brand i mitt fordon
      - Skador på mina passagerare i en olycka jag orsakar
    explanation: Helförsäkringen lägger till vagnskada. Stöld och brand ingår redan i halvförsäkringen, och personskador i trafikförsäkringen.
  en:
    text: What does comprehensive insurance cover that partial cover normally does not?
    correct: Damage to my vehicle in an accident that I cause
    wrong:
      - Theft of my vehicle
      - Fire in my vehicle
      - Injuries to my passengers in an accident that I cause
    explanation: Comprehensive insurance adds vehicle damage cover. Theft and fire are already in partial cover, and injuries in traffic insurance.

- key: checks-sellers-insurance
  learningPoint: insurance
  categories: [car, truck, motorcycle]
  source: 1975:1410 2 §; 1975:1410 34 §
  sv:
    text: Du köper ett påställt fordon och väntar två veckor med att försäkra det. Vad händer?
    correct: Jag får betala en hög avgift för de dagarna
    wrong:
      - Inget, säljarens försäkring gäller i en månad
      - Inget, så länge jag inte har orsakat en skada
      - Ägarbytet blir ogiltigt
    explanation: Som ägare ska du ha trafikförsäkring från köpdagen. För varje oförsäkrad dag tas en avgift ut, även om inget har hänt.
  en:
    text: You buy a vehicle that is registered as in use and wait two weeks before insuring it. What happens?
    correct: I must pay a high charge for those days
    wrong:
      - Nothing, the seller's insurance lasts a month
      - Nothing, as long as I have caused no damage
      - The sale becomes invalid
    explanation: As the owner you need traffic insurance from the day of purchase. A charge is made for every uninsured day, even if nothing has happened.

- key: checks-change-of-owner
  learningPoint: registration
  categories: [car, truck, motorcycle]
  source: 2019:370; 2019:383
  sv:
    text: Ni anmäler ett ägarbyte per post. Inom vilken tid ska anmälan vara hos Transportstyrelsen?
    correct: Tio dagar
    wrong:
      - Tre dagar
      - En månad
      - Två månader
    explanation: Anmälan ska ha kommit in inom tio dagar. Annars räknas ankomstdagen som dag för ägarbytet, och säljaren står kvar som ägare till dess.
  en:
    text: You report a change of owner by post. Within what time must it reach Transportstyrelsen?
    correct: Ten days
    wrong:
      - Three days
      - One month
      - Two months
    explanation: The report must arrive within ten days. Otherwise the day of arrival counts as the day of the change, and the seller remains the owner until then.

- key: checks-part-two
  learningPoint: registration
  categories: [car, truck, motorcycle]
  source: 2019:370; 2019:383
  sv:
    text: Varför bör registreringsbevisets del 2 inte förvaras i fordonet?
    correct: Den används för att anmäla ägarbyte
    wrong:
      - Den ska lämnas till försäkringsbolaget
      - Den ska finnas hos besiktningsföretaget
      - Den innehåller startkoden
    explanation: Del 2 är en värdehandling som en tjuv kan missbruka. Uppgifterna om vikter och mått finns i del 1.
  en:
    text: Why should part 2 of the registration certificate not be kept in the vehicle?
    correct: It is used to report a change of owner
    wrong:
      - It must be handed to the insurance company
      - It must be kept by the vehicle testing company
      - It contains the starting code
    explanation: Part 2 is a valuable document that a thief could misuse. The weights and dimensions are in part 1.

- key: checks-back-on-road
  learningPoint: registration
  categories: [car, truck, motorcycle]
  source: 2019:370; 2019:383
  sv:
    text: Ditt fordon har varit avställt över vintern och har giltig besiktning. Vad krävs innan du kör till jobbet?
    correct: Trafikförsäkring och påställning
    wrong:
      - En ny registreringsbesiktning
      - Nya registreringsskyltar
      - Ett intyg från en verkstad
    explanation: Ett avställt fordon får inte användas i vanlig trafik. Se till att det är försäkrat och ställ på det hos Transportstyrelsen.
  en:
    text: Your vehicle has been registered as off the road over winter and has a valid test. What is needed before you take it to work?
    correct: Traffic insurance and registering it as in use
    wrong:
      - A new registration inspection
      - New number plates
      - A certificate from a garage
    explanation: A vehicle registered as off the road may not be used in ordinary traffic. Make sure that it is insured, and register it as in use with Transportstyrelsen.
