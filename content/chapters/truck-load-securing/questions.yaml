- key: truck-load-loaded-by-others
  learningPoint: duty
  categories: [truck]
  source: 1998:1276 3 kap. 80 §
  sv:
    text: Terminalpersonalen har lastat din bil. Du ser att två pallar står helt osäkrade, men får höra att det är bråttom. Vad gäller?
    correct: Jag ska se till att pallarna säkras innan jag kör
    wrong:
      - Jag får köra, eftersom den som lastar har hela ansvaret
      - Jag får köra om bristen antecknas på fraktsedeln
      - Jag får köra om jag håller högst 50 km/h
    explanation: Du får inte köra med last som kan orsaka fara, vem som än har lastat. Varken en anteckning eller låg fart håller fast pallarna vid en nödbromsning.
  en:
    text: The terminal staff have loaded your truck. You see that two pallets are completely unsecured, but are told to hurry. What applies?
    correct: I must make sure the pallets are secured before I drive
    wrong:
      - I may drive, since the loader bears all the responsibility
      - I may drive if the defect is noted on the consignment note
      - I may drive if I keep to 50 km/h or less
    explanation: You may not drive with a load that can cause danger, whoever loaded it. Neither a note nor low speed holds the pallets in an emergency stop.

- key: truck-load-dusty-load
  learningPoint: duty
  categories: [truck]
  source: 1998:1276 3 kap. 80 §
  sv:
    text: Du ska köra torrt spån på ett öppet flak. Lasten når inte över lämmarna, men den virvlar upp i fartvinden. Vad krävs?
    correct: Att lasten täcks över
    wrong:
      - Inget mer, eftersom lasten är lägre än lämmarna
      - Att jag varnar med varningsblinkers
      - Att jag undviker tättbebyggt område
    explanation: Last får inte falla av eller damma störande, och den ska täckas när det behövs. Det gäller på alla vägar, oavsett hur höga lämmarna är.
  en:
    text: You are to carry dry sawdust in an open body. The load is below the top of the sides, but the airflow whips it up. What is required?
    correct: The load must be covered
    wrong:
      - Nothing more, since the load is lower than the sides
      - I must warn others with the hazard lights
      - I must avoid built-up areas
    explanation: A load may not fall off or raise troublesome dust, and must be covered when necessary. This applies on all roads, however high the sides are.

- key: truck-load-loose-strap-end
  learningPoint: duty
  categories: [truck]
  source: 1998:1276 3 kap. 81 §
  sv:
    text: I spegeln ser du att änden på ett spännband fladdrar utanför flaket. Lasten sitter fast. Vad gör du?
    correct: Stannar på en lämplig plats och fäster änden
    wrong:
      - Fortsätter, så länge änden inte släpar i marken
      - Fortsätter, eftersom lasten är säkrad
      - Sänker farten och fäster den vid slutmålet
    explanation: Band, rep och presenningar får varken hänga lösa utanför fordonet eller släpa i marken. En lös ände kan träffa en cyklist eller fastna i ett hjul.
  en:
    text: In the mirror you see the end of a strap flapping outside the platform. The load is secure. What do you do?
    correct: Stop in a suitable place and fasten the end
    wrong:
      - Continue, as long as the end does not drag on the ground
      - Continue, since the load is secured
      - Slow down and fasten it at the destination
    explanation: Straps, ropes and tarpaulins may neither hang loose outside the vehicle nor drag on the ground. A loose end can hit a cyclist or catch in a wheel.

- key: truck-load-force-forwards
  learningPoint: forces
  categories: [truck]
  free: true
  image: diagrams/truck-crate-five-tonnes
  source: TSFS 2017:25
  sv:
    text: Hur stor kraft framåt ska säkringen av lådan på bilden minst hålla emot, uttryckt som vikt?
    correct: 4 ton
    wrong:
      - 2,5 ton
      - 5 ton
      - 8 ton
    explanation: Framåt ska säkringen klara 80 procent av lastens vikt, och 0,8 gånger 5 ton är 4 ton. 2,5 ton gäller åt sidorna och bakåt.
  en:
    text: What forward force must the securing of the crate in the picture at least resist, expressed as a weight?
    correct: 4 tonnes
    wrong:
      - 2.5 tonnes
      - 5 tonnes
      - 8 tonnes
    explanation: Forwards, the securing must hold 80 per cent of the load's weight, and 0.8 times 5 tonnes is 4 tonnes. 2.5 tonnes applies sideways and backwards.

- key: truck-load-other-directions
  learningPoint: forces
  categories: [truck]
  source: TSFS 2017:25
  sv:
    text: En pall står tätt mot en tillräckligt stark framstam. Vad krävs av säkringen i övriga riktningar?
    correct: Halva lastens vikt både åt sidorna och bakåt
    wrong:
      - Halva lastens vikt åt sidorna, men inget bakåt
      - En fjärdedel av lastens vikt åt sidorna och bakåt
      - Hela lastens vikt åt sidorna och halva bakåt
    explanation: Åt sidorna och bakåt ska säkringen klara 50 procent av vikten. Kraften bakåt uppstår till exempel när du startar i en backe eller bromsar under backning.
  en:
    text: A pallet stands tight against a sufficiently strong headboard. What must the securing hold in the other directions?
    correct: Half the load's weight both sideways and backwards
    wrong:
      - Half the load's weight sideways, but nothing backwards
      - A quarter of the load's weight sideways and backwards
      - The full weight sideways and half backwards
    explanation: Sideways and backwards, the securing must hold 50 per cent of the weight. A backward force arises when you start on a hill or brake while reversing, for example.

- key: truck-load-heavy-stays-put
  learningPoint: friction
  categories: [truck]
  free: true
  source: physics
  sv:
    text: En kollega säger att ett betongblock på 6 ton är så tungt att det inte behöver säkras. Stämmer det?
    correct: Nej, ett tungt block börjar glida vid samma inbromsning som ett lätt
    wrong:
      - Ja, friktionen räcker när godset väger mer än ett par ton
      - Ja, om sträckan är kort och farten högst 50 km/h
      - Nej, men det behöver bara säkras i sidled
    explanation: Både friktionen och kraften som vill flytta lasten växer i takt med vikten. Tyngden håller alltså inte kvar blocket, men gör skadorna större.
  en:
    text: A colleague says that a 6-tonne concrete block is so heavy that it needs no securing. Is that right?
    correct: No, a heavy block starts to slide under the same braking as a light one
    wrong:
      - Yes, friction is enough when goods weigh over a couple of tonnes
      - Yes, if the trip is short and the speed at most 50 km/h
      - No, but it only needs securing sideways
    explanation: Both the friction and the force trying to move the load grow in step with the weight. So weight does not keep the block in place, but it makes the damage worse.

- key: truck-load-frosty-platform
  learningPoint: friction
  categories: [truck]
  source: physics
  sv:
    text: Du brukar säkra en viss last med fyra överfallssurrningar. I dag är flaket täckt av frost. Vad innebär det?
    correct: Friktionen är lägre, så samma säkring kanske inte räcker
    wrong:
      - Lasten fryser fast, så färre band räcker
      - Inget, så länge banden är lika hårt spända
      - Lasten tippar lättare men glider mindre
    explanation: Överfallssurrning bygger helt på friktion. Ta bort frosten, och komplettera med friktionsmattor, förstängning eller fler band.
  en:
    text: You usually secure a certain load with four top-over lashings. Today the platform is covered in frost. What does that mean?
    correct: Friction is lower, so the same securing may not be enough
    wrong:
      - The load freezes in place, so fewer straps will do
      - Nothing, as long as the straps are just as tight
      - The load tips more easily but slides less
    explanation: Top-over lashing depends entirely on friction. Remove the frost, and add friction mats, blocking or more straps.

- key: truck-load-steel-on-steel
  learningPoint: friction
  categories: [truck]
  source: physics
  sv:
    text: Du ska överfallssurra en stållåda på ett flak av stålplåt. Vad minskar antalet band som behövs för att hindra glidning?
    correct: Friktionsmattor under lådan
    wrong:
      - En plastfolie under lådan
      - En presenning över lådan
      - Längre band med flackare vinkel
    explanation: Stål mot stål har låg friktion. Gummimattor höjer den kraftigt, så att varje band gör större nytta. Flackare band pressar i stället ner lasten sämre.
  en:
    text: You are going to secure a steel crate on a steel platform with top-over lashings. What reduces the number of straps needed to stop it sliding?
    correct: Friction mats under the crate
    wrong:
      - Plastic film under the crate
      - A tarpaulin over the crate
      - Longer straps at a shallower angle
    explanation: Steel on steel has low friction. Rubber mats raise it greatly, so that each strap does more. Shallower straps press the load down less.

- key: truck-load-gap-to-headboard
  learningPoint: blocking
  categories: [truck]
  image: diagrams/truck-gap-to-headboard
  source: physics; TSFS 2017:25
  sv:
    text: Lådan måste stå där den står för att axeltrycken ska bli rätt. Hur kan du ändå använda framstammen för att säkra den?
    correct: Jag fyller tomrummet med pallar eller reglar
    wrong:
      - Jag behöver inte göra något, eftersom framstammen fångar lådan
      - Jag lägger en presenning över tomrummet
      - Jag sätter en kloss bakom lådan
    explanation: Förstängning fungerar bara när lasten har stöd hela vägen fram. Får lådan glida först träffar den framstammen med mycket större kraft.
  en:
    text: The crate has to stay where it is for the axle loads to be right. How can you still use the headboard to secure it?
    correct: I fill the gap with pallets or timber
    wrong:
      - I need do nothing, since the headboard will catch the crate
      - I put a tarpaulin over the gap
      - I put a chock behind the crate
    explanation: Blocking works only when the load is supported all the way forward. If the crate can slide first, it hits the headboard with far greater force.

- key: truck-load-curtain-side
  learningPoint: blocking
  categories: [truck]
  source: TSFS 2017:25
  sv:
    text: Din bil har ett vanligt kapell utan intyg om hållfasthet. Tunga pallar står intill kapellsidan. Är de säkrade i sidled?
    correct: Nej, kapellet räknas bara som väderskydd
    wrong:
      - Ja, om alla kapellets spännen är åtdragna
      - Ja, om pallarna står tätt mot duken
      - Ja, om pallarna är inplastade
    explanation: En vanlig kapellduk ger efter och kan rivas upp. Du får räkna med sidorna bara om påbyggnaden är byggd och godkänd för det.
  en:
    text: Your truck has ordinary tarpaulin sides with no strength certificate. Heavy pallets stand next to one side. Are they secured sideways?
    correct: No, the tarpaulin counts only as weather protection
    wrong:
      - Yes, if all the tarpaulin's buckles are tight
      - Yes, if the pallets stand tight against the fabric
      - Yes, if the pallets are wrapped in plastic
    explanation: Ordinary tarpaulin gives way and can tear. You may count on the sides only if the body is built and certified for it.

- key: truck-load-empty-container
  learningPoint: blocking
  categories: [truck]
  source: TSFS 2017:25
  sv:
    text: Du ska köra en tom container på en bil med fyra containerlås. Hur säkrar du den?
    correct: Jag stänger alla fyra låsen
    wrong:
      - Jag stänger två lås diagonalt
      - Jag ställer den på låstapparna utan att vrida dem
      - Jag lägger ett spännband över mitten
    explanation: Alla lås ska vara stängda och säkrade. En tom container kan lyftas av tapparna av sidvind eller ett gupp.
  en:
    text: You are to carry an empty container on a truck with four twist locks. How do you secure it?
    correct: I close all four locks
    wrong:
      - I close two locks diagonally
      - I set it on the lock pins without turning them
      - I put one strap over the middle
    explanation: All the locks must be closed and secured. An empty container can be lifted off the pins by side wind or a bump.

- key: truck-load-top-over-principle
  learningPoint: lashing-methods
  categories: [truck]
  image: diagrams/truck-lashing-top-over
  source: physics
  sv:
    text: Hur hindrar surrningen på bilden lasten från att glida?
    correct: Den pressar lasten mot flaket så att friktionen ökar
    wrong:
      - Den drar lasten mot framstammen
      - Den sänker lastens tyngdpunkt
      - Den tar upp hela bromskraften direkt i bandet
    explanation: En överfallssurrning verkar genom att öka trycket mot flaket. Därför måste bandet vara hårt spänt och underlaget ge bra friktion.
  en:
    text: How does the lashing in the picture stop the load sliding?
    correct: It presses the load onto the platform, increasing friction
    wrong:
      - It pulls the load against the headboard
      - It lowers the load's centre of gravity
      - It takes the whole braking force directly in the strap
    explanation: A top-over lashing works by increasing the pressure on the platform. The strap must therefore be tight and the surface must give good friction.

- key: truck-load-loop-direction
  learningPoint: lashing-methods
  categories: [truck]
  image: diagrams/truck-lashing-loop
  source: physics
  sv:
    text: Bilden visar ett rör bakifrån, säkrat med loopsurrningar. I vilken riktning behöver du säkra röret på något annat sätt?
    correct: Framåt och bakåt
    wrong:
      - Åt höger
      - Åt vänster
      - Åt båda sidorna
    explanation: Ett par loopsurrningar håller lasten i sidled, ett band åt varje håll. I längdled kan röret glida ur looparna, så där behövs till exempel förstängning.
  en:
    text: The picture shows a pipe from behind, secured with loop lashings. In which direction do you need to secure the pipe in some other way?
    correct: Forwards and backwards
    wrong:
      - To the right
      - To the left
      - To both sides
    explanation: A pair of loop lashings holds the load sideways, one strap in each direction. Lengthways the pipe can slide out of the loops, so blocking, for example, is needed there.

- key: truck-load-spring-lashing
  learningPoint: lashing-methods
  categories: [truck]
  image: diagrams/truck-lashing-spring
  source: physics
  sv:
    text: När gör surrningen på bilden störst nytta?
    correct: När jag bromsar hårt under körning framåt
    wrong:
      - När jag startar i en brant uppförsbacke
      - När jag kör genom en skarp vänsterkurva
      - När jag backar och stöter emot lastkajen
    explanation: Grimman ligger runt lastens främre kant och är fäst längre bak, så den håller emot framåt. Vid start i backe vill lasten bakåt, och då slaknar den.
  en:
    text: When is the lashing in the picture most useful?
    correct: When I brake hard while driving forwards
    wrong:
      - When I move off on a steep uphill slope
      - When I drive through a sharp left-hand bend
      - When I reverse and bump the loading dock
    explanation: The spring lashing passes round the load's front edge and is fixed further back, so it stops forward movement. On a hill start the load wants to move back, and it goes slack.

- key: truck-load-machine-lashing
  learningPoint: lashing-methods
  categories: [truck]
  source: TSFS 2017:25
  sv:
    text: Du ska transportera en hjullastare på 8 ton som har egna surrningsöglor. Vilken säkring är lämpligast?
    correct: Rak surrning med kättingar åt fyra håll
    wrong:
      - Två överfallssurrningar över hyttaket
      - Maskinens parkeringsbroms och nedsänkt skopa
      - En kätting från maskinens front till framstammen
    explanation: Rak surrning från maskinens öglor håller emot direkt i alla riktningar. Parkeringsbromsen ska också vara åtdragen, men den hindrar inte maskinen från att glida.
  en:
    text: You are to carry an 8-tonne wheel loader that has its own lashing eyes. Which securing is most suitable?
    correct: Direct lashing with chains in four directions
    wrong:
      - Two top-over lashings across the cab roof
      - The machine's parking brake and a lowered bucket
      - One chain from the machine's front to the headboard
    explanation: Direct lashing from the machine's eyes holds in every direction. The parking brake should be on too, but it does not stop the machine sliding.

- key: truck-load-strap-angle
  learningPoint: lashing-angle
  categories: [truck]
  image: diagrams/truck-lashing-angles
  source: physics
  sv:
    text: Banden på bilden är lika hårt spända. Vilket pressar lasten hårdast mot flaket?
    correct: Band A
    wrong:
      - Band B
      - De pressar lika hårt
    explanation: Ju brantare bandet går, desto större del av kraften riktas nedåt. Det flacka bandet B drar mest åt sidorna och pressar bara ungefär hälften så hårt.
  en:
    text: The straps in the picture are equally tight. Which presses its load harder onto the platform?
    correct: Strap A
    wrong:
      - Strap B
      - They press equally hard
    explanation: The steeper the strap, the more of its force is directed downwards. The shallow strap B pulls mostly sideways and presses only about half as hard.

- key: truck-load-label-top-over
  learningPoint: equipment
  categories: [truck]
  image: diagrams/truck-strap-label
  source: EN 12195-2
  sv:
    text: Vilket värde på etiketten använder du för att räkna ut hur många överfallssurrningar som behövs?
    correct: STF 400 daN
    wrong:
      - LC 2000 daN
      - SHF 50 daN
      - Summan av LC och STF
    explanation: STF är förspänningen, alltså den kraft som pressar ner lasten. LC visar hur mycket bandet får belastas med och används vid till exempel rak surrning.
  en:
    text: Which value on the label do you use to work out how many top-over lashings are needed?
    correct: STF 400 daN
    wrong:
      - LC 2000 daN
      - SHF 50 daN
      - The sum of LC and STF
    explanation: STF is the tension, the force that presses the load down. LC shows how much the strap may take and is used for direct lashing, for example.

- key: truck-load-weakest-link
  learningPoint: equipment
  categories: [truck]
  source: physics
  sv:
    text: Du gör en rak surrning med en kätting som tål 4 000 daN. Fästet i flaket tål 2 000 daN och öglan på lasten 3 000 daN. Hur mycket får surrningen belastas med?
    correct: 2 000 daN
    wrong:
      - 3 000 daN
      - 4 000 daN
      - 9 000 daN
    explanation: Samma kraft går genom alla delarna, så den svagaste avgör. En starkare kätting hjälper inte om fästet slits loss.
  en:
    text: You make a direct lashing with a chain rated at 4,000 daN. The platform's lashing point takes 2,000 daN and the eye on the load 3,000 daN. How much may the lashing take?
    correct: 2,000 daN
    wrong:
      - 3,000 daN
      - 4,000 daN
      - 9,000 daN
    explanation: The same force passes through every part, so the weakest one decides. A stronger chain is no help if the lashing point is torn out.

- key: truck-load-cut-strap
  learningPoint: equipment
  categories: [truck]
  image: diagrams/truck-strap-cut
  source: EN 12195-2
  sv:
    text: Ett av dina spännband ser ut så här. Vad gör du med det?
    correct: Kasserar det
    wrong:
      - Knyter ihop det förbi skadan
      - Tejpar skadan och använder det
      - Använder det med halva belastningen
    explanation: En reva försvagar bandet, och du kan inte veta hur mycket. En knut försvagar det ytterligare, och tejp bär ingen last.
  en:
    text: One of your straps looks like this. What do you do with it?
    correct: Discard it
    wrong:
      - Knot it to bypass the damage
      - Tape the damage and use it
      - Use it at half the load
    explanation: A cut weakens the strap, and you cannot know by how much. A knot weakens it further, and tape carries no load.

- key: truck-load-edge-protectors
  learningPoint: equipment
  categories: [truck]
  source: EN 12195-2
  sv:
    text: Du ska surra betongplattor med vassa kanter. Vad gör du där bandet går över kanten?
    correct: Lägger ett kantskydd under bandet
    wrong:
      - Tvinnar bandet så att det blir tjockare
      - Spänner lösare så att bandet kan röra sig
      - Placerar spännaren över kanten
    explanation: Kantskyddet hindrar att bandet skärs av och fördelar spännkraften bättre. Ett löst band nöter mer och säkrar sämre.
  en:
    text: You are going to lash concrete slabs with sharp edges. What do you do where the strap crosses the edge?
    correct: Put an edge protector under the strap
    wrong:
      - Twist the strap to make it thicker
      - Tension it less so that the strap can move
      - Place the ratchet over the edge
    explanation: The edge protector stops the strap being cut and spreads the tension better. A loose strap chafes more and secures less.

- key: truck-load-first-recheck
  learningPoint: rechecking
  categories: [truck]
  source: driving technique
  sv:
    text: Du har surrat virkespaket och ska köra 30 mil. När kontrollerar du banden första gången?
    correct: Efter en kort sträcka
    wrong:
      - Vid rasten efter 4,5 timmar
      - När jag känner att lasten rör sig
      - När jag har kört halva vägen
    explanation: Lasten sätter sig redan under de första kilometrarna, och då slaknar banden. När du känner att lasten rör sig är det för sent.
  en:
    text: You have lashed packs of timber and have 300 km to drive. When do you first check the straps?
    correct: After a short distance
    wrong:
      - At the break after 4.5 hours
      - When I feel the load moving
      - When I have driven halfway
    explanation: The load settles within the first few kilometres, and the straps then slacken. By the time you feel the load moving, it is too late.

- key: truck-load-after-part-delivery
  learningPoint: rechecking
  categories: [truck]
  source: 1998:1276 3 kap. 80 §
  sv:
    text: Skåpet var fullt av rullburar som stödde varandra. Du har lossat hälften, och nästa kund finns två kilometer bort. Vad gör du?
    correct: Säkrar burarna som är kvar med bom eller band
    wrong:
      - Låser hjulen på den bakersta buren och kör
      - Kör mjukt, eftersom burarna inte kan falla ur skåpet
      - Sprider ut burarna jämnt över golvet
    explanation: Burarna har förlorat sitt stöd och kan rulla eller välta i första kurvan. Lasten ska vara säkrad på varje delsträcka, också i ett stängt skåp.
  en:
    text: The body was full of roll cages supporting each other. You have unloaded half, and the next customer is two kilometres away. What do you do?
    correct: Secure the remaining cages with a bar or straps
    wrong:
      - Lock the wheels of the rearmost cage and drive
      - Drive gently, since the cages cannot fall out
      - Spread the cages evenly over the floor
    explanation: The cages have lost their support and can roll or tip in the first bend. The load must be secured on every leg, even in a closed body.

- key: truck-load-tall-crate
  learningPoint: tipping-load
  categories: [truck]
  image: diagrams/truck-tall-and-low-crate
  source: physics
  sv:
    text: Båda lådorna är jämnt fyllda och har låga klossar som hindrar glidning. Vilken risk finns kvar vid en hård inbromsning?
    correct: Att låda A tippar framåt
    wrong:
      - Att låda B tippar framåt
      - Att båda lådorna tippar bakåt
      - Ingen, eftersom klossarna håller dem
    explanation: Låda A är hög och smal och kan tippa över klossen. Den behöver stöd eller surrning högt upp. Låda B är låg och lång och står stadigt.
  en:
    text: Both crates are evenly filled and have low chocks that stop them sliding. What risk remains under hard braking?
    correct: Crate A tipping forwards
    wrong:
      - Crate B tipping forwards
      - Both crates tipping backwards
      - None, since the chocks hold them
    explanation: Crate A is tall and narrow and can tip over the chock. It needs support or lashing high up. Crate B is low and long and stands firm.

- key: truck-load-which-rolls-first
  learningPoint: rollover
  categories: [truck]
  free: true
  image: diagrams/truck-centre-of-gravity
  source: physics
  sv:
    text: Bilarna väger lika mycket och lasten är väl säkrad. De kör genom samma kurva. Vilken välter vid lägst fart?
    correct: Bil B
    wrong:
      - Bil A
      - De välter vid samma fart
    explanation: Bil B har det tunga godset överst och därför högre tyngdpunkt. Att lasten är säkrad hindrar den från att flytta sig, men inte bilen från att välta.
  en:
    text: The trucks weigh the same and their loads are well secured. They take the same bend. Which rolls over at the lower speed?
    correct: Truck B
    wrong:
      - Truck A
      - They roll over at the same speed
    explanation: Truck B has the heavy goods on top and so a higher centre of gravity. Securing stops the load moving, but does not stop the truck rolling over.

- key: truck-load-roundabout-sway
  learningPoint: rollover
  categories: [truck]
  image: scenes/truck-roundabout-approach
  source: physics
  sv:
    text: Du ska rakt fram genom cirkulationsplatsen med högt lastad bil. Varför är vältrisken stor just här?
    correct: De snabba bytena av riktning får bilen att gunga i sidled
    wrong:
      - Den låga farten ger däcken sämre sidogrepp
      - Differentialen låser sig i snäva svängar
      - Tyngdpunkten höjs när jag växlar ner
    explanation: Du svänger höger, vänster och höger tätt efter varandra. Krängningarna kan förstärka varandra, så att bilen välter redan i måttlig fart.
  en:
    text: You are going straight on through the roundabout with a high load. Why is the rollover risk high just here?
    correct: The quick changes of direction make the truck sway
    wrong:
      - The low speed gives the tyres less side grip
      - The differential locks in tight turns
      - The centre of gravity rises when I change down
    explanation: You steer right, left and right in quick succession. The body rolls can reinforce each other, so that the truck overturns even at a moderate speed.

- key: truck-load-exit-ramp-dry
  learningPoint: rollover
  categories: [truck]
  source: physics
  sv:
    text: Du kör för fort in i en snäv motorvägsavfart med hög och tung last. Asfalten är torr. Vad är mest sannolikt?
    correct: Bilen välter utan att först ha sladdat
    wrong:
      - Däcken tjuter och varnar mig i god tid
      - Bilen glider lugnt utåt på alla hjul
      - Lastens tyngd håller bilen kvar i kurvan
    explanation: På torr asfalt har däcken ofta mer grepp än en högt lastad bil tål. Den välter då utan tydlig förvarning, så farten måste vara nere före kurvan.
  en:
    text: You enter a tight motorway exit too fast with a high, heavy load. The asphalt is dry. What is most likely?
    correct: The truck rolls over without skidding first
    wrong:
      - The tyres squeal and warn me in good time
      - The truck slides gently outwards on all wheels
      - The load's weight holds the truck in the bend
    explanation: On dry asphalt the tyres often have more grip than a high-loaded truck can withstand. It then rolls over with no clear warning, so the speed must be down before the bend.

- key: truck-load-hanging-load
  learningPoint: moving-loads
  categories: [truck]
  image: signs/A1-right
  source: physics
  sv:
    text: Du kör kött som hänger i krokar från skåpets tak och närmar dig det här märket. Vad gör lasten i kurvan?
    correct: Svänger ut åt vänster och ökar vältrisken
    wrong:
      - Svänger ut åt höger och håller emot krängningen
      - Hänger stilla, eftersom krokarna sitter fast
      - Svänger framåt och avlastar bakaxeln
    explanation: I en högerkurva pendlar lasten utåt, åt vänster, och drar högt upp i skåpet åt samma håll som bilen kränger. Kör därför saktare än med samma vikt på golvet.
  en:
    text: You are carrying meat hanging from hooks in the roof and approach this sign. What does the load do in the bend?
    correct: Swings left and increases the rollover risk
    wrong:
      - Swings right and counteracts the body roll
      - Hangs still, since the hooks are firmly fixed in place
      - Swings forwards and unloads the rear axle
    explanation: In a right-hand bend the load swings outwards, to the left, and pulls high up in the body the same way as the truck leans. So drive more slowly than with the same weight on the floor.

- key: truck-load-load-on-one-side
  learningPoint: rollover
  categories: [truck]
  image: diagrams/truck-load-off-centre
  source: physics
  sv:
    text: Bilden visar din bil bakifrån. I vilket läge ökar lastens placering vältrisken mest?
    correct: I en vänsterkurva
    wrong:
      - I en högerkurva
      - Vid inbromsning på rak väg
      - Vid start i uppförsbacke
    explanation: I en vänsterkurva kränger bilen åt höger. Där ligger tyngdpunkten redan nära hjulen, så det krävs mindre kraft för att välta bilen.
  en:
    text: The picture shows your truck from behind. When does the load's position increase the rollover risk most?
    correct: In a left-hand bend
    wrong:
      - In a right-hand bend
      - When braking on a straight road
      - When moving off uphill
    explanation: In a left-hand bend the truck leans to the right. The centre of gravity is already near the wheels on that side, so less force is needed to overturn it.

- key: truck-load-tank-surge
  learningPoint: moving-loads
  categories: [truck]
  image: diagrams/truck-tank-levels
  source: physics
  sv:
    text: Tankarna saknar skvalpskott. I vilken av dem kan vätskans rörelser störa körningen mest?
    correct: Tank B
    wrong:
      - Tank A
      - Tank C
      - Lika mycket i alla
    explanation: I den halvfulla tanken finns både mycket vätska och plats för den att röra sig. I den fulla kan vätskan knappt flytta sig, och i den nästan tomma väger den lite.
  en:
    text: The tanks have no baffles. In which of them can the liquid's movement disturb the truck most?
    correct: Tank B
    wrong:
      - Tank A
      - Tank C
      - The same in all three
    explanation: The half-full tank has both a lot of liquid and room for it to move. In the full one the liquid can barely shift, and in the nearly empty one it weighs little.

- key: truck-load-stopping-with-liquid
  learningPoint: moving-loads
  categories: [truck]
  source: physics
  sv:
    text: Du stannar bakom en bil med en delvis fylld tank på flaket. Varför ska du hålla kvar bromsen ordentligt?
    correct: Vätskan fortsätter att skvalpa och kan knuffa bilen framåt
    wrong:
      - Trycket i tanken sjunker annars för fort
      - Bromsarna måste kylas mot skivorna
      - Tyngdpunkten stiger när vätskan lugnar sig
    explanation: Vätskan rör sig fram och tillbaka en stund efter stoppet. När vågen slår i tankens främre gavel kan bilen rycka framåt.
  en:
    text: You stop behind a car with a partly filled tank on board. Why should you keep the brake firmly on?
    correct: The liquid keeps surging and can push the truck forwards
    wrong:
      - The pressure in the tank would otherwise fall too fast
      - The brakes must cool against the discs
      - The centre of gravity rises as the liquid settles
    explanation: The liquid moves back and forth for a while after you stop. When the wave hits the front of the tank, the truck can lurch forwards.

- key: truck-load-rear-projection-day
  learningPoint: projecting-load
  categories: [truck]
  image: diagrams/truck-rear-projection
  source: 1998:1276 3 kap. 82 §
  sv:
    text: Du ska köra lasten på bilden i dagsljus och klart väder. Måste den märkas ut?
    correct: Ja, den skjuter ut mer än 1 meter
    wrong:
      - Nej, gränsen går vid 2 meter
      - Nej, utmärkning krävs bara i mörker
      - Ja, all last bakom flaket ska märkas ut
    explanation: Last som skjuter ut mer än en meter bakom fordonet ska vara tydligt utmärkt även på dagen, till exempel med en flagga.
  en:
    text: You are to carry the load in the picture in daylight and clear weather. Must it be marked?
    correct: Yes, it projects more than 1 metre
    wrong:
      - No, the limit is 2 metres
      - No, marking is required only in the dark
      - Yes, any load beyond the platform must be marked
    explanation: A load that projects more than one metre behind the vehicle must be clearly marked even by day, with a flag for example.

- key: truck-load-front-projection-dark
  learningPoint: projecting-load
  categories: [truck]
  source: 1998:1276 3 kap. 82 §
  sv:
    text: En stolpe skjuter ut 1,5 meter framför lastbilen. Hur ska den främre änden märkas ut i mörker?
    correct: Med vit lykta och vita reflexer
    wrong:
      - Med röd lykta och röda reflexer
      - Med orange lykta och orange reflexer
      - Med en flagga som lyses upp av strålkastarna
    explanation: I mörker ska utskjutande last ha vitt ljus och vita reflexer framåt. Rött används baktill, och en flagga räcker bara i dagsljus.
  en:
    text: A pole projects 1.5 metres in front of the truck. How must its front end be marked in the dark?
    correct: With a white lamp and white reflectors
    wrong:
      - With a red lamp and red reflectors
      - With an orange lamp and orange reflectors
      - With a flag lit by the headlights
    explanation: In the dark a projecting load needs a white light and white reflectors at the front. Red is used at the rear, and a flag is enough only in daylight.

- key: truck-load-opening-doors
  learningPoint: safe-unloading
  categories: [truck]
  source: driving technique
  sv:
    text: Du har gjort en häftig undanmanöver och stannar för att se över lasten i skåpet. Hur öppnar du bakdörrarna?
    correct: En i taget, medan jag står vid sidan
    wrong:
      - Båda samtidigt, så att jag ser hela lasten
      - En i taget, medan jag står mitt bakom och håller emot
      - Snabbt, innan godset hinner sätta sig
    explanation: Gods kan ha vält och ligga an mot dörren. Du kan inte hålla emot en pall, så stå där varken dörren eller godset kan träffa dig.
  en:
    text: You have swerved sharply and stop to inspect the load in the box body. How do you open the rear doors?
    correct: One at a time, standing to the side
    wrong:
      - Both at once, so that I can see the whole load
      - One at a time, standing right behind and bracing them
      - Quickly, before the goods have time to settle
    explanation: Goods may have fallen against the door. You cannot hold back a pallet, so stand where neither the door nor the goods can hit you.

- key: truck-load-tipping-on-slope
  learningPoint: safe-unloading
  categories: [truck]
  source: physics
  sv:
    text: Du ska tippa blöt jord, men marken lutar i sidled och är mjuk. Vad gör du?
    correct: Flyttar bilen till plan och fast mark
    wrong:
      - Tippar snabbt så att flaket är uppe kort tid
      - Tippar med differentialspärren ilagd
      - Höjer flaket helt och rycker loss lasten med bilen
    explanation: När flaket höjs hamnar tyngdpunkten mycket högt, särskilt om blöt jord fastnar. Då räcker en liten lutning för att bilen ska välta.
  en:
    text: You are about to tip wet soil, but the ground slopes sideways and is soft. What do you do?
    correct: Move the truck to firm, level ground
    wrong:
      - Tip quickly so that the body is up only briefly
      - Tip with the differential lock engaged
      - Raise the body fully and jerk the load free with the truck
    explanation: When the body is raised the centre of gravity is very high, especially if wet soil sticks. A slight slope is then enough to overturn the truck.
