order: 610
subjectArea: rules
categories: [truck]
icon: signs/C23
title: { sv: Vikter och bärighetsklasser, en: Weights and bearing capacity classes }
learningPoints:
  weight-terms: Kerb weight, maximum load, total weight and gross weight (2001:559 2 §).
  vehicle-limits: The total weight and the vehicle's own axle limits may not be exceeded (1998:1276 4 kap. 4 §).
  axle-groups: Axle load, bogie and triple axle (2001:559 2 §).
  road-classes: The four classes and which roads belong to them (1998:1276 4 kap. 11 §).
  axle-limits: Axle load limits by class (1998:1276 4 kap. 12 §).
  bogie-limits: Bogie load depends on the class and the axle spacing (1998:1276 4 kap. 12 §).
  gross-weight-table: Gross weight depends on the distance between the first and last axle (1998:1276 bilaga 1-4).
  axle-count-limits: Caps by the number of axles (1998:1276 bilaga 1).
  permitted-load: The lowest limit minus the kerb weight gives the permitted load.
  load-distribution: How the load's position changes the axle loads.
  load-weight: Estimating a load's weight from volume and density.
  weight-signs: Signs C20 to C24 refer to actual weights (2007:90 2 kap. 8 §).
  overload: The owner pays the overload charge and the driver can be fined (1972:435 7 §).
blocks:
  - type: text
    heading: { sv: Fyra vikter, en: Four weights }
    body:
      sv: |
        - Tjänstevikt är den körklara bilen utan last, med bränsle, verktyg, reservhjul och förare.
        - Maximilast är det mesta bilen är byggd för att ta, passagerare inräknade.
        - Totalvikt är tjänstevikt plus maximilast.
        - Bruttovikt är vad bilen faktiskt väger just nu.
        De tre första hittar du i registreringsbeviset. Bara bruttovikten ändras när du lastar och lossar. Den får aldrig vara högre än totalvikten, hur stark vägen än är. Allt du tar med räknas som last, även pallar och en lös pallyftare.
      en: |
        - Kerb weight is the truck ready to drive without a load, with fuel, tools, spare wheel and driver.
        - Maximum load is the most the truck is built to carry, including passengers.
        - Total weight is kerb weight plus maximum load.
        - Gross weight is what the truck actually weighs right now.
        The first three are on the registration certificate. Only the gross weight changes when you load and unload. It must never exceed the total weight, however strong the road is. Everything you bring counts as load, including pallets and a loose pallet truck.
    image: diagrams/truck-weight-sum
    caption:
      sv: Tjänstevikt 8 ton och maximilast 10 ton ger totalvikten 18 ton.
      en: A kerb weight of 8 tonnes and a maximum load of 10 tonnes give a total weight of 18 tonnes.
    source: 2001:559 2 §; 1998:1276 4 kap. 4 §
  - type: exerciseRef
    exercise: truck-weights-match-terms
  - type: text
    heading: { sv: Vägens bärighetsklass, en: The road's bearing capacity class }
    body:
      sv: |
        Vägar och broar tål olika mycket. Alla vägar som inte är enskilda tillhör därför en av fyra bärighetsklasser. Ordningen från svagast till starkast är BK3, BK2, BK1 och BK4. BK4 tillåter tyngre fordonståg än BK1, upp till 74 ton i stället för 64, men samma axeltryck.
        Om inget annat är bestämt är en allmän väg BK1. Övriga vägar som inte är enskilda, till exempel kommunens gator, är BK2. Kontrollera hela färdvägen i förväg, för den svagaste delen avgör hur mycket du kan lasta. På våren kan vikten begränsas tillfälligt, eftersom tjällossningen gör vägen mjuk.
        Trafikverket har kartor som visar vägarnas bärighetsklass, och kommunen kan svara för sina gator. Enskilda vägar har ingen klass. Fråga vägens ägare vad vägen och dess broar tål innan du kör in med tung last.
      en: |
        Roads and bridges differ in strength. Every road that is not private therefore belongs to one of four bearing capacity classes. From weakest to strongest they are BK3, BK2, BK1 and BK4. BK4 allows heavier combinations than BK1, up to 74 tonnes instead of 64, but the same axle loads.
        Unless otherwise decided, a public highway is BK1. Other roads that are not private, such as municipal streets, are BK2. Check the whole route beforehand, because its weakest part decides how much you can load. In spring, weights may be restricted temporarily because the thaw softens the road.
        Trafikverket has maps showing each road's class, and the municipality can answer for its streets. Private roads have no class. Ask the owner what the road and its bridges can take before entering with a heavy load.
    image: signs/C22
    caption: { sv: Märket visar vägens bärighetsklass., en: The sign shows the road's bearing capacity class. }
    source: 1998:1276 4 kap. 11 §; 1998:1276 4 kap. 12 §
  - type: text
    heading: { sv: Axeltryck och boggitryck, en: Axle load and bogie load }
    body:
      sv: |
        Axeltryck är den vikt som en axel för över till vägen. Två axlar med mindre än 2 meter emellan är en boggi. Tre axlar med mindre än 5 meter mellan den första och den tredje är en trippelaxel. Boggitryck och trippelaxeltryck är axlarnas sammanlagda vikt.
        Högsta axeltryck:
        - BK1 och BK4 tillåter 11,5 ton på en drivande axel och 10 ton på andra axlar.
        - BK2 tillåter 10 ton.
        - BK3 tillåter 8 ton.
        Tillåtet boggitryck beror på avståndet mellan axlarna. För en vanlig boggi, minst 1,3 men under 1,8 meter, gäller 18 ton på BK1, 16 ton på BK2 och 12 ton på BK3. Har drivaxeln dubbelmonterade hjul och luftfjädring höjs gränsen på BK1 till 19 ton.
        Bilen har också egna gränser för varje axel i registreringsbeviset. Det lägsta värdet gäller.
      en: |
        Axle load is the weight that one axle puts on the road. Two axles less than 2 metres apart form a bogie. Three axles with less than 5 metres between the first and third form a triple axle. Bogie load and triple axle load are those axles' combined weight.
        Maximum axle load:
        - BK1 and BK4 allow 11.5 tonnes on a driven axle and 10 tonnes on other axles.
        - BK2 allows 10 tonnes.
        - BK3 allows 8 tonnes.
        The permitted bogie load depends on the axle spacing. For a common bogie, at least 1.3 but under 1.8 metres, it is 18 tonnes on BK1, 16 on BK2 and 12 on BK3. If the driven axle has twin wheels and air suspension, the BK1 limit rises to 19 tonnes.
        The truck also has its own limit for each axle on the registration certificate. The lowest value applies.
    source: 2001:559 2 §; 1998:1276 4 kap. 12 §; 1972:435 1 §
  - type: exerciseRef
    exercise: truck-weights-order-classes
  - type: text
    heading: { sv: Hur mycket får du lasta?, en: How much may you load? }
    body:
      sv: |
        Varje bärighetsklass har en bruttoviktstabell. Du läser den med avståndet mellan bilens första och sista axel. Ett längre avstånd sprider vikten och ger ett högre värde. Avrunda aldrig avståndet uppåt, för då kan du hamna på fel rad.
        På BK1 finns dessutom ett tak för bilen: 18 ton med två axlar, 25 ton med tre och 31 ton med fyra eller fler. Dubbelmonterade hjul och luftfjädring på drivaxeln höjer taket för bilar med minst tre axlar. Alternativa bränslen kan också ge ett tillägg. Taket på 18 ton för två axlar gäller även på BK2.
        Jämför tabellens värde, taket, bilens totalvikt och summan av tillåtna axel- och boggitryck. Ta det lägsta värdet och dra bort tjänstevikten.
        Ett exempel: en treaxlad bil har totalvikten 26 ton, tjänstevikten 11 ton och 6,1 meter mellan första och sista axeln. På BK3 ger tabellen 17,5 ton, vilket är lägst. Du får lasta 6,5 ton.
        Ska du lasta pallar delar du den tillåtna lasten med vikten av en pall och avrundar nedåt. Väger varje pall 700 kg får bilen i exemplet ta nio pallar, som väger 6,3 ton tillsammans.
      en: |
        Each class has a gross weight table. You read it using the distance between the truck's first and last axle. A longer distance spreads the weight and gives a higher value. Never round the distance up, or you may end up on the wrong row.
        BK1 also caps the truck itself: 18 tonnes with two axles, 25 with three and 31 with four or more. Twin wheels and air suspension on the driven axle raise the cap for trucks with at least three axles. Alternative fuels can also give an allowance. The 18-tonne cap for two axles also applies on BK2.
        Compare the table's value, the cap, the truck's total weight and the sum of the permitted axle and bogie loads. Take the lowest and subtract the kerb weight.
        For example, a three-axle truck has a total weight of 26 tonnes, a kerb weight of 11 tonnes and 6.1 metres between its first and last axle. On BK3 the table gives 17.5 tonnes, which is the lowest. You may load 6.5 tonnes.
        For pallets, divide the permitted load by the weight of one pallet and round down. If each weighs 700 kg, the truck in the example may take nine, weighing 6.3 tonnes in all.
    image: diagrams/truck-gross-weight-table
    caption:
      sv: Utdrag ur bruttoviktstabellerna. Till vänster står avståndet mellan första och sista axeln.
      en: An extract from the gross weight tables. The distance between the first and last axle is on the left.
    source: 1998:1276 4 kap. 12 §; 1998:1276 4 kap. 4 §
  - type: exerciseRef
    exercise: truck-weights-order-calculation
  - type: text
    heading: { sv: Fördela lasten, en: Distributing the load }
    body:
      sv: |
        En axel kan vara överlastad fast bruttovikten är laglig. Ju närmare en axel lasten står, desto större del bär den axeln. Mitt emellan axlarna bär de hälften var. Står lasten en fjärdedel av axelavståndet från bakaxeln bär bakaxeln tre fjärdedelar.
        Last bakom bakaxeln fungerar som på en gungbräda. Framaxeln lättar och bakaxeln får bära mer än lastens vikt. Tänk på det när du lossar en del av godset, för då kan trycket på en axel öka. Lyfter du en stödaxel ökar trycket på drivaxeln.
      en: |
        One axle can be overloaded even though the gross weight is legal. The closer the load is to an axle, the more of it that axle carries. Midway between the axles, they carry half each. If the load is a quarter of the wheelbase from the rear axle, the rear axle carries three quarters.
        A load behind the rear axle acts like a seesaw. The front axle gets lighter and the rear axle takes more than the load's weight. Remember this when you unload part of the goods, because the load on one axle can then increase. Raising a tag axle increases the load on the driven axle.
    source: physics
  - type: imageSeries
    key: truck-weights-load-position
    title: { sv: Samma last på tre platser, en: The same load in three positions }
    steps:
      - image: diagrams/truck-load-at-front
        caption:
          sv: En tung last längst fram kan överlasta framaxeln.
          en: A heavy load right at the front can overload the front axle.
      - image: diagrams/truck-load-at-rear
        caption:
          sv: Längst bak överlastar den bakaxeln. Framhjulen lättar och styr sämre.
          en: At the very back it overloads the rear axle. The front wheels get lighter and steer less well.
      - image: diagrams/truck-load-balanced
        caption:
          sv: En bit framför bakaxeln fördelas vikten rätt. Stötta lasten mot framstammen.
          en: A little ahead of the rear axle, the weight is shared correctly. Brace the load against the headboard.
  - type: text
    style: tip
    body:
      sv: Ett halvfullt flak kan vara fullastat. Räkna ut vikten som volymen gånger vikten per kubikmeter. Sand och jord väger mer när de är blöta. Väg bilen om du är osäker.
      en: A half-full body can be a full load. Work out the weight as volume times weight per cubic metre. Sand and soil weigh more when wet. Weigh the truck if you are unsure.
    source: physics
  - type: text
    heading: { sv: Viktmärken och överlast, en: Weight signs and overloading }
    body:
      sv: |
        De runda viktmärkena gäller verklig vikt. Märket med bara ett tontal begränsar bruttovikten för varje fordon för sig. Märket med lastbil och släp begränsar hela fordonstågets bruttovikt, och gäller också en ensam bil. Andra märken begränsar axeltryck, boggitryck eller trippelaxeltryck.
        Överlast sliter på vägen och pressar däck och bromsar. Du som kör ska kontrollera vikten och kan få böter. Bilens ägare kan dessutom få betala en överlastavgift.
      en: |
        The round weight signs refer to actual weight. The sign with only a tonnage limits the gross weight of each vehicle separately. The sign with a truck and trailer limits the gross weight of the whole combination, and also applies to a truck on its own. Other signs limit axle load, bogie load or triple axle load.
        Overloading wears out the road and strains tyres and brakes. As the driver you must check the weight, and you can be fined. The truck's owner may also have to pay an overload charge.
    image: signs/C20
    caption:
      sv: Här får inget fordon väga mer än 12 ton just nu.
      en: Here no vehicle may weigh more than 12 tonnes right now.
    source: 2007:90 2 kap. 8 §; 1972:435 7 §; 1998:1276 14 kap. 4 §
  - type: videoRef
    film: truck-weights-weight-limit
  - type: exerciseRef
    exercise: truck-weights-match-signs
  - type: text
    style: summary
    body:
      sv: |
        - Bruttovikten är den verkliga vikten och får aldrig överstiga totalvikten.
        - En drivaxel får bära 11,5 ton på BK1 och BK4, 10 ton på BK2 och 8 ton på BK3.
        - Bruttoviktstabellen läser du med avståndet mellan första och sista axeln.
        - Lägsta gränsen minus tjänstevikten är det du får lasta.
        - Kontrollera varje axel, även efter att du lossat en del av lasten.
      en: |
        - Gross weight is the actual weight and must never exceed the total weight.
        - A driven axle may carry 11.5 tonnes on BK1 and BK4, 10 on BK2 and 8 on BK3.
        - Read the gross weight table using the distance between the first and last axle.
        - The lowest limit minus the kerb weight is what you may load.
        - Check every axle, also after unloading part of the load.
