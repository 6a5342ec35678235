- key: truck-size-maximum-width
  learningPoint: width
  categories: [truck]
  source: 1998:1276 4 kap. 15 §
  sv:
    text: Hur bred får en lastbil med vanligt pallgods högst vara på allmän väg, lasten inräknad?
    correct: 2,60 meter
    wrong:
      - 2,40 meter
      - 2,50 meter
      - 3,10 meter
    explanation: Gränsen är 2,60 meter på vägar som inte är enskilda. Större bredd kan tillåtas för odelbar last, men då gäller särskilda villkor.
  en:
    text: How wide may a truck with ordinary palletised goods be on a public road, including the load?
    correct: 2.60 metres
    wrong:
      - 2.40 metres
      - 2.50 metres
      - 3.10 metres
    explanation: The limit is 2.60 metres on roads that are not private. A greater width can be allowed for an indivisible load, but special conditions then apply.

- key: truck-size-side-projection
  learningPoint: width
  categories: [truck]
  image: diagrams/truck-side-projection
  source: 1998:1276 4 kap. 15 §
  sv:
    text: Du har lastat virkespaket som på bilden. Får du köra så på allmän väg?
    correct: Nej, lasten skjuter ut för långt på ena sidan
    wrong:
      - Ja, den sammanlagda bredden är under 2,60 meter
      - Ja, om jag märker ut lasten med en flagga
      - Nej, last får inte skjuta ut alls i sidled
    explanation: Lasten får skjuta ut högst 20 cm på någon sida. Här är det 30 cm, så det hjälper inte att hela bredden bara är 2,50 meter.
  en:
    text: You have loaded packs of timber as shown. May you drive like this on a public road?
    correct: No, the load projects too far on one side
    wrong:
      - Yes, the overall width is under 2.60 metres
      - Yes, if I mark the load with a flag
      - No, a load may not project sideways at all
    explanation: The load may project no more than 20 cm on either side. Here it is 30 cm, so it does not help that the overall width is only 2.50 metres.

- key: truck-size-width-sign
  learningPoint: width
  categories: [truck]
  image: signs/C16
  source: 2007:90 2 kap. 8 §; 1998:1276 4 kap. 16 §
  sv:
    text: Din lastbil är 2,15 meter bred. Lasten skjuter ut 10 cm på varje sida. Får du passera märket?
    correct: Nej, bredden med last är 2,35 meter
    wrong:
      - Ja, det är den registrerade bredden som räknas
      - Ja, last som skjuter ut högst 20 cm räknas inte
      - Nej, bredden med last är 2,25 meter
    explanation: Bredden mäts över de delar av fordonet eller lasten som skjuter ut längst. 2,15 meter plus två gånger 10 cm är mer än märkets 2,2 meter.
  en:
    text: Your truck is 2.15 metres wide. The load projects 10 cm on each side. May you pass this sign?
    correct: No, the width with the load is 2.35 metres
    wrong:
      - Yes, it is the registered width that counts
      - Yes, a load projecting up to 20 cm is not counted
      - No, the width with the load is 2.25 metres
    explanation: Width is measured across the parts of the vehicle or load that project furthest. 2.15 metres plus twice 10 cm is more than the sign's 2.2 metres.

- key: truck-size-length-with-load
  learningPoint: length
  categories: [truck]
  source: 1998:1276 4 kap. 17 c §
  sv:
    text: Din lastbil är 10 meter lång. Lasten skjuter ut 0,5 meter framför bilen och 1,5 meter bakom. Vilken längd ska du jämföra med ett märke för begränsad fordonslängd?
    correct: 12 meter
    wrong:
      - 10 meter
      - 10,5 meter
      - 11,5 meter
    explanation: Längden mäts mellan de delar som skjuter ut längst, och all last räknas. Gränsen på en meter handlar om när last ska märkas ut, inte om hur längden mäts.
  en:
    text: Your truck is 10 metres long. The load projects 0.5 metres at the front and 1.5 metres at the rear. Which length do you compare with a length limit sign?
    correct: 12 metres
    wrong:
      - 10 metres
      - 10.5 metres
      - 11.5 metres
    explanation: Length is measured between the parts that project furthest, and all of the load counts. The one-metre limit concerns when a load must be marked, not how length is measured.

- key: truck-size-signed-clearance
  learningPoint: height
  categories: [truck]
  source: 2007:90 2 kap. 8 §
  sv:
    text: Under vilken fri höjd märks en vägport ut med märket Begränsad fordonshöjd?
    correct: 4,5 meter
    wrong:
      - 3,5 meter
      - 4,0 meter
      - 5,0 meter
    explanation: Märket används när den fria höjden är lägre än 4,5 meter. Är din transport högre än så måste du själv undersöka vägen i förväg.
  en:
    text: Below what clearance is an underpass marked with the height limit sign?
    correct: 4.5 metres
    wrong:
      - 3.5 metres
      - 4.0 metres
      - 5.0 metres
    explanation: The sign is used when the clearance is under 4.5 metres. If your vehicle is taller than that, you must survey the route yourself beforehand.

- key: truck-size-height-with-machine
  learningPoint: height
  categories: [truck]
  free: true
  image: signs/C17
  source: 2007:90 2 kap. 8 §
  sv:
    text: Hytten är 3,1 meter hög. På flaket, 1,2 meter över vägen, står en maskin som är 2,4 meter hög. Vad gör du vid märket?
    correct: Väljer en annan väg, eftersom lasten är för hög
    wrong:
      - Kör vidare, eftersom hytten går fri
      - Kör vidare i gångfart mitt på vägen
      - Kör vidare, eftersom märket har en marginal
    explanation: Med lasten är bilen 3,6 meter hög, alltså högre än de tillåtna 3,5. Märket är ett förbud, och du får inte chansa på att det finns en marginal.
  en:
    text: The cab is 3.1 metres tall. A machine 2.4 metres tall stands on the platform, 1.2 metres above the road. What do you do at this sign?
    correct: Take another route, since the load is too tall
    wrong:
      - Drive on, since the cab will clear
      - Drive on at walking speed in the middle of the road
      - Drive on, since the sign includes a margin
    explanation: With its load the truck is 3.6 metres tall, above the permitted 3.5. The sign is a prohibition, and you may not gamble on a margin.

- key: truck-size-taller-when-empty
  learningPoint: height
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du körde precis under en låg port med din fullastade, bladfjädrade skåpbil. Nu har du lossat allt och ska ut samma väg. Vad måste du tänka på?
    correct: Bilen har blivit högre när fjädrarna avlastats
    wrong:
      - Bilen har blivit lägre när däcken avlastats
      - Höjden är densamma, eftersom skåpet är fast monterat
      - Höjden ändras bara framtill, vid hytten
    explanation: Utan last trycks fjädrar och däck ihop mindre, så skåpet hamnar högre. En port som räckte på vägen in kan vara för låg på vägen ut.
  en:
    text: You only just cleared a low gateway in your fully loaded box truck with leaf springs. You have now unloaded everything and are leaving the same way. What must you bear in mind?
    correct: The truck is taller now that the springs are unloaded
    wrong:
      - The truck is lower now that the tyres are unloaded
      - The height is the same, since the body is fixed
      - The height changes only at the front, by the cab
    explanation: Without a load the springs and tyres are compressed less, so the body sits higher. A gateway that was high enough going in may be too low going out.

- key: truck-size-snow-under-bridge
  learningPoint: height
  categories: [truck]
  source: driving technique
  sv:
    text: Din lastbil är några centimeter lägre än den skyltade höjden vid en viadukt. Vägen under är täckt av ett tjockt lager packad snö. Hur bedömer du läget?
    correct: Den fria höjden kan vara mindre än vanligt
    wrong:
      - Märket garanterar utrymmet året om
      - Snön ger mer utrymme, eftersom hjulen sjunker ner
      - Utrymmet räcker om jag håller jämn fart
    explanation: Packad snö och is höjer vägbanan, medan bron sitter kvar. Stanna och kontrollera, eller välj en annan väg, när marginalen är så liten.
  en:
    text: Your truck is a few centimetres below the signed height at an underpass. The road beneath is covered in a thick layer of packed snow. How do you judge the situation?
    correct: The clearance may be less than usual
    wrong:
      - The sign guarantees the clearance all year
      - The snow gives more room, since the wheels sink in
      - There is enough room if I keep a steady speed
    explanation: Packed snow and ice raise the road surface while the bridge stays put. Stop and check, or take another route, when the margin is so small.

- key: truck-size-which-is-hidden
  learningPoint: blind-spots
  categories: [truck]
  image: diagrams/truck-hidden-positions
  source: driving technique
  sv:
    text: Din skåpbil har rätt inställda speglar men ingen kamera. På vilken plats kan du inte se en person, vare sig direkt eller i någon spegel?
    correct: Plats C
    wrong:
      - Plats A
      - Plats B
      - Plats D
    explanation: Speglarna visar områdena längs bilens sidor, men skåpet skymmer allt rakt bakom. Därför måste du gå ut och titta innan du backar.
  en:
    text: Your box truck has correctly adjusted mirrors but no camera. In which position can you not see a person, either directly or in any mirror?
    correct: Position C
    wrong:
      - Position A
      - Position B
      - Position D
    explanation: The mirrors show the areas along the truck's sides, but the body hides everything directly behind. That is why you must get out and look before reversing.

- key: truck-size-moving-off-at-crossing
  learningPoint: blind-spots
  categories: [truck]
  free: true
  image: scenes/truck-waiting-at-crossing
  source: driving technique
  sv:
    text: Du har stannat lastbil A tätt intill ett övergångsställe och släppt över flera gående. Vad är viktigast innan du kör igen?
    correct: Att kontrollera området tätt framför och bredvid hytten
    wrong:
      - Att kontrollera i vänster huvudspegel att bilen bakom är beredd
      - Att ge en kort ljudsignal så att de gående håller undan
      - Att rikta blicken långt fram längs gatan
    explanation: Ett barn eller en rullstolsburen kan vara helt dold under vindrutan. Titta i front- och närzonsspegeln och luta dig fram. En ljudsignal visar inte om det är fritt.
  en:
    text: You have stopped truck A close to a pedestrian crossing and let several people cross. What matters most before you move off?
    correct: Checking the area just ahead of and beside the cab
    wrong:
      - Checking in the left main mirror that the car behind is ready
      - Sounding the horn briefly so that pedestrians keep clear
      - Looking far ahead along the street
    explanation: A child or wheelchair user can be completely hidden below the windscreen. Check the front and close-proximity mirrors and lean forward. The horn does not tell you whether it is clear.

- key: truck-size-indivisible-load
  learningPoint: width
  categories: [truck]
  source: 1998:1276 4 kap. 15 §
  sv:
    text: Du ska köra en 3 meter bred byggbod, som inte går att dela, på allmän väg. Vad krävs?
    correct: Att jag följer föreskrifterna för bred last eller har dispens
    wrong:
      - Bara att lastens ytterkanter är utmärkta
      - Att jag har behörighet CE
      - Att jag kör nattetid i högst 50 km/h
    explanation: Boden är bredare än de 2,60 meter som normalt är tillåtna. Odelbar last får vara bredare bara på de villkor som står i särskilda föreskrifter eller i en dispens, och där är utmärkningen bara en del.
  en:
    text: You are to carry a 3-metre-wide site cabin, which cannot be divided, on a public road. What is required?
    correct: Following the wide load regulations or holding an exemption
    wrong:
      - Only marking the load's outer edges
      - Holding licence CE
      - Driving at night at up to 50 km/h
    explanation: The cabin is wider than the 2.60 metres normally allowed. An indivisible load may be wider only on the conditions set in special regulations or an exemption, and marking is only one of them.

- key: truck-size-maximum-length
  learningPoint: length
  categories: [truck]
  source: 1998:1276 4 kap. 17 §
  sv:
    text: Hur lång får en lastbil med släp och last högst vara på allmän väg i Sverige, om ekipaget inte uppfyller några särskilda villkor?
    correct: 24 meter
    wrong:
      - 18,75 meter
      - 25,25 meter
      - 34,5 meter
    explanation: Huvudregeln är 24 meter med lasten inräknad. 25,25 meter kräver att fordonen uppfyller särskilda villkor, och 34,5 meter dessutom att vägen är utpekad för det.
  en:
    text: How long may a truck with its trailer and load be on a public road in Sweden, if the combination meets no special conditions?
    correct: 24 metres
    wrong:
      - 18.75 metres
      - 25.25 metres
      - 34.5 metres
    explanation: The main rule is 24 metres including the load. 25.25 metres requires the vehicles to meet special conditions, and 34.5 metres also requires a designated road.

- key: truck-size-close-proximity-mirror
  learningPoint: mirrors
  categories: [truck]
  source: vehicle technology
  sv:
    text: Du står vid rött ljus. Vilken spegel visar bäst en cyklist som har stannat precis nedanför högra dörren?
    correct: Närzonsspegeln
    wrong:
      - Höger huvudspegel
      - Vänster vidvinkelspegel
      - Vänster huvudspegel
    explanation: Närzonsspegeln sitter ovanför högra dörren och är riktad ner mot marken. Huvudspegeln visar trafiken längre bak och missar den som står intill hytten.
  en:
    text: You are waiting at a red light. Which mirror best shows a cyclist who has stopped right below the right-hand door?
    correct: The close-proximity mirror
    wrong:
      - The right main mirror
      - The left wide-angle mirror
      - The left main mirror
    explanation: The close-proximity mirror sits above the right-hand door and points down at the ground. The main mirror shows traffic further back and misses someone next to the cab.

- key: truck-size-unsigned-canopy
  learningPoint: height
  categories: [truck]
  source: driving technique
  sv:
    text: Du ska in under ett skärmtak på en kunds gård med en 3,9 meter hög lastbil. Det finns inget höjdmärke. Hur gör du?
    correct: Stannar och tar reda på den fria höjden
    wrong:
      - Kör in, eftersom höjden då är minst 4,5 meter
      - Kör in, om hytten går fri
      - Kör in, om kundens skåpbil brukar stå där
    explanation: Tak och portar på en gård kan vara låga utan att vara utmärkta. Att hytten eller en annan bil går fri säger inget om ditt skåp.
  en:
    text: You need to drive under a canopy in a customer's yard in a truck 3.9 metres tall. There is no height sign. What do you do?
    correct: Stop and find out the clearance
    wrong:
      - Drive in, since it must then be at least 4.5 metres
      - Drive in, if the cab clears it
      - Drive in, if the customer's van usually stands there
    explanation: Canopies and gateways in a yard can be low without being signed. That the cab or another vehicle clears says nothing about your truck's body.

- key: truck-size-front-swing-reversing
  learningPoint: reversing
  categories: [truck]
  source: physics; driving technique
  sv:
    text: Du backar och styr så att lastbilens bakände går åt vänster. Vilken del riskerar att slå i något medan du tittar i vänsterspegeln?
    correct: Hyttens högra hörn
    wrong:
      - Hyttens vänstra hörn
      - Vänster backspegel
      - Vänster dörr
    explanation: När bakänden går åt vänster sveper fronten ut åt höger, bort från det håll du tittar åt. Flytta därför blicken mellan båda sidorna och fronten.
  en:
    text: You are reversing and steer so that the truck's tail moves left. Which part risks hitting something while you watch the left mirror?
    correct: The cab's right corner
    wrong:
      - The cab's left corner
      - The left mirror
      - The left door
    explanation: As the tail moves left, the front swings out to the right, away from where you are looking. So keep checking both sides and the front.

- key: truck-size-taking-over-truck
  learningPoint: mirrors
  categories: [truck]
  source: driving technique
  sv:
    text: Du tar över en lastbil från en kollega som är mycket längre än du. Hur får du rätt sikt?
    correct: Jag ställer in stolen och därefter alla speglar
    wrong:
      - Jag ställer in alla speglar och därefter stolen
      - Jag ställer in stolen och låter speglarna vara
      - Jag justerar speglarna när jag har kommit upp i fart
    explanation: Vad speglarna visar beror på var dina ögon är. Ändrar du stolen efteråt blir speglarna fel och de döda vinklarna större.
  en:
    text: You take over a truck from a colleague who is much taller than you. How do you get the right view?
    correct: I adjust the seat and then all the mirrors
    wrong:
      - I adjust all the mirrors and then the seat
      - I adjust the seat and leave the mirrors alone
      - I adjust the mirrors once I am up to speed
    explanation: What the mirrors show depends on where your eyes are. If you move the seat afterwards, the mirrors will be wrong and the blind spots larger.

- key: truck-size-wheel-over-kerb
  learningPoint: off-tracking
  categories: [truck]
  image: scenes/truck-tight-right-turn
  source: physics
  sv:
    text: Du svänger höger med lastbil A. Vilket hjul löper störst risk att gå upp på gångbanan i innerkurvan?
    correct: Höger bakhjul
    wrong:
      - Höger framhjul
      - Vänster bakhjul
      - Vänster framhjul
    explanation: Bakhjulen följer en snävare bana än framhjulen. Det högra bakhjulet kan därför gå över hörnet även när framhjulet klarar sig med god marginal.
  en:
    text: You are turning right in truck A. Which wheel is most likely to mount the pavement on the inside of the turn?
    correct: The right rear wheel
    wrong:
      - The right front wheel
      - The left rear wheel
      - The left front wheel
    explanation: The rear wheels follow a tighter path than the front wheels. The right rear wheel can therefore cross the corner even when the front wheel clears it easily.

- key: truck-size-longer-wheelbase
  learningPoint: off-tracking
  categories: [truck]
  source: physics
  sv:
    text: Du byter till en lastbil med betydligt längre axelavstånd. Hur behöver du ändra dina svängar i gatukorsningar?
    correct: Köra längre fram innan jag börjar svänga
    wrong:
      - Börja svänga tidigare än förut
      - Hålla framhjulet närmare innerkurvans kantsten
      - Hålla högre fart genom svängen
    explanation: Med längre axelavstånd genar bakhjulen mer. Framvagnen måste därför ta en vidare båge. Svänger du tidigt går bakhjulen över hörnet.
  en:
    text: You change to a truck with a much longer wheelbase. How do you need to change your turns at street junctions?
    correct: Drive further forward before starting to turn
    wrong:
      - Start turning earlier than before
      - Keep the front wheel closer to the inner kerb
      - Keep a higher speed through the turn
    explanation: With a longer wheelbase the rear wheels cut in more. The front must therefore take a wider arc. If you turn early, the rear wheels cross the corner.

- key: truck-size-swing-towards-car
  learningPoint: tail-swing
  categories: [truck]
  image: scenes/truck-car-on-left
  source: physics
  sv:
    text: Lastbil A har långt överhäng bak och ska svänga skarpt åt höger. Vilken risk utsätts bil B för?
    correct: Lastbilens bakre hörn kan svepa in i B:s körfält
    wrong:
      - Lastbilens bakhjul kan gena in i B:s körfält
      - Ingen, eftersom hela lastbilen rör sig bort från B
      - Fartvinden kan dra B mot lastbilen
    explanation: Överhänget går åt motsatt håll mot svängen, här åt vänster. Titta därför också i vänsterspegeln. Bakhjulen genar åt höger, bort från B.
  en:
    text: Truck A has a long rear overhang and is about to turn sharply right. What is the risk to car B?
    correct: The truck's rear corner can swing into B's lane
    wrong:
      - The truck's rear wheels can cut into B's lane
      - None, since the whole truck moves away from B
      - The slipstream can pull B towards the truck
    explanation: The overhang moves the opposite way to the turn, here to the left. So check the left mirror too. The rear wheels cut in to the right, away from B.

- key: truck-size-leaving-wall
  learningPoint: tail-swing
  categories: [truck]
  source: driving technique
  sv:
    text: Du står med lastbilens högra sida tätt intill en vägg och ska köra ut åt vänster. Hur gör du?
    correct: Kör fram med litet rattutslag tills bakänden är fri
    wrong:
      - Ger fullt rattutslag direkt för att komma bort från väggen
      - Vrider ratten fullt medan bilen står still och kör sedan
      - Kör ut snabbt så att bakänden inte hinner svepa
    explanation: När du styr åt vänster sveper överhänget åt höger, mot väggen. Ett litet rattutslag ger ett litet utsvep. Farten ändrar inte bakändens bana.
  en:
    text: You are parked with the truck's right side close to a wall and want to pull out to the left. How do you do it?
    correct: Move forward with little steering until the tail is clear
    wrong:
      - Apply full lock at once to get away from the wall
      - Turn the wheel fully while stationary and then drive
      - Pull out quickly so that the tail has no time to swing
    explanation: When you steer left, the overhang swings right, towards the wall. A small steering angle gives a small swing. Speed does not change the tail's path.

- key: truck-size-cyclist-waves-on
  learningPoint: right-turn
  categories: [truck]
  free: true
  image: scenes/truck-cyclist-on-right
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du ska svänga höger med lastbil A. Cyklist B ska rakt fram men stannar tätt intill lastbilens sida och vinkar att du kan köra. Vad gör du?
    correct: Väntar tills B är borta från lastbilens sida
    wrong:
      - Svänger, eftersom B har avstått från att köra först
      - Svänger, om framhjulet går fritt från B
      - Svänger snabbt så att B slipper vänta
    explanation: Bakhjulen genar och kan gå över platsen där B står, även om B står helt stilla. En vinkning ändrar inte att du får svänga bara när det kan ske utan fara.
  en:
    text: You are turning right in truck A. Cyclist B is going straight on but stops right beside the truck and waves you on. What do you do?
    correct: Wait until B is clear of the truck's side
    wrong:
      - Turn, since B has chosen not to go first after all
      - Turn, if the front wheel clears B
      - Turn quickly so that B need not wait
    explanation: The rear wheels cut in and can cross the spot where B is, even if B stands quite still. A wave does not change the fact that you may turn only when it is safe.

- key: truck-size-gap-on-right
  learningPoint: right-turn
  categories: [truck]
  source: driving technique; 1998:1276 3 kap. 31 §
  sv:
    text: Du måste hålla ut åt vänster för att klara en trång högersväng. Vilken risk skapar det?
    correct: En mopedförare kan köra in i luckan till höger om mig
    wrong:
      - Bakhjulen hamnar närmare gångbanan i innerkurvan
      - Högerblinkern syns inte för dem som är rakt bakom mig
      - Överhänget sveper åt höger under själva högersvängen
    explanation: Placeringen kan se ut som om du ska rakt fram eller åt vänster, och luckan lockar tvåhjulingar. Blinka tidigt och bevaka högersidan genom hela svängen.
  en:
    text: You have to move out to the left to make a tight right turn. What risk does that create?
    correct: A moped rider may enter the gap on my right
    wrong:
      - The rear wheels end up closer to the inside pavement
      - Those directly behind me cannot see my right indicator
      - The overhang swings right during the right turn itself
    explanation: Your position can look as if you are going straight on or left, and the gap tempts two-wheelers. Indicate early and watch the right side throughout the turn.

- key: truck-size-when-to-check-mirrors
  learningPoint: right-turn
  categories: [truck]
  source: 1998:1276 3 kap. 26 §; driving technique
  sv:
    text: Högerspeglarna var tomma när du stannade för rött. Nu blir det grönt och du ska svänga höger. När behöver du titta i dem igen?
    correct: Innan jag rullar och flera gånger under svängen
    wrong:
      - En gång, när hytten har kommit runt hörnet
      - Först när jag rätar upp bilen efter svängen
      - Bara om det finns ett cykelfält på gatan
    explanation: Medan du stod still kan en cyklist ha kört upp längs sidan, även utan cykelfält. Fler kan komma under svängen, så en enda blick räcker inte.
  en:
    text: The right-hand mirrors were empty when you stopped at the red light. It now turns green and you are turning right. When do you need to check them again?
    correct: Before moving off and several times during the turn
    wrong:
      - Once, when the cab has rounded the corner
      - Not until I straighten up after the turn
      - Only if the street has a cycle lane
    explanation: While you were waiting, a cyclist may have ridden up alongside, even without a cycle lane. More can arrive during the turn, so one glance is not enough.

- key: truck-size-solid-line-in-junction
  learningPoint: extra-space
  categories: [truck]
  source: 1998:1276 3 kap. 11 §
  sv:
    text: Din lastbil kommer inte runt i en korsning utan att ett hjul går över en heldragen linje. Vad gäller?
    correct: Jag får köra över linjen om jag är särskilt försiktig
    wrong:
      - Jag får köra över linjen bara om någon dirigerar trafiken
      - Jag måste i stället låta bakhjulen gå över gångbanan
      - Jag måste fortsätta rakt fram och välja en annan väg
    explanation: Du får köra över en heldragen linje när utrymmet i en korsning annars inte räcker för fordonet. Undantaget kräver särskild försiktighet och ger dig inget företräde.
  en:
    text: Your truck cannot get round a junction without one wheel crossing a solid line. What applies?
    correct: I may cross the line if I take special care
    wrong:
      - I may cross the line only if someone directs the traffic
      - I must let the rear wheels cross the pavement instead
      - I must continue straight on and take another route
    explanation: You may cross a solid line when a junction otherwise has too little room for the vehicle. The exception requires special care and gives you no priority.

- key: truck-size-oncoming-in-side-street
  learningPoint: extra-space
  categories: [truck]
  image: scenes/truck-car-in-side-street
  source: 1998:1276 3 kap. 26 §; driving technique
  sv:
    text: För att klara högersvängen måste lastbil A svepa ut över tvärgatans mitt. Där kommer bil B. Vad gör du?
    correct: Väntar tills utrymmet är fritt
    wrong:
      - Svänger, eftersom B ska lämna plats åt större fordon
      - Svänger snävare och låter bakhjulen gå över gångbanan
      - Kör fram mot B och signalerar att B ska backa
    explanation: Att du behöver extra plats ger dig ingen rätt att tvinga undan andra. Att gena över gångbanan flyttar bara faran till de gående.
  en:
    text: To make the right turn, truck A must swing across the centre of the side street. Car B is approaching there. What do you do?
    correct: Wait until the space is clear
    wrong:
      - Turn, since B must make room for larger vehicles
      - Turn more tightly and let the rear wheels cross the pavement
      - Drive towards B and signal that B should reverse
    explanation: Needing extra room gives you no right to force others aside. Cutting across the pavement only moves the danger to pedestrians.

- key: truck-size-two-lane-roundabout
  learningPoint: extra-space
  categories: [truck]
  source: driving technique; 1998:1276 3 kap. 43 §
  sv:
    text: Du ska köra en lång lastbil genom en liten cirkulationsplats med två körfält. En personbil ligger jämsides vid infarten. Vad är säkrast?
    correct: Att släppa fram bilen, så att jag inte har någon bredvid mig
    wrong:
      - Att hålla samma fart som bilen genom hela cirkulationen
      - Att öka farten, så att jag hinner före in
      - Att köra som vanligt med hytten mitt i mitt körfält
    explanation: Även om hytten håller sig i körfältet kan bakhjulen och överhänget gå in i fältet bredvid. Att öka farten ger dessutom risk för vältning.
  en:
    text: You are taking a long truck through a small two-lane roundabout. A car is alongside you at the entry. What is safest?
    correct: Letting the car go ahead, so that nobody is beside me
    wrong:
      - Matching the car's speed all the way round
      - Speeding up, so that I get in first
      - Driving as usual with the cab centred in my lane
    explanation: Even if the cab stays in lane, the rear wheels and overhang can enter the next one. Speeding up also risks a rollover.

- key: truck-size-signaller-disappears
  learningPoint: reversing
  categories: [truck]
  source: driving technique
  sv:
    text: Du backar mot en lastkaj. Medhjälparen som vinkar dig bakåt försvinner plötsligt ur spegeln. Vad gör du?
    correct: Stannar direkt och väntar tills vi ser varandra igen
    wrong:
      - Fortsätter i krypfart efter det senaste tecknet
      - Signalerar och backar vidare med hjälp av kameran
      - Styr åt sidan tills personen syns igen
    explanation: Medhjälparen kan ha snubblat eller hamnat bakom bilen. Även krypfart räcker för att klämma ihjäl någon, så stå still tills ni ser varandra igen.
  en:
    text: You are reversing towards a loading dock. The signaller waving you back suddenly disappears from the mirror. What do you do?
    correct: Stop at once and wait until we can see each other
    wrong:
      - Continue at a crawl, following the last signal
      - Sound the horn and keep reversing using the camera
      - Steer to one side until the person reappears
    explanation: The signaller may have tripped or moved behind the truck. Even a crawl is enough to crush someone, so stay still until you can see each other again.

- key: truck-size-signaller-position
  learningPoint: reversing
  categories: [truck]
  image: diagrams/truck-signaller-positions
  source: driving technique
  sv:
    text: Du ska backa mot lastkajen till vänster i bilden. Var ska din medhjälpare stå?
    correct: På plats A
    wrong:
      - På plats B
      - På plats C
      - På plats D
    explanation: På plats A ser medhjälparen området bakom bilen, syns i din spegel och står utanför bilens väg. På B och C kan personen bli klämd, och från D syns inte det som finns bakom bilen.
  en:
    text: You are about to reverse to the loading dock on the left of the picture. Where should your signaller stand?
    correct: In position A
    wrong:
      - In position B
      - In position C
      - In position D
    explanation: In position A the signaller sees the area behind the truck, is visible in your mirror and is out of the truck's path. At B and C they could be crushed, and from D they cannot see behind the truck.

- key: truck-size-reversing-alone
  learningPoint: reversing
  categories: [truck]
  source: 1998:1276 3 kap. 46 §; driving technique
  sv:
    text: Du har levererat varor till en skola och suttit några minuter i hytten. Nu måste du backa, och du är ensam. Hur börjar du?
    correct: Jag går ut och tittar bakom bilen
    wrong:
      - Jag låter backvarnaren ljuda en stund först
      - Jag slår på varningsblinkern och tittar i speglarna
      - Jag signalerar två gånger och backar sakta
    explanation: Ett barn kan ha ställt sig där speglarna inte når. Ljud och ljus varnar, men du kan inte veta att ett barn förstår och flyttar sig.
  en:
    text: You have delivered goods to a school and sat in the cab for a few minutes. Now you must reverse, and you are alone. How do you start?
    correct: I get out and look behind the truck
    wrong:
      - I let the reversing alarm sound for a while first
      - I switch on the hazard lights and check the mirrors
      - I sound the horn twice and reverse slowly
    explanation: A child may be standing where the mirrors do not reach. Sound and lights warn, but you cannot know that a child will understand and move.

- key: truck-size-reverse-on-driver-side
  learningPoint: reversing
  categories: [truck]
  source: driving technique
  sv:
    text: Du ska backa runt ett hörn med en vänsterstyrd lastbil och kan välja håll. Varför är det bäst att backa åt vänster?
    correct: Jag ser bakänden och innerkurvan bättre från förarplatsen
    wrong:
      - Bilen har mindre vändradie åt det hållet
      - Framvagnen sveper inte ut åt det hållet
      - Andra har väjningsplikt när jag backar åt det hållet
    explanation: På förarsidan ser du både genom sidorutan och i speglarna. Framvagnen sveper ut åt vilket håll du än backar, så du måste bevaka den också.
  en:
    text: You are to reverse round a corner in a left-hand-drive truck and can choose the direction. Why is it best to reverse to the left?
    correct: I see the tail and the inside of the turn better from my seat
    wrong:
      - The truck has a smaller turning circle that way
      - The front does not swing out that way
      - Others must give way when I reverse that way
    explanation: On the driver's side you can see both through the side window and in the mirrors. The front swings out whichever way you reverse, so you must watch it too.

- key: truck-size-yard-without-turning
  learningPoint: reversing
  categories: [truck]
  source: driving technique; 1998:1276 3 kap. 46 §
  sv:
    text: Du ska leverera på en gård där det inte går att vända. Utfarten har skymd sikt och korsar en gång- och cykelbana. Hur planerar du?
    correct: Jag backar in och kör framlänges ut
    wrong:
      - Jag kör framlänges in och backar ut
      - Jag kör framlänges in och backar ut med varningsblinkers
      - Jag väljer det som ger kortast väg att bära godset
    explanation: När du backar in kan du först överblicka platsen, och på vägen ut har du trafiken framför dig. Backar du ut når bakänden cykelbanan långt innan du ser något.
  en:
    text: You are delivering to a yard where you cannot turn round. The exit has a restricted view and crosses a pavement and cycle path. How do you plan?
    correct: I reverse in and drive out forwards
    wrong:
      - I drive in forwards and reverse out
      - I drive in forwards and reverse out with hazard lights
      - I choose whichever gives the shortest carry
    explanation: When you reverse in, you can survey the area first, and on the way out the traffic is in front of you. If you reverse out, the tail reaches the cycle path long before you see anything.

- key: truck-size-time-across-tracks
  learningPoint: clearing-crossings
  categories: [truck]
  image: signs/A39
  source: 1998:1276 2 kap. 7 §; physics
  sv:
    text: Du har stannat en lång, fullastad lastbil vid det här märket. Bommar och signaler saknas. Varför måste spåret vara fritt längre bort än när du kör personbil?
    correct: Det tar längre tid innan bakänden är över
    wrong:
      - Tunga fordon måste stanna en gång till på spåret
      - Lokföraren har svårare att upptäcka ett högt fordon
      - Tåget ser ut att gå fortare från hytten
    explanation: Lastbilen kommer i gång långsamt och har en längre sträcka att köra innan hela bilen är fri. Under den tiden hinner ett tåg långt. På spåret får du aldrig stanna.
  en:
    text: You have stopped a long, fully loaded truck at this sign. There are no barriers or signals. Why must the track be clear for a greater distance than when you drive a car?
    correct: It takes longer for the tail to get across
    wrong:
      - Heavy vehicles must stop once more on the track
      - The train driver finds a tall vehicle harder to see
      - The train seems faster from the cab
    explanation: The truck moves off slowly and has further to go before all of it is clear. A train covers a long way in that time. You must never stop on the track.

- key: truck-size-weak-edge
  learningPoint: country-roads
  categories: [truck]
  image: signs/A27
  source: driving technique; 2007:90 2 kap. 5 §
  sv:
    text: Du har passerat märket med fullastad bil och får möte där vägen är smal. Hur gör du?
    correct: Saktar in eller stannar, med hjulen kvar på fast vägbana
    wrong:
      - Håller farten och lägger högerhjulen längst ut på kanten
      - Saktar in och kör ut med högerhjulen i gräset
      - Ökar farten så att kanten belastas kortare tid
    explanation: Märket varnar för svag vägkant eller hög körbanekant. Kanten kan ge vika under en tung bil även i låg fart, och då kan bilen välta.
  en:
    text: You have passed this sign in a fully loaded truck and meet a vehicle where the road is narrow. What do you do?
    correct: Slow down or stop, keeping the wheels on the firm surface
    wrong:
      - Keep my speed and put the right wheels on the very edge
      - Slow down and put the right wheels on the grass
      - Speed up so that the edge is loaded for less time
    explanation: The sign warns of a weak or high road edge. The edge can give way under a heavy truck even at low speed, and the truck may then overturn.

- key: truck-size-responsible-when-reversing
  learningPoint: reversing
  categories: [truck]
  source: 1998:1276 3 kap. 46 §
  sv:
    text: En av kundens anställda vinkar dig bakåt över en gångbana. Vem ansvarar enligt trafikreglerna för att backningen sker utan fara?
    correct: Jag som kör
    wrong:
      - Den som vinkar
      - Kunden som har beställt leveransen
      - De gående, om backvarnaren ljuder
    explanation: Regeln om backning riktar sig till föraren. Medhjälparen ser det du inte ser men tar inte över ansvaret, så stanna om du är osäker.
  en:
    text: One of the customer's staff waves you back across a pavement. Under the traffic rules, who is responsible for the reversing being safe?
    correct: I am, as the driver
    wrong:
      - The person waving me back
      - The customer who ordered the delivery
      - The pedestrians, if the reversing alarm sounds
    explanation: The rule on reversing is addressed to the driver. A signaller sees what you cannot but does not take over the responsibility, so stop if you are unsure.

- key: truck-size-side-wind
  learningPoint: country-roads
  categories: [truck]
  image: signs/A24
  source: physics
  sv:
    text: Det blåser hårt och du närmar dig en bro med det här märket. Med vilken lastbil är risken störst?
    correct: En tom bil med högt skåp
    wrong:
      - En fullastad bil med högt skåp
      - En tom bil med lågt flak
      - En bil med grus på ett lågt flak
    explanation: Ett högt skåp fångar mycket vind, och utan last finns det lite tyngd som håller emot. Sänk farten före bron och var beredd på kastvindar.
  en:
    text: It is very windy and you are approaching a bridge with this sign. Which truck is most at risk?
    correct: An empty truck with a tall box body
    wrong:
      - A fully loaded truck with a tall box body
      - An empty truck with a low platform body
      - A truck with gravel on a low platform body
    explanation: A tall body catches a lot of wind, and without a load there is little weight to resist it. Slow down before the bridge and be ready for gusts.

- key: truck-size-slipstream-cyclist
  learningPoint: country-roads
  categories: [truck]
  image: scenes/truck-cyclist-on-country-road
  source: physics
  sv:
    text: Du ska köra om cyklist B med lastbil A på en 80-väg. Varför behövs större avstånd i sidled än med en personbil?
    correct: Fartvinden kan knuffa cyklisten och sedan suga den mot bilen
    wrong:
      - Bakhjulen genar kraftigt även på raksträckor
      - Lagen anger minst tre meter för tunga fordon
      - Det bakre överhänget sveper ut mer mot cyklisten ju högre farten är
    explanation: En lastbil trycker undan mycket luft och lämnar ett sug längs sidan. Cyklisten kan börja vingla medan den långa bilen fortfarande är bredvid.
  en:
    text: You are about to overtake cyclist B in truck A on an 80 road. Why do you need more side clearance than in a car?
    correct: The slipstream can push the cyclist and then pull them in
    wrong:
      - The rear wheels cut in sharply even on straight roads
      - The law sets at least three metres for heavy vehicles
      - The overhang swings further towards the cyclist the higher the speed
    explanation: A truck pushes a lot of air aside and leaves suction along its side. The cyclist can start wobbling while the long truck is still alongside.

- key: truck-size-joining-gap
  learningPoint: country-roads
  categories: [truck]
  source: driving technique; 1998:1276 3 kap. 5 §
  sv:
    text: Du ska svänga ut på en landsväg med fullastad bil. Luckan i trafiken hade precis räckt med en personbil. Hur gör du?
    correct: Väntar tills det kommer en betydligt större lucka
    wrong:
      - Kör ut, eftersom lastbilen syns på långt håll
      - Kör ut med varningsblinkern på
      - Kör ut halvvägs så att andra saktar in
    explanation: En lastad bil behöver mycket längre tid för att komma ut och upp i fart. Tvingar du andra att bromsa har du inte följt väjningsplikten.
  en:
    text: You are about to join a country road in a fully loaded truck. The gap in the traffic would be just enough for a car. What do you do?
    correct: Wait until a much larger gap comes along
    wrong:
      - Pull out, since the truck is visible from far away
      - Pull out with the hazard lights on
      - Pull halfway out so that others slow down
    explanation: A loaded truck needs much longer to get out and up to speed. If you force others to brake, you have not given way.

- key: truck-size-crane-before-leaving
  learningPoint: height
  categories: [truck]
  source: driving technique
  sv:
    text: Du har lossat med bilens kran och ska köra tillbaka samma väg, under flera broar. Vilken kontroll är viktigast för att komma under dem?
    correct: Att kranen är hopfälld i transportläge
    wrong:
      - Att höjden i registreringsbeviset är under 4,5 meter
      - Att navigatorn visar samma väg som förut
      - Att däcken har rätt lufttryck
    explanation: En kran som inte är helt hopfälld kan göra bilen mycket högre än på ditvägen. Det är den verkliga höjden som avgör, inte en uppgift på papper.
  en:
    text: You have unloaded with the truck's crane and are returning the same way, under several bridges. Which check matters most for clearing them?
    correct: That the crane is folded into its transport position
    wrong:
      - That the registered height is under 4.5 metres
      - That the satnav shows the same route as on the way there
      - That the tyres have the correct pressure
    explanation: A crane that is not fully folded can make the truck much taller than on the way there. The actual height decides, not a figure on paper.

- key: truck-size-dashboard-clutter
  learningPoint: blind-spots
  categories: [truck]
  source: driving technique
  sv:
    text: En kollega har ställt ett bord med kaffebryggare på instrumentbrädan och dragit gardinen halvvägs för högra rutan. Vad är den största risken i stadstrafik?
    correct: Att gående och cyklister nära hytten döljs
    wrong:
      - Att vägmärken högt över vägen döljs
      - Att bilar långt bakom lastbilen döljs
      - Att värmen fördelas ojämnt och gör föraren trött
    explanation: Nederkanten av vindrutan och högra sidorutan är just där du ser människor nära bilen. Allt som står där gör de döda vinklarna större.
  en:
    text: A colleague has put a table with a coffee maker on the dashboard and drawn the curtain halfway across the right window. What is the greatest risk in town traffic?
    correct: Pedestrians and cyclists near the cab are hidden
    wrong:
      - Signs and traffic lights high above the road are hidden
      - Cars far behind the truck are hidden
      - Uneven heating makes the driver tired
    explanation: The bottom of the windscreen and the right side window are exactly where you see people close to the truck. Anything placed there enlarges the blind spots.
