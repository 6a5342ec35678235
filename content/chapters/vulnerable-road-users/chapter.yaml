order: 220
subjectArea: safety
categories: [car, truck, motorcycle, moped]
icon: signs/A15
title: { sv: Barn och andra oskyddade trafikanter, en: Children and other vulnerable road users }
learningPoints:
  unprotected: Speed decides the outcome for road users with no protective shell (physics).
  special-consideration: Children, older people and disabled people are owed special consideration (1998:1276 2 kap. 1 §).
  child-senses: Children see, hear and judge traffic less well than adults (physiology).
  child-impulses: Children act on impulse even when they know the rules (traffic psychology).
  near-children: Keep a low speed near children and signs of children (1998:1276 3 kap. 15 §).
  children-cycling: Children wobble and turn without warning when cycling (traffic psychology).
  schools: School patrols help children but do not direct traffic (1998:1276 2 kap. 1 §).
  school-transport: Keep a low speed near stopped school transport in both directions (1998:1276 3 kap. 15 §).
  older-people: Older people may need more time and are more easily injured (physiology).
  visual-impairment: Read the white cane and avoid confusing sounds (1998:1276 2 kap. 1 §).
  other-disabilities: Many disabilities cannot be seen, and wheelchair users sit low (1998:1276 2 kap. 1 §).
  inattentive-pedestrians: Distracted or intoxicated pedestrians are unpredictable (traffic psychology).
  cyclists: Cyclists need room and may be faster than expected (driving technique).
  scooters: Electric scooters are quiet and change direction quickly (driving technique).
  motor-two-wheelers: Motorcycles and mopeds are easy to miss and misjudge (traffic psychology).
  horses: Pass horses slowly, quietly and with plenty of room (driving technique).
  livestock: Keep a low speed near livestock on the road (1998:1276 3 kap. 15 §).
blocks:
  - type: text
    heading: { sv: Utan skyddande skal, en: With no protective shell }
    body:
      sv: |
        Gående, cyklister, mopedister, motorcyklister och ryttare kallas oskyddade trafikanter. De har ingen kaross som tar upp kraften, så även en krock i låg fart kan ge svåra skador.
        Din fart avgör både om du hinner stanna och hur det slutar om du inte hinner. De flesta gående överlever en påkörning i 30 km/h. I 50 km/h är risken att dö flera gånger så stor.
        Du ska visa särskild hänsyn mot barn, äldre, skolpatruller och personer som du märker har en funktionsnedsättning eller sjukdom som hindrar dem i trafiken. Det gäller även när de gör fel.
      en: |
        Pedestrians, cyclists, moped riders, motorcyclists and horse riders are called vulnerable road users. They have no bodywork to absorb the force, so even a low-speed crash can cause serious injuries.
        Your speed decides both whether you can stop and how it ends if you cannot. Most pedestrians survive being hit at 30 km/h. At 50 km/h the risk of dying is several times as high.
        You must show special consideration to children, older people, school patrols and people who evidently have a disability or illness that hinders them in traffic. That applies even when they make mistakes.
    source: 1998:1276 2 kap. 1 §; physics
  - type: text
    heading: { sv: Barn är inte små vuxna, en: Children are not small adults }
    body:
      sv: |
        Ett barn kan rabbla trafikregler och ändå springa rakt ut i gatan. Förmågan att klara trafiken mognar långsamt, ända upp i tonåren.
        - Barn är korta. De ser inte över parkerade bilar, och du ser inte dem.
        - De uppfattar mindre i ögonvrån och behöver längre tid för att flytta blicken mellan nära och långt håll.
        - De har svårt att höra varifrån ett ljud kommer och att bedöma fart och avstånd.
        - De tänker på en sak i taget. Leken, kompisen eller föräldern på andra sidan tar all uppmärksamhet.
        - De tror ofta att du ser dem bara för att de ser dig, och att du kan stanna direkt.
      en: |
        A child can recite traffic rules and still run straight into the street. The ability to cope with traffic matures slowly, well into the teens.
        - Children are short. They cannot see over parked cars, and you cannot see them.
        - They notice less at the edge of their vision and need longer to shift their gaze between near and far.
        - They find it hard to tell where a sound comes from and to judge speed and distance.
        - They think of one thing at a time. The game, the friend or the parent on the other side takes all their attention.
        - They often believe that you see them just because they see you, and that you can stop at once.
    source: physiology; traffic psychology
    image: diagrams/vulnerable-child-height
    caption:
      sv: Den vuxna syns över den parkerade bilen. Barnet är helt dolt.
      en: The adult shows above the parked car. The child is completely hidden.
  - type: text
    body:
      sv: |
        Du ska hålla tillräckligt låg fart när du närmar dig barn på eller bredvid vägen. Reagera redan på tecken på barn: en boll, en pulka, en glassbil eller en lekplats. Springer ett barn över kommer ofta ett till. Barn på båda sidor av gatan vill gärna till varandra, och i en grupp följer de efter utan att själva titta.
        Barn som cyklar har fullt upp med balansen. De vinglar när de tittar bakåt eller sträcker ut armen, och de kan svänga utan förvarning.
      en: |
        You must keep a sufficiently low speed when approaching children on or beside the road. React even to signs of children: a ball, a sledge, an ice cream van or a playground. If one child runs across, another often follows. Children on both sides of the street tend to want to join each other, and in a group they follow along without looking for themselves.
        Children on bicycles have their hands full with balancing. They wobble when they look back or hold out an arm, and they may turn without warning.
    source: 1998:1276 3 kap. 15 §; traffic psychology
  - type: videoRef
    film: vulnerable-ball
  - type: exerciseRef
    exercise: vulnerable-between-cars
  - type: text
    style: warning
    body:
      sv: |
        Ögonkontakt med ett barn är ingen garanti. Barnet kan titta rakt på dig och springa ut i nästa sekund.
      en: |
        Eye contact with a child is no guarantee. The child may look straight at you and run out the next second.
    source: traffic psychology
  - type: text
    heading: { sv: Skolor och skolskjuts, en: Schools and school transport }
    body:
      sv: |
        Vid skolor är det rörigast när dagen börjar och slutar. Bilar som lämnar barn skymmer andra barn. Släpp av på en plats där ingen behöver korsa gatan, och låt barnet stiga av mot gångbanan.
        En skolpatrull hjälper barn att gå över. Den får inte dirigera trafiken som en polis, men du ska visa särskild hänsyn och väja som vanligt vid övergångsstället.
        En skolskjuts kan vara en buss, en minibuss eller en taxi. Den ska vara utmärkt, normalt med en skylt med två barn och gula lyktor som blinkar före, under och efter ett stopp. Håll låg fart när du närmar dig en skolskjuts som har stannat för på- eller avstigning, oavsett från vilket håll du kommer. Barn kan komma ut både framför och bakom den, och även efter att den har kört. På morgonen kan ett försenat barn rusa över vägen mot bussen.
      en: |
        Near schools it is busiest when the day starts and ends. Cars dropping off children hide other children. Drop off where nobody needs to cross the street, and let the child out on the pavement side.
        A school patrol helps children to cross. It may not direct traffic as a police officer does, but you must show special consideration and give way as usual at the crossing.
        School transport may be a bus, a minibus or a taxi. It must be marked, normally by a sign with two children and amber lamps that flash before, during and after a stop. Keep a low speed when approaching school transport that has stopped to pick up or set down, whichever direction you come from. Children may come out both in front of and behind it, and also after it has left. In the morning, a child who is late may dash across the road to the bus.
    source: 1998:1276 3 kap. 15 §; 1998:1276 2 kap. 1 §; 1970:340 5 §
    image: scenes/vulnerable-bus-ahead
    caption:
      sv: Ett barn kan komma ut precis framför skolskjutsen, där A inte ser.
      en: A child may step out just in front of the school bus, where A cannot see.
  - type: videoRef
    film: vulnerable-school-bus
  - type: exerciseRef
    exercise: vulnerable-late-for-bus
  - type: text
    heading: { sv: Äldre, en: Older people }
    body:
      sv: |
        Med åren blir syn, hörsel och balans ofta sämre. Det kan ta längre tid att bedöma trafiken och att gå över, och en stel nacke gör det svårt att se bakåt från cykeln. Äldre är också skörare och skadas svårare av samma krock. Skillnaderna mellan personer är stora.
        Ge tid. Stanna en bit ifrån och stå stilla. Den som känner sig jagad kan ramla eller vända om mitt i gatan.
      en: |
        Sight, hearing and balance often decline with age. It can take longer to judge the traffic and to cross, and a stiff neck makes it hard to look back from a bicycle. Older people are also frailer and are hurt more badly by the same crash. Individuals differ greatly.
        Give them time. Stop a little way off and keep still. Someone who feels hurried may fall, or turn back in the middle of the street.
    source: 1998:1276 2 kap. 1 §; physiology
  - type: text
    heading: { sv: Funktionsnedsättningar, en: Disabilities }
    body:
      sv: |
        En vit käpp eller en ledarhund i vit sele visar att personen har nedsatt syn. Käppen rakt ner mot marken betyder oftast att personen väntar och lyssnar. Käppen snett framåt betyder att personen tänker gå. Hunden leder runt hinder och stannar vid kanter, men kan inte bedöma trafiken.
        Den som inte ser går efter ljud. Tuta inte och rusa inte motorn. Vinkningar och ljussignaler hjälper inte, och ett eldrivet fordon kan vara svårt att höra.
        Många funktionsnedsättningar syns inte, till exempel nedsatt hörsel eller svårighet att tolka intryck. Ha tålamod när någon inte reagerar som du väntar dig. Den som använder rullstol sitter lågt, döljs lätt och kan behöva tid vid kantstenen. I gångfart räknas också föraren av en elrullstol som gående.
      en: |
        A white cane or a guide dog in a white harness shows that the person is visually impaired. A cane held straight down usually means that they are waiting and listening. A cane held diagonally forwards means that they intend to cross. The dog leads around obstacles and stops at kerbs, but cannot judge the traffic.
        People who cannot see go by sound. Do not hoot or rev the engine. Waving and flashing your lights do not help, and an electric vehicle can be hard to hear.
        Many disabilities cannot be seen, such as impaired hearing or difficulty in processing impressions. Be patient when someone does not react as you expect. Wheelchair users sit low, are easily hidden and may need time at the kerb. At walking pace, the user of a powered wheelchair also counts as a pedestrian.
    source: 1998:1276 2 kap. 1 §; 1998:1276 1 kap. 4 §
  - type: imageSeries
    key: vulnerable-white-cane
    title: { sv: När någon har vit käpp, en: When someone has a white cane }
    steps:
      - image: scenes/vulnerable-cane
        caption:
          sv: Sakta in tidigt när du ser den vita käppen.
          en: Slow down early when you see the white cane.
      - image: scenes/vulnerable-cane@5
        caption:
          sv: Stanna före övergångsstället och vänta utan att tuta.
          en: Stop before the crossing and wait without hooting.
      - image: scenes/vulnerable-cane@9
        caption:
          sv: Stå stilla medan personen går. Ett fordon som rullar kan förvirra.
          en: Keep still while the person crosses. A rolling vehicle can be confusing.
      - image: scenes/vulnerable-cane@17
        caption:
          sv: Kör vidare när personen är över.
          en: Drive on when the person is across.
  - type: exerciseRef
    exercise: vulnerable-match-signs
  - type: text
    heading: { sv: "Gående, cyklar och elsparkcyklar", en: "Pedestrians, bicycles and electric scooters" }
    body:
      sv: |
        Mobil, hörlurar, luva och paraply stänger ute trafiken. En berusad person kan falla eller kliva rakt ut. Utgå inte från att någon har märkt dig.
        Cyklister vinglar när de startar, kör sakta uppför eller får en vindstöt. De svänger ut för brunnar, gropar och parkerade bilar. Lämna betryggande avstånd när du kör om, gärna minst en och en halv meter, och vänta bakom om det inte får plats. Kör inte om strax innan du ska svänga höger.
        Elcyklar och cyklar i nedförsbacke är snabbare än de ser ut. På en cykelbana kan de komma från båda hållen. Elsparkcyklar är tysta och svänger tvärt, och de små hjulen kan fastna i en grop eller kant.
      en: |
        A phone, headphones, a hood or an umbrella shuts out the traffic. A drunk person may fall or step straight out. Do not assume that anyone has noticed you.
        Cyclists wobble when they set off, climb slowly or meet a gust. They swing out for drains, potholes and parked cars. Leave a safe distance when overtaking, preferably at least one and a half metres, and wait behind if there is no room. Do not overtake just before you turn right.
        Electric bicycles and bicycles going downhill are faster than they look. On a cycle path they may come from both directions. Electric scooters are quiet and turn sharply, and their small wheels can catch in a pothole or on an edge.
    source: 1998:1276 3 kap. 33 §; driving technique
    image: diagrams/vulnerable-clearance
    caption:
      sv: En och en halv meter är ett bra riktmärke. Lagen kräver ett betryggande avstånd men anger inget mått.
      en: One and a half metres is a good guide. The law requires a safe distance but gives no figure.
  - type: videoRef
    film: vulnerable-cyclist-swings-out
  - type: exerciseRef
    exercise: vulnerable-pothole
  - type: text
    heading: { sv: Motorcyklar och mopeder, en: Motorcycles and mopeds }
    body:
      sv: |
        Ett smalt fordon ser ut att vara längre bort och köra saktare än det gör. Det döljs lätt av en stolpe eller en bil, och den som bara letar efter bilar kan titta rakt på en motorcykel utan att märka den. Leta medvetet efter tvåhjulingar och titta en gång till innan du kör ut eller svänger vänster.
        En motorcyklist flyttar sig i körfältet för att se, synas och undvika grus eller brunnslock. Det är ingen inbjudan att köra upp bredvid. Mopedförare är ofta unga och ovana och kan dyka upp på din högra sida i en kö.
      en: |
        A narrow vehicle seems further away and slower than it is. It is easily hidden by a post or a car, and someone looking only for cars can look straight at a motorcycle without noticing it. Search deliberately for two-wheelers, and look once more before pulling out or turning left.
        A motorcyclist moves within the lane to see, be seen and avoid gravel or manhole covers. It is not an invitation to pull up alongside. Moped riders are often young and inexperienced, and may turn up on your right in a queue.
    source: traffic psychology; driving technique
  - type: exerciseRef
    exercise: vulnerable-behind-van
  - type: text
    heading: { sv: Hästar och boskap, en: Horses and livestock }
    body:
      sv: |
        Hästen är ett flyktdjur. Den kan kasta sig åt sidan av ett ljud eller en rörelse, och ryttaren kan vara ett barn. Ryttare följer reglerna för fordon och håller till höger.
        Sänk farten tidigt, även vid möte. Passera med stort avstånd, utan att tuta, blinka med helljuset eller rusa motorn. Öka först när du är långt förbi. Verkar hästen orolig stannar du och väntar. Håll också låg fart när du närmar dig kor, får eller andra kreatur på vägen.
      en: |
        A horse is a flight animal. A sound or movement can make it leap sideways, and the rider may be a child. Riders follow the rules for vehicles and keep to the right.
        Slow down early, also when meeting one. Pass with plenty of room, without hooting, flashing your main beam or revving the engine. Speed up only when you are well past. If the horse seems nervous, stop and wait. Keep a low speed too when approaching cows, sheep or other livestock on the road.
    source: 1998:1276 3 kap. 15 §; 1998:1276 1 kap. 4 §; driving technique
  - type: videoRef
    film: vulnerable-horse
  - type: exerciseRef
    exercise: vulnerable-order-horse
  - type: text
    style: summary
    body:
      sv: |
        - Låg fart är det bästa skyddet för den som saknar kaross.
        - Lita inte på att ett barn gör rätt, ens när det har sett dig.
        - Passera en stannad skolskjuts sakta, från båda hållen.
        - Ge äldre och personer med funktionsnedsättning tid och lugn.
        - Leta efter tvåhjulingar, och lämna gott om plats åt cyklister och hästar.
      en: |
        - Low speed is the best protection for people with no bodywork around them.
        - Do not trust a child to do the right thing, even one who has seen you.
        - Pass stopped school transport slowly, from either direction.
        - Give older and disabled people time and calm.
        - Look for two-wheelers, and leave plenty of room for cyclists and horses.
