- key: stopping-name-first-part
  learningPoint: three-distances
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-unnamed
  source: physics
  sv:
    text: Föraren upptäcker faran vid ögat och börjar bromsa vid bromssymbolen. Vad kallas sträcka 1?
    correct: Reaktionssträcka
    wrong:
      - Bromssträcka
      - Stoppsträcka
      - Säkerhetsavstånd framåt
    explanation: Sträckan från upptäckt till påbörjad bromsning är reaktionssträckan. Bromssträckan börjar först därefter.
  en:
    text: The driver notices the danger at the eye and starts braking at the brake symbol. What is distance 1 called?
    correct: Reaction distance
    wrong:
      - Braking distance
      - Stopping distance
      - Safe following distance
    explanation: The distance from noticing to the start of braking is the reaction distance. The braking distance begins only after that.

- key: stopping-where-stopping-starts
  learningPoint: three-distances
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Var börjar stoppsträckan?
    correct: Där jag upptäcker faran
    wrong:
      - Där jag släpper gasen
      - Där bromsarna börjar ta
      - Där däcken börjar lämna spår
    explanation: Stoppsträckan räknas från att du upptäcker faran tills du står stilla. Där bromsarna tar börjar bara den sista delen, bromssträckan.
  en:
    text: Where does the stopping distance begin?
    correct: Where I notice the danger
    wrong:
      - Where I ease off
      - Where the brakes start to act
      - Where the tyres start leaving marks
    explanation: The stopping distance runs from noticing the danger until you are stationary. Only its last part, the braking distance, begins where the brakes act.

- key: stopping-speed-while-reacting
  learningPoint: three-distances
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-dog
  source: physics
  sv:
    text: Du kör A och ser hunden springa ut. Vad händer med farten under din reaktionstid?
    correct: Den är i stort sett oförändrad
    wrong:
      - Den sjunker till ungefär hälften
      - Den sjunker jämnt mot noll
      - Den sjunker först fort och sedan sakta
    explanation: Under reaktionstiden har du ännu inte börjat bromsa. Du närmar dig hunden i full fart, fast du redan har sett den.
  en:
    text: You are driving A and see the dog run out. What happens to your speed during your reaction time?
    correct: It stays much the same
    wrong:
      - It drops to about half
      - It drops steadily towards zero
      - It drops quickly at first, then slowly
    explanation: During your reaction time you have not yet started braking. You approach the dog at full speed although you have already seen it.

- key: stopping-subtract-reaction
  learningPoint: three-distances
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-missing-part
  source: physics
  sv:
    text: Stoppsträckan är 41 meter och reaktionssträckan 21 meter. Hur lång är bromssträckan?
    correct: 20 meter
    wrong:
      - 31 meter
      - 41 meter
      - 62 meter
    explanation: Stoppsträckan består av båda delarna, så bromssträckan är 41 − 21 = 20 meter. Lägger du ihop talen räknar du reaktionssträckan två gånger.
  en:
    text: The stopping distance is 41 metres and the reaction distance 21 metres. How long is the braking distance?
    correct: 20 metres
    wrong:
      - 31 metres
      - 41 metres
      - 62 metres
    explanation: The stopping distance consists of both parts, so the braking distance is 41 − 21 = 20 metres. Adding the figures counts the reaction distance twice.

- key: stopping-normal-reaction
  learningPoint: reaction-time
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vilken reaktionstid är rimlig att räkna med för en utvilad och uppmärksam förare?
    correct: Ungefär 1 sekund
    wrong:
      - Ungefär 0,1 sekund
      - Ungefär 3 sekunder
      - Ungefär 5 sekunder
    explanation: Det tar omkring en sekund att uppfatta, bestämma sig och nå bromsen. Tre sekunder är ett lämpligt avstånd framåt, inte en normal reaktionstid.
  en:
    text: What reaction time is reasonable to expect of a rested, alert driver?
    correct: About 1 second
    wrong:
      - About 0.1 seconds
      - About 3 seconds
      - About 5 seconds
    explanation: It takes about a second to perceive, decide and reach the brake. Three seconds is a suitable following gap, not a normal reaction time.

- key: stopping-choice-takes-time
  learningPoint: reaction-time
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: I vilket läge blir din reaktionstid troligen längst?
    correct: När jag måste välja mellan att väja och bromsa
    wrong:
      - När jag väntar på att signalen ska slå om till gult
      - När jag redan har bestämt mig för att bromsa
      - När jag har anat faran i förväg
    explanation: Ett val mellan flera handlingar tar tid. När du väntar dig händelsen och vet vad du ska göra reagerar du fortare.
  en:
    text: In which situation is your reaction time likely to be longest?
    correct: When I must choose between swerving and braking
    wrong:
      - When I am expecting the traffic light to turn amber
      - When I have already decided to brake
      - When I have sensed the danger in advance
    explanation: Choosing between several actions takes time. When you expect the event and know what to do, you react faster.

- key: stopping-tired-driver
  learningPoint: reaction-time
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-unnamed
  source: physiology
  sv:
    text: Sträcka 1 slutar där bromsningen börjar. Vilka sträckor blir längre om föraren är trött men bromsar lika hårt?
    correct: 1 och 3
    wrong:
      - 2 och 3
      - 1 och 2
      - 1, 2 och 3
    explanation: Trötthet förlänger reaktionssträckan, 1, och därmed hela stoppsträckan, 3. Bromssträckan är densamma när fart, grepp och bromskraft är lika.
  en:
    text: Distance 1 ends where braking begins. Which distances grow if the driver is tired but brakes just as hard?
    correct: 1 and 3
    wrong:
      - 2 and 3
      - 1 and 2
      - 1, 2 and 3
    explanation: Tiredness lengthens the reaction distance, 1, and so the whole stopping distance, 3. The braking distance is unchanged with the same speed, grip and braking force.

- key: stopping-experience-beats-reflexes
  learningPoint: reaction-time
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Varför börjar en van förare ofta bromsa tidigare än en ung nybörjare?
    correct: Den vana upptäcker faran tidigare
    wrong:
      - Reflexerna blir snabbare med åren
      - Den vana trycker hårdare på bromsen
      - Den vana håller blicken närmare fordonet
    explanation: Erfarenhet gör att man känner igen tecken på fara. Reflexerna är ofta snabbast hos unga, men de hjälper inte förrän faran är upptäckt.
  en:
    text: Why does an experienced driver often start braking sooner than a young beginner?
    correct: They spot the danger sooner
    wrong:
      - Reflexes get faster with age
      - They press the brake harder
      - They keep their eyes closer to the vehicle
    explanation: Experience helps you recognise signs of danger. Young people often have the fastest reflexes, but those are no help until the danger is noticed.

- key: stopping-cover-the-brake
  learningPoint: readiness
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-parked
  source: driving technique
  sv:
    text: Du kör A förbi de parkerade bilarna. Hur kan du korta din reaktionstid?
    correct: Genom att vara beredd vid bromsen
    wrong:
      - Genom att hålla ett hårdare grepp om styrningen
      - Genom att köra nära bilarna
      - Genom att titta på mätaren
    explanation: Med foten eller fingrarna redan vid bromsen sparar du tid. Ett hårt grepp om ratt eller styre gör dig inte snabbare.
  en:
    text: You are driving A past the parked cars. How can you shorten your reaction time?
    correct: By being ready at the brake
    wrong:
      - By gripping the steering more tightly
      - By keeping near the cars
      - By watching the speedometer
    explanation: With your foot or fingers already over the brake, you save time. A tight grip on the wheel or handlebars does not make you quicker.

- key: stopping-half-second-saved
  learningPoint: readiness
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du kör 14 meter per sekund. Bromsberedskap gör att du bromsar en halv sekund tidigare. Vad vinner du?
    correct: 7 meter kortare reaktionssträcka
    wrong:
      - 7 meter kortare bromssträcka
      - 14 meter kortare stoppsträcka
      - 2 meter kortare stoppsträcka
    explanation: På en halv sekund rullar du 7 meter, och dem sparar du innan bromsningen börjar. Själva bromssträckan är lika lång från samma fart.
  en:
    text: You are doing 14 metres per second. Being ready lets you brake half a second sooner. What do you gain?
    correct: 7 metres less reaction distance
    wrong:
      - 7 metres less braking distance
      - 14 metres less stopping distance
      - 2 metres less stopping distance
    explanation: In half a second you travel 7 metres, which you save before braking begins. The braking distance itself is the same from the same speed.

- key: stopping-reaction-at-forty
  learningPoint: reaction-distance
  categories: [car, truck, motorcycle, moped]
  image: signs/C31-40
  source: physics
  sv:
    text: Du håller den här farten och reagerar på en sekund. Ungefär hur långt kör du innan du börjar bromsa?
    correct: 12 meter
    wrong:
      - 4 meter
      - 24 meter
      - 40 meter
    explanation: Tumregeln ger 4 × 3 = 12 meter per sekund. Glömmer du att multiplicera med 3 får du en alldeles för kort sträcka.
  en:
    text: You are doing this speed and react in one second. Roughly how far do you travel before you start braking?
    correct: 12 metres
    wrong:
      - 4 metres
      - 24 metres
      - 40 metres
    explanation: The rule of thumb gives 4 × 3 = 12 metres per second. Forgetting to multiply by 3 gives far too short a distance.

- key: stopping-slow-reaction-at-ninety
  learningPoint: reaction-distance
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: En ouppmärksam bilförare kör i 90 km/h och behöver två sekunder för att reagera. Ungefär hur lång blir reaktionssträckan?
    correct: 50 meter
    wrong:
      - 18 meter
      - 25 meter
      - 90 meter
    explanation: I 90 km/h rullar bilen 25 meter varje sekund, alltså 50 meter på två. 25 meter gäller bara om föraren reagerar på en sekund.
  en:
    text: An inattentive car driver is doing 90 km/h and needs two seconds to react. Roughly how long is the reaction distance?
    correct: 50 metres
    wrong:
      - 18 metres
      - 25 metres
      - 90 metres
    explanation: At 90 km/h the car covers 25 metres each second, so 50 metres in two. It would be 25 metres only if the driver reacted in one second.

- key: stopping-reaction-double-speed
  learningPoint: reaction-distance
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-twenty-forty
  source: physics
  sv:
    text: Du ökar från 20 till 40 km/h och är lika uppmärksam. Hur ändras reaktionssträckan?
    correct: Den blir dubbelt så lång
    wrong:
      - Den blir fyra gånger så lång
      - Den blir lika lång
      - Den blir hälften så lång
    explanation: Du kör dubbelt så långt på samma reaktionstid. Det är bromssträckan som blir fyra gånger så lång.
  en:
    text: You speed up from 20 to 40 km/h and stay just as alert. How does the reaction distance change?
    correct: It becomes twice as long
    wrong:
      - It becomes four times as long
      - It stays the same
      - It becomes half as long
    explanation: You travel twice as far in the same reaction time. It is the braking distance that becomes four times as long.

- key: stopping-braking-double-speed
  learningPoint: braking-distance
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-double-braking
  source: physics
  sv:
    text: På en grusväg är din bromssträcka 4 meter i 20 km/h. Hur lång blir den i 40 km/h på samma väg?
    correct: 16 meter
    wrong:
      - 8 meter
      - 12 meter
      - 32 meter
    explanation: Dubbel fart ger 2 × 2 = 4 gånger så lång bromssträcka. Den blir alltså 16 meter, inte 8.
  en:
    text: On a gravel road your braking distance is 4 metres at 20 km/h. How long is it at 40 km/h on the same road?
    correct: 16 metres
    wrong:
      - 8 metres
      - 12 metres
      - 32 metres
    explanation: Twice the speed gives 2 × 2 = 4 times the braking distance. So it becomes 16 metres, not 8.

- key: stopping-braking-triple-speed
  learningPoint: braking-distance
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-two-speeds
  source: physics
  sv:
    text: Bilarna är likadana och bromsar fullt. Hur lång är C:s bromssträcka jämfört med B:s?
    correct: Nio gånger så lång
    wrong:
      - Tre gånger så lång
      - Sex gånger så lång
      - Tolv gånger så lång
    explanation: C kör tre gånger så fort, och 3 × 3 = 9. Tre gånger så lång blir bara reaktionssträckan.
  en:
    text: The cars are identical and brake fully. How long is C's braking distance compared with B's?
    correct: Nine times as long
    wrong:
      - Three times as long
      - Six times as long
      - Twelve times as long
    explanation: C is going three times as fast, and 3 × 3 = 9. Only the reaction distance is three times as long.

- key: stopping-halve-speed
  learningPoint: braking-distance
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du halverar farten inför en skymd utfart. Hur mycket återstår av bromssträckan?
    correct: En fjärdedel
    wrong:
      - Hälften
      - En tredjedel
      - Tre fjärdedelar
    explanation: Bromssträckan följer farten i kvadrat, och hälften av hälften är en fjärdedel. En fartsänkning ger alltså mer än många tror.
  en:
    text: You halve your speed before a concealed exit. How much of the braking distance remains?
    correct: A quarter
    wrong:
      - Half
      - A third
      - Three quarters
    explanation: Braking distance follows the square of the speed, and half of a half is a quarter. So slowing down gives more than many people think.

- key: stopping-braking-rule-of-thumb
  learningPoint: estimating
  categories: [car, truck, motorcycle, moped]
  image: signs/C31-70
  source: physics
  sv:
    text: En bil med bra däck håller den här farten på torr asfalt. Ungefär hur lång är enbart bromssträckan vid full bromsning?
    correct: 20 meter
    wrong:
      - 7 meter
      - 45 meter
      - 70 meter
    explanation: Tumregeln ger 7 × 7 × 0,4, alltså knappt 20 meter. Över 40 meter blir det först när du lägger till reaktionssträckan.
  en:
    text: A car with good tyres is doing this speed on dry asphalt. Roughly how long is the braking distance alone under full braking?
    correct: 20 metres
    wrong:
      - 7 metres
      - 45 metres
      - 70 metres
    explanation: The rule of thumb gives 7 × 7 × 0.4, just under 20 metres. It exceeds 40 metres only when you add the reaction distance.

- key: stopping-total-at-thirty
  learningPoint: estimating
  categories: [car, truck, motorcycle, moped]
  image: signs/C31-30
  source: physics
  sv:
    text: En bilförare håller den här farten på torr asfalt och reagerar på en sekund. Ungefär hur lång är stoppsträckan vid full bromsning?
    correct: 13 meter
    wrong:
      - 4 meter
      - 8 meter
      - 30 meter
    explanation: Reaktionssträckan är omkring 9 meter och bromssträckan omkring 4. Räknar du bara med bromsningen missar du den största delen.
  en:
    text: A car driver is doing this speed on dry asphalt and reacts in one second. Roughly what is the stopping distance under full braking?
    correct: 13 metres
    wrong:
      - 4 metres
      - 8 metres
      - 30 metres
    explanation: The reaction distance is about 9 metres and the braking distance about 4. Counting only the braking misses the larger part.

- key: stopping-scale-both-parts
  learningPoint: estimating
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-parts
  source: physics
  sv:
    text: Bilden visar en bils reaktionssträcka och bromssträcka i 50 km/h. Vad blir stoppsträckan i 100 km/h?
    correct: 70 meter
    wrong:
      - 50 meter
      - 80 meter
      - 100 meter
    explanation: Reaktionssträckan fördubblas till 30 meter och bromssträckan fyrdubblas till 40. Delarna växer olika, så du kan inte bara dubbla summan.
  en:
    text: The picture shows a car's reaction distance and braking distance at 50 km/h. What is the stopping distance at 100 km/h?
    correct: 70 metres
    wrong:
      - 50 metres
      - 80 metres
      - 100 metres
    explanation: The reaction distance doubles to 30 metres and the braking distance quadruples to 40. The parts grow differently, so you cannot just double the total.

- key: stopping-which-part-grows
  learningPoint: estimating
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Hur förändras stoppsträckans två delar när farten blir allt högre?
    correct: Bromssträckan tar en allt större andel
    wrong:
      - Reaktionssträckan tar en allt större andel
      - Delarna behåller sina andelar
      - Reaktionssträckan slutar växa
    explanation: Båda delarna växer, men bromssträckan växer i kvadrat. I låg fart är reaktionssträckan störst och i hög fart bromssträckan.
  en:
    text: How do the two parts of the stopping distance change as speed keeps rising?
    correct: Braking takes an ever larger share
    wrong:
      - Reacting takes an ever larger share
      - The parts keep their shares
      - The reaction distance stops growing
    explanation: Both parts grow, but the braking distance grows with the square. At low speed the reaction distance is the larger, and at high speed the braking distance.

- key: stopping-onto-snow
  learningPoint: grip-and-slope
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-snow
  source: physics
  sv:
    text: Du kör A med oförändrad fart när snön börjar lägga sig på vägen. Vad blir längre?
    correct: Bromssträckan och stoppsträckan
    wrong:
      - Reaktionssträckan och stoppsträckan
      - Reaktionssträckan och bromssträckan
      - Reaktionstiden och reaktionssträckan
    explanation: Sämre grepp förlänger bromssträckan och därmed stoppsträckan. Reaktionssträckan beror inte på underlaget.
  en:
    text: You are driving A at an unchanged speed as snow starts to settle on the road. What becomes longer?
    correct: The braking and stopping distances
    wrong:
      - The reaction and stopping distances
      - The reaction and braking distances
      - The reaction time and reaction distance
    explanation: Less grip lengthens the braking distance and so the stopping distance. The reaction distance does not depend on the surface.

- key: stopping-sheet-ice
  learningPoint: grip-and-slope
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Din bromssträcka är 6 meter på torr asfalt. Vad måste du räkna med att den kan bli på blank is i samma fart?
    correct: Omkring 60 meter
    wrong:
      - Omkring 8 meter
      - Omkring 12 meter
      - Omkring 15 meter
    explanation: På blank is kan bromssträckan bli tio gånger så lång. Att räkna med det dubbla räcker inte på långa vägar.
  en:
    text: Your braking distance is 6 metres on dry asphalt. What must you expect it could be on sheet ice at the same speed?
    correct: About 60 metres
    wrong:
      - About 8 metres
      - About 12 metres
      - About 15 metres
    explanation: On sheet ice the braking distance can be ten times as long. Allowing for double is nowhere near enough.

- key: stopping-slope
  learningPoint: grip-and-slope
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-slopes
  source: physics
  sv:
    text: Samma bil bromsar fullt från samma fart på samma underlag. Var blir bromssträckan längst?
    correct: I bild C
    wrong:
      - I bild A
      - I bild B
      - Den blir lika lång överallt
    explanation: I nedförsbacken drar tyngdkraften bilen framåt medan den bromsar. I uppförsbacken hjälper tyngdkraften i stället till.
  en:
    text: The same car brakes fully from the same speed on the same surface. Where is the braking distance longest?
    correct: In picture C
    wrong:
      - In picture A
      - In picture B
      - It is the same everywhere
    explanation: Downhill, gravity pulls the car forwards while it brakes. Uphill, gravity helps instead.

- key: stopping-worn-in-rain
  learningPoint: grip-and-slope
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-treads
  source: physics
  sv:
    text: Du bromsar på mycket våt asfalt. Vad händer om fordonet har däck B i stället för däck A?
    correct: Bromssträckan blir längre
    wrong:
      - Bromssträckan blir kortare
      - Reaktionssträckan blir längre
      - Stoppsträckan blir lika lång
    explanation: Det slitna däcket leder undan mindre vatten och får sämre grepp. Mer slätt gummi mot vägen hjälper inte när det ligger vatten emellan.
  en:
    text: You brake on very wet asphalt. What happens if the vehicle has tyre B instead of tyre A?
    correct: The braking distance is longer
    wrong:
      - The braking distance is shorter
      - The reaction distance is longer
      - The stopping distance is the same
    explanation: The worn tyre clears less water and has less grip. More smooth rubber on the road does not help when there is water in between.

- key: stopping-heavy-load
  learningPoint: grip-and-slope
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du har lastat ditt fordon mycket tyngre än vanligt. Vad bör du räkna med när du ska stanna?
    correct: Att jag behöver börja bromsa tidigare
    wrong:
      - Att tyngden ger kortare bromssträcka
      - Att reaktionstiden blir längre
      - Att det räcker att bromsa lättare
    explanation: Mer vikt ger mer rörelseenergi som bromsarna ska ta hand om. Tyngden pressar däcken mot vägen, men det gör inte bromssträckan kortare.
  en:
    text: You have loaded your vehicle much more heavily than usual. What should you expect when stopping?
    correct: That I need to start braking earlier
    wrong:
      - That the weight shortens the stop
      - That my reaction time is longer
      - That lighter braking will be enough
    explanation: More weight means more kinetic energy for the brakes to handle. The weight presses the tyres onto the road, but that does not shorten the braking distance.

- key: stopping-abs-no-extra-grip
  learningPoint: emergency-braking
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En vän säger att man kan ligga närmare i halka om fordonet har ABS. Vad stämmer?
    correct: ABS hindrar låsning men ger inte mer grepp
    wrong:
      - ABS ger samma bromssträcka som på torr asfalt
      - ABS halverar reaktionssträckan
      - ABS bromsar innan föraren reagerar
    explanation: Greppet mellan däck och väg sätter gränsen även med ABS. Du behöver därför lika stora marginaler i halka.
  en:
    text: A friend says you can follow more closely on a slippery road if the vehicle has ABS. What is true?
    correct: ABS prevents locking but adds no grip
    wrong:
      - ABS gives the same braking distance as on dry asphalt
      - ABS halves the reaction distance
      - ABS brakes before the driver reacts
    explanation: The grip between tyre and road sets the limit even with ABS. So you need just as much margin on a slippery road.

- key: stopping-brake-hard-early
  learningPoint: emergency-braking
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-dog
  source: driving technique
  sv:
    text: Du kör A och måste stanna så kort som möjligt. Varför ska du nå full bromsverkan tidigt?
    correct: Fordonet rullar flest meter per sekund i början
    wrong:
      - Bromsarna slutar verka i låg fart
      - Reaktionssträckan blir då kortare
      - Däcken får sämre grepp när farten har sjunkit
    explanation: Varje ögonblick med svag bromsning kostar mest sträcka när farten är hög. Reaktionssträckan är redan förbi när du börjar bromsa.
  en:
    text: You are driving A and must stop as short as possible. Why should you reach full braking early?
    correct: The vehicle covers most metres per second at first
    wrong:
      - The brakes stop working at low speed
      - The reaction distance then gets shorter
      - The tyres lose grip once the speed has dropped
    explanation: Each moment of weak braking costs the most distance while the speed is high. The reaction distance is already over when you start braking.

- key: stopping-weight-transfer
  learningPoint: emergency-braking
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Hur ändras belastningen på hjulen när du bromsar hårt under körning framåt?
    correct: Den ökar fram och minskar bak
    wrong:
      - Den ökar bak och minskar fram
      - Den ökar lika mycket fram och bak
      - Den ändras inte
    explanation: Vid bromsning flyttas belastningen framåt. Därför kan frambromsen ta mest, medan greppet bak minskar.
  en:
    text: How does the load on the wheels change when you brake hard while moving forwards?
    correct: It rises at the front and falls at the rear
    wrong:
      - It rises at the rear and falls at the front
      - It rises by the same amount at the front and rear
      - It does not change
    explanation: Braking shifts the load forwards. That is why the front brake can do most, while grip at the rear is reduced.

- key: stopping-thirteen-metres
  learningPoint: impact-speed
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-thirteen
  source: physics
  sv:
    text: Föraren i bil B får syn på lådan här och hinner precis stanna från 30 km/h. Ungefär vilken fart har B vid lådan om farten i stället är 50 km/h?
    correct: 50 km/h
    wrong:
      - 10 km/h
      - 20 km/h
      - 30 km/h
    explanation: I 50 km/h är reaktionssträckan längre än 13 meter vid en sekunds reaktion. Bromsningen har inte börjat, så det är fel att räkna 50 − 30.
  en:
    text: The driver of car B notices the box here and can just stop from 30 km/h. Roughly how fast is B going at the box if its speed is 50 km/h instead?
    correct: 50 km/h
    wrong:
      - 10 km/h
      - 20 km/h
      - 30 km/h
    explanation: At 50 km/h, a one-second reaction takes more than 13 metres. Braking has not begun, so calculating 50 − 30 is wrong.

- key: stopping-ten-over
  learningPoint: impact-speed
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Två likadana bilar börjar bromsa fullt sida vid sida, från 70 och 80 km/h. Hur fort går den snabbare där den andra stannar?
    correct: Betydligt fortare än 10 km/h
    wrong:
      - Nästan exakt 10 km/h
      - Något långsammare än 10 km/h
      - Den står också stilla
    explanation: Den snabbare bilen har nästan 40 km/h kvar, eftersom energin växer med farten i kvadrat. En liten skillnad före bromsningen blir stor i slutet.
  en:
    text: Two identical cars start braking fully side by side, from 70 and 80 km/h. How fast is the quicker one going where the other stops?
    correct: Much faster than 10 km/h
    wrong:
      - Almost exactly 10 km/h
      - A little slower than 10 km/h
      - It is stationary too
    explanation: The quicker car is still doing almost 40 km/h, because energy grows with the square of the speed. A small difference before braking is large at the end.

- key: stopping-sight-versus-stop
  learningPoint: sight-distance
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du ser 20 meter av vägen. Din reaktionssträcka är 12 meter och bromssträckan 14 meter. Är farten tillåten?
    correct: Nej, stoppsträckan är längre än sikten
    wrong:
      - Ja, bromssträckan är kortare än sikten
      - Ja, om jag håller hastighetsgränsen
      - Ja, reaktionssträckan ryms inom sikten med marginal
    explanation: Stoppsträckan är 26 meter, och du måste kunna stanna på de 20 meter du ser. Det gäller även när du kör under hastighetsgränsen.
  en:
    text: You can see 20 metres of road. Your reaction distance is 12 metres and your braking distance 14. Is your speed lawful?
    correct: No, I need further to stop than I can see
    wrong:
      - Yes, I can brake in less than I can see
      - Yes, if I keep to the speed limit
      - Yes, the reaction distance fits well within my view
    explanation: The stopping distance is 26 metres, and you must be able to stop in the 20 metres you can see. That applies even below the speed limit.

- key: stopping-half-the-sight
  learningPoint: sight-distance
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-narrow
  source: 1998:1276 3 kap. 14 §; driving technique
  sv:
    text: Du kör A på en väg som är för smal för möte. Du ser 40 meter. På vilken sträcka behöver du kunna stanna?
    correct: Högst 20 meter
    wrong:
      - Högst 30 meter
      - Högst 40 meter
      - Högst 80 meter
    explanation: En mötande förare behöver också plats att stanna, så ni får halva sikten var. Hela siktsträckan räcker bara om hindret står stilla.
  en:
    text: You are driving A on a road too narrow for meeting. You can see 40 metres. Within what distance do you need to be able to stop?
    correct: 20 metres at most
    wrong:
      - 30 metres at most
      - 40 metres at most
      - 80 metres at most
    explanation: An oncoming driver also needs room to stop, so you get half the view each. The whole distance is enough only for a stationary obstacle.

- key: stopping-legal-gap
  learningPoint: following-rule
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 2 §
  sv:
    text: Vad kräver trafikreglerna av ditt avstånd till fordonet framför?
    correct: Att jag inte riskerar att köra på det om det stannar
    wrong:
      - Att det är minst tre fordonslängder oavsett vilken fart jag håller
      - Att det är minst 50 meter på landsväg
      - Att jag kan läsa dess registreringsskylt
    explanation: Regeln anger inget fast mått. Du ska anpassa avståndet så att det räcker om fordonet framför saktar in eller stannar.
  en:
    text: What do the traffic rules require of your gap to the vehicle ahead?
    correct: That I do not risk hitting it if it stops
    wrong:
      - That it is at least three vehicle lengths at any speed
      - That it is at least 50 metres on country roads
      - That I can read its number plate
    explanation: The rule gives no fixed figure. You must adapt the gap so that it is enough if the vehicle ahead slows down or stops.

- key: stopping-halfway-speed
  learningPoint: impact-speed
  categories: [car, truck, motorcycle, moped]
  image: signs/C31-40
  source: physics
  sv:
    text: Du bromsar fullt från den här farten. Ungefär hur fort kör du när halva bromssträckan är kvar?
    correct: 28 km/h
    wrong:
      - 20 km/h
      - 14 km/h
      - 10 km/h
    explanation: Efter halva sträckan är halva rörelseenergin borta, men omkring 70 procent av farten är kvar. Det mesta av farten försvinner alltså först mot slutet.
  en:
    text: You brake fully from this speed. Roughly how fast are you going when half the braking distance remains?
    correct: 28 km/h
    wrong:
      - 20 km/h
      - 14 km/h
      - 10 km/h
    explanation: After half the distance, half the kinetic energy is gone, but about 70 per cent of the speed remains. So most of the speed is lost only towards the end.

- key: stopping-how-to-count
  learningPoint: three-seconds
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-count
  source: driving technique
  sv:
    text: Du kör A och vill mäta tidsavståndet till B med hjälp av vägmärket. När börjar du räkna?
    correct: När B passerar märket
    wrong:
      - När jag själv passerar märket
      - När jag får syn på märket
      - När B:s bromsljus tänds
    explanation: Räkna från att B passerar märket tills du själv är där. När du passerar märket ska du alltså sluta räkna.
  en:
    text: You are driving A and want to use the road sign to measure your time gap to B. When do you start counting?
    correct: When B passes the sign
    wrong:
      - When I pass the sign myself
      - When I first see the sign
      - When B's brake lights come on
    explanation: Count from when B passes the sign until you get there. Passing the sign yourself is when you stop counting.

- key: stopping-one-second-gap
  learningPoint: three-seconds
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du ligger en sekund bakom ett annat fordon på torr väg. Varför är det för lite?
    correct: Hela luckan går åt till min reaktion
    wrong:
      - Bromsarna behöver tre sekunder för att börja ta
      - Bromsljus tänds med en sekunds fördröjning
      - Lagen anger minst två sekunder
    explanation: Med normal reaktionstid börjar du bromsa först där den andra började. Du har ingen marginal om du är lite sen eller bromsar sämre.
  en:
    text: You are one second behind another vehicle on a dry road. Why is that too little?
    correct: My reaction uses up the whole gap
    wrong:
      - Brakes need three seconds to start acting
      - Brake lights come on a second late
      - The law specifies two seconds or more
    explanation: With a normal reaction time you only start braking where the other driver started. You have no margin if you are slightly late or brake less well.

- key: stopping-three-seconds-in-metres
  learningPoint: three-seconds
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-three-seconds
  source: physics
  sv:
    text: Bilarna kör i 70 km/h med tre sekunders lucka. Ungefär hur många meter är det?
    correct: 60 meter
    wrong:
      - 20 meter
      - 35 meter
      - 210 meter
    explanation: I 70 km/h rullar en bil omkring 20 meter per sekund. Tre sekunder blir då ungefär 60 meter, medan 20 meter bara är en sekund.
  en:
    text: The cars are doing 70 km/h with a three-second gap. Roughly how many metres is that?
    correct: 60 metres
    wrong:
      - 20 metres
      - 35 metres
      - 210 metres
    explanation: At 70 km/h a car covers about 20 metres per second. Three seconds is then roughly 60 metres, while 20 metres is only one second.

- key: stopping-why-seconds
  learningPoint: three-seconds
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Vad är fördelen med att mäta avståndet framåt i sekunder i stället för i meter?
    correct: Luckan växer av sig själv med farten
    wrong:
      - Samma tid räcker i varje väglag
      - Luckan blir lika många meter i alla farter
      - Reaktionstiden blir kortare
    explanation: Tre sekunder blir fler meter ju fortare du kör. Måttet tar däremot inte hänsyn till halka, så då måste du lägga till tid.
  en:
    text: What is the advantage of measuring the gap ahead in seconds rather than metres?
    correct: The gap grows with speed by itself
    wrong:
      - The same time suits every surface
      - The gap is the same length at all speeds
      - The reaction time gets shorter
    explanation: Three seconds is more metres the faster you go. It does not allow for slippery roads, however, so then you must add time.

- key: stopping-behind-truck
  learningPoint: three-seconds
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-behind-truck
  source: driving technique
  sv:
    text: Du kör A och har hamnat bakom lastbilen. Varför bör du öka avståndet?
    correct: Jag ser då mer av vägen framför den
    wrong:
      - Lastbilar stannar kortare än andra fordon
      - Lagen kräver 100 meter bakom lastbilar
      - Jag får då mindre luftmotstånd
    explanation: Lastbilen skymmer det som händer längre fram, så du får ingen förvarning. Skälet är sikten, inte att lastbilen skulle bromsa bättre.
  en:
    text: You are driving A and have ended up behind the truck. Why should you increase the gap?
    correct: I then see more of the road ahead of it
    wrong:
      - Trucks stop shorter than other vehicles do
      - The law requires 100 metres behind trucks
      - I then get less air resistance
    explanation: The truck hides what is happening further on, so you get no warning. The reason is the view, not that the truck brakes better.

- key: stopping-someone-cuts-in
  learningPoint: three-seconds
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-cut-in
  source: driving technique
  sv:
    text: Du kör A. B byter körfält och lägger sig i din lucka. Vad gör du?
    correct: Släpper gasen och bygger upp en ny lucka
    wrong:
      - Håller farten, eftersom B orsakade det korta avståndet
      - Bromsar hårt för att genast få tre sekunder
      - Kör närmare så att ingen mer kommer in
    explanation: Det är du som ansvarar för avståndet framåt, även när någon annan har krympt det. En onödig tvärbromsning skapar fara bakom dig.
  en:
    text: You are driving A. B changes lanes and moves into your gap. What do you do?
    correct: Ease off and build up a new gap
    wrong:
      - Keep my speed, since B caused the short gap
      - Brake hard to get three seconds at once
      - Close up so nobody else gets in
    explanation: You are responsible for the gap ahead, even when someone else has shrunk it. Needless sharp braking creates danger behind you.

- key: stopping-gap-in-queue
  learningPoint: three-seconds
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du stannar sist i en kö. Varför bör du lämna en lucka till fordonet framför?
    correct: För att inte knuffas in i det om jag blir påkörd
    wrong:
      - För att bromsarna ska hinna svalna
      - För att kön ska se längre ut bakifrån
      - För att det krävs tio meter mellan fordon
    explanation: Luckan ger marginal vid en påkörning bakifrån och plats att styra undan. Det finns ingen regel om tio meter i en kö.
  en:
    text: You stop at the back of a queue. Why should you leave a gap to the vehicle in front?
    correct: So I am not pushed into it if hit from behind
    wrong:
      - So the brakes have time to cool
      - So the queue looks longer from behind
      - Because ten metres is required in queues
    explanation: The gap gives a margin if you are hit from behind, and room to steer away. There is no ten-metre rule for queues.

- key: stopping-close-follower
  learningPoint: tailgater
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-tailgated
  source: driving technique
  sv:
    text: Du kör A, och C ligger mycket tätt bakom. Hur minskar du bäst risken att bli påkörd?
    correct: Jag ökar avståndet till B
    wrong:
      - Jag kör närmare B
      - Jag bromsar till för att varna C
      - Jag håller vänster så att C inte kör om
    explanation: Med större lucka framåt kan du bromsa mjukt, och då hinner C reagera. Att bromsa som varning kan orsaka just den krock du vill undvika.
  en:
    text: You are driving A, and C is very close behind. How do you best reduce the risk of being hit?
    correct: I increase my gap to B
    wrong:
      - I move closer to B
      - I jab the brakes to warn C
      - I keep left so that C cannot overtake
    explanation: With a larger gap ahead you can brake gently, which gives C time to react. Braking as a warning can cause the very crash you want to avoid.

- key: stopping-chain-collision
  learningPoint: tailgater
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Flera fordon kör tätt i rad och det första bromsar. Varför ökar risken för krock bakåt i raden?
    correct: Varje förares reaktion äter upp mer av marginalen
    wrong:
      - Vägen blir halare av de främre däcken
      - De bakre fordonen får större rörelseenergi
      - Reaktionstiden blir längre i låg fart
    explanation: Varje förare börjar bromsa lite senare och måste bromsa hårdare än den före. En rejäl lucka bryter kedjan.
  en:
    text: Several vehicles are travelling close together and the first one brakes. Why does the crash risk grow down the line?
    correct: Each driver's reaction uses up more of the margin
    wrong:
      - The leading tyres make the road more slippery
      - The rear vehicles gain kinetic energy
      - Reaction times are longer at low speed
    explanation: Each driver starts braking a little later and has to brake harder than the one before. A generous gap breaks the chain.

- key: stopping-energy-double-speed
  learningPoint: kinetic-energy
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: En förare kör in i ett räcke i 60 km/h i stället för 30 km/h. Hur stor är då fordonets rörelseenergi?
    correct: Fyra gånger så stor
    wrong:
      - Dubbelt så stor
      - Tre gånger så stor
      - Åtta gånger så stor
    explanation: Rörelseenergin växer med farten i kvadrat. Dubbel fart ger därför fyra gånger så mycket energi, inte dubbelt.
  en:
    text: A driver hits a barrier at 60 km/h instead of 30 km/h. How great is the vehicle's kinetic energy then?
    correct: Four times as great
    wrong:
      - Twice as great
      - Three times as great
      - Eight times as great
    explanation: Kinetic energy grows with the square of the speed. Twice the speed therefore gives four times the energy, not double.

- key: stopping-mass-versus-speed
  learningPoint: kinetic-energy
  categories: [car, truck, motorcycle, moped]
  image: diagrams/stopping-mass-speed
  source: physics
  sv:
    text: Hur förhåller sig fordonens rörelseenergi?
    correct: B har dubbelt så mycket som A
    wrong:
      - A har dubbelt så mycket som B
      - De har lika mycket
      - B har fyra gånger så mycket som A
    explanation: B:s dubbla fart ger fyra gånger energin, och halva vikten halverar den. Farten betyder mer än vikten, så de tar inte ut varandra.
  en:
    text: How does the kinetic energy of the two vehicles compare?
    correct: B has twice as much as A
    wrong:
      - A has twice as much as B
      - They have the same
      - B has four times as much as A
    explanation: B's double speed gives four times the energy, and half the weight halves it. Speed matters more than weight, so they do not cancel out.

- key: stopping-energy-to-heat
  learningPoint: kinetic-energy
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Vart tar rörelseenergin vägen när du stannar med vanliga hjulbromsar?
    correct: Den blir värme
    wrong:
      - Den lagras i däcken
      - Den blir tryck i bromsvätskan
      - Den lagras i fjädringen
    explanation: Friktionen i bromsarna gör om energin till värme. Bromsvätskan för bara över din kraft och lagrar inte rörelseenergin.
  en:
    text: Where does the kinetic energy go when you stop with ordinary wheel brakes?
    correct: It becomes heat
    wrong:
      - It is stored in the tyres
      - It becomes brake fluid pressure
      - It is stored in the suspension
    explanation: Friction in the brakes turns the energy into heat. Brake fluid only transmits your force and does not store the kinetic energy.

- key: stopping-fall-height
  learningPoint: kinetic-energy
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Ett tvärstopp från 50 km/h kan jämföras med ett fall. Från ungefär vilken höjd?
    correct: 10 meter
    wrong:
      - 1 meter
      - 3 meter
      - 50 meter
    explanation: Den som faller 10 meter slår i marken i omkring 50 km/h. Drygt 3 meter motsvarar bara 30 km/h.
  en:
    text: A dead stop from 50 km/h can be compared to a fall. From roughly what height?
    correct: 10 metres
    wrong:
      - 1 metre
      - 3 metres
      - 50 metres
    explanation: Someone who falls 10 metres hits the ground at about 50 km/h. Just over 3 metres corresponds to only 30 km/h.

- key: stopping-tree-or-bushes
  learningPoint: kinetic-energy
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Varför är det farligare att köra in i ett grovt träd än i ett tätt buskage i samma fart?
    correct: Stoppet sker på kortare sträcka
    wrong:
      - Rörelseenergin är större före krocken
      - Reaktionssträckan blir längre
      - Kraften sprids över en större yta
    explanation: Energin är densamma, men trädet ger inte efter. Ju kortare sträcka farten försvinner på, desto större blir krafterna på kroppen.
  en:
    text: Why is hitting a thick tree more dangerous than hitting dense bushes at the same speed?
    correct: The stop takes a shorter distance
    wrong:
      - The kinetic energy is greater beforehand
      - The reaction distance is longer
      - The force spreads over a larger area
    explanation: The energy is the same, but the tree does not yield. The shorter the distance in which the speed is lost, the greater the forces on the body.

- key: stopping-loose-object
  learningPoint: kinetic-energy
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Ditt fordon tvärstannar mot ett hinder i 40 km/h. Vad händer med en väska som inte sitter fast?
    correct: Den fortsätter framåt i omkring 40 km/h
    wrong:
      - Den kastas bakåt av stöten
      - Den stannar samtidigt som fordonet
      - Den ligger kvar om den är tillräckligt tung
    explanation: Allt som inte hålls fast behåller sin fart tills det träffar något. En tung väska ligger inte kvar utan slår bara hårdare.
  en:
    text: Your vehicle stops dead against an obstacle at 40 km/h. What happens to a bag that is not secured?
    correct: It carries on forwards at about 40 km/h
    wrong:
      - It is thrown backwards by the impact
      - It stops together with the vehicle
      - It stays in place provided it is heavy enough
    explanation: Anything not held in place keeps its speed until it hits something. A heavy bag does not stay put; it just hits harder.

- key: stopping-path-without-grip
  learningPoint: bend-forces
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-paths
  source: physics
  sv:
    text: Du kör A och däcken tappar allt grepp på isen. Åt vilket håll glider fordonet?
    correct: Mot 2
    wrong:
      - Mot 1
      - Mot 3
    explanation: Utan grepp finns ingen kraft som svänger fordonet, så det fortsätter rakt fram i den riktning det hade. Det slungas inte rakt ut åt sidan.
  en:
    text: You are driving A and the tyres lose all grip on the ice. Which way does the vehicle slide?
    correct: Towards 2
    wrong:
      - Towards 1
      - Towards 3
    explanation: Without grip there is no force to turn the vehicle, so it carries straight on in the direction it had. It is not flung out sideways.

- key: stopping-side-force
  learningPoint: bend-forces
  categories: [car, truck, motorcycle, moped]
  image: signs/A1
  source: physics
  sv:
    text: Du tar kurvan efter märket i 40 km/h i stället för 20 km/h. Hur stor sidkraft måste däcken klara?
    correct: Fyra gånger så stor
    wrong:
      - Lika stor
      - Dubbelt så stor
      - En och en halv gånger så stor
    explanation: Sidkraften växer med farten i kvadrat, precis som bromssträckan. Dubbel fart kräver därför mer än dubbelt så mycket grepp.
  en:
    text: You take the bend after this sign at 40 km/h instead of 20 km/h. How much sideways force must the tyres handle?
    correct: Four times as much
    wrong:
      - The same
      - Twice as much
      - One and a half times as much
    explanation: Sideways force grows with the square of the speed, just like braking distance. Twice the speed therefore needs more than twice the grip.

- key: stopping-tightening-bend
  learningPoint: bend-forces
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: En kurva blir allt snävare medan du håller samma fart. Vad händer med behovet av väggrepp?
    correct: Det ökar
    wrong:
      - Det minskar
      - Det är oförändrat
      - Det ökar bara om vägen är våt
    explanation: Ju snävare kurvan är, desto större sidkraft behövs i samma fart. Våt väg minskar det grepp som finns, men behovet ökar även på torr väg.
  en:
    text: A bend keeps tightening while you hold the same speed. What happens to the grip you need?
    correct: It rises
    wrong:
      - It falls off
      - It is unchanged
      - It rises only if the road is wet
    explanation: The tighter the bend, the more sideways force is needed at the same speed. A wet road reduces the grip available, but the need rises on a dry road too.

- key: stopping-where-to-brake
  learningPoint: shared-grip
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-bend-points
  source: physics
  sv:
    text: Du kör A och behöver sänka farten för kurvan. Var bör du bromsa?
    correct: Vid punkt 1
    wrong:
      - Vid punkt 2
      - Vid punkt 3
    explanation: Bromsa medan vägen är rak, så att greppet kan användas till att styra i kurvan. Mitt i kurvan finns minst grepp över.
  en:
    text: You are driving A and need to slow down for the bend. Where should you brake?
    correct: At point 1
    wrong:
      - At point 2
      - At point 3
    explanation: Brake while the road is straight, so that the grip can be used for steering in the bend. In the middle of the bend there is least grip to spare.

- key: stopping-throttle-in-bend
  learningPoint: shared-grip
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Varför kan kraftig gas mitt i en kurva få fordonet att glida?
    correct: Drivning och styrning delar på samma grepp
    wrong:
      - Däcken kyls av och blir hårda när farten ökar
      - Fordonets tyngdpunkt sjunker
      - Sidkraften försvinner när jag gasar
    explanation: Det grepp som går åt till att öka farten kan inte samtidigt hålla fordonet kvar i kurvan. Högre fart kräver dessutom större sidkraft.
  en:
    text: Why can accelerating hard in the middle of a bend make the vehicle slide?
    correct: Drive and steering share the same grip
    wrong:
      - The tyres cool and harden as speed rises
      - The centre of gravity drops
      - Accelerating removes the side force
    explanation: Grip used for gaining speed cannot also hold the vehicle in the bend. A higher speed also needs more sideways force.

- key: stopping-high-load
  learningPoint: centre-of-gravity
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du ska ta med något tungt på en kurvig väg. Vilken placering gör fordonet stabilast?
    correct: Lågt och nära mitten
    wrong:
      - Högt och nära mitten
      - Lågt och längst bak
      - Högt och så långt fram som möjligt
    explanation: Låg last nära mitten ger låg tyngdpunkt och jämn belastning på hjulen. Last längst bak lättar framtill och försämrar styrningen.
  en:
    text: You are taking something heavy along a winding road. Which position makes the vehicle most stable?
    correct: Low and near the middle
    wrong:
      - High and near the middle
      - Low and at the very back
      - High and as far forward as possible
    explanation: A low load near the middle gives a low centre of gravity and an even load on the wheels. A load at the very back lightens the front and impairs steering.

- key: stopping-best-single-measure
  learningPoint: estimating
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Vilken åtgärd kortar både reaktionssträckan och bromssträckan?
    correct: Att sänka farten
    wrong:
      - Att byta till nya däck
      - Att köra utvilad
      - Att öka avståndet framåt
    explanation: Farten ingår i båda sträckorna. Ett större avstånd ger dig mer plats att stanna på men gör inte sträckorna kortare.
  en:
    text: Which measure shortens both the reaction distance and the braking distance?
    correct: Slowing down
    wrong:
      - Fitting new tyres
      - Driving well rested
      - Increasing the gap ahead
    explanation: Speed is part of both distances. A larger gap gives you more room to stop in but does not make the distances shorter.

- key: stopping-motorcycle-ahead
  learningPoint: following-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/stopping-two-wheeler
  source: 1998:1276 3 kap. 2 §
  sv:
    text: Du kör A bakom motorcykeln B i regn. Vad ska styra ditt avstånd?
    correct: Att B kan bromsa tvärt eller köra omkull
    wrong:
      - Att B är smal och lätt att väja för
      - Att B har längre bromssträcka än jag i regn
      - Att jag ser bra förbi B
    explanation: Avståndet måste räcka om B plötsligt stannar, och på våt väg kan föraren också falla. Att du ser förbi B gör inte din stoppsträcka kortare.
  en:
    text: You are driving A behind motorcycle B in the rain. What should decide your gap?
    correct: That B may brake sharply or fall
    wrong:
      - That B is narrow and easy to avoid
      - That B takes longer to stop than I do in rain
      - That I can see well past B
    explanation: The gap must be enough if B suddenly stops, and on a wet road the rider may also fall. Seeing past B does not shorten your stopping distance.
