- key: truck-weights-maximum-load
  learningPoint: weight-terms
  categories: [truck]
  free: true
  source: 2001:559 2 §
  sv:
    text: I registreringsbeviset står tjänstevikt 10 800 kg och totalvikt 26 000 kg. På flaket finns 4 000 kg gods. Hur stor är bilens maximilast?
    correct: 15 200 kg
    wrong:
      - 11 200 kg
      - 14 800 kg
      - 22 000 kg
    explanation: Maximilasten är totalvikten minus tjänstevikten, alltså 15 200 kg. Den ändras inte av det som står på flaket. 11 200 kg är det som återstår att lasta.
  en:
    text: The registration certificate shows a kerb weight of 10,800 kg and a total weight of 26,000 kg. There are 4,000 kg of goods on board. What is the truck's maximum load?
    correct: 15,200 kg
    wrong:
      - 11,200 kg
      - 14,800 kg
      - 22,000 kg
    explanation: Maximum load is total weight minus kerb weight, which is 15,200 kg. It does not change with what is on board. 11,200 kg is what can still be added.

- key: truck-weights-changes-on-unloading
  learningPoint: weight-terms
  categories: [truck]
  source: 2001:559 2 §
  sv:
    text: Du lossar tre ton gods hos en kund. Vilken av lastbilens vikter minskar?
    correct: Bruttovikten
    wrong:
      - Totalvikten
      - Tjänstevikten
      - Maximilasten
    explanation: Bruttovikten är det bilen väger för tillfället. Totalvikt, tjänstevikt och maximilast är registrerade värden som inte påverkas av lasten.
  en:
    text: You unload three tonnes of goods at a customer's. Which of the truck's weights goes down?
    correct: The gross weight
    wrong:
      - The total weight
      - The kerb weight
      - The maximum load
    explanation: Gross weight is what the truck weighs at the moment. Total weight, kerb weight and maximum load are registered values that the load does not affect.

- key: truck-weights-passenger-and-equipment
  learningPoint: weight-terms
  categories: [truck]
  source: 2001:559 2 §
  sv:
    text: Bilens maximilast är 6 000 kg. Du tar med en medhjälpare på 80 kg och en lös pallyftare på 120 kg. Tanken rymmer 200 kg bränsle och är full. Hur mycket gods ryms inom maximilasten?
    correct: 5 800 kg
    wrong:
      - 5 600 kg
      - 5 880 kg
      - 6 000 kg
    explanation: Passageraren och pallyftaren räknas som last, så 200 kg går bort. Föraren och bränslet ingår redan i tjänstevikten.
  en:
    text: The truck's maximum load is 6,000 kg. You bring an assistant weighing 80 kg and a loose pallet truck weighing 120 kg. The tank holds 200 kg of fuel and is full. How much cargo fits within the maximum load?
    correct: 5,800 kg
    wrong:
      - 5,600 kg
      - 5,880 kg
      - 6,000 kg
    explanation: The passenger and the pallet truck count as load, so 200 kg is used up. The driver and the fuel are already included in the kerb weight.

- key: truck-weights-road-allows-more
  learningPoint: vehicle-limits
  categories: [truck]
  source: 1998:1276 4 kap. 4 §
  sv:
    text: Din tvåaxlade lastbil har totalvikten 16 ton. Vägen tillåter 18 ton för en sådan bil. Hur mycket får bilen väga med last?
    correct: 16 ton, eftersom bilens gräns är lägst
    wrong:
      - 18 ton, eftersom vägens gräns går före bilens
      - 17 ton, som är medelvärdet
      - 18 ton, om jag sänker farten
    explanation: Både bilens och vägens gränser måste följas, så den lägsta avgör. Totalvikten får inte överskridas även om vägen tål mer.
  en:
    text: Your two-axle truck has a total weight of 16 tonnes. The road allows 18 tonnes for such a truck. How much may it weigh when loaded?
    correct: 16 tonnes, because the truck's limit is lower
    wrong:
      - 18 tonnes, because the road's limit overrides the truck's
      - 17 tonnes, which is the average
      - 18 tonnes, if I reduce my speed
    explanation: Both the truck's and the road's limits must be observed, so the lower one decides. The total weight may not be exceeded even if the road can take more.

- key: truck-weights-front-axle-rating
  learningPoint: vehicle-limits
  categories: [truck]
  source: 1972:435 1 §; 1998:1276 4 kap. 12 §
  sv:
    text: Enligt registreringsbeviset får framaxeln belastas med 7 500 kg. Vågen visar 8 200 kg på framaxeln. Du ska köra på BK1. Vad gäller?
    correct: Framaxeln är överlastad med 700 kg
    wrong:
      - Axeltrycket är tillåtet, eftersom BK1 tål 10 ton
      - Axeltrycket är tillåtet om totalvikten inte överskrids
      - Framaxeln är överlastad med 200 kg
    explanation: Bilens egen gräns är lägre än vägens och är därför den som gäller. 8 200 minus 7 500 är 700 kg för mycket.
  en:
    text: According to the registration certificate, the front axle may carry 7,500 kg. The scales show 8,200 kg on it. You will be driving on BK1. What applies?
    correct: The front axle is overloaded by 700 kg
    wrong:
      - The axle load is allowed, since BK1 takes 10 tonnes
      - The axle load is allowed if the total weight is not exceeded
      - The front axle is overloaded by 200 kg
    explanation: The truck's own limit is lower than the road's and is therefore the one that applies. 8,200 minus 7,500 is 700 kg too much.

- key: truck-weights-identify-bogie
  learningPoint: axle-groups
  categories: [truck]
  image: diagrams/truck-axle-groups
  source: 2001:559 2 §
  sv:
    text: Vilken av bilderna visar en boggi?
    correct: Bild B
    wrong:
      - Bild A
      - Bild C
      - Bild D
    explanation: En boggi är två axlar med mindre än 2 meter emellan. Axlarna i C sitter 2,2 meter isär och räknas som två enkla axlar, och D är en trippelaxel.
  en:
    text: Which of the pictures shows a bogie?
    correct: Picture B
    wrong:
      - Picture A
      - Picture C
      - Picture D
    explanation: A bogie is two axles less than 2 metres apart. The axles in C are 2.2 metres apart and count as two single axles, and D is a triple axle.

- key: truck-weights-read-bogie-load
  learningPoint: axle-groups
  categories: [truck]
  image: diagrams/truck-weighed-three-axles
  source: 2001:559 2 §
  sv:
    text: Bilden visar vad varje axel väger. Hur stort är boggitrycket?
    correct: 17 ton
    wrong:
      - 8,5 ton
      - 10 ton
      - 24 ton
    explanation: Boggitrycket är den sammanlagda vikten på boggins två axlar, 10 plus 7 ton. 24 ton är hela bilens bruttovikt.
  en:
    text: The picture shows the weight on each axle. What is the bogie load?
    correct: 17 tonnes
    wrong:
      - 8.5 tonnes
      - 10 tonnes
      - 24 tonnes
    explanation: The bogie load is the combined weight on the bogie's two axles, 10 plus 7 tonnes. 24 tonnes is the gross weight of the whole truck.

- key: truck-weights-municipal-street
  learningPoint: road-classes
  categories: [truck]
  source: 1998:1276 4 kap. 11 §
  sv:
    text: Du lämnar en allmän väg och kör in på en kommunal gata. Inget särskilt är föreskrivet om gatans bärighet. Vilken klass har den?
    correct: BK2
    wrong:
      - BK1
      - BK3
      - BK4
    explanation: Allmänna vägar är BK1 om inget annat är bestämt, men övriga vägar som inte är enskilda är BK2. En last som var laglig på landsvägen kan alltså vara för tung på gatan.
  en:
    text: You leave a public highway and enter a municipal street. Nothing specific has been decided about the street's bearing capacity. Which class is it?
    correct: BK2
    wrong:
      - BK1
      - BK3
      - BK4
    explanation: Public highways are BK1 unless otherwise decided, but other roads that are not private are BK2. A load that was legal on the highway may therefore be too heavy for the street.

- key: truck-weights-bk4-difference
  learningPoint: road-classes
  categories: [truck]
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Vad skiljer en BK4-väg från en BK1-väg?
    correct: BK4 tillåter högre bruttovikt men samma axeltryck
    wrong:
      - BK4 tillåter högre axeltryck men samma bruttovikt
      - BK4 tillåter både lägre bruttovikt och lägre axeltryck
      - BK4 tillåter bredare fordon men samma vikter
    explanation: På BK4 får långa fordonståg väga upp till 74 ton, mot 64 ton på BK1. Axeltrycken är desamma. Den svagaste klassen är BK3, inte BK4.
  en:
    text: How does a BK4 road differ from a BK1 road?
    correct: BK4 allows a higher gross weight but the same axle loads
    wrong:
      - BK4 allows higher axle loads but the same gross weight
      - BK4 allows both a lower gross weight and lower axle loads
      - BK4 allows wider vehicles but the same weights
    explanation: On BK4 long combinations may weigh up to 74 tonnes, compared with 64 on BK1. The axle loads are the same. The weakest class is BK3, not BK4.

- key: truck-weights-weakest-section
  learningPoint: road-classes
  categories: [truck]
  free: true
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Du ska köra hela lasten 80 km på BK1, 15 km på BK2 och de sista 500 meterna på BK3. Vilken klass ska du lasta efter?
    correct: BK3, eftersom den tål minst
    wrong:
      - BK1, eftersom den sträckan är längst
      - BK2, eftersom sträckor under 1 km inte räknas
      - BK1, eftersom jag lastar där
    explanation: Viktgränserna gäller på varje meter av vägen. Den svagaste delen avgör därför, även om den är kort.
  en:
    text: You are to carry the whole load 80 km on BK1, 15 km on BK2 and the last 500 metres on BK3. Which class must you load for?
    correct: BK3, because it takes the least weight
    wrong:
      - BK1, because that stretch is longest
      - BK2, because stretches under 1 km do not count
      - BK1, because that is where I load
    explanation: The weight limits apply to every metre of the road. The weakest part therefore decides, even if it is short.

- key: truck-weights-spring-thaw
  learningPoint: road-classes
  categories: [truck]
  source: driving technique
  sv:
    text: Du ska köra grus på en mindre väg i april. Vägen klarade samma vikt i februari. Varför behöver du kontrollera den igen?
    correct: Tjällossningen kan ha gjort att tillåten vikt har sänkts
    wrong:
      - Alla mindre vägar går ner en bärighetsklass den 1 april varje år
      - Axeltrycket blir högre när bilen har sommardäck
      - Gränserna för bruttovikt gäller inte under vintern
    explanation: När tjälen går ur marken blir vägen blöt och mjuk, och vikten kan begränsas tillfälligt. Det beslutas för varje väg efter läget och följer inget fast datum.
  en:
    text: You are to carry gravel on a minor road in April. The road took the same weight in February. Why do you need to check it again?
    correct: The spring thaw may have led to a lower weight limit
    wrong:
      - All minor roads drop one bearing capacity class on 1 April each year
      - The axle load is higher when the truck has summer tyres
      - Gross weight limits do not apply in winter
    explanation: When the ground thaws, the road becomes wet and soft, and weights may be restricted temporarily. This is decided road by road and follows no fixed date.

- key: truck-weights-driven-axle-bk1
  learningPoint: axle-limits
  categories: [truck]
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Vilket är det högsta axeltryck som en BK1-väg tillåter på en ensam drivande axel?
    correct: 11,5 ton
    wrong:
      - 8 ton
      - 10 ton
      - 12,5 ton
    explanation: På BK1 får en drivande axel belastas med 11,5 ton. 10 ton gäller för en axel som inte driver.
  en:
    text: What is the highest axle load that a BK1 road allows on a single driven axle?
    correct: 11.5 tonnes
    wrong:
      - 8 tonnes
      - 10 tonnes
      - 12.5 tonnes
    explanation: On BK1 a driven axle may carry 11.5 tonnes. 10 tonnes applies to an axle that is not driven.

- key: truck-weights-which-classes
  learningPoint: axle-limits
  categories: [truck]
  image: diagrams/truck-weighed-two-axles
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Bilen driver på bakaxeln och väger som på bilden. På vilka vägar är axeltrycken tillåtna?
    correct: BK1 och BK4
    wrong:
      - BK1, BK2 och BK4
      - Enbart BK4
      - BK2 och BK3
    explanation: Drivaxeln bär 11 ton. Det ryms inom 11,5 ton på BK1 och BK4, men BK2 tillåter bara 10 ton och BK3 8 ton.
  en:
    text: The truck has rear-wheel drive and weighs as shown. On which roads are its axle loads allowed?
    correct: BK1 and BK4
    wrong:
      - BK1, BK2 and BK4
      - BK4 only
      - BK2 and BK3
    explanation: The driven axle carries 11 tonnes. That is within the 11.5 tonnes of BK1 and BK4, but BK2 allows only 10 tonnes and BK3 8 tonnes.

- key: truck-weights-rear-axle-overloaded
  learningPoint: load-distribution
  categories: [truck]
  image: diagrams/truck-weighed-rear-heavy
  source: 1998:1276 4 kap. 12 §; physics
  sv:
    text: Bilen har totalvikten 18 ton och får belastas med 7,5 ton fram och 11,5 ton bak. Du ska köra på BK1, och vågen visar som på bilden. Vad gör du?
    correct: Flyttar en del av lasten framåt
    wrong:
      - Kör, eftersom bruttovikten är under 18 ton
      - Flyttar en del av lasten bakåt
      - Höjer lufttrycket i bakdäcken och kör
    explanation: Bruttovikten 17,5 ton är tillåten, men bakaxeln bär ett halvt ton för mycket. Framaxeln har marginal, så det räcker att flytta last framåt.
  en:
    text: The truck has a total weight of 18 tonnes and may carry 7.5 tonnes at the front and 11.5 at the rear. You will be driving on BK1, and the scales read as shown. What do you do?
    correct: Move part of the load forwards
    wrong:
      - Drive, since the gross weight is under 18 tonnes
      - Move part of the load back
      - Raise the rear tyre pressure and drive
    explanation: The gross weight of 17.5 tonnes is allowed, but the rear axle carries half a tonne too much. The front axle has capacity to spare, so moving load forwards is enough.

- key: truck-weights-bk3-sign-axle
  learningPoint: axle-limits
  categories: [truck]
  image: signs/C22
  source: 1998:1276 4 kap. 12 §; 2007:90 2 kap. 8 §
  sv:
    text: Du kommer till märket med en tvåaxlad lastbil. Hur mycket får drivaxeln högst belastas med på vägen?
    correct: 8 ton
    wrong:
      - 3 ton
      - 10 ton
      - 11,5 ton
    explanation: Märket visar bärighetsklass 3, där axeltrycket får vara högst 8 ton på både drivande och andra axlar. Trean är klassens nummer och ingen vikt.
  en:
    text: You reach this sign in a two-axle truck. What is the most the driven axle may carry on this road?
    correct: 8 tonnes
    wrong:
      - 3 tonnes
      - 10 tonnes
      - 11.5 tonnes
    explanation: The sign shows bearing capacity class 3, where the axle load may not exceed 8 tonnes on driven or other axles. The 3 is the number of the class, not a weight.

- key: truck-weights-bogie-on-bk2
  learningPoint: bogie-limits
  categories: [truck]
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Din boggi har 1,35 meter mellan axlarna och belastas med 17,5 ton. Du ska svänga från en BK1-väg in på en BK2-väg. Hur mycket måste boggitrycket minst minska?
    correct: 1,5 ton
    wrong:
      - 0,5 ton
      - 5,5 ton
      - 7,5 ton
    explanation: På BK2 får en sådan boggi bära högst 16 ton, så 1,5 ton måste bort. 5,5 ton skulle behövas för BK3, där gränsen är 12 ton.
  en:
    text: Your bogie has 1.35 metres between its axles and carries 17.5 tonnes. You are about to turn from a BK1 road onto a BK2 road. By how much must the bogie load at least be reduced?
    correct: 1.5 tonnes
    wrong:
      - 0.5 tonnes
      - 5.5 tonnes
      - 7.5 tonnes
    explanation: On BK2 such a bogie may carry up to 16 tonnes, so 1.5 tonnes must go. 5.5 tonnes would be needed for BK3, where the limit is 12 tonnes.

- key: truck-weights-bogie-nineteen
  learningPoint: bogie-limits
  categories: [truck]
  source: 1998:1276 4 kap. 12 §
  sv:
    text: En boggi med 1,35 meter mellan axlarna får normalt bära 18 ton på BK1. Vad kan höja gränsen till 19 ton?
    correct: Dubbelmonterade hjul och luftfjädring på drivaxeln
    wrong:
      - Skivbromsar och ABS på båda axlarna
      - Differentialspärr och vinterdäck på drivaxeln
      - En motor som uppfyller Euro 6
    explanation: Dubbelmonterade hjul och luftfjädring skonar vägen, och därför tillåts ett ton mer. Bromsarna och motorn påverkar inte hur vägen belastas.
  en:
    text: A bogie with 1.35 metres between its axles may normally carry 18 tonnes on BK1. What can raise the limit to 19 tonnes?
    correct: Twin wheels and air suspension on the driven axle
    wrong:
      - Disc brakes and ABS on both axles
      - A differential lock and winter tyres on the driven axle
      - An engine that meets Euro 6
    explanation: Twin wheels and air suspension are gentler on the road, so one more tonne is allowed. The brakes and engine do not affect the load on the road.

- key: truck-weights-table-distance
  learningPoint: gross-weight-table
  categories: [truck]
  image: diagrams/truck-axle-distances
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Vilket mått ska du använda när du läser av bruttoviktstabellen för den här bilen?
    correct: 5,95 m
    wrong:
      - 1,35 m
      - 4,60 m
      - 9,60 m
    explanation: Tabellen utgår från avståndet mellan första och sista axeln, alltså 4,60 plus 1,35 meter. Bilens hela längd har ingen betydelse för tabellen.
  en:
    text: Which measurement do you use when reading the gross weight table for this truck?
    correct: 5.95 m
    wrong:
      - 1.35 m
      - 4.60 m
      - 9.60 m
    explanation: The table uses the distance between the first and last axle, which is 4.60 plus 1.35 metres. The truck's overall length is irrelevant to the table.

- key: truck-weights-read-table-bk2
  learningPoint: gross-weight-table
  categories: [truck]
  image: diagrams/truck-gross-weight-table
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Din treaxlade bil har exakt 6,0 meter mellan första och sista axeln. Vilken bruttovikt anger tabellen för BK2?
    correct: 24,20 ton
    wrong:
      - 23,86 ton
      - 17,50 ton
      - 31,00 ton
    explanation: Exakt 6,0 meter hör till raden som börjar på 6,00, och där står 24,20 ton för BK2. 23,86 ton gäller när avståndet är strax under 6 meter.
  en:
    text: Your three-axle truck has exactly 6.0 metres between its first and last axle. What gross weight does the table give for BK2?
    correct: 24.20 tonnes
    wrong:
      - 23.86 tonnes
      - 17.50 tonnes
      - 31.00 tonnes
    explanation: Exactly 6.0 metres belongs to the row starting at 6.00, which gives 24.20 tonnes for BK2. 23.86 tonnes applies when the distance is just under 6 metres.

- key: truck-weights-load-on-bk3
  learningPoint: permitted-load
  categories: [truck]
  image: diagrams/truck-gross-weight-table
  source: 1998:1276 4 kap. 12 §
  sv:
    text: En treaxlad bil har totalvikten 25 ton, tjänstevikten 10,5 ton och 5,7 meter mellan första och sista axeln. Hur mycket får den lasta på BK3 om lasten fördelas rätt?
    correct: 6,5 ton
    wrong:
      - 7,0 ton
      - 14,5 ton
      - 17,0 ton
    explanation: Tabellen ger bruttovikten 17 ton på BK3, och 17 minus 10,5 är 6,5 ton. 14,5 ton är bilens maximilast, men så mycket tål inte vägen.
  en:
    text: A three-axle truck has a total weight of 25 tonnes, a kerb weight of 10.5 tonnes and 5.7 metres between its first and last axle. How much may it load on BK3 if the load is correctly distributed?
    correct: 6.5 tonnes
    wrong:
      - 7.0 tonnes
      - 14.5 tonnes
      - 17.0 tonnes
    explanation: The table gives a gross weight of 17 tonnes on BK3, and 17 minus 10.5 is 6.5 tonnes. 14.5 tonnes is the truck's maximum load, but the road cannot take that much.

- key: truck-weights-why-distance
  learningPoint: gross-weight-table
  categories: [truck]
  source: physics; 1998:1276 4 kap. 12 §
  sv:
    text: Varför tillåter bruttoviktstabellen högre vikt när det är längre mellan första och sista axeln?
    correct: Vikten sprids över en längre del av vägen eller bron
    wrong:
      - Ett längre fordon får kortare bromssträcka
      - Ett längre fordon har lägre tyngdpunkt
      - Ramen är starkare på ett längre fordon
    explanation: Tabellerna ska skydda vägar och broar. Samma vikt belastar dem mindre när den är utspridd. Vad bilen själv tål framgår i stället av registreringsbeviset.
  en:
    text: Why does the gross weight table allow more weight when the first and last axle are further apart?
    correct: The weight is spread over more of the road or bridge
    wrong:
      - A longer vehicle has a shorter braking distance
      - A longer vehicle has a lower centre of gravity
      - The frame is stronger on a longer vehicle
    explanation: The tables are there to protect roads and bridges. The same weight strains them less when it is spread out. What the truck itself can take is shown on its registration certificate.

- key: truck-weights-two-axle-cap
  learningPoint: axle-count-limits
  categories: [truck]
  source: 1998:1276 4 kap. 12 §
  sv:
    text: En tvåaxlad diesellastbil har totalvikten 19 ton. För dess axelavstånd visar BK1-tabellen 27 ton. Hur hög får bruttovikten vara på BK1?
    correct: 18 ton
    wrong:
      - 19 ton
      - 21,5 ton
      - 27 ton
    explanation: En tvåaxlad diesellastbil får väga högst 18 ton på BK1, oavsett axelavstånd. Taket är här lägre än både totalvikten och tabellens värde.
  en:
    text: A two-axle diesel truck has a total weight of 19 tonnes. For its wheelbase the BK1 table shows 27 tonnes. How high may its gross weight be on BK1?
    correct: 18 tonnes
    wrong:
      - 19 tonnes
      - 21.5 tonnes
      - 27 tonnes
    explanation: A two-axle diesel truck may weigh no more than 18 tonnes on BK1, whatever its wheelbase. Here the cap is lower than both the total weight and the table's value.

- key: truck-weights-axle-sum-limits
  learningPoint: permitted-load
  categories: [truck]
  source: 1998:1276 4 kap. 12 §; 1972:435 1 §
  sv:
    text: En tvåaxlad bil har totalvikten 18 ton och tjänstevikten 8 ton. Den är byggd för högst 7 ton fram och 11,5 ton bak. Hur mycket kan du som mest lasta på BK2 utan att något axeltryck blir för högt?
    correct: 9 ton
    wrong:
      - 7 ton
      - 10 ton
      - 12 ton
    explanation: Fram gäller bilens gräns på 7 ton och bak vägens gräns på 10 ton. Det ger högst 17 ton, och 17 minus 8 är 9 ton. Hela maximilasten på 10 ton går alltså inte att utnyttja.
  en:
    text: A two-axle truck has a total weight of 18 tonnes and a kerb weight of 8 tonnes. It is built for up to 7 tonnes at the front and 11.5 at the rear. What is the most you can load on BK2 without any axle load being too high?
    correct: 9 tonnes
    wrong:
      - 7 tonnes
      - 10 tonnes
      - 12 tonnes
    explanation: At the front the truck's limit of 7 tonnes applies, and at the rear the road's limit of 10 tonnes. That gives at most 17 tonnes, and 17 minus 8 is 9. The full maximum load of 10 tonnes cannot be used.

- key: truck-weights-pallet-count
  learningPoint: permitted-load
  categories: [truck]
  source: 1998:1276 4 kap. 12 §
  sv:
    text: Bilen får väga högst 17 ton på din färdväg och har tjänstevikten 9,2 ton. Varje lastad pall väger 800 kg. Hur många pallar får du högst ta med?
    correct: 9 pallar
    wrong:
      - 8 pallar
      - 10 pallar
      - 11 pallar
    explanation: Du får lasta 17 minus 9,2, alltså 7,8 ton. Nio pallar väger 7,2 ton. Tio väger 8 ton och blir för tungt, så du måste avrunda nedåt.
  en:
    text: The truck may weigh up to 17 tonnes on your route and has a kerb weight of 9.2 tonnes. Each loaded pallet weighs 800 kg. How many pallets may you take at most?
    correct: 9 pallets
    wrong:
      - 8 pallets
      - 10 pallets
      - 11 pallets
    explanation: You may load 17 minus 9.2, which is 7.8 tonnes. Nine pallets weigh 7.2 tonnes. Ten weigh 8 tonnes and are too heavy, so you must round down.

- key: truck-weights-lever-share
  learningPoint: load-distribution
  categories: [truck]
  image: diagrams/truck-load-lever
  source: physics
  sv:
    text: Lådan väger 4 ton och har sin tyngdpunkt där bilden visar. Hur mycket ökar den trycket på bakaxeln?
    correct: 3 ton
    wrong:
      - 1 ton
      - 2 ton
      - 4 ton
    explanation: Lådan står en fjärdedel av axelavståndet från bakaxeln. Då bär bakaxeln tre fjärdedelar av vikten och framaxeln resten, 1 ton.
  en:
    text: The crate weighs 4 tonnes and has its centre of gravity where the picture shows. By how much does it increase the load on the rear axle?
    correct: 3 tonnes
    wrong:
      - 1 tonne
      - 2 tonnes
      - 4 tonnes
    explanation: The crate is a quarter of the wheelbase from the rear axle. The rear axle then carries three quarters of the weight and the front axle the remaining 1 tonne.

- key: truck-weights-behind-rear-axle
  learningPoint: load-distribution
  categories: [truck]
  image: diagrams/truck-load-on-overhang
  source: physics
  sv:
    text: Du ställer en tung låda som på bilden. Hur påverkas bilen?
    correct: Framaxeln lättar och styrförmågan blir sämre
    wrong:
      - Båda axlarna belastas mer och bilen blir stabilare
      - Framaxeln belastas mer och styrningen blir tyngre
      - Bakaxeln lättar och drivhjulen slirar
    explanation: Last bakom bakaxeln lyfter framvagnen som på en gungbräda. Framhjulen får sämre grepp, och bakaxeln får bära mer än lådans vikt.
  en:
    text: You place a heavy crate as shown. How is the truck affected?
    correct: The front axle gets lighter and steering grip is reduced
    wrong:
      - Both axles carry more and the truck becomes more stable
      - The front axle carries more and the steering becomes heavier
      - The rear axle gets lighter and the driven wheels spin
    explanation: A load behind the rear axle lifts the front like a seesaw. The front wheels lose grip, and the rear axle takes more than the weight of the crate.

- key: truck-weights-partial-unloading
  learningPoint: load-distribution
  categories: [truck]
  image: diagrams/truck-load-two-crates
  source: physics
  sv:
    text: Du lossar låda B och låter låda A stå kvar. Vad händer med trycket på framaxeln?
    correct: Det ökar
    wrong:
      - Det minskar
      - Det ändras inte
    explanation: Låda B står bakom bakaxeln och lättar därför på framaxeln. När den försvinner ökar framaxeltrycket, trots att bilen som helhet blir lättare.
  en:
    text: You unload crate B and leave crate A where it is. What happens to the load on the front axle?
    correct: It increases
    wrong:
      - It decreases
      - It does not change
    explanation: Crate B is behind the rear axle and so takes weight off the front axle. When it is removed, the front axle load rises, even though the truck as a whole gets lighter.

- key: truck-weights-raised-tag-axle
  learningPoint: load-distribution
  categories: [truck]
  source: physics; 1998:1276 4 kap. 12 §
  sv:
    text: Din treaxlade bil är fullastad. Varför ska stödaxeln vara nedsänkt när du kör på vägen?
    correct: Drivaxeln blir annars överlastad
    wrong:
      - Bruttovikten blir annars högre
      - Drivhjulen får annars för lite tyngd
      - Tjänstevikten blir annars för hög
    explanation: När stödaxeln lyfts måste drivaxeln bära dess del av vikten, och axeltrycket blir för högt. Bilen väger lika mycket, men vikten fördelas på färre axlar.
  en:
    text: Your three-axle truck is fully loaded. Why must the tag axle be lowered when you drive on the road?
    correct: The driven axle would be overloaded
    wrong:
      - The gross weight would be higher
      - The driven wheels would carry too little weight
      - The kerb weight would be too high
    explanation: When the tag axle is raised, the driven axle has to carry its share of the weight, and the axle load becomes too high. The truck weighs the same, but on fewer axles.

- key: truck-weights-gravel-volume
  learningPoint: load-weight
  categories: [truck]
  source: physics
  sv:
    text: Du får lasta 12 ton. Flaket rymmer 11 kubikmeter, och gruset väger 1,5 ton per kubikmeter. Hur mycket grus får du högst ta?
    correct: 8 kubikmeter
    wrong:
      - 7 kubikmeter
      - 10,5 kubikmeter
      - 11 kubikmeter
    explanation: 12 ton delat med 1,5 ton per kubikmeter är 8 kubikmeter. Ett fullt flak skulle väga 16,5 ton och ge en kraftig överlast.
  en:
    text: You may load 12 tonnes. The body holds 11 cubic metres, and the gravel weighs 1.5 tonnes per cubic metre. What is the most gravel you may take?
    correct: 8 cubic metres
    wrong:
      - 7 cubic metres
      - 10.5 cubic metres
      - 11 cubic metres
    explanation: 12 tonnes divided by 1.5 tonnes per cubic metre is 8 cubic metres. A full body would weigh 16.5 tonnes and be seriously overloaded.

- key: truck-weights-wet-sand
  learningPoint: load-weight
  categories: [truck]
  source: physics
  sv:
    text: Med torr sand upp till ett märke på flaket har bilen precis tillåten vikt. I dag är sanden genomblöt efter regn. Hur lastar du?
    correct: Under märket, och kontrollerar vikten
    wrong:
      - Till märket, eftersom volymen är densamma
      - Över märket, eftersom vattnet rinner av
      - Till märket, men längre bak på flaket
    explanation: Genomblöt sand väger mer per kubikmeter än torr. Samma volym ger därför överlast, och vattnet räknas in i bruttovikten.
  en:
    text: With dry sand up to a mark on the body, the truck is exactly at its permitted weight. Today the sand is soaked after rain. How do you load?
    correct: Below the mark, and I check the weight
    wrong:
      - Up to the mark, since the volume is the same
      - Above the mark, since the water drains off
      - Up to the mark, but further back
    explanation: Soaked sand weighs more per cubic metre than dry sand. The same volume therefore overloads the truck, and the water counts towards the gross weight.

- key: truck-weights-gross-weight-sign
  learningPoint: weight-signs
  categories: [truck]
  free: true
  image: signs/C20
  source: 2007:90 2 kap. 8 §; 2001:559 2 §
  sv:
    text: Din lastbil har totalvikten 18 ton och tjänstevikten 8,5 ton. Hur mycket last får du högst ha när du passerar märket?
    correct: 3,5 ton
    wrong:
      - 9,5 ton
      - 12 ton
      - Ingen, bilen får inte köra här
    explanation: Märket begränsar bruttovikten, alltså den verkliga vikten, till 12 ton. 12 minus 8,5 är 3,5 ton. Att totalvikten är högre spelar ingen roll.
  en:
    text: Your truck has a total weight of 18 tonnes and a kerb weight of 8.5 tonnes. What is the most load you may have when passing this sign?
    correct: 3.5 tonnes
    wrong:
      - 9.5 tonnes
      - 12 tonnes
      - None, the truck may not drive here
    explanation: The sign limits gross weight, meaning actual weight, to 12 tonnes. 12 minus 8.5 is 3.5 tonnes. It does not matter that the total weight is higher.

- key: truck-weights-combination-sign
  learningPoint: weight-signs
  categories: [truck]
  image: signs/C21
  source: 2007:90 2 kap. 8 §
  sv:
    text: Din fyraxlade lastbil väger 29,6 ton och drar en släpkärra som väger 700 kg. Får du passera märket?
    correct: Nej, fordonen väger för mycket tillsammans
    wrong:
      - Ja, varje fordon väger mindre än 30 ton
      - Ja, ett lätt släp räknas inte in i vikten
      - Nej, märket förbjuder lastbilar med släp
    explanation: Märket begränsar bruttovikten för hela fordonståget. Tillsammans väger fordonen 30,3 ton, och även ett lätt släp räknas.
  en:
    text: Your four-axle truck weighs 29.6 tonnes and is towing a trailer that weighs 700 kg. May you pass this sign?
    correct: No, the two vehicles weigh too much together
    wrong:
      - Yes, each vehicle weighs under 30 tonnes
      - Yes, a light trailer is not counted
      - No, the sign prohibits trucks with trailers
    explanation: The sign limits the gross weight of the whole combination. Together the vehicles weigh 30.3 tonnes, and even a light trailer counts.

- key: truck-weights-axle-load-sign
  learningPoint: weight-signs
  categories: [truck]
  image: signs/C23
  source: 2007:90 2 kap. 8 §
  sv:
    text: Din lastbil belastar vägen med 4,5 ton fram och 6,5 ton bak. Får du passera märket?
    correct: Nej, bakaxeln är för tung
    wrong:
      - Ja, axlarna bär i genomsnitt 5,5 ton
      - Ja, inget hjul bär mer än 6 ton
      - Nej, hela bilen får väga högst 6 ton
    explanation: Märket begränsar axeltrycket till 6 ton, och det gäller varje axel för sig. Du får inte räkna på genomsnittet.
  en:
    text: Your truck puts 4.5 tonnes on the road at the front and 6.5 tonnes at the rear. May you pass this sign?
    correct: No, the rear axle is too heavy
    wrong:
      - Yes, the axles carry 5.5 tonnes on average
      - Yes, no wheel carries more than 6 tonnes
      - No, the whole truck may weigh at most 6 tonnes
    explanation: The sign limits axle load to 6 tonnes, and it applies to each axle separately. You may not use the average.

- key: truck-weights-bogie-sign
  learningPoint: weight-signs
  categories: [truck]
  image: signs/C24
  source: 2007:90 2 kap. 8 §; 2001:559 2 §
  sv:
    text: Du kör en treaxlad lastbil med två tätt sittande bakaxlar. Vilken vikt ska du jämföra med siffran på märket?
    correct: Den verkliga vikten på de båda bakaxlarna tillsammans
    wrong:
      - Den verkliga vikten på den tyngsta bakaxeln
      - Den verkliga vikten på alla tre axlarna
      - Den vikt som bakaxlarna är registrerade för
    explanation: Märket begränsar boggitrycket, alltså den vikt som boggins två axlar tillsammans för över till vägen just nu. Märket för axeltryck visar en enda axel.
  en:
    text: You are driving a three-axle truck with two closely spaced rear axles. Which weight do you compare with the figure on this sign?
    correct: The actual weight on the two rear axles together
    wrong:
      - The actual weight on the heavier rear axle
      - The actual weight on all three axles
      - The weight the rear axles are registered for
    explanation: The sign limits bogie load, the weight that the bogie's two axles together put on the road right now. The axle load sign shows a single axle.

- key: truck-weights-overload-charge
  learningPoint: overload
  categories: [truck]
  source: 1972:435 7 §; 1998:1276 14 kap. 4 §
  sv:
    text: Du är anställd och kör åkeriets lastbil, trots att du vet att den har stor överlast. Polisen väger bilen. Vad kan följden bli?
    correct: Jag får böter och åkeriet får betala överlastavgift
    wrong:
      - Åkeriet får betala överlastavgift, men jag har inget ansvar
      - Jag får betala överlastavgift och åkeriet går fritt
      - Den som lastade bilen får hela ansvaret
    explanation: Överlastavgiften tas ut av fordonets ägare. Du som förare kan dessutom få böter, om du kände till eller borde ha känt till överlasten.
  en:
    text: You are employed and drive the firm's truck even though you know it is heavily overloaded. The police weigh it. What can the result be?
    correct: I am fined and the firm pays an overload charge
    wrong:
      - The firm pays an overload charge, but I bear no responsibility
      - I pay an overload charge and the firm goes free
      - Whoever loaded the truck takes all the blame
    explanation: The overload charge is levied on the vehicle's owner. As the driver you can also be fined, if you knew or should have known about the overload.
