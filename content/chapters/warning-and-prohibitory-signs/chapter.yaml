order: 30
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/A19
title: { sv: Varningsmärken och förbudsmärken, en: Warning and prohibitory signs }
learningPoints:
  sign-groups: Shape and colour show a sign's group (2007:90 2 kap. 1 §).
  sign-placement: A prohibitory sign above a lane applies to that lane only (2007:90 2 kap. 3 §).
  illuminated-signs: An illuminated sign is as binding as a painted one (2007:90 1 kap. 4 §).
  warning-meaning: A warning sign sets no limit, but speed must suit the hazard (2007:90 2 kap. 4 §).
  warning-distance: The distance to the hazard grows with the speed limit (TSFS 2019:74).
  bends-and-slopes: Act on warnings of bends, descents and ascents (2007:90 2 kap. 5 §).
  road-surface: Act on warnings about the surface and the road edge (2007:90 2 kap. 5 §).
  less-room: Act on warnings of a narrowing road and of two-way traffic (2007:90 2 kap. 5 §).
  surroundings: Act on warnings of bridges, quays, tunnels and side winds (2007:90 2 kap. 5 §).
  people-and-animals: Act on warnings of people and animals (2007:90 2 kap. 5 §).
  traffic-ahead: Act on warnings of queues, signals, slow vehicles and other hazards (2007:90 2 kap. 5 §).
  roadworks: Know where a stretch of roadworks ends (2007:90 2 kap. 5 §).
  prohibition-extent: A prohibition normally applies up to the next junction (2007:90 2 kap. 7 §).
  advance-notice: A sign inset in a direction sign gives advance notice (2007:90 2 kap. 7 §).
  whole-built-up-area: With the Built-up area sign a prohibition covers the whole area (2007:90 2 kap. 7 §).
  entry-bans: Tell No entry from No vehicles (2007:90 2 kap. 8 §).
  pushing-a-vehicle: Vehicle bans do not cover someone pushing a two-wheeler (2007:90 2 kap. 7 §).
  vehicle-type-bans: Know which road users each symbol covers (2007:90 2 kap. 8 §).
  size-limits: Apply width, height and length limits (2007:90 2 kap. 8 §).
  weight-limits: Weight limits refer to the actual weight (2007:90 2 kap. 8 §).
  minimum-distance: Keep the signed distance to the vehicle in front (2007:90 2 kap. 8 §).
  turning-bans: A turning ban applies at the junction where it stands (2007:90 2 kap. 8 §).
  overtaking-bans: An overtaking ban lasts until its end sign (2007:90 2 kap. 8 §).
  stop-for-a-reason: Stop at customs, or for the reason that the sign gives (2007:90 2 kap. 8 §).
  studded-tyres: A studded tyre ban applies all year (2007:90 2 kap. 8 §).
blocks:
  - type: text
    heading: { sv: Läs formen och färgen först, en: Read the shape and colour first }
    body:
      sv: |
        Långt innan du ser symbolen kan du se vilken sorts märke det är.
        - Varningsmärken är gula trianglar med röd kant och spetsen uppåt.
        - Förbudsmärken är runda, oftast gula med röd kant.
        - Påbudsmärken är runda och blå. De visar vad du måste göra.
        - Anvisningsmärken är fyrkantiga. De visar vad som gäller på en plats eller sträcka.
        Märkena står normalt till höger. Ett förbudsmärke som hänger över ett körfält gäller bara det körfältet. Ett lysande märke, med vit symbol på mörk botten, gäller precis som ett vanligt.
      en: |
        Long before you can see the symbol, you can tell what kind of sign it is.
        - Warning signs are yellow triangles with a red border, pointing upwards.
        - Prohibitory signs are round, usually yellow with a red border.
        - Mandatory signs are round and blue. They show what you must do.
        - Instruction signs are rectangular. They show what applies at a place or along a stretch.
        Signs normally stand on the right. A prohibitory sign above a lane applies to that lane only. An illuminated sign, white on a dark background, is as binding as an ordinary one.
    image: diagrams/warning-sign-groups
    caption:
      sv: A är ett påbud, B en varning, C en anvisning och D ett förbud.
      en: A is mandatory, B is a warning, C is an instruction and D is a prohibition.
    source: 2007:90 1 kap. 4 §; 2007:90 2 kap. 1 §; 2007:90 2 kap. 3 §
  - type: text
    heading: { sv: Varningen kommer före faran, en: The warning comes before the hazard }
    body:
      sv: |
        Ett varningsmärke ändrar inte hastighetsgränsen, men du måste anpassa farten till faran. Ju högre gränsen är, desto längre före faran står märket:
        - 50 km/h eller lägre: 5–75 meter
        - 60–70 km/h: 50–200 meter
        - 80–90 km/h: 150–250 meter
        - 100 km/h eller högre: 200–400 meter
      en: |
        A warning sign does not change the speed limit, but you must adapt your speed to the hazard. The higher the limit, the earlier the sign comes:
        - 50 km/h or lower: 5–75 metres
        - 60–70 km/h: 50–200 metres
        - 80–90 km/h: 150–250 metres
        - 100 km/h or higher: 200–400 metres
    source: 2007:90 2 kap. 4 §; 1998:1276 3 kap. 14 §; TSFS 2019:74
  - type: videoRef
    film: warning-before-the-bend
  - type: text
    heading: { sv: Faror på och vid vägen, en: Hazards on and beside the road }
    body:
      sv: |
        - Kurvor: symbolen visar åt vilket håll den första går. Bromsa före kurvan.
        - Backar: läs symbolen från vänster till höger. 10 % är 10 meters höjdskillnad på 100 meter. Motorbromsa utför och räkna med långsamma fordon uppför.
        - Ojämn väg betyder skador i vägbanan. Ett farthinder är byggt med flit.
        - Slirig väg kan vara lera eller hal beläggning. Vanlig vinterhalka skyltas normalt inte.
        - Stenskott: sänk farten och öka avståndet. Stenras: stenar kan ligga på vägen.
        - Svag vägkant eller hög körbanekant: håll hjulen borta från kanten.
        - Avsmalnande väg: symbolen visar från vilken sida.
        - Mötande trafik: en enkelriktad körbana blir dubbelriktad.
        - Bro betyder en bro som kan öppnas. Kaj betyder att vägen slutar mot vatten.
        - Sidvind kan knuffa fordonet i sidled. I en tunnel ändras ljus och väglag snabbt. Lågt flygande flygplan kan skrämma dig med plötsligt buller.
      en: |
        - Bends: the symbol shows which way the first one goes. Brake before the bend.
        - Hills: read the symbol from left to right. 10% is 10 metres of height in 100 metres. Use engine braking downhill and expect slow vehicles uphill.
        - Uneven road means a damaged surface. A speed hump is built on purpose.
        - Slippery road can mean mud or a slick surface. Ordinary winter ice is not normally signed.
        - Loose chippings: slow down and drop back. Falling rocks: stones may be lying on the road.
        - Soft verge or high edge: keep your wheels away from it.
        - Road narrows: the symbol shows from which side.
        - Two-way traffic: a one-way carriageway becomes two-way.
        - Bridge means a bridge that can open. Quay means that the road ends at water.
        - Side winds can push you sideways. In a tunnel, light and grip change quickly. Low-flying aircraft can startle you with sudden noise.
    image: signs/A27
    caption: { sv: Vägkanten kan ge vika eller ligga lägre än körbanan., en: The verge may give way or lie lower than the carriageway. }
    source: 2007:90 2 kap. 5 §; driving technique
  - type: exerciseRef
    exercise: warning-sign-to-action
  - type: text
    heading: { sv: 'Människor, djur och trafik', en: 'People, animals and traffic' }
    body:
      sv: |
        Märken med gående, barn, cyklister, skidåkare, ryttare, snöskotrar eller traktorer står där de ofta korsar eller finns på vägen. Djurmärken står där risken är särskilt stor. Sök av båda vägkanterna och var beredd att bromsa. Passera hästar sakta, tyst och med gott om plats.
        Varningen för övergångsställe står före övergångsstället. Själva platsen har ett blått, fyrkantigt märke.
        Efter en varning för kö, trafiksignal eller olycka kan fordon stå stilla. Titta i spegeln och sakta in mjukt. Ett lodrätt streck betyder annan fara, och en tilläggstavla berättar vilken.
        Ett vägarbete får ett slutmärke bara om det annars är otydligt var det slutar.
      en: |
        Signs showing pedestrians, children, cyclists, skiers, riders, snowmobiles or tractors stand where these often cross or use the road. Animal signs stand where the risk is especially high. Scan both roadsides and be ready to brake. Pass horses slowly, quietly and with plenty of room.
        The warning of a pedestrian crossing comes before the crossing. The crossing itself has a square blue sign.
        After a warning of queues, traffic lights or an accident, vehicles may be standing still. Check your mirror and slow down smoothly. A vertical bar means another hazard, named on an additional plate.
        Roadworks get an end sign only if it is otherwise unclear where they end.
    source: 2007:90 2 kap. 5 §; 2007:90 2 kap. 6 §; 1998:1276 3 kap. 15 §
  - type: exerciseRef
    exercise: warning-find-the-reason
  - type: text
    heading: { sv: Hur långt gäller ett förbud?, en: How far does a prohibition apply? }
    body:
      sv: |
        Huvudregeln är från märket till nästa korsning. Ska förbudet fortsätta står märket där igen. Utfarter från till exempel parkeringar, fastigheter och bensinstationer räknas inte som korsningar. Ett slutmärke eller en tavla med pil nedåt kan avsluta förbudet tidigare.
        - Omkörningsförbud gäller till slutmärket och hastighetsgränser tills en ny gräns anges.
        - Svängförbud gäller i korsningen vid märket. En tavla med en sträcka kan utöka det till flera korsningar.
        - Ett förbudsmärke tillsammans med märket Tättbebyggt område gäller i hela området.
        - Ett förbudsmärke inne i en vägvisningstavla förvarnar om ett förbud längre fram.
      en: |
        The main rule is from the sign to the next junction. If the prohibition continues, the sign is repeated there. Exits from places such as car parks, properties and petrol stations do not count as junctions. An end sign or a plate with a downward arrow can end it earlier.
        - Overtaking bans last until the end sign, and speed limits until a new limit is shown.
        - Turning bans apply at the junction by the sign. A plate showing a stretch can extend them to several junctions.
        - A prohibitory sign together with the Built-up area sign covers the whole area.
        - A prohibitory sign inside a direction sign gives notice of a prohibition further on.
    image: scenes/warning-ban-extent
    caption: { sv: Förbudet gäller på den röda sträckan och slutar vid korsningen., en: The prohibition covers the red stretch and ends at the junction. }
    source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §
  - type: text
    heading: { sv: Vem får köra här?, en: Who may drive here? }
    body:
      sv: |
        Förbud mot infart, det röda märket med gult streck, stoppar alla fordon från ditt håll. Andra kan komma ut. Den tomma ringen, Förbud mot trafik med fordon, gäller i båda riktningarna. Båda gäller även cyklar. Leder du en cykel, moped eller motorcykel räknas du som gående och får passera.
        En symbol visar vilka ett förbud gäller:
        - Bil och motorcykel: alla motordrivna fordon utom moped klass II.
        - Bil framifrån: motordrivna fordon med fler än två hjul, även mopedbilar.
        - Motorcykel: motorcykel och moped klass I.
        - Cykel: cykel och moped klass II. Moped: bara klass II.
        - Lastbil: lastbilar med totalvikt över 3,5 ton, även tomma.
        - Släpvagn: fordon med släp, men inte påhängsvagn eller släpkärra, som en vanlig husvagn.
        - Orange last: farligt gods som kräver orange skylt.
        - Dubbdäck: motordrivna fordon med dubbdäck utom moped klass II, även på vintern.
      en: |
        No entry, the red sign with a yellow bar, stops all vehicles from your direction. Others may come out. The empty ring, No vehicles, applies in both directions. Both include bicycles. If you push a bicycle, moped or motorcycle, you count as a pedestrian and may pass.
        A symbol shows whom a prohibition covers:
        - Car and motorcycle: all motor-driven vehicles except class II mopeds.
        - Car from the front: motor-driven vehicles with more than two wheels, including moped cars.
        - Motorcycle: motorcycles and class I mopeds.
        - Bicycle: bicycles and class II mopeds. Moped: class II only.
        - Truck: trucks over 3.5 tonnes total weight, even empty.
        - Trailer: vehicles with a trailer, except semi-trailers and centre-axle trailers such as ordinary caravans.
        - Orange load: dangerous goods that require an orange plate.
        - Studded tyre: motor-driven vehicles on studs except class II mopeds, even in winter.
    image: diagrams/warning-four-bans
    caption:
      sv: A och C stoppar alla fordon. B släpper fram cykel och moped klass II, D alla tvåhjulingar.
      en: A and C stop all vehicles. B admits bicycles and class II mopeds, D all two-wheelers.
    source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §; 1998:1276 1 kap. 4 §; 2001:559 2 §
  - type: videoRef
    film: warning-no-entry
  - type: exerciseRef
    exercise: warning-open-street
  - type: exerciseRef
    exercise: warning-who-is-banned
  - type: text
    heading: { sv: Mått och vikter, en: Sizes and weights }
    body:
      sv: |
        Pilspetsar från sidorna anger största bredd. Pilspetsar uppifrån och nerifrån anger största höjd, och det märket används när den fria höjden är under 4,5 meter. Räkna med lasten. En längdgräns gäller fordon och släp tillsammans.
        Viktmärkena gäller bruttovikt, alltså vad fordonet väger just nu. Ett ensamt tal gäller varje fordon för sig. Visar märket också ett fordon med släp räknar du ihop vikterna. En hjulaxel anger högsta axeltryck.
        Två bilar med ett metertal anger minsta avstånd till det motordrivna fordonet framför.
      en: |
        Arrowheads at the sides give the maximum width. Arrowheads above and below give the maximum height; that sign is used where the clearance is under 4.5 metres. Include the load. A length limit covers vehicle and trailer together.
        Weight signs refer to gross weight: what the vehicle weighs right now. A figure alone applies to each vehicle separately. If the sign also shows a vehicle with a trailer, add the weights together. An axle gives the maximum axle load.
        Two cars with a distance give the minimum gap to the motor-driven vehicle in front.
    image: diagrams/warning-four-limits
    caption: { sv: 'A är höjd, B längd, C avstånd och D bredd.', en: 'A is height, B length, C distance and D width.' }
    source: 2007:90 2 kap. 8 §; 2001:559 2 §
  - type: text
    heading: { sv: 'Sväng, omkörning och stopp', en: 'Turning, overtaking and stopping' }
    body:
      sv: |
        En överstruken pil förbjuder sväng åt det hållet. Vid förbud mot U-sväng får du inte vända, men du får svänga vänster.
        Vid omkörningsförbud får du inte köra om motordrivna fordon, inte ens en traktor. Undantagen är tvåhjuliga mopeder och tvåhjuliga motorcyklar utan sidvagn. Cyklar omfattas inte. Är det röda fordonet en lastbil gäller förbudet bara den som kör tung lastbil.
        Vid märket Tull stannar du vid stopplinjen eller, om den saknas, vid märket. Detsamma gäller vid Stopp vakt, och vid Stopp signal när signalen visar rött.
      en: |
        A crossed-out arrow bans turning that way. Where U-turns are banned you may not turn round, but you may still turn left.
        Where overtaking is banned, you may not overtake motor-driven vehicles, not even a tractor. The exceptions are two-wheeled mopeds and two-wheeled motorcycles without a sidecar. Bicycles are not covered. If the red vehicle is a truck, the ban binds only drivers of heavy trucks.
        At the Tull (customs) sign, stop at the stop line or, without one, at the sign. The same goes for Stopp vakt (guard), and for Stopp signal when the light is red.
    source: 2007:90 2 kap. 8 §
  - type: imageSeries
    key: warning-through-an-overtaking-ban
    title: { sv: Genom ett omkörningsförbud, en: Through an overtaking ban }
    steps:
      - image: scenes/warning-tractor-ban
        caption: { sv: Förbudet börjar vid märket. Du stannar kvar bakom traktorn., en: The ban starts at the sign. You stay behind the tractor. }
      - image: scenes/warning-tractor-junction
        caption: { sv: Ni passerar en korsning. Just det här förbudet fortsätter ändå., en: You pass a junction. This particular ban continues all the same. }
      - image: scenes/warning-tractor-ban-ends
        caption: { sv: Först vid slutmärket upphör förbudet., en: The ban ends only at the end sign. }
      - image: scenes/warning-tractor-overtaken
        caption: { sv: Nu får du köra om när sikten är god och vägen är fri., en: Now you may overtake when the view is good and the road is clear. }
  - type: exerciseRef
    exercise: warning-where-it-ends
  - type: text
    style: tip
    body:
      sv: |
        Säg inte bara vad ett märke heter när du övar. Säg vad du ska göra.
      en: |
        When you practise, do not just name a sign. Say what you will do.
  - type: gameRef
    game: signs
  - type: text
    style: summary
    body:
      sv: |
        - En triangel med spetsen uppåt varnar och en röd ring förbjuder.
        - Ju högre hastighetsgräns, desto tidigare kommer varningen.
        - Förbud gäller normalt till nästa korsning. Omkörningsförbud och hastighetsgränser fortsätter.
        - Den som leder en tvåhjuling är gående.
        - Viktgränser gäller vad fordonet väger just nu.
      en: |
        - An upright triangle warns and a red ring prohibits.
        - The higher the speed limit, the earlier the warning.
        - Prohibitions normally end at the next junction. Overtaking bans and speed limits continue.
        - Someone pushing a two-wheeler is a pedestrian.
        - Weight limits refer to what the vehicle weighs right now.
    source: 2007:90 2 kap. 4 §; 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §
