order: 240
subjectArea: safety
categories: [car, truck, motorcycle, moped]
icon: signs/X1
title: { sv: "Mörker, dimma och låg sol", en: "Darkness, fog and low sun" }
learningPoints:
  seeing-in-dark: Darkness hides unlit people and distorts distance (physiology).
  reflectors: Reflectors multiply the distance at which a person is seen (physics).
  speed-in-dark: Be able to stop within the distance that the lights show (1998:1276 3 kap. 14 §).
  daytime-lights: Daytime running lights are enough only in good daylight (1998:1276 3 kap. 71 §).
  main-beam: Use main beam when needed, but never where it dazzles or the road is lit (1998:1276 3 kap. 70 §).
  meeting: Dip in time, look to the right and return to main beam when level (1998:1276 3 kap. 70 §).
  dazzle: Slow down when dazzled and avoid dazzling others (1998:1276 3 kap. 15 §).
  bends-and-crests: Dip before the beam reaches an oncoming driver at a bend or crest (1998:1276 3 kap. 70 §).
  following-and-overtaking: Dip behind another vehicle and share the light when overtaking (1998:1276 3 kap. 70 §).
  stopping-in-dark: Use parking lights when stopped on an unlit road (1998:1276 3 kap. 74 §).
  lit-streets: Street lighting leaves dark patches and wet roads reflect glare (driving technique).
  fog-lights: Front fog lights replace dipped beam in fog or heavy precipitation (1998:1276 3 kap. 71 §).
  rear-fog-light: Use the rear fog light only in poor visibility and without dazzling (1998:1276 3 kap. 72 §).
  driving-in-fog: Choose speed by your own view in fog (1998:1276 3 kap. 15 §).
  low-sun: Low sun blinds both you and those who face it (1998:1276 3 kap. 15 §).
  clean-and-aimed: Keep lamps and glass clean and headlights correctly aimed (1998:1276 3 kap. 67 §).
blocks:
  - type: text
    heading: { sv: Du ser mindre än du tror, en: You see less than you think }
    body:
      sv: |
        I mörker ser du färger och kontraster sämre, och det är svårt att bedöma avstånd och fart. Vägmärken och kantstolpar lyser på långt håll och får sikten att verka god. Men en människa eller ett djur utan reflex syns först på nära håll.
        Med halvljus upptäcker du en mörkklädd gående på ungefär 20 till 30 meter. Med reflex syns personen på omkring 125 meter. Reflexer som sitter lågt och rör sig syns bäst. Den gående ser dina lyktor långt innan du ser något, och tror därför lätt att du har sett hen.
        Du ska kunna stanna på den sträcka som du överblickar. I 70 km/h går omkring 20 meter åt bara till att reagera. Sänk därför farten när du måste köra med halvljus.
      en: |
        In the dark you see colour and contrast less well, and distance and speed are hard to judge. Signs and marker posts shine from far away and make the view seem good. But a person or animal without a reflector shows only at close range.
        On dipped beam you notice a pedestrian in dark clothes at about 20 to 30 metres. With a reflector, the person shows at about 125 metres. Reflectors that are low and moving show best. Pedestrians see your lights long before you see anything, so they easily believe that you have seen them.
        You must be able to stop within the distance you can see. At 70 km/h, reacting alone takes about 20 metres. So slow down when you have to use dipped beam.
    source: 1998:1276 3 kap. 14 §; physiology
    image: diagrams/darkness-reflector
    caption:
      sv: Ungefär så långt bort syns en gående i halvljus, utan och med reflex.
      en: Roughly how far away a pedestrian shows on dipped beam, without and with a reflector.
  - type: exerciseRef
    exercise: darkness-no-reflector
  - type: text
    heading: { sv: Rätt ljus, en: The right lights }
    body:
      sv: |
        Du ska ha ljuset tänt när du kör, även på dagen. I klart dagsljus räcker varselljus. I mörker, gryning, skymning och dålig sikt gör det inte det. Med varselljus kan en bils baklyktor vara släckta, och automatiken märker inte alltid dimma. Slå då på halvljuset själv. Parkeringsljus är inte till för körning.
        Helljus ska du använda när sikten annars inte räcker för din fart. Det är förbjudet:
        - där vägen är tillräckligt belyst
        - när en mötande förare kan bländas, även en cyklist
        - när föraren av ett tåg, en spårvagn eller ett fartyg längs vägen kan bländas
        - på kort avstånd bakom ett annat fordon.
      en: |
        You must have your lights on when driving, even by day. In clear daylight, daytime running lights are enough. In darkness, at dawn and dusk and in poor visibility they are not. With daytime running lights a car's rear lights may be off, and automatic lights do not always detect fog. Then switch on dipped beam yourself. Parking lights are not for driving.
        You must use main beam when your view is otherwise too short for your speed. It is prohibited:
        - where the road is adequately lit
        - when an oncoming driver could be dazzled, including a cyclist
        - when the driver of a train, tram or vessel alongside the road could be dazzled
        - a short distance behind another vehicle.
    source: 1998:1276 3 kap. 68 §; 1998:1276 3 kap. 69 §; 1998:1276 3 kap. 70 §; 1998:1276 3 kap. 71 §
    image: diagrams/darkness-beams
    caption:
      sv: Halvljuset, med grön symbol, är riktat nedåt. Helljuset, med blå symbol, når långt men bländar.
      en: Dipped beam, with a green symbol, points downwards. Main beam, with a blue symbol, reaches far but dazzles.
  - type: exerciseRef
    exercise: darkness-match-lights
  - type: text
    heading: { sv: Möte i mörker, en: Meeting in the dark }
    body:
      sv: |
        Behåll helljuset så länge det inte bländar, och använd tiden till att söka av din vägkant. Blända av innan ditt ljus når den mötande, och genast om den andra verkar störd. Bländar du av onödigt tidigt kör du länge med kort sikt.
        Titta längs högra vägkanten och inte in i lyktorna. Sänk farten och kör inte längst ut vid kanten, där någon kan gå. Slå på helljuset igen just när ni är jämsides, om ingen mer kommer.
        Blir du bländad tar det en stund innan mörkerseendet är tillbaka. Sakta in, och stanna om det behövs. Svara inte med eget helljus. En ensam lykta kan vara en bil med en trasig lampa, så lämna plats. Möter du bara en gående behöver du inte blända av, och du behöver ljuset för att se personen.
      en: |
        Keep main beam on as long as it does not dazzle, and use the time to scan your roadside. Dip before your light reaches the oncoming driver, and at once if the other driver seems troubled. If you dip needlessly early, you drive a long way with a short view.
        Look along the right edge and not into the lights. Slow down and do not drive at the very edge, where someone may be walking. Switch main beam back on just as you are level, if nobody else is coming.
        If you are dazzled, your night vision takes a while to return. Slow down, and stop if necessary. Do not answer with your own main beam. A single light may be a car with a failed lamp, so leave room. If you meet only a pedestrian, you need not dip, and you need the light to see the person.
    source: 1998:1276 3 kap. 70 §; 1998:1276 3 kap. 15 §; driving technique
  - type: imageSeries
    key: darkness-meeting
    title: { sv: Ett möte steg för steg, en: A meeting step by step }
    steps:
      - image: scenes/darkness-meeting
        caption:
          sv: På långt håll har båda helljus. Sök av din vägkant.
          en: Far apart, both use main beam. Scan your roadside.
      - image: scenes/darkness-meeting@3
        caption:
          sv: Blända av innan ljuset når den andra föraren.
          en: Dip before your light reaches the other driver.
      - image: scenes/darkness-meeting@6
        caption:
          sv: Titta längs högerkanten och håll låg fart.
          en: Look along the right edge and keep your speed low.
      - image: scenes/darkness-meeting@8.6
        caption:
          sv: Slå på helljuset när ni är jämsides.
          en: Switch to main beam when you are level.
  - type: videoRef
    film: darkness-hidden-walker
  - type: text
    heading: { sv: "Kurvor, krön och omkörning", en: "Bends, crests and overtaking" }
    body:
      sv: |
        Vid kurvor och krön ser du ofta ljusskenet före fordonet. Blända av innan lyktorna kommer fram. I en högerkurva sveper ditt ljus över det mötande körfältet, så där behöver du blända av tidigt. En lastbilsförare sitter högt och kan bländas över ett krön redan när du ser lyktorna på hyttens tak.
        När du kommer ikapp någon bländar du av innan ljuset når speglarna. Kör du om slår du på helljuset när du är jämsides. Blir du omkörd behåller du helljuset så att ni båda ser vägen, och bländar av när den andra kommer upp jämsides. Att det är mörkt framför betyder inte att vägen är fri från gående och djur.
      en: |
        At bends and crests you often see the glow before the vehicle. Dip before its lights appear. In a right-hand bend your beam sweeps across the oncoming lane, so you need to dip early there. A truck driver sits high and can be dazzled over a crest as soon as you see the lamps on the cab roof.
        When catching up with someone, dip before your light reaches their mirrors. If you overtake, switch to main beam when you are level. If you are overtaken, keep main beam on so that you both see the road, and dip as the other vehicle draws level. Darkness ahead does not mean that the road is free of pedestrians and animals.
    source: 1998:1276 3 kap. 70 §; driving technique
  - type: videoRef
    film: darkness-bend
  - type: videoRef
    film: darkness-overtaking
  - type: exerciseRef
    exercise: darkness-who-dazzles
  - type: text
    heading: { sv: Stanna i mörker och köra i stan, en: Stopping in the dark and driving in town }
    body:
      sv: |
        Stannar eller parkerar du på en mörk väg ska parkeringsljus och baklyktor vara tända. Halvljuset ska vara släckt, för det bländar och döljer den som står vid fordonet. Kravet gäller inte om vägen är så väl belyst att fordonet syns tydligt ändå, eller om du står utanför körbanan och vägrenen. En tvåhjuling vid vägens yttersta kant får vara släckt. Vid nödstopp använder du varningsblinkers och reflexväst.
        Gatlyktor ger falsk trygghet. Mellan dem finns mörka fläckar, och en gående eller en släckt cykel försvinner lätt bland skyltar och andra ljus. Våt asfalt är värst: den speglar andras ljus mot dig och skickar ditt eget bort från dig.
      en: |
        If you stop or park on a dark road, your parking and rear lights must be on. Dipped beam must be off, as it dazzles and hides anyone standing by the vehicle. The requirement does not apply if the road is so well lit that the vehicle shows clearly anyway, or if you are off the carriageway and hard shoulder. A two-wheeler at the very edge of the road may be unlit. If you break down, use hazard lights and a reflective vest.
        Street lights give a false sense of safety. There are dark patches between them, and a pedestrian or an unlit bicycle is easily lost among signs and other lights. Wet asphalt is worst: it reflects other people's light towards you and sends your own away from you.
    source: 1998:1276 3 kap. 74 §; 1998:1276 3 kap. 75 §; driving technique
  - type: text
    heading: { sv: Dimma och snöfall, en: Fog and falling snow }
    body:
      sv: |
        I dimma verkar fordon vara längre bort än de är, och din egen fart är svår att känna. Dimman ligger ofta i bankar vid vatten och i svackor. Sakta in före banken. Häng inte på baklyktorna framför, för då hamnar du för nära. Följ kantlinjen och titta på mätaren. Måste du avbryta färden lämnar du vägen.
        Helljus kastas tillbaka av dimma och snöflingor som en vit vägg. Halvljus eller dimljus är då ofta bättre.
        - Dimljus fram får ersätta halvljus i dimma och kraftig nederbörd, och får användas som varselljus i dagsljus. Det får inte lysa tillsammans med halvljus, utom på motorcykel i dagsljus.
        - Dimbakljus är ett starkt rött ljus. Det får användas bara i dimma, kraftig nederbörd eller liknande sikt, och får inte blända. Släck det när någon har kommit ikapp dig.
      en: |
        In fog, vehicles seem further away than they are, and your own speed is hard to sense. Fog often lies in banks by water and in dips. Slow down before the bank. Do not latch onto the rear lights ahead, or you will end up too close. Follow the edge line and check the speedometer. If you must break off the journey, leave the road.
        Fog and snowflakes throw main beam back like a white wall. Dipped beam or fog lights are then often better.
        - Front fog lights may replace dipped beam in fog and heavy precipitation, and may serve as daytime running lights in daylight. They must not be on together with dipped beam, except on a motorcycle in daylight.
        - The rear fog light is a strong red light. It may be used only in fog, heavy precipitation or similar visibility, and must not dazzle. Switch it off when someone has caught up with you.
    source: 1998:1276 3 kap. 71 §; 1998:1276 3 kap. 72 §; 1998:1276 3 kap. 15 §
    image: diagrams/darkness-fog-symbols
    caption:
      sv: "Grön symbol: dimljus fram. Gul symbol: dimbakljus."
      en: "Green symbol: front fog lights. Amber symbol: rear fog light."
  - type: videoRef
    film: darkness-fog
  - type: text
    heading: { sv: Låg sol och rena rutor, en: Low sun and clean glass }
    body:
      sv: |
        Låg sol kan dölja både trafiksignaler och människor. Sänk farten, öka avståndet och använd solskydd. Har du solen i ryggen ser du själv bra, men de som tittar mot dig är bländade. När du kör från sol in i skugga behöver ögonen tid.
        Smuts och repor på ruta eller visir sprider ljuset och förvärrar bländningen. Smutsiga lyktor lyser kortare. Tung last bak lyfter ljuset så att halvljuset bländar, och då måste du ställa ner det. I mörker ska du undvika tonade glas och dämpa skärmar och annat ljus nära ögonen.
      en: |
        Low sun can hide both traffic lights and people. Slow down, increase the gap and shade your eyes. With the sun behind you, you see well yourself, but those looking towards you are dazzled. When you go from sun into shade, your eyes need time.
        Dirt and scratches on a windscreen or visor scatter light and make dazzle worse. Dirty lamps do not reach as far. A heavy load at the rear lifts the beam so that dipped beam dazzles, and then you must lower it. In the dark, avoid tinted lenses, and dim screens and other light near your eyes.
    source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 67 §; driving technique
  - type: text
    style: tip
    body:
      sv: |
        Pekar din egen skugga långt framåt har mötande solen i ögonen. Kör som om de inte ser dig.
      en: |
        If your own shadow stretches far ahead of you, oncoming drivers have the sun in their eyes. Drive as if they cannot see you.
    source: driving technique
  - type: exerciseRef
    exercise: darkness-order-fog
  - type: text
    style: summary
    body:
      sv: |
        - Du ska kunna stanna inom den sträcka som du ser.
        - Använd helljus när du kan, men blända ingen förare.
        - Titta längs högerkanten vid möte och tänd helljuset när ni är jämsides.
        - Varselljus räcker inte i skymning eller dålig sikt.
        - I dimma: lägre fart, längre avstånd och halvljus eller dimljus.
      en: |
        - You must be able to stop within the distance you can see.
        - Use main beam when you can, but dazzle no driver.
        - Look along the right edge when meeting, and return to main beam when level.
        - Daytime running lights are not enough at dusk or in poor visibility.
        - In fog: lower speed, a longer gap, and dipped beam or fog lights.
