- key: tyres-summer-tread-limit
  learningPoint: tread-limit
  categories: [car]
  source: TSFS 2009:19
  sv:
    text: Vilket är det minsta tillåtna mönsterdjupet på en personbils däck på sommaren?
    correct: 1,6 mm
    wrong:
      - 1,0 mm
      - 3,0 mm
      - 5,0 mm
    explanation: Gränsen är 1,6 mm. Kravet 3 mm gäller vinterdäck vid vinterväglag. Greppet i regn försämras långt innan däcket når gränsen.
  en:
    text: What is the minimum permitted tread depth on a car's tyres in summer?
    correct: 1.6 mm
    wrong:
      - 1.0 mm
      - 3.0 mm
      - 5.0 mm
    explanation: The limit is 1.6 mm. The 3 mm requirement is for winter tyres in winter conditions. Wet grip falls long before the tyre reaches the limit.

- key: tyres-groove-purpose
  learningPoint: tread
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: Vilken är den viktigaste uppgiften för spåren i ett sommardäck?
    correct: Att leda undan vatten
    wrong:
      - Att leda kylluft till bromsarna
      - Att minska rullmotståndet
      - Att ge bättre grepp på torr asfalt
    explanation: Spåren för bort vatten så att gummit når vägen. På torr asfalt är det gummit, inte spåren, som ger greppet.
  en:
    text: What is the main job of the grooves in a summer tyre?
    correct: To drain away water
    wrong:
      - To lead cool air to the brakes
      - To reduce rolling resistance
      - To improve grip on dry asphalt
    explanation: The grooves carry water away so that the rubber reaches the road. On dry asphalt it is the rubber, not the grooves, that grips.

- key: tyres-bar-in-groove
  learningPoint: tread
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/tyres-wear-bar
  source: vehicle technology
  sv:
    text: Bilden visar ett däck i genomskärning. Vad är klacken vid pilen till för?
    correct: Den visar när däcket är utslitet
    wrong:
      - Den visar om lufttrycket är för lågt
      - Den hindrar stenar från att fastna i spåret
      - Den håller hjulet i balans i hög fart
    explanation: Klacken är en slitagevarnare. När mönstret har slitits ner till den ska däcket bytas. Trycket kan du bara avgöra med en mätare.
  en:
    text: The picture shows a tyre in cross-section. What is the bar at the arrow for?
    correct: It shows when the tyre is worn out
    wrong:
      - It shows whether the pressure is too low
      - It stops stones from lodging in the groove
      - It keeps the wheel balanced at high speed
    explanation: The bar is a wear indicator. When the tread has worn down to it, the tyre must be replaced. Pressure can only be judged with a gauge.

- key: tyres-check-cold
  learningPoint: pressure
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: När får du det mest rättvisande värdet på däckens lufttryck?
    correct: Före körningen, när däcken är kalla
    wrong:
      - Direkt efter en längre körning
      - När däcken har stått i solen
      - Efter några hårda inbromsningar
    explanation: Tillverkarens värde gäller kalla däck. Värme höjer trycket, så ett varmt däck kan verka rätt pumpat fast det har för lite luft.
  en:
    text: When do you get the truest reading of tyre pressure?
    correct: Before driving, when the tyres are cold
    wrong:
      - Straight after a long journey
      - When the tyres have stood in the sun
      - After braking hard a few times
    explanation: The maker's value is for cold tyres. Heat raises the pressure, so a warm tyre can seem correct although it is short of air.

- key: tyres-find-pressure-value
  learningPoint: pressure
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Var hittar du rätt lufttryck för däcken på ditt fordon?
    correct: I fordonets instruktionsbok
    wrong:
      - I det maxvärde som står på däcket
      - I försäkringsbrevet
      - På luftpumpen vid bensinstationen
    explanation: Fordonstillverkaren anger trycket i instruktionsboken och ofta på en dekal. Värdet på däcket är en övre gräns och inte ett råd för ditt fordon.
  en:
    text: Where do you find the right tyre pressure for your vehicle?
    correct: In the vehicle's handbook
    wrong:
      - In the maximum value shown on the tyre
      - In the insurance policy
      - On the air pump at the filling station
    explanation: The vehicle maker gives the pressure in the handbook and often on a label. The value on the tyre is an upper limit, not advice for your vehicle.

- key: tyres-label-full-load
  learningPoint: pressure
  categories: [car]
  image: diagrams/tyres-pressure-label
  source: vehicle technology
  sv:
    text: Ni ska åka fem personer med mycket bagage. Vilket tryck ska bakdäcken ha enligt dekalen?
    correct: 280 kPa
    wrong:
      - 210 kPa
      - 230 kPa
      - 250 kPa
    explanation: Den nedre raden gäller full last, och värdet under bakhjulet är 280 kPa. Värdet 250 kPa på samma rad gäller framdäcken.
  en:
    text: Five of you are travelling with a lot of luggage. What pressure should the rear tyres have according to the label?
    correct: 280 kPa
    wrong:
      - 210 kPa
      - 230 kPa
      - 250 kPa
    explanation: The lower row is for a full load, and the value under the rear wheel is 280 kPa. The 250 kPa in the same row is for the front tyres.

- key: tyres-low-pressure-risk
  learningPoint: pressure
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Du kör långt med alldeles för lite luft i ett däck. Vad riskerar du?
    correct: Att däcket blir hett och går sönder
    wrong:
      - Att däcket blir för kallt för att greppa
      - Att hjulet rullar för lätt i nedförsbackar
      - Att bromsvätskan läcker
    explanation: Ett mjukt däck böjs kraftigt för varje varv och blir varmt. Stommen kan då brista. Däcket rullar dessutom tyngre, inte lättare.
  en:
    text: You travel a long way with far too little air in a tyre. What is the risk?
    correct: The tyre gets hot and fails
    wrong:
      - The tyre gets too cold to grip
      - The wheel rolls too freely downhill
      - The brake fluid leaks
    explanation: A soft tyre flexes heavily with every turn and heats up. The casing may then break. The tyre also rolls less easily, not more.

- key: tyres-autumn-cold
  learningPoint: pressure
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Du pumpade däcken en varm sommardag. Nu är det höst och nära noll grader. Vad har hänt med trycket?
    correct: Det har sjunkit
    wrong:
      - Det har stigit något
      - Det är oförändrat
      - Det har stigit fram och sjunkit bak
    explanation: Luftens tryck sjunker när den kyls, och lite luft läcker ut med tiden. Kontrollera därför trycket när vädret blir kallare.
  en:
    text: You inflated the tyres on a hot summer day. It is now autumn and near freezing. What has happened to the pressure?
    correct: It has fallen
    wrong:
      - It has risen a little
      - It is unchanged
      - It has risen at the front and fallen at the rear
    explanation: Air pressure falls as the air cools, and a little air escapes over time. So check the pressure when the weather turns colder.

- key: tyres-slow-leak
  learningPoint: pressure
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Ett av däcken behöver fyllas på varje vecka. Vad bör du göra?
    correct: Låta undersöka däck och ventil
    wrong:
      - Pumpa det extra hårt så att luften räcker längre
      - Fortsätta fylla på, eftersom det är normalt
      - Sänka trycket lika mycket i övriga däck
    explanation: Ett däck som tappar luft så fort läcker, kanske genom en spik eller en dålig ventil. Mer luft lagar inte skadan, som plötsligt kan bli större.
  en:
    text: One of the tyres needs topping up every week. What should you do?
    correct: Have the tyre and valve examined
    wrong:
      - Inflate it extra hard so that the air lasts longer
      - Keep topping it up, since this is normal
      - Lower the pressure equally all round
    explanation: A tyre that loses air so quickly is leaking, perhaps through a nail or a bad valve. More air does not mend the damage, which may suddenly get worse.

- key: tyres-pressure-lamp
  learningPoint: pressure
  categories: [car, truck]
  image: diagrams/tyres-lamp-pressure
  source: vehicle technology
  sv:
    text: Lampan på bilden tänds under färd. Vad gör du?
    correct: Stannar säkert och kontrollerar däcken
    wrong:
      - Stannar säkert och fyller på kylarvätska
      - Provbromsar och kontrollerar bromsvätskan
      - Kör vidare till nästa service
    explanation: Symbolen är ett däck i genomskärning och varnar för lågt tryck. Det kan vara en punktering, så vänta inte till nästa service.
  en:
    text: The light in the picture comes on while you are driving. What do you do?
    correct: Stop safely and check the tyres
    wrong:
      - Stop safely and top up the coolant
      - Test the brakes and check the brake fluid
      - Wait for the next service
    explanation: The symbol is a tyre in cross-section and warns of low pressure. It may be a puncture, so do not wait for the next service.

- key: tyres-worn-edges
  learningPoint: wear
  categories: [car, truck]
  image: diagrams/tyres-wear-edges
  source: vehicle technology
  sv:
    text: Bildäcket är slitet på båda kanterna men inte i mitten. Vad är den troliga orsaken?
    correct: För lågt lufttryck
    wrong:
      - För högt lufttryck
      - Obalans i däck och fälg
      - Ojämnt slitna bromsar
    explanation: Med för lite luft bär däckets kanter det mesta av tyngden. För högt tryck sliter i stället på mitten.
  en:
    text: The tyre is worn on both edges but not in the middle. What is the likely cause?
    correct: Pressure too low
    wrong:
      - Pressure too high
      - An unbalanced wheel
      - Unevenly worn brakes
    explanation: With too little air, the edges carry most of the weight. Too much pressure wears the middle instead.

- key: tyres-worn-one-side
  learningPoint: wear
  categories: [car, truck]
  image: diagrams/tyres-wear-side
  source: vehicle technology
  sv:
    text: Ett framdäck är slitet på bara ena kanten. Vad ber du verkstaden kontrollera?
    correct: Hjulinställningen
    wrong:
      - Bromsservon
      - Hjulets balansering
      - Parkeringsbromsen
    explanation: Ett hjul som står snett skrapar mot vägen med ena kanten. Obalans ger i stället skakningar och fläckvis slitage.
  en:
    text: A front tyre is worn on one edge only. What do you ask the garage to check?
    correct: The wheel alignment
    wrong:
      - The brake servo
      - The balance of the wheel
      - The parking brake
    explanation: A wheel that sits at an angle scrubs the road with one edge. Imbalance causes shaking and patchy wear instead.

- key: tyres-keeps-bouncing
  learningPoint: wear
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Fordonet fortsätter att gunga länge efter ett gupp. Varför är det en säkerhetsrisk?
    correct: Hjulen får sämre kontakt med vägen
    wrong:
      - Lufttrycket stiger för varje gungning
      - Bromsbeläggen ligger an och blir heta
      - Styrlåset kan gå i
    explanation: Gungandet tyder på slitna stötdämpare. De ska hålla hjulen mot vägen, och utan dem blir både kurvgrepp och bromssträcka sämre.
  en:
    text: The vehicle keeps bouncing long after a bump. Why is this a safety risk?
    correct: The wheels have poorer road contact
    wrong:
      - The tyre pressure rises with each bounce
      - The brake pads drag and become very hot
      - The steering lock may engage
    explanation: The bouncing suggests worn shock absorbers. They hold the wheels on the road, and without them both cornering and braking suffer.

- key: tyres-date-code
  learningPoint: damage
  categories: [car, truck, motorcycle, moped]
  image: diagrams/tyres-date-code
  source: vehicle technology
  sv:
    text: Vad betyder siffrorna 2321 på däcket?
    correct: Det tillverkades vecka 23 år 2021
    wrong:
      - Det tillverkades vecka 21 år 2023
      - Det får belastas med högst 2 321 kg
      - Det ska ha trycket 232,1 kPa
    explanation: De fyra sista siffrorna i DOT-märkningen anger först veckan och sedan året. Så ser du hur gammalt däcket är.
  en:
    text: What do the digits 2321 on the tyre mean?
    correct: It was made in week 23 of 2021
    wrong:
      - It was made in week 21 of 2023
      - It may carry no more than 2,321 kg
      - It needs 232.1 kPa of air
    explanation: The last four digits of the DOT marking give first the week and then the year. They tell you how old the tyre is.

- key: tyres-old-deep-tread
  learningPoint: damage
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Du erbjuds tolv år gamla däck som knappt är använda. Vad ska du räkna med?
    correct: Sämre grepp, eftersom gummit har hårdnat
    wrong:
      - Bättre grepp, eftersom gummit har mognat
      - Samma grepp som nya, eftersom mönstret är djupt
      - Samma grepp om trycket sänks
    explanation: Gummi åldras även när däcket inte används. Ett djupt mönster hjälper inte mot hårt gummi, särskilt inte på våt väg.
  en:
    text: You are offered twelve-year-old tyres that have hardly been used. What should you expect?
    correct: Less grip, as the rubber has hardened
    wrong:
      - More grip, as the rubber has matured
      - The same grip as new ones, as the tread is deep
      - The same grip at a lower pressure
    explanation: Rubber ages even when the tyre is not used. A deep tread does not make up for hard rubber, least of all in the wet.

- key: tyres-sidewall-bulge
  learningPoint: damage
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/tyres-bulge
  source: vehicle technology
  sv:
    text: Du upptäcker en bula på däckets sida. Vad gör du?
    correct: Byter däcket innan jag kör vidare
    wrong:
      - Släpper ut luft tills bulan försvinner
      - Kör som vanligt så länge trycket är rätt
      - Lagar det med tätningsvätska
    explanation: Bulan visar att stommen har gått av, och däcket kan brista utan förvarning. Skadan går inte att laga, även om däcket håller luften.
  en:
    text: You find a bulge in the side of a tyre. What do you do?
    correct: Replace the tyre before going on
    wrong:
      - Let out air until the bulge disappears
      - Carry on as long as the pressure is right
      - Repair it with sealant
    explanation: The bulge shows that the casing has broken, and the tyre can burst without warning. It cannot be repaired, even if it still holds air.

- key: tyres-rotation-arrow
  learningPoint: damage
  categories: [car, truck, motorcycle, moped]
  image: diagrams/tyres-rotation
  source: vehicle technology
  sv:
    text: Vad visar pilen på däckets sida?
    correct: Hur däcket ska rulla vid körning framåt
    wrong:
      - Åt vilket håll bultarna dras åt
      - Var slitagevarnaren sitter
      - Var ventilen ska placeras
    explanation: Mönstret är gjort för en bestämd rullriktning. Sitter däcket åt fel håll leder det undan vatten sämre.
  en:
    text: What does the arrow on the sidewall show?
    correct: How the tyre must turn when going forwards
    wrong:
      - Which way the bolts are tightened
      - Where the wear indicator is
      - Where the valve should be placed
    explanation: The tread is designed for one direction of rotation. Fitted the wrong way round, the tyre drains water less well.

- key: tyres-best-pair
  learningPoint: wheels
  categories: [car]
  source: vehicle technology
  sv:
    text: Din framhjulsdrivna bil har två nya och två halvslitna däck. Var bör de nya sitta?
    correct: Bak, för att minska risken för sladd
    wrong:
      - Fram, eftersom de hjulen driver bilen
      - På höger sida, där vägen är sämst
      - Ett fram och ett bak, diagonalt över bilen
    explanation: Tappar bakhjulen greppet först får du en sladd som är svår att häva. Därför ska de bästa däcken sitta bak även med framhjulsdrift.
  en:
    text: Your front-wheel-drive car has two new and two half-worn tyres. Where should the new ones go?
    correct: At the rear, to reduce the risk of a skid
    wrong:
      - At the front, since those wheels drive the car
      - On the right, where the road is worst
      - One front and one rear, diagonally opposite
    explanation: If the rear wheels lose grip first, the skid is hard to correct. The best tyres therefore go at the rear, even with front-wheel drive.

- key: tyres-puncture-at-speed
  learningPoint: wheels
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Ett däck tappar plötsligt luften medan du kör. Vad gör du först?
    correct: Håller kursen och släpper gasen mjukt
    wrong:
      - Bromsar så hårt jag kan för att få stopp
      - Styr snabbt ut mot vägkanten
      - Växlar ner flera steg och motorbromsar kraftigt
    explanation: Ett tomt däck tål varken hård bromsning eller tvära rörelser. Låt farten sjunka och styr sedan lugnt åt sidan.
  en:
    text: A tyre suddenly loses its air while you are moving. What do you do first?
    correct: Hold my course and ease off gently
    wrong:
      - Brake as hard as I can in order to stop
      - Steer quickly to the roadside
      - Change down several gears for strong engine braking
    explanation: A flat tyre copes with neither hard braking nor sudden movements. Let the speed drop, then steer calmly to the side.

- key: tyres-after-wheel-change
  learningPoint: wheels
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Du har bytt hjul och kört några mil. Vad bör du göra nu?
    correct: Kontrollera att hjulen är rätt åtdragna
    wrong:
      - Släppa ut lite luft ur de varma däcken
      - Smörja bultarna så att de inte rostar fast
      - Flytta hjulen till andra sidan
    explanation: Fälgen kan sätta sig så att bultar eller muttrar lossnar. Efterdra dem därför. Att trycket stiger i varma däck är normalt.
  en:
    text: You have changed wheels and driven a few tens of kilometres. What should you do now?
    correct: Check that the wheels are properly tight
    wrong:
      - Let a little air out of the warm tyres
      - Grease the bolts so that they do not seize
      - Move the wheels to the other side
    explanation: The rim can settle so that bolts or nuts work loose, so retighten them. It is normal for the pressure to rise in warm tyres.

- key: tyres-spongy-brake
  learningPoint: hydraulics
  categories: [car, motorcycle, moped]
  source: vehicle technology
  sv:
    text: En hydraulisk broms känns mjuk och fjädrande. Vad är den troliga orsaken?
    correct: Luft i bromssystemet
    wrong:
      - Rost på bromsskivorna
      - För högt tryck i däcken
      - För mycket bromsvätska
    explanation: Luft går att pressa ihop, till skillnad från vätska. En del av din kraft når då inte bromsarna, och felet måste åtgärdas direkt.
  en:
    text: A hydraulic brake feels soft and springy. What is the likely cause?
    correct: Air in the brake system
    wrong:
      - Rust on the brake discs
      - Too much pressure in the tyres
      - Too much fluid in the reservoir
    explanation: Unlike fluid, air can be compressed. Part of your effort then never reaches the brakes, and the fault must be fixed at once.

- key: tyres-sinking-pedal
  learningPoint: hydraulics
  categories: [car]
  source: vehicle technology
  sv:
    text: Du trycker hårt på bromspedalen i 20 sekunder. Den fortsätter sakta att sjunka. Vad betyder det?
    correct: Systemet läcker, och bilen ska inte köras
    wrong:
      - Servon fungerar, och bilen är klar att köra
      - Beläggen är nya och behöver köras in
      - ABS-systemet gör sitt vanliga självtest
    explanation: I ett tätt system stannar pedalen. Servon får den att sjunka en liten bit just när motorn startar, men inte att fortsätta nedåt.
  en:
    text: You press the brake pedal hard for 20 seconds. It keeps sinking slowly. What does this mean?
    correct: The system leaks and the car must not be driven
    wrong:
      - The servo works and the car is ready to be driven
      - The pads are new and need bedding in
      - The ABS is running its usual self-test
    explanation: In a sealed system the pedal stops. The servo makes it sink a little just as the engine starts, but not go on sinking.

- key: tyres-two-circuits
  learningPoint: hydraulics
  categories: [car]
  image: diagrams/tyres-brake-system
  source: vehicle technology
  sv:
    text: Varför är bilens färdbroms delad i två kretsar, som vid 4 på bilden?
    correct: Bilen ska kunna bromsa även om en krets läcker
    wrong:
      - Den ena används bara i hög fart
      - Den ena används bara vid backning
      - Bromsvätskan ska räcka längre mellan bytena
    explanation: Om en krets slutar fungera bromsar den andra fortfarande två hjul. Bromssträckan blir längre, så bilen måste lagas innan den används igen.
  en:
    text: Why is the car's service brake divided into two circuits, as at 4 in the picture?
    correct: So that it can brake even if one circuit leaks
    wrong:
      - One is used only at high speed
      - One is used only in reverse
      - So that the brake fluid lasts longer
    explanation: If one circuit fails, the other still brakes two wheels. The braking distance is longer, so the car must be repaired before further use.

- key: tyres-change-fluid
  learningPoint: hydraulics
  categories: [car, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Varför ska bromsvätskan bytas med jämna mellanrum?
    correct: Den tar upp fukt och kokar då lättare
    wrong:
      - Den förbrukas lite vid varje inbromsning
      - Den blandas efter hand med motoroljan
      - Den fräter på bromsbeläggen
    explanation: Vatten sänker vätskans kokpunkt. Vid hård bromsning kan det då bildas ånga så att bromsen försvinner. I ett tätt system förbrukas ingen vätska.
  en:
    text: Why must brake fluid be changed at regular intervals?
    correct: It absorbs moisture and boils more easily
    wrong:
      - A little is used up every time that you brake
      - It gradually mixes with the engine oil
      - It corrodes the brake pads
    explanation: Water lowers the fluid's boiling point. Hard braking can then create vapour, and the brake fails. A sealed system uses up no fluid.

- key: tyres-servo-result
  learningPoint: servo
  categories: [car]
  image: diagrams/tyres-servo-hold
  source: vehicle technology
  sv:
    text: Du pumpar bromspedalen med motorn avstängd, håller den nere och startar. Vad visar att bromsservon fungerar?
    correct: Pedalen sjunker en bit
    wrong:
      - Pedalen trycks uppåt
      - Pedalen börjar pulsera
      - Pedalen står helt stilla
    explanation: När motorn startar börjar servon förstärka din kraft, och pedalen sjunker lite. Står den kvar får du ingen hjälp av servon.
  en:
    text: You pump the brake pedal with the engine off, hold it down and start up. What shows that the brake servo works?
    correct: The pedal sinks a little
    wrong:
      - The pedal is pushed up
      - The pedal starts to pulse
      - The pedal stays quite still
    explanation: When the engine starts, the servo begins to boost your effort and the pedal sinks slightly. If it stays put, the servo is not helping.

- key: tyres-engine-stalls
  learningPoint: servo
  categories: [car]
  source: vehicle technology
  sv:
    text: Motorn stannar medan bilen rullar och bromsservon slutar hjälpa till. Hur påverkas bromsen?
    correct: Jag måste trampa mycket hårdare
    wrong:
      - Pedalen går i botten utan verkan
      - Hjulen låser sig av sig själva
      - Det är nu bara bakhjulen som bromsas
    explanation: Servon förstärker bara din kraft. Bromsen verkar fortfarande på alla hjul, men pedalen blir hård och kräver stor kraft.
  en:
    text: The engine stops while the car is rolling and the brake servo no longer helps. How is the brake affected?
    correct: I have to press much harder
    wrong:
      - The pedal goes to the floor with no effect
      - The wheels lock by themselves
      - Only the rear wheels are now braked
    explanation: The servo only boosts your effort. The brake still acts on every wheel, but the pedal is hard and needs great force.

- key: tyres-long-descent
  learningPoint: brake-care
  categories: [car, truck, motorcycle]
  image: signs/A3
  source: vehicle technology
  sv:
    text: Efter märket följer en flera kilometer lång backe. Hur skonar du bromsarna?
    correct: Jag växlar ner och motorbromsar
    wrong:
      - Jag bromsar lätt hela vägen ner
      - Jag frikopplar och bromsar då och då
      - Jag rullar på högsta växeln
    explanation: Motorbromsen håller farten utan att värma hjulbromsarna. Ligger du på bromsen hela vägen kan den överhettas och tappa verkan.
  en:
    text: The sign is followed by a hill several kilometres long. How do you spare the brakes?
    correct: I change down and use engine braking
    wrong:
      - I brake lightly all the way down
      - I disengage the clutch and brake now and then
      - I roll down in top gear
    explanation: Engine braking holds the speed without heating the wheel brakes. If you ride the brake all the way, it can overheat and fade.

- key: tyres-after-wash
  learningPoint: brake-care
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: Du har just tvättat fordonet. Vad bör du göra när du kör iväg?
    correct: Bromsa lätt några gånger
    wrong:
      - Undvika att bromsa den första kilometern
      - Köra fort så att fartvinden torkar bromsarna
      - Sänka lufttrycket i däcken
    explanation: Våta bromsar tar sämre. Några lätta inbromsningar torkar dem, så att de fungerar när du verkligen behöver dem.
  en:
    text: You have just washed the vehicle. What should you do as you set off?
    correct: Brake lightly a few times
    wrong:
      - Avoid braking for the first kilometre
      - Go fast so that the airflow dries the brakes
      - Lower the pressure in the tyres
    explanation: Wet brakes are weaker. A few light applications dry them, so that they work when you really need them.

- key: tyres-scraping-sound
  learningPoint: brake-care
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Det hörs ett skrapande ljud av metall varje gång du bromsar. Vad tyder det på?
    correct: Bromsbeläggen är utslitna
    wrong:
      - Däcken har för högt lufttryck
      - Hjulen behöver balanseras
      - Bromsarna har inte blivit varma
    explanation: När belägget är slut går metall mot metall. Bromsen tar sämre och skivan förstörs, så fordonet behöver lagas direkt.
  en:
    text: You hear a metallic scraping every time you brake. What does it suggest?
    correct: The brake pads are worn out
    wrong:
      - The tyre pressure is too high
      - The wheels need balancing
      - The brakes have not warmed up yet
    explanation: When the pad is used up, metal rubs on metal. The brake is weaker and the disc is ruined, so the vehicle needs repairing at once.

- key: tyres-pulls-when-braking
  learningPoint: brake-care
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Bilen går rakt när du rullar men drar åt vänster när du bromsar. Vad är troligast?
    correct: Bromsarna tar ojämnt
    wrong:
      - Bromsservon är trasig
      - Framhjulen är obalanserade
      - Styrservon är svag
    explanation: Om ett hjul bromsar mer än det andra vrids bilen åt det hållet. Det kan ge sladd i halka. Ett servofel gör pedalen tung men drar inte bilen snett.
  en:
    text: The vehicle runs straight when rolling but pulls left when you brake. What is most likely?
    correct: The brakes act unevenly
    wrong:
      - The brake servo has failed
      - The front wheels are unbalanced
      - The power steering is weak
    explanation: If one wheel brakes more than the other, the vehicle turns that way and may skid on ice. A servo fault makes the pedal heavy but causes no pull.

- key: tyres-electric-rust
  learningPoint: brake-care
  categories: [car]
  source: vehicle technology
  sv:
    text: Varför kan bromsskivorna på en elbil rosta fortare än på en bensinbil?
    correct: De används mindre, eftersom motorn bromsar
    wrong:
      - De blir hetare, eftersom bilen är tyngre
      - De påverkas av strömmen vid laddning
      - De saknar bromsbelägg
    explanation: Elmotorn sköter de flesta inbromsningar, så rosten slipas inte bort. Bromsa ordentligt ibland när ingen är bakom dig.
  en:
    text: Why can the brake discs rust faster on an electric car than on a petrol car?
    correct: They are used less, as the motor does the braking
    wrong:
      - They get hotter, as the car is heavier
      - They are affected by the charging current
      - They have no brake pads
    explanation: The motor handles most braking, so the rust is not rubbed off. Brake firmly now and then when nobody is behind you.

- key: tyres-abs-purpose
  learningPoint: abs
  categories: [car, truck, motorcycle, moped]
  free: true
  source: vehicle technology
  sv:
    text: Vad gör ett ABS-system?
    correct: Hindrar hjulen från att låsa sig vid bromsning
    wrong:
      - Bromsar automatiskt för hinder
      - Hindrar hjulen från att spinna vid start
      - Ökar däckens grepp på is
    explanation: ABS lättar på bromstrycket när ett hjul håller på att låsa sig. Det upptäcker inga hinder och kan inte skapa mer grepp.
  en:
    text: What does an ABS system do?
    correct: Stops the wheels locking under braking
    wrong:
      - Brakes automatically for obstacles
      - Stops wheelspin when moving off
      - Increases the tyres' grip on ice
    explanation: ABS eases the brake pressure when a wheel is about to lock. It detects no obstacles and cannot create more grip.

- key: tyres-abs-pulses
  learningPoint: abs
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: Du nödbromsar med ABS och känner att bromsen pulserar. Vad gör du?
    correct: Fortsätter att bromsa hårt
    wrong:
      - Släpper efter tills pulserna upphör
      - Pumpar bromsen i samma takt
      - Släpper helt och bromsar på nytt
    explanation: Pulserna visar att ABS arbetar. Släpper du efter eller pumpar blir bromssträckan längre.
  en:
    text: You brake in an emergency with ABS and feel the brake pulsing. What do you do?
    correct: Carry on braking hard
    wrong:
      - Ease off until the pulsing stops
      - Pump the brake in the same rhythm
      - Let go fully and brake again
    explanation: The pulses show that the ABS is working. Easing off or pumping lengthens the braking distance.

- key: tyres-abs-swerve
  learningPoint: abs
  categories: [car]
  image: scenes/tyres-brake-and-steer-film@3
  source: vehicle technology
  sv:
    text: Du kör bil A, som har ABS, och hinner inte stanna före lådan. Vägrenen är fri. Vad gör du?
    correct: Bromsar fullt och styr undan samtidigt
    wrong:
      - Styr undan utan att röra bromsen alls
      - Drar åt parkeringsbromsen och styr undan
      - Pumpbromsar och håller ratten helt rak
    explanation: Med ABS rullar hjulen även vid full bromsning, så bilen går att styra. Du får ner farten samtidigt som du undviker hindret.
  en:
    text: You are driving car A, which has ABS, and cannot stop before the box. The hard shoulder is clear. What do you do?
    correct: Brake fully and steer aside together
    wrong:
      - Steer aside without touching the brake
      - Apply the parking brake and steer aside
      - Pump the brake and keep straight
    explanation: With ABS the wheels keep turning even under full braking, so the car can be steered. You lose speed while avoiding the obstacle.

- key: tyres-abs-gravel
  learningPoint: abs
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: På vilket underlag kan bromssträckan bli längre med ABS än utan?
    correct: Löst grus
    wrong:
      - Våt asfalt
      - Torr asfalt
      - Betong
    explanation: Ett låst hjul gräver ner sig i löst grus och bromsar på så sätt. ABS håller hjulet rullande, vilket ger kontroll men kan ta längre sträcka.
  en:
    text: On which surface can the braking distance be longer with ABS than without?
    correct: Loose gravel
    wrong:
      - Wet asphalt
      - Dry asphalt
      - Concrete
    explanation: A locked wheel digs into loose gravel and slows that way. ABS keeps the wheel turning, which gives control but can take more distance.

- key: tyres-abs-lamp
  learningPoint: abs
  categories: [car, truck, motorcycle]
  image: diagrams/tyres-lamp-abs
  source: vehicle technology
  sv:
    text: Den här lampan fortsätter att lysa under färden. Inga andra lampor lyser. Vad ska du räkna med?
    correct: Hjulen kan låsa sig vid hård bromsning
    wrong:
      - Bromsarna har slutat fungera helt
      - Systemet arbetar just nu för att vägen är hal
      - Bromsbeläggen behöver bytas inom kort
    explanation: Fast sken betyder att ABS är ur funktion. De vanliga bromsarna fungerar normalt, men kör försiktigt och låt en verkstad laga felet.
  en:
    text: This light stays on during your journey. No other lights are on. What should you expect?
    correct: The wheels may lock under hard braking
    wrong:
      - The brakes have stopped working altogether
      - The system is working now as the road is slippery
      - The brake pads need replacing soon
    explanation: A steady light means that the ABS is out of action. The ordinary brakes normally work, but take care and have a garage fix the fault.

- key: tyres-shaking-at-speed
  learningPoint: steering
  categories: [car]
  image: diagrams/tyres-wheel-shakes
  source: vehicle technology
  sv:
    text: Ratten skakar kring 90 km/h men inte i lägre fart. Vad är den troliga orsaken?
    correct: Obalans i framhjulen
    wrong:
      - Luft i bromssystemet
      - För högt tryck i bakdäcken
      - En svag styrservo
    explanation: Ett hjul med ojämn viktfördelning börjar vibrera vid en viss hastighet. En däckverkstad rättar det med små vikter.
  en:
    text: The steering wheel shakes at around 90 km/h but not at lower speeds. What is the likely cause?
    correct: Unbalanced front wheels
    wrong:
      - Air in the brake system
      - Too much pressure in the rear tyres
      - Weak power steering
    explanation: A wheel with uneven weight starts to vibrate at a certain speed. A tyre fitter corrects it with small weights.

- key: tyres-pulls-on-level-road
  learningPoint: steering
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Bilen drar hela tiden åt höger på en plan och rak väg. Vad kontrollerar du först?
    correct: Lufttrycket i framdäcken
    wrong:
      - Nivån på bromsvätskan
      - Oljenivån i motorn
      - Lufttrycket i reservhjulet
    explanation: Ett mjukt framdäck rullar tyngre och drar bilen åt sitt håll. Är trycket rätt bör hjulinställningen kontrolleras.
  en:
    text: The vehicle constantly pulls to the right on a straight, level road. What do you check first?
    correct: The front tyre pressures
    wrong:
      - The brake fluid level
      - The engine oil level
      - The pressure in the spare wheel
    explanation: A soft front tyre drags and pulls the vehicle its way. If the pressures are right, the wheel alignment should be checked.

- key: tyres-steering-play
  learningPoint: steering
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Med motorn igång kan du vrida ratten en bra bit innan framhjulen rör sig. Vad innebär det?
    correct: Styrningen glappar och måste undersökas
    wrong:
      - Servostyrningen fungerar precis som den ska
      - Framdäcken behöver mer luft
      - Rattlåset är på väg att gå i
    explanation: Hjulen ska följa ratten nästan direkt. Glapp tyder på slitna leder och gör bilen svår att hålla på kurs. Servon ska göra ratten lätt, inte lös.
  en:
    text: With the engine running, you can turn the steering wheel a good way before the front wheels move. What does this mean?
    correct: The steering has play and must be examined
    wrong:
      - The power steering is working just as it should
      - The front tyres need more air
      - The steering lock is about to engage
    explanation: The wheels should follow almost at once. Play suggests worn joints and makes it hard to hold a course. Power steering should feel light, not loose.

- key: tyres-power-steering-fails
  learningPoint: steering
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Vad märker du om servostyrningen slutar fungera?
    correct: Ratten går tungt, särskilt i låg fart
    wrong:
      - Ratten snurrar fritt
      - Ratten låser sig där den står
      - Ratten skakar vid inbromsning
    explanation: Förbindelsen mellan ratt och hjul finns kvar, men du får ingen hjälp. Det märks mest när du svänger sakta.
  en:
    text: What do you notice if the power steering fails?
    correct: The steering is heavy, above all at low speed
    wrong:
      - The steering wheel spins freely
      - The steering wheel locks where it is
      - The steering wheel shakes under braking
    explanation: The link between the steering wheel and the wheels remains, but you get no help. It is most noticeable in slow turns.

- key: tyres-kerb-impact
  learningPoint: steering
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Du har kört hårt mot en trottoarkant med ett framhjul. Däcket håller luften. Vad bör du göra?
    correct: Kontrollera däck, fälg och styrning
    wrong:
      - Inget, eftersom däcket fortfarande är tätt
      - Höja trycket så att däcket rätar ut sig
      - Provköra i hög fart för att känna efter
    explanation: Stommen, fälgen eller styrningen kan vara skadad utan att luften går ur. Ett sådant fel kan annars visa sig först i hög fart.
  en:
    text: You have hit a kerb hard with a front wheel. The tyre is holding its air. What should you do?
    correct: Check the tyre, rim and steering
    wrong:
      - Nothing, since the tyre is still airtight
      - Raise the pressure to straighten the tyre
      - Test it at high speed to see how it feels
    explanation: The casing, rim or steering can be damaged without any air escaping. Such a fault might otherwise first show itself at speed.

- key: tyres-stability-lamp-flashes
  learningPoint: stability
  categories: [car, truck]
  image: diagrams/tyres-lamp-stability
  source: vehicle technology
  sv:
    text: Lampan blinkar till när du kör genom en kurva. Vad betyder det?
    correct: Greppet är dåligt och jag bör sänka farten
    wrong:
      - Systemet är trasigt och måste lagas på verkstad
      - Systemet är avstängt och bör slås på igen
      - Däcken har för lite luft
    explanation: Blinkningen visar att antisladdsystemet ingriper. Du ligger alltså vid gränsen för greppet. Ett fel eller ett avstängt system visas med fast sken.
  en:
    text: The light flashes briefly as you drive through a bend. What does it mean?
    correct: Grip is poor and I should slow down
    wrong:
      - The system is broken and needs a garage
      - The system is off and should be switched on
      - The tyres are short of air
    explanation: Flashing shows that the stability control is intervening, so you are at the limit of grip. A fault or a switched-off system gives a steady light.

- key: tyres-how-stability-works
  learningPoint: stability
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: Hur motverkar ett antisladdsystem en sladd?
    correct: Det bromsar enskilda hjul och minskar motorkraften
    wrong:
      - Det låser bakhjulen tills bilen går rakt
      - Det ökar motorkraften på alla hjul
      - Det sänker trycket i däcken
    explanation: Genom att bromsa ett hjul i taget vrider systemet bilen dit du styr. Låsta bakhjul skulle göra sladden värre.
  en:
    text: How does stability control counter a skid?
    correct: It brakes individual wheels and cuts engine power
    wrong:
      - It locks the rear wheels until the skid ends
      - It sends more power to all the wheels
      - It lowers the tyre pressures
    explanation: By braking single wheels, the system turns the vehicle the way you steer. Locked rear wheels would make the skid worse.

- key: tyres-traction-control
  learningPoint: stability
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: I vilken situation ingriper ett antispinnsystem?
    correct: När jag gasar så att ett drivhjul slirar
    wrong:
      - När jag bromsar så att ett framhjul låser sig
      - När jag kommer för nära fordonet framför
      - När jag kör över en kantlinje
    explanation: Antispinn minskar drivkraften när ett drivhjul snurrar fortare än fordonet rör sig. Låsta hjul vid bromsning är en uppgift för ABS.
  en:
    text: In which situation does traction control intervene?
    correct: When I accelerate and a driven wheel slips
    wrong:
      - When I brake so hard that a front wheel locks
      - When I get too close to the vehicle in front
      - When I cross an edge line
    explanation: Traction control reduces power when a driven wheel turns faster than the vehicle is moving. Locking under braking is a job for ABS.

- key: tyres-cruise-stationary
  learningPoint: assistance
  categories: [car, truck]
  image: scenes/tyres-stationary-queue-film@5
  source: vehicle technology
  sv:
    text: Du kör A med adaptiv farthållare. B byter körfält och längre fram står en bil stilla. Vad gör du?
    correct: Bromsar själv direkt
    wrong:
      - Väntar på att farthållaren ska bromsa
      - Ställer in ett längre avstånd i systemet
      - Väntar på en varningssignal
    explanation: Farthållaren kan missa stillastående fordon och till och med öka farten när B försvinner. Vänta därför inte på systemet.
  en:
    text: You are driving A with adaptive cruise control. B changes lane, and further on a car is standing still. What do you do?
    correct: Brake at once myself
    wrong:
      - Wait for the cruise control to brake
      - Set a longer gap in the system
      - Wait for a warning signal
    explanation: Cruise control can miss stationary vehicles and may even speed up when B moves away. So do not wait for the system.

- key: tyres-lane-assist-snow
  learningPoint: assistance
  categories: [car, truck]
  source: vehicle technology
  sv:
    text: När är risken störst att körfältsstödet slutar fungera?
    correct: När snö täcker väglinjerna
    wrong:
      - När jag kör på en nymålad motorväg
      - När bilen är tungt lastad
      - När jag använder farthållaren
    explanation: Systemets kamera behöver se linjerna. Snö, smuts och slitna markeringar kan göra att stödet försvinner utan tydlig varning.
  en:
    text: When is lane assist most likely to stop working?
    correct: When snow covers the markings
    wrong:
      - When I am on a freshly marked motorway
      - When the vehicle is heavily loaded
      - When I use cruise control
    explanation: The system's camera needs to see the lines. Snow, dirt and worn markings can end the assistance without a clear warning.

- key: tyres-pressure-interval
  learningPoint: pressure
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Däcken ser normala ut och fordonet känns som vanligt. Hur ofta bör du mäta lufttrycket?
    correct: Minst en gång i månaden
    wrong:
      - En gång på våren och en gång på hösten
      - I samband med den årliga servicen
      - Vid varje däckbyte
    explanation: Även hela däck tappar sakta luft, och det syns inte förrän mycket saknas. På ett halvår hinner trycket bli så lågt att vägegenskaperna försämras.
  en:
    text: The tyres look normal and the vehicle feels as usual. How often should you measure the tyre pressure?
    correct: At least once a month
    wrong:
      - Once in spring and once in autumn
      - At the annual service
      - At each tyre change
    explanation: Even sound tyres slowly lose air, and it does not show until a lot is missing. In six months the pressure can fall enough to spoil the handling.

- key: tyres-blind-spot-monitor
  learningPoint: assistance
  categories: [car, truck, motorcycle]
  source: vehicle technology
  sv:
    text: Du ska byta körfält och dödavinkelvarnaren visar ingenting. Vad gör du?
    correct: Tittar ändå i speglarna och åt sidan
    wrong:
      - Byter direkt, eftersom körfältet är fritt
      - Blinkar länge i stället för att titta
      - Tittar enbart i spegeln
    explanation: Givarna kan vara smutsiga eller missa ett smalt eller snabbt fordon. Spegeln ensam visar inte döda vinkeln.
  en:
    text: You are about to change lane and the blind spot monitor shows nothing. What do you do?
    correct: Still check the mirrors and glance sideways
    wrong:
      - Change at once, since the lane is clear
      - Indicate for longer instead of looking
      - Look in the mirror alone
    explanation: The sensors may be dirty or miss a narrow or fast vehicle. The mirror alone does not show the blind spot.
