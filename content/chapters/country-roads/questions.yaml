- key: country-why-severe
  learningPoint: country-risks
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Varför får olyckor på landsväg oftare svåra följder än olyckor i tätort?
    correct: Farten är högre
    wrong:
      - Trafiken är tätare
      - Korsningarna är fler
      - Fordonen är i sämre skick
    explanation: Krockvåldet växer med farten i kvadrat. Tätorten har fler korsningar och tätare trafik, men krockarna sker i lägre fart.
  en:
    text: Why do crashes on country roads have serious consequences more often than crashes in town?
    correct: Speeds are higher
    wrong:
      - Traffic is denser
      - There are more junctions
      - Vehicles are in worse condition
    explanation: Crash energy grows with the square of the speed. Towns have more junctions and denser traffic, but crashes happen at lower speeds.

- key: country-letter-boxes
  learningPoint: reading-the-road
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du ser en rad brevlådor vid vägkanten längre fram i skogen. Vad bör de få dig att tänka på?
    correct: Att det kan finnas en utfart och gående
    wrong:
      - Att tättbebyggt område börjar
      - Att hastighetsgränsen sjunker till 50 km/h
      - Att vägen blir enskild
    explanation: Brevlådor visar att folk bor i närheten och korsar vägen. Hastighetsgränsen ändras däremot bara med vägmärken.
  en:
    text: You see a row of letter boxes by the road further on in the forest. What should they make you think of?
    correct: There may be an exit and pedestrians
    wrong:
      - A built-up area begins
      - The speed limit drops to 50 km/h here
      - The road becomes private
    explanation: Letter boxes show that people live nearby and cross the road. The speed limit, however, changes only with road signs.

- key: country-power-line
  learningPoint: reading-the-road
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du närmar dig ett krön. En elledning som har följt vägen fortsätter rakt fram bakom krönet. Vad vet du om vägen?
    correct: Inget säkert, den kan svänga
    wrong:
      - Att den fortsätter rakt
      - Att den är rak om inget märke varnar
      - Att den svänger högst lite
    explanation: Ledningar och trädrader kan gå rakt där vägen svänger. Alla kurvor har inte heller varningsmärke, så kör efter det du ser.
  en:
    text: You are approaching a crest. A power line that has followed the road carries straight on beyond it. What do you know about the road?
    correct: Nothing for sure; it may turn
    wrong:
      - That it carries straight on
      - That it is straight unless a sign warns
      - That it turns only slightly
    explanation: Power lines and rows of trees may go straight where the road turns. Nor does every bend have a warning sign, so drive by what you can see.

- key: country-blind-right-bend
  learningPoint: bends
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-right-bend
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A in i den skymda kurvan. Varför bör du inte ligga tätt intill mittlinjen?
    correct: Mötande kan gena in på min sida
    wrong:
      - Vägen lutar mest vid mitten
      - Det är förbjudet att köra nära mittlinjen
      - Jag ser kortare in i kurvan därifrån
    explanation: För de mötande är det en vänsterkurva, som lockar till att gena. Nära mitten ser du visserligen längre, men du saknar marginal vid ett möte.
  en:
    text: You are driving A into the blind bend. Why should you not keep tight to the centre line?
    correct: Oncoming drivers may cut onto my side
    wrong:
      - The road slopes most at the centre
      - Driving near the centre line is prohibited
      - I see less far into the bend from there
    explanation: For oncoming drivers it is a left-hand bend, which tempts them to cut the corner. Near the centre you do see further, but you have no margin when meeting.

- key: country-cutting-left
  learningPoint: bends
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-left-bend
  source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A och har inte mött någon på länge. Hur tar du kurvan?
    correct: I mitt eget körfält, med sänkt fart
    wrong:
      - Över mittlinjen, så att kurvan blir flackare
      - Mitt på vägen, för att ha plats åt båda håll
      - På insidan, efter en ljudsignal
    explanation: Du ser inte om någon kommer, och då måste du hålla din sida. Behöver du gena för att klara kurvan kör du för fort.
  en:
    text: You are driving A and have not met anyone for a long time. How do you take the bend?
    correct: In my own lane, at reduced speed
    wrong:
      - Across the centre line, to flatten the bend
      - In the middle, to have room on both sides
      - On the inside, after hooting
    explanation: You cannot see whether anyone is coming, so you must keep to your side. If you need to cut the bend to get round it, you are going too fast.

- key: country-shrinking-view
  learningPoint: bends
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §
  sv:
    text: I en kurva blir den del av vägen som du ser allt kortare. Vad gör du?
    correct: Sänker farten mjukt
    wrong:
      - Håller farten och styr mer
      - Gasar för att bli stabilare
      - Flyttar mig över mittlinjen
    explanation: Kortare sikt kräver kortare stoppsträcka, och kurvan kan dessutom bli snävare. Att bara styra mer löser inte siktproblemet.
  en:
    text: In a bend, the part of the road you can see keeps getting shorter. What do you do?
    correct: Slow down smoothly
    wrong:
      - Keep my speed and steer more
      - Accelerate for stability
      - Move across the centre line
    explanation: A shorter view calls for a shorter stopping distance, and the bend may be tightening too. Just steering more does not solve the problem of sight.

- key: country-crash-type
  learningPoint: country-risks
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-off-edge
  source: driving technique
  sv:
    text: Bil A kommer utanför vägkanten och kör ner i diket med tre personer i. Inget annat fordon finns i närheten. Vad kallas olyckan?
    correct: Singelolycka
    wrong:
      - Avsvängningsolycka
      - Upphinnandeolycka
      - Mötesolycka
    explanation: En singelolycka är en olycka med ett enda fordon, oavsett hur många som åker i det. På landsväg blir den ofta svår, eftersom farten är hög och träd står nära.
  en:
    text: Car A drops off the edge and runs into the ditch with three people in it. No other vehicle is nearby. What is this type of crash called?
    correct: A single-vehicle crash
    wrong:
      - A turning crash
      - A rear-end crash
      - A head-on crash
    explanation: A single-vehicle crash involves one vehicle, however many people are in it. On a country road it is often severe, since speeds are high and trees stand close by.

- key: country-crest-position
  learningPoint: crests
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/country-crest-empty
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du närmar dig krönet på en smal landsväg. Vilken fart och placering väljer du?
    correct: Lägre fart, väl till höger
    wrong:
      - Lägre fart, mitt på vägen
      - Oförändrad fart, väl till höger
      - Högre fart, nära mitten
    explanation: Bakom krönet kan det finnas både möte och hinder. Att hålla höger hjälper mot mötet, men bara lägre fart hjälper mot hindret.
  en:
    text: You are approaching the crest on a narrow country road. What speed and position do you choose?
    correct: Lower speed, well to the right
    wrong:
      - Lower speed, in the middle
      - The same speed, well to the right
      - Higher speed, near the centre
    explanation: Beyond the crest there may be both oncoming traffic and an obstacle. Keeping right helps with the first, but only a lower speed helps with the second.

- key: country-hidden-dip
  learningPoint: crests
  categories: [car, truck, motorcycle, moped]
  image: diagrams/country-dip
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Vägen är rak och ser tom ut ända till horisonten. Vilken risk finns ändå här?
    correct: Ett fordon kan vara dolt i svackan
    wrong:
      - Däcken lättar från vägen i svackans botten
      - Sidvinden är starkast i svackan
      - Mötande ser större ut än de är
    explanation: Blicken går över svackan till vägen på andra sidan, så sträckan verkar hel. Räkna bara med den vägyta som du verkligen ser.
  en:
    text: The road is straight and looks empty all the way to the horizon. What risk is there even so?
    correct: A vehicle may be hidden in the dip
    wrong:
      - The tyres go light at the bottom of the dip
      - Side winds are strongest in the dip
      - Oncoming vehicles look too large
    explanation: Your gaze passes over the dip to the road beyond, so the stretch seems unbroken. Count only on the road surface that you really see.

- key: country-elk-in-winter
  learningPoint: wildlife-where
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-elk-winter
  source: driving technique
  sv:
    text: Du kör A en snörik vinter. Varför söker sig älgar gärna till vägen då?
    correct: Där är det lätt att gå, och där finns salt
    wrong:
      - De är brunstiga och vandrar långt
      - Korna har just stött bort fjolårets kalvar
      - De lockas av ljuset från trafiken
    explanation: En plogad väg sparar kraft när snön är djup, och vägsaltet lockar. Brunsten är på hösten, och kalvarna stöts bort i maj och juni.
  en:
    text: You are driving A in a snowy winter. Why are elk drawn to the road then?
    correct: It is easy to walk on and has salt
    wrong:
      - They are in rut and roam widely
      - The cows have just driven off last year's calves
      - The lights of the traffic attract them
    explanation: A ploughed road saves effort when the snow is deep, and road salt is an attraction. The rut is in autumn, and the calves are driven off in May and June.

- key: country-spring-edge
  learningPoint: narrow-roads
  categories: [car, truck, motorcycle, moped]
  image: signs/A27
  source: driving technique
  sv:
    text: När är risken störst att kanten på en grusväg ger vika under fordonet?
    correct: Vid tjällossningen på våren
    wrong:
      - Under en torr sommarvecka
      - Vid sträng kyla mitt i vintern
      - En frostig morgon på hösten
    explanation: När tjälen går ur marken blir vägen vattenfylld och mjuk. Frusen eller torr mark bär mycket bättre.
  en:
    text: When is the edge of a gravel road most likely to give way under the vehicle?
    correct: During the spring thaw
    wrong:
      - In a dry summer week
      - In severe midwinter cold
      - On a frosty autumn morning
    explanation: As the ground thaws, the road becomes waterlogged and soft. Frozen or dry ground bears weight much better.

- key: country-private-road
  learningPoint: narrow-roads
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du svänger in på en liten enskild väg utan varningsmärken. Vad ska du räkna med?
    correct: Faror kan finnas utan att vara utmärkta
    wrong:
      - Vägen saknar skarpa kurvor
      - Vägen är enkelriktad
      - Trafikreglerna slutar gälla när jag svänger in
    explanation: Enskilda vägar har ofta lägre standard och få märken. Trafikreglerna gäller, och du kan få möte i varje kurva.
  en:
    text: You turn onto a small private road with no warning signs. What should you expect?
    correct: There may be hazards that are not signed
    wrong:
      - The road has no sharp bends
      - The road is one-way
      - Traffic rules stop applying when I turn in
    explanation: Private roads often have a lower standard and few signs. Traffic rules apply, and you may meet someone in any bend.

- key: country-loose-gravel
  learningPoint: gravel
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-gravel-bend
  source: driving technique
  sv:
    text: Du kör A. Var är greppet oftast sämst i den här kurvan?
    correct: I det lösa gruset i ytterkanten
    wrong:
      - I de hårda hjulspåren
      - Där vägen är slät och packad
      - På raksträckan före kurvan, i hjulspåret
    explanation: Trafiken kastar ut gruset mot kurvans utsida, där det rullar under däcken. I de packade spåren är greppet bättre.
  en:
    text: You are driving A. Where is the grip usually worst in this bend?
    correct: In the loose gravel on the outside
    wrong:
      - In the firm wheel tracks
      - Where the road is smooth and packed
      - On the straight before it, in the track
    explanation: Traffic throws gravel to the outside of the bend, where it rolls under the tyres. Grip is better in the packed tracks.

- key: country-asphalt-ends
  learningPoint: gravel
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du ser att asfalten övergår i grus längre fram. När sänker du farten?
    correct: Redan på asfalten
    wrong:
      - Precis när jag når gruset
      - När fordonet börjar kännas oroligt
      - I första kurvan på gruset
    explanation: Bromsa där greppet är bra. På gruset är bromssträckan längre, och en inbromsning kan ge sladd.
  en:
    text: You see that the asphalt turns to gravel further on. When do you slow down?
    correct: While on the asphalt
    wrong:
      - Just as I reach the gravel
      - When the vehicle starts to feel unsettled
      - In the first bend on the gravel
    explanation: Brake where the grip is good. On gravel the braking distance is longer, and braking can cause a skid.

- key: country-dust
  learningPoint: gravel
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-gravel-follow
  source: driving technique
  sv:
    text: Du kör A på torr grusväg, och B river upp mycket damm. Vad gör du?
    correct: Ökar avståndet rejält
    wrong:
      - Kör närmare så att jag ser B:s baklyktor
      - Kör på vänster sida, där det dammar mindre
      - Tänder helljuset och ligger kvar
    explanation: Dammet döljer både möten och hinder, och nära B träffas du av stenar. Baklyktorna visar inte vad som finns på vägen.
  en:
    text: You are driving A on a dry gravel road, and B is raising a lot of dust. What do you do?
    correct: Drop well back
    wrong:
      - Close up so that I can see B's rear lights
      - Drive on the left, where there is less dust
      - Use main beam and stay put
    explanation: The dust hides both oncoming vehicles and obstacles, and close to B you are hit by stones. Rear lights do not show what is on the road.

- key: country-harvest-mud
  learningPoint: gravel
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Det duggregnar i oktober och traktorer kör till och från åkrarna. Vilken risk ökar vid åkerinfarterna?
    correct: Lera gör asfalten hal
    wrong:
      - Asfalten mjuknar av tyngden
      - Damm skymmer sikten
      - Tjälen ger gropar
    explanation: Våt lera från traktordäck kan vara nästan lika hal som is. Damm är ett problem i torrt väder, inte i regn.
  en:
    text: It is drizzling in October and tractors are going to and from the fields. Which risk grows at field entrances?
    correct: Mud makes the asphalt slippery
    wrong:
      - The weight softens the asphalt
      - Dust blocks the view
      - Ground frost makes potholes
    explanation: Wet mud from tractor tyres can be almost as slippery as ice. Dust is a problem in dry weather, not in rain.

- key: country-wheel-off
  learningPoint: road-edge
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-off-edge
  source: driving technique
  sv:
    text: Du kör A och har kommit utanför asfaltkanten. Hur tar du dig tillbaka?
    correct: Släpper gasen och styr upp lugnt i låg fart
    wrong:
      - Styr snabbt upp innan farten sjunker
      - Bromsar hårt och styr upp samtidigt
      - Gasar så att däcken klättrar över kanten
    explanation: En häftig styrrörelse kan få däcket att först haka i kanten och sedan kasta fordonet åt vänster. Håll kursen tills farten har sjunkit.
  en:
    text: You are driving A and have dropped off the edge of the asphalt. How do you get back?
    correct: Ease off and steer back calmly at low speed
    wrong:
      - Steer back quickly before the speed drops
      - Brake hard and steer back at the same time
      - Accelerate so that the tyres climb over the edge
    explanation: Sharp steering can make the tyre first catch on the edge and then throw the vehicle to the left. Hold your course until the speed has dropped.

- key: country-seconds-away
  learningPoint: joining
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-joining
  source: physics
  sv:
    text: Du väntar med A. B kör i 90 km/h och är 100 meter bort. När är B framme vid dig?
    correct: Om 4 sekunder
    wrong:
      - Om 9 sekunder
      - Om 12 sekunder
      - Om 1 sekund
    explanation: 90 km/h är 25 meter per sekund. På fyra sekunder hinner du inte svänga ut och få upp farten, så luckan är för liten.
  en:
    text: You are waiting in A. B is doing 90 km/h and is 100 metres away. When will B reach you?
    correct: In 4 seconds
    wrong:
      - In 9 seconds
      - In 12 seconds
      - In 1 second
    explanation: 90 km/h is 25 metres per second. Four seconds is not enough to pull out and gain speed, so the gap is too small.

- key: country-after-joining
  learningPoint: joining
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du har just svängt ut på en landsväg med god sikt och torrt väglag. Vad gör du nu?
    correct: Ökar farten raskt och ser i spegeln
    wrong:
      - Kör sakta en stund för att vänja mig
      - Slår på varningsblinkers tills farten är uppe
      - Lägger mig vid mittlinjen så att ingen kör om
    explanation: Stor fartskillnad är farlig, så kom snabbt upp i lämplig fart. Spegeln visar om någon närmar sig fortare än du trodde.
  en:
    text: You have just turned onto a country road with a good view and a dry surface. What do you do now?
    correct: Gain speed briskly and check the mirror
    wrong:
      - Drive slowly for a while to adjust
      - Use hazard lights until I am up to speed
      - Keep to the centre line so that nobody overtakes
    explanation: A large speed difference is dangerous, so reach a suitable speed quickly. The mirror shows whether someone is closing faster than you thought.

- key: country-left-onto-road
  learningPoint: joining
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-joining-left
  source: 1998:1276 3 kap. 5 §
  sv:
    text: Du kör A och ska svänga vänster ut på landsvägen. Varför behöver luckan åt höger vara extra stor?
    correct: De fordonen kommer ikapp medan jag ökar farten
    wrong:
      - Fordon från höger kör fortare
      - Jag har väjningsplikt enbart åt höger
      - Jag korsar deras körfält först
    explanation: Trafiken från vänster behöver du bara hinna korsa. Trafiken från höger hamnar bakom dig och ska inte behöva bromsa medan du accelererar.
  en:
    text: You are driving A and turning left onto the country road. Why must the gap to the right be extra large?
    correct: Those vehicles catch up while I gain speed
    wrong:
      - Vehicles from the right go faster
      - I have to give way only to the right
      - I cross their lane first
    explanation: You only need time to cross the traffic from the left. Traffic from the right ends up behind you and should not have to brake while you accelerate.

- key: country-hidden-by-turner
  learningPoint: passing-junctions
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-masked
  source: driving technique
  sv:
    text: Du kör A och ska rakt fram. Lastbilen svänger av åt höger. Vad är den största risken om du kör förbi den nu?
    correct: C ser mig inte och kör ut
    wrong:
      - Lastbilen börjar backa
      - C har rätt att köra före mig
      - Lastbilens fartvind drar mig åt sidan
    explanation: C ser en lastbil som svänger av och kan tro att vägen är fri. C har väjningsplikt men kan inte väja för någon som är dold.
  en:
    text: You are driving A and going straight on. The truck is turning off to the right. What is the greatest risk if you pass it now?
    correct: C does not see me and pulls out
    wrong:
      - The truck starts reversing
      - C is entitled to go before me
      - The truck's slipstream pulls me sideways
    explanation: C sees a truck turning off and may think that the road is clear. C must give way but cannot give way to someone who is hidden.

- key: country-oncoming-waits
  learningPoint: passing-junctions
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-oncoming-turner
  source: driving technique
  sv:
    text: Du kör A rakt fram. B väntar på att svänga vänster över ditt körfält. Vad bör du vara beredd på?
    correct: Att B missbedömer min fart och svänger
    wrong:
      - Att jag måste stanna och släppa fram B
      - Att B backar undan
      - Att B svänger höger i stället
    explanation: B ska vänta, men fart är svår att bedöma rakt framifrån och trafik bakom kan stressa. Ha bromsberedskap utan att stanna i onödan.
  en:
    text: You are driving A straight on. B is waiting to turn left across your lane. What should you be ready for?
    correct: B misjudging my speed and turning
    wrong:
      - Having to stop and let B go first
      - B reversing out of the way
      - B turning right instead
    explanation: B must wait, but speed is hard to judge head-on and traffic behind can add pressure. Be ready to brake without stopping needlessly.

- key: country-skip-the-turn
  learningPoint: left-turns
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-pressed
  source: driving technique
  sv:
    text: Du kör A och ska till vänster. Du har flera möten, och lastbilen tätt bakom verkar inte sakta in. Vad är säkrast?
    correct: Köra vidare och vända på en lämplig plats
    wrong:
      - Bromsa hårt och vänta vid mittlinjen
      - Svänga snabbt före första mötet
      - Vänta i det mötande körfältet
    explanation: Att stå stilla framför en förare som inte har reagerat är livsfarligt. Kommer du tillbaka från andra hållet blir det en enkel högersväng.
  en:
    text: You are driving A and want to go left. Several vehicles are oncoming, and the truck close behind does not seem to be slowing. What is safest?
    correct: Drive on and turn round at a suitable place
    wrong:
      - Brake hard and wait by the centre line
      - Turn quickly ahead of the first vehicle
      - Wait in the oncoming lane
    explanation: Standing still in front of a driver who has not reacted can be fatal. Coming back from the other direction makes it a simple right turn.

- key: country-last-check
  learningPoint: left-turns
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/country-left-clear
  source: 1998:1276 3 kap. 26 §
  sv:
    text: Du kör A, har gett tecken och har inget möte. Vad kontrollerar du precis innan du svänger?
    correct: Att ingen håller på att köra om mig
    wrong:
      - Att ingen kör på högra vägrenen
      - Att vägvisaren visar rätt ort
      - Att fordonet bakom också har börjat blinka
    explanation: En förare längre bak kan ha missat ditt tecken och tro att du bara kör sakta. Titta i vänster spegel och i döda vinkeln.
  en:
    text: You are driving A, have signalled and have nothing oncoming. What do you check just before turning?
    correct: That nobody is overtaking me
    wrong:
      - That nobody is on the right hard shoulder
      - That the sign shows the right place
      - That the vehicle behind is indicating too
    explanation: A driver further back may have missed your signal and think that you are just going slowly. Check the left mirror and the blind spot.

- key: country-timing-the-turn
  learningPoint: left-turns
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-left-series
  source: driving technique
  sv:
    text: Du kör A mot en vänstersväng och ser ett enda möte. Varför är det bra att sakta in tidigt?
    correct: Mötet hinner passera så att jag slipper stå stilla
    wrong:
      - Den mötande förstår att jag ska köra först
      - Jag behöver då inte ge tecken
      - Jag kan då gena i svängen
    explanation: Den som står stilla mitt på en landsväg riskerar att bli påkörd bakifrån. Den mötande ska köra först hur du än anpassar farten.
  en:
    text: You are driving A towards a left turn and see a single oncoming vehicle. Why is it good to slow down early?
    correct: It can pass, so I need not stand still
    wrong:
      - The other driver sees that I will go first
      - I then need not signal
      - I can then cut the corner
    explanation: Standing still in the middle of a country road risks being hit from behind. The oncoming vehicle goes first however you adjust your speed.

- key: country-turning-loop
  learningPoint: left-turns
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Vid en korsning leds du som ska till vänster först ut i en ögla åt höger. Vad är syftet?
    correct: Jag slipper vänta i körfältet med trafik bakom mig
    wrong:
      - Jag får köra före trafiken på landsvägen
      - Jag kan ta svängen utan att sakta in
      - Jag behöver bara titta åt ett håll
    explanation: I öglan väntar du utanför den snabba trafiken. När du sedan korsar landsvägen ska du väja åt båda hållen.
  en:
    text: At a junction, traffic going left is first led into a loop on the right. What is the purpose?
    correct: I need not wait in the lane with traffic behind me
    wrong:
      - I may go ahead of traffic on the main road
      - I can turn without slowing down
      - I only need to look one way
    explanation: In the loop you wait away from the fast traffic. When you then cross the main road, you must give way in both directions.

- key: country-too-fast-off
  learningPoint: right-turns
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-turning-off
  source: driving technique
  sv:
    text: Du kör A och ska in på den smala vägen. Vad händer lättast om du har bromsat för lite?
    correct: Jag hamnar på vänster sida av den smala vägen
    wrong:
      - Jag skär hörnet och hamnar i högra diket
      - Jag blir påkörd bakifrån
      - Motorn stannar i svängen
    explanation: För hög fart gör svängen vidare, rakt mot den som kommer ut från sidovägen. Kontrollera mätaren, för farten känns lägre än den är.
  en:
    text: You are driving A and turning into the narrow road. What is most likely if you have braked too little?
    correct: I end up on the left side of the narrow road
    wrong:
      - I cut the corner into the right-hand ditch
      - I am hit from behind
      - The engine stalls in the turn
    explanation: Too much speed widens the turn, straight towards anyone coming out of the side road. Check the speedometer, as your speed feels lower than it is.

- key: country-signal-then-brake
  learningPoint: right-turns
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 65 §
  sv:
    text: Du ska svänga av från en landsväg och har trafik bakom dig. I vilken ordning gör du?
    correct: Spegel, tecken, broms
    wrong:
      - Broms, spegel, tecken
      - Tecken, broms, spegel
      - Spegel, broms, tecken
    explanation: Först tar du reda på läget, sedan visar du din avsikt och därefter saktar du in. Kommer tecknet efter bromsningen får de bakom ingen förvarning.
  en:
    text: You are turning off a country road with traffic behind you. In what order do you act?
    correct: Mirror, signal, brake
    wrong:
      - Brake, mirror, signal
      - Signal, brake, mirror
      - Mirror, brake, signal
    explanation: First you check the situation, then you show your intention, and after that you slow down. If the signal comes after the braking, those behind get no warning.

- key: country-slow-triangle
  learningPoint: slow-vehicles
  categories: [car, truck, motorcycle, moped]
  image: diagrams/country-slow-plate
  source: driving technique
  sv:
    text: Fordonet långt framför dig har den här skylten. Vad betyder den för dig?
    correct: Jag kan komma ikapp mycket fort
    wrong:
      - Fordonet har fått motorstopp
      - Föraren övningskör
      - Fordonet är lastat med farligt gods
    explanation: Skylten visar ett långsamtgående fordon, till exempel en A-traktor. Den är ingen varningstriangel och betyder inte att fordonet har stannat.
  en:
    text: The vehicle far ahead of you has this plate. What does it mean for you?
    correct: I may catch up very quickly
    wrong:
      - The vehicle has broken down
      - The driver is a learner
      - The vehicle carries dangerous goods
    explanation: The plate marks a slow-moving vehicle, such as an A-tractor. It is not a warning triangle and does not mean that the vehicle has stopped.

- key: country-implement-swings
  learningPoint: slow-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-tractor
  source: driving technique
  sv:
    text: Du kör A. Traktorn ska svänga vänster in på grusvägen. Vad ska du räkna med om den bär ett långt redskap baktill?
    correct: Redskapet sveper ut åt höger
    wrong:
      - Redskapet följer framhjulens spår
      - Redskapet sveper in åt vänster
      - Traktorn stannar och släpper förbi mig
    explanation: Det som sticker ut bakom bakhjulen svänger åt motsatt håll mot traktorn. Vänta därför med att passera till höger tills hela redskapet är borta.
  en:
    text: You are driving A. The tractor is about to turn left onto the gravel track. What should you expect if it carries a long implement at the rear?
    correct: The implement swings out to the right
    wrong:
      - The implement follows the front wheels' path
      - The implement swings in to the left
      - The tractor stops to let me past
    explanation: Anything that sticks out behind the rear wheels swings the opposite way to the tractor. So do not pass on the right until the whole implement is clear.

- key: country-wide-implement
  learningPoint: slow-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-meeting-tractor
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 30 §
  sv:
    text: Du kör A och möter en traktor med ett redskap efter sig. Vad är lätt att missa?
    correct: Att redskapet kan vara bredare än traktorn
    wrong:
      - Att traktorer ska mötas till vänster
      - Att traktorn är skyldig att stanna vid varje möte
      - Att traktorn får köra fortare än andra
    explanation: Smala, smutsiga delar kan sticka ut långt och syns dåligt framifrån. Sakta in och håll väl åt höger, eller stanna.
  en:
    text: You are driving A and meet a tractor with an implement behind it. What is easy to miss?
    correct: The implement may be wider than the tractor
    wrong:
      - Tractors must be met on the left
      - The tractor is obliged to stop at every meeting
      - The tractor may go faster than others
    explanation: Thin, dirty parts can stick out a long way and are hard to see from the front. Slow down and keep well right, or stop.

- key: country-maintenance
  learningPoint: slow-vehicles
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 12 kap. 1 §
  sv:
    text: Ett fordon med blinkande orangegult ljus slår gräset längs vägen. Vad ska du räkna med?
    correct: Det kan stanna eller köra på oväntad sida
    wrong:
      - Det är ett utryckningsfordon som kräver fri väg
      - Det håller samma fart som övrig trafik
      - Vägen är avstängd för annan trafik
    explanation: Vid väghållningsarbete får fordon köras på det sätt som arbetet kräver. Orangegult ljus är en varning, medan utryckningsfordon har blått.
  en:
    text: A vehicle with a flashing amber beacon is mowing the verge. What should you expect?
    correct: It may stop or be on an unexpected side
    wrong:
      - It is an emergency vehicle demanding free passage
      - It keeps the same speed as other traffic
      - The road is closed to other traffic
    explanation: During road maintenance, vehicles may be driven as the work requires. An amber beacon is a warning, whereas emergency vehicles use blue.

- key: country-inside-the-fence
  learningPoint: wildlife-action
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-inside-fence
  source: driving technique
  sv:
    text: Du kör A. Rådjuret har hamnat på vägsidan av viltstängslet. Vad ska du räkna med?
    correct: Det kan rusa ut på vägen
    wrong:
      - Det flyr rakt in i skogen
      - Det står kvar tills jag har passerat
      - Det följer stängslet bort från mig
    explanation: Stängslet stänger flyktvägen mot skogen, så ett skrämt djur kan springa fram och tillbaka över vägen. Sänk farten så att du kan stanna.
  en:
    text: You are driving A. The roe deer has ended up on the road side of the wildlife fence. What should you expect?
    correct: It may dash onto the road
    wrong:
      - It will flee straight into the forest
      - It will stay put until I have passed
      - It will follow the fence away from me
    explanation: The fence blocks the escape to the forest, so a frightened animal may run back and forth across the road. Slow down so that you can stop.

- key: country-single-lane
  learningPoint: barrier-roads
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-single-lane
  source: driving technique
  sv:
    text: Du kör A där vägen har ett körfält i din riktning. Vilken risk gör mitträcket större?
    correct: Att inte kunna väja för ett stillastående fordon
    wrong:
      - Att krocka med mötande trafik
      - Att bli omkörd till vänster
      - Att någon vänder framför mig
    explanation: Räcket stoppar mötande men tar också bort din plats att väja på. Håll därför extra gott avstånd framåt.
  en:
    text: You are driving A where the road has one lane in your direction. Which risk does the central barrier increase?
    correct: Being unable to avoid a stationary vehicle
    wrong:
      - Colliding with oncoming traffic
      - Being overtaken on the left
      - Someone making a U-turn ahead of me
    explanation: The barrier stops oncoming vehicles but also removes your room to swerve. So keep an extra large gap ahead.

- key: country-time-of-day
  learningPoint: wildlife-where
  categories: [car, truck, motorcycle, moped]
  free: true
  source: driving technique
  sv:
    text: När på dygnet är risken för att vilt går över vägen störst?
    correct: I gryning och skymning
    wrong:
      - Mitt på dagen
      - Tidigt på eftermiddagen
      - Sent på förmiddagen
    explanation: Djuren rör sig mellan vila och bete när det ljusnar och mörknar. Då är de dessutom svåra att se.
  en:
    text: At what time of day is wildlife most likely to cross the road?
    correct: At dawn and dusk
    wrong:
      - At midday
      - Early in the afternoon
      - Late in the morning
    explanation: Animals move between resting and feeding as it gets light and dark. They are also hard to see then.

- key: country-early-summer
  learningPoint: wildlife-where
  categories: [car, truck, motorcycle, moped]
  image: signs/A19
  source: driving technique
  sv:
    text: Varför är risken vid det här märket förhöjd i maj och juni?
    correct: Fjolårskalvar stöts bort och irrar omkring
    wrong:
      - Älgjakten pågår
      - Älgarna är brunstiga
      - Djup snö driver ner älgarna på vägarna
    explanation: Inför nya kalvar jagar älgkon bort fjolårets, som är ovana att klara sig själva. Brunst och jakt hör till hösten.
  en:
    text: Why is the risk at this sign higher in May and June?
    correct: Yearlings are driven off and wander about
    wrong:
      - The elk hunt is under way
      - The elk are in rut
      - Deep snow drives the elk onto the roads
    explanation: Before calving, the cow drives off last year's young, which are not used to coping alone. The rut and the hunt belong to autumn.

- key: country-terrain
  learningPoint: wildlife-where
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: På vilken sträcka bör du vara mest vaksam på vilt?
    correct: Där skog möter åker vid ett vattendrag
    wrong:
      - Mitt på en lång, hög bro
      - Mellan två branta bergväggar
      - Mitt på en sträcka med helt viltstängsel
    explanation: Djuren söker skydd i skogen, betar på åkern och följer vattnet. Stängsel minskar risken, utom där det tar slut.
  en:
    text: On which stretch should you be most alert for wildlife?
    correct: Where forest meets a field by a stream
    wrong:
      - In the middle of a long, high bridge
      - Between two steep rock faces
      - In the middle of a stretch with intact fencing
    explanation: Animals shelter in the forest, graze in the field and follow the water. Fencing reduces the risk, except where it ends.

- key: country-fence-ends
  learningPoint: wildlife-where
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-fence-end
  source: driving technique
  sv:
    text: Du kör A, och viltstängslet tar snart slut. Hur ändras risken där?
    correct: Den ökar, eftersom djur följer stängslet dit
    wrong:
      - Den minskar, eftersom stängsel slutar där djur saknas
      - Den är densamma som längs stängslet
      - Den ökar enbart under jakten
    explanation: Djur som vill över går längs stängslet tills de hittar en öppning. Därför samlas övergångarna vid ändarna, året om.
  en:
    text: You are driving A, and the wildlife fence is about to end. How does the risk change there?
    correct: It rises, as animals follow the fence there
    wrong:
      - It falls, as fences end where there are no animals
      - It is the same as along the fence
      - It rises only during the hunt
    explanation: Animals that want to cross walk along the fence until they find an opening. So crossings cluster at the ends, all year round.

- key: country-boar
  learningPoint: wildlife-where
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-boar
  source: driving technique
  sv:
    text: Du kör A. Varför upptäcks vildsvin ofta sent?
    correct: De är låga, mörka och mest ute på natten
    wrong:
      - De går över vägen ett och ett
      - De finns bara där det saknas märken
      - De hoppar ut från höga slänter ovanför vägen
    explanation: Vildsvin döljs av gräs och dike och smälter ihop med mörkret. De går ofta i flock, så räkna med fler.
  en:
    text: You are driving A. Why are wild boar often noticed late?
    correct: They are low, dark and mostly out at night
    wrong:
      - They cross the road one by one
      - They live only where there are no signs
      - They leap out from high banks above the road
    explanation: Wild boar are hidden by grass and ditches and blend into the dark. They often move in groups, so expect more.

- key: country-one-has-crossed
  learningPoint: wildlife-action
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-deer-crossed
  source: driving technique
  sv:
    text: Du kör A. Rådjuret har precis sprungit över vägen. Vad gör du?
    correct: Saktar in och söker av båda sidor
    wrong:
      - Ökar, eftersom vägen nu är fri
      - Följer djuret med blicken och håller farten
      - Flyttar mig till vägens mitt
    explanation: Fler rådjur kan följa efter, och det första kan vända. Tittar du bara på det som har passerat missar du nästa.
  en:
    text: You are driving A. The roe deer has just run across the road. What do you do?
    correct: Slow down and scan both sides
    wrong:
      - Speed up, as the road is now clear
      - Watch the animal and keep my speed
      - Move to the middle of the road
    explanation: More deer may follow, and the first may turn back. If you watch only the one that has crossed, you miss the next.

- key: country-elk-at-edge
  learningPoint: wildlife-action
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-elk-edge
  source: driving technique
  sv:
    text: Du kör A. Älgen står stilla vid kanten och tittar mot dig. Hur gör du?
    correct: Bromsar ner så att jag kan stanna
    wrong:
      - Håller farten, eftersom den har sett mig
      - Ökar för att hinna förbi innan den går
      - Blinkar med helljuset och kör på
    explanation: Älgen förstår inte att du närmar dig och kan kliva ut i sista stund. Ljus och ljud kan skrämma den åt fel håll.
  en:
    text: You are driving A. The elk is standing at the edge, looking towards you. What do you do?
    correct: Slow down so that I can stop
    wrong:
      - Keep my speed, as it has seen me
      - Speed up to get past before it moves
      - Flash the main beam and carry on
    explanation: The elk does not understand that you are approaching and may step out at the last moment. Light and noise can scare it the wrong way.

- key: country-aim-behind
  learningPoint: wildlife-action
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-elk-crossing
  source: driving technique
  sv:
    text: Du kör A, bromsar fullt och hinner ändå inte stanna. Älgen går åt vänster. Vart styr du?
    correct: Åt höger, bakom älgen
    wrong:
      - Åt vänster, framför älgen
      - Rakt mot älgens mitt
      - Ut i skogen till vänster
    explanation: Älgen fortsätter oftast framåt, så luckan öppnar sig bakom den. Styr du framför den rör ni er mot samma punkt.
  en:
    text: You are driving A, braking fully, and still cannot stop. The elk is walking to the left. Where do you steer?
    correct: Right, behind the elk
    wrong:
      - Left, in front of the elk
      - At the middle of the elk
      - Into the forest on the left
    explanation: An elk usually keeps going forwards, so the gap opens behind it. If you steer in front of it, you both head for the same spot.

- key: country-why-elk-dangerous
  learningPoint: wildlife-action
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Varför är en krock med en älg så farlig för dem som sitter i en personbil?
    correct: Kroppen träffar vindrutan och taket
    wrong:
      - Benen fastnar under hjulen
      - Älgen trycker in motorn i kupén
      - Hornen punkterar oftast krockkuddarna
    explanation: Älgens långa ben gör att den tunga kroppen passerar över motorhuven. Bilens front, som ska ta upp kraften, hjälper då knappt.
  en:
    text: Why is hitting an elk so dangerous for the people in a car?
    correct: Its body hits the windscreen and roof
    wrong:
      - Its legs catch under the wheels
      - It pushes the engine into the cabin
      - Its antlers usually puncture the airbags
    explanation: The elk's long legs let the heavy body pass over the bonnet. The car's front, which is meant to absorb the force, then hardly helps.

- key: country-hare
  learningPoint: wildlife-action
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-meeting-truck
  source: driving technique
  sv:
    text: Du kör A med möte, och en hare skuttar ut precis framför dig. Vad är säkrast?
    correct: Hålla kursen och bromsa så mycket läget tillåter
    wrong:
      - Väja åt vänster
      - Väja ut i diket
      - Styra i sicksack efter harens rörelser
    explanation: Ett litet djur är mycket mindre farligt än en frontalkrock eller avåkning. Stanna i ditt körfält.
  en:
    text: You are driving A with oncoming traffic, and a hare hops out just ahead. What is safest?
    correct: Hold my course and brake as much as is safe
    wrong:
      - Swerve to the left
      - Swerve into the ditch
      - Zigzag according to the hare's movements
    explanation: A small animal is far less dangerous than a head-on crash or leaving the road. Stay in your lane.

- key: country-reindeer
  learningPoint: wildlife-action
  categories: [car, truck, motorcycle, moped]
  image: signs/A19-reindeer
  source: driving technique
  sv:
    text: Efter märket står några djur på vägen. Hur beter de sig troligen?
    correct: De blir kvar eller springer längs vägen
    wrong:
      - De flyr direkt långt in i skogen
      - De går ner i diket och väntar där
      - De lämnar vägen åt samma håll om jag tutar
    explanation: Renar är inte särskilt skygga och följer flocken åt oväntade håll. Kör mycket sakta eller stanna.
  en:
    text: After this sign, some animals are standing on the road. How are they likely to behave?
    correct: They stay put or run along the road
    wrong:
      - They flee deep into the forest at once
      - They step into the ditch and wait there
      - They all leave the same way if I hoot
    explanation: Reindeer are not very shy and follow the herd in unexpected directions. Drive very slowly or stop.

- key: country-seems-unhurt
  learningPoint: wildlife-collision
  categories: [car, truck, motorcycle, moped]
  source: 1987:905 40 §
  sv:
    text: Du har stött till ett rådjur, som springer vidare och verkar oskadat. Fordonet är helt. Vad måste du göra?
    correct: Märka ut platsen och underrätta polisen
    wrong:
      - Ingenting, eftersom inget skadades
      - Söka efter djuret i skogen
      - Underrätta markägaren inom en vecka
    explanation: Skyldigheten gäller varje sammanstötning med rådjur. Ett djur kan springa långt trots svåra skador.
  en:
    text: You have struck a roe deer, which runs on and seems unhurt. The vehicle is undamaged. What must you do?
    correct: Mark the place and notify the police
    wrong:
      - Nothing, as no harm was done
      - Search for the animal in the forest
      - Notify the landowner within one week
    explanation: The duty applies to every collision with a roe deer. An animal can run a long way despite serious injuries.

- key: country-which-species
  learningPoint: wildlife-collision
  categories: [car, truck, motorcycle, moped]
  source: 1987:905 40 §
  sv:
    text: Vilket av de här djuren är du skyldig att anmäla till polisen om du kör på det?
    correct: Vildsvin
    wrong:
      - Grävling
      - Räv
      - Skogshare
    explanation: Vildsvin hör till de arter som ska anmälas, liksom älg, hjort, rådjur och de stora rovdjuren. Räv, grävling och hare finns inte på listan.
  en:
    text: Which of these animals must you report to the police if you hit it?
    correct: Wild boar
    wrong:
      - Badger
      - Fox
      - Mountain hare
    explanation: Wild boar are among the species that must be reported, as are elk, deer and the large predators. Foxes, badgers and hares are not on the list.

- key: country-why-mark
  learningPoint: wildlife-collision
  categories: [car, truck, motorcycle, moped]
  source: 1987:905 40 §
  sv:
    text: En påkörd älg har försvunnit in i skogen. Varför ska du märka ut platsen?
    correct: Så att jägaren vet var spårningen ska börja
    wrong:
      - Så att försäkringen ska gälla
      - Så att ett varningsmärke kan sättas upp där
      - Så att andra djur skräms bort
    explanation: Spårhunden behöver börja på rätt ställe för att hitta djuret snabbt. Du ska inte följa efter själv.
  en:
    text: An elk that you hit has vanished into the forest. Why must you mark the place?
    correct: So the hunter knows where to start tracking
    wrong:
      - So the insurance is valid
      - So a warning sign can be put up there
      - So other animals are scared away
    explanation: The tracking dog needs to start at the right spot to find the animal quickly. You should not follow it yourself.

- key: country-injured-animal
  learningPoint: wildlife-collision
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Ett vildsvin som du har kört på ligger skadat i diket. Du har varnat, märkt ut och ringt polisen. Vad gör du med djuret?
    correct: Håller avstånd till det
    wrong:
      - Går fram och försöker lugna det
      - Drar upp det på vägrenen
      - Jagar in det i skogen
    explanation: Ett skadat vilt djur kan gå till anfall och blir mer stressat av människor. Polisen skickar någon som tar hand om det.
  en:
    text: A wild boar that you hit is lying injured in the ditch. You have warned, marked and called the police. What do you do with the animal?
    correct: Keep away from it
    wrong:
      - Go up and try to calm it
      - Drag it onto the hard shoulder
      - Chase it into the forest
    explanation: An injured wild animal may attack, and people add to its stress. The police will send someone to deal with it.

- key: country-domestic-animal
  learningPoint: wildlife-collision
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 8 §
  sv:
    text: Du har kört på ett får som kommit lös. Ingen människa syns till. Vad gäller?
    correct: Jag ska underrätta ägaren eller polisen
    wrong:
      - Jag får köra vidare, eftersom får inte är vilt
      - Jag får köra vidare, eftersom ägaren har ansvaret
      - Jag ska ta med djuret till en veterinär
    explanation: Ett tamdjur är någons egendom. Därför ska du stanna och snarast underrätta ägaren eller polisen, oavsett vems felet var.
  en:
    text: You have hit a sheep that had got loose. Nobody is in sight. What applies?
    correct: I must notify the owner or the police
    wrong:
      - I may drive on, as sheep are not wildlife
      - I may drive on, as the owner is responsible
      - I must take the animal to a vet
    explanation: A domestic animal is someone's property. So you must stop and notify the owner or the police as soon as possible, whoever was at fault.

- key: country-oncoming-drifts
  learningPoint: country-risks
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-drifting
  source: driving technique
  sv:
    text: Du kör A. B driver sakta över mot din sida. Vad gör du?
    correct: Bromsar, tutar och håller åt höger
    wrong:
      - Styr över till B:s körfält
      - Håller farten och blinkar med helljuset
      - Väntar och ser om B rättar till kursen
    explanation: Föraren kan ha somnat, och lägre fart ger både tid och mindre krockvåld. Styr du åt vänster möts ni där om B vaknar och styr tillbaka.
  en:
    text: You are driving A. B is slowly drifting towards your side. What do you do?
    correct: Brake, hoot and keep to the right
    wrong:
      - Steer over into B's lane
      - Keep my speed and flash the main beam
      - Wait and see whether B corrects it
    explanation: The driver may have fallen asleep, and a lower speed gives both time and less crash force. If you steer left, you meet there if B wakes and steers back.

- key: country-roadside-trees
  learningPoint: country-risks
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-avenue
  source: physics
  sv:
    text: Du kör A i en allé. Varför är lägre fart klok här, fast vägen är rak?
    correct: Ett litet misstag kan sluta mot ett träd
    wrong:
      - Träden ger starkare sidvind
      - Alléer har en egen hastighetsgräns på 50 km/h
      - Mötande har rätt att köra i mitten
    explanation: Ett grovt träd ger inte efter, så en avåkning blir ett tvärstopp. Stammarna kan också dölja djur och utfarter.
  en:
    text: You are driving A along a tree-lined road. Why is a lower speed wise here, although the road is straight?
    correct: A small mistake can end against a tree
    wrong:
      - The trees cause stronger side winds
      - Tree-lined roads have their own 50 km/h limit
      - Oncoming traffic may use the middle
    explanation: A thick tree does not give way, so leaving the road means a dead stop. The trunks can also hide animals and exits.

- key: country-long-vehicle-in-bend
  learningPoint: narrow-roads
  categories: [car, truck, motorcycle, moped]
  image: scenes/country-truck-bend
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A och ska möta lastbilen med släp i den trånga kurvan. Vad bör du göra?
    correct: Sakta in och vänta före kurvan
    wrong:
      - Mötas mitt i kurvan, där vägen är bredast
      - Hålla mitten så att föraren saktar in
      - Öka så att mötet går fort
    explanation: Ett långt ekipage behöver mer än sin halva av vägen i en snäv kurva. På raksträckan före finns bäst plats.
  en:
    text: You are driving A and will meet the truck and trailer in the tight bend. What should you do?
    correct: Slow down and wait before the bend
    wrong:
      - Meet in mid-bend, where the road is widest
      - Hold the middle so that the driver slows
      - Speed up to get the meeting over
    explanation: A long combination needs more than its half of the road in a tight bend. There is most room on the straight before it.
