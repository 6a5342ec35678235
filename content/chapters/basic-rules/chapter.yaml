order: 10
subjectArea: rules
categories: [car, truck, motorcycle, moped]
free: true
icon: signs/A40
title: { sv: Trafikens grundregler, en: Basic rules of the road }
learningPoints:
  duty-of-care: Take the care that the circumstances demand (1998:1276 2 kap. 1 §).
  duties-not-rights: Another driver's duty does not remove your own duty of care (1998:1276 2 kap. 1 §).
  special-consideration: Children, older people, school patrols and disabled people are owed special consideration (1998:1276 2 kap. 1 §).
  no-obstruction: Do not obstruct or disturb other traffic needlessly (1998:1276 2 kap. 1 §).
  slow-driving-and-braking: Very slow driving and sudden braking need a valid reason (1998:1276 3 kap. 16 §).
  people-by-the-road: Be considerate to people who live or stand by the road (1998:1276 2 kap. 1 §, 3 kap. 15 §, 4 kap. 8 §).
  road-user: Everyone on a road, or in a vehicle on it, is a road user (2001:651 2 §).
  who-is-pedestrian: Skaters and people pushing a two-wheeler count as pedestrians (1998:1276 1 kap. 4 §).
  who-follows-vehicle-rules: Cyclists, scooter riders and horse riders follow the rules for vehicles (1998:1276 1 kap. 4 §, 2001:559 2 §).
  road: A road includes squares, open car parks, cycle paths and adjoining pavements (2001:651 2 §).
  carriageway: The carriageway excludes hard shoulders and cycle paths (2001:651 2 §).
  lane: A lane is marked, or wide enough for one line of four-wheeled vehicles (2001:651 2 §).
  hard-shoulder: The hard shoulder is part of the road but not of the carriageway (2001:651 2 §).
  reserved-paths: A path meant for others may only be crossed (1998:1276 3 kap. 6 §).
  precedence-order: Police, traffic lights, signs and rules apply in that order (1998:1276 2 kap. 2-3 §§).
  police-first: A police officer's instruction overrides all others (1998:1276 2 kap. 3 §).
  other-officials: Escort officers, vehicle inspectors and guards must be obeyed (1998:1276 2 kap. 2-3 §§).
  signal-over-sign: A steady traffic light overrides stop and give-way signs (1998:1276 2 kap. 2 §).
  signal-out-of-order: Signs apply when the lights are off or flashing amber (1998:1276 2 kap. 2 §).
  sign-over-rule: A sign or marking overrides a general rule (1998:1276 2 kap. 2 §).
  free-passage: Give free passage to emergency vehicles that use their warning devices (1998:1276 2 kap. 5 §).
  processions: Do not cut through convoys, processions or groups of children (1998:1276 2 kap. 6 §).
  traffic-devices: Restore or report a sign that you have displaced (1998:1276 2 kap. 9 §).
  objects-on-road: Remove or mark what you have dropped on the road (1998:1276 2 kap. 10 §).
  warning-signals: Sound and light signals are for averting danger and must be brief (1998:1276 3 kap. 64 §).
  riding-and-towing: Nobody boards a moving vehicle or is towed on a sledge (1998:1276 3 kap. 3-4 §§).
blocks:
  - type: text
    heading: { sv: Den viktigaste regeln, en: The most important rule }
    body:
      sv: |
        Ingen regelbok kan beskriva allt som händer i trafiken. Därför finns en regel som alltid gäller: du ska vara så uppmärksam och försiktig som det behövs för att undvika olyckor. Hur mycket det är beror på omständigheterna. En fart som är lagom en torr sommardag kan vara alldeles för hög när det är mörkt, halt eller trångt.
        Trafikreglerna ger dig skyldigheter, inte rättigheter. De säger vem som ska väja, men aldrig att du får köra på vad som än händer. Ser du att någon håller på att göra fel ska du bromsa och göra vad du kan för att det ska sluta väl.
      en: |
        No rule book can describe everything that happens in traffic. So one rule always applies: you must be as alert and careful as is needed to avoid accidents. How much that takes depends on the circumstances. A speed that suits a dry summer day may be far too high when it is dark, slippery or crowded.
        Traffic rules give you duties, not rights. They say who must give way, but never that you may drive on whatever happens. If you see someone about to make a mistake, you must brake and do what you can to make it end well.
    image: scenes/basic-rules-town-street
    caption:
      sv: Många delar på gatan. Alla har ansvar för att undvika olyckor.
      en: Many people share the street. Everyone is responsible for avoiding accidents.
    source: 1998:1276 2 kap. 1 §
  - type: text
    style: tip
    categories: [truck, motorcycle, moped]
    body:
      sv: I kursens bilder kör du det gula fordonet A. När samma sak gäller alla förare är det ritat som en bil.
      en: In the course's pictures you drive the yellow vehicle A. It is drawn as a car when the same applies to all drivers.
  - type: videoRef
    film: basic-rules-others-mistakes
  - type: text
    heading: { sv: Visa hänsyn, en: Be considerate }
    body:
      sv: |
        Du ska visa särskild hänsyn mot barn, äldre, skolpatruller och personer som märkbart har en funktionsnedsättning eller sjukdom som hindrar dem i trafiken. Sänk farten redan när barn är bredvid vägen. Låt den som går långsamt gå klart, även om du har fått grönt.
        Du får inte hindra eller störa andra i onödan.
        - Kör inte överdrivet sakta och bromsa inte plötsligt utan giltigt skäl. Halka, dålig sikt och fara är giltiga skäl. En missad sväng är det inte.
        - Letar du efter en adress och får kö bakom dig? Stanna på en lämplig plats.
        - Kör så sakta genom vattenpölar att ingen blir nedstänkt.
        - Tänk på dem som bor vid vägen. Onödig och störande körning vid bostäder är förbjuden dygnet runt.
      en: |
        You must show special consideration to children, older people, school patrols and people with an evident disability or illness that hinders them in traffic. Slow down while children are still beside the road. Let a slow pedestrian finish crossing, even if your light has turned green.
        You must not obstruct or disturb others needlessly.
        - Do not drive excessively slowly or brake suddenly without a valid reason. Ice, poor visibility and danger are valid reasons. A missed turning is not.
        - Looking for an address with a queue behind you? Stop in a suitable place.
        - Drive through puddles slowly enough not to splash anyone.
        - Think of those who live by the road. Needless and disturbing driving near homes is prohibited round the clock.
    source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 16 §; 1998:1276 3 kap. 60 §; 1998:1276 4 kap. 8 §
  - type: exerciseRef
    exercise: basic-rules-special-consideration
  - type: text
    heading: { sv: "Vem är vem i trafiken?", en: "Who is who in traffic?" }
    body:
      sv: |
        Trafikant är var och en som färdas eller uppehåller sig på en väg eller i ett fordon på en väg. Även passageraren i bussen och den som står på gångbanan är alltså trafikanter.
        Som gående räknas också den som åker rullskridskor eller skidor, kör rullstol i gångfart eller leder en cykel, moped eller motorcykel.
        Den som cyklar är förare av ett fordon, hur sakta det än går. En elsparkcykel räknas som cykel om den är byggd för högst 20 km/h och motorn ger högst 250 watt. Ryttare följer också reglerna för fordon och håller till höger.
      en: |
        A road user is anyone who travels or is present on a road, or in a vehicle on a road. So a bus passenger and a person standing on the pavement are road users too.
        Pedestrians include people on roller skates or skis, people driving a wheelchair at walking speed, and people pushing a bicycle, moped or motorcycle.
        A cyclist is the driver of a vehicle, however slowly it moves. An electric scooter counts as a bicycle if it is built for no more than 20 km/h and its motor gives no more than 250 watts. Horse riders also follow the rules for vehicles and keep to the right.
    source: 2001:651 2 §; 1998:1276 1 kap. 4 §; 2001:559 2 §
  - type: text
    heading: { sv: Vägens delar, en: The parts of the road }
    body:
      sv: |
        Reglerna använder några ord med exakt betydelse. Lär dig dem nu, så blir resten av kursen lättare.
        - Väg är en gata, ett torg eller en annan plats som allmänt används av motorfordon, till exempel en öppen parkering. Även cykelbanor och gångbanor intill räknas dit. Vem som äger marken spelar ingen roll.
        - Körbana är den del av vägen som är till för fordon, utom vägrenar och cykelbanor. En målad mittlinje delar inte körbanan i två, men det gör en mittremsa.
        - Körfält är ett fält längs körbanan. Saknas linjer är det ett fält som är brett nog för en rad fyrhjuliga fordon.
        - Vägren är delen utanför kantlinjen. Där färdas ofta gående, cyklister och mopedförare.
      en: |
        The rules use a few words with exact meanings. Learn them now and the rest of the course will be easier.
        - A road is a street, square or other place in general use by motor vehicles, such as an open car park. Cycle paths and adjoining pavements are included. Who owns the land makes no difference.
        - The carriageway is the part of the road meant for vehicles, excluding hard shoulders and cycle paths. A painted centre line does not split it in two, but a central reservation does.
        - A lane is a strip along the carriageway. Without lines, it is a strip wide enough for one line of four-wheeled vehicles.
        - The hard shoulder is the part outside the edge line. Pedestrians, cyclists and moped riders often use it.
    image: diagrams/basic-rules-road-parts
    caption:
      sv: 1 är vägren, 2 är körfält, 3 är körbana och 4 är väg.
      en: 1 is a hard shoulder, 2 a lane, 3 the carriageway and 4 the road.
    source: 2001:651 2 §
  - type: text
    style: tip
    body:
      sv: |
        En bana som är till för andra får du korsa, men inte köra längs. Du får alltså köra över gångbanan till en infart, men inte använda den för att komma förbi en kö.
      en: |
        You may cross a path meant for others, but not drive along it. So you may drive over the pavement to a driveway, but not use it to get past a queue.
    source: 1998:1276 3 kap. 6 §
  - type: exerciseRef
    exercise: basic-rules-road-terms
  - type: text
    heading: { sv: "Vad gäller först?", en: "What comes first?" }
    body:
      sv: |
        Ibland får du olika besked om vem som får köra. Då gäller den här ordningen:
        - Polisens tecken går före allt annat. Detsamma gäller tecken från en bilinspektör eller en vägtransportledare.
        - En trafiksignal med fast sken går före märken om stopplikt och väjningsplikt. Rött betyder stopp även på en tom huvudled.
        - Vägmärken och vägmarkeringar går före de allmänna reglerna, också när de är tillfälliga.
        - Allmänna regler, som högerregeln, gäller när inget annat anges.
        Är signalen släckt eller blinkar gult följer du vägmärkena. Saknas de också följer du reglerna. Du ska även lyda en vakt, till exempel vid ett vägarbete.
      en: |
        Sometimes you get conflicting messages about who may go. This order then applies:
        - A police officer's signal overrides everything else. So does a signal from a vehicle inspector or a road transport escort officer.
        - A steady traffic light overrides stop and give-way signs. Red means stop even on an empty priority road.
        - Road signs and markings override the general rules, even when they are temporary.
        - General rules, such as the right-hand rule, apply when nothing else is indicated.
        If the lights are off or flashing amber, follow the signs. If there are none, follow the rules. You must also obey a guard, at roadworks for example.
    source: 1998:1276 2 kap. 2 §; 1998:1276 2 kap. 3 §
  - type: imageSeries
    key: basic-rules-order-of-instructions
    title: { sv: Från trafikregel till polis, en: From traffic rule to police officer }
    steps:
      - image: scenes/basic-rules-order-rule
        caption:
          sv: Här finns varken märken eller signaler. Högerregeln gäller, så B väjer för A.
          en: There are no signs or lights here. The right-hand rule applies, so B gives way to A.
      - image: scenes/basic-rules-order-sign
        caption:
          sv: Ett vägmärke går före regeln. Nu ska A stanna och släppa fram B.
          en: A road sign overrides the rule. Now A must stop and let B go first.
      - image: scenes/basic-rules-order-signal
        caption:
          sv: Signalen går före märket. A har grönt och får köra utan att stanna.
          en: The traffic light overrides the sign. A has green and may go without stopping.
      - image: scenes/basic-rules-order-police
        caption:
          sv: Polisen går före signalen. A får stopptecken och ska stanna trots grönt ljus.
          en: The police officer overrides the light. A is signalled to stop and must do so despite the green.
  - type: exerciseRef
    exercise: basic-rules-rank-instructions
  - type: text
    heading: { sv: Lämna fri väg, en: Give free passage }
    body:
      sv: |
        Att lämna fri väg betyder att du håller dig undan och stannar om det behövs. Det ska du göra för utryckningsfordon som larmar med blinkande blåljus eller siren, även när du har grönt. Utan larm gäller de vanliga väjningsreglerna. Orange blinkande ljus är en varning och begär inte fri väg.
        Du ska också lämna fri väg för tåg, och för spårvagnar om inte ett vägmärke ger spårvagnsföraren väjningsplikt.
        Vissa grupper får du inte bryta eller hindra, inte ens om det blir en lucka:
        - barn i grupp med en ledare
        - begravningsföljen och andra processioner
        - militärens och räddningstjänstens kolonner
      en: |
        Giving free passage means keeping out of the way and stopping if necessary. You must do so for emergency vehicles using flashing blue lights or a siren, even when your light is green. Without those, the ordinary give-way rules apply. Flashing amber lights are a warning and do not demand free passage.
        You must also give free passage to trains, and to trams unless a sign tells the tram driver to give way.
        Some groups must not be cut through or obstructed, even if a gap opens:
        - a group of children with a leader
        - funeral and other processions
        - military and rescue service convoys
    source: 1998:1276 2 kap. 5 §; 1998:1276 2 kap. 6 §
  - type: videoRef
    film: basic-rules-group-of-children
  - type: exerciseRef
    exercise: basic-rules-who-goes-at-green
  - type: text
    heading: { sv: Tuta och ljussignal, en: Horn and headlight signals }
    body:
      sv: |
        Du ska tuta eller blinka med helljuset när det behövs för att förebygga eller avvärja fara, till exempel när någon backar mot dig. Det gäller även i tättbebyggt område. Signalera inte längre än nödvändigt. Tutan är inte till för att hälsa, tacka eller skälla ut någon.
        En signal ändrar inga väjningsregler. Den som blinkar åt dig kan mena ”kör du”, men lika gärna ”se upp”.
      en: |
        You must sound the horn or flash the main beam when that is needed to prevent or avert danger, for example when someone reverses towards you. That applies in built-up areas too. Do not signal for longer than necessary. The horn is not for greeting, thanking or scolding anyone.
        A signal changes no give-way rules. A driver who flashes at you may mean “go ahead”, but just as easily “watch out”.
    source: 1998:1276 3 kap. 64 §; 1998:1276 2 kap. 1 §
  - type: text
    heading: { sv: Skapa ingen fara för andra, en: Create no danger for others }
    body:
      sv: |
        - Tappar eller spiller du något på vägen ska du ta bort det omedelbart. Går inte det varnar du andra tills du har fått faran undanröjd.
        - Kör du omkull ett vägmärke ska du återställa det. Går inte det meddelar du snarast polisen eller väghållaren och varnar andra om det behövs.
        - Ingen får stiga på eller av medan fordonet rullar.
      en: |
        - If you drop or spill something on the road, remove it immediately. If you cannot, warn others until you have had the danger cleared.
        - If you knock a road sign over, restore it. If you cannot, promptly tell the police or the road authority, and warn others if needed.
        - Nobody may get on or off while the vehicle is moving.
    image: scenes/basic-rules-dropped-box
    caption:
      sv: Föraren i A har tappat lådan och ansvarar för att den kommer bort.
      en: The driver of A has dropped the box and is responsible for its removal.
    source: 1998:1276 2 kap. 9 §; 1998:1276 2 kap. 10 §; 1998:1276 3 kap. 3 §
  - type: text
    style: warning
    body:
      sv: |
        Dra aldrig någon på pulka, skidor eller rullskridskor efter ett motordrivet fordon. Det är förbjudet på väg, utom på ägovägar och liknande med mycket lite trafik.
      en: |
        Never tow anyone on a sledge, skis or roller skates behind a power-driven vehicle. It is prohibited on roads, except on farm tracks and the like with very little traffic.
    source: 1998:1276 3 kap. 4 §
  - type: text
    style: summary
    body:
      sv: |
        - Var så försiktig som läget kräver, även när någon annan ska väja.
        - Visa särskild hänsyn mot barn, äldre, skolpatruller och personer med funktionsnedsättning.
        - Hindra och stör inte i onödan.
        - Ordningen är polis, trafiksignal, vägmärke, trafikregel.
        - Lämna fri väg för utryckningsfordon som larmar, och bryt inte barngrupper, kolonner eller processioner.
        - Tuta för att avvärja fara, och inte längre än det behövs.
      en: |
        - Take the care that the situation demands, even when someone else must give way.
        - Show special consideration to children, older people, school patrols and disabled people.
        - Do not obstruct or disturb needlessly.
        - The order is police, traffic light, road sign, traffic rule.
        - Give free passage to emergency vehicles using their warning devices, and do not cut through groups of children, convoys or processions.
        - Use the horn to avert danger, and no longer than needed.
    source: 1998:1276 2 kap. 1 §; 1998:1276 2 kap. 2 §; 1998:1276 2 kap. 3 §; 1998:1276 2 kap. 5 §; 1998:1276 2 kap. 6 §; 1998:1276 3 kap. 64 §
