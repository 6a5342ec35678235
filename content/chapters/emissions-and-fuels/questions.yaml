- key: emissions-main-greenhouse-gas
  learningPoint: greenhouse-effect
  categories: [car, truck, motorcycle, moped]
  free: true
  source: environmental science
  sv:
    text: Vilket ämne i avgaserna bidrar mest till att klimatet blir varmare?
    correct: Koldioxid
    wrong:
      - Kolmonoxid
      - Kväveoxider
      - Sotpartiklar
    explanation: Koldioxid bildas i stora mängder när bränsle förbränns och håller kvar värme i atmosfären. Kolmonoxid har ett liknande namn men är framför allt giftig att andas in.
  en:
    text: Which substance in exhaust contributes most to a warmer climate?
    correct: Carbon dioxide
    wrong:
      - Carbon monoxide
      - Nitrogen oxides
      - Soot
    explanation: Carbon dioxide forms in large amounts when fuel burns, and it holds heat in the atmosphere. Carbon monoxide has a similar name but is above all poisonous to breathe.

- key: emissions-greenhouse-mechanism
  learningPoint: greenhouse-effect
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vad stämmer om växthuseffekten?
    correct: Den är naturlig men förstärks av fossila bränslen
    wrong:
      - Den uppstod när vi började använda fossila bränslen
      - Den beror på att ozonskiktet har tunnats ut
      - Den beror på spillvärmen från motorer
    explanation: Växthuseffekten fanns långt före människan och gör jorden beboelig. Problemet är att koldioxid från fossila bränslen förstärker den. Ett tunnare ozonskikt är ett annat miljöproblem.
  en:
    text: What is true of the greenhouse effect?
    correct: It is natural but is strengthened by fossil fuels
    wrong:
      - It came into being when we started using fossil fuels
      - It is caused by the thinning of the ozone layer
      - It is caused by waste heat from engines
    explanation: The greenhouse effect existed long before people and makes the Earth habitable. The problem is that carbon dioxide from fossil fuels strengthens it. A thinner ozone layer is a different environmental problem.

- key: emissions-place-of-carbon-dioxide
  learningPoint: greenhouse-effect
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Du förbrukar fem liter fossilt bränsle i glesbygd och en vän lika mycket i en storstad. Vems koldioxid påverkar klimatet mest?
    correct: Påverkan är lika stor från båda
    wrong:
      - Vännens, eftersom stadsluften redan är förorenad
      - Min, eftersom naturen där är känsligare
      - Vännens, eftersom staden har färre träd
    explanation: Koldioxid blandas i hela atmosfären, så platsen spelar ingen roll för klimatet. Det är hälsoskadliga ämnen, som partiklar och kväveoxider, som gör mest skada där många bor.
  en:
    text: You use five litres of fossil fuel in a remote area, and a friend uses the same amount in a city. Whose carbon dioxide affects the climate more?
    correct: The effect is the same for both
    wrong:
      - My friend's, because city air is already polluted
      - Mine, because nature there is more sensitive
      - My friend's, because the city has fewer trees
    explanation: Carbon dioxide mixes through the whole atmosphere, so the place makes no difference to the climate. It is pollutants such as particles and nitrogen oxides that do most harm where many people live.

- key: emissions-largest-transport-source
  learningPoint: greenhouse-effect
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vilket trafikslag släpper sammanlagt ut mest växthusgaser vid transporter inom Sverige?
    correct: Vägtrafiken
    wrong:
      - Inrikesflyget
      - Sjöfarten
      - Järnvägen
    explanation: Bilar, lastbilar och andra vägfordon står för den allra största delen, eftersom de är så många och körs så mycket. En enskild flygresa ger stora utsläpp, men inrikesflyget är en liten del av helheten.
  en:
    text: Which mode of transport emits most greenhouse gases in total within Sweden?
    correct: Road traffic
    wrong:
      - Domestic flights
      - Shipping
      - Railways
    explanation: Cars, trucks and other road vehicles account for by far the largest share, because there are so many and they are driven so much. A single flight has high emissions, but domestic aviation is a small part of the total.

- key: emissions-carbon-dioxide-per-litre
  learningPoint: carbon-dioxide
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Ungefär hur mycket koldioxid bildas när en liter fossil bensin förbränns?
    correct: Drygt 2 kg
    wrong:
      - Drygt 20 g
      - Drygt 200 g
      - Drygt 8 kg
    explanation: Kolet i bensinen förenas med syre ur luften. Därför väger koldioxiden drygt 2 kg, trots att litern bensin väger mindre än ett kilo.
  en:
    text: Roughly how much carbon dioxide forms when a litre of fossil petrol burns?
    correct: Just over 2 kg
    wrong:
      - Just over 20 g
      - Just over 200 g
      - Just over 8 kg
    explanation: The carbon in the petrol combines with oxygen from the air. That is why the carbon dioxide weighs just over 2 kg, although the litre of petrol weighs less than a kilogram.

- key: emissions-consumption-and-carbon-dioxide
  learningPoint: carbon-dioxide
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Du sänker bränsleförbrukningen med 10 procent och kör lika långt på samma bränsle. Vad händer med koldioxidutsläppet?
    correct: Det minskar med ungefär 10 procent
    wrong:
      - Det minskar med ungefär 1 procent
      - Det halveras ungefär
      - Det är oförändrat om avgasreningen fungerar
    explanation: Varje liter bränsle ger en bestämd mängd koldioxid, så utsläppet minskar lika mycket som förbrukningen. Avgasreningen tar inte bort koldioxid.
  en:
    text: You cut your fuel consumption by 10 per cent and drive the same distance on the same fuel. What happens to the carbon dioxide emissions?
    correct: They fall by about 10 per cent
    wrong:
      - They fall by about 1 per cent
      - They are roughly halved
      - They stay the same if the exhaust cleaning works
    explanation: Each litre of fuel gives a fixed amount of carbon dioxide, so emissions fall as much as consumption does. Exhaust cleaning does not remove carbon dioxide.

- key: emissions-carbon-monoxide-in-body
  learningPoint: carbon-monoxide
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Hur skadar kolmonoxid kroppen?
    correct: Blodet blir sämre på att transportera syre
    wrong:
      - Slemhinnorna i näsan och halsen får frätskador
      - Lungorna täpps till av sot
      - Huden och ögonen blir irriterade
    explanation: Kolmonoxid tar syrets plats i blodet, så att hjärnan och hjärtat får syrebrist. Gasen svider inte och luktar inte, och därför märker du den inte i tid.
  en:
    text: How does carbon monoxide harm the body?
    correct: The blood becomes less able to carry oxygen
    wrong:
      - The linings of the nose and throat get chemical burns
      - The lungs become clogged with soot
      - The skin and eyes become irritated
    explanation: Carbon monoxide takes the place of oxygen in the blood, so the brain and heart are starved of oxygen. The gas neither stings nor smells, so you do not notice it in time.

- key: emissions-headache-in-garage
  learningPoint: carbon-monoxide
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En motor står och går i garaget där du arbetar. Du får huvudvärk och blir yr och illamående. Vad gör du?
    correct: Går genast ut i friska luften och ringer 112
    wrong:
      - Öppnar porten på glänt och arbetar vidare
      - Stänger av motorn och vilar en stund i garaget
      - Känner efter om det luktar avgaser innan jag gör något
    explanation: Det är tecken på kolmonoxidförgiftning, som snabbt kan göra dig medvetslös. Gasen luktar inte och finns kvar i garaget även när motorn har stannat, så du måste ut.
  en:
    text: An engine is running in the garage where you are working. You get a headache and feel dizzy and sick. What do you do?
    correct: Go into the fresh air at once and call 112
    wrong:
      - Open the door a little and keep working
      - Switch off the engine and rest in the garage
      - Check for a smell of exhaust before doing anything
    explanation: These are signs of carbon monoxide poisoning, which can quickly make you unconscious. The gas has no smell and stays in the garage after the engine stops, so you must get out.

- key: emissions-acidification
  learningPoint: nitrogen-oxides
  categories: [car, truck, motorcycle, moped]
  free: true
  source: environmental science
  sv:
    text: Vilket utsläpp från trafiken bidrar till både försurning och övergödning?
    correct: Kväveoxider
    wrong:
      - Kolmonoxid
      - Kolväten
      - Gummipartiklar
    explanation: Kväveoxider bildar syra i luften och tillför näringsämnet kväve när de faller ner. Kolväten kan ge cancer och bidrar till marknära ozon, men de göder inte mark och vatten.
  en:
    text: Which traffic emission contributes to both acidification and eutrophication?
    correct: Nitrogen oxides
    wrong:
      - Carbon monoxide
      - Hydrocarbons
      - Rubber particles
    explanation: Nitrogen oxides form acid in the air and add the nutrient nitrogen when they come down. Hydrocarbons can cause cancer and help form ground-level ozone, but they do not fertilise soil and water.

- key: emissions-petrol-fumes
  learningPoint: hydrocarbons
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Varför ska du undvika att andas in ångorna när någon tankar bensin?
    correct: De innehåller kolväten som kan ge cancer
    wrong:
      - De innehåller kolmonoxid som ger syrebrist
      - De innehåller sot som fastnar i lungorna
      - De innehåller kväveoxider som ger astma
    explanation: Bensinångor består av kolväten, och vissa av dem är cancerframkallande. Kolmonoxid, sot och kväveoxider bildas först när bränslet förbränns.
  en:
    text: Why should you avoid breathing in the fumes when someone is filling up with petrol?
    correct: They contain hydrocarbons that can cause cancer
    wrong:
      - They contain carbon monoxide that starves you of oxygen
      - They contain soot that lodges deep in your lungs
      - They contain nitrogen oxides that can cause asthma
    explanation: Petrol fumes consist of hydrocarbons, and some of them cause cancer. Carbon monoxide, soot and nitrogen oxides only form when the fuel burns.

- key: emissions-ozone-formation
  learningPoint: ground-level-ozone
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Hur bildas marknära ozon?
    correct: Kväveoxider och kolväten reagerar i solljus
    wrong:
      - Koldioxid och vattenånga reagerar i kyla
      - Vägdamm och vägsalt blandas i regn
      - Kolmonoxid och sot hettas upp i motorn
    explanation: Ozonet kommer inte direkt ur avgasröret utan bildas i luften av kväveoxider och kolväten när solen lyser. Koldioxid påverkar klimatet men bildar inte ozon.
  en:
    text: How does ground-level ozone form?
    correct: Nitrogen oxides and hydrocarbons react in sunlight
    wrong:
      - Carbon dioxide and water vapour react in the cold
      - Road dust and road salt mix in the rain
      - Carbon monoxide and soot are heated in the engine
    explanation: The ozone does not come straight out of the exhaust pipe. It forms in the air from nitrogen oxides and hydrocarbons when the sun shines. Carbon dioxide affects the climate but does not form ozone.

- key: emissions-ozone-effect
  learningPoint: ground-level-ozone
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vilken verkan har det ozon som trafikens avgaser ger upphov till nära marken?
    correct: Det skadar växter och luftvägar
    wrong:
      - Det lagar hålen i ozonskiktet
      - Det får grödor att växa snabbare
      - Det motverkar försurningen av sjöar
    explanation: Nära marken är ozon en luftförorening som skadar skog och grödor och irriterar luftvägarna. Det ozon som skyddar mot solens UV-strålning finns högt uppe i atmosfären.
  en:
    text: What does the ozone caused by traffic exhaust do near the ground?
    correct: It harms plants and airways
    wrong:
      - It repairs the holes in the ozone layer
      - It makes crops grow faster
      - It counteracts the acidification of lakes
    explanation: Near the ground, ozone is a pollutant that damages forests and crops and irritates the airways. The ozone that protects us from the sun's UV radiation is high up in the atmosphere.

- key: emissions-smallest-particles
  learningPoint: particles
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Varför är de minsta partiklarna från trafiken särskilt skadliga för hälsan?
    correct: De kommer djupt ner i lungorna
    wrong:
      - De tränger undan syret i luften
      - De fastnar redan i näsan
      - De blir till kolmonoxid i kroppen
    explanation: Små partiklar tar sig förbi näsans och halsens skydd och kan skada både lungor, hjärta och blodkärl. Det är de större partiklarna som fastnar i näsan.
  en:
    text: Why are the smallest particles from traffic especially harmful to health?
    correct: They get deep into the lungs
    wrong:
      - They displace the oxygen in the air
      - They get stuck in the nose
      - They turn into carbon monoxide in the body
    explanation: Small particles get past the defences of the nose and throat and can harm the lungs, heart and blood vessels. It is the larger particles that are caught in the nose.

- key: emissions-worst-air
  learningPoint: air-quality
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Lika många fordon passerar fyra platser. Var blir halten av avgaser högst?
    correct: På en smal gata mellan höga hus, i vindstilla väder
    wrong:
      - På en bred gata mellan låga hus, i blåsigt väder
      - På en hög bro över öppet vatten
      - På en landsväg mellan öppna fält
    explanation: Höga hus stänger in avgaserna, och utan vind byts luften inte ut. På öppna och blåsiga platser späds samma utsläpp snabbt ut.
  en:
    text: The same number of vehicles passes four places. Where is the level of exhaust highest?
    correct: In a narrow street between tall buildings, with no wind
    wrong:
      - In a wide street between low buildings, on a windy day
      - On a high bridge over open water
      - On a country road between open fields
    explanation: Tall buildings trap the exhaust, and without wind the air is not replaced. In open, windy places the same emissions are quickly diluted.

- key: emissions-sensitive-people
  learningPoint: air-quality
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vilka får lättast besvär av luftföroreningar från trafiken?
    correct: Barn och personer med astma
    wrong:
      - Vuxna som sällan vistas i städer
      - Unga vuxna med god kondition
      - Personer som lätt blir åksjuka
    explanation: Barns lungor växer fortfarande, och astma gör luftvägarna extra känsliga. Även äldre och hjärtsjuka är utsatta. Man blir inte tåligare av att vara van vid stadsluft.
  en:
    text: Who is most easily affected by air pollution from traffic?
    correct: Children and people with asthma
    wrong:
      - Adults who rarely visit cities
      - Physically fit young adults
      - People who easily get travel-sick
    explanation: Children's lungs are still growing, and asthma makes the airways extra sensitive. Older people and those with heart disease are also at risk. Being used to city air does not make you more resistant.

- key: emissions-passes-catalytic-converter
  learningPoint: catalytic-converter
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: Vilket utsläpp minskar inte när avgaserna passerar en varm katalysator?
    correct: Koldioxid
    wrong:
      - Kolmonoxid
      - Kolväten
      - Kväveoxider
    explanation: Katalysatorn gör om kolmonoxid, kolväten och kväveoxider till koldioxid, vatten och kväve. Koldioxiden ur avgasröret minskar först när motorn förbrukar mindre bränsle.
  en:
    text: Which emission is not reduced when exhaust passes through a hot catalytic converter?
    correct: Carbon dioxide
    wrong:
      - Carbon monoxide
      - Hydrocarbons
      - Nitrogen oxides
    explanation: The converter turns carbon monoxide, hydrocarbons and nitrogen oxides into carbon dioxide, water and nitrogen. The carbon dioxide from the exhaust pipe only falls when the engine uses less fuel.

- key: emissions-cold-catalytic-converter
  learningPoint: catalytic-converter
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: När renar katalysatorn avgaserna sämst?
    correct: Strax efter en kallstart
    wrong:
      - Efter flera timmars körning
      - I jämn fart på landsväg
      - I varmt sommarväder
    explanation: Katalysatorn måste bli flera hundra grader varm innan den fungerar. Under en lång körning håller den sig varm och renar bra.
  en:
    text: When is the catalytic converter worst at cleaning the exhaust?
    correct: Just after a cold start
    wrong:
      - After several hours of driving
      - At a steady speed on a country road
      - In hot summer weather
    explanation: The converter has to reach several hundred degrees before it works. On a long drive it stays hot and cleans well.

- key: emissions-catalytic-converter-task
  learningPoint: catalytic-converter
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Vad gör katalysatorn i ett bensindrivet fordon?
    correct: Omvandlar giftiga gaser till mindre skadliga ämnen
    wrong:
      - Renar bränslet innan det når motorn
      - Samlar giftiga gaser i en behållare som töms
      - Sänker motorns bränsleförbrukning
    explanation: I katalysatorn sker kemiska reaktioner som gör om giftiga gaser till koldioxid, vatten och kväve. Den sitter i avgassystemet, lagrar inte gaserna och gör inte motorn snålare.
  en:
    text: What does the catalytic converter in a petrol vehicle do?
    correct: Turns toxic gases into less harmful substances
    wrong:
      - Cleans the fuel before it reaches the engine
      - Collects toxic gases in a tank for emptying
      - Lowers the engine's fuel consumption
    explanation: Chemical reactions in the converter turn toxic gases into carbon dioxide, water and nitrogen. It is part of the exhaust system, does not store the gases and does not make the engine more economical.

- key: emissions-diesel-compared-with-petrol
  learningPoint: diesel-engines
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Hur skiljer sig en dieselmotor normalt från en likvärdig bensinmotor, om du ser till förbrukning och sot före reningen?
    correct: Den drar mindre bränsle men bildar mer sot
    wrong:
      - Den drar mer bränsle men bildar mindre sot
      - Den drar mindre bränsle och bildar mindre sot
      - Den drar mer bränsle och bildar mer sot
    explanation: Dieselmotorn utnyttjar bränslet bättre, men förbränningen ger mer sot. Därför behöver den ett partikelfilter. Låg förbrukning är alltså inte samma sak som rena avgaser.
  en:
    text: How does a diesel engine normally differ from a similar petrol engine in fuel consumption and in soot before cleaning?
    correct: It uses less fuel but forms more soot
    wrong:
      - It uses more fuel but forms less soot
      - It uses less fuel and forms less soot
      - It uses more fuel and forms more soot
    explanation: A diesel engine makes better use of its fuel, but its combustion gives more soot. That is why it needs a particulate filter. Low consumption is not the same thing as clean exhaust.

- key: emissions-adblue-purpose
  learningPoint: diesel-engines
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Ditt dieselfordon har en särskild tank för AdBlue. Vad används vätskan till?
    correct: Att minska utsläppet av kväveoxider
    wrong:
      - Att minska utsläppet av koldioxid
      - Att hindra dieseln från att frysa
      - Att smörja bränslepumpen
    explanation: AdBlue sprutas in i avgaserna och hjälper till att göra om kväveoxider till kväve och vatten. Vätskan tar inte bort koldioxid och får inte hällas i dieseltanken.
  en:
    text: Your diesel vehicle has a separate tank for AdBlue. What is the fluid for?
    correct: Reducing emissions of nitrogen oxides
    wrong:
      - Reducing emissions of carbon dioxide
      - Keeping the diesel from freezing
      - Lubricating the fuel pump
    explanation: AdBlue is sprayed into the exhaust and helps turn nitrogen oxides into nitrogen and water. It does not remove carbon dioxide and must not be poured into the diesel tank.

- key: emissions-particulate-filter-short-trips
  learningPoint: diesel-engines
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Vilken sorts körning ökar risken för att ett dieselfordons partikelfilter sätts igen?
    correct: Många korta turer med kall motor
    wrong:
      - Långa resor i jämn landsvägsfart
      - Långa resor med varm motor och full last
      - Daglig körning på motorväg
    explanation: Sotet i filtret bränns bort när avgaserna är heta under en längre stund. På korta turer hinner det inte ske. Långa körningar hjälper tvärtom filtret att rensa sig.
  en:
    text: What kind of driving raises the risk of a diesel vehicle's particulate filter becoming blocked?
    correct: Many short trips with a cold engine
    wrong:
      - Long journeys at a steady country-road speed
      - Long journeys with a warm engine and a full load
      - Daily motorway driving
    explanation: The soot in the filter burns off when the exhaust stays hot for some time. Short trips are over before that happens. Long drives actually help the filter clean itself.

- key: emissions-which-fuel-is-fossil
  learningPoint: fossil-and-renewable
  categories: [car, truck, motorcycle, moped]
  free: true
  source: environmental science
  sv:
    text: Vilket av drivmedlen är fossilt?
    correct: Naturgas
    wrong:
      - Biogas
      - Etanol av vete
      - HVO av frityrolja
    explanation: Naturgas har, precis som råolja, bildats i marken under miljontals år. Namnet låter miljövänligt, men det är biogas som är den förnybara gasen.
  en:
    text: Which of these fuels is a fossil fuel?
    correct: Natural gas
    wrong:
      - Biogas
      - Ethanol from wheat
      - HVO from cooking oil
    explanation: Like crude oil, natural gas formed underground over millions of years. The name sounds green, but biogas is the renewable one.

- key: emissions-why-biofuel-helps
  learningPoint: fossil-and-renewable
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Både biodrivmedel och fossila bränslen ger koldioxid i avgaserna. Varför kan biodrivmedel ändå vara bättre för klimatet?
    correct: Kolet i dem togs nyligen upp ur luften av växter
    wrong:
      - Koldioxiden från dem håller inte kvar värme
      - Koldioxiden från dem fastnar i katalysatorn
      - De brinner vid lägre temperatur
    explanation: Kolet i biodrivmedel ingår redan i kretsloppet mellan luft och växter. Själva koldioxiden är likadan, men fossila bränslen tillför kol som annars hade stannat i marken.
  en:
    text: Both biofuels and fossil fuels give carbon dioxide in the exhaust. Why can biofuels still be better for the climate?
    correct: Their carbon was recently taken from the air by plants
    wrong:
      - Their carbon dioxide does not hold in heat
      - Their carbon dioxide is trapped by the converter
      - They burn at a lower temperature
    explanation: The carbon in biofuels is already part of the cycle between air and plants. The carbon dioxide itself is the same, but fossil fuels add carbon that would otherwise have stayed underground.

- key: emissions-renewable-still-pollutes
  learningPoint: fossil-and-renewable
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Ett fordon med förbränningsmotor körs på helt förnybart bränsle. Finns det miljöskäl att ändå köra snålt?
    correct: Ja, både tillverkning och förbränning ger utsläpp
    wrong:
      - Ja, annars blir koldioxiden i avgaserna fossil
      - Nej, avgaserna från sådant bränsle är ren vattenånga
      - Nej, växterna tar upp alla ämnen som finns i avgaserna
    explanation: Även förnybara bränslen ger kväveoxider och partiklar, och det går åt energi och råvaror att tillverka dem. Att växter tar upp koldioxid gör inte resten av avgaserna ofarliga.
  en:
    text: A vehicle with a combustion engine runs on fully renewable fuel. Is there still an environmental reason to drive economically?
    correct: Yes, both making and burning the fuel cause emissions
    wrong:
      - Yes, otherwise its carbon dioxide becomes fossil
      - No, the exhaust from this kind of fuel is pure water vapour
      - No, plants absorb every substance found in the exhaust
    explanation: Renewable fuels also give nitrogen oxides and particles, and making them takes energy and raw materials. Plants absorb carbon dioxide, but that does not make the rest of the exhaust harmless.

- key: emissions-biogas-origin
  learningPoint: biofuels
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vad framställs biogas av?
    correct: Matavfall, gödsel och avloppsslam
    wrong:
      - Naturgas som har renats från svavel
      - Rester från raffinering av råolja
      - Vatten som spjälkas med hjälp av el
    explanation: Biogas bildas när organiskt material bryts ner utan syre. Naturgas består till största delen av samma ämne, metan, men är fossil hur mycket den än renas.
  en:
    text: What is biogas made from?
    correct: Food waste, manure and sewage sludge
    wrong:
      - Natural gas with the sulphur removed
      - Leftovers from the refining of crude oil
      - Water that is split using electricity
    explanation: Biogas forms when organic material breaks down without oxygen. Natural gas is mostly the same substance, methane, but it is a fossil fuel however much it is cleaned.

- key: emissions-e85-consumption
  learningPoint: biofuels
  categories: [car]
  source: vehicle technology
  sv:
    text: Din bil är byggd för både bensin och E85. Vad händer med förbrukningen i liter när du byter till E85?
    correct: Den ökar, eftersom etanol innehåller mindre energi
    wrong:
      - Den minskar, eftersom etanol brinner renare
      - Den är oförändrad, eftersom motorn är densamma
      - Den minskar, eftersom etanol har högre oktantal
    explanation: En liter etanol ger mindre energi än en liter bensin, så det går åt fler liter. Utsläppet av fossil koldioxid blir ändå lägre, eftersom det mesta av bränslet är förnybart.
  en:
    text: Your car is built for both petrol and E85. What happens to consumption in litres when you switch to E85?
    correct: It rises, because ethanol holds less energy
    wrong:
      - It falls, because ethanol burns more cleanly
      - It stays the same, because the engine is the same
      - It falls, because ethanol has a higher octane rating
    explanation: A litre of ethanol gives less energy than a litre of petrol, so you use more litres. Fossil carbon dioxide emissions are still lower, because most of the fuel is renewable.

- key: emissions-hvo-engines
  learningPoint: biofuels
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: I vilka fordon kan du tanka det förnybara bränslet HVO100?
    correct: Dieselfordon som tillverkaren har godkänt för det
    wrong:
      - Bensinfordon som tillverkaren har godkänt för E10
      - Etanolfordon som tillverkaren har byggt för att gå på E85
      - Gasfordon som är byggda för biogas
    explanation: HVO ersätter diesel, och tillverkaren anger om motorn är godkänd för det. Förnybara bränslen går inte att byta mot varandra hur som helst.
  en:
    text: Which vehicles can you fill with the renewable fuel HVO100?
    correct: Diesel vehicles approved for it by the manufacturer
    wrong:
      - Petrol vehicles approved for E10 by the manufacturer
      - Ethanol vehicles built by the manufacturer to run on E85
      - Gas vehicles built for biogas
    explanation: HVO replaces diesel, and the manufacturer states whether the engine is approved for it. Renewable fuels are not interchangeable with each other.

- key: emissions-diesel-pump-label
  learningPoint: fuel-labels
  categories: [car, truck]
  image: diagrams/emissions-fuel-labels
  source: vehicle technology
  sv:
    text: Du ska tanka ett dieselfordon. Vilken pump väljer du?
    correct: Pump B
    wrong:
      - Pump A
      - Pump C
      - Pump D
    explanation: Diesel märks med en kvadrat, här B7. Cirklarna E10 och E85 är bensin och etanol, och romben är gas.
  en:
    text: You are going to fill up a diesel vehicle. Which pump do you choose?
    correct: Pump B
    wrong:
      - Pump A
      - Pump C
      - Pump D
    explanation: Diesel is marked with a square, here B7. The circles E10 and E85 are petrol and ethanol, and the diamond is gas.

- key: emissions-e10-label
  learningPoint: fuel-labels
  categories: [car, motorcycle, moped]
  image: diagrams/emissions-fuel-labels
  source: vehicle technology
  sv:
    text: Vad innehåller pump A?
    correct: Bensin med högst 10 procent etanol
    wrong:
      - Etanol med högst 10 procent bensin
      - Diesel med högst 10 procent biodiesel
      - Bensin med 10 procent motorolja
    explanation: E står för etanol, och siffran visar den högsta andelen i procent. E10 är alltså mest bensin, medan E85 är mest etanol och kräver en anpassad motor.
  en:
    text: What does pump A contain?
    correct: Petrol with at most 10 per cent ethanol
    wrong:
      - Ethanol with at most 10 per cent petrol
      - Diesel with at most 10 per cent biodiesel
      - Petrol with 10 per cent engine oil
    explanation: E stands for ethanol, and the number is the highest share in per cent. E10 is therefore mostly petrol, while E85 is mostly ethanol and needs an adapted engine.

- key: emissions-electric-vehicle-particles
  learningPoint: electric-drive
  categories: [car, truck, motorcycle, moped]
  free: true
  source: environmental science
  sv:
    text: Vilken förorening orsakar även ett helt eldrivet fordon medan det körs?
    correct: Slitagepartiklar
    wrong:
      - Kolmonoxid
      - Kväveoxider
      - Oförbrända kolväten
    explanation: Däck, bromsar och vägbana slits oavsett vad som driver fordonet. Kolmonoxid, kväveoxider och oförbrända kolväten kommer från förbränning och saknas därför vid eldrift.
  en:
    text: Which pollutant does even a fully electric vehicle cause while it is driven?
    correct: Wear particles
    wrong:
      - Carbon monoxide
      - Nitrogen oxides
      - Unburnt hydrocarbons
    explanation: Tyres, brakes and the road surface wear whatever powers the vehicle. Carbon monoxide, nitrogen oxides and unburnt hydrocarbons come from combustion, so electric drive has none.

- key: emissions-electric-life-cycle
  learningPoint: electric-drive
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vad har stor betydelse för ett elfordons sammanlagda klimatpåverkan?
    correct: Hur batteriet och elen har producerats
    wrong:
      - Hur snabbt katalysatorn blir varm
      - Hur ofta motoroljan byts
      - Hur mycket koldioxid elmotorn avger
    explanation: Elfordonet har inga avgaser och ingen katalysator. Utsläppen uppstår i stället när fordonet och batteriet tillverkas och när elen produceras.
  en:
    text: What matters greatly for an electric vehicle's total climate impact?
    correct: How the battery and the electricity were produced
    wrong:
      - How quickly the catalytic converter warms up
      - How often the engine oil is changed
      - How much carbon dioxide the motor gives off
    explanation: An electric vehicle has no exhaust and no catalytic converter. Its emissions arise when the vehicle and battery are made and when the electricity is generated.

- key: emissions-electric-motor-efficiency
  learningPoint: electric-drive
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Varför går det åt mindre energi i ett elfordon än i ett likvärdigt fordon med förbränningsmotor?
    correct: Mindre av energin blir till spillvärme
    wrong:
      - Batteriet gör fordonet mycket lättare
      - Däcken har inget rullmotstånd vid eldrift
      - Hjulen laddar batteriet när farten är jämn
    explanation: I en förbränningsmotor blir mer än hälften av energin värme, medan elmotorn gör rörelse av det mesta. Batteriet får tillbaka energi när du bromsar, inte när du håller jämn fart på plan väg.
  en:
    text: Why does an electric vehicle use less energy than a similar vehicle with a combustion engine?
    correct: Less of the energy becomes waste heat
    wrong:
      - The battery makes the vehicle much lighter
      - The tyres have no rolling resistance in electric drive
      - The wheels charge the battery at a steady speed
    explanation: In a combustion engine more than half the energy becomes heat, while an electric motor turns most of it into movement. The battery gets energy back when you brake, not when you keep a steady speed on a level road.

- key: emissions-charging-station-sign
  learningPoint: electric-drive
  categories: [car, truck, motorcycle, moped]
  image: signs/H27
  source: 2007:90 2 kap. 24 §
  sv:
    text: Vad finns på platsen som märket visar?
    correct: En laddstation för elfordon
    wrong:
      - Ett tankställe för fordonsgas
      - En verkstad för elfel på fordon
      - En insamling av batterier
    explanation: Märket visar en anläggning där du kan ladda ett fordon som drivs med el. Tankställen för gas har ett eget märke, där gasens förkortning står.
  en:
    text: What is found at the place that this sign shows?
    correct: A charging station for electric vehicles
    wrong:
      - A filling station for vehicle gas
      - A workshop for electrical faults
      - A collection point for batteries
    explanation: The sign shows a facility where you can charge an electrically powered vehicle. Gas filling stations have their own sign, which carries the abbreviation of the gas.

- key: emissions-plug-in-hybrid-use
  learningPoint: hybrids-and-fuel-cells
  categories: [car]
  source: vehicle technology
  sv:
    text: Du kör en laddhybrid två mil om dagen. Hur får du lägst avgasutsläpp?
    correct: Laddar från elnätet ofta och kör på el
    wrong:
      - Låter bensinmotorn ladda batteriet under färden
      - Sparar batteriet till långresor på motorväg
      - Litar på att inbromsningarna laddar batteriet fullt
    explanation: Med laddat batteri klarar en laddhybrid korta resor på el. Att ladda med bensinmotorn kostar bränsle, och inbromsningar ger bara tillbaka en del av energin.
  en:
    text: You drive a plug-in hybrid 20 km a day. How do you get the lowest exhaust emissions?
    correct: Charge from the mains often and drive on electricity
    wrong:
      - Let the petrol engine charge the battery while I drive
      - Save the battery for long motorway journeys
      - Rely on braking to charge the battery fully
    explanation: With a charged battery, a plug-in hybrid manages short trips on electricity. Charging with the petrol engine costs fuel, and braking only returns part of the energy.

- key: emissions-fuel-cell-exhaust
  learningPoint: hybrids-and-fuel-cells
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Vad släpper bränslecellen i ett vätgasfordon ut?
    correct: Vattenånga
    wrong:
      - Koldioxid
      - Kolväten
      - Metangas
    explanation: I bränslecellen förenas vätgas med syre och ger el och vatten. Vätgas innehåller inget kol, så det kan inte bildas koldioxid eller kolväten.
  en:
    text: What does the fuel cell in a hydrogen vehicle emit?
    correct: Water vapour
    wrong:
      - Carbon dioxide
      - Unburnt hydrocarbons
      - Methane
    explanation: In the fuel cell, hydrogen combines with oxygen to give electricity and water. Hydrogen contains no carbon, so no carbon dioxide or hydrocarbons can form.

- key: emissions-euro-class-meaning
  learningPoint: emission-class
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Ett fordon har utsläppsklass Euro 5 och ett annat av samma slag Euro 4. Vad vet du då om Euro 5-fordonet?
    correct: Det klarar hårdare krav på hälsoskadliga avgaser
    wrong:
      - Det släpper ut mindre koldioxid per kilometer
      - Det är byggt för förnybart bränsle
      - Det får släppa ut mer föroreningar
    explanation: En högre Euroklass betyder hårdare gränser för ämnen som kväveoxider och partiklar. Klassen säger inget om koldioxiden, som beror på förbrukningen.
  en:
    text: One vehicle has emission class Euro 5 and another of the same type Euro 4. What does that tell you about the Euro 5 vehicle?
    correct: It meets stricter limits on health-damaging exhaust
    wrong:
      - It emits less carbon dioxide per kilometre
      - It is built for renewable fuel
      - It is allowed to emit more pollutants
    explanation: A higher Euro class means stricter limits on substances such as nitrogen oxides and particles. The class says nothing about carbon dioxide, which depends on consumption.

- key: emissions-zone-class-one
  learningPoint: environmental-zones
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 4 kap. 22 §
  sv:
    text: Vilka fordon omfattas av reglerna i miljözon klass 1?
    correct: Tunga lastbilar och tunga bussar
    wrong:
      - Personbilar och lätta lastbilar
      - Motorcyklar och mopeder
      - Samtliga fordon som har dieselmotor
    explanation: Klass 1 ställer krav på tunga lastbilar och tunga bussar. Personbilar och lätta lastbilar berörs först i klass 2 och 3, även om de har dieselmotor.
  en:
    text: Which vehicles are covered by the rules of a class 1 low emission zone?
    correct: Heavy trucks and heavy buses
    wrong:
      - Cars and light trucks
      - Motorcycles and mopeds
      - Every vehicle with a diesel engine
    explanation: Class 1 sets requirements for heavy trucks and heavy buses. Cars and light trucks are only affected in classes 2 and 3, even if they have a diesel engine.

- key: emissions-zone-class-two-diesel
  learningPoint: environmental-zones
  categories: [car]
  image: signs/E31-2
  source: 1998:1276 4 kap. 22 b §
  sv:
    text: Du kör en dieseldriven personbil i utsläppsklass Euro 5. Märket gäller en zon i klass 2. Får du köra in?
    correct: Nej, en dieselbil måste klara Euro 6
    wrong:
      - Nej, dieselbilar är förbjudna oavsett klass
      - Ja, Euro 5 räcker för både diesel och bensin
      - Ja, zonen gäller tunga fordon
    explanation: I miljözon klass 2 måste en dieselmotor klara Euro 6. Euro 5 räcker för en bensinmotor, men inte för diesel.
  en:
    text: You are driving a diesel car of emission class Euro 5. The sign marks a class 2 zone. May you enter?
    correct: No, a diesel car must meet Euro 6
    wrong:
      - No, diesel cars are banned whatever their class
      - Yes, Euro 5 is enough for both diesel and petrol
      - Yes, the zone applies to heavy vehicles
    explanation: In a class 2 low emission zone a diesel engine must meet Euro 6. Euro 5 is enough for a petrol engine, but not for a diesel.

- key: emissions-zone-class-three-car
  learningPoint: environmental-zones
  categories: [car]
  source: 1998:1276 4 kap. 22 d §
  sv:
    text: Vilken av personbilarna får köras i miljözon klass 3?
    correct: En biogasdriven bil i Euro 6
    wrong:
      - En laddhybrid med bensinmotor i Euro 6
      - En dieselbil i Euro 6 som tankas med HVO
      - En etanolbil i Euro 6
    explanation: Klass 3 tillåter personbilar som drivs helt med el, med bränslecell eller med gas och klarar Euro 6. En personbil som är laddhybrid med bensinmotor får inte köra där, inte ens på el.
  en:
    text: Which of these cars may be driven in a class 3 low emission zone?
    correct: A Euro 6 car powered by biogas
    wrong:
      - A Euro 6 plug-in hybrid with a petrol engine
      - A Euro 6 diesel car filled with HVO
      - A Euro 6 ethanol car
    explanation: Class 3 admits cars that are fully electric, have a fuel cell, or run on gas and meet Euro 6. A plug-in hybrid car with a petrol engine may not be driven there, even on electricity.

- key: emissions-zone-sign-purpose
  learningPoint: environmental-zones
  categories: [car, truck, motorcycle, moped]
  image: signs/E31
  source: 1998:1276 4 kap. 22 §; 2007:90 2 kap. 12 §
  sv:
    text: Vad är speciellt med området efter det här märket?
    correct: Vissa fordon måste klara utsläppskrav för att få köras där
    wrong:
      - Fordon med höga utsläpp får köras där mot en avgift
      - Motorfordon får köras där i högst gångfart
      - Dubbdäck är förbjudna på områdets gator
    explanation: Märket visar en miljözon, där bilar, lastbilar eller bussar måste uppfylla kraven för zonens klass. Det går inte att betala för att slippa kraven. Dubbdäcksförbud har ett eget märke.
  en:
    text: What is special about the area beyond this sign?
    correct: Some vehicles must meet emission limits to be driven there
    wrong:
      - Vehicles with high emissions may enter for a fee
      - Motor vehicles may not exceed walking speed there
      - Studded tyres are banned in the area's streets
    explanation: The sign shows a low emission zone, where cars, trucks or buses must meet the requirements of the zone's class. You cannot pay to avoid them. A ban on studded tyres has its own sign.

- key: emissions-studded-tyre-ban-reason
  learningPoint: studded-tyres
  categories: [car, truck, motorcycle, moped]
  image: signs/C44
  source: environmental science
  sv:
    text: Vad är det främsta skälet till att kommuner sätter upp det här märket?
    correct: Att minska mängden partiklar i luften
    wrong:
      - Att minska utsläppen av koldioxid
      - Att minska halkan i korsningarna
      - Att minska mängden vägsalt som når grundvattnet
    explanation: Märket förbjuder dubbdäck. Dubbarna river loss små partiklar ur asfalten, och de är skadliga att andas in. Förbudet handlar alltså främst om luften på gatan och inte om klimatet.
  en:
    text: What is the main reason why municipalities put up this sign?
    correct: To reduce the amount of particles in the air
    wrong:
      - To reduce carbon dioxide emissions
      - To make junctions less slippery
      - To reduce the road salt that reaches the groundwater
    explanation: The sign bans studded tyres. The studs tear small particles from the asphalt, and these are harmful to breathe. The ban is mainly about the air in the street and not about the climate.

- key: emissions-studded-tyre-dust-weather
  learningPoint: studded-tyres
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: I vilket väglag ger dubbdäck högst halter av partiklar i luften?
    correct: Torr och bar asfalt
    wrong:
      - Regnvåt asfalt
      - Hårt packad snö
      - Tjock is
    explanation: På bar väg sliter dubbarna direkt på asfalten, och när den är torr virvlar dammet upp. Våt asfalt slits också, men där binder vattnet dammet.
  en:
    text: On which surface do studded tyres cause the highest levels of particles in the air?
    correct: Dry, bare asphalt
    wrong:
      - Wet asphalt
      - Hard-packed snow
      - Thick ice
    explanation: On a bare road the studs wear directly on the asphalt, and when it is dry the dust swirls up. Wet asphalt also wears, but there the water binds the dust.

- key: emissions-noise-at-speed
  learningPoint: noise
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: En personbil passerar i jämn fart, 80 km/h. Varifrån kommer det mesta av bullret?
    correct: Från däcken mot vägbanan
    wrong:
      - Från motorn
      - Från avgassystemet
      - Från växellådan
    explanation: I landsvägsfart är däckljudet starkast, och därför låter en elbil då nästan lika mycket som en bensinbil. Motorn hörs mest i låg fart.
  en:
    text: A car passes at a steady 80 km/h. Where does most of the noise come from?
    correct: From the tyres on the road
    wrong:
      - From the engine
      - From the exhaust system
      - From the gearbox
    explanation: At country-road speed tyre noise is loudest, which is why an electric car is then almost as noisy as a petrol car. The engine is heard most at low speed.

- key: emissions-noise-health
  learningPoint: noise
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vad kan det leda till att bo med trafikbuller i många år?
    correct: Sömnproblem och hjärt- och kärlsjukdom
    wrong:
      - Astma och andra sjukdomar i luftvägarna
      - Irritation, men ingen påverkan på kroppen
      - Syrebrist i blodet
    explanation: Buller stressar kroppen och stör sömnen, även hos den som tycker sig ha vant sig. På sikt ökar risken för hjärt- och kärlsjukdom. Luftvägarna skadas av avgaser och partiklar.
  en:
    text: What can living with traffic noise for many years lead to?
    correct: Sleep problems and cardiovascular disease
    wrong:
      - Asthma and other diseases of the airways
      - Annoyance, but no effect on the body
      - A lack of oxygen in the blood
    explanation: Noise stresses the body and disturbs sleep, even in people who feel used to it. In time the risk of cardiovascular disease rises. The airways are harmed by exhaust and particles.

- key: emissions-quiet-driving
  learningPoint: noise
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du kör hem genom ett bostadsområde sent på kvällen. Hur bullrar du minst?
    correct: Med låg fart och låga motorvarv
    wrong:
      - Med låg fart och höga motorvarv
      - Med högre fart, så att jag snabbt är förbi
      - Med korta, kraftiga gaspådrag
    explanation: Låg fart dämpar däckljudet och låga varv dämpar motorljudet. Att köra fortare gör störningen kortare men starkare, och det är de starka ljuden som väcker folk.
  en:
    text: You are driving home through a residential area late in the evening. How do you make least noise?
    correct: With low speed and low revs
    wrong:
      - With low speed and high revs
      - With higher speed, so that I am soon past
      - With short, hard bursts of throttle
    explanation: Low speed reduces tyre noise and low revs reduce engine noise. Going faster makes the disturbance shorter but louder, and it is loud sounds that wake people.

- key: emissions-hybrid-energy-source
  learningPoint: hybrids-and-fuel-cells
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: En hybridbil som inte kan laddas med kabel går ibland på el. Varifrån kommer den energin från början?
    correct: Från bränslet i tanken
    wrong:
      - Från solceller i taket
      - Från fartvinden
      - Från vätgas i en bränslecell
    explanation: Batteriet laddas av förbränningsmotorn och vid inbromsningar, då bilen tar vara på fart som bränslet har gett den. Hybriden är alltså snålare, men all energi kommer från tanken.
  en:
    text: A hybrid car that cannot be plugged in sometimes runs on electricity. Where does that energy originally come from?
    correct: From the fuel in the tank
    wrong:
      - From solar cells in the roof
      - From the passing air
      - From hydrogen in a fuel cell
    explanation: The battery is charged by the engine and by braking, when the car recovers speed that the fuel gave it. So the hybrid is more economical, but all its energy comes from the tank.

- key: emissions-revving-at-red-light
  learningPoint: disturbing-driving
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 4 kap. 7 §
  sv:
    text: En förare rusar motorn högt gång på gång vid ett rödljus i ett affärsområde. Är det tillåtet?
    correct: Nej, fordonet får inte bullra i onödan
    wrong:
      - Ja, om det inte finns bostäder intill
      - Ja, om det pågår i mindre än en minut
      - Ja, om fordonet står stilla
    explanation: Föraren ska hantera fordonet så att det inte bullrar onödigt mycket. Det gäller överallt, inte bara där folk bor.
  en:
    text: A driver revs the engine loudly again and again at a red light in a shopping district. Is that allowed?
    correct: No, the vehicle must not make needless noise
    wrong:
      - Yes, if there are no homes nearby
      - Yes, if it lasts less than a minute
      - Yes, if the vehicle is standing still
    explanation: A driver must handle the vehicle so that it does not make unnecessary noise. That applies everywhere, not just where people live.

- key: emissions-where-to-wash
  learningPoint: washing
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Var är det bäst för miljön att tvätta ett smutsigt fordon?
    correct: I en tvätthall med oljeavskiljare
    wrong:
      - På gatan, intill en dagvattenbrunn
      - På en asfalterad uppfart, med miljömärkt medel
      - På en grusplan nära en sjö
    explanation: I en tvätthall tas olja och tungmetaller om hand. Miljömärkt medel räcker inte, för föroreningarna kommer från själva smutsen och följer med vattnet ner i gatans brunnar.
  en:
    text: Where is it best for the environment to wash a dirty vehicle?
    correct: In a wash bay with an oil separator
    wrong:
      - In the street, next to a storm drain
      - On a paved driveway, with eco-labelled detergent
      - On a gravel area near a lake
    explanation: A wash bay collects the oil and heavy metals. An eco-labelled detergent is not enough, because the pollutants come from the dirt itself and follow the water into the street drains.

- key: emissions-storm-drain
  learningPoint: washing
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vart tar vattnet oftast vägen när det rinner ner i en dagvattenbrunn på gatan?
    correct: Orenat ut i en sjö, ett vattendrag eller havet
    wrong:
      - Till ett reningsverk som tar bort tungmetaller
      - Till en sluten tank som kommunen tömmer
      - Genom ett filter som tar bort all olja
    explanation: Gatans brunnar är gjorda för regnvatten och leder ofta direkt ut i naturen. Olja och tvättmedel som hamnar där kan därför skada livet i vattnet.
  en:
    text: Where does water usually go when it runs into a storm drain in the street?
    correct: Untreated into a lake, a watercourse or the sea
    wrong:
      - To a treatment plant that removes heavy metals
      - To a sealed tank that the municipality empties
      - Through a filter that removes all oil
    explanation: Street drains are made for rainwater and often lead straight out into nature. Oil and detergent that end up there can therefore harm life in the water.

- key: emissions-waxing
  learningPoint: washing
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Vilken miljöfördel har det att hålla fordonets lack vaxad?
    correct: Det går åt mindre tvättmedel
    wrong:
      - Tvättvattnet behöver inte renas
      - Bränsleförbrukningen sjunker tydligt
      - Lacken binder partiklar ur luften
    explanation: Smuts fastnar sämre på en vaxad yta, så du kan tvätta mer sällan och med mildare medel. Tvättvattnet innehåller ändå olja och metaller och behöver renas.
  en:
    text: What is the environmental benefit of keeping a vehicle's paintwork waxed?
    correct: Less detergent is needed
    wrong:
      - The wash water needs no cleaning
      - Fuel consumption drops noticeably
      - The paint binds particles from the air
    explanation: Dirt sticks less to a waxed surface, so you can wash less often and with milder products. The wash water still contains oil and metals and needs cleaning.

- key: emissions-used-oil-and-brake-fluid
  learningPoint: hazardous-waste
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Du har bytt motorolja och bromsvätska. Vad gör du med de gamla vätskorna?
    correct: Lämnar dem i var sin dunk som farligt avfall
    wrong:
      - Blandar dem i en dunk och lämnar den som farligt avfall
      - Lägger dem i täta flaskor i hushållssoporna
      - Späder ut dem och häller dem i avloppet
    explanation: Båda är farligt avfall och lämnas på en miljöstation eller återvinningscentral. Håll dem isär, eftersom blandade vätskor är svårare att återvinna.
  en:
    text: You have changed the engine oil and brake fluid. What do you do with the old fluids?
    correct: Hand them in as hazardous waste in separate cans
    wrong:
      - Mix them in one can and hand it in as hazardous waste
      - Put them in the household rubbish in sealed bottles
      - Dilute them and pour them down the drain
    explanation: Both are hazardous waste and go to a collection point or recycling centre. Keep them apart, because mixed fluids are harder to recycle.

- key: emissions-oil-spill
  learningPoint: hazardous-waste
  categories: [car, truck, motorcycle, moped]
  source: environmental science
  sv:
    text: Du spiller motorolja på asfalten när du fyller på. Vad gör du?
    correct: Suger upp den och lämnar resterna som farligt avfall
    wrong:
      - Spolar ner den i närmaste brunn med mycket vatten
      - Löser upp den med avfettning och låter den rinna bort
      - Låter den ligga tills den har dunstat
    explanation: Absorberingsmedel binder oljan så att du kan samla upp den. Motorolja dunstar inte bort, och vatten eller avfettning flyttar den bara ut i naturen.
  en:
    text: You spill engine oil on the asphalt while topping up. What do you do?
    correct: Soak it up and hand in the remains as hazardous waste
    wrong:
      - Flush it into the nearest drain with plenty of water
      - Dissolve it with degreaser and let it run off
      - Leave it until it has evaporated
    explanation: An absorbent binds the oil so that you can collect it. Engine oil does not evaporate, and water or degreaser only moves it out into nature.

- key: emissions-scrapping-a-car
  learningPoint: hazardous-waste
  categories: [car]
  source: environmental science
  sv:
    text: Din gamla bil går inte att laga. Vad gör du med den?
    correct: Lämnar den till en auktoriserad bilskrotare
    wrong:
      - Ställer av den och låter den stå i skogsbrynet
      - Lämnar den som metallskrot på återvinningscentralen
      - Plockar isär den själv och sorterar delarna hemma
    explanation: En uttjänt bil innehåller olja, batteri och andra farliga ämnen. En auktoriserad bilskrotare tömmer den säkert och återvinner materialet. En bil som blir stående börjar med tiden läcka.
  en:
    text: Your old car is beyond repair. What do you do with it?
    correct: Take it to an authorised car dismantler
    wrong:
      - Declare it off the road and leave it by the woods
      - Leave it as scrap metal at the recycling centre
      - Take it apart myself and sort the parts at home
    explanation: A worn-out car contains oil, a battery and other hazardous substances. An authorised dismantler drains it safely and recycles the materials. A car left standing starts to leak in time.
