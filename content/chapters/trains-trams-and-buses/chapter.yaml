order: 130
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/A36
title: { sv: "Tåg, spårvagn, buss och utryckning", en: "Trains, trams, buses and emergency vehicles" }
learningPoints:
  warning-signs: Tell the warnings of crossings with and without barriers apart (2007:90 2 kap. 5 §).
  countdown-and-cross: Read the distance markers and the level crossing cross (2007:90 2 kap. 5 §).
  approach: Approach so that you can stop, and look both ways (1998:1276 2 kap. 7 §).
  train-physics: A train is faster than it looks and cannot stop in time (physics).
  signals: Red lights, the bell and moving barriers all mean stop (1998:1276 2 kap. 7 §; 2007:90 6 kap. 6 §).
  where-to-stop: Stop at a safe distance, before signals and barriers (1998:1276 2 kap. 7 §; 1998:1276 3 kap. 19 §).
  clear-exit: Enter only if you can pass without stopping (1998:1276 2 kap. 7 §).
  trapped: Drive through the barrier, or leave the vehicle and raise the alarm (1998:1276 3 kap. 57 §; 2007:90 6 kap. 8 §).
  overtaking-and-parking: Overtaking and parking are restricted at level crossings (1998:1276 3 kap. 39 §; 1998:1276 3 kap. 55 §).
  tram-free-passage: Give a tram free passage unless a sign makes it give way (1998:1276 2 kap. 5 §).
  passing-trams: Overtake a tram on the right (1998:1276 3 kap. 35 §).
  tram-stop: Stop for passengers at a stop without an island (1998:1276 3 kap. 58 §; 1998:1276 3 kap. 15 §).
  rails: Rails are slippery and a tram cannot swerve (driving technique).
  bus-rule: Let a bus leave its stop where the limit is 50 km/h or lower (1998:1276 3 kap. 45 §).
  stationary-bus: Pass a bus at a stop slowly (1998:1276 3 kap. 15 §).
  emergency-free-passage: Give free passage to an emergency vehicle that uses its warning devices (1998:1276 2 kap. 5 §; 1998:1276 11 kap. 12 §).
  making-room: Make room calmly, clearly and in a suitable place (1998:1276 2 kap. 5 §).
blocks:
  - type: text
    heading: { sv: På väg mot en plankorsning, en: Approaching a level crossing }
    body:
      sv: |
        I en plankorsning möts väg och järnväg i samma plan. Ett tåg kan inte väja och kan behöva över en kilometer för att stanna. Det kommer också fortare än det ser ut: i 180 km/h kör det 50 meter varje sekund. Därför är det alltid du som lämnar fri väg.
        Ett varningsmärke med en grind betyder att korsningen har bommar. Ett lok betyder att bommar saknas, och en spårvagn visar korsande spårväg utan bommar. Märken med tre, två och ett streck delar avståndet i tredjedelar.
        Kryssmärket står omedelbart före korsningen. Har det en extra vinkel under krysset finns det flera spår.
      en: |
        At a level crossing, road and railway meet on one level. A train cannot swerve and may need over a kilometre to stop. It is also faster than it looks: at 180 km/h it covers 50 metres every second. So it is always you who gives free passage.
        A warning sign with a gate means that the crossing has barriers. A locomotive means that it has none, and a tram shows a tramway crossing without barriers. Markers with three, two and one stripe divide the distance into thirds.
        The cross stands immediately before the crossing. An extra angle below the cross means several tracks.
    image: diagrams/trains-countdown
    caption:
      sv: Ju färre streck, desto närmare är spåret.
      en: The fewer the stripes, the nearer the track.
    source: 1998:1276 2 kap. 5 §; 2007:90 2 kap. 5 §; 2001:651 2 §; physics
  - type: exerciseRef
    exercise: trains-match-signs
  - type: text
    heading: { sv: Så korsar du spåret, en: How to cross the track }
    body:
      sv: |
        Anpassa farten så att du kan stanna före korsningen, och titta åt båda hållen. Vid halka börjar du bromsa tidigare. Ser du inte längs spåret stannar du, tittar och lyssnar. Vid stoppmärke stannar du alltid. Ett vitt blinkande ljus gör korsningen lättare att upptäcka men befriar dig inte från att titta.
        Du får inte köra in i korsningen:
        - när ett tåg eller en spårvagn närmar sig
        - när signalen visar rött eller klockan ringer
        - när bommen fälls, är nere eller är på väg upp
        - om du riskerar att behöva stanna i korsningen.
        Vänta på säkert avstånd, före stopplinje, signaler och bommar. Tåget är bredare än spåret. I en kö kör du först när hela fordonet får plats på andra sidan. Passera sedan utan dröjsmål. Med manuell växellåda väljer du en låg växel i förväg och växlar inte på spåret.
      en: |
        Adapt your speed so that you can stop before the crossing, and look both ways. On a slippery road, start braking earlier. If you cannot see along the track, stop, look and listen. At a stop sign, always stop. A flashing white light makes the crossing easier to notice but does not excuse you from looking.
        You must not enter the crossing:
        - when a train or tram is approaching
        - when the signal shows red or the bell rings
        - when the barrier is lowering, down or rising
        - if you risk having to stop on the crossing.
        Wait at a safe distance, before the stop line, signals and barriers. The train is wider than the track. In a queue, go only when your whole vehicle fits on the other side. Then cross without delay. With a manual gearbox, select a low gear beforehand and do not change gear on the track.
    image: scenes/trains-queue
    caption:
      sv: A väntar före stopplinjen tills det finns plats efter korsningen.
      en: A waits before the stop line until there is room beyond the crossing.
    source: 1998:1276 2 kap. 7 §; 1998:1276 3 kap. 19 §; 2007:90 6 kap. 6 §
  - type: videoRef
    film: trains-wait-for-lights
  - type: text
    style: warning
    body:
      sv: |
        Ett tåg kan dölja ett annat. Vänta tills det röda ljuset har slocknat och bommarna är helt uppe. Kör aldrig runt en fälld bom, hur länge du än har väntat.
      en: |
        One train can hide another. Wait until the red lights are out and the barriers are fully raised. Never drive round a lowered barrier, however long you have waited.
    source: 1998:1276 2 kap. 7 §
  - type: text
    heading: { sv: Om du fastnar, en: If you are trapped }
    body:
      sv: |
        Blir du instängd mellan bommarna ska du köra vidare. Bommen är gjord för att ge vika för en bil. Med moped eller motorcykel tar du dig förbi eller under den, om så behövs utan fordonet.
        Går fordonet inte att flytta direkt ska alla lämna det och gå bort från spåret. Ring 112 och berätta var du är, så att tågen kan stoppas. Du är skyldig att skydda passagerarna och se till att lokföraren varnas. Gå inte tillbaka efter saker.
      en: |
        If you are trapped between the barriers, drive on. The barrier is made to yield to a car. On a moped or motorcycle, get past or under it, without the vehicle if need be.
        If the vehicle cannot be moved at once, everyone must leave it and move away from the track. Call 112 and say where you are, so that trains can be stopped. You are obliged to protect your passengers and see that the train driver is warned. Do not go back for belongings.
    source: 1998:1276 3 kap. 57 §; 2007:90 6 kap. 8 §
  - type: exerciseRef
    exercise: trains-stranded-steps
  - type: text
    heading: { sv: Omkörning och parkering vid spåret, en: Overtaking and parking near the track }
    body:
      sv: |
        Du får inte köra om strax före eller i en plankorsning, om den inte har bommar eller vanliga trafiksignaler med rött, gult och grönt. Enbart röda blinkande ljus räcker inte. Tvåhjuliga fordon utan sidvagn får du köra om, när det kan ske utan fara.
        Du får inte parkera på vägen inom 30 meter från en plankorsning, varken före eller efter.
      en: |
        You must not overtake just before or on a level crossing unless it has barriers or ordinary red, amber and green traffic lights. Flashing red lights alone are not enough. You may overtake two-wheelers without a sidecar, when it is safe.
        You must not park on the road within 30 metres of a level crossing, on either side.
    source: 1998:1276 3 kap. 39 §; 1998:1276 3 kap. 55 §
  - type: text
    heading: { sv: Spårvagnar, en: Trams }
    body:
      sv: |
        Lämna fri väg för spårvagnar, även när de kommer från vänster eller svänger. Undantaget är när spårvagnsföraren har väjningsplikt enligt ett vägmärke. En spårvagn kan inte styra undan och har lång bromssträcka. Titta därför bakåt innan du svänger över ett spår, och vänta inte på spåret.
        Du kör normalt om en spårvagn till höger. Till vänster får du köra om på en enkelriktad gata eller när spårets läge kräver det, om det kan ske säkert.
        Vid en hållplats utan refug går passagerarna över körbanan. Ska du förbi på höger sida måste du stanna och låta dem stiga av och på. Finns det en refug passerar du sakta.
        Våta skenor är hala och kan fånga ett smalt hjul. Den som kör på två hjul behöver plats att korsa dem så rakt som möjligt.
      en: |
        Give trams free passage, even when they come from the left or are turning. The exception is when a road sign requires the tram driver to give way. A tram cannot swerve and takes a long distance to stop. So look behind before turning across a track, and do not wait on it.
        You normally overtake a tram on the right. You may overtake on the left in a one-way street or where the position of the rails requires it, if it is safe.
        At a stop without an island, passengers cross the carriageway. If you are passing on the right, you must stop and let them get off and on. Where there is an island, pass slowly.
        Wet rails are slippery and can trap a narrow wheel. Riders of two-wheelers need room to cross them as squarely as possible.
    source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 35 §; 1998:1276 3 kap. 58 §; 1998:1276 3 kap. 15 §
  - type: videoRef
    film: trains-tram-stop
  - type: exerciseRef
    exercise: trains-order-tram
  - type: text
    heading: { sv: Bussar vid hållplats, en: Buses at stops }
    body:
      sv: |
        Där gränsen är 50 km/h eller lägre ska du sakta in, och stanna om det behövs, för en buss som ger tecken för att lämna en hållplats. Det kallas bussregeln. Bussföraren ska ändå vara särskilt försiktig.
        Vid högre hastighetsgräns är det bussföraren som ska vänta. Det är vägens gräns som avgör, inte din fart. Regeln gäller inte en buss som startar från vanlig vägkant.
        Håll alltid låg fart förbi en buss som släpper av eller tar upp passagerare, även på andra sidan gatan. Människor kan kliva ut framför eller bakom den, eller springa över gatan för att hinna med.
      en: |
        Where the limit is 50 km/h or lower, you must slow down, and stop if needed, for a bus that signals to leave a bus stop. This is the bus rule. The bus driver must still take special care.
        With a higher limit, the bus driver must wait. The road's limit decides, not your speed. The rule does not cover a bus moving off from an ordinary kerb.
        Always go slowly past a bus that is setting down or picking up passengers, even across the street. People may step out in front of it or behind it, or run across to catch it.
    image: scenes/trains-bus-50
    caption:
      sv: Gränsen är 50 km/h och bussen blinkar. A släpper ut den.
      en: The limit is 50 km/h and the bus is indicating. A lets it out.
    source: 1998:1276 3 kap. 45 §; 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 15 §
  - type: videoRef
    film: trains-bus-rule
  - type: exerciseRef
    exercise: trains-in-front-of-bus
  - type: text
    heading: { sv: Utryckningsfordon, en: Emergency vehicles }
    body:
      sv: |
        Alla trafikanter, även gående och cyklister, ska lämna fri väg för ett utryckningsfordon med blinkande blåljus eller siren. Stanna om det behövs. Det gäller också på huvudled och i cirkulationsplats. Utryckningsföraren ska ändå ta hänsyn till andras säkerhet. Ett orange blinkande ljus är bara en varning.
        Hör du en siren sänker du farten och tar reda på varifrån fordonet kommer. Ge tecken, håll åt sidan och sakta in utan att tvärbromsa. Stanna inte där du täpper till vägen, som vid en refug eller i ett smalt körfält med mitträcke. Fortsätt då tills det går att komma förbi.
        Står två körfält stilla skapar ni en fri gata i mitten: vänster fil håller åt vänster och höger fil åt höger. Se efter om fler utryckningsfordon kommer innan du kör ut igen.
      en: |
        All road users, including pedestrians and cyclists, must give free passage to an emergency vehicle using flashing blue lights or a siren. Stop if necessary. This also applies on a priority road and on a roundabout. The emergency driver must still consider others' safety. A flashing amber light is only a warning.
        If you hear a siren, reduce speed and find out where the vehicle is coming from. Signal, move aside and slow down without braking sharply. Do not stop where you block the road, such as beside an island or in a narrow lane with a central barrier. Continue until there is room to pass.
        When two lanes are stationary, form a clear corridor in the middle: the left lane moves left and the right lane moves right. Check for more emergency vehicles before pulling out again.
    source: 1998:1276 2 kap. 5 §; 1998:1276 11 kap. 12 §
  - type: videoRef
    film: trains-emergency-corridor
  - type: imageSeries
    key: trains-ambulance-behind
    title: { sv: En ambulans kommer bakifrån, en: An ambulance comes from behind }
    steps:
      - image: scenes/trains-ambulance-series
        caption: { sv: Du ser blåljus i spegeln. Leta efter en bra plats., en: You see blue lights in the mirror. Look for a good place. }
      - image: scenes/trains-ambulance-series@2
        caption: { sv: "Blinka åt höger, håll åt sidan och sakta in.", en: "Indicate right, move aside and slow down." }
      - image: scenes/trains-ambulance-series@6.5
        caption: { sv: Vänta medan ambulansen passerar., en: Wait while the ambulance passes. }
      - image: scenes/trains-ambulance-series@9.5
        caption: { sv: Titta bakåt innan du kör ut. Fler kan komma., en: Look behind before pulling out. More may follow. }
  - type: text
    style: summary
    heading: { sv: Sammanfattning, en: Summary }
    body:
      sv: |
        - Kör in i en plankorsning bara när du kan ta dig hela vägen över.
        - Rött ljus, ringande klocka och bommar i rörelse betyder stopp.
        - Instängd: kör genom bommen. Står fordonet fast: lämna det och ring 112.
        - Lämna fri väg för spårvagnar och kör normalt om dem till höger.
        - Släpp ut bussen från hållplatsen där gränsen är högst 50 km/h.
        - Lämna fri väg för fordon med blåljus eller siren.
      en: |
        - Enter a level crossing only when you can get all the way across.
        - Red lights, a ringing bell and moving barriers mean stop.
        - Trapped: drive through the barrier. Stranded: leave the vehicle and call 112.
        - Give trams free passage and normally overtake them on the right.
        - Let a bus leave its stop where the limit is 50 km/h or lower.
        - Give free passage to vehicles using blue lights or a siren.
    source: 1998:1276 2 kap. 5 §; 1998:1276 2 kap. 7 §; 1998:1276 3 kap. 35 §; 1998:1276 3 kap. 45 §; 1998:1276 3 kap. 57 §
