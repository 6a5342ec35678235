order: 200
subjectArea: safety
categories: [car, truck, motorcycle, moped]
free: true
icon: signs/C19
title: { sv: Fart och stoppsträcka, en: Speed and stopping distance }
learningPoints:
  three-distances: Stopping distance is reaction distance plus braking distance (physics).
  reaction-time: Fatigue, distraction and choices lengthen the reaction time (physiology).
  readiness: Being ready to brake shortens the reaction distance (driving technique).
  reaction-distance: Reaction distance grows in proportion to speed and time (physics).
  braking-distance: Braking distance grows with the square of speed (physics).
  estimating: Estimate a stopping distance with rules of thumb (physics).
  grip-and-slope: Surface, tyres, slope and load affect the braking distance (physics).
  emergency-braking: Brake hard early; ABS preserves steering (driving technique).
  impact-speed: A little more speed gives a much higher impact speed (physics).
  sight-distance: The stopping distance must fit within the visible road (1998:1276 3 kap. 14 §).
  following-rule: Keep a gap that rules out running into the vehicle ahead (1998:1276 3 kap. 2 §).
  three-seconds: Measure the gap in seconds and lengthen it when needed (driving technique).
  tailgater: Leave more room ahead when someone follows closely (driving technique).
  kinetic-energy: Kinetic energy grows with mass and the square of speed (physics).
  bend-forces: Speed and radius decide how much grip a bend needs (physics).
  shared-grip: Braking and steering share the same grip (physics).
  centre-of-gravity: A high centre of gravity makes a vehicle less stable (physics).
blocks:
  - type: text
    heading: { sv: Tre sträckor, en: Three distances }
    body:
      sv: |
        Inget fordon stannar på fläcken. Först ska du hinna reagera, och sedan ska bromsarna få bort farten.
        - Reaktionssträckan är så långt du kör från att du upptäcker faran tills du börjar bromsa. Under den är farten oförändrad.
        - Bromssträckan är så långt du kör från att du börjar bromsa tills du står stilla.
        - Stoppsträckan är de två tillsammans.
      en: |
        No vehicle stops on the spot. First you need time to react, and then the brakes have to remove the speed.
        - The reaction distance runs from when you notice the danger until you start braking. Your speed does not change during it.
        - The braking distance runs from when you start braking until you are stationary.
        - The stopping distance is the two together.
    source: physics
    image: diagrams/stopping-parts
    caption:
      sv: I 50 km/h på torr asfalt blir det ungefär 15 meter reaktion och 10 meter bromsning.
      en: At 50 km/h on dry asphalt, reacting takes about 15 metres and braking about 10.
  - type: videoRef
    film: stopping-react-then-brake
  - type: exerciseRef
    exercise: stopping-order-a-stop
  - type: text
    heading: { sv: Reaktionssträckan, en: The reaction distance }
    body:
      sv: |
        En uppmärksam förare reagerar på ungefär en sekund. Tiden blir längre om du är trött, påverkad, upptagen av annat eller måste välja mellan att bromsa och väja. Unga har snabba reflexer, men vana förare upptäcker ofta faran tidigare.
        Sträckan beror bara på farten och reaktionstiden. Dubbel fart eller dubbel tid ger dubbel sträcka.
        Tumregel: stryk nollan i farten och multiplicera med 3, så får du meter per sekund. I 50 km/h blir det 5 × 3 = 15 meter. Vill du räkna exakt delar du farten med 3,6.
      en: |
        An alert driver reacts in about one second. It takes longer if you are tired, intoxicated, distracted or have to choose between braking and swerving. Young people have quick reflexes, but experienced drivers often spot the danger sooner.
        The distance depends only on speed and reaction time. Twice the speed or twice the time gives twice the distance.
        Rule of thumb: drop the zero from the speed and multiply by 3 to get metres per second. At 50 km/h that is 5 × 3 = 15 metres. For an exact figure, divide the speed by 3.6.
    source: physics; physiology
  - type: text
    style: tip
    body:
      sv: |
        Ha bromsberedskap där något kan hända: släpp gasen och håll foten eller fingrarna vid bromsen. Då blir reaktionssträckan kortare.
      en: |
        Be ready to brake wherever something might happen: ease off and keep your foot or fingers over the brake. This shortens the reaction distance.
    source: driving technique
  - type: text
    heading: { sv: Bromssträckan, en: The braking distance }
    body:
      sv: |
        Bromssträckan växer med farten i kvadrat. Dubbel fart ger fyra gånger så lång bromssträcka, och tredubbel fart nio gånger. Halv fart ger en fjärdedel.
        Tumregel för en bil med bra däck på torr asfalt: stryk nollan, multiplicera talet med sig självt och sedan med 0,4. I 50 km/h blir det 5 × 5 × 0,4 = 10 meter. Tunga fordon och ovana förare behöver mer.
        Vill du veta stoppsträckan räknar du ut delarna var för sig och lägger ihop dem. I 90 km/h blir reaktionssträckan 9 × 3 = 27 meter och bromssträckan 9 × 9 × 0,4, drygt 32 meter. Tillsammans blir det nästan 60 meter. I låg fart är reaktionssträckan den största delen, i hög fart bromssträckan.
      en: |
        The braking distance grows with the square of the speed. Twice the speed gives four times the braking distance, and three times the speed nine times. Half the speed gives a quarter.
        Rule of thumb for a car with good tyres on dry asphalt: drop the zero, multiply the number by itself and then by 0.4. At 50 km/h that is 5 × 5 × 0.4 = 10 metres. Heavy vehicles and inexperienced drivers need more.
        To find the stopping distance, work out the parts separately and add them. At 90 km/h the reaction distance is 9 × 3 = 27 metres and the braking distance 9 × 9 × 0.4, just over 32 metres. Together that is almost 60 metres. At low speed the reaction distance is the larger part, at high speed the braking distance.
    source: physics
    image: diagrams/stopping-speeds
    caption:
      sv: Stoppsträckor enligt tumreglerna. Den röda bromssträckan växer fortare än den blå reaktionssträckan.
      en: Stopping distances by the rules of thumb. The red braking distance grows faster than the blue reaction distance.
  - type: exerciseRef
    exercise: stopping-shortest-first
  - type: text
    body:
      sv: |
        Bromssträckan blir också längre på våt väg, grus och snö, i nedförsbacke och med slitna däck eller dåliga bromsar. På blank is kan den bli tio gånger så lång. Tung last kan förlänga den.
        I ett nödläge ska du bromsa hårt tidigt, när fordonet rullar flest meter per sekund. Med låsningsfria bromsar, ABS, håller du kvar trycket även om det pulserar. ABS hindrar hjulen från att låsa sig men skapar inget extra grepp. När du bromsar flyttas belastningen framåt. På två hjul ökar du därför trycket på frambromsen snabbt men utan ryck.
      en: |
        The braking distance is also longer on wet roads, gravel and snow, downhill, and with worn tyres or poor brakes. On sheet ice it can be ten times as long. A heavy load can lengthen it.
        In an emergency, brake hard early, when the vehicle covers the most metres per second. With anti-lock brakes, ABS, keep the pressure on even if it pulses. ABS stops the wheels locking but creates no extra grip. Braking shifts the load forwards. On two wheels, therefore, build up the front brake quickly but without snatching.
    source: physics; driving technique
    image: diagrams/stopping-surfaces
    caption:
      sv: Exempel på bromssträckor från 50 km/h på torr asfalt, våt asfalt, snö och blank is.
      en: Example braking distances from 50 km/h on dry asphalt, wet asphalt, snow and sheet ice.
  - type: text
    heading: { sv: Fart och krockvåld, en: Speed and crash force }
    body:
      sv: |
        Du ska kunna stanna på den del av vägen som du ser, och framför varje hinder som går att förutse. Är vägen för smal för möte behöver du kunna stanna på halva den sträckan, för den mötande behöver resten.
        Ett fordon i fart har rörelseenergi. Dubbel vikt ger dubbel energi, men dubbel fart ger fyra gånger så mycket. När du bromsar blir energin värme. I en krock ska fordon och kroppar ta upp den, och ju tvärare stoppet är, desto större blir krafterna. Lösa saker fortsätter framåt i den fart du hade.
        Även en liten fartökning märks. Tänk dig två likadana bilar som börjar bromsa på samma plats, den ena från 70 km/h och den andra från 80. Där den första står stilla har den andra nästan 40 km/h kvar. Det mesta av farten försvinner nämligen först under den sista delen av bromssträckan.
      en: |
        You must be able to stop on the part of the road you can see, and before any foreseeable obstacle. If the road is too narrow for meeting, you need to stop in half that distance, since an oncoming driver needs the rest.
        A moving vehicle has kinetic energy. Twice the weight gives twice the energy, but twice the speed gives four times as much. Braking turns the energy into heat. In a crash, vehicles and bodies absorb it, and the more abrupt the stop, the greater the forces. Loose objects carry on at the speed you had.
        Even a little extra speed shows. Imagine two identical cars that start braking at the same spot, one from 70 km/h and the other from 80. Where the first has stopped, the second is still doing almost 40 km/h. That is because most of the speed is lost only in the last part of the braking distance.
    source: 1998:1276 3 kap. 14 §; physics
    image: diagrams/stopping-fall
    caption:
      sv: Ett tvärstopp från 30, 50 och 70 km/h motsvarar ett fall från ungefär 3,5, 10 och 19 meter.
      en: A dead stop from 30, 50 and 70 km/h equals a fall from about 3.5, 10 and 19 metres.
  - type: text
    style: warning
    body:
      sv: |
        Från 30 km/h står du stilla efter ungefär 13 meter. I 50 km/h har du på samma sträcka inte ens börjat bromsa.
      en: |
        From 30 km/h you are stationary after about 13 metres. At 50 km/h you have not even started braking in that distance.
    source: physics
  - type: videoRef
    film: stopping-thirty-or-fifty
  - type: exerciseRef
    exercise: stopping-cause-and-effect
  - type: text
    heading: { sv: Håll avstånd, en: Keep your distance }
    body:
      sv: |
        Avståndet ska vara så stort att du inte riskerar att köra på fordonet framför om det saktar in eller stannar. Det ska också underlätta andras omkörningar. Regeln anger inget antal meter, men tre sekunder är ett bra riktmärke på torr väg.
        Öka avståndet vid halka och dålig sikt, bakom fordon som skymmer och när du har tung last. Ligger någon tätt bakom dig ökar du också avståndet framåt. Då kan du bromsa mjukt. Lämna en lucka även när du stannar i en kö, så att du inte knuffas in i fordonet framför.
      en: |
        The gap must be so large that you do not risk hitting the vehicle ahead if it slows or stops. It must also make it easier for others to overtake. The rule gives no number of metres, but three seconds is a good guide on a dry road.
        Increase the gap on slippery roads, in poor visibility, behind vehicles that block your view and when heavily loaded. If someone follows you closely, increase your gap ahead too. Then you can brake gently. Leave a gap when stopping in a queue as well, so that you are not pushed into the vehicle in front.
    source: 1998:1276 3 kap. 2 §; driving technique
  - type: imageSeries
    key: stopping-three-seconds
    title: { sv: Tresekundersregeln, en: The three-second rule }
    steps:
      - image: scenes/stopping-count
        caption:
          sv: Välj ett riktmärke vid vägen, till exempel ett vägmärke.
          en: Choose a marker by the road, such as a road sign.
      - image: scenes/stopping-count@2
        caption:
          sv: "Börja räkna när B har passerat det: ettusenett, ettusentvå, ettusentre."
          en: "Start counting when B has passed it: one thousand and one, one thousand and two, one thousand and three."
      - image: scenes/stopping-count@5
        caption:
          sv: Är du framme innan du har räknat klart ligger du för nära.
          en: If you get there before you finish counting, you are too close.
  - type: videoRef
    film: stopping-room-for-two
  - type: exerciseRef
    exercise: stopping-too-close
  - type: text
    heading: { sv: Krafter i kurvor, en: Forces in bends }
    body:
      sv: |
        Ett fordon vill fortsätta rakt fram. I en kurva är det däckens grepp som tvingar det att svänga, och du känner dig pressad utåt. Det brukar kallas centrifugalkraft. Dubbel fart kräver fyra gånger så stor sidkraft, och en snäv kurva kräver mer än en vid.
        Samma grepp ska räcka till att styra, bromsa och gasa. Bromsa därför före kurvan, håll jämn fart genom den och öka först när vägen rätar ut sig. Last högt upp höjer tyngdpunkten och gör fordonet mindre stabilt, så lägg det tunga lågt.
      en: |
        A vehicle tends to carry straight on. In a bend, the tyres' grip forces it to turn, and you feel pushed outwards. This is often called centrifugal force. Twice the speed needs four times the sideways force, and a tight bend needs more than a wide one.
        The same grip has to cover steering, braking and accelerating. So brake before the bend, keep a steady speed through it and accelerate only as the road straightens. A load placed high raises the centre of gravity and makes the vehicle less stable, so put heavy things low.
    source: physics
    image: scenes/stopping-straight-on
    caption:
      sv: Räcker inte greppet fortsätter fordonet mot kurvans utsida.
      en: If the grip runs out, the vehicle carries on towards the outside of the bend.
  - type: videoRef
    film: stopping-brake-before-bend
  - type: gameRef
    game: braking
  - type: text
    style: summary
    body:
      sv: |
        - Stoppsträcka är reaktionssträcka plus bromssträcka.
        - Dubbel fart ger dubbel reaktionssträcka, men fyra gånger så stor bromssträcka och rörelseenergi.
        - Du ska kunna stanna på den väg som du ser.
        - Håll tre sekunders avstånd, och mer när det är halt.
        - Bromsa före kurvan.
      en: |
        - Stopping distance is reaction distance plus braking distance.
        - Twice the speed doubles the reaction distance, but quadruples the braking distance and kinetic energy.
        - You must be able to stop on the road you can see.
        - Keep a three-second gap, and more when it is slippery.
        - Brake before the bend.
