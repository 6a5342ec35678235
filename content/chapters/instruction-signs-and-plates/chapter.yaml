order: 40
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/D1-straight-right
title: { sv: 'Påbud, anvisningar och tilläggstavlor', en: Instruction signs and plates }
learningPoints:
  mandatory-extent: A mandatory sign normally applies up to the next junction (2007:90 2 kap. 9 §).
  mandatory-direction: Drive only in the direction of the arrows (2007:90 2 kap. 10 §).
  passing-side: Pass the sign on the side that its arrow shows (2007:90 2 kap. 10 §).
  reserved-paths: A path for some road users is closed to the others (2007:90 2 kap. 9 §).
  instruction-extent: An instruction sign applies until its end sign (2007:90 2 kap. 11 §).
  road-types: Recognise the signs that bring a set of rules with them (2007:90 2 kap. 12 §).
  one-way-and-dead-end: Act on the one-way and no-through-road signs (2007:90 2 kap. 12 §).
  passing-place: Use a passing place to let oncoming traffic by (2007:90 2 kap. 12 §).
  zones: A zone sign applies on every street until the zone ends (2007:90 2 kap. 12 §).
  cameras-and-tolls: Recognise camera enforcement and toll roads (2007:90 2 kap. 12 §).
  low-emission-zone: Know whom a zone concerns and where it ends (1998:1276 4 kap. 22 §; 2007:90 2 kap. 12 §).
  emergency-signs: Use emergency lay-bys and escape routes (2007:90 2 kap. 12 §).
  direction-colours: The colour of a direction sign shows the kind of road or destination (2007:90 2 kap. 14 §).
  road-numbers: Read road numbers, dashed borders and diversion numbers (2007:90 2 kap. 17 §).
  finding-the-way: Choose a route from direction signs (2007:90 2 kap. 17 §).
  service-signs: Find parking and services from their symbols (2007:90 2 kap. 17 §).
  lane-signs: Act on signs that show lanes ending, joining or closed (2007:90 2 kap. 17 §).
  distance-and-stretch: Tell a distance plate from a length plate (2007:90 2 kap. 30 §).
  arrow-plates: Read direction and extent arrows (2007:90 2 kap. 30 §).
  time-plates: Read black, bracketed and red times (2007:90 2 kap. 30 §).
  vehicle-plates: Symbol, weight and width plates concern particular vehicles (2007:90 2 kap. 30 §).
  disability-plates: Recognise the plates for impaired sight and hearing (2007:90 2 kap. 30 §).
  combined-plates: A plate below several signs applies to all of them (2007:90 2 kap. 2 §).
  devices: Follow chevrons, obstacle markers and light arrows (2007:90 5 kap. 1 §).
blocks:
  - type: text
    heading: { sv: Påbud visar vad du måste, en: Mandatory signs show what you must do }
    body:
      sv: |
        Påbudsmärken är runda och blå. De gäller normalt till nästa korsning, om inte ett slutmärke med rött streck kommer tidigare.
        Vid Påbjuden körriktning får du bara köra dit pilen pekar. Finns två pilar väljer du en av dem. Märket säger inget om vem som ska väja.
        En pil snett nedåt betyder Påbjuden körbana. Den visar på vilken sida du ska passera märket, inte att du ska svänga. Med två sådana pilar får du välja sida.
      en: |
        Mandatory signs are round and blue. They normally apply up to the next junction, unless an end sign with a red stripe comes first.
        At a Mandatory direction sign you may go only where the arrow points. With two arrows, choose either one. The sign says nothing about who gives way.
        An arrow pointing diagonally down means Pass on the side shown. It tells you which side of the sign to pass, not to turn. With two such arrows you may choose.
    image: diagrams/instruction-four-arrows
    caption:
      sv: 'A: passera till höger. B: enkelriktat. C: kör åt höger. D: kör rakt fram eller åt höger.'
      en: 'A: pass on the right. B: one-way. C: go right. D: go straight on or right.'
    source: 2007:90 2 kap. 9 §; 2007:90 2 kap. 10 §
  - type: exerciseRef
    exercise: instruction-only-way-out
  - type: text
    body:
      sv: |
        En bana som är påbjuden för vissa är förbjuden för andra, som bara får korsa den. Gångbanan är till för gående. Cykelbanan är till för cykel och tvåhjulig moped klass II, om ingen tavla säger Ej moped. Moped klass I får inte köra där.
        Står gående och cykel över varandra på märket delar de på samma yta. Med ett streck emellan har de varsin sida. En buss på märket betyder kollektivkörfält.
      en: |
        A path that is reserved for some is closed to others, who may only cross it. A pavement is for pedestrians. A cycle path is for bicycles and two-wheeled class II mopeds, unless a plate says Ej moped (no mopeds). Class I mopeds may not use it.
        If the sign shows pedestrians above a bicycle, they share one surface. With a line between them, each has a side. A bus on the sign means a bus lane.
    source: 2007:90 2 kap. 9 §; 2007:90 2 kap. 10 §; 1998:1276 3 kap. 6 §
  - type: text
    heading: { sv: Anvisningar visar var du är, en: Instruction signs show where you are }
    body:
      sv: |
        Anvisningsmärken gäller normalt tills ett slutmärke kommer, alltså även efter korsningar. Flera av dem för med sig ett helt paket av regler: motorväg, motortrafikled, gågata, gångfartsområde, cykelgata och tättbebyggt område. En blå skylt med bara ett ortnamn ändrar däremot inga regler.
      en: |
        Instruction signs normally apply until an end sign, so they continue past junctions. Several bring a whole set of rules with them: motorway, expressway, pedestrian street, walking-speed area, cycle street and built-up area. A blue sign with just a place name, however, changes no rules.
    image: diagrams/instruction-four-roads
    caption:
      sv: A är motorväg, B gångfartsområde, C gågata och D motortrafikled.
      en: A is a motorway, B a walking-speed area, C a pedestrian street and D an expressway.
    source: 2007:90 2 kap. 11 §; 2007:90 2 kap. 12 §; 2007:90 2 kap. 17 §
  - type: text
    body:
      sv: |
        - Enkelriktad trafik: alla fordon kör i pilens riktning.
        - Återvändsväg: du får köra in men kommer inte igenom.
        - Mötesplats, ett vitt M: här släpper du fram mötande på smal väg.
        - Områdesmärke, ett märke i en fyrkantig ram: gäller på alla gator tills området slutar.
        - Kamera: trafiken kan övervakas automatiskt. Hand med mynt: du ska betala avgift eller skatt.
        - Miljözon: klass 1 ställer krav på tunga lastbilar och bussar, klass 2 på personbilar och andra lätta bilar och klass 3 på båda grupperna. Zonen slutar vid sitt slutmärke eller där det tättbebyggda området upphör.
        - Nöduppställningsplats: för haveri och motorstopp, inte för pauser.
        - Utrymningsväg: visar gående riktningen och avståndet till en nödutgång.
      en: |
        - One-way traffic: all vehicles travel in the arrow's direction.
        - No through road: you may enter but cannot get through.
        - Passing place, a white M: let oncoming traffic by here on a narrow road.
        - Zone, a sign in a square frame: applies on every street until the zone ends.
        - Camera: traffic may be monitored automatically. Hand with coins: you must pay a fee or tax.
        - Low emission zone: class 1 sets requirements for heavy trucks and buses, class 2 for cars, light trucks and light buses, and class 3 for both groups. The zone ends at its end sign or where the built-up area ends.
        - Emergency lay-by: for breakdowns, not for breaks.
        - Escape route: shows pedestrians the direction and distance to an emergency exit.
    source: 2007:90 2 kap. 12 §; 1998:1276 4 kap. 22 §
  - type: videoRef
    film: instruction-passing-place
  - type: text
    heading: { sv: Hitta rätt, en: Finding your way }
    body:
      sv: |
        Vägvisarens färg visar vart den leder. Blått är allmän väg, grönt motorväg eller motortrafikled och gult med röd kant enskild väg. Vitt är lokala mål, brunt turistmål och orange tillfällig omledning. Siffran efter ett ortnamn är kilometer, och en siffra i en ram är ett vägnummer.
        Är ramen streckad leder vägen till den vägen. Ett blått nummer på vit botten visar en permanent omledningsväg. Orter inom en klammer når du genom att följa skyltarna mot orten under klammern. Ett rött kryss betyder att vägvisningen tillfälligt inte gäller.
        Orienteringstavlan kommer i god tid före en korsning eller avfart och kan visa en väg runt ett svängförbud. Den sneda avfartsvisaren står där avfarten börjar.
        Svarta symboler i blå ram visar service, som drivmedel och laddning. Ett P med plustecken visar en infartsparkering, där du kan byta till kollektivtrafik. T står för tunnelbana.
      en: |
        A direction sign's colour shows where it leads. Blue is a public road, green a motorway or expressway, and yellow with a red border a private road. White is for local destinations, brown for tourist sites and orange for temporary diversions. A figure after a place name is kilometres, and a figure in a frame is a road number.
        A dashed frame means that your road leads to that road. A blue number on white shows a permanent diversion route. To reach places inside a bracket, follow the signs for the place below it. A red cross means that the direction temporarily does not apply.
        An advance direction sign comes well before a junction or exit, and may show a way round a turning ban. The slanted exit sign stands where the exit begins.
        Black symbols in a blue frame show services, such as fuel and charging. A P with a plus sign shows a park and ride, where you can change to public transport. T stands for the metro.
    image: diagrams/instruction-four-colours
    caption:
      sv: A leder till allmän väg, B till enskild väg, C till motorväg eller motortrafikled och D till ett lokalt mål.
      en: A leads to a public road, B a private road, C a motorway or expressway and D a local destination.
    source: 2007:90 2 kap. 14 §; 2007:90 2 kap. 17 §; 2007:90 5 kap. 1 §
  - type: exerciseRef
    exercise: instruction-signs-along-the-way
  - type: text
    body:
      sv: |
        På körfältsmärken är varje pil ett körfält. Går två pilar ihop tar ett körfält slut. Fortsätter en anslutande pil för sig själv får den trafiken ett eget körfält. Orange märken visar tillfälliga avstängningar. Är ditt enda körfält avstängt har du hindret på din sida och väntar på mötande, om inget annat anges.
      en: |
        On lane signs, each arrow is a lane. Where two arrows merge, a lane ends. If a joining arrow continues on its own, that traffic gets its own lane. Orange signs show temporary closures. If your only lane is closed, the obstacle is on your side and you wait for oncoming traffic, unless directed otherwise.
    source: 2007:90 2 kap. 17 §; 1998:1276 3 kap. 30 §
  - type: videoRef
    film: instruction-lane-closed
  - type: exerciseRef
    exercise: instruction-closed-lane-order
  - type: text
    heading: { sv: 'Tilläggstavlor: var och för vem', en: 'Additional plates: where and for whom' }
    body:
      sv: |
        En tilläggstavla hör till märket ovanför. Sitter flera märken direkt över varandra gäller tavlan dem alla.
        - Ett ensamt mått är avståndet dit. Två mått, som 200–800 m, visar var en sträcka börjar och slutar, räknat från märket.
        - En böjd pil visar åt vilket håll det som märket anger finns. En pil nedåt visar att det slutar.
        - En fordonssymbol gör att märket bara gäller sådana fordon.
        - Ett tontal gäller fordon med högre totalvikt än så, hur lite last de än har.
        - Ett mått mellan pilspetsar är den fria bredden.
        - Fem prickar i rad betyder att personer med nedsatt syn är vanliga här. Tre prickar i en ring betyder nedsatt hörsel.
      en: |
        An additional plate belongs to the sign above it. If several signs are directly above one another, the plate applies to them all.
        - A single measurement is the distance to go. Two, such as 200–800 m, show where a stretch starts and ends, counted from the sign.
        - A bent arrow shows in which direction the sign's subject lies. A downward arrow shows that it ends.
        - A vehicle symbol limits the sign to such vehicles.
        - A figure in tonnes covers vehicles with a higher total weight, however little they carry.
        - A measurement between arrowheads is the clear width.
        - Five dots in a row mean that visually impaired people are common here. Three dots in a ring mean impaired hearing.
    source: 2007:90 2 kap. 2 §; 2007:90 2 kap. 30 §
  - type: exerciseRef
    exercise: instruction-plate-meanings
  - type: text
    heading: { sv: 'Tilläggstavlor: när', en: 'Additional plates: when' }
    body:
      sv: |
        - Svarta eller vita siffror gäller vardagar, utom vardag före sön- och helgdag. Oftast är det måndag till fredag.
        - Siffror inom parentes gäller vardag före sön- och helgdag. Oftast är det lördag.
        - Röda siffror gäller söndagar och helgdagar.
        Saknas tider för en sorts dag gäller märket inte då. En tid som går över midnatt fortsätter in på nästa dag. Står en veckodag utskriven gäller tiden den dagen, även om den är en helgdag.
      en: |
        - Black or white figures apply on weekdays, except the day before a Sunday or public holiday. That is usually Monday to Friday.
        - Figures in brackets apply on a weekday before a Sunday or public holiday. That is usually Saturday.
        - Red figures apply on Sundays and public holidays.
        If no times are given for a kind of day, the sign does not apply then. A period that passes midnight continues into the next day. If a day of the week is named, the times apply that day, even on a public holiday.
    source: 2007:90 2 kap. 30 §
  - type: imageSeries
    key: instruction-reading-a-time-plate
    title: { sv: Läs en tidstavla rad för rad, en: Read a time plate line by line }
    steps:
      - image: signs/C3
        caption: { sv: Utan tavla gäller förbudet dygnet runt alla dagar., en: Without a plate the ban applies all day every day. }
      - image: signposts/instruction-ban-weekdays
        caption: { sv: Nu gäller det bara 7–19. En vanlig vecka är det måndag till fredag., en: Now it applies only from 7 to 19. In a normal week that is Monday to Friday. }
      - image: signposts/instruction-ban-with-saturday
        caption: { sv: Parentesen lägger till 9–15 på vardag före sön- och helgdag., en: The brackets add 9 to 15 on a weekday before a Sunday or public holiday. }
      - image: signposts/instruction-ban-all-days
        caption: { sv: De röda siffrorna lägger till 11–14 på sön- och helgdagar., en: The red figures add 11 to 14 on Sundays and public holidays. }
  - type: text
    style: tip
    body:
      sv: |
        Fråga först om dagen är röd i almanackan. Fråga sedan om morgondagen är det. Två nej betyder att siffrorna utan parentes gäller.
      en: |
        First ask whether today is a Sunday or public holiday. Then ask whether tomorrow is. Two noes mean that the plain figures apply.
    source: 2007:90 2 kap. 30 §
  - type: exerciseRef
    exercise: instruction-which-line-today
  - type: text
    heading: { sv: Skärmar och pilar, en: Markers and arrows }
    body:
      sv: |
        Markeringspilar visar att vägen svänger kraftigt. Vid en skärm med sneda fält kör du på den sida som de gula fälten lutar ner mot. Är fälten vågräta får du välja sida. En liggande skärm markerar ett hinder eller en avstängning. Röd botten i stället för blå betyder vägarbete eller något annat tillfälligt.
        En gul ljuspil visar på vilken sida du ska passera. Avfartsskärmen står där en avfart skiljer sig från vägen.
      en: |
        Chevrons show that the road turns sharply. At a marker with diagonal stripes, pass on the side that the yellow stripes slope down towards. If the stripes are level, choose either side. A wide, low marker shows an obstacle or a closure. A red background instead of blue means roadworks or something else temporary.
        An amber light arrow shows which side to pass. The exit marker stands where an exit splits from the road.
    image: diagrams/instruction-four-devices
    caption:
      sv: 'A: skarp sväng åt höger. B: passera till vänster. C: hinder. D: avfart.'
      en: 'A: sharp turn to the right. B: pass on the left. C: obstacle. D: exit.'
    source: 2007:90 5 kap. 1 §
  - type: text
    style: summary
    body:
      sv: |
        - Påbud gäller normalt till nästa korsning och anvisningar till slutmärket.
        - Vägvisarens färg visar vilken sorts väg eller mål det är.
        - Ett mått är ett avstånd. Två mått är en sträcka.
        - Parentes gäller vardag före sön- och helgdag. Rött gäller sön- och helgdag.
        - Passera en skärm där de gula fälten lutar ner.
      en: |
        - Mandatory signs normally apply to the next junction, instruction signs to their end sign.
        - A direction sign's colour shows the kind of road or destination.
        - One measurement is a distance. Two are a stretch.
        - Brackets mean a weekday before a Sunday or public holiday. Red means Sundays and public holidays.
        - Pass a marker where the yellow stripes slope down.
    source: 2007:90 2 kap. 9 §; 2007:90 2 kap. 11 §; 2007:90 2 kap. 14 §; 2007:90 2 kap. 30 §; 2007:90 5 kap. 1 §
