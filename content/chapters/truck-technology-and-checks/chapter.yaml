order: 640
subjectArea: vehicle
categories: [truck]
icon: signs/H2
title: { sv: 'Teknik, säkerhetskontroll och sparsam körning', en: 'Technology, safety check and economical driving' }
learningPoints:
  engine: The diesel engine, turbocharger, air filter and oil pressure.
  exhaust-treatment: AdBlue and the particulate filter.
  drivetrain: The parts of the drivetrain, and range and splitter gears.
  traction: The differential lock, axle load transfer and snow chains.
  electrics: The 24-volt system and the main switch.
  tyres: Twin wheels, tyre pressure and blowouts.
  wheel-nuts: Signs of loose wheel nuts, and retightening.
  winter-tyres: Winter tyres from 10 November to 10 April, their marking and tread depth (1998:1276 4 kap. 18 b §).
  safety-check: The daily check of steering, suspension, body and equipment.
  inspection: A heavy truck has a roadworthiness test every twelve months.
  safe-work: Tilting and leaving the cab safely.
  economical-driving: Revs, anticipation, air resistance and idling.
blocks:
  - type: text
    heading: { sv: Motor och avgasrening, en: Engine and exhaust treatment }
    body:
      sv: |
        I en dieselmotor pressas luften ihop tills den blir så het att bränslet tänds av sig självt. Turbon drivs av avgaserna och trycker in extra luft. Ett igensatt luftfilter gör motorn svag och ger mer sot.
        Tänds den röda oljelampan ska du stanna och stänga av motorn direkt. Utan oljetryck förstörs den snabbt.
        Kontrollera oljenivån på plan mark med motorn avstängd. Öppna aldrig kylsystemets lock när motorn är het, för vätskan står under tryck. Vatten i dieseln och sommardiesel i sträng kyla kan sätta igen bränslefiltret så att motorn stannar.
        AdBlue är en urealösning som sprutas in i avgaserna och minskar kväveoxiderna. Den har en egen tank, oftast med blått lock, och får aldrig hamna i dieseln. Har du tankat fel ska du inte starta motorn. Tar AdBlue slut begränsas motorns effekt och till sist farten.
        Partikelfiltret fångar sot, som bränns bort när avgaserna är heta. Det kallas regenerering. Startar du den när bilen står still ska du stå utomhus, långt från allt som kan brinna.
      en: |
        A diesel engine compresses air until it is hot enough to ignite the fuel. The turbocharger is driven by the exhaust and forces in extra air. A clogged air filter weakens the engine and produces more soot.
        If the red oil lamp comes on, stop and switch off at once. Without oil pressure the engine is quickly destroyed.
        Check the oil level on level ground with the engine off. Never open the cooling system while the engine is hot, because it is pressurised. Water in the diesel, or summer diesel in severe cold, can block the fuel filter and stop the engine.
        AdBlue is a urea solution injected into the exhaust to reduce nitrogen oxides. It has its own tank, usually with a blue cap, and must never get into the diesel. If you fill the wrong tank, do not start the engine. If AdBlue runs out, engine power and eventually speed are limited.
        The particulate filter traps soot, which burns off when the exhaust is hot. This is called regeneration. If you start it while parked, be outdoors and far from anything flammable.
    source: vehicle technology
  - type: text
    heading: { sv: Kraftöverföring och el, en: Drivetrain and electrics }
    body:
      sv: |
        Kraften går från motorn genom kopplingen, växellådan och kardanaxeln till drivaxeln. En rangeväxel delar växlarna i ett lågt och ett högt område. En splitväxel delar varje växel i två halvsteg.
        Differentialen låter drivhjulen rulla olika fort i kurvor. Slirar ena hjulet kan du låsa ihop dem med differentialspärren. Lägg i den när hjulen inte spinner, och ta ur den när du har fäste. Med spärren i vill bilen gå rakt fram. På en boggibil kan du också tillfälligt flytta vikt från stödaxeln till drivaxeln för att komma i gång.
        Elsystemet har normalt 24 volt från två seriekopplade batterier. Starthjälp måste ha samma spänning. Huvudströmbrytaren bryter strömmen och minskar brandrisken efter en olycka.
      en: |
        Power passes from the engine through the clutch, gearbox and propeller shaft to the driven axle. A range change divides the gears into a low and a high range. A splitter divides each gear into two half steps.
        The differential lets the driven wheels turn at different speeds in bends. If one wheel slips, you can lock them together with the differential lock. Engage it when the wheels are not spinning, and release it once you have grip. With it engaged, the truck wants to go straight on. With a bogie you can also briefly transfer weight from the tag axle to the driven axle to get moving.
        The electrical system normally has 24 volts from two batteries in series. A jump start needs the same voltage. The main switch cuts the power and reduces the fire risk after a crash.
    image: diagrams/truck-drivetrain
    caption:
      sv: Motor (A), växellåda (B), kardanaxel (C) och slutväxel med differential (D).
      en: Engine (A), gearbox (B), propeller shaft (C) and final drive with differential (D).
    source: vehicle technology
  - type: exerciseRef
    exercise: truck-tech-order-drivetrain
  - type: exerciseRef
    exercise: truck-tech-match-parts
  - type: text
    heading: { sv: Däck och hjul, en: Tyres and wheels }
    body:
      sv: |
        För lågt lufttryck gör däcket varmt, och då kan det explodera. Händer det med ett framdäck ska du hålla hårt i ratten, hålla kursen och sakta in utan att tvärbromsa.
        Två däck i ett dubbelmontage ska ha samma storlek och tryck och vara ungefär lika slitna. Annars bär det ena för mycket. En punktering på det inre syns dåligt, så kontrollera varje däck för sig. En sten mellan däcken kan skada dem eller slungas ut.
        Rostränder kring hjulmuttrarna tyder på att de är lösa. Detsamma gäller en mutterindikator som har vridit sig. Efter ett hjulbyte ska muttrarna efterdras när du har kört en kortare sträcka.
        Från den 10 november till den 10 april ska en tung lastbil ha vinterdäck eller likvärdig utrustning, oavsett väglag. På fram- och drivaxlar krävs märkningen alptopp med snöflinga eller POR, eller dubbdäck. Vid vinterväglag ska mönstret vara minst 5 mm djupt. Snökedjor lägger du i första hand på drivhjulen, innan du kör fast.
      en: |
        Low pressure makes a tyre hot, and it may then burst. If a front tyre does, grip the wheel firmly, hold your course and slow down without braking hard.
        Twin tyres must have the same size and pressure, and similar wear. Otherwise one carries too much. A puncture in the inner one is hard to see, so check each tyre separately. A stone between the tyres can damage them or be flung out.
        Rust streaks around the wheel nuts suggest that they are loose. So does a nut indicator that has turned. After a wheel change, the nuts must be retightened once you have driven a short distance.
        From 10 November to 10 April a heavy truck must have winter tyres or equivalent equipment, whatever the road conditions. Front and driven axles need tyres marked with the mountain and snowflake or POR, or studded tyres. In winter conditions the tread must be at least 5 mm deep. Fit snow chains to the driven wheels first, before you get stuck.
    image: diagrams/truck-twin-stone
    caption: { sv: Titta alltid mellan däcken i ett dubbelmontage., en: Always look between twin tyres. }
    source: 1998:1276 4 kap. 18 b §; TSFS 2009:19; vehicle technology
  - type: text
    heading: { sv: Säkerhetskontrollen, en: The safety check }
    body:
      sv: |
        En tung lastbil ska kontrollbesiktas minst var tolfte månad. Däremellan är det du som måste upptäcka felen. Gör en säkerhetskontroll före varje arbetspass, alltid i samma ordning. Kör inte med ett fel som påverkar säkerheten, vem som än ber dig.
        Prova styrservon genom att dra lätt i ratten medan du startar. Den ska bli lättare att vrida. Lutar bilen på plan mark kan en luftbälg eller fjäder vara trasig, eller lasten ha flyttat sig.
        Kontrollera underkörningsskyddet, som hindrar personbilar från att hamna under flaket. Dörrar, lämmar och bakgavellyft ska vara låsta. Ta bort snö och is från taket, från en ramp eller annan säker plats.
        Se till att lyktor, reflexer och skyltar är hela och rena. Ta reda på var varningstriangel, varselväst och eventuell brandsläckare finns, så att du slipper leta vid en olycka.
      en: |
        A heavy truck must have a roadworthiness test at least every twelve months. In between, you are the one who must find the faults. Do a safety check before every shift, always in the same order. Never drive with a fault that affects safety, whoever asks you to.
        Test the power steering by pulling lightly on the wheel as you start. It should become easier to turn. If the truck leans on level ground, an air bellows or spring may be broken, or the load may have shifted.
        Check the underrun guard, which stops cars going under the body. Doors, drop sides and the tail lift must be locked. Clear snow and ice from the roof, using a gantry or other safe place.
        Make sure that lamps, reflectors and plates are intact and clean. Find out where the warning triangle, high-visibility vest and any fire extinguisher are, so that you need not search after an accident.
    source: 2009:211 6 kap. 6 §; vehicle technology
  - type: imageSeries
    key: truck-tech-walk-around
    title: { sv: Ett varv runt bilen, en: A walk around the truck }
    steps:
      - image: diagrams/truck-check-front
        caption:
          sv: Börja fram. Kontrollera vätskor, läckage, lyktor, rutor, torkare och speglar.
          en: Start at the front. Check fluids, leaks, lamps, windows, wipers and mirrors.
      - image: diagrams/truck-check-wheels
        caption:
          sv: Gå längs sidorna. Se över däck, hjulmuttrar, fjädring och lufttankar.
          en: Walk along the sides. Inspect tyres, wheel nuts, suspension and air tanks.
      - image: diagrams/truck-check-rear
        caption:
          sv: Baktill kontrollerar du lasten, dörrarna, lyften, lyktorna och underkörningsskyddet.
          en: At the rear, check the load, doors, tail lift, lamps and underrun guard.
      - image: diagrams/truck-check-cab
        caption:
          sv: Avsluta i hytten med färdskrivare, varningslampor, styrning och bromsar.
          en: Finish in the cab with the tachograph, warning lamps, steering and brakes.
  - type: exerciseRef
    exercise: truck-tech-match-findings
  - type: text
    style: warning
    body:
      sv: Innan du tippar hytten ska lösa saker plockas ur, dörrarna vara stängda, växeln i friläge och parkeringsbromsen åtdragen. Tippa den helt, och arbeta aldrig under en halvtippad hytt. Hoppa inte ur hytten. Klättra ner vänd mot den, med tre stödpunkter.
      en: Before tilting the cab, remove loose items, close the doors, select neutral and apply the parking brake. Tilt it fully, and never work under a half-tilted cab. Do not jump from the cab. Climb down facing it, with three points of contact.
    source: vehicle technology
  - type: text
    heading: { sv: Sparsam körning, en: Economical driving }
    body:
      sv: |
        Det kostar mycket bränsle att få upp en tung bil i fart. Det viktigaste är därför att slippa stanna. Se långt fram och släpp gasen tidigt. När du motorbromsar med en växel i stängs bränslet av.
        - Håll varvtalet i varvräknarens gröna fält och hoppa över växlar när det går.
        - Släpp gasen strax före ett krön och låt tyngden föra bilen över.
        - Sänk toppfarten. Luftmotståndet växer med kvadraten på farten.
        - Ställ in takspoilern efter skåpets höjd och spänn kapellet.
        - Undvik tomgång. Använd hyttvärmaren under rasten.
        Hastighetsregulatorn stryper motorn vid högst 90 km/h. Den bromsar inte, så i nedförsbackar måste du själv hålla nere farten.
      en: |
        Getting a heavy truck up to speed takes a lot of fuel. What matters most is therefore to avoid stopping. Look far ahead and ease off early. When you engine brake in gear, the fuel is cut off.
        - Keep the revs in the rev counter's green band and skip gears when you can.
        - Ease off just before a crest and let momentum carry the truck over.
        - Lower your top speed. Air resistance grows with the square of the speed.
        - Set the roof deflector to the body's height and tighten the tarpaulin.
        - Avoid idling. Use the cab heater during breaks.
        The speed limiter cuts engine power at no more than 90 km/h. It does not brake, so downhill you must keep the speed down yourself.
    image: diagrams/truck-rev-counter-green
    caption:
      sv: I det gröna fältet drar motorn bra och använder minst bränsle för arbetet.
      en: In the green band the engine pulls well and uses the least fuel for the work.
    source: driving technique; physics; 92/6/EEG art. 3
  - type: videoRef
    film: truck-tech-rolling-to-green
  - type: exerciseRef
    exercise: truck-tech-order-hill
  - type: text
    style: summary
    body:
      sv: |
        - AdBlue har en egen tank och minskar kväveoxiderna.
        - Använd differentialspärren bara för att komma loss.
        - Kontrollera varje däck och alla hjulmuttrar.
        - Vinterdäck krävs 10 november till 10 april, oavsett väglag.
        - Gör säkerhetskontrollen före varje pass.
        - Håll bilen rullande, på lågt varvtal.
      en: |
        - AdBlue has its own tank and reduces nitrogen oxides.
        - Use the differential lock only to get moving.
        - Check every tyre and all the wheel nuts.
        - Winter tyres are required from 10 November to 10 April, whatever the conditions.
        - Do the safety check before every shift.
        - Keep the truck rolling, at low revs.
