- key: truck-brakes-what-builds-pressure
  learningPoint: air-supply
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du startar motorn och ser att trycket i bromssystemet stiger. Vilken del bygger upp trycket?
    correct: Kompressorn
    wrong:
      - Turbon
      - Tryckregulatorn
      - Generatorn
    explanation: Kompressorn drivs av motorn och pumpar luft till tankarna. Tryckregulatorn skapar inget tryck, utan bestämmer när kompressorn ska ladda.
  en:
    text: You start the engine and see the pressure in the brake system rise. Which part builds up the pressure?
    correct: The compressor
    wrong:
      - The turbocharger
      - The pressure regulator
      - The alternator
    explanation: The compressor is driven by the engine and pumps air to the tanks. The pressure regulator creates no pressure. It decides when the compressor charges.

- key: truck-brakes-pressure-stops-rising
  learningPoint: air-supply
  categories: [truck]
  image: diagrams/truck-gauges-normal
  source: vehicle technology
  sv:
    text: Mätarna stannar vid arbetstrycket som på bilden, trots att motorn går. Vad beror det på?
    correct: Tryckregulatorn har avlastat kompressorn
    wrong:
      - Skyddsventilen har upptäckt ett läckage
      - Fjäderbromsen förbrukar överskottet av luft
      - Motorn går på för lågt varvtal
    explanation: Tryckregulatorn låter kompressorn ladda tills arbetstrycket är nått och kopplar in den igen när trycket har sjunkit. Det är normalt och inget tecken på läckage.
  en:
    text: The gauges stop at working pressure as shown, although the engine is running. Why?
    correct: The pressure regulator has unloaded the compressor
    wrong:
      - The protection valve has detected a leak
      - The spring brake uses up the surplus air
      - The engine speed is too low
    explanation: The pressure regulator lets the compressor charge up to working pressure and cuts it in again when the pressure has dropped. This is normal and no sign of a leak.

- key: truck-brakes-parts-marked-d
  learningPoint: air-supply
  categories: [truck]
  image: diagrams/truck-air-system
  source: vehicle technology
  sv:
    text: Bilden visar ett tryckluftssystem. Vilken uppgift har delarna vid D?
    correct: De lagrar luft till flera bromsningar
    wrong:
      - De pressar beläggen mot bromsskivorna
      - De innehåller systemets bromsvätska
      - De anpassar bromskraften efter lastens vikt
    explanation: Delarna är lufttankar. De gör att det finns luft direkt när du bromsar. Beläggen pressas av bromscylindrarna ute vid hjulen.
  en:
    text: The picture shows an air brake system. What do the parts at D do?
    correct: They store air for several brake applications
    wrong:
      - They press the linings against the brake discs
      - They hold the system's brake fluid
      - They adapt the brake force to the weight of the load
    explanation: The parts are air tanks. They make air available the moment you brake. The linings are pressed by the brake chambers at the wheels.

- key: truck-brakes-short-hiss
  learningPoint: moisture
  categories: [truck]
  source: vehicle technology
  sv:
    text: Motorn går och du hör en kort, kraftig pysning under bilen just när mätarna når fullt tryck. Vad är det troligen?
    correct: Lufttorken som blåser ut fukt
    wrong:
      - En bromsslang som just har spruckit
      - Fjäderbromsen som slår till av sig själv
      - ABS-systemet som har löst ut på ett hjul
    explanation: Lufttorken tömmer ut uppsamlat vatten när kompressorn avlastas. En sprucken slang skulle pysa hela tiden och få trycket att falla.
  en:
    text: The engine is running and you hear a short, sharp hiss under the truck just as the gauges reach full pressure. What is it likely to be?
    correct: The air dryer blowing out moisture
    wrong:
      - A brake hose that has just split
      - The spring brake applying by itself
      - The ABS being triggered on one wheel
    explanation: The air dryer expels collected water when the compressor unloads. A split hose would hiss continuously and make the pressure fall.

- key: truck-brakes-water-from-tank
  learningPoint: moisture
  categories: [truck]
  image: diagrams/truck-tank-drain
  source: vehicle technology
  sv:
    text: Du öppnar dräneringsventilen på en lufttank och det kommer ut mycket vatten. Vad tyder det på?
    correct: Lufttorken fungerar dåligt
    wrong:
      - Tryckregulatorn är för lågt ställd
      - Regn har läckt in vid bromsbeläggen
      - Systemet fungerar som det ska
    explanation: Lufttorken ska ta bort fukten innan luften når tankarna. Töm ut vattnet och se till att torken får service.
  en:
    text: You open the drain valve on an air tank and a lot of water comes out. What does that suggest?
    correct: The air dryer is not working properly
    wrong:
      - The pressure regulator is set too low
      - Rain has leaked in at the linings
      - The system is working as it should
    explanation: The air dryer should remove the moisture before the air reaches the tanks. Drain the water and have the dryer serviced.

- key: truck-brakes-moisture-in-winter
  learningPoint: moisture
  categories: [truck]
  source: vehicle technology
  sv:
    text: Varför är fukt i tryckluftssystemet särskilt farligt på vintern?
    correct: Is kan blockera ventiler och ledningar
    wrong:
      - Fukten späder ut bromsvätskan
      - Trycket blir för högt när vattnet kyls ner
      - Fukten gör bromsskivorna hala
    explanation: Vattnet kan frysa och stoppa luften, så att bromsar inte tar eller inte släpper. Ett rent tryckluftssystem har ingen bromsvätska.
  en:
    text: Why is moisture in the air system especially dangerous in winter?
    correct: Ice can block valves and lines
    wrong:
      - The moisture dilutes the brake fluid
      - The pressure gets too high as the water cools
      - The moisture makes the brake discs slippery
    explanation: The water can freeze and stop the air, so that brakes fail to apply or release. A pure air brake system has no brake fluid.

- key: truck-brakes-one-gauge-low
  learningPoint: circuits
  categories: [truck]
  free: true
  image: diagrams/truck-gauges-one-low
  source: vehicle technology
  sv:
    text: Under färd visar bromskretsarnas mätare plötsligt så här. Vad innebär det?
    correct: Bromsverkan är nedsatt, och jag måste stanna
    wrong:
      - Bromsverkan är normal, eftersom krets 1 tar över helt
      - Färdbromsen är helt borta på alla hjul
      - Krets 2 är en reserv som fylls när den behövs
    explanation: Krets 2 har tappat nästan allt tryck. Den andra kretsen gör att du kan stanna, men med längre bromssträcka. Den är inte till för att köra vidare på.
  en:
    text: While driving, the brake circuit gauges suddenly read like this. What does it mean?
    correct: Braking is reduced, and I must stop
    wrong:
      - Braking is normal, since circuit 1 takes over fully
      - The service brake is completely gone on all wheels
      - Circuit 2 is a reserve that fills when needed
    explanation: Circuit 2 has lost nearly all its pressure. The other circuit lets you stop, but with a longer braking distance. It is not meant for driving on.

- key: truck-brakes-protection-valve
  learningPoint: circuits
  categories: [truck]
  source: vehicle technology
  sv:
    text: En luftledning till lastbilens luftfjädring går av. Vad hindrar att bromskretsarna töms samtidigt?
    correct: Skyddsventilen
    wrong:
      - Lufttorken
      - Fotbromsventilen
      - Den lastkännande ventilen
    explanation: Skyddsventilen, ofta kallad fyrkretsskyddsventil, stänger mot den krets som läcker så att de andra behåller ett tryck. Den lastkännande ventilen reglerar bara bromskraften.
  en:
    text: An air line to the truck's air suspension breaks. What stops the brake circuits emptying at the same time?
    correct: The protection valve
    wrong:
      - The air dryer
      - The foot brake valve
      - The load-sensing valve
    explanation: The protection valve, often called the four-circuit protection valve, shuts off the leaking circuit so that the others keep some pressure. The load-sensing valve only regulates brake force.

- key: truck-brakes-pedal-function
  learningPoint: service-brake
  categories: [truck]
  free: true
  source: vehicle technology
  sv:
    text: Vad händer när du trycker ner bromspedalen i en lastbil med tryckluftsbromsar?
    correct: En ventil släpper luft från tankarna till bromscylindrarna
    wrong:
      - Kompressorn startar och pumpar luft direkt till hjulen
      - Min fot pressar ihop luften i ledningarna
      - Luften släpps ut så att fjädrarna bromsar
    explanation: Pedalen doserar luft som redan finns lagrad i tankarna. Att släppa ut luft så att fjädrar bromsar är parkeringsbromsens sätt att arbeta.
  en:
    text: What happens when you press the brake pedal in a truck with air brakes?
    correct: A valve lets air from the tanks into the brake chambers
    wrong:
      - The compressor starts and pumps air straight to the wheels
      - My foot compresses the air in the lines
      - Air is let out so that the springs brake
    explanation: The pedal meters air that is already stored in the tanks. Letting air out so that springs brake is how the parking brake works.

- key: truck-brakes-brake-lag
  learningPoint: service-brake
  categories: [truck]
  image: scenes/truck-following-car
  source: vehicle technology; physics
  sv:
    text: Du kör lastbil A bakom personbil B. Varför behöver du längre avstånd än om du själv hade kört personbil?
    correct: Det tar tid att bygga upp bromstrycket, och B kan ofta stanna kortare
    wrong:
      - Min reaktionstid blir längre av att jag sitter högt
      - Kompressorn måste hinna starta innan bromsarna tar
      - Färdbromsen verkar bara på drivhjulen
    explanation: Tryckluftsbromsar har en kort fördröjning, och en tung bil har ofta längre bromssträcka. Att du ser över bilen framför gör inte att du stannar snabbare.
  en:
    text: You are driving truck A behind car B. Why do you need a longer gap than if you were driving a car?
    correct: Brake pressure takes time to build, and B can often stop sooner
    wrong:
      - My reaction time is longer because I sit high up
      - The compressor has to start before the brakes apply
      - The service brake acts only on the driven wheels
    explanation: Air brakes have a short delay, and a heavy vehicle often has a longer braking distance. Seeing over the car ahead does not make you stop any faster.

- key: truck-brakes-pumping-pedal
  learningPoint: air-consumption
  categories: [truck]
  free: true
  source: vehicle technology
  sv:
    text: Du rullar i kö utför en backe och trampar ner och släpper bromspedalen gång på gång i snabb takt. Vilken risk tar du?
    correct: Trycket i tankarna kan bli för lågt
    wrong:
      - Trycket i tankarna kan bli för högt
      - Det kan komma luft i bromsvätskan
      - Lufttorken kan frysa
    explanation: Varje gång du släpper pedalen går luft ut i det fria. På lågt varvtal hinner kompressorn kanske inte ersätta den.
  en:
    text: You are rolling downhill in a queue, pressing and releasing the brake pedal again and again in quick succession. What risk are you taking?
    correct: The tank pressure may get too low
    wrong:
      - The tank pressure may get too high
      - Air may get into the brake fluid
      - The air dryer may freeze
    explanation: Each time you release the pedal, air is vented. At low revs the compressor may not manage to replace it.

- key: truck-brakes-engine-stalls
  learningPoint: air-consumption
  categories: [truck]
  source: vehicle technology
  sv:
    text: Motorn stannar medan lastbilen rullar. Trycket i tankarna är normalt. Hur fungerar färdbromsen?
    correct: Den fungerar, men luften räcker till få bromsningar
    wrong:
      - Den slutar fungera i samma stund som motorn stannar
      - Den fungerar obegränsat om jag trampar hårdare
      - Den slår till av sig själv med full kraft
    explanation: Luften i tankarna finns kvar, men kompressorn fyller inte på. Stanna med en jämn inbromsning och undvik att pumpa.
  en:
    text: The engine stops while the truck is rolling. The tank pressure is normal. How does the service brake work?
    correct: It works, but there is air for only a few applications
    wrong:
      - It stops working the moment the engine stops
      - It works indefinitely if I press harder
      - It applies by itself at full force
    explanation: The air in the tanks is still there, but the compressor is not replacing it. Stop with one steady application and avoid pumping.

- key: truck-brakes-what-holds-parked
  learningPoint: spring-brake
  categories: [truck]
  free: true
  source: vehicle technology
  sv:
    text: Lastbilen står parkerad i en backe över helgen och all tryckluft läcker ut. Vad händer med den åtdragna parkeringsbromsen?
    correct: Den håller, eftersom fjädrar ger bromskraften
    wrong:
      - Den släpper efter hand när trycket sjunker
      - Den håller så länge batteriet har ström
      - Den släpper, men färdbromsen tar över automatiskt
    explanation: Parkeringsbromsen ansätts av fjädrar och lossas med luft. Den behöver alltså inget tryck för att hålla, till skillnad från färdbromsen.
  en:
    text: The truck is parked on a hill over the weekend and all the air leaks out. What happens to the applied parking brake?
    correct: It holds, because springs provide the force
    wrong:
      - It gradually releases as the pressure falls
      - It holds as long as the battery has power
      - It releases, but the service brake takes over automatically
    explanation: The parking brake is applied by springs and released by air. So it needs no pressure to hold, unlike the service brake.

- key: truck-brakes-will-not-release
  learningPoint: spring-brake
  categories: [truck]
  image: diagrams/truck-gauges-both-low
  source: vehicle technology
  sv:
    text: Du har just startat. Mätarna visar så här och parkeringsbromsen lossar inte. Vad gör du?
    correct: Låter motorn gå tills trycket är uppe
    wrong:
      - Gasar på låg växel tills bromsen släpper
      - Pumpar på bromspedalen för att höja trycket
      - Skruvar tillbaka parkeringsbromsens fjädrar för hand
    explanation: Det behövs tryck för att pressa ihop fjädrarna, och det bygger kompressorn upp. Låt reglaget stå i parkeringsläge under tiden. Att pumpa på pedalen sänker trycket ännu mer.
  en:
    text: You have just started up. The gauges read like this and the parking brake will not release. What do you do?
    correct: Run the engine until the pressure is up
    wrong:
      - Accelerate in a low gear until the brake lets go
      - Pump the brake pedal to raise the pressure
      - Wind the parking brake springs back by hand
    explanation: Pressure is needed to compress the springs, and the compressor builds it up. Leave the control in the parked position meanwhile. Pumping the pedal lowers the pressure even more.

- key: truck-brakes-chamber-state
  learningPoint: spring-brake
  categories: [truck]
  image: diagrams/truck-chamber-parked
  source: vehicle technology
  sv:
    text: Bilden visar en fjäderbromscylinder utan tryckluft i någon av kamrarna. Vilket läge är bromsen i?
    correct: Parkeringsbromsen är ansatt
    wrong:
      - Färdbromsen är ansatt
      - Båda bromsarna är lossade
      - Hjälpbromsen är inkopplad
    explanation: Utan luft kan den stora fjädern sträcka ut sig och trycka ut stången. För att bromsen ska vara lossad måste luft hålla fjädern hoptryckt.
  en:
    text: The picture shows a spring brake chamber with no compressed air in either section. What state is the brake in?
    correct: The parking brake is applied
    wrong:
      - The service brake is applied
      - Both brakes are released
      - The auxiliary brake is engaged
    explanation: Without air the large spring can extend and push the rod out. For the brake to be released, air must keep the spring compressed.

- key: truck-brakes-before-winding-off
  learningPoint: spring-brake
  categories: [truck]
  source: vehicle technology
  sv:
    text: Lastbilen saknar tryckluft och ska bärgas. Vad måste göras innan fjäderbromsarna lossas mekaniskt?
    correct: Bilen ska säkras så att den inte kan rulla
    wrong:
      - Någon ska sitta i hytten och hålla ner bromspedalen
      - Retardern ska ställas i sitt högsta läge
      - Lufttankarna ska tömmas på vatten
    explanation: När fjädrarna är tillbakaskruvade har bilen ingen broms alls. Pedalen hjälper inte utan luft, så hjulen måste klossas först.
  en:
    text: The truck has no air pressure and is to be recovered. What must be done before the spring brakes are released mechanically?
    correct: The truck must be secured against rolling
    wrong:
      - Someone must sit in the cab and hold the brake pedal down
      - The retarder must be set to its highest level
      - The air tanks must be drained of water
    explanation: With the springs wound back, the truck has no brakes at all. The pedal is no help without air, so the wheels must be chocked first.

- key: truck-brakes-warning-while-driving
  learningPoint: low-pressure
  categories: [truck]
  image: diagrams/truck-brake-warning
  source: vehicle technology
  sv:
    text: Den här röda lampan tänds och en summer ljuder medan du kör. Bromstrycket sjunker. Det är 8 km till verkstaden. Vad gör du?
    correct: Stannar genast på en så säker plats som möjligt
    wrong:
      - Kör till verkstaden och bromsar med retardern
      - Växlar ner så att kompressorn laddar mer och kör vidare
      - Provbromsar flera gånger och kör vidare om bromsen tar
    explanation: Med fallande tryck blir färdbromsen svagare, och fjäderbromsen kan stoppa bilen mitt i trafiken. Varje provbromsning gör av med luft som du behöver för att stanna.
  en:
    text: This red lamp comes on and a buzzer sounds while you are driving. The brake pressure is falling. The workshop is 8 km away. What do you do?
    correct: Stop at once in the safest place I can
    wrong:
      - Drive to the workshop, braking with the retarder
      - Change down so the compressor charges more and drive on
      - Test the brake several times and drive on if it works
    explanation: As the pressure falls the service brake weakens, and the spring brake may stop the truck in the middle of traffic. Every test uses air that you need for stopping.

- key: truck-brakes-warning-at-start
  learningPoint: low-pressure
  categories: [truck]
  source: vehicle technology
  sv:
    text: Parkeringsbromsen går precis att lossa, men varningen för lågt tryck är fortfarande på. Du har bråttom. När kan du köra?
    correct: När varningen har slocknat och arbetstrycket är nått
    wrong:
      - Nu, eftersom trycket räcker för att lossa parkeringsbromsen
      - Nu, om jag håller högst 30 km/h tills lampan slocknar
      - När en av de två kretsarna har fullt tryck
    explanation: Att fjäderbromsen lossar betyder inte att luften räcker för säker bromsning. Båda kretsarna ska vara laddade innan du kör.
  en:
    text: The parking brake will just release, but the low-pressure warning is still on. You are in a hurry. When can you drive?
    correct: When the warning is off and working pressure is reached
    wrong:
      - Now, since there is enough pressure to release the parking brake
      - Now, if I keep below 30 km/h until the lamp goes out
      - When one of the two circuits has full pressure
    explanation: The spring brake releasing does not mean there is enough air for safe braking. Both circuits must be charged before you drive.

- key: truck-brakes-load-sensing-purpose
  learningPoint: load-sensing
  categories: [truck]
  source: vehicle technology
  sv:
    text: Vad gör den lastkännande ventilen när du har lossat all last?
    correct: Minskar bromstrycket till bakaxeln
    wrong:
      - Ökar bromstrycket till bakaxeln
      - Sänker arbetstrycket i lufttankarna
      - Kopplar bort framaxelns bromskrets
    explanation: Med lite tyngd på bakhjulen låser de sig lätt. Ventilen minskar därför trycket till deras bromscylindrar. Trycket i tankarna ändras inte.
  en:
    text: What does the load-sensing valve do once you have unloaded everything?
    correct: It reduces the brake pressure to the rear axle
    wrong:
      - It increases the brake pressure to the rear axle
      - It lowers the working pressure in the air tanks
      - It disconnects the front axle's brake circuit
    explanation: With little weight on them, the rear wheels lock easily. The valve therefore reduces the pressure to their brake chambers. The tank pressure does not change.

- key: truck-brakes-abs-uses-air
  learningPoint: abs
  categories: [truck]
  source: vehicle technology
  sv:
    text: ABS har arbetat gång på gång i en lång, isig nedförsbacke. Vilket instrument behöver du hålla extra uppsikt över?
    correct: Mätarna för bromstryck
    wrong:
      - Mätaren för motorns oljetryck
      - Bränslemätaren
      - Mätaren för AdBlue
    explanation: ABS lättar på bromsen genom att släppa ut luft och fyller sedan på igen. Det gör av med mycket luft, så trycket i tankarna kan sjunka. Motorns oljetryck påverkas inte.
  en:
    text: The ABS has been working again and again on a long, icy descent. Which instrument do you need to watch especially closely?
    correct: The brake pressure gauges
    wrong:
      - The engine oil pressure gauge
      - The fuel gauge
      - The AdBlue gauge
    explanation: ABS eases the brake by letting air out and then refills it. That uses a lot of air, so the tank pressure can fall. The engine's oil pressure is not affected.

- key: truck-brakes-spring-chamber-hose
  learningPoint: spring-brake
  categories: [truck]
  image: diagrams/truck-chamber-released
  source: vehicle technology
  sv:
    text: Så här ser bromscylindern ut under färd. Slangen till den blå, luftfyllda kammaren går av. Vad händer med hjulet?
    correct: Det bromsas utan att jag rör pedalen
    wrong:
      - Det rullar fritt och går inte längre att bromsa
      - Det bromsas först när jag drar åt parkeringsbromsen
      - Inget, förrän motorn stängs av
    explanation: Det är luften som håller fjädern hoptryckt. När den läcker ut trycker fjädern ut stången, så bromsen slår till av sig själv i stället för att försvinna.
  en:
    text: This is the brake chamber while driving. The hose to the blue, air-filled section breaks. What happens to the wheel?
    correct: It is braked without my touching the pedal
    wrong:
      - It rolls freely and can no longer be braked at all
      - It is braked only once I apply the parking brake
      - Nothing until the engine is off
    explanation: It is the air that keeps the spring compressed. When it leaks out, the spring pushes the rod out, so the brake applies by itself instead of being lost.

- key: truck-brakes-ebs
  learningPoint: abs
  categories: [truck]
  source: vehicle technology
  sv:
    text: Din lastbil har elektroniskt styrda bromsar, EBS. Vad innebär det?
    correct: Signalen går elektriskt, men luft ger bromskraften
    wrong:
      - Elmotorer ger bromskraften, så ingen luft behövs
      - Bromsarna kan inte bli överhettade i långa backar
      - Bromssträckan blir lika kort på is som på asfalt
    explanation: EBS gör att bromsarna reagerar snabbare och att kraften fördelas bättre. Systemet behöver fortfarande tryckluft och kan inte skapa mer väggrepp.
  en:
    text: Your truck has electronically controlled brakes, EBS. What does that mean?
    correct: The signal is electrical, but air provides the brake force
    wrong:
      - Electric motors provide the force, so no air is needed
      - The brakes cannot overheat on long descents
      - The braking distance is as short on ice as on asphalt
    explanation: EBS makes the brakes respond faster and shares the force better. The system still needs compressed air and cannot create more grip.

- key: truck-brakes-fade-signs
  learningPoint: fade
  categories: [truck]
  source: vehicle technology
  sv:
    text: Halvvägs ner i en lång backe luktar det bränt och du måste trycka allt hårdare på pedalen. Lufttrycket är normalt. Vad gör du?
    correct: Stannar så snart det går och låter bromsarna svalna
    wrong:
      - Fortsätter med ett lätt och jämnt tryck på pedalen
      - Släpper upp farten så att fartvinden kyler bromsarna
      - Lägger i friläge så att motorn inte driver på
    explanation: Bromsarna håller på att överhettas och kan snart sluta ta. Stanna medan du kan. Även ett lätt pedaltryck fortsätter att värma dem.
  en:
    text: Halfway down a long hill you smell burning and have to press the pedal harder and harder. The air pressure is normal. What do you do?
    correct: Stop as soon as possible and let the brakes cool
    wrong:
      - Continue with light, steady pressure on the pedal
      - Let the speed rise so that the airflow cools the brakes
      - Select neutral so that the engine does not push
    explanation: The brakes are overheating and may soon stop working. Stop while you can. Even light pedal pressure keeps heating them.

- key: truck-brakes-hot-drum
  learningPoint: fade
  categories: [truck]
  image: diagrams/truck-drum-brake
  source: vehicle technology; physics
  sv:
    text: Varför tar en broms av den här typen sämre när den blir mycket varm?
    correct: Trumman vidgar sig och beläggens friktion minskar
    wrong:
      - Trumman krymper och klämmer fast bromsbackarna
      - Tryckluften i bromscylindern börjar koka
      - Returfjädern blir starkare än tryckluften
    explanation: Värmen får trumman att växa bort från backarna, samtidigt som beläggen greppar sämre. Det är bromsvätska som kan koka, och sådan finns inte i en tryckluftsbroms.
  en:
    text: Why does a brake of this type work less well when it gets very hot?
    correct: The drum expands and the linings lose friction
    wrong:
      - The drum shrinks and jams the brake shoes
      - The air in the brake chamber starts to boil
      - The return spring becomes stronger than the air
    explanation: Heat makes the drum grow away from the shoes, while the linings also grip less. It is brake fluid that can boil, and an air brake has none.

- key: truck-brakes-one-hot-wheel
  learningPoint: fade
  categories: [truck]
  source: vehicle technology
  sv:
    text: Efter lugn körning på plan väg strålar det stark värme från ett av hjulen. De andra är svala. Vad är en trolig orsak?
    correct: Bromsen på det hjulet ligger an
    wrong:
      - Bromsen på det hjulet får ingen luft när jag bromsar
      - Lufttorken är mättad
      - Retardern har använts för mycket
    explanation: En broms som inte släpper blir het och kan orsaka brand, så felet måste åtgärdas innan du kör vidare. En broms som inte tar alls är i stället kallare än de andra.
  en:
    text: After gentle driving on a level road, one wheel is giving off strong heat. The others are cool. What is a likely cause?
    correct: That wheel's brake is dragging
    wrong:
      - That wheel's brake gets no air when I brake
      - The air dryer is saturated
      - The retarder has been used too much
    explanation: A brake that does not release gets hot and can start a fire, so the fault must be fixed before you drive on. A brake that does not apply at all is cooler than the others.

- key: truck-brakes-hiss-on-release
  learningPoint: air-consumption
  categories: [truck]
  source: vehicle technology
  sv:
    text: Det pyser kort varje gång du släpper bromspedalen. När du håller pedalen stilla är det tyst. Vad beror ljudet på?
    correct: Bromscylindrarna töms som de ska
    wrong:
      - En bromsslang läcker
      - Kompressorn suger tillbaka den använda luften
      - Trycket i tankarna är för högt
    explanation: Bromsen släpper genom att luften i cylindrarna går ut i det fria. En läckande slang skulle pysa medan du håller pedalen nere.
  en:
    text: There is a short hiss each time you release the brake pedal. When you hold the pedal still, it is quiet. What causes the sound?
    correct: The brake chambers emptying as they should
    wrong:
      - A leaking brake hose
      - The compressor drawing the used air back in again
      - Too much pressure in the tanks
    explanation: The brake releases by venting the air in the chambers. A leaking hose would hiss while you hold the pedal down.

- key: truck-brakes-exhaust-brake-revs
  learningPoint: auxiliary-brakes
  categories: [truck]
  source: vehicle technology
  sv:
    text: Avgasbromsen tar för dåligt i en nedförsbacke. Motorn går på lågt varvtal. Hur får du den att bromsa mer?
    correct: Jag växlar ner
    wrong:
      - Jag växlar upp ett steg
      - Jag trampar ner kopplingen
      - Jag ger lite gas
    explanation: Avgasbromsen bromsar genom motorn och tar mer ju högre varvtalet är, inom det tillåtna området. Med kopplingen nere når bromskraften inte hjulen.
  en:
    text: The exhaust brake is too weak on a descent. The engine is at low revs. How do you make it brake harder?
    correct: I change down
    wrong:
      - I change up a gear
      - I press the clutch
      - I accelerate slightly
    explanation: The exhaust brake works through the engine and is stronger the higher the revs, within the permitted range. With the clutch down, its force does not reach the wheels.

- key: truck-brakes-retarder-on-ice
  learningPoint: auxiliary-brakes
  categories: [truck]
  free: true
  image: signs/A10
  source: vehicle technology; driving technique
  sv:
    text: Du kör utan last i nollgradigt väder och passerar märket. Varför ska du undvika full retarder här?
    correct: Den bromsar bara drivhjulen, som kan tappa greppet
    wrong:
      - Den bromsar bara framhjulen, så att jag inte kan styra
      - Den tömmer lufttankarna fortare i kyla
      - Den överhettar hjulbromsarna
    explanation: All bromskraft hamnar på drivhjulen, som har lite tyngd när bilen är tom. Bakvagnen kan då sladda. Färdbromsen fördelar kraften på alla hjul.
  en:
    text: You are driving unloaded at around freezing point and pass this sign. Why should you avoid full retarder here?
    correct: It brakes only the driven wheels, which can lose grip
    wrong:
      - It brakes only the front wheels, so I cannot steer
      - It empties the air tanks faster in the cold
      - It overheats the wheel brakes
    explanation: All the braking goes to the driven wheels, which carry little weight when the truck is empty. The rear can then skid. The service brake shares the force between all wheels.

- key: truck-brakes-retarder-temperature
  learningPoint: auxiliary-brakes
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du använder en hydraulisk retarder i en flera kilometer lång backe. Vilket värde kan stiga för mycket av det?
    correct: Kylvätskans temperatur
    wrong:
      - Bromsskivornas temperatur
      - Trycket i lufttankarna
      - Bränsleförbrukningen
    explanation: Retarderns värme leds bort genom motorns kylsystem. Blir det för varmt minskar bromseffekten. Bromsskivorna används inte av retardern och hålls svala.
  en:
    text: You use a hydraulic retarder on a descent several kilometres long. Which value can rise too far as a result?
    correct: The coolant temperature
    wrong:
      - The brake disc temperature
      - The pressure in the air tanks
      - The fuel consumption
    explanation: The retarder's heat is carried away by the engine's cooling system. If it gets too hot, the braking effect is reduced. The retarder does not use the discs, which stay cool.

- key: truck-brakes-short-stop-on-slope
  learningPoint: spring-brake
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du stannar i en svag lutning för att hoppa ur och öppna en grind. Motorn går. Hur säkrar du bilen?
    correct: Med parkeringsbromsen
    wrong:
      - Med retardern i högsta läget
      - Med avgasbromsen
      - Med backstartshjälpen
    explanation: Bara parkeringsbromsen håller bilen säkert när du lämnar förarplatsen. Hjälpbromsar verkar när bilen rullar, och backstartshjälpen kan släppa efter en kort stund.
  en:
    text: You stop on a slight slope to jump out and open a gate. The engine is running. How do you secure the truck?
    correct: With the parking brake
    wrong:
      - With the retarder at its highest level
      - With the exhaust brake
      - With the hill-start aid
    explanation: Only the parking brake holds the truck safely when you leave the seat. Auxiliary brakes work when the truck is moving, and the hill-start aid may release after a moment.

- key: truck-brakes-descent-when-loaded
  learningPoint: descents
  categories: [truck]
  free: true
  image: signs/A3
  source: physics; driving technique
  sv:
    text: I morse körde du tom nedför backen efter märket. Nu väger lastbilen dubbelt så mycket. Hur mycket energi måste bromsas bort om du håller samma fart?
    correct: Ungefär dubbelt så mycket
    wrong:
      - Ungefär fyra gånger så mycket
      - Lika mycket, eftersom farten är densamma
      - Mindre, eftersom däcken greppar bättre
    explanation: Energin växer i takt med vikten, så växeln som räckte i morse kan vara för hög nu. Samma fart betyder inte samma värme i bromsarna.
  en:
    text: This morning you drove empty down the hill after this sign. The truck now weighs twice as much. How much energy must be braked away if you keep the same speed?
    correct: About twice as much
    wrong:
      - About four times as much
      - The same, since the speed is the same
      - Less, since the tyres grip better
    explanation: The energy grows in step with the weight, so the gear that was right this morning may now be too high. The same speed does not mean the same heat in the brakes.

- key: truck-brakes-speed-creeps-up
  learningPoint: descents
  categories: [truck]
  image: signs/A3-8
  source: driving technique
  sv:
    text: Farten ökar sakta i den långa backen efter märket, trots full hjälpbroms. Hur använder du färdbromsen?
    correct: Bromsar ner farten kort och bestämt och väljer en lägre växel
    wrong:
      - Håller den lätt ansatt under resten av backen
      - Pumpar med många snabba och korta tryck
      - Låter bli den och använder parkeringsbromsen
    explanation: På lägre växel och i lägre fart orkar hjälpbromsen hålla bilen, och färdbromsen får svalna. Att släpbromsa ger överhettning, och att pumpa tömmer tankarna.
  en:
    text: Your speed is creeping up on the long descent after this sign, despite full auxiliary braking. How do you use the service brake?
    correct: Slow down briefly and firmly and select a lower gear
    wrong:
      - Keep it lightly applied for the rest of the hill
      - Pump it with many quick, short presses
      - Leave it alone and use the parking brake
    explanation: In a lower gear and at a lower speed the auxiliary brake can hold the truck, and the service brake can cool. Riding the brake overheats it, and pumping empties the tanks.

- key: truck-brakes-leak-test
  learningPoint: brake-checks
  categories: [truck]
  source: vehicle technology
  sv:
    text: Motorn är avstängd och du håller bromspedalen stilla i botten. Trycket sjunker först lite och fortsätter sedan sakta nedåt. Vad visar kontrollen?
    correct: Att systemet läcker
    wrong:
      - Att systemet är tätt
      - Att kompressorn är sliten
      - Att beläggen är utslitna
    explanation: Det första tryckfallet är luften som fyller bromscylindrarna. Därefter ska visaren stå still. Kompressorn arbetar inte när motorn är avstängd, så den prövas inte här.
  en:
    text: The engine is off and you hold the brake pedal fully down. The pressure first drops a little and then keeps falling slowly. What does the check show?
    correct: That the system is leaking
    wrong:
      - That the system is airtight
      - That the compressor is worn
      - That the linings are worn out
    explanation: The first drop is the air filling the brake chambers. After that the needle should hold steady. The compressor does not run with the engine off, so it is not being tested.

- key: truck-brakes-test-low-pressure-warning
  learningPoint: brake-checks
  categories: [truck]
  source: vehicle technology
  sv:
    text: Hur kontrollerar du att varningen för lågt bromstryck fungerar?
    correct: Jag pumpar på pedalen med motorn av och tändningen på
    wrong:
      - Jag håller pedalen nedtryckt med motorn på högt varvtal
      - Jag drar åt parkeringsbromsen medan bilen rullar sakta
      - Jag låter motorn gå tills lufttorken pyser
    explanation: När du pumpar utan att kompressorn fyller på sjunker trycket tills varningen ska lösa ut. Håller du pedalen stilla förbrukas nästan ingen luft.
  en:
    text: How do you check that the low brake pressure warning works?
    correct: I pump the pedal with the engine off and the ignition on
    wrong:
      - I hold the pedal down with the engine at high revs
      - I apply the parking brake while rolling slowly
      - I run the engine until the air dryer hisses
    explanation: When you pump without the compressor refilling, the pressure falls until the warning should come on. Holding the pedal still uses hardly any air.

- key: truck-brakes-large-drop
  learningPoint: brake-checks
  categories: [truck]
  source: vehicle technology
  sv:
    text: Trycket faller ovanligt mycket vid varje bromsning, men står still när du håller pedalen nere. Vad kan vara fel?
    correct: Det står vatten i lufttankarna
    wrong:
      - En slang till en bromscylinder läcker
      - Kompressorn laddar för sakta
      - En av hjulens ABS-givare är smutsig
    explanation: Vatten tar plats från luften, så att förrådet blir mindre och varje bromsning märks mer. Vid en läcka skulle trycket fortsätta att sjunka med pedalen nere.
  en:
    text: The pressure drops unusually far at each application, but holds steady when you keep the pedal down. What could be wrong?
    correct: There is water in the air tanks
    wrong:
      - A hose to a brake chamber is leaking
      - The compressor charges too slowly
      - An ABS wheel speed sensor is dirty
    explanation: Water takes up room from the air, so the reserve is smaller and each application shows more. With a leak, the pressure would keep falling with the pedal down.

- key: truck-brakes-slow-build-up
  learningPoint: brake-checks
  categories: [truck]
  source: vehicle technology
  sv:
    text: Det tar mycket längre tid än vanligt att nå arbetstrycket, men du har konstaterat att systemet är tätt. Vad misstänker du?
    correct: En sliten kompressor
    wrong:
      - Slitna bromsbelägg
      - En brusten fjäder i parkeringsbromsen
      - Ett fel i retardern
    explanation: Om ingen luft läcker ut kommer det in för lite. En svag kompressor kanske inte hinner fylla på när du bromsar ofta, så felet ska åtgärdas.
  en:
    text: It takes much longer than usual to reach working pressure, but you have established that there are no leaks. What do you suspect?
    correct: A worn compressor
    wrong:
      - Worn brake linings
      - A broken spring in the parking brake
      - A fault in the retarder
    explanation: If no air is leaking out, too little is coming in. A weak compressor may not keep up when you brake often, so the fault must be fixed.

- key: truck-brakes-exhaust-brake-principle
  learningPoint: auxiliary-brakes
  categories: [truck]
  source: vehicle technology
  sv:
    text: Hur kan avgasbromsen hålla nere farten utan att hjulbromsarna blir varma?
    correct: Den stryper avgasflödet så att motorn gör motstånd
    wrong:
      - Den kyler bromsskivorna med luft
      - Den pressar an beläggen med avgastryck
      - Den låter kopplingen slira
    explanation: Motorn får arbeta mot ett mottryck och bromsar drivhjulen genom kraftöverföringen. Beläggen används inte alls, så färdbromsen är sval när du behöver den.
  en:
    text: How can the exhaust brake hold the speed down without the wheel brakes getting hot?
    correct: It restricts the exhaust flow so that the engine resists
    wrong:
      - It cools the brake discs with air
      - It applies the linings with exhaust pressure
      - It lets the clutch slip
    explanation: The engine works against back pressure and brakes the driven wheels through the drivetrain. The linings are not used at all, so the service brake is cool when you need it.
