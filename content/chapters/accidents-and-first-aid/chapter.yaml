order: 260
subjectArea: safety
categories: [car, truck, motorcycle, moped]
icon: signs/A41
title: { sv: Olyckor och första hjälpen, en: Accidents and first aid }
learningPoints:
  first-on-scene: Survey, warn, call and help, with your own safety first (first aid).
  warning-others: Warn other traffic early, with a triangle where required (1998:1276 3 kap. 57 §).
  emergency-call: Call 112 and say where and what has happened (first aid).
  life-threatening-position: Move a casualty only when staying is life-threatening (first aid).
  priorities: Airway and breathing come first, and quiet casualties before loud ones (first aid).
  breathing: Open the airway, check breathing and use the recovery position (first aid).
  resuscitation: Give 30 compressions and 2 breaths when breathing is not normal (first aid).
  bleeding: Stop heavy bleeding with direct pressure (first aid).
  shock: Recognise and treat circulatory shock (first aid).
  head-and-neck: Keep the head still and leave a helmet on unless breathing requires otherwise (first aid).
  fire-and-dangerous-goods: Prevent fire and keep away from dangerous goods (first aid).
  duty-to-stay: Everyone involved stays, helps and gives name and address (1998:1276 2 kap. 8 §).
  property-damage: Notify the owner or the police of damaged property (1998:1276 2 kap. 8 §).
  reporting-injury: Notify the police of an injury that is not minor (1998:1276 2 kap. 8 §).
  moving-vehicles: Move vehicles, except after death or serious injury (1998:1276 2 kap. 8 §).
  leaving-the-scene: Leaving the scene is an offence regardless of fault (1951:649 5 §).
  passing-an-accident: Pass an accident slowly without hindering the rescue (1998:1276 3 kap. 15 §).
  vision-zero: Nobody should be killed or seriously injured in traffic (traffic psychology).
blocks:
  - type: text
    heading: { sv: Först på plats, en: First on the scene }
    body:
      sv: |
        De första minuterna kan avgöra om någon överlever. Du behöver inte vara expert, men du får inte själv bli nästa skadade.
        - Överblicka. Hur många är skadade? Finns det brand, läckage eller trafik som hotar?
        - Varna. Ställ ditt fordon säkert, slå på varningsblinkers och ta på reflexväst om du har en.
        - Larma 112. Berätta var du är, vad som har hänt och hur många som är skadade. Lägg inte på, för operatören hjälper dig.
        - Ge första hjälpen.
        Är ni flera delar ni på uppgifterna. Peka ut en bestämd person som ska ringa, annars tror alla att någon annan gör det. Oskadda väntar långt från körbanan, helst bakom ett räcke.
      en: |
        The first minutes can decide whether someone survives. You need not be an expert, but you must not become the next casualty.
        - Survey the scene. How many are hurt? Is there a threat from fire, leaks or traffic?
        - Warn. Position your vehicle safely, switch on the hazard lights and put on a reflective vest if you have one.
        - Call 112. Say where you are, what has happened and how many are hurt. Do not hang up, as the operator will guide you.
        - Give first aid.
        If there are several of you, share the tasks. Point out one particular person to call, or everyone will think that someone else is doing it. Uninjured people wait well away from the carriageway, preferably behind a barrier.
    source: first aid; 1998:1276 3 kap. 57 §
  - type: videoRef
    film: accident-first-on-scene
  - type: text
    categories: [car, truck]
    body:
      sv: |
        Har bilen blivit stående på körbanan eller vägrenen där den är till fara eller hinder, till exempel vid ett krön, i en skymd kurva, i en tunnel eller på motorväg, ska du sätta ut varningstriangel om hastighetsgränsen är över 50 km/h. Ställ den så att andra varnas i god tid, gärna 50 till 100 meter bort och före krönet eller kurvan. Varningsblinkers ersätter inte triangeln. Den krävs också, oavsett hastighetsgräns, när bilen står parkerad på körbanan och är svår att se i tid.
      en: |
        If your vehicle is stranded on the carriageway or hard shoulder where it is a danger or an obstruction, such as at a crest, in a blind bend, in a tunnel or on a motorway, you must put out a warning triangle if the speed limit is above 50 km/h. Place it so that others are warned in good time, preferably 50 to 100 metres away and before the crest or bend. Hazard lights do not replace the triangle. It is also required, whatever the speed limit, when the vehicle is parked on the carriageway and is hard to see in time.
    source: 1998:1276 3 kap. 57 §
    image: diagrams/accident-triangle
    caption:
      sv: Triangeln ska synas före krönet, medan det fortfarande finns tid att bromsa.
      en: The triangle must be seen before the crest, while there is still time to brake.
  - type: exerciseRef
    exercise: accident-unsafe-place
  - type: text
    heading: { sv: Det viktigaste först, en: First things first }
    body:
      sv: |
        Minnesregeln L-ABC ger ordningen: livsfarligt läge, andning, blödning och cirkulationssvikt, som också kallas chock. Gå först till den som är tyst. Den som ropar andas. En blödning som sprutar eller forsar kan döda på några minuter, så den stoppar du genast.
        Flytta en skadad bara om läget är livsfarligt, som vid brand, eller om det behövs för andningen. Annars kan du förvärra en skada i nacke eller rygg. Be en vaken person med ont i nacken att vara stilla, och stöd huvudet. Låt en hjälm sitta kvar om personen är vaken och andas. Ta av den försiktigt om det krävs för att få fri luftväg eller ge hjärt-lungräddning.
      en: |
        The Swedish memory aid L-ABC gives the order: life-threatening position, airway and breathing, bleeding, and circulatory shock. Go first to anyone who is quiet. Someone who is shouting is breathing. Bleeding that spurts or gushes can kill within minutes, so stop it at once.
        Move a casualty only if their position is life-threatening, as in a fire, or if their breathing requires it. Otherwise you may worsen a neck or back injury. Ask a conscious person with neck pain to keep still, and support the head. Leave a helmet on if the person is conscious and breathing. Remove it carefully if that is needed to open the airway or give resuscitation.
    source: first aid
  - type: exerciseRef
    exercise: accident-order-labc
  - type: text
    heading: { sv: Andning, en: Breathing }
    body:
      sv: |
        Tala till personen och ta försiktigt i axlarna. Får du inget svar öppnar du luftvägen: lyft hakan och böj huvudet försiktigt bakåt. Se, lyssna och känn efter andning i högst tio sekunder.
        - Andas personen normalt lägger du hen i stabilt sidoläge, så att tunga, blod och kräkningar inte täpper till. Stanna kvar och kontrollera andningen.
        - Andas personen inte, eller bara med enstaka suckar, larmar du och startar hjärt-lungräddning, HLR.
        Lägg en vuxen på rygg på hårt underlag. Tryck 30 gånger mitt på bröstet, 5 till 6 centimeter djupt och 100 till 120 gånger i minuten. Ge sedan 2 inblåsningar. Kan du inte blåsa trycker du utan paus. Fortsätt tills någon tar över eller personen andas normalt. En hjärtstartare får användas av alla och säger själv vad du ska göra.
      en: |
        Speak to the person and gently grip their shoulders. If there is no response, open the airway: lift the chin and gently tilt the head back. Look, listen and feel for breathing for no more than ten seconds.
        - If they are breathing normally, put them in the recovery position, so that the tongue, blood or vomit cannot block the airway. Stay and keep checking the breathing.
        - If they are not breathing, or only giving occasional gasps, call for help and start cardiopulmonary resuscitation, CPR.
        Lay an adult on their back on a firm surface. Press 30 times on the centre of the chest, 5 to 6 centimetres deep and 100 to 120 times a minute. Then give 2 rescue breaths. If you cannot give breaths, press without pausing. Continue until someone takes over or the person breathes normally. Anyone may use a defibrillator, and it tells you what to do.
    source: first aid
    image: diagrams/accident-cpr
    caption:
      sv: "HLR på en vuxen: 30 tryck och 2 inblåsningar, om och om igen."
      en: "CPR on an adult: 30 compressions and 2 breaths, over and over."
  - type: text
    body:
      sv: |
        För stabilt sidoläge lägger du personens närmaste arm rakt ut och den andra handen mot kinden. Böj det bortre knät och rulla personen mot dig utan att vrida nacken. Böj huvudet lätt bakåt, med munnen snett nedåt.
      en: |
        For the recovery position, place the person's nearer arm straight out and their other hand against their cheek. Bend the far knee and roll the person towards you without twisting the neck. Tilt the head back slightly, with the mouth angled downwards.
    source: first aid
    image: diagrams/accident-recovery
    caption:
      sv: Stabilt sidoläge sett uppifrån. Handen stöder huvudet och det böjda benet hindrar kroppen från att rulla.
      en: The recovery position from above. The hand supports the head and the bent leg stops the body rolling.
  - type: text
    heading: { sv: Blödning och cirkulationssvikt, en: Bleeding and shock }
    body:
      sv: |
        Stoppa en kraftig blödning genom att genast trycka hårt direkt mot såret, med ett förband, ett klädesplagg eller handen. Låt personen ligga ner och håll kvar trycket. Dra inte ut föremål som sitter djupt, utan tryck runt dem.
        Blek och kallsvettig hud, snabb puls, törst och förvirring tyder på cirkulationssvikt. Kroppen får då för lite blod, kanske av en inre blödning, och det är livshotande. Larma, låt personen ligga, håll hen varm även underifrån och prata lugnt. Ge inget att äta eller dricka.
        Den som har slagit i huvudet och blir dåsig, förvirrad eller kräks behöver vård direkt, även om allt först verkade bra.
      en: |
        Stop heavy bleeding by pressing hard directly on the wound at once, with a dressing, a garment or your hand. Have the person lie down and keep the pressure on. Do not pull out deeply embedded objects; press around them.
        Pale, cold and clammy skin, a rapid pulse, thirst and confusion suggest circulatory shock. The body is getting too little blood, perhaps from internal bleeding, and this is life-threatening. Call for help, keep the person lying down and warm, from below too, and talk calmly. Give nothing to eat or drink.
        Someone who has hit their head and becomes drowsy or confused, or vomits, needs care at once, even if all seemed well at first.
    source: first aid
  - type: exerciseRef
    exercise: accident-match-aid
  - type: text
    style: tip
    body:
      sv: |
        Första hjälpen sitter i händerna. Gå en praktisk kurs och öva med jämna mellanrum.
      en: |
        First aid is a hands-on skill. Take a practical course and practise regularly.
    source: first aid
  - type: text
    heading: { sv: Brand och farligt gods, en: Fire and dangerous goods }
    body:
      sv: |
        Stäng av krockade fordon och låt ingen röka, för bränsle kan ha läckt ut. En elbil kan vara påslagen fast den är tyst. Rör inte orange kablar, som har hög spänning.
        Orange skyltar på en lastbil betyder farligt gods. Läcker eller ryker det ska du hålla dig långt borta, med vinden i ryggen när du ser mot olyckan. Varna andra och berätta om skylten för 112. Läs upp siffrorna om du ser dem från säkert avstånd.
      en: |
        Switch off crashed vehicles and let nobody smoke, as fuel may have leaked. An electric car may be on although it is silent. Do not touch orange cables, which carry high voltage.
        Orange plates on a truck mean dangerous goods. If there is a leak or smoke, keep far away, with the wind at your back as you face the accident. Warn others and tell 112 about the plate. Read out its numbers if you can see them from a safe distance.
    source: first aid
    image: diagrams/accident-orange-plate
    caption:
      sv: Siffrorna på den orange skylten visar räddningstjänsten vilken fara och vilket ämne det gäller.
      en: The numbers on the orange plate tell the rescue service the hazard and the substance.
  - type: text
    heading: { sv: Dina skyldigheter, en: Your duties }
    body:
      sv: |
        Har du del i en olycka ska du stanna kvar, oavsett vems felet är och även om ditt fordon inte har träffats. Hjälp skadade så gott du kan. Uppge namn och adress och berätta vad som hände när en annan inblandad, eller den vars egendom har skadats, ber om det. Du behöver inte ta på dig skulden.
        - Har du skadat egendom och ingen är där ska du snarast underrätta ägaren eller polisen.
        - Har någon fått en skada som inte är obetydlig ska du snarast underrätta polisen.
        - Vid enbart plåtskador behövs ingen polis om ni byter uppgifter. Ta bilder och anmäl till försäkringsbolaget.
        Ring 114 14 när det inte är akut. Att smita är ett brott som kan ge böter eller fängelse och återkallat körkort.
      en: |
        If you are involved in an accident you must stay, whoever is at fault and even if your vehicle was not hit. Help the injured as best you can. Give your name and address and say what happened when asked by someone else involved, or by someone whose property was damaged. You need not accept the blame.
        - If you have damaged property and nobody is there, notify the owner or the police as soon as possible.
        - If someone has an injury that is not minor, notify the police as soon as possible.
        - With vehicle damage only, the police are not needed if you exchange details. Take photos and report it to your insurer.
        Call 114 14 when it is not urgent. Leaving the scene is an offence that can lead to a fine or prison and a revoked licence.
    source: 1998:1276 2 kap. 8 §; 1951:649 5 §; 1998:488 5 kap. 3 §
  - type: text
    heading: { sv: "Flytta eller låta stå?", en: "Move it or leave it?" }
    body:
      sv: |
        Ett fordon som är till fara eller hinder ska genast flyttas till en lämplig plats. Har någon dött eller skadats svårt får det flyttas bara om det är en fara för annan trafik. Då får du inte heller ta bort spår eller ändra något annat på platsen, och du ska försöka hindra andra från att göra det.
        Kommer du till en olycka där hjälp redan finns kör du förbi i låg fart. Titta på vägen, filma inte och lämna plats för räddningsfordon.
      en: |
        A vehicle that is a danger or an obstruction must be moved to a suitable place at once. If someone has died or been seriously injured, it may be moved only if it endangers other traffic. In that case you must not remove traces or change anything else at the scene either, and you must try to stop others from doing so.
        If you come to an accident where help is already present, drive past at low speed. Watch the road, do not film, and leave room for rescue vehicles.
    source: 1998:1276 2 kap. 8 §; 1998:1276 3 kap. 15 §
  - type: imageSeries
    key: accident-minor-collision
    title: { sv: Efter en lätt krock, en: After a minor collision }
    steps:
      - image: scenes/accident-minor
        caption:
          sv: Stanna, varna och kontrollera att ingen är skadad.
          en: Stop, warn others and check that nobody is hurt.
      - image: scenes/accident-minor-moved@3
        caption:
          sv: Flytta fordonen om de hindrar trafiken.
          en: Move the vehicles if they obstruct traffic.
      - image: scenes/accident-minor-exchange
        caption:
          sv: Byt namn, adress och uppgifter om händelsen på en säker plats.
          en: Exchange names, addresses and details of the incident in a safe place.
  - type: videoRef
    film: accident-passing
  - type: text
    heading: { sv: Nollvisionen, en: Vision Zero }
    body:
      sv: |
        Riksdagen beslutade 1997 om Nollvisionen: ingen ska dödas eller skadas allvarligt i trafiken. Människor gör misstag, så vägar, fordon och hastighetsgränser ska utgå från vad kroppen tål.
        Därför finns mitträcken som hindrar frontalkrockar, cirkulationsplatser som ger låg fart och sneda krockvinklar, och farthinder där bilar möter gående. Ansvaret är delat. De som utformar vägar och fordon ska göra systemet säkert. Du ska följa reglerna: hålla hastigheten, köra nykter och använda bälte eller hjälm.
      en: |
        In 1997 the Swedish parliament adopted Vision Zero: nobody should be killed or seriously injured in traffic. People make mistakes, so roads, vehicles and speed limits must be based on what the body can withstand.
        That is why there are central barriers that prevent head-on crashes, roundabouts that give low speeds and glancing angles, and speed humps where cars meet pedestrians. Responsibility is shared. Those who design roads and vehicles must make the system safe. You must follow the rules: keep to the speed limit, drive sober and wear a belt or helmet.
    source: traffic psychology; physics
    image: scenes/accident-barrier
    caption:
      sv: Mitträcket hindrar inte misstaget, men det hindrar frontalkrocken.
      en: The central barrier does not prevent the mistake, but it prevents the head-on crash.
  - type: exerciseRef
    exercise: accident-match-duties
  - type: text
    style: summary
    body:
      sv: |
        - Överblicka, varna, larma 112 och hjälp.
        - L-ABC: livsfarligt läge, andning, blödning, cirkulationssvikt.
        - Medvetslös med normal andning: sidoläge. Utan normal andning: 30 tryck och 2 inblåsningar.
        - Stanna kvar och uppge namn och adress, oavsett skuld.
        - Efter en svår olycka flyttas fordon bara om de är en fara.
      en: |
        - Survey, warn, call 112 and help.
        - L-ABC: life-threatening position, airway and breathing, bleeding, circulatory shock.
        - Unconscious with normal breathing: recovery position. Without normal breathing: 30 compressions and 2 breaths.
        - Stay and give your name and address, regardless of fault.
        - After a serious accident, vehicles are moved only if they are a danger.
