order: 120
subjectArea: rules
categories: [car, truck, motorcycle]
icon: signs/E1
title: { sv: Motorväg och motortrafikled, en: Motorways and expressways }
learningPoints:
  design: A motorway has separate carriageways and no crossing traffic (driving technique).
  permitted-traffic: Only motor vehicles built for and allowed at least 40 km/h may use it, and no mopeds (1998:1276 9 kap. 1 §).
  prohibitions: Do not stop, reverse, turn round or cross the central reservation (1998:1276 9 kap. 1 §).
  speed: The limit is 110 km/h unless signs or the vehicle set another (1998:1276 9 kap. 1 §; 1998:1276 4 kap. 20 §; 1998:1276 3 kap. 16 §).
  acceleration-lane: Match the traffic's speed and leave the acceleration lane as soon as it is safe (1998:1276 3 kap. 23 §).
  other-entries: Give way where there is no acceleration lane, unless your lane continues (1998:1276 3 kap. 21 §).
  helping-in: Adapt your speed for a driver who is joining (1998:1276 3 kap. 43 §).
  lanes: Keep right and overtake on the left, except in queues and under lane direction signs (1998:1276 3 kap. 7 §; 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 41 §).
  lane-change: Allow for fast traffic from behind and for the blind spot (1998:1276 3 kap. 43 §).
  distance-and-queues: Keep a long gap and brake early for a queue (1998:1276 3 kap. 2 §).
  leaving: Move right in good time and brake in the deceleration lane (1998:1276 3 kap. 23 §).
  missed-exit: Continue to the next exit (1998:1276 9 kap. 1 §; 1998:1276 3 kap. 11 §).
  speed-blindness: After fast driving you underestimate your speed (traffic psychology).
  breakdown: Get off the carriageway, warn others and wait in safety (1998:1276 3 kap. 51 §; 1998:1276 3 kap. 57 §).
  expressway: An expressway has the motorway's prohibitions but may have oncoming traffic (1998:1276 9 kap. 2 §).
blocks:
  - type: text
    heading: { sv: Reglerna på motorväg, en: The rules on a motorway }
    body:
      sv: |
        En motorväg har skilda körbanor och ingen korsande trafik. Det gör den säker trots den höga farten.
        Här får du bara köra motorfordon som är byggda för, och får köras i, minst 40 km/h. Gående, cyklister, traktorer, A-traktorer och alla mopeder är förbjudna, även mopedbilar. På motorvägen får du inte:
        - stanna eller parkera, utom på skyltade parkerings- och rastplatser
        - backa eller vända, inte ens på vägrenen
        - köra på mittremsan eller på förbindelsevägar mellan körbanorna
        - köra på eller av någon annanstans än vid påfarter, avfarter och där vägen börjar eller slutar.
        Högsta hastighet är 110 km/h om inte märken visar något annat. Vissa sträckor har 120. Ditt fordon kan ha en lägre gräns: 90 km/h för tung lastbil och 80 med bromsat släp. Någon lägsta hastighet finns inte, men du får inte köra överdrivet sakta utan giltigt skäl.
      en: |
        A motorway has separate carriageways and no crossing traffic. That makes it safe despite the high speed.
        You may drive only motor vehicles that are built for, and may be driven at, 40 km/h or more. Pedestrians, cyclists, tractors, A-tractors and all mopeds are prohibited, including moped cars. On the motorway you must not:
        - stop or park, except in signed parking and rest areas
        - reverse or turn round, not even on the hard shoulder
        - drive on the central reservation or on links between the carriageways
        - join or leave anywhere but at slip roads and where the road begins or ends.
        The limit is 110 km/h unless signs show otherwise. Some stretches allow 120. Your vehicle may have a lower limit: 90 km/h for a heavy truck and 80 with a braked trailer. There is no minimum speed, but you must not drive excessively slowly without good reason.
    image: signs/E1
    caption:
      sv: Från det här märket gäller reglerna för motorväg.
      en: The motorway rules apply from this sign.
    source: 1998:1276 9 kap. 1 §; 1998:1276 4 kap. 20 §; 1998:1276 3 kap. 16 §
  - type: text
    heading: { sv: Att köra på, en: Joining }
    body:
      sv: |
        De flesta påfarter slutar i ett accelerationsfält. Där ska du anpassa farten till trafiken i höger körfält. Börja leta lucka tidigt, ge tecken och kontrollera döda vinkeln. Lämna fältet så snart det kan ske utan fara eller onödigt hinder, men korsa aldrig ett spärrområde.
        Högerregeln gäller inte här, och ingen får tränga sig fram. Stanna bara om det är nödvändigt, för från stillastående är det svårt att komma upp i fart. Håll avstånd till fordonet framför, som kan bromsa medan du tittar bakåt.
        Saknas accelerationsfält har du väjningsplikt. Fortsätter påfarten som ett eget körfält behöver du varken väja eller byta körfält.
        Är du redan på motorvägen ska du anpassa farten så att den som kör på kommer in. Du kan också byta till vänster körfält, om det är fritt.
      en: |
        Most slip roads end in an acceleration lane. There you must match your speed to the traffic in the right lane. Look for a gap early, signal and check the blind spot. Leave the lane as soon as you can without danger or needless obstruction, but never cross a hatched area.
        The right-hand rule does not apply here, and nobody may force their way. Stop only if necessary, as it is hard to gain speed from a standstill. Keep back from the vehicle ahead, which may brake while you are looking behind.
        Without an acceleration lane, you must give way. If the slip road continues as its own lane, you need neither give way nor change lanes.
        If you are already on the motorway, adapt your speed so that a joining driver can get in. You can also move to the left lane, if it is clear.
    source: 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 11 §
  - type: videoRef
    film: motorways-joining
  - type: exerciseRef
    exercise: motorways-joining-steps
  - type: videoRef
    film: motorways-making-room
  - type: text
    heading: { sv: Körfält och avstånd, en: Lanes and distance }
    body:
      sv: |
        När gränsen är över 70 km/h kör du i höger körfält, kör om till vänster och går sedan tillbaka. Du får passera på höger sida i tät kö i alla körfält, och där körfältsvägvisare visar olika mål för körfälten.
        Titta flera gånger i spegeln före ett körfältsbyte, så ser du hur fort andra närmar sig. Kontrollera också döda vinkeln. På en väg med tre körfält kan någon vara på väg in i mittfältet från andra hållet.
        Läs av trafiken i körfältet bredvid. En förare som snabbt närmar sig ett långsammare fordon kan svänga ut framför dig utan att blinka. Dröj därför inte i någons döda vinkel.
        I 110 km/h kör du drygt 30 meter i sekunden. Håll minst tre sekunders avstånd, alltså runt 90 meter. Ser du en kö bromsar du tidigt och håller uppsikt bakåt. Vägrenen är inget extra körfält, inte ens fram till din avfart.
        Jämn och enformig körning gör dig trött. Ta paus på en rastplats eller efter en avfart.
      en: |
        With a limit above 70 km/h, drive in the right lane, overtake on the left and then return. You may pass on the right in dense queues in all lanes, and where lane direction signs show different destinations for the lanes.
        Check the mirror several times before changing lanes, to see how fast others are approaching. Check the blind spot too. With three lanes, someone may be entering the middle lane from the other side.
        Read the traffic in the next lane. A driver closing quickly on a slower vehicle may pull out in front of you without indicating, so do not linger in anyone's blind spot.
        At 110 km/h you cover just over 30 metres a second. Keep a gap of at least three seconds, around 90 metres. If you see a queue, brake early and watch behind. The hard shoulder is not an extra lane, not even up to your exit.
        Steady, monotonous driving makes you tired. Take a break at a rest area or after an exit.
    image: diagrams/motorways-three-seconds
    caption:
      sv: Tre sekunder i 110 km/h är ungefär 90 meter.
      en: Three seconds at 110 km/h is about 90 metres.
    source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 41 §; 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 2 §; 1998:1276 3 kap. 12 §
  - type: exerciseRef
    exercise: motorways-blind-spot
  - type: text
    heading: { sv: Att köra av, en: Leaving }
    body:
      sv: |
        Tavlor visar avfarten i förväg. Lägg dig i höger körfält i god tid och börja ingen ny omkörning. Ge tecken och kör in i avfartens körfält, retardationsfältet, så tidigt som möjligt. Bromsa där, inte ute på motorvägen. Avfarten slutar ofta i en skarp kurva.
        Ibland delar påfart och avfart på samma körfält. Då korsar era vägar varandra, och båda måste anpassa farten och lämna luckor.
        Avfartsskärmen står där vägarna skiljs åt. Har du inte kommit in i fältet före spärrområdet fortsätter du till nästa avfart.
      en: |
        Signs announce the exit in advance. Move to the right lane in good time and do not start overtaking. Signal and enter the exit's own lane, the deceleration lane, as early as possible. Brake there, not on the main carriageway. The exit often ends in a sharp bend.
        Sometimes an entry and an exit share one lane. Your paths then cross, and both drivers must adapt their speed and leave gaps.
        The exit marker stands where the roads divide. If you are not in the lane before the hatched area, continue to the next exit.
    source: 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 11 §; 1998:1276 9 kap. 1 §
  - type: imageSeries
    key: motorways-leaving
    title: { sv: Så lämnar du motorvägen, en: How to leave the motorway }
    steps:
      - image: scenes/motorways-leaving-series
        caption: { sv: Ligg i höger körfält och ge tecken. Håll farten., en: Be in the right lane and signal. Keep your speed. }
      - image: scenes/motorways-leaving-series@2.2
        caption: { sv: Kör in i retardationsfältet där det börjar., en: Enter the deceleration lane where it begins. }
      - image: scenes/motorways-leaving-series@5
        caption: { sv: Bromsa när hela fordonet är inne i fältet., en: Brake once the whole vehicle is in the lane. }
      - image: scenes/motorways-leaving-series@10
        caption: { sv: Titta på hastighetsmätaren före kurvan., en: Check the speedometer before the bend. }
  - type: videoRef
    film: motorways-missed-exit
  - type: text
    style: warning
    body:
      sv: |
        Efter en lång stund i hög fart blir du fartblind: det känns som om du kör saktare än du gör. Lita på hastighetsmätaren. När motorvägen slutar ska du åter räkna med möten, korsningar och långsam trafik.
      en: |
        After a long time at high speed you become speed-blind: you feel slower than you are. Trust the speedometer. When the motorway ends, expect oncoming vehicles, junctions and slow traffic again.
  - type: text
    heading: { sv: Om fordonet går sönder, en: If you break down }
    body:
      sv: |
        Använd farten du har kvar för att komma ut på vägrenen eller en nöduppställningsplats. Stanna så långt åt höger som möjligt och tänd varningsblinkers.
        Ta på reflexväst om du har en. Låt alla stiga ur på sidan bort från trafiken och vänta bakom räcket. Gå aldrig över körbanan.
        Kör du bil eller lastbil ska du sätta ut varningstriangeln när gränsen är över 50 km/h. Ställ den så långt bakom fordonet att andra varnas i god tid. Ring sedan efter bärgning. Du ansvarar för att fordonet flyttas snarast.
      en: |
        Use your remaining speed to reach the hard shoulder or an emergency lay-by. Stop as far right as possible and switch on the hazard lights.
        Put on a reflective vest if you have one. Have everyone get out on the side away from traffic and wait behind the barrier. Never walk across the carriageway.
        In a car or truck you must put out the warning triangle where the limit is above 50 km/h. Place it far enough behind the vehicle to warn others in good time. Then call for recovery. You are responsible for having the vehicle moved as soon as possible.
    image: scenes/motorways-breakdown-lesson
    caption:
      sv: Varningsblinkers, triangel och alla bakom räcket. I verkligheten ska triangeln stå mycket längre bak.
      en: Hazard lights, triangle and everyone behind the barrier. In reality the triangle goes much further back.
    source: 1998:1276 3 kap. 51 §; 1998:1276 3 kap. 57 §
  - type: exerciseRef
    exercise: motorways-breakdown-steps
  - type: text
    heading: { sv: Motortrafikled, en: Expressways }
    body:
      sv: |
        På en motortrafikled gäller samma regler om tillåtna fordon och samma förbud mot att stanna, backa och vända. De gäller också på ledens påfarter och avfarter. Motorvägens 110 km/h gäller däremot inte automatiskt, så följ hastighetsmärkena.
        Den stora skillnaden är att du kan få möte. Många motortrafikleder har mitträcke och växlar mellan ett och två körfält. Börja inte köra om när två körfält snart blir ett.
      en: |
        An expressway has the same rules on permitted vehicles and the same bans on stopping, reversing and turning round. They also apply on its slip roads. The motorway's 110 km/h does not apply automatically, so follow the speed signs.
        The big difference is that you may meet oncoming traffic. Many expressways have a central barrier and alternate between one and two lanes. Do not start overtaking when two lanes will soon become one.
    image: signs/E3
    caption:
      sv: Motortrafikled. Här kan det finnas mötande trafik.
      en: Expressway. There may be oncoming traffic here.
    source: 1998:1276 9 kap. 2 §; 1998:1276 3 kap. 32 §
  - type: videoRef
    film: motorways-lane-ends
  - type: exerciseRef
    exercise: motorways-match-signs
  - type: text
    style: summary
    heading: { sv: Sammanfattning, en: Summary }
    body:
      sv: |
        - Du får inte stanna, backa eller vända på motorväg och motortrafikled.
        - Anpassa farten i accelerationsfältet. Saknas det har du väjningsplikt, om du inte får ett eget körfält.
        - Håll till höger och hjälp andra in.
        - Bromsa i retardationsfältet och titta på mätaren.
        - Vid haveri: ut på vägrenen, varna andra och vänta bakom räcket.
      en: |
        - You must not stop, reverse or turn round on a motorway or expressway.
        - Match your speed in the acceleration lane. Without one, give way unless you get your own lane.
        - Keep right and help others in.
        - Brake in the deceleration lane and check the speedometer.
        - In a breakdown: reach the hard shoulder, warn others and wait behind the barrier.
    source: 1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 23 §; 1998:1276 3 kap. 57 §
