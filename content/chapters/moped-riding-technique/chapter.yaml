order: 830
subjectArea: safety
categories: [moped]
icon: signs/A16
title:
  sv: Körteknik och risker på moped
  en: Riding technique and risks on a moped
learningPoints:
  posture: Sit relaxed, with at least one hand on the handlebars and both feet on the footrests (1998:1276 6 kap. 2 §; driving technique).
  gaze: The moped goes where the rider looks (driving technique).
  moving-off: Hold a brake when starting, and look before moving off (1998:1276 3 kap. 43 §; driving technique).
  braking: Use both brakes; the front one does most in hard braking (driving technique; physics).
  locked-wheel: Release a brake whose wheel locks, then brake again (driving technique).
  distances: At 45 km/h a moped covers 12.5 m a second; keep three seconds (physics; 1998:1276 3 kap. 2 §).
  swerving: Brake first, release, then steer (driving technique).
  bends: Slow before a bend and keep the speed even through it (driving technique; physics).
  surfaces: Gravel, paint, metal and leaves reduce grip (driving technique).
  rails: Cross rails and edges upright and as squarely as possible (driving technique).
  parked-cars: Leave room for doors and hold a steady line (driving technique).
  weather: Rain, wind, cold and ice affect a two-wheeler strongly (driving technique; physiology).
  darkness: Ride so that you can stop within the lit distance (1998:1276 3 kap. 14 §; 1998:1276 3 kap. 70 §).
  group-riding: Every rider in a group makes their own decisions (traffic psychology; driving technique).
  distraction: Phones, loud music and stunts remove the rider's margins (1998:1276 4 kap. 10 e §; traffic psychology).
blocks:
  - type: text
    heading:
      sv: Körställning och blick
      en: Posture and where to look
    body:
      sv: |
        Sitt avslappnat med lätt böjda armar. Spända, raka armar för över varje stöt till styret. Lagen kräver minst en hand på styret och båda fötterna på fotstöden eller pedalerna.
        Mopeden går dit du tittar. Lyft blicken och se dit du vill komma, inte på det du vill undvika. Det hjälper också balansen i låg fart.
        Håll in en broms och låt gasen vara stängd när du startar, för en automatväxlad moped rullar så fort motorn går upp i varv. Ge tecken och se över axeln innan du lämnar kanten. Gasa försiktigt tills mopeden går rakt, särskilt på grus.
        Ha inget i händerna när du kör. På en skoter behöver du vänster hand till bakbromsen.
      en: |
        Sit relaxed with your arms slightly bent. Tense, straight arms pass every jolt on to the handlebars. The law requires at least one hand on the handlebars and both feet on the footrests or pedals.
        The moped goes where you look. Lift your eyes and look where you want to go, not at what you want to avoid. This also helps your balance at low speed.
        Hold a brake and keep the throttle closed when you start, because an automatic moped moves as soon as the engine speeds up. Signal and look over your shoulder before leaving the kerb. Use little throttle until the moped is going straight, especially on grit.
        Hold nothing in your hands as you ride. On a scooter you need your left hand for the rear brake.
    image: diagrams/moped-posture
    caption:
      sv: Rak rygg, lätt böjda armar och blicken långt fram.
      en: A straight back, slightly bent arms and eyes far ahead.
    source: 1998:1276 6 kap. 2 §; 1998:1276 3 kap. 43 §; driving technique
  - type: text
    heading:
      sv: Bromsa
      en: Braking
    body:
      sv: |
        Använd båda bromsarna och håll mopeden upprätt. Tyngden flyttas framåt, så framhjulet får mer grepp och bakhjulet mindre. Därför gör frambromsen det mesta av jobbet, medan bakhjulet lätt låser sig.
        Krama handtaget med ökande kraft i stället för att rycka. Låser sig framhjulet välter du snabbt, så lätta genast på bromsen och ta om. I en snäv sväng i krypfart använder du hellre bakbromsen.
        På halt underlag bromsar du tidigare och mjukare. En automatväxlad skoter har svag motorbroms, så använd båda bromsarna i långa nedförsbackar.
        I 45 km/h rullar du 12,5 meter på den sekund det tar att reagera. Med fingrarna redo vid bromsarna börjar du bromsa tidigare. Håll minst tre sekunder till fordonet framför. En bil kan ofta stanna snabbare än du.
        Räcker inte sträckan bromsar du först, släpper sedan bromsarna och styr undan. Däcken klarar inte full bromsning och en tvär sväng samtidigt.
        Hård bromsning är en färdighet som måste övas. I en nödsituation gör du det du är van vid, och den som alltid bromsar bara bak gör så även då. Be utbildaren om extra träning på en avstängd yta. Börja i låg fart och öka lite i taget. Många mopeder saknar låsningsfria bromsar, ABS, så ta reda på vad din har.
      en: |
        Use both brakes and keep the moped upright. The load shifts forwards, so the front wheel gains grip and the rear loses it. The front brake therefore does most of the work, while the rear wheel locks easily.
        Squeeze the lever with increasing force rather than snatching it. If the front wheel locks you will soon fall, so ease off at once and reapply. In a tight turn at a crawl, use the rear brake instead.
        On a slippery surface, brake earlier and more gently. An automatic scooter has weak engine braking, so use both brakes on long descents.
        At 45 km/h you travel 12.5 metres in the second it takes to react. With your fingers covering the brakes you start braking sooner. Keep at least three seconds from the vehicle ahead. A car can often stop faster than you can.
        If there is not enough room, brake first, then release the brakes and steer away. The tyres cannot cope with full braking and a sharp turn at the same time.
        Hard braking is a skill that has to be practised. In an emergency you do what you are used to, and a rider who always uses only the rear brake will do so then too. Ask your trainer for extra practice in a closed area. Start slowly and build up a little at a time. Many mopeds have no anti-lock brakes, ABS, so find out what yours has.
    image: diagrams/moped-braking-load
    caption:
      sv: När du bromsar flyttas tyngden till framhjulet.
      en: When you brake, the load shifts to the front wheel.
    source: driving technique; physics; 1998:1276 3 kap. 2 §
  - type: exerciseRef
    exercise: moped-hard-braking
  - type: text
    heading:
      sv: Kurvor
      en: Bends
    body:
      sv: |
        Bromsa färdigt före kurvan, medan mopeden är upprätt. Titta genom kurvan, luta med mopeden och håll jämn gas. Går det ändå för fort ska du behålla blicken mot utgången, minska farten mjukt och luta lite mer. Måste du stanna snabbt rätar du upp mopeden innan du bromsar fullt.
        Gena aldrig i en vänsterkurva. När du lutar kan huvudet hamna över mittlinjen fast hjulen är på rätt sida.
        Ser du inte slutet på kurvan ska du välja en fart som låter dig stanna för en traktor eller en gående bakom den. Ju fortare du kör, desto mer av greppet går åt till att svänga och desto mindre finns kvar om något händer.
      en: |
        Finish braking before the bend, while the moped is upright. Look through the bend, lean with the moped and keep an even throttle. If you are still going too fast, keep your eyes on the exit, slow gently and lean a little more. If you must stop quickly, bring the moped upright before braking fully.
        Never cut a left-hand bend. When you lean, your head can be over the centre line even though your wheels are on the correct side.
        If you cannot see the end of the bend, choose a speed that lets you stop for a tractor or a pedestrian beyond it. The faster you go, the more grip is used for turning and the less is left if something happens.
    source: driving technique; physics
  - type: imageSeries
    key: moped-bend
    title:
      sv: Genom kurvan
      en: Through the bend
    steps:
      - image: scenes/moped-bend-steps@1
        caption:
          sv: Bromsa före kurvan, medan mopeden är upprätt.
          en: Brake before the bend, while the moped is upright.
      - image: scenes/moped-bend-steps@4
        caption:
          sv: Släpp bromsarna, titta mot utgången och håll jämn gas.
          en: Release the brakes, look towards the exit and keep an even throttle.
      - image: scenes/moped-bend-steps@7
        caption:
          sv: Öka farten mjukt när vägen rätar ut sig.
          en: Speed up gently as the road straightens.
  - type: text
    heading:
      sv: Läs underlaget
      en: Read the surface
    body:
      sv: |
        Löst grus samlas vid kanter, i kurvor och i korsningar, särskilt på våren. Vägmarkeringar, brunnslock, löv och räls blir hala i regn. Regnbågsfärgade fläckar är olja eller diesel.
        Sänk farten före det hala. Kan du inte köra runt det rullar du rakt över, utan att bromsa, gasa eller luta. Vid en grop som du inte hinner undvika släpper du bromsen precis innan, så att fjädringen kan ta stöten. Små hjul är extra känsliga. Korsa spår och asfaltkanter i så rät vinkel som möjligt.
        Hamnar du utanför en hög asfaltkant ska du inte styra upp direkt. Sakta in mjukt, se bakåt och kör upp i tydlig vinkel.
      en: |
        Loose gravel collects at edges, in bends and at junctions, especially in spring. Road markings, drain covers, leaves and rails become slippery in rain. Rainbow-coloured patches are oil or diesel.
        Slow down before the slippery patch. If you cannot go round it, roll straight over without braking, accelerating or leaning. At a pothole you cannot avoid, release the brakes just before it so that the suspension can take the blow. Small wheels are especially sensitive. Cross rails and asphalt edges as near to a right angle as possible.
        If you drop off a high asphalt edge, do not steer straight back up. Slow gently, look behind and ride up at a clear angle.
    image: diagrams/moped-rail-angle
    caption:
      sv: Korsa spår så tvärt du kan, som i A. I B kan hjulet glida ned i spåret.
      en: Cross rails as squarely as you can, as in A. In B the wheel can slip into the groove.
    source: driving technique
  - type: text
    heading:
      sv: Parkerade bilar
      en: Parked cars
    body:
      sv: |
        Lämna plats för en dörr som öppnas, och håll en rak linje. Slingrar du in i varje lucka försvinner du ur sikte för dem bakom. Leta efter folk i bilarna, vridna framhjul och fötter mellan fordonen.
        En buss vid en hållplats döljer ännu mer än en parkerad bil. Den som just har klivit av kan gå ut framför bussen utan att se dig. Passera så sakta att du kan stanna direkt.
      en: |
        Leave room for an opening door, and hold a straight line. If you weave into every gap, you disappear from the view of those behind. Look for people in the cars, turned front wheels and feet between the vehicles.
        A bus at a stop hides even more than a parked car. Someone who has just got off may step out in front of the bus without seeing you. Pass slowly enough to stop at once.
    source: driving technique; 1998:1276 3 kap. 15 §
  - type: videoRef
    film: moped-parked-cars
  - type: exerciseRef
    exercise: moped-find-child
  - type: text
    heading:
      sv: Väder och mörker
      en: Weather and darkness
    body:
      sv: |
        I regn behöver du längre avstånd och mjukare rörelser. Halast är det när regnet börjar efter en torr period. Vid snö och is bör mopeden stå hemma, för en sladd på två hjul slutar nästan alltid med ett fall. Broar och skuggiga partier fryser först. Fartvinden gör dessutom fingrarna stela, så stanna och värm dig i tid.
        Sidvind och luftdraget från en lastbil kan flytta dig i sidled. Det märks mest på broar och där skog övergår i öppna fält. Sänk farten och skaffa marginal åt båda håll. En omkörande lastbil trycker först undan dig och kan sedan suga dig mot släpet.
        I mörker ska du kunna stanna på den sträcka som strålkastaren lyser upp. Blända av vid möte och titta mot högra vägkanten. Ditt lilla baklyse är lätt att missa, så använd reflexväst.
      en: |
        In rain you need longer gaps and smoother movements. The road is most slippery when rain starts after a dry spell. In snow and ice, leave the moped at home, because a skid on two wheels nearly always ends in a fall. Bridges and shaded stretches freeze first. The wind also stiffens your fingers, so stop and warm up in time.
        Side winds and the draught from a truck can push you sideways. You feel it most on bridges and where forest gives way to open fields. Slow down and give yourself a margin on both sides. An overtaking truck first pushes you away and can then suck you towards its trailer.
        In the dark you must be able to stop within the distance your headlight shows. Dip the beam for oncoming traffic and look towards the right-hand edge. Your small rear light is easy to miss, so wear a reflective vest.
    source: driving technique; physiology; 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 70 §
  - type: videoRef
    film: moped-truck-draught
  - type: text
    style: warning
    body:
      sv: |
        Kör i din egen takt när ni är flera. Håll avstånd, bedöm varje korsning själv och bestäm var ni ska vänta in varandra. Att tävla eller köra på bakhjulet kan vara vårdslöshet i trafik. Du får inte använda mobilen i handen, och hög musik döljer både sirener och bilar bakom dig.
      en: |
        Ride at your own pace in a group. Keep your distance, judge each junction yourself and agree where to wait for each other. Racing or pulling wheelies can be careless driving. You may not use a hand-held phone, and loud music masks both sirens and cars behind you.
    source: 1998:1276 4 kap. 10 e §; 1951:649 1 §; traffic psychology
  - type: exerciseRef
    exercise: moped-surfaces
  - type: exerciseRef
    exercise: moped-find-pulling-out
  - type: gameRef
    game: braking
  - type: text
    style: summary
    body:
      sv: |
        - Titta dit du vill köra.
        - Bromsa med båda bromsarna, med mopeden upprätt.
        - Sänk farten före kurvan och före det hala.
        - Håll tre sekunder framåt och en dörrbredd åt sidan.
        - Fatta dina egna beslut, även i grupp.
      en: |
        - Look where you want to go.
        - Use both brakes, with the moped upright.
        - Slow down before the bend and before the slippery patch.
        - Keep three seconds ahead and a door's width to the side.
        - Make your own decisions, even in a group.
