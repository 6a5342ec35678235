order: 100
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/E19
title: { sv: Stanna och parkera, en: Stopping and parking }
learningPoints:
  stopping-or-parking: The purpose, not the time, decides whether you are parking (2001:651 2 §).
  no-danger-or-obstruction: Never stand where you endanger, obstruct or hide a sign (1998:1276 3 kap. 47 §).
  side-of-the-road: Stand on the right, except in one-way streets and beside tracks (1998:1276 3 kap. 52 §).
  ten-metres-before-crossings: Do not stop on or within ten metres before a crossing (1998:1276 3 kap. 53 §).
  ten-metres-from-junctions: Do not stop within ten metres either side of a junction (1998:1276 3 kap. 53 §).
  restricted-view: Do not stop near crests and blind bends or in tunnels (1998:1276 3 kap. 53 §).
  beside-a-solid-line: Leave three metres to a solid line (1998:1276 3 kap. 53 §).
  lanes-and-paths: Do not stop in cycle lanes, bus lanes or roundabouts, or on pavements and lawns (1998:1276 3 kap. 53 §).
  bus-stops: Use a bus stop only for passengers, and obstruct no bus (1998:1276 3 kap. 54 §).
  no-parking-places: Know where stopping is allowed but parking is not (1998:1276 3 kap. 55 §).
  within-the-bay: Keep every wheel in the bay and block no other vehicle (1998:1276 3 kap. 49 §).
  prohibition-signs: Tell the two bans apart and know how far they apply (2007:90 2 kap. 8 §).
  date-parking: Apply bans for odd and even dates (2007:90 2 kap. 8 §).
  yellow-lines: Read yellow kerb markings (2007:90 4 kap. 9 §).
  reserved-spaces: Others may use a reserved space only for passengers (1998:1276 3 kap. 54 §).
  twenty-four-hours: Parking is limited to 24 hours on weekdays (1998:1276 3 kap. 49 a §).
  parking-plates: Read time limits, fees and exceptions, together or apart (2007:90 2 kap. 30 §).
  parking-disc: Set and display a parking disc or ticket (1998:1276 3 kap. 49 a §).
  leaving-the-vehicle: Secure the vehicle and open doors safely (1998:1276 3 kap. 50 §).
  breakdown: Move a broken-down vehicle promptly from a prohibited place (1998:1276 3 kap. 51 §).
blocks:
  - type: text
    heading: { sv: Stannar du eller parkerar du?, en: Are you stopping or parking? }
    body:
      sv: |
        Det är skälet som avgör, inte tiden. Du stannar när någon stiger på eller av, eller när du lastar eller lossar gods. Står du still av något annat skäl parkerar du, även om du sitter kvar med motorn igång. Att stå still på grund av trafiken eller för att undvika fara är aldrig parkering.
        Ställ dig på höger sida, längs med vägen och så långt från mitten som möjligt. Parkera utanför körbanan om det går. Vänster sida är tillåten bara på enkelriktade vägar och där det går spår på höger sida. Stå aldrig så att du skapar fara, hindrar i onödan eller skymmer ett märke eller en signal.
      en: |
        The reason decides, not the time. You are stopping when someone gets in or out, or when you load or unload goods. If you stand still for any other reason you are parking, even if you stay seated with the engine running. Standing still because of traffic or to avoid danger is never parking.
        Stand on the right, parallel to the road and as far from the middle as possible. Park off the carriageway if you can. The left side is allowed only on one-way roads and where there are tracks on the right. Never stand where you cause danger, obstruct needlessly or hide a sign or signal.
    source: 2001:651 2 §; 1998:1276 3 kap. 47 §; 1998:1276 3 kap. 52 §
  - type: text
    heading: { sv: Här får du inte ens stanna, en: Where you may not even stop }
    body:
      sv: |
        - På eller inom 10 meter före ett övergångsställe, en cykelpassage, en cykelöverfart eller en korsande gång- eller cykelbana.
        - I en korsning eller inom 10 meter från den korsande körbanans närmaste kant, både före och efter.
        - På eller nära ett backkrön eller en kurva med skymd sikt.
        - I en tunnel, vägport, cirkulationsplats eller korsning med järnväg eller spårväg.
        - I ett cykelfält, kollektivkörfält eller spärrområde.
        - Närmare än 3 meter från en heldragen linje mellan körfält, om du inte har en streckad linje emellan.
        - På gång- och cykelbanor. Där får bara tvåhjuliga cyklar och tvåhjuliga mopeder klass II stå.
        - På allmänna gräsytor och annan allmän terräng inom tättbebyggt område.
        - På motorväg och motortrafikled.
      en: |
        - On or within 10 metres before a pedestrian crossing, cycle passage, cycle crossing, or a pavement or cycle path that crosses the road.
        - In a junction or within 10 metres of the nearest edge of the crossing carriageway, both before and after.
        - On or near a crest or a bend with a restricted view.
        - In a tunnel, underpass, roundabout, or railway or tramway crossing.
        - In a cycle lane, bus lane or hatched area.
        - Less than 3 metres from a solid line between lanes, unless there is a broken line in between.
        - On pavements and cycle paths. Only two-wheeled bicycles and two-wheeled class II mopeds may stand there.
        - On public lawns and other public off-road land in built-up areas.
        - On motorways and expressways.
    image: scenes/parking-ten-metres-junction
    caption: { sv: Vid en korsning gäller förbudet tio meter åt båda hållen., en: At a junction the ban extends ten metres in both directions. }
    source: 1998:1276 3 kap. 47 §; 1998:1276 3 kap. 48 §; 1998:1276 3 kap. 53 §; 1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §
  - type: videoRef
    film: parking-hidden-pedestrian
  - type: videoRef
    film: parking-after-the-crossing
  - type: exerciseRef
    exercise: parking-find-the-offender
  - type: text
    body:
      sv: |
        På en hållplats får du bara stanna för av- eller påstigning, och bara om du inte hindrar bussen eller spårvagnen. Saknas markering sträcker sig hållplatsen från 20 meter före till 5 meter efter märket.
      en: |
        At a bus or tram stop you may stop only to let people in or out, and only if you do not obstruct the bus or tram. If it is unmarked, the stop extends from 20 metres before its sign to 5 metres after.
    image: diagrams/parking-bus-stop-zone
    caption: { sv: Bussen behöver mest plats före märket., en: The bus needs most room before the sign. }
    source: 1998:1276 3 kap. 54 §
  - type: text
    heading: { sv: Här får du stanna men inte parkera, en: Where you may stop but not park }
    body:
      sv: |
        - På en huvudled, om inte ett P-märke tillåter det.
        - Inom 30 meter från en plankorsning.
        - Framför en infart, eller så att det blir mycket svårare att köra in eller ut.
        - På en skyltad mötesplats.
        - Bredvid ett fordon eller en container vid kanten. Tvåhjulingar utan sidvagn räknas inte.
        - Så att andra inte kommer åt sina fordon eller inte kan köra därifrån.
        - Med något hjul utanför parkeringsrutan.
      en: |
        - On a priority road, unless a P sign allows it.
        - Within 30 metres of a level crossing.
        - In front of an entrance, or where you make it much harder to drive in or out.
        - In a signed passing place.
        - Beside a vehicle or skip at the kerb. Two-wheelers without a sidecar do not count.
        - Where others cannot reach their vehicles or drive them away.
        - With any wheel outside the parking bay.
    source: 1998:1276 3 kap. 49 §; 1998:1276 3 kap. 55 §; 2007:90 2 kap. 12 §
  - type: exerciseRef
    exercise: parking-distances
  - type: text
    heading: { sv: Förbudsmärken och gula linjer, en: Prohibitory signs and yellow lines }
    body:
      sv: |
        Ett rött streck förbjuder parkering. Ett rött kryss förbjuder dig även att stanna. Märkena gäller på den sida där de står, fram till nästa korsning eller tills något annat skyltas. En pil nedåt visar att förbudet slutar, och en pil åt båda hållen att det gäller både före och efter märket.
        Ett vitt streck i märket förbjuder parkering på udda datum, och två streck på jämna. Visar märket båda gäller datumparkering: på jämna datum får du inte parkera på sidan med jämna husnummer, och på udda datum inte på sidan med udda.
        En streckad gul linje vid kanten betyder parkeringsförbud. En heldragen gul linje betyder att du inte heller får stanna.
      en: |
        One red stripe prohibits parking. A red cross also prohibits stopping. The signs apply on the side where they stand, up to the next junction or until something else is signed. A downward arrow shows that the ban ends, and a two-way arrow that it applies both before and after the sign.
        One white bar in the sign prohibits parking on odd dates, and two bars on even dates. A sign showing both means date parking: on even dates you may not park on the side with even house numbers, and on odd dates not on the side with odd ones.
        A broken yellow line at the kerb means no parking. A solid yellow line means no stopping either.
    image: diagrams/parking-four-bans
    caption:
      sv: 'A: stoppförbud. B: parkeringsförbud udda datum. C: parkeringsförbud. D: parkeringsförbud jämna datum.'
      en: 'A: no stopping. B: no parking on odd dates. C: no parking. D: no parking on even dates.'
    source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §; 2007:90 4 kap. 9 §
  - type: text
    body:
      sv: |
        En lastplats är till för tungt eller skrymmande gods. En rullstol under P-märket kräver parkeringstillstånd för rörelsehindrade, och en laddplats ett fordon som kan laddas utifrån. En motorcykel betyder plats för tvåhjulig motorcykel och moped klass I. Andra får stanna på sådana platser bara för av- eller påstigning, och på en lastplats bara om lastningen inte hindras. På en vändplats får ingen parkera.
      en: |
        A loading bay is for heavy or bulky goods. A wheelchair below the P sign requires a disabled parking permit, and a charging space requires a vehicle that can be plugged in. A motorcycle means space for two-wheeled motorcycles and class I mopeds. Others may stop in such spaces only to let people in or out, and in a loading bay only if loading is not obstructed. Nobody may park in a turning area.
    image: diagrams/parking-four-reserved
    caption:
      sv: A är lastplats, B vändplats, C plats för rörelsehindrade och D laddplats.
      en: A is a loading bay, B a turning area, C a disabled space and D a charging space.
    source: 1998:1276 3 kap. 54 §; 2007:90 2 kap. 8 §; 2007:90 2 kap. 28 §; 2007:90 2 kap. 30 §
  - type: text
    heading: { sv: Läs parkeringsskylten, en: Reading a parking sign }
    body:
      sv: |
        På gator och allmänna vägar får du parkera högst 24 timmar i följd på vardagar, om inget annat anges. Sön- och helgdagar och vardagen före dem räknas inte. Ett P-märke upphäver inte av sig självt förbuden vid till exempel korsningar och övergångsställen.
        Tider utan parentes gäller vardagar utom vardag före sön- och helgdag, som har tider inom parentes. Röda tider gäller sön- och helgdagar.
        Allt som står på samma tavla gäller tillsammans. Skilda tavlor gäller var för sig. En gul tavla med ett litet förbudsmärke visar när du inte får stå där. Tavlan Boende ger dem som har tillstånd egna villkor, medan du följer resten av skylten.
      en: |
        On streets and public roads you may park for at most 24 hours in a row on weekdays, unless signs say otherwise. Sundays, public holidays and the weekday before them do not count. A P sign does not in itself lift the bans at places such as junctions and pedestrian crossings.
        Times without brackets apply on weekdays, except the one before a Sunday or public holiday, which has times in brackets. Red times apply on Sundays and public holidays.
        Everything on one plate applies together. Separate plates apply independently. A yellow plate with a small prohibitory sign shows when you may not stand there. The plate Boende gives residents with a permit their own terms, while you follow the rest of the sign.
    source: 1998:1276 3 kap. 49 a §; 2007:90 2 kap. 2 §; 2007:90 2 kap. 8 §; 2007:90 2 kap. 12 §; 2007:90 2 kap. 30 §
  - type: imageSeries
    key: parking-plates-together-or-apart
    title: { sv: En tavla eller flera?, en: One plate or several? }
    steps:
      - image: signposts/parking-fee-hours
        caption: { sv: Du betalar under tiderna på tavlan. Övrig tid är det gratis., en: You pay (Avgift) during the hours shown. At other times it is free. }
      - image: signposts/parking-one-plate
        caption: { sv: En tavla. Både tvåtimmarsgränsen och avgiften gäller bara 9–18., en: One plate. Both the two-hour limit and the fee apply only from 9 to 18. }
      - image: signposts/parking-two-plates
        caption: { sv: 'Två tavlor. Avgiften gäller 9–18, men två timmar är gränsen jämt.', en: 'Two plates. The fee applies from 9 to 18, but the two-hour limit always does.' }
      - image: signposts/parking-cleaning-night
        caption: { sv: Den gula tavlan förbjuder parkering natten mot tisdag klockan 0–6., en: The yellow plate prohibits parking from midnight to 6 on Tuesday morning. }
  - type: text
    style: tip
    body:
      sv: |
        Ställ en parkeringsskiva på närmast följande halvtimme. Kommer du 10.05 ställer du den på 10.30. Kommer du innan tidsbegränsningen börjar och ska stå kvar, ställer du in tiden då den börjar. Skivan ska synas framtill, liksom en biljett. Tavlan P-biljett betyder att det är gratis men att du behöver en biljett.
      en: |
        Set a parking disc to the next half hour. If you arrive at 10:05, set it to 10:30. If you arrive before the time limit starts and will stay on, set the time at which it starts. The disc must be visible at the front, as must a ticket. The plate P-biljett means that parking is free but you need a ticket.
    source: 1998:1276 3 kap. 49 a §; 2007:90 2 kap. 30 §
  - type: exerciseRef
    exercise: parking-set-the-disc
  - type: exerciseRef
    exercise: parking-find-the-space
  - type: text
    heading: { sv: Lämna fordonet säkert, en: Leaving the vehicle safely }
    body:
      sv: |
        Se till att fordonet inte kan börja rulla, och lås det så att ingen obehörig kan köra det. I en backe vrider en bilförare framhjulen så att kantstenen stoppar bilen: på höger sida åt höger i nedförsbacke och åt vänster i uppförsbacke. Titta bakåt efter cyklister innan du öppnar en dörr eller stiger av.
        Får du motorstopp där du inte får stå ska du se till att fordonet flyttas snarast. Varningsblinkers gör aldrig en förbjuden plats tillåten.
      en: |
        Make sure that the vehicle cannot start rolling, and lock it so that no unauthorised person can drive it. On a hill, a car driver turns the front wheels so that the kerb will stop the car: on the right-hand side, to the right facing downhill and to the left facing uphill. Look behind for cyclists before opening a door or getting off.
        If you break down where you may not stand, you must have the vehicle moved as soon as possible. Hazard lights never make a prohibited place legal.
    source: 1998:1276 3 kap. 50 §; 1998:1276 3 kap. 51 §; driving technique
  - type: videoRef
    film: parking-door-and-cyclist
  - type: imageSeries
    key: parking-parallel
    categories: [car, truck]
    title: { sv: Fickparkera, en: Parallel parking }
    steps:
      - image: scenes/parking-parallel@1
        caption: { sv: 'Hitta en ficka, titta bakåt och ge tecken åt höger.', en: 'Find a gap, check behind and signal right.' }
      - image: scenes/parking-parallel@6
        caption: { sv: Stanna jämsides med bilen framför fickan., en: Stop alongside the car in front of the gap. }
      - image: scenes/parking-parallel@11
        caption: { sv: 'Backa sakta in. Håll uppsikt runt om, för fronten svänger ut.', en: 'Reverse in slowly. Look all around, as the front swings out.' }
      - image: scenes/parking-parallel@20
        caption: { sv: Räta upp och lämna plats så att båda bilarna kommer ut., en: Straighten up and leave room for both cars to get out. }
  - type: exerciseRef
    exercise: parking-from-road-to-kerb
  - type: text
    style: summary
    body:
      sv: |
        - Att vänta på någon är att parkera.
        - Håll 10 meter före övergångsställen och på båda sidor om korsningar.
        - Lämna 3 meter till en heldragen linje. Parkera minst 30 meter från en plankorsning.
        - Ett streck förbjuder parkering. Ett kryss förbjuder även stopp.
        - Samma tavla läses ihop. Skilda tavlor läses var för sig.
      en: |
        - Waiting for someone is parking.
        - Keep 10 metres before pedestrian crossings and on both sides of junctions.
        - Leave 3 metres to a solid line. Park at least 30 metres from a level crossing.
        - One stripe prohibits parking. A cross prohibits stopping too.
        - Read one plate as a whole and separate plates independently.
    source: 2001:651 2 §; 1998:1276 3 kap. 53 §; 1998:1276 3 kap. 55 §; 2007:90 2 kap. 2 §; 2007:90 2 kap. 8 §
