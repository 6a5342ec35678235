- key: instruction-where-mandatory-sign-ends
  learningPoint: mandatory-extent
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 9 §
  sv:
    text: Du passerar ett runt blått påbudsmärke. Inget slutmärke följer. Var upphör påbudet normalt?
    correct: Vid nästa korsning
    wrong:
      - Vid nästa utfart från en fastighet
      - Där hastighetsgränsen ändras
      - Vid nästa blå märke
    explanation: Ett påbud gäller liksom ett förbud fram till nästa korsning, om det inte avslutas tidigare. Utfarter från fastigheter och parkeringar räknas inte som sådana korsningar.
  en:
    text: You pass a round blue mandatory sign. No end sign follows. Where does it normally cease to apply?
    correct: At the next junction
    wrong:
      - At the next exit from a property
      - Where the speed limit changes
      - At the next blue sign
    explanation: Like a prohibition, a mandatory sign applies up to the next junction unless it is ended earlier. Exits from properties and car parks do not count as such junctions.

- key: instruction-two-arrows-choice
  learningPoint: mandatory-direction
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/D1-straight-left
  source: 2007:90 2 kap. 10 §
  sv:
    text: Märket står före en korsning där du hade tänkt svänga höger. Vad gör du?
    correct: Kör rakt fram eller svänger vänster
    wrong:
      - Svänger höger från högra kanten
      - Svänger höger om ingen hindras
      - Vänder i korsningen
    explanation: Du får bara köra i någon av pilarnas riktningar. Det runda blå märket är ett påbud, inte ett tips om körfält, så högersvängen är förbjuden även när det är tomt.
  en:
    text: The sign stands before a junction where you had planned to turn right. What do you do?
    correct: Go straight on or make a left turn
    wrong:
      - Turn right from the right edge
      - Turn right if I obstruct nobody
      - Turn round in the junction
    explanation: You may go only in the direction of one of the arrows. The round blue sign is mandatory, not a hint about lanes, so the right turn is prohibited even when the road is empty.

- key: instruction-arrow-gives-no-priority
  learningPoint: mandatory-direction
  categories: [car, truck, motorcycle, moped]
  image: scenes/instruction-arrow-and-car-from-right
  source: 2007:90 2 kap. 10 §; 1998:1276 3 kap. 18 §
  sv:
    text: Du kör A och följer pilen på märket. Andra märken saknas. Vem ska väja?
    correct: Jag, eftersom B kommer från höger
    wrong:
      - B, eftersom jag följer ett påbud
      - B, eftersom pilen visar att jag kör på huvudled
      - Den som kommer sist fram
    explanation: Påbjuden körriktning bestämmer vart du får köra, men inte vem som ska väja. Här gäller därför högerregeln. Huvudled visas med ett gult märke som står på sin spets.
  en:
    text: You are driving A and following the arrow on the sign. There are no other signs. Who must give way?
    correct: I must, as B comes from the right
    wrong:
      - B must, as I am obeying a mandatory sign
      - B must, as the arrow shows that I am on a priority road
      - Whoever arrives last
    explanation: A mandatory direction decides where you may go, but not who gives way. So the right-hand rule applies here. A priority road is shown by a yellow diamond.

- key: instruction-island-arrow-and-turning
  learningPoint: passing-side
  categories: [car, truck, motorcycle, moped]
  image: scenes/instruction-island-before-junction
  source: 2007:90 2 kap. 10 §
  sv:
    text: Du kör A. Märket står på refugen före korsningen. Får du svänga vänster i korsningen?
    correct: Ja, om jag först passerar till höger om märket
    wrong:
      - Ja, och då får jag köra till vänster om märket
      - Nej, jag måste svänga höger
      - Nej, jag måste köra rakt fram
    explanation: Pilen snett nedåt visar bara på vilken sida du ska passera märket. Den begränsar inte vart du kör sedan. Ett påbud om att svänga har en vågrät eller böjd pil.
  en:
    text: You are driving A. The sign stands on the island before the junction. May you turn left at the junction?
    correct: Yes, if I first pass to the right of the sign
    wrong:
      - Yes, and I may then pass left of the sign
      - No, I must turn right
      - No, I must go straight on
    explanation: The arrow pointing diagonally down shows only which side of the sign to pass. It does not limit where you go afterwards. A mandatory turn has a horizontal or bent arrow.

- key: instruction-either-side-of-island
  learningPoint: passing-side
  categories: [car, truck, motorcycle, moped]
  image: signs/D2-both
  source: 2007:90 2 kap. 10 §
  sv:
    text: Märket står på en refug mitt i körbanan. Hur får du passera?
    correct: På valfri sida
    wrong:
      - Till höger, för vänster sida är till för mötande
      - På den sida dit jag sedan måste svänga
      - Inte alls, jag måste svänga av
    explanation: Två pilar snett nedåt betyder att fordon får passera på båda sidor om märket. Det tvingar dig inte att svänga.
  en:
    text: The sign stands on an island in the middle of the carriageway. How may you pass it?
    correct: On either side
    wrong:
      - On the right, as the left is for oncoming traffic
      - On the side towards which I must then turn
      - Not at all, I must turn off
    explanation: Two arrows pointing diagonally down mean that vehicles may pass on both sides of the sign. It does not force you to turn.

- key: instruction-cycle-path-no-mopeds
  learningPoint: reserved-paths
  categories: [car, truck, motorcycle]
  image: signposts/instruction-no-mopeds
  source: 2007:90 2 kap. 10 §; 1998:1276 3 kap. 6 §
  sv:
    text: För vem gör tavlan under märket någon skillnad?
    correct: För den som kör moped klass II
    wrong:
      - För den som kör moped klass I
      - För den som kör elcykel
      - För den som kör mopedbil
    explanation: Tvåhjulig moped klass II får normalt köras på cykelbanor, men inte när tavlan finns. Moped klass I och mopedbil får inte köra där ens utan tavla, och en elcykel räknas som cykel.
  en:
    text: The plate says "no mopeds". To whom does it make a difference?
    correct: To someone on a class II moped
    wrong:
      - To someone on a class I moped
      - To someone on an electric bicycle
      - To someone in a moped car
    explanation: Two-wheeled class II mopeds may normally use cycle paths, but not with this plate. Class I mopeds and moped cars may not use them even without it, and an electric bicycle counts as a bicycle.

- key: instruction-crossing-a-shared-path
  learningPoint: reserved-paths
  categories: [car, truck, motorcycle, moped]
  image: signs/D6
  source: 2007:90 2 kap. 9 §; 1998:1276 3 kap. 6 §
  sv:
    text: En bana med det här märket går mellan gatan och ditt garage. Vad får du göra med en personbil, lastbil, motorcykel eller moped klass I?
    correct: Korsa banan, men inte köra längs den
    wrong:
      - Köra längs banan i gångfart
      - Köra längs banan fram till egen infart
      - Varken korsa eller köra längs den
    explanation: Banan är påbjuden för gående och cyklister och därmed förbjuden för bil, motorcykel och moped klass I. Annan trafik får bara korsa den, även den som bor intill.
  en:
    text: A path with this sign runs between the street and your garage. What may you do with a car, truck, motorcycle or class I moped?
    correct: Cross the path but not drive along it
    wrong:
      - Drive along the path at walking speed
      - Drive along the path to my own entrance
      - Neither cross nor drive along it
    explanation: The path is reserved for pedestrians and cyclists, and so closed to cars, motorcycles and class I mopeds. Other traffic may only cross it, even those who live beside it.

- key: instruction-divided-path-layout
  learningPoint: reserved-paths
  categories: [car, truck, motorcycle, moped]
  image: signs/D7
  source: 2007:90 2 kap. 10 §
  sv:
    text: Du ska korsa en bana som är skyltad så här. Hur är den ordnad?
    correct: Gående och cyklister har varsin del
    wrong:
      - Gående och cyklister delar på hela ytan
      - Gående går åt ena hållet och cyklister åt det andra
      - Cyklister måste leda sina cyklar
    explanation: Strecket visar att banan är delad, och symbolernas placering visar vem som har vilken sida. På en gemensam bana står symbolerna över varandra utan streck.
  en:
    text: You are about to cross a path that is signed like this. How is it arranged?
    correct: Pedestrians and cyclists each have a part
    wrong:
      - Pedestrians and cyclists share all of it
      - Pedestrians go one way and cyclists the other
      - Cyclists must push their bicycles
    explanation: The line shows that the path is divided, and the position of the symbols shows who has which side. On a shared path the symbols are one above the other, with no line.

- key: instruction-bus-lane-ends
  learningPoint: reserved-paths
  categories: [car, truck, motorcycle, moped]
  image: signs/D11
  source: 2007:90 2 kap. 10 §
  sv:
    text: Du har kört till vänster om ett kollektivkörfält och ser nu det här märket. Vad ändras?
    correct: Även jag får använda det högra körfältet
    wrong:
      - Bussar får inte fortsätta längre
      - Det högra körfältet tar slut
      - Bussar får inte stanna här
    explanation: Det röda strecket visar att påbudet upphör, så körfältet blir ett vanligt körfält. Märket förbjuder inte bussar. Ett förbud hade haft röd ring.
  en:
    text: You have been driving to the left of a bus lane and now see this sign. What changes?
    correct: I may use the right-hand lane as well
    wrong:
      - Buses may go no further
      - The right-hand lane comes to an end
      - Buses may not stop here
    explanation: The red stripe shows that the reservation ends, so the lane becomes an ordinary one. The sign does not ban buses. A prohibition would have a red ring.

- key: instruction-instruction-after-junctions
  learningPoint: instruction-extent
  categories: [car, truck, motorcycle, moped]
  image: signs/E9
  source: 2007:90 2 kap. 11 §; 2007:90 2 kap. 12 §
  sv:
    text: Du körde in förbi det här märket och har sedan svängt i två korsningar. Hur länge gäller reglerna?
    correct: Tills ett slutmärke eller gatans utformning visar att området slutar
    wrong:
      - De slutade gälla i den första korsningen, där märket inte upprepades
      - De slutade gälla när jag svängde av från den första gatan
      - Så länge jag ser gående på gatan
    explanation: Anvisningsmärken gäller fram till ett slutmärke, som får utelämnas om det ändå är tydligt var området slutar. Det är förbud och påbud som normalt slutar vid nästa korsning.
  en:
    text: You drove in past this sign and have since turned at two junctions. For how long do its rules apply?
    correct: Until an end sign or the street's design shows that the area ends
    wrong:
      - They ended at the first junction, where the sign was not repeated
      - They ended when I turned off the first street
      - For as long as I can see pedestrians
    explanation: Instruction signs apply up to an end sign, which may be left out if the end of the area is obvious. It is prohibitory and mandatory signs that normally end at the next junction.

- key: instruction-recognise-expressway
  learningPoint: road-types
  categories: [car, truck, motorcycle, moped]
  image: diagrams/instruction-four-roads
  source: 2007:90 2 kap. 12 §; 1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §
  sv:
    text: En mopedförare måste undvika både motorväg och motortrafikled. Vilket märke visar att en motortrafikled börjar?
    correct: Märke D
    wrong:
      - Märke A
      - Märke B
      - Märke C
    explanation: En vit bil på grön botten betyder motortrafikled. Det gröna märket med två körbanor och en bro betyder motorväg. Moped är förbjuden på båda.
  en:
    text: A moped rider must avoid both motorways and expressways. Which sign shows that an expressway begins?
    correct: Sign D
    wrong:
      - Sign A
      - Sign B
      - Sign C
    explanation: A white car on green means expressway. The green sign with two carriageways and a bridge means motorway. Mopeds are banned from both.

- key: instruction-place-name-only
  learningPoint: road-types
  categories: [car, truck, motorcycle, moped]
  image: signs/F10
  source: 2007:90 2 kap. 12 §; 2007:90 2 kap. 17 §
  sv:
    text: Du passerar den här skylten på en landsväg. Vad innebär den för din körning?
    correct: Inga regler ändras av skylten
    wrong:
      - Gränsen blir 50 km/h
      - Reglerna för tättbebyggt område börjar gälla
      - Huvudleden upphör
    explanation: Platsmärket berättar bara var du är. Tättbebyggt område visas med ett vitt märke med en svart stadssilhuett, och en ny hastighetsgräns med ett hastighetsmärke.
  en:
    text: You pass this sign on a country road. What does it mean for your driving?
    correct: The sign changes no rules
    wrong:
      - The limit becomes 50 km/h
      - The rules for built-up areas start to apply
      - The priority road ends
    explanation: The place name sign only tells you where you are. A built-up area is shown by a white sign with a black skyline, and a new limit by a speed limit sign.

- key: instruction-one-way-opposite-exit
  learningPoint: one-way-and-dead-end
  categories: [car, truck, motorcycle, moped]
  image: signs/E16-left
  source: 2007:90 2 kap. 12 §
  sv:
    text: Du ska köra ut från en parkering och ser märket på andra sidan gatan. Varifrån kommer fordonen på gatan?
    correct: Från höger
    wrong:
      - Från vänster
      - Från båda hållen
      - Från vänster i närmaste körfält
    explanation: Gatan är enkelriktad åt vänster, så fordonen kommer från höger och du måste själv svänga vänster. Titta ändå åt båda hållen, för gående kan komma varifrån som helst.
  en:
    text: You are leaving a car park and see the sign on the far side of the street. Where do the street's vehicles come from?
    correct: From the right
    wrong:
      - From the left
      - From both directions
      - From the left in the nearest lane
    explanation: The street is one-way to the left, so vehicles come from the right and you must turn left yourself. Still look both ways, since pedestrians can come from anywhere.

- key: instruction-which-sign-is-one-way
  learningPoint: one-way-and-dead-end
  categories: [car, truck, motorcycle, moped]
  image: diagrams/instruction-four-arrows
  source: 2007:90 2 kap. 10 §; 2007:90 2 kap. 12 §
  sv:
    text: Vilket märke berättar att all fordonstrafik på gatan går åt samma håll?
    correct: Märke B
    wrong:
      - Märke A
      - Märke C
      - Märke D
    explanation: Det avlånga märket betyder enkelriktad trafik. De runda märkena bestämmer bara vart du ska köra, och du kan få möte på gatan som de leder in på.
  en:
    text: Which sign tells you that all vehicles on the street travel in the same direction?
    correct: Sign B
    wrong:
      - Sign A
      - Sign C
      - Sign D
    explanation: The oblong sign means one-way traffic. The round signs only decide where you must go, and you may meet traffic on the street they lead into.

- key: instruction-visiting-a-dead-end
  learningPoint: one-way-and-dead-end
  categories: [car, truck, motorcycle, moped]
  image: signs/E17
  source: 2007:90 2 kap. 12 §
  sv:
    text: Du ska besöka en vän på en gata med det här märket. Vad gäller?
    correct: Jag får köra in men måste ta samma väg ut
    wrong:
      - Jag får köra in bara om jag bor på gatan
      - Jag får köra in men inte vända på gatan
      - Jag kommer till en T-korsning
    explanation: Märket visar en återvändsväg, där det inte går att köra igenom. Det är en upplysning och förbjuder varken infart eller vändning.
  en:
    text: You are visiting a friend on a street with this sign. What applies?
    correct: I may enter but must leave the same way
    wrong:
      - I may enter only if I live on the street
      - I may enter but not turn round there
      - I will come to a T-junction
    explanation: The sign shows a road that you cannot drive through. It is information, and prohibits neither entering nor turning round.

- key: instruction-white-m-on-narrow-road
  learningPoint: passing-place
  categories: [car, truck, motorcycle, moped]
  image: signs/E18
  source: 2007:90 2 kap. 12 §; 1998:1276 3 kap. 30 §
  sv:
    text: På en smal väg ser du en lastbil komma emot dig. Strax framför dig står märket vid en ficka på din sida. Vad gör du?
    correct: Kör in i fickan och väntar
    wrong:
      - Fortsätter, för märket ger mötande väjningsplikt
      - Undviker fickan, som är reserverad för motorcyklar
      - Stannar mitt på vägen
    explanation: M står för mötesplats, där vägen är bred nog för två. Märket ger ingen av er rätt att köra först, men den som har platsen på sin sida använder den.
  en:
    text: On a narrow road you see a truck coming towards you. Just ahead, the sign stands by a lay-by on your side. What do you do?
    correct: Pull into the lay-by and wait
    wrong:
      - Carry on, as the sign makes oncoming traffic give way
      - Avoid the lay-by, which is reserved for motorcycles
      - Stop in the middle of the road
    explanation: M marks a passing place, where the road is wide enough for two. The sign gives neither of you the right to go first, but whoever has the place on their side uses it.

- key: instruction-zone-side-street
  learningPoint: zones
  categories: [car, truck, motorcycle, moped]
  image: signs/E20
  source: 2007:90 2 kap. 12 §
  sv:
    text: Du passerade märket när du körde in i ett bostadsområde. Tre kvarter senare är du på en tvärgata utan märken. Vad gäller där?
    correct: Parkering är förbjuden på båda sidor
    wrong:
      - Parkering är förbjuden på höger sida
      - Parkering är tillåten i högst 24 timmar
      - Det är förbjudet även att stanna
    explanation: Den fyrkantiga ramen gör märket till ett områdesmärke. Parkeringsförbudet gäller då alla gator fram till märket Slut på område, där inget annat är skyltat.
  en:
    text: You passed the sign on entering a residential area. Three blocks later you are on a side street with no signs. What applies there?
    correct: Parking is prohibited on both sides
    wrong:
      - Parking is prohibited on the right
      - Parking is allowed for 24 hours
      - Even stopping is prohibited
    explanation: The square frame makes it a zone sign. The parking ban then covers every street up to the End of zone sign, except where something else is signed.

- key: instruction-toll-ahead
  learningPoint: cameras-and-tolls
  categories: [car, truck, motorcycle, moped]
  image: signs/E25
  source: 2007:90 2 kap. 12 §
  sv:
    text: Du närmar dig en stad och ser märket. Vad ska du räkna med om du fortsätter?
    correct: Att färden kan kosta avgift eller skatt
    wrong:
      - Att all parkering i området kostar pengar
      - Att jag måste stanna för tullkontroll
      - Att böterna är förhöjda
    explanation: Märket betyder betalväg och används där en avgift eller skatt tas ut, till exempel trängselskatt. Parkeringsavgift visas på en tavla under P-märket.
  en:
    text: You are approaching a city and see the sign. What should you expect if you continue?
    correct: The journey may cost a fee or tax
    wrong:
      - All parking in the area costs money
      - I must stop for a customs check
      - Fines are higher here
    explanation: The sign means toll road and is used where a fee or tax is charged, such as congestion tax. A parking fee is shown on a plate below the P sign.

- key: instruction-where-emission-zone-ends
  learningPoint: low-emission-zone
  categories: [car, truck, motorcycle, moped]
  image: signs/E6
  source: 2007:90 2 kap. 12 §
  sv:
    text: Du kör i en miljözon och lämnar det tättbebyggda området vid det här märket. Inget annat märke står där. Vad händer med miljözonen?
    correct: Den slutar här
    wrong:
      - Den fortsätter till kommungränsen
      - Den fortsätter till nästa korsning
      - Den fortsätter till sitt eget slutmärke
    explanation: En miljözon slutar där det tättbebyggda området upphör, även utan eget slutmärke. Inne i orten gäller den fram till slutmärket eller ett annat miljözonsmärke.
  en:
    text: You are driving in a low emission zone and leave the built-up area at this sign. No other sign stands there. What happens to the zone?
    correct: It ends here
    wrong:
      - It continues to the municipal boundary
      - It continues to the next junction
      - It continues to its own end sign
    explanation: A low emission zone ends where the built-up area ends, even without an end sign of its own. Within the town it applies up to its end sign or another low emission zone sign.

- key: instruction-lay-by-in-tunnel
  learningPoint: emergency-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/E27
  source: 2007:90 2 kap. 12 §
  sv:
    text: När får du använda fickan som det här märket visar?
    correct: När fordonet håller på att gå sönder
    wrong:
      - När jag behöver svara i telefon
      - När jag vill släppa förbi snabbare trafik
      - När jag behöver läsa kartan
    explanation: Märket visar en nöduppställningsplats för haveri, motorstopp och liknande. Den måste vara ledig för den som är i nöd, så pauser tar du på en parkering eller rastplats.
  en:
    text: When may you use the lay-by that this sign shows?
    correct: When my vehicle is breaking down
    wrong:
      - When I need to answer the phone
      - When I want to let faster traffic past
      - When I need to read the map
    explanation: The sign shows an emergency lay-by for breakdowns, engine failure and the like. It must be free for those in trouble, so take breaks in a car park or rest area.

- key: instruction-green-arrow-in-tunnel
  learningPoint: emergency-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/E29
  source: 2007:90 2 kap. 12 §
  sv:
    text: Det brinner i en tunnel och du ser märket på väggen. Vad visar det?
    correct: Åt vilket håll jag går till en nödutgång
    wrong:
      - Åt vilket håll jag kör för att kunna vända
      - Hur långt det är till en brandsläckare
      - Hur lång tunneln är
    explanation: Märket visar utrymningsvägen för gående, med riktning och avstånd till en nödutgång. Det är ingen körväg.
  en:
    text: There is a fire in a tunnel and you see the sign on the wall. What does it show?
    correct: Which way to walk to an emergency exit
    wrong:
      - Which way to drive to turn round
      - How far it is to a fire extinguisher
      - How long the tunnel is
    explanation: The sign shows the escape route for people on foot, with the direction and distance to an emergency exit. It is not a route for vehicles.

- key: instruction-avoiding-the-motorway
  learningPoint: direction-colours
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/instruction-four-colours
  source: 2007:90 2 kap. 14 §
  sv:
    text: Du vill undvika motorväg och motortrafikled. Vilken vägvisare ska du låta bli att följa?
    correct: Vägvisare C
    wrong:
      - Vägvisare A
      - Vägvisare B
      - Vägvisare D
    explanation: Grön botten används längs och till motorvägar och motortrafikleder. Blått visar andra allmänna vägar, gult enskilda vägar och vitt lokala mål.
  en:
    text: You want to avoid motorways and expressways. Which direction sign should you not follow?
    correct: Sign C
    wrong:
      - Sign A
      - Sign B
      - Sign D
    explanation: Green is used along and towards motorways and expressways. Blue shows other public roads, yellow private roads and white local destinations.

- key: instruction-yellow-direction-sign
  learningPoint: direction-colours
  categories: [car, truck, motorcycle, moped]
  image: signs/F5-private
  source: 2007:90 2 kap. 14 §
  sv:
    text: Du svänger av vid den här vägvisaren. Vilken sorts väg kommer du in på?
    correct: En enskild väg
    wrong:
      - En tillfällig omledningsväg
      - En allmän väg med vägarbete
      - En turistväg
    explanation: Gul botten med röd kant visar en enskild väg, som kan vara smal och ha sämre standard. Tillfälliga omledningar har orange botten.
  en:
    text: You turn off at this direction sign. What kind of road are you joining?
    correct: A private road
    wrong:
      - A temporary diversion
      - A public road with roadworks
      - A tourist route
    explanation: Yellow with a red border shows a private road, which may be narrow and of a lower standard. Temporary diversions are orange.

- key: instruction-orange-against-satnav
  learningPoint: direction-colours
  categories: [car, truck, motorcycle, moped]
  image: signs/F5-temporary
  source: 2007:90 2 kap. 14 §
  sv:
    text: Du ska till Motala. Navigatorn säger rakt fram, men den här vägvisaren pekar åt höger. Varför?
    correct: Trafiken är tillfälligt omlagd
    wrong:
      - Vägen åt höger är en vackrare turistväg
      - Vägen åt höger är avsedd för farligt gods
      - Det finns en enskild genväg
    explanation: Orange vägvisare används när trafiken leds om tillfälligt, till exempel vid vägarbete. Följ skyltarna, för navigatorn kanske inte känner till avstängningen.
  en:
    text: You are going to Motala. Your satnav says straight on, but this sign points right. Why?
    correct: Traffic is temporarily diverted
    wrong:
      - The road to the right is a prettier tourist route
      - The road to the right is meant for dangerous goods
      - There is a private short cut
    explanation: Orange direction signs are used when traffic is temporarily diverted, at roadworks for example. Follow the signs, as the satnav may not know about the closure.

- key: instruction-dashed-road-number
  learningPoint: road-numbers
  categories: [car, truck, motorcycle, moped]
  image: signs/F14-leading-to
  source: 2007:90 2 kap. 17 §
  sv:
    text: Vad vet du när du ser det här märket längs vägen?
    correct: Att vägen leder fram till väg 50
    wrong:
      - Att jag redan kör på väg 50
      - Att väg 50 är tillfälligt avstängd
      - Att 50 km/h rekommenderas
    explanation: En streckad ram runt ett vägnummer betyder att du är på väg mot den vägen. När du kör på den är ramen hel. Märket har inget med hastighet att göra.
  en:
    text: What do you know when you see this sign along the road?
    correct: That this road leads on to road 50
    wrong:
      - That I am already on road 50
      - That road 50 is closed for now
      - That 50 km/h is recommended
    explanation: A dashed frame around a road number means that you are heading towards that road. Once you are on it, the frame is solid. The sign has nothing to do with speed.

- key: instruction-permanent-diversion
  learningPoint: road-numbers
  categories: [car, truck, motorcycle, moped]
  image: signs/F15
  source: 2007:90 2 kap. 17 §
  sv:
    text: Väg 58 är avstängd efter en olycka. På en mindre väg ser du det här märket. Vad visar det?
    correct: En fast omledningsväg för väg 58
    wrong:
      - Att det är 58 kilometer tillbaka till vägen
      - Att jag närmar mig trafikplats 58
      - En cykelled längs väg 58
    explanation: Blå siffror på vit botten visar en permanent omledningsväg, som du kan följa när den vanliga vägen är stängd. Trafikplatsnummer har gul botten.
  en:
    text: Road 58 is closed after an accident. On a smaller road you see this sign. What does it show?
    correct: A permanent diversion route for road 58
    wrong:
      - That it is 58 km back to the road
      - That I am approaching junction 58
      - A cycle route along road 58
    explanation: Blue figures on white show a permanent diversion route, which you can follow when the usual road is closed. Junction numbers are on yellow.

- key: instruction-way-round-turning-ban
  learningPoint: finding-the-way
  categories: [car, truck, motorcycle, moped]
  image: signs/F2
  source: 2007:90 2 kap. 17 §
  sv:
    text: Du ska till Boda. Hur kör du?
    correct: Tar av åt höger och korsar sedan vägen
    wrong:
      - Svänger direkt åt vänster i korsningen
      - Kör rakt fram och gör sedan en U-sväng
      - Kör in i en cirkulationsplats
    explanation: Tavlan visar att vänstersväng är förbjuden i korsningen och vilken väg du ska ta i stället. Slingan börjar åt höger och leder dig tvärs över vägen du kom på.
  en:
    text: You are going to Boda. How do you drive?
    correct: Leave to the right and then cross the road
    wrong:
      - Turn directly left at the junction
      - Go straight on and then make a U-turn
      - Enter a roundabout
    explanation: The sign shows that a left turn is prohibited at the junction, and which way to go instead. The loop starts to the right and takes you straight across the road you came on.

- key: instruction-grouped-destinations
  learningPoint: finding-the-way
  categories: [car, truck, motorcycle, moped]
  image: signs/F9
  source: 2007:90 2 kap. 17 §
  sv:
    text: Du ska till Pajala och ser märket. Vad gör du i de kommande korsningarna?
    correct: Följer skyltarna mot Kiruna
    wrong:
      - Följer skyltarna mot Övertorneå
      - Väljer den väg som inte går mot Kiruna
      - Vänder, för vägen dit är stängd
    explanation: Orterna inom klammern nås genom samma vägval som orten under den. Pajala står kanske inte på nästa vägvisare, så följ Kiruna tills det dyker upp igen.
  en:
    text: You are going to Pajala and see the sign. What do you do at the coming junctions?
    correct: Follow the signs for Kiruna
    wrong:
      - Follow the signs for Övertorneå
      - Take the road that does not go to Kiruna
      - Turn round, as the road there is closed
    explanation: The places inside the bracket are reached by the same route as the place below it. Pajala may not be on the next sign, so follow Kiruna until it appears again.

- key: instruction-figure-in-frame
  learningPoint: finding-the-way
  categories: [car, truck, motorcycle, moped]
  image: signs/F1
  source: 2007:90 2 kap. 17 §
  sv:
    text: Vad får du veta om vägen mot Falun?
    correct: Den går rakt fram och har nummer 50
    wrong:
      - Den går rakt fram och det är 50 km dit
      - Den går rakt fram och har gränsen 50 km/h
      - Den börjar om 50 meter
    explanation: En siffra i en ram är ett vägnummer. Avstånd i kilometer skrivs utan ram efter ortnamnet.
  en:
    text: What do you learn about the road to Falun?
    correct: It goes straight on and is road number 50
    wrong:
      - It goes straight on and Falun is 50 km away
      - It goes straight on and has a 50 km/h limit
      - It begins in 50 metres
    explanation: A figure in a frame is a road number. A distance in kilometres is written after the place name, without a frame.

- key: instruction-slanted-exit-sign
  learningPoint: finding-the-way
  categories: [car, truck, motorcycle, moped]
  image: signs/F7
  source: 2007:90 2 kap. 17 §
  sv:
    text: Du ska mot Mora och är framme vid det här märket. Var är avfarten?
    correct: Den börjar här
    wrong:
      - Den kommer om 70 meter
      - Den kommer om 500 meter
      - Den kommer efter nästa bro
    explanation: Den sneda avfartsvisaren står där avfarten börjar, så du ska redan ligga rätt. Siffran i ramen är ett vägnummer. Förvarningen har du fått på orienteringstavlan.
  en:
    text: You are heading for Mora and have reached this sign. Where is the exit?
    correct: It begins here
    wrong:
      - It comes in 70 metres
      - It comes in 500 metres
      - It comes after the next bridge
    explanation: The slanted exit sign stands where the exit begins, so you should already be in position. The figure in the frame is a road number. The advance sign gave you notice earlier.

- key: instruction-left-lane-ends
  learningPoint: lane-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/F17
  source: 2007:90 2 kap. 17 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör i höger körfält och ser märket. Vad ska du vara beredd på?
    correct: Att fordon till vänster behöver komma in i mitt körfält
    wrong:
      - Att en väg ansluter från vänster med ett eget körfält
      - Att mitt körfält tar slut och att jag måste byta
      - Att det kommer en avfart åt vänster
    explanation: Den vänstra pilen går ihop med den högra, så två körfält blir ett. Lämna en lucka och anpassa farten så att de andra kan köra in.
  en:
    text: You are in the right-hand lane and see the sign. What should you be prepared for?
    correct: Vehicles on my left needing to get into my lane
    wrong:
      - A road joining from the left with a lane of its own
      - My lane ending so that I have to change
      - An exit coming up on the left
    explanation: The left arrow merges into the right one, so two lanes become one. Leave a gap and adjust your speed so that the others can move in.

- key: instruction-joining-with-own-lane
  learningPoint: lane-signs
  categories: [car, truck, motorcycle]
  image: signs/F20
  source: 2007:90 2 kap. 17 §
  sv:
    text: Du kör på den genomgående vägen och ser märket. Vad händer med trafiken som ansluter från höger?
    correct: Den fortsätter i ett eget körfält
    wrong:
      - Den måste in i mitt körfält från ett accelerationsfält
      - Den korsar min väg och högerregeln gäller
      - Den har stopplikt
    explanation: Den anslutande pilen går inte ihop med de andra, så påfarten blir ett nytt körfält. På märket för accelerationsfält löper den i stället in i den högra pilen.
  en:
    text: You are on the through road and see the sign. What happens to the traffic joining from the right?
    correct: It continues in a lane of its own
    wrong:
      - It must enter my lane from an acceleration lane
      - It crosses my road under the right-hand rule
      - It has a duty to stop
    explanation: The joining arrow does not merge with the others, so the slip road becomes a new lane. On the sign for an acceleration lane, it runs into the right-hand arrow instead.

- key: instruction-only-lane-closed
  learningPoint: lane-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/F26
  source: 2007:90 2 kap. 17 §; 1998:1276 3 kap. 30 §
  sv:
    text: Vad väntar dig efter det här märket?
    correct: Mitt körfält är avstängt och jag kan behöva vänta på mötande
    wrong:
      - Det mötande körfältet är avstängt och de mötande ska vänta på mig
      - Jag kan byta till ett annat körfält i min riktning
      - Vägen är avstängd åt båda hållen
    explanation: Pilen uppåt är ditt körfält, och den slutar vid ett hinder. Det finns inget annat körfält i din riktning, så du kan passera först när mötande trafik inte hindras.
  en:
    text: What awaits you after this sign?
    correct: My lane is closed and I may have to wait for oncoming traffic
    wrong:
      - The oncoming lane is closed and its traffic must wait for me
      - I can change to another lane in my direction
      - The road is closed in both directions
    explanation: The upward arrow is your lane, and it ends at an obstacle. There is no other lane in your direction, so you can pass only when oncoming traffic is not obstructed.

- key: instruction-elk-stretch-start-and-end
  learningPoint: distance-and-stretch
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-elk-stretch
  source: 2007:90 2 kap. 30 §
  sv:
    text: Var är risken för älg särskilt stor?
    correct: Från 500 meter till 3 kilometer efter märket
    wrong:
      - Från märket och 3,5 kilometer framåt
      - Från 500 meter till 3,5 kilometer efter märket
      - Från märket och 2,5 kilometer framåt
    explanation: Två mått visar var sträckan börjar och slutar, och båda räknas från märket. Sträckan är alltså 2,5 kilometer lång, men den börjar först om 500 meter.
  en:
    text: Where is the risk of elk especially high?
    correct: From 500 metres to 3 kilometres after the sign
    wrong:
      - From the sign and for 3.5 kilometres
      - From 500 metres to 3.5 kilometres after the sign
      - From the sign and for 2.5 kilometres
    explanation: Two measurements show where the stretch starts and ends, both counted from the sign. So the stretch is 2.5 kilometres long, but it does not start for another 500 metres.

- key: instruction-shop-before-the-ban
  learningPoint: distance-and-stretch
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-closed-ahead
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 30 §
  sv:
    text: Du ska till en butik 100 meter efter skylten. Får du köra dit?
    correct: Ja, förbudet börjar först om 300 meter
    wrong:
      - Ja, förbudet gäller inte besökare
      - Nej, förbudet gäller de närmaste 300 metrarna
      - Nej, jag måste vända vid skylten
    explanation: Ett ensamt mått anger avståndet fram till förbudet, så skylten är en förvarning. Ett förbud som gällde härifrån och 300 meter framåt hade skrivits 0–300 m.
  en:
    text: You are going to a shop 100 metres beyond the sign. May you drive there?
    correct: Yes, the ban does not start for 300 metres
    wrong:
      - Yes, the ban does not cover visitors
      - No, the ban covers the next 300 metres
      - No, I must turn round at the sign
    explanation: A single measurement gives the distance to the prohibition, so the sign is advance notice. A ban that applied from here for 300 metres would read 0–300 m.

- key: instruction-works-in-side-street
  learningPoint: arrow-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-works-to-the-right
  source: 2007:90 2 kap. 30 §
  sv:
    text: Skylten står före en korsning. Var finns vägarbetet?
    correct: På vägen åt höger
    wrong:
      - Rakt fram, så jag måste svänga höger
      - I högra körfältet rakt fram
      - I nästa högerkurva
    explanation: Riktningstavlan pekar mot det som märket varnar för. Den är varken ett påbud eller en omledning, så du möter arbetet om du svänger höger.
  en:
    text: The sign stands before a junction. Where are the roadworks?
    correct: On the road to the right
    wrong:
      - Straight ahead, so I must turn right
      - In the right-hand lane straight ahead
      - In the next right-hand bend
    explanation: The direction plate points towards what the sign warns of. It is neither a command nor a diversion, so you meet the works if you turn right.

- key: instruction-arrow-pointing-down
  learningPoint: arrow-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-distance-rule-ends
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 30 §
  sv:
    text: Du har kört över en bro och kommer till den här skylten. Vad betyder pilen?
    correct: Kravet på avstånd slutar här
    wrong:
      - Kravet på avstånd börjar här
      - Kravet gäller både före och efter skylten
      - Kravet gäller i nedförsbacken
    explanation: En pil nedåt visar att det som märket anger slutar vid skylten. Gäller det både före och efter har tavlan en pil åt båda hållen.
  en:
    text: You have crossed a bridge and come to this sign. What does the arrow mean?
    correct: The distance requirement ends here
    wrong:
      - The distance requirement starts here
      - The requirement applies before and after the sign
      - The requirement applies downhill
    explanation: A downward arrow shows that what the sign states ends at the sign. If it applies both before and after, the plate has an arrow pointing both ways.

- key: instruction-turn-ban-on-saturday
  learningPoint: time-plates
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signposts/instruction-rush-hour-turn-ban
  source: 2007:90 2 kap. 30 §
  sv:
    text: Det är lördag klockan 16. Får du svänga vänster här?
    correct: Ja, tiderna gäller inte på lördagar
    wrong:
      - Ja, tiderna visar när svängen är tillåten
      - Nej, tiderna gäller veckans alla dagar
      - Nej, den undre raden gäller lördagar
    explanation: Svarta siffror utan parentes gäller vardagar, men inte vardag före sön- och helgdag. Tider för en vanlig lördag hade stått inom parentes.
  en:
    text: It is Saturday at 16:00. May you turn left here?
    correct: Yes, the times do not apply on Saturdays
    wrong:
      - Yes, the times show when the turn is allowed
      - No, the times apply every day of the week
      - No, the lower line is for Saturdays
    explanation: Black figures without brackets apply on weekdays, but not on the day before a Sunday or public holiday. Times for an ordinary Saturday would be in brackets.

- key: instruction-day-before-holiday
  learningPoint: time-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-ban-all-days
  source: 2007:90 2 kap. 30 §
  sv:
    text: Det är onsdag, och i morgon är det helgdag. Mellan vilka klockslag gäller förbudet i dag?
    correct: 9–15
    wrong:
      - 7–19
      - 11–14
      - 0–24
    explanation: Siffrorna inom parentes gäller vardag före sön- och helgdag. Det är oftast en lördag, men det kan vara vilken vardag som helst som följs av en helgdag.
  en:
    text: It is Wednesday, and tomorrow is a public holiday. Between which hours does the ban apply today?
    correct: 9–15
    wrong:
      - 7–19
      - 11–14
      - 0–24
    explanation: The figures in brackets apply on a weekday before a Sunday or public holiday. That is usually a Saturday, but it can be any weekday followed by a holiday.

- key: instruction-when-street-is-open
  learningPoint: time-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-ban-all-days
  source: 2007:90 2 kap. 30 §
  sv:
    text: Veckan har inga extra helgdagar. Vid vilket tillfälle får du köra in på gatan?
    correct: Söndag klockan 10
    wrong:
      - Fredag klockan 17
      - Lördag klockan 10
      - Söndag klockan 13
    explanation: På söndagar gäller de röda siffrorna, så förbudet börjar först klockan 11. Fredagen följer raden 7–19 och lördagen raden inom parentes.
  en:
    text: The week has no extra public holidays. On which occasion may you enter the street?
    correct: Sunday at 10:00
    wrong:
      - Friday at 17:00
      - Saturday at 10:00
      - Sunday at 13:00
    explanation: On Sundays the red figures apply, so the ban does not start until 11:00. Friday follows the 7–19 line, and Saturday the line in brackets.

- key: instruction-ban-past-midnight
  learningPoint: time-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-night-ban
  source: 2007:90 2 kap. 30 §
  sv:
    text: Klockan är 2 natten mellan en vanlig fredag och lördag. Får du köra in?
    correct: Nej, fredagens förbud varar till klockan 6
    wrong:
      - Nej, förbudet gäller veckans alla nätter
      - Ja, fredagens förbud slutade vid midnatt
      - Ja, förbudet gäller mellan klockan 6 och 22
    explanation: En tid som går över midnatt fortsätter in på nästa dag. Förbudet började på fredagen klockan 22 och gäller därför till lördag klockan 6. På lördagskvällen börjar inget nytt.
  en:
    text: It is 02:00 on the night between an ordinary Friday and Saturday. May you enter?
    correct: No, Friday's ban carries on until 06:00
    wrong:
      - No, the ban applies every night
      - Yes, Friday's ban ended at midnight
      - Yes, the ban runs from 06:00 to 22:00
    explanation: A period that passes midnight continues into the next day. The ban began at 22:00 on Friday and so lasts until 06:00 on Saturday. No new period starts on Saturday evening.

- key: instruction-named-day-on-holiday
  learningPoint: time-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-market-day
  source: 2007:90 2 kap. 30 §
  sv:
    text: Det är torsdag klockan 10 och helgdag. Gäller förbudet?
    correct: Ja, en utskriven veckodag gäller även på helgdagar
    wrong:
      - Ja, på helgdagar gäller förbudet dygnet runt
      - Nej, då skulle siffrorna ha varit röda
      - Nej, då skulle siffrorna ha stått inom parentes
    explanation: När tavlan anger en viss veckodag gäller tiden den dagen, oavsett om den är vardag eller helgdag. Färg och parentes avgör bara när ingen dag står utskriven.
  en:
    text: The plate names Thursday. It is 10:00 on a Thursday that is a public holiday. Does the ban apply?
    correct: Yes, a named day applies on public holidays too
    wrong:
      - Yes, on public holidays the ban applies all day
      - No, the figures would then have been red
      - No, the figures would then have been in brackets
    explanation: When the plate names a day of the week, the times apply that day whether or not it is a holiday. Colour and brackets decide only when no day is named.

- key: instruction-truck-symbol-under-arrow
  learningPoint: vehicle-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-trucks-straight-on
  source: 2007:90 2 kap. 28 §; 2007:90 2 kap. 30 §
  sv:
    text: Vem måste köra rakt fram här?
    correct: Den som kör tung lastbil
    wrong:
      - Alla utom den som kör tung lastbil
      - Den som kör lätt eller tung lastbil
      - Alla förare
    explanation: En symboltavla gör att märket bara gäller det fordonsslag som visas. Symbolen står för tung lastbil, så andra förare får svänga.
  en:
    text: Who must go straight on here?
    correct: Drivers of heavy trucks
    wrong:
      - Everyone except drivers of heavy trucks
      - Drivers of light or heavy trucks
      - All drivers
    explanation: A symbol plate limits the sign to the type of vehicle shown. This symbol stands for a heavy truck, so other drivers may turn.

- key: instruction-tonnes-on-plate
  learningPoint: vehicle-plates
  categories: [car]
  image: signposts/instruction-trucks-over-weight
  source: 2007:90 2 kap. 30 §; 2001:559 2 §
  sv:
    text: En lastbil har totalvikten 18 ton men är tom och väger 9 ton. Får den köra in?
    correct: Nej, totalvikten är över 12 ton
    wrong:
      - Nej, förbudet gäller alla tunga lastbilar
      - Ja, den väger mindre än 12 ton just nu
      - Ja, lasten väger under 12 ton
    explanation: Ett tontal på en tilläggstavla avser totalvikt, alltså det mesta fordonet får väga. Det är de runda viktmärkena som gäller vad fordonet väger just nu.
  en:
    text: A truck has a total weight of 18 tonnes but is empty and weighs 9 tonnes. May it enter?
    correct: No, its total weight is over 12 tonnes
    wrong:
      - No, the ban covers all heavy trucks
      - Yes, it weighs less than 12 tonnes right now
      - Yes, its load weighs under 12 tonnes
    explanation: Tonnes on an additional plate refer to total weight, the most the vehicle may weigh. It is the round weight signs that refer to what it weighs right now.

- key: instruction-clear-width-meeting
  learningPoint: vehicle-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-clear-width
  source: 2007:90 2 kap. 30 §
  sv:
    text: Du ser skylten samtidigt som en lastbil kommer emot dig. Vad säger tavlan?
    correct: Hela passagen är 3,5 meter bred
    wrong:
      - Varje körfält är 3,5 meter brett
      - Vägen blir 3,5 meter smalare
      - Den fria höjden är 3,5 meter
    explanation: Måttet mellan pilspetsarna är den fria bredden för hela passagen. Det räcker inte för ett säkert möte med en lastbil, så sakta in och var beredd att vänta.
  en:
    text: You see the sign just as a truck is coming towards you. What does the plate say?
    correct: The whole passage is 3.5 metres wide
    wrong:
      - Each lane is 3.5 metres wide
      - The road gets 3.5 metres narrower
      - The clear height is 3.5 metres
    explanation: The measurement between the arrowheads is the clear width of the whole passage. That is not enough to meet a truck safely, so slow down and be ready to wait.

- key: instruction-five-dots
  learningPoint: disability-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-impaired-sight
  source: 2007:90 2 kap. 30 §; 1998:1276 2 kap. 1 §
  sv:
    text: Vad ska du särskilt tänka på vid övergångsstället efter den här skylten?
    correct: De gående kanske inte ser mitt fordon
    wrong:
      - De gående kanske inte hör mitt fordon
      - Det ligger fem farthinder före övergångsstället
      - En skolpatrull vaktar platsen
    explanation: Fem prickar i rad betyder att personer med nedsatt syn är vanliga här. Ögonkontakt och vinkningar fungerar då inte. Nedsatt hörsel visas med tre prickar.
  en:
    text: What should you particularly bear in mind at the crossing after this sign?
    correct: The pedestrians may not see my vehicle
    wrong:
      - The pedestrians may not hear my vehicle
      - There are five speed humps before the crossing
      - A school patrol guards the spot
    explanation: Five dots in a row mean that visually impaired people are common here. Eye contact and waving will not work. Impaired hearing is shown by three dots.

- key: instruction-three-dots
  learningPoint: disability-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-impaired-hearing
  source: 2007:90 2 kap. 30 §; 1998:1276 2 kap. 1 §
  sv:
    text: Efter skylten går ett barn vid vägkanten med ryggen mot dig. Vad ska du utgå från?
    correct: Att barnet inte hör mig, även om jag signalerar
    wrong:
      - Att barnet ser dåligt men hör att jag kommer
      - Att barnet följs av en vuxen från en förskola
      - Att barnet spelar boll med andra
    explanation: Tre prickar i en ring betyder att personer med nedsatt hörsel är vanliga här. Du kan inte lita på att motorljud eller signal märks, så kör sakta och håll ut ordentligt.
  en:
    text: After the sign, a child is walking at the roadside facing away from you. What should you assume?
    correct: That the child cannot hear me, even if I sound the horn
    wrong:
      - That the child sees poorly but can hear me coming
      - That an adult from a nursery is following the child
      - That the child is playing ball with others
    explanation: Three dots in a ring mean that hearing-impaired people are common here. You cannot rely on your engine or horn being noticed, so drive slowly and leave plenty of room.

- key: instruction-plate-under-two-signs
  learningPoint: combined-plates
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-two-signs-one-plate
  source: 2007:90 2 kap. 2 §; 2007:90 2 kap. 30 §
  sv:
    text: Vad ska du räkna med under de närmaste två kilometrarna?
    correct: Både vägarbete och stenskott
    wrong:
      - Stenskott, och därefter ett vägarbete
      - Vägarbete, och därefter stenskott
      - Ingetdera, farorna börjar efter det
    explanation: En tavla under flera märken som sitter direkt över varandra gäller alla märkena, inte bara det nedersta. Nollan visar att sträckan börjar vid skylten.
  en:
    text: What should you expect over the next two kilometres?
    correct: Both roadworks and loose chippings
    wrong:
      - Loose chippings, with roadworks after that
      - Roadworks, with loose chippings after that
      - Neither, as the hazards start after that
    explanation: A plate below several signs that are directly above one another applies to all of them, not just the lowest. The zero shows that the stretch starts at the sign.

- key: instruction-chevrons-at-night
  learningPoint: devices
  categories: [car, truck, motorcycle, moped]
  image: signs/X1-left
  source: 2007:90 5 kap. 1 §
  sv:
    text: I mörkret lyser flera sådana här skärmar upp rakt framför dig. Vad gör du?
    correct: Saktar in, för vägen svänger kraftigt åt vänster
    wrong:
      - Byter körfält, för det högra tar snart slut
      - Håller farten, för de visar en avfart åt vänster
      - Stannar, för vägen är avstängd
    explanation: Markeringspilar visar att du måste svänga kraftigt i de gula pilarnas riktning. De står i själva kurvan, så du behöver få ner farten innan du är framme vid dem.
  en:
    text: In the dark, several of these markers light up straight ahead of you. What do you do?
    correct: Slow down, as the road turns sharply to the left
    wrong:
      - Change lane, as the right one is about to end
      - Keep my speed, as they show an exit on the left
      - Stop, as the road is closed
    explanation: Chevrons show that you must turn sharply in the direction of the yellow arrows. They stand in the bend itself, so you need to lose speed before you reach them.

- key: instruction-sloping-stripes
  learningPoint: devices
  categories: [car, truck, motorcycle, moped]
  image: signs/X3-left
  source: 2007:90 5 kap. 1 §
  sv:
    text: Skärmen står vid ett hinder på vägen. På vilken sida om den ska du köra?
    correct: Till vänster
    wrong:
      - Till höger
      - På valfri sida
      - Inte på någon
    explanation: Du ska köra på den sida som de gula fälten lutar ner mot, här vänster. Bara när fälten är vågräta får du välja sida.
  en:
    text: The marker stands at an obstacle on the road. On which side of it must you drive?
    correct: On the left
    wrong:
      - On the right
      - On either side
      - On neither side
    explanation: You must drive on the side that the yellow stripes slope down towards, here the left. Only when the stripes are horizontal may you choose.

- key: instruction-red-instead-of-blue
  learningPoint: devices
  categories: [car, truck, motorcycle, moped]
  image: signs/X2-roadworks
  source: 2007:90 5 kap. 1 §
  sv:
    text: På en väg du känner väl står en dag den här skärmen. Vad berättar den röda färgen?
    correct: Att hindret är tillfälligt
    wrong:
      - Att jag har stopplikt vid skärmen
      - Att det finns en järnvägskorsning
      - Att höjden är begränsad
    explanation: Skärmen markerar ett hinder eller en avstängning. Fasta skärmar är gula och blå, medan röd botten används vid vägarbeten och annat tillfälligt.
  en:
    text: One day this marker appears on a road you know well. What does its red colour tell you?
    correct: That the obstacle is temporary
    wrong:
      - That I have a duty to stop at the marker
      - That there is a level crossing
      - That the height is limited
    explanation: The marker shows an obstacle or a closure. Permanent markers are yellow and blue, while red is used for roadworks and other temporary situations.

- key: instruction-light-arrow-on-truck
  learningPoint: devices
  categories: [car, truck, motorcycle, moped]
  image: signs/X5-left
  source: 2007:90 5 kap. 1 §
  sv:
    text: Pilen blinkar baktill på ett arbetsfordon framför dig. Vad betyder den?
    correct: Jag ska passera till vänster om fordonet
    wrong:
      - Fordonet ska strax svänga åt vänster
      - Arbetet pågår till vänster om fordonet
      - Jag ska ta nästa väg åt vänster
    explanation: En gul ljuspil visar på vilken sida trafiken ska passera. Den är en anvisning till dig och säger inte vart arbetsfordonet ska.
  en:
    text: The arrow is flashing on the back of a works vehicle ahead of you. What does it mean?
    correct: I must pass to the left of the vehicle
    wrong:
      - The vehicle is about to turn left
      - The work is to the left of the vehicle
      - I must take the next road on the left
    explanation: An amber light arrow shows which side traffic must pass. It is an instruction to you and does not say where the works vehicle is going.

- key: instruction-crossed-out-service-sign
  learningPoint: devices
  categories: [car, truck, motorcycle, moped]
  image: signs/X8
  source: 2007:90 5 kap. 1 §
  sv:
    text: Du hade tänkt ta en paus, men märket ser ut så här. Vad innebär krysset?
    correct: Vägvisningen gäller inte för tillfället
    wrong:
      - Det är förbjudet att äta och dricka på platsen
      - Det är förbjudet att svänga av här
      - Serveringen ligger i nästa korsning
    explanation: Det röda krysset visar att en vägvisning tillfälligt inte gäller, till exempel för att serveringen har stängt för säsongen. Det är inget förbud.
  en:
    text: You had planned to take a break, but the sign looks like this. What does the cross mean?
    correct: The direction does not apply at present
    wrong:
      - Eating and drinking are prohibited there
      - Turning off here is prohibited
      - The café is at the next junction
    explanation: The red cross shows that a direction temporarily does not apply, for example because the café has closed for the season. It is not a prohibition.

- key: instruction-motorway-ends-ahead
  learningPoint: distance-and-stretch
  categories: [car, truck, motorcycle]
  image: signposts/instruction-motorway-ends-ahead
  source: 2007:90 2 kap. 12 §; 2007:90 2 kap. 30 §
  sv:
    text: Du passerar den här skylten. Vilka regler gäller 200 meter senare?
    correct: Motorvägsreglerna
    wrong:
      - Reglerna för motortrafikled
      - Reglerna för vanlig landsväg
      - Reglerna för tättbebyggt område
    explanation: Med en avståndstavla är märket en förvarning, och motorvägen upphör först efter 500 meter. Använd sträckan till att förbereda dig på lägre fart och korsande trafik.
  en:
    text: You pass this sign. Which rules apply 200 metres later?
    correct: The motorway rules
    wrong:
      - The rules for an expressway
      - The rules for an ordinary country road
      - The rules for a built-up area
    explanation: With a distance plate the sign is advance notice, and the motorway does not end for another 500 metres. Use the stretch to prepare for lower speeds and crossing traffic.

- key: instruction-cameras-along-stretch
  learningPoint: cameras-and-tolls
  categories: [car, truck, motorcycle, moped]
  image: signposts/instruction-camera-stretch
  source: 2007:90 2 kap. 12 §; 2007:90 2 kap. 30 §
  sv:
    text: Var kan din hastighet mätas automatiskt efter den här skylten?
    correct: På flera ställen under de kommande 12 kilometrarna
    wrong:
      - På en enda plats, som ligger 12 kilometer bort
      - Vid skylten, mellan midnatt och klockan 12
      - Fram till nästa korsning
    explanation: Märket visar automatisk trafikövervakning, och tavlan anger en sträcka från skylten och 12 kilometer framåt. Ett avstånd till en enda plats hade skrivits med ett enda mått.
  en:
    text: Where may your speed be measured automatically after this sign?
    correct: At several places over the next 12 kilometres
    wrong:
      - At a single place, which is 12 kilometres away
      - At the sign, between midnight and noon
      - Up to the next junction
    explanation: The sign shows automatic traffic enforcement, and the plate gives a stretch from the sign to 12 kilometres on. The distance to a single place would be a single measurement.

- key: instruction-park-and-ride
  learningPoint: service-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/F29
  source: 2007:90 2 kap. 17 §
  sv:
    text: När har du mest nytta av att följa det här märket?
    correct: När jag vill parkera och åka vidare med tunnelbana
    wrong:
      - När jag vill parkera i ett garage under jord
      - När jag behöver en plats för tunga fordon
      - När jag ska lämna någon vid en taxistation
    explanation: Märket visar en infartsparkering, alltså en parkering intill kollektivtrafik. Symbolen efter plustecknet visar färdmedlet, och T står för tunnelbana.
  en:
    text: When is it most useful to follow this sign?
    correct: When I want to park and continue by metro
    wrong:
      - When I want to park in an underground garage
      - When I need a space for heavy vehicles
      - When I am dropping someone at a taxi rank
    explanation: The sign shows a park and ride, a car park next to public transport. The symbol after the plus sign shows the kind of transport, and T stands for tunnelbana, the metro.
