order: 80
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/D3
title: { sv: Cirkulationsplatser, en: Roundabouts }
learningPoints:
  recognising: Only the Roundabout sign makes a junction a roundabout (2001:651 2 §).
  purpose: Low speeds and shallow angles make collisions less serious (physics).
  direction: Drive anticlockwise round the central island (1998:1276 3 kap. 13 §).
  approach: Brake early, keep crossings clear and enter only when there is room (1998:1276 3 kap. 5, 20 and 62 §§).
  give-way-on-entry: A driver entering gives way to vehicles on the roundabout (1998:1276 3 kap. 22 §).
  give-way-to-all: The duty covers every lane and every kind of vehicle (1998:1276 3 kap. 22 §).
  lane-choice: Choose the lane that suits your exit (1998:1276 3 kap. 25 §).
  lane-signs: Signs and arrows override the usual lane choice (2007:90 4 kap. 9 §).
  lane-change: The ordinary rules for lane changes apply on a roundabout (1998:1276 3 kap. 9 and 43 §§).
  missed-exit: Go round again rather than force an exit, or to turn round (driving technique).
  signal-on-exit: Indicate right before every exit (1998:1276 3 kap. 65 §).
  left-signal: Indicating left on the way in is optional (1998:1276 3 kap. 65 §).
  pedestrians-at-exit: Give way to pedestrians at an uncontrolled crossing (1998:1276 3 kap. 61 §).
  cyclists-at-exit: Let cyclists pass at passages, at crossings and beside you (1998:1276 3 kap. 26, 61 and 61 a §§).
  long-vehicles: Stay behind a long vehicle, which may need both lanes (driving technique).
  no-stopping: Stopping and parking on a roundabout are prohibited (1998:1276 3 kap. 53 §).
blocks:
  - type: text
    heading: { sv: Känn igen cirkulationsplatsen, en: Recognising a roundabout }
    body:
      sv: |
        Många säger rondell, men rondellen är egentligen ön i mitten. Hela platsen heter cirkulationsplats. Du kör motsols, med rondellen på din vänstra sida, även när du är ensam där.
        En korsning är en cirkulationsplats bara om den har det runda blå märket med tre pilar. En varningstriangel med tre pilar kan stå en bit före. En rund plantering utan märken är en vanlig korsning, och där gäller högerregeln.
        Cirkulationsplatser byggs för att de ger färre svåra olyckor. Formen tvingar ner farten, och fordonen kör åt nästan samma håll. Krockar de ändå blir det i flack vinkel i stället för rakt från sidan eller framifrån.
      en: |
        In everyday Swedish a roundabout is often called a rondell, but that is really the central island. The whole place is a cirkulationsplats. You drive anticlockwise, with the island on your left, even when you are alone.
        A junction is a roundabout only if it has the round blue sign with three arrows. A warning triangle with three arrows may stand some way before it. A round flower bed without signs is an ordinary junction, where the right-hand rule applies.
        Roundabouts are built because they have fewer serious accidents. The layout forces speeds down, and vehicles travel almost the same way. If they do collide, it is at a shallow angle instead of side-on or head-on.
    image: signposts/roundabouts-entry
    caption:
      sv: Vid infarten sitter märkena Väjningsplikt och Cirkulationsplats.
      en: The Give way and Roundabout signs stand at the entry.
    source: 2001:651 2 §; 1998:1276 3 kap. 13 §; 1998:1276 3 kap. 18 §; physics
  - type: text
    style: tip
    body:
      sv: |
        Före en större cirkulationsplats står ofta en orienteringstavla som visar vart utfarterna leder. Räkna redan där ut vilken som är din: den första, andra eller tredje. Då kan du välja körfält i tid och ägna blicken åt trafiken när du väl är framme. I en vanlig cirkulationsplats med fyra vägar går den första utfarten åt höger, den andra rakt fram och den tredje åt vänster.
      en: |
        Before a larger roundabout there is often an advance direction sign showing where the exits lead. Work out there which one is yours: the first, second or third. You can then choose your lane in time and keep your eyes on the traffic when you arrive. At an ordinary roundabout with four roads, the first exit goes right, the second straight on and the third left.
    source: 2007:90 2 kap. 17 §; driving technique
  - type: text
    heading: { sv: Köra in, en: Entering }
    body:
      sv: |
        När du kör in har du väjningsplikt mot varje fordon som är i cirkulationen. Det gäller fordon i alla körfält, och det gäller cyklister. Att du kommer från en huvudled ändrar ingenting.
        - Bromsa tidigt, medan du kör rakt. Efter en landsväg går det ofta fortare än det känns.
        - Är det fritt rullar du in utan att stanna. Flera kan köra in samtidigt från olika håll.
        - Lita inte på andras blinkers. Vänta tills du ser att fordonet verkligen svänger ut.
        - Är det kö väntar du så att du varken blockerar cirkulationen eller ett övergångsställe.
        När du väl är inne kör du vidare i jämn fart. Stanna inte för att släppa in någon, men se efter att de som väntar har sett dig.
      en: |
        When you enter, you must give way to every vehicle on the roundabout. That covers vehicles in all lanes, and it covers cyclists. Coming from a priority road changes nothing.
        - Brake early, while travelling straight. After a country road you are often going faster than it feels.
        - If it is clear, roll in without stopping. Several vehicles can enter at once from different directions.
        - Do not rely on other drivers' indicators. Wait until you see the vehicle really turn off.
        - In a queue, wait where you block neither the roundabout nor a pedestrian crossing.
        Once you are on the roundabout, carry on at a steady speed. Do not stop to let anyone in, but check that those waiting have seen you.
    source: 1998:1276 3 kap. 22 §; 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 20 §; 1998:1276 3 kap. 62 §
  - type: videoRef
    film: roundabouts-giving-way
  - type: text
    style: tip
    body:
      sv: |
        Titta framåt igen innan du gasar. Föraren framför kan ha stannat på nytt medan du letade efter en lucka åt vänster.
      en: |
        Look ahead again before you accelerate. The driver in front may have stopped again while you were looking left for a gap.
    source: driving technique
  - type: exerciseRef
    exercise: roundabouts-order-at-entry
  - type: text
    heading: { sv: Ge tecken, en: Signalling }
    body:
      sv: |
        Att köra ut räknas som en högersväng. Därför ska du alltid blinka höger före din utfart. Då slipper de som väntar stå kvar i onödan, och gående och cyklister ser att du kommer.
        - Första utfarten: blinka höger redan innan du kör in.
        - Rakt fram: inget tecken på väg in. Blinka höger när du har passerat utfarten före din.
        - Till vänster: blinka höger när du har passerat utfarten före din. Vänster blinkers på väg in kan hjälpa andra men är inget krav.
        Byter du körfält inne i cirkulationen ger du tecken som vanligt.
      en: |
        Leaving counts as a right turn. So you must always indicate right before your exit. Those waiting then do not stay put needlessly, and pedestrians and cyclists can see that you are coming.
        - First exit: indicate right before you even enter.
        - Straight on: no signal on the way in. Indicate right once you have passed the exit before yours.
        - To the left: indicate right once you have passed the exit before yours. Indicating left on the way in can help others but is not required.
        If you change lanes on the roundabout, signal as usual.
    image: scenes/roundabouts-straight-route
    caption:
      sv: A ska rakt fram och börjar blinka höger efter den första utfarten.
      en: A is going straight on and starts indicating right after the first exit.
    source: 1998:1276 3 kap. 65 §
  - type: videoRef
    film: roundabouts-exit-signal
  - type: exerciseRef
    exercise: roundabouts-straight-on-in-order
  - type: text
    heading: { sv: Välja och byta körfält, en: Choosing and changing lanes }
    body:
      sv: |
        Har infarten flera körfält väljer du i god tid. Följ i första hand märken och pilar. Saknas de passar höger körfält när du ska till höger och oftast när du ska rakt fram. Vänster körfält passar när du ska till vänster eller vända.
        Håll dig i ditt körfält och gena inte. Kör helst ut från det yttre körfältet. Att gå från det inre till det yttre, eller att korsa det på väg ut, är ett körfältsbyte. Titta i speglarna, ge tecken och kontrollera döda vinkeln. Du får byta bara om det går utan fara eller onödigt hinder. Ser du att någon annan vill byta ska du underlätta.
        Kommer du inte ut kör du ett varv till. Ett helt varv är också ett säkert sätt att vända.
      en: |
        If the entry has several lanes, choose in good time. Follow signs and arrows first of all. Without them, the right lane suits you when going right and usually when going straight on. The left lane suits you when going left or turning round.
        Stay in your lane and do not cut across. Preferably leave from the outer lane. Moving from the inner lane to the outer one, or crossing it on your way out, is a lane change. Check the mirrors, signal and check the blind spot. You may change only if it causes no danger or needless obstruction. If you see that someone else wants to change, make it easier.
        If you cannot get out, go round once more. A full circuit is also a safe way to turn round.
    source: 1998:1276 3 kap. 9 §; 1998:1276 3 kap. 25 §; 1998:1276 3 kap. 43 §; 2007:90 4 kap. 9 §
  - type: imageSeries
    key: roundabouts-going-left
    title: { sv: Till vänster med två körfält, en: Going left with two lanes }
    steps:
      - image: scenes/roundabouts-left-steps
        caption: { sv: Välj vänster körfält och sänk farten., en: Choose the left lane and slow down. }
      - image: scenes/roundabouts-left-steps@3
        caption: { sv: Kör in i det inre körfältet när det är fritt., en: Enter the inner lane when it is clear. }
      - image: scenes/roundabouts-left-steps@6
        caption:
          sv: Vid utfarten före din tittar du bakåt, blinkar höger och byter till det yttre körfältet.
          en: At the exit before yours, check behind, indicate right and move to the outer lane.
      - image: scenes/roundabouts-left-steps@10
        caption: { sv: Fortsätt blinka och kör ut i låg fart., en: Keep indicating and leave at low speed. }
  - type: videoRef
    film: roundabouts-changing-lanes
  - type: text
    style: warning
    body:
      sv: |
        Ligg aldrig jämsides med en lång lastbil eller buss i en cirkulationsplats. Den kan behöva båda körfälten, och föraren ser dig kanske inte. Håll dig bakom.
      en: |
        Never stay alongside a long truck or bus on a roundabout. It may need both lanes, and the driver may not see you. Stay behind.
    source: driving technique
  - type: exerciseRef
    exercise: roundabouts-before-lane-change
  - type: text
    heading: { sv: Gående och cyklister, en: Pedestrians and cyclists }
    body:
      sv: |
        Vid in- och utfarterna korsar ofta gående och cyklister din väg. Vänta därför med att gasa tills du har passerat dem.
        - Vid ett obevakat övergångsställe har du väjningsplikt mot gående som är på det eller just ska gå ut.
        - Vid en cykelöverfart, som har ett eget vägmärke, har du väjningsplikt mot cyklister och förare av moped klass II från båda hållen.
        - När du kör ut över en obevakad cykelpassage ska du hålla låg fart och låta cyklister och mopedförare passera som är på den eller just ska ut på den.
        En cyklist inne i cirkulationen håller ofta till höger men kan ändå fortsätta runt. Ligg kvar bakom tills du ser vart cyklisten ska.
        Du får inte stanna eller parkera i en cirkulationsplats, inte ens för att släppa av någon. Att stanna för att trafiken kräver det är förstås tillåtet.
      en: |
        Pedestrians and cyclists often cross your path at the entries and exits. So do not accelerate until you are past them.
        - At an uncontrolled pedestrian crossing you must give way to pedestrians who are on it or about to step out.
        - At a cycle crossing, which has its own sign, you must give way to cyclists and class II moped riders from both directions.
        - When leaving across an uncontrolled cycle passage, keep your speed low and let cyclists and moped riders cross who are on it or about to enter it.
        A cyclist on the roundabout often keeps right but may still continue round. Stay behind until you see where the cyclist is going.
        You must not stop or park on a roundabout, not even to drop someone off. Stopping because the traffic requires it is of course allowed.
    image: scenes/roundabouts-exit-cycle-passage
    caption:
      sv: A kör ut ur cirkulationen och ska låta cyklisten B passera.
      en: A is leaving the roundabout and must let cyclist B cross.
    source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 61 a §; 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 53 §
  - type: videoRef
    film: roundabouts-crossing-at-exit
  - type: exerciseRef
    exercise: roundabouts-match-signs
  - type: text
    style: summary
    body:
      sv: |
        - Väj för alla fordon som är i cirkulationen, och kör motsols.
        - Välj körfält i god tid och följ märken och pilar.
        - Blinka alltid höger före din utfart.
        - Den som byter körfält ansvarar för att det går säkert. Ta hellre ett varv till.
        - Håll dig bakom långa fordon och cyklister.
        - Kör ut sakta och släpp fram gående och cyklister.
      en: |
        - Give way to all vehicles on the roundabout, and drive anticlockwise.
        - Choose your lane in good time and follow signs and arrows.
        - Always indicate right before your exit.
        - Whoever changes lanes is responsible for doing it safely. If in doubt, go round again.
        - Stay behind long vehicles and cyclists.
        - Leave slowly and let pedestrians and cyclists cross.
    source: 1998:1276 3 kap. 13 §; 1998:1276 3 kap. 22 §; 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 65 §
