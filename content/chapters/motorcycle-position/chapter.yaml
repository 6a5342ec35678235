order: 750
subjectArea: safety
categories: [motorcycle]
icon: signs/A29
title:
  sv: Placering, synlighet och gruppkörning
  en: Position, visibility and group riding
learningPoints:
  lane: Choose a position in the lane to see, be seen and keep room.
  following: Keep a long gap and stay visible behind large vehicles.
  overlooked: Drivers overlook motorcycles and misjudge their speed.
  junction: Expect drivers to turn or pull out across your path.
  blind-spot: Stay out of blind spots and check your own.
  behind: Guard against being hit from behind.
  overtaking: Overtake from a distance and check for turnings.
  darkness: A single headlight is hard to judge and lights bends poorly.
  group: Ride staggered, make your own decisions and agree on the route.
blocks:
  - type: text
    heading:
      sv: Körfältet har tre spår
      en: The lane has three tracks
    body:
      sv: |
        En bil fyller sitt körfält, men du kan välja var i körfältet du kör. Välj den plats där du ser bäst, syns bäst, har bra grepp och har utrymme att komma undan. Placeringen ändras hela tiden med trafiken.
        På rak väg är utgångsläget lite till vänster om körfältets mitt, ungefär i bilarnas vänstra hjulspår. Där syns du i speglarna på bilen framför och har avstånd till diket och utfarterna. Ligger du längst till höger lockar du bilister att tränga sig förbi i ditt körfält.
        Flytta dig åt höger före ett backkrön och när du möter en lastbil. Den ger en vindstöt och kan dölja en bil som vill köra om. Håll åt vänster förbi parkerade bilar. Finns det faror på båda sidor kör du mitt emellan dem och sänker farten.
      en: |
        A car fills its lane, but you can choose where in the lane to ride. Choose the place where you see best, are seen best, have good grip and have room to escape. Your position changes constantly with the traffic.
        On a straight road, start a little left of the middle of the lane, roughly in the cars' left wheel track. There you show in the mirrors of the car ahead and are clear of the ditch and driveways. Riding on the far right tempts drivers to squeeze past in your lane.
        Move right before a crest and when meeting a truck. It causes a gust and may hide a car that wants to overtake. Keep left past parked cars. With hazards on both sides, ride midway between them and slow down.
    image: diagrams/mc-position-tracks
    caption:
      sv: Vänster (1), mitten (2) och höger (3) i ditt körfält.
      en: Left (1), middle (2) and right (3) in your lane.
    source: driving technique
  - type: imageSeries
    key: mc-position-moving-about
    title:
      sv: Flytta dig efter riskerna
      en: Move with the risks
    steps:
      - image: scenes/mc-position-changing-film@0.5
        caption:
          sv: På fri väg ligger du lite till vänster.
          en: On a clear road, keep a little to the left.
      - image: scenes/mc-position-changing-film@4.6
        caption:
          sv: Gå åt höger när du möter en lastbil.
          en: Move right when you meet a truck.
      - image: scenes/mc-position-changing-film@10
        caption:
          sv: Gå åt vänster igen förbi den gående.
          en: Move left again to pass the pedestrian.
  - type: videoRef
    film: mc-position-changing
  - type: exerciseRef
    exercise: mc-position-match-positions
  - type: text
    heading:
      sv: Avstånd framåt och bakåt
      en: Room ahead and behind
    body:
      sv: |
        Håll minst tre sekunder till fordonet framför. Du behöver tid att se hål och föremål som en bil kan köra över mellan hjulen. Tätt bakom en lastbil ser du ingenting, och ingen framför den ser dig. Har du någon tätt bakom dig ökar du avståndet framåt, så att du kan bromsa mjukt.
        När du stannar sist i en kö ställer du dig lite åt sidan, med en lucka framför dig och ettan i. Titta i spegeln tills fordonet bakom har stannat.
        Gör det till en vana att alltid ha en flyktväg. Fråga dig var du skulle ta vägen om bilen framför tvärnitade eller en mötande kom över på din sida. Det kan vara vägrenen, ett tomt körfält eller utrymmet bredvid en bil. Hittar du ingen väg ut behöver du lägre fart eller längre avstånd. Titta i speglarna med jämna mellanrum och alltid innan du bromsar.
      en: |
        Keep at least three seconds to the vehicle ahead. You need time to see holes and objects that a car can straddle. Close behind a truck you see nothing, and nobody ahead of it sees you. If someone is close behind you, increase your gap ahead so that you can brake gently.
        When you stop at the back of a queue, stand a little to one side, with a gap ahead and first gear engaged. Watch the mirror until the vehicle behind has stopped.
        Make a habit of always having an escape route. Ask yourself where you would go if the car ahead stopped dead or an oncoming one crossed to your side. It may be the hard shoulder, an empty lane or the space beside a car. If you find no way out, you need less speed or a longer gap. Check the mirrors regularly and always before braking.
    image: scenes/mc-position-close-behind
    caption:
      sv: A ligger för nära och ser inte vägen framför lastbilen.
      en: A is too close and cannot see the road ahead of the truck.
    source: driving technique
  - type: text
    heading:
      sv: Räkna med att inte synas
      en: Assume that you are not seen
    body:
      sv: |
        En motorcykel är smal. Den kan döljas helt av en vindrutestolpe, och den verkar vara längre bort och köra långsammare än den gör. En förare som letar efter bilar kan titta rakt på dig utan att uppfatta dig. Kör du för fort blir felbedömningen ännu större.
        Två situationer är särskilt farliga: en mötande bil svänger vänster framför dig, eller en bil kör ut från en sidoväg. Sänk farten och ha bromsberedskap, även när den andra har väjningsplikt. Titta på bilens framhjul, där du först ser att den börjar rulla. En mjuk förflyttning i sidled kan göra dig lättare att upptäcka. Blinka inte med helljuset, eftersom det kan tolkas som att du släpper fram bilen. Kontrollera också att din blinkers är avstängd. På många motorcyklar går den inte tillbaka av sig själv.
      en: |
        A motorcycle is narrow. It can be completely hidden by a windscreen pillar, and it seems further away and slower than it is. A driver looking for cars can look straight at you without noticing you. If you speed, the misjudgement is even greater.
        Two situations are especially dangerous: an oncoming car turns left in front of you, or a car pulls out of a side road. Slow down and cover the brakes, even when the other driver must give way. Watch the car's front wheel, where you first see it start to roll. A smooth sideways move can make you easier to notice. Do not flash your main beam, as it can be taken to mean that you are letting the car go. Check that your indicator is off too. On many motorcycles it does not cancel itself.
    image: scenes/mc-position-hidden-by-truck
    caption:
      sv: B väntar på att svänga och ser inte A bakom lastbilen.
      en: B is waiting to turn and cannot see A behind the truck.
    source: traffic psychology
  - type: videoRef
    film: mc-position-left-turner
  - type: exerciseRef
    exercise: mc-position-find-crossing-driver
  - type: text
    heading:
      sv: Döda vinkeln och omkörning
      en: Blind spots and overtaking
    body:
      sv: |
        Ligg inte kvar snett bakom en bil i körfältet bredvid. Passera eller släpp den ifrån dig. Ser du inte förarens ansikte i spegeln ser föraren inte dig. Var extra vaksam före avfarter och när en lucka öppnar sig i en kö, för då byter bilar körfält plötsligt. Dina egna speglar har också döda vinklar, så vrid på huvudet innan du flyttar dig i sidled eller svänger vänster.
        Förbered en omkörning på avstånd, där du ser förbi fordonet. Kör inte om någon som saktar in nära en avtagsväg. Föraren kan vara på väg att svänga vänster utan att blinka.
        I mörker är en ensam strålkastare svår att bedöma avståndet till, och den smälter ihop med billjusen bakom. När du lutar lyser den dessutom kortare in i kurvan, så sänk farten.
      en: |
        Do not stay diagonally behind a car in the next lane. Pass it or drop back. If you cannot see the driver's face in the mirror, the driver cannot see you. Be extra alert before exits and when a gap opens in a queue, because cars then change lane suddenly. Your own mirrors have blind spots too, so turn your head before moving sideways or turning left.
        Prepare to overtake from a distance, where you can see past the vehicle. Do not overtake someone who is slowing near a side road. The driver may be about to turn left without indicating.
        In darkness it is hard to judge the distance to a single headlight, and it blends with the car lights behind. When you lean, it also reaches less far into the bend, so slow down.
    image: scenes/mc-position-beside-car
    caption:
      sv: A ligger i döda vinkeln just när B behöver byta körfält.
      en: A is in the blind spot just when B needs to change lane.
    source: driving technique
  - type: videoRef
    film: mc-position-leaving-blind-spot
  - type: exerciseRef
    exercise: mc-position-find-unseen-rider
  - type: text
    heading:
      sv: Köra i grupp
      en: Riding in a group
    body:
      sv: |
        På raka vägar kör ni i sicksack: den första till vänster i körfältet, nästa till höger och så vidare. Då ser alla framåt och har lång fri sträcka i sitt eget spår. Håll minst tre sekunder till den som ligger rakt framför dig, och kör aldrig i bredd. På kurviga eller smala vägar går ni över till ett led med större luckor, så att var och en kan välja spår.
        Bestäm väg och samlingsplatser i förväg, så behöver ingen jaga ikapp. Låt den minst vana köra direkt bakom ledaren och bestämma tempot. Längst bak varierar farten mest. Håll ett öga på den som kör bakom dig. Dela en stor grupp i mindre, och lämna luckor för andra som vill köra om.
      en: |
        On straight roads, ride staggered: the first on the left of the lane, the next on the right and so on. Everyone can then see ahead and has a long clear stretch in their own track. Keep at least three seconds to the rider directly ahead, and never ride side by side. On twisty or narrow roads, change to single file with larger gaps, so that each can choose a line.
        Agree on the route and meeting points beforehand, so that nobody has to chase. Let the least experienced ride just behind the leader and set the pace. Speed varies most at the back. Keep an eye on the rider behind you. Split a large group into smaller ones, and leave gaps for others who want to overtake.
    image: scenes/mc-position-staggered
    caption:
      sv: I sicksack har varje förare fri sikt i sitt eget spår.
      en: In a staggered group, each rider has a clear view in their own track.
    source: driving technique
  - type: text
    style: warning
    body:
      sv: |
        En grupp har inga egna rättigheter. Du stannar själv för rött, väjer själv och bedömer varje omkörning själv. Går det för fort ska du släppa de andra.
      en: |
        A group has no rights of its own. You stop for red, give way and judge every overtake for yourself. If the pace is too high, let the others go.
    source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 32 §
  - type: exerciseRef
    exercise: mc-position-order-lane-change
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Placera dig så att du ser, syns och har en väg ut.
        - Håll minst tre sekunder och undvik döda vinklar.
        - Lita inte på att en förare som tittar har sett dig.
        - I grupp kör du i din egen takt och fattar egna beslut.
      en: |
        - Position yourself to see, be seen and have a way out.
        - Keep at least three seconds and avoid blind spots.
        - Do not trust that a driver who looks has seen you.
        - In a group, ride at your own pace and make your own decisions.
