- key: mc-care-passenger-in-bend
  learningPoint: passenger
  categories: [motorcycle]
  free: true
  image: diagrams/mc-care-two-up
  source: driving technique
  sv:
    text: Vad ska passageraren göra i en högerkurva?
    correct: Följa med och titta över min högra axel
    wrong:
      - Luta sig åt vänster för att hålla balansen
      - Hänga ut åt höger mer än jag gör
      - Hålla överkroppen helt lodrät
    explanation: När passageraren följer din lutning rör ni er som en enhet. Den som lutar emot tvingar motorcykeln att luta mer och ändrar spåret.
  en:
    text: What should the passenger do in a right-hand bend?
    correct: Lean with me and look over my right shoulder
    wrong:
      - Lean to the left in order to keep us both in balance
      - Hang off to the right more than I do
      - Keep their upper body quite vertical
    explanation: When the passenger follows your lean, you move as one. Leaning against it forces the motorcycle to lean more and changes its line.

- key: mc-care-passenger-at-red
  learningPoint: passenger
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Ni stannar vid rött ljus. Var ska passageraren ha fötterna?
    correct: Kvar på fotpinnarna
    wrong:
      - I marken på båda sidor
      - En i marken, på samma sida som jag
      - Lyfta bakåt, mot ljuddämparen
    explanation: Det är du som balanserar motorcykeln. En passagerare som sätter ner fötterna rubbar balansen och är oförberedd när du kör.
  en:
    text: You stop at a red light. Where should the passenger's feet be?
    correct: Still on the footrests
    wrong:
      - On the ground on both sides
      - One on the ground, on my side
      - Raised back against the silencer
    explanation: You are the one who balances the motorcycle. A passenger who puts their feet down upsets the balance and is unprepared when you move off.

- key: mc-care-when-to-mount
  learningPoint: passenger
  categories: [motorcycle]
  source: driving technique
  sv:
    text: När ska passageraren stiga på?
    correct: När jag sitter stadigt med bromsen i och säger till
    wrong:
      - Innan jag själv sätter mig upp
      - Medan jag fäller upp sidostödet
      - Just när motorcykeln börjar rulla
    explanation: Påstigningen drar motorcykeln kraftigt åt sidan. Du måste vara beredd, med fötterna i marken och bromsen ansatt.
  en:
    text: When should the passenger get on?
    correct: When I am steady, with the brake on, and say so
    wrong:
      - Before I get on myself
      - While I am raising the side stand
      - Just as the motorcycle starts to roll
    explanation: Mounting pulls the motorcycle hard to one side. You must be ready, with your feet down and the brake on.

- key: mc-care-agree-signal
  learningPoint: passenger
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Din vän ska åka med för första gången och ni saknar intercom. Vad bör ni bestämma före start?
    correct: Ett tecken för att jag ska stanna
    wrong:
      - Att vännen ger tecken åt mig i korsningar
      - Att vännen hjälper till att styra
      - Att jag vänder mig om ibland och frågar
    explanation: Ni hör knappt varandra i fart, så en klapp på axeln kan betyda stopp. Vänder du dig om tappar du uppsikten framåt.
  en:
    text: Your friend is riding pillion for the first time and you have no intercom. What should you agree before starting?
    correct: A signal for me to stop
    wrong:
      - That my friend signals for me at junctions
      - That my friend helps with the steering
      - That I turn round now and then to ask
    explanation: You can hardly hear each other at speed, so a tap on the shoulder can mean stop. If you turn round, you lose sight of the road.

- key: mc-care-helmets-knock
  learningPoint: two-up
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Passagerarens hjälm slår ofta i din när du växlar och bromsar. Vad bör du ändra?
    correct: Jag ska sköta gas, koppling och broms mjukare
    wrong:
      - Passageraren ska luta sig långt bakåt
      - Passageraren ska släppa taget om mig
      - Jag ska växla på högre varv
    explanation: Passageraren vet inte när rycken kommer och kan inte hålla emot. Planera så att du kan växla och bromsa lugnt.
  en:
    text: Your passenger's helmet often hits yours when you change gear and brake. What should you change?
    correct: I should use all of the controls more smoothly
    wrong:
      - The passenger should lean far back
      - The passenger should let go of me
      - I should change gear at higher revs
    explanation: The passenger does not know when the jerks are coming and cannot brace. Plan so that you can change gear and brake calmly.

- key: mc-care-adjust-for-two
  learningPoint: two-up
  categories: [motorcycle]
  image: diagrams/mc-care-two-up
  source: vehicle technology
  sv:
    text: Vad behöver du oftast justera inför en långtur så här?
    correct: Öka fjäderförspänningen bak och däcktrycket
    wrong:
      - Minska fjäderförspänningen bak och däcktrycket
      - Rikta upp strålkastaren och spänna kedjan hårt
      - Sänka trycket enbart i bakdäcket
    explanation: Mer förspänning återställer motorcykelns höjd, och högre tryck gör att däcken bär lasten. Rätt värden står i instruktionsboken.
  en:
    text: What do you usually need to adjust before a long trip like this?
    correct: Increase rear preload and tyre pressure
    wrong:
      - Reduce both rear preload and tyre pressure
      - Raise the headlight and pull the chain tight
      - Lower the rear tyre pressure only
    explanation: More preload restores the ride height, and higher pressure lets the tyres carry the load. The right values are in the handbook.

- key: mc-care-hard-acceleration
  learningPoint: two-up
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Vad är risken om du accelererar hårt med passagerare?
    correct: Framhjulet lättar och passageraren kan falla bakåt
    wrong:
      - Bakhjulet lättar och börjar spinna
      - Passageraren trycks fram mot min rygg
      - Framgaffeln bottnar och styret låser sig
    explanation: Vikten ligger redan långt bak, och accelerationen flyttar den ännu längre dit. Det är vid bromsning som passageraren trycks framåt.
  en:
    text: What is the risk if you accelerate hard with a passenger?
    correct: The front goes light and the passenger may fall back
    wrong:
      - The rear goes light and starts to spin
      - The passenger is pushed into my back
      - The fork bottoms out and the bars lock
    explanation: The weight is already far back, and acceleration moves it further. It is under braking that the passenger is pushed forward.

- key: mc-care-clearance-two-up
  learningPoint: two-up
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du har passagerare. Varför kan delar ta i marken i en kurva som du brukar klara ensam i samma fart?
    correct: Passagerarens vikt trycker ihop fjädringen
    wrong:
      - Däcken blir varmare och glider mer
      - Tyngdpunkten hamnar längre fram
      - Passagerarens vikt förlänger framgaffeln kraftigt
    explanation: Motorcykeln ligger lägre med last, så markfrigången tar slut vid mindre lutning. Sänk farten i kurvorna.
  en:
    text: With a passenger, why can parts touch down in a bend that you usually manage alone at the same speed?
    correct: The extra weight compresses the suspension
    wrong:
      - The tyres get hotter and slide more
      - The centre of gravity moves forward
      - The extra weight greatly lengthens the front fork
    explanation: A loaded motorcycle sits lower, so its ground clearance runs out at a smaller lean. Slow down for bends.

- key: mc-care-load-left
  learningPoint: weight
  categories: [motorcycle]
  image: diagrams/mc-care-weights
  source: 2001:559 2 §; 1998:1276 4 kap. 4 §
  sv:
    text: Bilden visar tjänstevikt och totalvikt. Du väger 85 kg och passageraren 70 kg, med utrustning. Hur mycket packning får ni ta?
    correct: 25 kg
    wrong:
      - 10 kg
      - 95 kg
      - 110 kg
    explanation: Maximilasten är 180 kg och ni väger 155 kg. Föraren ingår inte i en motorcykels tjänstevikt, så båda ska räknas.
  en:
    text: The picture shows the kerb weight and total weight. You weigh 85 kg and your passenger 70 kg, in gear. How much luggage may you take?
    correct: 25 kg
    wrong:
      - 10 kg
      - 95 kg
      - 110 kg
    explanation: The maximum load is 180 kg and you weigh 155 kg together. The rider is not part of a motorcycle's kerb weight, so both of you count.

- key: mc-care-place-tools
  learningPoint: luggage
  categories: [motorcycle]
  free: true
  image: diagrams/mc-care-luggage
  source: physics
  sv:
    text: Var packar du tunga verktyg?
    correct: Längst ner i B
    wrong:
      - Längst bak i A
      - Överst i C
      - Ovanpå locket till A
    explanation: Tung last ska ligga lågt och nära mitten. Högt eller långt bak gör den motorcykeln ostadig.
  en:
    text: Where do you pack heavy tools?
    correct: At the bottom of B
    wrong:
      - At the very back of A
      - At the top of C
      - On the lid of A
    explanation: Heavy items belong low and near the middle. High up or far back, they make the motorcycle unstable.

- key: mc-care-heavy-top-box
  learningPoint: luggage
  categories: [motorcycle]
  image: diagrams/mc-care-heavy-top-box
  source: physics
  sv:
    text: Hur påverkas motorcykeln av den här lasten?
    correct: Framhjulet avlastas och kan börja wobbla
    wrong:
      - Framhjulet pressas ner och greppar bättre
      - Tyngdpunkten sänks så att den går stadigare
      - Den blir mindre känslig för sidvind
    explanation: Vikt bakom bakaxeln verkar som en hävstång och lyfter fronten. Flytta det tunga till sidoväskor eller tankväska.
  en:
    text: How does this load affect the motorcycle?
    correct: The front wheel is lightened and may wobble
    wrong:
      - The front wheel is pressed down and grips better
      - The centre of gravity drops, making it steadier
      - It is less sensitive to crosswinds
    explanation: Weight behind the rear axle acts as a lever and lifts the front. Move heavy items to the panniers or a tank bag.

- key: mc-care-uneven-panniers
  learningPoint: luggage
  categories: [motorcycle]
  image: diagrams/mc-care-uneven-panniers
  source: physics
  sv:
    text: Du har packat så här och ligger under maximilasten. Vad bör du göra?
    correct: Fördela vikten jämnt mellan väskorna
    wrong:
      - Sitta lite snett åt vänster för att väga upp
      - Höja trycket i bakdäcket och köra
      - Inget, eftersom maximilasten hålls
    explanation: Ojämn last drar motorcykeln åt ena sidan och gör att den svänger olika åt höger och vänster. Packa om.
  en:
    text: You have packed like this and are below the maximum load. What should you do?
    correct: Share the weight evenly between them
    wrong:
      - Sit slightly to the left to balance it out
      - Raise the rear tyre pressure and go
      - Nothing, since the load is within the limit
    explanation: An uneven load pulls the motorcycle to one side and makes it turn differently left and right. Repack.

- key: mc-care-dangling-strap
  learningPoint: luggage
  categories: [motorcycle]
  image: diagrams/mc-care-loose-strap
  source: physics
  sv:
    text: Vilken är den allvarligaste risken med remmen?
    correct: Den kan fastna och låsa bakhjulet
    wrong:
      - Den kan slita på lacken när den fladdrar
      - Den kan öka luftmotståndet i hög fart
      - Den kan skymma sikten i spegeln
    explanation: En rem som dras in i hjulet eller kedjan kan stoppa hjulet tvärt eller dra med sig packningen. Fäst alla lösa ändar.
  en:
    text: What is the most serious risk from the strap?
    correct: It can catch and lock the rear wheel
    wrong:
      - It can wear away the paint as it flaps about
      - It can add air resistance at high speed
      - It can block the view in the mirror
    explanation: A strap pulled into the wheel or chain can stop the wheel dead or drag the luggage in. Secure every loose end.

- key: mc-care-tank-bag
  learningPoint: luggage
  categories: [motorcycle]
  source: 1998:1276 3 kap. 78 §
  sv:
    text: Vad ska du kontrollera när du har satt på en stor tankväska?
    correct: Att styret går fritt till fullt utslag
    wrong:
      - Att den ligger an mot styret som stöd
      - Att den täcker instrumenten mot regn
      - Att den är tyngre än sidoväskorna tillsammans
    explanation: Lasten får inte hindra manövreringen. En väska som tar i styret märks först i en snäv sväng, och då kan du välta.
  en:
    text: What must you check after fitting a large tank bag?
    correct: That the bars move freely to full lock
    wrong:
      - That it rests against the bars for support
      - That it shields the instruments from rain
      - That it is heavier than both panniers together
    explanation: The load must not hinder your control. A bag that fouls the bars is first noticed in a tight turn, and then you may fall.

- key: mc-care-soft-panniers
  learningPoint: luggage
  categories: [motorcycle]
  source: physics
  sv:
    text: Dina mjuka sidoväskor hänger strax ovanför ljuddämparen. Vad är risken?
    correct: De kan sjunka ner och smälta eller ta eld
    wrong:
      - De kan kyla avgaserna så att motorn stannar
      - De kan göra avgasljudet för högt
      - De kan ge motorn för lite luft
    explanation: Mjuka väskor sätter sig under färden, och ljuddämparen blir mycket het. Se till att avståndet räcker även med last och gupp.
  en:
    text: Your soft panniers hang just above the silencer. What is the risk?
    correct: They may sag and melt or catch fire
    wrong:
      - They may cool the exhaust and stall the engine
      - They may make the exhaust too loud
      - They may starve the engine of air
    explanation: Soft bags settle as you ride, and the silencer gets very hot. Make sure that the gap is enough even with a load and bumps.

- key: mc-care-heavy-steering
  learningPoint: tyres
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Motorcykeln känns ovanligt tung att svänga med i dag. Vad kontrollerar du först?
    correct: Framdäckets lufttryck
    wrong:
      - Kedjans smörjning och spel
      - Motorns oljenivå och färg
      - Bromsvätskans nivå fram
    explanation: Ett mjukt framdäck får större kontaktyta och gör styrningen trög. Det kan vara en pyspunka, så mät innan du kör vidare.
  en:
    text: The motorcycle feels unusually heavy to turn today. What do you check first?
    correct: The front tyre pressure
    wrong:
      - The chain's lubrication and slack
      - The engine oil level and colour
      - The front brake fluid level
    explanation: A soft front tyre has a larger contact patch and makes the steering sluggish. It may be a slow puncture, so measure before riding on.

- key: mc-care-squared-tyre
  learningPoint: tyres
  categories: [motorcycle]
  image: diagrams/mc-care-tyre-profiles
  source: vehicle technology
  sv:
    text: Bakdäcket har slitits från form A till form B. Hur märks det?
    correct: Motorcykeln tippar ojämnt in i kurvor
    wrong:
      - Motorcykeln svänger lättare och jämnare
      - Greppet i regn har blivit bättre
      - Det märks enbart på förbrukningen
    explanation: När du lutar rullar däcket över en kant där kontaktytan är liten. Det slitna mittpartiet leder dessutom undan vatten sämre.
  en:
    text: The rear tyre has worn from shape A to shape B. How does it show?
    correct: The motorcycle tips unevenly into bends
    wrong:
      - The motorcycle turns more easily and evenly
      - Grip in the rain has improved
      - It shows only in fuel consumption
    explanation: As you lean, the tyre rolls over an edge where the contact patch is small. The worn centre also drains water less well.

- key: mc-care-new-tyres
  learningPoint: tyres
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Du hämtar motorcykeln med helt nya däck. Hur kör du de första milen?
    correct: Mjukt, med gradvis ökad lutning
    wrong:
      - Med kraftig lutning så att hela ytan slits in
      - Som vanligt, eftersom nya däck greppar bäst
      - Med halva lufttrycket
    explanation: Ett nytt däck har en slät yta som kan vara hal tills den har ruggats upp. Öka belastningen lite i taget.
  en:
    text: You collect your motorcycle with brand-new tyres. How do you ride at first?
    correct: Gently, building up the lean gradually
    wrong:
      - With steep lean to scrub in the whole surface
      - As usual, since new tyres grip best
      - With half the usual pressure
    explanation: A new tyre has a smooth surface that can be slippery until it has been roughened. Increase the load a little at a time.

- key: mc-care-looks-inflated
  learningPoint: tyres
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Däcken ser fulla ut och känns hårda när du trycker med tummen. Vad vet du om trycket?
    correct: Inget säkert förrän jag mäter
    wrong:
      - Att det är rätt för körning utan last
      - Att det är något för högt
      - Att det räcker till nästa service
    explanation: Ett mc-däck har så styv stomme att det kan kännas hårt med alldeles för lite luft. Bara en mätare ger besked.
  en:
    text: The tyres look full and feel hard when you press with your thumb. What do you know about the pressure?
    correct: Nothing certain until I measure
    wrong:
      - That it is right for riding unloaded
      - That it is slightly too high
      - That it will do until the next service
    explanation: A motorcycle tyre's casing is so stiff that it can feel hard with far too little air. Only a gauge will tell.

- key: mc-care-measure-slack
  learningPoint: drive
  categories: [motorcycle]
  free: true
  image: diagrams/mc-care-chain-points
  source: vehicle technology
  sv:
    text: Var mäter du kedjans spel?
    correct: Vid B
    wrong:
      - Vid A
      - Vid C
    explanation: Spelet är störst mitt mellan dreven, och det är där instruktionsbokens mått gäller. Vid dreven hålls kedjan fast av kuggarna.
  en:
    text: Where do you measure the chain's slack?
    correct: At B
    wrong:
      - At A
      - At C
    explanation: The slack is greatest midway between the sprockets, which is where the handbook's figure applies. At the sprockets the teeth hold the chain.

- key: mc-care-slack-chain
  learningPoint: drive
  categories: [motorcycle]
  image: diagrams/mc-care-chain-loose
  source: vehicle technology
  sv:
    text: Kedjan hänger så här. Varför ska du inte köra?
    correct: Den kan hoppa av och låsa bakhjulet
    wrong:
      - Den gör att bakbromsen ligger an hela tiden
      - Den hindrar fjädringen från att röra sig
      - Den får kopplingen att slira
    explanation: En slak kedja kan klättra av drevet och kilas fast. Det är en för hårt spänd kedja som hindrar fjädringen.
  en:
    text: The chain hangs like this. Why should you not ride?
    correct: It can jump off and lock the rear wheel
    wrong:
      - It makes the rear brake drag all of the time
      - It stops the suspension from moving
      - It makes the clutch slip
    explanation: A slack chain can climb off the sprocket and jam. It is an overtight chain that restricts the suspension.

- key: mc-care-tight-chain
  learningPoint: drive
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Varför ska kedjan inte spännas så att den är helt stram?
    correct: Den sträcks mer när fjädringen trycks ihop
    wrong:
      - Den krymper när den blir varm av körningen
      - Den går då inte längre att smörja
      - Den ger då för hög toppfart
    explanation: Avståndet mellan dreven ändras när svingen rör sig. Utan spel belastas kedja och lager så hårt att de kan gå sönder.
  en:
    text: Why should the chain not be adjusted until it is completely taut?
    correct: It tightens more as the suspension compresses
    wrong:
      - It shrinks when it gets hot from riding
      - It can then no longer be lubricated
      - It then gives too high a top speed
    explanation: The distance between the sprockets changes as the swingarm moves. Without slack, the chain and bearings are loaded so hard that they may fail.

- key: mc-care-hooked-teeth
  learningPoint: drive
  categories: [motorcycle]
  image: diagrams/mc-care-sprockets
  source: vehicle technology
  sv:
    text: Ditt bakdrev ser ut som B. Ett nytt ser ut som A. Vad behövs?
    correct: Byte av både kedja och drev
    wrong:
      - En ny kedja på de gamla dreven
      - Hårdare spänning av kedjan
      - Ett tjockare smörjmedel på kuggarna
    explanation: Spetsiga, krokiga kuggar är utslitna. Delarna slits ihop, så gamla drev förstör snabbt en ny kedja.
  en:
    text: Your rear sprocket looks like B. A new one looks like A. What is needed?
    correct: Replacing both chain and sprockets
    wrong:
      - A new chain fitted on the old sprockets
      - Tightening the chain further
      - A thicker lubricant on the teeth
    explanation: Pointed, hooked teeth are worn out. The parts wear together, so old sprockets quickly ruin a new chain.

- key: mc-care-alignment-marks
  learningPoint: drive
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Efter en kedjejustering står märkena olika på svingens två sidor. Vad innebär det?
    correct: Bakhjulet sitter snett
    wrong:
      - Kedjan är ojämnt smord
      - Fjäderns förspänning är fel
      - Däcket har för lågt tryck
    explanation: Hjulen spårar då inte. Motorcykeln kan dra åt sidan, och kedja och däck slits fort. Justera tills märkena står lika.
  en:
    text: After a chain adjustment, the marks differ on the two sides of the swingarm. What does this mean?
    correct: The rear wheel is crooked
    wrong:
      - The chain is unevenly lubricated
      - The spring preload is wrong
      - The tyre pressure is too low
    explanation: The wheels are then out of line. The motorcycle may pull sideways, and chain and tyre wear fast. Adjust until the marks match.

- key: mc-care-lubricating
  learningPoint: drive
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Motorcykeln står på centralstödet och du ska göra rent kedjan. Hur för du den runt?
    correct: Snurrar hjulet för hand med motorn avstängd
    wrong:
      - Låter motorn gå på tomgång med ettan i
      - Låter en vän gasa försiktigt på tvåan
      - Trycker på startknappen med en växel i
    explanation: En kedja som drivs av motorn kan dra in trasan och fingrarna i drevet. Det går fort även på tomgång.
  en:
    text: The motorcycle is on its centre stand and you are going to clean the chain. How do you move it round?
    correct: Turn the wheel by hand with the engine off
    wrong:
      - Let the engine idle in first gear
      - Have a friend rev it gently in second
      - Press the starter button while in gear
    explanation: A chain driven by the engine can pull the rag and your fingers into the sprocket. It happens fast even at idle.

- key: mc-care-two-switches
  learningPoint: brakes
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Bromsljuset tänds när du klämmer handtaget. Är kontrollen av bromsljuset klar?
    correct: Nej, pedalen ska provas för sig
    wrong:
      - Ja, båda bromsarna har samma kontakt
      - Nej, kopplingen ska också tända det
      - Ja, om baklyktan lyser samtidigt
    explanation: Handtaget och pedalen har var sin kontakt. Den ena kan vara trasig fast den andra fungerar.
  en:
    text: The brake light comes on when you squeeze the lever. Is the brake light check complete?
    correct: No, the pedal must be tested too
    wrong:
      - Yes, both brakes share the same switch
      - No, the clutch should light it as well
      - Yes, if the rear light is on as well
    explanation: The lever and the pedal each have a switch. One can be faulty while the other works.

- key: mc-care-pad-thickness
  learningPoint: brakes
  categories: [motorcycle]
  image: diagrams/mc-care-pads
  source: vehicle technology
  sv:
    text: A visar ett nytt bromsbelägg. Ditt ser ut som B, men bromsen tar bra. Vad gör du?
    correct: Byter beläggen innan jag kör vidare
    wrong:
      - Väntar tills det börjar skrapa
      - Fyller på mer bromsvätska
      - Använder den andra bromsen mer
    explanation: Nästan allt friktionsmaterial är borta. När det skrapar går metall redan mot skivan, och bromsen är då kraftigt försämrad.
  en:
    text: A shows a new brake pad. Yours looks like B, but the brake works well. What do you do?
    correct: Replace the pads before riding any more
    wrong:
      - Wait until it starts to scrape
      - Add some more brake fluid
      - Use the other brake more
    explanation: Almost all the friction material is gone. By the time it scrapes, metal is already on the disc and the brake is badly impaired.

- key: mc-care-cracked-hose
  learningPoint: brakes
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: En bromsslang har sprickor och är fuktig vid anslutningen. Vad gäller?
    correct: Den ska bytas innan jag kör
    wrong:
      - Den kan tejpas fram till nästa service
      - Den duger så länge nivån är över MIN
      - Den behöver bara torkas av och smörjas
    explanation: Fukten tyder på en läcka, och slangen kan brista när trycket är som högst, alltså vid en nödbromsning.
  en:
    text: A brake hose is cracked and damp at its union. What applies?
    correct: It must be replaced before I ride
    wrong:
      - It can be taped until the next service
      - It will do while the level is above MIN
      - It only needs wiping off and greasing
    explanation: The dampness suggests a leak, and the hose may burst when the pressure is highest, that is, in an emergency stop.

- key: mc-care-click-when-rocking
  learningPoint: bearings
  categories: [motorcycle]
  image: diagrams/mc-care-rocking
  source: vehicle technology
  sv:
    text: Du håller frambromsen, gungar motorcykeln och känner ett glapp vid ringen. Vad är troligen fel?
    correct: Styrlagret
    wrong:
      - Svinglagret
      - Kedjespänningen
      - Bakhjulets lager
    explanation: Styrlagret sitter där framgaffeln möter ramen. Glapp där kan ge wobbling och ska åtgärdas. Svinglagret sitter bakom motorn.
  en:
    text: You hold the front brake, rock the motorcycle and feel play at the ring. What is probably at fault?
    correct: The steering bearings
    wrong:
      - The swingarm bearings
      - The chain tension
      - The rear wheel bearings
    explanation: The steering bearings are where the fork meets the frame. Play there can cause wobble and must be fixed. The swingarm bearings are behind the engine.

- key: mc-care-wheel-bearing-test
  learningPoint: bearings
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Hur kontrollerar du ett hjullager?
    correct: Vickar det avlastade hjulet i sidled
    wrong:
      - Trycker ner sadeln och släpper den snabbt
      - Mäter mönsterdjupet runt hela däcket
      - Klämmer bromshandtaget i botten
    explanation: Ett helt lager har inget kännbart glapp och snurrar tyst. Att trycka på sadeln provar fjädringen.
  en:
    text: How do you check a wheel bearing?
    correct: Rock the unloaded wheel sideways
    wrong:
      - Press the seat down and release it quickly
      - Measure the tread all round the tyre
      - Squeeze the brake lever fully
    explanation: A sound bearing has no play that you can feel and turns quietly. Pressing the seat tests the suspension.

- key: mc-care-oily-fork
  learningPoint: bearings
  categories: [motorcycle]
  image: diagrams/mc-care-fork-leak
  source: vehicle technology
  sv:
    text: Du hittar olja där bilden visar. Vilka två saker kan påverkas?
    correct: Dämpningen och frambromsen
    wrong:
      - Kopplingen och växellådan
      - Motorns smörjning och kylning
      - Kedjan och bakhjulets broms
    explanation: Oljan kommer från en otät gaffel, inte från motorn. Dämpningen blir sämre, och oljan kan rinna ner på bromsskivan.
  en:
    text: You find oil where the picture shows. Which two things can be affected?
    correct: The damping and the front brake
    wrong:
      - The clutch and the gearbox
      - Engine lubrication and engine cooling
      - The chain and the rear brake
    explanation: The oil comes from a leaking fork, not the engine. Damping gets worse, and the oil can run down onto the brake disc.

- key: mc-care-revs-rise-at-lock
  learningPoint: controls
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Varvtalet stiger när du vrider styret fullt åt sidan på tomgång. Vad tyder det på?
    correct: Gasvajern är för spänd eller ligger fel
    wrong:
      - Generatorn laddar mer när styret vrids
      - Det är en inbyggd hjälp vid vändning
      - Styrlagret är för hårt åtdraget i ramen
    explanation: Styrets läge ska inte påverka gasen. Felet kan ge ett oväntat gaspådrag mitt i en snäv sväng och ska rättas till.
  en:
    text: The revs rise when you turn the bars to full lock at idle. What does this suggest?
    correct: The throttle cable is too tight or misrouted
    wrong:
      - The alternator charges more as the bars turn
      - It is a built-in aid for U-turns
      - The steering bearings are done up too tightly
    explanation: The position of the bars should not affect the throttle. The fault can cause unexpected acceleration in a tight turn and must be corrected.

- key: mc-care-stalls-in-first
  learningPoint: controls
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Motorn går i friläge men stannar direkt när du lägger i ettan, trots att kopplingen är inne. Vad kontrollerar du först?
    correct: Om sidostödet är nere
    wrong:
      - Om nödstoppet står i stoppläge
      - Om bensinen har tagit slut
      - Om kedjan är för slak
    explanation: En brytare stoppar motorn så att du inte kör iväg med stödet nere. Med nödstoppet i stoppläge hade motorn inte gått alls.
  en:
    text: The engine runs in neutral but stops as soon as you select first, although the clutch is in. What do you check first?
    correct: Whether the side stand is down
    wrong:
      - Whether the kill switch is set to stop
      - Whether the petrol has run out
      - Whether the chain is too slack
    explanation: A switch stops the engine so that you cannot ride off with the stand down. With the kill switch set to stop, the engine would not have run at all.

- key: mc-care-sight-glass
  learningPoint: controls
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Du ser ingen olja i nivåglaset när motorcykeln står på sidostödet. Vad gör du först?
    correct: Läser av igen med motorcykeln upprätt
    wrong:
      - Fyller på tills glaset är fullt där den står
      - Startar och ser om oljelampan slocknar
      - Tappar ur oljan och mäter mängden
    explanation: När motorcykeln lutar rinner oljan åt ena sidan. Fyller du på i det läget kan det bli alldeles för mycket.
  en:
    text: You see no oil in the sight glass with the motorcycle on its side stand. What do you do first?
    correct: Read it again with the motorcycle upright
    wrong:
      - Top up until the glass is full where it stands
      - Start up and see if the oil light goes out
      - Drain the oil and measure it
    explanation: When the motorcycle leans, the oil runs to one side. Topping up in that position can badly overfill it.
