order: 400
subjectArea: environment
categories: [car, truck, motorcycle, moped]
icon: signs/E31
title: { sv: Utsläpp och drivmedel, en: Emissions and fuels }
learningPoints:
  greenhouse-effect: Fossil carbon dioxide strengthens the natural greenhouse effect, wherever it is emitted.
  carbon-dioxide: Carbon dioxide follows the amount of fuel burnt and is not removed by exhaust cleaning.
  carbon-monoxide: Carbon monoxide cannot be seen or smelt and stops the blood from carrying oxygen.
  nitrogen-oxides: Nitrogen oxides irritate the airways and cause acidification and eutrophication.
  hydrocarbons: Hydrocarbons are unburnt fuel, and some cause cancer.
  ground-level-ozone: Nitrogen oxides and hydrocarbons form harmful ozone in sunlight.
  particles: Particles come from exhaust and from wear, and harm the lungs and heart.
  air-quality: Pollution collects in narrow, busy streets, and some people are more sensitive to it.
  catalytic-converter: A catalytic converter removes three pollutants, but only when it is hot.
  diesel-engines: Diesel engines use less fuel but need a particulate filter and nitrogen oxide cleaning.
  fossil-and-renewable: Fossil fuels add carbon to the cycle; renewable fuels reuse it.
  biofuels: Ethanol, biogas and HVO, what they are made from and which engines take them.
  fuel-labels: The label on the pump must match the vehicle.
  electric-drive: Electric vehicles have no exhaust but affect the environment in other ways.
  hybrids-and-fuel-cells: How hybrids, plug-in hybrids and fuel cell vehicles are powered.
  emission-class: The Euro class describes pollutants that harm health, not carbon dioxide.
  environmental-zones: The three classes of low emission zone (1998:1276 4 kap. 22-22 d §§).
  studded-tyres: Studs wear particles off the road and can be banned locally (2007:90 C44).
  noise: Where traffic noise comes from, what it does and how to reduce it.
  disturbing-driving: Unnecessary noise, exhaust and disturbing driving are prohibited (1998:1276 4 kap. 7-8 §§).
  washing: Wash where the water is cleaned.
  hazardous-waste: Oil, coolant, batteries and scrap vehicles are handed in.
blocks:
  - type: text
    heading: { sv: Koldioxid och klimat, en: Carbon dioxide and the climate }
    body:
      sv: |
        Gaser i atmosfären håller kvar en del av jordens värme. Den naturliga växthuseffekten behövs för livet, men koldioxid (CO₂) från fossila bränslen förstärker den. Då blir hela jorden varmare, var utsläppen än sker. Vägtrafiken står för det mesta av växthusgaserna från transporter inom Sverige.
        En liter fossil bensin ger drygt 2 kg koldioxid, eftersom kolet förenas med syre ur luften. Fordonets avgasrening tar inte bort den. Du minskar utsläppet genom att förbruka mindre fossilt bränsle.
      en: |
        Gases in the atmosphere hold in some of the Earth's heat. Life needs this natural greenhouse effect, but carbon dioxide (CO₂) from fossil fuels strengthens it. The whole planet warms, wherever the emissions occur. Road traffic causes most of the greenhouse gases from transport within Sweden.
        A litre of fossil petrol gives just over 2 kg of carbon dioxide, because the carbon combines with oxygen from the air. Exhaust cleaning does not remove it. You cut it by using less fossil fuel.
    image: diagrams/emissions-greenhouse-effect
    caption:
      sv: Solljuset kommer in, men mer koldioxid håller kvar mer av värmen.
      en: Sunlight gets in, but more carbon dioxide holds in more of the heat.
    source: environmental science
  - type: text
    heading: { sv: Avgaser och hälsa, en: Exhaust and health }
    body:
      sv: |
        - Kolmonoxid (CO) varken syns eller luktar. Den hindrar blodet från att transportera syre och ger huvudvärk, trötthet och illamående.
        - Kväveoxider (NOx) irriterar luftvägarna och bidrar till försurning och övergödning av mark och vatten.
        - Kolväten (HC) är oförbränt bränsle och finns också i bensinångor. Vissa kan ge cancer.
        - Partiklar (PM) kommer från avgaser och från slitage av väg, däck och bromsar. De minsta når djupt ner i lungorna och skadar även hjärta och kärl.
        I solljus bildar kväveoxider och kolväten marknära ozon, som skadar växter och luftvägar. Blanda inte ihop det med det skyddande ozonskiktet högt upp.
        Luften är sämst på trånga gator med tät trafik när det är vindstilla. Barn, äldre och personer med astma eller hjärtsjukdom är känsligast.
      en: |
        - Carbon monoxide (CO) has no colour or smell. It stops the blood carrying oxygen and causes headache, tiredness and nausea.
        - Nitrogen oxides (NOx) irritate the airways and cause acidification and eutrophication (too many nutrients) in soil and water.
        - Hydrocarbons (HC) are unburnt fuel and are also in petrol fumes. Some can cause cancer.
        - Particles (PM) come from exhaust and from road, tyre and brake wear. The smallest go deep into the lungs and also harm the heart and blood vessels.
        In sunlight, nitrogen oxides and hydrocarbons form ground-level ozone, which harms plants and airways. It is not the protective ozone layer high above.
        The air is worst in narrow, busy streets on windless days. Children, older people and those with asthma or heart disease are most sensitive.
    image: diagrams/emissions-exhaust
    caption:
      sv: Gaserna kommer ur avgasröret. Partiklar bildas dessutom där däcken möter vägen.
      en: The gases leave the exhaust pipe. Particles also form where the tyres meet the road.
    source: environmental science
  - type: text
    style: warning
    body:
      sv: |
        Låt inte motorn stå och gå i ett garage, inte ens med porten öppen. Kolmonoxid kan döda. Får du symtom ska du genast ut i friska luften och ringa 112.
      en: |
        Do not leave an engine running in a garage, even with the door open. Carbon monoxide can kill. If you get symptoms, go into the fresh air at once and call 112.
  - type: exerciseRef
    exercise: emissions-match-pollutants
  - type: text
    heading: { sv: Så renas avgaserna, en: How exhaust is cleaned }
    body:
      sv: |
        Katalysatorn gör om det mesta av kolmonoxiden, kolvätena och kväveoxiderna till koldioxid, vatten och kväve. Den fungerar först när den är flera hundra grader varm. De första kilometrarna efter en kallstart är därför smutsigast.
        En dieselmotor drar mindre bränsle än en likvärdig bensinmotor, men bildar mer kväveoxider och sot. Ett partikelfilter fångar sotet och bränner bort det under längre körningar. Vätskan AdBlue, som fylls i en egen tank, minskar kväveoxiderna.
      en: |
        The catalytic converter turns most of the carbon monoxide, hydrocarbons and nitrogen oxides into carbon dioxide, water and nitrogen. It only works at several hundred degrees, so the first kilometres after a cold start are the dirtiest.
        A diesel engine uses less fuel than a similar petrol engine but forms more nitrogen oxides and soot. A particulate filter traps the soot and burns it off on longer drives. AdBlue, a fluid with its own tank, reduces the nitrogen oxides.
    image: diagrams/emissions-catalytic-converter
    caption:
      sv: Tre skadliga ämnen går in. Koldioxid, vatten och kväve kommer ut.
      en: Three harmful substances go in. Carbon dioxide, water and nitrogen come out.
    source: vehicle technology
  - type: text
    heading: { sv: Fossilt eller förnybart, en: Fossil or renewable }
    body:
      sv: |
        Bensin och diesel från råolja är fossila, liksom naturgas. De tillför kol som legat i marken i miljontals år. Kolet i förnybara bränslen togs nyss upp av växter. Även de ger avgaser, och klimatnyttan beror på råvaran och tillverkningen.
        - Etanol görs av till exempel spannmål. E85 kräver en anpassad motor. Det går åt fler liter, eftersom etanol innehåller mindre energi än bensin.
        - Biogas görs av matavfall, gödsel och avloppsslam.
        - HVO görs av oljor och fetter från växter och djur. Det ersätter diesel i motorer som tillverkaren har godkänt.
        Jämför pumpens märkning med tankluckans eller med instruktionsboken. En cirkel betyder bensin eller etanol, en kvadrat diesel och en romb gas. E10 är bensin med högst 10 procent etanol.
      en: |
        Petrol and diesel from crude oil are fossil fuels, as is natural gas. They add carbon that lay underground for millions of years. The carbon in renewable fuels was recently absorbed by plants. They too give exhaust, and their climate benefit depends on raw material and production.
        - Ethanol is made from crops such as grain. E85 needs an adapted engine. You use more litres, since ethanol holds less energy than petrol.
        - Biogas is made from food waste, manure and sewage sludge.
        - HVO is made from plant and animal oils and fats. It replaces diesel in engines approved by the manufacturer.
        Compare the pump's label with the fuel flap or handbook. A circle means petrol or ethanol, a square diesel and a diamond gas. E10 is petrol with at most 10 per cent ethanol.
    image: diagrams/emissions-fuel-labels
    caption:
      sv: A är bensin, B diesel, C fordonsgas och D etanol.
      en: A is petrol, B diesel, C vehicle gas and D ethanol.
    source: environmental science
  - type: imageSeries
    key: emissions-carbon-cycle
    title: { sv: Kolets kretslopp, en: The carbon cycle }
    steps:
      - image: diagrams/emissions-carbon-cycle-growth
        caption:
          sv: Växter tar upp koldioxid ur luften när de växer.
          en: Plants absorb carbon dioxide from the air as they grow.
      - image: diagrams/emissions-carbon-cycle-fuel
        caption:
          sv: Växterna, eller rester av dem, blir biodrivmedel.
          en: The plants, or what is left of them, become biofuel.
      - image: diagrams/emissions-carbon-cycle-combustion
        caption:
          sv: Motorn släpper ut samma kol igen. Nya växter kan ta upp det.
          en: The engine releases the same carbon again. New plants can absorb it.
      - image: diagrams/emissions-carbon-cycle-fossil
        caption:
          sv: Fossilt bränsle hämtar kol ur berggrunden. Då ökar koldioxiden i luften.
          en: Fossil fuel brings up carbon from underground, so carbon dioxide builds up in the air.
  - type: exerciseRef
    exercise: emissions-order-biogas-cycle
  - type: text
    heading: { sv: El och vätgas, en: Electricity and hydrogen }
    body:
      sv: |
        Ett elfordon ger inga avgaser, och elmotorn förlorar mycket mindre energi som värme än en förbränningsmotor. Miljön påverkas ändå av batteritillverkningen, av hur elen produceras och av slitaget på däck och väg. Vägmärket för laddstation visar var du kan ladda.
        En hybrid har både förbränningsmotor och elmotor och laddar sitt batteri under körningen. En laddhybrid kan också laddas från elnätet och gör mest nytta om du laddar ofta. Ett bränslecellsfordon gör el av vätgas och släpper ut vattenånga.
      en: |
        An electric vehicle has no exhaust, and its motor loses far less energy as heat than a combustion engine. Battery manufacture, electricity generation and tyre and road wear still affect the environment. The charging station sign shows where you can charge.
        A hybrid has both an engine and an electric motor and charges its battery while driving. A plug-in hybrid can also charge from the mains and does most good if you charge it often. A fuel cell vehicle makes electricity from hydrogen and emits water vapour.
    image: signs/H27
    caption: { sv: Laddstation., en: Charging station. }
    source: vehicle technology
  - type: exerciseRef
    exercise: emissions-match-fuels
  - type: text
    heading: { sv: Miljözoner och dubbdäck, en: Low emission zones and studded tyres }
    body:
      sv: |
        Utsläppsklassen, till exempel Euro 6, visar vilka krav på hälsoskadliga avgaser fordonet klarar. Högre siffra betyder hårdare krav. Klassen säger inget om koldioxiden.
        Kommunen kan införa miljözoner för att få renare luft. Där avgör fordonsslag, drivmedel och utsläppsklass om du får köra.
        - Klass 1 gäller tunga lastbilar och tunga bussar.
        - Klass 2 gäller personbilar, lätta lastbilar och lätta bussar. En bensinmotor ska klara minst Euro 5 och en dieselmotor Euro 6.
        - Klass 3 gäller båda grupperna. Där tillåts elfordon, bränslecellsfordon och gasfordon i Euro 6. Laddhybrider tillåts bara om de är tunga och klarar Euro 6.
        Motorcyklar och mopeder omfattas inte.
        Dubbdäck river loss partiklar ur asfalten, och mest virvlar upp när vägen är torr och bar. Därför kan kommunen förbjuda dem på vissa gator.
      en: |
        The emission class, such as Euro 6, shows which limits on health-damaging exhaust the vehicle meets. A higher number is stricter. The class says nothing about carbon dioxide.
        A municipality can create low emission zones for cleaner air. Vehicle type, fuel and emission class decide whether you may enter.
        - Class 1 covers heavy trucks and heavy buses.
        - Class 2 covers cars, light trucks and light buses. Petrol engines must meet at least Euro 5 and diesel engines Euro 6.
        - Class 3 covers both groups. It admits electric, fuel cell and Euro 6 gas vehicles. Plug-in hybrids must be heavy vehicles and meet Euro 6.
        Motorcycles and mopeds are not covered.
        Studded tyres tear particles from the asphalt, and most swirl up from dry, bare roads. A municipality can therefore ban them in certain streets.
    image: signs/E31
    caption:
      sv: Här börjar en miljözon.
      en: A low emission zone starts here.
    source: 1998:1276 4 kap. 22-22 d §§; 1998:1276 10 kap. 1-2 §§
  - type: exerciseRef
    exercise: emissions-match-signs
  - type: text
    heading: { sv: Buller, en: Noise }
    body:
      sv: |
        Buller stör sömnen och ökar på sikt risken för hjärt- och kärlsjukdom. I låg fart hörs motorn mest. I landsvägsfart kommer det mesta av en personbils buller från däcken. Lägre fart, låga varv och dubbfria däck ger mindre buller.
        Du får inte låta fordonet bullra i onödan, till exempel genom att rusa motorn. Onödig och störande körning vid bostäder är förbjuden dygnet runt. Även på andra platser ska du välja väg, fart och körsätt så att andra inte störs i onödan.
      en: |
        Noise disturbs sleep and in time raises the risk of cardiovascular disease. At low speed the engine is loudest. At country-road speed most of a car's noise comes from the tyres. Lower speed, low revs and studless tyres reduce noise.
        You must not make needless noise, for example by revving the engine. Unnecessary, disturbing driving near homes is prohibited at all hours. Elsewhere too, choose a route, speed and style that do not disturb others needlessly.
    source: 1998:1276 4 kap. 7 §; 1998:1276 4 kap. 8 §
  - type: text
    heading: { sv: Tvätt och avfall, en: Washing and waste }
    body:
      sv: |
        Tvättvatten innehåller olja och tungmetaller, även om medlet är miljömärkt. Från gatans brunnar rinner det ofta orenat ut i sjöar. Använd en tvättanläggning, där vattnet renas. Ett vaxat fordon samlar mindre smuts och behöver mindre tvättmedel.
        Spillolja, oljefilter, kylarvätska, bromsvätska och batterier är farligt avfall. Lämna dem var för sig på en miljöstation eller återvinningscentral. Sug upp spill med absorberingsmedel och lämna in det också. En uttjänt bil lämnas till en auktoriserad bilskrotare.
      en: |
        Wash water contains oil and heavy metals, even with an eco-labelled detergent. Street drains often carry it untreated into lakes. Use a washing facility that cleans the water. A waxed vehicle collects less dirt and needs less detergent.
        Used oil, oil filters, coolant, brake fluid and batteries are hazardous waste. Hand them in separately at a recycling centre. Soak up spills with an absorbent and hand that in too. A worn-out car goes to an authorised dismantler.
    source: environmental science
  - type: text
    style: summary
    body:
      sv: |
        - Koldioxiden följer bränsleförbrukningen och renas inte bort.
        - En varm katalysator minskar kolmonoxid, kolväten och kväveoxider.
        - Fossila bränslen tillför nytt kol. Förnybara ingår i kretsloppet.
        - Alla fordon ger partiklar och buller, även eldrivna.
        - Tvätta där vattnet renas och lämna in farligt avfall.
      en: |
        - Carbon dioxide follows fuel consumption and is not cleaned away.
        - A hot catalytic converter reduces carbon monoxide, hydrocarbons and nitrogen oxides.
        - Fossil fuels add new carbon. Renewables are part of the cycle.
        - All vehicles cause particles and noise, even electric ones.
        - Wash where the water is cleaned, and hand in hazardous waste.
