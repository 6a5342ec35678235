order: 20
subjectArea: rules
categories: [car, truck, motorcycle, moped]
free: true
icon: signs/A28
title: { sv: Korsningar och väjningsregler, en: Junctions and giving way }
learningPoints:
  give-way-meaning: Go only when you cause neither danger nor obstruction (1998:1276 3 kap. 5 §).
  show-intention: Show that you will give way by slowing down in good time (1998:1276 3 kap. 5 §).
  approach-speed: Approach slowly enough to scan the junction and find hidden or narrow vehicles (1998:1276 3 kap. 15 §).
  right-hand-rule: Give way to the right where nothing else applies (1998:1276 3 kap. 18 §).
  right-hand-all-vehicles: The right-hand rule ignores the size and type of vehicle (1998:1276 3 kap. 18 §).
  right-hand-when-turning: The right-hand rule also applies to a vehicle that turns (1998:1276 3 kap. 18 §).
  right-hand-where: The right-hand rule applies at T-junctions, on wide streets and in car parks (1998:1276 3 kap. 18 §).
  crossing-paths: Nobody needs to wait when the paths do not cross (1998:1276 3 kap. 18 §).
  several-vehicles: Work out the order of three or four vehicles (1998:1276 3 kap. 18 and 24 §§).
  warning-signs: Tell the two junction warning signs apart (2007:90 2 kap. 5 §).
  give-way-sign: The Give way sign applies towards all vehicles on the crossing road (2007:90 2 kap. 6 §).
  give-way-markings: Read the give-way line and its advance marking (2007:90 4 kap. 8-9 §§).
  advance-signs: Plates give advance notice of a duty to give way or stop (2007:90 2 kap. 6 §).
  stop-duty: Every driver stops completely at a stop sign and then gives way (1998:1276 3 kap. 19 §).
  stop-position: Stop at the line, or just before the crossing road (1998:1276 3 kap. 19 §).
  all-way: All-way plates give every approach the same duty (2007:90 2 kap. 30 §).
  priority-road: Traffic entering a priority road gives way (1998:1276 3 kap. 21 §).
  priority-road-ends: The right-hand rule returns where a priority road ends (2007:90 2 kap. 6 §).
  priority-road-bends: A plate shows a priority road that turns at a junction (2007:90 2 kap. 30 §).
  turning-and-priority: The turning rule works alongside signs and priority roads (1998:1276 3 kap. 21 and 24 §§).
  exit-rule: Give way when leaving a car park, property, petrol station or farm track (1998:1276 3 kap. 21 §).
  exit-across-pavement: Crossing a pavement, unlike a pedestrian crossing, makes an exit (1998:1276 3 kap. 21 §).
  exit-special-streets: Give way when leaving a pedestrian street, walking-speed area or cycle street (1998:1276 3 kap. 21 §).
  exit-from-shoulder: Give way when joining the carriageway from the hard shoulder (1998:1276 3 kap. 21 §).
  exit-and-pedestrians: Give way to pedestrians when leaving a property (1998:1276 3 kap. 58 §).
  blocking-rule: Do not end up standing in the way of crossing traffic (1998:1276 3 kap. 20 §).
blocks:
  - type: text
    heading: { sv: Vad väjningsplikt betyder, en: What giving way means }
    body:
      sv: |
        När två fordon ska över samma plats måste någon vänta. Har du väjningsplikt ska du göra två saker:
        - Visa tydligt att du tänker väja, genom att sakta in eller stanna i god tid.
        - Kör först när det varken blir fara eller hinder. Måste någon bromsa för din skull har du kört för tidigt.
        Bedöm de andras placering, avstånd och fart. Titta framåt och åt båda sidorna, även när det är de andra som ska väja. Ju sämre du ser, desto lägre fart behöver du.
      en: |
        When two vehicles need the same space, someone has to wait. With a duty to give way, you must do two things:
        - Show clearly that you will give way, by slowing down or stopping in good time.
        - Go only when you cause neither danger nor obstruction. If someone has to brake for you, you went too early.
        Judge the others' position, distance and speed. Look ahead and to both sides, even when the others must give way. The less you can see, the slower you need to go.
    image: scenes/junctions-hidden-right
    caption:
      sv: Häcken skymmer sikten. A måste kunna stanna för ett fordon som ännu inte syns.
      en: The hedge blocks the view. A must be able to stop for a vehicle that cannot be seen yet.
    source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 15 §
  - type: text
    style: warning
    body:
      sv: |
        Lita inte blint på en blinkers eller en vinkning. Väjningsplikten är fortfarande din. Ett stort fordon kan dölja ett mindre, och en motorcykel är ofta närmare än den ser ut.
      en: |
        Do not blindly trust an indicator or a wave. The duty to give way is still yours. A large vehicle can hide a smaller one, and a motorcycle is often closer than it looks.
    source: 1998:1276 3 kap. 5 §; traffic psychology
  - type: exerciseRef
    exercise: junctions-hidden-motorcycle
  - type: text
    heading: { sv: Högerregeln, en: The right-hand rule }
    body:
      sv: |
        När inga märken, signaler eller andra regler säger något annat ska du väja för fordon som kommer från höger. Regeln gäller när era kurser skär varandra. Gör de inte det kan ni köra samtidigt.
        - Den gäller mellan alla fordon, från cykel till lastbil.
        - Den gäller även i trevägskorsningar och inne på parkeringar.
        - Det spelar ingen roll vilken gata som är bredast, vem som kom först eller om fordonet från höger svänger.
        Är ni flera som ska rakt fram börjar den som inte har någon till höger. Har alla någon till höger får ni ta ögonkontakt och låta en köra sakta först.
      en: |
        When no signs, lights or other rules say otherwise, you must give way to vehicles coming from the right. The rule applies when your paths cross. If they do not, you can go at the same time.
        - It applies between all vehicles, from bicycles to trucks.
        - It also applies at T-junctions and inside car parks.
        - It does not matter which street is wider, who arrived first or whether the vehicle from the right is turning.
        With several vehicles going straight on, whoever has nobody on the right starts. If everyone has someone on the right, make eye contact and let one go slowly first.
    image: signs/A28
    caption:
      sv: Varning för vägkorsning. Här gäller högerregeln, men de flesta sådana korsningar saknar märke.
      en: Junction ahead. The right-hand rule applies here, but most such junctions have no sign.
    source: 1998:1276 3 kap. 18 §; 2007:90 2 kap. 5 §
  - type: videoRef
    film: junctions-right-hand-rule
  - type: exerciseRef
    exercise: junctions-order-right-hand
  - type: text
    body:
      sv: |
        Mot mötande gäller svängningsregeln: när du svänger vänster får du inte hindra den som kommer emot dig. Det gäller också när ni båda kör på huvudled eller båda har väjningsplikt.
      en: |
        Towards oncoming traffic, the turning rule applies: when turning left you must not obstruct anyone coming towards you. That holds also when you are both on a priority road or both face Give way signs.
    source: 1998:1276 3 kap. 24 §
  - type: videoRef
    film: junctions-three-vehicles
  - type: exerciseRef
    exercise: junctions-order-t-junction
  - type: text
    heading: { sv: Märket Väjningsplikt, en: The Give way sign }
    body:
      sv: |
        Vid triangeln med spetsen nedåt väjer du för alla fordon på den korsande vägen, från båda hållen. Du behöver inte stanna om du ser att det är fritt. Titta åt höger även när du svänger höger, för någon kan köra om i det körfält du ska in i.
        En rad små trianglar tvärs över körfältet är en väjningslinje. Vänta bakom den. En stor målad triangel förvarnar om väjningsplikt eller stopplikt.
        Märket kan också stå i förväg, med en tavla som visar avståndet till korsningen. Står det STOPP på tavlan väntar stopplikt.
      en: |
        At the downward-pointing triangle, give way to all vehicles on the crossing road, from both directions. You need not stop if you can see that it is clear. Look right even when turning right, since someone may be overtaking in the lane you are entering.
        A row of small triangles across the lane is a give-way line. Wait behind it. A large painted triangle gives advance notice of a duty to give way or stop.
        The sign may also stand in advance, with a plate showing the distance to the junction. If the plate says STOPP, you will have to stop.
    image: signs/B1
    caption:
      sv: Väjningsplikt. Formen går att känna igen även bakifrån.
      en: Give way. The shape can be recognised even from behind.
    source: 2007:90 2 kap. 6 §; 2007:90 4 kap. 8 §; 2007:90 4 kap. 9 §
  - type: videoRef
    film: junctions-giving-way
  - type: exerciseRef
    exercise: junctions-overtaker-from-right
  - type: text
    heading: { sv: Stopplikt, en: The duty to stop }
    body:
      sv: |
        Vid det åttakantiga stoppmärket ska alla förare stanna helt, även cyklister och även när vägen är tom. Stanna vid stopplinjen. Saknas den stannar du precis före den korsande vägen. Ett stopp längre bak i kön räknas inte.
        Det finns ingen regel om hur många sekunder du ska stå. Efter stoppet har du väjningsplikt åt båda hållen. Att slarva med stopplikten kan kosta dig körkortet.
        Tavlan Flervägsstopp betyder att alla tillfarter har stopplikt, och Flervägsväjning att alla har väjningsplikt. Där behöver ni samspela om vem som kör först.
      en: |
        At the eight-sided stop sign every driver must stop completely, cyclists too, even when the road is empty. Stop at the stop line. If there is none, stop just before the crossing road. A stop further back in the queue does not count.
        No rule says how many seconds you must wait. After stopping, give way in both directions. Ignoring a stop sign can cost you your licence.
        The plate Flervägsstopp means that every approach must stop, and Flervägsväjning that every approach must give way. There you need to cooperate over who goes first.
    image: signs/B2
    caption: { sv: Stopplikt. Hjulen ska stå helt stilla., en: Stop and give way. The wheels must be completely still. }
    source: 1998:1276 3 kap. 19 §; 2007:90 2 kap. 6 §; 1998:488 5 kap. 3 §
  - type: imageSeries
    key: junctions-stop-with-poor-view
    title: { sv: Stopplikt när sikten är skymd, en: A stop sign with a blocked view }
    steps:
      - image: scenes/junctions-stop-steps
        caption: { sv: Du ser stoppmärket. Titta i spegeln och bromsa mjukt., en: You see the stop sign. Check the mirror and brake gently. }
      - image: scenes/junctions-stop-steps@4
        caption:
          sv: Stanna helt vid linjen, även om du ser dåligt därifrån.
          en: Stop completely at the line, even if the view from there is poor.
      - image: scenes/junctions-stop-steps@8
        caption:
          sv: Kryp fram tills du ser åt båda hållen. Stanna igen om någon kommer.
          en: Creep forward until you can see both ways. Stop again if anyone is coming.
      - image: scenes/junctions-stop-steps@13
        caption: { sv: Kör när du inte hindrar någon., en: Go when you will obstruct nobody. }
  - type: videoRef
    film: junctions-everyone-stops
  - type: exerciseRef
    exercise: junctions-stop-in-order
  - type: text
    heading: { sv: Huvudled, en: Priority roads }
    body:
      sv: |
        Den som kör in på en huvudled ska väja för alla fordon på den, även dem som ska svänga av. Du känner igen huvudleden på märket, som normalt upprepas efter varje korsning. Bredd, linjer och vägnummer räcker inte. När märket är överstruket upphör huvudleden, och högerregeln gäller igen om inget annat anges.
        Kör du på huvudleden ska du vara lätt att förutse. Stanna inte oväntat för att vara snäll, men var beredd på att någon kör ut.
      en: |
        Anyone entering a priority road must give way to all vehicles on it, including those turning off. You recognise it by its sign, normally repeated after every junction. Width, lines and road numbers are not enough. When the sign is crossed out, the priority road ends and the right-hand rule applies again unless otherwise indicated.
        On a priority road, be predictable. Do not stop unexpectedly to be kind, but be ready for someone pulling out.
    image: signs/B4
    caption: { sv: Huvudled., en: Priority road. }
    source: 1998:1276 3 kap. 21 §; 2007:90 2 kap. 6 §
  - type: exerciseRef
    exercise: junctions-order-priority-road
  - type: text
    body:
      sv: |
        Ibland svänger huvudleden i en korsning. Då visar en tilläggstavla den med ett brett streck, och förare på vägarna med smala streck ska väja. Ge tecken när du svänger, även om du följer huvudleden.
      en: |
        Sometimes a priority road turns at a junction. An additional plate then shows it as a broad line, and drivers on the roads with thin lines must give way. Signal when you turn, even when following the priority road.
    image: signposts/junctions-priority-road-turns
    caption: { sv: Huvudleden svänger vänster i korsningen., en: The priority road turns left at the junction. }
    source: 2007:90 2 kap. 30 §; 1998:1276 3 kap. 65 §
  - type: videoRef
    film: junctions-priority-road-turns
  - type: text
    body:
      sv: |
        Samma slags streck finns på ett varningsmärke. Det visar att sidovägarna har väjningsplikt eller stopplikt i nästa korsning, men gör inte din väg till huvudled.
      en: |
        Similar lines appear on a warning sign. It shows that the side roads must give way or stop at the next junction, but does not make your road a priority road.
    image: signs/A29
    caption: { sv: Förare på de anslutande vägarna ska väja för dig., en: Drivers on the joining roads must give way to you. }
    source: 2007:90 2 kap. 5 §
  - type: exerciseRef
    exercise: junctions-match-signs
  - type: text
    heading: { sv: Utfartsregeln, en: The exit rule }
    body:
      sv: |
        Från vissa platser har du väjningsplikt åt båda hållen utan att något märke visar det. Det gäller när du kör ut på en väg
        - från en parkering, en fastighet eller en bensinstation
        - från en stig, en ägoväg eller terräng
        - från en cykelbana, en cykelgata, en gågata eller ett gångfartsområde
        - efter att ha korsat en gångbana eller cykelbana.
        Du ska också väja när du kör in på körbanan från vägrenen. På gångbanan och när du lämnar en fastighet väjer du dessutom för gående.
      en: |
        From some places you must give way in both directions without any sign saying so. This applies when you enter a road
        - from a car park, a property or a petrol station
        - from a path, a farm track or off-road ground
        - from a cycle path, a cycle street, a pedestrian street or a walking-speed area
        - after crossing a pavement or cycle path.
        You must also give way when joining the carriageway from the hard shoulder. On the pavement, and when leaving a property, you give way to pedestrians as well.
    source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 58 §
  - type: text
    style: tip
    body:
      sv: |
        Titta på gångbanan. Fortsätter den obruten tvärs över gatan gäller utfartsregeln. Ett vanligt övergångsställe gör däremot inte gatan till en utfart.
      en: |
        Look at the pavement. If it continues unbroken across the street, the exit rule applies. An ordinary pedestrian crossing does not make the street an exit.
    source: 1998:1276 3 kap. 21 §
  - type: videoRef
    film: junctions-exit-rule
  - type: exerciseRef
    exercise: junctions-order-exit
  - type: text
    heading: { sv: Blockera inte korsningen, en: Do not block the junction }
    body:
      sv: |
        Blockeringsregeln säger att du ska köra så att du inte blir stående i vägen för korsande trafik. Är det kö väntar du före korsningen tills det finns plats på andra sidan. Det gäller även på huvudled och när du har grönt ljus.
      en: |
        The blocking rule says that you must not end up standing in the way of crossing traffic. In a queue, wait before the junction until there is room on the far side. That applies on a priority road and at a green light too.
    source: 1998:1276 3 kap. 20 §
  - type: videoRef
    film: junctions-keeping-clear
  - type: text
    heading: { sv: Så tänker du i varje korsning, en: How to think at every junction }
    body:
      sv: |
        Ställ samma frågor varje gång, både på provet och på vägen:
        - Styr en polis eller en trafiksignal?
        - Visar märken eller linjer vem som ska väja?
        - Kommer någon från en utfart?
        - Om inget av det gäller: vem har någon till höger?
        - Svänger någon över den mötandes väg?
        Vänd på bilden i tanken, så att du ser korsningen från varje förares plats. Då blandar du inte ihop höger och vänster.
      en: |
        Ask the same questions every time, in the test and on the road:
        - Is a police officer or a traffic light in control?
        - Do signs or lines show who gives way?
        - Is anyone coming from an exit?
        - If none of that applies: who has someone on the right?
        - Is anyone turning across oncoming traffic?
        Turn the picture round in your mind to see the junction from each driver's seat. Then you will not mix up right and left.
    source: 1998:1276 2 kap. 2 §; 1998:1276 2 kap. 3 §; 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  - type: exerciseRef
    exercise: junctions-match-rules
  - type: gameRef
    game: priority
  - type: text
    style: summary
    body:
      sv: |
        - Väjningsplikt: sakta in i god tid och kör när du inte hindrar någon.
        - Högerregeln: väj för fordon från höger när inget annat gäller.
        - Svängningsregeln: vänta på mötande när du svänger vänster.
        - Stopplikt: stanna helt vid linjen och väj sedan.
        - Huvudled och utfart: den som kör ut på vägen väjer åt båda hållen.
        - Blockeringsregeln: vänta före korsningen när det är kö.
      en: |
        - Giving way: slow down early and go when you obstruct nobody.
        - The right-hand rule: give way to the right when nothing else applies.
        - The turning rule: wait for oncoming traffic when turning left.
        - The duty to stop: stop completely at the line, then give way.
        - Priority roads and exits: whoever enters the road gives way in both directions.
        - The blocking rule: in a queue, wait before the junction.
    source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 20 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
