order: 410
subjectArea: environment
categories: [car, truck, motorcycle, moped]
icon: signs/H3
title: { sv: Sparsam körning, en: Eco-driving }
learningPoints:
  benefits: Eco-driving saves fuel and wear and gives larger safety margins.
  anticipation: Look far ahead and release the throttle early to avoid stops.
  following-distance: A larger gap allows an even speed.
  safety-first: Rules and safety take precedence over saving fuel (1998:1276 2 kap. 1 §).
  engine-braking: A modern engine cuts the fuel during engine braking but not in neutral.
  hills: Use the slope uphill, at the crest and downhill.
  gears: Accelerate briskly, change up early and use a high gear without labouring the engine.
  speed: Air resistance grows with the square of the speed, while the time gained is small.
  drag-and-weight: Exterior load and extra weight raise consumption.
  tyres: Tyre pressure and tyre choice affect rolling resistance.
  equipment-and-service: Climate control, electrical equipment and poor maintenance cost fuel.
  cold-starts: Cold starts are dirty; combine errands and drive off at once.
  engine-heater: When and for how long to use an engine heater.
  idling: Local regulations usually limit idling to one minute, except in traffic.
  electric-driving: Speed, regeneration and heating decide an electric vehicle's range.
  travel-choices: Choice of transport, route, time and vehicle.
blocks:
  - type: text
    heading: { sv: Planera och håll fordonet rullande, en: Plan ahead and keep rolling }
    body:
      sv: |
        Det går åt mycket energi för att få upp farten. När du bromsar blir den energin värme i bromsarna. Sparsam körning handlar därför mest om att slippa onödiga stopp. Du sparar bränsle, däck och bromsar och får större marginaler, utan att resan behöver ta längre tid.
        - Titta långt fram. Släpp gasen tidigt före rödljus, köer, farthinder, svängar och lägre hastighetsgränser.
        - Anpassa farten före en cirkulationsplats, så att du kan rulla in i en lucka.
        - Håll avstånd. Då behöver du inte bromsa varje gång fordonet framför gör det.
      en: |
        Gaining speed takes a lot of energy. When you brake, that energy becomes heat in the brakes. Eco-driving is therefore mostly about avoiding needless stops. You save fuel, tyres and brakes and get larger margins, and the journey need not take longer.
        - Look far ahead. Release the throttle early before red lights, queues, speed humps, turns and lower speed limits.
        - Adjust your speed before a roundabout so that you can roll into a gap.
        - Keep your distance. Then you need not brake every time the vehicle ahead does.
    image: scenes/eco-red-light-ahead
    caption:
      sv: A släpper gasen redan här. Då kan det hinna bli grönt innan A måste stanna.
      en: A releases the throttle here. The light may then turn green before A has to stop.
    source: driving technique
  - type: videoRef
    film: eco-rolling-to-green
  - type: videoRef
    film: eco-gap-evens-speed
  - type: exerciseRef
    exercise: eco-find-early-clue
  - type: text
    style: warning
    body:
      sv: |
        Säkerheten och reglerna går före bränslet. Vid stopplikt ska du stanna helt, även om vägen är tom. Bromsa när sikten är skymd och när du har väjningsplikt.
      en: |
        Safety and the rules come before fuel. Where you have a duty to stop, stop completely even if the road is empty. Brake when your view is blocked and when you must give way.
    source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 15 §; 2007:90 2 kap. 6 §
  - type: videoRef
    film: eco-rolling-into-roundabout
  - type: text
    heading: { sv: Motorbromsa och använd backarna, en: Use engine braking and the hills }
    body:
      sv: |
        Du motorbromsar när du släpper gasen helt med en växel i och utan att koppla ur. En modern motor med bränsleinsprutning stänger då av bränslet. Växla ner innan varvtalet närmar sig tomgång, för då börjar motorn få bränsle igen.
        Rullar du i friläge eller med urkopplad koppling behöver motorn bränsle för att hålla igång. Du förlorar också motorbromsen.
        Håll jämn gas i en uppförsbacke och låt hellre farten sjunka lite än att öka den. Lätta på gasen strax före krönet. Utför låter du lutningen göra jobbet och motorbromsar så att farten inte blir för hög.
      en: |
        You use engine braking when you release the throttle fully, in gear and with the clutch engaged. A modern fuel-injected engine then cuts off the fuel. Change down before the revs approach idle, because then the fuel starts to flow again.
        If you coast in neutral or with the clutch disengaged, the engine needs fuel to keep running. You also lose engine braking.
        Keep a steady throttle uphill, and let your speed drop a little rather than increase it. Ease off just before the crest. Downhill, let the slope do the work and use engine braking to keep your speed in check.
    source: driving technique
  - type: imageSeries
    key: eco-over-a-hill
    title: { sv: Sparsamt över en backe, en: Over a hill economically }
    steps:
      - image: diagrams/eco-hill-approach
        caption:
          sv: Ha rätt fart redan före backen, inom hastighetsgränsen. Stapeln visar förbrukningen.
          en: Reach the right speed before the hill, within the speed limit. The bar shows consumption.
      - image: diagrams/eco-hill-climb
        caption:
          sv: Håll jämn gas uppför. Det gör inget om farten sjunker lite.
          en: Keep a steady throttle uphill. It does not matter if your speed drops a little.
      - image: diagrams/eco-hill-crest
        caption:
          sv: Lätta på gasen strax före krönet och rulla över.
          en: Ease off just before the crest and roll over it.
      - image: diagrams/eco-hill-descent
        caption:
          sv: Släpp gasen helt med växeln i. En modern motor bromsar då utan att dra bränsle.
          en: Release the throttle fully and stay in gear. A modern engine then brakes without using fuel.
  - type: exerciseRef
    exercise: eco-order-red-light
  - type: text
    heading: { sv: Växla upp tidigt, en: Change up early }
    body:
      sv: |
        En motor arbetar effektivast på ganska låga varv. Har fordonet manuell växellåda använder du ettan bara för att komma i rullning. Accelerera bestämt, utan full gas, och växla upp tidigt. I en personbil passar det ofta vid omkring 2 000 varv per minut, och du kan hoppa över växlar, till exempel från trean till femman.
        Kör sedan på den högsta växel där motorn går jämnt. Om den hackar eller vibrerar växlar du ner. Med automatlåda väljer du ekoläget och undviker att ge full gas, eftersom lådan då växlar ner.
      en: |
        An engine is most efficient at fairly low revs. With a manual gearbox, use first gear only to get moving. Accelerate briskly, without full throttle, and change up early. In a car, around 2,000 revs per minute often suits, and you can skip gears, for example from third to fifth.
        Then use the highest gear in which the engine runs smoothly. If it judders or vibrates, change down. With an automatic, choose eco mode and avoid full throttle, which makes the gearbox change down.
    source: driving technique
  - type: text
    heading: { sv: Farten kostar, en: Speed has a cost }
    body:
      sv: |
        Dubbel fart ger fyra gånger så stort luftmotstånd. I hög fart är det luften som kräver mest energi, så där sparar du mycket på att sakta ner lite. Tidsvinsten av att köra fort är liten: en mil tar 7,5 minuter i 80 km/h och 6 minuter och 40 sekunder i 90 km/h.
        Jämn fart drar mindre än ryckig körning med många omkörningar. En farthållare hjälper på plan väg, men i backar gasar en enkel farthållare mer än vad som behövs.
      en: |
        Twice the speed gives four times the air resistance. At high speed the air takes most of the energy, so slowing down a little saves a lot. Driving fast gains little time: 10 km takes 7.5 minutes at 80 km/h and 6 minutes 40 seconds at 90 km/h.
        A steady speed uses less than uneven driving with frequent overtaking. Cruise control helps on level roads, but on hills a basic system uses more throttle than is needed.
    image: diagrams/eco-air-resistance
    caption:
      sv: Jämfört med 40 km/h är luftmotståndet fyra gånger så stort i 80 och nio gånger så stort i 120.
      en: Compared with 40 km/h, air resistance is four times as great at 80 and nine times as great at 120.
    source: physics
  - type: text
    heading: { sv: 'Last, däck och skötsel', en: 'Load, tyres and maintenance' }
    body:
      sv: |
        - Takbox, lasthållare och yttre väskor ökar luftmotståndet även när de är tomma. Ta av dem när de inte används och lasta helst inuti fordonet.
        - Onödig vikt kostar mest när du accelererar ofta eller kör uppför.
        - För lågt lufttryck i däcken ökar rullmotståndet och slitaget. Följ tillverkarens värden.
        - Däck till bil och lastbil har en EU-märkning. Pumpen visar rullmotstånd, regnmolnet våtgrepp och högtalaren buller. A är bäst.
        - Luftkonditionering och eluppvärmda rutor och säten tar energi från motorn. Öppna fönster ökar luftmotståndet i hög fart.
        - Regelbunden service håller förbrukningen och utsläppen nere. Ökar förbrukningen utan förklaring bör du söka felet.
      en: |
        - Roof boxes, racks and panniers add air resistance even when empty. Remove them when not in use, and load inside the vehicle if you can.
        - Needless weight costs most when you accelerate often or drive uphill.
        - Low tyre pressure increases rolling resistance and wear. Follow the manufacturer's figures.
        - Car and truck tyres have an EU label. The pump shows rolling resistance, the rain cloud wet grip and the loudspeaker noise. A is best.
        - Air conditioning and heated windows and seats take energy from the engine. Open windows add air resistance at high speed.
        - Regular servicing keeps consumption and emissions down. If consumption rises for no clear reason, look for the fault.
    image: diagrams/eco-tyre-labels
    caption:
      sv: Däck 1 har bäst våtgrepp, däck 2 rullar lättast och däck 3 är tystast.
      en: Tyre 1 has the best wet grip, tyre 2 rolls most easily and tyre 3 is quietest.
    source: vehicle technology; EU 2020/740
  - type: exerciseRef
    exercise: eco-match-energy-losses
  - type: text
    heading: { sv: Kallstart och tomgång, en: Cold starts and idling }
    body:
      sv: |
        En kall motor drar mer, slits mer och ger smutsigare avgaser. Samla därför dina ärenden till en tur. Gör dig klar innan du startar och kör sedan lugnt iväg direkt. Motorn blir varm fortare av körning än av tomgång.
        En motorvärmare gör nytta redan när det är kallare än ungefär +10 °C. En elektrisk värmare behöver cirka en timme vid 0 °C och en och en halv timme vid −15 °C. Använd timer, för längre tid slösar bara el.
        Kommunen bestämmer hur länge motorn får gå på tomgång. Oftast är gränsen en minut. Den gäller inte när trafiken tvingar dig att stå stilla, som i en kö. Stäng ändå av vid längre väntan, till exempel vid en broöppning. Låt start- och stoppautomatiken vara på om fordonet har en.
      en: |
        A cold engine uses more fuel, wears faster and gives dirtier exhaust, so combine your errands into one trip. Get ready before you start, then drive off gently at once. Driving warms the engine faster than idling.
        An engine heater helps as soon as it is colder than about +10 °C. An electric heater needs about an hour at 0 °C and an hour and a half at −15 °C. Use a timer, as any longer just wastes electricity.
        The municipality decides how long an engine may idle. The limit is usually one minute. It does not apply when traffic holds you up, as in a queue. Still switch off for a longer wait, such as a bridge opening. If the vehicle has a stop-start system, leave it on.
    image: diagrams/eco-engine-heater
    caption:
      sv: Ju kallare det är, desto längre behöver motorvärmaren vara på.
      en: The colder it is, the longer the engine heater needs to be on.
    source: vehicle technology; 1998:899 40 §
  - type: exerciseRef
    exercise: eco-order-cold-morning
    categories: [car, truck]
  - type: text
    heading: { sv: Sparsamt med el, en: Saving electricity }
    body:
      sv: |
        Lägre och jämnare fart ger ett elfordon längre räckvidd. Många elfordon laddar batteriet när de bromsar med elmotorn, men en del av energin går ändå förlorad. Sakta in tidigt och mjukt, så att hjulbromsarna inte behövs. Kyla kortar räckvidden. Värm därför kupén medan laddkabeln sitter i.
      en: |
        A lower, steadier speed gives an electric vehicle more range. Many electric vehicles charge the battery when they brake with the motor, but some energy is still lost. Slow down early and gently so that the wheel brakes are not needed. Cold shortens the range, so heat the cabin while the vehicle is still plugged in.
    source: vehicle technology
  - type: text
    heading: { sv: Välj resan, en: Choose your journey }
    body:
      sv: |
        Mest sparar du på den körning som inte blir av. Gå eller cykla korta sträckor och ta tåg eller buss på längre. Samåkning minskar utsläppet per person kraftigt.
        Bestäm vägen i förväg och undvik rusningstid. En väg med jämnt flyt drar mindre än en lika lång med många stopp. Välj inte ett större eller starkare fordon än du behöver till vardags. Ett större kan du hyra eller boka i en bilpool.
      en: |
        You save most on the drive you do not make. Walk or cycle short distances, and take the train or bus for longer ones. Sharing a ride sharply cuts emissions per person.
        Decide your route beforehand and avoid the rush hour. A free-flowing route uses less than an equally long one with many stops. Do not choose a larger or more powerful vehicle than you need every day. You can hire a larger one or book it from a car club.
    source: environmental science
  - type: text
    style: tip
    body:
      sv: |
        Följ din förbrukning. Dela antalet liter med antalet kilometer och multiplicera med 100. Har du tankat 30 liter efter 500 km drar fordonet 6 liter per 100 km.
      en: |
        Track your consumption. Divide the litres by the kilometres and multiply by 100. If you fill up with 30 litres after 500 km, the vehicle uses 6 litres per 100 km.
  - type: text
    style: summary
    body:
      sv: |
        - Titta långt fram, håll avstånd och undvik onödiga stopp.
        - Motorbromsa, växla upp tidigt och håll jämn, måttlig fart.
        - Ha rätt lufttryck och ta bort last som inte behövs.
        - Undvik kallstarter och tomgång.
        - Säkerheten går före sparsamheten.
      en: |
        - Look far ahead, keep your distance and avoid needless stops.
        - Use engine braking, change up early and keep a steady, moderate speed.
        - Keep the right tyre pressure and remove load you do not need.
        - Avoid cold starts and idling.
        - Safety comes before economy.
