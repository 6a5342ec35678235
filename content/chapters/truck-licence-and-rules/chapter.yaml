order: 600
subjectArea: rules
categories: [truck]
icon: signs/C7
title: { sv: Behörighet och regler för tung lastbil, en: Licence and rules for heavy trucks }
learningPoints:
  heavy-truck: A heavy truck has a total weight above 3.5 t, whatever it carries (2001:559 2 §).
  licence-scope: What C1, C and CE cover, with the 750 kg trailer limit (1998:488 2 kap. 5 §).
  licence-age: C needs licence B and age 21, or 18 after the full initial training (1998:488 3 kap. 1, 1 a, 6 §§).
  renewal: C is renewed every five years, with proof of medical fitness (1998:488 3 kap. 12, 14 §§).
  professional-competence: Who needs the certificate of professional competence, and for how long it is valid (2007:1157).
  documents: The operator's permit, the driver's documents and the consignment note.
  speed: 80 km/h, or 90 km/h on motorways and expressways; 80 with a trailer; 30 when towing (1998:1276 4 kap. 20 §).
  being-overtaken: A large or slow vehicle slows down and moves aside on a narrow road (1998:1276 3 kap. 38 §).
  overtaking-ban: Signs C29 and C30 (2007:90 2 kap. 8 §).
  truck-ban: Sign C7 and its plates for total weight and time (2007:90 2 kap. 8, 30 §§).
  other-signs: Signs C6, C19, F31 and F31a, and symbol plates (2007:90 2 kap.).
  deliveries: Loading is not parking; loading bays, pedestrian streets and bus lanes (1998:1276 8 kap. 1, 2 §§).
  low-emission-zones: Heavy trucks in zones of class 1 and 3 (1998:1276 4 kap. 22-23 §§).
  dangerous-goods: Orange plates, the ADR certificate, signs C9, D12 and F32, and tunnel categories.
blocks:
  - type: text
    heading: { sv: Vad får du köra?, en: What may you drive? }
    body:
      sv: |
        En lastbil är tung när totalvikten är över 3,5 ton. Totalvikten står i registreringsbeviset och är det mesta fordonet får väga. Den avgör vilket körkort du behöver, även när flaket är tomt.
        - C1 gäller tung lastbil med en totalvikt på högst 7,5 ton.
        - C gäller alla tunga lastbilar och personbilar över 3,5 ton, till exempel stora husbilar.
        - CE behövs när du kopplar ett släp med en totalvikt över 750 kg till en lastbil som kräver C.
        Med C får du alltså dra ett lätt släp på högst 750 kg totalvikt. Buss ingår inte, inte ens utan passagerare.
        För att få C måste du ha körkort B och ha fyllt 21 år. Efter den fullständiga grundutbildningen för yrkesförare räcker 18 år. Körkortet förnyas vart femte år. Då måste du visa att du uppfyller de medicinska kraven för att behålla C.
      en: |
        A truck is heavy when its total weight is above 3.5 tonnes. The total weight is on the registration certificate and is the most the vehicle may weigh. It decides which licence you need, even when the truck is empty.
        - C1 covers a heavy truck with a total weight of up to 7.5 tonnes.
        - C covers all heavy trucks, and cars above 3.5 tonnes such as large motorhomes.
        - CE is needed when you couple a trailer with a total weight above 750 kg to a truck that requires C.
        With C you may therefore tow a light trailer of up to 750 kg total weight. Buses are not included, even without passengers.
        To get C you must hold licence B and be 21. After the full initial training for professional drivers, 18 is enough. The licence is renewed every five years. You must then show that you meet the medical requirements to keep C.
    source: 2001:559 2 §; 1998:488 2 kap. 5 §; 1998:488 3 kap. 1 §; 1998:488 3 kap. 1 a §; 1998:488 3 kap. 6 §; 1998:488 3 kap. 12 §; 1998:488 3 kap. 14 §
  - type: imageSeries
    key: truck-rules-licence-classes
    title: { sv: Tre behörigheter för lastbil, en: Three truck licences }
    steps:
      - image: diagrams/truck-licence-c1
        caption:
          sv: C1 räcker till en lastbil med högst 7,5 ton totalvikt och ett lätt släp.
          en: C1 covers a truck of up to 7.5 tonnes total weight and a light trailer.
      - image: diagrams/truck-licence-c
        caption:
          sv: C har ingen övre viktgräns för lastbilen, men släpets totalvikt får vara högst 750 kg.
          en: C has no upper weight limit for the truck, but the trailer's total weight may not exceed 750 kg.
      - image: diagrams/truck-licence-ce
        caption:
          sv: Med CE får du också dra tunga släp.
          en: With CE you may also tow heavy trailers.
  - type: text
    heading: { sv: Att köra i yrket, en: Driving for a living }
    body:
      sv: |
        För att köra gods i yrket behöver du också ett yrkeskompetensbevis, YKB. Du får det efter grundutbildning och prov. Det gäller i fem år och förnyas genom fortbildning. Kravet gäller även tomkörning som är ett led i en transport.
        Du behöver inte YKB för en transport som inte är kommersiell, till exempel din egen flytt. En hantverkare som kör material till sitt eget arbete är också undantagen, om körningen inte är huvudsysslan.
        Ha med dig körkort, YKB och förarkort till färdskrivaren. Ett företag som kör andras gods mot betalning måste ha yrkestrafiktillstånd. Fraktsedeln visar avsändare, mottagare och gods. Vid utlandstransporter kallas den CMR-fraktsedel. Kontrollera godset när du tar emot det och anteckna synliga skador på fraktsedeln.
        Planera vägen innan du kör. En navigator för personbil tar inte hänsyn till vikt, höjd eller lastbilsförbud, så använd kartor för tung trafik och följ alltid vägmärkena.
      en: |
        To carry goods professionally you also need a certificate of professional competence, called YKB in Sweden. You get it after initial training and a test. It is valid for five years and is renewed through periodic training. It is also required for empty runs that are part of a transport job.
        You need no YKB for non-commercial transport, such as your own house move. A tradesperson carrying materials for their own work is also exempt, if driving is not their main occupation.
        Carry your licence, YKB and tachograph driver card. A company that carries other people's goods for payment must have an operator's permit. The consignment note shows the sender, recipient and goods. For international transport it is called a CMR note. Check the goods when you accept them, and record visible damage on the note.
        Plan the route before you drive. A car's satnav ignores weight, height and truck bans, so use maps for heavy traffic and always follow the road signs.
    source: 2007:1157 1 kap. 4 §; 2007:1157 2 kap. 4 §; 2007:1157 6 kap. 1 §; 2007:1157 6 kap. 3 §; 2012:210 2 kap. 1 §; CMR art. 8
  - type: exerciseRef
    exercise: truck-rules-match-documents
  - type: text
    heading: { sv: Hastighet, en: Speed }
    body:
      sv: |
        Lastbilen har egna hastighetsgränser. Visar vägmärket en lägre hastighet gäller märket.
        - 90 km/h på motorväg och motortrafikled.
        - 80 km/h på andra vägar.
        - 80 km/h med ett bromsat eller lätt släp, även på motorväg.
        - 30 km/h när du bogserar ett fordon med lina eller stång.
      en: |
        A heavy truck has its own speed limits. If the road sign shows a lower speed, the sign applies.
        - 90 km/h on motorways and expressways.
        - 80 km/h on other roads.
        - 80 km/h with one braked or light trailer, even on a motorway.
        - 30 km/h when you tow a vehicle with a rope or bar.
    image: signs/E3
    caption:
      sv: På motortrafikled får du köra i högst 90 km/h utan släp, precis som på motorväg.
      en: On an expressway you may drive at up to 90 km/h without a trailer, just as on a motorway.
    source: 1998:1276 4 kap. 20 §
  - type: exerciseRef
    exercise: truck-rules-order-speeds
  - type: text
    heading: { sv: Omkörning, en: Overtaking }
    body:
      sv: |
        Det bildas lätt kö bakom en lastbil. Är vägen smal eller krokig, eller har den mycket mötande trafik, ska du minska farten när någon vill köra om. Behövs det ska du också köra åt sidan så snart det går. Blinka inte som klartecken för omkörning, för blinkers visar vad du själv tänker göra.
        Märket med en röd lastbil förbjuder dig att köra om andra motordrivna fordon, även traktorer. Tvåhjuliga mopeder och tvåhjuliga motorcyklar utan sidvagn får du köra om. Förbudet gäller fram till slutmärket.
      en: |
        Queues easily form behind a truck. If the road is narrow or winding, or has a lot of oncoming traffic, you must slow down when someone wants to overtake. If necessary, you must also move aside as soon as you can. Do not indicate as an all-clear to overtake, because indicators show what you yourself intend.
        The sign with a red truck prohibits you from overtaking other power-driven vehicles, including tractors. You may overtake two-wheeled mopeds and two-wheeled motorcycles without a sidecar. The ban applies until the end sign.
    image: signs/C29
    caption: { sv: Förbud mot omkörning med tung lastbil., en: No overtaking by heavy trucks. }
    source: 1998:1276 3 kap. 38 §; 1998:1276 3 kap. 65 §; 2007:90 2 kap. 8 §
  - type: videoRef
    film: truck-rules-being-overtaken
  - type: text
    heading: { sv: Märken för tung trafik, en: Signs for heavy traffic }
    body:
      sv: |
        Förbud mot trafik med tung lastbil gäller alla lastbilar över 3,5 ton totalvikt. En tilläggstavla med en vikt flyttar gränsen till den totalvikten. Vad bilen väger just nu spelar ingen roll.
        En tavla med svarta klockslag utan parentes gäller vardagar, utom vardag före sön- och helgdag. Går tiden över midnatt fortsätter förbudet in på nästa dag.
        - Förbud mot släpvagn gäller inte påhängsvagn eller släpkärra, om ingen tilläggstavla säger det.
        - Minsta avstånd anger hur nära du får ligga det motordrivna fordonet framför, även i kö.
        - En vägvisare med en lastbil visar en lämplig väg. Den är ett råd.
        - Färdväg för långa fordonståg visar var ekipage på upp till 34,5 meter får köras. Andra fordon får också köra där.
        - En symboltavla under ett parkeringsmärke visar vilket fordonsslag platsen är till för.
      en: |
        The sign prohibiting heavy trucks applies to all trucks above 3.5 tonnes total weight. An additional plate with a weight moves the limit to that total weight. What the truck weighs right now does not matter.
        A plate with black times without brackets applies on weekdays, except the day before a Sunday or public holiday. If the period passes midnight, the ban continues into the next day.
        - The trailer ban does not cover semi-trailers or centre-axle trailers, unless an additional plate says so.
        - Minimum distance shows how close you may be to the power-driven vehicle ahead, even in a queue.
        - A direction sign with a truck shows a suitable route. It is advice.
        - The route for long combinations shows where up to 34.5 metres is allowed. Other vehicles may use it too.
        - A symbol plate under a parking sign shows which type of vehicle the space is for.
    image: signposts/truck-ban-above-weight
    caption:
      sv: Här gäller förbudet lastbilar med en totalvikt över 12 ton.
      en: Here the ban applies to trucks with a total weight above 12 tonnes.
    source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 17 §; 2007:90 2 kap. 30 §
  - type: exerciseRef
    exercise: truck-rules-match-signs
  - type: text
    heading: { sv: Leveranser och miljözoner, en: Deliveries and low emission zones }
    body:
      sv: |
        Att stå still för att lasta eller lossa gods räknas inte som parkering. Du får därför göra det där det är förbjudet att parkera, men inte där det är förbjudet att stanna. En lastplats är till för att lasta och lossa tungt eller skrymmande gods.
        Du får köra på en gågata för att leverera varor till en butik vid gatan. Håll gångfart och väj för gående. Ett kollektivkörfält får du använda bara om en tilläggstavla tillåter det.
        Miljözon klass 1 gäller tunga lastbilar och tunga bussar. En lastbil som uppfyller Euro 6 får köra där oavsett ålder. Klass 2 gäller personbilar, lätta lastbilar och lätta bussar. I klass 3 måste din lastbil drivas med el eller bränsleceller, eller vara en gasbil eller laddhybrid som uppfyller Euro 6.
      en: |
        Standing still to load or unload goods does not count as parking. You may therefore do it where parking is prohibited, but not where stopping is prohibited. A loading bay is for loading and unloading heavy or bulky goods.
        You may drive on a pedestrian street to deliver goods to a shop on that street. Keep to walking speed and give way to pedestrians. You may use a bus lane only if an additional plate allows it.
        Low emission zone class 1 applies to heavy trucks and heavy buses. A truck that meets Euro 6 may enter whatever its age. Class 2 applies to cars, light trucks and light buses. In class 3 your truck must run on electricity or fuel cells, or be a gas vehicle or plug-in hybrid that meets Euro 6.
    source: 2001:651 2 §; 2007:90 2 kap. 8 §; 1998:1276 8 kap. 1 §; 1998:1276 8 kap. 2 §; 1998:1276 4 kap. 22 §; 1998:1276 4 kap. 22 c §; 1998:1276 4 kap. 23 §
  - type: text
    style: tip
    body:
      sv: Storleken ger dig inget företräde. I korsningar gäller samma väjningsregler för dig som för en personbil, och du behöver en större lucka för att hinna över.
      en: Size gives you no priority. At junctions the same give-way rules apply to you as to a car, and you need a larger gap to get across.
    source: 1998:1276 3 kap. 18 §
  - type: exerciseRef
    exercise: truck-rules-junction-order
  - type: text
    heading: { sv: Farligt gods, en: Dangerous goods }
    body:
      sv: |
        Bensin, gas och frätande ämnen är exempel på farligt gods. Över vissa mängder ska fordonet ha orangefärgade skyltar, och då behöver föraren ett ADR-intyg. Varken körkortet eller YKB ersätter det.
        Förbudsmärket för farligt gods gäller last som kräver orangefärgade skyltar. Följ i stället vägvisarna för farligt gods, som visar den rekommenderade vägen. Står symbolen för farligt gods tillsammans med en pil i en blå cirkel är riktningen ett påbud.
        En bokstav under förbudsmärket anger en tunnels kategori. Den avgör vilket farligt gods som är förbjudet där. A saknar förbud och E har de strängaste.
      en: |
        Petrol, gas and corrosive substances are examples of dangerous goods. Above certain quantities the vehicle must carry orange plates, and the driver then needs an ADR certificate. Neither the licence nor YKB replaces it.
        The sign prohibiting dangerous goods applies to loads that require orange plates. Follow the direction signs for dangerous goods instead, which show the recommended route. If the dangerous goods symbol appears with an arrow in a blue circle, the direction is mandatory.
        A letter below the prohibitory sign gives a tunnel's category. It decides which dangerous goods are banned there. A has no bans and E has the strictest.
    image: signs/C9
    caption:
      sv: Förbud mot trafik med fordon lastat med farligt gods.
      en: No vehicles carrying dangerous goods.
    source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 10 §; 2007:90 2 kap. 30 §; 1998:1276 3 kap. 83 a §; ADR 8.2.1
  - type: text
    style: summary
    body:
      sv: |
        - C gäller tung lastbil och ett släp på högst 750 kg totalvikt.
        - Både körkortet och YKB förnyas vart femte år.
        - Kör högst 80 km/h, eller 90 km/h utan släp på motorväg och motortrafikled.
        - Lastbilsförbudet och dess vikttavla gäller totalvikten.
        - Lastning och lossning är inte parkering.
        - Last som kräver orangefärgade skyltar kräver också ADR-intyg.
      en: |
        - C covers a heavy truck and a trailer of up to 750 kg total weight.
        - Both the licence and YKB are renewed every five years.
        - Drive at up to 80 km/h, or 90 km/h without a trailer on motorways and expressways.
        - The truck ban and its weight plate refer to total weight.
        - Loading and unloading is not parking.
        - A load that requires orange plates also requires an ADR certificate.
