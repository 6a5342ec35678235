order: 70
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/E15
title: { sv: Körfält och svängar, en: Lanes and turning }
learningPoints:
  keep-right: Use the rightmost lane meant for your vehicle (1998:1276 3 kap. 7 §).
  lane-choice: Choose a lane freely at up to 70 km/h or under lane direction signs (1998:1276 3 kap. 7 §).
  lanes-left-of-centre: Keep out of the oncoming lanes of a three-lane or four-lane carriageway (1998:1276 3 kap. 8 §).
  stay-in-lane: Keep the whole vehicle within one lane (1998:1276 3 kap. 9 §).
  position-in-lane: Leave a margin to parked vehicles (driving technique).
  traffic-islands: Pass an island on the right, except in a one-way street (1998:1276 3 kap. 13 §).
  lane-change: Change lanes only without danger or needless obstruction (1998:1276 3 kap. 43 §).
  blind-spot-check: Check mirrors, the blind spot and the lane beyond (driving technique).
  helping-others-in: Adjust your speed for a driver who wants to enter your lane (1998:1276 3 kap. 43 §).
  solid-lines: Solid lines and hatched areas bar lane changes, with few exceptions (1998:1276 3 kap. 9 and 11 §§).
  limits-on-lane-changes: Do not weave between lanes in dense queues (1998:1276 3 kap. 9 §).
  merging: Merging lanes call for mutual consideration (1998:1276 3 kap. 44 §).
  moving-off: Move off from the kerb only when you obstruct nobody (1998:1276 3 kap. 43 §).
  when-to-signal: Signal every turn and significant sideways movement (1998:1276 3 kap. 65 §).
  signal-timing: A signal is early, unambiguous and cancelled afterwards (1998:1276 3 kap. 65 §).
  arm-signals: Read arm signals for turning and stopping (1998:1276 3 kap. 65 §).
  position-right-turn: Keep to the right edge before a right turn (1998:1276 3 kap. 26 §).
  position-left-turn: Keep near the centre, wheels straight, before a left turn (1998:1276 3 kap. 26 §).
  position-one-way: Keep to the left edge before a left turn from a one-way street (1998:1276 3 kap. 26 §).
  lane-before-turn: Take the lane for your direction in good time (1998:1276 3 kap. 25 §).
  turning-signs: A mandatory arrow limits where you may turn (2007:90 2 kap. 10 §).
  turning-technique: Finish braking before the turn (driving technique).
  turning-rule: Do not obstruct oncoming traffic when you turn (1998:1276 3 kap. 24 and 29 §§).
  turning-and-people-crossing: Do not obstruct road users on the carriageway that you enter (1998:1276 3 kap. 24 §).
  traffic-behind-when-turning: Do not endanger those travelling in your direction (1998:1276 3 kap. 26 §).
  leaving-the-junction: Finish a turn on the right side and in a suitable lane (1998:1276 3 kap. 26-27 §§).
  opposing-left-turns: Two left-turning drivers may turn in front of each other (1998:1276 3 kap. 27 §).
  long-vehicles-turning: A long vehicle may swing out before a turn (1998:1276 3 kap. 25 §).
  cyclists-turning: Cyclists and class II mopeds may turn left in two stages (1998:1276 3 kap. 28 §).
  u-turns: Turn round only where it is allowed and obstructs nobody (1998:1276 3 kap. 46 §).
  reversing: Reverse only without danger or obstruction (1998:1276 3 kap. 46 §).
  one-way-streets: Travel only in the direction of the arrow (2007:90 2 kap. 12 §).
  bus-lanes: Others may only cross a bus lane (1998:1276 3 kap. 10 §, 8 kap. 2 §).
blocks:
  - type: text
    heading: { sv: Din plats på vägen, en: Your place on the road }
    body:
      sv: |
        Huvudregeln är att du kör i körfältet längst till höger, med hela fordonet inom fältet. Du får välja det körfält som passar din fortsatta färd i två fall:
        - Det finns minst två markerade körfält i din riktning och hastighetsgränsen är högst 70 km/h.
        - Körfältsvägvisare visar olika mål för körfälten.
        På en dubbelriktad körbana med fyra eller fler körfält får du inte köra till vänster om mitten. Har den tre får du inte använda fältet längst till vänster.
        En refug mitt i vägen passerar du till höger. På en enkelriktad gata får du välja sida, om inget märke säger annat. Håll så stort avstånd till parkerade bilar att en dörr kan öppnas.
      en: |
        The main rule is to use the lane furthest right, with your whole vehicle inside it. You may choose the lane that suits your onward journey in two cases:
        - There are at least two marked lanes in your direction and the limit is 70 km/h or lower.
        - Lane direction signs show different destinations for the lanes.
        On a two-way carriageway with four or more lanes, never drive left of the centre. With three lanes, never use the far left one.
        Pass an island in the middle of the road on the right. In a one-way street you may choose either side, unless a sign says otherwise. Leave room for parked cars' doors to open.
    source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 8 §; 1998:1276 3 kap. 9 §; 1998:1276 3 kap. 13 §
  - type: text
    style: tip
    categories: [moped]
    body:
      sv: |
        Med moped håller du så långt till höger som möjligt och använder vägrenen när den är tillräckligt bred och lämplig.
      en: |
        On a moped, keep as far right as possible and use the hard shoulder when it is wide enough and suitable.
    source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 12 §
  - type: text
    heading: { sv: Ge tecken, en: Signalling }
    body:
      sv: |
        Blinka innan du startar från vägkanten, svänger, vänder, byter körfält eller flyttar dig tydligt i sidled. Det gäller också i ett svängkörfält och när du inte ser någon. Bromsljuset visar att du tänker stanna. Den som saknar lampor sträcker ut armen för sväng och höjer den för stopp.
        Ge tecknet i god tid, men inte så tidigt att det kan gälla en annan avtagsväg. Stäng av det direkt efteråt. Ett tecken ger dig aldrig rätt att köra: startar du från vägkanten väntar du på dem som kommer bakifrån.
      en: |
        Indicate before you move off from the kerb, turn, turn round, change lanes or move significantly sideways. That applies in a turning lane too, and when you see nobody. The brake light shows that you are stopping. Riders without lamps hold an arm out to turn and raise it to stop.
        Signal in good time, but not so early that it could mean another turning. Cancel it straight afterwards. A signal never gives you the right to go: when moving off, wait for traffic from behind.
    source: 1998:1276 3 kap. 65 §; 1998:1276 3 kap. 66 §; 1998:1276 3 kap. 43 §
  - type: text
    heading: { sv: Byta körfält, en: Changing lanes }
    body:
      sv: |
        Du får byta körfält bara om det går utan fara eller onödigt hinder, även när ditt körfält är blockerat eller en sned pil visar att du måste byta. Byt ett fält i taget och se upp för andra som siktar på samma lucka. Vill någon in i ditt körfält ska du anpassa farten och underlätta.
        Kör inte slalom. Där du får välja körfält för att gränsen är högst 70 km/h får du byta bara för att köra om, stanna, parkera eller förbereda en sväng. I tät kö får du som inte ligger längst till höger byta bara för att stanna, parkera eller placera dig inför en korsning.
        Byt inte över en heldragen linje eller ett spärrområde. Är körfältslinjen heldragen måste du följa pilen i körfältet. Med särskild försiktighet får du korsa en heldragen linje för att nå en fastighet eller passera ett hinder, till exempel ett havererat fordon.
      en: |
        Change lanes only if it causes no danger or needless obstruction, even when your lane is blocked or a slanting arrow tells you to change. Take one lane at a time and watch for others aiming at the same gap. If someone wants to enter your lane, adjust your speed to help.
        Do not weave. Where you may choose your lane because the limit is 70 km/h or lower, you may change only to overtake, stop, park or prepare a turn. In dense queues, unless you are in the far right lane, you may change only to stop, park or get in position for a junction.
        Do not change across a solid line or hatched area. Where the lane line is solid, you must follow your lane's arrow. With special care you may cross a solid line to reach a property or pass an obstacle, such as a broken-down vehicle.
    source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 9 §; 1998:1276 3 kap. 11 §; 2007:90 4 kap. 9 §
  - type: imageSeries
    key: lanes-changing-lanes
    title: { sv: Så byter du körfält, en: How to change lanes }
    steps:
      - image: scenes/lanes-change-steps
        caption: { sv: Titta framåt och i speglarna. B är på väg förbi., en: Look ahead and in the mirrors. B is about to pass. }
      - image: scenes/lanes-change-steps@3
        caption: { sv: Låt B passera och ge tecken., en: Let B pass and signal. }
      - image: scenes/lanes-change-steps@5
        caption: { sv: Kontrollera döda vinkeln och styr mjukt över., en: Check the blind spot and steer smoothly across. }
      - image: scenes/lanes-change-steps@8.5
        caption: { sv: Stäng av blinkersen och anpassa avståndet., en: Cancel the indicator and adjust your distance. }
  - type: exerciseRef
    exercise: lanes-blind-spot
  - type: text
    body:
      sv: |
        Där två körfält går ihop till ett har inget av dem förtur. Alla ska anpassa sig till varandra, och i kö fungerar det bäst om vartannat fordon kör.
      en: |
        Where two lanes merge into one, neither has priority. Everyone must adapt to each other, and in a queue it works best if vehicles take turns.
    image: signs/E15
    caption: { sv: Sammanvävning., en: Merging lanes. }
    source: 1998:1276 3 kap. 44 §
  - type: videoRef
    film: lanes-merging
  - type: text
    heading: { sv: Placera dig före svängen, en: Position before turning }
    body:
      sv: |
        Välj körfält i god tid och bromsa färdigt innan du svänger. Ett runt blått märke med pil visar vart du måste köra. Hinner du inte placera dig kör du vidare.
        - Högersväng: så nära högerkanten som är lämpligt.
        - Vänstersväng: nära mitten, på din egen sida. Vänta med hjulen rakt, så att du inte knuffas in i mötande om du blir påkörd.
        - Vänstersväng från enkelriktad gata: vid vänsterkanten.
        Gena inte. Du ska komma ut på höger sida av den nya körbanan. Har den flera körfält i din riktning väljer du det som passar trafiken och din färd. Svänger ni två i bredd håller du ditt spår.
        Cyklister och förare av moped klass II får i stället hålla till höger, korsa gatan och svänga vänster därifrån.
      en: |
        Choose your lane early and finish braking before you turn. A round blue sign with an arrow shows where you must go. If you cannot get in position, drive on.
        - Right turn: as near the right edge as is suitable.
        - Left turn: near the centre, on your own side. Wait with the wheels straight, so that a hit from behind does not push you into oncoming traffic.
        - Left turn from a one-way street: at the left edge.
        Do not cut the corner. Finish on the right side of the new carriageway. If it has several lanes in your direction, choose the one that suits the traffic and your journey. When turning side by side, hold your line.
        Cyclists and class II moped riders may instead keep right, cross the street and turn left from there.
    image: diagrams/lanes-positions-two-way
    caption:
      sv: På en dubbelriktad gata är 2 rätt före vänstersväng och 3 före högersväng. 1 är de mötandes sida.
      en: In a two-way street, 2 is correct before a left turn and 3 before a right turn. 1 is the oncoming side.
    source: 1998:1276 3 kap. 25 §; 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 27 §; 1998:1276 3 kap. 28 §; 2007:90 2 kap. 10 §
  - type: exerciseRef
    exercise: lanes-match-positions
  - type: text
    heading: { sv: Svängningsregeln, en: The turning rule }
    body:
      sv: |
        När du svänger, i en korsning eller vid en infart, ansvarar du för tre grupper:
        - Mötande får inte hindras. Det gäller även när de svänger höger och när du har grönt ljus utan pil.
        - Trafikanter på körbanan du kör in på får inte hindras. Dit hör gående, även utan övergångsställe.
        - De som kör åt samma håll får inte utsättas för fara. Cyklister och mopedförare får passera på din högra sida, och någon kan köra om till vänster.
      en: |
        When turning, at a junction or an entrance, you are responsible towards three groups:
        - Oncoming traffic must not be obstructed, even when it turns right or you have a green light without an arrow.
        - Road users on the carriageway you enter must not be obstructed. That includes pedestrians, even without a crossing.
        - Those travelling your way must not be endangered. Cyclists and moped riders may pass on your right, and someone may be overtaking on your left.
    source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 29 §; 1998:1276 3 kap. 31 §
  - type: imageSeries
    key: lanes-turning-left
    title: { sv: Så svänger du vänster, en: How to turn left }
    steps:
      - image: scenes/lanes-left-turn-steps
        caption:
          sv: Titta bakåt, ge tecken och placera dig nära mitten.
          en: Check behind, signal and move close to the centre.
      - image: scenes/lanes-left-turn-steps@4
        caption: { sv: Vänta med hjulen rakt medan mötande passerar., en: Wait with the wheels straight while oncoming traffic passes. }
      - image: scenes/lanes-left-turn-steps@8
        caption:
          sv: Kontrollera döda vinkeln och den nya gatan. Sväng utan att gena.
          en: Check the blind spot and the new street. Turn without cutting the corner.
      - image: scenes/lanes-left-turn-steps@10.5
        caption: { sv: Avsluta svängen på höger sida., en: Finish the turn on the right-hand side. }
  - type: videoRef
    film: lanes-right-turn-cyclist
  - type: exerciseRef
    exercise: lanes-order-left-turn
  - type: exerciseRef
    exercise: lanes-right-turn-in-order
  - type: text
    body:
      sv: |
        Två mötande som båda ska vänster får svänga framför varandra om det går säkert. Tänk på att det andra fordonet kan dölja någon som ska rakt fram.
      en: |
        Two oncoming drivers who are both turning left may turn in front of each other if it is safe. The other vehicle may hide someone going straight on.
    source: 1998:1276 3 kap. 27 §
  - type: videoRef
    film: lanes-hidden-oncoming
  - type: text
    style: warning
    body:
      sv: |
        Ett långt fordon kan lägga sig åt vänster före en högersväng. Kör aldrig in i luckan till höger. Den försvinner när fordonet svänger.
      en: |
        A long vehicle may move left before turning right. Never enter the gap on its right. It closes as the vehicle turns.
    source: 1998:1276 3 kap. 25 §
  - type: text
    heading: { sv: Vända och backa, en: Turning round and reversing }
    body:
      sv: |
        Du får vända eller backa bara om det går utan fara eller hinder för andra. Ingen ska behöva sakta in, och högerregeln hjälper inte den som backar. På motorväg och motortrafikled är båda delarna förbjudna.
        Vänd där sikten är fri, helst utanför körbanan. Märket Förbud mot U-sväng gäller korsningen där det står och förbjuder inte en vanlig vänstersväng. Kan ett barn finnas bakom fordonet går du ut och tittar innan du backar.
      en: |
        Turn round or reverse only if it causes no danger or obstruction. Nobody should have to slow down, and the right-hand rule does not help a reversing driver. On motorways and expressways both are prohibited.
        Turn round where the view is clear, preferably off the carriageway. The No U-turns sign applies to its junction and does not prohibit an ordinary left turn. If a child could be behind the vehicle, go and look before reversing.
    source: 1998:1276 3 kap. 46 §; 1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §; 2007:90 2 kap. 8 §
  - type: videoRef
    film: lanes-u-turn
  - type: exerciseRef
    exercise: lanes-behind-reversing-car
  - type: text
    heading: { sv: Enkelriktat och kollektivkörfält, en: One-way streets and bus lanes }
    body:
      sv: |
        På en enkelriktad gata kör du bara i pilens riktning. Har du kört för långt tar du ett varv runt kvarteret.
        Ett kollektivkörfält är till för fordon i linjetrafik. Ligger det till höger får även cykel och moped klass II köra där. Andra, som taxi och moped klass I, får bara korsa det, och ska då vänta på trafiken i fältet. En tilläggstavla kan släppa in fler fordon eller ange vilka tider märket gäller. Svarta eller vita siffror utan parentes avser vardagar, utom dag före sön- och helgdag.
      en: |
        In a one-way street, travel only in the arrow's direction. If you have gone too far, drive round the block.
        A bus lane is for vehicles in scheduled service. If it is on the right, bicycles and class II mopeds may use it too. Others, such as taxis and class I mopeds, may only cross it, waiting for the traffic in it. An additional plate can admit more vehicles or state when the sign applies. Black or white figures without brackets mean weekdays, except days before Sundays and holidays.
    image: signs/D10
    caption: { sv: Körfält för fordon i linjetrafik med flera., en: Bus lane. }
    source: 1998:1276 8 kap. 2 §; 1998:1276 3 kap. 10 §; 1998:1276 3 kap. 26 §; 2007:90 2 kap. 10 §; 2007:90 2 kap. 12 §; 2007:90 2 kap. 30 §
  - type: videoRef
    film: lanes-left-from-one-way
  - type: videoRef
    film: lanes-crossing-bus-lane
  - type: exerciseRef
    exercise: lanes-match-signs
  - type: text
    style: summary
    body:
      sv: |
        - Håll till höger. Du får välja körfält när gränsen är högst 70 km/h eller körfälten har olika mål.
        - Speglar, tecken, döda vinkeln. Tecknet ger ingen rätt att köra.
        - Sväng vänster från mitten, eller från vänsterkanten om gatan är enkelriktad.
        - Hindra inte mötande, gående eller cyklister när du svänger.
        - Vänd och backa bara när ingen hindras.
      en: |
        - Keep right. You may choose your lane at limits up to 70 km/h or where lanes have different destinations.
        - Mirrors, signal, blind spot. A signal gives no right to go.
        - Turn left from the centre, or from the left edge in a one-way street.
        - Do not obstruct oncoming traffic, pedestrians or cyclists when turning.
        - Turn round and reverse only when nobody is obstructed.
    source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 46 §; 1998:1276 3 kap. 66 §
