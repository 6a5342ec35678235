order: 650
subjectArea: safety
categories: [truck]
icon: signs/A1
title: { sv: Lastsäkring och stabilitet, en: Load securing and stability }
learningPoints:
  duty: A load may not endanger anyone, fall off or raise dust; the driver checks it (1998:1276 3 kap. 80, 81 §§).
  forces: Securing must hold 0.8 of the load's weight forwards and 0.5 sideways and backwards (TSFS 2017:25).
  friction: Friction helps, depends on the surfaces, and is not enough alone.
  blocking: Blocking and locking, and filling gaps.
  lashing-methods: Top-over, loop, spring and direct lashing.
  lashing-angle: A top-over lashing works best when steep.
  equipment: The strap's label, damage, edge protectors and the weakest link.
  rechecking: Checking during the journey and after partial unloading.
  tipping-load: Tall, narrow goods tip before they slide.
  rollover: Centre of gravity, speed and steering decide the rollover risk.
  moving-loads: Liquids and hanging loads move.
  projecting-load: Marking a projecting load (1998:1276 3 kap. 82 §).
  safe-unloading: Opening doors, using docks and tipping safely.
blocks:
  - type: text
    heading: { sv: Krafterna på lasten, en: The forces on the load }
    body:
      sv: |
        När du bromsar vill lasten fortsätta framåt, och i en kurva vill den fortsätta rakt fram. Det gäller tung last lika mycket som lätt. Säkringen ska hålla emot en kraft som motsvarar:
        - 80 procent av lastens vikt framåt.
        - 50 procent av lastens vikt åt sidorna och bakåt.
        För en låda på 2 ton blir det 1,6 ton framåt och 1 ton åt de andra hållen.
        Lasten får inte kunna skada någon, falla av eller damma störande. Täck den om det behövs. Band, kedjor och presenningar får inte hänga lösa utanför bilen. Du som kör ska kontrollera säkringen även när någon annan har lastat.
        Ta reda på vad godset väger och var tyngdpunkten sitter innan du lastar. Planera också lossningsordningen, så att det som ska av först går att nå utan att resten förlorar sitt stöd. Godset måste sitta fast på sin pall, annars hjälper det inte att pallen är säkrad.
      en: |
        When you brake, the load wants to continue forwards, and in a bend it wants to go straight on. This is as true of heavy loads as of light ones. The securing must resist a force equal to:
        - 80 per cent of the load's weight forwards.
        - 50 per cent of the load's weight sideways and backwards.
        For a 2-tonne crate, that is 1.6 tonnes forwards and 1 tonne in the other directions.
        The load must not be able to hurt anyone, fall off or raise troublesome dust. Cover it if necessary. Straps, chains and tarpaulins may not hang loose outside the truck. As the driver you must check the securing even when someone else has loaded.
        Find out what the goods weigh and where their centre of gravity is before loading. Plan the unloading order too, so that the first items can be reached without the rest losing their support. Goods must be fixed to their pallet, or securing the pallet is no help.
    image: diagrams/truck-load-forces
    caption:
      sv: Kraften är störst framåt, eftersom bilen kan bromsa hårdare än den kan svänga eller accelerera.
      en: The force is greatest forwards, because the truck can brake harder than it can turn or accelerate.
    source: 1998:1276 3 kap. 80 §; 1998:1276 3 kap. 81 §; TSFS 2017:25
  - type: text
    heading: { sv: 'Friktion, förstängning och låsning', en: 'Friction, blocking and locking' }
    body:
      sv: |
        Friktionen mot flaket hjälper till att hålla lasten. Frost, olja och grus minskar den, och stål mot stål glider lätt. Sopa flaket och använd friktionsmattor. Lita inte på enbart friktion, för skakningar får lasten att vandra.
        Förstängning betyder att lasten står an mot något som håller, till exempel framstammen, lämmar eller stöttor. Fyll tomrum med pallar eller reglar, så att lasten inte hinner få fart. Måste en tung last stå längre bak för axeltryckens skull, stöttar du den mot framstammen. Ett vanligt kapell är bara ett väderskydd, om påbyggnaden inte är godkänd för att hålla last.
        Låsning betyder att lasten sitter fast mekaniskt, som en container i sina containerlås. Alla lås ska vara stängda, även när containern är tom.
      en: |
        Friction against the platform helps hold the load. Frost, oil and grit reduce it, and steel slides easily on steel. Sweep the platform and use friction mats. Do not rely on friction alone, because vibration makes the load wander.
        Blocking means that the load rests against something strong, such as the headboard, drop sides or stanchions. Fill gaps with pallets or timber, so that the load cannot gather speed. If a heavy load must stand further back because of the axle loads, brace it against the headboard. An ordinary tarpaulin side is only weather protection, unless the body is certified to hold a load.
        Locking means that the load is fixed mechanically, like a container in its twist locks. All the locks must be closed, even when the container is empty.
    image: diagrams/truck-blocking
    caption:
      sv: Stående pallar fyller ut tomrummet mellan lasten och framstammen.
      en: Upright pallets fill the gap between the load and the headboard.
    source: TSFS 2017:25; physics
  - type: text
    heading: { sv: Surrning, en: Lashing }
    body:
      sv: |
        Att surra är att hålla fast lasten med band, kätting eller vajer. En överfallssurrning går över lasten och pressar den mot flaket, så att friktionen ökar. Den verkar bäst när bandet går nästan lodrätt. Ju flackare vinkel mot flaket, desto fler band behövs.
        Loopsurrning, grimma och rak surrning håller i stället emot direkt i den riktning lasten vill röra sig. De passar bäst för tungt gods.
        Högt och smalt gods kan tippa även om det inte glider. Det behöver stöd eller surrning högt upp.
        Gissa inte hur många band som behövs. Använd en lathund för lastsäkring. Där läser du av hur stor vikt varje surrning håller vid olika friktion. Räkna för både glidning och tippning, och välj det högsta antalet.
      en: |
        Lashing means holding the load with straps, chains or wire. A top-over lashing passes over the load and presses it against the platform, increasing the friction. It works best when the strap is nearly vertical. The shallower its angle to the platform, the more straps you need.
        Loop, spring and direct lashings instead hold directly against the way the load wants to move. They suit heavy goods best.
        Tall, narrow goods can tip even if they do not slide. They need support or lashing high up.
        Do not guess how many straps you need. Use a lashing guide, which shows how much weight each lashing holds at different levels of friction. Calculate for both sliding and tipping, and use the higher number.
    source: TSFS 2017:25; physics
  - type: imageSeries
    key: truck-load-lashing-methods
    title: { sv: Fyra sätt att surra, en: Four ways to lash }
    steps:
      - image: diagrams/truck-lashing-top-over
        caption:
          sv: Överfallssurrning, sedd bakifrån. Bandet går från sida till sida och pressar ner lasten.
          en: Top-over lashing, seen from behind. The strap runs from side to side and presses the load down.
      - image: diagrams/truck-lashing-loop
        caption:
          sv: Loopsurrning. Varje band går runt lasten och tillbaka till samma sida. Ett par håller i sidled.
          en: Loop lashing. Each strap goes round the load and back to the same side. A pair holds it sideways.
      - image: diagrams/truck-lashing-spring
        caption:
          sv: Grimma. Bandet ligger runt lastens främre kant och är fäst längre bak. Det håller emot framåt.
          en: Spring lashing. The strap passes round the load's front edge and is fixed further back. It stops forward movement.
      - image: diagrams/truck-lashing-direct
        caption:
          sv: Rak surrning. Kättingar går från fästen på lasten till flaket och drar åt olika håll.
          en: Direct lashing. Chains run from points on the load to the platform and pull in different directions.
  - type: exerciseRef
    exercise: truck-load-match-methods
  - type: text
    heading: { sv: Utrustning och kontroll, en: Equipment and checks }
    body:
      sv: |
        Läs spännbandets etikett. LC är den största kraft bandet får belastas med. STF är den förspänning som spännaren ger, och den räknar du med vid överfallssurrning. SHF är handkraften på spännaren. Enheten daN motsvarar ungefär tyngden av ett kilo.
        En surrning är inte starkare än sin svagaste del, och det kan vara fästet i flaket. Kassera band som har revor eller knutar. Använd kantskydd över vassa kanter, och förläng aldrig spännarens handtag.
        Lasten sätter sig när du kör. Stanna efter en kort sträcka och efterspänn. Kontrollera igen efter en hård inbromsning, och säkra om lasten varje gång du har lossat en del.
      en: |
        Read the strap's label. LC is the greatest force the strap may take. STF is the tension that the ratchet gives, and is the figure you use for top-over lashing. SHF is the hand force on the ratchet. One daN is roughly the weight of one kilogram.
        A lashing is no stronger than its weakest part, which may be the lashing point on the platform. Discard straps with cuts or knots. Use edge protectors over sharp edges, and never extend the ratchet's handle.
        The load settles as you drive. Stop after a short distance and retighten. Check again after hard braking, and secure the load afresh whenever you have unloaded part of it.
    image: diagrams/truck-strap-label
    caption:
      sv: Det här bandet får belastas med 2 000 daN och ger förspänningen 400 daN.
      en: This strap may take 2,000 daN and gives a tension of 400 daN.
    source: EN 12195-2
  - type: exerciseRef
    exercise: truck-load-match-equipment
  - type: exerciseRef
    exercise: truck-load-order-loading
  - type: text
    heading: { sv: Risken att välta, en: The risk of rolling over }
    body:
      sv: |
        En personbil brukar sladda innan den välter. En högt lastad lastbil kan välta medan däcken ännu har fäste, och du känner lite av det i den fjädrade hytten. Lasta därför tungt gods lågt och mitt på flaket i sidled.
        Sidkraften växer med kvadraten på farten, så dubbel fart ger fyra gånger så stor kraft. Bromsa före kurvan. Var extra försiktig på avfarter och i cirkulationsplatser, där snabba byten mellan höger och vänster får bilen att gunga.
        I en halvfull tank skvalpar vätskan utåt i kurvor och framåt när du bromsar. Vågen kan knuffa bilen framåt just när du har stannat, så håll kvar bromsen. Hängande last svänger ut på liknande sätt.
      en: |
        A car usually skids before it rolls over. A truck with a high load can roll over while the tyres still grip, and you feel little of it in the suspended cab. So load heavy goods low and on the platform's centre line.
        The side force grows with the square of the speed, so twice the speed gives four times the force. Brake before the bend. Take extra care on exit slip roads and in roundabouts, where quick changes between right and left make the truck sway.
        In a half-full tank, the liquid surges outwards in bends and forwards when you brake. The wave can push the truck forwards just after you stop, so keep the brake on. Hanging loads swing out in a similar way.
    image: diagrams/truck-centre-of-gravity
    caption:
      sv: Bil B har det tunga godset överst. Tyngdpunkten hamnar högre och bilen välter lättare än A.
      en: Truck B has the heavy goods on top. Its centre of gravity is higher and it rolls over more easily than A.
    source: physics
  - type: videoRef
    film: truck-load-roundabout
  - type: text
    heading: { sv: Utskjutande last, en: Projecting loads }
    body:
      sv: |
        Märk ut last som skjuter ut mer än en meter bakom bilen. Last som skjuter ut framför bilen ska också märkas ut, utom när det är mindre än en meter och den syns tydligt. På dagen kan du använda en flagga i klara färger.
        I mörker, skymning, gryning och dålig sikt krävs lykta och reflexer: vitt framåt och rött bakåt.
      en: |
        Mark a load that projects more than one metre behind the truck. A load that projects in front must also be marked, unless it is by less than one metre and clearly visible. By day you can use a brightly coloured flag.
        In darkness, at dusk and dawn and in poor visibility, a lamp and reflectors are required: white to the front and red to the rear.
    source: 1998:1276 3 kap. 82 §
  - type: exerciseRef
    exercise: truck-load-match-marking
  - type: text
    style: warning
    body:
      sv: Stå vid sidan när du öppnar dörrar och lämmar, för gods kan ligga an mot dem. Säkra bilen med parkeringsbroms och stoppklossar innan en truck kör in från kajen. Tippa bara på plan och fast mark, långt från luftledningar.
      en: Stand to the side when opening doors and drop sides, because goods may be leaning on them. Secure the truck with the parking brake and chocks before a forklift drives in from the dock. Tip only on firm, level ground, far from overhead lines.
    source: driving technique
  - type: text
    style: summary
    body:
      sv: |
        - Säkra för 80 procent av vikten framåt och 50 procent åt sidorna och bakåt.
        - Förstäng lasten och fyll tomrummen.
        - Överfallssurrning kräver bra friktion och branta band.
        - Efterspänn efter en kort sträcka.
        - Låg tyngdpunkt och låg fart skyddar mot vältning.
        - Märk ut last som skjuter ut mer än en meter bakåt.
      en: |
        - Secure for 80 per cent of the weight forwards and 50 per cent sideways and backwards.
        - Block the load and fill the gaps.
        - Top-over lashing needs good friction and steep straps.
        - Retighten after a short distance.
        - A low centre of gravity and low speed prevent rollovers.
        - Mark a load that projects more than one metre behind.
