order: 840
subjectArea: safety
categories: [moped]
icon: signs/S7
title:
  sv: Hjälm, passagerare och last
  en: Helmet, passengers and load
learningPoints:
  helmet-duty: Rider and passenger wear a protective helmet on both classes (1998:1276 4 kap. 9 §).
  helmet-exceptions: Exceptions for small children, belted occupants of a moped car and pedal-driven class II (1998:1276 4 kap. 9 §; 1998:1276 4 kap. 10 §; 1998:1276 6 kap. 4 b §).
  helmet-choice: A helmet is approved, fits snugly and is fastened; a full-face helmet protects best (UN Regulation 22; vehicle technology).
  helmet-care: Replace a helmet after an impact and keep solvents away from it (vehicle technology).
  visor: The visor is clear and unscratched, above all in the dark (driving technique).
  clothing: Covering clothes, gloves and bright colours protect the rider (driving technique; physiology).
  passenger-count: No more people than the moped is built for; one child seat exception for class II (1998:1276 6 kap. 3 §; 1998:1276 4 kap. 6 a §).
  passenger-duty: The rider answers for the helmet of a passenger under 15 (1998:1276 4 kap. 9 §).
  passenger-technique: A passenger changes braking and balance and needs instructions (driving technique; physics).
  load: A load is secured, low and central, and hides no lamp (1998:1276 6 kap. 4 §; 1998:1276 3 kap. 78 §; 1998:1276 3 kap. 80 §).
  load-weight: Rider, passenger and luggage stay within the permitted load (vehicle technology).
  towing: A moped neither tows other road users nor is towed (1998:1276 6 kap. 5 §).
  trailer: A class I trailer is limited in width and weight and carries no people (1998:1276 4 kap. 15 a §; 1998:1276 4 kap. 15 b §).
blocks:
  - type: text
    heading:
      sv: Hjälmen är ett krav
      en: A helmet is compulsory
    body:
      sv: |
        På en moped har du ingen kaross omkring dig. Ett slag mot huvudet kan ge skador för livet redan i låg fart. Därför ska både förare och passagerare ha skyddshjälm, på klass I och klass II och även på den kortaste turen.
        Det finns några undantag. De viktigaste är dessa:
        - En passagerare under sju år får ha ett annat lämpligt huvudskydd, till exempel en cykelhjälm.
        - I en mopedbil med kaross behövs ingen hjälm när du använder bältet. På en öppen fyrhjuling gäller hjälmkravet.
        - På en klass II som är byggd för att trampas, där motorn bara hjälper upp till 25 km/h, räcker en cykelhjälm.
      en: |
        On a moped you have no bodywork around you. A blow to the head can cause lifelong injury even at low speed. Both rider and passenger must therefore wear a protective helmet, on class I and class II and even on the shortest trip.
        There are a few exceptions. These are the most important:
        - A passenger under seven may wear other suitable head protection, such as a cycle helmet.
        - In a moped car with a body, no helmet is needed when you wear the seat belt. On an open four-wheeler a helmet is required.
        - On a class II built to be pedalled, whose motor only helps up to 25 km/h, a cycle helmet is enough.
    image: diagrams/moped-helmet-types
    caption:
      sv: Integralhjälmen (A) skyddar även hakan. Det gör inte den öppna hjälmen (B). Cykelhjälmen (C) duger inte på en vanlig moped.
      en: The full-face helmet (A) also protects the chin. The open-face helmet (B) does not. The cycle helmet (C) will not do on an ordinary moped.
    source: 1998:1276 4 kap. 9 §; 1998:1276 4 kap. 10 §; 1998:1276 6 kap. 4 b §
  - type: text
    heading:
      sv: Välj och sköt hjälmen
      en: Choosing and caring for a helmet
    body:
      sv: |
        Välj en E-märkt hjälm, helst en integralhjälm. Den ska sitta tätt runt hela huvudet utan att göra ont. Stoppningen ger efter med tiden, så köp den inte att växa i. Spänn hakbandet varje gång, annars kan hjälmen flyga av innan du slår i marken.
        Prova flera modeller, för huvuden har olika form. Behåll hjälmen på i några minuter och vrid på den med händerna. Kinderna ska följa med. Använder du glasögon ska de få plats utan att trycka.
        Innanför skalet finns ett lager som trycks ihop vid en smäll. Det fungerar bara en gång, och skadan syns sällan. Byt därför hjälm efter ett hårt slag och undvik begagnade hjälmar. Tvätta med mild tvål och vatten, för bensin, färg och lösningsmedel kan försvaga skalet.
        Visiret skyddar ögonen mot grus och insekter. Repor sprider ljuset så att du bländas, och ett tonat visir gör att du ser för lite i mörker. Immar det igen kan du öppna det en springa.
      en: |
        Choose an E-marked helmet, preferably a full-face one. It should fit snugly all round your head without hurting. The padding gives with time, so do not buy one to grow into. Fasten the chin strap every time, or the helmet can fly off before you hit the ground.
        Try several models, because heads differ in shape. Keep the helmet on for a few minutes and twist it with your hands. Your cheeks should move with it. If you wear glasses, they must fit inside without pressing.
        Inside the shell is a layer that is crushed in an impact. It works only once, and the damage is rarely visible. So replace a helmet after a hard knock, and avoid second-hand ones. Wash it with mild soap and water, because petrol, paint and solvents can weaken the shell.
        The visor protects your eyes from grit and insects. Scratches scatter light and dazzle you, and a tinted visor lets you see too little in the dark. If it mists up, open it a crack.
    image: diagrams/moped-helmet-label
    caption:
      sv: Ett E och en siffra i en ring visar att hjälmen är typgodkänd. Siffran står för landet som godkände den.
      en: An E and a number in a circle show that the helmet is type-approved. The number stands for the country that approved it.
    source: UN Regulation 22; vehicle technology
  - type: exerciseRef
    exercise: moped-helmet-on
  - type: text
    heading:
      sv: Kläder som skyddar och syns
      en: Clothes that protect and show
    body:
      sv: |
        Asfalt river upp bar hud redan i mopedfart. Ha handskar, tålig jacka, långbyxor och skor som täcker vristerna, även när det är varmt. Händerna tar ofta i marken först. Skydd för rygg, knän och armbågar dämpar slagen.
        Fartvinden kyler mycket mer än du tror när du står på gården, särskilt om kläderna blir blöta. Ha ett vindtätt lager ytterst och regnkläder under sadeln. Den som fryser blir stel och tänker mer på kylan än på trafiken.
        Starka färger syns på dagen och reflexer i mörker. En varselväst ger båda, om inte ryggsäcken täcker den. Stoppa in halsduk och skosnören så att de inte fastnar i hjul eller kedja.
      en: |
        Asphalt tears bare skin even at moped speeds. Wear gloves, a tough jacket, long trousers and shoes that cover your ankles, even when it is hot. Your hands often hit the ground first. Back, knee and elbow protectors soften the blows.
        The wind chills you much more than you expect while standing in the yard, especially if your clothes get wet. Wear a windproof outer layer and keep waterproofs under the seat. A cold rider becomes stiff and thinks more about the cold than the traffic.
        Bright colours show by day and reflectors in the dark. A high-visibility vest gives you both, unless your rucksack covers it. Tuck in scarves and laces so that they cannot catch in a wheel or chain.
    source: driving technique; physiology
  - type: text
    heading:
      sv: Skjutsa
      en: Carrying a passenger
    body:
      sv: |
        Du får inte ta med fler än mopeden är byggd för. En lång sadel räcker inte som bevis, så titta i registreringsbeviset eller mopedens intyg. På en klass II med lämplig barnsits och ekerskydd får du som har fyllt 15 dessutom skjutsa ett barn under tio år. I en A-traktor ska varje passagerare ha en egen plats.
        Du ansvarar för att en passagerare under 15 år har hjälm. Den som är äldre ansvarar själv.
        Med passagerare accelererar mopeden sämre, behöver längre sträcka för att stanna och vinglar mer i låg fart. Baken sjunker, så att strålkastaren kan blända. Anpassa däcktrycket efter instruktionsboken.
      en: |
        You may not carry more people than the moped is built for. A long seat is no proof, so check the registration certificate or the moped's certificate. On a class II with a suitable child seat and spoke guards you may, from the age of 15, also carry one child under ten. In an A-tractor every passenger must have a seat of their own.
        You are responsible for a passenger under 15 wearing a helmet. Older passengers are responsible for themselves.
        With a passenger the moped accelerates less well, needs more room to stop and wobbles more at low speed. The rear sinks, so the headlight may dazzle. Adjust the tyre pressure as the handbook says.
    image: diagrams/moped-passenger
    caption:
      sv: Passageraren sitter nära föraren, med hjälm och med fötterna på egna fotstöd.
      en: The passenger sits close to the rider, with a helmet and with both feet on their own footrests.
    source: 1998:1276 6 kap. 3 §; 1998:1276 4 kap. 9 §; 1998:1276 4 kap. 6 a §; driving technique
  - type: text
    style: tip
    body:
      sv: |
        Prata med passageraren före start: håll i dig, luta som jag i kurvorna och ha kvar fötterna på fotstöden även när vi stannar. Kliv av först när jag säger till.
        Vänta med att skjutsa tills du kör säkert ensam. Du har en annan människas liv i dina händer, och det är alltid du som bestämmer. Säg nej till den som saknar hjälm, är berusad eller hetsar dig att köra fortare.
      en: |
        Talk to your passenger before setting off: hold on, lean as I do in bends and keep your feet on the footrests even when we stop. Get off only when I tell you.
        Do not carry passengers until you ride confidently on your own. You have another person's life in your hands, and you are always the one who decides. Say no to anyone who has no helmet, is drunk or urges you to go faster.
  - type: videoRef
    film: moped-passenger-start
  - type: text
    heading:
      sv: Last och släp
      en: Loads and trailers
    body:
      sv: |
        Lasten får inte vara så tung eller stor att du inte kan köra säkert, eller så att den hindrar andra. Den ska sitta fast och får inte skymma lyktor eller blinkers. Lägg det tunga lågt och nära mitten. I instruktionsboken står hur mycket förare, passagerare och bagage får väga tillsammans.
        En toppbox eller pakethållare har en egen viktgräns, som ofta är låg. Använd spännband och stoppa undan lösa ändar. Vrid styret fullt åt båda håll före start och kontrollera att du kommer åt bromsarna och kan sätta ned fötterna. Det som inte får plats säkert får fraktas på annat sätt.
        Du får inte dra eller knuffa en cyklist, en skateboardåkare eller en annan moped. Du får inte heller låta dig dras av ett annat fordon, eller köra med en cykel vid sidan.
        Ett släp efter en tvåhjulig klass I får vara högst 125 centimeter brett och väga högst ungefär hälften så mycket som mopeden. Ingen får åka i det, inte ens ett barn med hjälm.
      en: |
        A load may not be so heavy or large that you cannot ride safely, or that it obstructs others. It must be secured and may not hide lamps or indicators. Put heavy things low down and near the middle. The handbook states how much rider, passenger and luggage may weigh together.
        A top box or luggage rack has its own weight limit, which is often low. Use straps and tuck away loose ends. Before setting off, turn the handlebars fully both ways and check that you can reach the brakes and put your feet down. Anything that does not fit safely must travel some other way.
        You may not pull or push a cyclist, a skateboarder or another moped. Nor may you let another vehicle pull you, or ride while holding a bicycle alongside.
        A trailer behind a two-wheeled class I may be at most 125 centimetres wide and weigh at most about half as much as the moped. Nobody may ride in it, not even a child in a helmet.
    source: 1998:1276 6 kap. 4 §; 1998:1276 6 kap. 5 §; 1998:1276 3 kap. 78 §; 1998:1276 3 kap. 80 §; 1998:1276 4 kap. 15 a §; 1998:1276 4 kap. 15 b §
  - type: imageSeries
    key: moped-loading
    title:
      sv: Var ska väskan ligga?
      en: Where should the bag go?
    steps:
      - image: diagrams/moped-load-handlebar
        caption:
          sv: På styret gungar väskan och stör styrningen.
          en: On the handlebars, the bag swings and upsets the steering.
      - image: diagrams/moped-load-rear
        caption:
          sv: Högt och långt bak gör den framhjulet lätt och mopeden vinglig.
          en: High up and far back, it makes the front wheel light and the moped unsteady.
      - image: diagrams/moped-load-low
        caption:
          sv: Lågt och nära mitten, som under sadeln, påverkar den minst.
          en: Low down and near the middle, such as under the seat, it has the least effect.
  - type: exerciseRef
    exercise: moped-age-limits
  - type: exerciseRef
    exercise: moped-passenger-boarding
  - type: exerciseRef
    exercise: moped-gear-purpose
  - type: text
    style: summary
    body:
      sv: |
        - Använd en E-märkt hjälm som passar, och spänn hakbandet.
        - Byt hjälmen efter ett hårt slag.
        - Skjutsa bara om mopeden är byggd för det. Du ansvarar för hjälmen på den som är under 15.
        - Lasta lågt, nära mitten och surra fast.
        - Dra aldrig någon och låt dig aldrig dras.
      en: |
        - Wear an E-marked helmet that fits, and fasten the strap.
        - Replace the helmet after a hard knock.
        - Carry a passenger only if the moped is built for it. You answer for the helmet of anyone under 15.
        - Load low, near the middle, and strap it down.
        - Never tow anyone and never be towed.
