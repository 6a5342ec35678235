order: 50
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/SIG3
title: { sv: Signaler och vägmarkeringar, en: Signals and road markings }
learningPoints:
  signal-sequence: Know the order of the lights and that red with amber means stop (2007:90 3 kap. 5 §).
  red-light: At red, stop at the stop line or before the signal (2007:90 3 kap. 6 §).
  amber-light: Stop at amber unless stopping would be dangerous (2007:90 3 kap. 6 §).
  green-light: Green does not lift other duties (2007:90 3 kap. 6 §).
  arrow-signals: An arrow signal applies to its direction only (2007:90 3 kap. 6 §).
  signal-out-of-order: Flashing amber calls for special care under the ordinary rules (2007:90 3 kap. 6 §).
  cycle-and-pedestrian-signals: Know whom cycle and pedestrian signals address (2007:90 3 kap. 2 §).
  public-transport-signals: White signals address buses, trams and others in their lane (2007:90 3 kap. 9 §).
  lane-signals: Obey the cross and arrows above a lane (2007:90 3 kap. 15 §).
  flashing-red: Stop at alternately flashing red lights (2007:90 3 kap. 20 §).
  caution-lights: Steady red marks a closed road and flashing amber a partly closed one (2007:90 3 kap. 21 §).
  broken-lines: Tell centre lines, warning lines and guide lines apart (2007:90 4 kap. 4 §).
  solid-line: No wheel may cross a solid line, with few exceptions (1998:1276 3 kap. 11 §).
  combined-lines: The line nearest to you decides (2007:90 4 kap. 7 §).
  hatched-area: Keep off hatched areas (1998:1276 3 kap. 11 §).
  edge-lines: A solid edge line closes the hard shoulder to most vehicles (1998:1276 3 kap. 12 §).
  special-lanes: Recognise cycle lanes, bus lanes and reversible lanes (2007:90 4 kap. 4 §).
  transverse-markings: Recognise stop lines, give way lines, humps and cycle boxes (2007:90 4 kap. 8 §).
  painted-arrows: Read lane arrows and the notice of a solid line (2007:90 4 kap. 9 §).
  temporary-markings: Temporary yellow markings replace white ones (2007:90 4 kap. 3 §).
  police-on-foot: Obey a police officer's hand signals (2007:90 7 kap. 2 §).
  police-vehicles: Obey signals from a police vehicle and at checkpoints (2007:90 7 kap. 2 §).
  guard-signals: Obey a guard's flag or lamp (2007:90 5 kap. 2 §).
blocks:
  - type: text
    heading: { sv: 'Rött, gult och grönt', en: 'Red, amber and green' }
    body:
      sv: |
        Rött betyder stopp, även om du ska svänga höger och även när korsningen är tom. Stanna vid stopplinjen. Saknas den stannar du omedelbart före signalen. Rött och gult tillsammans betyder också stopp, men det blir strax grönt.
        Gult betyder stanna. Du får fortsätta bara om du har kommit så långt att du inte kan stanna utan fara. Har det varit grönt länge bör du titta i spegeln och vara beredd att bromsa. När det är halt måste du närma dig saktare. Efter gult kommer normalt rött, men en trafikstyrd signal kan gå direkt tillbaka till grönt.
        Grönt betyder att du får köra, inte att vägen är fri. Låt andra bli klara, och vänta om du riskerar att bli stående i korsningen. När du svänger kan mötande fordon, gående och cyklister ha grönt samtidigt. Slår det om medan du väntar inne i korsningen kör du ut så snart det är säkert.
      en: |
        Red means stop, even if you are turning right and even when the junction is empty. Stop at the stop line. If there is none, stop immediately before the signal. Red and amber together also mean stop, but green is about to follow.
        Amber means stop. You may continue only if you have come so far that you cannot stop safely. If the light has been green for long, check your mirror and be ready to brake. On a slippery road you must approach more slowly. Amber is normally followed by red, but a signal that responds to traffic can go straight back to green.
        Green means that you may go, not that the way is clear. Let others finish, and wait if you risk getting stuck in the junction. When you turn, oncoming vehicles, pedestrians and cyclists may have green too. If the light changes while you wait inside the junction, leave as soon as it is safe.
    source: 2007:90 3 kap. 5 §; 2007:90 3 kap. 6 §; 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 20 §; 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 60 §
  - type: imageSeries
    key: signals-sequence
    title: { sv: Signalens fyra lägen, en: The four phases of a traffic light }
    steps:
      - image: scenes/signals-sequence@1
        caption: { sv: Rött. A väntar bakom stopplinjen., en: Red. A waits behind the stop line. }
      - image: scenes/signals-sequence@2.5
        caption: { sv: Rött och gult. A gör sig klar men står kvar., en: Red and amber. A gets ready but stays put. }
      - image: scenes/signals-sequence@7
        caption: { sv: Grönt. A ser efter att det är fritt och kör., en: Green. A checks that it is clear and goes. }
      - image: scenes/signals-sequence@15
        caption: { sv: Gult. B hinner stanna och gör det. Sedan blir det rött., en: Amber. B has time to stop and does so. Red comes next. }
  - type: videoRef
    film: signals-amber-decision
  - type: text
    style: warning
    body:
      sv: |
        Gasa aldrig för att hinna före rött. En mötande förare som väntar på att svänga vänster räknar med att du stannar.
      en: |
        Never accelerate to beat the red. An oncoming driver waiting to turn left expects you to stop.
    source: driving technique
  - type: text
    heading: { sv: Pilar och blinkande gult, en: Arrows and flashing amber }
    body:
      sv: |
        En signal med pil gäller bara i pilens riktning. Lyser en grön pil bredvid en röd signal får du köra dit pilen pekar, utan att stanna först. Ska du åt ett annat håll väntar du.
        Blinkande gult betyder att signalen är ur funktion och att du ska vara särskilt försiktig. Då gäller vägmärkena, precis som när signalen är släckt. Finns inga märken gäller de vanliga reglerna, till exempel högerregeln.
      en: |
        A signal with an arrow applies only in the arrow's direction. If a green arrow is lit beside a red light, you may go where it points without stopping first. If you are going another way, wait.
        Flashing amber means that the signal is out of order and that you must take special care. The road signs then apply, just as when the signal is dark. Without signs, the ordinary rules apply, such as the right-hand rule.
    source: 2007:90 3 kap. 5 §; 2007:90 3 kap. 6 §; 1998:1276 2 kap. 2 §; 1998:1276 3 kap. 18 §
  - type: videoRef
    film: signals-green-arrow
  - type: exerciseRef
    exercise: signals-flashing-order
  - type: text
    heading: { sv: Andra signaler, en: Other signals }
    body:
      sv: |
        - Cykelsignaler gäller cykel och moped klass II. För dem går de före den vanliga signalen.
        - Gångsignaler tickar sakta vid rött och snabbt vid grönt. Den som är ute i gatan när det blir rött fortsätter till andra sidan eller till en refug.
        - Vita signaler med S och streck gäller spårvagnar och bussar i linjetrafik. Vid ett kollektivkörfält gäller de alla som kör där. S är stopp, vågrätt streck motsvarar gult och lodrätt streck är kör.
        - Över ett körfält betyder grön pil att det är öppet och gul sned pil att du ska byta körfält. Rött kryss stänger både körfältet och vägrenen intill.
        - Växelvis blinkande rött betyder stopp, till exempel vid en öppningsbar bro, en tunnel eller en brandstation.
        - På en avspärrning betyder fast rött att vägen är helt avstängd. Blinkande gult används där den är delvis avstängd.
      en: |
        - Cycle signals apply to bicycles and class II mopeds. For them, they override the ordinary signal.
        - Pedestrian signals tick slowly at red and quickly at green. Anyone in the road when it turns red continues to the far side or to an island.
        - White signals with an S and bars apply to trams and scheduled buses. At a bus lane they apply to everyone using it. S is stop, a horizontal bar equals amber and a vertical bar is go.
        - Above a lane, a green arrow means that it is open, and a slanted amber arrow that you must change lane. A red cross closes both the lane and the adjoining hard shoulder.
        - Alternately flashing red means stop, for example at an opening bridge, a tunnel or a fire station.
        - On a barrier, steady red means that the road is completely closed. Flashing amber is used where it is partly closed.
    image: diagrams/signals-four-special
    caption:
      sv: 'A: stopp för kollektivtrafik. B: stängt körfält. C: stopp för alla. D: grönt för cykel.'
      en: 'A: stop for public transport. B: lane closed. C: stop for everyone. D: green for bicycles.'
    source: 2007:90 3 kap. 2 §; 2007:90 3 kap. 8 §; 2007:90 3 kap. 9 §; 2007:90 3 kap. 12 §; 2007:90 3 kap. 15 §; 2007:90 3 kap. 20 §; 2007:90 3 kap. 21 §
  - type: exerciseRef
    exercise: signals-special-meanings
  - type: text
    heading: { sv: Linjer längs vägen, en: Lines along the road }
    body:
      sv: |
        En vanlig mittlinje har korta streck och långa mellanrum. Långa streck med korta mellanrum är en varningslinje. Den får du korsa, men det är olämpligt, och en heldragen linje kan följa. Böjda pilar i mittlinjen förvarnar om en heldragen linje eller ett mitträcke.
        Vid en heldragen linje får du köra om inom ditt eget körfält, om det finns gott om plats. Men inget hjul får komma över linjen eller in på ett spärrområde. Med särskild försiktighet får du ändå göra det:
        - för att passera ett hinder, som ett havererat fordon. Det ger ingen allmän rätt att köra om.
        - när utrymmet i en korsning inte räcker för ditt fordon.
        - när du behöver korsa linjen till eller från en fastighet.
      en: |
        An ordinary centre line has short dashes and long gaps. Long dashes with short gaps are a warning line. You may cross it, but doing so is unwise, and a solid line may follow. Curved arrows in the centre line give notice of a solid line or a central barrier.
        Beside a solid line you may overtake within your own lane, if there is plenty of room. But no wheel may cross the line or enter a hatched area. With special care you may still do so:
        - to pass an obstacle, such as a broken-down vehicle. This gives no general right to overtake.
        - when a junction has too little room for your vehicle.
        - when you need to cross the line to or from a property.
    image: diagrams/signals-four-lines
    caption:
      sv: A är varningslinje, B heldragen linje, C mittlinje och D spärrområde.
      en: A is a warning line, B a solid line, C a centre line and D a hatched area.
    source: 2007:90 4 kap. 4 §; 2007:90 4 kap. 6 §; 2007:90 4 kap. 9 §; 1998:1276 3 kap. 11 §
  - type: videoRef
    film: signals-obstacle-at-solid-line
  - type: text
    body:
      sv: |
        Löper två olika linjer bredvid varandra gäller den som är närmast dig. Är den streckad får du korsa båda, och du får köra tillbaka efter en omkörning.
        Kantlinjen visar var körbanan slutar. Är den streckad får du tillfälligt använda vägrenen för att släppa fram andra. Är den heldragen är vägrenen bara till för gående, cyklar, mopeder och annan långsam trafik.
        Breda, täta streck avgränsar ett cykelfält eller kollektivkörfält. Dubbla streckade linjer avgränsar ett reversibelt körfält, där körriktningen växlar. Tunna, täta ledlinjer visar vägen genom en krånglig korsning.
      en: |
        Where two different lines run side by side, the one nearest you applies. If it is broken you may cross both, and you may return after overtaking.
        The edge line shows where the carriageway ends. If it is broken, you may briefly use the hard shoulder to let others past. If it is solid, the shoulder is only for pedestrians, bicycles, mopeds and other slow traffic.
        Wide, closely spaced dashes mark off a cycle lane or bus lane. Double broken lines mark a reversible lane, where the direction of travel changes. Thin, closely spaced guide lines show the way through a complex junction.
    source: 2007:90 4 kap. 4 §; 2007:90 4 kap. 7 §; 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 12 §
  - type: exerciseRef
    exercise: signals-who-may-cross
  - type: text
    heading: { sv: Tvärs över vägen och i körfältet, en: Across the road and in the lane }
    body:
      sv: |
        En bred, hel linje är en stopplinje. Den visar var du stannar när ett märke eller en signal kräver det. En rad trianglar är en väjningslinje. Ett schackmönster visar ett farthinder, och två rader stora rutor en cykelpassage eller cykelöverfart. Cykelboxen framför stopplinjen är till för cykel och moped klass II.
        Körfältspilar visar lämpligt körfält. Är körfältslinjen heldragen måste du följa pilen. Pekar pilarna mot dig kör du åt fel håll. En pil som böjer snett mot körfältet intill betyder att du snarast måste byta körfält.
        Vid vägarbeten gäller tillfälliga gula linjer i stället för de vita.
      en: |
        A broad, unbroken line is a stop line. It shows where to stop when a sign or signal requires it. A row of triangles is a give way line. A chequered pattern shows a speed hump, and two rows of large squares a cycle passage or cycle crossing. The cycle box beyond the stop line is for bicycles and class II mopeds.
        Lane arrows show the suitable lane. If the lane line is solid, you must follow the arrow. If the arrows point towards you, you are going the wrong way. An arrow that slants towards the next lane means that you must change lane as soon as possible.
        At roadworks, temporary yellow lines apply instead of the white ones.
    image: diagrams/signals-four-across
    caption:
      sv: A är väjningslinje, B farthinder, C stopplinje och D en plats där cyklister korsar.
      en: A is a give way line, B a speed hump, C a stop line and D a place where cyclists cross.
    source: 2007:90 4 kap. 3 §; 2007:90 4 kap. 8 §; 2007:90 4 kap. 9 §
  - type: text
    heading: { sv: Tecken av polis och vakt, en: Signals from police and guards }
    body:
      sv: |
        Polisens tecken går före signaler, märken och regler.
        - Arm rakt ut åt sidan: stopp för dig som kommer framifrån eller bakifrån. Från sidan får du köra. Tecknet gäller så länge polisen står vänd åt samma håll, även om armen sänks.
        - Handflata eller röd lykta mot dig: stopp.
        - Vinkning i din färdriktning: kör fram.
        - Arm som förs upp och ner, även från ett polisfordon: sänk farten.
        - Stopptecken från ett polisfordon framför dig: följ efter och stanna bakom det.
        - Växelvis blått och rött ljus bakom dig: kör in till kanten och stanna.
        - Skylten Kontroll med pil: kör in. Har den en fordonssymbol gäller den bara sådana fordon.
        Du ska också lyda en vakt, till exempel vid ett vägarbete. Vakten visar stopp med en flagga eller ett stoppmärke, och i mörker med en röd lykta. Vänta tills du vinkas fram.
      en: |
        A police officer's signals override traffic lights, signs and rules.
        - Arm straight out to the side: stop if you come from the front or from behind. From the side you may go. This applies as long as the officer faces the same way, even if the arm is lowered.
        - Palm or red lamp towards you: stop.
        - Waving in your direction of travel: drive on.
        - Arm moved up and down, also from a police vehicle: slow down.
        - Stop signal from a police vehicle ahead: follow it and stop behind it.
        - Alternating blue and red lights behind you: pull over and stop.
        - A Kontroll sign with an arrow: drive in. With a vehicle symbol it applies only to such vehicles.
        You must also obey a guard, at roadworks for example. The guard signals stop with a flag or a sign, and with a red lamp in the dark. Wait until you are waved on.
    image: diagrams/signals-four-police
    caption:
      sv: 'A: kör fram. B: stopp. C: sänk farten. D: stopp framifrån och bakifrån.'
      en: 'A: drive on. B: stop. C: slow down. D: stop from the front and from behind.'
    source: 2007:90 5 kap. 2 §; 2007:90 7 kap. 2 §; 1998:1276 2 kap. 2 §; 1998:1276 2 kap. 3 §
  - type: videoRef
    film: signals-police-at-junction
  - type: exerciseRef
    exercise: signals-police-lets-go
  - type: exerciseRef
    exercise: signals-pulled-over
  - type: text
    style: summary
    body:
      sv: |
        - Gult betyder stanna, om du kan göra det utan fara.
        - En pil gäller bara sin riktning.
        - Vid blinkande gult gäller märken och vanliga regler.
        - Av två linjer gäller den som är närmast dig.
        - Ser du bröst eller rygg på en polis med utsträckt arm ska du stanna.
      en: |
        - Amber means stop, if you can do so safely.
        - An arrow applies to its direction only.
        - At flashing amber, signs and ordinary rules apply.
        - Of two lines, the one nearest you applies.
        - If you see the chest or back of an officer with an outstretched arm, stop.
    source: 2007:90 3 kap. 6 §; 2007:90 4 kap. 7 §; 2007:90 7 kap. 2 §
