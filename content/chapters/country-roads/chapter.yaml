order: 230
subjectArea: safety
categories: [car, truck, motorcycle, moped]
icon: signs/A19
title: { sv: Landsväg och vilt, en: Country roads and wildlife }
learningPoints:
  country-risks: High speed, oncoming traffic and roadside objects make crashes severe (physics).
  reading-the-road: Signs, lines and surroundings show how the road continues (driving technique).
  bends: Slow down before a bend and stay on your own side (1998:1276 3 kap. 15 §).
  crests: Slow down and keep right before a crest (1998:1276 3 kap. 15 §).
  narrow-roads: Meet slowly and use passing places on narrow roads (1998:1276 3 kap. 15 §).
  gravel: Loose gravel, dust and mud reduce grip and sight (driving technique).
  road-edge: Return gently when a wheel leaves the asphalt (driving technique).
  joining: Wait for a large gap and gain speed promptly (1998:1276 3 kap. 5 §).
  passing-junctions: Expect vehicles to pull out or wait at side roads (driving technique).
  left-turns: Prepare a left turn early and avoid waiting in a dangerous place (1998:1276 3 kap. 26 §).
  right-turns: Signal early and slow down enough before turning off (driving technique).
  slow-vehicles: Recognise slow vehicles and expect sudden turns (driving technique).
  barrier-roads: Plan for the lane ending on a road with a central barrier (driving technique).
  wildlife-where: Know when and where wildlife is most likely (driving technique).
  wildlife-action: Brake first and expect more animals (driving technique).
  wildlife-collision: Mark the place and notify the police after hitting wildlife (1987:905 40 §).
blocks:
  - type: text
    heading: { sv: Små marginaler i hög fart, en: Small margins at high speed }
    body:
      sv: |
        Landsvägen kan kännas lugn, men olyckorna blir ofta svåra. Farten är hög, mötande passerar på någon meters håll, och vid sidan står träd och stolpar. Särskilt farliga är mötesolyckor och singelolyckor, där ett ensamt fordon till exempel kör av vägen. Samma väg används av gående, cyklister och traktorer.
        Läs vägen långt fram. En varningslinje, med långa streck och korta mellanrum, tyder ofta på skymd sikt. Markeringspilar visar en skarp kurva. Brevlådor, hållplatser och hus skvallrar om utfarter och människor. Trädrader och ledningar kan antyda vart vägen går, men de kan också lura dig.
        Driver en mötande över på din sida ska du bromsa, tuta och hålla åt höger. Väj inte åt vänster, för dit styr föraren om hen vaknar till.
      en: |
        A country road may feel calm, but crashes are often severe. Speeds are high, oncoming vehicles pass a metre or so away, and trees and poles stand at the side. Head-on crashes are especially dangerous, as are single-vehicle crashes, such as running off the road. Pedestrians, cyclists and tractors use the same road.
        Read the road far ahead. A warning line, with long dashes and short gaps, often means a restricted view. Chevron markers show a sharp bend. Letter boxes, bus stops and houses hint at exits and people. Rows of trees and power lines may suggest where the road goes, but they can also mislead you.
        If an oncoming vehicle drifts onto your side, brake, hoot and keep right. Do not swerve left, as that is where the driver will steer on waking up.
    source: 1998:1276 3 kap. 14 §; driving technique
  - type: text
    heading: { sv: Kurvor och backkrön, en: Bends and crests }
    body:
      sv: |
        Du ska hålla tillräckligt låg fart i skarpa kurvor, vid backkrön och på andra ställen där sikten är skymd. Tänk att det står ett fordon precis där sikten tar slut.
        Bromsa före kurvan och titta dit du ska. Blir den synliga delen av vägen allt kortare kan kurvan vara på väg att bli snävare. Gena aldrig i en vänsterkurva. I en högerkurva ska du räkna med att mötande genar, och med att någon går vid kanten på din sida.
        Före ett krön släpper du gasen och håller till höger. Vägen kan svänga direkt efter. Även en svacka på en rak väg kan dölja en hel bil.
      en: |
        You must keep a sufficiently low speed in sharp bends, at crests and wherever else the view is restricted. Imagine a vehicle standing just where your view ends.
        Brake before the bend and look where you are going. If the visible part of the road keeps getting shorter, the bend may be tightening. Never cut a left-hand bend. In a right-hand bend, expect oncoming drivers to cut the corner, and someone to be walking at the edge on your side.
        Before a crest, ease off and keep right. The road may turn straight after it. Even a dip in a straight road can hide a whole car.
    source: 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 15 §; driving technique
    image: diagrams/country-crest
    caption:
      sv: Krönet döljer traktorn. Farten måste passa den väg som du ser.
      en: The crest hides the tractor. Your speed must suit the road that you can see.
  - type: videoRef
    film: country-round-the-bend
  - type: exerciseRef
    exercise: country-out-of-sight
  - type: text
    heading: { sv: Smala vägar och grus, en: Narrow roads and gravel }
    body:
      sv: |
        Vid möte på smal väg ska du hålla låg fart. Ser du en mötesplats på din sida väntar du där. Möt hellre ett långt fordon före en snäv kurva än i den. Kanten kan vara svag, särskilt när tjälen går ur marken på våren och efter mycket regn.
        På grusväg är greppet bäst i de hårda hjulspåren. Löst grus samlas mellan dem, vid kanterna och i ytterkurvor. Håll avstånd för damm och stensprut. Vid åkrar och skogsavverkningar kan lera göra asfalten hal. Små enskilda vägar har ofta gropar och skymda utfarter utan att något märke varnar.
        Hamnar ett hjul utanför asfaltkanten ska du inte rycka tillbaka. Släpp gasen, håll kursen och styr försiktigt upp när farten är låg och vägen fri. Ett ryck kan kasta fordonet över i mötande körfält.
      en: |
        You must keep a low speed when meeting on a narrow road. If you see a passing place on your side, wait there. Meet a long vehicle before a tight bend rather than in it. The edge may be weak, especially during the spring thaw and after heavy rain.
        On a gravel road, grip is best in the firm wheel tracks. Loose gravel gathers between them, at the edges and on the outside of bends. Keep back from dust and flying stones. Near fields and logging sites, mud can make the asphalt slippery. Small private roads often have potholes and concealed exits with no sign to warn you.
        If a wheel drops off the asphalt, do not jerk it back. Ease off, hold your course and steer gently back when your speed is low and the road is clear. A jerk can throw the vehicle into the oncoming lane.
    source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 30 §; driving technique
    image: signs/A27
    caption:
      sv: Svag vägkant eller hög körbanekant. Kör inte längre ut än du behöver.
      en: Soft verge or high carriageway edge. Go no further out than you need to.
  - type: text
    heading: { sv: Ut på vägen och av igen, en: Joining and leaving the road }
    body:
      sv: |
        En bil i 90 km/h kör 100 meter på fyra sekunder, och på långt håll är farten svår att bedöma. Vänta på en så stor lucka att ingen behöver bromsa för dig. Öka sedan farten raskt och titta i spegeln.
        När du själv passerar en sidoväg ska du vara beredd på att någon kör ut. Ett fordon som svänger av framför dig kan dölja dig för den som väntar.
        Ska du svänga av till höger ser du i spegeln och ger tecken innan du bromsar. Efter en stund i hög fart känns låg fart lägre än den är, så titta på mätaren. Annars hamnar du lätt på fel sida av den mindre vägen.
      en: |
        A car at 90 km/h covers 100 metres in four seconds, and speed is hard to judge from a distance. Wait for a gap so large that nobody needs to brake for you. Then gain speed briskly and check the mirror.
        When you pass a side road yourself, be ready for someone to pull out. A vehicle turning off ahead of you may hide you from a waiting driver.
        To turn off to the right, check the mirror and signal before braking. After a while at high speed, a low speed feels lower than it is, so check the speedometer. Otherwise you can easily end up on the wrong side of the smaller road.
    source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 65 §; driving technique
  - type: videoRef
    film: country-joining
  - type: text
    heading: { sv: Vänstersvängen, en: The left turn }
    body:
      sv: |
        Vänstersvängen är landsvägens farligaste sväng. Du kan bli påkörd bakifrån, bli omkörd just när du svänger eller missbedöma mötande. Anpassa gärna farten så att mötet är över när du kommer fram. Då slipper du stå stilla mitt på vägen.
        Måste du vänta håller du styrningen rak, så att en påkörning bakifrån inte knuffar dig mot mötande. Är sikten kort eller trafiken bakom tät kan du köra vidare, vända på en säker plats och komma tillbaka för en högersväng. På vissa platser leds vänstersvängen först ut åt höger i en ögla, så att du kan vänta vid sidan och sedan korsa vägen rakt.
      en: |
        The left turn is the most dangerous turn on a country road. You may be hit from behind, be overtaken just as you turn or misjudge oncoming traffic. Try to adjust your speed so that oncoming traffic has passed when you arrive. Then you avoid standing in the middle of the road.
        If you must wait, keep the steering straight, so that a hit from behind does not push you into oncoming traffic. If the view is short or traffic behind is dense, you can drive on, turn round in a safe place and come back for a right turn. In some places the left turn is first led off to the right in a loop, so that you can wait at the side and then go straight across.
    source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 26 §; driving technique
  - type: imageSeries
    key: country-left-turn
    title: { sv: Vänstersväng på landsväg, en: Turning left on a country road }
    steps:
      - image: scenes/country-left-series
        caption:
          sv: Se i speglarna och ge tecken tidigt. Bromsa lätt så att bromsljuset syns.
          en: Check the mirrors and signal early. Brake lightly so that your brake light shows.
      - image: scenes/country-left-series@2
        caption:
          sv: Lägg dig nära mitten och sänk farten.
          en: Move close to the centre and slow down.
      - image: scenes/country-left-series@8
        caption:
          sv: Vänta på mötande med styrningen rak.
          en: Wait for oncoming traffic with the steering straight.
      - image: scenes/country-left-series@15.5
        caption:
          sv: Kontrollera att ingen kör om, och sväng utan att gena.
          en: Check that nobody is overtaking, and turn without cutting the corner.
  - type: exerciseRef
    exercise: country-overtaken-while-turning
  - type: exerciseRef
    exercise: country-order-at-junction
  - type: text
    heading: { sv: Långsamma fordon och mitträcken, en: Slow vehicles and central barriers }
    body:
      sv: |
        En röd och orange triangel baktill visar ett långsamtgående fordon, som en traktor eller A-traktor. A-traktorn ser ut som en bil men får köra högst 30 km/h. Du hinner ikapp fort, så sakta in tidigt.
        Traktorer kan svänga in på en åker där du inte ser någon väg. Redskap kan sticka ut, svänga ut i sidled och dölja blinkersen. Fordon som arbetar med vägen har ofta orangegult varningsljus och kan stanna eller köra där andra inte får.
        En 2+1-väg har mitträcke och växlar mellan ett och två körfält. Börja inte köra om strax innan två blir ett, och hjälp andra in. Där det är ett körfält finns nästan ingen plats att väja för ett stillastående fordon eller en cyklist.
      en: |
        A red and orange triangle at the rear marks a slow-moving vehicle, such as a tractor or an A-tractor. An A-tractor looks like a car but may do 30 km/h at most. You catch up quickly, so slow down early.
        Tractors may turn into a field where you see no road. Implements can stick out, swing sideways and hide the indicators. Road maintenance vehicles often have an amber beacon and may stop or drive where others may not.
        A 2+1 road has a central barrier and alternates between one and two lanes. Do not start overtaking just before two become one, and help others in. Where there is one lane, there is hardly any room to avoid a stationary vehicle or a cyclist.
    source: 1998:1276 4 kap. 20 §; 1998:1276 12 kap. 1 §; 1998:1276 3 kap. 44 §; driving technique
    image: diagrams/country-slow-plate
    caption:
      sv: Triangeln visar att fordonet går sakta, även om det ser ut som en vanlig bil.
      en: The triangle shows that the vehicle is slow, even if it looks like an ordinary car.
  - type: videoRef
    film: country-tractor-turns
  - type: videoRef
    film: country-lane-ends
  - type: text
    heading: { sv: Vilt, en: Wildlife }
    body:
      sv: |
        Djuren rör sig mest i gryning och skymning. Risken är särskilt stor i maj och juni, när fjolårets älgkalvar stöts bort, och under höstens brunst och jakt. På vintern lockar plogade vägar och salt. Sök av vägkanterna där skog möter öppen mark, vid vattendrag och där viltstängsel slutar. Djur kan finnas innanför stängslet och på vägar utan varningsmärke.
        Ser du ett djur ska du sänka farten och räkna med fler. Det kan också vända. Vildsvin är låga och mörka, och renar går i flock och blir gärna kvar på vägen.
        Bromsa hårt om ett stort djur kommer ut. En älg är extra farlig, eftersom den tunga kroppen träffar i huvudhöjd. Hinner du inte stanna siktar du bakom den, om du kan göra det utan att möta någon. Riskera aldrig en krock eller avåkning för ett litet djur.
      en: |
        Animals move most at dawn and dusk. The risk is especially high in May and June, when last year's elk calves are driven off, and during the autumn rut and hunt. In winter, ploughed roads and salt attract them. Scan the roadsides where forest meets open land, by watercourses and where wildlife fences end. Animals may be inside the fence, and on roads with no warning sign.
        If you see one animal, slow down and expect more. It may also turn back. Wild boar are low and dark, and reindeer move in herds and tend to stay on the road.
        Brake hard if a large animal comes out. An elk is especially dangerous, because its heavy body strikes at head height. If you cannot stop, aim behind it, provided that you will not meet anyone. Never risk a crash or leaving the road for a small animal.
    source: driving technique
    image: diagrams/country-elk-height
    caption:
      sv: Bilen slår undan benen, och älgens kropp träffar vindrutan och taket.
      en: The car knocks the legs away, and the elk's body hits the windscreen and roof.
  - type: videoRef
    film: country-more-deer
  - type: exerciseRef
    exercise: country-fence-end
  - type: text
    heading: { sv: Efter en viltolycka, en: After hitting an animal }
    body:
      sv: |
        Varna trafiken och hjälp skadade människor. Har du kört på älg, hjort, rådjur, vildsvin, mufflonfår, björn, varg, järv, lo, utter eller örn måste du snarast märka ut platsen och underrätta polisen. Ring 112. Det gäller även om djuret springer vidare och verkar oskadat.
        Märk med en viltremsa eller något annat som syns, så att en jägare kan börja spåra på rätt ställe. Följ inte efter djuret och gå inte nära det. Renar, hundar och andra tamdjur har en ägare, så då underrättar du ägaren eller polisen.
      en: |
        Warn the traffic and help any injured people. If you have hit an elk, deer, roe deer, wild boar, mouflon, bear, wolf, wolverine, lynx, otter or eagle, you must mark the place and notify the police as soon as possible. Call 112. This applies even if the animal runs on and seems unhurt.
        Use a wildlife marker strip or something else visible, so that a hunter can start tracking at the right spot. Do not follow the animal or go near it. Reindeer, dogs and other domestic animals have an owner, so notify the owner or the police.
    source: 1987:905 40 §; 1998:1276 2 kap. 8 §
  - type: exerciseRef
    exercise: country-order-collision
  - type: text
    style: summary
    body:
      sv: |
        - Sänk farten före kurvor och krön, och håll dig på din sida.
        - Styr lugnt tillbaka om ett hjul hamnar utanför kanten.
        - Förbered vänstersvängen tidigt och vänta med rak styrning.
        - Vilt är vanligast i gryning och skymning, och kommer ofta flera i följd.
        - Märk ut platsen och ring polisen efter en viltolycka.
      en: |
        - Slow down before bends and crests, and keep to your own side.
        - Steer back calmly if a wheel drops off the edge.
        - Prepare a left turn early and wait with the steering straight.
        - Wildlife is most common at dawn and dusk, and one animal often follows another.
        - Mark the place and call the police after hitting wildlife.
