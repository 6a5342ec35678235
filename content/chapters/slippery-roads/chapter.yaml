order: 250
subjectArea: safety
categories: [car, truck, motorcycle, moped]
icon: signs/A10
title: { sv: "Halka, regn och blåst", en: "Slippery roads, rain and wind" }
learningPoints:
  where-ice-forms: Bridges, shade, water and junctions become slippery first (physics).
  weather: Temperatures near zero and freezing rain are the most treacherous (physics).
  signs-of-ice: Notice the signs that the road is icy (driving technique).
  snow-and-slush: New snow, slush and ruts give uneven grip (driving technique).
  other-seasons: Leaves, first rain, new asphalt and spills are slippery too (driving technique).
  gentle-driving: Keep a low speed, a long gap and gentle controls (1998:1276 3 kap. 15 §).
  hills-and-starting: Move off gently and plan for hills (driving technique).
  skids: Recognise and correct a front-wheel or rear-wheel skid (driving technique).
  technology-limits: Driver aids and four-wheel drive create no extra braking grip (vehicle technology).
  aquaplaning: Speed, water depth and tyres decide the risk of aquaplaning (physics).
  winter-tyre-duty: Know when winter tyres are required (1998:1276 4 kap. 18 a §).
  tyre-requirements: Know the tread depth, marking and stud rules for winter tyres (TSFS 2009:19).
  winter-preparation: Clear snow and ice and bring equipment for a stop (driving technique).
  snowploughs: Give snowploughs room and distrust ploughed edges (driving technique).
  wind: Expect gusts at openings and beside large vehicles (driving technique).
blocks:
  - type: text
    heading: { sv: "Var blir det halt?", en: "Where does it get slippery?" }
    body:
      sv: |
        Den farligaste halkan är den du inte väntar dig. Vägbanan kan vara frusen fast luften har ett par plusgrader, särskilt efter en klar natt. Is nära noll grader har en vattenhinna och är halare än is i sträng kyla. Underkylt regn fryser direkt när det träffar vägen.
        - Broar kyls både uppifrån och underifrån och fryser först.
        - I skugga ligger isen kvar när resten av vägen har torkat.
        - Vid vatten och i svackor ger fuktig luft frost.
        - Före korsningar och vid hållplatser poleras snön av fordon som bromsar och startar.
        Var misstänksam om vägen glänser men det inte stänker om däcken, om styrningen känns lätt eller om det bildas is på speglarna. Salt hjälper dåligt i sträng kyla, och många vägar saltas inte alls.
      en: |
        The most dangerous ice is the ice you do not expect. The road can be frozen although the air is a couple of degrees above zero, especially after a clear night. Ice near zero has a film of water and is more slippery than ice in severe cold. Freezing rain turns to ice as soon as it hits the road.
        - Bridges are cooled from above and below and freeze first.
        - In shade, ice remains after the rest of the road has dried.
        - By water and in dips, damp air causes frost.
        - Before junctions and at bus stops, snow is polished by vehicles braking and moving off.
        Be suspicious if the road shines but tyres throw up no spray, if the steering feels light or if ice forms on the mirrors. Salt works poorly in severe cold, and many roads are not salted at all.
    source: physics; driving technique
    image: diagrams/slippery-bridge
    caption:
      sv: Marken värmer vägen underifrån. Bron har kall luft på båda sidor.
      en: The ground warms the road from below. The bridge has cold air on both sides.
  - type: exerciseRef
    exercise: slippery-shade
  - type: text
    body:
      sv: |
        Nysnö kan dölja is. Strängar av snömodd mellan hjulspåren bromsar de hjul som hamnar i dem och kan ge sladd. Stanna i spåren, och korsa modden i flack vinkel och låg fart om du måste.
        Halt blir det också utan kyla: på våta löv, lera, oljespill och ny, blank asfalt. Det första regnet efter en torr period löser upp damm och olja till en hal hinna.
      en: |
        New snow can hide ice. Ridges of slush between the wheel tracks drag on the wheels that enter them and can cause a skid. Stay in the tracks, and cross the slush at a shallow angle and low speed if you must.
        Roads also get slippery without frost: on wet leaves, mud, spilt oil and new, shiny asphalt. The first rain after a dry spell turns dust and oil into a slippery film.
    source: driving technique
  - type: text
    heading: { sv: Kör mjukt, en: Drive gently }
    body:
      sv: |
        Vid halt väglag ska du hålla tillräckligt låg fart. Öka avståndet till långt mer än tre sekunder och börja bromsa tidigt. Gör en sak i taget: bromsa först och styr sedan. Undvik farthållare och häftig motorbroms, som båda kan få drivhjulen att släppa. Är du redan ute på en isfläck håller du kursen och låter fordonet rulla över.
        Starta med lite gas, för spinnande hjul polerar underlaget. Håll jämn fart uppför en backe och vänta nedanför om det är stopp i den. Sänk farten redan före en nedförsbacke.
        Fyrhjulsdrift hjälper dig att komma iväg men inte att stanna. ABS och antisladdsystem använder bara det grepp som finns. Börjar de arbeta vid lugn körning är det mycket halt.
      en: |
        On a slippery road you must keep a sufficiently low speed. Increase the gap to far more than three seconds and start braking early. Do one thing at a time: brake first and then steer. Avoid cruise control and harsh engine braking, which can both make the driven wheels lose grip. If you are already on a patch of ice, hold your course and let the vehicle roll across.
        Move off with little throttle, as spinning wheels polish the surface. Keep a steady speed up a hill, and wait at the bottom if traffic has stopped on it. Slow down before a descent begins.
        Four-wheel drive helps you move off but not stop. ABS and stability control only use the grip that exists. If they start working during gentle driving, the road is very slippery.
    source: 1998:1276 3 kap. 15 §; driving technique
  - type: videoRef
    film: slippery-early-braking
  - type: text
    heading: { sv: Om fordonet sladdar, en: If the vehicle skids }
    body:
      sv: |
        När framhjulen tappar greppet fortsätter fordonet rakt fram fast du styr. Det kallas understyrning. När bakhjulen tappar greppet glider bakänden ut och fordonet svänger för mycket. Det kallas överstyrning. Orsaken är oftast för hög fart eller för häftig gas, broms eller styrning. Titta dit du vill, lätta på gasen och undvik ryck. På två hjul hinner du sällan häva en sladd på is, så låt fordonet stå när det är isigt.
      en: |
        When the front wheels lose grip, the vehicle carries straight on although you steer. This is called understeer. When the rear wheels lose grip, the rear slides out and the vehicle turns too much. This is called oversteer. The cause is usually too much speed, or harsh acceleration, braking or steering. Look where you want to go, ease off and avoid jerks. On two wheels you can seldom catch a skid on ice, so leave the vehicle at home when it is icy.
    source: driving technique
    image: diagrams/slippery-skids
    caption:
      sv: A understyr och går rakt fram. B överstyr, och bakänden glider ut.
      en: A understeers and goes straight on. B oversteers, and its rear slides out.
  - type: text
    categories: [car, truck]
    body:
      sv: |
        Släpp gasen och trampa ner kopplingen om du har en, så att hjulen rullar fritt. Vid understyrning minskar du rattutslaget tills greppet kommer tillbaka. Vid överstyrning styr du dit du vill köra, alltså åt det håll bakänden glider. Räta upp i tid, annars kommer en retursladd åt andra hållet. Måste du nödbromsa med ABS håller du pedalen nere och styr samtidigt.
      en: |
        Release the accelerator and press the clutch if you have one, so that the wheels roll freely. In understeer, reduce the steering until grip returns. In oversteer, steer where you want to go, which is the way the rear is sliding. Straighten up in time, or a second skid will follow in the other direction. If you must brake in an emergency with ABS, hold the pedal down and steer at the same time.
    source: driving technique
  - type: videoRef
    film: slippery-rear-skid
    categories: [car, truck]
  - type: text
    heading: { sv: Vattenplaning, en: Aquaplaning }
    body:
      sv: |
        Vid vattenplaning hinner däcket inte tränga undan vattnet utan lyfter från vägen. Då kan du varken styra eller bromsa. Risken ökar med hög fart, djupt vatten, slitna eller breda däck och lågt däcktryck. Vattnet samlas i hjulspår och svackor, så sänk farten och kör lite vid sidan av spåren.
        Styrningen blir plötsligt lätt, och motorn kan rusa. Släpp gasen, frikoppla om du kan och håll styrningen rak. Bromsa inte. Står hjulen snett när greppet återkommer kastas fordonet åt sidan.
        Kör inte ut i vatten som du inte vet djupet på, för vägen under kan vara bortspolad. Prova bromsarna lätt efter djupa pölar.
      en: |
        In aquaplaning, the tyre cannot push the water aside in time and lifts off the road. You can then neither steer nor brake. The risk grows with high speed, deep water, worn or wide tyres and low tyre pressure. Water gathers in ruts and dips, so slow down and drive slightly to the side of the ruts.
        The steering suddenly goes light, and the engine may race. Ease off, disengage the clutch if you can and keep the steering straight. Do not brake. If the wheels are turned when grip returns, the vehicle is thrown sideways.
        Do not drive into water of unknown depth, as the road beneath may have been washed away. Try the brakes lightly after deep puddles.
    source: physics; driving technique
  - type: imageSeries
    key: slippery-aquaplaning
    title: { sv: Så uppstår vattenplaning, en: How aquaplaning happens }
    steps:
      - image: diagrams/slippery-water-low
        caption:
          sv: I låg fart leder mönstret undan vattnet. Det gröna visar kontakten med vägen.
          en: At low speed the tread clears the water. Green shows the contact with the road.
      - image: diagrams/slippery-water-medium
        caption:
          sv: I högre fart pressas en kil av vatten in under däcket, och kontaktytan krymper.
          en: At higher speed a wedge of water is forced under the tyre, and the contact shrinks.
      - image: diagrams/slippery-water-high
        caption:
          sv: Till slut bärs däcket av vattnet och har inget grepp alls.
          en: Finally the water carries the tyre, which has no grip at all.
  - type: videoRef
    film: slippery-standing-water
  - type: exerciseRef
    exercise: slippery-order-aquaplaning
  - type: text
    heading: { sv: Vinterdäck, en: Winter tyres }
    body:
      sv: |
        Personbilar, lätta lastbilar och deras släp ska ha vinterdäck eller likvärdig utrustning 1 december–31 mars när det är vinterväglag. Det betyder snö, is, modd eller frost på någon del av vägen. För tunga lastbilar gäller kravet 10 november–10 april, oavsett väglag. Motorcyklar och mopeder omfattas inte.
        - Vid vinterväglag ska en personbils vinterdäck ha minst 3 millimeter mönsterdjup, och en tung lastbils minst 5.
        - Dubbfria vinterdäck på en personbil ska ha symbolen med en alptopp och en snöflinga.
        - Dubbdäck får användas 1 oktober–15 april, och annars när det är eller väntas bli vinterväglag.
        - Blanda inte dubbade och dubbfria däck på en personbil. Har bilen dubbdäck ska släpet också ha det vid vinterväglag.
        Dubbdäck greppar bäst på blank is men sliter på vägen. Sommardäck blir hårda i kyla. Sätt bilens bästa däck bak, så minskar risken för bakhjulssladd.
      en: |
        Cars, light trucks and their trailers must have winter tyres or equivalent equipment from 1 December to 31 March in winter road conditions. That means snow, ice, slush or frost on any part of the road. For heavy trucks, the requirement applies from 10 November to 10 April, whatever the conditions. Motorcycles and mopeds are not covered.
        - In winter conditions, a car's winter tyres need at least 3 millimetres of tread depth, and a heavy truck's at least 5.
        - Studless winter tyres on a car must carry the mountain and snowflake symbol.
        - Studded tyres may be used from 1 October to 15 April, and otherwise when winter conditions exist or are expected.
        - Do not mix studded and studless tyres on a car. If the car has studs, its trailer needs them too in winter conditions.
        Studded tyres grip best on sheet ice but wear the road. Summer tyres harden in the cold. Put a car's best tyres at the rear, to reduce the risk of a rear-wheel skid.
    source: 1998:1276 4 kap. 18 a §; 1998:1276 4 kap. 18 b §; TSFS 2009:19
    image: diagrams/slippery-tyre-dates
    caption:
      sv: Krav på vinterdäck för personbil vid vinterväglag, krav för tung lastbil, och tiden då dubbdäck är tillåtna. Mönsterdjupen gäller vid vinterväglag.
      en: Winter tyre period for cars in winter conditions, the period for heavy trucks, and the period when studs are allowed. The tread depths apply in winter conditions.
  - type: text
    heading: { sv: Redo för vintern, en: Ready for winter }
    body:
      sv: |
        Ta bort snö och is från rutor eller visir, lyktor, speglar och tak före färden. Snö på taket kan glida ner över vindrutan eller blåsa på andra. Ta med varma kläder, reflexväst och laddad mobil, och i bilen även skrapa och spade. Sitter du fast med motorn igång måste avgasröret vara fritt, annars kan giftig kolmonoxid tränga in.
        En plogbil är bredare än den ser ut och döljs av snörök. Ligg kvar på avstånd, för vägen framför den är sämre. Plogen kan också ha jämnat ut snön över diket, så att vägen ser bredare ut än den är. Håll dig innanför snökäpparna.
      en: |
        Before setting off, clear snow and ice from windows or visor, lamps, mirrors and roof. Snow on the roof can slide over the windscreen or blow onto others. Take warm clothes, a reflective vest and a charged phone, and in a car also a scraper and shovel. If you are stuck with the engine running, the exhaust must be clear, or poisonous carbon monoxide can get in.
        A snowplough is wider than it looks and is hidden by blowing snow. Stay well behind it, as the road ahead of it is worse. The plough may also have levelled the snow over the ditch, making the road look wider than it is. Keep inside the snow poles.
    source: driving technique
  - type: videoRef
    film: slippery-plough
  - type: text
    heading: { sv: Sidvind, en: Side winds }
    body:
      sv: |
        Vinden tar hårdast på broar, över öppna fält och där skog eller bullerskydd tar slut. Höga och lätta fordon, husvagnar och tvåhjulingar påverkas mest, och halka gör det värre. Sänk farten och var beredd att styra emot.
        Bredvid en lastbil kan du plötsligt hamna i lä. Styr du då fortfarande mot vinden drar du mot lastbilen, och efteråt kommer vinden tillbaka. Lämna också extra plats åt cyklister, som kan blåsa åt sidan.
      en: |
        Wind is strongest on bridges, across open fields and where forest or noise barriers end. Tall, light vehicles, caravans and two-wheelers are affected most, and a slippery road makes it worse. Slow down and be ready to steer against it.
        Beside a truck you may suddenly be sheltered. If you are still steering against the wind, you veer towards the truck, and afterwards the wind returns. Also leave extra room for cyclists, who may be blown sideways.
    source: driving technique
  - type: exerciseRef
    exercise: slippery-gust
  - type: exerciseRef
    exercise: slippery-match-seasons
  - type: text
    style: warning
    body:
      sv: |
        Vid underkylt regn eller snöstorm räcker varken bra däck eller skicklighet. Skjut upp resan om du kan.
      en: |
        In freezing rain or a blizzard, neither good tyres nor skill is enough. Postpone the journey if you can.
    source: driving technique
  - type: text
    style: summary
    body:
      sv: |
        - Broar, skuggor och korsningar är ofta hala, särskilt nära noll grader.
        - Sänk farten, öka avståndet och gör allt mjukt.
        - Vid sladd tittar och styr du dit du vill.
        - Vid vattenplaning släpper du gasen och håller rakt.
        - Personbil: vinterdäck med minst 3 millimeter vid vinterväglag 1 december–31 mars.
      en: |
        - Bridges, shade and junctions are often slippery, especially near zero.
        - Slow down, increase the gap and do everything gently.
        - In a skid, look and steer where you want to go.
        - If you aquaplane, ease off and keep straight.
        - Cars: winter tyres with at least 3 millimetres in winter conditions from 1 December to 31 March.
