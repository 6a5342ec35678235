order: 820
subjectArea: rules
categories: [moped]
icon: signs/D1-turn-left
title:
  sv: Korsningar och svängar med moped
  en: Junctions and turning on a moped
learningPoints:
  same-rules: Mopeds follow the same give-way rules as cars (1998:1276 3 kap. 18 §; 1998:1276 3 kap. 5 §).
  signals: Turns and stops are signalled with lamps or, without them, with an arm (1998:1276 3 kap. 65 §; 1998:1276 6 kap. 2 §).
  look-behind: Mirror, signal and shoulder check come before moving sideways (1998:1276 3 kap. 26 §; 1998:1276 3 kap. 43 §).
  right-turn: A right turn is made near the edge, with care for cyclists and pedestrians (1998:1276 3 kap. 26 §; 1998:1276 3 kap. 61 §).
  lane-choice: Class I takes the lane that leads its way, like a car (1998:1276 2 kap. 2 §; 1998:1276 3 kap. 25 §).
  two-stage-turn: Only class II may turn left in two stages, and not from a right-turn lane (1998:1276 3 kap. 28 §).
  country-left: On a fast road, wait on the right or wheel the moped across (1998:1276 3 kap. 26 §; 1998:1276 1 kap. 4 §).
  from-cycle-path: Class II riders' duties at cycle passages and cycle crossings (1998:1276 3 kap. 21 §; 1998:1276 6 kap. 6 §; 1998:1276 3 kap. 61 a §).
  cycle-signals: Cycle signals and cycle boxes concern class II only (2007:90 3 kap. 2 §; 2007:90 4 kap. 8 §).
  pedestrian-crossing: A rider gives way and does not overtake at a crossing; whoever wheels the moped is a pedestrian (1998:1276 1 kap. 4 §; 1998:1276 3 kap. 40 §; 1998:1276 3 kap. 61 §).
  roundabout: Give way on entry, signal on exit and expect to be overlooked (1998:1276 3 kap. 22 §; 1998:1276 3 kap. 65 §).
  heavy-vehicles: Stay behind a heavy vehicle that may turn right (driving technique).
  overlooked: Turning and emerging drivers overlook mopeds (traffic psychology).
blocks:
  - type: text
    heading:
      sv: Samma regler som för bilar
      en: The same rules as for cars
    body:
      sv: |
        På körbanan har du samma skyldigheter och rättigheter som en bilförare. Högerregeln, väjningsplikt och trafiksignaler gäller oavsett hur stort eller snabbt fordonet är. Visa att du tänker väja genom att sakta in i god tid. Ett cykelfält är en del av körbanan, så där gäller samma regler för klass II.
        Följ körfältspilarna. Ska du rakt fram lämnar du ett fält som bara är för högersväng. Strax före och på ett obevakat övergångsställe får du inte köra om, inte heller till höger.
        Vid stopplikt ska hjulen stå helt stilla. Det räcker inte att balansera fram i krypfart. Sätt ned en fot, så hinner du också se dig för ordentligt.
        När du kör ut från en parkering, en gård eller en bensinstation har du väjningsplikt mot alla fordon på vägen, även cyklar. Tänk på att mopeden behöver tid för att få upp farten. En lucka som räcker för bilen framför dig kan vara för liten för dig.
      en: |
        On the carriageway you have the same duties and rights as a car driver. The right-hand rule, the duty to give way and traffic lights apply however large or fast the vehicle is. Show that you intend to give way by slowing in good time. A cycle lane is part of the carriageway, so the same rules apply to class II there.
        Follow the lane arrows. If you are going straight on, leave a lane that is only for turning right. You may not overtake just before or on an uncontrolled pedestrian crossing, not even on the right.
        At a stop sign the wheels must come to a complete standstill. Balancing along at a crawl is not enough. Put a foot down, which also gives you time for a proper look.
        When you ride out of a car park, a yard or a petrol station you must give way to all vehicles on the road, including bicycles. Remember that a moped needs time to gain speed. A gap that is enough for the car ahead of you may be too small for you.
    image: scenes/moped-car-from-right
    caption:
      sv: 'Inga märken: moped A väjer för bil B, som kommer från höger.'
      en: 'No signs: moped A gives way to car B, which comes from the right.'
    source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 25 §; 1998:1276 3 kap. 40 §; 2001:651 2 §
  - type: exerciseRef
    exercise: moped-three-at-crossroads
  - type: text
    heading:
      sv: Före svängen
      en: Before the turn
    body:
      sv: |
        Titta i spegeln, ge tecken och vrid på huvudet innan du flyttar dig i sidled. Spegeln visar inte det som finns snett bakom dig. Tecknet ger dig inget företräde.
        Saknar mopeden blinkers sträcker du ut armen åt det håll du ska. Saknar den bromsljus höjer du armen innan du stannar. Minst en hand ska vara kvar på styret. Ge tecknet tidigt, så att du har båda händerna på styret när du bromsar och svänger. På de flesta mopeder måste du själv stänga av blinkersen, annars kan någon tro att du ska svänga igen.
        Inför en högersväng håller du dig nära högerkanten. Kör du på vägrenen ligger du kvar där. Med klass I håller du dig utanför ett cykelfält tills du korsar det i svängen. Sväng sakta och släpp fram gående och cyklister som korsar vägen du svänger in på.
      en: |
        Check the mirror, signal and turn your head before you move sideways. The mirror does not show what is diagonally behind you. A signal gives you no priority.
        If the moped has no indicators, hold your arm out towards the side you are turning to. If it has no brake light, raise your arm before stopping. At least one hand must stay on the handlebars. Signal early, so that both hands are on the bars when you brake and turn. On most mopeds you must cancel the indicator yourself, or someone may think you are turning again.
        Before a right turn, keep near the right-hand edge. If you are on the hard shoulder, stay on it. On class I, keep out of a cycle lane until you cross it in the turn. Turn slowly and let pedestrians and cyclists cross the road you are turning into.
    image: diagrams/moped-arm-signals
    caption:
      sv: 'Sett bakifrån: vänster (1), stanna (2) och höger (3).'
      en: 'Seen from behind: left (1), stopping (2) and right (3).'
    source: 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 65 §; 1998:1276 6 kap. 2 §
  - type: text
    heading:
      sv: Vänstersväng med klass I
      en: Turning left on class I
    body:
      sv: |
        Med klass I svänger du som en bil. Det kallas lilla svängen. Placera dig nära körbanans mitt, på din egen sida. På en enkelriktad gata lägger du dig vid vänsterkanten, och finns det flera körfält väljer du det vänstra i god tid.
        Släpp fram mötande trafik. Vänta om ett stort fordon skymmer sikten. Gena inte, utan kom ut på högra sidan av den nya vägen.
        Den svåraste delen är ofta att ta sig från högerkanten till mitten, eftersom du korsar vägen för dem som kommer bakom. Börja i god tid. Har en bil redan börjat köra om ligger du kvar till höger tills den är förbi. Får du ingen lucka kan du fortsätta rakt fram och vända på en lugn plats.
      en: |
        On class I you turn like a car. This is the direct turn. Position yourself near the centre of the carriageway, on your own side. On a one-way street move to the left-hand edge, and where there are several lanes choose the left one in good time.
        Let oncoming traffic pass. Wait if a large vehicle blocks your view. Do not cut the corner, but come out on the right-hand side of the new road.
        The hardest part is often getting from the right-hand edge to the centre, because you cross the path of those behind. Start in good time. If a car has already begun to overtake, stay on the right until it has passed. If you get no gap, you can carry straight on and turn round somewhere quiet.
    source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 25 §; 1998:1276 3 kap. 26 §
  - type: imageSeries
    key: moped-direct-left-turn
    title:
      sv: Lilla svängen
      en: The direct turn
    steps:
      - image: scenes/moped-direct-left@0.5
        caption:
          sv: Titta i spegeln, ge tecken och se över vänster axel.
          en: Check the mirror, signal and look over your left shoulder.
      - image: scenes/moped-direct-left@2.5
        caption:
          sv: Flytta dig mot mitten när det är fritt bakom dig.
          en: Move towards the centre when it is clear behind you.
      - image: scenes/moped-direct-left@7
        caption:
          sv: Vänta tills den mötande bilen har passerat.
          en: Wait until the oncoming car has passed.
      - image: scenes/moped-direct-left@12
        caption:
          sv: Sväng så att du hamnar till höger på den nya vägen.
          en: Turn so that you end up on the right of the new road.
  - type: text
    heading:
      sv: Stora svängen med klass II
      en: The two-stage turn on class II
    body:
      sv: |
        Med klass II får du välja mellan lilla svängen och stora svängen. I stora svängen håller du till höger och kör rakt genom korsningen till andra sidan. Där väntar du, och svänger först när det kan ske utan fara. Du får inte göra så från ett körfält som bara är för högersväng, eller där vänstersväng är förbjuden.
      en: |
        On class II you may choose between the direct turn and the two-stage turn. In the two-stage turn you keep right and ride straight through the junction to the far side. There you wait, and turn only when it can be done without danger. You may not do this from a lane that is only for turning right, or where turning left is prohibited.
    source: 1998:1276 3 kap. 28 §
  - type: videoRef
    film: moped-two-stage-turn
  - type: text
    style: warning
    body:
      sv: |
        Vänstersväng på landsväg är bland det farligaste du gör. Bilarna bakom kan köra dubbelt så fort som du. Vid tät trafik eller dålig sikt: stanna vid högerkanten på en plats där du syns, kliv av och led mopeden över när det är fritt.
        En bil som ser liten ut i spegeln är snart ikapp. Kör du i 45 km/h och bilen i 90 tar den in 100 meter på åtta sekunder. Står du stilla vid mittlinjen tar det bara fyra.
      en: |
        Turning left on a country road is one of the most dangerous things you do. The cars behind may be going twice as fast as you. In heavy traffic or poor visibility, stop at the right-hand edge where you can be seen, get off and wheel the moped across when it is clear.
        A car that looks small in the mirror will soon reach you. If you are doing 45 km/h and the car 90, it gains 100 metres in eight seconds. If you are standing by the centre line, it takes only four.
    source: 1998:1276 3 kap. 26 §; 1998:1276 1 kap. 4 §
  - type: text
    heading:
      sv: Klass II från cykelbanan
      en: Class II from the cycle path
    body:
      sv: |
        När du kommer från en cykelbana ut på en väg har du väjningsplikt. Det gäller också vid en obevakad cykelpassage, som bara är markerad med vita rutor. Sänk farten och korsa bara om det kan ske utan fara.
        Vid en cykelöverfart är det förarna på vägen som har väjningsplikt. Du ska ändå ta hänsyn till deras fart och avstånd. Vid ett övergångsställe har du de gåendes rättigheter bara om du leder mopeden. Då följer du också gångsignalen. Går ett obevakat övergångsställe över cykelbanan har du väjningsplikt mot de gående.
        Cykelsignaler och cykelboxen framför bilarnas stopplinje är till för cyklister och klass II. För dem går cykelsignalen före bilarnas signal. Med klass I följer du den vanliga signalen och stannar vid bilarnas stopplinje.
      en: |
        When you come from a cycle path onto a road you must give way. That includes an uncontrolled cycle passage, which is marked only with white squares. Slow down and cross only if it can be done without danger.
        At a cycle crossing it is the drivers on the road who must give way. You must still take their speed and distance into account. At a pedestrian crossing you have a pedestrian's rights only if you wheel the moped. You then also follow the pedestrian signal. If an uncontrolled pedestrian crossing runs across the cycle path, you must give way to the pedestrians.
        Cycle signals and the cycle box ahead of the cars' stop line are for cyclists and class II. For them the cycle signal takes precedence over the cars' signal. On class I you follow the ordinary signal and stop at the cars' stop line.
    image: signs/B8
    caption:
      sv: En cykelöverfart har både vägmärke och vägmarkering.
      en: A cycle crossing has both a road sign and road markings.
    source: 1998:1276 1 kap. 4 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 61 a §; 1998:1276 6 kap. 6 §; 2007:90 3 kap. 2 §; 2007:90 4 kap. 8 §
  - type: exerciseRef
    exercise: moped-passage-order
  - type: text
    heading:
      sv: När de inte ser dig
      en: When they do not see you
    body:
      sv: |
        En moped är smal. Den försvinner lätt bakom en stolpe eller ett annat fordon, och den ser ut att vara längre bort än den är. I mörker kan ditt ljus smälta ihop med strålkastarna på en bil bakom dig. En förare som just har kört om dig kan svänga höger över din väg. Var extra vaksam när en mötande bil ska svänga vänster, när någon väntar på en sidoväg och när det öppnas en lucka i en kö som du kör förbi. Släpp gasen, håll fingrarna vid bromsarna och se om bilens hjul börjar rulla.
        Kör aldrig upp till höger om en lastbil eller buss före en korsning. Du hamnar i döda vinkeln, och bakhjulen går närmare kanten än framhjulen. Ett långt fordon kan dessutom dra sig åt vänster innan det svänger höger. Stanna bakom. Om en lastbil som ska svänga höger ställer sig intill dig, kliv av och led undan mopeden medan lastbilen står still.
        I en cirkulationsplats väjer du för dem som redan är inne och blinkar höger när du ska ut. Börja blinka när du har passerat utfarten före din. Håll ögonen på varje infart du passerar, och undvik att ligga till höger om en bil som kan svänga ut.
      en: |
        A moped is narrow. It easily disappears behind a pillar or another vehicle, and it looks further away than it is. In the dark your light can blend in with the headlights of a car behind you. A driver who has just overtaken you may turn right across your path. Be extra alert when an oncoming car is about to turn left, when someone is waiting in a side road and when a gap opens in a queue you are passing. Ease off, cover the brakes and watch whether the car's wheels start to roll.
        Never ride up on the right of a truck or bus before a junction. You end up in its blind spot, and its rear wheels pass closer to the kerb than its front wheels. A long vehicle may also swing left before turning right. Stay behind. If a truck that is turning right pulls up beside you, get off and wheel the moped clear while the truck is stationary.
        At a roundabout, give way to those already in it and indicate right when you leave. Start indicating once you have passed the exit before yours. Keep an eye on every entry you pass, and avoid riding on the right of a car that may turn off.
    image: scenes/moped-truck-right
    caption:
      sv: Här kan A inte räkna med att lastbilsföraren ser mopeden.
      en: Here A cannot count on the truck driver seeing the moped.
    source: 1998:1276 3 kap. 22 §; 1998:1276 3 kap. 65 §; traffic psychology
  - type: videoRef
    film: moped-truck-turns-right
  - type: videoRef
    film: moped-car-pulls-out
  - type: exerciseRef
    exercise: moped-find-left-turner
  - type: exerciseRef
    exercise: moped-left-turn-order
  - type: exerciseRef
    exercise: moped-left-turn-steps
  - type: exerciseRef
    exercise: moped-roundabout-order
  - type: text
    style: summary
    body:
      sv: |
        - På körbanan gäller samma väjningsregler som för bilar.
        - Spegel, tecken och en blick över axeln före varje sväng.
        - Klass I gör lilla svängen. Klass II får också göra stora svängen.
        - Från en cykelbana har du väjningsplikt, utom på en cykelöverfart.
        - Stanna bakom tunga fordon och räkna med att du inte syns.
      en: |
        - On the carriageway the give-way rules are the same as for cars.
        - Mirror, signal and a look over your shoulder before every turn.
        - Class I makes the direct turn. Class II may also make the two-stage turn.
        - From a cycle path you must give way, except at a cycle crossing.
        - Stay behind heavy vehicles and assume you have not been seen.
