order: 90
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/B3
title: { sv: Gående och cyklister, en: Pedestrians and cyclists }
learningPoints:
  recognising-crossings: A sign or a marking makes a pedestrian crossing (2001:651 2 §).
  controlled-or-not: Only working signals or a police officer make a crossing controlled (2001:651 2 §).
  uncontrolled-crossing: Give way to pedestrians who are on, or about to step onto, an uncontrolled crossing (1998:1276 3 kap. 61 §).
  approaching: Slow down early, the more so when the view is poor (1998:1276 3 kap. 5 §; 1998:1276 3 kap. 15 §).
  no-waving: Seek eye contact, but do not wave people across (driving technique).
  who-is-covered: The duty covers those who count as pedestrians, but not someone cycling (1998:1276 1 kap. 4 §).
  pedestrian-duties: Pedestrians must allow for approaching vehicles (1998:1276 7 kap. 4 §).
  controlled-crossing: Let those who stepped out correctly finish crossing (1998:1276 3 kap. 60 §).
  turning-on-green: A turning driver gives way at a controlled crossing or cycle passage (1998:1276 3 kap. 60 §).
  no-overtaking: Do not overtake just before or on an uncontrolled crossing (1998:1276 3 kap. 40 §).
  passing-in-queues: Pass a vehicle in a queue so slowly that you can stop at once (1998:1276 3 kap. 41 §).
  keeping-clear: Neither block a crossing nor hide it (1998:1276 3 kap. 62 §; 1998:1276 3 kap. 53 §).
  passage-or-crossing: Tell a cycle passage from a cycle crossing (2001:651 2 §).
  passage-straight-on: Adapt your speed so that cyclists on a passage are not endangered (1998:1276 3 kap. 61 §).
  passage-after-turning: After a turn, drive slowly and let cyclists pass (1998:1276 3 kap. 61 §).
  cyclist-duties: Cyclists have duties of their own at passages and crossings (1998:1276 6 kap. 6 §).
  cycle-crossing: Give way to cyclists and class II mopeds at a cycle crossing (1998:1276 3 kap. 61 a §).
  cycle-path: Let cyclists go first when you cross a cycle path (1998:1276 3 kap. 59 §).
  cycle-lane: Others may only cross a cycle lane, and without endangering cyclists (1998:1276 3 kap. 10 §; 1998:1276 3 kap. 26 §).
  cyclists-on-carriageway: Cyclists may often use the carriageway (1998:1276 3 kap. 6 §; 1998:1276 6 kap. 1 §).
  pavement: Give way to pedestrians when you cross a pavement, where children may cycle (1998:1276 3 kap. 58 §; 1998:1276 3 kap. 12 a §).
  walking-along-road: Give room and time to people who walk along the road (1998:1276 3 kap. 58 §; 1998:1276 7 kap. 1 §).
blocks:
  - type: text
    heading: { sv: Obevakat övergångsställe, en: Uncontrolled pedestrian crossings }
    body:
      sv: |
        Ett övergångsställe visas med vägmärke, vägmarkering eller båda. Det är bevakat när trafiksignaler eller en polis reglerar trafiken. Annars är det obevakat, också när signalen är släckt eller blinkar gult.
        Vid ett obevakat övergångsställe har du väjningsplikt mot gående som har gått ut eller just ska gå ut, från vilken sida de än kommer. Visa det genom att sakta in tidigt. Är du osäker på vad någon tänker göra, kör så att du kan stanna. Det gäller också när mörker eller ett fordon skymmer sikten.
        Som gående räknas även den som leder en cykel, åker rullskridskor eller kör rullstol i gångfart. Den som cyklar eller kör elsparkcykel är inte gående. Övergångsstället ger dig då ingen väjningsplikt, men du ska göra vad du kan för att undvika en olycka.
        Gående ska ta hänsyn till fordonens avstånd och fart. Det minskar inte ditt ansvar. Där övergångsställe saknas får de korsa vägen bara om det kan ske utan fara eller olägenhet.
      en: |
        A pedestrian crossing is shown by a sign, a marking or both. It is controlled when traffic lights or a police officer direct the traffic. Otherwise it is uncontrolled, also when the lights are off or flashing amber.
        At an uncontrolled crossing you must give way to pedestrians who have stepped out or are about to, from either side. Show it by slowing down early. If you are unsure what someone intends, drive so that you can stop. The same applies when darkness or a vehicle blocks your view.
        People pushing a bicycle, roller skating or using a wheelchair at walking pace count as pedestrians. Someone riding a bicycle or an electric scooter does not. The crossing then gives you no duty to give way, but you must do what you can to avoid an accident.
        Pedestrians must allow for the distance and speed of vehicles. That does not reduce your responsibility. Away from a crossing, they may cross only if it causes no danger or inconvenience.
    image: scenes/pedestrians-waiting
    caption:
      sv: B ska just gå ut. A har väjningsplikt redan nu.
      en: B is about to step out. A already has a duty to give way.
    source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 5 §; 1998:1276 1 kap. 4 §; 1998:1276 7 kap. 4 §; 2001:651 2 §
  - type: videoRef
    film: pedestrians-giving-way
  - type: text
    style: tip
    body:
      sv: |
        Sök ögonkontakt, men vinka inte fram någon. Den som litar på din vinkning kan missa ett fordon i nästa körfält.
      en: |
        Seek eye contact, but do not wave anyone across. A person who trusts your wave may miss a vehicle in the next lane.
  - type: exerciseRef
    exercise: pedestrians-approach-steps
  - type: text
    heading: { sv: När det finns trafiksignaler, en: Where there are traffic lights }
    body:
      sv: |
        Kör du rakt fram mot grönt ska gående med röd signal vänta. Den som gick ut vid grönt ska däremot få gå klart, även om din signal hinner slå om.
        När du svänger har de gående på tvärgatan ofta grönt samtidigt som du. Kör sakta och väj för dem som på rätt sätt har gått ut eller just ska gå ut. Vid vänstersväng är de lätta att missa, eftersom du tittar efter en lucka i mötande trafik.
        Samma regler gäller mot cyklister och förare av moped klass II vid en bevakad cykelpassage.
      en: |
        When you go straight on at green, pedestrians with a red signal must wait. Anyone who stepped out on green must be allowed to finish, even if your light changes.
        When you turn, pedestrians on the side street often have green at the same time. Drive slowly and give way to those who have stepped out correctly or are about to. They are easy to miss in a left turn, because you are looking for a gap in oncoming traffic.
        The same rules apply towards cyclists and class II moped riders at a controlled cycle passage.
    source: 1998:1276 3 kap. 60 §
  - type: videoRef
    film: pedestrians-turning-on-green
  - type: text
    heading: { sv: Kör inte om och stå inte i vägen, en: Do not overtake or block }
    body:
      sv: |
        Du får inte köra om strax före eller på ett obevakat övergångsställe, en obevakad cykelpassage eller en cykelöverfart. Förbudet gäller även på gator med flera körfält och även om fordonet framför är en cykel. Det gäller inte där övergångsstället är bevakat.
        I tät kö i alla körfält räknas det inte som omkörning att ditt körfält rör sig fortare. Men du måste passera så sakta att du kan stanna omedelbart.
        Planera så att du inte blir stående på övergångsstället, passagen eller överfarten. Du får inte heller stanna för att släppa av någon där eller inom tio meter före, eftersom ditt fordon skymmer sikten.
      en: |
        You must not overtake just before or on an uncontrolled pedestrian crossing, an uncontrolled cycle passage or a cycle crossing. This applies even with several lanes, and even if the vehicle ahead is a bicycle. It does not apply at a controlled pedestrian crossing.
        In dense queues in all lanes, it is not overtaking when your lane moves faster. But you must pass so slowly that you can stop at once.
        Plan so that you do not end up standing on the crossing or passage. Nor may you drop someone off there or within ten metres before it, because your vehicle blocks the view.
    source: 1998:1276 3 kap. 40 §; 1998:1276 3 kap. 41 §; 1998:1276 3 kap. 62 §; 1998:1276 3 kap. 53 §
  - type: videoRef
    film: pedestrians-hidden-by-van
  - type: exerciseRef
    exercise: pedestrians-hidden-child
  - type: text
    heading: { sv: Cykelpassage, en: Cycle passages }
    body:
      sv: |
        En cykelpassage är markerad med två rader vita rutor, ofta bredvid ett övergångsställe. Den har inget eget vägmärke. Är den obevakad beror din skyldighet på hur du kommer dit:
        - Rakt fram: anpassa farten så att det inte blir fara för cyklister och mopedförare som är ute på passagen.
        - Efter en sväng eller ut ur en cirkulationsplats: kör sakta och låt dem passera, både de som är ute på passagen och de som just ska ut.
        Cyklisten ska sänka farten och får korsa vägen bara om det kan ske utan fara. Den som kommer från en cykelbana har väjningsplikt. Ni har alltså båda skyldigheter. Titta åt båda hållen, för många cykelbanor är dubbelriktade.
      en: |
        A cycle passage is marked by two rows of white squares, often beside a pedestrian crossing. It has no sign of its own. If it is uncontrolled, your duty depends on how you arrive:
        - Straight on: adapt your speed so that cyclists and moped riders on the passage are not endangered.
        - After turning or when leaving a roundabout: drive slowly and let them pass, both those on the passage and those about to enter it.
        The cyclist must slow down and may cross only if it is safe. Anyone coming from a cycle path has a duty to give way, so you both have duties. Look both ways, as many cycle paths are two-way.
    image: scenes/pedestrians-passage
    caption:
      sv: Rutor utan vägmärke och väjningslinje visar en cykelpassage.
      en: Squares with no sign or give-way line show a cycle passage.
    source: 1998:1276 3 kap. 61 §; 1998:1276 6 kap. 6 §; 1998:1276 3 kap. 21 §; 2001:651 2 §
  - type: videoRef
    film: pedestrians-passage-turn
  - type: exerciseRef
    exercise: pedestrians-order-passage
  - type: text
    heading: { sv: Cykelöverfart, en: Cycle crossings }
    body:
      sv: |
        En cykelöverfart har rutor, ett eget vägmärke och en väjningslinje. Platsen är byggd för högst 30 km/h, ofta med en upphöjning.
        Här har du väjningsplikt mot cyklister och förare av moped klass II som är ute på överfarten eller just ska ut på den. Det gäller från båda hållen, även när du kör rakt fram. En vanlig elsparkcykel räknas som cykel. Cyklisten ska ta hänsyn till ditt avstånd och din fart.
      en: |
        A cycle crossing has squares, its own sign and a give-way line. The site is built for at most 30 km/h, often with a raised surface.
        Here you must give way to cyclists and class II moped riders who are on the crossing or about to enter it. This applies from both sides, even when you go straight on. An ordinary electric scooter counts as a bicycle. The cyclist must allow for your distance and speed.
    image: signs/B8
    caption:
      sv: Märket Cykelöverfart betyder att du har väjningsplikt.
      en: The Cycle crossing sign means that you must give way.
    source: 1998:1276 3 kap. 61 a §; 1998:1276 6 kap. 6 §; 2001:651 2 §; 2001:559 2 §
  - type: videoRef
    film: pedestrians-cycle-crossing
  - type: exerciseRef
    exercise: pedestrians-match-signs
  - type: text
    heading: { sv: Cykelfält och cyklister på körbanan, en: Cycle lanes and cyclists on the carriageway }
    body:
      sv: |
        Ett cykelfält är ett körfält för cyklar och moped klass II. Andra får korsa det, men inte köra längs det, stanna eller parkera där. Ska du svänga höger tittar du i spegeln och kontrollerar döda vinkeln. Låt cyklister som ska rakt fram passera först.
        Räkna med cyklister på körbanan även där det finns cykelbana. Den som har fyllt 15 år får med särskild försiktighet välja körbanan där hastighetsgränsen är högst 50 km/h. Cyklister får köra i bredd när det inte orsakar fara eller olägenhet.
      en: |
        A cycle lane is for bicycles and class II mopeds. Others may cross it, but not drive along it, stop or park there. Before turning right, check your mirror and blind spot. Let cyclists going straight on pass first.
        Expect cyclists on the carriageway even where there is a cycle path. From the age of 15 they may, with special care, choose the carriageway where the limit is 50 km/h or lower. Cyclists may ride side by side when it causes no danger or inconvenience.
    source: 1998:1276 3 kap. 10 §; 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 53 §; 1998:1276 3 kap. 6 §; 1998:1276 6 kap. 1 §; 2001:651 2 §
  - type: imageSeries
    key: pedestrians-across-cycle-lane
    title: { sv: Högersväng över ett cykelfält, en: Turning right across a cycle lane }
    steps:
      - image: scenes/pedestrians-cycle-lane-series
        caption: { sv: Ge tecken tidigt och håll dig utanför cykelfältet., en: Signal early and keep out of the cycle lane. }
      - image: scenes/pedestrians-cycle-lane-series@3
        caption: { sv: Sakta in. Kontrollera spegeln och döda vinkeln., en: Slow down. Check the mirror and the blind spot. }
      - image: scenes/pedestrians-cycle-lane-series@6
        caption: { sv: Vänta medan cyklisten fortsätter rakt fram., en: Wait while the cyclist goes straight on. }
      - image: scenes/pedestrians-cycle-lane-series@11.5
        caption: { sv: Titta igen och sväng när det är fritt., en: Look again and turn when it is clear. }
  - type: exerciseRef
    exercise: pedestrians-scooter-behind
  - type: text
    heading: { sv: "Gångbana, cykelbana och vägkant", en: "Pavements, cycle paths and the roadside" }
    body:
      sv: |
        Du får korsa en gångbana eller cykelbana, till exempel vid en infart. På gångbanan har du väjningsplikt mot gående. På cykelbanan ska du lämna cyklister och förare av moped klass II företräde. Saknas cykelbana får barn cykla på gångbanan till och med det år de fyller åtta.
        Längs en landsväg går gående normalt längst till vänster, så på din sida kommer de emot dig. En grupp med ledare kan gå på höger sida. Ge gående gott om plats och tid att flytta sig. Får du möte väntar du med att passera.
      en: |
        You may cross a pavement or cycle path, for example at an entrance. On the pavement you must give way to pedestrians. On the cycle path you must let cyclists and class II moped riders go first. Where there is no cycle path, children may cycle on the pavement up to and including the year they turn eight.
        Along a country road, pedestrians normally keep to their far left, so on your side they come towards you. A group with a leader may walk on the right. Give pedestrians plenty of room and time to move aside. If traffic is coming, wait before passing.
    image: scenes/pedestrians-country-walker
    caption:
      sv: A saktar in och passerar den gående först efter mötet.
      en: A slows down and passes the pedestrian only after the oncoming vehicle.
    source: 1998:1276 3 kap. 6 §; 1998:1276 3 kap. 58 §; 1998:1276 3 kap. 59 §; 1998:1276 3 kap. 12 a §; 1998:1276 7 kap. 1 §
  - type: exerciseRef
    exercise: pedestrians-order-driveway
  - type: text
    style: summary
    heading: { sv: Sammanfattning, en: Summary }
    body:
      sv: |
        - Obevakat övergångsställe: väj för gående som är ute eller just ska gå ut.
        - Cykelöverfart: väj för cyklister och moped klass II.
        - Obevakad cykelpassage: anpassa farten. Efter en sväng låter du cyklisterna passera.
        - Svänger du mot grönt väjer du för gående och cyklister som också har grönt.
        - Kör inte om vid obevakade övergångsställen och cykelpassager eller vid cykelöverfarter.
        - Korsar du en gångbana eller cykelbana väntar du på dem som använder den.
      en: |
        - Uncontrolled pedestrian crossing: give way to pedestrians on it or about to step out.
        - Cycle crossing: give way to cyclists and class II mopeds.
        - Uncontrolled cycle passage: adapt your speed. After a turn, let cyclists pass.
        - When turning on green, give way to pedestrians and cyclists who also have green.
        - Do not overtake at uncontrolled crossings and passages, or at cycle crossings.
        - When crossing a pavement or cycle path, wait for those using it.
    source: 1998:1276 3 kap. 40 §; 1998:1276 3 kap. 58 §; 1998:1276 3 kap. 59 §; 1998:1276 3 kap. 60 §; 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 61 a §
