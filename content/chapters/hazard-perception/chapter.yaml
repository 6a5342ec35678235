order: 210
subjectArea: safety
categories: [car, truck, motorcycle, moped]
icon: signs/A40
title: { sv: Upptäck faran i tid, en: Spotting hazards in time }
learningPoints:
  defensive-driving: Plan ahead and allow for other people's mistakes (driving technique).
  scanning: Look far ahead and keep the eyes moving (driving technique).
  mirrors: Know what is behind before braking or moving sideways (driving technique).
  blind-spots: Mirrors and pillars leave areas unseen (driving technique).
  others-blind-spots: Stay out of other drivers' blind spots (driving technique).
  hidden-hazards: Expect someone behind anything that blocks the view (1998:1276 3 kap. 14 §).
  clues: Read the clues to what others are about to do (driving technique).
  being-clear: Show intentions through speed, position and signals (driving technique).
  margins: Keep space on all sides and take one hazard at a time (driving technique).
  parked-vehicles: Expect doors, people and departures at parked vehicles (driving technique).
  opening-doors: Open doors and get out without causing danger (1998:1276 3 kap. 50 §).
  car-parks: Drive at walking pace in car parks and check before reversing (driving technique).
  queues: Approach and pass queues with care (driving technique).
  roadworks: Keep a low speed and follow temporary instructions at roadworks (1998:1276 3 kap. 15 §).
  tunnels: Prepare for changes of light and surface in a tunnel (driving technique).
  tunnel-emergencies: Act correctly at a breakdown or fire in a tunnel (driving technique).
blocks:
  - type: text
    heading: { sv: Kör defensivt, en: Drive defensively }
    body:
      sv: |
        En skicklig förare behöver sällan tvärbromsa eller väja. Hen har sett faran medan det fortfarande räckte att släppa gasen. Det kallas defensiv körning.
        - Sök efter sådant som kan bli farligt.
        - Tänk ut vad som kan hända, även om någon annan gör fel.
        - Skaffa marginal med lägre fart, bättre placering och bromsberedskap.
        Att köra defensivt är inte att vara tveksam. Du kör när det är fritt och visar tydligt vad du tänker göra, med fart, placering och tecken. Missar du en avtagsväg fortsätter du och tar en annan väg. En plötslig manöver hinner ingen annan förstå.
      en: |
        A skilled driver rarely needs to brake sharply or swerve. They saw the danger while easing off was still enough. This is called defensive driving.
        - Search for things that could become dangerous.
        - Work out what might happen, even if someone else makes a mistake.
        - Gain a margin through lower speed, a better position and readiness to brake.
        Driving defensively is not being hesitant. You go when the way is clear and show your intentions through speed, position and signals. If you miss a turning, carry on and take another route. Nobody else has time to understand a sudden manoeuvre.
    source: 1998:1276 2 kap. 1 §; driving technique
  - type: exerciseRef
    exercise: hazard-order-thinking
  - type: text
    heading: { sv: Använd blicken, en: Use your eyes }
    body:
      sv: |
        Titta långt fram och låt blicken vandra: långt bort, nära, åt sidorna och i speglarna. Då håller du en jämnare kurs och får mer tid. Nybörjare tittar ofta för nära fordonet och fastnar på fasta föremål. Vana förare söker av ett bredare område och letar efter det som kan röra sig.
        I stan kommer farorna ofta från sidan, så där måste du söka brett. Hinner du inte se allt kör du för fort. Fordonet går gärna dit du tittar. Måste du väja ska du därför titta på den fria vägen och inte på hindret.
        Se i speglarna ofta men kort, och före varje inbromsning, sväng och sidoförflyttning som du planerar. I ett nödläge bromsar du direkt.
      en: |
        Look far ahead and keep your eyes moving: far, near, to the sides and in the mirrors. You will hold a steadier course and gain time. Beginners often look too close to the vehicle and fix on stationary objects. Experienced drivers scan a wider area and look for what might move.
        In town, hazards often come from the side, so search widely there. If you cannot take everything in, you are going too fast. The vehicle tends to go where you look. So if you must swerve, look at the clear path and not at the obstacle.
        Check your mirrors often but briefly, and before any planned braking, turn or sideways movement. In an emergency, brake at once.
    source: driving technique
    image: scenes/hazard-scan
    caption:
      sv: A söker både långt fram och åt sidorna.
      en: A searches both far ahead and to the sides.
  - type: videoRef
    film: hazard-look-past
  - type: text
    heading: { sv: Döda vinklar, en: Blind spots }
    body:
      sv: |
        Snett bakom dig, på båda sidor, finns områden som speglarna inte visar. Där ryms en hel bil. Rätt inställda speglar gör dem mindre men tar inte bort dem. Vrid på huvudet och kasta en snabb blick innan du flyttar dig i sidled. I en lastbil använder du också vidvinkel- och närzonsspeglarna. En elektronisk varnare är bara ett stöd.
        Buktiga speglar får fordon att se ut att vara längre bort än de är. Stolparna vid vindrutan kan dölja en gående under en hel sväng, så flytta huvudet och titta runt dem.
        Andra har också döda vinklar. Ligg inte kvar snett bakom ett fordon. En lastbilsförare har svårt att se tätt framför hytten, längs högra sidan och rakt bakom. Ser du inte föraren i spegeln ska du räkna med att du inte syns.
      en: |
        Diagonally behind you, on both sides, are areas that the mirrors do not show. A whole car fits there. Well-adjusted mirrors shrink them but do not remove them. Turn your head for a quick glance before moving sideways. In a truck, also use the wide-angle and close-proximity mirrors. An electronic warning is only an aid.
        Convex mirrors make vehicles look further away than they are. The windscreen pillars can hide a pedestrian throughout a turn, so move your head and look around them.
        Others have blind spots too. Do not linger diagonally behind a vehicle. A truck driver finds it hard to see just in front of the cab, along the right side and directly behind. If you cannot see the driver in their mirror, assume that you cannot be seen.
    source: driving technique
    image: diagrams/hazard-blind-spots
    caption:
      sv: Speglarna visar de blå fälten. Motorcykeln i det röda fältet ser du först när du vrider på huvudet.
      en: The mirrors show the blue areas. You see the motorcycle in the red area only when you turn your head.
  - type: exerciseRef
    exercise: hazard-in-blind-spot
  - type: videoRef
    film: hazard-shoulder-check
  - type: text
    style: warning
    body:
      sv: |
        Ställ dig inte till höger om en lastbil vid en korsning. Föraren kanske inte ser dig, och bakhjulen skär in mot hörnet när lastbilen svänger.
      en: |
        Do not pull up on the right of a truck at a junction. The driver may not see you, and the rear wheels cut in towards the corner as the truck turns.
    source: driving technique
    image: scenes/hazard-truck-zones
    caption:
      sv: I de markerade områdena är du svår att se från lastbilens hytt.
      en: In the marked areas you are hard to see from the truck's cab.
  - type: text
    heading: { sv: Det du inte ser, en: What you cannot see }
    body:
      sv: |
        Du ska kunna stanna för varje hinder som går att förutse, även det som ännu inte syns. Fråga dig vad som kan finnas bakom bussen, häcken, containern eller snövallen. Sänk farten och håll ut från det som skymmer om det finns plats. Då öppnar sig sikten tidigare.
        Köer skymmer också. Gående går mellan fordonen, och en lucka kan betyda att någon släpps fram tvärs över ditt körfält. Saktar ett fordon in utan synlig orsak har föraren kanske sett något som du inte ser. Titta åt sidorna även när du får grönt.
        Kommer du ikapp en kö bromsar du tidigt och håller uppsikt bakåt. Sist i kön är du mest utsatt, särskilt bakom ett krön eller en kurva.
      en: |
        You must be able to stop for any foreseeable obstacle, even one that is not yet visible. Ask yourself what could be behind the bus, the hedge, the skip or the snowbank. Slow down, and keep away from whatever blocks the view if there is room. The view then opens sooner.
        Queues block the view too. Pedestrians walk between the vehicles, and a gap may mean that someone is being let through across your lane. If a vehicle slows for no visible reason, its driver may have seen something you cannot. Look to the sides even when you get a green light.
        When you catch up with a queue, brake early and watch behind. You are most exposed at the back of the queue, especially beyond a crest or bend.
    source: 1998:1276 3 kap. 14 §; driving technique
  - type: videoRef
    film: hazard-gap-in-queue
  - type: exerciseRef
    exercise: hazard-bus-front
  - type: exerciseRef
    exercise: hazard-hedge-exit
  - type: text
    heading: { sv: Läs ledtrådarna, en: Read the clues }
    body:
      sv: |
        Fart och placering säger ofta mer än blinkers, som kan vara glömd. En förare som tittar åt andra hållet eller närmar sig fort kanske inte väjer. Den som kör sakta och ryckigt kan leta efter en adress och svänga tvärt. Den som springer mot en buss tänker på bussen.
        Vid parkerade fordon letar du efter människor i dem, tända lampor, vridna framhjul och fötter under dem. Vitt ljus bakåt betyder att backen är ilagd. Håll en dörrbredds avstånd. Kring ett fordon som lastas rör sig folk med skymd sikt.
        Själv får du inte öppna en dörr eller stiga av så att det blir fara. Se i spegeln och bakåt först. Öppnar du med handen längst från dörren vrids kroppen åt rätt håll. Låt passagerare stiga ur mot gångbanan.
      en: |
        Speed and position often say more than an indicator, which may have been left on. A driver who looks the other way or approaches fast may not give way. Someone driving slowly and jerkily may be looking for an address and turn suddenly. Someone running for a bus is thinking about the bus.
        At parked vehicles, look for people inside, lights on, turned front wheels and feet underneath. A white light at the rear means that reverse is engaged. Keep a door's width away. Around a vehicle being loaded, people move about with a blocked view.
        You must not open a door or get off in a way that causes danger. Check the mirror and look behind first. Opening with the hand furthest from the door turns your body the right way. Let passengers out on the pavement side.
    source: 1998:1276 3 kap. 50 §; driving technique
  - type: videoRef
    film: hazard-door-opens
  - type: exerciseRef
    exercise: hazard-about-to-leave
  - type: exerciseRef
    exercise: hazard-match-clues
  - type: text
    heading: { sv: Marginal åt alla håll, en: A margin on every side }
    body:
      sv: |
        Ju mindre plats du har i sidled, desto lägre fart behöver du. Ta en risk i taget: anpassa farten så att du inte får möte just där det är som trängst. Undvik att ligga jämsides med andra, så att du har någonstans att ta vägen.
        På parkeringar letar förare efter platser och gående rör sig överallt. Kör i gångfart. Backa gärna in i rutan, så ser du bättre när du ska ut. Vet du inte säkert att det är fritt bakom fordonet går du ur och tittar.
      en: |
        The less room you have at the sides, the slower you need to go. Take one risk at a time: adjust your speed so that you do not meet someone just where it is narrowest. Avoid travelling alongside others, so that you have somewhere to go.
        In car parks, drivers are looking for spaces and pedestrians move everywhere. Drive at walking pace. Preferably reverse into the bay, so that you see better when leaving. If you are not sure that it is clear behind the vehicle, get out and look.
    source: 1998:1276 3 kap. 46 §; driving technique
  - type: videoRef
    film: hazard-one-at-a-time
  - type: exerciseRef
    exercise: hazard-reversing-out
  - type: text
    heading: { sv: Vägarbeten, en: Roadworks }
    body:
      sv: |
        Där vägarbete pågår ska du hålla tillräckligt låg fart. Det kan vara lägre än märket anger. De som arbetar har ofta ryggen mot dig och hör dig inte, och maskiner kan backa eller svänga ut. Hastighetsgränsen gäller även när ingen syns till.
        Räkna med smala körfält, löst grus, hala plåtar och asfaltkanter. Följ tillfälliga märken, signaler och vakter. Rött ljus gäller även om sträckan ser tom ut. En gul ljuspil visar på vilken sida du ska passera. Planera körfältsbytet tidigt och släpp in andra.
      en: |
        Where roadworks are in progress, you must keep a sufficiently low speed. That may be lower than the sign shows. Workers often have their backs to you and cannot hear you, and machines may reverse or swing out. The speed limit applies even when nobody is in sight.
        Expect narrow lanes, loose gravel, slippery steel plates and asphalt edges. Follow temporary signs, lights and guards. A red light applies even if the stretch looks empty. An amber light arrow shows on which side to pass. Plan your lane change early and let others in.
    source: 1998:1276 3 kap. 15 §; 1998:1276 2 kap. 2 §; driving technique
  - type: imageSeries
    key: hazard-passing-works
    title: { sv: Förbi ett vägarbete, en: Passing roadworks }
    steps:
      - image: scenes/hazard-works-series
        caption:
          sv: Sänk farten redan vid varningsmärket.
          en: Slow down as soon as you reach the warning sign.
      - image: scenes/hazard-works-series@3
        caption:
          sv: Kontrollera speglar och döda vinkeln, ge tecken och byt körfält.
          en: Check your mirrors and blind spot, signal and change lanes.
      - image: scenes/hazard-works-series@8
        caption:
          sv: Passera sakta och med avstånd till dem som arbetar.
          en: Pass slowly and well away from the workers.
  - type: exerciseRef
    exercise: hazard-worker
  - type: text
    heading: { sv: Tunnlar, en: Tunnels }
    body:
      sv: |
        Ta av solglasögonen och tänd halvljuset före tunneln. Ögonen behöver tid att ställa om, både in och ut, och vid mynningarna kan det vara halt. Lutningen är svår att se, så kontrollera farten. Håll avstånd även om kön stannar, och stäng av motorn vid längre stopp. Du får inte stanna frivilligt eller parkera i en tunnel.
        - Vid fel på fordonet: försök nå ut eller till en nöduppställningsplats. Varna andra och larma, helst från en nödtelefon, som visar var du är.
        - Om ditt fordon brinner: kör ut om det går. Stanna annars vid sidan, stäng av motorn och larma.
        - Om rök stoppar dig: vänd inte. Stäng av motorn, lämna fordonet med nyckeln i och följ de gröna märkena till en nödutgång, bort från röken. Röken är giftig och är den största faran.
      en: |
        Take off sunglasses and switch on dipped beam before the tunnel. Your eyes need time to adjust, going in and coming out, and the openings can be slippery. The gradient is hard to see, so check your speed. Keep your distance even if the queue stops, and switch off the engine during a long halt. You must not stop by choice or park in a tunnel.
        - If the vehicle has a fault: try to get out or reach an emergency lay-by. Warn others and raise the alarm, preferably from an emergency phone, which shows where you are.
        - If your vehicle is on fire: drive out if you can. Otherwise stop at the side, switch off and raise the alarm.
        - If smoke stops you: do not turn round. Switch off, leave the vehicle with the key in it and follow the green signs to an emergency exit, away from the smoke. The smoke is toxic and is the greatest danger.
    source: 1998:1276 3 kap. 53 §; driving technique
    image: signs/E28
    caption:
      sv: Nödutgång. Lägg märke till var de finns medan du kör.
      en: Emergency exit. Notice where they are as you drive.
  - type: text
    style: summary
    body:
      sv: |
        - Titta långt fram, håll blicken rörlig och använd speglarna.
        - Kontrollera döda vinkeln, och håll dig borta från andras.
        - Räkna med någon bakom allt som skymmer.
        - Lite plats kräver låg fart. Ta en risk i taget.
        - Om rök stoppar dig i en tunnel lämnar du fordonet och går till en nödutgång.
      en: |
        - Look far ahead, keep your eyes moving and use the mirrors.
        - Check your blind spot, and stay out of other people's.
        - Expect someone behind anything that blocks the view.
        - Little room calls for low speed. Take one risk at a time.
        - If smoke stops you in a tunnel, leave the vehicle and walk to an emergency exit.
