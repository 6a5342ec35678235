order: 320
subjectArea: vehicle
categories: [car, truck]
icon: signs/A15
title:
  sv: Bälten och barn i bilen
  en: Seat belts and children
learningPoints:
  position: Set the seat so that arms and legs stay slightly bent.
  head-restraint: A high, close head restraint reduces whiplash injuries.
  belt-duty: Everyone uses a seat belt, with few exceptions (1998:1276 4 kap. 10 §; 1998:1276 4 kap. 10 d §).
  responsibility: The driver sees that passengers under 15 are restrained (1998:1276 4 kap. 10 c §).
  passengers: Carry no more passengers than the vehicle is registered for (1998:1276 4 kap. 6 §).
  belt-fit: The belt lies tight over the shoulder and hips, and is replaced when damaged.
  airbag: An airbag complements the belt and needs distance.
  child-law: Children shorter than 135 cm use a child restraint (1998:1276 4 kap. 10 §).
  child-seats: Choose and fit the restraint that suits the child.
  child-airbag: Never put a rear-facing seat or a child under 140 cm in front of an active airbag.
  loose: Unrestrained people, animals and objects injure others.
blocks:
  - type: text
    heading:
      sv: Sitt rätt från början
      en: Start by sitting correctly
    body:
      sv: |
        Rätt körställning ger dig bättre kontroll och låter bilens skydd fungera som de ska. Ställ in allt innan du kör. Du ska kunna trampa pedalerna i botten med benen lite böjda. Med ryggen mot stödet ska handlederna nå rattens överkant. Håll händerna ungefär som klockan kvart i tre, så att armarna inte ligger framför krockkudden.
        Ha ryggstödet ganska upprätt. Ligger du bakåtlutad kan du glida under bältet i en krock. Nackskyddet minskar risken för pisksnärtsskada, whiplash, när du blir påkörd bakifrån. Överkanten ska vara i höjd med hjässan och skyddet ska sitta nära bakhuvudet.
      en: |
        The right driving position gives you better control and lets the vehicle's protection work properly. Adjust everything before you drive. You should be able to press the pedals fully with your legs slightly bent. With your back against the seat, your wrists should reach the top of the wheel. Hold your hands at about a quarter to three, so that your arms are not across the airbag.
        Keep the backrest fairly upright. If you recline, you can slide under the belt in a crash. The head restraint reduces the risk of whiplash when you are hit from behind. Its top should be level with the top of your head, and it should be close to the back of your head.
    image: diagrams/belts-position
    caption:
      sv: '1: nackskyddet högt och nära. 2: böjda armar. 3: böjda ben.'
      en: '1: head restraint high and close. 2: bent arms. 3: bent legs.'
    source: driving technique
  - type: imageSeries
    key: belts-adjusting
    title:
      sv: Ställ in förarplatsen
      en: Adjusting the driver's seat
    steps:
      - image: diagrams/belts-step-seat
        caption:
          sv: Flytta stolen så att du når pedalerna med böjda ben.
          en: Move the seat so that you reach the pedals with bent legs.
      - image: diagrams/belts-step-backrest
        caption:
          sv: Ställ in ryggstöd och ratt så att armarna är lätt böjda.
          en: Set the backrest and wheel so that your arms are slightly bent.
      - image: diagrams/belts-step-head
        caption:
          sv: Höj nackskyddet till hjässan och ställ sedan in speglarna.
          en: Raise the head restraint to the top of your head, then set the mirrors.
      - image: diagrams/belts-step-belt
        caption:
          sv: Ta på bältet och dra åt det över höften.
          en: Fasten the belt and pull it tight over your hips.
  - type: text
    heading:
      sv: Alla ska ha bälte
      en: Everyone must wear a belt
    body:
      sv: |
        Alla i en personbil eller lastbil ska sitta på en plats med bälte, om en sådan finns ledig, och använda det. Du får inte ta med fler passagerare än bilen är registrerad för, och två personer får inte dela ett bälte.
        Som förare ska du se till att passagerare under 15 år är fastspända. Den som har fyllt 15 ansvarar själv.
        Bälte krävs inte när bilen står stilla, när du backar eller när du kör inom en parkeringsplats, ett parkeringshus eller ett bensinstations- eller verkstadsområde. Låg fart eller kort sträcka på en vanlig gata är inget undantag.
      en: |
        Everyone in a car or truck must use a seat with a belt, if one is free, and wear it. You may not carry more passengers than the vehicle is registered for, and two people may not share a belt.
        As the driver, you must see that passengers under 15 are strapped in. Anyone aged 15 or over is responsible for themselves.
        A belt is not required when the vehicle is stationary, when you reverse, or when you drive within a car park, a filling station or a garage area. Low speed or a short distance on an ordinary street is no exception.
    source: 1998:1276 4 kap. 6 §; 1998:1276 4 kap. 10 §; 1998:1276 4 kap. 10 c §; 1998:1276 4 kap. 10 d §
  - type: text
    heading:
      sv: Så ska bältet sitta
      en: How the belt should sit
    body:
      sv: |
        Bältet ska ligga mot kroppens starka delar: över axeln, mitt över bröstet och lågt över höften. Det ska vara sträckt och inte vridet. En tjock jacka ger slack, så öppna den eller ta av den. Den som är gravid ska ha höftbandet under magen.
        Ryck till i bältet ibland för att se att det låser. Byt ett bälte som är fransigt eller har belastats i en kraftig krock. Många bilar har bältessträckare, som drar åt bältet i krockens första ögonblick.
        En obältad passagerare i baksätet kastas framåt och kan döda den som sitter fram. Samma sak gäller lösa saker och djur. Låt hunden åka i en förankrad bur eller i bilsele.
      en: |
        The belt should lie on the strong parts of the body: over the shoulder, across the middle of the chest and low over the hips. It should be tight and not twisted. A thick coat creates slack, so open it or take it off. In pregnancy, the lap strap goes below the bump.
        Tug the belt now and then to see that it locks. Replace a belt that is frayed or has been loaded in a severe crash. Many vehicles have pretensioners, which tighten the belt in the first instant of a crash.
        An unbelted rear passenger is thrown forwards and can kill the person in front. The same goes for loose objects and animals. Carry a dog in an anchored crate or a car harness.
    image: diagrams/belts-belt-routes
    caption:
      sv: A går under armen och B över magen. Bara C sitter rätt.
      en: A runs under the arm and B over the stomach. Only C is correct.
    source: vehicle technology
  - type: text
    heading:
      sv: Krockkudden
      en: The airbag
    body:
      sv: |
        Krockkudden blåses upp på ett ögonblick och med stor kraft. Den är ett komplement till bältet och kan skada den som är obältad eller sitter för nära. Ha minst 25 cm mellan bröstet och ratten. Lägg aldrig fötterna på instrumentpanelen, och sätt inga hållare över kuddens lucka. Lyser krockkuddens varningslampa under färd kan skyddet vara ur funktion. Låt en verkstad undersöka det.
      en: |
        An airbag inflates in an instant and with great force. It complements the belt and can injure someone who is unbelted or too close. Keep at least 25 cm between your chest and the wheel. Never put your feet on the dashboard, and fit no holders over the airbag cover. If the airbag warning light stays on, the protection may be out of action. Have a garage examine it.
    source: vehicle technology
  - type: exerciseRef
    exercise: belts-match-protection
  - type: text
    heading:
      sv: Barn kortare än 135 cm
      en: Children shorter than 135 cm
    body:
      sv: |
        Barn som är kortare än 135 cm ska använda babyskydd, bilbarnstol, bältesstol eller bälteskudde. Det är längden som avgör, inte åldern. Undantagen är få:
        - Ett barn som har fyllt tre år får åka utan barnskydd vid en tillfällig, kort transport. Barnet ska då ha bälte, och får inte sitta fram i en personbil eller lätt lastbil.
        - Ett barn under tre år får åka utan barnskydd bara vid en tillfällig, kort taxiresa, och inte i framsätet.
      en: |
        Children shorter than 135 cm must use an infant carrier, a child seat, a booster seat or a booster cushion. Height decides, not age. There are few exceptions:
        - A child aged three or over may travel without a child restraint on an occasional short journey. The child must then wear the belt, and may not sit in the front of a car or light truck.
        - A child under three may travel without a child restraint only on an occasional short taxi ride, and not in the front seat.
    source: 1998:1276 4 kap. 10 §
  - type: text
    heading:
      sv: Bakåtvänt så länge det går
      en: Rear-facing for as long as possible
    body:
      sv: |
        Ett litet barn har tungt huvud och svag nacke. I en bakåtvänd stol fördelas kraften från en frontalkrock över hela ryggen. Därför bör barn åka bakåtvänt till minst fyra års ålder, gärna längre.
        Sedan tar bältesstolen eller bälteskudden över. Den lyfter barnet så att höftbandet hamnar över låren och inte över magen. Välj ett E-märkt skydd som passar både barnet och bilen. Isofix är fasta fästen som minskar risken att montera fel. Använd inte en stol som har varit med i en krock.
      en: |
        A small child has a heavy head and a weak neck. In a rear-facing seat, the force of a frontal crash is spread over the whole back. Children should therefore travel rear-facing until at least the age of four, preferably longer.
        A booster seat or cushion then takes over. It lifts the child so that the lap strap lies over the thighs and not the stomach. Choose an E-marked restraint that fits both the child and the vehicle. Isofix is a set of fixed anchorages that reduce the risk of fitting it wrongly. Do not use a seat that has been in a crash.
    image: diagrams/belts-rear-facing
    caption:
      sv: Den bakåtvända stolen stöder både huvud och rygg.
      en: The rear-facing seat supports both head and back.
    source: vehicle technology
  - type: exerciseRef
    exercise: belts-match-child-seats
  - type: text
    style: warning
    body:
      sv: |
        Sätt aldrig ett bakåtvänt barnskydd framför en aktiv krockkudde. Slaget kan döda barnet. Även större barn bör vara minst 140 cm långa för att sitta där. Koppla in kudden igen när en vuxen ska använda platsen.
      en: |
        Never put a rear-facing restraint in front of an active airbag. The blow can kill the child. Older children should also be at least 140 cm tall to sit there. Switch the airbag on again when an adult uses the seat.
    source: vehicle technology
  - type: exerciseRef
    exercise: belts-order-front-seat
  - type: text
    heading:
      sv: Innan ni åker
      en: Before you set off
    body:
      sv: |
        Gör det till en vana att inte rulla förrän alla sitter fast. Känn själv på barnens bälten. Barn lägger gärna axelbandet under armen eller bakom ryggen när det skaver, och då håller det inte överkroppen. Flytta hellre bältets fäste eller bältesstolens nackstöd. Knäpper ett barn loss sig under färden stannar du på en säker plats. Vänd dig aldrig om medan du kör.
        Ett barn får inte åka i någons knä. Ingen orkar hålla fast ett barn i en krock, och med bältet runt båda kläms barnet av den vuxnas tyngd.
        Släpp av barn på den sida som är vänd från trafiken. Lämna aldrig barn eller djur i en parkerad bil. I solen blir kupén snabbt livsfarligt varm, även med en ruta på glänt.
      en: |
        Make it a habit not to move until everyone is strapped in. Feel the children's belts yourself. Children tend to put the shoulder strap under the arm or behind the back when it chafes, and then it does not hold the upper body. Adjust the belt anchorage or the booster seat's headrest instead. If a child unbuckles on the way, stop somewhere safe. Never turn round while driving.
        A child must not travel on anyone's lap. Nobody can hold on to a child in a crash, and with the belt round both, the child is crushed by the adult's weight.
        Let children out on the side away from the traffic. Never leave children or animals in a parked vehicle. In the sun the cabin quickly becomes lethally hot, even with a window ajar.
    image: diagrams/belts-loose-luggage
    caption:
      sv: Se också över bagaget. En lös väska fortsätter framåt i en krock.
      en: Check the luggage too. A loose bag carries on forwards in a crash.
    source: vehicle technology
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Sitt med böjda armar och ben och nackskyddet högt.
        - Bältet ska ligga sträckt över axel och höft.
        - Du ansvarar för passagerare under 15 år.
        - Under 135 cm krävs barnskydd. Små barn åker säkrast bakåtvänt.
        - Bakåtvänd stol och aktiv krockkudde är livsfarligt.
      en: |
        - Sit with arms and legs bent and the head restraint high.
        - The belt should be tight over shoulder and hips.
        - You are responsible for passengers under 15.
        - Below 135 cm a child restraint is required. Small children are safest rear-facing.
        - A rear-facing seat with an active airbag can kill.
