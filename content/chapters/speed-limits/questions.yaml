- key: speed-unsigned-gravel-road
  learningPoint: base-limits
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 17 §
  sv:
    text: Du svänger från en 90-väg in på en grusväg utanför tättbebyggt område. Den har inga hastighetsmärken. Vilken är gränsen där?
    correct: 70 km/h
    wrong:
      - 50 km/h
      - 80 km/h
      - 90 km/h
    explanation: Utanför tättbebyggt område är bashastigheten 70 km/h när inget annat är skyltat. Den högre gränsen följer inte med från den stora vägen, och på grus är lämplig fart ofta lägre.
  en:
    text: You turn off a 90 km/h road onto a gravel road outside a built-up area. It has no speed signs. What is the limit there?
    correct: 70 km/h
    wrong:
      - 50 km/h
      - 80 km/h
      - 90 km/h
    explanation: Outside built-up areas the default is 70 km/h when nothing else is signed. The higher limit does not follow you from the main road, and on gravel a suitable speed is often lower.

- key: speed-skyline-sign-alone
  learningPoint: base-limits
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/E5
  source: 1998:1276 3 kap. 17 §; 2007:90 2 kap. 12 §
  sv:
    text: Vilken hastighetsgräns har vägen efter det här märket, om inget annat anges?
    correct: 50 km/h
    wrong:
      - 30 km/h
      - 40 km/h
      - 70 km/h
    explanation: Märket visar att ett tättbebyggt område börjar, och där är grundgränsen 50 km/h. Många orter har 30 eller 40, men då är det skyltat.
  en:
    text: What speed limit does the road have after this sign, if nothing else is shown?
    correct: 50 km/h
    wrong:
      - 30 km/h
      - 40 km/h
      - 70 km/h
    explanation: The sign shows that a built-up area begins, where the default limit is 50 km/h. Many towns have 30 or 40, but then it is signed.

- key: speed-exceeding-to-overtake
  learningPoint: base-limits
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 17 §; 2007:90 2 kap. 8 §
  sv:
    text: Gränsen är 40 km/h och fordonet framför håller 35. Hur fort får du köra under en omkörning?
    correct: Högst 40 km/h
    wrong:
      - Högst 45 km/h
      - Högst 50 km/h
      - Så fort som omkörningen kräver
    explanation: Hastighetsgränsen gäller också när du kör om. Räcker inte fartskillnaden för en säker omkörning får du ligga kvar.
  en:
    text: The limit is 40 km/h and the vehicle in front is doing 35. How fast may you go while overtaking?
    correct: 40 km/h at most
    wrong:
      - 45 km/h at most
      - 50 km/h at most
      - As fast as overtaking requires
    explanation: The speed limit also applies when you overtake. If the difference in speed is too small to overtake safely, you must stay behind.

- key: speed-everyone-else-is-faster
  learningPoint: base-limits
  categories: [car, truck, motorcycle, moped]
  image: signs/C31-30
  source: 2007:90 2 kap. 8 §; 1998:1276 3 kap. 16 §
  sv:
    text: De andra håller omkring 45 km/h efter märket, och det bildas kö bakom dig. Vad gör du?
    correct: Fortsätter i högst 30 km/h
    wrong:
      - Följer trafikrytmen för att inte hindra någon
      - Ökar till 35 km/h som en kompromiss
      - Bromsar till för att markera
    explanation: Att följa gränsen är inte att hindra trafiken. Trafikrytmen ger dig aldrig rätt att köra för fort, och att bromsa för att uppfostra andra är farligt och förbjudet.
  en:
    text: Others are doing about 45 km/h after the sign, and a queue forms behind you. What do you do?
    correct: Carry on at no more than 30 km/h
    wrong:
      - Go with the flow so as not to hold anyone up
      - Speed up to 35 km/h as a compromise
      - Jab the brake to make a point
    explanation: Keeping to the limit is not obstructing traffic. The flow of traffic never entitles you to speed, and braking to teach others a lesson is dangerous and prohibited.

- key: speed-when-to-speed-up
  learningPoint: where-a-limit-starts
  categories: [car, truck, motorcycle]
  image: scenes/speed-higher-limit-ahead
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §
  sv:
    text: Du kör A där gränsen är 50 km/h. När får du börja köra fortare än 50?
    correct: När jag är framme vid märket
    wrong:
      - När jag tydligt kan läsa märket
      - När jag har passerat det sista huset
      - 50 meter före märket
    explanation: Den gamla gränsen gäller ända fram till det nya märket. Att du ser det eller att bebyggelsen tar slut ändrar ingenting.
  en:
    text: You are driving A where the limit is 50 km/h. When may you start going faster than 50?
    correct: When I have reached the sign
    wrong:
      - When I can read the sign clearly
      - When I have passed the last house
      - 50 metres before the sign
    explanation: The old limit applies right up to the new sign. Seeing it, or the houses coming to an end, changes nothing.

- key: speed-when-to-be-slow
  learningPoint: where-a-limit-starts
  categories: [car, truck, motorcycle, moped]
  image: signposts/speed-town-forty
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §
  sv:
    text: Du närmar dig skylten från en snabbare väg. Var ska farten senast vara nere i 40 km/h?
    correct: Vid skylten
    wrong:
      - 50 meter efter skylten
      - Vid det första huset
      - Vid den första korsningen
    explanation: Gränsen gäller från den plats där märket står. Det finns ingen sträcka efteråt att bromsa på, så börja sakta in i god tid.
  en:
    text: You are approaching the sign from a faster road. Where, at the latest, must you be down to 40 km/h?
    correct: At the sign
    wrong:
      - 50 metres after the sign
      - At the first house
      - At the first junction
    explanation: The limit applies from where the sign stands. There is no stretch after it for braking, so start slowing down in good time.

- key: speed-limit-with-distance-plate
  learningPoint: where-a-limit-starts
  categories: [car, truck, motorcycle, moped]
  image: signposts/speed-limit-ahead
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 30 §
  sv:
    text: Vägen har haft gränsen 80 km/h. Vilken gräns har den 100 meter efter den här skylten?
    correct: 80 km/h, men det är dags att sakta in
    wrong:
      - 50 km/h, i ytterligare 100 meter
      - 50 km/h, fram till nästa korsning
      - 70 km/h, eftersom bashastigheten gäller
    explanation: Avståndstavlan gör märket till en förvarning. Den lägre gränsen börjar vid ett nytt märke 200 meter bort, och fram till dess gäller den gamla.
  en:
    text: The road has had a limit of 80 km/h. What is its limit 100 metres after this sign?
    correct: 80 km/h, but it is time to slow down
    wrong:
      - 50 km/h, for another 100 metres
      - 50 km/h, up to the next junction
      - 70 km/h, as the default applies
    explanation: The distance plate makes the sign advance notice. The lower limit starts at another sign 200 metres away, and the old one applies until then.

- key: speed-limit-after-junction
  learningPoint: where-a-limit-ends
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-limit-past-junction
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör A i en tätort. Du har passerat märket och sedan korsningen, där inget nytt märke finns. Vilken gräns gäller nu?
    correct: 30 km/h
    wrong:
      - 40 km/h
      - 50 km/h
      - 70 km/h
    explanation: En hastighetsgräns gäller tills en annan anges. Till skillnad från de flesta förbud slutar den inte vid en korsning, så grundgränsen 50 kommer inte tillbaka av sig själv.
  en:
    text: You are driving A in a town. You have passed the sign and then the junction, where there is no new sign. Which limit applies now?
    correct: 30 km/h
    wrong:
      - 40 km/h
      - 50 km/h
      - 70 km/h
    explanation: A speed limit applies until another is shown. Unlike most prohibitions it does not end at a junction, so the default of 50 does not return by itself.

- key: speed-temporary-limit-ends
  learningPoint: where-a-limit-ends
  categories: [car, truck, motorcycle, moped]
  image: signs/C32-50
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vägen har normalt gränsen 80 km/h, men du har kört en sträcka med tillfälligt sänkt gräns. Vilken gräns har vägen efter märket?
    correct: 80 km/h
    wrong:
      - 50 km/h
      - 70 km/h
      - 90 km/h
    explanation: Märket visar att den tillfälliga gränsen upphör, och då gäller vägens vanliga gräns igen. Bashastigheten 70 gäller bara där ingen annan gräns är bestämd.
  en:
    text: The road normally has an 80 km/h limit, but you have been on a stretch with a temporary lower one. What is the road's limit after the sign?
    correct: 80 km/h
    wrong:
      - 50 km/h
      - 70 km/h
      - 90 km/h
    explanation: The sign shows that the temporary limit ends, so the road's usual limit applies again. The default of 70 applies only where no other limit has been set.

- key: speed-empty-roadworks
  learningPoint: special-limit-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/speed-roadworks-fifty
  source: 2007:90 2 kap. 8 §; 1998:1276 2 kap. 2 §
  sv:
    text: Det är söndag och ingen arbetar på platsen. Vad gäller för hastighetsmärket?
    correct: Det gäller som vanligt
    wrong:
      - Det är en rekommendation tills arbetet börjar igen
      - Det gäller bara intill maskinerna
      - Det gäller inte på helger
    explanation: Ett hastighetsmärke utan tidstavla gäller dygnet runt. Smala körfält, kanter och löst grus finns kvar även när arbetarna har gått hem.
  en:
    text: It is Sunday and nobody is working at the site. What is the status of the speed sign?
    correct: It applies as usual
    wrong:
      - It is a recommendation until work resumes
      - It applies only beside the machines
      - It does not apply at weekends
    explanation: A speed sign with no time plate applies around the clock. Narrow lanes, edges and loose gravel remain even when the workers have gone home.

- key: speed-school-limit-in-holidays
  learningPoint: special-limit-signs
  categories: [car, truck, motorcycle, moped]
  image: signposts/speed-school-hours
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  sv:
    text: Skylten står vid en skola på en gata som annars har 40 km/h. När är gränsen 30 km/h?
    correct: En vanlig tisdag på sommarlovet klockan 12
    wrong:
      - En lördag under terminen klockan 12
      - En torsdag med föräldramöte klockan 18
      - En söndag med match på skolgården klockan 10
    explanation: Tiden utan parentes gäller vardagar utom vardag före sön- och helgdag. Det är almanackan och klockan som avgör, inte om skolan är öppen.
  en:
    text: The sign stands by a school on a street that otherwise has a 40 km/h limit. When is the limit 30 km/h?
    correct: An ordinary Tuesday in the summer holidays at 12:00
    wrong:
      - A Saturday in term time at 12:00
      - A Thursday with a parents' meeting at 18:00
      - A Sunday with a match at the school at 10:00
    explanation: Times without brackets apply on weekdays except the day before a Sunday or public holiday. The calendar and the clock decide, not whether the school is open.

- key: speed-lit-sign-lower-than-usual
  learningPoint: special-limit-signs
  categories: [car, truck, motorcycle]
  source: 2007:90 1 kap. 4 §; 2007:90 2 kap. 8 §
  sv:
    text: Vägen brukar ha gränsen 80. I dag visar en lysande tavla 60 i en röd ring, men navigatorn visar 80. Vad gäller?
    correct: 60 km/h är högsta tillåtna hastighet
    wrong:
      - 60 km/h rekommenderas, men 80 är tillåtet
      - 60 km/h gäller tunga fordon
      - 80 km/h gäller när vägen är torr
    explanation: Siffror i en röd ring är en hastighetsgräns även när märket är lysande. Navigatorn kan ha fel och ersätter aldrig vägmärkena.
  en:
    text: The road usually has a limit of 80. Today an illuminated panel shows 60 in a red ring, but your satnav shows 80. What applies?
    correct: 60 km/h is the maximum permitted speed
    wrong:
      - 60 km/h is recommended, but 80 is allowed
      - 60 km/h applies to heavy vehicles
      - 80 km/h applies when the road is dry
    explanation: Figures in a red ring are a speed limit even when the sign is illuminated. A satnav can be wrong and never replaces the road signs.

- key: speed-which-thirty-is-binding
  learningPoint: recommended-speed
  categories: [car, truck, motorcycle, moped]
  image: diagrams/speed-four-signs
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 12 §
  sv:
    text: Vilket märke förbjuder dig att köra fortare än 30 km/h?
    correct: Märke B
    wrong:
      - Märke A
      - Märke C
      - Märke D
    explanation: Bara märket med röd ring är en hastighetsgräns. De två fyrkantiga märkena är rekommendationer, och det överstrukna avslutar en tillfällig gräns.
  en:
    text: Which sign prohibits you from going faster than 30 km/h?
    correct: Sign B
    wrong:
      - Sign A
      - Sign C
      - Sign D
    explanation: Only the sign with a red ring is a speed limit. The two square signs are recommendations, and the crossed-out one ends a temporary limit.

- key: speed-blue-thirty-on-forty-street
  learningPoint: recommended-speed
  categories: [car, truck, motorcycle, moped]
  image: signs/E11-30
  source: 2007:90 2 kap. 12 §; 1998:1276 3 kap. 14 §
  sv:
    text: Gatan har gränsen 40 km/h när du kommer till det här märket. Vad gäller efter det?
    correct: Gränsen är 40, men högst 30 är lämpligt
    wrong:
      - Gränsen är 30 fram till nästa korsning
      - Gränsen är 30 när barn är i närheten
      - Jag ska hålla minst 30
    explanation: Märket rekommenderar en lägre fart, ofta på grund av farthinder. Gränsen ändras inte, men du är alltid skyldig att anpassa farten till förhållandena.
  en:
    text: The street has a 40 km/h limit when you come to this sign. What applies after it?
    correct: The limit is 40, but 30 at most is suitable
    wrong:
      - The limit is 30 up to the next junction
      - The limit is 30 when children are nearby
      - I must do at least 30
    explanation: The sign recommends a lower speed, often because of speed humps. The limit does not change, but you must always adapt your speed to the conditions.

- key: speed-lit-figure-without-ring
  learningPoint: recommended-speed
  categories: [car, truck, motorcycle]
  image: signs/E13-50
  source: 2007:90 2 kap. 12 §
  sv:
    text: En släckt tavla över vägen tänds och visar det här. Vad är den troliga orsaken?
    correct: Något tillfälligt, som en kö längre fram
    wrong:
      - Vägen har fått en ny, fast gräns
      - Tavlan har mätt min hastighet
      - Jag ligger 50 meter bakom nästa fordon
    explanation: Lysande siffror utan röd ring är en rekommenderad högsta hastighet. Märket tänds när förhållandena tillfälligt gör högre fart olämplig, så sakta in och öka avståndet.
  en:
    text: A dark panel above the road lights up and shows this. What is the likely reason?
    correct: Something temporary, such as a queue ahead
    wrong:
      - The road has been given a new permanent limit
      - The panel has measured my speed
      - I am 50 metres behind the next vehicle
    explanation: Illuminated figures with no red ring are a recommended maximum speed. The sign comes on when conditions temporarily make a higher speed unsuitable, so slow down and drop back.

- key: speed-too-fast-below-limit
  learningPoint: adapt-speed
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 15 §
  sv:
    text: Kan du bryta mot hastighetsreglerna när du kör i 35 km/h där gränsen är 40?
    correct: Ja, om förhållandena kräver lägre fart
    wrong:
      - Ja, men bara om det sker en olycka
      - Nej, inte så länge jag håller mig under gränsen
      - Nej, inte utan ett varningsmärke
    explanation: Gränsen är den högsta farten under goda förhållanden. Du ska dessutom anpassa farten till vad trafiksäkerheten kräver, och den regeln gäller även om ingenting händer.
  en:
    text: Can you break the speed rules by driving at 35 km/h where the limit is 40?
    correct: Yes, if conditions call for a lower speed
    wrong:
      - Yes, but only if there is an accident
      - No, not as long as I stay below the limit
      - No, not without a warning sign
    explanation: The limit is the top speed in good conditions. You must also adapt your speed to what road safety requires, and that rule applies even if nothing happens.

- key: speed-unusually-heavy-load
  learningPoint: adapt-speed
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §; physics
  sv:
    text: Ditt fordon är tyngre lastat än vanligt, men inte överlastat. Måste du ta hänsyn till det när du väljer fart?
    correct: Ja, lasten påverkar hur det bromsar och styr
    wrong:
      - Ja, alla gränser sänks då med 10 km/h
      - Nej, inte så länge lasten är laglig
      - Nej, tyngden ger bättre grepp och kortare bromssträcka
    explanation: Fordonets skick och last hör till det som du ska anpassa farten efter. Lagen anger inget fast avdrag, utan du ska köra så att du behåller kontrollen.
  en:
    text: Your vehicle is more heavily loaded than usual, but not overloaded. Must you allow for that when choosing your speed?
    correct: Yes, the load affects how it brakes and steers
    wrong:
      - Yes, all limits are then lowered by 10 km/h
      - No, not as long as the load is legal
      - No, weight gives more grip and a shorter braking distance
    explanation: The vehicle's condition and load are among the things to which you must adapt your speed. The law sets no fixed reduction. You must drive so that you stay in control.

- key: speed-thirty-metres-of-view
  learningPoint: stop-within-sight
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-blind-bend
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du kör A och ser bara 30 meter av vägen in i kurvan. Vad måste rymmas på de 30 metrarna?
    correct: Både reaktionssträckan och bromssträckan
    wrong:
      - Bromssträckan utan reaktionssträckan
      - Reaktionssträckan utan bromssträckan
      - En inbromsning till halva farten
    explanation: Du ska kunna stanna helt på den del av vägen som du ser. Fordonet rullar vidare medan du reagerar, så hela stoppsträckan måste få plats.
  en:
    text: You are driving A and can see only 30 metres of road into the bend. What must fit within those 30 metres?
    correct: Both the reaction and the braking distance
    wrong:
      - The braking but not the reaction distance
      - The reaction but not the braking distance
      - Slowing to half my speed
    explanation: You must be able to stop completely within the part of the road that you can see. The vehicle keeps moving while you react, so the whole stopping distance must fit.

- key: speed-foreseeable-obstacle
  learningPoint: stop-within-sight
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du ska kunna stanna för varje hinder som går att förutse. Vilket av de här är tydligast ett sådant?
    correct: Ett barn som följer efter en boll ut i gatan
    wrong:
      - Ett friskt träd som faller en vindstilla dag
      - Ett föremål som plötsligt kastas från en bro
      - Ett hjul som lossnar från ett mötande fordon
    explanation: En boll på gatan är en tydlig ledtråd om att ett barn kan komma, och då ska farten redan vara anpassad. De andra händelserna kommer utan förvarning.
  en:
    text: You must be able to stop for any obstacle that can be foreseen. Which of these is most clearly one?
    correct: A child following a ball out into the street
    wrong:
      - A healthy tree falling on a calm day
      - An object suddenly thrown from a bridge
      - A wheel coming off an oncoming vehicle
    explanation: A ball in the street is a clear clue that a child may follow, so your speed must already allow for it. The other events come without warning.

- key: speed-bus-across-the-street
  learningPoint: low-speed-required
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-bus-on-other-side
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. Bussen B släpper av passagerare på andra sidan gatan. Vad gäller för din fart?
    correct: Den ska vara så låg att jag kan stanna för gående
    wrong:
      - Den får vara oförändrad, för bussen står på andra sidan
      - Den får vara högst 20 km/h
      - Jag måste stå stilla tills bussen har kört
    explanation: Kravet på tillräckligt låg fart gäller när du närmar dig en buss som stannat för passagerare, oavsett från vilket håll. Någon kan komma ut bakom bussen, rakt framför dig.
  en:
    text: You are driving A. Bus B is letting passengers off on the other side of the street. What applies to your speed?
    correct: It must be low enough to stop for pedestrians
    wrong:
      - It may stay the same, as the bus is on the other side
      - It may be 20 km/h at most
      - I must stand still until the bus has left
    explanation: A sufficiently low speed is required when you approach a bus that has stopped for passengers, from either direction. Someone may come out from behind the bus, right in front of you.

- key: speed-meeting-on-gravel
  learningPoint: low-speed-required
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-narrow-meeting
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A och ska möta B. Utrymmet räcker precis. Vem ska sänka farten?
    correct: Vi båda
    wrong:
      - B, som har det större fordonet
      - Jag, som har det mindre fordonet
      - Ingen, om vi håller oss under gränsen
    explanation: Vid möte på smal väg ska varje förare hålla tillräckligt låg fart. Skyldigheten beror inte på fordonens storlek.
  en:
    text: You are driving A and about to meet B. There is only just enough room. Who must slow down?
    correct: Both of us
    wrong:
      - B, who has the larger vehicle
      - Me, as I have the smaller vehicle
      - Neither, if we stay below the limit
    explanation: When meeting on a narrow road, every driver must keep a sufficiently low speed. The duty does not depend on the size of the vehicles.

- key: speed-overhead-limit-and-shoulder
  learningPoint: special-limit-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/C31-30
  source: 2007:90 2 kap. 3 §
  sv:
    text: Märket hänger över det högra körfältet. En moped klass I körs på vägrenen intill. Gäller gränsen för mopeden?
    correct: Ja, den gäller även vägrenen intill körfältet
    wrong:
      - Ja, men bara om kantlinjen är streckad
      - Nej, den gäller bara körfältet under märket
      - Nej, på vägrenen gäller mopedens egen gräns
    explanation: Ett hastighetsmärke över ett körfält gäller också vägrenen intill. Det skiljer sig från andra förbudsmärken över vägen, som bara gäller körfältet under.
  en:
    text: The sign hangs above the right-hand lane. A class I moped is on the adjoining hard shoulder. Does the limit apply to the moped?
    correct: Yes, it also covers the shoulder beside the lane
    wrong:
      - Yes, but only if the edge line is broken
      - No, it covers only the lane below the sign
      - No, on the shoulder the moped has its own limit
    explanation: A speed limit sign above a lane also covers the adjoining hard shoulder. That differs from other prohibitory signs above the road, which cover only the lane below.

- key: speed-hedge-before-junction
  learningPoint: low-speed-required
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-hidden-junction
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 18 §
  sv:
    text: Du kör A där gränsen är 40 km/h. En hög häck skymmer gatan till höger. Vilken fart är rätt in mot korsningen?
    correct: Så låg att jag hinner stanna om någon kommer
    wrong:
      - 40 km/h, så länge jag inte ser någon
      - 30 km/h, som är gränsen i skymda korsningar
      - Så hög att jag snabbt kommer igenom korsningen
    explanation: Du ska hålla tillräckligt låg fart där sikten är skymd och där korsande trafik kan komma. Det finns ingen fast siffra, och här kan det betyda krypfart.
  en:
    text: You are driving A where the limit is 40 km/h. A tall hedge hides the street on the right. What is the right speed towards the junction?
    correct: Low enough to stop in time if someone comes
    wrong:
      - 40 km/h, as long as I see nobody
      - 30 km/h, which is the limit at all blind junctions
      - High enough to get through quickly
    explanation: You must keep a sufficiently low speed where the view is blocked and where there may be crossing traffic. There is no fixed figure, and here it may mean a crawl.

- key: speed-named-in-the-law
  learningPoint: low-speed-required
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 15 §
  sv:
    text: I vilket läge kräver trafikreglerna uttryckligen tillräckligt låg hastighet?
    correct: När jag riskerar att bli bländad
    wrong:
      - När jag kör på en väg som är ny för mig
      - När jag har en passagerare
      - När jag passerar en fartkamera
    explanation: Risk för bländning är ett av de lägen som räknas upp i reglerna, eftersom du då kan missa både gående och hinder. De andra lägena finns inte med i uppräkningen.
  en:
    text: In which situation do the traffic rules expressly require a sufficiently low speed?
    correct: When I risk being dazzled
    wrong:
      - When I am on a road that is new to me
      - When I have a passenger
      - When I pass a speed camera
    explanation: A risk of dazzle is one of the situations listed in the rules, since you may then miss both pedestrians and obstacles. The other situations are not on the list.

- key: speed-cattle-on-the-road
  learningPoint: low-speed-required
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 15 §
  sv:
    text: En bonde driver några kor längs vägen framför dig. Hur ska du närma dig?
    correct: Sakta och beredd att stanna helt
    wrong:
      - I jämn fart, så att djuren hinner vänja sig
      - Med korta ljudsignaler
      - Snabbt, medan det finns en lucka
    explanation: Du ska hålla tillräckligt låg fart när du närmar dig kreatur på vägen. Djuren kan byta riktning tvärt, särskilt om de blir skrämda av ljud eller fart.
  en:
    text: A farmer is herding some cows along the road ahead of you. How must you approach?
    correct: Slowly and ready to stop completely
    wrong:
      - At a steady speed, so that they get used to me
      - With short toots of the horn
      - Quickly, while there is a gap
    explanation: You must keep a sufficiently low speed when approaching livestock on the road. The animals can change direction abruptly, especially if noise or speed frightens them.

- key: speed-familiar-crest
  learningPoint: low-speed-required
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du kör mot ett backkrön på en väg där du åker varje dag och nästan aldrig möter någon. Hur väljer du fart?
    correct: Som om ett hinder står strax bakom krönet
    wrong:
      - Efter hur mycket trafik det brukar vara där
      - Så att jag inte tappar fart i uppförsbacken
      - Efter den skyltade gränsen
    explanation: Vid ett backkrön är sikten kort, och du ska kunna stanna på den sträcka du ser. Att du känner vägen säger inget om vad som finns där i dag.
  en:
    text: You are approaching a crest on a road you use every day, where you hardly ever meet anyone. How do you choose your speed?
    correct: As if an obstacle were just beyond the crest
    wrong:
      - By how much traffic there usually is there
      - So that I lose no speed on the way up
      - By the signed limit
    explanation: At a crest the view is short, and you must be able to stop within the distance you can see. Knowing the road tells you nothing about what is there today.

- key: speed-valid-reason-for-slow
  learningPoint: too-slow
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-snowfall
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 16 §
  sv:
    text: Du kör A i 35 km/h eftersom det är mycket halt. En förare bakom verkar otålig. Bryter du mot förbudet att köra överdrivet sakta?
    correct: Nej, halkan är ett giltigt skäl
    wrong:
      - Nej, det förbudet gäller bara på motorväg
      - Ja, jag måste hålla minst 40 km/h
      - Ja, så snart det bildas kö
    explanation: Förbudet gäller den som kör överdrivet sakta utan giltigt skäl, på alla vägar. Vid halka är du tvärtom skyldig att hålla låg fart. Släpp gärna förbi andra där det går säkert.
  en:
    text: You are driving A at 35 km/h because it is very slippery. A driver behind seems impatient. Are you breaking the ban on driving excessively slowly?
    correct: No, the ice is a valid reason
    wrong:
      - No, that ban applies only on motorways
      - Yes, I must do at least 40 km/h
      - Yes, as soon as a queue forms
    explanation: The ban covers driving excessively slowly without a valid reason, on any road. On ice you are in fact obliged to go slowly. Let others past where you can do so safely.

- key: speed-caravan-on-fast-road
  learningPoint: vehicle-limits
  categories: [car]
  image: signs/C31-100
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Du drar en bromsad husvagn med din personbil och passerar märket. Hur fort får du köra?
    correct: 80 km/h
    wrong:
      - 70 km/h
      - 90 km/h
      - 100 km/h
    explanation: En bil med bromsat släp får köras i högst 80 km/h. Fordonets egen gräns gäller när den är lägre än vägens, även på motorväg.
  en:
    text: You are towing a braked caravan with your car and pass the sign. How fast may you drive?
    correct: 80 km/h
    wrong:
      - 70 km/h
      - 90 km/h
      - 100 km/h
    explanation: A car with a braked trailer may be driven at 80 km/h at most. The vehicle's own limit applies when it is lower than the road's, on motorways too.

- key: speed-light-truck-on-motorway
  learningPoint: vehicle-limits
  categories: [car, truck]
  image: signs/C31-110
  source: 1998:1276 4 kap. 20 §; 2001:559 2 §
  sv:
    text: Du har hyrt en lastbil med totalvikten 3 500 kg och kör utan släp på en motorväg med det här märket. Vilken är din högsta tillåtna fart?
    correct: 110 km/h
    wrong:
      - 80 km/h
      - 90 km/h
      - 100 km/h
    explanation: Med en totalvikt på högst 3,5 ton är det en lätt lastbil, som följer vägens gräns. Gränserna 80 och 90 km/h gäller tunga lastbilar.
  en:
    text: You have hired a truck with a total weight of 3,500 kg and are driving without a trailer on a motorway with this sign. What is your maximum speed?
    correct: 110 km/h
    wrong:
      - 80 km/h
      - 90 km/h
      - 100 km/h
    explanation: With a total weight of no more than 3.5 tonnes it is a light truck, which follows the road's limit. The limits of 80 and 90 km/h are for heavy trucks.

- key: speed-heavy-truck-on-expressway
  learningPoint: vehicle-limits
  categories: [car, motorcycle]
  image: signs/E3
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Efter det här märket är gränsen 100 km/h. Du kommer ikapp en tung lastbil utan släp. Hur fort får den köra?
    correct: 90 km/h
    wrong:
      - 70 km/h
      - 80 km/h
      - 100 km/h
    explanation: På motortrafikled och motorväg får en tung lastbil utan släp köras i 90 km/h. På andra vägar, och med släp, är gränsen 80.
  en:
    text: After this sign the limit is 100 km/h. You catch up with a heavy truck with no trailer. How fast may it go?
    correct: 90 km/h
    wrong:
      - 70 km/h
      - 80 km/h
      - 100 km/h
    explanation: On expressways and motorways a heavy truck without a trailer may do 90 km/h. On other roads, and with a trailer, its limit is 80.

- key: speed-moped-downhill
  learningPoint: vehicle-limits
  categories: [car, truck, motorcycle]
  image: signs/C31-70
  source: 1998:1276 4 kap. 20 §
  sv:
    text: En moped klass I rullar nedför en lång backe efter det här märket. Hur fort får den köras?
    correct: 45 km/h
    wrong:
      - 30 km/h
      - 50 km/h
      - 70 km/h
    explanation: En moped klass I får aldrig köras fortare än 45 km/h. Det är en trafikregel och inte bara en teknisk spärr, så föraren måste bromsa i backen.
  en:
    text: A class I moped is rolling down a long hill after this sign. How fast may it be ridden?
    correct: 45 km/h
    wrong:
      - 30 km/h
      - 50 km/h
      - 70 km/h
    explanation: A class I moped may never be ridden faster than 45 km/h. That is a traffic rule, not just a technical restriction, so the rider must brake on the hill.

- key: speed-catching-an-a-tractor
  learningPoint: vehicle-limits
  categories: [car, truck, motorcycle]
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Långt fram på en 80-väg ser du en A-traktor, alltså en bil som är ombyggd till traktor. Vilken fart får den högst hålla?
    correct: 30 km/h
    wrong:
      - 40 km/h
      - 45 km/h
      - 50 km/h
    explanation: En A-traktor får köras i högst 30 km/h, trots att den ser ut som en vanlig bil. Du kommer ikapp mycket fortare än du tror. Gränsen 45 gäller moped klass I.
  en:
    text: Far ahead on an 80 km/h road you see an A-tractor, a car converted into a tractor. What is the fastest it may go?
    correct: 30 km/h
    wrong:
      - 40 km/h
      - 45 km/h
      - 50 km/h
    explanation: An A-tractor may be driven at 30 km/h at most, although it looks like an ordinary car. You catch up much faster than you expect. The limit of 45 is for class I mopeds.

- key: speed-road-lower-than-vehicle
  learningPoint: vehicle-limits
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 4 kap. 20 §; 2007:90 2 kap. 8 §
  sv:
    text: Ditt fordon har en egen högsta hastighet som skiljer sig från den skyltade. Vilken måste du hålla dig till?
    correct: Den som är lägst av de två
    wrong:
      - Vägens, för märken går före regler
      - Fordonets, för den är mer speciell
      - Den som är högst av de två
    explanation: Båda är förbud mot att köra fortare, så du måste följa båda. Ett hastighetsmärke ger aldrig lov att överskrida fordonets gräns.
  en:
    text: Your vehicle has its own maximum speed, which differs from the signed one. Which must you keep to?
    correct: The lower of the two
    wrong:
      - The road's, as signs override rules
      - The vehicle's, as it is more specific
      - The higher of the two
    explanation: Both prohibit going faster, so you must obey both. A speed sign never permits you to exceed the vehicle's limit.

- key: speed-empty-walking-area
  learningPoint: walking-speed-area
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/E9
  source: 1998:1276 8 kap. 1 §
  sv:
    text: Du kör in här sent på kvällen från en 30-gata. Inga människor syns till. Hur fort får du köra?
    correct: I gångfart
    wrong:
      - I 15 km/h
      - I 20 km/h
      - I 30 km/h
    explanation: I ett gångfartsområde får du aldrig köra fortare än en människa går. Regeln gäller dygnet runt och även när gatan är tom.
  en:
    text: You drive in here late in the evening from a 30 km/h street. There is nobody in sight. How fast may you go?
    correct: At walking speed
    wrong:
      - At 15 km/h
      - At 20 km/h
      - At 30 km/h
    explanation: In a walking-speed area you may never go faster than a person walks. The rule applies around the clock, even when the street is empty.

- key: speed-pedestrian-without-crossing
  learningPoint: walking-speed-area
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-people-in-the-street
  source: 1998:1276 8 kap. 1 §
  sv:
    text: Du kör A och har just passerat märket. B tänker gå över gatan, där det inte finns något övergångsställe. Vad gäller?
    correct: Jag har väjningsplikt mot B
    wrong:
      - B ska vänta, eftersom övergångsställe saknas
      - B ska vänta, eftersom jag kommer från höger
      - Den som är först fram går före
    explanation: I ett gångfartsområde har förare väjningsplikt mot gående på hela ytan. Det behövs inget övergångsställe, och högerregeln gäller bara mellan fordon.
  en:
    text: You are driving A and have just passed the sign. B is about to cross the street, where there is no pedestrian crossing. What applies?
    correct: I have a duty to give way to B
    wrong:
      - B must wait, as there is no crossing
      - B must wait, as I come from the right
      - Whoever is first goes first
    explanation: In a walking-speed area, drivers must give way to pedestrians everywhere. No crossing is needed, and the right-hand rule applies only between vehicles.

- key: speed-difference-between-streets
  learningPoint: pedestrian-street
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 8 kap. 1 §
  sv:
    text: Vad skiljer en gågata från ett gångfartsområde?
    correct: På gågatan får motortrafik köra bara i vissa ärenden
    wrong:
      - På gågatan är hastighetsgränsen lägre
      - På gågatan har förare väjningsplikt mot gående
      - På gågatan får man parkera längs kanten
    explanation: Gångfart, väjningsplikt mot gående och parkeringsförbud gäller på båda. Skillnaden är att motordrivna fordon bara får köra längs en gågata för vissa transporter.
  en:
    text: What distinguishes a pedestrian street from a walking-speed area?
    correct: Motor traffic may use it only for certain errands
    wrong:
      - Its maximum permitted speed is lower
      - Drivers on it have a duty to give way to pedestrians
      - Parking is allowed along its edge
    explanation: Walking speed, giving way to pedestrians and the parking ban apply to both. The difference is that motor-driven vehicles may go along a pedestrian street only for certain transport.

- key: speed-errand-on-pedestrian-street
  learningPoint: pedestrian-street
  categories: [car, truck, motorcycle, moped]
  image: signs/E7
  source: 1998:1276 8 kap. 1 §
  sv:
    text: I vilket fall får du köra ett motordrivet fordon längs den här gatan?
    correct: Jag skjutsar hem någon som bor vid gatan
    wrong:
      - Jag ska äta på en restaurang vid gatan
      - Jag tar en genväg när butikerna har stängt
      - Jag ska till mitt arbete vid gatan
    explanation: På en gågata får du köra boende till och från deras adress. Egna besök, arbetsresor och genvägar hör inte till undantagen, oavsett tid på dygnet.
  en:
    text: In which case may you drive a motor-driven vehicle along this street?
    correct: I am taking home someone who lives on it
    wrong:
      - I am going to eat at a restaurant on it
      - I am taking a short cut after the shops close
      - I am going to my job on it
    explanation: On a pedestrian street you may take residents to and from their address. Your own visits, commuting and short cuts are not among the exceptions, whatever the time of day.

- key: speed-crossing-pedestrian-street
  learningPoint: pedestrian-street
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 8 kap. 1 §
  sv:
    text: Gatan du kör på går tvärs över en gågata, där du inte har något ärende. Får du fortsätta rakt fram?
    correct: Ja, i gångfart och med väjningsplikt mot gående
    wrong:
      - Ja, i samma fart som på gatan jag kommer från
      - Nej, inte utan ett ärende på gågatan
      - Nej, inte medan butikerna har öppet
    explanation: Alla får korsa en gågata. Medan du är på den gäller dess regler, så du håller gångfart och väjer för gående.
  en:
    text: The street you are on runs straight across a pedestrian street, where you have no errand. May you continue straight on?
    correct: Yes, at walking speed and giving way to pedestrians
    wrong:
      - Yes, at the same speed as on the street I come from
      - No, not without an errand to an address there
      - No, not while the shops are open
    explanation: Anyone may cross a pedestrian street. While you are on it, its rules apply, so you keep to walking speed and give way to pedestrians.

- key: speed-cycle-street-limit
  learningPoint: cycle-street
  categories: [car, truck, motorcycle]
  image: signs/E33
  source: 1998:1276 8 kap. 1 a §
  sv:
    text: Du kör ett motordrivet fordon och kommer till en tom gata med det här märket. Vad gäller?
    correct: Jag får köra där i högst 30 km/h
    wrong:
      - Jag får köra där i högst gångfart
      - Jag får köra där i högst 40 km/h
      - Jag får bara korsa gatan
    explanation: Märket visar en cykelgata. Motortrafik är tillåten, men gränsen är 30 km/h. Det är det runda blå cykelmärket som visar en bana som du bara får korsa.
  en:
    text: You are driving a motor-driven vehicle and come to an empty street with this sign. What applies?
    correct: I may drive there at up to 30 km/h
    wrong:
      - I may drive there at up to walking speed
      - I may drive there at up to 40 km/h
      - I may only cross the street
    explanation: The sign shows a cycle street. Motor traffic is allowed, but the limit is 30 km/h. It is the round blue bicycle sign that shows a path you may only cross.

- key: speed-behind-a-slow-cyclist
  learningPoint: cycle-street
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-behind-cyclists
  source: 1998:1276 8 kap. 1 a §
  sv:
    text: Du kör A och har passerat märket. B cyklar i 15 km/h, och C kommer emot er. Vad gör du?
    correct: Anpassar farten och ligger kvar bakom B
    wrong:
      - Signalerar så att B håller åt sidan
      - Kör om, eftersom B cyklar så sakta
      - Lägger mig tätt bakom B
    explanation: På en cykelgata ska du anpassa farten till cykeltrafiken. Att gränsen är 30 km/h betyder inte att du har rätt att komma fram så fort.
  en:
    text: You are driving A and have passed the sign. B is cycling at 15 km/h, and C is coming towards you. What do you do?
    correct: Adapt my speed and stay behind B
    wrong:
      - Sound the horn so that B moves aside
      - Overtake, as B is cycling so slowly
      - Close right up behind B
    explanation: On a cycle street you must adapt your speed to the cycle traffic. A limit of 30 km/h does not entitle you to travel that fast.

- key: speed-joining-a-cycle-street
  learningPoint: cycle-street
  categories: [car, truck, motorcycle, moped]
  image: scenes/speed-entering-cycle-street
  source: 1998:1276 8 kap. 1 a §
  sv:
    text: Du kör A och ska svänga in på cykelgatan. Cyklisten B kommer från vänster. Vem ska väja?
    correct: Jag, eftersom jag kör in på en cykelgata
    wrong:
      - Jag, eftersom motorfordon väjer för cyklar i korsningar
      - B, eftersom jag kommer från höger
      - B, eftersom jag svänger åt höger
    explanation: Den som kör in på en cykelgata har väjningsplikt mot alla fordon på den. Högerregeln gäller därför inte här, vilket den hade gjort på en vanlig gata.
  en:
    text: You are driving A and turning into the cycle street. Cyclist B is coming from the left. Who must give way?
    correct: I must, as I am entering a cycle street
    wrong:
      - I must, as motor vehicles yield to bicycles at junctions
      - B must, as I am coming from the right
      - B must, as I am turning right
    explanation: Anyone entering a cycle street must give way to all vehicles on it. So the right-hand rule does not apply here, as it would on an ordinary street.

- key: speed-feels-like-crawling
  learningPoint: judging-speed
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Efter en lång sträcka i hög fart kommer du in på en 30-gata och saktar in tills det känns lagom. Vad visar mätaren troligen?
    correct: Mer än 30 km/h
    wrong:
      - Ungefär 30 km/h
      - Mindre än 30 km/h
    explanation: Du vänjer dig vid hög fart och underskattar sedan hur fort det går. Det kallas fartblindhet, och botemedlet är att läsa av mätaren.
  en:
    text: After a long stretch at high speed you enter a 30 km/h street and slow down until it feels about right. What does the speedometer probably show?
    correct: More than 30 km/h
    wrong:
      - Just about 30 km/h
      - Less than 30 km/h
    explanation: You get used to high speed and then underestimate how fast you are going. This is called speed blindness, and the cure is to read the speedometer.

- key: speed-arriving-on-time
  learningPoint: time-saved
  categories: [car, truck, motorcycle, moped]
  source: physics; 2007:90 2 kap. 8 §
  sv:
    text: Du ska vara framme om tio minuter och har en mil kvar på gator med gränsen 40 km/h. Hur går det om du kör lagligt?
    correct: Jag blir minst fem minuter sen
    wrong:
      - Jag hinner precis om jag slipper rödljus
      - Jag blir högst två minuter sen
      - Jag hinner med några minuters marginal
    explanation: En mil tar 15 minuter i 40 km/h, även utan ett enda stopp. Den tiden går inte att köra in, så stanna och meddela att du blir sen.
  en:
    text: You are due in ten minutes and have 10 km left on streets with a 40 km/h limit. What happens if you drive legally?
    correct: I will be at least five minutes late
    wrong:
      - I will just make it if I meet no red lights
      - I will be two minutes late at most
      - I will make it with a few minutes to spare
    explanation: Ten kilometres take 15 minutes at 40 km/h, even without a single stop. You cannot make up that time, so stop and say that you will be late.
