order: 740
subjectArea: safety
categories: [motorcycle]
icon: signs/A10
title:
  sv: Bromsning och underlag
  en: Braking and road surfaces
learningPoints:
  load-transfer: Braking moves weight to the front wheel, which does most of the work.
  technique: Build up the pressure on both brakes, upright and looking ahead.
  lock: Release a locked front wheel at once; ease off if the rear lifts.
  systems: What ABS and combined brakes do on a motorcycle.
  readiness: Cover the brakes, practise and watch behind.
  rain: Paint, metal, tar and spilt diesel are slippery, most of all when wet.
  gravel: Ride relaxed and brake gently on loose surfaces.
  edges: Cross rails, edges and obstacles upright and at a wide angle.
  seasons: Expect grit in spring and leaves, mud and frost in autumn.
blocks:
  - type: text
    heading:
      sv: Frambromsen gör det mesta
      en: The front brake does most of the work
    body:
      sv: |
        När du bromsar flyttas tyngden framåt. Framgaffeln trycks ihop, framdäcket pressas mot vägen och får mer grepp. Bakhjulet avlastas och låser sig lätt. Vid en hård inbromsning på torr asfalt står därför frambromsen för den största delen av bromskraften. Den som bara använder bakbromsen får en mycket längre bromssträcka.
        På halt underlag kan du inte bromsa så hårt att särskilt mycket tyngd flyttas. Då måste frambromsen användas försiktigare, och bakbromsen får större betydelse. Med passagerare ligger mer vikt på bakhjulet, så att bakbromsen kan göra mer.
        En motorcykel stannar inte snabbare än en bil bara för att den är lätt. I verkligheten behöver de flesta mc-förare längre sträcka.
      en: |
        When you brake, weight moves forward. The fork compresses, and the front tyre is pressed onto the road and gains grip. The rear wheel is unloaded and locks easily. In a hard stop on dry asphalt, the front brake therefore provides most of the braking. Using only the rear brake gives a much longer braking distance.
        On a slippery surface you cannot brake hard enough to move much weight. The front brake must then be used more carefully, and the rear brake matters more. With a passenger there is more weight on the rear wheel, so the rear brake can do more.
        A motorcycle does not stop sooner than a car just because it is light. In practice most riders need more distance.
    image: diagrams/mc-brake-load-transfer
    caption:
      sv: Pilarna visar hur hårt däcken pressas mot vägen när du bromsar.
      en: The arrows show how hard the tyres are pressed onto the road as you brake.
    source: physics
  - type: text
    heading:
      sv: Så bromsar du hårt
      en: How to brake hard
    body:
      sv: |
        Ha motorcykeln upprätt och styret rakt. Slå av gasen, lägg an båda bromsarna och dra in kopplingen. Kläm sedan frambromsen snabbt men gradvis hårdare. Rycker du till fullt direkt låser sig hjulet innan tyngden har hunnit fram.
        Knip om tanken och håll blicken högt. Tittar du ner eller tar spjärn med raka armar blir det svårt att hålla kursen. Växla ner så att du står med ettan i, och se i spegeln om någon närmar sig bakifrån.
        I ett nödläge gör du det du brukar göra. Använd därför båda bromsarna även vid vanliga, lugna inbromsningar. Då kan du låta motorn bromsa med och dra in kopplingen först mot slutet. Lägg aldrig ner motorcykeln med flit. Däck bromsar mycket bättre än plåt och plast, och så länge du sitter kvar kan du styra.
      en: |
        Keep the motorcycle upright and the bars straight. Close the throttle, apply both brakes and pull in the clutch. Then squeeze the front brake quickly but progressively harder. If you snatch it fully at once, the wheel locks before the weight has moved forward.
        Grip the tank and keep your eyes up. Looking down or bracing with straight arms makes it hard to hold your course. Change down so that you stop in first gear, and check the mirror for anyone approaching from behind.
        In an emergency you do what you usually do, so use both brakes in ordinary, gentle stops too. You can then let the engine help and pull in the clutch only near the end. Never lay the motorcycle down on purpose. Tyres brake far better than metal and plastic, and while you are still on it you can steer.
    source: driving technique
  - type: imageSeries
    key: mc-brake-hard-stop
    title:
      sv: En hård inbromsning
      en: A hard stop
    steps:
      - image: diagrams/mc-brake-step-close
        caption:
          sv: Slå av gasen. Håll motorcykeln upprätt och blicken högt.
          en: Close the throttle. Keep the motorcycle upright and your eyes up.
      - image: diagrams/mc-brake-step-apply
        caption:
          sv: Lägg an båda bromsarna och dra in kopplingen. Staplarna visar bromskraften.
          en: Apply both brakes and pull in the clutch. The bars show the braking force.
      - image: diagrams/mc-brake-step-squeeze
        caption:
          sv: Kläm frambromsen hårdare när fronten har sjunkit. Lätta på bakbromsen.
          en: Squeeze the front brake harder once the front has dipped. Ease the rear brake.
      - image: diagrams/mc-brake-step-stop
        caption:
          sv: Stanna med rakt styre och ettan i. Titta i spegeln.
          en: Stop with the bars straight, in first gear. Check the mirror.
  - type: exerciseRef
    exercise: mc-brake-order-hard-stop
  - type: text
    heading:
      sv: Låsta hjul och ABS
      en: Locked wheels and ABS
    body:
      sv: |
        Ett låst framhjul fäller motorcykeln på ett ögonblick. Släpp frambromsen direkt och bromsa på nytt. Lyfter bakhjulet lättar du också på frambromsen. Ett låst bakhjul får bakänden att vandra ut åt sidan, så trampa aldrig pedalen i botten utan ABS. Lätta på pedalen direkt, medan motorcykeln ännu går rakt. Har bakänden hunnit långt ut kan du kastas av om däcket plötsligt får fäste.
        Med ABS kan du bromsa fullt rakt fram utan att hjulen låser sig. Det minskar risken att gå omkull och är ett starkt skäl att välja en motorcykel med ABS. Lampan lyser ofta tills du har rullat några meter. Kombinerade bromsar är något annat: ett reglage bromsar båda hjulen, men de kan fortfarande låsa sig.
      en: |
        A locked front wheel brings the motorcycle down in an instant. Release the front brake at once and brake again. If the rear wheel lifts, ease the front brake too. A locked rear wheel makes the tail drift sideways, so never stamp on the pedal without ABS. Ease the pedal at once, while the motorcycle is still straight. If the tail is already far out, you can be thrown off when the tyre suddenly grips.
        With ABS you can brake fully in a straight line without locking the wheels. This reduces the risk of falling and is a strong reason to choose a motorcycle with ABS. Its light often stays on until you have rolled a few metres. Combined brakes are different: one control brakes both wheels, but they can still lock.
    source: vehicle technology
  - type: text
    heading:
      sv: Var beredd
      en: Be ready
    body:
      sv: |
        Där något kan hända slår du av gasen, lägger fingrarna på bromshandtaget och håller foten över pedalen. Det kallas bromsberedskap och kortar reaktionssträckan. I 72 km/h rullar du 20 meter varje sekund.
        Motorbromsen tänder inte bromsljuset. Nudda bromsen när du saktar in med någon bakom dig. Öva hårda inbromsningar på en avskild plats varje säsong. Börja i låg fart och öka stegvis. Mät gärna sträckan med koner. Då ser du själv att dubbel fart ger ungefär fyra gånger så lång bromssträcka, och du vänjer dig vid hur ABS känns.
      en: |
        Where something may happen, close the throttle, rest your fingers on the brake lever and hold your foot over the pedal. This is called covering the brakes and shortens the reaction distance. At 72 km/h you travel 20 metres every second.
        Engine braking does not light the brake light. Touch the brake when you slow down with someone behind you. Practise hard stops somewhere secluded every season. Start at low speed and build up gradually. Try measuring the distance with cones. You will see that twice the speed gives about four times the braking distance, and get used to how ABS feels.
    source: driving technique
  - type: videoRef
    film: mc-brake-covering
  - type: text
    heading:
      sv: Regn och hala fläckar
      en: Rain and slippery patches
    body:
      sv: |
        Vägen är extra hal när det börjar regna efter en torr period, eftersom damm och olja blandas med vattnet. Öka avståndet och gör allt mjukt. Våta bromsskivor kan ta lite senare än du är van vid. Står det vatten i hjulspåren kör du på den högre delen mellan dem, för även smala däck kan få vattenplaning.
        - Vägmarkeringar, brunnslock, spår och träbroar blir mycket hala i väta.
        - Svarta, blanka lagningar och blödande asfalt är hala i både regn och värme.
        - Diesel luktar och skimrar i regnbågens färger. Den spills ofta i cirkulationsplatser och nära bensinstationer.
        - Olja samlas mitt i körfältet där bilar står och väntar.
        Undvik fläcken om du kan. Annars bromsar du före den och rullar över upprätt.
      en: |
        The road is extra slippery when rain starts after a dry spell, because dust and oil mix with the water. Increase your gap and do everything smoothly. Wet discs may bite a little later than you are used to. If water is standing in the ruts, ride on the higher part between them, as even narrow tyres can aquaplane.
        - Road markings, manhole covers, rails and wooden bridges get very slippery when wet.
        - Shiny black repairs and bleeding asphalt are slippery in both rain and heat.
        - Diesel smells and shimmers in rainbow colours. It is often spilt on roundabouts and near filling stations.
        - Oil collects in the middle of the lane where cars wait.
        Avoid the patch if you can. Otherwise brake before it and roll over it upright.
    image: scenes/mc-brake-wet-street
    caption:
      sv: I regn är både brunnslocket och de målade fälten hala.
      en: In rain, both the manhole cover and the painted stripes are slippery.
    source: driving technique
  - type: exerciseRef
    exercise: mc-brake-find-slippery
  - type: text
    heading:
      sv: Grus, kanter och hinder
      en: Gravel, edges and obstacles
    body:
      sv: |
        På grusväg rör sig motorcykeln lite under dig. Låt den göra det. Håll löst i styret, titta långt fram och kör med jämn gas i de hårda hjulspåren. Bromsa mjukt och tidigt. Sänk farten redan på asfalten när du ser att beläggningen tar slut eller att vägen är nylagd med lös sten. Fräst asfalt med längsgående räfflor kör du på samma avslappnade sätt.
        Spår och asfaltkanter som löper längs vägen kan styra undan framhjulet. Korsa dem upprätt och i så rät vinkel som möjligt. Måste du köra över ett hål eller en planka bromsar du före, släpper bromsen och lättar från sadeln med böjda knän. Stanna sedan och kontrollera däck och fälgar.
      en: |
        On a gravel road the motorcycle moves about a little beneath you. Let it. Hold the bars lightly, look far ahead and keep a steady throttle in the firm wheel tracks. Brake gently and early. Slow down while still on asphalt when you see that the surface ends or has been dressed with loose chippings. Ride milled asphalt with lengthwise grooves in the same relaxed way.
        Rails and asphalt edges that run along the road can deflect the front wheel. Cross them upright and as near a right angle as possible. If you must ride over a hole or a plank, brake first, release the brake and rise off the seat with bent knees. Then stop and check the tyres and rims.
    image: diagrams/mc-brake-rail-angles
    caption:
      sv: A korsar spåret i flack vinkel och kan fastna. B korsar säkrare.
      en: A crosses the rails at a shallow angle and may get caught. B crosses more safely.
    source: driving technique
  - type: videoRef
    film: mc-brake-before-gravel
  - type: exerciseRef
    exercise: mc-brake-match-surfaces
  - type: text
    style: warning
    heading:
      sv: Vår och höst
      en: Spring and autumn
    body:
      sv: |
        På våren ligger vinterns sand kvar i korsningar och kurvor, och tjälen kan ha gett hål och sprickor. På hösten är våta löv och lera från åkrarna hala som is. Efter en klar natt kan det vara frost på broar och i skugga fast termometern visar plusgrader. Är det risk för is bör motorcykeln stå.
      en: |
        In spring, winter grit lingers at junctions and in bends, and frost may have left holes and cracks. In autumn, wet leaves and mud from the fields are as slippery as ice. After a clear night there may be frost on bridges and in shade although the thermometer is above zero. If ice is likely, leave the motorcycle at home.
    source: driving technique
  - type: exerciseRef
    exercise: mc-brake-match-places
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Använd båda bromsarna. Frambromsen gör mest.
        - Kläm gradvis, håll motorcykeln upprätt och blicken högt.
        - Släpp ett låst framhjul direkt.
        - Bromsa före det hala och rulla över utan att luta.
      en: |
        - Use both brakes. The front brake does most.
        - Squeeze progressively, stay upright and keep your eyes up.
        - Release a locked front wheel at once.
        - Brake before a slippery patch and roll over it without leaning.
